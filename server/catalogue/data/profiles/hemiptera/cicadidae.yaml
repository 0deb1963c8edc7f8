# Model-written. See docs/catalogue.md.
Cicadidae:
  name:
    en: Cicadas
    fr: Cigales
    es: Cigarras
    de: Singzikaden
  phrase:
    en: a cicada
    fr: une cigale
    es: una cigarra
    de: eine Singzikade
  size: [12, 55]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, towns, scrub]
  danger: harmless
  dangerNote:
    en: It can buzz very loudly, but it has no sting.
    fr: Elle peut faire beaucoup de bruit, mais elle n'a pas de dard.
    es: Puede zumbar muy fuerte, pero no tiene aguijón.
    de: Sie kann sehr laut schnarren, hat aber keinen Stachel.
  behaviour:
    en: Young cicadas spend years underground sucking sap from roots. Then they climb out and leave their empty skins on trunks and stems. The males sing with two little drums on their sides.
    fr: Les jeunes cigales passent des années sous terre à sucer la sève des racines. Puis elles sortent et laissent leur peau vide sur un tronc ou une tige. Les mâles chantent grâce à deux petites cymbales sur leurs flancs.
    es: Las cigarras jóvenes pasan años bajo tierra chupando savia de las raíces. Luego salen y dejan su piel vacía en troncos y tallos. Los machos cantan con dos tamborcitos que tienen en los costados.
    de: Junge Singzikaden saugen jahrelang unter der Erde an Wurzeln. Dann klettern sie heraus und lassen ihre leere Haut an Stämmen und Halmen zurück. Die Männchen singen mit zwei kleinen Trommeln an den Seiten.
  look: stout insect with wide-set eyes and long veined wings held like a roof
  larvaLook: hunched brown nymph or split empty shell with digging claws, clinging to bark

Aleeta curvicosta:
  regions: [australia]
  rarity: 2
  look: brown cicada dusted with flour-like white, with pale thorax stripe and spotted clear wings

Amphipsalta:
  size: [20, 28]
  regions: [new-zealand-pacific]

Amphipsalta cingulata:
  regions: [new-zealand-pacific]
  rarity: 2
  look: olive green cicada with black markings, banded abdomen and clear wings

Amphipsalta zelandica:
  size: [20, 28]
  colours: [green, black]
  regions: [new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: New Zealand's biggest cicada sings in deafening choruses in late summer. The males add clicks by clapping their wings against the branch.
    fr: La plus grande cigale de Nouvelle-Zélande chante en chœurs assourdissants en fin d'été. Les mâles ajoutent des claquements en frappant la branche de leurs ailes.
    es: La mayor cigarra de Nueva Zelanda canta en coros ensordecedores a finales del verano. Los machos añaden chasquidos golpeando la rama con las alas.
    de: Neuseelands größte Zikade singt im Spätsommer in ohrenbetäubenden Chören. Die Männchen klicken dazu, indem sie mit den Flügeln auf den Ast schlagen.
  mark:
    en: Green back with black markings and long clear wings
    fr: Dos vert marqué de noir, longues ailes claires
    es: Dorso verde con marcas negras, largas alas transparentes
    de: Grüner Rücken mit schwarzem Muster, lange klare Flügel
  look: green and black patterned cicada with long clear wings

Arunta perulata:
  regions: [australia]
  look: mottled brown and green cicada with big powdery white pouches on its sides

Birrima varians:
  regions: [australia]

Cacama valvata:
  regions: [western-north-america, central-america]
  look: stout black cicada with white powdery patches and broad clear wings

Carineta diardi:
  regions: [south-america]
  look: colourful cicada with green and black thorax, reddish abdomen and clear wings

Chlorocysta vitripennis:
  regions: [australia]

Chremistica ochracea:
  regions: [southern-asia]
  look: plain bright green to ochre cicada with broad head and clear wings

Cicada:
  size: [23, 30]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]

Cicada barbara:
  regions: [europe, north-africa-middle-east]
  look: grey-brown bark-coloured cicada with small black spots on its clear wings

Cicada cretensis:
  regions: [europe]

Cicada orni:
  name:
    fr: Cigale grise
    es: Cigarra común
    de: Mannazikade
  size: [24, 30]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, conifer-woods, orchards]
  danger: harmless
  behaviour:
    en: This is the sound of a Mediterranean summer. The males sing from pines and olive trees while drinking sap, but only when it is hot. They match the bark so well that you can hear one and never see it.
    fr: C'est le son de l'été méditerranéen. Les mâles chantent sur les pins et les oliviers dont ils boivent la sève, mais seulement quand il fait chaud. Ils imitent si bien l'écorce qu'on les entend sans les voir.
    es: Es el sonido del verano mediterráneo. Los machos cantan en pinos y olivos mientras beben savia, pero solo si hace calor. Se parecen tanto a la corteza que puedes oírlos sin llegar a verlos.
    de: So klingt der Sommer am Mittelmeer. Die Männchen singen auf Pinien und Ölbäumen und trinken dabei Saft, aber nur bei Hitze. Sie gleichen der Rinde so sehr, dass du sie hörst und doch nicht siehst.
  mark:
    en: Bark grey, with black spots on clear wings
    fr: Gris écorce, points noirs sur des ailes claires
    es: Gris corteza, con puntos negros en alas transparentes
    de: Rindengrau, schwarze Punkte auf klaren Flügeln
  look: grey-brown cicada with black spots on clear wings, on tree bark

Cicadatra atra:
  regions: [europe, north-africa-middle-east]

Cicadetta montana:
  regions: [europe, northern-asia]
  look: small black cicada with thin orange abdominal rings and clear wings

Cryptotympana:
  size: [38, 48]
  colours: [black]
  regions: [northern-asia, southern-asia]

Cryptotympana atrata:
  regions: [northern-asia, southern-asia]
  rarity: 2

Cryptotympana facialis:
  regions: [northern-asia]
  rarity: 2

Cryptotympana takasagona:
  regions: [southern-asia]

Cyclochila australasiae:
  size: [35, 45]
  colours: [green, yellow]
  regions: [australia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: 'It is one of the loudest insects in the world. Australian children have names for its colours: green grocer, yellow Monday and the rare blue moon.'
    fr: 'C''est l''un des insectes les plus bruyants du monde. Les enfants australiens donnent un surnom à chacune de ses couleurs : verte, jaune ou, rarement, bleue.'
    es: 'Es uno de los insectos más ruidosos del mundo. Los niños australianos tienen un apodo para cada uno de sus colores: verde, amarillo y el raro azul.'
    de: 'Sie ist eines der lautesten Insekten der Welt. Australische Kinder haben für jede ihrer Farben einen Spitznamen: für Grün, Gelb und das seltene Blau.'
  mark:
    en: Usually plain leaf green or yellow, with a wide collar
    fr: Souvent vert feuille ou jaune uni, large col
    es: Suele ser verde hoja o amarilla lisa, de cuello ancho
    de: Meist einfarbig blattgrün oder gelb, mit breitem Kragen
  look: large leaf-green or yellow cicada with clear green-veined wings

Cystosoma saundersii:
  regions: [australia]
  look: green cicada with opaque leaf-like wings and a huge inflated abdomen

Diceroprocta:
  size: [17, 30]
  regions: [western-north-america, eastern-north-america, central-america]

Diceroprocta apache:
  regions: [western-north-america, central-america]
  rarity: 2
  look: dark brown cicada with a pale tan collar and straw-veined clear wings

Diceroprocta cinctifera:
  regions: [western-north-america, central-america]

Diceroprocta eugraphica:
  regions: [western-north-america, central-america]

Diceroprocta marevagans:
  regions: [eastern-north-america]

Diceroprocta olympusa:
  regions: [eastern-north-america]

Diceroprocta texana:
  regions: [western-north-america, eastern-north-america, central-america]

Diceroprocta viridifascia:
  regions: [eastern-north-america]
  look: small dark cicada with a green collar and green-edged clear wings

Dimissalna dimissa:
  regions: [europe]

Dorisiana drewseni:
  regions: [south-america]

Gaeana maculata:
  regions: [southern-asia]
  look: black cicada with bold yellow spots on its body and opaque wings

Galanga labeculata:
  regions: [australia]

Graptopsaltria nigrofuscata:
  size: [32, 40]
  colours: [brown, black]
  regions: [northern-asia]
  habitats: [towns, woods]
  danger: harmless
  behaviour:
    en: Unlike most cicadas, it has brown wings that you cannot see through. In Japan it is called the oil cicada, and its song sounds like sizzling oil.
    fr: Contrairement à la plupart des cigales, elle a des ailes brunes et opaques. Au Japon, on l'appelle cigale de l'huile, et son chant évoque une friture.
    es: A diferencia de casi todas las cigarras, tiene alas pardas y opacas. En Japón la llaman cigarra del aceite, y su canto suena a fritura.
    de: Anders als die meisten Zikaden hat sie braune, undurchsichtige Flügel. In Japan heißt sie Ölzikade, und ihr Gesang klingt wie brutzelndes Öl.
  mark:
    en: Mottled brown wings that are not see-through
    fr: Ailes brunes marbrées, non transparentes
    es: Alas pardas moteadas, no transparentes
    de: Braun gefleckte, undurchsichtige Flügel
  look: dark cicada with opaque mottled brown wings

Guyalna bonaerensis:
  regions: [south-america]

Hadoa:
  size: [22, 32]
  regions: [western-north-america, eastern-north-america]

Hadoa duryi:
  regions: [western-north-america]

Hadoa texana:
  regions: [western-north-america, eastern-north-america]

Haemopsalta aktites:
  regions: [australia]

Henicopsaltria eydouxii:
  regions: [australia]

Huechys:
  phrase:
    en: a red and black cicada
    fr: une cigale rouge et noire
    es: una cigarra roja y negra
    de: eine rot-schwarze Singzikade
  size: [18, 25]
  colours: [red, black]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: It has no sting, but it may be poisonous to eat. Wash your hands after touching it.
    fr: Elle n'a pas de dard, mais pourrait être toxique si on l'avale. Lave-toi les mains après l'avoir touchée.
    es: No tiene aguijón, pero podría ser tóxica si se come. Lávate las manos después de tocarla.
    de: Sie hat keinen Stachel, könnte aber beim Verschlucken giftig sein. Wasch dir nach dem Anfassen die Hände.
  look: black-winged cicada with a blood-red face, thorax patches and abdomen

Huechys sanguinea:
  regions: [southern-asia]
  look: black cicada with scarlet face, thorax patches and abdomen and opaque dark wings

Hyalessa maculaticollis:
  regions: [northern-asia]
  rarity: 2
  look: stout green and black cicada with white powdery waist and long clear wings

Kikihia:
  size: [13, 22]
  colours: [green]
  regions: [new-zealand-pacific]

Kikihia ochrina:
  regions: [new-zealand-pacific]
  look: small vivid leaf green cicada with few black marks and clear wings

Kikihia scutellaris:
  regions: [new-zealand-pacific]
  look: small olive green cicada with bronze and black thorax markings and clear wings

Lyristes plebejus:
  name:
    fr: Cigale plébéienne
  size: [30, 37]
  colours: [grey, black]
  regions: [europe, north-africa-middle-east]
  look: large grey-black cicada with yellowish collar, powdery white sides and clear wings

Macrotristria angularis:
  regions: [australia]
  look: large dark cicada with yellow-spotted head and thorax and dark zigzags on its wings

Magicicada:
  size: [22, 35]
  colours: [black, red, orange]
  regions: [eastern-north-america]

Magicicada cassinii:
  name:
    en: Cassin's Periodical Cicada
  size: [23, 28]
  colours: [black, red, orange]
  regions: [eastern-north-america]
  rarity: 2
  look: black cicada with red eyes, orange wing veins and an all-black belly

Magicicada septendecim:
  size: [27, 35]
  colours: [black, orange, red]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: For seventeen years it sips from tree roots in the dark. Then, one spring, millions climb out together and fill the woods with song. There are so many that the birds cannot eat them all.
    fr: Pendant dix-sept ans, elle boit aux racines des arbres, dans le noir. Puis, un printemps, des millions sortent ensemble et font retentir les bois. Elles sont trop nombreuses pour que les oiseaux les mangent toutes.
    es: Durante diecisiete años bebe de las raíces, a oscuras. Luego, una primavera, salen millones a la vez y llenan el bosque de cantos. Son tantas que las aves no pueden comérselas todas.
    de: Siebzehn Jahre lang saugt sie im Dunkeln an Baumwurzeln. Dann klettern in einem Frühling Millionen zugleich heraus und erfüllen den Wald mit Gesang. Es sind so viele, dass die Vögel nie alle fressen können.
  mark:
    en: Red eyes, with an orange patch between eye and wing
    fr: Yeux rouges, tache orange entre l'œil et l'aile
    es: Ojos rojos y mancha naranja entre el ojo y el ala
    de: Rote Augen, oranger Fleck zwischen Auge und Flügel
  look: black cicada with red eyes, orange wing veins and orange-banded belly
  forms:
    typical: black cicada with bright red eyes and clear wings with orange veins
    freshly emerged: soft creamy white cicada with red eyes and two black patches behind the head

Magicicada septendecula:
  name:
    en: Little Seventeen-year Cicada
  size: [22, 28]
  colours: [black, red, orange]
  regions: [eastern-north-america]
  look: small black cicada with red eyes, orange wing veins and narrow orange belly bands

Megatibicen:
  size: [32, 45]
  regions: [western-north-america, eastern-north-america, central-america]

Megatibicen auletes:
  size: [38, 45]
  colours: [brown, green, grey]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: The biggest cicada of eastern North America lives in oak woods on sandy soil. The males sing for only a short while, around sunset.
    fr: La plus grande cigale de l'est de l'Amérique du Nord vit dans les chênaies sur sol sableux. Les mâles ne chantent qu'un court moment, au coucher du soleil.
    es: La mayor cigarra del este de Norteamérica vive en robledales de suelo arenoso. Los machos solo cantan un rato, hacia la puesta del sol.
    de: Die größte Zikade im Osten Nordamerikas lebt in Eichenwäldern auf Sandboden. Die Männchen singen nur kurze Zeit, um den Sonnenuntergang.
  mark:
    en: Olive brown, dusted all over with grey-white powder
    fr: Brun olive, toute poudrée de gris-blanc
    es: Pardo oliva, toda cubierta de polvillo blancuzco
    de: Olivbraun, überall grauweiß bepudert
  look: very large olive and brown cicada dusted with greyish-white powder

Megatibicen cultriformis:
  regions: [western-north-america, central-america]

Megatibicen dealbatus:
  size: [33, 40]
  colours: [brown, white, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, towns]
  danger: harmless
  behaviour:
    en: White wax makes it look dusted with flour. It sings from cottonwoods along the rivers and streets of the Great Plains.
    fr: Une cire blanche lui donne l'air saupoudrée de farine. Elle chante dans les peupliers, le long des rivières et des rues des Grandes Plaines.
    es: Una cera blanca la hace parecer enharinada. Canta en los álamos de los ríos y las calles de las Grandes Llanuras.
    de: Weißes Wachs lässt sie wie mit Mehl bestäubt aussehen. Sie singt in den Pappeln an Flüssen und Straßen der Great Plains.
  mark:
    en: Chalky white sides and white spots down the back
    fr: Flancs blanc de craie, taches blanches le long du dos
    es: Costados blanco tiza y manchas blancas por el dorso
    de: Kreideweiße Seiten und weiße Flecken längs des Rückens
  look: large tan or greenish cicada heavily marked with chalky white

Megatibicen dorsatus:
  regions: [western-north-america, eastern-north-america]
  look: large brown cicada with bold white powdery markings and white dots down its back

Megatibicen figuratus:
  regions: [eastern-north-america]
  look: large reddish-brown and black patterned cicada with brown-veined clear wings

Megatibicen pronotalis:
  regions: [eastern-north-america]
  look: large green or tan cicada with black patterns and a black central thorax blotch

Megatibicen resh:
  name:
    en: Resh Cicada
  size: [33, 40]
  colours: [green, brown, black]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: At sunset the males roar together from oaks and other tall trees, where they drink sap. The cicada is named after a mark on its back, shaped like the Hebrew letter resh.
    fr: Au coucher du soleil, les mâles vrombissent en chœur dans les chênes et les grands arbres dont ils boivent la sève. Cette cigale doit son nom à un dessin sur son dos, en forme de lettre hébraïque, le resh.
    es: Al ponerse el sol, los machos rugen a coro en robles y otros árboles altos, donde beben savia. Debe su nombre a una marca del lomo con forma de la letra hebrea resh.
    de: Bei Sonnenuntergang dröhnen die Männchen im Chor aus Eichen und anderen hohen Bäumen, an denen sie saugen. Benannt ist die Art nach einem Zeichen auf dem Rücken, das dem hebräischen Buchstaben Resch gleicht.
  mark:
    en: Two pale hook shapes framed in black on the back
    fr: Deux crochets pâles cernés de noir sur le dos
    es: Dos ganchos claros rodeados de negro en el dorso
    de: Zwei helle, schwarz umrahmte Haken auf dem Rücken
  look: large olive-green and brown cicada with black hook-shaped marks on its back

Megatibicen resonans:
  regions: [eastern-north-america]

Meimuna opalifera:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: slender black cicada with olive green markings, tapering abdomen and clear wings

Mogannia hebes:
  regions: [northern-asia, southern-asia]

Neocicada hieroglyphica:
  regions: [eastern-north-america]
  look: small pale green and tan cicada with black scribbles on head and thorax

Neotibicen:
  size: [25, 38]
  colours: [green, black, brown]
  regions: [western-north-america, eastern-north-america]

Neotibicen auriferus:
  regions: [eastern-north-america]
  look: green, tan and black cicada with golden dusting and clear wings

Neotibicen canicularis:
  name:
    fr: Cigale caniculaire
  size: [27, 33]
  colours: [black, green, brown]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: On the hottest days of summer, its song whines from the treetops like an electric saw. It drinks sap from pines and other trees. You are more likely to find its empty skin than the singer.
    fr: Aux jours les plus chauds, son chant siffle dans les cimes comme une scie électrique. Elle boit la sève des pins et d'autres arbres. Tu trouveras plus souvent sa peau vide que la chanteuse.
    es: En los días más calurosos, su canto chilla en las copas como una sierra eléctrica. Bebe savia de pinos y otros árboles. Es más fácil encontrar su piel vacía que a la cantante.
    de: An den heißesten Tagen sirrt ihr Lied aus den Wipfeln wie eine Kreissäge. Sie saugt an Kiefern und anderen Bäumen. Ihre leere Haut findest du eher als das Tier selbst.
  mark:
    en: Black with green markings and a green collar
    fr: Noire à dessins verts, col vert
    es: Negra con dibujos verdes y cuello verde
    de: Schwarz mit grünem Muster und grünem Kragen
  look: black cicada with green and brown thorax marks and green-veined clear wings
  forms:
    typical: stout black cicada with green and brown thorax marks and clear green-veined wings
    freshly emerged: soft pale pinkish and green cicada with mint-green wings, hanging from its brown shell

Neotibicen davisi:
  regions: [eastern-north-america]
  look: smallish broad-headed cicada patterned brown, olive and black, with green-edged clear wings

Neotibicen latifasciatus:
  regions: [eastern-north-america]
  look: green, brown and black cicada with broad white bars on its abdominal sides

Neotibicen linnei:
  regions: [eastern-north-america]
  rarity: 2
  look: green and black cicada with glossy black abdomen and sharply bowed front wing edge

Neotibicen lyricen:
  size: [30, 35]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: This dark cicada has a black collar and chestnut patches on its back. Its song is a long, even buzz from the treetops, without its relatives' pulsing.
    fr: Cette cigale sombre a un col noir et des taches marron sur le dos. Son chant est un long bourdonnement régulier, sans les pulsations de ses cousines.
    es: Esta cigarra oscura tiene un collar negro y manchas castañas en el dorso. Su canto es un zumbido largo y uniforme, sin los pulsos de sus parientes.
    de: Diese dunkle Zikade hat einen schwarzen Kragen und kastanienbraune Rückenflecken. Ihr Lied ist ein langes, gleichmäßiges Surren ohne das Pulsieren ihrer Verwandten.
  mark:
    en: A black collar and rusty brown back patches
    fr: Col noir, taches rouille sur le dos
    es: Cuello negro y manchas color óxido en el dorso
    de: Schwarzer Kragen und rostbraune Rückenflecken
  look: dark cicada with a black collar and rusty brown thorax markings

Neotibicen pruinosus:
  size: [30, 37]
  colours: [green, black, brown]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Its song swells and fades, over and over, like a blade being sharpened on a wheel. Listen on late summer evenings in parks and gardens. The young spend years drinking from tree roots.
    fr: Son chant monte et descend sans cesse, comme une lame qu'on aiguise sur une meule. Écoute-la les soirs de fin d'été dans les parcs et les jardins. Ses larves boivent des années aux racines des arbres.
    es: Su canto sube y baja sin parar, como una cuchilla en la rueda del afilador. Escúchala al atardecer, a finales del verano, en parques y jardines. Las crías pasan años bebiendo de las raíces.
    de: Ihr Lied schwillt immer wieder an und ab wie eine Klinge am Schleifstein. Du hörst es an Spätsommerabenden in Parks und Gärten. Die Larven saugen jahrelang an Baumwurzeln.
  mark:
    en: Green collar and two white spots at the waist
    fr: Col vert, deux taches blanches à la taille
    es: Cuello verde y dos manchas blancas en la cintura
    de: Grüner Kragen, zwei weiße Flecken an der Taille
  look: green, brown and black cicada with two white spots at the abdomen base

Neotibicen robinsonianus:
  regions: [eastern-north-america]
  look: dark cicada with black and dull green thorax and glossy black abdomen

Neotibicen superbus:
  size: [28, 35]
  colours: [green, brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Even the fiercest Texas heat does not silence this green cicada. It drinks sap in town trees and junipers. Its sputtering song sounds a little like a garden sprinkler.
    fr: Même la pire chaleur du Texas ne fait pas taire cette cigale verte. Elle boit la sève des arbres des villes et des genévriers. Son chant saccadé rappelle un arroseur de jardin.
    es: Ni el peor calor de Texas hace callar a esta cigarra verde. Bebe savia en árboles urbanos y enebros. Su canto entrecortado recuerda a un aspersor de jardín.
    de: Selbst die größte Hitze in Texas bringt diese grüne Zikade nicht zum Schweigen. Sie saugt an Stadtbäumen und Wacholder. Ihr stotterndes Lied klingt ein wenig wie ein Rasensprenger.
  mark:
    en: Mostly plain bright green back with a black mask
    fr: Dos presque tout vert vif, masque noir
    es: Dorso casi todo verde vivo, con antifaz negro
    de: Rücken fast ganz leuchtend grün, schwarze Maske
  look: cicada with a bright green thorax, black mask and tawny abdomen

Neotibicen tibicen:
  size: [30, 37]
  colours: [black, green]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Unlike most of its cousins, this cicada sings in the morning. It sips sap in bushes and tall weeds, often low down near water. Its belly looks dipped in flour.
    fr: Contrairement à la plupart de ses cousines, cette cigale chante le matin. Elle boit la sève des buissons et des hautes herbes, souvent près de l'eau. Son ventre semble trempé dans la farine.
    es: A diferencia de casi todas sus primas, esta cigarra canta por la mañana. Bebe savia en arbustos y hierbas altas, a menudo cerca del agua. Su vientre parece enharinado.
    de: Anders als die meisten Verwandten singt diese Zikade morgens. Sie saugt an Büschen und hohen Stauden, oft nah am Wasser. Ihr Bauch sieht aus wie in Mehl getaucht.
  mark:
    en: Humped black back with green patches behind the head
    fr: Dos noir bossu, taches vertes derrière la tête
    es: Dorso negro jorobado con manchas verdes tras la cabeza
    de: Buckliger schwarzer Rücken, grüne Flecken hinterm Kopf
  look: humped black cicada with green head patches, clear wings and white underside
  forms:
    typical: humped black cicada with green patches behind the head and long clear wings
    freshly emerged: soft pale green cicada with turquoise-veined wings, clinging to its empty brown shell

Neotibicen winnemanna:
  regions: [eastern-north-america]
  look: green and tawny cicada with black markings, brownish abdomen and white hip spots

Okanagana:
  size: [19, 35]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america]

Okanagana bella:
  regions: [western-north-america]
  look: black cicada with orange-edged thorax and bright orange bases to its clear wings

Okanagana canadensis:
  regions: [western-north-america, eastern-north-america]
  look: hairy black cicada with thin tan markings, dark eyes and clear wings

Okanagana magnifica:
  regions: [western-north-america]
  look: large hairy black cicada with orange wing bases and orange leading wing edges

Okanagana rimosa:
  regions: [western-north-america, eastern-north-america]
  look: black cicada with orange thorax spots, thin orange abdominal rings and clear wings

Okanagana tristis:
  regions: [western-north-america]

Okanagana vanduzeei:
  regions: [western-north-america]

Pacarina puella:
  size: [12, 16]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: This is one of North America's smallest cicadas. It sings from mesquite bushes in hot, dry country, where its grey-brown colours hide it.
    fr: C'est l'une des plus petites cigales d'Amérique du Nord. Elle chante dans les mesquites des régions chaudes et sèches, cachée par ses tons gris-brun.
    es: Es una de las cigarras más pequeñas de Norteamérica. Canta en los mezquites de tierras cálidas y secas, oculta por sus tonos pardos.
    de: Sie ist eine der kleinsten Zikaden Nordamerikas. Sie singt in heißem, trockenem Land aus Mesquite-Büschen, in denen ihr Graubraun sie tarnt.
  mark:
    en: Wide head, grey-brown body and dark marks on clear wings
    fr: Tête large, corps gris-brun, ailes claires tachées
    es: Cabeza ancha, cuerpo pardo, alas transparentes con manchas
    de: Breiter Kopf, graubraun, dunkle Flecken auf klaren Flügeln
  look: tiny grey-brown cicada with a broad head and dark-spotted clear wings

Pauropsalta mneme:
  regions: [australia]

Platypedia:
  size: [15, 25]
  colours: [black, orange]
  regions: [western-north-america]

Platypedia areolata:
  regions: [western-north-america]
  look: small hairy black cicada with narrow yellow-orange collar and broad clear wings

Platypedia minor:
  regions: [western-north-america]
  look: very small grey-haired bronze-black cicada with pale collar and clear wings

Platypedia putnami:
  regions: [western-north-america]
  look: small hairy blue-black cicada with orange collar line and orange wing bases

Platypleura:
  size: [18, 26]
  regions: [northern-asia, southern-asia]

Platypleura hilpa:
  regions: [southern-asia]

Platypleura kaempferi:
  regions: [northern-asia, southern-asia]
  rarity: 2

Popplepsalta notialis:
  regions: [australia]

Psaltoda:
  size: [25, 45]
  regions: [australia]

Psaltoda claripennis:
  regions: [australia]

Psaltoda harrisii:
  regions: [australia]

Psaltoda moerens:
  regions: [australia]
  rarity: 2
  look: large black cicada with red eyes and black-veined clear wings

Psaltoda plaga:
  size: [28, 38]
  colours: [black, brown]
  regions: [australia]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: This dark cicada gathers in noisy crowds on she-oaks and gum trees near Australia's east coast. The males flex their abdomens to change the sound.
    fr: Cette cigale sombre se rassemble en foules bruyantes sur les filaos et les eucalyptus de la côte est australienne. Les mâles plient l'abdomen pour moduler le son.
    es: Esta cigarra oscura se reúne en grupos ruidosos en casuarinas y eucaliptos de la costa este de Australia. Los machos mueven el abdomen para variar el sonido.
    de: Diese dunkle Zikade sammelt sich an Australiens Ostküste in lärmenden Scharen auf Kasuarinen und Eukalyptus. Die Männchen biegen den Hinterleib, um den Ton zu ändern.
  mark:
    en: Dark, with a silver patch on each side
    fr: Sombre, une tache argentée sur chaque flanc
    es: Oscura, con una mancha plateada en cada costado
    de: Dunkel, mit einem Silberfleck an jeder Seite
  look: black cicada with brown or green markings and silver patches on its sides

Quesada:
  size: [35, 48]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Quesada gigas:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: very large olive and brown cicada with black markings and long clear wings

Tamasa tristigma:
  regions: [australia]

Tanna japonensis:
  regions: [northern-asia]
  rarity: 2
  look: reddish-brown cicada with green and black thorax markings and dotted clear wings

Thopha:
  size: [40, 50]
  colours: [brown]
  regions: [australia]

Thopha saccata:
  regions: [australia]
  look: huge broad-headed red-brown and black cicada with bulging pouches at its sides

Tibicina haematodes:
  regions: [europe, north-africa-middle-east]
  look: black cicada with blood red wing veins and thin red abdominal rings

Yoyetta:
  size: [15, 27]
  regions: [australia]

Yoyetta celis:
  regions: [australia]
  look: small slim dark cicada with orange-brown abdominal rings and silvery clear wings

Yoyetta repetens:
  regions: [australia]

Yoyetta robertsonae:
  regions: [australia]

Zammara:
  size: [28, 40]
  colours: [green, black]
  regions: [central-america, south-america]

Zammara smaragdina:
  regions: [central-america, south-america]

Zammara smaragdula:
  regions: [central-america, south-america]

Zammara tympanum:
  regions: [south-america]
