# Model-written. See docs/catalogue.md.
Ectobiidae:
  name:
    en: Wood cockroaches
    fr: Ectobiidés
    es: Ectóbidos
    de: Waldschaben
  phrase:
    en: a small cockroach
    fr: une petite blatte
    es: una cucaracha pequeña
    de: eine kleine Schabe
  size: [5, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most of these small cockroaches live among plants and fallen leaves, tidying up scraps. Only a few kinds settle in kitchens; the rest come indoors by mistake.
    fr: La plupart de ces petites blattes vivent parmi les plantes et les feuilles mortes et mangent des débris. Peu d'espèces s'installent dans les cuisines ; les autres entrent par erreur.
    es: Casi todas estas cucarachitas viven entre plantas y hojarasca y comen restos. Pocas especies se instalan en cocinas; las demás entran por error.
    de: Die meisten dieser kleinen Schaben leben zwischen Pflanzen und Laub und fressen Reste. Nur wenige Arten nisten sich in Küchen ein, die übrigen verirren sich bloß ins Haus.
  look: small slender tan or brown cockroach with long antennae and translucent shield edges

Blattella:
  phrase:
    en: a German cockroach or relative
    fr: une blatte germanique ou une proche parente
    es: una cucaracha alemana o una pariente
    de: eine Deutsche Schabe oder Verwandte
  size: [10, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Indoors it can spread germs and trigger allergies or asthma. Wash your hands and tell an adult.
    fr: Dans la maison, elle peut répandre des microbes et déclencher allergies ou asthme. Lave-toi les mains et préviens un adulte.
    es: En casa puede esparcir microbios y provocar alergias o asma. Lávate las manos y avisa a un adulto.
    de: Im Haus kann sie Keime verbreiten und Allergien oder Asthma auslösen. Wasch dir die Hände und sag einem Erwachsenen Bescheid.

Blattella germanica:
  name:
    fr: Blatte germanique
    es: Cucaracha alemana
    de: Deutsche Schabe
  size: [11, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  behaviour:
    en: It hides in warm kitchen cracks and eats crumbs at night. The mother carries her egg case until it hatches. Despite its name, it comes from Asia.
    fr: Elle se cache dans les fentes chaudes des cuisines et mange des miettes la nuit. La mère porte son étui d'œufs jusqu'à l'éclosion. Malgré son nom, elle vient d'Asie.
    es: Se esconde en grietas cálidas de las cocinas y come migas de noche. La madre carga su estuche de huevos hasta que nacen. Pese a su nombre, viene de Asia.
    de: Sie steckt in warmen Küchenritzen und frisst nachts Krümel. Die Mutter trägt ihr Eipaket bis zum Schlüpfen. Trotz ihres Namens stammt sie aus Asien.
  look: small tan cockroach with two dark parallel stripes behind the head

Supella longipalpa:
  name:
    fr: Blatte des meubles
    es: Cucaracha de banda marrón
    de: Braunbandschabe
  size: [10, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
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
