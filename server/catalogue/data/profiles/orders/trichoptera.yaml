# Model-written. See docs/catalogue.md.
Trichoptera:
  name:
    en: Caddisflies
    fr: Trichoptères
    es: Tricópteros
    de: Köcherfliegen
  phrase:
    en: a caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [3, 30]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Caddisflies look like moths and fly near water at dusk. Many of their larvae build a portable home from sand, twigs or shells.
    fr: Les phryganes ressemblent à des papillons de nuit et volent près de l'eau le soir. Beaucoup de leurs larves bâtissent une maison portable en sable, brindilles ou coquilles.
    es: Las frigáneas parecen polillas y vuelan junto al agua al anochecer. Muchas de sus larvas construyen una casa portátil con arena, ramitas o conchas.
    de: Köcherfliegen ähneln Motten und fliegen abends am Wasser. Viele ihrer Larven bauen sich ein tragbares Haus aus Sand, Zweigen oder Schneckenschalen.
  look: moth-like insect with hairy wings held like a tent and long forward-pointing antennae
  larvaLook: underwater larva poking out of a tube made of sand grains or plant bits
