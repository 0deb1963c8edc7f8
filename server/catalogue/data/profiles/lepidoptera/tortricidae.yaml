# Model-written. See docs/catalogue.md.
Tortricidae:
  name:
    en: Leafroller moths
    fr: Tordeuses
    es: Tortrícidos
    de: Wickler
  phrase:
    en: a leafroller moth
    fr: une tordeuse
    es: una polilla enrolladora
    de: ein Wickler
  size: [8, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these small moths rest in the shape of a bell, and some pass for bird droppings. Their caterpillars roll leaves with silk or tunnel into fruit and stems. If disturbed, many wriggle backwards and drop on a thread.
    fr: Beaucoup de ces petits papillons ont une forme de cloche au repos, et certains imitent une fiente d'oiseau. Leurs chenilles roulent les feuilles avec de la soie ou creusent fruits et tiges. Dérangées, beaucoup reculent en se tortillant et descendent au bout d'un fil.
    es: Muchas de estas polillitas tienen forma de campana al posarse, y algunas parecen caca de pájaro. Sus orugas enrollan hojas con seda o excavan frutos y tallos. Si algo las molesta, muchas culebrean hacia atrás y se descuelgan por un hilo.
    de: Viele dieser kleinen Falter sind in Ruhe glockenförmig, manche sehen aus wie Vogelkot. Ihre Raupen wickeln Blätter mit Seide ein oder bohren in Früchten und Stängeln. Bei Störung zappeln viele rückwärts und seilen sich ab.
  look: small bell-shaped or oblong moth with square-ended banded or marbled wings
  larvaLook: small green or cream caterpillar with a dark head, in a rolled leaf or fruit

Acleris:
  size: [11, 25]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Acleris forsskaleana:
  size: [12, 17]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe]
  danger: harmless
  look: yellow moth finely netted with brown, often with a dark back smudge

Acleris variana:
  name:
    en: Eastern Blackheaded Budworm Moth

Aethes:
  size: [9, 20]
  regions: [western-north-america, eastern-north-america, europe]

Ancylis:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Archips:
  size: [15, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Archips argyrospila:
  size: [15, 24]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: mottled rusty moth with two cream patches on the front edge

Archips cerasivorana:
  name:
    en: Uglynest Caterpillar Moth

Archips purpurana:
  size: [18, 27]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: bell-shaped tan or purplish moth with wavy edges and fine netting

Argyrotaenia:
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, europe]

Argyrotaenia quercifoliana:
  size: [15, 23]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: cream moth speckled orange with thin slanted brown lines

Argyrotaenia velutinana:
  name:
    fr: Tordeuse à bandes rouges
  size: [12, 18]
  colours: [brown, red]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This red-banded moth appears with the first warm days of spring. Its green caterpillar folds leaves, and sometimes sticks one to an apple to nibble in secret.
    fr: Ce papillon à bande rousse paraît aux premiers beaux jours. Sa chenille verte plie les feuilles et en colle parfois une sur une pomme pour grignoter en cachette.
    es: Esta polilla de banda rojiza aparece con los primeros días templados. Su oruga verde dobla hojas y a veces pega una a una manzana para comer a escondidas.
    de: Dieser rot gebänderte Falter erscheint an den ersten warmen Tagen. Seine grüne Raupe faltet Blätter und klebt manchmal eines an einen Apfel, um heimlich zu naschen.
  look: small tan moth with a slanted red-brown band and pale outer patch

Cacoecimorpha pronubana:
  name:
    en: Carnation Tortrix

Celypha:
  size: [12, 22]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cenopis pettitana:
  size: [17, 28]
  colours: [yellow, white]
  regions: [eastern-north-america]
  danger: harmless
  look: pale yellow or white moth with a few broken brown lines

Cenopis reticulatana:
  size: [14, 19]
  colours: [yellow, orange]
  regions: [eastern-north-america]
  danger: harmless
  look: yellow moth netted with orange and crossed by reddish bands

Choristoneura:
  size: [16, 34]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Choristoneura fumiferana:
  name:
    en: Spruce Budworm Moth
    fr: Tordeuse des bourgeons de l'épinette
  size: [20, 28]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: mottled grey or rusty bell-shaped moth with darker blotches

Choristoneura pinus:
  name:
    en: Jack Pine Budworm Moth

Choristoneura rosaceana:
  name:
    fr: Tordeuse à bandes obliques
  size: [18, 30]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: At rest, this moth is shaped like a bell. Its green caterpillar rolls up a rose or apple leaf, ties it with silk and eats its own bedroom.
    fr: Au repos, ce papillon a la forme d'une cloche. Sa chenille verte roule une feuille de rosier ou de pommier, l'attache avec de la soie et mange sa propre chambre.
    es: Posada tiene forma de campana. Su oruga verde enrolla una hoja de rosal o manzano, la ata con seda y se come su propio dormitorio.
    de: In Ruhe hat er die Form einer Glocke. Seine grüne Raupe rollt ein Rosen- oder Apfelblatt ein, verschnürt es mit Seide und frisst ihr eigenes Schlafzimmer.
  look: bell-shaped tan moth with slanted darker bands

Clepsis:
  size: [10, 24]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia]

Clepsis melaleucana:
  size: [18, 24]
  colours: [white, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: cream bell-shaped moth with large dark brown patches

Clepsis peritana:
  size: [10, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  danger: harmless
  behaviour:
    en: This tiny moth is common in gardens all summer. Its caterpillar lives near the ground and mostly eats dying leaves, with a bite of strawberry now and then.
    fr: Ce minuscule papillon est commun tout l'été au jardin. Sa chenille vit près du sol et mange surtout des feuilles fanées, avec parfois une bouchée de fraise.
    es: Esta polillita es común en los jardines todo el verano. Su oruga vive cerca del suelo y come sobre todo hojas marchitas, con algún bocado de fresa.
    de: Dieser Winzling ist den ganzen Sommer in Gärten häufig. Seine Raupe lebt am Boden und frisst vor allem welke Blätter, ab und zu auch einen Happen Erdbeere.
  look: tiny tan moth with a slanted brown band and dark edge spot

Clepsis persicana:
  size: [16, 21]
  colours: [orange, brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: orange moth with darker outer half and a white edge triangle

Clepsis virescana:
  size: [14, 19]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: pale olive-tan moth with a slanted band and dark edge spot

Coelostathma discopunctana:
  size: [11, 15]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: small flat tan moth with brown lines and a black dot, bat-shaped

Crocidosema plebejana:
  size: [12, 16]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: small brown moth with a pale back patch and whitish wingtip mark

Cydia:
  size: [11, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Cydia latiferreana:
  size: [12, 20]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: Shiny metal bands cross this rusty little moth. Its caterpillar grows up inside an acorn or hazelnut, then leaves to spend the winter on the ground.
    fr: Des bandes métalliques barrent ce petit papillon roux. Sa chenille grandit dans un gland ou une noisette, puis en sort pour hiverner au sol.
    es: Unas bandas metálicas cruzan esta polillita rojiza. Su oruga crece dentro de una bellota o avellana y luego sale a invernar en el suelo.
    de: Metallbänder glänzen auf diesem rostroten Falter. Seine Raupe wächst in einer Eichel oder Haselnuss auf und überwintert dann am Boden.
  look: small rusty moth with two metallic lead or gold bands

Cydia pomonella:
  name:
    fr: Carpocapse des pommes
    es: Carpocapsa
  size: [14, 22]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: The worm in an apple is usually this moth's caterpillar. It tunnels to the core to eat the pips, then crawls out and spends the winter under bark.
    fr: Le ver de la pomme est en général la chenille de ce papillon. Elle creuse jusqu'aux pépins, puis ressort et passe l'hiver sous l'écorce.
    es: El gusano de la manzana suele ser la oruga de esta polilla. Excava hasta las semillas, luego sale y pasa el invierno bajo la corteza.
    de: Der Wurm im Apfel ist meist die Raupe dieses Falters. Sie bohrt sich bis zu den Kernen, kriecht dann hinaus und überwintert unter Rinde.
  look: finely rippled grey moth with a coppery patch at the wing end
  larvaLook: pinkish white caterpillar with a brown head inside an apple

Endothenia hebesana:
  size: [11, 17]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small mottled dark brown moth with bluish grey bands and a thorax tuft

Epiblema otiosana:
  size: [12, 20]
  colours: [brown, white]
  regions: [eastern-north-america]
  danger: harmless
  look: dark grey-brown moth with a white patch on its back

Epiblema scudderiana:
  size: [15, 23]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: moth with dark base, large white saddle and mottled grey tip

Epiblema strenuana:
  size: [11, 18]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, northern-asia, australia]
  danger: harmless
  look: dusty dark brown narrow moth with a pale patch near the tip

Epinotia:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Epinotia radicana:
  name:
    en: Red-striped Needleworm Moth

Epiphyas postvittana:
  name:
    fr: Pyrale brun pâle de la pomme
  size: [16, 25]
  colours: [brown, yellow]
  regions: [western-north-america, europe, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This Australian moth has travelled abroad hidden on plants. Its caterpillar eats hundreds of kinds, not just apple, and hides between leaves stitched with silk.
    fr: Ce papillon australien a voyagé caché dans des plantes. Sa chenille en mange des centaines d'espèces, pas seulement le pommier, et se cache entre des feuilles cousues de soie.
    es: Esta polilla australiana ha viajado escondida en plantas. Su oruga come cientos de especies, no solo manzano, y se oculta entre hojas cosidas con seda.
    de: Dieser Australier reiste auf Pflanzen versteckt in andere Länder. Seine Raupe frisst Hunderte Arten, nicht nur Apfel, und sitzt zwischen zusammengenähten Blättern.
  look: bell-shaped pale tan moth, males often with a dark red-brown rear half

Eucopina tocullionana:
  size: [13, 19]
  colours: [brown, orange]
  regions: [eastern-north-america]
  danger: harmless
  look: small moth chequered with rusty, tan and silvery bands

Eucosma:
  size: [10, 23]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Eucosma parmatana:
  size: [10, 15]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small dark brown moth with whitish back and wingtip patches

Eumarozia malachitana:
  size: [11, 16]
  colours: [green, brown]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: small pinkish brown moth with a large white-edged olive patch

Grapholita:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Grapholita packardi:
  name:
    en: Cherry Fruitworm Moth

Gymnandrosoma punctidiscanum:
  size: [16, 24]
  colours: [brown, black, white]
  regions: [eastern-north-america]
  danger: harmless
  look: dark mottled moth with a tiny white dot and pale wing ends

Hedya:
  size: [12, 24]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Isotenes miserana:
  size: [15, 22]
  colours: [grey, brown]
  regions: [australia, new-zealand-pacific]
  danger: harmless
  look: bell-shaped pale grey moth speckled and banded with brown

Lobesia botrana:
  name:
    en: European Grapevine Moth
    es: Polilla del racimo
    de: Bekreuzter Traubenwickler
  size: [10, 14]
  colours: [brown, grey]
  regions: [south-america, europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: Its caterpillars eat vine flowers and then the grapes. Growers fill vineyards with the female's scent, so that the puzzled males cannot find her.
    fr: Ses chenilles mangent les fleurs de la vigne, puis les raisins. Les vignerons diffusent partout l'odeur de la femelle, et les mâles ne la trouvent plus.
    es: Sus orugas comen las flores de la vid y luego las uvas. Los viticultores llenan el viñedo del olor de la hembra para que los machos no la encuentren.
    de: Seine Raupen fressen Rebblüten und später Trauben. Winzer verteilen überall den Duft des Weibchens, sodass die Männchen es nicht mehr finden.
  look: tiny moth marbled with tan, blue-grey and dark brown

Notocelia:
  size: [14, 22]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Olethreutes:
  size: [12, 22]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Pandemis:
  size: [16, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Pandemis limitata:
  size: [16, 24]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: bell-shaped brown moth with darker slanted bands outlined by pale lines

Pelochrista:
  size: [12, 24]
  regions: [western-north-america, eastern-north-america]

Platynota exasperatana:
  size: [12, 18]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: snouted dark grey moth with raised ridges and pale wing ends

Platynota flavedana:
  size: [11, 18]
  colours: [brown, black, orange]
  regions: [eastern-north-america]
  danger: harmless
  look: snouted moth, blackish with orange ends or rusty with slanted bands

Platynota idaeusalis:
  size: [13, 23]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: snouted grey moth with brown outer wing and raised scale ridges

Platynota rostrana:
  size: [13, 18]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: long-snouted tan moth with slanted ridges of raised brown scales

Proteoteras:
  size: [11, 20]
  regions: [western-north-america, eastern-north-america]

Sparganothis:
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sparganothis sulfureana:
  name:
    en: Sparganothis Fruitworm Moth
  size: [12, 19]
  colours: [yellow, red]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small yellow moth with a rusty X across its back

Sparganothoides lentiginosana:
  size: [11, 17]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: small snouted yellowish brown moth with fine dark freckles

Syndemis afflictana:
  size: [16, 22]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: pale grey moth with a broad slanted charcoal band

Syricoris lacunana:
  size: [14, 18]
  colours: [brown, grey]
  regions: [europe, northern-asia]
  danger: harmless
  look: small marbled olive-brown moth with a gap in its dark central band

Tortrix viridana:
  name:
    fr: Tordeuse verte du chêne
    es: Piral del roble
    de: Eichenwickler
  size: [18, 24]
  colours: [green]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: In spring its caterpillars roll oak leaves and dangle from the trees on threads. Blue tits feed them to their chicks by the thousand.
    fr: Au printemps, ses chenilles roulent les feuilles de chêne et pendent à des fils. Les mésanges en apportent des milliers à leurs petits.
    es: En primavera sus orugas enrollan hojas de roble y cuelgan de hilos. Los herrerillos llevan miles a sus polluelos.
    de: Im Frühling rollen seine Raupen Eichenblätter ein und baumeln an Fäden. Meisen verfüttern sie zu Tausenden an ihre Küken.
  look: small plain pale green bell-shaped moth
