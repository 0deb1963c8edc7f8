# Model-written. See docs/catalogue.md.
Papilionidae:
  name:
    en: Swallowtails and apollos
    fr: Papilionidés
    es: Papiliónidos
    de: Ritterfalter
  phrase:
    en: a swallowtail butterfly
    fr: un papillon porte-queue
    es: una mariposa cola de golondrina
    de: ein Ritterfalter
  size: [35, 180]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: Swallowtails and their relatives are showy butterflies, and many have tails on their wings. They visit flowers, and the males often gather to drink from wet mud. A startled caterpillar pops out a soft, smelly fork from behind its head.
    fr: Les porte-queues et leurs cousins sont des papillons spectaculaires, souvent munis de queues aux ailes. Ils butinent les fleurs, et les mâles se rassemblent souvent pour boire sur la boue. Une chenille effrayée fait sortir derrière sa tête une fourche molle qui sent fort.
    es: Las colas de golondrina y sus parientes son mariposas llamativas, muchas con colas en las alas. Visitan flores, y los machos suelen juntarse a beber en el barro. Si una oruga se asusta, saca detrás de la cabeza dos cuernitos blandos y olorosos.
    de: Ritterfalter sind prächtige Schmetterlinge, viele mit Schwänzchen an den Flügeln. Sie besuchen Blüten, und die Männchen trinken oft gemeinsam an nassem Schlamm. Eine erschreckte Raupe stülpt hinter dem Kopf eine weiche, stark riechende Gabel aus.
  look: large showy butterfly, often black with yellow or green markings and tails on the hindwings
  larvaLook: plump smooth green caterpillar with eyespots or bands, or one resembling a bird dropping

Archon:
  phrase:
    en: a false apollo
    fr: un faux apollon
    es: una falsa apolo
    de: ein Osterluzei-Apollo
  size: [48, 60]
  colours: [grey, red, black]
  regions: [europe, north-africa-middle-east]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Archon apollinus:
  regions: [europe, north-africa-middle-east]
  look: translucent grey finely rippled butterfly with black forewing spots and red and blue hindwing spots

Battus:
  phrase:
    en: a pipevine swallowtail
    fr: un papillon des aristoloches
    es: una mariposa de las aristoloquias
    de: ein Pfeifenwindenfalter
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  larvaLook: dark purple-brown or red caterpillar with soft fleshy tentacles and orange spots

Battus philenor:
  name:
    es: Cola de golondrina azul
  colours: [black, blue, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: mild
  behaviour:
    en: Its caterpillars eat poisonous pipevines, and the butterfly keeps the poison for life. Birds avoid it so carefully that several other butterflies copy its black and blue coat. Watch at flowers, where its wings never stop fluttering.
    fr: 'Ses chenilles mangent des aristoloches toxiques, et le papillon garde ce poison toute sa vie. Les oiseaux l''évitent si bien que plusieurs autres papillons copient son habit noir et bleu. Observe-le sur les fleurs : ses ailes ne cessent de battre.'
    es: 'Sus orugas comen aristoloquias tóxicas, y la mariposa conserva el veneno toda la vida. Las aves la evitan tanto que otras mariposas copian su traje negro y azul. Obsérvala en las flores: nunca deja de aletear.'
    de: Seine Raupen fressen giftige Pfeifenwinden, und der Falter behält das Gift sein Leben lang. Vögel meiden ihn so sehr, dass andere Falter sein schwarz-blaues Kleid nachahmen. Beobachte ihn an Blüten, wo seine Flügel nie stillstehen.
  mark:
    en: 'Underside: one curved row of orange spots on shiny blue'
    fr: 'Dessous : un seul arc de taches orange sur bleu brillant'
    es: 'Por debajo: un solo arco de manchas naranjas sobre azul brillante'
    de: 'Unterseite: ein Bogen oranger Flecken auf glänzendem Blau'
  look: black swallowtail with shiny blue hindwings and one curved row of orange spots underneath
  forms:
    male: black swallowtail butterfly with shining blue-green hindwings and a row of small white spots
    female: dull blackish-brown swallowtail butterfly with a row of white spots around open wings
    underside: black swallowtail butterfly with a curve of large orange spots on iridescent blue

Battus polydamas:
  name:
    es: Mariposa de borde de oro
  size: [78, 110]
  colours: [black, yellow, red]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: A golden rim edges this black swallowtail, which has no tails at all. It flies quickly round tropical gardens. Its rubbery-looking caterpillars feed in groups on pipevines, whose poison protects them from birds.
    fr: Un liseré d'or borde ce porte-queue noir, qui n'a justement pas de queues. Il vole vite dans les jardins tropicaux. Ses chenilles, qu'on dirait en caoutchouc, mangent en groupe des aristoloches dont le poison les protège des oiseaux.
    es: Un borde de oro rodea a esta mariposa negra y sin colas. Vuela rápido por los jardines tropicales. Sus orugas, que parecen de goma, comen en grupo aristoloquias, cuyo veneno las protege de las aves.
    de: Ein Goldrand säumt diesen schwarzen Ritterfalter, der gar keine Schwänze hat. Er fliegt rasch durch tropische Gärten. Seine gummiartig wirkenden Raupen fressen in Gruppen an Pfeifenwinden, deren Gift sie vor Vögeln schützt.
  mark:
    en: Black with a yellow edge band and no tails
    fr: Noir à bande jaune au bord, sans queues
    es: Negra con banda amarilla al borde, sin colas
    de: Schwarz mit gelber Randbinde, ohne Schwänze
  look: tailless black swallowtail with a yellow marginal band and red marks on body and underside
  forms:
    upperside: tailless black butterfly with a band of yellow spots around its open wings
    underside: tailless dark brown butterfly with red squiggles along the hindwing edge and red body spots

Byasa:
  phrase:
    en: a windmill butterfly
    fr: un papillon des aristoloches
    es: una mariposa de las aristoloquias
    de: ein rotleibiger Ritterfalter
  size: [80, 135]
  colours: [black, red]
  regions: [northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Byasa alcinous:
  regions: [northern-asia, southern-asia]
  look: black or smoky-tan swallowtail butterfly with long tails, red crescents and red-sided body

Byasa polyeuctes:
  regions: [northern-asia, southern-asia]
  look: black red-bodied swallowtail butterfly with white hindwing patches and red-tipped tails

Cressida:
  phrase:
    en: a clearwing swallowtail
    fr: un papillon des aristoloches
    es: una mariposa de las aristoloquias
    de: ein durchsichtiger Ritterfalter
  size: [70, 85]
  colours: [black, white, red]
  regions: [southern-asia, australia]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Cressida cressida:
  name:
    en: Clearwing Swallowtail
  regions: [southern-asia, australia]
  rarity: 2
  look: butterfly with transparent forewings bearing two black spots and red-spotted black and white hindwings

Eurytides:
  size: [60, 100]
  colours: [black, white]
  regions: [eastern-north-america, central-america, south-america]

Eurytides marcellus:
  colours: [white, black, red]
  regions: [eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Zebra stripes and sword-like tails make this butterfly unmistakable. It stays near pawpaw trees, the only food of its caterpillars. Those that hatch in summer are bigger and have longer tails than those of spring.
    fr: Avec ses rayures de zèbre et ses queues en épée, impossible de le confondre. Il reste près des asiminiers, seule nourriture de ses chenilles. Les papillons d'été sont plus grands et ont des queues plus longues que ceux du printemps.
    es: Sus rayas de cebra y sus colas como espadas la hacen inconfundible. Vive cerca de las asiminas, el único alimento de sus orugas. Las de verano son más grandes y tienen colas más largas que las de primavera.
    de: Zebrastreifen und Schwänze wie Schwerter machen ihn unverwechselbar. Er bleibt bei Papau-Bäumen, dem einzigen Futter seiner Raupen. Die Sommerfalter sind größer und haben längere Schwänze als die des Frühlings.
  mark:
    en: Zebra stripes with red spots near the long tails
    fr: Zébrures et taches rouges près des longues queues
    es: Rayas de cebra y manchas rojas junto a las largas colas
    de: Zebrastreifen, rote Flecken nahe den langen Schwänzen
  look: greenish-white swallowtail with black zebra stripes, red hindwing spots and very long tails

Eurytides philolaus:
  name:
    en: Dark Kite Swallowtail
  regions: [central-america]

Graphium:
  size: [55, 100]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]

Graphium agamemnon:
  colours: [black, green]
  regions: [southern-asia, australia]
  habitats: [gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: Speckled with bright apple green, this butterfly never seems to rest. Its wings keep whirring even as it drinks from a flower. It is common in Asian cities, where its caterpillars eat the leaves of custard apples and street trees.
    fr: Moucheté de vert pomme, ce papillon ne semble jamais se reposer. Ses ailes vibrent même quand il boit dans une fleur. Il est commun dans les villes d'Asie, où ses chenilles mangent les feuilles des corossoliers et d'arbres des rues.
    es: Moteada de verde manzana, parece no descansar nunca. Sus alas siguen vibrando hasta cuando bebe de una flor. Es común en las ciudades de Asia, donde sus orugas comen hojas de anonas y de árboles de la calle.
    de: Apfelgrün getupft, scheint dieser Falter nie zu ruhen. Selbst beim Trinken an einer Blüte schwirren seine Flügel weiter. Er ist in Asiens Städten häufig, wo seine Raupen an Zimtapfel- und Straßenbäumen fressen.
  mark:
    en: Black wings covered in apple-green spots
    fr: Ailes noires couvertes de taches vert pomme
    es: Alas negras cubiertas de manchas verde manzana
    de: Schwarze Flügel voller apfelgrüner Flecken
  look: black butterfly covered in apple-green spots, with short tails
  forms:
    upperside: black butterfly covered with apple-green spots, with short stubby tails
    underside: purplish-brown butterfly with pale green blotches and small red marks on closed wings

Graphium angolanus:
  regions: [sub-saharan-africa]
  look: tailless black and white butterfly with red-brown and ochre undersides

Graphium antheus:
  regions: [sub-saharan-africa]
  look: black butterfly with wavy turquoise bars and long sword tails

Graphium antiphates:
  regions: [southern-asia]
  look: white butterfly with black forewing bars, green-washed underside and long sword tails

Graphium chironides:
  name:
    en: Veined Jay
  regions: [northern-asia, southern-asia]
  look: black butterfly with pale blue bands split by dark veins and orange underside spots

Graphium cloanthus:
  regions: [northern-asia, southern-asia]
  look: black tailed butterfly with large translucent pale green panels

Graphium doson:
  colours: [black, blue]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: It is so restless that its blue-spotted wings quiver even while it drinks. The males crowd on wet sand, and the caterpillars eat magnolias and custard-apple relatives.
    fr: Il est si agité que ses ailes tachées de bleu vibrent même quand il boit. Les mâles se pressent sur le sable mouillé, et les chenilles mangent magnolias et cousins de l'anone.
    es: Es tan inquieta que sus alas de manchas azules tiemblan hasta cuando bebe. Los machos se agolpan en la arena mojada, y las orugas comen magnolias y parientes de la chirimoya.
    de: Er ist so rastlos, dass seine blau gefleckten Flügel selbst beim Trinken zittern. Die Männchen drängen sich auf nassem Sand, die Raupen fressen Magnolien und Annonengewächse.
  mark:
    en: A pale blue band, plus blue spots along every edge
    fr: Bande bleu pâle et taches bleues sur tous les bords
    es: Banda azul claro y manchas azules en todos los bordes
    de: Hellblaue Binde und blaue Flecken an allen Rändern
  look: black tailless butterfly with a pale blue band, marginal blue spots and red underside marks
  forms:
    underside: brown butterfly with a silvery blue-green band, pale spots and small red marks
    upperside: black tailless butterfly with a pale blue band and rows of blue spots

Graphium eurypylus:
  regions: [southern-asia, australia]
  rarity: 2
  look: black butterfly with a pale blue-green band, marginal spots and red underside marks

Graphium evemon:
  regions: [southern-asia]
  look: tailless black butterfly with a pale blue band and a row of blue spots

Graphium macleayanus:
  regions: [australia]
  look: tailed butterfly with green and white wing bases and brown-black borders

Graphium nomius:
  regions: [southern-asia]
  look: whitish butterfly with brown-black bars, round marginal spots and long sword tails

Graphium policenes:
  regions: [sub-saharan-africa]
  look: black butterfly with straight turquoise bars, green spots and long sword tails

Graphium sarpedon:
  colours: [black, blue]
  regions: [northern-asia, southern-asia, australia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: A streak of turquoise racing round the treetops is often all that you see of it. Males hold still only when they drink from wet sand, squirting out the spare water behind them. The caterpillars eat camphor and cinnamon leaves.
    fr: On n'en voit souvent qu'un éclair turquoise autour des cimes. Les mâles ne s'arrêtent que pour boire sur le sable mouillé, en rejetant l'eau en trop par l'arrière. Les chenilles mangent des feuilles de camphrier et de cannelier.
    es: A menudo solo se ve un rayo turquesa entre las copas. Los machos solo se detienen para beber en la arena mojada, y expulsan por detrás el agua que sobra. Las orugas comen hojas de alcanforero y de canelo.
    de: Oft siehst du von ihm nur einen türkisen Blitz um die Baumkronen. Die Männchen halten nur still, wenn sie an nassem Sand trinken, und spritzen das übrige Wasser hinten hinaus. Die Raupen fressen Kampfer- und Zimtblätter.
  mark:
    en: One turquoise band, no spots along the front wing's edge
    fr: Une bande turquoise, sans taches au bord de l'aile avant
    es: Una banda turquesa, sin manchas al borde del ala delantera
    de: Eine türkise Binde, Vorderflügel ohne Randflecken
  look: black triangular butterfly with one translucent turquoise band and red marks underneath

Iphiclides feisthamelii:
  name:
    fr: Voilier blanc
    es: Chupaleches
    de: Iberischer Segelfalter
  colours: [white, black]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, orchards]
  danger: harmless
  behaviour:
    en: Whiter than the Scarce Swallowtail, it replaces it in Spain, Portugal and North Africa. It soars around hilltops and lays its eggs on blackthorn, almond and peach trees.
    fr: Plus blanc que le Flambé, il le remplace en Espagne, au Portugal et en Afrique du Nord. Il plane autour des sommets et pond sur les prunelliers, les amandiers et les pêchers.
    es: Más blanca que su pariente europea, la sustituye en España, Portugal y el norte de África. Planea en torno a las cimas y pone sus huevos en endrinos, almendros y otros frutales.
    de: Er ist weißer als der Segelfalter und vertritt ihn in Spanien, Portugal und Nordafrika. Er segelt um Hügelkuppen und legt seine Eier an Schlehe, Mandel und Pfirsich.
  mark:
    en: Whitish wings with heavy black stripes and yellow edges
    fr: Ailes blanchâtres à grosses rayures noires et bords jaunes
    es: Alas blanquecinas con gruesas rayas negras y bordes amarillos
    de: Weißliche Flügel, kräftige schwarze Streifen, gelbe Ränder
  look: whitish swallowtail with heavy black stripes, a yellow front edge and very long tails

Iphiclides podalirius:
  name:
    es: Podalirio
  colours: [yellow, white, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [scrub, orchards]
  danger: harmless
  behaviour:
    en: Like a paper kite, it rides the warm air over sunny slopes with hardly a wingbeat. Its long tails draw a bird's beak away from its head. The plump green caterpillar eats blackthorn and fruit tree leaves, and rocks as it walks.
    fr: Comme un cerf-volant, il se laisse porter par l'air chaud des coteaux, presque sans un battement. Ses longues queues détournent le bec des oiseaux de sa tête. Sa chenille verte et dodue mange du prunellier et se balance en marchant.
    es: Como una cometa, se deja llevar por el aire cálido de las laderas casi sin aletear. Sus largas colas desvían de su cabeza el pico de las aves. La oruga, verde y rechoncha, come endrino y frutales, y se balancea al andar.
    de: Wie ein Papierdrachen segelt er fast ohne Flügelschlag in der warmen Luft über Sonnenhängen. Seine langen Schwänze lenken Vogelschnäbel vom Kopf ab. Die dicke grüne Raupe frisst an Schlehen und Obstbäumen und schaukelt beim Gehen.
  mark:
    en: Creamy yellow wings with tapering black stripes
    fr: Ailes jaune crème à rayures noires effilées
    es: Alas amarillo crema con rayas negras afiladas
    de: Cremegelbe Flügel mit spitz zulaufenden schwarzen Streifen
  look: pale cream swallowtail with tapering black stripes, blue crescents and very long tails

Lamproptera:
  size: [38, 55]
  colours: [black]
  regions: [southern-asia]
  habitats: [tropical-forests, streams]

Lamproptera curius:
  regions: [southern-asia]
  look: small black butterfly with a white band, transparent wingtips and very long tails

Lamproptera meges:
  regions: [southern-asia]
  look: small black butterfly with a pale green band, transparent wingtips and trailing tails

Luehdorfia:
  phrase:
    en: a Japanese luehdorfia
    fr: un papillon du genre Luehdorfia
    es: una mariposa del género Luehdorfia
    de: ein Luehdorfia-Falter
  size: [48, 62]
  colours: [yellow, black, red]
  regions: [northern-asia]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Luehdorfia japonica:
  name:
    en: Japanese Luehdorfia
  regions: [northern-asia]
  look: furry yellow and black striped butterfly with short tails and red and blue hindwing spots

Ornithoptera:
  phrase:
    en: a birdwing butterfly
    fr: un ornithoptère
    es: una mariposa alas de pájaro
    de: ein Vogelfalter
  size: [100, 160]
  colours: [black, green]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Ornithoptera euphorion:
  name:
    en: Cairns Birdwing
  regions: [australia]

Ornithoptera richmondia:
  name:
    en: Richmond Birdwing
  regions: [australia]
  look: large emerald-green and black butterfly with a yellow abdomen, females brown with white patches

Pachliopta:
  phrase:
    en: a rose swallowtail
    fr: un papillon des aristoloches
    es: una mariposa de las aristoloquias
    de: ein rotleibiger Ritterfalter
  size: [80, 125]
  colours: [black, red, white]
  regions: [southern-asia, australia]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  larvaLook: velvety maroon caterpillar with fleshy red knobs and one white band

Pachliopta aristolochiae:
  name:
    en: Common Rose
  colours: [black, red, white]
  regions: [northern-asia, southern-asia]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: Its red body warns birds of the poison that it took from birthwort vines as a caterpillar. Some females of the harmless Common Mormon copy its wings.
    fr: Son corps rouge avertit les oiseaux du poison que sa chenille a tiré des aristoloches. Certaines femelles d'un porte-queue inoffensif, le Mormon commun, copient ses ailes.
    es: Su cuerpo rojo avisa a las aves del veneno que tomó de las aristoloquias cuando era oruga. Algunas hembras de una cola de golondrina inofensiva copian sus alas.
    de: Sein roter Körper warnt Vögel vor dem Gift, das er als Raupe aus Pfeifenwinden aufnahm. Manche Weibchen des harmlosen Kleinen Mormonen ahmen seine Flügel nach.
  mark:
    en: A red body, and white patches on tailed back wings
    fr: Corps rouge, taches blanches sur les ailes arrière à queue
    es: Cuerpo rojo y manchas blancas en las alas traseras con cola
    de: Roter Körper, weiße Flecken auf geschwänzten Hinterflügeln
  look: black swallowtail with a red body, white hindwing patches and red marginal spots
  forms:
    underside: black swallowtail butterfly with a red body, white patches and bright red spots
    upperside: black swallowtail butterfly with grey-streaked forewings, white hindwing patches and dull red crescents

Pachliopta hector:
  regions: [southern-asia]
  rarity: 2
  look: black swallowtail butterfly with white forewing bands, crimson hindwing spots and red body

Pachliopta pandiyana:
  name:
    en: Malabar Rose
  regions: [southern-asia]
  look: red-bodied swallowtail butterfly with pale-streaked forewings and a large white hindwing patch

Papilio:
  size: [58, 150]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Papilio aegeus:
  colours: [black, white, red]
  regions: [australia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: A lemon tree in an Australian garden will sooner or later attract this big butterfly. Its young caterpillars look like bird droppings, and the older ones are green. When upset, they stick out red horns that smell of rotten oranges.
    fr: Dans un jardin d'Australie, un citronnier attire tôt ou tard ce grand papillon. Ses jeunes chenilles ressemblent à des fientes, les plus âgées sont vertes. Fâchées, elles sortent des cornes rouges qui sentent l'orange pourrie.
    es: Un limonero en un jardín australiano atrae tarde o temprano a esta gran mariposa. Sus orugas jóvenes parecen excrementos de pájaro, y las mayores son verdes. Si se molestan, sacan unos cuernos rojos que huelen a naranja podrida.
    de: Ein Zitronenbaum in einem australischen Garten lockt früher oder später diesen großen Falter an. Seine jungen Raupen sehen wie Vogelkot aus, die älteren sind grün. Gereizt strecken sie rote Hörner aus, die nach faulen Orangen riechen.
  mark:
    en: No tails, and white patches on the front wings
    fr: Sans queues, taches blanches sur les ailes avant
    es: Sin colas, con manchas blancas en las alas delanteras
    de: Ohne Schwänze, weiße Flecken auf den Vorderflügeln
  look: large tailless black swallowtail with white patches, the female with red and blue hindwing crescents
  forms:
    male: large tailless black butterfly with a white forewing spot band and greyish-white hindwing patches
    female: large butterfly with smoky white forewings and black hindwings with white, blue and red marks
    male underside: large black tailless butterfly with rows of red and blue crescents on closed wings
  larvaLook: green caterpillar with short fleshy spikes and slanting brown and white bands, on citrus

Papilio alexanor:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: yellow swallowtail butterfly with straight black stripes and a blue-dusted outer band

Papilio anactus:
  colours: [black, white, red]
  regions: [australia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: This small Australian swallowtail glides slowly up and down its chosen patch. It once grew up on wild limes, and has followed garden lemon trees to new towns.
    fr: Ce petit porte-queue d'Australie plane lentement de long en large sur son territoire. Né sur les agrumes sauvages, il a suivi les citronniers des jardins vers de nouvelles villes.
    es: Esta pequeña cola de golondrina australiana planea despacio por su territorio. Se criaba en cítricos silvestres y ha seguido a los limoneros de jardín hasta nuevas ciudades.
    de: Dieser kleine australische Ritterfalter gleitet langsam in seinem Revier auf und ab. Einst wuchs er an wilden Limetten auf, dann folgte er Gartenzitronen in neue Städte.
  mark:
    en: Grey-white patches, red back-wing spots and a yellow-marked body
    fr: Taches gris-blanc, points rouges à l'arrière, corps marqué de jaune
    es: Manchas blanquecinas, puntos rojos detrás, cuerpo con amarillo
    de: Grauweiße Flecken, hinten rote Punkte, gelb gezeichneter Körper
  look: smallish tailless black swallowtail with grey-white patches and red and blue hindwing spots

Papilio anchisiades:
  size: [75, 105]
  colours: [black, red]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, orchards, gardens]
  danger: harmless
  behaviour:
    en: Its caterpillars rest by day in a tight crowd on the trunk of an orange tree, and feed at night. The black adult, with its ruby patches, copies poisonous cattleheart butterflies.
    fr: Ses chenilles se reposent le jour en tas serré sur le tronc d'un oranger et mangent la nuit. L'adulte, noir à taches rubis, imite des papillons toxiques.
    es: Sus orugas descansan de día muy apiñadas en el tronco de un naranjo y comen de noche. La adulta, negra con manchas rubí, imita a mariposas venenosas.
    de: Seine Raupen ruhen tagsüber dicht gedrängt am Stamm eines Orangenbaums und fressen nachts. Der schwarze Falter mit den Rubinflecken ahmt giftige Arten nach.
  mark:
    en: No tails, and a pink patch on each back wing
    fr: Sans queues, une plage rose sur l'aile arrière
    es: Sin colas, con una mancha rosa en el ala trasera
    de: Ohne Schwänze, rosa Fleck auf jedem Hinterflügel
  look: tailless black swallowtail with a cluster of pinkish-red spots on each hindwing

Papilio androgeus:
  regions: [central-america, south-america]
  look: large swallowtail butterfly with very broad yellow bands and thin tails, females blue-green and black

Papilio appalachiensis:
  name:
    en: Appalachian Tiger Swallowtail
  regions: [eastern-north-america]
  look: very large pale yellow swallowtail butterfly with black tiger stripes

Papilio astyalus:
  regions: [central-america, south-america]
  look: swallowtail butterfly with a broad pale yellow band, large yellow crescents and black tails

Papilio bianor:
  name:
    en: Chinese Peacock
  colours: [black, green, blue]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its black wings are dusted with green and blue glitter that shifts with the light. The males drink at mountain streams, and the caterpillars eat prickly-ash and its relatives.
    fr: Ses ailes noires sont poudrées de paillettes vertes et bleues qui changent avec la lumière. Les mâles boivent aux torrents, et les chenilles mangent le clavalier et ses cousins.
    es: Sus alas negras llevan un polvo verde y azul que cambia con la luz. Los machos beben en arroyos de montaña, y las orugas comen pimentero de Sichuan y plantas afines.
    de: Seine schwarzen Flügel sind mit grünem und blauem Glitzer bestäubt, der sich im Licht ändert. Die Männchen trinken an Bergbächen, die Raupen fressen Szechuanpfeffer und Verwandte.
  mark:
    en: Black tailed wings dusted all over with green and blue
    fr: Ailes noires à queue, poudrées de vert et de bleu
    es: Alas negras con cola, espolvoreadas de verde y azul
    de: Schwarze Flügel mit Schwanz, grün und blau bestäubt
  look: black tailed swallowtail sprinkled with green and blue, with red hindwing crescents

Papilio brevicauda:
  regions: [eastern-north-america]
  look: black swallowtail butterfly with yellow-orange spot bands and stubby tails

Papilio buddha:
  regions: [southern-asia]
  look: black swallowtail butterfly with a very broad shining blue-green band

Papilio canadensis:
  name:
    fr: Papillon tigré du Canada
  size: [65, 90]
  colours: [yellow, black, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In early summer, dozens of males may crowd round one puddle on a northern forest road. The caterpillars eat birch and aspen leaves. The chrysalis makes its own antifreeze, and so survives even an Alaskan winter.
    fr: Au début de l'été, des dizaines de mâles se serrent parfois autour d'une flaque, sur un chemin forestier du Nord. Les chenilles mangent du bouleau et du tremble. La chrysalide fabrique son propre antigel et survit même à l'hiver d'Alaska.
    es: Al empezar el verano, decenas de machos pueden rodear un solo charco en un camino de los bosques del norte. Las orugas comen abedul y álamo. La crisálida fabrica su propio anticongelante y resiste hasta el invierno de Alaska.
    de: Im Frühsommer drängen sich oft Dutzende Männchen um eine Pfütze auf einem nordischen Waldweg. Die Raupen fressen Birken- und Espenlaub. Die Puppe stellt ihr eigenes Frostschutzmittel her und übersteht sogar Alaskas Winter.
  mark:
    en: Tiger stripes, with a wide black stripe beside the body
    fr: Rayures de tigre, large bande noire le long du corps
    es: Rayas de tigre y franja negra ancha junto al cuerpo
    de: Tigerstreifen, breiter schwarzer Streifen neben dem Körper
  look: yellow tiger-striped swallowtail with a broad black inner hindwing edge and continuous yellow marginal band underneath

Papilio clytia:
  name:
    en: Common Mime
  colours: [black, white, brown]
  regions: [southern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: 'It comes in two disguises: one copies poisonous striped tiger butterflies, the other the brown crows. Its chrysalis looks exactly like a snapped-off twig.'
    fr: Il a deux déguisements, l'un rayé, l'autre brun, et chacun imite un papillon toxique. Sa chrysalide ressemble à s'y méprendre à une brindille cassée.
    es: Tiene dos disfraces, uno rayado y otro pardo, y cada uno imita a una mariposa venenosa. Su crisálida es igualita a una ramita partida.
    de: Es gibt ihn in zwei Verkleidungen, gestreift und braun, und jede ahmt einen giftigen Falter nach. Seine Puppe sieht genau aus wie ein abgebrochener Zweig.
  mark:
    en: No tails, and yellow spots along the back wing's edge
    fr: Sans queues, taches jaunes au bord de l'aile arrière
    es: Sin colas, con manchas amarillas al borde del ala trasera
    de: Ohne Schwänze, gelbe Flecken am Hinterflügelrand
  look: tailless swallowtail streaked black and white or plain brown, with yellow hindwing marginal spots
  forms:
    striped form: tailless butterfly streaked black and white with yellow spots along the hindwing edge
    brown form: tailless dark brown butterfly with cream marginal spots and chevrons on the hindwings

Papilio cresphontes:
  name:
    fr: Grand porte-queue
    es: Cometa gigante
  size: [100, 150]
  colours: [black, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: This is one of the largest butterflies in North America. It glides through gardens and orange groves, where its caterpillars eat the leaves. They look exactly like fresh, shiny bird droppings.
    fr: C'est l'un des plus grands papillons d'Amérique du Nord. Il plane dans les jardins et les orangeraies, dont ses chenilles mangent les feuilles. Elles ressemblent à s'y méprendre à des fientes d'oiseau toutes fraîches.
    es: Es una de las mariposas más grandes de Norteamérica. Planea por jardines y naranjales, cuyas hojas comen sus orugas. Estas son idénticas a un excremento de pájaro fresco y brillante.
    de: Er ist einer der größten Tagfalter Nordamerikas. Er gleitet durch Gärten und Orangenhaine, deren Blätter seine Raupen fressen. Sie sehen genau aus wie frischer, glänzender Vogelkot.
  mark:
    en: Yellow spot bands that cross, and yellow-centred tails
    fr: Bandes de taches jaunes croisées, queues à cœur jaune
    es: Bandas amarillas que se cruzan y colas de centro amarillo
    de: Gekreuzte gelbe Fleckenbinden, Schwänze mit gelbem Kern
  look: huge dark swallowtail with crossing yellow spot bands, yellow-centred tails and a yellow underside
  forms:
    upperside: huge blackish swallowtail butterfly with crossing bands of yellow spots and yellow-centred tails
    underside: huge pale yellow swallowtail butterfly with black veins and a blue and rusty band
  larvaLook: glossy brown caterpillar with a cream saddle and tail, like a bird dropping, on citrus

Papilio crino:
  regions: [southern-asia]
  look: green-dusted swallowtail butterfly with a narrow shining turquoise band and green-tipped tails

Papilio dardanus:
  colours: [yellow, black, white]
  regions: [sub-saharan-africa]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The male is cream with long tails, but most females look nothing like him. They come in many forms, which copy different poisonous African butterflies.
    fr: Le mâle est crème à longues queues, mais la plupart des femelles ne lui ressemblent pas du tout. Elles ont de nombreuses formes, qui imitent divers papillons toxiques d'Afrique.
    es: El macho es crema con colas largas, pero casi ninguna hembra se le parece. Ellas tienen muchas formas, que imitan a distintas mariposas venenosas de África.
    de: Das Männchen ist cremefarben mit langen Schwänzen, die meisten Weibchen sehen ganz anders aus. Ihre vielen Formen ahmen verschiedene giftige Falter Afrikas nach.
  mark:
    en: 'Male: cream wings with black borders and long tails'
    fr: 'Mâle : ailes crème à bords noirs et longues queues'
    es: 'Macho: alas crema con bordes negros y colas largas'
    de: 'Männchen: cremefarben mit schwarzen Rändern und langen Schwänzen'
  look: cream tailed swallowtail with black borders, or tailless female in black with white or orange

Papilio dehaanii:
  regions: [northern-asia]
  rarity: 2

Papilio demodocus:
  name:
    fr: Voilier des citronniers
    de: Zitrus-Schwalbenschwanz
  colours: [black, yellow]
  regions: [north-africa-middle-east, sub-saharan-africa]
  habitats: [gardens, orchards]
  rarity: 2
  danger: harmless
  behaviour:
    en: South Africans call it the Christmas butterfly, because it is so common in December. Its caterpillars on lemon trees look like bird droppings at first, then turn green.
    fr: En Afrique du Sud, on l'appelle papillon de Noël, tant il est commun en décembre. Sur les citronniers, ses chenilles imitent d'abord des fientes, puis deviennent vertes.
    es: En Sudáfrica la llaman mariposa de Navidad, por lo común que es en diciembre. En los limoneros, sus orugas parecen primero excrementos de ave y luego se vuelven verdes.
    de: In Südafrika heißt er Weihnachtsfalter, weil er im Dezember so häufig ist. Seine Raupen auf Zitronenbäumen gleichen erst Vogelkot und werden dann grün.
  mark:
    en: No tails; two blue and red eyespots per back wing
    fr: Sans queues ; deux yeux bleu et rouge par aile arrière
    es: Sin colas; dos ojos azules y rojos en cada ala trasera
    de: Ohne Schwänze, zwei blau-rote Augen je Hinterflügel
  look: tailless black swallowtail with yellow spots and two blue and red eyespots per hindwing

Papilio demoleus:
  name:
    en: Lime Swallowtail
    de: Limetten-Schwalbenschwanz
  colours: [black, yellow, red]
  regions: [central-america, north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: This swallowtail has no tails, but it is a fast and far-ranging flier. It has spread from Asia to the Caribbean, following the lime and orange trees that its caterpillars eat. In hot weather it can grow from egg to butterfly in about a month.
    fr: Ce porte-queue n'a pas de queues, mais il vole vite et loin. Il s'est répandu de l'Asie aux Caraïbes en suivant les citronniers et les orangers de ses chenilles. Par temps chaud, il passe de l'œuf au papillon en un mois environ.
    es: No tiene colas como sus parientes, pero vuela rápido y lejos. Se ha extendido de Asia al Caribe siguiendo los limoneros y naranjos que comen sus orugas. Con calor, pasa de huevo a mariposa en cerca de un mes.
    de: Dieser Schwalbenschwanz hat keine Schwänze, fliegt aber schnell und weit. Von Asien bis in die Karibik ist er den Limetten- und Orangenbäumen seiner Raupen gefolgt. Bei Hitze wird in etwa einem Monat aus dem Ei ein Falter.
  mark:
    en: No tails; yellow spots and a mostly red corner spot
    fr: Sans queues ; taches jaunes et tache d'angle surtout rouge
    es: Sin colas; manchas amarillas y una roja en la esquina
    de: Ohne Schwänze, gelbe Flecken und ein roter Eckfleck
  look: tailless black swallowtail with many pale yellow spots and a red hindwing corner spot
  forms:
    upperside: tailless black butterfly with many pale yellow spots and a red hindwing spot
    underside: tailless cream-yellow butterfly with black lines and blue-edged orange bars on closed wings
  larvaLook: green caterpillar with brown slanting bands, or dark with a white saddle, on citrus

Papilio demolion:
  regions: [southern-asia]
  look: black swallowtail butterfly with a straight pale greenish-cream band across both wings

Papilio dravidarum:
  regions: [southern-asia]
  look: tailless dark brown butterfly with white marginal spots and a row of white arrowheads

Papilio eurymedon:
  size: [72, 98]
  colours: [white, black]
  regions: [western-north-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: It looks like a tiger swallowtail whose yellow has washed out. Males patrol hilltops and sip at muddy stream banks in the western mountains. The caterpillars eat wild lilac and other shrubs, and turn brown before becoming a chrysalis.
    fr: On dirait un papillon tigré dont le jaune aurait déteint. Les mâles patrouillent les sommets et boivent sur les berges boueuses des montagnes de l'Ouest américain. Les chenilles mangent des céanothes et brunissent avant de devenir chrysalides.
    es: Parece una mariposa tigre a la que se le destiñó el amarillo. Los machos patrullan cimas y beben en orillas con barro en las montañas del oeste norteamericano. Las orugas comen ceanotos y se vuelven marrones antes de hacerse crisálidas.
    de: Er sieht aus wie ein Tigerschwalbenschwanz, dessen Gelb ausgewaschen ist. Die Männchen umfliegen Kuppen und trinken an Bachufern in den Bergen des amerikanischen Westens. Die Raupen fressen Säckelblumen und werden vor dem Verpuppen braun.
  mark:
    en: Creamy white with thick black stripes and borders
    fr: Blanc crème à épaisses rayures et bordures noires
    es: Blanco crema con gruesas rayas y bordes negros
    de: Cremeweiß mit dicken schwarzen Streifen und Rändern
  look: creamy-white swallowtail with thick black stripes and borders and slender tails

Papilio fuscus:
  name:
    en: Fuscous Swallowtail
  regions: [southern-asia, australia, new-zealand-pacific]
  look: dark brown swallowtail butterfly with a cream band and small orange and blue crescents

Papilio garamas:
  name:
    es: Mariposa cometa quexquémetl
  size: [95, 125]
  colours: [black, yellow]
  regions: [central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This great black and cream swallowtail soars through mountain forests and even the parks of Mexico City. Its caterpillars eat avocado and magnolia leaves.
    fr: Ce grand porte-queue noir et crème plane dans les forêts de montagne et jusque dans les parcs de Mexico. Ses chenilles mangent des feuilles d'avocatier et de magnolia.
    es: Esta gran mariposa negra y crema planea por bosques de montaña y hasta por los parques de Ciudad de México. Sus orugas comen hojas de aguacate y magnolia.
    de: Dieser große schwarz-cremefarbene Schwalbenschwanz segelt durch Bergwälder und sogar die Parks von Mexiko-Stadt. Seine Raupen fressen Avocado- und Magnolienblätter.
  mark:
    en: A cream band, and big cream teeth on back wings
    fr: Bande crème, et grandes dents crème sur l'aile arrière
    es: Banda crema y grandes dientes crema en las alas traseras
    de: Cremefarbene Binde, hinten große cremefarbene Zacken
  look: large black swallowtail with a bold cream band and a toothed band on tailed hindwings

Papilio glaucus:
  name:
    fr: Papillon tigré de l'Est
    es: Mariposa tigre oriental
    de: Östlicher Tigerschwalbenschwanz
  size: [85, 140]
  colours: [yellow, black, blue]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This big striped butterfly soars round the treetops and comes down to flowers and puddles. Some females are black instead, copying a swallowtail that tastes bad. The green caterpillar has two false eyes that make it look like a small snake.
    fr: Ce grand papillon rayé plane autour des cimes et descend vers les fleurs et les flaques. Certaines femelles sont noires et copient un cousin au mauvais goût. La chenille verte a deux faux yeux qui lui donnent l'air d'un petit serpent.
    es: Esta gran mariposa rayada planea entre las copas y baja a flores y charcos. Algunas hembras son negras e imitan a una pariente de mal sabor. La oruga verde tiene dos ojos falsos que la hacen parecer una pequeña serpiente.
    de: Dieser große gestreifte Falter segelt um die Baumkronen und kommt zu Blüten und Pfützen herab. Manche Weibchen sind schwarz und ahmen einen übel schmeckenden Verwandten nach. Die grüne Raupe sieht mit zwei falschen Augen wie eine kleine Schlange aus.
  mark:
    en: Yellow with tiger stripes; some females black, faintly striped
    fr: Jaune tigré ; certaines femelles noires à rayures fantômes
    es: Amarilla atigrada; algunas hembras negras con rayas tenues
    de: Gelb getigert; manche Weibchen schwarz mit Schattenstreifen
  look: large yellow swallowtail with black tiger stripes, or all black with blue hindwings
  forms:
    male: large yellow swallowtail butterfly with black tiger stripes and black borders
    yellow female: large yellow tiger-striped swallowtail butterfly with a broad blue band on the hindwings
    dark female: large black swallowtail butterfly with blue-washed hindwings, pale edge spots and faint shadow stripes
  larvaLook: plump green or brown caterpillar with a swollen front, two small eyespots and a yellow collar

Papilio hectorides:
  regions: [south-america]
  look: black swallowtail butterfly with a yellow or white band and red hindwing crescents

Papilio helenus:
  name:
    en: Red Helen
  colours: [black, white, red]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: A big white patch on each hindwing flashes as it sweeps along forest paths. At rest it slides its black forewings over the patches and hides them.
    fr: Une grande tache blanche brille sur chaque aile arrière quand il parcourt les sentiers forestiers. Au repos, il la cache sous ses ailes avant noires.
    es: Una gran mancha blanca destella en cada ala trasera cuando recorre los senderos del bosque. En reposo la tapa con sus negras alas delanteras.
    de: Auf jedem Hinterflügel blitzt ein großer weißer Fleck, wenn er Waldwege entlangfegt. In Ruhe schiebt er die schwarzen Vorderflügel darüber.
  mark:
    en: Black with a cream back-wing patch and red half-moons
    fr: Noir, à tache crème et demi-lunes rouges à l'arrière
    es: Negra, con mancha crema y medias lunas rojas detrás
    de: Schwarz, hinten ein cremeweißer Fleck und rote Halbmonde
  look: large black tailed swallowtail with a cream-white hindwing patch and red crescents underneath

Papilio hermosanus:
  regions: [southern-asia]

Papilio indra:
  name:
    en: Indra Swallowtail
  regions: [western-north-america]
  look: mostly black swallowtail butterfly with a narrow cream band and very short tails

Papilio iswara:
  name:
    en: Great Helen
  regions: [southern-asia]
  look: very large black swallowtail butterfly with a big white hindwing patch and red eyespots

Papilio maackii:
  name:
    en: Alpine Black Swallowtail
  regions: [northern-asia]
  rarity: 2
  look: large black swallowtail butterfly glittering green and blue with a brighter outer band

Papilio machaon:
  name:
    es: Macaón
  colours: [yellow, black, blue]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, gardens, marshes]
  danger: harmless
  behaviour:
    en: Males fly to the tops of hills and circle there, waiting for females. The eggs are laid one by one on fennel, wild carrot and their relatives. If the striped caterpillar is bothered, it shoots out an orange fork with a strong smell.
    fr: Les mâles montent au sommet des collines et y tournoient en attendant les femelles. Les œufs sont pondus un à un sur le fenouil, la carotte et leurs cousins. Si on dérange la chenille rayée, elle sort une fourche orange à l'odeur forte.
    es: Los machos suben a las cimas de las colinas y dan vueltas esperando a las hembras. Estas ponen los huevos de uno en uno en hinojos, zanahorias y rudas. Si algo molesta a la oruga rayada, saca una horquilla naranja de olor fuerte.
    de: Die Männchen fliegen auf Hügelkuppen und kreisen dort, bis ein Weibchen kommt. Die Eier werden einzeln an Fenchel, Möhre und ihre Verwandten gelegt. Stört man die geringelte Raupe, stülpt sie eine orange, stark riechende Gabel aus.
  mark:
    en: Yellow wings; red corner spot has no black centre dot
    fr: Ailes jaunes ; tache d'angle rouge sans point noir central
    es: Alas amarillas; mancha roja de la esquina sin punto negro
    de: Gelbe Flügel, roter Eckfleck ohne schwarzen Kern
  look: yellow swallowtail with black veins, a blue-dusted hindwing band and a red corner spot
  larvaLook: smooth green caterpillar with black bands dotted orange, on fennel or carrot

Papilio macilentus:
  regions: [northern-asia]
  look: slender black swallowtail butterfly with narrow wings, very long tails and red crescents

Papilio memnon:
  name:
    en: Great Mormon
    de: Großer Mormon
  colours: [black, blue, red]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: The male is a huge, midnight-blue butterfly that sweeps through forests and gardens. Females come in many patterns, with or without tails, and most copy poisonous butterflies. The caterpillars eat the leaves of pomelo and orange trees.
    fr: Le mâle, immense et bleu nuit, traverse forêts et jardins à grands coups d'ailes. Les femelles ont de nombreux dessins, avec ou sans queues, et imitent souvent des papillons toxiques. Les chenilles mangent les feuilles des pamplemoussiers et des orangers.
    es: El macho, enorme y azul noche, cruza bosques y jardines con amplios aleteos. Las hembras tienen muchos diseños, con colas o sin ellas, y suelen imitar a mariposas tóxicas. Las orugas comen hojas de pomelo y naranjo.
    de: Das riesige, nachtblaue Männchen streicht durch Wälder und Gärten. Die Weibchen gibt es in vielen Mustern, mit und ohne Schwänze, und meist ahmen sie giftige Falter nach. Die Raupen fressen an Pampelmusen- und Orangenbäumen.
  mark:
    en: Red patches where the wings join the body
    fr: Taches rouges là où les ailes rejoignent le corps
    es: Manchas rojas donde las alas se unen al cuerpo
    de: Rote Flecken am Ansatz der Flügel
  look: very large blue-dusted black swallowtail with red wing bases, females with white hindwing patches
  forms:
    male: very large tailless black butterfly with blue-grey streaks on its open wings
    female: very large butterfly with grey streaked forewings, red shoulders and white hindwing patches
    underside: large black tailless butterfly with red patches at the base of closed wings

Papilio multicaudata:
  name:
    es: Mariposa cometa xochiquetzal
  size: [90, 140]
  colours: [yellow, black, blue]
  regions: [western-north-america, central-america]
  habitats: [streams, gardens]
  danger: harmless
  behaviour:
    en: Most swallowtails have one tail on each hind wing, but this giant has two. It sails along canyons and city streets, near the ash and cherry trees that feed its caterpillars. Arizona chose it as its state butterfly.
    fr: La plupart des porte-queues ont une queue par aile arrière, mais ce géant en a deux. Il plane dans les canyons et les rues, près des frênes et des cerisiers de ses chenilles. L'Arizona l'a choisi pour emblème.
    es: Casi todas sus parientes tienen una cola en cada ala trasera, pero esta gigante tiene dos. Planea por cañones y calles, cerca de los fresnos y capulines que comen sus orugas. Arizona la eligió como mariposa del estado.
    de: Die meisten Schwalbenschwänze haben einen Schwanz je Hinterflügel, dieser Riese hat zwei. Er segelt durch Schluchten und Straßen, nahe den Eschen und Kirschen seiner Raupen. Arizona hat ihn zu seinem Staatsfalter gewählt.
  mark:
    en: Two tails on each back wing, narrow black stripes
    fr: Deux queues par aile arrière, rayures noires étroites
    es: Dos colas en cada ala trasera, rayas negras estrechas
    de: Zwei Schwänze je Hinterflügel, schmale schwarze Streifen
  look: very large yellow swallowtail with narrow black stripes and two tails on each hindwing

Papilio nephelus:
  name:
    en: Yellow Helen
  regions: [southern-asia]
  look: large black swallowtail butterfly with a cream hindwing patch and yellowish underside crescents

Papilio nireus:
  regions: [sub-saharan-africa]
  rarity: 2
  look: tailless black butterfly with a narrow shining blue-green band

Papilio ornythion:
  regions: [eastern-north-america, central-america]
  look: black swallowtail butterfly with a narrow yellow band, yellow crescents and plain black tails

Papilio palamedes:
  size: [95, 130]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [marshes, woods]
  danger: harmless
  behaviour:
    en: Steamy swamps in the south-eastern United States belong to this big, slow-flapping swallowtail. It visits thistles and waterside flowers. Its caterpillars, which have staring false eyes, depend on the leaves of redbay trees.
    fr: Les marais moites du sud-est des États-Unis sont le domaine de ce grand porte-queue au vol lent. Il butine les chardons et les fleurs des rives. Ses chenilles aux faux yeux fixes dépendent des feuilles d'un laurier sauvage.
    es: Los pantanos calurosos del sureste de Estados Unidos son el dominio de esta gran mariposa de aleteo lento. Visita cardos y flores de la orilla. Sus orugas, con ojos falsos muy abiertos, dependen de las hojas de un laurel silvestre.
    de: Die schwülen Sümpfe im Südosten der USA gehören diesem großen, gemächlich flatternden Ritterfalter. Er besucht Disteln und Uferblumen. Seine Raupen mit den starren Scheinaugen brauchen die Blätter eines wilden Lorbeerbaums.
  mark:
    en: A striped body, and a straight yellow line underneath
    fr: Corps rayé et ligne jaune droite sous l'aile
    es: Cuerpo rayado y línea amarilla recta bajo el ala
    de: Gestreifter Körper, unten eine gerade gelbe Linie
  look: large blackish swallowtail with yellow bands, a striped body and a yellow line under the hindwing
  forms:
    upperside: large blackish swallowtail butterfly with yellow forewing spots and a yellow hindwing band
    underside: dark swallowtail butterfly with orange and blue hindwing bands and a striped body

Papilio paris:
  name:
    en: Paris Peacock
  colours: [black, green, blue]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Green dust covers its wings, and each hindwing has a shining blue-green mirror. It is named after a prince of Troy, and lives in Asia, not France.
    fr: Une poudre verte couvre ses ailes, et chaque aile arrière porte un miroir bleu-vert. Il doit son nom à Pâris, prince de Troie, et vit en Asie.
    es: Un polvo verde cubre sus alas, y cada ala trasera lleva un espejo verde azulado. Se llama así por Paris, príncipe de Troya, y vive en Asia.
    de: Grüner Staub bedeckt seine Flügel, und jeder Hinterflügel trägt einen blaugrünen Spiegel. Er heißt nach einem Prinzen von Troja und lebt in Asien, nicht in Frankreich.
  mark:
    en: One shining blue-green patch on each back wing
    fr: Une tache bleu-vert brillante sur chaque aile arrière
    es: Una mancha verde azulada brillante en cada ala trasera
    de: Ein glänzend blaugrüner Fleck auf jedem Hinterflügel
  look: black swallowtail dusted with green, with a shining blue-green patch on each hindwing

Papilio phorcas:
  regions: [sub-saharan-africa]
  look: black swallowtail butterfly with a broad apple-green band

Papilio pilumnus:
  regions: [central-america]
  look: yellow swallowtail butterfly with thick black stripes and three tails on each hindwing

Papilio polymnestor:
  name:
    en: Blue Mormon
  colours: [black, blue]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: One of the largest butterflies of India and Sri Lanka, it sweeps through gardens on black and pale blue wings. The state of Maharashtra chose it as its emblem.
    fr: C'est l'un des plus grands papillons de l'Inde et du Sri Lanka, qui traverse les jardins sur ses ailes noir et bleu pâle. L'État du Maharashtra en a fait son emblème.
    es: Es de las mayores mariposas de la India y Sri Lanka, y cruza los jardines con sus alas negras y celestes. El estado de Maharashtra la eligió como emblema.
    de: Als einer der größten Falter Indiens und Sri Lankas fegt er auf schwarz-hellblauen Flügeln durch Gärten. Der Bundesstaat Maharashtra wählte ihn zum Wahrzeichen.
  mark:
    en: Pale blue back wings with black spots, no tails
    fr: Ailes arrière bleu pâle à taches noires, sans queues
    es: Alas traseras azul claro con manchas negras, sin colas
    de: Hellblaue Hinterflügel mit schwarzen Flecken, ohne Schwänze
  look: huge tailless black swallowtail with pale blue, black-spotted hindwings

Papilio polytes:
  name:
    en: Common Mormon
    de: Kleiner Mormon
  colours: [black, white, red]
  regions: [northern-asia, southern-asia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: All the males look alike, but the females come in several different costumes. Some copy poisonous swallowtails so well that birds leave them alone. Look in gardens with lime or curry leaf trees, which the caterpillars eat.
    fr: Tous les mâles se ressemblent, mais les femelles ont plusieurs costumes. Certaines copient si bien des porte-queues toxiques que les oiseaux les évitent. Cherche-les dans les jardins à citronniers, dont les chenilles mangent les feuilles.
    es: Todos los machos son iguales, pero las hembras tienen varios trajes. Algunas copian tan bien a mariposas tóxicas que las aves las dejan en paz. Búscalas en jardines con limoneros, cuyas hojas comen las orugas.
    de: Alle Männchen sehen gleich aus, doch die Weibchen gibt es in mehreren Kostümen. Manche ahmen giftige Ritterfalter so gut nach, dass Vögel sie meiden. Such sie in Gärten mit Limettenbäumen, deren Blätter die Raupen fressen.
  mark:
    en: A white spot band or patch on tailed black wings
    fr: Bande ou plage de taches blanches sur ailes noires à queue
    es: Banda o mancha blanca en alas negras con cola
    de: Weiße Fleckenbinde oder weißes Feld auf Schwarz, mit Schwänzen
  look: black swallowtail with a row of white hindwing spots, or with red and white patches
  forms:
    male: black swallowtail butterfly with a band of creamy white spots across the hindwings
    female: black-bodied swallowtail butterfly with grey-streaked forewings, white hindwing patches and red crescents

Papilio polyxenes:
  name:
    fr: Papillon du céleri
    es: Cometa negra
    de: Schwarzer Schwalbenschwanz
  size: [70, 100]
  colours: [black, yellow, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields, meadows]
  danger: harmless
  behaviour:
    en: Grow parsley, dill or carrots and this butterfly may lay its eggs in your garden. The caterpillar starts out looking like a bird dropping and ends up striped in green and black. When alarmed, it pops out smelly orange horns.
    fr: Sème du persil, de l'aneth ou des carottes, et ce papillon pondra peut-être dans ton jardin. Sa chenille ressemble d'abord à une fiente, puis devient rayée de vert et de noir. Inquiète, elle sort des cornes orange qui sentent fort.
    es: Siembra perejil, eneldo o zanahorias y quizá esta mariposa ponga huevos en tu jardín. La oruga empieza pareciendo un excremento de pájaro y acaba rayada de verde y negro. Si se asusta, saca unos cuernos naranjas malolientes.
    de: Säe Petersilie, Dill oder Möhren, dann legt dieser Falter vielleicht Eier in deinen Garten. Die Raupe sieht erst wie Vogelkot aus und ist später grün-schwarz geringelt. Bei Gefahr stülpt sie stinkende orange Hörner aus.
  mark:
    en: Mostly black wings with two rows of yellow spots
    fr: Ailes surtout noires à deux rangs de taches jaunes
    es: Alas casi negras con dos filas de manchas amarillas
    de: Überwiegend schwarz mit zwei Reihen gelber Flecken
  look: black swallowtail with rows of yellow spots, blue hindwing dusting and a black-centred orange spot
  forms:
    male: black swallowtail butterfly with a bold yellow spot band and a little blue
    female: black swallowtail butterfly with small pale yellow spots and a wide blue hindwing band
    underside: black swallowtail butterfly with two rows of orange spots and a yellow-dotted body
  larvaLook: smooth green caterpillar with black bands and yellow dots, on parsley, dill or fennel

Papilio protenor:
  name:
    en: Spangle
  colours: [black, blue, red]
  regions: [northern-asia, southern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This velvet-black swallowtail follows the same shady routes again and again. In Japan it has tails, but in most other places it has none.
    fr: Ce porte-queue de velours noir refait sans cesse les mêmes trajets ombragés. Au Japon il a des queues, mais presque partout ailleurs il n'en a pas.
    es: Esta mariposa de terciopelo negro repite una y otra vez las mismas rutas sombreadas. En Japón tiene colas, pero en casi todos los demás lugares no.
    de: Dieser samtschwarze Ritterfalter fliegt immer wieder dieselben schattigen Strecken. In Japan hat er Schwänze, fast überall sonst nicht.
  mark:
    en: Velvety black, with red only on the back wings
    fr: Noir velouté, du rouge aux ailes arrière seulement
    es: Negro aterciopelado, con rojo solo en las alas traseras
    de: Samtschwarz, Rot nur auf den Hinterflügeln
  look: large velvety black swallowtail, usually tailless, with blue dusting and red hindwing rings

Papilio rogeri:
  size: [75, 100]
  colours: [black, red]
  regions: [central-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Black with pink spots, it copies the poisonous cattleheart butterflies that share its forests. It is best known from Mexico's Yucatán Peninsula.
    fr: Noir à taches roses, il imite les papillons toxiques qui partagent ses forêts. On le connaît surtout de la péninsule du Yucatán, au Mexique.
    es: Negra con manchas rosas, imita a las venenosas mariposas corazón que comparten su selva. Se la conoce sobre todo de la península de Yucatán.
    de: Schwarz mit rosa Flecken ahmt er giftige Falter nach, die in denselben Wäldern leben. Bekannt ist er vor allem von Mexikos Halbinsel Yucatán.
  mark:
    en: Black with pink back-wing spots, tails stubby or missing
    fr: Noir à taches roses à l'arrière, queues courtes ou absentes
    es: Negra con manchas rosas detrás, colas cortas o ausentes
    de: Schwarz, hinten rosa Flecken, Schwänze kurz oder fehlend
  look: black swallowtail with pink spots on the hindwing and very short or no tails

Papilio rumiko:
  size: [95, 130]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, orchards, scrub]
  danger: harmless
  behaviour:
    en: This giant looks so like its eastern cousin that it was only named as a species in 2014. It floats round lemon and orange trees, even in big cities. Its blotchy caterpillars eat their leaves while posing as bird droppings.
    fr: Ce géant ressemble tant à son cousin de l'Est qu'il n'a reçu son propre nom qu'en 2014. Il flotte autour des citronniers et des orangers, même en ville. Ses chenilles marbrées en mangent les feuilles, déguisées en fientes d'oiseau.
    es: Esta gigante se parece tanto a su prima del este que no tuvo nombre propio hasta 2014. Flota entre limoneros y naranjos, incluso en grandes ciudades. Sus orugas manchadas comen sus hojas disfrazadas de excremento de pájaro.
    de: Dieser Riese gleicht seinem östlichen Vetter so sehr, dass er erst 2014 einen eigenen Namen bekam. Er schwebt um Zitronen- und Orangenbäume, selbst in Großstädten. Seine fleckigen Raupen fressen deren Blätter, verkleidet als Vogelkot.
  mark:
    en: Crossing yellow bands, and narrow tails with a yellow spot
    fr: Bandes jaunes croisées, queues étroites à tache jaune
    es: Bandas amarillas cruzadas, colas estrechas con mancha amarilla
    de: Gekreuzte gelbe Binden, schmale Schwänze mit gelbem Fleck
  look: very large blackish swallowtail with crossing yellow bands and narrow yellow-spotted tails
  forms:
    upperside: very large blackish swallowtail butterfly with crossing yellow bands and yellow-spotted tails
    underside: large creamy yellow swallowtail butterfly with dark veins, blue crescents and a rusty patch
  larvaLook: mottled brown and cream caterpillar like a bird dropping, on citrus leaves

Papilio rutulus:
  size: [75, 105]
  colours: [yellow, black, blue]
  regions: [western-north-america]
  habitats: [streams, woods, gardens]
  danger: harmless
  behaviour:
    en: Rivers lined with willows are this butterfly's highways, and a leafy street will do just as well. Males cruise up and down, and gather on wet sand to drink. The caterpillar rests on a silk mat in a curled leaf, showing false eyes.
    fr: Les rivières bordées de saules sont ses grandes routes, et une rue plantée d'arbres lui va aussi. Les mâles y vont et viennent, et se réunissent pour boire sur le sable humide. La chenille se repose sur un tapis de soie et montre de faux yeux.
    es: Los ríos con sauces son sus carreteras, y una calle arbolada le sirve igual. Los machos van y vienen, y se juntan a beber en la arena mojada. La oruga descansa en una alfombra de seda sobre una hoja y enseña ojos falsos.
    de: Flüsse mit Weiden sind die Straßen dieses Falters, doch eine Allee tut es auch. Die Männchen fliegen auf und ab und trinken gemeinsam an nassem Sand. Die Raupe ruht auf einer Seidenmatte im Blatt und zeigt falsche Augen.
  mark:
    en: Tiger stripes, single tails and mostly yellow edge spots
    fr: Rayures de tigre, queues simples, taches du bord surtout jaunes
    es: Rayas de tigre, colas simples, manchas del borde amarillas
    de: Tigerstreifen, je ein Schwanz, meist gelbe Randflecken
  look: large yellow swallowtail with black tiger stripes, one tail per wing and yellow marginal crescents

Papilio scamander:
  regions: [south-america]
  look: black swallowtail butterfly with a curved band of cream spots and short tails

Papilio thaiwanus:
  regions: [southern-asia]
  look: tailless black butterfly with extensive red-ringed hindwing undersides, females with white patches

Papilio thoas:
  name:
    es: Limonero grande
    de: Königs-Schwalbenschwanz
  size: [100, 135]
  colours: [black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: With long, spoon-shaped tails, this swallowtail sweeps along tropical forest edges and through gardens. It hovers on tiptoe at flowers. Its caterpillars eat wild pepper and citrus leaves, disguised as something that a bird left behind.
    fr: Avec ses longues queues en cuillère, ce papillon parcourt les lisières et les jardins tropicaux. Il butine sur la pointe des pattes, en battant des ailes. Ses chenilles, déguisées en fientes, mangent des feuilles de poivrier sauvage et d'agrumes.
    es: Con sus largas colas en forma de cuchara, recorre jardines y bordes de selva. Liba de puntillas, sin dejar de aletear. Sus orugas comen hojas de cítricos y de pimienta silvestre, disfrazadas de excremento de pájaro.
    de: Mit langen, löffelförmigen Schwänzen streift dieser Falter durch tropische Gärten und an Waldrändern entlang. An Blüten steht er flatternd auf Zehenspitzen. Seine als Vogelkot getarnten Raupen fressen wilden Pfeffer und Zitrusblätter.
  mark:
    en: A neat band of squarish yellow spots, yellow-centred tails
    fr: Bande régulière de taches jaunes carrées, queues à cœur jaune
    es: Banda de manchas amarillas cuadradas, colas de centro amarillo
    de: Binde eckiger gelber Flecken, Schwänze mit gelbem Kern
  look: very large black swallowtail with a band of squarish yellow spots and long yellow-centred tails
  forms:
    upperside: very large black swallowtail butterfly with a band of squarish yellow spots
    underside: large mostly yellow swallowtail butterfly with black veins, blue crescents and long tails

Papilio torquatus:
  regions: [central-america, south-america]
  look: black swallowtail butterfly with a broad yellow band and separate wingtip bar, females pink-patched

Papilio troilus:
  size: [80, 110]
  colours: [black, blue, green]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This dark swallowtail flutters low through woods and gardens, near spicebush and sassafras. Its caterpillar folds a leaf into a hideout. A bird that peeps in meets two huge false eyes, like those of a green snake.
    fr: Ce porte-queue sombre vole bas dans les bois et les jardins, près du sassafras et du laurier benzoin. Sa chenille plie une feuille pour s'y cacher. L'oiseau qui y jette un œil tombe sur deux énormes faux yeux de serpent vert.
    es: Esta oscura mariposa vuela bajo por bosques y jardines, cerca del sasafrás y otros laureles. Su oruga dobla una hoja para esconderse. El pájaro que se asoma se topa con dos enormes ojos falsos, como de serpiente verde.
    de: Dieser dunkle Ritterfalter flattert niedrig durch Wälder und Gärten, nahe Fieberstrauch und Sassafras. Seine Raupe faltet ein Blatt zum Versteck. Späht ein Vogel hinein, blickt er in zwei riesige falsche Schlangenaugen.
  mark:
    en: Black with pale blue-green half-moons along the back edge
    fr: Noir à demi-lunes bleu-vert pâle au bord arrière
    es: Negra con medias lunas verde azuladas en el borde trasero
    de: Schwarz mit hell blaugrünen Halbmonden am Hinterrand
  look: black swallowtail with pale marginal spots, blue-green hindwings and two orange spot rows underneath
  forms:
    male: black swallowtail butterfly with pale marginal spots and a misty blue-green hindwing band
    female: black swallowtail butterfly with cream marginal spots and blue-washed hindwings
    underside: black swallowtail butterfly with two rows of orange spots separated by blue
  larvaLook: green or orange caterpillar with large black and yellow false eyes and small blue dots

Papilio ulysses:
  name:
    en: Ulysses Butterfly
    fr: Ulysse
    es: Mariposa Ulises
    de: Odysseusfalter
  colours: [blue, black]
  regions: [southern-asia, australia]
  danger: harmless
  behaviour:
    en: Its electric-blue flashes can be seen from far across the rainforest of northern Australia and New Guinea. When it lands, it shuts its brown undersides and disappears. Males swoop down to inspect anything blue, even a hat.
    fr: Ses éclairs bleu électrique se voient de loin dans les forêts du nord de l'Australie et de Nouvelle-Guinée. Posé, il ne montre que son dessous brun et disparaît. Les mâles plongent sur tout ce qui est bleu, même un chapeau.
    es: Sus destellos azul eléctrico se ven de lejos en las selvas del norte de Australia y Nueva Guinea. Al posarse solo muestra su reverso marrón y desaparece. Los machos bajan a inspeccionar todo lo azul, hasta un sombrero.
    de: Sein leuchtend blaues Blitzen sieht man weithin im Regenwald Nordaustraliens und Neuguineas. Gelandet zeigt er nur die braune Unterseite und verschwindet. Die Männchen stoßen auf alles Blaue herab, sogar auf einen Hut.
  look: large black swallowtail with brilliant electric-blue inner wings and a brown underside

Papilio xuthus:
  name:
    de: Japanischer Schwalbenschwanz
  colours: [yellow, black]
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: Japanese children often raise it on potted orange trees. Scientists have used it to show that butterflies see colours, even some that we cannot.
    fr: Les enfants japonais l'élèvent souvent sur des orangers en pot. Grâce à lui, des chercheurs ont montré que les papillons voient les couleurs, même certaines qui nous échappent.
    es: Los niños japoneses suelen criarla en naranjos de maceta. Con ella, los científicos demostraron que las mariposas ven colores, incluso algunos que nosotros no.
    de: Japanische Kinder ziehen ihn oft auf Orangenbäumchen auf. Forscher zeigten an ihm, dass Falter Farben sehen, sogar solche, die wir nicht erkennen.
  mark:
    en: Front wings streaked black and yellow near the body
    fr: Ailes avant striées de noir et de jaune près du corps
    es: Alas delanteras con rayas negras y amarillas junto al cuerpo
    de: Vorderflügel am Körper schwarz-gelb gestreift
  look: pale yellow swallowtail with heavy black veins and streaked forewing bases

Papilio zelicaon:
  colours: [yellow, black, blue]
  regions: [western-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Wild fennel on a roadside is the best place to find this swallowtail's striped caterpillars. The adults meet on hilltops. In dry country a chrysalis may wait several years before the butterfly comes out.
    fr: Le fenouil sauvage des talus est le meilleur endroit pour trouver ses chenilles rayées. Les adultes se donnent rendez-vous au sommet des collines. En pays sec, une chrysalide peut attendre plusieurs années avant que le papillon en sorte.
    es: El hinojo silvestre de los caminos es el mejor sitio para hallar sus orugas rayadas. Los adultos se citan en las cimas de las colinas. En tierras secas, una crisálida puede esperar varios años antes de que salga la mariposa.
    de: Wilder Fenchel am Straßenrand ist der beste Ort, um seine geringelten Raupen zu finden. Die Falter treffen sich auf Hügelkuppen. In trockenen Gegenden kann eine Puppe mehrere Jahre warten, bis der Falter schlüpft.
  mark:
    en: Mostly yellow; orange corner spot has a black centre dot
    fr: Surtout jaune ; tache d'angle orange à point noir central
    es: Casi toda amarilla; mancha naranja de la esquina con punto negro
    de: Überwiegend gelb, oranger Eckfleck mit schwarzem Kern
  look: yellow swallowtail with black shoulders and borders, blue hindwing spots and a black-pupilled orange spot
  larvaLook: green caterpillar with black bands and yellow-orange spots, on fennel

Parides:
  phrase:
    en: a cattleheart butterfly
    fr: un papillon des aristoloches
    es: una mariposa de las aristoloquias
    de: ein Parides-Falter
  size: [65, 100]
  colours: [black, red]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Parides anchises:
  regions: [central-america, south-america]
  look: tailless black butterfly with green or white forewing patches and crimson hindwing patches

Parides bunichus:
  regions: [south-america]
  look: black swallowtail butterfly with a narrow white band and pink-red hindwing spots

Parides erithalion:
  name:
    en: Variable Cattleheart
  regions: [central-america, south-america]
  look: tailless black butterfly with a green or white forewing spot and pink-red hindwing band

Parides montezuma:
  name:
    en: Montezuma's Cattleheart
  size: [65, 80]
  regions: [central-america]
  look: black tailed butterfly with one row of red crescents on scalloped hindwings

Parides photinus:
  size: [70, 90]
  regions: [central-america]
  look: black butterfly with blue-glossed hindwings bearing two rows of pink-red spots

Parnassius:
  phrase:
    en: an apollo butterfly
    fr: un apollon
    es: una mariposa apolo
    de: ein Apollofalter
  size: [48, 88]
  colours: [white, black]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [mountains, meadows]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  larvaLook: velvety black caterpillar with rows of orange or yellow side spots

Parnassius apollo:
  name:
    fr: Apollon
    es: Apolo
  colours: [white, black, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [mountains, meadows]
  danger: mild
  behaviour:
    en: High on sunny, rocky slopes, this big white butterfly flaps along with a rustle like paper. A furry body keeps it warm in the mountain air. Its caterpillars eat stonecrop, and it has become so rare that it is protected by law.
    fr: Sur les pentes rocheuses et ensoleillées, ce grand papillon blanc vole avec un bruit de papier froissé. Son corps velu lui tient chaud en montagne. Ses chenilles mangent de l'orpin, et il est devenu si rare que la loi le protège.
    es: En las laderas rocosas y soleadas, esta gran mariposa blanca aletea con un susurro de papel. Su cuerpo peludo la abriga en la montaña. Sus orugas comen uña de gato, y se ha vuelto tan rara que la ley la protege.
    de: Hoch an sonnigen Felshängen flattert dieser große weiße Falter und raschelt dabei wie Papier. Sein Pelz hält ihn in der Bergluft warm. Seine Raupen fressen Mauerpfeffer, und er ist so selten geworden, dass ihn das Gesetz schützt.
  mark:
    en: Big red rings on back wings, black spots in front
    fr: Grands anneaux rouges à l'arrière, taches noires à l'avant
    es: Grandes anillos rojos detrás, manchas negras delante
    de: Hinten große rote Ringe, vorn schwarze Flecken
  look: large white butterfly with translucent edges, black forewing spots and red hindwing rings

Parnassius clodius:
  colours: [white, grey, red]
  regions: [western-north-america]
  habitats: [mountains, woods]
  danger: mild
  behaviour:
    en: Its white wings are partly see-through, like waxed paper. It floats through the mountain woods of western North America, where its caterpillars eat wild bleeding hearts.
    fr: Ses ailes blanches sont en partie translucides, comme du papier ciré. Il flotte dans les bois de montagne de l'Ouest américain, où ses chenilles mangent des cœurs-de-Marie sauvages.
    es: Sus alas blancas son en parte translúcidas, como papel encerado. Flota por los bosques de montaña del oeste norteamericano, donde sus orugas comen dicentras silvestres.
    de: Seine weißen Flügel sind teils durchscheinend wie Wachspapier. Er schwebt durch die Bergwälder des westlichen Nordamerika, wo seine Raupen wilde Herzblumen fressen.
  mark:
    en: All-black feelers, and red spots on back wings only
    fr: Antennes toutes noires, taches rouges à l'arrière seulement
    es: Antenas negras, manchas rojas solo en las alas traseras
    de: Ganz schwarze Fühler, rote Flecken nur hinten
  look: translucent white butterfly with grey forewing bars, red hindwing spots and all-black antennae

Parnassius mnemosyne:
  name:
    es: Blanca de Asso
  colours: [white, black, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, mountains, woods]
  danger: mild
  behaviour:
    en: Unlike the Apollo, it has no red spots at all. Its caterpillars must grow fast, because their food, corydalis, shows its leaves for only a few weeks in spring.
    fr: Contrairement à l'Apollon, il n'a aucune tache rouge. Ses chenilles doivent grandir vite, car leur plante, la corydale, n'a de feuilles que quelques semaines au printemps.
    es: A diferencia de la apolo, no tiene ninguna mancha roja. Sus orugas deben crecer deprisa, porque su planta, la coridalis, solo tiene hojas unas semanas en primavera.
    de: Anders als der Apollo hat er gar keine roten Flecken. Seine Raupen müssen schnell wachsen, denn ihr Futter, der Lerchensporn, trägt nur wenige Frühlingswochen Blätter.
  mark:
    en: Two black spots on each front wing and no red
    fr: Deux taches noires par aile avant, sans rouge
    es: Dos manchas negras en cada ala delantera, sin rojo
    de: Zwei schwarze Flecken je Vorderflügel, kein Rot
  look: white black-veined butterfly with two black forewing spots, clear tips and no red

Parnassius nomion:
  regions: [northern-asia]
  look: white butterfly with black spots, large red eyespots and chequered wing edges

Parnassius phoebus:
  name:
    de: Hochalpen-Apollofalter
  regions: [western-north-america, europe, northern-asia]
  look: creamy-white butterfly with black spots, small red spots and ringed antennae

Parnassius smintheus:
  colours: [white, black, red]
  regions: [western-north-america]
  habitats: [mountains, meadows]
  danger: mild
  behaviour:
    en: A furry body keeps it warm on the high, stony meadows of the Rocky Mountains. Its eggs lie under the snow all winter, and the caterpillars eat stonecrop.
    fr: Son corps velu le tient au chaud dans les hauts prés pierreux des Rocheuses. Ses œufs passent l'hiver sous la neige, et les chenilles mangent de l'orpin.
    es: Su cuerpo peludo la abriga en los altos prados pedregosos de las Rocosas. Sus huevos pasan el invierno bajo la nieve, y las orugas comen sedum.
    de: Ein pelziger Körper hält ihn auf den hohen, steinigen Wiesen der Rocky Mountains warm. Seine Eier liegen den Winter über unterm Schnee, und die Raupen fressen Mauerpfeffer.
  mark:
    en: Black and white ringed feelers, often red on front wings
    fr: Antennes annelées de noir et blanc, souvent du rouge à l'avant
    es: Antenas con anillos blancos y negros, a menudo rojo delante
    de: Schwarz-weiß geringelte Fühler, vorn oft Rot
  look: white butterfly with black and red spots, translucent tips and black and white ringed antennae

Parnassius stubbendorfii:
  regions: [northern-asia]
  look: translucent white butterfly with thin black veins, a hairy body and no red spots

Protographium epidaus:
  size: [72, 92]
  colours: [white, black, red]
  regions: [central-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: With long streamers and clear windows in its white wings, it looks like a paper kite. The males gather on mud when the rains begin, and the caterpillars eat custard-apple leaves.
    fr: Avec ses longs rubans et ses ailes blanches à fenêtres, on dirait un cerf-volant. Les mâles se rassemblent sur la boue aux premières pluies, et les chenilles mangent des anones.
    es: Con sus largas colas y sus alas blancas con ventanas, parece una cometa de papel. Los machos se juntan en el lodo con las primeras lluvias, y las orugas comen hojas de anona.
    de: Mit langen Bändern und klaren Fenstern in den weißen Flügeln gleicht er einem Papierdrachen. Die Männchen sammeln sich zum Regenbeginn am Schlamm, die Raupen fressen Annonenblätter.
  mark:
    en: White with thin black stripes and see-through wingtips
    fr: Blanc à fines rayures noires, bout des ailes transparent
    es: Blanca con finas rayas negras y puntas transparentes
    de: Weiß mit dünnen schwarzen Streifen, Spitzen durchsichtig
  look: white swallowtail with thin black stripes, clear forewing tips and very long tails

Sericinus:
  phrase:
    en: a dragon swallowtail
    fr: un papillon des aristoloches
    es: una mariposa de las aristoloquias
    de: ein langschwänziger Ritterfalter
  size: [50, 70]
  colours: [white, black, red]
  regions: [northern-asia]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Sericinus montela:
  name:
    en: Dragon Swallowtail
  regions: [northern-asia]
  look: cream or dark-striped butterfly with red hindwing marks and very long thin tails

Trogonoptera:
  phrase:
    en: a birdwing butterfly
    fr: un ornithoptère
    es: una mariposa alas de pájaro
    de: ein Vogelfalter
  size: [150, 175]
  colours: [black, green, red]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Trogonoptera brookiana:
  name:
    en: Rajah Brooke's Birdwing
  regions: [southern-asia]
  look: huge long-winged black butterfly with a row of electric green triangles and red collar

Troides:
  phrase:
    en: a birdwing butterfly
    fr: un ornithoptère
    es: una mariposa alas de pájaro
    de: ein Vogelfalter
  size: [120, 180]
  colours: [black, yellow]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Troides aeacus:
  regions: [northern-asia, southern-asia]
  look: huge butterfly with grey-veined black forewings and golden hindwings edged in smoky black triangles

Troides helena:
  regions: [southern-asia]
  look: huge butterfly with black forewings and golden-yellow hindwings with scalloped black borders

Troides minos:
  name:
    en: Southern Birdwing
  regions: [southern-asia]
  look: huge butterfly with pale-streaked black forewings and black-veined yellow hindwings

Zerynthia:
  phrase:
    en: a festoon butterfly
    fr: une diane ou une proserpine
    es: una mariposa arlequín
    de: ein Osterluzeifalter
  size: [42, 62]
  colours: [yellow, black, red]
  regions: [europe, north-africa-middle-east]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  larvaLook: pale caterpillar with rows of fleshy orange cones, on birthwort

Zerynthia cassandra:
  regions: [europe]
  mark:
    en: Deep black edge loops, usually no red on front wings
    fr: Profonds festons noirs, en général sans rouge à l'avant
    es: Hondas ondas negras al borde, casi nunca rojo delante
    de: Tiefe schwarze Randbögen, vorn meist ohne Rot
  look: yellow butterfly with black bars, looping zigzag borders and small red hindwing spots

Zerynthia cerisy:
  regions: [europe, north-africa-middle-east]
  mark:
    en: Pale wings with a short tail on each back wing
    fr: Ailes pâles, une courte queue par aile arrière
    es: Alas claras con una cola corta en cada ala trasera
    de: Helle Flügel, ein kurzer Schwanz je Hinterflügel
  look: pale cream butterfly with black bars, red hindwing dots and short scalloped tails

Zerynthia polyxena:
  colours: [yellow, black, red]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, streams]
  danger: mild
  behaviour:
    en: Black loops hang along its yellow wings like party garlands. It flies for a few weeks in spring, close to the poisonous birthwort that its caterpillars eat.
    fr: Des boucles noires bordent ses ailes jaunes comme des guirlandes. Il vole quelques semaines au printemps, près des aristoloches toxiques que mangent ses chenilles.
    es: Unos bucles negros bordean sus alas amarillas como guirnaldas. Vuela unas semanas en primavera, cerca de las aristoloquias venenosas que comen sus orugas.
    de: Schwarze Bögen säumen seine gelben Flügel wie Girlanden. Er fliegt wenige Wochen im Frühling, nah bei der giftigen Osterluzei, die seine Raupen fressen.
  mark:
    en: Deep looping wing borders and no see-through wingtip spot
    fr: Bords à profonds festons, sans tache vitrée au bout
    es: Bordes con hondas ondas, sin ventanita en la punta
    de: Tiefe Randbögen, kein Glasfleck an der Flügelspitze
  look: yellow butterfly with deeply looped black borders and red and blue hindwing dots

Zerynthia rumina:
  name:
    es: Arlequín
    de: Spanischer Osterluzeifalter
  size: [42, 50]
  colours: [yellow, black, red]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub]
  danger: mild
  behaviour:
    en: Red spots and a little clear window mark its zigzag forewings. It flies early in the year on stony hillsides of the western Mediterranean, where birthwort grows.
    fr: Des taches rouges et une petite fenêtre transparente marquent ses ailes avant à zigzags. Il vole tôt dans l'année sur les coteaux pierreux à aristoloches de l'ouest méditerranéen.
    es: Manchas rojas y una ventanita transparente marcan sus alas delanteras con zigzags. Vuela temprano en el año por laderas pedregosas con aristoloquias del Mediterráneo occidental.
    de: Rote Flecken und ein klares Fensterchen zieren seine Zickzack-Vorderflügel. Er fliegt früh im Jahr an steinigen Hängen am westlichen Mittelmeer, wo Osterluzei wächst.
  mark:
    en: Several bold red spots on the front wings
    fr: Plusieurs taches rouge vif sur les ailes avant
    es: Varias manchas rojas marcadas en las alas delanteras
    de: Mehrere kräftige rote Flecken auf den Vorderflügeln
  look: yellow butterfly with black zigzag borders, red spots on all wings and a clear tip window
