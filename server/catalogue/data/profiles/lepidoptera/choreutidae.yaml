# Model-written. See docs/catalogue.md.
Choreutidae:
  name:
    en: Metalmark moths
    fr: Choreutidés
    es: Coréutidos
    de: Spreizflügelfalter
  phrase:
    en: a metalmark moth
    fr: un petit papillon choreutidé
    es: una pequeña polilla coréutida
    de: ein Spreizflügelfalter
  size: [8, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: These tiny moths strut jerkily over leaves and flowers by day. Their caterpillars scrape leaves under a sheet of silk. Some tropical kinds look and move so much like jumping spiders that real spiders are fooled.
    fr: Ces minuscules papillons se promènent par saccades sur les feuilles et les fleurs, en plein jour. Leurs chenilles grattent les feuilles sous un voile de soie. Certaines espèces tropicales imitent si bien les araignées sauteuses que les vraies s'y trompent.
    es: Estas polillas diminutas caminan a tirones sobre hojas y flores durante el día. Sus orugas raspan las hojas bajo un velo de seda. Algunas especies tropicales imitan tan bien a las arañas saltarinas que engañan a las de verdad.
    de: Diese winzigen Falter stolzieren tagsüber ruckartig über Blätter und Blüten. Ihre Raupen schaben unter einem Seidenschleier an Blättern. Manche tropischen Arten ahmen Springspinnen so gut nach, dass echte Spinnen darauf hereinfallen.
  look: tiny broad-winged brown or orange moth with metallic flecks, holding its wings slightly raised

Anthophila:
  size: [10, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Anthophila fabriciana:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny triangular mottled grey-brown moth with whitish zigzag lines and white-notched fringes

Choreutis:
  size: [9, 20]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Choreutis amethystodes:
  regions: [southern-asia]
  look: tiny broad-winged brown and orange moth with shimmering violet bands

Choreutis basalis:
  regions: [southern-asia, australia]

Choreutis diana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny broad-winged grey-brown moth with frosty white and dark zigzag bands

Choreutis nemorana:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small triangular tawny-brown moth with frosted pale lines and wavy wing edges

Choreutis ophiosema:
  regions: [southern-asia, australia]

Choreutis pariana:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny triangular reddish to grey-brown moth with dark wavy crosslines

Choreutis sexfasciella:
  look: tiny dark brown moth with several pale metallic crossbands on broad raised wings

Prochoreutis inflatella:
  regions: [western-north-america, eastern-north-america]
  look: tiny dark brown and orange moth frosted white and sprinkled with silver spots

Saptha:
  size: [14, 20]
  colours: [black, green]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Saptha beryllitis:
  look: small black moth with glittering metallic green bands and coppery outer wings

Saptha divitiosa:
  look: small black moth with brilliant blue-green bands and a golden-purple sheen

Tebenna:
  size: [8, 14]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Tebenna gnaphaliella:
  regions: [western-north-america, eastern-north-america]
  look: tiny brown moth with orange shoulders, whitish bands and silver-centred black spots

Tebenna micalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: tiny brown moth with orange wing bases and black patches dotted with metallic silver
