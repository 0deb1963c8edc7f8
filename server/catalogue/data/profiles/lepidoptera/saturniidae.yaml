# Model-written. See docs/catalogue.md.
Saturniidae:
  name:
    en: Giant silk moths
    fr: Saturnidés
    es: Satúrnidos
    de: Pfauenspinner
  phrase:
    en: a giant silk moth
    fr: un paon de nuit
    es: una polilla gigante de la seda
    de: ein Pfauenspinner
  size: [30, 280]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, tropical-forests]
  danger: mild
  dangerNote:
    en: The caterpillar's bristles or spines may prick or irritate skin, and some look-alikes sting badly. Leave spiny caterpillars alone, and wash after contact.
    fr: Les soies ou les épines de la chenille peuvent piquer ou irriter, et certains sosies font très mal. Laisse les chenilles épineuses tranquilles et lave-toi après un contact.
    es: Las cerdas o espinas de la oruga pueden pinchar o irritar, y otras parecidas pican muy fuerte. Deja en paz a las orugas con espinas y lávate si las tocas.
    de: Borsten oder Dornen der Raupe können piksen oder die Haut reizen, und manche ähnliche Raupen brennen heftig. Lass stachelige Raupen in Ruhe und wasch dich nach einer Berührung.
  adultDanger: harmless
  behaviour:
    en: This family holds some of the biggest moths in the world. The caterpillars eat huge amounts of leaves, because the adults cannot eat at all. A male's feathery antennae can smell a female from far away.
    fr: Cette famille compte certains des plus grands papillons du monde. Les chenilles dévorent des masses de feuilles, car les adultes ne peuvent pas manger. Avec ses antennes plumeuses, le mâle sent une femelle de très loin.
    es: En esta familia están algunas de las polillas más grandes del mundo. Las orugas devoran montones de hojas, porque los adultos no pueden comer. Con sus antenas plumosas, el macho huele a una hembra desde muy lejos.
    de: Zu dieser Familie gehören einige der größten Falter der Welt. Die Raupen fressen Unmengen Laub, denn die Falter können nichts fressen. Mit seinen gefiederten Fühlern riecht ein Männchen ein Weibchen von Weitem.
  look: very large furry moth with broad wings, eyespots or clear windows, and feathery antennae
  larvaLook: very large plump caterpillar, often green, with coloured knobs, horns or branched spines

Actias:
  size: [75, 170]
  colours: [green]
  regions: [eastern-north-america, northern-asia, southern-asia]

Actias luna:
  name:
    en: Luna Moth
    fr: Papillon lune
    es: Mariposa luna
    de: Luna-Motte
  size: [75, 115]
  colours: [green]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its long tails spin as it flies and trick bats into biting the wrong end. The moth lives about a week and never eats. Its caterpillar grows on birch, walnut and other trees.
    fr: Ses longues queues tournoient en vol et trompent les chauves-souris, qui visent le mauvais bout. Il vit environ une semaine sans manger. Sa chenille grandit sur le bouleau, le noyer et d'autres arbres.
    es: Sus largas colas giran en vuelo y engañan a los murciélagos, que muerden donde no es. Vive cerca de una semana sin comer. Su oruga crece en abedules, nogales y otros árboles.
    de: Seine langen Schwänze wirbeln im Flug, sodass Fledermäuse nach dem falschen Ende schnappen. Er lebt etwa eine Woche und frisst nie. Die Raupe wächst an Birke, Walnuss und anderen Bäumen.
  mark:
    en: Pale green wings with very long tails
    fr: Ailes vert pâle à très longues queues
    es: Alas verde claro con colas muy largas
    de: Blassgrüne Flügel mit sehr langen Schwänzen
  look: large pale green moth with long twisted tails and purple front edges
  larvaLook: plump lime caterpillar with small red dots and a yellow side line

Actias maenas:
  regions: [southern-asia]
  look: huge yellow moth with brown blotches, crescent spots and extremely long tails

Actias ningpoana:
  name:
    en: Chinese Moon Moth
  size: [110, 150]
  colours: [green]
  regions: [northern-asia, southern-asia]
  look: large pale green moth with long tails, small eyespots and a maroon leading edge

Actias selene:
  regions: [southern-asia]
  look: large pale green moth with pink-tinged long tails and moon-like eyespots

Adeloneivaia subangulata:
  regions: [south-america]

Aglia tau:
  name:
    fr: Hachette
    es: Cuatrotés
  size: [60, 85]
  colours: [orange, brown]
  regions: [europe, northern-asia]
  look: orange-tan moth with four blue-black eyespots each holding a white T

Anisota:
  size: [30, 70]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america]

Anisota peigleri:
  regions: [eastern-north-america]
  look: furry orange-brown moth with dark speckles and a white forewing dot

Anisota pellucida:
  regions: [eastern-north-america]

Anisota senatoria:
  name:
    fr: Anisote à lignes orangées
  size: [30, 55]
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods, towns]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Black caterpillars with orange stripes and two horns strip oak branches in late summer. Afterwards they wander over paths, looking for soil to burrow into.
    fr: Ses chenilles noires à raies orange et à deux cornes dépouillent les branches des chênes en fin d'été. Elles traversent ensuite les chemins pour trouver où s'enterrer.
    es: Sus orugas negras, con rayas naranjas y dos cuernos, pelan ramas de roble a finales del verano. Luego cruzan los caminos buscando dónde enterrarse.
    de: Schwarze Raupen mit orangen Streifen und zwei Hörnern fressen im Spätsommer Eichenäste kahl. Danach wandern sie über Wege und suchen Erde zum Eingraben.
  mark:
    en: A white spot on lightly speckled orange wings
    fr: Un point blanc sur des ailes orange peu mouchetées
    es: Un punto blanco en alas naranjas poco moteadas
    de: Weißer Punkt auf leicht gesprenkelten orangen Flügeln
  look: orange speckled moth with a white spot and slanted line on each forewing
  larvaLook: black caterpillar with orange stripes and two black horns

Anisota stigma:
  size: [40, 70]
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Both sexes of this speckled orange moth fly at night and come to lamps. Its reddish caterpillar, dusted with white dots, eats oak leaves.
    fr: Mâles et femelles de ce papillon orange moucheté volent la nuit et viennent aux lampes. Sa chenille rougeâtre, semée de points blancs, mange les feuilles de chêne.
    es: Machos y hembras de esta polilla naranja moteada vuelan de noche y acuden a la luz. Su oruga rojiza, salpicada de puntos blancos, come hojas de roble.
    de: Männchen und Weibchen des gesprenkelten orangen Falters fliegen nachts ans Licht. Die rötliche, weiß gepunktete Raupe frisst Eichenlaub.
  mark:
    en: A white spot on heavily freckled orange-brown wings
    fr: Un point blanc sur des ailes fauves très mouchetées
    es: Un punto blanco en alas anaranjadas muy moteadas
    de: Weißer Punkt auf stark gesprenkelten orangebraunen Flügeln
  look: heavily freckled orange-brown moth with a white spot and pinkish tint
  larvaLook: reddish brown white-speckled caterpillar with spines and two curved horns

Anisota virginiensis:
  name:
    fr: Anisote rose du chêne
  size: [42, 66]
  colours: [orange, purple, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The small male has see-through patches on his wings and buzzes about by day like a bee. The caterpillars have pink stripes and feed together on oaks.
    fr: Le petit mâle a des fenêtres transparentes sur les ailes et vole de jour comme une abeille. Les chenilles, rayées de rose, mangent ensemble sur les chênes.
    es: El pequeño macho tiene ventanas transparentes en las alas y zumba de día como una abeja. Las orugas, de rayas rosas, comen juntas en los robles.
    de: Das kleine Männchen hat durchsichtige Flügelfenster und schwirrt tagsüber wie eine Biene umher. Die rosa gestreiften Raupen fressen gemeinsam an Eichen.
  mark:
    en: A white spot and purplish wing borders, hardly any freckles
    fr: Point blanc et bordure violacée, presque sans mouchetures
    es: Un punto blanco y bordes violáceos, casi sin motas
    de: Weißer Punkt und violetter Saum, kaum Sprenkel
  look: orange-brown moth with purplish margins and one white spot per forewing
  forms:
    male: small dark reddish-brown moth with narrow translucent forewings and a white spot
    female: furry orange moth with pinkish-purple wing margins and one white spot per forewing
  larvaLook: grey-green caterpillar with pink stripes and two black horns

Antheraea:
  size: [100, 170]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia, southern-asia]

Antheraea oculea:
  regions: [western-north-america, central-america]

Antheraea paphia:
  regions: [southern-asia]
  look: huge ochre or rusty moth with four round transparent eyespots and curved wingtips

Antheraea polyphemus:
  name:
    fr: Polyphème d'Amérique
    es: Polilla Polifemo
  size: [100, 150]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Named after a one-eyed giant, this moth startles birds by flashing huge eyespots. Its green caterpillar eats oak, birch and maple, and wraps its cocoon in a leaf.
    fr: Ce papillon au nom de cyclope effraie les oiseaux en montrant d'énormes faux yeux. Sa chenille verte mange chêne, bouleau et érable, et enveloppe son cocon d'une feuille.
    es: Con nombre de cíclope, asusta a las aves mostrando enormes ojos falsos. Su oruga verde come roble, abedul y arce, y envuelve su capullo en una hoja.
    de: Der nach einem Zyklopen benannte Falter erschreckt Vögel mit riesigen Augenflecken. Seine grüne Raupe frisst Eiche, Birke und Ahorn und hüllt ihren Kokon in ein Blatt.
  mark:
    en: See-through, yellow-ringed eyespots on tan wings
    fr: Yeux transparents cerclés de jaune sur des ailes fauves
    es: Ojos transparentes con aro amarillo en alas canela
    de: Durchsichtige, gelb umringte Augen auf hellbraunen Flügeln
  look: huge tan moth with clear yellow-ringed spots and large blue-black hindwing eyespots
  forms:
    wings spread: huge tan moth with yellow-ringed clear spots and large blue-black hindwing eyespots
    underside: huge furry moth with raised wings banded brown and frosty tan like dead leaves
  larvaLook: fat bright green accordion-shaped caterpillar with brown head and thin yellow side lines

Antheraea yamamai:
  name:
    de: Japanischer Eichenseidenspinner
  regions: [europe, northern-asia]
  look: huge yellow to brown moth with four ringed eyespots and a dark outer line

Arsenura armida:
  regions: [central-america, south-america]
  look: very large grey-brown moth with dark scalloped outer lines and small crescent marks

Arsenura polyodonta:
  regions: [central-america]

Attacus:
  size: [180, 270]
  colours: [brown, red]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]

Attacus atlas:
  name:
    fr: Atlas
    es: Mariposa atlas
    de: Atlasspinner
  size: [200, 270]
  colours: [brown, red, orange]
  regions: [southern-asia]
  danger: harmless
  behaviour:
    en: This giant is as wide as a dinner plate, and its wingtips look like snakes' heads. It cannot eat and lives only a week or two, on what it stored as a caterpillar.
    fr: Ce géant est large comme une assiette, et le bout de ses ailes ressemble à une tête de serpent. Il ne mange pas et vit une ou deux semaines sur ses réserves de chenille.
    es: Es tan ancha como un plato, y las puntas de sus alas parecen cabezas de serpiente. No puede comer y vive una o dos semanas de lo que guardó siendo oruga.
    de: Dieser Riese ist breit wie ein Teller, und seine Flügelspitzen gleichen Schlangenköpfen. Er kann nicht fressen und lebt ein bis zwei Wochen von seinen Vorräten.
  mark:
    en: Clear triangle windows, wingtips like snake heads
    fr: Fenêtres triangulaires, bouts d'ailes en tête de serpent
    es: Ventanas triangulares, puntas como cabezas de serpiente
    de: Dreieckige Fenster, Flügelspitzen wie Schlangenköpfe
  look: gigantic rusty moth with triangular clear windows and snake-head wingtips
  larvaLook: huge pale green caterpillar with soft spines dusted in white wax

Attacus taprobanis:
  regions: [southern-asia]

Automeris:
  phrase:
    en: an io moth or a relative
    fr: un automéris
    es: una polilla de oruga quemadora
    de: ein Automeris-Falter
  size: [50, 130]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's branched spines give a burning sting, and a strong reaction needs a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines ramifiées de la chenille brûlent, et une forte réaction nécessite un médecin. N'y touche jamais ; sinon, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas ramificadas de la oruga queman, y una reacción fuerte requiere un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die verzweigten Stacheln der Raupe brennen, bei starker Reaktion ist ein Arzt nötig. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless
  larvaLook: green or yellowish caterpillar covered in starbursts of branched spines

Automeris cecrops:
  regions: [western-north-america, central-america]
  habitats: [oak-woods, mountains]
  behaviour:
    en: It flies in the mountains of Arizona and Mexico during the summer rains, hiding two big eyespots under leaf-like wings. The stinging caterpillars eat oak and other shrubs.
    fr: Il vole dans les montagnes d'Arizona et du Mexique pendant les pluies d'été, deux gros ocelles cachés sous des ailes en forme de feuille. Les chenilles urticantes mangent chênes et arbustes.
    es: Vuela en las sierras de Arizona y México con las lluvias de verano y esconde dos grandes ocelos bajo alas que parecen hojas. Las orugas urticantes comen encino y arbustos.
    de: Er fliegt zur Zeit der Sommerregen in den Bergen Arizonas und Mexikos und verbirgt zwei Augenflecken unter blattartigen Flügeln. Die brennenden Raupen fressen an Eichen und Sträuchern.
  mark:
    en: A slanting line on pinkish-tan wings, eyespots on yellow behind
    fr: Ligne oblique sur beige rosé, yeux sur l'arrière jaune
    es: Línea oblicua en alas rosadas, ojos en las traseras amarillas
    de: Schräglinie auf Rosabeige, Augen auf gelben Hinterflügeln
  look: pinkish-tan moth with a diagonal line and big black eyespots on yellow hindwings
  larvaLook: pale grey-green caterpillar with white, yellow and black stripes and tall branched spines

Automeris illustris:
  regions: [south-america]
  habitats: [tropical-forests, gardens]
  behaviour:
    en: This big eyed moth lives in the forests and gardens of southern Brazil. Its green caterpillars, bristling with venomous spines, eat the leaves of many different trees.
    fr: Ce grand papillon à ocelles vit dans les forêts et les jardins du sud du Brésil. Ses chenilles vertes, hérissées d'épines venimeuses, mangent les feuilles de nombreux arbres.
    es: Esta gran polilla con ocelos vive en bosques y jardines del sur de Brasil. Sus orugas verdes, erizadas de espinas venenosas, comen hojas de muchos árboles.
    de: Der große Augenfalter lebt in Wäldern und Gärten Südbrasiliens. Seine grünen Raupen starren vor Giftstacheln und fressen das Laub vieler Bäume.
  mark:
    en: Leaf-like front wings hide an eyespot on each back wing
    fr: Ailes avant en feuille cachant un œil par aile arrière
    es: Alas como hojas que ocultan un ojo en cada ala trasera
    de: Blattartige Vorderflügel verdecken je ein Hinterflügelauge
  larvaLook: large green caterpillar with long bushy yellow-green spines and a pale side stripe

Automeris io:
  name:
    fr: Automéris io
  size: [50, 80]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens, scrub]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: When startled, this moth flicks open its wings to show two staring eyes. Its spiny green caterpillars eat many trees and shrubs, and walk in single file when young.
    fr: Surpris, ce papillon ouvre les ailes et montre deux gros yeux fixes. Ses chenilles vertes et épineuses mangent arbres et arbustes, et marchent en file quand elles sont jeunes.
    es: Si se asusta, abre las alas y muestra dos grandes ojos. Sus orugas verdes y espinosas comen árboles y arbustos, y de jóvenes caminan en fila.
    de: Erschreckt klappt er die Flügel auf und zeigt zwei starrende Augen. Seine grünen Stachelraupen fressen an Bäumen und Sträuchern und laufen jung im Gänsemarsch.
  mark:
    en: 'Open wings: two huge blue-black eyespots on yellow'
    fr: 'Ailes ouvertes : deux énormes yeux bleu-noir sur jaune'
    es: 'Alas abiertas: dos enormes ojos negro azulado sobre amarillo'
    de: 'Offene Flügel: zwei riesige blauschwarze Augen auf Gelb'
  look: yellow or reddish brown moth with a big blue-black eyespot on each hindwing
  forms:
    male wings spread: yellow moth with a big blue-black eyespot on each red-edged hindwing
    female wings spread: moth with purplish-brown forewings and big black eyespots on yellow hindwings
    male wings folded: furry yellow triangular moth with faint purplish-brown blotches and wavy lines
    female wings folded: furry reddish-brown triangular moth with faint darker blotches and wavy lines
  larvaLook: lime caterpillar with green spine clusters and a red and white side stripe

Automeris metzli:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  behaviour:
    en: From Mexico to northern South America, it rests by day like a large dead leaf. Its stinging caterpillar has spines so long that it looks like a clump of moss.
    fr: Du Mexique au nord de l'Amérique du Sud, il passe le jour déguisé en grande feuille morte. Sa chenille urticante a de si longues épines qu'on dirait une touffe de mousse.
    es: De México al norte de Sudamérica, pasa el día como una gran hoja seca. Su oruga urticante tiene espinas tan largas que parece una mata de musgo.
    de: Von Mexiko bis ins nördliche Südamerika ruht er tagsüber wie ein großes welkes Blatt. Seine brennende Raupe hat so lange Stacheln, dass sie wie ein Moosbüschel aussieht.
  mark:
    en: Pointed leaf-like front wings, huge eyespots on orange behind
    fr: Ailes avant en feuille pointue, gros yeux sur l'arrière orange
    es: Alas como hojas en punta, grandes ojos en las traseras naranjas
    de: Vorn wie spitze Blätter, hinten riesige Augen auf Orange
  look: large leaf-like brown moth with pointed forewings and huge eyespots on orange hindwings
  larvaLook: large green caterpillar with very long branched spines and white patches on its sides

Automeris naranja:
  regions: [south-america]
  habitats: [gardens, woods]
  behaviour:
    en: It is named for the orange around the eyespots on its hindwings. Its stinging green caterpillars turn up on garden trees in Argentina, Uruguay and Brazil.
    fr: Il doit son nom à l'orange qui entoure les ocelles de ses ailes arrière. Ses chenilles vertes urticantes se trouvent sur les arbres des jardins d'Argentine, d'Uruguay et du Brésil.
    es: Luce color naranja alrededor de los ocelos de sus alas traseras. Sus orugas verdes y urticantes aparecen en árboles de jardín de Argentina, Uruguay y Brasil.
    de: Orange umgibt die Augenflecken auf seinen Hinterflügeln. Die brennenden grünen Raupen sitzen auf Gartenbäumen in Argentinien, Uruguay und Brasilien.
  mark:
    en: Grey-brown front wings, dark eyespots on orange back wings
    fr: Ailes avant gris-brun, yeux sombres sur l'arrière orange
    es: Alas delanteras grisáceas, ojos oscuros en las traseras naranjas
    de: Vorn graubraun, dunkle Augen auf orangen Hinterflügeln
  look: grey-brown leaf-like moth with large dark eyespots on orange hindwings
  larvaLook: bright green caterpillar with fir-tree-shaped green spines and a dark-edged white side band

Automeris zephyria:
  regions: [western-north-america]
  habitats: [mountains, woods]
  behaviour:
    en: A white stripe crosses each dark forewing of this moth from the mountains of New Mexico and west Texas. Its striped, stinging caterpillars feed on willow.
    fr: Une raie blanche barre chaque aile avant de ce papillon des montagnes du Nouveau-Mexique et de l'ouest du Texas. Ses chenilles rayées et urticantes mangent le saule.
    es: Una raya blanca cruza cada ala delantera de esta polilla de las montañas de Nuevo México y el oeste de Texas. Sus orugas, rayadas y urticantes, comen sauce.
    de: Ein weißer Streifen quert jeden Vorderflügel dieses Falters aus den Bergen von New Mexico und Westtexas. Seine gestreiften, brennenden Raupen fressen an Weiden.
  mark:
    en: A slanting white stripe on each dark front wing
    fr: Une raie blanche oblique sur chaque aile avant sombre
    es: Una raya blanca oblicua en cada ala delantera oscura
    de: Weißer Schrägstreif auf jedem dunklen Vorderflügel
  look: dark grey-brown moth with a white diagonal stripe and eyespots on yellow hindwings
  larvaLook: yellow caterpillar with black and white lengthwise stripes and yellow spine clusters, on willow

Bunaea:
  size: [100, 160]
  colours: [brown]
  regions: [sub-saharan-africa]
  larvaLook: huge black caterpillar with white spines and orange side spots

Bunaea alcinoe:
  regions: [sub-saharan-africa]
  rarity: 2
  look: huge red-brown moth with white bands, clear forewing windows and orange hindwing eyespots

Callosamia angulifera:
  size: [80, 110]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its caterpillars grow up high in tulip trees. Each spins a cocoon inside a leaf, which drops to the ground in autumn.
    fr: Ses chenilles grandissent tout en haut des tulipiers. Chacune file son cocon dans une feuille, qui tombe au sol en automne.
    es: Sus orugas crecen en lo alto de los tuliperos. Cada una teje su capullo dentro de una hoja, que cae al suelo en otoño.
    de: Die Raupen wachsen hoch oben in Tulpenbäumen heran. Jede spinnt ihren Kokon in ein Blatt, das im Herbst zu Boden fällt.
  mark:
    en: A big white angle mark on each brown wing
    fr: Une grande marque blanche en angle sur chaque aile brune
    es: Una gran marca blanca en ángulo en cada ala parda
    de: Großer weißer Winkel auf jedem braunen Flügel
  look: large brown or orange-tan moth with angular white marks and wingtip eyespots
  forms:
    male: large dark brown moth with angular cream marks, a pale band and wingtip eyespots
    female: large golden orange-brown moth with bold angular white marks and wingtip eyespots

Callosamia promethea:
  name:
    fr: Saturnie du cerisier
  size: [75, 100]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The dark male flies in the afternoon, looking like a bad-tasting swallowtail. The caterpillar ties a leaf to its twig with silk and spends the winter dangling inside it.
    fr: Le mâle sombre vole l'après-midi et imite un papillon au mauvais goût. La chenille attache une feuille à sa branche avec de la soie et passe l'hiver suspendue dedans.
    es: El oscuro macho vuela por la tarde e imita a una mariposa de mal sabor. La oruga ata una hoja a su rama con seda y pasa el invierno colgada dentro.
    de: Das dunkle Männchen fliegt nachmittags und gleicht einem ungenießbaren Ritterfalter. Die Raupe bindet ein Blatt mit Seide am Zweig fest und baumelt darin den Winter über.
  mark:
    en: Male blackish and unspotted; female reddish with small pale marks
    fr: Mâle noirâtre sans taches ; femelle rousse à marques pâles
    es: Macho negruzco sin manchas; hembra rojiza con marcas claras
    de: Männchen schwärzlich, ungefleckt; Weibchen rötlich, hell gefleckt
  look: large blackish male or red-brown female with tan borders and wingtip eyespots
  forms:
    male: large blackish moth with tan borders and an eyespot at each wingtip
    female: large reddish-brown moth with a wavy pale line, cream marks and tan borders
  larvaLook: pale blue-green caterpillar with four red knobs and one yellow knob

Callosamia securifera:
  regions: [eastern-north-america]
  look: large rusty-brown moth with golden outer bands, pale angular marks and wingtip eyespots

Citheronia:
  size: [70, 160]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  larvaLook: enormous caterpillar with long curved horns behind the head

Citheronia laocoon:
  regions: [south-america]

Citheronia regalis:
  size: [95, 155]
  colours: [orange, grey, yellow]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  dangerNote:
    en: The caterpillar's huge horns look frightening, but they do not sting.
    fr: Les énormes cornes de la chenille font peur, mais elles ne piquent pas.
    es: Los enormes cuernos de la oruga asustan, pero no pican.
    de: Die riesigen Hörner der Raupe wirken bedrohlich, brennen aber nicht.
  behaviour:
    en: Its caterpillar, the hickory horned devil, grows nearly as long as a hot dog on hickory and walnut trees. It spins no cocoon, but digs into the soil for the winter.
    fr: Sa chenille cornue devient presque aussi longue qu'un hot-dog sur les caryers et les noyers. Elle ne file pas de cocon et s'enterre pour l'hiver.
    es: Su oruga cornuda llega a ser casi tan larga como una salchicha en nogales y pacanas. No teje capullo, sino que se entierra para el invierno.
    de: Die gehörnte Raupe wird auf Hickory- und Walnussbäumen fast so lang wie ein Hotdog. Sie spinnt keinen Kokon, sondern gräbt sich für den Winter ein.
  mark:
    en: Orange veins and cream spots on grey wings
    fr: Nervures orange et taches crème sur des ailes grises
    es: Venas naranjas y manchas crema en alas grises
    de: Orange Adern und cremegelbe Flecken auf grauen Flügeln
  look: huge grey moth with orange veins, cream spots and orange body
  larvaLook: enormous blue-green caterpillar with long curved orange black-tipped horns

Citheronia sepulcralis:
  regions: [eastern-north-america]
  look: stout dull grey-brown moth with faint rosy veins and pink hindwing bases

Citheronia splendens:
  regions: [western-north-america, central-america]
  look: large dark grey moth with red-orange veins, cream spots and a striped body

Coloradia pandora:
  phrase:
    en: a moth with stinging caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit nesselnden Raupen
  size: [70, 100]
  colours: [grey, brown]
  regions: [western-north-america, central-america]
  habitats: [conifer-woods, mountains]
  danger: caution
  dangerNote:
    en: The caterpillar's spines can sting. Do not touch; if stung, wash and tell an adult.
    fr: Les épines de la chenille peuvent piquer. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Las espinas de la oruga pueden picar. No la toques; si te pica, lávate y avisa a un adulto.
    de: Die Stacheln der Raupe können brennen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  behaviour:
    en: It usually takes two years to grow up, eating pine needles. The Paiute people of California gather and roast the caterpillars as a traditional food.
    fr: Il lui faut en général deux ans pour grandir, en mangeant des aiguilles de pin. Les Paiutes de Californie récoltent et grillent ses chenilles, un mets traditionnel.
    es: Suele tardar dos años en crecer, comiendo agujas de pino. El pueblo paiute de California recoge y asa las orugas como alimento tradicional.
    de: Er braucht meist zwei Jahre, um an Kiefernnadeln heranzuwachsen. Die Paiute in Kalifornien sammeln und rösten die Raupen als traditionelle Speise.
  mark:
    en: A black dot on each grey wing, pinkish back wings
    fr: Un point noir par aile grise, ailes arrière rosées
    es: Un punto negro en cada ala gris, traseras rosadas
    de: Schwarzer Punkt je grauem Flügel, rosa Hinterflügel
  look: heavy grey-brown moth with jagged bands, black dots and pinkish hindwings
  larvaLook: brownish striped caterpillar with short branched spines on pine

Copaxa lavendera:
  regions: [central-america]
  look: large brown or orange moth with four yellow-and-black-ringed clear spots

Coscinocera hercules:
  regions: [australia]
  look: gigantic brown moth with triangular clear windows, white lines and long hindwing tails

Cricula:
  phrase:
    en: a cricula silk moth
    fr: un bombyx à soie dorée
    es: una polilla de seda dorada
    de: ein Goldseidenspinner
  size: [55, 85]
  colours: [orange, brown]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: The caterpillar's bristles can cause a rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Las cerdas de la oruga pueden irritar. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Borsten der Raupe können reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: dark red-banded caterpillar with yellow dots and long white hairs

Cricula trifenestrata:
  regions: [southern-asia]
  rarity: 2
  look: orange-brown moth with hooked wingtips, a dark line and small clear windows

Dryocampa rubicunda:
  name:
    fr: Anisote de l'érable
  size: [32, 50]
  colours: [yellow, purple]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Pink and yellow like a sweet, this fluffy moth comes to lights near maple trees. It never eats. Its striped green caterpillar does all the munching, on maple leaves.
    fr: Rose et jaune comme un bonbon, ce papillon duveteux vient aux lampes près des érables. Il ne mange jamais. Sa chenille verte rayée s'en charge, sur les feuilles d'érable.
    es: Rosa y amarilla como un caramelo, acude a las luces cerca de los arces. Nunca come. De eso se encarga su oruga verde a rayas, con hojas de arce.
    de: Rosa und gelb wie ein Bonbon kommt dieser Flauschfalter nahe Ahornbäumen ans Licht. Er frisst nie. Das erledigt seine grün gestreifte Raupe an Ahornblättern.
  mark:
    en: Fluffy yellow or cream, with pink bands and pink legs
    fr: Duveteux, jaune ou crème, à bandes et pattes roses
    es: Peluda, amarilla o crema, con bandas y patas rosas
    de: Flauschig gelb oder cremeweiß, Binden und Beine rosa
  look: fluffy yellow moth with bright pink wing bands and pink legs
  forms:
    typical form: fluffy yellow moth with bright pink wing bands and pink legs
    pale form: fluffy creamy white moth with only faint pink marks on its wings
  larvaLook: green striped caterpillar with a reddish head and two black horns

Dysdaemonia boreas:
  regions: [central-america, south-america]
  look: large tan moth with scalloped wings, short tails and small clear forewing windows

Eacles imperialis:
  name:
    fr: Papillon impérial
    es: Polilla imperial
  size: [80, 170]
  colours: [yellow, purple, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods, conifer-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: On the forest floor, this huge moth passes for a fallen yellow leaf. Its caterpillar eats pine, oak and maple, then burrows into the soil instead of spinning a cocoon.
    fr: Sur le sol des bois, ce géant passe pour une feuille jaunie. Sa chenille mange pin, chêne et érable, puis s'enterre au lieu de filer un cocon.
    es: En el suelo del bosque, esta gigante pasa por una hoja amarilla. Su oruga come pino, roble y arce, y luego se entierra en vez de tejer un capullo.
    de: Am Waldboden geht dieser Riese als gelbes Herbstblatt durch. Seine Raupe frisst Kiefer, Eiche und Ahorn und gräbt sich dann ein, statt einen Kokon zu spinnen.
  mark:
    en: Yellow wings freckled and blotched with purplish brown
    fr: Ailes jaunes mouchetées et tachées de brun violacé
    es: Alas amarillas con pecas y manchas pardo violáceo
    de: Gelbe Flügel, purpurbraun gesprenkelt und gefleckt
  look: huge yellow moth blotched and freckled with purplish brown
  forms:
    male: huge yellow moth with broad purplish-brown patches at the wing bases and outer edges
    female: huge mostly yellow moth with fine freckles, a purplish line and small round spots
  larvaLook: huge green or brown caterpillar with fine hairs, short horns and white side spots

Eacles ormondei:
  regions: [central-america, south-america]
  look: large yellow moth heavily speckled and clouded with purplish brown

Eacles oslari:
  regions: [western-north-america, central-america]
  look: large yellow or pinkish-brown moth with dark speckles and a purple diagonal line

Eupackardia calleta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large blackish moth with a white band, white triangles and a red collar

Gonimbrasia:
  size: [90, 130]
  colours: [brown]
  regions: [sub-saharan-africa]
  larvaLook: large black caterpillar with coloured speckled bands and short thorns

Gonimbrasia belina:
  name:
    en: Mopane Emperor Moth
  size: [100, 125]
  colours: [brown, orange]
  regions: [sub-saharan-africa]
  rarity: 2
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its caterpillar, the mopane worm, munches mopane leaves in southern Africa. Cooked or dried, it is a favourite food for millions of people.
    fr: Sa chenille, le ver mopane, dévore les feuilles du mopane en Afrique australe. Cuite ou séchée, elle régale des millions de personnes.
    es: Su oruga, el gusano mopane, devora hojas de mopane en el sur de África. Cocinada o seca, es un manjar para millones de personas.
    de: Seine Raupe, der Mopanewurm, frisst im südlichen Afrika Mopaneblätter. Gekocht oder getrocknet ist sie eine Leibspeise von Millionen Menschen.
  look: large tan or reddish moth with big orange hindwing eyespots

Gonimbrasia tyrrhea:
  regions: [sub-saharan-africa]
  look: large grey-brown moth with black and white zigzag bands and four ringed eyespots

Graellsia isabellae:
  name:
    fr: Isabelle
    es: Mariposa isabelina
    de: Isabellaspinner
  size: [65, 100]
  colours: [green, brown]
  regions: [europe]
  habitats: [conifer-woods, mountains]
  danger: harmless
  look: large green moth with red-brown veins, four eyespots and tails

Gynanisa maja:
  regions: [sub-saharan-africa]
  look: huge speckled grey-brown moth with zigzag bands and large red-ringed hindwing eyespots

Hemileuca:
  phrase:
    en: a buck moth
    fr: un hémileuque
    es: una polilla de oruga espinosa
    de: ein Hemileuca-Falter
  size: [45, 90]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's spines cause burning pain and swelling that can need a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines de la chenille causent brûlure et gonflement, parfois à montrer au médecin. N'y touche jamais ; sinon, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas de la oruga causan ardor e hinchazón que pueden requerir un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Stacheln der Raupe machen Brennen und Schwellungen, manchmal ist ein Arzt nötig. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless
  larvaLook: dark speckled caterpillar with rows of branched black or yellowish spines

Hemileuca eglanterina:
  size: [55, 87]
  colours: [orange, black]
  regions: [western-north-america]
  habitats: [scrub, mountains, meadows]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: This pink, orange and black moth races over mountain meadows in the summer sun. Its eggs are laid in a ring round a twig of wild rose or another shrub.
    fr: Ce papillon rose, orange et noir file au soleil d'été sur les prés de montagne. Ses œufs sont pondus en anneau autour d'un rameau de rosier sauvage ou d'un autre arbuste.
    es: Esta polilla rosa, naranja y negra cruza veloz los prados de montaña bajo el sol del verano. Pone los huevos en anillo en una ramita de rosal silvestre u otro arbusto.
    de: Der rosa, orange und schwarze Falter saust in der Sommersonne über Bergwiesen. Seine Eier legt er als Ring um einen Zweig von Wildrosen oder anderen Sträuchern.
  mark:
    en: Bold black bands and wedges on pink and orange wings
    fr: Bandes et coins noirs sur des ailes roses et orange
    es: Bandas y cuñas negras en alas rosas y naranjas
    de: Schwarze Binden und Keile auf rosa-orangen Flügeln
  look: day-flying pink and orange moth with bold black bands and wedges
  larvaLook: black caterpillar with rosettes of orange-tan spines on its back and thin white side lines

Hemileuca electra:
  regions: [western-north-america, central-america]
  habitats: [scrub, deserts]
  behaviour:
    en: Its stinging caterpillars eat California buckwheat on dry hillsides. The moths fly by day in autumn, flashing red hindwings.
    fr: Ses chenilles urticantes mangent le sarrasin de Californie sur les collines sèches. Les papillons volent de jour en automne et montrent des ailes arrière rouges.
    es: Sus orugas urticantes comen alforfón de California en laderas secas. Los adultos vuelan de día en otoño y lucen alas traseras rojas.
    de: Die brennenden Raupen fressen an trockenen Hängen Kalifornischen Buchweizen. Die Falter fliegen im Herbst am Tag und zeigen rote Hinterflügel.
  mark:
    en: Black and white front wings, red-orange back wings
    fr: Ailes avant noir et blanc, ailes arrière rouge orangé
    es: Alas delanteras blancas y negras, traseras rojo anaranjado
    de: Schwarz-weiße Vorderflügel, orangerote Hinterflügel
  look: moth with black and white forewings, red-orange hindwings and a red abdomen
  larvaLook: grey-black white-speckled caterpillar with wavy white side lines and spine tufts, on wild buckwheat

Hemileuca grotei:
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods, scrub]
  behaviour:
    en: This dark moth flies by day in late autumn among the low oaks of Texas and the Southwest. Its stinging caterpillars hatch in spring to eat the new oak leaves.
    fr: Ce papillon sombre vole de jour à la fin de l'automne parmi les petits chênes du Texas et du Sud-Ouest. Ses chenilles urticantes éclosent au printemps et mangent les jeunes feuilles.
    es: Esta polilla oscura vuela de día a finales de otoño entre los encinos bajos de Texas y el suroeste. Sus orugas urticantes nacen en primavera y comen las hojas nuevas.
    de: Der dunkle Falter fliegt an Spätherbsttagen zwischen den niedrigen Eichen von Texas und dem Südwesten der USA. Seine brennenden Raupen schlüpfen im Frühling und fressen das junge Laub.
  mark:
    en: Mostly black wings with only a narrow white band
    fr: Ailes surtout noires, à bande blanche étroite
    es: Alas casi negras, con solo una banda blanca estrecha
    de: Fast schwarze Flügel mit nur schmaler weißer Binde
  look: black moth with a narrow white band and a red tail tuft
  larvaLook: dark maroon caterpillar peppered with white, with short rosettes of spines, on oak

Hemileuca hera:
  regions: [western-north-america]
  habitats: [scrub, deserts, mountains]
  behaviour:
    en: Boldly black and white, it speeds over sagebrush plains on late summer days. Sagebrush is also the food of its stinging caterpillars.
    fr: Tout en noir et blanc, il survole à toute allure les plaines d'armoise à la fin de l'été. L'armoise nourrit aussi ses chenilles urticantes.
    es: Blanca y negra, sobrevuela a toda prisa las llanuras de artemisa a finales del verano. La artemisa es también el alimento de sus orugas urticantes.
    de: Kräftig schwarz-weiß jagt er an Spätsommertagen über die Beifußsteppe. Vom Wüstenbeifuß leben auch seine brennenden Raupen.
  mark:
    en: Black half-moons and wedges on white wings, yellow-banded body
    fr: Croissants et coins noirs sur blanc, corps annelé de jaune
    es: Lunas y cuñas negras sobre blanco, cuerpo con aros amarillos
    de: Schwarze Monde und Keile auf Weiß, gelb geringelter Körper
  look: white moth with bold black crescents and wedges and a yellow-banded body
  larvaLook: black caterpillar with thin pale lines and black and yellowish spine tufts, on sagebrush

Hemileuca juno:
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  behaviour:
    en: In the desert, its stinging caterpillars crowd together on mesquite and palo verde trees. The black and white moths appear in autumn.
    fr: Dans le désert, ses chenilles urticantes se serrent sur les mesquites et les palos verdes. Les papillons noir et blanc apparaissent en automne.
    es: En el desierto, sus orugas urticantes se apiñan en mezquites y palos verdes. Los adultos, blancos y negros, aparecen en otoño.
    de: In der Wüste drängen sich die brennenden Raupen auf Mesquite- und Palo-Verde-Bäumen. Die schwarz-weißen Falter erscheinen im Herbst.
  mark:
    en: White-banded black front wings, mostly black back wings
    fr: Ailes avant noires à bande blanche, l'arrière surtout noir
    es: Alas delanteras negras con banda blanca, traseras casi negras
    de: Vorn schwarz mit weißer Binde, Hinterflügel fast schwarz
  look: black moth with a white forewing band, dark hindwings and a red tail tip
  larvaLook: dark caterpillar densely speckled white, with reddish tufts of branched spines, on mesquite

Hemileuca maia:
  size: [50, 75]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [oak-woods, sandy-ground, towns]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: It flies on sunny autumn days, in the deer-hunting season that gave it its English name. In spring its stinging caterpillars feed in groups on oaks, even in the streets of New Orleans.
    fr: Il vole par les journées ensoleillées d'automne, à la saison de la chasse au cerf. Au printemps, ses chenilles urticantes mangent en groupe sur les chênes, jusque dans les rues de La Nouvelle-Orléans.
    es: Vuela en los días soleados de otoño, en la temporada de caza del ciervo. En primavera sus orugas urticantes comen en grupo en los robles, hasta en las calles de Nueva Orleans.
    de: Er fliegt an sonnigen Herbsttagen, zur Zeit der Hirschjagd. Im Frühling fressen seine brennenden Raupen in Gruppen an Eichen, sogar in den Straßen von New Orleans.
  mark:
    en: A white band across all four black wings
    fr: Une bande blanche sur les quatre ailes noires
    es: Una banda blanca en las cuatro alas negras
    de: Weiße Binde über alle vier schwarzen Flügel
  look: black moth with a white band across the wings, males with a red tail
  larvaLook: dark caterpillar finely dotted with white, with a reddish head and tan branched spines

Hemileuca nevadensis:
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, marshes]
  behaviour:
    en: It keeps to stream banks and wet ground, where its stinging caterpillars eat willow and poplar. The moths are out on sunny autumn days.
    fr: Il reste près des ruisseaux et des lieux humides, où ses chenilles urticantes mangent saules et peupliers. Les papillons sortent par les beaux jours d'automne.
    es: Vive en orillas de arroyos y terrenos húmedos, donde sus orugas urticantes comen sauce y álamo. Los adultos salen en días soleados de otoño.
    de: Er lebt an Bachufern und feuchten Stellen, wo seine brennenden Raupen Weiden und Pappeln fressen. Die Falter fliegen an sonnigen Herbsttagen.
  mark:
    en: Very wide creamy bands leave only black borders
    fr: De très larges bandes crème ne laissent qu'un cadre noir
    es: Bandas crema tan anchas que solo dejan bordes negros
    de: Sehr breite cremeweiße Binden lassen nur schwarze Ränder
  look: black-bordered moth with very broad creamy-white bands and a red tail tuft
  larvaLook: yellow caterpillar mottled with black, with a red-brown head and branched spines, on willow

Hemileuca nuttalli:
  name:
    en: Nuttall's Sheepmoth
  regions: [western-north-america]
  habitats: [scrub, mountains]
  behaviour:
    en: On late summer afternoons it flies fast over the dry scrub of the Great Basin. Its stinging caterpillars live on bitterbrush and snowberry.
    fr: Les après-midi de fin d'été, il vole vite sur les broussailles sèches du Grand Bassin. Ses chenilles urticantes vivent sur la purshie et la symphorine.
    es: En las tardes de finales de verano vuela rápido sobre el matorral seco de la Gran Cuenca. Sus orugas urticantes viven en arbustos como la bolita de nieve.
    de: An Spätsommernachmittagen fliegt er schnell über das trockene Buschland des Großen Beckens. Seine brennenden Raupen leben an Antilopenstrauch und Schneebeere.
  mark:
    en: Cream front wings, yellow-orange back wings, both marked black
    fr: Avant crème, arrière jaune orangé, tous deux marqués de noir
    es: Alas delanteras crema y traseras naranjas, con marcas negras
    de: Vorn cremeweiß, hinten gelborange, beide schwarz gezeichnet
  look: moth with cream forewings and yellow-orange hindwings boldly marked with black
  larvaLook: blackish caterpillar with yellowish spine rosettes on top and black side spines, on a shrub

Hemileuca peigleri:
  regions: [eastern-north-america]
  habitats: [oak-woods]
  behaviour:
    en: This thin-scaled moth of central Texas flies by day when the year is nearly over. Its stinging caterpillars feed on live oaks in spring.
    fr: Ce papillon du centre du Texas, aux ailes un peu translucides, vole de jour en toute fin d'année. Ses chenilles urticantes mangent les chênes verts au printemps.
    es: Esta polilla del centro de Texas, de alas algo translúcidas, vuela de día casi al acabar el año. Sus orugas urticantes comen encino en primavera.
    de: Der dünn beschuppte Falter aus Zentraltexas fliegt am Tag, wenn das Jahr fast vorbei ist. Seine brennenden Raupen fressen im Frühling an immergrünen Eichen.
  mark:
    en: A white band across see-through grey-black wings
    fr: Une bande blanche sur des ailes gris-noir translucides
    es: Una banda blanca en alas negruzcas translúcidas
    de: Weiße Binde auf durchscheinend grauschwarzen Flügeln
  look: translucent grey-black moth with a white band and a red-tipped abdomen
  larvaLook: dark red-brown caterpillar dotted with cream, with rows of branched spines, on live oak

Heniocha apollonia:
  regions: [sub-saharan-africa]
  look: white moth with grey-brown bands, yellow-ringed eyespots and red wingtip marks

Heniocha dyops:
  regions: [sub-saharan-africa]
  look: white moth with wavy grey-brown marbling and a ringed eyespot on each forewing

Hyalophora cecropia:
  name:
    fr: Saturnie cécropia
  size: [110, 160]
  colours: [brown, red, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns, gardens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This is one of North America's largest moths. Its caterpillar, studded with red, yellow and blue knobs, eats maple and cherry. It winters in a tough cocoon fixed along a twig.
    fr: C'est l'un des plus grands papillons d'Amérique du Nord. Sa chenille à boutons rouges, jaunes et bleus mange érable et cerisier. Elle hiverne dans un solide cocon fixé à une branche.
    es: Es una de las mayores polillas de Norteamérica. Su oruga, con botones rojos, amarillos y azules, come arce y cerezo. Inverna en un duro capullo pegado a una rama.
    de: Er ist einer der größten Falter Nordamerikas. Seine Raupe mit roten, gelben und blauen Knöpfen frisst Ahorn und Kirsche. Sie überwintert in einem festen Kokon am Zweig.
  mark:
    en: Frosty grey-brown wings with red and white bands
    fr: Ailes gris-brun givré à bandes rouges et blanches
    es: Alas pardo escarchado con bandas rojas y blancas
    de: Bereift graubraune Flügel mit roten und weißen Binden
  look: huge grey-brown moth with red and white bands, crescents and a red striped body
  forms:
    wings spread: huge grey-brown moth with red and white bands, crescents and wingtip eyespots
    underside: huge frosted brown moth with raised wings and a fat red and white striped body
  larvaLook: huge blue-green caterpillar with red, yellow and blue spiky knobs

Hyalophora columbia:
  name:
    fr: Saturnie du mélèze
  size: [80, 125]
  colours: [brown, red, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, marshes, scrub]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: In the east it lives in boggy forests, where the caterpillars eat larch needles. In the west they eat shrubs, and spin silvery-streaked cocoons on the stems.
    fr: Dans l'Est, il vit dans les forêts tourbeuses, où les chenilles mangent le mélèze. Dans l'Ouest, elles mangent des arbustes et y filent des cocons striés d'argent.
    es: En el este vive en bosques pantanosos, donde las orugas comen alerce. En el oeste comen arbustos y tejen en ellos capullos con vetas plateadas.
    de: Im Osten lebt er in Moorwäldern, wo die Raupen Lärchennadeln fressen. Im Westen fressen sie an Sträuchern und spinnen dort silbrig gestreifte Kokons.
  mark:
    en: A white wing band with no red band beside it
    fr: Une bande blanche sur l'aile, sans bande rouge à côté
    es: Una banda blanca en el ala, sin banda roja al lado
    de: Weiße Flügelbinde ohne rote Binde daneben
  look: large dark or wine-brown moth with white bands and crescents, no red outer band

Hyalophora euryalus:
  size: [89, 127]
  colours: [red, brown, white]
  regions: [western-north-america, central-america]
  habitats: [scrub, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This red-brown giant of the Pacific coast has a long white comma on each hindwing. Its caterpillar eats California lilac and spins a cocoon shaped like a teardrop.
    fr: Ce géant brun-rouge de la côte pacifique porte une longue virgule blanche sur chaque aile arrière. Sa chenille mange le céanothe et file un cocon en forme de goutte.
    es: Este gigante rojizo de la costa del Pacífico lleva una larga coma blanca en cada ala trasera. Su oruga come ceanoto y teje un capullo con forma de gota.
    de: Der rotbraune Riese der Pazifikküste trägt ein langes weißes Komma auf jedem Hinterflügel. Seine Raupe frisst Säckelblumen und spinnt einen tropfenförmigen Kokon.
  mark:
    en: Red-brown wings with long white commas on the back pair
    fr: Ailes brun-rouge, longues virgules blanches à l'arrière
    es: Alas rojizas con largas comas blancas en las traseras
    de: Rotbraune Flügel, lange weiße Kommas auf den hinteren
  look: large red-brown moth with white bands and long comma-shaped hindwing marks

Hylesia:
  phrase:
    en: a Hylesia moth
    fr: un papillon cendre
    es: una palometa peluda
    de: ein Hylesia-Falter
  size: [35, 65]
  colours: [brown, grey]
  regions: [central-america, south-america]
  danger: dangerous
  dangerNote:
    en: Female moths shed hairs that cause a severe rash, and the caterpillars sting. Keep away; after contact, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les femelles lâchent des poils très urticants, et les chenilles piquent. Reste loin ; après un contact, lave-toi, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras sueltan pelos que causan un fuerte sarpullido, y las orugas pican. Aléjate; si te tocan, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Weibchen verlieren Haare, die schweren Ausschlag auslösen, und die Raupen brennen. Bleib weg; nach Kontakt waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  larvaLook: dark or yellowish caterpillars with branched spines, massed on trunks

Hylesia metabus:
  name:
    en: null
    fr: Papillon cendre
    es: Palometa peluda
  regions: [south-america]
  habitats: [coasts, tropical-forests, towns]
  rarity: 2
  behaviour:
    en: It breeds in the mangroves of Venezuela and the Guianas, and swarms to town lights at dusk. The females shed so many itchy hairs that villages switch off their lamps.
    fr: Il se reproduit dans les mangroves du Venezuela et des Guyanes et envahit les lumières au crépuscule. Les femelles lâchent tant de poils urticants que des villages éteignent leurs lampes.
    es: Cría en los manglares de Venezuela y las Guayanas y acude en masa a las luces al anochecer. Las hembras sueltan tantos pelos urticantes que hay pueblos que apagan sus lámparas.
    de: Er vermehrt sich in den Mangroven Venezuelas und der Guayanas und schwärmt abends zu den Lichtern. Die Weibchen verlieren so viele Juckhaare, dass Dörfer ihre Lampen ausschalten.
  mark:
    en: Faintly banded grey-brown wings and a hairy yellow-brown body
    fr: Ailes gris-brun à vagues bandes, corps velu ocre
    es: Alas grisáceas con bandas tenues y cuerpo peludo ocre
    de: Blass gebänderte graubraune Flügel, haariger ockergelber Körper
  look: furry grey-brown moth with faint bands and an ochre hairy abdomen
  larvaLook: yellowish grey caterpillars with pale branched spines, packed together on a mangrove trunk

Hylesia nigricans:
  regions: [south-america]
  habitats: [orchards, towns, woods]
  rarity: 2
  behaviour:
    en: Its stinging caterpillars rest in tight patches on fruit and street trees around Buenos Aires. The dark female wraps her eggs in a yellowish felt of irritating hairs.
    fr: Ses chenilles urticantes se reposent en plaques serrées sur les arbres des vergers et des rues autour de Buenos Aires. La femelle sombre enveloppe ses œufs d'un feutre jaunâtre de poils irritants.
    es: Sus orugas urticantes descansan apiñadas en frutales y árboles de calle de la zona de Buenos Aires. La hembra, oscura, envuelve los huevos en un fieltro amarillento de pelos irritantes.
    de: Die brennenden Raupen ruhen dicht gedrängt an Obst- und Straßenbäumen um Buenos Aires. Das dunkle Weibchen hüllt seine Eier in einen gelblichen Filz aus Reizhaaren.
  mark:
    en: Sooty wings and golden hairs on the body
    fr: Ailes couleur suie et poils dorés sur le corps
    es: Alas color hollín y pelos dorados en el cuerpo
    de: Rußfarbene Flügel und goldene Haare am Körper
  look: furry sooty moth with faint bands and golden hairs on the abdomen
  larvaLook: blackish caterpillars with yellow-orange branched spines, packed in a patch on a tree trunk

Leucanella:
  phrase:
    en: a stinging spiny caterpillar
    fr: une chenille à épines venimeuses
    es: una oruga de espinas venenosas
    de: eine giftige Stachelraupe
  regions: [central-america, south-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's branched spines give a burning sting, and a strong reaction needs a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines ramifiées de la chenille brûlent, et une forte réaction demande un médecin. N'y touche jamais ; en cas de piqûre, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas ramificadas de la oruga queman, y una reacción fuerte requiere un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die verzweigten Stacheln der Raupe brennen, und bei starker Reaktion ist ein Arzt nötig. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless

Leucanella viridescens:
  size: [60, 90]
  colours: [brown, grey]
  regions: [south-america]
  habitats: [gardens, scrub]
  behaviour:
    en: Its black caterpillar warns of its sting with bright yellow spines. It eats many kinds of plants in the gardens of Argentina, Uruguay and southern Brazil.
    fr: Sa chenille noire annonce sa piqûre par des épines jaune vif. Elle mange toutes sortes de plantes dans les jardins d'Argentine, d'Uruguay et du sud du Brésil.
    es: Su oruga negra avisa de que pica con espinas de un amarillo vivo. Come muchas plantas distintas en jardines de Argentina, Uruguay y el sur de Brasil.
    de: Die schwarze Raupe warnt mit leuchtend gelben Stacheln vor ihrem Stich. Sie frisst vielerlei Pflanzen in Gärten Argentiniens, Uruguays und Südbrasiliens.
  mark:
    en: Dark olive front wings, yellow-ringed eyespots on back wings
    fr: Ailes avant olive foncé, yeux cerclés de jaune à l'arrière
    es: Alas delanteras oliva, ojos con aro amarillo en las traseras
    de: Vorn dunkeloliv, hinten gelb umringte Augenflecken
  look: dark olive-brown moth with pointed forewings and a large yellow-ringed eyespot on each hindwing
  larvaLook: black caterpillar covered in long bright yellow branched spines

Lonomia:
  phrase:
    en: a Lonomia caterpillar
    fr: une chenille Lonomia
    es: una taturana
    de: eine Lonomia-Raupe
  size: [60, 110]
  colours: [brown, yellow]
  regions: [central-america, south-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's spines carry a venom that causes bleeding and can kill. Never touch it; after any contact, tell an adult and go to a hospital at once, even if you feel well.
    fr: Les épines de la chenille ont un venin qui fait saigner et peut tuer. N'y touche jamais ; après tout contact, préviens un adulte et va tout de suite à l'hôpital, même si tu te sens bien.
    es: Las espinas de la oruga tienen un veneno que causa hemorragias y puede matar. Nunca la toques; tras cualquier contacto, avisa a un adulto y ve al hospital de inmediato, aunque te sientas bien.
    de: Das Gift in den Stacheln der Raupe löst Blutungen aus und kann töten. Nie anfassen; nach jedem Kontakt Erwachsene rufen und sofort ins Krankenhaus, auch wenn du dich gut fühlst.
  adultDanger: harmless
  larvaLook: brownish green caterpillars with fir-tree-shaped green spines, clustered on a trunk

Lonomia achelous:
  size: [70, 120]
  colours: [brown]
  regions: [south-america]
  habitats: [tropical-forests]
  behaviour:
    en: Its caterpillars gather on tree trunks in the forests of Venezuela and the Amazon. Doctors in Venezuela found in the 1960s that their venom stops blood from clotting.
    fr: Ses chenilles se rassemblent sur les troncs dans les forêts du Venezuela et d'Amazonie. Des médecins vénézuéliens ont découvert dans les années 1960 que leur venin empêche le sang de coaguler.
    es: Sus orugas se agrupan en los troncos de las selvas de Venezuela y la Amazonia. Médicos venezolanos descubrieron en los años sesenta que su veneno impide que la sangre coagule.
    de: Die Raupen sammeln sich an Stämmen in den Wäldern Venezuelas und Amazoniens. Ärzte in Venezuela fanden in den 1960er-Jahren heraus, dass ihr Gift das Blut nicht mehr gerinnen lässt.
  mark:
    en: Like a brown leaf, with one straight dark line across
    fr: Comme une feuille brune barrée d'une ligne sombre droite
    es: Como una hoja parda cruzada por una línea oscura recta
    de: Wie ein braunes Blatt mit gerader dunkler Querlinie
  look: large brown leaf-like moth with one straight dark line across its spread wings
  larvaLook: dark brown caterpillars with rows of branched greenish spines, massed on a rainforest trunk

Lonomia obliqua:
  name:
    es: Taturana
  size: [60, 110]
  colours: [brown, yellow]
  regions: [south-america]
  habitats: [tropical-forests, orchards, woods]
  danger: dangerous
  adultDanger: harmless
  behaviour:
    en: By day the deadly caterpillars sit side by side on tree trunks, so well hidden that people lean on them. At night they climb up to eat leaves. Brazil makes an antivenom against them.
    fr: Le jour, ses chenilles mortelles se serrent sur les troncs, si bien cachées que des gens s'appuient dessus. La nuit, elles montent manger les feuilles. Le Brésil fabrique un sérum contre leur venin.
    es: De día sus orugas, que pueden matar, se juntan en los troncos, tan camufladas que la gente se apoya en ellas. De noche suben a comer hojas. Brasil fabrica un suero contra su veneno.
    de: Tagsüber sitzen die lebensgefährlichen Raupen dicht an dicht an Stämmen, so gut getarnt, dass Menschen sich anlehnen. Nachts klettern sie zum Fressen hinauf. Brasilien stellt ein Gegengift her.
  mark:
    en: Yellow or brown, with a line like a leaf's rib
    fr: Jaune ou brun, à ligne sombre comme une nervure de feuille
    es: Amarilla o parda, con una línea como el nervio de una hoja
    de: Gelb oder braun, mit dunkler Linie wie eine Blattrippe
  look: leaf-like yellow or brown moth with a straight dark line across the wings
  larvaLook: striped brown caterpillars with green fir-tree spines and a white mark, massed on bark

Nudaurelia cytherea:
  regions: [sub-saharan-africa]

Nudaurelia wahlbergii:
  regions: [sub-saharan-africa]

Opodiphthera:
  size: [80, 170]
  colours: [brown]
  regions: [australia, new-zealand-pacific]

Opodiphthera astrophela:
  regions: [australia]

Opodiphthera eucalypti:
  size: [100, 150]
  colours: [brown, orange]
  regions: [australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its blue-green caterpillar, with colourful knobs, eats gum leaves. The moth may wait more than a year in its hard cocoon before cutting its way out.
    fr: Sa chenille bleu-vert à boutons colorés mange les feuilles d'eucalyptus. Le papillon peut attendre plus d'un an dans son cocon dur avant d'y découper une sortie.
    es: Su oruga verde azulada, con botones de colores, come hojas de eucalipto. El adulto puede esperar más de un año en su duro capullo antes de abrirse paso.
    de: Die blaugrüne Raupe mit bunten Höckern frisst Eukalyptusblätter. Der Falter wartet manchmal über ein Jahr im harten Kokon, bevor er sich herausschneidet.
  mark:
    en: Four eyespots on tan, the back pair orange ringed black
    fr: Quatre yeux sur beige, ceux de l'arrière orange cerclé de noir
    es: Cuatro ojos sobre canela, los traseros naranjas con aro negro
    de: Vier Augen auf Hellbraun, die hinteren orange mit schwarzem Ring
  look: very large tan moth with four eyespots, the hind pair orange ringed black
  larvaLook: large blue-green caterpillar with red and blue spiky knobs and a yellow stripe

Opodiphthera helena:
  regions: [australia]

Ormiscodes:
  phrase:
    en: a moth with a stinging caterpillar
    fr: un papillon à chenille urticante
    es: una cuncuna espinosa
    de: ein Falter mit Brennraupe
  size: [60, 100]
  colours: [brown]
  regions: [south-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's spines cause burning pain and swelling that can need a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines de la chenille causent brûlure et gonflement, parfois à montrer au médecin. N'y touche jamais ; sinon, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas de la oruga causan ardor e hinchazón que pueden requerir un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Stacheln der Raupe machen Brennen und Schwellungen, manchmal ist ein Arzt nötig. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless
  larvaLook: dark caterpillar with pale stripes and long branched spines, in groups

Ormiscodes amphinome:
  regions: [south-america]
  habitats: [woods, mountains]
  behaviour:
    en: In some summers its stinging caterpillars strip whole hillsides of southern beech in Patagonia. The damage is so wide that it shows on satellite pictures.
    fr: Certains étés, ses chenilles urticantes dépouillent des versants entiers de hêtres austraux en Patagonie. Les dégâts se voient sur les images des satellites.
    es: Algunos veranos sus orugas urticantes pelan laderas enteras de lenga en la Patagonia. El daño es tan grande que se ve en imágenes de satélite.
    de: In manchen Sommern fressen die brennenden Raupen in Patagonien ganze Hänge voller Südbuchen kahl. Das sieht man sogar auf Satellitenbildern.
  mark:
    en: A very furry body and a pale mark mid-wing
    fr: Corps très velu et marque pâle au milieu de l'aile
    es: Cuerpo muy peludo y una marca clara en medio del ala
    de: Sehr pelziger Körper und helles Zeichen in der Flügelmitte
  larvaLook: dark caterpillars with rows of orange-yellow branched spines, clustered on southern beech twigs

Ormiscodes cinnamomea:
  regions: [south-america]
  habitats: [woods, conifer-woods]
  behaviour:
    en: This cinnamon-brown moth lives in Chile. Its stinging caterpillars feed in groups on native trees, and have also taken to planted pines.
    fr: Ce papillon couleur cannelle vit au Chili. Ses chenilles urticantes mangent en groupe sur les arbres du pays et ont aussi adopté les pins plantés.
    es: Esta polilla color canela vive en Chile. Sus orugas urticantes comen en grupo en árboles nativos y también en los pinos de las plantaciones.
    de: Der zimtbraune Falter lebt in Chile. Seine brennenden Raupen fressen in Gruppen an heimischen Bäumen und inzwischen auch an gepflanzten Kiefern.
  mark:
    en: Cinnamon-brown wings and a very furry body
    fr: Ailes brun cannelle et corps très velu
    es: Alas color canela y cuerpo muy peludo
    de: Zimtbraune Flügel und sehr pelziger Körper
  larvaLook: large blackish caterpillar with thin pale lines and dense tan branched bristly spines

Pseudaphelia apollinaris:
  regions: [sub-saharan-africa]
  look: translucent white moth with grey spotted borders and small yellow spots

Pseudodirphia:
  phrase:
    en: a moth with a stinging caterpillar
    fr: un papillon à chenille urticante
    es: una polilla de oruga urticante
    de: ein Falter mit Brennraupe
  regions: [central-america, south-america]
  danger: dangerous
  dangerNote:
    en: The caterpillar's spines cause burning pain and swelling that can need a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines de la chenille causent brûlure et gonflement, parfois à montrer au médecin. N'y touche jamais ; sinon, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas de la oruga causan ardor e hinchazón que pueden requerir un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Stacheln der Raupe machen Brennen und Schwellungen, manchmal ist ein Arzt nötig. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless
  larvaLook: caterpillar covered in long branched spines, in groups

Pseudodirphia menander:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  behaviour:
    en: This stout moth with a banded body comes to lamps in the wet forests of Central America. Its caterpillars carry branched, stinging spines.
    fr: Ce papillon trapu au corps annelé vient aux lampes dans les forêts humides d'Amérique centrale. Ses chenilles portent des épines ramifiées et urticantes.
    es: Esta polilla robusta, de cuerpo anillado, acude a las luces en las selvas húmedas de Centroamérica. Sus orugas llevan espinas ramificadas y urticantes.
    de: Der kräftige Falter mit geringeltem Leib kommt in den Regenwäldern Mittelamerikas ans Licht. Seine Raupen tragen verzweigte Brennstacheln.
  mark:
    en: Two cross lines on each front wing, furry banded body
    fr: Deux lignes en travers de l'aile avant, corps velu annelé
    es: Dos líneas en cada ala delantera, cuerpo peludo con anillos
    de: Zwei Querlinien je Vorderflügel, pelziger geringelter Körper
  larvaLook: greyish caterpillar with dark markings and branched spines, longest at the head and tail

Rhescyntis hippodamia:
  name:
    en: null
  regions: [central-america, south-america]
  look: huge brown moth with sickle-shaped wingtips and many fine curving lines

Rhodinia fugax:
  regions: [northern-asia]
  look: yellow or rusty moth with four oval clear windows and wavy dark lines

Rothschildia:
  size: [95, 150]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Rothschildia cinctus:
  regions: [western-north-america, central-america]

Rothschildia erycina:
  regions: [central-america, south-america]
  look: large red-brown moth with elongated clear windows, white lines and pinkish bands

Rothschildia jacobaeae:
  regions: [south-america]

Rothschildia lebeau:
  regions: [eastern-north-america, central-america, south-america]
  look: huge rusty or olive-brown moth with four clear windows and jagged white lines

Rothschildia orizaba:
  name:
    en: Orizaba Silkmoth
  regions: [central-america, south-america]
  look: huge reddish-brown moth with big triangular clear windows and white and pink bands

Samia cynthia:
  name:
    fr: Bombyx de l'ailante
    de: Götterbaum-Spinner
  size: [110, 140]
  colours: [brown, white]
  regions: [eastern-north-america, europe, northern-asia]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: People took this Chinese moth around the world for its silk. Some escaped, and now live in cities where their caterpillars eat tree of heaven leaves.
    fr: On a transporté ce papillon chinois à travers le monde pour sa soie. Certains se sont échappés et vivent en ville, où leurs chenilles mangent l'ailante.
    es: Esta polilla china fue llevada por el mundo por su seda. Algunas escaparon y viven en ciudades, donde sus orugas comen ailanto.
    de: Dieser chinesische Falter wurde wegen seiner Seide um die Welt gebracht. Einige entkamen und leben in Städten, wo ihre Raupen am Götterbaum fressen.
  look: huge olive-brown moth with pink-white bands and narrow crescents

Samia wangi:
  regions: [northern-asia, southern-asia]
  look: large olive-brown moth with narrow crescent windows, white and lilac bands and wingtip eyespots

Saturnia:
  phrase:
    en: an emperor moth
    fr: un paon de nuit
    es: un pavón
    de: ein Nachtpfauenauge
  size: [45, 160]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: mild
  adultDanger: harmless

Saturnia japonica:
  name:
    en: Japanese Giant Silk Moth
  regions: [northern-asia, southern-asia]
  look: large grey-brown to ochre moth with wavy lines and dark hindwing eyespots

Saturnia pavonia:
  name:
    fr: Petit Paon de nuit
    es: Pequeño pavón
    de: Kleines Nachtpfauenauge
  size: [45, 80]
  colours: [grey, brown, orange]
  regions: [europe, northern-asia]
  habitats: [heaths, scrub, hedges]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: On sunny spring days the males zigzag over heaths, following the scent of a female. She flies at night, and lays her eggs on heather, bramble or blackthorn.
    fr: Par les beaux jours de printemps, les mâles zigzaguent sur les landes en suivant l'odeur d'une femelle. Elle vole la nuit et pond sur la bruyère, la ronce ou le prunellier.
    es: En días soleados de primavera los machos zigzaguean por los brezales tras el olor de una hembra. Ella vuela de noche y pone en brezos, zarzas o endrinos.
    de: An sonnigen Frühlingstagen folgen die Männchen im Zickzack dem Duft eines Weibchens. Das fliegt nachts und legt seine Eier an Heidekraut, Brombeere oder Schlehe.
  mark:
    en: Four eyespots, the front pair set in white patches
    fr: Quatre yeux, ceux de l'avant dans des taches blanches
    es: Cuatro ojos, los delanteros dentro de manchas blancas
    de: Vier Augenflecken, die vorderen in weißen Feldern
  look: grey or brown moth with four eyespots, males with orange hindwings
  larvaLook: green caterpillar with black hoops and yellow or pink bristly warts

Saturnia pavoniella:
  name:
    de: Ligurisches Nachtpfauenauge
  regions: [europe, north-africa-middle-east]
  look: furry grey-brown moth with four eyespots, males with orange hindwings

Saturnia pyretorum:
  phrase:
    en: a moth with stinging caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit nesselnden Raupen
  size: [80, 110]
  colours: [grey, white]
  regions: [northern-asia, southern-asia]
  danger: caution
  dangerNote:
    en: The caterpillar's spines can sting. Do not touch; if stung, wash and tell an adult.
    fr: Les épines de la chenille peuvent piquer. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Las espinas de la oruga pueden picar. No la toques; si te pica, lávate y avisa a un adulto.
    de: Die Stacheln der Raupe können brennen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: yellow and blue-green striped caterpillar with bristly knobs

Saturnia pyri:
  name:
    fr: Grand Paon de nuit
    es: Gran pavón
    de: Wiener Nachtpfauenauge
  size: [110, 160]
  colours: [brown, grey, white]
  regions: [europe, north-africa-middle-east]
  habitats: [orchards, hedges, gardens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Europe's largest moth flies on spring nights and can be mistaken for a bat. Its green caterpillar, studded with sky-blue knobs, lives on fruit trees and can chirp.
    fr: Le plus grand papillon d'Europe vole les nuits de printemps, et on le prend parfois pour une chauve-souris. Sa chenille verte à boutons bleu ciel vit sur les arbres fruitiers et sait grincer.
    es: La mayor polilla de Europa vuela en noches de primavera y puede confundirse con un murciélago. Su oruga verde, con botones celestes, vive en frutales y puede chirriar.
    de: Europas größter Falter fliegt in Frühlingsnächten und wird manchmal für eine Fledermaus gehalten. Seine grüne Raupe mit himmelblauen Warzen lebt auf Obstbäumen und kann zirpen.
  mark:
    en: Four eyespots on dark grey-brown wings with cream borders
    fr: Quatre yeux sur des ailes gris-brun bordées de crème
    es: Cuatro ojos en alas pardo oscuro con bordes crema
    de: Vier Augen auf dunkel graubraunen Flügeln mit hellem Saum
  look: huge grey-brown moth with four ringed eyespots and cream borders
  larvaLook: huge green caterpillar with turquoise bristly knobs

Syntherata escarlata:
  regions: [australia]

Syntherata janetta:
  regions: [australia]
  look: large yellow to reddish-brown moth with zigzag lines and tiny central spots

Syssphinx:
  size: [45, 100]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Syssphinx bicolor:
  regions: [eastern-north-america]
  look: furry speckled orange or grey moth with white dots and rosy-red hindwings

Syssphinx bisecta:
  regions: [eastern-north-america]

Syssphinx heiligbrodti:
  regions: [eastern-north-america, central-america]

Syssphinx hubbardi:
  regions: [western-north-america, central-america]
  look: furry grey moth with a white dot and black-spotted rose-pink hindwings

Syssphinx molina:
  regions: [central-america, south-america]

Syssphinx montana:
  regions: [western-north-america, central-america]

Urota sinope:
  regions: [sub-saharan-africa]
