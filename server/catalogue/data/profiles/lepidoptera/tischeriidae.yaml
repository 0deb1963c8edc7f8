# Model-written. See docs/catalogue.md.
Tischeriidae:
  name:
    en: Trumpet leaf miner moths
    fr: Tischériidés
    es: Tischéridos
    de: Schopfstirnmotten
  phrase:
    en: a trumpet leaf miner moth
    fr: une teigne mineuse à toupet
    es: una minadora de trompeta
    de: eine Schopfstirnmotte
  size: [6, 11]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [oak-woods, hedges]
  danger: harmless
  behaviour:
    en: The caterpillars live inside oak or bramble leaves, making pale blotches or trumpet shapes. They line their home with silk and push their droppings outside to keep it clean.
    fr: Les chenilles vivent dans les feuilles de chêne ou de ronce, où elles dessinent des taches pâles ou des trompettes. Elles tapissent leur logis de soie et jettent leurs crottes dehors pour le garder propre.
    es: Las orugas viven dentro de hojas de roble o zarza, donde forman manchas claras o figuras de trompeta. Forran su casa con seda y echan fuera sus excrementos para tenerla limpia.
    de: Die Raupen leben in Eichen- oder Brombeerblättern und hinterlassen helle Flecken oder Trompetenformen. Sie kleiden ihr Heim mit Seide aus und schieben ihren Kot hinaus, damit es sauber bleibt.
  look: minute plain ochre or bronze moth resting with its front end raised

Coptotriche aenea:
  regions: [eastern-north-america]
  look: minute glossy bronze-brown moth resting with its head end raised

Tischeria ekebladella:
  regions: [europe, north-africa-middle-east]
  look: minute ochre-yellow moth with darker wingtips, resting with its front raised
