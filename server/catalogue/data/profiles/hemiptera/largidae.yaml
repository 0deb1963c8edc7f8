# Model-written. See docs/catalogue.md.
Largidae:
  name:
    en: Bordered plant bugs
    fr: Largidés
    es: Lárgidos
    de: Largiden
  phrase:
    en: a bordered plant bug
    fr: une punaise bordée
    es: una chinche bordeada
    de: eine Largide
  size: [7, 18]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia]
  habitats: [meadows, scrub, gardens]
  danger: harmless
  behaviour:
    en: These bugs wander over the ground and plants, sucking seeds, fruit and sap. Many have a bright border, and the young often look nothing like their parents.
    fr: Ces punaises parcourent le sol et les plantes pour sucer graines, fruits et sève. Beaucoup ont une bordure vive, et les jeunes ne ressemblent souvent pas du tout à leurs parents.
    es: Estas chinches recorren el suelo y las plantas chupando semillas, frutos y savia. Muchas tienen un borde llamativo, y las crías no suelen parecerse a sus padres.
    de: Diese Wanzen wandern über Boden und Pflanzen und saugen an Samen, Früchten und Stängeln. Viele haben einen bunten Rand, und die Jungen sehen oft ganz anders aus als die Eltern.
  look: oval dark bug with an orange or red border round the body

Arhaphe arguta:
  regions: [western-north-america, central-america]

Largus:
  size: [11, 17]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Largus californicus:
  size: [12, 17]
  colours: [black, orange]
  regions: [western-north-america, central-america]
  habitats: [scrub, coasts]
  danger: harmless
  behaviour:
    en: The adult is black with an orange border, and feeds on lupins and many other plants. Its young are shiny blue balls with one red spot.
    fr: L'adulte, noir bordé d'orange, pique les lupins et bien d'autres plantes. Ses jeunes sont des billes bleu métallique marquées d'un point rouge.
    es: El adulto, negro con borde naranja, se alimenta de lupinos y muchas otras plantas. Sus crías son bolitas azules brillantes con un punto rojo.
    de: Die schwarze Wanze mit orangem Rand saugt an Lupinen und vielen anderen Pflanzen. Ihre Jungen sind glänzend blaue Kugeln mit einem roten Fleck.
  mark:
    en: A black oval with an orange border
    fr: Un ovale noir bordé d'orange
    es: Un óvalo negro con borde naranja
    de: Ein schwarzes Oval mit orangem Rand
  look: oval black bug with an orange border round thorax and abdomen
  larvaLook: round metallic blue-black nymph with one red spot on its back

Largus fasciatus:
  regions: [south-america]

Largus humilis:
  regions: [south-america]

Largus maculatus:
  regions: [central-america, south-america]

Largus rufipennis:
  regions: [south-america]

Largus succinctus:
  name:
    en: Eastern Bordered Plant Bug
  size: [13, 17]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: A thin orange line runs right round its dark body, like a belt. It walks slowly over weeds and shrubs, sucking sap and fallen berries.
    fr: Une fine ligne orange fait le tour de son corps sombre, comme une ceinture. Elle marche lentement sur les herbes et les arbustes, et pique tiges et baies.
    es: Una fina línea naranja rodea su cuerpo oscuro como un cinturón. Camina despacio por hierbas y arbustos, chupando savia y bayas.
    de: Eine dünne orange Linie läuft wie ein Gürtel um ihren dunklen Körper. Sie wandert langsam über Kräuter und Sträucher und saugt an Trieben und Beeren.
  mark:
    en: Speckled dark back with an orange rim and leg bases
    fr: Dos sombre moucheté, bord et base des pattes orange
    es: Dorso oscuro moteado, borde y base de patas naranjas
    de: Dunkel gesprenkelt, Rand und Beinansätze orange
  look: oval speckled brown-black bug edged with orange, with orange leg bases

Physopelta:
  size: [11, 18]
  regions: [northern-asia, southern-asia, australia]

Physopelta gutta:
  name:
    en: null
  regions: [northern-asia, southern-asia, australia]

Physopelta quadriguttata:
  regions: [southern-asia]

Stenomacra marginella:
  name:
    es: Chinche roja
  size: [11, 15]
  colours: [black, orange]
  regions: [western-north-america, central-america]
  habitats: [towns, woods]
  danger: harmless
  behaviour:
    en: In Mexico City's parks, its black and red young gather in hundreds on tree trunks. They suck sap, but also feed on dead insects and bird droppings.
    fr: Dans les parcs de Mexico, ses jeunes noirs et rouges se rassemblent par centaines sur les troncs. Ils sucent la sève, mais aussi des insectes morts et des fientes.
    es: En los parques de la Ciudad de México, sus crías negras y rojas se juntan por cientos en los troncos. Chupan savia, pero también insectos muertos y excrementos de aves.
    de: In den Parks von Mexiko-Stadt sammeln sich ihre schwarz-roten Jungen zu Hunderten an Stämmen. Sie saugen Pflanzensaft, aber auch an toten Insekten und Vogelkot.
  mark:
    en: Narrow, orange-edged body with long orange and black legs
    fr: Corps étroit bordé d'orange, longues pattes orange et noir
    es: Cuerpo estrecho de borde naranja, largas patas naranjas y negras
    de: Schmal, orange gerandet, lange orange-schwarze Beine
  look: narrow dark bug with orange margins and long orange and black legs
