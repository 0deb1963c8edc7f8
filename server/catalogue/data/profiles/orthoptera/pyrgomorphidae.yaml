# Model-written. See docs/catalogue.md.
Pyrgomorphidae:
  name:
    en: Gaudy grasshoppers
    fr: Pyrgomorphes
    es: Pirgomórfidos
    de: Kegelkopfschrecken
  phrase:
    en: a gaudy grasshopper
    fr: un criquet pyrgomorphe
    es: un saltamontes de cabeza cónica
    de: eine Kegelkopfschrecke
  size: [15, 85]
  colours: []
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, scrub]
  danger: mild
  dangerNote:
    en: Some ooze a smelly liquid and are poisonous to eat. Never put one in your mouth, and wash your hands.
    fr: Certains suintent un liquide malodorant et sont toxiques si on les avale. Ne les porte jamais à la bouche et lave-toi les mains.
    es: Algunos sueltan un líquido maloliente y son tóxicos si se comen. Nunca te los lleves a la boca y lávate las manos.
    de: Manche sondern eine stinkende Flüssigkeit ab und sind giftig. Nimm sie nie in den Mund und wasch dir die Hände.
  behaviour:
    en: These cone-headed grasshoppers eat leaves in warm countries. Some hide by being green or brown. Others store poison from their food and warn birds off with bright colours.
    fr: Ces criquets à tête conique mangent des feuilles dans les pays chauds. Certains, verts ou bruns, se camouflent. D'autres stockent le poison de leurs plantes et préviennent les oiseaux par des couleurs vives.
    es: Estos saltamontes de cabeza cónica comen hojas en países cálidos. Unos se camuflan de verde o pardo. Otros guardan el veneno de su comida y avisan a las aves con colores vivos.
    de: Diese Schrecken mit Kegelkopf fressen in warmen Ländern Blätter. Manche tarnen sich grün oder braun. Andere speichern Gift aus ihrer Nahrung und warnen Vögel mit grellen Farben.
  look: grasshopper with a cone-shaped head, either plain green or gaudily coloured and knobbly

Atractomorpha:
  size: [18, 42]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Atractomorpha lata:
  regions: [northern-asia, southern-asia]
  rarity: 2

Atractomorpha similis:
  regions: [australia]
  look: slender green or brown grasshopper with long conical head and pointed wings

Atractomorpha sinensis:
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  rarity: 2
  look: tapering green grasshopper with a pointed cone head and pink hindwings

Aularches:
  phrase:
    en: a foam grasshopper
    fr: un criquet toxique
    es: un saltamontes venenoso
    de: eine giftige Kegelkopfschrecke
  size: [40, 70]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: It oozes bitter foam and is very poisonous to eat. Do not touch it, and get help at once if anyone swallows one.
    fr: Il produit une mousse amère et est très toxique si on l'avale. Ne le touche pas, et appelle vite les secours si quelqu'un en avale un.
    es: Suelta espuma amarga y es muy venenoso si se come. No lo toques y pide ayuda enseguida si alguien se traga uno.
    de: Sie bildet bitteren Schaum und ist beim Verschlucken sehr giftig. Fass sie nicht an und hol sofort Hilfe, wenn jemand eine verschluckt.

Aularches miliaris:
  name:
    en: Coffee Locust
  regions: [southern-asia]

Dictyophorus spumans:
  phrase:
    en: a poisonous grasshopper
    fr: un criquet toxique
    es: un saltamontes tóxico
    de: eine giftige Heuschrecke
  size: [45, 80]
  colours: [black, red]
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  danger: dangerous
  dangerNote:
    en: Its foam and body hold a heart poison. Do not touch it, and get help at once if a child or pet puts one in their mouth.
    fr: Sa mousse et son corps contiennent un poison pour le cœur. Ne le touche pas, et appelle vite les secours si un enfant ou un animal le met en bouche.
    es: Su espuma y su cuerpo contienen un veneno para el corazón. No lo toques y pide ayuda enseguida si un niño o una mascota se lo mete en la boca.
    de: Schaum und Körper enthalten ein Herzgift. Fass sie nicht an und hol sofort Hilfe, wenn ein Kind oder Haustier sie in den Mund nimmt.
  behaviour:
    en: It plods over rocky hills in southern Africa, eating plants that are poisonous to other animals. When threatened, it blows a foul foam out of its sides.
    fr: Il arpente les collines rocheuses d'Afrique australe et mange des plantes toxiques pour les autres animaux. Menacé, il fait sortir une mousse infecte de ses flancs.
    es: Camina por colinas rocosas del sur de África y come plantas venenosas para otros animales. Ante una amenaza, echa una espuma apestosa por los costados.
    de: Sie stapft über felsige Hügel im südlichen Afrika und frisst Pflanzen, die für andere Tiere giftig sind. Bei Gefahr quillt übler Schaum aus ihren Seiten.
  mark:
    en: Heavy, black and red, with warty neck and short wings
    fr: Massif, noir et rouge, cou verruqueux, ailes courtes
    es: Macizo, negro y rojo, de cuello verrugoso y alas cortas
    de: Massig, schwarz-rot, warziger Hals, kurze Flügel
  look: heavy flightless black and red grasshopper with a warty neck shield and short wings

Monistria:
  size: [18, 40]
  regions: [australia]

Monistria concinna:
  regions: [australia]
  look: plump flightless dark grey grasshopper densely spotted with yellow or cream

Omura congrua:
  regions: [south-america]
  look: wingless brown twig-like grasshopper with a long pointed head and thick antennae

Phymateus:
  phrase:
    en: a milkweed locust
    fr: un criquet toxique
    es: un saltamontes venenoso
    de: eine giftige Kegelkopfschrecke
  size: [45, 85]
  regions: [sub-saharan-africa]
  danger: dangerous
  dangerNote:
    en: It is very poisonous to eat, and its foam can irritate. Do not touch it, and get help at once if anyone puts one in their mouth.
    fr: Il est très toxique si on l'avale, et sa mousse peut irriter. Ne le touche pas, et appelle vite les secours si quelqu'un le met en bouche.
    es: Es muy venenoso si se come, y su espuma puede irritar. No lo toques y pide ayuda enseguida si alguien se lo mete en la boca.
    de: Sie ist beim Verschlucken sehr giftig, und ihr Schaum kann reizen. Fass sie nicht an und hol sofort Hilfe, wenn jemand sie in den Mund nimmt.
  larvaLook: clustered wingless grasshopper nymphs, brightly spotted in black and yellow or green

Phymateus baccatus:
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  behaviour:
    en: Rounded bumps like little berries cover the shield behind its head. It moves slowly through the grassland and bush of southern Africa, protected by its poison.
    fr: Des bosses rondes comme de petites baies couvrent le bouclier derrière sa tête. Protégé par son poison, il avance lentement dans les savanes d'Afrique australe.
    es: Unos bultos redondos como bayas cubren el escudo tras su cabeza. Protegido por su veneno, avanza despacio por las sabanas del sur de África.
    de: Runde Höcker wie kleine Beeren bedecken den Schild hinter ihrem Kopf. Von ihrem Gift geschützt, zieht sie langsam durch Grasland und Busch im südlichen Afrika.
  mark:
    en: Round warts like berries on the neck shield
    fr: Verrues rondes comme des baies sur le cou
    es: Verrugas redondas como bayas en el cuello
    de: Runde Warzen wie Beeren auf dem Halsschild

Phymateus leprosus:
  name:
    en: Leprous Milkweed Locust
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  behaviour:
    en: Two big bumps rise from the warty shield behind its head. In southern Africa its black and green young crowd together on poisonous plants.
    fr: Deux grosses bosses se dressent sur le bouclier verruqueux derrière sa tête. En Afrique australe, ses jeunes noir et vert se serrent sur des plantes toxiques.
    es: Dos grandes bultos sobresalen del escudo verrugoso tras su cabeza. En el sur de África, sus crías negras y verdes se apiñan en plantas venenosas.
    de: Zwei große Höcker ragen aus dem warzigen Schild hinter ihrem Kopf. Im südlichen Afrika drängen sich ihre schwarz-grünen Jungen auf Giftpflanzen.
  mark:
    en: Two big lumps on a knobbly neck shield
    fr: Deux grosses bosses sur un cou bosselé
    es: Dos bultos grandes en un cuello rugoso
    de: Zwei große Buckel auf höckrigem Halsschild

Phymateus morbillosus:
  name:
    en: Common Milkweed Locust
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  behaviour:
    en: This heavy South African grasshopper has a red, knobbly neck and makes no effort to hide. It eats milkweeds and keeps their poison in its body.
    fr: Ce lourd criquet d'Afrique du Sud, au cou rouge et bosselé, ne cherche pas à se cacher. Il mange des asclépiades et garde leur poison dans son corps.
    es: Este pesado saltamontes sudafricano tiene el cuello rojo y abultado y no intenta esconderse. Come algodoncillos y guarda su veneno en el cuerpo.
    de: Diese schwere südafrikanische Heuschrecke hat einen roten, höckerigen Nacken und versteckt sich nicht. Sie frisst Seidenpflanzen und speichert deren Gift.
  mark:
    en: Warty red neck and yellow-speckled dark wings
    fr: Cou rouge verruqueux, ailes sombres mouchetées de jaune
    es: Cuello rojo verrugoso y alas oscuras con motas amarillas
    de: Warziger roter Hals, dunkle Flügel mit gelben Sprenkeln
  look: large grasshopper with red head, warty red thorax and yellow-speckled dark blue wings

Phymateus saxosus:
  name:
    en: Rainbow Milkweed Locust
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  behaviour:
    en: This rainbow-coloured grasshopper lives only in Madagascar. Its blue, yellow and red warn that it is full of poison from the milkweeds that it eats.
    fr: Ce criquet aux couleurs d'arc-en-ciel ne vit qu'à Madagascar. Son bleu, son jaune et son rouge préviennent qu'il est plein du poison des plantes qu'il mange.
    es: Este saltamontes de colores de arcoíris solo vive en Madagascar. Su azul, amarillo y rojo avisan de que está lleno del veneno de las plantas que come.
    de: Diese regenbogenbunte Heuschrecke lebt nur auf Madagaskar. Ihr Blau, Gelb und Rot warnt, dass sie voller Gift aus ihren Futterpflanzen steckt.
  mark:
    en: Knobbly neck and a blue, yellow and red pattern
    fr: Cou bosselé, dessin bleu, jaune et rouge
    es: Cuello con bultos y dibujo azul, amarillo y rojo
    de: Höckriger Hals, blau-gelb-rotes Muster

Phymateus viridipes:
  name:
    en: Green Milkweed Locust
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  behaviour:
    en: It looks leaf green until it raises its red and blue hindwings as a warning. The young march in bands, and adults gather on bushes and can fly long distances.
    fr: Il paraît vert feuille, jusqu'à ce qu'il lève ses ailes rouge et bleu en signe d'avertissement. Les jeunes marchent en bandes ; les adultes se groupent sur les buissons et peuvent voler loin.
    es: Parece verde hoja hasta que alza sus alas rojas y azules como aviso. Los jóvenes marchan en bandas, y los adultos se juntan en arbustos y pueden volar lejos.
    de: Sie wirkt blattgrün, bis sie zur Warnung ihre rot-blauen Hinterflügel hebt. Die Jungen ziehen in Trupps umher, die Erwachsenen sammeln sich auf Büschen und können weit fliegen.
  mark:
    en: Green, with a spiky neck, often tipped with red
    fr: Vert, cou à pointes souvent rouges au bout
    es: Verde, con púas en el cuello, a menudo de punta roja
    de: Grün, stachliger Hals, oft mit roten Spitzen
  look: large green grasshopper with spiky warty thorax and red and blue hindwings

Poekilocerus:
  phrase:
    en: a painted grasshopper
    fr: un criquet toxique
    es: un saltamontes venenoso
    de: eine giftige Kegelkopfschrecke
  size: [43, 65]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  danger: caution
  dangerNote:
    en: It is poisonous to eat, and the young can squirt an irritating liquid. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il est toxique si on l'avale, et les jeunes projettent un liquide irritant. N'approche pas ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Es venenoso si se come, y las crías lanzan un líquido irritante. No acerques la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie ist beim Verschlucken giftig, und die Jungen verspritzen eine reizende Flüssigkeit. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  larvaLook: yellow wingless grasshopper nymph with black and orange speckles

Poekilocerus pictus:
  name:
    en: Painted Grasshopper
  regions: [southern-asia]
  look: large grasshopper striped bright yellow and blue-green, with ringed antennae

Prosphena scudderi:
  regions: [central-america]

Psednura pedestris:
  regions: [australia]
  look: extremely thin wingless green or brown grasshopper resembling a rush stem

Pyrgomorpha:
  size: [14, 30]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Pyrgomorpha conica:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small grey-brown or green grasshopper with conical head and short flattened antennae

Sphenarium:
  size: [18, 32]
  regions: [central-america]

Sphenarium histrio:
  regions: [central-america]

Sphenarium purpurascens:
  name:
    es: Chapulín de la milpa
  regions: [central-america]
  rarity: 2
  look: plump spindle-shaped flightless grasshopper, green or mottled brown, with a pointed head

Zonocerus:
  size: [28, 52]
  regions: [sub-saharan-africa]

Zonocerus elegans:
  name:
    fr: Criquet élégant
  size: [28, 50]
  colours: [yellow, green, orange]
  regions: [sub-saharan-africa]
  habitats: [scrub, fields]
  rarity: 2
  danger: mild
  behaviour:
    en: Slow and brightly painted, this African grasshopper stores poisons from the plants that it eats. Many have short wings, and crowds of them can strip cassava and vegetable plots.
    fr: Lent et bariolé, ce criquet d'Afrique garde en lui les poisons des plantes qu'il mange. Beaucoup ont les ailes courtes, et en foule ils peuvent ravager manioc et potagers.
    es: Lento y muy colorido, este saltamontes africano guarda los venenos de las plantas que come. Muchos tienen alas cortas, y en grupo pueden arrasar la yuca y los huertos.
    de: Langsam und grellbunt speichert diese afrikanische Heuschrecke Gifte aus ihren Futterpflanzen. Viele haben kurze Flügel, und in Scharen können sie Maniok und Gemüse kahl fressen.
  mark:
    en: Orange and black ringed feelers, and a gaudy body
    fr: Antennes annelées d'orange et de noir, corps bariolé
    es: Antenas con anillos naranjas y negros, cuerpo multicolor
    de: Orange-schwarz geringelte Fühler, bunter Körper
  look: gaudy yellow, blue-black and orange grasshopper with ringed antennae, often short-winged
  larvaLook: black wingless grasshopper nymphs with yellow and white stripes, in clusters

Zonocerus variegatus:
  name:
    fr: Criquet puant
  regions: [sub-saharan-africa]
  rarity: 2
  look: yellow-green grasshopper with head and legs patterned in black, yellow and red
