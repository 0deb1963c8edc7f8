# Model-written. See docs/catalogue.md.
Lampyridae:
  name:
    en: Fireflies and glow-worms
    fr: Lucioles et vers luisants
    es: Luciérnagas
    de: Leuchtkäfer
  phrase:
    en: a firefly
    fr: une luciole
    es: una luciérnaga
    de: ein Glühwürmchen
  size: [5, 25]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, woods, marshes]
  danger: mild
  dangerNote:
    en: It does not sting or burn, but it can be poisonous to eat, also for pets. Wash your hands after touching it.
    fr: Elle ne pique pas et ne brûle pas, mais peut être toxique si on l'avale, pour les animaux aussi. Lave-toi les mains après l'avoir touchée.
    es: No pica ni quema, pero puede ser tóxica si se come, también para las mascotas. Lávate las manos después de tocarla.
    de: Es sticht und brennt nicht, kann aber beim Verschlucken giftig sein, auch für Haustiere. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Many of these beetles find a partner at night with a cold light made in their tails, while others fly by day. Their larvae glow too, and hunt snails and worms in damp places.
    fr: Beaucoup trouvent un partenaire la nuit grâce à une lumière froide au bout du ventre, d'autres volent de jour. Leurs larves brillent aussi et chassent escargots et vers dans les lieux humides.
    es: Muchas encuentran pareja de noche con una luz fría que encienden en la cola, y otras vuelan de día. Sus larvas también brillan y cazan caracoles y lombrices en lugares húmedos.
    de: Viele finden ihren Partner nachts mit kaltem Licht am Hinterleib, andere fliegen am Tag. Auch die Larven leuchten und jagen an feuchten Orten Schnecken und Würmer.
  look: soft dark beetle with its head hidden under a rounded shield
  larvaLook: flat dark armour-plated larva with overlapping segments and a tiny head

Ellychnia californica:
  regions: [western-north-america]
  look: flat matt black firefly with two rosy-red bars on its rounded shield

Ellychnia corrusca:
  name:
    en: Winter Firefly
  size: [10, 14]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: This firefly has no lamp as an adult and finds its mate by scent. It spends the winter in the grooves of tree bark. In early spring it sips maple sap, and sometimes falls into the buckets.
    fr: Adulte, cette luciole n'a pas de lampe et trouve son partenaire à l'odeur. Elle passe l'hiver dans les sillons de l'écorce. Au début du printemps, elle boit l'eau d'érable et tombe parfois dans les seaux.
    es: De adulta, esta luciérnaga no tiene luz y encuentra pareja por el olor. Pasa el invierno en los surcos de la corteza. Al empezar la primavera bebe savia de arce, y a veces cae en los cubos.
    de: Dieser Leuchtkäfer hat erwachsen kein Licht und findet seinen Partner am Duft. Den Winter verbringt er in Rindenfurchen. Im Vorfrühling nippt er Ahornsaft und fällt manchmal in die Sammeleimer.
  mark:
    en: Dull black with pink brackets on the head shield
    fr: Noir mat, parenthèses roses sur le bouclier de la tête
    es: Negra mate con paréntesis rosados en el escudo
    de: Mattschwarz mit rosa Klammern auf dem Halsschild
  look: dull black oval firefly with pink and yellow brackets on its head shield

Lamprohiza:
  size: [8, 12]
  regions: [europe]

Lamprohiza mulsantii:
  regions: [europe]

Lamprohiza splendidula:
  regions: [europe]

Lampyris noctiluca:
  name:
    en: Common Glow-worm
    fr: Ver luisant
    es: Luciérnaga común
    de: Großer Leuchtkäfer
  size: [10, 20]
  colours: [brown, black]
  regions: [europe, northern-asia]
  habitats: [meadows, hedges, gardens]
  danger: mild
  behaviour:
    en: On summer nights the wingless female shines a steady green light from the grass, to call the flying males. The larvae hunt snails, and the adults never eat.
    fr: Les nuits d'été, la femelle sans ailes allume dans l'herbe une lumière verte fixe pour appeler les mâles. Les larves chassent les escargots, et les adultes ne mangent pas.
    es: En las noches de verano, la hembra sin alas enciende en la hierba una luz verde fija para llamar a los machos. Las larvas cazan caracoles y los adultos no comen.
    de: In Sommernächten leuchtet das flügellose Weibchen gleichmäßig grün aus dem Gras, um Männchen anzulocken. Die Larven jagen Schnecken, die Käfer fressen nichts.
  mark:
    en: 'Female: dark, ringed and wingless; male: plain brown wings'
    fr: 'Femelle : sombre, annelée, sans ailes ; mâle : ailes brunes'
    es: 'Hembra: oscura, anillada, sin alas; macho: alas pardas'
    de: 'Weibchen: dunkel, geringelt, flügellos; Männchen: braune Flügel'
  look: wingless segmented dark female with a green-glowing tail, or brown winged male
  forms:
    male: narrow dull brown beetle with soft long wing cases and a rounded shield hiding its head
    female: flat wingless dark brown beetle with a long segmented body like a grub
    glowing female: segmented beetle in dark grass with its curled tail tip glowing bright green
  larvaLook: flat black segmented larva with pale orange spots at each segment's corners

Lucidota atra:
  size: [8, 13]
  colours: [black, red, yellow]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: This firefly flies by day and does not flash. The male finds a female by scent, with his broad, saw-edged antennae.
    fr: Cette luciole vole le jour et ne clignote pas. Le mâle trouve la femelle à l'odeur, grâce à ses larges antennes en dents de scie.
    es: Esta luciérnaga vuela de día y no emite destellos. El macho encuentra a la hembra por el olor, con sus anchas antenas aserradas.
    de: Dieser Leuchtkäfer fliegt am Tag und blinkt nicht. Das Männchen findet das Weibchen am Duft, mit seinen breiten, gesägten Fühlern.
  mark:
    en: Wide, flat, saw-like feelers and plain black wings
    fr: Larges antennes plates en scie, ailes noir uni
    es: Antenas anchas, planas y aserradas, alas negras lisas
    de: Breite, flache gesägte Fühler, ganz schwarze Flügel
  look: black day-flying firefly with flat saw-like antennae and a red and yellow shield

Luciola lusitanica:
  regions: [europe]

Microphotus angustus:
  regions: [western-north-america]
  look: small grey-brown firefly with huge eyes, or pink, wingless and grub-like

Nyctophila reichii:
  regions: [europe]
  look: firefly with grey-brown wing cases and a yellowish shield covering its head

Phosphaenus hemipterus:
  regions: [eastern-north-america, europe]
  look: small blackish glow-worm beetle with stubby wing cases and thick antennae

Photinus pyralis:
  size: [10, 15]
  colours: [black, yellow, red]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: At dusk the male swoops over lawns, drawing a letter J in yellow light. A female in the grass waits about two seconds, then blinks back. The larvae hunt earthworms underground.
    fr: Au crépuscule, le mâle survole les pelouses en traçant un J de lumière jaune. Dans l'herbe, la femelle attend deux secondes, puis lui répond d'un éclair. Les larves chassent les vers de terre.
    es: Al anochecer, el macho vuela sobre el césped dibujando una J de luz amarilla. En la hierba, la hembra espera unos dos segundos y responde con un destello. Las larvas cazan lombrices bajo tierra.
    de: In der Dämmerung schwebt das Männchen über den Rasen und malt ein J aus gelbem Licht. Ein Weibchen im Gras wartet etwa zwei Sekunden und blinkt zurück. Die Larven jagen im Boden Regenwürmer.
  mark:
    en: Yellow-edged wings and a black dot on a pink shield
    fr: Ailes bordées de jaune, point noir sur bouclier rose
    es: Alas de borde amarillo, punto negro en escudo rosado
    de: Gelb gerandete Flügel, schwarzer Punkt auf rosa Schild
  look: dark firefly with yellow edges and a pink head shield with a black dot

Photinus signaticollis:
  regions: [south-america, europe]

Pterotus obscuripennis:
  regions: [western-north-america]
  look: firefly with black wing cases, orange thorax and large comb-like antennae

Pyractomena borealis:
  regions: [eastern-north-america]
  look: dark firefly with thin pale edges and a pointed shield marked pink and black

Pyrocoelia analis:
  regions: [southern-asia]

Pyropyga nigricans:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small black firefly with a black-rimmed shield bearing two pinkish-red patches
