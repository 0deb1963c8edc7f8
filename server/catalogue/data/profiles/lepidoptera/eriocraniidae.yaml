# Model-written. See docs/catalogue.md.
Eriocraniidae:
  name:
    en: Sparkling sun moths
    fr: Ériocraniidés
    es: Eriocránidos
    de: Trugmotten
  phrase:
    en: a sparkling sun moth
    fr: un petit papillon doré
    es: una polillita dorada
    de: eine Trugmotte
  size: [9, 14]
  colours: [yellow, purple]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These glittering moths fly around oaks in spring, just as the leaves unfold. Their caterpillars have no legs and feed inside a leaf, making a pale blister.
    fr: Ces papillons scintillants volent autour des chênes au printemps, quand les feuilles s'ouvrent. Leurs chenilles sans pattes mangent l'intérieur d'une feuille et y forment une cloque pâle.
    es: Estas polillas relucientes vuelan entre los robles en primavera, cuando brotan las hojas. Sus orugas no tienen patas y comen dentro de la hoja, donde forman una ampolla clara.
    de: Diese glitzernden Motten fliegen im Frühling um Eichen, wenn die Blätter austreiben. Ihre beinlosen Raupen fressen im Inneren eines Blattes und hinterlassen eine helle Blase.
  look: tiny metallic gold moth flecked with purple, with tented wings and a shaggy head

Dyseriocrania griseocapitella:
  regions: [eastern-north-america]
  look: tiny golden-bronze moth with dark speckles and a shaggy grey head

Dyseriocrania subpurpurella:
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  look: tiny shiny pale gold moth flecked with purple, wings held like a tent
