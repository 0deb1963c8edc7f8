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
  danger: harmless
  behaviour:
    en: These tiny moths have mouth feelers that curve up like horns. Their caterpillars feed hidden in folded leaves, seeds or stems. Some adults run round in circles on a leaf, as if dancing.
    fr: Ces minuscules papillons portent près de la bouche deux palpes recourbés comme des cornes. Leurs chenilles mangent cachées dans des feuilles pliées, des graines ou des tiges. Certains adultes tournent en rond sur une feuille, comme s'ils dansaient.
    es: Estas polillas diminutas tienen junto a la boca dos piezas curvadas como cuernos. Sus orugas comen ocultas en hojas dobladas, semillas o tallos. Algunos adultos giran sobre una hoja como si bailaran.
    de: Diese winzigen Motten haben Mundtaster, die wie Hörner nach oben gebogen sind. Ihre Raupen fressen versteckt in gefalteten Blättern, Samen oder Stängeln. Manche Falter drehen sich auf einem Blatt im Kreis, als würden sie tanzen.
  look: tiny narrow-winged moth with long upcurved palps and fringed wings folded flat

Anacampsis:
  size: [11, 20]
  regions: [western-north-america, eastern-north-america, europe]

Aristotelia:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, central-america]

Chionodes mediofuscella:
  size: [11, 17]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: tiny narrow moth with tan base and smudged blackish outer wing

Dichomeris:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia]

Dichomeris flavocostella:
  size: [15, 18]
  colours: [black, white]
  regions: [eastern-north-america]
  danger: harmless
  look: small blackish moth with a cream front stripe bearing a tooth

Stegasta bosqueella:
  size: [10, 13]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: tiny blackish moth with an orange-cream back patch and white spot
