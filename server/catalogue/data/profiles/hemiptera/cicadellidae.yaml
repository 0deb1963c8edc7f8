# Model-written. See docs/catalogue.md.
Cicadellidae:
  name:
    en: Leafhoppers
    fr: Cicadelles
    es: Chicharritas
    de: Zwergzikaden
  phrase:
    en: a leafhopper
    fr: une cicadelle
    es: una chicharrita
    de: eine Zwergzikade
  size: [2, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: harmless
  behaviour:
    en: Leafhoppers suck sap and shuffle sideways round a stem when they see you coming. They live on grasses, bushes and trees. They sing to each other by sending tiny shivers through the plant.
    fr: Les cicadelles sucent la sève et filent de côté derrière la tige quand tu arrives. Elles vivent sur les herbes, les buissons et les arbres. Elles chantent en faisant vibrer la plante.
    es: Las chicharritas chupan savia y se esconden de lado tras el tallo cuando te ven llegar. Viven en hierbas, arbustos y árboles. Se cantan unas a otras haciendo vibrar la planta.
    de: Zwergzikaden saugen Pflanzensaft und huschen seitwärts hinter den Stängel, wenn du kommst. Sie leben auf Gräsern, Büschen und Bäumen. Sie singen, indem sie die Pflanze ganz fein zittern lassen.
  look: small slim wedge-shaped hopper with rows of spines on the hind legs

Acericerus:
  size: [5, 7]
  regions: [europe]

Acericerus heydenii:
  regions: [europe]

Acericerus ribauti:
  regions: [europe]

Agallia:
  size: [3, 4]
  regions: [western-north-america, eastern-north-america]

Agallia constricta:
  regions: [eastern-north-america]
  rarity: 2

Agallia quadripunctata:
  regions: [western-north-america, eastern-north-america]

Agalliopsis:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america]

Allygidius atomarius:
  regions: [eastern-north-america, europe]

Amblysellus curtisii:
  regions: [eastern-north-america]

Athysanus argentarius:
  regions: [eastern-north-america, europe, northern-asia]

Bothrogonia:
  size: [12, 18]
  regions: [northern-asia, southern-asia]

Bothrogonia addita:
  regions: [southern-asia]

Bothrogonia ferruginea:
  regions: [northern-asia, southern-asia]
  rarity: 2

Cicadella viridis:
  name:
    fr: Cicadelle verte
    es: Cigarrilla verde
  size: [6, 9]
  colours: [green, blue, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: In damp meadows these hoppers ping away from your feet. They suck the sap of rushes and sedges. Females are green, but the smaller males are often dark blue.
    fr: Dans les prés humides, ces cicadelles jaillissent devant tes pas. Elles sucent la sève des joncs et des laîches. Les femelles sont vertes, mais les mâles, plus petits, sont souvent bleu foncé.
    es: En los prados húmedos salen disparadas a tu paso. Chupan la savia de juncos y plantas parecidas. Las hembras son verdes, pero los machos, más pequeños, suelen ser azul oscuro.
    de: Auf feuchten Wiesen spritzen diese Zikaden vor deinen Füßen davon. Sie saugen an Binsen und Seggen. Die Weibchen sind grün, die kleineren Männchen oft dunkelblau.
  mark:
    en: Plain green or blue wings, two black head spots
    fr: Ailes vert ou bleu uni, deux points noirs sur la tête
    es: Alas lisas verdes o azules, dos puntos negros en la cabeza
    de: Einfarbig grüne oder blaue Flügel, zwei schwarze Kopfpunkte
  look: turquoise-green or dark blue leafhopper with two black spots on a yellow head
  forms:
    female: turquoise-green leafhopper with a yellow head bearing two black spots and pale legs
    male: dark blue-black leafhopper with a yellow and green front and orange-yellow legs

Colladonus clitellarius:
  size: [5, 6]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This small dark leafhopper wears a bright yellow saddle on its back. It sucks sap from willows and many other trees and shrubs.
    fr: Cette petite cicadelle sombre porte une selle jaune vif sur le dos. Elle suce la sève des saules et de bien d'autres arbres et arbustes.
    es: Esta chicharrita oscura lleva en el dorso una silla de montar amarilla. Chupa savia de sauces y de muchos otros árboles y arbustos.
    de: Diese kleine dunkle Zikade trägt einen leuchtend gelben Sattel. Sie saugt an Weiden und vielen anderen Bäumen und Sträuchern.
  mark:
    en: A bright yellow saddle on a dark back
    fr: Une selle jaune vif sur un dos sombre
    es: Una silla de montar amarilla en el dorso oscuro
    de: Ein leuchtend gelber Sattel auf dunklem Rücken
  look: dark brown leafhopper with a bright yellow oval saddle and yellow collar

Cuerna:
  size: [6, 9]
  regions: [western-north-america, eastern-north-america]

Cuerna costalis:
  size: [7, 9]
  colours: [red, black, white]
  regions: [eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: This red and black leafhopper has a pale line along each side. It lives low among grasses and weeds, and spends the winter as an adult.
    fr: Cette cicadelle rouge et noire a une ligne claire sur chaque flanc. Elle vit près du sol dans les herbes et passe l'hiver à l'état adulte.
    es: Esta chicharrita roja y negra tiene una línea clara a cada lado. Vive cerca del suelo entre hierbas y pasa el invierno como adulto.
    de: Diese rot-schwarze Zikade hat an jeder Seite eine helle Linie. Sie lebt tief zwischen Gräsern und Kräutern und überwintert als erwachsenes Tier.
  mark:
    en: Red and black, with a white line along each side
    fr: Rouge et noire, une ligne blanche sur chaque flanc
    es: Roja y negra, con una línea blanca en cada costado
    de: Rot-schwarz mit weißer Linie an jeder Seite
  look: dark red and black striped leafhopper with a white line along its side

Cuerna striata:
  regions: [western-north-america, eastern-north-america]

Curtara insularis:
  regions: [eastern-north-america, south-america]

Dikrella maculata:
  regions: [eastern-north-america]

Draeculacephala:
  size: [5, 11]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]

Draeculacephala angulifera:
  regions: [eastern-north-america]

Draeculacephala antica:
  regions: [eastern-north-america]

Draeculacephala balli:
  regions: [eastern-north-america]

Draeculacephala inscripta:
  regions: [eastern-north-america]

Draeculacephala minerva:
  regions: [western-north-america, central-america, new-zealand-pacific]
  look: slender grass green leafhopper with sharply pointed head and pale wing veins

Draeculacephala robinsoni:
  regions: [eastern-north-america]

Empoasca fabae:
  regions: [eastern-north-america, central-america]
  rarity: 2
  look: tiny wedge-shaped lime green leafhopper with white flecks behind its head

Endria inimicus:
  regions: [western-north-america, eastern-north-america]

Erasmoneura vulnerata:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny mottled reddish-brown leafhopper with pale midline and whitish wing patches

Errastunus ocellaris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Erythroneura:
  size: [2.5, 3.5]
  regions: [western-north-america, eastern-north-america]

Erythroneura calycula:
  regions: [eastern-north-america]
  look: tiny ivory leafhopper with yellow markings and three narrow dark crossbands

Erythroneura diva:
  regions: [eastern-north-america]

Erythroneura elegans:
  regions: [eastern-north-america]
  look: tiny pale leafhopper with intricate red and brown markings and dark wingtips

Erythroneura tricincta:
  regions: [eastern-north-america]
  look: tiny pale yellow leafhopper with three dark reddish-brown crossbands

Erythroneura vitis:
  regions: [eastern-north-america]
  look: tiny leafhopper with broad red-brown bands enclosing rounded pale yellow patches

Eupteryx:
  size: [2, 4.5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Eupteryx aurata:
  regions: [europe]
  rarity: 2

Eupteryx decemnotata:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny pale green leafhopper with many black head spots and brown-mottled wings

Eupteryx melissae:
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2
  look: tiny pale blue-green leafhopper with black-spotted head and brown-dappled wings

Eutettix pictus:
  regions: [eastern-north-america]

Evacanthus interruptus:
  regions: [europe, northern-asia]

Excultanus excultus:
  size: [5, 7]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, scrub]
  danger: harmless
  mark:
    en: Finely netted brown wings with pale spots on top
    fr: Ailes brunes à fin réseau, taches pâles dessus
    es: Alas pardas con red fina y manchas claras encima
    de: Fein genetzte braune Flügel, oben mit hellen Flecken
  look: finely netted brown leafhopper with a yellowish head and pale back spots

Exitianus exitiosus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: grey-tan leafhopper with dark-veined translucent wings and two round black head spots

Fieberiella florii:
  regions: [western-north-america, eastern-north-america, europe]
  look: tan-brown leafhopper finely peppered with black, with pointed head and darker wingtips

Graminella:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america, central-america]

Graminella nigrifrons:
  regions: [eastern-north-america, central-america]
  rarity: 2
  look: tiny yellowish-green leafhopper with a row of black spots along its forehead

Graminella sonora:
  regions: [western-north-america, eastern-north-america, central-america]

Graminella villica:
  regions: [eastern-north-america]

Graphocephala:
  size: [5, 10]
  regions: [western-north-america, eastern-north-america, central-america, europe]

Graphocephala atropunctata:
  size: [6, 7]
  colours: [blue, green, yellow]
  regions: [western-north-america, central-america]
  habitats: [streams, gardens, orchards]
  danger: harmless
  behaviour:
    en: It lives on lush plants along California's streams. In spring it moves into vineyards, where it can spread a disease that kills the vines.
    fr: Elle vit sur les plantes au bord des ruisseaux de Californie. Au printemps, elle gagne les vignobles, où elle peut transmettre une maladie mortelle pour la vigne.
    es: Vive en las plantas de las orillas de los arroyos de California. En primavera pasa a los viñedos, donde puede transmitir una enfermedad que mata las vides.
    de: Sie lebt auf üppigen Pflanzen an Kaliforniens Bächen. Im Frühling zieht sie in Weinberge, wo sie eine für Reben tödliche Krankheit verbreiten kann.
  mark:
    en: Blue-green wings and black spots on a pale head
    fr: Ailes bleu-vert, points noirs sur une tête pâle
    es: Alas verde azulado y puntos negros en la cabeza clara
    de: Blaugrüne Flügel, schwarze Punkte auf hellem Kopf
  look: blue-green leafhopper with black spots on a yellowish head and thorax

Graphocephala aurora:
  regions: [western-north-america, central-america]

Graphocephala coccinea:
  name:
    fr: Cicadelle multicolore
  size: [7, 9]
  colours: [red, blue, green]
  regions: [eastern-north-america, central-america]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: Striped like a sweet, this leafhopper sits on bramble and garden shrubs. It drinks so much sap that it has to flick the spare drops away from its tail.
    fr: Rayée comme un berlingot, cette cicadelle se pose sur les ronces et les arbustes des jardins. Elle boit tant de sève qu'elle doit catapulter les gouttes en trop.
    es: Rayada como un caramelo, esta chicharrita se posa en zarzas y arbustos de jardín. Bebe tanta savia que tiene que disparar por la cola las gotas que le sobran.
    de: Gestreift wie eine Zuckerstange sitzt diese Zikade auf Brombeeren und Gartensträuchern. Sie trinkt so viel Saft, dass sie die übrigen Tropfen hinten wegschleudern muss.
  mark:
    en: Wide red stripes on blue or green, yellow head
    fr: Larges rayures rouges sur bleu ou vert, tête jaune
    es: Anchas rayas rojas sobre azul o verde, cabeza amarilla
    de: Breite rote Streifen auf Blau oder Grün, gelber Kopf
  look: slim leafhopper striped red and blue-green with a yellow head and legs

Graphocephala confluens:
  regions: [western-north-america]

Graphocephala cythura:
  regions: [western-north-america, central-america]

Graphocephala fennahi:
  name:
    fr: Cicadelle du rhododendron
  size: [8, 10]
  colours: [green, red, yellow]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [gardens]
  danger: harmless
  behaviour:
    en: This green leafhopper with red stripes came to Europe from America with rhododendrons. It basks on their leaves and lays its eggs in the flower buds.
    fr: Cette cicadelle verte rayée de rouge est venue d'Amérique en Europe avec les rhododendrons. Elle se chauffe sur leurs feuilles et pond dans les boutons.
    es: Esta chicharrita verde con rayas rojas llegó de América a Europa con los rododendros. Toma el sol en sus hojas y pone los huevos en los capullos.
    de: Diese grüne Zikade mit roten Streifen kam mit Rhododendren aus Amerika nach Europa. Sie sonnt sich auf den Blättern und legt ihre Eier in die Knospen.
  mark:
    en: Thin red stripes on green, often on rhododendron
    fr: Fines rayures rouges sur vert, souvent sur rhododendron
    es: Finas rayas rojas sobre verde, a menudo en rododendros
    de: Dünne rote Streifen auf Grün, oft auf Rhododendron
  look: green leafhopper with thin red stripes and a yellow head on rhododendron

Graphocephala gothica:
  regions: [western-north-america, eastern-north-america]

Graphocephala hieroglyphica:
  regions: [western-north-america, eastern-north-america]

Graphocephala versuta:
  size: [5, 6]
  colours: [green, yellow, blue]
  regions: [eastern-north-america, central-america]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: Tiny but finely striped, it sips sap from brambles, vines and garden plants. It sidesteps to the far side of a leaf when watched. On summer nights it often comes to porch lights.
    fr: Minuscule et finement rayée, elle boit la sève des ronces, des vignes et des plantes du jardin. Observée, elle glisse de l'autre côté de la feuille. Les nuits d'été, elle vient souvent aux lampes.
    es: Diminuta y de rayas finas, bebe savia de zarzas, vides y plantas de jardín. Si la miras, se desliza al otro lado de la hoja. En las noches de verano suele acudir a las luces.
    de: Winzig und fein gestreift saugt sie an Brombeeren, Reben und Gartenpflanzen. Fühlt sie sich beobachtet, rutscht sie auf die andere Blattseite. In Sommernächten kommt sie oft ans Licht.
  mark:
    en: Thin black lines on top of the yellow head
    fr: Fines lignes noires sur le dessus de la tête jaune
    es: Finas líneas negras sobre la cabeza amarilla
    de: Dünne schwarze Linien oben auf dem gelben Kopf
  look: small green leafhopper with thin blue and orange stripes and black-lined yellow head

Gyponana:
  size: [7, 12]
  regions: [western-north-america, eastern-north-america]

Gyponana gladia:
  regions: [eastern-north-america]

Gyponana octolineata:
  regions: [western-north-america, eastern-north-america]

Helochara communis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small dull green leafhopper with long pitted thorax and bluntly pointed head

Homalodisca:
  size: [9, 14]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]

Homalodisca ichthyocephala:
  regions: [central-america]

Homalodisca insolita:
  regions: [western-north-america, eastern-north-america, central-america]
  look: slender dark brown leafhopper with flat pointed head and pale side stripe

Homalodisca liturata:
  regions: [western-north-america, central-america]
  look: long brown leafhopper with wavy cream lines on its flat head and glassy wings

Homalodisca vitripennis:
  name:
    fr: Cicadelle pisseuse
    es: Chicharrita de alas cristalinas
  size: [11, 14]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: Every day it drinks hundreds of times its weight in sap from vines, citrus and other plants. It catapults the extra water away in droplets. Under a busy tree, it feels like fine rain.
    fr: Chaque jour, elle boit des centaines de fois son poids en sève de vigne, d'agrumes et d'autres plantes. Elle catapulte l'eau en trop en gouttelettes. Sous un arbre bien peuplé, on croirait qu'il bruine.
    es: Cada día bebe cientos de veces su peso en savia de vides, cítricos y otras plantas. Catapulta en gotitas el agua que le sobra. Bajo un árbol con muchas, parece que llovizna.
    de: Täglich trinkt sie das Hundertfache ihres Gewichts an Saft aus Reben, Zitrusbäumen und anderen Pflanzen. Übriges Wasser schleudert sie in Tröpfchen fort. Unter einem vollen Baum scheint es zu nieseln.
  mark:
    en: Glassy red-veined wings and a flat speckled head
    fr: Ailes vitreuses à nervures rouges, tête plate mouchetée
    es: Alas cristalinas de venas rojas, cabeza plana moteada
    de: Glasige, rot geäderte Flügel, flacher gesprenkelter Kopf
  look: large dark leafhopper with an ivory-speckled flat head and glassy red-veined wings

Hortensia similis:
  regions: [eastern-north-america, central-america, south-america]

Hymetta:
  size: [3, 4]
  regions: [eastern-north-america]

Hymetta anthisma:
  regions: [eastern-north-america]

Hymetta balteata:
  regions: [eastern-north-america]

Iassus:
  size: [6, 9]
  colours: [green, brown]
  regions: [europe]

Iassus lanio:
  regions: [europe]
  look: stout green leafhopper with broad rounded head and brown-mottled thorax

Idiodonus kennicotti:
  regions: [eastern-north-america]

Japananus hyalinus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia]
  look: yellow-green leafhopper with pointed head and translucent wings with thin maroon bands

Jikradia olitoria:
  size: [6, 8]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Look on the leaves of shrubs at the edge of a wood for this sap-drinker. Males are plain, while females often wear pale bands. The young walk about with their tails curled up.
    fr: Cherche cette buveuse de sève sur les arbustes des lisières. Les mâles sont unis, les femelles souvent barrées de clair. Les larves se promènent le derrière relevé.
    es: Busca a esta bebedora de savia en los arbustos del borde del bosque. Los machos son lisos y las hembras suelen tener bandas claras. Las crías caminan con la cola levantada.
    de: Diese Saftsaugerin findest du auf Sträuchern am Waldrand. Die Männchen sind einfarbig, die Weibchen oft hell gebändert. Die Larven laufen mit hochgebogenem Hinterleib herum.
  mark:
    en: Blunt head, coppery or dark wings, sometimes with pale bands
    fr: Tête arrondie, ailes cuivrées ou sombres, parfois à bandes pâles
    es: Cabeza roma, alas cobrizas u oscuras, a veces con bandas
    de: Stumpfer Kopf, kupferne oder dunkle Flügel, teils hell gebändert
  look: coppery or dark brown leafhopper with a blunt head, females with pale bands
  forms:
    male: plain dark brown or slate leafhopper with a blunt pale head and large eyes
    female: coppery-brown leafhopper with pale bands across dark-veined wings and a blunt head

Ledra:
  size: [13, 18]
  colours: [brown, grey]
  regions: [europe, northern-asia]

Ledra aurita:
  regions: [europe, northern-asia]
  look: large flat bark-coloured leafhopper with spade-shaped head and two ear-like thorax lobes

Macugonalia leucomelas:
  regions: [south-america]

Macugonalia moesta:
  regions: [south-america]

Macunolla ventralis:
  regions: [central-america, south-america]

Menosoma cinctum:
  regions: [eastern-north-america, central-america]

Norvellina:
  size: [4, 6]
  regions: [western-north-america, eastern-north-america]

Norvellina chenopodii:
  regions: [eastern-north-america]
  look: small cream leafhopper with a broad brown saddle across finely netted wings

Norvellina helenae:
  regions: [eastern-north-america]

Norvellina seminuda:
  regions: [eastern-north-america]

Oncometopia:
  size: [10, 14]
  regions: [western-north-america, eastern-north-america, central-america]

Oncometopia clarior:
  regions: [central-america]
  look: large leafhopper with blue-green wings and yellowish head scrawled with black

Oncometopia orbona:
  size: [11, 13]
  colours: [blue, orange, black]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This big leafhopper taps the stems of sunflowers, shrubs and trees. Females often carry a chalky white blob on each wing. They brush the powder over their eggs to protect them.
    fr: Cette grande cicadelle perce les tiges des tournesols, des arbustes et des arbres. Les femelles portent souvent une tache crayeuse sur chaque aile. Elles en poudrent leurs œufs pour les protéger.
    es: Esta gran chicharrita chupa tallos de girasoles, arbustos y árboles. Las hembras suelen llevar una mancha como de tiza en cada ala. Con ese polvo cubren sus huevos para protegerlos.
    de: Diese große Zikade zapft Sonnenblumen, Sträucher und Bäume an. Die Weibchen tragen oft einen kreideweißen Klecks auf jedem Flügel. Mit dem Puder bestäuben sie zum Schutz ihre Eier.
  mark:
    en: Speckled blue wings and an orange head with black scribbles
    fr: Ailes bleues mouchetées, tête orange griffonnée de noir
    es: Alas azules moteadas, cabeza naranja con garabatos negros
    de: Blau gesprenkelte Flügel, oranger Kopf mit schwarzem Gekritzel
  look: large speckled blue leafhopper with an orange-yellow head scribbled with black

Opsius stactogalus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small green leafhopper with tiny white flecks and brownish wingtips

Orientus ishidae:
  name:
    en: Mosaic Leafhopper
    de: Orientzikade
  size: [4.5, 6.5]
  colours: [brown, orange, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [gardens, woods, orchards]
  danger: harmless
  behaviour:
    en: Its wings are patterned like a fine mosaic. It came from East Asia and now lives on hazel, apple and other trees in Europe and North America.
    fr: Ses ailes sont ornées comme une fine mosaïque. Venue d'Asie de l'Est, elle vit sur les noisetiers, les pommiers et d'autres arbres d'Europe et d'Amérique du Nord.
    es: Sus alas parecen un fino mosaico. Vino de Asia oriental y hoy vive en avellanos, manzanos y otros árboles de Europa y Norteamérica.
    de: Ihre Flügel sind gemustert wie ein feines Mosaik. Sie kam aus Ostasien und lebt heute auf Hasel, Apfel und anderen Bäumen in Europa und Nordamerika.
  mark:
    en: A mosaic of white and orange patches with dark outlines
    fr: Mosaïque de taches blanches et orange cernées de sombre
    es: Mosaico de manchas blancas y naranjas de contorno oscuro
    de: Mosaik aus dunkel umrandeten weißen und orangen Flecken
  look: small leafhopper with a mosaic of dark lines, orange and milky patches

Osbornellus clarus:
  regions: [eastern-north-america]

Pagaronia minor:
  regions: [eastern-north-america, northern-asia]

Pagaronia triunata:
  regions: [western-north-america]

Paraulacizes irrorata:
  size: [11, 14]
  colours: [black, brown, yellow]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Dusted with pale dots, this leafhopper clings to the stems of thistles and other tall weeds to drink. It lays its eggs inside twigs and hard stems. The adults can live right through the winter.
    fr: Saupoudrée de points clairs, cette cicadelle s'accroche aux chardons et aux grandes herbes pour boire. Elle pond dans les rameaux et les tiges dures. Les adultes peuvent passer tout l'hiver.
    es: Salpicada de puntos claros, se agarra a cardos y otras hierbas altas para beber. Pone los huevos dentro de ramitas y tallos duros. Los adultos pueden sobrevivir todo el invierno.
    de: Hell gesprenkelt klammert sich diese Zikade zum Trinken an Disteln und andere hohe Kräuter. Ihre Eier legt sie in Zweige und harte Stängel. Die erwachsenen Tiere können überwintern.
  mark:
    en: Dark and sprinkled with tiny pale yellow dots
    fr: Sombre, semée de tout petits points jaune pâle
    es: Oscura y salpicada de puntitos amarillo pálido
    de: Dunkel, mit winzigen hellgelben Punkten übersät
  look: large dark leafhopper densely sprinkled with tiny pale yellow dots

Pawiloma victima:
  regions: [south-america]

Penthimia:
  size: [4, 6]
  regions: [eastern-north-america, europe]

Penthimia americana:
  regions: [eastern-north-america]
  look: squat oval beetle-like leafhopper, dark red to black, with blunt head

Penthimia nigra:
  regions: [europe]

Plesiommata tripunctata:
  regions: [eastern-north-america]

Polana quadrinotata:
  regions: [eastern-north-america]

Ponana:
  size: [7, 10]
  regions: [western-north-america, eastern-north-america]

Ponana pectoralis:
  regions: [eastern-north-america]

Ponana puncticollis:
  regions: [eastern-north-america]

Ponana quadralaba:
  regions: [eastern-north-america]

Protalebrella brasiliensis:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny yellowish leafhopper with a brown and white zigzag wing pattern

Raphirhinus phosphoreus:
  regions: [south-america]

Rugosana querci:
  regions: [eastern-north-america]

Sanctanus cruciatus:
  regions: [eastern-north-america]

Scaphoideus opalinus:
  regions: [eastern-north-america]

Sibovia occatoria:
  regions: [eastern-north-america]

Sibovia sagata:
  regions: [south-america]

Sophonia orientalis:
  regions: [western-north-america, eastern-north-america, europe, southern-asia, new-zealand-pacific]

Spangbergiella vulnerata:
  look: green leafhopper with flat pointed head and slanting red-orange lines

Stirellus bicolor:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny cone-headed leafhopper, iridescent yellow-green with dark stripes or plain tan

Synophropsis lauri:
  regions: [europe, north-africa-middle-east]
  look: pale brown leafhopper with pointed head and glossy wings with small white marks

Tartessus ferrugineus:
  regions: [northern-asia, southern-asia]

Tylozygus:
  size: [4, 7]
  regions: [eastern-north-america, central-america, south-america]

Tylozygus bifidus:
  size: [5, 6]
  colours: [green, black]
  regions: [eastern-north-america, central-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: This small green leafhopper has dark lines along its wings and black and white bands on its head. It sucks sap low down in damp, grassy places.
    fr: Cette petite cicadelle verte a des lignes sombres sur les ailes et des bandes noires et blanches à l'avant. Elle suce la sève près du sol dans les herbes humides.
    es: Esta chicharrita verde tiene líneas oscuras en las alas y bandas blancas y negras por delante. Chupa savia cerca del suelo en herbazales húmedos.
    de: Diese kleine grüne Zikade hat dunkle Linien auf den Flügeln und vorn schwarz-weiße Binden. Sie saugt bodennah an feuchten, grasigen Stellen.
  mark:
    en: Green with black wing veins and black collar bands
    fr: Verte, nervures noires, bandes noires au col
    es: Verde, con venas negras y bandas negras en el cuello
    de: Grün mit schwarzen Flügeladern und schwarzen Halsbinden
  look: small green leafhopper with black wing veins and black crossbands on the thorax

Tylozygus fasciatus:
  regions: [central-america, south-america]

Tylozygus geometricus:
  regions: [eastern-north-america, central-america, south-america]
  look: small slender leafhopper with bold dark lines on blue-green wings and yellow head

Xerophloea viridis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: pitted green leafhopper with a broad flattened head and tapering wings

Xyphon flaviceps:
  regions: [eastern-north-america]
  look: green leafhopper with pointed yellow-orange head and net-veined wingtips

Xyphon reticulatum:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Zygina flammigera:
  regions: [europe]

Zyginella pulchra:
  regions: [europe]
