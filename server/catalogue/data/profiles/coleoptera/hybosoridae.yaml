# Model-written. See docs/catalogue.md.
Hybosoridae:
  name:
    en: Scavenger scarabs
    fr: Hybosoridés
    es: Hibosóridos
    de: Hybosoriden
  phrase:
    en: a scavenger scarab
    fr: un petit scarabée
    es: un escarabajo carroñero
    de: ein Blatthornkäfer
  size: [7, 9]
  colours: [black, brown]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [pastures, woods]
  danger: harmless
  behaviour:
    en: These small scarabs visit dung and dead animals, where they also eat other insects. They fly on warm nights and often land under lamps.
    fr: Ces petits scarabées visitent le crottin et les animaux morts, où ils mangent aussi d'autres insectes. Ils volent par les nuits chaudes et se posent souvent sous les lampes.
    es: Estos pequeños escarabajos visitan estiércol y animales muertos, donde también comen otros insectos. Vuelan en noches cálidas y suelen caer bajo las lámparas.
    de: Diese kleinen Käfer besuchen Mist und tote Tiere und fressen dort auch andere Insekten. In warmen Nächten landen sie oft unter Lampen.
  look: small glossy dark scarab with projecting jaws and finely grooved wing cases

Hybosorus illigeri:
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
