# Model-written. See docs/catalogue.md.
Mantidae:
  name:
    en: Praying mantises
    fr: Mantidés
    es: Mántidos
    de: Gottesanbeterinnen
  phrase:
    en: a praying mantis
    fr: une mante
    es: una mantis
    de: eine Gottesanbeterin
  size: [30, 120]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [scrub, meadows, gardens]
  danger: mild
  dangerNote:
    en: It has no venom, but it can pinch or nip if you grab it. Leave it on its plant.
    fr: Elle n'a pas de venin, mais peut pincer ou mordiller si tu la saisis. Laisse-la sur sa plante.
    es: No tiene veneno, pero puede pellizcar o morder si la agarras. Déjala en su planta.
    de: Sie ist ungiftig, kann aber kneifen oder zwicken, wenn du sie packst. Lass sie auf ihrer Pflanze.
  behaviour:
    en: Motionless among leaves, they ambush insects with their spiny front legs. The female wraps her eggs in foam that sets hard. Dozens of tiny mantises later tumble out of it.
    fr: Immobiles dans le feuillage, elles surprennent les insectes avec leurs pattes épineuses. La femelle enrobe ses œufs d'une mousse qui durcit. Des dizaines de mini-mantes en sortiront.
    es: Inmóviles entre las hojas, sorprenden a los insectos con sus patas espinosas. La hembra envuelve sus huevos en una espuma que se endurece. De ahí saldrán decenas de mantis diminutas.
    de: Reglos lauern sie im Laub und packen Insekten mit ihren Dornenbeinen. Das Weibchen hüllt seine Eier in Schaum, der hart wird. Später purzeln Dutzende Winzlinge heraus.
  look: large green or brown mantis with a long neck and folded spiny front legs
  larvaLook: tiny wingless mantis with a big triangular head and upcurled abdomen

Archimantis:
  size: [70, 120]
  regions: [australia]

Archimantis latistyla:
  name:
    en: Large Brown Mantis
  size: [90, 120]
  colours: [brown]
  regions: [australia]
  habitats: [scrub, dry-grassland]
  danger: mild
  behaviour:
    en: Long and brown like a stick, it lurks in Australian shrubs and tall grass. The female's wings cover only half her body, so only the male can fly.
    fr: 'Longue et brune comme un bâton, elle guette dans les buissons et les hautes herbes d''Australie. Les ailes de la femelle ne couvrent que la moitié du corps : seul le mâle vole.'
    es: Larga y parda como un palo, acecha en arbustos y hierbas altas de Australia. Las alas de la hembra solo cubren medio cuerpo, así que solo vuela el macho.
    de: Lang und braun wie ein Stock lauert sie in Australiens Büschen und hohem Gras. Die Flügel des Weibchens bedecken nur den halben Leib, darum fliegt nur das Männchen.
  mark:
    en: Long and straw-brown like a stick; female has half-length wings
    fr: Longue, brun paille, en brindille ; femelle à demi-ailes
    es: Larga y pajiza como un palo; hembra con alas a la mitad
    de: Lang und strohbraun wie ein Stock; Weibchen mit halben Flügeln
  look: very long straw-brown stick-like mantis with pale eyes, the female short-winged
  forms:
    male: very long slender grey-brown mantis with narrow wings covering its abdomen
    female: large straw-brown stick-like mantis with short wings covering half its abdomen

Archimantis sobrina:
  regions: [australia]
  look: large elongated straw-brown mantis with a long thin stick-like thorax

Choeradodis:
  habitats: [tropical-forests]

Choeradodis rhombicollis:
  regions: [central-america, south-america]
  look: green leaf-like mantis with a wide flat diamond-shaped hood

Hierodula:
  size: [45, 110]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]

Hierodula formosana:
  regions: [southern-asia]
  look: large green mantis with a long thorax and a white spot on each wing

Hierodula majuscula:
  name:
    en: Giant Rainforest Mantis
  regions: [australia]
  look: large robust green mantis with red and black inner forelegs

Hierodula membranacea:
  regions: [southern-asia]
  look: very large plain green or yellowish-brown mantis with stout forelegs

Hierodula patellifera:
  name:
    en: Giant Asian Mantis
  size: [45, 75]
  colours: [green]
  regions: [europe, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: mild
  behaviour:
    en: This sturdy mantis lives up in trees and is strong enough to catch cicadas. The young walk about with their tail curled over their back.
    fr: Cette mante robuste vit dans les arbres et a la force d'attraper des cigales. Les jeunes se promènent l'abdomen recourbé sur le dos.
    es: Esta mantis robusta vive en los árboles y tiene fuerza para atrapar cigarras. Las crías caminan con el abdomen curvado sobre la espalda.
    de: Diese kräftige Fangschrecke lebt auf Bäumen und ist stark genug, um Zikaden zu fangen. Die Jungen laufen mit über den Rücken gebogenem Hinterleib umher.
  mark:
    en: A white spot on each wing, yellow knobs on arms
    fr: Un point blanc par aile, boutons jaunes sur les bras
    es: Un punto blanco en cada ala, bultitos amarillos en los brazos
    de: Ein weißer Fleck je Flügel, gelbe Höcker an den Fangarmen
  look: broad green mantis with a white spot on each wing and yellow foreleg knobs
  forms:
    green form: broad green mantis with a white spot on each wing and yellow foreleg knobs
    brown form: stocky mottled grey-brown mantis with a pale spot on each wing

Hierodula tenuidentata:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  rarity: 2

Hierodula transcaucasica:
  regions: [europe, north-africa-middle-east, northern-asia]

Hierodula venosa:
  regions: [southern-asia]

Mantis octospilota:
  regions: [australia]

Mantis religiosa:
  name:
    en: European Mantis
    fr: Mante religieuse
    es: Santateresa
  size: [42, 78]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: Motionless in sunny grass, it grabs a grasshopper faster than you can blink. The female sometimes eats the male. It has just one ear, in the middle of its chest, to listen for bats.
    fr: Immobile dans l'herbe au soleil, elle saisit un criquet en moins d'un clin d'œil. La femelle mange parfois le mâle. Elle n'a qu'une oreille, au milieu de la poitrine, pour entendre les chauves-souris.
    es: Inmóvil en la hierba soleada, atrapa un saltamontes en menos de un parpadeo. A veces la hembra se come al macho. Tiene un solo oído, en medio del pecho, para oír a los murciélagos.
    de: Reglos sitzt sie im sonnigen Gras und packt eine Heuschrecke schneller, als du blinzelst. Manchmal frisst das Weibchen das Männchen. Sie hat nur ein Ohr, mitten auf der Brust, und hört damit Fledermäuse.
  mark:
    en: A black spot, often white-centred, in each armpit
    fr: Une tache noire, souvent à centre blanc, sous chaque bras
    es: Una mancha negra, a menudo de centro blanco, en cada axila
    de: Ein schwarzer Fleck, oft weiß gekernt, in jeder Achsel
  look: green or straw-coloured mantis with a black spot inside the base of each front leg
  forms:
    green form: long-winged grass-green mantis with a black spot inside each front leg base
    brown form: long-winged straw-brown mantis with a dark spot inside each front leg base

Omomantis zebrata:
  regions: [sub-saharan-africa]
  look: slender green mantis with diagonally striped wings and a black-edged pale wing spot

Orthodera ministralis:
  size: [30, 42]
  colours: [green]
  regions: [australia]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: Flat and green, it passes for a leaf in Australian gardens while it waits for flies and moths. On the inside of each front leg it hides a bright blue spot.
    fr: Plate et verte, elle passe pour une feuille dans les jardins d'Australie en guettant mouches et papillons. Elle cache une tache bleu vif à l'intérieur de chaque patte avant.
    es: Plana y verde, pasa por una hoja en los jardines de Australia mientras espera moscas y polillas. Esconde una mancha azul brillante por dentro de cada pata delantera.
    de: Flach und grün geht sie in Australiens Gärten als Blatt durch und wartet auf Fliegen und Falter. Innen an jedem Vorderbein verbirgt sie einen leuchtend blauen Fleck.
  mark:
    en: Green, with a wide, flat neck and blue arm spots
    fr: Verte, cou large et plat, taches bleues aux bras
    es: Verde, con cuello ancho y plano y manchas azules en los brazos
    de: Grün, breiter flacher Hals, blaue Flecken an den Fangarmen
  look: compact green mantis with a broad flat neck shield and blue spots inside forelegs

Orthodera novaezealandiae:
  size: [32, 45]
  colours: [green]
  regions: [new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: New Zealand's only native mantis has a blue spot inside each front leg. It hunts on top of leaves, and has become scarcer where a South African mantis has moved in.
    fr: La seule mante native de Nouvelle-Zélande a une tache bleue à l'intérieur des pattes avant. Elle chasse sur les feuilles et se raréfie là où s'installe une mante sud-africaine.
    es: La única mantis nativa de Nueva Zelanda tiene una mancha azul dentro de cada pata delantera. Caza sobre las hojas, y escasea donde se ha instalado una mantis sudafricana.
    de: Neuseelands einzige heimische Gottesanbeterin hat innen an jedem Fangbein einen blauen Fleck. Sie jagt oben auf Blättern und wird seltener, wo eine südafrikanische Art einwandert.
  mark:
    en: Neck as wide as the head, blue spots inside arms
    fr: Cou large comme la tête, taches bleues au creux des bras
    es: Cuello tan ancho como la cabeza, manchas azules en los brazos
    de: Hals so breit wie der Kopf, blaue Flecken innen an den Armen
  look: green mantis with a neck as wide as its head and blue foreleg spots

Phasmomantis sumichrasti:
  regions: [central-america]
  look: very large elongated green or brown mantis with a long slender thorax

Polyspilota aeruginosa:
  regions: [sub-saharan-africa]
  look: large mantis with brown marbled wings edged in green

Pseudomantis albofimbriata:
  size: [40, 65]
  colours: [green, brown]
  regions: [australia]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: Common in the gardens of eastern Australia, it has a dark spot inside each front leg. The short-winged female calls males with a scent, and sometimes eats them.
    fr: Commune dans les jardins de l'est de l'Australie, elle a une tache sombre à l'intérieur des pattes avant. La femelle aux ailes courtes attire les mâles par son odeur, et parfois les mange.
    es: Común en los jardines del este de Australia, tiene una mancha oscura dentro de cada pata delantera. La hembra, de alas cortas, atrae a los machos con su olor y a veces se los come.
    de: Sie ist in Ostaustraliens Gärten häufig und hat innen an jedem Fangbein einen dunklen Fleck. Das kurzflügelige Weibchen lockt Männchen mit Duft an und frisst sie manchmal.
  mark:
    en: Narrow neck and a dark spot inside each arm
    fr: Cou étroit, une tache sombre au creux de chaque bras
    es: Cuello estrecho y una mancha oscura dentro de cada brazo
    de: Schmaler Hals, ein dunkler Fleck innen an jedem Fangarm
  look: narrow-necked green or brown mantis with a dark spot inside each front leg
  forms:
    female: green narrow-necked mantis with short wings and a dark spot inside each foreleg
    male: slender brownish mantis with long pale-edged wings and long antennae

Pseudovates chlorophaea:
  name:
    en: Texas Unicorn Mantis
  regions: [eastern-north-america, central-america]
  look: brown-banded mantis with a horn on its head, leafy green wings and lobed legs

Sphodromantis:
  size: [60, 90]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Sphodromantis viridis:
  name:
    en: Giant African Mantis
    es: Mantis africana
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  look: large stout green or brown mantis with a white spot on each wing

Sphodropoda quinquedens:
  regions: [australia]

Sphodropoda tristis:
  regions: [australia]

Stagmatoptera:
  size: [55, 90]
  regions: [central-america, south-america]

Stagmatoptera hyaloptera:
  regions: [south-america]
  look: large green mantis with a long thorax and a small eyespot on each wing

Stagmatoptera septentrionalis:
  regions: [central-america, south-america]

Stagmomantis:
  size: [45, 75]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Stagmomantis californica:
  name:
    en: California Mantis
  regions: [western-north-america, central-america]
  look: green or brown mantis with dark bands on its abdomen and purplish-brown hindwings

Stagmomantis carolina:
  name:
    fr: Mante de Caroline
    es: Mantis de Carolina
  size: [45, 60]
  colours: [grey, green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: mild
  behaviour:
    en: It stalks flies and moths in gardens and shrubs. Each time a youngster sheds its skin, it can shift towards green or grey to match its home. The males fly to porch lights at night.
    fr: Elle traque mouches et papillons dans les jardins et les arbustes. À chaque mue, une jeune peut virer au vert ou au gris selon le décor. La nuit, les mâles volent vers les lampes.
    es: Acecha moscas y polillas en jardines y arbustos. Con cada muda, la cría puede volverse más verde o más gris, según su entorno. De noche, los machos vuelan a las luces.
    de: In Gärten und Sträuchern pirscht sie sich an Fliegen und Falter heran. Bei jeder Häutung kann ein Jungtier grüner oder grauer werden, passend zur Umgebung. Die Männchen fliegen nachts zu Lampen.
  mark:
    en: Often a dark wing spot; female's wings stop short
    fr: Souvent un point sombre sur l'aile ; femelle à ailes courtes
    es: A menudo un punto oscuro en el ala; hembra de alas cortas
    de: Oft ein dunkler Flügelfleck; Weibchen mit verkürzten Flügeln
  look: mottled grey or green mantis, the female's wings shorter than her broad abdomen
  forms:
    green female: green mantis with a broad abdomen and short wings bearing a dark spot
    grey female: mottled grey-brown mantis with short wings and a wide flattened abdomen
    male: slender mantis with long smoky mottled wings and often green legs

Stagmomantis floridensis:
  regions: [eastern-north-america]

Stagmomantis limbata:
  name:
    es: Mantis bordeada
  size: [45, 75]
  colours: [green, brown]
  regions: [western-north-america, central-america]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: In desert gardens and streamside shrubs, it waits for bees, moths and crickets. The heavy female cannot fly, so the slim male follows her scent through the night. Many have a blue upper lip.
    fr: Dans les jardins du désert et les buissons des rives, elle attend abeilles, papillons et grillons. La lourde femelle ne vole pas ; c'est le mâle qui suit son parfum dans la nuit. Beaucoup ont la lèvre bleue.
    es: En jardines del desierto y arbustos de ribera espera abejas, polillas y grillos. La pesada hembra no vuela, así que el macho sigue su olor en la noche. Muchas tienen el labio azul.
    de: In Wüstengärten und Uferbüschen wartet sie auf Bienen, Falter und Grillen. Das schwere Weibchen fliegt nicht, also folgt das schlanke Männchen nachts seinem Duft. Viele haben eine blaue Oberlippe.
  mark:
    en: Often a bluish upper lip; female is broad and short-winged
    fr: Lèvre souvent bleutée ; femelle large à ailes courtes
    es: Labio a menudo azulado; hembra ancha de alas cortas
    de: Oberlippe oft bläulich; Weibchen breit und kurzflügelig
  look: stout green or tan mantis with a bluish upper lip and yellow-chequered hind wings
  forms:
    female: stout green mantis with a wide abdomen, shortened leafy wings and bluish upper lip
    male: slim green mantis with long translucent brownish wings and long antennae

Statilia:
  size: [40, 60]
  regions: [eastern-north-america, sub-saharan-africa, northern-asia, southern-asia, australia]

Statilia maculata:
  regions: [eastern-north-america, northern-asia, southern-asia]
  rarity: 2
  look: slender brown mantis with black and white patches inside its forelegs

Tenodera:
  size: [65, 110]
  regions: [western-north-america, eastern-north-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Tenodera angustipennis:
  name:
    en: Narrow-winged Mantis
  regions: [eastern-north-america, northern-asia, southern-asia, new-zealand-pacific]
  look: large slender green or tan mantis with narrow wings and an orange chest spot

Tenodera australasiae:
  name:
    en: Purple-winged Mantis
  regions: [australia]
  look: long slender brown mantis with green wing edges and purplish chequered hindwings

Tenodera sinensis:
  name:
    es: Mantis china
    de: Große Chinesen-Mantis
  size: [70, 110]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, northern-asia, southern-asia]
  habitats: [gardens, meadows]
  danger: mild
  behaviour:
    en: This giant reached America from Asia by accident, on garden plants. It ambushes big insects in tall weeds and has even caught hummingbirds. One egg case can release over a hundred babies.
    fr: Cette géante d'Asie est arrivée en Amérique par hasard, sur des plantes de jardin. Elle guette de gros insectes dans les hautes herbes et a même déjà pris des colibris. Une seule ponte peut libérer plus de cent petits.
    es: Esta gigante asiática llegó a América por accidente, en plantas de jardín. Acecha insectos grandes en la maleza y hasta ha cazado colibríes. De una sola puesta pueden salir más de cien crías.
    de: Diese Riesin kam mit Gartenpflanzen zufällig aus Asien nach Amerika. Sie lauert in hohen Stauden auf große Insekten und hat sogar schon Kolibris erbeutet. Aus einem Eipaket können über hundert Junge schlüpfen.
  mark:
    en: A striped face and a green edge along the wing
    fr: Face rayée, bord vert le long de l'aile
    es: Cara rayada y borde verde a lo largo del ala
    de: Gestreiftes Gesicht, grüner Rand längs des Flügels
  look: very large tan or green mantis with a green wing edge and striped face
  forms:
    brown form: very large tan mantis with a green stripe along its wing edge
    green form: very large green mantis with long wings and a vertically striped face
