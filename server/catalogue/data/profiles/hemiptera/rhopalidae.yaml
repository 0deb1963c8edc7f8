# Model-written. See docs/catalogue.md.
Rhopalidae:
  name:
    en: Scentless plant bugs
    fr: Rhopalidés
    es: Ropálidos
    de: Glasflügelwanzen
  phrase:
    en: a scentless plant bug
    fr: une punaise rhopalide
    es: una chinche de las semillas
    de: eine Glasflügelwanze
  size: [5, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: These bugs suck seeds in weedy fields and under trees. The small brown kinds are easy to miss, but some red and black ones gather in hundreds in the sun.
    fr: Ces punaises sucent des graines dans les friches et sous les arbres. Les petites brunes passent inaperçues, mais certaines rouge et noir se rassemblent par centaines au soleil.
    es: Estas chinches chupan semillas en herbazales y bajo los árboles. Las pequeñas y pardas pasan inadvertidas, pero algunas rojas y negras se juntan por cientos al sol.
    de: Diese Wanzen saugen auf Brachen und unter Bäumen an Samen. Die kleinen braunen übersieht man leicht, doch manche rot-schwarzen sonnen sich zu Hunderten.
  look: oblong brown or red and black bug with many-veined wing tips

Boisea rubrolineata:
  size: [9, 13]
  colours: [black, red]
  regions: [western-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: West of the Rockies, this bug feeds on maple seeds and sometimes on ripe fruit. Fine red veins cross its wings. On warm winter days, whole heaps of them wake up to sunbathe.
    fr: À l'ouest des Rocheuses, elle se nourrit de graines d'érable et parfois de fruits mûrs. De fines nervures rouges parcourent ses ailes. Par les douces journées d'hiver, des tas entiers se réveillent pour prendre le soleil.
    es: Al oeste de las Rocosas come semillas de arce y, a veces, fruta madura. Unas finas venas rojas cruzan sus alas. En días templados de invierno despiertan a montones para tomar el sol.
    de: Westlich der Rocky Mountains saugt sie an Ahornsamen und manchmal an reifem Obst. Feine rote Adern durchziehen ihre Flügel. An milden Wintertagen erwachen ganze Haufen zum Sonnenbad.
  mark:
    en: Fine red veins across grey-black wings
    fr: Fines nervures rouges sur des ailes gris-noir
    es: Finas venas rojas en alas gris negruzco
    de: Feine rote Adern auf grauschwarzen Flügeln
  look: grey-black bug with fine red wing veins and three red thorax lines

Boisea trivittata:
  name:
    fr: Punaise de l'érable négondo
    es: Chinche del arce
  size: [11, 14]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, south-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: It sucks the winged seeds of boxelder and other maples. In autumn, hundreds gather on sunny walls and slip indoors for the winter. They do not eat the house or breed in it.
    fr: Elle suce les graines ailées du négondo et d'autres érables. En automne, des centaines se massent sur les murs ensoleillés et entrent pour l'hiver. Elles n'abîment pas la maison et n'y pondent pas.
    es: Chupa las semillas aladas del negundo y otros arces. En otoño se juntan cientos en paredes soleadas y entran a pasar el invierno. No se comen la casa ni crían en ella.
    de: Sie saugt an den geflügelten Samen von Eschenahorn und anderen Ahornen. Im Herbst sammeln sich Hunderte an sonnigen Wänden und schlüpfen zum Überwintern ins Haus. Dort fressen und brüten sie nicht.
  mark:
    en: Three red collar stripes and red-edged plain dark wings
    fr: Trois traits rouges au col, ailes sombres bordées de rouge
    es: Tres rayas rojas en el cuello, alas oscuras de borde rojo
    de: Drei rote Halsstreifen, dunkle Flügel mit rotem Rand
  look: dark grey-black bug with three red thorax stripes and red wing edges
  larvaLook: bright red wingless nymphs with dark wing pads, in clusters

Brachycarenus tigrinus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Chorosoma schillingii:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]

Corizus hyoscyami:
  name:
    en: Cinnamon Bug
  colours: [red, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: It looks like a firebug, but it has full wings and flies well. It sucks seeds on sunny banks and dunes, usually alone. It is said to smell faintly of cinnamon.
    fr: Elle ressemble à un gendarme, mais ses ailes sont complètes et elle vole bien. Souvent seule, elle suce des graines sur les talus et les dunes. On dit qu'elle sent un peu la cannelle.
    es: Se parece a un zapatero rojo, pero tiene alas completas y vuela bien. Chupa semillas en taludes y dunas soleadas, casi siempre sola. Dicen que huele un poco a canela.
    de: Sie ähnelt der Feuerwanze, hat aber ganze Flügel und fliegt gut. Meist allein saugt sie an sonnigen Böschungen und Dünen an Samen. Sie soll leicht nach Zimt riechen.
  mark:
    en: Red and black, with a red diamond on the head
    fr: Rouge et noire, un losange rouge sur la tête
    es: Roja y negra, con un rombo rojo en la cabeza
    de: Rot-schwarz, mit roter Raute auf dem Kopf
  look: hairy red and black bug with a red-centred head and full wings

Harmostes:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, central-america]

Harmostes fraterculus:
  regions: [western-north-america, eastern-north-america, central-america]

Harmostes reflexulus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small green or straw bug with reddish-brown wings and spiny hind thighs

Jadera:
  size: [8, 14]
  regions: [western-north-america, eastern-north-america, central-america, south-america, southern-asia]

Jadera haematoloma:
  size: [9, 14]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, southern-asia]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: Crowds run about under golden rain trees and soapberries, drinking the fallen seeds. Where people planted new kinds of tree, its beak changed length to suit them in just a few decades.
    fr: Elles courent en foule sous les savonniers pour boire les graines tombées. Là où l'on a planté de nouveaux arbres, la longueur de leur rostre s'y est adaptée en quelques dizaines d'années.
    es: Corren en multitud bajo jaboncillos y árboles parecidos, sorbiendo las semillas caídas. Donde se plantaron árboles nuevos, el largo de su pico se adaptó a ellos en pocas décadas.
    de: Scharenweise läuft sie unter Blasen- und Seifenbäumen umher und saugt an den Samen. Wo Menschen neue Baumarten pflanzten, passte sich ihre Rüssellänge in wenigen Jahrzehnten an.
  mark:
    en: Slate black with red eyes and red shoulders
    fr: Noir ardoise, yeux et épaules rouges
    es: Negro pizarra, con ojos y hombros rojos
    de: Schieferschwarz mit roten Augen und roten Schultern
  look: slate-black bug with red eyes and red shoulder edges

Leptocoris:
  size: [11, 16]
  colours: [red, black]
  regions: [southern-asia, australia]

Leptocoris augur:
  regions: [southern-asia]
  rarity: 2

Leptocoris vicinus:
  regions: [southern-asia]

Liorhyssus hyalinus:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small yellowish to reddish dark-marked bug with glassy wings extending beyond its abdomen

Myrmus miriformis:
  name:
    fr: null
  regions: [europe, northern-asia]

Niesthrea louisianica:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small hairy orange and cream bug with dark speckles and banded legs

Rhopalus:
  size: [6, 9]
  colours: [brown, red]
  regions: [europe, north-africa-middle-east, northern-asia]

Rhopalus maculatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Rhopalus parumpunctatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Rhopalus subrufus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hairy reddish-brown bug with glassy wings and black and cream banded edges

Stictopleurus:
  size: [6, 9]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Stictopleurus abutilon:
  regions: [europe, north-africa-middle-east, northern-asia]

Stictopleurus minutus:
  regions: [northern-asia]

Stictopleurus punctatonervosus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: finely pitted grey-brown bug with clear dotted wings and banded abdomen edges
