# Model-written. See docs/catalogue.md.
Hesperiidae:
  name:
    en: Skippers
    fr: Hespéries
    es: Mariposas saltarinas
    de: Dickkopffalter
  phrase:
    en: a skipper butterfly
    fr: une hespérie
    es: una mariposa saltarina
    de: ein Dickkopffalter
  size: [15, 80]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, scrub]
  danger: harmless
  behaviour:
    en: Skippers are sturdy butterflies with big heads, and they dart so fast that they seem to skip. Look for them on flowers and grasses in sunny places. Their caterpillars hide in tents that they make from leaves and silk.
    fr: Les hespéries sont des papillons trapus à grosse tête, si vifs qu'ils semblent bondir. Cherche-les sur les fleurs et les herbes, au soleil. Leurs chenilles se cachent dans des tentes faites de feuilles et de soie.
    es: Las saltarinas son mariposas robustas y cabezonas, tan rápidas que parecen dar brincos. Búscalas en flores y hierbas de lugares soleados. Sus orugas se esconden en refugios que hacen con hojas y seda.
    de: Dickkopffalter sind kräftig gebaut und schwirren so schnell, dass sie zu hüpfen scheinen. Du findest sie an sonnigen Stellen auf Blüten und Gräsern. Ihre Raupen verstecken sich in Zelten aus Blättern und Seide.
  look: small stout brown or orange butterfly with a big head and hooked antennae
  larvaLook: smooth green caterpillar with a big dark head and narrow neck, in a folded leaf

Abraximorpha:
  habitats: [woods]

Abraximorpha davidii:
  name:
    en: Magpie Flat
  regions: [northern-asia, southern-asia]

Acada biseriata:
  regions: [sub-saharan-africa]

Achalarus lyciades:
  colours: [brown, white, orange]
  regions: [eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: The back edge of its closed wings looks covered in frost. It keeps to open, sandy woods, where the caterpillars eat tick-trefoil.
    fr: Le bord arrière de ses ailes fermées semble couvert de givre. Il vit dans les bois clairs et sableux, où ses chenilles mangent des desmodies.
    es: El borde trasero de sus alas cerradas parece escarchado. Vive en bosques abiertos y arenosos, donde sus orugas comen pegapega.
    de: Der Hinterrand seiner geschlossenen Flügel wirkt wie mit Raureif bedeckt. Er lebt in lichten, sandigen Wäldern, wo die Raupen Bettlerkraut fressen.
  mark:
    en: 'Underside: frosty white outer edge on the back wing'
    fr: 'Dessous : bord de l''aile arrière givré de blanc'
    es: 'Por debajo: borde del ala trasera escarchado de blanco'
    de: 'Unterseite: Hinterflügel außen weiß bereift'
  look: dark brown skipper with gold forewing spots and a frosty white outer hindwing patch

Achlyodes:
  size: [45, 62]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Achlyodes busirus:
  regions: [central-america, south-america]
  look: large velvety blackish-brown skipper with hooked forewings and yellow-orange patches under the hindwings

Achlyodes pallida:
  size: [48, 62]
  colours: [brown, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: This big golden-brown skipper rests with its hooked wings spread flat. Its caterpillars eat the leaves of orange trees and their relatives.
    fr: Cette grande hespérie brun doré se pose en étalant ses ailes crochues. Ses chenilles mangent les feuilles des orangers et de leurs cousins.
    es: Esta gran saltarina de color café dorado descansa con sus alas ganchudas bien extendidas. Sus orugas comen hojas de naranjos y de sus parientes.
    de: Dieser große goldbraune Dickkopf ruht mit flach ausgebreiteten Hakenflügeln. Seine Raupen fressen die Blätter von Orangenbäumen und deren Verwandten.
  mark:
    en: Golden-brown flat wings with hooked tips
    fr: Ailes à plat, brun doré, à bout crochu
    es: Alas planas, pardo doradas, con punta en gancho
    de: Flache goldbraune Flügel mit Hakenspitzen
  look: large golden-brown flat-winged skipper with hooked forewings and darker mottled bands

Aeromachus:
  size: [20, 28]
  colours: [brown]
  regions: [northern-asia, southern-asia]

Aeromachus jhora:
  size: [20, 28]
  regions: [southern-asia]
  look: tiny olive-brown skipper with curved rows of faint pale spots

Aeromachus pygmaeus:
  name:
    en: Pygmy Scrub Hopper
  regions: [southern-asia]

Aguna asander:
  regions: [central-america, south-america]
  look: stout brown skipper with golden forewing spots and a blurry white band underneath

Amblyscirtes:
  size: [22, 32]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]

Amblyscirtes aesculapius:
  name:
    en: Lace-winged Roadside-Skipper
  regions: [eastern-north-america]
  look: small dark skipper with a lacy cobweb of cream veins and bands underneath

Amblyscirtes belli:
  regions: [eastern-north-america]
  look: small blackish skipper with faint greyish spots and chequered fringes

Amblyscirtes celia:
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Shady woodland paths in Texas and north-east Mexico are home to this dark little skipper. The males wait for females close to the ground.
    fr: Les sentiers ombragés du Texas et du nord-est du Mexique abritent cette petite hespérie sombre. Les mâles guettent les femelles près du sol.
    es: Los senderos sombreados de Texas y del noreste de México son el hogar de esta saltarina oscura. Los machos esperan a las hembras cerca del suelo.
    de: Schattige Waldwege in Texas und Nordostmexiko sind das Zuhause dieses dunklen Dickkopfs. Die Männchen warten dicht am Boden auf Weibchen.
  mark:
    en: Dark wings with chequered edges and faint white dots
    fr: Ailes sombres à frange en damier et points pâles
    es: Alas oscuras con flecos a cuadros y puntos tenues
    de: Dunkle Flügel mit Schecksaum und blassen Punkten
  look: small dark grey-brown skipper with chequered fringes and faint whitish dots

Amblyscirtes eos:
  name:
    en: Dotted Roadside-Skipper
  regions: [western-north-america, eastern-north-america, central-america]
  look: small grey-brown skipper with crisp dark-ringed white dots underneath

Amblyscirtes fimbriata:
  name:
    en: Orange-edged Roadside-Skipper
  regions: [western-north-america, central-america]
  look: small dark skipper with an orange head and bright orange wing fringes

Amblyscirtes hegon:
  name:
    en: Pepper and Salt Skipper
  regions: [eastern-north-america]
  look: small skipper frosted greenish-grey underneath with a cream spot band and chequered fringes

Amblyscirtes nysa:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small dark skipper with hindwings mottled brown, grey and black and chequered fringes

Amblyscirtes vialis:
  name:
    en: Common Roadside-Skipper
  regions: [western-north-america, eastern-north-america]
  look: small blackish skipper with violet-grey frosting and tiny white marks near the wingtip

Ampittia dioscorides:
  size: [20, 28]
  colours: [yellow, brown, orange]
  regions: [southern-asia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: A speck of gold, it hops low through damp grass and along the edges of paddy fields. Rice is among the grasses that its caterpillars eat.
    fr: Ce grain d'or sautille dans l'herbe humide et au bord des rizières. Le riz fait partie des herbes que mangent ses chenilles.
    es: Esta chispa dorada va saltando por la hierba húmeda y las orillas de los arrozales. El arroz es una de las plantas que comen sus orugas.
    de: Wie ein Goldkrümel hüpft er durch feuchtes Gras und an Reisfeldern entlang. Auch Reis gehört zu den Gräsern, die seine Raupen fressen.
  mark:
    en: 'Underside: golden yellow, finely chequered with brown'
    fr: 'Dessous : jaune d''or à fin damier brun'
    es: 'Por debajo: amarillo dorado con finos cuadros pardos'
    de: 'Unterseite: goldgelb, fein braun gewürfelt'
  look: tiny golden-yellow and brown skipper with a finely chequered yellow underside

Anatrytone logan:
  name:
    fr: Hespérie du Delaware
  colours: [orange, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: With its wings closed, this skipper is pure gold, without a single spot. It flies fast over prairies and damp meadows and drinks from milkweeds and thistles. Its caterpillars feed on tall grasses.
    fr: Ailes fermées, cette hespérie est tout en or, sans la moindre tache. Elle vole vite sur les prairies et les prés humides et butine asclépiades et chardons. Ses chenilles se nourrissent de hautes herbes.
    es: Con las alas cerradas, esta saltarina es de oro puro, sin una sola mancha. Vuela rápido por praderas y prados húmedos y bebe en algodoncillos y cardos. Sus orugas se alimentan de hierbas altas.
    de: Mit geschlossenen Flügeln ist dieser Dickkopf rein golden, ohne einen einzigen Fleck. Er fliegt schnell über Prärien und feuchte Wiesen und saugt an Seidenpflanzen und Disteln. Seine Raupen fressen hohe Gräser.
  mark:
    en: 'Underside: plain golden orange, with pointed wings'
    fr: 'Dessous : orange doré uni, ailes pointues'
    es: 'Por debajo: naranja dorado liso, alas puntiagudas'
    de: 'Unterseite: einfarbig goldorange, spitze Flügel'
  look: skipper with unmarked bright golden undersides and black veins and borders above
  forms:
    underside: skipper butterfly with closed wings of plain unmarked bright golden orange
    upperside: orange skipper butterfly with half-open wings showing black borders and thin black veins

Ancistroides:
  habitats: [tropical-forests]

Ancistroides nigrita:
  name:
    en: Chocolate Demon
  regions: [southern-asia]
  look: plain dark chocolate-brown skipper with rounded wings and slightly paler margins

Ancyloxypha:
  size: [18, 26]
  colours: [orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [marshes]

Ancyloxypha arene:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny orange skipper with rounded wings and a pale ray along the hindwing

Ancyloxypha numitor:
  name:
    fr: Hespérie délicate
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: While other skippers dash, this tiny one dawdles. It weaves slowly between the grass stems beside ponds and ditches, stopping at small, low flowers. Its caterpillars eat waterside grasses, even rice.
    fr: Les autres hespéries foncent, mais celle-ci, toute petite, flâne. Elle se faufile lentement entre les herbes au bord des mares et des fossés, et s'arrête sur les fleurs basses. Ses chenilles mangent les herbes des rives, et même le riz.
    es: Otras saltarinas van a toda prisa, pero esta, tan pequeña, pasea. Se cuela despacio entre la hierba junto a charcas y zanjas y se detiene en flores bajas. Sus orugas comen hierbas de la orilla, incluso arroz.
    de: Andere Dickköpfe rasen, dieser Winzling bummelt. Langsam schlängelt er sich an Teichen und Gräben durch die Halme und hält an niedrigen Blüten. Seine Raupen fressen Ufergräser, sogar Reis.
  mark:
    en: Rounded plain orange wings and a thin body
    fr: Ailes arrondies orange uni et corps fin
    es: Alas redondeadas de naranja liso y cuerpo fino
    de: Runde, schlicht orange Flügel und dünner Körper
  look: tiny slender skipper with rounded wings, plain golden orange below and black-bordered above
  forms:
    underside: tiny skipper butterfly with rounded plain golden-orange closed wings and a slim whitish body
    upperside: tiny skipper butterfly with dusky forewings and orange hindwings broadly bordered in black

Anthoptus epictetus:
  regions: [central-america, south-america]
  look: small skipper with golden-yellow undersides and orange patches on dark brown uppersides

Antigonus:
  size: [30, 42]
  regions: [central-america, south-america]

Antigonus emorsa:
  regions: [central-america]
  look: spread-winged skipper with a broad white band and angular brown borders

Antigonus erosus:
  colours: [brown, grey]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Its hindwings look as if something had nibbled their edges. The dusty brown males lie flat on damp ground to drink.
    fr: Ses ailes arrière ont l'air grignotées sur les bords. Les mâles, brun poussière, s'étalent sur le sol humide pour boire.
    es: Sus alas traseras parecen mordisqueadas por el borde. Los machos, de color polvo, se extienden sobre el suelo húmedo para beber.
    de: Seine Hinterflügel sehen aus, als hätte jemand am Rand geknabbert. Die staubbraunen Männchen liegen zum Trinken flach auf feuchtem Boden.
  mark:
    en: Dusty brown flat wings with jagged back edges
    fr: Ailes à plat, brun poudré, à bord arrière dentelé
    es: Alas planas y pardas con borde trasero dentado
    de: Flache staubbraune Flügel, hinten gezackt
  look: dusty grey-brown flat-winged skipper with jagged hindwings and thin dark lines

Apyrrothrix:
  habitats: [oak-woods, mountains]

Apyrrothrix araxes:
  name:
    en: Dull Firetip
  regions: [western-north-america, central-america]
  look: large brown skipper with white forewing spots, scalloped fringes and orange-yellow undersides

Arnetta:
  habitats: [tropical-forests]

Arnetta vindhiana:
  name:
    en: Vindhyan Bob
  regions: [southern-asia]

Arteurotia tractipennis:
  regions: [central-america, south-america]
  look: grey-brown spread-winged skipper with a black patch and white dots near each wingtip

Asbolis capucinus:
  size: [42, 54]
  colours: [brown, black]
  regions: [eastern-north-america, central-america]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: Plain brown like a monk's robe, this skipper reached Florida from Cuba in the 1940s. Its caterpillars eat palm leaves.
    fr: Brune comme une robe de moine, cette hespérie est arrivée de Cuba en Floride dans les années 1940. Ses chenilles mangent des feuilles de palmier.
    es: Parda como el hábito de un monje, esta saltarina llegó de Cuba a Florida en los años cuarenta. Sus orugas comen hojas de palmera.
    de: Braun wie eine Mönchskutte kam dieser Dickkopf in den 1940er-Jahren von Kuba nach Florida. Seine Raupen fressen Palmblätter.
  mark:
    en: 'Underside: dark red-brown with no spots'
    fr: 'Dessous : brun-rouge foncé, sans taches'
    es: 'Por debajo: pardo rojizo oscuro, sin manchas'
    de: 'Unterseite: dunkel rotbraun ohne Flecken'
  look: large stout skipper with unmarked mahogany undersides and blackish upperwings

Astictopterus jama:
  name:
    en: Forest Hopper
  regions: [southern-asia]
  look: plain dark brown skipper with broad rounded wings and a slender body

Astraptes fulgerator:
  colours: [blue, black, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It flashes bright blue as it dashes through the forest. Its caterpillars come in so many patterns that scientists think several species hide under this one name.
    fr: Il lance des éclairs bleus en filant dans la forêt. Ses chenilles sont si variées que, pour les chercheurs, plusieurs espèces se cachent sous ce seul nom.
    es: Lanza destellos azules al cruzar la selva. Sus orugas son tan variadas que los científicos creen que este nombre esconde varias especies.
    de: Er blitzt blau auf, wenn er durch den Wald saust. Seine Raupen sind so verschieden gemustert, dass Forscher hinter dem Namen mehrere Arten vermuten.
  mark:
    en: Shining blue centre and a white bar on front wings
    fr: Centre bleu brillant, barre blanche sur l'aile avant
    es: Centro azul brillante y barra blanca en el ala delantera
    de: Glänzend blaue Mitte, weißer Balken im Vorderflügel
  look: large black skipper with shining blue body and wing bases and glassy white forewing bars
  larvaLook: black caterpillar with narrow yellow rings and a hairy reddish head

Atalopedes campestris:
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, pastures, fields]
  danger: harmless
  behaviour:
    en: Parks, pastures and lawns all suit this busy skipper, whose caterpillars eat common grasses. Each summer it spreads far to the north. The black square on the male's wing is a patch of perfume for attracting females.
    fr: Parcs, pâturages et pelouses conviennent à cette hespérie affairée, dont les chenilles mangent des herbes communes. Chaque été, elle se répand loin vers le nord. Le carré noir sur l'aile du mâle est une réserve de parfum pour séduire les femelles.
    es: Parques, pastizales y jardines le sirven a esta inquieta saltarina, cuyas orugas comen hierbas comunes. Cada verano se extiende muy al norte. El cuadro negro del ala del macho es un parche de perfume para atraer a las hembras.
    de: Parks, Weiden und Rasen sind diesem emsigen Dickkopf recht, denn seine Raupen fressen gewöhnliche Gräser. Jeden Sommer breitet er sich weit nach Norden aus. Das schwarze Viereck auf dem Flügel des Männchens verströmt Duft für die Weibchen.
  mark:
    en: 'Male: black wing square; female: pale V of spots underneath'
    fr: 'Mâle : carré noir sur l''aile ; femelle : V de taches pâles dessous'
    es: 'Macho: cuadro negro en el ala; hembra: V de manchas claras debajo'
    de: 'Männchen: schwarzes Flügelviereck; Weibchen: unten helles V'
  look: orange-brown skipper with a big black forewing square or a pale chevron of hindwing spots
  forms:
    male upperside: orange skipper butterfly with brown borders and a big black square on each forewing
    male underside: dull yellow-orange skipper butterfly with closed wings showing faint brownish patches
    female underside: olive-brown skipper butterfly with a chevron of pale squarish spots on closed wings

Atarnes sallei:
  regions: [central-america, south-america]

Atrytonopsis:
  size: [30, 42]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Atrytonopsis edwardsi:
  regions: [western-north-america, central-america]
  look: grey-brown skipper with glassy white spots and chequered fringes

Atrytonopsis hianna:
  regions: [western-north-america, eastern-north-america]
  look: dark brown skipper dusted grey on the outer wings with a white eyebrow

Atrytonopsis loammi:
  name:
    en: Loammi Skipper
  regions: [eastern-north-america]

Autochton:
  size: [30, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Autochton cellus:
  colours: [brown, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: A golden sash crosses each of its dark forewings. It lives in damp, wooded ravines, and its caterpillars eat wild beans.
    fr: Une écharpe dorée barre chacune de ses ailes avant sombres. Il vit dans les ravins boisés et humides, et ses chenilles mangent des haricots sauvages.
    es: Una banda dorada cruza cada una de sus oscuras alas delanteras. Vive en barrancos húmedos y arbolados, y sus orugas comen frijoles silvestres.
    de: Eine goldene Schärpe zieht über jeden seiner dunklen Vorderflügel. Er lebt in feuchten Waldschluchten, und seine Raupen fressen wilde Bohnen.
  mark:
    en: A broad unbroken gold band across each front wing
    fr: Large bande dorée continue sur l'aile avant
    es: Banda dorada ancha y continua en el ala delantera
    de: Breite, durchgehende Goldbinde im Vorderflügel
  look: blackish-brown skipper with a broad golden band across each forewing

Autochton neis:
  regions: [central-america, south-america]

Autochton potrillo:
  name:
    en: Potrillo Skipper
  regions: [eastern-north-america, central-america, south-america]
  look: brown skipper with small glassy white forewing spots and dark-banded hindwings

Autochton zarex:
  regions: [central-america, south-america]
  look: dark brown skipper with a straight white band across each forewing

Badamia:
  size: [50, 58]
  colours: [brown]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Badamia exclamationis:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: pale grey-brown skipper with long narrow forewings and a banded abdomen

Baoris farri:
  name:
    en: Paintbrush Swift
  regions: [southern-asia]
  look: dark brown skipper with glassy forewing spots and plain unspotted hindwings

Bibasis:
  size: [42, 65]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]

Bibasis etelka:
  regions: [southern-asia]

Bibasis gomata:
  name:
    en: Pale Green Awlet
  regions: [northern-asia, southern-asia]
  look: stout skipper finely striped pale green and dark along the veins, with orange face

Bibasis sena:
  name:
    en: Orange-tailed Awl
  regions: [southern-asia]
  look: brown skipper with a broad white band underneath and orange hindwing fringes

Borbo cinnara:
  colours: [brown]
  regions: [northern-asia, southern-asia, australia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Farmers know it as the rice swift, because its green caterpillars eat rice leaves. The adult zips over grassy places from India to northern Australia.
    fr: Les paysans le connaissent bien, car ses chenilles vertes mangent les feuilles du riz. L'adulte file au-dessus des herbes, de l'Inde au nord de l'Australie.
    es: Los agricultores la conocen bien, porque sus orugas verdes comen hojas de arroz. La adulta vuela veloz sobre la hierba, desde la India hasta el norte de Australia.
    de: Bauern kennen ihn gut, denn seine grünen Raupen fressen Reisblätter. Der Falter flitzt von Indien bis Nordaustralien über Grasland.
  mark:
    en: 'Underside: olive brown with about three small white dots'
    fr: 'Dessous : brun olive avec environ trois points blancs'
    es: 'Por debajo: pardo oliva con unos tres puntitos blancos'
    de: 'Unterseite: olivbraun mit etwa drei weißen Pünktchen'
  look: olive-brown skipper with glassy forewing spots and a few small white hindwing dots

Burnsius:
  size: [22, 35]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Burnsius adepta:
  regions: [central-america, south-america]
  rarity: 2

Burnsius albescens:
  size: [25, 35]
  colours: [grey, white, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, fields, gardens]
  danger: harmless
  behaviour:
    en: It is so like the Common Checkered Skipper that experts need a microscope to tell them apart. It prefers hot, dry places with mallows for its caterpillars.
    fr: Il ressemble tant à son plus proche cousin que les experts les séparent au microscope. Il préfère les lieux chauds et secs, avec des mauves pour ses chenilles.
    es: Se parece tanto a su pariente más cercana que los expertos las distinguen con microscopio. Prefiere lugares cálidos y secos, con malvas para sus orugas.
    de: Er gleicht seinem nächsten Verwandten so sehr, dass Fachleute ein Mikroskop brauchen. Er mag heiße, trockene Orte mit Malven für seine Raupen.
  mark:
    en: Grey and white chequers, with much white in the middle
    fr: Damier gris et blanc, très blanc au milieu
    es: Cuadros grises y blancos, con mucho blanco en medio
    de: Grau-weiß gewürfelt, mit viel Weiß in der Mitte
  look: grey and white chequered spread-winged skipper with a bluish hairy body and banded white underside
  forms:
    upperside: small grey and white chequered skipper butterfly with spread wings and bluish body hair
    underside: small whitish skipper butterfly with irregular olive-tan bands across closed wings

Burnsius communis:
  size: [22, 34]
  colours: [grey, white, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, pastures, gardens]
  danger: harmless
  behaviour:
    en: Its wings are marked like a chessboard, yet in flight this skipper blurs to a bluish grey. Males patrol back and forth over sunny, weedy ground. The caterpillars live in folded leaves of mallows and hollyhocks.
    fr: Ses ailes sont dessinées comme un échiquier, mais en vol cette hespérie devient une tache gris-bleu. Les mâles font des allers-retours au-dessus des friches ensoleillées. Les chenilles vivent dans des feuilles pliées de mauve et de rose trémière.
    es: Sus alas parecen un tablero de ajedrez, pero al volar esta saltarina se vuelve un borrón gris azulado. Los machos van y vienen sobre terrenos soleados con maleza. Las orugas viven en hojas dobladas de malvas.
    de: Seine Flügel sind gemustert wie ein Schachbrett, doch im Flug verschwimmt dieser Dickkopf zu Blaugrau. Die Männchen fliegen über sonnigem Brachland Streife. Die Raupen leben in gefalteten Blättern von Malven und Stockrosen.
  mark:
    en: Black and white chequers, with a blue-grey furry body
    fr: Damier noir et blanc, corps velu gris-bleu
    es: Cuadros blancos y negros, cuerpo peludo gris azulado
    de: Schwarz-weiß gewürfelt, blaugrau behaarter Körper
  look: black and white chequered spread-winged skipper with a blue-grey hairy body
  forms:
    male: small skipper butterfly with spread wings heavily chequered white and a blue-grey hairy body
    female: small blackish-brown skipper butterfly with small white checks on its spread wings
    underside: small white skipper butterfly with dark-edged olive bands across its closed wings

Burnsius oileus:
  size: [25, 35]
  colours: [grey, white, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, pastures, gardens]
  danger: harmless
  behaviour:
    en: The male of this chequered skipper wears a cloak of long, bluish-white hair. It flies low over sunny tracks and pastures, all year round in warm places. Its caterpillars eat wild mallows.
    fr: Le mâle de cette hespérie à damier porte une cape de longs poils blanc bleuté. Il vole bas sur les chemins et les pâturages ensoleillés, toute l'année dans les régions chaudes. Ses chenilles mangent des mauves sauvages.
    es: El macho de esta saltarina ajedrezada lleva una capa de largos pelos blanco azulados. Vuela bajo por caminos y pastizales soleados, todo el año en lugares cálidos. Sus orugas comen malvas silvestres.
    de: Das Männchen dieses karierten Dickkopfs trägt einen Umhang aus langen, bläulich weißen Haaren. Es fliegt niedrig über sonnige Wege und Weiden, in warmen Gegenden das ganze Jahr. Die Raupen fressen wilde Malven.
  mark:
    en: Brown and white chequered wings, males with long bluish hair
    fr: Damier brun et blanc, longs poils bleutés chez le mâle
    es: Cuadros pardos y blancos; macho con largo pelo azulado
    de: Braun-weiß gewürfelt, Männchen lang bläulich behaart
  look: chequered spread-winged skipper with long blue-white hair and a smudgy tan underside
  forms:
    male: chequered skipper butterfly with long blue-white hair over the body and inner wings
    female: dark brown skipper butterfly with rows of small white spots on spread wings
    underside: small cream skipper butterfly with smudgy tan bands and dark flecks on closed wings

Burnsius orcus:
  size: [24, 32]
  colours: [grey, white, black]
  regions: [central-america, south-america]
  habitats: [pastures, gardens]
  danger: harmless
  behaviour:
    en: Long bluish hairs make the male look as if he wears a fur coat. It is a common sight on South American lawns and roadsides, wherever weedy mallows grow.
    fr: De longs poils bleutés font au mâle un manteau de fourrure. On le voit souvent sur les pelouses et les talus d'Amérique du Sud, là où poussent des mauves sauvages.
    es: Unos largos pelos azulados le hacen al macho un abrigo de piel. Es frecuente en céspedes y caminos de Sudamérica, donde crecen malvas silvestres.
    de: Mit seinen langen bläulichen Haaren scheint das Männchen einen Pelz zu tragen. In Südamerika ist er auf Rasen und an Wegen häufig, wo wilde Malven wachsen.
  mark:
    en: Dark grey chequered wings, males with thick blue-white hair
    fr: Damier gris foncé, épais poils blanc bleuté chez le mâle
    es: Cuadros gris oscuro; macho con denso pelo blanco azulado
    de: Dunkelgrau gewürfelt, Männchen dicht blauweiß behaart
  look: dark grey and white chequered spread-winged skipper with dense bluish-white hair

Burnsius orcynoides:
  regions: [south-america]
  rarity: 2

Burnsius philetas:
  size: [23, 30]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: This little chessboard of a skipper lives in dry country, often close to water. Its underside is paler and plainer than those of its chequered cousins.
    fr: Ce petit damier volant vit en pays sec, souvent près de l'eau. Son dessous est plus pâle et plus uni que celui de ses cousins.
    es: Este pequeño tablero de ajedrez vive en tierras secas, a menudo cerca del agua. Por debajo es más pálida y lisa que sus parientes.
    de: Dieses fliegende Schachbrettchen lebt in trockenem Land, oft nahe am Wasser. Seine Unterseite ist blasser und schlichter als die seiner Verwandten.
  mark:
    en: 'Underside: pale, with only faint marks'
    fr: 'Dessous : pâle, à dessins à peine visibles'
    es: 'Por debajo: pálida, con marcas muy tenues'
    de: 'Unterseite: hell, nur schwach gezeichnet'
  look: grey and white chequered spread-winged skipper with a pale, faintly marked underside

Callimormus saturnus:
  regions: [central-america, south-america]

Calpodes ethlius:
  name:
    fr: Hespérie du canna
  size: [45, 60]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, marshes]
  danger: harmless
  behaviour:
    en: Its caterpillar rolls up canna leaves in gardens. The caterpillar's skin is so clear that you can see its breathing tubes inside.
    fr: Sa chenille enroule les feuilles des cannas dans les jardins. Sa peau est si transparente qu'on voit dessous les tubes qui lui servent à respirer.
    es: Su oruga enrolla las hojas de las achiras en los jardines. Tiene la piel tan transparente que se ven los tubos por los que respira.
    de: Seine Raupe rollt in Gärten die Blätter des Blumenrohrs ein. Ihre Haut ist so durchsichtig, dass man die Atemröhren darunter sieht.
  mark:
    en: A row of three or four see-through back-wing spots
    fr: Trois ou quatre taches vitrées alignées sur l'aile arrière
    es: Fila de tres o cuatro manchas transparentes en el ala trasera
    de: Drei bis vier Glasflecken in einer Reihe im Hinterflügel
  look: large warm brown skipper with long pointed forewings and three or four glassy hindwing spots
  forms:
    underside: large reddish-brown skipper butterfly with a row of three or four glassy spots
    upperside: large dark brown skipper butterfly with long pointed forewings bearing big glassy white spots
  larvaLook: translucent grey-green caterpillar with an orange head, in a rolled canna leaf

Caltoris cormasa:
  name:
    en: Full Stop Swift
  regions: [southern-asia]
  look: dark rusty-brown skipper with small glassy forewing spots and plain hindwings

Caprona ransonnettii:
  name:
    en: Golden Angle
  regions: [southern-asia]

Carcharodus alceae:
  name:
    es: Piquitos castaña
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, gardens]
  danger: harmless
  behaviour:
    en: 'Look for folded leaves on mallows and hollyhocks: its caterpillar may be inside, wearing a black and yellow collar. The adult sleeps with its wings curled down like a moth''s.'
    fr: 'Cherche les feuilles pliées des mauves et des roses trémières : sa chenille à collier noir et jaune s''y cache. L''adulte dort les ailes rabattues, comme un papillon de nuit.'
    es: 'Busca hojas dobladas en las malvas: dentro puede estar su oruga, con un collar negro y amarillo. La adulta duerme con las alas caídas, como una polilla.'
    de: 'Such an Malven und Stockrosen nach gefalteten Blättern: Darin steckt seine Raupe mit schwarz-gelbem Kragen. Der Falter schläft mit gesenkten Flügeln wie ein Nachtfalter.'
  mark:
    en: Marbled pinkish brown with small see-through spots
    fr: Marbré de brun rosé, à petites taches vitrées
    es: Jaspeado pardo rosado con manchitas transparentes
    de: Rötlich braun marmoriert mit kleinen Glasflecken
  look: marbled pinkish-brown spread-winged skipper with small glassy spots and scalloped hindwings
  forms:
    upperside: small skipper butterfly with spread wings marbled pinkish brown and grey, with tiny glassy spots
    underside: small dull brown skipper butterfly with scattered white flecks on scalloped closed wings

Carterocephalus:
  size: [22, 32]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, meadows]

Carterocephalus mandan:
  name:
    en: Arctic Skipper
  regions: [western-north-america, eastern-north-america]
  rarity: 2

Carterocephalus palaemon:
  name:
    fr: Hespérie échiquier
  colours: [brown, orange, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: It flies in late spring in damp, grassy woodland glades and loves blue flowers such as bugle. It died out in England in the 1970s and was brought back in 2018.
    fr: Il vole à la fin du printemps dans les clairières humides et adore les fleurs bleues comme la bugle. Disparu d'Angleterre dans les années 1970, il y a été relâché en 2018.
    es: Vuela a finales de primavera en claros húmedos y adora las flores azules, como la búgula. Desapareció de Inglaterra en los años setenta y fue reintroducida en 2018.
    de: Er fliegt im späten Frühling auf feuchten Lichtungen und liebt blaue Blüten wie den Günsel. In England starb er in den 1970ern aus und wurde 2018 wieder angesiedelt.
  mark:
    en: Dark brown wings chequered with yellow-orange spots
    fr: Ailes brun foncé à damier jaune orangé
    es: Alas pardo oscuras con cuadros amarillo anaranjados
    de: Dunkelbraune Flügel, gelborange gewürfelt
  look: dark brown skipper chequered with yellow-orange, and oval cream spots underneath
  forms:
    upperside: small dark brown skipper butterfly with open wings chequered in bold yellow-orange spots
    underside: small ochre skipper butterfly with dark-ringed oval cream spots on closed wings

Carterocephalus silvicola:
  regions: [europe, northern-asia]
  look: small golden-yellow skipper with black forewing spots and yellow-spotted brown hindwings

Carterocephalus skada:
  regions: [western-north-america]

Celaenorrhinus:
  size: [40, 55]
  colours: [brown, white]
  regions: [central-america, south-america, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [tropical-forests]

Celaenorrhinus ambareesa:
  name:
    en: Malabar Spotted Flat
  regions: [southern-asia]
  look: dark brown spread-winged skipper with scattered white and ochre spots and chequered fringes

Celaenorrhinus leucocera:
  name:
    en: Common Spotted Flat
  regions: [southern-asia]
  look: dark spread-winged skipper with white forewing patches, yellow hindwing spots and white antennae

Celotes:
  habitats: [scrub, deserts]

Celotes nessus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small skipper with radiating tan and dark brown streaks that look pleated

Cephrenes:
  size: [30, 45]
  colours: [orange, brown]
  regions: [southern-asia, australia]
  habitats: [gardens, tropical-forests]

Cephrenes acalle:
  name:
    en: Plain Palm Dart
  regions: [southern-asia]

Cephrenes augiades:
  name:
    en: Orange Palm Dart
  regions: [southern-asia, australia]
  rarity: 2
  look: stout orange and dark brown skipper, females mostly plain purplish brown

Cephrenes trichopepla:
  name:
    en: Yellow Palm Dart
  regions: [southern-asia, australia]
  look: bright yellow-orange skipper with black-edged bands and a black spot under the hindwing

Chioides:
  size: [42, 60]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Chioides albofasciatus:
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: This skipper trails tails that are longer than its body. It perches with its wings shut, showing a stripe like a line of chalk. Find it at flowers in warm scrub, near the wild beans that its caterpillars eat.
    fr: Cette hespérie traîne des queues plus longues que son corps. Posée ailes fermées, elle montre une rayure comme un trait de craie. Tu la trouveras sur les fleurs des broussailles chaudes, près des haricots sauvages que mangent ses chenilles.
    es: Esta saltarina arrastra unas colas más largas que su cuerpo. Se posa con las alas cerradas y muestra una raya que parece pintada. La encontrarás en flores de matorrales cálidos, cerca de los frijoles silvestres que comen sus orugas.
    de: Dieser Dickkopf zieht Schwänze hinter sich her, die länger sind als sein Körper. Mit geschlossenen Flügeln zeigt er einen Streifen wie ein Kreidestrich. Du findest ihn an Blüten im warmen Buschland, nahe den wilden Bohnen, die seine Raupen fressen.
  mark:
    en: 'Underside: a bold white stripe, and very long tails'
    fr: 'Dessous : nette rayure blanche et très longues queues'
    es: 'Por debajo: franja blanca marcada y colas muy largas'
    de: 'Unterseite: kräftiger weißer Streifen, sehr lange Schwänze'
  look: brown skipper with very long tails and a bold white stripe under the hindwing

Chioides catillus:
  name:
    en: Blurry-striped Longtail
  regions: [central-america, south-america]
  look: brown skipper with very long tails and a blurry white stripe underneath

Chioides zilpa:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: long-tailed skipper with mottled brown undersides and a white hindwing patch

Chiomara:
  size: [28, 40]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Chiomara asychis:
  name:
    en: null
  size: [29, 38]
  regions: [central-america, south-america]

Chiomara georgina:
  colours: [grey, white, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: With its grey and white blotches it could pass for a bird dropping on a leaf. Its caterpillars eat the Barbados cherry bush.
    fr: Avec ses taches grises et blanches, il passerait pour une fiente d'oiseau sur une feuille. Ses chenilles mangent l'acérolier.
    es: Con sus manchas grises y blancas podría pasar por un excremento de ave sobre una hoja. Sus orugas comen hojas de acerola.
    de: Mit seinen grauen und weißen Flecken könnte er als Vogelklecks auf einem Blatt durchgehen. Seine Raupen fressen am Acerolastrauch.
  mark:
    en: Big ragged white patches on mottled grey-brown wings
    fr: Grandes plages blanches irrégulières sur gris-brun marbré
    es: Grandes manchas blancas irregulares sobre pardo grisáceo
    de: Große, unregelmäßige weiße Flecken auf Graubraun
  look: mottled grey-brown spread-winged skipper with large irregular white patches on the hindwings

Chiomara mithrax:
  regions: [central-america, south-america]
  look: dark slaty-brown spread-winged skipper with blurred black bands and a purplish sheen

Choaspes:
  size: [45, 55]
  colours: [green, orange]
  regions: [northern-asia, southern-asia, australia]
  habitats: [woods]

Choaspes benjaminii:
  name:
    en: Indian Awlking
  regions: [northern-asia, southern-asia]
  look: green skipper with black veins and a black-spotted orange patch on each hindwing lobe

Codatractus arizonensis:
  regions: [western-north-america, central-america]
  look: large brown skipper with glassy forewing spots and white-smudged dark-banded hindwing undersides

Coeliades:
  size: [45, 70]
  colours: [brown, white]
  regions: [north-africa-middle-east, sub-saharan-africa]

Coeliades forestan:
  regions: [sub-saharan-africa]
  look: large grey-brown skipper with a broad white hindwing band and orange corner fringe

Coeliades pisistratus:
  regions: [sub-saharan-africa]
  look: large brown skipper with black spots beside a broad white hindwing band

Cogia:
  size: [28, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Cogia calchas:
  regions: [eastern-north-america, central-america, south-america]
  look: dark brown skipper with wavy lilac-grey lines underneath and tiny wingtip dots

Cogia hippalus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: brown skipper with white forewing spots, white fringes and lilac-grey banded undersides

Cogia undulatus:
  regions: [central-america, south-america]

Coladenia indrani:
  name:
    en: Tricolour Pied Flat
  regions: [southern-asia]

Copaeodes aurantiaca:
  colours: [orange, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, deserts]
  danger: harmless
  behaviour:
    en: This spark of plain orange darts along dry stream beds and canyons. The males perch there all day, watching for females.
    fr: Cette étincelle tout orange file dans les canyons et le lit des ruisseaux à sec. Les mâles s'y postent toute la journée pour guetter les femelles.
    es: Esta chispa toda naranja recorre cañones y arroyos secos. Los machos se posan allí todo el día, atentos a las hembras.
    de: Dieser rein orange Funke schießt durch trockene Bachbetten und Schluchten. Dort sitzen die Männchen den ganzen Tag und halten nach Weibchen Ausschau.
  mark:
    en: 'Underside: plain yellow-orange with no white streak'
    fr: 'Dessous : jaune orangé uni, sans trait blanc'
    es: 'Por debajo: amarillo anaranjado liso, sin raya blanca'
    de: 'Unterseite: einfarbig gelborange ohne weißen Strich'
  look: tiny angular skipper, bright orange above and unmarked yellow-orange below

Copaeodes minima:
  colours: [orange, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: It is the smallest skipper in the United States, with one thin white ray under each hindwing. Its caterpillars eat Bermuda grass, so it turns up on lawns.
    fr: C'est la plus petite hespérie des États-Unis, avec un fin rayon blanc sous l'aile arrière. Ses chenilles mangent du chiendent, si bien qu'on la voit sur les pelouses.
    es: Es la saltarina más pequeña de Estados Unidos, con una fina raya blanca bajo el ala trasera. Sus orugas comen pasto bermuda, por eso aparece en los céspedes.
    de: Er ist der kleinste Dickkopf der USA und trägt einen feinen weißen Strahl unter dem Hinterflügel. Seine Raupen fressen Bermudagras, darum taucht er auf Rasen auf.
  mark:
    en: 'Underside: one thin white streak along the orange back wing'
    fr: 'Dessous : un fin trait blanc sur l''aile arrière orange'
    es: 'Por debajo: una fina raya blanca en el ala trasera naranja'
    de: 'Unterseite: ein feiner weißer Strich im orangen Hinterflügel'
  look: tiny bright orange skipper with one thin white ray along the hindwing underside
  forms:
    underside: tiny orange skipper butterfly with one thin white ray along its closed hindwing
    upperside: tiny skipper butterfly with half-open bright orange wings, darker at the bases

Corticea corticea:
  regions: [central-america, south-america]
  look: small plain brown skipper with a faint ochre wash and indistinct spots

Cymaenes:
  size: [24, 35]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]

Cymaenes gisca:
  regions: [south-america]

Cymaenes odilia:
  look: small grey-brown skipper with a blurry band of fawn spots underneath

Cymaenes trebius:
  regions: [eastern-north-america, central-america, south-america]

Cymaenes tripunctus:
  regions: [eastern-north-america, central-america, south-america]
  look: small dull brown skipper with tiny white forewing spots and faint hindwing dots

Daimio tethys:
  name:
    en: White-banded Flat
  size: [32, 38]
  colours: [black, white]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It settles on leaves with its black and white wings spread flat. The caterpillar cuts a flap in a wild yam leaf and folds it over as a roof.
    fr: Il se pose sur les feuilles, ses ailes noir et blanc à plat. La chenille découpe un volet dans une feuille d'igname et le rabat pour s'en faire un toit.
    es: Se posa en las hojas con sus alas blancas y negras bien planas. La oruga recorta un trozo de hoja de ñame silvestre y lo dobla como un techo.
    de: Er sitzt mit flach ausgebreiteten schwarz-weißen Flügeln auf Blättern. Die Raupe schneidet eine Klappe in ein Yamsblatt und faltet sie zum Dach.
  mark:
    en: Flat black wings with bold white spots
    fr: Ailes noires à plat, à grosses taches blanches
    es: Alas negras y planas con manchas blancas marcadas
    de: Flache schwarze Flügel mit kräftigen weißen Flecken
  look: black flat-winged skipper with white forewing spots and a white hindwing band

Decinea percosius:
  regions: [eastern-north-america, central-america]
  look: dark brown skipper with glassy forewing spots and one or two tiny hindwing dots

Dispar compacta:
  name:
    en: Barred Skipper
  regions: [australia]
  look: small olive-brown skipper with pale forewing spots and a blotchy hindwing band

Eantis:
  size: [38, 50]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]

Eantis tamenund:
  size: [38, 48]
  colours: [brown, purple, grey]
  regions: [eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: Curved wing tips give it the outline of a tiny bat. Its caterpillars live on lime prickly-ash, a thorny cousin of the orange tree.
    fr: Le bout recourbé de ses ailes lui donne l'allure d'une petite chauve-souris. Ses chenilles vivent sur un clavalier, cousin épineux de l'oranger.
    es: Las puntas curvas de sus alas le dan silueta de murcielaguito. Sus orugas viven en el colima, un pariente espinoso del naranjo.
    de: Mit den gebogenen Flügelspitzen sieht er aus wie eine winzige Fledermaus. Seine Raupen leben am Gelbholz, einem dornigen Verwandten des Orangenbaums.
  mark:
    en: Flat purplish-brown wings with hooked tips
    fr: Ailes à plat, brun violacé, à bout crochu
    es: Alas planas, pardo violáceas, con punta en gancho
    de: Flache violettbraune Flügel mit Hakenspitzen
  look: purplish-brown bat-like skipper with flat wings and hooked forewing tips
  forms:
    male: blackish-purple skipper butterfly with flat bat-like wings and hooked forewing tips
    female: mottled olive-brown skipper butterfly with bluish-grey bands and hooked tips on flat wings

Eantis thraso:
  name:
    en: Southern Sicklewing
  regions: [central-america, south-america]
  look: dark purplish-brown spread-winged skipper with hooked wingtips and blue-grey mottling

Ectomis asine:
  regions: [central-america]

Epargyreus:
  size: [43, 62]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Epargyreus clarus:
  name:
    fr: Hespérie à taches argentées
  colours: [brown, white, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens, meadows]
  danger: harmless
  behaviour:
    en: A splash of silver gives this skipper away as it feeds on flowers along woodland edges. Its caterpillar lives in a folded leaf on locust trees and wild beans. It fires its droppings more than a metre away, so that wasps cannot sniff out its home.
    fr: Une tache d'argent trahit cette hespérie quand elle butine en lisière de forêt. Sa chenille habite une feuille pliée de robinier ou de haricot sauvage. Elle catapulte ses crottes à plus d'un mètre, pour que les guêpes ne flairent pas sa maison.
    es: Una mancha de plata delata a esta saltarina cuando liba en el borde del bosque. Su oruga vive en una hoja doblada de robinia u otra leguminosa. Dispara sus excrementos a más de un metro para que las avispas no huelan su casa.
    de: Ein Silberfleck verrät diesen Dickkopf, wenn er am Waldrand an Blüten saugt. Seine Raupe wohnt in einem gefalteten Blatt von Robinien oder wilden Bohnen. Sie schießt ihren Kot über einen Meter weit, damit Wespen ihr Versteck nicht erschnuppern.
  mark:
    en: 'Underside: a big silver-white patch on brown'
    fr: 'Dessous : grande tache blanc argenté sur fond brun'
    es: 'Por debajo: gran mancha blanca plateada sobre pardo'
    de: 'Unterseite: großer silberweißer Fleck auf Braun'
  look: large chocolate skipper with a big silver-white hindwing patch and gold forewing band
  forms:
    underside: large brown skipper butterfly with a big silver-white patch on its closed hindwing
    upperside: large chocolate skipper butterfly with open pointed wings showing a band of golden spots
  larvaLook: yellow-green caterpillar with a round dark red head bearing two orange eye-like spots

Epargyreus tmolis:
  regions: [south-america]

Ephyriades brunnea:
  regions: [eastern-north-america, central-america]
  look: glossy blackish-brown spread-winged skipper with a ring of tiny white forewing dots

Erionota:
  size: [60, 80]
  colours: [brown, yellow]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, orchards, tropical-forests]

Erionota thrax:
  size: [65, 77]
  regions: [southern-asia, australia, new-zealand-pacific]
  look: large brown skipper with red eyes and three pale yellow forewing patches

Erionota torus:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: large red-eyed brown skipper with rounded forewings bearing three yellowish spots

Erynnis:
  size: [25, 46]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Erynnis baptisiae:
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This dark skipper used to be scarce, because its caterpillars needed wild indigo. Then they took to crown vetch, which people had sown along highways, and it spread with the roads. Look for it basking flat on bare ground.
    fr: Cette hespérie sombre était rare, car ses chenilles avaient besoin d'indigo sauvage. Puis elles ont adopté la coronille, semée le long des autoroutes, et l'espèce a suivi les routes. Cherche-la posée à plat sur le sol nu.
    es: Esta oscura saltarina era escasa porque sus orugas necesitaban índigo silvestre. Luego empezaron a comer coronilla, sembrada junto a las autopistas, y se extendió con las carreteras. Búscala tomando el sol en el suelo desnudo.
    de: Dieser dunkle Dickkopf war selten, weil seine Raupen wilden Indigo brauchten. Dann stiegen sie auf Kronwicken um, die man an Autobahnen säte, und er folgte den Straßen. Such ihn auf nacktem Boden, wo er sich flach sonnt.
  mark:
    en: Front wings oily black near the body, paler beyond
    fr: Ailes avant noir huileux près du corps, plus claires au bout
    es: Alas delanteras negruzcas junto al cuerpo, más claras fuera
    de: Vorderflügel innen ölig schwarz, außen heller
  look: dark spread-winged skipper with oily-black forewing bases, a tan patch and tiny glassy spots
  forms:
    male: very dark brown skipper butterfly with spread wings, a tan patch and tiny glassy dots
    female: mottled brown and grey skipper butterfly with spread wings and pale-spotted hindwing edges

Erynnis brizo:
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [oak-woods, scrub]
  danger: harmless
  behaviour:
    en: It flies only in spring, over dry ground where scrubby oaks feed its caterpillars. A band like a little chain runs across each forewing.
    fr: Il ne vole qu'au printemps, sur les terrains secs où des chênes rabougris nourrissent ses chenilles. Une bande en forme de chaînette traverse ses ailes avant.
    es: Solo vuela en primavera, en terrenos secos donde unos robles bajos alimentan a sus orugas. Una banda como una cadenita cruza sus alas delanteras.
    de: Er fliegt nur im Frühling, auf trockenem Boden, wo Buscheichen seine Raupen ernähren. Über jeden Vorderflügel läuft ein Band wie ein Kettchen.
  mark:
    en: Two chain-like bands and no see-through spots
    fr: Deux bandes en chaîne, sans taches vitrées
    es: Dos bandas en cadena, sin manchas transparentes
    de: Zwei Kettenbinden, keine Glasflecken
  look: grey-brown spread-winged skipper with two chain-like forewing bands and no glassy spots

Erynnis funeralis:
  size: [32, 44]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, deserts, gardens]
  danger: harmless
  behaviour:
    en: Dressed in black with a crisp white hem, this skipper races over deserts, fields and gardens. It stops at flowers and damp sand, and its caterpillars eat plants of the pea family. You could meet it anywhere from California to Argentina.
    fr: Vêtue de noir avec un ourlet blanc, cette hespérie file sur les déserts, les champs et les jardins. Elle s'arrête sur les fleurs et le sable humide, et ses chenilles mangent des plantes de la famille du pois. On la rencontre de la Californie à l'Argentine.
    es: Vestida de negro con un borde blanco, esta saltarina cruza veloz desiertos, campos y jardines. Se detiene en flores y arena húmeda, y sus orugas comen leguminosas como la alfalfa. Puedes encontrarla desde California hasta Argentina.
    de: Schwarz gekleidet mit weißem Saum saust dieser Dickkopf über Wüsten, Felder und Gärten. Er hält an Blüten und feuchtem Sand, und seine Raupen fressen Verwandte der Erbse. Du kannst ihn von Kalifornien bis Argentinien treffen.
  mark:
    en: White back-wing edge, narrow front wings with a tan patch
    fr: Frange arrière blanche, ailes avant étroites à tache beige
    es: Fleco trasero blanco, alas delanteras estrechas con mancha canela
    de: Weißer Hintersaum, schmale Vorderflügel mit hellbraunem Fleck
  look: blackish spread-winged skipper with narrow forewings and a bright white hindwing fringe
  forms:
    upperside: blackish skipper butterfly with spread wings, a tan forewing patch and white hindwing fringe
    underside: dark brown skipper butterfly with raised wings and a bright white hindwing edge

Erynnis horatius:
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods, gardens]
  danger: harmless
  behaviour:
    en: Often mistaken for a moth, this brown skipper basks with its wings flat on paths and flowers. It stays near oaks, whose tender new leaves feed its caterpillars. Like several of its cousins, it is named after a Roman poet.
    fr: Souvent prise pour un papillon de nuit, cette hespérie brune se chauffe à plat sur les chemins et les fleurs. Elle reste près des chênes, dont ses chenilles mangent les jeunes feuilles. Comme plusieurs de ses cousines, elle porte le nom d'un poète romain.
    es: Esta saltarina parda, que muchos toman por polilla, toma el sol con las alas planas en caminos y flores. Vive cerca de los robles, cuyas hojas tiernas comen sus orugas. Como varias de sus primas, lleva el nombre de un poeta romano.
    de: Dieser braune Dickkopf wird oft für eine Motte gehalten und sonnt sich flach auf Wegen und Blüten. Er bleibt bei Eichen, deren zarte Blätter seine Raupen fressen. Wie mehrere seiner Verwandten ist er nach einem römischen Dichter benannt.
  mark:
    en: Brown with see-through spots and almost no grey frosting
    fr: Brun à taches vitrées, presque sans givre gris
    es: Pardo con manchas transparentes, casi sin escarcha gris
    de: Braun mit Glasflecken, kaum grau bereift
  look: dark brown spread-winged skipper with mottled forewings and small glassy spots, little grey frosting
  forms:
    male: almost plain dark brown skipper butterfly with tiny glassy dots on spread wings
    female: light brown skipper butterfly with bold dark blotches and large glassy spots on spread wings

Erynnis icelus:
  name:
    fr: Hespérie givrée
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This frosted brown skipper basks on bare paths in northern woods in late spring. While many of its cousins grow up on oaks, it uses willows and aspens.
    fr: Cette hespérie brun givré se chauffe sur les sentiers des forêts du nord à la fin du printemps. Beaucoup de ses cousines grandissent sur les chênes, elle sur les saules et les trembles.
    es: Esta saltarina escarchada toma el sol en los senderos de los bosques del norte a finales de primavera. Muchas parientes suyas crecen en robles; ella, en sauces y álamos.
    de: Dieser bereift wirkende Dickkopf sonnt sich im späten Frühling auf Wegen nördlicher Wälder. Viele Verwandte wachsen an Eichen auf, er an Weiden und Espen.
  mark:
    en: Frosty grey wings, long snout and no see-through spots
    fr: Ailes givrées de gris, long museau, sans taches vitrées
    es: Alas escarchadas de gris, hocico largo, sin manchas transparentes
    de: Grau bereifte Flügel, lange Schnauze, keine Glasflecken
  look: small frosted grey-brown spread-winged skipper with chain-like bands, long palps and no glassy spots

Erynnis juvenalis:
  name:
    fr: Hespérie de Juvénal
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Just as the oaks come into leaf, this skipper appears on sunny woodland tracks. Its caterpillars eat oak leaves and spend the winter fully grown. At night it sleeps with its wings wrapped round a twig, looking like a bit of bark.
    fr: Quand les chênes ouvrent leurs feuilles, cette hespérie apparaît sur les chemins forestiers. Ses chenilles mangent ces feuilles et passent l'hiver déjà grandes. La nuit, elle dort les ailes rabattues autour d'un rameau, comme un bout d'écorce.
    es: Justo cuando brotan los robles, esta saltarina aparece en los caminos soleados del bosque. Sus orugas comen hojas de roble y pasan el invierno ya crecidas. De noche duerme con las alas plegadas sobre una ramita, como un trozo de corteza.
    de: Wenn die Eichen austreiben, erscheint dieser Dickkopf auf sonnigen Waldwegen. Seine Raupen fressen Eichenlaub und überwintern ausgewachsen. Nachts legt er die Flügel um einen Zweig und sieht aus wie ein Stück Rinde.
  mark:
    en: 'Underside: two pale spots near the back wing''s front edge'
    fr: 'Dessous : deux taches pâles en haut de l''aile arrière'
    es: 'Por debajo: dos manchas claras en lo alto del ala trasera'
    de: 'Unterseite: zwei helle Flecken am Vorderrand des Hinterflügels'
  look: brown spread-winged skipper frosted with grey, with glassy forewing spots and two pale hindwing spots
  forms:
    male: dark brown skipper butterfly with grey-frosted spread forewings and tiny glassy dots
    female: boldly mottled grey-brown skipper butterfly with large glassy spots on spread wings

Erynnis lucilius:
  regions: [eastern-north-america]
  look: small dark brown spread-winged skipper with grey mottling and tiny glassy dots

Erynnis martialis:
  regions: [western-north-america, eastern-north-america]
  look: brown spread-winged skipper with strongly contrasting dark blotches and a lilac sheen

Erynnis montanus:
  size: [32, 42]
  regions: [northern-asia, southern-asia]

Erynnis pacuvius:
  regions: [western-north-america, central-america]
  look: dark spread-winged skipper with black and grey mottled forewings and often white hindwing fringes

Erynnis persius:
  regions: [western-north-america, eastern-north-america]
  look: dark brown spread-winged skipper with hairy grey forewings and tiny white dots

Erynnis propertius:
  colours: [brown, grey]
  regions: [western-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Along the Pacific coast it is never far from oaks, the food of its caterpillars. In spring the big, hairy males wait on hilltops for females.
    fr: Sur la côte Pacifique, il n'est jamais loin des chênes qui nourrissent ses chenilles. Au printemps, les gros mâles velus attendent les femelles au sommet des collines.
    es: En la costa del Pacífico nunca anda lejos de los robles, alimento de sus orugas. En primavera, los machos, grandes y peludos, esperan a las hembras en las cimas.
    de: An der Pazifikküste ist er nie weit von Eichen, dem Futter seiner Raupen. Im Frühling warten die großen, haarigen Männchen auf Hügelkuppen auf Weibchen.
  mark:
    en: Hairy grey front wings with see-through spots, brown back wings
    fr: Ailes avant grises et velues à taches vitrées, ailes arrière brunes
    es: Alas delanteras grises y peludas con ventanitas, traseras pardas
    de: Graue, haarige Vorderflügel mit Glasflecken, hinten braun
  look: large hairy grey-frosted brown spread-winged skipper with glassy forewing spots

Erynnis tages:
  name:
    es: Cervantes
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, heaths]
  danger: harmless
  behaviour:
    en: On spring days this grey-brown skipper sunbathes on bare, warm ground. Its caterpillars eat bird's-foot trefoil. At dusk it folds its wings round a dead flower head, like a moth, and all but disappears.
    fr: Au printemps, cette hespérie gris-brun prend le soleil sur le sol nu et chaud. Ses chenilles mangent du lotier. Le soir, elle rabat ses ailes autour d'une fleur fanée, comme un papillon de nuit, et devient presque invisible.
    es: En primavera, esta saltarina gris parduzca toma el sol en el suelo desnudo y cálido. Sus orugas comen cuernecillo. Al atardecer pliega las alas sobre una flor seca, como una polilla, y casi desaparece.
    de: An Frühlingstagen sonnt sich dieser graubraune Dickkopf auf nacktem, warmem Boden. Seine Raupen fressen Hornklee. Abends legt er die Flügel wie ein Nachtfalter um eine verdorrte Blüte und wird fast unsichtbar.
  mark:
    en: Blurry grey-brown bands and tiny white edge dots
    fr: Bandes floues gris-brun et petits points blancs au bord
    es: Bandas borrosas pardo grisáceas y puntitos blancos al borde
    de: Verwaschene graubraune Binden, weiße Randpünktchen
  look: moth-like grey-brown spread-winged skipper with blurred bands and tiny white marginal dots
  forms:
    upperside: moth-like grey-brown skipper butterfly with blurred bands and tiny white dots edging spread wings
    underside: small plain pale brown skipper butterfly with rows of faint whitish dots on closed wings

Erynnis tristis:
  colours: [brown, black, white]
  regions: [western-north-america, central-america, south-america]
  habitats: [oak-woods, gardens]
  danger: harmless
  behaviour:
    en: Despite its white-fringed mourning dress, this skipper is a lively flier. Males gather on hilltops and chase each other in the sun. The females seek out oaks and lay their eggs only on the softest young growth.
    fr: Malgré son habit de deuil frangé de blanc, cette hespérie vole avec entrain. Les mâles se retrouvent au sommet des collines et se poursuivent au soleil. Les femelles cherchent des chênes et ne pondent que sur les pousses les plus tendres.
    es: Aunque viste de luto con flecos blancos, esta saltarina vuela con mucha alegría. Los machos se reúnen en las cimas de las colinas y se persiguen al sol. Las hembras buscan robles y encinos y ponen sus huevos solo en los brotes más tiernos.
    de: Trotz seines Trauerkleids mit weißen Fransen fliegt dieser Dickkopf munter umher. Die Männchen treffen sich auf Hügelkuppen und jagen einander in der Sonne. Die Weibchen suchen Eichen und legen ihre Eier nur an die zartesten Triebe.
  mark:
    en: White back-wing edge, and evenly mottled brown front wings
    fr: Frange arrière blanche, ailes avant toutes marbrées de brun
    es: Fleco trasero blanco, alas delanteras moteadas de pardo
    de: Weißer Hintersaum, gleichmäßig braun gescheckte Vorderflügel
  look: dark brown spread-winged skipper with mottled forewings and a white hindwing fringe

Erynnis zarucco:
  regions: [eastern-north-america, central-america]
  look: blackish spread-winged skipper with a reddish-brown patch on each pointed forewing

Euphyes:
  size: [27, 50]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [marshes]

Euphyes arpa:
  regions: [eastern-north-america]
  look: large skipper with plain bright orange undersides and a golden-orange head

Euphyes berryi:
  regions: [eastern-north-america]
  look: dull orange-brown skipper with pale veins on its hindwing undersides

Euphyes bimacula:
  regions: [western-north-america, eastern-north-america]
  look: orange-brown skipper with pale veins and a white lower edge to the hindwing

Euphyes conspicua:
  regions: [eastern-north-america]
  look: rusty-brown skipper with a curved blurry yellow patch under the hindwing

Euphyes dion:
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: It stays in marshes, where its caterpillars eat sedges. Two pale rays cross the rusty underside of its hindwing like sunbeams.
    fr: Il ne quitte guère les marais, où ses chenilles mangent des laîches. Deux rayons pâles traversent le dessous roux de son aile arrière.
    es: Apenas sale de los pantanos, donde sus orugas comen juncias. Dos rayos pálidos cruzan el envés rojizo de su ala trasera.
    de: Er bleibt in Sümpfen, wo seine Raupen Seggen fressen. Zwei helle Strahlen ziehen über die rostrote Unterseite des Hinterflügels.
  mark:
    en: 'Underside: two pale streaks along the rusty back wing'
    fr: 'Dessous : deux traits pâles sur l''aile arrière rousse'
    es: 'Por debajo: dos rayas claras en el ala trasera rojiza'
    de: 'Unterseite: zwei helle Strahlen im rostroten Hinterflügel'
  look: large rusty-orange marsh skipper with two pale rays along the hindwing underside

Euphyes dukesi:
  regions: [eastern-north-america]
  look: round-winged orange-brown skipper with a yellow ray under the hindwing and sooty uppersides

Euphyes pilatka:
  regions: [eastern-north-america]
  look: large skipper with dull rusty-brown undersides and black-bordered orange uppersides

Euphyes vestris:
  name:
    fr: Hespérie rurale
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: This skipper is almost plain brown, but the sun often picks out a golden glow on its head. It sips from milkweed and other flowers near damp woods and ditches. Its caterpillars eat sedges and tie the leaves into tubes.
    fr: Cette hespérie est presque toute brune, mais le soleil fait souvent briller sa tête d'un reflet doré. Elle butine l'asclépiade et d'autres fleurs près des fossés et des bois humides. Ses chenilles mangent des laîches, dont elles lient les feuilles en tubes.
    es: Esta saltarina es casi toda marrón, pero el sol suele sacarle un brillo dorado en la cabeza. Liba en algodoncillos y otras flores cerca de zanjas y bosques húmedos. Sus orugas comen juncias y unen las hojas en forma de tubo.
    de: Dieser Dickkopf ist fast einfarbig braun, doch in der Sonne leuchtet sein Kopf oft golden. Er saugt an Seidenpflanzen und anderen Blumen bei Gräben und feuchten Wäldern. Seine Raupen fressen Seggen und binden die Blätter zu Röhren.
  mark:
    en: Plain dark brown, often with a golden head
    fr: Brun foncé uni, souvent à tête dorée
    es: Pardo oscuro liso, a menudo con cabeza dorada
    de: Einfarbig dunkelbraun, oft mit goldenem Kopf
  look: plain dark brown skipper with almost no markings and often a golden head
  forms:
    underside: plain dark brown skipper butterfly with unmarked closed wings and a golden head
    female upperside: dark brown skipper butterfly with half-open wings showing a few tiny white forewing spots

Euschemon:
  size: [48, 62]
  colours: [black, yellow, red]
  regions: [australia]
  habitats: [tropical-forests]

Euschemon rafflesia:
  name:
    en: Regent Skipper
  regions: [australia]
  look: black skipper with bold yellow patches and a red abdomen tip

Gangara:
  size: [70, 80]
  colours: [brown, yellow]
  regions: [southern-asia]
  habitats: [gardens, tropical-forests]

Gangara thyrsis:
  name:
    en: Giant Redeye
  regions: [southern-asia]
  look: very large red-eyed brown skipper with yellow forewing patches and lilac-dusted undersides

Gegenes:
  size: [28, 34]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland]

Gegenes nostrodamus:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  look: small plain brown skipper with pale sandy-grey undersides and short antennae

Gesta invisus:
  name:
    en: False Duskywing
  regions: [eastern-north-america, central-america]
  look: small dark spread-winged skipper with blue-grey, brown and black banded forewings

Gomalia elma:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small spread-winged skipper marbled olive and grey-brown with a white hindwing band

Gorgythion begga:
  regions: [central-america, south-america]
  look: small spread-winged skipper variegated purplish grey and dark brown with tiny wingtip dots

Grais stigmaticus:
  regions: [central-america, south-america]
  look: large brown spread-winged skipper with rows of dull dark spots and orange face

Halpe porus:
  name:
    en: Moore's Ace
  regions: [southern-asia]
  look: small brown skipper with white forewing spots and a white band under the hindwing

Hasora:
  size: [40, 55]
  colours: [brown]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Hasora badra:
  regions: [northern-asia, southern-asia]
  look: large purplish-brown skipper with a small white spot under each lobed hindwing

Hasora chromus:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: dark brown skipper with pointed wings and a narrow whitish band underneath

Hasora khoda:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: stout purplish-brown skipper with a white band and black corner patch underneath

Hasora schoenherr:
  name:
    en: Yellow Banded Awl
  regions: [southern-asia]
  look: brown skipper with a broad yellow hindwing band and yellowish forewing spots

Hasora vitta:
  regions: [southern-asia]
  look: brown skipper with a greenish-purple gloss and a soft-edged white band underneath

Heliopetes:
  size: [25, 42]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Heliopetes alana:
  regions: [central-america, south-america]

Heliopetes americanus:
  regions: [south-america]

Heliopetes arsalte:
  regions: [central-america, south-america]
  rarity: 2
  look: white skipper with black veins and dark-streaked wingtips

Heliopetes domicella:
  name:
    en: Erichson's White-Skipper
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: dark grey-brown skipper with a broad white central band and white-spotted borders

Heliopetes ericetorum:
  colours: [white, grey, brown]
  regions: [western-north-america, central-america]
  habitats: [scrub, deserts]
  danger: harmless
  behaviour:
    en: The male is almost all white, while the female is chequered with grey. They fly in the dry hills and canyons of the American West, near wild mallows.
    fr: Le mâle est presque tout blanc, la femelle quadrillée de gris. Ils volent dans les collines sèches et les canyons de l'Ouest américain, près des mauves sauvages.
    es: El macho es casi todo blanco y la hembra tiene cuadros grises. Vuelan por cerros secos y cañones del oeste norteamericano, cerca de malvas silvestres.
    de: Das Männchen ist fast ganz weiß, das Weibchen grau gescheckt. Sie fliegen in trockenen Hügeln und Schluchten des amerikanischen Westens, nahe bei wilden Malven.
  mark:
    en: White wings with dark zigzags along the edges
    fr: Ailes blanches à zigzags sombres au bord
    es: Alas blancas con zigzags oscuros en el borde
    de: Weiße Flügel mit dunklem Zickzack am Rand
  look: white spread-winged skipper with dark zigzag margins and pale tan bands underneath

Heliopetes laviana:
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: White above, it shows a sharply cut olive-brown patch when it closes its wings. It patrols brushy trails, and its caterpillars eat mallows.
    fr: Blanc dessus, il montre une tache brun olive bien découpée quand il ferme les ailes. Il patrouille les sentiers broussailleux, et ses chenilles mangent des mauves.
    es: Blanca por arriba, muestra una mancha oliva bien recortada al cerrar las alas. Patrulla senderos con matorral, y sus orugas comen malvas.
    de: Oben ist er weiß, bei geschlossenen Flügeln zeigt er ein scharf begrenztes olivbraunes Feld. Er fliegt buschige Wege ab, und seine Raupen fressen Malven.
  mark:
    en: 'Underside: white, with a straight-edged olive-brown outer patch'
    fr: 'Dessous : blanc, à plage externe brun olive au bord droit'
    es: 'Por debajo: blanca, con zona externa pardo oliva de borde recto'
    de: 'Unterseite: weiß, außen ein gerade begrenztes olivbraunes Feld'
  look: white spread-winged skipper with dark wing tips and an olive-brown patched underside

Heliopetes macaira:
  regions: [eastern-north-america, central-america, south-america]
  look: white skipper with dark white-spotted wingtips and brown-smudged undersides

Heliopetes omrina:
  regions: [central-america, south-america]
  rarity: 2

Hesperia:
  size: [23, 42]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]

Hesperia colorado:
  colours: [orange, brown, green]
  regions: [western-north-america]
  habitats: [dry-grassland, mountains]
  danger: harmless
  behaviour:
    en: The black streak on the male's forewing, his brand, gives off a scent for courting. Look for it on yellow rabbitbrush flowers in the dry American West.
    fr: Le trait noir sur l'aile avant du mâle dégage un parfum pour séduire. Cherche-le sur les buissons à fleurs jaunes de l'Ouest américain aride.
    es: La raya negra del ala delantera del macho suelta un aroma para cortejar. Búscala en los arbustos de flores amarillas del árido oeste norteamericano.
    de: Der schwarze Strich auf dem Vorderflügel des Männchens verströmt einen Lockduft. Such ihn im trockenen Westen Amerikas auf gelb blühenden Sträuchern.
  mark:
    en: 'Underside: a V of joined white spots on olive-gold'
    fr: 'Dessous : V de taches blanches soudées sur olive doré'
    es: 'Por debajo: V de manchas blancas unidas sobre oliva dorado'
    de: 'Unterseite: V aus verbundenen weißen Flecken auf Goldoliv'
  look: tawny skipper with an olive-gold underside and a chevron of joined white spots

Hesperia columbia:
  regions: [western-north-america]
  look: orange skipper with a short shining white chevron under its golden-olive hindwing

Hesperia comma:
  name:
    es: Dorada manchas blancas
  colours: [orange, brown, green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, mountains]
  danger: harmless
  behaviour:
    en: It flies in late summer over short, sun-baked turf, showing silver spots on a green underside. In Europe its eggs spend the winter on tufts of sheep's fescue.
    fr: Il vole en fin d'été sur les pelouses rases et brûlantes, avec des taches argentées sur son dessous vert. En Europe, ses œufs passent l'hiver sur des touffes de fétuque.
    es: Vuela a finales de verano sobre pastos cortos y soleados, con manchas plateadas en su envés verde. En Europa, sus huevos pasan el invierno en matas de festuca.
    de: Er fliegt im Spätsommer über kurzen, heißen Rasen und zeigt Silberflecken auf grüner Unterseite. In Europa überwintern seine Eier an Schafschwingel.
  mark:
    en: 'Underside: sharp silver-white spots on olive green'
    fr: 'Dessous : taches nettes blanc argenté sur vert olive'
    es: 'Por debajo: manchas nítidas blanco plateadas sobre verde oliva'
    de: 'Unterseite: scharfe silberweiße Flecken auf Olivgrün'
  look: orange-brown skipper with an olive-green underside marked by angular silver-white spots
  forms:
    underside: olive-green skipper butterfly with angular silver-white spots on its closed wings
    upperside: orange skipper butterfly with half-open wings, broad brown borders and pale spots near the tips

Hesperia juba:
  name:
    en: Juba Skipper
  regions: [western-north-america]
  look: orange skipper with jagged dark borders and large white spots on olive undersides

Hesperia leonardus:
  name:
    fr: Hespérie de Léonard
  colours: [brown, orange, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: This skipper appears only as summer ends, when most others are worn out. It is fond of purple flowers such as blazing star and thistles.
    fr: Cette hespérie n'apparaît qu'à la fin de l'été, quand les autres sont déjà usées. Elle aime les fleurs violettes, comme les liatris et les chardons.
    es: Esta saltarina solo aparece al final del verano, cuando las demás ya están gastadas. Le gustan las flores moradas, como los liatris y los cardos.
    de: Dieser Dickkopf erscheint erst zum Ende des Sommers, wenn die meisten anderen abgeflogen sind. Er mag violette Blüten wie Prachtscharten und Disteln.
  mark:
    en: 'Underside: brick red with a curved row of cream spots'
    fr: 'Dessous : rouge brique avec un arc de taches crème'
    es: 'Por debajo: rojo ladrillo con un arco de manchas crema'
    de: 'Unterseite: ziegelrot mit einem Bogen cremeweißer Flecken'
  look: brick-red skipper with a curved row of cream spots under the hindwing

Hesperia metea:
  regions: [eastern-north-america]
  look: small olive-brown skipper with a white chevron spreading along the veins like cobweb

Hesperia sassacus:
  regions: [eastern-north-america]
  look: orange skipper with toothed dark borders and a faint yellow chevron underneath

Hesperia uncas:
  regions: [western-north-america, eastern-north-america, central-america]
  look: olive-tan skipper with white veins, joined white spots and dark patches underneath

Hesperia viridis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: orange skipper with golden-green undersides marked by a band of white spots

Hesperilla:
  size: [26, 38]
  colours: [brown]
  regions: [australia]

Hesperilla donnysa:
  name:
    en: Varied Sedge-skipper
  regions: [australia]
  look: brown skipper with yellowish spots, an orange hindwing patch and dotted grey-brown undersides

Hesperilla ornata:
  name:
    en: Spotted Sedge-skipper
  regions: [australia]
  look: dark skipper with cream hindwing undersides boldly spotted black and orange patches above

Hesperopsis:
  habitats: [deserts]

Hesperopsis libya:
  name:
    en: Mojave Sootywing
  regions: [western-north-america, central-america]
  look: small blackish skipper with white forewing dots and pale white-spotted hindwing undersides

Heteropterus:
  size: [30, 38]
  colours: [brown, yellow, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, meadows]

Heteropterus morpheus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown skipper with large black-ringed white ovals on yellow hindwing undersides

Hidari irava:
  name:
    en: Coconut Skipper
  regions: [southern-asia]
  look: large red-eyed brown skipper with yellow forewing patches and tiny dots underneath

Hyarotis adrastus:
  name:
    en: Tree Flitter
  regions: [southern-asia]
  look: brown skipper with white forewing spots and a broken white band underneath

Hylephila:
  size: [24, 35]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Hylephila fasciolata:
  regions: [south-america]

Hylephila phyleus:
  name:
    es: Saltarina leonada
  size: [25, 35]
  colours: [orange, yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [gardens, towns, fields]
  danger: harmless
  behaviour:
    en: This little flame of a butterfly zips over lawns, where its caterpillars eat the grass. It often rests like a paper jet, with its front wings up and its back wings flat. The caterpillars lie so low that lawnmowers pass right over them.
    fr: Cette petite flamme file au-dessus des pelouses, dont ses chenilles mangent l'herbe. Elle se pose souvent comme un avion en papier, ailes avant dressées et ailes arrière à plat. Ses chenilles vivent si près du sol que la tondeuse passe au-dessus.
    es: Esta pequeña llama zumba sobre el césped, del que comen sus orugas. Suele posarse como un avión de papel, con las alas delanteras levantadas y las traseras planas. Sus orugas viven tan pegadas al suelo que la cortadora les pasa por encima.
    de: Wie ein Flämmchen flitzt dieser Falter über den Rasen, dessen Gras seine Raupen fressen. Oft sitzt er wie ein Papierflieger da, die Vorderflügel hoch, die Hinterflügel flach. Die Raupen leben so tief, dass der Rasenmäher über sie hinwegfährt.
  mark:
    en: Very short feelers, and small dark dots underneath
    fr: Antennes très courtes, petits points sombres dessous
    es: Antenas muy cortas y puntitos oscuros por debajo
    de: Sehr kurze Fühler, unten dunkle Pünktchen
  look: yellow-orange skipper with very short antennae and scattered small dark dots underneath
  forms:
    male underside: bright yellow-orange skipper butterfly with small scattered dark dots on closed wings
    male upperside: bright orange skipper butterfly with jagged black wing borders and a black forewing dash
    female upperside: dark brown skipper butterfly with bands of long orange spots and very short antennae

Hylephila signata:
  regions: [south-america]
  look: small orange skipper with jagged dark borders and pale-banded ochre undersides

Iambrix:
  size: [24, 33]
  colours: [brown]
  regions: [southern-asia]

Iambrix salsala:
  colours: [brown, orange]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: Silver dots shine on its chestnut wings as it bobs about in the shade, close to the ground. Its caterpillars eat grasses and bamboo.
    fr: Des points argentés brillent sur ses ailes marron quand il sautille à l'ombre, près du sol. Ses chenilles mangent des herbes et du bambou.
    es: Unos puntos plateados brillan en sus alas castañas mientras brinca a la sombra, cerca del suelo. Sus orugas comen hierbas y bambú.
    de: Silberpunkte glänzen auf seinen kastanienbraunen Flügeln, wenn er im Schatten dicht am Boden umherhüpft. Seine Raupen fressen Gräser und Bambus.
  mark:
    en: 'Underside: chestnut with a few black-edged white dots'
    fr: 'Dessous : châtain à quelques points blancs cerclés de noir'
    es: 'Por debajo: castaño con unos puntos blancos de borde negro'
    de: 'Unterseite: kastanienbraun mit schwarz umrandeten weißen Punkten'
  look: small chestnut skipper with a few black-edged silver-white dots under the hindwing
  forms:
    underside: small chestnut skipper butterfly with a few black-edged white dots on closed wings
    upperside: small dark brown skipper butterfly with a curved row of small spots on half-open wings

Iambrix stellifer:
  name:
    en: Starry Bob
  size: [24, 33]
  regions: [southern-asia]

Isoteinon lamprospilus:
  regions: [northern-asia, southern-asia]
  look: ochre-brown skipper with a ring of dark-edged white spots under the hindwing

Koruthaialos:
  habitats: [tropical-forests]

Koruthaialos sindu:
  regions: [southern-asia]

Lerema accius:
  colours: [brown, grey]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Frosty grey patches drift across this dark skipper's wings like clouds. It stays low along woodland edges and in gardens, often until late autumn. Its long tongue reaches into deep flowers, and its caterpillars live in rolled grass leaves.
    fr: Des taches gris givré traversent les ailes de cette hespérie sombre comme des nuages. Elle vole bas en lisière et dans les jardins, souvent jusqu'à la fin de l'automne. Sa longue trompe atteint le fond des fleurs, et ses chenilles vivent dans des herbes roulées.
    es: Unas manchas grises cruzan como nubes las alas de esta oscura saltarina. Vuela bajo por jardines y bordes de bosque, a menudo hasta finales del otoño. Su larga trompa llega al fondo de las flores, y sus orugas viven en hojas de hierba enrolladas.
    de: Graue Flecken ziehen wie Wolken über die Flügel dieses dunklen Dickkopfs. Er fliegt niedrig an Waldrändern und in Gärten, oft bis in den Spätherbst. Sein langer Rüssel reicht in tiefe Blüten, und seine Raupen leben in gerollten Grasblättern.
  mark:
    en: 'Underside: dark brown, clouded with violet-grey'
    fr: 'Dessous : brun foncé nuagé de gris violet'
    es: 'Por debajo: pardo oscuro con nubes gris violeta'
    de: 'Unterseite: dunkelbraun, violettgrau gewölkt'
  look: dark brown skipper with violet-grey frosting underneath and tiny white forewing spots
  forms:
    underside: dark brown skipper butterfly with violet-grey frosting and a dark band on closed wings
    upperside: blackish-brown skipper butterfly with half-open wings showing a few small white forewing spots

Lerodea:
  size: [24, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Lerodea arabus:
  regions: [western-north-america, central-america]
  look: grey-brown skipper with a dark brown patch under its violet-tinged hindwing

Lerodea eufala:
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Plain as a mouse, this little skipper is easily overlooked on flowers in sunny fields. Its caterpillars eat grasses. Small as it is, it roams far north in late summer, to places where it cannot survive the winter.
    fr: Grise comme une souris, cette petite hespérie passe inaperçue sur les fleurs des champs. Ses chenilles mangent des herbes. Malgré sa taille, elle part loin vers le nord en fin d'été, là où elle ne peut pas survivre à l'hiver.
    es: Gris como un ratón, esta pequeña saltarina pasa inadvertida en las flores de los campos soleados. Sus orugas comen hierbas. Aunque es menuda, al final del verano viaja muy al norte, a lugares donde no resiste el invierno.
    de: Mausgrau, wie er ist, übersieht man diesen kleinen Dickkopf auf sonnigen Feldblumen leicht. Seine Raupen fressen Gräser. Trotz seiner Größe streift er im Spätsommer weit nach Norden, wo er den Winter nicht überstehen kann.
  mark:
    en: Plain pale grey-brown with a whitish belly
    fr: Gris-brun pâle uni, ventre blanchâtre
    es: Pardo grisáceo claro y liso, vientre blanquecino
    de: Schlicht hell graubraun mit weißlichem Bauch
  look: small plain grey-brown skipper with a pale body and a few tiny white forewing spots
  forms:
    underside: small pale grey-tan skipper butterfly with plain closed wings and a whitish body
    upperside: small grey-brown skipper butterfly with a few tiny white spots on half-open forewings

Lobocla bifasciata:
  regions: [northern-asia, southern-asia]
  look: dark brown skipper with a slanting band of white spots and grey-dusted undersides

Lon hobomok:
  name:
    fr: Hespérie hobomok
  size: [26, 38]
  colours: [orange, brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: 'In late spring this skipper darts along woodland edges, visiting blackberry blossom. Its caterpillars feed on grasses. The females come in two outfits: some are orange like the males, and others are dark purplish brown.'
    fr: 'À la fin du printemps, cette hespérie file le long des lisières et butine les fleurs de ronce. Ses chenilles mangent des herbes. Les femelles ont deux costumes : certaines sont orange comme les mâles, d''autres brun violacé.'
    es: 'A finales de la primavera, esta saltarina recorre el borde del bosque y visita las flores de zarzamora. Sus orugas comen hierbas. Las hembras tienen dos trajes: unas son naranjas como los machos y otras, de un marrón violáceo.'
    de: 'Im späten Frühling flitzt dieser Dickkopf an Waldrändern entlang und besucht Brombeerblüten. Seine Raupen fressen Gräser. Die Weibchen gibt es in zwei Kleidern: orange wie die Männchen oder dunkel violettbraun.'
  mark:
    en: 'Underside: one big yellow patch, all brown near the body'
    fr: 'Dessous : grande plage jaune, tout brun près du corps'
    es: 'Por debajo: gran mancha amarilla, todo pardo junto al cuerpo'
    de: 'Unterseite: großer gelber Fleck, am Körper ganz braun'
  look: orange skipper with broad dark borders and one large yellow patch under the hindwing
  forms:
    upperside: orange skipper butterfly with broad irregular dark brown borders on half-open wings
    underside: brown skipper butterfly with one large yellow patch and a violet-grey edge on closed wings
    dark female: dark purplish-brown skipper butterfly with a few whitish spots on the forewings

Lon melane:
  size: [28, 36]
  colours: [brown, orange]
  regions: [western-north-america, central-america]
  habitats: [gardens, oak-woods]
  danger: harmless
  behaviour:
    en: Once a butterfly of shady streamsides, this skipper has moved into California's towns. Watered lawns give its caterpillars green grass all year. Watch for it basking on a leaf in a patch of garden sunshine.
    fr: Autrefois habitante des ruisseaux ombragés, cette hespérie s'est installée dans les villes de Californie. Les pelouses arrosées offrent à ses chenilles de l'herbe verte toute l'année. Guette-la sur une feuille, dans un coin de jardin au soleil.
    es: Esta saltarina de arroyos sombreados se ha mudado también a las ciudades de California. El césped regado da a sus orugas hierba verde todo el año. Búscala posada en una hoja, en un rincón soleado del jardín.
    de: Früher lebte dieser Dickkopf an schattigen Bächen, heute auch in den Städten Kaliforniens. Bewässerter Rasen bietet seinen Raupen das ganze Jahr grünes Gras. Halt im Garten Ausschau, wo er sich auf einem Blatt sonnt.
  mark:
    en: 'Underside: warm brown with a blurry golden band'
    fr: 'Dessous : brun chaud à bande dorée floue'
    es: 'Por debajo: pardo cálido con banda dorada borrosa'
    de: 'Unterseite: warmbraun mit verwaschener goldener Binde'
  look: warm dark brown skipper with golden spots and a blurry pale hindwing band
  forms:
    upperside: dark brown skipper butterfly with golden forewing spots and a diffuse orange hindwing band
    underside: warm brown skipper butterfly with a lilac tinge and blurry tan band on closed wings

Lon taxiles:
  size: [30, 40]
  colours: [orange, yellow, brown]
  regions: [western-north-america, central-america]
  habitats: [woods, mountains]
  danger: harmless
  behaviour:
    en: The golden male and the dark, purplish female look like two different species. They live along shady streams in the Rocky Mountains and south into Mexico.
    fr: Le mâle doré et la femelle sombre et violacée semblent de deux espèces différentes. Ils vivent le long des ruisseaux ombragés, des Rocheuses au Mexique.
    es: El macho dorado y la hembra, oscura y violácea, parecen de especies distintas. Viven junto a arroyos sombreados, desde las Rocosas hasta México.
    de: Das goldene Männchen und das dunkle, violett getönte Weibchen wirken wie zwei Arten. Sie leben an schattigen Bächen von den Rocky Mountains bis nach Mexiko.
  mark:
    en: 'Male: bright orange with only narrow dark borders'
    fr: 'Mâle : orange vif à bordures sombres étroites'
    es: 'Macho: naranja vivo con bordes oscuros estrechos'
    de: 'Männchen: leuchtend orange mit schmalen dunklen Rändern'
  look: bright orange skipper with narrow dark borders, or purplish-brown with faint spots underneath

Lon zabulon:
  size: [28, 38]
  colours: [yellow, brown, orange]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: The golden male picks a sunny leaf beside a woodland path and chases whatever flies past. He may guard the same spot for days. The female is so dark that she looks like another species, and lays her eggs on grasses.
    fr: Le mâle doré choisit une feuille au soleil, au bord d'un sentier forestier, et poursuit tout ce qui passe. Il peut garder la même place plusieurs jours. La femelle, si sombre qu'on dirait une autre espèce, pond sur les herbes.
    es: El macho dorado elige una hoja soleada junto a un sendero del bosque y persigue todo lo que pasa. Puede vigilar el mismo sitio durante días. La hembra, tan oscura que parece de otra especie, pone sus huevos en hierbas.
    de: Das goldgelbe Männchen wählt ein sonniges Blatt am Waldweg und jagt allem nach, was vorbeifliegt. Es bewacht denselben Platz oft tagelang. Das Weibchen ist so dunkel, dass es wie eine andere Art aussieht, und legt seine Eier an Gräser.
  mark:
    en: 'Underside: male yellow and brown; female dark, white-edged'
    fr: 'Dessous : Dessous : mâle jaune taché de brun, femelle sombre à liseré blanc'
    es: 'Por debajo: Por debajo: macho amarillo con pardo, hembra oscura con filo blanco'
    de: 'Unterseite: Unterseite: Männchen gelb-braun, Weibchen dunkel mit weißer Kante'
  look: skipper with a yellow hindwing framed in brown, or dark purplish-brown with a white edge
  forms:
    male underside: yellow skipper butterfly with a brown wing base and scattered rusty spots on closed wings
    male upperside: bright golden-orange skipper butterfly with dark brown borders on half-open wings
    female: dark chestnut skipper butterfly with violet-grey frosting and a thin white hindwing edge

Lycas:
  habitats: [tropical-forests]

Lycas argentea:
  regions: [central-america, south-america]

Matapa aria:
  name:
    en: Common Redeye
  regions: [southern-asia]
  look: plain rusty-brown skipper with bright red eyes and pale fringes

Megathymus:
  size: [48, 78]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, deserts]

Megathymus yuccae:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large stout blackish skipper with yellow spots and grey-frosted undersides

Metardaris:
  habitats: [mountains]

Metardaris cosinga:
  regions: [south-america]

Monca crispinus:
  name:
    en: Violet-patched Skipper
  regions: [eastern-north-america, central-america]

Muschampia:
  size: [26, 36]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]

Muschampia baeticus:
  name:
    en: Southern Marbled Skipper
    fr: Hespérie de la Ballote
  regions: [europe]
  look: small grey-brown marbled skipper with a net of pale veins underneath

Muschampia floccifera:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: furry dark grey marbled skipper with glassy spots and scalloped white-spotted hindwings

Muschampia lavatherae:
  name:
    fr: Hespérie de l'Épiaire
    de: Bergziest-Dickkopffalter
  regions: [europe, north-africa-middle-east]
  look: pale olive-brown marbled skipper with white spots and chalky whitish undersides

Muschampia proto:
  name:
    fr: Hespérie de l'Herbe-au-vent
  regions: [europe, north-africa-middle-east]
  look: furry grey-brown skipper with cream spots, chequered fringes and sandy-orange undersides

Mylon:
  size: [34, 44]
  colours: [white, brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Mylon maimon:
  regions: [central-america, south-america]
  look: whitish spread-winged skipper with fine dark veins and grey-brown marbled margins

Mylon pelopidas:
  regions: [central-america, south-america]

Mysoria:
  size: [45, 60]
  colours: [black]
  regions: [central-america, south-america]

Mysoria affinis:
  regions: [central-america]

Mysoria amra:
  regions: [central-america]

Mysoria barcastus:
  regions: [central-america, south-america]

Nastra:
  size: [22, 29]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Nastra julia:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small plain yellowish-brown skipper with a few faint pale forewing spots

Nastra lherminier:
  regions: [eastern-north-america]
  look: small plain olive-brown skipper with faint yellowish veins underneath

Notocrypta:
  size: [33, 50]
  colours: [black, white]
  regions: [northern-asia, southern-asia, australia]

Notocrypta curvifascia:
  size: [38, 50]
  colours: [black, white, brown]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: A curved white band gleams on its black wings in the forest shade. Its caterpillars roll up the leaves of ginger and turmeric plants.
    fr: Une bande blanche courbe luit sur ses ailes noires dans l'ombre de la forêt. Ses chenilles enroulent les feuilles des gingembres et des curcumas.
    es: Una banda blanca y curva reluce en sus alas negras a la sombra del bosque. Sus orugas enrollan hojas de jengibre y de cúrcuma.
    de: Im Waldschatten leuchtet ein gebogenes weißes Band auf seinen schwarzen Flügeln. Seine Raupen rollen Blätter von Ingwer und Kurkuma ein.
  mark:
    en: Black with a white band and white dots near tips
    fr: Noir à bande blanche et points blancs vers le bout
    es: Negra con banda blanca y puntos blancos cerca de la punta
    de: Schwarz mit weißer Binde und weißen Punkten vor der Spitze
  look: blackish skipper with a white forewing band and small white dots near the tip

Notocrypta paralysos:
  colours: [black, white, brown]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Despite its name of demon, it is just a dark skipper with one white band. It darts along damp forest paths where wild gingers grow.
    fr: On l'appelle démon en anglais, mais ce n'est qu'une hespérie sombre à bande blanche. Elle file sur les sentiers humides où poussent des gingembres sauvages.
    es: En inglés la llaman demonio, pero solo es una saltarina oscura con una banda blanca. Recorre senderos húmedos donde crece el jengibre silvestre.
    de: Auf Englisch heißt er Dämon, dabei ist er nur ein dunkler Dickkopf mit weißem Band. Er flitzt über feuchte Waldwege, an denen wilder Ingwer wächst.
  mark:
    en: Black with one white band and almost plain wingtips
    fr: Noir à bande blanche, bout des ailes presque uni
    es: Negra con una banda blanca y puntas casi lisas
    de: Schwarz mit weißer Binde, Spitzen fast ohne Punkte
  look: blackish skipper with one broad curved white band across each forewing

Notocrypta waigensis:
  regions: [southern-asia, australia]

Nyctelius nyctelius:
  regions: [central-america, south-america]
  look: brown skipper with violet-grey bands and a dark spot under the hindwing

Oarisma:
  size: [20, 28]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america]

Oarisma garita:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny dull orange-brown skipper with whitish veins underneath and pale fringes

Ochlodes:
  size: [21, 38]
  colours: [orange, brown]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Ochlodes agricola:
  colours: [orange, brown]
  regions: [western-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: In spite of its rural name, it prefers woodland edges and streamsides to farms. It flies in late spring and early summer, mainly in California.
    fr: Son nom veut dire « paysan », mais il préfère les lisières et les ruisseaux aux fermes. Il vole à la fin du printemps et au début de l'été, surtout en Californie.
    es: Su nombre significa «agricultor», pero prefiere los bordes del bosque y los arroyos. Vuela a finales de primavera y principios de verano, sobre todo en California.
    de: Sein Name bedeutet „Bauer“, doch er mag Waldränder und Bäche lieber als Äcker. Er fliegt im späten Frühling und Frühsommer, vor allem in Kalifornien.
  mark:
    en: 'Underside: almost plain rusty orange'
    fr: 'Dessous : orange rouille presque uni'
    es: 'Por debajo: naranja óxido casi liso'
    de: 'Unterseite: fast einfarbig rostorange'
  look: small orange skipper with wide dark borders and a nearly plain rusty underside

Ochlodes sylvanoides:
  colours: [orange, brown]
  regions: [western-north-america]
  habitats: [scrub, gardens, woods]
  danger: harmless
  behaviour:
    en: This skipper of the American West is at home in woods, gardens and scrub. It crowds onto lavender and asters at the end of summer. Its grass-eating caterpillar takes two long naps, one in winter and one in the summer heat.
    fr: 'Cette hespérie de l''Ouest américain vit dans les bois, mais aussi les jardins et les broussailles. Elle se presse sur la lavande et les asters à la fin de l''été. Sa chenille, mangeuse d''herbe, fait deux longues siestes : l''une en hiver, l''autre pendant les chaleurs.'
    es: 'Esta saltarina del oeste norteamericano vive en bosques, jardines y matorrales. Al final del verano se amontona en lavandas y ásteres. Su oruga come hierba y duerme dos largas siestas: una en invierno y otra con el calor del verano.'
    de: Dieser Dickkopf aus dem Westen Nordamerikas lebt in Wäldern, Gärten und im Gebüsch. Im Spätsommer drängt er sich auf Lavendel und Astern. Seine Raupe frisst Gras und macht zwei lange Pausen, eine im Winter und eine in der Sommerhitze.
  mark:
    en: 'Underside: a band of squarish cream spots on tawny brown'
    fr: 'Dessous : bande de taches carrées crème sur brun fauve'
    es: 'Por debajo: banda de manchas cuadradas crema sobre leonado'
    de: 'Unterseite: Binde eckiger cremegelber Flecken auf Gelbbraun'
  look: orange skipper with toothed dark borders and a band of squarish cream spots underneath
  forms:
    upperside: orange skipper butterfly with toothed brown borders and a dark streak across half-open forewings
    underside: tawny brown skipper butterfly with a band of squarish cream spots on closed wings

Ochlodes sylvanus:
  name:
    es: Dorada orla ancha
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges, woods]
  danger: harmless
  behaviour:
    en: In early summer this skipper sits on bramble leaves and tall grasses, ready to dash after rivals. It drinks from flowers with a very long tongue. Its caterpillar stitches a grass blade into a tube and sleeps through the winter inside.
    fr: Au début de l'été, cette hespérie guette ses rivaux depuis les ronces et les hautes herbes. Elle butine avec une très longue trompe. Sa chenille coud un brin d'herbe en tube et y dort tout l'hiver.
    es: A principios del verano, esta saltarina acecha a sus rivales desde zarzas y hierbas altas. Bebe de las flores con una trompa larguísima. Su oruga cose una hoja de hierba en forma de tubo y duerme dentro todo el invierno.
    de: Im Frühsommer lauert dieser Dickkopf auf Brombeerblättern und hohen Gräsern auf Rivalen. Er trinkt mit einem sehr langen Rüssel aus Blüten. Seine Raupe näht ein Grasblatt zu einer Röhre zusammen und verschläft darin den Winter.
  mark:
    en: Faint yellow chequers on orange wings, hooked feeler tips
    fr: Léger damier jaune sur orange, antennes crochues
    es: Tenues cuadros amarillos sobre naranja, antenas con gancho
    de: Blassgelbe Würfel auf Orange, Fühler mit Häkchen
  look: orange-brown skipper with faint pale checks on both sides and hooked antenna tips
  forms:
    upperside: orange skipper butterfly with half-open wings, brown borders and faint pale checks
    underside: greenish-ochre skipper butterfly with faint yellow spots on closed wings and hooked antennae

Ochlodes yuma:
  name:
    en: Yuma Skipper
  regions: [western-north-america]
  look: plain pale yellow-orange skipper with narrow dark borders above

Ocybadistes walkeri:
  colours: [orange, brown, yellow]
  regions: [australia]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Australian lawns are its home, for its caterpillars eat ordinary garden grasses. It basks like a tiny jet plane, with forewings up and hindwings flat.
    fr: Il habite les pelouses australiennes, car ses chenilles mangent le gazon. Il prend le soleil comme un petit avion, ailes avant dressées et ailes arrière à plat.
    es: Vive en los céspedes de Australia, pues sus orugas comen hierbas de jardín. Toma el sol como un avioncito, con las alas delanteras alzadas y las traseras planas.
    de: 'Er wohnt auf Australiens Rasenflächen, denn seine Raupen fressen gewöhnliches Gartengras. Er sonnt sich wie ein kleiner Düsenjet: Vorderflügel hoch, Hinterflügel flach.'
  mark:
    en: Orange bands on dark brown, greenish yellow underneath
    fr: Bandes orange sur brun foncé, dessous jaune verdâtre
    es: Bandas naranjas sobre pardo, amarillo verdoso por debajo
    de: Orange Binden auf Dunkelbraun, unten grünlich gelb
  look: tiny dark brown skipper with orange bands and a greenish-yellow underside
  forms:
    upperside: tiny dark brown skipper with bright orange bands, forewings raised above flat hindwings
    underside: tiny greenish-yellow skipper with closed wings and a faint paler band

Odontoptilum angulata:
  name:
    en: Chestnut Angle
  regions: [southern-asia]
  look: chestnut spread-winged skipper with thin white lines on its angular hindwings

Oligoria maculata:
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [conifer-woods, marshes]
  danger: harmless
  behaviour:
    en: Two white spots sit side by side like twins under its hindwing, with a third apart. It lives in the pinewoods and coastal swamps of the south-eastern United States.
    fr: Sous son aile arrière, deux taches blanches se touchent comme des jumelles, et une troisième reste à l'écart. Il vit dans les pinèdes et les marais côtiers du sud-est des États-Unis.
    es: Bajo su ala trasera hay dos manchas blancas gemelas y una tercera aparte. Vive en pinares y pantanos costeros del sureste de Estados Unidos.
    de: Unter dem Hinterflügel sitzen zwei weiße Flecken wie Zwillinge beisammen, ein dritter abseits. Er lebt in Kiefernwäldern und Küstensümpfen im Südosten der USA.
  mark:
    en: 'Underside: three white spots, two of them side by side'
    fr: 'Dessous : trois taches blanches, dont deux côte à côte'
    es: 'Por debajo: tres manchas blancas, dos de ellas juntas'
    de: 'Unterseite: drei weiße Flecken, zwei davon dicht beisammen'
  look: dark brown skipper with three white hindwing spots, two of them side by side

Oriens:
  size: [22, 30]
  colours: [orange, brown]
  regions: [southern-asia]

Oriens gola:
  name:
    en: Common Dartlet
  regions: [southern-asia]
  look: small dark brown skipper with broad continuous orange bands and ochre undersides

Oriens goloides:
  regions: [southern-asia]
  look: small brown skipper with golden-orange bands and black-smudged ochre undersides

Oriens paragola:
  regions: [southern-asia]

Paches:
  habitats: [tropical-forests]

Paches loxus:
  regions: [central-america, south-america]

Panoquina:
  size: [26, 48]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Panoquina errans:
  regions: [western-north-america, central-america]
  look: small olive-brown skipper with yellowish veins and a row of small cream spots

Panoquina evansi:
  regions: [central-america, south-america]
  look: long-winged brown skipper with a purple wash and blurry white band underneath

Panoquina lucas:
  regions: [central-america, south-america]
  look: long-winged brown skipper with a straight row of bluish-white dots underneath

Panoquina ocola:
  size: [33, 43]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [marshes, fields, gardens]
  danger: harmless
  behaviour:
    en: Long, narrow wings make this skipper a fine traveller. Late in summer it wanders hundreds of kilometres north, refuelling at garden flowers. Its caterpillars grow up on grasses in wet places, including rice and sugar cane.
    fr: Ses ailes longues et étroites font de cette hespérie une grande voyageuse. À la fin de l'été, elle remonte de centaines de kilomètres vers le nord et fait le plein dans les jardins. Ses chenilles grandissent sur les herbes des lieux humides, dont le riz et la canne à sucre.
    es: Sus alas largas y estrechas hacen de esta saltarina una gran viajera. Al final del verano avanza cientos de kilómetros al norte y repone fuerzas en los jardines. Sus orugas crecen en hierbas de sitios húmedos, como el arroz y la caña de azúcar.
    de: Lange, schmale Flügel machen diesen Dickkopf zu einem guten Reisenden. Im Spätsommer wandert er Hunderte Kilometer nach Norden und tankt an Gartenblumen. Seine Raupen wachsen an Gräsern feuchter Orte auf, auch an Reis und Zuckerrohr.
  mark:
    en: Plain brown, with very long, narrow front wings
    fr: Brun uni, ailes avant très longues et étroites
    es: Pardo liso, alas delanteras muy largas y estrechas
    de: Schlicht braun mit sehr langen, schmalen Vorderflügeln
  look: plain brown skipper with very long narrow forewings and a striped abdomen

Panoquina panoquin:
  regions: [eastern-north-america]
  look: long-winged tan skipper with yellow veins and a white dash under the hindwing

Panoquina panoquinoides:
  regions: [eastern-north-america, central-america, south-america]
  look: small dull brown skipper with pale veins and three tiny cream spots underneath

Parnara:
  size: [28, 38]
  colours: [brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [fields, meadows]

Parnara bada:
  regions: [northern-asia, southern-asia, australia]
  rarity: 2
  look: small ochre-brown skipper with short antennae and a few tiny white spots

Parnara ganga:
  regions: [southern-asia]
  look: small olive-brown skipper with short antennae and a row of small glassy spots

Parnara guttata:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: ochre-brown skipper with a straight row of four white hindwing spots

Pellicia arina:
  look: dark brown spread-winged skipper with blurry bands and a purplish glaze

Pelopidas:
  size: [30, 42]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Pelopidas agna:
  regions: [northern-asia, southern-asia, australia]
  look: ochre-brown skipper with pointed forewings and an arc of tiny white dots underneath

Pelopidas mathias:
  colours: [brown, grey]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [meadows, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: This fast brown skipper is found all the way from Africa to Japan. Its caterpillars tie the leaves of rice and other grasses into tubes.
    fr: Cette hespérie brune et rapide vit de l'Afrique jusqu'au Japon. Ses chenilles cousent en tube les feuilles du riz et d'autres herbes.
    es: Esta veloz saltarina parda vive desde África hasta Japón. Sus orugas cosen en forma de tubo las hojas del arroz y de otras hierbas.
    de: Dieser schnelle braune Dickkopf kommt von Afrika bis Japan vor. Seine Raupen spinnen Blätter von Reis und anderen Gräsern zu Röhren.
  mark:
    en: 'Underside: an arc of white dots, plus one further in'
    fr: 'Dessous : arc de points blancs, plus un vers le corps'
    es: 'Por debajo: arco de puntos blancos y otro más adentro'
    de: 'Unterseite: Bogen weißer Punkte und einer weiter innen'
  look: grey-brown skipper with pointed forewings and an arc of tiny white hindwing dots

Pelopidas thrax:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: grey-brown skipper with glassy forewing spots and faint white hindwing dots

Perichares adela:
  regions: [central-america, south-america]

Phocides:
  size: [48, 70]
  regions: [eastern-north-america, central-america, south-america]

Phocides belus:
  regions: [central-america]
  look: large black skipper with radiating blue stripes and glassy white forewing bands

Phocides lilea:
  regions: [eastern-north-america, central-america]

Phocides pigmalion:
  regions: [eastern-north-america, central-america, south-america]
  look: large blackish-brown skipper with iridescent blue streaks on its body and hindwings

Phocides polybius:
  colours: [black, blue, red]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: It grows up on guava trees. The young caterpillar is red with yellow rings, but later turns powdery white.
    fr: Il grandit sur les goyaviers. La jeune chenille est rouge à anneaux jaunes, puis devient d'un blanc poudré.
    es: Crece en los guayabos. La oruga joven es roja con anillos amarillos, y luego se vuelve blanca, como empolvada.
    de: Er wächst auf Guavenbäumen auf. Die junge Raupe ist rot mit gelben Ringen und wird später pudrig weiß.
  mark:
    en: Black with a red spot on each wing's front edge
    fr: Noir à tache rouge au bord de l'aile avant
    es: Negra con mancha roja en el borde del ala delantera
    de: Schwarz mit rotem Fleck am Vorderrand der Flügel
  look: large black skipper with blue-green rays, white fringes and red spots on the forewing edge

Pholisora catullus:
  name:
    fr: Hespérie fuligineuse
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Black as soot and sprinkled with white dots, this skipper even has freckles on its head. It zigzags just above the ground in farmyards, gardens and empty lots. Its caterpillars eat weeds such as goosefoot and pigweed.
    fr: Noire comme la suie et semée de points blancs, cette hespérie en a même sur la tête. Elle zigzague au ras du sol dans les fermes, les potagers et les terrains vagues. Ses chenilles mangent des herbes folles comme le chénopode et l'amarante.
    es: Negra como el hollín y salpicada de blanco, esta saltarina tiene pecas hasta en la cabeza. Zigzaguea a ras del suelo en granjas, huertos y terrenos baldíos. Sus orugas comen malezas como el cenizo y el amaranto.
    de: Rußschwarz und weiß gesprenkelt, hat dieser Dickkopf sogar auf dem Kopf Pünktchen. Er fliegt im Zickzack dicht über Höfe, Gärten und Brachen. Seine Raupen fressen Wildkräuter wie Gänsefuß und Amarant.
  mark:
    en: Glossy black with white dots on wings and head
    fr: Noir luisant à points blancs sur les ailes et la tête
    es: Negro brillante con puntos blancos en alas y cabeza
    de: Glänzend schwarz, weiße Punkte auf Flügeln und Kopf
  look: small glossy black spread-winged skipper with tiny white dots on forewings and head

Piruna:
  size: [20, 27]
  colours: [brown]
  regions: [western-north-america, central-america]

Piruna pirus:
  regions: [western-north-america]
  look: tiny dark skipper with plain reddish-brown undersides and minute white forewing dots

Piruna polingii:
  regions: [western-north-america, central-america]
  look: tiny dark skipper with bold silvery-white spots on reddish-brown hindwing undersides

Plastingia:
  habitats: [tropical-forests]

Plastingia naga:
  name:
    en: Chequered Lancer
  regions: [southern-asia]
  look: skipper with black and white chequered undersides and a striped abdomen

Poanes:
  size: [25, 48]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [marshes]

Poanes aaroni:
  regions: [eastern-north-america]
  look: dull orange-brown skipper with a pale streak along the hindwing underside

Poanes massasoit:
  regions: [eastern-north-america]
  look: small round-winged dark skipper with a yellow aeroplane-shaped patch under the hindwing

Poanes viator:
  name:
    fr: Hespérie voyageuse
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: Unusually slow for a skipper, it flutters between tall marsh stems. On the Atlantic coast it has spread along with the reeds that its caterpillars eat.
    fr: Bien lente pour une hespérie, elle volette entre les hautes tiges des marais. Sur la côte atlantique, elle s'est répandue avec les roseaux que mangent ses chenilles.
    es: Muy lenta para ser una saltarina, revolotea entre los altos tallos del pantano. En la costa atlántica se ha extendido con los carrizos que comen sus orugas.
    de: Für einen Dickkopf ungewöhnlich langsam flattert er zwischen hohen Sumpfhalmen. An der Atlantikküste hat er sich mit dem Schilf ausgebreitet, das seine Raupen fressen.
  mark:
    en: 'Underside: a long pale streak through a row of spots'
    fr: 'Dessous : long trait pâle traversant un rang de taches'
    es: 'Por debajo: larga raya clara que cruza una fila de manchas'
    de: 'Unterseite: langer heller Strahl durch eine Fleckenreihe'
  look: large round-winged marsh skipper with a long pale ray through spots under the hindwing
  forms:
    underside: round-winged tan skipper with a long pale ray cutting through faint hindwing spots
    upperside: dark brown skipper with cream forewing spots and a large orange hindwing patch

Poanes yehl:
  regions: [eastern-north-america]
  look: rusty-orange skipper with three or four cream spots under the hindwing

Polites:
  size: [20, 36]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Polites baracoa:
  regions: [eastern-north-america, central-america]
  look: tiny brown skipper with an orange forewing edge and faint pale hindwing band

Polites draco:
  name:
    en: Draco Skipper
  regions: [western-north-america]
  look: small tawny skipper with a jagged cream lightning-bolt band on olive undersides

Polites mystic:
  name:
    fr: Hespérie mystique
  colours: [orange, brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: The dark marks on the male's forewing join into one long dash. It flies in early summer in damp meadows of Canada and the northern United States.
    fr: Les marques sombres de l'aile avant du mâle forment un long tiret. Il vole au début de l'été dans les prés humides du Canada et du nord des États-Unis.
    es: Las marcas oscuras del ala delantera del macho forman un guion largo. Vuela a principios de verano en prados húmedos de Canadá y del norte de Estados Unidos.
    de: Die dunklen Zeichen auf dem Vorderflügel des Männchens bilden einen langen Strich. Er fliegt im Frühsommer auf feuchten Wiesen Kanadas und der nördlichen USA.
  mark:
    en: 'Underside: a curved band of evenly sized yellow spots'
    fr: 'Dessous : bande courbe de taches jaunes égales'
    es: 'Por debajo: banda curva de manchas amarillas iguales'
    de: 'Unterseite: gebogene Binde gleich großer gelber Flecken'
  look: orange-brown skipper with a curved band of equal yellow spots under the hindwing
  forms:
    underside: orange-brown skipper with closed wings showing a curved band of even yellow spots
    male: orange skipper with open dark-bordered wings and a long black forewing dash
    female: dark brown skipper with half-open wings banded with straw-orange spots

Polites origenes:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: olive-brown skipper with an orange forewing edge and faint row of hindwing spots

Polites peckius:
  name:
    fr: Hespérie de Peck
  size: [22, 30]
  colours: [brown, yellow, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Look low down on clover and other flowers in meadows and parks for this little skipper. Its caterpillars feed on grasses. The yellow patch under its wing looks like a hand with one finger pointing.
    fr: Cherche cette petite hespérie près du sol, sur le trèfle et les autres fleurs des prés et des parcs. Ses chenilles mangent des herbes. La tache jaune sous son aile ressemble à une main qui pointe un doigt.
    es: Busca esta pequeña saltarina cerca del suelo, en tréboles y otras flores de prados y parques. Sus orugas comen hierbas. La mancha amarilla bajo su ala parece una mano que señala con un dedo.
    de: Such diesen kleinen Dickkopf nah am Boden, auf Klee und anderen Blumen in Wiesen und Parks. Seine Raupen fressen Gräser. Der gelbe Fleck unter seinem Flügel sieht aus wie eine Hand mit ausgestrecktem Finger.
  mark:
    en: 'Underside: blocky yellow patches, the middle one jutting out'
    fr: 'Dessous : pavés jaunes, celui du milieu dépasse'
    es: 'Por debajo: bloques amarillos; el del medio sobresale'
    de: 'Unterseite: eckige gelbe Flecken, der mittlere ragt vor'
  look: small brown skipper with large blocky yellow hindwing patches, the middle one jutting out
  forms:
    underside: small brown skipper with big blocky yellow patches on its closed wings
    upperside: small dark brown skipper with orange forewing edges and a short orange hindwing band

Polites sabuleti:
  colours: [orange, brown, yellow]
  regions: [western-north-america, central-america]
  habitats: [dry-grassland, marshes, gardens]
  danger: harmless
  behaviour:
    en: It is at home on salty flats, where its caterpillars eat saltgrass. Yet it also lives on town lawns and high mountain meadows.
    fr: Il se plaît sur les terres salées, où ses chenilles mangent une herbe qui supporte le sel. Mais il vit aussi sur les pelouses des villes et en haute montagne.
    es: Está a gusto en llanos salinos, donde sus orugas comen pasto salado. Pero también vive en céspedes urbanos y prados de alta montaña.
    de: Er ist auf salzigen Ebenen daheim, wo seine Raupen Salzgras fressen. Doch er lebt auch auf Stadtrasen und hohen Bergwiesen.
  mark:
    en: 'Underside: pale veins through a jagged yellow band'
    fr: 'Dessous : nervures pâles sur une bande jaune dentelée'
    es: 'Por debajo: venas claras sobre una banda amarilla dentada'
    de: 'Unterseite: helle Adern durch eine gezackte gelbe Binde'
  look: small tawny skipper with pale veins and a jagged yellow band under the hindwing

Polites sonora:
  name:
    en: Sonoran Skipper
  regions: [western-north-america]
  look: small tawny skipper with a neat curved band of cream spots on olive undersides

Polites themistocles:
  name:
    fr: Hespérie à taches costales
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: An orange stripe along the front of the wing brightens this small olive skipper. It skims over lawns and meadows and stops at clover. Its caterpillars eat grasses, and it spends the winter as a chrysalis close to the ground.
    fr: Une bande orange au bord de l'aile égaie cette petite hespérie olive. Elle rase les pelouses et les prés et s'arrête sur le trèfle. Ses chenilles mangent des herbes, et elle passe l'hiver en chrysalide, près du sol.
    es: Una franja naranja en el borde del ala alegra a esta pequeña saltarina color oliva. Vuela a ras de prados y céspedes y se para en los tréboles. Sus orugas comen hierbas, y pasa el invierno como crisálida cerca del suelo.
    de: Ein oranger Streifen am Flügelrand schmückt diesen kleinen olivbraunen Dickkopf. Er huscht über Rasen und Wiesen und rastet auf Klee. Seine Raupen fressen Gräser, und den Winter verbringt er als Puppe nah am Boden.
  mark:
    en: Orange front edge beside a plain olive-brown back wing
    fr: Bord avant orange, aile arrière brun olive uni
    es: Borde delantero naranja, ala trasera pardo oliva lisa
    de: Oranger Vorderrand, schlicht olivbrauner Hinterflügel
  look: small olive-brown skipper with plain hindwings and an orange front edge to the forewing
  forms:
    underside: small plain olive-brown skipper with closed wings and an orange front edge
    male: olive-brown skipper with half-open wings, bright orange front edges and a thick black dash
    female: dark brown skipper with half-open wings and a few pale yellow forewing spots

Polites vibex:
  colours: [orange, yellow, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: With its whirling take-offs and looping chases, this skipper is hard to follow. It lives in sunny fields and on lawns, where its caterpillars nibble grass at night. Males are golden, while females are a dusty brown.
    fr: Ses décollages en tourbillon et ses poursuites en boucle rendent cette hespérie difficile à suivre. Elle vit dans les champs ensoleillés et sur les pelouses, où ses chenilles grignotent l'herbe la nuit. Les mâles sont dorés, les femelles d'un brun poussiéreux.
    es: Con sus despegues en remolino y sus persecuciones en círculo, cuesta seguir a esta saltarina. Vive en campos soleados y céspedes, donde sus orugas comen hierba de noche. Los machos son dorados y las hembras, de un pardo polvoriento.
    de: Mit wirbelnden Starts und kreisenden Verfolgungsjagden ist dieser Dickkopf kaum im Blick zu behalten. Er lebt auf sonnigen Feldern und Rasen, wo seine Raupen nachts Gras knabbern. Die Männchen sind golden, die Weibchen staubbraun.
  mark:
    en: 'Underside: a few big, squarish dark smudges'
    fr: 'Dessous : quelques grosses taches sombres, floues et carrées'
    es: 'Por debajo: unos borrones oscuros, grandes y cuadrados'
    de: 'Unterseite: wenige große, eckige dunkle Wische'
  look: yellow-orange or olive-grey skipper with a few large squarish dark smudges underneath
  forms:
    male: yellow-orange skipper with large squarish brown smudges on its closed wings
    female: olive-grey skipper with closed wings showing two rows of smudged dark blotches
    upperside: orange skipper with half-open wings, black borders and a broad black forewing patch

Polygonus leo:
  regions: [eastern-north-america, central-america, south-america]
  look: dark brown skipper with large white forewing spots and violet-grey banded undersides

Polytremis lubricans:
  name:
    en: Contiguous Swift
  regions: [southern-asia]
  look: golden-brown skipper with yellowish glassy spots and ochre undersides

Pompeius pompeius:
  regions: [central-america, south-america]

Pompeius verna:
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Tiny see-through windows shine in this dark skipper's wings. Look for it on milkweed and other flowers near damp woods, where its caterpillars eat grass. It is one of three brown skippers so hard to tell apart that butterfly watchers call them the witches.
    fr: De minuscules fenêtres transparentes brillent sur les ailes de cette hespérie sombre. Cherche-la sur les fleurs près des bois humides, où ses chenilles mangent de l'herbe. Avec deux cousines brunes, elle est si dure à reconnaître qu'on les surnomme les trois sorcières.
    es: En las alas de esta oscura saltarina brillan ventanitas transparentes. Búscala en flores cerca de bosques húmedos, donde sus orugas comen hierba. Ella y dos primas pardas son tan difíciles de distinguir que las apodan las tres brujas.
    de: Winzige durchsichtige Fenster glänzen in den Flügeln dieses dunklen Dickkopfs. Such ihn auf Blüten an feuchten Wäldern, wo seine Raupen Gras fressen. Er und zwei braune Verwandte sind so schwer zu unterscheiden, dass man sie die drei Hexen nennt.
  mark:
    en: A square see-through spot on each dark front wing
    fr: Tache vitrée carrée sur l'aile avant sombre
    es: Mancha cuadrada transparente en el ala delantera oscura
    de: Eckiger Glasfleck im dunklen Vorderflügel
  look: dark brown skipper with a square glassy forewing spot and white just below the antenna clubs

Potanthus:
  size: [20, 30]
  colours: [orange, black]
  regions: [northern-asia, southern-asia]

Potanthus confucius:
  name:
    en: Chinese Dart
  regions: [northern-asia, southern-asia]
  look: small dark brown skipper with yellow-orange bands and blotched yellow undersides

Potanthus omaha:
  size: [20, 26]
  colours: [orange, black, yellow]
  regions: [southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Although it bears the name of an American city, this little dart lives in South-East Asia. Dark veins cut its orange bands into pieces.
    fr: Bien qu'elle porte le nom d'une ville américaine, cette petite hespérie vit en Asie du Sud-Est. Des nervures sombres découpent ses bandes orange.
    es: Aunque lleva el nombre de una ciudad estadounidense, esta saltarina vive en el sudeste asiático. Unas venas oscuras parten sus bandas naranjas.
    de: Obwohl er wie eine amerikanische Stadt heißt, lebt dieser kleine Dickkopf in Südostasien. Dunkle Adern zerteilen seine orangen Binden.
  mark:
    en: Yellow-orange bands cut by dark veins
    fr: Bandes jaune orangé coupées de nervures sombres
    es: Bandas amarillo anaranjadas cortadas por venas oscuras
    de: Gelborange Binden, von dunklen Adern zerteilt
  look: small black skipper with yellow-orange bands crossed by dark veins

Problema byssus:
  regions: [eastern-north-america]
  look: orange skipper with black borders and veins and a pale patch on rusty undersides

Proteides mercurius:
  regions: [central-america, south-america]
  look: large long-winged brown skipper with a golden-orange head and white-frosted chestnut undersides

Pseudocoladenia dan:
  name:
    en: Fulvous Pied Flat
  regions: [southern-asia]
  look: reddish-brown spread-winged skipper with glassy golden forewing spots and dusky bands

Psolos fuligo:
  name:
    en: Dusky Partwing
  regions: [southern-asia]
  look: plain dark brown skipper with faint pale dots and forewing tips bent apart

Pyrgus:
  size: [18, 36]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]

Pyrgus armoricanus:
  name:
    fr: Hespérie des Potentilles
    de: Zweibrütiger Würfel-Dickkopffalter
  regions: [europe, north-africa-middle-east]
  look: small grey-brown skipper chequered with white, with a pale smudged hindwing band

Pyrgus carthami:
  name:
    fr: Hespérie du Carthame
    de: Steppenheiden-Würfel-Dickkopffalter
  regions: [europe, north-africa-middle-east]
  look: furry grey skipper with bold white chequers and a white-rimmed hindwing underside

Pyrgus centaureae:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dark grey skipper with white chequers, chequered fringes and white-veined undersides

Pyrgus malvae:
  colours: [brown, white, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, woods]
  danger: harmless
  behaviour:
    en: It buzzes low over the ground in spring, so fast that its checks blur to grey. Its Latin name says mallow, but its caterpillars eat wild strawberry and cinquefoil.
    fr: Au printemps, il vole au ras du sol, si vite que son damier paraît gris. Son nom parle de mauve, mais ses chenilles mangent fraisiers et potentilles.
    es: En primavera vuela a ras de suelo, tan rápido que sus cuadros se ven grises. Su nombre latino habla de malvas, pero sus orugas comen fresas silvestres y potentillas.
    de: Im Frühling schwirrt er so schnell über den Boden, dass sein Muster grau verschwimmt. Sein lateinischer Name meint Malven, doch die Raupen fressen Erdbeere und Fingerkraut.
  mark:
    en: Crisp white spots on all four blackish wings
    fr: Taches blanches nettes sur les quatre ailes noirâtres
    es: Manchas blancas nítidas en las cuatro alas negruzcas
    de: Scharfe weiße Flecken auf allen vier dunklen Flügeln
  look: tiny blackish-brown spread-winged skipper with crisp white spots and chequered fringes
  forms:
    upperside: tiny blackish skipper with spread wings, crisp white spots and chequered fringes
    underside: tiny furry skipper with closed olive-brown wings blotched with white

Pyrgus malvoides:
  name:
    fr: Tacheté austral
    es: Ajedrezada menor
    de: Westlicher Würfel-Dickkopffalter
  size: [20, 26]
  colours: [brown, white, black]
  regions: [europe]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: In Spain, southern France and Italy it takes the place of the Grizzled Skipper, which looks just the same. Its caterpillars hide in folded cinquefoil leaves.
    fr: En Espagne, dans le sud de la France et en Italie, il remplace l'Hespérie de la mauve, son sosie. Ses chenilles se cachent dans des feuilles de potentille pliées.
    es: En España, el sur de Francia e Italia sustituye a una pariente del norte que es idéntica. Sus orugas se esconden en hojas dobladas de potentilla.
    de: In Spanien, Südfrankreich und Italien vertritt er den Kleinen Würfel-Dickkopffalter, der genauso aussieht. Seine Raupen verstecken sich in gefalteten Fingerkrautblättern.
  mark:
    en: White-spotted dark wings with a row of edge dots
    fr: Ailes sombres tachées de blanc, rang de points au bord
    es: Alas oscuras con manchas blancas y puntitos junto al borde
    de: Dunkle, weiß gefleckte Flügel mit Punktreihe am Rand
  look: tiny dark brown spread-winged skipper with bold white spots and chequered fringes

Pyrgus onopordi:
  name:
    fr: Hespérie de la Malope
    de: Amboßfleck-Würfel-Dickkopffalter
  regions: [europe, north-africa-middle-east]
  look: brown white-chequered skipper with an anvil-shaped spot on its yellowish-brown underside

Pyrgus ruralis:
  regions: [western-north-america]
  look: small blackish skipper with two bands of white spots and reddish-tinged undersides

Pyrgus scriptura:
  regions: [western-north-america, central-america]
  look: tiny glossy dark grey skipper with small white spots and long white fringes

Pyrgus serratulae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown skipper with tiny white spots and olive-green white-blotched undersides

Pyrgus sidae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey chequered skipper with two black-edged orange-yellow bands under the hindwing

Pyroneura:
  habitats: [tropical-forests]

Pyroneura latoia:
  name:
    en: Yellow Vein Lancer
  regions: [southern-asia]

Pythonides:
  habitats: [tropical-forests]

Pythonides jovianus:
  regions: [central-america, south-america]

Quadrus:
  habitats: [tropical-forests]

Quadrus cerialis:
  regions: [central-america, south-america]
  look: brown spread-winged skipper with glassy forewing spots and blue-banded hindwings

Quasimellana eulogius:
  regions: [eastern-north-america, central-america]
  look: orange and dark brown skipper with yellowish undersides and a faint spot band

Quinta cannae:
  regions: [central-america, south-america]

Sarangesa:
  size: [26, 38]
  colours: [brown]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]

Sarangesa dasahara:
  name:
    en: Common Small Flat
  regions: [southern-asia]
  look: small dusky brown spread-winged skipper with dark mottling and minute glassy dots

Sarangesa motozi:
  regions: [sub-saharan-africa]

Sarangesa phidyle:
  regions: [north-africa-middle-east, sub-saharan-africa]

Sarangesa purendra:
  name:
    en: Spotted Small Flat
  regions: [southern-asia]
  look: small grey-brown spread-winged skipper with glassy white forewing spots and chequered fringes

Seseria formosana:
  regions: [southern-asia]

Sostrata nordica:
  regions: [central-america]

Spathilepia clonius:
  regions: [eastern-north-america, central-america, south-america]
  look: dark brown skipper with a white forewing band and squared hooked wingtips

Spialia:
  size: [20, 28]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland]

Spialia galba:
  name:
    en: Indian Grizzled Skipper
  regions: [southern-asia]
  look: tiny blackish skipper with white spots, chequered fringes and white-banded olive undersides

Spialia orbifer:
  name:
    en: Orbed Red-underwing Skipper
    de: Südöstlicher Würfel-Dickkopffalter
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dark white-dotted skipper with round white spots on olive undersides

Spialia sertorius:
  name:
    fr: Hespérie des Sanguisorbes
    de: Roter Würfel-Dickkopffalter
  regions: [europe, north-africa-middle-east]
  look: small dark white-dotted skipper with white patches on brick-red undersides

Spialia spio:
  name:
    en: Mountain Sandman
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: tiny blackish-brown skipper with bold white spots and chequered fringes

Staphylus:
  size: [22, 30]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Staphylus ceos:
  regions: [western-north-america, central-america]
  look: small blackish spread-winged skipper with a golden-orange head

Staphylus hayhurstii:
  name:
    en: Hayhurst's Scallopwing
  regions: [eastern-north-america]
  look: small dark brown spread-winged skipper with scalloped hindwings, darker bands and chequered fringes

Staphylus mazans:
  regions: [eastern-north-america, central-america]
  look: small blackish-brown spread-winged skipper with scalloped hindwings and tiny white dots

Staphylus tierra:
  regions: [central-america]

Suastus gremius:
  colours: [brown, grey]
  regions: [northern-asia, southern-asia]
  habitats: [gardens]
  danger: harmless
  behaviour:
    en: Even a potted palm on a balcony can raise this skipper, whose caterpillars fold palm leaves into tubes. Look for a few black dots under its hindwing.
    fr: Même un palmier en pot peut nourrir cette hespérie, dont les chenilles plient les palmes en tube. Cherche quelques points noirs sous son aile arrière.
    es: Hasta una palmera en maceta puede criar a esta saltarina, cuyas orugas doblan las hojas en tubo. Busca unos puntos negros bajo su ala trasera.
    de: Selbst eine Topfpalme kann diesen Dickkopf großziehen, dessen Raupen Palmblätter zu Röhren falten. Achte auf die schwarzen Punkte unter dem Hinterflügel.
  mark:
    en: 'Underside: a cluster of black dots on grey-brown'
    fr: 'Dessous : groupe de points noirs sur gris-brun'
    es: 'Por debajo: grupo de puntos negros sobre pardo grisáceo'
    de: 'Unterseite: Gruppe schwarzer Punkte auf Graubraun'
  look: grey-brown skipper with a cluster of small black dots under the hindwing

Suniana sunias:
  name:
    en: Wide-brand Grass-dart
  regions: [southern-asia, australia]
  rarity: 2
  look: tiny dark brown skipper with bright orange bands and yellow-orange undersides

Synapte pecta:
  regions: [central-america]

Systasea:
  size: [24, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Systasea pulverulenta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: orange-brown and olive spread-winged skipper with ragged hindwings and an unbroken glassy band

Systasea zampa:
  regions: [western-north-america, central-america]
  look: powdery grey and tan spread-winged skipper with ragged hindwings and a staggered glassy band

Tagiades:
  size: [35, 50]
  colours: [brown, white]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [tropical-forests]

Tagiades flesus:
  name:
    en: Clouded Flat
  regions: [sub-saharan-africa]
  rarity: 2
  look: grey-brown flat-winged skipper with glassy forewing spots and white hindwing undersides

Tagiades gana:
  name:
    en: Suffused Snow Flat
  regions: [southern-asia]
  look: brown flat-winged skipper with tiny wingtip dots and white-suffused hindwing edges

Tagiades japetus:
  name:
    en: Common Snow Flat
  regions: [southern-asia, australia]
  rarity: 2
  look: brown flat-winged skipper with small glassy spots and greyish or white hindwing patches

Tagiades litigiosa:
  name:
    en: Water Snow Flat
  regions: [southern-asia]
  look: blackish flat-winged skipper with broad white hindwing patches edged by black spots

Tagiades menaka:
  name:
    en: Spotted Snow Flat
  regions: [southern-asia]
  look: blackish flat-winged skipper with black spots within and around its white hindwing patches

Taractrocera:
  size: [17, 28]
  regions: [southern-asia, australia]

Taractrocera archias:
  regions: [southern-asia]

Taractrocera ceramas:
  name:
    en: Tamil Grass Dart
  regions: [southern-asia]
  look: tiny brown skipper with separate yellow-orange spots and ochre undersides

Taractrocera maevius:
  name:
    en: Common Grass Dart
  regions: [southern-asia]
  look: tiny olive-brown skipper with small white spots and pale-veined undersides

Taractrocera papyria:
  name:
    en: White-banded Grass-dart
  regions: [australia]
  rarity: 2
  look: tiny brown skipper with orange markings above and a white band underneath

Telicota:
  size: [28, 36]
  colours: [orange, brown]
  regions: [southern-asia, australia]

Telicota augias:
  regions: [southern-asia, australia]
  look: bright orange and black skipper with pointed wings and orange running along the veins

Telicota bambusae:
  name:
    en: Dark Palm Dart
  regions: [southern-asia]
  rarity: 2

Telicota colon:
  name:
    en: Pale Palm Dart
  regions: [northern-asia, southern-asia, australia]
  rarity: 2
  look: yellow-orange skipper with dark borders cut by orange veins and faintly banded undersides

Theagenes dichrous:
  regions: [south-america]

Thorybes:
  size: [30, 48]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Thorybes bathyllus:
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [meadows, scrub]
  danger: harmless
  behaviour:
    en: A male may return to the same perch in a dry meadow day after day. The pale spots on his brown wings line up, and one is shaped like an hourglass.
    fr: Un mâle peut revenir jour après jour au même perchoir dans un pré sec. Les taches claires de ses ailes brunes sont alignées, et l'une a la forme d'un sablier.
    es: Un macho puede volver día tras día a la misma percha de un prado seco. Las manchas claras de sus alas van en fila, y una tiene forma de reloj de arena.
    de: Ein Männchen kehrt oft Tag für Tag zum selben Ansitz auf einer trockenen Wiese zurück. Die hellen Flügelflecken stehen in einer Reihe, einer gleicht einer Sanduhr.
  mark:
    en: Bold white spots in a line, and a pale face
    fr: Grosses taches blanches alignées et face pâle
    es: Manchas blancas grandes en línea y cara clara
    de: Kräftige weiße Flecken in einer Reihe, helles Gesicht
  look: brown skipper with an aligned row of bold white forewing spots and a pale face

Thorybes casica:
  name:
    en: Desert Cloudywing
  regions: [western-north-america, central-america]

Thorybes cincta:
  regions: [central-america]

Thorybes confusis:
  regions: [eastern-north-america]
  look: dark brown skipper with thin white forewing dashes and dark-banded undersides

Thorybes nevada:
  regions: [western-north-america]

Thorybes pseudocellus:
  regions: [central-america]

Thorybes pylades:
  name:
    fr: Hespérie nuageuse
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: A male of this chocolate-brown skipper keeps watch from a low twig in a clearing. After each chase he usually returns to the very same perch. The caterpillars live in silk-tied leaves of clovers and their relatives.
    fr: Le mâle de cette hespérie chocolat monte la garde sur une brindille basse, dans une clairière. Après chaque poursuite, il revient souvent au même perchoir. Les chenilles vivent dans des feuilles de trèfle ou de plantes voisines, liées de soie.
    es: El macho de esta saltarina color chocolate vigila desde una ramita baja en un claro. Tras cada persecución suele volver al mismo sitio. Las orugas viven entre hojas de trébol y plantas parecidas, unidas con seda.
    de: Das Männchen dieses schokoladenbraunen Dickkopfs hält auf einem niedrigen Zweig in einer Lichtung Wache. Nach jeder Verfolgung kehrt es meist auf denselben Platz zurück. Die Raupen leben in versponnenen Blättern von Klee und seinen Verwandten.
  mark:
    en: Tiny scattered white spots, and a dark face
    fr: Petites taches blanches éparses et face sombre
    es: Manchitas blancas dispersas y cara oscura
    de: Winzige, verstreute weiße Flecken, dunkles Gesicht
  look: plain dark brown skipper with a few tiny unaligned white spots and a dark face

Thymelicus:
  size: [22, 32]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Thymelicus acteon:
  regions: [europe, north-africa-middle-east]
  look: small olive-orange skipper with a faint arc of golden rays on each forewing

Thymelicus lineola:
  name:
    es: Dorada línea corta
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Hayfields and roadsides can swarm with this small orange skipper in summer. The tips of its antennae look as if they had been dipped in black ink. It reached Canada from Europe around 1910, and its eggs have travelled on in bales of hay.
    fr: En été, les prés de fauche et les talus peuvent grouiller de cette petite hespérie orange. Le bout de ses antennes semble trempé dans l'encre noire. Arrivée d'Europe au Canada vers 1910, elle a continué le voyage sous forme d'œufs dans les bottes de foin.
    es: En verano, los prados y los bordes de los caminos pueden llenarse de esta saltarina naranja. Las puntas de sus antenas parecen mojadas en tinta negra. Llegó de Europa a Canadá hacia 1910, y sus huevos siguieron viajando en el heno.
    de: Im Sommer wimmeln Heuwiesen und Wegränder oft von diesem kleinen orangen Dickkopf. Seine Fühlerspitzen sehen aus wie in schwarze Tinte getaucht. Um 1910 kam er aus Europa nach Kanada, und seine Eier reisten in Heuballen weiter.
  mark:
    en: Feeler tips black underneath, as if dipped in ink
    fr: Bout des antennes noir dessous, comme trempé dans l'encre
    es: Punta de las antenas negra por debajo
    de: Fühlerspitzen unten schwarz, wie in Tinte getaucht
  look: small plain orange skipper with thin dark borders and black-tipped antennae
  forms:
    upperside: small orange skipper with half-open wings, thin dark borders and black antenna tips
    underside: small skipper with plain pale straw-orange closed wings and black-tipped antennae

Thymelicus sylvestris:
  name:
    es: Dorada línea larga
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: This golden skipper buzzes through long summer grass, stopping at thistles and knapweed. The female tucks her eggs inside a grass stem's leafy wrapper. Each caterpillar hatches, eats its eggshell and goes straight to sleep until spring.
    fr: Cette hespérie dorée vrombit dans les hautes herbes d'été et butine chardons et centaurées. La femelle glisse ses œufs dans la gaine d'une herbe. À peine née, chaque chenille mange sa coquille et s'endort jusqu'au printemps.
    es: Esta saltarina dorada zumba entre la hierba alta del verano y se para en cardos y centáureas. La hembra mete sus huevos en la vaina de una hierba. Cada oruga nace, se come la cáscara y se duerme hasta la primavera.
    de: Dieser goldene Dickkopf schwirrt durch hohes Sommergras und saugt an Disteln und Flockenblumen. Das Weibchen schiebt seine Eier in die Blattscheide eines Halms. Jede Raupe schlüpft, frisst ihre Eischale und schläft gleich bis zum Frühling.
  mark:
    en: Feeler tips orange underneath
    fr: Bout des antennes orange dessous
    es: Punta de las antenas naranja por debajo
    de: Fühlerspitzen unten orange
  look: small plain orange skipper with thin dark borders and antenna tips orange underneath
  forms:
    upperside: small bright orange skipper with half-open wings, narrow dark borders and pale fringes
    underside: small skipper with unmarked greyish-buff closed wings and orange beneath the antenna tips

Timochares:
  size: [36, 44]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]

Timochares ruptifasciata:
  regions: [central-america]
  look: tan spread-winged skipper with broken dark brown bands and orange-tinged hindwings

Timochares trifasciata:
  regions: [central-america, south-america]
  look: tan spread-winged skipper with continuous dark brown bands across all its wings

Toxidia:
  size: [24, 32]
  colours: [brown]
  regions: [australia]

Toxidia doubledayi:
  name:
    en: Lilac Grass-skipper
  regions: [australia]
  look: small brown skipper with glassy white forewing spots and lilac-grey tinged undersides

Toxidia peron:
  name:
    en: Dingy Grass-skipper
  regions: [australia]
  look: dingy olive-brown skipper with small pale spots and a black forewing streak

Trapezites:
  size: [28, 50]
  colours: [brown, orange]
  regions: [australia]

Trapezites phigalioides:
  name:
    en: Montane Ochre
  regions: [australia]
  look: brown skipper with yellow-orange patches and small dark rings on greyish undersides

Trapezites symmomus:
  name:
    en: Splendid Ochre
  regions: [australia]
  look: large brown skipper with orange patches and black-ringed white spots on ochre undersides

Trina geometrina:
  regions: [south-america]

Udaspes folus:
  colours: [black, white, brown]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: It is called the Grass Demon, but its caterpillars eat ginger and turmeric, not grass. Its very long tongue reaches into deep flowers.
    fr: Les Anglais l'appellent démon des herbes, mais ses chenilles mangent du gingembre et du curcuma. Sa très longue trompe plonge dans les fleurs profondes.
    es: En inglés es el demonio de la hierba, pero sus orugas comen jengibre y cúrcuma. Su larguísima trompa llega al fondo de las flores profundas.
    de: Auf Englisch heißt er Grasdämon, doch seine Raupen fressen Ingwer und Kurkuma. Sein sehr langer Rüssel reicht in tiefe Blüten.
  mark:
    en: One big white patch on each dark back wing
    fr: Une grande tache blanche sur l'aile arrière sombre
    es: Una gran mancha blanca en el ala trasera oscura
    de: Ein großer weißer Fleck im dunklen Hinterflügel
  look: blackish-brown skipper with large white forewing spots and one big white hindwing patch

Urbanus:
  size: [36, 56]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Urbanus dorantes:
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: It has long tails like the Long-tailed Skipper, but no green on its back. It settled in Florida around 1970, and its caterpillars eat wild beans.
    fr: Il a de longues queues, mais pas le dos vert de son cousin. Il s'est installé en Floride vers 1970, et ses chenilles mangent des haricots sauvages.
    es: Tiene colas largas, pero no el dorso verde de su pariente. Se estableció en Florida hacia 1970, y sus orugas comen frijoles silvestres.
    de: Er hat lange Schwänze, aber nicht den grünen Rücken seines Verwandten. Um 1970 siedelte er sich in Florida an, und seine Raupen fressen wilde Bohnen.
  mark:
    en: Long tails and see-through spots, but no green
    fr: Longues queues et taches vitrées, sans vert
    es: Colas largas y manchas transparentes, sin verde
    de: Lange Schwänze und Glasflecken, aber kein Grün
  look: long-tailed brown skipper with glassy spots, a mottled underside and no green

Urbanus esmeraldus:
  regions: [central-america, south-america]
  look: long-tailed brown skipper with an iridescent green body and glassy forewing spots

Urbanus procne:
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Most long-tailed skippers grow up on beans, but this plain brown one grows up on grass. Look for it on flowers in sunny, grassy places.
    fr: La plupart des hespéries à longues queues grandissent sur des haricots, mais celle-ci, toute brune, mange de l'herbe. Cherche-la sur les fleurs des lieux herbeux ensoleillés.
    es: Casi todas las saltarinas de cola larga se crían en frijoles, pero esta, toda parda, se cría en la hierba. Búscala en las flores de pastizales soleados.
    de: Die meisten langschwänzigen Dickköpfe wachsen an Bohnen auf, dieser schlicht braune aber an Gras. Such ihn auf Blüten an sonnigen, grasigen Stellen.
  mark:
    en: Long tails, plain brown with one thin pale line
    fr: Longues queues, brun uni à fine ligne pâle
    es: Colas largas, pardo liso con una fina línea clara
    de: Lange Schwänze, schlicht braun mit feiner heller Linie
  look: plain brown long-tailed skipper with a thin pale forewing line and dark bands underneath

Urbanus proteus:
  name:
    es: Saltarina de cola larga azul
  size: [42, 56]
  colours: [brown, green, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Two long tails and a shimmering blue-green back make this skipper easy to know. It visits garden flowers, and in autumn great numbers fly south into Florida. Gardeners call its caterpillar the bean leafroller, because it rolls bean leaves into sleeping bags.
    fr: Deux longues queues et un dos bleu-vert chatoyant rendent cette hespérie facile à reconnaître. Elle butine dans les jardins et, en automne, descend en foule vers la Floride. Sa chenille roule les feuilles de haricot pour s'en faire un sac de couchage.
    es: Dos colas largas y un lomo verde azulado y brillante hacen inconfundible a esta saltarina. Visita jardines, y en otoño muchísimas vuelan al sur, hacia Florida. Su oruga enrolla las hojas del frijol para hacerse un saco de dormir.
    de: An zwei langen Schwänzen und dem blaugrün schimmernden Rücken erkennst du diesen Dickkopf leicht. Er besucht Gartenblumen, und im Herbst ziehen Scharen südwärts nach Florida. Seine Raupe rollt sich aus Bohnenblättern einen Schlafsack.
  mark:
    en: Shiny blue-green back and two long tails
    fr: Dos bleu-vert brillant et deux longues queues
    es: Dorso verde azulado brillante y dos colas largas
    de: Glänzend blaugrüner Rücken und zwei lange Schwänze
  look: brown skipper with two long tails, a shiny blue-green body and glassy forewing spots
  forms:
    upperside: long-tailed brown skipper with shiny blue-green body and glassy spots on open wings
    underside: grey-brown skipper with closed wings, dark brown bands and long thick tails
  larvaLook: yellow-green speckled caterpillar with yellow side stripes and a big reddish-black head, on bean leaves

Vettius fantasos:
  regions: [central-america, south-america]
  look: dark white-spotted skipper with pale hindwing undersides divided by orange-brown veins

Wallengrenia egeremet:
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: The dark dash on the male's forewing is broken in two. The female is one of three brown skippers so hard to tell apart that watchers call them the witches.
    fr: Le trait sombre de l'aile avant du mâle est coupé en deux. La femelle est l'une de trois hespéries brunes si dures à distinguer qu'on les surnomme les sorcières.
    es: La raya oscura del ala delantera del macho está partida en dos. La hembra es una de tres saltarinas pardas tan difíciles de distinguir que las apodan las brujas.
    de: Der dunkle Strich auf dem Vorderflügel des Männchens ist entzweigebrochen. Das Weibchen zählt zu drei kaum unterscheidbaren braunen Dickköpfen, die man die Hexen nennt.
  mark:
    en: 'Underside: a faint pale 3 on dull dark brown'
    fr: 'Dessous : un 3 pâle et flou sur brun terne'
    es: 'Por debajo: un 3 claro y tenue sobre pardo apagado'
    de: 'Unterseite: eine blasse 3 auf mattem Dunkelbraun'
  look: dull dark brown skipper with a faint pale 3-shaped band under the hindwing

Wallengrenia otho:
  size: [24, 35]
  colours: [orange, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: A pale mark like the number 3 shows on its reddish underside. Its caterpillar carries a piece of cut leaf about as a shelter.
    fr: Une marque pâle en forme de 3 orne son dessous roux. Sa chenille transporte un morceau de feuille découpé qui lui sert d'abri.
    es: En su envés rojizo se ve una marca pálida como un 3. Su oruga carga un trozo de hoja recortado que le sirve de refugio.
    de: Auf seiner rötlichen Unterseite steht ein blasses Zeichen wie eine 3. Seine Raupe trägt ein abgeschnittenes Blattstück als Schutz mit sich herum.
  mark:
    en: 'Underside: a pale 3 on warm reddish brown'
    fr: 'Dessous : un 3 pâle sur brun-roux'
    es: 'Por debajo: un 3 claro sobre pardo rojizo'
    de: 'Unterseite: eine helle 3 auf warmem Rotbraun'
  look: reddish-brown skipper with a pale spot band shaped like a 3 under the hindwing
  forms:
    underside: reddish-brown skipper with a faint curved row of pale spots on closed wings
    upperside: dark brown skipper with half-open wings, orange forewing marks and a broken black dash

Xenophanes tryxus:
  regions: [central-america, south-america]
  look: grey-blue spread-winged skipper with large glassy windows in all its wings

Zopyrion sandace:
  regions: [central-america]
