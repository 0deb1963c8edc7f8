# Model-written. See docs/catalogue.md.
Delphacidae:
  name:
    en: Delphacid planthoppers
    fr: Delphacidés
    es: Delfácidos
    de: Spornzikaden
  phrase:
    en: a planthopper
    fr: un fulgore
    es: un delfácido
    de: eine Spornzikade
  size: [2, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: These tiny hoppers suck sap low down on grasses and marsh plants. Each back leg carries a movable spur. In many kinds, some grow long wings for travelling and others stay short-winged.
    fr: Ces minuscules sauteurs sucent la sève au pied des herbes et des plantes des marais. Chaque patte arrière porte un éperon mobile. Souvent, certains ont de longues ailes pour voyager et d'autres des ailes courtes.
    es: Estos saltadores diminutos chupan savia al pie de hierbas y plantas de pantano. Cada pata trasera lleva un espolón móvil. A menudo, unos tienen alas largas para viajar y otros, alas cortas.
    de: Diese winzigen Zikaden saugen unten an Gräsern und Sumpfpflanzen. Jedes Hinterbein trägt einen beweglichen Sporn. Oft haben einige lange Flügel zum Reisen und andere nur kurze.
  look: tiny planthopper with thick antennae and a spur on each hind leg

Asiraca clavicornis:
  regions: [europe, north-africa-middle-east, northern-asia]

Liburniella ornata:
  regions: [eastern-north-america]

Megamelus palaetus:
  regions: [eastern-north-america]
