# Model-written. See docs/catalogue.md.
Blattidae:
  name:
    en: Large cockroaches
    fr: Blattidés
    es: Blátidos
    de: Großschaben
  phrase:
    en: a cockroach
    fr: une blatte
    es: una cucaracha
    de: eine Schabe
  size: [15, 53]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, under-stones, houses]
  danger: mild
  dangerNote:
    en: It does not sting, but it can smell, carry germs or set off allergies. Wash your hands, and tell an adult if it is indoors.
    fr: Elle ne pique pas, mais peut sentir mauvais, porter des microbes ou causer des allergies. Lave-toi les mains et préviens un adulte si elle est dans la maison.
    es: No pica, pero puede oler mal, llevar microbios o causar alergias. Lávate las manos y avisa a un adulto si está en casa.
    de: Sie sticht nicht, kann aber stinken, Keime tragen oder Allergien auslösen. Wasch dir die Hände und sag einem Erwachsenen, wenn sie im Haus ist.
  behaviour:
    en: These night runners eat almost anything, outdoors or in warm buildings. Their eggs come in a case like a tiny purse. Hairs on their tails feel the slightest puff of air.
    fr: Ces coureuses nocturnes mangent presque tout, dehors ou dans les bâtiments chauffés. Leurs œufs sont rangés dans un étui en forme de porte-monnaie. Les poils de leur queue sentent le moindre souffle.
    es: Estas corredoras nocturnas comen casi de todo, al aire libre o en edificios cálidos. Sus huevos van en un estuche como un monedero. Los pelos de su cola notan el menor soplo de aire.
    de: Diese nächtlichen Läufer fressen fast alles, draußen oder in warmen Gebäuden. Ihre Eier stecken in einer Kapsel wie in einem Täschchen. Härchen am Hinterende spüren jeden Lufthauch.
  look: large glossy brown or black cockroach with long antennae and spiny legs
  larvaLook: wingless glossy brown cockroach nymph with a segmented back and long antennae

Blatta orientalis:
  name:
    fr: Blatte orientale
    es: Cucaracha negra
  size: [20, 30]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia]
  habitats: [houses, towns]
  danger: mild
  behaviour:
    en: This slow cockroach prefers damp cellars and drains, where it feeds on rubbish. It cannot fly, and is poor at climbing smooth walls.
    fr: Cette blatte plutôt lente préfère les caves et les égouts humides, où elle mange des déchets. Elle ne vole pas et grimpe mal aux parois lisses.
    es: Esta cucaracha algo lenta prefiere sótanos y desagües húmedos, donde come basura. No vuela y trepa mal por paredes lisas.
    de: Diese eher langsame Schabe mag feuchte Keller und Abflüsse, wo sie Abfälle frisst. Sie fliegt nicht und klettert an glatten Wänden schlecht.
  mark:
    en: Nearly black, with short wings or just stubs
    fr: Presque noire, ailes courtes ou en moignons
    es: Casi negra, con alas cortas o diminutas
    de: Fast schwarz, mit kurzen Flügeln oder Stummeln
  look: shiny blackish cockroach with short wings in males and mere stubs in females
  forms:
    male: dark reddish-brown cockroach with leathery wings covering three quarters of the abdomen
    female: broad glossy black cockroach with a bare segmented back and tiny wing stubs

Deropeltis erythrocephala:
  regions: [sub-saharan-africa]
  look: velvety black cockroach, often wingless, with reddish-orange head and legs

Drymaplaneta:
  size: [15, 35]
  regions: [australia, new-zealand-pacific]

Drymaplaneta heydeniana:
  regions: [australia, new-zealand-pacific]

Drymaplaneta semivitta:
  regions: [australia, new-zealand-pacific]
  rarity: 2

Eurycotis:
  phrase:
    en: a Florida woods cockroach
    fr: une blatte de Floride
    es: una cucaracha de Florida
    de: eine Florida-Waldschabe
  size: [30, 40]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: caution
  dangerNote:
    en: It can spray a foul liquid that stings eyes and skin. Stay well back; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Elle peut projeter un liquide puant qui irrite les yeux et la peau. Reste à distance ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Puede rociar un líquido apestoso que irrita ojos y piel. Quédate lejos; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie kann eine stinkende Flüssigkeit versprühen, die Augen und Haut reizt. Halte Abstand; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.

Eurycotis floridana:
  regions: [eastern-north-america]
  rarity: 2
  look: large glossy dark mahogany cockroach with tiny wing pads and exposed segments

Maoriblatta novaeseelandiae:
  regions: [new-zealand-pacific]

Neostylopyga rhombifolia:
  regions: [western-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: wingless glossy cockroach intricately marbled in black and creamy yellow

Periplaneta americana:
  name:
    es: Cucaracha americana
  size: [30, 45]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, towns]
  danger: mild
  behaviour:
    en: It lives in warm drains and cellars and eats nearly anything at night. One of the fastest insects on foot, it can cover fifty body lengths in a second. Despite its name, it reached America by ship.
    fr: 'Elle vit dans les égouts et les caves chaudes et mange presque tout, la nuit. C''est l''un des insectes les plus rapides à la course : cinquante fois sa longueur en une seconde. Malgré son nom, elle est arrivée en Amérique par bateau.'
    es: 'Vive en desagües y sótanos cálidos y de noche come casi de todo. Es uno de los insectos que más corren: cincuenta veces su longitud en un segundo. Pese a su nombre, llegó a América en barco.'
    de: Sie lebt in warmen Kanälen und Kellern und frisst nachts fast alles. Als einer der schnellsten Insektenläufer schafft sie fünfzig Körperlängen pro Sekunde. Trotz ihres Namens kam sie per Schiff nach Amerika.
  mark:
    en: Red-brown with a blurry yellow collar ring, plain wings
    fr: Brun-roux, anneau jaune flou au col, ailes unies
    es: Rojiza, con aro amarillo borroso en el cuello y alas lisas
    de: Rotbraun, verwaschener gelber Halsring, einfarbige Flügel
  look: large glossy reddish-brown winged cockroach with a yellowish border on its head shield
  larvaLook: wingless glossy reddish-brown cockroach nymph with a segmented back

Periplaneta australasiae:
  name:
    fr: Blatte australienne
    es: Cucaracha australiana
    de: Australische Großschabe
  size: [25, 35]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, gardens]
  danger: mild
  behaviour:
    en: Despite its name, it probably comes from Africa. It has yellow streaks on its shoulders, and nibbles young plants in warm greenhouses.
    fr: Malgré son nom, elle vient sans doute d'Afrique. Elle a des traits jaunes aux épaules et grignote les jeunes plantes dans les serres chaudes.
    es: Pese a su nombre, probablemente viene de África. Tiene rayas amarillas en los hombros y roe plantas jóvenes en invernaderos cálidos.
    de: Trotz ihres Namens stammt sie wohl aus Afrika. Sie hat gelbe Streifen an den Schultern und knabbert in warmen Gewächshäusern an jungen Pflanzen.
  mark:
    en: A yellow streak on each wing's shoulder
    fr: Un trait jaune à l'épaule de chaque aile
    es: Una raya amarilla en el hombro de cada ala
    de: Ein gelber Strich an jeder Flügelschulter
  look: reddish-brown cockroach with a yellow-ringed head shield and yellow streaks on wing edges

Periplaneta fuliginosa:
  name:
    es: Cucaracha café ahumada
    de: Rauchbraune Großschabe
  size: [28, 38]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, south-america, northern-asia, southern-asia, australia]
  habitats: [towns, gardens, houses]
  danger: mild
  behaviour:
    en: This evenly dark cockroach dries out easily, so it hides in damp tree holes, gutters and attics. On warm nights it flies to lights.
    fr: Cette blatte toute sombre se dessèche vite et se cache donc dans les creux d'arbres, les gouttières et les greniers humides. Les nuits chaudes, elle vole vers les lampes.
    es: Esta cucaracha de color oscuro uniforme se seca con facilidad, así que se oculta en huecos de árboles, canalones y desvanes húmedos. En noches cálidas vuela a las luces.
    de: Diese einfarbig dunkle Schabe trocknet leicht aus und versteckt sich in feuchten Baumhöhlen, Dachrinnen und Dachböden. In warmen Nächten fliegt sie ans Licht.
  mark:
    en: Dark brown all over, with no yellow marks
    fr: Toute brun foncé, sans marque jaune
    es: Toda marrón oscuro, sin marcas amarillas
    de: Ganz dunkelbraun, ohne Gelb
  look: large uniformly dark mahogany glossy cockroach with long wings
  larvaLook: small black cockroach nymph with a white band and white antenna tips

Shelfordella lateralis:
  size: [18, 30]
  colours: [brown, red]
  regions: [western-north-america, central-america, north-africa-middle-east, northern-asia]
  rarity: 2
  look: slender orange-tan winged cockroach, or dark red-brown with cream-edged wing stubs
