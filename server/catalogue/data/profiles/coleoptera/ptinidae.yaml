# Model-written. See docs/catalogue.md.
Ptinidae:
  name:
    en: Spider and deathwatch beetles
    fr: Vrillettes et ptines
    es: Carcomas y escarabajos araña
    de: Nage- und Diebskäfer
  phrase:
    en: a spider beetle or woodworm
    fr: une vrillette
    es: una carcoma
    de: ein Nagekäfer
  size: [2, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, houses]
  danger: harmless
  behaviour:
    en: These little beetles live on dry things such as dead wood, seeds and crumbs, and need hardly any water. Some move into kitchen cupboards. The round, leggy kinds look like tiny spiders.
    fr: Ces petits coléoptères vivent de choses sèches, bois mort, graines ou miettes, et se passent presque d'eau. Certains s'installent dans les placards. Les espèces rondes à longues pattes ont l'air de petites araignées.
    es: Estos escarabajitos viven de cosas secas, como madera muerta, semillas y migas, y casi no necesitan agua. Algunos se instalan en la despensa. Los redondos y patilargos parecen arañitas.
    de: Diese kleinen Käfer leben von Trockenem wie Totholz, Samen und Krümeln und brauchen kaum Wasser. Manche ziehen in Küchenschränke ein. Die runden, langbeinigen Arten sehen aus wie winzige Spinnen.
  look: tiny brown beetle with a hooded head, oval or round and spider-like

Anobium punctatum:
  name:
    en: Common Furniture Beetle
    fr: Petite vrillette
    es: Carcoma común
    de: Gemeiner Nagekäfer
  size: [2.5, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  habitats: [houses, dead-wood]
  rarity: 2
  behaviour:
    en: Its larva is the woodworm, which tunnels for years in beams and old furniture. The little round holes are the doors by which the beetles left.
    fr: Sa larve creuse pendant des années les poutres et les vieux meubles. Les petits trous ronds sont les portes par où les adultes sont sortis.
    es: Su larva excava durante años vigas y muebles viejos. Los agujeritos redondos son las puertas por donde salieron los adultos.
    de: Seine Larve ist der Holzwurm, der jahrelang in Balken und alten Möbeln bohrt. Die runden Löchlein sind die Türen, durch die die Käfer ausgeflogen sind.
  look: tiny cylindrical dull brown beetle with a hood-like thorax and rows of pits, on wood

Gibbium aequinoctiale:
  name:
    en: Smooth Spider Beetle
  size: [2, 3.5]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  rarity: 2
  danger: harmless
  behaviour:
    en: It looks like a shiny droplet on legs and is often mistaken for a tick, but it never bites. It lives on dry crumbs in old buildings and can go for months without water.
    fr: On dirait une goutte brillante sur pattes. On le prend souvent pour une tique, mais il ne pique jamais. Il vit de miettes sèches dans les vieux bâtiments et peut se passer d'eau des mois.
    es: Parece una gota brillante con patas y suele confundirse con una garrapata, pero nunca pica. Vive de migas secas en edificios viejos y aguanta meses sin agua.
    de: Er sieht aus wie ein glänzender Tropfen mit Beinen und wird oft für eine Zecke gehalten, beißt aber nie. In alten Häusern lebt er von Krümeln und kommt monatelang ohne Wasser aus.
  look: tiny glossy globe-shaped red-brown beetle with long golden legs

Lasioderma serricorne:
  name:
    fr: Lasioderme du tabac
    es: Escarabajo del tabaco
    de: Tabakkäfer
  size: [2, 3]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: Dried tobacco poisons most insects, but this one thrives on it. In kitchens it prefers paprika, tea and pet food. It flies at dusk and tucks in its head when disturbed.
    fr: Le tabac séché empoisonne la plupart des insectes, mais lui s'en régale. Dans les cuisines, il préfère paprika, thé et croquettes. Il vole le soir et rentre la tête quand on le dérange.
    es: El tabaco seco envenena a casi todos los insectos, pero a este le sienta bien. En la cocina prefiere pimentón, té y comida de mascotas. Vuela al anochecer y esconde la cabeza si lo molestan.
    de: Getrockneter Tabak vergiftet die meisten Insekten, doch er gedeiht darin. In Küchen mag er Paprikapulver, Tee und Tierfutter. Er fliegt in der Dämmerung und zieht bei Störung den Kopf ein.
  look: tiny rounded smooth reddish-brown beetle with its head bent under

Ochina ptinoides:
  regions: [europe]
  look: tiny oval reddish-brown beetle with bands of greyish hair

Ptinomorphus imperialis:
  regions: [europe]
  look: small hooded dark brown beetle with a white eagle-shaped mark on its back

Ptinus fur:
  name:
    en: White-marked Spider Beetle
    fr: Ptine voleur
    de: Kräuterdieb
  size: [2.5, 4.5]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  rarity: 2
  danger: harmless
  behaviour:
    en: At night it tiptoes through attics and larders like a tiny spider, eating crumbs and dried herbs. Its scientific name means thief.
    fr: La nuit, il parcourt greniers et garde-manger comme une petite araignée, mangeant miettes et herbes sèches. Son nom savant signifie « voleur ».
    es: De noche recorre desvanes y despensas como una arañita, comiendo migas y hierbas secas. Su nombre científico significa «ladrón».
    de: Nachts schleicht er wie eine winzige Spinne durch Dachböden und Speisekammern und frisst Krümel und Kräuter. Sein Fachname bedeutet „Dieb“.
  look: tiny long-legged brown beetle with white patches and long antennae

Ptinus sexpunctatus:
  look: small dark brown spider beetle with white patches and long antennae

Stegobium paniceum:
  name:
    fr: Vrillette du pain
    es: Carcoma del pan
  size: [2, 3.5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: It chews into packets of biscuits, pasta and spices, and even eats old books and medicines. Helpful yeasts inside it make its vitamins. Tiny round holes in a packet give it away.
    fr: Elle perce les paquets de biscuits, de pâtes et d'épices, et mange même vieux livres et médicaments. Des levures, dans son corps, fabriquent ses vitamines. De petits trous ronds dans un paquet la trahissent.
    es: Perfora paquetes de galletas, pasta y especias, y hasta come libros viejos y medicinas. Unas levaduras de su cuerpo le fabrican vitaminas. La delatan unos agujeritos redondos en el paquete.
    de: Er nagt sich in Kekse, Nudeln und Gewürze und frisst sogar alte Bücher und Arzneien. Hefen in seinem Körper liefern ihm Vitamine. Winzige runde Löcher in der Packung verraten ihn.
  look: tiny oval reddish-brown beetle with a hooded head and finely grooved wing cases
