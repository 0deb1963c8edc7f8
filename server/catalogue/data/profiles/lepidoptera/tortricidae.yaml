# Model-written. See docs/catalogue.md.
Tortricidae:
  name:
    en: Leafroller moths
    fr: Tordeuses
    es: Tortrícidos
    de: Wickler
  phrase:
    en: a leafroller moth
    fr: une tordeuse
    es: una polilla enrolladora
    de: ein Wickler
  size: [8, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: Many of these small moths rest in the shape of a bell, and some pass for bird droppings. Their caterpillars roll leaves with silk or tunnel into fruit and stems. If disturbed, many wriggle backwards and drop on a thread.
    fr: Beaucoup de ces petits papillons ont une forme de cloche au repos, et certains imitent une fiente d'oiseau. Leurs chenilles roulent les feuilles avec de la soie ou creusent fruits et tiges. Dérangées, beaucoup reculent en se tortillant et descendent au bout d'un fil.
    es: Muchas de estas polillitas tienen forma de campana al posarse, y algunas parecen caca de pájaro. Sus orugas enrollan hojas con seda o excavan frutos y tallos. Si algo las molesta, muchas culebrean hacia atrás y se descuelgan por un hilo.
    de: Viele dieser kleinen Falter sind in Ruhe glockenförmig, manche sehen aus wie Vogelkot. Ihre Raupen wickeln Blätter mit Seide ein oder bohren in Früchten und Stängeln. Bei Störung zappeln viele rückwärts und seilen sich ab.
  look: small bell-shaped or oblong moth with square-ended banded or marbled wings
  larvaLook: small green or cream caterpillar with a dark head, in a rolled leaf or fruit

Acleris:
  size: [11, 25]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Acleris albicomana:
  regions: [western-north-america, eastern-north-america]
  look: small lemon-yellow moth with rusty orange speckling and silvery cross lines

Acleris bergmanniana:
  look: small yellow moth netted with orange, with silver lines and a rusty border

Acleris braunana:
  regions: [western-north-america, eastern-north-america]

Acleris celiana:
  regions: [western-north-america, eastern-north-america]

Acleris cervinana:
  regions: [western-north-america, eastern-north-america]

Acleris chalybeana:
  regions: [eastern-north-america]

Acleris cristana:
  regions: [europe, northern-asia]
  look: small dark brown moth with a large raised scale tuft on each wing

Acleris curvalana:
  regions: [western-north-america, eastern-north-america]
  look: small yellow moth heavily clouded with rusty orange around a curved yellow patch

Acleris effractana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey-brown moth with a deep scooped notch in each wing's leading edge

Acleris flavivittana:
  regions: [eastern-north-america]

Acleris forbesana:
  regions: [western-north-america, eastern-north-america]
  look: small grey-brown moth with a dark reddish triangle on each wing edge

Acleris forsskaleana:
  size: [12, 17]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: A fine brown net covers its yellow wings. The caterpillar rolls up maple leaves, and the moth has followed planted maples from Europe to North America.
    fr: Un fin filet brun couvre ses ailes jaunes. La chenille roule les feuilles d'érable, et le papillon a suivi les érables plantés d'Europe en Amérique du Nord.
    es: Una fina red marrón cubre sus alas amarillas. La oruga enrolla hojas de arce, y la polilla ha seguido a los arces plantados desde Europa hasta Norteamérica.
    de: Ein feines braunes Netz überzieht seine gelben Flügel. Die Raupe rollt Ahornblätter ein, und mit gepflanzten Ahornen kam der Falter von Europa nach Nordamerika.
  mark:
    en: Yellow wings finely netted with brown, often smudged dark
    fr: Ailes jaunes à fin réseau brun, souvent une tache sombre
    es: Alas amarillas con fina red parda, a menudo con un borrón
    de: Gelbe, fein braun genetzte Flügel, oft mit dunklem Wisch
  look: yellow moth finely netted with brown, often with a dark back smudge

Acleris hastiana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dark brown square-shouldered moth, often with pale streaks or reddish bands

Acleris holmiana:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: small bright reddish-orange moth with a white triangle on each wing edge

Acleris laterana:
  regions: [europe, northern-asia]
  look: small grey square-shouldered moth with a large red-brown patch on each wing edge

Acleris logiana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small chalky white moth with sparse black specks and a broken dark triangle

Acleris maccana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey moth with oblique reddish-brown bands across its wings

Acleris maculidorsana:
  regions: [western-north-america, eastern-north-america]

Acleris nigrolinea:
  regions: [western-north-america, eastern-north-america]
  look: small ash-grey moth with thin black lengthwise streaks on flat wings

Acleris nivisellana:
  regions: [western-north-america, eastern-north-america]
  look: small white moth with blackish side patches and a mottled rusty grey rear

Acleris placidana:
  regions: [western-north-america, eastern-north-america]

Acleris rhombana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small ochre or rusty moth with dark netted pattern and pointed wingtips

Acleris robinsoniana:
  regions: [western-north-america, eastern-north-america]

Acleris semipurpurana:
  regions: [eastern-north-america]
  look: small pale yellow moth with a large purplish-brown patch across its back

Acleris sparsana:
  regions: [europe, north-africa-middle-east]
  look: small flat pale grey moth with a faint rusty patch on each wing edge

Acleris subnivana:
  regions: [western-north-america, eastern-north-america]
  look: small white or tan moth with a dark triangle on slightly indented wing edges

Acleris variana:
  name:
    en: Eastern Blackheaded Budworm Moth
    fr: Tordeuse à tête noire de l'épinette
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  look: small grey moth variably banded or streaked with black, white and orange

Acleris variegana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small moth with white front half, dark back spot and blue-brown marbled rear

Acroceuthes metaxanthana:
  regions: [australia]

Adoxophyes negundana:
  regions: [western-north-america, eastern-north-america]
  look: small pale yellow bell-shaped moth with narrow oblique golden-brown bands

Adoxophyes orana:
  regions: [europe, northern-asia]
  look: small tan bell-shaped moth with fine netting and forked dark brown bands

Adoxophyes privatana:
  regions: [southern-asia]

Aethes:
  size: [9, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Aethes argentilimitana:
  regions: [eastern-north-america]
  look: tiny white moth with tan-brown oblique bands and silvery edging

Aethes biscana:
  regions: [western-north-america, eastern-north-america]
  look: tiny straw-coloured moth with an oblique brown band and brown patches

Aethes hartmanniana:
  look: small ochre-brown moth with pearly white spotted bands on tent-like wings

Aethes smeathmanniana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small narrow pale yellow moth with two broken oblique rusty bars

Aethes tesserana:
  regions: [europe, north-africa-middle-east]
  look: small moth chequered with yellow patches and silver-edged reddish-orange bands

Agapeta hamana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale yellow moth with a rusty brown hooked streak on each wing

Agapeta zoegana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small bright yellow moth with a brown dot and brown ring at the wingtip

Aleimma loeflingiana:
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  look: small creamy buff moth with fine brown netting and dark marks along the edge

Amorbia cuneanum:
  regions: [western-north-america, central-america]

Amorbia humerosana:
  regions: [western-north-america, eastern-north-america]
  look: pale grey bell-shaped moth with black speckles and rusty shading along its back

Ancylis:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]

Ancylis achatana:
  regions: [europe, north-africa-middle-east]
  look: small marbled red-brown moth with silvery grey bands and slightly hooked wingtips

Ancylis badiana:
  regions: [europe, northern-asia]
  look: tiny cream and rusty moth with a dark brown saddle and hooked wingtips

Ancylis burgessiana:
  regions: [eastern-north-america]

Ancylis comptana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny reddish-brown moth with grey-white streaks, dark saddle and hooked wingtips

Ancylis divisana:
  regions: [western-north-america, eastern-north-america]
  look: tiny cream and orange-brown moth with a dark oblique band and hooked wingtips

Ancylis laetana:
  regions: [europe, northern-asia]
  look: small white moth with black and grey patches and rusty hooked wingtips

Ancylis mitterbacheriana:
  regions: [europe]
  look: tiny orange-brown moth with a pale-edged chestnut saddle and hooked wingtips

Ancylis nubeculana:
  regions: [western-north-america, eastern-north-america]

Ancylis platanana:
  regions: [eastern-north-america]
  look: tiny pale orange and cream moth with fine streaks and hooked wingtips

Anisogona simana:
  regions: [australia]

Anisogona similana:
  regions: [australia]

Apotomis betuletana:
  regions: [europe, northern-asia]
  look: small bird-dropping moth, dark grey-brown with a clean white rear third

Apotomis removana:
  regions: [western-north-america, eastern-north-america]

Archips:
  size: [15, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Archips alberta:
  regions: [western-north-america, eastern-north-america]
  look: small grey bell-shaped moth with dark brown bands and fine netting

Archips argyrospila:
  name:
    fr: Tordeuse du pommier
  size: [15, 24]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: Its eggs spend the winter on twigs and hatch as the buds open. The green caterpillars roll the leaves of apple, oak and many other trees, and drop on a thread when disturbed.
    fr: Ses œufs passent l'hiver sur les rameaux et éclosent avec les bourgeons. Les chenilles vertes roulent les feuilles du pommier, du chêne et d'autres arbres, et fuient au bout d'un fil.
    es: Sus huevos pasan el invierno en las ramitas y se abren con las yemas. Las orugas verdes enrollan hojas de manzano, roble y otros árboles, y huyen colgadas de un hilo.
    de: Seine Eier überwintern an Zweigen und schlüpfen, wenn die Knospen aufgehen. Die grünen Raupen rollen Blätter von Apfel, Eiche und anderen Bäumen und seilen sich bei Gefahr ab.
  mark:
    en: Two cream patches on each rusty wing's front edge
    fr: Deux taches crème au bord avant de chaque aile rousse
    es: Dos manchas crema en el borde delantero del ala rojiza
    de: Zwei Cremeflecken am Vorderrand jedes rostbraunen Flügels
  look: mottled rusty moth with two cream patches on the front edge

Archips cerasivorana:
  name:
    en: Uglynest Caterpillar Moth
    fr: Tordeuse du cerisier
  regions: [western-north-america, eastern-north-america]
  look: small bright orange bell-shaped moth with rusty speckles and purplish-brown spots

Archips crataegana:
  regions: [europe, north-africa-middle-east, northern-asia]

Archips dissitana:
  regions: [eastern-north-america]

Archips georgiana:
  regions: [eastern-north-america]

Archips grisea:
  regions: [western-north-america, eastern-north-america]
  look: small grey bell-shaped moth with bold blackish patches along the wing edges

Archips oporana:
  regions: [europe, northern-asia]
  look: purplish-brown bell-shaped moth with rich chestnut bands edged in silver

Archips packardiana:
  regions: [western-north-america, eastern-north-america]
  look: small grey and white moth with dark mottled bands and netting

Archips podana:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: chestnut bell-shaped moth with velvety purplish shading and flared pointed wingtips

Archips purpurana:
  size: [18, 27]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: With its wavy-edged wings closed, it is shaped like a bell. The caterpillar eats almost anything, from violets and goldenrod to apple and willow leaves.
    fr: Ses ailes au bord ondulé, une fois fermées, lui donnent une forme de cloche. La chenille mange presque tout, des violettes et verges d'or aux feuilles de pommier et de saule.
    es: Con sus alas de borde ondulado cerradas, tiene forma de campana. La oruga come casi de todo, desde violetas y vara de oro hasta hojas de manzano y sauce.
    de: Mit geschlossenen, geschwungenen Flügeln hat er die Form einer Glocke. Die Raupe frisst fast alles, von Veilchen und Goldrute bis zu Apfel- und Weidenlaub.
  mark:
    en: Bell-shaped, with strongly wavy edges and fine netting
    fr: En cloche, aux bords très sinueux et à fin réseau
    es: Forma de campana, con bordes muy sinuosos y fina red
    de: Glockenförmig, mit stark geschwungenen Rändern, fein genetzt
  look: bell-shaped tan or purplish moth with wavy edges and fine netting

Archips rileyana:
  regions: [western-north-america, eastern-north-america]
  look: small orange-tan bell-shaped moth with a few small brown spots

Archips rosana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small dull brown bell-shaped moth with fine netting and a darker oblique band

Archips semiferanus:
  regions: [western-north-america, eastern-north-america]
  look: small creamy tan bell-shaped moth with oblique rusty and grey-brown bands

Archips strianus:
  regions: [western-north-america, eastern-north-america]

Archips xylosteana:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: golden-buff bell-shaped moth with bold pale-edged red-brown patches

Argyrotaenia:
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Argyrotaenia alisellana:
  regions: [eastern-north-america]
  look: small creamy white moth with brown triangular spots along the wing edges

Argyrotaenia franciscana:
  regions: [western-north-america]
  look: small tan or grey bell-shaped moth with a dark brown chevron band

Argyrotaenia juglandana:
  regions: [eastern-north-america]
  look: small brown bell-shaped moth with two thin dark oblique parallel lines

Argyrotaenia kimballi:
  regions: [eastern-north-america]
  look: small cream and tan moth with a reddish-brown oblique band and dark edge patch

Argyrotaenia ljungiana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small silvery grey moth with broad mottled reddish-brown bands

Argyrotaenia mariana:
  regions: [eastern-north-america]
  look: small pale grey moth with a dark triangular patch on each wing edge

Argyrotaenia pinatubana:
  regions: [eastern-north-america]
  look: small orange-brown moth with two pale oblique bands across its wings

Argyrotaenia quadrifasciana:
  regions: [eastern-north-america]
  look: small yellow moth netted with orange and crossed by two thin brown lines

Argyrotaenia quercifoliana:
  size: [15, 23]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Orange-brown lines lace its creamy yellow wings. The green caterpillar feeds on oak leaves in spring, and the moth flies in early summer.
    fr: Des lignes brun orangé parcourent ses ailes jaune crème. La chenille verte mange les feuilles de chêne au printemps, et le papillon vole au début de l'été.
    es: Líneas anaranjadas recorren sus alas de color crema. La oruga verde come hojas de roble en primavera, y la polilla vuela a principios del verano.
    de: Orangebraune Linien durchziehen seine cremegelben Flügel. Die grüne Raupe frisst im Frühling Eichenlaub, und der Falter fliegt im Frühsommer.
  mark:
    en: Thin slanting brown lines on orange-speckled cream wings
    fr: Fines lignes brunes obliques sur crème moucheté d'orange
    es: Finas líneas pardas oblicuas sobre crema moteado de naranja
    de: Dünne braune Schräglinien auf orange gesprenkeltem Creme
  look: cream moth speckled orange with thin slanted brown lines

Argyrotaenia velutinana:
  name:
    fr: Tordeuse à bandes rouges
  size: [12, 18]
  colours: [brown, red]
  regions: [eastern-north-america]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: This red-banded moth appears with the first warm days of spring. Its green caterpillar folds leaves, and sometimes sticks one to an apple to nibble in secret.
    fr: Ce papillon à bande rousse paraît aux premiers beaux jours. Sa chenille verte plie les feuilles et en colle parfois une sur une pomme pour grignoter en cachette.
    es: Esta polilla de banda rojiza aparece con los primeros días templados. Su oruga verde dobla hojas y a veces pega una a una manzana para comer a escondidas.
    de: Dieser rot gebänderte Falter erscheint an den ersten warmen Tagen. Seine grüne Raupe faltet Blätter und klebt manchmal eines an einen Apfel, um heimlich zu naschen.
  mark:
    en: A wide, slanting red-brown band, then a pale patch
    fr: Une large bande oblique brun-rouge, puis une tache pâle
    es: Una ancha banda rojiza oblicua y luego una mancha clara
    de: Breite rotbraune Schrägbinde, dahinter ein heller Fleck
  look: small tan moth with a slanted red-brown band and pale outer patch

Arotrophora arcuatalis:
  regions: [australia]
  look: small rusty orange and grey moth with a long snout and curved dark mark

Bactra furfurana:
  look: small narrow straw-brown moth with darker chevron bands and tiny edge ticks

Bactra verutana:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small narrow pale tan moth with fine streaks and dark central flecks

Cacoecimorpha pronubana:
  name:
    en: Carnation Tortrix
    fr: Tordeuse de l'œillet
    de: Mittelmeer-Nelkenwickler
  regions: [western-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: small brown bell-shaped moth with a dark oblique band and bright orange hindwings

Capua dura:
  regions: [australia]

Capua intractana:
  regions: [australia, new-zealand-pacific]

Capua semiferana:
  regions: [new-zealand-pacific]

Capua vulgana:
  regions: [europe, northern-asia]
  look: small pale buff moth with soft brown patches and rounded wings

Catamacta gavisana:
  regions: [new-zealand-pacific]

Catastega aceriella:
  regions: [eastern-north-america]
  look: small narrow pale grey moth mottled with dark grey flecks

Celypha:
  size: [12, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Celypha cespitana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small moth with reddish or olive-brown bands alternating with silvery cream

Celypha rivulana:
  regions: [europe, northern-asia]
  look: small orange-brown moth with sharply defined silvery cream cross bands

Celypha rufana:
  regions: [europe, northern-asia]
  look: small reddish-brown moth with a fine darker netted pattern

Celypha striana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale buff moth with a chestnut central band and brown wingtips

Cenopis diluticostana:
  regions: [eastern-north-america]

Cenopis niveana:
  regions: [eastern-north-america]

Cenopis pettitana:
  size: [17, 28]
  colours: [yellow, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This moth is pale yellow or almost white, often with hardly a mark. In spring its caterpillar rolls the leaves of basswood and maple.
    fr: Ce papillon est jaune pâle ou presque blanc, souvent à peine marqué. Au printemps, sa chenille roule les feuilles du tilleul et de l'érable.
    es: Esta polilla es amarilla pálida o casi blanca, a menudo sin apenas marcas. En primavera, su oruga enrolla hojas de tilo y de arce.
    de: Dieser Falter ist blassgelb oder fast weiß, oft kaum gezeichnet. Im Frühling rollt seine Raupe Blätter von Linde und Ahorn ein.
  mark:
    en: Pale yellow or white, with a few broken brown lines
    fr: Jaune pâle ou blanc, à quelques lignes brunes brisées
    es: Amarillo claro o blanca, con unas líneas pardas cortadas
    de: Hellgelb oder weiß, mit wenigen lückigen braunen Linien
  look: pale yellow or white moth with a few broken brown lines

Cenopis reticulatana:
  size: [14, 19]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: An orange net pattern covers its yellow wings. The caterpillar ties up the leaves of many trees and shrubs, including oak, cherry and blueberry.
    fr: Un dessin de filet orange couvre ses ailes jaunes. La chenille attache les feuilles de nombreux arbres et arbustes, dont le chêne, le cerisier et le bleuet.
    es: Un dibujo de red naranja cubre sus alas amarillas. La oruga ata hojas de muchos árboles y arbustos, como el roble, el cerezo y el arándano.
    de: Ein oranges Netzmuster bedeckt seine gelben Flügel. Die Raupe verspinnt Blätter vieler Gehölze, darunter Eiche, Kirsche und Heidelbeere.
  mark:
    en: Yellow wings netted with orange, crossed by reddish bands
    fr: Ailes jaunes à réseau orange et bandes rougeâtres
    es: Alas amarillas con red naranja y bandas rojizas
    de: Gelbe, orange genetzte Flügel mit rötlichen Binden
  look: yellow moth netted with orange and crossed by reddish bands

Chimoptesis pennsylvaniana:
  regions: [eastern-north-america]

Choristoneura:
  size: [16, 34]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Choristoneura conflictana:
  name:
    fr: Tordeuse du tremble
  regions: [western-north-america, eastern-north-america]
  look: dull pale grey bell-shaped moth with faint darker grey bands

Choristoneura fractivittana:
  regions: [western-north-america, eastern-north-america]
  look: tan bell-shaped moth with a broken dark brown diagonal band

Choristoneura fumiferana:
  name:
    en: Spruce Budworm Moth
    fr: Tordeuse des bourgeons de l'épinette
  size: [20, 28]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  rarity: 2
  danger: harmless
  behaviour:
    en: Every thirty to forty years its caterpillars become so many that they turn vast fir and spruce forests brown. Several kinds of warbler thrive on the feast.
    fr: Tous les trente à quarante ans, ses chenilles pullulent et font roussir d'immenses forêts de sapins et d'épinettes. Plusieurs parulines profitent du festin.
    es: Cada treinta o cuarenta años, sus orugas son tantas que vuelven pardos enormes bosques de abetos y píceas. Varios pajarillos prosperan con el banquete.
    de: Alle dreißig bis vierzig Jahre werden seine Raupen so zahlreich, dass riesige Tannen- und Fichtenwälder braun werden. Mehrere Waldsänger-Arten leben dann im Überfluss.
  mark:
    en: Grey or rusty wings mottled all over, no clear bands
    fr: Ailes grises ou rousses toutes marbrées, sans bandes nettes
    es: Alas grises o rojizas todas moteadas, sin bandas claras
    de: Graue oder rostige Flügel, ganz gescheckt, ohne klare Binden
  look: mottled grey or rusty bell-shaped moth with darker blotches

Choristoneura hebenstreitella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: broad pale brown bell-shaped moth with a darker base and oblique band

Choristoneura parallela:
  regions: [western-north-america, eastern-north-america]
  look: orange-tan bell-shaped moth with parallel darker brown diagonal bands

Choristoneura pinus:
  name:
    en: Jack Pine Budworm Moth
    fr: Tordeuse du pin gris
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  look: small rusty orange moth mottled with silvery white patches

Choristoneura rosaceana:
  name:
    fr: Tordeuse à bandes obliques
  size: [18, 30]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: At rest, this moth is shaped like a bell. Its green caterpillar rolls up a rose or apple leaf, ties it with silk and eats its own bedroom.
    fr: Au repos, ce papillon a la forme d'une cloche. Sa chenille verte roule une feuille de rosier ou de pommier, l'attache avec de la soie et mange sa propre chambre.
    es: Posada tiene forma de campana. Su oruga verde enrolla una hoja de rosal o manzano, la ata con seda y se come su propio dormitorio.
    de: In Ruhe hat er die Form einer Glocke. Seine grüne Raupe rollt ein Rosen- oder Apfelblatt ein, verschnürt es mit Seide und frisst ihr eigenes Schlafzimmer.
  mark:
    en: Bell-shaped tan wings with wide slanting brown bands
    fr: Ailes beiges en cloche à larges bandes brunes obliques
    es: Alas canela en campana con anchas bandas pardas oblicuas
    de: Hellbraune Glockenform mit breiten braunen Schrägbinden
  look: bell-shaped tan moth with slanted darker bands

Clepsis:
  size: [10, 24]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Clepsis clemensiana:
  regions: [western-north-america, eastern-north-america]
  look: small plain straw-yellow moth with faint veins and whitish hindwings

Clepsis consimilana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small ochre-brown moth with a faint reddish oblique band or paired dots

Clepsis divulsana:
  regions: [australia]

Clepsis dumicolana:
  regions: [europe]
  look: small tan moth with broad dark chocolate and leaden bands outlined in cream

Clepsis melaleucana:
  size: [18, 24]
  colours: [white, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Cream with a big dark patch, it could pass for a bird dropping. The caterpillar feeds on woodland flowers such as trillium, mayapple and Solomon's seal.
    fr: Crème avec une grande tache sombre, il pourrait passer pour une fiente d'oiseau. Sa chenille mange des fleurs des bois, comme le trille, le podophylle et le sceau-de-Salomon.
    es: De color crema con una gran mancha oscura, podría pasar por un excremento de ave. La oruga come plantas del bosque, como el trilio y el sello de Salomón.
    de: Cremefarben mit großem dunklem Fleck könnte er als Vogelklecks durchgehen. Die Raupe frisst Waldblumen wie Waldlilie, Maiapfel und Salomonssiegel.
  mark:
    en: Big dark brown patches on cream wings
    fr: Grandes taches brun foncé sur des ailes crème
    es: Grandes manchas pardo oscuro en alas crema
    de: Große dunkelbraune Flecken auf cremeweißen Flügeln
  look: cream bell-shaped moth with large dark brown patches

Clepsis pallidana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small straw-yellow moth with narrow oblique reddish-brown bands

Clepsis peritana:
  size: [10, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This tiny moth is common in gardens all summer. Its caterpillar lives near the ground and mostly eats dying leaves, with a bite of strawberry now and then.
    fr: Ce minuscule papillon est commun tout l'été au jardin. Sa chenille vit près du sol et mange surtout des feuilles fanées, avec parfois une bouchée de fraise.
    es: Esta polillita es común en los jardines todo el verano. Su oruga vive cerca del suelo y come sobre todo hojas marchitas, con algún bocado de fresa.
    de: Dieser Winzling ist den ganzen Sommer in Gärten häufig. Seine Raupe lebt am Boden und frisst vor allem welke Blätter, ab und zu auch einen Happen Erdbeere.
  mark:
    en: One slanting brown band and a dark wing-edge spot
    fr: Une bande brune oblique et une tache sombre au bord
    es: Una banda parda oblicua y una mancha oscura en el borde
    de: Eine braune Schrägbinde und ein dunkler Randfleck
  look: tiny tan moth with a slanted brown band and dark edge spot

Clepsis persicana:
  size: [16, 21]
  colours: [orange, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: A white triangle marks the edge of each orange and brown wing. It lives in northern woods, where the caterpillar eats both needles and broad leaves.
    fr: Un triangle blanc marque le bord de chaque aile orange et brune. Il vit dans les forêts du nord, où sa chenille mange aussi bien des aiguilles que des feuilles.
    es: Un triángulo blanco marca el borde de cada ala naranja y marrón. Vive en los bosques del norte, donde la oruga come tanto agujas como hojas anchas.
    de: Ein weißes Dreieck ziert den Rand jedes orange-braunen Flügels. Er lebt in nördlichen Wäldern, wo die Raupe Nadeln ebenso frisst wie Laub.
  mark:
    en: A white triangle on the edge of each orange wing
    fr: Un triangle blanc au bord de chaque aile orange
    es: Un triángulo blanco en el borde de cada ala naranja
    de: Weißes Dreieck am Rand jedes orangen Flügels
  look: orange moth with darker outer half and a white edge triangle

Clepsis rurinana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale buff bell-shaped moth with a brown diagonal band and edge spot

Clepsis senecionana:
  regions: [europe, northern-asia]
  look: small plain greyish-ochre moth with pointed wings and faint rusty speckling

Clepsis spectrana:
  look: small straw-coloured speckled moth with a dark oblique band and edge spot

Clepsis virescana:
  size: [14, 19]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Pale olive-tan wings with a slanting band and edge spot
    fr: Ailes beige olive à bande oblique et tache au bord
    es: Alas beige oliva con banda oblicua y mancha en el borde
    de: Blass olivbeige Flügel mit Schrägbinde und Randfleck
  look: pale olive-tan moth with a slanted band and dark edge spot

Cnephasia jactatana:
  regions: [new-zealand-pacific]

Cnephasia stephensiana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey moth with irregular darker grey bands and black speckles

Coelostathma discopunctana:
  size: [11, 15]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: With its wings at rest, its outline reminds people of Batman's badge. The caterpillar has been found on clover.
    fr: Au repos, sa silhouette rappelle l'emblème de Batman. On a trouvé sa chenille sur le trèfle.
    es: En reposo, su silueta recuerda al emblema de Batman. Su oruga se ha encontrado en el trébol.
    de: In Ruhe erinnert sein Umriss an das Zeichen von Batman. Die Raupe hat man an Klee gefunden.
  mark:
    en: Flat tan wings with brown lines and a black dot
    fr: Ailes beiges à plat, à lignes brunes et point noir
    es: Alas canela planas con líneas pardas y un punto negro
    de: Flache beige Flügel mit braunen Linien und schwarzem Punkt
  look: small flat tan moth with brown lines and a black dot, bat-shaped

Corticivora parva:
  regions: [eastern-north-america]

Crocidosema plebejana:
  size: [12, 16]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: The caterpillar eats the seeds and shoot tips of mallows, hollyhocks and cotton. This little moth has reached warm places all over the world, even remote islands.
    fr: La chenille mange les graines et les pousses des mauves, des roses trémières et du cotonnier. Ce petit papillon a gagné les régions chaudes du monde entier, jusqu'aux îles lointaines.
    es: La oruga come semillas y brotes de malvas, malvarrosas y algodón. Esta polillita ha llegado a lugares cálidos de todo el mundo, incluso a islas remotas.
    de: Die Raupe frisst Samen und Triebspitzen von Malven, Stockrosen und Baumwolle. Der kleine Falter hat warme Gegenden in aller Welt erreicht, selbst entlegene Inseln.
  mark:
    en: A pale back patch and a whitish wingtip spot
    fr: Une tache pâle sur le dos, une autre vers la pointe
    es: Una mancha clara en el dorso y otra cerca de la punta
    de: Heller Rückenfleck und weißlicher Fleck nahe der Spitze
  look: small brown moth with a pale back patch and whitish wingtip mark

Cryptaspasma querula:
  regions: [new-zealand-pacific]

Cryptaspasma sordida:
  regions: [australia]

Cryptophlebia ombrodelta:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small stout reddish-brown moth with a dark triangular spot near each wing corner

Cydia:
  size: [11, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Cydia albimaculana:
  regions: [eastern-north-america]

Cydia amplana:
  regions: [europe, north-africa-middle-east]
  look: small orange-brown moth with a pale saddle bordered by dark brown

Cydia caryana:
  regions: [eastern-north-america]
  look: tiny smoky black moth with short pale ticks along the wing edges

Cydia fagiglandana:
  regions: [europe, north-africa-middle-east]
  look: small dark grey-brown moth with fine pale herringbone lines

Cydia latiferreana:
  size: [12, 20]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [oak-woods, orchards]
  danger: harmless
  behaviour:
    en: Shiny metal bands cross this rusty little moth. Its caterpillar grows up inside an acorn or hazelnut, then leaves to spend the winter on the ground.
    fr: Des bandes métalliques barrent ce petit papillon roux. Sa chenille grandit dans un gland ou une noisette, puis en sort pour hiverner au sol.
    es: Unas bandas metálicas cruzan esta polillita rojiza. Su oruga crece dentro de una bellota o avellana y luego sale a invernar en el suelo.
    de: Metallbänder glänzen auf diesem rostroten Falter. Seine Raupe wächst in einer Eichel oder Haselnuss auf und überwintert dann am Boden.
  mark:
    en: Shiny metallic bands across rusty wings
    fr: Bandes métalliques brillantes sur des ailes rousses
    es: Bandas metálicas brillantes en alas rojizas
    de: Metallisch glänzende Binden auf rostbraunen Flügeln
  look: small rusty moth with two metallic lead or gold bands

Cydia pomonella:
  name:
    fr: Carpocapse des pommes
    es: Carpocapsa
  size: [14, 22]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: The worm in an apple is usually this moth's caterpillar. It tunnels to the core to eat the pips, then crawls out and spends the winter under bark.
    fr: Le ver de la pomme est en général la chenille de ce papillon. Elle creuse jusqu'aux pépins, puis ressort et passe l'hiver sous l'écorce.
    es: El gusano de la manzana suele ser la oruga de esta polilla. Excava hasta las semillas, luego sale y pasa el invierno bajo la corteza.
    de: Der Wurm im Apfel ist meist die Raupe dieses Falters. Sie bohrt sich bis zu den Kernen, kriecht dann hinaus und überwintert unter Rinde.
  mark:
    en: A coppery patch at the end of grey wings
    fr: Une tache cuivrée au bout des ailes grises
    es: Una mancha cobriza al final de las alas grises
    de: Kupferfarbener Fleck am Ende der grauen Flügel
  look: finely rippled grey moth with a coppery patch at the wing end
  larvaLook: pinkish white caterpillar with a brown head inside an apple

Cydia splendana:
  regions: [europe, north-africa-middle-east]
  look: small pale grey moth with a dark-bordered eye patch near each wingtip

Cydia succedana:
  look: small greyish-white moth with grey-brown bands and silvery wingtip marks

Cydia toreuta:
  regions: [western-north-america, eastern-north-america]
  look: small grey-brown moth with black-edged metallic silver cross bands

Decodes basiplagana:
  regions: [western-north-america, eastern-north-america]
  look: small pale grey moth with fine speckling and a dark patch near the base

Dichelia histrionana:
  regions: [europe]
  look: small grey moth mottled with black, rusty and white patches

Dichrorampha acuminatana:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: small purplish-brown moth with pointed wings and a faint pale saddle

Dichrorampha petiverella:
  look: tiny dark brown moth with a curved yellow crescent across its back

Ditula angustiorana:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: small ochre-brown moth with a reddish oblique bar and dark wingtip marks

Dudua aprobola:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: small mottled grey-brown moth with tufted thorax and dark wingtip patch

Eana argentana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: plain shining silvery white moth with long pointed wings

Ecdytolopha insiticiana:
  regions: [western-north-america, eastern-north-america]
  look: small moth with dark brown front half and pale pinkish-grey rear

Ecdytolopha mana:
  regions: [eastern-north-america]

Enarmonia formosana:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  look: small dark moth intricately marbled with orange and silver, with white edge ticks

Endothenia hebesana:
  size: [11, 17]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: Its caterpillar burrows into the seed heads of vervain, iris and other flowers. It even feeds in the seed pods of insect-eating pitcher plants.
    fr: Sa chenille creuse les fruits de la verveine, de l'iris et d'autres fleurs. Elle mange même les graines des sarracénies, des plantes carnivores.
    es: Su oruga se mete en los frutos de la verbena, el lirio y otras flores. Come incluso las semillas de las sarracenias, unas plantas carnívoras.
    de: Seine Raupe bohrt in den Samenständen von Eisenkraut, Schwertlilie und anderen Blumen. Sie frisst sogar in den Kapseln fleischfressender Schlauchpflanzen.
  mark:
    en: Dark mottled wings with blue-grey bands, tuft behind the head
    fr: Ailes sombres à bandes gris-bleu, touffe derrière la tête
    es: Alas oscuras con bandas gris azulado, mechón tras la cabeza
    de: Dunkle Flügel mit blaugrauen Binden, Schopf hinter dem Kopf
  look: small mottled dark brown moth with bluish grey bands and a thorax tuft

Endothenia quadrimaculana:
  look: small pale brown moth with mottled darker bands and a dark central mark

Epagoge grotiana:
  regions: [europe, north-africa-middle-east]
  look: small ochre-yellow moth with rusty netting and oblique red-brown bands

Epalxiphora axenana:
  regions: [new-zealand-pacific]

Epiblema foenella:
  regions: [europe, northern-asia]
  look: small dark brown moth with a bold white hook-shaped mark on its back

Epiblema glenni:
  regions: [eastern-north-america]

Epiblema otiosana:
  size: [12, 20]
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: Dark with a white saddle, this moth looks like a small bird dropping. The caterpillar tunnels in the stems of beggarticks, the plants whose seeds cling to socks.
    fr: Sombre avec une selle blanche, ce papillon ressemble à une petite fiente. Sa chenille creuse les tiges des bidents, ces plantes dont les graines s'accrochent aux chaussettes.
    es: Oscura y con una mancha blanca en el dorso, parece un pequeño excremento de ave. La oruga perfora tallos de amor seco, la planta cuyas semillas se pegan a la ropa.
    de: Dunkel mit weißem Sattel gleicht er einem kleinen Vogelklecks. Die Raupe bohrt in Stängeln des Zweizahns, dessen Samen an Socken hängen bleiben.
  mark:
    en: A white patch on the back of dark grey-brown wings
    fr: Une tache blanche sur le dos des ailes gris-brun foncé
    es: Una mancha blanca en el dorso de las alas pardo oscuro
    de: Weißer Rückenfleck auf dunkel graubraunen Flügeln
  look: dark grey-brown moth with a white patch on its back

Epiblema scudderiana:
  size: [15, 23]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: The caterpillar makes a goldenrod stem swell into a long gall and spends the winter inside. It fills its body with a natural antifreeze to survive the deep cold.
    fr: La chenille fait gonfler une tige de verge d'or en une galle allongée, où elle passe l'hiver. Elle se remplit d'un antigel naturel pour survivre aux grands froids.
    es: La oruga hincha un tallo de vara de oro en una agalla alargada y pasa dentro el invierno. Llena su cuerpo de un anticongelante natural para resistir el frío.
    de: Die Raupe lässt einen Goldrutenstängel zu einer länglichen Galle anschwellen und überwintert darin. Gegen die Kälte bildet sie ein natürliches Frostschutzmittel.
  mark:
    en: Dark shoulders, a big white saddle and mottled grey tips
    fr: Épaules sombres, grande selle blanche, bout gris marbré
    es: Hombros oscuros, gran mancha dorsal blanca y puntas grises
    de: Dunkle Schultern, großer weißer Sattel, grau gescheckte Enden
  look: moth with dark base, large white saddle and mottled grey tip

Epiblema strenuana:
  size: [11, 18]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, northern-asia, australia]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Its caterpillar bores into ragweed stems and makes them swell. The moth was taken to Australia and China to help fight such weeds.
    fr: Sa chenille creuse les tiges d'ambroisie et les fait gonfler. On a introduit ce papillon en Australie et en Chine pour lutter contre ce genre de mauvaises herbes.
    es: Su oruga perfora los tallos de la ambrosía y los hincha. Llevaron esta polilla a Australia y China para combatir malezas como esa.
    de: Seine Raupe bohrt in Ambrosia-Stängeln und lässt sie anschwellen. Man brachte den Falter nach Australien und China, um solche Unkräuter zu bekämpfen.
  mark:
    en: Dusty dark wings with a pale patch near the tip
    fr: Ailes sombres poudreuses à tache pâle vers la pointe
    es: Alas oscuras empolvadas con mancha clara cerca de la punta
    de: Staubig dunkle Flügel mit hellem Fleck nahe der Spitze
  look: dusty dark brown narrow moth with a pale patch near the tip

Epinotia:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Epinotia bilunana:
  regions: [europe]
  look: small creamy white moth with black crescent marks on its back

Epinotia cinereana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Epinotia lindana:
  regions: [western-north-america, eastern-north-america]
  look: small moth with dark brown sides and a wavy pale grey back stripe

Epinotia medioviridana:
  regions: [western-north-america, eastern-north-america]

Epinotia nisella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small mottled grey moth, often with a rusty or black patch on its back

Epinotia radicana:
  name:
    en: Red-striped Needleworm Moth
  regions: [western-north-america, eastern-north-america]
  look: small grey moth with rusty red bands and a reddish wing base

Epinotia ramella:
  regions: [europe, northern-asia]
  look: small whitish-grey moth with bold black triangular marks on its back

Epinotia tedella:
  regions: [europe]
  look: tiny dark brown moth crossed by irregular silvery white bands

Epinotia tenerana:
  regions: [europe, northern-asia]
  look: small orange-brown moth with a pale saddle and silvery streaks

Epinotia thapsiana:
  regions: [europe, north-africa-middle-east, northern-asia]

Epinotia transmissana:
  regions: [western-north-america, eastern-north-america]

Epinotia trigonella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dark brown moth with two large white patches along its back

Epiphyas postvittana:
  name:
    fr: Pyrale brun pâle de la pomme
    es: Palomilla marrón de la manzana
  size: [16, 25]
  colours: [brown, yellow]
  regions: [western-north-america, europe, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: This Australian moth has travelled abroad hidden on plants. Its caterpillar eats hundreds of kinds, not just apple, and hides between leaves stitched with silk.
    fr: Ce papillon australien a voyagé caché dans des plantes. Sa chenille en mange des centaines d'espèces, pas seulement le pommier, et se cache entre des feuilles cousues de soie.
    es: Esta polilla australiana ha viajado escondida en plantas. Su oruga come cientos de especies, no solo manzano, y se oculta entre hojas cosidas con seda.
    de: Dieser Australier reiste auf Pflanzen versteckt in andere Länder. Seine Raupe frisst Hunderte Arten, nicht nur Apfel, und sitzt zwischen zusammengenähten Blättern.
  mark:
    en: 'Male: pale tan in front, often dark red-brown behind'
    fr: 'Mâle : beige pâle devant, souvent brun-rouge derrière'
    es: 'Macho: canela claro delante, a menudo pardo rojizo detrás'
    de: 'Männchen: vorn hellbeige, hinten oft dunkel rotbraun'
  look: bell-shaped pale tan moth, males often with a dark red-brown rear half
  forms:
    male: small bell-shaped moth with a pale tan front and dark red-brown rear half
    female: small plain pale tan bell-shaped moth with faint speckles and a dark central dot

Episimus argutana:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Episimus tyrius:
  regions: [eastern-north-america]
  look: small moth with maroon sides and a pale silvery streaked back

Epitymbia alaudana:
  regions: [australia]

Eucopina tocullionana:
  size: [13, 19]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: The caterpillars tunnel through the green cones of white pine and eat the seeds. The moth, patched with rusty brown and tan, flies in late spring.
    fr: Les chenilles creusent les cônes verts du pin blanc et en mangent les graines. Le papillon, taché de rouille et de beige, vole à la fin du printemps.
    es: Las orugas perforan las piñas verdes del pino blanco y se comen las semillas. La polilla, manchada de óxido y canela, vuela a finales de la primavera.
    de: Die Raupen höhlen grüne Zapfen der Weymouth-Kiefer aus und fressen die Samen. Der rostbraun und beige gefleckte Falter fliegt im späten Frühling.
  mark:
    en: Wings chequered with rusty, tan and silvery bands
    fr: Ailes à damier de bandes rousses, beiges et argentées
    es: Alas a cuadros con bandas rojizas, canela y plateadas
    de: Flügel rostrot, beige und silbern gewürfelt
  look: small moth chequered with rusty, tan and silvery bands

Eucosma:
  size: [10, 23]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Eucosma campoliliana:
  regions: [europe, northern-asia]
  look: small white moth with black blotches and rusty wingtips

Eucosma cana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-brown moth with pale lengthwise streaks and a silvery wingtip patch

Eucosma conterminana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small olive-brown moth with a large pale cream triangular saddle

Eucosma ochroterminana:
  regions: [western-north-america, eastern-north-america]

Eucosma parmatana:
  size: [10, 15]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: This small brown moth has a white patch on its back. Its caterpillar feeds in the flower heads of wild asters.
    fr: Ce petit papillon brun porte une tache blanche sur le dos. Sa chenille se nourrit dans les fleurs des asters sauvages.
    es: Esta pequeña polilla parda lleva una mancha blanca en el dorso. Su oruga come dentro de las flores de los ásteres silvestres.
    de: Dieser kleine braune Falter trägt einen weißen Fleck auf dem Rücken. Seine Raupe frisst in den Blütenköpfen wilder Astern.
  mark:
    en: Whitish patches on the back and ends of brown wings
    fr: Taches blanchâtres sur le dos et au bout des ailes brunes
    es: Manchas claras en el dorso y al final de las alas pardas
    de: Weißliche Flecken auf Rücken und Enden der braunen Flügel
  look: small dark brown moth with whitish back and wingtip patches

Eucosma raracana:
  regions: [western-north-america, eastern-north-america]

Eucosma tomonana:
  regions: [eastern-north-america]

Eugnosta bimaculana:
  look: small pinkish-tan moth with two dark brown spots on each wing

Eugnosta sartana:
  regions: [eastern-north-america]
  look: small pale tan moth with a large dark brown saddle and wingtip spot

Eulia ministrana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small glossy golden-ochre moth with rich chestnut shading and wingtips

Eumarozia malachitana:
  size: [11, 16]
  colours: [green, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A rounded olive-green patch, outlined in white, looks carved into each wing. The caterpillar rolls persimmon leaves.
    fr: Une tache arrondie vert olive, cernée de blanc, semble sculptée dans chaque aile. La chenille roule les feuilles du plaqueminier.
    es: Una mancha redondeada verde oliva, bordeada de blanco, parece tallada en cada ala. La oruga enrolla hojas de caqui.
    de: Ein runder olivgrüner Fleck mit weißem Rand wirkt wie in jeden Flügel geschnitzt. Die Raupe rollt Blätter der Persimone ein.
  mark:
    en: A big white-edged olive patch on each wing
    fr: Une grande tache olive bordée de blanc par aile
    es: Una gran mancha oliva de borde blanco en cada ala
    de: Großer, weiß gerandeter oliver Fleck je Flügel
  look: small pinkish brown moth with a large white-edged olive patch

Eupoecilia angustana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny cream and ochre moth with a dark central band and dark tips

Evora hemidesma:
  regions: [western-north-america, eastern-north-america]
  look: small dark reddish-brown moth with a broad darker central band

Grapholita:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Grapholita compositella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny blackish moth with a patch of fine white lines across its back

Grapholita delineana:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny dark brown moth with four curved pale lines across its back

Grapholita funebrana:
  name:
    en: Plum Fruit Moth
    fr: Carpocapse des prunes
    es: Polilla de las ciruelas
    de: Pflaumenwickler
  size: [10, 15]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [orchards, gardens, hedges]
  rarity: 2
  danger: harmless
  behaviour:
    en: The pink grub in a ripe plum is this moth's caterpillar. A drop of clear gum on the skin often shows where it went in.
    fr: Le petit ver rose d'une prune mûre est la chenille de ce papillon. Une goutte de gomme claire sur la peau montre souvent par où elle est entrée.
    es: El gusanito rosa de una ciruela madura es la oruga de esta polilla. Una gota de goma clara en la piel suele delatar por dónde entró.
    de: Der rosa Wurm in einer reifen Pflaume ist die Raupe dieses Falters. Ein klarer Gummitropfen auf der Schale verrät oft, wo sie hineingekrochen ist.
  look: tiny dull dark grey-brown moth with an ash-grey patch near the wing tip
  larvaLook: small pink caterpillar with a dark head inside a plum

Grapholita interstinctana:
  regions: [eastern-north-america]

Grapholita packardi:
  name:
    en: Cherry Fruitworm Moth
  regions: [western-north-america, eastern-north-america]
  look: tiny dark grey-brown moth with faint silvery wavy bands

Gretchena bolliana:
  regions: [eastern-north-america]
  look: small narrow grey moth with fine mottling and jagged black streaks

Gymnandrosoma punctidiscanum:
  size: [16, 24]
  colours: [brown, black, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: A tiny white dot on dark wings with pale ends
    fr: Un petit point blanc sur des ailes sombres au bout pâle
    es: Un puntito blanco en alas oscuras de final claro
    de: Weißes Pünktchen auf dunklen Flügeln mit hellen Enden
  look: dark mottled moth with a tiny white dot and pale wing ends

Gypsonoma dealbana:
  regions: [europe, northern-asia]
  look: small grey-brown moth with dark base, broad white band and pale face

Gypsonoma fasciolana:
  regions: [western-north-america, eastern-north-america]

Gypsonoma salicicolana:
  regions: [western-north-america, eastern-north-america]

Harmologa amplexana:
  regions: [new-zealand-pacific]

Hedya:
  size: [12, 24]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Hedya chionosema:
  regions: [eastern-north-america]

Hedya nubiferana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: small bird-dropping moth marbled brown and blue-grey with a clouded white rear

Hedya ochroleucana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small bird-dropping moth, blackish-brown with a creamy pinkish rear third

Hedya pruniana:
  regions: [europe, north-africa-middle-east]
  look: small bird-dropping moth marbled blue-black, with white rear and dark tips

Hedya salicella:
  regions: [europe, northern-asia]
  look: small moth with white head and back and marbled grey-brown rear

Hedya separatana:
  regions: [western-north-america, eastern-north-america]

Homona magnanima:
  regions: [northern-asia, southern-asia]
  look: tan bell-shaped moth with darker brown oblique markings and flared wingtips

Isotenes miserana:
  size: [15, 22]
  colours: [grey, brown]
  regions: [australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: The caterpillar of this speckled grey Australian moth nibbles into oranges just under the peel. It also feeds on avocado, macadamia and many other plants.
    fr: La chenille de ce papillon australien gris moucheté ronge les oranges juste sous la peau. Elle mange aussi l'avocatier, le macadamia et bien d'autres plantes.
    es: La oruga de esta polilla australiana, gris y moteada, roe las naranjas justo bajo la piel. También come aguacate, macadamia y muchas otras plantas.
    de: Die Raupe dieses grau gesprenkelten Australiers nagt Orangen dicht unter der Schale an. Sie frisst auch an Avocado, Macadamia und vielen anderen Pflanzen.
  mark:
    en: Bell-shaped pale grey wings speckled with brown
    fr: Ailes gris pâle en cloche, mouchetées de brun
    es: Alas gris claro en campana, moteadas de pardo
    de: Hellgraue, braun gesprenkelte Flügel in Glockenform
  look: bell-shaped pale grey moth speckled and banded with brown

Larisa subsolana:
  regions: [eastern-north-america]

Lathronympha strigana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small reddish-orange moth with fine silvery streaks along the wing edges

Lobesia botrana:
  name:
    en: European Grapevine Moth
    es: Polilla del racimo
    de: Bekreuzter Traubenwickler
  size: [10, 14]
  colours: [brown, grey]
  regions: [south-america, europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [orchards, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its caterpillars eat vine flowers and then the grapes. Growers fill vineyards with the female's scent, so that the puzzled males cannot find her.
    fr: Ses chenilles mangent les fleurs de la vigne, puis les raisins. Les vignerons diffusent partout l'odeur de la femelle, et les mâles ne la trouvent plus.
    es: Sus orugas comen las flores de la vid y luego las uvas. Los viticultores llenan el viñedo del olor de la hembra para que los machos no la encuentren.
    de: Seine Raupen fressen Rebblüten und später Trauben. Winzer verteilen überall den Duft des Weibchens, sodass die Männchen es nicht mehr finden.
  look: tiny moth marbled with tan, blue-grey and dark brown

Loboschiza koenigiana:
  regions: [southern-asia, australia]
  look: tiny moth with orange-patterned cream front and dark brown rear

Lozotaenia forsterana:
  regions: [europe, northern-asia]
  look: broad grey-brown bell-shaped moth with fine netting and dark brown edge blotches

Lozotaeniodes formosana:
  regions: [europe]
  look: small moth marbled with brick-red and rounded creamy orange patches

Notocelia:
  size: [14, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Notocelia culminana:
  regions: [western-north-america, eastern-north-america]
  look: small bird-dropping moth with dark base, whitish middle and grey-brown tips

Notocelia cynosbatella:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  look: small bird-dropping moth with dark front, white rear and orange-yellow palps

Notocelia rosaecolana:
  regions: [eastern-north-america, europe, northern-asia]
  look: small bird-dropping moth with brown base, white middle and rusty tips

Notocelia uddmanniana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-brown moth with a bold chocolate-red patch on its back

Olethreutes:
  size: [12, 22]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Olethreutes arcuella:
  regions: [europe, northern-asia]
  look: small bright orange moth with metallic blue-silver streaks and a black spotted patch

Olethreutes astrologana:
  regions: [western-north-america, eastern-north-america]
  look: small ochre-brown moth sprinkled with black and metallic silver spots

Olethreutes bipartitana:
  regions: [western-north-america, eastern-north-america]

Olethreutes connectum:
  regions: [eastern-north-america]

Olethreutes exoletum:
  regions: [eastern-north-america]

Olethreutes fasciatana:
  regions: [eastern-north-america]
  look: small dark brown moth with two creamy white cross bands

Olethreutes ferriferana:
  regions: [eastern-north-america]
  look: small pale grey moth with rich rusty brown base and side patches

Olethreutes furfuranum:
  regions: [eastern-north-america]
  look: small moth with reddish-brown bands separated by silvery pinkish lines

Olethreutes inornatana:
  regions: [western-north-america, eastern-north-america]

Olethreutes malana:
  regions: [eastern-north-america]

Olethreutes nigranum:
  regions: [eastern-north-america]

Orthotaenia undulana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small olive-brown marbled moth with a broad creamy cross band

Pammene aurana:
  regions: [europe]
  look: tiny chocolate-brown moth with two large orange-yellow spots on its back

Pammene fasciana:
  regions: [europe, north-africa-middle-east]
  look: small grey moth with a curved white saddle and black-dotted ochre tips

Pammene regiana:
  regions: [europe, north-africa-middle-east]
  look: small blackish-brown moth with one large yellow blotch on its back

Pandemis:
  size: [16, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Pandemis canadana:
  regions: [western-north-america, eastern-north-america]
  look: small brown bell-shaped moth with darker oblique bands thinly edged pale

Pandemis cerasana:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: ochre-yellow bell-shaped moth with a brown base and oblique brown band

Pandemis corylana:
  regions: [europe, northern-asia]
  look: yellow bell-shaped moth chequered with reddish-brown netting and oblique lines

Pandemis dumetana:
  regions: [europe, northern-asia]
  look: pale brown bell-shaped moth with fine netting and a dark oblique band

Pandemis heparana:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: reddish-brown bell-shaped moth with a darker angled band and prominent snout

Pandemis lamprosana:
  regions: [eastern-north-america]
  look: pale tan bell-shaped moth with pale-edged brown oblique bands

Pandemis limitata:
  name:
    fr: Enrouleuse trilignée
  size: [16, 24]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: Three pale slanting lines divide its brown wings into bands. The green caterpillar rolls leaves of apple, birch and other trees, and sometimes nibbles the fruit.
    fr: Trois lignes pâles et obliques divisent ses ailes brunes en bandes. La chenille verte roule les feuilles du pommier, du bouleau et d'autres arbres, et grignote parfois les fruits.
    es: Tres líneas claras y oblicuas dividen en bandas sus alas marrones. La oruga verde enrolla hojas de manzano, abedul y otros árboles, y a veces mordisquea la fruta.
    de: Drei helle Schräglinien teilen seine braunen Flügel in Binden. Die grüne Raupe rollt Blätter von Apfel, Birke und anderen Bäumen und knabbert manchmal an Früchten.
  mark:
    en: Slanting brown bands outlined by thin pale lines
    fr: Bandes brunes obliques cernées de fines lignes pâles
    es: Bandas pardas oblicuas perfiladas por finas líneas claras
    de: Braune Schrägbinden, von dünnen hellen Linien gesäumt
  look: bell-shaped brown moth with darker slanted bands outlined by pale lines

Paralobesia viteana:
  regions: [eastern-north-america]
  look: tiny moth with blue-grey front and brown blotches on a cream rear

Paramesia gnomana:
  look: small pale yellow moth with a narrow brown oblique band and edge spot

Pelochrista:
  size: [12, 24]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Pelochrista cataclystiana:
  regions: [western-north-america, eastern-north-america]

Pelochrista derelicta:
  regions: [western-north-america, eastern-north-america]

Pelochrista dorsisignatana:
  regions: [western-north-america, eastern-north-america]

Pelochrista matutina:
  regions: [western-north-america, eastern-north-america]

Pelochrista robinsonana:
  regions: [eastern-north-america]

Pelochrista scintillana:
  regions: [western-north-america, eastern-north-america]
  look: small golden-brown moth with a sparkling black and silver patch near each wingtip

Pelochrista similiana:
  regions: [eastern-north-america]

Phaecasiophora confixana:
  regions: [eastern-north-america]

Phaecasiophora niveiguttana:
  regions: [eastern-north-america]

Phtheochroa vitellinana:
  regions: [eastern-north-america]

Planotortrix notophaea:
  regions: [new-zealand-pacific]

Platynota exasperatana:
  size: [12, 18]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Pointed snout and ridged dark grey wings with pale ends
    fr: Museau pointu, ailes gris foncé à crêtes et bout pâle
    es: Hocico en punta, alas gris oscuro rugosas de final claro
    de: Spitze Schnauze, gerippte dunkelgraue Flügel mit hellen Enden
  look: snouted dark grey moth with raised ridges and pale wing ends

Platynota flavedana:
  size: [11, 18]
  colours: [brown, black, orange]
  regions: [eastern-north-america, central-america]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: Males are dark with pale wing tips, while the larger females are reddish brown. The caterpillar ties up the leaves of strawberries, roses and apple trees.
    fr: Les mâles sont sombres, au bout des ailes clair ; les femelles, plus grandes, sont brun-roux. La chenille attache les feuilles des fraisiers, des rosiers et des pommiers.
    es: Los machos son oscuros con la punta de las alas clara, y las hembras, más grandes, son rojizas. La oruga ata hojas de fresas, rosales y manzanos.
    de: Die Männchen sind dunkel mit hellen Flügelenden, die größeren Weibchen rotbraun. Die Raupe verspinnt Blätter von Erdbeeren, Rosen und Apfelbäumen.
  mark:
    en: Male blackish with orange ends; female rusty with slanting bands
    fr: Mâle noirâtre à bout orange ; femelle rousse à bandes obliques
    es: Macho negruzco de final naranja; hembra rojiza con bandas
    de: Männchen schwärzlich, Enden orange; Weibchen rostig gebändert
  look: snouted moth, blackish with orange ends or rusty with slanted bands

Platynota idaeusalis:
  size: [13, 23]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: Little tufts of raised scales make its grey wings as rough as bark. The caterpillar may fasten a leaf to an apple and nibble the skin underneath.
    fr: De petites touffes d'écailles rendent ses ailes grises rugueuses comme de l'écorce. La chenille colle parfois une feuille sur une pomme et en grignote la peau dessous.
    es: Pequeños mechones de escamas vuelven sus alas grises rugosas como corteza. La oruga a veces pega una hoja a una manzana y roe la piel por debajo.
    de: Kleine Schuppenbüschel machen seine grauen Flügel rau wie Rinde. Die Raupe heftet manchmal ein Blatt an einen Apfel und benagt darunter die Schale.
  mark:
    en: Pointed snout and ridged grey wings with brown ends
    fr: Museau pointu, ailes grises à crêtes et bout brun
    es: Hocico en punta y alas grises rugosas de final pardo
    de: Spitze Schnauze, gerippte graue Flügel mit braunen Enden
  look: snouted grey moth with brown outer wing and raised scale ridges

Platynota rostrana:
  size: [13, 18]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: This long-snouted moth lives in the warm parts of the Americas. Its caterpillar eats dozens of different plants, and can scar young oranges.
    fr: Ce papillon au long museau vit dans les régions chaudes des Amériques. Sa chenille mange des dizaines de plantes différentes et peut abîmer les jeunes oranges.
    es: Esta polilla de hocico largo vive en las zonas cálidas de América. Su oruga come decenas de plantas distintas y puede dejar cicatrices en las naranjas tiernas.
    de: Dieser Falter mit langer Schnauze lebt in den warmen Teilen Amerikas. Seine Raupe frisst Dutzende verschiedener Pflanzen und kann junge Orangen vernarben.
  mark:
    en: Long snout and tan wings with slanting raised ridges
    fr: Long museau, ailes beiges à crêtes obliques
    es: Hocico largo y alas canela con crestas oblicuas
    de: Lange Schnauze, hellbraune Flügel mit schrägen Wülsten
  look: long-snouted tan moth with slanted ridges of raised brown scales

Platynota semiustana:
  regions: [eastern-north-america]
  look: small moth with a long snout, blackish front and paler brown wingtips

Platynota stultana:
  regions: [western-north-america, eastern-north-america, central-america, europe, new-zealand-pacific]
  look: small bell-shaped moth with long snout, dark brown front and golden rear

Proteoteras:
  size: [11, 20]
  regions: [western-north-america, eastern-north-america]

Proteoteras aesculana:
  regions: [western-north-america, eastern-north-america]
  look: small olive-green mottled moth with black streaks and raised scale tufts

Proteoteras moffatiana:
  regions: [eastern-north-america]
  look: small bright moss-green moth with black markings and raised tufts

Proteoteras naracana:
  regions: [eastern-north-america]
  look: small pale greenish-grey tufted moth with a curved black wing mark

Pseudargyrotoza conwagana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny orange-brown moth with silver specks and a yellow spot on its back

Pseudexentera costomaculana:
  regions: [eastern-north-america]

Pseudexentera virginiana:
  regions: [eastern-north-america]

Pseudogalleria inimicella:
  regions: [eastern-north-america]

Pseudosciaphila duplex:
  regions: [western-north-america, eastern-north-america]
  look: small grey and white mottled moth with dark base and central band

Ptycholoma lecheana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dark brown moth dusted with gold and crossed by silvery lines

Pyrgotis plagiatana:
  regions: [new-zealand-pacific]

Rhopobota naevana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]
  look: tiny grey-brown moth with dark bands and notched hooked wingtips

Rhyacionia:
  habitats: [conifer-woods]

Rhyacionia buoliana:
  name:
    en: European Pine Shoot Moth
    fr: Tordeuse des pousses du pin
    es: Polilla del brote del pino
    de: Kiefernknospentriebwickler
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia]
  look: small bright orange moth with irregular silvery white cross lines

Rhyacionia pinicolana:
  regions: [europe, northern-asia]
  look: small rusty orange moth with branching silver-grey bands and an orange head

Rhyacionia rigidana:
  regions: [eastern-north-america]

Rudenia leguminana:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny whitish moth with dark edge patch and mottled grey-brown rear

Sereda tautana:
  regions: [western-north-america, eastern-north-america]

Sonia canadana:
  regions: [eastern-north-america]

Sonia constrictana:
  regions: [eastern-north-america]

Sparganothis:
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Sparganothis distincta:
  regions: [western-north-america, eastern-north-america]

Sparganothis pilleriana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small glossy ochre moth with brown oblique bands and a long snout

Sparganothis pulcherrimana:
  regions: [eastern-north-america]
  look: small pointed-snouted moth with yellow patches on rich pinkish-orange wings

Sparganothis sulfureana:
  name:
    en: Sparganothis Fruitworm Moth
    fr: Tordeuse soufrée
  size: [12, 19]
  colours: [yellow, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: When its yellow wings are closed, reddish marks form an X on its back. The caterpillar eats many plants and hollows out cranberries.
    fr: Quand ses ailes jaunes sont fermées, des marques rousses dessinent un X sur son dos. La chenille mange beaucoup de plantes et vide les canneberges.
    es: Cuando cierra sus alas amarillas, unas marcas rojizas forman una X en su dorso. La oruga come muchas plantas y ahueca los arándanos rojos.
    de: Bei geschlossenen gelben Flügeln bilden rötliche Zeichen ein X auf dem Rücken. Die Raupe frisst viele Pflanzen und höhlt Cranberrys aus.
  mark:
    en: A rusty X across closed yellow wings
    fr: Un X roux sur les ailes jaunes fermées
    es: Una X rojiza en las alas amarillas cerradas
    de: Rostrotes X auf geschlossenen gelben Flügeln
  look: small yellow moth with a rusty X across its back

Sparganothis tristriata:
  regions: [eastern-north-america]
  look: small yellow moth with reddish-brown lengthwise stripes and a pointed snout

Sparganothis unifasciana:
  regions: [western-north-america, eastern-north-america]
  look: small golden-yellow moth with a reddish oblique band and long snout

Sparganothis xanthoides:
  regions: [western-north-america, eastern-north-america]
  look: small yellow-orange moth with rusty netting, oblique bands and a pointed snout

Sparganothoides lentiginosana:
  size: [11, 17]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: harmless
  mark:
    en: Pointed snout and finely freckled yellow-brown wings
    fr: Museau pointu, ailes brun-jaune finement mouchetées
    es: Hocico en punta y alas ocres con finas pecas
    de: Spitze Schnauze, fein gesprenkelte gelbbraune Flügel
  look: small snouted yellowish brown moth with fine dark freckles

Spilonota constrictana:
  regions: [australia]

Spilonota ocellana:
  name:
    en: Bud Moth
    fr: Pique-bouton du pommier
    de: Roter Knospenwickler
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small grey moth with a broad white middle band and black dashes

Strepsicrates infensa:
  regions: [australia, new-zealand-pacific]

Strepsicrates macropetana:
  regions: [australia, new-zealand-pacific]

Suleima helianthana:
  regions: [western-north-america, eastern-north-america]

Syndemis afflictana:
  size: [16, 22]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: This grey moth with a dark slanting band flies in spring in northern forests. Its caterpillar ties up fir needles, as well as birch and willow leaves.
    fr: Ce papillon gris à bande oblique sombre vole au printemps dans les forêts du nord. Sa chenille attache les aiguilles de sapin, mais aussi les feuilles de bouleau et de saule.
    es: Esta polilla gris con una banda oblicua oscura vuela en primavera en los bosques del norte. Su oruga ata agujas de abeto, y también hojas de abedul y sauce.
    de: Dieser graue Falter mit dunkler Schrägbinde fliegt im Frühling in nördlichen Wäldern. Seine Raupe verspinnt Tannennadeln, aber auch Birken- und Weidenblätter.
  mark:
    en: A wide, slanting charcoal band on pale grey wings
    fr: Une large bande oblique anthracite sur ailes gris pâle
    es: Una ancha banda oblicua gris carbón en alas gris claro
    de: Breite dunkelgraue Schrägbinde auf hellgrauen Flügeln
  look: pale grey moth with a broad slanted charcoal band

Syndemis musculana:
  regions: [europe, northern-asia]
  look: small ash-grey moth with a darker grey-brown oblique central band

Syricoris lacunana:
  size: [14, 18]
  colours: [brown, grey]
  regions: [europe, northern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: A pale gap in the dark middle band marks its marbled wings. It is easily stirred up from hedges and meadows, and its caterpillar spins up leaves of nettle, bramble and many herbs.
    fr: Une lacune claire dans la bande sombre marque ses ailes marbrées. Il s'envole facilement des haies et des prés, et sa chenille lie les feuilles d'ortie, de ronce et de bien d'autres plantes.
    es: Un hueco claro en la banda oscura distingue sus alas jaspeadas. Sale con facilidad de setos y prados, y su oruga une hojas de ortiga, zarza y muchas hierbas.
    de: Eine helle Lücke in der dunklen Mittelbinde kennzeichnet seine marmorierten Flügel. Er fliegt leicht aus Hecken und Wiesen auf, und seine Raupe verspinnt Brennnessel, Brombeere und viele Kräuter.
  mark:
    en: A small pale gap in the dark middle band
    fr: Une petite brèche pâle dans la bande médiane sombre
    es: Un pequeño hueco claro en la banda central oscura
    de: Kleine helle Lücke in der dunklen Mittelbinde
  look: small marbled olive-brown moth with a gap in its dark central band

Thiodia citrana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale lemon-yellow moth with rusty brown oblique markings

Thrincophora lignigerana:
  regions: [australia]

Tortricodes alternella:
  regions: [europe]
  look: small long-winged grey-brown moth with a pale band and darker patches

Tortrix viridana:
  name:
    fr: Tordeuse verte du chêne
    es: Piral del roble
    de: Eichenwickler
  size: [18, 24]
  colours: [green]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: In spring its caterpillars roll oak leaves and dangle from the trees on threads. Blue tits feed them to their chicks by the thousand.
    fr: Au printemps, ses chenilles roulent les feuilles de chêne et pendent à des fils. Les mésanges en apportent des milliers à leurs petits.
    es: En primavera sus orugas enrollan hojas de roble y cuelgan de hilos. Los herrerillos llevan miles a sus polluelos.
    de: Im Frühling rollen seine Raupen Eichenblätter ein und baumeln an Fäden. Meisen verfüttern sie zu Tausenden an ihre Küken.
  look: small plain pale green bell-shaped moth

Tracholena sulfurosa:
  regions: [australia]

Xenotemna pallorana:
  regions: [western-north-america, eastern-north-america]

Zelotherses paleana:
  regions: [europe, northern-asia]

Zomaria interruptolineana:
  regions: [eastern-north-america]
  look: small pinkish-grey moth with a broken dark red-brown stripe and raised tufts

Zomariana doxasticana:
  regions: [australia]
