# Model-written. See docs/catalogue.md.
Haliplidae:
  name:
    en: Crawling water beetles
    fr: Haliplidés
    es: Halíplidos
    de: Wassertreter
  phrase:
    en: a crawling water beetle
    fr: un haliple
    es: un escarabajo acuático
    de: ein Wassertreter
  size: [3, 5]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: These tiny beetles paddle through pond weed one leg after the other, eating algae and small animals. They store air under big plates on their bellies.
    fr: Ces minuscules coléoptères pédalent dans les herbes des mares et mangent algues et petits animaux. Ils stockent de l'air sous de grandes plaques de leur ventre.
    es: Estos escarabajos diminutos patalean entre las plantas de las charcas y comen algas y animalitos. Guardan aire bajo unas grandes placas del vientre.
    de: Diese winzigen Käfer strampeln durch Wasserpflanzen und fressen Algen und kleine Tiere. Luft speichern sie unter großen Platten am Bauch.
  look: tiny boat-shaped yellowish water beetle with black spots and pits

Peltodytes edentulus:
  regions: [western-north-america, eastern-north-america]
  look: tiny teardrop-shaped yellowish water beetle with black blotches and two thorax dots
