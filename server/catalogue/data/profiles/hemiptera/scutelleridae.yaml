# Model-written. See docs/catalogue.md.
Scutelleridae:
  name:
    en: Jewel bugs
    fr: Scutelléridés
    es: Chinches escudo
    de: Schildwanzen
  phrase:
    en: a shield-backed bug
    fr: une punaise cuirassée
    es: una chinche escudo
    de: eine Schildwanze
  size: [5, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows]
  danger: mild
  dangerNote:
    en: It can give off a smelly liquid if handled. Keep it away from your mouth and wash your hands.
    fr: Elle peut libérer un liquide puant si on la prend. Ne la porte pas à la bouche et lave-toi les mains.
    es: Puede soltar un líquido maloliente si la tocas. No te la lleves a la boca y lávate las manos.
    de: Beim Anfassen kann sie eine stinkende Flüssigkeit abgeben. Nimm sie nicht in den Mund und wasch dir die Hände.
  behaviour:
    en: One big shield covers the whole back of these bugs, with no line down the middle. They suck seeds and fruit. Some are as brown as dry grass, while others shine like jewels.
    fr: Un seul grand bouclier, sans ligne au milieu, couvre le dos de ces punaises. Elles sucent graines et fruits. Certaines sont brunes comme l'herbe sèche, d'autres brillent comme des bijoux.
    es: Un solo gran escudo, sin raya en medio, cubre la espalda de estas chinches. Chupan semillas y frutos. Unas son pardas como la hierba seca y otras brillan como joyas.
    de: Ein einziger großer Schild ohne Mittelnaht bedeckt den Rücken dieser Wanzen. Sie saugen an Samen und Früchten. Manche sind braun wie Heu, andere funkeln wie Edelsteine.
  look: domed beetle-like bug with one unbroken shield, brown or brilliantly metallic

Augocoris gomesii:
  regions: [central-america, south-america]

Calidea dregii:
  regions: [north-africa-middle-east, sub-saharan-africa]

Calliphara nobilis:
  regions: [southern-asia]
  look: metallic green to coppery jewel bug with black spots and orange thighs

Cantao:
  size: [18, 28]
  regions: [northern-asia, southern-asia, australia]

Cantao ocellatus:
  size: [20, 28]
  colours: [orange, yellow, black]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]
  danger: mild
  behaviour:
    en: This big orange bug has black spots ringed with yellow. The mother stands over her eggs on a leaf and guards them until they hatch.
    fr: Cette grosse punaise orange a des points noirs cerclés de jaune. La mère couvre ses œufs sur une feuille et les garde jusqu'à l'éclosion.
    es: Esta gran chinche naranja tiene puntos negros con aro amarillo. La madre se coloca sobre sus huevos en una hoja y los cuida hasta que nacen.
    de: Diese große orange Wanze hat gelb umringte schwarze Flecken. Die Mutter steht auf einem Blatt über ihren Eiern und bewacht sie bis zum Schlüpfen.
  mark:
    en: Long orange or cream shield with pale-ringed spots
    fr: Long bouclier orange ou crème à taches cerclées de clair
    es: Largo escudo naranja o crema con manchas de aro claro
    de: Langer oranger oder heller Schild mit hell umringten Flecken
  look: long orange or cream shield-backed bug with pale-ringed black spots

Cantao parentum:
  regions: [australia]

Chrysocoris stollii:
  regions: [southern-asia]
  look: brilliant metallic green jewel bug with bold blue-black spots

Diolcus chrysorrhoeus:
  regions: [eastern-north-america]

Eucorysses grandis:
  regions: [northern-asia, southern-asia]

Eurygaster:
  size: [8, 14]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Eurygaster austriaca:
  regions: [europe, north-africa-middle-east]

Eurygaster integriceps:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval tan to brown tortoise bug with rounded head and long back shield

Eurygaster maura:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small oval yellow-brown tortoise bug with two pale dots and rounded shoulders

Eurygaster testudinaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: domed brown tortoise bug, often streaked, with chequered edges and slightly angular shoulders

Homaemus aeneifrons:
  name:
    en: null
  regions: [western-north-america, eastern-north-america]
  look: small oval tan shield-backed bug with dark streaks and bronze-black head

Lampromicra:
  size: [9, 13]
  regions: [australia]

Lampromicra aerea:
  regions: [australia]

Lampromicra senator:
  regions: [australia]

Odontotarsus:
  size: [8, 12]
  regions: [europe, north-africa-middle-east]

Odontotarsus purpureolineatus:
  regions: [europe, north-africa-middle-east]

Odontotarsus robustus:
  regions: [europe, north-africa-middle-east]

Orsilochides guttata:
  regions: [eastern-north-america]
  look: domed brown shield-backed bug mottled with small pale and dark spots

Pachycoris:
  size: [11, 16]
  regions: [central-america, south-america]

Pachycoris klugii:
  regions: [central-america]

Pachycoris torridus:
  regions: [central-america, south-america]

Poecilocoris:
  size: [15, 22]
  regions: [northern-asia, southern-asia]

Poecilocoris druraei:
  regions: [southern-asia]
  look: domed red or orange jewel bug with large black spots and dark head

Poecilocoris lewisi:
  size: [16, 20]
  colours: [green, red]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: The adult is metallic green with pink-red lines, and sucks the fruit of dogwoods and other trees. The black and white young spend the winter in fallen leaves.
    fr: L'adulte, vert métallique à lignes roses, pique les fruits des cornouillers et d'autres arbres. Les jeunes, noirs et blancs, hivernent dans les feuilles mortes.
    es: El adulto, verde metálico con líneas rosadas, chupa frutos de cornejos y otros árboles. Las crías, blancas y negras, invernan en la hojarasca.
    de: Die metallgrüne Wanze mit rosaroten Linien saugt an Früchten von Hartriegel und anderen Bäumen. Die schwarz-weißen Jungen überwintern im Falllaub.
  mark:
    en: Shiny green with looping pink-red lines
    fr: Vert brillant à boucles rouge rosé
    es: Verde brillante con líneas curvas rojo rosado
    de: Glänzend grün mit geschwungenen rosaroten Linien
  look: metallic green domed bug with looping pinkish-red lines

Poecilocoris splendidulus:
  regions: [northern-asia, southern-asia]
  look: brilliant metallic green jewel bug with red-purple bands edged in dark blue

Psacasta exanthematica:
  regions: [europe, north-africa-middle-east]

Scutellera nepalensis:
  regions: [southern-asia]

Solenosthedium bilunatum:
  regions: [europe, north-africa-middle-east]
  look: domed reddish-brown shield bug with two cream spots near its rear

Solenosthedium liligerum:
  regions: [sub-saharan-africa]

Sphaerocoris testudogrisea:
  regions: [sub-saharan-africa]

Stethaulax marmorata:
  regions: [eastern-north-america]

Tectocoris diophthalmus:
  size: [15, 20]
  colours: [orange, blue, red]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, coasts]
  danger: mild
  behaviour:
    en: Females are mostly orange, and males red and metallic blue. The mother lays a collar of eggs around a hibiscus twig and guards it for weeks.
    fr: Les femelles sont surtout orange, les mâles rouges et bleu métallique. La mère pond un manchon d'œufs autour d'un rameau d'hibiscus et le garde des semaines.
    es: Las hembras son casi todas naranjas, y los machos, rojos y azul metálico. La madre pone un collar de huevos en una ramita de hibisco y lo cuida semanas.
    de: Die Weibchen sind meist orange, die Männchen rot und metallblau. Die Mutter legt einen Eierkragen um einen Hibiskuszweig und bewacht ihn wochenlang.
  mark:
    en: Orange or red dome, often with shiny blue-green patches
    fr: Dôme orange ou rouge, souvent taché de bleu-vert brillant
    es: Cúpula naranja o roja, a menudo con manchas verde azulado
    de: Orange oder rote Kuppel, oft mit blaugrünen Glanzflecken
  look: domed orange bug, or red with metallic blue-green patches

Tetyra bipunctata:
  regions: [eastern-north-america]
  look: large domed mottled grey-brown shield-backed bug with two dark spots
