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
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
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
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Corythucha marmorata:
  name:
    en: Chrysanthemum Lace Bug

Stephanitis:
  size: [3, 4]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Tingis:
  size: [3, 4.5]
  regions: [europe, northern-asia]
