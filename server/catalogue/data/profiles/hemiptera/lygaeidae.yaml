# Model-written. See docs/catalogue.md.
Lygaeidae:
  name:
    en: Seed bugs
    fr: Lygéidés
    es: Chinches de las semillas
    de: Bodenwanzen
  phrase:
    en: a seed bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [3, 18]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows]
  danger: mild
  dangerNote:
    en: It has no sting, but it may smell or be poisonous to eat. Keep it away from your mouth and wash your hands.
    fr: Elle n'a pas de dard, mais peut sentir mauvais ou être toxique si on l'avale. Ne la porte pas à la bouche et lave-toi les mains.
    es: No tiene aguijón, pero puede oler mal o ser tóxica si se come. No te la lleves a la boca y lávate las manos.
    de: Sie hat keinen Stachel, kann aber stinken oder beim Verschlucken giftig sein. Nimm sie nicht in den Mund und wasch dir die Hände.
  behaviour:
    en: Seed bugs drill into seeds and drink the softened insides. They often gather in sunny groups. Many store poison from their food plants and warn birds with red and black.
    fr: Ces punaises percent les graines et en boivent l'intérieur ramolli. Elles se regroupent souvent au soleil. Beaucoup gardent en elles le poison de leurs plantes et avertissent les oiseaux en rouge et noir.
    es: Estas chinches perforan semillas y beben su interior ablandado. Suelen juntarse al sol. Muchas guardan el veneno de sus plantas y avisan a las aves con su rojo y negro.
    de: Diese Wanzen bohren Samen an und trinken das aufgeweichte Innere. Oft sonnen sie sich in Gruppen. Viele speichern Gift aus ihren Futterpflanzen und warnen Vögel mit Rot und Schwarz.
  look: oblong bug with a bold red and black pattern, on seed heads

Arocatus:
  size: [5, 9]
  regions: [europe, north-africa-middle-east, australia, new-zealand-pacific]

Arocatus longiceps:
  regions: [europe, north-africa-middle-east]
  look: narrow dull orange-red and dark seed bug with long head and reddish legs

Arocatus melanocephalus:
  regions: [europe]
  look: dark red seed bug with black head and black wing patches

Arocatus roeselii:
  regions: [europe]
  look: red and black seed bug with black head, legs and triangular wing patches

Arocatus rusticus:
  regions: [australia, new-zealand-pacific]
  look: slender seed bug with orange-red head and body marked with large dark patches

Belonochilus numenius:
  regions: [western-north-america, eastern-north-america, europe]
  look: narrow flat tan and reddish seed bug with a long pointed head

Caenocoris nerii:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: elongate black seed bug with red shoulders, head marks and wing stripes

Graptostethus servus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: dull red seed bug with black thorax spots and a dark cross-like wing pattern

Horvathiolus superbus:
  regions: [europe, north-africa-middle-east]
  look: small red and black seed bug with two black dots and white-spotted wingtips

Kleidocerys resedae:
  name:
    fr: null
    de: Birkenwanze
  size: [4, 6]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Hundreds of these tiny bugs can live on one birch, sucking the seeds in its catkins. In autumn they drift down onto benches and balconies. They call to each other with very faint chirps.
    fr: Des centaines de ces petites punaises peuvent vivre sur un seul bouleau, à sucer les graines des chatons. En automne, elles tombent sur les bancs et les balcons. Elles s'appellent par de très faibles grincements.
    es: Cientos de estas chinchitas pueden vivir en un solo abedul, chupando sus semillas. En otoño caen sobre bancos y balcones. Se llaman con chirridos muy débiles.
    de: Hunderte dieser Winzlinge können auf einer Birke leben und an den Samen der Kätzchen saugen. Im Herbst landen sie auf Bänken und Balkonen. Sie rufen einander mit ganz leisem Zirpen.
  mark:
    en: Rusty brown oval with see-through wingtips
    fr: Ovale brun rouille, bout des ailes transparent
    es: Óvalo color óxido con puntas de alas transparentes
    de: Rostbraunes Oval mit durchsichtigen Flügelspitzen
  look: tiny rusty-brown oval bug with clear wing tips on birch catkins

Lygaeosoma sardeum:
  regions: [europe, north-africa-middle-east]

Lygaeus:
  size: [7, 14]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Lygaeus alboornatus:
  regions: [south-america]

Lygaeus analis:
  regions: [central-america]

Lygaeus creticus:
  regions: [europe, north-africa-middle-east]
  look: red seed bug with black patches and white marks beside its dark wingtips

Lygaeus equestris:
  name:
    fr: Punaise écuyère
  size: [10, 13]
  colours: [red, black, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: Its pattern looks like the cross on a knight's cloak. It sucks the seeds of poisonous swallow-wort on sunny slopes. In winter, crowds of them sleep together in cracks in rocks.
    fr: Son dessin rappelle la croix d'une cape de chevalier. Elle suce les graines toxiques du dompte-venin sur les pentes ensoleillées. En hiver, elle dort en groupe dans les fentes des rochers.
    es: Su dibujo recuerda la cruz de la capa de un caballero. Chupa las semillas venenosas del vencetósigo en laderas soleadas. En invierno duerme en grupo en las grietas de las rocas.
    de: Ihr Muster erinnert an das Kreuz auf einem Rittermantel. An sonnigen Hängen saugt sie an den Samen der giftigen Schwalbenwurz. Im Winter schläft sie in Scharen in Felsspalten.
  mark:
    en: A black cross on red, and round white tail spot
    fr: Croix noire sur rouge, rond blanc à l'arrière
    es: Cruz negra sobre rojo y punto blanco redondo detrás
    de: Schwarzes Kreuz auf Rot, hinten ein runder weißer Fleck
  look: red bug with a black cross pattern and a round white wing spot

Lygaeus kalmii:
  name:
    en: Small Milkweed Bug
    fr: Petite punaise de l'asclépiade
  size: [10, 12]
  colours: [red, black, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: Find the red X and the little black heart on its back. It sips milkweed seeds and nectar in fields and along roads. When seeds run short, it makes a meal of dead insects.
    fr: Repère le X rouge et le petit cœur noir sur son dos. Elle boit les graines d'asclépiade et le nectar dans les champs et au bord des routes. Faute de graines, elle se contente d'insectes morts.
    es: Busca la X roja y el corazoncito negro de su espalda. Sorbe semillas de algodoncillo y néctar en campos y caminos. Si faltan semillas, come insectos muertos.
    de: Such das rote X und das kleine schwarze Herz auf ihrem Rücken. Auf Feldern und an Wegen saugt sie Nektar und Samen der Seidenpflanze. Werden Samen knapp, nimmt sie auch tote Insekten.
  mark:
    en: A red X around a black heart, red head spot
    fr: Un X rouge autour d'un cœur noir, point rouge sur la tête
    es: X roja en torno a un corazón negro, punto rojo en la cabeza
    de: Rotes X um ein schwarzes Herz, roter Kopfpunkt
  look: black and grey bug with a red X and a red head spot

Lygaeus reclivatus:
  regions: [western-north-america, central-america]
  look: grey-black seed bug with red X-shaped pattern and white spots on its wingtips

Lygaeus simulans:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: red bug with a black cross band and round white spot on black wingtips

Lygaeus turcicus:
  size: [9, 12]
  colours: [red, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: It dresses like a milkweed bug, but feeds on the seeds of the false sunflower. Look on those yellow flowers in summer. A red Y on its head tells it from its double.
    fr: Elle s'habille comme une punaise de l'asclépiade, mais se nourrit des graines de l'héliopsis. Cherche-la en été sur ces fleurs jaunes. Un Y rouge sur la tête la distingue de son sosie.
    es: Se viste como una chinche del algodoncillo, pero come semillas del falso girasol. Búscala en verano sobre esas flores amarillas. Una Y roja en la cabeza la distingue de su doble.
    de: Sie sieht aus wie eine Seidenpflanzenwanze, saugt aber an den Samen des Sonnenauges. Such sie im Sommer auf diesen gelben Blüten. Ein rotes Y auf dem Kopf unterscheidet sie von ihrer Doppelgängerin.
  mark:
    en: A red Y on the head, no white on wings
    fr: Un Y rouge sur la tête, ailes sans blanc
    es: Una Y roja en la cabeza, alas sin blanco
    de: Rotes Y auf dem Kopf, Flügel ohne Weiß
  look: red and black bug with overlapping red Vs and a red Y on its head

Melacoryphus lateralis:
  size: [7, 10]
  colours: [black, grey, red]
  regions: [western-north-america, central-america]
  habitats: [deserts, towns]
  danger: mild
  behaviour:
    en: This grey bug with red edges eats seeds in the deserts of the American West. In some summers, millions fly to the lights of towns.
    fr: Cette punaise grise bordée de rouge mange des graines dans les déserts de l'Ouest américain. Certains étés, elle vole par millions vers les lumières des villes.
    es: Esta chinche gris de bordes rojos come semillas en los desiertos del oeste de Norteamérica. Algunos veranos, millones vuelan a las luces de los pueblos.
    de: Diese graue Wanze mit roten Rändern saugt in den Wüsten des amerikanischen Westens an Samen. In manchen Sommern fliegen Millionen zu den Lichtern der Städte.
  mark:
    en: Charcoal grey with thin red edges
    fr: Gris charbon à fins bords rouges
    es: Gris carbón con finos bordes rojos
    de: Kohlegrau mit dünnen roten Rändern
  look: charcoal-grey bug with thin red edges to wings and shoulders

Melacoryphus rubicollis:
  regions: [western-north-america, central-america]

Melanerythrus mactans:
  regions: [australia]

Melanocoryphus:
  size: [6, 10]
  regions: [europe, north-africa-middle-east]

Melanocoryphus albomaculatus:
  regions: [europe, north-africa-middle-east]
  look: red seed bug with black head, two black dots and a white wingtip spot

Melanocoryphus tristrami:
  regions: [europe, north-africa-middle-east]

Melanopleurus belfragei:
  regions: [western-north-america, eastern-north-america, central-america]
  look: seed bug with black head and thorax, plain red wings and black wingtips

Neacoryphus bicrucis:
  size: [7, 10]
  colours: [red, black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows]
  danger: mild
  behaviour:
    en: A thin white X marks its red and black back. It feeds on ragwort and stores the plant's poison, so lizards spit it out.
    fr: Un fin X blanc marque son dos rouge et noir. Elle se nourrit de séneçon et en garde le poison, si bien que les lézards la recrachent.
    es: Una fina X blanca marca su dorso rojo y negro. Se alimenta de senecios y guarda su veneno, así que las lagartijas la escupen.
    de: Ein feines weißes X ziert ihren rot-schwarzen Rücken. Sie saugt an Greiskraut und speichert dessen Gift, darum spucken Echsen sie aus.
  mark:
    en: A thin white X on a red back
    fr: Un fin X blanc sur un dos rouge
    es: Una X blanca fina en el dorso rojo
    de: Ein dünnes weißes X auf rotem Rücken
  look: red bug with a thin white X and black head and wing tips

Nithecus jacobaeae:
  regions: [europe, northern-asia]
  look: small grey-brown seed bug with bulging eyes and very short wings

Ochrimnus mimulus:
  regions: [eastern-north-america]

Oncopeltus:
  size: [8, 18]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia]

Oncopeltus cingulifer:
  regions: [central-america, south-america]
  look: orange seed bug with black thorax patch, black crossband and white-marked black wingtips

Oncopeltus famelicus:
  regions: [sub-saharan-africa]

Oncopeltus fasciatus:
  name:
    fr: Grande punaise de l'asclépiade
    es: Chinche grande del algodoncillo
    de: Große Milchkrautwanze
  size: [10, 18]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: Whole families crowd onto milkweed pods to drink the seeds. They keep the plant's poison in their bodies, so birds leave them alone. Like monarch butterflies, the northern ones fly south for winter.
    fr: Des familles entières se pressent sur les fruits de l'asclépiade pour en boire les graines. Le poison de la plante les protège des oiseaux. Comme les monarques, celles du nord migrent vers le sud en hiver.
    es: Familias enteras se amontonan en las vainas del algodoncillo para sorber las semillas. Guardan el veneno de la planta, y las aves las evitan. Como las monarcas, las del norte vuelan al sur en invierno.
    de: Ganze Familien drängen sich auf den Früchten der Seidenpflanze und saugen an den Samen. Das Gift der Pflanze schützt sie vor Vögeln. Wie Monarchfalter ziehen die Tiere aus dem Norden im Winter nach Süden.
  mark:
    en: One wide black band across the orange middle
    fr: Une large bande noire en travers du milieu orange
    es: Una ancha banda negra cruza el centro naranja
    de: Eine breite schwarze Querbinde über der orangen Mitte
  look: orange-red bug with a broad black band and black wing tips, on milkweed
  larvaLook: clusters of bright orange-red nymphs with black wing pads on milkweed pods

Oncopeltus sordidus:
  regions: [australia]

Oncopeltus unifasciatellus:
  regions: [central-america, south-america]

Orsillus depressus:
  regions: [europe, north-africa-middle-east]
  look: flat mottled reddish-brown seed bug with pointed head and dark thorax line

Spilostethus:
  size: [9, 15]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Spilostethus furcula:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Spilostethus hospes:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: red-orange seed bug with two black thorax stripes, black wing spots and dark wingtips

Spilostethus pandurus:
  colours: [red, black, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [dry-grassland, scrub]
  danger: mild
  behaviour:
    en: In hot, dry places this bug sucks the seeds of oleander and many other plants. It can feed on poisonous ones without harm. It saves their poison to put off its enemies.
    fr: Dans les lieux chauds et secs, cette punaise suce les graines du laurier-rose et de bien d'autres plantes. Les plus toxiques ne lui font rien. Elle garde leur poison pour dégoûter ses ennemis.
    es: En lugares cálidos y secos chupa las semillas de la adelfa y de muchas otras plantas. Las venenosas no le hacen daño. Guarda su veneno para espantar a sus enemigos.
    de: An heißen, trockenen Orten saugt diese Wanze an den Samen von Oleander und vielen anderen Pflanzen. Giftige schaden ihr nicht. Sie speichert das Gift und verdirbt Feinden damit den Appetit.
  mark:
    en: Red and black with a white spot near the tail
    fr: Rouge et noire, un point blanc vers l'arrière
    es: Roja y negra con un punto blanco cerca de la cola
    de: Rot-schwarz mit weißem Punkt nahe dem Hinterende
  look: red and grey-black bug with wavy thorax stripes and a white wing spot

Spilostethus rivularis:
  regions: [sub-saharan-africa]

Spilostethus saxatilis:
  name:
    de: Knappe
  colours: [red, black]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, dry-grassland]
  danger: mild
  behaviour:
    en: This red and black bug often feeds on the poisonous autumn crocus. It stores the poison in its body as a defence.
    fr: Cette punaise rouge et noire se nourrit souvent du colchique, une plante toxique. Elle garde ce poison dans son corps pour se défendre.
    es: Esta chinche roja y negra se alimenta a menudo del venenoso cólquico. Guarda el veneno en su cuerpo como defensa.
    de: Diese rot-schwarze Wanze saugt oft an der giftigen Herbstzeitlose. Das Gift speichert sie zum Schutz in ihrem Körper.
  mark:
    en: Red and black patchwork with no white spot
    fr: Mosaïque rouge et noire, sans point blanc
    es: Mosaico rojo y negro, sin punto blanco
    de: Rot-schwarzes Flickenmuster ohne weißen Punkt
  look: red and black chequered bug with plain black wing tips without white

Tropidothorax:
  size: [8, 12]
  regions: [europe, north-africa-middle-east, northern-asia]

Tropidothorax cruciger:
  regions: [northern-asia]
  look: orange-red seed bug with big paired black patches on thorax and wings

Tropidothorax leucopterus:
  regions: [europe, north-africa-middle-east]
  look: red seed bug with black head, paired large black patches and black wingtips
