# Model-written. See docs/catalogue.md.
Carabidae:
  name:
    en: Ground and tiger beetles
    fr: Carabes et cicindèles
    es: Carábidos
    de: Laufkäfer
  phrase:
    en: a ground beetle
    fr: un carabe
    es: un carábido
    de: ein Laufkäfer
  size: [2, 55]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, woods, fields]
  danger: mild
  dangerNote:
    en: It can nip, and some squirt a smelly liquid that stings. Keep your face away and wash your hands; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il peut pincer, et certains projettent un liquide puant et irritant. N'approche pas ton visage et lave-toi les mains ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Puede morder, y algunos lanzan un líquido maloliente que irrita. No acerques la cara y lávate las manos; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Er kann zwicken, und manche spritzen eine stinkende, brennende Flüssigkeit. Halte das Gesicht fern und wasch dir die Hände; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: These fast runners mostly hunt slugs, worms and insects, and some eat seeds. Many hide under stones by day, while tiger beetles chase their prey in full sun.
    fr: Ces coureurs rapides chassent surtout limaces, vers et insectes, et certains mangent des graines. Beaucoup passent la journée sous les pierres, mais les cicindèles chassent en plein soleil.
    es: Estos veloces corredores cazan sobre todo babosas, lombrices e insectos, y algunos comen semillas. Muchos pasan el día bajo las piedras, pero los escarabajos tigre cazan a pleno sol.
    de: Diese schnellen Läufer jagen meist Schnecken, Würmer und Insekten, manche fressen Samen. Viele ruhen tagsüber unter Steinen, Sandlaufkäfer jagen dagegen in der prallen Sonne.
  look: long-legged running beetle with forward-pointing jaws and thread-like antennae

Abax:
  size: [11, 22]
  colours: [black]
  regions: [eastern-north-america, europe]

Abax ovalis:
  regions: [europe]

Abax parallelepipedus:
  regions: [eastern-north-america, europe]
  look: broad flat parallel-sided black ground beetle with a wide square thorax and deep grooves

Agonum:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]

Agonum cupripenne:
  regions: [western-north-america, eastern-north-america]

Agonum decorum:
  regions: [western-north-america, eastern-north-america]
  look: small ground beetle with green head, orange thorax and legs, and dark wing cases

Agonum extensicolle:
  regions: [western-north-america, eastern-north-america, central-america]
  look: slender metallic green ground beetle with a narrow thorax and yellowish legs

Agonum muelleri:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: small shiny ground beetle with a greenish thorax and bronze wing cases

Agonum punctiforme:
  regions: [eastern-north-america]
  look: small shiny black ground beetle with a rounded thorax and brownish legs

Agonum sexpunctatum:
  regions: [europe, northern-asia]
  look: ground beetle with brilliant green thorax and coppery-red wing cases edged green

Amara:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Amara aenea:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small smooth oval ground beetle in shiny brassy bronze with dark legs

Amara familiaris:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small oval glossy bronze-black ground beetle with reddish legs

Amphasia interstitialis:
  regions: [eastern-north-america]
  look: ground beetle with orange head, thorax and legs and dusky downy wing cases

Amphasia sericea:
  regions: [eastern-north-america]
  look: dull black ground beetle with a fine silky coat of yellowish hair

Anchomenus dorsalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender ground beetle with green thorax and orange wing cases with a dark rear patch

Anisodactylus binotatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  look: stout black grooved ground beetle with reddish antenna bases and red forehead dots

Anthia:
  phrase:
    en: a sabre-toothed ground beetle
    fr: un carabe cracheur d'acide
    es: un escarabajo lanzaácido
    de: ein Wüstenlaufkäfer
  size: [25, 53]
  colours: [black, white]
  regions: [sub-saharan-africa, southern-asia]
  danger: caution
  dangerNote:
    en: It bites hard and squirts acid that can injure eyes, so stay well back. Wash it off your skin; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: 'Il mord fort et projette un acide qui peut blesser les yeux : reste à distance. Lave ta peau ; si un œil est touché, rince à grande eau et demande à un adulte d''appeler aussitôt un médecin.'
    es: 'Muerde fuerte y lanza un ácido que puede dañar los ojos: mantente lejos. Lávate la piel; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.'
    de: Er beißt kräftig und spritzt Säure, die die Augen verletzen kann, also halte Abstand. Wasch die Haut ab; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  look: very large black ground beetle with big jaws and white or yellow spots

Anthia decemguttata:
  regions: [sub-saharan-africa]

Anthia sexguttata:
  regions: [southern-asia]
  look: large long-legged black ground beetle with six round white spots and big jaws

Anthia thoracica:
  regions: [sub-saharan-africa]

Aspidoglossa subangulata:
  regions: [eastern-north-america, central-america]
  look: small narrow-waisted glossy black ground beetle with globular thorax and reddish tail spots

Badister neopulchellus:
  regions: [western-north-america, eastern-north-america]
  look: small ground beetle with black head, orange thorax and black-patched orange wing cases

Bembidion:
  size: [2.5, 4]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Bembidion articulatum:
  regions: [europe, northern-asia]

Bembidion quadrimaculatum:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny glossy bronze-black ground beetle with four cream spots and pale legs

Brachinus:
  phrase:
    en: a bombardier beetle
    fr: un bombardier
    es: un escarabajo bombardero
    de: ein Bombardierkäfer
  size: [6, 10]
  colours: [orange, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: It fires a boiling-hot spray that stains skin and can hurt eyes. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il tire un jet bouillant qui tache la peau et peut blesser les yeux. N'approche pas ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Dispara un chorro hirviente que mancha la piel y puede dañar los ojos. No acerques la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Er schießt einen kochend heißen Strahl, der die Haut färbt und den Augen schaden kann. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  look: small beetle with an orange head, thorax and legs and blue-green wing cases

Brachinus crepitans:
  name:
    en: Common Bombardier Beetle
    fr: Bombardier commun
    es: null
    de: Großer Bombardierkäfer
  size: [6, 10]
  colours: [orange, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  danger: caution
  behaviour:
    en: It hides under stones on dry, sunny ground. When attacked, it mixes two chemicals in its tail and they explode with a pop and a puff. It can even aim between its legs.
    fr: Il se cache sous les pierres des terrains secs et ensoleillés. Attaqué, il mélange deux produits dans son ventre, qui explosent avec un « pop » et un petit nuage. Il sait même viser entre ses pattes.
    es: Se esconde bajo piedras en terrenos secos y soleados. Si lo atacan, mezcla dos sustancias en la cola, que estallan con un «pop» y una nubecita. Hasta puede apuntar entre sus patas.
    de: Er versteckt sich an trockenen, sonnigen Stellen unter Steinen. Bei einem Angriff mischt er im Hinterleib zwei Stoffe, die mit Knall und Wölkchen explodieren. Er kann sogar zwischen den Beinen hindurch zielen.
  look: small beetle with an orange head, thorax and legs and blue-green wing cases

Broscus cephalotes:
  regions: [eastern-north-america, europe, northern-asia]
  look: dull black ground beetle with a big head, strong jaws and pinched waist

Calathus:
  size: [6, 14]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Calathus fuscipes:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: oval black ground beetle with finely grooved wing cases and long reddish-brown legs

Calathus melanocephalus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small ground beetle with black head and wing cases, orange-red thorax and legs

Calathus ruficollis:
  name:
    en: null
  regions: [western-north-america]
  look: sleek ground beetle with reddish thorax, dark brown wing cases and amber legs

Calleida punctata:
  regions: [eastern-north-america]

Calomera littoralis:
  regions: [europe, north-africa-middle-east, northern-asia]

Calosoma:
  size: [16, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia]

Calosoma alternans:
  regions: [central-america, south-america]
  look: large broad dark bronze ground beetle with ridged wing cases and chain-like rows

Calosoma calidum:
  regions: [western-north-america, eastern-north-america]

Calosoma frigidum:
  regions: [western-north-america, eastern-north-america]
  look: large broad black ground beetle with rows of tiny greenish pits

Calosoma inquisitor:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: broad square-shouldered bronze ground beetle with greenish edges and fine grooves

Calosoma maderae:
  regions: [europe, north-africa-middle-east, northern-asia]

Calosoma marginale:
  look: large smooth dull black ground beetle with faint blue margins

Calosoma peregrinator:
  regions: [western-north-america, central-america]
  look: large long-legged satin black ground beetle with smooth wing cases and big head

Calosoma sayi:
  regions: [eastern-north-america, central-america]
  look: large black ground beetle with grooved wing cases and rows of metallic pits

Calosoma schayeri:
  regions: [australia]
  look: large broad metallic green ground beetle with fine grooves and dark legs

Calosoma scrutator:
  size: [25, 35]
  colours: [green, blue, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: This glittering beetle climbs trees at night to hunt caterpillars. By day it hides under leaves and bark. It can live for two or three years and eat hundreds of them.
    fr: Ce coléoptère étincelant grimpe aux arbres la nuit pour chasser les chenilles. Le jour, il se cache sous les feuilles et l'écorce. Il peut vivre deux ou trois ans et en dévorer des centaines.
    es: Este escarabajo reluciente trepa de noche a los árboles para cazar orugas. De día se esconde bajo hojas y cortezas. Puede vivir dos o tres años y comerse cientos.
    de: Dieser funkelnde Käfer klettert nachts auf Bäume und jagt Raupen. Tagsüber steckt er unter Laub und Rinde. Er kann zwei bis drei Jahre alt werden und Hunderte davon fressen.
  mark:
    en: Red-rimmed green back and a gold-rimmed blue collar
    fr: Dos vert bordé de rouge, col bleu bordé d'or
    es: Dorso verde de borde rojo, cuello azul de borde dorado
    de: Grüner Rücken mit Rotrand, blauer Halsschild mit Goldrand
  look: large beetle with metallic green red-rimmed wing cases and a blue gold-rimmed thorax

Calosoma sycophanta:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: large ground beetle with iridescent golden-green and red wing cases and dark blue thorax

Carabus:
  phrase:
    en: a large ground beetle
    fr: un carabe
    es: un cárabo
    de: ein Großlaufkäfer
  size: [14, 52]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  larvaLook: long shiny black armoured larva with strong jaws and two tail prongs

Carabus arvensis:
  regions: [europe, northern-asia]
  look: coppery or greenish ground beetle with fine ridges, chain-like rows and black legs

Carabus auratus:
  name:
    fr: Carabe doré
  size: [20, 27]
  colours: [green, orange]
  regions: [eastern-north-america, europe]
  look: large golden-green ground beetle with broad rounded green ribs and orange legs

Carabus auronitens:
  name:
    en: null
    fr: Carabe à reflets dorés
    de: Goldglänzender Laufkäfer
  size: [18, 32]
  colours: [green]
  regions: [europe]
  look: large brilliant green ground beetle with black ribs, coppery thorax and red thighs

Carabus cancellatus:
  regions: [europe, northern-asia]
  look: large coppery-bronze ground beetle with ribs alternating with rows of raised beads

Carabus convexus:
  regions: [europe, northern-asia]
  look: short domed black ground beetle with very fine lines and faint bluish edges

Carabus coriaceus:
  name:
    en: Leather Ground Beetle
    fr: Carabe chagriné
  size: [30, 42]
  colours: [black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods]
  danger: mild
  behaviour:
    en: One of Europe's biggest ground beetles, it strides through damp woods at night after snails and worms. Its back is wrinkled like old leather. It turns its food to soup before swallowing it.
    fr: C'est l'un des plus grands carabes d'Europe. La nuit, il arpente les bois humides après les escargots et les vers, le dos ridé comme du vieux cuir. Il change ses proies en soupe avant de les avaler.
    es: Es uno de los carábidos más grandes de Europa y recorre de noche los bosques húmedos tras caracoles y lombrices. Tiene el lomo arrugado como cuero viejo. Convierte su comida en sopa antes de tragarla.
    de: Als einer der größten Laufkäfer Europas stapft er nachts durch feuchte Wälder und jagt Schnecken und Würmer. Sein Rücken ist runzlig wie altes Leder. Seine Beute macht er vor dem Schlucken zu Suppe.
  mark:
    en: Dull black back, wrinkled like leather
    fr: Dos noir mat, ridé comme du cuir
    es: Dorso negro mate, arrugado como cuero
    de: Mattschwarzer Rücken, runzlig wie Leder
  look: very large matt black ground beetle with wrinkled leathery wing cases

Carabus finitimus:
  regions: [eastern-north-america]

Carabus germarii:
  regions: [europe]

Carabus glabratus:
  regions: [europe, northern-asia]
  look: large domed ground beetle with smooth unmarked satin black wing cases

Carabus goryi:
  regions: [eastern-north-america]
  look: large black ground beetle with finely lined dimpled wing cases and blue-violet edges

Carabus granulatus:
  name:
    fr: Carabe granuleux
    de: Gekörnter Laufkäfer
  size: [16, 23]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, marshes]
  danger: mild
  behaviour:
    en: Rows of bumps run down its back like little chains. It hunts worms and snails at night in damp fields and woods. In winter several often share a bedroom inside a rotten log.
    fr: Des rangées de bosses courent sur son dos comme des chaînettes. La nuit, il chasse vers et escargots dans les prés et les bois humides. En hiver, plusieurs partagent souvent une chambre dans un tronc pourri.
    es: Unas filas de bultitos recorren su lomo como cadenas. De noche caza lombrices y caracoles en campos y bosques húmedos. En invierno, varios suelen compartir dormitorio en un tronco podrido.
    de: Über seinen Rücken laufen Körnerreihen wie kleine Ketten. Nachts jagt er auf feuchten Wiesen und in Wäldern Würmer und Schnecken. Im Winter teilen sich oft mehrere ein Schlafzimmer im morschen Holz.
  mark:
    en: Rows of bumps like chains between ridges
    fr: Des chaînes de petites bosses entre des côtes
    es: Cadenas de bultitos entre costillas
    de: Ketten aus Höckern zwischen Rippen
  look: dark bronze ground beetle with ridges and chain-like rows of bumps

Carabus hispanus:
  regions: [europe]
  look: large ground beetle with blue thorax and pitted fiery copper wing cases edged violet

Carabus hortensis:
  regions: [europe]
  look: large blackish ground beetle with fine lines and rows of golden pits

Carabus intricatus:
  regions: [europe]
  look: large flat long-legged metallic blue ground beetle with roughly wrinkled wing cases

Carabus maeander:
  regions: [western-north-america, eastern-north-america, northern-asia]
  look: dark bronze ground beetle with bold ribs and chains of large oval bumps

Carabus monilis:
  regions: [europe]
  look: large bronze, green or violet ground beetle with fine ridges and chain-like rows

Carabus nemoralis:
  name:
    en: Bronze Ground Beetle
    fr: Carabe des bois
    de: Hainlaufkäfer
  size: [20, 26]
  colours: [brown, purple, black]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: After dark it patrols gardens and woods for slugs and worms. By day it rests under logs and stones. It cannot fly, but it crossed the Atlantic by ship and now lives in America too.
    fr: À la nuit, il parcourt jardins et bois en quête de limaces et de vers. Le jour, il dort sous les bûches et les pierres. Il ne vole pas, mais a traversé l'Atlantique en bateau et vit aussi en Amérique.
    es: Al oscurecer recorre jardines y bosques en busca de babosas y lombrices. De día descansa bajo troncos y piedras. No vuela, pero cruzó el Atlántico en barco y ahora vive también en América.
    de: Im Dunkeln sucht er Gärten und Wälder nach Schnecken und Würmern ab. Tagsüber ruht er unter Holz und Steinen. Fliegen kann er nicht, doch per Schiff kam er über den Atlantik bis nach Amerika.
  mark:
    en: Smooth bronze back with purple edges and tiny dimples
    fr: Dos bronze lisse à bords violets et fossettes
    es: Dorso liso color bronce, con borde morado y hoyitos
    de: Glatter Bronzerücken mit lila Rand und Grübchen
  look: large bronze ground beetle with purple edges and rows of tiny dimples

Carabus problematicus:
  regions: [europe]
  look: large black ground beetle with rough ridged wing cases and violet-blue margins

Carabus purpurascens:
  regions: [europe]

Carabus regalis:
  regions: [europe, northern-asia]
  look: large metallic copper or purplish ground beetle with finely beaded ridges and green edges

Carabus rugosus:
  regions: [europe, north-africa-middle-east]
  look: large black ground beetle with coarse bumpy sculpture and green or violet edges

Carabus scabrosus:
  phrase:
    en: a big ground beetle
    fr: un grand carabe
    es: un gran escarabajo de tierra
    de: ein großer Laufkäfer
  size: [40, 52]
  colours: [blue, purple]
  regions: [europe, north-africa-middle-east]
  danger: caution
  dangerNote:
    en: It bites hard and can squirt a liquid that burns eyes. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il mord fort et peut projeter un liquide qui brûle les yeux. N'approche pas ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Muerde fuerte y puede lanzar un líquido que quema los ojos. No acerques la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Er beißt kräftig und kann eine Flüssigkeit spritzen, die in den Augen brennt. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  look: huge violet-blue ground beetle with coarsely knobbled wing cases

Carabus schoenherri:
  regions: [europe, northern-asia]

Carabus smaragdinus:
  regions: [northern-asia]
  look: large metallic copper-red or emerald ground beetle with rows of black bumps

Carabus taedatus:
  regions: [western-north-america]
  look: large brownish-black ground beetle with oval wing cases bearing rows of shallow dimples

Carabus ulrichii:
  regions: [europe]

Carabus vinctus:
  regions: [eastern-north-america]

Carabus violaceus:
  name:
    fr: Carabe violet
    de: Violetter Laufkäfer
  size: [22, 35]
  colours: [black, purple]
  regions: [europe, northern-asia]
  look: large long black ground beetle with smooth wing cases edged in violet

Chlaenius:
  size: [8, 17]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Chlaenius aestivus:
  regions: [eastern-north-america]

Chlaenius sericeus:
  regions: [western-north-america, eastern-north-america]
  look: bright green ground beetle with velvety wing cases and orange legs

Chlaenius tomentosus:
  regions: [western-north-america, eastern-north-america]

Chlaenius tricolor:
  regions: [western-north-america, eastern-north-america]
  look: ground beetle with metallic green thorax, velvety blue-black wing cases and orange legs

Chlaenius vestitus:
  regions: [europe, north-africa-middle-east, northern-asia]

Cicindela:
  size: [8, 21]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [sandy-ground]

Cicindela abdominalis:
  regions: [eastern-north-america]
  look: small glossy black tiger beetle with a red abdomen and tiny white marks

Cicindela aurulenta:
  size: [15, 18]
  colours: [blue, green, orange]
  regions: [southern-asia]
  habitats: [sandy-ground, tropical-forests]
  danger: mild
  behaviour:
    en: It darts over sandy paths and riverbanks in South-East Asia. Six big pale spots shine on its blue-green back, which is edged with red-gold.
    fr: Elle file sur les chemins sableux et les berges d'Asie du Sud-Est. Six grosses taches claires ornent son dos bleu-vert bordé d'or rouge.
    es: Corre por senderos arenosos y riberas del Sudeste Asiático. Seis grandes manchas claras brillan en su dorso verde azulado, ribeteado de cobre.
    de: Er flitzt über Sandwege und Flussufer in Südostasien. Sechs große helle Flecken leuchten auf seinem blaugrünen, rotgolden gesäumten Rücken.
  mark:
    en: Six big cream spots beside an orange-red middle line
    fr: Six grosses taches crème, ligne rouge orangé au milieu
    es: Seis manchas crema grandes y línea central rojiza
    de: Sechs große helle Flecken, orangerote Mittellinie
  look: dark blue-green tiger beetle with six large cream spots and an orange-red midline

Cicindela campestris:
  name:
    fr: Cicindèle champêtre
    es: Escarabajo tigre verde
  size: [11, 15]
  colours: [green, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, sandy-ground]
  danger: mild
  behaviour:
    en: On sunny spring days it races over sandy paths and heaths after ants and spiders. It flies a short way when you come near. Small round holes in the path may be its larvae's traps.
    fr: Aux beaux jours du printemps, elle court après fourmis et araignées sur les chemins de sable et les landes. À ton approche, elle s'envole un peu plus loin. Les petits trous ronds du chemin sont peut-être les pièges de ses larves.
    es: En días soleados de primavera corre tras hormigas y arañas por caminos de arena y brezales. Vuela un trecho cuando te acercas. Los agujeritos redondos del camino pueden ser trampas de sus larvas.
    de: An sonnigen Frühlingstagen rast er auf Sandwegen und Heiden hinter Ameisen und Spinnen her. Kommst du näher, fliegt er ein Stück. Kleine runde Löcher im Weg können die Fallen seiner Larven sein.
  mark:
    en: Matt green with small cream spots and coppery legs
    fr: Vert mat à petits points crème, pattes cuivrées
    es: Verde mate con puntitos crema y patas cobrizas
    de: Mattgrün mit hellen Punkten und Kupferbeinen
  look: matt green tiger beetle with cream spots and coppery legs

Cicindela carthagena:
  regions: [central-america, south-america]

Cicindela chinensis:
  regions: [northern-asia, southern-asia]
  look: iridescent red, green and blue tiger beetle with white bars on dark velvety patches

Cicindela denikei:
  regions: [eastern-north-america]
  look: brilliant emerald tiger beetle with long legs and few or no white spots

Cicindela denverensis:
  regions: [western-north-america, eastern-north-america]
  look: bright green tiger beetle with a hairy white face and much reduced markings

Cicindela depressula:
  regions: [western-north-america]
  look: brown or green tiger beetle with a thin elbowed white middle band

Cicindela duodecimguttata:
  name:
    fr: Cicindèle à douze points
  size: [11, 14]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, sandy-ground]
  danger: mild
  behaviour:
    en: It hunts on damp mud and sand beside streams and ponds. The pale bands on its dark back are broken into about twelve dots.
    fr: Elle chasse sur la vase et le sable humides au bord des ruisseaux et des étangs. Sur son dos sombre, les bandes claires sont brisées en une douzaine de points.
    es: Caza en el barro y la arena húmedos junto a arroyos y estanques. Las bandas claras de su dorso oscuro se rompen en unos doce puntos.
    de: Er jagt auf feuchtem Schlamm und Sand an Bächen und Teichen. Die hellen Binden auf seinem dunklen Rücken sind in etwa zwölf Punkte zerlegt.
  mark:
    en: Dark brown, with cream bands broken into spots
    fr: Brun foncé, bandes crème brisées en points
    es: Marrón oscuro, con bandas crema rotas en puntos
    de: Dunkelbraun, helle Binden in Punkte aufgelöst
  look: dark bronze tiger beetle with cream bands broken into small spots

Cicindela formosa:
  name:
    en: Big Sand Tiger Beetle
    fr: Cicindèle à grandes taches
  size: [15, 20]
  colours: [red, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground]
  danger: mild
  behaviour:
    en: This big tiger beetle lives on dry dunes and often tumbles as it lands. Its larva digs a little pit beside its burrow to trap ants.
    fr: Cette grande cicindèle vit sur les dunes sèches et culbute souvent à l'atterrissage. Sa larve creuse une petite fosse devant son terrier pour piéger les fourmis.
    es: Este gran escarabajo tigre vive en dunas secas y suele dar tumbos al aterrizar. Su larva cava un hoyito junto a su galería para atrapar hormigas.
    de: Dieser große Sandlaufkäfer lebt auf trockenen Dünen und purzelt oft bei der Landung. Seine Larve gräbt vor ihrer Röhre eine kleine Fallgrube für Ameisen.
  mark:
    en: A wide, unbroken ivory border around the back
    fr: Large bordure ivoire continue autour du dos
    es: Borde marfil ancho y continuo alrededor del dorso
    de: Breiter, durchgehender weißer Rand um den Rücken
  look: large coppery-red or brown tiger beetle with broad ivory borders and bands

Cicindela gallica:
  regions: [europe]

Cicindela gemmata:
  regions: [northern-asia]

Cicindela haemorrhagica:
  regions: [western-north-america, central-america]

Cicindela hirticollis:
  size: [11, 15]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [coasts, sandy-ground]
  danger: mild
  behaviour:
    en: It runs on the damp sand of sea and lake beaches, and has tufts of white hair on its neck. It vanishes where cars and feet crush its larvae's burrows.
    fr: Elle court sur le sable humide des plages de mer et de lac, et porte des touffes de poils blancs au cou. Elle disparaît là où roues et pieds écrasent les terriers de ses larves.
    es: Corre por la arena húmeda de playas de mar y de lago, y tiene mechones blancos en el cuello. Desaparece donde ruedas y pisadas aplastan las galerías de sus larvas.
    de: Er läuft über den feuchten Sand von Meeres- und Seestränden und hat weiße Haarbüschel am Hals. Wo Autos und Füße die Larvenröhren zerdrücken, verschwindet er.
  mark:
    en: Hooked shoulder marks and thick white hair on the neck
    fr: Crochets aux épaules, épais poils blancs au cou
    es: Ganchos en los hombros y denso pelo blanco en el cuello
    de: Haken an den Schultern, dichtes weißes Haar am Hals
  look: brown tiger beetle with white-haired thorax sides and hooked cream shoulder marks

Cicindela hybrida:
  name:
    fr: Cicindèle hybride
  size: [11, 16]
  colours: [brown, white]
  regions: [europe, northern-asia]
  habitats: [sandy-ground, heaths]
  danger: mild
  behaviour:
    en: This bronze hunter with cream zigzags lives on dunes and in sand pits. When the ground gets too hot, it stands tall as if on stilts.
    fr: Cette chasseuse bronze à zigzags crème vit sur les dunes et dans les sablières. Quand le sol brûle, elle se dresse comme sur des échasses.
    es: Este cazador bronceado con zigzags crema vive en dunas y areneros. Cuando el suelo quema, se estira como si llevara zancos.
    de: Dieser bronzene Jäger mit hellen Zackenbinden lebt auf Dünen und in Sandgruben. Wird der Boden zu heiß, stellt er sich wie auf Stelzen.
  mark:
    en: Coppery brown with a thick, wavy cream middle band
    fr: Brun cuivré, épaisse bande crème ondulée au milieu
    es: Pardo cobrizo, con gruesa banda crema ondulada
    de: Kupferbraun mit dicker, welliger heller Mittelbinde
  look: coppery-brown tiger beetle with bold cream crescents and a wavy band

Cicindela latesignata:
  regions: [western-north-america, central-america]
  look: dark brown tiger beetle with very broad cream bands merging along the sides

Cicindela limbalis:
  regions: [western-north-america, eastern-north-america]
  look: coppery-red tiger beetle with green edges and thin wavy white bands

Cicindela longilabris:
  size: [13, 17]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, mountains]
  danger: mild
  behaviour:
    en: It lives farther north and higher up than most tiger beetles, on sandy tracks through conifer forests. It is named for its long pale upper lip.
    fr: Elle vit plus au nord et plus haut que la plupart des cicindèles, sur les chemins sableux des forêts de conifères. Elle doit son nom à sa longue lèvre claire.
    es: Vive más al norte y a más altura que casi todos los escarabajos tigre, en sendas arenosas de bosques de coníferas. Debe su nombre a su largo labio claro.
    de: Er lebt nördlicher und höher als die meisten Sandlaufkäfer, auf Sandwegen in Nadelwäldern. Seinen Namen verdankt er der langen hellen Oberlippe.
  mark:
    en: A long white lip on a dark body
    fr: Longue lèvre blanche, corps sombre
    es: Labio blanco y largo, cuerpo oscuro
    de: Lange weiße Oberlippe, dunkler Körper
  look: blackish or bronze tiger beetle with thin marks and a long white upper lip

Cicindela maroccana:
  regions: [europe, north-africa-middle-east]

Cicindela nebraskana:
  regions: [western-north-america]
  look: plain black long-legged tiger beetle with a pale upper lip

Cicindela ocellata:
  size: [9, 13]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: mild
  behaviour:
    en: Crowds of them hunt on the muddy edges of ponds and streams in dry country. It has eight cream dots, and shows a reddish rear when it flies.
    fr: Elle chasse en nombre sur les bords boueux des mares et des ruisseaux des pays secs. Elle a huit points crème et montre un abdomen rougeâtre en vol.
    es: Caza en grupos en las orillas fangosas de charcas y arroyos de tierras secas. Tiene ocho puntos crema y enseña un abdomen rojizo al volar.
    de: Er jagt in Scharen an schlammigen Ufern von Teichen und Bächen in trockenem Land. Er hat acht helle Punkte und zeigt im Flug einen rötlichen Hinterleib.
  mark:
    en: Eight round cream spots on dark brown
    fr: Huit points crème ronds sur brun foncé
    es: Ocho puntos crema redondos sobre marrón oscuro
    de: Acht runde helle Punkte auf Dunkelbraun
  look: dark brown tiger beetle with eight round cream spots

Cicindela oregona:
  size: [11, 13]
  colours: [brown, white, green]
  regions: [western-north-america]
  habitats: [streams, sandy-ground]
  danger: mild
  behaviour:
    en: This is the usual tiger beetle of river sandbars west of the Rocky Mountains. Depending on the place, it may be brown, green or purple.
    fr: C'est la cicindèle habituelle des bancs de sable des rivières à l'ouest des Rocheuses. Selon l'endroit, elle est brune, verte ou violette.
    es: Es el escarabajo tigre habitual de los bancos de arena de los ríos al oeste de las Rocosas. Según el lugar, es pardo, verde o morado.
    de: Er ist der übliche Sandlaufkäfer der Flussbänke westlich der Rocky Mountains. Je nach Gegend ist er braun, grün oder violett.
  mark:
    en: Cream shoulder dots and a thick, elbowed middle band
    fr: Points crème aux épaules, épaisse bande coudée
    es: Puntos crema en los hombros y banda gruesa acodada
    de: Helle Schulterpunkte und dicke, geknickte Mittelbinde
  look: dark brown or greenish tiger beetle with broken cream marks and blue underside

Cicindela patruela:
  regions: [eastern-north-america]
  look: matt green tiger beetle with a complete white band across each wing case

Cicindela politula:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small shiny blue-black almost unmarked tiger beetle with a red abdomen

Cicindela punctulata:
  size: [10, 13]
  colours: [brown, black, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, sandy-ground]
  danger: mild
  behaviour:
    en: Pavements, car parks and dirt tracks suit this little sprinter, which runs down ants in the summer heat. It also hunts under lamps at night. When alarmed, it gives off a smell like apples.
    fr: Trottoirs, parkings et chemins de terre conviennent à cette sprinteuse, qui rattrape les fourmis en pleine chaleur. Elle chasse aussi la nuit sous les lampes. Inquiète, elle dégage une odeur de pomme.
    es: Las aceras y los caminos de tierra le van bien a este velocista, que alcanza hormigas en pleno calor. También caza de noche bajo las lámparas. Si se asusta, suelta un olor a manzana.
    de: Gehwege, Parkplätze und Feldwege gefallen diesem Sprinter, der in der Sommerhitze Ameisen jagt. Auch nachts jagt er unter Lampen. Bei Gefahr riecht er nach Äpfeln.
  mark:
    en: Two rows of tiny shiny pits down a dark back
    fr: Deux rangs de fossettes brillantes sur un dos sombre
    es: Dos filas de hoyitos brillantes en el dorso oscuro
    de: Zwei Reihen glänzender Grübchen auf dunklem Rücken
  look: dark olive-brown tiger beetle with tiny white flecks and rows of green pits

Cicindela purpurea:
  size: [12, 16]
  colours: [purple, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, pastures]
  danger: mild
  behaviour:
    en: It hunts on bare clay in grassland, so it is also called the cow path tiger beetle. Adults appear in autumn, sleep underground, and return in early spring.
    fr: Elle chasse sur l'argile nue des prairies, par exemple sur les sentiers des vaches. Les adultes paraissent en automne, dorment sous terre et reviennent au début du printemps.
    es: Caza en la arcilla desnuda de las praderas, como en las sendas del ganado. Los adultos aparecen en otoño, duermen bajo tierra y vuelven al empezar la primavera.
    de: Er jagt auf kahlem Lehm im Grasland, etwa auf Kuhpfaden. Die Käfer erscheinen im Herbst, schlafen im Boden und kehren im zeitigen Frühling zurück.
  mark:
    en: Often purple with green edges and a short cream dash
    fr: Souvent pourpre à bords verts, court trait crème
    es: A menudo púrpura, con borde verde y rayita crema
    de: Oft purpurn mit grünem Rand und kurzem hellem Strich
  look: coppery-purple or green tiger beetle with green edges and a short cream dash

Cicindela repanda:
  name:
    fr: Cicindèle commune
  size: [11, 13]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, sandy-ground]
  danger: mild
  behaviour:
    en: Dozens may dart about on one sandy riverbank, snapping up small insects. Each larva waits in a hole, using its flat head as a lid. Hooks on its back stop prey from pulling it out.
    fr: Des dizaines peuvent filer sur une même berge de sable, happant de petits insectes. Chaque larve guette dans un trou, sa tête plate en guise de couvercle. Des crochets sur son dos empêchent ses proies de l'en sortir.
    es: Puede haber decenas corriendo por una orilla de arena, atrapando insectos. Cada larva espera en un hoyo, con su cabeza plana como tapa. Unos ganchos en la espalda impiden que la presa la saque.
    de: Auf einem sandigen Flussufer flitzen oft Dutzende umher und schnappen kleine Insekten. Jede Larve lauert in einem Loch, den flachen Kopf als Deckel. Haken am Rücken verhindern, dass die Beute sie herauszieht.
  mark:
    en: A complete cream C on each bronze shoulder
    fr: Un C crème complet sur chaque épaule bronze
    es: Una C crema completa en cada hombro bronceado
    de: Ein ganzes helles C auf jeder Bronzeschulter
  look: bronze-brown tiger beetle with cream C-shaped and elbowed marks, on sand

Cicindela rufiventris:
  regions: [eastern-north-america, central-america]
  look: dark brown tiger beetle with small broken white marks and a red abdomen

Cicindela schauppii:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small brown tiger beetle with broad cream margins, slanting bands and reddish abdomen

Cicindela scutellaris:
  size: [11, 14]
  colours: [red, green, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground]
  danger: mild
  behaviour:
    en: It lives on dry, loose sand far from water. On the Great Plains it is fiery red with a blue-green head, while elsewhere it may be all green or purple.
    fr: Elle vit sur le sable sec et meuble, loin de l'eau. Dans les Grandes Plaines, elle est rouge feu à tête bleu-vert ; ailleurs, elle peut être verte ou pourpre.
    es: Vive en arena seca y suelta, lejos del agua. En las Grandes Llanuras es rojo fuego con la cabeza verde azulada; en otros sitios, verde o morado.
    de: Er lebt auf trockenem, lockerem Sand fern vom Wasser. In den Great Plains ist er feuerrot mit blaugrünem Kopf, anderswo ganz grün oder purpurn.
  mark:
    en: Shiny red, purple or green, with no band across
    fr: Rouge, pourpre ou vert brillant, sans bande en travers
    es: Rojo, púrpura o verde brillante, sin banda cruzada
    de: Glänzend rot, purpurn oder grün, ohne Querbinde
  look: metallic tiger beetle with red or purple wing cases, or all blue-green

Cicindela sedecimpunctata:
  regions: [western-north-america, central-america]
  look: small brown tiger beetle with many small cream dots and an orange abdomen

Cicindela sexguttata:
  name:
    fr: Cicindèle à six points
  size: [10, 14]
  colours: [green, blue]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: A green spark that keeps flying ahead of you on a woodland path is probably this hunter. It chases ants and spiders so fast that its sight blurs. It has to stop, look, and dash again.
    fr: L'étincelle verte qui s'envole devant toi sur un sentier forestier, c'est sans doute elle. Elle poursuit fourmis et araignées si vite que sa vue se brouille. Elle doit s'arrêter, regarder, puis repartir.
    es: Esa chispa verde que vuela delante de ti por un sendero del bosque suele ser este cazador. Persigue hormigas y arañas tan rápido que se le nubla la vista. Tiene que parar, mirar y volver a correr.
    de: Der grüne Funke, der auf dem Waldweg immer vor dir auffliegt, ist wohl dieser Jäger. Er rennt Ameisen und Spinnen so schnell nach, dass er nichts mehr erkennt. Er muss anhalten, schauen und neu losflitzen.
  mark:
    en: Brilliant green, usually with tiny white dots near the edges
    fr: Vert éclatant, souvent à points blancs près des bords
    es: Verde brillante, casi siempre con puntitos blancos al borde
    de: Leuchtend grün, meist mit weißen Pünktchen am Rand
  look: brilliant metallic green long-legged beetle with small white edge spots and white jaws

Cicindela sommeri:
  regions: [central-america]

Cicindela splendida:
  regions: [western-north-america, eastern-north-america]
  look: tiger beetle with coppery-red wing cases and a green or blue head and thorax

Cicindela sylvatica:
  regions: [europe, northern-asia]
  look: bronze-black tiger beetle with pitted wing cases, wavy cream bands and black lip

Cicindela sylvicola:
  regions: [europe]
  look: olive-bronze tiger beetle with bold cream crescents and a jagged middle band

Cicindela tranquebarica:
  size: [12, 16]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground, dry-grassland]
  danger: mild
  behaviour:
    en: It is one of the first tiger beetles out in spring across North America. A long pale line slants inwards from each shoulder.
    fr: C'est l'une des premières cicindèles à sortir au printemps en Amérique du Nord. Une longue ligne claire part en biais de chaque épaule.
    es: Es uno de los primeros escarabajos tigre en salir en primavera en Norteamérica. De cada hombro le sale una larga línea clara en diagonal.
    de: Er ist in Nordamerika einer der ersten Sandlaufkäfer des Frühlings. Von jeder Schulter zieht eine lange helle Linie schräg nach innen.
  mark:
    en: A long cream line slanting in from each shoulder
    fr: Un long trait crème oblique depuis chaque épaule
    es: Una larga línea crema oblicua desde cada hombro
    de: Ein langer heller Schrägstrich von jeder Schulter
  look: dark brown tiger beetle with a long slanting cream shoulder line

Cicindela trifasciata:
  size: [10, 13]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [coasts, marshes]
  danger: mild
  behaviour:
    en: It hunts on coastal mudflats and has a thin S on each wing case. It flies so far that it has turned up on oil platforms out at sea.
    fr: Elle chasse sur les vasières côtières et porte un fin S sur chaque élytre. Elle vole si loin qu'on l'a trouvée sur des plateformes pétrolières en mer.
    es: Caza en los lodazales de la costa y lleva una S fina en cada ala. Vuela tan lejos que ha aparecido en plataformas petroleras en alta mar.
    de: Er jagt auf Schlickflächen der Küste und trägt ein dünnes S auf jeder Flügeldecke. Er fliegt so weit, dass man ihn schon auf Bohrinseln fand.
  mark:
    en: A thin S-shaped cream line on each side
    fr: Un fin trait crème en S de chaque côté
    es: Una línea crema fina en S a cada lado
    de: Eine dünne helle S-Linie auf jeder Seite
  look: olive-brown tiger beetle with thin S-shaped cream lines, on mud

Colliuris pensylvanica:
  regions: [eastern-north-america, central-america]

Cratacanthus dubius:
  regions: [western-north-america, eastern-north-america, central-america]

Cychrus:
  size: [12, 20]
  regions: [europe]

Cychrus attenuatus:
  regions: [europe]
  look: narrow-headed ground beetle with domed beaded bronze wing cases and yellowish shins

Cychrus caraboides:
  regions: [europe]
  look: matt black ground beetle with a long narrow head and domed grainy wing cases

Cylindera:
  size: [7, 11]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Cylindera germanica:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small narrow dull green tiger beetle with tiny white spots along the edges

Cylindera kaleea:
  regions: [northern-asia, southern-asia]

Cylindera lemniscata:
  regions: [western-north-america, central-america]
  look: tiny shiny copper-red tiger beetle with a cream stripe along each wing case

Demetrias atricapillus:
  regions: [europe, north-africa-middle-east]
  rarity: 2

Diachromus germanus:
  regions: [europe, north-africa-middle-east]
  look: ground beetle with orange head, dark thorax and orange wing cases with blue rear patch

Dicaelus purpuratus:
  regions: [eastern-north-america]

Dolichus halensis:
  regions: [europe, north-africa-middle-east, northern-asia]

Dromius quadrimaculatus:
  regions: [europe]
  look: small flat dark ground beetle with reddish thorax and four large cream patches

Drypta dentata:
  regions: [europe, north-africa-middle-east]
  look: slender metallic blue-green ground beetle with a narrow thorax and orange legs

Elaphrus:
  size: [6, 9]
  regions: [europe, northern-asia]
  habitats: [ponds, streams]

Elaphrus cupreus:
  regions: [europe, northern-asia]
  look: dark bronze ground beetle with bulging eyes and rows of round purple pits

Elaphrus riparius:
  regions: [europe, northern-asia]
  look: small grey-green ground beetle with bulging eyes, violet dimples and shiny mirror patches

Ellipsoptera:
  size: [9, 14]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, coasts]

Ellipsoptera cuprascens:
  regions: [western-north-america, eastern-north-america]
  look: shiny coppery long-legged tiger beetle with white borders and winding white bands

Ellipsoptera hamata:
  regions: [eastern-north-america, central-america]

Ellipsoptera hirtilabris:
  regions: [eastern-north-america]
  look: small white tiger beetle with a branching bronze pattern and dense white hair

Ellipsoptera lepida:
  regions: [western-north-america, eastern-north-america]
  look: ivory-white tiger beetle with faint bronze scribbles and pale legs

Ellipsoptera marginata:
  regions: [eastern-north-america]
  look: olive-bronze tiger beetle with cream margins and a frayed winding middle band

Eunota:
  size: [9, 16]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [coasts, marshes]

Eunota circumpicta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: green, blue or reddish tiger beetle with a broad lobed white border

Eunota pamphila:
  regions: [eastern-north-america, central-america]

Eunota severa:
  regions: [eastern-north-america, central-america]

Eunota togata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: white-haired tiger beetle with mostly white wing cases and a bronze centre stripe

Galerita:
  phrase:
    en: a false bombardier beetle
    fr: un faux bombardier
    es: un falso escarabajo bombardero
    de: ein Laufkäfer
  size: [17, 23]
  colours: [black, orange, blue]
  regions: [eastern-north-america]
  danger: caution
  dangerNote:
    en: It sprays an acid that stings skin and can hurt eyes. Stay well back; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il projette un acide qui pique la peau et peut blesser les yeux. Reste à distance ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Rocía un ácido que irrita la piel y puede dañar los ojos. Quédate lejos; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Er versprüht Säure, die auf der Haut brennt und den Augen schaden kann. Halte Abstand; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  look: long beetle with a narrow black head, orange thorax and legs and blue-black wings

Galerita bicolor:
  regions: [eastern-north-america]

Habroscelimorpha dorsalis:
  regions: [eastern-north-america, central-america]
  look: long-legged tiger beetle with white wing cases finely scrolled in bronze

Harpalus:
  size: [8, 26]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Harpalus affinis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  look: metallic green or bronze ground beetle with reddish legs and antennae

Harpalus caliginosus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large stout black ground beetle with broad thorax, big head and black legs

Harpalus dimidiatus:
  regions: [europe, north-africa-middle-east]
  look: stocky shiny black ground beetle with grooved wing cases and a faint blue sheen

Harpalus distinguendus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brassy green ground beetle with grooved wing cases and dark thighs

Harpalus pensylvanicus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: oblong black ground beetle with grooved wing cases and yellowish-tan legs

Harpalus rubripes:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: stocky black ground beetle with a blue-green sheen and red legs

Harpalus rufipes:
  name:
    fr: Harpale à pattes rousses
    de: Behaarter Schnellläufer
  size: [11, 17]
  colours: [black, orange]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [fields, gardens]
  rarity: 2
  danger: mild
  behaviour:
    en: Unlike most ground beetles, it eats a lot of seeds, and even picks them off strawberries. Its larvae store weed seeds in their burrows.
    fr: Contrairement à la plupart des carabes, il mange beaucoup de graines, jusqu'à celles des fraises. Ses larves stockent des graines dans leur terrier.
    es: A diferencia de la mayoría de los carábidos, come muchas semillas, incluso las de las fresas. Sus larvas almacenan semillas en sus galerías.
    de: Anders als die meisten Laufkäfer frisst er viele Samen und pflückt sie sogar von Erdbeeren. Seine Larven horten Unkrautsamen in ihren Gängen.
  mark:
    en: Reddish legs and fine golden fuzz on a black back
    fr: Pattes rousses, duvet doré sur un dos noir
    es: Patas rojizas y pelusa dorada en el dorso negro
    de: Rötliche Beine, Goldflaum auf schwarzem Rücken
  look: black ground beetle with reddish legs and fine golden down on its wing cases

Laemostenus complanatus:
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  look: flat black ground beetle with bluish grooved wing cases and long dark legs

Lebia:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Lebia analis:
  regions: [eastern-north-america, central-america]
  look: small ground beetle with orange thorax and grooved black wing cases with pale marks

Lebia cruxminor:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small ground beetle with a bold black cross on broad orange wing cases

Lebia fuscata:
  regions: [western-north-america, eastern-north-america]
  look: small flat brown ground beetle with cream shoulder patches and pale wing tips

Lebia pulchella:
  regions: [western-north-america, eastern-north-america]
  look: small ground beetle with orange thorax and wing cases banded metallic blue and orange

Lebia viridis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny glossy green or blue ground beetle with narrow thorax and broad wing cases

Lebia vittata:
  regions: [western-north-america, eastern-north-america]
  look: small orange ground beetle with broad squared wing cases striped in black

Leistus:
  size: [6, 10]
  regions: [europe]

Leistus ferrugineus:
  regions: [europe]
  look: slender rusty-orange ground beetle with heart-shaped thorax and wide flat jaws

Leistus rufomarginatus:
  regions: [europe]
  look: dark brown ground beetle with a broad red-rimmed thorax and long reddish legs

Lophyra flexuosa:
  regions: [europe, north-africa-middle-east]
  look: coppery-bronze tiger beetle with curving cream bands and spots beside the seam

Loricera pilicornis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small bronze-black ground beetle with dimpled wing cases and long bristles on its antennae

Mecodema sculpturatum:
  regions: [new-zealand-pacific]

Megadromus:
  size: [20, 35]
  regions: [new-zealand-pacific]

Megadromus antarcticus:
  regions: [new-zealand-pacific]
  look: large heavy black ground beetle with metallic green sheen and ribbed wing cases

Megadromus capito:
  regions: [new-zealand-pacific]
  look: large big-headed black ground beetle with grooved wing cases and faint green sheen

Myriochila melancholica:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Myriochila semicincta:
  regions: [australia, new-zealand-pacific]

Nebria:
  size: [10, 24]
  regions: [western-north-america, europe, north-africa-middle-east]

Nebria brevicollis:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: black ground beetle with short heart-shaped thorax, dotted grooves and reddish-brown shins

Nebria complanata:
  regions: [europe, north-africa-middle-east]
  habitats: [coasts]
  look: flat sandy-cream ground beetle with two ragged bands of black streaks

Neocicindela:
  size: [9, 14]
  regions: [new-zealand-pacific]

Neocicindela latecincta:
  regions: [new-zealand-pacific]

Neocicindela tuberculata:
  regions: [new-zealand-pacific]
  look: small bronze-brown tiger beetle with cream borders and angular cream bands

Notagonum submetallicum:
  regions: [australia, new-zealand-pacific]
  look: slender bronze-green ground beetle with thin yellowish edges and pale legs

Notiophilus:
  size: [5, 6]
  regions: [western-north-america, eastern-north-america, europe]

Notiophilus biguttatus:
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2
  look: tiny shiny bronze ground beetle with huge eyes and pale wing tips

Omus:
  size: [12, 21]
  colours: [black]
  regions: [western-north-america]

Omus audouini:
  regions: [western-north-america]
  look: dull black flightless tiger beetle with sickle jaws and finely pitted oval wing cases

Omus californicus:
  regions: [western-north-america]
  look: matt black flightless tiger beetle with a wrinkled thorax and long sickle jaws

Omus dejeanii:
  regions: [western-north-america]
  look: large matt black tiger beetle with huge jaws and irregularly dimpled wing cases

Opilidia macrocnema:
  regions: [central-america, south-america]

Opisthius richardsoni:
  regions: [western-north-america]

Oxypselaphus obscurus:
  regions: [eastern-north-america, europe, northern-asia]
  look: small slender brown ground beetle with narrow dark thorax and pale yellow legs

Panagaeus fasciatus:
  regions: [eastern-north-america]
  look: hairy orange-red ground beetle with a black band and black wing tips

Paradromius linearis:
  regions: [europe, north-africa-middle-east]

Paranchus albipes:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: slim dark brown ground beetle with heart-shaped thorax and very pale legs

Pasimachus:
  size: [20, 35]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]

Pasimachus californicus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large broad smooth glossy black ground beetle with massive jaws

Pasimachus elongatus:
  regions: [western-north-america, eastern-north-america]
  look: large flat black ground beetle with massive jaws and blue-violet edges

Pasimachus sublaevis:
  regions: [eastern-north-america]

Platynus brunneomarginatus:
  regions: [western-north-america]
  look: flat slender long-legged blackish ground beetle with narrow brown margins

Plocamostethus planiusculus:
  regions: [new-zealand-pacific]

Poecilus:
  size: [9, 14]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Poecilus chalcites:
  regions: [eastern-north-america]
  rarity: 2
  look: shiny green-bronze ground beetle with deeply grooved wing cases and black legs

Poecilus cupreus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: metallic copper or green ground beetle with black legs and orange antenna bases

Poecilus lucublandus:
  name:
    en: null
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: dark metallic green or bronze ground beetle with broad flat-edged thorax and reddish legs

Poecilus versicolor:
  regions: [europe, northern-asia]
  rarity: 2
  look: glossy ground beetle with shifting copper, green and blue sheen and black legs

Pseudoxycheila tarsalis:
  regions: [central-america, south-america]

Pterostichus:
  size: [9, 30]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Pterostichus burmeisteri:
  regions: [europe]

Pterostichus lama:
  regions: [western-north-america]
  look: very large long glossy black ground beetle with big head and grooved wing cases

Pterostichus madidus:
  regions: [europe]
  look: shiny black ground beetle with a rounded thorax and often wine-red legs

Pterostichus melanarius:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: sturdy glossy all-black ground beetle with deeply grooved wing cases

Pterostichus melas:
  regions: [europe]

Pterostichus niger:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large flattish dull black ground beetle with square thorax, deep grooves and long legs

Pterostichus oblongopunctatus:
  regions: [europe, northern-asia]
  look: bronze-black ground beetle with a few distinct dimples on its grooved wing cases

Scaphinotus:
  size: [11, 25]
  regions: [western-north-america]

Scaphinotus angusticollis:
  size: [17, 25]
  colours: [black, purple, brown]
  regions: [western-north-america]
  habitats: [conifer-woods]
  danger: mild
  behaviour:
    en: It stalks slugs and snails at night in the rainy forests of America's north-west coast. Its narrow head fits right into a shell.
    fr: Il traque limaces et escargots la nuit dans les forêts pluvieuses de la côte nord-ouest de l'Amérique. Sa tête étroite entre dans les coquilles.
    es: Acecha babosas y caracoles de noche en los bosques lluviosos de la costa noroeste de América. Su cabeza estrecha cabe dentro de una concha.
    de: Er jagt nachts Schnecken in den Regenwäldern an Amerikas Nordwestküste. Sein schmaler Kopf passt genau in ein Schneckenhaus.
  mark:
    en: Very narrow head and neck, with long thin legs
    fr: Tête et cou très étroits, longues pattes fines
    es: Cabeza y cuello muy estrechos, patas largas y finas
    de: Sehr schmaler Kopf und Hals, lange dünne Beine
  look: long-legged ground beetle with a narrow head and thorax and oval purplish body

Scaphinotus interruptus:
  regions: [western-north-america]
  look: long-legged black ground beetle with narrow snout-like head and domed oval wing cases

Scaphinotus marginatus:
  regions: [western-north-america]
  look: narrow-headed purplish-black ground beetle with beaded oval wing cases edged metallic green

Scaphinotus velutinus:
  regions: [western-north-america]
  look: matt black ground beetle with a very long narrow head and spidery legs

Scarites subterraneus:
  size: [15, 21]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields, under-stones]
  danger: mild
  behaviour:
    en: It digs through garden soil with its toothed front legs, hunting grubs. When uncovered, it often goes stiff and plays dead.
    fr: Il creuse la terre des jardins avec ses pattes avant dentées pour chasser des larves. Découvert, il se raidit souvent et fait le mort.
    es: Excava la tierra de los jardines con sus patas delanteras dentadas, en busca de larvas. Si lo descubren, suele quedarse rígido y hacerse el muerto.
    de: Er gräbt sich mit gezähnten Vorderbeinen durch Gartenerde und jagt Larven. Wird er aufgedeckt, erstarrt er oft und stellt sich tot.
  mark:
    en: Glossy black with big jaws and a pinched waist
    fr: Noir luisant, grosses mâchoires, taille étranglée
    es: Negro brillante, con grandes mandíbulas y cintura fina
    de: Glänzend schwarz, große Kiefer, enge Taille
  look: glossy black beetle with big jaws, digging forelegs and a narrow waist

Sphaeroderus stenostomus:
  regions: [eastern-north-america]
  look: narrow-headed black ground beetle with violet sheen and domed beaded wing cases

Stenolophus:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Stenolophus lecontei:
  regions: [eastern-north-america]
  rarity: 2
  look: small amber-brown ground beetle with black head and darkly clouded wing cases

Stenolophus lineola:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small tan ground beetle with two black thorax spots and dark wing stripes

Stenolophus ochropezus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: small glossy black ground beetle with thin pale edges and yellowish legs

Stenolophus teutonus:
  regions: [europe, north-africa-middle-east]

Tachyta nana:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Tanystoma maculicolle:
  regions: [western-north-america]
  look: flat tan ground beetle with dark thorax centre and broad ragged dark back stripe

Tetracha:
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, central-america]

Tetracha carolina:
  size: [12, 20]
  colours: [green, purple, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, fields]
  danger: mild
  behaviour:
    en: This purple and green tiger beetle hunts at night and hides in cracks by day. It rarely flies, but races about under lamps near water.
    fr: Cette cicindèle violette et verte chasse la nuit et se cache le jour dans les fissures. Elle vole rarement, mais court sous les lampes près de l'eau.
    es: Este escarabajo tigre morado y verde caza de noche y se oculta de día en grietas. Rara vez vuela, pero corre bajo las luces cerca del agua.
    de: Dieser violett-grüne Sandlaufkäfer jagt nachts und steckt tagsüber in Erdspalten. Er fliegt selten, rennt aber unter Lampen am Wasser umher.
  mark:
    en: Green and purple back with two cream tips
    fr: Dos vert et pourpre à deux bouts crème
    es: Dorso verde y púrpura con dos puntas crema
    de: Grün-purpurner Rücken mit zwei hellen Spitzen
  look: big-headed metallic green and purple tiger beetle with cream wing tips and legs

Tetracha virginica:
  regions: [eastern-north-america]
  look: big-headed dark metallic green tiger beetle with tan legs and no spots

Tricondyla pulchripes:
  regions: [southern-asia]

Zabrus tenebrioides:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout convex black ground beetle with a thick head and short brown legs
