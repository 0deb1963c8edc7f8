# Model-written. See docs/catalogue.md.
Pentatomidae:
  name:
    en: Stink bugs
    fr: Punaises à bouclier
    es: Chinches hediondas
    de: Baumwanzen
  phrase:
    en: a stink bug
    fr: une punaise à bouclier
    es: una chinche hedionda
    de: eine Baumwanze
  size: [4, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: mild
  dangerNote:
    en: If handled, it can give off a smelly liquid that stings eyes, and rarely it pricks. Wash your hands afterwards.
    fr: Si on la prend, elle peut libérer un liquide puant qui irrite les yeux et, rarement, piquer. Lave-toi les mains ensuite.
    es: Si la tocas, puede soltar un líquido maloliente que irrita los ojos y, rara vez, pinchar. Lávate las manos después.
    de: Beim Anfassen kann sie eine stinkende Flüssigkeit abgeben, die in den Augen brennt, und selten pikst sie. Wasch dir danach die Hände.
  behaviour:
    en: Most of these shield-shaped bugs suck fruits, seeds and sap, though a few hunt caterpillars. They lay neat clusters of eggs like tiny barrels. A strong smell is their defence against birds.
    fr: La plupart de ces punaises sucent fruits, graines et sève, mais quelques-unes chassent les chenilles. Leurs œufs bien rangés ressemblent à de petits tonneaux. Une forte odeur les protège des oiseaux.
    es: Casi todas estas chinches con forma de escudo chupan frutos, semillas y savia, aunque algunas cazan orugas. Ponen huevos ordenados como barrilitos. Un olor fuerte las defiende de las aves.
    de: Die meisten dieser schildförmigen Wanzen saugen an Früchten, Samen und Stängeln, einige jagen Raupen. Ihre Eier stehen ordentlich beisammen wie kleine Fässer. Starker Geruch schützt sie vor Vögeln.
  look: shield-shaped bug with a large triangle in the middle of its back
  larvaLook: round wingless nymph with dark plates down its back, often in clusters

Acrosternum:
  size: [9, 13]
  colours: [green]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Acrosternum heegeri:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Acrosternum millierei:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Aelia:
  size: [7, 12]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Aelia acuminata:
  name:
    fr: Punaise à tête allongée
    es: Paulilla
    de: Getreidespitzwanze
  size: [7, 10]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: Pointed and striped like a grain of wheat, it vanishes among dry grasses. It sucks their ripening seeds. Its shape reminds people of a bishop's tall hat.
    fr: Pointue et rayée comme un grain de blé, elle disparaît dans les herbes sèches. Elle en suce les graines qui mûrissent. Sa forme rappelle le haut chapeau d'un évêque.
    es: Puntiaguda y rayada como un grano de trigo, desaparece entre las hierbas secas. Chupa sus semillas mientras maduran. Su forma recuerda el gorro alto de un obispo.
    de: Spitz und gestreift wie ein Getreidekorn verschwindet sie im trockenen Gras. Sie saugt an den reifenden Samen. Ihre Form erinnert an eine Bischofsmütze.
  mark:
    en: Straw-coloured stripes and a long pointed head
    fr: Rayures couleur paille, longue tête pointue
    es: Rayas pajizas y cabeza larga y puntiaguda
    de: Strohfarbene Streifen und langer spitzer Kopf
  look: straw-coloured striped shield bug with a pointed head, on grass

Aelia fieberi:
  regions: [northern-asia]

Aelia rostrata:
  regions: [europe, north-africa-middle-east]

Agonoscelis:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america, central-america, sub-saharan-africa, australia]

Agonoscelis puberula:
  regions: [western-north-america, eastern-north-america, central-america, sub-saharan-africa]
  look: hairy yellowish-brown stink bug mottled with dark pits and reddish tints

Agonoscelis rutila:
  regions: [australia]

Agonoscelis versicoloratus:
  regions: [sub-saharan-africa]

Alcaeorrhynchus grandis:
  regions: [eastern-north-america, central-america, south-america]
  look: very large mottled brown stink bug with double-pointed shoulder spines

Ancyrosoma leucogrammes:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]

Antiteuchus mixtus:
  regions: [south-america]

Apodiphus amygdali:
  regions: [europe, north-africa-middle-east]
  look: large dark grey-brown stink bug speckled yellow, with long head and chequered edges

Arma custos:
  regions: [europe, northern-asia]

Arvelius albopunctatus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Bagrada hilaris:
  name:
    es: Chinche pintada
  size: [5, 7]
  colours: [black, orange, white]
  regions: [western-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: mild
  behaviour:
    en: This small painted bug sucks cabbage and mustard plants, and reached America from the Old World. Unusually for a stink bug, it lays its eggs in the soil.
    fr: Cette petite punaise bariolée pique choux et moutardes, et a gagné l'Amérique depuis l'Ancien Monde. Fait rare dans sa famille, elle pond dans le sol.
    es: Esta pequeña chinche pintada chupa coles y mostazas, y llegó a América desde el Viejo Mundo. Cosa rara en su familia, pone los huevos en el suelo.
    de: Diese kleine bunte Wanze saugt an Kohl und Senf und kam aus der Alten Welt nach Amerika. Ungewöhnlich für eine Baumwanze legt sie ihre Eier in den Boden.
  mark:
    en: Black, with an orange and white line down the middle
    fr: Noire, ligne orange et blanche au milieu
    es: Negra, con una línea naranja y blanca en medio
    de: Schwarz mit orange-weißer Mittellinie
  look: small black shield bug with orange and white lines and spots

Banasa:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america, central-america]

Banasa calva:
  regions: [eastern-north-america]
  look: stink bug with green front thorax and reddish-brown back and wings

Banasa dimidiata:
  size: [8, 11]
  colours: [green, brown, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: Its shoulders are green in front and wine-red behind, as if painted in halves. It sucks the berries of shrubs and comes to lamps at night.
    fr: Son thorax est vert devant et bordeaux derrière, comme peint en deux moitiés. Elle pique les baies des arbustes et vient aux lampes la nuit.
    es: Su tórax es verde por delante y granate por detrás, como pintado por mitades. Chupa bayas de arbustos y acude de noche a las luces.
    de: Ihr Halsschild ist vorn grün und hinten weinrot, wie in zwei Hälften bemalt. Sie saugt an Beeren von Sträuchern und kommt nachts ans Licht.
  mark:
    en: Collar green in front and wine red behind
    fr: Col vert devant, lie-de-vin derrière
    es: Cuello verde por delante y color vino por detrás
    de: Halsschild vorn grün, hinten weinrot
  look: glossy shield bug with a half green, half burgundy thorax and burgundy wings

Banasa euchlora:
  size: [9, 11]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [conifer-woods, scrub]
  danger: mild
  behaviour:
    en: It lives on junipers and red cedars, sucking their berries. Jade green with ivory marks, it is very hard to see among the twigs.
    fr: Elle vit sur les genévriers, dont elle pique les baies. Vert jade marqué d'ivoire, elle est très difficile à voir parmi les rameaux.
    es: Vive en enebros y sabinas, cuyas bayas chupa. De color jade con marcas de marfil, es muy difícil de ver entre las ramitas.
    de: Sie lebt auf Wacholder und saugt an den Beeren. Jadegrün mit Elfenbeinflecken ist sie zwischen den Zweigen kaum zu sehen.
  mark:
    en: Jade green, with a pale spot at each triangle corner
    fr: Vert jade, une tache pâle à chaque coin du triangle
    es: Verde jade, con mancha clara en cada esquina del triángulo
    de: Jadegrün, ein heller Fleck an jeder Ecke des Dreiecks
  look: jade-green shield bug with three pale spots at the triangle's corners

Banasa sordida:
  regions: [western-north-america, eastern-north-america]
  look: brown stink bug with olive tints, pale scutellum tip and dark-dotted edges

Brachynema germarii:
  regions: [europe, north-africa-middle-east, northern-asia]

Brachystethus rubromaculatus:
  regions: [central-america]

Brochymena:
  size: [12, 19]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]

Brochymena arborea:
  regions: [eastern-north-america]

Brochymena quadripustulata:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: flat rough grey bark-like stink bug with toothed shoulders and banded edges

Brontocoris nigrolimbatus:
  regions: [south-america]

Carbula crassiventris:
  regions: [southern-asia]

Carbula putoni:
  regions: [northern-asia]

Carpocoris:
  size: [10, 14]
  regions: [europe, north-africa-middle-east, northern-asia]

Carpocoris fuscispinus:
  size: [11, 14]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: Its sharp shoulders are tipped with black and turn slightly upwards. It sucks the ripening seeds of thistles, wild carrot and grasses.
    fr: Ses épaules pointues, à bout noir, se relèvent un peu. Elle pique les graines mûrissantes des chardons, de la carotte sauvage et des graminées.
    es: Sus hombros afilados, de punta negra, se curvan un poco hacia arriba. Chupa las semillas de cardos, zanahoria silvestre y gramíneas.
    de: Ihre spitzen Schultern sind schwarz und leicht aufgebogen. Sie saugt an reifenden Samen von Disteln, Wilder Möhre und Gräsern.
  mark:
    en: Yellow-brown, with sharply pointed black shoulders
    fr: Brun-jaune, épaules noires très pointues
    es: Ocre, con hombros negros muy puntiagudos
    de: Gelbbraun, mit sehr spitzen schwarzen Schultern
  look: ochre-brown shield bug with strongly pointed, upturned black shoulders

Carpocoris mediterraneus:
  size: [11, 14]
  colours: [orange, red, black]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, scrub]
  danger: mild
  behaviour:
    en: This orange-red bug has black streaks behind its head and chequered edges. It sits on thistles and fennel in the hot, dry lands around the Mediterranean.
    fr: Cette punaise rouge orangé a des traits noirs derrière la tête et des bords en damier. Elle se tient sur les chardons et le fenouil autour de la Méditerranée.
    es: Esta chinche rojo anaranjado tiene rayas negras tras la cabeza y bordes ajedrezados. Se posa en cardos e hinojos en las tierras secas del Mediterráneo.
    de: Diese orangerote Wanze hat schwarze Striche hinter dem Kopf und karierte Ränder. Sie sitzt im heißen, trockenen Mittelmeerraum auf Disteln und Fenchel.
  mark:
    en: Orange, with black shoulder tips and black spots on top
    fr: Orange, bout des épaules noir, taches noires dessus
    es: Naranja, con hombros de punta negra y manchas negras
    de: Orange, schwarze Schulterspitzen und Rückenflecken
  look: orange shield bug with black-tipped pointed shoulders and black streaks and spots

Carpocoris pudicus:
  regions: [europe, north-africa-middle-east]
  look: orange to reddish shield bug with black-marked blunt shoulders and chequered edges

Carpocoris purpureipennis:
  size: [11, 14]
  colours: [brown, purple, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: On summer meadows it clambers over thistles and flat flower heads, sucking unripe seeds. Its black-tipped shoulders stick out like armour. Some are golden, others nearly purple.
    fr: Dans les prés d'été, elle grimpe sur les chardons et les ombelles pour sucer les graines vertes. Ses épaules à pointe noire dépassent comme une armure. Certaines sont dorées, d'autres presque pourpres.
    es: En los prados de verano trepa por cardos y otras flores, chupando semillas verdes. Sus hombros de punta negra sobresalen como una armadura. Unas son doradas y otras casi moradas.
    de: Auf Sommerwiesen klettert sie über Disteln und Dolden und saugt an unreifen Samen. Ihre schwarzen Schulterecken stehen ab wie bei einer Rüstung. Manche Tiere sind golden, andere fast purpurn.
  mark:
    en: Purplish wings and short, black-tipped shoulders
    fr: Ailes pourprées, épaules courtes à bout noir
    es: Alas purpúreas y hombros cortos de punta negra
    de: Purpurne Flügel, kurze Schultern mit schwarzer Spitze
  look: ochre shield bug with purplish wings, black shoulder tips and orange legs

Catacanthus incarnatus:
  regions: [southern-asia]

Cermatulus nasalis:
  regions: [australia, new-zealand-pacific]

Chinavia:
  size: [12, 19]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Chinavia erythrocnemis:
  regions: [south-america]

Chinavia hilaris:
  name:
    en: Green Stink Bug
    fr: null
  size: [13, 19]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: Hard to see among leaves, this bug drinks from wild cherries, elderberries and bean pods. It often flies to lamps at night. Its eggs look like rows of tiny barrels with spiky crowns.
    fr: Difficile à voir dans le feuillage, elle boit aux merises, aux baies de sureau et aux gousses. Elle vient souvent aux lampes la nuit. Ses œufs ressemblent à des rangées de tonnelets couronnés de pointes.
    es: Difícil de ver entre las hojas, bebe de cerezas silvestres, bayas de saúco y vainas. De noche suele volar a las lámparas. Sus huevos parecen filas de barrilitos con corona de púas.
    de: Im Laub kaum zu sehen, saugt sie an Wildkirschen, Holunderbeeren und Bohnen. Nachts fliegt sie oft ans Licht. Ihre Eier sehen aus wie Reihen winziger Fässer mit Stachelkrone.
  mark:
    en: Bright green, with black bands on the feelers
    fr: Vert vif, antennes annelées de noir
    es: Verde vivo, con bandas negras en las antenas
    de: Leuchtend grün, mit schwarzen Ringen an den Fühlern
  look: bright green shield bug with a thin yellow rim and black-banded antennae

Chinavia marginata:
  regions: [eastern-north-america, central-america, south-america]

Chlorochroa:
  size: [9, 19]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Chlorochroa juniperina:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: rounded green shield bug with pale yellow border and pale scutellum tip

Chlorochroa ligata:
  name:
    es: Conchuela
  size: [13, 19]
  colours: [black, green, orange]
  regions: [western-north-america, central-america]
  habitats: [scrub, fields]
  danger: mild
  behaviour:
    en: This dark bug has an orange-red rim and a matching dot on its back. It feeds on mesquite pods, then moves into cotton and sorghum fields.
    fr: Cette punaise sombre a un bord rouge orangé et un point assorti sur le dos. Elle pique les gousses de mesquite, puis gagne les champs de coton et de sorgho.
    es: Esta chinche oscura tiene un borde rojo anaranjado y un punto igual en el dorso. Chupa vainas de mezquite y luego pasa al algodón y al sorgo.
    de: Diese dunkle Wanze hat einen orangeroten Rand und einen ebensolchen Rückenpunkt. Sie saugt an Mesquite-Hülsen und zieht dann in Baumwoll- und Hirsefelder.
  mark:
    en: Dark, with an orange-red rim and one matching back spot
    fr: Sombre, bord rouge orangé et un point assorti sur le dos
    es: Oscura, con borde rojizo y un punto igual en el dorso
    de: Dunkel, mit orangerotem Rand und gleichfarbigem Rückenpunkt
  look: dark olive or black shield bug with an orange-red rim and spot

Chlorochroa persimilis:
  regions: [eastern-north-america]
  look: oval green stink bug with orange or pinkish rim and pale scutellum tip

Chlorochroa pinicola:
  regions: [europe, northern-asia]
  look: dull olive-brown shield bug with pale edges and whitish scutellum tip

Chlorochroa sayi:
  size: [11, 15]
  colours: [green, white, orange]
  regions: [western-north-america, central-america]
  habitats: [fields, dry-grassland]
  danger: mild
  behaviour:
    en: This green bug has three pale dots across its back. It breeds on tumbleweed and other weeds in the dry West, then flies to ripening wheat.
    fr: Cette punaise verte a trois points clairs en travers du dos. Elle se reproduit sur les herbes folles de l'Ouest aride, puis vole vers le blé qui mûrit.
    es: Esta chinche verde tiene tres puntos claros en el dorso. Cría en las plantas rodadoras y otras malezas del oeste seco, y luego vuela al trigo.
    de: Diese grüne Wanze hat drei helle Punkte quer über dem Rücken. Sie vermehrt sich im trockenen Westen an Steppenrollern und fliegt dann zum reifenden Weizen.
  mark:
    en: White-flecked green, with three pale spots and an orange one
    fr: Verte piquée de blanc, trois points pâles et un orange
    es: Verde con motas blancas, tres puntos claros y uno naranja
    de: Grün, weiß gesprenkelt, drei helle Punkte und ein oranger
  look: green white-flecked shield bug with three pale spots and an orange-tipped triangle

Chlorochroa senilis:
  regions: [eastern-north-america]

Chlorochroa uhleri:
  regions: [western-north-america]
  look: green stink bug with pale flecks, pale rim and three small back spots

Chlorocoris distinctus:
  regions: [central-america]
  look: flat green stink bug with long triangular head and pointed shoulders

Chroantha ornatula:
  regions: [europe, north-africa-middle-east]

Codophila varia:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: reddish or ochre shield bug with black-striped head, pale-marked scutellum and chequered edges

Coenus delius:
  regions: [western-north-america, eastern-north-america]
  look: oval yellowish-tan stink bug with rounded shoulders and dense dark pits

Cosmopepla:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, central-america]

Cosmopepla conspicillaris:
  regions: [western-north-america]

Cosmopepla decorata:
  regions: [western-north-america, central-america]

Cosmopepla intergressa:
  regions: [western-north-america]

Cosmopepla lintneriana:
  name:
    fr: Punaise bimaculée
  size: [4, 7]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: Two red spots on its back gave this little bug its dramatic English name, twice-stabbed. It gathers on mints, thistles and columbines to suck the seeds.
    fr: Deux taches rouges sur le dos lui valent son nom anglais de « deux fois poignardée ». Elle se rassemble sur les menthes, les chardons et les ancolies pour en sucer les graines.
    es: Dos manchas rojas en la espalda le dan su nombre inglés, «dos veces apuñalada». Se reúne en mentas, cardos y aguileñas para chupar las semillas.
    de: Zwei roten Flecken verdankt die kleine Wanze ihren englischen Namen, „die zweimal Gestochene“. Sie sammelt sich auf Minze, Disteln und Akelei und saugt an den Samen.
  mark:
    en: Black, with a red cross and two red spots
    fr: Noire, une croix rouge et deux points rouges
    es: Negra, con una cruz roja y dos puntos rojos
    de: Schwarz mit rotem Kreuz und zwei roten Punkten
  look: small black shield bug with a red cross and two red spots

Cosmopepla uhleri:
  regions: [western-north-america]

Cuspicona:
  size: [8, 12]
  regions: [australia, new-zealand-pacific]

Cuspicona simplex:
  regions: [australia, new-zealand-pacific]

Cuspicona thoracica:
  regions: [australia]

Dalpada cinctipes:
  regions: [northern-asia, southern-asia]

Dalpada nodifera:
  regions: [southern-asia]

Dendrocoris humeralis:
  regions: [western-north-america, eastern-north-america]
  look: small broad orange-tan stink bug with rounded head and darker shoulders

Dictyotus caenosus:
  regions: [australia, new-zealand-pacific]
  look: small oval dull brown shield bug with chequered edges and net-veined wingtips

Dolycoris baccarum:
  name:
    fr: Punaise des baies
    es: Chinche de las bayas
  size: [10, 13]
  colours: [purple, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: Look closely and you will see that this shield bug is furry. It visits flowers and berries in hedges and gardens. A raspberry that it has sat on can taste horrible.
    fr: 'Regarde bien : cette punaise est toute poilue. Elle visite les fleurs et les baies des haies et des jardins. Une framboise sur laquelle elle est passée peut avoir un goût affreux.'
    es: Si la miras de cerca, verás que es peluda. Visita flores y bayas en setos y jardines. Una frambuesa por la que ha pasado puede saber fatal.
    de: 'Schau genau hin: Diese Wanze ist behaart. Sie besucht Blüten und Beeren in Hecken und Gärten. Eine Himbeere, auf der sie saß, kann scheußlich schmecken.'
  mark:
    en: Hairy and purple-brown, with black and white feelers
    fr: Velue, brun pourpré, antennes noir et blanc
    es: Peluda, pardo púrpura, con antenas blancas y negras
    de: Haarig, purpurbraun, mit schwarz-weißen Fühlern
  look: hairy purple-brown shield bug with black and white antennae and chequered edges

Dyroderes umbraculatus:
  regions: [europe, north-africa-middle-east]

Edessa:
  size: [11, 22]
  regions: [central-america, south-america]

Edessa leucogramma:
  regions: [south-america]

Edessa meditabunda:
  regions: [central-america, south-america]
  rarity: 2

Edessa rufomarginata:
  regions: [central-america, south-america]
  look: large smooth green or brown stink bug with red-orange edges and legs

Eocanthecona:
  size: [11, 16]
  regions: [southern-asia]

Eocanthecona concinna:
  regions: [southern-asia]

Eocanthecona furcellata:
  regions: [southern-asia]

Erthesina:
  size: [18, 25]
  regions: [northern-asia, southern-asia]

Erthesina acuminata:
  regions: [southern-asia]

Erthesina fullo:
  size: [18, 25]
  colours: [black, grey, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [woods, towns]
  danger: mild
  behaviour:
    en: This big, speckled bug walks up and down tree trunks in Asian parks and streets. It can drink sap straight through the bark. Its hatchlings sit in a neat ring around their empty eggs.
    fr: Cette grosse punaise mouchetée arpente les troncs des parcs et des rues d'Asie. Elle boit la sève à travers l'écorce. Ses nouveau-nés se rangent en cercle autour de leurs œufs vides.
    es: Esta gran chinche moteada recorre los troncos de parques y calles de Asia. Bebe savia a través de la corteza. Sus recién nacidas forman un corro alrededor de los huevos vacíos.
    de: Diese große, gesprenkelte Wanze läuft in Asiens Parks und Straßen die Stämme auf und ab. Sie saugt direkt durch die Rinde. Frisch geschlüpft sitzen die Jungen im Kreis um ihre leeren Eier.
  mark:
    en: Yellow speckles and a pale line down the long head
    fr: Mouchetée de jaune, ligne pâle sur la longue tête
    es: Motas amarillas y línea clara por la cabeza alargada
    de: Gelbe Sprenkel und helle Linie über den langen Kopf
  look: large dark yellow-speckled shield bug with a long head and pale midline

Eurydema:
  size: [5, 11]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Eurydema dominulus:
  regions: [europe, northern-asia, southern-asia]
  look: small red-orange shield bug with six black thorax spots and black wing patches

Eurydema gebleri:
  name:
    en: null
  regions: [northern-asia]

Eurydema oleracea:
  name:
    en: Brassica Bug
    es: Chinche de la col
  colours: [black, white, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: Wild mustards and garden cabbages feed this small, gleaming bug. Its spots can be white, yellow or red. Two that look quite different may be the very same kind.
    fr: Moutardes sauvages et choux du jardin nourrissent cette petite punaise luisante. Ses taches peuvent être blanches, jaunes ou rouges. Deux punaises très différentes sont donc parfois de la même espèce.
    es: Las mostazas silvestres y las coles alimentan a esta chinchita reluciente. Sus manchas pueden ser blancas, amarillas o rojas. Dos que parecen muy distintas pueden ser de la misma especie.
    de: Wilder Senf und Gartenkohl ernähren diese kleine, schimmernde Wanze. Ihre Flecken können weiß, gelb oder rot sein. Zwei ganz verschiedene Tiere gehören also oft zur selben Art.
  mark:
    en: Shiny dark, with one stripe and three bright spots
    fr: Sombre et brillante, une rayure et trois taches vives
    es: Oscura y brillante, con una raya y tres manchas vivas
    de: Dunkel glänzend, ein Streif und drei leuchtende Flecken
  look: small metallic blue-black shield bug with white, yellow or red spots
  forms:
    white form: small glossy blue-black shield bug with a cream thorax stripe and three cream spots
    red form: small metallic green-black shield bug with a red thorax stripe and three red spots

Eurydema ornata:
  name:
    en: Ornate Shieldbug
    fr: Punaise ornée
    es: Chinche roja de la col
  size: [7, 9]
  colours: [red, black, white]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: Its back looks like a painted mask, in red and black or cream and black. It sucks cabbages and their wild relatives in sunny places, leaving pale spots on the leaves.
    fr: Son dos ressemble à un masque peint, rouge et noir ou crème et noir. Elle suce les choux et leurs cousins sauvages au soleil, et laisse des taches pâles sur les feuilles.
    es: Su espalda parece una máscara pintada, roja y negra o crema y negra. Chupa coles y sus parientes silvestres en sitios soleados, y deja manchas claras en las hojas.
    de: Ihr Rücken gleicht einer bemalten Maske in Rot-Schwarz oder Creme-Schwarz. An sonnigen Stellen saugt sie an Kohl und seinen wilden Verwandten und hinterlässt helle Flecken.
  mark:
    en: Black patches on red or cream, six on the collar
    fr: Taches noires sur rouge ou crème, dont six au col
    es: Manchas negras sobre rojo o crema, seis en el cuello
    de: Schwarze Flecken auf Rot oder Weiß, sechs am Halsschild
  look: shield bug intricately patterned in black on red or cream
  forms:
    red form: bright red shield bug with an intricate pattern of black patches
    pale form: cream-white shield bug patterned with black patches and flushed with yellow or orange

Eurydema ventralis:
  regions: [europe, north-africa-middle-east]
  look: red or cream shield bug with bold black blotches and black head

Euschistus:
  size: [9, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Euschistus ictericus:
  regions: [eastern-north-america]
  look: yellow-brown stink bug with sharp shoulders joined by a raised pale line

Euschistus obscurus:
  regions: [eastern-north-america, central-america]
  look: brown stink bug with darker front, pale line between shoulders and tiny pale spots

Euschistus servus:
  name:
    fr: Punaise brune
    es: Chinche café
  size: [10, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, orchards]
  danger: mild
  behaviour:
    en: This plain brown bug moves from crop to crop through the summer, sucking soya beans, maize and cotton. Peaches that it has pricked grow dimpled.
    fr: 'Cette punaise brune passe d''une culture à l''autre tout l''été : soja, maïs, coton. Les pêches qu''elle a piquées poussent toutes bosselées.'
    es: Esta chinche parda va de cultivo en cultivo todo el verano, chupando soja, maíz y algodón. La fruta que pica crece con hoyuelos.
    de: Diese schlicht braune Wanze zieht im Sommer von Feld zu Feld und saugt an Soja, Mais und Baumwolle. Pfirsiche, die sie angestochen hat, bekommen Dellen.
  mark:
    en: Plain speckled brown, with blunt shoulders and yellowish legs
    fr: Brun moucheté, épaules émoussées, pattes jaunâtres
    es: Parda moteada, con hombros romos y patas amarillentas
    de: Braun gesprenkelt, stumpfe Schultern, gelbliche Beine
  look: plain finely speckled brown shield bug with yellowish-orange antennae and legs

Euschistus tristigmus:
  name:
    fr: Punaise à trois taches
  size: [9, 12]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: It lives at wood edges and feeds on berries and seeds. Its name means "three marks", after the black spots on its underside.
    fr: Elle vit en lisière et se nourrit de baies et de graines. Son nom veut dire « trois marques », à cause des taches noires de son ventre.
    es: Vive en los linderos del bosque y se alimenta de bayas y semillas. Su nombre significa «tres marcas», por las manchas negras de su vientre.
    de: Sie lebt an Waldrändern und saugt an Beeren und Samen. Ihr Name bedeutet „drei Male“, nach den schwarzen Flecken am Bauch.
  mark:
    en: Dusky brown, with jutting shoulders and a pale-tipped triangle
    fr: Brun sombre, épaules saillantes, triangle à bout pâle
    es: Pardo oscuro, hombros salientes, triángulo de punta clara
    de: Düster braun, vorstehende Schultern, Dreieck mit heller Spitze
  look: dusky speckled brown shield bug with pointed shoulders and a pale-tipped triangle

Euschistus variolarius:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: speckled yellowish-brown stink bug with pointed orange-tinged shoulders and dark antenna tips

Euthyrhynchus floridanus:
  size: [12, 17]
  colours: [black, red, blue]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: This blue-black bug with three red spots hunts caterpillars and beetles. Its young hunt in packs and share prey much bigger than themselves.
    fr: Cette punaise bleu-noir à trois taches rouges chasse chenilles et coléoptères. Ses jeunes chassent en meute et partagent des proies bien plus grosses qu'eux.
    es: Esta chinche negra azulada con tres manchas rojas caza orugas y escarabajos. Sus crías cazan en grupo y comparten presas mucho mayores que ellas.
    de: Diese blauschwarze Wanze mit drei roten Flecken jagt Raupen und Käfer. Ihre Jungen jagen im Rudel und teilen Beute, die viel größer ist als sie.
  mark:
    en: Blue-black with three orange-red spots and spiny shoulders
    fr: Bleu-noir, trois taches rouge orangé, épaules épineuses
    es: Negro azulado, tres manchas rojizas, hombros con espina
    de: Blauschwarz, drei orangerote Flecken, Schulterdornen
  look: blue-black spiny-shouldered shield bug with three orange-red spots

Eysarcoris:
  size: [4, 7]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Eysarcoris aeneus:
  regions: [europe, northern-asia]

Eysarcoris guttigerus:
  regions: [northern-asia, southern-asia]

Eysarcoris ventralis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Glaucias amyoti:
  regions: [australia, new-zealand-pacific]
  look: smooth glossy bright green shield bug with a thin pale yellow rim

Graphosoma:
  size: [8, 13]
  colours: [red, black]
  regions: [europe, north-africa-middle-east, northern-asia]

Graphosoma italicum:
  name:
    fr: Punaise arlequin
    es: Chinche rayada
  size: [8, 12]
  colours: [red, black]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: Striped like a football shirt, it sits in plain view on wild carrot and fennel, sucking the seeds. Birds soon learn that it tastes awful. Underneath, it has spots instead of stripes.
    fr: Rayée comme un maillot de foot, elle suce bien en vue les graines de carotte sauvage et de fenouil. Les oiseaux apprennent vite qu'elle a très mauvais goût. Dessous, elle porte des pois au lieu de rayures.
    es: Rayada como una camiseta de fútbol, chupa a plena vista semillas de zanahoria silvestre e hinojo. Las aves aprenden pronto que sabe fatal. Por debajo tiene puntos en vez de rayas.
    de: Gestreift wie ein Fußballtrikot sitzt sie offen auf Wilder Möhre und Fenchel und saugt an den Samen. Vögel lernen schnell, wie eklig sie schmeckt. Unten ist sie gepunktet statt gestreift.
  mark:
    en: Red and black stripes, with mostly black legs
    fr: Rayée rouge et noir, pattes surtout noires
    es: Rayas rojas y negras, patas casi todas negras
    de: Rot-schwarz gestreift, Beine überwiegend schwarz
  look: shield bug with lengthwise red and black stripes, on umbel flowers

Graphosoma rubrolineatum:
  regions: [northern-asia]
  mark:
    en: Thin red or orange stripes on a mostly black back
    fr: Fines rayures rouges ou orange sur un dos surtout noir
    es: Finas rayas rojas o naranjas en un dorso casi negro
    de: Dünne rote oder orange Streifen auf viel Schwarz

Graphosoma semipunctatum:
  name:
    es: Chinche punteada
    de: Fleckige Streifenwanze
  colours: [red, black]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, scrub]
  danger: mild
  behaviour:
    en: It has black dots behind its head where its striped cousin has lines. It sucks the seeds of fennel and related plants around the Mediterranean.
    fr: Elle a des points noirs derrière la tête, là où sa cousine rayée a des lignes. Elle pique les graines du fenouil et de plantes voisines autour de la Méditerranée.
    es: Tiene puntos negros tras la cabeza, donde su prima rayada tiene líneas. Chupa semillas de hinojo y plantas afines en torno al Mediterráneo.
    de: Sie hat schwarze Punkte auf dem Halsschild, wo die Streifenwanze Linien trägt. Am Mittelmeer saugt sie an den Samen von Fenchel und verwandten Pflanzen.
  mark:
    en: Black dots instead of stripes behind the head
    fr: Des points noirs, et non des rayures, derrière la tête
    es: Puntos negros en vez de rayas tras la cabeza
    de: Hinterm Kopf schwarze Punkte statt Streifen
  look: red shield bug with black stripes, black dots on the thorax and red legs

Halyomorpha halys:
  name:
    fr: Punaise diabolique
    es: Chinche marrón marmolada
  size: [12, 17]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [orchards, gardens, houses]
  danger: mild
  behaviour:
    en: This traveller from East Asia sucks apples, peaches and many other crops. In autumn it creeps into houses to sleep until spring. Some people think that its smell is just like coriander.
    fr: Cette voyageuse venue d'Asie suce les pommes, les pêches et bien d'autres récoltes. En automne, elle se glisse dans les maisons pour dormir jusqu'au printemps. Certains trouvent qu'elle sent la coriandre.
    es: Esta viajera de Asia oriental chupa manzanas, peras y muchos otros cultivos. En otoño se cuela en las casas para dormir hasta la primavera. Hay quien dice que huele a cilantro.
    de: Diese Reisende aus Ostasien saugt an Äpfeln, Pfirsichen und vielen anderen Früchten. Im Herbst krabbelt sie in Häuser und schläft dort bis zum Frühling. Manche finden, sie riecht nach Koriander.
  mark:
    en: White bands around the feelers' last bend, smooth shoulders
    fr: Anneaux blancs au dernier coude des antennes, épaules lisses
    es: Bandas blancas en el último codo de las antenas, hombros lisos
    de: Weiße Ringe am letzten Fühlerknick, glatte Schultern
  look: marbled brown shield bug with white-banded antennae and chequered abdomen edge
  larvaLook: dark spiny-shouldered wingless nymph with white bands on legs and antennae

Holcogaster fibulata:
  regions: [europe, north-africa-middle-east]

Holcostethus:
  size: [7, 10]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Holcostethus abbreviatus:
  regions: [western-north-america]
  look: small grey-brown stink bug with pale scutellum tip and chequered edges

Holcostethus albipes:
  regions: [europe, north-africa-middle-east]

Holcostethus limbolarius:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small brown stink bug with thin ivory rim and white scutellum tip

Holcostethus sphacelatus:
  regions: [europe, north-africa-middle-east]

Hymenarcys nervosa:
  regions: [eastern-north-america]
  look: broad oval dark-speckled brown stink bug with thin pale edges

Jalla dumosa:
  regions: [europe, north-africa-middle-east, northern-asia]

Lelia decempunctata:
  regions: [northern-asia]

Loxa:
  size: [18, 25]
  colours: [green]
  regions: [eastern-north-america, central-america, south-america]

Loxa deducta:
  regions: [south-america]

Loxa flavicollis:
  regions: [eastern-north-america, central-america]

Loxa viridis:
  regions: [eastern-north-america, central-america, south-america]
  look: large green stink bug with sharp reddish shoulder spines and pointed head

Menecles insertus:
  size: [12, 14]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: This flat brown bug has its head set deep into its rounded shoulders. It hides in fallen leaves by day and climbs trees at night.
    fr: Cette punaise brune et plate a la tête enfoncée dans ses épaules arrondies. Elle se cache le jour dans les feuilles mortes et grimpe aux arbres la nuit.
    es: Esta chinche parda y plana tiene la cabeza hundida entre sus hombros redondeados. De día se oculta en la hojarasca y de noche sube a los árboles.
    de: Bei dieser flachen braunen Wanze sitzt der Kopf tief zwischen den runden Schultern. Tagsüber steckt sie im Falllaub, nachts klettert sie auf Bäume.
  mark:
    en: Flat and brown, with a rounded collar and pale line
    fr: Plate et brune, col arrondi, ligne pâle
    es: Plana y parda, con cuello redondeado y línea clara
    de: Flach und braun, mit rundem Halsschild und heller Linie
  look: flat oval brown shield bug with a rounded collar and thin pale midline

Menida disjecta:
  regions: [northern-asia]

Menida violacea:
  regions: [northern-asia]

Monteithiella humeralis:
  regions: [australia, new-zealand-pacific]
  look: small glossy dark brown shield bug with pale mottling and greenish legs

Mormidea:
  size: [5, 10]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Mormidea lugens:
  size: [5, 7]
  colours: [brown, black, white]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: mild
  behaviour:
    en: This small bronze bug has a thin cream outline around the triangle on its back. It sucks the seeds of grasses.
    fr: Cette petite punaise bronze a un fin liseré crème autour du triangle de son dos. Elle pique les graines des graminées.
    es: Esta pequeña chinche bronceada tiene un fino contorno crema alrededor del triángulo del dorso. Chupa semillas de gramíneas.
    de: Diese kleine bronzefarbene Wanze hat eine feine helle Linie um das Dreieck auf ihrem Rücken. Sie saugt an Grassamen.
  mark:
    en: Dark bronze, with the triangle outlined in cream
    fr: Bronze sombre, triangle bordé de crème
    es: Bronce oscuro, con el triángulo perfilado de crema
    de: Dunkel bronzen, das Dreieck hell umrandet
  look: small bronze-black shield bug with its triangle outlined in cream

Mormidea pama:
  regions: [eastern-north-america, central-america]

Mormidea v-luteum:
  regions: [south-america]

Mormidea ypsilon:
  regions: [central-america, south-america]

Murgantia histrionica:
  name:
    fr: Punaise arlequin
    es: Chinche arlequín
  size: [8, 12]
  colours: [black, orange, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: It sucks cabbages and mustards, and saves their hot flavour to put birds off. Its eggs look like little white barrels with black hoops, usually twelve in two rows.
    fr: Elle suce les choux et les moutardes, et garde leur goût piquant pour dégoûter les oiseaux. Ses œufs sont de petits tonneaux blancs cerclés de noir, en général douze sur deux rangs.
    es: Chupa coles y mostazas, y guarda su sabor picante para alejar a las aves. Sus huevos parecen barrilitos blancos con aros negros, normalmente doce en dos filas.
    de: Sie saugt an Kohl und Senf und speichert deren Schärfe gegen Vögel. Ihre Eier sehen aus wie weiße Fässchen mit schwarzen Reifen, meist zwölf in zwei Reihen.
  mark:
    en: Glossy black with bold orange or red patches, white flecks
    fr: Noir luisant, grosses taches orange ou rouges, points blancs
    es: Negra brillante, manchas naranjas o rojas y motas blancas
    de: Glänzend schwarz, kräftig orange oder rot, weiße Tupfen
  look: glossy black shield bug with bold orange, red and white patches
  forms:
    orange form: glossy shield bug boldly patterned in bright orange and black
    dark form: mostly black glossy shield bug with narrow red markings and small white flecks

Mustha spinosula:
  regions: [europe, north-africa-middle-east]

Neottiglossa:
  size: [4, 7]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Neottiglossa bifida:
  regions: [europe, north-africa-middle-east]

Neottiglossa leporina:
  regions: [europe, northern-asia]

Neottiglossa pusilla:
  regions: [europe, northern-asia]

Nezara:
  size: [11, 17]
  colours: [green]

Nezara antennata:
  regions: [northern-asia, southern-asia]
  look: green stink bug with black-banded antennae and slightly projecting shoulders

Nezara viridula:
  name:
    fr: Punaise verte ponctuée
    es: Chinche verde
  size: [12, 17]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: Beans and tomatoes attract this bug in warm gardens all over the world. It sings to its mate by making the plant tremble. Its young change costume as they grow, from black with white dots to green and pink.
    fr: Haricots et tomates l'attirent dans les jardins chauds du monde entier. Elle chante pour son partenaire en faisant vibrer la plante. Ses larves changent de costume en grandissant, du noir à pois blancs au vert et rose.
    es: Las legumbres y los tomates la atraen en huertos cálidos de todo el mundo. Le canta a su pareja haciendo vibrar la planta. Sus crías cambian de traje al crecer, del negro con puntos blancos al verde y rosa.
    de: Bohnen und Tomaten locken sie in warme Gärten auf der ganzen Welt. Für ihren Partner singt sie, indem sie die Pflanze zittern lässt. Die Larven wechseln ihr Kostüm von Schwarz mit weißen Punkten zu Grün und Rosa.
  mark:
    en: A row of tiny white dots between two black ones
    fr: Une rangée de petits points blancs entre deux noirs
    es: Una fila de puntitos blancos entre dos negros
    de: Eine Reihe weißer Pünktchen zwischen zwei schwarzen
  look: green shield bug with pale wing tips and three white dots behind the thorax
  forms:
    green form: plain green shield bug with three tiny white dots in a row behind the thorax
    banded form: green shield bug with a cream band across its head and front of thorax
    winter form: dull reddish-brown shield bug with a row of tiny pale dots behind the thorax
  larvaLook: round black or green nymph with rows of white dots and pink edges

Oebalus:
  size: [8, 12]
  regions: [eastern-north-america, central-america, south-america]

Oebalus pugnax:
  name:
    es: Chinche del arroz
  size: [8, 12]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: The spikes on its shoulders point forwards like a bull's horns. It lives on wild grasses and moves into rice fields when the grain is soft. It can drink a grain quite empty.
    fr: Les pointes de ses épaules sont tournées vers l'avant comme des cornes de taureau. Elle vit sur les herbes sauvages et gagne les rizières quand le grain est tendre. Elle peut vider un grain entier.
    es: Las púas de sus hombros apuntan hacia delante como cuernos de toro. Vive en pastos silvestres y pasa a los arrozales cuando el grano está tierno. Puede dejar un grano vacío.
    de: Ihre Schulterdornen zeigen nach vorn wie Stierhörner. Sie lebt auf Wildgräsern und zieht in Reisfelder, solange die Körner weich sind. Ein Korn kann sie ganz leer trinken.
  mark:
    en: Narrow and straw-coloured, with shoulder spines pointing forward
    fr: Étroite, couleur paille, épines des épaules vers l'avant
    es: Estrecha y pajiza, con espinas de los hombros hacia delante
    de: Schmal, strohfarben, Schulterdornen zeigen nach vorn
  look: narrow straw-coloured shield bug with sharp forward-pointing shoulder spines

Oebalus ypsilongriseus:
  regions: [eastern-north-america, central-america, south-america]
  look: narrow brown stink bug with a yellow Y-shaped mark and small shoulder spines

Oechalia schellenbergii:
  regions: [australia, new-zealand-pacific]
  look: mottled grey-brown shield bug with sharp shoulder spines and pale scutellum tip

Padaeus trivittatus:
  regions: [central-america]

Palomena:
  size: [11, 16]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Palomena angulosa:
  regions: [northern-asia]

Palomena prasina:
  name:
    fr: Punaise verte
    es: null
  size: [12, 14]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [hedges, gardens]
  danger: mild
  behaviour:
    en: In summer it is as green as the hazel and bramble leaves where it sucks fruit and sap. Before winter it turns bronze-brown. When spring comes, it goes green again.
    fr: En été, elle est aussi verte que les noisetiers et les ronces dont elle suce les fruits et la sève. Avant l'hiver, elle devient brun bronze. Au printemps, elle reverdit.
    es: En verano es tan verde como los avellanos y las zarzas, cuyos frutos y savia chupa. Antes del invierno se vuelve de color bronce. En primavera reverdece.
    de: Im Sommer ist sie so grün wie die Haseln und Brombeeren, an denen sie saugt. Vor dem Winter wird sie bronzebraun. Im Frühling ergrünt sie wieder.
  mark:
    en: Plain green or bronze, with dark brown wingtips
    fr: Vert ou bronze uni, bout des ailes brun foncé
    es: Verde o bronce liso, con puntas de alas marrón oscuro
    de: Einfarbig grün oder bronzen, dunkelbraune Flügelspitzen
  look: plain green shield bug with dark brown wing tips
  forms:
    green form: broad plain green shield bug with dark brown wing tips
    winter form: broad bronze-brown shield bug, finely pitted, with darker wing tips and reddish legs
  larvaLook: round wingless green nymph with black markings

Pellaea stictica:
  regions: [eastern-north-america, central-america, south-america]
  look: dark stink bug densely marbled with cream and orange, with banded legs

Pentatoma rufipes:
  name:
    fr: Punaise à pattes rousses
  size: [11, 15]
  colours: [brown, orange]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: High in oaks and other trees, it drinks sap and sometimes a caterpillar. Wind often knocks it down onto paths. Unlike most shield bugs, it spends the winter as a youngster, pressed against the bark.
    fr: En haut des chênes et d'autres arbres, elle boit la sève et parfois une chenille. Le vent la fait souvent tomber sur les chemins. Fait rare chez ces punaises, elle passe l'hiver à l'état de larve, plaquée sur l'écorce.
    es: En lo alto de robles y otros árboles bebe savia y, a veces, alguna oruga. El viento suele tirarla a los caminos. A diferencia de casi todas sus parientes, pasa el invierno como cría, pegada a la corteza.
    de: Hoch in Eichen und anderen Bäumen saugt sie Saft und manchmal eine Raupe aus. Oft weht der Wind sie auf Wege. Anders als die meisten Baumwanzen überwintert sie als Larve, dicht an die Rinde gedrückt.
  mark:
    en: Square hooked shoulders, orange legs and an orange back spot
    fr: Épaules carrées en crochet, pattes et point du dos orange
    es: Hombros cuadrados con gancho, patas y punto dorsal naranjas
    de: Eckige Hakenschultern, Beine und Rückenfleck orange
  look: bronze-brown shield bug with square hooked shoulders, orange legs and orange spot

Peribalus strictus:
  size: [8, 11]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: This brown bug has a pale tip to its shield and orange antennae with dark bands. It comes out early in spring on warm wood edges.
    fr: Cette punaise brune a la pointe de l'écusson claire et des antennes orange annelées de sombre. Elle sort tôt au printemps sur les lisières chaudes.
    es: Esta chinche parda tiene la punta del escudo clara y antenas naranjas con bandas oscuras. Sale pronto en primavera en los linderos cálidos.
    de: Diese braune Wanze hat eine helle Schildchenspitze und orange Fühler mit dunklen Ringen. An warmen Waldrändern erscheint sie früh im Jahr.
  mark:
    en: Brown, with a pale-tipped triangle and orange-banded feelers
    fr: Brune, triangle à bout pâle, antennes annelées d'orange
    es: Parda, triángulo de punta clara, antenas con bandas naranjas
    de: Braun, Dreieck mit heller Spitze, orange geringelte Fühler
  look: brown shield bug with a pale-tipped triangle, chequered edges and orange-banded antennae

Perillus:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america, central-america, europe]

Perillus bioculatus:
  regions: [western-north-america, eastern-north-america, central-america, europe]
  look: black stink bug with red or cream keyhole pattern and two black thorax spots

Picromerus bidens:
  name:
    fr: Punaise à deux dents
    de: Zweizähnige Dornwanze
  size: [10, 14]
  colours: [brown, orange]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [meadows, woods, heaths]
  danger: mild
  behaviour:
    en: It has a thorn on each shoulder, and spears caterpillars with its beak. Unlike most shield bugs, it usually spends the winter as an egg.
    fr: Elle a une épine à chaque épaule et embroche les chenilles avec son rostre. Contrairement à la plupart de ses cousines, elle passe d'ordinaire l'hiver à l'état d'œuf.
    es: Tiene una espina en cada hombro y ensarta orugas con el pico. A diferencia de casi todas sus parientes, suele pasar el invierno como huevo.
    de: Sie hat an jeder Schulter einen Dorn und spießt mit dem Rüssel Raupen auf. Anders als die meisten Baumwanzen überwintert sie meist als Ei.
  mark:
    en: Dark brown, with a sharp thorn on each shoulder
    fr: Brun foncé, une épine aiguë à chaque épaule
    es: Marrón oscuro, con una espina aguda en cada hombro
    de: Dunkelbraun, mit spitzem Dorn an jeder Schulter
  look: dark brown shield bug with thorn-like shoulders and reddish legs

Piezodorus:
  size: [8, 13]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Piezodorus guildinii:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: small glossy pale green stink bug with a reddish band across its shoulders

Piezodorus lituratus:
  name:
    fr: Punaise du genêt
    de: Ginster-Baumwanze
  size: [10, 13]
  colours: [green, yellow, purple]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, scrub]
  danger: mild
  behaviour:
    en: It lives on gorse and broom and sucks their pods. New adults have wine-red backs in autumn, and are green by spring.
    fr: Elle vit sur les ajoncs et les genêts, dont elle pique les gousses. Les jeunes adultes ont le dos lie-de-vin en automne et sont verts au printemps.
    es: Vive en tojos y retamas, cuyas vainas chupa. Los adultos nuevos tienen el dorso granate en otoño y son verdes en primavera.
    de: Sie lebt auf Ginster und saugt an den Hülsen. Junge Wanzen haben im Herbst einen weinroten Rücken und sind im Frühling grün.
  mark:
    en: Red feelers and a plain yellow rim
    fr: Antennes rouges, bord jaune uni
    es: Antenas rojas y borde amarillo liso
    de: Rote Fühler und einfarbig gelber Rand
  look: yellow-edged green shield bug with red antennae, often with purplish wings
  forms:
    spring form: yellow-green shield bug with a thin yellow rim and red antennae
    autumn form: green shield bug with purplish-red wings and thorax band and a yellow rim

Pinthaeus sanguinipes:
  regions: [europe, northern-asia]
  look: dark brown shield bug with blunt black shoulders, pale scutellum tip and red legs

Plautia:
  size: [9, 12]
  colours: [green, brown]
  regions: [northern-asia, southern-asia, new-zealand-pacific]

Plautia crossota:
  regions: [southern-asia]

Plautia stali:
  regions: [northern-asia, new-zealand-pacific]
  rarity: 2
  look: glossy bright green stink bug with contrasting brown wings

Podisus:
  size: [8, 14]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Podisus maculiventris:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: mottled brown stink bug with sharp shoulder spines and a dark wingtip streak

Podisus placidus:
  regions: [western-north-america, eastern-north-america]
  look: mottled tan stink bug with blunt shoulders and chequered abdomen edges

Podisus serieventris:
  regions: [western-north-america, eastern-north-america]
  look: mottled grey-brown stink bug with short pointed shoulders and boldly chequered edges

Podops inunctus:
  regions: [europe, north-africa-middle-east]

Proxys:
  size: [9, 13]
  regions: [eastern-north-america, central-america, south-america]

Proxys albopunctulatus:
  regions: [central-america, south-america]

Proxys punctulatus:
  size: [11, 13]
  colours: [black, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: This black bug has spiked shoulders, pale legs and one white dot on its back. It often feeds on dayflowers in damp, shady spots.
    fr: Cette punaise noire a des épaules pointues, des pattes claires et un seul point blanc sur le dos. Elle pique souvent les commélines des coins humides.
    es: Esta chinche negra tiene hombros puntiagudos, patas claras y un solo punto blanco en el dorso. Suele alimentarse de comelinas en rincones húmedos.
    de: Diese schwarze Wanze hat spitze Schultern, helle Beine und einen weißen Rückenpunkt. Sie saugt an feuchten, schattigen Stellen oft an Tagblumen.
  mark:
    en: Black, with sharp shoulders and one white dot
    fr: Noire, épaules pointues, un seul point blanc
    es: Negra, con hombros agudos y un punto blanco
    de: Schwarz mit spitzen Schultern und einem weißen Punkt
  look: black shield bug with sharp shoulders, one white dot and pale legs

Rhacognathus punctatus:
  regions: [europe, northern-asia]
  look: dark bronze shield bug with pale midline and pale-banded legs

Rhaphigaster nebulosa:
  name:
    fr: Punaise nébuleuse
  size: [14, 16]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, towns]
  danger: mild
  behaviour:
    en: This bark-coloured bug sucks sap in trees and flies with a noisy buzz. In autumn it basks on walls and hides in ivy. Under its belly is a long spike that points forwards.
    fr: Couleur d'écorce, elle suce la sève des arbres et vole en bourdonnant fort. En automne, elle se chauffe sur les murs et se cache dans le lierre. Sous son ventre, une longue pointe est dirigée vers l'avant.
    es: De color corteza, chupa savia en los árboles y vuela con un zumbido ruidoso. En otoño toma el sol en los muros y se esconde en la hiedra. Bajo el vientre tiene una larga púa que apunta hacia delante.
    de: Diese rindenfarbene Wanze saugt an Bäumen und fliegt laut brummend. Im Herbst sonnt sie sich an Mauern und versteckt sich im Efeu. Am Bauch trägt sie einen langen Dorn, der nach vorn zeigt.
  mark:
    en: Mottled grey-brown, with dark dots on the wingtips
    fr: Gris-brun marbré, points sombres au bout des ailes
    es: Gris parda moteada, con puntos oscuros en la punta de las alas
    de: Graubraun marmoriert, dunkle Punkte auf den Flügelspitzen
  look: mottled grey-brown shield bug with dark-speckled wing tips and banded antennae

Rubiconia intermedia:
  regions: [europe, northern-asia]

Runibia perspicua:
  regions: [south-america]

Sciocoris:
  size: [4, 9]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Sciocoris cursitans:
  regions: [europe, north-africa-middle-east, northern-asia]

Sciocoris homalonotus:
  regions: [europe, north-africa-middle-east]
  look: small flat oval sandy brown shield bug with broad rounded head

Sciocoris macrocephalus:
  regions: [europe, north-africa-middle-east, northern-asia]

Sciocoris sideritidis:
  regions: [europe, north-africa-middle-east]

Sciocoris sulcatus:
  regions: [europe, north-africa-middle-east]

Stagonomus venustissimus:
  regions: [europe, north-africa-middle-east]

Staria lunata:
  regions: [europe, north-africa-middle-east]
  look: small hairy brown shield bug with three pale spots and pale scutellum tip

Stenozygum coloratum:
  regions: [europe, north-africa-middle-east]

Stiretrus anchorago:
  size: [7, 10]
  colours: [black, red, white]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: This round, shiny bug often has a dark anchor on a red or white back. It hunts the larvae of leaf beetles and bean beetles.
    fr: Cette punaise ronde et luisante porte souvent une ancre sombre sur fond rouge ou blanc. Elle chasse les larves de chrysomèles et de coccinelles du haricot.
    es: Esta chinche redonda y brillante suele llevar un ancla oscura sobre fondo rojo o blanco. Caza larvas de escarabajos de las hojas y de la conchuela del frijol.
    de: Diese runde, glänzende Wanze trägt oft einen dunklen Anker auf rotem oder weißem Grund. Sie jagt die Larven von Blatt- und Bohnenkäfern.
  mark:
    en: Shiny dome, often with a dark anchor shape
    fr: Dôme brillant, souvent à dessin d'ancre sombre
    es: Cúpula brillante, a menudo con un ancla oscura
    de: Glänzende Kuppel, oft mit dunkler Ankerform
  look: domed shiny shield bug with a dark anchor pattern on red, orange or white

Thyanta:
  size: [9, 13]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Thyanta custator:
  size: [9, 12]
  colours: [green, red, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: mild
  behaviour:
    en: In summer it is green, often with a red band between its shoulders. Those that grow up in the short days of autumn are brown instead.
    fr: En été, elle est verte, souvent avec une bande rouge entre les épaules. Celles qui grandissent pendant les jours courts de l'automne sont brunes.
    es: En verano es verde, a menudo con una banda roja entre los hombros. Las que crecen en los días cortos del otoño son pardas.
    de: Im Sommer ist sie grün, oft mit einem roten Band zwischen den Schultern. Tiere, die in den kurzen Herbsttagen heranwachsen, sind dagegen braun.
  mark:
    en: Green or tan, often with a red shoulder band
    fr: Verte ou beige, souvent une bande rouge aux épaules
    es: Verde o canela, a menudo con banda roja en los hombros
    de: Grün oder hellbraun, oft mit roter Schulterbinde
  look: green or tan shield bug, often with a red band across its shoulders

Thyanta perditor:
  regions: [eastern-north-america, central-america, south-america]
  look: green stink bug with a red band between sharply spined shoulders

Tolumnia latipes:
  regions: [southern-asia]

Trichopepla semivittata:
  regions: [western-north-america, eastern-north-america]
  look: small hairy brown stink bug with long head and pale central stripe

Troilus luridus:
  regions: [europe, northern-asia]
  look: bronze-brown shield bug with rounded projecting shoulders and an orange antenna band

Tylospilus acutissimus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: slim tan and brown stink bug with very sharp shoulders and ivory scutellum marks

Ventocoris rusticus:
  regions: [europe, north-africa-middle-east]

Zicrona:
  size: [5, 8]
  colours: [blue]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Zicrona caerulea:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  look: small shiny metallic dark blue shield bug with black wingtips
