# Model-written. See docs/catalogue.md.
Pyralidae:
  name:
    en: Snout moths
    fr: Pyrales
    es: Pirálidos
    de: Zünsler
  phrase:
    en: a snout moth
    fr: une pyrale
    es: una polilla pirálida
    de: ein Zünsler
  size: [9, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, scrub, fields]
  danger: harmless
  behaviour:
    en: These small moths often seem to have a pointed nose. Their caterpillars hide in silk among leaves, seeds or fruit. A few eat surprising things, such as flour, hay or beeswax.
    fr: 'Ces petits papillons semblent souvent avoir un nez pointu. Leurs chenilles se cachent dans de la soie parmi les feuilles, les graines ou les fruits. Quelques-unes mangent des choses étonnantes : farine, foin ou cire d''abeille.'
    es: Estas polillitas a menudo parecen tener una nariz puntiaguda. Sus orugas se esconden entre seda en hojas, semillas o frutos. Algunas comen cosas sorprendentes, como harina, heno o cera de abeja.
    de: Diese kleinen Falter scheinen oft eine spitze Nase zu haben. Ihre Raupen leben in Gespinsten an Blättern, Samen oder Früchten. Einige fressen Erstaunliches wie Mehl, Heu oder Bienenwachs.
  look: small moth with a snout, wings held in a triangle or wrapped narrowly round the body
  larvaLook: small nearly hairless pale caterpillar with a brown head, in silk webbing

Achroia grisella:
  name:
    fr: Petite Fausse Teigne
    es: Polilla menor de la cera
    de: Kleine Wachsmotte
  size: [16, 24]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its caterpillars eat old honeycomb in beehives. At night the males call to females with clicks too high for us to hear.
    fr: Ses chenilles mangent les vieux rayons des ruches. La nuit, les mâles appellent les femelles par des clics trop aigus pour nous.
    es: Sus orugas comen panales viejos en las colmenas. De noche, los machos llaman a las hembras con clics demasiado agudos para nosotros.
    de: Ihre Raupen fressen alte Waben im Bienenstock. Nachts rufen die Männchen mit Klicklauten, die für uns zu hoch sind.
  look: plain silvery grey-buff moth with a yellow head

Acrobasis:
  size: [14, 26]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Acrobasis advenella:
  look: small grey and reddish-brown moth with pale wavy lines and a rusty head

Acrobasis angusella:
  regions: [eastern-north-america]

Acrobasis bithynella:
  regions: [europe, north-africa-middle-east]

Acrobasis consociella:
  look: small purplish-grey moth with a pale base and slanting dark-edged crossline

Acrobasis demotella:
  regions: [eastern-north-america]

Acrobasis exsulella:
  regions: [eastern-north-america]

Acrobasis indigenella:
  regions: [western-north-america, eastern-north-america]
  look: small grey and white moth with black triangles and reddish-brown patches

Acrobasis marmorea:
  regions: [europe, north-africa-middle-east]
  look: small reddish-brown and grey moth with a white mark on its back

Acrobasis obliqua:
  regions: [europe, north-africa-middle-east]

Acrobasis repandana:
  look: small grey moth with a white crossline followed by a rusty-orange band

Acrobasis romanella:
  regions: [europe, north-africa-middle-east]

Acrobasis suavella:
  look: small purplish-red and grey moth with thin whitish crosslines

Acrobasis tricolorella:
  regions: [western-north-america, eastern-north-america]
  look: small grey moth with white, black and orange-red crossbands

Acrobasis tumidana:
  regions: [europe, north-africa-middle-east]
  look: small grey moth with a raised ridge of reddish scales near the wing base

Adelphia petrella:
  regions: [eastern-north-america]

Aglossa:
  size: [18, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]

Aglossa caprealis:
  look: glossy reddish-brown moth mottled with pale buff zigzags and spots

Aglossa costiferalis:
  regions: [eastern-north-america]
  look: small brown moth with dark leading-edge patches and pale jagged lines

Aglossa cuprina:
  look: coppery-brown triangular moth with blurry buff zigzag lines and spots

Aglossa disciferalis:
  regions: [eastern-north-america]

Aglossa pinguinalis:
  name:
    fr: Aglosse de la graisse
    de: Fettzünsler
  size: [28, 40]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [houses, caves]
  danger: harmless
  behaviour:
    en: It lives in dark barns, stables and caves, and often scuttles instead of flying. The caterpillar eats chaff and dry dung, though people once believed that it lived on grease.
    fr: Elle vit dans les granges, les étables et les grottes, et court souvent au lieu de voler. Sa chenille mange débris de foin et crottin sec ; on croyait autrefois qu'elle vivait de graisse.
    es: Vive en graneros, establos y cuevas, y a menudo corre en vez de volar. La oruga come restos de paja y estiércol seco, aunque antes se creía que vivía de grasa.
    de: Er lebt in dunklen Scheunen, Ställen und Höhlen und läuft oft, statt zu fliegen. Die Raupe frisst Spreu und trockenen Mist; früher glaubte man, sie lebe von Fett.
  mark:
    en: Greasy-looking speckled brown wings with pale zigzags
    fr: Ailes brunes mouchetées d'aspect gras, à zigzags pâles
    es: Alas pardas moteadas de aspecto graso, con zigzags claros
    de: Fettig glänzende braune Flügel mit hellen Zacken
  look: glossy dark-speckled brown moth with zigzag pale lines

Aphomia sociella:
  name:
    fr: Pyrale du bourdon
    de: Hummelnestmotte
  size: [22, 40]
  colours: [brown, grey, green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Its caterpillars grow up inside bumblebee and wasp nests, eating wax, scraps and even grubs. Very tough silk protects them from the owners. Males sing to females in sounds too high for us.
    fr: Ses chenilles grandissent dans les nids de bourdons et de guêpes, où elles mangent cire, débris et larves. Une soie très solide les protège. Les mâles chantent trop aigu pour nos oreilles.
    es: Sus orugas crecen en nidos de abejorros y avispas, comiendo cera, restos y hasta larvas. Una seda muy dura las protege. Los machos cantan demasiado agudo para nuestro oído.
    de: Ihre Raupen wachsen in Hummel- und Wespennestern auf und fressen Wachs, Abfall und sogar Brut. Sehr zähe Seide schützt sie. Die Männchen singen so hoch, dass wir es nicht hören.
  mark:
    en: Male has creamy shoulders; female a black wing spot
    fr: Mâle à épaules crème ; femelle à point noir sur l'aile
    es: Macho con hombros crema; hembra con un punto negro en el ala
    de: Männchen mit hellen Schultern; Weibchen mit schwarzem Fleck
  look: long pinkish grey moth with olive tints, zigzag lines and a black spot
  forms:
    male: narrow moth with creamy white head and wing bases and brown zigzag bands
    female: narrow olive and pinkish-grey moth with a bold black spot on each wing

Apomyelois bistriatella:
  look: small narrow dark grey moth with two thin whitish crosslines

Arta epicoenalis:
  regions: [western-north-america]
  look: tiny triangular pinkish-tan moth with two faint pale crosslines

Arta olivalis:
  size: [13, 17]
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: Olive wings with two pale lines and a pinkish fringe
    fr: Ailes olive à deux lignes pâles et frange rosée
    es: Alas oliva con dos líneas claras y fleco rosado
    de: Olive Flügel mit zwei hellen Linien und rosa Fransen
  look: tiny olive triangular moth with two pale lines and pinkish fringe

Arta statalis:
  size: [13, 17]
  colours: [red, brown]
  regions: [eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Two thin pale lines cross its wine-red wings. At rest it props itself up on its front legs, as if striking a pose.
    fr: Deux fines lignes pâles traversent ses ailes lie-de-vin. Au repos, il se dresse sur ses pattes avant, comme pour prendre la pose.
    es: Dos finas líneas claras cruzan sus alas de color vino. En reposo se yergue sobre las patas delanteras, como si posara.
    de: Zwei dünne helle Linien queren seine weinroten Flügel. In Ruhe stemmt er sich auf die Vorderbeine, als würde er posieren.
  mark:
    en: Maroon wings with two thin pale lines
    fr: Ailes bordeaux à deux fines lignes pâles
    es: Alas granate con dos finas líneas claras
    de: Weinrote Flügel mit zwei dünnen hellen Linien
  look: tiny maroon triangular moth with two thin pale lines

Assara terebrella:
  regions: [europe, northern-asia]
  look: small narrow blackish moth with white crosslines and a white leading-edge patch

Basacallis tarachodes:
  regions: [eastern-north-america]

Bostra obsoletalis:
  regions: [europe, north-africa-middle-east]

Cadra cautella:
  name:
    en: Almond Moth
    fr: Pyrale des amandes
    es: Polilla de la almendra
    de: Tropische Speichermotte
  size: [14, 22]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens]
  rarity: 2
  danger: harmless
  behaviour:
    en: This warmth-loving moth travels the world in packets of dates, figs and almonds. Its caterpillars leave silk threads in the food.
    fr: Ce papillon frileux fait le tour du monde dans les paquets de dattes, de figues et d'amandes. Ses chenilles laissent des fils de soie dans la nourriture.
    es: Esta polilla amante del calor recorre el mundo en paquetes de dátiles, higos y almendras. Sus orugas dejan hilos de seda en la comida.
    de: Diese wärmeliebende Motte reist in Packungen mit Datteln, Feigen und Mandeln um die Welt. Ihre Raupen hinterlassen Seidenfäden im Essen.
  look: small narrow dull grey-brown moth with one straight dark cross band, near stored food

Cardamyla carinentalis:
  regions: [australia]
  look: moth with black-marked grey-green forewings and orange hindwings with black borders

Cardamyla didymalis:
  regions: [australia]

Clydonopteron sacculana:
  size: [15, 25]
  colours: [red, brown, orange]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Its reddish wings have notched edges, as if something had bitten them. The caterpillars live inside the long seed pods of trumpet vine.
    fr: Ses ailes rougeâtres ont le bord échancré, comme si on y avait mordu. Les chenilles vivent dans les longues gousses de la bignone.
    es: Sus alas rojizas tienen el borde con muescas, como mordido. Las orugas viven dentro de las largas vainas de la enredadera de trompeta.
    de: Seine rötlichen Flügel sind am Rand eingekerbt wie angebissen. Die Raupen leben in den langen Samenkapseln der Trompetenblume.
  mark:
    en: Orange and purplish wings with deeply wavy edges
    fr: Ailes orange et violacées aux bords très ondulés
    es: Alas naranjas y violáceas de bordes muy ondulados
    de: Orange-violette Flügel mit tief gewellten Rändern
  look: orange and purplish moth with deeply wavy wing edges and tufted legs

Condylolomia participialis:
  regions: [eastern-north-america]

Dioryctria:
  size: [20, 34]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [conifer-woods]

Dioryctria abietella:
  name:
    en: Spruce Coneworm Moth
  regions: [europe, northern-asia]
  look: narrow mottled grey moth with white zigzag lines and a pale central spot

Dioryctria amatella:
  regions: [eastern-north-america]
  look: narrow dark brown moth with bold white zigzag bands and patches

Dioryctria auranticella:
  regions: [western-north-america]
  look: narrow bright orange moth with white crosslines and streaks

Dioryctria disclusa:
  regions: [eastern-north-america]
  look: narrow rusty-orange moth with a golden base and thin white zigzags

Dioryctria reniculelloides:
  regions: [western-north-america, eastern-north-america]
  look: narrow brownish-grey moth with sharp white zigzag lines and a white central spot

Dioryctria zimmermani:
  regions: [eastern-north-america]
  look: narrow grey moth with rusty shading, raised scales and pale zigzag lines

Doloessa viridis:
  regions: [southern-asia, australia]
  look: small bright green moth with tiny dark marks and white hindwings

Elasmopalpus lignosella:
  name:
    en: Lesser Cornstalk Borer
    es: Barrenador menor del maíz
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Elegia similella:
  regions: [europe]
  look: small narrow blackish-grey moth with one clear white crossband

Ematheudes punctella:
  regions: [europe, north-africa-middle-east]

Endotricha:
  size: [15, 24]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Endotricha flammealis:
  name:
    fr: Flamme
    de: Geflammter Kleinzünsler
  size: [18, 23]
  colours: [brown, purple, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: This rosy moth props itself up on its front legs as if doing press-ups. It visits flowers on summer nights. The caterpillar ends up eating dead leaves on the ground.
    fr: Ce papillon rosé se dresse sur ses pattes avant comme pour faire des pompes. Il butine les nuits d'été. La chenille finit sa croissance en mangeant des feuilles mortes.
    es: Esta polilla rosada se apoya en las patas delanteras como si hiciera flexiones. Visita flores en noches de verano. La oruga acaba comiendo hojas secas en el suelo.
    de: Dieser rosige Falter stemmt sich auf die Vorderbeine wie beim Liegestütz. In Sommernächten besucht er Blüten. Die Raupe frisst zuletzt Falllaub am Boden.
  mark:
    en: Rosy brown, propped high on its front legs
    fr: Brun rosé, dressé haut sur ses pattes avant
    es: Pardo rosado, erguida sobre las patas delanteras
    de: Rosabraun, hoch auf die Vorderbeine gestützt
  look: rosy brown moth propped on its forelegs with wingtips touching the surface

Endotricha ignealis:
  regions: [australia]
  look: small reddish-orange moth with thin pale lines, resting propped up on its legs

Endotricha mesenterialis:
  size: [15, 22]
  colours: [brown, red]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: harmless
  mark:
    en: A pale band on red-brown wings, front end propped up
    fr: Une bande pâle sur ailes brun-rouge, avant du corps dressé
    es: Una banda clara en alas rojizas, parte delantera erguida
    de: Helle Binde auf rotbraunen Flügeln, vorn aufgerichtet
  look: reddish brown moth with a pale band, propped up on its forelegs

Endotricha puncticostalis:
  look: small pinkish-brown moth with a white-dotted leading edge and pale crosslines

Endotricha pyrosalis:
  size: [17, 22]
  colours: [yellow, orange, red]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: Yellow-orange and pinkish-red, propped up on its front legs
    fr: Jaune orangé et rouge rosé, dressé sur ses pattes avant
    es: Amarilla y rojo rosado, erguida sobre las patas delanteras
    de: Gelborange und rosarot, auf die Vorderbeine gestützt
  look: yellow-orange moth with pinkish red bands, propped up on its forelegs

Ephestia elutella:
  name:
    en: Cacao Moth
    fr: Pyrale du cacao
    es: Polilla del cacao
    de: Speichermotte
  size: [14, 20]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [kitchens, houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its caterpillars live in warehouses and cupboards, on cocoa beans, nuts and grain. They are among the few insects that can eat dried tobacco.
    fr: Ses chenilles vivent dans les entrepôts et les placards, sur le cacao, les noix et le grain. Elles sont parmi les rares insectes capables de manger du tabac sec.
    es: Sus orugas viven en almacenes y despensas, en el cacao, los frutos secos y el grano. Son de los pocos insectos capaces de comer tabaco seco.
    de: Ihre Raupen leben in Lagern und Schränken an Kakaobohnen, Nüssen und Getreide. Sie gehören zu den wenigen Insekten, die getrockneten Tabak fressen können.
  look: small narrow brownish grey moth with two pale dark-edged cross lines, indoors

Ephestia kuehniella:
  name:
    en: Mediterranean Flour Moth
    fr: Teigne de la farine
    es: Polilla gris de la harina
    de: Mehlmotte
  size: [18, 26]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens]
  rarity: 2
  danger: harmless
  behaviour:
    en: This grey moth lives in mills, bakeries and kitchen cupboards. Its caterpillars spin so much silk through flour that it clumps, and can even clog a mill's machines.
    fr: Ce papillon gris vit dans les moulins, les boulangeries et les placards. Ses chenilles filent tant de soie dans la farine qu'elle fait des grumeaux et peut même boucher les machines.
    es: Esta polilla gris vive en molinos, panaderías y despensas. Sus orugas hilan tanta seda en la harina que la apelmazan, y pueden hasta atascar las máquinas.
    de: Diese graue Motte lebt in Mühlen, Bäckereien und Küchenschränken. Ihre Raupen verspinnen das Mehl zu Klumpen und können sogar Maschinen verstopfen.
  look: narrow lead-grey moth with faint black zigzag lines and raised head, on a kitchen wall
  larvaLook: small pinkish white caterpillar with a brown head, in webbed flour

Ephestiodes infimella:
  regions: [eastern-north-america]

Epipaschia superatalis:
  size: [17, 25]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Some are greenish and some tan, each with a darker outer border. The caterpillar makes webs on poison ivy and sumac.
    fr: Certains sont verdâtres, d'autres beiges, toujours avec une bordure plus sombre. La chenille tisse ses toiles sur l'herbe à puce et le sumac.
    es: Unas son verdosas y otras de color canela, siempre con el borde más oscuro. La oruga teje telas en la hiedra venenosa y el zumaque.
    de: Manche sind grünlich, manche hellbraun, stets mit dunklerem Saum. Die Raupe spinnt an Giftsumach und anderem Sumach.
  mark:
    en: Olive or tan wings with a red-brown end band
    fr: Ailes olive ou beiges à bande brun-rouge au bout
    es: Alas oliva o canela con una banda rojiza al final
    de: Olive oder beige Flügel mit rotbrauner Endbinde
  look: olive or tan triangular moth with a reddish brown outer band

Etiella behrii:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: narrow long-snouted grey-brown moth with a white edge stripe and raised orange crossband

Etiella zinckenella:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: slender grey moth with a long snout, white leading edge and ochre crossband

Eulogia ochrifrontella:
  size: [11, 15]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A broad dark band crosses its narrow coppery wings. The caterpillar has been found on pecan, oak and apple trees.
    fr: Une large bande sombre barre ses étroites ailes cuivrées. On a trouvé sa chenille sur le pacanier, le chêne et le pommier.
    es: Una ancha banda oscura cruza sus estrechas alas cobrizas. Su oruga se ha encontrado en pacanos, robles y manzanos.
    de: Eine breite dunkle Binde quert seine schmalen Kupferflügel. Die Raupe hat man an Pekannuss, Eiche und Apfel gefunden.
  mark:
    en: A wide blackish band across narrow coppery wings
    fr: Une large bande noirâtre sur d'étroites ailes cuivrées
    es: Una ancha banda negruzca en alas cobrizas estrechas
    de: Breite schwärzliche Binde auf schmalen Kupferflügeln
  look: tiny narrow coppery moth with a broad blackish band

Euzophera ostricolorella:
  regions: [eastern-north-america]

Euzophera pinguis:
  regions: [europe]
  look: small pale brown moth with two broad blackish zigzag bands

Euzophera semifuneralis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: narrow grey and reddish-brown moth with a blackish middle band

Galasa nigrinodis:
  size: [13, 20]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: This brick-red moth stands on legs with furry black pompoms, and its wings look dented. Its caterpillar ties boxwood leaves together with silk and feeds on them.
    fr: Ce papillon rouge brique a des pompons noirs aux pattes et des ailes comme cabossées. Sa chenille lie les feuilles de buis avec de la soie et les mange.
    es: Esta polilla color ladrillo tiene pompones negros en las patas y alas como abolladas. Su oruga ata hojas de boj con seda y se las come.
    de: Dieser ziegelrote Falter hat schwarze Bommeln an den Beinen und eingedellte Flügel. Seine Raupe spinnt Buchsblätter zusammen und frisst daran.
  mark:
    en: Brick-red wings with dented edges, black-tufted legs
    fr: Ailes rouge brique au bord creusé, pattes à touffes noires
    es: Alas color ladrillo de borde hundido, patas con mechones negros
    de: Ziegelrote, eingedellte Flügel, schwarze Beinbüschel
  look: small brick-red moth with dented wing edges and black-tufted legs

Galleria mellonella:
  name:
    fr: Fausse teigne de la cire
    es: Polilla de la cera
    de: Große Wachsmotte
  size: [28, 40]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: Its caterpillars tunnel through honeycomb, eating the wax. The moth can hear higher sounds than any other animal tested, even higher than a bat's calls.
    fr: Ses chenilles creusent les rayons des ruches et mangent la cire. Le papillon entend des sons plus aigus que tout autre animal étudié, au-delà des cris des chauves-souris.
    es: Sus orugas excavan los panales y se comen la cera. La polilla oye sonidos más agudos que ningún otro animal estudiado, más que los de un murciélago.
    de: Ihre Raupen fressen sich durch Bienenwaben. Der Falter hört höhere Töne als jedes andere untersuchte Tier, höher noch als Fledermausrufe.
  mark:
    en: Grey-brown wings with notched ends, deepest in males
    fr: Ailes gris-brun échancrées au bout, surtout chez le mâle
    es: Alas grisáceas con muesca al final, más honda en el macho
    de: Graubraune Flügel, am Ende gekerbt, beim Männchen tiefer
  look: stout grey-brown moth with roofed wings notched at the ends

Homoeosoma electella:
  regions: [western-north-america, eastern-north-america, central-america]

Homoeosoma sinuella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small narrow sandy moth with wavy dark brown crossbands

Hypochalcia ahenella:
  regions: [europe, northern-asia]
  look: long-snouted dull bronze-brown moth with faint darker crossbands

Hypsopygia:
  size: [16, 30]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Hypsopygia albidalis:
  regions: [australia]

Hypsopygia binodulalis:
  size: [18, 24]
  colours: [brown, purple]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  mark:
    en: Olive-pink wings with two lines ending in yellow marks
    fr: Ailes olive rosé à deux lignes finissant en taches jaunes
    es: Alas oliva rosado con dos líneas que acaban en amarillo
    de: Olivrosa Flügel, zwei Linien enden in gelben Flecken
  look: olive-brown moth with pink tint and two lines ending in yellow marks

Hypsopygia costalis:
  name:
    en: Gold Triangle
    fr: Pyrale du foin
    de: Heuzünsler
  size: [16, 22]
  colours: [purple, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [fields, hedges, houses]
  danger: harmless
  behaviour:
    en: Golden fringes edge its purple-pink wings, which it may spread flat or fold into a triangle. The caterpillar eats dry clover hay and thatch.
    fr: Des franges dorées bordent ses ailes rose pourpre, qu'elle étale à plat ou replie en triangle. Sa chenille mange le foin de trèfle et le chaume des toits.
    es: Unos flecos dorados bordean sus alas púrpuras, que extiende o pliega en triángulo. La oruga come heno de trébol y paja de los tejados.
    de: Goldene Fransen säumen seine purpurrosa Flügel, die er flach ausbreitet oder zum Dreieck legt. Die Raupe frisst Kleeheu und Dachstroh.
  mark:
    en: Rosy purple wings with wide golden fringes and gold spots
    fr: Ailes rose pourpre à larges franges et taches dorées
    es: Alas rosa púrpura con anchos flecos y manchas dorados
    de: Purpurrosa Flügel mit breiten Goldfransen und Goldflecken
  look: rosy purple moth with golden fringes and two gold edge triangles

Hypsopygia glaucinalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: glossy grey-brown triangular moth with two thin pale lines and a coppery leading edge

Hypsopygia intermedialis:
  regions: [eastern-north-america]
  look: reddish-brown triangular moth with two pale wavy lines widening into yellow edge spots

Hypsopygia olinalis:
  size: [16, 24]
  colours: [purple, red, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Wine-red with a golden fringe, this small moth looks like a scrap of fancy curtain. It comes to lights near oak woods, where its caterpillar grows up.
    fr: Lie-de-vin à frange dorée, ce petit papillon ressemble à un bout de rideau de théâtre. Il vient aux lampes près des chênaies, où grandit sa chenille.
    es: Color vino y con fleco dorado, parece un retal de telón. Acude a las luces cerca de los robledales, donde crece su oruga.
    de: Weinrot mit Goldfransen gleicht er einem Stückchen Theatervorhang. Er kommt nahe Eichenwäldern ans Licht, wo seine Raupe aufwächst.
  mark:
    en: Wine-red wings with yellow edge marks and thin yellow fringes
    fr: Ailes bordeaux, marques jaunes au bord et fine frange jaune
    es: Alas color vino con marcas y fino fleco amarillos
    de: Weinrote Flügel, gelbe Randflecken, schmale gelbe Fransen
  look: wine-red triangular moth with yellow edge marks and yellow fringe

Hypsopygia thymetusalis:
  regions: [western-north-america, eastern-north-america]

Laetilia coccidivora:
  look: tiny narrow grey-brown moth with whitish shading and black-edged crosslines

Lamoria anella:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: elongated grey-brown moth with faint toothed lines and two dark spots

Locastra muscosalis:
  regions: [northern-asia, southern-asia]
  look: stout brown and mossy-olive moth with toothed black lines and grey hindwings

Loryma egregialis:
  regions: [europe, north-africa-middle-east]

Moodna ostrinella:
  size: [12, 17]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This small dark moth has a reddish patch near the base of its wings. Its caterpillar eats dry things, such as old sumac heads, acorns and shrivelled fruit.
    fr: 'Ce petit papillon sombre a une tache rougeâtre à la base des ailes. Sa chenille mange des choses sèches : vieilles grappes de sumac, glands, fruits ratatinés.'
    es: Esta pequeña polilla oscura tiene una mancha rojiza en la base de las alas. Su oruga come cosas secas, como racimos viejos de zumaque, bellotas y fruta arrugada.
    de: Dieser kleine dunkle Falter hat an der Flügelwurzel einen rötlichen Fleck. Seine Raupe frisst Trockenes wie alte Sumachkolben, Eicheln und verschrumpeltes Obst.
  mark:
    en: Narrow dark wings with wine-red shoulders
    fr: Étroites ailes sombres aux épaules bordeaux
    es: Alas oscuras estrechas con hombros color vino
    de: Schmale dunkle Flügel mit weinroten Schultern
  look: tiny narrow dark moth with wine-red base and grey-black middle

Moodna pallidostrinella:
  regions: [eastern-north-america]

Myelois circumvoluta:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow silky white moth scattered with black dots

Nephopterix angustella:
  regions: [europe]
  look: very narrow grey and reddish moth with a black tufted crossbar

Nyctegretis lineana:
  regions: [europe, northern-asia]
  look: small brown moth with two white lines converging across each wing

Omphalocera cariosa:
  regions: [western-north-america, eastern-north-america]

Omphalocera munroei:
  regions: [eastern-north-america]

Oncocera semirubella:
  name:
    fr: Phycide incarnat
    de: Rhabarberzünsler
  size: [24, 30]
  colours: [purple, yellow]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Pink and yellow like rhubarb and custard, it darts out of dry grassland as you pass. The caterpillar lives in a web on bird's-foot trefoil and clover.
    fr: Rose et jaune comme un bonbon, il jaillit des pelouses sèches à ton passage. Sa chenille vit dans une toile sur le lotier et le trèfle.
    es: Rosa y amarilla como un caramelo, sale disparada de los pastos secos a tu paso. La oruga vive en una tela sobre el cuernecillo y el trébol.
    de: Rosa und gelb wie Rhabarber mit Vanillesoße huscht er vor dir aus dem Trockenrasen. Die Raupe lebt in einem Gespinst an Hornklee und Klee.
  mark:
    en: Narrow pink wings with a yellow stripe down the back
    fr: Étroites ailes roses à bande jaune sur le dos
    es: Alas rosas estrechas con una franja amarilla en el dorso
    de: Schmale rosa Flügel mit gelbem Rückenstreif
  look: narrow rolled moth, pink with a yellow back and often a white edge

Oneida lunulalis:
  regions: [eastern-north-america]
  look: grey moth with a curved dark line enclosing a brown wingtip patch

Orthaga seminivea:
  regions: [australia]

Orthaga thyrisalis:
  regions: [australia]

Oxybia transversella:
  regions: [europe, north-africa-middle-east]

Parachma ochracealis:
  look: small orange-ochre moth with two thin pale lines and tufted legs

Pempelia palumbella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow purplish-grey moth with two rusty dark-edged crossbands

Peoria approximella:
  regions: [western-north-america, eastern-north-america]
  look: small narrow rosy-red moth with a broad cream lengthwise stripe

Phycita roborella:
  regions: [europe, north-africa-middle-east]
  look: narrow mottled grey and reddish-brown moth with pale jagged crosslines

Phycitodes binaevella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow whitish-grey moth with several bold black spots

Plodia interpunctella:
  name:
    en: Indian Meal Moth
    fr: Pyrale indienne
    es: Polilla india de la harina
  size: [14, 20]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  danger: harmless
  behaviour:
    en: This is the little moth that flutters out of kitchen cupboards. Its caterpillars spin threads through cereal, nuts and dried fruit. They can chew through bags, but not through glass jars.
    fr: C'est la petite mite qui s'échappe des placards de cuisine. Ses chenilles tissent des fils dans les céréales, les noix et les fruits secs. Elles percent les sachets, mais pas les bocaux.
    es: Es la polillita que sale de la despensa. Sus orugas tejen hilos entre cereales, nueces y fruta seca. Pueden agujerear bolsas, pero no frascos de vidrio.
    de: Das ist die kleine Motte, die aus dem Küchenschrank flattert. Ihre Raupen spinnen Fäden durch Müsli, Nüsse und Trockenobst. Tüten nagen sie durch, Gläser nicht.
  mark:
    en: Wings pale near the head, coppery brown behind
    fr: Ailes pâles près de la tête, brun cuivré derrière
    es: Alas claras junto a la cabeza y cobrizas detrás
    de: Flügel vorn hell, dahinter kupferbraun
  look: small narrow moth with pale grey front third and coppery banded rear

Pococera:
  size: [18, 27]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Pococera asperatella:
  name:
    fr: Pyrale tisseuse de l'érable
  size: [20, 27]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In summer its caterpillars tie maple leaves into untidy silk nests. They drop to the ground to spend the winter in cocoons.
    fr: En été, ses chenilles lient les feuilles d'érable en nids de soie désordonnés. Elles descendent au sol pour passer l'hiver dans un cocon.
    es: En verano, sus orugas atan hojas de arce en desordenados nidos de seda. Luego bajan al suelo para pasar el invierno en un capullo.
    de: Im Sommer verspinnen seine Raupen Ahornblätter zu unordentlichen Nestern. Zum Überwintern lassen sie sich fallen und spinnen am Boden einen Kokon.
  mark:
    en: Grey wings with a paler middle band and raised tufts
    fr: Ailes grises à bande médiane plus claire et touffes
    es: Alas grises con banda central más clara y mechones
    de: Graue Flügel mit hellerer Mittelbinde und Büscheln
  look: grey moth with a paler middle band, dark lines and raised tufts

Pococera expandens:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with a pale middle band and wavy dark crosslines

Pococera maritimalis:
  regions: [eastern-north-america]

Pococera robustella:
  regions: [eastern-north-america]

Pyla fusca:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: narrow sooty grey-black moth with very faint crosslines

Pyralis farinalis:
  name:
    fr: Pyrale de la farine
    es: Polilla de la harina
  size: [18, 30]
  colours: [brown, purple]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  danger: harmless
  behaviour:
    en: It sits on barn and pantry walls with its tail curled up. Its caterpillar lives in a silk tube in damp grain or flour. People have carried it all round the world.
    fr: Elle se pose sur les murs des granges, le ventre relevé. Sa chenille vit dans un tube de soie, dans le grain ou la farine humides. On l'a transportée dans le monde entier.
    es: Se posa en graneros y despensas con la cola levantada. Su oruga vive en un tubo de seda entre grano o harina húmedos. La hemos llevado por todo el mundo.
    de: Er sitzt mit hochgebogenem Hinterleib an Scheunenwänden. Seine Raupe lebt in einer Seidenröhre in feuchtem Korn oder Mehl. Menschen haben ihn weltweit verschleppt.
  mark:
    en: A tan middle between maroon shoulders and wingtips
    fr: Un milieu beige entre épaules et pointes brun-rouge
    es: Un centro canela entre hombros y puntas granates
    de: Beige Mitte zwischen rotbraunen Schultern und Spitzen
  look: triangular moth with maroon base and tips, tan middle and curled-up abdomen

Pyralis manihotalis:
  look: small dull brown triangular moth with a paler middle between wavy whitish lines

Pyralis pictalis:
  look: small triangular moth with a blackish base, pale brown middle and white lines

Pyralis regalis:
  regions: [europe, northern-asia]
  look: purplish-pink and orange triangular moth with bright white leading-edge patches

Salebriaria engeli:
  regions: [eastern-north-america]
  look: small dark grey moth with a bright white patch on its back

Scenedra decoratalis:
  regions: [australia]

Sciota:
  size: [18, 28]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Sciota adelphella:
  regions: [europe, northern-asia]
  look: narrow grey moth with a reddish-orange base and scalloped pale lines

Sciota basilaris:
  regions: [western-north-america, eastern-north-america]

Sciota celtidella:
  regions: [eastern-north-america]

Sciota fumella:
  regions: [europe, northern-asia]

Sciota rhenella:
  look: narrow grey moth with a dull buff base and dark crossband

Sciota rubrisparsella:
  regions: [eastern-north-america]

Sciota uvinella:
  regions: [eastern-north-america]

Sciota virgatella:
  regions: [eastern-north-america]

Spectrotrota fimbrialis:
  size: [18, 24]
  colours: [grey, brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: Grey-brown triangular wings with dark flecks and wavy lines
    fr: Triangle d'ailes gris-brun à mouchetures et ondes sombres
    es: Alas triangulares grisáceas con motas y ondas oscuras
    de: Graubraune Dreiecksflügel mit dunklen Tupfen und Wellen
  look: small grey-brown triangular moth with dark flecks and wavy lines

Stemmatophora brunnealis:
  look: small brown triangular moth with a darker middle between two pale lines

Stericta bryomima:
  regions: [australia]

Stericta carbonalis:
  regions: [australia, new-zealand-pacific]
  look: small sooty black moth with a paler grey mottled outer band

Stericta concisella:
  regions: [australia]

Synaphe punctalis:
  name:
    fr: Clédéobie étroite
  size: [22, 27]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [sandy-ground, dry-grassland]
  danger: harmless
  behaviour:
    en: It stands on unusually long legs in dunes and dry grassland. The caterpillar lives in a silk tube among mosses and eats them.
    fr: Elle se dresse sur de très longues pattes, dans les dunes et les pelouses sèches. Sa chenille vit dans un tube de soie parmi les mousses, qu'elle mange.
    es: Se alza sobre unas patas muy largas, en dunas y pastos secos. La oruga vive en un tubo de seda entre los musgos de los que se alimenta.
    de: Auf ungewöhnlich langen Beinen steht er in Dünen und Trockenrasen. Die Raupe lebt in einer Seidenröhre im Moos und frisst davon.
  mark:
    en: Very long legs, a long snout and narrow brown wings
    fr: Très longues pattes, long museau, ailes brunes étroites
    es: Patas muy largas, hocico largo y alas pardas estrechas
    de: Sehr lange Beine, lange Schnauze, schmale braune Flügel
  look: narrow triangular brown moth with long legs and a long snout

Tallula atrifascialis:
  regions: [eastern-north-america]

Tampa dimediatella:
  regions: [eastern-north-america]

Tirathaba rufivena:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: narrow greenish-brown moth with red veins and yellow-orange hindwings

Tosale oviplagalis:
  size: [14, 19]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Males and females differ in colour, but both have a dark oval patch near the base of each wing. It rests on furry legs with its tail curled up.
    fr: Mâles et femelles diffèrent par la couleur, mais tous ont une tache ovale sombre à la base de l'aile. Il se pose sur des pattes velues, le bout du corps relevé.
    es: Machos y hembras difieren en color, pero ambos tienen una mancha oval oscura cerca de la base del ala. Descansa sobre patas peludas, con la cola levantada.
    de: Männchen und Weibchen sind verschieden gefärbt, doch beide haben nahe der Flügelwurzel einen dunklen ovalen Fleck. Er ruht auf pelzigen Beinen mit hochgebogenem Hinterleib.
  mark:
    en: A dark oval patch on each wing, tufted legs
    fr: Une tache ovale sombre par aile, pattes à touffes
    es: Una mancha oval oscura en cada ala, patas con mechones
    de: Dunkler ovaler Fleck je Flügel, buschige Beine
  look: small pinkish or grey moth with dark oval patch and tufted legs

Varneria postremella:
  regions: [eastern-north-america]

Vitula broweri:
  regions: [eastern-north-america]

Vitula edmandsii:
  look: small narrow grey moth with angled blackish crosslines

Zophodia grossulariella:
  regions: [western-north-america, eastern-north-america, europe]
  look: long narrow grey moth with a whitish leading streak and dark toothed lines
