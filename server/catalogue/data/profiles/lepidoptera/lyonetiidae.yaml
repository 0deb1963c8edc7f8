# Model-written. See docs/catalogue.md.
Lyonetiidae:
  name:
    en: Lyonet moths
    fr: Lyonétiidés
    es: Lionétidos
    de: Langhorn-Blattminiermotten
  phrase:
    en: a lyonet moth
    fr: une mineuse des arbres fruitiers
    es: una minadora de los frutales
    de: eine Obstbaumminiermotte
  size: [7, 9]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, hedges, woods]
  danger: harmless
  behaviour:
    en: Their tiny caterpillars dig long, winding tunnels inside the leaves of apple, cherry and birch trees. Then each one slings its cocoon from silk threads, like a hammock.
    fr: Leurs minuscules chenilles creusent de longues galeries sinueuses dans les feuilles des pommiers, des cerisiers et des bouleaux. Puis chacune suspend son cocon à des fils de soie, comme un hamac.
    es: Sus diminutas orugas excavan largos túneles con curvas en las hojas de manzanos, cerezos y abedules. Luego cada una cuelga su capullo de hilos de seda, como una hamaca.
    de: Ihre winzigen Raupen fressen lange, gewundene Gänge in die Blätter von Apfel, Kirsche und Birke. Dann hängt jede ihren Kokon wie eine Hängematte an Seidenfäden auf.
  look: minute narrow shining white moth with brown streaks and a dark dot at the wingtip

Lyonetia clerkella:
  name:
    en: Apple Leaf Miner
    de: Obstbaumminiermotte
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: minute slender silvery-white moth with brown marks and a black dot at the wingtip
