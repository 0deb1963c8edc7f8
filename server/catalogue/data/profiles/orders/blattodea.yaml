# Model-written. See docs/catalogue.md.
Blattodea:
  name:
    en: Cockroaches and termites
    fr: Blattes et termites
    es: Cucarachas y termitas
    de: Schaben und Termiten
  phrase:
    en: a cockroach or termite
    fr: une blatte ou un termite
    es: una cucaracha o una termita
    de: eine Schabe oder Termite
  size: [3, 90]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, tropical-forests, houses]
  danger: caution
  dangerNote:
    en: House cockroaches can carry germs and set off allergies, a few others spray, and big termite soldiers bite. Do not touch, and wash your hands.
    fr: Les blattes des maisons portent des microbes et causent des allergies, d'autres projettent un liquide, et les gros soldats termites mordent. N'y touche pas et lave-toi les mains.
    es: Las cucarachas caseras llevan microbios y causan alergias, otras rocían líquido y los grandes soldados de termita muerden. No las toques y lávate las manos.
    de: Hausschaben können Keime tragen und Allergien auslösen, manche andere sprühen, und große Termitensoldaten beißen. Fass sie nicht an und wasch dir die Hände.
  behaviour:
    en: These recyclers eat dead leaves, wood and scraps, usually out of the light. Only a few kinds move into houses. Termites are really cockroach cousins that live in huge families.
    fr: Ces recycleurs mangent feuilles mortes, bois et débris, souvent à l'abri de la lumière. Seules quelques espèces s'installent chez nous. Les termites sont des cousins des blattes qui vivent en immenses familles.
    es: Estos recicladores comen hojas secas, madera y restos, casi siempre a oscuras. Solo unas pocas especies entran en las casas. Las termitas son primas de las cucarachas que viven en familias enormes.
    de: Diese Wiederverwerter fressen Laub, Holz und Reste, meist im Dunkeln. Nur wenige Arten ziehen in Häuser. Termiten sind Verwandte der Schaben, die in riesigen Familien leben.
  look: flat oval brown insect with long antennae, or a pale soft ant-like termite
