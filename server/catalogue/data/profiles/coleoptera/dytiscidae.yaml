# Model-written. See docs/catalogue.md.
Dytiscidae:
  name:
    en: Diving beetles
    fr: Dytiques
    es: Escarabajos buceadores
    de: Schwimmkäfer
  phrase:
    en: a diving beetle
    fr: un dytique
    es: un escarabajo buceador
    de: ein Schwimmkäfer
  size: [3, 40]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds]
  danger: mild
  dangerNote:
    en: Adults and larvae can give a sharp nip if held. Wash the spot.
    fr: Adultes et larves peuvent mordre vivement si on les tient. Lave l'endroit.
    es: Adultos y larvas pueden dar un buen mordisco si los sujetas. Lava la zona.
    de: Käfer und Larven können kräftig zwicken, wenn man sie festhält. Wasch die Stelle.
  behaviour:
    en: Diving beetles row through ponds after insects and tadpoles. They come up tail first to store air under their wing cases. At night they can fly off to new water.
    fr: Les dytiques rament dans les mares à la poursuite d'insectes et de têtards. Ils remontent, l'arrière en premier, faire le plein d'air sous leurs élytres. La nuit, ils peuvent s'envoler vers une autre mare.
    es: Estos escarabajos reman por las charcas tras insectos y renacuajos. Suben con la cola por delante para guardar aire bajo sus cubiertas. De noche pueden volar a otra charca.
    de: Schwimmkäfer rudern durch Teiche und jagen Insekten und Kaulquappen. Mit dem Hinterende tanken sie Luft unter ihre Flügeldecken. Nachts können sie zu neuen Gewässern fliegen.
  look: smooth streamlined oval water beetle with fringed oar-like hind legs
  larvaLook: long tapering brown underwater larva with a flat head and sickle jaws

Acilius:
  size: [10, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Acilius canaliculatus:
  regions: [europe, northern-asia]

Acilius mediatus:
  regions: [eastern-north-america]
  look: oval brown diving beetle with a black-barred yellow thorax and pale rear band

Acilius semisulcatus:
  regions: [western-north-america, eastern-north-america]
  look: broad flat brown diving beetle with two black bars on its yellow thorax

Acilius sulcatus:
  regions: [europe, northern-asia]
  look: broad flat grey-brown diving beetle with black-barred yellow thorax and black V on its head

Agabus disintegratus:
  regions: [western-north-america, eastern-north-america]
  look: small oval amber diving beetle with black lengthwise stripes

Colymbetes fuscus:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: long oval olive-brown diving beetle with yellowish edges and very fine cross lines

Copelatus chevrolati:
  regions: [western-north-america, eastern-north-america]
  look: small dark reddish-brown diving beetle with fine grooves and pale wing tips

Copelatus glyphicus:
  regions: [eastern-north-america]
  look: small flat brown diving beetle with many fine lengthwise grooves

Cybister:
  phrase:
    en: a giant diving beetle
    fr: un grand dytique
    es: un gran escarabajo buceador
    de: ein großer Schwimmkäfer
  size: [26, 37]
  colours: [green, black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: The big larva bites painfully. Do not hold it; wash a bite and tell an adult.
    fr: La grosse larve mord douloureusement. Ne la prends pas ; lave la morsure et préviens un adulte.
    es: La gran larva da mordiscos dolorosos. No la agarres; lava la mordedura y avisa a un adulto.
    de: Die große Larve beißt schmerzhaft. Nimm sie nicht in die Hand; wasch einen Biss und sag es einem Erwachsenen.
  adultDanger: mild
  adultDangerNote:
    en: The adult can nip if held. Watch it without holding it.
    fr: L'adulte peut pincer si on le tient. Observe-le sans le prendre.
    es: El adulto puede morder si lo agarras. Míralo sin tocarlo.
    de: Der Käfer kann zwicken, wenn man ihn festhält. Schau ihn dir nur an.
  look: large flat olive-green water beetle, widest behind, with yellow sides
  larvaLook: very long pale brown underwater larva with sickle jaws

Cybister fimbriolatus:
  regions: [western-north-america, eastern-north-america, central-america]
  mark:
    en: Dark green, with yellow only along the sides
    fr: Vert foncé, jaune seulement sur les côtés
    es: Verde oscuro, con amarillo solo en los lados
    de: Dunkelgrün, nur an den Seiten gelb
  look: large smooth dark green diving beetle with yellow sides and thick paddle hind legs

Cybister lateralimarginalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  mark:
    en: Widest near the rear, yellow only along the sides
    fr: Plus large à l'arrière, jaune seulement sur les côtés
    es: Más ancho por detrás, amarillo solo en los lados
    de: Hinten am breitesten, nur an den Seiten gelb
  look: large olive diving beetle, widest behind, with yellow side stripes and yellow underside

Dytiscus:
  phrase:
    en: a great diving beetle
    fr: un grand dytique
    es: un gran escarabajo buceador
    de: ein Gelbrandkäfer
  size: [22, 40]
  colours: [black, green, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: The larva's bite is painful. Do not hold it; wash a bite and tell an adult.
    fr: La morsure de la larve est douloureuse. Ne la prends pas ; lave la morsure et préviens un adulte.
    es: La mordedura de la larva duele. No la agarres; lava la mordedura y avisa a un adulto.
    de: Der Biss der Larve tut weh. Nimm sie nicht in die Hand; wasch einen Biss und sag es einem Erwachsenen.
  adultDanger: mild
  adultDangerNote:
    en: The adult can nip, and jab with its leg spines, if held. Watch it without holding it.
    fr: L'adulte peut pincer et piquer avec les épines de ses pattes si on le tient. Observe-le sans le prendre.
    es: El adulto puede morder y pinchar con las espinas de sus patas si lo agarras. Míralo sin tocarlo.
    de: Der Käfer kann zwicken und mit seinen Beindornen piksen, wenn man ihn festhält. Schau ihn dir nur an.
  look: large dark olive streamlined water beetle with a yellow border
  larvaLook: long curved brown underwater larva with a flat head and sickle jaws

Dytiscus dimidiatus:
  regions: [europe, north-africa-middle-east]

Dytiscus fasciventris:
  regions: [western-north-america, eastern-north-america]
  mark:
    en: Yellow sides, but little or none behind the collar
    fr: Côtés jaunes, mais peu ou pas de jaune derrière le col
    es: Lados amarillos, pero poco o nada tras el cuello
    de: Gelbe Seiten, aber kaum Gelb hinten am Halsschild
  look: large dark brown diving beetle with yellow side margins and fringed hind legs

Dytiscus harrisii:
  regions: [western-north-america, eastern-north-america]
  look: very large blackish diving beetle with a broad yellow frame around its thorax

Dytiscus marginalis:
  name:
    fr: Dytique bordé
    es: null
    de: Gelbrandkäfer
  size: [27, 35]
  colours: [black, green, yellow]
  regions: [europe, northern-asia]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The adult can nip, and jab with its leg spines, if held. Watch it without holding it.
    fr: L'adulte peut pincer et piquer avec les épines de ses pattes si on le tient. Observe-le sans le prendre.
    es: El adulto puede morder y pinchar con las espinas de sus patas si lo agarras. Míralo sin tocarlo.
    de: Der Käfer kann zwicken und mit seinen Beindornen piksen, wenn man ihn festhält. Schau ihn dir nur an.
  behaviour:
    en: This pond hunter catches tadpoles and even small fish. Males have suckers on their front feet. The larva is so fierce that it is called a water tiger.
    fr: Ce chasseur des mares attrape des têtards et même de petits poissons. Les mâles ont des ventouses aux pattes avant. La larve est si vorace qu'on la surnomme tigre d'eau.
    es: Este cazador de charcas atrapa renacuajos y hasta pececillos. Los machos tienen ventosas en las patas delanteras. La larva es tan feroz que la llaman tigre de agua.
    de: Dieser Teichjäger fängt Kaulquappen und sogar kleine Fische. Die Männchen haben Saugnäpfe an den Vorderfüßen. Die Larve ist so gefräßig, dass man sie Wassertiger nennt.
  mark:
    en: A yellow border all the way around the collar
    fr: Une bordure jaune tout autour du col
    es: Un borde amarillo alrededor de todo el cuello
    de: Gelber Rand rund um den ganzen Halsschild
  look: large olive-black diving beetle with yellow border around its thorax and along its sides

Dytiscus verticalis:
  regions: [eastern-north-america]
  look: large smooth greenish-black diving beetle with yellow sides and a faint rear band

Hydaticus:
  size: [11, 15]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]

Hydaticus aruspex:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: oval blackish diving beetle with a tawny thorax and yellowish side borders

Hydaticus bimarginatus:
  regions: [eastern-north-america, central-america]

Hydaticus seminiger:
  regions: [europe, northern-asia]

Ilybius fuliginosus:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2

Laccophilus maculosus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: small teardrop-shaped olive-tan diving beetle with pale blotches along its edges

Neoporus dimidiatus:
  regions: [western-north-america, eastern-north-america]
  look: tiny oval orange-yellow diving beetle with irregular dark bands

Rhantus suturalis:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: oval finely speckled brown diving beetle with a dark spot on its yellow thorax

Thermonectus:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Thermonectus basillaris:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: glossy black diving beetle with mottled yellow sides and a yellow thorax line

Thermonectus marmoratus:
  regions: [western-north-america, central-america]
  look: oval glossy black diving beetle covered in bright yellow spots

Thermonectus nigrofasciatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: speckled yellowish diving beetle with a black band across its rear
