# Model-written. See docs/catalogue.md.
Noctuidae:
  name:
    en: Owlet moths
    fr: Noctuelles
    es: Noctuidos
    de: Eulenfalter
  phrase:
    en: an owlet moth
    fr: une noctuelle
    es: una polilla noctuida
    de: ein Eulenfalter
  size: [10, 85]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, fields]
  danger: harmless
  behaviour:
    en: Most owlet moths hide by day and come out at night to sip nectar, sap or ripe fruit. Their caterpillars eat plants, often after dark. The moths have ears on their chest and dive away when they hear a bat.
    fr: La plupart des noctuelles se cachent le jour et sortent la nuit boire du nectar, de la sève ou du jus de fruit. Leurs chenilles mangent des plantes, souvent dans le noir. Les adultes ont des oreilles sur le thorax et plongent en entendant une chauve-souris.
    es: Casi todos los noctuidos se esconden de día y salen de noche a beber néctar, savia o fruta madura. Sus orugas comen plantas, a menudo a oscuras. Los adultos tienen oídos en el pecho y se lanzan en picado al oír un murciélago.
    de: Die meisten Eulenfalter verstecken sich tagsüber und saugen nachts Nektar, Baumsaft oder reifes Obst. Ihre Raupen fressen Pflanzen, oft im Dunkeln. Die Falter haben Ohren an der Brust und tauchen ab, wenn sie eine Fledermaus hören.
  look: stout moth with narrow mottled forewings bearing a kidney mark and a round spot
  larvaLook: plump smooth green or brown caterpillar with lengthwise stripes, often curled into a C

Abagrotis alternata:
  regions: [western-north-america, eastern-north-america]
  look: reddish-brown moth with pale-ringed spots and a paler band along the outer edge

Abrostola:
  size: [24, 36]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Abrostola tripartita:
  name:
    de: Silbergraue Nessel-Höckereule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey moth with whitish end bands and a spectacle-like tuft behind its head

Abrostola triplasia:
  name:
    de: Dunkelgraue Nessel-Höckereule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: blackish moth with straw-brown wing bases and a spectacle-like tuft behind its head

Abrostola urentis:
  regions: [western-north-america, eastern-north-america]
  look: grey tufted moth with thin curved black lines and outlined central spots

Acerra normalis:
  regions: [western-north-america]
  look: furry grey moth with two pale spots joined in a black-edged U shape

Achatia distincta:
  size: [30, 37]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This crisply marked grey moth flies in early spring. Its green caterpillar eats the new leaves of oak, maple and other trees.
    fr: Ce papillon gris aux dessins nets vole au début du printemps. Sa chenille verte mange les jeunes feuilles des chênes, des érables et d'autres arbres.
    es: Esta polilla gris de dibujo nítido vuela al empezar la primavera. Su oruga verde come hojas nuevas de roble, arce y otros árboles.
    de: Der klar gezeichnete graue Falter fliegt im Vorfrühling. Seine grüne Raupe frisst junges Laub von Eiche, Ahorn und anderen Bäumen.
  mark:
    en: A black dash joins crisp lines on pale grey wings
    fr: Un tiret noir relie des lignes nettes sur gris pâle
    es: Un guion negro une líneas nítidas en alas gris claro
    de: Schwarzer Strich verbindet scharfe Linien auf Hellgrau
  look: pale grey moth with crisp black lines, outlined spots and a black dash

Achatodes zeae:
  regions: [western-north-america, eastern-north-america]
  look: rusty-red moth mottled with grey, with an orange spot at each wingtip

Acontia cretata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small chalky white moth with dark olive-brown marbling across its outer wings

Acontia detrita:
  regions: [australia]

Acontia lucida:
  name:
    fr: Collier blanc
    de: Malveneule
  size: [26, 30]
  colours: [white, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: Blotched black and white, it rests like a bird dropping and flies in hot sunshine. Its caterpillar eats mallow and bindweed.
    fr: Taché de noir et de blanc, il imite une fiente d'oiseau et vole en plein soleil. Sa chenille mange la mauve et le liseron.
    es: Manchada de blanco y negro, imita un excremento de pájaro y vuela a pleno sol. Su oruga come malva y correhuela.
    de: Schwarz-weiß gefleckt sitzt sie da wie Vogelkot und fliegt in heißer Sonne. Die Raupe frisst Malven und Winden.
  mark:
    en: White shoulders, then dark marbled wings with white patches
    fr: Épaules blanches, puis ailes sombres tachées de blanc
    es: Hombros blancos y alas oscuras con manchas blancas
    de: Weiße Schultern, dahinter dunkel marmoriert mit Weiß
  look: moth with white thorax and wing bases and a dark marbled outer half

Acontia nivipicta:
  regions: [australia]
  look: small dark brown moth with bold white patches like a bird dropping

Acontia trabealis:
  name:
    fr: Arlequinette jaune
    de: Ackerwinden-Bunteulchen
  size: [18, 24]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, fields, sandy-ground]
  danger: harmless
  behaviour:
    en: This little moth is sulphur yellow with black stripes and spots. It flies over dry, sunny fields where its caterpillar eats field bindweed.
    fr: Ce petit papillon est jaune soufre, rayé et taché de noir. Il vole sur les champs secs et ensoleillés, où sa chenille mange le liseron.
    es: Esta pequeña polilla es amarilla azufre, con rayas y puntos negros. Vuela en campos secos y soleados, donde su oruga come correhuela.
    de: Der kleine Falter ist schwefelgelb mit schwarzen Streifen und Flecken. Er fliegt über trockene, sonnige Felder, wo die Raupe Ackerwinde frisst.
  mark:
    en: Black stripes and spots on pale yellow wings
    fr: Rayures et points noirs sur des ailes jaune pâle
    es: Rayas y puntos negros en alas amarillo claro
    de: Schwarze Streifen und Punkte auf hellgelben Flügeln
  look: small pale yellow moth with black stripes and spots

Acronicta:
  phrase:
    en: a dagger moth
    fr: une acronicte
    es: una polilla daga
    de: eine Rindeneule
  size: [25, 65]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: caution
  dangerNote:
    en: The moth is harmless, but many dagger moth caterpillars have hairs that sting or cause a rash. Do not touch them; after contact, wash and tell an adult.
    fr: Le papillon est inoffensif, mais beaucoup de chenilles d'acronictes ont des poils urticants. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: La polilla es inofensiva, pero muchas orugas de este grupo tienen pelos urticantes. No las toques; si ocurre, lávate y avisa a un adulto.
    de: Der Falter ist harmlos, doch viele Rindeneulen-Raupen haben Haare, die brennen oder jucken. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: hairy or tufted caterpillar, often boldly coloured, resting with its head curled sideways

Acronicta aceris:
  name:
    fr: Noctuelle de l'érable
    de: Ahorn-Rindeneule
  size: [38, 45]
  colours: [grey]
  regions: [europe, north-africa-middle-east]
  habitats: [towns, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The moth is plain grey, but its caterpillar wears long yellow and orange tufts with white diamonds between. It lives on horse chestnut and maple, often in town.
    fr: Le papillon est gris, mais sa chenille porte de longues touffes jaunes et orange séparées par des losanges blancs. Elle vit sur le marronnier et l'érable, souvent en ville.
    es: El adulto es gris, pero su oruga luce largos mechones amarillos y naranjas con rombos blancos en medio. Vive en castaños de Indias y arces, a menudo en la ciudad.
    de: Der Falter ist schlicht grau, doch die Raupe trägt lange gelbe und orange Büschel mit weißen Rauten dazwischen. Sie lebt an Rosskastanie und Ahorn, oft in der Stadt.
  mark:
    en: Pale peppery grey wings with fine dark zigzags
    fr: Ailes gris pâle poivré à fins zigzags sombres
    es: Alas gris claro moteado con finos zigzags oscuros
    de: Hellgrau gepfefferte Flügel mit feinen dunklen Zacken
  look: pale peppery grey moth with fine dark lines and white hindwings
  larvaLook: caterpillar with long yellow and orange tufts and black-edged white diamonds

Acronicta afflicta:
  regions: [eastern-north-america, central-america]
  look: charcoal mottled moth with a round pale spot on each forewing

Acronicta albovenosa:
  regions: [europe, north-africa-middle-east, northern-asia]

Acronicta alni:
  name:
    fr: Aunette
    de: Erlen-Rindeneule
  regions: [europe, northern-asia]
  look: pale grey moth with broad black shading along and across its forewings
  larvaLook: black caterpillar with yellow bars on its back and long paddle-tipped hairs

Acronicta americana:
  name:
    fr: Acronicte d'Amérique
  size: [50, 65]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The grey moth is named after little dagger marks on its wings. Its shaggy yellow caterpillar eats maple and other leaves, and often crosses paths in autumn.
    fr: Ce papillon gris porte de petits poignards dessinés sur les ailes. Sa chenille jaune hirsute mange l'érable et d'autres arbres, et traverse souvent les sentiers en automne.
    es: Esta polilla gris lleva pequeñas dagas dibujadas en las alas. Su oruga amarilla y melenuda come arce y otras hojas, y suele cruzar senderos en otoño.
    de: Der graue Falter trägt kleine Dolchzeichen auf den Flügeln. Seine zottige gelbe Raupe frisst Ahorn und anderes Laub und kreuzt im Herbst oft Wege.
  mark:
    en: A white-filled double zigzag crossed by a small dagger
    fr: Un double zigzag rempli de blanc, barré d'une petite dague
    es: Un doble zigzag relleno de blanco, cruzado por una daga
    de: Weiß gefüllte Doppelzacken, von kleinem Dolch gekreuzt
  look: large grey moth with doubled jagged lines and a small dagger mark
  larvaLook: shaggy yellow or white caterpillar with five long black hair pencils

Acronicta auricoma:
  name:
    fr: Chevelure dorée
  regions: [europe, northern-asia]
  look: dusky mottled grey moth with a small ringed spot and blurry black daggers

Acronicta betulae:
  regions: [eastern-north-america]
  look: pale tawny-grey moth with fine scalloped lines and no black dashes

Acronicta clarescens:
  regions: [eastern-north-america]
  look: pale grey moth with thin black dashes and doubled wavy lines

Acronicta connecta:
  regions: [western-north-america, eastern-north-america]
  look: grey moth with a dark lengthwise smudge and brownish central patch

Acronicta euphorbiae:
  name:
    fr: Noctuelle de l'euphorbe
    de: Wolfsmilch-Rindeneule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: powdery blue-grey moth with faint jagged lines and outlined spots

Acronicta fallax:
  size: [32, 42]
  colours: [green, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Unlike its grey relatives, this dagger moth is pale green with black marks, like lichen. Its smooth green caterpillar eats viburnum.
    fr: Contrairement à ses cousins gris, ce papillon est vert pâle marqué de noir, comme un lichen. Sa chenille verte et lisse mange la viorne.
    es: A diferencia de sus parientes grises, es verde clara con marcas negras, como un liquen. Su oruga verde y lisa come viburno.
    de: Anders als ihre grauen Verwandten ist diese Rindeneule blassgrün mit schwarzen Zeichen, wie eine Flechte. Die glatte grüne Raupe frisst Schneeball.
  mark:
    en: Pale green wings with scattered bold black marks
    fr: Ailes vert pâle semées de nettes marques noires
    es: Alas verde claro con marcas negras dispersas
    de: Blassgrüne Flügel mit verstreuten schwarzen Zeichen
  look: pale green moth with scattered bold black marks

Acronicta fragilis:
  regions: [western-north-america, eastern-north-america]
  look: small black and white mottled moth with crisp scalloped lines

Acronicta funeralis:
  regions: [western-north-america, eastern-north-america]
  look: whitish-grey moth with broad black blotches along its inner wings
  larvaLook: black caterpillar with white bars on its back and long paddle-tipped hairs

Acronicta grisea:
  regions: [western-north-america, eastern-north-america]
  look: ash-grey moth with thin black dagger dashes and a curved outer line

Acronicta hasta:
  regions: [western-north-america, eastern-north-america]
  look: grey moth with thick black dashes at the base, middle and outer edge

Acronicta impleta:
  size: [40, 50]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its caterpillar has a row of short tufts on its back and longer hairs at each end. It eats many trees, with a liking for walnut and hickory.
    fr: Sa chenille a une rangée de courtes touffes sur le dos et des poils plus longs aux deux bouts. Elle mange bien des arbres, surtout noyers et caryers.
    es: Su oruga tiene una fila de mechones cortos en el lomo y pelos más largos en los extremos. Come de muchos árboles, sobre todo nogales.
    de: Die Raupe hat eine Reihe kurzer Rückenbüschel und längere Haare an beiden Enden. Sie frisst an vielen Bäumen, gern an Walnuss und Hickory.
  mark:
    en: Grey wings crowded with black zigzags, one ringed spot
    fr: Ailes grises chargées de zigzags noirs, une tache cerclée
    es: Alas grises llenas de zigzags negros, una mancha con aro
    de: Graue Flügel voller schwarzer Zacken, ein Ringfleck
  look: grey moth heavily mottled with black zigzag lines and a ringed spot

Acronicta impressa:
  regions: [western-north-america, eastern-north-america]
  look: mottled dark grey moth with black-ringed spots and jagged cross lines

Acronicta increta:
  regions: [western-north-america, eastern-north-america]
  look: small dark grey moth with doubled lines and a darker patch near the base

Acronicta innotata:
  size: [35, 40]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This whitish moth lacks the black dagger marks that most of its relatives carry. Its caterpillar lives on birch trees.
    fr: Ce papillon blanchâtre n'a pas les marques noires en poignard de la plupart de ses cousins. Sa chenille vit sur les bouleaux.
    es: A esta polilla blanquecina le faltan las marcas negras en forma de daga de casi todas sus parientes. Su oruga vive en los abedules.
    de: Dem weißlichen Falter fehlen die schwarzen Dolchzeichen der meisten Verwandten. Seine Raupe lebt auf Birken.
  mark:
    en: Whitish wings with few black marks and no daggers
    fr: Ailes blanchâtres à rares marques noires, sans dagues
    es: Alas blanquecinas con pocas marcas negras, sin dagas
    de: Weißliche Flügel mit wenig Schwarz und ohne Dolche
  look: whitish grey moth with sparse black marks and no dagger dashes

Acronicta insita:
  size: [45, 55]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This powdery grey moth rests on trunks in northern woods. Its caterpillar wears an orange fur coat with a few black spikes of hair, and eats alder and birch.
    fr: Ce papillon gris poudré se repose sur les troncs des forêts du Nord. Sa chenille porte un manteau orange à mèches noires et mange aulne et bouleau.
    es: Esta polilla gris polvorienta descansa en troncos de los bosques del norte. Su oruga lleva un abrigo naranja con mechones negros y come aliso y abedul.
    de: Dieser pudergraue Falter ruht an Stämmen nördlicher Wälder. Seine Raupe trägt einen orangen Pelz mit schwarzen Pinseln und frisst Erle und Birke.
  mark:
    en: Powdery pale grey wings with one faint jagged line
    fr: Ailes gris pâle poudreux à vague ligne dentée
    es: Alas gris claro empolvado con una tenue línea dentada
    de: Pudrig hellgraue Flügel mit einer blassen Zackenlinie
  look: large powdery pale grey moth with faint jagged line and small dark marks
  larvaLook: black caterpillar with dense orange hair above, pale sides and black tufts

Acronicta insularis:
  name:
    en: Cattail Caterpillar Moth
  size: [35, 40]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its bristly, orange-warted caterpillar feeds in full view on cattails in marshes. The moth is streaked like a dry reed.
    fr: Sa chenille poilue à verrues orange mange bien en vue sur les quenouilles des marais. Le papillon est strié comme un roseau sec.
    es: Su oruga cerdosa, de verrugas naranjas, come a la vista en las espadañas de los pantanos. El adulto está veteado como una caña seca.
    de: Die borstige Raupe mit orangen Warzen frisst gut sichtbar an Rohrkolben im Sumpf. Der Falter ist gestreift wie trockenes Schilf.
  mark:
    en: Pointed straw-coloured wings with fine brown streaks
    fr: Ailes paille pointues à fines stries brunes
    es: Alas pajizas en punta con finas rayas pardas
    de: Spitze strohfarbene Flügel mit feinen braunen Streifen
  look: whitish straw moth with pointed wings and fine brown lengthwise streaks
  larvaLook: black and cream caterpillar with orange bristly warts on cattails

Acronicta interrupta:
  regions: [western-north-america, eastern-north-america]
  look: pale grey moth with slender black dagger marks and faint outlined spots

Acronicta leporina:
  name:
    fr: Noctuelle-lièvre
    de: Woll-Rindeneule
  regions: [europe, northern-asia]
  look: floury white to pale grey moth with a few scattered black marks
  larvaLook: green caterpillar under long silky white or yellow hair combed to the sides

Acronicta lepusculina:
  regions: [western-north-america, eastern-north-america]
  look: powdery pale grey moth with small black dashes and three dark leading-edge marks

Acronicta lithospila:
  regions: [eastern-north-america]
  look: dark grey moth with fine lengthwise streaks like weathered wood

Acronicta lobeliae:
  regions: [western-north-america, eastern-north-america]
  look: large pale grey moth with thick black dagger streaks

Acronicta longa:
  regions: [western-north-america, eastern-north-america]
  look: narrow-winged grey moth with dusky lengthwise shading and jagged lines

Acronicta marmorata:
  regions: [western-north-america]
  look: moth marbled grey, white and black with jagged lines and dashes

Acronicta megacephala:
  name:
    fr: Noctuelle mégacéphale
    de: Großkopf-Rindeneule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark powdery grey moth with a round ringed spot and pale outer patch

Acronicta morula:
  regions: [eastern-north-america]
  look: large pale grey moth with ochre tints, black daggers and an ochre thorax patch

Acronicta noctivaga:
  regions: [eastern-north-america]
  look: boldly mottled black and white moth with dark blotches and chequered fringes

Acronicta oblinita:
  size: [36, 54]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The moth's grey markings look smudged by a thumb. Its black and yellow caterpillar feeds openly in marshes, on smartweed, willow and cattails.
    fr: Ses dessins gris semblent étalés avec le pouce. Sa chenille noir et jaune mange à découvert dans les marais, sur la renouée, le saule et les massettes.
    es: Sus dibujos grises parecen emborronados con el dedo. Su oruga negra y amarilla come a la vista en los pantanos, sobre sauces y espadañas.
    de: Seine graue Zeichnung wirkt wie mit dem Daumen verwischt. Die schwarz-gelbe Raupe frisst offen im Sumpf an Knöterich, Weide und Rohrkolben.
  mark:
    en: Narrow, pointed grey wings with smeared dark streaks
    fr: Ailes grises étroites et pointues à traînées sombres
    es: Alas grises estrechas y en punta con rayas emborronadas
    de: Schmale, spitze graue Flügel mit verwischten Streifen
  look: narrow pointed grey moth with smeared dark streaks and white hindwings
  larvaLook: black bristly caterpillar with a bright yellow notched side stripe

Acronicta ovata:
  regions: [eastern-north-america]
  look: small grey moth with a dark-edged oval near the base and tawny spots

Acronicta psi:
  name:
    fr: Psi
    de: Pfeileule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale grey moth with sharp black dagger-shaped marks
  larvaLook: hairy dark caterpillar with a yellow back stripe, red spots and a tall black peg

Acronicta radcliffei:
  regions: [western-north-america, eastern-north-america]
  look: smooth blue-grey moth with thin straight black dashes and pale-edged lines

Acronicta retardata:
  regions: [eastern-north-america]
  look: small pale grey moth with scalloped doubled lines and dark leading-edge marks

Acronicta rubricoma:
  size: [36, 45]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [woods, streams]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its hairy caterpillar feeds only on hackberry trees. The grey moth flies wherever they grow in the eastern United States.
    fr: Sa chenille poilue ne vit que sur les micocouliers. Le papillon gris vole là où ils poussent, dans l'est des États-Unis.
    es: Su oruga peluda solo come en los almeces. El adulto, gris, vuela donde crecen, en el este de Estados Unidos.
    de: Die haarige Raupe frisst nur an Zürgelbäumen. Der graue Falter fliegt dort, wo sie im Osten der USA wachsen.
  mark:
    en: Double scalloped lines and a dark-centred bean-shaped spot
    fr: Doubles festons et tache en haricot à cœur sombre
    es: Festones dobles y mancha de riñón con centro oscuro
    de: Doppelte Bogenlinien und Bohnenfleck mit dunklem Kern
  look: grey moth with doubled scalloped lines and a dark-centred kidney spot

Acronicta rumicis:
  name:
    fr: Noctuelle de la patience
  size: [34, 44]
  colours: [grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens, hedges]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The moth is as grey as an old fence, but its caterpillar is showy, with red and white spots. It feeds in full view on dock, bramble and garden plants.
    fr: Le papillon est gris comme une vieille clôture, mais sa chenille s'affiche en rouge et blanc. Elle mange à découvert oseille, ronce et plantes du jardin.
    es: La polilla es gris como una cerca vieja, pero su oruga luce manchas rojas y blancas. Come a la vista acederas, zarzas y plantas de jardín.
    de: Der Falter ist grau wie ein alter Zaun, doch seine Raupe prunkt mit roten und weißen Flecken. Sie frisst ganz offen an Ampfer, Brombeere und Gartenpflanzen.
  mark:
    en: A small white mark on each dark wing's inner edge
    fr: Une petite marque blanche au bord interne de l'aile sombre
    es: Una marquita blanca en el borde interior del ala oscura
    de: Kleiner weißer Fleck am Innenrand jedes dunklen Flügels
  look: mottled dark grey moth with a small white mark on the inner edge
  larvaLook: dark tufted caterpillar with red back spots, white patches and red-white side stripe

Acronicta strigosa:
  regions: [europe, northern-asia]
  look: small grey moth with black streaks along the inner edge and a yellowish spot

Acronicta superans:
  size: [40, 46]
  colours: [grey, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, orchards]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Bold black patches and a small orange spot at the shoulder set it apart. Its caterpillar eats cherry, apple and plum leaves.
    fr: De grandes taches noires et un petit point orange à l'épaule le distinguent. Sa chenille mange les feuilles de cerisier, de pommier et de prunier.
    es: La distinguen unas grandes manchas negras y un puntito naranja en el hombro. Su oruga come hojas de cerezo, manzano y ciruelo.
    de: Kräftige schwarze Flecken und ein kleiner oranger Schulterfleck zeichnen sie aus. Die Raupe frisst Kirsch-, Apfel- und Pflaumenlaub.
  mark:
    en: An orange shoulder patch on marbled charcoal and white wings
    fr: Une tache orange à l'épaule, ailes marbrées noir et blanc
    es: Una mancha naranja en el hombro, alas jaspeadas de gris
    de: Oranger Schulterfleck auf grau-weiß marmorierten Flügeln
  look: marbled whitish and charcoal moth with an orange patch at the base

Acronicta tridens:
  name:
    fr: Trident
    de: Dreizack-Pfeileule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey moth faintly tinged brown with branching black dagger marks

Acronicta tritona:
  regions: [eastern-north-america]
  look: dark blue-grey moth with a heavy black dagger crossing the outer line

Acronicta vinnula:
  size: [28, 32]
  colours: [grey, green, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This small dagger moth often has a wash of olive green on its white wings. Its green caterpillar feeds on elm.
    fr: Ce petit papillon a souvent un voile vert olive sur ses ailes blanches. Sa chenille verte se nourrit sur l'orme.
    es: Esta pequeña polilla suele tener un tinte verde oliva en sus alas blancas. Su oruga verde come olmo.
    de: Die kleine Rindeneule hat oft einen olivgrünen Hauch auf den weißen Flügeln. Ihre grüne Raupe frisst Ulme.
  mark:
    en: Black dashes and olive-grey shading on whitish wings
    fr: Tirets noirs et ombres gris olive sur ailes blanchâtres
    es: Guiones negros y sombras oliva en alas blanquecinas
    de: Schwarze Striche und olivgraue Schatten auf Weißlich
  look: small whitish moth with olive-grey shading and black dashes

Acronicta vulpina:
  regions: [western-north-america, eastern-north-america]
  look: powdery white moth with sparse small black spots and dashes

Actebia fennica:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: narrow blackish-brown moth with pale kidney spots and an ochre inner-edge stripe

Actinotia polyodon:
  regions: [europe, northern-asia]
  look: streaked buff and purplish-brown moth with a pale kidney spot and toothed edges

Adelphagrotis indeterminata:
  regions: [western-north-america]

Adisura marginalis:
  look: small golden-yellow moth with rosy pink wing margins

Admetovis similaris:
  regions: [western-north-america]
  look: grey moth with a flowing tan outer band and brown thorax tuft

Aedia funesta:
  regions: [europe, north-africa-middle-east]
  look: dark brown moth with a pinkish-cream forewing patch and black-bordered white hindwings

Aedia leucomelas:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: sooty black mottled moth with bright white bases to its hindwings

Agarista agricola:
  regions: [australia]
  look: black moth with yellow, orange, blue and red patches and white wingtips

Agnorisma badinodis:
  size: [30, 42]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, fields, woods]
  danger: harmless
  behaviour:
    en: This smooth brown moth with a dark collar flies in autumn. Its caterpillars pass the winter small, then eat chickweed, dock and other low plants.
    fr: Ce papillon brun et lisse à col sombre vole en automne. Ses chenilles passent l'hiver toutes petites, puis mangent mouron, oseille et autres plantes basses.
    es: Esta polilla parda de cuello oscuro vuela en otoño. Sus orugas pasan el invierno pequeñas y luego comen pamplina, acedera y otras plantas bajas.
    de: Der glatte braune Falter mit dunklem Kragen fliegt im Herbst. Die Raupen überwintern klein und fressen dann Vogelmiere, Ampfer und andere Kräuter.
  mark:
    en: Smooth brown wings with black spots and a dark collar
    fr: Ailes brun lisse à taches noires, col sombre
    es: Alas pardas lisas con manchas negras y collar oscuro
    de: Glatt braune Flügel mit schwarzen Flecken, dunkler Kragen
  look: smooth brown moth with straight lines, black spots and dark collar

Agrochola:
  size: [28, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Agrochola helvola:
  regions: [europe, north-africa-middle-east]
  look: reddish-chestnut moth with darker wavy bands over an ochre-olive ground

Agrochola litura:
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth with short black marks along each leading edge

Agrochola lota:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: grey-brown moth with a thin red outer line and a black central spot

Agrochola lunosa:
  regions: [europe, north-africa-middle-east]
  rarity: 2

Agrochola lychnidis:
  regions: [europe, north-africa-middle-east]
  look: tawny or grey-brown moth with narrow slanted dark spots and pale veins

Agrochola macilenta:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: plain ochre moth with a straight yellow and red line and black dot

Agrochola nitida:
  regions: [europe]
  look: glossy reddish-brown moth with pale veins and narrow pale-outlined spots

Agrochola ruticilla:
  regions: [europe, north-africa-middle-east]

Agrotis:
  size: [28, 52]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Agrotis bigramma:
  regions: [europe, north-africa-middle-east]
  look: stout grey-brown moth with doubled dark cross lines and dark spots

Agrotis cinerea:
  regions: [europe, north-africa-middle-east]
  look: ash-grey moth with fine toothed lines, a dusky central shade and feathered antennae

Agrotis clavis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: mottled brown moth with a dark kidney spot and short club-shaped mark

Agrotis exclamationis:
  name:
    fr: Point d'exclamation
    de: Ausrufungszeichen
  size: [35, 44]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows, fields]
  danger: harmless
  behaviour:
    en: Each wing carries a dash and a spot, like an exclamation mark. It is a very common visitor to lamps in early summer. The caterpillar eats low plants at night.
    fr: Chaque aile porte un trait et une tache, comme un point d'exclamation. Il vient très souvent aux lampes au début de l'été. La chenille mange des plantes basses la nuit.
    es: Cada ala lleva una raya y una mancha, como un signo de exclamación. Es muy común en las luces al empezar el verano. La oruga come plantas bajas de noche.
    de: Jeder Flügel trägt Strich und Fleck, wie ein Ausrufezeichen. Im Frühsommer kommt der Falter sehr oft an Lampen. Die Raupe frisst nachts niedrige Pflanzen.
  mark:
    en: A black dart, dark heart and black collar bar
    fr: Un dard noir, un cœur sombre et une barre noire au col
    es: Un dardo negro, un corazón oscuro y barra negra en el cuello
    de: Schwarzer Pfeil, dunkles Herz und schwarzer Kragenstrich
  look: grey-brown moth with black dart, heart-shaped spot and black collar bar

Agrotis gladiaria:
  name:
    en: Claybacked Cutworm Moth
  regions: [eastern-north-america]
  look: grey-brown moth with pale veins, black wedge streaks and feathered antennae

Agrotis infusa:
  name:
    de: Bogong-Falter
  size: [40, 50]
  colours: [brown]
  regions: [australia]
  habitats: [pastures, mountains, caves]
  danger: harmless
  behaviour:
    en: Each spring, these moths fly across south-eastern Australia to cool mountain caves. They sleep there all summer, packed like roof tiles. They use the stars to find their way.
    fr: Chaque printemps, ces papillons traversent le sud-est de l'Australie vers de fraîches grottes de montagne. Ils y dorment tout l'été, serrés comme des tuiles. Ils se guident grâce aux étoiles.
    es: Cada primavera cruzan el sureste de Australia hasta frescas cuevas de montaña. Allí duermen todo el verano, apretadas como tejas. Se guían por las estrellas.
    de: Jeden Frühling fliegen diese Falter durch Südostaustralien zu kühlen Berghöhlen. Dort verschlafen sie den Sommer, dicht wie Dachziegel. Den Weg weisen ihnen die Sterne.
  mark:
    en: A black streak joins two pale spots on dark wings
    fr: Un trait noir relie deux taches pâles sur l'aile sombre
    es: Una raya negra une dos manchas claras en el ala oscura
    de: Schwarzer Strich verbindet zwei helle Flecken auf Dunkelbraun
  look: dark brown moth with a black streak joining two pale spots

Agrotis ipsilon:
  name:
    en: Dark Sword-grass
    es: Gusano cortador grasiento
    de: Ypsiloneule
  size: [38, 50]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This wanderer lives almost all over the world. Its greasy-looking caterpillar hides in the soil by day. At night it fells seedlings like a tiny woodcutter.
    fr: Cette voyageuse vit presque partout dans le monde. Sa chenille luisante se cache le jour dans la terre. La nuit, elle abat les jeunes plants comme un petit bûcheron.
    es: Esta viajera vive en casi todo el mundo. Su oruga de aspecto grasiento se oculta de día en la tierra. De noche tala plantitas como un leñador diminuto.
    de: Diese Wanderin lebt fast auf der ganzen Welt. Ihre speckige Raupe steckt tagsüber im Boden. Nachts fällt sie Keimlinge wie ein winziger Holzfäller.
  mark:
    en: A black dagger points outwards from the bean-shaped spot
    fr: Une dague noire part de la tache en haricot
    es: Una daga negra sale de la mancha de riñón
    de: Schwarzer Dolch zeigt vom Bohnenfleck nach außen
  look: long brown moth with a pale outer band and small black dagger marks

Agrotis lata:
  regions: [europe, north-africa-middle-east]
  look: stout furry grey-brown moth with pale streaks, dark spots and feathered antennae

Agrotis malefida:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: pale grey-brown moth with a dark leading edge, black dart and white hindwings

Agrotis munda:
  name:
    en: Brown Cutworm Moth
  size: [32, 42]
  colours: [brown, grey]
  regions: [australia, new-zealand-pacific]
  habitats: [fields, pastures, gardens]
  danger: harmless
  behaviour:
    en: Its caterpillar hides in the soil by day and fells seedlings at night. Australian farmers also call it the pink cutworm.
    fr: Sa chenille se cache dans la terre le jour et coupe les jeunes plants la nuit. Les fermiers australiens l'appellent aussi le ver gris rose.
    es: Su oruga se esconde en la tierra de día y corta plántulas de noche. Los agricultores australianos la llaman también gusano cortador rosado.
    de: Die Raupe steckt tags im Boden und fällt nachts Keimlinge. Australische Bauern nennen sie auch die rosa Erdraupe.
  mark:
    en: Dark dart and bean-shaped marks, white back wings
    fr: Dard et tache en haricot sombres, ailes arrière blanches
    es: Dardo y mancha de riñón oscuros, alas traseras blancas
    de: Dunkler Pfeil und Bohnenfleck, weiße Hinterflügel
  look: grey-brown moth with dark dart and kidney marks and white hindwings

Agrotis porphyricollis:
  name:
    en: Variable Cutworm Moth
  size: [30, 38]
  colours: [brown, grey]
  regions: [australia]
  habitats: [pastures, fields, gardens]
  danger: harmless
  behaviour:
    en: This moth of southern Australia varies from pale grey to deep red-brown. Its caterpillars live in the soil and nibble low plants at night.
    fr: Ce papillon du sud de l'Australie va du gris pâle au brun-rouge foncé. Ses chenilles vivent dans la terre et grignotent les plantes basses la nuit.
    es: Esta polilla del sur de Australia varía del gris claro al pardo rojizo. Sus orugas viven en la tierra y roen plantas bajas de noche.
    de: Der südaustralische Falter variiert von Hellgrau bis Rotbraun. Seine Raupen leben im Boden und benagen nachts niedrige Pflanzen.
  mark:
    en: A dark streak links pale spots on grey or red-brown
    fr: Un trait sombre relie des taches pâles sur gris ou roux
    es: Una raya oscura une manchas claras sobre gris o rojizo
    de: Dunkler Strich verbindet helle Flecken auf Grau oder Rotbraun
  look: grey or reddish brown moth with a dark streak linking pale spots

Agrotis puta:
  name:
    fr: Noctuelle des renouées
    de: Schmalflügelige Erdeule
  size: [30, 34]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, fields, meadows]
  danger: harmless
  behaviour:
    en: A small pale mark on each wing is shaped like a weaver's shuttle. Males are light and females dark, and they visit gardens from spring to autumn.
    fr: Une petite marque claire sur chaque aile a la forme d'une navette de tisserand. Les mâles sont clairs, les femelles sombres, et ils visitent les jardins du printemps à l'automne.
    es: Una pequeña marca clara en cada ala tiene forma de lanzadera de telar. Los machos son claros y las hembras oscuras, y visitan jardines de primavera a otoño.
    de: Ein kleines helles Mal auf jedem Flügel hat die Form eines Weberschiffchens. Männchen sind hell, Weibchen dunkel, beide fliegen von Frühling bis Herbst in Gärten.
  mark:
    en: A small, narrow pale spot pointed at both ends
    fr: Une petite tache pâle étroite, pointue aux deux bouts
    es: Una manchita clara estrecha, con punta en los dos extremos
    de: Kleiner schmaler heller Fleck, an beiden Enden spitz
  look: pale or dark brown moth with a narrow shuttle-shaped spot
  forms:
    male: pale straw-grey moth with dark side patches and a small shuttle-shaped mark
    female: narrow blackish-brown moth with a small pale shuttle-shaped mark on each wing

Agrotis segetum:
  name:
    fr: Noctuelle des moissons
    es: Gusano gris
    de: Saateule
  size: [32, 42]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Its greasy grey caterpillar gnaws turnips and carrots underground and bites through young stems. The moth has pearly white hindwings.
    fr: Sa chenille grise et luisante ronge navets et carottes sous terre et coupe les jeunes tiges. Le papillon a des ailes arrière blanc nacré.
    es: Su oruga gris y lustrosa roe nabos y zanahorias bajo tierra y corta los tallos jóvenes. El adulto tiene las alas traseras de un blanco nacarado.
    de: Die fettig graue Raupe benagt Rüben und Möhren im Boden und beißt junge Stängel durch. Der Falter hat perlweiße Hinterflügel.
  mark:
    en: Three dark-outlined spots, and pearly white back wings
    fr: Trois taches cernées de sombre, ailes arrière blanc nacré
    es: Tres manchas perfiladas y alas traseras blanco perla
    de: Drei dunkel umrandete Flecken, perlweiße Hinterflügel
  look: grey-brown moth with dark-outlined spots and pearly white hindwings

Agrotis simplonia:
  regions: [europe]
  look: furry stone-grey moth with scalloped dark lines and faint spots

Agrotis spinifera:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]

Agrotis trux:
  regions: [europe, north-africa-middle-east]
  look: finely speckled grey-buff or reddish moth with a dusky kidney spot

Agrotis vancouverensis:
  regions: [western-north-america]
  look: grey-brown moth with a black basal dart and dark shading around its spots

Agrotis venerabilis:
  size: [32, 40]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: It flies in early autumn, with a dark streak along the front of each wing. Its caterpillar, the dusky cutworm, eats clover and other low plants.
    fr: Il vole au début de l'automne, un trait sombre à l'avant de chaque aile. Sa chenille, un ver gris, mange le trèfle et d'autres plantes basses.
    es: Vuela a comienzos del otoño y tiene una raya oscura en el frente de cada ala. Su oruga, un gusano cortador, come trébol y otras plantas bajas.
    de: Er fliegt im Frühherbst und hat vorn auf jedem Flügel einen dunklen Streif. Seine Erdraupe frisst Klee und andere niedrige Pflanzen.
  mark:
    en: A dark front edge and a long black dart
    fr: Un bord avant sombre et un long dard noir
    es: Un borde delantero oscuro y un largo dardo negro
    de: Dunkler Vorderrand und langer schwarzer Pfeil
  look: grey-brown moth with dark front edge and long black dart

Agrotis vestigialis:
  regions: [europe, northern-asia]
  look: pale grey-brown moth with a thick black dart, white streaks and arrowhead marks

Agrotis vetusta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: pale grey moth with a dark central dot and rows of tiny specks

Agrotis volubilis:
  regions: [western-north-america, eastern-north-america]
  look: streaky tan moth with a dark leading edge and long black basal dart

Aleptina inca:
  regions: [western-north-america, eastern-north-america, central-america]

Allagrapha aerea:
  size: [30, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its wings have a coppery sheen but no silver spot, unlike those of most loopers. The green caterpillar eats nettles and asters.
    fr: Ses ailes ont un reflet cuivré, mais pas la tache d'argent de la plupart de ses cousins. La chenille verte mange orties et asters.
    es: Sus alas tienen un brillo cobrizo, pero no la mancha plateada de casi todas sus parientes. La oruga verde come ortigas y ásteres.
    de: Die Flügel schimmern kupfern, doch der Silberfleck der meisten Goldeulen fehlt. Die grüne Raupe frisst Nesseln und Astern.
  mark:
    en: Tufted coppery wings with wavy lines and no silver mark
    fr: Touffes et ailes cuivrées ondées, sans marque d'argent
    es: Mechones y alas cobrizas con ondas, sin marca plateada
    de: Schopf und kupferne Flügel mit Wellen, ohne Silberzeichen
  look: coppery brown tufted moth with wavy dark lines and no silver mark

Allophyes alfaroi:
  regions: [europe]

Allophyes oxyacanthae:
  name:
    fr: Aubépinière
    de: Weißdorneule
  regions: [europe]
  look: brown moth dusted metallic green with a thin white crescent near the rear corner

Alypia:
  size: [24, 37]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]

Alypia langtoni:
  regions: [western-north-america, eastern-north-america]

Alypia mariposa:
  regions: [western-north-america]

Alypia octomaculata:
  size: [30, 37]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: Count eight pale spots, then look for its orange leg warmers. This moth visits flowers by day, like a butterfly. Its caterpillar eats grape and Virginia creeper.
    fr: Compte ses huit taches claires, puis cherche ses jambières orange. Il butine en plein jour. Sa chenille mange vigne et vigne vierge.
    es: Cuenta sus ocho manchas claras y busca sus calentadores naranjas. Visita flores de día, como una mariposa. Su oruga come vid y parra virgen.
    de: Zähl die acht hellen Flecken und such dann die orangen Stulpen. Er besucht Blüten am Tag. Seine Raupe frisst Reben und Wilden Wein.
  mark:
    en: Black wings with big cream spots, orange leg tufts
    fr: Ailes noires à grosses taches crème, pattes à touffes orange
    es: Alas negras con manchas crema, mechones naranjas en las patas
    de: Schwarz mit großen Cremeflecken, orange Beinbüschel
  look: black moth with eight cream and white spots and orange leg tufts
  larvaLook: caterpillar with orange bands, thin black and white rings and black dots

Alypia ridingsii:
  regions: [western-north-america]
  look: black moth with pale yellow patches crossed by black veins

Alypiodes bimaculata:
  regions: [western-north-america, central-america]
  look: velvety black moth with two or three pale yellow spots on each forewing

Ammoconia caecimacula:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale grey-brown moth with faint outlined spots and a small black mark

Amphipoea americana:
  regions: [western-north-america, eastern-north-america]
  look: orange-brown moth with fine netted lines and a white or orange kidney spot

Amphipoea oculea:
  regions: [europe, northern-asia]
  look: small reddish-brown moth with a white or orange ear-shaped spot

Amphipyra:
  size: [32, 56]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Amphipyra berbera:
  regions: [europe, north-africa-middle-east]
  look: broad dull brown moth with pale zigzag lines, a small eyespot and copper hindwings

Amphipyra livida:
  regions: [europe, northern-asia]
  look: glossy plain black moth with coppery hindwings

Amphipyra perflua:
  regions: [europe, northern-asia]
  look: large dark brown moth with a pale outer third beyond a jagged line

Amphipyra pyramidea:
  name:
    fr: Pyramide
    de: Pyramideneule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: broad brown moth with a pale eyespot, contrasting zigzag band and copper hindwings

Amphipyra pyramidoides:
  size: [38, 52]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These flat moths squeeze together under loose bark in summer, hiding their coppery hindwings. The green caterpillar eats tree leaves and has a pyramid on its rear.
    fr: En été, ces papillons plats se serrent sous l'écorce, cachant leurs ailes arrière cuivrées. La chenille verte mange les feuilles des arbres et porte une pyramide sur l'arrière.
    es: En verano, estas polillas planas se apretujan bajo la corteza y esconden sus alas cobrizas. La oruga verde come hojas de árboles y lleva una pirámide en la cola.
    de: Im Sommer drängen sich diese flachen Falter unter loser Rinde und verbergen ihre Kupferflügel. Die grüne Raupe frisst Laub und trägt hinten eine Pyramide.
  mark:
    en: A small eye mark on dark wings with paler ends
    fr: Un petit œil sur des ailes sombres au bout plus clair
    es: Un ojito en alas oscuras con el final más claro
    de: Kleines Auge auf dunklen Flügeln mit hellerem Ende
  look: dark brown moth with paler outer third, small eye mark and copper hindwings
  forms:
    wings folded: flat dark brown moth with a paler outer band and small eye marks
    wings spread: dark brown moth with spread wings showing glossy copper-orange hindwings
  larvaLook: green caterpillar with white side line and a pointed hump at the rear

Amphipyra tragopoginis:
  name:
    fr: Noctuelle du salsifis
    de: Dreipunkt-Glanzeule
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: glossy mouse-brown moth with three small black dots on each forewing

Amyna axis:
  regions: [central-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small mottled brown triangular moth with a white or ochre figure-eight spot

Amyna bullula:
  regions: [eastern-north-america, central-america, south-america]
  look: small reddish-brown triangular moth with faint wavy lines and a pale central spot

Amyna natalis:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: small grey-brown moth with thin pale lines and a dark patch near each wingtip

Amyna stricta:
  size: [20, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, scrub]
  danger: harmless
  behaviour:
    en: Many of these small brown moths carry a white mark like a figure 8. They breed in the warm south and drift north in autumn.
    fr: Beaucoup de ces petits papillons bruns portent une marque blanche en forme de 8. Ils se reproduisent dans le Sud et remontent vers le nord en automne.
    es: Muchas de estas pequeñas polillas pardas llevan una marca blanca como un 8. Crían en el cálido sur y se desplazan al norte en otoño.
    de: Viele dieser kleinen braunen Falter tragen ein weißes Zeichen wie eine 8. Sie vermehren sich im warmen Süden und ziehen im Herbst nach Norden.
  mark:
    en: A small pale figure of eight on dull brown wings
    fr: Un petit 8 pâle sur des ailes brun terne
    es: Un pequeño 8 claro en alas pardo apagado
    de: Kleine helle Acht auf mattbraunen Flügeln
  look: small dull brown moth with a pale figure-eight spot

Anagrapha falcifera:
  name:
    fr: Fausse-arpenteuse du céleri
  size: [30, 40]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, gardens, meadows]
  danger: harmless
  behaviour:
    en: A silver mark curves like a sickle on each wing. It visits flowers by day as well as night, and its looping caterpillar eats celery, lettuce and weeds.
    fr: Une marque d'argent se courbe en faucille sur chaque aile. Il butine de jour comme de nuit, et sa chenille arpenteuse mange céleri, laitue et herbes sauvages.
    es: Una marca plateada se curva como una hoz en cada ala. Visita flores de día y de noche, y su oruga medidora come apio, lechuga y malas hierbas.
    de: Ein Silberzeichen krümmt sich wie eine Sichel auf jedem Flügel. Er besucht tags wie nachts Blüten, die Raupe frisst Sellerie, Salat und Wildkräuter.
  mark:
    en: A thin silver curve running in from the inner edge
    fr: Une fine courbe argentée qui part du bord interne
    es: Una fina curva plateada que sale del borde interior
    de: Dünner Silberbogen, der vom Innenrand ausgeht
  look: grey-brown tufted moth with a thin curved silver line and brown patch

Anaplectoides prasina:
  name:
    fr: Noctuelle verte
    de: Grüne Heidelbeereule
  size: [40, 50]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, conifer-woods]
  danger: harmless
  behaviour:
    en: Fresh moths are as green as moss, but the colour soon fades. The caterpillar eats bilberry, bramble and other woodland plants.
    fr: Tout neuf, le papillon est vert comme la mousse, mais sa couleur passe vite. La chenille mange myrtille, ronce et autres plantes des bois.
    es: Recién salida es verde como el musgo, pero el color se apaga pronto. La oruga come arándano, zarza y otras plantas del bosque.
    de: Frische Falter sind grün wie Moos, doch die Farbe verblasst bald. Die Raupe frisst Heidelbeere, Brombeere und andere Waldpflanzen.
  mark:
    en: Mossy green wings with a whitish patch beyond the middle
    fr: Ailes vert mousse à tache blanchâtre après le milieu
    es: Alas verde musgo con una mancha blanquecina tras el centro
    de: Moosgrüne Flügel mit weißlichem Fleck hinter der Mitte
  look: mossy green mottled moth with a whitish patch beyond the kidney spot

Anaplectoides pressus:
  regions: [western-north-america, eastern-north-america]
  look: grey moth mottled with mossy green and black, with large outlined spots

Anarta myrtilli:
  regions: [europe]
  habitats: [heaths]
  mark:
    en: Dark red wings marbled with white
    fr: Ailes rouge sombre marbrées de blanc
    es: Alas rojo oscuro jaspeadas de blanco
    de: Dunkelrote, weiß marmorierte Flügel
  look: small crimson moth marbled white, with black-bordered yellow hindwings

Anarta sodae:
  regions: [europe, north-africa-middle-east]

Anarta trifolii:
  name:
    fr: Noctuelle du trèfle
    de: Meldenflureule
  size: [30, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [fields, gardens, coasts]
  danger: harmless
  behaviour:
    en: A pale W is drawn near the edge of each sandy wing. Its caterpillars eat goosefoot and orache on waste ground, and sometimes beet.
    fr: Un W pâle est dessiné près du bord de chaque aile couleur sable. Ses chenilles mangent chénopodes et arroches dans les friches, parfois la betterave.
    es: Tiene una W clara junto al borde de cada ala color arena. Sus orugas comen cenizo y armuelle en baldíos, y a veces remolacha.
    de: Nahe dem Rand jedes sandfarbenen Flügels steht ein helles W. Die Raupen fressen Gänsefuß und Melde auf Brachen, manchmal auch Rüben.
  mark:
    en: A pale W and a half-dark bean-shaped spot
    fr: Un W pâle et une tache en haricot à moitié sombre
    es: Una W clara y una mancha de riñón medio oscura
    de: Helles W und ein halb dunkler Bohnenfleck
  look: grey-brown moth with a dark kidney spot and pale W mark

Anathix puta:
  regions: [western-north-america, eastern-north-america]
  look: small tan to reddish moth with a dark central spot and faint dotted line

Anathix ralla:
  regions: [eastern-north-america]
  look: small orange-yellow moth with brown lines and a row of black dots

Androloma maccullochii:
  regions: [western-north-america, eastern-north-america]
  look: small black moth with cream patches divided by black veins and orange legs

Anicla illapsa:
  regions: [eastern-north-america]

Anicla infecta:
  size: [30, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, pastures, fields]
  danger: harmless
  behaviour:
    en: A neat black collar marks this grey moth. Its green or brown caterpillar eats lawn grass by night and curls into a ring when uncovered.
    fr: Un col noir bien net distingue ce papillon gris. Sa chenille verte ou brune mange le gazon la nuit et s'enroule quand on la découvre.
    es: Un collar negro distingue a esta polilla gris. Su oruga verde o parda come césped de noche y se enrosca cuando la descubren.
    de: Ein schwarzer Kragen kennzeichnet diesen grauen Falter. Seine grüne oder braune Raupe frisst nachts Rasengras und ringelt sich ein, wenn man sie entdeckt.
  mark:
    en: Pale grey wings with reddish ends, and a black collar
    fr: Ailes gris pâle au bout rougeâtre, col noir
    es: Alas gris claro con final rojizo y collar negro
    de: Hellgraue Flügel mit rötlichem Ende, schwarzer Kragen
  look: pale grey moth with a black collar and reddish brown outer edge

Annaphila decia:
  regions: [western-north-america]
  look: small dark grey-brown mottled moth with black-bordered orange hindwings

Annaphila diva:
  regions: [western-north-america]
  look: small blackish moth with a white forewing band and black-bordered cream hindwings

Anorthoa munda:
  regions: [europe, northern-asia]
  look: furry buff moth with twin black dots near each outer wing edge

Antitype chi:
  regions: [europe, northern-asia]
  look: pale mottled grey moth with a small black anvil mark in mid wing

Apamea:
  size: [30, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Apamea alia:
  regions: [western-north-america, eastern-north-america]
  look: grey-tan moth with soft reddish-brown streaks and patches

Apamea amputatrix:
  name:
    fr: Ver-gris à tête jaune
  size: [38, 46]
  colours: [brown, red, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields, gardens]
  danger: harmless
  behaviour:
    en: This summer moth is patterned in deep red-brown and grey. Its yellow-headed caterpillar lives at the foot of grasses and cuts their stems.
    fr: Ce papillon d'été est orné de brun-rouge profond et de gris. Sa chenille à tête jaune vit au pied des herbes et en coupe les tiges.
    es: Esta polilla de verano tiene un dibujo pardo rojizo y gris. Su oruga, de cabeza amarilla, vive al pie de las hierbas y corta sus tallos.
    de: Der Sommerfalter ist tief rotbraun und grau gemustert. Seine gelbköpfige Raupe lebt am Fuß von Gräsern und beißt die Halme ab.
  mark:
    en: A red-brown middle band followed by a grey one
    fr: Une bande brun-rouge au milieu, suivie d'une grise
    es: Una banda central rojiza seguida de otra gris
    de: Rotbraune Mittelbinde, dahinter eine graue
  look: moth with red-brown middle band, grey outer band and pale kidney spot

Apamea anceps:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: sandy grey-brown mottled moth with a partly white-edged kidney spot

Apamea cogitata:
  regions: [western-north-america, eastern-north-america]
  look: dark reddish-brown moth with a whitish-edged kidney spot

Apamea crenata:
  regions: [europe, northern-asia]
  look: streaky buff moth with dark brown clouded edges, or plain reddish brown

Apamea devastator:
  name:
    en: Glassy Cutworm Moth
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: mottled grey-brown moth with outlined spots and dark wedges along a pale line

Apamea dubitans:
  regions: [eastern-north-america]
  look: blackish-maroon moth with a white-flecked kidney spot

Apamea epomidion:
  regions: [europe]
  look: mottled reddish-brown moth with short black basal streaks and dark clouded edges

Apamea furva:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dusky dark brown moth with pale-edged spots and a jagged pale outer line

Apamea helva:
  regions: [western-north-america, eastern-north-america]
  look: orange-tan moth with thin scalloped lines and a dark central spot

Apamea lateritia:
  regions: [europe, northern-asia]
  look: plain brick-brown long-winged moth with a white-edged kidney mark

Apamea lignicolora:
  regions: [western-north-america, eastern-north-america]
  look: reddish-tan moth streaked like wood with dark wedges and a pale W

Apamea lithoxylaea:
  regions: [europe, north-africa-middle-east]
  look: long-winged pale straw moth with faint brown streaks and smudges

Apamea monoglypha:
  name:
    fr: Monoglyphe
    de: Große Grasbüscheleule
  size: [45, 55]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Look for a letter W near the edge of each wing. This big moth crowds to lamps and flowers in midsummer. Its caterpillar lives in a little den among grass roots.
    fr: Cherche un W près du bord de chaque aile. Ce gros papillon afflue aux lampes et aux fleurs en plein été. Sa chenille vit dans une loge parmi les racines des herbes.
    es: Busca una W junto al borde de cada ala. En pleno verano acude en masa a luces y flores. Su oruga vive en una cuevita entre raíces de hierba.
    de: Such das W am Rand jedes Flügels. Im Hochsommer kommt dieser große Falter zahlreich an Lampen und Blüten. Seine Raupe wohnt in einer Höhle zwischen Graswurzeln.
  mark:
    en: A pale W near the end of long marbled wings
    fr: Un W pâle près du bout de longues ailes marbrées
    es: Una W clara cerca del final de largas alas jaspeadas
    de: Helles W nahe dem Ende langer marmorierter Flügel
  look: large marbled grey-brown moth with a pale W near the wing edge

Apamea remissa:
  regions: [europe, northern-asia]
  look: grey-brown moth with pale spots, a dark central bar and pale outer band

Apamea rubrirena:
  regions: [europe, northern-asia]
  look: blackish or reddish-brown moth with a contrasting pale kidney spot

Apamea scolopacina:
  regions: [europe, northern-asia]
  look: straw and reddish-brown moth with a dark thorax tuft and white-edged kidney spot

Apamea sordens:
  name:
    en: Rustic Shoulder-knot
    fr: Noctuelle basilaire
    de: Ackerrand-Grasbüscheleule
  size: [34, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: A short black streak marks each shoulder. The young caterpillar eats ripening seeds in the ears of grasses and wheat.
    fr: Un court trait noir marque chaque épaule. La jeune chenille mange les grains qui mûrissent dans les épis des herbes et du blé.
    es: Una corta raya negra le marca cada hombro. La oruga joven come los granos que maduran en las espigas de hierbas y de trigo.
    de: Ein kurzer schwarzer Strich zeichnet jede Schulter. Die junge Raupe frisst reifende Körner in den Ähren von Gräsern und Weizen.
  mark:
    en: A branched black streak at each shoulder
    fr: Un trait noir ramifié à chaque épaule
    es: Una raya negra ramificada en cada hombro
    de: Verzweigter schwarzer Strich an jeder Schulter
  look: grey-brown moth with a black shoulder streak and pale-edged kidney spot

Apamea sublustris:
  regions: [europe]
  look: pale ochre moth with reddish-brown clouding and a dotted cross line

Apamea unanimis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small mottled brown moth with a white-edged kidney spot and black basal streak

Apamea verbascoides:
  regions: [eastern-north-america]
  look: streaky tawny moth with a darker reddish leading edge and black basal dash

Apamea zeta:
  look: dusty grey to olive moth with blurred scalloped lines

Apina callisto:
  regions: [australia]
  look: black moth with cream patches, chestnut streaks and an orange-banded furry body

Aplectoides condita:
  regions: [western-north-america, eastern-north-america]
  look: grey moth with large black-outlined pale spots and crisp cross lines

Aporophyla:
  size: [34, 46]
  regions: [europe, north-africa-middle-east]

Aporophyla australis:
  regions: [europe, north-africa-middle-east]
  look: pale grey moth with black streaks, small arrowheads and white hindwings

Aporophyla canescens:
  regions: [europe, north-africa-middle-east]

Aporophyla lueneburgensis:
  regions: [europe]
  look: dark grey-brown moth with a darker central band and fine wavy lines

Aporophyla nigra:
  regions: [europe, north-africa-middle-east]
  look: glossy black moth with a thin cream mark on each forewing

Apterogenum ypsillon:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dingy grey-brown moth with black wedges between its pale-outlined spots

Arcte:
  phrase:
    en: a ramie moth
    fr: une noctuelle de la ramie
    es: una polilla del ramio
    de: ein Ramie-Falter
  size: [70, 90]
  colours: [brown, blue]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The caterpillar thrashes and spits when bothered, and its hairs may itch. Wash after contact.
    fr: Dérangée, la chenille se débat et crache, et ses poils peuvent gratter. Lave-toi après un contact.
    es: Si la molestan, la oruga se sacude y escupe, y sus pelos pueden picar. Lávate si la tocas.
    de: Gestört schlägt die Raupe um sich und spuckt, ihre Haare können jucken. Wasch dich danach.
  adultDanger: harmless
  larvaLook: black and yellow banded caterpillar with red spots and sparse white hairs

Arcte coerula:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: large dark brown bark-patterned moth with blue-banded black hindwings

Arenostola:
  habitats: [marshes]

Arenostola phragmitidis:
  regions: [europe, northern-asia]
  look: smooth silky pale straw moth shading to pinkish tan at the edges

Argyrogramma verruca:
  regions: [eastern-north-america, central-america, south-america]
  look: golden-brown tufted moth with brassy patches and two small silver spots

Asteroscopus sphinx:
  regions: [europe, north-africa-middle-east]
  look: furry pale grey-brown moth with fine black lengthwise streaks

Atethmia centrago:
  regions: [europe, north-africa-middle-east]
  look: orange-yellow moth with a broad reddish central band and reddish border

Athetis gluteosa:
  regions: [europe, northern-asia]
  look: small dull grey-brown moth with faint dark lines and a tiny black dot

Athetis hospes:
  regions: [europe, north-africa-middle-east]
  look: small glossy grey-brown moth with a tiny black dot and white hindwings

Athetis maculatra:
  regions: [australia]

Athetis tarda:
  size: [23, 33]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: harmless
  behaviour:
    en: This dull brown moth is common in spring woods and again in late summer. Its sluggish caterpillar eats dead oak leaves.
    fr: Ce papillon brun terne est commun dans les bois au printemps, puis en fin d'été. Sa chenille très lente mange les feuilles mortes de chêne.
    es: Esta polilla parda es común en los bosques en primavera y de nuevo a finales del verano. Su lenta oruga come hojas secas de roble.
    de: Der mattbraune Falter ist im Frühling und wieder im Spätsommer in Wäldern häufig. Seine träge Raupe frisst totes Eichenlaub.
  mark:
    en: Dull grey-brown wings with fine lines and tiny pale dots
    fr: Ailes gris-brun terne à fines lignes et petits points pâles
    es: Alas pardo apagado con líneas finas y puntitos claros
    de: Matt graubraune Flügel mit feinen Linien und hellen Pünktchen
  look: dull grey-brown moth with fine lines and tiny pale dots

Athetis tenuis:
  regions: [australia, new-zealand-pacific]
  look: small narrow glossy pale grey-brown moth with tiny dark and white dots

Athetis thoracica:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: small brown moth with dark central marks and tiny pale spots

Auchmis detersa:
  regions: [europe, north-africa-middle-east]
  look: streaky grey moth with a black basal dash and jagged outer markings

Autographa:
  size: [30, 46]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Autographa ampla:
  regions: [western-north-america, eastern-north-america]
  look: purplish-grey tufted moth with a blackish-brown central patch and thin silver hook

Autographa bimaculata:
  regions: [western-north-america, eastern-north-america]
  look: rosy-brown tufted moth with two bold silver spots on each forewing

Autographa bractea:
  regions: [europe, northern-asia]
  look: rich brown tufted moth with one large metallic gold patch on each forewing

Autographa californica:
  name:
    fr: Autographe de la luzerne
    es: Falso medidor de la alfalfa
  size: [36, 42]
  colours: [grey, brown]
  regions: [western-north-america, central-america]
  habitats: [fields, meadows, gardens]
  danger: harmless
  behaviour:
    en: This western moth with a silver hook on each wing feeds at flowers even in daylight. Its looping caterpillars eat alfalfa, lettuce and many other plants.
    fr: Ce papillon de l'Ouest, un crochet d'argent sur chaque aile, butine même en plein jour. Ses chenilles arpenteuses mangent luzerne, laitue et bien d'autres plantes.
    es: Esta polilla del oeste, con un gancho plateado en cada ala, liba incluso de día. Sus orugas medidoras comen alfalfa, lechuga y muchas otras plantas.
    de: Der Falter des Westens mit einem Silberhaken auf jedem Flügel saugt auch am Tag an Blüten. Die Raupen fressen Luzerne, Salat und vieles mehr.
  mark:
    en: A silver hook on marbled grey wings
    fr: Un crochet argenté sur des ailes grises marbrées
    es: Un gancho plateado en alas grises jaspeadas
    de: Silberner Haken auf grau marmorierten Flügeln
  look: marbled grey tufted moth with a silver hook mark

Autographa corusca:
  regions: [western-north-america]
  look: purplish-brown tufted moth with bronze patches and a curved silver mark

Autographa excelsa:
  regions: [europe, northern-asia]
  look: warm brown tufted moth with a dark central patch and pale gold spot

Autographa flagellum:
  regions: [western-north-america, eastern-north-america]
  look: pinkish-grey tufted moth with a silver whip-shaped mark

Autographa gamma:
  name:
    fr: Gamma
    es: Plusia gamma
  size: [35, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens, fields]
  danger: harmless
  behaviour:
    en: Look for a silver letter Y on each wing as it whirrs around flowers, day or night. Millions migrate across Europe, choosing fast winds high in the sky.
    fr: Cherche le Y argenté sur chaque aile quand il butine, de jour comme de nuit. Des millions migrent à travers l'Europe en choisissant les vents rapides, haut dans le ciel.
    es: Busca una Y plateada en cada ala mientras revolotea entre flores, de día o de noche. Millones migran por Europa eligiendo vientos rápidos a gran altura.
    de: Achte auf das silberne Y auf jedem Flügel, wenn sie Tag und Nacht um Blüten schwirrt. Millionen wandern durch Europa und wählen dafür schnelle Höhenwinde.
  mark:
    en: An unbroken silver Y on grey-brown wings
    fr: Un Y argenté d'un seul tenant sur des ailes gris-brun
    es: Una Y plateada entera en alas pardo grisáceo
    de: Durchgehendes silbernes Y auf graubraunen Flügeln
  look: marbled grey-brown moth with a silver Y and tufted humped thorax

Autographa jota:
  name:
    fr: Iota
    de: Jota-Silbereule
  regions: [europe, north-africa-middle-east]
  look: pinkish-brown tufted moth with a dark rectangular patch and small broken golden Y

Autographa mappa:
  regions: [western-north-america, eastern-north-america]
  look: mottled purplish-brown tufted moth with wavy golden lines, silver loop and dot

Autographa precationis:
  size: [30, 38]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [gardens, meadows, fields]
  danger: harmless
  behaviour:
    en: Furry crests give this moth a humped outline, and a silver squiggle marks each wing. It visits flowers at dusk. Its looping caterpillar eats plantain and dandelion.
    fr: Des crêtes de poils le rendent bossu, et un gribouillis d'argent marque chaque aile. Il butine au crépuscule. Sa chenille arpente plantain et pissenlit.
    es: Unas crestas peludas la hacen parecer jorobada, y lleva un garabato de plata en cada ala. Visita flores al anochecer. Su oruga come llantén y diente de león.
    de: Pelzkämme machen ihn bucklig, und ein Silberkringel ziert jeden Flügel. Er besucht abends Blüten. Seine Raupe frisst Wegerich und Löwenzahn.
  mark:
    en: A silver loop and dot on bronze-brown wings
    fr: Une boucle et un point d'argent sur des ailes bronze
    es: Un lazo y un punto plateados en alas bronce
    de: Silberschlinge und Silberpunkt auf bronzebraunen Flügeln
  look: bronzy purplish brown tufted moth with a silver loop and dot

Autographa pulchrina:
  name:
    fr: V d'or
    de: Ziest-Silbereule
  regions: [europe, northern-asia]
  look: marbled purplish-brown tufted moth with a golden V and dot

Axylia putris:
  name:
    fr: Noctuelle putride
    de: Putris-Erdeule
  size: [28, 34]
  colours: [brown, yellow]
  regions: [europe, northern-asia, southern-asia]
  habitats: [gardens, hedges, meadows]
  danger: harmless
  behaviour:
    en: It wraps its wings so tightly that it looks like a splinter of rotten wood. The caterpillar eats nettles, docks and bedstraw at night.
    fr: Elle serre tant ses ailes qu'elle ressemble à une écharde de bois pourri. La chenille mange la nuit orties, oseilles et gaillets.
    es: Pliega tanto las alas que parece una astilla de madera podrida. La oruga come de noche ortigas, acederas y galio.
    de: Sie legt die Flügel so eng an, dass sie wie ein morscher Holzsplitter aussieht. Die Raupe frisst nachts Nesseln, Ampfer und Labkraut.
  mark:
    en: Rolled straw-coloured wings with dark edges, like a broken stalk
    fr: Ailes paille roulées à bord sombre, comme une tige cassée
    es: Alas pajizas enrolladas de borde oscuro, como un tallo roto
    de: Gerollte Strohflügel mit dunklem Rand, wie ein Halmstück
  look: rolled straw moth with dark front edge, like a broken stalk

Azenia obtusa:
  regions: [eastern-north-america]
  look: tiny lemon-yellow moth with small grey-brown blotches

Bagisara buxea:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small yellowish-tan moth with three thin lines angled near the leading edge

Bagisara rectifascia:
  regions: [eastern-north-america, central-america]
  look: small tan moth with three straight parallel pale lines

Bagisara repanda:
  regions: [eastern-north-america, central-america, south-america]
  look: small grey-tan moth with three bent pale lines and a dusky central spot

Balsa labecula:
  regions: [eastern-north-america]
  look: small grey moth with fine black streaks and a whitish central blotch

Balsa malana:
  name:
    en: Many-dotted Appleworm Moth
  regions: [eastern-north-america]
  look: small grey moth with thin jagged black lines and a dark leading-edge mark

Balsa tristrigella:
  size: [24, 30]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Fine dark streaks run along the wings of this small grey moth. Its caterpillar feeds on hawthorn.
    fr: De fins traits sombres courent le long des ailes de ce petit papillon gris. Sa chenille vit sur l'aubépine.
    es: Finas rayas oscuras recorren las alas de esta pequeña polilla gris. Su oruga se alimenta de espino.
    de: Feine dunkle Striche ziehen über die Flügel des kleinen grauen Falters. Seine Raupe frisst an Weißdorn.
  mark:
    en: Fine black streaks along broad-shouldered pale grey wings
    fr: Fines stries noires sur des ailes gris pâle à épaules larges
    es: Finas rayas negras en alas gris claro de hombros anchos
    de: Feine schwarze Striche auf breitschultrigen hellgrauen Flügeln
  look: pale grey broad-shouldered moth with fine black streaks

Basilodes chrysopis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: shining pale gold moth with thin brown lines and ringed spots

Basilodes pepita:
  regions: [eastern-north-america]
  look: metallic gold moth with thin brown lines and hollow brown-ringed spots

Behrensia conchiformis:
  regions: [western-north-america]
  look: tufted dark grey moth with a whitish central patch and metallic green flecks

Bellura:
  habitats: [marshes, ponds]

Bellura obliqua:
  regions: [western-north-america, eastern-north-america]
  look: stout tan moth with pale shoulders, pointed wings and a slanted kidney spot

Bellura vulnifica:
  regions: [eastern-north-america]

Brachionycha nubeculosa:
  regions: [europe, northern-asia]
  look: stout furry grey-brown moth with black streaks and large pale kidney spots

Brachylomia viminalis:
  regions: [europe, northern-asia]
  look: small grey moth with pale spots and short black shoulder streaks

Brithys:
  phrase:
    en: a lily borer
    fr: une noctuelle du pancrais
    es: una polilla de la azucena de mar
    de: eine Lilieneule
  size: [35, 45]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [coasts, gardens]
  danger: mild
  dangerNote:
    en: The caterpillar feeds on poisonous lilies. Never put it in your mouth.
    fr: La chenille mange des lis toxiques. Ne la mets jamais à la bouche.
    es: La oruga come lirios venenosos. Nunca te la lleves a la boca.
    de: Die Raupe frisst giftige Lilien. Nimm sie nie in den Mund.
  adultDanger: harmless
  larvaLook: black caterpillar with cream spots and orange ends

Brithys crini:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: sooty brown-black moth with a tan outer band and white hindwings

Bryolymnia viridata:
  regions: [western-north-america]
  look: small mossy green moth with dark brown patches and black lines

Bryophila domestica:
  regions: [europe]
  look: small whitish moth marbled slate-grey with orange flecks like lichen

Bryopsis muralis:
  regions: [europe, north-africa-middle-east]

Calamia tridens:
  regions: [europe, northern-asia]
  look: plain bright green moth with white fringes and a small white crescent

Callopistria:
  size: [22, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Callopistria cordata:
  size: [25, 28]
  colours: [brown, red, white]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: Bright silver spots shine on its red-brown wings. Its caterpillar is one of the few that eat ferns.
    fr: Des taches d'argent brillent sur ses ailes brun-rouge. Sa chenille est l'une des rares à manger des fougères.
    es: En sus alas rojizas brillan manchas de plata. Su oruga es de las pocas que comen helechos.
    de: Silberflecken glänzen auf den rotbraunen Flügeln. Die Raupe gehört zu den wenigen, die Farne fressen.
  mark:
    en: Bright silver spots on rusty brown wings
    fr: Taches d'argent brillant sur des ailes rousses
    es: Manchas de plata brillante en alas color óxido
    de: Glänzende Silberflecken auf rostbraunen Flügeln
  look: rusty brown moth with bright silver spots and lines

Callopistria floridensis:
  size: [27, 34]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: Its caterpillars, green or nearly black, chew ferns in gardens and greenhouses. They have travelled far north hidden in potted plants.
    fr: Ses chenilles, vertes ou presque noires, rongent les fougères des jardins et des serres. Elles ont voyagé loin vers le nord, cachées dans des plantes en pot.
    es: Sus orugas, verdes o casi negras, roen helechos en jardines e invernaderos. Han viajado muy al norte escondidas en macetas.
    de: Die grünen oder fast schwarzen Raupen benagen Farne in Gärten und Gewächshäusern. In Topfpflanzen sind sie weit nach Norden gereist.
  mark:
    en: A dark triangle on each front edge, tufted legs
    fr: Un triangle sombre au bord avant, pattes à touffes
    es: Un triángulo oscuro en el borde delantero, patas con mechones
    de: Dunkles Dreieck am Vorderrand, buschige Beine
  look: brown moth with a dark triangle on the front edge and tufted legs

Callopistria juventina:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  look: rich brown moth with pink bands, white lines and tufted legs

Callopistria latreillei:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small marbled brown moth with wavy white lines and tufted legs

Callopistria maillardi:
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: dark reddish-brown moth with fine pale lines, slanted white marks and furry legs

Callopistria mollissima:
  size: [22, 28]
  colours: [brown, red]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Soft pink streaks and silvery lines cross its brown wings. It lives in shady woods, where the caterpillar rests on the fern fronds that it eats.
    fr: Des traits rose tendre et des lignes argentées barrent ses ailes brunes. Il vit dans les bois ombragés, où la chenille se tient sur les fougères qu'elle mange.
    es: Trazos rosados y líneas plateadas cruzan sus alas pardas. Vive en bosques umbríos, donde la oruga descansa en los helechos que come.
    de: Zartrosa Streifen und silbrige Linien queren die braunen Flügel. Er lebt in schattigen Wäldern, wo die Raupe auf den Farnwedeln sitzt, die sie frisst.
  mark:
    en: Pink bands and silvery streaks on red-brown wings
    fr: Bandes roses et stries argentées sur ailes brun-rouge
    es: Bandas rosas y rayas plateadas en alas pardo rojizo
    de: Rosa Binden und silbrige Striche auf rotbraunen Flügeln
  look: red-brown moth with pink bands and silvery streaks

Calophasia lunula:
  name:
    fr: Linariette
    de: Möndcheneule
  size: [26, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [dry-grassland, gardens, coasts]
  danger: harmless
  behaviour:
    en: Its yellow and black caterpillars feed openly on toadflax. It was taken from Europe to North America to help control that weed.
    fr: Ses chenilles jaune et noir mangent à découvert sur les linaires. On l'a emmenée d'Europe en Amérique du Nord pour freiner ces plantes envahissantes.
    es: Sus orugas amarillas y negras comen a la vista en las linarias. Se llevó de Europa a Norteamérica para frenar esas malas hierbas.
    de: Die gelb-schwarzen Raupen fressen offen am Leinkraut. Man brachte sie von Europa nach Nordamerika, um dieses Unkraut einzudämmen.
  mark:
    en: A small white half-moon on each streaky grey-brown wing
    fr: Un petit croissant blanc par aile gris-brun striée
    es: Una pequeña media luna blanca en cada ala rayada
    de: Kleiner weißer Halbmond je graubraun gestreiftem Flügel
  look: streaked grey-brown moth with a small white crescent
  larvaLook: yellow and blue-grey striped caterpillar with black spots on toadflax

Capis curvata:
  regions: [eastern-north-america]
  look: small glossy dark brown round-winged moth with a thin white outer line

Caradrina:
  size: [24, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Caradrina aspersa:
  regions: [europe, north-africa-middle-east]

Caradrina clavipalpis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale grey-brown moth with black leading-edge dots and pearly white hindwings

Caradrina flavirena:
  regions: [europe, north-africa-middle-east]
  look: small grey-brown moth with black leading-edge dots and an ochre-tinged kidney spot

Caradrina kadenii:
  regions: [europe, north-africa-middle-east]
  look: smooth pale grey moth with a rusty kidney spot edged by white dots

Caradrina montana:
  look: pale grey-tan moth with a dark kidney spot ringed by tiny white dots

Caradrina morpheus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dingy mottled brown moth with blurred dark spots and a dusky outer band

Caradrina multifera:
  regions: [eastern-north-america]
  look: grey moth with dark spots and black marks along the leading edge

Caradrina selini:
  regions: [europe, north-africa-middle-east]
  look: small ash-grey moth with black leading-edge dots and a small dark kidney spot

Catabena lineolata:
  regions: [western-north-america, eastern-north-america]
  look: small narrow pale grey moth with fine dark lengthwise streaks

Celaena haworthii:
  regions: [europe, northern-asia]
  look: small reddish-brown moth with a white kidney spot and forked white veins

Ceramica pisi:
  name:
    fr: Noctuelle du pois
    de: Erbseneule
  regions: [europe, northern-asia]
  look: reddish-brown moth with a wavy cream outer line widening into a corner blotch

Cerapteryx graminis:
  name:
    fr: Noctuelle du gramen
    de: Dreizack-Graseule
  regions: [eastern-north-america, europe, northern-asia]
  look: brown moth with a branching cream antler mark on each forewing

Cerastis:
  size: [30, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Cerastis enigmatica:
  regions: [western-north-america]

Cerastis faceta:
  regions: [europe, north-africa-middle-east]
  look: furry grey-brown moth with pale-outlined spots set in darker shading

Cerastis leucographa:
  regions: [europe, northern-asia]
  look: furry reddish-brown moth with pale cream spots and feathered antennae

Cerastis rubricosa:
  regions: [europe, northern-asia]
  look: furry red-brown moth with grey dusting and dark marks along the leading edge

Cerastis salicarum:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with thin wavy lines and a dark mark near each wingtip

Cerastis tenebrifera:
  regions: [eastern-north-america]
  look: furry reddish-brown moth with contrasting pale grey or yellowish spots

Cerathosia tricolor:
  regions: [western-north-america, eastern-north-america, central-america]
  look: narrow white moth dotted with black, with yellow hindwings

Cerma cerintha:
  size: [28, 33]
  colours: [white, brown, green]
  regions: [eastern-north-america]
  habitats: [woods, hedges, orchards]
  danger: harmless
  behaviour:
    en: White, brown and mossy green, with tufts on its back, it passes for a bird dropping. The caterpillar eats cherry, hawthorn and apple leaves.
    fr: Blanc, brun et vert mousse, le dos garni de touffes, il passe pour une fiente d'oiseau. La chenille mange les feuilles de cerisier, d'aubépine et de pommier.
    es: Blanca, parda y verde musgo, con mechones en el lomo, pasa por un excremento de pájaro. La oruga come hojas de cerezo, espino y manzano.
    de: Weiß, braun und moosgrün, mit Büscheln auf dem Rücken, geht er als Vogelkot durch. Die Raupe frisst Kirsch-, Weißdorn- und Apfellaub.
  mark:
    en: White wings with red-brown and mossy patches at both ends
    fr: Ailes blanches tachées de roux et de vert aux deux bouts
    es: Alas blancas con manchas rojizas y verdes en los extremos
    de: Weiße Flügel, an beiden Enden rotbraun und moosgrün
  look: white moth with dark red-brown and mossy patches at base and tip

Cerma cora:
  name:
    en: Owl-eyed Bird-dropping Moth
  regions: [eastern-north-america]
  look: white and olive-green moth with jagged black lines and eye-like patches

Ceroctena amynta:
  regions: [central-america, south-america]

Charadra:
  phrase:
    en: a tufted owlet moth
    fr: une noctuelle à chenille poilue
    es: un noctuido de oruga peluda
    de: ein Eulenfalter mit Haarraupe
  size: [30, 48]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: The caterpillar's long hairs may make skin itch. Wash after contact.
    fr: Les longs poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los largos pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die langen Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  larvaLook: caterpillar with long silky white hair and a black and yellow face

Charadra deridens:
  size: [38, 48]
  colours: [grey, white, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, oak-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Some people see a laughing face in the marks on its grey wings. Its silky white caterpillar lives in a leaf shelter on beech or oak.
    fr: Certains voient un visage rieur dans les dessins de ses ailes grises. Sa chenille à soies blanches vit dans un abri de feuilles, sur le hêtre ou le chêne.
    es: Hay quien ve una cara risueña en el dibujo de sus alas grises. Su oruga, de sedosos pelos blancos, vive en un refugio de hojas en hayas o robles.
    de: Manche sehen im Muster der grauen Flügel ein lachendes Gesicht. Die seidig weiße Raupe lebt in einem Blattversteck auf Buche oder Eiche.
  mark:
    en: Black marks like a laughing face on closed grey wings
    fr: Un visage rieur tracé en noir sur les ailes grises fermées
    es: Una cara risueña en negro sobre las alas grises cerradas
    de: Schwarzes Lachgesicht auf geschlossenen grauen Flügeln
  look: furry grey moth with black lines and spots like a laughing face

Charadra dispulsa:
  size: [30, 38]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [oak-woods]
  danger: mild
  adultDanger: harmless
  mark:
    en: Thin black lines and a whitish spot on furry grey
    fr: Fines lignes noires et tache blanchâtre sur gris velu
    es: Finas líneas negras y mancha blanquecina sobre gris peludo
    de: Dünne schwarze Linien und weißlicher Fleck auf Pelzgrau
  look: furry pale grey moth with thin black lines and a whitish spot

Charanyca trigrammica:
  regions: [europe, north-africa-middle-east]
  look: pale buff moth with three thin straight dark lines

Chasmina pulchra:
  regions: [australia]

Chersotis cuprea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: coppery-brown moth with finely white-outlined spots in a dark central patch

Chersotis multangula:
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth with black patches between pale-outlined spots and jagged lines

Chilodes:
  habitats: [marshes]

Chilodes maritima:
  regions: [europe, northern-asia]
  look: slender silky grey-buff moth with fine streaks and white hindwings

Chloantha hyperici:
  regions: [europe, north-africa-middle-east]
  look: streaky grey moth with pale shoulders, a black basal dash and brown central clouding

Choephora fungorum:
  size: [33, 47]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: This orange-brown moth flies in early autumn. Its caterpillar feeds through the cold months on dandelion, clover and other low plants.
    fr: Ce papillon brun orangé vole au début de l'automne. Sa chenille mange pendant la saison froide pissenlit, trèfle et autres plantes basses.
    es: Esta polilla parda anaranjada vuela a comienzos del otoño. Su oruga come en los meses fríos diente de león, trébol y otras plantas bajas.
    de: Der orangebraune Falter fliegt im Frühherbst. Seine Raupe frisst in der kalten Jahreszeit Löwenzahn, Klee und andere Kräuter.
  mark:
    en: A dark, bent shadow across orange-brown wings
    fr: Une ombre sombre coudée sur des ailes brun orangé
    es: Una sombra oscura acodada en alas pardo anaranjado
    de: Dunkler geknickter Schatten auf orangebraunen Flügeln
  look: orange-brown moth with thin lines and a dark bent central shade

Chrysanympha formosa:
  regions: [eastern-north-america]
  look: whitish and grey-brown moth with sweeping curved lines and a long upturned snout

Chrysodeixis:
  size: [28, 42]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Chrysodeixis argentifera:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: bronze-brown tufted moth with bright silver loop, spot and small streaks

Chrysodeixis chalcites:
  name:
    de: Tomaten-Goldeule
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa]
  look: golden-bronze tufted moth with two silver droplets on each forewing

Chrysodeixis eriosoma:
  size: [32, 42]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Two silver drops gleam on each bronze wing. Its green looping caterpillar chews holes in tomato, bean and basil leaves.
    fr: Deux gouttes d'argent luisent sur chaque aile bronze. Sa chenille arpenteuse verte troue les feuilles de tomate, de haricot et de basilic.
    es: Dos gotas de plata relucen en cada ala de color bronce. Su oruga medidora verde agujerea hojas de tomate, frijol y albahaca.
    de: Zwei Silbertropfen glänzen auf jedem bronzenen Flügel. Die grüne Raupe frisst Löcher in Tomaten-, Bohnen- und Basilikumblätter.
  mark:
    en: Two silver spots on each shiny golden-bronze wing
    fr: Deux taches d'argent par aile bronze doré
    es: Dos manchas plateadas en cada ala bronce dorado
    de: Zwei Silberflecken auf jedem goldbronzenen Flügel
  look: golden-bronze tufted moth with two silver spots

Chrysodeixis includens:
  name:
    en: Soybean Looper Moth
    es: Falsa medidora de la soja
  size: [28, 39]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Two silver drops shine on each bronze wing. Its green caterpillar walks in loops and chews soya leaves into lace. The moths ride north on summer winds.
    fr: Deux gouttes d'argent brillent sur chaque aile bronze. Sa chenille verte avance en boucles et change les feuilles de soja en dentelle. Les vents d'été portent les papillons vers le nord.
    es: Dos gotas de plata brillan en cada ala. Su oruga verde camina arqueándose y deja las hojas de soja como encaje. Las polillas viajan con los vientos del verano.
    de: Zwei Silbertropfen glänzen auf jedem Bronzeflügel. Die grüne Raupe buckelt über Sojablätter und frisst sie zu Spitze. Sommerwinde tragen die Falter nach Norden.
  mark:
    en: A silver loop and separate spot on bronzy wings
    fr: Une boucle et un point d'argent séparés sur ailes bronze
    es: Un lazo y un punto plateados separados en alas bronce
    de: Silberschlinge und getrennter Punkt auf Bronzeflügeln
  look: bronzy brown tufted moth with two small silver spots

Chrysodeixis subsidens:
  regions: [australia]
  look: grey-brown tufted moth with a bronze sheen and paired silver marks

Chrysoecia atrolinea:
  regions: [western-north-america, central-america]

Chrysoecia scira:
  regions: [western-north-america, central-america]

Chytonix palliatricula:
  size: [28, 33]
  colours: [grey, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Some of these moths wear a broad white patch like a cloak, and others only a white dot. They fly in leafy woods in early summer.
    fr: Certains de ces papillons portent une large tache blanche comme une cape, d'autres un simple point. Ils volent dans les bois de feuillus au début de l'été.
    es: Algunas de estas polillas llevan una gran mancha blanca como una capa, y otras solo un punto. Vuelan en bosques frondosos a comienzos del verano.
    de: Manche dieser Falter tragen einen breiten weißen Fleck wie einen Umhang, andere nur einen Punkt. Sie fliegen im Frühsommer in Laubwäldern.
  mark:
    en: A black dash touching a white dot or patch
    fr: Un tiret noir contre un point ou une plage de blanc
    es: Un guion negro junto a un punto o una mancha blancos
    de: Schwarzer Strich an weißem Punkt oder Feld
  look: grey-brown moth with black dash and white dot, often a large white patch
  forms:
    white-patched form: grey-brown moth with a large white patch across the middle of its wings
    plain form: mottled grey-brown moth with a black dash touching a small white dot

Cirrhophanus triangulifer:
  regions: [eastern-north-america]
  look: golden-yellow moth with orange veins and curving orange lines

Cleonymia baetica:
  regions: [europe, north-africa-middle-east]
  look: small crested grey moth with curved pale lines and long chequered fringes

Cleonymia yvanii:
  regions: [europe, north-africa-middle-east]
  look: small crested grey-buff moth with a brownish band and long chequered fringes

Cobubatha dividua:
  look: tiny grey moth with a broad dark brown band across its middle

Cobubatha lixiva:
  look: tiny grey and pinkish-brown moth with a darker pale-edged central band

Cobubatha orthozona:
  look: tiny pale grey-brown moth with a straight dark chocolate central band

Colocasia:
  phrase:
    en: a tufted owlet moth
    fr: une noctuelle à chenille poilue
    es: un noctuido de oruga peluda
    de: eine Haseleule
  size: [28, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  larvaLook: pale hairy caterpillar with reddish or black tufts

Colocasia coryli:
  name:
    fr: Noctuelle du coudrier
    de: Haseleule
  size: [28, 36]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This furry moth is half brown and half grey. Its tufted caterpillar hides between hazel, birch or beech leaves spun together.
    fr: Ce papillon velu est moitié brun, moitié gris. Sa chenille à touffes se cache entre des feuilles de noisetier, de bouleau ou de hêtre liées de soie.
    es: Esta polilla peluda es mitad parda y mitad gris. Su oruga, con mechones, se oculta entre hojas de avellano, abedul o haya unidas con seda.
    de: Der pelzige Falter ist halb braun, halb grau. Seine Raupe mit Haarbüscheln versteckt sich zwischen versponnenen Hasel-, Birken- oder Buchenblättern.
  mark:
    en: Furry wings, brown near the body and grey beyond
    fr: Ailes velues, brunes près du corps et grises ensuite
    es: Alas peludas, pardas junto al cuerpo y luego grises
    de: Pelzige Flügel, innen braun und außen grau
  look: furry moth with brown inner half, grey outer half and a ringed spot

Colocasia flavicornis:
  regions: [eastern-north-america]
  look: furry grey moth with a darker central band, small ringed spot and yellowish antennae

Colocasia propinquilinea:
  size: [33, 45]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The male of this grey moth has yellowish, feathery antennae. Its white-haired caterpillar eats birch, beech and maple.
    fr: Le mâle de ce papillon gris a des antennes jaunâtres et plumeuses. Sa chenille à poils blancs mange le bouleau, le hêtre et l'érable.
    es: El macho de esta polilla gris tiene antenas amarillentas y plumosas. Su oruga, de pelo blanco, come abedul, haya y arce.
    de: Das Männchen dieses grauen Falters hat gelbliche, gefiederte Fühler. Die weiß behaarte Raupe frisst Birke, Buche und Ahorn.
  mark:
    en: Two dark lines close together on furry pale grey wings
    fr: Deux lignes sombres rapprochées sur ailes gris pâle velues
    es: Dos líneas oscuras muy juntas en alas grises peludas
    de: Zwei dunkle Linien dicht beisammen auf pelzigem Hellgrau
  look: furry pale grey moth with close black lines and yellowish antennae

Comocrus behri:
  regions: [australia]
  look: large black moth with white veins and bands and an orange-red abdomen tip

Condica:
  size: [24, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Condica albigera:
  look: dark brown moth with a bright white kidney spot and tiny pale specks

Condica aroana:
  regions: [australia]

Condica capensis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: mottled ochre-brown moth with faint wavy lines and a pale-edged kidney spot

Condica confederata:
  regions: [eastern-north-america, central-america]
  look: mottled brown moth with contrasting pale patches at the wing base and tip

Condica illecta:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: ochre to reddish-brown moth with faint scalloped lines and an outlined kidney spot

Condica mobilis:
  regions: [eastern-north-america, central-america, south-america]
  look: rusty-brown moth with orange mottling and a bright white central spot

Condica sutor:
  regions: [eastern-north-america, central-america, south-america]
  look: glossy dark brown moth with faint outlined spots and tiny pale specks

Condica vecors:
  size: [29, 38]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: This glossy dark moth usually shows one white spot on each wing. It flies from spring to autumn in damp woods and clearings.
    fr: Ce papillon sombre et luisant montre en général un point blanc sur chaque aile. Il vole du printemps à l'automne dans les bois humides et les clairières.
    es: Esta polilla oscura y lustrosa suele mostrar un punto blanco en cada ala. Vuela de primavera a otoño en bosques húmedos y claros.
    de: Der dunkel glänzende Falter zeigt meist einen weißen Fleck auf jedem Flügel. Er fliegt von Frühling bis Herbst in feuchten Wäldern und auf Lichtungen.
  mark:
    en: Dusky brown wings with white speckles and a small spot
    fr: Ailes brun sombre piquetées de blanc, une petite tache
    es: Alas pardo oscuro con motas blancas y una manchita
    de: Düsterbraune Flügel mit weißen Sprenkeln und kleinem Fleck
  look: dusky brown moth with white speckles and a small white spot

Condica videns:
  size: [25, 34]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: A white dot sits on a dark streak along each tan wing. The caterpillar eats the flowers of goldenrod and aster.
    fr: Un point blanc est posé sur un trait sombre le long de chaque aile fauve. La chenille mange les fleurs de verge d'or et d'aster.
    es: Un punto blanco destaca sobre una raya oscura en cada ala ocre. La oruga come flores de vara de oro y de áster.
    de: Ein weißer Punkt sitzt auf einem dunklen Strich jedes hellbraunen Flügels. Die Raupe frisst Blüten von Goldrute und Aster.
  mark:
    en: A white dot in a dark streak on tan wings
    fr: Un point blanc dans un trait sombre sur des ailes beiges
    es: Un punto blanco en una raya oscura sobre alas canela
    de: Weißer Punkt in dunklem Streif auf hellbraunen Flügeln
  look: tan moth with a dark central streak holding a white dot

Condica viscosa:
  regions: [europe, north-africa-middle-east]
  look: small glossy brown moth with a white-flecked kidney spot

Conisania luteago:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: ochre-yellow to grey-buff moth with pale spots and soft brown marbling

Conistra:
  size: [28, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]

Conistra erythrocephala:
  regions: [europe, north-africa-middle-east]
  look: grey-brown or reddish moth with small black dots in its kidney spot

Conistra ligula:
  regions: [europe, north-africa-middle-east]
  look: glossy dark chestnut moth with squared pointed wingtips and a paler outer band

Conistra rubiginea:
  name:
    fr: Orrhodie tigrée
    de: Rost-Wintereule
  regions: [europe, north-africa-middle-east]
  look: orange-chestnut moth sprinkled all over with black dots

Conistra rubiginosa:
  regions: [europe]
  look: grey-brown moth with two bold black broken marks on each forewing

Conistra vaccinii:
  name:
    fr: Orrhodie de l'airelle
    de: Heidelbeer-Wintereule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: chestnut moth with rounded wings, fine wavy lines and a dark central spot

Conservula anodonta:
  regions: [eastern-north-america]
  look: pinkish-tan moth with a sharp dark brown V and smooth wing edges

Copanarta aurea:
  look: small blackish moth with whitish flecks and black-bordered golden-orange hindwings

Copivaleria grotei:
  size: [35, 42]
  colours: [grey, green, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Dark, with mossy green and white patches, it flies in early spring. Its caterpillars depend on ash trees, which an invading beetle is killing.
    fr: Sombre, taché de vert mousse et de blanc, il vole au début du printemps. Ses chenilles dépendent des frênes, qu'un coléoptère envahissant fait mourir.
    es: Oscura, con manchas verde musgo y blancas, vuela al empezar la primavera. Sus orugas dependen de los fresnos, que un escarabajo invasor está matando.
    de: Dunkel mit moosgrünen und weißen Flecken fliegt er im Vorfrühling. Die Raupen brauchen Eschen, die ein eingeschleppter Käfer absterben lässt.
  mark:
    en: Dark grey wings with mossy speckles and whitish ends
    fr: Ailes gris foncé piquetées de vert, au bout blanchâtre
    es: Alas gris oscuro con motas verdes y final blanquecino
    de: Dunkelgraue Flügel, moosgrün gesprenkelt, weißliche Enden
  look: dark grey moth with mossy speckles and whitish patches

Cornutiplusia circumflexa:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: grey-brown tufted moth with a long bent pale gold mark

Cosmia affinis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small reddish-brown moth with thin white leading-edge marks and blackish hindwings

Cosmia calami:
  size: [25, 34]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Its green caterpillar lives on oaks, where it hunts and eats other caterpillars. The pale moth flies in early summer.
    fr: Sa chenille verte vit sur les chênes, où elle chasse et dévore d'autres chenilles. Le papillon, pâle, vole au début de l'été.
    es: Su oruga verde vive en los robles, donde caza y devora a otras orugas. El adulto, pálido, vuela a comienzos del verano.
    de: Die grüne Raupe lebt auf Eichen, wo sie andere Raupen jagt und frisst. Der blasse Falter fliegt im Frühsommer.
  mark:
    en: Two thin lines leaning together on yellowish wings
    fr: Deux fines lignes qui se rapprochent sur ailes jaunâtres
    es: Dos finas líneas que se acercan en alas amarillentas
    de: Zwei dünne, aufeinander zulaufende Linien auf Gelblich
  look: pale yellowish or orange moth with two thin converging lines

Cosmia pyralina:
  regions: [europe, northern-asia]
  look: rich maroon-brown moth with a whitish crescent patch near each wingtip

Cosmia trapezina:
  name:
    fr: Trapèze
    de: Trapezeule
  size: [25, 33]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, oak-woods, hedges]
  danger: harmless
  behaviour:
    en: The band across its wings is shaped like a trapezium. Its caterpillar eats tree leaves, but also other caterpillars, even of its own kind.
    fr: La bande qui barre ses ailes a la forme d'un trapèze. Sa chenille mange des feuilles d'arbres, mais aussi d'autres chenilles, même de son espèce.
    es: La banda que cruza sus alas tiene forma de trapecio. Su oruga come hojas de árboles, pero también otras orugas, incluso de su especie.
    de: Das Band auf den Flügeln hat die Form eines Trapezes. Die Raupe frisst Laub, aber auch andere Raupen, sogar die eigenen Artgenossen.
  mark:
    en: A black dot in a band that narrows inwards
    fr: Un point noir dans une bande qui rétrécit vers le dos
    es: Un punto negro en una banda que se estrecha hacia el dorso
    de: Schwarzer Punkt in einer nach innen schmaleren Binde
  look: buff or reddish moth with a trapezoid central band and black dot

Cosmodes elegans:
  size: [28, 38]
  colours: [brown, green]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Bright green patches edged in silver lie on its chestnut wings like jewels. The caterpillar feeds on lobelia and verbena.
    fr: Des taches vert vif bordées d'argent ornent ses ailes châtaines comme des bijoux. La chenille mange lobélies et verveines.
    es: Unas manchas verdes con borde de plata adornan sus alas castañas como joyas. La oruga come lobelia y verbena.
    de: Leuchtend grüne, silbern gefasste Flecken liegen wie Edelsteine auf den braunen Flügeln. Die Raupe frisst Lobelien und Eisenkraut.
  mark:
    en: Bright green patches edged in white on brown wings
    fr: Taches vert vif bordées de blanc sur des ailes brunes
    es: Manchas verde vivo de borde blanco en alas pardas
    de: Leuchtend grüne, weiß gerandete Flecken auf Braun
  look: chestnut moth with bright green white-edged blotches

Crambodes talidiformis:
  regions: [western-north-america, eastern-north-america]

Craniophora ligustri:
  name:
    fr: Troënière
    de: Liguster-Rindeneule
  size: [32, 40]
  colours: [brown, green, white]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: A whitish mark like a little crown sits on each dark olive wing. Its green caterpillar eats ash and privet.
    fr: Une marque blanchâtre en forme de petite couronne orne chaque aile olive sombre. Sa chenille verte mange le frêne et le troène.
    es: Una marca blanquecina como una coronita adorna cada ala oliva oscura. Su oruga verde come fresno y aligustre.
    de: Ein weißliches Zeichen wie ein Krönchen sitzt auf jedem dunkel olivfarbenen Flügel. Die grüne Raupe frisst Esche und Liguster.
  mark:
    en: A whitish crown-shaped patch on each dark olive wing
    fr: Une couronne blanchâtre sur chaque aile olive foncé
    es: Una corona blanquecina en cada ala oliva oscuro
    de: Weißlicher Kronenfleck auf jedem dunkeloliven Flügel
  look: dark olive moth with a whitish crown-shaped patch

Crocigrapha normani:
  name:
    en: Climbing Cherry Cutworm Moth
  regions: [western-north-america, eastern-north-america]
  look: reddish-brown moth with thin cross lines and a pale grey wingtip patch

Cruria donowani:
  regions: [australia]

Cruria synopla:
  regions: [australia]

Cryphia algae:
  name:
    fr: Bryophile vert-mousse
    de: Dunkelgrüne Flechteneule
  size: [22, 28]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, gardens, towns]
  danger: harmless
  behaviour:
    en: This small green and brown moth is almost invisible on a mossy trunk. Its caterpillar eats the lichens that grow on trees.
    fr: Ce petit papillon vert et brun est presque invisible sur un tronc moussu. Sa chenille mange les lichens qui poussent sur les arbres.
    es: Esta pequeña polilla verde y parda es casi invisible en un tronco con musgo. Su oruga come los líquenes que crecen en los árboles.
    de: Der kleine grün-braune Falter ist auf einem bemoosten Stamm fast unsichtbar. Seine Raupe frisst Flechten, die an Bäumen wachsen.
  mark:
    en: Mossy green shoulders, then a dark brown band
    fr: Épaules vert mousse, puis une bande brun foncé
    es: Hombros verde musgo y luego una banda pardo oscuro
    de: Moosgrüne Schultern, dahinter eine dunkelbraune Binde
  look: small moth with mossy green base and a dark brown middle band

Cryphia fraudatricula:
  regions: [europe, northern-asia]

Crypsedra gemmea:
  regions: [europe]
  look: olive-brown moth with crisp white spots and jagged black and white lines

Cryptocala acadiensis:
  regions: [western-north-america, eastern-north-america]
  look: small grey-brown moth with dark central marks and black-bordered yellow hindwings

Ctenoplusia accentifera:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: marbled bronze-brown tufted moth with a small slanting pale accent mark

Ctenoplusia albostriata:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: grey-brown tufted moth with a thin slanting whitish streak

Ctenoplusia limbirena:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, new-zealand-pacific]
  look: dark brown tufted moth with a silver Y and pinkish scar on the edge

Ctenoplusia oxygramma:
  size: [35, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: One long, sharp, pale mark slants along each grey wing. Its looping caterpillar eats asters, goldenrod and horseweed.
    fr: Une longue marque pâle et pointue court en biais sur chaque aile grise. Sa chenille arpenteuse mange asters, verges d'or et vergerettes.
    es: Una marca clara, larga y afilada recorre en diagonal cada ala gris. Su oruga medidora come ásteres, vara de oro y plantas afines.
    de: Ein langes, spitzes, helles Zeichen liegt schräg auf jedem grauen Flügel. Die Raupe frisst Astern, Goldrute und Berufkraut.
  mark:
    en: A long, slanting pale mark on each dark grey wing
    fr: Une longue marque pâle oblique par aile gris foncé
    es: Una larga marca clara oblicua en cada ala gris oscuro
    de: Langes helles Schrägzeichen je dunkelgrauem Flügel
  look: dark grey tufted moth with a long slanted pale mark

Cucullia:
  size: [34, 56]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Cucullia absinthii:
  regions: [europe, northern-asia]
  look: narrow hooded grey moth with dark bands and clusters of black dots

Cucullia alfarata:
  regions: [eastern-north-america]

Cucullia asteroides:
  size: [42, 50]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: The moth has a pointed hood of hair that it tips over its head. Its striped caterpillar lies among goldenrod and aster flowers and eats them.
    fr: Le papillon a un capuchon de poils pointu qu'il rabat sur sa tête. Sa chenille rayée se tient dans les fleurs de verge d'or et d'aster, qu'elle mange.
    es: El adulto tiene una capucha puntiaguda de pelo que echa sobre la cabeza. Su oruga rayada vive entre flores de vara de oro y áster, y se las come.
    de: Der Falter hat eine spitze Haarkapuze, die er über den Kopf klappt. Die gestreifte Raupe liegt in Goldruten- und Asternblüten und frisst sie.
  mark:
    en: A pointed hood and grey wings with rusty edges
    fr: Capuchon pointu et ailes grises à bords roux
    es: Capucha en punta y alas grises de bordes rojizos
    de: Spitze Kapuze und graue Flügel mit rostigen Rändern
  look: narrow pale grey moth with rusty edges and a pointed hood

Cucullia calendulae:
  regions: [europe, north-africa-middle-east]
  look: narrow grey-brown moth with fine dark streaks and a pointed hood

Cucullia chamomillae:
  regions: [europe, north-africa-middle-east]
  look: hooded grey-brown moth with fine black streaks running into the fringes

Cucullia convexipennis:
  size: [40, 50]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: With its pointed hood, the moth looks like a splinter of wood. Its glossy caterpillar is painted red, yellow and black, and eats aster and goldenrod flowers.
    fr: Avec son capuchon pointu, ce papillon ressemble à une écharde. Sa chenille vernie, rouge, jaune et noire, mange les fleurs d'aster et de verge d'or.
    es: Con su capucha puntiaguda parece una astilla. Su brillante oruga roja, amarilla y negra come flores de áster y vara de oro.
    de: Mit seiner spitzen Kapuze gleicht der Falter einem Holzsplitter. Seine glänzende rot-gelb-schwarze Raupe frisst Blüten von Astern und Goldruten.
  mark:
    en: A pointed hood and streaky tan wings with dark edges
    fr: Capuchon pointu et ailes beiges striées à bords sombres
    es: Capucha en punta y alas canela rayadas de bordes oscuros
    de: Spitze Kapuze, streifig beige Flügel mit dunklen Rändern
  look: narrow streaked tan moth with dark edges and a pointed hood
  larvaLook: glossy caterpillar with orange back stripe, black and white bars and red side stripe

Cucullia dorsalis:
  regions: [western-north-america]
  look: narrow hooded grey moth with dark shading along its back

Cucullia florea:
  regions: [western-north-america, eastern-north-america]
  look: narrow hooded blue-grey moth with faint spots and a dark corner dash

Cucullia intermedia:
  name:
    en: Goldenrod Cutworm Moth
  regions: [western-north-america, eastern-north-america]
  look: narrow dark grey moth with fine black streaks and a pointed hood

Cucullia lactucae:
  name:
    en: Lettuce Shark
    fr: Cucullie de la laitue
    de: Lattich-Mönch
  regions: [europe, northern-asia]
  look: hooded blue-grey moth with faint zigzag lines on narrow wings

Cucullia laetifica:
  regions: [western-north-america, eastern-north-america, central-america]

Cucullia lucifuga:
  regions: [europe, northern-asia]
  look: hooded slate-grey moth with thin black streaks on long pointed wings

Cucullia lychnitis:
  regions: [europe, north-africa-middle-east]
  look: hooded pale straw moth with brown edges, like a splinter of wood

Cucullia pustulata:
  regions: [europe, northern-asia]

Cucullia scrophulariae:
  name:
    fr: Cucullie de la scrophulaire
    de: Braunwurz-Mönch
  regions: [europe]
  look: hooded buff moth with grey-brown leading edges and a dark stripe along its back

Cucullia umbratica:
  name:
    fr: Ombrageuse
    de: Schatten-Mönch
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: long pale grey moth with fine streaks and a pointed shark-fin hood

Cucullia verbasci:
  name:
    fr: Brèche
    de: Königskerzen-Mönch
  size: [44, 52]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  larvaLook: whitish caterpillar with yellow patches and black spots on mullein
  look: hooded straw moth with dark chestnut edges and scalloped wings, like a broken twig

Cyclodes omma:
  regions: [southern-asia]
  look: large brown moth with a round ringed eye-like patch at each wing base

Cydosia aurivitta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small glossy blue-black moth with golden-orange bands and sometimes white spots

Dargida diffusa:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Dargida procinctus:
  regions: [western-north-america]
  look: dark brown moth with a lattice of crisscrossing cream lines

Dargida rubripennis:
  regions: [western-north-america, eastern-north-america]

Dasypolia templi:
  regions: [europe, northern-asia]
  look: very woolly ochre-grey moth with faint toothed lines

Deltote:
  size: [18, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Deltote bankiana:
  regions: [europe, northern-asia]
  look: small olive-brown moth with two slanting silver-white bars

Deltote bellicula:
  regions: [western-north-america, eastern-north-america]
  look: small grey and rusty-brown moth with a slanting white line and pale spot

Deltote deceptoria:
  regions: [europe, northern-asia]
  look: small white moth boldly marbled with dark olive-brown bands

Deltote pygarga:
  name:
    fr: Albule
    de: Waldrasen-Grasmotteneulchen
  size: [20, 24]
  colours: [brown, white]
  regions: [europe, northern-asia]
  habitats: [woods, heaths, meadows]
  danger: harmless
  behaviour:
    en: This small dark moth has a white patch at the corner of each wing. It rests on trunks by day, and its caterpillar eats moor grass and other grasses.
    fr: Ce petit papillon sombre a une tache blanche au coin de chaque aile. Il passe le jour sur les troncs, et sa chenille mange la molinie et d'autres graminées.
    es: Esta pequeña polilla oscura tiene una mancha blanca en la esquina de cada ala. Pasa el día en los troncos, y su oruga come gramíneas.
    de: Der kleine dunkle Falter hat einen weißen Fleck in jeder Flügelecke. Tags ruht er an Stämmen, die Raupe frisst Pfeifengras und andere Gräser.
  mark:
    en: A white patch at each dark wing's back corner
    fr: Une tache blanche au coin arrière de chaque aile sombre
    es: Una mancha blanca en la esquina trasera de cada ala oscura
    de: Weißer Fleck an der hinteren Ecke jedes dunklen Flügels
  look: small marbled dark brown moth with a white outer corner patch

Deltote uncula:
  regions: [europe, northern-asia]
  look: small brown moth with a pale leading stripe and silvery hook mark

Denticucullus pygmina:
  regions: [europe, northern-asia]
  look: small stout straw to reddish moth with dusky streaks along its veins

Diachrysia:
  size: [28, 54]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Diachrysia aereoides:
  size: [28, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Straight lines and a faint brassy band cross its pinkish-brown wings. Its looping caterpillar eats asters and other meadow plants.
    fr: Des lignes droites et une légère bande cuivrée barrent ses ailes brun rosé. Sa chenille arpenteuse mange asters et autres plantes des prés.
    es: Líneas rectas y una tenue banda cobriza cruzan sus alas pardo rosadas. Su oruga medidora come ásteres y otras plantas de prado.
    de: Gerade Linien und ein zartes Messingband queren die rosabraunen Flügel. Die Raupe frisst Astern und andere Wiesenpflanzen.
  mark:
    en: Straight lines and a brassy band on pinkish-tan wings
    fr: Lignes droites et bande laiton sur ailes beige rosé
    es: Líneas rectas y una banda de latón en alas rosadas
    de: Gerade Linien und Messingbinde auf rosabeigen Flügeln
  look: pinkish tan tufted moth with straight lines and a brassy band

Diachrysia balluca:
  size: [42, 52]
  colours: [green, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its hooked wings flash metallic green as the light moves over them. The caterpillar eats hop, raspberry and aspen leaves.
    fr: Ses ailes crochues lancent des reflets vert métallique selon la lumière. La chenille mange les feuilles de houblon, de framboisier et de tremble.
    es: Sus alas ganchudas lanzan destellos verdes metálicos según la luz. La oruga come hojas de lúpulo, frambueso y álamo.
    de: Die hakigen Flügel blitzen je nach Licht metallisch grün. Die Raupe frisst Hopfen-, Himbeer- und Espenlaub.
  mark:
    en: Shiny metallic green wings with hooked tips
    fr: Ailes vert métallique à pointe crochue
    es: Alas verde metálico con puntas ganchudas
    de: Metallisch grüne Flügel mit Hakenspitzen
  look: large tufted moth with metallic green sheen and hooked wingtips

Diachrysia chrysitis:
  name:
    fr: Vert-doré
    de: Messingeule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown moth with two broad shining brassy-green bands and an orange tuft

Diachrysia chryson:
  regions: [europe, northern-asia]
  look: purplish-brown tufted moth with a square golden patch near each wingtip

Diachrysia stenochrysis:
  name:
    en: null
  regions: [europe, northern-asia]
  look: orange-tufted brown moth with two brassy-green bands joined by a bridge

Diaphone:
  phrase:
    en: a cherry spot moth
    fr: une noctuelle des lis
    es: una polilla de los lirios
    de: eine Lilieneule
  size: [35, 48]
  colours: [grey, yellow, red]
  regions: [sub-saharan-africa]
  danger: mild
  dangerNote:
    en: The caterpillar feeds on poisonous lilies. Never put it in your mouth.
    fr: La chenille mange des lis toxiques. Ne la mets jamais à la bouche.
    es: La oruga come lirios venenosos. Nunca te la lleves a la boca.
    de: Die Raupe frisst giftige Lilien. Nimm sie nie in den Mund.

Diaphone eumela:
  regions: [sub-saharan-africa]

Diarsia:
  size: [28, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]

Diarsia brunnea:
  regions: [europe, northern-asia]
  look: purplish-brown moth with a straw kidney spot beside a dark square

Diarsia dahlii:
  regions: [europe, northern-asia]
  look: broad-winged chestnut moth with a dusky central band and pale kidney spot

Diarsia intermixta:
  regions: [australia, new-zealand-pacific]
  look: orange-brown or dark purplish moth with faint lines and outlined spots

Diarsia jucunda:
  regions: [eastern-north-america]
  look: pinkish-tan moth with black patches between its pale spots

Diarsia mendica:
  regions: [europe, northern-asia]
  look: ochre to reddish-brown moth with a dark central square and small black dot

Diarsia rubi:
  regions: [europe, northern-asia]
  look: small pinkish-brown moth with a dark square between two pale spots

Diastema tigris:
  size: [24, 30]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: Its caterpillars eat lantana leaves. The moth has been released in several countries where that shrub has become a weed.
    fr: Ses chenilles mangent les feuilles du lantana. On a relâché ce papillon dans plusieurs pays où cet arbuste est devenu envahissant.
    es: Sus orugas comen hojas de lantana. Esta polilla se ha soltado en varios países donde ese arbusto se ha vuelto invasor.
    de: Die Raupen fressen Wandelröschen. Man hat den Falter in mehreren Ländern ausgesetzt, in denen dieser Strauch zur Plage wurde.
  mark:
    en: Dark-outlined orange-brown blocks on cream wings
    fr: Pavés brun orangé cernés de sombre sur ailes crème
    es: Bloques anaranjados de borde oscuro en alas crema
    de: Dunkel umrandete orangebraune Felder auf Cremeweiß
  look: cream moth with blocks of orange-brown outlined in dark

Dichagyris musiva:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: reddish-brown moth with a broad cream leading stripe and black collar

Dichagyris signifera:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: streaky grey-brown moth with thin black dashes and elongated outlined spots

Dicycla oo:
  regions: [europe, north-africa-middle-east]
  look: pale yellow moth with rusty veins, lines and heart-shaped rings

Diloba caeruleocephala:
  name:
    fr: Double-Oméga
    de: Blaukopf
  regions: [europe, north-africa-middle-east]
  look: furry grey-brown moth with cream marks shaped like the number eight

Dryobota labecula:
  regions: [europe, north-africa-middle-east]
  look: small dark brown moth with a conspicuous white or orange kidney spot

Dryobotodes:
  size: [28, 38]
  regions: [europe, north-africa-middle-east]

Dryobotodes eremita:
  regions: [europe, north-africa-middle-east]
  look: mottled mossy green and dark grey moth with a pale diagonal patch

Dryobotodes monochroma:
  regions: [europe, north-africa-middle-east]

Dryobotodes roboris:
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth brindled with green, with pale spots and a wavy outer line

Dryobotodes tenebrosa:
  regions: [europe, north-africa-middle-east]

Dypterygia patina:
  look: dark brown moth with black streaks and a paler patch at the rear corner

Dypterygia rozmani:
  regions: [eastern-north-america]
  look: blackish moth with a pale tan feathered patch at each rear corner

Dypterygia scabriuscula:
  name:
    fr: Noctuelle hérissée
    de: Dunkle Knötericheule
  regions: [europe, north-africa-middle-east]
  look: blackish-brown moth with a pale marking shaped like a bird's wing

Egira:
  size: [32, 44]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Egira alternans:
  regions: [eastern-north-america]
  look: streaky grey moth with reddish-brown shading around its central spots

Egira cognata:
  regions: [western-north-america]

Egira conspicillaris:
  regions: [europe, north-africa-middle-east]
  look: narrow streaky grey-brown moth with blackish clouding and pale inner edges

Egira crucialis:
  regions: [western-north-america]
  look: streaked grey and white moth with black dashes and arrowhead marks

Egira curialis:
  regions: [western-north-america]
  look: dark ash-grey moth with faint lines and a slightly rusty kidney spot

Egira dolosa:
  regions: [western-north-america, eastern-north-america]
  look: charcoal moth mottled with pale grey, with black-outlined spots

Egira hiemalis:
  regions: [western-north-america]
  look: furry mottled grey-brown moth with a black basal dash and feathered antennae

Egira perlubens:
  regions: [western-north-america]
  look: grey and reddish-brown moth with orange-tinged spots and a pale outer band

Egira rubrica:
  regions: [western-north-america]
  look: grey moth washed with rusty red, with a pale outer line

Egira simplex:
  regions: [western-north-america]
  look: mottled grey moth with dark wedge marks near the outer edge

Elaphria:
  size: [18, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, new-zealand-pacific]

Elaphria agrotina:
  regions: [eastern-north-america, central-america, south-america]
  look: small narrow dark brown moth with a pale stripe along the outer leading edge

Elaphria alapallida:
  regions: [western-north-america, eastern-north-america]
  look: small reddish-brown and grey moth with pale spots and a whitish wingtip patch

Elaphria chalcedonia:
  size: [22, 28]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens, fields]
  danger: harmless
  behaviour:
    en: This little moth is streaked with cream, rust and dark grey. In Florida and the tropics it flies all through the year.
    fr: Ce petit papillon est strié de crème, de rouille et de gris foncé. En Floride et sous les tropiques, il vole toute l'année.
    es: Esta polillita tiene vetas crema, óxido y gris oscuro. En Florida y en los trópicos vuela todo el año.
    de: Der kleine Falter ist cremefarben, rostrot und dunkelgrau gestreift. In Florida und den Tropen fliegt er das ganze Jahr.
  mark:
    en: Tan, violet-grey and dark brown wings with pale tips
    fr: Ailes beige, gris violet et brun foncé, à pointe pâle
    es: Alas canela, gris violeta y pardas con puntas claras
    de: Flügel in Beige, Violettgrau und Braun, Spitzen hell
  look: small moth patterned in tan, violet-grey and dark brown with pale tips

Elaphria deltoides:
  regions: [eastern-north-america, central-america, south-america]

Elaphria festivoides:
  size: [21, 28]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Pale spots and wingtip patch on grey and red-brown
    fr: Taches et pointe pâles sur fond gris et brun-rouge
    es: Manchas y punta claras sobre gris y pardo rojizo
    de: Helle Flecken und Spitzen auf Grau und Rotbraun
  look: small grey and red-brown moth with pale spots and wingtip patch

Elaphria fuscimacula:
  regions: [eastern-north-america, central-america]

Elaphria georgei:
  regions: [eastern-north-america]

Elaphria grata:
  size: [20, 26]
  colours: [brown, red]
  regions: [eastern-north-america, central-america]
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: This small reddish moth has two dark dots on each wing. Its caterpillar eats clover, violets and dead leaves close to the ground.
    fr: Ce petit papillon rougeâtre a deux points sombres sur chaque aile. Sa chenille mange trèfle, violettes et feuilles mortes au ras du sol.
    es: Esta pequeña polilla rojiza tiene dos puntos oscuros en cada ala. Su oruga come trébol, violetas y hojas secas a ras de suelo.
    de: Der kleine rötliche Falter hat zwei dunkle Punkte auf jedem Flügel. Seine Raupe frisst am Boden Klee, Veilchen und totes Laub.
  mark:
    en: Red-brown wings with thin pale lines and dark dots
    fr: Ailes brun-rouge à fines lignes pâles et points sombres
    es: Alas rojizas con finas líneas claras y puntos oscuros
    de: Rotbraune Flügel mit dünnen hellen Linien und dunklen Punkten
  look: small reddish brown moth with thin pale lines and dark dots

Elaphria nucicolora:
  regions: [eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: small dark nut-brown moth with a blackish central patch and white hindwings

Elaphria venustula:
  regions: [europe, northern-asia]
  look: tiny whitish moth marbled with rosy pink and brown

Elaphria versicolor:
  size: [20, 25]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: Its wings are a patchwork of brown, grey and white. The humped little caterpillar grazes on the twigs of firs, spruces and other trees.
    fr: Ses ailes sont une mosaïque de brun, de gris et de blanc. La petite chenille bossue broute sur les rameaux des sapins, des épinettes et d'autres arbres.
    es: Sus alas son un mosaico pardo, gris y blanco. La pequeña oruga jorobada pace en ramitas de abetos, píceas y otros árboles.
    de: Die Flügel sind ein Flickwerk aus Braun, Grau und Weiß. Die kleine bucklige Raupe weidet an Zweigen von Tannen, Fichten und anderen Bäumen.
  mark:
    en: Patchy brown wings with a black spot and whitish band
    fr: Ailes brunes bigarrées, tache noire et bande blanchâtre
    es: Alas pardas abigarradas, mancha negra y banda blanquecina
    de: Braunbunte Flügel mit schwarzem Fleck und weißlicher Binde
  look: small variegated brown moth with a black spot and whitish patch

Emarginea percara:
  size: [20, 25]
  colours: [green, white, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, oak-woods]
  danger: harmless
  behaviour:
    en: Pale green with black marks, this little moth looks like a flake of lichen. Its caterpillar feeds on mistletoe.
    fr: Vert pâle marqué de noir, ce petit papillon ressemble à un éclat de lichen. Sa chenille se nourrit de gui.
    es: Verde clara con marcas negras, esta polillita parece un trozo de liquen. Su oruga come muérdago.
    de: Blassgrün mit schwarzen Zeichen sieht der kleine Falter aus wie ein Stück Flechte. Seine Raupe frisst Misteln.
  mark:
    en: Black patches on pale green and white wings
    fr: Taches noires sur des ailes vert pâle et blanches
    es: Manchas negras en alas verde claro y blancas
    de: Schwarze Flecken auf blassgrün-weißen Flügeln
  look: small pale green and white moth with black patches

Enargia decolor:
  regions: [western-north-america, eastern-north-america]
  look: straw-yellow to orange moth with thin angled brown lines and hollow spots

Enargia infumata:
  regions: [western-north-america, eastern-north-america]
  look: yellowish to smoky tan moth with angled lines and a dark central dot

Enargia paleacea:
  regions: [europe, northern-asia]
  look: broad orange-yellow moth with thin angled lines and a dark dot

Enigmogramma basigera:
  regions: [eastern-north-america]
  look: bronze-brown tufted moth with a small silver loop and separate silver dot

Eosphoropteryx thyatyroides:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown tufted moth with pink patches at the wing base and small silver marks

Epiglaea apiata:
  regions: [eastern-north-america]
  look: reddish-brown moth with pointed wings, thin pale lines and pale-outlined spots

Epilecta linogrisea:
  regions: [europe, north-africa-middle-east]
  look: silvery-grey moth with crisp black lines, pinkish edges and black-bordered yellow hindwings

Epipsilia grisescens:
  regions: [europe]
  look: plain dusty grey moth with fine toothed dark lines

Episema glaucina:
  regions: [europe, north-africa-middle-east]

Episteme adulatrix:
  regions: [southern-asia]

Eremobia ochroleuca:
  regions: [europe, north-africa-middle-east]
  look: olive-ochre and cream moth with a pinched dark band and chequered fringes

Eriopygodes imbecilla:
  regions: [europe, northern-asia]
  look: small furry tawny or reddish moth with thin lines and a pale kidney spot

Eucarta amethystina:
  regions: [europe, northern-asia]
  look: olive-brown moth marbled with amethyst pink and pale-outlined spots

Eucarta virgo:
  regions: [europe, northern-asia]
  look: silky lilac-grey moth with a slanting whitish spot and bronze-brown shading

Euchalcia variabilis:
  regions: [europe, northern-asia]
  look: olive-brown tufted moth with pink shading and sweeping pale lines

Eucirroedia pampina:
  regions: [western-north-america, eastern-north-america]
  look: orange moth with scalloped wing edges and thin pale lines, like an autumn leaf

Eudryas grata:
  size: [35, 46]
  colours: [white, brown, green]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This beautiful moth survives by looking like a fresh bird dropping. It sits boldly on top of leaves with its fluffy legs stretched out. The caterpillar eats grape leaves.
    fr: Ce beau papillon survit en imitant une fiente fraîche. Il s'installe bien en vue sur les feuilles, ses pattes velues étendues. La chenille mange la vigne.
    es: Esta bella polilla sobrevive pareciendo caca fresca de pájaro. Se posa a la vista sobre las hojas con las patas peludas estiradas. La oruga come vid.
    de: Dieser schöne Falter überlebt, weil er wie frischer Vogelkot aussieht. Er sitzt offen auf Blättern und streckt die Flauschbeine aus. Die Raupe frisst Weinlaub.
  mark:
    en: White wings with a smooth-edged maroon end border
    fr: Ailes blanches à bordure bordeaux au contour lisse
    es: Alas blancas con borde granate de contorno liso
    de: Weiße Flügel mit glatt begrenztem weinrotem Saum
  look: white moth with smooth maroon and olive borders and furry outstretched forelegs

Eudryas unio:
  size: [26, 35]
  colours: [white, brown, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: Pearly white with dark edges, it fools birds into seeing a dropping. Its orange-banded caterpillar eats evening primrose and willowherb in wet meadows.
    fr: Blanc nacré bordé de sombre, il passe pour une fiente aux yeux des oiseaux. Sa chenille à bandes orange mange onagre et épilobe dans les prés humides.
    es: Blanca como una perla y con bordes oscuros, las aves la toman por un excremento. Su oruga de bandas naranjas come onagra y epilobio en prados húmedos.
    de: Perlweiß mit dunklem Rand halten ihn Vögel für einen Klecks Kot. Seine orange gebänderte Raupe frisst Nachtkerzen und Weidenröschen auf nassen Wiesen.
  mark:
    en: White wings with a scalloped maroon end border
    fr: Ailes blanches à bordure bordeaux festonnée
    es: Alas blancas con borde granate festoneado
    de: Weiße Flügel mit wellig begrenztem weinrotem Saum
  look: white moth with scalloped maroon and olive borders and furry forelegs

Eueretagrotis attentus:
  regions: [eastern-north-america]

Eueretagrotis perattentus:
  size: [30, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, conifer-woods]
  danger: harmless
  behaviour:
    en: Two dark marks stand out on each reddish-brown wing. It flies in midsummer in northern woods, where its caterpillar eats blueberry and other plants.
    fr: Deux marques sombres ressortent sur chaque aile brun-roux. Il vole en plein été dans les bois du Nord, où sa chenille mange le bleuet et d'autres plantes.
    es: Dos marcas oscuras destacan en cada ala pardo rojiza. Vuela en pleno verano en bosques del norte, donde su oruga come arándano y otras plantas.
    de: Zwei dunkle Male fallen auf jedem rotbraunen Flügel auf. Er fliegt im Hochsommer in nördlichen Wäldern, wo die Raupe Heidelbeere und anderes frisst.
  mark:
    en: Black patches beside two pale spots on red-brown wings
    fr: Du noir contre deux taches pâles sur ailes brun-rouge
    es: Parches negros junto a dos manchas claras en alas rojizas
    de: Schwarz neben zwei hellen Flecken auf rotbraunen Flügeln
  look: reddish brown moth with black patches between two pale spots

Eueretagrotis sigmoides:
  regions: [eastern-north-america]
  look: dark brown moth with a pale reddish leading edge and black between its spots

Eugnorisma depuncta:
  regions: [europe, north-africa-middle-east]
  look: clay-brown moth with sharp black marks near the wing base and centre

Eugraphe sigma:
  regions: [europe, northern-asia]
  look: dark purplish-brown moth with a reddish-ochre leading edge and black central patches

Euplexia benesimilis:
  size: [28, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It creases its wings at rest, like a crumpled dead leaf with one pale spot. Its caterpillar eats ferns as well as many other plants.
    fr: Au repos, il plisse ses ailes comme une feuille morte froissée, marquée d'une tache pâle. Sa chenille mange des fougères et bien d'autres plantes.
    es: En reposo arruga las alas como una hoja seca con una mancha clara. Su oruga come helechos y muchas otras plantas.
    de: In Ruhe knittert er die Flügel wie ein welkes Blatt mit einem hellen Fleck. Seine Raupe frisst Farne und viele andere Pflanzen.
  mark:
    en: Creased dark wings with a pale bean-shaped spot
    fr: Ailes sombres plissées à tache pâle en haricot
    es: Alas oscuras plegadas con una mancha clara de riñón
    de: Gefaltete dunkle Flügel mit hellem Bohnenfleck
  look: creased dark brown moth with blackish band and pale kidney spot

Euplexia lucipara:
  name:
    fr: Brillante
    de: Gelbfleck-Waldschatteneule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: creased dark purplish-brown moth with a pale gold kidney spot and pinkish outer band

Eupsilia:
  size: [32, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods]

Eupsilia devia:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with frosted wing bases and thin pale cross lines

Eupsilia morrisoni:
  regions: [eastern-north-america]
  look: plain tawny-brown moth with thin pale lines and a faint kidney spot

Eupsilia transversa:
  name:
    fr: Satellite
    de: Satellit-Wintereule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: reddish-brown moth with a white or orange spot flanked by two tiny dots

Eupsilia tristigmata:
  regions: [western-north-america, eastern-north-america]
  look: orange-brown moth with purplish shading and a dark dot beneath its orange spot

Eupsilia vinulenta:
  regions: [eastern-north-america]
  look: rusty-red moth with a white or orange spot and two tiny satellite dots

Eurois astricta:
  regions: [western-north-america, eastern-north-america]
  look: large brown moth with grey shading, outlined spots and dark outer wedges

Eurois occulta:
  name:
    fr: Occulte
    de: Graue Heidelbeereule
  size: [52, 62]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [conifer-woods, marshes, heaths]
  danger: harmless
  behaviour:
    en: This big grey moth lives in northern bogs and forests. In Greenland its caterpillars are sometimes so many that they strip the tundra shrubs.
    fr: Ce grand papillon gris vit dans les tourbières et les forêts du Nord. Au Groenland, ses chenilles sont parfois si nombreuses qu'elles dépouillent la toundra.
    es: Esta gran polilla gris vive en turberas y bosques del norte. En Groenlandia sus orugas son a veces tantas que pelan los arbustos de la tundra.
    de: Der große graue Falter lebt in Mooren und Wäldern des Nordens. In Grönland fressen seine Raupen manchmal die Sträucher der Tundra kahl.
  mark:
    en: Long marbled grey wings with a pale round spot
    fr: Longues ailes grises marbrées à tache ronde pâle
    es: Largas alas grises jaspeadas con una mancha redonda clara
    de: Lange grau marmorierte Flügel mit hellem Rundfleck
  look: large marbled grey moth with pale spots and white-fringed hindwings

Euscirrhopterus cosyra:
  regions: [western-north-america, central-america]

Euscirrhopterus gloveri:
  regions: [western-north-america, eastern-north-america, central-america]
  look: streaked grey-brown and white moth with dark-bordered orange-yellow hindwings

Eutrichopidia latinus:
  regions: [australia]
  look: black moth with one broad cream-yellow band on each forewing

Euxoa:
  size: [28, 46]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Euxoa albipennis:
  regions: [western-north-america, eastern-north-america]

Euxoa auxiliaris:
  name:
    en: Army Cutworm Moth
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: narrow grey-brown moth with pale-ringed spots and often a pale leading stripe

Euxoa comosa:
  regions: [western-north-america, eastern-north-america]

Euxoa culminicola:
  regions: [europe]

Euxoa decora:
  regions: [europe, north-africa-middle-east]
  look: smooth blue-grey moth with faint yellowish-edged spots and lines

Euxoa detersa:
  name:
    en: Sand Cutworm Moth
  regions: [western-north-america, eastern-north-america]
  look: small sandy grey-brown moth with pale spots and whitish veins

Euxoa messoria:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: dusty grey-brown moth with doubled scalloped lines and black-outlined spots

Euxoa nigricans:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: sooty brown moth with a faintly pale-edged kidney spot

Euxoa obelisca:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: purplish-brown moth with a pale leading stripe and black square between pale spots

Euxoa obeliscoides:
  regions: [western-north-america, eastern-north-america]
  look: reddish-brown moth with a cream leading stripe and black bar around pale spots

Euxoa ochrogaster:
  name:
    en: Redbacked Cutworm Moth
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: reddish-tan moth with pale-ringed spots and often black shading between them

Euxoa tessellata:
  name:
    en: Striped Cutworm Moth
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with black squares between pale spots and yellowish shoulder tufts

Exyra:
  habitats: [marshes]

Exyra semicrocea:
  regions: [eastern-north-america]
  look: small furry moth with a black head, pale yellow middle and blackish rear half

Feltia:
  size: [28, 44]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Feltia geniculata:
  regions: [eastern-north-america]

Feltia herilis:
  size: [34, 44]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Pale stripes and black wedges mark its dark wings. In late summer it often feeds on goldenrod and sunflowers in broad daylight.
    fr: Des raies claires et des coins noirs marquent ses ailes sombres. En fin d'été, il butine souvent verges d'or et tournesols en plein jour.
    es: Rayas claras y cuñas negras marcan sus alas oscuras. A finales del verano suele libar en varas de oro y girasoles a pleno día.
    de: Helle Streifen und schwarze Keile zeichnen die dunklen Flügel. Im Spätsommer saugt er oft am helllichten Tag an Goldruten und Sonnenblumen.
  mark:
    en: Black wedges and an orange bean-shaped spot on dark grey
    fr: Coins noirs et tache orange en haricot sur gris foncé
    es: Cuñas negras y mancha naranja de riñón sobre gris oscuro
    de: Schwarze Keile und oranger Bohnenfleck auf Dunkelgrau
  look: dark grey-brown moth with pale streaks, black wedges and orange kidney spot

Feltia jaculifera:
  name:
    en: Dingy Cutworm Moth
  size: [30, 40]
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, pastures, meadows]
  danger: harmless
  behaviour:
    en: It lays its eggs in flower heads in early autumn. The dull grey caterpillars winter half grown, then nip off seedlings in spring.
    fr: Il pond dans les fleurs au début de l'automne. Les chenilles gris terne hivernent à mi-croissance, puis coupent les jeunes plants au printemps.
    es: Pone los huevos en las flores a comienzos del otoño. Las orugas, grisáceas, invernan a medio crecer y en primavera cortan plántulas.
    de: Er legt seine Eier im Frühherbst in Blütenköpfe. Die mattgrauen Raupen überwintern halb erwachsen und beißen im Frühling Keimlinge ab.
  mark:
    en: Pale forked streaks run almost to the wing end
    fr: Des traits pâles fourchus filent presque jusqu'au bout
    es: Rayas claras bifurcadas llegan casi al final del ala
    de: Helle Gabelstreifen reichen fast bis zum Flügelende
  look: grey-brown moth with pale forked streaks and black wedges

Feltia subgothica:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: grey-brown dart moth with pale lengthwise streaks, black wedges and a tan kidney spot

Feltia subterranea:
  name:
    en: Granulate Cutworm Moth
    es: Gusano cortador granulado
  size: [38, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Its caterpillar has rough, grainy skin and spends the day underground. At night it cuts down young peanut, bean and tomato plants.
    fr: Sa chenille à la peau granuleuse passe la journée sous terre. La nuit, elle coupe les jeunes plants d'arachide, de haricot et de tomate.
    es: Su oruga, de piel granulosa, pasa el día bajo tierra. De noche corta plantas jóvenes de cacahuete, frijol y tomate.
    de: Die Raupe mit körniger Haut verbringt den Tag im Boden. Nachts fällt sie junge Erdnuss-, Bohnen- und Tomatenpflanzen.
  mark:
    en: A thin black bar joins two spots on each wing
    fr: Une fine barre noire relie deux taches sur chaque aile
    es: Una fina barra negra une dos manchas en cada ala
    de: Dünner schwarzer Balken verbindet zwei Flecken je Flügel
  look: brown moth with a black bar joining two spots and white hindwings

Feltia tricosa:
  regions: [western-north-america, eastern-north-america]
  look: brown dart moth with pale streaks, black wedges and a triangular pale central spot

Feralia:
  size: [30, 42]
  colours: [green]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]

Feralia comstocki:
  size: [33, 39]
  colours: [green, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: This furry green moth flies in spring and looks like lichen. Its caterpillar, striped green, white and red, hides among hemlock and spruce needles.
    fr: Ce papillon vert et velu vole au printemps et ressemble à du lichen. Sa chenille rayée de vert, de blanc et de rouge se cache parmi les aiguilles de pruche et d'épinette.
    es: Esta polilla verde y peluda vuela en primavera y parece un liquen. Su oruga, de rayas verdes, blancas y rojas, se oculta entre agujas de tsuga y pícea.
    de: Der pelzige grüne Falter fliegt im Frühling und gleicht einer Flechte. Die grün, weiß und rot gestreifte Raupe verbirgt sich zwischen Hemlock- und Fichtennadeln.
  mark:
    en: Furry and bright green, with black blotches and white lines
    fr: Velu et vert vif, à taches noires et lignes blanches
    es: Peluda y verde vivo, con manchas negras y líneas blancas
    de: Pelzig und leuchtend grün, schwarze Flecken, weiße Linien
  look: furry bright green moth with black blotches and white lines

Feralia deceptiva:
  regions: [western-north-america]
  look: furry bright green moth with scalloped black and white lines and white-edged spots

Feralia februalis:
  regions: [western-north-america]
  look: furry pale mint-green moth with jagged black lines and whitish spots

Feralia jocosa:
  regions: [western-north-america, eastern-north-america]
  look: small furry green moth with wavy white and black lines and large outlined spots

Feralia major:
  regions: [eastern-north-america]
  look: stout furry lichen-green moth mottled with black and faint white lines

Fishia illocata:
  regions: [western-north-america, eastern-north-america]

Galgula partita:
  size: [20, 26]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: This glossy little wedge is tan if male and dark wine-red if female. It is common on lawns, where its caterpillar eats wood sorrel.
    fr: Ce petit triangle luisant est beige chez le mâle et lie-de-vin chez la femelle. Il est commun sur les pelouses, où sa chenille mange l'oxalis.
    es: Esta cuñita brillante es canela si es macho y color vino si es hembra. Abunda en el césped, donde su oruga come acederilla.
    de: Dieser glänzende kleine Keil ist als Männchen hellbraun, als Weibchen weinrot. Er ist häufig auf Rasen, wo seine Raupe Sauerklee frisst.
  mark:
    en: Glossy tan or maroon wings with a dark edge spot
    fr: Ailes luisantes beiges ou bordeaux, tache sombre au bord
    es: Alas brillantes canela o granate, mancha oscura en el borde
    de: Glänzend beige oder weinrote Flügel mit dunklem Randfleck
  look: small glossy wedge-shaped tan or maroon moth with a dark edge spot
  forms:
    male: small glossy tan wedge-shaped moth with fine lines and a dark edge spot
    female: small shiny dark maroon wedge-shaped moth with barely visible lines

Globia:
  habitats: [marshes]

Globia oblonga:
  regions: [western-north-america, eastern-north-america]
  look: long-winged tan moth with a faint dusky central streak and tiny dark dots

Globia sparganii:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: straw to reddish moth with a dusky streak and a curved cluster of black dots

Gonodes liquida:
  regions: [eastern-north-america, central-america, south-america]

Gortyna flavago:
  regions: [europe, northern-asia]
  look: golden-orange moth with two purplish-brown bands and pale outlined spots

Graphiphora augur:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: broad-winged dull brown moth with spots partly outlined in black and scalloped lines

Griposia aprilina:
  name:
    en: Merveille du Jour
    de: Grüne Eicheneule
  regions: [europe, north-africa-middle-east]
  mark:
    en: Mint-green wings with bold black marks edged in white
    fr: Ailes vert menthe à marques noires bordées de blanc
    es: Alas verde menta con marcas negras de borde blanco
    de: Mintgrüne Flügel mit schwarzen, weiß gerandeten Zeichen
  look: lichen-green moth boldly patterned with black marks edged in white

Hada plebeja:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: mottled grey moth with a pale forked central mark and small ochre flecks

Hadena:
  size: [27, 40]
  regions: [europe, north-africa-middle-east, northern-asia]

Hadena albimacula:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: olive-brown moth with a bright white central blotch and fine white wavy lines

Hadena bicruris:
  regions: [europe]
  look: dark grey-brown moth with two pale-edged spots forming a V and a zigzag outer line

Hadena compta:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: charcoal moth with a complete white band across the middle of the wings

Hadena confusa:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: blackish moth marbled with broken white central blotches and white wingtip spots

Hadena magnolii:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark grey-brown marbled moth with white-ringed spots and scalloped black lines

Hadena perplexa:
  name:
    en: Tawny Shears
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tawny or sandy moth with pale-ringed spots and small dark arrowheads near the edge

Hadena sancta:
  regions: [europe, north-africa-middle-east]

Harrisimemna trisignata:
  size: [30, 36]
  colours: [white, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: Its odd caterpillar keeps its old head cases stuck to its hairs and swings them at attackers. It bores into wood to pupate, rolling the chips into little balls.
    fr: Son étrange chenille garde ses anciennes têtes collées à ses poils et les agite contre ses ennemis. Elle creuse le bois pour s'y transformer et roule les copeaux en boulettes.
    es: Su extraña oruga guarda sus viejas cabezas pegadas a los pelos y las agita contra los atacantes. Perfora la madera para pupar y hace bolitas con las virutas.
    de: Die seltsame Raupe behält alte Kopfkapseln an ihren Haaren und schlägt damit nach Angreifern. Zum Verpuppen bohrt sie sich in Holz und rollt die Späne zu Kügelchen.
  mark:
    en: Three round red-brown spots on each black and white wing
    fr: Trois ronds brun-rouge par aile noire et blanche
    es: Tres manchas rojizas redondas en cada ala blanca y negra
    de: Drei runde rotbraune Flecken je schwarz-weißem Flügel
  look: white and black moth with three round red-brown spots per wing

Hecatera bicolorata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white moth with a broad dark grey band across the middle

Hecatera dysodea:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  look: mottled grey moth with a darker central band and scattered orange flecks

Hecatera weissi:
  regions: [europe, north-africa-middle-east]

Helicoverpa armigera:
  name:
    fr: Noctuelle de la tomate
    es: Oruga del tomate
  size: [30, 40]
  colours: [brown, yellow]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Farmers on several continents know its caterpillar, which bores into tomatoes, cotton and maize. It often eats with its head inside and its rear sticking out. The moth migrates far.
    fr: Les paysans de plusieurs continents connaissent sa chenille, qui perce tomates, coton et maïs. Elle mange souvent la tête dedans et l'arrière dehors. Le papillon migre loin.
    es: Agricultores de varios continentes conocen su oruga, que perfora tomates, algodón y maíz. Suele comer con la cabeza dentro y la cola fuera. La polilla migra lejos.
    de: Bauern vieler Länder kennen ihre Raupe, die sich in Tomaten, Baumwolle und Mais bohrt. Oft steckt der Kopf drin, und das Hinterteil schaut heraus. Der Falter wandert weit.
  mark:
    en: Buff or olive wings; wide dark border on back wings
    fr: Ailes beiges ou olive ; large bord sombre à l'arrière
    es: Alas beige u oliva; ancho borde oscuro en las traseras
    de: Beige oder olive Flügel; hintere mit breitem dunklem Saum
  look: buff or olive moth with a dark dot and broadly dark-bordered hindwings

Helicoverpa punctigera:
  regions: [australia]
  rarity: 2
  look: fawn moth with a dark kidney spot, dotted outer band and black-bordered pale hindwings

Helicoverpa zea:
  name:
    en: Corn Earworm Moth
    fr: Ver de l'épi du maïs
    es: Gusano elotero
  size: [32, 45]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: If you find a caterpillar in the tip of a corn cob, it is probably this one. The moths migrate high in the night sky, where clouds of bats hunt them.
    fr: Si tu trouves une chenille au bout d'un épi de maïs, c'est sans doute elle. Les papillons migrent haut dans la nuit, où des nuées de chauves-souris les chassent.
    es: Si encuentras una oruga en la punta de una mazorca, seguramente es esta. Las polillas migran de noche a gran altura, donde las cazan nubes de murciélagos.
    de: Steckt in Amerika eine Raupe in der Spitze eines Maiskolbens, ist es meist diese. Die Falter wandern hoch am Nachthimmel, wo Fledermausschwärme sie jagen.
  mark:
    en: One dark spot on each yellowish-tan wing, green eyes
    fr: Un point sombre par aile beige jaunâtre, yeux verts
    es: Un punto oscuro en cada ala amarillenta, ojos verdes
    de: Ein dunkler Fleck je gelbbraunem Flügel, grüne Augen
  look: yellowish tan green-eyed moth with a dark spot and dark-bordered hindwings

Heliocheilus julia:
  regions: [western-north-america, central-america]

Heliocheilus lupatus:
  regions: [eastern-north-america]
  look: small ochre-orange moth with fine rusty lines and a dark kidney spot

Heliothis:
  size: [26, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Heliothis peltigera:
  name:
    fr: Noctuelle peltigère
    de: Schild-Sonneneule
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: straw moth with a dark kidney spot touching the leading edge and dark-bordered hindwings

Heliothis phloxiphaga:
  regions: [western-north-america, eastern-north-america]
  look: tan moth with an angled brown band, dark kidney spot and black-patched cream hindwings

Heliothis punctifera:
  regions: [australia]
  look: mottled grey-brown moth with pale speckled bands and black-bordered whitish hindwings

Heliothis viriplaca:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: olive-buff moth with a dark central band and black and cream marbled hindwings

Heliothodes diminutiva:
  regions: [western-north-america]

Helotropha leucostigma:
  regions: [europe, northern-asia]
  look: dark brown moth with a white or yellowish crescent spot and paler outer band

Helotropha reniformis:
  regions: [western-north-america, eastern-north-america]
  look: dark purplish-brown moth with a white-edged kidney spot, pale veins and paler outer band

Hemieuxoa rudens:
  size: [30, 36]
  colours: [brown]
  regions: [western-north-america, central-america]
  habitats: [scrub, mountains]
  danger: harmless
  mark:
    en: A black streak around pale spots on narrow tan wings
    fr: Un trait noir autour de taches pâles, ailes beiges étroites
    es: Una raya negra rodea manchas claras en alas canela estrechas
    de: Schwarzer Streif um helle Flecken auf schmalen beigen Flügeln
  look: narrow tan moth with a black streak around pale spots

Hillia iris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Homoglaea hircina:
  regions: [western-north-america, eastern-north-america]
  look: furry sooty-brown moth with faint pale double lines and thinly outlined spots

Homophoberia apicosa:
  size: [22, 28]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: This small glossy moth has a dark wedge near each wing tip. It lives in wet places, where its caterpillar eats smartweed.
    fr: Ce petit papillon luisant a un coin sombre près du bout de chaque aile. Il vit dans les lieux humides, où sa chenille mange les renouées.
    es: Esta pequeña polilla lustrosa tiene una cuña oscura cerca de la punta de cada ala. Vive en sitios húmedos, donde su oruga come persicaria.
    de: Der kleine glänzende Falter hat nahe jeder Flügelspitze einen dunklen Keil. Er lebt an nassen Orten, wo die Raupe Knöterich frisst.
  mark:
    en: Glossy dark wings with a black wedge and paler ends
    fr: Ailes sombres luisantes à coin noir et bout plus clair
    es: Alas oscuras brillantes con cuña negra y final más claro
    de: Glänzend dunkle Flügel mit schwarzem Keil und hellerem Ende
  look: glossy dark brown moth with a black wedge and paler outer part

Hoplodrina:
  size: [28, 36]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]

Hoplodrina ambigua:
  name:
    fr: Ambiguë
    de: Hellbraune Staubeule
  size: [28, 34]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: This pale grey moth with white hindwings has spread north through Europe. It has two broods a year, and the caterpillar eats dandelion and dock.
    fr: Ce papillon gris pâle aux ailes arrière blanches a gagné le nord de l'Europe. Il a deux générations par an, et sa chenille mange pissenlit et oseille.
    es: Esta polilla gris clara, de alas traseras blancas, se ha extendido hacia el norte de Europa. Tiene dos generaciones al año, y la oruga come diente de león y acedera.
    de: Der hellgraue Falter mit weißen Hinterflügeln hat sich in Europa nach Norden ausgebreitet. Er hat zwei Bruten im Jahr, die Raupe frisst Löwenzahn und Ampfer.
  mark:
    en: Two big pale-ringed spots on plain grey-brown wings
    fr: Deux grosses taches cerclées de clair sur gris-brun uni
    es: Dos manchas grandes con aro claro en alas grisáceas lisas
    de: Zwei große, hell umringte Flecken auf schlichtem Graubraun
  look: pale grey-brown moth with two large pale-ringed spots

Hoplodrina blanda:
  regions: [europe, north-africa-middle-east]
  look: smooth grey-brown moth with two darker spots finely ringed in pale

Hoplodrina octogenaria:
  regions: [europe, northern-asia]
  look: ochre-brown moth with two dark pale-ringed spots and a dusky central line

Hoplodrina respersa:
  regions: [europe, north-africa-middle-east]
  look: pale ash-grey moth with fine speckling and crosslines made of black dots

Hydraecia micacea:
  regions: [eastern-north-america, europe, northern-asia]
  look: pinkish-brown moth with pointed wings, a darker middle and a straight slanting outer line

Hyppa contrasta:
  regions: [western-north-america, eastern-north-america]
  look: streaky grey and white moth with a brown middle band and black dashes

Hyppa rectilinea:
  regions: [europe, northern-asia]
  look: ash-grey moth with a brown central band, thick black bar and black basal streaks

Hyppa xylinoides:
  size: [36, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Grey with jagged black streaks, it looks like weathered wood. Its dark caterpillar eats many low plants and shrubs.
    fr: Gris, strié de traits noirs dentelés, il ressemble à du vieux bois. Sa chenille sombre mange beaucoup de plantes basses et d'arbustes.
    es: Gris y con rayas negras dentadas, parece madera vieja. Su oruga oscura come muchas plantas bajas y arbustos.
    de: Grau mit zackigen schwarzen Strichen sieht er aus wie verwittertes Holz. Die dunkle Raupe frisst viele Kräuter und Sträucher.
  mark:
    en: Streaky grey wings with black dashes and a brown middle
    fr: Ailes grises striées à tirets noirs et milieu brun
    es: Alas grises rayadas con guiones negros y centro pardo
    de: Streifig graue Flügel mit schwarzen Strichen, Mitte braun
  look: streaked grey and brown moth with black dashes and jagged lines

Ichneutica:
  size: [30, 48]
  regions: [new-zealand-pacific]

Ichneutica arotis:
  regions: [new-zealand-pacific]

Ichneutica atristriga:
  regions: [new-zealand-pacific]

Ichneutica averilla:
  regions: [new-zealand-pacific]

Ichneutica insignis:
  regions: [new-zealand-pacific]
  rarity: 2

Ichneutica lignana:
  regions: [new-zealand-pacific]

Ichneutica moderata:
  regions: [new-zealand-pacific]

Ichneutica morosa:
  regions: [new-zealand-pacific]

Ichneutica mutans:
  name:
    en: New Zealand Cutworm Moth
  size: [30, 42]
  colours: [grey, brown]
  regions: [new-zealand-pacific]
  habitats: [gardens, pastures, orchards]
  danger: harmless
  behaviour:
    en: One of New Zealand's commonest moths, it comes to lamps in every month. Its caterpillars eat pasture plants and sometimes nibble young apples.
    fr: C'est l'un des papillons les plus communs de Nouvelle-Zélande, attiré par les lampes toute l'année. Ses chenilles mangent les plantes des prés et grignotent parfois les jeunes pommes.
    es: Es de las polillas más comunes de Nueva Zelanda y acude a las luces todo el año. Sus orugas comen plantas de los pastos y a veces roen manzanas jóvenes.
    de: Als einer der häufigsten Falter Neuseelands kommt er in jedem Monat ans Licht. Die Raupen fressen Weidepflanzen und benagen manchmal junge Äpfel.
  mark:
    en: A black shoulder streak and outlined spots
    fr: Un trait noir à l'épaule et des taches cernées
    es: Una raya negra en el hombro y manchas perfiladas
    de: Schwarzer Schulterstrich und umrandete Flecken
  look: grey or reddish brown moth with a black basal streak and outlined spots

Ichneutica omoplaca:
  regions: [new-zealand-pacific]

Ichneutica plena:
  regions: [new-zealand-pacific]

Ichneutica propria:
  regions: [new-zealand-pacific]

Ichneutica rubescens:
  regions: [new-zealand-pacific]

Ichneutica scutata:
  regions: [new-zealand-pacific]

Ichneutica semivittata:
  regions: [new-zealand-pacific]

Ichneutica steropastis:
  regions: [new-zealand-pacific]
  look: streaked reddish-tan moth with a dark lengthwise stripe and tiny white central dot

Ichneutica ustistriga:
  regions: [new-zealand-pacific]
  rarity: 2

Iodopepla u-album:
  regions: [eastern-north-america]
  look: purplish-grey and maroon moth with a small white U-shaped mark

Ipanica cornigera:
  regions: [australia]
  look: small dark brown moth with cream spots and bands and orange on its abdomen

Ipimorpha pleonectusa:
  regions: [western-north-america, eastern-north-america]
  look: smooth tan moth with two straight pale lines and large pale-outlined spots

Ipimorpha retusa:
  regions: [europe, northern-asia]
  look: olive-brown moth with slightly hooked wingtips, nearly parallel pale lines and pale-ringed spots

Ipimorpha subtusa:
  regions: [europe, northern-asia]
  look: smooth olive-grey moth with thin diverging pale lines and three yellow-outlined spots

Klugeana philoxalis:
  regions: [sub-saharan-africa]

Lacanobia:
  size: [32, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Lacanobia atlantica:
  regions: [western-north-america, eastern-north-america]
  look: reddish-brown mottled moth with a black basal dash and pale W near the edge

Lacanobia contigua:
  regions: [europe, northern-asia]
  look: marbled grey-brown moth with a pale diagonal patch and white W near the edge

Lacanobia grandis:
  regions: [western-north-america, eastern-north-america]

Lacanobia oleracea:
  name:
    fr: Noctuelle potagère
    de: Gemüseeule
  size: [32, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Each red-brown wing has an orange spot and a white line with a W in it. Its caterpillar eats nettles and goosefoot, and also tomatoes in greenhouses.
    fr: Chaque aile brun-rouge a une tache orange et une ligne blanche qui dessine un W. Sa chenille mange orties et chénopodes, et aussi les tomates des serres.
    es: Cada ala rojiza tiene una mancha naranja y una línea blanca con una W. Su oruga come ortigas y cenizo, y también tomates en los invernaderos.
    de: Jeder rotbraune Flügel hat einen orangen Fleck und eine weiße Linie mit einem W. Die Raupe frisst Nesseln und Gänsefuß, im Gewächshaus auch Tomaten.
  mark:
    en: An orange spot and a white line with a W
    fr: Une tache orange et une ligne blanche avec un W
    es: Una mancha naranja y una línea blanca con una W
    de: Oranger Fleck und weiße Linie mit einem W
  look: red-brown moth with an orange kidney spot and white W-marked outer line

Lacanobia suasa:
  regions: [europe, northern-asia]
  look: dull brown moth with a sharp toothed white W in its outer line

Lacanobia subjuncta:
  regions: [western-north-america, eastern-north-america]
  look: grey and warm brown moth with a black central bar and W-shaped outer line

Lacanobia thalassina:
  regions: [europe, northern-asia]
  look: red-brown moth with pale shoulder patches and a white W near the edge

Lacanobia w-latinum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale grey moth with a brown middle, large spots and a W-marked outer line

Lacinipolia:
  size: [21, 35]
  regions: [western-north-america, eastern-north-america, central-america]

Lacinipolia cuneata:
  regions: [western-north-america]
  look: mottled grey moth with pale spots and black wedges along a yellowish outer line

Lacinipolia erecta:
  regions: [eastern-north-america]

Lacinipolia explicata:
  regions: [eastern-north-america]
  look: pale grey moth with a darker brownish middle band edged by thin black lines

Lacinipolia implicata:
  regions: [eastern-north-america]
  look: pale greenish-grey moth with a dark middle band and scalloped black lines

Lacinipolia laudabilis:
  size: [25, 30]
  colours: [green, white, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: This small southern moth is mint green with a dark or reddish middle band. Its caterpillar eats dandelion and other low plants.
    fr: Ce petit papillon du Sud est vert menthe, avec une bande sombre ou rougeâtre au milieu. Sa chenille mange le pissenlit et d'autres plantes basses.
    es: Esta pequeña polilla del sur es verde menta, con una banda central oscura o rojiza. Su oruga come diente de león y otras plantas bajas.
    de: Der kleine Falter des Südens ist mintgrün mit dunklem oder rötlichem Mittelband. Seine Raupe frisst Löwenzahn und andere Kräuter.
  mark:
    en: Pale green wings with a dark or reddish middle band
    fr: Ailes vert pâle à bande médiane sombre ou rougeâtre
    es: Alas verde claro con banda central oscura o rojiza
    de: Blassgrüne Flügel mit dunkler oder rötlicher Mittelbinde
  look: pale green and white moth with a dark or reddish middle band

Lacinipolia lorea:
  regions: [western-north-america, eastern-north-america]
  look: orange-tan moth with thin brown crosslines, darker middle and a pale kidney spot

Lacinipolia meditata:
  regions: [western-north-america, eastern-north-america]
  look: dark reddish-grey moth with fine scalloped lines and faint pale-ringed spots

Lacinipolia olivacea:
  size: [23, 28]
  colours: [grey, green, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Its grey wings have a darker middle and often touches of olive. It flies in late summer, and the caterpillar eats plantain and dandelion.
    fr: Ses ailes grises sont plus sombres au milieu, souvent avec des touches olive. Il vole en fin d'été, et la chenille mange plantain et pissenlit.
    es: Sus alas grises son más oscuras en el centro y suelen tener toques oliva. Vuela a finales del verano, y la oruga come llantén y diente de león.
    de: Die grauen Flügel sind in der Mitte dunkler und oft oliv getönt. Er fliegt im Spätsommer, die Raupe frisst Wegerich und Löwenzahn.
  mark:
    en: A dark middle band and a pale back-corner patch
    fr: Une bande médiane sombre et une tache pâle au coin arrière
    es: Una banda central oscura y mancha clara en la esquina trasera
    de: Dunkle Mittelbinde und heller Fleck an der hinteren Ecke
  look: small grey moth with dark middle band and whitish or greenish patches

Lacinipolia patalis:
  regions: [western-north-america]
  look: dusty grey moth with thin black lines and large faintly outlined spots

Lacinipolia quadrilineata:
  regions: [western-north-america]
  look: small pale grey moth with a darker middle band bounded by doubled lines

Lacinipolia renigera:
  name:
    en: Bristly Cutworm Moth
  size: [21, 30]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, meadows, fields]
  danger: harmless
  behaviour:
    en: Look closely and you will see moss-green patches on this small brown moth. Its bristly caterpillar lives at ground level and eats clover and dandelion.
    fr: De près, tu verras des taches vert mousse sur ce petit papillon brun. Sa chenille à soies raides vit au ras du sol et mange trèfle et pissenlit.
    es: De cerca verás manchas verde musgo en esta polillita parda. Su oruga con cerdas vive a ras de suelo y come trébol y diente de león.
    de: Aus der Nähe siehst du moosgrüne Flecken auf diesem kleinen braunen Falter. Seine borstige Raupe lebt am Boden und frisst Klee und Löwenzahn.
  mark:
    en: Small green patches and a white-edged bean-shaped spot
    fr: Petites taches vertes et un haricot bordé de blanc
    es: Manchitas verdes y un riñón de borde blanco
    de: Kleine grüne Flecken und weiß gerandeter Bohnenfleck
  look: small dark brown moth with green patches and a white-edged kidney spot

Lacinipolia strigicollis:
  regions: [western-north-america]
  look: small mottled grey moth, often mossy-tinged, with scalloped black lines and pale spots

Lasionycta proxima:
  regions: [europe, northern-asia]
  look: ash-grey moth with a darker middle, toothed black lines and pale outlined spots

Lateroligia ophiogramma:
  name:
    de: Schlangenlinien-Grasbüscheleule
  size: [30, 35]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [marshes, streams]
  danger: harmless
  behaviour:
    en: A dark patch with two lobes lies along the front of each wing. Its caterpillar lives inside the stems of reed canary grass beside water.
    fr: Une tache sombre à deux lobes longe l'avant de chaque aile. Sa chenille vit dans les tiges de la baldingère, au bord de l'eau.
    es: Una mancha oscura de dos lóbulos ocupa el frente de cada ala. Su oruga vive dentro de los tallos de la hierba cinta, junto al agua.
    de: Ein dunkler Fleck mit zwei Lappen liegt vorn auf jedem Flügel. Die Raupe lebt am Wasser in den Halmen von Rohrglanzgras.
  mark:
    en: A big dark, lobed patch along each front edge
    fr: Une grande tache sombre lobée le long du bord avant
    es: Una gran mancha oscura lobulada en el borde delantero
    de: Großer dunkler, gelappter Fleck am Vorderrand
  look: pale grey-brown moth with a large dark lobed front patch

Lemmeria digitalis:
  regions: [eastern-north-america]

Leucania:
  size: [28, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Leucania abdominalis:
  regions: [australia]

Leucania adjuta:
  size: [32, 38]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  mark:
    en: Finely streaked straw-coloured wings with a small dark smudge
    fr: Ailes paille finement striées à petite ombre sombre
    es: Alas pajizas con rayas finas y un pequeño borrón oscuro
    de: Fein gestreifte strohgelbe Flügel mit kleinem dunklem Wisch
  look: pale straw moth with fine streaks and a small dark central smudge

Leucania comma:
  regions: [eastern-north-america, europe, northern-asia]
  look: greyish-straw moth with white veins and a long black streak from the shoulder

Leucania commoides:
  regions: [western-north-america, eastern-north-america]
  look: tan moth with a white central vein edged by a heavy black streak

Leucania dasycnema:
  regions: [australia]

Leucania dia:
  regions: [western-north-america]

Leucania diatrecta:
  size: [28, 35]
  colours: [brown, yellow]
  regions: [australia]
  habitats: [pastures, meadows]
  danger: harmless
  mark:
    en: One dark streak along each straw-coloured wing
    fr: Un trait sombre le long de chaque aile paille
    es: Una raya oscura a lo largo de cada ala pajiza
    de: Ein dunkler Längsstreif auf jedem strohgelben Flügel
  look: straw moth with a dark lengthwise streak

Leucania incognita:
  size: [28, 35]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: harmless
  mark:
    en: Finely streaked tan wings with a small white dot
    fr: Ailes beiges finement striées à petit point blanc
    es: Alas canela con rayas finas y un puntito blanco
    de: Fein gestreifte hellbraune Flügel mit weißem Pünktchen
  look: tan moth with fine lengthwise streaks and a small white dot

Leucania loreyi:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: narrow straw moth with a dark central streak, tiny white dot and white hindwings

Leucania obsoleta:
  regions: [europe, northern-asia]
  look: finely streaked greyish-straw moth with a curved row of black dots

Leucania pseudargyria:
  regions: [eastern-north-america]
  look: greyish-tan moth with a reddish tinge, faint pale spots and a dotted outer line

Leucania putrescens:
  regions: [europe, north-africa-middle-east]
  look: streaky grey-buff moth with a blackish central stripe and a white dot

Leucania stenographa:
  regions: [australia, new-zealand-pacific]
  look: pale straw moth with a dark lengthwise streak, white dot and slanting wingtip shade

Leucania uda:
  regions: [australia]
  look: streaked straw-brown moth with a dusky central stripe and tiny black dots

Leucania ursula:
  regions: [eastern-north-america]
  look: pale greyish-tan moth with faint pale spots and a curved line of black dots

Leucania yu:
  regions: [southern-asia, australia, new-zealand-pacific]

Leucochlaena oditis:
  regions: [europe, north-africa-middle-east]
  look: furry brown moth with a bold lattice of cream veins, lines and spots

Leuconycta diphteroides:
  size: [27, 32]
  colours: [green, white, black]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Mint green and black, it vanishes on lichen-covered bark. It comes to lights near old fields, where its caterpillar eats goldenrod and asters.
    fr: Vert menthe et noir, il disparaît sur l'écorce couverte de lichen. Il vient aux lampes près des friches, où sa chenille mange verge d'or et asters.
    es: Verde menta y negra, desaparece sobre la corteza con líquenes. Acude a las luces cerca de herbazales, donde su oruga come vara de oro y ásteres.
    de: Mintgrün und schwarz verschwindet er auf Flechtenrinde. Er kommt nahe Brachen ans Licht, wo seine Raupe Goldrute und Astern frisst.
  mark:
    en: Pale mint wings with a black patch at the edge
    fr: Ailes menthe pâle à tache noire sur le bord
    es: Alas menta claro con una mancha negra en el borde
    de: Blass mintgrüne Flügel mit schwarzem Randfleck
  look: pale mint or whitish moth with fine black lines and a black edge patch

Leuconycta lepidula:
  size: [27, 32]
  colours: [green, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Marbled in pale green and black, it hides well on lichen. Its caterpillar has been found eating dandelion.
    fr: Marbré de vert pâle et de noir, il se cache bien sur le lichen. On a trouvé sa chenille sur le pissenlit.
    es: Jaspeada de verde claro y negro, se camufla bien en los líquenes. Su oruga se ha encontrado comiendo diente de león.
    de: Blassgrün und schwarz marmoriert ist er auf Flechten gut getarnt. Seine Raupe wurde an Löwenzahn gefunden.
  mark:
    en: Marbled green wings with a dark patch across the middle
    fr: Ailes vertes marbrées à tache sombre au milieu
    es: Alas verdes jaspeadas con una mancha oscura en el centro
    de: Grün marmorierte Flügel mit dunklem Fleck in der Mitte
  look: marbled green, grey and black moth with a dark central band

Lichnoptera:
  phrase:
    en: a tufted owlet moth
    fr: une noctuelle à chenille poilue
    es: un noctuido de oruga peluda
    de: ein Eulenfalter mit Haarraupe
  colours: [white, black]
  regions: [western-north-america, central-america]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless

Lichnoptera decora:
  regions: [western-north-america, central-america]

Lithacodia musta:
  size: [16, 20]
  colours: [brown, green]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Mossy green spots dot the rusty wings of this very small moth. It comes to lamps near eastern woods in summer.
    fr: Des taches vert mousse parsèment les ailes rouille de ce tout petit papillon. Il vient aux lampes en été, près des bois de l'Est.
    es: Unas manchas verde musgo salpican las alas rojizas de esta polilla tan pequeña. Acude en verano a las luces cercanas a los bosques del este.
    de: Moosgrüne Flecken sprenkeln die rostigen Flügel des sehr kleinen Falters. Im Sommer kommt er an Wäldern des Ostens ans Licht.
  mark:
    en: Bright mossy green patches on red-brown wings
    fr: Taches vert mousse vif sur des ailes brun-rouge
    es: Manchas verde musgo vivo en alas pardo rojizo
    de: Leuchtend moosgrüne Flecken auf rotbraunen Flügeln
  look: tiny red-brown moth with bright mossy green patches

Litholomia napaea:
  regions: [western-north-america, eastern-north-america]

Lithomoia germana:
  regions: [western-north-america, eastern-north-america]
  look: narrow streaky grey moth with a large pale kidney spot and tightly rolled wings

Lithophane:
  size: [32, 48]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods]

Lithophane amanda:
  regions: [western-north-america, eastern-north-america]
  look: narrow grey moth with warm tan shading and a dark bar on each wing

Lithophane antennata:
  regions: [eastern-north-america]
  look: narrow ash-grey moth with pale shoulder patches and a rusty-tinged kidney spot

Lithophane baileyi:
  regions: [western-north-america, eastern-north-america]
  look: narrow mottled greenish-grey moth with jagged black lines and a reddish kidney spot

Lithophane bethunei:
  regions: [eastern-north-america]
  look: narrow pale cream-tan moth with faint rusty shading and rows of dark dots

Lithophane consocia:
  regions: [europe, northern-asia]
  look: narrow dark grey moth with a black shoulder streak and pale outlined spots

Lithophane disposita:
  regions: [western-north-america, eastern-north-america]
  look: narrow grey-tan moth with black-outlined spots and a thick black central dash

Lithophane fagina:
  regions: [western-north-america, eastern-north-america]

Lithophane georgii:
  regions: [western-north-america, eastern-north-america]
  look: narrow blue-grey moth with thin black dashes and faint zigzag lines

Lithophane grotei:
  regions: [eastern-north-america]
  look: narrow dark grey moth frosted with white, with pale shoulders and jagged lines

Lithophane hemina:
  regions: [eastern-north-america]
  look: narrow grey-brown moth streaked like wood grain with a dusky central smudge

Lithophane innominata:
  regions: [western-north-america, eastern-north-america]
  look: narrow honey-tan moth with wood-grain streaks and a dark brown central smudge

Lithophane leautieri:
  regions: [europe, north-africa-middle-east]
  look: narrow streaky grey moth with black dashes and a pinkish kidney spot

Lithophane ornitopus:
  regions: [europe, north-africa-middle-east]
  look: narrow pale grey moth with a black antler-shaped mark at each shoulder

Lithophane patefacta:
  regions: [eastern-north-america]
  look: narrow pale greyish-tan moth with faint zigzags and a short dark dash

Lithophane petulca:
  regions: [western-north-america, eastern-north-america]
  look: narrow streaked brown moth with a frosty violet-grey leading edge

Lithophane pexata:
  regions: [western-north-america, eastern-north-america]
  look: narrow blue-grey moth with a dark middle, pale shoulders and a reddish kidney spot

Lithophane socia:
  regions: [europe, northern-asia]
  look: narrow pale ochre-brown moth streaked like wood with a dark central smudge

Lithophane unimoda:
  regions: [western-north-america, eastern-north-america]
  look: narrow plain glossy grey moth with very faint spots and jagged lines

Litoprosopus coachella:
  regions: [western-north-america]
  look: large pale tan moth with short dark slashes and small hindwing eyespots

Litoprosopus futilis:
  regions: [eastern-north-america]
  look: large satiny grey-brown moth with a black eyespot on each hindwing

Luperina dumerilii:
  regions: [europe, north-africa-middle-east]
  look: furry buff moth with a brown central band and two slanting whitish spots

Luperina testacea:
  regions: [europe, north-africa-middle-east]
  look: stout dull straw-brown moth with scalloped lines and a dark central bar

Lycophotia phyllophora:
  regions: [western-north-america, eastern-north-america]

Lycophotia porphyrea:
  regions: [europe]
  habitats: [heaths]
  look: small red-brown moth with an intricate network of white streaks and black dashes

Macdunnoughia confusa:
  name:
    fr: Goutte d'argent
    de: Schafgarben-Silbereule
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  look: tufted grey-brown moth with a rusty patch and a solid bent silver mark

Macronoctua onusta:
  regions: [western-north-america, eastern-north-america]
  look: large dark purplish-brown moth with thin black lines and pale yellowish hindwings

Magusa divaricata:
  size: [32, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  behaviour:
    en: Its long, narrow wings come in a great many patterns. It breeds on shrubs of the buckthorn family in the south, and wanders as far as Canada.
    fr: Ses ailes longues et étroites ont toutes sortes de dessins. Il se reproduit dans le Sud sur des arbustes de la famille du nerprun, et s'égare jusqu'au Canada.
    es: Sus alas largas y estrechas tienen dibujos muy variados. Cría en el sur, en arbustos de la familia del aladierno, y vaga hasta Canadá.
    de: Die langen, schmalen Flügel gibt es in sehr vielen Mustern. Er vermehrt sich im Süden an Kreuzdorngewächsen und wandert bis nach Kanada.
  mark:
    en: Very narrow brown wings, often with a pale tip spot
    fr: Ailes brunes très étroites, souvent à tache pâle au bout
    es: Alas pardas muy estrechas, a menudo con la punta clara
    de: Sehr schmale braune Flügel, oft mit hellem Spitzenfleck
  look: very narrow-winged variable brown moth with a pale wingtip spot

Maliattha amorpha:
  size: [14, 19]
  colours: [white, brown]
  regions: [australia]
  habitats: [meadows, woods]
  danger: harmless
  mark:
    en: Cream in front, with brown bands across the rear
    fr: Crème devant, à bandes brunes derrière
    es: Crema por delante, con bandas pardas detrás
    de: Vorn cremefarben, hinten mit braunen Binden
  look: tiny cream moth with brown bands across the outer wing

Maliattha concinnimacula:
  size: [17, 22]
  colours: [green, white, red]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: Orange-red spots stand out on its pale green wings. This small moth flies in damp woods in late spring.
    fr: Des taches rouge orangé ressortent sur ses ailes vert pâle. Ce petit papillon vole dans les bois humides à la fin du printemps.
    es: En sus alas verde claro destacan manchas rojo anaranjadas. Esta pequeña polilla vuela en bosques húmedos a finales de la primavera.
    de: Orangerote Flecken leuchten auf den blassgrünen Flügeln. Der kleine Falter fliegt im Spätfrühling in feuchten Wäldern.
  mark:
    en: Orange-red spots on pale green wings
    fr: Taches rouge orangé sur des ailes vert pâle
    es: Manchas rojo anaranjado en alas verde claro
    de: Orangerote Flecken auf blassgrünen Flügeln
  look: small pale green moth with white lines and orange-red spots

Maliattha signifera:
  regions: [northern-asia, southern-asia, australia]
  look: tiny white moth with an olive-brown middle band and brown outer markings

Maliattha synochitis:
  size: [17, 22]
  colours: [white, green, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: With a green patch on white wings, this tiny moth could be a bird dropping or a fleck of lichen. It flies in early summer around damp, grassy places.
    fr: Avec sa tache verte sur fond blanc, ce petit papillon passe pour une fiente ou un bout de lichen. Il vole au début de l'été dans les lieux herbeux et humides.
    es: Con su mancha verde sobre blanco, pasa por caca de pájaro o un trocito de liquen. Vuela al empezar el verano en herbazales húmedos.
    de: Mit grünem Fleck auf Weiß könnte dieser Winzling Vogelkot oder ein Stück Flechte sein. Er fliegt im Frühsommer an feuchten, grasigen Stellen.
  mark:
    en: An olive-green saddle and black dots on white wings
    fr: Une selle vert olive et des points noirs sur ailes blanches
    es: Una mancha dorsal oliva y puntos negros en alas blancas
    de: Olivgrüner Sattel und schwarze Punkte auf weißen Flügeln
  look: small white moth with an olive-green saddle and a black dot

Mamestra brassicae:
  name:
    fr: Noctuelle du chou
    es: Noctuido de la col
    de: Kohleule
  size: [34, 50]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: This dark moth lays its eggs on vegetables at night. Its caterpillar tunnels right into the heart of a cabbage, and curls up when found.
    fr: Ce papillon sombre pond la nuit sur les légumes. Sa chenille creuse jusqu'au cœur des choux et s'enroule quand on la découvre.
    es: Esta polilla oscura pone sus huevos de noche en las hortalizas. Su oruga excava hasta el corazón de la col y se enrosca si la descubren.
    de: Dieser dunkle Falter legt nachts Eier an Gemüse. Seine Raupe bohrt sich bis ins Herz des Kohlkopfs und rollt sich ein, wenn man sie findet.
  look: mottled dark grey-brown moth with a white-edged kidney spot

Marimatha nigrofimbria:
  size: [18, 22]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: It looks like a slice of lemon with its edge dipped in ink. It lives in lawns and fields, where its caterpillar eats crabgrass.
    fr: On dirait un quartier de citron au bord trempé dans l'encre. Il vit dans les pelouses et les champs, où sa chenille mange des herbes folles.
    es: Parece un gajo de limón con el borde mojado en tinta. Vive en céspedes y campos, donde su oruga come pastos silvestres.
    de: Er sieht aus wie ein Zitronenschnitz, dessen Rand in Tinte getaucht wurde. Er lebt auf Rasen und Feldern, wo seine Raupe Fingerhirse frisst.
  mark:
    en: Lemon-yellow wings with a black end border
    fr: Ailes jaune citron bordées de noir au bout
    es: Alas amarillo limón con borde negro al final
    de: Zitronengelbe Flügel mit schwarzem Endsaum
  look: small lemon-yellow moth with a black outer border and tiny black dots

Megalographa biloba:
  size: [35, 44]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens, meadows]
  danger: harmless
  behaviour:
    en: The big silver mark on each wing has two lobes, like a letter B. It migrates north every year, and a few have even crossed the Atlantic to Britain.
    fr: La grande marque d'argent de chaque aile a deux lobes, comme un B. Il migre vers le nord chaque année, et quelques-uns ont même traversé l'Atlantique jusqu'en Angleterre.
    es: La gran marca plateada de cada ala tiene dos lóbulos, como una B. Migra al norte cada año, y algunas han cruzado el Atlántico hasta Gran Bretaña.
    de: Das große Silberzeichen auf jedem Flügel hat zwei Bögen wie ein B. Er wandert jedes Jahr nach Norden, einzelne kamen sogar über den Atlantik bis England.
  mark:
    en: A big silver mark with two lobes, like a B
    fr: Une grosse marque d'argent à deux lobes, comme un B
    es: Una gran marca plateada de dos lóbulos, como una B
    de: Großes Silberzeichen mit zwei Bäuchen, wie ein B
  look: bronze tufted moth with a large two-lobed silver mark

Melanchra adjuncta:
  size: [30, 40]
  colours: [black, white, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its dark wings are boldly patched with white. The green or brown caterpillar has dark arches on its back and eats goldenrod, bracken and much else.
    fr: Ses ailes sombres sont largement tachées de blanc. La chenille verte ou brune porte des arcs sombres sur le dos et mange verge d'or, fougère et bien d'autres plantes.
    es: Sus alas oscuras tienen llamativas manchas blancas. La oruga, verde o parda, lleva arcos oscuros en el lomo y come vara de oro, helechos y mucho más.
    de: Die dunklen Flügel sind kräftig weiß gefleckt. Die grüne oder braune Raupe hat dunkle Bögen auf dem Rücken und frisst Goldrute, Adlerfarn und vieles mehr.
  mark:
    en: Blackish wings with white spots and jagged white ends
    fr: Ailes noirâtres à taches blanches et bout blanc denté
    es: Alas negruzcas con manchas blancas y final blanco dentado
    de: Schwärzliche Flügel mit weißen Flecken und weißem Zackensaum
  look: blackish mottled moth with white spots and a jagged white outer band

Melanchra assimilis:
  regions: [western-north-america, eastern-north-america]
  look: sooty black moth with a white blotch at the rear corner of each forewing

Melanchra persicariae:
  name:
    fr: Noctuelle de la persicaire
    de: Flohkraut-Eule
  regions: [europe, northern-asia]
  look: blue-black moth with one bold white kidney spot on each wing

Melanchra picta:
  name:
    en: Zebra Caterpillar Moth
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: rich reddish-brown moth with grey-mottled central spots and white hindwings

Meropleon ambifusca:
  regions: [eastern-north-america]
  look: brown and grey moth with a broad whitish diagonal patch and dark wing bases

Meropleon diversicolor:
  regions: [eastern-north-america]
  look: moth with a dark brown inner half sharply divided from a frosty grey outer half

Mesapamea fractilinea:
  regions: [western-north-america, eastern-north-america]
  look: small tan and red-brown moth with a darker leading edge and pale kidney spot

Mesapamea secalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: mottled brown to blackish moth with a white or cream kidney spot

Mesoligia furuncula:
  name:
    fr: Noctuelle furoncle
    de: Trockenrasen-Halmeulchen
  size: [22, 28]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, coasts, meadows]
  danger: harmless
  behaviour:
    en: This small moth is often dark in front and pale behind, as if it wore a cloak. Its caterpillar lives inside grass stems.
    fr: Ce petit papillon est souvent sombre devant et clair derrière, comme sous une cape. Sa chenille vit à l'intérieur des tiges d'herbe.
    es: Esta pequeña polilla suele ser oscura por delante y clara por detrás, como si llevara capa. Su oruga vive dentro de los tallos de hierba.
    de: Der kleine Falter ist oft vorn dunkel und hinten hell, als trüge er einen Umhang. Seine Raupe lebt in Grashalmen.
  mark:
    en: 'Often split straight across: dark in front, pale behind'
    fr: 'Souvent coupé net : sombre devant, pâle derrière'
    es: 'A menudo partida en dos: oscura delante, clara detrás'
    de: 'Oft gerade geteilt: vorn dunkel, hinten hell'
  look: small slim moth with dark inner half and pale outer half

Mesoligia literosa:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey moth flushed with rosy brown, with thin black central marks

Metaxaglaea inulta:
  regions: [eastern-north-america]
  look: smooth chestnut-brown moth with large pale-outlined spots and thin dark lines

Meterana levis:
  regions: [new-zealand-pacific]

Meterana ochthistis:
  regions: [new-zealand-pacific]

Meterana stipata:
  regions: [new-zealand-pacific]

Metopoceras felicina:
  regions: [europe, north-africa-middle-east]

Micrathetis triplex:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: tiny straw moth with dotted lines, a dark central spot and dusky outer edge

Mniotype adusta:
  regions: [europe, northern-asia]
  look: dark red-brown moth with a black central bar and pale W-marked outer line

Mniotype occidentalis:
  regions: [europe, north-africa-middle-east]

Mniotype satura:
  regions: [europe, northern-asia]
  look: dark purplish-brown moth with reddish patches and a blackish central band

Mniotype solieri:
  regions: [europe, north-africa-middle-east]
  look: dull dark brown moth with fine black lines and a partly whitish kidney spot

Moma:
  phrase:
    en: a tufted owlet moth
    fr: une noctuelle à chenille poilue
    es: un noctuido de oruga peluda
    de: eine Orioneule
  size: [30, 40]
  colours: [green, black, white]
  regions: [europe, northern-asia]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  larvaLook: hairy black caterpillar with three cream patches and red warts

Moma alpium:
  name:
    en: Scarce Merveille du Jour
    de: Seladoneule
  regions: [europe, northern-asia]
  look: mint-green moth with white lengthwise stripes and bold jagged black bands

Mormo maura:
  name:
    fr: Maure
    de: Schwarzes Ordensband
  regions: [europe, north-africa-middle-east]
  look: very large broad-winged sooty-brown moth with a blackish band and pale wingtips

Morrisonia confusa:
  size: [34, 42]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Streaked like wood grain, it flies in spring. Its pale caterpillar curls up between tied leaves on many kinds of trees.
    fr: Veiné comme du bois, il vole au printemps. Sa chenille pâle s'enroule entre des feuilles liées, sur toutes sortes d'arbres.
    es: Veteada como la madera, vuela en primavera. Su oruga pálida se enrosca entre hojas atadas en muchas clases de árboles.
    de: Gemasert wie Holz fliegt er im Frühling. Die blasse Raupe rollt sich auf vielerlei Bäumen zwischen versponnenen Blättern ein.
  mark:
    en: Wood-grained wings with black streaks and white flecks
    fr: Ailes veinées comme du bois, stries noires et points blancs
    es: Alas veteadas como madera, con rayas negras y motas blancas
    de: Holzartig gemasert, mit schwarzen Strichen und weißen Tupfen
  look: wood-grained grey and brown moth with black streaks and white flecks

Morrisonia evicta:
  regions: [eastern-north-america]
  look: streaky pale grey moth with a contrasting dark red-brown lengthwise area

Morrisonia latex:
  size: [40, 50]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Dark streaks seem to run like wet paint across its pale grey wings. The caterpillar eats maple, birch and beech leaves in summer.
    fr: Des traits sombres semblent couler comme de la peinture sur ses ailes gris clair. La chenille mange en été les feuilles d'érable, de bouleau et de hêtre.
    es: Unas vetas oscuras parecen escurrirse como pintura por sus alas gris claro. La oruga come en verano hojas de arce, abedul y haya.
    de: Dunkle Striche scheinen wie nasse Farbe über die hellgrauen Flügel zu laufen. Die Raupe frisst im Sommer Ahorn-, Birken- und Buchenlaub.
  mark:
    en: Dark brown smears flowing across pale grey wings
    fr: Traînées brun foncé sur des ailes gris pâle
    es: Borrones pardos que recorren alas gris claro
    de: Dunkelbraune Schlieren auf hellgrauen Flügeln
  look: pale grey moth with dark brown flowing smears and a black dash

Morrisonia mucens:
  regions: [eastern-north-america]
  look: grey-brown moth with fine wood-grain streaks and dark dashes at the edge

Mythimna:
  size: [28, 48]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Mythimna albipuncta:
  name:
    fr: Point blanc
    de: Weißpunkt-Graseule
  size: [30, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, dry-grassland, gardens]
  danger: harmless
  behaviour:
    en: One clear white point shines on each rusty wing. Its caterpillar eats grasses, and the moth often migrates north in late summer.
    fr: Un point blanc bien net brille sur chaque aile rouille. Sa chenille mange des graminées, et le papillon migre souvent vers le nord en fin d'été.
    es: Un nítido punto blanco brilla en cada ala rojiza. Su oruga come gramíneas, y el adulto suele migrar al norte a finales del verano.
    de: Ein klarer weißer Punkt leuchtet auf jedem rostfarbenen Flügel. Die Raupe frisst Gräser, der Falter wandert im Spätsommer oft nach Norden.
  mark:
    en: One clear white spot on each smooth reddish wing
    fr: Un point blanc net sur chaque aile rousse lisse
    es: Un punto blanco nítido en cada ala rojiza lisa
    de: Ein klarer weißer Punkt auf jedem glatt rötlichen Flügel
  look: smooth reddish tan moth with one clear white spot

Mythimna anderreggii:
  regions: [europe, northern-asia]

Mythimna conigera:
  regions: [europe, northern-asia]
  look: orange-brown moth with two thin brown lines and a white teardrop spot

Mythimna convecta:
  name:
    en: Australian Armyworm Moth
  size: [35, 42]
  colours: [brown]
  regions: [australia]
  habitats: [fields, pastures]
  danger: harmless
  behaviour:
    en: After good rains its caterpillars march through Australian pastures and grain fields. They bite through barley stalks so that the ears drop off.
    fr: Après de bonnes pluies, ses chenilles avancent en armée dans les prés et les champs d'Australie. Elles coupent les tiges d'orge, et les épis tombent.
    es: Tras buenas lluvias sus orugas marchan por pastos y sembrados de Australia. Cortan los tallos de la cebada y las espigas caen.
    de: Nach kräftigem Regen ziehen die Raupen durch Australiens Weiden und Kornfelder. Sie beißen Gerstenhalme durch, sodass die Ähren abfallen.
  mark:
    en: Dark-speckled tan wings with a tiny white dot
    fr: Ailes beiges piquetées de sombre, un petit point blanc
    es: Alas canela con motas oscuras y un puntito blanco
    de: Dunkel gesprenkelte beige Flügel mit weißem Pünktchen
  look: speckled tan or reddish moth with a tiny white central dot

Mythimna decisissima:
  regions: [southern-asia, australia]
  look: reddish-ochre moth with fine streaks and a small pale central mark

Mythimna ferrago:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plain pinkish clay-brown moth with a small white teardrop and faint dotted line

Mythimna impura:
  regions: [europe, northern-asia]
  look: straw moth with pale veins, a dusky central streak and smoky grey hindwings

Mythimna l-album:
  name:
    fr: Crochet blanc
    de: Weißes L
  regions: [europe, north-africa-middle-east, northern-asia]
  look: streaked buff-brown moth with a sharp white L on each wing

Mythimna languida:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Mythimna oxygala:
  size: [30, 36]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: Straw-coloured with fine pale veins, it vanishes among dry stems. Its caterpillar eats meadow grasses at night.
    fr: Couleur paille, avec de fines nervures claires, il disparaît parmi les tiges sèches. Sa chenille mange la nuit les herbes des prés.
    es: De color paja y con finas venas claras, desaparece entre los tallos secos. Su oruga come de noche hierbas de los prados.
    de: Strohfarben mit feinen hellen Adern verschwindet er zwischen trockenen Halmen. Seine Raupe frisst nachts Wiesengräser.
  mark:
    en: Straw-coloured wings with pale veins and tiny black dots
    fr: Ailes paille à nervures pâles et petits points noirs
    es: Alas pajizas con venas claras y puntitos negros
    de: Strohgelbe Flügel mit hellen Adern und schwarzen Pünktchen
  look: straw moth with pale veins and a few tiny black dots

Mythimna pallens:
  name:
    fr: Leucanie blafarde
    de: Bleiche Graseule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plain pale straw moth with fine whitish veins and white hindwings

Mythimna pudorina:
  regions: [europe, northern-asia]
  look: pinkish-straw moth dusted with grey in soft lengthwise streaks

Mythimna riparia:
  regions: [europe, north-africa-middle-east]
  look: pale greyish-buff streaked moth with a white central vein and slanting wingtip shade

Mythimna separata:
  name:
    en: Northern Armyworm Moth
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: sandy-brown moth with a tiny white central dot and a dark slanting wingtip streak

Mythimna sicula:
  regions: [europe, north-africa-middle-east]
  look: small plain straw moth with a dusky central streak ending at a white dot

Mythimna straminea:
  regions: [europe, north-africa-middle-east]
  look: pale straw moth with pointed wings, a brown central streak and tiny black dots

Mythimna turca:
  regions: [europe, northern-asia]
  look: reddish-brown moth with two dark crosslines and a thin white central crescent

Mythimna unipuncta:
  name:
    fr: Légionnaire uniponctuée
    es: Gusano soldado
  size: [35, 47]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, new-zealand-pacific]
  habitats: [fields, pastures, meadows]
  danger: harmless
  behaviour:
    en: This plain moth with one white speck rides the wind over long distances. When its caterpillars have eaten a field of grass, they march to the next like an army.
    fr: Ce papillon à un seul point blanc voyage loin avec le vent. Quand ses chenilles ont dévoré un pré, elles marchent vers le suivant comme une armée.
    es: Esta polilla con un puntito blanco viaja lejos con el viento. Cuando sus orugas acaban con un pastizal, marchan al siguiente como un ejército.
    de: Dieser schlichte Falter mit weißem Pünktchen reist weit mit dem Wind. Haben seine Raupen eine Wiese abgefressen, marschieren sie wie ein Heer zur nächsten.
  mark:
    en: One tiny white speck on each tan wing
    fr: Un minuscule point blanc sur chaque aile beige
    es: Una diminuta mota blanca en cada ala canela
    de: Ein winziger weißer Tupfen auf jedem hellbraunen Flügel
  look: tan pointed-winged moth with one tiny white speck and a dark tip streak

Mythimna vitellina:
  name:
    fr: Leucanie vitelline
    de: Steppenhügel-Weißadereule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale yellow-orange moth with delicate wavy rusty lines

Naenia typica:
  name:
    fr: Noctuelle typique
    de: Buchdruckereule
  regions: [europe, northern-asia]
  look: broad-winged dark brown moth netted with pale veins and crosslines

Nedra ramosula:
  size: [30, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Half of a pale ring shows on each streaky grey wing. Its caterpillar feeds on St John's wort.
    fr: La moitié d'un anneau clair se voit sur chaque aile grise et striée. Sa chenille se nourrit de millepertuis.
    es: En cada ala gris y veteada se ve medio anillo claro. Su oruga se alimenta de hipérico.
    de: Auf jedem grau gestrichelten Flügel steht ein halber heller Ring. Die Raupe frisst Johanniskraut.
  mark:
    en: A pale half-moon on each streaky grey wing
    fr: Un croissant pâle sur chaque aile grise striée
    es: Una media luna clara en cada ala gris rayada
    de: Heller Halbmond auf jedem grau gestreiften Flügel
  look: streaked grey and brown moth with a pale half-moon spot

Neogalea sunia:
  name:
    en: Lantana Stick Moth
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia, new-zealand-pacific]
  look: narrow grey moth with fine dark streaks, a hooded collar and white hindwings

Neoligia crytora:
  regions: [eastern-north-america]
  look: small mottled grey-brown moth with a darker middle band and pale kidney spot

Neoligia exhausta:
  regions: [eastern-north-america]
  look: small mottled brown moth with a black central bar and paler outer band

Neoligia subjuncta:
  regions: [western-north-america, eastern-north-america]
  look: small grey and reddish-brown moth with a black bar joining two crosslines

Nephelodes minians:
  name:
    fr: Ver-gris bronzé
  size: [35, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: It appears as summer ends, around meadows and lawns. Its striped caterpillar eats grass and shines as if it were made of polished bronze.
    fr: Il apparaît à la fin de l'été, autour des prés et des pelouses. Sa chenille rayée mange de l'herbe et brille comme du bronze poli.
    es: Aparece al acabar el verano en prados y céspedes. Su oruga rayada come pasto y brilla como bronce pulido.
    de: Er erscheint zum Sommerende an Wiesen und Rasen. Seine gestreifte Raupe frisst Gras und glänzt wie polierte Bronze.
  mark:
    en: Rosy or bronze wings with a darker middle patch
    fr: Ailes rosées ou bronze à plage plus sombre au milieu
    es: Alas rosadas o bronce con el centro más oscuro
    de: Rosige oder bronzene Flügel mit dunklerem Mittelfeld
  look: stout rosy or bronze-brown moth with a darker central patch

Neumoegenia poetica:
  regions: [western-north-america, central-america]
  look: small white moth with a large metallic golden-brown patch covering each forewing

Noctua:
  size: [30, 60]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Noctua comes:
  name:
    fr: Hulotte
    de: Breitflügelige Bandeule
  size: [37, 45]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [gardens, hedges, heaths]
  danger: harmless
  behaviour:
    en: Each hidden yellow hindwing bears a small black moon. The moth visits garden flowers on summer nights. In spring its caterpillar climbs shrubs after dark to eat the buds.
    fr: Chaque aile arrière jaune cache une petite lune noire. Le papillon butine au jardin les nuits d'été. Au printemps, sa chenille grimpe la nuit manger les bourgeons.
    es: Cada ala trasera amarilla esconde una lunita negra. La polilla visita flores en las noches de verano. En primavera, su oruga trepa de noche a comer brotes.
    de: Jeder gelbe Hinterflügel trägt einen kleinen schwarzen Mond. Der Falter besucht in Sommernächten Gartenblumen. Im Frühling klettert die Raupe nachts zu den Knospen der Sträucher.
  mark:
    en: 'Open wings: a dark half-moon on each yellow back wing'
    fr: 'Ailes ouvertes : un croissant sombre par aile arrière jaune'
    es: 'Alas abiertas: media luna oscura en cada trasera amarilla'
    de: 'Offene Flügel: dunkler Halbmond je gelbem Hinterflügel'
  look: flat brown moth with yellow hindwings bearing a black crescent and band
  forms:
    wings folded: flat grey-brown moth with overlapping wings and two darker pale-edged spots
    wings spread: brown moth showing yellow hindwings with a black crescent and black band

Noctua fimbriata:
  name:
    de: Bunte Bandeule
  colours: [brown, orange, black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: Its orange hindwings have a very broad black border. It hatches in early summer, then sleeps through the hottest weeks before laying its eggs.
    fr: Ses ailes arrière orange ont une très large bordure noire. Elle éclôt au début de l'été, puis dort pendant les semaines chaudes avant de pondre.
    es: Sus alas traseras naranjas tienen un borde negro muy ancho. Nace a comienzos del verano y duerme las semanas más calurosas antes de poner los huevos.
    de: Die orangen Hinterflügel haben einen sehr breiten schwarzen Rand. Sie schlüpft im Frühsommer und verschläft die heißesten Wochen, bevor sie Eier legt.
  mark:
    en: 'Open wings: very wide black border on orange back wings'
    fr: 'Ailes ouvertes : très large bord noir sur l''arrière orange'
    es: 'Alas abiertas: traseras naranjas con borde negro muy ancho'
    de: 'Offene Flügel: hinten orange mit sehr breitem schwarzem Saum'
  look: stout buff or olive moth with orange hindwings broadly bordered black

Noctua interjecta:
  regions: [europe]
  look: small rusty-brown moth with black-bordered yellow hindwings

Noctua interposita:
  regions: [europe, north-africa-middle-east]
  look: smooth brown moth with two dark spots and black-banded yellow hindwings

Noctua janthe:
  name:
    fr: Collier soufré
    de: Janthe-Bandeule
  regions: [europe]
  look: purplish-brown moth with a pale greenish collar and broadly black-bordered yellow hindwings

Noctua orbona:
  regions: [europe, north-africa-middle-east]
  look: narrow brown moth with a black mark near the wingtip and crescent-marked yellow hindwings

Noctua pronuba:
  name:
    fr: Fiancée
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows, fields]
  danger: harmless
  behaviour:
    en: Disturbed in the grass, it flashes yellow, then drops and seems to vanish. Its fat caterpillar chews plants at night, even in winter. Brought to Canada by accident, it crossed the continent.
    fr: Dérangée dans l'herbe, elle lance un éclair jaune, puis se pose et disparaît. Sa grosse chenille mange la nuit, même en hiver. Arrivée par accident au Canada, elle a traversé le continent.
    es: Si la espantas de la hierba, destella en amarillo, cae y desaparece. Su gruesa oruga come de noche, incluso en invierno. Llegó a Canadá por accidente y cruzó el continente.
    de: Aus dem Gras gescheucht blitzt sie gelb auf, landet und scheint verschwunden. Ihre dicke Raupe frisst nachts, sogar im Winter. Nach Kanada verschleppt, eroberte sie den Kontinent.
  mark:
    en: A small black mark near each front wingtip
    fr: Une petite marque noire près du bout de l'aile avant
    es: Una marquita negra cerca de la punta del ala delantera
    de: Kleiner schwarzer Fleck nahe jeder Vorderflügelspitze
  look: long flat brown moth with yellow hindwings narrowly bordered black
  forms:
    dark form: long flat dark brown moth with a pale oval spot and dark kidney mark
    pale form: long flat tan moth with overlapped wings and a black fleck near each tip
    wings spread: stout brown moth showing bright orange-yellow hindwings with a narrow black border

Nonagria:
  habitats: [marshes]

Nonagria typhae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large long-bodied straw-brown moth with pale veins and small black wedges near the edge

Ochropleura implecta:
  size: [25, 32]
  colours: [brown, red, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: A cream stripe edges each wine-red wing. This American moth was long thought to be the same as Europe's flame shoulder.
    fr: Une bande crème borde chaque aile lie-de-vin. On a longtemps pris ce papillon américain pour le cordon blanc d'Europe.
    es: Una franja crema bordea cada ala color vino. Durante mucho tiempo se creyó que esta polilla americana era la misma que su gemela europea.
    de: Ein Cremestreifen säumt jeden weinroten Flügel. Lange hielt man den amerikanischen Falter für Europas Hellrandige Erdeule.
  mark:
    en: A cream stripe along each red-brown wing's front edge
    fr: Une raie crème au bord avant de chaque aile brun-rouge
    es: Una franja crema en el borde delantero del ala rojiza
    de: Cremefarbener Streif am Vorderrand der rotbraunen Flügel
  look: red-brown moth with a cream stripe along the front edge

Ochropleura leucogaster:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: narrow dark red-brown moth with a cream leading stripe and long black streak

Ochropleura plecta:
  name:
    fr: Cordon blanc
    de: Hellrandige Erdeule
  size: [28, 34]
  colours: [brown, red, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows, hedges]
  danger: harmless
  behaviour:
    en: A straw-coloured streak runs like a flame along each red-brown wing. It dashes wildly round lamps, and its caterpillar eats dock and plantain.
    fr: Un trait couleur paille court comme une flamme sur chaque aile brun-rouge. Il tourne follement autour des lampes, et sa chenille mange oseille et plantain.
    es: Una raya color paja recorre como una llama cada ala rojiza. Vuela alocada en torno a las luces, y su oruga come acedera y llantén.
    de: Ein strohgelber Streif läuft wie eine Flamme über jeden rotbraunen Flügel. Sie saust wild um Lampen, die Raupe frisst Ampfer und Wegerich.
  mark:
    en: A straw-coloured front stripe with a black streak beside it
    fr: Une raie paille au bord avant, doublée de noir
    es: Una franja pajiza delantera junto a una raya negra
    de: Strohgelber Vorderrandstreif, daneben ein schwarzer Strich
  look: red-brown moth with a straw front stripe edged black

Ogdoconta cinereola:
  size: [20, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows, streams]
  danger: harmless
  behaviour:
    en: A pinkish band crosses the end of each brown wing. Its green looping caterpillar eats ragweed and sunflower leaves.
    fr: Une bande rosée traverse le bout de chaque aile brune. Sa chenille arpenteuse verte mange les feuilles d'ambroisie et de tournesol.
    es: Una banda rosada cruza el extremo de cada ala parda. Su oruga medidora verde come hojas de ambrosía y de girasol.
    de: Ein rosa Band quert das Ende jedes braunen Flügels. Die grüne Raupe läuft buckelnd und frisst Ambrosien- und Sonnenblumenblätter.
  mark:
    en: A pale pinkish band near the end of brown wings
    fr: Une bande rose pâle près du bout des ailes brunes
    es: Una banda rosada cerca del final de las alas pardas
    de: Blassrosa Binde nahe dem Ende der braunen Flügel
  look: small brown moth with a pale pinkish outer band

Oligia:
  size: [18, 30]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Oligia bridghamii:
  regions: [eastern-north-america]
  look: small lilac-grey moth with a rich rusty-red middle band

Oligia fasciuncula:
  regions: [europe]
  look: small reddish or sandy moth with a darker central band edged in white

Oligia latruncula:
  regions: [europe, north-africa-middle-east]
  look: small dark brown moth with a coppery or tawny outer band

Oligia minuscula:
  regions: [eastern-north-america]

Oligia modica:
  regions: [western-north-america, eastern-north-america]
  look: small grey-brown moth with a darker middle and pale outer band

Oligia strigilis:
  regions: [eastern-north-america, europe, northern-asia]
  look: small blackish-brown moth with a broad chalky white outer band

Orthodes cynica:
  regions: [eastern-north-america]
  look: warm brown moth with pale-outlined touching spots and thin crosslines

Orthodes detracta:
  regions: [western-north-america, eastern-north-america]
  look: dusty grey-brown moth with a small black wedge and pale-edged kidney spot

Orthodes majuscula:
  size: [28, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Thin pale lines ring two large spots on each grey-brown wing. Its caterpillar hides in leaf litter and eats dandelion and plantain.
    fr: De fines lignes claires cernent deux grandes taches sur chaque aile gris-brun. Sa chenille se cache dans les feuilles mortes et mange pissenlit et plantain.
    es: Finas líneas claras rodean dos grandes manchas en cada ala parda. Su oruga se oculta en la hojarasca y come diente de león y llantén.
    de: Dünne helle Linien umranden zwei große Flecken auf jedem graubraunen Flügel. Die Raupe versteckt sich im Laub und frisst Löwenzahn und Wegerich.
  mark:
    en: Thin pale lines and two big outlined spots on brown
    fr: Fines lignes pâles et deux grosses taches cernées sur brun
    es: Finas líneas claras y dos manchas perfiladas sobre pardo
    de: Dünne helle Linien und zwei große umrandete Flecken auf Braun
  look: dark brown moth with thin pale lines and two large outlined spots

Orthosia:
  size: [26, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods]

Orthosia alurina:
  regions: [eastern-north-america]
  look: furry reddish-grey moth with a dusky middle shade and faint outlined spots

Orthosia cerasi:
  name:
    fr: Orthosie du cerisier
    de: Rundflügel-Kätzcheneule
  size: [34, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, oak-woods, gardens]
  danger: harmless
  behaviour:
    en: On mild nights in early spring it crowds onto pussy willow catkins to drink. Its green, yellow-dotted caterpillar eats oak and other tree leaves.
    fr: Les nuits douces du début du printemps, elle se presse sur les chatons de saule pour boire. Sa chenille verte à points jaunes mange les feuilles du chêne et d'autres arbres.
    es: En las noches templadas del inicio de la primavera acude en masa a beber a los amentos del sauce. Su oruga verde, de puntos amarillos, come hojas de roble y otros árboles.
    de: In milden Vorfrühlingsnächten drängt sie sich zum Trinken an Weidenkätzchen. Die grüne, gelb gepunktete Raupe frisst Laub von Eichen und anderen Bäumen.
  mark:
    en: Two big pale rings on plain sandy-brown wings
    fr: Deux grands anneaux pâles sur des ailes sable uni
    es: Dos grandes aros claros en alas lisas color arena
    de: Zwei große helle Ringe auf schlicht sandbraunen Flügeln
  look: plain sandy brown moth with two large pale-ringed spots and pale line

Orthosia cruda:
  name:
    fr: Orthosie farineuse
    de: Kleine Kätzcheneule
  regions: [europe, north-africa-middle-east]
  look: small furry sandy-grey speckled moth with a dark narrow kidney spot

Orthosia erythrolita:
  regions: [western-north-america]
  look: small furry pale grey to reddish moth with a dark kidney spot

Orthosia gothica:
  name:
    fr: Gothique
    de: Gothica-Kätzcheneule
  size: [30, 36]
  colours: [brown, grey, black]
  regions: [europe, northern-asia]
  habitats: [woods, gardens, hedges]
  danger: harmless
  behaviour:
    en: The black mark on each wing looks like a letter of the Hebrew alphabet. It flies in early spring, even on cold nights.
    fr: La marque noire de chaque aile ressemble à une lettre de l'alphabet hébreu. Elle vole au début du printemps, même par nuit froide.
    es: La marca negra de cada ala parece una letra del alfabeto hebreo. Vuela al empezar la primavera, incluso en noches frías.
    de: Das schwarze Zeichen auf jedem Flügel gleicht einem hebräischen Buchstaben. Sie fliegt im Vorfrühling, sogar in kalten Nächten.
  mark:
    en: A black saddle-shaped mark on each wing
    fr: Une marque noire en forme de selle sur chaque aile
    es: Una marca negra como una silla de montar en cada ala
    de: Schwarzes sattelförmiges Zeichen auf jedem Flügel
  look: furry grey-brown moth with a bold black saddle-shaped mark

Orthosia gracilis:
  regions: [europe, northern-asia]
  look: furry pale sandy-grey moth with black dusting and a row of dark dots

Orthosia hibisci:
  name:
    en: Speckled Green Fruitworm Moth
    fr: Orthosie verte
  size: [30, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, orchards]
  danger: harmless
  behaviour:
    en: One of the first moths of spring, it drinks from willow catkins on cold nights. Its green caterpillar eats new leaves and takes bites out of baby apples.
    fr: C'est l'un des premiers papillons du printemps ; il boit aux chatons de saule par nuit froide. Sa chenille verte mange les jeunes feuilles et croque les petites pommes.
    es: Es de las primeras polillas de la primavera y bebe en las flores del sauce en noches frías. Su oruga verde come hojas nuevas y mordisquea manzanitas.
    de: Als einer der ersten Frühlingsfalter trinkt er in kalten Nächten an Weidenkätzchen. Seine grüne Raupe frisst junges Laub und beißt winzige Äpfel an.
  mark:
    en: Two pale-ringed spots, the outer one dark at one end
    fr: Deux taches cerclées, l'externe sombre à un bout
    es: Dos manchas con aro, la exterior oscura en un extremo
    de: Zwei hell umringte Flecken, der äußere an einem Ende dunkel
  look: furry grey-brown spring moth with two large pale-ringed spots

Orthosia incerta:
  name:
    fr: Orthosie variable
    de: Variable Kätzcheneule
  size: [34, 40]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens, orchards]
  danger: harmless
  behaviour:
    en: It varies so much, from pale grey to almost black, that its scientific name means uncertain. It spends the winter ready formed in its pupa and comes out with the willow catkins.
    fr: Elle varie tant, du gris pâle au presque noir, que son nom savant veut dire incertaine. Elle passe l'hiver déjà formée dans sa chrysalide et sort avec les chatons de saule.
    es: Varía tanto, del gris claro al casi negro, que su nombre científico significa incierta. Pasa el invierno ya formada en la pupa y sale con los amentos del sauce.
    de: Sie variiert so stark, von Hellgrau bis fast Schwarz, dass ihr Fachname unsicher bedeutet. Sie überwintert fertig in der Puppe und schlüpft mit den Weidenkätzchen.
  mark:
    en: Cloudy wings with dark smudges along a pale outer line
    fr: Ailes nuageuses, taches sombres le long d'une ligne pâle
    es: Alas nubladas con borrones junto a una línea clara
    de: Wolkige Flügel, dunkle Wische an einer hellen Außenlinie
  look: furry clouded grey or dark brown moth with a pale outer line

Orthosia miniosa:
  regions: [europe, north-africa-middle-east]
  look: furry pinkish-grey moth with an orange central band and pinkish-white hindwings

Orthosia mys:
  regions: [western-north-america]
  look: furry reddish-brown moth with pointed wings and very faint markings

Orthosia pacifica:
  regions: [western-north-america]
  look: furry tan moth with a dusky central shade and pale-outlined dark kidney spot

Orthosia populeti:
  regions: [europe, northern-asia]
  look: furry lead-grey moth with small dark marks along a pale outer line

Orthosia praeses:
  regions: [western-north-america]
  look: furry dark brown moth with a pale orange collar and pale central spots

Orthosia revicta:
  name:
    en: Subdued Quaker
  regions: [western-north-america, eastern-north-america]
  look: furry blue-grey moth with a rusty-edged outer line and black-marked spots

Orthosia rubescens:
  regions: [eastern-north-america]
  look: furry mottled reddish and yellowish-brown moth with a dark grey kidney spot

Orthosia transparens:
  regions: [western-north-america]
  look: rich red-brown moth with a dark kidney spot and pale translucent hindwings

Oslaria viridifera:
  regions: [western-north-america, central-america]
  look: pale yellow-green moth with faint slanting lines and darker green shading

Ozarba aeria:
  regions: [eastern-north-america]
  look: tiny grey-brown moth with a dark central band and narrow pale kidney spot

Ozarba nebula:
  regions: [eastern-north-america]

Ozarba propera:
  regions: [western-north-america, central-america]

Pachetra sagittigera:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout grey-brown moth with large white-edged spots, black arrowheads and feathered antennae

Panemeria tenebrata:
  name:
    fr: Noctuelle héliaque
    de: Hornkraut-Tageulchen
  regions: [europe]
  look: tiny dark chestnut moth with a yellow band across black hindwings

Panolis:
  habitats: [conifer-woods]

Panolis flammea:
  name:
    fr: Noctuelle du pin
    de: Kieferneule
  regions: [europe, northern-asia]
  look: furry orange-red and grey marbled moth with two creamy-white spots

Panthea:
  phrase:
    en: a tufted owlet moth
    fr: une noctuelle à chenille poilue
    es: un noctuido de oruga peluda
    de: eine Klosterfrau
  size: [32, 55]
  colours: [grey, black, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [conifer-woods]
  danger: mild
  dangerNote:
    en: The caterpillar's tufts may make skin itch. Wash after contact.
    fr: Les touffes de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los mechones de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haarbüschel der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  larvaLook: dark tufted caterpillar with white side marks on conifers

Panthea acronyctoides:
  size: [32, 42]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Black zigzags run across its white and grey wings. The tufted caterpillar eats the needles of fir, spruce and larch.
    fr: Des zigzags noirs traversent ses ailes blanches et grises. La chenille à touffes mange les aiguilles de sapin, d'épinette et de mélèze.
    es: Zigzags negros cruzan sus alas blancas y grises. La oruga, con mechones, come agujas de abeto, pícea y alerce.
    de: Schwarze Zickzacklinien laufen über die weißgrauen Flügel. Die Raupe mit Haarbüscheln frisst Nadeln von Tanne, Fichte und Lärche.
  mark:
    en: Heavy black zigzags on furry whitish or grey wings
    fr: Gros zigzags noirs sur ailes velues blanchâtres ou grises
    es: Gruesos zigzags negros en alas peludas blancas o grises
    de: Dicke schwarze Zacken auf pelzigem Weiß oder Grau
  look: furry whitish or grey moth with heavy black zigzag lines

Panthea coenobita:
  name:
    fr: Cénobite
    de: Klosterfrau
  regions: [europe, northern-asia]
  look: furry white moth with heavy black zigzag bands and a black-spotted thorax

Panthea furcilla:
  size: [33, 50]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This furry grey moth with black cross lines lives in pine woods. Its tufted caterpillar is especially fond of white pine.
    fr: Ce papillon gris et velu, barré de lignes noires, vit dans les pinèdes. Sa chenille à touffes aime surtout le pin blanc.
    es: Esta polilla gris y peluda, cruzada por líneas negras, vive en pinares. Su oruga, con mechones, prefiere el pino blanco.
    de: Der pelzige graue Falter mit schwarzen Querlinien lebt in Kiefernwäldern. Seine Raupe mit Haarbüscheln mag besonders die Weymouth-Kiefer.
  mark:
    en: Several fairly straight black lines across furry grey wings
    fr: Plusieurs lignes noires assez droites sur ailes grises velues
    es: Varias líneas negras casi rectas en alas grises peludas
    de: Mehrere recht gerade schwarze Linien auf pelzigem Grau
  look: furry grey moth with several black cross lines

Panthea virginarius:
  regions: [western-north-america]
  look: furry grey or white moth with thick jagged black crosslines

Papaipema:
  size: [26, 52]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]

Papaipema appassionata:
  regions: [eastern-north-america]
  look: yellow moth with a broad crimson-red outer border and clustered white spots

Papaipema arctivorens:
  regions: [eastern-north-america]
  look: orange-brown moth with stacked white spots and a purplish outer band

Papaipema baptisiae:
  regions: [eastern-north-america]
  look: rusty-orange moth with clusters of white spots and a purplish-brown border

Papaipema cataphracta:
  regions: [western-north-america, eastern-north-america]
  look: golden-yellow moth with purplish-brown shading and yellow outlined spots

Papaipema cerussata:
  regions: [eastern-north-america]
  look: dark purplish and red-brown moth with bold clustered white spots and yellowish wingtips

Papaipema eupatorii:
  regions: [eastern-north-america]
  look: dusty purplish-brown moth with a pale outer line and obscure spots

Papaipema furcata:
  regions: [eastern-north-america]
  look: pale yellow-orange moth with large clustered white spots and a dusky border

Papaipema impecuniosa:
  regions: [eastern-north-america]
  look: rusty-orange moth with a purplish outer band and dull dark-ringed spots

Papaipema inquaesita:
  size: [28, 38]
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [marshes, woods]
  danger: harmless
  behaviour:
    en: Its caterpillar tunnels in the stems and roots of the sensitive fern. The orange moth appears in wet places in autumn.
    fr: Sa chenille creuse les tiges et les racines de l'onoclée sensible, une fougère. Le papillon orange paraît en automne dans les lieux humides.
    es: Su oruga excava en los tallos y raíces del helecho sensible. El adulto, naranja, aparece en otoño en sitios húmedos.
    de: Die Raupe bohrt in Stielen und Wurzeln des Perlfarns. Der orange Falter erscheint im Herbst an nassen Orten.
  mark:
    en: Orange wings with thin brown veins and angled lines
    fr: Ailes orange à fines nervures et lignes coudées brunes
    es: Alas naranjas con finas venas y líneas acodadas pardas
    de: Orange Flügel mit dünnen braunen Adern und Winkellinien
  look: orange moth with thin brown veins and angled lines

Papaipema insulidens:
  regions: [western-north-america]
  look: orange-brown moth with clustered cream spots and a purplish outer band

Papaipema leucostigma:
  regions: [eastern-north-america]
  look: orange and purplish-brown moth with bright white clustered spots

Papaipema lysimachiae:
  regions: [eastern-north-america]
  look: orange-brown moth with narrow stacked white spots and a dusky purplish border

Papaipema nebris:
  regions: [eastern-north-america]
  rarity: 2
  look: dusty grey-brown moth with a pale curved outer line, sometimes with white spot clusters

Papaipema nelita:
  regions: [eastern-north-america]
  look: small dark brown moth with a paler purplish-grey outer band

Papaipema pterisii:
  size: [28, 36]
  colours: [orange, brown, white]
  regions: [eastern-north-america]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: All summer its caterpillar lives hidden inside bracken, boring down into the root. The golden moth with white spots flies as summer ends.
    fr: Tout l'été, sa chenille vit cachée dans la fougère aigle et creuse jusqu'à la racine. Le papillon doré à taches blanches vole à la fin de l'été.
    es: Todo el verano su oruga vive oculta dentro del helecho común y excava hasta la raíz. El adulto, dorado con manchas blancas, vuela al acabar el verano.
    de: Den ganzen Sommer lebt die Raupe im Adlerfarn und bohrt sich bis in die Wurzel. Der goldene Falter mit weißen Flecken fliegt am Sommerende.
  mark:
    en: Clusters of white spots on orange wings
    fr: Groupes de taches blanches sur des ailes orange
    es: Grupos de manchas blancas en alas naranjas
    de: Gruppen weißer Flecken auf orangen Flügeln
  look: orange moth with purplish border and clusters of white spots

Papaipema rigida:
  regions: [eastern-north-america]
  look: pale yellow moth with a straight dark line and purplish-grey outer area

Papaipema speciosissima:
  regions: [eastern-north-america]
  look: large orange moth with pointed wings and narrow white bar-like spots

Papaipema unimoda:
  regions: [eastern-north-america]

Papestra biren:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: blue-grey mottled moth with a large whitish kidney spot and black wedges

Paradiarsia glareosa:
  regions: [europe]

Parastichtis suspecta:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: mottled reddish-brown moth with pale-edged spots and a row of dark dots

Peridroma saucia:
  name:
    en: Pearly Underwing
    fr: Noctuelle blessée
  size: [42, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This far-flying moth hides pearly hindwings. Its caterpillar has yellow dots down its back and climbs plants at night to eat leaves, buds and fruit.
    fr: Ce grand voyageur cache des ailes arrière nacrées. Sa chenille, ponctuée de jaune sur le dos, grimpe la nuit manger feuilles, bourgeons et fruits.
    es: Esta gran viajera esconde unas alas traseras nacaradas. Su oruga, con puntos amarillos en el lomo, trepa de noche a comer hojas, brotes y frutos.
    de: Dieser Weitflieger verbirgt perlmuttfarbene Hinterflügel. Seine Raupe mit gelben Rückenpunkten klettert nachts zu Blättern, Knospen und Früchten hinauf.
  mark:
    en: Dull brown front wings; pearly, dark-veined back wings
    fr: Ailes avant brun terne ; l'arrière nacré à nervures sombres
    es: Alas delanteras pardas; traseras nacaradas de venas oscuras
    de: Vorn mattbraun; Hinterflügel perlweiß mit dunklen Adern
  look: large dull brown moth with faint big spots and pearly dark-veined hindwings

Perigea xanthioides:
  regions: [eastern-north-america, central-america]
  look: orange moth mottled with rusty brown and a grey-centred kidney spot

Persectania aversa:
  regions: [new-zealand-pacific]

Persectania dyscrita:
  regions: [australia]

Persectania ewingii:
  regions: [australia]
  rarity: 2
  look: narrow streaked grey and brown moth with white dashes and a sawtooth outer pattern

Phalaenoides glycinae:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: black moth with pale yellow bands, white-edged hindwings and an orange tail tuft

Phalaenoides tristifica:
  regions: [australia]
  look: black moth with cream spots and fine pale veins, orange beneath the body

Phlogophora iris:
  size: [40, 48]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Olive and pink triangles make it look like a wilting leaf. It flies in early summer, and its caterpillar eats dandelion, dock and thistle.
    fr: Des triangles olive et roses le font ressembler à une feuille qui se fane. Il vole en début d'été, et sa chenille mange pissenlit, oseille et chardon.
    es: Unos triángulos oliva y rosa la hacen parecer una hoja marchita. Vuela a comienzos del verano, y su oruga come diente de león, acedera y cardo.
    de: Olivgrüne und rosa Dreiecke lassen ihn wie ein welkendes Blatt aussehen. Er fliegt im Frühsommer, die Raupe frisst Löwenzahn, Ampfer und Disteln.
  mark:
    en: A dark V on olive and pinkish-tan wings
    fr: Un V sombre sur des ailes olive et beige rosé
    es: Una V oscura en alas oliva y beige rosado
    de: Dunkles V auf oliv und rosabeigen Flügeln
  look: olive and pinkish tan moth with a dark V-shaped band

Phlogophora meticulosa:
  name:
    de: Achateule
  colours: [brown, green]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, hedges, woods]
  danger: harmless
  behaviour:
    en: It crumples its wings at rest to look like a withered leaf. You can find it in almost any month. Its green or brown caterpillar eats many garden plants.
    fr: Au repos, elle froisse ses ailes pour imiter une feuille fanée. On la trouve presque toute l'année. Sa chenille verte ou brune mange bien des plantes du jardin.
    es: Al posarse arruga las alas para parecer una hoja marchita. Se ve casi todo el año. Su oruga verde o parda come muchas plantas de jardín.
    de: In Ruhe knittert sie ihre Flügel und gleicht einem welken Blatt. Du findest sie fast in jedem Monat. Ihre grüne oder braune Raupe frisst viele Gartenpflanzen.
  mark:
    en: Creased like a withered leaf, with an olive V
    fr: Plissé comme une feuille fanée, avec un V olive
    es: Arrugada como una hoja marchita, con una V oliva
    de: Geknittert wie ein welkes Blatt, mit olivem V
  look: creased pinkish buff moth with olive V-shaped bands and ragged edges

Phlogophora periculosa:
  size: [42, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, conifer-woods]
  danger: harmless
  behaviour:
    en: A big dark V crosses each reddish-brown wing. It flies in late summer, and its caterpillar eats ferns, shrubs and even fir needles.
    fr: Un grand V sombre barre chaque aile brun-roux. Il vole en fin d'été, et sa chenille mange fougères, arbustes et même aiguilles de sapin.
    es: Una gran V oscura cruza cada ala pardo rojiza. Vuela a finales del verano, y su oruga come helechos, arbustos y hasta agujas de abeto.
    de: Ein großes dunkles V quert jeden rotbraunen Flügel. Er fliegt im Spätsommer, die Raupe frisst Farne, Sträucher und sogar Tannennadeln.
  mark:
    en: A dark brown V on scalloped reddish-tan wings
    fr: Un V brun foncé sur des ailes fauves festonnées
    es: Una V pardo oscuro en alas rojizas festoneadas
    de: Dunkelbraunes V auf gezackten rötlichbraunen Flügeln
  look: reddish tan moth with a dark brown V and scalloped edge

Phosphila miselioides:
  size: [28, 36]
  colours: [green, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This mossy green moth often has a big white spot on each wing. Its caterpillar lives alone on greenbrier vines.
    fr: Ce papillon vert mousse a souvent une grosse tache blanche sur chaque aile. Sa chenille vit seule sur les salsepareilles.
    es: Esta polilla verde musgo suele tener una gran mancha blanca en cada ala. Su oruga vive sola en las zarzaparrillas.
    de: Der moosgrüne Falter hat oft einen großen weißen Fleck auf jedem Flügel. Seine Raupe lebt einzeln an Stechwinden.
  mark:
    en: Mossy green wings, often with one big white spot
    fr: Ailes vert mousse, souvent à grosse tache blanche
    es: Alas verde musgo, a menudo con una gran mancha blanca
    de: Moosgrüne Flügel, oft mit einem großen weißen Fleck
  look: mossy green and brown moth, often with a large white spot

Phosphila turbulenta:
  size: [28, 37]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Its black and white striped caterpillars pack together under greenbrier leaves. Their tail end looks so like a head that it is hard to tell which is which.
    fr: Ses chenilles rayées de noir et de blanc se serrent sous les feuilles de salsepareille. Leur queue ressemble tant à une tête qu'on s'y trompe.
    es: Sus orugas, de rayas blancas y negras, se apiñan bajo las hojas de zarzaparrilla. Su cola se parece tanto a una cabeza que cuesta distinguirlas.
    de: Die schwarz-weiß gestreiften Raupen drängen sich unter Stechwindenblättern. Ihr Hinterende gleicht so sehr einem Kopf, dass man beides leicht verwechselt.
  mark:
    en: Black streaks near each brown wing's back corner
    fr: Stries noires près du coin arrière de chaque aile brune
    es: Rayas negras junto a la esquina trasera de cada ala parda
    de: Schwarze Striche nahe der hinteren Ecke jedes braunen Flügels
  look: brown moth with fine lines and black streaks near the inner corner
  larvaLook: black and white pinstriped caterpillars clustered under greenbrier leaves

Photedes fluxa:
  regions: [europe, northern-asia]
  look: small plain sandy to reddish moth with dusky dusting and faint dots

Photedes inops:
  regions: [western-north-america, eastern-north-america]

Photedes minima:
  regions: [europe]
  look: small pale buff moth with rounded wings and faint rows of dots

Plagiomimicus pityochromus:
  regions: [eastern-north-america]
  look: grey-brown moth with pale lines, a dark central spot and dark wingtip triangle

Platypolia anceps:
  regions: [western-north-america, eastern-north-america]
  look: furry grey moth with a darker middle band and large pale spots

Platypolia mactata:
  regions: [western-north-america, eastern-north-america]
  look: brown moth with a dark middle, large pale spots and a paler outer area

Pleromelloida conserta:
  regions: [western-north-america]
  look: narrow grey moth with black lengthwise streaks and joined pale spots

Plusia:
  size: [30, 40]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Plusia contexta:
  regions: [eastern-north-america]
  look: tufted pale golden moth with one long joined silver mark

Plusia festucae:
  name:
    fr: Plusie de la fétuque
    de: Röhricht-Goldeule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tufted golden and rusty-brown moth with two large silver spots and a wingtip streak

Plusia putnami:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small tufted orange-gold moth with two silver spots and a blunt silver wingtip streak

Plusia venusta:
  regions: [western-north-america, eastern-north-america]
  look: tufted pale golden-tan moth with a long white streak through a brown patch

Polia:
  size: [40, 62]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Polia bombycina:
  regions: [europe, northern-asia]
  look: large glossy pale brown moth with a reddish-edged outer line and faint spots

Polia imbrifera:
  regions: [western-north-america, eastern-north-america]
  look: large mottled grey-brown moth with pale spots and dark wedges near the edge

Polia nebulosa:
  regions: [europe, northern-asia]
  look: large pale grey moth with scalloped lines, big outlined spots and black wedges

Polia nimbosa:
  size: [45, 62]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, conifer-woods]
  danger: harmless
  behaviour:
    en: This large moth is mottled pale grey like a cloudy sky. It lives in cool, damp forests, where its caterpillar eats alder and other shrubs.
    fr: Ce grand papillon est marbré de gris clair comme un ciel nuageux. Il vit dans les forêts fraîches et humides, où sa chenille mange l'aulne et d'autres arbustes.
    es: Esta gran polilla está jaspeada de gris como un cielo nublado. Vive en bosques frescos y húmedos, donde su oruga come aliso y otros arbustos.
    de: Der große Falter ist hellgrau gescheckt wie ein Wolkenhimmel. Er lebt in kühlen, feuchten Wäldern, wo die Raupe Erlen und andere Sträucher frisst.
  mark:
    en: Pale grey wings with big outlined spots and scalloped lines
    fr: Ailes gris pâle à grosses taches cernées et festons
    es: Alas gris claro con grandes manchas perfiladas y festones
    de: Hellgraue Flügel mit großen umrandeten Flecken und Bögen
  look: large pale grey moth with scalloped lines and big outlined spots

Polia purpurissata:
  regions: [western-north-america, eastern-north-america]
  look: large purplish-grey moth with reddish shading and a dark jagged outer line

Polygrammate hebraeicum:
  size: [23, 30]
  colours: [white, black]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: The black marks on its white wings look like Hebrew writing. Its green caterpillar feeds on black gum trees.
    fr: Les marques noires de ses ailes blanches font penser à de l'écriture hébraïque. Sa chenille verte vit sur le tupélo noir.
    es: Las marcas negras de sus alas blancas parecen escritura hebrea. Su oruga verde come en el tupelo negro.
    de: Die schwarzen Zeichen auf den weißen Flügeln sehen aus wie hebräische Schrift. Die grüne Raupe frisst am Tupelobaum.
  mark:
    en: Broken black lines like lettering on white wings
    fr: Lignes noires brisées comme des lettres sur ailes blanches
    es: Líneas negras cortadas como letras en alas blancas
    de: Unterbrochene schwarze Linien wie Schrift auf Weiß
  look: white moth with bold broken black lines like lettering

Polymixis:
  size: [34, 50]
  colours: [grey]
  regions: [europe, north-africa-middle-east]

Polymixis dubia:
  regions: [europe]

Polymixis flavicincta:
  regions: [europe, north-africa-middle-east]
  look: mottled grey moth peppered with dark scales and small orange flecks

Polymixis lichenea:
  regions: [europe, north-africa-middle-east]
  look: mottled grey-green moth with pinkish flecks and pale spots, like lichen

Polymixis rufocincta:
  regions: [europe, north-africa-middle-east]

Polyphaenis sericata:
  regions: [europe, north-africa-middle-east]
  look: mossy green moth with white wavy lines and dark-bordered orange hindwings

Polytela:
  phrase:
    en: a lily moth
    fr: une noctuelle des lis
    es: una polilla de los lirios
    de: eine Lilieneule
  size: [28, 38]
  colours: [black, yellow, red]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: The caterpillar feeds on poisonous lilies. Never put it in your mouth.
    fr: La chenille mange des lis toxiques. Ne la mets jamais à la bouche.
    es: La oruga come lirios venenosos. Nunca te la lleves a la boca.
    de: Die Raupe frisst giftige Lilien. Nimm sie nie in den Mund.
  larvaLook: black caterpillar with white and orange spots

Polytela gloriosae:
  regions: [southern-asia]
  look: blue-black moth with yellow ring spots, pink-red marks and orange corner patches

Ponometia:
  size: [14, 26]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe]

Ponometia candefacta:
  size: [18, 22]
  colours: [white, grey, green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  habitats: [fields, dry-grassland]
  danger: harmless
  behaviour:
    en: It looks like a bird dropping, and its caterpillar eats ragweed. It was taken from America to Russia to fight that weed, and has spread into Europe.
    fr: Il ressemble à une fiente d'oiseau, et sa chenille mange l'ambroisie. Emmené d'Amérique en Russie contre cette plante, il s'est répandu en Europe.
    es: Parece un excremento de pájaro, y su oruga come ambrosía. Se llevó de América a Rusia para combatir esa hierba y se ha extendido por Europa.
    de: Er sieht aus wie Vogelkot, und seine Raupe frisst Ambrosie. Gegen dieses Unkraut brachte man ihn von Amerika nach Russland, von wo er sich in Europa ausbreitet.
  mark:
    en: White in front, olive-grey behind with a round grey spot
    fr: Blanc devant, gris olive derrière, avec un rond gris
    es: Blanca delante, gris oliva detrás, con un círculo gris
    de: Vorn weiß, hinten olivgrau mit rundem grauem Fleck
  look: small white moth with olive and grey outer half and round grey spot

Ponometia elegantula:
  regions: [western-north-america]
  look: small white moth with soft grey-brown clouding and a dark central dot

Ponometia erastrioides:
  size: [16, 21]
  colours: [white, black, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: White in front and blackish behind, this tiny moth sits openly on leaves like a dropping. Its thin caterpillar loops along ragweed.
    fr: Blanc devant et noirâtre derrière, ce minuscule papillon se pose en vue sur les feuilles, comme une fiente. Sa fine chenille arpente l'ambroisie.
    es: Blanca por delante y negruzca por detrás, esta polilla diminuta se posa a la vista como un excremento. Su delgada oruga recorre la ambrosía.
    de: Vorn weiß und hinten schwärzlich sitzt der winzige Falter offen auf Blättern wie ein Klecks Kot. Die dünne Raupe buckelt über Ambrosien.
  mark:
    en: White in front, with a blackish patch behind
    fr: Blanc devant, avec une tache noirâtre derrière
    es: Blanca delante, con una mancha negruzca detrás
    de: Vorn weiß, hinten mit schwärzlichem Fleck
  look: small white moth with a blackish patch on the outer wing

Ponometia exigua:
  regions: [eastern-north-america, central-america]
  look: tiny cream to yellowish moth with a blurred brown outer band

Ponometia fasciatella:
  regions: [western-north-america, eastern-north-america, central-america]

Ponometia libedis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny cream moth with an olive-grey slanting band and small round dark spot

Ponometia phecolisca:
  regions: [western-north-america, eastern-north-america, central-america]

Ponometia semiflava:
  size: [14, 24]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, sandy-ground]
  danger: harmless
  behaviour:
    en: This little moth is yellow in front and dark behind, as if dipped in ink. It lives in dry, open grassland.
    fr: Ce petit papillon est jaune devant et sombre derrière, comme trempé dans l'encre. Il vit dans les prairies sèches et dégagées.
    es: Esta polillita es amarilla por delante y oscura por detrás, como mojada en tinta. Vive en praderas secas y abiertas.
    de: Der kleine Falter ist vorn gelb und hinten dunkel, wie in Tinte getaucht. Er lebt in trockenem, offenem Grasland.
  mark:
    en: Yellow front half and dark rear half
    fr: Moitié avant jaune, moitié arrière sombre
    es: Mitad delantera amarilla y mitad trasera oscura
    de: Vordere Hälfte gelb, hintere dunkel
  look: small moth with yellow front half and dark rear half

Ponometia venustula:
  regions: [western-north-america, central-america]

Prometopus inassueta:
  regions: [australia]

Proteuxoa:
  size: [26, 40]
  colours: [brown]
  regions: [australia, new-zealand-pacific]

Proteuxoa cinereicollis:
  regions: [australia]
  look: dark grey-brown moth with a contrasting pale ash collar

Proteuxoa hypochalchis:
  size: [28, 36]
  colours: [brown]
  regions: [australia]
  habitats: [woods, meadows]
  danger: harmless
  mark:
    en: Glossy dark front wings, brassy back wings
    fr: Ailes avant sombres et luisantes, l'arrière couleur laiton
    es: Alas delanteras oscuras brillantes, traseras color latón
    de: Glänzend dunkle Vorderflügel, messingfarbene Hinterflügel
  look: glossy dark brown moth with small pale kidney marks and brassy hindwings

Proteuxoa sanguinipuncta:
  regions: [australia, new-zealand-pacific]
  look: grey-brown moth with pale lines and rows of black spots touched with blood red

Proteuxoa tetronycha:
  regions: [new-zealand-pacific]

Proteuxoa tibiata:
  regions: [australia]

Proteuxoa tortisigna:
  regions: [australia]

Protodeltote albidula:
  size: [18, 23]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: This small whitish moth has soft tan markings. It flutters up from damp meadows by day, and its caterpillar eats grasses.
    fr: Ce petit papillon blanchâtre a de doux dessins beiges. Il s'envole de jour dans les prés humides, et sa chenille mange des graminées.
    es: Esta pequeña polilla blanquecina tiene suaves marcas ocres. Alza el vuelo de día en prados húmedos, y su oruga come gramíneas.
    de: Der kleine weißliche Falter ist zart hellbraun gezeichnet. Tags flattert er aus feuchten Wiesen auf, seine Raupe frisst Gräser.
  mark:
    en: Cream wings with blurry tan bands
    fr: Ailes crème à bandes beiges floues
    es: Alas crema con bandas canela borrosas
    de: Cremeweiße Flügel mit unscharfen beigen Binden
  look: small cream moth with blurred tan bands

Protodeltote muscosula:
  size: [20, 25]
  colours: [brown, green, grey]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: This small moth looks like a flake of mossy bark. It lives in damp woods and marshes, where its slender caterpillar eats grasses and sedges.
    fr: Ce petit papillon ressemble à un éclat d'écorce moussue. Il vit dans les bois humides et les marais, où sa fine chenille mange herbes et laîches.
    es: Esta polillita parece una escama de corteza con musgo. Vive en bosques húmedos y pantanos, donde su fina oruga come pastos y juncias.
    de: Dieser kleine Falter gleicht einem Stückchen bemooster Rinde. Er lebt in feuchten Wäldern und Sümpfen, wo seine schlanke Raupe Gräser und Seggen frisst.
  mark:
    en: Mossy grey-brown wings with pale-outlined spots
    fr: Ailes gris-brun moussu à taches cernées de clair
    es: Alas pardo musgoso con manchas de contorno claro
    de: Moosig graubraune Flügel mit hell umrandeten Flecken
  look: small mottled grey-brown moth with mossy tint and pale-outlined spots

Protolampra brunneicollis:
  regions: [eastern-north-america]
  look: smooth reddish-tan moth with a dark brown collar and dark mark near the wingtip

Protolampra sobrina:
  regions: [europe, northern-asia]
  look: smooth purplish-brown moth dusted grey with faint lines and spots

Protorthodes alfkenii:
  regions: [western-north-america, central-america]

Protorthodes melanopis:
  regions: [western-north-america, central-america]

Protorthodes oviduca:
  regions: [western-north-america, eastern-north-america]
  look: small furry reddish-brown moth with a pale-ringed dark kidney spot

Protoschinia scutosa:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown moth with cream veins, three large dark spots and black-banded whitish hindwings

Proxenus miranda:
  regions: [western-north-america, eastern-north-america]
  look: small glossy dark brown moth with a tiny white dot and pale hindwings

Psaphida:
  size: [32, 44]
  colours: [grey]
  regions: [eastern-north-america]

Psaphida electilis:
  regions: [eastern-north-america]
  look: furry grey-brown moth with pale outlined spots and black dashes near the rear corner

Psaphida resumens:
  regions: [eastern-north-america]
  look: furry grey moth with a black basal dash, pale round spots and whitish outer patch

Psaphida rolandi:
  regions: [eastern-north-america]
  look: stout furry charcoal-grey moth with faint round spots and a tucked head

Psaphida styracis:
  regions: [eastern-north-america]
  look: stout furry fawn moth with two thin crosslines and pale spots

Pseudenargia ulicis:
  regions: [europe, north-africa-middle-east]

Pseudeustrotia candidula:
  regions: [europe, northern-asia]
  look: small white moth with a dark brown triangle on the leading edge and brownish border

Pseudeustrotia carneola:
  size: [20, 24]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: A pale pink sash breaks up this little moth's outline. It flies all summer near fields and wood edges. Its caterpillar eats dock and smartweed.
    fr: Une écharpe rose pâle brouille la silhouette de ce petit papillon. Il vole tout l'été près des champs et des lisières. Sa chenille mange oseille et renouée.
    es: Una banda rosa pálido disimula la silueta de esta polillita. Vuela todo el verano por campos y linderos. Su oruga come acederas y plantas parecidas.
    de: Eine blassrosa Schärpe löst den Umriss dieses kleinen Falters auf. Er fliegt den ganzen Sommer an Feldern und Waldrändern. Seine Raupe frisst Ampfer und Knöterich.
  mark:
    en: A slanting pinkish-cream band across dark brown wings
    fr: Une bande oblique crème rosé sur des ailes brun foncé
    es: Una banda oblicua crema rosado en alas pardo oscuro
    de: Schräge cremerosa Binde auf dunkelbraunen Flügeln
  look: small dark brown moth with a pinkish cream diagonal band and pale outer wing

Pseudeva purpurigera:
  regions: [western-north-america, eastern-north-america]
  look: tufted pinkish-brown moth with hooked wingtips and brassy outer patches

Pseudohermonassa bicarnea:
  size: [32, 40]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: Two pinkish patches mark the front edge of each dark wing. It flies in late summer in damp woods and meadows.
    fr: Deux taches rosées marquent le bord avant de chaque aile sombre. Il vole en fin d'été dans les bois et les prés humides.
    es: Dos manchas rosadas marcan el borde delantero de cada ala oscura. Vuela a finales del verano en bosques y prados húmedos.
    de: Zwei rosa Flecken zeichnen den Vorderrand jedes dunklen Flügels. Er fliegt im Spätsommer in feuchten Wäldern und Wiesen.
  mark:
    en: Two pinkish-tan patches on each dark wing's front edge
    fr: Deux taches beige rosé au bord avant de l'aile sombre
    es: Dos manchas rosadas en el borde delantero del ala oscura
    de: Zwei rosabeige Flecken am Vorderrand jedes dunklen Flügels
  look: dark brown moth with two pinkish tan patches on the front edge

Pseudohermonassa tenuicula:
  regions: [western-north-america, eastern-north-america]

Pseudorthodes vecors:
  regions: [eastern-north-america]
  look: small dark reddish-brown moth with fine wavy lines and a small pale kidney spot

Pseudozarba bipartita:
  regions: [europe, north-africa-middle-east]

Psychomorpha epimenis:
  size: [22, 27]
  colours: [black, white, red]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Black with white and red patches, it visits spring blossom by day and is often taken for a butterfly. Its caterpillar ties grape leaves into a shelter.
    fr: Noir taché de blanc et de rouge, il butine de jour au printemps et passe souvent pour un papillon diurne. Sa chenille lie des feuilles de vigne pour s'abriter.
    es: Negra con manchas blancas y rojas, visita de día las flores de primavera y pasa por mariposa diurna. Su oruga ata hojas de vid para refugiarse.
    de: Schwarz mit weißen und roten Flecken besucht er tags Frühlingsblüten und gilt oft als Tagfalter. Die Raupe spinnt Weinblätter zu einem Versteck zusammen.
  mark:
    en: Black, with white on front wings, red on back wings
    fr: Noir, taché de blanc à l'avant et de rouge à l'arrière
    es: Negra, con blanco en las alas delanteras y rojo en las traseras
    de: Schwarz, vorn mit weißem und hinten mit rotem Flügelfleck
  look: small black day-flying moth with white forewing and red hindwing patches

Pyreferra citrombra:
  regions: [eastern-north-america]
  look: pale yellow-tan moth with nearly straight thin brown crosslines

Pyreferra hesperidago:
  regions: [eastern-north-america]
  look: orange moth with several nearly straight rusty-red crosslines

Pyrrhia exprimens:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: orange-brown moth with angular dark lines and purplish shading on the outer half

Pyrrhia umbra:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  look: golden-orange moth with fine brown lines and a pinkish-brown outer band

Rachiplusia nu:
  regions: [south-america]
  rarity: 2
  look: tufted grey-brown moth with a small looped silver mark and dark-bordered ochre hindwings

Rachiplusia ou:
  size: [32, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: This grey moth with a small silver mark flies north from the warm south each year. Its looping caterpillar eats clover, mint and tobacco.
    fr: Ce papillon gris à petite marque d'argent remonte chaque année du Sud vers le nord. Sa chenille arpenteuse mange trèfle, menthe et tabac.
    es: Esta polilla gris, con una pequeña marca de plata, vuela cada año del cálido sur al norte. Su oruga medidora come trébol, menta y tabaco.
    de: Der graue Falter mit kleinem Silberzeichen fliegt jedes Jahr aus dem warmen Süden nach Norden. Die Raupe frisst Klee, Minze und Tabak.
  mark:
    en: A small silver mark among fine waves on grey wings
    fr: Une petite marque d'argent parmi de fines ondes grises
    es: Una marquita plateada entre finas ondas en alas grises
    de: Kleines Silberzeichen zwischen feinen Wellen auf Grau
  look: grey tufted moth with fine wavy lines and a small silver mark

Raphia frater:
  size: [30, 38]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: This furry grey moth blends into poplar bark. Its chubby green caterpillar lies flat under aspen leaves and holds on even when they tremble in the wind.
    fr: Ce papillon gris et velu se fond dans l'écorce des peupliers. Sa chenille verte et dodue se plaque sous les feuilles de tremble et tient bon quand le vent les agite.
    es: Esta polilla gris y peluda se confunde con la corteza del álamo. Su oruga verde y rolliza se pega bajo las hojas y aguanta aunque tiemblen con el viento.
    de: Dieser graue Pelzfalter verschmilzt mit Pappelrinde. Seine pummelige grüne Raupe liegt flach unter Espenblättern und hält sich fest, auch wenn sie im Wind zittern.
  mark:
    en: Curved black lines on furry grey, white back wings
    fr: Lignes noires courbes sur gris velu, ailes arrière blanches
    es: Líneas negras curvas sobre gris peludo, traseras blancas
    de: Schwarze Bogenlinien auf Pelzgrau, weiße Hinterflügel
  look: stout furry grey moth with curved black lines and white hindwings

Raphia hybris:
  regions: [europe, north-africa-middle-east]

Recoropha canteneri:
  regions: [europe, north-africa-middle-east]

Rhizedra:
  habitats: [marshes]

Rhizedra lutosa:
  regions: [eastern-north-america, europe, northern-asia]
  look: large pale straw moth with pointed dusty wings and a row of tiny dots

Rhyacia helvetina:
  regions: [europe, north-africa-middle-east]

Rhyacia simulans:
  regions: [europe, north-africa-middle-east]
  look: long-winged dusty grey-brown moth with doubled wavy lines and dark dots

Rusina ferruginea:
  regions: [europe, northern-asia]
  look: broad-winged dark brown moth with tiny white flecks along the leading edge

Schinia:
  size: [16, 36]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]
  habitats: [dry-grassland, meadows]

Schinia acutilinea:
  regions: [western-north-america]

Schinia arcigera:
  size: [22, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: It flies in late summer, just when the asters bloom. Its caterpillar eats their flowers and young seeds.
    fr: Il vole en fin d'été, juste quand fleurissent les asters. Sa chenille en mange les fleurs et les jeunes graines.
    es: Vuela a finales del verano, justo cuando florecen los ásteres. Su oruga come sus flores y sus semillas tiernas.
    de: Er fliegt im Spätsommer, genau zur Asternblüte. Seine Raupe frisst deren Blüten und junge Samen.
  mark:
    en: Chocolate shoulders edged by a curved white line
    fr: Épaules chocolat bordées d'une ligne blanche courbe
    es: Hombros chocolate con una línea blanca curva en el borde
    de: Schokobraune Schultern, von weißer Bogenlinie begrenzt
  look: small chocolate moth with a paler middle band edged by curved white lines

Schinia chrysellus:
  regions: [western-north-america, eastern-north-america]

Schinia florida:
  size: [28, 35]
  colours: [purple, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields, sandy-ground]
  danger: harmless
  behaviour:
    en: This pink and yellow moth sleeps head first in evening primrose flowers, looking like a fading petal. Its caterpillar looks like the buds that it eats.
    fr: Ce papillon rose et jaune dort la tête dans les fleurs d'onagre, pareil à un pétale fané. Sa chenille ressemble aux boutons qu'elle mange.
    es: Esta polilla rosa y amarilla duerme de cabeza en las flores de onagra, como un pétalo marchito. Su oruga se parece a los capullos que come.
    de: Der rosa-gelbe Falter schläft kopfüber in Nachtkerzenblüten und wirkt wie ein welkes Blütenblatt. Seine Raupe gleicht den Knospen, die sie frisst.
  mark:
    en: Pink wings with pale yellow ends
    fr: Ailes roses au bout jaune pâle
    es: Alas rosas con el final amarillo claro
    de: Rosa Flügel mit hellgelben Enden
  look: pink moth with pale yellow border and thorax, in evening primrose flowers

Schinia gaurae:
  regions: [western-north-america, eastern-north-america, central-america]
  look: slender cream moth with soft pink slanting bands and pink wing edges

Schinia gracilenta:
  regions: [western-north-america, eastern-north-america]
  look: small olive-grey moth with a pale middle band between whitish lines

Schinia jaguarina:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tan and olive-brown banded moth with black-marked yellow hindwings

Schinia lynx:
  regions: [western-north-america, eastern-north-america]
  look: small ochre and brown banded moth with yellow-centred black hindwings

Schinia nundina:
  regions: [western-north-america, eastern-north-america]
  look: white moth with olive-gold bands and a dark central blotch

Schinia rivulosa:
  size: [25, 31]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: White lines wind like streams across its brown wings. Its caterpillar eats the flowers and seeds of ragweed.
    fr: Des lignes blanches serpentent comme des ruisseaux sur ses ailes brunes. Sa chenille mange les fleurs et les graines de l'ambroisie.
    es: Líneas blancas serpentean como arroyos por sus alas pardas. Su oruga come las flores y semillas de la ambrosía.
    de: Weiße Linien schlängeln sich wie Bäche über die braunen Flügel. Die Raupe frisst Blüten und Samen der Ambrosie.
  mark:
    en: Curved white lines make an hourglass on brown wings
    fr: Des courbes blanches forment un sablier sur l'aile brune
    es: Curvas blancas forman un reloj de arena en el ala parda
    de: Weiße Bogenlinien bilden eine Sanduhr auf Braun
  look: brown moth with curved white lines enclosing a pale hourglass band

Schinia saturata:
  regions: [western-north-america, eastern-north-america]
  look: small dusty reddish-tan moth with faint pale curved crosslines

Schinia sordidus:
  regions: [eastern-north-america]

Schinia suetus:
  regions: [western-north-america]
  look: small furry purplish-pink moth with a cream middle band and black and white hindwings

Schinia tertia:
  regions: [western-north-america, eastern-north-america]
  look: small whitish moth with grey-brown bands and black flecks around its kidney spot

Schinia thoreaui:
  regions: [western-north-america, eastern-north-america]
  look: olive-brown moth with a paler middle band bounded by curved white lines

Schinia trifascia:
  regions: [western-north-america, eastern-north-america]
  look: olive and cream moth with three slanting white lines edging darker bands

Schinia volupia:
  regions: [western-north-america, eastern-north-america]
  look: small bright magenta-pink moth with jagged white lines and a yellowish thorax

Sericaglaea signata:
  regions: [eastern-north-america]
  look: flat glossy reddish-brown moth with pale veins and large pale-outlined spots

Sesamia nonagrioides:
  name:
    fr: Sésamie du maïs
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  look: furry-headed straw moth with a faint central streak, dark dots and white hindwings

Sideridis:
  size: [30, 44]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sideridis maryx:
  regions: [western-north-america, eastern-north-america]
  look: furry brick-red moth with grey dusting and faint grey spots

Sideridis reticulata:
  regions: [europe, northern-asia]
  look: brown moth with a sharp network of white veins and crosslines

Sideridis rivularis:
  regions: [europe, northern-asia]
  look: dark purple-marbled moth with two yellow-edged spots joined in a V

Sideridis rosea:
  regions: [western-north-america, eastern-north-america]
  look: pale tan moth with rosy-red outer bands and a grey kidney spot

Sosxetra grata:
  regions: [central-america, south-america]

Spaelotis clandestina:
  regions: [western-north-america, eastern-north-america]
  look: narrow dark grey-brown moth with thin black-outlined spots and whitish hindwings

Spiramater lutra:
  regions: [western-north-america, eastern-north-america]
  look: mottled grey and reddish-brown moth with pale shoulder and rear corner patches

Spodoptera:
  size: [24, 48]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]

Spodoptera albula:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: pale grey-tan streaked moth with a thin black basal dash and white hindwings

Spodoptera cilium:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small grey-brown moth with a dark kidney spot and pearly white hindwings

Spodoptera dolichos:
  regions: [eastern-north-america, central-america, south-america]
  look: intricately streaked brown and cream moth with two dark stripes on its thorax

Spodoptera eridania:
  name:
    en: Southern Armyworm Moth
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa]
  rarity: 2
  look: streaky straw-grey moth with a dark dot or black bar and white hindwings

Spodoptera exigua:
  name:
    en: Beet Armyworm Moth
    es: Rosquilla verde
    de: Zuckerrübeneule
  size: [25, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: From Asia this small moth has spread to warm farmland round the world, and it can migrate very far. Its green caterpillars eat beet, onion, pepper and cotton.
    fr: Venu d'Asie, ce petit papillon a gagné les cultures des pays chauds du monde entier et peut migrer très loin. Ses chenilles vertes mangent betterave, oignon, poivron et coton.
    es: Desde Asia, esta pequeña polilla se ha extendido por los cultivos cálidos del mundo y puede migrar muy lejos. Sus orugas verdes comen remolacha, cebolla, pimiento y algodón.
    de: Von Asien aus hat der kleine Falter warme Felder in aller Welt erobert, und er kann sehr weit wandern. Die grünen Raupen fressen Rüben, Zwiebeln, Paprika und Baumwolle.
  mark:
    en: A small round orange spot on each narrow grey-brown wing
    fr: Un petit rond orange par aile étroite gris-brun
    es: Un pequeño círculo naranja en cada ala grisácea estrecha
    de: Kleiner runder oranger Fleck je schmalem graubraunem Flügel
  look: small narrow grey-brown moth with a round orange spot and white hindwings

Spodoptera frugiperda:
  name:
    en: Fall Armyworm Moth
    fr: Légionnaire d'automne
    es: Gusano cogollero
    de: Herbst-Heerwurm
  size: [32, 40]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, pastures]
  danger: harmless
  behaviour:
    en: Its caterpillar chews the hearts of maize plants and has an upside-down Y on its face. The moth comes from the Americas but spread across Africa and Asia in just a few years.
    fr: Sa chenille ronge le cœur du maïs et porte un Y à l'envers sur la tête. Venu d'Amérique, le papillon a conquis l'Afrique et l'Asie en quelques années.
    es: Su oruga se come el cogollo del maíz y lleva una Y al revés en la cara. La polilla es americana, pero se extendió por África y Asia en pocos años.
    de: Die Raupe frisst das Herz von Maispflanzen und trägt ein umgedrehtes Y im Gesicht. Der Falter aus Amerika eroberte in wenigen Jahren Afrika und Asien.
  mark:
    en: 'Male: a slanting tan spot and white wingtip patch'
    fr: 'Mâle : tache beige oblique et tache blanche à la pointe'
    es: 'Macho: mancha canela oblicua y otra blanca en la punta'
    de: 'Männchen: schräger beiger Fleck, weißer Fleck an der Spitze'
  look: grey-brown moth with a slanted tan spot, white wingtip patch and white hindwings
  forms:
    male: mottled brown moth with a slanted tan spot and white patches near the wingtips
    female: plain grey-brown moth with narrow folded wings and faint oval spots

Spodoptera latifascia:
  regions: [eastern-north-america, central-america]
  look: grey and orange-brown moth with pale streaks, a slanting spot and white hindwings

Spodoptera littoralis:
  name:
    fr: Noctuelle méditerranéenne
    es: Rosquilla negra
    de: Afrikanische Baumwolleule
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  look: brown moth crisscrossed with cream lines and a forked pale central mark

Spodoptera litura:
  name:
    de: Asiatische Baumwolleule
  size: [30, 40]
  colours: [brown, white]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: The female lays hundreds of eggs in a patch and covers them with her own fur. The caterpillars eat taro, tobacco and over a hundred other plants.
    fr: La femelle pond des centaines d'œufs en plaque et les couvre de ses propres poils. Les chenilles mangent le taro, le tabac et plus de cent autres plantes.
    es: La hembra pone cientos de huevos juntos y los tapa con su propio pelo. Las orugas comen taro, tabaco y más de cien plantas distintas.
    de: Das Weibchen legt Hunderte Eier auf einen Fleck und deckt sie mit eigenem Haar zu. Die Raupen fressen Taro, Tabak und über hundert andere Pflanzen.
  mark:
    en: Cream lines criss-crossing brown wings
    fr: Lignes crème entrecroisées sur des ailes brunes
    es: Líneas crema entrecruzadas en alas pardas
    de: Cremefarbene Linien kreuz und quer auf braunen Flügeln
  look: brown moth with criss-crossing cream lines and white hindwings

Spodoptera mauritia:
  name:
    en: Lawn Armyworm Moth
  size: [30, 40]
  colours: [grey, brown]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields, pastures]
  danger: harmless
  behaviour:
    en: Its caterpillars move across lawns and young rice in crowds, leaving bare patches behind. The furry egg masses are often stuck on walls and under eaves.
    fr: Ses chenilles traversent en foule les pelouses et le jeune riz, laissant des plaques nues. Ses pontes velues sont souvent collées aux murs et sous les toits.
    es: Sus orugas avanzan en masa por céspedes y arrozales jóvenes y dejan calvas. Sus puestas peludas suelen estar pegadas en muros y aleros.
    de: Die Raupen ziehen in Scharen über Rasen und jungen Reis und hinterlassen kahle Stellen. Die pelzigen Gelege kleben oft an Wänden und unter Dächern.
  mark:
    en: A dark bean-shaped spot on mottled grey-brown wings
    fr: Une tache sombre en haricot sur ailes gris-brun marbré
    es: Una mancha oscura de riñón en alas pardas moteadas
    de: Dunkler Bohnenfleck auf graubraun gescheckten Flügeln
  look: mottled grey-brown moth with a dark kidney spot and white hindwings

Spodoptera ornithogalli:
  name:
    en: Yellow-striped Armyworm Moth
    fr: Légionnaire à bandes jaunes
    es: Gusano soldado de franjas amarillas
  size: [32, 44]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Its dark caterpillar has a yellow stripe along each side and eats almost anything green, from tomatoes to weeds. The moths spread north each summer.
    fr: Sa chenille sombre, rayée de jaune sur les flancs, mange presque tout ce qui est vert, des tomates aux herbes folles. Les papillons remontent vers le nord chaque été.
    es: Su oscura oruga tiene una raya amarilla a cada lado y come casi todo lo verde, de tomates a malezas. Las polillas avanzan al norte cada verano.
    de: Die dunkle Raupe mit gelben Seitenstreifen frisst fast alles Grüne, von Tomaten bis Unkraut. Die Falter breiten sich jeden Sommer nach Norden aus.
  mark:
    en: A slanting tan streak among fine white lines
    fr: Un trait beige oblique parmi de fines lignes blanches
    es: Una raya canela oblicua entre finas líneas blancas
    de: Schräger hellbrauner Streif zwischen feinen weißen Linien
  look: brown moth with a slanted tan streak, fine white lines and white hindwings
  larvaLook: smooth dark caterpillar with yellow side stripes and paired black triangles

Spodoptera pecten:
  regions: [northern-asia, southern-asia]
  look: small grey-brown moth with a dark kidney spot, combed antennae and white hindwings

Spodoptera picta:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: cream moth marbled with pinkish-red and black streaks, with white hindwings

Spodoptera praefica:
  name:
    en: Western Yellowstriped Armyworm Moth
  regions: [western-north-america]
  look: grey-brown moth with a pale diagonal streak, whitish veins and pale hindwings

Spodoptera umbraculata:
  regions: [australia]

Spragueia:
  size: [12, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Spragueia apicalis:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny moth, blackish with a cream tip spot or yellowish with rusty shading

Spragueia dama:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny orange and black moth with cream marks and an orange fringe

Spragueia funeralis:
  regions: [western-north-america, central-america]
  look: tiny blackish moth with contrasting creamy-white patches

Spragueia guttata:
  size: [15, 19]
  colours: [orange, black, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [scrub, fields]
  danger: harmless
  behaviour:
    en: This tiny moth wears a patchwork of cream, orange and black. It lives in warm, open country from the southern United States into the tropics.
    fr: Ce minuscule papillon porte une mosaïque de crème, d'orange et de noir. Il vit dans les lieux chauds et ouverts, du sud des États-Unis aux tropiques.
    es: Esta polilla diminuta luce un mosaico crema, naranja y negro. Vive en terrenos cálidos y abiertos desde el sur de Estados Unidos hasta el trópico.
    de: Der winzige Falter trägt ein Flickenmuster aus Creme, Orange und Schwarz. Er lebt in warmem, offenem Land vom Süden der USA bis in die Tropen.
  mark:
    en: Black-outlined cream patches and orange fringes
    fr: Taches crème cernées de noir et franges orange
    es: Manchas crema perfiladas de negro y flecos naranjas
    de: Schwarz umrandete Cremeflecken und orange Fransen
  look: tiny moth with cream patches outlined black and orange edges

Spragueia jaguaralis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny orange moth with cream-edged blackish spots and bars

Spragueia leo:
  size: [12, 18]
  colours: [orange, black, white]
  regions: [eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Orange, black and cream, this tiny moth often sits on flowers by day. Its caterpillar has been found on bindweed.
    fr: Orange, noir et crème, ce minuscule papillon se pose souvent de jour sur les fleurs. On a trouvé sa chenille sur le liseron.
    es: Naranja, negra y crema, esta polilla diminuta suele posarse de día en las flores. Su oruga se ha encontrado en la correhuela.
    de: Orange, schwarz und cremefarben sitzt der winzige Falter oft tags auf Blüten. Seine Raupe wurde an Winden gefunden.
  mark:
    en: Orange stripes along black wings, with cream edge spots
    fr: Rayures orange sur ailes noires, taches crème au bord
    es: Franjas naranjas en alas negras, manchas crema en el borde
    de: Orange Längsstreifen auf Schwarz, cremefarbene Randflecken
  look: tiny moth with orange, black and cream stripes and patches

Spragueia magnifica:
  regions: [western-north-america, central-america]

Spragueia onagrus:
  regions: [eastern-north-america]
  look: tiny moth with bold black blotches on yellow and a bright orange fringe

Standfussiana wiskotti:
  regions: [europe]

Staurophora celsia:
  name:
    de: Malachiteule
  regions: [europe, northern-asia]
  look: bright green moth with a jagged brown crossband and brown outer edge

Stiria rugifrons:
  regions: [western-north-america, eastern-north-america]
  look: yellow moth with a brown thorax, brown border and square brown inner patch

Striacosta albicosta:
  name:
    fr: Ver-gris occidental des haricots
    es: Gusano cortador occidental del frijol
  size: [35, 42]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields]
  danger: harmless
  behaviour:
    en: Its caterpillars eat their way into maize cobs and bean pods. Once a moth of the western plains, it has spread east past the Great Lakes since about 2000.
    fr: Ses chenilles s'enfoncent dans les épis de maïs et les gousses de haricot. Venu des plaines de l'Ouest, il a dépassé les Grands Lacs depuis l'an 2000 environ.
    es: Sus orugas se meten en mazorcas de maíz y vainas de frijol. Era propia de las llanuras del oeste, y desde el año 2000 se ha extendido más allá de los Grandes Lagos.
    de: Die Raupen fressen sich in Maiskolben und Bohnenhülsen. Einst ein Falter der westlichen Ebenen, hat er sich seit etwa 2000 über die Großen Seen hinaus ausgebreitet.
  mark:
    en: A cream front stripe beside a circle and half-moon
    fr: Une raie crème au bord, près d'un rond et d'un croissant
    es: Una franja crema junto a un círculo y una media luna
    de: Heller Vorderrandstreif neben Kreis und Halbmond
  look: brown moth with a cream front stripe, round spot and crescent

Sunira bicolorago:
  size: [28, 38]
  colours: [orange, yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This moth flies on chilly autumn nights and matches the falling leaves. It sips from rotting fruit. Its eggs wait until spring to hatch.
    fr: Ce papillon vole par les fraîches nuits d'automne, assorti aux feuilles qui tombent. Il boit le jus des fruits gâtés. Ses œufs attendent le printemps pour éclore.
    es: Vuela en las frías noches de otoño, a juego con las hojas que caen. Bebe de la fruta pasada. Sus huevos esperan a la primavera para abrirse.
    de: Er fliegt in kühlen Herbstnächten und passt zum fallenden Laub. Er saugt an Fallobst. Aus seinen Eiern schlüpfen erst im Frühling Raupen.
  mark:
    en: Orange-tan wings, each with one dark dot
    fr: Ailes fauves, chacune avec un point sombre
    es: Alas anaranjadas, cada una con un punto oscuro
    de: Orangebraune Flügel mit je einem dunklen Punkt
  look: orange-tan autumn moth with a dark dot, sometimes darker on the outer half
  forms:
    plain form: orange-tan moth with faint wavy lines and a dark dot on each wing
    two-toned form: moth with a yellow-orange front half and dusky purplish-brown rear half

Sunira circellaris:
  regions: [europe, north-africa-middle-east]
  look: brick-ochre moth with wavy lines and a dark dot in its kidney spot

Sutyna privata:
  regions: [western-north-america, eastern-north-america]
  look: purplish-grey moth with a darker middle, pale-outlined spots and dark wingtip mark

Sympistis:
  size: [26, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sympistis badistriga:
  regions: [western-north-america, eastern-north-america]
  look: streaky grey-brown moth with curved black lines and a long black dash

Sympistis chionanthi:
  regions: [eastern-north-america]
  look: pale grey moth with dark shading, thin black lines and large outlined spots

Sympistis dentata:
  regions: [western-north-america, eastern-north-america]
  look: small blue-grey moth mottled with toothed black lines and chequered fringes

Syngrapha:
  size: [28, 40]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Syngrapha ain:
  regions: [europe, northern-asia]
  look: tufted grey moth with a silver Y and black-bordered yellow hindwings

Syngrapha epigaea:
  regions: [western-north-america, eastern-north-america]
  look: tufted ash-grey moth with a dark central patch and slender silver mark

Syngrapha interrogationis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tufted blue-grey and black marbled moth with a small silver squiggle

Syngrapha octoscripta:
  regions: [western-north-america, eastern-north-america]
  look: tufted charcoal moth with scalloped lines and a silver figure-eight mark

Syngrapha rectangula:
  size: [32, 36]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: Its wings are a sparkling mix of black and silvery white. The green, striped caterpillar eats fir, hemlock and spruce needles.
    fr: Ses ailes sont un mélange étincelant de noir et de blanc argenté. La chenille verte et rayée mange les aiguilles de sapin, de pruche et d'épinette.
    es: Sus alas son una mezcla reluciente de negro y blanco plata. La oruga, verde y rayada, come agujas de abeto, tsuga y pícea.
    de: Die Flügel funkeln in Schwarz und Silberweiß. Die grüne, gestreifte Raupe frisst Tannen-, Hemlock- und Fichtennadeln.
  mark:
    en: Bold silvery-white patches on blackish wings
    fr: Nettes taches blanc argenté sur des ailes noirâtres
    es: Manchas plateadas marcadas en alas negruzcas
    de: Kräftige silberweiße Flecken auf schwärzlichen Flügeln
  look: black and silvery white patterned tufted moth

Syngrapha viridisigma:
  regions: [western-north-america, eastern-north-america]
  look: tufted grey and black moth with a small greenish-gold squiggle

Synthymia fixa:
  regions: [europe, north-africa-middle-east]
  look: grey moth with dusky bands and dark-bordered golden-orange hindwings

Tarache aprica:
  size: [20, 29]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, gardens, meadows]
  danger: harmless
  behaviour:
    en: It sits in the open, trusting its likeness to a bird dropping, and the female is darker than the male. The caterpillar eats hollyhock and other mallows.
    fr: Il se pose à découvert, déguisé en fiente d'oiseau, et la femelle est plus sombre que le mâle. La chenille mange la rose trémière et d'autres mauves.
    es: Se posa a la vista, confiada en su parecido con un excremento de pájaro, y la hembra es más oscura que el macho. La oruga come malva real y otras malvas.
    de: Er sitzt ganz offen da und vertraut auf seine Ähnlichkeit mit Vogelkot, das Weibchen ist dunkler. Die Raupe frisst Stockrosen und andere Malven.
  mark:
    en: Blotched white and dark grey, like a bird dropping
    fr: Taché de blanc et de gris foncé, comme une fiente
    es: Manchada de blanco y gris oscuro, como caca de pájaro
    de: Weiß und dunkelgrau gefleckt wie Vogelkot
  look: small white and dark grey blotched moth like a bird dropping

Tarache expolita:
  regions: [western-north-america, central-america]
  look: small glossy dark brown moth with white along the leading edge

Tarache quadriplaga:
  size: [20, 26]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  mark:
    en: Two contrasting patches on each wing's front edge
    fr: Deux taches contrastées au bord avant de chaque aile
    es: Dos manchas contrastadas en el borde delantero de cada ala
    de: Zwei auffällige Flecken am Vorderrand jedes Flügels
  look: small white and dark grey moth with two patches on each front edge

Tarache tetragona:
  regions: [eastern-north-america, central-america]

Thalatha guttalis:
  regions: [australia]

Thalpophila matura:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown moth with a white wavy crossline and brown-bordered straw hindwings

Thalpophila vitalba:
  regions: [europe, north-africa-middle-east]

Tholera cespitis:
  regions: [europe, northern-asia]
  look: dark earthy-brown moth with finely yellow-outlined spots and whitish hindwings

Tholera decimalis:
  regions: [europe, northern-asia]
  look: furry brown moth with bold white veins, white-ringed spots and feathered antennae

Thurberiphaga diffusa:
  regions: [western-north-america, central-america]

Thysanoplusia orichalcea:
  size: [36, 44]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: A large patch on each wing gleams like polished gold. This tropical traveller lays its eggs on carrot, soybean and sunflower.
    fr: Une grande plaque brille comme de l'or poli sur chaque aile. Ce voyageur des tropiques pond sur la carotte, le soja et le tournesol.
    es: Una gran mancha reluce como oro pulido en cada ala. Esta viajera tropical pone sus huevos en zanahoria, soja y girasol.
    de: Ein großer Fleck auf jedem Flügel glänzt wie poliertes Gold. Der tropische Wanderer legt seine Eier an Möhre, Soja und Sonnenblume.
  mark:
    en: A big shining gold patch on each brown wing
    fr: Une grande plaque d'or brillant sur chaque aile brune
    es: Una gran mancha de oro brillante en cada ala parda
    de: Großes goldglänzendes Feld auf jedem braunen Flügel
  look: brown tufted moth with a large shining gold patch

Tiliacea aurago:
  regions: [europe, north-africa-middle-east]
  look: moth with a broad yellow-orange middle band between purplish-pink base and border

Tiliacea citrago:
  regions: [europe, north-africa-middle-east]
  look: orange-yellow moth with three thin rusty-brown crosslines

Tiracola aureata:
  regions: [northern-asia, southern-asia]
  look: large long-winged ochre-brown moth with a golden kidney spot and dotted lines

Tiracola plagiata:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: large long-winged grey-buff moth often with a dark triangle on the leading edge

Trachea atriplicis:
  name:
    fr: Noctuelle de l'arroche
    de: Meldeneule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown and moss-green moth with a pale pinkish diagonal slash

Tricholita signata:
  regions: [western-north-america, eastern-north-america]
  look: reddish-brown moth with a cluster of white dots at its kidney spot

Trichoplusia ni:
  name:
    fr: Fausse-arpenteuse du chou
    es: Falso medidor de la col
    de: Aschgraue Höckereule
  size: [30, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Its green caterpillar arches its back as it walks and chews big holes in cabbage leaves. The moth has a small silver mark like a figure 8 on each wing.
    fr: Sa chenille verte marche en faisant le gros dos et troue les feuilles de chou. Le papillon a sur chaque aile une petite marque d'argent en forme de 8.
    es: Su oruga verde arquea el lomo al andar y hace grandes agujeros en las hojas de col. El adulto tiene en cada ala una marquita plateada como un 8.
    de: Die grüne Raupe macht beim Laufen einen Buckel und frisst große Löcher in Kohlblätter. Der Falter hat auf jedem Flügel ein kleines Silberzeichen wie eine 8.
  mark:
    en: A small silver U and dot on mottled grey-brown
    fr: Un petit U et un point d'argent sur gris-brun marbré
    es: Una pequeña U y un punto plateados sobre pardo moteado
    de: Kleines silbernes U mit Punkt auf geschecktem Graubraun
  look: mottled grey-brown tufted moth with a silver U and dot
  larvaLook: pale green looping caterpillar with thin white stripes on cabbage

Trichordestra legitima:
  size: [28, 39]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens, fields]
  danger: harmless
  behaviour:
    en: Its caterpillar, boldly striped in yellow and brown, feeds in plain sight in autumn. It eats grass seed heads, goldenrod and garden vegetables.
    fr: Sa chenille, vivement rayée de jaune et de brun, mange bien en vue en automne. Elle aime les épis des herbes, la verge d'or et les légumes du jardin.
    es: Su oruga, de vivas rayas amarillas y pardas, come a la vista en otoño. Le gustan las espigas de hierba, la vara de oro y las hortalizas.
    de: Die kräftig gelb-braun gestreifte Raupe frisst im Herbst ganz offen. Sie mag Grasähren, Goldrute und Gartengemüse.
  mark:
    en: Violet-grey wings with red-brown patches and a dark wedge
    fr: Ailes gris violet à taches brun-rouge et coin sombre
    es: Alas gris violeta con manchas rojizas y una cuña oscura
    de: Violettgraue Flügel mit rotbraunen Flecken und dunklem Keil
  look: violet-grey moth with red-brown patches and a dark wedge
  larvaLook: caterpillar with bold yellow and dark brown lengthwise stripes

Trigonophora flammea:
  regions: [europe, north-africa-middle-east]
  look: rich purple-brown moth with a bold cream flame-shaped mark

Trigonophora jodea:
  regions: [europe]

Tripudia:
  size: [10, 18]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Tripudia balteata:
  look: tiny dark grey moth with a broad creamy-yellow belt across the wings

Tripudia luxuriosa:
  regions: [western-north-america, central-america]

Tripudia quadrifera:
  size: [11, 16]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This moth is smaller than a fingernail, with a dark block on each wing. Its caterpillar grows up inside the seed pods of wild petunias.
    fr: Ce papillon est plus petit qu'un ongle, avec un carré sombre sur chaque aile. Sa chenille grandit dans les capsules de graines des ruellias.
    es: Esta polilla es menor que una uña y tiene un cuadro oscuro en cada ala. Su oruga crece dentro de las cápsulas de semillas de las ruelias.
    de: Der Falter ist kleiner als ein Fingernagel und hat ein dunkles Viereck auf jedem Flügel. Seine Raupe wächst in den Samenkapseln von Ruellien heran.
  mark:
    en: A dark squarish saddle on grey-brown wings
    fr: Une selle sombre carrée sur des ailes gris-brun
    es: Una mancha dorsal oscura y cuadrada en alas grisáceas
    de: Dunkler eckiger Sattel auf graubraunen Flügeln
  look: tiny grey-brown moth with a dark squarish saddle

Tripudia rectangula:
  regions: [eastern-north-america]
  look: tiny grey-brown moth with a dark rectangular patch across its back

Tyta luctuosa:
  name:
    fr: Funèbre
  size: [22, 29]
  colours: [black, white, brown]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: Four white patches flicker as it flies over dry, sunny ground. Its caterpillar eats only bindweed, so gardeners can count it as a friend.
    fr: 'Quatre taches blanches clignotent quand il survole les terrains secs et ensoleillés. Sa chenille ne mange que du liseron : c''est une amie du jardinier.'
    es: Cuatro manchas blancas parpadean cuando vuela sobre terrenos secos y soleados. Su oruga solo come correhuela, así que es amiga de los jardineros.
    de: Vier weiße Flecken flackern, wenn sie über trockenes, sonniges Land fliegt. Ihre Raupe frisst nur Winden und ist darum eine Gärtnerfreundin.
  mark:
    en: One big white spot on each blackish front wing
    fr: Une grosse tache blanche par aile avant noirâtre
    es: Una gran mancha blanca en cada ala delantera negruzca
    de: Ein großer weißer Fleck je schwärzlichem Vorderflügel
  look: blackish moth with a large white spot on each forewing and white-banded hindwings

Ufeus satyricus:
  regions: [western-north-america, eastern-north-america]
  look: flat hairy dark brown moth with thin black streaks and faint lines

Ulochlaena hirta:
  regions: [europe, north-africa-middle-east]

Ulolonche culea:
  regions: [eastern-north-america]
  look: dusty pale grey-tan moth with two thin pale crosslines and faint spots

Ulolonche disticha:
  regions: [western-north-america]
  look: grey moth with doubled crosslines and a blackish patch near the kidney spot

Valeria jaspidea:
  regions: [europe]

Valeria oleagina:
  regions: [europe, north-africa-middle-east]
  look: furry dark brown moth with moss-green veins and a large white kidney spot

Xanthia:
  size: [28, 40]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Xanthia icteritia:
  name:
    fr: Xanthie cirée
    de: Bleich-Gelbeule
  regions: [europe, northern-asia]
  rarity: 2
  look: lemon-yellow moth with rusty blotches, a yellow head and a dark-ringed dot

Xanthia ocellaris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dull orange-grey moth with pale veins, hooked wingtips and a white central dot

Xanthia tatago:
  regions: [western-north-america, eastern-north-america]
  look: golden-yellow moth with a purplish-brown slanting band and scattered flecks

Xanthia togata:
  name:
    fr: Xanthie ochracée
    de: Violett-Gelbeule
  regions: [europe, northern-asia]
  look: deep yellow moth with a purplish-pink band and a red-brown head

Xanthodes albago:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Xanthodes transversa:
  regions: [northern-asia, southern-asia, australia]
  look: bright yellow moth with thin brown V-shaped lines and a brown outer patch

Xanthopastis:
  phrase:
    en: a lily-eating moth
    fr: une noctuelle des amaryllis
    es: una polilla de los lirios
    de: eine Amaryllis-Eule
  size: [38, 48]
  colours: [black, red]
  regions: [eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: The caterpillar feeds on poisonous lilies. Never put it in your mouth.
    fr: La chenille mange des amaryllis toxiques. Ne la mets jamais à la bouche.
    es: La oruga come lirios venenosos. Nunca te la lleves a la boca.
    de: Die Raupe frisst giftige Amaryllis. Nimm sie nie in den Mund.
  larvaLook: black caterpillar with cream bands and orange ends

Xanthopastis moctezuma:
  regions: [central-america]

Xanthopastis regnatrix:
  regions: [eastern-north-america]
  look: pink moth with black and orange markings and a woolly black body

Xanthopastis timais:
  regions: [central-america, south-america]

Xerociris wilsonii:
  size: [35, 45]
  colours: [white, brown, green]
  regions: [eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: This white moth with olive and brown patches lives in Texas and Mexico. Its banded caterpillar eats sorrelvine, a relative of the grape.
    fr: Ce papillon blanc taché d'olive et de brun vit au Texas et au Mexique. Sa chenille annelée mange une liane cousine de la vigne.
    es: Esta polilla blanca, con manchas oliva y pardas, vive en Texas y México. Su oruga anillada come una trepadora pariente de la vid.
    de: Der weiße Falter mit oliven und braunen Flecken lebt in Texas und Mexiko. Seine geringelte Raupe frisst eine mit dem Wein verwandte Ranke.
  mark:
    en: White wings marbled with olive and red-brown
    fr: Ailes blanches marbrées d'olive et de brun-rouge
    es: Alas blancas jaspeadas de oliva y pardo rojizo
    de: Weiße Flügel, oliv und rotbraun marmoriert
  look: white moth with olive and red-brown marbled patches

Xestia:
  size: [30, 46]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Xestia agathina:
  regions: [europe]
  look: purplish-brown moth with a pale leading streak and whitish spots set in black

Xestia ashworthii:
  regions: [europe, north-africa-middle-east]
  look: blue-grey moth with wavy dark lines and a dusky central patch

Xestia badicollis:
  regions: [eastern-north-america]
  look: grey moth with toothed lines, pale spots joined by black and a brown collar

Xestia baja:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: reddish clay-brown moth with two small black dots near each wingtip

Xestia c-nigrum:
  name:
    fr: C noir
    de: Schwarzes C
  size: [35, 42]
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, meadows, fields]
  danger: harmless
  behaviour:
    en: A black letter C is stamped on each wing. It is one of the commonest moths at lamps in late summer. The caterpillar eats nettles and other weeds.
    fr: Un C noir est imprimé sur chaque aile. C'est l'un des papillons les plus communs aux lampes en fin d'été. La chenille mange orties et autres herbes.
    es: Lleva una C negra estampada en cada ala. Es de las polillas más comunes en las luces a finales del verano. La oruga come ortigas y otras hierbas.
    de: Auf jedem Flügel prangt ein schwarzes C. Im Spätsommer gehört er zu den häufigsten Faltern am Licht. Die Raupe frisst Brennnesseln und andere Kräuter.
  mark:
    en: A cream triangle set in a black C
    fr: Un triangle crème logé dans un C noir
    es: Un triángulo crema dentro de una C negra
    de: Cremefarbenes Dreieck in einem schwarzen C
  look: dark grey-brown moth with a cream triangle set in a black C

Xestia castanea:
  regions: [europe, north-africa-middle-east]
  look: plain grey or brick-red moth with a dark dot in its faint kidney spot

Xestia dilucida:
  regions: [eastern-north-america]
  look: purplish red-brown moth with large pale spots and a paler outer band

Xestia ditrapezium:
  regions: [europe, northern-asia]
  look: dark purplish-brown moth with black blocks around its spots and a black wingtip mark

Xestia dolosa:
  regions: [eastern-north-america]
  rarity: 2
  look: dark grey-brown moth with a pale triangle set in a black bar

Xestia kermesina:
  regions: [europe, north-africa-middle-east]

Xestia normanianus:
  regions: [western-north-america, eastern-north-america]

Xestia oblata:
  regions: [western-north-america, eastern-north-america]
  look: rosy-brown moth with a pale leading edge and dark patches between pale spots

Xestia praevia:
  regions: [western-north-america, eastern-north-america]
  look: mottled grey-brown moth with jagged lines and large pale spots linked by black

Xestia sexstrigata:
  regions: [europe]
  look: reddish-brown moth with dark veins and several thin dark crosslines

Xestia smithii:
  size: [35, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: A small black dot sits near the tip of each brown wing. It flies in late summer, and its caterpillar eats raspberry, alder and many low plants.
    fr: Un petit point noir se trouve près du bout de chaque aile brune. Il vole en fin d'été, et sa chenille mange framboisier, aulne et bien des plantes basses.
    es: Tiene un puntito negro cerca de la punta de cada ala parda. Vuela a finales del verano, y su oruga come frambueso, aliso y muchas plantas bajas.
    de: Nahe der Spitze jedes braunen Flügels sitzt ein kleiner schwarzer Punkt. Er fliegt im Spätsommer, die Raupe frisst Himbeere, Erle und viele Kräuter.
  mark:
    en: Two small black dots near each plain brown wingtip
    fr: Deux petits points noirs vers le bout de l'aile brune
    es: Dos puntitos negros cerca de la punta del ala parda
    de: Zwei schwarze Pünktchen nahe jeder braunen Flügelspitze
  look: plain brown moth with two small black dots near the wingtip

Xestia stigmatica:
  regions: [europe, north-africa-middle-east]
  look: dark purplish-brown moth with a dark square between its spots and dusky outer band

Xestia triangulum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale grey-brown moth with two blackish squarish blocks and a black wingtip mark

Xestia xanthographa:
  name:
    fr: Trimaculée
    de: Braune Spätsommer-Bodeneule
  size: [32, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: A squarish pale spot gives this late summer moth away. It feeds on heather and ragwort flowers after dark. Its caterpillar grazes grass on mild winter nights.
    fr: Une tache claire presque carrée trahit ce papillon de fin d'été. La nuit, il butine bruyère et séneçon. Sa chenille broute l'herbe par les douces nuits d'hiver.
    es: Una mancha clara casi cuadrada delata a esta polilla de finales del verano. De noche liba en brezos y otras flores. Su oruga pasta en las noches templadas de invierno.
    de: Ein fast eckiger heller Fleck verrät diesen Spätsommerfalter. Nachts saugt er an Heide und Kreuzkraut. Seine Raupe weidet in milden Winternächten Gras.
  mark:
    en: A pale squarish spot on each brown wing
    fr: Une tache pâle presque carrée sur chaque aile brune
    es: Una mancha clara casi cuadrada en cada ala parda
    de: Heller, fast eckiger Fleck auf jedem braunen Flügel
  look: brown moth with a pale squarish kidney spot and small round spot

Xylena:
  size: [42, 66]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Xylena curvimacula:
  regions: [western-north-america, eastern-north-america]
  look: twig-like tan and brown moth with rolled wings and a curved dark mark

Xylena exsoleta:
  name:
    fr: Bois-sec
    de: Graue Moderholzeule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large grey and buff moth with rolled wings, resembling a broken stick

Xylena nupera:
  regions: [western-north-america, eastern-north-america]
  look: large stick-like moth with rolled red-brown and tan wings and black dashes

Xylena solidaginis:
  regions: [europe, northern-asia]
  look: narrow streaky grey moth with a white-edged kidney spot and black wedges

Xylena vetusta:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stick-like moth with rolled buff and mahogany wings and a dark thorax

Xylocampa areola:
  regions: [europe, north-africa-middle-east]
  look: furry mottled grey moth with joined pale spots and a black basal streak

Xylomoia chagnoni:
  regions: [western-north-america, eastern-north-america]

Zosteropoda hirtipes:
  regions: [western-north-america]
  look: golden-tan moth with sharply angled brown lines and densely tufted legs

Zotheca tranquilla:
  regions: [western-north-america]
