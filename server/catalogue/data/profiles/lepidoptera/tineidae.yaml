# Model-written. See docs/catalogue.md.
Tineidae:
  name:
    en: Fungus and clothes moths
    fr: Mites et teignes
    es: Tineidos
    de: Echte Motten
  phrase:
    en: a fungus or clothes moth
    fr: une mite
    es: una polilla tineida
    de: eine Echte Motte
  size: [7, 38]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Few of these moths' caterpillars eat green leaves. Most prefer fungi, plant scraps, feathers or fur, and live in silk tubes or cases. Only a handful of kinds nibble clothes.
    fr: Peu de chenilles de cette famille mangent des feuilles vertes. La plupart préfèrent champignons, débris, plumes ou poils, et vivent dans des tubes ou des étuis de soie. Seules quelques espèces grignotent les vêtements.
    es: Pocas orugas de esta familia comen hojas verdes. La mayoría prefiere hongos, restos, plumas o pelo, y vive en tubos o estuches de seda. Solo unas pocas especies roen la ropa.
    de: Nur wenige Raupen dieser Familie fressen grüne Blätter. Die meisten mögen Pilze, Pflanzenreste, Federn oder Fell und leben in Seidenröhren oder Köchern. Nur eine Handvoll Arten nagt an Kleidung.
  look: small buff or mottled brown moth with a shaggy head and narrow roofed wings
  larvaLook: small whitish brown-headed caterpillar in a silk tube or flat portable case

Acrolophus:
  size: [12, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Acrolophus arcanella:
  size: [22, 32]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: stout mottled brown moth with dark squarish patches and woolly thorax

Acrolophus popeanella:
  size: [24, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: The male sweeps his long furry feelers back over his head like a quiff. The caterpillar lives in a silk tube in the soil and eats clover roots.
    fr: Le mâle rabat ses longs palpes velus sur sa tête, comme une coiffure de rockeur. La chenille vit sous terre dans un tube de soie et mange des racines de trèfle.
    es: El macho se echa los largos palpos peludos sobre la cabeza, como un copete. La oruga vive bajo tierra en un tubo de seda y come raíces de trébol.
    de: Das Männchen legt seine langen Pelztaster wie eine Tolle über den Kopf. Die Raupe lebt in einer Seidenröhre im Boden und frisst Kleewurzeln.
  look: furry brown moth with dark blotches and hairy palps arched over its head

Acrolophus texanella:
  size: [18, 26]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown moth with faint dark spots and furry recurved palps

Monopis:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Phereoeca uterella:
  name:
    en: Household Casebearer
  size: [8, 13]
  colours: [grey, brown]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: A flat grey pumpkin seed creeping up a wall is this caterpillar's case. It has a door at each end, so its owner can turn round inside. It eats old cobwebs and hair.
    fr: Une graine de courge grise qui grimpe au mur ? C'est l'étui de cette chenille. Il a une porte à chaque bout, et elle se retourne dedans. Elle mange vieilles toiles d'araignée et cheveux.
    es: ¿Una semilla de calabaza gris que sube por la pared? Es el estuche de esta oruga. Tiene una puerta en cada punta y ella gira dentro. Come telarañas viejas y pelo.
    de: Ein grauer Kürbiskern, der die Wand hochkriecht, ist der Köcher dieser Raupe. Er hat an jedem Ende eine Tür, und sie wendet darin. Sie frisst alte Spinnweben und Haare.
  look: tiny grey-buff moth with dark spots, or a flat seed-shaped case on a wall
  larvaLook: flat grey spindle-shaped case covered in dust, on an indoor wall

Tinea:
  size: [9, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Tinea pellionella:
  name:
    fr: Teigne porte-case
    es: Polilla portaestuche
    de: Pelzmotte
  size: [9, 16]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Its caterpillar eats wool and carpets, and weaves the fibres into a sleeping bag that it drags around. The bag takes the colour of its meals.
    fr: Sa chenille mange laine et tapis, et en tisse un sac de couchage qu'elle traîne partout. Le sac prend la couleur de ses repas.
    es: Su oruga come lana y alfombras, y con las fibras teje un saco que arrastra consigo. El saco toma el color de lo que come.
    de: Ihre Raupe frisst Wolle und Teppiche und webt aus den Fasern einen Schlafsack, den sie mitschleppt. Er hat die Farbe ihrer Mahlzeiten.
  look: tiny shiny grey-buff moth with three faint dark dots

Tineola bisselliella:
  name:
    fr: Mite des vêtements
    es: Polilla de la ropa
    de: Kleidermotte
  size: [10, 16]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This little golden moth shuns light and would rather run than fly. It eats nothing. The holes in jumpers are made by its caterpillar, which can digest wool, fur and feathers.
    fr: Cette petite mite dorée fuit la lumière et court plus qu'elle ne vole. Elle ne mange rien. Les trous des pulls sont l'œuvre de sa chenille, qui digère laine, poils et plumes.
    es: Esta polillita dorada huye de la luz y prefiere correr a volar. No come nada. Los agujeros de la ropa los hace su oruga, que digiere lana, pelo y plumas.
    de: Diese kleine goldene Motte meidet Licht und läuft lieber, als zu fliegen. Sie frisst nichts. Die Löcher im Pullover macht ihre Raupe, die Wolle, Fell und Federn verdaut.
  look: tiny plain shiny golden moth with a rusty tuft on its head
