# Model-written. See docs/catalogue.md.
Oecophoridae:
  name:
    en: Concealer moths
    fr: Œcophoridés
    es: Ecofóridos
    de: Faulholzmotten
  phrase:
    en: a concealer moth
    fr: un petit papillon œcophoridé
    es: una polillita ecofórida
    de: eine Faulholzmotte
  size: [8, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: The caterpillars of these small moths hide under bark, among dead leaves or in silk tubes. Most are recyclers that eat rotten wood and plant scraps. Australia has thousands of kinds.
    fr: Les chenilles de ces petits papillons se cachent sous l'écorce, dans les feuilles mortes ou dans des tubes de soie. La plupart recyclent le bois pourri et les débris de plantes. L'Australie en compte des milliers d'espèces.
    es: Las orugas de estas polillitas se ocultan bajo la corteza, entre hojas secas o en tubos de seda. La mayoría recicla madera podrida y restos de plantas. En Australia hay miles de especies.
    de: Die Raupen dieser kleinen Motten verstecken sich unter Rinde, im Falllaub oder in Seidenröhren. Die meisten verwerten morsches Holz und Pflanzenreste. In Australien gibt es Tausende Arten.
  look: small moth with flat or roofed patterned wings and long sickle-shaped palps

Alabonia geoffrella:
  regions: [europe]
  look: small orange and brown moth with metallic blue streaks, white wedges and long palps

Barea:
  size: [14, 26]
  colours: [brown, grey]
  regions: [europe, australia, new-zealand-pacific]

Barea codrella:
  regions: [australia, new-zealand-pacific]

Barea confusella:
  regions: [australia, new-zealand-pacific]
  look: small mottled grey-brown moth with a dark slanting band and upcurved palps

Barea consignatella:
  regions: [australia, new-zealand-pacific]
  look: small pale brown moth with blackish blotches and upcurved palps

Barea eucapnodes:
  regions: [australia]

Barea exarcha:
  regions: [australia, new-zealand-pacific]

Barea leucocephala:
  regions: [australia]

Batia lunaris:
  regions: [western-north-america, europe]
  look: tiny ochre-orange moth with a dark triangle on its back

Borkhausenia minutella:
  look: tiny blackish moth with two cream spots on each wing

Chezala brachypepla:
  regions: [australia]

Chezala privatella:
  regions: [australia]

Chrysonoma fascialis:
  regions: [australia]
  look: small yellow moth with broad purplish-brown crossbands

Coesyra hemiphragma:
  regions: [australia]

Compsotropha strophiella:
  regions: [australia]

Crassa tinctella:
  regions: [europe]
  look: small plain glossy ochre-brown moth with upcurved palps

Crassa unitella:
  look: small plain bronze-brown moth with a yellow-orange head

Dasycera oliviella:
  regions: [europe, north-africa-middle-east]

Decantha boreasella:
  regions: [western-north-america, eastern-north-america]

Eido trimaculella:
  regions: [western-north-america, eastern-north-america]

Enchronista proximella:
  regions: [australia]

Endrosis sarcitrella:
  name:
    fr: Teigne de la colle
    de: Kleistermotte
  size: [14, 21]
  colours: [grey, brown, white]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  habitats: [houses]
  danger: harmless
  behaviour:
    en: A snow-white head gives this house guest away, at any time of year. Its caterpillar lives on spilt grain, dust and scraps in quiet corners.
    fr: Sa tête blanche comme neige trahit cette invitée des maisons, en toute saison. Sa chenille vit de grains, de poussière et de débris dans les coins tranquilles.
    es: Su cabeza blanca delata a esta huésped de las casas en cualquier época. Su oruga vive de granos, polvo y restos en rincones tranquilos.
    de: Ein schneeweißer Kopf verrät diesen Hausgast zu jeder Jahreszeit. Die Raupe lebt in stillen Ecken von Körnern, Staub und Resten.
  mark:
    en: A pure white head and shoulders
    fr: Tête et épaules blanc pur
    es: Cabeza y hombros de un blanco puro
    de: Kopf und Schultern reinweiß
  look: mottled grey-brown moth with pure white head and shoulders

Epicallima argenticinctella:
  size: [10, 14]
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Thin silvery lines edged with black divide its tiny orange and brown wings. It comes to lights near woods in summer.
    fr: De fines lignes argentées bordées de noir divisent ses minuscules ailes orange et brunes. En été, il vient aux lampes près des bois.
    es: Finas líneas plateadas con borde negro dividen sus diminutas alas naranjas y marrones. En verano acude a las luces cerca del bosque.
    de: Dünne, schwarz gesäumte Silberlinien teilen seine winzigen orange-braunen Flügel. Im Sommer kommt er in Waldnähe ans Licht.
  mark:
    en: Black-edged silvery lines on orange and brown wings
    fr: Lignes argentées bordées de noir sur ailes orange et brunes
    es: Líneas plateadas de borde negro en alas naranjas y pardas
    de: Schwarz gerandete Silberlinien auf orange-braunen Flügeln
  look: tiny orange and brown moth with silvery black-edged lines

Epicurica laetiferanus:
  regions: [australia]

Esperia sulphurella:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: small dark brown moth with yellow dusting, a yellow triangle and white-banded antennae

Eulechria basiplaga:
  regions: [australia]

Eulechria marmorata:
  regions: [australia]

Eulechria triferella:
  regions: [australia]

Harpella forficella:
  regions: [europe]
  look: small brown moth with bold winding yellow markings and long curved palps

Hofmannophila pseudospretella:
  name:
    fr: Teigne des semences
    de: Samenmotte
  size: [15, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, northern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  danger: harmless
  behaviour:
    en: This speckled moth lives in houses, sheds and birds' nests. Its caterpillar eats crumbs, seeds, wool and fluff, but only where the air is damp.
    fr: Ce papillon moucheté vit dans les maisons, les remises et les nids. Sa chenille mange miettes, graines, laine et poussière, mais seulement si l'air est humide.
    es: Esta polilla moteada vive en casas, cobertizos y nidos. Su oruga come migas, semillas, lana y pelusa, pero solo donde hay humedad.
    de: Diese gesprenkelte Motte lebt in Häusern, Schuppen und Vogelnestern. Ihre Raupe frisst Krümel, Samen, Wolle und Flusen, aber nur bei feuchter Luft.
  mark:
    en: Three dark spots on each flecked bronze-brown wing
    fr: Trois points sombres par aile bronze mouchetée
    es: Tres puntos oscuros en cada ala bronce moteada
    de: Drei dunkle Punkte je gesprenkeltem bronzebraunem Flügel
  look: bronze-brown flat moth with dark flecks and three black spots

Hoplostega ochroma:
  regions: [australia]

Inga sparsiciliella:
  regions: [eastern-north-america, central-america]
  look: small white moth with a black leading-edge patch and black shoulder marks

Leistomorpha brontoscopa:
  regions: [australia]

Leptocroca sanguinolenta:
  regions: [australia, new-zealand-pacific]

Lophopepla igniferella:
  regions: [australia]

Machetis aphrobola:
  regions: [australia]

Mathildana newmanella:
  regions: [eastern-north-america]
  look: small narrow blackish moth with orange lengthwise streaks and white-tipped antennae

Metalampra italica:
  regions: [europe]
  look: tiny coppery-orange moth with thin pale slanting lines and dark shading

Oecophora bractella:
  regions: [europe]
  look: small moth with a bright yellow front half and black rear with metallic blue

Olbonoma triptycha:
  regions: [australia]

Oxythecta hieroglyphica:
  regions: [australia]

Philobota:
  size: [15, 30]
  regions: [australia]

Philobota arabella:
  regions: [australia]
  look: small yellow moth with dark brown lengthwise and slanting stripes

Philobota baryptera:
  regions: [australia]

Philobota curvilinea:
  regions: [australia]

Philobota latifissella:
  regions: [australia]

Philobota mucida:
  regions: [australia]

Philobota philostaura:
  regions: [australia]

Philobota productella:
  regions: [australia]

Philobota protecta:
  regions: [australia]

Philobota thiocrossa:
  regions: [australia]

Pleurota aristella:
  look: narrow ochre moth with silvery-white lengthwise stripes and long bristly palps

Polix coloradella:
  regions: [western-north-america, eastern-north-america]

Promalactis suzukiella:
  size: [9, 13]
  colours: [orange, brown, white]
  regions: [eastern-north-america, northern-asia]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: This tiny orange moth with white lines comes from Korea and Japan and has settled in the eastern United States. Its caterpillar lives under the bark of rotting logs.
    fr: Ce minuscule papillon orange à lignes blanches vient de Corée et du Japon et s'est installé dans l'est des États-Unis. Sa chenille vit sous l'écorce des troncs pourris.
    es: Esta diminuta polilla naranja con líneas blancas viene de Corea y Japón y se ha instalado en el este de Estados Unidos. Su oruga vive bajo la corteza de troncos podridos.
    de: Diese winzige orange Motte mit weißen Linien stammt aus Korea und Japan und hat sich im Osten der USA angesiedelt. Ihre Raupe lebt unter der Rinde morscher Stämme.
  mark:
    en: Bright white slanting bands on orange-brown wings
    fr: Bandes obliques blanc vif sur des ailes brun orangé
    es: Bandas oblicuas blanco vivo en alas pardo anaranjado
    de: Leuchtend weiße Schrägbinden auf orangebraunen Flügeln
  look: tiny orange-brown moth with bright white slanted bands

Ptyoptila matutinella:
  regions: [australia]

Schiffermuelleria schaefferella:
  regions: [europe, north-africa-middle-east]

Tachystola:
  size: [12, 20]
  regions: [europe, australia, new-zealand-pacific]

Tachystola acroxantha:
  regions: [europe, australia, new-zealand-pacific]
  rarity: 2
  look: small grey-brown moth with dark dots and a bright orange fringe

Tachystola hemisema:
  regions: [australia, new-zealand-pacific]

Tachystola stenoptera:
  regions: [australia]

Tachystola thiasotis:
  regions: [australia]

Tortricopsis pyroptis:
  regions: [australia]

Tortricopsis uncinella:
  regions: [australia]

Wingia:
  size: [18, 40]
  regions: [australia]

Wingia aurata:
  regions: [australia]
  look: small golden-yellow to orange moth with hooked wingtips and a reddish edge

Wingia lambertella:
  regions: [australia]

Wingia rectiorella:
  regions: [australia]

Zonopetala:
  size: [10, 18]
  regions: [australia]

Zonopetala clerota:
  regions: [australia]
  look: small white moth with broad dark brown patches and a rusty outer band

Zonopetala decisana:
  regions: [australia]

Zonopetala divisella:
  regions: [australia]

Zonopetala quadripustulella:
  regions: [australia]
