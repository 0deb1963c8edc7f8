# Model-written. See docs/catalogue.md.
Lepismatidae:
  name:
    en: Silverfish and firebrats
    fr: Lépismes
    es: Pececillos de plata
    de: Schuppenfischchen
  phrase:
    en: a silverfish
    fr: un poisson d'argent
    es: un pececillo de plata
    de: ein Silberfischchen
  size: [7, 18]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: harmless
  behaviour:
    en: Many share our homes, where they nibble crumbs, paper and glue in the dark. Their slippery scales rub off, which helps them to escape from spiders.
    fr: Beaucoup partagent nos maisons et grignotent miettes, papier et colle dans le noir. Leurs écailles glissantes se détachent, ce qui les aide à échapper aux araignées.
    es: Muchos comparten nuestras casas y roen migas, papel y pegamento a oscuras. Sus escamas resbaladizas se desprenden, y así escapan de las arañas.
    de: Viele wohnen bei uns und knabbern im Dunkeln Krümel, Papier und Leim. Ihre glatten Schuppen lösen sich leicht, und so entwischen sie Spinnen.
  look: flat tapering scaly grey insect with three tails, on a wall or floor

Ctenolepisma lineata:
  name:
    fr: Lépisme rayé
    de: Kammfischchen
  size: [10, 15]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, australia]
  habitats: [houses]
  danger: harmless
  behaviour:
    en: This striped silverfish lives under stones and bark, as well as in attics and sheds. It eats dry plant scraps after dark. Its loose scales help it slip out of a spider's grasp.
    fr: Ce lépisme à rayures vit sous les pierres et les écorces, mais aussi dans les greniers et les remises. Il mange la nuit des débris de plantes sèches. Ses écailles se détachent et l'aident à échapper aux araignées.
    es: Este pececillo rayado vive bajo piedras y cortezas, y también en desvanes y cobertizos. De noche come restos de plantas secas. Sus escamas sueltas lo ayudan a escurrirse de las arañas.
    de: Dieses gestreifte Fischchen lebt unter Steinen und Rinde, aber auch auf Dachböden und in Schuppen. Nachts frisst es trockene Pflanzenreste. Dank lockerer Schuppen entgleitet es Spinnen.
  mark:
    en: Dark and pale stripes along the body
    fr: Rayures sombres et pâles le long du corps
    es: Rayas oscuras y claras a lo largo del cuerpo
    de: Dunkle und helle Längsstreifen am Körper
  look: brownish silverfish with dark and pale lengthwise stripes and three long tails

Ctenolepisma longicaudata:
  name:
    en: Long-tailed Silverfish
    fr: Poisson d'argent à longue queue
    es: Pececillo de plata gris
    de: Papierfischchen
  size: [11, 18]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  danger: harmless
  behaviour:
    en: Happy even in dry rooms, it comes out at night to nibble paper, cardboard and crumbs. It often moves house inside parcels. It can live for seven years, which is ancient for an insect.
    fr: À l'aise même dans les pièces sèches, il sort la nuit grignoter papier, carton et miettes. Il déménage souvent dans les colis. Il peut vivre sept ans, un très grand âge pour un insecte.
    es: Vive bien hasta en cuartos secos y sale de noche a roer papel, cartón y migas. Suele mudarse de casa dentro de paquetes. Puede vivir siete años, muchísimo para un insecto.
    de: Es fühlt sich auch in trockenen Zimmern wohl und knabbert nachts Papier, Pappe und Krümel. Oft zieht es in Paketen um. Es kann sieben Jahre alt werden, uralt für ein Insekt.
  mark:
    en: Speckled grey, with tails about as long as the body
    fr: Gris moucheté, queues presque aussi longues que le corps
    es: Gris moteado, con colas casi tan largas como el cuerpo
    de: Grau gesprenkelt, Schwanzfäden etwa körperlang
  look: speckled grey bristly silverfish with antennae and tails as long as its body

Lepisma saccharina:
  name:
    fr: Poisson d'argent
    es: Pececillo de plata
  size: [7, 12]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: harmless
  behaviour:
    en: Switch on the bathroom light and it darts into a crack. It loves damp corners and eats starch, sugar and flakes of skin. It can go months without a meal.
    fr: Allume la salle de bains, et il file dans une fente. Il aime l'humidité et mange amidon, sucre et peaux mortes. Il peut jeûner des mois.
    es: Enciende la luz del baño y correrá a una grieta. Le gusta la humedad y come almidón, azúcar y escamas de piel. Puede pasar meses sin comer.
    de: Machst du im Bad Licht, flitzt es in eine Ritze. Es liebt Feuchtigkeit und frisst Stärke, Zucker und Hautschuppen. Monatelang kann es hungern.
  mark:
    en: Plain shiny silver, with three short tails
    fr: Argent brillant uni, trois queues courtes
    es: Plateado liso y brillante, con tres colas cortas
    de: Einfarbig silberglänzend, drei kurze Schwanzfäden
  look: shiny plain silver tapering wingless insect with three short tails

Thermobia domestica:
  name:
    fr: Thermobie
    es: Insecto del fuego
    de: Ofenfischchen
  size: [10, 14]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: It loves heat and lives beside ovens and boilers, eating flour and crumbs. It never needs to drink, because it takes water from the air.
    fr: Elle adore la chaleur et vit près des fours et des chaudières, où elle mange farine et miettes. Elle n'a jamais besoin de boire, car elle tire l'eau de l'air.
    es: Adora el calor y vive junto a hornos y calderas, donde come harina y migas. No necesita beber, porque toma el agua del aire.
    de: Es liebt Hitze und lebt an Backöfen und Heizkesseln von Mehl und Krümeln. Trinken muss es nie, denn es holt sich Wasser aus der Luft.
  look: mottled grey-brown silverfish with very long antennae and three tails
