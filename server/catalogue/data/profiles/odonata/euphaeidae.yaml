# Model-written. See docs/catalogue.md.
Euphaeidae:
  name:
    en: Gossamerwings
    fr: Euphéidés
    es: Euféidos
    de: Orientjungfern
  phrase:
    en: a gossamerwing damselfly
    fr: une demoiselle des torrents
    es: un caballito del diablo de torrente
    de: eine Orientjungfer
  size: [35, 58]
  colours: []
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Gossamerwings perch on rocks and twigs beside rushing streams and dart out after small insects. Many males have dark or gleaming patches on their wings. The young live under stones and have rows of gills along their bellies.
    fr: Ces demoiselles se postent sur les rochers des torrents et s'élancent sur de petits insectes. Beaucoup de mâles ont des taches sombres ou brillantes sur les ailes. Les larves vivent sous les pierres et portent des rangées de branchies sous le ventre.
    es: Estos caballitos se posan en las rocas de los torrentes y se lanzan tras insectos pequeños. Muchos machos tienen manchas oscuras o brillantes en las alas. Las crías viven bajo las piedras y tienen filas de branquias en el vientre.
    de: Orientjungfern sitzen auf Steinen an rauschenden Bächen und jagen von dort kleine Insekten. Viele Männchen haben dunkle oder schillernde Flügelflecken. Die Larven leben unter Steinen und tragen Kiemenreihen am Bauch.
  look: sturdy damselfly with dark-banded or tinted wings, perched on a rock in a stream

Bayadera:
  regions: [northern-asia, southern-asia]

Bayadera brevicauda:
  regions: [southern-asia]

Epallage:
  size: [40, 50]
  colours: [blue, grey]
  regions: [europe, north-africa-middle-east]

Epallage fatime:
  regions: [europe, north-africa-middle-east]
  look: stout powdery blue-grey damselfly with dark eyes and dark-tipped wings

Euphaea:
  size: [36, 55]
  regions: [southern-asia]

Euphaea decorata:
  size: [37, 44]
  colours: [black]
  regions: [southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The black male has a dark band across each hindwing and guards a boulder in a rushing stream. It is a common sight in the hills of Hong Kong.
    fr: Le mâle noir porte une bande sombre sur chaque aile arrière et garde un rocher dans le torrent. On le voit souvent dans les collines de Hong Kong.
    es: El macho negro lleva una banda oscura en cada ala trasera y vigila una roca del torrente. Se ve a menudo en los montes de Hong Kong.
    de: Das schwarze Männchen trägt ein dunkles Band auf jedem Hinterflügel und bewacht einen Felsen im Wildbach. In Hongkongs Bergen sieht man es oft.
  mark:
    en: 'Male: black, with a dark band near each back wingtip'
    fr: 'Mâle : noir, à bande sombre près du bout de l''aile arrière'
    es: 'Macho: negro, con banda oscura cerca de la punta del ala trasera'
    de: 'Männchen: schwarz, dunkle Binde vor der Hinterflügelspitze'
  look: black damselfly with a broad black band near each hindwing tip, on a stream rock

Euphaea formosa:
  size: [45, 55]
  colours: [black, red]
  regions: [southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: It lives only in Taiwan, where the red and black males perch on rocks in fast streams. Its flat young cling under stones and have a row of gills along each side.
    fr: Elle ne vit qu'à Taïwan, où les mâles rouge et noir se posent sur les rochers des torrents. Ses larves plates s'accrochent sous les pierres et ont des branchies sur les flancs.
    es: Solo vive en Taiwán, donde los machos rojinegros se posan en las rocas de los torrentes. Sus crías, planas, se aferran bajo las piedras y tienen branquias a los lados.
    de: Sie lebt nur auf Taiwan, wo die rot-schwarzen Männchen auf Felsen in schnellen Bächen sitzen. Ihre flachen Larven haften unter Steinen und tragen Kiemen an den Seiten.
  mark:
    en: 'Male: red-striped chest and a broad dark back-wing band'
    fr: 'Mâle : thorax rayé de rouge, large bande sombre sur l''aile arrière'
    es: 'Macho: tórax con rayas rojas, ancha banda oscura en el ala trasera'
    de: 'Männchen: rot gestreifte Brust, breite dunkle Hinterflügelbinde'
  look: sturdy damselfly with red-striped black thorax, red abdomen base and broad dark hindwing band

Euphaea fraseri:
  name:
    en: Malabar Torrent Dart
  regions: [southern-asia]
  look: damselfly with red abdomen, blue and orange thorax stripes and black-tipped hindwings

Euphaea impar:
  regions: [southern-asia]

Euphaea lara:
  regions: [southern-asia]

Euphaea masoni:
  regions: [southern-asia]
  look: black damselfly with mostly black wings showing a coppery sheen

Euphaea ochracea:
  regions: [southern-asia]

Euphaea variegata:
  regions: [southern-asia]
