# Model-written. See docs/catalogue.md.
Ephemeridae:
  name:
    en: Burrowing mayflies
    fr: Éphéméridés
    es: Efeméridos
    de: Große Eintagsfliegen
  phrase:
    en: a large mayfly
    fr: un grand éphémère
    es: una efímera grande
    de: eine große Eintagsfliege
  size: [12, 32]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: For a year or two the young tunnel in the beds of lakes and rivers, eating tiny scraps. Then they take to the air together and dance. Some swarms are big enough to show on weather radar.
    fr: Pendant un an ou deux, les larves creusent le fond des lacs et des rivières et mangent des débris. Puis tous s'envolent ensemble et dansent. Certains essaims se voient sur les radars météo.
    es: Durante uno o dos años, las crías cavan en el fondo de lagos y ríos y comen restos. Luego salen todas juntas a danzar en el aire. Algunos enjambres se ven en el radar del tiempo.
    de: Ein, zwei Jahre graben die Larven im Grund von Seen und Flüssen und fressen feine Reste. Dann steigen alle zugleich auf und tanzen. Manche Schwärme sieht man sogar im Wetterradar.
  look: large cream or yellow mayfly with dark markings and very long tails

Ephemera:
  size: [12, 25]
  regions: [europe, north-africa-middle-east]

Ephemera danica:
  name:
    fr: Mouche de mai
    de: Dänische Eintagsfliege
  size: [15, 25]
  colours: [yellow, brown]
  regions: [europe]
  look: large cream mayfly with dark-spotted wings, three tails and dark marks near the tail

Ephemera glaucops:
  regions: [europe, north-africa-middle-east]

Ephemera vulgata:
  regions: [europe]
  look: large brown mayfly with dark-spotted wings, three tails and dark abdominal triangles

Hexagenia:
  size: [14, 30]
  regions: [western-north-america, eastern-north-america]

Hexagenia bilineata:
  regions: [eastern-north-america]
  rarity: 2
  look: large dark brown mayfly with pale-striped body, brown-edged wings and two long tails

Hexagenia limbata:
  size: [16, 30]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Its young live in U-shaped burrows in the mud of lakes and rivers. The adults rise in swarms so big that they show on weather radar.
    fr: Ses larves vivent dans des terriers en U, dans la vase des lacs et des rivières. Les adultes s'envolent en nuées si grandes que les radars météo les voient.
    es: Sus crías viven en túneles en forma de U en el lodo de lagos y ríos. Los adultos salen en enjambres tan grandes que aparecen en el radar del tiempo.
    de: Ihre Larven leben in U-förmigen Röhren im Schlamm von Seen und Flüssen. Die Fliegen steigen in so großen Schwärmen auf, dass das Wetterradar sie zeigt.
  mark:
    en: Yellow and brown, with two tails and dark-edged back wings
    fr: Jaune et brun, deux queues, ailes arrière à bord sombre
    es: Amarilla y parda, dos colas, alas traseras de borde oscuro
    de: Gelb-braun, zwei Schwanzfäden, Hinterflügel dunkel gerandet
  look: large yellow and brown mayfly with upright wings and two very long tails
