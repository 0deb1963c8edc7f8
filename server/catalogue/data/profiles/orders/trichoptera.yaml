# Model-written. See docs/catalogue.md.
Trichoptera:
  name:
    en: Caddisflies
    fr: Phryganes
    es: Tricópteros
    de: Köcherfliegen
  phrase:
    en: a caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [3, 30]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: They look like moths with hairy wings and fly near water at dusk. Their larvae live underwater and spin waterproof silk. Many build a mobile home from sand, twigs or shells.
    fr: Pareilles à des papillons de nuit aux ailes poilues, elles volent près de l'eau le soir. Leurs larves aquatiques filent une soie qui colle sous l'eau. Beaucoup se font une maison mobile de sable, de brindilles ou de coquilles.
    es: Parecen polillas de alas peludas y vuelan junto al agua al anochecer. Sus larvas acuáticas hilan una seda que pega bajo el agua. Muchas se hacen una casa móvil de arena, ramitas o conchas.
    de: Sie ähneln Motten mit behaarten Flügeln und fliegen abends am Wasser. Ihre Larven spinnen Seide, die unter Wasser klebt. Viele bauen sich ein Wohnmobil aus Sand, Zweigen oder Schneckenhäusern.
  look: moth-like insect with hairy roof-shaped wings and long forward-pointing antennae
  larvaLook: underwater larva poking out of a tube of sand grains, twigs or leaf pieces
