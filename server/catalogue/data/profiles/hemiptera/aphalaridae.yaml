# Model-written. See docs/catalogue.md.
Aphalaridae:
  name:
    en: Gall and lerp psyllids
    fr: Aphalaridés
    es: Afaláridos
    de: Aphalariden
  phrase:
    en: a psyllid
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [1, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Like miniature cicadas that jump, they suck the sap of one kind of tree. Their young often hide inside a leaf bump or under a little roof made of sugar.
    fr: Pareils à des mini-cigales sauteuses, ils sucent la sève d'une seule sorte d'arbre. Leurs larves se cachent souvent dans une bosse de la feuille ou sous un petit toit de sucre.
    es: Como cigarras saltarinas en miniatura, chupan la savia de un solo tipo de árbol. Sus crías suelen esconderse en un bulto de la hoja o bajo un tejadito de azúcar.
    de: Wie springende Minizikaden saugen sie an einer einzigen Sorte Baum. Ihre Larven stecken oft in einer Blattbeule oder unter einem kleinen Dach aus Zucker.
  look: tiny cicada-like insect, or the galls and white caps it makes on leaves

Ctenarytaina eucalypti:
  regions: [western-north-america, south-america, europe, sub-saharan-africa, australia, new-zealand-pacific]
  look: tiny dark grey jumping plant louse with pale roof-like wings amid white waxy fluff

Eucalyptolyma maideni:
  regions: [western-north-america, australia]

Glycaspis brimblecombei:
  name:
    fr: Psylle de l'eucalyptus rouge
    es: Psílido del eucalipto rojo
  size: [3, 5]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [towns, woods]
  danger: harmless
  behaviour:
    en: Each youngster builds a little white cone of sugar on a eucalyptus leaf and lives under it. It has spread from Australia to most places where red gums are planted.
    fr: Chaque jeune bâtit un petit cône de sucre blanc sur une feuille d'eucalyptus et vit dessous. Parti d'Australie, il a suivi les gommiers rouges presque partout.
    es: Cada cría construye un conito blanco de azúcar en una hoja de eucalipto y vive debajo. Desde Australia ha llegado a casi todos los lugares con eucalipto rojo.
    de: Jedes Jungtier baut auf einem Eukalyptusblatt ein weißes Zuckerhütchen und lebt darunter. Von Australien aus folgte er dem Roten Eukalyptus fast überallhin.
  mark:
    en: White sugary cones on eucalyptus leaves
    fr: Cônes de sucre blancs sur des feuilles d'eucalyptus
    es: Conos blancos de azúcar en hojas de eucalipto
    de: Weiße Zuckerhütchen auf Eukalyptusblättern
  look: small white sugary cones on eucalyptus leaves, or a slim pale green psyllid

Pachypsylla:
  size: [2, 6]
  regions: [western-north-america, eastern-north-america]

Pachypsylla celtidisasterisca:
  regions: [western-north-america, eastern-north-america]

Pachypsylla celtidismamma:
  name:
    en: Hackberry Nipple Gall Psyllid
  size: [3, 5]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Each little bump under a hackberry leaf is a nursery with a young one sipping sap inside. In autumn the adults come out, like miniature cicadas, and gather on windows looking for shelter.
    fr: Chaque petite bosse sous une feuille de micocoulier est une chambre où un jeune boit la sève. En automne, les adultes sortent, pareils à des cigales miniatures, et cherchent un abri près des fenêtres.
    es: Cada bultito bajo una hoja de almez es un cuarto donde una cría chupa savia. En otoño salen los adultos, como cigarras en miniatura, y se juntan en las ventanas buscando refugio.
    de: Jeder kleine Höcker unter einem Zürgelbaumblatt ist ein Kinderzimmer, in dem ein Jungtier saugt. Im Herbst schlüpfen die Erwachsenen, winzigen Zikaden gleich, und suchen an Fenstern Unterschlupf.
  mark:
    en: Dimpled green knobs under a hackberry leaf
    fr: Boutons verts à fossette sous une feuille de micocoulier
    es: Botones verdes con hoyuelo bajo una hoja de almez
    de: Grüne Knubbel mit Delle unter einem Zürgelbaumblatt
  look: nipple-shaped green galls under hackberry leaves, or a tiny mottled cicada-like insect

Pachypsylla celtidisumbilicus:
  regions: [western-north-america, eastern-north-america]

Pachypsylla celtidisvesicula:
  regions: [western-north-america, eastern-north-america]

Pachypsylla venusta:
  size: [4, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Its young make the stalk of a hackberry leaf swell into a woody ball with several rooms. The ball stays on the tree all winter, and the adults climb out in spring.
    fr: Ses jeunes font gonfler la queue d'une feuille de micocoulier en une boule dure à plusieurs chambres. La boule reste sur l'arbre tout l'hiver, et les adultes en sortent au printemps.
    es: Sus crías hinchan el rabillo de una hoja de almez hasta formar una bola leñosa con varios cuartos. La bola sigue en el árbol todo el invierno, y los adultos salen en primavera.
    de: Seine Jungen lassen den Stiel eines Zürgelbaumblatts zu einer holzigen Kugel mit mehreren Kammern anschwellen. Sie bleibt den Winter über am Baum, und im Frühling klettern die Erwachsenen heraus.
  mark:
    en: A woody ball on a hackberry leaf's stalk
    fr: Une boule dure sur la queue d'une feuille de micocoulier
    es: Una bola leñosa en el rabillo de una hoja de almez
    de: Eine holzige Kugel am Stiel eines Zürgelbaumblatts
  look: round woody gall on a hackberry leaf stalk, or a small mottled cicada-like insect
