# Model-written. See docs/catalogue.md.
Pyrgomorphidae:
  name:
    en: Gaudy Grasshoppers
    fr: Pyrgomorphes
    es: Pirgomórfidos
    de: Kegelkopfschrecken
  phrase:
    en: a gaudy grasshopper
    fr: un criquet pyrgomorphe
    es: un saltamontes de cabeza cónica
    de: eine Kegelkopfschrecke
  size: [15, 85]
  colours: []
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Some ooze a smelly liquid and are poisonous to eat. Never put one in your mouth, and wash your hands.
    fr: Certains suintent un liquide malodorant et sont toxiques si on les avale. Ne les porte jamais à la bouche et lave-toi les mains.
    es: Algunos sueltan un líquido maloliente y son tóxicos si se comen. Nunca te los lleves a la boca y lávate las manos.
    de: Manche sondern eine stinkende Flüssigkeit ab und sind giftig. Nimm sie nie in den Mund und wasch dir die Hände.
  behaviour:
    en: These cone-headed grasshoppers eat leaves in warm countries. Some hide by being green or brown. Others store poison from their food and warn birds off with bright colours.
    fr: Ces criquets à tête conique mangent des feuilles dans les pays chauds. Certains, verts ou bruns, se camouflent. D'autres stockent le poison de leurs plantes et préviennent les oiseaux par des couleurs vives.
    es: Estos saltamontes de cabeza cónica comen hojas en países cálidos. Unos se camuflan de verde o pardo. Otros guardan el veneno de su comida y avisan a las aves con colores vivos.
    de: Diese Schrecken mit Kegelkopf fressen in warmen Ländern Blätter. Manche tarnen sich grün oder braun. Andere speichern Gift aus ihrer Nahrung und warnen Vögel mit grellen Farben.
  look: grasshopper with a cone-shaped head, either plain green or gaudily coloured and knobbly
