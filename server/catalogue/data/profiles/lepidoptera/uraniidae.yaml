# Model-written. See docs/catalogue.md.
Uraniidae:
  name:
    en: Swallowtail moths and scoopwings
    fr: Uraniidés
    es: Uránidos
    de: Uraniafalter
  phrase:
    en: a swallowtail moth or scoopwing
    fr: une uranie ou une de ses cousines
    es: una urania o una pariente suya
    de: ein Uraniafalter
  size: [14, 160]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: mild
  dangerNote:
    en: It cannot sting, but several moths of this family store poisons from the plants they ate as caterpillars. Never put one in your mouth.
    fr: Il ne pique pas, mais plusieurs papillons de cette famille gardent le poison des plantes mangées par la chenille. Ne le mets jamais à la bouche.
    es: No pica, pero varias polillas de esta familia guardan el veneno de las plantas que comieron de orugas. Nunca te la lleves a la boca.
    de: Er sticht nicht, aber mehrere Falter dieser Familie speichern Gift aus ihren Raupenpflanzen. Nimm nie einen in den Mund.
  behaviour:
    en: Some of these moths have tails and shimmering stripes, and fly by day like butterflies. Others are white or brown night fliers that rest on leaves. Their caterpillars eat the leaves of shrubs, trees and vines.
    fr: Certains de ces papillons ont des queues et des bandes chatoyantes, et volent en plein jour. D'autres, blancs ou bruns, volent la nuit et se posent sur les feuilles. Leurs chenilles mangent le feuillage d'arbustes, d'arbres et de lianes.
    es: Algunas de estas polillas tienen colas y franjas brillantes, y vuelan de día como mariposas. Otras, blancas o pardas, son nocturnas y descansan en las hojas. Sus orugas comen hojas de arbustos, árboles y lianas.
    de: Manche dieser Falter haben Schwänze und schillernde Streifen und fliegen am Tag. Andere sind weiß oder braun, fliegen nachts und ruhen auf Blättern. Ihre Raupen fressen an Sträuchern, Bäumen und Lianen.
  look: tailed butterfly-like moth with green or white bands, or a small one with creased wings

Acropteris ciniferaria:
  regions: [southern-asia]

Acropteris iphiata:
  regions: [northern-asia]
  look: white moth with slanting grey lines converging on a rusty wingtip spot

Alcides metaurus:
  name:
    en: Zodiac Moth
  regions: [australia]
  look: large black butterfly-like moth with iridescent pinkish-green bands and pale scalloped tails

Calledapteryx dryopterata:
  size: [18, 22]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It rests with a gap between its scooped forewings and folded hindwings, like a torn dead leaf. The caterpillar feeds on viburnum.
    fr: 'Au repos, un vide sépare ses ailes avant échancrées de ses ailes arrière plissées : on dirait une feuille morte déchirée. La chenille mange la viorne.'
    es: En reposo deja un hueco entre las alas delanteras recortadas y las traseras plegadas, como una hoja seca rota. La oruga come viburno.
    de: In Ruhe klafft eine Lücke zwischen den ausgebuchteten Vorder- und den gefalteten Hinterflügeln, wie bei einem zerrissenen Blatt. Die Raupe frisst Schneeball.
  mark:
    en: Scooped orange-brown wings with a gap between front and back
    fr: Ailes fauves échancrées, un vide entre l'avant et l'arrière
    es: Alas ocres escotadas, con hueco entre delanteras y traseras
    de: Ausgebuchtete orangebraune Flügel, Lücke vor den hinteren
  look: small orange-brown moth with scooped wing edges and a gap between wings

Callizzia amorata:
  size: [15, 22]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This little grey moth spreads its forewings and folds its hindwings along its body. Its caterpillar eats honeysuckle and snowberry.
    fr: Ce petit papillon gris écarte ses ailes avant et plie ses ailes arrière le long du corps. Sa chenille mange le chèvrefeuille et la symphorine.
    es: Esta pequeña polilla gris extiende las alas delanteras y pliega las traseras junto al cuerpo. Su oruga come madreselva y bolita de nieve.
    de: Dieser kleine graue Falter spreizt die Vorderflügel und faltet die Hinterflügel am Leib. Seine Raupe frisst Heckenkirsche und Schneebeere.
  mark:
    en: Grey, with creased back wings held apart from the front
    fr: Gris, ailes arrière plissées écartées des ailes avant
    es: Gris, con alas traseras plegadas y separadas de las otras
    de: Grau, gefaltete Hinterflügel von den vorderen abgespreizt
  look: small grey moth with dark lines and creased hindwings held apart

Lyssa:
  size: [100, 160]
  colours: [brown, white]
  regions: [southern-asia, australia]

Lyssa menoetius:
  regions: [southern-asia]

Lyssa zampa:
  size: [100, 160]
  colours: [brown, white]
  regions: [southern-asia]
  habitats: [tropical-forests, towns]
  danger: mild
  behaviour:
    en: This huge brown moth has a white stripe and two tails. In some years great numbers fly to city lights in Singapore and Malaysia and settle on the walls.
    fr: Cet immense papillon brun a une rayure blanche et deux queues. Certaines années, il arrive en foule vers les lumières de Singapour et de Malaisie et se pose sur les murs.
    es: Esta enorme polilla parda tiene una franja blanca y dos colas. Algunos años acude en masa a las luces de Singapur y Malasia y se posa en las paredes.
    de: Dieser riesige braune Falter hat einen weißen Streifen und zwei Schwänzchen. In manchen Jahren fliegt er massenhaft zu den Stadtlichtern Singapurs und Malaysias und sitzt an den Wänden.
  mark:
    en: A straight white band and white-tipped tails on grey-brown
    fr: Bande blanche droite et queues à bout blanc sur gris-brun
    es: Banda blanca recta y colas de punta blanca sobre pardo
    de: Gerade weiße Binde auf Graubraun, Schwänze mit weißer Spitze
  look: huge grey-brown moth with a straight white band and white-tipped tails

Micronia aculeata:
  size: [38, 50]
  colours: [white, grey]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: It lies flat on a leaf with its white, finely streaked wings spread out. Each hindwing ends in a short point with a black dot.
    fr: Il se plaque sur une feuille, ses ailes blanches finement striées grandes ouvertes. Chaque aile arrière finit en une courte pointe marquée d'un point noir.
    es: Se aplana sobre una hoja con sus alas blancas, finamente rayadas, bien abiertas. Cada ala trasera acaba en una punta corta con un lunar negro.
    de: Er liegt mit ausgebreiteten weißen, fein gestrichelten Flügeln flach auf einem Blatt. Jeder Hinterflügel endet in einer kurzen Spitze mit schwarzem Punkt.
  mark:
    en: Grey-rippled white wings, a black dot at each back point
    fr: Ailes blanches ondées de gris, point noir aux pointes arrière
    es: Alas blancas con ondas grises, punto negro en cada pico trasero
    de: Weiß mit grauen Wellen, schwarzer Punkt an jedem Zipfel
  look: white moth with fine grey ripples and pointed black-dotted hindwings

Orudiza protheclaria:
  regions: [southern-asia]

Phazaca:
  size: [14, 24]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Phazaca decorata:
  regions: [australia]

Phazaca interrupta:
  regions: [australia]
  look: small grey-brown moth holding rolled forewings straight out, apart from its folded hindwings

Urania:
  size: [70, 95]
  colours: [black, green]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Urania fulgens:
  name:
    es: Colipato verde
  size: [70, 85]
  colours: [black, green]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: Black and glittering green, it flies by day like a swallowtail butterfly. In some years vast numbers migrate through Central America in search of the vines that their caterpillars eat.
    fr: Noir et vert scintillant, il vole de jour comme un machaon. Certaines années, il migre en masse à travers l'Amérique centrale, à la recherche des lianes que mangent ses chenilles.
    es: Negra y verde brillante, vuela de día como una mariposa. Algunos años migra en masa por Centroamérica en busca de las lianas que comen sus orugas.
    de: Schwarz und glitzernd grün fliegt er am Tag wie ein Schwalbenschwanz. In manchen Jahren wandert er in Massen durch Mittelamerika und sucht die Lianen, die seine Raupen fressen.
  mark:
    en: Shiny green stripes on black wings with white tails
    fr: Rayures vert brillant sur des ailes noires à queues blanches
    es: Franjas verde brillante en alas negras con colas blancas
    de: Grün glänzende Streifen auf Schwarz, weiße Schwänze
  look: black swallowtail-like moth with metallic green stripes and white tails

Urania leilus:
  name:
    en: Green-banded Urania
  regions: [south-america]
  look: black swallowtail-like moth with iridescent green stripes and long white tails

Urapteroides astheniata:
  regions: [southern-asia, australia]
  look: white moth with straight grey-brown stripes and short black-spotted tails
