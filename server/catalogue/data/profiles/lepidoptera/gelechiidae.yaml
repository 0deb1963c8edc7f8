# Model-written. See docs/catalogue.md.
Gelechiidae:
  name:
    en: Twirler moths
    fr: Géléchiidés
    es: Geléquidos
    de: Palpenmotten
  phrase:
    en: a twirler moth
    fr: une petite teigne
    es: una polillita geléquida
    de: eine Palpenmotte
  size: [7, 24]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, fields]
  danger: harmless
  behaviour:
    en: These tiny moths have mouth feelers that curve up like horns. Their caterpillars feed hidden in folded leaves, seeds or stems. Some adults run round in circles on a leaf, as if dancing.
    fr: Ces minuscules papillons portent près de la bouche deux palpes recourbés comme des cornes. Leurs chenilles mangent cachées dans des feuilles pliées, des graines ou des tiges. Certains adultes tournent en rond sur une feuille, comme s'ils dansaient.
    es: Estas polillas diminutas tienen junto a la boca dos piezas curvadas como cuernos. Sus orugas comen ocultas en hojas dobladas, semillas o tallos. Algunos adultos giran sobre una hoja como si bailaran.
    de: Diese winzigen Motten haben Mundtaster, die wie Hörner nach oben gebogen sind. Ihre Raupen fressen versteckt in gefalteten Blättern, Samen oder Stängeln. Manche Falter drehen sich auf einem Blatt im Kreis, als würden sie tanzen.
  look: tiny narrow-winged moth with long upcurved palps and fringed wings folded flat

Acompsia cinerella:
  regions: [europe, northern-asia]
  look: small plain grey-brown moth with upcurved horn-like palps

Anacampsis:
  size: [11, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Anacampsis agrimoniella:
  regions: [eastern-north-america]
  look: small dark grey-brown moth with a white line before its blackish wing ends

Anacampsis blattariella:
  regions: [europe, northern-asia]
  look: small narrow moth mottled black and whitish grey with a pale angled line

Anacampsis coverdalella:
  regions: [eastern-north-america]

Anacampsis levipedella:
  regions: [eastern-north-america]

Anacampsis niveopulvella:
  regions: [western-north-america, eastern-north-america]
  look: small blackish moth dusted white with a pale zigzag outer line

Aristotelia:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Aristotelia corallina:
  look: tiny narrow dark brown moth with a coral-pinkish stripe along its back

Aristotelia elegantella:
  look: tiny orange-brown moth with bright white bands and black marks

Aristotelia roseosuffusella:
  look: tiny narrow moth with slanting brown and white bands flushed pink

Aroga compositella:
  regions: [western-north-america, eastern-north-america]
  look: tiny black moth with a white head and white spots

Arogalea cristifasciella:
  regions: [eastern-north-america]
  look: tiny white moth with a slanting black band and black edge spots

Athrips mouffetella:
  look: small narrow ash-grey moth with several tiny black dots

Battaristis vittella:
  regions: [eastern-north-america]
  look: tiny orange-brown moth with silvery grey crossbands on its wings

Brachmia blandella:
  regions: [europe]
  look: tiny ochre moth with brown clouding, dark dots and pointed wings

Bryotropha affinis:
  regions: [europe]
  look: tiny dark speckled moth with black dots and pale yellowish spots

Bryotropha terrella:
  look: small narrow plain brown moth with faint dark dots

Chionodes discoocellella:
  regions: [eastern-north-america]
  look: small glossy dark purplish-brown moth with a pale-ringed spot

Chionodes mariona:
  look: tiny black moth with a creamy head and thorax and white spots

Chionodes mediofuscella:
  size: [11, 17]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: This tiny moth is pale at the front and smudged with black behind. Its caterpillar eats the seeds of giant ragweed.
    fr: Ce minuscule papillon est pâle à l'avant et barbouillé de noir à l'arrière. Sa chenille mange les graines de la grande ambroisie.
    es: Esta polilla diminuta es pálida por delante y tiznada de negro por detrás. Su oruga come semillas de ambrosía gigante.
    de: Diese winzige Motte ist vorn hell und hinten schwarz verschmiert. Ihre Raupe frisst die Samen der Riesen-Ambrosie.
  mark:
    en: Narrow wings, tan in front and smudged blackish behind
    fr: Ailes étroites, beiges devant et noirâtres derrière
    es: Alas estrechas, canela delante y negruzcas detrás
    de: Schmale Flügel, vorn beige, hinten schwärzlich verwischt
  look: tiny narrow moth with tan base and smudged blackish outer wing

Chrysoesthia drurella:
  look: tiny bright orange-red moth with black and metallic silver markings

Chrysoesthia sexguttella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny dark grey moth with yellow-orange patches on its wings

Deltophora glandiferella:
  look: tiny pale grey moth with a bold dark saddle on its back

Deltophora sella:
  look: tiny grey moth with a black saddle patch and small black spots

Dichomeris:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Dichomeris bilobella:
  look: small blue-grey moth with dark lobed patches and a brownish outer band

Dichomeris capnites:
  regions: [australia]
  look: small plain smoky grey-brown moth with a pointed snout

Dichomeris flavocostella:
  size: [15, 18]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: A cream stripe edges each dark wing. The caterpillar folds the leaves of goldenrods and asters to feed in hiding.
    fr: Une bande crème borde chacune de ses ailes sombres. La chenille plie les feuilles des verges d'or et des asters pour manger à l'abri.
    es: Una franja crema bordea cada ala oscura. La oruga dobla hojas de vara de oro y de áster para comer escondida.
    de: Ein cremefarbener Streifen säumt jeden dunklen Flügel. Die Raupe faltet Blätter von Goldruten und Astern, um versteckt zu fressen.
  mark:
    en: A cream edge stripe with a tooth, on blackish wings
    fr: Un liseré crème muni d'une dent sur des ailes noirâtres
    es: Un borde crema con un diente en alas negruzcas
    de: Heller Randstreif mit Zahn auf schwärzlichen Flügeln
  look: small blackish moth with a cream front stripe bearing a tooth

Dichomeris inserrata:
  regions: [eastern-north-america]
  look: small blackish moth with a broad creamy stripe along the leading edge

Dichomeris inversella:
  regions: [eastern-north-america]
  look: small speckled grey-brown moth with a tufted snout and darker wing ends

Dichomeris juncidella:
  regions: [eastern-north-america]
  look: small dark brown moth with orange palps and faint dots

Dichomeris ligulella:
  look: small narrow brown snouted moth, often with a cream stripe along the leading edge

Dichomeris marginella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small brown snouted moth with white stripes along both wing edges

Dichomeris nonstrigella:
  regions: [eastern-north-america]
  look: a small plain blue-black moth with orange palps

Dichomeris ochripalpella:
  regions: [eastern-north-america]
  look: small dark moth with leaden blue sheen and bright orange palps

Dichomeris punctidiscellus:
  regions: [eastern-north-america]

Dichomeris punctipennella:
  regions: [eastern-north-america]
  look: small pale grey-buff snouted moth with black dots and dark wing ends

Dichomeris ventrellus:
  regions: [eastern-north-america]

Fascista cercerisella:
  regions: [eastern-north-america]
  look: tiny velvety black moth with a white head and bold white spots

Friseria cockerelli:
  look: tiny orange-tan moth with dark brown patches on its wings

Gnorimoschema baccharisella:
  regions: [western-north-america]
  look: small narrow grey and rusty moth with a paler tan head and shoulders

Gnorimoschema gallaesolidaginis:
  regions: [western-north-america, eastern-north-america]
  look: small long-winged grey moth with a large brown patch along the wing

Helcystogramma hystricella:
  regions: [eastern-north-america]
  look: small straw moth with many fine brown lengthwise streaks

Helcystogramma rufescens:
  regions: [europe]
  look: small pale ochre moth with faintly lined veins and curved palps

Helcystogramma triannulella:
  look: small narrow dark brown moth with tiny pale-ringed spots

Hypatima spathota:
  look: small narrow pale brown moth with dark streaks and tufted palps

Metzneria lappella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small narrow straw moth with brown streaks, dark dots and long curved palps

Palumbina guerinii:
  look: tiny slender glossy grey moth with slanting white bands and bristly hind legs

Pexicopia malvella:
  look: small mottled ochre-grey moth with a darker outer band

Phthorimaea operculella:
  name:
    en: Potato Tuber Moth
    fr: Teigne de la pomme de terre
    es: Polilla de la patata
    de: Kartoffelmotte
  size: [12, 17]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its caterpillars mine potato leaves and tunnel through the tubers, in the field and in storage. It has followed the potato from South America to warm lands everywhere.
    fr: Ses chenilles minent les feuilles de pomme de terre et creusent les tubercules, au champ comme en cave. Elle a suivi cette plante d'Amérique du Sud dans tous les pays chauds.
    es: Sus orugas minan las hojas de la patata o papa y perforan los tubérculos, en el campo y en el almacén. Ha seguido a esa planta desde Sudamérica a las tierras cálidas del mundo.
    de: Ihre Raupen minieren in Kartoffelblättern und durchbohren die Knollen, auf dem Feld wie im Lager. Sie folgte der Kartoffel aus Südamerika in warme Länder der ganzen Welt.
  look: tiny narrow grey-brown moth with dark speckles and fringed wings, on potatoes

Platyedra subcinerea:
  look: small narrow dusty grey-buff moth with small dark dots

Polyhymno luteostrigella:
  regions: [eastern-north-america, central-america]
  look: tiny white moth with golden-brown lengthwise stripes and tailed wingtips

Recurvaria leucatella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny black moth with a white head and broad white band

Sitotroga cerealella:
  name:
    en: Angoumois Grain Moth
    fr: Alucite des céréales
    es: Palomilla de los cereales
    de: Getreidemotte
  size: [10, 18]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: Each caterpillar grows up inside a single grain of wheat, maize or rice. Before it pupates it prepares a round door, through which the moth will leave.
    fr: Chaque chenille grandit dans un seul grain de blé, de maïs ou de riz. Avant de se transformer, elle prépare une porte ronde par où sortira le papillon.
    es: Cada oruga crece dentro de un solo grano de trigo, maíz o arroz. Antes de transformarse prepara una puerta redonda por la que saldrá la polilla.
    de: Jede Raupe wächst in einem einzigen Weizen-, Mais- oder Reiskorn heran. Vor dem Verpuppen bereitet sie eine runde Tür vor, durch die die Motte schlüpft.
  look: tiny plain straw-coloured moth with narrow pointed long-fringed wings, on stored grain

Stegasta bosqueella:
  size: [10, 13]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: The caterpillar is cream with a red collar behind its head. It feeds inside the folded young leaves of peanut plants.
    fr: La chenille est crème, avec un collier rouge derrière la tête. Elle mange dans les jeunes feuilles encore pliées de l'arachide.
    es: La oruga es de color crema, con un collar rojo tras la cabeza. Come dentro de las hojas tiernas, aún plegadas, del maní o cacahuete.
    de: Die Raupe ist cremefarben mit einem roten Kragen hinter dem Kopf. Sie frisst in den noch gefalteten jungen Blättern der Erdnuss.
  mark:
    en: An orange-cream patch down the back of blackish wings
    fr: Une tache crème orangé sur le dos des ailes noirâtres
    es: Una mancha crema anaranjada en el dorso de alas negruzcas
    de: Cremeoranger Rückenfleck auf schwärzlichen Flügeln
  look: tiny blackish moth with an orange-cream back patch and white spot

Stegasta variana:
  look: tiny dark brown moth with a pale creamy-orange patch along its back

Strobisia proserpinella:
  regions: [eastern-north-america]

Symmetrischema tangolias:
  regions: [western-north-america, south-america, australia, new-zealand-pacific]
  look: small narrow grey-brown moth with a dark triangular patch on each side

Teleiodes luculella:
  regions: [europe]
  look: tiny blackish moth with a white and yellow semicircle on each wing edge

Telphusa longifasciella:
  look: small black moth with a white head and curving white back stripe

Theisoa constrictella:
  regions: [eastern-north-america]
  look: tiny ochre moth with a dark white-edged crossband

Tuta absoluta:
  name:
    en: Tomato Leafminer
    fr: Mineuse de la tomate
    es: Polilla del tomate
    de: Tomatenminiermotte
  size: [8, 11]
  colours: [grey, brown]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: The caterpillars hollow out pale blotches in tomato leaves and bore into the fruit. This South American moth reached Spain in 2006 and soon spread across Africa and Asia.
    fr: Les chenilles creusent des taches pâles dans les feuilles de tomate et percent les fruits. Venu d'Amérique du Sud, ce papillon a atteint l'Espagne en 2006, puis l'Afrique et l'Asie.
    es: Las orugas excavan manchas pálidas en las hojas del tomate y perforan los frutos. Esta polilla sudamericana llegó a España en 2006 y pronto se extendió por África y Asia.
    de: Die Raupen höhlen helle Flecken in Tomatenblätter und bohren sich in die Früchte. Die südamerikanische Motte erreichte 2006 Spanien und bald darauf Afrika und Asien.
  look: tiny slender mottled grey-brown moth with black specks and banded antennae, on tomato
  larvaLook: tiny greenish caterpillar inside a pale blotch in a tomato leaf

Untomia albistrigella:
  regions: [eastern-north-america]
  look: tiny grey-brown moth with a thin white angled line near the wingtip
