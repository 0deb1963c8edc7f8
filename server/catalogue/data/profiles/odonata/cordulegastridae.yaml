# Model-written. See docs/catalogue.md.
Cordulegastridae:
  name:
    en: Spiketails
    fr: Cordulégastres
    es: Cordulegástridos
    de: Quelljungfern
  phrase:
    en: a spiketail dragonfly
    fr: un cordulégastre
    es: una libélula tigre
    de: eine Quelljungfer
  size: [55, 110]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [streams, woods]
  danger: mild
  dangerNote:
    en: 'It cannot sting: the female''s spike only lays eggs. It may nip if you hold it, so just watch.'
    fr: 'Il ne pique pas : la pointe de la femelle ne sert qu''à pondre. Il peut mordiller si tu le tiens, alors contente-toi de l''observer.'
    es: 'No pica: la punta de la hembra solo sirve para poner huevos. Puede morder si la sujetas, así que solo mírala.'
    de: 'Sie kann nicht stechen: Die Spitze des Weibchens dient nur zum Eierlegen. Festgehalten kann sie zwicken, also schau nur zu.'
  behaviour:
    en: Spiketails cruise low along small, clear streams and catch insects in flight. The female lays her eggs by bobbing upright over the shallows like a sewing machine. The young lie buried in the stream bed for years.
    fr: Les cordulégastres longent les petits ruisseaux clairs et attrapent des insectes en vol. La femelle pond à la verticale dans l'eau peu profonde, comme une machine à coudre. Les larves restent enfouies dans le fond pendant des années.
    es: Estas libélulas recorren arroyos pequeños y limpios y atrapan insectos al vuelo. La hembra pone los huevos subiendo y bajando sobre el agua como una máquina de coser. Las crías pasan años enterradas en el fondo.
    de: Quelljungfern fliegen tief über kleinen, klaren Bächen und fangen Insekten im Flug. Bei der Eiablage wippt das Weibchen senkrecht auf und ab wie eine Nähmaschine. Die Larven leben jahrelang eingegraben im Bachgrund.
  look: large black dragonfly with yellow rings or spots and green or blue eyes barely touching

Anotogaster:
  size: [80, 110]
  regions: [northern-asia, southern-asia]

Anotogaster klossi:
  regions: [southern-asia]

Anotogaster sieboldii:
  regions: [northern-asia]
  look: huge black dragonfly with narrow yellow rings and emerald green eyes

Cordulegaster:
  size: [55, 88]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Cordulegaster bidentata:
  name:
    fr: Cordulégastre bidenté
    de: Gestreifte Quelljungfer
  regions: [europe]
  look: large black dragonfly with green eyes and one yellow ring per abdominal segment

Cordulegaster bilineata:
  regions: [eastern-north-america]
  look: brown dragonfly with two yellow thorax stripes and paired yellow triangular abdominal spots

Cordulegaster boltonii:
  name:
    fr: Cordulégastre annelé
    es: Libélula tigre
    de: Zweigestreifte Quelljungfer
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [streams, heaths]
  danger: mild
  behaviour:
    en: Ringed with gold, it patrols narrow streams in European hills and heaths and even catches wasps and bumblebees. Its young lie buried in the stream bed for up to five years.
    fr: Annelé d'or, il patrouille les petits ruisseaux des collines et des landes et attrape même guêpes et bourdons. Ses larves restent enfouies au fond jusqu'à cinq ans.
    es: Con sus anillos de oro patrulla arroyos de montes y brezales, y atrapa hasta avispas y abejorros. Sus crías viven enterradas en el fondo hasta cinco años.
    de: Goldgeringelt patrouilliert sie an schmalen Bächen in Hügeln und Heiden und fängt sogar Wespen und Hummeln. Ihre Larven leben bis zu fünf Jahre im Bachgrund vergraben.
  mark:
    en: Yellow rings around a black tail
    fr: Anneaux jaunes autour d'une queue noire
    es: Anillos amarillos en una cola negra
    de: Gelbe Ringe um einen schwarzen Hinterleib
  look: very large black dragonfly with paired yellow rings and green eyes meeting at a point

Cordulegaster charpentieri:
  regions: [north-africa-middle-east]

Cordulegaster diadema:
  regions: [western-north-america, central-america]
  look: large black dragonfly with yellow abdominal bands and pale blue-green eyes

Cordulegaster diastatops:
  name:
    fr: Cordulégastre aux yeux séparés
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, marshes]
  danger: mild
  behaviour:
    en: Yellow triangles run down both sides of its black body, and its green eyes do not quite touch. It lives at sunny trickles and seeps in north-eastern North America.
    fr: Des triangles jaunes courent sur les flancs de son corps noir, et ses yeux verts ne se touchent pas. Il vit près des filets d'eau ensoleillés du nord-est de l'Amérique.
    es: Unos triángulos amarillos recorren los lados de su cuerpo negro, y sus ojos verdes no llegan a tocarse. Vive en hilos de agua soleados del noreste de Norteamérica.
    de: Gelbe Dreiecke laufen an beiden Seiten ihres schwarzen Körpers entlang, und die grünen Augen berühren sich nicht. Sie lebt an sonnigen Rinnsalen im Nordosten Nordamerikas.
  mark:
    en: Yellow arrow marks along each side of the tail
    fr: Flèches jaunes de chaque côté de la queue
    es: Flechas amarillas a cada lado de la cola
    de: Gelbe Pfeile an beiden Seiten des Hinterleibs
  look: black dragonfly with green eyes and yellow triangles along each side of the abdomen

Cordulegaster dorsalis:
  colours: [black, yellow]
  regions: [western-north-america, central-america]
  habitats: [streams]
  danger: mild
  behaviour:
    en: This big, blue-eyed dragonfly follows shady hill streams in western North America. The female bobs up and down like a sewing machine to push her eggs into the sand.
    fr: Cette grande libellule aux yeux bleus suit les ruisseaux ombragés de l'Ouest américain. La femelle monte et descend comme une machine à coudre pour planter ses œufs dans le sable.
    es: Esta gran libélula de ojos azules sigue los arroyos sombreados del oeste norteamericano. La hembra sube y baja como una máquina de coser para clavar sus huevos en la arena.
    de: Diese große, blauäugige Libelle folgt schattigen Bergbächen im Westen Nordamerikas. Das Weibchen wippt wie eine Nähmaschine, um seine Eier in den Sand zu stechen.
  mark:
    en: Blue eyes, and yellow saddle spots along the tail
    fr: Yeux bleus, selles jaunes le long de la queue
    es: Ojos azules y manchas amarillas a lo largo de la cola
    de: Blaue Augen, gelbe Sattelflecken auf dem Hinterleib
  look: large dark dragonfly with blue eyes and yellow saddle spots along the abdomen

Cordulegaster erronea:
  regions: [eastern-north-america]
  look: large black dragonfly with thin yellow rings, two yellow thorax stripes and green eyes

Cordulegaster maculata:
  name:
    fr: Cordulégastre maculé
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: mild
  behaviour:
    en: Pairs of yellow spots run down its long, dark body. In spring the males fly long beats just above clear forest streams in eastern North America.
    fr: Des paires de taches jaunes courent le long de son corps sombre. Au printemps, les mâles font de longs trajets au ras des ruisseaux forestiers de l'est de l'Amérique du Nord.
    es: Pares de manchas amarillas recorren su largo cuerpo oscuro. En primavera, los machos hacen largas rondas a ras de los arroyos de bosque del este de Norteamérica.
    de: Paare gelber Flecken laufen über ihren langen, dunklen Körper. Im Frühling fliegen die Männchen lange Strecken dicht über klaren Waldbächen des östlichen Nordamerika.
  mark:
    en: Pairs of rounded yellow spots down the tail
    fr: Paires de taches jaunes arrondies le long de la queue
    es: Pares de manchas amarillas redondeadas en la cola
    de: Paare runder gelber Flecken auf dem Hinterleib
  look: large dark dragonfly with blue-green eyes and pairs of rounded yellow spots down the abdomen

Cordulegaster obliqua:
  name:
    fr: Cordulégastre oblique
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: mild
  behaviour:
    en: A row of yellow arrowheads points down its back. Big as it is, it breeds in forest trickles so small that you could step across them.
    fr: Une file de pointes de flèche jaunes descend le long de son dos. Malgré sa taille, il se reproduit dans des ruisselets forestiers que tu pourrais enjamber.
    es: Una fila de puntas de flecha amarillas baja por su dorso. Con lo grande que es, se cría en arroyitos de bosque que cruzarías de un paso.
    de: Eine Reihe gelber Pfeilspitzen zeigt ihren Rücken hinab. So groß sie ist, wächst sie doch in Waldrinnsalen auf, über die du mit einem Schritt kämst.
  mark:
    en: One row of yellow arrowheads on top of the tail
    fr: Un rang de flèches jaunes sur le dessus de la queue
    es: Una fila de flechas amarillas sobre la cola
    de: Eine Reihe gelber Pfeilspitzen oben auf dem Hinterleib
  look: large black dragonfly with a row of yellow arrowheads along the top of the abdomen
