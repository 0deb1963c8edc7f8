# Model-written. See docs/catalogue.md.
Trogiidae:
  name:
    en: Granary booklice
    fr: Trogiidés
    es: Trógidos
    de: Trogiiden
  phrase:
    en: a booklouse
    fr: un psoque sans ailes
    es: un piojo de los libros
    de: eine flügellose Staublaus
  size: [1, 3]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These flightless specks eat algae and mould on bark, fences and sometimes indoors. Some call a mate by tapping their belly, like a faint ticking clock.
    fr: Ces bestioles incapables de voler mangent algues et moisissures sur l'écorce, les clôtures et parfois dans les maisons. Certaines s'appellent en tapant du ventre, comme un léger tic-tac.
    es: Estos bichitos no vuelan y comen algas y moho en cortezas, cercas y a veces en casa. Algunos llaman a su pareja golpeando con el abdomen, como un leve tictac.
    de: Diese flugunfähigen Winzlinge fressen Algen und Schimmel auf Rinde, an Zäunen und manchmal im Haus. Manche locken Partner durch Klopfen an, wie eine leise tickende Uhr.
  look: minute speckled wingless barklouse with a broad head and long antennae
