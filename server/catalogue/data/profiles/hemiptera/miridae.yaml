# Model-written. See docs/catalogue.md.
Miridae:
  name:
    en: Plant bugs
    fr: Miridés
    es: Míridos
    de: Weichwanzen
  phrase:
    en: a plant bug
    fr: une punaise des plantes
    es: una chinche de las plantas
    de: eine Weichwanze
  size: [2, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Now and then one pricks the skin, which may itch a little. Brush it off and wash the spot.
    fr: Il lui arrive de piquer la peau, ce qui peut gratter un peu. Chasse-la doucement et lave l'endroit.
    es: A veces da un pinchacito en la piel, que puede picar un poco. Apártala y lava la zona.
    de: Ab und zu pikst sie in die Haut, was etwas jucken kann. Streif sie ab und wasch die Stelle.
  behaviour:
    en: These soft, quick bugs live on flowers, grasses and trees. Most suck plant juices, and some hunt aphids too. No other family of bugs has so many kinds.
    fr: Ces punaises molles et vives habitent les fleurs, les herbes et les arbres. La plupart sucent le jus des plantes, et certaines chassent aussi les pucerons. Aucune famille de punaises n'a autant d'espèces.
    es: Estas chinches blandas y veloces viven en flores, hierbas y árboles. Casi todas chupan jugos de plantas, y algunas también cazan pulgones. Ninguna otra familia de chinches tiene tantas especies.
    de: Diese zarten, flinken Wanzen leben auf Blüten, Gräsern und Bäumen. Die meisten saugen Pflanzensaft, manche jagen auch Blattläuse. Keine andere Wanzenfamilie hat so viele Arten.
  look: small soft oblong bug with long thin antennae and down-bent wing tips

Adelphocoris:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Adelphocoris lineolatus:
  name:
    fr: Capside de la luzerne
    de: Gemeine Zierwanze
  size: [7, 10]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: Clover and alfalfa fields are home to this pale bug, which sucks buds and young seeds. It flits off at the slightest shake. Its eggs spend the winter tucked inside stems.
    fr: Cette punaise pâle habite les champs de trèfle et de luzerne, où elle suce boutons et jeunes graines. Elle s'envole à la moindre secousse. Ses œufs passent l'hiver à l'intérieur des tiges.
    es: Esta chinche pálida vive en campos de trébol y alfalfa, donde chupa capullos y semillas tiernas. Sale volando a la menor sacudida. Sus huevos pasan el invierno dentro de los tallos.
    de: Diese blasse Wanze lebt in Klee- und Luzernefeldern und saugt an Knospen und jungen Samen. Beim kleinsten Wackeln fliegt sie auf. Ihre Eier überwintern im Inneren von Stängeln.
  look: pale grey-green bug with two fine brown lines on the triangle and speckled thighs

Calocoris:
  size: [6, 11]
  regions: [western-north-america, europe, north-africa-middle-east]

Calocoris affinis:
  name:
    en: null

Capsodes:
  size: [5, 8]
  regions: [europe, north-africa-middle-east]

Closterotomus:
  size: [6, 8]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]

Closterotomus norwegicus:
  name:
    fr: Capside de la pomme de terre
  size: [6, 8]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  danger: mild
  look: dull green oblong bug with two tiny black dots behind the head

Deraeocoris:
  size: [3, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Deraeocoris ruber:
  name:
    en: Red-spotted Plant Bug
    fr: Miride rouge
    de: Rote Weichwanze
  size: [6, 8]
  colours: [brown, red, black]
  regions: [eastern-north-america, europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: This shiny bug hunts aphids on nettles and bushes in summer. It may be orange, brown or nearly black. Whatever its colour, it has two red patches near the tail.
    fr: En été, cette punaise luisante chasse les pucerons sur les orties et les buissons. Elle peut être orange, brune ou presque noire. Dans tous les cas, elle a deux taches rouges vers l'arrière.
    es: En verano, esta chinche brillante caza pulgones en ortigas y arbustos. Puede ser naranja, marrón o casi negra. Sea cual sea su color, tiene dos manchas rojas cerca de la cola.
    de: Diese glänzende Wanze jagt im Sommer Blattläuse auf Brennnesseln und Büschen. Sie kann orange, braun oder fast schwarz sein. Immer trägt sie hinten zwei rote Flecken.
  look: glossy oval bug, orange-brown to black, with red patches near the wing tips

Grypocoris:
  size: [6, 8]
  regions: [europe]

Helopeltis:
  size: [5, 8]
  regions: [southern-asia]

Leptopterna dolabrata:
  size: [7, 10]
  colours: [yellow, black, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: mild
  look: narrow hairy grass bug striped black and yellow or rusty orange

Lopidea:
  size: [5, 8]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america]

Lygus:
  size: [4.5, 7]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Lygus lineolaris:
  name:
    fr: Punaise terne
    es: Chinche lygus
  size: [4.5, 6.5]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  behaviour:
    en: 'Few insects are less fussy: it sips the buds and fruits of hundreds of plants. Look for a tiny yellow V on its back. A strawberry with a hard, knobbly tip may be its work.'
    fr: 'Peu d''insectes sont moins difficiles : elle boit aux bourgeons et aux fruits de centaines de plantes. Repère le petit V jaune de son dos. Une fraise au bout dur et bosselé est peut-être son œuvre.'
    es: 'Pocos insectos son menos exigentes: sorbe brotes y frutos de cientos de plantas. Fíjate en la pequeña V amarilla de su espalda. Una fresa con la punta dura y deforme puede ser obra suya.'
    de: 'Kaum ein Insekt ist weniger wählerisch: Sie saugt an Knospen und Früchten Hunderter Pflanzen. Achte auf das kleine gelbe V am Rücken. Eine Erdbeere mit harter, knubbeliger Spitze kann ihr Werk sein.'
  look: small mottled bronze bug with a yellow V on its back

Orthops:
  size: [3.5, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Plagiognathus:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Poecilocapsus lineatus:
  name:
    fr: Punaise à quatre raies
  size: [6, 8]
  colours: [yellow, green, black]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Small round brown spots on mint or basil leaves show where this bug has been drinking. It is quick, and dodges under the leaf when you look. Its young are bright red.
    fr: De petites taches rondes et brunes sur la menthe ou le basilic montrent où elle a bu. Très vive, elle file sous la feuille dès que tu regardes. Ses larves sont rouge vif.
    es: Unas manchitas redondas y marrones en la menta o la albahaca muestran dónde ha bebido. Es rápida y se mete bajo la hoja cuando la miras. Sus crías son de un rojo vivo.
    de: Kleine runde braune Flecken auf Minze oder Basilikum zeigen, wo sie gesaugt hat. Flink huscht sie unters Blatt, sobald du hinsiehst. Ihre Larven sind knallrot.
  look: lime-yellow bug with four black stripes and an orange head

Stenodema:
  size: [7, 10]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stenotus binotatus:
  name:
    de: Zweifleck-Weichwanze
  size: [6, 7]
  colours: [yellow, green, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  danger: mild
  look: slim yellow-green grass bug with two black thorax spots and dark wing streaks
