# Model-written. See docs/catalogue.md.
Platycnemididae:
  name:
    en: Featherlegs and threadtails
    fr: Platycnémididés
    es: Platicnemídidos
    de: Federlibellen
  phrase:
    en: a featherleg damselfly
    fr: un agrion à larges pattes
    es: un caballito del diablo de patas anchas
    de: eine Federlibelle
  size: [28, 52]
  colours: []
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: These wide-headed damselflies hunt tiny insects among plants beside streams and rivers. Some are as thin as thread. In others, the males have flat legs like little feathers, which they show off in flight.
    fr: Ces demoiselles à tête large chassent de minuscules insectes parmi les plantes des cours d'eau. Certaines sont minces comme un fil. Chez d'autres, les mâles exhibent en vol des pattes plates comme de petites plumes.
    es: Estos caballitos de cabeza ancha cazan insectos diminutos entre las plantas de arroyos y ríos. Algunos son finos como un hilo. En otros, los machos lucen al volar unas patas planas como plumitas.
    de: Diese breitköpfigen Libellen jagen winzige Insekten zwischen den Pflanzen an Bächen und Flüssen. Manche sind fadendünn. Bei anderen zeigen die Männchen im Flug ihre flachen Beine, die kleinen Federn ähneln.
  look: slender damselfly with a very wide head, often with pale flattened bristly legs

Allocnemis:
  regions: [sub-saharan-africa]

Allocnemis leucosticta:
  regions: [sub-saharan-africa]
  look: dark damselfly with golden tail tip, amber wings and white wingtip spots

Calicnemia:
  regions: [northern-asia, southern-asia]

Calicnemia eximia:
  regions: [southern-asia]

Coeliccia:
  size: [40, 52]
  regions: [northern-asia, southern-asia]

Coeliccia cyanomelas:
  regions: [northern-asia, southern-asia]
  look: slender black damselfly with four blue spots on its thorax and blue tail

Coeliccia octogesima:
  regions: [southern-asia]

Copera:
  size: [33, 42]
  regions: [sub-saharan-africa, northern-asia, southern-asia]

Copera marginipes:
  size: [34, 40]
  colours: [black, yellow]
  regions: [southern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: The male has bright yellow-orange legs and keeps low beside shady ditches and streams. Young adults are so white that they are called ghosts.
    fr: Le mâle a les pattes jaune orangé et reste bas près des fossés et des ruisseaux ombragés. Les jeunes adultes sont si blancs qu'on les appelle des fantômes.
    es: El macho tiene las patas de un amarillo anaranjado vivo y vuela bajo junto a zanjas y arroyos sombreados. Los adultos jóvenes son tan blancos que los llaman fantasmas.
    de: Das Männchen hat leuchtend gelborange Beine und bleibt tief an schattigen Gräben und Bächen. Junge Tiere sind so weiß, dass man sie Gespenster nennt.
  mark:
    en: 'Male: yellow-orange legs and a white tail tip'
    fr: 'Mâle : pattes jaune orangé, bout de la queue blanc'
    es: 'Macho: patas amarillo anaranjadas y punta de la cola blanca'
    de: 'Männchen: gelborange Beine und weißes Leibende'
  look: black damselfly with yellow thorax markings, yellow-orange legs and a white tail tip
  forms:
    male: black damselfly with yellow thorax markings, yellow-orange legs and a white tail tip
    female: dull brown damselfly with dark thorax stripes, pale rings and brownish legs
    immature: ghostly white damselfly with fine black markings and pale legs

Copera vittata:
  name:
    en: Blue Bush Dart
  regions: [southern-asia]
  look: slim black damselfly with yellow-striped thorax, orange legs and pale tail tip

Disparoneura:
  regions: [southern-asia]

Disparoneura quadrimaculata:
  name:
    en: Black-winged Bambootail
  regions: [southern-asia]
  look: brick-red damselfly with a dark band across each wing

Elattoneura:
  size: [30, 38]
  regions: [sub-saharan-africa, southern-asia]

Elattoneura frenulata:
  regions: [sub-saharan-africa]
  look: thin sooty black damselfly with a dull grey-dusted thorax

Elattoneura glauca:
  regions: [sub-saharan-africa]
  look: thin damselfly with turquoise eyes, powdery blue-grey thorax and dark abdomen

Nososticta:
  size: [30, 42]
  regions: [southern-asia, australia]

Nososticta coelestina:
  regions: [australia]
  look: thin black damselfly with bright green-blue thorax patches and tinted wings

Nososticta solida:
  size: [33, 38]
  colours: [orange, black]
  regions: [australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Its body is as thin as a thread, with an orange chest and a yellow tint to the wings. Groups rest in the shade along the rivers of eastern Australia.
    fr: Son corps est fin comme un fil, avec un thorax orange et des ailes teintées de jaune. Elles se reposent en groupe à l'ombre, le long des rivières de l'est de l'Australie.
    es: Su cuerpo es fino como un hilo, con el tórax naranja y las alas teñidas de amarillo. Descansan en grupo a la sombra junto a los ríos del este de Australia.
    de: Ihr Körper ist fadendünn, mit oranger Brust und gelb getönten Flügeln. Gruppen ruhen im Schatten an den Flüssen Ostaustraliens.
  mark:
    en: 'Male: orange-patterned chest and a thread-thin black tail'
    fr: 'Mâle : thorax à dessins orange, queue noire fine comme un fil'
    es: 'Macho: tórax con dibujo naranja y cola negra como un hilo'
    de: 'Männchen: orange gemusterte Brust, fadendünner schwarzer Leib'
  look: thread-thin black damselfly with an orange-patterned thorax and yellow-tinted wing bases

Nososticta solitaria:
  name:
    en: Fivespot Threadtail
  regions: [australia]
  look: thin black damselfly with blue-green thorax markings and a thread-like abdomen

Onychargia:
  regions: [southern-asia]

Onychargia atrocyana:
  regions: [southern-asia]
  look: small blue-black damselfly with purplish thorax, young ones with yellow stripes

Platycnemis:
  size: [32, 40]
  regions: [europe, north-africa-middle-east, northern-asia]

Platycnemis acutipennis:
  name:
    fr: Agrion orangé
    de: Orangerote Federlibelle
  regions: [europe]
  look: orange damselfly with blue eyes and slightly widened pale legs

Platycnemis dealbata:
  regions: [north-africa-middle-east]
  look: ivory-white damselfly with broad flattened unmarked white legs

Platycnemis latipes:
  name:
    fr: Agrion blanchâtre
    de: Weiße Federlibelle
  regions: [europe]
  look: porcelain-white damselfly with wide feather-like legs and black marks near the tail

Platycnemis pennipes:
  name:
    fr: Agrion à larges pattes
  colours: [blue, white, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, meadows]
  danger: harmless
  behaviour:
    en: Its white legs are flat and fringed like tiny feathers. The male dangles them as he flies in a bouncy zigzag. Look for it catching small flies in long grass beside slow rivers and canals.
    fr: Ses pattes blanches sont plates et frangées comme de petites plumes. Le mâle les laisse pendre en volant en zigzag. Cherche-le dans les hautes herbes des rivières lentes et des canaux, où il attrape des moucherons.
    es: Sus patas blancas son planas y con flecos, como plumitas. El macho las deja colgar mientras vuela en zigzag. Búscalo cazando mosquitas en la hierba alta junto a ríos lentos y canales.
    de: Ihre weißen Beine sind flach und gefranst wie winzige Federn. Das Männchen lässt sie im hüpfenden Zickzackflug baumeln. Du findest sie auf Fliegenjagd im hohen Gras an ruhigen Flüssen und Kanälen.
  mark:
    en: Flattened white legs with bristles, like feathers
    fr: Pattes blanches aplaties et ciliées, comme des plumes
    es: Patas blancas aplanadas y con cerdas, como plumas
    de: Flache weiße Beine mit Borsten, wie Federn
  look: pale blue or cream damselfly with a wide head and flattened white bristly legs
  forms:
    male: pale blue damselfly with thin black lines and flattened white bristly legs
    female: cream or pale green damselfly with double black shoulder stripes and whitish legs

Platycnemis phyllopoda:
  regions: [northern-asia]

Prodasineura:
  size: [32, 42]
  regions: [southern-asia]

Prodasineura autumnalis:
  regions: [southern-asia]
  look: almost entirely black damselfly with a long thread-thin abdomen

Prodasineura collaris:
  regions: [southern-asia]

Prodasineura croconota:
  regions: [southern-asia]
  look: thin black damselfly with bright orange patches atop its thorax

Prodasineura laidlawii:
  regions: [southern-asia]

Prodasineura notostigma:
  regions: [southern-asia]

Prodasineura verticalis:
  name:
    en: Black Bambootail
  regions: [southern-asia]
  look: thin black damselfly with red-orange thorax stripes and dark red eyes
