# Model-written. See docs/catalogue.md.
Coenagrionidae:
  name:
    en: Pond damselflies
    fr: Agrions
    es: Cenagriónidos
    de: Schlanklibellen
  phrase:
    en: a pond damselfly
    fr: un agrion
    es: un caballito del diablo
    de: eine Schlanklibelle
  size: [17, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes, streams]
  danger: harmless
  dangerNote:
    en: It has no sting and cannot hurt you.
    fr: Cette demoiselle n'a pas de dard et ne peut pas te faire de mal.
    es: No tiene aguijón y no puede hacerte daño.
    de: Sie hat keinen Stachel und kann dir nichts tun.
  behaviour:
    en: These slender damselflies drift among waterside plants, picking off midges and greenfly. Most rest with their wings closed. Their young live underwater and breathe through three tails shaped like leaves.
    fr: Ces fines demoiselles volettent entre les plantes des berges et y cueillent moucherons et pucerons. La plupart se reposent les ailes fermées. Leurs larves vivent sous l'eau et respirent par trois queues en forme de feuille.
    es: Estos finos caballitos del diablo revolotean entre las plantas de la orilla cazando mosquitas y pulgones. Casi todos descansan con las alas cerradas. Sus crías viven bajo el agua y respiran por tres colas con forma de hoja.
    de: Diese zarten Libellen schweben zwischen Uferpflanzen umher und erbeuten Mücken und Blattläuse. Die meisten ruhen mit geschlossenen Flügeln. Ihre Larven leben im Wasser und atmen mit drei blattförmigen Schwanzanhängen.
  look: small needle-thin damselfly, often blue and black, with clear wings folded along its back
  larvaLook: slender green or brown underwater nymph with a wide head and three leaf-like tail gills

Acanthagrion:
  size: [28, 36]
  colours: [blue, black]
  regions: [eastern-north-america, central-america, south-america]

Acanthagrion lancea:
  regions: [south-america]

Acanthagrion quadratum:
  regions: [eastern-north-america, central-america]
  look: slim blue and black damselfly with a blue tail tip ending in a raised wedge

Aciagrion:
  size: [26, 40]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]

Aciagrion fragile:
  regions: [southern-asia, australia]
  look: very slim pale blue damselfly with dark-topped abdomen and blue tip

Aciagrion occidentale:
  name:
    en: Green-striped Slender Dartlet
  regions: [southern-asia]
  look: needle-thin blue and black damselfly with a black triangle on its blue tail

Aciagrion pallidum:
  regions: [southern-asia]

Africallagma:
  size: [26, 31]
  colours: [blue, black]
  regions: [sub-saharan-africa]

Africallagma glaucum:
  name:
    en: Swamp Bluet
  regions: [sub-saharan-africa]
  rarity: 2

Agriocnemis:
  size: [17, 26]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Agriocnemis argentea:
  name:
    en: Silver Wisp
  regions: [australia]

Agriocnemis femina:
  size: [20, 24]
  colours: [green, white, black]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, ponds]
  rarity: 2
  danger: harmless
  behaviour:
    en: This wisp changes colour as it ages. Young males are green with an orange tail tip, old ones are powdered white, and young females are red.
    fr: Cette brindille volante change de couleur avec l'âge. Les jeunes mâles sont verts à bout orange, les vieux poudrés de blanc, et les jeunes femelles rouges.
    es: Este hilito cambia de color con la edad. Los machos jóvenes son verdes con la punta naranja; los viejos, de un blanco empolvado, y las hembras jóvenes, rojas.
    de: Dieser Winzling wechselt mit dem Alter die Farbe. Junge Männchen sind grün mit oranger Spitze, alte weiß bepudert und junge Weibchen rot.
  mark:
    en: 'Older male: chest powdered thickly with white'
    fr: 'Mâle âgé : thorax couvert de poudre blanche'
    es: 'Macho maduro: tórax cubierto de polvo blanco'
    de: 'Älteres Männchen: Brust dick weiß bepudert'
  look: minute damselfly with powdery white or green thorax and dark or orange-tipped abdomen; females red

Agriocnemis kalinga:
  regions: [southern-asia]

Agriocnemis lacteola:
  regions: [southern-asia]
  look: tiny damselfly with a milky white abdomen and black-topped thorax

Agriocnemis minima:
  regions: [southern-asia]
  look: tiny damselfly with green-striped black thorax and an orange tail tip

Agriocnemis nana:
  regions: [southern-asia]

Agriocnemis pieris:
  name:
    en: White Dartlet
  regions: [southern-asia]
  look: tiny bluish-white damselfly with a black-topped thorax and black abdominal marks

Agriocnemis pygmaea:
  colours: [green, black, orange]
  regions: [north-africa-middle-east, southern-asia, australia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: It is one of the tiniest damselflies, and easy to overlook in the grass beside a pond. Yet it has spread all the way from Arabia to Australia.
    fr: C'est l'une des plus petites demoiselles, facile à manquer dans l'herbe au bord d'une mare. Elle s'est pourtant répandue de l'Arabie à l'Australie.
    es: Es uno de los caballitos más diminutos, fácil de pasar por alto en la hierba de la orilla. Aun así se ha extendido desde Arabia hasta Australia.
    de: Sie ist eine der winzigsten Libellen und im Gras am Teich leicht zu übersehen. Trotzdem hat sie sich von Arabien bis Australien ausgebreitet.
  mark:
    en: 'Male: green and black, with an orange tail tip'
    fr: 'Mâle : vert et noir, bout de la queue orange'
    es: 'Macho: verde y negro, con la punta de la cola naranja'
    de: 'Männchen: grün und schwarz mit orangem Leibende'
  look: minute green and black damselfly with an orange tail tip; young females red
  forms:
    male: minute black damselfly with pale green stripes and an orange tail tip
    red female: minute cherry-red damselfly with a black stripe on top of the thorax
    old male: minute dark damselfly with powdery white coating on its thorax and face

Amphiagrion abbreviatum:
  name:
    en: Western Red Damsel
  regions: [western-north-america]
  look: small stocky damselfly with hairy black thorax and bright red abdomen

Amphiagrion saucium:
  name:
    fr: Agrion rougeâtre
  size: [22, 27]
  colours: [red, black]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: This stocky little red damselfly lives where spring water seeps through grass and sedges. A whole colony may fit into one small wet patch.
    fr: Cette petite demoiselle rouge et trapue vit là où une source suinte parmi les herbes et les laîches. Toute une colonie peut tenir dans un petit coin mouillé.
    es: Este caballito rojo y rechoncho vive donde un manantial rezuma entre hierbas y juncias. Una colonia entera cabe en un pequeño rincón mojado.
    de: Diese stämmige kleine rote Libelle lebt, wo Quellwasser durch Gras und Seggen sickert. Eine ganze Kolonie passt oft auf einen kleinen nassen Fleck.
  mark:
    en: Short red tail, and a dark back without stripes
    fr: Courte queue rouge, dos sombre sans rayures
    es: Cola corta y roja, dorso oscuro sin rayas
    de: Kurzer roter Hinterleib, dunkler Rücken ohne Streifen
  look: small stocky red damselfly with a black thorax and black marks near the tail tip

Amphicnemis:
  regions: [southern-asia]

Amphicnemis gracilis:
  regions: [southern-asia]

Apanisagrion:
  regions: [western-north-america, central-america]

Apanisagrion lais:
  regions: [western-north-america, central-america]
  look: blackish damselfly with pale thorax sides and a powdery white tail tip

Archibasis:
  regions: [southern-asia, australia]

Archibasis viola:
  regions: [southern-asia]

Argentagrion:
  regions: [south-america]

Argentagrion ambiguum:
  regions: [south-america]

Argia:
  size: [23, 50]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams]

Argia adamsi:
  regions: [central-america, south-america]

Argia agrioides:
  regions: [western-north-america, central-america]
  look: bright blue damselfly with a forked black shoulder stripe and black abdominal rings

Argia alberta:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, marshes]
  danger: harmless
  behaviour:
    en: This small, dark dancer lives at springs and trickles in the dry American West. It even breeds at hot springs.
    fr: Cette petite demoiselle sombre vit près des sources et des filets d'eau de l'Ouest américain aride. Elle se reproduit même dans des sources chaudes.
    es: Este caballito pequeño y oscuro vive en manantiales e hilos de agua del árido oeste norteamericano. Se cría incluso en aguas termales.
    de: Diese kleine, dunkle Libelle lebt an Quellen und Rinnsalen im trockenen Westen Amerikas. Sie pflanzt sich sogar an heißen Quellen fort.
  mark:
    en: 'Male: forked black shoulder stripe, dark tail with blue tip'
    fr: 'Mâle : bande d''épaule fourchue, queue sombre à bout bleu'
    es: 'Macho: franja del hombro bifurcada, cola oscura de punta azul'
    de: 'Männchen: gegabelter Schulterstreif, dunkler Leib mit blauem Ende'
  look: small dark damselfly with dull blue forked-striped thorax, black abdomen and blue tip

Argia anceps:
  regions: [central-america]
  look: robust sky-blue damselfly with thin black shoulder stripe and narrow black rings

Argia apicalis:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Muddy riverbanks and bare paths are this dancer's favourite seats. It bounces into the air to snatch small insects. Its sky-blue chest can fade to grey and turn blue again.
    fr: Les berges boueuses et les sentiers nus sont les perchoirs favoris de cette demoiselle. Elle bondit en l'air pour saisir de petits insectes. Son thorax bleu ciel peut virer au gris, puis redevenir bleu.
    es: Las orillas lodosas y los senderos son sus asientos preferidos. Salta al aire para atrapar insectos pequeños. Su tórax celeste puede ponerse gris y volver a ser azul.
    de: Schlammige Flussufer und kahle Wege sind ihre Lieblingsplätze. Von dort hüpft sie in die Luft und schnappt kleine Insekten. Ihre himmelblaue Brust kann grau und dann wieder blau werden.
  mark:
    en: 'Male: sky-blue chest with only hairline black stripes'
    fr: 'Mâle : thorax bleu ciel à lignes noires très fines'
    es: 'Macho: tórax azul cielo con líneas negras finísimas'
    de: 'Männchen: himmelblaue Brust mit nur haarfeinen schwarzen Linien'
  look: damselfly with almost unstriped sky-blue thorax, dark abdomen and blue tip, on bare ground
  forms:
    male: damselfly with an almost unstriped sky-blue thorax, black abdomen and blue tip
    brown female: damselfly with a plain tan thorax, hairline black stripes and a dark abdomen

Argia barretti:
  regions: [eastern-north-america, central-america]
  look: large bright blue damselfly with straight black shoulder stripes and black-ringed abdomen

Argia bipunctulata:
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: Most dancers sit on rocks by rivers, but this bright blue one perches on sedges. It lives in sunny, boggy seeps, often among pitcher plants.
    fr: La plupart de ses cousines se posent sur les rochers des rivières, mais elle, bleu vif, préfère les laîches. Elle vit dans les suintements tourbeux, souvent parmi les sarracénies.
    es: Casi todos sus parientes se posan en rocas de río, pero este, azul vivo, prefiere las juncias. Vive en rezumaderos soleados, a menudo entre plantas carnívoras.
    de: Die meisten Verwandten sitzen auf Flusssteinen, diese leuchtend blaue aber auf Seggen. Sie lebt an sonnigen, moorigen Sickerquellen, oft zwischen Schlauchpflanzen.
  mark:
    en: Bright blue, with no pale spots behind the eyes
    fr: Bleu vif, sans taches pâles derrière les yeux
    es: Azul vivo, sin manchas claras tras los ojos
    de: Leuchtend blau, ohne helle Flecken hinter den Augen
  look: small bright blue damselfly with broad black shoulder stripes and no eyespots, on sedges

Argia cuprea:
  regions: [eastern-north-america, central-america]
  look: damselfly with cherry-red eyes, metallic copper thorax and mostly black abdomen

Argia elongata:
  regions: [central-america]

Argia emma:
  colours: [purple, black, blue]
  regions: [western-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The lilac males sit on stones beside western North American rivers and dart up after passing flies. The females are tan or pale blue.
    fr: Les mâles lilas se posent sur les pierres des rivières de l'Ouest américain et bondissent sur les moucherons. Les femelles sont beiges ou bleu pâle.
    es: Los machos lilas se posan en las piedras de los ríos del oeste norteamericano y saltan tras los mosquitos. Las hembras son color canela o celestes.
    de: Die lila Männchen sitzen auf Steinen an Flüssen des westlichen Nordamerika und schnappen nach Mücken. Die Weibchen sind hellbraun oder blassblau.
  mark:
    en: 'Male: lilac, with only a thin black stripe down back'
    fr: 'Mâle : lilas, à fine ligne noire sur le dos'
    es: 'Macho: lila, con solo una fina raya negra en el dorso'
    de: 'Männchen: lila, mit nur dünnem schwarzem Rückenstreif'
  look: lilac damselfly with thin black thorax stripes and blue tip, on river rocks; females tan

Argia extranea:
  regions: [western-north-america, central-america]
  look: vivid blue damselfly with pinched black shoulder stripe and small black abdominal streaks

Argia fumipennis:
  name:
    fr: Argie violacée
  colours: [purple, black, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: A violet damselfly bouncing along a stream path is probably this one. It takes off from stones and leaves to catch tiny flies. In the north its wings are clear, but in Florida they are nearly black.
    fr: Une demoiselle violette qui sautille le long d'un ruisseau, c'est sans doute elle. Elle décolle des pierres et des feuilles pour attraper des moucherons. Ses ailes sont transparentes dans le Nord, mais presque noires en Floride.
    es: Si ves un caballito violeta volando a saltitos junto a un arroyo, puede ser este. Despega de piedras y hojas para atrapar mosquitas. En el norte tiene las alas transparentes, pero en Florida son casi negras.
    de: Eine violette Libelle, die am Bach entlanghüpft, ist oft diese hier. Sie startet von Steinen und Blättern zur Fliegenjagd. Im Norden sind ihre Flügel klar, in Florida dagegen fast schwarz.
  mark:
    en: 'Male: violet body, with clear or smoky black wings'
    fr: 'Mâle : corps violet, ailes claires ou noir fumée'
    es: 'Macho: cuerpo violeta, alas transparentes o ahumadas'
    de: 'Männchen: violetter Körper, Flügel klar oder rauchschwarz'
  look: violet damselfly with blue tail tip and clear or smoky black wings; females brown
  forms:
    male: violet damselfly with clear wings, black marks and a blue tail tip
    female: brown damselfly with a forked black shoulder stripe and dark streaks along the abdomen
    dark-winged form: dusky violet and black damselfly with smoky brown-black wings held closed

Argia gaumeri:
  regions: [central-america]

Argia hinei:
  regions: [western-north-america, central-america]
  look: small lavender damselfly with whitish thorax sides and a blue tail tip

Argia immunda:
  colours: [blue, purple, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Bands of violet-blue and black run down the male like beads on a string. He sits on bare stones by streams in Texas and Mexico, and springs up to grab small insects in mid-air.
    fr: Le bleu violet et le noir alternent sur le mâle comme les perles d'un collier. Posé sur les pierres des ruisseaux du Texas et du Mexique, il bondit pour saisir de petits insectes en plein vol.
    es: El azul violeta y el negro se alternan en el macho como cuentas de un collar. Se posa en las piedras de los arroyos de Texas y México y salta para atrapar insectos pequeños en el aire.
    de: Violettblau und Schwarz wechseln sich beim Männchen ab wie Perlen auf einer Schnur. Es sitzt auf kahlen Steinen an Bächen in Texas und Mexiko und schnappt kleine Insekten aus der Luft.
  mark:
    en: Tail banded pale, black, pale, black all along
    fr: Queue à bandes claires et noires alternées
    es: Cola con bandas claras y negras alternas
    de: Hinterleib abwechselnd hell und schwarz gebändert
  look: violet-blue damselfly with alternating black and blue bands and a forked shoulder stripe
  forms:
    male: violet-blue damselfly with alternating black and pale bands along the abdomen
    female: tan damselfly with a forked shoulder stripe and black dashes along the abdomen

Argia joergenseni:
  regions: [south-america]

Argia lacrimans:
  regions: [western-north-america, central-america]
  look: blue-violet damselfly with black shoulder stripes and black-banded abdomen, wings held raised

Argia leonorae:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small sky-blue damselfly with thin forked shoulder stripes and black abdominal marks

Argia lugens:
  regions: [western-north-america, central-america]
  look: large sooty dark damselfly with thin pale abdominal rings and smoky wings

Argia moesta:
  name:
    fr: Argie svelte
  colours: [white, grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Older males look as if they had been rolled in flour. They sit on sunny rocks in rivers and leap up to catch passing insects. Pairs can stay underwater for half an hour or more while the eggs are laid.
    fr: Les vieux mâles semblent roulés dans la farine. Posés sur les rochers ensoleillés des rivières, ils bondissent sur les insectes qui passent. Les couples peuvent rester une demi-heure ou plus sous l'eau pendant la ponte.
    es: Los machos mayores parecen rebozados en harina. Se posan en rocas soleadas de los ríos y saltan sobre los insectos que pasan. Las parejas pueden quedarse media hora o más bajo el agua durante la puesta.
    de: Ältere Männchen sehen aus wie in Mehl gewälzt. Sie sitzen auf sonnigen Flusssteinen und schnappen vorbeifliegende Insekten. Bei der Eiablage können die Paare eine halbe Stunde oder länger unter Wasser bleiben.
  mark:
    en: 'Male: chalky white chest and a dark tail'
    fr: 'Mâle : thorax blanc craie et queue sombre'
    es: 'Macho: tórax blanco tiza y cola oscura'
    de: 'Männchen: kreideweiße Brust und dunkler Hinterleib'
  look: chalky white damselfly with dark abdomen and pale tip on a rock; females blue or tan
  forms:
    male: damselfly with a chalky white thorax, dark abdomen and pale grey tip
    blue female: damselfly with a pale blue thorax and a dark stripe along its pale abdomen
    brown female: sturdy damselfly with a plain tan thorax, brown eyes and dark-striped abdomen

Argia munda:
  regions: [western-north-america, central-america]
  look: blue-violet damselfly with a thin shoulder line and small black abdominal spots

Argia nahuana:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: This sky-blue damselfly is named after the Nahua, the people of the Aztecs. It likes small, shallow, sunny streams, and its black shoulder stripe is forked.
    fr: Cette demoiselle bleu ciel doit son nom aux Nahuas, le peuple des Aztèques. Elle aime les petits ruisseaux ensoleillés, et sa bande noire à l'épaule est fourchue.
    es: Este caballito celeste debe su nombre a los nahuas, el pueblo de los aztecas. Le gustan los arroyitos soleados, y la raya negra de su hombro es bifurcada.
    de: Diese himmelblaue Libelle ist nach den Nahua benannt, dem Volk der Azteken. Sie mag flache, sonnige Bächlein, und ihr schwarzer Schulterstreif ist gegabelt.
  mark:
    en: 'Male: sky blue, with a forked black shoulder stripe'
    fr: 'Mâle : bleu ciel, à bande d''épaule noire fourchue'
    es: 'Macho: azul cielo, con franja negra del hombro bifurcada'
    de: 'Männchen: himmelblau mit gegabeltem schwarzem Schulterstreif'
  look: sky-blue damselfly with a forked black shoulder stripe and narrow black abdominal rings

Argia oculata:
  regions: [central-america, south-america]

Argia oenea:
  regions: [western-north-america, central-america]
  look: damselfly with fiery red eyes, copper thorax and blue or violet abdomen

Argia pallens:
  regions: [western-north-america, central-america]
  look: almost entirely reddish-violet damselfly with very thin black markings

Argia plana:
  colours: [blue, purple, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Wherever cool water bubbles out of the ground, this dancer may be waiting on a stone for small flies. Males are bright blue in the east of its range, but violet in Arizona.
    fr: Là où une source fraîche sort de terre, cette demoiselle guette souvent les moucherons sur une pierre. Les mâles sont bleu vif dans l'est de son aire, mais violets en Arizona.
    es: Donde brota un manantial fresco, este caballito suele esperar mosquitas sobre una piedra. Los machos son de un azul vivo en el este de su territorio, pero violetas en Arizona.
    de: Wo kühles Wasser aus dem Boden sprudelt, wartet diese Libelle oft auf einem Stein auf kleine Fliegen. Im Osten ihres Gebiets sind die Männchen leuchtend blau, in Arizona dagegen violett.
  mark:
    en: 'Male: vivid blue or violet, shoulder stripe thin and unforked'
    fr: 'Mâle : bleu vif ou violet, bande d''épaule fine, non fourchue'
    es: 'Macho: azul vivo o violeta, franja del hombro fina, sin bifurcar'
    de: 'Männchen: blau oder violett, Schulterstreif dünn und ungegabelt'
  look: vivid blue or violet damselfly with narrow black stripes, perched on stones by a spring
  forms:
    male: vivid blue or violet damselfly with narrow black stripes and rings
    female: pale tan damselfly with thin black thorax stripes and small dark abdominal marks

Argia pulla:
  regions: [central-america, south-america]

Argia rhoadsi:
  regions: [eastern-north-america, central-america]
  look: bright blue damselfly with golden amber wings and black abdominal marks

Argia sedula:
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male wears thin blue rings along his black body, like a row of bracelets. He hunts small flies from plants beside streams and rivers. The pale brown female is much harder to spot.
    fr: Le mâle porte de fins anneaux bleus sur son corps noir, comme une rangée de bracelets. Il chasse les moucherons depuis les plantes des cours d'eau. La femelle, brun pâle, est bien plus difficile à repérer.
    es: El macho lleva finos anillos azules en su cuerpo negro, como una fila de pulseras. Caza mosquitas desde las plantas de arroyos y ríos. La hembra, de color pardo claro, es mucho más difícil de ver.
    de: Das Männchen trägt schmale blaue Ringe am schwarzen Körper, wie lauter Armreifen. Es jagt von Pflanzen an Bächen und Flüssen aus kleine Fliegen. Das blassbraune Weibchen ist viel schwerer zu entdecken.
  mark:
    en: 'Male: black tail with blue rings, and amber-tinted wings'
    fr: 'Mâle : queue noire annelée de bleu, ailes ambrées'
    es: 'Macho: cola negra con anillos azules, alas ambarinas'
    de: 'Männchen: schwarzer Leib mit blauen Ringen, gelbliche Flügel'
  look: dark damselfly with deep blue thorax stripes, thin blue abdominal rings and amber-tinted wings
  forms:
    male: black damselfly with deep blue thorax stripes, thin blue rings and a blue tip
    female: plain pale olive-brown damselfly with faint rings and amber-tinted wings

Argia tezpi:
  regions: [western-north-america, central-america]
  look: large black damselfly with amber-tinted wings and thin pale abdominal rings

Argia tibialis:
  colours: [black, purple, blue]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: In the shade of a woodland stream, you may notice only the male's pale blue tail tip dancing about. He waits in patches of sun and jumps at passing gnats. Females come in brown or blue.
    fr: À l'ombre d'un ruisseau forestier, tu ne verras peut-être danser que le bout bleu pâle du mâle. Il attend dans une tache de soleil et saute sur les moucherons. Les femelles sont brunes ou bleues.
    es: En la sombra de un arroyo del bosque quizá solo veas bailar la punta celeste de la cola del macho. Espera en los claros de sol y salta sobre las mosquitas. Las hembras son pardas o azules.
    de: Im Schatten eines Waldbachs siehst du oft nur die hellblaue Schwanzspitze des Männchens tanzen. Es wartet in Sonnenflecken und springt Mücken an. Die Weibchen sind braun oder blau.
  mark:
    en: 'Male: purple-striped chest, black tail with a pale blue tip'
    fr: 'Mâle : thorax rayé de violet, queue noire à bout bleu pâle'
    es: 'Macho: tórax con rayas moradas, cola negra de punta celeste'
    de: 'Männchen: violett gestreifte Brust, schwarzer Leib mit blauem Ende'
  look: dark damselfly with purple and black thorax, cream sides and a pale blue tail tip
  forms:
    male: dark damselfly with a purple and black thorax and pale blue tail tip
    brown female: damselfly with a tan thorax, wide black shoulder stripes and a black abdomen
    blue female: damselfly with a pale blue black-striped thorax and a mostly black abdomen

Argia tonto:
  regions: [western-north-america, central-america]
  look: robust violet damselfly with black shoulder stripes and a darker rear abdomen

Argia translata:
  colours: [black, blue, purple]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male darkens with age until he is almost black, with deep violet eyes. He watches for small flies from rocks along rivers. This dancer lives all the way from Canada to Argentina.
    fr: Le mâle fonce avec l'âge jusqu'à devenir presque noir, avec des yeux violet profond. Il guette les moucherons depuis les rochers des rivières. Cette demoiselle vit du Canada jusqu'en Argentine.
    es: El macho se oscurece con la edad hasta quedar casi negro, con ojos de un violeta intenso. Acecha mosquitas desde las rocas de los ríos. Este caballito vive desde Canadá hasta Argentina.
    de: Das Männchen wird mit dem Alter fast schwarz und hat tiefviolette Augen. Es lauert auf Flusssteinen auf kleine Fliegen. Diese Libelle lebt von Kanada bis nach Argentinien.
  mark:
    en: 'Male: nearly black, with violet eyes and thin pale rings'
    fr: 'Mâle : presque noir, yeux violets et fins anneaux pâles'
    es: 'Macho: casi negro, con ojos violetas y finos anillos claros'
    de: 'Männchen: fast schwarz, violette Augen, dünne helle Ringe'
  look: nearly black damselfly with deep violet-blue eyes and thin pale abdominal rings
  forms:
    male: nearly black damselfly with deep violet-blue eyes and thin pale abdominal rings
    female: dark damselfly with tan thorax stripes, brown eyes and a pale-streaked tail tip

Argia vivida:
  colours: [blue, black]
  regions: [western-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Springs and small streams in western North America sparkle with these blue fly catchers. They turn duller when cold and brighten in the sun. Their young can even grow up in the warm water of hot springs.
    fr: Ces chasseuses de moucherons toutes bleues animent les sources et les ruisseaux de l'Ouest américain. Elles ternissent au froid et s'avivent au soleil. Leurs larves peuvent même grandir dans l'eau tiède des sources thermales.
    es: Estos azules cazadores de mosquitas alegran los manantiales y arroyos del oeste de Norteamérica. Se apagan con el frío y brillan con el sol. Sus crías pueden crecer incluso en el agua tibia de las termas.
    de: An Quellen und Bächen im Westen Nordamerikas funkeln diese blauen Fliegenjäger. Bei Kälte werden sie matt, in der Sonne leuchten sie wieder. Ihre Larven wachsen sogar im warmen Wasser von Thermalquellen auf.
  mark:
    en: Small black arrowheads along the sides of the tail
    fr: Petites flèches noires sur les côtés de la queue
    es: Flechitas negras a los lados de la cola
    de: Kleine schwarze Pfeile an den Seiten des Hinterleibs
  look: intense blue damselfly with pinched black side stripe and small black triangles along the abdomen
  forms:
    male: intense blue damselfly with black rings and small black triangles along the abdomen
    female: pale grey-tan damselfly with black thorax stripes and small black abdominal marks

Argiocnemis:
  regions: [sub-saharan-africa, southern-asia, australia]

Argiocnemis rubescens:
  regions: [southern-asia, australia]
  look: slim damselfly with green-striped black thorax and red-tipped dark abdomen

Austroagrion:
  size: [22, 28]
  colours: [blue, black]
  regions: [australia, new-zealand-pacific]

Austroagrion exclamationis:
  regions: [australia]
  look: small black and blue damselfly with exclamation-mark shoulder stripes and blue tail

Austroagrion watsoni:
  size: [23, 28]
  colours: [blue, black]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It flits low over the floating plants of Australian billabongs and ponds. A single blue bar joins the backs of its eyes.
    fr: Elle rase les plantes flottantes des bras morts et des mares d'Australie. Une seule barre bleue relie l'arrière de ses yeux.
    es: Vuela a ras de las plantas flotantes en lagunas y estanques de Australia. Una sola barra azul une sus ojos por detrás.
    de: Sie huscht dicht über die Schwimmpflanzen australischer Altwasser und Teiche. Ein einziger blauer Balken verbindet ihre Augen von hinten.
  mark:
    en: One blue bar behind the eyes, not two spots
    fr: Une barre bleue derrière les yeux, pas deux taches
    es: Una barra azul tras los ojos, no dos manchas
    de: Ein blauer Balken hinter den Augen statt zwei Flecken
  look: small blue and black damselfly with a blue bar behind the eyes and blue tail band

Austrocnemis:
  regions: [australia]

Austrocnemis splendida:
  regions: [australia]
  look: tiny metallic bronze-green damselfly with very long legs and pale blue markings

Azuragrion:
  size: [24, 30]
  colours: [blue, black]
  regions: [north-africa-middle-east, sub-saharan-africa]

Azuragrion nigridorsum:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small bright blue damselfly with a black line along its back and tail

Ceriagrion:
  size: [25, 47]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Ceriagrion aeruginosum:
  regions: [australia]
  look: damselfly with a green head and thorax and bright red abdomen

Ceriagrion auranticum:
  size: [35, 42]
  colours: [orange, green]
  regions: [northern-asia, southern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: With a green chest and an orange tail, it brightens weedy ponds even in Asian cities. It is a fierce hunter for its size and eats other damselflies.
    fr: Thorax vert et queue orange, elle égaie les mares jusque dans les villes d'Asie. Redoutable pour sa taille, elle mange d'autres demoiselles.
    es: Con el tórax verde y la cola naranja, alegra los estanques hasta en las ciudades de Asia. Es un cazador feroz para su tamaño y come otros caballitos.
    de: Mit grüner Brust und orangem Hinterleib belebt sie Teiche sogar in Asiens Städten. Für ihre Größe jagt sie wild und frisst andere Kleinlibellen.
  mark:
    en: 'Male: plain orange-red tail, with green chest and eyes'
    fr: 'Mâle : queue rouge orangé uni, thorax et yeux verts'
    es: 'Macho: cola rojo anaranjada lisa, tórax y ojos verdes'
    de: 'Männchen: rein orangeroter Hinterleib, Brust und Augen grün'
  look: damselfly with a plain orange-red abdomen, green thorax and green eyes

Ceriagrion cerinorubellum:
  colours: [green, orange, black]
  regions: [southern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Its tail is orange-red at both ends and dark in the middle, behind a blue-green chest. It hunts along ditches and garden ponds in tropical Asia.
    fr: Sa queue est rouge orangé aux deux bouts et sombre au milieu, derrière un thorax bleu-vert. Elle chasse le long des fossés et des bassins d'Asie tropicale.
    es: Su cola es rojo anaranjada en los dos extremos y oscura en medio, tras un tórax verde azulado. Caza en zanjas y estanques de jardín del Asia tropical.
    de: Hinter der blaugrünen Brust ist ihr Hinterleib an beiden Enden orangerot und in der Mitte dunkel. Sie jagt an Gräben und Gartenteichen im tropischen Asien.
  mark:
    en: Blue-green chest, and a dark tail red at both ends
    fr: Thorax bleu-vert, queue sombre rouge aux deux bouts
    es: Tórax verde azulado, cola oscura roja en ambos extremos
    de: Blaugrüne Brust, dunkler Hinterleib an beiden Enden rot
  look: damselfly with blue-green thorax and dark abdomen, orange-red at both base and tip

Ceriagrion coromandelianum:
  size: [34, 40]
  colours: [yellow, green]
  regions: [southern-asia]
  habitats: [ponds, gardens]
  danger: harmless
  behaviour:
    en: The male looks like a bright yellow needle with green eyes. It is one of India's commonest damselflies and breeds even in garden tanks.
    fr: Le mâle ressemble à une aiguille jaune vif aux yeux verts. C'est l'une des demoiselles les plus communes de l'Inde, jusque dans les bassins de jardin.
    es: El macho parece una aguja amarilla de ojos verdes. Es uno de los caballitos más comunes de la India y se cría hasta en depósitos de jardín.
    de: Das Männchen gleicht einer knallgelben Nadel mit grünen Augen. Sie ist eine der häufigsten Kleinlibellen Indiens und lebt sogar in Gartenbecken.
  mark:
    en: 'Male: plain bright yellow tail and green eyes'
    fr: 'Mâle : queue jaune vif uni et yeux verts'
    es: 'Macho: cola amarillo vivo lisa y ojos verdes'
    de: 'Männchen: rein gelber Hinterleib und grüne Augen'
  look: damselfly with a plain bright yellow abdomen, olive-green thorax and green eyes

Ceriagrion fallax:
  regions: [northern-asia, southern-asia]

Ceriagrion glabrum:
  colours: [orange, red]
  regions: [north-africa-middle-east, sub-saharan-africa]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The all-orange male glows among the reeds of ponds across most of Africa. The females are a quieter brown and darken as they age.
    fr: Le mâle tout orange brille parmi les roseaux des mares de presque toute l'Afrique. Les femelles, d'un brun discret, foncent avec l'âge.
    es: El macho, todo naranja, brilla entre los juncos de las charcas de casi toda África. Las hembras son de un pardo discreto y se oscurecen con la edad.
    de: Das ganz orange Männchen leuchtet im Röhricht der Teiche fast ganz Afrikas. Die Weibchen sind schlicht braun und dunkeln mit dem Alter nach.
  mark:
    en: 'Male: orange chest and tail, with no black marks'
    fr: 'Mâle : thorax et queue orange, sans marques noires'
    es: 'Macho: tórax y cola naranjas, sin marcas negras'
    de: 'Männchen: Brust und Hinterleib orange, ohne Schwarz'
  look: plain bright orange damselfly with greenish eyes and no black markings; females brownish

Ceriagrion olivaceum:
  name:
    en: Rusty Marsh Dart
  regions: [southern-asia]
  look: plain damselfly with olive-green eyes and thorax and pale brown abdomen

Ceriagrion tenellum:
  name:
    fr: Agrion délicat
    de: Scharlachlibelle
  colours: [red]
  regions: [europe, north-africa-middle-east]
  look: small damselfly with all-red abdomen, reddish legs and a bronze-black thorax

Chromagrion conditum:
  name:
    fr: Agrion à tache jaune
  colours: [blue, black, yellow]
  regions: [eastern-north-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: A patch of yellow glows on the side of its blue chest like a sunrise. Unlike most pond damselflies, it often rests with its wings half open.
    fr: Une tache jaune brille sur le côté de son thorax bleu, comme une aurore. Contrairement à la plupart des agrions, il se pose souvent les ailes entrouvertes.
    es: Una mancha amarilla brilla en el costado de su tórax azul, como un amanecer. A diferencia de casi todos sus parientes, suele posarse con las alas entreabiertas.
    de: An ihrer blauen Brustseite leuchtet ein gelber Fleck wie die Morgensonne. Anders als die meisten Schlanklibellen ruht sie oft mit halb offenen Flügeln.
  mark:
    en: A yellow patch low on the chest side
    fr: Une tache jaune en bas du côté du thorax
    es: Una mancha amarilla en el costado bajo del tórax
    de: Ein gelber Fleck unten an der Brustseite
  look: blue and black damselfly with a yellow thorax side patch and wings partly spread

Coenagrion:
  size: [27, 38]
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Coenagrion armatum:
  regions: [europe, northern-asia]
  look: mostly black damselfly with blue-green abdomen base and tip and large claspers

Coenagrion ecornutum:
  regions: [europe, northern-asia]

Coenagrion hastulatum:
  name:
    fr: Agrion hasté
    de: Speer-Azurjungfer
  regions: [europe, northern-asia]
  look: pale blue and black damselfly with green under its eyes and a spearhead mark

Coenagrion interrogatum:
  regions: [western-north-america, eastern-north-america]
  look: blue and black damselfly with divided shoulder stripes and black rear abdomen tipped blue

Coenagrion johanssoni:
  regions: [europe, northern-asia]
  look: small blue and black damselfly with black streaks along its lower abdomen sides

Coenagrion lanceolatum:
  regions: [northern-asia]

Coenagrion lunulatum:
  name:
    fr: Agrion à lunules
    de: Mond-Azurjungfer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark-backed blue damselfly with green underside and a black crescent behind the wings

Coenagrion mercuriale:
  name:
    fr: Agrion de Mercure
    de: Helm-Azurjungfer
  regions: [europe, north-africa-middle-east]
  look: small blue and black damselfly with a horned helmet mark at its abdomen base

Coenagrion ornatum:
  name:
    fr: Agrion orné
    de: Vogel-Azurjungfer
  regions: [europe, north-africa-middle-east]
  look: blue damselfly with spear-pointed black abdominal marks and toothed spots behind its eyes

Coenagrion puella:
  name:
    fr: Agrion jouvencelle
  colours: [blue, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, gardens]
  danger: harmless
  behaviour:
    en: This midge hunter loves garden ponds full of plants. The male has a little black horseshoe behind his wings. While the female lays her eggs, he holds her neck and stands bolt upright like a guard.
    fr: Ce chasseur de moucherons adore les mares de jardin pleines de plantes. Le mâle a un petit fer à cheval noir derrière les ailes. Pendant la ponte, il tient la femelle par le cou, dressé comme une sentinelle.
    es: A este cazador de mosquitas le encantan los estanques de jardín con muchas plantas. El macho tiene una pequeña herradura negra detrás de las alas. Durante la puesta sujeta a la hembra por el cuello, tieso como un centinela.
    de: Diese Mückenjägerin liebt Gartenteiche voller Pflanzen. Das Männchen trägt hinter den Flügeln ein kleines schwarzes Hufeisen. Bei der Eiablage hält es das Weibchen im Nacken und steht kerzengerade wie ein Wächter.
  mark:
    en: 'Male: a black U where the blue tail begins'
    fr: 'Mâle : un U noir au début de la queue bleue'
    es: 'Macho: una U negra al inicio de la cola azul'
    de: 'Männchen: ein schwarzes U am Anfang des blauen Hinterleibs'
  look: sky-blue damselfly with black rings, narrow shoulder stripes and a U mark behind the wings
  forms:
    male: sky-blue damselfly with narrow black rings and a black u-shaped mark behind the wings
    female: damselfly with a green black-striped thorax and an abdomen black along the top

Coenagrion pulchellum:
  name:
    fr: Agrion joli
    de: Fledermaus-Azurjungfer
  colours: [blue, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: The black mark behind the male's wings looks like a wineglass to some people and a bat to others. It differs from one male to the next. Look for him hunting midges along reedy ditches and marshes.
    fr: Derrière les ailes du mâle, un dessin noir évoque un verre à pied ou une chauve-souris. Il change d'un mâle à l'autre. Cherche cet agrion dans les fossés et les marais à roseaux, où il chasse les moucherons.
    es: La marca negra tras las alas del macho les parece a unos una copa y a otros un murciélago. Cambia de un macho a otro. Búscalo cazando mosquitas en zanjas y pantanos con juncos.
    de: Im schwarzen Zeichen hinter den Flügeln des Männchens sehen manche ein Weinglas, andere eine Fledermaus. Es fällt bei jedem etwas anders aus. Du findest es auf Mückenjagd an schilfigen Gräben und Sümpfen.
  mark:
    en: 'Male: broken shoulder stripes, black wineglass at tail''s start'
    fr: 'Mâle : bandes d''épaule coupées, verre à pied noir au début de la queue'
    es: 'Macho: franjas del hombro cortadas, copa negra al inicio de la cola'
    de: 'Männchen: Schulterstreifen unterbrochen, schwarzer Kelch am Leibanfang'
  look: dark blue and black damselfly with broken shoulder stripes and a wineglass or bat mark

Coenagrion resolutum:
  name:
    fr: Agrion résolu
  colours: [blue, black, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: It lives farther north than almost any other American damselfly, right up to the Arctic. Its young can survive the winter frozen into the ice of their pond.
    fr: Il vit plus au nord que presque toutes les demoiselles d'Amérique, jusqu'à l'Arctique. Ses larves peuvent survivre à l'hiver prises dans la glace de leur mare.
    es: Vive más al norte que casi cualquier otro caballito americano, hasta el Ártico. Sus crías pueden sobrevivir al invierno atrapadas en el hielo de su charca.
    de: Sie lebt weiter nördlich als fast jede andere Kleinlibelle Amerikas, bis in die Arktis. Ihre Larven können den Winter im Eis ihres Teichs eingefroren überstehen.
  mark:
    en: 'Male: greenish sides, and a long black patch on tail'
    fr: 'Mâle : flancs verdâtres, longue plage noire sur la queue'
    es: 'Macho: costados verdosos y largo tramo negro en la cola'
    de: 'Männchen: grünliche Seiten, langes schwarzes Stück am Hinterleib'
  look: pale blue and black damselfly with greenish thorax sides and a long black abdominal patch

Coenagrion scitulum:
  name:
    fr: Agrion mignon
    de: Gabel-Azurjungfer
  regions: [europe, north-africa-middle-east]
  look: small blue damselfly with two black rear segments, blue tail and pale wingtip spots

Cyanallagma:
  regions: [south-america]

Cyanallagma interruptum:
  regions: [south-america]

Enallagma:
  size: [19, 44]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Enallagma anna:
  regions: [western-north-america, eastern-north-america]
  look: robust blue and black damselfly with dark rear abdomen and long claspers

Enallagma annexum:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: bright blue damselfly with narrow black rings and large blue spots behind its eyes

Enallagma antennatum:
  regions: [western-north-america, eastern-north-america]
  look: slim damselfly with orange face, yellow-green thorax stripes and blue-tipped black abdomen

Enallagma aspersum:
  name:
    fr: Agrion saupoudré
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Ponds without fish are best for this bluet, because its young swim about in the open. The adults catch midges near the shore. To lay her eggs, the female walks head first down a stem, deep underwater.
    fr: Cet agrion préfère les mares sans poissons, car ses larves nagent à découvert. Les adultes attrapent des moucherons près du bord. Pour pondre, la femelle descend une tige la tête la première, loin sous l'eau.
    es: Prefiere las charcas sin peces, porque sus crías nadan al descubierto. Los adultos atrapan mosquitas cerca de la orilla. Para poner los huevos, la hembra baja de cabeza por un tallo hasta quedar bien sumergida.
    de: Teiche ohne Fische sind für sie am besten, denn ihre Larven schwimmen frei umher. Die Erwachsenen fangen Mücken am Ufer. Zur Eiablage läuft das Weibchen kopfüber an einem Stängel tief ins Wasser.
  mark:
    en: 'Male: mostly black tail with an extra-long blue tip'
    fr: 'Mâle : queue surtout noire, à très long bout bleu'
    es: 'Macho: cola casi negra con punta azul muy larga'
    de: 'Männchen: meist schwarzer Hinterleib mit sehr langem blauem Ende'
  look: damselfly with blue thorax, mostly black abdomen, large eyespots and a long blue tip
  forms:
    male: damselfly with a blue thorax, mostly black abdomen and long blue tip
    female: dark damselfly with pale thorax stripes and paired blue spots near the tail tip

Enallagma basidens:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: A hair-thin blue line splits each black shoulder stripe of this tiny bluet in two. It hovers low over the edges of ponds and eats midges. In about a century it has spread from the dry south-west all the way to Canada.
    fr: Un trait bleu fin comme un cheveu partage chaque bande noire de ses épaules. Ce minuscule agrion vole au ras des étangs et mange des moucherons. En un siècle environ, il s'est répandu du Sud-Ouest américain jusqu'au Canada.
    es: Una línea azul fina como un pelo parte en dos cada franja negra de sus hombros. Este diminuto caballito vuela a ras de los estanques y come mosquitas. En cerca de un siglo se ha extendido desde Texas hasta Canadá.
    de: Eine haarfeine blaue Linie teilt jeden ihrer schwarzen Schulterstreifen. Die winzige Libelle schwebt tief über Teichrändern und frisst Mücken. In etwa hundert Jahren hat sie sich von Texas bis nach Kanada ausgebreitet.
  mark:
    en: Black shoulder stripe split by a thin pale line
    fr: Bande d'épaule noire fendue d'une fine ligne claire
    es: Franja negra del hombro partida por una línea clara
    de: Schwarzer Schulterstreif, von heller Linie geteilt
  look: very small blue damselfly with black shoulder stripe split by a thin blue line
  forms:
    male: tiny blue damselfly with black shoulder stripes split by a thin pale line
    female: tiny tan damselfly with split shoulder stripes and a black-topped abdomen

Enallagma boreale:
  name:
    en: Boreal Bluet
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: mostly sky-blue damselfly with black shoulder stripes, black rings and blue tail

Enallagma cardenium:
  regions: [eastern-north-america, central-america]

Enallagma carunculatum:
  name:
    fr: Agrion des scirpes
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Tall beds of bulrushes around lakes are home to this bluet. It catches midges between the stems and lays its eggs inside them. Its young can live in water too salty for many other damselflies.
    fr: Cet agrion habite les grands joncs qui bordent les lacs. Il attrape des moucherons entre les tiges et y glisse ses œufs. Ses larves supportent une eau trop salée pour bien d'autres demoiselles.
    es: Este caballito vive en los juncales altos, o tulares, de los lagos. Atrapa mosquitas entre los tallos y pone los huevos dentro de ellos. Sus crías soportan un agua demasiado salada para muchos otros caballitos.
    de: Hohe Binsen an Seeufern sind das Zuhause dieser Libelle. Sie fängt Mücken zwischen den Halmen und legt ihre Eier hinein. Ihre Larven vertragen Wasser, das vielen anderen Libellen zu salzig ist.
  mark:
    en: 'Male: middle of the tail banded more black than blue'
    fr: 'Mâle : milieu de la queue plus noir que bleu'
    es: 'Macho: centro de la cola con más negro que azul'
    de: 'Männchen: Leibmitte mehr schwarz als blau geringelt'
  look: blue damselfly with middle abdominal segments more than half black, on a bulrush
  forms:
    male: blue damselfly with wide black abdominal bands and a blue tail tip
    female: tan or olive damselfly with black thorax stripes and a black-topped abdomen

Enallagma civile:
  name:
    fr: Agrion civil
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Dig a new pond and this bluet may be the first damselfly to find it. It hunts small flies over open water and grass. The female sometimes climbs right underwater to lay her eggs in a stem.
    fr: Creuse une mare, et cet agrion sera peut-être la première demoiselle à la trouver. Il chasse les moucherons au-dessus de l'eau et de l'herbe. La femelle descend parfois sous l'eau pour pondre dans une tige.
    es: Si se excava un estanque nuevo, este caballito suele ser de los primeros en llegar. Caza mosquitas sobre el agua y la hierba. A veces la hembra se sumerge por completo para poner los huevos en un tallo.
    de: Einen neuen Teich findet diese Libelle oft als eine der Ersten. Sie jagt kleine Fliegen über Wasser und Gras. Zur Eiablage klettert das Weibchen manchmal an einem Stängel ganz unter Wasser.
  mark:
    en: 'Male: mostly blue tail, small teardrop spots behind the eyes'
    fr: 'Mâle : queue surtout bleue, petites larmes derrière les yeux'
    es: 'Macho: cola casi toda azul, gotitas tras los ojos'
    de: 'Männchen: meist blauer Leib, kleine Tropfen hinter den Augen'
  look: bright blue damselfly with narrow black abdominal rings and small blue eyespots
  forms:
    male: bright blue damselfly with narrow black rings and black thorax stripes
    female: pale tan or olive damselfly with black torpedo marks along the abdomen

Enallagma clausum:
  regions: [western-north-america, eastern-north-america]
  look: pale blue damselfly with pointed black abdominal bands and thin shoulder stripes

Enallagma cyathigerum:
  name:
    fr: Agrion porte-coupe
  colours: [blue, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Crowds of males skim far out over lakes, like a blue haze on the water. They eat midges and rest in rows on stems. Each wears a tiny black goblet mark just behind its wings.
    fr: Des nuées de mâles rasent la surface des lacs, comme une brume bleue. Ils mangent des moucherons et se reposent en rang sur les tiges. Chacun porte une minuscule coupe noire dessinée juste derrière les ailes.
    es: Multitudes de machos vuelan a ras de los lagos, como una neblina azul. Comen mosquitas y descansan en fila sobre los tallos. Cada uno lleva dibujada una copita negra justo detrás de las alas.
    de: Scharen von Männchen schweben weit draußen über Seen wie ein blauer Dunst. Sie fressen Mücken und ruhen aufgereiht an Halmen. Jedes trägt gleich hinter den Flügeln ein winziges schwarzes Becherzeichen.
  mark:
    en: 'Male: a black mushroom shape where the blue tail begins'
    fr: 'Mâle : un champignon noir au début de la queue bleue'
    es: 'Macho: un hongo negro al inicio de la cola azul'
    de: 'Männchen: ein schwarzer Pilzfleck am Anfang des blauen Hinterleibs'
  look: bright blue damselfly with black rings, broad blue shoulder stripes and a mushroom-shaped mark
  forms:
    male: bright blue damselfly with black rings and broad blue shoulder stripes
    female: straw or dull green damselfly with black rocket-shaped marks down the abdomen

Enallagma daeckii:
  regions: [eastern-north-america]
  look: extremely long thin damselfly with pale blue thorax and blue-tipped black abdomen

Enallagma divagans:
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: This slim bluet, black-tailed with a turquoise tip, prefers slow, shady streams. It flies in late spring, drifting and hovering just above the water.
    fr: Cet agrion fin, à queue noire et bout turquoise, préfère les ruisseaux lents et ombragés. Il vole à la fin du printemps, presque sur place, au ras de l'eau.
    es: Este fino caballito, de cola negra con punta turquesa, prefiere arroyos lentos y sombreados. Vuela a finales de primavera, cerniéndose a ras del agua.
    de: Diese schlanke Libelle mit schwarzem Hinterleib und türkiser Spitze mag träge, schattige Bäche. Sie fliegt im späten Frühling und schwebt dicht über dem Wasser.
  mark:
    en: 'Male: turquoise chest, and a black tail with blue tip'
    fr: 'Mâle : thorax turquoise, queue noire à bout bleu'
    es: 'Macho: tórax turquesa y cola negra de punta azul'
    de: 'Männchen: türkise Brust, schwarzer Hinterleib mit blauem Ende'
  look: slender damselfly with turquoise striped thorax, black abdomen and blue tip, by shaded streams

Enallagma doubledayi:
  colours: [blue, black]
  regions: [eastern-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It lives at shallow, sandy ponds near the Atlantic coast of the United States, and also in Cuba. It does best where there are no fish.
    fr: Il vit dans les mares sableuses et peu profondes de la côte atlantique des États-Unis, et aussi à Cuba. Il réussit mieux là où il n'y a pas de poissons.
    es: Vive en charcas arenosas y poco profundas de la costa atlántica de Estados Unidos, y también en Cuba. Le va mejor donde no hay peces.
    de: Sie lebt an flachen Sandteichen nahe der Atlantikküste der USA und auch auf Kuba. Am besten gedeiht sie dort, wo keine Fische sind.
  mark:
    en: 'Male: mostly blue, with very thin marks behind the eyes'
    fr: 'Mâle : surtout bleu, marques très fines derrière les yeux'
    es: 'Macho: casi todo azul, con marcas muy finas tras los ojos'
    de: 'Männchen: meist blau, sehr schmale Flecken hinter den Augen'
  look: bright blue damselfly with narrow black rings and thin eyespots, by sandy ponds

Enallagma dubium:
  regions: [eastern-north-america]
  look: tiny slim black damselfly with wine-red eyes and thorax stripes

Enallagma durum:
  colours: [blue, black]
  regions: [eastern-north-america, central-america]
  habitats: [coasts, streams]
  danger: harmless
  behaviour:
    en: Bigger than other bluets, it braves the windy shores of wide rivers and bays. Its young can grow up in slightly salty water.
    fr: Plus grand que les autres agrions bleus, il brave les rives venteuses des fleuves et des baies. Ses larves peuvent grandir dans une eau un peu salée.
    es: Más grande que otros caballitos azules, aguanta las orillas ventosas de grandes ríos y bahías. Sus crías pueden crecer en agua algo salada.
    de: Sie ist größer als andere Becherjungfern und trotzt den windigen Ufern breiter Flüsse und Buchten. Ihre Larven können in leicht salzigem Wasser aufwachsen.
  mark:
    en: 'Male: pointed black arrow marks along a blue tail'
    fr: 'Mâle : flèches noires pointues sur la queue bleue'
    es: 'Macho: flechas negras agudas a lo largo de la cola azul'
    de: 'Männchen: spitze schwarze Pfeile auf blauem Hinterleib'
  look: large blue damselfly with pointed black arrow marks along the abdomen, on coastal reeds

Enallagma ebrium:
  name:
    fr: Agrion enivré
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Its Latin name means drunken, though it flies as well as any other bluet. It can swarm at northern marshes, especially where the water is rich in lime.
    fr: Son nom latin veut dire « ivre », mais il vole aussi bien que les autres agrions. Il pullule parfois dans les marais du nord, surtout en eau calcaire.
    es: Su nombre latino significa «ebrio», aunque vuela tan bien como los demás. Puede abundar en los pantanos del norte, sobre todo si el agua tiene cal.
    de: Ihr lateinischer Name bedeutet „betrunken“, doch sie fliegt so gut wie jede andere. An Sümpfen des Nordens kann sie wimmeln, besonders bei kalkreichem Wasser.
  mark:
    en: 'Male: mostly blue tail, ending in tiny forked claspers'
    fr: 'Mâle : queue surtout bleue, finie par de petites pinces fourchues'
    es: 'Macho: cola casi toda azul, con pincitas bifurcadas al final'
    de: 'Männchen: meist blauer Leib mit winzigen gegabelten Zangen'
  look: small light blue damselfly with black rings and a long black patch before the blue tip

Enallagma eiseni:
  regions: [central-america]
  look: blue damselfly with black bands along the whole abdomen and striped thorax

Enallagma exsulans:
  name:
    fr: Agrion exilé
  colours: [black, blue]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Most bluets like still water, but this dark one prefers streams and rivers. Males hover just above the current and feed on midges. The green female crawls below the surface to lay her eggs in plants.
    fr: La plupart de ses cousins aiment l'eau calme, mais cet agrion sombre préfère les rivières. Les mâles font du surplace au ras du courant et mangent des moucherons. La femelle verte descend sous l'eau pour pondre dans les plantes.
    es: Casi todos sus primos buscan agua quieta, pero este caballito oscuro prefiere arroyos y ríos. Los machos se ciernen sobre la corriente y comen mosquitas. La hembra, verde, se sumerge para poner los huevos en las plantas.
    de: Ihre Verwandten mögen meist stilles Wasser, doch diese dunkle Libelle bevorzugt Bäche und Flüsse. Die Männchen schweben dicht über der Strömung und fressen Mücken. Das grüne Weibchen kriecht zur Eiablage an Pflanzen unter Wasser.
  mark:
    en: 'Male: black tail with thin blue rings, short blue tip'
    fr: 'Mâle : queue noire à fins anneaux bleus, court bout bleu'
    es: 'Macho: cola negra con finos anillos azules y corta punta azul'
    de: 'Männchen: schwarzer Leib, dünne blaue Ringe, kurzes blaues Ende'
  look: slender mostly black damselfly with thin blue rings and blue tip; females green-striped
  forms:
    male: slender black damselfly with blue thorax stripes, thin blue rings and a blue tip
    female: slender damselfly with a lime-green thorax, brown-split shoulder stripes and a dark abdomen

Enallagma geminatum:
  name:
    fr: Agrion minuscule
  colours: [black, blue]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: This little bluet skims so low that it almost touches the pond. It hunts midges away from the bank and uses lily pads as landing strips, so binoculars help you to see it.
    fr: 'Ce petit agrion vole si bas qu''il frôle l''étang. Il chasse les moucherons loin de la rive et atterrit sur les nénuphars : des jumelles t''aideront à le voir.'
    es: Este pequeño caballito vuela tan bajo que casi roza el estanque. Caza mosquitas lejos de la orilla y aterriza en los nenúfares, así que unos binoculares te ayudarán a verlo.
    de: Diese kleine Libelle fliegt so tief, dass sie den Teich fast berührt. Sie jagt Mücken fern vom Ufer und landet auf Seerosenblättern. Mit einem Fernglas siehst du sie besser.
  mark:
    en: 'Male: mostly black tail, wavy blue mark where it begins'
    fr: 'Mâle : queue surtout noire, marque bleue ondulée à sa base'
    es: 'Macho: cola casi negra, con marca azul ondulada al inicio'
    de: 'Männchen: meist schwarzer Leib, am Anfang ein blauer Wellenfleck'
  look: small mostly black damselfly with blue thorax and tip, resting flat on a lily pad

Enallagma hageni:
  name:
    fr: Agrion de Hagen
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The female crawls down a stem to lay her eggs under water, and may stay there for half an hour. When she floats up again, a waiting male may pull her out.
    fr: La femelle descend le long d'une tige pour pondre sous l'eau, parfois pendant une demi-heure. Quand elle remonte, un mâle à l'affût peut la repêcher.
    es: La hembra baja por un tallo para poner sus huevos bajo el agua, a veces durante media hora. Cuando sale a flote, un macho que espera puede rescatarla.
    de: Das Weibchen kriecht zur Eiablage an einem Halm unter Wasser und bleibt dort manchmal eine halbe Stunde. Taucht es auf, zieht ein wartendes Männchen es oft heraus.
  mark:
    en: 'Male: blue tail, long black patch before the tip'
    fr: 'Mâle : queue bleue à longue plage noire avant le bout'
    es: 'Macho: cola azul con largo tramo negro antes de la punta'
    de: 'Männchen: blauer Leib mit langem schwarzem Stück vor dem Ende'
  look: small bright blue damselfly with black rings, narrow eyespots and black patch before the tip

Enallagma laterale:
  regions: [eastern-north-america]
  look: small blue and black damselfly with a black dash beside its blue tail

Enallagma novaehispaniae:
  regions: [eastern-north-america, central-america, south-america]
  look: slender violet-blue damselfly with black middle abdomen and long blue tail tip

Enallagma pictum:
  regions: [eastern-north-america]
  look: small damselfly with scarlet eyes and thorax stripes and black-topped abdomen

Enallagma pollutum:
  regions: [eastern-north-america]
  look: slender orange and black damselfly with orange eyes and orange tail tip

Enallagma praevarum:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: It lives at the pools of arroyos, the stream beds of the dry south-western United States and Mexico. The male has more black on his tail than the Familiar Bluet beside him.
    fr: Il vit dans les vasques des arroyos, les ruisseaux du sud-ouest aride des États-Unis et du Mexique. Le mâle a plus de noir sur la queue que son voisin l'Agrion civil.
    es: Vive en las pozas de los arroyos del árido suroeste de Estados Unidos y de México. El macho tiene más negro en la cola que el caballito azul más común de la zona.
    de: Sie lebt an Tümpeln der Arroyos, der Bachbetten im trockenen Südwesten der USA und in Mexiko. Das Männchen trägt mehr Schwarz als die häufigste Becherjungfer dort.
  mark:
    en: 'Male: long black spear marks over the tail''s blue middle'
    fr: 'Mâle : longues lances noires sur le milieu bleu de la queue'
    es: 'Macho: largas lanzas negras en el centro azul de la cola'
    de: 'Männchen: lange schwarze Spieße auf der blauen Leibmitte'
  look: blue damselfly with long pointed black marks covering much of the middle abdomen

Enallagma risi:
  regions: [europe, northern-asia]

Enallagma semicirculare:
  regions: [western-north-america, central-america]
  look: slim violet-blue damselfly with black middle abdomen and bright blue tip

Enallagma signatum:
  name:
    fr: Agrion orangé
  colours: [orange, black]
  regions: [eastern-north-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: It is called a bluet, yet the grown male is bright orange! He comes out late in the afternoon to perch on lily pads and catch midges, and stays over the pond until dusk.
    fr: La plupart de ses cousins sont bleus, mais ce mâle est orange vif ! Il sort en fin d'après-midi pour se poser sur les nénuphars et chasser les moucherons, et reste sur l'étang jusqu'au crépuscule.
    es: Casi todos sus primos son azules, ¡pero este macho es naranja brillante! Sale al final de la tarde a posarse en los nenúfares y cazar mosquitas, y se queda en el estanque hasta el anochecer.
    de: Die meisten ihrer Verwandten sind blau, doch dieses Männchen leuchtet orange! Es erscheint am späten Nachmittag, sitzt auf Seerosenblättern und jagt bis zur Dämmerung Mücken über dem Teich.
  mark:
    en: 'Male: orange and black stripes, with an orange tail tip'
    fr: 'Mâle : rayé d''orange et de noir, bout de la queue orange'
    es: 'Macho: rayas naranjas y negras, punta de la cola naranja'
    de: 'Männchen: orange-schwarz gestreift mit orangem Leibende'
  look: slim orange and black striped damselfly with orange eyes and an orange tail tip
  forms:
    male: slim orange and black damselfly with orange eyes and an orange tail tip
    female: slim dull yellow-green damselfly with black thorax stripes and a black-topped abdomen
    immature: slim pale powder-blue damselfly with black shoulder stripes and a dark abdomen

Enallagma traviatum:
  name:
    en: Slender Bluet
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Very thin and pale blue, it has such big spots behind its eyes that its head looks mostly blue. It hovers among the plants at the edges of lakes in early summer.
    fr: Très fin et bleu pâle, il a de si grosses taches derrière les yeux que sa tête paraît toute bleue. Il vole sur place parmi les plantes du bord des lacs au début de l'été.
    es: Muy fino y azul claro, tiene manchas tan grandes tras los ojos que su cabeza parece toda azul. Se cierne entre las plantas de la orilla de los lagos a principios de verano.
    de: Sie ist sehr dünn und blassblau, mit so großen Flecken hinter den Augen, dass der Kopf fast ganz blau wirkt. Im Frühsommer schwebt sie zwischen den Pflanzen am Seeufer.
  mark:
    en: Mostly pale blue head and chest, very thin dark tail
    fr: Tête et thorax surtout bleu pâle, queue sombre très fine
    es: Cabeza y tórax casi celestes, cola oscura muy fina
    de: Kopf und Brust meist hellblau, sehr dünner dunkler Leib
  look: very slender damselfly with pale blue thorax, big blue eyespots and black abdomen with blue tip

Enallagma vesperum:
  name:
    fr: Agrion vespéral
  colours: [yellow, black, blue]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: This lemon-yellow damselfly comes out when others go to bed. Around sunset it flies over the lily pads, and it may stay out until after dark.
    fr: Cette demoiselle jaune citron sort quand les autres vont dormir. Au coucher du soleil, elle survole les nénuphars, parfois jusqu'à la nuit noire.
    es: Este caballito amarillo limón sale cuando los demás se van a dormir. Al ponerse el sol vuela sobre los nenúfares, a veces hasta ya entrada la noche.
    de: Diese zitronengelbe Libelle kommt heraus, wenn andere schlafen gehen. Bei Sonnenuntergang fliegt sie über den Seerosen, manchmal bis in die Dunkelheit.
  mark:
    en: 'Male: lemon-yellow chest and a pale blue tail tip'
    fr: 'Mâle : thorax jaune citron, bout de la queue bleu pâle'
    es: 'Macho: tórax amarillo limón y punta de la cola celeste'
    de: 'Männchen: zitronengelbe Brust und hellblaues Leibende'
  look: slender damselfly with lemon-yellow thorax, dark abdomen and a pale blue tip

Enallagma weewa:
  regions: [eastern-north-america]
  look: slender black damselfly with violet-grey thorax sides and a blue tail tip

Erythromma lindenii:
  name:
    fr: Agrion de Vander Linden
    de: Pokaljungfer
  colours: [blue, black]
  regions: [europe, north-africa-middle-east]
  look: blue damselfly with vivid blue eyes, broad shoulder stripes and black spear marks

Erythromma najas:
  name:
    fr: Naïade aux yeux rouges
    de: Großes Granatauge
  colours: [black, blue, red]
  regions: [europe, northern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Each red-eyed male treats a lily pad as his own island and chases rivals off it. He eats small flies. When clouds cover the sun, he leaves the pond for the nearest trees.
    fr: Chaque mâle aux yeux rouges fait d'un nénuphar son île et en chasse ses rivaux. Il mange des moucherons. Dès que les nuages cachent le soleil, il quitte l'étang pour les arbres voisins.
    es: Cada macho de ojos rojos convierte un nenúfar en su isla y echa de allí a sus rivales. Come mosquitas. Cuando las nubes tapan el sol, deja el estanque y se va a los árboles cercanos.
    de: Jedes rotäugige Männchen macht ein Seerosenblatt zu seiner Insel und vertreibt Rivalen. Es frisst kleine Fliegen. Schieben sich Wolken vor die Sonne, zieht es sich in die nächsten Bäume zurück.
  mark:
    en: 'Male: dark red eyes, square-cut blue tail tip'
    fr: 'Mâle : yeux rouge sombre, bout de queue bleu coupé net'
    es: 'Macho: ojos rojo oscuro, punta azul de la cola bien cortada'
    de: 'Männchen: dunkelrote Augen, scharf abgesetztes blaues Leibende'
  look: sturdy dark damselfly with deep red eyes and blue tail tip on a lily pad
  forms:
    male: dark damselfly with deep red eyes, blue thorax sides and a blue tail tip
    female: sturdy black-backed damselfly with yellow-green sides and brownish-red eyes

Erythromma viridulum:
  name:
    fr: Naïade au corps vert
  colours: [black, blue, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The red-eyed males sit far out on mats of floating weed, with their tails curved slightly up. It is spreading north and first reached Britain in 1999.
    fr: Les mâles aux yeux rouges se posent au large sur les herbiers flottants, la queue un peu relevée. L'espèce gagne le nord et a atteint l'Angleterre en 1999.
    es: Los machos, de ojos rojos, se posan lejos de la orilla sobre algas flotantes, con la cola algo alzada. Avanza hacia el norte y llegó a Gran Bretaña en 1999.
    de: Die rotäugigen Männchen sitzen weit draußen auf Pflanzenteppichen, den Hinterleib leicht hochgebogen. Sie breitet sich nach Norden aus und erreichte 1999 England.
  mark:
    en: 'Male: tomato-red eyes, black X on the blue tail tip'
    fr: 'Mâle : yeux rouge tomate, X noir sur le bout bleu de la queue'
    es: 'Macho: ojos rojo tomate, X negra en la punta azul de la cola'
    de: 'Männchen: tomatenrote Augen, schwarzes X auf blauem Leibende'
  look: small dark damselfly with tomato-red eyes and upcurved blue-tipped abdomen on floating weed

Hesperagrion:
  size: [27, 35]
  regions: [western-north-america, central-america]

Hesperagrion heterodoxum:
  regions: [western-north-america, central-america]
  look: damselfly with red spots behind its eyes, blue-spotted black thorax and red-orange tail

Homeoura:
  regions: [south-america]

Homeoura chelifera:
  regions: [south-america]

Ischnura:
  size: [20, 37]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Ischnura aralensis:
  regions: [europe, northern-asia]

Ischnura asiatica:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: small slim damselfly with green-striped thorax, black-topped abdomen and blue tail spot

Ischnura aurora:
  colours: [orange, green, blue]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Green, orange and blue all fit on this tiny gnat hunter of grassy pond edges. It is so light that it rides the wind over the ocean, and has reached faraway Pacific islands.
    fr: 'Vert, orange et bleu : tout tient sur ce minuscule chasseur de moucherons des bords de mare. Il est si léger que le vent le porte au-dessus de l''océan, jusqu''à de lointaines îles du Pacifique.'
    es: 'Verde, naranja y azul: todo cabe en este diminuto cazador de mosquitas de las orillas con hierba. Es tan ligero que viaja con el viento sobre el océano y ha llegado a remotas islas del Pacífico.'
    de: Grün, Orange und Blau passen alle auf diese winzige Mückenjägerin grasiger Teichufer. Sie ist so leicht, dass der Wind sie über den Ozean bis auf ferne Pazifikinseln getragen hat.
  mark:
    en: 'Male: green chest, orange-red tail and a blue tip'
    fr: 'Mâle : thorax vert, queue rouge orangé à bout bleu'
    es: 'Macho: tórax verde y cola rojo anaranjada de punta azul'
    de: 'Männchen: grüne Brust, orangeroter Leib mit blauem Ende'
  look: tiny damselfly with green and black thorax, orange-red abdomen and a blue tip
  forms:
    male: tiny damselfly with a green and black thorax, orange-red abdomen and blue tip
    female: tiny dull damselfly with pale yellowish-green sides and a black-topped abdomen

Ischnura barberi:
  regions: [western-north-america, eastern-north-america]
  look: damselfly with blue-green striped thorax, orange-sided black abdomen and blue tail

Ischnura capreolus:
  regions: [central-america, south-america]
  rarity: 2

Ischnura cervula:
  colours: [black, blue]
  regions: [western-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Four blue dots on its back, like the four on a dice, mark the male. It hunts tiny insects among the reeds of ponds and ditches in western North America. It is one of the first damselflies of spring.
    fr: Le mâle porte quatre points bleus sur le dos, comme sur un dé. Il chasse de minuscules insectes dans les roseaux des étangs et des fossés de l'Ouest américain. C'est l'une des premières demoiselles du printemps.
    es: El macho tiene cuatro puntos azules en la espalda, como un dado. Caza insectos diminutos entre los juncos de estanques y zanjas del oeste de Norteamérica. Es uno de los primeros caballitos de la primavera.
    de: Vier blaue Punkte auf dem Rücken, wie bei einem Würfel, verraten das Männchen. Es jagt winzige Insekten im Schilf von Teichen und Gräben im Westen Nordamerikas. Im Frühling gehört es zu den ersten Libellen.
  mark:
    en: 'Male: four pale blue dots on a black back'
    fr: 'Mâle : quatre points bleu pâle sur le dos noir'
    es: 'Macho: cuatro puntos celestes en el dorso negro'
    de: 'Männchen: vier hellblaue Punkte auf schwarzem Rücken'
  look: small black damselfly with four blue dots on the thorax top and a blue tail tip
  forms:
    male: small black damselfly with four blue dots on the thorax and a blue tip
    mature female: small powdery slate-grey damselfly with greenish eyes and a dark abdomen
    young female: small damselfly with a pinkish-orange striped thorax, black abdomen and blue tail band

Ischnura damula:
  regions: [western-north-america, eastern-north-america]
  look: small black damselfly with four blue dots on its thorax and blue tail

Ischnura demorsa:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny damselfly with green-striped black thorax, dark abdomen and blue tail

Ischnura denticollis:
  colours: [black, blue, green]
  regions: [western-north-america, central-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: The male's back is solid black, without the stripes or dots of most forktails. This tiny damselfly hides in the sedges around springs in the American West and Mexico.
    fr: Le dos du mâle est tout noir, sans les rayures ni les points de la plupart de ses cousins. Cette minuscule demoiselle se cache dans les laîches des sources de l'Ouest américain et du Mexique.
    es: El dorso del macho es todo negro, sin las rayas ni los puntos de casi todos sus parientes. Este diminuto caballito se oculta en las juncias de manantiales del oeste norteamericano y México.
    de: Der Rücken des Männchens ist ganz schwarz, ohne die Streifen oder Punkte der meisten Pechlibellen. Der Winzling lebt in Seggen an Quellen im Westen der USA und in Mexiko.
  mark:
    en: 'Male: solid black back with no stripes or dots'
    fr: 'Mâle : dos tout noir, sans rayures ni points'
    es: 'Macho: dorso todo negro, sin rayas ni puntos'
    de: 'Männchen: ganz schwarzer Rücken ohne Streifen oder Punkte'
  look: tiny damselfly with solid black thorax top, blue-green sides and blue patch near the tip

Ischnura elegans:
  name:
    fr: Agrion élégant
  colours: [black, blue]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [ponds, gardens, streams]
  danger: harmless
  behaviour:
    en: With one bright patch near the tip of its dark body, it seems to carry a blue tail light. It hunts midges by ponds and ditches, even on cloudy days. Young females can be violet or salmon pink.
    fr: Avec sa tache vive au bout d'un corps sombre, il semble porter un feu arrière bleu. Il chasse les moucherons près des mares et des fossés, même par temps gris. Les jeunes femelles peuvent être violettes ou rose saumon.
    es: Con una mancha brillante al final del cuerpo oscuro, parece llevar una luz trasera azul. Caza mosquitas en charcas y acequias, incluso en días nublados. Las hembras jóvenes pueden ser violetas o rosa salmón.
    de: Mit dem hellen Fleck am dunklen Hinterleib scheint sie ein blaues Rücklicht zu tragen. Sie jagt Mücken an Teichen und Gräben, sogar bei trübem Wetter. Junge Weibchen können violett oder lachsrosa sein.
  mark:
    en: Black tail with one blue band just before the tip
    fr: Queue noire à un anneau bleu juste avant le bout
    es: Cola negra con una banda azul justo antes de la punta
    de: Schwarzer Hinterleib mit blauem Ring kurz vor dem Ende
  look: black damselfly with a single bright blue band near the tail tip and two-toned wing spots
  forms:
    male: black damselfly with a blue striped thorax and one bright blue tail band
    young female: black damselfly with a salmon-pink or violet thorax and a blue tail band
    brown female: dark damselfly with an olive-brown thorax and a dull brown tail band

Ischnura erratica:
  regions: [western-north-america]
  look: sturdy black damselfly with blue thorax stripes and a long blue tail patch

Ischnura fluviatilis:
  regions: [south-america]
  rarity: 2

Ischnura fountaineae:
  name:
    en: Oasis Bluetail
  regions: [europe, north-africa-middle-east, northern-asia]

Ischnura genei:
  name:
    fr: Agrion de Gené
    de: Insel-Pechlibelle
  regions: [europe]
  look: small black damselfly with green or turquoise thorax and a blue tail band

Ischnura graellsii:
  name:
    fr: Agrion de Graells
    de: Spanische Pechlibelle
  regions: [europe, north-africa-middle-east]
  look: small black damselfly with thin shoulder stripes, blue-green sides and blue tail band

Ischnura hastata:
  colours: [yellow, green, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: This tiny yellow damselfly hunts gnats deep in marsh grass, yet the wind can carry it across the sea. On the Azores islands there are only females, which have daughters without any males.
    fr: Cette minuscule demoiselle jaune chasse les moucherons dans l'herbe des marais, mais le vent peut l'emporter par-delà la mer. Aux Açores, il n'y a que des femelles, qui ont des filles sans aucun mâle.
    es: Este diminuto caballito amarillo caza mosquitas entre la hierba de los pantanos, pero el viento puede llevarlo al otro lado del mar. En las Azores solo hay hembras, que tienen hijas sin necesidad de machos.
    de: Diese winzige gelbe Libelle jagt Mücken tief im Sumpfgras, doch der Wind kann sie übers Meer tragen. Auf den Azoren gibt es nur Weibchen, die ganz ohne Männchen Töchter bekommen.
  mark:
    en: 'Male: bright yellow tail and a green-striped chest'
    fr: 'Mâle : queue jaune vif et thorax rayé de vert'
    es: 'Macho: cola amarillo vivo y tórax con rayas verdes'
    de: 'Männchen: leuchtend gelber Hinterleib, grün gestreifte Brust'
  look: tiny damselfly with a bright yellow abdomen and green striped thorax; females orange or grey
  forms:
    male: tiny damselfly with a bright yellow abdomen and green striped thorax
    young female: tiny bright orange damselfly with black on the thorax top and tail end
    mature female: tiny dusty grey damselfly with pale olive sides and a dark abdomen

Ischnura heterosticta:
  name:
    en: Australian Common Bluetail
  size: [30, 35]
  colours: [black, blue]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Farm dams, park ponds and slow creeks all over Australia suit this midge eater. Young females are often blue like the males, then turn a quiet grey-green when they are ready to lay eggs.
    fr: Mares de ferme, bassins de parc et ruisseaux lents de toute l'Australie plaisent à ce mangeur de moucherons. Les jeunes femelles sont souvent bleues comme les mâles, puis deviennent gris-vert à l'âge de pondre.
    es: Este comedor de mosquitas vive en charcas, estanques de parques y arroyos lentos de toda Australia. Las hembras jóvenes suelen ser azules como los machos, y se vuelven de un verde grisáceo cuando ya pueden poner huevos.
    de: Viehtränken, Parkteiche und träge Bäche in ganz Australien gefallen dieser Mückenjägerin. Junge Weibchen sind oft blau wie die Männchen und werden graugrün, wenn sie Eier legen können.
  mark:
    en: 'Male: blue chest stripes and round blue spots behind eyes'
    fr: 'Mâle : thorax rayé de bleu, points bleus ronds derrière les yeux'
    es: 'Macho: tórax con rayas azules y puntos azules tras los ojos'
    de: 'Männchen: blaue Bruststreifen, runde blaue Punkte hinter den Augen'
  look: black-backed damselfly with blue thorax stripes, round blue eyespots and a blue tail tip
  forms:
    male: black-backed damselfly with blue thorax stripes, blue eyespots and a blue tail tip
    female: dull grey-olive damselfly with a dusty dark abdomen and no blue tip

Ischnura kellicotti:
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It spends its whole life on water lilies, and its young cling under the leaves. The adult stands on a pad with the tip of its tail bent down to touch it.
    fr: Elle passe toute sa vie sur les nénuphars, et ses larves s'accrochent sous les feuilles. L'adulte se tient sur une feuille, le bout de la queue courbé pour la toucher.
    es: Pasa toda su vida en los nenúfares, y sus crías se aferran bajo las hojas. El adulto se posa en una hoja con la punta de la cola doblada hasta tocarla.
    de: Sie verbringt ihr ganzes Leben an Seerosen, die Larven klammern sich unter die Blätter. Die Libelle steht auf einem Blatt und biegt das Hinterende darauf hinab.
  mark:
    en: Very big blue or orange spots behind the eyes
    fr: Très grosses taches bleues ou orange derrière les yeux
    es: Manchas azules o naranjas muy grandes tras los ojos
    de: Sehr große blaue oder orange Flecken hinter den Augen
  look: blue or orange and black damselfly with large eyespots, tail bent down on a lily pad

Ischnura perparva:
  colours: [black, green, blue]
  regions: [western-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Young females are orange and black, but soon turn powdery grey all over. They lay their eggs alone in weedy ponds of western North America.
    fr: Les jeunes femelles sont orange et noir, mais deviennent vite d'un gris poudré. Elles pondent seules dans les mares herbeuses de l'ouest de l'Amérique du Nord.
    es: Las hembras jóvenes son naranjas y negras, pero pronto se vuelven de un gris empolvado. Ponen solas sus huevos en charcas con plantas del oeste de Norteamérica.
    de: Junge Weibchen sind orange und schwarz, werden aber bald ganz pudergrau. Sie legen ihre Eier allein in krautige Teiche des westlichen Nordamerika.
  mark:
    en: 'Male: green-striped chest, blue tip; female: powdery grey'
    fr: 'Mâle : thorax rayé de vert, bout bleu ; femelle : gris poudré'
    es: 'Macho: rayas verdes y punta azul; hembra: toda gris empolvada'
    de: 'Männchen: grüne Streifen, blaues Ende; Weibchen: grau bereift'
  look: small black damselfly with green thorax stripes and blue tip; females powdery grey

Ischnura posita:
  name:
    fr: Agrion posé
  colours: [black, green]
  regions: [eastern-north-america, central-america, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: 'Look closely at its shoulders: each one carries a tiny exclamation mark! This damselfly creeps through the air among shady plants by ponds and ditches, catching the smallest insects.'
    fr: 'Regarde bien ses épaules : chacune porte un minuscule point d''exclamation ! Cette demoiselle se faufile entre les plantes ombragées des mares et des fossés, où elle attrape de tout petits insectes.'
    es: 'Fíjate en sus hombros: ¡cada uno lleva un diminuto signo de exclamación! Este caballito vuela despacio entre las plantas sombreadas de charcas y zanjas, atrapando insectos minúsculos.'
    de: 'Schau dir ihre Schultern an: Auf jeder steht ein winziges Ausrufezeichen! Diese Libelle schwebt durch schattige Pflanzen an Teichen und Gräben und fängt kleinste Insekten.'
  mark:
    en: Shoulder stripe broken like an exclamation mark
    fr: Bande d'épaule coupée en point d'exclamation
    es: Franja del hombro cortada como un signo de exclamación
    de: Schulterstreif unterbrochen wie ein Ausrufezeichen
  look: tiny dark damselfly with green or blue shoulder stripes broken like exclamation marks
  forms:
    male: tiny black damselfly with green shoulder stripes broken like exclamation marks
    female: tiny dusty blue-grey damselfly with faint broken shoulder stripes and a dark abdomen

Ischnura prognata:
  regions: [eastern-north-america]
  look: long slender damselfly with green-striped thorax, black abdomen and small blue tip

Ischnura pruinescens:
  regions: [australia]

Ischnura pumilio:
  name:
    fr: Agrion nain
    de: Kleine Pechlibelle
  colours: [black, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small black damselfly with blue-green thorax and blue at the very tail tip

Ischnura ramburii:
  colours: [green, black, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Small but fierce, this forktail eats other damselflies as well as midges. It lives by sunny ponds and marshes, even slightly salty ones. Some females are orange, while others look just like males.
    fr: Petite mais féroce, cette demoiselle mange ses cousines aussi bien que des moucherons. Elle vit près des étangs et des marais ensoleillés, même un peu salés. Certaines femelles sont orange, d'autres ressemblent tout à fait aux mâles.
    es: Pequeño pero feroz, come otros caballitos además de mosquitas. Vive en estanques y marismas soleados, aunque sean algo salados. Algunas hembras son naranjas y otras son iguales a los machos.
    de: 'Klein, aber wild: Sie frisst neben Mücken auch andere Kleinlibellen. Sie lebt an sonnigen Teichen und Sümpfen, selbst an leicht salzigen. Manche Weibchen sind orange, andere sehen genau wie Männchen aus.'
  mark:
    en: 'Male: green chest, tail yellow below with one blue band'
    fr: 'Mâle : thorax vert, queue jaune dessous à un anneau bleu'
    es: 'Macho: tórax verde, cola amarilla debajo con una banda azul'
    de: 'Männchen: grüne Brust, Leib unten gelb mit einem blauen Ring'
  look: damselfly with green thorax, black-topped yellowish abdomen and blue tail band; females orange or olive
  forms:
    male: damselfly with a green striped thorax, black-topped yellowish abdomen and blue tail band
    orange female: damselfly with a bright orange-red thorax and black stripe along the whole back
    olive female: dull olive-brown damselfly with a black stripe along the thorax and abdomen

Ischnura rubilio:
  name:
    en: Western Golden Dartlet
  regions: [southern-asia]
  rarity: 2
  look: tiny damselfly with green and black thorax, golden-orange abdomen and blue tip

Ischnura senegalensis:
  name:
    en: Tropical Bluetail
    fr: Agrion du Sénégal
    de: Senegal-Pechlibelle
  colours: [green, black, blue]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: From Africa to Japan, this damselfly hunts small insects over ponds and rice fields. It copes with salty or dirty water. Its eggs travel on water plants, so one sometimes hatches from an aquarium far from home.
    fr: De l'Afrique au Japon, cet agrion chasse de petits insectes sur les mares et les rizières. Il supporte l'eau salée ou sale. Ses œufs voyagent sur les plantes aquatiques, si bien qu'il sort parfois d'un aquarium, loin de chez lui.
    es: De África a Japón, este caballito caza insectos pequeños en charcas y arrozales. Aguanta el agua salobre o sucia. Sus huevos viajan en plantas acuáticas, y a veces nace en un acuario muy lejos de casa.
    de: Von Afrika bis Japan jagt sie kleine Insekten über Teichen und Reisfeldern. Salziges oder schmutziges Wasser stört sie kaum. Ihre Eier reisen mit Wasserpflanzen, darum schlüpft manchmal eine fern der Heimat aus einem Aquarium.
  mark:
    en: 'Male: green chest, tail yellow below, blue near both ends'
    fr: 'Mâle : thorax vert, queue jaune dessous, bleue aux deux bouts'
    es: 'Macho: tórax verde, cola amarilla debajo y azul en los extremos'
    de: 'Männchen: grüne Brust, Leib unten gelb, an beiden Enden blau'
  look: damselfly with green thorax, black-topped yellowish abdomen and blue tail band; females often orange
  forms:
    male: damselfly with a blue-green thorax, black-topped yellowish abdomen and blue tail band
    orange female: damselfly with a bright orange thorax and a black-topped abdomen
    olive female: drab olive-brown damselfly with a dark stripe along its back

Ischnura verticalis:
  name:
    fr: Agrion vertical
  colours: [black, green, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Almost any weedy pond in the north-east of North America has this little midge hunter. Young females are orange and turn powdery blue as they age. Most mate only once, then flutter their wings to send other males away.
    fr: Ce petit chasseur de moucherons habite presque tous les étangs herbeux du nord-est de l'Amérique du Nord. Les jeunes femelles sont orange et deviennent bleu poudré avec l'âge. La plupart ne s'accouplent qu'une fois, puis repoussent les mâles en battant des ailes.
    es: Este pequeño cazador de mosquitas vive en casi cualquier estanque con plantas del noreste de Norteamérica. Las hembras jóvenes son naranjas y con la edad se vuelven azuladas. Casi todas se aparean una sola vez y luego ahuyentan a los machos aleteando.
    de: Fast jeder bewachsene Teich im Nordosten Nordamerikas beherbergt diesen kleinen Mückenjäger. Junge Weibchen sind orange und werden später puderblau. Die meisten paaren sich nur einmal und scheuchen dann die Männchen mit Flügelschlägen fort.
  mark:
    en: 'Male: unbroken green shoulder stripes and a blue tail tip'
    fr: 'Mâle : bandes d''épaule vertes entières, bout de la queue bleu'
    es: 'Macho: franjas verdes del hombro enteras, punta de la cola azul'
    de: 'Männchen: durchgehende grüne Schulterstreifen, blaues Leibende'
  look: small black damselfly with green shoulder stripes and blue tail tip; females powdery grey-blue
  forms:
    male: small black damselfly with green shoulder stripes and a blue tail tip
    mature female: small powdery grey-blue damselfly with green eyes and thin dark rings
    young female: small damselfly with an orange black-striped thorax and orange base to its black abdomen

Mecistogaster:
  size: [70, 110]
  colours: [black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Mecistogaster ornata:
  regions: [central-america, south-america]
  look: giant damselfly with an extremely long thin abdomen and yellow wingtips

Megaloprepus:
  size: [85, 120]
  colours: [blue, black, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Megaloprepus caerulatus:
  colours: [blue, black, white]
  regions: [central-america, south-america]
  danger: harmless
  behaviour:
    en: No living damselfly or dragonfly has wider wings. It whirls through the rainforest like a slow helicopter and plucks spiders from their webs. Its young grow up in puddles inside tree holes.
    fr: Aucune libellule actuelle n'a une plus grande envergure. Elle traverse la forêt tropicale comme un lent hélicoptère et cueille les araignées sur leur toile. Ses larves grandissent dans l'eau des creux d'arbres.
    es: Ninguna libélula actual tiene mayor envergadura. Cruza la selva como un lento helicóptero y arranca arañas de sus telas. Sus crías crecen en el agua de los huecos de los árboles.
    de: Keine heutige Libelle hat eine größere Spannweite. Wie ein langsamer Hubschrauber schwebt sie durch den Regenwald und pflückt Spinnen aus ihren Netzen. Ihre Larven wachsen in wassergefüllten Baumhöhlen auf.
  look: enormous thin damselfly with a dark blue band and white patch on each wing

Mesamphiagrion:
  regions: [south-america]

Mesamphiagrion laterale:
  regions: [south-america]

Mortonagrion:
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Mortonagrion aborense:
  regions: [southern-asia]

Nehalennia:
  size: [21, 30]
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]
  habitats: [marshes]

Nehalennia gracilis:
  name:
    fr: Déesse gracieuse
  colours: [green, blue]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: Thin as a pine needle, this green sprite lives in bogs of sphagnum moss. The solid blue tip of its tail is often all that you notice.
    fr: Fine comme une aiguille de pin, cette demoiselle verte vit dans les tourbières à sphaignes. On ne remarque souvent que le bout tout bleu de sa queue.
    es: Fino como una aguja de pino, este duendecillo verde vive en turberas de musgo. A menudo solo se nota la punta toda azul de su cola.
    de: Dünn wie eine Kiefernnadel lebt diese grüne Zwerglibelle in Torfmoosmooren. Oft bemerkt man nur die ganz blaue Spitze ihres Hinterleibs.
  mark:
    en: 'Male: metallic green, with a solid blue tail tip'
    fr: 'Mâle : vert métallique, bout de la queue tout bleu'
    es: 'Macho: verde metálico, con la punta de la cola toda azul'
    de: 'Männchen: metallgrün mit ganz blauem Leibende'
  look: hair-thin metallic green damselfly with a solid blue tail tip, in a bog

Nehalennia integricollis:
  regions: [eastern-north-america]
  look: tiny thread-thin metallic green damselfly with blue sides and blue tail tip

Nehalennia irene:
  name:
    fr: Déesse paisible
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: This tiny metallic green damselfly threads its way between sedge stems and avoids open water. Some of the females wear the same colours as the males.
    fr: Cette minuscule demoiselle vert métallique se faufile entre les laîches et évite l'eau libre. Certaines femelles portent les mêmes couleurs que les mâles.
    es: Este diminuto caballito verde metálico se cuela entre las juncias y evita el agua abierta. Algunas hembras llevan los mismos colores que los machos.
    de: Diese winzige metallgrüne Libelle schlüpft zwischen Seggenhalmen hindurch und meidet offenes Wasser. Manche Weibchen tragen dieselben Farben wie die Männchen.
  mark:
    en: 'Male: metallic green, with dark spots in the blue tip'
    fr: 'Mâle : vert métallique, bout bleu taché de sombre'
    es: 'Macho: verde metálico, con manchas oscuras en la punta azul'
    de: 'Männchen: metallgrün, dunkle Flecken im blauen Leibende'
  look: tiny thin metallic green damselfly with pale blue sides and dark-spotted blue tail tip

Nehalennia pallidula:
  regions: [eastern-north-america]
  look: tiny thin dark bronze damselfly with pale blue sides and blue tail tip

Nehalennia speciosa:
  name:
    fr: Déesse précieuse
    de: Zwerglibelle
  regions: [europe, northern-asia]
  look: tiny needle-thin metallic green damselfly with short wings and pale blue tail

Neoerythromma:
  size: [27, 31]
  colours: [blue, black, yellow]
  regions: [eastern-north-america, central-america, south-america]

Neoerythromma cultellatum:
  regions: [eastern-north-america, central-america, south-america]
  look: blue and black damselfly with bright yellow face and yellow-green shoulder stripes

Oxyagrion:
  size: [28, 38]
  colours: [red]
  regions: [south-america]

Oxyagrion rubidum:
  regions: [south-america]

Oxyagrion terminale:
  regions: [south-america]

Oxyallagma:
  regions: [south-america]

Oxyallagma dissidens:
  regions: [south-america]

Paracercion:
  size: [27, 38]
  colours: [blue, black]
  regions: [northern-asia, southern-asia]

Paracercion calamorum:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: dark damselfly with powdery blue-grey thorax and a blue tail tip

Paracercion hieroglyphicum:
  regions: [northern-asia, southern-asia]

Paracercion melanotum:
  regions: [northern-asia, southern-asia]
  look: blue damselfly with blue eyes, black-topped abdomen and blue tail tip

Paracercion v-nigrum:
  regions: [northern-asia]

Pseudagrion:
  size: [30, 46]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [streams, ponds]

Pseudagrion aureofrons:
  regions: [australia]
  look: damselfly with golden face and thorax front, blue sides and blue-tipped black abdomen

Pseudagrion australasiae:
  regions: [southern-asia]
  look: blue damselfly with black-striped thorax, black-topped abdomen and blue tail

Pseudagrion decorum:
  regions: [north-africa-middle-east, southern-asia]
  look: pale blue damselfly with three fine black lines on its blue-green thorax

Pseudagrion draconis:
  name:
    en: Mountain Sprite
  regions: [sub-saharan-africa]

Pseudagrion furcigerum:
  name:
    en: Palmiet Sprite
  regions: [sub-saharan-africa]

Pseudagrion hamoni:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: dark damselfly with deep red face and eyes and a blue tail tip

Pseudagrion ignifer:
  regions: [australia]
  look: dark damselfly with flame-orange face and powdery grey sides and tail

Pseudagrion kersteni:
  regions: [sub-saharan-africa]
  rarity: 2
  look: black damselfly with powdery pale blue forehead, thorax stripes and tail tip

Pseudagrion massaicum:
  regions: [sub-saharan-africa]
  look: damselfly with bright red head and thorax front, blue sides and blue tail

Pseudagrion microcephalum:
  colours: [blue, black]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The sky-blue male perches on stems poking out of ponds and slow rivers, and darts after tiny flies. He looks too delicate to travel, yet on India's west coast great numbers have been seen migrating.
    fr: Le mâle bleu ciel se pose sur les tiges qui dépassent des étangs et des rivières lentes et fonce sur les moucherons. Il paraît trop fragile pour voyager, pourtant on en a vu migrer en masse sur la côte ouest de l'Inde.
    es: El macho celeste se posa en tallos que asoman de estanques y ríos lentos y persigue mosquitas. Parece muy delicado para viajar, pero en la costa oeste de la India se han visto grandes migraciones.
    de: Das himmelblaue Männchen sitzt auf Halmen in Teichen und trägen Flüssen und jagt winzige Fliegen. Es wirkt zu zart zum Reisen, doch an Indiens Westküste wurden schon große Wanderzüge beobachtet.
  mark:
    en: 'Male: blue eyes and striped chest, black-topped tail, blue tip'
    fr: 'Mâle : yeux et thorax bleus, queue noire dessus à bout bleu'
    es: 'Macho: ojos y tórax azules, cola negra encima con punta azul'
    de: 'Männchen: Augen und Brust blau, Leib oben schwarz mit blauem Ende'
  look: bright blue damselfly with black thorax stripes, blue eyes and black-topped abdomen with blue tip
  forms:
    male: bright blue damselfly with black thorax stripes and a black-topped abdomen tipped blue
    female: slim pale blue-green damselfly with orange-tan shoulders and a dark-topped abdomen

Pseudagrion pilidorsum:
  size: [38, 45]
  colours: [red, black]
  regions: [southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male has a fiery red face and chest, and a red tip to his black tail. He perches on grasses over sunny streams on islands such as Taiwan and the Philippines.
    fr: Le mâle a la face et le thorax rouge feu, et un bout rouge à sa queue noire. Il se pose sur les herbes des ruisseaux ensoleillés, à Taïwan ou aux Philippines par exemple.
    es: El macho tiene la cara y el tórax rojo fuego, y una punta roja en su cola negra. Se posa en hierbas sobre arroyos soleados de islas como Taiwán y Filipinas.
    de: Gesicht und Brust des Männchens sind feuerrot, ebenso die Spitze des schwarzen Hinterleibs. Es sitzt auf Gräsern über sonnigen Bächen, etwa auf Taiwan und den Philippinen.
  mark:
    en: 'Male: red face and chest, black tail with red tip'
    fr: 'Mâle : face et thorax rouges, queue noire à bout rouge'
    es: 'Macho: cara y tórax rojos, cola negra de punta roja'
    de: 'Männchen: Gesicht und Brust rot, schwarzer Leib mit rotem Ende'
  look: damselfly with a red face and thorax, black abdomen and red tail tip

Pseudagrion pruinosum:
  regions: [southern-asia]

Pseudagrion rubriceps:
  regions: [southern-asia]
  rarity: 2
  look: blue damselfly with bright orange face and eyes and olive thorax top

Pseudagrion salisburyense:
  regions: [sub-saharan-africa]
  look: dark damselfly with black face and powdery slate-blue thorax and tail

Pseudagrion sublacteum:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: dark damselfly with cherry-red eyes, powdery whitish thorax sides and blue tail

Pyrrhosoma nymphula:
  name:
    fr: Petite nymphe au corps de feu
  colours: [red, black]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds, gardens, streams]
  danger: harmless
  behaviour:
    en: When this red damselfly appears at the pond, spring has really come. It basks on leaves and picks small insects off plants. Its young defend their own little hunting spots underwater.
    fr: Quand cette demoiselle rouge apparaît à la mare, le printemps est vraiment là. Elle se chauffe sur les feuilles et cueille de petits insectes sur les plantes. Sous l'eau, chaque larve défend son petit terrain de chasse.
    es: Cuando este caballito rojo aparece en la charca, ya es primavera de verdad. Toma el sol en las hojas y atrapa insectos pequeños en las plantas. Bajo el agua, cada cría defiende su rincón de caza.
    de: Taucht diese rote Libelle am Teich auf, ist wirklich Frühling. Sie sonnt sich auf Blättern und pflückt kleine Insekten von Pflanzen. Unter Wasser verteidigt jede Larve ihr eigenes kleines Jagdrevier.
  mark:
    en: Red with black legs and red or yellow shoulder stripes
    fr: Rouge à pattes noires, bandes d'épaule rouges ou jaunes
    es: Rojo con patas negras y franjas del hombro rojas o amarillas
    de: Rot mit schwarzen Beinen, Schulterstreifen rot oder gelb
  look: deep red damselfly with black legs, red eyes and black bands near the tail tip
  forms:
    male: deep red damselfly with black legs and black bands near the tail tip
    dark female: mostly black damselfly with yellow shoulder stripes, thin yellow rings and reddish eyes

Teinobasis:
  size: [36, 48]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Teinobasis ruficollis:
  regions: [southern-asia]

Teinobasis rufithorax:
  regions: [southern-asia, australia]
  look: long thin damselfly with orange-red thorax and dark abdomen

Telebasis:
  size: [24, 35]
  colours: [red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Telebasis byersi:
  regions: [eastern-north-america]
  look: small damselfly with bright red abdomen, red eyes and black-topped thorax

Telebasis filiola:
  name:
    en: Striped Firetail
  regions: [central-america, south-america]

Telebasis salva:
  colours: [red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Like a glowing red match, the male hovers over weedy pools in dry country. He feeds on tiny flies. Pairs settle together on floating mats of algae to lay their eggs.
    fr: Tel une allumette rougeoyante, le mâle survole les mares herbeuses des régions sèches. Il se nourrit de moucherons. Les couples se posent sur les tapis d'algues flottantes pour pondre.
    es: Como un fósforo encendido, el macho vuela sobre las charcas con plantas de las tierras secas. Se alimenta de mosquitas. Las parejas se posan en las algas flotantes para poner los huevos.
    de: Wie ein glühendes Streichholz schwebt das Männchen über bewachsenen Tümpeln in trockenen Gegenden. Es frisst winzige Fliegen. Zur Eiablage landen die Paare auf treibenden Algenmatten.
  mark:
    en: 'Male: red eyes and an all-red tail without black'
    fr: 'Mâle : yeux rouges et queue toute rouge, sans noir'
    es: 'Macho: ojos rojos y cola toda roja, sin negro'
    de: 'Männchen: rote Augen, ganz roter Hinterleib ohne Schwarz'
  look: small damselfly with an entirely bright red abdomen, red eyes and black-marked thorax
  forms:
    male: small damselfly with red eyes and an entirely bright red abdomen
    female: small plain tan damselfly with dark marks on top of the thorax

Telebasis willinki:
  regions: [south-america]

Xanthagrion erythroneurum:
  size: [27, 32]
  colours: [red, blue, black]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It is red at the front and blue at the tip, so it is hard to mistake. It skims over farm dams and lakes across Australia, even in the dry inland.
    fr: Rouge devant et bleue au bout, elle ne se confond guère. Elle rase les retenues et les lacs de toute l'Australie, même dans l'intérieur aride.
    es: Rojo por delante y azul en la punta, es difícil de confundir. Vuela a ras de represas y lagos de toda Australia, incluso en el árido interior.
    de: Vorn rot und an der Spitze blau ist sie kaum zu verwechseln. Sie streicht in ganz Australien über Farmteiche und Seen, selbst im trockenen Inland.
  mark:
    en: Red face and chest, with blue at the tail tip
    fr: Face et thorax rouges, du bleu au bout de la queue
    es: Cara y tórax rojos, con azul en la punta de la cola
    de: Gesicht und Brust rot, Blau am Leibende
  look: damselfly with red face and thorax, dark abdomen and blue bands at the tip

Xanthocnemis zealandica:
  name:
    en: New Zealand Red Damselfly
  size: [28, 35]
  colours: [red, black]
  regions: [new-zealand-pacific]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: This red damselfly lives only in New Zealand, from garden ponds to mountain tarns. In cold, high places its young take years to grow up.
    fr: Cette demoiselle rouge ne vit qu'en Nouvelle-Zélande, des bassins de jardin aux lacs de montagne. En altitude, ses larves mettent des années à grandir.
    es: Este caballito rojo solo vive en Nueva Zelanda, desde estanques de jardín hasta lagunas de montaña. En lugares altos y fríos, sus crías tardan años en crecer.
    de: Diese rote Libelle lebt nur in Neuseeland, vom Gartenteich bis zum Bergsee. In kalten Höhen brauchen ihre Larven Jahre zum Wachsen.
  mark:
    en: 'Male: red with thin black tail rings and reddish legs'
    fr: 'Mâle : rouge à fins anneaux noirs, pattes rougeâtres'
    es: 'Macho: rojo con finos anillos negros y patas rojizas'
    de: 'Männchen: rot mit dünnen schwarzen Ringen und rötlichen Beinen'
  look: red damselfly with black-striped thorax, thin black rings and dark marks near the tip
  forms:
    male: red damselfly with a black-striped thorax and thin black abdominal rings
    female: bronze-black damselfly with yellowish thorax stripes and thin pale abdominal rings

Zoniagrion:
  size: [30, 35]
  colours: [black, blue]
  regions: [western-north-america]

Zoniagrion exclamationis:
  regions: [western-north-america]
  look: black damselfly with blue exclamation marks on its thorax and a blue tail patch
