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
  danger: harmless
  behaviour:
    en: Most owlet moths hide by day and come out at night to sip nectar, sap or ripe fruit. Their caterpillars eat plants, often after dark. The moths have ears on their chest and dive away when they hear a bat.
    fr: La plupart des noctuelles se cachent le jour et sortent la nuit boire du nectar, de la sève ou du jus de fruit. Leurs chenilles mangent des plantes, souvent dans le noir. Les adultes ont des oreilles sur le thorax et plongent en entendant une chauve-souris.
    es: Casi todos los noctuidos se esconden de día y salen de noche a beber néctar, savia o fruta madura. Sus orugas comen plantas, a menudo a oscuras. Los adultos tienen oídos en el pecho y se lanzan en picado al oír un murciélago.
    de: Die meisten Eulenfalter verstecken sich tagsüber und saugen nachts Nektar, Baumsaft oder reifes Obst. Ihre Raupen fressen Pflanzen, oft im Dunkeln. Die Falter haben Ohren an der Brust und tauchen ab, wenn sie eine Fledermaus hören.
  look: stout moth with narrow mottled forewings bearing a kidney mark and a round spot
  larvaLook: plump smooth green or brown caterpillar with lengthwise stripes, often curled into a C

Abagrotis alternata:
  look: reddish-brown moth with pale-ringed spots and a paler band along the outer edge

Abrostola:
  size: [24, 36]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Abrostola tripartita:
  look: grey moth with whitish end bands and a spectacle-like tuft behind its head

Abrostola triplasia:
  look: blackish moth with straw-brown wing bases and a spectacle-like tuft behind its head

Abrostola urentis:
  look: grey tufted moth with thin curved black lines and outlined central spots

Acerra normalis:
  look: furry grey moth with two pale spots joined in a black-edged U shape

Achatia distincta:
  size: [30, 37]
  colours: [grey]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey moth with crisp black lines, outlined spots and a black dash

Achatodes zeae:
  look: rusty-red moth mottled with grey, with an orange spot at each wingtip

Acontia cretata:
  look: small chalky white moth with dark olive-brown marbling across its outer wings

Acontia lucida:
  name:
    fr: Collier blanc
    de: Malveneule
  size: [26, 30]
  colours: [white, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: moth with white thorax and wing bases and a dark marbled outer half

Acontia nivipicta:
  look: small dark brown moth with bold white patches like a bird dropping

Acontia trabealis:
  name:
    fr: Arlequinette jaune
    de: Ackerwinden-Bunteulchen
  size: [18, 24]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: small pale yellow moth with black stripes and spots

Acronicta:
  phrase:
    en: a dagger moth
    fr: une acronicte
    es: una polilla daga
    de: eine Rindeneule
  size: [25, 65]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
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
  danger: caution
  adultDanger: harmless
  look: pale peppery grey moth with fine dark lines and white hindwings
  larvaLook: caterpillar with long yellow and orange tufts and black-edged white diamonds

Acronicta afflicta:
  look: charcoal mottled moth with a round pale spot on each forewing

Acronicta alni:
  name:
    fr: Aunette
    de: Erlen-Rindeneule
  look: pale grey moth with broad black shading along and across its forewings
  larvaLook: black caterpillar with yellow bars on its back and long paddle-tipped hairs

Acronicta americana:
  name:
    fr: Acronicte d'Amérique
  size: [50, 65]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The grey moth is named after little dagger marks on its wings. Its shaggy yellow caterpillar eats maple and other leaves, and often crosses paths in autumn.
    fr: Ce papillon gris porte de petits poignards dessinés sur les ailes. Sa chenille jaune hirsute mange l'érable et d'autres arbres, et traverse souvent les sentiers en automne.
    es: Esta polilla gris lleva pequeñas dagas dibujadas en las alas. Su oruga amarilla y melenuda come arce y otras hojas, y suele cruzar senderos en otoño.
    de: Der graue Falter trägt kleine Dolchzeichen auf den Flügeln. Seine zottige gelbe Raupe frisst Ahorn und anderes Laub und kreuzt im Herbst oft Wege.
  look: large grey moth with doubled jagged lines and a small dagger mark
  larvaLook: shaggy yellow or white caterpillar with five long black hair pencils

Acronicta auricoma:
  look: dusky mottled grey moth with a small ringed spot and blurry black daggers

Acronicta betulae:
  look: pale tawny-grey moth with fine scalloped lines and no black dashes

Acronicta clarescens:
  look: pale grey moth with thin black dashes and doubled wavy lines

Acronicta connecta:
  look: grey moth with a dark lengthwise smudge and brownish central patch

Acronicta euphorbiae:
  look: powdery blue-grey moth with faint jagged lines and outlined spots

Acronicta fallax:
  size: [32, 42]
  colours: [green, black]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: pale green moth with scattered bold black marks

Acronicta fragilis:
  look: small black and white mottled moth with crisp scalloped lines

Acronicta funeralis:
  look: whitish-grey moth with broad black blotches along its inner wings
  larvaLook: black caterpillar with white bars on its back and long paddle-tipped hairs

Acronicta grisea:
  look: ash-grey moth with thin black dagger dashes and a curved outer line

Acronicta hasta:
  look: grey moth with thick black dashes at the base, middle and outer edge

Acronicta impleta:
  size: [40, 50]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: grey moth heavily mottled with black zigzag lines and a ringed spot

Acronicta impressa:
  look: mottled dark grey moth with black-ringed spots and jagged cross lines

Acronicta increta:
  look: small dark grey moth with doubled lines and a darker patch near the base

Acronicta innotata:
  size: [35, 40]
  colours: [white, grey]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: whitish grey moth with sparse black marks and no dagger dashes

Acronicta insita:
  size: [45, 55]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This powdery grey moth rests on trunks in northern woods. Its caterpillar wears an orange fur coat with a few black spikes of hair, and eats alder and birch.
    fr: Ce papillon gris poudré se repose sur les troncs des forêts du Nord. Sa chenille porte un manteau orange à mèches noires et mange aulne et bouleau.
    es: Esta polilla gris polvorienta descansa en troncos de los bosques del norte. Su oruga lleva un abrigo naranja con mechones negros y come aliso y abedul.
    de: Dieser pudergraue Falter ruht an Stämmen nördlicher Wälder. Seine Raupe trägt einen orangen Pelz mit schwarzen Pinseln und frisst Erle und Birke.
  look: large powdery pale grey moth with faint jagged line and small dark marks
  larvaLook: black caterpillar with dense orange hair above, pale sides and black tufts

Acronicta insularis:
  name:
    en: Cattail Caterpillar Moth
  size: [35, 40]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: whitish straw moth with pointed wings and fine brown lengthwise streaks
  larvaLook: black and cream caterpillar with orange bristly warts on cattails

Acronicta interrupta:
  look: pale grey moth with slender black dagger marks and faint outlined spots

Acronicta leporina:
  name:
    fr: Noctuelle-lièvre
    de: Woll-Rindeneule
  look: floury white to pale grey moth with a few scattered black marks
  larvaLook: green caterpillar under long silky white or yellow hair combed to the sides

Acronicta lepusculina:
  look: powdery pale grey moth with small black dashes and three dark leading-edge marks

Acronicta lithospila:
  look: dark grey moth with fine lengthwise streaks like weathered wood

Acronicta lobeliae:
  look: large pale grey moth with thick black dagger streaks

Acronicta longa:
  look: narrow-winged grey moth with dusky lengthwise shading and jagged lines

Acronicta marmorata:
  look: moth marbled grey, white and black with jagged lines and dashes

Acronicta megacephala:
  look: dark powdery grey moth with a round ringed spot and pale outer patch

Acronicta morula:
  look: large pale grey moth with ochre tints, black daggers and an ochre thorax patch

Acronicta noctivaga:
  look: boldly mottled black and white moth with dark blotches and chequered fringes

Acronicta oblinita:
  size: [36, 54]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The moth's grey markings look smudged by a thumb. Its black and yellow caterpillar feeds openly in marshes, on smartweed, willow and cattails.
    fr: Ses dessins gris semblent étalés avec le pouce. Sa chenille noir et jaune mange à découvert dans les marais, sur la renouée, le saule et les massettes.
    es: Sus dibujos grises parecen emborronados con el dedo. Su oruga negra y amarilla come a la vista en los pantanos, sobre sauces y espadañas.
    de: Seine graue Zeichnung wirkt wie mit dem Daumen verwischt. Die schwarz-gelbe Raupe frisst offen im Sumpf an Knöterich, Weide und Rohrkolben.
  look: narrow pointed grey moth with smeared dark streaks and white hindwings
  larvaLook: black bristly caterpillar with a bright yellow notched side stripe

Acronicta ovata:
  look: small grey moth with a dark-edged oval near the base and tawny spots

Acronicta psi:
  name:
    fr: Psi
    de: Pfeileule
  look: pale grey moth with sharp black dagger-shaped marks
  larvaLook: hairy dark caterpillar with a yellow back stripe, red spots and a tall black peg

Acronicta radcliffei:
  look: smooth blue-grey moth with thin straight black dashes and pale-edged lines

Acronicta retardata:
  look: small pale grey moth with scalloped doubled lines and dark leading-edge marks

Acronicta rubricoma:
  size: [36, 45]
  colours: [grey]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: grey moth with doubled scalloped lines and a dark-centred kidney spot

Acronicta rumicis:
  name:
    fr: Noctuelle de la patience
  size: [34, 44]
  colours: [grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The moth is as grey as an old fence, but its caterpillar is showy, with red and white spots. It feeds in full view on dock, bramble and garden plants.
    fr: Le papillon est gris comme une vieille clôture, mais sa chenille s'affiche en rouge et blanc. Elle mange à découvert oseille, ronce et plantes du jardin.
    es: La polilla es gris como una cerca vieja, pero su oruga luce manchas rojas y blancas. Come a la vista acederas, zarzas y plantas de jardín.
    de: Der Falter ist grau wie ein alter Zaun, doch seine Raupe prunkt mit roten und weißen Flecken. Sie frisst ganz offen an Ampfer, Brombeere und Gartenpflanzen.
  look: mottled dark grey moth with a small white mark on the inner edge
  larvaLook: dark tufted caterpillar with red back spots, white patches and red-white side stripe

Acronicta strigosa:
  look: small grey moth with black streaks along the inner edge and a yellowish spot

Acronicta superans:
  size: [40, 46]
  colours: [grey, black, white]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: marbled whitish and charcoal moth with an orange patch at the base

Acronicta tridens:
  look: grey moth faintly tinged brown with branching black dagger marks

Acronicta tritona:
  look: dark blue-grey moth with a heavy black dagger crossing the outer line

Acronicta vinnula:
  size: [28, 32]
  colours: [grey, green, white]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: small whitish moth with olive-grey shading and black dashes

Acronicta vulpina:
  look: powdery white moth with sparse small black spots and dashes

Actebia fennica:
  look: narrow blackish-brown moth with pale kidney spots and an ochre inner-edge stripe

Actinotia polyodon:
  look: streaked buff and purplish-brown moth with a pale kidney spot and toothed edges

Adisura marginalis:
  look: small golden-yellow moth with rosy pink wing margins

Admetovis similaris:
  look: grey moth with a flowing tan outer band and brown thorax tuft

Aedia funesta:
  look: dark brown moth with a pinkish-cream forewing patch and black-bordered white hindwings

Aedia leucomelas:
  look: sooty black mottled moth with bright white bases to its hindwings

Agarista agricola:
  look: black moth with yellow, orange, blue and red patches and white wingtips

Agnorisma badinodis:
  size: [30, 42]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: smooth brown moth with straight lines, black spots and dark collar

Agrochola:
  size: [28, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Agrochola helvola:
  look: reddish-chestnut moth with darker wavy bands over an ochre-olive ground

Agrochola litura:
  look: grey-brown moth with short black marks along each leading edge

Agrochola lota:
  look: grey-brown moth with a thin red outer line and a black central spot

Agrochola lychnidis:
  look: tawny or grey-brown moth with narrow slanted dark spots and pale veins

Agrochola macilenta:
  look: plain ochre moth with a straight yellow and red line and black dot

Agrochola nitida:
  look: glossy reddish-brown moth with pale veins and narrow pale-outlined spots

Agrotis:
  size: [28, 52]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Agrotis bigramma:
  look: stout grey-brown moth with doubled dark cross lines and dark spots

Agrotis cinerea:
  look: ash-grey moth with fine toothed lines, a dusky central shade and feathered antennae

Agrotis clavis:
  look: mottled brown moth with a dark kidney spot and short club-shaped mark

Agrotis exclamationis:
  name:
    fr: Point d'exclamation
    de: Ausrufungszeichen
  size: [35, 44]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Each wing carries a dash and a spot, like an exclamation mark. It is a very common visitor to lamps in early summer. The caterpillar eats low plants at night.
    fr: Chaque aile porte un trait et une tache, comme un point d'exclamation. Il vient très souvent aux lampes au début de l'été. La chenille mange des plantes basses la nuit.
    es: Cada ala lleva una raya y una mancha, como un signo de exclamación. Es muy común en las luces al empezar el verano. La oruga come plantas bajas de noche.
    de: Jeder Flügel trägt Strich und Fleck, wie ein Ausrufezeichen. Im Frühsommer kommt der Falter sehr oft an Lampen. Die Raupe frisst nachts niedrige Pflanzen.
  look: grey-brown moth with black dart, heart-shaped spot and black collar bar

Agrotis gladiaria:
  name:
    en: Claybacked Cutworm Moth
  look: grey-brown moth with pale veins, black wedge streaks and feathered antennae

Agrotis infusa:
  name:
    de: Bogong-Falter
  size: [40, 50]
  colours: [brown]
  regions: [australia]
  danger: harmless
  behaviour:
    en: Each spring, these moths fly across south-eastern Australia to cool mountain caves. They sleep there all summer, packed like roof tiles. They use the stars to find their way.
    fr: Chaque printemps, ces papillons traversent le sud-est de l'Australie vers de fraîches grottes de montagne. Ils y dorment tout l'été, serrés comme des tuiles. Ils se guident grâce aux étoiles.
    es: Cada primavera cruzan el sureste de Australia hasta frescas cuevas de montaña. Allí duermen todo el verano, apretadas como tejas. Se guían por las estrellas.
    de: Jeden Frühling fliegen diese Falter durch Südostaustralien zu kühlen Berghöhlen. Dort verschlafen sie den Sommer, dicht wie Dachziegel. Den Weg weisen ihnen die Sterne.
  look: dark brown moth with a black streak joining two pale spots

Agrotis ipsilon:
  name:
    en: Dark Sword-grass
    es: Gusano cortador grasiento
    de: Ypsiloneule
  size: [38, 50]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This wanderer lives almost all over the world. Its greasy-looking caterpillar hides in the soil by day. At night it fells seedlings like a tiny woodcutter.
    fr: Cette voyageuse vit presque partout dans le monde. Sa chenille luisante se cache le jour dans la terre. La nuit, elle abat les jeunes plants comme un petit bûcheron.
    es: Esta viajera vive en casi todo el mundo. Su oruga de aspecto grasiento se oculta de día en la tierra. De noche tala plantitas como un leñador diminuto.
    de: Diese Wanderin lebt fast auf der ganzen Welt. Ihre speckige Raupe steckt tagsüber im Boden. Nachts fällt sie Keimlinge wie ein winziger Holzfäller.
  look: long brown moth with a pale outer band and small black dagger marks

Agrotis lata:
  look: stout furry grey-brown moth with pale streaks, dark spots and feathered antennae

Agrotis malefida:
  look: pale grey-brown moth with a dark leading edge, black dart and white hindwings

Agrotis munda:
  name:
    en: Brown Cutworm Moth
  size: [32, 42]
  colours: [brown, grey]
  regions: [australia, new-zealand-pacific]
  danger: harmless
  look: grey-brown moth with dark dart and kidney marks and white hindwings

Agrotis porphyricollis:
  name:
    en: Variable Cutworm Moth
  size: [30, 38]
  colours: [brown, grey]
  regions: [australia]
  danger: harmless
  look: grey or reddish brown moth with a dark streak linking pale spots

Agrotis puta:
  name:
    fr: Noctuelle des renouées
    de: Schmalflügelige Erdeule
  size: [30, 34]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  danger: harmless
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
  danger: harmless
  look: grey-brown moth with dark-outlined spots and pearly white hindwings

Agrotis simplonia:
  look: furry stone-grey moth with scalloped dark lines and faint spots

Agrotis trux:
  look: finely speckled grey-buff or reddish moth with a dusky kidney spot

Agrotis vancouverensis:
  look: grey-brown moth with a black basal dart and dark shading around its spots

Agrotis venerabilis:
  size: [32, 40]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown moth with dark front edge and long black dart

Agrotis vestigialis:
  look: pale grey-brown moth with a thick black dart, white streaks and arrowhead marks

Agrotis vetusta:
  look: pale grey moth with a dark central dot and rows of tiny specks

Agrotis volubilis:
  look: streaky tan moth with a dark leading edge and long black basal dart

Allagrapha aerea:
  size: [30, 40]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: coppery brown tufted moth with wavy dark lines and no silver mark

Allophyes oxyacanthae:
  look: brown moth dusted metallic green with a thin white crescent near the rear corner

Alypia:
  size: [24, 37]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]

Alypia octomaculata:
  name:
    fr: Alypie à huit points
  size: [30, 37]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Count eight pale spots, then look for its orange leg warmers. This moth visits flowers by day, like a butterfly. Its caterpillar eats grape and Virginia creeper.
    fr: Compte ses huit taches claires, puis cherche ses jambières orange. Il butine en plein jour. Sa chenille mange vigne et vigne vierge.
    es: Cuenta sus ocho manchas claras y busca sus calentadores naranjas. Visita flores de día, como una mariposa. Su oruga come vid y parra virgen.
    de: Zähl die acht hellen Flecken und such dann die orangen Stulpen. Er besucht Blüten am Tag. Seine Raupe frisst Reben und Wilden Wein.
  look: black moth with eight cream and white spots and orange leg tufts
  larvaLook: caterpillar with orange bands, thin black and white rings and black dots

Alypia ridingsii:
  look: black moth with pale yellow patches crossed by black veins

Alypiodes bimaculata:
  look: velvety black moth with two or three pale yellow spots on each forewing

Ammoconia caecimacula:
  look: pale grey-brown moth with faint outlined spots and a small black mark

Amphipoea americana:
  look: orange-brown moth with fine netted lines and a white or orange kidney spot

Amphipoea oculea:
  look: small reddish-brown moth with a white or orange ear-shaped spot

Amphipyra:
  size: [32, 56]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Amphipyra berbera:
  look: broad dull brown moth with pale zigzag lines, a small eyespot and copper hindwings

Amphipyra livida:
  look: glossy plain black moth with coppery hindwings

Amphipyra perflua:
  look: large dark brown moth with a pale outer third beyond a jagged line

Amphipyra pyramidea:
  name:
    fr: Pyramide
    de: Pyramideneule
  look: broad brown moth with a pale eyespot, contrasting zigzag band and copper hindwings

Amphipyra pyramidoides:
  size: [38, 52]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: These flat moths squeeze together under loose bark in summer, hiding their coppery hindwings. The green caterpillar eats tree leaves and has a pyramid on its rear.
    fr: En été, ces papillons plats se serrent sous l'écorce, cachant leurs ailes arrière cuivrées. La chenille verte mange les feuilles des arbres et porte une pyramide sur l'arrière.
    es: En verano, estas polillas planas se apretujan bajo la corteza y esconden sus alas cobrizas. La oruga verde come hojas de árboles y lleva una pirámide en la cola.
    de: Im Sommer drängen sich diese flachen Falter unter loser Rinde und verbergen ihre Kupferflügel. Die grüne Raupe frisst Laub und trägt hinten eine Pyramide.
  look: dark brown moth with paler outer third, small eye mark and copper hindwings
  larvaLook: green caterpillar with white side line and a pointed hump at the rear
  forms:
    wings folded: flat dark brown moth with a paler outer band and small eye marks
    wings spread: dark brown moth with spread wings showing glossy copper-orange hindwings

Amphipyra tragopoginis:
  look: glossy mouse-brown moth with three small black dots on each forewing

Amyna axis:
  look: small mottled brown triangular moth with a white or ochre figure-eight spot

Amyna bullula:
  look: small reddish-brown triangular moth with faint wavy lines and a pale central spot

Amyna natalis:
  look: small grey-brown moth with thin pale lines and a dark patch near each wingtip

Amyna stricta:
  size: [20, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: small dull brown moth with a pale figure-eight spot

Anagrapha falcifera:
  name:
    fr: Fausse-arpenteuse du céleri
  size: [30, 40]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown tufted moth with a thin curved silver line and brown patch

Anaplectoides prasina:
  name:
    fr: Noctuelle verte
    de: Grüne Heidelbeereule
  size: [40, 50]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  look: mossy green mottled moth with a whitish patch beyond the kidney spot

Anaplectoides pressus:
  look: grey moth mottled with mossy green and black, with large outlined spots

Anarta myrtilli:
  look: small crimson moth marbled white, with black-bordered yellow hindwings

Anarta trifolii:
  name:
    fr: Noctuelle du trèfle
    de: Meldenflureule
  size: [30, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: grey-brown moth with a dark kidney spot and pale W mark

Anathix puta:
  look: small tan to reddish moth with a dark central spot and faint dotted line

Anathix ralla:
  look: small orange-yellow moth with brown lines and a row of black dots

Androloma maccullochii:
  look: small black moth with cream patches divided by black veins and orange legs

Anicla infecta:
  size: [30, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: A neat black collar marks this grey moth. Its green or brown caterpillar eats lawn grass by night and curls into a ring when uncovered.
    fr: Un col noir bien net distingue ce papillon gris. Sa chenille verte ou brune mange le gazon la nuit et s'enroule quand on la découvre.
    es: Un collar negro distingue a esta polilla gris. Su oruga verde o parda come césped de noche y se enrosca cuando la descubren.
    de: Ein schwarzer Kragen kennzeichnet diesen grauen Falter. Seine grüne oder braune Raupe frisst nachts Rasengras und ringelt sich ein, wenn man sie entdeckt.
  look: pale grey moth with a black collar and reddish brown outer edge

Annaphila decia:
  look: small dark grey-brown mottled moth with black-bordered orange hindwings

Annaphila diva:
  look: small blackish moth with a white forewing band and black-bordered cream hindwings

Anorthoa munda:
  look: furry buff moth with twin black dots near each outer wing edge

Antitype chi:
  look: pale mottled grey moth with a small black anvil mark in mid wing

Apamea:
  size: [30, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Apamea alia:
  look: grey-tan moth with soft reddish-brown streaks and patches

Apamea amputatrix:
  name:
    fr: Ver-gris à tête jaune
  size: [38, 46]
  colours: [brown, red, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: moth with red-brown middle band, grey outer band and pale kidney spot

Apamea anceps:
  look: sandy grey-brown mottled moth with a partly white-edged kidney spot

Apamea cogitata:
  look: dark reddish-brown moth with a whitish-edged kidney spot

Apamea crenata:
  look: streaky buff moth with dark brown clouded edges, or plain reddish brown

Apamea devastator:
  name:
    en: Glassy Cutworm Moth
  look: mottled grey-brown moth with outlined spots and dark wedges along a pale line

Apamea dubitans:
  look: blackish-maroon moth with a white-flecked kidney spot

Apamea epomidion:
  look: mottled reddish-brown moth with short black basal streaks and dark clouded edges

Apamea furva:
  look: dusky dark brown moth with pale-edged spots and a jagged pale outer line

Apamea helva:
  look: orange-tan moth with thin scalloped lines and a dark central spot

Apamea lateritia:
  look: plain brick-brown long-winged moth with a white-edged kidney mark

Apamea lignicolora:
  look: reddish-tan moth streaked like wood with dark wedges and a pale W

Apamea lithoxylaea:
  look: long-winged pale straw moth with faint brown streaks and smudges

Apamea monoglypha:
  name:
    fr: Monoglyphe
    de: Große Grasbüscheleule
  size: [45, 55]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Look for a letter W near the edge of each wing. This big moth crowds to lamps and flowers in midsummer. Its caterpillar lives in a little den among grass roots.
    fr: Cherche un W près du bord de chaque aile. Ce gros papillon afflue aux lampes et aux fleurs en plein été. Sa chenille vit dans une loge parmi les racines des herbes.
    es: Busca una W junto al borde de cada ala. En pleno verano acude en masa a luces y flores. Su oruga vive en una cuevita entre raíces de hierba.
    de: Such das W am Rand jedes Flügels. Im Hochsommer kommt dieser große Falter zahlreich an Lampen und Blüten. Seine Raupe wohnt in einer Höhle zwischen Graswurzeln.
  look: large marbled grey-brown moth with a pale W near the wing edge

Apamea remissa:
  look: grey-brown moth with pale spots, a dark central bar and pale outer band

Apamea rubrirena:
  look: blackish or reddish-brown moth with a contrasting pale kidney spot

Apamea scolopacina:
  look: straw and reddish-brown moth with a dark thorax tuft and white-edged kidney spot

Apamea sordens:
  name:
    en: Rustic Shoulder-knot
    fr: Noctuelle basilaire
    de: Ackerrand-Grasbüscheleule
  size: [34, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  look: grey-brown moth with a black shoulder streak and pale-edged kidney spot

Apamea sublustris:
  look: pale ochre moth with reddish-brown clouding and a dotted cross line

Apamea unanimis:
  look: small mottled brown moth with a white-edged kidney spot and black basal streak

Apamea verbascoides:
  look: streaky tawny moth with a darker reddish leading edge and black basal dash

Apamea zeta:
  look: dusty grey to olive moth with blurred scalloped lines

Apina callisto:
  look: black moth with cream patches, chestnut streaks and an orange-banded furry body

Aplectoides condita:
  look: grey moth with large black-outlined pale spots and crisp cross lines

Aporophyla:
  size: [34, 46]
  regions: [europe, north-africa-middle-east]

Aporophyla australis:
  look: pale grey moth with black streaks, small arrowheads and white hindwings

Aporophyla lueneburgensis:
  look: dark grey-brown moth with a darker central band and fine wavy lines

Aporophyla nigra:
  look: glossy black moth with a thin cream mark on each forewing

Apterogenum ypsillon:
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
  look: large dark brown bark-patterned moth with blue-banded black hindwings

Arenostola phragmitidis:
  look: smooth silky pale straw moth shading to pinkish tan at the edges

Argyrogramma verruca:
  look: golden-brown tufted moth with brassy patches and two small silver spots

Asteroscopus sphinx:
  look: furry pale grey-brown moth with fine black lengthwise streaks

Atethmia centrago:
  look: orange-yellow moth with a broad reddish central band and reddish border

Athetis gluteosa:
  look: small dull grey-brown moth with faint dark lines and a tiny black dot

Athetis hospes:
  look: small glossy grey-brown moth with a tiny black dot and white hindwings

Athetis tarda:
  size: [23, 33]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: dull grey-brown moth with fine lines and tiny pale dots

Athetis tenuis:
  look: small narrow glossy pale grey-brown moth with tiny dark and white dots

Athetis thoracica:
  look: small brown moth with dark central marks and tiny pale spots

Auchmis detersa:
  look: streaky grey moth with a black basal dash and jagged outer markings

Autographa:
  size: [30, 46]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Autographa ampla:
  look: purplish-grey tufted moth with a blackish-brown central patch and thin silver hook

Autographa bimaculata:
  look: rosy-brown tufted moth with two bold silver spots on each forewing

Autographa bractea:
  look: rich brown tufted moth with one large metallic gold patch on each forewing

Autographa californica:
  name:
    fr: Autographe de la luzerne
    es: Falso medidor de la alfalfa
  size: [36, 42]
  colours: [grey, brown]
  regions: [western-north-america, central-america]
  danger: harmless
  look: marbled grey tufted moth with a silver hook mark

Autographa corusca:
  look: purplish-brown tufted moth with bronze patches and a curved silver mark

Autographa excelsa:
  look: warm brown tufted moth with a dark central patch and pale gold spot

Autographa flagellum:
  look: pinkish-grey tufted moth with a silver whip-shaped mark

Autographa gamma:
  name:
    fr: Gamma
    es: Plusia gamma
  size: [35, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Look for a silver letter Y on each wing as it whirrs around flowers, day or night. Millions migrate across Europe, choosing fast winds high in the sky.
    fr: Cherche le Y argenté sur chaque aile quand il butine, de jour comme de nuit. Des millions migrent à travers l'Europe en choisissant les vents rapides, haut dans le ciel.
    es: Busca una Y plateada en cada ala mientras revolotea entre flores, de día o de noche. Millones migran por Europa eligiendo vientos rápidos a gran altura.
    de: Achte auf das silberne Y auf jedem Flügel, wenn sie Tag und Nacht um Blüten schwirrt. Millionen wandern durch Europa und wählen dafür schnelle Höhenwinde.
  look: marbled grey-brown moth with a silver Y and tufted humped thorax

Autographa jota:
  look: pinkish-brown tufted moth with a dark rectangular patch and small broken golden Y

Autographa mappa:
  look: mottled purplish-brown tufted moth with wavy golden lines, silver loop and dot

Autographa precationis:
  size: [30, 38]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Furry crests give this moth a humped outline, and a silver squiggle marks each wing. It visits flowers at dusk. Its looping caterpillar eats plantain and dandelion.
    fr: Des crêtes de poils le rendent bossu, et un gribouillis d'argent marque chaque aile. Il butine au crépuscule. Sa chenille arpente plantain et pissenlit.
    es: Unas crestas peludas la hacen parecer jorobada, y lleva un garabato de plata en cada ala. Visita flores al anochecer. Su oruga come llantén y diente de león.
    de: Pelzkämme machen ihn bucklig, und ein Silberkringel ziert jeden Flügel. Er besucht abends Blüten. Seine Raupe frisst Wegerich und Löwenzahn.
  look: bronzy purplish brown tufted moth with a silver loop and dot

Autographa pulchrina:
  look: marbled purplish-brown tufted moth with a golden V and dot

Axylia putris:
  name:
    fr: Noctuelle putride
    de: Putris-Erdeule
  size: [28, 34]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  danger: harmless
  look: rolled straw moth with dark front edge, like a broken stalk

Azenia obtusa:
  look: tiny lemon-yellow moth with small grey-brown blotches

Bagisara buxea:
  look: small yellowish-tan moth with three thin lines angled near the leading edge

Bagisara rectifascia:
  look: small tan moth with three straight parallel pale lines

Bagisara repanda:
  look: small grey-tan moth with three bent pale lines and a dusky central spot

Balsa labecula:
  look: small grey moth with fine black streaks and a whitish central blotch

Balsa malana:
  name:
    en: Many-dotted Appleworm Moth
  look: small grey moth with thin jagged black lines and a dark leading-edge mark

Balsa tristrigella:
  size: [24, 30]
  colours: [grey]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey broad-shouldered moth with fine black streaks

Basilodes chrysopis:
  look: shining pale gold moth with thin brown lines and ringed spots

Basilodes pepita:
  look: metallic gold moth with thin brown lines and hollow brown-ringed spots

Behrensia conchiformis:
  look: tufted dark grey moth with a whitish central patch and metallic green flecks

Bellura obliqua:
  look: stout tan moth with pale shoulders, pointed wings and a slanted kidney spot

Brachionycha nubeculosa:
  look: stout furry grey-brown moth with black streaks and large pale kidney spots

Brachylomia viminalis:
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
  danger: mild
  dangerNote:
    en: The caterpillar feeds on poisonous lilies. Never put it in your mouth.
    fr: La chenille mange des lis toxiques. Ne la mets jamais à la bouche.
    es: La oruga come lirios venenosos. Nunca te la lleves a la boca.
    de: Die Raupe frisst giftige Lilien. Nimm sie nie in den Mund.
  adultDanger: harmless
  larvaLook: black caterpillar with cream spots and orange ends

Brithys crini:
  look: sooty brown-black moth with a tan outer band and white hindwings

Bryolymnia viridata:
  look: small mossy green moth with dark brown patches and black lines

Bryophila domestica:
  look: small whitish moth marbled slate-grey with orange flecks like lichen

Calamia tridens:
  look: plain bright green moth with white fringes and a small white crescent

Callopistria:
  size: [22, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Callopistria cordata:
  size: [25, 28]
  colours: [brown, red, white]
  regions: [eastern-north-america]
  danger: harmless
  look: rusty brown moth with bright silver spots and lines

Callopistria floridensis:
  size: [27, 34]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: brown moth with a dark triangle on the front edge and tufted legs

Callopistria juventina:
  look: rich brown moth with pink bands, white lines and tufted legs

Callopistria latreillei:
  look: small marbled brown moth with wavy white lines and tufted legs

Callopistria maillardi:
  look: dark reddish-brown moth with fine pale lines, slanted white marks and furry legs

Callopistria mollissima:
  size: [22, 28]
  colours: [brown, red]
  regions: [eastern-north-america]
  danger: harmless
  look: red-brown moth with pink bands and silvery streaks

Calophasia lunula:
  name:
    fr: Linariette
    de: Möndcheneule
  size: [26, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  look: streaked grey-brown moth with a small white crescent
  larvaLook: yellow and blue-grey striped caterpillar with black spots on toadflax

Capis curvata:
  look: small glossy dark brown round-winged moth with a thin white outer line

Caradrina:
  size: [24, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Caradrina clavipalpis:
  look: small pale grey-brown moth with black leading-edge dots and pearly white hindwings

Caradrina flavirena:
  look: small grey-brown moth with black leading-edge dots and an ochre-tinged kidney spot

Caradrina kadenii:
  look: smooth pale grey moth with a rusty kidney spot edged by white dots

Caradrina montana:
  look: pale grey-tan moth with a dark kidney spot ringed by tiny white dots

Caradrina morpheus:
  look: dingy mottled brown moth with blurred dark spots and a dusky outer band

Caradrina multifera:
  look: grey moth with dark spots and black marks along the leading edge

Caradrina selini:
  look: small ash-grey moth with black leading-edge dots and a small dark kidney spot

Catabena lineolata:
  look: small narrow pale grey moth with fine dark lengthwise streaks

Celaena haworthii:
  look: small reddish-brown moth with a white kidney spot and forked white veins

Ceramica pisi:
  name:
    fr: Noctuelle du pois
    de: Erbseneule
  look: reddish-brown moth with a wavy cream outer line widening into a corner blotch

Cerapteryx graminis:
  look: brown moth with a branching cream antler mark on each forewing

Cerastis:
  size: [30, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cerastis faceta:
  look: furry grey-brown moth with pale-outlined spots set in darker shading

Cerastis leucographa:
  look: furry reddish-brown moth with pale cream spots and feathered antennae

Cerastis rubricosa:
  look: furry red-brown moth with grey dusting and dark marks along the leading edge

Cerastis salicarum:
  look: grey-brown moth with thin wavy lines and a dark mark near each wingtip

Cerastis tenebrifera:
  look: furry reddish-brown moth with contrasting pale grey or yellowish spots

Cerathosia tricolor:
  look: narrow white moth dotted with black, with yellow hindwings

Cerma cerintha:
  size: [28, 33]
  colours: [white, brown, green]
  regions: [eastern-north-america]
  danger: harmless
  look: white moth with dark red-brown and mossy patches at base and tip

Cerma cora:
  name:
    en: Owl-eyed Bird-dropping Moth
  look: white and olive-green moth with jagged black lines and eye-like patches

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
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: furry grey moth with black lines and spots like a laughing face

Charadra dispulsa:
  size: [30, 38]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  adultDanger: harmless
  look: furry pale grey moth with thin black lines and a whitish spot

Charanyca trigrammica:
  look: pale buff moth with three thin straight dark lines

Chersotis cuprea:
  look: coppery-brown moth with finely white-outlined spots in a dark central patch

Chersotis multangula:
  look: grey-brown moth with black patches between pale-outlined spots and jagged lines

Chilodes maritima:
  look: slender silky grey-buff moth with fine streaks and white hindwings

Chloantha hyperici:
  look: streaky grey moth with pale shoulders, a black basal dash and brown central clouding

Choephora fungorum:
  size: [33, 47]
  colours: [brown, orange]
  regions: [eastern-north-america]
  danger: harmless
  look: orange-brown moth with thin lines and a dark bent central shade

Chrysanympha formosa:
  look: whitish and grey-brown moth with sweeping curved lines and a long upturned snout

Chrysodeixis:
  size: [28, 42]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Chrysodeixis argentifera:
  look: bronze-brown tufted moth with bright silver loop, spot and small streaks

Chrysodeixis chalcites:
  name:
    de: Tomaten-Goldeule
  look: golden-bronze tufted moth with two silver droplets on each forewing

Chrysodeixis eriosoma:
  size: [32, 42]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: golden-bronze tufted moth with two silver spots

Chrysodeixis includens:
  name:
    en: Soybean Looper Moth
    es: Falsa medidora de la soja
  size: [28, 39]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: Two silver drops shine on each bronze wing. Its green caterpillar walks in loops and chews soya leaves into lace. The moths ride north on summer winds.
    fr: Deux gouttes d'argent brillent sur chaque aile bronze. Sa chenille verte avance en boucles et change les feuilles de soja en dentelle. Les vents d'été portent les papillons vers le nord.
    es: Dos gotas de plata brillan en cada ala. Su oruga verde camina arqueándose y deja las hojas de soja como encaje. Las polillas viajan con los vientos del verano.
    de: Zwei Silbertropfen glänzen auf jedem Bronzeflügel. Die grüne Raupe buckelt über Sojablätter und frisst sie zu Spitze. Sommerwinde tragen die Falter nach Norden.
  look: bronzy brown tufted moth with two small silver spots

Chrysodeixis subsidens:
  look: grey-brown tufted moth with a bronze sheen and paired silver marks

Chytonix palliatricula:
  size: [28, 33]
  colours: [grey, brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown moth with black dash and white dot, often a large white patch
  forms:
    white-patched form: grey-brown moth with a large white patch across the middle of its wings
    plain form: mottled grey-brown moth with a black dash touching a small white dot

Cirrhophanus triangulifer:
  look: golden-yellow moth with orange veins and curving orange lines

Cleonymia baetica:
  look: small crested grey moth with curved pale lines and long chequered fringes

Cleonymia yvanii:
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
  danger: mild
  adultDanger: harmless
  look: furry moth with brown inner half, grey outer half and a ringed spot

Colocasia flavicornis:
  look: furry grey moth with a darker central band, small ringed spot and yellowish antennae

Colocasia propinquilinea:
  size: [33, 45]
  colours: [grey]
  regions: [eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: furry pale grey moth with close black lines and yellowish antennae

Comocrus behri:
  look: large black moth with white veins and bands and an orange-red abdomen tip

Condica:
  size: [24, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Condica albigera:
  look: dark brown moth with a bright white kidney spot and tiny pale specks

Condica capensis:
  look: mottled ochre-brown moth with faint wavy lines and a pale-edged kidney spot

Condica confederata:
  look: mottled brown moth with contrasting pale patches at the wing base and tip

Condica illecta:
  look: ochre to reddish-brown moth with faint scalloped lines and an outlined kidney spot

Condica mobilis:
  look: rusty-brown moth with orange mottling and a bright white central spot

Condica sutor:
  look: glossy dark brown moth with faint outlined spots and tiny pale specks

Condica vecors:
  size: [29, 38]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: dusky brown moth with white speckles and a small white spot

Condica videns:
  size: [25, 34]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: tan moth with a dark central streak holding a white dot

Condica viscosa:
  look: small glossy brown moth with a white-flecked kidney spot

Conisania luteago:
  look: ochre-yellow to grey-buff moth with pale spots and soft brown marbling

Conistra:
  size: [28, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Conistra erythrocephala:
  look: grey-brown or reddish moth with small black dots in its kidney spot

Conistra ligula:
  look: glossy dark chestnut moth with squared pointed wingtips and a paler outer band

Conistra rubiginea:
  look: orange-chestnut moth sprinkled all over with black dots

Conistra rubiginosa:
  look: grey-brown moth with two bold black broken marks on each forewing

Conistra vaccinii:
  look: chestnut moth with rounded wings, fine wavy lines and a dark central spot

Conservula anodonta:
  look: pinkish-tan moth with a sharp dark brown V and smooth wing edges

Copanarta aurea:
  look: small blackish moth with whitish flecks and black-bordered golden-orange hindwings

Copivaleria grotei:
  size: [35, 42]
  colours: [grey, green, white]
  regions: [eastern-north-america]
  danger: harmless
  look: dark grey moth with mossy speckles and whitish patches

Cornutiplusia circumflexa:
  look: grey-brown tufted moth with a long bent pale gold mark

Cosmia affinis:
  look: small reddish-brown moth with thin white leading-edge marks and blackish hindwings

Cosmia calami:
  size: [25, 34]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: pale yellowish or orange moth with two thin converging lines

Cosmia pyralina:
  look: rich maroon-brown moth with a whitish crescent patch near each wingtip

Cosmia trapezina:
  name:
    fr: Trapèze
    de: Trapezeule
  size: [25, 33]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: buff or reddish moth with a trapezoid central band and black dot

Cosmodes elegans:
  size: [28, 38]
  colours: [brown, green]
  regions: [australia, new-zealand-pacific]
  danger: harmless
  look: chestnut moth with bright green white-edged blotches

Craniophora ligustri:
  name:
    fr: Troënière
    de: Liguster-Rindeneule
  size: [32, 40]
  colours: [brown, green, white]
  regions: [europe, northern-asia]
  danger: harmless
  look: dark olive moth with a whitish crown-shaped patch

Crocigrapha normani:
  name:
    en: Climbing Cherry Cutworm Moth
  look: reddish-brown moth with thin cross lines and a pale grey wingtip patch

Cryphia algae:
  name:
    fr: Bryophile vert-mousse
    de: Dunkelgrüne Flechteneule
  size: [22, 28]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: small moth with mossy green base and a dark brown middle band

Crypsedra gemmea:
  look: olive-brown moth with crisp white spots and jagged black and white lines

Cryptocala acadiensis:
  look: small grey-brown moth with dark central marks and black-bordered yellow hindwings

Ctenoplusia accentifera:
  look: marbled bronze-brown tufted moth with a small slanting pale accent mark

Ctenoplusia albostriata:
  look: grey-brown tufted moth with a thin slanting whitish streak

Ctenoplusia limbirena:
  look: dark brown tufted moth with a silver Y and pinkish scar on the edge

Ctenoplusia oxygramma:
  size: [35, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: dark grey tufted moth with a long slanted pale mark

Cucullia:
  size: [34, 56]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Cucullia absinthii:
  look: narrow hooded grey moth with dark bands and clusters of black dots

Cucullia asteroides:
  size: [42, 50]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: narrow pale grey moth with rusty edges and a pointed hood

Cucullia calendulae:
  look: narrow grey-brown moth with fine dark streaks and a pointed hood

Cucullia chamomillae:
  look: hooded grey-brown moth with fine black streaks running into the fringes

Cucullia convexipennis:
  size: [40, 50]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: With its pointed hood, the moth looks like a splinter of wood. Its glossy caterpillar is painted red, yellow and black, and eats aster and goldenrod flowers.
    fr: Avec son capuchon pointu, ce papillon ressemble à une écharde. Sa chenille vernie, rouge, jaune et noire, mange les fleurs d'aster et de verge d'or.
    es: Con su capucha puntiaguda parece una astilla. Su brillante oruga roja, amarilla y negra come flores de áster y vara de oro.
    de: Mit seiner spitzen Kapuze gleicht der Falter einem Holzsplitter. Seine glänzende rot-gelb-schwarze Raupe frisst Blüten von Astern und Goldruten.
  look: narrow streaked tan moth with dark edges and a pointed hood
  larvaLook: glossy caterpillar with orange back stripe, black and white bars and red side stripe

Cucullia dorsalis:
  look: narrow hooded grey moth with dark shading along its back

Cucullia florea:
  look: narrow hooded blue-grey moth with faint spots and a dark corner dash

Cucullia intermedia:
  name:
    en: Goldenrod Cutworm Moth
  look: narrow dark grey moth with fine black streaks and a pointed hood

Cucullia lactucae:
  look: hooded blue-grey moth with faint zigzag lines on narrow wings

Cucullia lucifuga:
  look: hooded slate-grey moth with thin black streaks on long pointed wings

Cucullia lychnitis:
  look: hooded pale straw moth with brown edges, like a splinter of wood

Cucullia scrophulariae:
  look: hooded buff moth with grey-brown leading edges and a dark stripe along its back

Cucullia umbratica:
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
  look: large brown moth with a round ringed eye-like patch at each wing base

Cydosia aurivitta:
  look: small glossy blue-black moth with golden-orange bands and sometimes white spots

Dargida procinctus:
  look: dark brown moth with a lattice of crisscrossing cream lines

Dasypolia templi:
  look: very woolly ochre-grey moth with faint toothed lines

Deltote:
  size: [18, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Deltote bankiana:
  look: small olive-brown moth with two slanting silver-white bars

Deltote bellicula:
  look: small grey and rusty-brown moth with a slanting white line and pale spot

Deltote deceptoria:
  look: small white moth boldly marbled with dark olive-brown bands

Deltote pygarga:
  name:
    fr: Albule
    de: Waldrasen-Grasmotteneulchen
  size: [20, 24]
  colours: [brown, white]
  regions: [europe, northern-asia]
  danger: harmless
  look: small marbled dark brown moth with a white outer corner patch

Deltote uncula:
  look: small brown moth with a pale leading stripe and silvery hook mark

Denticucullus pygmina:
  look: small stout straw to reddish moth with dusky streaks along its veins

Diachrysia:
  size: [28, 54]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Diachrysia aereoides:
  size: [28, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: pinkish tan tufted moth with straight lines and a brassy band

Diachrysia balluca:
  size: [42, 52]
  colours: [green, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: large tufted moth with metallic green sheen and hooked wingtips

Diachrysia chrysitis:
  name:
    fr: Vert-doré
    de: Messingeule
  look: brown moth with two broad shining brassy-green bands and an orange tuft

Diachrysia chryson:
  look: purplish-brown tufted moth with a square golden patch near each wingtip

Diachrysia stenochrysis:
  name:
    en: null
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

Diarsia:
  size: [28, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]

Diarsia brunnea:
  look: purplish-brown moth with a straw kidney spot beside a dark square

Diarsia dahlii:
  look: broad-winged chestnut moth with a dusky central band and pale kidney spot

Diarsia intermixta:
  look: orange-brown or dark purplish moth with faint lines and outlined spots

Diarsia jucunda:
  look: pinkish-tan moth with black patches between its pale spots

Diarsia mendica:
  look: ochre to reddish-brown moth with a dark central square and small black dot

Diarsia rubi:
  look: small pinkish-brown moth with a dark square between two pale spots

Diastema tigris:
  size: [24, 30]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: cream moth with blocks of orange-brown outlined in dark

Dichagyris musiva:
  look: reddish-brown moth with a broad cream leading stripe and black collar

Dichagyris signifera:
  look: streaky grey-brown moth with thin black dashes and elongated outlined spots

Dicycla oo:
  look: pale yellow moth with rusty veins, lines and heart-shaped rings

Diloba caeruleocephala:
  name:
    fr: Double-Oméga
    de: Blaukopf
  look: furry grey-brown moth with cream marks shaped like the number eight

Dryobota labecula:
  look: small dark brown moth with a conspicuous white or orange kidney spot

Dryobotodes:
  size: [28, 38]
  regions: [europe, north-africa-middle-east]

Dryobotodes eremita:
  look: mottled mossy green and dark grey moth with a pale diagonal patch

Dryobotodes roboris:
  look: grey-brown moth brindled with green, with pale spots and a wavy outer line

Dypterygia patina:
  look: dark brown moth with black streaks and a paler patch at the rear corner

Dypterygia rozmani:
  look: blackish moth with a pale tan feathered patch at each rear corner

Dypterygia scabriuscula:
  look: blackish-brown moth with a pale marking shaped like a bird's wing

Egira:
  size: [32, 44]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe]

Egira alternans:
  look: streaky grey moth with reddish-brown shading around its central spots

Egira conspicillaris:
  look: narrow streaky grey-brown moth with blackish clouding and pale inner edges

Egira crucialis:
  look: streaked grey and white moth with black dashes and arrowhead marks

Egira curialis:
  look: dark ash-grey moth with faint lines and a slightly rusty kidney spot

Egira dolosa:
  look: charcoal moth mottled with pale grey, with black-outlined spots

Egira hiemalis:
  look: furry mottled grey-brown moth with a black basal dash and feathered antennae

Egira perlubens:
  look: grey and reddish-brown moth with orange-tinged spots and a pale outer band

Egira rubrica:
  look: grey moth washed with rusty red, with a pale outer line

Egira simplex:
  look: mottled grey moth with dark wedge marks near the outer edge

Elaphria:
  size: [18, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]

Elaphria agrotina:
  look: small narrow dark brown moth with a pale stripe along the outer leading edge

Elaphria alapallida:
  look: small reddish-brown and grey moth with pale spots and a whitish wingtip patch

Elaphria chalcedonia:
  size: [22, 28]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: small moth patterned in tan, violet-grey and dark brown with pale tips

Elaphria festivoides:
  size: [21, 28]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: small grey and red-brown moth with pale spots and wingtip patch

Elaphria grata:
  size: [20, 26]
  colours: [brown, red]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: small reddish brown moth with thin pale lines and dark dots

Elaphria nucicolora:
  look: small dark nut-brown moth with a blackish central patch and white hindwings

Elaphria venustula:
  look: tiny whitish moth marbled with rosy pink and brown

Elaphria versicolor:
  size: [20, 25]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: small variegated brown moth with a black spot and whitish patch

Emarginea percara:
  size: [20, 25]
  colours: [green, white, black]
  regions: [eastern-north-america]
  danger: harmless
  look: small pale green and white moth with black patches

Enargia decolor:
  look: straw-yellow to orange moth with thin angled brown lines and hollow spots

Enargia infumata:
  look: yellowish to smoky tan moth with angled lines and a dark central dot

Enargia paleacea:
  look: broad orange-yellow moth with thin angled lines and a dark dot

Enigmogramma basigera:
  look: bronze-brown tufted moth with a small silver loop and separate silver dot

Eosphoropteryx thyatyroides:
  look: grey-brown tufted moth with pink patches at the wing base and small silver marks

Epiglaea apiata:
  look: reddish-brown moth with pointed wings, thin pale lines and pale-outlined spots

Epilecta linogrisea:
  look: silvery-grey moth with crisp black lines, pinkish edges and black-bordered yellow hindwings

Epipsilia grisescens:
  look: plain dusty grey moth with fine toothed dark lines

Eremobia ochroleuca:
  look: olive-ochre and cream moth with a pinched dark band and chequered fringes

Eriopygodes imbecilla:
  look: small furry tawny or reddish moth with thin lines and a pale kidney spot

Eucarta amethystina:
  look: olive-brown moth marbled with amethyst pink and pale-outlined spots

Eucarta virgo:
  look: silky lilac-grey moth with a slanting whitish spot and bronze-brown shading

Euchalcia variabilis:
  look: olive-brown tufted moth with pink shading and sweeping pale lines

Eucirroedia pampina:
  look: orange moth with scalloped wing edges and thin pale lines, like an autumn leaf

Eudryas grata:
  size: [35, 46]
  colours: [white, brown, green]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This beautiful moth survives by looking like a fresh bird dropping. It sits boldly on top of leaves with its fluffy legs stretched out. The caterpillar eats grape leaves.
    fr: Ce beau papillon survit en imitant une fiente fraîche. Il s'installe bien en vue sur les feuilles, ses pattes velues étendues. La chenille mange la vigne.
    es: Esta bella polilla sobrevive pareciendo caca fresca de pájaro. Se posa a la vista sobre las hojas con las patas peludas estiradas. La oruga come vid.
    de: Dieser schöne Falter überlebt, weil er wie frischer Vogelkot aussieht. Er sitzt offen auf Blättern und streckt die Flauschbeine aus. Die Raupe frisst Weinlaub.
  look: white moth with smooth maroon and olive borders and furry outstretched forelegs

Eudryas unio:
  size: [26, 35]
  colours: [white, brown, green]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Pearly white with dark edges, it fools birds into seeing a dropping. Its orange-banded caterpillar eats evening primrose and willowherb in wet meadows.
    fr: Blanc nacré bordé de sombre, il passe pour une fiente aux yeux des oiseaux. Sa chenille à bandes orange mange onagre et épilobe dans les prés humides.
    es: Blanca como una perla y con bordes oscuros, las aves la toman por un excremento. Su oruga de bandas naranjas come onagra y epilobio en prados húmedos.
    de: Perlweiß mit dunklem Rand halten ihn Vögel für einen Klecks Kot. Seine orange gebänderte Raupe frisst Nachtkerzen und Weidenröschen auf nassen Wiesen.
  look: white moth with scalloped maroon and olive borders and furry forelegs

Eueretagrotis perattentus:
  size: [30, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: reddish brown moth with black patches between two pale spots

Eueretagrotis sigmoides:
  look: dark brown moth with a pale reddish leading edge and black between its spots

Eugnorisma depuncta:
  look: clay-brown moth with sharp black marks near the wing base and centre

Eugraphe sigma:
  look: dark purplish-brown moth with a reddish-ochre leading edge and black central patches

Euplexia benesimilis:
  size: [28, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: creased dark brown moth with blackish band and pale kidney spot

Euplexia lucipara:
  look: creased dark purplish-brown moth with a pale gold kidney spot and pinkish outer band

Eupsilia:
  size: [32, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Eupsilia devia:
  look: grey-brown moth with frosted wing bases and thin pale cross lines

Eupsilia morrisoni:
  look: plain tawny-brown moth with thin pale lines and a faint kidney spot

Eupsilia transversa:
  name:
    fr: Satellite
    de: Satellit-Wintereule
  look: reddish-brown moth with a white or orange spot flanked by two tiny dots

Eupsilia tristigmata:
  look: orange-brown moth with purplish shading and a dark dot beneath its orange spot

Eupsilia vinulenta:
  look: rusty-red moth with a white or orange spot and two tiny satellite dots

Eurois astricta:
  look: large brown moth with grey shading, outlined spots and dark outer wedges

Eurois occulta:
  name:
    fr: Occulte
    de: Graue Heidelbeereule
  size: [52, 62]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  look: large marbled grey moth with pale spots and white-fringed hindwings

Euscirrhopterus gloveri:
  look: streaked grey-brown and white moth with dark-bordered orange-yellow hindwings

Eutrichopidia latinus:
  look: black moth with one broad cream-yellow band on each forewing

Euxoa:
  size: [28, 46]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Euxoa auxiliaris:
  name:
    en: Army Cutworm Moth
  look: narrow grey-brown moth with pale-ringed spots and often a pale leading stripe

Euxoa decora:
  look: smooth blue-grey moth with faint yellowish-edged spots and lines

Euxoa detersa:
  name:
    en: Sand Cutworm Moth
  look: small sandy grey-brown moth with pale spots and whitish veins

Euxoa messoria:
  look: dusty grey-brown moth with doubled scalloped lines and black-outlined spots

Euxoa nigricans:
  look: sooty brown moth with a faintly pale-edged kidney spot

Euxoa obelisca:
  look: purplish-brown moth with a pale leading stripe and black square between pale spots

Euxoa obeliscoides:
  look: reddish-brown moth with a cream leading stripe and black bar around pale spots

Euxoa ochrogaster:
  name:
    en: Redbacked Cutworm Moth
  look: reddish-tan moth with pale-ringed spots and often black shading between them

Euxoa tessellata:
  name:
    en: Striped Cutworm Moth
  look: grey-brown moth with black squares between pale spots and yellowish shoulder tufts

Exyra semicrocea:
  look: small furry moth with a black head, pale yellow middle and blackish rear half

Feltia:
  size: [28, 44]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Feltia herilis:
  size: [34, 44]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: dark grey-brown moth with pale streaks, black wedges and orange kidney spot

Feltia jaculifera:
  name:
    en: Dingy Cutworm Moth
  size: [30, 40]
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown moth with pale forked streaks and black wedges

Feltia subgothica:
  look: grey-brown dart moth with pale lengthwise streaks, black wedges and a tan kidney spot

Feltia subterranea:
  name:
    en: Granulate Cutworm Moth
    es: Gusano cortador granulado
  size: [38, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: brown moth with a black bar joining two spots and white hindwings

Feltia tricosa:
  look: brown dart moth with pale streaks, black wedges and a triangular pale central spot

Feralia:
  size: [30, 42]
  colours: [green]
  regions: [western-north-america, eastern-north-america]

Feralia comstocki:
  size: [33, 39]
  colours: [green, black, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: furry bright green moth with black blotches and white lines

Feralia deceptiva:
  look: furry bright green moth with scalloped black and white lines and white-edged spots

Feralia februalis:
  look: furry pale mint-green moth with jagged black lines and whitish spots

Feralia jocosa:
  look: small furry green moth with wavy white and black lines and large outlined spots

Feralia major:
  look: stout furry lichen-green moth mottled with black and faint white lines

Galgula partita:
  size: [20, 26]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: This glossy little wedge is tan if male and dark wine-red if female. It is common on lawns, where its caterpillar eats wood sorrel.
    fr: Ce petit triangle luisant est beige chez le mâle et lie-de-vin chez la femelle. Il est commun sur les pelouses, où sa chenille mange l'oxalis.
    es: Esta cuñita brillante es canela si es macho y color vino si es hembra. Abunda en el césped, donde su oruga come acederilla.
    de: Dieser glänzende kleine Keil ist als Männchen hellbraun, als Weibchen weinrot. Er ist häufig auf Rasen, wo seine Raupe Sauerklee frisst.
  look: small glossy wedge-shaped tan or maroon moth with a dark edge spot
  forms:
    male: small glossy tan wedge-shaped moth with fine lines and a dark edge spot
    female: small shiny dark maroon wedge-shaped moth with barely visible lines

Globia oblonga:
  look: long-winged tan moth with a faint dusky central streak and tiny dark dots

Globia sparganii:
  look: straw to reddish moth with a dusky streak and a curved cluster of black dots

Gortyna flavago:
  look: golden-orange moth with two purplish-brown bands and pale outlined spots

Graphiphora augur:
  look: broad-winged dull brown moth with spots partly outlined in black and scalloped lines

Griposia aprilina:
  name:
    en: Merveille du Jour
    de: Grüne Eicheneule
  look: lichen-green moth boldly patterned with black marks edged in white

Hada plebeja:
  look: mottled grey moth with a pale forked central mark and small ochre flecks

Hadena:
  size: [27, 40]
  regions: [europe, north-africa-middle-east, northern-asia]

Hadena albimacula:
  look: olive-brown moth with a bright white central blotch and fine white wavy lines

Hadena bicruris:
  look: dark grey-brown moth with two pale-edged spots forming a V and a zigzag outer line

Hadena compta:
  look: charcoal moth with a complete white band across the middle of the wings

Hadena confusa:
  look: blackish moth marbled with broken white central blotches and white wingtip spots

Hadena magnolii:
  look: dark grey-brown marbled moth with white-ringed spots and scalloped black lines

Hadena perplexa:
  name:
    en: Tawny Shears
  look: tawny or sandy moth with pale-ringed spots and small dark arrowheads near the edge

Harrisimemna trisignata:
  size: [30, 36]
  colours: [white, black, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: white and black moth with three round red-brown spots per wing

Hecatera bicolorata:
  look: white moth with a broad dark grey band across the middle

Hecatera dysodea:
  look: mottled grey moth with a darker central band and scattered orange flecks

Helicoverpa armigera:
  name:
    fr: Noctuelle de la tomate
    es: Oruga del tomate
  size: [30, 40]
  colours: [brown, yellow]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Farmers on several continents know its caterpillar, which bores into tomatoes, cotton and maize. It often eats with its head inside and its rear sticking out. The moth migrates far.
    fr: Les paysans de plusieurs continents connaissent sa chenille, qui perce tomates, coton et maïs. Elle mange souvent la tête dedans et l'arrière dehors. Le papillon migre loin.
    es: Agricultores de varios continentes conocen su oruga, que perfora tomates, algodón y maíz. Suele comer con la cabeza dentro y la cola fuera. La polilla migra lejos.
    de: Bauern vieler Länder kennen ihre Raupe, die sich in Tomaten, Baumwolle und Mais bohrt. Oft steckt der Kopf drin, und das Hinterteil schaut heraus. Der Falter wandert weit.
  look: buff or olive moth with a dark dot and broadly dark-bordered hindwings

Helicoverpa punctigera:
  look: fawn moth with a dark kidney spot, dotted outer band and black-bordered pale hindwings

Helicoverpa zea:
  name:
    en: Corn Earworm Moth
    fr: Ver de l'épi du maïs
    es: Gusano elotero
  size: [32, 45]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: If you find a caterpillar in the tip of a corn cob, it is probably this one. The moths migrate high in the night sky, where clouds of bats hunt them.
    fr: Si tu trouves une chenille au bout d'un épi de maïs, c'est sans doute elle. Les papillons migrent haut dans la nuit, où des nuées de chauves-souris les chassent.
    es: Si encuentras una oruga en la punta de una mazorca, seguramente es esta. Las polillas migran de noche a gran altura, donde las cazan nubes de murciélagos.
    de: Steckt in Amerika eine Raupe in der Spitze eines Maiskolbens, ist es meist diese. Die Falter wandern hoch am Nachthimmel, wo Fledermausschwärme sie jagen.
  look: yellowish tan green-eyed moth with a dark spot and dark-bordered hindwings

Heliocheilus lupatus:
  look: small ochre-orange moth with fine rusty lines and a dark kidney spot

Heliothis:
  size: [26, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Heliothis peltigera:
  look: straw moth with a dark kidney spot touching the leading edge and dark-bordered hindwings

Heliothis phloxiphaga:
  look: tan moth with an angled brown band, dark kidney spot and black-patched cream hindwings

Heliothis punctifera:
  look: mottled grey-brown moth with pale speckled bands and black-bordered whitish hindwings

Heliothis viriplaca:
  look: olive-buff moth with a dark central band and black and cream marbled hindwings

Helotropha leucostigma:
  look: dark brown moth with a white or yellowish crescent spot and paler outer band

Helotropha reniformis:
  look: dark purplish-brown moth with a white-edged kidney spot, pale veins and paler outer band

Hemieuxoa rudens:
  size: [30, 36]
  colours: [brown]
  regions: [western-north-america, central-america]
  danger: harmless
  look: narrow tan moth with a black streak around pale spots

Homoglaea hircina:
  look: furry sooty-brown moth with faint pale double lines and thinly outlined spots

Homophoberia apicosa:
  size: [22, 28]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: harmless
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
  danger: harmless
  look: pale grey-brown moth with two large pale-ringed spots

Hoplodrina blanda:
  look: smooth grey-brown moth with two darker spots finely ringed in pale

Hoplodrina octogenaria:
  look: ochre-brown moth with two dark pale-ringed spots and a dusky central line

Hoplodrina respersa:
  look: pale ash-grey moth with fine speckling and crosslines made of black dots

Hydraecia micacea:
  look: pinkish-brown moth with pointed wings, a darker middle and a straight slanting outer line

Hyppa contrasta:
  look: streaky grey and white moth with a brown middle band and black dashes

Hyppa rectilinea:
  look: ash-grey moth with a brown central band, thick black bar and black basal streaks

Hyppa xylinoides:
  size: [36, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: streaked grey and brown moth with black dashes and jagged lines

Ichneutica:
  size: [30, 48]
  regions: [new-zealand-pacific]

Ichneutica mutans:
  name:
    en: New Zealand Cutworm Moth
  size: [30, 42]
  colours: [grey, brown]
  regions: [new-zealand-pacific]
  danger: harmless
  look: grey or reddish brown moth with a black basal streak and outlined spots

Ichneutica steropastis:
  look: streaked reddish-tan moth with a dark lengthwise stripe and tiny white central dot

Iodopepla u-album:
  look: purplish-grey and maroon moth with a small white U-shaped mark

Ipanica cornigera:
  look: small dark brown moth with cream spots and bands and orange on its abdomen

Ipimorpha pleonectusa:
  look: smooth tan moth with two straight pale lines and large pale-outlined spots

Ipimorpha retusa:
  look: olive-brown moth with slightly hooked wingtips, nearly parallel pale lines and pale-ringed spots

Ipimorpha subtusa:
  look: smooth olive-grey moth with thin diverging pale lines and three yellow-outlined spots

Lacanobia:
  size: [32, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Lacanobia atlantica:
  look: reddish-brown mottled moth with a black basal dash and pale W near the edge

Lacanobia contigua:
  look: marbled grey-brown moth with a pale diagonal patch and white W near the edge

Lacanobia oleracea:
  name:
    fr: Noctuelle potagère
    de: Gemüseeule
  size: [32, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: red-brown moth with an orange kidney spot and white W-marked outer line

Lacanobia suasa:
  look: dull brown moth with a sharp toothed white W in its outer line

Lacanobia subjuncta:
  look: grey and warm brown moth with a black central bar and W-shaped outer line

Lacanobia thalassina:
  look: red-brown moth with pale shoulder patches and a white W near the edge

Lacanobia w-latinum:
  look: pale grey moth with a brown middle, large spots and a W-marked outer line

Lacinipolia:
  size: [21, 35]
  regions: [western-north-america, eastern-north-america, central-america]

Lacinipolia cuneata:
  look: mottled grey moth with pale spots and black wedges along a yellowish outer line

Lacinipolia explicata:
  look: pale grey moth with a darker brownish middle band edged by thin black lines

Lacinipolia implicata:
  look: pale greenish-grey moth with a dark middle band and scalloped black lines

Lacinipolia laudabilis:
  size: [25, 30]
  colours: [green, white, brown]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: pale green and white moth with a dark or reddish middle band

Lacinipolia lorea:
  look: orange-tan moth with thin brown crosslines, darker middle and a pale kidney spot

Lacinipolia meditata:
  look: dark reddish-grey moth with fine scalloped lines and faint pale-ringed spots

Lacinipolia olivacea:
  size: [23, 28]
  colours: [grey, green, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small grey moth with dark middle band and whitish or greenish patches

Lacinipolia patalis:
  look: dusty grey moth with thin black lines and large faintly outlined spots

Lacinipolia quadrilineata:
  look: small pale grey moth with a darker middle band bounded by doubled lines

Lacinipolia renigera:
  name:
    en: Bristly Cutworm Moth
  size: [21, 30]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Look closely and you will see moss-green patches on this small brown moth. Its bristly caterpillar lives at ground level and eats clover and dandelion.
    fr: De près, tu verras des taches vert mousse sur ce petit papillon brun. Sa chenille à soies raides vit au ras du sol et mange trèfle et pissenlit.
    es: De cerca verás manchas verde musgo en esta polillita parda. Su oruga con cerdas vive a ras de suelo y come trébol y diente de león.
    de: Aus der Nähe siehst du moosgrüne Flecken auf diesem kleinen braunen Falter. Seine borstige Raupe lebt am Boden und frisst Klee und Löwenzahn.
  look: small dark brown moth with green patches and a white-edged kidney spot

Lacinipolia strigicollis:
  look: small mottled grey moth, often mossy-tinged, with scalloped black lines and pale spots

Lasionycta proxima:
  look: ash-grey moth with a darker middle, toothed black lines and pale outlined spots

Lateroligia ophiogramma:
  name:
    fr: Noctuelle du rubanier
    de: Schlangenlinien-Grasbüscheleule
  size: [30, 35]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  look: pale grey-brown moth with a large dark lobed front patch

Leucania:
  size: [28, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Leucania adjuta:
  size: [32, 38]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: pale straw moth with fine streaks and a small dark central smudge

Leucania comma:
  look: greyish-straw moth with white veins and a long black streak from the shoulder

Leucania commoides:
  look: tan moth with a white central vein edged by a heavy black streak

Leucania diatrecta:
  size: [28, 35]
  colours: [brown, yellow]
  regions: [australia]
  danger: harmless
  look: straw moth with a dark lengthwise streak

Leucania incognita:
  size: [28, 35]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: tan moth with fine lengthwise streaks and a small white dot

Leucania loreyi:
  look: narrow straw moth with a dark central streak, tiny white dot and white hindwings

Leucania obsoleta:
  look: finely streaked greyish-straw moth with a curved row of black dots

Leucania pseudargyria:
  look: greyish-tan moth with a reddish tinge, faint pale spots and a dotted outer line

Leucania putrescens:
  look: streaky grey-buff moth with a blackish central stripe and a white dot

Leucania stenographa:
  look: pale straw moth with a dark lengthwise streak, white dot and slanting wingtip shade

Leucania uda:
  look: streaked straw-brown moth with a dusky central stripe and tiny black dots

Leucania ursula:
  look: pale greyish-tan moth with faint pale spots and a curved line of black dots

Leucochlaena oditis:
  look: furry brown moth with a bold lattice of cream veins, lines and spots

Leuconycta diphteroides:
  size: [27, 32]
  colours: [green, white, black]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Mint green and black, it vanishes on lichen-covered bark. It comes to lights near old fields, where its caterpillar eats goldenrod and asters.
    fr: Vert menthe et noir, il disparaît sur l'écorce couverte de lichen. Il vient aux lampes près des friches, où sa chenille mange verge d'or et asters.
    es: Verde menta y negra, desaparece sobre la corteza con líquenes. Acude a las luces cerca de herbazales, donde su oruga come vara de oro y ásteres.
    de: Mintgrün und schwarz verschwindet er auf Flechtenrinde. Er kommt nahe Brachen ans Licht, wo seine Raupe Goldrute und Astern frisst.
  look: pale mint or whitish moth with fine black lines and a black edge patch

Leuconycta lepidula:
  size: [27, 32]
  colours: [green, grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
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

Lithacodia musta:
  size: [16, 20]
  colours: [brown, green]
  regions: [eastern-north-america]
  danger: harmless
  look: tiny red-brown moth with bright mossy green patches

Lithomoia germana:
  look: narrow streaky grey moth with a large pale kidney spot and tightly rolled wings

Lithophane:
  size: [32, 48]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Lithophane amanda:
  look: narrow grey moth with warm tan shading and a dark bar on each wing

Lithophane antennata:
  look: narrow ash-grey moth with pale shoulder patches and a rusty-tinged kidney spot

Lithophane baileyi:
  look: narrow mottled greenish-grey moth with jagged black lines and a reddish kidney spot

Lithophane bethunei:
  look: narrow pale cream-tan moth with faint rusty shading and rows of dark dots

Lithophane consocia:
  look: narrow dark grey moth with a black shoulder streak and pale outlined spots

Lithophane disposita:
  look: narrow grey-tan moth with black-outlined spots and a thick black central dash

Lithophane georgii:
  look: narrow blue-grey moth with thin black dashes and faint zigzag lines

Lithophane grotei:
  look: narrow dark grey moth frosted with white, with pale shoulders and jagged lines

Lithophane hemina:
  look: narrow grey-brown moth streaked like wood grain with a dusky central smudge

Lithophane innominata:
  look: narrow honey-tan moth with wood-grain streaks and a dark brown central smudge

Lithophane leautieri:
  look: narrow streaky grey moth with black dashes and a pinkish kidney spot

Lithophane ornitopus:
  look: narrow pale grey moth with a black antler-shaped mark at each shoulder

Lithophane patefacta:
  look: narrow pale greyish-tan moth with faint zigzags and a short dark dash

Lithophane petulca:
  look: narrow streaked brown moth with a frosty violet-grey leading edge

Lithophane pexata:
  look: narrow blue-grey moth with a dark middle, pale shoulders and a reddish kidney spot

Lithophane socia:
  look: narrow pale ochre-brown moth streaked like wood with a dark central smudge

Lithophane unimoda:
  look: narrow plain glossy grey moth with very faint spots and jagged lines

Litoprosopus coachella:
  look: large pale tan moth with short dark slashes and small hindwing eyespots

Litoprosopus futilis:
  look: large satiny grey-brown moth with a black eyespot on each hindwing

Luperina dumerilii:
  look: furry buff moth with a brown central band and two slanting whitish spots

Luperina testacea:
  look: stout dull straw-brown moth with scalloped lines and a dark central bar

Lycophotia porphyrea:
  look: small red-brown moth with an intricate network of white streaks and black dashes

Macdunnoughia confusa:
  name:
    fr: Goutte d'argent
    de: Schafgarben-Silbereule
  look: tufted grey-brown moth with a rusty patch and a solid bent silver mark

Macronoctua onusta:
  look: large dark purplish-brown moth with thin black lines and pale yellowish hindwings

Magusa divaricata:
  size: [32, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: very narrow-winged variable brown moth with a pale wingtip spot

Maliattha amorpha:
  size: [14, 19]
  colours: [white, brown]
  regions: [australia]
  danger: harmless
  look: tiny cream moth with brown bands across the outer wing

Maliattha concinnimacula:
  size: [17, 22]
  colours: [green, white, red]
  regions: [eastern-north-america]
  danger: harmless
  look: small pale green moth with white lines and orange-red spots

Maliattha signifera:
  look: tiny white moth with an olive-brown middle band and brown outer markings

Maliattha synochitis:
  size: [17, 22]
  colours: [white, green, grey]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: With a green patch on white wings, this tiny moth could be a bird dropping or a fleck of lichen. It flies in early summer around damp, grassy places.
    fr: Avec sa tache verte sur fond blanc, ce petit papillon passe pour une fiente ou un bout de lichen. Il vole au début de l'été dans les lieux herbeux et humides.
    es: Con su mancha verde sobre blanco, pasa por caca de pájaro o un trocito de liquen. Vuela al empezar el verano en herbazales húmedos.
    de: Mit grünem Fleck auf Weiß könnte dieser Winzling Vogelkot oder ein Stück Flechte sein. Er fliegt im Frühsommer an feuchten, grasigen Stellen.
  look: small white moth with an olive-green saddle and a black dot

Mamestra brassicae:
  name:
    fr: Noctuelle du chou
    es: Noctuido de la col
    de: Kohleule
  size: [34, 50]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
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
  danger: harmless
  behaviour:
    en: It looks like a slice of lemon with its edge dipped in ink. It lives in lawns and fields, where its caterpillar eats crabgrass.
    fr: On dirait un quartier de citron au bord trempé dans l'encre. Il vit dans les pelouses et les champs, où sa chenille mange des herbes folles.
    es: Parece un gajo de limón con el borde mojado en tinta. Vive en céspedes y campos, donde su oruga come pastos silvestres.
    de: Er sieht aus wie ein Zitronenschnitz, dessen Rand in Tinte getaucht wurde. Er lebt auf Rasen und Feldern, wo seine Raupe Fingerhirse frisst.
  look: small lemon-yellow moth with a black outer border and tiny black dots

Megalographa biloba:
  size: [35, 44]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: bronze tufted moth with a large two-lobed silver mark

Melanchra adjuncta:
  size: [30, 40]
  colours: [black, white, green]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: blackish mottled moth with white spots and a jagged white outer band

Melanchra assimilis:
  look: sooty black moth with a white blotch at the rear corner of each forewing

Melanchra persicariae:
  name:
    fr: Noctuelle de la persicaire
    de: Flohkraut-Eule
  look: blue-black moth with one bold white kidney spot on each wing

Melanchra picta:
  name:
    en: Zebra Caterpillar Moth
  look: rich reddish-brown moth with grey-mottled central spots and white hindwings

Meropleon ambifusca:
  look: brown and grey moth with a broad whitish diagonal patch and dark wing bases

Meropleon diversicolor:
  look: moth with a dark brown inner half sharply divided from a frosty grey outer half

Mesapamea fractilinea:
  look: small tan and red-brown moth with a darker leading edge and pale kidney spot

Mesapamea secalis:
  look: mottled brown to blackish moth with a white or cream kidney spot

Mesoligia furuncula:
  name:
    fr: Noctuelle furoncle
    de: Trockenrasen-Halmeulchen
  size: [22, 28]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: small slim moth with dark inner half and pale outer half

Mesoligia literosa:
  look: small grey moth flushed with rosy brown, with thin black central marks

Metaxaglaea inulta:
  look: smooth chestnut-brown moth with large pale-outlined spots and thin dark lines

Micrathetis triplex:
  look: tiny straw moth with dotted lines, a dark central spot and dusky outer edge

Mniotype adusta:
  look: dark red-brown moth with a black central bar and pale W-marked outer line

Mniotype satura:
  look: dark purplish-brown moth with reddish patches and a blackish central band

Mniotype solieri:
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
  look: mint-green moth with white lengthwise stripes and bold jagged black bands

Mormo maura:
  name:
    fr: Maure
    de: Schwarzes Ordensband
  look: very large broad-winged sooty-brown moth with a blackish band and pale wingtips

Morrisonia confusa:
  size: [34, 42]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: wood-grained grey and brown moth with black streaks and white flecks

Morrisonia evicta:
  look: streaky pale grey moth with a contrasting dark red-brown lengthwise area

Morrisonia latex:
  size: [40, 50]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey moth with dark brown flowing smears and a black dash

Morrisonia mucens:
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
  danger: harmless
  look: smooth reddish tan moth with one clear white spot

Mythimna conigera:
  look: orange-brown moth with two thin brown lines and a white teardrop spot

Mythimna convecta:
  name:
    en: Australian Armyworm Moth
  size: [35, 42]
  colours: [brown]
  regions: [australia]
  danger: harmless
  look: speckled tan or reddish moth with a tiny white central dot

Mythimna decisissima:
  look: reddish-ochre moth with fine streaks and a small pale central mark

Mythimna ferrago:
  look: plain pinkish clay-brown moth with a small white teardrop and faint dotted line

Mythimna impura:
  look: straw moth with pale veins, a dusky central streak and smoky grey hindwings

Mythimna l-album:
  look: streaked buff-brown moth with a sharp white L on each wing

Mythimna oxygala:
  size: [30, 36]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: straw moth with pale veins and a few tiny black dots

Mythimna pallens:
  name:
    fr: Leucanie blafarde
    de: Bleiche Graseule
  look: plain pale straw moth with fine whitish veins and white hindwings

Mythimna pudorina:
  look: pinkish-straw moth dusted with grey in soft lengthwise streaks

Mythimna riparia:
  look: pale greyish-buff streaked moth with a white central vein and slanting wingtip shade

Mythimna separata:
  name:
    en: Northern Armyworm Moth
  look: sandy-brown moth with a tiny white central dot and a dark slanting wingtip streak

Mythimna sicula:
  look: small plain straw moth with a dusky central streak ending at a white dot

Mythimna straminea:
  look: pale straw moth with pointed wings, a brown central streak and tiny black dots

Mythimna turca:
  look: reddish-brown moth with two dark crosslines and a thin white central crescent

Mythimna unipuncta:
  name:
    fr: Légionnaire uniponctuée
    es: Gusano soldado
  size: [35, 47]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This plain moth with one white speck rides the wind over long distances. When its caterpillars have eaten a field of grass, they march to the next like an army.
    fr: Ce papillon à un seul point blanc voyage loin avec le vent. Quand ses chenilles ont dévoré un pré, elles marchent vers le suivant comme une armée.
    es: Esta polilla con un puntito blanco viaja lejos con el viento. Cuando sus orugas acaban con un pastizal, marchan al siguiente como un ejército.
    de: Dieser schlichte Falter mit weißem Pünktchen reist weit mit dem Wind. Haben seine Raupen eine Wiese abgefressen, marschieren sie wie ein Heer zur nächsten.
  look: tan pointed-winged moth with one tiny white speck and a dark tip streak

Mythimna vitellina:
  look: pale yellow-orange moth with delicate wavy rusty lines

Naenia typica:
  look: broad-winged dark brown moth netted with pale veins and crosslines

Nedra ramosula:
  size: [30, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: streaked grey and brown moth with a pale half-moon spot

Neogalea sunia:
  name:
    en: Lantana Stick Moth
  look: narrow grey moth with fine dark streaks, a hooded collar and white hindwings

Neoligia crytora:
  look: small mottled grey-brown moth with a darker middle band and pale kidney spot

Neoligia exhausta:
  look: small mottled brown moth with a black central bar and paler outer band

Neoligia subjuncta:
  look: small grey and reddish-brown moth with a black bar joining two crosslines

Nephelodes minians:
  name:
    fr: Ver-gris bronzé
  size: [35, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: It appears as summer ends, around meadows and lawns. Its striped caterpillar eats grass and shines as if it were made of polished bronze.
    fr: Il apparaît à la fin de l'été, autour des prés et des pelouses. Sa chenille rayée mange de l'herbe et brille comme du bronze poli.
    es: Aparece al acabar el verano en prados y céspedes. Su oruga rayada come pasto y brilla como bronce pulido.
    de: Er erscheint zum Sommerende an Wiesen und Rasen. Seine gestreifte Raupe frisst Gras und glänzt wie polierte Bronze.
  look: stout rosy or bronze-brown moth with a darker central patch

Neumoegenia poetica:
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
  danger: harmless
  behaviour:
    en: Each hidden yellow hindwing bears a small black moon. The moth visits garden flowers on summer nights. In spring its caterpillar climbs shrubs after dark to eat the buds.
    fr: Chaque aile arrière jaune cache une petite lune noire. Le papillon butine au jardin les nuits d'été. Au printemps, sa chenille grimpe la nuit manger les bourgeons.
    es: Cada ala trasera amarilla esconde una lunita negra. La polilla visita flores en las noches de verano. En primavera, su oruga trepa de noche a comer brotes.
    de: Jeder gelbe Hinterflügel trägt einen kleinen schwarzen Mond. Der Falter besucht in Sommernächten Gartenblumen. Im Frühling klettert die Raupe nachts zu den Knospen der Sträucher.
  look: flat brown moth with yellow hindwings bearing a black crescent and band
  forms:
    wings folded: flat grey-brown moth with overlapping wings and two darker pale-edged spots
    wings spread: brown moth showing yellow hindwings with a black crescent and black band

Noctua fimbriata:
  name:
    de: Bunte Bandeule
  colours: [brown, orange, black]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: stout buff or olive moth with orange hindwings broadly bordered black

Noctua interjecta:
  look: small rusty-brown moth with black-bordered yellow hindwings

Noctua interposita:
  look: smooth brown moth with two dark spots and black-banded yellow hindwings

Noctua janthe:
  look: purplish-brown moth with a pale greenish collar and broadly black-bordered yellow hindwings

Noctua orbona:
  look: narrow brown moth with a black mark near the wingtip and crescent-marked yellow hindwings

Noctua pronuba:
  name:
    fr: Fiancée
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Disturbed in the grass, it flashes yellow, then drops and seems to vanish. Its fat caterpillar chews plants at night, even in winter. Brought to Canada by accident, it crossed the continent.
    fr: Dérangée dans l'herbe, elle lance un éclair jaune, puis se pose et disparaît. Sa grosse chenille mange la nuit, même en hiver. Arrivée par accident au Canada, elle a traversé le continent.
    es: Si la espantas de la hierba, destella en amarillo, cae y desaparece. Su gruesa oruga come de noche, incluso en invierno. Llegó a Canadá por accidente y cruzó el continente.
    de: Aus dem Gras gescheucht blitzt sie gelb auf, landet und scheint verschwunden. Ihre dicke Raupe frisst nachts, sogar im Winter. Nach Kanada verschleppt, eroberte sie den Kontinent.
  look: long flat brown moth with yellow hindwings narrowly bordered black
  forms:
    dark form: long flat dark brown moth with a pale oval spot and dark kidney mark
    pale form: long flat tan moth with overlapped wings and a black fleck near each tip
    wings spread: stout brown moth showing bright orange-yellow hindwings with a narrow black border

Nonagria typhae:
  look: large long-bodied straw-brown moth with pale veins and small black wedges near the edge

Ochropleura implecta:
  size: [25, 32]
  colours: [brown, red, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: red-brown moth with a cream stripe along the front edge

Ochropleura leucogaster:
  look: narrow dark red-brown moth with a cream leading stripe and long black streak

Ochropleura plecta:
  name:
    fr: Cordon blanc
    de: Hellrandige Erdeule
  size: [28, 34]
  colours: [brown, red, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: red-brown moth with a straw front stripe edged black

Ogdoconta cinereola:
  size: [20, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small brown moth with a pale pinkish outer band

Oligia:
  size: [18, 30]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Oligia bridghamii:
  look: small lilac-grey moth with a rich rusty-red middle band

Oligia fasciuncula:
  look: small reddish or sandy moth with a darker central band edged in white

Oligia latruncula:
  look: small dark brown moth with a coppery or tawny outer band

Oligia modica:
  look: small grey-brown moth with a darker middle and pale outer band

Oligia strigilis:
  look: small blackish-brown moth with a broad chalky white outer band

Orthodes cynica:
  look: warm brown moth with pale-outlined touching spots and thin crosslines

Orthodes detracta:
  look: dusty grey-brown moth with a small black wedge and pale-edged kidney spot

Orthodes majuscula:
  size: [28, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: dark brown moth with thin pale lines and two large outlined spots

Orthosia:
  size: [26, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Orthosia alurina:
  look: furry reddish-grey moth with a dusky middle shade and faint outlined spots

Orthosia cerasi:
  name:
    fr: Orthosie du cerisier
    de: Rundflügel-Kätzcheneule
  size: [34, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: plain sandy brown moth with two large pale-ringed spots and pale line

Orthosia cruda:
  look: small furry sandy-grey speckled moth with a dark narrow kidney spot

Orthosia erythrolita:
  look: small furry pale grey to reddish moth with a dark kidney spot

Orthosia gothica:
  name:
    fr: Gothique
    de: Gothica-Kätzcheneule
  size: [30, 36]
  colours: [brown, grey, black]
  regions: [europe, northern-asia]
  danger: harmless
  look: furry grey-brown moth with a bold black saddle-shaped mark

Orthosia gracilis:
  look: furry pale sandy-grey moth with black dusting and a row of dark dots

Orthosia hibisci:
  name:
    en: Speckled Green Fruitworm Moth
    fr: Orthosie verte
  size: [30, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: One of the first moths of spring, it drinks from willow catkins on cold nights. Its green caterpillar eats new leaves and takes bites out of baby apples.
    fr: C'est l'un des premiers papillons du printemps ; il boit aux chatons de saule par nuit froide. Sa chenille verte mange les jeunes feuilles et croque les petites pommes.
    es: Es de las primeras polillas de la primavera y bebe en las flores del sauce en noches frías. Su oruga verde come hojas nuevas y mordisquea manzanitas.
    de: Als einer der ersten Frühlingsfalter trinkt er in kalten Nächten an Weidenkätzchen. Seine grüne Raupe frisst junges Laub und beißt winzige Äpfel an.
  look: furry grey-brown spring moth with two large pale-ringed spots

Orthosia incerta:
  name:
    fr: Orthosie variable
    de: Variable Kätzcheneule
  size: [34, 40]
  colours: [brown, grey]
  regions: [europe, northern-asia]
  danger: harmless
  look: furry clouded grey or dark brown moth with a pale outer line

Orthosia miniosa:
  look: furry pinkish-grey moth with an orange central band and pinkish-white hindwings

Orthosia mys:
  look: furry reddish-brown moth with pointed wings and very faint markings

Orthosia pacifica:
  look: furry tan moth with a dusky central shade and pale-outlined dark kidney spot

Orthosia populeti:
  look: furry lead-grey moth with small dark marks along a pale outer line

Orthosia praeses:
  look: furry dark brown moth with a pale orange collar and pale central spots

Orthosia revicta:
  name:
    en: Subdued Quaker
  look: furry blue-grey moth with a rusty-edged outer line and black-marked spots

Orthosia rubescens:
  look: furry mottled reddish and yellowish-brown moth with a dark grey kidney spot

Orthosia transparens:
  look: rich red-brown moth with a dark kidney spot and pale translucent hindwings

Oslaria viridifera:
  look: pale yellow-green moth with faint slanting lines and darker green shading

Ozarba aeria:
  look: tiny grey-brown moth with a dark central band and narrow pale kidney spot

Pachetra sagittigera:
  look: stout grey-brown moth with large white-edged spots, black arrowheads and feathered antennae

Panemeria tenebrata:
  look: tiny dark chestnut moth with a yellow band across black hindwings

Panolis flammea:
  name:
    fr: Noctuelle du pin
    de: Kieferneule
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
  danger: mild
  adultDanger: harmless
  look: furry whitish or grey moth with heavy black zigzag lines

Panthea coenobita:
  look: furry white moth with heavy black zigzag bands and a black-spotted thorax

Panthea furcilla:
  size: [33, 50]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  adultDanger: harmless
  look: furry grey moth with several black cross lines

Panthea virginarius:
  look: furry grey or white moth with thick jagged black crosslines

Papaipema:
  size: [26, 52]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]

Papaipema appassionata:
  look: yellow moth with a broad crimson-red outer border and clustered white spots

Papaipema arctivorens:
  look: orange-brown moth with stacked white spots and a purplish outer band

Papaipema baptisiae:
  look: rusty-orange moth with clusters of white spots and a purplish-brown border

Papaipema cataphracta:
  look: golden-yellow moth with purplish-brown shading and yellow outlined spots

Papaipema cerussata:
  look: dark purplish and red-brown moth with bold clustered white spots and yellowish wingtips

Papaipema eupatorii:
  look: dusty purplish-brown moth with a pale outer line and obscure spots

Papaipema furcata:
  look: pale yellow-orange moth with large clustered white spots and a dusky border

Papaipema impecuniosa:
  look: rusty-orange moth with a purplish outer band and dull dark-ringed spots

Papaipema inquaesita:
  size: [28, 38]
  colours: [orange, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: orange moth with thin brown veins and angled lines

Papaipema insulidens:
  look: orange-brown moth with clustered cream spots and a purplish outer band

Papaipema leucostigma:
  look: orange and purplish-brown moth with bright white clustered spots

Papaipema lysimachiae:
  look: orange-brown moth with narrow stacked white spots and a dusky purplish border

Papaipema nebris:
  look: dusty grey-brown moth with a pale curved outer line, sometimes with white spot clusters

Papaipema nelita:
  look: small dark brown moth with a paler purplish-grey outer band

Papaipema pterisii:
  size: [28, 36]
  colours: [orange, brown, white]
  regions: [eastern-north-america]
  danger: harmless
  look: orange moth with purplish border and clusters of white spots

Papaipema rigida:
  look: pale yellow moth with a straight dark line and purplish-grey outer area

Papaipema speciosissima:
  look: large orange moth with pointed wings and narrow white bar-like spots

Papestra biren:
  look: blue-grey mottled moth with a large whitish kidney spot and black wedges

Parastichtis suspecta:
  look: mottled reddish-brown moth with pale-edged spots and a row of dark dots

Peridroma saucia:
  name:
    en: Pearly Underwing
    fr: Noctuelle blessée
  size: [42, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This far-flying moth hides pearly hindwings. Its caterpillar has yellow dots down its back and climbs plants at night to eat leaves, buds and fruit.
    fr: Ce grand voyageur cache des ailes arrière nacrées. Sa chenille, ponctuée de jaune sur le dos, grimpe la nuit manger feuilles, bourgeons et fruits.
    es: Esta gran viajera esconde unas alas traseras nacaradas. Su oruga, con puntos amarillos en el lomo, trepa de noche a comer hojas, brotes y frutos.
    de: Dieser Weitflieger verbirgt perlmuttfarbene Hinterflügel. Seine Raupe mit gelben Rückenpunkten klettert nachts zu Blättern, Knospen und Früchten hinauf.
  look: large dull brown moth with faint big spots and pearly dark-veined hindwings

Perigea xanthioides:
  look: orange moth mottled with rusty brown and a grey-centred kidney spot

Persectania ewingii:
  look: narrow streaked grey and brown moth with white dashes and a sawtooth outer pattern

Phalaenoides glycinae:
  look: black moth with pale yellow bands, white-edged hindwings and an orange tail tuft

Phalaenoides tristifica:
  look: black moth with cream spots and fine pale veins, orange beneath the body

Phlogophora iris:
  size: [40, 48]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: olive and pinkish tan moth with a dark V-shaped band

Phlogophora meticulosa:
  name:
    de: Achateule
  colours: [brown, green]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: It crumples its wings at rest to look like a withered leaf. You can find it in almost any month. Its green or brown caterpillar eats many garden plants.
    fr: Au repos, elle froisse ses ailes pour imiter une feuille fanée. On la trouve presque toute l'année. Sa chenille verte ou brune mange bien des plantes du jardin.
    es: Al posarse arruga las alas para parecer una hoja marchita. Se ve casi todo el año. Su oruga verde o parda come muchas plantas de jardín.
    de: In Ruhe knittert sie ihre Flügel und gleicht einem welken Blatt. Du findest sie fast in jedem Monat. Ihre grüne oder braune Raupe frisst viele Gartenpflanzen.
  look: creased pinkish buff moth with olive V-shaped bands and ragged edges

Phlogophora periculosa:
  size: [42, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: reddish tan moth with a dark brown V and scalloped edge

Phosphila miselioides:
  size: [28, 36]
  colours: [green, brown, white]
  regions: [eastern-north-america]
  danger: harmless
  look: mossy green and brown moth, often with a large white spot

Phosphila turbulenta:
  size: [28, 37]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: brown moth with fine lines and black streaks near the inner corner
  larvaLook: black and white pinstriped caterpillars clustered under greenbrier leaves

Photedes fluxa:
  look: small plain sandy to reddish moth with dusky dusting and faint dots

Photedes minima:
  look: small pale buff moth with rounded wings and faint rows of dots

Plagiomimicus pityochromus:
  look: grey-brown moth with pale lines, a dark central spot and dark wingtip triangle

Platypolia anceps:
  look: furry grey moth with a darker middle band and large pale spots

Platypolia mactata:
  look: brown moth with a dark middle, large pale spots and a paler outer area

Pleromelloida conserta:
  look: narrow grey moth with black lengthwise streaks and joined pale spots

Plusia:
  size: [30, 40]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Plusia contexta:
  look: tufted pale golden moth with one long joined silver mark

Plusia festucae:
  look: tufted golden and rusty-brown moth with two large silver spots and a wingtip streak

Plusia putnami:
  look: small tufted orange-gold moth with two silver spots and a blunt silver wingtip streak

Plusia venusta:
  look: tufted pale golden-tan moth with a long white streak through a brown patch

Polia:
  size: [40, 62]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Polia bombycina:
  look: large glossy pale brown moth with a reddish-edged outer line and faint spots

Polia imbrifera:
  look: large mottled grey-brown moth with pale spots and dark wedges near the edge

Polia nebulosa:
  look: large pale grey moth with scalloped lines, big outlined spots and black wedges

Polia nimbosa:
  size: [45, 62]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: large pale grey moth with scalloped lines and big outlined spots

Polia purpurissata:
  look: large purplish-grey moth with reddish shading and a dark jagged outer line

Polygrammate hebraeicum:
  size: [23, 30]
  colours: [white, black]
  regions: [eastern-north-america]
  danger: harmless
  look: white moth with bold broken black lines like lettering

Polymixis:
  size: [34, 50]
  colours: [grey]
  regions: [europe, north-africa-middle-east]

Polymixis flavicincta:
  look: mottled grey moth peppered with dark scales and small orange flecks

Polymixis lichenea:
  look: mottled grey-green moth with pinkish flecks and pale spots, like lichen

Polyphaenis sericata:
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
  look: blue-black moth with yellow ring spots, pink-red marks and orange corner patches

Ponometia:
  size: [14, 26]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Ponometia candefacta:
  size: [18, 22]
  colours: [white, grey, green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  danger: harmless
  look: small white moth with olive and grey outer half and round grey spot

Ponometia elegantula:
  look: small white moth with soft grey-brown clouding and a dark central dot

Ponometia erastrioides:
  size: [16, 21]
  colours: [white, black, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: small white moth with a blackish patch on the outer wing

Ponometia exigua:
  look: tiny cream to yellowish moth with a blurred brown outer band

Ponometia libedis:
  look: tiny cream moth with an olive-grey slanting band and small round dark spot

Ponometia semiflava:
  size: [14, 24]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small moth with yellow front half and dark rear half

Proteuxoa:
  size: [26, 40]
  colours: [brown]
  regions: [australia, new-zealand-pacific]

Proteuxoa cinereicollis:
  look: dark grey-brown moth with a contrasting pale ash collar

Proteuxoa hypochalchis:
  size: [28, 36]
  colours: [brown]
  regions: [australia]
  danger: harmless
  look: glossy dark brown moth with small pale kidney marks and brassy hindwings

Proteuxoa sanguinipuncta:
  look: grey-brown moth with pale lines and rows of black spots touched with blood red

Protodeltote albidula:
  size: [18, 23]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small cream moth with blurred tan bands

Protodeltote muscosula:
  size: [20, 25]
  colours: [brown, green, grey]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This small moth looks like a flake of mossy bark. It lives in damp woods and marshes, where its slender caterpillar eats grasses and sedges.
    fr: Ce petit papillon ressemble à un éclat d'écorce moussue. Il vit dans les bois humides et les marais, où sa fine chenille mange herbes et laîches.
    es: Esta polillita parece una escama de corteza con musgo. Vive en bosques húmedos y pantanos, donde su fina oruga come pastos y juncias.
    de: Dieser kleine Falter gleicht einem Stückchen bemooster Rinde. Er lebt in feuchten Wäldern und Sümpfen, wo seine schlanke Raupe Gräser und Seggen frisst.
  look: small mottled grey-brown moth with mossy tint and pale-outlined spots

Protolampra brunneicollis:
  look: smooth reddish-tan moth with a dark brown collar and dark mark near the wingtip

Protolampra sobrina:
  look: smooth purplish-brown moth dusted grey with faint lines and spots

Protorthodes oviduca:
  look: small furry reddish-brown moth with a pale-ringed dark kidney spot

Protoschinia scutosa:
  look: brown moth with cream veins, three large dark spots and black-banded whitish hindwings

Proxenus miranda:
  look: small glossy dark brown moth with a tiny white dot and pale hindwings

Psaphida:
  size: [32, 44]
  colours: [grey]
  regions: [eastern-north-america]

Psaphida electilis:
  look: furry grey-brown moth with pale outlined spots and black dashes near the rear corner

Psaphida resumens:
  look: furry grey moth with a black basal dash, pale round spots and whitish outer patch

Psaphida rolandi:
  look: stout furry charcoal-grey moth with faint round spots and a tucked head

Psaphida styracis:
  look: stout furry fawn moth with two thin crosslines and pale spots

Pseudeustrotia candidula:
  look: small white moth with a dark brown triangle on the leading edge and brownish border

Pseudeustrotia carneola:
  size: [20, 24]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: A pale pink sash breaks up this little moth's outline. It flies all summer near fields and wood edges. Its caterpillar eats dock and smartweed.
    fr: Une écharpe rose pâle brouille la silhouette de ce petit papillon. Il vole tout l'été près des champs et des lisières. Sa chenille mange oseille et renouée.
    es: Una banda rosa pálido disimula la silueta de esta polillita. Vuela todo el verano por campos y linderos. Su oruga come acederas y plantas parecidas.
    de: Eine blassrosa Schärpe löst den Umriss dieses kleinen Falters auf. Er fliegt den ganzen Sommer an Feldern und Waldrändern. Seine Raupe frisst Ampfer und Knöterich.
  look: small dark brown moth with a pinkish cream diagonal band and pale outer wing

Pseudeva purpurigera:
  look: tufted pinkish-brown moth with hooked wingtips and brassy outer patches

Pseudohermonassa bicarnea:
  size: [32, 40]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: harmless
  look: dark brown moth with two pinkish tan patches on the front edge

Pseudorthodes vecors:
  look: small dark reddish-brown moth with fine wavy lines and a small pale kidney spot

Psychomorpha epimenis:
  size: [22, 27]
  colours: [black, white, red]
  regions: [eastern-north-america]
  danger: harmless
  look: small black day-flying moth with white forewing and red hindwing patches

Pyreferra citrombra:
  look: pale yellow-tan moth with nearly straight thin brown crosslines

Pyreferra hesperidago:
  look: orange moth with several nearly straight rusty-red crosslines

Pyrrhia exprimens:
  look: orange-brown moth with angular dark lines and purplish shading on the outer half

Pyrrhia umbra:
  look: golden-orange moth with fine brown lines and a pinkish-brown outer band

Rachiplusia nu:
  look: tufted grey-brown moth with a small looped silver mark and dark-bordered ochre hindwings

Rachiplusia ou:
  size: [32, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: grey tufted moth with fine wavy lines and a small silver mark

Raphia frater:
  size: [30, 38]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: This furry grey moth blends into poplar bark. Its chubby green caterpillar lies flat under aspen leaves and holds on even when they tremble in the wind.
    fr: Ce papillon gris et velu se fond dans l'écorce des peupliers. Sa chenille verte et dodue se plaque sous les feuilles de tremble et tient bon quand le vent les agite.
    es: Esta polilla gris y peluda se confunde con la corteza del álamo. Su oruga verde y rolliza se pega bajo las hojas y aguanta aunque tiemblen con el viento.
    de: Dieser graue Pelzfalter verschmilzt mit Pappelrinde. Seine pummelige grüne Raupe liegt flach unter Espenblättern und hält sich fest, auch wenn sie im Wind zittern.
  look: stout furry grey moth with curved black lines and white hindwings

Rhizedra lutosa:
  look: large pale straw moth with pointed dusty wings and a row of tiny dots

Rhyacia simulans:
  look: long-winged dusty grey-brown moth with doubled wavy lines and dark dots

Rusina ferruginea:
  look: broad-winged dark brown moth with tiny white flecks along the leading edge

Schinia:
  size: [16, 36]
  regions: [western-north-america, eastern-north-america, central-america]

Schinia arcigera:
  size: [22, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small chocolate moth with a paler middle band edged by curved white lines

Schinia florida:
  size: [28, 35]
  colours: [purple, yellow]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: pink moth with pale yellow border and thorax, in evening primrose flowers

Schinia gaurae:
  look: slender cream moth with soft pink slanting bands and pink wing edges

Schinia gracilenta:
  look: small olive-grey moth with a pale middle band between whitish lines

Schinia jaguarina:
  look: tan and olive-brown banded moth with black-marked yellow hindwings

Schinia lynx:
  look: small ochre and brown banded moth with yellow-centred black hindwings

Schinia nundina:
  look: white moth with olive-gold bands and a dark central blotch

Schinia rivulosa:
  size: [25, 31]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: brown moth with curved white lines enclosing a pale hourglass band

Schinia saturata:
  look: small dusty reddish-tan moth with faint pale curved crosslines

Schinia suetus:
  look: small furry purplish-pink moth with a cream middle band and black and white hindwings

Schinia tertia:
  look: small whitish moth with grey-brown bands and black flecks around its kidney spot

Schinia thoreaui:
  look: olive-brown moth with a paler middle band bounded by curved white lines

Schinia trifascia:
  look: olive and cream moth with three slanting white lines edging darker bands

Schinia volupia:
  look: small bright magenta-pink moth with jagged white lines and a yellowish thorax

Sericaglaea signata:
  look: flat glossy reddish-brown moth with pale veins and large pale-outlined spots

Sesamia nonagrioides:
  look: furry-headed straw moth with a faint central streak, dark dots and white hindwings

Sideridis:
  size: [30, 44]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sideridis maryx:
  look: furry brick-red moth with grey dusting and faint grey spots

Sideridis reticulata:
  look: brown moth with a sharp network of white veins and crosslines

Sideridis rivularis:
  look: dark purple-marbled moth with two yellow-edged spots joined in a V

Sideridis rosea:
  look: pale tan moth with rosy-red outer bands and a grey kidney spot

Spaelotis clandestina:
  look: narrow dark grey-brown moth with thin black-outlined spots and whitish hindwings

Spiramater lutra:
  look: mottled grey and reddish-brown moth with pale shoulder and rear corner patches

Spodoptera:
  size: [24, 48]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Spodoptera albula:
  look: pale grey-tan streaked moth with a thin black basal dash and white hindwings

Spodoptera cilium:
  look: small grey-brown moth with a dark kidney spot and pearly white hindwings

Spodoptera dolichos:
  look: intricately streaked brown and cream moth with two dark stripes on its thorax

Spodoptera eridania:
  name:
    en: Southern Armyworm Moth
  look: streaky straw-grey moth with a dark dot or black bar and white hindwings

Spodoptera exigua:
  name:
    en: Beet Armyworm Moth
    es: Rosquilla verde
    de: Zuckerrübeneule
  size: [25, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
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
  danger: harmless
  behaviour:
    en: Its caterpillar chews the hearts of maize plants and has an upside-down Y on its face. The moth comes from the Americas but spread across Africa and Asia in just a few years.
    fr: Sa chenille ronge le cœur du maïs et porte un Y à l'envers sur la tête. Venu d'Amérique, le papillon a conquis l'Afrique et l'Asie en quelques années.
    es: Su oruga se come el cogollo del maíz y lleva una Y al revés en la cara. La polilla es americana, pero se extendió por África y Asia en pocos años.
    de: Die Raupe frisst das Herz von Maispflanzen und trägt ein umgedrehtes Y im Gesicht. Der Falter aus Amerika eroberte in wenigen Jahren Afrika und Asien.
  look: grey-brown moth with a slanted tan spot, white wingtip patch and white hindwings
  forms:
    male: mottled brown moth with a slanted tan spot and white patches near the wingtips
    female: plain grey-brown moth with narrow folded wings and faint oval spots

Spodoptera latifascia:
  look: grey and orange-brown moth with pale streaks, a slanting spot and white hindwings

Spodoptera littoralis:
  name:
    fr: Noctuelle méditerranéenne
    es: Rosquilla negra
    de: Afrikanische Baumwolleule
  look: brown moth crisscrossed with cream lines and a forked pale central mark

Spodoptera litura:
  name:
    de: Asiatische Baumwolleule
  size: [30, 40]
  colours: [brown, white]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: brown moth with criss-crossing cream lines and white hindwings

Spodoptera mauritia:
  name:
    en: Lawn Armyworm Moth
  size: [30, 40]
  colours: [grey, brown]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: mottled grey-brown moth with a dark kidney spot and white hindwings

Spodoptera ornithogalli:
  name:
    en: Yellow-striped Armyworm Moth
    fr: Légionnaire à bandes jaunes
    es: Gusano soldado de franjas amarillas
  size: [32, 44]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: Its dark caterpillar has a yellow stripe along each side and eats almost anything green, from tomatoes to weeds. The moths spread north each summer.
    fr: Sa chenille sombre, rayée de jaune sur les flancs, mange presque tout ce qui est vert, des tomates aux herbes folles. Les papillons remontent vers le nord chaque été.
    es: Su oscura oruga tiene una raya amarilla a cada lado y come casi todo lo verde, de tomates a malezas. Las polillas avanzan al norte cada verano.
    de: Die dunkle Raupe mit gelben Seitenstreifen frisst fast alles Grüne, von Tomaten bis Unkraut. Die Falter breiten sich jeden Sommer nach Norden aus.
  look: brown moth with a slanted tan streak, fine white lines and white hindwings
  larvaLook: smooth dark caterpillar with yellow side stripes and paired black triangles

Spodoptera pecten:
  look: small grey-brown moth with a dark kidney spot, combed antennae and white hindwings

Spodoptera picta:
  look: cream moth marbled with pinkish-red and black streaks, with white hindwings

Spodoptera praefica:
  name:
    en: Western Yellowstriped Armyworm Moth
  look: grey-brown moth with a pale diagonal streak, whitish veins and pale hindwings

Spragueia:
  size: [12, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Spragueia apicalis:
  look: tiny moth, blackish with a cream tip spot or yellowish with rusty shading

Spragueia dama:
  look: tiny orange and black moth with cream marks and an orange fringe

Spragueia funeralis:
  look: tiny blackish moth with contrasting creamy-white patches

Spragueia guttata:
  size: [15, 19]
  colours: [orange, black, yellow]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: tiny moth with cream patches outlined black and orange edges

Spragueia jaguaralis:
  look: tiny orange moth with cream-edged blackish spots and bars

Spragueia leo:
  size: [12, 18]
  colours: [orange, black, white]
  regions: [eastern-north-america]
  danger: harmless
  look: tiny moth with orange, black and cream stripes and patches

Spragueia onagrus:
  look: tiny moth with bold black blotches on yellow and a bright orange fringe

Staurophora celsia:
  look: bright green moth with a jagged brown crossband and brown outer edge

Stiria rugifrons:
  look: yellow moth with a brown thorax, brown border and square brown inner patch

Striacosta albicosta:
  name:
    fr: Ver-gris occidental des haricots
    es: Gusano cortador occidental del frijol
  size: [35, 42]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: brown moth with a cream front stripe, round spot and crescent

Sunira bicolorago:
  size: [28, 38]
  colours: [orange, yellow, brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This moth flies on chilly autumn nights and matches the falling leaves. It sips from rotting fruit. Its eggs wait until spring to hatch.
    fr: Ce papillon vole par les fraîches nuits d'automne, assorti aux feuilles qui tombent. Il boit le jus des fruits gâtés. Ses œufs attendent le printemps pour éclore.
    es: Vuela en las frías noches de otoño, a juego con las hojas que caen. Bebe de la fruta pasada. Sus huevos esperan a la primavera para abrirse.
    de: Er fliegt in kühlen Herbstnächten und passt zum fallenden Laub. Er saugt an Fallobst. Aus seinen Eiern schlüpfen erst im Frühling Raupen.
  look: orange-tan autumn moth with a dark dot, sometimes darker on the outer half
  forms:
    plain form: orange-tan moth with faint wavy lines and a dark dot on each wing
    two-toned form: moth with a yellow-orange front half and dusky purplish-brown rear half

Sunira circellaris:
  look: brick-ochre moth with wavy lines and a dark dot in its kidney spot

Sutyna privata:
  look: purplish-grey moth with a darker middle, pale-outlined spots and dark wingtip mark

Sympistis:
  size: [26, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]

Sympistis badistriga:
  look: streaky grey-brown moth with curved black lines and a long black dash

Sympistis chionanthi:
  look: pale grey moth with dark shading, thin black lines and large outlined spots

Sympistis dentata:
  look: small blue-grey moth mottled with toothed black lines and chequered fringes

Syngrapha:
  size: [28, 40]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Syngrapha ain:
  look: tufted grey moth with a silver Y and black-bordered yellow hindwings

Syngrapha epigaea:
  look: tufted ash-grey moth with a dark central patch and slender silver mark

Syngrapha interrogationis:
  look: tufted blue-grey and black marbled moth with a small silver squiggle

Syngrapha octoscripta:
  look: tufted charcoal moth with scalloped lines and a silver figure-eight mark

Syngrapha rectangula:
  size: [32, 36]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: black and silvery white patterned tufted moth

Syngrapha viridisigma:
  look: tufted grey and black moth with a small greenish-gold squiggle

Synthymia fixa:
  look: grey moth with dusky bands and dark-bordered golden-orange hindwings

Tarache aprica:
  size: [20, 29]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: small white and dark grey blotched moth like a bird dropping

Tarache expolita:
  look: small glossy dark brown moth with white along the leading edge

Tarache quadriplaga:
  size: [20, 26]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: small white and dark grey moth with two patches on each front edge

Thalpophila matura:
  look: dark brown moth with a white wavy crossline and brown-bordered straw hindwings

Tholera cespitis:
  look: dark earthy-brown moth with finely yellow-outlined spots and whitish hindwings

Tholera decimalis:
  look: furry brown moth with bold white veins, white-ringed spots and feathered antennae

Thysanoplusia orichalcea:
  size: [36, 44]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: brown tufted moth with a large shining gold patch

Tiliacea aurago:
  look: moth with a broad yellow-orange middle band between purplish-pink base and border

Tiliacea citrago:
  look: orange-yellow moth with three thin rusty-brown crosslines

Tiracola aureata:
  look: large long-winged ochre-brown moth with a golden kidney spot and dotted lines

Tiracola plagiata:
  look: large long-winged grey-buff moth often with a dark triangle on the leading edge

Trachea atriplicis:
  name:
    fr: Noctuelle de l'arroche
    de: Meldeneule
  look: dark brown and moss-green moth with a pale pinkish diagonal slash

Tricholita signata:
  look: reddish-brown moth with a cluster of white dots at its kidney spot

Trichoplusia ni:
  name:
    fr: Fausse-arpenteuse du chou
    es: Falso medidor de la col
    de: Aschgraue Höckereule
  size: [30, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: harmless
  look: mottled grey-brown tufted moth with a silver U and dot
  larvaLook: pale green looping caterpillar with thin white stripes on cabbage

Trichordestra legitima:
  size: [28, 39]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: violet-grey moth with red-brown patches and a dark wedge
  larvaLook: caterpillar with bold yellow and dark brown lengthwise stripes

Trigonophora flammea:
  look: rich purple-brown moth with a bold cream flame-shaped mark

Tripudia:
  size: [10, 18]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Tripudia balteata:
  look: tiny dark grey moth with a broad creamy-yellow belt across the wings

Tripudia quadrifera:
  size: [11, 16]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: tiny grey-brown moth with a dark squarish saddle

Tripudia rectangula:
  look: tiny grey-brown moth with a dark rectangular patch across its back

Tyta luctuosa:
  name:
    fr: Funèbre
  size: [22, 29]
  colours: [black, white, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Four white patches flicker as it flies over dry, sunny ground. Its caterpillar eats only bindweed, so gardeners can count it as a friend.
    fr: 'Quatre taches blanches clignotent quand il survole les terrains secs et ensoleillés. Sa chenille ne mange que du liseron : c''est une amie du jardinier.'
    es: Cuatro manchas blancas parpadean cuando vuela sobre terrenos secos y soleados. Su oruga solo come correhuela, así que es amiga de los jardineros.
    de: Vier weiße Flecken flackern, wenn sie über trockenes, sonniges Land fliegt. Ihre Raupe frisst nur Winden und ist darum eine Gärtnerfreundin.
  look: blackish moth with a large white spot on each forewing and white-banded hindwings

Ufeus satyricus:
  look: flat hairy dark brown moth with thin black streaks and faint lines

Ulolonche culea:
  look: dusty pale grey-tan moth with two thin pale crosslines and faint spots

Ulolonche disticha:
  look: grey moth with doubled crosslines and a blackish patch near the kidney spot

Valeria oleagina:
  look: furry dark brown moth with moss-green veins and a large white kidney spot

Xanthia:
  size: [28, 40]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Xanthia icteritia:
  look: lemon-yellow moth with rusty blotches, a yellow head and a dark-ringed dot

Xanthia ocellaris:
  look: dull orange-grey moth with pale veins, hooked wingtips and a white central dot

Xanthia tatago:
  look: golden-yellow moth with a purplish-brown slanting band and scattered flecks

Xanthia togata:
  look: deep yellow moth with a purplish-pink band and a red-brown head

Xanthodes transversa:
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

Xanthopastis regnatrix:
  look: pink moth with black and orange markings and a woolly black body

Xerociris wilsonii:
  size: [35, 45]
  colours: [white, brown, green]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: white moth with olive and red-brown marbled patches

Xestia:
  size: [30, 46]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Xestia agathina:
  look: purplish-brown moth with a pale leading streak and whitish spots set in black

Xestia ashworthii:
  look: blue-grey moth with wavy dark lines and a dusky central patch

Xestia badicollis:
  look: grey moth with toothed lines, pale spots joined by black and a brown collar

Xestia baja:
  look: reddish clay-brown moth with two small black dots near each wingtip

Xestia c-nigrum:
  name:
    fr: C noir
    de: Schwarzes C
  size: [35, 42]
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: A black letter C is stamped on each wing. It is one of the commonest moths at lamps in late summer. The caterpillar eats nettles and other weeds.
    fr: Un C noir est imprimé sur chaque aile. C'est l'un des papillons les plus communs aux lampes en fin d'été. La chenille mange orties et autres herbes.
    es: Lleva una C negra estampada en cada ala. Es de las polillas más comunes en las luces a finales del verano. La oruga come ortigas y otras hierbas.
    de: Auf jedem Flügel prangt ein schwarzes C. Im Spätsommer gehört er zu den häufigsten Faltern am Licht. Die Raupe frisst Brennnesseln und andere Kräuter.
  look: dark grey-brown moth with a cream triangle set in a black C

Xestia castanea:
  look: plain grey or brick-red moth with a dark dot in its faint kidney spot

Xestia dilucida:
  look: purplish red-brown moth with large pale spots and a paler outer band

Xestia ditrapezium:
  look: dark purplish-brown moth with black blocks around its spots and a black wingtip mark

Xestia dolosa:
  look: dark grey-brown moth with a pale triangle set in a black bar

Xestia oblata:
  look: rosy-brown moth with a pale leading edge and dark patches between pale spots

Xestia praevia:
  look: mottled grey-brown moth with jagged lines and large pale spots linked by black

Xestia sexstrigata:
  look: reddish-brown moth with dark veins and several thin dark crosslines

Xestia smithii:
  size: [35, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: plain brown moth with two small black dots near the wingtip

Xestia stigmatica:
  look: dark purplish-brown moth with a dark square between its spots and dusky outer band

Xestia triangulum:
  look: pale grey-brown moth with two blackish squarish blocks and a black wingtip mark

Xestia xanthographa:
  name:
    fr: Trimaculée
    de: Braune Spätsommer-Bodeneule
  size: [32, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: A squarish pale spot gives this late summer moth away. It feeds on heather and ragwort flowers after dark. Its caterpillar grazes grass on mild winter nights.
    fr: Une tache claire presque carrée trahit ce papillon de fin d'été. La nuit, il butine bruyère et séneçon. Sa chenille broute l'herbe par les douces nuits d'hiver.
    es: Una mancha clara casi cuadrada delata a esta polilla de finales del verano. De noche liba en brezos y otras flores. Su oruga pasta en las noches templadas de invierno.
    de: Ein fast eckiger heller Fleck verrät diesen Spätsommerfalter. Nachts saugt er an Heide und Kreuzkraut. Seine Raupe weidet in milden Winternächten Gras.
  look: brown moth with a pale squarish kidney spot and small round spot

Xylena:
  size: [42, 66]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Xylena curvimacula:
  look: twig-like tan and brown moth with rolled wings and a curved dark mark

Xylena exsoleta:
  look: large grey and buff moth with rolled wings, resembling a broken stick

Xylena nupera:
  look: large stick-like moth with rolled red-brown and tan wings and black dashes

Xylena solidaginis:
  look: narrow streaky grey moth with a white-edged kidney spot and black wedges

Xylena vetusta:
  look: stick-like moth with rolled buff and mahogany wings and a dark thorax

Xylocampa areola:
  look: furry mottled grey moth with joined pale spots and a black basal streak

Zosteropoda hirtipes:
  look: golden-tan moth with sharply angled brown lines and densely tufted legs
