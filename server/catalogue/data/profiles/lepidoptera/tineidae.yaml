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
  habitats: [woods, dead-wood, houses]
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
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Acrolophus arcanella:
  size: [22, 32]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  mark:
    en: A woolly back and dark squarish patches on brown wings
    fr: Dos laineux et taches sombres carrées sur ailes brunes
    es: Dorso lanudo y manchas oscuras cuadradas en alas pardas
    de: Wolliger Rücken, dunkle eckige Flecken auf braunen Flügeln
  look: stout mottled brown moth with dark squarish patches and woolly thorax

Acrolophus cressoni:
  look: small furry grey-brown moth with dark speckles and rough raised scale tufts

Acrolophus griseus:
  look: furry grey moth with dark mottling and woolly palps curled over its head

Acrolophus heppneri:
  regions: [eastern-north-america]

Acrolophus mora:
  regions: [eastern-north-america]
  look: dark sooty-brown moth with furry thorax and faint blackish wing patches

Acrolophus mortipennella:
  regions: [eastern-north-america]

Acrolophus mycetophagus:
  regions: [eastern-north-america]
  look: small shaggy white moth with dark brown patches and a frilly tufted head

Acrolophus panamae:
  regions: [eastern-north-america, central-america, south-america]
  look: small grey-brown moth with furry head and obscure dark angular markings

Acrolophus plumifrontella:
  regions: [eastern-north-america]
  look: stout reddish-brown moth with dark blotches and long woolly palps arched over its back

Acrolophus popeanella:
  size: [24, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: The male sweeps his long furry feelers back over his head like a quiff. The caterpillar lives in a silk tube in the soil and eats clover roots.
    fr: Le mâle rabat ses longs palpes velus sur sa tête, comme une coiffure de rockeur. La chenille vit sous terre dans un tube de soie et mange des racines de trèfle.
    es: El macho se echa los largos palpos peludos sobre la cabeza, como un copete. La oruga vive bajo tierra en un tubo de seda y come raíces de trébol.
    de: Das Männchen legt seine langen Pelztaster wie eine Tolle über den Kopf. Die Raupe lebt in einer Seidenröhre im Boden und frisst Kleewurzeln.
  mark:
    en: Dark-blotched wings; male has furry horns curved over its head
    fr: Ailes tachées ; mâle à cornes velues rabattues sur la tête
    es: Alas manchadas; macho con cuernos peludos sobre la cabeza
    de: Dunkel gefleckt; Männchen mit Pelzhörnern über dem Kopf
  look: furry brown moth with dark blotches and hairy palps arched over its head

Acrolophus propinqua:
  regions: [eastern-north-america]

Acrolophus texanella:
  size: [18, 26]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  mark:
    en: Grey-brown wings with faint dark spots, very furry head
    fr: Ailes gris-brun à vagues taches sombres, tête très velue
    es: Alas grisáceas con manchas tenues, cabeza muy peluda
    de: Graubraune Flügel mit blassen Flecken, sehr pelziger Kopf
  look: grey-brown moth with faint dark spots and furry recurved palps

Acrolophus walsinghami:
  look: small furry brown moth with darker triangular patches on tent-like wings

Amydria effrentella:
  regions: [western-north-america, eastern-north-america]
  look: small narrow tan moth with dark brown speckles and a tufted head

Diachorisia velatella:
  regions: [eastern-north-america]

Dyotopasta yumaella:
  regions: [western-north-america, eastern-north-america, central-america]

Edosa fraudulens:
  regions: [australia]

Edosa xystidophora:
  regions: [australia]

Erechthias capnitis:
  regions: [new-zealand-pacific]

Euplocamus anthracinalis:
  regions: [europe, north-africa-middle-east]
  look: black moth with bold white spots, orange head and feathery antennae

Homostinea curviliniella:
  regions: [eastern-north-america]

Hybroma servulella:
  regions: [eastern-north-america]

Moerarchis australasiella:
  regions: [australia]

Moerarchis inconcisella:
  regions: [australia]
  look: small narrow white moth with dark brown bands and a yellowish tufted head

Monopis:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Monopis crocicapitella:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: tiny speckled dark brown moth with cream back stripe, yellow head and pale wing spot

Monopis dorsistrigella:
  regions: [eastern-north-america]
  look: tiny blackish moth with white head, white back stripe and white side patch

Monopis ethelella:
  regions: [australia, new-zealand-pacific]
  look: tiny dark brown moth with a broad cream stripe down its back

Monopis icterogastra:
  regions: [australia]
  look: tiny purplish-black moth with a wavy-edged yellow stripe along its back

Monopis longella:
  look: tiny dark brown moth with white head and thorax and a large white side patch

Monopis meliorella:
  regions: [australia]

Monopis monachella:
  look: tiny blackish moth with a white hood and a big white patch on each wing

Monopis obviella:
  look: tiny purple-black moth with yellow head and a bright yellow back stripe

Monopis spilotella:
  regions: [western-north-america, eastern-north-america]
  look: tiny dark speckled moth with a yellowish head and pale translucent wing spot

Oinophila v-flava:
  look: minute slender bronze-brown moth with a pale yellow chevron on each wing

Opogona comptella:
  regions: [australia, new-zealand-pacific]
  look: tiny narrow moth with dark head, bright yellow middle and dark brown rear

Opogona omoscopa:
  regions: [western-north-america, eastern-north-america, europe, sub-saharan-africa, australia, new-zealand-pacific]
  look: small slender dark brown moth with flat head and pale marks along its back

Opogona stereodyta:
  look: tiny narrow moth with yellow front half and dark brown rear half

Phereoeca uterella:
  name:
    en: Household Casebearer
  size: [8, 13]
  colours: [grey, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: A flat grey pumpkin seed creeping up a wall is this caterpillar's case. It has a door at each end, so its owner can turn round inside. It eats old cobwebs and hair.
    fr: Une graine de courge grise qui grimpe au mur ? C'est l'étui de cette chenille. Il a une porte à chaque bout, et elle se retourne dedans. Elle mange vieilles toiles d'araignée et cheveux.
    es: ¿Una semilla de calabaza gris que sube por la pared? Es el estuche de esta oruga. Tiene una puerta en cada punta y ella gira dentro. Come telarañas viejas y pelo.
    de: Ein grauer Kürbiskern, der die Wand hochkriecht, ist der Köcher dieser Raupe. Er hat an jedem Ende eine Tür, und sie wendet darin. Sie frisst alte Spinnweben und Haare.
  look: tiny grey-buff moth with dark spots, or a flat seed-shaped case on a wall
  larvaLook: flat grey spindle-shaped case covered in dust, on an indoor wall

Philonome clemensella:
  regions: [eastern-north-america]
  look: minute orange moth with white streaks and small dark scale tufts

Tinea:
  size: [9, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Tinea apicimaculella:
  regions: [eastern-north-america]
  look: tiny brownish moth with yellow head, dark streaks and dotted wingtips

Tinea occidentella:
  regions: [western-north-america]
  look: small narrow grey moth with dark speckled streaks and a tufted head

Tinea pellionella:
  name:
    fr: Teigne porte-case
    es: Polilla portaestuche
    de: Pelzmotte
  size: [9, 16]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its caterpillar eats wool and carpets, and weaves the fibres into a sleeping bag that it drags around. The bag takes the colour of its meals.
    fr: Sa chenille mange laine et tapis, et en tisse un sac de couchage qu'elle traîne partout. Le sac prend la couleur de ses repas.
    es: Su oruga come lana y alfombras, y con las fibras teje un saco que arrastra consigo. El saco toma el color de lo que come.
    de: Ihre Raupe frisst Wolle und Teppiche und webt aus den Fasern einen Schlafsack, den sie mitschleppt. Er hat die Farbe ihrer Mahlzeiten.
  look: tiny shiny grey-buff moth with three faint dark dots

Tinea semifulvella:
  regions: [europe]
  look: small whitish moth shading to rusty orange at the rear, with an orange head

Tinea trinotella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale grey-buff moth with three black dots and a yellow tufted head

Tineola bisselliella:
  name:
    fr: Mite des vêtements
    es: Polilla de la ropa
    de: Kleidermotte
  size: [10, 16]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  rarity: 2
  danger: harmless
  behaviour:
    en: This little golden moth shuns light and would rather run than fly. It eats nothing. The holes in jumpers are made by its caterpillar, which can digest wool, fur and feathers.
    fr: Cette petite mite dorée fuit la lumière et court plus qu'elle ne vole. Elle ne mange rien. Les trous des pulls sont l'œuvre de sa chenille, qui digère laine, poils et plumes.
    es: Esta polillita dorada huye de la luz y prefiere correr a volar. No come nada. Los agujeros de la ropa los hace su oruga, que digiere lana, pelo y plumas.
    de: Diese kleine goldene Motte meidet Licht und läuft lieber, als zu fliegen. Sie frisst nichts. Die Löcher im Pullover macht ihre Raupe, die Wolle, Fell und Federn verdaut.
  look: tiny plain shiny golden moth with a rusty tuft on its head

Xylesthia pruniramiella:
  regions: [eastern-north-america]
  look: tiny mottled brown moth with raised scale tufts and a fluffy whitish head
