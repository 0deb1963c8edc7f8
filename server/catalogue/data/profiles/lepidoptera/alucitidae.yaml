# Model-written. See docs/catalogue.md.
Alucitidae:
  name:
    en: Many-plumed moths
    fr: Alucitidés
    es: Alucítidos
    de: Federgeistchen
  phrase:
    en: a many-plumed moth
    fr: un papillon aux ailes en plumes
    es: una polilla de muchas plumas
    de: ein Federgeistchen
  size: [10, 16]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: Each wing of these moths is split into six feathery fingers that open like a fan. They come to lamps and often shelter in sheds. Their caterpillars feed inside buds and flowers.
    fr: Chaque aile de ces papillons est découpée en six plumes qui s'ouvrent en éventail. Ils viennent aux lampes et s'abritent souvent dans les cabanes. Leurs chenilles mangent l'intérieur des bourgeons et des fleurs.
    es: Cada ala de estas polillas se divide en seis plumitas que se abren como un abanico. Acuden a las lámparas y suelen refugiarse en cobertizos. Sus orugas comen dentro de brotes y flores.
    de: Jeder Flügel dieser Falter ist in sechs Federchen geteilt, die sich wie ein Fächer öffnen. Sie kommen ans Licht und suchen oft in Schuppen Schutz. Ihre Raupen fressen in Knospen und Blüten.
  look: small banded brown moth with wings split into many feathery plumes, spread like a fan

Alucita hexadactyla:
  name:
    fr: Ornéode du chèvrefeuille
    de: Geißblatt-Geistchen
  size: [14, 16]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  look: small grey-brown banded moth with wings split into a fan of feathery plumes

Alucita montana:
  regions: [western-north-america, eastern-north-america]
  look: small moth with fanned feather-like plumes crossed by grey and brown zigzag bands

Alucita phricodes:
  regions: [australia]
  look: small fan-shaped moth with feathery plumes banded in white, ochre and dark brown
