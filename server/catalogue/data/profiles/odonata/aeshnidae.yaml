# Model-written. See docs/catalogue.md.
Aeshnidae:
  name:
    en: Hawkers and darners
    fr: Aeschnes
    es: Ésnidos
    de: Edellibellen
  phrase:
    en: a hawker dragonfly
    fr: une aeschne
    es: una libélula patrullera
    de: eine Edellibelle
  size: [50, 115]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, streams]
  danger: mild
  dangerNote:
    en: It cannot sting, but the adult or its underwater young may nip if held. Watch it without catching it.
    fr: Elle ne pique pas, mais l'adulte ou sa larve aquatique peut pincer si on les tient. Observe-la sans l'attraper.
    es: No tiene aguijón, pero el adulto o su cría acuática pueden morder si los sujetas. Obsérvala sin atraparla.
    de: Sie kann nicht stechen, aber die Libelle oder ihre Larve kann zwicken, wenn man sie festhält. Beobachte sie, ohne sie zu fangen.
  behaviour:
    en: These powerful dragonflies patrol ponds, streams and woodland edges, snatching insects in mid-air. To rest, they hang upright from a twig. Their underwater young escape danger by squirting a jet of water out of their rear end.
    fr: Ces puissantes libellules patrouillent le long des étangs, des ruisseaux et des lisières, et capturent les insectes en plein vol. Au repos, elles se suspendent à une branche. Sous l'eau, leurs larves fuient en projetant un jet d'eau par l'arrière.
    es: Estas potentes libélulas patrullan estanques, arroyos y bordes de bosque, y cazan insectos en pleno vuelo. Para descansar se cuelgan de una ramita. Bajo el agua, sus crías huyen lanzando un chorro por la cola.
    de: Diese kräftigen Libellen fliegen Teiche, Bäche und Waldränder ab und fangen Insekten in der Luft. Zum Ausruhen hängen sie sich an einen Zweig. Ihre Larven fliehen unter Wasser, indem sie hinten einen Wasserstrahl ausstoßen.
  look: large dragonfly with eyes meeting on top, striped thorax and long spotted abdomen, hanging vertically
  larvaLook: long torpedo-shaped brown or green aquatic nymph with large eyes and a pointed tail

Adversaeschna brevistyla:
  size: [60, 70]
  colours: [brown, blue]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: This brown hawker with blue spots patrols ponds in both Australia and New Zealand. It has even reached remote islands such as Norfolk Island.
    fr: Cette aeschne brune à taches bleues patrouille les étangs d'Australie et de Nouvelle-Zélande. Elle a même atteint des îles lointaines comme Norfolk.
    es: Esta libélula parda con manchas azules patrulla estanques de Australia y de Nueva Zelanda. Ha llegado incluso a islas remotas, como Norfolk.
    de: Diese braune, blau gefleckte Edellibelle patrouilliert an Teichen in Australien und Neuseeland. Sie hat sogar entlegene Inseln wie Norfolk erreicht.
  mark:
    en: Brown, with two straight pale stripes on the chest side
    fr: Brun, à deux bandes pâles droites sur le côté du thorax
    es: Parda, con dos franjas claras rectas al lado del tórax
    de: Braun, zwei gerade helle Streifen an der Brustseite
  look: brown hawker with two pale thorax stripes and small blue spots

Aeshna:
  size: [54, 86]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Aeshna affinis:
  name:
    fr: Aeschne affine
    de: Südliche Mosaikjungfer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hawker dragonfly with vivid blue eyes, blue-patterned abdomen and blue-green thorax sides

Aeshna caerulea:
  name:
    fr: Aeschne azurée
    de: Alpen-Mosaikjungfer
  regions: [europe, northern-asia]
  look: hawker dragonfly with extensively azure-spotted abdomen and thin wavy thorax stripes

Aeshna canadensis:
  name:
    fr: Aeschne du Canada
  size: [64, 73]
  colours: [brown, blue, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: Beaver ponds and marshy lakes are this darner's home. On late summer evenings, many gather over clearings to feast on flying insects.
    fr: Cette aeschne habite les étangs de castors et les lacs marécageux. Les soirs de fin d'été, elle chasse en bande les insectes au-dessus des clairières.
    es: Vive en estanques de castores y lagos pantanosos. En las tardes de finales del verano, muchas se juntan sobre los claros para cazar insectos.
    de: Biberteiche und sumpfige Seen sind ihr Zuhause. An Spätsommerabenden sammeln sich viele über Lichtungen und jagen fliegende Insekten.
  mark:
    en: Deeply notched side stripe, and no black face line
    fr: Bande latérale très échancrée, face sans ligne noire
    es: Franja lateral con honda muesca, cara sin línea negra
    de: Tief gekerbter Seitenstreifen, Gesicht ohne schwarze Linie
  look: brown darner with blue spots and a deeply notched front thorax stripe
  forms:
    male: brown dragonfly with bright blue abdominal spots and a deeply notched thorax stripe
    green female: brown dragonfly with yellow-green abdominal spots and notched green thorax stripes

Aeshna clepsydra:
  regions: [eastern-north-america]
  look: blue-spotted brown darner dragonfly with marbled pastel patches on its thorax sides

Aeshna constricta:
  name:
    fr: Aeschne constrictor
  colours: [brown, blue, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: The female slits cattail stems to lay her eggs, often well above the water. The broad, lance-shaped blades at her tail tip cannot sting.
    fr: La femelle fend les tiges de quenouille pour y pondre, souvent bien au-dessus de l'eau. Les larges lames au bout de son corps ne piquent pas.
    es: La hembra corta tallos de espadaña para poner sus huevos, a menudo muy por encima del agua. Las anchas láminas de la punta de su cola no pican.
    de: Das Weibchen schlitzt zur Eiablage Rohrkolben auf, oft hoch über dem Wasser. Die breiten, lanzenförmigen Anhänge an seinem Hinterende stechen nicht.
  mark:
    en: Slightly notched green side stripes, and no black face line
    fr: Bandes latérales vertes peu échancrées, face sans ligne noire
    es: Franjas laterales verdes con leve muesca, cara sin línea negra
    de: Leicht gekerbte grüne Seitenstreifen, Gesicht ohne Linie
  look: darner with slightly notched green thorax stripes, blue spots and unlined face
  forms:
    male: dark dragonfly with blue eyes, large blue spots and blue-green thorax stripes
    female: brown narrow-waisted dragonfly with yellow-green markings and long leaf-shaped tail appendages

Aeshna crenata:
  regions: [europe, northern-asia]
  look: very large dark hawker dragonfly with blue spots and broad yellow-green thorax stripes

Aeshna cyanea:
  name:
    fr: Aeschne bleue
  colours: [green, blue, black]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds, gardens, woods]
  danger: mild
  behaviour:
    en: This curious dragonfly may hover right in front of you for a good look. It breeds in garden ponds and hunts flies along shady paths until dusk.
    fr: Cette libellule curieuse vient parfois voler sur place juste devant toi. Elle pond dans les mares de jardin et chasse les mouches sur les chemins ombragés jusqu'au soir.
    es: Esta curiosa libélula puede quedarse volando frente a ti para mirarte. Cría en estanques de jardín y caza moscas por senderos sombríos hasta el anochecer.
    de: Diese neugierige Libelle bleibt manchmal direkt vor dir in der Luft stehen. Sie wächst in Gartenteichen auf und jagt bis zum Abend Fliegen an schattigen Wegen.
  mark:
    en: Two big green patches behind the head, banded tail tip
    fr: Deux grosses taches vertes derrière la tête, bout de queue annelé
    es: Dos grandes manchas verdes tras la cabeza, bandas al final de la cola
    de: Zwei große grüne Flecken hinterm Kopf, Binden am Leibende
  look: large dark dragonfly with broad apple-green patches and blue bands at the tail tip
  forms:
    male: large blackish dragonfly with apple-green spots turning blue at the tail tip
    female: large stout chocolate-brown dragonfly with green spots and broad green thorax patches

Aeshna eremita:
  name:
    fr: Aeschne porte-crosses
  colours: [brown, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: This hardy hunter patrols forest lakes as far north as trees grow. It keeps flying in cool weather and warms up by shivering its wing muscles.
    fr: Cette robuste chasseuse survole les lacs forestiers jusqu'à la limite nord des arbres. Elle vole même par temps frais et se réchauffe en faisant vibrer ses muscles.
    es: Esta resistente cazadora patrulla lagos hasta donde llegan los bosques del norte. Vuela aunque haga fresco y se calienta haciendo temblar sus músculos.
    de: Diese zähe Jägerin fliegt an Waldseen bis zur nördlichen Baumgrenze. Sie ist auch bei Kühle unterwegs und wärmt sich durch Muskelzittern auf.
  mark:
    en: Deeply notched side stripe, and a black line across face
    fr: Bande latérale très échancrée, ligne noire sur la face
    es: Franja lateral con honda muesca, línea negra en la cara
    de: Tief gekerbter Seitenstreifen, schwarze Linie im Gesicht
  look: large blue-spotted darner with deeply notched thorax stripe and black face line

Aeshna grandis:
  name:
    fr: Grande Aeschne
    de: Braune Mosaikjungfer
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [ponds, streams]
  danger: mild
  behaviour:
    en: Its amber wings make it easy to name even in flight. It glides far from water, hunting along woodland paths until late in the evening.
    fr: Ses ailes ambrées la font reconnaître même en vol. Elle plane loin de l'eau et chasse le long des chemins forestiers jusque tard le soir.
    es: Sus alas color ámbar permiten reconocerla incluso en vuelo. Planea lejos del agua y caza por los caminos del bosque hasta bien entrada la tarde.
    de: An den bernsteinfarbenen Flügeln erkennst du sie sogar im Flug. Sie segelt weit vom Wasser fort und jagt bis spät am Abend über Waldwegen.
  mark:
    en: Brown body and amber-brown wings
    fr: Corps brun et ailes ambrées
    es: Cuerpo pardo y alas color ámbar
    de: Brauner Körper und bernsteinbraune Flügel
  look: large brown hawker with amber wings and yellow thorax stripes

Aeshna interrupta:
  name:
    fr: Aeschne domino
  colours: [brown, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: The stripes on its sides are thin lines in some places and broken dots in others. It hunts mosquitoes around northern lakes and prairie ponds.
    fr: Selon la région, ses flancs portent de fines lignes ou des points, comme un domino. Elle chasse les moustiques autour des lacs du Nord et des mares des prairies.
    es: Según la región, sus costados llevan líneas finas o puntos sueltos. Caza mosquitos en lagos del norte y charcas de las praderas.
    de: Ihre Seitenstreifen sind je nach Gegend dünne Linien oder einzelne Punkte. Sie jagt Mücken an nördlichen Seen und Prärieteichen.
  mark:
    en: Chest side stripes very thin or broken into spots
    fr: Bandes du thorax très fines ou coupées en taches
    es: Franjas del tórax muy finas o partidas en manchas
    de: Bruststreifen sehr dünn oder in Flecken zerteilt
  look: dark blue-spotted darner with thorax stripes very thin or broken into spots
  forms:
    male: dark blue-spotted dragonfly with very thin or broken pale thorax stripes
    green female: brown dragonfly with yellow-green abdominal spots and thin yellowish thorax stripes

Aeshna isoceles:
  name:
    en: Green-eyed Hawker
    fr: Aeschne isocèle
    de: Keilfleck-Mosaikjungfer
  size: [62, 66]
  colours: [brown, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plain ginger-brown hawker dragonfly with green eyes and a yellow triangle on its abdomen

Aeshna juncea:
  name:
    fr: Aeschne des joncs
    de: Torf-Mosaikjungfer
  colours: [black, blue, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes, heaths]
  danger: mild
  behaviour:
    en: It hunts over chilly bogs and mountain pools all around the north. To escape a pestering male, a female may drop from the sky and play dead.
    fr: Elle chasse sur les tourbières et les mares de montagne de tout le Nord. Pour échapper à un mâle insistant, la femelle se laisse parfois tomber et fait la morte.
    es: Caza en turberas frías y charcas de montaña de todo el norte. Para librarse de un macho pesado, la hembra puede dejarse caer y hacerse la muerta.
    de: Sie jagt im ganzen Norden über kühlen Mooren und Bergtümpeln. Um ein aufdringliches Männchen loszuwerden, stürzt das Weibchen manchmal ab und stellt sich tot.
  mark:
    en: Yellow front edge on each wing, paired tail spots
    fr: Bord avant des ailes jaune, taches par paires sur la queue
    es: Borde delantero de las alas amarillo, manchas pares en la cola
    de: Gelber Flügelvorderrand, Fleckenpaare am Hinterleib
  look: dark hawker with paired blue spots, yellow thorax stripes and yellow wing edge
  forms:
    male: large blackish dragonfly with paired blue spots, blue eyes and narrow yellow thorax stripes
    female: large brown dragonfly with yellow-green spots and golden front edges to the wings

Aeshna mixta:
  name:
    fr: Aeschne mixte
    de: Herbst-Mosaikjungfer
  colours: [brown, blue, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, hedges]
  danger: mild
  behaviour:
    en: This hawker flies late into autumn and can travel a long way. It is more peaceful than its cousins, so dozens may hunt together along one sunny hedge.
    fr: Cette aeschne vole tard en automne et peut voyager loin. Plus paisible que ses cousines, elle chasse parfois par dizaines le long d'une haie ensoleillée.
    es: Vuela hasta bien entrado el otoño y puede viajar lejos. Es más pacífica que sus primas, y a veces cazan decenas juntas en un seto soleado.
    de: Sie fliegt bis tief in den Herbst und kann weit wandern. Weil sie friedlicher ist als ihre Verwandten, jagen oft Dutzende an einer sonnigen Hecke.
  mark:
    en: A yellow nail shape where the tail begins
    fr: Un clou jaune dessiné au début de la queue
    es: Un clavo amarillo dibujado al inicio de la cola
    de: Ein gelber Nagelfleck am Anfang des Hinterleibs
  look: smallish brown hawker with blue or yellow spots and a yellow golf-tee mark
  forms:
    male: dark dragonfly with blue eyes, paired blue spots and yellow thorax side stripes
    female: brown dragonfly with small dull yellow spots, brown eyes and long tail appendages

Aeshna palmata:
  colours: [blue, brown, green]
  regions: [western-north-america]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: The male's tail ends in two tiny paddles, used to hold the female. He hovers along pond edges in western North America, even on cool autumn days.
    fr: Le ventre du mâle finit par deux petites pagaies, qui servent à tenir la femelle. Il longe les étangs de l'Ouest américain, même par les frais jours d'automne.
    es: La cola del macho acaba en dos remos diminutos con los que sujeta a la hembra. Recorre las orillas del oeste de Norteamérica, incluso en días frescos de otoño.
    de: Das Männchen hat am Hinterende zwei winzige Paddel, mit denen es das Weibchen hält. Es fliegt im Westen Nordamerikas an Teichufern, selbst an kühlen Herbsttagen.
  mark:
    en: Straight side stripes, a black face line, big tail spots
    fr: Bandes latérales droites, ligne noire sur la face, grosses taches
    es: Franjas laterales rectas, línea negra en la cara, manchas grandes
    de: Gerade Seitenstreifen, schwarze Gesichtslinie, große Flecken
  look: blue-spotted darner with straight yellow-green thorax stripes and a black face line
  forms:
    male: dark dragonfly with large blue spots and straight yellow-green thorax stripes
    female: brown dragonfly with greenish-yellow spots, brownish eyes and straight yellow thorax stripes

Aeshna septentrionalis:
  regions: [western-north-america, eastern-north-america]
  look: small darner dragonfly with large blue abdominal spots and thin broken thorax stripes

Aeshna serrata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large hawker dragonfly with big blue spots and broad yellowish thorax stripes

Aeshna sitchensis:
  regions: [western-north-america, eastern-north-america]
  look: small brown darner dragonfly with blue spots and thin zigzag thorax stripes

Aeshna subarctica:
  name:
    fr: Aeschne subarctique
    de: Hochmoor-Mosaikjungfer
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dark hawker dragonfly with small dull blue spots and bent yellow-green thorax stripes

Aeshna tuberculifera:
  name:
    fr: Aeschne à tubercules
  colours: [brown, blue, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: The last segment of its body is all black. The females are often coloured like males and even patrol like them, which may help them to lay eggs in peace.
    fr: Le dernier segment de son corps est tout noir. Les femelles ont souvent les couleurs des mâles et patrouillent comme eux, peut-être pour pondre en paix.
    es: El último segmento de su cuerpo es todo negro. Las hembras suelen tener colores de macho y hasta patrullan como ellos, quizá para poner sus huevos en paz.
    de: Ihr letztes Körperglied ist ganz schwarz. Die Weibchen sind oft wie Männchen gefärbt und patrouillieren auch so, wohl um in Ruhe Eier zu legen.
  mark:
    en: Straight side stripes, and an all-black tail tip
    fr: Bandes latérales droites, bout de la queue tout noir
    es: Franjas laterales rectas y punta de la cola toda negra
    de: Gerade Seitenstreifen, ganz schwarzes Leibende
  look: slender darner with straight thorax stripes and an all-black last segment

Aeshna umbrosa:
  name:
    fr: Aeschne des pénombres
  colours: [brown, green, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, ponds, woods]
  danger: mild
  behaviour:
    en: Unlike most dragonflies, this one likes shade. It hunts along wooded streams until nearly dark, and is among the last still flying in autumn.
    fr: Contrairement à la plupart des libellules, celle-ci aime l'ombre. Elle chasse le long des ruisseaux boisés presque jusqu'à la nuit, et vole encore tard en automne.
    es: A diferencia de casi todas las libélulas, esta prefiere la sombra. Caza por arroyos del bosque casi hasta la noche y es de las últimas en volar en otoño.
    de: Anders als die meisten Libellen mag sie Schatten. Sie jagt an Waldbächen fast bis zur Dunkelheit und fliegt im Herbst als eine der letzten.
  mark:
    en: Dark brown tail with only tiny spots
    fr: Queue brun foncé à taches minuscules
    es: Cola pardo oscura con manchas diminutas
    de: Dunkelbrauner Hinterleib mit nur winzigen Flecken
  look: dark brown darner with straight yellow-green thorax stripes and small abdominal spots

Aeshna verticalis:
  name:
    fr: Aeschne verticale
  colours: [brown, green, blue]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: mild
  behaviour:
    en: The notched stripe on the side of its chest is green, where its close cousins have more blue. It hunts over marshy meadows in north-eastern North America in late summer.
    fr: La bande échancrée sur le côté de son thorax est verte, plus bleue chez ses proches cousines. Elle chasse en fin d'été sur les prés marécageux du nord-est de l'Amérique.
    es: La franja con muesca del costado de su tórax es verde, y más azul en sus parientes. Caza a finales de verano sobre prados pantanosos del noreste de Norteamérica.
    de: Der gekerbte Streifen an ihrer Brustseite ist grün, bei nahen Verwandten eher blau. Sie jagt im Spätsommer über Sumpfwiesen im Nordosten Nordamerikas.
  mark:
    en: Front stripe on the chest side green and notched
    fr: Première bande du côté du thorax verte et échancrée
    es: Primera franja lateral del tórax verde y con muesca
    de: Vorderer Streifen der Brustseite grün und gekerbt
  look: brown darner with a notched green front thorax stripe and blue spots

Aeshna viridis:
  regions: [europe, northern-asia]
  look: hawker dragonfly with plain green thorax sides and blue or green spotted abdomen

Aeshna walkeri:
  regions: [western-north-america, central-america]
  look: dark brown darner dragonfly with blue spots and straight whitish thorax stripes

Anaciaeschna jaspidea:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: reddish-brown hawker dragonfly with two broad green thorax stripes and amber-tinted wings

Anax:
  size: [61, 115]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Anax amazili:
  regions: [eastern-north-america, central-america, south-america]
  look: large dragonfly with green thorax and dark abdomen ringed with pale green spots

Anax ephippiger:
  name:
    en: Vagrant Emperor
    fr: Anax porte-selle
    de: Schabracken-Königslibelle
  colours: [brown, blue]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  rarity: 2
  look: sandy-brown dragonfly with brown eyes and a bright blue saddle

Anax guttatus:
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: large dragonfly with green thorax, blue waist and dark abdomen with pale side spots

Anax immaculifrons:
  regions: [europe, north-africa-middle-east, southern-asia]
  look: large dragonfly with black-striped blue-green thorax and orange or pale banded abdomen

Anax imperator:
  name:
    fr: Anax empereur
    es: Libélula emperador
  colours: [blue, green]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: The male rules his pond for hours without landing and chases off every rival. He even eats in flight, catching butterflies and smaller dragonflies.
    fr: Le mâle règne sur son étang des heures sans se poser et chasse tous ses rivaux. Il mange même en vol, attrapant papillons et petites libellules.
    es: El macho reina en su estanque durante horas sin posarse y expulsa a todo rival. Hasta come en vuelo, cazando mariposas y libélulas más pequeñas.
    de: Das Männchen beherrscht seinen Teich stundenlang ohne zu landen und verjagt jeden Rivalen. Es frisst sogar im Flug und fängt Schmetterlinge und kleinere Libellen.
  mark:
    en: Apple-green chest, black line down a blue or green tail
    fr: Thorax vert pomme, ligne noire sur la queue bleue ou verte
    es: Tórax verde manzana, línea negra en la cola azul o verde
    de: Apfelgrüne Brust, schwarze Linie auf blauem oder grünem Leib
  look: large dragonfly with apple-green thorax and sky-blue abdomen with a black line
  forms:
    male: large dragonfly with apple-green thorax and sky-blue abdomen with a black line
    female: large green dragonfly with a dark brown stripe down its thick abdomen

Anax junius:
  name:
    fr: Anax de juin
    de: Amerikanische Königslibelle
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: This big dragonfly hunts over ponds and fields. In autumn, swarms fly south like birds, and their young make the trip back. It has a bullseye mark on its forehead.
    fr: Cette grande libellule chasse sur les étangs et les champs. En automne, elle migre vers le sud comme les oiseaux, et ses descendants font le retour. Elle porte une cible sur le front.
    es: Esta gran libélula caza sobre estanques y campos. En otoño migra al sur como las aves, y sus crías hacen el viaje de vuelta. Lleva una diana en la frente.
    de: Diese große Libelle jagt über Teichen und Feldern. Im Herbst zieht sie wie die Vögel nach Süden, ihre Nachkommen fliegen zurück. Auf der Stirn trägt sie eine Zielscheibe.
  mark:
    en: Plain green chest, and a bullseye on the forehead
    fr: Thorax vert uni, une cible sur le front
    es: Tórax verde liso y una diana en la frente
    de: Rein grüne Brust, eine Zielscheibe auf der Stirn
  look: large dragonfly with plain green thorax, blue or reddish abdomen and forehead bullseye
  forms:
    male: large dragonfly with a plain green thorax and bright blue abdomen
    female: large dragonfly with a green thorax, reddish-brown abdomen and amber-tinted wings

Anax longipes:
  name:
    fr: Anax ardent
  colours: [red, green]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: The male streaks over ponds like a comet, with a green chest and a long red tail. It prefers shallow ponds with no fish to eat its young.
    fr: Le mâle file sur les étangs comme une comète, thorax vert et longue queue rouge. Cette libellule préfère les mares sans poissons, qui mangeraient ses larves.
    es: El macho cruza los estanques como un cometa, con el tórax verde y una larga cola roja. Prefiere charcas sin peces que se coman a sus crías.
    de: Das Männchen zieht wie ein Komet über den Teich, mit grüner Brust und langem rotem Hinterleib. Sie bevorzugt flache Teiche ohne Fische, die ihre Larven fräßen.
  mark:
    en: 'Male: green chest and a brick-red tail'
    fr: 'Mâle : thorax vert et queue rouge brique'
    es: 'Macho: tórax verde y cola rojo ladrillo'
    de: 'Männchen: grüne Brust und ziegelroter Hinterleib'
  look: large long-legged darner with green thorax and brick-red abdomen

Anax panybeus:
  regions: [southern-asia]
  look: large dragonfly with green thorax, pinched blue waist and long dark spotted abdomen

Anax papuensis:
  name:
    en: Australian Emperor
  size: [63, 72]
  colours: [brown, yellow]
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: large dragonfly with grey-green thorax, yellow and brown marbled abdomen and yellow wing edges

Anax parthenope:
  name:
    fr: Anax napolitain
    es: Emperador menor
  colours: [brown, blue, green]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: A bright blue saddle stands out on its brownish body. Unlike the Emperor Dragonfly, the male usually holds on to the female while she lays her eggs.
    fr: Une selle bleu vif ressort sur son corps brunâtre. Contrairement à l'Anax empereur, le mâle tient en général la femelle pendant la ponte.
    es: Una silla de montar azul vivo destaca en su cuerpo pardusco. A diferencia de la libélula emperador, el macho suele sujetar a la hembra mientras pone los huevos.
    de: Ein leuchtend blauer Sattel hebt sich vom bräunlichen Körper ab. Anders als bei der Großen Königslibelle hält das Männchen das Weibchen bei der Eiablage meist fest.
  mark:
    en: Brownish body with a bright blue saddle, green eyes
    fr: Corps brunâtre à selle bleu vif, yeux verts
    es: Cuerpo pardo con una silla azul vivo, ojos verdes
    de: Bräunlich mit leuchtend blauem Sattel, grüne Augen
  look: brownish dragonfly with green eyes and a bright blue saddle

Anax walsinghami:
  regions: [western-north-america, central-america]
  look: huge dragonfly with green thorax and a very long drooping blue-patterned abdomen

Austroaeschna:
  size: [55, 75]
  regions: [australia]
  habitats: [streams]

Austroaeschna multipunctata:
  regions: [australia]
  look: blackish darner dragonfly dotted with many small pale blue spots

Austroaeschna parvistigma:
  regions: [australia]
  look: blackish darner dragonfly with small greyish-white markings and tiny wingtip spots

Austroaeschna pulchra:
  regions: [australia]
  look: dark reddish-brown darner dragonfly with bold pale thorax stripes and blue-green spots

Austroaeschna unicornis:
  regions: [australia]
  look: long brown darner dragonfly with narrow pale thorax stripes and greenish spots

Austrogynacantha heterogena:
  regions: [australia, new-zealand-pacific]
  look: hawker dragonfly with green thorax and brown abdomen boldly patterned with green

Basiaeschna janata:
  name:
    fr: Aeschne printanière
  colours: [brown, blue, yellow]
  regions: [eastern-north-america]
  habitats: [streams, ponds]
  danger: mild
  behaviour:
    en: Most darners fly in late summer, but this small one comes out in spring. The males race along the banks of wooded streams and lakes.
    fr: La plupart des aeschnes volent en fin d'été, mais celle-ci sort au printemps. Les mâles filent le long des rives boisées des ruisseaux et des lacs.
    es: Casi todas sus parientes vuelan a finales de verano, pero esta sale en primavera. Los machos recorren veloces las orillas arboladas de arroyos y lagos.
    de: Die meisten Edellibellen fliegen im Spätsommer, diese kleine aber im Frühling. Die Männchen rasen an bewaldeten Bach- und Seeufern entlang.
  mark:
    en: Straight pale side stripes, brown spot at each wing's base
    fr: Bandes latérales pâles droites, tache brune à la base des ailes
    es: Franjas laterales claras, mancha parda en la base de las alas
    de: Gerade helle Seitenstreifen, brauner Fleck am Flügelansatz
  look: small brown darner with straight pale thorax stripes and brown wing-base spots

Boyeria:
  size: [60, 71]
  colours: [brown]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [streams]

Boyeria grafiana:
  regions: [eastern-north-america]
  look: grey-brown darner dragonfly with two round yellow spots on each thorax side

Boyeria irene:
  name:
    fr: Aeschne paisible
    de: Westliche Geisterlibelle
  regions: [europe, north-africa-middle-east]
  look: camouflaged grey-green and brown hawker dragonfly with green eyes and dusky wingtips

Boyeria vinosa:
  name:
    fr: Aeschne vineuse
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: mild
  behaviour:
    en: It is brown with pale spots, like a young deer. Late in the day it flies low along shady streams, inspecting every root and fallen branch.
    fr: Elle est brune à taches claires, comme un faon. En fin de journée, elle rase les ruisseaux ombragés et inspecte chaque racine, chaque branche tombée.
    es: Es parda con manchas claras, como un cervatillo. Al final del día vuela bajo por arroyos sombreados, revisando cada raíz y cada rama caída.
    de: Sie ist braun mit hellen Flecken wie ein Rehkitz. Spät am Tag fliegt sie tief über schattige Bäche und prüft jede Wurzel und jeden Ast.
  mark:
    en: Brown, with two round yellow spots on each side
    fr: Brun, à deux taches jaunes rondes de chaque côté
    es: Parda, con dos manchas amarillas redondas a cada lado
    de: Braun mit zwei runden gelben Flecken je Seite
  look: plain brown darner with two round yellow spots on the thorax side

Brachytron pratense:
  name:
    fr: Aeschne printanière
    de: Früher Schilfjäger
  regions: [europe, north-africa-middle-east]
  look: small dark hawker dragonfly with downy thorax and paired blue or yellow teardrop spots

Caliaeschna:
  habitats: [streams]

Caliaeschna microstigma:
  regions: [europe, north-africa-middle-east]
  look: small blue-eyed hawker dragonfly with hooked thorax stripes and very short wingtip spots

Coryphaeschna adnexa:
  regions: [eastern-north-america, central-america, south-america]
  look: darner dragonfly with blue face, green thorax and dark abdomen finely lined green

Coryphaeschna ingens:
  regions: [eastern-north-america, central-america]
  look: very large darner dragonfly with brown-striped green thorax and thinly green-ringed dark abdomen

Epiaeschna heros:
  name:
    fr: Aeschne majestueuse
  colours: [brown, green, blue]
  regions: [eastern-north-america]
  habitats: [marshes, woods]
  danger: mild
  behaviour:
    en: This giant of shady swamps can catch cicadas and other dragonflies. It sometimes blunders into buildings. The female lays her eggs in wet logs and mud.
    fr: Cette géante des marais ombragés peut capturer cigales et libellules. Elle entre parfois par erreur dans les maisons. La femelle pond dans le bois mouillé et la boue.
    es: Esta gigante de los pantanos sombríos puede cazar cigarras y otras libélulas. A veces se cuela en los edificios. La hembra pone en troncos mojados y barro.
    de: Diese Riesin schattiger Sümpfe fängt sogar Zikaden und andere Libellen. Manchmal verirrt sie sich in Häuser. Das Weibchen legt Eier in nasses Holz und Schlamm.
  mark:
    en: Thin green rings on a brown tail, blue eyes
    fr: Fins anneaux verts sur la queue brune, yeux bleus
    es: Finos anillos verdes en la cola parda, ojos azules
    de: Dünne grüne Ringe am braunen Hinterleib, blaue Augen
  look: huge brown darner with thin green rings and bright blue eyes

Gomphaeschna:
  habitats: [marshes, woods]

Gomphaeschna antilope:
  regions: [eastern-north-america]
  look: small slim dark darner dragonfly with dull greenish mottling and a tapering abdomen

Gomphaeschna furcillata:
  name:
    fr: Aeschne pygmée
  colours: [black, green, orange]
  regions: [eastern-north-america]
  habitats: [marshes, woods]
  danger: mild
  behaviour:
    en: This small, patchwork-patterned darner flies in spring around bogs and wooded swamps. It often lands on tree trunks, and sometimes on people.
    fr: Cette petite aeschne en habit d'arlequin vole au printemps autour des tourbières et des marais boisés. Elle se pose souvent sur les troncs, et parfois sur les gens.
    es: Esta pequeña libélula con traje de arlequín vuela en primavera por turberas y pantanos arbolados. Suele posarse en los troncos, y a veces en la gente.
    de: Diese kleine Edellibelle im Harlekinkleid fliegt im Frühling an Mooren und Waldsümpfen. Sie landet oft an Baumstämmen und manchmal auf Menschen.
  mark:
    en: Thin dark tail mottled with green or orange
    fr: Fine queue sombre marbrée de vert ou d'orange
    es: Cola fina y oscura, moteada de verde o naranja
    de: Dünner dunkler Hinterleib, grün oder orange gescheckt
  look: small slender dark darner with green eyes and mottled green or orange abdomen

Gynacantha:
  size: [58, 85]
  colours: [brown, green]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, ponds]

Gynacantha dohrni:
  regions: [southern-asia]

Gynacantha dravida:
  name:
    en: Brown Darner
  regions: [southern-asia]
  look: dull olive-brown hawker dragonfly with huge eyes, pinched waist and smoky wings

Gynacantha membranalis:
  regions: [central-america, south-america]

Gynacantha mexicana:
  regions: [eastern-north-america, central-america, south-america]
  look: slender brown darner dragonfly with dark-barred greenish thorax and tinted wing edges

Gynacantha nervosa:
  regions: [eastern-north-america, central-america, south-america]
  look: plain dull brown darner dragonfly with big olive eyes and tiny green marks

Gynacantha subinterrupta:
  regions: [southern-asia]
  look: slender hawker dragonfly with green thorax, blue-marked pinched waist and long tail appendages

Nasiaeschna pentacantha:
  name:
    fr: Aeschne Cyrano
  colours: [brown, green, blue]
  regions: [eastern-north-america]
  habitats: [marshes, streams]
  danger: mild
  behaviour:
    en: Its forehead juts out like the famous nose of Cyrano de Bergerac. The male cruises slowly back and forth over swampy water, and often catches other dragonflies.
    fr: Son front dépasse comme le célèbre nez de Cyrano de Bergerac. Le mâle va et vient lentement au-dessus des marais et attrape souvent d'autres libellules.
    es: Su frente sobresale como la famosa nariz de Cyrano de Bergerac. El macho va y viene despacio sobre aguas pantanosas y a menudo atrapa a otras libélulas.
    de: Ihre Stirn ragt vor wie die berühmte Nase des Cyrano de Bergerac. Das Männchen kreuzt langsam über Sumpfwasser und fängt oft andere Libellen.
  mark:
    en: A jutting forehead like a big nose
    fr: Front saillant comme un gros nez
    es: Frente saliente como una narizota
    de: Vorspringende Stirn wie eine große Nase
  look: blue-eyed darner with projecting forehead and tapering green-striped abdomen

Notoaeschna:
  habitats: [streams]

Notoaeschna sagittata:
  regions: [australia]
  look: blackish darner dragonfly with yellow arrowhead marks along its abdomen

Polycanthagyna erythromelas:
  regions: [southern-asia]
  look: large dragonfly with green-striped dark thorax, females with a red black-tipped abdomen

Remartinia luteipennis:
  regions: [western-north-america, central-america, south-america]
  look: darner dragonfly with broad bright green thorax stripes and a finely marked dark abdomen

Rhionaeschna:
  size: [52, 76]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Rhionaeschna bonariensis:
  regions: [south-america]
  rarity: 2

Rhionaeschna californica:
  colours: [brown, blue]
  regions: [western-north-america, central-america]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: It is often the first dragonfly of spring in western North America. On cool days this small darner warms itself on the ground or on a sunny trunk.
    fr: C'est souvent la première libellule du printemps dans l'ouest de l'Amérique du Nord. Par temps frais, cette petite aeschne se chauffe au sol ou sur un tronc ensoleillé.
    es: Suele ser la primera libélula de la primavera en el oeste de Norteamérica. En días frescos se calienta en el suelo o en un tronco soleado.
    de: Im Westen Nordamerikas ist sie oft die erste Libelle des Frühlings. An kühlen Tagen wärmt sich die kleine Edellibelle am Boden oder an einem sonnigen Stamm.
  mark:
    en: Thin pale side stripes, and a black line across face
    fr: Fines bandes latérales pâles, ligne noire sur la face
    es: Finas franjas laterales claras, línea negra en la cara
    de: Dünne helle Seitenstreifen, schwarze Linie im Gesicht
  look: small darner with blue eyes, thin pale thorax stripes and a black face line
  forms:
    male: small brown dragonfly with sky-blue eyes, blue spots and thin pale thorax stripes
    female: brown dragonfly with brownish eyes, pale yellow spots and thin thorax stripes

Rhionaeschna marchali:
  regions: [south-america]
  rarity: 2

Rhionaeschna multicolor:
  colours: [blue, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: The male's eyes are as blue as the sky. He patrols lakes and ponds, and also hunts midges over gardens and car parks far from water.
    fr: Le mâle a les yeux bleu ciel. Il patrouille sur les lacs et les étangs, et chasse aussi les moucherons au-dessus des jardins et des parkings, loin de l'eau.
    es: El macho tiene los ojos azules como el cielo. Patrulla lagos y estanques, y también caza mosquitas sobre jardines y calles, lejos del agua.
    de: Die Augen des Männchens sind himmelblau. Es fliegt Seen und Teiche ab und jagt Mücken auch über Gärten und Parkplätzen, weit weg vom Wasser.
  mark:
    en: 'Male: bright sky-blue eyes and face'
    fr: 'Mâle : yeux et face bleu ciel vif'
    es: 'Macho: ojos y cara azul cielo vivo'
    de: 'Männchen: Augen und Gesicht leuchtend himmelblau'
  look: darner with brilliant blue eyes and face, blue thorax stripes and spots
  forms:
    male: dragonfly with brilliant blue eyes, blue thorax stripes and blue abdominal spots
    female: brown dragonfly with dull eyes, yellow-green thorax stripes and yellowish spots

Rhionaeschna mutata:
  name:
    fr: Aeschne des nénuphars
  colours: [blue, brown]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: Its eyes are an astonishing deep blue. It lives at fishless ponds and lays its eggs in the stems of spatterdock, a yellow water lily.
    fr: Ses yeux sont d'un bleu étonnant. Elle vit dans les étangs sans poissons et pond dans les tiges du nénuphar jaune.
    es: Sus ojos son de un azul asombroso. Vive en estanques sin peces y pone sus huevos en los tallos del nenúfar amarillo.
    de: Ihre Augen sind erstaunlich tiefblau. Sie lebt an fischfreien Teichen und legt ihre Eier in die Stängel der Gelben Teichrose.
  mark:
    en: 'Male: deep blue eyes and straight pale side stripes'
    fr: 'Mâle : yeux bleu profond, bandes latérales pâles et droites'
    es: 'Macho: ojos azul intenso y franjas laterales claras y rectas'
    de: 'Männchen: tiefblaue Augen, gerade helle Seitenstreifen'
  look: darner with vivid blue eyes, blue thorax stripes and spotted abdomen

Rhionaeschna psilus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: small darner dragonfly with blue eyes, green thorax stripes and turquoise under its tail

Telephlebia:
  habitats: [streams]

Telephlebia brevicauda:
  name:
    en: Southern Evening Darner
  regions: [australia]

Triacanthagyna:
  size: [58, 72]
  colours: [brown, green]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, ponds]

Triacanthagyna caribbea:
  regions: [central-america, south-america]

Triacanthagyna septima:
  regions: [central-america, south-america]
  look: slender pale brown darner dragonfly with soft green thorax and pale legs

Triacanthagyna trifida:
  regions: [eastern-north-america, central-america]
  look: slender darner dragonfly with green and brown striped thorax, narrow waist and long appendages
