# Model-written. See docs/catalogue.md.
Aphrophoridae:
  name:
    en: Spittlebugs
    fr: Aphrophores
    es: Salivazos
    de: Schaumzikaden
  phrase:
    en: a spittlebug
    fr: un cercope
    es: un salivazo
    de: eine Schaumzikade
  size: [5, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Young spittlebugs suck sap inside a blob of foam that they whip up themselves. Look for the froth on stems and twigs. The adults leave it behind and escape danger with huge jumps.
    fr: Les larves sucent la sève, cachées dans une mousse qu'elles fabriquent elles-mêmes. Cherche ces « crachats de coucou » sur les tiges. Les adultes, eux, échappent au danger par des bonds énormes.
    es: Las crías chupan savia dentro de una espuma que fabrican ellas mismas. Búscala en tallos y ramitas. Los adultos la abandonan y huyen del peligro con saltos enormes.
    de: Die Larven saugen Pflanzensaft in einem Schaumnest, das sie selbst aufblasen. Such den „Kuckucksspeichel“ an Stängeln und Zweigen. Die erwachsenen Tiere retten sich mit riesigen Sprüngen.
  look: small brown hopper with a blunt head and wings held like a roof
  larvaLook: blob of white spit-like froth on a plant stem hiding a soft nymph

Aphrophora:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Aphrophora alni:
  name:
    en: European Alder Spittlebug

Lepyronia:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Philaenus spumarius:
  name:
    fr: Cercope des prés
  size: [5, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: The blobs of froth on meadow plants in spring often hide this insect's young, sipping sap. The adult is a champion jumper. It can leap a hundred times its own length.
    fr: 'Au printemps, les « crachats de coucou » des prés cachent souvent ses larves, occupées à boire la sève. L''adulte est un champion du saut : il bondit à cent fois sa longueur.'
    es: 'La espuma que ves en primavera en las plantas del prado suele esconder a sus crías, que beben savia. El adulto es un campeón de salto: brinca cien veces su propio largo.'
    de: Im „Kuckucksspeichel“ auf Frühlingswiesen stecken oft ihre Larven und trinken Pflanzensaft. Die erwachsene Zikade ist eine Meisterspringerin. Sie schafft das Hundertfache ihrer Länge.
  look: small blunt frog-faced hopper, mottled brown, straw or black and white
  larvaLook: blob of white froth on a meadow plant hiding a pale green nymph
