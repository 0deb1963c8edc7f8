# Model-written. See docs/catalogue.md.
Sphingidae:
  name:
    en: Hawk-moths
    fr: Sphinx
    es: Esfinges
    de: Schwärmer
  phrase:
    en: a hawk-moth
    fr: un sphinx
    es: una esfinge
    de: ein Schwärmer
  size: [30, 190]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens, tropical-forests]
  danger: harmless
  dangerNote:
    en: The moth cannot sting, and the horn that many of the caterpillars carry is not a sting either.
    fr: Le papillon ne pique pas, et la corne que portent beaucoup de chenilles n'est pas un dard.
    es: La polilla no pica, y el cuerno que llevan muchas de las orugas no es un aguijón.
    de: Der Falter kann nicht stechen, und auch das Horn vieler Raupen ist kein Stachel.
  behaviour:
    en: Hawk-moths are fast, powerful fliers, mostly seen at dusk or at lamps. Many hover like hummingbirds and drink from flowers through a very long tongue. Their big leaf-eating caterpillars usually have a horn on the tail.
    fr: Les sphinx volent vite et fort, surtout au crépuscule ou près des lampes. Beaucoup font du surplace comme des colibris et boivent dans les fleurs avec une très longue trompe. Leurs grosses chenilles mangent des feuilles et portent souvent une corne sur la queue.
    es: Las esfinges vuelan rápido y con fuerza, sobre todo al anochecer o junto a las luces. Muchas se ciernen como colibríes y beben de las flores con una trompa larguísima. Sus grandes orugas comen hojas y suelen llevar un cuerno en la cola.
    de: Schwärmer sind schnelle, kräftige Flieger, die man meist in der Dämmerung oder an Lampen sieht. Viele schwirren wie Kolibris vor Blüten und trinken mit einem sehr langen Rüssel. Ihre großen Raupen fressen Blätter und tragen meist ein Horn am Hinterende.
  look: large streamlined moth with a thick tapering body and long narrow swept-back wings
  larvaLook: big smooth caterpillar with a tail horn and slanted side stripes or eyespots

Acherontia:
  size: [90, 130]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Acherontia atropos:
  name:
    fr: Sphinx tête de mort
    es: Esfinge de la calavera
    de: Totenkopfschwärmer
  size: [90, 130]
  colours: [black, yellow, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Marked with a skull, this moth sneaks into beehives to steal honey. It smells like the bees, so they let it pass. If disturbed, it squeaks like a mouse.
    fr: Marqué d'une tête de mort, il se glisse dans les ruches pour voler du miel. Il sent comme les abeilles, qui le laissent passer. Dérangé, il couine comme une souris.
    es: Marcada con una calavera, se cuela en las colmenas para robar miel. Huele como las abejas, que la dejan pasar. Si la molestan, chilla como un ratón.
    de: Der Falter mit dem Totenkopf schleicht in Bienenstöcke und stiehlt Honig. Er riecht wie die Bienen, darum lassen sie ihn durch. Gestört quiekt er wie eine Maus.
  mark:
    en: A pale skull mark behind the head
    fr: Une tête de mort pâle derrière la tête
    es: Una calavera clara detrás de la cabeza
    de: Helle Totenkopfzeichnung hinter dem Kopf
  look: huge dark hawk-moth with a skull mark and yellow banded abdomen
  forms:
    wings folded: huge mottled blackish-brown hawk-moth with a pale skull mark on its thorax
    wings spread: huge dark hawk-moth showing yellow black-banded hindwings and a thick striped abdomen
  larvaLook: huge yellow or green caterpillar with blue diagonal stripes and a curly rough horn

Acherontia lachesis:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: huge dark hawkmoth with a red-edged skull mark and black-blotched yellow hindwings

Acherontia styx:
  regions: [north-africa-middle-east, northern-asia, southern-asia]
  rarity: 2
  look: large brown hawkmoth with a skull mark and yellow-banded abdomen striped blue

Acosmeryx anceus:
  name:
    en: null
  regions: [southern-asia, australia]
  look: reddish-brown hawkmoth with darker slanting bands and notched wingtips

Acosmeryx cinnamomea:
  regions: [australia]

Acosmeryx miskini:
  regions: [australia]
  look: grey-brown hawkmoth with wavy dark bands and rusty hindwings

Adhemarius:
  size: [90, 130]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Adhemarius daphne:
  regions: [central-america, south-america]
  look: long-winged grey-brown hawkmoth with dark olive patches and black-banded pink hindwings

Adhemarius dariensis:
  regions: [central-america]
  look: long-winged olive-brown hawkmoth with dark shoulder patches and rosy banded hindwings

Adhemarius gannascus:
  regions: [central-america, south-america]
  look: brown marbled hawkmoth with pointed wings, dark basal bars and black-barred pink hindwings

Adhemarius sexoculata:
  regions: [south-america]
  look: long-winged brown hawkmoth with dark patches and small eyespots on reddish hindwings

Aellopos:
  size: [45, 68]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Aellopos clavipes:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: dark brown hummingbird-like hawkmoth with a white belt and few white forewing spots

Aellopos fadus:
  regions: [eastern-north-america, central-america, south-america]
  look: dark olive-brown hummingbird-like hawkmoth with a white belt and double pale wing bands

Aellopos titan:
  regions: [eastern-north-america, central-america, south-america]
  look: dark hummingbird-like hawkmoth with a bright white belt, white-spotted wings and fan tail

Agrius cingulata:
  size: [95, 120]
  colours: [grey, brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Pink bars show on its body as it hovers at night flowers. It is such a strong flier that it sometimes crosses the Atlantic. The caterpillar eats sweet potato leaves.
    fr: Des barres roses ornent son corps quand il butine la nuit. Il vole si bien qu'il traverse parfois l'Atlantique. La chenille mange les feuilles de patate douce.
    es: Al libar de noche muestra las barras rosadas de su cuerpo. Vuela tan bien que a veces cruza el Atlántico. La oruga come hojas de batata.
    de: Beim nächtlichen Blütenbesuch zeigt er rosa Streifen am Körper. Er fliegt so gut, dass er manchmal den Atlantik überquert. Die Raupe frisst Süßkartoffellaub.
  mark:
    en: Bright pink body bars and pink on the back wings
    fr: Barres rose vif sur le corps, du rose aux ailes arrière
    es: Barras rosa vivo en el cuerpo y rosa en las alas traseras
    de: Leuchtend rosa Körperbinden und Rosa auf den Hinterflügeln
  look: large grey-brown hawk-moth with bright pink bars along the abdomen
  forms:
    wings folded: large streamlined hawk-moth with folded wings mottled grey-brown like bark
    wings spread: large grey-brown hawk-moth showing bright pink bars on its abdomen and hindwings

Agrius convolvuli:
  name:
    es: Esfinge de la correhuela
  colours: [grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: This great traveller crosses seas and deserts. At dusk it unrolls a tongue longer than its body to drink from deep flowers. Its caterpillar eats bindweed and sweet potato leaves.
    fr: Ce grand voyageur traverse mers et déserts. Au crépuscule, il déroule une trompe plus longue que son corps dans les fleurs profondes. Sa chenille mange liseron et patate douce.
    es: Esta gran viajera cruza mares y desiertos. Al anochecer desenrolla una trompa más larga que su cuerpo para beber de flores hondas. Su oruga come correhuela y batata.
    de: Dieser Weitwanderer überquert Meere und Wüsten. Abends taucht er einen mehr als körperlangen Rüssel in tiefe Blüten. Seine Raupe frisst Winden und Süßkartoffellaub.
  mark:
    en: Pink body bars, but no pink on the grey wings
    fr: Barres roses sur le corps, pas de rose sur les ailes grises
    es: Barras rosas en el cuerpo, pero sin rosa en las alas grises
    de: Rosa Körperbinden, aber kein Rosa auf den grauen Flügeln
  look: very large streaked grey hawk-moth with pink and black abdominal bars
  forms:
    wings folded: very large grey hawk-moth with finely streaked wings held tight over its body
    wings spread: large grey hawk-moth with a long tongue and pink and black barred abdomen

Ambulyx dohertyi:
  regions: [australia]
  look: tan hawkmoth with pointed wings, round dark basal spots and dark thorax sides

Ambulyx moorei:
  regions: [southern-asia]
  look: orange-brown hawkmoth with faint wavy lines and small dark spots near the wing bases

Amorpha juglandis:
  name:
    fr: Sphinx du noyer
  size: [45, 75]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its caterpillar can whistle! It squeezes air out of holes in its sides, and startled birds fly off. It feeds on walnut and hickory, while the adult eats nothing.
    fr: Sa chenille sait siffler ! Elle chasse l'air par des trous de ses flancs, et les oiseaux surpris s'enfuient. Elle mange noyer et caryer ; l'adulte ne mange rien.
    es: ¡Su oruga sabe silbar! Expulsa aire por unos agujeros de los costados y las aves huyen asustadas. Come hojas de nogal, mientras que el adulto no come nada.
    de: Seine Raupe kann pfeifen! Sie presst Luft aus Löchern an den Seiten, und Vögel fliehen erschrocken. Sie frisst Walnuss und Hickory, der Falter gar nichts.
  mark:
    en: Wavy-edged brown wings with no eyespots or bright colours
    fr: Ailes brunes à bord ondulé, sans yeux ni couleurs vives
    es: Alas pardas de borde ondulado, sin ojos ni colores vivos
    de: Braune Flügel mit Wellenrand, ohne Augen oder bunte Farben
  look: tan or grey-brown hawk-moth with wavy edges and darker bands

Ampelophaga rubiginosa:
  regions: [northern-asia, southern-asia]
  look: reddish-brown hawkmoth with darker bands and a pale line down its back

Amphion floridensis:
  size: [37, 55]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Two yellow belts make this moth look like a wasp as it hovers at lilac and phlox. It flies by day and at dusk. Its caterpillar eats grape leaves.
    fr: Deux ceintures jaunes lui donnent un air de guêpe quand il butine lilas et phlox. Il vole de jour et au crépuscule. Sa chenille mange la vigne.
    es: Dos cinturones amarillos la hacen parecer una avispa cuando liba en las lilas. Vuela de día y al atardecer. Su oruga come hojas de vid.
    de: Mit zwei gelben Gürteln wirkt er wie eine Wespe, wenn er an Flieder und Phlox schwirrt. Er fliegt am Tag und abends. Seine Raupe frisst Weinlaub.
  mark:
    en: Two thin yellow belts on a dark body
    fr: Deux fines ceintures jaunes sur un corps sombre
    es: Dos finos cinturones amarillos en un cuerpo oscuro
    de: Zwei dünne gelbe Gürtel auf dunklem Körper
  look: stout dark brown hovering moth with two yellow abdominal bands and a fan tail

Amplypterus panopus:
  regions: [southern-asia]
  look: very large brown hawkmoth with a dark thorax, dark crossband and rear-corner eyespots

Angonyx testacea:
  regions: [southern-asia]
  look: stout green hawkmoth with a pale crossband and angular wing edges

Basiothia medea:
  regions: [sub-saharan-africa]
  look: small grass-green hawkmoth with orange hindwings

Callambulyx tatarinovii:
  regions: [northern-asia]
  look: green hawkmoth with darker green patches and crimson-pink hindwings

Callionima falcifera:
  regions: [central-america, south-america]
  look: orange-brown hawkmoth with sickle-shaped wingtips and a bright silver mark

Callionima parce:
  regions: [central-america, south-america]
  look: rusty-brown hawkmoth with a silver central mark and pale wingtip patch

Cechetra lineosa:
  regions: [southern-asia]

Cephonodes:
  size: [45, 70]
  colours: [green, yellow]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]

Cephonodes hylas:
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  rarity: 2
  look: clear-winged hawkmoth with an olive-green body, dark red belt and black fan tail

Cephonodes kingii:
  regions: [australia]
  look: clear-winged hawkmoth with dark wingtips and a green and yellow body barred black

Ceratomia amyntor:
  name:
    fr: Sphinx de l'orme
  size: [82, 115]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Its caterpillar has four short horns behind the head as well as one on the tail. A saw-toothed ridge on its back copies the edge of the elm leaves that it eats.
    fr: Sa chenille a quatre petites cornes derrière la tête, en plus de celle de la queue. La crête dentée de son dos imite le bord des feuilles d'orme qu'elle mange.
    es: Su oruga tiene cuatro cuernitos tras la cabeza, además del de la cola. La cresta dentada de su lomo imita el borde de las hojas de olmo que come.
    de: Die Raupe hat außer dem Schwanzhorn vier kurze Hörner hinter dem Kopf. Ein gezackter Rückenkamm ahmt den Rand der Ulmenblätter nach, die sie frisst.
  mark:
    en: Dark streaks along tan wings with a pale front edge
    fr: Stries sombres sur des ailes beiges à bord avant pâle
    es: Rayas oscuras en alas canela de borde delantero claro
    de: Dunkle Längsstriche auf Hellbraun, heller Vorderrand
  look: tan hawk-moth with dark lengthwise streaks and a pale front edge

Ceratomia catalpae:
  name:
    fr: Sphinx du catalpa
  size: [65, 95]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [towns, woods, streams]
  danger: harmless
  behaviour:
    en: Its black and yellow caterpillars eat only catalpa leaves and can strip a tree. Anglers prize them so much as bait that some plant catalpas just for them.
    fr: Ses chenilles noir et jaune ne mangent que du catalpa et peuvent dépouiller un arbre. Les pêcheurs les aiment tant comme appât que certains plantent des catalpas pour elles.
    es: Sus orugas negras y amarillas solo comen catalpa y pueden pelar un árbol. Los pescadores las aprecian tanto como cebo que algunos plantan catalpas para ellas.
    de: Die schwarz-gelben Raupen fressen nur am Trompetenbaum und können ihn entlauben. Angler schätzen sie als Köder so sehr, dass manche den Baum eigens pflanzen.
  mark:
    en: Dull brown wings with only faint, blurry lines
    fr: Ailes brun terne aux lignes faibles et floues
    es: Alas pardo apagado con solo líneas tenues y borrosas
    de: Mattbraune Flügel mit nur blassen, unscharfen Linien
  look: dull brown hawk-moth with faint lines and a small pale spot
  larvaLook: yellow hornworm with a broad black back and long black horn

Ceratomia hageni:
  regions: [eastern-north-america]
  look: grey-green hawkmoth with wavy dark lines, a white dot and pale wingtip patches

Ceratomia undulosa:
  name:
    fr: Sphinx ondulé
  size: [78, 110]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Wavy lines melt this big moth into tree bark. Its green caterpillar eats ash and lilac, and often turns rosy just before it digs into the soil.
    fr: Ses lignes ondulées le fondent dans l'écorce. Sa chenille verte mange frêne et lilas, et rosit souvent juste avant de s'enterrer.
    es: Sus líneas onduladas la funden con la corteza. Su oruga verde come fresno y lila, y suele ponerse rosada justo antes de enterrarse.
    de: Wellenlinien lassen ihn mit der Rinde verschmelzen. Seine grüne Raupe frisst Esche und Flieder und wird oft rosig, bevor sie sich eingräbt.
  mark:
    en: Sharp wavy black lines and a white wing dot
    fr: Nettes lignes noires ondulées et un point blanc sur l'aile
    es: Ondas negras nítidas y un punto blanco en el ala
    de: Scharfe schwarze Wellenlinien und ein weißer Flügelpunkt
  look: large grey-brown hawk-moth with wavy black lines and a small white spot

Clanis bilineata:
  regions: [northern-asia, southern-asia]
  look: large ochre-brown hawkmoth with a pale leading-edge triangle and dark thorax line

Cocytius:
  size: [110, 180]
  regions: [eastern-north-america, central-america, south-america]

Cocytius antaeus:
  regions: [eastern-north-america, central-america, south-america]
  look: huge mottled grey-brown hawkmoth with yellow abdominal spots and translucent yellow-based hindwings

Cocytius duponchel:
  regions: [central-america, south-america]
  look: huge mottled greenish-grey hawkmoth with yellow abdominal spots and clear hindwing windows

Coelonia fulvinotata:
  regions: [sub-saharan-africa]
  look: large brown hawkmoth with wavy lines, pink thorax tufts and yellow abdominal spots

Coequosa australasiae:
  regions: [australia]
  look: very large tawny and brown hawkmoth with orange hindwings

Daphnis:
  phrase:
    en: an oleander hawk-moth or a relative
    fr: un sphinx du laurier-rose ou un cousin
    es: una esfinge de la adelfa o una pariente
    de: ein Oleanderschwärmer oder ein Verwandter
  size: [80, 120]
  colours: [green]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, but the caterpillar may be full of poisonous leaves. Never put it in your mouth, and wash your hands.
    fr: Il ne pique pas, mais la chenille peut être pleine de feuilles toxiques. Ne la mets jamais à la bouche et lave-toi les mains.
    es: No pica, pero la oruga puede estar llena de hojas venenosas. Nunca te la lleves a la boca y lávate las manos.
    de: Er sticht nicht, doch die Raupe kann voller giftiger Blätter sein. Nimm sie nie in den Mund und wasch die Hände.
  adultDanger: harmless

Daphnis hypothous:
  regions: [southern-asia]
  look: dark olive and purplish marbled hawkmoth with a white dot at each wingtip

Daphnis nerii:
  name:
    es: Esfinge de la adelfa
    de: Oleanderschwärmer
  colours: [green, purple]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, new-zealand-pacific]
  habitats: [gardens, scrub, streams]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Marbled in green and pink, this traveller sometimes flies from Africa far into Europe. Its caterpillar eats poisonous oleander and shows two blue eyespots when alarmed.
    fr: Marbré de vert et de rose, ce voyageur remonte parfois d'Afrique loin en Europe. Sa chenille mange le laurier-rose, une plante toxique, et montre deux ocelles bleus si on l'inquiète.
    es: Jaspeada de verde y rosa, esta viajera llega a veces desde África hasta muy dentro de Europa. Su oruga come la venenosa adelfa y muestra dos ocelos azules si se asusta.
    de: Der grün-rosa marmorierte Wanderer fliegt manchmal von Afrika bis weit nach Europa. Seine Raupe frisst giftigen Oleander und zeigt bei Gefahr zwei blaue Augenflecken.
  mark:
    en: Swirls of green, pink and cream
    fr: Volutes de vert, de rose et de crème
    es: Remolinos verdes, rosas y crema
    de: Wirbel aus Grün, Rosa und Creme
  look: large hawk-moth swirled with greens, pink and cream
  larvaLook: large green caterpillar with blue eyespots, white side line and short yellow horn

Daphnis placida:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: brown and dark olive marbled hawkmoth with a pale band across its abdomen

Daphnusa ocellaris:
  regions: [southern-asia]
  look: brown round-winged hawkmoth with wavy lines and an eye-like patch at the rear corner

Darapsa choerilus:
  size: [57, 75]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: This chestnut and purplish moth visits woodland flowers after dusk. Its caterpillar eats azalea and viburnum, and pulls its small head into its swollen front when alarmed.
    fr: Ce sphinx châtain et violacé butine en forêt après le crépuscule. Sa chenille mange azalées et viornes, et rentre sa petite tête dans son avant renflé en cas d'alerte.
    es: Esta esfinge castaña y violácea visita flores del bosque al anochecer. Su oruga come azalea y viburno, y esconde la cabecita en su cuerpo hinchado si se asusta.
    de: Der kastanienbraune Schwärmer besucht nach der Dämmerung Waldblumen. Seine Raupe frisst Azaleen und Schneeball und zieht bei Gefahr den kleinen Kopf ein.
  mark:
    en: Red-brown wings with straight-edged purplish bands
    fr: Ailes brun-rouge à bandes violacées aux bords droits
    es: Alas rojizas con bandas violáceas de borde recto
    de: Rotbraune Flügel mit gerade begrenzten violetten Binden
  look: reddish brown hawk-moth with purplish bands and orange hindwings

Darapsa myron:
  size: [45, 65]
  colours: [green, brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This olive moth sips nectar and ripe fruit after dark. Its caterpillar eats grape and Virginia creeper leaves, and can pull its small head into its swollen shoulders.
    fr: Ce papillon olive boit nectar et fruits mûrs la nuit. Sa chenille mange vigne et vigne vierge, et peut rentrer sa petite tête dans ses épaules gonflées.
    es: Esta polilla verde oliva bebe néctar y fruta madura de noche. Su oruga come vid y parra virgen, y puede meter la cabecita entre sus hombros hinchados.
    de: Dieser olivgrüne Falter saugt nachts Nektar und reifes Obst. Seine Raupe frisst Weinlaub und kann den kleinen Kopf in die dicken Schultern einziehen.
  mark:
    en: Wide olive or brown wing bands, orange back wings
    fr: Larges bandes olive ou brunes, ailes arrière orange
    es: Anchas bandas oliva o pardas, alas traseras naranjas
    de: Breite olive oder braune Binden, orange Hinterflügel
  look: olive-green or brown banded hawk-moth with orange hindwings
  forms:
    green form: olive-green hawk-moth with paler greyish bands on swept-back wings
    brown form: tan-brown hawk-moth with darker bands and a glimpse of orange hindwings

Darapsa versicolor:
  regions: [eastern-north-america]
  look: green hawkmoth with curved pinkish-white bands, a pale back stripe and orange hindwings

Deidamia inscriptum:
  size: [45, 70]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: One of the first hawkmoths of spring, it rests with its tail curled upwards. The caterpillars eat wild grape and Virginia creeper.
    fr: C'est l'un des premiers sphinx du printemps, et il se repose le bout du ventre relevé. Ses chenilles mangent la vigne sauvage et la vigne vierge.
    es: Es una de las primeras esfinges de la primavera y descansa con la cola curvada hacia arriba. Las orugas comen vid silvestre y parra virgen.
    de: Als einer der ersten Schwärmer im Frühling ruht er mit hochgebogenem Hinterleib. Die Raupen fressen wilde Reben und Wilden Wein.
  mark:
    en: Scalloped grey-brown wings, tail often curled up
    fr: Ailes gris-brun découpées, queue souvent relevée
    es: Alas grisáceas recortadas, cola a menudo levantada
    de: Gezackte graubraune Flügel, Hinterleib oft hochgebogen
  look: small grey-brown scalloped hawk-moth resting with abdomen curled upward

Deilephila elpenor:
  name:
    es: Esfinge morada
  colours: [green, purple]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, meadows, streams]
  danger: harmless
  behaviour:
    en: This pink and olive moth can see colours by starlight. Its caterpillar eats willowherb and fuchsia and has a snout like an elephant's trunk. When scared, it puffs up like a snake.
    fr: Ce sphinx rose et olive voit les couleurs à la lueur des étoiles. Sa chenille mange épilobe et fuchsia, et son avant évoque une trompe d'éléphant. Effrayée, elle se gonfle comme un serpent.
    es: Esta esfinge rosa y oliva ve colores a la luz de las estrellas. Su oruga come epilobio y fucsia y tiene un morro como una trompa de elefante. Asustada, se hincha como una serpiente.
    de: Dieser rosa-olive Falter sieht Farben sogar bei Sternenlicht. Seine Raupe frisst Weidenröschen und Fuchsien und hat ein Vorderende wie ein Elefantenrüssel. Bei Angst bläht sie sich auf wie eine Schlange.
  mark:
    en: Olive and pink, with a pink stripe down the back
    fr: Olive et rose, avec une raie rose le long du dos
    es: Oliva y rosa, con una raya rosa por el dorso
    de: Oliv und rosa, mit rosa Streif längs des Rückens
  look: olive and bright pink hawk-moth with white legs and antennae
  larvaLook: large grey-brown or green caterpillar with four eyespots and a trunk-like front

Deilephila porcellus:
  name:
    de: Kleiner Weinschwärmer
  colours: [yellow, purple]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows, heaths]
  danger: harmless
  behaviour:
    en: This little pink and yellow moth sips nectar on early summer nights. Its caterpillar eats bedstraw, and has eyespots but hardly any tail horn.
    fr: Ce petit sphinx rose et jaune butine les nuits de début d'été. Sa chenille mange le gaillet ; elle a des ocelles, mais presque pas de corne.
    es: Esta pequeña esfinge rosa y amarilla liba en las noches de principios de verano. Su oruga come galio y tiene ocelos, pero casi nada de cuerno.
    de: Der kleine rosa-gelbe Schwärmer saugt in Frühsommernächten Nektar. Seine Raupe frisst Labkraut und hat Augenflecken, aber kaum ein Horn.
  mark:
    en: Yellowish wings edged with pink, on a pink body
    fr: Ailes jaunâtres bordées de rose, corps rose
    es: Alas amarillentas con borde rosa y cuerpo rosa
    de: Gelbliche, rosa gerandete Flügel und rosa Körper
  look: small bright pink and ochre-yellow hawk-moth

Dolba hyloeus:
  size: [50, 68]
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: Its caterpillars feed on pawpaw and wild hollies in damp woods. The moth comes to flowers at dusk and looks like a small copy of the rustic sphinx.
    fr: Ses chenilles mangent l'asiminier et les houx sauvages dans les bois humides. Le papillon butine au crépuscule et ressemble à un sphinx rustique en miniature.
    es: Sus orugas comen asimina y acebos silvestres en bosques húmedos. El adulto visita flores al atardecer y parece una esfinge rústica en pequeño.
    de: Die Raupen fressen in feuchten Wäldern an Papau und wilden Stechpalmen. Der Falter kommt in der Dämmerung an Blüten und ist schwarzbraun mit weißen Zacken.
  mark:
    en: White zigzags on dark wings, white body spots, no yellow
    fr: Zigzags blancs, corps à taches blanches, pas de jaune
    es: Zigzags blancos, cuerpo con manchas blancas, sin amarillo
    de: Weiße Zacken auf Dunkelbraun, weiße Körperflecken, kein Gelb
  look: dark brown hawk-moth with white zigzag bands and small white abdominal spots

Elibia dolichus:
  regions: [southern-asia]
  look: large brown hawkmoth with slanting lines, a pale back stripe and bluish hindwing bases

Enyo gorgon:
  regions: [central-america, south-america]
  look: stout brown hawkmoth with scalloped wings, a humped thorax and large dark wing patch

Enyo lugubris:
  size: [50, 65]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: Dressed in dark brown, it whirrs between flowers so fast that it is just a blur. It lives in warm places but wanders north in autumn. Its caterpillar eats grape vines.
    fr: Vêtu de brun sombre, il file si vite entre les fleurs qu'on le voit flou. Il vit au chaud, mais s'aventure vers le nord en automne. Sa chenille mange la vigne.
    es: Vestida de marrón oscuro, zumba tan rápido entre las flores que se ve borrosa. Vive en zonas cálidas, pero en otoño se aventura al norte. Su oruga come vid.
    de: Dunkelbraun gekleidet schwirrt er so schnell um Blüten, dass er verschwimmt. Er lebt im Warmen, streift aber im Herbst nach Norden. Seine Raupe frisst Reben.
  mark:
    en: Dark brown with ragged wing edges and a tufted tail
    fr: Brun foncé, ailes découpées et queue en touffe
    es: Pardo oscuro, con alas recortadas y cola con mechón
    de: Dunkelbraun mit zackigen Flügelrändern und Schwanzbüschel
  look: thick-bodied dark brown hawk-moth with ragged wing edges and a tufted tail

Enyo ocypete:
  regions: [central-america, south-america]
  look: small dark brown hawkmoth with scalloped wings, a crested thorax and pale inner edges

Erinnyis:
  size: [56, 110]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Erinnyis alope:
  regions: [eastern-north-america, central-america, south-america]
  look: dark brown hawkmoth with yellow hindwing bases and a grey and black banded abdomen

Erinnyis crameri:
  regions: [central-america, south-america]
  look: streaked grey-brown hawkmoth with rusty-red hindwings and a faintly banded abdomen

Erinnyis ello:
  name:
    es: Gusano cachón de la yuca
  size: [75, 85]
  colours: [grey, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: Its caterpillars eat plants with milky sap, and can strip whole fields of cassava. The moths travel far, sometimes straying north to Canada.
    fr: Ses chenilles mangent des plantes à sève laiteuse et peuvent dépouiller des champs entiers de manioc. Les papillons voyagent loin et s'égarent parfois jusqu'au Canada.
    es: Sus orugas comen plantas de savia lechosa y pueden pelar campos enteros de yuca. Los adultos viajan lejos y a veces llegan hasta Canadá.
    de: Die Raupen fressen Pflanzen mit Milchsaft und können ganze Maniokfelder kahl fressen. Die Falter wandern weit und verirren sich manchmal bis Kanada.
  mark:
    en: A body banded in black and grey
    fr: Un corps annelé de noir et de gris
    es: Un cuerpo con bandas negras y grises
    de: Schwarz und grau gebänderter Körper
  look: grey hawk-moth with black-banded abdomen and orange hindwings
  forms:
    wings folded: narrow-winged grey hawk-moth with a black and grey banded abdomen
    wings spread: grey hawk-moth showing dark-edged rusty orange hindwings and a banded abdomen

Erinnyis lassauxii:
  regions: [central-america, south-america]
  look: blackish-brown hawkmoth with scalloped wings and cinnamon hindwing bases

Erinnyis obscura:
  size: [56, 65]
  colours: [grey, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: This small grey hawkmoth hides orange hindwings. Its caterpillars eat climbing milkweeds, and the adults wander north in late summer.
    fr: Ce petit sphinx gris cache des ailes arrière orange. Ses chenilles mangent des asclépiades grimpantes, et les adultes remontent vers le nord en fin d'été.
    es: Esta pequeña esfinge gris esconde alas traseras naranjas. Sus orugas comen enredaderas de savia lechosa, y los adultos vagan hacia el norte a finales del verano.
    de: Der kleine graue Schwärmer verbirgt orange Hinterflügel. Seine Raupen fressen kletternde Seidenpflanzen, und die Falter wandern im Spätsommer nach Norden.
  mark:
    en: A grey body without bands, and orange back wings
    fr: Corps gris sans anneaux, ailes arrière orange
    es: Cuerpo gris sin bandas y alas traseras naranjas
    de: Grauer Körper ohne Binden, orange Hinterflügel
  look: small streaked grey hawk-moth with unbanded abdomen and orange hindwings

Euchloron megaera:
  regions: [sub-saharan-africa]
  look: large deep green hawkmoth with orange-yellow hindwings marked in black

Eumorpha:
  size: [85, 135]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Eumorpha achemon:
  size: [87, 97]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: It shows rosy hindwings as it hovers at flowers at dusk. The caterpillar eats grape leaves, and swaps its tail horn for a shiny button as it grows.
    fr: Il montre des ailes arrière roses en butinant au crépuscule. La chenille mange les feuilles de vigne et troque en grandissant sa corne contre un bouton brillant.
    es: Enseña sus alas traseras rosadas al libar al atardecer. La oruga come hojas de vid y, al crecer, cambia su cuerno por un botón brillante.
    de: In der Dämmerung zeigt er beim Schwirren vor Blüten rosa Hinterflügel. Die Raupe frisst Weinlaub und tauscht beim Wachsen ihr Horn gegen einen glänzenden Knopf.
  mark:
    en: Dark brown squares on pinkish-tan wings
    fr: Carrés brun foncé sur des ailes beige rosé
    es: Cuadrados pardo oscuro en alas beige rosado
    de: Dunkelbraune Vierecke auf rosabeigen Flügeln
  look: pinkish tan hawk-moth with dark brown squares and pink hindwings

Eumorpha analis:
  regions: [south-america]
  look: large olive-brown hawkmoth with dark angular patches and dark shoulder triangles

Eumorpha anchemolus:
  regions: [central-america, south-america]
  look: very large grey-brown hawkmoth with dark squarish patches and yellowish wing fringes

Eumorpha fasciatus:
  size: [87, 97]
  colours: [brown, green, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Bold cream bands cross this night flier's wings. Its caterpillar eats water primrose in ditches and marshes, and may be plain green or striped like a rainbow sock.
    fr: De larges bandes crème barrent les ailes de ce sphinx nocturne. Sa chenille mange la jussie des fossés et des marais ; elle est verte ou rayée comme une chaussette multicolore.
    es: Anchas bandas crema cruzan las alas de esta esfinge nocturna. Su oruga come plantas de zanjas y pantanos, y puede ser verde o rayada como un calcetín de colores.
    de: Cremefarbene Bänder kreuzen die Flügel dieses Nachtfliegers. Seine Raupe frisst Heusenkraut in Gräben und Sümpfen und ist grün oder bunt wie eine Ringelsocke.
  mark:
    en: Crossing cream stripes and a tan front edge
    fr: Rayures crème croisées et bord avant brun clair
    es: Franjas crema cruzadas y borde delantero canela
    de: Gekreuzte cremefarbene Streifen, hellbrauner Vorderrand
  look: dark olive hawk-moth with crossing cream bands and pink-edged hindwings
  larvaLook: hornless green or red, black and yellow caterpillar with white diagonal stripes

Eumorpha labruscae:
  regions: [eastern-north-america, central-america, south-america]
  look: large green hawkmoth with blue, red and yellow hindwings

Eumorpha pandorus:
  name:
    fr: Sphinx pandore
  size: [82, 115]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: It wears green camouflage and flies at dusk. Its fat caterpillar eats grape and Virginia creeper, and swaps its curly tail horn for a shiny false eye as it grows.
    fr: En tenue de camouflage verte, il vole au crépuscule. Sa grosse chenille mange vigne et vigne vierge, et troque en grandissant sa corne bouclée contre un faux œil.
    es: Viste de camuflaje verde y vuela al anochecer. Su gruesa oruga come vid y parra virgen, y al crecer cambia su cuerno rizado por un ojo falso.
    de: Er trägt grüne Tarnfarben und fliegt in der Dämmerung. Seine dicke Raupe frisst Weinlaub und tauscht beim Wachsen ihr Ringelhorn gegen ein Scheinauge.
  mark:
    en: Green camouflage patches with thin pink streaks
    fr: Taches vertes de camouflage et fins traits roses
    es: Manchas verdes de camuflaje con finas rayas rosas
    de: Grüne Tarnflecken mit dünnen rosa Strichen
  look: large hawk-moth in green camouflage patches with pink streaks
  larvaLook: fat orange, brown or green hornless caterpillar with five pale oval side spots

Eumorpha satellitia:
  size: [100, 135]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: This big tropical hawkmoth reaches north to southern Texas. Its plump caterpillar, with white patches along its sides, feeds on wild vines of the grape family.
    fr: Ce grand sphinx tropical remonte jusqu'au sud du Texas. Sa chenille dodue, tachée de blanc sur les flancs, mange des lianes de la famille de la vigne.
    es: Esta gran esfinge tropical llega por el norte hasta el sur de Texas. Su oruga rolliza, con manchas blancas en los costados, come bejucos de la familia de la vid.
    de: Der große Tropenschwärmer kommt nordwärts bis Südtexas vor. Seine dicke Raupe mit weißen Seitenflecken frisst an wilden Rebengewächsen.
  mark:
    en: Dark angular patches on olive-brown wings
    fr: Taches sombres anguleuses sur des ailes brun olive
    es: Manchas oscuras angulosas en alas pardo oliva
    de: Dunkle eckige Flecken auf olivbraunen Flügeln
  look: large olive-brown hawk-moth with dark angular patches

Eumorpha typhon:
  regions: [western-north-america, central-america]
  look: dark brown hawkmoth with crossing pale bands and red-pink hindwing patches

Eumorpha vitis:
  size: [85, 105]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, scrub, gardens]
  danger: harmless
  behaviour:
    en: Pale stripes criss-cross its dark green wings, and each hindwing has a pink patch. Its caterpillars eat grape leaves and related climbers.
    fr: Des raies pâles se croisent sur ses ailes vert sombre, et chaque aile arrière a une tache rose. Ses chenilles mangent la vigne et les lianes voisines.
    es: Rayas claras se cruzan en sus alas verde oscuro, y cada ala trasera tiene una mancha rosa. Sus orugas comen hojas de vid y de trepadoras parecidas.
    de: Helle Streifen kreuzen sich auf seinen dunkelgrünen Flügeln, jeder Hinterflügel hat einen rosa Fleck. Die Raupen fressen Weinlaub und verwandte Kletterpflanzen.
  mark:
    en: Bold cream stripes criss-crossing dark wings
    fr: Larges rayures crème entrecroisées sur des ailes sombres
    es: Franjas crema marcadas que se cruzan en alas oscuras
    de: Kräftige helle Streifen kreuzen sich auf dunklen Flügeln
  look: dark green hawk-moth with crossing cream bands and a pink inner hindwing patch

Eupanacra splendens:
  regions: [australia]
  look: streamlined brown hawkmoth with streaked jagged-tipped forewings and orange-red hindwings

Gnathothlibus eras:
  regions: [australia, new-zealand-pacific]

Hemaris:
  size: [32, 55]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Hemaris aethra:
  regions: [eastern-north-america]

Hemaris diffinis:
  name:
    fr: Sphinx du chèvrefeuille
  size: [32, 50]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Dressed as a bumblebee, this moth hovers at flowers in full sun. Its wings turn clear when their scales drop off on its first flight. The caterpillar eats honeysuckle and snowberry.
    fr: Déguisé en bourdon, il butine en vol en plein soleil. Ses ailes deviennent transparentes en perdant leurs écailles au premier envol. La chenille mange chèvrefeuille et symphorine.
    es: Disfrazada de abejorro, liba a pleno sol. Sus alas se vuelven transparentes al perder las escamas en el primer vuelo. La oruga come madreselva.
    de: Als Hummel verkleidet schwirrt er in der Sonne vor Blüten. Seine Flügel werden klar, weil die Schuppen beim ersten Flug abfallen. Die Raupe frisst Geißblatt und Schneebeere.
  mark:
    en: Black legs and a yellow and black body
    fr: Pattes noires, corps jaune et noir
    es: Patas negras y cuerpo amarillo y negro
    de: Schwarze Beine und gelb-schwarzer Körper
  look: bumblebee-like moth with clear wings, black legs and yellow and black body

Hemaris fuciformis:
  name:
    es: Esfinge abejorro de orla ancha
    de: Hummelschwärmer
  colours: [green, red, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: It looks like a bumblebee, but hovers at flowers instead of landing. Its wings turn clear when loose scales fall off on its first flight. The caterpillar eats honeysuckle.
    fr: Il ressemble à un bourdon, mais butine sans se poser. Ses ailes deviennent transparentes au premier vol, en perdant leurs écailles. La chenille mange le chèvrefeuille.
    es: Parece un abejorro, pero liba sin posarse. Sus alas se vuelven transparentes al perder las escamas en el primer vuelo. La oruga come madreselva.
    de: Er sieht aus wie eine Hummel, saugt aber im Schwebeflug. Beim ersten Flug fallen lose Schuppen ab, und die Flügel werden durchsichtig. Die Raupe frisst Geißblatt.
  mark:
    en: A red-brown belt and wide red-brown wing borders
    fr: Ceinture brun-rouge et large bordure d'ailes brun-rouge
    es: Cinturón rojizo y anchos bordes rojizos en las alas
    de: Rotbrauner Gürtel und breite rotbraune Flügelränder
  look: furry olive hovering moth with red belt and clear red-bordered wings

Hemaris gracilis:
  regions: [eastern-north-america]
  mark:
    en: Reddish legs and a reddish stripe under the wing
    fr: Pattes rougeâtres et raie rougeâtre sous l'aile
    es: Patas rojizas y una raya rojiza bajo el ala
    de: Rötliche Beine und rötlicher Streif unter dem Flügel
  look: clear-winged bee-like moth with olive thorax, red-brown waist band and reddish legs

Hemaris thetis:
  regions: [western-north-america]
  look: furry olive-yellow and black bumblebee-like moth with narrowly dark-edged transparent wings

Hemaris thysbe:
  name:
    fr: Sphinx colibri
  size: [40, 55]
  colours: [green, red, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, meadows, woods]
  danger: harmless
  behaviour:
    en: It hums, hovers and fans its tail just like a tiny hummingbird. Watch for it at bee balm and phlox on sunny days. Its caterpillar eats viburnum and honeysuckle.
    fr: Il vrombit, fait du surplace et étale sa queue comme un minuscule colibri. Guette-le au soleil sur les monardes et les phlox. Sa chenille mange viorne et chèvrefeuille.
    es: Zumba, se cierne y abre la cola como un colibrí diminuto. Búscala en las flores del jardín en días de sol. Su oruga come viburno y madreselva.
    de: Er summt, steht in der Luft und fächert den Schwanz wie ein winziger Kolibri. Achte bei Sonne an Phlox auf ihn. Seine Raupe frisst Schneeball und Geißblatt.
  mark:
    en: Whitish legs and an olive and wine-red body
    fr: Pattes blanchâtres, corps olive et bordeaux
    es: Patas blanquecinas y cuerpo oliva y color vino
    de: Weißliche Beine, Körper oliv und weinrot
  look: olive and burgundy hovering moth with clear wings, pale legs and a fan tail

Hemaris tityus:
  name:
    de: Skabiosenschwärmer
  regions: [europe, north-africa-middle-east, northern-asia]
  mark:
    en: A black belt and thin dark wing borders
    fr: Ceinture noire et fine bordure d'ailes sombre
    es: Cinturón negro y finos bordes oscuros en las alas
    de: Schwarzer Gürtel und schmale dunkle Flügelränder
  look: furry tawny bumblebee-like moth with black belt, orange tail and thinly bordered clear wings

Hemeroplanes triptolemus:
  regions: [central-america, south-america]
  look: brown hawkmoth with ragged wing edges, a silver dash and yellow-ringed abdomen

Hippotion:
  size: [45, 85]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Hippotion celerio:
  name:
    en: Silver-striped Hawk-moth
    fr: Sphinx phénix
    es: Esfinge de banda plateada
    de: Großer Weinschwärmer
  colours: [brown, white, red]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields, scrub]
  danger: harmless
  behaviour:
    en: A silver stripe runs along each wing of this swift traveller, which sometimes reaches northern Europe from the tropics. Its eyed caterpillar eats grapevine and taro.
    fr: Une raie d'argent longe chaque aile de ce voyageur rapide, qui monte parfois des tropiques jusqu'au nord de l'Europe. Sa chenille à ocelles mange la vigne et le taro.
    es: Una raya plateada recorre cada ala de esta veloz viajera, que a veces llega del trópico al norte de Europa. Su oruga, con ocelos, come vid y taro.
    de: Ein Silberstreif ziert jeden Flügel dieses schnellen Wanderers, der aus den Tropen manchmal bis Nordeuropa fliegt. Seine Raupe mit Augenflecken frisst Weinlaub und Taro.
  mark:
    en: A silver stripe curving along each brown wing
    fr: Une raie argentée courbe le long de chaque aile brune
    es: Una raya plateada curva a lo largo de cada ala parda
    de: Geschwungener Silberstreif längs jedes braunen Flügels
  look: sleek brown hawk-moth with a silver wing stripe and pink hindwings

Hippotion eson:
  regions: [sub-saharan-africa]
  look: sleek tan hawkmoth with fine lengthwise brown stripes and rosy red hindwings

Hippotion rosetta:
  name:
    en: Swinhoe's Striped Hawkmoth
  regions: [southern-asia, australia]
  look: small pale brown hawkmoth with faint oblique lines and orange-red hindwings

Hippotion scrofa:
  size: [60, 72]
  colours: [brown, orange]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This brown Australian hawkmoth flashes orange-red hindwings when it takes off. Its caterpillars turn up in gardens on coprosma, fuchsia and balsam.
    fr: Ce sphinx brun d'Australie dévoile des ailes arrière rouge orangé en décollant. On trouve ses chenilles au jardin sur les coprosmas, les fuchsias et les balsamines.
    es: Esta esfinge parda de Australia enseña alas traseras rojizas al despegar. Sus orugas aparecen en jardines sobre coprosmas, fucsias y alegrías.
    de: Der braune australische Schwärmer zeigt beim Abflug orangerote Hinterflügel. Seine Raupen sitzen in Gärten an Coprosma, Fuchsien und Springkraut.
  mark:
    en: Brown front wings with a darker band, orange-red back wings
    fr: Ailes avant brunes à bande sombre, l'arrière rouge orangé
    es: Alas delanteras pardas con banda oscura, traseras rojas
    de: Vorn braun mit dunklerer Binde, Hinterflügel orangerot
  look: brown hawk-moth with darker band and orange-red hindwings

Hippotion velox:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: streamlined grey-brown hawkmoth with darker oblique streaks and dull brown hindwings

Hyles:
  size: [50, 90]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Hyles annei:
  regions: [south-america]
  look: olive-brown hawkmoth with cream wing stripe, pink hindwings and black and white flanks

Hyles euphorbiae:
  name:
    en: Spurge Hawk-moth
    es: Esfinge de las lechetreznas
    de: Wolfsmilchschwärmer
  phrase:
    en: a spurge hawk-moth
    fr: un sphinx de l'euphorbe
    es: una esfinge de las lechetreznas
    de: ein Wolfsmilchschwärmer
  colours: [brown, green, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, sandy-ground, coasts]
  danger: mild
  dangerNote:
    en: The caterpillar can spit up irritating spurge juice and is poisonous to eat. Wash your hands after contact, and do not rub your eyes.
    fr: La chenille peut recracher du suc d'euphorbe irritant et elle est toxique si on l'avale. Lave-toi les mains et ne te frotte pas les yeux.
    es: La oruga puede escupir un jugo irritante y es tóxica si se come. Lávate las manos y no te frotes los ojos.
    de: Die Raupe kann reizenden Wolfsmilchsaft ausspucken und ist beim Verschlucken giftig. Wasch die Hände und reib dir nicht die Augen.
  adultDanger: harmless
  behaviour:
    en: Its red, black and yellow caterpillar feeds in plain sight on poisonous spurge. People took it to North America to eat that weed. The moth visits flowers at dusk.
    fr: Sa chenille rouge, noire et jaune mange à découvert l'euphorbe toxique. On l'a emmenée en Amérique du Nord pour lutter contre cette plante. Le papillon butine au crépuscule.
    es: Su oruga roja, negra y amarilla come a la vista lechetreznas venenosas. La llevaron a Norteamérica para frenar esa hierba. La polilla visita flores al anochecer.
    de: Seine rot-schwarz-gelbe Raupe frisst ganz offen giftige Wolfsmilch. Man brachte sie nach Nordamerika, um das Kraut zu bekämpfen. Der Falter besucht abends Blüten.
  mark:
    en: Separate olive blotches along the pale wing's front edge
    fr: Taches olive séparées au bord avant de l'aile pâle
    es: Manchas oliva separadas en el borde delantero del ala clara
    de: Getrennte olive Flecken am Vorderrand des hellen Flügels
  look: pinkish tan hawk-moth with olive patches and rose hindwings
  larvaLook: black hornworm with white dots, large cream spots, red stripe, head and horn

Hyles gallii:
  name:
    fr: Sphinx du gaillet
    de: Labkrautschwärmer
  colours: [brown, white, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, sandy-ground]
  danger: harmless
  behaviour:
    en: It hovers at flowers at dusk, and in daylight too in the far north. Its glossy caterpillar eats willowherb and bedstraw, and wears a row of pale portholes.
    fr: Il butine en vol au crépuscule, et même de jour dans le Grand Nord. Sa chenille luisante mange épilobe et gaillet, et porte une rangée de hublots clairs.
    es: Liba al anochecer, y también de día en el lejano norte. Su brillante oruga come epilobio y galio, y lleva una fila de ventanitas claras.
    de: Er schwirrt in der Dämmerung vor Blüten, im hohen Norden auch am Tag. Seine glänzende Raupe frisst Weidenröschen und Labkraut und trägt eine Reihe heller Bullaugen.
  mark:
    en: A ragged cream stripe on dark wings, no white veins
    fr: Une bande crème dentelée sur ailes sombres, sans veines blanches
    es: Una franja crema irregular en alas oscuras, sin venas blancas
    de: Zackiger heller Streif auf dunklen Flügeln, keine weißen Adern
  look: olive-brown hawk-moth with a ragged cream stripe and pink hindwing patch
  larvaLook: glossy black or olive hornworm with round cream spots and a red horn

Hyles hippophaes:
  name:
    de: Sanddornschwärmer
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams]
  look: pale grey hawkmoth with a tapering olive wing band, olive body and pink hindwings

Hyles lineata:
  name:
    fr: Sphinx orangé
    es: Esfinge rayada
  size: [63, 90]
  colours: [brown, white, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [deserts, gardens, meadows]
  danger: harmless
  behaviour:
    en: Often taken for a hummingbird, it hovers at flowers around dusk. In some years, armies of its striped caterpillars cross desert roads in search of fresh plants.
    fr: Souvent pris pour un colibri, il butine en vol au crépuscule. Certaines années, des armées de ses chenilles rayées traversent les routes du désert en quête de plantes.
    es: Suele confundirse con un colibrí cuando liba al atardecer. Algunos años, ejércitos de sus orugas cruzan las carreteras del desierto en busca de plantas.
    de: Oft für einen Kolibri gehalten, schwirrt er abends vor Blüten. In manchen Jahren ziehen Heere seiner Raupen auf Futtersuche über Wüstenstraßen.
  mark:
    en: White veins crossing a long cream stripe
    fr: Des nervures blanches croisent une longue bande crème
    es: Venas blancas que cruzan una larga franja crema
    de: Weiße Adern kreuzen einen langen cremefarbenen Streif
  look: olive-brown hawk-moth with white veins, a cream stripe and pink hindwing band
  forms:
    at rest: olive-brown hawk-moth with swept-back wings, white veins and a long cream stripe
    hovering: stout striped moth hovering at flowers with a long tongue and pink-banded hindwings
  larvaLook: green, yellow or black striped hornworm with rows of spots and an orange horn

Hyles livornica:
  name:
    es: Esfinge rayada
    de: Linienschwärmer
  size: [60, 80]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: olive-brown hawkmoth with white veins, cream diagonal stripe, chequered abdomen and pink hindwings

Hyles livornicoides:
  regions: [australia]
  look: brown hawkmoth with a cream diagonal stripe, thin white veins and pink-banded hindwings

Hyles vespertilio:
  name:
    fr: Sphinx chauve-souris
    de: Fledermausschwärmer
  regions: [europe, north-africa-middle-east]
  look: plain slate-grey hawkmoth with salmon-pink hindwings and black and white side patches

Isognathus:
  phrase:
    en: a tropical hawk-moth
    fr: un sphinx tropical
    es: una esfinge tropical
    de: ein Tropenschwärmer
  size: [70, 120]
  colours: [brown, grey]
  regions: [central-america, south-america]
  danger: mild
  dangerNote:
    en: The caterpillar eats poisonous leaves. Never put it in your mouth, and wash your hands after contact.
    fr: La chenille mange des feuilles toxiques. Ne la mets jamais à la bouche et lave-toi les mains.
    es: La oruga come hojas venenosas. Nunca te la lleves a la boca y lávate las manos.
    de: Die Raupe frisst giftige Blätter. Nimm sie nie in den Mund und wasch dir die Hände.
  adultDanger: harmless
  larvaLook: boldly banded caterpillar with a very long thin tail horn

Isognathus caricae:
  regions: [south-america]
  look: dark streaky brown hawkmoth with grey-banded abdomen and black-veined yellow hindwings

Isognathus rimosa:
  regions: [central-america, south-america]
  look: bark-grey mottled hawkmoth with banded abdomen and dark-bordered yellow hindwings

Isoparce:
  habitats: [marshes]

Isoparce cupressi:
  regions: [eastern-north-america]
  look: small grey-brown hawkmoth with reddish shading and a broken black lengthwise streak

Laothoe amurensis:
  regions: [europe, northern-asia]
  look: grey-brown hawkmoth with scalloped wings, plain hindwings jutting ahead of the forewings

Laothoe populi:
  name:
    es: Esfinge del chopo
    de: Pappelschwärmer
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, woods, towns]
  danger: harmless
  behaviour:
    en: It rests with its back wings poking out ahead of the front ones, like a bunch of dead leaves. If bothered, it flashes rusty patches. The caterpillar eats poplar and willow.
    fr: Au repos, ses ailes arrière dépassent devant les autres, comme un bouquet de feuilles mortes. Dérangé, il montre des taches rousses. La chenille mange peuplier et saule.
    es: Posada, sus alas traseras asoman por delante de las otras, como hojas secas. Si la molestan, enseña manchas rojizas. La oruga come álamo y sauce.
    de: In Ruhe ragen seine Hinterflügel vor die Vorderflügel, wie ein Büschel welker Blätter. Gestört zeigt er rostrote Flecken. Die Raupe frisst Pappel und Weide.
  mark:
    en: Back wings poke out ahead of the front wings
    fr: Les ailes arrière dépassent devant les ailes avant
    es: Las alas traseras asoman por delante de las delanteras
    de: Hinterflügel ragen vor den Vorderflügeln hervor
  look: grey scalloped hawk-moth resting with hindwings jutting ahead of the forewings
  forms:
    grey form: grey scalloped hawk-moth with hindwings jutting ahead of its forewings
    buff form: pale sandy-buff scalloped hawk-moth with hindwings pushed forward like dead leaves

Lapara:
  habitats: [conifer-woods]

Lapara bombycoides:
  size: [45, 60]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: This small grey hawkmoth lives in northern pine woods. Its caterpillar has no tail horn, and its green and white stripes hide it among the needles.
    fr: Ce petit sphinx gris vit dans les pinèdes du Nord. Sa chenille n'a pas de corne, et ses rayures vertes et blanches la cachent parmi les aiguilles.
    es: Esta pequeña esfinge gris vive en los pinares del norte. Su oruga no tiene cuerno, y sus rayas verdes y blancas la ocultan entre las agujas.
    de: Der kleine graue Schwärmer lebt in nördlichen Kiefernwäldern. Seine Raupe hat kein Horn, und grün-weiße Streifen tarnen sie zwischen den Nadeln.
  mark:
    en: Grey wings with black zigzags, plain unspotted body
    fr: Ailes grises à zigzags noirs, corps uni sans taches
    es: Alas grises con zigzags negros, cuerpo liso sin manchas
    de: Graue Flügel mit schwarzen Zacken, ungefleckter Körper
  look: small grey hawk-moth with jagged black lines and plain abdomen

Lapara coniferarum:
  regions: [eastern-north-america]
  look: small plain grey hawkmoth with two short black dashes and a jagged cross line

Lintneria eremitus:
  regions: [eastern-north-america]

Lintneria istar:
  regions: [western-north-america, central-america]

Lophostethus dumolinii:
  regions: [sub-saharan-africa]
  look: huge brown hawkmoth with scalloped wings and a cream arrow-shaped mark on each

Macroglossum:
  size: [36, 62]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Macroglossum errans:
  regions: [australia]

Macroglossum fritzei:
  regions: [northern-asia, southern-asia]
  look: stout dark brown hummingbird hawkmoth with greyish wing bands and yellow-banded hindwings

Macroglossum passalus:
  regions: [northern-asia, southern-asia]

Macroglossum pyrrhosticta:
  name:
    en: Maile Pilau Hornworm Moth
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  rarity: 2
  look: brown hummingbird hawkmoth with broad orange hindwing band, orange flank spots and fan tail

Macroglossum sitiene:
  regions: [southern-asia]
  look: grey-brown hummingbird hawkmoth with a dark bent forewing band and yellow-banded hindwings

Macroglossum stellatarum:
  name:
    es: Esfinge colibrí
  colours: [grey, brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: This is the little hummingbird that people think they see in European gardens. It hovers from flower to flower and remembers the best ones. Some fly right over the Alps.
    fr: C'est le petit colibri que l'on croit voir dans les jardins d'Europe. Il butine en vol et se souvient des meilleures fleurs. Certains franchissent les Alpes.
    es: Es el pequeño colibrí que mucha gente cree ver en los jardines de Europa. Liba en vuelo y recuerda las mejores flores. Algunas cruzan los Alpes.
    de: Das ist der kleine Kolibri, den viele im Garten zu sehen glauben. Es schwirrt von Blüte zu Blüte und merkt sich die besten. Manche überqueren die Alpen.
  mark:
    en: Orange back wings and a black and white tail
    fr: Ailes arrière orange, queue noire et blanche
    es: Alas traseras naranjas y cola blanca y negra
    de: Orange Hinterflügel und schwarz-weißer Schwanz
  look: hovering grey-brown moth with orange hindwings and a black and white tail
  forms:
    hovering: stout moth hovering with a long tongue, blurred orange wings and black and white tail
    at rest: stout grey-brown moth with folded wings crossed by two thin black lines

Macroglossum trochilus:
  regions: [sub-saharan-africa]
  look: olive hummingbird hawkmoth with brown-banded forewings, orange hindwings and yellowish abdomen band

Manduca:
  size: [84, 150]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Manduca florestan:
  regions: [western-north-america, central-america, south-america]
  look: large pale grey hawkmoth with greenish tinge, zigzag lines and short black dashes

Manduca jasminearum:
  regions: [eastern-north-america]
  look: grey hawkmoth with a black diagonal streak across each forewing and blackish hindwings

Manduca muscosa:
  regions: [western-north-america, central-america]
  look: large mossy olive-green hawkmoth with wavy dark lines and yellow abdominal spots

Manduca quinquemaculata:
  name:
    en: Five-spotted Hawkmoth
    fr: Sphinx de la tomate
    es: Gusano del cuerno del tomate
  size: [90, 135]
  colours: [grey, yellow]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Its caterpillar is the tomato hornworm, with white V marks and a dark horn. The pupa lies in the soil, its long tongue in a case like a jug handle.
    fr: Sa chenille mange les tomates et porte des V blancs et une corne sombre. La chrysalide repose dans la terre, sa longue trompe rangée dans un étui en anse de cruche.
    es: Su oruga come tomateras y lleva uves blancas y un cuerno oscuro. La pupa yace en la tierra, con la larga trompa en una funda como el asa de una jarra.
    de: Die Raupe frisst an Tomaten und trägt weiße V-Zeichen und ein dunkles Horn. Die Puppe liegt im Boden, ihr langer Rüssel steckt in einer Hülle wie ein Krughenkel.
  mark:
    en: Usually five yellow spots down each side of the body
    fr: En général cinq taches jaunes de chaque côté du corps
    es: Por lo general, cinco manchas amarillas a cada lado del cuerpo
    de: Meist fünf gelbe Flecken an jeder Körperseite
  look: large grey hawk-moth with five pairs of yellow spots and zigzag hindwings
  larvaLook: big green hornworm with eight white V marks and a dark horn

Manduca rustica:
  size: [87, 150]
  colours: [brown, white, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Late at night, this big marbled moth drinks from moonflowers and petunias. Its caterpillar eats many shrubs, then digs a room underground in which to change.
    fr: Tard dans la nuit, ce grand sphinx marbré boit dans les ipomées et les pétunias. Sa chenille mange divers arbustes, puis creuse une chambre sous terre pour se transformer.
    es: Bien entrada la noche, esta gran esfinge jaspeada bebe de campanillas y petunias. Su oruga come muchos arbustos y luego cava un cuarto bajo tierra para transformarse.
    de: Spät nachts trinkt dieser große marmorierte Falter an Mondwinden und Petunien. Seine Raupe frisst an vielen Sträuchern und gräbt sich zur Verwandlung eine Erdkammer.
  mark:
    en: Three yellow spots per side, chocolate and white zigzag wings
    fr: Trois taches jaunes par côté, ailes chocolat à zigzags blancs
    es: Tres manchas amarillas por lado, alas pardas con zigzags blancos
    de: Drei gelbe Flecken je Seite, braune Flügel mit weißen Zacken
  look: large chocolate and white zigzag-marbled hawk-moth with three pairs of yellow spots

Manduca sexta:
  name:
    fr: Sphinx du tabac
    es: Gusano del tabaco
    de: Tabakschwärmer
  size: [95, 120]
  colours: [grey, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Its big green caterpillar can strip a tomato plant while staying almost invisible. The moth visits pale flowers at night with a tongue longer than its body.
    fr: Sa grosse chenille verte peut dépouiller un plant de tomate en restant presque invisible. La nuit, le papillon butine les fleurs pâles avec une trompe plus longue que son corps.
    es: Su gran oruga verde puede pelar una planta de tomate sin dejarse ver. De noche, la polilla visita flores claras con una trompa más larga que su cuerpo.
    de: Seine große grüne Raupe frisst fast unsichtbar ganze Tomatenpflanzen kahl. Der Falter besucht nachts helle Blüten mit einem Rüssel, der länger ist als sein Körper.
  mark:
    en: Six yellow spots down each side of the body
    fr: Six taches jaunes de chaque côté du corps
    es: Seis manchas amarillas a cada lado del cuerpo
    de: Sechs gelbe Flecken an jeder Körperseite
  look: large grey hawk-moth with six pairs of yellow abdominal spots
  larvaLook: big green hornworm with seven white diagonal stripes and a red horn

Marumba dyras:
  regions: [southern-asia]
  look: pale brown hawkmoth with thin cross lines, scalloped edges and a dark corner spot

Marumba quercus:
  name:
    en: Oak Hawk-moth
    es: Esfinge del roble
    de: Eichenschwärmer
  regions: [europe, north-africa-middle-east]
  look: large buff hawkmoth with scalloped wings, brown cross lines and orange-tinged hindwings

Meganoton nyctiphanes:
  regions: [southern-asia]
  look: large dark brown hawkmoth with wavy grey bands and pale-spotted hindwings

Mimas tiliae:
  name:
    es: Esfinge del tilo
    de: Lindenschwärmer
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [towns, woods]
  danger: harmless
  behaviour:
    en: This camouflaged moth lives even in city streets lined with lime trees. In late summer its blue-horned caterpillar climbs down and crosses the pavement to find soil.
    fr: Ce sphinx camouflé vit jusque dans les rues bordées de tilleuls. En fin d'été, sa chenille à corne bleue descend et traverse le trottoir pour trouver de la terre.
    es: Esta esfinge camuflada vive hasta en calles con tilos. A finales del verano, su oruga de cuerno azul baja y cruza la acera en busca de tierra.
    de: Dieser getarnte Falter lebt sogar in Lindenalleen der Stadt. Im Spätsommer steigt seine Raupe mit dem blauen Horn herab und sucht jenseits des Gehwegs nach Erde.
  mark:
    en: Dark green blotches across the middle of scalloped wings
    fr: Taches vert foncé au milieu des ailes découpées
    es: Manchas verde oscuro en medio de las alas recortadas
    de: Dunkelgrüne Flecken mitten auf den gezackten Flügeln
  look: scalloped pinkish buff and green hawk-moth with dark olive central blotches
  forms:
    green form: scalloped pinkish-buff and green hawk-moth with dark olive central blotches
    brown form: scalloped rusty orange-brown hawk-moth with dark reddish central blotches

Neococytius cluentius:
  regions: [central-america, south-america]
  look: huge blackish-brown hawkmoth with long tan-streaked wings and orange-yellow abdominal spots

Nephele comma:
  regions: [sub-saharan-africa]
  look: olive or reddish-brown hawkmoth with small white comma mark and black-barred abdomen

Nephele hespera:
  regions: [southern-asia]
  look: olive-brown hawkmoth with black-barred abdomen, often two silvery spots on each forewing

Oryba kadeni:
  regions: [central-america, south-america]
  look: very stout deep green hawkmoth with huge eyes, dark wing bands and orange underside

Pachylia darceta:
  regions: [central-america, south-america]
  look: large smooth tawny-brown hawkmoth with thin oblique lines on pointed wings

Pachylia ficus:
  size: [120, 140]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, towns, gardens]
  danger: harmless
  behaviour:
    en: Its big caterpillars eat fig leaves, even on city trees. They change from green to orange-backed just before they climb down to pupate.
    fr: Ses grosses chenilles mangent les feuilles des figuiers, même en ville. Vertes d'abord, elles prennent un dos orange juste avant de descendre se transformer.
    es: Sus grandes orugas comen hojas de ficus, incluso en plena ciudad. Son verdes, y el lomo se les pone naranja justo antes de bajar a pupar.
    de: Die großen Raupen fressen Feigenlaub, auch an Stadtbäumen. Kurz bevor sie zum Verpuppen hinabsteigen, färbt sich ihr grüner Rücken orange.
  mark:
    en: A pale patch at the tip of each brown wing
    fr: Une tache pâle à la pointe de chaque aile brune
    es: Una mancha clara en la punta de cada ala parda
    de: Heller Fleck an der Spitze jedes braunen Flügels
  look: very large brown hawk-moth with a pale patch at each wingtip

Pachylia syces:
  regions: [central-america, south-america]
  look: large dark brown hawkmoth with pale patches at the leading edge and wingtip

Pachylioides resumens:
  regions: [central-america, south-america]
  look: stout tan-brown hawkmoth with wavy lines, dark wing dot and black-banded abdomen

Pachysphinx modesta:
  name:
    fr: Sphinx du peuplier
  size: [100, 120]
  colours: [grey, brown, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: This heavy moth hides crimson patches under a modest grey cloak. It never feeds. Its thick green caterpillar eats poplar and willow near rivers and lakes.
    fr: Ce lourd sphinx cache des taches pourpres sous un modeste manteau gris. Il ne se nourrit jamais. Son épaisse chenille verte mange peuplier et saule près de l'eau.
    es: Esta pesada esfinge oculta manchas carmesí bajo una modesta capa gris. Nunca se alimenta. Su gruesa oruga verde come álamo y sauce junto al agua.
    de: Dieser schwere Falter verbirgt karminrote Flecken unter einem schlichten grauen Mantel. Er frisst nie. Seine dicke grüne Raupe lebt an Pappeln und Weiden am Wasser.
  mark:
    en: Wings pale grey near the body, darker beyond
    fr: Ailes gris pâle près du corps, plus sombres ensuite
    es: Alas gris claro junto al cuerpo y luego más oscuras
    de: Flügel innen hellgrau, außen dunkler
  look: very large heavy grey hawk-moth with pale wing bases and crimson hindwings

Pachysphinx occidentalis:
  regions: [western-north-america, central-america]
  look: huge pale tan hawkmoth with darker banded scalloped forewings and crimson hindwings

Paonias astylus:
  regions: [eastern-north-america]
  look: orange-brown hawkmoth with lilac shading and a blue eyespot on yellowish hindwings

Paonias excaecata:
  name:
    fr: Sphinx aveugle
  size: [55, 95]
  colours: [brown, red, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: 'It sees perfectly well: it is called blind because its blue false eyes have no pupils. At rest it looks like a withered leaf. The caterpillar eats birch, willow and cherry.'
    fr: 'Il voit très bien : on le dit aveugle car ses faux yeux bleus n''ont pas de pupille. Au repos, il imite une feuille fanée. La chenille mange bouleau, saule et cerisier.'
    es: Ve perfectamente, pero sus falsos ojos azules no tienen pupila y parecen ciegos. Posada, imita una hoja marchita. La oruga come abedul, sauce y cerezo.
    de: Er sieht bestens, nur seine blauen Scheinaugen haben keine Pupille und wirken blind. In Ruhe gleicht er welkem Laub. Die Raupe frisst Birke, Weide und Kirsche.
  mark:
    en: Scalloped brown wings; pink back wings with a blue eyespot
    fr: Ailes brunes festonnées ; l'arrière rose à œil bleu
    es: Alas pardas festoneadas; traseras rosas con un ojo azul
    de: Gezackte braune Flügel; hintere rosa mit blauem Auge
  look: brown scalloped hawk-moth with pink hindwings and a blue eyespot without pupil
  forms:
    at rest: brown scalloped hawk-moth with dark patches, hindwings jutting forward and abdomen curled up
    wings spread: brown scalloped hawk-moth showing pink hindwings with blue-centred black eyespots

Paonias myops:
  size: [45, 75]
  colours: [brown, yellow, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Hanging from a twig, it looks like a curled dead leaf. Two small blue false eyes hide on its hindwings. The caterpillar eats cherry leaves and often has red spots, just as they do.
    fr: Pendu à un rameau, il imite une feuille morte. Deux petits faux yeux bleus se cachent sur ses ailes arrière. La chenille mange le cerisier et a souvent des taches rouges, comme ses feuilles.
    es: Colgada de una ramita parece una hoja seca. En sus alas traseras esconde dos ojitos azules falsos. La oruga come cerezo y suele tener manchas rojas, como sus hojas.
    de: Am Zweig hängend gleicht er einem welken Blatt. Auf den Hinterflügeln verbirgt er zwei kleine blaue Scheinaugen. Die Raupe frisst Kirschlaub und ist oft rot gefleckt wie dieses.
  mark:
    en: Orange marks on chocolate wings; blue eyespot on yellow
    fr: Marques orange sur ailes chocolat ; œil bleu sur jaune
    es: Marcas naranjas en alas chocolate; ojo azul sobre amarillo
    de: Orange Flecken auf Schokobraun; blaues Auge auf Gelb
  look: chocolate hawk-moth with orange marks and a small blue eyespot on yellow

Paratrea plebeja:
  name:
    en: Plebeian Sphinx
  regions: [eastern-north-america]
  look: grey hawkmoth with black lengthwise dashes and a small white dot on each forewing

Parum colligata:
  regions: [northern-asia, southern-asia]
  look: olive-green and grey blotched hawkmoth with white wing spot and dark tip patch

Pergesa acteus:
  regions: [southern-asia]
  look: sleek purplish-grey hawkmoth with a green oblique wing band and green-sided body

Phyllosphingia dissimilis:
  regions: [northern-asia, southern-asia]
  look: dead-leaf brown hawkmoth with dark central patch and scalloped hindwings jutting forward

Proserpinus:
  size: [30, 55]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Proserpinus clarkiae:
  regions: [western-north-america]
  look: small olive-green hawkmoth with a darker central band and black-edged orange hindwings

Proserpinus lucidus:
  regions: [western-north-america]
  look: small stout olive hawkmoth with pinkish and golden bands and reddish hindwings

Proserpinus proserpina:
  name:
    de: Nachtkerzenschwärmer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small green hawkmoth with ragged wing edges, dark green band and yellow hindwings

Proserpinus terlooii:
  regions: [western-north-america, central-america]
  look: small olive-green hawkmoth with a darker wing band and red hindwings

Protambulyx eurycles:
  regions: [central-america, south-america]
  look: long narrow-winged tan hawkmoth with dark wing patches and lined yellow hindwings

Protambulyx strigilis:
  regions: [eastern-north-america, central-america, south-america]
  look: long narrow-winged yellowish-brown hawkmoth with a thin dark marginal line and orange hindwings

Pseudoclanis postica:
  regions: [sub-saharan-africa]
  look: sandy-brown hawkmoth with pointed forewings and yellow hindwings with black base

Pseudosphinx tetrio:
  name:
    fr: Sphinx du frangipanier
  phrase:
    en: a hawk-moth with poisonous caterpillars
    fr: un sphinx aux chenilles toxiques
    es: una esfinge de orugas tóxicas
    de: ein Schwärmer mit giftigen Raupen
  size: [125, 140]
  colours: [grey, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, tropical-forests]
  danger: mild
  dangerNote:
    en: The caterpillar eats poisonous leaves and may nip if held. Leave it alone and wash after contact.
    fr: La chenille mange des feuilles toxiques et peut mordiller. Laisse-la tranquille et lave-toi après un contact.
    es: La oruga come hojas venenosas y puede morder. Déjala en paz y lávate si la tocas.
    de: Die Raupe frisst giftige Blätter und kann zwicken. Lass sie in Ruhe und wasch dich nach Kontakt.
  adultDanger: harmless
  behaviour:
    en: Its huge black caterpillars, with yellow rings and red heads, can strip a frangipani tree in days. The moth that follows is plain grey.
    fr: Ses énormes chenilles noires, à anneaux jaunes et tête rouge, peuvent dépouiller un frangipanier en quelques jours. Le papillon, lui, est tout gris.
    es: Sus enormes orugas negras, de anillos amarillos y cabeza roja, pueden pelar un franchipán en pocos días. El adulto, en cambio, es gris.
    de: Die riesigen schwarzen Raupen mit gelben Ringen und rotem Kopf fressen einen Frangipanibaum in Tagen kahl. Der Falter ist dagegen schlicht grau.
  mark:
    en: Long grey and white wings with dark blotches
    fr: Longues ailes grises et blanches à taches sombres
    es: Largas alas grises y blancas con manchas oscuras
    de: Lange grau-weiße Flügel mit dunklen Flecken
  look: very large grey and white hawk-moth with dark blotches
  larvaLook: huge black caterpillar with yellow rings, red head and thin tail, on frangipani

Psilogramma:
  size: [85, 135]
  colours: [grey]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Psilogramma casuarinae:
  regions: [australia]
  rarity: 2
  look: large bark-grey hawkmoth with black-edged thorax and dark wavy wing markings

Psilogramma discistriga:
  regions: [southern-asia]
  look: large mottled dark grey hawkmoth with black thorax border and black wing dashes

Psilogramma increta:
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  rarity: 2
  look: ash-grey hawkmoth with black-edged thorax and two black dashes on each forewing

Psilogramma menephron:
  regions: [southern-asia, australia]
  look: large grey-brown hawkmoth with black-framed thorax, black streaks and dark hindwings

Smerinthus:
  size: [45, 90]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Smerinthus caecus:
  regions: [europe, northern-asia]
  look: marbled violet-brown hawkmoth with pink hindwings bearing a black and blue eyespot

Smerinthus cerisyi:
  name:
    fr: Sphinx du saule
  size: [62, 90]
  colours: [grey, brown, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: Each hindwing hides a blue eyespot with a black pupil. It flies in early summer along northern rivers, where its caterpillars eat willow and poplar.
    fr: Chaque aile arrière cache un ocelle bleu à pupille noire. Il vole en début d'été le long des rivières du Nord, où ses chenilles mangent saules et peupliers.
    es: Cada ala trasera esconde un ocelo azul de pupila negra. Vuela a comienzos del verano junto a los ríos del norte, donde sus orugas comen sauce y álamo.
    de: Jeder Hinterflügel verbirgt ein blaues Auge mit schwarzer Pupille. Er fliegt im Frühsommer an Flüssen des Nordens, wo die Raupen Weiden und Pappeln fressen.
  mark:
    en: 'Open wings: blue eyespots with a black pupil'
    fr: 'Ailes ouvertes : yeux bleus à pupille noire'
    es: 'Alas abiertas: ojos azules con pupila negra'
    de: 'Offene Flügel: blaue Augenflecken mit schwarzer Pupille'
  look: grey-brown hawk-moth with pink hindwings and a black-centred blue eyespot
  forms:
    at rest: grey-brown hawk-moth with wavy-edged marbled wings and a dark thorax patch
    wings spread: grey-brown hawk-moth showing rosy hindwings with blue-ringed black eyespots

Smerinthus jamaicensis:
  name:
    fr: Sphinx géminé
  size: [45, 83]
  colours: [grey, brown, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: The blue eyespot on each pink hindwing is usually split in two. Despite its scientific name it does not live in Jamaica, but among North American willows and poplars.
    fr: L'ocelle bleu de chaque aile arrière rose est en général coupé en deux. Malgré son nom savant, il ne vit pas en Jamaïque, mais parmi les saules et peupliers d'Amérique du Nord.
    es: El ocelo azul de cada ala trasera rosa suele estar partido en dos. Pese a su nombre científico no vive en Jamaica, sino entre sauces y álamos de Norteamérica.
    de: Das blaue Auge auf jedem rosa Hinterflügel ist meist zweigeteilt. Trotz seines Fachnamens lebt er nicht auf Jamaika, sondern bei Weiden und Pappeln Nordamerikas.
  mark:
    en: 'Open wings: blue eyespots, often split by a black bar'
    fr: 'Ailes ouvertes : yeux bleus souvent barrés de noir'
    es: 'Alas abiertas: ojos azules, a menudo partidos por una barra'
    de: 'Offene Flügel: blaue Augen, oft durch schwarzen Balken geteilt'
  look: grey scalloped hawk-moth with pink hindwings and a divided blue eyespot
  forms:
    at rest: grey scalloped hawk-moth with dark angular marks and a blackish thorax patch
    wings spread: grey hawk-moth showing pink and yellow hindwings with divided blue eyespots

Smerinthus ocellata:
  name:
    es: Esfinge ocelada
  colours: [brown, red, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, orchards, woods]
  danger: harmless
  behaviour:
    en: It hangs like a dead leaf until a bird comes close, then flashes two blue eyes and rocks its body. The caterpillars eat willow and apple leaves.
    fr: Il pend comme une feuille morte, puis, si un oiseau approche, montre deux yeux bleus en se balançant. Les chenilles mangent les feuilles de saule et de pommier.
    es: Cuelga como una hoja seca hasta que se acerca un pájaro; entonces enseña dos ojos azules y se balancea. Las orugas comen hojas de sauce y manzano.
    de: Er hängt da wie ein welkes Blatt, doch naht ein Vogel, zeigt er zwei blaue Augen und wippt. Die Raupen fressen Weiden- und Apfellaub.
  mark:
    en: A chocolate patch behind the head; blue eyespots on pink
    fr: Tache chocolat derrière la tête ; yeux bleus sur rose
    es: Mancha chocolate tras la cabeza; ojos azules sobre rosa
    de: Schokobrauner Nackenfleck; blaue Augen auf Rosa
  look: pinkish brown hawk-moth with large blue eyespots on rosy hindwings

Smerinthus ophthalmica:
  name:
    en: Western Eyed Sphinx
  size: [65, 90]
  colours: [brown, grey, red]
  regions: [western-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: This eyed hawkmoth lives among streamside willows in the far west of North America. It was long taken for the same species as the one-eyed sphinx.
    fr: Ce sphinx à ocelles vit parmi les saules des rives, tout à l'ouest de l'Amérique du Nord. On l'a longtemps confondu avec le sphinx du saule.
    es: Esta esfinge con ocelos vive entre sauces de ribera del extremo oeste de Norteamérica. Durante mucho tiempo se confundió con una pariente del norte.
    de: Der Schwärmer mit Augenflecken lebt an Uferweiden im äußersten Westen Nordamerikas. Lange hielt man ihn für dieselbe Art wie einen nördlichen Verwandten.
  mark:
    en: Wavy-edged tan or grey wings; blue-ringed eyespots on pink
    fr: Ailes ondulées beiges ou grises ; yeux cerclés de bleu sur rose
    es: Alas onduladas canela o grises; ojos de aro azul sobre rosa
    de: Wellige beige oder graue Flügel; blaue Augenringe auf Rosa
  look: tan or grey scalloped hawk-moth with blue eyespots on pink hindwings

Sphecodina abbottii:
  name:
    fr: Sphinx d'Abbott
  size: [51, 70]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: It buzzes like a bee as it feeds in the half-light. The caterpillar lives on grapevines, and has a shiny knob like an eye in place of a tail horn.
    fr: Il bourdonne comme une abeille en butinant dans la pénombre. La chenille vit sur la vigne et porte, au lieu d'une corne, un bouton brillant pareil à un œil.
    es: Zumba como una abeja al alimentarse a media luz. La oruga vive en las vides y, en vez de cuerno, tiene un botón brillante como un ojo.
    de: Er brummt wie eine Biene, wenn er im Zwielicht saugt. Die Raupe lebt an Reben und hat statt des Horns einen glänzenden Knopf, der wie ein Auge aussieht.
  mark:
    en: Ragged bark-like wings, with yellow on the back pair
    fr: Ailes d'écorce découpées, du jaune à l'arrière
    es: Alas recortadas como corteza, con amarillo en las traseras
    de: Zackige Rindenflügel, die hinteren mit Gelb
  look: dark bark-like scalloped hawk-moth with yellow hindwing bases and raised tufted tail
  larvaLook: brown or green-blotched caterpillar with a glossy false eye instead of a horn

Sphinx:
  size: [50, 130]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Sphinx canadensis:
  regions: [eastern-north-america]
  look: grey-brown hawkmoth with thin black streaks and a whitish line near the wing edge

Sphinx chersis:
  name:
    fr: Sphinx du frêne
  size: [90, 130]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This large ash-grey moth hovers at deep flowers at dusk. Its pale blue-green caterpillar eats ash, lilac and privet.
    fr: Ce grand sphinx gris cendré butine les fleurs profondes au crépuscule. Sa chenille vert bleuté mange le frêne, le lilas et le troène.
    es: Esta gran esfinge gris ceniza liba en flores profundas al atardecer. Su oruga verde azulada come fresno, lilo y aligustre.
    de: Der große aschgraue Schwärmer steht in der Dämmerung vor tiefen Blüten. Seine blaugrüne Raupe frisst Esche, Flieder und Liguster.
  mark:
    en: Smooth ash-grey wings with a few thin black dashes
    fr: Ailes gris cendré unies à quelques fins tirets noirs
    es: Alas gris ceniza lisas con unos finos guiones negros
    de: Glatt aschgraue Flügel mit wenigen dünnen schwarzen Strichen
  look: large ash-grey hawk-moth with thin black dashes and banded abdomen

Sphinx dollii:
  regions: [western-north-america, central-america]
  look: small ash-grey hawkmoth with thin black dashes and dark shoulder stripes

Sphinx drupiferarum:
  regions: [western-north-america, eastern-north-america]
  look: blackish-brown hawkmoth with whitish leading edges and pale outer wing borders

Sphinx kalmiae:
  size: [75, 103]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Streaked like a splinter of wood, this moth sips nectar at dusk. Its blue-horned caterpillar eats ash and lilac, and rests with its head raised like an Egyptian sphinx.
    fr: Strié comme un éclat de bois, il butine au crépuscule. Sa chenille à corne bleue mange frêne et lilas, et se repose tête levée comme le sphinx d'Égypte.
    es: Veteada como una astilla, bebe néctar al anochecer. Su oruga de cuerno azul come fresno y lila, y descansa con la cabeza alta como la esfinge de Egipto.
    de: Gemasert wie ein Holzspan saugt er abends Nektar. Seine Raupe mit blauem Horn frisst Esche und Flieder und ruht aufgerichtet wie die ägyptische Sphinx.
  mark:
    en: Streaky golden-brown wings with a blackish inner edge
    fr: Ailes brun doré striées à bord interne noirâtre
    es: Alas pardo dorado rayadas con borde interior negruzco
    de: Streifig goldbraune Flügel mit schwärzlichem Innenrand
  look: streaked golden-brown hawk-moth with black thorax sides and dark inner wing edge

Sphinx ligustri:
  name:
    es: Esfinge del aligustre
    de: Ligusterschwärmer
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges, woods]
  danger: harmless
  behaviour:
    en: Its body is banded in pink and black. The bright green caterpillar, with purple and white slashes, rears up like a sphinx on privet and lilac.
    fr: Son corps est annelé de rose et de noir. La chenille vert vif, barrée de violet et de blanc, se dresse comme un sphinx sur le troène et le lilas.
    es: Tiene el cuerpo a franjas rosas y negras. La oruga, verde viva con trazos morados y blancos, se yergue como una esfinge en aligustres y lilos.
    de: Sein Leib ist rosa und schwarz geringelt. Die leuchtend grüne Raupe mit lila-weißen Schrägstreifen richtet sich an Liguster und Flieder wie eine Sphinx auf.
  mark:
    en: Blackish back behind the head, pink and black body bars
    fr: Dos noirâtre derrière la tête, corps barré de rose et noir
    es: Dorso negruzco tras la cabeza, barras rosas y negras
    de: Schwärzlich hinter dem Kopf, rosa-schwarze Körperbinden
  look: large brown hawk-moth with black thorax and pink and black barred abdomen
  forms:
    wings folded: large streaked brown hawk-moth with a black thorax and tightly folded wings
    wings spread: large brown hawk-moth showing pink and black bars on its abdomen and hindwings
  larvaLook: big green hornworm with purple and white diagonal stripes and black horn

Sphinx maurorum:
  name:
    fr: Sphinx mauresque
  regions: [europe, north-africa-middle-east]
  habitats: [conifer-woods]
  look: grey hawkmoth with dark shoulder stripes, short black dashes and chequered fringes

Sphinx perelegans:
  regions: [western-north-america, central-america]
  look: large charcoal-grey hawkmoth with black thorax, pale wing border and white-barred abdomen

Sphinx pinastri:
  name:
    fr: Sphinx du pin
    es: Esfinge del pino
    de: Kiefernschwärmer
  size: [70, 90]
  colours: [grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: By day this grey moth vanishes against pine bark, and at night it visits honeysuckle. The young caterpillar is striped like a bunch of pine needles.
    fr: Le jour, ce sphinx gris disparaît sur l'écorce des pins ; la nuit, il visite le chèvrefeuille. La jeune chenille est rayée comme un bouquet d'aiguilles.
    es: De día esta esfinge gris desaparece sobre la corteza de los pinos, y de noche visita la madreselva. La oruga joven es rayada como un manojo de agujas.
    de: Tagsüber verschwindet der graue Falter auf Kiefernrinde, nachts besucht er Geißblatt. Die junge Raupe ist gestreift wie ein Büschel Nadeln.
  mark:
    en: Short black streaks in the middle of grey wings
    fr: Courts traits noirs au milieu des ailes grises
    es: Rayas negras cortas en medio de las alas grises
    de: Kurze schwarze Striche mitten auf grauen Flügeln
  look: grey hawk-moth with short black streaks and dark thorax sides

Sphinx poecila:
  size: [68, 95]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, woods, conifer-woods]
  danger: harmless
  behaviour:
    en: It lives in northern bogs and woods, and flies in early summer. Its caterpillars eat blueberry, sweet gale, apple and even larch.
    fr: Il vit dans les tourbières et les bois du Nord et vole en début d'été. Ses chenilles mangent le bleuet, le myrique, le pommier et même le mélèze.
    es: Vive en turberas y bosques del norte y vuela a comienzos del verano. Sus orugas comen arándano, mirto de turbera, manzano e incluso alerce.
    de: Er lebt in Mooren und Wäldern des Nordens und fliegt im Frühsommer. Die Raupen fressen Heidelbeere, Gagel, Apfel und sogar Lärche.
  mark:
    en: A white dot and black dashes on dark grey wings
    fr: Un point blanc et des tirets noirs sur ailes gris foncé
    es: Un punto blanco y guiones negros en alas gris oscuro
    de: Weißer Punkt und schwarze Striche auf dunkelgrauen Flügeln
  look: dark grey hawk-moth with black dashes, white dot and chequered fringe

Sphinx vashti:
  regions: [western-north-america]
  look: grey hawkmoth with pale leading edges, black dashes and a black line near the margin

Tetrachroa edwardsi:
  regions: [australia]

Theretra:
  size: [55, 130]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Theretra alecto:
  regions: [europe, north-africa-middle-east, southern-asia]
  look: sleek tan-brown hawkmoth with faint oblique lines and bright pinkish-red hindwings

Theretra capensis:
  regions: [sub-saharan-africa]
  look: stout olive-green or reddish hawkmoth with an oblique line and pink-red hindwings

Theretra celata:
  regions: [australia]
  look: sleek olive-tan hawkmoth with one thin oblique line and blackish hindwings

Theretra indistincta:
  regions: [australia]
  look: plain olive-brown hawkmoth with pointed wings, faint oblique line and tapering body

Theretra japonica:
  regions: [northern-asia, southern-asia]
  look: olive-brown hawkmoth with oblique wing stripes, golden flanks and pale thorax stripe

Theretra latreillii:
  regions: [southern-asia, australia]
  look: plain olive-buff hawkmoth with faint oblique lines and dark smoky hindwings

Theretra lucasii:
  regions: [southern-asia]

Theretra nessus:
  size: [90, 130]
  colours: [green, brown, yellow]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, gardens, fields]
  danger: harmless
  behaviour:
    en: Golden stripes run down the sides of this large green and brown moth. Its caterpillars eat the leaves of yam vines.
    fr: Des bandes dorées courent sur les flancs de ce grand sphinx vert et brun. Ses chenilles mangent les feuilles des ignames.
    es: Unas franjas doradas recorren los costados de esta gran esfinge verde y parda. Sus orugas comen hojas de ñame.
    de: Goldene Streifen laufen an den Seiten des großen grün-braunen Schwärmers entlang. Seine Raupen fressen die Blätter von Yamsranken.
  mark:
    en: Green front edges and golden stripes along the body
    fr: Bord avant vert et bandes dorées le long du corps
    es: Bordes delanteros verdes y franjas doradas en el cuerpo
    de: Grüne Vorderränder und goldene Streifen längs des Körpers
  look: large brown hawk-moth with green wing edges and golden abdominal sides

Theretra oldenlandiae:
  regions: [northern-asia, southern-asia, australia]
  rarity: 2
  look: brown hawkmoth with bold diagonal stripes and twin silver lines down its abdomen

Theretra silhetensis:
  regions: [southern-asia, australia]
  look: pale brown hawkmoth with diagonal stripes and a single white line down its back

Xylophanes:
  size: [55, 100]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Xylophanes ceratomioides:
  name:
    en: null
  regions: [central-america, south-america]
  look: wood-grained brown hawkmoth with dark streaks, scalloped edges and pale-spotted black hindwings

Xylophanes chiron:
  regions: [central-america, south-america]
  look: sleek bright green hawkmoth with a brown oblique stripe and cream-spotted hindwings

Xylophanes falco:
  regions: [western-north-america, central-america]
  look: tan hawkmoth with hooked wingtips and dark brown lines running to each tip

Xylophanes pluto:
  regions: [eastern-north-america, central-america, south-america]
  look: green hawkmoth with paler curved wing bands and orange-yellow hindwings

Xylophanes tersa:
  size: [60, 80]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Sleek as a jet carved from wood, it zooms between flowers at sunset. Its caterpillar eats pentas in gardens and has false eyes that make it look like a little snake.
    fr: Profilé comme un avion en bois, il file de fleur en fleur au couchant. Sa chenille mange les pentas des jardins, et ses faux yeux lui donnent l'air d'un petit serpent.
    es: Afilada como un avión de madera, vuela entre flores al ponerse el sol. Su oruga come pentas en los jardines, y sus ojos falsos la hacen parecer una culebrita.
    de: Schnittig wie ein Düsenjet aus Holz saust er abends zwischen Blüten umher. Seine Raupe frisst Pentas und wirkt mit ihren Scheinaugen wie eine kleine Schlange.
  mark:
    en: A long pointed body; black back wings with yellow teeth
    fr: Long corps pointu ; ailes arrière noires à dents jaunes
    es: Cuerpo largo en punta; traseras negras con dientes amarillos
    de: Langer spitzer Körper; Hinterflügel schwarz mit gelben Zähnen
  look: sleek tan hawk-moth with a long pointed abdomen and yellow-toothed black hindwings
  larvaLook: brown or green hornworm with one large and a row of smaller eyespots
