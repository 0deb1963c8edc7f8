# Model-written. See docs/catalogue.md.
Pterophoridae:
  name:
    en: Plume moths
    fr: Ptérophores
    es: Polillas pluma
    de: Federmotten
  phrase:
    en: a plume moth
    fr: un ptérophore
    es: una polilla pluma
    de: eine Federmotte
  size: [10, 42]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Resting plume moths look like a letter T on walls and plants. Their wings are split into feathery fingers, which most roll up. The caterpillars eat leaves and flowers or bore into stems.
    fr: Au repos, les ptérophores dessinent un T sur les murs et les plantes. Leurs ailes sont découpées en plumes, que la plupart enroulent. Les chenilles mangent feuilles et fleurs ou creusent les tiges.
    es: Posadas en muros y plantas, las polillas pluma parecen una letra T. Sus alas se dividen en plumas, que casi todas enrollan. Las orugas comen hojas y flores o perforan tallos.
    de: Ruhende Federmotten sehen an Wänden und Pflanzen aus wie ein T. Ihre Flügel sind in Federn gespalten, die die meisten einrollen. Die Raupen fressen Blätter und Blüten oder bohren in Stängeln.
  look: thin T-shaped moth with narrow rolled or feathery wings and long spurred legs

Adaina ambrosiae:
  look: tiny T-shaped greyish-white plume moth with scattered brown specks

Amblyptilia acanthadactyla:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: T-shaped reddish-brown plume moth with dark triangles near hooked wingtips

Amblyptilia pica:
  regions: [western-north-america, eastern-north-america]
  look: T-shaped plume moth mottled grey, black and white with dark triangular patches

Anstenoptilia marmarodactyla:
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  look: T-shaped grey-brown plume moth with a dark triangle and pale line near the tips

Cnaemidophorus rhododactyla:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: T-shaped rusty-orange plume moth with white bars and banded tufted legs

Diacrotricha fasciola:
  regions: [southern-asia]

Emmelina monodactyla:
  name:
    fr: Ptérophore commun
    de: Windenfedermotte
  size: [18, 27]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: It rolls its feathery wings so tightly that it looks like a letter T on the wall. You can find it even in winter. Its caterpillar eats bindweed.
    fr: Il roule si bien ses ailes plumeuses qu'il dessine un T sur le mur. On le trouve même en hiver. Sa chenille mange le liseron.
    es: Enrolla tanto sus alas plumosas que parece una T en la pared. Se la encuentra hasta en invierno. Su oruga come correhuela.
    de: Sie rollt ihre Federflügel so eng, dass sie wie ein T an der Wand sitzt. Du findest sie sogar im Winter. Ihre Raupe frisst Winden.
  mark:
    en: A pale brown T with tightly rolled wings
    fr: Un T brun pâle aux ailes étroitement roulées
    es: Una T pardo claro de alas muy enrolladas
    de: Ein hellbraunes T mit eng gerollten Flügeln
  look: pale brown T-shaped moth with tightly rolled wings and long legs

Exelastis pumilio:
  look: tiny T-shaped tan plume moth with small dark dots

Geina periscelidactylus:
  regions: [eastern-north-america]

Gillmeria pallidactyla:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: T-shaped pale straw plume moth with ochre clouding and hooked wingtips

Hellinsia homodactylus:
  size: [22, 28]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This chalk-white moth holds its rolled wings out like the letter T. Its caterpillar eats goldenrod leaves.
    fr: Ce papillon blanc craie tient ses ailes roulées en forme de T. Sa chenille mange les feuilles de la verge d'or.
    es: Esta polilla blanca como la tiza extiende sus alas enrolladas en forma de T. Su oruga come hojas de vara de oro.
    de: Diese kreideweiße Motte streckt ihre gerollten Flügel wie ein T aus. Ihre Raupe frisst Goldrutenblätter.
  mark:
    en: A white T with narrow, faintly dusted wings
    fr: Un T blanc aux ailes étroites à peine poudrées
    es: Una T blanca de alas estrechas apenas empolvadas
    de: Ein weißes T mit schmalen, zart bestäubten Flügeln
  look: white T-shaped plume moth with faint grey dusting

Lantanophaga pusillidactylus:
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: tiny T-shaped mottled brown plume moth with a banded abdomen and spiny legs

Platyptilia carduidactylus:
  regions: [western-north-america, eastern-north-america]

Platyptilia gonodactyla:
  regions: [europe, northern-asia]
  look: T-shaped pale grey-buff plume moth with a brown triangle on each wing

Pselnophorus belfragei:
  regions: [eastern-north-america]
  look: slender T-shaped pale grey plume moth with small dark dots

Pterophorus pentadactyla:
  name:
    fr: Ptérophore blanc
    es: Polilla pluma blanca
    de: Federgeistchen
  size: [26, 34]
  colours: [white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: On each side its wings are split into five snow-white feathers. It drifts through gardens at dusk like a tiny ghost, and its caterpillar eats bindweed.
    fr: De chaque côté, ses ailes sont fendues en cinq plumes blanc neige. Il flotte au crépuscule dans les jardins comme un petit fantôme, et sa chenille mange le liseron.
    es: A cada lado, sus alas se dividen en cinco plumas blancas como la nieve. Flota por los jardines al anochecer como un fantasmita, y su oruga come correhuela.
    de: Auf jeder Seite sind seine Flügel in fünf schneeweiße Federn gespalten. In der Dämmerung schwebt es wie ein kleiner Geist durch Gärten, und seine Raupe frisst Winden.
  mark:
    en: Pure white wings split into feathers
    fr: Ailes blanc pur divisées en plumes
    es: Alas blanco puro divididas en plumas
    de: Reinweiße, in Federn gespaltene Flügel
  look: pure white moth with wings split into silky feathers

Sphenarches anisodactylus:
  size: [12, 17]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This tiny plume moth lives all around the tropics. Its caterpillars eat the buds and flowers of hyacinth beans, gourds and other plants.
    fr: Ce minuscule papillon aux ailes en plumes vit sous tous les tropiques. Ses chenilles mangent les boutons et les fleurs du dolique, des gourdes et d'autres plantes.
    es: Esta diminuta polilla pluma vive por todos los trópicos. Sus orugas comen capullos y flores del frijol de Egipto, de calabazas y de otras plantas.
    de: Diese winzige Federmotte lebt überall in den Tropen. Ihre Raupen fressen Knospen und Blüten von Helmbohnen, Kürbisgewächsen und anderen Pflanzen.
  mark:
    en: Banded tan wings split into lobes, and spiny legs
    fr: Ailes beiges rayées divisées en lobes, pattes épineuses
    es: Alas canela con bandas, partidas en lóbulos; patas espinosas
    de: Gebänderte, gespaltene beige Flügel, stachelige Beine
  look: tiny tan plume moth with banded lobed wings and spiny legs

Stangeia xerodes:
  regions: [australia]
  look: slender T-shaped brown plume moth with very narrow wings and faint pale bars

Stenoptilia zophodactylus:
  look: slender T-shaped grey-brown plume moth with a dark dot at the wing cleft

Stenoptilodes taprobanes:
  look: small T-shaped grey-brown plume moth with dark triangles and a thin pale crossline

Wheeleria spilodactylus:
  regions: [europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: creamy-white plume moth with feathery wings banded in smoky grey
