# Model-written. See docs/catalogue.md.
Drepanidae:
  name:
    en: Hook-tips and lutestrings
    fr: Drépanidés
    es: Drepánidos
    de: Sichelflügler und Eulenspinner
  phrase:
    en: a hook-tip or lutestring moth
    fr: un papillon de nuit drépanidé
    es: una polilla drepánida
    de: ein Sichelflügler oder Eulenspinner
  size: [18, 80]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Some of these moths have hooked wing tips and look like dead leaves, while others are patterned like bark. They fly at night in woods and hedges. Their caterpillars eat the leaves of trees and shrubs, and many rest with their tails in the air.
    fr: Certains de ces papillons ont le bout des ailes crochu et imitent une feuille morte, d'autres ont des dessins d'écorce. Ils volent la nuit dans les bois et les haies. Leurs chenilles mangent les feuilles des arbres et des arbustes, et beaucoup se reposent la queue en l'air.
    es: Algunas de estas polillas tienen las puntas de las alas en gancho y parecen hojas secas; otras imitan la corteza. Vuelan de noche por bosques y setos. Sus orugas comen hojas de árboles y arbustos, y muchas descansan con la cola levantada.
    de: Manche dieser Falter haben sichelförmige Flügelspitzen und gleichen welkem Laub, andere sind wie Rinde gemustert. Sie fliegen nachts in Wäldern und Hecken. Ihre Raupen fressen Blätter von Bäumen und Sträuchern, und viele ruhen mit erhobenem Hinterende.
  look: moth with hooked wing tips held flat, or a stout one with finely lined roof-like wings
  larvaLook: knobbly brown or green caterpillar with a pointed tail end held in the air

Achlya:
  size: [35, 44]
  colours: [grey]
  regions: [europe, northern-asia]

Achlya flavicornis:
  regions: [europe, northern-asia]
  look: furry grey moth with black crosslines, a pale greenish spot and orange antennae

Ceranemota fasciata:
  regions: [western-north-america]
  look: furry grey moth with wavy dark reddish-brown bands

Cilix:
  size: [18, 26]
  colours: [white, grey]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Cilix glaucata:
  name:
    fr: Petite Épine
    de: Silberspinnerchen
  regions: [europe, north-africa-middle-east]
  look: small white moth with steeply roofed wings and a grey-brown blotch like a bird dropping

Cyclidia:
  size: [55, 80]
  colours: [white, grey]
  regions: [northern-asia, southern-asia]

Cyclidia substigmaria:
  regions: [northern-asia, southern-asia]
  look: large broad-winged white moth with soft grey bands and a black head

Cymatophorina diluta:
  regions: [europe]
  look: pale grey moth with two wavy brown crossbands

Drepana:
  size: [25, 42]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]

Drepana arcuata:
  size: [25, 40]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: With its hooked wings spread flat, this moth looks like a fallen birch leaf. Its caterpillar builds a silk shelter on birch or alder. If another comes too close, it drums and scrapes on the leaf to tell it to go away.
    fr: Avec ses ailes crochues à plat, ce papillon ressemble à une feuille de bouleau tombée. Sa chenille se bâtit un abri de soie sur le bouleau ou l'aulne. Si une autre approche, elle tambourine et gratte la feuille pour lui dire de partir.
    es: Con sus alas ganchudas extendidas, parece una hoja de abedul caída. Su oruga construye un refugio de seda en abedules o alisos. Si otra se acerca demasiado, tamborilea y rasca la hoja para decirle que se vaya.
    de: Mit flach ausgebreiteten Sichelflügeln gleicht dieser Falter einem abgefallenen Birkenblatt. Seine Raupe baut auf Birke oder Erle ein Seidenversteck. Kommt eine andere zu nah, trommelt und kratzt sie auf dem Blatt, um sie fortzuschicken.
  mark:
    en: A rusty line curving into each hooked wingtip
    fr: Une ligne rousse qui file dans chaque pointe crochue
    es: Una línea rojiza que entra en cada punta ganchuda
    de: Rostrote Linie, die in jede Hakenspitze läuft
  look: pale tan flat moth with hooked wing tips and a rusty line curving into each hook

Drepana bilineata:
  size: [26, 35]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Two straight lines cross its scalloped, hooked wings. The knobbly caterpillar sits on birch or alder and looks like a scrap of dead leaf.
    fr: Deux lignes droites traversent ses ailes festonnées et crochues. Sa chenille bosselée vit sur le bouleau ou l'aulne et ressemble à un bout de feuille morte.
    es: Dos líneas rectas cruzan sus alas festoneadas y ganchudas. La oruga, llena de bultos, vive en abedules o alisos y parece un trozo de hoja seca.
    de: Zwei gerade Linien queren seine gezackten Sichelflügel. Die höckerige Raupe sitzt auf Birke oder Erle und gleicht einem welken Blattfetzen.
  mark:
    en: Two parallel lines on scalloped, hooked wings
    fr: Deux lignes parallèles sur des ailes dentées et crochues
    es: Dos líneas paralelas en alas festoneadas y ganchudas
    de: Zwei parallele Linien auf gezackten Hakenflügeln
  look: tan moth with scalloped hooked wings and two parallel brown lines

Drepana curvatula:
  regions: [europe, northern-asia]
  look: purplish-brown moth with hooked wingtips and a strong dark line across both wings

Drepana falcataria:
  name:
    fr: Faucille
    de: Heller Sichelflügler
  size: [28, 40]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Each hooked forewing has a dark round spot like a little pebble. The caterpillar folds over the edge of a birch or alder leaf to make a shelter.
    fr: Chaque aile avant, en forme de faucille, porte une tache ronde comme un petit galet. La chenille replie le bord d'une feuille de bouleau ou d'aulne pour s'abriter.
    es: Cada ala delantera, en forma de hoz, lleva una mancha redonda como un guijarro. La oruga dobla el borde de una hoja de abedul o aliso para refugiarse.
    de: Jeder sichelförmige Vorderflügel trägt einen runden Fleck wie ein Kieselchen. Die Raupe klappt den Rand eines Birken- oder Erlenblatts zum Versteck um.
  mark:
    en: A round grey spot on each hooked wing
    fr: Une tache ronde grise sur chaque aile crochue
    es: Una mancha gris redonda en cada ala ganchuda
    de: Runder grauer Fleck auf jedem Hakenflügel
  look: pale brown hook-tipped moth with wavy lines, a round grey spot and a dark curved stripe

Eudeilinia herminiata:
  regions: [western-north-america, eastern-north-america]
  look: small delicate white moth with two faint broken tan lines

Euthyatira pudens:
  regions: [western-north-america, eastern-north-america]
  look: grey moth with pinkish-white patches at the wing base, edge and tip

Falcaria:
  size: [27, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Falcaria lacertinaria:
  regions: [europe, northern-asia]
  look: brown leaf-like moth with ragged hooked wings and two thin parallel lines

Habrosyne:
  size: [30, 44]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Habrosyne gloriosa:
  look: grey-brown moth with white angled lines, a smooth basal patch and fine zigzags

Habrosyne pyritoides:
  name:
    fr: Ratissée
  size: [36, 44]
  colours: [brown, grey, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Its wings look like a chip of flint, smooth grey beside fine orange zigzags. The rusty caterpillar has a white spot like an eye on each side and eats bramble at night.
    fr: Ses ailes évoquent un éclat de silex, gris lisse à côté de fins zigzags orange. La chenille rousse porte de chaque côté une tache blanche comme un œil et mange la ronce la nuit.
    es: Sus alas parecen una lasca de sílex, gris liso junto a finos zigzags naranjas. La oruga rojiza tiene a cada lado una mancha blanca como un ojo y come zarza de noche.
    de: Seine Flügel gleichen einem Feuersteinsplitter, glattes Grau neben feinen orangen Zacken. Die rostbraune Raupe hat seitlich einen weißen Augenfleck und frisst nachts Brombeerlaub.
  mark:
    en: Smooth grey shoulders, then fine orange and white zigzags
    fr: Épaules gris lisse, puis fins zigzags orange et blancs
    es: Hombros gris liso y luego finos zigzags naranjas y blancos
    de: Glatte graue Schultern, dahinter feine orange-weiße Zacken
  look: moth with a smooth flint-grey base, white lines and fine orange zigzags

Habrosyne scripta:
  size: [30, 40]
  colours: [brown, grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Fine white zigzags run over its wings like handwriting. The caterpillar feeds on wild raspberries and blackberries in North American woods.
    fr: De fins zigzags blancs courent sur ses ailes comme une écriture. Sa chenille mange les framboisiers et les ronces des bois d'Amérique du Nord.
    es: Finos zigzags blancos recorren sus alas como si fueran letras. La oruga come frambuesos y zarzas en los bosques de Norteamérica.
    de: Feine weiße Zickzacklinien laufen wie Schrift über seine Flügel. Die Raupe frisst in Nordamerikas Wäldern an wilden Himbeeren und Brombeeren.
  mark:
    en: Fine zigzags like handwriting on grey-brown wings
    fr: Fins zigzags comme une écriture sur fond gris-brun
    es: Finos zigzags como escritura en alas pardo grisáceo
    de: Feine Zacken wie Schrift auf graubraunen Flügeln
  look: grey-brown moth with a smooth basal patch, white lines and fine zigzag scribbles

Macrocilix:
  size: [35, 45]
  colours: [white, brown]
  regions: [northern-asia, southern-asia]

Macrocilix maia:
  regions: [northern-asia, southern-asia]
  look: white moth with markings like two flies feeding at a brown bird dropping

Nordstromia japonica:
  look: greyish-tan moth with hooked wingtips and two straight brown lines

Ochropacha duplaris:
  regions: [europe, northern-asia]
  look: slim grey-brown moth with a whitish band and two tiny black dots

Oreta rosea:
  size: [25, 35]
  colours: [yellow, brown, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Some are rosy brown with yellow, and others brown all over like a dry leaf. The caterpillar eats viburnum and ends in a long pointed tail.
    fr: Certains sont brun rosé et jaune, d'autres tout bruns comme une feuille sèche. La chenille mange la viorne et se termine par une longue queue pointue.
    es: Unas son rosadas y amarillas, y otras pardas como una hoja seca. La oruga come viburno y termina en una larga cola puntiaguda.
    de: Manche sind rosabraun mit Gelb, andere ganz braun wie ein trockenes Blatt. Die Raupe frisst Schneeball und endet in einem langen, spitzen Schwanz.
  mark:
    en: Hooked wingtips on pinkish-brown wings, often with yellow
    fr: Ailes brun rosé à bout crochu, souvent avec du jaune
    es: Alas pardo rosado de punta ganchuda, a menudo con amarillo
    de: Rosabraune Flügel mit Hakenspitzen, oft mit Gelb
  look: hook-tipped moth in pinkish brown with broad yellow bands, or all brown
  forms:
    yellow form: hook-tipped moth with pinkish-brown inner wings and a broad yellow outer band
    brown form: hook-tipped moth, rusty or purplish brown all over, like a dead leaf

Polyploca ridens:
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  look: furry moth mottled dark green and grey with frosty white wavy lines

Pseudothyatira cymatophoroides:
  size: [38, 46]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It comes in two forms, one plain grey-brown and one with bold dark bands. The caterpillar eats birch, alder and other trees, and hides between leaves by day.
    fr: Il existe sous deux formes, l'une gris-brun uni, l'autre à bandes sombres bien nettes. La chenille mange le bouleau, l'aulne et d'autres arbres, et se cache le jour entre des feuilles.
    es: 'Tiene dos formas: una gris parda lisa y otra con marcadas bandas oscuras. La oruga come abedul, aliso y otros árboles, y de día se oculta entre hojas.'
    de: Es gibt ihn in zwei Formen, schlicht graubraun oder mit kräftigen dunklen Binden. Die Raupe frisst an Birke, Erle und anderen Bäumen und versteckt sich tags zwischen Blättern.
  mark:
    en: Grey-brown, often with dark shoulder bands and corner patches
    fr: Gris-brun, souvent marqué de sombre aux épaules et aux coins
    es: Pardo grisáceo, a menudo con hombros y esquinas oscuros
    de: Graubraun, oft mit dunklen Schulterbinden und Eckflecken
  look: grey-brown moth with roof-like wings, dark wavy basal bands and a dark corner patch

Sabra harpagula:
  regions: [europe, northern-asia]
  look: tan moth with deeply hooked wingtips, gold-spotted brown patch and purplish-black edge

Tethea:
  size: [32, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Tethea ocularis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey-brown moth with a white mark like the number 80 on each wing

Tethea or:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey moth with bands of dark wavy lines and a small pale spot

Tetheella fluctuosa:
  regions: [europe, northern-asia]
  look: silky whitish-grey moth with a broad brown central band

Thyatira batis:
  name:
    fr: Batis
  size: [34, 44]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: The pink spots on its wings look like fallen peach petals. Its caterpillar lives on bramble and raspberry, and when young it passes for a bird dropping.
    fr: Les taches roses de ses ailes ressemblent à des pétales de pêcher. Sa chenille vit sur la ronce et le framboisier ; jeune, elle passe pour une fiente d'oiseau.
    es: Las manchas rosadas de sus alas parecen pétalos caídos. Su oruga vive en zarzas y frambuesos, y de joven pasa por un excremento de pájaro.
    de: Die rosa Flecken auf seinen Flügeln sehen aus wie Pfirsichblütenblätter. Die Raupe lebt an Brombeere und Himbeere und gleicht jung einem Vogelklecks.
  mark:
    en: Pink and white spots like petals on brown wings
    fr: Taches roses et blanches en pétales sur des ailes brunes
    es: Manchas rosas y blancas como pétalos en alas pardas
    de: Rosa-weiße Flecken wie Blütenblätter auf braunen Flügeln
  look: olive-brown moth with five large pink and white petal-like spots on each forewing

Watsonalla:
  size: [20, 33]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east]

Watsonalla binaria:
  name:
    fr: Hameçon
    de: Zweipunkt-Sichelflügler
  size: [20, 32]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Two small dark dots sit on each orange-brown, hooked wing. The caterpillar eats oak leaves, and males sometimes fly around the treetops by day.
    fr: Deux petits points sombres marquent chaque aile crochue, brun orangé. La chenille mange les feuilles de chêne, et les mâles volent parfois de jour autour des cimes.
    es: Dos puntitos oscuros marcan cada ala ganchuda, de color pardo anaranjado. La oruga come hojas de roble, y los machos a veces vuelan de día por las copas.
    de: Zwei dunkle Pünktchen sitzen auf jedem orangebraunen Sichelflügel. Die Raupe frisst Eichenlaub, und die Männchen fliegen manchmal tags um die Wipfel.
  mark:
    en: Twin dark dots on each hooked orange-brown wing
    fr: Deux points sombres jumeaux par aile fauve et crochue
    es: Dos puntos oscuros juntos en cada ala ocre ganchuda
    de: Dunkler Doppelpunkt auf jedem orangebraunen Hakenflügel
  look: small orange-brown hook-tipped moth with two pale lines and twin dark dots

Watsonalla cultraria:
  name:
    fr: Serpette
    de: Buchen-Sichelflügler
  size: [22, 33]
  colours: [orange, brown]
  regions: [europe]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It lives wherever beech trees grow, since its caterpillar eats their leaves. A darker band crosses its orange wings, and the males fly in sunshine.
    fr: Elle vit là où poussent les hêtres, dont sa chenille mange les feuilles. Une bande plus sombre barre ses ailes orange, et les mâles volent au soleil.
    es: Vive donde crecen las hayas, porque su oruga come sus hojas. Una banda más oscura cruza sus alas naranjas, y los machos vuelan al sol.
    de: Er lebt, wo Buchen wachsen, denn seine Raupe frisst ihr Laub. Eine dunklere Binde quert die orangen Flügel, und die Männchen fliegen bei Sonne.
  mark:
    en: A darker band across the middle of hooked wings
    fr: Une bande plus sombre au milieu des ailes crochues
    es: Una banda más oscura en medio de las alas ganchudas
    de: Dunklere Binde mitten über den Hakenflügeln
  look: small ochre hook-tipped moth with a darker brown central band

Watsonalla uncinula:
  regions: [europe, north-africa-middle-east]
  look: orange to lilac-brown moth with hooked tips, two pale lines and twin black dots
