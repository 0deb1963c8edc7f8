# Model-written. See docs/catalogue.md.
Oligotomidae:
  name:
    en: Oligotomid webspinners
    fr: Oligotomidés
    es: Oligotómidos
    de: Oligotomiden
  phrase:
    en: a webspinner
    fr: un embioptère
    es: un insecto tejedor
    de: ein Tarsenspinner
  size: [7, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, north-africa-middle-east, southern-asia, australia]
  habitats: [under-stones, woods]
  danger: harmless
  behaviour:
    en: Wingless mothers raise their young in silk galleries and feed on dead plants. The males have wings and fly to lamps on warm nights, but never eat.
    fr: Les mères, sans ailes, élèvent leurs petits dans des galeries de soie et mangent des plantes mortes. Les mâles, ailés, volent vers les lampes les nuits chaudes, mais ne mangent jamais.
    es: Las madres, sin alas, crían en galerías de seda y comen plantas secas. Los machos tienen alas y vuelan a las luces en noches cálidas, pero nunca comen.
    de: Die flügellosen Mütter ziehen ihre Jungen in Seidengängen auf und fressen Pflanzenreste. Die Männchen fliegen in warmen Nächten ans Licht, fressen aber nie.
  look: narrow dark insect with smoky striped wings and swollen front feet

Oligotoma nigra:
  regions: [western-north-america, central-america, north-africa-middle-east, southern-asia, australia]
  look: slender blackish-brown webspinner with swollen front feet and narrow smoky wings
