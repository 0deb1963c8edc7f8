# Model-written. See docs/catalogue.md.
Ectobiidae:
  name:
    en: Wood cockroaches and relatives
    fr: Ectobiidés
    es: Ectóbidos
    de: Waldschaben und Verwandte
  phrase:
    en: a small cockroach
    fr: une petite blatte
    es: una cucaracha pequeña
    de: eine kleine Schabe
  size: [5, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Most of these small cockroaches live outdoors, in dead leaves and bushes, and eat plant scraps. They sometimes fly to a lit window, but only a few kinds can live in a house.
    fr: La plupart de ces petites blattes vivent dehors, dans les feuilles mortes et les buissons, et mangent des débris. Elles volent parfois vers une fenêtre éclairée, mais peu d'espèces peuvent vivre dans une maison.
    es: Casi todas estas cucarachas viven al aire libre, en hojarasca y arbustos, y comen restos de plantas. A veces vuelan a una ventana iluminada, pero pocas especies pueden vivir en una casa.
    de: Die meisten dieser kleinen Schaben leben draußen in Laub und Büschen und fressen Pflanzenreste. Manchmal fliegen sie an helle Fenster, doch nur wenige Arten können im Haus leben.
  look: small slim tan or brown cockroach with long antennae and a pale-edged shield

Blattella:
  phrase:
    en: a small cockroach
    fr: une petite blatte
    es: una cucaracha pequeña
    de: eine kleine Schabe
  size: [9, 16]
  colours: [brown]
  danger: mild
  dangerNote:
    en: Indoors it can spread germs and set off allergies or asthma. Wash your hands and tell an adult.
    fr: Dans la maison, elle peut répandre des microbes et déclencher allergies ou asthme. Lave-toi les mains et préviens un adulte.
    es: En casa puede propagar microbios y provocar alergias o asma. Lávate las manos y avisa a un adulto.
    de: Im Haus kann sie Keime verbreiten und Allergien oder Asthma auslösen. Wasch dir die Hände und sag es einem Erwachsenen.

Blattella asahinai:
  regions: [eastern-north-america, northern-asia, southern-asia]
  rarity: 2
  look: small slim long-winged tan cockroach with two dark stripes behind the head

Blattella germanica:
  name:
    fr: Blatte germanique
    es: Cucaracha alemana
    de: Deutsche Schabe
  size: [11, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  rarity: 1
  danger: mild
  behaviour:
    en: It hides in warm kitchen cracks and eats crumbs at night. The mother carries her egg case until it hatches. Despite its name, it comes from Asia.
    fr: Elle se cache dans les fentes chaudes des cuisines et mange des miettes la nuit. La mère porte son étui d'œufs jusqu'à l'éclosion. Malgré son nom, elle vient d'Asie.
    es: Se esconde en grietas cálidas de las cocinas y come migas de noche. La madre carga su estuche de huevos hasta que nacen. Pese a su nombre, viene de Asia.
    de: Sie steckt in warmen Küchenritzen und frisst nachts Krümel. Die Mutter trägt ihr Eipaket bis zum Schlüpfen. Trotz ihres Namens stammt sie aus Asien.
  look: small tan cockroach with two dark parallel stripes behind the head

Blattella nipponica:
  regions: [northern-asia]

Blattella vaga:
  regions: [western-north-america, eastern-north-america, central-america, north-africa-middle-east, southern-asia]
  look: small greyish-tan cockroach with two black shield stripes and a black face

Ectobius:
  size: [6, 14]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Ectobius lapponicus:
  regions: [eastern-north-america, europe, northern-asia]
  look: small slender grey-brown cockroach with a smudgy dark centre to its pale-edged shield

Ectobius pallidus:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: small straw-yellow cockroach with finely speckled wings and an amber shield

Ectobius sylvestris:
  regions: [eastern-north-america, europe]
  look: small brown cockroach with a black shield sharply rimmed in white

Ectobius vittiventris:
  name:
    en: Amber Wood Cockroach
  size: [9, 14]
  colours: [brown]
  regions: [europe]
  look: slender pale amber cockroach with a plain orange shield with translucent edges

Ellipsidion:
  size: [10, 18]
  regions: [australia]

Ellipsidion australe:
  regions: [australia]
  look: small cockroach with orange netted wings and a black shield rimmed in cream

Ellipsidion humerale:
  regions: [australia]

Hemithyrsocera palliata:
  regions: [southern-asia]

Hemithyrsocera vittata:
  regions: [southern-asia]

Ischnoptera bilunata:
  regions: [eastern-north-america, south-america]
  look: slim light brown cockroach with two dark blotches on its pale shield

Ischnoptera deropeltiformis:
  regions: [eastern-north-america]
  look: glossy black cockroach with contrasting orange legs

Loboptera:
  size: [7, 12]
  regions: [europe, north-africa-middle-east]

Loboptera decipiens:
  regions: [europe, north-africa-middle-east]

Luridiblatta trivittata:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: tiny straw-coloured cockroach with three dark lines along its shield

Parcoblatta:
  size: [10, 25]
  regions: [western-north-america, eastern-north-america, central-america]

Parcoblatta americana:
  regions: [western-north-america, central-america]
  look: small glossy cockroach, amber with long wings or reddish-brown and nearly wingless

Parcoblatta pennsylvanica:
  regions: [eastern-north-america]
  rarity: 2
  look: flat chestnut-brown cockroach with cream edges on its shield and wing bases

Planuncus vinzi:
  regions: [europe]

Pseudomops neglectus:
  regions: [south-america]

Pseudomops septentrionalis:
  size: [10, 15]
  colours: [orange, brown, black]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Unlike most cockroaches, it is out by day, on leaves and flowers. It does not settle in houses, and has been spreading north and east from Texas.
    fr: Contrairement à la plupart des blattes, elle sort le jour, sur les feuilles et les fleurs. Elle ne s'installe pas dans les maisons et s'étend depuis le Texas vers le nord et l'est.
    es: A diferencia de casi todas las cucarachas, sale de día, sobre hojas y flores. No se instala en las casas y se extiende desde Texas hacia el norte y el este.
    de: Anders als die meisten Schaben ist sie tagsüber auf Blättern und Blüten unterwegs. Sie zieht nicht in Häuser und breitet sich von Texas nach Norden und Osten aus.
  mark:
    en: Orange-red collar and pale-edged brown wings
    fr: Col rouge orangé, ailes brunes à bord pâle
    es: Cuello rojo anaranjado, alas pardas de borde claro
    de: Orangeroter Halsschild, hell gerandete braune Flügel
  look: slim cockroach with an orange-red head shield and pale-bordered brown wings

Supella:
  phrase:
    en: a brown-banded cockroach
    fr: une blatte des meubles
    es: una cucaracha de banda marrón
    de: eine Braunbandschabe
  danger: mild
  dangerNote:
    en: Indoors it can carry germs and set off allergies. Wash your hands and tell an adult.
    fr: Dans la maison, elle peut porter des microbes et déclencher des allergies. Lave-toi les mains et préviens un adulte.
    es: En casa puede llevar microbios y provocar alergias. Lávate las manos y avisa a un adulto.
    de: Im Haus kann sie Keime tragen und Allergien auslösen. Wasch dir die Hände und sag einem Erwachsenen Bescheid.

Supella longipalpa:
  name:
    fr: Blatte des meubles
    es: Cucaracha de banda marrón
    de: Braunbandschabe
  size: [10, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  rarity: 2
  danger: mild
  dangerNote:
    en: It can carry germs and set off allergies. Wash your hands and tell an adult.
    fr: Elle peut porter des microbes et causer des allergies. Lave-toi les mains et préviens un adulte.
    es: Puede llevar microbios y causar alergias. Lávate las manos y avisa a un adulto.
    de: Sie kann Keime tragen und Allergien auslösen. Wasch dir die Hände und sag es einem Erwachsenen.
  behaviour:
    en: This cockroach likes warm, dry rooms and hides behind pictures and inside furniture. It eats crumbs and even the glue of books.
    fr: Cette blatte aime les pièces chaudes et sèches et se cache derrière les cadres et dans les meubles. Elle mange des miettes et même la colle des livres.
    es: A esta cucaracha le gustan los cuartos cálidos y secos, y se oculta tras cuadros y en muebles. Come migas y hasta el pegamento de los libros.
    de: Diese Schabe mag warme, trockene Zimmer und sitzt hinter Bildern und in Möbeln. Sie frisst Krümel und sogar Buchleim.
  look: small light brown cockroach with two pale bands across the wings

Temnopteryx phalerata:
  regions: [sub-saharan-africa]
