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

Abrostola:
  size: [24, 36]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Achatia distincta:
  size: [30, 37]
  colours: [grey]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey moth with crisp black lines, outlined spots and a black dash

Acontia lucida:
  name:
    fr: Collier blanc
    de: Malveneule
  size: [26, 30]
  colours: [white, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: moth with white thorax and wing bases and a dark marbled outer half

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
  larvaLook: hairy or tufted caterpillar, often boldly coloured, resting with its head curled sideways

Acronicta aceris:
  name:
    fr: Noctuelle de l'érable
    de: Ahorn-Rindeneule
  size: [38, 45]
  colours: [grey]
  regions: [europe, north-africa-middle-east]
  danger: caution
  look: pale peppery grey moth with fine dark lines and white hindwings
  larvaLook: caterpillar with long yellow and orange tufts and black-edged white diamonds

Acronicta americana:
  name:
    fr: Acronicte d'Amérique
  size: [50, 65]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  behaviour:
    en: The grey moth is named after little dagger marks on its wings. Its shaggy yellow caterpillar eats maple and other leaves, and often crosses paths in autumn.
    fr: Ce papillon gris porte de petits poignards dessinés sur les ailes. Sa chenille jaune hirsute mange l'érable et d'autres arbres, et traverse souvent les sentiers en automne.
    es: Esta polilla gris lleva pequeñas dagas dibujadas en las alas. Su oruga amarilla y melenuda come arce y otras hojas, y suele cruzar senderos en otoño.
    de: Der graue Falter trägt kleine Dolchzeichen auf den Flügeln. Seine zottige gelbe Raupe frisst Ahorn und anderes Laub und kreuzt im Herbst oft Wege.
  look: large grey moth with doubled jagged lines and a small dagger mark
  larvaLook: shaggy yellow or white caterpillar with five long black hair pencils

Acronicta fallax:
  size: [32, 42]
  colours: [green, black]
  regions: [eastern-north-america]
  danger: caution
  look: pale green moth with scattered bold black marks

Acronicta impleta:
  size: [40, 50]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  look: grey moth heavily mottled with black zigzag lines and a ringed spot

Acronicta innotata:
  size: [35, 40]
  colours: [white, grey]
  regions: [eastern-north-america]
  danger: caution
  look: whitish grey moth with sparse black marks and no dagger dashes

Acronicta insita:
  size: [45, 55]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]
  danger: caution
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
  look: whitish straw moth with pointed wings and fine brown lengthwise streaks
  larvaLook: black and cream caterpillar with orange bristly warts on cattails

Acronicta oblinita:
  size: [36, 54]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  behaviour:
    en: The moth's grey markings look smudged by a thumb. Its black and yellow caterpillar feeds openly in marshes, on smartweed, willow and cattails.
    fr: Ses dessins gris semblent étalés avec le pouce. Sa chenille noir et jaune mange à découvert dans les marais, sur la renouée, le saule et les massettes.
    es: Sus dibujos grises parecen emborronados con el dedo. Su oruga negra y amarilla come a la vista en los pantanos, sobre sauces y espadañas.
    de: Seine graue Zeichnung wirkt wie mit dem Daumen verwischt. Die schwarz-gelbe Raupe frisst offen im Sumpf an Knöterich, Weide und Rohrkolben.
  look: narrow pointed grey moth with smeared dark streaks and white hindwings
  larvaLook: black bristly caterpillar with a bright yellow notched side stripe

Acronicta rubricoma:
  size: [36, 45]
  colours: [grey]
  regions: [eastern-north-america]
  danger: caution
  look: grey moth with doubled scalloped lines and a dark-centred kidney spot

Acronicta rumicis:
  name:
    fr: Noctuelle de la patience
  size: [34, 44]
  colours: [grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  behaviour:
    en: The moth is as grey as an old fence, but its caterpillar is showy, with red and white spots. It feeds in full view on dock, bramble and garden plants.
    fr: Le papillon est gris comme une vieille clôture, mais sa chenille s'affiche en rouge et blanc. Elle mange à découvert oseille, ronce et plantes du jardin.
    es: La polilla es gris como una cerca vieja, pero su oruga luce manchas rojas y blancas. Come a la vista acederas, zarzas y plantas de jardín.
    de: Der Falter ist grau wie ein alter Zaun, doch seine Raupe prunkt mit roten und weißen Flecken. Sie frisst ganz offen an Ampfer, Brombeere und Gartenpflanzen.
  look: mottled dark grey moth with a small white mark on the inner edge
  larvaLook: dark tufted caterpillar with red back spots, white patches and red-white side stripe

Acronicta superans:
  size: [40, 46]
  colours: [grey, black, white]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  look: marbled whitish and charcoal moth with an orange patch at the base

Acronicta vinnula:
  size: [28, 32]
  colours: [grey, green, white]
  regions: [eastern-north-america]
  danger: caution
  look: small whitish moth with olive-grey shading and black dashes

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

Agrotis:
  size: [28, 52]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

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

Agrotis infusa:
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
  size: [30, 34]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: pale or dark brown moth with a narrow shuttle-shaped spot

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

Agrotis venerabilis:
  size: [32, 40]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown moth with dark front edge and long black dart

Allagrapha aerea:
  size: [30, 40]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: coppery brown tufted moth with wavy dark lines and no silver mark

Alypia:
  size: [24, 37]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]

Alypia octomaculata:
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

Amphipyra:
  size: [32, 56]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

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

Amyna stricta:
  size: [20, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: small dull brown moth with a pale figure-eight spot

Anagrapha falcifera:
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

Anarta trifolii:
  name:
    fr: Noctuelle du trèfle
    de: Meldenflureule
  size: [30, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: grey-brown moth with a dark kidney spot and pale W mark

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

Apamea:
  size: [30, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Apamea amputatrix:
  size: [38, 46]
  colours: [brown, red, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: moth with red-brown middle band, grey outer band and pale kidney spot

Apamea devastator:
  name:
    en: Glassy Cutworm Moth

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

Aporophyla:
  size: [34, 46]
  regions: [europe, north-africa-middle-east]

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
  larvaLook: black and yellow banded caterpillar with red spots and sparse white hairs

Athetis tarda:
  size: [23, 33]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: dull grey-brown moth with fine lines and tiny pale dots

Autographa:
  size: [30, 46]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Autographa californica:
  size: [36, 42]
  colours: [grey, brown]
  regions: [western-north-america, central-america]
  danger: harmless
  look: marbled grey tufted moth with a silver hook mark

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

Axylia putris:
  name:
    fr: Noctuelle putride
    de: Putris-Erdeule
  size: [28, 34]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  danger: harmless
  look: rolled straw moth with dark front edge, like a broken stalk

Balsa malana:
  name:
    en: Many-dotted Appleworm Moth

Balsa tristrigella:
  size: [24, 30]
  colours: [grey]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey broad-shouldered moth with fine black streaks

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
  larvaLook: black caterpillar with cream spots and orange ends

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

Caradrina:
  size: [24, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Cerastis:
  size: [30, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cerma cerintha:
  size: [28, 33]
  colours: [white, brown, green]
  regions: [eastern-north-america]
  danger: harmless
  look: white moth with dark red-brown and mossy patches at base and tip

Cerma cora:
  name:
    en: Owl-eyed Bird-dropping Moth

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
  larvaLook: caterpillar with long silky white hair and a black and yellow face

Charadra deridens:
  size: [38, 48]
  colours: [grey, white, black]
  regions: [eastern-north-america]
  danger: mild
  look: furry grey moth with black lines and spots like a laughing face

Charadra dispulsa:
  size: [30, 38]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: furry pale grey moth with thin black lines and a whitish spot

Choephora fungorum:
  size: [33, 47]
  colours: [brown, orange]
  regions: [eastern-north-america]
  danger: harmless
  look: orange-brown moth with thin lines and a dark bent central shade

Chrysodeixis:
  size: [28, 42]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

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

Chytonix palliatricula:
  size: [28, 33]
  colours: [grey, brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey-brown moth with black dash and white dot, often a large white patch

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
  larvaLook: pale hairy caterpillar with reddish or black tufts

Colocasia coryli:
  name:
    fr: Noctuelle du coudrier
    de: Haseleule
  size: [28, 36]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  danger: mild
  look: furry moth with brown inner half, grey outer half and a ringed spot

Colocasia propinquilinea:
  size: [33, 45]
  colours: [grey]
  regions: [eastern-north-america]
  danger: mild
  look: furry pale grey moth with close black lines and yellowish antennae

Condica:
  size: [24, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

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

Conistra:
  size: [28, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Copivaleria grotei:
  size: [35, 42]
  colours: [grey, green, white]
  regions: [eastern-north-america]
  danger: harmless
  look: dark grey moth with mossy speckles and whitish patches

Cosmia calami:
  size: [25, 34]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: pale yellowish or orange moth with two thin converging lines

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

Cryphia algae:
  name:
    fr: Bryophile vert-mousse
    de: Dunkelgrüne Flechteneule
  size: [22, 28]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: small moth with mossy green base and a dark brown middle band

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

Cucullia asteroides:
  size: [42, 50]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: narrow pale grey moth with rusty edges and a pointed hood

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

Cucullia intermedia:
  name:
    en: Goldenrod Cutworm Moth

Cucullia verbasci:
  name:
    fr: Brèche
    de: Königskerzen-Mönch
  size: [44, 52]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  larvaLook: whitish caterpillar with yellow patches and black spots on mullein

Deltote:
  size: [18, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Deltote pygarga:
  name:
    fr: Albule
    de: Waldrasen-Grasmotteneulchen
  size: [20, 24]
  colours: [brown, white]
  regions: [europe, northern-asia]
  danger: harmless
  look: small marbled dark brown moth with a white outer corner patch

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

Diachrysia stenochrysis:
  name:
    en: null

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

Diastema tigris:
  size: [24, 30]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: cream moth with blocks of orange-brown outlined in dark

Dryobotodes:
  size: [28, 38]
  regions: [europe, north-africa-middle-east]

Egira:
  size: [32, 44]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe]

Elaphria:
  size: [18, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]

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

Euplexia benesimilis:
  size: [28, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: creased dark brown moth with blackish band and pale kidney spot

Eupsilia:
  size: [32, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Eurois occulta:
  name:
    fr: Occulte
    de: Graue Heidelbeereule
  size: [52, 62]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  look: large marbled grey moth with pale spots and white-fringed hindwings

Euxoa:
  size: [28, 46]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Euxoa auxiliaris:
  name:
    en: Army Cutworm Moth

Euxoa detersa:
  name:
    en: Sand Cutworm Moth

Euxoa ochrogaster:
  name:
    en: Redbacked Cutworm Moth

Euxoa tessellata:
  name:
    en: Striped Cutworm Moth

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

Feltia subterranea:
  name:
    en: Granulate Cutworm Moth
  size: [38, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: brown moth with a black bar joining two spots and white hindwings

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

Griposia aprilina:
  name:
    en: Merveille du Jour

Hadena:
  size: [27, 40]
  regions: [europe, north-africa-middle-east, northern-asia]

Hadena perplexa:
  name:
    en: Tawny Shears

Harrisimemna trisignata:
  size: [30, 36]
  colours: [white, black, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: white and black moth with three round red-brown spots per wing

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

Heliothis:
  size: [26, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Hemieuxoa rudens:
  size: [30, 36]
  colours: [brown]
  regions: [western-north-america, central-america]
  danger: harmless
  look: narrow tan moth with a black streak around pale spots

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

Lacanobia:
  size: [32, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Lacanobia oleracea:
  name:
    fr: Noctuelle potagère
    de: Gemüseeule
  size: [32, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: red-brown moth with an orange kidney spot and white W-marked outer line

Lacinipolia:
  size: [21, 35]
  regions: [western-north-america, eastern-north-america, central-america]

Lacinipolia laudabilis:
  size: [25, 30]
  colours: [green, white, brown]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: pale green and white moth with a dark or reddish middle band

Lacinipolia olivacea:
  size: [23, 28]
  colours: [grey, green, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: small grey moth with dark middle band and whitish or greenish patches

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

Lateroligia ophiogramma:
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

Lithacodia musta:
  size: [16, 20]
  colours: [brown, green]
  regions: [eastern-north-america]
  danger: harmless
  look: tiny red-brown moth with bright mossy green patches

Lithophane:
  size: [32, 48]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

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

Melanchra picta:
  name:
    en: Zebra Caterpillar Moth

Mesoligia furuncula:
  name:
    fr: Noctuelle furoncle
    de: Trockenrasen-Halmeulchen
  size: [22, 28]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: small slim moth with dark inner half and pale outer half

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
  larvaLook: hairy black caterpillar with three cream patches and red warts

Moma alpium:
  name:
    en: Scarce Merveille du Jour

Morrisonia confusa:
  size: [34, 42]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: wood-grained grey and brown moth with black streaks and white flecks

Morrisonia latex:
  size: [40, 50]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey moth with dark brown flowing smears and a black dash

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

Mythimna convecta:
  name:
    en: Australian Armyworm Moth
  size: [35, 42]
  colours: [brown]
  regions: [australia]
  danger: harmless
  look: speckled tan or reddish moth with a tiny white central dot

Mythimna oxygala:
  size: [30, 36]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: straw moth with pale veins and a few tiny black dots

Mythimna separata:
  name:
    en: Northern Armyworm Moth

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

Nedra ramosula:
  size: [30, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: streaked grey and brown moth with a pale half-moon spot

Neogalea sunia:
  name:
    en: Lantana Stick Moth

Nephelodes minians:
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

Noctua fimbriata:
  name:
    de: Bunte Bandeule
  colours: [brown, orange, black]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: stout buff or olive moth with orange hindwings broadly bordered black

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

Ochropleura implecta:
  size: [25, 32]
  colours: [brown, red, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: red-brown moth with a cream stripe along the front edge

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

Orthosia cerasi:
  name:
    fr: Orthosie du cerisier
    de: Rundflügel-Kätzcheneule
  size: [34, 40]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: plain sandy brown moth with two large pale-ringed spots and pale line

Orthosia gothica:
  name:
    fr: Gothique
    de: Gothica-Kätzcheneule
  size: [30, 36]
  colours: [brown, grey, black]
  regions: [europe, northern-asia]
  danger: harmless
  look: furry grey-brown moth with a bold black saddle-shaped mark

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

Orthosia revicta:
  name:
    en: Subdued Quaker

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
  larvaLook: dark tufted caterpillar with white side marks on conifers

Panthea acronyctoides:
  size: [32, 42]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: furry whitish or grey moth with heavy black zigzag lines

Panthea furcilla:
  size: [33, 50]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: furry grey moth with several black cross lines

Papaipema:
  size: [26, 52]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]

Papaipema inquaesita:
  size: [28, 38]
  colours: [orange, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: orange moth with thin brown veins and angled lines

Papaipema pterisii:
  size: [28, 36]
  colours: [orange, brown, white]
  regions: [eastern-north-america]
  danger: harmless
  look: orange moth with purplish border and clusters of white spots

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

Plusia:
  size: [30, 40]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Polia:
  size: [40, 62]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Polia nimbosa:
  size: [45, 62]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: large pale grey moth with scalloped lines and big outlined spots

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

Ponometia:
  size: [14, 26]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Ponometia candefacta:
  size: [18, 22]
  colours: [white, grey, green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  danger: harmless
  look: small white moth with olive and grey outer half and round grey spot

Ponometia erastrioides:
  size: [16, 21]
  colours: [white, black, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: small white moth with a blackish patch on the outer wing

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

Proteuxoa hypochalchis:
  size: [28, 36]
  colours: [brown]
  regions: [australia]
  danger: harmless
  look: glossy dark brown moth with small pale kidney marks and brassy hindwings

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

Psaphida:
  size: [32, 44]
  colours: [grey]
  regions: [eastern-north-america]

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

Pseudohermonassa bicarnea:
  size: [32, 40]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: harmless
  look: dark brown moth with two pinkish tan patches on the front edge

Psychomorpha epimenis:
  size: [22, 27]
  colours: [black, white, red]
  regions: [eastern-north-america]
  danger: harmless
  look: small black day-flying moth with white forewing and red hindwing patches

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

Schinia rivulosa:
  size: [25, 31]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: brown moth with curved white lines enclosing a pale hourglass band

Sideridis:
  size: [30, 44]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Spodoptera:
  size: [24, 48]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Spodoptera eridania:
  name:
    en: Southern Armyworm Moth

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

Spodoptera litura:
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

Spodoptera praefica:
  name:
    en: Western Yellowstriped Armyworm Moth

Spragueia:
  size: [12, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Spragueia guttata:
  size: [15, 19]
  colours: [orange, black, yellow]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: tiny moth with cream patches outlined black and orange edges

Spragueia leo:
  size: [12, 18]
  colours: [orange, black, white]
  regions: [eastern-north-america]
  danger: harmless
  look: tiny moth with orange, black and cream stripes and patches

Striacosta albicosta:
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

Sympistis:
  size: [26, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]

Syngrapha:
  size: [28, 40]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Syngrapha rectangula:
  size: [32, 36]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: black and silvery white patterned tufted moth

Tarache aprica:
  size: [20, 29]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: small white and dark grey blotched moth like a bird dropping

Tarache quadriplaga:
  size: [20, 26]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: small white and dark grey moth with two patches on each front edge

Thysanoplusia orichalcea:
  size: [36, 44]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: brown tufted moth with a large shining gold patch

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

Tripudia:
  size: [10, 18]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Tripudia quadrifera:
  size: [11, 16]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: tiny grey-brown moth with a dark squarish saddle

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

Xanthia:
  size: [28, 40]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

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

Xestia smithii:
  size: [35, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: plain brown moth with two small black dots near the wingtip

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
