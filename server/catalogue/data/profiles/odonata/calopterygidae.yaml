# Model-written. See docs/catalogue.md.
Calopterygidae:
  name:
    en: Demoiselles and jewelwings
    fr: Caloptéryx
    es: Calopterígidos
    de: Prachtlibellen
  phrase:
    en: a demoiselle
    fr: un caloptéryx
    es: un caballito del diablo metálico
    de: eine Prachtlibelle
  size: [36, 72]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: These gleaming damselflies flutter along streams and rivers almost like butterflies. They catch small insects and return to a favourite perch. Males flash their wings to warn off rivals.
    fr: Ces demoiselles étincelantes volettent le long des ruisseaux et des rivières, presque comme des papillons. Elles attrapent de petits insectes puis regagnent leur perchoir. Les mâles font briller leurs ailes pour éloigner leurs rivaux.
    es: Estos brillantes caballitos revolotean por arroyos y ríos casi como mariposas. Cazan pequeños insectos y vuelven a su percha favorita. Los machos lucen las alas para ahuyentar a sus rivales.
    de: Diese schillernden Libellen flattern fast wie Schmetterlinge an Bächen und Flüssen entlang. Sie fangen kleine Insekten und kehren auf ihren Lieblingsplatz zurück. Die Männchen drohen Rivalen mit ihren Flügeln.
  look: large metallic damselfly with long legs and broad, often dark or red-patched wings held closed
  larvaLook: stick-like aquatic nymph with long legs, stout antennae and three narrow tail gills
