# Model-written. See docs/catalogue.md.
Membracidae:
  name:
    en: Treehoppers
    fr: Membracides
    es: Membrácidos
    de: Buckelzikaden
  phrase:
    en: a treehopper
    fr: un membracide
    es: un membrácido
    de: eine Buckelzikade
  size: [3, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Treehoppers suck sap from stems, disguised by helmets shaped like thorns, leaves or buds. Ants often guard them in return for sweet drops.
    fr: Les membracides sucent la sève des tiges, déguisés par un casque en forme d'épine, de feuille ou de bourgeon. Les fourmis les protègent souvent en échange de gouttes sucrées.
    es: Los membrácidos chupan la savia de los tallos, disfrazados con cascos en forma de espina, hoja o yema. Las hormigas suelen cuidarlos a cambio de gotas dulces.
    de: Buckelzikaden saugen an Stängeln, getarnt mit Helmen in Form von Dornen, Blättern oder Knospen. Oft bewachen Ameisen sie und bekommen dafür süße Tropfen.
  look: small hopper with a thorn-shaped, horned or crested hood over its back

Acanthuchus trispinifer:
  regions: [australia, new-zealand-pacific]

Acutalis tartarea:
  regions: [eastern-north-america]

Antianthe expansa:
  regions: [western-north-america, central-america]
  look: green treehopper with tall flat crest, tiny pale speckles and sharp side horns

Archasia:
  size: [8, 11]
  colours: [green]
  regions: [eastern-north-america]

Archasia auriculata:
  regions: [eastern-north-america]

Archasia belfragei:
  regions: [eastern-north-america]
  look: green treehopper with a high rounded leaf-like crest edged brown

Atymna querci:
  regions: [eastern-north-america]
  look: small low-crested treehopper, plain green or dark brown with yellow back marks

Carynota mera:
  regions: [eastern-north-america]
  look: grey-tan treehopper with rounded back, dark brown crossband and dark tip

Centrotus:
  size: [7, 10]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Centrotus cornutus:
  regions: [europe, northern-asia]
  look: dark brown treehopper with two side horns and a long wavy backward spine

Cladonota apicalis:
  regions: [central-america, south-america]
  look: dark treehopper with a huge C-shaped twig-like growth arching over its back

Cyphonia clavata:
  regions: [central-america, south-america]

Cyrtolobus tuberosus:
  regions: [eastern-north-america]
  look: mottled brown treehopper with a rounded crest and translucent central patch

Enchenopa:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Enchenopa latipes:
  regions: [eastern-north-america]

Enchenopa squamigera:
  regions: [central-america, south-america]

Entylia carinata:
  size: [4, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: A deep notch in its crest makes it look like a scrap of chewed leaf. It sucks sap under the leaves of thistles and sunflowers. Mothers sit on their eggs, and ants often help to guard the young.
    fr: L'encoche de sa crête lui donne l'air d'un bout de feuille grignoté. Il suce la sève sous les feuilles des chardons et des tournesols. La mère couvre ses œufs, et des fourmis l'aident souvent à garder les petits.
    es: La muesca de su cresta lo hace parecer un trocito de hoja mordida. Chupa savia bajo las hojas de cardos y girasoles. La madre se posa sobre sus huevos, y las hormigas suelen ayudar a cuidar las crías.
    de: Mit der Kerbe im Kamm sieht sie aus wie ein angefressenes Blattstück. Sie saugt unter den Blättern von Disteln und Sonnenblumen. Die Mutter sitzt auf ihren Eiern, und oft bewachen Ameisen die Jungen mit.
  mark:
    en: A tall crest with a round notch cut out
    fr: Une haute crête à encoche ronde
    es: Una cresta alta con una muesca redonda
    de: Ein hoher Kamm mit runder Kerbe
  look: tiny brown treehopper with a tall crest cut by a round notch

Glossonotus acuminatus:
  regions: [eastern-north-america]

Hebetica sylviae:
  regions: [eastern-north-america]

Leptocentrus taurus:
  regions: [southern-asia]

Membracis:
  size: [7, 14]
  regions: [central-america, south-america]

Membracis foliatafasciata:
  regions: [south-america]

Membracis mexicana:
  name:
    es: Periquito del nanche
  size: [7, 10]
  colours: [black, orange, yellow]
  regions: [central-america]
  habitats: [gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: Its back rises in a thin, round crest, black with orange and yellow patches. It sucks sap from the twigs of trees, often with ants in attendance.
    fr: Son dos se dresse en une fine crête ronde, noire tachée d'orange et de jaune. Il suce la sève des rameaux, souvent entouré de fourmis.
    es: Su dorso se alza en una cresta fina y redonda, negra con manchas naranjas y amarillas. Chupa savia de las ramitas, a menudo rodeado de hormigas.
    de: Ihr Rücken ragt als dünner, runder Kamm auf, schwarz mit orangen und gelben Flecken. Sie saugt an Zweigen, oft von Ameisen umsorgt.
  mark:
    en: A tall, round black crest with orange spots
    fr: Haute crête noire et ronde à taches orange
    es: Cresta negra alta y redonda con manchas naranjas
    de: Hoher runder schwarzer Kamm mit orangen Flecken
  look: black treehopper with a tall rounded leaf-like crest spotted orange and yellow

Micrutalis calva:
  regions: [western-north-america, eastern-north-america]
  look: tiny smooth glossy treehopper with black back and pale tip and wings

Ophiderma evelyna:
  regions: [eastern-north-america]

Platycotis vittata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: treehopper, pale blue with red stripes or speckled olive, often with a forward horn

Publilia concava:
  regions: [eastern-north-america]

Sextius virescens:
  regions: [australia]

Smilia:
  size: [7, 10]
  regions: [eastern-north-america]

Smilia camelus:
  regions: [eastern-north-america]
  look: high-crested brown treehopper with a slanting green or cream band

Smilia fasciata:
  regions: [eastern-north-america]
  look: brown treehopper with tall rounded crest crossed by a broad yellow-green band

Spissistilus festinus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: small green wedge-shaped treehopper with rounded shoulders thinly edged red

Stictocephala:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stictocephala basalis:
  regions: [western-north-america, eastern-north-america]

Stictocephala bisonia:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: bright green humpbacked triangular treehopper with two short sideways horns

Stictocephala diceros:
  regions: [western-north-america, eastern-north-america]
  look: horned treehopper with brown and cream bands across its humped back

Stictocephala militaris:
  regions: [eastern-north-america]

Stictopelta marmorata:
  regions: [western-north-america, central-america]

Telamona:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america]

Telamona ampelopsidis:
  regions: [eastern-north-america]
  look: grey-brown treehopper with tall squarish crest and dark slanting bands

Telamona decorata:
  regions: [eastern-north-america]

Telamona excelsa:
  regions: [eastern-north-america]

Telamona monticola:
  regions: [eastern-north-america]
  look: greenish to brown speckled treehopper with a tall blunt crest

Telamona reclivata:
  regions: [eastern-north-america]
  look: mottled brown treehopper with a broad backward-sloping crest and dark bands

Thelia bimaculata:
  regions: [eastern-north-america]
  look: thorn-like brown treehopper with long forward horn and yellow side patches in males

Umbonia crassicornis:
  phrase:
    en: a thorn bug
    fr: un membracide épineux
    es: un insecto espina
    de: eine Dornzikade
  size: [9, 13]
  colours: [green, red, yellow]
  regions: [eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: It does not bite, but its horn is sharp enough to prick a finger or a bare foot.
    fr: Il ne mord pas, mais sa corne est assez pointue pour piquer un doigt ou un pied nu.
    es: No muerde, pero su cuerno es tan afilado que puede pinchar un dedo o un pie descalzo.
    de: Sie beißt nicht, doch ihr Dorn ist spitz genug, um in Finger oder nackte Füße zu piksen.
  look: green thorn-shaped treehopper with a tall sharp red-striped horn

Vanduzea arquata:
  regions: [eastern-north-america]
  look: small rounded brown treehopper with curved cream band and white rear line
