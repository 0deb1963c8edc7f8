# Model-written. See docs/catalogue.md.
Tabanidae:
  name:
    en: Horse flies and deer flies
    fr: Taons
    es: Tábanos
    de: Bremsen
  phrase:
    en: a horse fly
    fr: un taon
    es: un tábano
    de: eine Bremse
  size: [6, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia]
  habitats: [meadows, woods, marshes]
  danger: caution
  dangerNote:
    en: Females of most kinds give a painful bite that can swell. Wash it and tell an adult, and get help at once if breathing is hard.
    fr: Chez la plupart des espèces, la piqûre des femelles fait mal et peut enfler. Lave-la, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras de casi todas las especies dan picaduras dolorosas que pueden hincharse. Lava la zona, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Die Weibchen der meisten Arten stechen schmerzhaft, und die Stelle kann anschwellen. Wasch sie, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: On hot days these fast flies patrol pastures, woods and watersides. Males drink nectar, while most females need blood for their eggs. Many have eyes that shimmer with rainbow stripes or spots.
    fr: Par temps chaud, ces mouches rapides patrouillent dans les prés, les bois et au bord de l'eau. Les mâles boivent du nectar, mais la plupart des femelles ont besoin de sang pour leurs œufs. Beaucoup ont des yeux rayés ou tachetés aux couleurs de l'arc-en-ciel.
    es: En días de calor, estas moscas veloces recorren pastos, bosques y orillas. Los machos beben néctar y casi todas las hembras necesitan sangre para sus huevos. Muchos tienen ojos con rayas o manchas de arcoíris.
    de: An heißen Tagen streifen diese schnellen Fliegen über Weiden, durch Wälder und an Ufern entlang. Die Männchen trinken Nektar, die meisten Weibchen brauchen Blut für ihre Eier. Bei vielen schillern die Augen in Regenbogenfarben.
  look: stout fly with a broad head, huge often colourful eyes and clear or dark-banded wings

Chlorotabanus crepuscularis:
  regions: [eastern-north-america]

Chrysops:
  size: [6, 12]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Chrysops aberrans:
  regions: [eastern-north-america]
  look: yellow deer fly with greenish striped thorax, dark-striped abdomen and banded wings

Chrysops brunneus:
  regions: [eastern-north-america]
  look: brown deer fly with nearly plain abdomen, swollen antennae and broadly brown-banded wings

Chrysops caecutiens:
  regions: [europe, northern-asia]
  look: dark deer fly with green-gold spotted eyes, black-banded wings and yellow abdomen base

Chrysops cincticornis:
  regions: [eastern-north-america]

Chrysops excitans:
  regions: [western-north-america, eastern-north-america]
  look: large dark deer fly with orange abdominal sides, pale triangles and black wing band

Chrysops geminatus:
  regions: [eastern-north-america]

Chrysops montanus:
  regions: [eastern-north-america]

Chrysops niger:
  regions: [eastern-north-america]
  look: small black deer fly with black-banded wings and iridescent spotted eyes

Chrysops relictus:
  regions: [europe, northern-asia]
  look: deer fly with green eyes, brown-patched wings and twin black lobes on yellow abdomen

Chrysops univittatus:
  regions: [eastern-north-america]
  rarity: 2
  look: dark deer fly with one yellow stripe down its abdomen and banded wings

Chrysops viduatus:
  regions: [europe, northern-asia]
  look: deer fly with green eyes, banded wings and a square black spot on yellow abdomen

Chrysops vittatus:
  name:
    en: Striped Deer Fly
  regions: [eastern-north-america]
  rarity: 2
  look: yellow deer fly with dark lengthwise stripes on thorax and abdomen and brown-patched wings

Diachlorus ferrugatus:
  regions: [eastern-north-america, central-america]
  rarity: 2

Goniops chrysocoma:
  regions: [eastern-north-america]

Haematopota pluvialis:
  colours: [grey, brown]
  regions: [europe, northern-asia]
  look: narrow grey horse fly with mottled roof-like wings and zigzag rainbow eyes

Philipomyia aprica:
  regions: [europe, north-africa-middle-east]
  look: stout brown horse fly with plain bright green eyes and amber-tinged wings

Scaptia auriflua:
  regions: [australia]
  look: plump furry bee-like horse fly with golden hair tufts and pale-banded dark abdomen

Stonemyia rasa:
  regions: [eastern-north-america]
  look: dark grey-brown horse fly with thin pale abdominal rings and clear wings

Stonemyia tranquilla:
  regions: [eastern-north-america]

Tabanus:
  size: [10, 28]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Tabanus atratus:
  name:
    fr: Taon noir
    es: Tábano negro
  size: [20, 28]
  colours: [black, purple]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, marshes]
  danger: caution
  behaviour:
    en: This huge black fly drones around cattle and horses, whose blood the females drink. Males sip nectar and have eyes that meet on top of the head. The larvae hunt in pond mud.
    fr: Cette énorme mouche noire vrombit autour des vaches et des chevaux, dont les femelles boivent le sang. Les mâles butinent, et leurs yeux se touchent sur la tête. Les larves chassent dans la vase.
    es: Esta enorme mosca negra zumba entre vacas y caballos, cuya sangre beben las hembras. Los machos toman néctar y sus ojos se juntan sobre la cabeza. Las larvas cazan en el fango.
    de: Diese riesige schwarze Fliege umbrummt Rinder und Pferde, deren Blut die Weibchen trinken. Die Männchen nippen Nektar, und ihre Augen stoßen oben zusammen. Die Larven jagen im Teichschlamm.
  mark:
    en: Black all over, even the wings
    fr: Tout noir, même les ailes
    es: Todo negro, incluso las alas
    de: Ganz schwarz, sogar die Flügel
  look: very large all-black horse fly with dark wings and huge eyes
  larvaLook: long whitish maggot with dark rings, tapered at both ends, in wet mud

Tabanus biguttatus:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: large black horse fly with dark wings and pale thorax or two pale abdominal spots

Tabanus bromius:
  name:
    en: Band-eyed Brown Horsefly
    de: Gemeine Viehbremse
  size: [13, 16]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [pastures, meadows]
  rarity: 2
  behaviour:
    en: It is one of the commonest horse flies of European pastures on hot summer days. A single purple band crosses each of its green eyes.
    fr: C'est l'un des taons les plus communs des pâturages d'Europe par les chaudes journées d'été. Une seule bande violette barre chacun de ses yeux verts.
    es: Es uno de los tábanos más comunes en los pastos de Europa en los días calurosos. Una sola banda morada cruza cada uno de sus ojos verdes.
    de: An heißen Sommertagen ist sie eine der häufigsten Bremsen auf Europas Weiden. Über jedes ihrer grünen Augen läuft ein einzelnes violettes Band.
  look: grey-brown horse fly with one purple band across green eyes and rows of pale triangles

Tabanus calens:
  regions: [eastern-north-america]
  look: very large dark brown horse fly with reddish thorax and yellow-tinged wings

Tabanus lineola:
  regions: [eastern-north-america]
  rarity: 2
  look: grey-brown horse fly with pale central abdominal stripe and green-striped purple eyes

Tabanus nigrovittatus:
  name:
    en: Greenhead Horse Fly
  size: [9, 14]
  colours: [brown, green]
  regions: [eastern-north-america]
  habitats: [coasts, marshes]
  rarity: 2
  behaviour:
    en: It grows up in the salt marshes of the Atlantic coast and plagues nearby beaches in July. The female lays her first eggs without a meal of blood, and only then starts biting.
    fr: Il grandit dans les marais salés de la côte atlantique et envahit les plages voisines en juillet. La femelle fait sa première ponte sans boire de sang, puis se met à piquer.
    es: Crece en las marismas de la costa atlántica e invade las playas cercanas en julio. La hembra hace su primera puesta sin beber sangre, y solo después empieza a picar.
    de: Sie wächst in den Salzwiesen der Atlantikküste auf und plagt im Juli die nahen Strände. Das Weibchen legt die ersten Eier ohne Blutmahlzeit und sticht erst danach.
  look: tan horse fly with brilliant green eyes and a pale stripe down the abdomen

Tabanus punctifer:
  regions: [western-north-america, central-america]

Tabanus sudeticus:
  regions: [europe]
  look: huge dark horse fly with brown eyes, pale bands and a row of cream triangles

Tabanus sulcifrons:
  regions: [eastern-north-america]
  rarity: 2
  look: large reddish-brown horse fly with whitish abdominal triangles and brown-spotted wings

Tabanus trimaculatus:
  regions: [eastern-north-america]
  look: blackish horse fly with grey thorax and three white triangles on its abdomen
