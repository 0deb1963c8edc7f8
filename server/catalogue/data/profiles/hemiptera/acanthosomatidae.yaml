# Model-written. See docs/catalogue.md.
Acanthosomatidae:
  name:
    en: Parent bugs and shield bugs
    fr: Acanthosomatidés
    es: Acantosomátidos
    de: Stachelwanzen
  phrase:
    en: a shield bug
    fr: une punaise des arbres
    es: una chinche de escudo
    de: eine Stachelwanze
  size: [6, 18]
  colours: [green, red, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods, hedges]
  danger: mild
  dangerNote:
    en: It gives off a smelly liquid if bothered. Wash your hands and do not rub your eyes.
    fr: Dérangée, elle libère un liquide malodorant. Lave-toi les mains et ne te frotte pas les yeux.
    es: Si la molestas, suelta un líquido maloliente. Lávate las manos y no te frotes los ojos.
    de: Bei Störung gibt sie eine stinkende Flüssigkeit ab. Wasch dir die Hände und reib dir nicht die Augen.
  behaviour:
    en: These shield-shaped bugs suck berries, seeds and catkins on trees and shrubs. In several kinds, the mother stands guard over her eggs and babies.
    fr: Ces punaises en bouclier piquent baies, graines et chatons des arbres et des arbustes. Chez plusieurs espèces, la mère monte la garde sur ses œufs et ses petits.
    es: Estas chinches con forma de escudo chupan bayas y semillas de árboles y arbustos. En varias especies, la madre monta guardia sobre sus huevos y crías.
    de: Diese schildförmigen Wanzen saugen an Beeren, Samen und Kätzchen von Bäumen und Sträuchern. Bei mehreren Arten bewacht die Mutter ihre Eier und Jungen.
  look: shield-shaped green or brown bug with reddish markings and pointed shoulders

Acanthosoma haemorrhoidale:
  name:
    fr: Punaise de l'aubépine
    es: Chinche del espino
    de: Wipfel-Stachelwanze
  size: [13, 17]
  colours: [green, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: Red and green like the hawthorn that it lives on, it sucks the juice from the berries. It sleeps through the winter in bark or grass, and sometimes flies to lit windows.
    fr: Rouge et verte comme l'aubépine où elle vit, elle suce le jus des baies. Elle dort tout l'hiver dans l'écorce ou l'herbe, et vole parfois vers les fenêtres éclairées.
    es: Roja y verde como el espino donde vive, chupa el jugo de sus bayas. Duerme todo el invierno en cortezas o hierbas, y a veces vuela a las ventanas iluminadas.
    de: Rot und grün wie der Weißdorn, auf dem sie lebt, saugt sie an dessen Beeren. Den Winter verschläft sie in Rinde oder Gras, und manchmal fliegt sie an helle Fenster.
  mark:
    en: Green with dark red wings and pointed red shoulders
    fr: Verte, ailes rouge sombre, épaules rouges pointues
    es: Verde, con alas rojo oscuro y hombros rojos en punta
    de: Grün mit dunkelroten Flügeln und spitzen roten Schultern
  look: elongated glossy green shield bug with a dark red triangle and red-tipped shoulders

Acanthosoma labiduroides:
  regions: [northern-asia]
  look: bright green shield bug with red-tipped shoulders and long red tail pincers in males

Cyphostethus tristriatus:
  regions: [europe, north-africa-middle-east]
  look: green shield bug with two curved pinkish-red boomerang marks on its wings

Elasmostethus cruciatus:
  size: [8, 12]
  colours: [green, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: A reddish X crosses its yellow-green back. It sucks the leaves and catkins of alders in North America's damp woods.
    fr: Un X rougeâtre barre son dos vert-jaune. Elle pique les feuilles et les chatons des aulnes dans les bois humides d'Amérique du Nord.
    es: Una X rojiza cruza su dorso verde amarillento. Chupa hojas y amentos de alisos en los bosques húmedos de Norteamérica.
    de: Ein rötliches X kreuzt ihren gelbgrünen Rücken. Sie saugt in Nordamerikas feuchten Wäldern an Blättern und Kätzchen von Erlen.
  mark:
    en: A reddish X across a yellow-green back
    fr: Un X rougeâtre sur un dos vert-jaune
    es: Una X rojiza en el dorso verde amarillento
    de: Ein rötliches X auf gelbgrünem Rücken
  look: yellow-green shield bug with a reddish X across its back

Elasmostethus interstinctus:
  name:
    fr: Punaise du bouleau
  size: [8, 12]
  colours: [green, red]
  regions: [western-north-america, europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: This green and red bug feeds on birch catkins. Unlike the parent bug on the same tree, the mother does not stay to guard her eggs.
    fr: Cette punaise verte et rouge se nourrit des chatons du bouleau. Contrairement à la punaise grise du même arbre, la mère ne garde pas ses œufs.
    es: Esta chinche verde y roja se alimenta de amentos de abedul. A diferencia de otra chinche del mismo árbol, la madre no se queda a cuidar sus huevos.
    de: Diese grün-rote Wanze saugt an Birkenkätzchen. Anders als die Brutwanze auf demselben Baum bewacht die Mutter ihre Eier nicht.
  mark:
    en: Green with red wing marks and blunt shoulders
    fr: Verte, ailes marquées de rouge, épaules émoussées
    es: Verde, con marcas rojas en las alas y hombros romos
    de: Grün mit roter Flügelzeichnung und stumpfen Schultern
  look: glossy yellow-green shield bug with red wing markings and blunt shoulders

Elasmostethus nubilus:
  regions: [northern-asia]

Elasmucha:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Elasmucha ferrugata:
  regions: [europe, northern-asia]

Elasmucha fieberi:
  regions: [europe, northern-asia]

Elasmucha grisea:
  name:
    fr: Punaise grise du bouleau
  size: [6, 9]
  colours: [brown, grey, red]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: The mother sits over her eggs on a birch leaf for weeks, tilting her body like a shield at any attacker. After hatching, the young follow her to feed on catkins.
    fr: La mère couvre ses œufs pendant des semaines sur une feuille de bouleau et s'incline comme un bouclier face aux ennemis. Une fois éclos, les petits la suivent pour se nourrir sur les chatons.
    es: La madre cubre sus huevos durante semanas en una hoja de abedul y se inclina como un escudo ante cualquier atacante. Al nacer, las crías la siguen para comer de las semillas del árbol.
    de: Die Mutter sitzt wochenlang auf einem Birkenblatt über ihrer Brut und kippt ihren Körper Angreifern wie einen Schild entgegen. Später folgen ihr die Jungen zum Saugen an die Kätzchen.
  mark:
    en: Grey or reddish, with chequered edges, often guarding young
    fr: Grise ou rousse à bords en damier, souvent sur ses petits
    es: Gris o rojiza, bordes a cuadros, a menudo sobre sus crías
    de: Grau oder rötlich, gewürfelter Rand, oft über ihren Jungen
  look: small grey to reddish-brown punctured shield bug with black and white chequered edges
  larvaLook: huddle of small yellow-green nymphs with dark stripes on a birch leaf

Elasmucha lateralis:
  regions: [western-north-america, eastern-north-america]
  look: small mottled reddish-brown and yellowish shield bug with angular shoulders and chequered edges

Elasmucha putoni:
  regions: [northern-asia]

Sastragala esakii:
  regions: [northern-asia, southern-asia]
