# Model-written. See docs/catalogue.md.
Gryllidae:
  name:
    en: Crickets
    fr: Grillons
    es: Grillos
    de: Echte Grillen
  phrase:
    en: a cricket
    fr: un grillon
    es: un grillo
    de: eine Grille
  size: [9, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, under-stones, gardens]
  danger: harmless
  dangerNote:
    en: It cannot sting. The female's long needle is only for laying eggs.
    fr: Il ne pique pas. La longue aiguille de la femelle ne sert qu'à pondre.
    es: No pica. La larga aguja de la hembra solo sirve para poner huevos.
    de: Sie kann nicht stechen. Die lange Nadel des Weibchens dient nur zum Eierlegen.
  behaviour:
    en: Crickets live on the ground or in bushes and eat leaves, seeds and small insects. Most males sing by rubbing their wings together, faster when it is warm. They listen with ears on their front legs.
    fr: Les grillons vivent au sol ou dans les buissons et mangent des feuilles, des graines et de petits insectes. La plupart des mâles chantent en frottant leurs ailes, plus vite quand il fait chaud. Leurs oreilles sont sur leurs pattes avant.
    es: Los grillos viven en el suelo o en arbustos y comen hojas, semillas e insectos pequeños. Casi todos los machos cantan frotando las alas, más rápido cuando hace calor. Oyen con las patas delanteras.
    de: Grillen leben am Boden oder im Gebüsch und fressen Blätter, Samen und kleine Insekten. Die meisten Männchen zirpen, indem sie die Flügel aneinanderreiben, bei Wärme schneller. Ihre Ohren sitzen an den Vorderbeinen.
  look: flat-backed black, brown or pale green cricket with long antennae and two tail feelers

Acheta domesticus:
  name:
    fr: Grillon domestique
    es: Grillo doméstico
  size: [16, 21]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [houses, towns]
  rarity: 2
  danger: harmless
  behaviour:
    en: It loves warmth, and once lived behind the ovens of bakeries and kitchens. At night it eats crumbs and scraps while the male chirps for hours. Many that you hear today have escaped from boxes of pet food.
    fr: Il aime la chaleur et vivait autrefois derrière les fours des boulangeries et des cuisines. La nuit, il mange des miettes et le mâle chante pendant des heures. Aujourd'hui, beaucoup sont des évadés de boîtes de nourriture pour animaux.
    es: Le encanta el calor y antes vivía tras los hornos de panaderías y cocinas. De noche come migas y restos, y el macho canta durante horas. Muchos de los que oyes hoy se han escapado de cajas de alimento para mascotas.
    de: Es liebt Wärme und lebte früher hinter den Öfen von Backstuben und Küchen. Nachts frisst es Krümel, und das Männchen zirpt stundenlang. Viele, die du heute hörst, sind aus Futterdosen für Haustiere entwischt.
  look: straw-brown cricket with dark bars across the head and long pointed wings

Cardiodactylus:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Cardiodactylus guttulus:
  regions: [northern-asia, southern-asia]

Eneoptera:
  regions: [central-america, south-america]

Eneoptera surinamensis:
  regions: [central-america, south-america]
  look: slender brown cricket with bulging eyes, dark sides and long wings and tail bristles

Eumodicogryllus:
  size: [11, 15]
  regions: [europe, north-africa-middle-east, northern-asia]

Eumodicogryllus bordigalensis:
  name:
    fr: Grillon bordelais
    de: Südliche Grille
  regions: [europe, north-africa-middle-east, northern-asia]

Gryllodes sigillatus:
  name:
    fr: Grillon domestique tropical
    es: Grillo doméstico tropical
    de: Kurzflügelgrille
  size: [13, 22]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, houses]
  danger: harmless
  behaviour:
    en: In warm towns it hides in cracks in walls and pavements, and comes out at night for crumbs and scraps. Only the male chirps, with his short wings. When they mate, he gives the female a blob of jelly to eat.
    fr: Dans les villes chaudes, il se cache dans les fentes des murs et des trottoirs et sort la nuit manger des miettes. Seul le mâle chante, avec ses ailes courtes. Lors de l'accouplement, il offre à la femelle une boule de gelée à manger.
    es: En las ciudades cálidas se esconde en grietas de muros y aceras, y sale de noche a comer migas y restos. Solo canta el macho, con sus alas cortas. Al aparearse, le regala a la hembra una bolita de gelatina para comer.
    de: In warmen Städten versteckt sie sich in Mauer- und Pflasterritzen und sucht nachts Krümel und Reste. Nur das Männchen zirpt mit seinen kurzen Flügeln. Bei der Paarung schenkt es dem Weibchen einen essbaren Gallertklecks.
  mark:
    en: Pale tan with dark crossbands and short wings
    fr: Beige pâle, bandes sombres en travers, ailes courtes
    es: Canela claro, con bandas oscuras y alas cortas
    de: Hellbraun mit dunklen Querbinden und kurzen Flügeln
  look: flat pale tan cricket with dark crossbands, short wings and long tail feelers

Gryllomorpha:
  size: [15, 20]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Gryllomorpha dalmatina:
  regions: [europe, north-africa-middle-east]
  look: wingless tan cricket mottled with dark brown, with long legs and antennae

Gryllus:
  size: [15, 33]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]

Gryllus bimaculatus:
  name:
    en: Two-spotted Cricket
    fr: Grillon provençal
    es: Grillo de dos manchas
  size: [20, 33]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, under-stones, towns]
  danger: harmless
  behaviour:
    en: This black cricket has two yellow spots at the base of its wings and sings loudly on warm nights. It hides under stones instead of digging a burrow, and is widely bred as pet food.
    fr: Ce grillon noir a deux taches jaunes à la base des ailes et chante fort par les nuits chaudes. Il s'abrite sous les pierres sans creuser de terrier, et on l'élève pour nourrir des animaux.
    es: Este grillo negro tiene dos manchas amarillas en la base de las alas y canta fuerte en las noches cálidas. Se oculta bajo piedras en vez de cavar, y se cría como alimento para mascotas.
    de: Diese schwarze Grille hat zwei gelbe Flecken an der Flügelwurzel und singt laut in warmen Nächten. Sie sitzt unter Steinen, statt Röhren zu graben, und wird viel als Futtertier gezüchtet.
  mark:
    en: Two yellow wing spots, head narrower than the neck
    fr: Deux taches jaunes aux ailes, tête plus étroite que le cou
    es: Dos manchas amarillas, cabeza más estrecha que el cuello
    de: Zwei gelbe Flügelflecken, Kopf schmaler als der Hals
  look: glossy black long-winged cricket with two yellow spots at the wing bases

Gryllus campestris:
  name:
    fr: Grillon champêtre
    es: Grillo campestre
  size: [19, 27]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: The male digs a burrow in a sunny meadow and sings on a little stage at the door. At the first footstep he falls silent and dives inside. He eats mostly grass, and cannot fly.
    fr: Le mâle creuse un terrier dans un pré ensoleillé et chante sur une petite scène devant l'entrée. Au moindre pas, il se tait et plonge à l'intérieur. Il mange surtout de l'herbe et ne sait pas voler.
    es: El macho cava una madriguera en un prado soleado y canta en un pequeño escenario junto a la entrada. Al primer paso se calla y se mete dentro. Come sobre todo hierba y no puede volar.
    de: Das Männchen gräbt eine Röhre in eine sonnige Wiese und singt auf einer kleinen Bühne vor dem Eingang. Beim ersten Schritt verstummt es und huscht hinein. Es frisst vor allem Gras und kann nicht fliegen.
  mark:
    en: A big round black head, wider than the neck
    fr: Grosse tête noire et ronde, plus large que le cou
    es: Gran cabeza negra y redonda, más ancha que el cuello
    de: Großer runder schwarzer Kopf, breiter als der Hals
  look: stout shiny black cricket with a big round head and yellow wing bases
  larvaLook: small round-headed black cricket nymph with a bare segmented abdomen and short wing pads

Gryllus pennsylvanicus:
  name:
    fr: Grillon automnal
  size: [15, 25]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, under-stones, towns]
  danger: harmless
  behaviour:
    en: Its chirping fills late summer nights in North America. It hides under stones and eats seeds, leaves and dead insects. When autumn turns cold, one may slip indoors and sing from a corner.
    fr: Son chant remplit les nuits de fin d'été en Amérique du Nord. Il se cache sous les pierres et mange des graines, des feuilles et des insectes morts. Quand l'automne fraîchit, il entre parfois chanter dans un coin de la maison.
    es: Su canto llena las noches del final del verano en Norteamérica. Se esconde bajo las piedras y come semillas, hojas e insectos muertos. Cuando refresca en otoño, alguno se cuela en casa y canta desde un rincón.
    de: Ihr Zirpen erfüllt die Spätsommernächte Nordamerikas. Sie versteckt sich unter Steinen und frisst Samen, Blätter und tote Insekten. Wird der Herbst kalt, schlüpft manchmal eine ins Haus und singt aus einer Ecke.
  mark:
    en: Shiny black with dark wings and no yellow spots
    fr: Noir brillant, ailes sombres, sans taches jaunes
    es: Negro brillante, de alas oscuras y sin manchas amarillas
    de: Glänzend schwarz, dunkle Flügel, keine gelben Flecken
  look: shiny black cricket with a round head, dark brownish wings and long antennae

Gryllus veletis:
  name:
    en: Spring Field Cricket
    fr: Grillon printanier
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: stout shiny black field cricket with round head and dark wings

Hapithus agitator:
  size: [9, 14]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This stocky brown cricket lives in low bushes, and in the north its males do not call at all. While mating, the female may nibble away the male's wings.
    fr: Ce grillon brun et trapu vit dans les buissons bas, et dans le nord ses mâles ne chantent pas. Pendant l'accouplement, la femelle grignote parfois les ailes du mâle.
    es: Este grillo pardo y robusto vive en arbustos bajos, y en el norte sus machos no cantan. Durante el apareamiento, la hembra a veces le mordisquea las alas al macho.
    de: Diese gedrungene braune Grille lebt in niedrigen Büschen, und im Norden rufen ihre Männchen gar nicht. Bei der Paarung knabbert das Weibchen manchmal seine Flügel ab.
  mark:
    en: Stocky and brown, with a pale line along each wing
    fr: Trapu et brun, une ligne pâle le long de chaque aile
    es: Robusto y pardo, con una línea clara en cada ala
    de: Gedrungen, braun, eine helle Linie längs jedes Flügels
  look: small stocky brown cricket with shortish wings edged by a pale yellow line

Hapithus saltator:
  size: [14, 20]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: It lives up in bushes and trees, coloured like their bark. On late summer nights the males give short, clear chirps that are very hard to trace.
    fr: Il vit dans les buissons et les arbres, de la couleur de leur écorce. Les nuits de fin d'été, les mâles lancent des notes brèves et claires, très difficiles à localiser.
    es: Vive en arbustos y árboles, del color de su corteza. En las noches del final del verano, los machos dan notas breves y claras, muy difíciles de localizar.
    de: Sie lebt oben in Büschen und Bäumen, gefärbt wie deren Rinde. In Spätsommernächten zirpen die Männchen kurz und klar und sind dabei kaum zu orten.
  mark:
    en: Mottled grey-brown, with long wings and a dark side stripe
    fr: Gris-brun marbré, ailes longues, bande sombre au flanc
    es: Gris pardo moteado, alas largas y franja lateral oscura
    de: Graubraun gefleckt, lange Flügel, dunkler Seitenstreif
  look: flat mottled grey-brown cricket with long wings, dark side stripe and very long antennae

Loxoblemmus:
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]

Loxoblemmus equestris:
  regions: [northern-asia, southern-asia]
  look: small mottled brown cricket, males with a flat slanted face

Melanogryllus:
  size: [12, 19]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]

Melanogryllus desertus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small all-black cricket with a narrow head and shortened wings

Modicogryllus:
  size: [10, 13]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Modicogryllus frontalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small blackish-brown cricket with short wings and a pale line between its eyes

Neoxabea bipunctata:
  size: [14, 20]
  colours: [brown, red]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It lives among tree leaves, eating them and tiny insects. Only the female wears the two dark spots. The male chews a hole in a leaf and sings through it, so that the leaf works like a loudspeaker.
    fr: 'Il vit dans le feuillage des arbres, où il mange des feuilles et de minuscules insectes. Seule la femelle porte les deux taches sombres. Le mâle ronge un trou dans une feuille et y chante : elle lui sert de haut-parleur.'
    es: Vive en el follaje de los árboles, donde come hojas e insectos diminutos. Solo la hembra lleva las dos manchas oscuras. El macho roe un agujero en una hoja y canta por él, y así la hoja le sirve de altavoz.
    de: Sie lebt im Laub der Bäume und frisst Blätter und winzige Insekten. Nur das Weibchen trägt die zwei dunklen Flecken. Das Männchen nagt ein Loch in ein Blatt und singt hindurch, sodass das Blatt wie ein Lautsprecher wirkt.
  mark:
    en: Pinkish with a reddish head; female has two dark blotches
    fr: Rosé à tête rougeâtre ; femelle à deux taches sombres
    es: Rosado de cabeza rojiza; hembra con dos manchas oscuras
    de: Rosa mit rötlichem Kopf; Weibchen mit zwei dunklen Flecken
  look: slender pinkish-tan tree cricket with reddish head, pale legs and two dark back blotches
  forms:
    female: slender pinkish-tan cricket with a reddish head and two dark blotches on its back
    male: slender pale cricket with a reddish head and unspotted translucent wings

Nisitrus:
  size: [13, 20]
  regions: [southern-asia]

Nisitrus malaya:
  regions: [southern-asia]

Nisitrus vittatus:
  size: [13, 20]
  colours: [black, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Unlike most crickets it is active by day, and boldly striped in black and yellow. It sits on sunny leaves at the edges of South-East Asian forests.
    fr: Contrairement à la plupart des grillons, il s'active de jour, rayé de noir et de jaune. Il se tient sur les feuilles au soleil, en lisière des forêts d'Asie du Sud-Est.
    es: A diferencia de casi todos los grillos, es diurno y luce rayas negras y amarillas. Se posa en hojas soleadas al borde de las selvas del Sudeste Asiático.
    de: Anders als die meisten Grillen ist sie tagaktiv und kräftig schwarz-gelb gestreift. Sie sitzt auf sonnigen Blättern an Waldrändern Südostasiens.
  mark:
    en: Black with yellow stripes and big pale eyes
    fr: Noir rayé de jaune, gros yeux pâles
    es: Negro con rayas amarillas y grandes ojos claros
    de: Schwarz mit gelben Streifen und großen hellen Augen
  look: slender black cricket with yellow stripes, big pale eyes and long legs, on a leaf

Oecanthus:
  phrase:
    en: a tree cricket
    fr: un grillon des arbres
    es: un grillo de árbol
    de: eine Blütengrille
  size: [9, 20]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [hedges, scrub, gardens]
  danger: harmless
  behaviour:
    en: These pale, delicate crickets live up in bushes and trees, eating aphids, petals and leaves. After dusk the males lift their see-through wings straight up and trill. The sound is very hard to trace.
    fr: Ces grillons pâles et délicats vivent dans les buissons et les arbres et mangent pucerons, pétales et feuilles. À la nuit tombée, les mâles dressent leurs ailes transparentes et chantent. Il est très difficile de savoir d'où vient le son.
    es: Estos grillos pálidos y delicados viven en arbustos y árboles y comen pulgones, pétalos y hojas. Al anochecer, los machos levantan sus alas transparentes y cantan. Es muy difícil saber de dónde viene el sonido.
    de: Diese blassen, zarten Grillen leben in Büschen und Bäumen und fressen Blattläuse, Blüten und Blätter. Nach der Dämmerung stellen die Männchen ihre durchsichtigen Flügel auf und trillern. Woher der Ton kommt, ist schwer zu hören.

Oecanthus argentinus:
  look: slender pale green tree cricket with clear wings and thick black antenna-base marks

Oecanthus californicus:
  regions: [western-north-america, central-america]

Oecanthus exclamationis:
  regions: [eastern-north-america]
  mark:
    en: A black exclamation mark at each feeler's base
    fr: Un point d'exclamation noir à la base de chaque antenne
    es: Un signo de exclamación negro en la base de cada antena
    de: Ein schwarzes Ausrufezeichen an jedem Fühleransatz
  look: pale ivory-green tree cricket with a black exclamation mark at each antenna base

Oecanthus forbesi:
  regions: [western-north-america, eastern-north-america]
  look: yellow-green tree cricket with blackish antennae, legs and thorax stripe

Oecanthus fultoni:
  size: [13, 18]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  danger: harmless
  behaviour:
    en: 'This ghostly green cricket is a living thermometer: the warmer the night, the faster it chirps. It eats aphids and leaves in bushes and trees. Neighbouring males sing in time with each other.'
    fr: 'Ce grillon vert très pâle est un thermomètre vivant : plus la nuit est chaude, plus il chante vite. Il mange des pucerons et des feuilles dans les buissons et les arbres. Les mâles voisins chantent en cadence.'
    es: 'Este grillo verde pálido es un termómetro vivo: cuanto más cálida es la noche, más rápido canta. Come pulgones y hojas en arbustos y árboles. Los machos vecinos cantan al mismo compás.'
    de: 'Diese blassgrüne Grille ist ein lebendes Thermometer: Je wärmer die Nacht, desto schneller zirpt sie. Sie frisst Blattläuse und Blätter in Büschen und Bäumen. Benachbarte Männchen singen im gleichen Takt.'
  mark:
    en: Two round black dots at each feeler's base
    fr: Deux points noirs ronds à la base de chaque antenne
    es: Dos puntos negros redondos en la base de cada antena
    de: Zwei runde schwarze Punkte an jedem Fühleransatz
  look: very pale green cricket with broad clear wings and an orange patch on the head

Oecanthus latipennis:
  regions: [eastern-north-america]
  look: pale tree cricket with very broad clear wings and raspberry-red head and antenna bases

Oecanthus longicauda:
  regions: [northern-asia]

Oecanthus nigricornis:
  size: [12, 16]
  colours: [green, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Males trill day and night from goldenrod and brambles, holding their clear wings upright. A visiting female drinks a sweet liquid from a gland on the singer's back.
    fr: Les mâles chantent jour et nuit dans les verges d'or et les ronces, leurs ailes claires dressées. La femelle qui vient boit un liquide nourrissant sur le dos du chanteur.
    es: Los machos trinan día y noche entre varas de oro y zarzas, con las alas transparentes levantadas. La hembra que acude bebe un líquido nutritivo del dorso del cantor.
    de: Die Männchen trillern Tag und Nacht mit aufgestellten Flügeln in Goldruten und Brombeeren. Kommt ein Weibchen, trinkt es einen Saft aus einer Drüse am Rücken des Sängers.
  mark:
    en: Yellow-green with blackish feelers and legs
    fr: Vert-jaune, antennes et pattes noirâtres
    es: Verde amarillento, con antenas y patas negruzcas
    de: Gelbgrün mit schwärzlichen Fühlern und Beinen
  look: slender yellow-green cricket with clear wings and blackish head, antennae and legs

Oecanthus niveus:
  size: [13, 16]
  colours: [green, white]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This slim, pale green cricket has an orange cap on its head. After dark it sings from trees and shrubs, in soft trills of a few seconds each.
    fr: Ce mince grillon vert pâle porte une calotte orange sur la tête. La nuit, il chante dans les arbres et les arbustes, par doux trilles de quelques secondes.
    es: Este fino grillo verde pálido lleva un gorrito naranja en la cabeza. De noche canta en árboles y arbustos, con trinos suaves de unos segundos.
    de: Diese schlanke, blassgrüne Grille trägt ein oranges Käppchen. Nach Einbruch der Nacht singt sie in Bäumen und Sträuchern, in weichen Trillern von wenigen Sekunden.
  mark:
    en: Orange cap and a black J at each feeler's base
    fr: Calotte orange, un J noir à la base de chaque antenne
    es: Gorro naranja y una J negra en la base de cada antena
    de: Orange Kappe, ein schwarzes J an jedem Fühleransatz
  look: delicate pale green cricket with narrow clear wings and an orange cap on the head

Oecanthus pellucens:
  name:
    en: Italian Tree Cricket
    es: Grillo italiano
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  mark:
    en: Straw-coloured all over, not green
    fr: Tout couleur paille, pas vert
    es: Todo color paja, no verde
    de: Ganz strohfarben, nicht grün
  look: slender straw-coloured tree cricket with flat translucent wings and long antennae

Oecanthus pini:
  regions: [eastern-north-america]
  look: tree cricket with rusty-brown head, thorax and legs and green wings

Oecanthus quadripunctatus:
  regions: [western-north-america, eastern-north-america]
  look: slender pale green tree cricket with tiny black marks at its antenna bases

Oecanthus rileyi:
  regions: [western-north-america, central-america]
  look: whitish-green tree cricket with broad clear wings and an orange-tinged head

Oecanthus varicornis:
  regions: [eastern-north-america, central-america]
  look: pale green tree cricket with reddish head and dark-based antennae

Tarbinskiellus:
  phrase:
    en: a giant cricket
    fr: un grillon géant
    es: un grillo gigante
    de: eine Riesengrille
  size: [35, 45]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: This big cricket can nip and kick if held. Leave it by its burrow.
    fr: Ce gros grillon peut mordre et ruer si tu le tiens. Laisse-le près de son terrier.
    es: Este gran grillo puede morder y patear si lo sujetas. Déjalo junto a su madriguera.
    de: Diese große Grille kann zwicken und treten, wenn du sie hältst. Lass sie an ihrem Bau.

Tarbinskiellus portentosus:
  size: [35, 45]
  colours: [brown]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: This very large cricket can nip if you hold it. It has no sting.
    fr: Ce très gros grillon peut mordre si tu le tiens. Il n'a pas de dard.
    es: Este grillo tan grande puede morder si lo sujetas. No tiene aguijón.
    de: Diese sehr große Grille kann zwicken, wenn du sie festhältst. Einen Stachel hat sie nicht.
  look: very large stout brown cricket with big round head and thick hind legs

Teleogryllus:
  size: [18, 32]
  colours: [black, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Teleogryllus commodus:
  size: [22, 30]
  colours: [black, brown]
  regions: [australia, new-zealand-pacific]
  habitats: [pastures, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: In Australia and New Zealand it shelters in cracks in dry soil and sings on summer nights. In some years there are so many that they eat pastures bare and wander into houses.
    fr: En Australie et en Nouvelle-Zélande, il s'abrite dans les fentes du sol sec et chante les nuits d'été. Certaines années, il pullule, rase les pâtures et entre dans les maisons.
    es: En Australia y Nueva Zelanda se refugia en grietas del suelo seco y canta en las noches de verano. Algunos años hay tantos que pelan los pastos y entran en las casas.
    de: In Australien und Neuseeland sitzt sie in Rissen trockener Böden und singt in Sommernächten. In manchen Jahren sind es so viele, dass sie Weiden kahl fressen und in Häuser laufen.
  mark:
    en: Blackish, with long wing points sticking out behind
    fr: Noirâtre, longues pointes d'ailes dépassant à l'arrière
    es: Negruzco, con largas puntas de ala que asoman detrás
    de: Schwärzlich, lange Flügelspitzen ragen hinten heraus
  look: black or dark brown cricket with a round head and long folded wing points

Teleogryllus emma:
  regions: [northern-asia]
  rarity: 2
  look: large dark brown field cricket with pale eyebrow markings on a glossy head

Teleogryllus mitratus:
  regions: [southern-asia]

Teleogryllus occipitalis:
  regions: [northern-asia, southern-asia]

Truljalia:
  size: [18, 28]
  colours: [green]
  regions: [northern-asia, southern-asia]

Truljalia hibinonis:
  regions: [northern-asia, southern-asia]

Velarifictorus micado:
  size: [13, 19]
  colours: [brown]
  regions: [eastern-north-america, northern-asia, southern-asia]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: This Asian cricket was first found in the United States in 1959 and has spread through the lawns of the east. The male chirps from the mouth of a small burrow.
    fr: Ce grillon d'Asie, découvert aux États-Unis en 1959, s'est répandu dans les pelouses de l'est du pays. Le mâle chante à l'entrée d'un petit terrier.
    es: Este grillo asiático se halló en Estados Unidos en 1959 y se ha extendido por los céspedes del este. El macho canta a la entrada de una pequeña madriguera.
    de: Diese asiatische Grille wurde 1959 erstmals in den USA gefunden und hat sich in den Rasen des Ostens ausgebreitet. Das Männchen zirpt am Eingang einer kleinen Höhle.
  mark:
    en: Brown, with pale head lines and whitish mouth feelers
    fr: Brun, lignes pâles sur la tête, palpes blanchâtres
    es: Pardo, con líneas claras en la cabeza y palpos blancuzcos
    de: Braun, helle Kopflinien, weißliche Mundtaster
  look: brown ground cricket with pale lines on its round head, pale palps and short wings
