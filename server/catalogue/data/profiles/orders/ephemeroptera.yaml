# Model-written. See docs/catalogue.md.
Ephemeroptera:
  name:
    en: Mayflies
    fr: Éphémères
    es: Efímeras
    de: Eintagsfliegen
  phrase:
    en: a mayfly
    fr: un éphémère
    es: una efímera
    de: eine Eintagsfliege
  size: [4, 32]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: The young spend months or years underwater, eating algae and scraps. The adults cannot eat and often live only a day or two. No other insects shed their skin again after growing wings.
    fr: Les larves passent des mois ou des années sous l'eau à manger algues et débris. Les adultes ne mangent pas et ne vivent souvent qu'un jour ou deux. Ce sont les seuls insectes à muer encore une fois ailés.
    es: Las crías pasan meses o años bajo el agua comiendo algas y restos. Los adultos no comen y suelen vivir uno o dos días. Son los únicos insectos que mudan otra vez tras tener alas.
    de: Die Larven leben Monate oder Jahre im Wasser und fressen Algen und Reste. Die Erwachsenen fressen nichts und leben oft nur ein, zwei Tage. Als einzige Insekten häuten sie sich noch einmal, wenn sie schon fliegen können.
  look: delicate insect with upright triangular wings and two or three long tail threads
  larvaLook: underwater nymph with three feathery tails and gills along the abdomen
