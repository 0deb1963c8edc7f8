# Model-written. See docs/catalogue.md.
Tingidae:
  name:
    en: Lace bugs
    fr: Tigres
    es: Chinches de encaje
    de: Netzwanzen
  phrase:
    en: a lace bug
    fr: une punaise dentellière
    es: una chinche de encaje
    de: eine Netzwanze
  size: [2, 5]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: mild
  dangerNote:
    en: One that lands on you may give a tiny prick that itches. Brush it off and wash the spot.
    fr: Si elle se pose sur toi, elle peut faire une minuscule piqûre qui gratte. Chasse-la et lave l'endroit.
    es: Si se posa en ti, puede dar un pinchacito que pica. Apártala y lava la zona.
    de: Landet sie auf dir, kann sie leicht piksen, und das juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: Lace bugs suck from leaves, often on the underside, leaving pale freckles on top. Seen close up, their wings look like the finest lace.
    fr: Ces punaises sucent les feuilles, souvent par-dessous, et les couvrent de points pâles. Vues de près, leurs ailes ressemblent à une fine dentelle.
    es: Estas chinches chupan las hojas, a menudo por debajo, y las llenan de pecas claras. De cerca, sus alas parecen un encaje finísimo.
    de: Netzwanzen saugen an Blättern, oft von unten, und hinterlassen helle Sprenkel. Aus der Nähe sehen ihre Flügel aus wie feinste Spitze.
  look: tiny flat bug with lace-like netted wings and hood

Corythucha:
  size: [3, 4]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia]

Corythucha arcuata:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: tiny flat rectangular lace bug with netted clear wings and a brown front band

Corythucha ciliata:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  rarity: 2
  look: tiny milky white lace bug with netted wings and two small brown spots

Corythucha marmorata:
  name:
    en: Chrysanthemum Lace Bug
  regions: [western-north-america, eastern-north-america, northern-asia]
  rarity: 2
  look: tiny whitish lace bug with netted wings marbled with brown bands

Derephysia foliacea:
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny oval pale brown lace bug with large clear wing cells

Dictyla echii:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny oval grey-tan lace bug with black head and dark-flecked netted wings

Dictyla humuli:
  regions: [europe, northern-asia]

Monosteira unicostata:
  regions: [europe, north-africa-middle-east]

Physatocheila dumetorum:
  regions: [europe, north-africa-middle-east]

Stephanitis:
  size: [3, 4]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stephanitis pyri:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny lace bug with broad glassy netted wings crossed by two brown bands

Stephanitis takeyai:
  regions: [eastern-north-america, europe, northern-asia]
  look: glassy lace bug with round black hood and bold black wing bands

Tingis:
  size: [3, 4.5]
  regions: [europe, north-africa-middle-east, northern-asia]

Tingis ampliata:
  regions: [europe, northern-asia]

Tingis cardui:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small oval grey lace bug with powdery coating and dark flecks
