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
  habitats: [meadows, gardens, woods]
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
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: Clover and alfalfa fields are home to this pale bug, which sucks buds and young seeds. It flits off at the slightest shake. Its eggs spend the winter tucked inside stems.
    fr: Cette punaise pâle habite les champs de trèfle et de luzerne, où elle suce boutons et jeunes graines. Elle s'envole à la moindre secousse. Ses œufs passent l'hiver à l'intérieur des tiges.
    es: Esta chinche pálida vive en campos de trébol y alfalfa, donde chupa capullos y semillas tiernas. Sale volando a la menor sacudida. Sus huevos pasan el invierno dentro de los tallos.
    de: Diese blasse Wanze lebt in Klee- und Luzernefeldern und saugt an Knospen und jungen Samen. Beim kleinsten Wackeln fliegt sie auf. Ihre Eier überwintern im Inneren von Stängeln.
  mark:
    en: Pale green with two fine brown lines on the triangle
    fr: Vert pâle, deux fins traits bruns sur le triangle
    es: Verde pálido, con dos rayitas pardas en el triángulo
    de: Blassgrün, zwei feine braune Striche auf dem Dreieck
  look: pale grey-green bug with two fine brown lines on the triangle and speckled thighs

Adelphocoris quadripunctatus:
  regions: [europe, northern-asia]

Adelphocoris seticornis:
  regions: [europe, northern-asia]
  look: elongate blackish-brown plant bug with pale wing streaks and reddish spots near the tips

Adelphocoris vandalicus:
  regions: [europe, north-africa-middle-east]

Blepharidopterus angulatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: slender green plant bug with black knees and long antennae

Calocoris:
  size: [6, 11]
  regions: [western-north-america, europe, north-africa-middle-east]

Calocoris affinis:
  name:
    en: null
  regions: [europe]
  look: plain green plant bug with fine black hairs and smoky wingtips

Calocoris alpestris:
  regions: [europe]
  look: large elongate bright green plant bug with long legs and brownish antennae

Calocoris barberi:
  regions: [western-north-america]

Calocoris nemoralis:
  regions: [europe, north-africa-middle-east]

Calocoris roseomaculatus:
  regions: [europe, north-africa-middle-east]
  look: greenish-straw plant bug with rose red wing streaks and black central line

Campyloneura virgula:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: delicate translucent plant bug with black head and yellow red-tipped wing spots

Capsodes:
  size: [5, 8]
  regions: [europe, north-africa-middle-east, northern-asia]

Capsodes flavomarginatus:
  regions: [europe]
  look: black plant bug with yellow edges and a yellow central line

Capsodes gothicus:
  regions: [europe, northern-asia]
  look: hairy black plant bug with yellow-orange sides and orange scutellum

Capsodes sulcatus:
  regions: [europe]

Capsus ater:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: oval black plant bug with clubbed antenna segment, sometimes with orange head and thorax

Closterocoris amoenus:
  regions: [western-north-america]
  look: slender long-legged plant bug patterned black and orange-brown with white marks

Closterotomus:
  size: [6, 8]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Closterotomus biclavatus:
  regions: [europe]
  look: dark brown plant bug with club-thickened antennae and reddish spots near the wingtips

Closterotomus fulvomaculatus:
  regions: [europe, northern-asia]
  look: brown to blackish plant bug with golden hairs and orange spots near the wingtips

Closterotomus norwegicus:
  name:
    fr: Capside de la pomme de terre
  size: [6, 8]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: This green bug sucks the buds and flowers of nettles, clover and daisies, and sometimes potatoes. It often has two tiny black dots behind its head.
    fr: Cette punaise verte pique les boutons et les fleurs des orties, des trèfles et des marguerites, parfois des pommes de terre. Elle a souvent deux points noirs derrière la tête.
    es: Esta chinche verde chupa capullos y flores de ortigas, tréboles y margaritas, y a veces cultivos. Suele tener dos puntitos negros detrás de la cabeza.
    de: Diese grüne Wanze saugt an Knospen und Blüten von Nesseln, Klee und Korbblütlern, manchmal an Kartoffeln. Hinter dem Kopf hat sie oft zwei schwarze Pünktchen.
  mark:
    en: Green, often with two tiny black dots behind the head
    fr: Verte, souvent deux petits points noirs derrière la tête
    es: Verde, a menudo con dos puntitos negros tras la cabeza
    de: Grün, oft zwei schwarze Pünktchen hinterm Kopf
  look: dull green oblong bug with two tiny black dots behind the head

Closterotomus trivialis:
  regions: [europe, north-africa-middle-east]
  look: green or red-brown and black plant bug with red spots near the wingtips

Deraeocoris:
  size: [3, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Deraeocoris ater:
  regions: [northern-asia]

Deraeocoris flavilinea:
  regions: [europe]
  look: glossy brown or orange plant bug with pale-edged thorax and banded legs

Deraeocoris lutescens:
  regions: [europe, north-africa-middle-east]

Deraeocoris punctum:
  regions: [europe]

Deraeocoris ribauti:
  regions: [europe]

Deraeocoris ruber:
  name:
    en: Red-spotted Plant Bug
    fr: Miride rouge
    de: Rote Weichwanze
  size: [6, 8]
  colours: [brown, red, black]
  regions: [eastern-north-america, europe, north-africa-middle-east]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: This shiny bug hunts aphids on nettles and bushes in summer. It may be orange, brown or nearly black. Whatever its colour, it has two red patches near the tail.
    fr: En été, cette punaise luisante chasse les pucerons sur les orties et les buissons. Elle peut être orange, brune ou presque noire. Dans tous les cas, elle a deux taches rouges vers l'arrière.
    es: En verano, esta chinche brillante caza pulgones en ortigas y arbustos. Puede ser naranja, marrón o casi negra. Sea cual sea su color, tiene dos manchas rojas cerca de la cola.
    de: Diese glänzende Wanze jagt im Sommer Blattläuse auf Brennnesseln und Büschen. Sie kann orange, braun oder fast schwarz sein. Immer trägt sie hinten zwei rote Flecken.
  mark:
    en: Glossy, with a red patch near each wingtip
    fr: Luisante, une tache rouge près du bout de chaque aile
    es: Brillante, con una mancha roja cerca de cada punta del ala
    de: Glänzend, ein roter Fleck vor jeder Flügelspitze
  look: glossy oval bug, orange-brown to black, with red patches near the wing tips
  forms:
    pale form: small glossy orange-brown oval bug with red patches near the dark wing tips
    dark form: small glossy black oval bug with two red patches near the wing tips

Deraeocoris sayi:
  look: glossy pitted black plant bug, often with reddish head or thorax, and banded legs

Deraeocoris schach:
  regions: [europe]

Deraeocoris serenus:
  regions: [europe, north-africa-middle-east]

Dionconotus neglectus:
  regions: [europe, north-africa-middle-east]

Dryophilocoris flavoquadrimaculatus:
  regions: [europe]

Eurystylus coelestialium:
  regions: [northern-asia]

Grypocoris:
  size: [6, 8]
  regions: [europe]

Grypocoris sexguttatus:
  regions: [europe]
  look: black plant bug with bold yellow patches and orange spots near the wingtips

Grypocoris stysi:
  regions: [europe]
  look: black plant bug chequered pale yellow, with two orange spots near the wingtips

Hadrodemus m-flavum:
  regions: [europe]

Halticus luteicollis:
  regions: [europe, north-africa-middle-east]

Harpocera thoracica:
  regions: [europe, north-africa-middle-east]
  look: brown or orange plant bug with pale thorax stripe and short knobbed antennae

Helopeltis:
  size: [5, 8]
  regions: [southern-asia]

Helopeltis cinchonae:
  regions: [southern-asia]

Helopeltis theivora:
  regions: [southern-asia]

Hesperolabops gelastops:
  regions: [western-north-america, eastern-north-america, central-america]

Heterotoma planicornis:
  regions: [western-north-america, eastern-north-america, europe]
  look: small narrow dark plant bug with broad flattened antennae and pale green legs

Horciasinus signoreti:
  regions: [south-america]

Horistus orientalis:
  regions: [europe, north-africa-middle-east]
  look: red-orange plant bug with black lengthwise stripes and black legs

Hyaliodes harti:
  regions: [eastern-north-america]
  look: delicate plant bug with glassy wings, a red crossband and red-marked antennae

Keltonia tuckeri:
  look: tiny pale plant bug with fine dark speckles and silvery hair tufts

Leptopterna dolabrata:
  size: [7, 10]
  colours: [yellow, black, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows]
  danger: mild
  behaviour:
    en: It sucks the unripe seeds of tall meadow grasses. The males have full wings and turn orange with age, while most females are short-winged.
    fr: Elle pique les graines vertes des hautes herbes des prés. Les mâles ont de longues ailes et deviennent orange avec l'âge, tandis que la plupart des femelles ont des ailes courtes.
    es: Chupa las semillas verdes de las hierbas altas de los prados. Los machos tienen alas largas y se vuelven naranjas con la edad; casi todas las hembras las tienen cortas.
    de: Sie saugt an unreifen Samen hoher Wiesengräser. Die Männchen sind voll geflügelt und werden im Alter orange, die meisten Weibchen sind kurzflügelig.
  mark:
    en: Narrow, with black and yellow stripes and hairy legs
    fr: Étroite, rayée de noir et de jaune, pattes velues
    es: Estrecha, con rayas negras y amarillas y patas peludas
    de: Schmal, schwarz-gelb gestreift, mit haarigen Beinen
  look: narrow hairy grass bug striped black and yellow or rusty orange
  forms:
    male: narrow long-winged grass bug with rusty-orange wings and a black and yellow striped thorax
    female: plump yellow-green grass bug with dark stripes and short wings exposing the abdomen

Liocoris tripustulatus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small glossy dark plant bug with yellow heart mark and two yellow wing spots

Lopidea:
  size: [5, 8]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america]

Lopidea instabilis:
  regions: [eastern-north-america]
  look: oblong red-orange plant bug with dusky centre and black legs and antennae

Lopidea major:
  regions: [eastern-north-america]
  look: scarlet plant bug with blackish back stripe and long black legs

Lygocoris pabulinus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: slim plain bright green plant bug with long antennae and pale wingtips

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
  habitats: [gardens, fields, meadows]
  danger: mild
  behaviour:
    en: 'Few insects are less fussy: it sips the buds and fruits of hundreds of plants. Look for a tiny yellow V on its back. A strawberry with a hard, knobbly tip may be its work.'
    fr: 'Peu d''insectes sont moins difficiles : elle boit aux bourgeons et aux fruits de centaines de plantes. Repère le petit V jaune de son dos. Une fraise au bout dur et bosselé est peut-être son œuvre.'
    es: 'Pocos insectos son menos exigentes: sorbe brotes y frutos de cientos de plantas. Fíjate en la pequeña V amarilla de su espalda. Una fresa con la punta dura y deforme puede ser obra suya.'
    de: 'Kaum ein Insekt ist weniger wählerisch: Sie saugt an Knospen und Früchten Hunderter Pflanzen. Achte auf das kleine gelbe V am Rücken. Eine Erdbeere mit harter, knubbeliger Spitze kann ihr Werk sein.'
  mark:
    en: A yellow V on a mottled bronze back
    fr: Un V jaune sur un dos bronze marbré
    es: Una V amarilla en el dorso bronce moteado
    de: Ein gelbes V auf bronzen geflecktem Rücken
  look: small mottled bronze bug with a yellow V on its back

Lygus pratensis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval reddish-brown to greenish plant bug with a yellow triangle on its back

Lygus rugulipennis:
  regions: [western-north-america, europe, northern-asia]
  look: small dull grey-brown finely hairy plant bug with dark-marked pale scutellum

Megaloceroea recticornis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]
  look: very slender pale green grass bug with extremely long antennae and legs

Mermitelocerus schmidtii:
  regions: [europe]

Metriorrhynchomiris dislocatus:
  regions: [eastern-north-america]
  look: oblong plant bug, usually orange-red with black stripes or patches, sometimes all black

Microtechnites bractatus:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny black jumping plant bug with pale flecks and long thin antennae

Miris striatus:
  regions: [europe]
  look: large long black plant bug with yellow-striped wings and orange spots near the tips

Neurocolpus nubilus:
  regions: [eastern-north-america, central-america]
  look: mottled brown plant bug with thick hairy antenna bases and banded legs

Notostira elongata:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: very narrow grass bug, pale green or straw, males with a black back

Oncerometopus nigriclavus:
  look: red plant bug with black central wing stripe and dark legs and antennae

Oncotylus viridiflavus:
  regions: [europe, north-africa-middle-east]
  look: yellow-green plant bug with black spots on its head, thorax and legs

Orthops:
  size: [3.5, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Orthops basalis:
  regions: [europe, north-africa-middle-east]
  look: tiny oval brown and black plant bug with a yellow scutellum

Orthops campestris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny oval green plant bug with brown wing markings and yellow-green scutellum

Pantilius tunicatus:
  regions: [europe]
  look: oblong green plant bug flushed red-brown and finely speckled black, with reddish antennae

Phylus coryli:
  regions: [western-north-america, europe]
  look: small slim black or brown plant bug with pale yellow legs

Phytocoris tiliae:
  regions: [western-north-america, europe]
  look: long-legged plant bug mottled pale grey-green and black like lichen

Pilophorus clavatus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Pinalitus cervinus:
  regions: [europe]
  look: small golden-brown plant bug with reddish spots near its wingtips

Plagiognathus:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Plagiognathus arbustorum:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  look: small olive to blackish plant bug with dark head and black-spotted pale legs

Plagiognathus chrysanthemi:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey-green plant bug with black hairs and black-dotted legs

Plagiognathus obscurus:
  regions: [western-north-america, eastern-north-america]
  look: small blackish plant bug with pale shoulder streaks and pale spots near the wingtips

Poecilocapsus lineatus:
  name:
    fr: Punaise à quatre raies
  size: [6, 8]
  colours: [yellow, green, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: Small round brown spots on mint or basil leaves show where this bug has been drinking. It is quick, and dodges under the leaf when you look. Its young are bright red.
    fr: De petites taches rondes et brunes sur la menthe ou le basilic montrent où elle a bu. Très vive, elle file sous la feuille dès que tu regardes. Ses larves sont rouge vif.
    es: Unas manchitas redondas y marrones en la menta o la albahaca muestran dónde ha bebido. Es rápida y se mete bajo la hoja cuando la miras. Sus crías son de un rojo vivo.
    de: Kleine runde braune Flecken auf Minze oder Basilikum zeigen, wo sie gesaugt hat. Flink huscht sie unters Blatt, sobald du hinsiehst. Ihre Larven sind knallrot.
  mark:
    en: Four black stripes on lime yellow, orange head
    fr: Quatre rayures noires sur jaune-vert, tête orange
    es: Cuatro rayas negras sobre amarillo lima, cabeza naranja
    de: Vier schwarze Streifen auf Grüngelb, oranger Kopf
  look: lime-yellow bug with four black stripes and an orange head

Polymerus basalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small brown and black plant bug with red spots near the wingtips

Prepops insitivus:
  regions: [eastern-north-america]

Pseudatomoscelis seriatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny pale green plant bug peppered with dark specks

Pseudoxenetus regalis:
  regions: [eastern-north-america]

Reuteroscopus ornatus:
  regions: [eastern-north-america, central-america]
  look: small yellow-green plant bug with a dark cross-shaped pattern on its wings

Rhabdomiris striatellus:
  regions: [europe]
  look: yellow-brown plant bug with fine dark wing streaks and black-tipped yellow spots

Sidnia kinbergi:
  regions: [australia, new-zealand-pacific]
  look: small stout greenish-brown plant bug with pale scutellum and reddish wing marks

Spanagonicus albofasciatus:
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  look: tiny black plant bug with a white band across its wings

Stenodema:
  size: [7, 10]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stenodema calcarata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow straw or green grass bug with two spurs under each hind thigh

Stenodema holsata:
  regions: [europe, northern-asia]
  look: fairly stout straw or green grass bug with dark lengthwise stripes

Stenodema laevigata:
  regions: [europe, north-africa-middle-east, northern-asia]

Stenodema trispinosa:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: narrow green or tan grass bug with three spines under each hind thigh

Stenotus binotatus:
  name:
    de: Zweifleck-Weichwanze
  size: [6, 7]
  colours: [yellow, green, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [meadows]
  danger: mild
  behaviour:
    en: It feeds on the flowering heads of grasses such as timothy. Two black spots sit behind its head, and males are yellower than the green females.
    fr: Elle se nourrit des épis en fleur de graminées comme la fléole. Elle a deux taches noires derrière la tête, et les mâles sont plus jaunes que les femelles.
    es: Se alimenta de las espigas en flor de hierbas como el fleo. Tiene dos manchas negras tras la cabeza, y los machos son más amarillos que las hembras.
    de: Sie saugt an den blühenden Ähren von Gräsern wie Lieschgras. Hinter dem Kopf sitzen zwei schwarze Flecken, und die Männchen sind gelber als die grünen Weibchen.
  mark:
    en: Yellow-green, with two black collar spots and dark wing streaks
    fr: Vert-jaune, deux taches noires au col, ailes à traits sombres
    es: Verde amarillenta, dos manchas negras y rayas oscuras
    de: Gelbgrün, zwei schwarze Halsflecken, dunkle Flügelstreifen
  look: slim yellow-green grass bug with two black thorax spots and dark wing streaks

Taylorilygus apicalis:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: small oval pale green plant bug with faint brown markings

Trigonotylus caelestialium:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: very slender pale green grass bug with pinkish-red antennae
