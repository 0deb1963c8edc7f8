# Model-written. See docs/catalogue.md.
Pyrrhocoridae:
  name:
    en: Firebugs and cotton stainers
    fr: Pyrrhocoridés
    es: Chinches rojas
    de: Feuerwanzen
  phrase:
    en: a firebug
    fr: une punaise rouge
    es: una chinche roja
    de: eine Feuerwanze
  size: [7, 20]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These bright bugs crowd together, and most suck the seeds of mallows, cotton and their relatives. Mating pairs walk about joined tail to tail.
    fr: Ces punaises colorées vivent en groupes, et la plupart sucent les graines des mauves, du cotonnier et de leurs cousins. Les couples se promènent attachés par l'arrière.
    es: Estas chinches llamativas viven en grupo, y casi todas chupan semillas de malvas, algodón y plantas afines. Las parejas pasean unidas por la cola.
    de: Diese bunten Wanzen leben in Scharen, und die meisten saugen an Samen von Malven, Baumwolle und deren Verwandten. Paare laufen am Hinterende verbunden umher.
  look: oblong red or orange bug with black spots or bands, often in groups
