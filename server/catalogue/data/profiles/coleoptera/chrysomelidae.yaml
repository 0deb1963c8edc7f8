# Model-written. See docs/catalogue.md.
Chrysomelidae:
  name:
    en: Leaf beetles
    fr: Chrysomèles
    es: Escarabajos de las hojas
    de: Blattkäfer
  phrase:
    en: a leaf beetle
    fr: une chrysomèle
    es: un escarabajo de las hojas
    de: ein Blattkäfer
  size: [1.5, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: mild
  dangerNote:
    en: It has no sting, but many leaf beetles and their larvae have bitter or poisonous juices. Keep it away from your mouth and wash your hands.
    fr: Pas de dard, mais beaucoup de chrysomèles et leurs larves ont un jus amer ou toxique. Ne la porte pas à la bouche et lave-toi les mains.
    es: No tiene aguijón, pero muchos de estos escarabajos y sus larvas tienen jugos amargos o tóxicos. No te lo lleves a la boca y lávate las manos.
    de: Er hat keinen Stachel, doch viele Blattkäfer und ihre Larven haben bittere oder giftige Säfte. Nimm ihn nicht in den Mund und wasch dir die Hände.
  behaviour:
    en: Leaf beetles nibble plants, and most kinds keep to a few favourites. Look for them near leaves full of holes. Many shine like metal, and some jump like fleas.
    fr: Les chrysomèles grignotent les plantes, et la plupart ont leurs préférées. Cherche-les près des feuilles pleines de trous. Beaucoup brillent comme du métal, et certaines sautent comme des puces.
    es: Estos escarabajos mordisquean plantas, y casi todos tienen sus favoritas. Búscalos cerca de hojas llenas de agujeros. Muchos brillan como el metal y algunos saltan como pulgas.
    de: Blattkäfer knabbern an Pflanzen, und die meisten haben ihre Lieblingssorten. Such sie bei durchlöcherten Blättern. Viele glänzen wie Metall, und manche springen wie Flöhe.
  look: small rounded or oval, shiny or brightly patterned beetle on a leaf

Acalymma:
  size: [4, 6]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]

Acalymma trivittatum:
  regions: [western-north-america, central-america]
  rarity: 2
  look: small leaf beetle with orange thorax and three black stripes on pale yellow wing cases

Acalymma vittatum:
  name:
    fr: Chrysomèle rayée du concombre
    es: Escarabajo rayado del pepino
  size: [5, 6]
  colours: [yellow, black]
  regions: [eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: Peep into a squash flower and you may find a party of these striped beetles. A male that finds a good plant sends out a scent to invite the others. The larvae nibble the roots.
    fr: 'Regarde dans une fleur de courge : ces chrysomèles rayées y font peut-être la fête. Le mâle qui trouve une bonne plante émet un parfum pour inviter les autres. Les larves grignotent les racines.'
    es: Asómate a una flor de calabaza y quizá encuentres una fiesta de estos escarabajos. El macho que halla una buena planta suelta un olor para invitar a los demás. Las larvas roen las raíces.
    de: Schau in eine Kürbisblüte, vielleicht feiern dort diese gestreiften Käfer. Findet ein Männchen eine gute Pflanze, lädt es die anderen mit einem Duft ein. Die Larven knabbern an den Wurzeln.
  mark:
    en: Three straight black stripes on yellow, black head
    fr: Trois rayures noires droites sur jaune, tête noire
    es: Tres rayas negras rectas sobre amarillo, cabeza negra
    de: Drei gerade schwarze Streifen auf Gelb, schwarzer Kopf
  look: small yellow beetle with three straight black stripes and a black head

Acanthoscelides obtectus:
  name:
    en: Bean Weevil
    fr: Bruche du haricot
    es: Gorgojo del frijol
    de: Speisebohnenkäfer
  size: [2, 4]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: Several larvae can grow inside one dried bean. Each cuts a neat round lid in the skin, which the adult later pushes open.
    fr: Plusieurs larves peuvent grandir dans un seul haricot sec. Chacune découpe dans la peau un petit couvercle rond, que l'adulte pousse pour sortir.
    es: En un solo frijol seco pueden crecer varias larvas. Cada una recorta en la piel una tapita redonda, que el adulto empuja al salir.
    de: In einer einzigen trockenen Bohne können mehrere Larven wachsen. Jede nagt einen runden Deckel in die Schale, den der Käfer später aufdrückt.
  look: tiny pear-shaped mottled grey-brown beetle with short wing cases, on holed dried beans

Agasicles hygrophila:
  regions: [eastern-north-america, south-america, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small flea beetle with black head and thorax and black and yellow striped wing cases

Agelastica alni:
  name:
    fr: Galéruque de l'aulne
    es: Escarabajo del aliso
  size: [6, 7]
  colours: [blue, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, streams]
  danger: mild
  behaviour:
    en: Alder leaves full of holes are the sign of this deep blue beetle. Its shiny black larvae graze side by side. A female can be so full of eggs that her wing cases no longer cover her.
    fr: Des feuilles d'aulne criblées de trous signalent ce coléoptère bleu nuit. Ses larves noires broutent côte à côte. Une femelle peut être si pleine d'œufs que ses élytres ne la couvrent plus.
    es: Las hojas de aliso llenas de agujeros delatan a este escarabajo azul oscuro. Sus larvas negras comen una junto a otra. La hembra puede ir tan llena de huevos que sus cubiertas ya no la tapan.
    de: Durchlöcherte Erlenblätter verraten diesen tiefblauen Käfer. Seine schwarzen Larven weiden Seite an Seite. Ein Weibchen kann so voller Eier sein, dass die Flügeldecken nicht mehr reichen.
  mark:
    en: Plain shiny dark blue, widest at the rear
    fr: Bleu foncé brillant uni, plus large à l'arrière
    es: Azul oscuro liso y brillante, más ancho por detrás
    de: Einfarbig glänzend dunkelblau, hinten am breitesten
  look: shiny deep blue oval beetle widening to the rear, on alder leaves
  larvaLook: small shiny black grubs grazing in groups on alder leaves

Agelastica coerulea:
  regions: [northern-asia]

Agroiconota bivittata:
  regions: [eastern-north-america, central-america, south-america]
  look: small domed straw-yellow tortoise beetle with dark lengthwise stripes

Altica ambiens:
  regions: [western-north-america, eastern-north-america]
  look: small shiny dark metallic blue flea beetle with thick hind thighs

Amblycerus robiniae:
  regions: [eastern-north-america]
  look: oval reddish-brown seed beetle with small black spots and a narrow head

Anomoea laticlavia:
  size: [6, 10]
  colours: [orange, black]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: mild
  behaviour:
    en: The adults nibble the leaves of locust trees and other plants of the pea family. The female wraps each egg in her droppings, and the larva lives in this case.
    fr: Les adultes grignotent les feuilles des robiniers et d'autres légumineuses. La femelle enrobe chaque œuf de ses crottes, et la larve vit dans ce fourreau.
    es: Los adultos mordisquean hojas de falsas acacias y otras leguminosas. La hembra envuelve cada huevo en sus excrementos, y la larva vive en ese estuche.
    de: Die Käfer knabbern an Robinien und anderen Hülsenfrüchtlern. Das Weibchen hüllt jedes Ei in Kot, und die Larve lebt in diesem Köcher.
  mark:
    en: Clay orange with a black stripe down the middle
    fr: Orange argile, bande noire au milieu
    es: Naranja arcilla con una franja negra en medio
    de: Lehmorange mit schwarzem Mittelstreif
  look: stout cylindrical clay-orange beetle with a black stripe down the middle

Anomoea rufifrons:
  regions: [eastern-north-america, central-america]

Aphthona nonstriata:
  regions: [europe, north-africa-middle-east]
  look: tiny metallic blue flea beetle with yellowish legs

Aproida balyi:
  regions: [australia]

Arima marginata:
  regions: [europe]
  look: black leaf beetle with orange-edged thorax and short wing cases over a swollen abdomen

Asphaera abdominalis:
  regions: [central-america]

Asphaera lustrans:
  regions: [western-north-america, eastern-north-america, central-america]
  look: glossy flea beetle with metallic blue-black wing cases and bright orange thorax

Aspidimorpha:
  size: [6, 15]
  regions: [sub-saharan-africa, southern-asia, australia]

Aspidimorpha deusta:
  regions: [southern-asia, australia]

Aspidimorpha furcata:
  regions: [southern-asia]
  look: round golden tortoise beetle with a clear rim crossed by two dark shoulder bars

Aspidimorpha miliaris:
  size: [10, 15]
  colours: [yellow, orange, black]
  regions: [southern-asia]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: It eats morning glory and sweet potato leaves under a clear, spotted shield. Its larvae feed in a tight huddle, waving their old skins on their tails.
    fr: Elle mange les feuilles d'ipomée et de patate douce sous un bouclier transparent et tacheté. Ses larves se serrent en groupe et agitent leurs vieilles peaux.
    es: Come hojas de campanillas y batata bajo un escudo transparente y moteado. Sus larvas comen apiñadas, agitando sus pieles viejas con la cola.
    de: Er frisst unter einem klaren, gefleckten Schild an Prunkwinden und Süßkartoffeln. Seine Larven sitzen dicht beisammen und schwenken ihre alten Häute am Schwanz.
  mark:
    en: Black dots on yellow, with a wide see-through rim
    fr: Points noirs sur jaune, large bord transparent
    es: Puntos negros sobre amarillo, ancho borde transparente
    de: Schwarze Punkte auf Gelb, breiter durchsichtiger Rand
  look: round yellow-orange tortoise beetle with black dots and a broad clear rim

Aspidimorpha sanctaecrucis:
  regions: [southern-asia]
  look: large shining gold tortoise beetle with a transparent rim bearing four golden-brown patches

Aulacophora:
  size: [6, 8]
  regions: [northern-asia, southern-asia, australia]

Aulacophora hilaris:
  regions: [australia]
  rarity: 2

Aulacophora indica:
  regions: [northern-asia, southern-asia]
  rarity: 2

Aulacophora nigripennis:
  regions: [northern-asia, southern-asia]
  look: leaf beetle with glossy blue-black wing cases, orange head and thorax, black legs

Baliosus nervosus:
  regions: [eastern-north-america]
  look: flat wedge-shaped orange-red leaf beetle with ribbed wing cases and darker blotches

Blepharida rhois:
  regions: [western-north-america, eastern-north-america]
  look: domed leaf beetle with orange thorax and cream wing cases streaked with red-brown

Bromius obscurus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small stocky downy black leaf beetle with narrow round thorax, wing cases sometimes brown

Bruchidius:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]

Bruchidius imbricornis:
  regions: [europe, north-africa-middle-east]

Bruchidius villosus:
  regions: [western-north-america, eastern-north-america, europe, australia, new-zealand-pacific]
  look: tiny stubby black seed beetle with grey down and an exposed tail

Calligrapha:
  size: [6, 12]
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia]

Calligrapha alni:
  regions: [eastern-north-america]
  look: domed leaf beetle with dark green thorax and rust-washed cream wing cases with dark scribbles

Calligrapha bidenticola:
  regions: [eastern-north-america]
  look: small domed leaf beetle with brown thorax and cream wing cases with notched brown stripes

Calligrapha californica:
  regions: [western-north-america, eastern-north-america]
  look: small oval leaf beetle with dark thorax and yellow wing cases striped black

Calligrapha confluens:
  regions: [eastern-north-america]
  look: domed leaf beetle with dark green thorax and rusty-cream wing cases with merging dark marks

Calligrapha diversa:
  regions: [central-america]

Calligrapha fulvipes:
  regions: [central-america]

Calligrapha intermedia:
  regions: [central-america]

Calligrapha mexicana:
  regions: [central-america]

Calligrapha multipunctata:
  regions: [western-north-america, eastern-north-america]
  look: domed cream leaf beetle with many small black marks and a brown-patched pale thorax

Calligrapha pantherina:
  regions: [central-america, australia]
  look: domed leaf beetle with dark thorax and pale golden wing cases with black blotches

Calligrapha philadelphica:
  regions: [eastern-north-america]
  look: domed leaf beetle with dark green thorax and ivory wing cases with black dashes

Calligrapha polyspila:
  regions: [south-america]

Calligrapha rowena:
  regions: [eastern-north-america]
  look: domed leaf beetle with dark green thorax and bold dark marks on cream and orange

Calligrapha scalaris:
  regions: [eastern-north-america]
  look: domed ivory leaf beetle with dark green thorax, ladder-like seam stripe and inky spots

Calligrapha serpentina:
  regions: [western-north-america, central-america]
  look: domed metallic green or golden leaf beetle with winding black lines

Calligrapha spiraeae:
  regions: [eastern-north-america]

Cassida:
  size: [4, 10]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia, new-zealand-pacific]

Cassida circumdata:
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  look: round metallic green-gold tortoise beetle with a black U mark and clear rim

Cassida deflorata:
  regions: [europe, north-africa-middle-east]

Cassida nebulosa:
  regions: [europe, northern-asia]
  look: flat oval pale green or rusty tortoise beetle freckled with black

Cassida nobilis:
  regions: [europe, northern-asia]

Cassida piperata:
  regions: [northern-asia]
  look: small yellowish-brown tortoise beetle peppered with black, with dark patches on its rear rim

Cassida rubiginosa:
  name:
    fr: Casside du chardon
    de: Distelschildkäfer
  size: [6, 8]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: It scrapes little windows in thistle leaves, and was taken to New Zealand to fight these weeds. Its larva holds a parasol of droppings over its back.
    fr: Elle ronge de petites fenêtres dans les feuilles de chardon, et on l'a introduite en Nouvelle-Zélande contre ces plantes. Sa larve porte une ombrelle de crottes.
    es: Abre ventanitas en las hojas de los cardos, y se llevó a Nueva Zelanda para combatirlos. Su larva lleva una sombrilla de excrementos.
    de: Er schabt kleine Fenster in Distelblätter und wurde gegen dieses Unkraut nach Neuseeland gebracht. Seine Larve hält einen Schirm aus Kot über sich.
  mark:
    en: Flat green shield, often with a small brown triangle
    fr: Bouclier vert plat, souvent à petit triangle brun
    es: Escudo verde plano, a menudo con un triangulito pardo
    de: Flacher grüner Schild, oft mit kleinem braunem Dreieck
  look: flat green shield-like beetle hiding its head and legs, on thistle

Cassida sauteri:
  regions: [southern-asia]

Cassida stigmatica:
  regions: [europe, northern-asia]

Cassida vibex:
  regions: [europe, northern-asia]

Cassida viridis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: flat plain matt green tortoise beetle with rounded thorax corners

Cassida vittata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval pale green tortoise beetle with two shining golden-green stripes

Cerotoma atrofasciata:
  regions: [central-america]
  look: small yellow to orange leaf beetle with black head and black bands

Cerotoma trifurcata:
  name:
    fr: Chrysomèle du haricot
  size: [4, 6]
  colours: [yellow, red, black]
  regions: [eastern-north-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: Neat round holes in bean leaves are its trademark. It may be yellow or red, with or without spots, but it always has a black triangle behind its neck. It drops to the ground if the leaf shakes.
    fr: Des trous bien ronds dans les feuilles de haricot sont sa signature. Jaune ou rouge, tachetée ou non, elle a toujours un triangle noir derrière le cou. Si la feuille bouge, elle se laisse tomber.
    es: Su firma son los agujeros redondos en las hojas de frijol. Amarillo o rojo, con manchas o sin ellas, siempre lleva un triángulo negro tras el cuello. Si la hoja se mueve, se deja caer.
    de: Runde Löcher in Bohnenblättern sind sein Markenzeichen. Ob gelb oder rot, gefleckt oder nicht, immer trägt er ein schwarzes Dreieck hinter dem Hals. Wackelt das Blatt, lässt er sich fallen.
  mark:
    en: A black triangle behind the neck, often square spots too
    fr: Un triangle noir derrière le cou, souvent des taches carrées
    es: Triángulo negro tras el cuello, a menudo manchas cuadradas
    de: Schwarzes Dreieck hinterm Hals, oft auch eckige Flecken
  look: small yellow or red beetle with black squares and a black triangle behind the thorax
  forms:
    yellow form: small yellow-tan beetle with four black squares, black side stripes and a black head
    red form: small orange-red beetle with black squarish spots, black side stripes and a black head
    plain form: small unspotted tan beetle with a black head and one black triangle behind the thorax

Charidotella:
  size: [5, 7]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Charidotella purpurata:
  regions: [western-north-america, eastern-north-america]
  look: round shiny red-purple tortoise beetle with clear rim and dark shoulder patches

Charidotella sexpunctata:
  name:
    fr: Casside dorée
    es: Escarabajo tortuga dorado
  size: [5, 7]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: It shines like a drop of gold on morning glory and sweet potato leaves. When upset, it turns reddish in a couple of minutes. It does this by draining liquid from tiny layers in its shell.
    fr: Elle brille comme une goutte d'or sur les feuilles de liseron et de patate douce. Dérangée, elle devient rougeâtre en deux minutes. Pour cela, elle vide de leur liquide de fines couches de sa carapace.
    es: Brilla como una gota de oro en las hojas de campanilla y batata. Si lo molestan, se vuelve rojizo en un par de minutos. Lo logra vaciando de líquido unas capas finísimas de su caparazón.
    de: Wie ein Goldtropfen glänzt er auf Winden und Süßkartoffeln. Wird er gestört, färbt er sich in wenigen Minuten rötlich. Dazu lässt er Flüssigkeit aus feinen Schichten seines Panzers ab.
  mark:
    en: Shiny gold or orange, with an unmarked see-through rim
    fr: Or ou orange brillant, bord transparent sans tache
    es: Dorado o naranja, con borde transparente sin manchas
    de: Golden oder orange, durchsichtiger Rand ohne Flecken
  look: round shining gold or orange beetle with a transparent rim
  forms:
    gold form: tiny round beetle like a drop of polished gold with a transparent rim
    red form: round orange-red tortoise beetle with small black dots and a clear flat rim
  larvaLook: flat spiny larva holding a dark shield of droppings over its back

Chelymorpha:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Chelymorpha cassidea:
  regions: [western-north-america, eastern-north-america]

Chelymorpha cribraria:
  regions: [eastern-north-america, central-america, south-america]

Chiridopsis bipunctata:
  regions: [southern-asia]

Chrysochus:
  size: [7, 13]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Chrysochus asclepiadeus:
  regions: [europe]
  look: plump glossy metallic blue-violet leaf beetle with a rounded thorax

Chrysochus auratus:
  name:
    fr: Chrysomèle de l'apocyn
  size: [8, 11]
  colours: [green, orange, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: mild
  behaviour:
    en: Move your head and it changes from green to gold to copper. It feeds on poisonous dogbane along roads and fields. It wipes the sticky sap off its mouth by walking backwards.
    fr: Bouge la tête, et elle passe du vert à l'or puis au cuivre. Elle mange l'apocyn, une plante toxique des bords de route. Pour essuyer le lait collant de sa bouche, elle marche à reculons.
    es: Mueve la cabeza y lo verás pasar del verde al oro y al cobre. Come apocino, una planta venenosa de los caminos. Se limpia la savia pegajosa de la boca caminando hacia atrás.
    de: Beweg den Kopf, und er wechselt von Grün zu Gold und Kupfer. An Wegrändern frisst er das giftige Hundsgift. Den klebrigen Saft wischt er sich vom Mund, indem er rückwärts läuft.
  mark:
    en: Mirror-bright green with a coppery-red shine
    fr: Vert miroir à reflets rouge cuivré
    es: Verde espejo con reflejos cobrizos
    de: Spiegelnd grün mit kupferrotem Schimmer
  look: brilliant iridescent green, gold and copper oval beetle with blue legs

Chrysochus chinensis:
  regions: [northern-asia]

Chrysochus cobaltinus:
  size: [7, 11]
  colours: [blue]
  regions: [western-north-america]
  habitats: [meadows, scrub]
  danger: mild
  behaviour:
    en: This deep blue beetle eats milkweed and dogbane in western North America. It keeps the plants' poison and oozes it when attacked.
    fr: Ce coléoptère bleu profond mange l'asclépiade et l'apocyn dans l'Ouest américain. Il garde le poison de ces plantes et le fait suinter si on l'attaque.
    es: Este escarabajo azul intenso come algodoncillo y apocino en el oeste de Norteamérica. Guarda el veneno de esas plantas y lo suelta si lo atacan.
    de: Dieser tiefblaue Käfer frisst im Westen Nordamerikas Seidenpflanzen und Hundsgift. Er speichert ihr Gift und sondert es bei Angriffen ab.
  mark:
    en: Domed and mirror-bright deep blue all over
    fr: Bombé, tout bleu profond comme un miroir
    es: Abombado, todo azul intenso como un espejo
    de: Gewölbt und überall spiegelnd tiefblau
  look: domed brilliant metallic cobalt-blue beetle on milkweed or dogbane

Chrysolina:
  size: [5, 12]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Chrysolina americana:
  name:
    fr: Chrysomèle du romarin
    es: Escarabajo del romero
    de: Rosmarinkäfer
  colours: [green, purple]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: Search rosemary and lavender for this rainbow-striped nibbler. It dozes through the hottest weeks and feeds in autumn and spring. Its scientific name says American, but it comes from the Mediterranean.
    fr: Cherche cette grignoteuse aux rayures d'arc-en-ciel sur le romarin et la lavande. Elle somnole en plein été et mange en automne et au printemps. Son nom savant la dit américaine, mais elle vient de la Méditerranée.
    es: Busca sus rayas de arcoíris en el romero y la lavanda. Dormita en las semanas de más calor y come en otoño y primavera. Su nombre científico dice que es americano, pero viene del Mediterráneo.
    de: Such diesen regenbogengestreiften Knabberer auf Rosmarin und Lavendel. Die heißesten Wochen verdöst er, im Herbst und Frühling frisst er. Sein Fachname nennt ihn amerikanisch, doch er stammt vom Mittelmeer.
  mark:
    en: Shiny green with purple stripes
    fr: Vert brillant à rayures violettes
    es: Verde brillante con rayas moradas
    de: Glänzend grün mit lila Streifen
  look: domed metallic green beetle with purple stripes, on rosemary or lavender

Chrysolina auripennis:
  regions: [western-north-america, eastern-north-america]

Chrysolina bankii:
  name:
    fr: Chrysomèle de Banks
  size: [8, 11]
  colours: [brown]
  regions: [western-north-america, europe, north-africa-middle-east]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: Polished like a bronze bead, it plods over plantain and mint leaves, often near the sea. It likes mild, damp weather. You may meet it in autumn and winter, when most beetles are hiding.
    fr: Polie comme une perle de bronze, elle chemine sur le plantain et la menthe, souvent près de la mer. Elle aime le temps doux et humide. Tu peux la voir en automne et en hiver, quand les autres se cachent.
    es: Pulido como una cuenta de bronce, camina por hojas de llantén y menta, a menudo cerca del mar. Le gusta el tiempo suave y húmedo. Puedes verlo en otoño e invierno, cuando otros se esconden.
    de: Blank wie eine Bronzeperle stapft er über Wegerich und Minze, oft nah am Meer. Er mag mildes, feuchtes Wetter. Du triffst ihn auch im Herbst und Winter, wenn sich die meisten Käfer verstecken.
  mark:
    en: Plain shiny bronze with red-brown legs
    fr: Bronze brillant uni, pattes rousses
    es: Bronce liso y brillante, con patas rojizas
    de: Einfarbig bronzeglänzend, rotbraune Beine
  look: domed glossy bronze beetle with coarse pits and red-brown legs

Chrysolina coerulans:
  regions: [europe, north-africa-middle-east]
  look: domed leaf beetle in brilliant metallic blue with violet tints

Chrysolina fastuosa:
  name:
    fr: Chrysomèle fastueuse
  size: [5, 7]
  colours: [green, blue, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: A whole rainbow fits on the back of this little beetle. Look on dead-nettles and hemp-nettles beside damp paths, where it nibbles the leaves. Often several glitter on the same plant.
    fr: Tout un arc-en-ciel tient sur le dos de cette petite chrysomèle. Cherche-la sur les lamiers et les galéopsis des chemins humides, dont elle grignote les feuilles. Souvent, plusieurs scintillent sur la même plante.
    es: En el lomo de este escarabajito cabe todo un arcoíris. Búscalo en las ortigas muertas de los caminos húmedos, cuyas hojas mordisquea. A menudo brillan varios en la misma planta.
    de: Auf den Rücken dieses Käferchens passt ein ganzer Regenbogen. Such ihn an feuchten Wegen auf Taubnessel und Hohlzahn, deren Blätter er frisst. Oft glitzern mehrere auf einer Pflanze.
  mark:
    en: Shiny green with blurry blue and fiery gold bands
    fr: Vert brillant à bandes floues bleues et or
    es: Verde brillante con franjas difusas azules y doradas
    de: Glänzend grün mit blauen und rotgoldenen Schimmerstreifen
  look: small shining green beetle with blue and fiery gold lengthwise bands

Chrysolina graminis:
  regions: [europe, northern-asia]
  look: domed iridescent green leaf beetle with red-gold sheen along its pitted wing cases

Chrysolina grossa:
  regions: [europe, north-africa-middle-east]
  look: domed leaf beetle with glossy red wing cases and metallic blue-green thorax

Chrysolina haemoptera:
  regions: [europe, north-africa-middle-east]
  look: very round domed blue-black leaf beetle with finely pitted wing cases

Chrysolina herbacea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval domed leaf beetle in mirror-bright emerald green with green legs

Chrysolina hyperici:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: small domed bronze-green leaf beetle with paired rows of pits

Chrysolina oricalcia:
  regions: [europe]
  look: round dark blue or bronze leaf beetle with neat widely spaced rows of pits

Chrysolina polita:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: domed leaf beetle with chestnut-red wing cases and metallic golden-green thorax

Chrysolina rossia:
  regions: [europe]

Chrysolina sanguinolenta:
  regions: [europe, northern-asia]
  look: domed pitted black leaf beetle with a red-orange border along its wing cases

Chrysolina staphylaea:
  regions: [eastern-north-america, europe, northern-asia]
  look: domed leaf beetle in uniform reddish-brown with a faint brassy gloss

Chrysolina sturmi:
  regions: [europe]
  look: round domed dark violet leaf beetle with reddish-yellow feet

Chrysolina varians:
  regions: [europe, northern-asia]
  look: small round densely pitted leaf beetle in metallic green, copper or blue

Chrysomela:
  size: [6, 12]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Chrysomela mainensis:
  regions: [western-north-america, eastern-north-america]
  look: oval yellowish leaf beetle with linked black blotches and a dark-centred thorax

Chrysomela populi:
  name:
    fr: Chrysomèle du peuplier
    es: Escarabajo del chopo
  size: [9, 12]
  colours: [red, black]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods, streams]
  danger: mild
  behaviour:
    en: It looks like a big ladybird without spots and eats young poplar and willow leaves. Its larvae push out rows of smelly droplets when an ant comes near. Afterwards they suck them back in for next time.
    fr: Pareille à une grosse coccinelle sans points, elle mange les jeunes feuilles de peuplier et de saule. Quand une fourmi approche, ses larves sortent des rangées de gouttes odorantes. Puis elles les ravalent pour la prochaine fois.
    es: Parece una gran mariquita sin puntos y come hojas tiernas de álamo y sauce. Si se acerca una hormiga, sus larvas sacan filas de gotitas olorosas. Luego las reabsorben para la próxima vez.
    de: Er sieht aus wie ein großer Marienkäfer ohne Punkte und frisst junge Pappel- und Weidenblätter. Naht eine Ameise, drücken die Larven stinkende Tröpfchen heraus. Danach saugen sie sie fürs nächste Mal wieder ein.
  mark:
    en: Plain red back with a tiny black tip, dark collar
    fr: Dos rouge uni à tout petit bout noir, col sombre
    es: Dorso rojo liso con puntita negra, cuello oscuro
    de: Roter Rücken mit winziger schwarzer Spitze, dunkler Hals
  look: beetle with plain brick-red wing cases and a blue-black thorax, on poplar
  larvaLook: cream grub with rows of black warts and a black head on poplar

Chrysomela scripta:
  name:
    fr: Chrysomèle du liard
  size: [6, 10]
  colours: [yellow, black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, streams]
  danger: mild
  behaviour:
    en: It strips the young leaves of cottonwoods and willows. Its larvae push out smelly white droplets when threatened, then suck them back in.
    fr: Elle dévore les jeunes feuilles des peupliers et des saules. Menacées, ses larves font sortir des gouttes blanches malodorantes, puis les ravalent.
    es: Devora las hojas tiernas de álamos y sauces. Si se ven amenazadas, sus larvas sacan gotitas blancas malolientes y luego las reabsorben.
    de: Er frisst die jungen Blätter von Pappeln und Weiden. Bei Gefahr drücken seine Larven stinkende weiße Tröpfchen heraus und saugen sie wieder ein.
  mark:
    en: Long black dashes on a yellowish back
    fr: Longs tirets noirs sur un dos jaunâtre
    es: Rayitas negras largas en el dorso amarillento
    de: Lange schwarze Striche auf gelblichem Rücken
  look: yellowish beetle with long black dashes and an orange-edged black thorax

Chrysomela texana:
  regions: [eastern-north-america]

Chrysomela vigintipunctata:
  name:
    fr: Chrysomèle à vingt points
  size: [6, 9]
  colours: [yellow, black, orange]
  regions: [europe, northern-asia]
  habitats: [streams, woods]
  danger: mild
  behaviour:
    en: It has ten long black spots on each cream wing case and lives on waterside willows. The adults are out only in spring and early summer, then hide until next year.
    fr: Elle a dix taches noires allongées sur chaque élytre crème et vit sur les saules des rives. Les adultes sortent au printemps et au début de l'été, puis se cachent jusqu'à l'an suivant.
    es: Tiene diez manchas negras alargadas en cada ala y vive en sauces de ribera. Los adultos salen en primavera y a principios del verano, y luego se ocultan hasta el año siguiente.
    de: Er hat zehn längliche schwarze Flecken auf jeder hellen Flügeldecke und lebt auf Uferweiden. Die Käfer zeigen sich im Frühling und Frühsommer und ruhen dann bis zum nächsten Jahr.
  mark:
    en: Twenty stretched black spots on a cream back
    fr: Vingt taches noires allongées sur un dos crème
    es: Veinte manchas negras alargadas en el dorso crema
    de: Zwanzig längliche schwarze Flecken auf hellem Rücken
  look: cream beetle with twenty elongated black spots and orange thorax sides

Clitenella fulminans:
  regions: [southern-asia]
  look: iridescent green and blue leaf beetle with fiery coppery-red patches

Clytra:
  size: [7, 11]
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]

Clytra laeviuscula:
  name:
    en: Ant Bag Beetle
    fr: Clytre des saules
  size: [7, 11]
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: The adult eats willow and hawthorn leaves. The mother wraps each egg in droppings, and ants carry it into their nest. There the larva lives safely in a hard case of its own making.
    fr: L'adulte mange des feuilles de saule et d'aubépine. La mère enrobe chaque œuf de crottes, et les fourmis l'emportent dans leur nid. La larve y vit à l'abri d'un étui dur qu'elle fabrique.
    es: El adulto come hojas de sauce y espino. La madre envuelve cada huevo en excremento, y las hormigas lo llevan a su nido. Allí la larva vive a salvo en un estuche duro hecho por ella.
    de: Der Käfer frisst Weiden- und Weißdornblätter. Die Mutter hüllt jedes Ei in Kot, und Ameisen tragen es in ihr Nest. Dort lebt die Larve sicher in einem harten, selbst gebauten Sack.
  mark:
    en: Two big black patches and two dots on orange
    fr: Deux grosses taches et deux points noirs sur orange
    es: Dos manchas grandes y dos puntos negros sobre naranja
    de: Zwei große schwarze Flecken und zwei Punkte auf Orange
  look: cylindrical black beetle with orange wing cases, two big and two small black spots

Clytra quadripunctata:
  regions: [europe, northern-asia]
  look: cylindrical leaf beetle with black thorax and orange wing cases with four black spots

Colaspis brunnea:
  regions: [eastern-north-america]
  look: small oval tan leaf beetle with pale ribs between rows of pits

Conchyloctenia punctata:
  regions: [sub-saharan-africa]

Coptocycla texana:
  regions: [eastern-north-america, central-america]

Coraliomela brunnea:
  regions: [south-america]

Coraliomela quadrimaculata:
  regions: [south-america]

Crepidodera aurata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny flea beetle with coppery-red thorax and metallic green wing cases

Crioceris:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Crioceris asparagi:
  name:
    fr: Criocère de l'asperge
    es: Criócero del espárrago
    de: Gemeines Spargelhähnchen
  size: [5, 7]
  colours: [black, yellow, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: This beetle eats only asparagus, and stands its dark eggs on end along the shoots. When you come near, it dodges round the stem like a squirrel.
    fr: Ce criocère ne mange que l'asperge et plante ses œufs sombres debout sur les pousses. À ton approche, il tourne autour de la tige comme un écureuil.
    es: Este escarabajo solo come espárragos y coloca sus huevos oscuros de pie en los brotes. Si te acercas, rodea el tallo como una ardilla.
    de: Dieser Käfer frisst nur Spargel und stellt seine dunklen Eier aufrecht an die Triebe. Kommst du näher, huscht er wie ein Eichhörnchen hinter den Stängel.
  look: narrow blue-black beetle with six cream squares, red edges and red thorax

Crioceris duodecimpunctata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: glossy red-orange leaf beetle with twelve black dots and a narrow thorax

Crioceris paracenthesis:
  regions: [europe, north-africa-middle-east]

Crioceris quatuordecimpunctata:
  regions: [europe, northern-asia]

Cryptocephalus:
  size: [3, 8]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Cryptocephalus bipunctatus:
  regions: [europe, northern-asia]

Cryptocephalus castaneus:
  regions: [western-north-america]

Cryptocephalus guttulatus:
  regions: [eastern-north-america]

Cryptocephalus leucomelas:
  regions: [eastern-north-america]

Cryptocephalus moraei:
  regions: [europe, north-africa-middle-east]
  look: small stubby glossy black leaf beetle with yellow-orange spots on sides and tips

Cryptocephalus mutabilis:
  regions: [eastern-north-america]

Cryptocephalus notatus:
  regions: [eastern-north-america]
  look: stubby glossy black leaf beetle with red patches at shoulders and tips

Cryptocephalus octopunctatus:
  regions: [europe, northern-asia]

Cryptocephalus rugicollis:
  regions: [europe, north-africa-middle-east]

Cryptocephalus sericeus:
  regions: [europe, northern-asia]
  look: stubby cylindrical silky metallic green or golden leaf beetle with hidden head

Cryptocephalus vittatus:
  regions: [europe]

Deloyala guttata:
  size: [5, 7]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: It chews round holes in the leaves of morning glory and bindweed. Its back is mottled black and gold, with a glassy rim that is dark at the shoulders.
    fr: Elle fait des trous ronds dans les feuilles d'ipomée et de liseron. Son dos est marbré de noir et d'or, avec un bord transparent, sombre aux épaules.
    es: Hace agujeros redondos en las hojas de campanillas y correhuelas. Su dorso es negro y dorado, con un borde transparente que se oscurece en los hombros.
    de: Er nagt runde Löcher in die Blätter von Winden. Sein Rücken ist schwarz-golden gescheckt, der glasige Rand an den Schultern dunkel.
  mark:
    en: See-through rim crossed by a dark patch at each shoulder
    fr: Bord transparent barré de sombre à chaque épaule
    es: Borde transparente con mancha oscura en cada hombro
    de: Durchsichtiger Rand mit dunklem Fleck an jeder Schulter
  look: round tortoise beetle mottled black and gold, with a clear dark-shouldered rim

Deloyala lecontei:
  regions: [western-north-america, central-america]

Diabrotica:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe]

Diabrotica adelpha:
  regions: [central-america]
  look: yellowish leaf beetle with black head, dark shoulder marks and ring-shaped rear marks

Diabrotica balteata:
  size: [4, 6]
  colours: [green, yellow, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: mild
  behaviour:
    en: This green beetle with yellow belts eats beans, squashes and many other crops. Its larvae gnaw roots and sweet potatoes, and it cannot survive hard frost.
    fr: Ce coléoptère vert à ceintures jaunes mange haricots, courges et bien d'autres cultures. Ses larves rongent racines et patates douces, et il ne survit pas aux fortes gelées.
    es: Este escarabajo verde con franjas amarillas come frijol, calabaza y muchos otros cultivos. Sus larvas roen raíces y batatas, y no soporta las heladas fuertes.
    de: Dieser grüne Käfer mit gelben Gürteln frisst Bohnen, Kürbisse und viele andere Nutzpflanzen. Seine Larven benagen Wurzeln und Süßkartoffeln, und harten Frost übersteht er nicht.
  mark:
    en: Yellow bands across a green back, red head
    fr: Bandes jaunes en travers d'un dos vert, tête rouge
    es: Bandas amarillas cruzan el dorso verde, cabeza roja
    de: Gelbe Querbinden auf grünem Rücken, roter Kopf
  look: small green beetle with yellow crossbands and a red head

Diabrotica barberi:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small plain pale green or yellowish leaf beetle with long brownish antennae

Diabrotica cristata:
  regions: [western-north-america, eastern-north-america]
  look: small black leaf beetle with ridged wing cases and sometimes an orange thorax

Diabrotica decempunctata:
  regions: [south-america]

Diabrotica limitata:
  regions: [south-america]

Diabrotica speciosa:
  regions: [south-america]
  rarity: 2
  look: bright green leaf beetle with six yellow spots and a reddish-brown head

Diabrotica undecimpunctata:
  name:
    fr: Chrysomèle maculée du concombre
    es: Escarabajo moteado del pepino
  size: [5, 8]
  colours: [yellow, green, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields, meadows]
  danger: mild
  behaviour:
    en: It looks like a green ladybird, but it eats the flowers and leaves of cucumbers and many other plants. It loves their most bitter parts. That makes it taste bitter too.
    fr: On dirait une coccinelle verte, mais elle mange les fleurs et les feuilles des concombres et de bien d'autres plantes. Elle en adore les parties les plus amères, qui la rendent amère à son tour.
    es: Parece una mariquita verde, pero come flores y hojas de pepino y de muchas otras plantas. Le encantan las partes más amargas. Así él también sabe amargo.
    de: Er sieht aus wie ein grüner Marienkäfer, frisst aber Blüten und Blätter von Gurken und vielen anderen Pflanzen. Die bittersten Teile mag er am liebsten. So schmeckt er selbst bitter.
  mark:
    en: Rows of black spots on a yellow-green back
    fr: Rangées de points noirs sur un dos vert-jaune
    es: Filas de puntos negros en el dorso verde amarillento
    de: Reihen schwarzer Punkte auf gelbgrünem Rücken
  look: yellow-green oval beetle with twelve black spots and a black head

Diabrotica virgifera:
  name:
    fr: Chrysomèle des racines du maïs
  size: [4, 7]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  rarity: 2
  danger: mild
  behaviour:
    en: Its larvae eat maize roots until the plants topple over, and the adults nibble the silky tassels on the cobs. It probably reached Europe by aeroplane.
    fr: Ses larves mangent les racines du maïs jusqu'à faire tomber les plants, et les adultes grignotent les soies des épis. Elle est sans doute arrivée en Europe par avion.
    es: Sus larvas comen raíces de maíz hasta tumbar las plantas, y los adultos roen los pelos de las mazorcas. Probablemente llegó a Europa en avión.
    de: Seine Larven fressen Maiswurzeln, bis die Pflanzen umkippen, die Käfer knabbern an den Fäden der Kolben. Nach Europa kam er wohl mit dem Flugzeug.
  look: small yellow beetle with three black stripes or mostly black wing cases

Diachus auratus:
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia, new-zealand-pacific]
  look: tiny stubby bronze-green leaf beetle with a coppery thorax and yellowish legs

Dibolia borealis:
  regions: [eastern-north-america]
  look: tiny oval glossy blue-black flea beetle with head tucked under

Dicladispa testacea:
  regions: [europe, north-africa-middle-east]

Disonycha:
  size: [5, 8]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Disonycha discoidea:
  regions: [eastern-north-america]
  look: orange-red flea beetle with a large black oval covering most of its back

Disonycha glabrata:
  size: [5, 7]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: mild
  behaviour:
    en: This striped beetle lives on pigweed and other amaranths, which it fills with holes. Its thick hind legs shoot it away like a flea.
    fr: Ce coléoptère rayé vit sur les amarantes, qu'il crible de trous. Ses grosses pattes arrière le propulsent comme une puce.
    es: Este escarabajo rayado vive en bledos y otros amarantos, que llena de agujeros. Sus gruesas patas traseras lo lanzan como a una pulga.
    de: Dieser gestreifte Käfer lebt auf Amarant, den er durchlöchert. Seine dicken Hinterbeine schleudern ihn fort wie einen Floh.
  mark:
    en: Black and cream stripes behind a reddish collar
    fr: Rayures noires et crème derrière un col rougeâtre
    es: Rayas negras y crema tras un cuello rojizo
    de: Schwarze und helle Streifen hinter rötlichem Halsschild
  look: glossy flea beetle with black and cream stripes and a reddish thorax

Disonycha pensylvanica:
  regions: [eastern-north-america]
  look: flea beetle with black and ivory stripes and a dark-marked orange thorax

Disonycha xanthomelas:
  regions: [western-north-america, eastern-north-america]
  look: small flea beetle with blue-black wing cases, black head and yellow-orange thorax

Donacia:
  size: [6, 13]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]

Donacia aquatica:
  regions: [europe, northern-asia]
  look: slender metallic golden-green reed beetle with a red stripe along each wing case

Donacia clavipes:
  regions: [europe, northern-asia]
  look: long pale metallic green-bronze reed beetle with reddish legs

Donacia crassipes:
  regions: [europe, northern-asia]
  look: broad flat dark bronze-violet reed beetle with long thickened hind legs

Donacia marginata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender coppery reed beetle with a purple-red stripe near each edge

Donacia semicuprea:
  regions: [europe]
  look: slender greenish reed beetle with a broad coppery band down the middle

Entomoscelis adonidis:
  regions: [europe, north-africa-middle-east, northern-asia]

Eurispa vittata:
  regions: [australia]

Exora encaustica:
  regions: [central-america, south-america]

Exora obsoleta:
  regions: [central-america, south-america]

Exosoma lusitanicum:
  regions: [europe, north-africa-middle-east]
  look: leaf beetle with glossy orange wing cases and black head, thorax and legs

Galeruca:
  size: [6, 12]
  regions: [europe, north-africa-middle-east, northern-asia]

Galeruca pomonae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: broad dull brownish-black leaf beetle with ribbed wing cases widening behind

Galeruca tanaceti:
  name:
    fr: Galéruque de la tanaisie
  size: [6, 12]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: It feeds on yarrow and tansy. In autumn the female swells far beyond her wing cases, and sticks her eggs high on dry stems for the winter.
    fr: Elle mange l'achillée et la tanaisie. En automne, la femelle gonfle bien au-delà de ses élytres et colle ses œufs en haut des tiges sèches pour l'hiver.
    es: Come milenrama y tanaceto. En otoño la hembra se hincha mucho más allá de sus alas y pega sus huevos en lo alto de tallos secos para el invierno.
    de: Er frisst Schafgarbe und Rainfarn. Im Herbst quillt das Weibchen weit unter den Flügeldecken hervor und klebt seine Eier für den Winter hoch an trockene Halme.
  mark:
    en: Dull black all over and covered in pits
    fr: Tout noir mat, criblé de petits creux
    es: Todo negro mate y lleno de hoyitos
    de: Ganz mattschwarz und voller Grübchen
  look: dull black coarsely pitted beetle, females with a hugely swollen abdomen

Galerucella:
  size: [3.5, 8]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Galerucella calmariensis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small light brown leaf beetle with dark thorax mark and dark side stripes

Galerucella lineola:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small downy yellow-brown leaf beetle with dark shoulders and a black thorax spot

Galerucella nymphaeae:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dark brown leaf beetle with yellowish edges and a blotched pale thorax

Gallerucida bifasciata:
  regions: [northern-asia, southern-asia]

Gastrophysa:
  size: [4, 6]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Gastrophysa cyanea:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small oval metallic green or blue leaf beetle, often with a swollen black abdomen

Gastrophysa polygoni:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small leaf beetle with metallic blue-green wing cases and orange thorax and legs

Gastrophysa viridula:
  name:
    fr: Chrysomèle de l'oseille
  size: [4, 6]
  colours: [green]
  regions: [europe, northern-asia]
  habitats: [meadows, pastures]
  danger: mild
  behaviour:
    en: It turns dock leaves into lace. A female full of eggs is so swollen that her green wing cases sit on top like a tiny saddle.
    fr: Elle transforme les feuilles de patience en dentelle. La femelle pleine d'œufs est si gonflée que ses élytres verts reposent dessus comme une petite selle.
    es: Convierte las hojas de acedera en encaje. La hembra llena de huevos se hincha tanto que sus alas verdes quedan encima como una silla de montar.
    de: Er verwandelt Ampferblätter in Spitze. Ein Weibchen voller Eier ist so prall, dass die grünen Flügeldecken wie ein kleiner Sattel obenauf sitzen.
  mark:
    en: Shiny golden green; female often has a swollen black belly
    fr: Vert doré ; femelle souvent à gros ventre noir
    es: Verde dorado; hembra a menudo con vientre negro hinchado
    de: Goldgrün; Weibchen oft mit prallem schwarzem Bauch
  look: small golden-green beetle on dock, females with a swollen black abdomen
  forms:
    typical: small oval beetle shining metallic golden green, on a dock leaf
    gravid female: small beetle with metallic green wing cases perched on a hugely swollen glossy black abdomen

Gibbobruchus mimus:
  regions: [eastern-north-america]

Gonioctena:
  size: [5, 8]
  regions: [europe, north-africa-middle-east, northern-asia]

Gonioctena decemnotata:
  regions: [europe, northern-asia]

Gonioctena fornicata:
  regions: [europe, north-africa-middle-east]
  look: domed brick-red leaf beetle with black spots on thorax and wing cases

Gonioctena viminalis:
  regions: [europe, northern-asia]

Gratiana pallidula:
  regions: [western-north-america, eastern-north-america]

Helocassis clavata:
  size: [6, 8]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: The bumpy brown patch on its clear shield looks like a teddy bear. It eats the leaves of nightshades, including tomato and potato.
    fr: La tache brune et bosselée de son bouclier transparent ressemble à un ours en peluche. Elle mange les feuilles des morelles, de la tomate et de la pomme de terre.
    es: La mancha parda y rugosa de su escudo transparente parece un osito de peluche. Come hojas de solanáceas, como el tomate.
    de: Der höckerige braune Fleck auf seinem klaren Schild sieht aus wie ein Teddybär. Er frisst die Blätter von Nachtschatten, auch von Tomate und Kartoffel.
  mark:
    en: A bumpy brown teddy-bear shape on a see-through shell
    fr: Un ourson brun bosselé sur une carapace transparente
    es: Silueta parda de osito en un caparazón transparente
    de: Höckrige braune Teddyform auf durchsichtigem Panzer
  look: bumpy tortoise beetle with a brown teddy-bear shape on a clear shell

Hemisphaerota cyanea:
  regions: [eastern-north-america]

Hispa atra:
  regions: [europe, north-africa-middle-east, northern-asia]

Hypocassida subferruginea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: flat oval rusty-brown tortoise beetle with faint raised ribs

Ischnocodia annulus:
  regions: [central-america, south-america]
  look: round tortoise beetle with a gold and black bullseye pattern and clear rim

Kuschelina gibbitarsa:
  regions: [eastern-north-america]
  look: flea beetle with metallic blue-green wing cases and a black-spotted yellow-orange thorax

Kuschelina vians:
  regions: [eastern-north-america]
  look: dull blue-black flea beetle with an orange thorax bearing a broad black patch

Labidomera clivicollis:
  name:
    fr: Chrysomèle de l'asclépiade
  size: [8, 11]
  colours: [orange, black, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows]
  danger: mild
  behaviour:
    en: Like an oversized ladybird, it sits on swamp milkweed in wet meadows. It nips the leaf veins first so that the gluey sap runs out. Then it can eat without its jaws sticking together.
    fr: Pareille à une grosse coccinelle, elle vit sur l'asclépiade des prés humides. Elle entaille d'abord les nervures pour faire couler le lait gluant. Elle peut alors manger sans se coller les mâchoires.
    es: Como una mariquita gigante, vive en el algodoncillo de los prados húmedos. Primero muerde las venas de la hoja para que salga la savia pegajosa. Así come sin que se le peguen las mandíbulas.
    de: Wie ein zu großer Marienkäfer sitzt er in feuchten Wiesen auf Seidenpflanzen. Zuerst zwickt er die Blattadern an, damit der klebrige Saft abläuft. Dann frisst er, ohne dass die Kiefer verkleben.
  mark:
    en: Big blue-black blotches on orange, behind a dark collar
    fr: Grosses taches bleu-noir sur orange, col sombre
    es: Manchas grandes negro azulado sobre naranja, cuello oscuro
    de: Große blauschwarze Flecken auf Orange, dunkler Halsschild
  look: large domed orange beetle with blue-black blotches and a dark thorax, on milkweed

Labidomera suturella:
  regions: [central-america]

Laccoptera nepalensis:
  regions: [northern-asia, southern-asia]

Lachnaia italica:
  regions: [europe]
  look: cylindrical leaf beetle with hairy black thorax and orange wing cases with six black spots

Lachnaia paradoxa:
  regions: [europe, north-africa-middle-east]

Lema:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, sub-saharan-africa, southern-asia, australia]

Lema bilineata:
  regions: [south-america, europe, sub-saharan-africa, australia]

Lema daturaphila:
  name:
    fr: Chrysomèle trirayée de la pomme de terre
  size: [6, 8]
  colours: [yellow, orange, black]
  regions: [western-north-america, eastern-north-america, central-america, sub-saharan-africa, australia]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: It likes tomatillo and poisonous thorn apple even more than potato. Its larvae feed in a row and pile their own droppings on their backs.
    fr: Elle préfère le tomatillo et le datura, pourtant toxique, à la pomme de terre. Ses larves mangent en rang et entassent leurs crottes sur leur dos.
    es: Le gustan sobre todo el tomatillo y el venenoso toloache. Sus larvas comen en fila y amontonan sus excrementos sobre el dorso.
    de: Tomatillo und den giftigen Stechapfel mag er noch lieber als Kartoffeln. Seine Larven fressen in einer Reihe und häufen sich den eigenen Kot auf den Rücken.
  mark:
    en: Three black stripes, usually two dots on an orange collar
    fr: Trois rayures noires, souvent deux points sur le col orange
    es: Tres rayas negras; suele tener dos puntos en el cuello
    de: Drei schwarze Streifen, meist zwei Punkte auf orangem Hals
  look: orange-yellow beetle with three black stripes and two black thorax dots

Lema opulenta:
  regions: [eastern-north-america, central-america]

Lema praeusta:
  regions: [southern-asia]

Lema solani:
  regions: [eastern-north-america]

Leptinotarsa:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Leptinotarsa behrensi:
  regions: [central-america]

Leptinotarsa decemlineata:
  name:
    fr: Doryphore
    es: Escarabajo de la patata
  size: [7, 12]
  colours: [yellow, black, orange]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: It once lived on wild prickly weeds in North America. When farmers brought potatoes, it changed its diet and followed them across the world. Its plump red larvae can strip a plant bare.
    fr: Il vivait jadis sur des herbes épineuses d'Amérique du Nord. À l'arrivée de la pomme de terre, il a changé de menu et l'a suivie à travers le monde. Ses larves rouges et dodues peuvent dénuder un plant.
    es: Antes vivía en hierbas espinosas de Norteamérica. Cuando llegó el cultivo de la papa, cambió de dieta y lo siguió por el mundo. Sus larvas rojas y gorditas pueden pelar una planta.
    de: Früher lebte er in Nordamerika auf stacheligen Wildkräutern. Als Bauern Kartoffeln brachten, stieg er um und folgte ihnen um die Welt. Seine dicken roten Larven können eine Pflanze kahl fressen.
  mark:
    en: Ten black stripes on cream, with no brown stripes
    fr: Dix rayures noires sur crème, aucune brune
    es: Diez rayas negras sobre crema, ninguna marrón
    de: Zehn schwarze Streifen auf Hellgelb, keine braunen
  look: domed cream-yellow beetle with ten black stripes and a spotted orange thorax
  larvaLook: plump humpbacked red-orange grub with two rows of black side spots

Leptinotarsa haldemani:
  regions: [western-north-america, eastern-north-america, central-america]
  look: domed leaf beetle with metallic green or blue wing cases and black thorax

Leptinotarsa juncta:
  size: [9, 11]
  colours: [white, black, orange]
  regions: [eastern-north-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: It is the potato beetle's double, but it prefers a prickly weed called horsenettle. To tell them apart, look for one light brown stripe on each side. Its larvae are pale instead of red.
    fr: C'est le sosie du doryphore, mais il préfère une morelle sauvage et épineuse. Pour les distinguer, cherche une rayure brun clair de chaque côté. Ses larves sont pâles et non rouges.
    es: Es el doble del escarabajo de la papa, pero prefiere una hierba silvestre con espinas. Para distinguirlos, busca una raya marrón clara a cada lado. Sus larvas son pálidas en vez de rojas.
    de: Er ist der Doppelgänger des Kartoffelkäfers, frisst aber lieber einen stacheligen wilden Nachtschatten. Du erkennst ihn an einem hellbraunen Streifen auf jeder Seite. Seine Larven sind blass statt rot.
  mark:
    en: One brown stripe among the black on each side
    fr: Une rayure brune parmi les noires, de chaque côté
    es: Una raya marrón entre las negras, a cada lado
    de: Auf jeder Seite ein brauner Streif zwischen den schwarzen
  look: domed beetle with cream and black stripes and one brown stripe each side
  larvaLook: plump whitish humpbacked grub with one row of black side spots

Leptinotarsa lineolata:
  regions: [western-north-america, central-america]
  mark:
    en: Broken black lines on cream, behind a dark collar
    fr: Lignes noires brisées sur crème, col sombre
    es: Líneas negras cortadas sobre crema, cuello oscuro
    de: Unterbrochene schwarze Linien auf Hellgelb, dunkler Hals
  look: domed leaf beetle with dark bronze thorax and cream wing cases with broken black lines

Leptinotarsa rubiginosa:
  regions: [western-north-america, central-america]
  look: domed bright orange-red leaf beetle with black legs and antennae

Leptinotarsa undecimlineata:
  regions: [central-america, south-america]

Lilioceris:
  size: [6, 9]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Lilioceris cheni:
  regions: [eastern-north-america, southern-asia]
  look: leaf beetle with glossy red wing cases and black head, legs and narrow thorax

Lilioceris lilii:
  name:
    fr: Criocère du lis
    es: Escarabajo del lirio
    de: Lilienhähnchen
  size: [6, 8]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens]
  danger: mild
  behaviour:
    en: This scarlet beetle eats lily leaves and squeaks when it is frightened. It escapes by falling on its back, black side up, so that it vanishes on the soil. Its larvae hide under their own droppings.
    fr: Ce coléoptère écarlate mange les feuilles de lis et couine quand il a peur. Pour fuir, il tombe sur le dos, ventre noir en l'air, invisible sur la terre. Ses larves se cachent sous leurs propres crottes.
    es: Este escarabajo escarlata come hojas de lirio y chirría si se asusta. Para escapar cae de espaldas, con su lado negro arriba, y se pierde en la tierra. Sus larvas se esconden bajo su propia caca.
    de: Dieser scharlachrote Käfer frisst Lilienblätter und zirpt, wenn er Angst hat. Er lässt sich auf den Rücken fallen und ist mit dem schwarzen Bauch auf der Erde unsichtbar. Die Larven verstecken sich unter ihrem eigenen Kot.
  mark:
    en: Glossy scarlet, with a black head and black legs
    fr: Écarlate luisant, tête et pattes noires
    es: Escarlata brillante, con cabeza y patas negras
    de: Glänzend rot, Kopf und Beine schwarz
  look: glossy scarlet beetle with a black head, legs and antennae, on lilies
  larvaLook: orange grub hidden under a wet black blob of droppings on a lily

Lilioceris merdigera:
  regions: [europe, northern-asia]
  look: glossy red leaf beetle with red head and red legs with black knees

Lochmaea:
  size: [4, 6]
  regions: [europe, north-africa-middle-east, northern-asia]

Lochmaea capreae:
  name:
    en: null
  regions: [europe, northern-asia]
  look: small dull yellow-brown leaf beetle with black head and dark-spotted thorax

Lochmaea crataegi:
  regions: [europe, north-africa-middle-east]
  look: small brick-red leaf beetle, often with short black streaks on its wing cases

Lochmaea suturalis:
  regions: [europe]
  rarity: 2
  look: small olive-brown leaf beetle with a black head and thin dark seam

Longitarsus dorsalis:
  regions: [europe, north-africa-middle-east]

Macrolenes dentipes:
  regions: [europe, north-africa-middle-east]

Mecistomela marginata:
  regions: [south-america]

Megacerus discoidus:
  regions: [eastern-north-america]

Microrhopala:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america]

Microrhopala excavata:
  regions: [eastern-north-america]
  look: small oblong blue-black leaf beetle with deep coarse pits

Microrhopala vittata:
  regions: [western-north-america, eastern-north-america]
  look: small oblong black leaf beetle with red thorax and dull red stripes

Microrhopala xerene:
  regions: [western-north-america, eastern-north-america]
  look: small pitted black leaf beetle with orange stripes along thorax and wing cases

Monocesta coryli:
  regions: [eastern-north-america]

Monocesta ducalis:
  regions: [central-america]

Monolepta:
  size: [3, 6]
  regions: [sub-saharan-africa, southern-asia, australia]

Monolepta australis:
  regions: [australia]

Monolepta bioculata:
  regions: [sub-saharan-africa]

Monolepta signata:
  regions: [southern-asia]

Morphosphaera chrysomeloides:
  regions: [southern-asia]

Neolema sexpunctata:
  regions: [eastern-north-america]
  look: small orange leaf beetle with six black spots and a narrow pinched thorax

Octotoma plicatula:
  regions: [eastern-north-america]

Odontota dorsalis:
  regions: [eastern-north-america]
  look: flat ridged orange leaf beetle with a black stripe widening down its back

Oedionychis cincta:
  regions: [europe, north-africa-middle-east]

Oides decempunctata:
  regions: [northern-asia, southern-asia]

Oides dorsosignata:
  regions: [australia]

Omophoita:
  size: [5, 10]
  regions: [eastern-north-america, central-america, south-america]

Omophoita aequinoctialis:
  regions: [central-america, south-america]

Omophoita cyanipennis:
  size: [5, 7]
  colours: [blue, white, orange]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, scrub]
  danger: mild
  behaviour:
    en: This flea beetle of the Caribbean and the Gulf coast has white spots on blue-black wing cases. It springs off its leaf when disturbed.
    fr: Cette altise des Caraïbes et du golfe du Mexique a des taches blanches sur ses élytres bleu-noir. Dérangée, elle bondit de sa feuille.
    es: Esta pulguilla del Caribe y del golfo de México tiene manchas blancas sobre alas negras azuladas. Si se la molesta, salta de su hoja.
    de: Dieser Flohkäfer der Karibik und der Golfküste hat weiße Flecken auf blauschwarzen Flügeldecken. Bei Störung springt er von seinem Blatt.
  mark:
    en: Glossy blue-black back, often white-spotted, and an orange collar
    fr: Dos bleu-noir souvent taché de blanc, col orange
    es: Dorso negro azulado, a menudo con blanco; cuello naranja
    de: Blauschwarzer Rücken, oft weiß gefleckt, oranger Hals
  look: glossy blue-black flea beetle with white spots and an orange thorax

Omophoita octoguttata:
  regions: [south-america]

Omophoita personata:
  regions: [south-america]

Ophraella communa:
  name:
    fr: Chrysomèle de l'ambroisie
    de: Ambrosia-Blattkäfer
  size: [3, 5]
  colours: [brown, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia, southern-asia]
  habitats: [fields, towns]
  danger: mild
  behaviour:
    en: It eats ragweed, whose pollen gives many people hay fever. After it reached northern Italy by accident, there was much less of that pollen in the air.
    fr: Elle mange l'ambroisie, dont le pollen donne le rhume des foins. Depuis son arrivée accidentelle en Italie du Nord, l'air y contient bien moins de ce pollen.
    es: Come ambrosía, cuyo polen da alergia a mucha gente. Desde que llegó por accidente al norte de Italia, hay mucho menos de ese polen en el aire.
    de: Er frisst Ambrosia, deren Pollen vielen Menschen Heuschnupfen macht. Seit er zufällig nach Norditalien kam, ist dort viel weniger davon in der Luft.
  mark:
    en: Thin dark stripes on a fuzzy yellow-brown back
    fr: Fines rayures sombres sur un dos brun-jaune duveteux
    es: Rayas oscuras finas en un dorso ocre con pelusa
    de: Dünne dunkle Streifen auf flaumig gelbbraunem Rücken
  look: small downy yellow-brown beetle with thin dark stripes, on ragweed

Ophraella conferta:
  regions: [eastern-north-america]
  look: small downy yellow-brown leaf beetle with thin reddish-brown stripes

Oulema:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Oulema melanopus:
  name:
    en: Cereal Leaf Beetle
    fr: Criocère des céréales
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: narrow leaf beetle with metallic blue wing cases and orange-red thorax and legs

Oulema obscura:
  regions: [europe, northern-asia]

Paranapiacaba tricincta:
  regions: [western-north-america, central-america]
  look: small yellowish leaf beetle with black head and three black crossbands

Paropsis:
  size: [8, 14]
  regions: [western-north-america, australia, new-zealand-pacific]

Paropsis atomaria:
  regions: [western-north-america, australia]
  rarity: 2
  look: domed creamy-orange leaf beetle densely speckled with tiny darker dots

Paropsis charybdis:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: domed straw to pinkish leaf beetle with cloudy darker bands

Paropsis maculata:
  regions: [australia]

Paropsis pictipennis:
  regions: [australia]

Phygasia fulvipennis:
  regions: [northern-asia]
  look: small flea beetle with orange-brown wing cases and glossy black head and thorax

Phyllobrotica quadrimaculata:
  regions: [europe, northern-asia]

Phyllocharis cyanicornis:
  regions: [australia]

Phyllotreta:
  size: [1.5, 2.5]
  colours: [black, yellow]

Phyllotreta striolata:
  regions: [western-north-america, eastern-north-america, europe, sub-saharan-africa, northern-asia, southern-asia]
  rarity: 2
  look: tiny black flea beetle with a wavy yellow stripe on each wing case

Phyllotreta vittula:
  rarity: 2

Physonota alutacea:
  regions: [central-america, south-america]
  look: large oval pale greenish-gold tortoise beetle with a translucent rim

Plagiodera arizonae:
  regions: [western-north-america]

Plagiodera erythroptera:
  regions: [south-america]

Plagiodera versicolora:
  name:
    fr: Chrysomèle versicolore
    de: Breiter Weidenblattkäfer
  size: [3, 5]
  colours: [blue, green, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [streams, woods]
  danger: mild
  behaviour:
    en: This small metallic blue beetle lives on willows. Its black larvae graze side by side until only the leaf veins are left, and sometimes eat unhatched eggs.
    fr: Ce petit coléoptère bleu métallique vit sur les saules. Ses larves noires broutent côte à côte jusqu'à ne laisser que les nervures, et mangent parfois les œufs non éclos.
    es: Este pequeño escarabajo azul metálico vive en los sauces. Sus larvas negras comen juntas hasta dejar solo los nervios, y a veces devoran huevos sin abrir.
    de: Dieser kleine metallblaue Käfer lebt auf Weiden. Seine schwarzen Larven weiden Seite an Seite, bis nur die Blattadern bleiben, und fressen manchmal ungeschlüpfte Eier.
  mark:
    en: Round, rather flat and plain shiny blue or green
    fr: Rond, assez plat, bleu ou vert brillant uni
    es: Redondo, algo plano, azul o verde liso y brillante
    de: Rund, eher flach, einfarbig glänzend blau oder grün
  look: tiny round metallic blue or green beetle on willow leaves

Plagiosterna aenea:
  regions: [europe, northern-asia]

Plateumaris sericea:
  regions: [europe, northern-asia]
  look: slender long-horned reed beetle in silky metallic copper, green, blue or red

Platycorynus dejeani:
  look: plump glossy metallic blue-green leaf beetle with a humped thorax

Podagrica fuscicornis:
  regions: [europe, north-africa-middle-east]

Podontia lutea:
  regions: [southern-asia]

Poneridia semipullata:
  regions: [australia]
  look: oblong dull brown leaf beetle with darker rear patches and black antennae

Prasocuris marginella:
  regions: [europe, northern-asia]

Psylliodes chrysocephala:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: small oval blue-black flea beetle with reddish head and thick hind thighs

Pyrrhalta viburni:
  regions: [western-north-america, eastern-north-america, europe]
  look: small downy yellowish-brown leaf beetle with dark shoulders and thorax line

Sagra femorata:
  regions: [southern-asia]
  look: large iridescent red, green or blue beetle with huge frog-like hind legs

Sermylassa halensis:
  regions: [europe]

Sphaeroderma testaceum:
  regions: [europe]
  look: tiny round glossy orange-red flea beetle with black eyes

Stator limbatus:
  regions: [western-north-america, central-america, south-america, new-zealand-pacific]
  look: tiny stubby blackish seed beetle with reddish-orange side patches

Stethopachys formosa:
  regions: [australia]
  look: glossy orange leaf beetle with four large black patches and black antennae

Stolas lebasii:
  regions: [central-america]

Stolas punicea:
  regions: [central-america]

Sumitrosis inaequalis:
  regions: [eastern-north-america]
  look: tiny flat ridged tan leaf beetle with irregular blackish markings

Sumitrosis rosea:
  regions: [eastern-north-america]
  look: tiny oblong ribbed leaf beetle, reddish or straw with scattered dark marks

Systena frontalis:
  regions: [eastern-north-america]
  rarity: 2
  look: small elongated shiny black flea beetle with a dark red head

Thlaspida biramosa:
  regions: [northern-asia, southern-asia]

Timarcha:
  size: [8, 19]
  colours: [black]
  regions: [europe]

Timarcha goettingensis:
  regions: [europe]
  look: round domed flightless blue-black leaf beetle with broad feet and beaded antennae

Timarcha nicaeensis:
  regions: [europe]

Timarcha tenebricosa:
  name:
    fr: Crache-sang
    es: Escarabajo de nariz sangrante
    de: Tatzenkäfer
  size: [12, 19]
  colours: [black, blue]
  regions: [europe]
  habitats: [dry-grassland, hedges]
  danger: mild
  dangerNote:
    en: When frightened, it spits a bitter red drop. It is not hurt, and nor are you, but wash your hands.
    fr: Effrayé, il crache une goutte rouge et amère. Ni lui ni toi n'êtes blessés, mais lave-toi les mains.
    es: Si se asusta, escupe una gota roja y amarga. No está herido ni te hace daño, pero lávate las manos.
    de: Bei Gefahr spuckt er einen bitteren roten Tropfen. Das verletzt weder ihn noch dich, aber wasch dir die Hände.
  behaviour:
    en: It cannot fly and plods through the grass looking for bedstraw. When alarmed, it spits a drop of bitter red blood.
    fr: Il ne vole pas et chemine lentement dans l'herbe en quête de gaillet. Inquiet, il crache une goutte de sang rouge et amer.
    es: No vuela y camina despacio por la hierba en busca de galios. Si se alarma, escupe una gota de sangre roja y amarga.
    de: Er kann nicht fliegen und stapft auf der Suche nach Labkraut durchs Gras. Bei Gefahr spuckt er einen Tropfen bitteres rotes Blut.
  mark:
    en: Round, smooth matt black, with wide padded feet
    fr: Rond, noir mat et lisse, aux pieds larges
    es: Redondo, negro mate y liso, con pies anchos
    de: Rund, glatt mattschwarz, mit breiten Füßen
  look: large round matt blue-black flightless beetle with broad feet
  larvaLook: fat wrinkled metallic blue-black grub on bedstraw

Trachymela sloanei:
  size: [6, 9]
  colours: [brown, black]
  regions: [western-north-america, south-america, europe, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, woods]
  danger: mild
  behaviour:
    en: It followed eucalyptus trees from Australia to California and Spain. It hides under loose bark by day and cuts notches in the leaves at night.
    fr: Elle a suivi les eucalyptus d'Australie jusqu'en Californie et en Espagne. Elle se cache le jour sous l'écorce et entaille les feuilles la nuit.
    es: Siguió a los eucaliptos desde Australia hasta California y España. De día se oculta bajo la corteza suelta y de noche recorta las hojas.
    de: Er folgte dem Eukalyptus von Australien nach Kalifornien und Spanien. Tagsüber steckt er unter loser Rinde, nachts nagt er Kerben in die Blätter.
  mark:
    en: Domed brown back with fine dark speckles
    fr: Dos brun bombé, finement moucheté
    es: Dorso pardo abombado con finas motas oscuras
    de: Gewölbter brauner Rücken mit feinen dunklen Sprenkeln
  look: domed brown beetle with fine dark mottling, on eucalyptus

Trirhabda:
  size: [7, 12]
  regions: [western-north-america, eastern-north-america, central-america]

Trirhabda bacharidis:
  regions: [eastern-north-america]
  look: oblong yellow leaf beetle with broad black stripes and three thorax dots

Trirhabda canadensis:
  regions: [western-north-america, eastern-north-america]
  look: oblong dull yellow leaf beetle with three narrow black stripes and three thorax dots

Trirhabda flavolimbata:
  regions: [western-north-america]
  look: metallic blue-green leaf beetle with yellow edges and a three-spotted yellow thorax

Trirhabda geminata:
  regions: [western-north-america, central-america]
  look: oblong dark-striped leaf beetle with yellowish margins and a three-spotted yellow thorax

Typophorus nigritus:
  regions: [eastern-north-america, central-america, south-america]

Xanthogaleruca luteola:
  name:
    fr: Galéruque de l'orme
    es: Galeruca del olmo
    de: Ulmenblattkäfer
  size: [6, 8]
  colours: [yellow, green, black]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [woods, towns]
  danger: mild
  behaviour:
    en: It chews holes in elm leaves, and its larvae scrape them to lace. The elm fights back with a scent that calls tiny wasps to attack the eggs. In autumn the beetles may shelter in attics.
    fr: Elle troue les feuilles d'orme, et ses larves en font de la dentelle. L'orme se défend par un parfum qui appelle de minuscules guêpes contre ses œufs. En automne, elle s'abrite parfois dans les greniers.
    es: Agujerea las hojas del olmo, y sus larvas las dejan como encaje. El olmo se defiende con un olor que llama a avispitas para que ataquen los huevos. En otoño puede refugiarse en desvanes.
    de: Er frisst Löcher in Ulmenblätter, seine Larven schaben sie zu Spitze. Die Ulme wehrt sich mit einem Duft, der winzige Wespen zu den Eiern ruft. Im Herbst suchen die Käfer manchmal Schutz auf Dachböden.
  mark:
    en: Olive yellow with a black stripe along each edge
    fr: Jaune olive, une bande noire à chaque bord
    es: Amarillo oliva con una franja negra en cada borde
    de: Olivgelb mit schwarzem Streif an jedem Rand
  look: olive-yellow beetle with a black stripe along each side and spotted thorax

Zygogramma:
  size: [5, 8]
  regions: [western-north-america, eastern-north-america, central-america, southern-asia, australia]

Zygogramma bicolorata:
  regions: [central-america, southern-asia, australia]
  look: domed cream leaf beetle with wavy dark brown lines and a dark-centred thorax

Zygogramma disrupta:
  regions: [western-north-america, eastern-north-america]

Zygogramma piceicollis:
  regions: [western-north-america, central-america]
  look: domed leaf beetle with dark brown thorax and cream wing cases with dark lines and spots

Zygogramma signatipennis:
  size: [5, 8]
  colours: [white, black]
  regions: [central-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: Dark scribbles cover its pale wing cases. In Mexico's rainy season it is common on wild sunflowers and related plants, whose leaves it eats.
    fr: Des gribouillis sombres couvrent ses élytres clairs. Au Mexique, à la saison des pluies, elle abonde sur les tournesols sauvages et leurs cousins, dont elle mange les feuilles.
    es: Unos garabatos oscuros cubren sus alas claras. En la época de lluvias de México abunda en girasoles silvestres y plantas afines, cuyas hojas come.
    de: Dunkle Kritzel bedecken seine hellen Flügeldecken. In Mexikos Regenzeit ist er häufig auf wilden Sonnenblumen und ihren Verwandten, deren Blätter er frisst.
  mark:
    en: Dark curves and spots on a pale domed back
    fr: Courbes et taches sombres sur un dos pâle bombé
    es: Curvas y manchas oscuras en un dorso claro abombado
    de: Dunkle Bögen und Flecken auf hellem, gewölbtem Rücken
  look: domed cream or silvery beetle with dark curved markings and a dark thorax

Zygogramma suturalis:
  name:
    en: null
  look: domed leaf beetle with brown thorax and cream wing cases with broad brown stripes

Zygogramma tortuosa:
  regions: [western-north-america]
