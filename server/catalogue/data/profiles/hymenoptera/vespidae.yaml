# Model-written. See docs/catalogue.md.
Vespidae:
  name:
    en: Hornets, paper wasps and potter wasps
    fr: Guêpes et frelons
    es: Avispas y avispones
    de: Faltenwespen
  phrase:
    en: a wasp
    fr: une guêpe
    es: una avispa
    de: eine Wespe
  size: [6, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: caution
  dangerNote:
    en: Females can sting painfully, more than once, so stay calm and keep away from nests. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Les femelles peuvent piquer plusieurs fois, et cela fait mal : reste calme et loin des nids. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Las hembras pueden picar varias veces y duele: mantén la calma y aléjate de los nidos. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Weibchen können schmerzhaft und mehrmals stechen, also bleib ruhig und halte Abstand zu Nestern. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: These wasps drink sweet juices, and nearly all hunt insects for their larvae. Some live in colonies in nests of paper, which they make by chewing wood. Others work alone and build with mud.
    fr: Ces guêpes boivent des jus sucrés, et presque toutes chassent des insectes pour leurs larves. Certaines vivent en colonie dans des nids de papier, qu'elles fabriquent en mâchant du bois. D'autres travaillent seules et bâtissent avec de la boue.
    es: Estas avispas beben jugos dulces y casi todas cazan insectos para sus larvas. Unas viven en colonias, en nidos de papel que fabrican masticando madera. Otras trabajan solas y construyen con barro.
    de: Diese Wespen trinken süße Säfte, und fast alle jagen Insekten für ihre Larven. Manche leben als Volk in Nestern aus Papier, das sie aus zerkautem Holz machen. Andere arbeiten allein und bauen mit Lehm.
  look: narrow-waisted wasp with wings folded lengthwise, often banded yellow and black or reddish brown

Abispa ephippium:
  regions: [australia]
  look: large stout orange and black potter wasp with dark-tipped orange wings

Agelaia:
  phrase:
    en: a swarming paper wasp
    fr: une guêpe sociale tropicale
    es: una avispa de enjambre
    de: eine tropische Papierwespe
  size: [8, 16]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: dangerous
  dangerNote:
    en: Its huge, often hidden colonies attack together, and many stings are an emergency, so move away. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Ses immenses colonies, souvent cachées, attaquent en groupe, et de nombreuses piqûres sont une urgence : éloigne-toi. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Sus enormes colonias, a menudo ocultas, atacan en grupo, y muchas picaduras son una emergencia: aléjate. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Ihre riesigen, oft versteckten Völker greifen gemeinsam an, und viele Stiche sind ein Notfall, also geh weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: These tropical American wasps live in large colonies with many queens. Besides hunting insects, they cut scraps of meat from dead animals.
    fr: Ces guêpes d'Amérique tropicale vivent en grandes colonies à plusieurs reines. Elles chassent des insectes et découpent aussi de la viande sur les animaux morts.
    es: Estas avispas de la América tropical viven en grandes colonias con muchas reinas. Cazan insectos y también cortan carne de animales muertos.
    de: Diese Wespen des tropischen Amerikas leben in großen Völkern mit vielen Königinnen. Sie jagen Insekten und schneiden auch Fleisch aus toten Tieren.

Agelaia areata:
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  behaviour:
    en: Most of its relatives nest in hollows, but this wasp hangs its nest in the open among branches. The comb winds around itself in a spiral.
    fr: La plupart de ses cousines nichent dans des cavités, mais cette guêpe suspend son nid en plein air dans les branches. Le rayon s'enroule en spirale.
    es: Casi todas sus parientes anidan en huecos, pero esta avispa cuelga su nido al aire entre las ramas. El panal se enrolla en espiral.
    de: Die meisten Verwandten nisten in Höhlungen, doch diese Wespe hängt ihr Nest frei ins Geäst. Die Wabe windet sich zu einer Spirale.
  mark:
    en: Slim and yellow, with dark stripes along the back
    fr: Fine et jaune, dos rayé de sombre
    es: Fina y amarilla, con rayas oscuras en el dorso
    de: Schlank und gelb, mit dunklen Rückenstreifen

Agelaia centralis:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  mark:
    en: Slim and yellowish brown, with a narrow waist
    fr: Fine, brun jaunâtre, taille étroite
    es: Fina, pardo amarillenta, de cintura estrecha
    de: Schlank, gelblich braun, mit schmaler Taille

Agelaia pallipes:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  rarity: 2
  behaviour:
    en: It hides its bare combs in holes in the ground or in trees. The workers quickly find any meat or fish left in the open.
    fr: Elle cache ses rayons nus dans des trous du sol ou des arbres. Les ouvrières trouvent vite la viande ou le poisson laissés dehors.
    es: Esconde sus panales desnudos en huecos del suelo o de los árboles. Las obreras encuentran enseguida la carne o el pescado que se deja fuera.
    de: Sie versteckt ihre hüllenlosen Waben in Erd- oder Baumhöhlen. Die Arbeiterinnen finden schnell jedes Stück Fleisch oder Fisch, das offen herumliegt.
  mark:
    en: Yellow-orange with black back stripes and a dark rear
    fr: Jaune orangé, dos rayé de noir, arrière sombre
    es: Anaranjada, con rayas negras en el dorso y abdomen oscuro
    de: Gelborange, schwarze Rückenstreifen, dunkler Hinterleib
  look: slender yellow-orange social wasp with black thorax stripes and a dark abdomen

Agelaia yepocapa:
  regions: [central-america]
  habitats: [tropical-forests]
  mark:
    en: Slim, with yellow and dark markings and a narrow waist
    fr: Fine, marquée de jaune et de sombre, taille étroite
    es: Fina, con marcas amarillas y oscuras y cintura estrecha
    de: Schlank, gelb und dunkel gezeichnet, schmale Taille

Ancistrocerus:
  size: [7, 18]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Ancistrocerus adiabatus:
  size: [7, 12]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: This small mason wasp often has a yellow mark like a smiling face on its back. It nests in hollow twigs and old galls, and stocks them with caterpillars.
    fr: Cette petite guêpe maçonne a souvent sur le dos un dessin jaune en forme de sourire. Elle niche dans les tiges creuses et les vieilles galles, qu'elle garnit de chenilles.
    es: Esta pequeña avispa albañil suele llevar una marca amarilla como una cara sonriente. Anida en ramitas huecas y agallas viejas, y las llena de orugas.
    de: Diese kleine Lehmwespe trägt oft ein gelbes Zeichen wie ein lachendes Gesicht. Sie nistet in hohlen Zweigen und alten Gallen und füllt sie mit Raupen.
  mark:
    en: Thin yellow bands, often a smiley face near the waist
    fr: Fines bandes jaunes, souvent un sourire près de la taille
    es: Finas bandas amarillas, a menudo una sonrisa junto a la cintura
    de: Dünne gelbe Binden, oft ein Smiley an der Taille
  look: small black mason wasp with narrow yellow bands and a smile-like mark on the abdomen base

Ancistrocerus albophaleratus:
  regions: [western-north-america, eastern-north-america]

Ancistrocerus antilope:
  size: [12, 18]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: It nests in old beetle holes, which it divides with mud and fills with caterpillars. Tiny mites ride on it from one nest to the next.
    fr: Elle niche dans d'anciens trous de coléoptères, qu'elle cloisonne de boue et remplit de chenilles. De minuscules acariens voyagent sur elle d'un nid à l'autre.
    es: Anida en viejos agujeros de escarabajos, que divide con barro y llena de orugas. Unos ácaros diminutos viajan sobre ella de un nido a otro.
    de: Sie nistet in alten Käfergängen, die sie mit Lehm unterteilt und mit Raupen füllt. Winzige Milben reisen auf ihr von Nest zu Nest.
  mark:
    en: Sturdy and black, with narrow yellow bands and yellow shins
    fr: Robuste, noire, fines bandes jaunes, tibias jaunes
    es: Robusta y negra, con bandas finas y tibias amarillas
    de: Kräftig, schwarz, schmale gelbe Binden, gelbe Schienen
  look: fairly large black mason wasp with narrow yellow bands and yellow shins

Ancistrocerus campestris:
  regions: [eastern-north-america]
  look: small black mason wasp with yellow bands, yellow thorax spots and smoky wings

Ancistrocerus catskill:
  regions: [western-north-america, eastern-north-america]

Ancistrocerus gazella:
  size: [8, 13]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]
  habitats: [gardens, hedges]
  danger: caution
  behaviour:
    en: This European wasp nests in hollow stems and bee hotels, and has settled in New Zealand. It stores small leaf-rolling caterpillars behind doors of mud.
    fr: Cette guêpe européenne niche dans les tiges creuses et les hôtels à insectes, et s'est installée en Nouvelle-Zélande. Elle enferme de petites chenilles derrière des portes de boue.
    es: Esta avispa europea anida en tallos huecos y hoteles de insectos, y se ha instalado en Nueva Zelanda. Guarda orugas pequeñas tras puertas de barro.
    de: Diese europäische Wespe nistet in hohlen Stängeln und Insektenhotels und lebt nun auch in Neuseeland. Hinter Lehmtüren lagert sie kleine Wicklerraupen.
  mark:
    en: A square black notch in the first yellow band
    fr: Une encoche noire carrée dans la première bande jaune
    es: Una muesca negra cuadrada en la primera banda amarilla
    de: Eine eckige schwarze Kerbe in der ersten gelben Binde
  look: small black mason wasp with several even yellow bands and yellow lower legs

Ancistrocerus tuberculocephalus:
  regions: [western-north-america, central-america]

Ancistrocerus unifasciatus:
  regions: [eastern-north-america]

Ancistrocerus waldenii:
  regions: [western-north-america, eastern-north-america]

Apoica:
  size: [15, 22]
  regions: [central-america, south-america]

Apoica flavissima:
  regions: [south-america]
  look: slender pale yellow wasp with large dark eyes and a long narrow abdomen

Apoica pallens:
  regions: [central-america, south-america]
  look: slender wasp with a brownish thorax, long creamy yellow abdomen and large eyes

Belonogaster juncea:
  size: [20, 28]
  colours: [brown, black]
  regions: [sub-saharan-africa]
  habitats: [towns, scrub]
  rarity: 2
  behaviour:
    en: This very slim African wasp often hangs its open paper comb under roofs. A few females share the nest and feed the young on chewed caterpillars.
    fr: Cette guêpe africaine très fine suspend souvent son rayon de papier sous les toits. Quelques femelles partagent le nid et nourrissent les larves de chenilles mâchées.
    es: Esta avispa africana, muy delgada, suele colgar su panal de papel bajo los tejados. Unas pocas hembras comparten el nido y dan orugas masticadas a las crías.
    de: Diese sehr schlanke afrikanische Wespe hängt ihre offene Papierwabe oft unter Dächer. Einige Weibchen teilen das Nest und füttern die Brut mit zerkauten Raupen.
  look: large dark red-brown wasp with a very long stalked waist and yellow abdomen spots

Brachygastra:
  size: [6, 9]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Brachygastra azteca:
  regions: [central-america]

Brachygastra lecheguana:
  regions: [south-america]
  rarity: 2
  look: small stubby black wasp with yellow rings on its short blunt abdomen

Brachygastra mellifica:
  name:
    es: Avispa mielera mexicana
  size: [7, 9]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, tropical-forests]
  danger: caution
  behaviour:
    en: Here is a wasp that makes honey! Thousands live together in a round paper nest among the branches. They gather nectar, catch small insects and help pollinate avocado trees.
    fr: Voici une guêpe qui fait du miel ! Elles vivent par milliers dans un nid de papier rond, parmi les branches. Elles récoltent du nectar, attrapent de petits insectes et aident à polliniser les avocatiers.
    es: ¡Esta avispa hace miel! Viven por miles en un nido redondo de papel entre las ramas. Recogen néctar, cazan insectos pequeños y ayudan a polinizar los aguacates.
    de: Diese Wespe macht Honig! Tausende leben zusammen in einem runden Papiernest im Geäst. Sie sammeln Nektar, fangen kleine Insekten und helfen, Avocadobäume zu bestäuben.
  mark:
    en: Stocky and dark, with a short, blunt, gold-ringed rear
    fr: Trapue, sombre, arrière court et rond annelé d'or
    es: Robusta y oscura, abdomen corto y romo con anillos dorados
    de: Gedrungen, dunkel, kurzer stumpfer Leib mit Goldringen
  look: small stocky dark wasp with a short blunt abdomen ringed with golden yellow

Delta:
  size: [15, 30]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Delta bicinctum:
  regions: [australia]

Delta campaniforme:
  regions: [southern-asia, australia, new-zealand-pacific]

Delta conoideum:
  regions: [southern-asia]
  look: large dark red potter wasp with a yellow face, long waist and black marks

Delta dimidiatipenne:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: large rusty red potter wasp with a long waist, black rear and dark-tipped wings

Delta emarginatum:
  regions: [sub-saharan-africa]

Delta esuriens:
  name:
    en: null
  regions: [north-africa-middle-east, southern-asia]
  look: slender potter wasp patterned rust, black and yellow with a long waist and yellow tail

Delta lepeleterii:
  regions: [sub-saharan-africa]

Delta pyriforme:
  regions: [southern-asia, new-zealand-pacific]
  rarity: 2
  look: large red-brown potter wasp with a long waist, yellow collar and yellow rear abdomen

Delta unguiculatum:
  regions: [europe, north-africa-middle-east]
  look: large potter wasp in black, rust and yellow with a long waist and bell-shaped abdomen

Dolichovespula:
  phrase:
    en: an aerial yellowjacket
    fr: une guêpe à longue tête
    es: una avispa
    de: eine Langkopfwespe
  size: [11, 22]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: caution

Dolichovespula arctica:
  name:
    en: Parasitic Yellowjacket
  size: [14, 18]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]

Dolichovespula arenaria:
  size: [11, 17]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: These wasps hang their round paper nests in bushes and under roofs. They hunt live insects and seldom bother picnics. Each stripe in the nest wall is one mouthful of chewed wood.
    fr: Ces guêpes suspendent leurs nids ronds en papier dans les buissons et sous les toits. Elles chassent des insectes vivants et dérangent peu les pique-niques. Chaque rayure du nid est une bouchée de bois mâché.
    es: Estas avispas cuelgan sus nidos redondos de papel en arbustos y aleros. Cazan insectos vivos y rara vez molestan en las meriendas. Cada raya de la pared del nido es un bocado de madera masticada.
    de: Diese Wespen hängen ihre runden Papiernester in Büsche und unter Dächer. Sie jagen lebende Insekten und stören selten beim Picknick. Jeder Streifen der Nesthülle ist ein Mundvoll zerkautes Holz.
  mark:
    en: Yellow bands, each deeply notched by a black point
    fr: Bandes jaunes, chacune entaillée d'une pointe noire
    es: Bandas amarillas, cada una cortada por una punta negra
    de: Gelbe Binden, jede von einer schwarzen Spitze tief gekerbt
  look: yellow and black wasp with a long face and yellow bands notched by black points

Dolichovespula maculata:
  name:
    fr: Guêpe à taches blanches
    es: Avispón de cara blanca
  phrase:
    en: a bald-faced hornet
    fr: une guêpe à taches blanches
    es: un avispón de cara blanca
    de: eine große schwarz-weiße Wespe
  size: [13, 20]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, gardens]
  danger: dangerous
  dangerNote:
    en: It defends its nest fiercely, stinging many times, and can spray venom at the eyes, so keep far away. Tell an adult, rinse a sprayed eye, and get help at once for venom in an eye, several stings or if breathing is hard.
    fr: 'Elle défend farouchement son nid, pique plusieurs fois et peut projeter du venin vers les yeux : reste loin. Préviens un adulte, rince l''œil touché et appelle vite les secours si tu as du venin dans l''œil, plusieurs piqûres ou du mal à respirer.'
    es: 'Defiende el nido con fiereza, pica muchas veces y puede lanzar veneno a los ojos: quédate lejos. Avisa a un adulto, enjuaga el ojo afectado y pide ayuda de inmediato si tienes veneno en un ojo o varias picaduras, o si te cuesta respirar.'
    de: Sie verteidigt ihr Nest heftig, sticht mehrmals und kann Gift in die Augen spritzen, also bleib weit weg. Sag es einem Erwachsenen, spül ein getroffenes Auge und hol bei Gift im Auge, mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: Its grey paper nest hangs from a branch and can grow bigger than a football. Workers catch flies and even other wasps for the larvae. Each nest is used for just one summer.
    fr: Son nid de papier gris pend à une branche et peut devenir plus gros qu'un ballon. Les ouvrières attrapent des mouches et même d'autres guêpes pour les larves. Chaque nid ne sert qu'un seul été.
    es: Su nido de papel gris cuelga de una rama y puede hacerse más grande que un balón. Las obreras cazan moscas y hasta otras avispas para las larvas. Cada nido se usa un solo verano.
    de: Ihr graues Papiernest hängt an einem Ast und kann größer als ein Fußball werden. Die Arbeiterinnen fangen Fliegen und sogar andere Wespen für die Larven. Jedes Nest dient nur einen Sommer lang.
  mark:
    en: Black with a white face and white tail bands
    fr: Noire, face blanche, bandes blanches au bout
    es: Negra, con cara blanca y bandas blancas en la cola
    de: Schwarz, weißes Gesicht, weiße Binden am Hinterende
  look: large black wasp with an ivory-white face and white bands at the tip of the abdomen

Dolichovespula media:
  name:
    fr: Guêpe des buissons
    de: Mittlere Wespe
  size: [15, 22]
  regions: [europe, northern-asia]
  look: large black and yellow wasp with yellow tick-shaped shoulder marks, often reddish on the thorax

Dolichovespula norvegicoides:
  regions: [western-north-america, eastern-north-america]
  look: long-faced black yellowjacket wasp with narrow yellow bands on its abdomen

Dolichovespula norwegica:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: black and yellow banded wasp often with red patches at the abdomen base

Dolichovespula saxonica:
  name:
    en: Saxon Wasp
    fr: Guêpe saxonne
  size: [11, 18]
  regions: [europe, northern-asia]
  look: long-faced black and yellow wasp with an anchor-like black mark on its face

Dolichovespula sylvestris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hairy black and yellow banded wasp with a yellow face bearing one tiny dot

Eumenes:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Eumenes bollii:
  regions: [western-north-america, central-america]

Eumenes crucifera:
  regions: [western-north-america, eastern-north-america]
  look: black and yellow potter wasp with a narrow stalked waist and bulbous abdomen

Eumenes fraternus:
  size: [13, 20]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This wasp is a potter, shaping mud into a tiny round jug on a twig or wall. She hangs one egg inside on a thread. Then she fills the jug with caterpillars and seals it.
    fr: Cette guêpe potière modèle la boue en une petite cruche ronde, sur une brindille ou un mur. Elle y suspend un œuf au bout d'un fil. Puis elle remplit la cruche de chenilles et la ferme.
    es: Esta avispa alfarera modela con barro una vasijita redonda en una rama o un muro. Cuelga dentro un huevo de un hilo. Después llena la vasija de orugas y la sella.
    de: Diese Wespe töpfert aus Lehm einen winzigen runden Krug an einen Zweig oder eine Wand. Darin hängt sie ein Ei an einem Faden auf. Dann füllt sie den Krug mit Raupen und verschließt ihn.
  mark:
    en: Black and ivory, with a long waist and bell-shaped rear
    fr: Noir et ivoire, longue taille, arrière en cloche
    es: Negra y marfil, con cintura larga y abdomen de campana
    de: Schwarz-weiß, lange Taille, glockenförmiger Hinterleib
  look: black wasp with ivory marks and a long narrow waist swelling into a bell-shaped abdomen

Eumenes mediterraneus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small richly yellow-marked black potter wasp with a stalked waist and bell-shaped abdomen

Eumenes smithii:
  regions: [eastern-north-america]

Eumenes verticalis:
  regions: [western-north-america, eastern-north-america]

Euodynerus:
  size: [9, 20]
  regions: [western-north-america, eastern-north-america, central-america]

Euodynerus annulatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stocky mason wasp patterned rust, yellow and black with amber wings

Euodynerus bidens:
  regions: [eastern-north-america]

Euodynerus crypticus:
  regions: [western-north-america, eastern-north-america]

Euodynerus foraminatus:
  size: [9, 14]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: caution
  behaviour:
    en: It nests in holes in wood and walls off a row of rooms with mud. The males come out first and wait at the entrance for the females.
    fr: Elle niche dans des trous du bois, où elle cloisonne une rangée de loges avec de la boue. Les mâles sortent les premiers et attendent les femelles à l'entrée.
    es: Anida en agujeros de la madera, donde separa con barro una fila de celdas. Los machos salen primero y esperan a las hembras en la entrada.
    de: Sie nistet in Holzlöchern und mauert mit Lehm eine Reihe von Kammern ab. Die Männchen schlüpfen zuerst und warten am Eingang auf die Weibchen.
  mark:
    en: Stocky and black, with a yellow collar and yellow bands
    fr: Trapue, noire, col jaune et bandes jaunes
    es: Robusta y negra, con cuello amarillo y bandas amarillas
    de: Gedrungen, schwarz, gelber Kragen und gelbe Binden
  look: stocky pitted black mason wasp with yellow collar, thorax bar and abdominal bands

Euodynerus hidalgo:
  size: [11, 16]
  colours: [red, black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, scrub]
  danger: caution
  behaviour:
    en: This mason wasp has a thin, upturned rim on its abdomen. It nests in ready-made holes, including the old mud nests of other wasps.
    fr: Cette guêpe maçonne a un fin rebord relevé sur l'abdomen. Elle niche dans des trous tout faits, y compris les vieux nids de boue d'autres guêpes.
    es: Esta avispa albañil tiene un fino reborde levantado en el abdomen. Anida en huecos ya hechos, incluso en viejos nidos de barro de otras avispas.
    de: Diese Lehmwespe hat einen dünnen, aufgebogenen Saum am Hinterleib. Sie nistet in fertigen Löchern, auch in alten Lehmnestern anderer Wespen.
  mark:
    en: Stocky, rusty red and black, with yellow bands
    fr: Trapue, rouille et noire, à bandes jaunes
    es: Robusta, rojo óxido y negra, con bandas amarillas
    de: Gedrungen, rostrot und schwarz, mit gelben Binden
  look: stocky rusty-red and black mason wasp with yellow bands and smoky wings

Euodynerus megaera:
  regions: [eastern-north-america]
  look: stocky black mason wasp with ivory markings and dark violet wings

Euodynerus pratensis:
  regions: [western-north-america, eastern-north-america, central-america]

Euodynerus schwarzi:
  regions: [eastern-north-america]
  look: stocky black mason wasp with pale yellowish bands and smoky wings

Eustenogaster nigra:
  regions: [southern-asia]

Mischocyttarus:
  size: [9, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Mischocyttarus cerberus:
  regions: [south-america]

Mischocyttarus flavitarsis:
  size: [14, 20]
  colours: [yellow, black, brown]
  regions: [western-north-america, central-america]
  habitats: [woods, towns]
  danger: caution
  behaviour:
    en: This western paper wasp has a long, stalk-like waist and hangs a small comb under eaves. It rubs ant repellent from its body onto the nest's stem.
    fr: Cette guêpe de l'Ouest américain a une longue taille fine et suspend un petit rayon sous les toits. Elle enduit le pied du nid d'un produit qui repousse les fourmis.
    es: Esta avispa del oeste tiene una cintura larga y fina, y cuelga un pequeño panal bajo los aleros. Frota el pie del nido con un repelente de hormigas de su cuerpo.
    de: Diese Wespe des amerikanischen Westens hat eine lange Stieltaille und hängt eine kleine Wabe unters Dach. Den Neststiel reibt sie mit einem Mittel gegen Ameisen ein.
  mark:
    en: Yellow-marked, with a long stalk-like waist and long legs
    fr: Marquée de jaune, longue taille en tige, longues pattes
    es: Con marcas amarillas, cintura larga de tallo y patas largas
    de: Gelb gezeichnet, lange Stieltaille, lange Beine
  look: slender yellow and black or rusty wasp with a long stalked waist and long legs

Mischocyttarus mexicanus:
  name:
    en: Mexican Paper Wasp
  regions: [eastern-north-america, central-america]
  look: small slender reddish-brown and yellow paper wasp with a long stalked waist

Mischocyttarus rufidens:
  regions: [central-america]

Monobia quadridens:
  size: [15, 20]
  colours: [black, white]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: She often moves into an old carpenter bee tunnel and divides it with mud walls. Each room gets an egg and a supply of caterpillars. She leaves some rooms empty, which may fool raiders.
    fr: Elle s'installe souvent dans une vieille galerie d'abeille charpentière et la cloisonne avec de la boue. Chaque chambre reçoit un œuf et des chenilles. Elle en laisse certaines vides, peut-être pour tromper les pillards.
    es: Suele ocupar un viejo túnel de abeja carpintera y lo divide con tabiques de barro. Cada cuarto recibe un huevo y una ración de orugas. Deja algunos vacíos, quizá para engañar a los intrusos.
    de: Oft zieht sie in einen alten Holzbienengang und unterteilt ihn mit Lehmwänden. In jede Kammer kommen ein Ei und ein Vorrat an Raupen. Manche Kammern lässt sie leer, was Räuber täuschen könnte.
  mark:
    en: Black with one wide ivory band behind the waist
    fr: Noire, une large bande ivoire après la taille
    es: Negra, con una ancha banda marfil tras la cintura
    de: Schwarz mit einer breiten weißen Binde hinter der Taille
  look: stout glossy black wasp with one broad ivory band on the abdomen and dark wings

Oreumenes decoratus:
  regions: [northern-asia, southern-asia]

Pachodynerus erynnis:
  size: [10, 14]
  colours: [black, red]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Common on flowers in Florida, this wasp works alone. She nests in ready-made holes and closes them with mud. Gardeners like her because she carries off leaf-eating caterpillars for her young.
    fr: Commune sur les fleurs de Floride, cette guêpe travaille seule. Elle niche dans des trous tout faits, qu'elle bouche avec de la boue. Les jardiniers l'aiment bien, car elle emporte des chenilles pour ses petits.
    es: Común en las flores de Florida, esta avispa trabaja sola. Anida en agujeros ya hechos y los tapa con barro. Los jardineros la aprecian porque se lleva orugas para sus crías.
    de: Diese Wespe ist in Florida häufig auf Blüten und arbeitet allein. Sie nistet in fertigen Löchern und verschließt sie mit Lehm. Gärtner mögen sie, weil sie gefräßige Raupen für ihre Brut fortträgt.
  mark:
    en: Black with brick-red markings and no yellow bands
    fr: Noire à marques rouge brique, sans bandes jaunes
    es: Negra con marcas rojo ladrillo, sin bandas amarillas
    de: Schwarz mit ziegelroter Zeichnung, ohne gelbe Binden
  look: stocky black wasp with brick-red markings on thorax and abdomen base, and dark wings

Pachodynerus nasidens:
  regions: [eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: stocky dull black mason wasp with golden sheen and yellow bands toward the tail

Parachartergus:
  size: [10, 14]
  colours: [black, white]
  regions: [central-america, south-america]
  dangerNote:
    en: It stings, and near its nest it can spray venom towards the eyes, so keep well back. Tell an adult, rinse a sprayed eye, and get help at once for venom in an eye, several stings or if breathing is hard.
    fr: 'Elle pique et, près du nid, peut projeter du venin vers les yeux : reste bien à l''écart. Préviens un adulte, rince l''œil touché et appelle vite les secours si tu as du venin dans l''œil, plusieurs piqûres ou du mal à respirer.'
    es: 'Pica y, cerca del nido, puede lanzar veneno a los ojos: quédate lejos. Avisa a un adulto, enjuaga el ojo afectado y pide ayuda de inmediato si tienes veneno en un ojo o varias picaduras, o si te cuesta respirar.'
    de: Sie sticht und kann am Nest Gift in Richtung Augen spritzen, also halte großen Abstand. Sag es einem Erwachsenen, spül ein getroffenes Auge und hol bei Gift im Auge, mehreren Stichen oder Atemnot sofort Hilfe.

Parachartergus apicalis:
  regions: [central-america, south-america]

Parancistrocerus:
  size: [6, 11]
  regions: [western-north-america, eastern-north-america, central-america]

Parancistrocerus declivatus:
  regions: [western-north-america]

Parancistrocerus fulvipes:
  regions: [eastern-north-america, central-america]

Parancistrocerus histrio:
  regions: [eastern-north-america]

Parancistrocerus leionotus:
  regions: [eastern-north-america]
  look: small black mason wasp with sparse ivory markings and smoky wings

Parancistrocerus perennis:
  regions: [eastern-north-america]
  look: small slim black mason wasp with narrow yellow bands and smoky wings

Parapolybia:
  size: [11, 18]
  regions: [northern-asia, southern-asia]

Parapolybia indica:
  regions: [northern-asia, southern-asia]
  look: slender pale yellow-orange paper wasp with light brown markings and a long thin waist

Parapolybia nodosa:
  regions: [southern-asia]

Parapolybia varia:
  regions: [northern-asia, southern-asia]

Parazumia symmorpha:
  regions: [eastern-north-america]

Parazumia tolteca:
  regions: [western-north-america, central-america]

Phimenes:
  size: [20, 30]
  regions: [southern-asia, australia]

Phimenes arcuatus:
  regions: [australia]

Phimenes flavopictus:
  regions: [southern-asia]
  look: large black potter wasp with many yellow spots and stripes and a very long waist

Polistes:
  name:
    en: Paper wasps
    fr: Polistes
    es: Avispas papeleras
    de: Feldwespen
  phrase:
    en: a paper wasp
    fr: une guêpe poliste
    es: una avispa papelera
    de: eine Feldwespe
  size: [10, 40]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  behaviour:
    en: Paper wasps build a small open comb that hangs from a stalk under a roof or branch. They chew up caterpillars for their larvae and drink nectar themselves. In flight their long legs dangle below them.
    fr: Les polistes bâtissent un petit rayon sans enveloppe, fixé par une tige sous un toit ou une branche. Ils mâchent des chenilles pour leurs larves et boivent du nectar. En vol, leurs longues pattes pendent.
    es: Las avispas papeleras hacen un pequeño panal abierto que cuelga de un tallito bajo un techo o una rama. Mastican orugas para sus larvas y ellas beben néctar. Al volar les cuelgan las largas patas.
    de: Feldwespen bauen eine kleine offene Wabe, die an einem Stiel unter einem Dach oder Zweig hängt. Für ihre Larven zerkauen sie Raupen, sie selbst trinken Nektar. Im Flug baumeln ihre langen Beine herab.

Polistes annularis:
  name:
    en: Ringed Paper Wasp
  size: [18, 26]
  colours: [brown, red, black]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: caution
  behaviour:
    en: This dark wasp has a single yellow ring at its waist. It builds wide combs on branches and cliffs over water, and stores honey for the winter.
    fr: Cette guêpe sombre porte un seul anneau jaune à la taille. Elle bâtit de larges rayons sur les branches et les falaises au-dessus de l'eau, et stocke du miel pour l'hiver.
    es: Esta avispa oscura tiene un solo anillo amarillo en la cintura. Hace anchos panales en ramas y riscos sobre el agua, y guarda miel para el invierno.
    de: Diese dunkle Wespe hat einen einzigen gelben Ring an der Taille. Sie baut breite Waben an Ästen und Felsen über dem Wasser und lagert Honig für den Winter.
  mark:
    en: One thin yellow ring on a dark rear
    fr: Un seul fin anneau jaune sur l'arrière sombre
    es: Un solo anillo amarillo fino en el abdomen oscuro
    de: Ein einziger dünner gelber Ring am dunklen Hinterleib
  look: large rusty wasp with black abdomen bearing one narrow yellow ring, and dark wings

Polistes apachus:
  size: [18, 23]
  colours: [yellow, brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, orchards]
  danger: caution
  behaviour:
    en: This golden-brown wasp of dry country has two yellow stripes on its back. In California it often nests in fig orchards and vineyards.
    fr: Cette guêpe brun doré des pays secs a deux rayures jaunes sur le dos. En Californie, elle niche souvent dans les figuiers et les vignes.
    es: Esta avispa parda y dorada de tierras secas tiene dos rayas amarillas en el dorso. En California suele anidar en higuerales y viñedos.
    de: Diese goldbraune Wespe trockener Gegenden hat zwei gelbe Rückenstreifen. In Kalifornien nistet sie oft in Feigenplantagen und Weinbergen.
  mark:
    en: Golden brown, with two yellow stripes along the back
    fr: Brun doré, deux traits jaunes le long du dos
    es: Pardo dorada, con dos rayas amarillas a lo largo del dorso
    de: Goldbraun, mit zwei gelben Längsstreifen am Rücken
  look: golden-brown wasp with broad yellow bands and two yellow stripes along the thorax

Polistes arizonensis:
  regions: [western-north-america, central-america]

Polistes aurifer:
  size: [15, 20]
  colours: [yellow, brown, black]
  regions: [western-north-america, central-america, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: caution
  behaviour:
    en: This western wasp hunts caterpillars and tucks its paper comb into sheltered corners. It often comes to puddles for water. Those in the north are mostly black, while those in hot deserts are golden and rusty.
    fr: Cette guêpe de l'Ouest américain chasse les chenilles et loge son rayon de papier dans un coin abrité. Elle vient souvent boire aux flaques. Au nord, elle est surtout noire ; dans les déserts, dorée et rousse.
    es: Esta avispa del oeste americano caza orugas y coloca su panal de papel en rincones protegidos. Suele ir a los charcos por agua. Las del norte son más bien negras y las de los desiertos, doradas y rojizas.
    de: Diese Wespe aus Amerikas Westen jagt Raupen und baut ihre Papierwabe in geschützte Ecken. Oft holt sie Wasser an Pfützen. Im Norden ist sie überwiegend schwarz, in heißen Wüsten golden und rostrot.
  mark:
    en: Slim, with a mostly golden-yellow rear
    fr: Fine, arrière presque tout jaune d'or
    es: Fina, con el abdomen casi todo amarillo dorado
    de: Schlank, Hinterleib überwiegend goldgelb
  look: slender wasp with mostly golden-yellow abdomen, black or rusty thorax and amber wings

Polistes badius:
  regions: [sub-saharan-africa]

Polistes bahamensis:
  regions: [eastern-north-america, central-america]
  look: paper wasp boldly patterned in red-brown, black and yellow bands

Polistes bellicosus:
  size: [15, 21]
  colours: [red, brown, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, scrub]
  danger: caution
  behaviour:
    en: It hangs its comb low in shrubs on the prairies near the Gulf of Mexico. Several females, often sisters, start a nest together in spring.
    fr: Elle suspend son rayon bas dans les buissons des prairies proches du golfe du Mexique. Plusieurs femelles, souvent des sœurs, fondent un nid ensemble au printemps.
    es: Cuelga su panal a poca altura en arbustos de las praderas del golfo de México. Varias hembras, a menudo hermanas, fundan juntas un nido en primavera.
    de: Sie hängt ihre Wabe tief in Sträucher der Prärien am Golf von Mexiko. Mehrere Weibchen, oft Schwestern, gründen im Frühling gemeinsam ein Nest.
  mark:
    en: Rusty red, with yellow bands and yellow side marks
    fr: Rouge rouille, bandes jaunes et taches jaunes aux flancs
    es: Rojo óxido, con bandas y marcas laterales amarillas
    de: Rostrot, gelbe Binden und gelbe Seitenflecken
  look: rusty-red paper wasp with yellow bands and side marks on the abdomen

Polistes biglumis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: mostly black paper wasp with narrow yellow bands and antennae dark above

Polistes buyssoni:
  regions: [south-america]

Polistes canadensis:
  size: [17, 25]
  colours: [red, brown]
  regions: [western-north-america, central-america, south-america]
  habitats: [towns, scrub, tropical-forests]
  danger: caution
  behaviour:
    en: Despite its scientific name, this red wasp lives in tropical America, not Canada. A colony often builds several small combs instead of one big one.
    fr: Malgré son nom savant, cette guêpe rouge vit en Amérique tropicale, pas au Canada. Une colonie bâtit souvent plusieurs petits rayons au lieu d'un grand.
    es: Pese a su nombre científico, esta avispa roja vive en la América tropical, no en Canadá. Una colonia suele hacer varios panales pequeños en vez de uno grande.
    de: Trotz ihres wissenschaftlichen Namens lebt diese rote Wespe im tropischen Amerika, nicht in Kanada. Ein Volk baut oft mehrere kleine Waben statt einer großen.
  mark:
    en: Plain dark red body with purple-black wings
    fr: Corps rouge sombre uni, ailes noir violacé
    es: Cuerpo rojo oscuro liso, con alas negro violáceo
    de: Einfarbig dunkelrot, violettschwarze Flügel
  look: large slender plain mahogany-red wasp with purplish-black wings

Polistes carnifex:
  name:
    es: Avispa verdugo
  size: [24, 33]
  colours: [yellow, brown]
  regions: [western-north-america, central-america, south-america]
  habitats: [tropical-forests, scrub]
  danger: caution
  behaviour:
    en: It is the biggest paper wasp of tropical America, but its colonies are small. It hangs its comb from thorny branches or under eaves.
    fr: C'est le plus grand poliste d'Amérique tropicale, mais ses colonies sont petites. Il suspend son rayon à des branches épineuses ou sous les toits.
    es: Es la mayor avispa papelera de la América tropical, pero sus colonias son pequeñas. Cuelga su panal de ramas espinosas o bajo los aleros.
    de: Sie ist die größte Feldwespe des tropischen Amerikas, doch ihre Völker sind klein. Ihre Wabe hängt sie an dornige Zweige oder unter Dächer.
  mark:
    en: Mostly yellow, with red-brown markings and amber wings
    fr: Surtout jaune, marques brun-roux, ailes ambrées
    es: Casi toda amarilla, con marcas rojizas y alas ámbar
    de: Überwiegend gelb, rotbraune Zeichnung, Bernsteinflügel
  look: very large yellow paper wasp with reddish-brown markings and amber wings

Polistes carolina:
  regions: [eastern-north-america]
  rarity: 2
  look: rusty red paper wasp with dark purplish-black wings and a slender waist

Polistes cavapyta:
  regions: [south-america]

Polistes chinensis:
  size: [13, 20]
  colours: [black, yellow]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: caution
  behaviour:
    en: This East Asian wasp reached New Zealand in the 1970s. It nests on shrubs and fences, and takes many caterpillars, including monarchs.
    fr: Cette guêpe d'Asie de l'Est est arrivée en Nouvelle-Zélande dans les années 1970. Elle niche sur les arbustes et les clôtures, et capture beaucoup de chenilles, dont celles du monarque.
    es: Esta avispa de Asia oriental llegó a Nueva Zelanda en los años setenta. Anida en arbustos y vallas, y caza muchas orugas, incluidas las de la monarca.
    de: Diese ostasiatische Wespe erreichte in den 1970er Jahren Neuseeland. Sie nistet an Sträuchern und Zäunen und erbeutet viele Raupen, auch die des Monarchfalters.
  mark:
    en: Thin yellow bands, two yellow spots and black upper back
    fr: Fines bandes jaunes, deux taches jaunes, haut du dos noir
    es: Finas bandas amarillas, dos manchas amarillas, dorso negro
    de: Dünne gelbe Binden, zwei gelbe Flecken, schwarzer Rücken
  look: slender black wasp with narrow wavy yellow bands, two yellow abdominal spots and orange legs

Polistes cinerascens:
  regions: [south-america]

Polistes comanchus:
  size: [17, 23]
  colours: [brown, yellow, orange]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: caution
  behaviour:
    en: This paper wasp of the American South-West is dark in front and yellow-orange behind. It often lands at pools and streams to drink.
    fr: Ce poliste du Sud-Ouest américain est sombre à l'avant et jaune orangé à l'arrière. Il se pose souvent au bord des mares et des ruisseaux pour boire.
    es: Esta avispa papelera del suroeste de Estados Unidos y México es oscura por delante y anaranjada por detrás. Suele posarse en charcas y arroyos a beber.
    de: Diese Feldwespe des amerikanischen Südwestens ist vorn dunkel und hinten gelborange. Oft landet sie zum Trinken an Tümpeln und Bächen.
  mark:
    en: Dark in front, shading to yellow at the tail
    fr: Sombre devant, virant au jaune vers le bout
    es: Oscura delante, pasa a amarillo hacia la cola
    de: Vorn dunkel, zum Hinterende hin gelb
  look: paper wasp with dark thorax, reddish head and abdomen shading to yellow at the rear

Polistes crinitus:
  regions: [central-america]
  look: slender paper wasp with bold yellow, black and reddish-brown patches

Polistes cubensis:
  regions: [central-america]

Polistes dominula:
  name:
    fr: Poliste gaulois
    es: Avispa papelera europea
    de: Haus-Feldwespe
  size: [12, 18]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: Its small, open paper comb hangs under roofs and inside sheds. It hunts caterpillars and flies with its long legs trailing. On hot days it brings water to the nest and fans it cool.
    fr: Son petit rayon de papier, sans enveloppe, pend sous les toits et dans les cabanes. Cette guêpe chasse les chenilles et vole pattes pendantes. Par forte chaleur, elle apporte de l'eau au nid et le ventile.
    es: Su pequeño panal de papel, sin cubierta, cuelga de aleros y cobertizos. Caza orugas y vuela con las largas patas colgando. En días de calor lleva agua al nido y lo abanica para enfriarlo.
    de: Ihre kleine offene Papierwabe hängt unter Dächern und in Schuppen. Sie jagt Raupen und fliegt mit herabhängenden Beinen. An heißen Tagen trägt sie Wasser zum Nest und fächelt es kühl.
  mark:
    en: Black and yellow, with orange feelers
    fr: Noire et jaune, antennes orange
    es: Negra y amarilla, con antenas naranjas
    de: Schwarz-gelb mit orangen Fühlern
  look: slender black and yellow wasp with orange antennae and long dangling yellow-orange legs
  forms:
    female: slender black and yellow wasp with orange antennae, dark eyes and long legs
    male: slender black and yellow wasp with greenish eyes, all-yellow face and curled orange antennae

Polistes dorsalis:
  size: [12, 17]
  colours: [brown, red, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: One of the smaller paper wasps, it hides its comb low down in shrubs and other sheltered spots. It feeds caterpillars to its larvae. In autumn, many come to drink from goldenrod flowers.
    fr: Ce petit poliste cache son rayon près du sol, dans les buissons et d'autres abris. Il nourrit ses larves de chenilles. En automne, beaucoup viennent boire aux fleurs de verge d'or.
    es: Es una de las avispas papeleras más pequeñas y esconde su panal a poca altura, en arbustos y otros refugios. Alimenta a sus larvas con orugas. En otoño, muchas acuden a beber en la vara de oro.
    de: Diese eher kleine Feldwespe versteckt ihre Wabe tief in Sträuchern und anderen Winkeln. Ihre Larven füttert sie mit Raupen. Im Herbst trinken viele an Goldruten.
  mark:
    en: Slim and red-brown, with thin yellow bands
    fr: Fine, brun-roux, à fines bandes jaunes
    es: Fina y rojiza, con bandas amarillas estrechas
    de: Schlank, rotbraun, mit dünnen gelben Binden
  look: small slender reddish-brown wasp with narrow yellow bands and a darker abdomen base

Polistes erythrocephalus:
  regions: [central-america, south-america]
  look: large black paper wasp with a red-orange head and dark wings

Polistes exclamans:
  name:
    en: Guinea Paper Wasp
  size: [13, 18]
  colours: [brown, yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: This striped wasp often nests on buildings and hunts caterpillars in gardens. Some colonies start a spare nest nearby. If a bird wrecks the first one, the family still has a home.
    fr: Cette guêpe rayée niche souvent sur les bâtiments et chasse les chenilles des jardins. Certaines colonies commencent un nid de secours à côté. Si un oiseau détruit le premier, la famille a encore un toit.
    es: Esta avispa rayada suele anidar en edificios y caza orugas en los jardines. Algunas colonias empiezan cerca un nido de repuesto. Si un ave destroza el primero, la familia sigue teniendo casa.
    de: Diese gestreifte Wespe nistet oft an Gebäuden und jagt in Gärten Raupen. Manche Völker legen in der Nähe ein Ersatznest an. Zerstört ein Vogel das erste, hat die Familie trotzdem ein Zuhause.
  mark:
    en: Red-brown feelers with a dark middle and orange tips
    fr: Antennes brun-roux, sombres au milieu, orange au bout
    es: Antenas rojizas, oscuras en medio y de punta naranja
    de: Rotbraune Fühler mit dunkler Mitte und oranger Spitze
  look: slender red-brown wasp with many yellow bands and dark-banded antennae with orange tips

Polistes flavus:
  regions: [western-north-america, central-america]
  look: large almost entirely yellow paper wasp with amber wings

Polistes fuscatus:
  name:
    fr: Poliste brun
  size: [15, 21]
  colours: [brown, black, yellow]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: Several females may share a paper comb under a porch roof, feeding the larvae on caterpillars. Each wasp has her own face pattern. They recognise one another by their faces, just as you do with your friends.
    fr: Plusieurs femelles peuvent partager un rayon de papier sous un auvent et nourrir les larves de chenilles. Chacune a son propre dessin sur la face. Elles se reconnaissent au visage, comme toi avec tes amis.
    es: Varias hembras pueden compartir un panal de papel bajo un porche y alimentar a las larvas con orugas. Cada avispa tiene su propio dibujo en la cara. Se reconocen por el rostro, igual que tú a tus amigos.
    de: Mehrere Weibchen können sich eine Papierwabe unterm Vordach teilen und füttern die Larven mit Raupen. Jede Wespe hat ihr eigenes Gesichtsmuster. Sie erkennen einander am Gesicht, so wie du deine Freunde.
  mark:
    en: Dark brown with thin yellow bands and smoky wings
    fr: Brun foncé, fines bandes jaunes, ailes fumées
    es: Marrón oscuro, con finas bandas amarillas y alas ahumadas
    de: Dunkelbraun, dünne gelbe Binden, rauchige Flügel
  look: slender dark brown wasp with thin yellow bands, reddish side spots and smoky wings
  forms:
    dark form: slender blackish-brown wasp with thin yellow rings and smoky wings
    red form: slender rusty-brown wasp with yellow bands and large reddish patches on the abdomen
    male: slender dark wasp with a bright yellow face and curled antenna tips

Polistes gallicus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small slender black and bright yellow paper wasp with orange-yellow antennae

Polistes gigas:
  regions: [southern-asia]

Polistes humilis:
  size: [10, 16]
  colours: [brown, red, yellow]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: This reddish-brown wasp hangs its grey comb under eaves and branches in eastern Australia. It has lived in northern New Zealand since the 1800s.
    fr: Cette guêpe brun-roux suspend son rayon gris sous les toits et les branches dans l'est de l'Australie. Elle vit dans le nord de la Nouvelle-Zélande depuis le XIXe siècle.
    es: Esta avispa pardo rojiza cuelga su panal gris de aleros y ramas en el este de Australia. Vive en el norte de Nueva Zelanda desde el siglo XIX.
    de: Diese rotbraune Wespe hängt ihre graue Wabe in Ostaustralien unter Dächer und Äste. Seit dem 19. Jahrhundert lebt sie auch im Norden Neuseelands.
  mark:
    en: Red-brown and dark, with a yellow face and thin bands
    fr: Brun-roux et sombre, face jaune, fines bandes
    es: Rojiza y oscura, con cara amarilla y bandas finas
    de: Rotbraun und dunkel, gelbes Gesicht, dünne Binden
  look: slender reddish-brown and dark wasp with a yellow face and thin yellow bands

Polistes instabilis:
  size: [15, 22]
  colours: [brown, yellow, red]
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: caution
  behaviour:
    en: In Mexico and Central America, its long paper comb hangs from twigs and roofs. Workers gather caterpillars, nectar and water. When the dry season comes, some fly up into cool mountains to rest until the rains.
    fr: Au Mexique et en Amérique centrale, son long rayon de papier pend aux branches et aux toits. Les ouvrières rapportent chenilles, nectar et eau. À la saison sèche, certaines montent au frais dans les montagnes pour attendre les pluies.
    es: En México y Centroamérica, su panal alargado cuelga de ramas y techos. Las obreras traen orugas, néctar y agua. En la estación seca, algunas suben a las montañas frescas a descansar hasta que llueve.
    de: In Mexiko und Mittelamerika hängt ihre lange Papierwabe an Zweigen und Dächern. Die Arbeiterinnen holen Raupen, Nektar und Wasser. In der Trockenzeit fliegen manche in kühle Berge und ruhen dort bis zum Regen.
  mark:
    en: Red-brown with yellow-edged rings and dark-banded feelers
    fr: Brun-roux, anneaux bordés de jaune, antennes à bande sombre
    es: Rojiza, anillos de borde amarillo, antenas con banda oscura
    de: Rotbraun, gelb gesäumte Ringe, Fühler mit dunkler Binde
  look: slender reddish-brown wasp with yellow-edged segments and dark-banded antennae

Polistes japonicus:
  regions: [northern-asia, southern-asia]
  look: yellow and reddish-brown banded paper wasp with yellow lines on a dark thorax

Polistes jokahamae:
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  rarity: 2
  look: large paper wasp with wavy ochre-yellow and black bands and a black waist

Polistes lanio:
  regions: [south-america]
  look: large slender reddish-brown paper wasp with a darker abdomen and smoky wings

Polistes major:
  size: [17, 24]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, gardens]
  danger: caution
  behaviour:
    en: This large brown and yellow paper wasp ranges from the southern United States through the Caribbean. It often hangs its comb under palm fronds or roofs.
    fr: Ce grand poliste brun et jaune vit du sud des États-Unis aux Caraïbes et au-delà. Il suspend souvent son rayon sous les palmes ou les toits.
    es: Esta gran avispa parda y amarilla vive desde el sur de Estados Unidos hasta el Caribe y más allá. Suele colgar su panal bajo hojas de palma o tejados.
    de: Diese große braun-gelbe Feldwespe lebt vom Süden der USA bis über die Karibik hinaus. Ihre Wabe hängt sie oft unter Palmwedel oder Dächer.
  mark:
    en: Sturdy and red-brown, with wide yellow bands
    fr: Robuste, brun-roux, à larges bandes jaunes
    es: Robusta y rojiza, con anchas bandas amarillas
    de: Kräftig, rotbraun, mit breiten gelben Binden
  look: large robust red-brown paper wasp with broad yellow abdominal bands and amber wings

Polistes marginalis:
  regions: [sub-saharan-africa]

Polistes metricus:
  size: [17, 25]
  colours: [red, brown, black]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: Usually one queen starts the nest alone, in a barn or under the eaves. She scrapes wood from fences to make paper and catches caterpillars for her young. Her first daughters stay to raise their little sisters.
    fr: En général, une reine fonde seule le nid, dans une grange ou sous un toit. Elle gratte le bois des clôtures pour faire du papier et chasse des chenilles pour ses petits. Ses premières filles restent pour élever leurs petites sœurs.
    es: Por lo general, una reina empieza sola el nido en un granero o bajo un alero. Raspa madera de las cercas para hacer papel y caza orugas para sus crías. Sus primeras hijas se quedan a criar a sus hermanitas.
    de: Meist gründet eine Königin das Nest allein, in einer Scheune oder unterm Dach. Sie schabt Holz von Zäunen, um Papier zu machen, und fängt Raupen für die Brut. Ihre ersten Töchter bleiben und ziehen die kleinen Schwestern groß.
  mark:
    en: Rusty red in front, with a plain black rear
    fr: Rouge rouille devant, arrière noir uni
    es: Rojo óxido por delante, con abdomen negro liso
    de: Vorn rostrot, Hinterleib einfarbig schwarz
  look: slender wasp with rusty-red head and thorax, black abdomen, dark wings and yellow feet

Polistes mongolicus:
  regions: [europe, north-africa-middle-east, northern-asia]

Polistes nimpha:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: slender black and yellow paper wasp with orange antennae darkened on top

Polistes olivaceus:
  regions: [sub-saharan-africa, southern-asia, new-zealand-pacific]
  rarity: 2
  look: mustard-yellow paper wasp with fine wavy brown lines and amber wings

Polistes pacificus:
  regions: [central-america, south-america]
  look: small dark brown to black paper wasp with thin pale yellow lines

Polistes rothneyi:
  regions: [northern-asia, southern-asia]
  look: large paper wasp with yellow and rusty bands and yellow stripes on a black thorax

Polistes rubiginosus:
  regions: [eastern-north-america]
  look: large rusty orange-red paper wasp with a golden sheen and blackish wings

Polistes sagittarius:
  regions: [southern-asia]

Polistes stigma:
  regions: [southern-asia, australia]
  rarity: 2
  look: small red-brown paper wasp with yellow bands and a dark spot near each wingtip

Polistes versicolor:
  regions: [central-america, south-america]
  rarity: 2
  look: red-brown and black paper wasp with pairs of yellow spots on its abdomen

Polistes wattii:
  regions: [north-africa-middle-east, northern-asia, southern-asia]
  rarity: 2

Polistes weyrauchorum:
  regions: [south-america]

Polybia:
  phrase:
    en: a swarming paper wasp
    fr: une guêpe sociale tropicale
    es: una avispa de enjambre
    de: eine tropische Papierwespe
  size: [7, 17]
  regions: [central-america, south-america]
  habitats: [tropical-forests, scrub, gardens]
  danger: dangerous
  dangerNote:
    en: Hundreds can pour out of a disturbed nest, and many stings are an emergency, so keep away. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Elles peuvent sortir par centaines d''un nid dérangé, et de nombreuses piqûres sont une urgence : reste loin. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Pueden salir cientos de un nido molestado, y muchas picaduras son una emergencia: aléjate. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Aus einem gestörten Nest können Hunderte stürmen, und viele Stiche sind ein Notfall, also bleib weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: These small wasps of tropical America move to a new home in a swarm, with many queens. They build closed nests of stacked combs and defend them together.
    fr: Ces petites guêpes d'Amérique tropicale déménagent en essaim, avec plusieurs reines. Elles bâtissent des nids fermés à étages et les défendent toutes ensemble.
    es: Estas avispitas de la América tropical se mudan en enjambre, con muchas reinas. Construyen nidos cerrados de varios pisos y los defienden en grupo.
    de: Diese kleinen Wespen des tropischen Amerikas ziehen als Schwarm mit vielen Königinnen um. Sie bauen geschlossene Nester aus Wabenetagen und verteidigen sie gemeinsam.

Polybia emaciata:
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  behaviour:
    en: It builds its nest of mud instead of paper, like a clay pot on a twig. When disturbed, the workers often retreat behind its hard walls.
    fr: Elle bâtit son nid en boue et non en papier, comme un pot d'argile sur une brindille. Dérangées, les ouvrières se réfugient souvent derrière ses murs durs.
    es: Hace su nido de barro y no de papel, como una vasija en una ramita. Si se las molesta, las obreras suelen refugiarse tras sus duras paredes.
    de: Sie baut ihr Nest aus Lehm statt Papier, wie einen Tontopf am Zweig. Bei Störung ziehen sich die Arbeiterinnen oft hinter die harten Wände zurück.
  mark:
    en: Yellowish, with brown back stripes and a stalk-like waist
    fr: Jaunâtre, dos rayé de brun, taille en tige
    es: Amarillenta, con rayas pardas en el dorso y cintura de tallo
    de: Gelblich, braune Rückenstreifen, Stieltaille
  look: small slender yellowish wasp with brown thorax stripes and a stalked banded abdomen

Polybia ignobilis:
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  behaviour:
    en: This black wasp usually hides its nest in a hollow. It hunts caterpillars on crops and also takes meat from dead animals.
    fr: Cette guêpe noire cache d'ordinaire son nid dans une cavité. Elle chasse les chenilles des cultures et prélève aussi de la viande sur les animaux morts.
    es: Esta avispa negra suele esconder su nido en un hueco. Caza orugas en los cultivos y también toma carne de animales muertos.
    de: Diese schwarze Wespe versteckt ihr Nest meist in einer Höhlung. Sie jagt Raupen auf Feldern und holt auch Fleisch von toten Tieren.
  mark:
    en: Dull black all over, with a stalk-like waist
    fr: Toute noir mat, taille en tige
    es: Toda negra mate, con cintura de tallo
    de: Ganz mattschwarz, mit Stieltaille

Polybia jurinei:
  regions: [south-america]
  habitats: [scrub, tropical-forests]
  mark:
    en: Black, with a yellow patch behind the wings
    fr: Noire, une tache jaune derrière les ailes
    es: Negra, con una mancha amarilla tras las alas
    de: Schwarz, mit gelbem Fleck hinter den Flügeln

Polybia occidentalis:
  name:
    en: null
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  rarity: 2
  behaviour:
    en: 'Its workers build as a team: some fetch water, some bring wood pulp, and others make the walls. They also store a little honey in the round nest.'
    fr: 'Ses ouvrières bâtissent en équipe : certaines apportent l''eau, d''autres la pâte de bois, d''autres font les murs. Elles stockent aussi un peu de miel dans leur nid rond.'
    es: 'Sus obreras construyen en equipo: unas traen agua, otras pulpa de madera y otras hacen las paredes. También guardan algo de miel en su nido redondo.'
    de: 'Ihre Arbeiterinnen bauen im Team: Manche holen Wasser, manche Holzbrei, andere machen die Wände. Im runden Nest lagern sie auch etwas Honig.'
  mark:
    en: Black with thin yellow bands and a stalk-like waist
    fr: Noire, fines bandes jaunes, taille en tige
    es: Negra, con finas bandas amarillas y cintura de tallo
    de: Schwarz, dünne gelbe Binden, Stieltaille
  look: small slim black wasp with thin yellow bands and a stalked waist

Polybia paulista:
  regions: [south-america]
  habitats: [scrub, tropical-forests]
  rarity: 2
  behaviour:
    en: It often nests under the eaves of houses in south-eastern Brazil. Scientists study a substance in its venom that attacks cancer cells in the laboratory.
    fr: Elle niche souvent sous les toits dans le sud-est du Brésil. Des chercheurs étudient une substance de son venin qui attaque des cellules cancéreuses en laboratoire.
    es: Suele anidar bajo los aleros en el sureste de Brasil. Los científicos estudian una sustancia de su veneno que ataca células cancerosas en el laboratorio.
    de: Sie nistet im Südosten Brasiliens oft unter Dächern. Forscher untersuchen einen Stoff aus ihrem Gift, der im Labor Krebszellen angreift.
  mark:
    en: Blackish with faint yellow marks and a stalk-like waist
    fr: Noirâtre, marques jaunes discrètes, taille en tige
    es: Negruzca, con marcas amarillas tenues y cintura de tallo
    de: Schwärzlich, schwache gelbe Zeichnung, Stieltaille
  look: small slender blackish wasp with faint yellow marks and a stalked waist

Polybia plebeja:
  regions: [central-america]
  habitats: [scrub, tropical-forests]
  mark:
    en: Slim and dark, with a stalk-like waist
    fr: Fine et sombre, taille en tige
    es: Fina y oscura, con cintura de tallo
    de: Schlank und dunkel, mit Stieltaille

Polybia rejecta:
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  behaviour:
    en: It often nests right beside tree ants, which keep army ants away. Some birds build next to it in turn, because it attacks anything that shakes the branch.
    fr: Elle niche souvent tout près de fourmis arboricoles, qui éloignent les fourmis légionnaires. Des oiseaux s'installent à leur tour près d'elle, car elle attaque tout ce qui secoue la branche.
    es: Suele anidar junto a hormigas arborícolas, que alejan a las legionarias. Algunas aves anidan a su lado, porque ataca a todo lo que sacude la rama.
    de: Sie nistet oft direkt neben Baumameisen, die Wanderameisen fernhalten. Manche Vögel bauen wiederum neben ihr, denn sie greift alles an, was den Ast erschüttert.
  mark:
    en: Black in front, often with a reddish rear
    fr: Noire devant, arrière souvent rougeâtre
    es: Negra por delante, a menudo con abdomen rojizo
    de: Vorn schwarz, Hinterleib oft rötlich
  look: slender wasp with a black head and thorax and often a reddish abdomen

Polybia ruficeps:
  regions: [south-america]
  habitats: [scrub, tropical-forests]
  mark:
    en: A reddish head on a dark, yellow-marked body
    fr: Tête rougeâtre, corps sombre marqué de jaune
    es: Cabeza rojiza y cuerpo oscuro con marcas amarillas
    de: Rötlicher Kopf, dunkler Körper mit gelber Zeichnung

Polybia scutellaris:
  regions: [south-america]
  habitats: [scrub, tropical-forests]
  rarity: 2
  behaviour:
    en: Its big, tough nest is covered in blunt spikes and may be used for years. Inside, the wasps store honey.
    fr: Son gros nid solide est hérissé de pointes et peut servir pendant des années. À l'intérieur, les guêpes stockent du miel.
    es: Su nido, grande y duro, está cubierto de púas y puede usarse durante años. Dentro, las avispas guardan miel.
    de: Ihr großes, festes Nest ist mit stumpfen Stacheln besetzt und wird oft jahrelang genutzt. Darin lagern die Wespen Honig.
  mark:
    en: Black, with one yellow bar behind the wings
    fr: Noire, une barre jaune derrière les ailes
    es: Negra, con una barra amarilla tras las alas
    de: Schwarz, mit einem gelben Balken hinter den Flügeln

Polybia sericea:
  regions: [south-america]
  habitats: [scrub, tropical-forests]
  behaviour:
    en: It lives in the open savannas of South America and nests low in bushes. The workers hunt mostly caterpillars, which they find by sight and smell.
    fr: Elle vit dans les savanes d'Amérique du Sud et niche bas dans les buissons. Les ouvrières chassent surtout des chenilles, qu'elles repèrent à la vue et à l'odeur.
    es: Vive en las sabanas de Sudamérica y anida a poca altura en los arbustos. Las obreras cazan sobre todo orugas, que localizan por la vista y el olfato.
    de: Sie lebt in Südamerikas offenen Savannen und nistet niedrig in Büschen. Die Arbeiterinnen jagen vor allem Raupen, die sie mit Augen und Geruchssinn finden.
  mark:
    en: Silky golden-rust back, dark rear and smoky wings
    fr: Dos soyeux roux doré, arrière sombre, ailes fumées
    es: Dorso sedoso óxido dorado, abdomen oscuro, alas ahumadas
    de: Seidig rotgoldener Rücken, hinten dunkel, rauchige Flügel
  look: dark wasp with a silky golden-rust thorax, stalked waist and smoky wings

Pseudodynerus quadrisectus:
  regions: [eastern-north-america]
  look: elongate black mason wasp with ivory bands and thorax marks and dark violet wings

Pseudomasaris vespoides:
  regions: [western-north-america]
  look: black and yellow banded pollen wasp with clubbed antennae and amber wings

Rhynchium:
  size: [14, 22]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]

Rhynchium brunneum:
  regions: [southern-asia]
  look: stout brick-red mason wasp with black markings and amber wings

Rhynchium haemorrhoidale:
  regions: [southern-asia]

Rhynchium oculatum:
  regions: [europe, north-africa-middle-east]

Ropalidia:
  size: [6, 14]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Ropalidia distigma:
  regions: [sub-saharan-africa]

Ropalidia hongkongensis:
  regions: [southern-asia]

Ropalidia marginata:
  regions: [southern-asia]
  rarity: 2
  look: slim red-brown paper wasp with a stalked waist and one yellow abdominal band

Ropalidia romandi:
  regions: [australia]
  look: tiny yellow paper wasp with dark brown markings on thorax and abdomen

Ropalidia stigma:
  regions: [southern-asia]

Ropalidia sumatrae:
  regions: [southern-asia]

Symmorphus canadensis:
  regions: [western-north-america, eastern-north-america]

Synoeca:
  phrase:
    en: a warrior wasp
    fr: une guêpe tatou
    es: una avispa guerrera
    de: eine Synoeca-Wespe
  size: [18, 25]
  colours: [blue, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: dangerous
  dangerNote:
    en: It drums on its nest as a warning, then attacks in numbers with extremely painful stings, so move well away. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Elle tambourine sur son nid pour avertir, puis attaque en groupe, et ses piqûres font extrêmement mal : éloigne-toi. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Tamborilea en el nido como aviso y luego ataca en grupo con picaduras dolorosísimas: aléjate. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Sie trommelt zur Warnung auf ihr Nest und greift dann in Scharen mit äußerst schmerzhaften Stichen an, also geh weit weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.

Synoeca cyanea:
  regions: [south-america]
  habitats: [tropical-forests, orchards]
  behaviour:
    en: Its ridged nest lies flat on a tree trunk, so Brazilians call it the armadillo wasp. The workers also bite into ripe fruit.
    fr: 'Son nid côtelé est plaqué sur un tronc : les Brésiliens l''appellent la guêpe tatou. Les ouvrières entament aussi les fruits mûrs.'
    es: Su nido acanalado va pegado a un tronco, por eso en Brasil la llaman avispa armadillo. Las obreras también muerden la fruta madura.
    de: Ihr geripptes Nest liegt flach an einem Stamm, darum heißt sie in Brasilien Gürteltierwespe. Die Arbeiterinnen nagen auch reife Früchte an.
  mark:
    en: Blue-black with a reddish mouth
    fr: Bleu-noir à bouche rougeâtre
    es: Negro azulado con la boca rojiza
    de: Blauschwarz mit rötlichem Mund
  look: large blue-black wasp with a reddish mouth, dark wings and stalked heart-shaped abdomen

Synoeca septentrionalis:
  name:
    en: Northern Warrior Wasp
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  behaviour:
    en: It is the northernmost of the warrior wasps, reaching Mexico. Before attacking, the colony drums on the nest wall in rhythm, like marching feet.
    fr: C'est la plus nordique des guêpes guerrières, présente jusqu'au Mexique. Avant d'attaquer, la colonie tambourine en rythme sur la paroi du nid.
    es: Es la más norteña de las avispas guerreras y llega hasta México. Antes de atacar, la colonia tamborilea con ritmo en la pared del nido.
    de: Sie ist die nördlichste der Kriegerwespen und kommt bis Mexiko vor. Vor einem Angriff trommelt das Volk im Takt gegen die Nestwand.
  mark:
    en: Shiny blue-black, with dark wings and a heart-shaped rear
    fr: Bleu-noir brillant, ailes sombres, arrière en cœur
    es: Negro azulado brillante, alas oscuras, abdomen de corazón
    de: Glänzend blauschwarz, dunkle Flügel, herzförmiger Leib
  look: large metallic blue-black wasp with dark wings and a stalked pointed abdomen

Synoeca surinama:
  regions: [south-america]
  habitats: [tropical-forests]
  behaviour:
    en: This steel-blue wasp plasters its long nest against a trunk in South America's forests. Its barbed sting can stay behind in the skin, like a honey bee's.
    fr: Cette guêpe bleu acier plaque son long nid contre un tronc dans les forêts d'Amérique du Sud. Son dard barbelé peut rester dans la peau, comme celui d'une abeille.
    es: Esta avispa azul acero pega su largo nido a un tronco en los bosques de Sudamérica. Su aguijón con púas puede quedarse en la piel, como el de la abeja.
    de: Diese stahlblaue Wespe klebt ihr langes Nest in Südamerikas Wäldern an einen Stamm. Ihr Stachel hat Widerhaken und kann wie bei der Honigbiene stecken bleiben.
  mark:
    en: Steel blue, with an all-dark face and blackish wings
    fr: Bleu acier, face toute sombre, ailes noirâtres
    es: Azul acero, con cara toda oscura y alas negruzcas
    de: Stahlblau, ganz dunkles Gesicht, schwärzliche Flügel
  look: shiny steel-blue wasp with blackish wings, a thin waist and pointed abdomen

Vespa:
  name:
    en: Hornets
    fr: Frelons
    es: Avispones
    de: Hornissen
  phrase:
    en: a hornet
    fr: un frelon
    es: un avispón
    de: eine Hornisse
  size: [17, 50]
  colours: []
  regions: [eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: dangerous
  dangerNote:
    en: Hornet stings are very painful, and several can be an emergency, so keep far from the nest. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Les piqûres de frelon font très mal, et plusieurs peuvent être une urgence : reste loin du nid. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Las picaduras de avispón duelen mucho y varias pueden ser una emergencia: aléjate del nido. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Hornissenstiche tun sehr weh, und mehrere können ein Notfall sein, also bleib weit vom Nest weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: Hornets are the biggest of the wasps that live in colonies. They hunt other insects for their larvae and drink sap and fruit juice. Their paper nests may hang in a tree or be hidden in a hollow or underground.
    fr: Les frelons sont les plus grandes des guêpes qui vivent en colonie. Ils chassent d'autres insectes pour leurs larves et boivent de la sève et du jus de fruit. Leur nid de papier pend dans un arbre ou se cache dans un creux ou sous terre.
    es: Los avispones son las mayores avispas que viven en colonias. Cazan otros insectos para sus larvas y beben savia y jugo de frutas. Su nido de papel cuelga de un árbol o se oculta en un hueco o bajo tierra.
    de: Hornissen sind die größten Wespen, die in Völkern leben. Sie jagen andere Insekten für ihre Larven und trinken Baum- und Obstsaft. Ihre Papiernester hängen in Bäumen oder liegen in Höhlen oder unter der Erde.

Vespa affinis:
  size: [20, 30]
  colours: [black, orange, brown]
  regions: [southern-asia, australia]
  habitats: [gardens, scrub, tropical-forests]
  danger: dangerous
  dangerNote:
    en: It attacks in numbers near its nest, and many stings are an emergency, so keep far away. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Il attaque en groupe près de son nid, et de nombreuses piqûres sont une urgence : reste très loin. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Ataca en grupo cerca del nido, y muchas picaduras son una emergencia: quédate muy lejos. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Sie greift am Nest in Scharen an, und viele Stiche sind ein Notfall, also bleib weit weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: It hunts low over grass in tropical Asia and also takes scraps of dead animals. Its big nest usually hangs high in a tree, but sometimes on a house.
    fr: Il chasse au ras de l'herbe en Asie tropicale et prélève aussi des morceaux d'animaux morts. Son gros nid pend souvent haut dans un arbre, parfois sur une maison.
    es: Caza a ras de hierba en el Asia tropical y también toma restos de animales muertos. Su gran nido suele colgar en lo alto de un árbol, y a veces de una casa.
    de: Sie jagt im tropischen Asien dicht über dem Gras und holt auch Aas. Ihr großes Nest hängt meist hoch im Baum, manchmal an einem Haus.
  mark:
    en: Rear is orange right from the waist, then black
    fr: Arrière orange dès la taille, puis noir
    es: Abdomen naranja desde la cintura, luego negro
    de: Hinterleib ab der Taille orange, dann schwarz
  look: dark reddish-black hornet with the front half of the abdomen bright orange-yellow

Vespa analis:
  name:
    en: Yellow-vented Hornet
  size: [22, 32]
  regions: [northern-asia, southern-asia]
  habitats: [woods, gardens]
  rarity: 2
  behaviour:
    en: The queen starts her nest in a bush, shaped like an upside-down flask with a long neck. The first workers remove the neck and make it a ball.
    fr: La reine commence son nid dans un buisson, en forme de carafe renversée à long col. Les premières ouvrières retirent le col et en font une boule.
    es: La reina empieza su nido en un arbusto, con forma de botella invertida de cuello largo. Las primeras obreras quitan el cuello y lo convierten en una bola.
    de: Die Königin beginnt ihr Nest im Gebüsch, geformt wie eine umgedrehte Flasche mit langem Hals. Die ersten Arbeiterinnen entfernen den Hals und machen eine Kugel daraus.
  mark:
    en: Orange head and a banded rear ending in yellow
    fr: Tête orange, arrière rayé fini de jaune
    es: Cabeza naranja y abdomen con bandas acabado en amarillo
    de: Oranger Kopf, gebänderter Hinterleib mit gelbem Ende
  look: large hornet with an orange head, dark thorax and banded abdomen ending in yellow

Vespa basalis:
  name:
    en: Black-bellied Hornet
  size: [16, 25]
  colours: [black, red]
  regions: [northern-asia, southern-asia]
  habitats: [woods, mountains]
  behaviour:
    en: This red-brown hornet with a black abdomen hangs big nests high in the trees of Asian hill forests. In Taiwan it is feared as the fiercest hornet of all.
    fr: Ce frelon roux à l'abdomen noir suspend de gros nids en haut des arbres, dans les collines d'Asie. À Taïwan, il passe pour le plus agressif de tous.
    es: Este avispón rojizo de abdomen negro cuelga grandes nidos en lo alto de los árboles de los montes de Asia. En Taiwán se le teme como el más agresivo de todos.
    de: Diese rotbraune Hornisse mit schwarzem Hinterleib hängt große Nester hoch in Asiens Bergwälder. In Taiwan gilt sie als die angriffslustigste von allen.
  mark:
    en: Red-brown in front, with a solid black rear
    fr: Brun-roux devant, arrière tout noir
    es: Rojizo por delante, con el abdomen todo negro
    de: Vorn rotbraun, Hinterleib ganz schwarz
  look: hornet with a reddish-brown head and thorax and solid black abdomen

Vespa bicolor:
  name:
    en: Black Shield Hornet
    es: Avispón bicolor
  size: [15, 25]
  colours: [yellow, black]
  regions: [europe, northern-asia, southern-asia]
  habitats: [woods, gardens]
  rarity: 2
  behaviour:
    en: This bright yellow hornet hunts honey bees. An orchid on the island of Hainan smells like a frightened bee, and so tricks it into carrying pollen.
    fr: Ce frelon jaune vif chasse les abeilles. Une orchidée de l'île de Hainan imite l'odeur d'une abeille affolée et lui fait ainsi porter son pollen.
    es: Este avispón amarillo vivo caza abejas. Una orquídea de la isla de Hainan huele a abeja asustada, y así lo engaña para que lleve su polen.
    de: Diese leuchtend gelbe Hornisse jagt Honigbienen. Eine Orchidee auf der Insel Hainan duftet wie eine erschrockene Biene und bringt sie so dazu, Pollen zu tragen.
  mark:
    en: Bright yellow with a black shield on the back
    fr: Jaune vif, un écusson noir sur le dos
    es: Amarillo vivo con un escudo negro en el dorso
    de: Leuchtend gelb mit schwarzem Schild auf dem Rücken
  look: bright yellow hornet with a black triangular shield on its thorax

Vespa crabro:
  name:
    en: European Hornet
    es: Avispón europeo
  colours: [yellow, brown, red]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens]
  danger: dangerous
  dangerNote:
    en: It is calm away from its nest, but its sting is very painful and can cause an allergic reaction. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: Il est calme loin de son nid, mais sa piqûre fait très mal et peut déclencher une allergie. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.
    es: Lejos del nido es tranquilo, pero su picadura duele mucho y puede causar alergia. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.
    de: Abseits vom Nest ist sie friedlich, doch ihr Stich tut sehr weh und kann eine Allergie auslösen. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: This hornet builds its paper nest in hollow trees and attics. It catches flies and wasps for its larvae and drinks sap and fallen fruit. Unlike most wasps, it also flies at night.
    fr: Ce frelon bâtit son nid de papier dans les arbres creux et les greniers. Il attrape mouches et guêpes pour ses larves et boit la sève et le jus des fruits tombés. Contrairement à la plupart des guêpes, il vole aussi la nuit.
    es: Este avispón hace su nido de papel en árboles huecos y desvanes. Caza moscas y avispas para sus larvas y bebe savia y jugo de fruta caída. A diferencia de casi todas las avispas, también vuela de noche.
    de: Diese Hornisse baut ihr Papiernest in hohlen Bäumen und auf Dachböden. Sie fängt Fliegen und Wespen für ihre Larven und trinkt an Baumwunden und Fallobst. Anders als die meisten Wespen fliegt sie auch nachts.
  mark:
    en: Red-brown legs and a mostly yellow rear
    fr: Pattes brun-roux, arrière surtout jaune
    es: Patas rojizas y abdomen casi todo amarillo
    de: Rotbraune Beine, überwiegend gelber Hinterleib
  look: very large wasp with red-brown thorax and legs, yellow face and yellow abdomen with dark teardrops

Vespa ducalis:
  name:
    en: Black-tailed Hornet
  size: [24, 37]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  behaviour:
    en: It feeds its young almost only on the grubs of paper wasps, whose nests it robs. Its own colonies are among the smallest of any hornet.
    fr: Il nourrit ses larves presque uniquement de celles des polistes, dont il pille les nids. Ses colonies sont parmi les plus petites chez les frelons.
    es: Alimenta a sus crías casi solo con larvas de avispas papeleras, cuyos nidos saquea. Sus colonias están entre las más pequeñas de los avispones.
    de: Sie füttert ihre Brut fast nur mit den Larven von Feldwespen, deren Nester sie plündert. Ihre Völker gehören zu den kleinsten aller Hornissen.
  mark:
    en: Yellow and red-brown bands, ending in a black tail
    fr: Bandes jaunes et brun-roux, puis un bout noir
    es: Bandas amarillas y rojizas, y al final cola negra
    de: Gelbe und rotbraune Binden, dann ein schwarzes Ende
  look: large orange-headed hornet with yellow and reddish-brown bands and a black tail

Vespa mandarinia:
  name:
    fr: Frelon géant
    es: Avispón gigante asiático
    de: Asiatische Riesenhornisse
  size: [30, 50]
  colours: [orange, brown, black]
  regions: [northern-asia, southern-asia]
  habitats: [woods, mountains]
  danger: dangerous
  dangerNote:
    en: Its sting is extremely painful, and several can be life-threatening, so back away calmly. If stung, tell an adult and see a doctor, and get help at once for several stings or if breathing is hard.
    fr: 'Sa piqûre est extrêmement douloureuse, et plusieurs peuvent mettre la vie en danger : recule calmement. En cas de piqûre, préviens un adulte et vois un médecin ; appelle vite les secours si tu en as plusieurs ou si tu respires mal.'
    es: 'Su picadura duele muchísimo y varias pueden poner la vida en peligro: retírate con calma. Si te pica, avisa a un adulto y ve al médico; pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Ihr Stich ist äußerst schmerzhaft, mehrere können lebensgefährlich sein, also zieh dich ruhig zurück. Sag nach einem Stich einem Erwachsenen Bescheid, geh zum Arzt und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: The world's largest hornet nests underground in Asian forests. It hunts beetles and raids the nests of bees and wasps. Japanese honey bees fight back by crowding around it until it overheats.
    fr: Le plus grand frelon du monde niche sous terre dans les forêts d'Asie. Il chasse des coléoptères et pille les nids d'abeilles et de guêpes. Les abeilles japonaises se défendent en l'entourant jusqu'à le faire surchauffer.
    es: El avispón más grande del mundo anida bajo tierra en los bosques de Asia. Caza escarabajos y asalta nidos de abejas y avispas. Las abejas japonesas se defienden rodeándolo hasta sofocarlo de calor.
    de: Die größte Hornisse der Welt nistet in Asiens Wäldern unter der Erde. Sie jagt Käfer und plündert Bienen- und Wespennester. Japanische Honigbienen wehren sich, indem sie sie umhüllen, bis sie überhitzt.
  mark:
    en: Very wide orange head, even bands and an orange tail
    fr: Très large tête orange, bandes régulières, bout orange
    es: Cabeza naranja muy ancha, bandas parejas y cola naranja
    de: Sehr breiter oranger Kopf, gleichmäßige Binden, oranges Ende
  look: huge hornet with a broad plain orange head, dark thorax and evenly banded orange-brown abdomen

Vespa orientalis:
  name:
    fr: Frelon oriental
    es: Avispón oriental
    de: Orientalische Hornisse
  size: [20, 35]
  colours: [brown, red, yellow]
  regions: [south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [towns, scrub, deserts]
  rarity: 2
  behaviour:
    en: It is the hornet best suited to hot, dry lands, and is busiest in the midday sun. It usually digs its nest underground and fetches water to cool it.
    fr: C'est le frelon le mieux adapté aux pays chauds et secs, surtout actif sous le soleil de midi. Il creuse souvent son nid sous terre et apporte de l'eau pour le rafraîchir.
    es: Es el avispón mejor adaptado a tierras cálidas y secas, y está más activo al sol del mediodía. Suele excavar su nido bajo tierra y trae agua para refrescarlo.
    de: Sie ist am besten von allen Hornissen an heiße, trockene Länder angepasst und mittags am fleißigsten. Ihr Nest gräbt sie meist in die Erde und kühlt es mit Wasser.
  mark:
    en: Red-brown with one wide yellow band
    fr: Brun-roux à une large bande jaune
    es: Rojizo con una ancha banda amarilla
    de: Rotbraun mit einer breiten gelben Binde
  look: reddish-brown hornet with a yellow face and one broad yellow band across the abdomen

Vespa simillima:
  name:
    en: Yellow Hornet
  size: [17, 28]
  colours: [yellow, brown]
  regions: [northern-asia]
  habitats: [towns, woods]
  rarity: 2
  behaviour:
    en: It builds the biggest nests of any hornet in Japan, often under the eaves of houses. When its first home gets too tight, the whole colony moves.
    fr: Il bâtit les plus gros nids de frelons du Japon, souvent sous les avant-toits. Quand son premier abri devient trop étroit, toute la colonie déménage.
    es: Construye los mayores nidos de avispón de Japón, a menudo bajo los aleros. Si su primer refugio se queda pequeño, toda la colonia se muda.
    de: Sie baut Japans größte Hornissennester, oft unter Dachvorsprüngen. Wird das erste Versteck zu eng, zieht das ganze Volk um.
  mark:
    en: Hairy and golden, with brown bands and yellowish legs
    fr: Velu et doré, bandes brunes, pattes jaunâtres
    es: Peludo y dorado, con bandas pardas y patas amarillentas
    de: Haarig und golden, braune Binden, gelbliche Beine
  look: hairy golden-yellow hornet with a dark thorax and narrow brown bands on the abdomen

Vespa soror:
  name:
    en: Southern Giant Hornet
    es: Avispón gigante del sur
  size: [26, 46]
  regions: [southern-asia]
  habitats: [woods, tropical-forests]
  behaviour:
    en: This giant raids beehives in gangs. In Vietnam, honey bees put dabs of animal dung around their doorway to keep it off.
    fr: Ce géant attaque les ruches en bande. Au Vietnam, les abeilles déposent des crottes d'animaux autour de leur entrée pour le repousser.
    es: Este gigante asalta colmenas en grupo. En Vietnam, las abejas ponen motas de estiércol alrededor de la entrada para ahuyentarlo.
    de: Diese Riesin überfällt Bienenstöcke in Banden. In Vietnam tupfen Honigbienen Tierkot um ihr Flugloch, um sie fernzuhalten.
  mark:
    en: Very wide orange head and a mostly black rear
    fr: Très large tête orange, arrière surtout noir
    es: Cabeza naranja muy ancha y abdomen casi todo negro
    de: Sehr breiter oranger Kopf, Hinterleib überwiegend schwarz
  look: huge hornet with a broad orange head, yellow-orange midsection and black rear abdomen

Vespa tropica:
  size: [24, 35]
  colours: [black, yellow]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, gardens]
  rarity: 2
  behaviour:
    en: It raids the nests of paper wasps and carries off their grubs for its own young. It nests in hollow trees or underground, and has recently reached Guam.
    fr: Il pille les nids des polistes et emporte leurs larves pour nourrir les siennes. Il niche dans les arbres creux ou sous terre, et a récemment atteint Guam.
    es: Saquea los nidos de las avispas papeleras y se lleva las larvas para sus crías. Anida en árboles huecos o bajo tierra, y hace poco llegó a Guam.
    de: Sie plündert die Nester von Feldwespen und verfüttert deren Larven an ihre Brut. Sie nistet in hohlen Bäumen oder im Boden und hat vor Kurzem Guam erreicht.
  mark:
    en: Dark behind the waist, then one wide yellow band
    fr: Sombre après la taille, puis une large bande jaune
    es: Oscuro tras la cintura, luego una ancha banda amarilla
    de: Hinter der Taille dunkel, dann eine breite gelbe Binde
  look: large black hornet with one broad yellow-orange band and often a dark red head

Vespa velutina:
  name:
    en: Yellow-legged Hornet
    es: Avispa asiática
    de: Asiatische Hornisse
  colours: [black, orange, yellow]
  regions: [europe, northern-asia, southern-asia]
  habitats: [gardens, towns, woods]
  danger: dangerous
  dangerNote:
    en: It defends its nest in numbers, and nests can be hidden in hedges, so move well away. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Il défend en groupe son nid, parfois caché dans une haie : éloigne-toi bien. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Defiende en grupo su nido, que puede estar oculto en un seto: aléjate bien. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: Sie verteidigt ihr Nest in Scharen, und es kann in einer Hecke versteckt sein, also geh weit weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: This hornet hovers outside beehives and snatches bees as they come home. Its round paper nest, often high in a tree, can be bigger than a beach ball. It reached France from Asia around 2004, probably in a load of pottery.
    fr: Ce frelon fait du surplace devant les ruches et capture les abeilles qui rentrent. Son nid de papier, souvent haut dans un arbre, peut dépasser un ballon de plage. Il est arrivé d'Asie en France vers 2004, sans doute dans des poteries.
    es: Este avispón vuela quieto ante las colmenas y atrapa a las abejas que regresan. Su nido de papel, a menudo en lo alto de un árbol, puede ser mayor que una pelota de playa. Llegó de Asia a Francia hacia 2004, quizá en un envío de cerámica.
    de: Diese Hornisse lauert im Flug vor Bienenstöcken und fängt heimkehrende Bienen. Ihr rundes Papiernest hängt oft hoch im Baum und kann größer als ein Wasserball sein. Um 2004 kam sie aus Asien nach Frankreich, wohl mit Töpferwaren.
  mark:
    en: Dark legs with yellow feet
    fr: Pattes sombres aux pieds jaunes
    es: Patas oscuras con pies amarillos
    de: Dunkle Beine mit gelben Füßen
  look: dark hornet with velvety black thorax, orange face, one broad orange abdominal band and yellow-tipped legs

Vespula:
  name:
    en: Yellowjackets
    fr: Guêpes à tête courte
    es: Avispas chaqueta amarilla
    de: Kurzkopfwespen
  phrase:
    en: a yellowjacket wasp
    fr: une guêpe
    es: una avispa
    de: eine Wespe
  size: [10, 20]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It can sting again and again, and attacks in numbers near its hidden nest; check sweet drinks before you sip. If stung, tell an adult, and get help at once for several stings, a sting in the mouth or if breathing is hard.
    fr: Elle peut piquer plusieurs fois et attaque en groupe près de son nid caché ; vérifie ta boisson avant de boire. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres, une piqûre dans la bouche ou du mal à respirer.
    es: Puede picar muchas veces y ataca en grupo cerca de su nido oculto; mira tu bebida antes de beber. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras, te pica en la boca o te cuesta respirar.
    de: Sie kann mehrmals stechen und greift am versteckten Nest in Scharen an; schau vor dem Trinken ins Glas. Sag einem Erwachsenen Bescheid und hol bei mehreren Stichen, einem Stich im Mund oder Atemnot sofort Hilfe.

Vespula acadica:
  regions: [western-north-america, eastern-north-america]
  look: black and yellow banded yellowjacket wasp, sometimes with rusty patches near the waist

Vespula alascensis:
  size: [11, 18]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: This yellowjacket lives in northern and mountain forests, nesting in the ground or in rotten logs. It hunts insects and steals scraps from campers. For a long time scientists mistook it for Europe's common wasp.
    fr: Cette guêpe des forêts du nord et des montagnes niche dans le sol ou les troncs pourris. Elle chasse des insectes et chipe des restes aux campeurs. Les scientifiques l'ont longtemps confondue avec la guêpe commune d'Europe.
    es: Esta avispa de bosques norteños y de montaña anida en el suelo o en troncos podridos. Caza insectos y roba sobras a los campistas. Durante mucho tiempo los científicos la confundieron con la avispa común europea.
    de: Diese Wespe lebt in Nord- und Bergwäldern und nistet im Boden oder in morschen Stämmen. Sie jagt Insekten und stibitzt Campern Essensreste. Lange hielten Forscher sie für die Gemeine Wespe Europas.
  mark:
    en: Wide black bands, and black breaking the yellow eye ring
    fr: Larges bandes noires, cercle jaune de l'œil coupé de noir
    es: Anchas bandas negras, aro amarillo del ojo cortado por negro
    de: Breite schwarze Binden, gelber Augenring schwarz unterbrochen
  look: black and yellow wasp with wide black bands and black breaking the yellow behind the eye

Vespula atropilosa:
  regions: [western-north-america]
  look: bright yellow yellowjacket wasp with black points and dots along its abdomen

Vespula consobrina:
  name:
    en: Blackjacket
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  look: black yellowjacket wasp with narrow ivory-white bands on its abdomen

Vespula flaviceps:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: small black wasp with thin creamy white bands and pale face markings

Vespula flavopilosa:
  regions: [eastern-north-america]
  rarity: 2
  look: yellow and black banded yellowjacket wasp with fuzzy yellowish hair on its sides

Vespula germanica:
  name:
    fr: Guêpe germanique
    es: Avispa chaqueta amarilla
  size: [12, 20]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: This is one of the wasps that visit outdoor meals, cutting off bits of meat for its larvae. It builds a grey paper nest underground or in a wall. Most have three little black dots on the face.
    fr: C'est l'une des guêpes qui s'invitent à table et découpent des bouts de viande pour leurs larves. Elle bâtit un nid de papier gris sous terre ou dans un mur. Sa face porte le plus souvent trois petits points noirs.
    es: Es una de las avispas que visitan las comidas al aire libre y cortan trocitos de carne para sus larvas. Hace un nido de papel gris bajo tierra o en un muro. Suele tener tres puntitos negros en la cara.
    de: Sie gehört zu den Wespen, die am Gartentisch Fleischstückchen für ihre Larven abschneiden. Ihr graues Papiernest baut sie im Boden oder in einer Wand. Meist trägt sie drei schwarze Pünktchen im Gesicht.
  mark:
    en: Three black dots on the yellow face
    fr: Trois points noirs sur la face jaune
    es: Tres puntos negros en la cara amarilla
    de: Drei schwarze Punkte im gelben Gesicht
  look: yellow and black wasp with three black dots on the face and paired black abdominal spots

Vespula maculifrons:
  name:
    fr: Guêpe de l'Est
  size: [10, 18]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: Thousands can share one paper nest hidden under a lawn or forest floor. They hunt insects all summer, then turn up at picnics for something sweet. Skunks dig up the nests at night to eat the grubs.
    fr: Elles peuvent être des milliers dans un nid de papier caché sous une pelouse ou en forêt. Elles chassent des insectes tout l'été, puis s'invitent aux pique-niques pour le sucre. La nuit, les mouffettes déterrent les nids pour manger les larves.
    es: Miles pueden compartir un nido de papel oculto bajo el césped o el suelo del bosque. Cazan insectos todo el verano y luego acuden a las meriendas por algo dulce. De noche, las mofetas desentierran los nidos para comerse las larvas.
    de: Tausende können ein Papiernest unter dem Rasen oder im Waldboden bewohnen. Im Sommer jagen sie Insekten, später suchen sie beim Picknick Süßes. Stinktiere graben die Nester nachts aus und fressen die Larven.
  mark:
    en: A black anchor shape just behind the waist
    fr: Une ancre noire juste après la taille
    es: Un ancla negra justo tras la cintura
    de: Eine schwarze Ankerform gleich hinter der Taille
  look: compact yellow and black wasp with an anchor-shaped black mark on the first abdominal segment

Vespula pensylvanica:
  name:
    fr: Guêpe de l'Ouest
  size: [11, 17]
  colours: [yellow, black]
  regions: [western-north-america, central-america, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: In western North America, this is the wasp most likely to find your sandwich. It nests in old rodent burrows and also hunts insects. A yellow ring around each eye makes it look as if it wears glasses.
    fr: Dans l'ouest de l'Amérique du Nord, c'est la guêpe qui trouvera le plus vite ton sandwich. Elle niche dans de vieux terriers de rongeurs et chasse aussi des insectes. Un cercle jaune autour de chaque œil lui fait des lunettes.
    es: En el oeste de Norteamérica, es la avispa que antes encuentra tu sándwich. Anida en viejas madrigueras de roedores y también caza insectos. Un aro amarillo alrededor de cada ojo le dibuja unos anteojos.
    de: Im Westen Nordamerikas findet meist diese Wespe dein Pausenbrot. Sie nistet in alten Nagerbauen und jagt auch Insekten. Mit dem gelben Ring um jedes Auge sieht sie aus, als trüge sie eine Brille.
  mark:
    en: A complete yellow ring around each eye
    fr: Un cercle jaune complet autour de chaque œil
    es: Un aro amarillo completo alrededor de cada ojo
    de: Ein geschlossener gelber Ring um jedes Auge
  look: yellow and black wasp with a complete yellow ring around each eye

Vespula rufa:
  name:
    en: Red Wasp
    de: Rote Wespe
  regions: [europe, northern-asia]
  look: black and yellow wasp with rusty red patches at the front of its abdomen

Vespula squamosa:
  size: [12, 20]
  colours: [yellow, black, orange]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: The big orange queen often takes over another yellowjacket's nest instead of building her own. Her striped workers hunt insects and scavenge meat. Where winters are warm, a nest can grow for years and fill an old car.
    fr: La grosse reine orange s'empare souvent du nid d'une autre guêpe au lieu de bâtir le sien. Ses ouvrières rayées chassent des insectes et récupèrent de la viande. Là où l'hiver est doux, un nid peut grandir des années et remplir une vieille voiture.
    es: La gran reina naranja suele apoderarse del nido de otra avispa en vez de construir uno. Sus obreras rayadas cazan insectos y recogen carne. Donde el invierno es templado, un nido puede crecer años y llenar un auto viejo.
    de: Die große orange Königin übernimmt oft das Nest einer anderen Wespenart, statt selbst zu bauen. Ihre gestreiften Arbeiterinnen jagen Insekten und sammeln Fleisch. Wo der Winter mild ist, kann ein Nest jahrelang wachsen und ein altes Auto füllen.
  mark:
    en: Two yellow stripes along the back behind the head
    fr: Deux traits jaunes le long du dos, derrière la tête
    es: Dos rayas amarillas a lo largo del dorso, tras la cabeza
    de: Zwei gelbe Längsstreifen am Rücken hinter dem Kopf
  look: yellow and black wasp with two yellow stripes along the thorax; queens mostly orange
  forms:
    worker: yellow and black banded wasp with two yellow stripes along its black thorax
    queen: large orange wasp with a striped thorax and only thin dark marks on the abdomen

Vespula sulphurea:
  regions: [western-north-america]

Vespula vidua:
  size: [12, 18]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: It has a wide black band across its yellow abdomen and nests underground in small colonies. It hunts live insects and seldom bothers picnics.
    fr: Elle a une large bande noire sur son abdomen jaune et niche sous terre en petites colonies. Elle chasse des insectes vivants et dérange rarement les pique-niques.
    es: Tiene una ancha banda negra en su abdomen amarillo y anida bajo tierra en colonias pequeñas. Caza insectos vivos y rara vez molesta en las meriendas.
    de: Sie hat ein breites schwarzes Band auf dem gelben Hinterleib und nistet in kleinen Völkern im Boden. Sie jagt lebende Insekten und stört selten beim Picknick.
  mark:
    en: One very wide black band near the waist
    fr: Une très large bande noire près de la taille
    es: Una banda negra muy ancha cerca de la cintura
    de: Eine sehr breite schwarze Binde nahe der Taille
  look: black and yellow wasp with a very broad solid black band near the front of the abdomen

Vespula vulgaris:
  name:
    en: Common Wasp
    fr: Guêpe commune
    es: Avispa común
  size: [11, 19]
  colours: [yellow, black]
  regions: [south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: A single queen starts the nest in spring, and by late summer it holds thousands of her daughters. They catch flies and caterpillars and love ripe fruit. Their tan paper is made from chewed rotten wood.
    fr: Une reine seule fonde le nid au printemps, et à la fin de l'été il abrite des milliers de ses filles. Elles chassent mouches et chenilles et adorent les fruits mûrs. Leur papier beige est fait de bois pourri mâché.
    es: Una sola reina empieza el nido en primavera, y al final del verano viven en él miles de hijas suyas. Cazan moscas y orugas y adoran la fruta madura. Su papel de color tostado es madera podrida masticada.
    de: Eine einzige Königin gründet im Frühling das Nest, im Spätsommer leben darin Tausende ihrer Töchter. Sie fangen Fliegen und Raupen und lieben reifes Obst. Ihr hellbraunes Papier besteht aus zerkautem morschem Holz.
  mark:
    en: A black anchor mark on the yellow face
    fr: Une ancre noire sur la face jaune
    es: Un ancla negra en la cara amarilla
    de: Ein schwarzer Anker im gelben Gesicht
  look: yellow and black wasp with a black anchor mark on the face and parallel yellow shoulder stripes

Zeta argillaceum:
  regions: [eastern-north-america, central-america, south-america]

Zethus:
  size: [13, 19]
  regions: [eastern-north-america]

Zethus slossonae:
  regions: [eastern-north-america]

Zethus spinipes:
  regions: [eastern-north-america]
  look: black wasp with a stalked waist, sparse ivory markings and dark violet wings
