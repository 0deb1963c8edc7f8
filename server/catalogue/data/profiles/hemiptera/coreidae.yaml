# Model-written. See docs/catalogue.md.
Coreidae:
  name:
    en: Leaf-footed bugs
    fr: Coréidés
    es: Chinches de patas de hoja
    de: Randwanzen
  phrase:
    en: a leaf-footed bug
    fr: une punaise coréide
    es: una chinche de patas de hoja
    de: eine Randwanze
  size: [7, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, scrub, gardens]
  danger: mild
  dangerNote:
    en: If handled, it gives off a smelly liquid that can stain skin or sting eyes. Wash your hands afterwards.
    fr: Si on la prend, elle libère un liquide odorant qui peut tacher la peau ou piquer les yeux. Lave-toi les mains ensuite.
    es: Si la tocas, suelta un líquido de olor fuerte que puede manchar la piel o irritar los ojos. Lávate las manos después.
    de: Beim Anfassen gibt sie eine stark riechende Flüssigkeit ab, die die Haut färben oder in den Augen brennen kann. Wasch dir danach die Hände.
  behaviour:
    en: These sturdy bugs suck juice from shoots, fruits and seeds. Many have thick or leaf-shaped back legs, and some males use them to wrestle.
    fr: Ces punaises robustes sucent le jus des pousses, des fruits et des graines. Beaucoup ont des pattes arrière épaisses ou en forme de feuille, dont certains mâles se servent pour lutter.
    es: Estas chinches robustas chupan el jugo de brotes, frutos y semillas. Muchas tienen las patas traseras gruesas o con forma de hoja, y algunos machos las usan para luchar.
    de: Diese kräftigen Wanzen saugen an Trieben, Früchten und Samen. Viele haben dicke oder blattförmige Hinterbeine, mit denen manche Männchen ringen.
  look: sturdy brown bug with a small head, often with thick or leaf-like hind legs

Acanthocephala:
  size: [18, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Acanthocephala alata:
  size: [27, 35]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests, scrub]
  danger: mild
  behaviour:
    en: This big tropical bug has shoulders that spread like small wings, and leaf-shaped flaps on its hind legs. It sucks sap from young shoots.
    fr: Cette grosse punaise tropicale a des épaules étalées comme de petites ailes et des pattes arrière en forme de feuille. Elle suce la sève des jeunes pousses.
    es: Esta gran chinche tropical tiene hombros abiertos como alitas y patas traseras en forma de hoja. Chupa savia de los brotes tiernos.
    de: Diese große tropische Wanze hat Schultern wie kleine Flügel und blattförmige Lappen an den Hinterbeinen. Sie saugt an jungen Trieben.
  mark:
    en: Shoulders spread like wings, and flared back legs
    fr: Épaules étalées en ailes, pattes arrière élargies
    es: Hombros abiertos como alas y patas traseras ensanchadas
    de: Schultern wie Flügel, verbreiterte Hinterbeine
  look: very large dark brown bug with wing-like shoulders and flared hind legs

Acanthocephala declivis:
  size: [28, 34]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: With its huge shoulders this bug looks fierce, but it only drinks from trees and shrubs. Males fight by squeezing each other with their thick, spiny back legs.
    fr: Avec ses épaules énormes, cette punaise a l'air féroce, mais elle ne boit que la sève des arbres et des arbustes. Les mâles se battent en se serrant entre leurs grosses pattes épineuses.
    es: Con sus enormes hombros parece feroz, pero solo bebe de árboles y arbustos. Los machos pelean apretándose con sus gruesas patas traseras llenas de espinas.
    de: Mit ihren riesigen Schultern wirkt diese Wanze gefährlich, doch sie saugt nur an Bäumen und Sträuchern. Die Männchen kämpfen, indem sie sich mit den dicken, dornigen Hinterbeinen quetschen.
  mark:
    en: Wide upswept shoulders, back shins flared right to the end
    fr: Larges épaules relevées, tibias arrière larges jusqu'au bout
    es: Hombros anchos y alzados, tibias traseras anchas hasta el final
    de: Breite hochgezogene Schultern, Hinterschienen bis unten breit
  look: huge grey-brown bug with broad upswept shoulders and wide leaf-like hind legs

Acanthocephala femorata:
  size: [24, 28]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: The male has huge, spiked hind thighs. He uses them to squeeze rivals in fights for a place on a sunflower or other tall stem.
    fr: Le mâle a d'énormes cuisses arrière épineuses. Il s'en sert pour serrer ses rivaux et garder sa place sur un tournesol ou une autre grande tige.
    es: El macho tiene enormes muslos traseros con púas. Con ellos aprieta a sus rivales al pelear por un sitio en un girasol u otro tallo alto.
    de: Das Männchen hat riesige, dornige Hinterschenkel. Damit quetscht es Rivalen im Kampf um einen Platz auf einer Sonnenblume oder einem anderen hohen Stängel.
  mark:
    en: Feelers orange all along; male has huge back thighs
    fr: Antennes tout orange ; mâle à énormes cuisses arrière
    es: Antenas todas naranjas; macho con muslos traseros enormes
    de: Fühler ganz orange; Männchen mit riesigen Hinterschenkeln
  look: large brown bug with orange antennae and hugely swollen spiny hind thighs
  forms:
    male: large dark brown bug with hugely swollen curved spiny hind thighs and orange antennae
    female: large brown bug with slimmer hind thighs, leaf-like flared hind shins and orange antennae

Acanthocephala terminalis:
  size: [18, 25]
  colours: [brown, black, orange]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Orange-tipped feelers give away this dark bug on shrubs at the edges of woods. It sucks sap and flies with a loud buzz. Its spiky young walk with their tails curled upwards.
    fr: Le bout orange de ses antennes trahit cette punaise sombre sur les arbustes des lisières. Elle suce la sève et vole en bourdonnant fort. Ses larves épineuses marchent le derrière en l'air.
    es: Las puntas naranjas de sus antenas delatan a esta chinche oscura en los arbustos del borde del bosque. Chupa savia y vuela con un fuerte zumbido. Sus crías espinosas caminan con la cola levantada.
    de: Orange Fühlerspitzen verraten diese dunkle Wanze auf Sträuchern am Waldrand. Sie saugt Pflanzensaft und fliegt laut brummend. Ihre stacheligen Larven laufen mit hochgebogenem Hinterleib.
  mark:
    en: Dark feelers with orange tips, and flared back legs
    fr: Antennes sombres à bout orange, pattes arrière élargies
    es: Antenas oscuras de punta naranja, patas traseras ensanchadas
    de: Dunkle Fühler mit oranger Spitze, verbreiterte Hinterbeine
  look: dark brown bug with orange antenna tips and flared hind legs

Acanthocephala thomasi:
  regions: [western-north-america, central-america]
  look: large blackish leaf-footed bug with orange antenna tips and feet and swollen hind thighs

Acanthocoris:
  size: [10, 14]
  regions: [northern-asia, southern-asia]

Acanthocoris scaber:
  regions: [southern-asia]
  look: rough dark grey-brown bug with angular shoulders and thick hind thighs

Acanthocoris sordidus:
  regions: [northern-asia, southern-asia]
  look: small rough bristly dark brown bug with broad abdomen and swollen hind thighs

Amorbus:
  size: [17, 25]
  regions: [australia]

Amorbus alternatus:
  regions: [australia]

Amorbus obscuricornis:
  regions: [australia]

Anasa:
  size: [12, 18]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Anasa armigera:
  regions: [eastern-north-america]
  look: brown squash bug with two head spines, white-barred edges and pale antenna tips

Anasa scorbutica:
  regions: [eastern-north-america, central-america, south-america]
  look: mottled brown squash bug with angular shoulders and pale-chequered abdomen edges

Anasa tristis:
  name:
    fr: Punaise de la courge
    es: Chinche de la calabaza
  size: [13, 18]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: It sucks squash and pumpkin plants until their leaves wilt. Look for its shiny bronze eggs in neat groups between the leaf veins.
    fr: Elle pique les courges et les citrouilles jusqu'à faner leurs feuilles. Cherche ses œufs bronze et luisants, bien rangés entre les nervures.
    es: Chupa las calabaceras hasta marchitar sus hojas. Busca sus huevos de color bronce, en grupos ordenados entre los nervios de la hoja.
    de: Sie saugt an Kürbispflanzen, bis die Blätter welken. Such ihre bronzen glänzenden Eier in ordentlichen Gruppen zwischen den Blattadern.
  mark:
    en: Grey-brown, with orange-striped edges and thin back legs
    fr: Gris-brun, bords rayés d'orange, pattes arrière fines
    es: Gris parda, bordes con rayas naranjas, patas traseras finas
    de: Graubraun, orange gestreifter Rand, dünne Hinterbeine
  look: flat grey-brown oblong bug with orange-striped abdomen edges on squash
  larvaLook: pale powdery grey nymphs with black legs clustered on squash leaves

Anasa varicornis:
  regions: [central-america, south-america]

Anisoscelis:
  size: [15, 22]
  regions: [central-america, south-america]

Anisoscelis affinis:
  regions: [central-america]

Anisoscelis alipes:
  regions: [central-america, south-america]
  look: slender bug with huge red-orange leaf-like flags on its hind legs

Anisoscelis foliaceus:
  regions: [south-america]

Anisoscelis marginellus:
  regions: [south-america]

Anoplocnemis:
  size: [22, 32]
  regions: [sub-saharan-africa, southern-asia]

Anoplocnemis curvipes:
  regions: [sub-saharan-africa]
  look: large blackish bug with orange antenna tips and massive curved hind thighs

Anoplocnemis dallasi:
  regions: [sub-saharan-africa]

Camptischium clavipes:
  regions: [central-america, south-america]

Catorhintha:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america, central-america]

Catorhintha apicalis:
  regions: [western-north-america, central-america]

Catorhintha selector:
  regions: [western-north-america, central-america]

Centrocoris:
  size: [8, 12]
  regions: [western-north-america, europe, north-africa-middle-east]

Centrocoris spiniger:
  regions: [europe, north-africa-middle-east]
  look: mottled tan and brown bug with spiny head and broad toothed shoulders

Centrocoris variegatus:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: marbled brown and cream bug with spiny head and boldly chequered rounded sides

Ceraleptus:
  size: [9, 12]
  regions: [europe, north-africa-middle-east]

Ceraleptus gracilicornis:
  regions: [europe, north-africa-middle-east]

Ceraleptus lividus:
  regions: [europe, north-africa-middle-east]

Chariesterus antennator:
  name:
    en: Euphorbia Bug
  regions: [eastern-north-america]
  look: slender dark brown bug with spiny shoulders and a leaf-like disc on each antenna

Chelinidea vittiger:
  name:
    en: Cactus Coreid
  size: [10, 15]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: mild
  behaviour:
    en: It spends its life on prickly pears and leaves round pale spots where it has fed. The female lays her eggs in a row along a spine.
    fr: Elle passe sa vie sur les figuiers de Barbarie et laisse des ronds pâles là où elle a piqué. La femelle pond en rang le long d'une épine.
    es: Pasa la vida en los nopales y deja manchas redondas y pálidas donde ha chupado. La hembra pone sus huevos en fila sobre una espina.
    de: Sie verbringt ihr Leben auf Feigenkakteen und hinterlässt runde helle Saugflecken. Das Weibchen legt seine Eier in einer Reihe an einen Dorn.
  mark:
    en: Pale wing veins and a pale head stripe, on cactus
    fr: Nervures pâles, trait pâle sur la tête, sur un cactus
    es: Venas claras y raya clara en la cabeza, sobre cactus
    de: Helle Flügeladern, heller Kopfstreif, auf Kakteen
  look: tan cactus bug with pale wing veins and a striped head, on prickly pear

Chondrocera laticornis:
  regions: [eastern-north-america, central-america]
  look: orange-brown bug with flattened dark antennae and leaf-like hind legs

Cletus schmidti:
  regions: [northern-asia]

Coreus marginatus:
  name:
    fr: Corée marginée
  size: [12, 15]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: Look for this leathery bug on docks, sorrel and rhubarb, where it sucks the seeds. It seems plain brown until it flies. Then it shows a bright orange-red back.
    fr: Cherche cette punaise couleur de cuir sur l'oseille et la rhubarbe, dont elle suce les graines. Elle paraît toute brune, mais en vol elle dévoile un dos rouge orangé.
    es: Busca esta chinche de color cuero en acederas y ruibarbos, cuyas semillas chupa. Parece toda marrón hasta que vuela. Entonces enseña un lomo rojo anaranjado.
    de: Diese ledrige Wanze findest du auf Ampfer und Rhabarber, wo sie an den Samen saugt. Sie wirkt schlicht braun, bis sie fliegt. Dann zeigt sie einen leuchtend orangeroten Rücken.
  mark:
    en: Leathery brown, wide round rear and dark feeler tips
    fr: Brun cuir, arrière large et rond, bout des antennes sombre
    es: Pardo cuero, abdomen ancho y redondo, antenas de punta oscura
    de: Lederbraun, breiter runder Hinterleib, dunkle Fühlerspitzen
  look: leathery brown bug with a broad rounded abdomen and dark antenna tips

Coriomeris denticulatus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small bristly brown bug with white spines along its thorax edges

Crinocerus sanctus:
  regions: [south-america]

Diactor bilineatus:
  regions: [south-america]

Elasmopoda valga:
  regions: [sub-saharan-africa]

Enoplops scapha:
  regions: [europe, north-africa-middle-east]

Euthochtha galeator:
  size: [13, 17]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, hedges]
  danger: mild
  behaviour:
    en: This dull brown bug lives on weeds and shrubs, and its eggs shine like gold. The male has a white flag on each side, behind his thick hind legs.
    fr: Cette punaise brun terne vit sur les herbes et les arbustes, et ses œufs brillent comme de l'or. Le mâle a une marque blanche de chaque côté, près de ses grosses pattes arrière.
    es: Esta chinche parda vive en hierbas y arbustos, y sus huevos brillan como el oro. El macho tiene una marca blanca a cada lado, junto a sus gruesas patas traseras.
    de: Diese mattbraune Wanze lebt auf Kräutern und Sträuchern, und ihre Eier glänzen wie Gold. Das Männchen hat bei den dicken Hinterbeinen beiderseits einen weißen Fleck.
  mark:
    en: Dull brown, with thick back thighs but no leafy shins
    fr: Brun terne, grosses cuisses arrière, tibias sans feuille
    es: Parda mate, muslos traseros gruesos, tibias sin hoja
    de: Mattbraun, dicke Hinterschenkel, Schienen nicht blattartig
  look: dull brown broad bug with square shoulders and thick spiny hind thighs

Gonocerus:
  size: [11, 15]
  regions: [europe, north-africa-middle-east]

Gonocerus acuteangulatus:
  name:
    fr: Gonocère du buis
  size: [11, 15]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: It sucks the berries of hawthorn, rose and box in sunny hedges. In Britain it once lived on a single hill. Now it has spread across much of England.
    fr: Dans les haies ensoleillées, elle suce les fruits de l'aubépine, de l'églantier et du buis. En Grande-Bretagne, elle ne vivait jadis que sur une seule colline. Elle a depuis gagné une bonne partie de l'Angleterre.
    es: Chupa los frutos del espino, el rosal y el boj en setos soleados. En Gran Bretaña vivía antes en una sola colina. Hoy se ha extendido por buena parte de Inglaterra.
    de: In sonnigen Hecken saugt sie an den Früchten von Weißdorn, Rose und Buchs. In Großbritannien lebte sie früher nur auf einem einzigen Hügel. Heute gibt es sie in weiten Teilen Englands.
  mark:
    en: Slim red-brown body with pointed shoulders and pale legs
    fr: Corps mince brun-roux, épaules pointues, pattes pâles
    es: Cuerpo fino rojizo, hombros en punta y patas claras
    de: Schlank rotbraun, spitze Schultern, helle Beine
  look: slender reddish-brown bug with pointed shoulders and pale plain legs

Gonocerus insidiator:
  regions: [europe, north-africa-middle-east]
  look: reddish-brown bug with sharp raised shoulders and yellowish underside

Gonocerus juniperi:
  regions: [europe, north-africa-middle-east]
  look: slender bug patterned reddish-brown and yellow-green, with angular shoulders

Haploprocta sulcicornis:
  regions: [europe, north-africa-middle-east]

Holhymenia histrio:
  regions: [central-america, south-america]

Homoeocerus:
  size: [11, 21]
  regions: [northern-asia, southern-asia]

Homoeocerus dilatatus:
  regions: [northern-asia, southern-asia]

Homoeocerus striicornis:
  regions: [northern-asia, southern-asia]

Homoeocerus unipunctatus:
  regions: [northern-asia, southern-asia]

Hypselonotus:
  size: [10, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Hypselonotus interruptus:
  size: [10, 14]
  colours: [brown, orange]
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: mild
  mark:
    en: Slim and orange-brown, with a broken pale band across
    fr: Mince, brun orangé, bande pâle interrompue en travers
    es: Fina, pardo anaranjada, con banda clara interrumpida
    de: Schlank orangebraun, mit unterbrochener heller Querbinde
  look: slim orange-brown bug with a pale broken crossband and long thin legs

Hypselonotus lineatus:
  look: slender bug with pale and dark lengthwise lines and black-marked legs

Hypselonotus punctiventris:
  size: [11, 15]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, scrub]
  danger: mild
  behaviour:
    en: Black dots speckle its pale sides and legs. It feeds openly on flower heads in Texas and Mexico, and has no leaf-like flaps on its legs.
    fr: Des points noirs parsèment ses flancs et ses pattes clairs. Elle se nourrit à découvert sur les fleurs, au Texas et au Mexique, et n'a pas de pattes en feuille.
    es: Unos puntos negros salpican sus costados y patas claros. Come a la vista sobre las flores en Texas y México, y no tiene patas en forma de hoja.
    de: Schwarze Punkte sprenkeln ihre hellen Seiten und Beine. Sie saugt in Texas und Mexiko offen auf Blütenköpfen und hat keine blattförmigen Beinlappen.
  mark:
    en: Black dots on white sides, and speckled legs
    fr: Points noirs sur flancs blancs, pattes mouchetées
    es: Puntos negros en costados blancos y patas moteadas
    de: Schwarze Punkte auf weißen Seiten, gesprenkelte Beine
  look: slim brown bug with a pale X, black-dotted white sides and speckled legs

Leptoglossus:
  size: [14, 25]

Leptoglossus chilensis:
  regions: [south-america]

Leptoglossus clypealis:
  size: [15, 20]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, orchards]
  danger: mild
  behaviour:
    en: A small spike sticks out from the tip of its head. It sucks juniper berries, and also the nuts of pistachio and almond orchards.
    fr: Une petite pointe dépasse au bout de sa tête. Elle pique les baies de genévrier, mais aussi les pistaches et les amandes des vergers.
    es: De la punta de su cabeza sale una pequeña espina. Chupa bayas de enebro, y también pistachos y almendras en los huertos.
    de: Vorn an ihrem Kopf ragt ein kleiner Dorn hervor. Sie saugt an Wacholderbeeren und in Plantagen auch an Pistazien und Mandeln.
  mark:
    en: A bold pale zigzag and a spike on the nose
    fr: Un gros zigzag pâle et une pointe sur le nez
    es: Un zigzag claro marcado y una púa en la nariz
    de: Kräftiger heller Zickzack und ein Dorn an der Kopfspitze
  look: brown leaf-footed bug with a bold pale zigzag and a spine on its nose

Leptoglossus corculus:
  regions: [eastern-north-america]
  look: dark reddish-brown bug with faint white zigzag and long leaf-like hind shins

Leptoglossus fulvicornis:
  regions: [eastern-north-america]
  look: dark brown leaf-footed bug with broad rounded shoulders and plain orange-brown antennae

Leptoglossus gonagra:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: black leaf-footed bug with curved orange thorax line and orange-spotted underside

Leptoglossus occidentalis:
  name:
    fr: Punaise américaine du pin
    es: Chinche americana del pino
  size: [15, 20]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, houses]
  danger: mild
  behaviour:
    en: It sucks the seeds inside pine cones, and can sense the cones by their warmth. In autumn it buzzes into houses to spend the winter. From western North America it has spread far round the world.
    fr: Elle suce les graines des pommes de pin, qu'elle sait repérer à leur chaleur. En automne, elle entre en bourdonnant dans les maisons pour hiverner. Partie de l'ouest américain, elle a conquis bien des pays.
    es: Chupa las semillas de las piñas de los pinos, que detecta por su calor. En otoño entra zumbando en las casas para pasar el invierno. Desde el oeste de Norteamérica ha llegado a muchos países.
    de: Sie saugt an den Samen in Kiefernzapfen und erkennt die Zapfen an ihrer Wärme. Im Herbst brummt sie zum Überwintern in Häuser. Aus dem Westen Nordamerikas hat sie sich weit über die Welt verbreitet.
  mark:
    en: A faint white zigzag and narrow leaf-shaped back shins
    fr: Fin zigzag blanc, tibias arrière en feuille étroite
    es: Zigzag blanco tenue, tibias traseras de hoja estrecha
    de: Feiner weißer Zickzack, schmal blattförmige Hinterschienen
  look: reddish-brown bug with a fine white zigzag and leaf-like hind legs

Leptoglossus oppositus:
  size: [17, 21]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: mild
  behaviour:
    en: This bug sips from catalpa pods, squashes and many fruits. Look for three tiny white dots on its back. It lays its eggs in a straight line, like a thin brown twig.
    fr: Cette punaise boit aux gousses de catalpa, aux courges et à bien des fruits. Repère les trois petits points blancs de son dos. Elle pond en ligne droite, et ses œufs forment comme une brindille.
    es: Esta chinche sorbe vainas de catalpa, calabazas y muchas frutas. Fíjate en los tres puntitos blancos de su espalda. Pone los huevos en línea recta, como una ramita marrón.
    de: Diese Wanze saugt an den Schoten des Trompetenbaums, an Kürbissen und vielen Früchten. Achte auf drei weiße Pünktchen am Rücken. Ihre Eier legt sie in einer Reihe, die wie ein Zweiglein aussieht.
  mark:
    en: Just three tiny white dots across the back
    fr: Juste trois petits points blancs en travers du dos
    es: Solo tres puntitos blancos cruzando el dorso
    de: Nur drei winzige weiße Punkte quer über dem Rücken
  look: brown bug with three tiny white dots across its back and scalloped hind legs

Leptoglossus phyllopus:
  size: [16, 21]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: A straight white belt marks this visitor to thistles, tomatoes and fruit trees. It pokes its beak into fruit as you would a straw. Its orange-red young stay together in little gangs.
    fr: Une ceinture blanche bien droite distingue cette habituée des chardons, des tomates et des vergers. Elle plante son rostre dans les fruits comme une paille. Ses larves rouge orangé restent en petites bandes.
    es: Un cinturón blanco y recto distingue a esta visitante de cardos, tomates y frutales. Clava el pico en la fruta para sorberla. Sus crías, de color rojo anaranjado, van en pandilla.
    de: Ein gerader weißer Gürtel kennzeichnet diesen Gast auf Disteln, Tomaten und Obstbäumen. Sie steckt ihren Rüssel wie einen Strohhalm in Früchte. Die orangeroten Larven bleiben in kleinen Banden zusammen.
  mark:
    en: A straight white bar across the back
    fr: Une barre blanche droite en travers du dos
    es: Una barra blanca recta cruza el dorso
    de: Ein gerader weißer Querbalken auf dem Rücken
  look: brown bug with a straight white crossbar and leaf-like hind legs

Leptoglossus zonatus:
  name:
    en: null
  size: [18, 22]
  colours: [brown, yellow, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: Pomegranates, tomatoes and nuts are its favourite drinks, and its long beak reaches right to the seeds. Two yellow spots sit behind its head. In winter, dozens huddle together in sheltered trees.
    fr: Grenades, tomates et amandes sont ses boissons préférées, et son long rostre va jusqu'aux graines. Elle a deux taches jaunes derrière la tête. En hiver, des dizaines se serrent dans les arbres abrités.
    es: Granadas, tomates y almendras son sus bebidas favoritas, y su largo pico llega hasta las semillas. Tiene dos manchas amarillas detrás de la cabeza. En invierno se apiñan por decenas en árboles resguardados.
    de: Granatäpfel, Tomaten und Nüsse trinkt sie am liebsten, ihr langer Rüssel reicht bis zu den Samen. Hinter dem Kopf sitzen zwei gelbe Flecken. Im Winter drängen sich Dutzende in geschützten Bäumen.
  mark:
    en: Two yellow spots behind the head, and a pale zigzag
    fr: Deux taches jaunes derrière la tête, zigzag pâle
    es: Dos manchas amarillas tras la cabeza y zigzag claro
    de: Zwei gelbe Flecken hinterm Kopf, heller Zickzack
  look: brown leaf-footed bug with a pale zigzag band and two yellow thorax spots

Mictis:
  size: [20, 30]
  regions: [southern-asia, australia, new-zealand-pacific]

Mictis longicornis:
  regions: [southern-asia]

Mictis profana:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: large brown bug with a pale yellow diagonal cross on its back

Mictis serina:
  regions: [southern-asia]

Molipteryx fuliginosa:
  regions: [northern-asia]
  look: large dark brown bug with broad forward-curving shoulder flanges and thick hind thighs

Mozena lunata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stout brown and yellowish bug with pointed crescent shoulders and banded abdomen edges

Narnia femorata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: grey-brown long-headed bug with faint pale wing band and small leaf-like hind shins

Notobitus meleagris:
  regions: [southern-asia]

Pachylis:
  size: [25, 38]
  regions: [central-america, south-america]

Pachylis argentinus:
  regions: [south-america]

Pachylis laticornis:
  regions: [south-america]

Pachylis nervosus:
  regions: [central-america]

Pachylis pharaonis:
  regions: [central-america, south-america]

Paradasynus spinosus:
  regions: [northern-asia, southern-asia]

Phthiacnemia picta:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Phyllomorpha laciniata:
  regions: [europe, north-africa-middle-east]
  look: spiny straw and brown bug with lobed edges like a dried leaf

Physomerus grossipes:
  regions: [southern-asia, new-zealand-pacific]
  look: brown bug with thin orange lines and swollen dark-banded hind thighs

Piezogaster calcarator:
  regions: [eastern-north-america]
  look: dull dark brown oblong bug with thick antennae and stout spiny hind thighs

Plinachtus bicoloripes:
  regions: [northern-asia]

Plinachtus imitator:
  regions: [europe, north-africa-middle-east]

Pternistria bispina:
  regions: [australia]

Sagotylus confluens:
  regions: [central-america, south-america]

Sephina gundlachii:
  regions: [eastern-north-america, central-america]
  look: large bug boldly patterned orange-red and black, with black legs and barred edges

Spartocera:
  size: [17, 25]
  regions: [eastern-north-america, central-america, south-america]

Spartocera batatas:
  regions: [eastern-north-america, central-america, south-america]
  look: large dull grey-brown bug with rounded shoulders and wide abdomen

Spartocera fusca:
  regions: [eastern-north-america, central-america, south-america]
  look: broad rusty orange to dark brown bug with rounded shoulders and barred abdomen edges

Spartocera pantomima:
  regions: [south-america]

Sphictyrtus chrysis:
  regions: [south-america]

Syromastus rhombeus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: flat tan-brown bug with a wide diamond-shaped abdomen and pale-edged thorax

Thasus:
  size: [28, 43]
  regions: [western-north-america, central-america, south-america]

Thasus acutangulus:
  regions: [central-america]

Thasus gigas:
  name:
    es: Xamue
  size: [30, 42]
  colours: [black, orange, brown]
  regions: [central-america]
  habitats: [scrub]
  danger: mild
  behaviour:
    en: This giant bug lives in groups on mesquite trees in central Mexico. Its brightly coloured young, called xamues, are a traditional food there.
    fr: Cette punaise géante vit en groupe sur les mesquites du centre du Mexique. Ses jeunes aux couleurs vives, les xamues, y sont un mets traditionnel.
    es: Esta chinche gigante vive en grupos en los mezquites del centro de México. Sus coloridas crías, los xamues, son allí un alimento tradicional.
    de: Diese Riesenwanze lebt in Gruppen auf Mesquite-Bäumen in Zentralmexiko. Ihre bunten Jungen, Xamues genannt, sind dort eine traditionelle Speise.
  mark:
    en: A flat disc on each feeler, and orange-banded legs
    fr: Un disque sur chaque antenne, pattes annelées d'orange
    es: Un disco en cada antena y patas con bandas naranjas
    de: Eine Scheibe an jedem Fühler, orange geringelte Beine
  look: giant dark bug with yellow wing veins, orange-banded legs and antenna discs

Thasus heteropus:
  regions: [south-america]

Thasus neocalifornicus:
  size: [28, 40]
  colours: [black, red, yellow]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: mild
  behaviour:
    en: Its red and white young cluster on mesquite trees in the Sonoran Desert and give off a stink together. The big dark adults suck the green pods.
    fr: Ses jeunes rouges et blancs se groupent sur les mesquites du désert de Sonora et empestent tous ensemble. Les grands adultes sombres piquent les gousses vertes.
    es: Sus crías rojas y blancas se agrupan en los mezquites del desierto de Sonora y sueltan juntas un mal olor. Los grandes adultos oscuros chupan las vainas verdes.
    de: Ihre rot-weißen Jungen sitzen in der Sonora-Wüste in Trauben auf Mesquite-Bäumen und stinken gemeinsam. Die großen dunklen Erwachsenen saugen an grünen Hülsen.
  mark:
    en: Yellow wing veins, red-banded legs and discs on the feelers
    fr: Nervures jaunes, pattes annelées de rouge, antennes à disque
    es: Venas amarillas, patas con bandas rojas, antenas con disco
    de: Gelbe Flügeladern, rot geringelte Beine, Fühler mit Scheibe
  look: giant dark bug with yellow-veined wings, red-banded legs and antenna discs
  larvaLook: bright red, white and black nymphs clustered on mesquite pods
