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

Antilochus coquebertii:
  look: bright red oval bug with black wingtips, antennae and lower legs

Dindymus:
  size: [10, 17]
  regions: [southern-asia, australia]

Dindymus versicolor:
  size: [10, 13]
  colours: [red, black]
  regions: [australia]
  danger: harmless
  look: orange-red and black bug with a black head and yellow-green underside

Dysdercus:
  size: [8, 20]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia]

Dysdercus andreae:
  look: red and black bug with a bold white diagonal cross on its back

Dysdercus cingulatus:
  size: [12, 18]
  colours: [red, black, white]
  regions: [southern-asia, australia]
  danger: harmless
  look: red-orange bug with a white collar, two black spots and black wing tips

Dysdercus suturellus:
  look: bug with red head and thorax and dark wings crossed by thin cream lines

Pyrrhocoris apterus:
  name:
    es: Zapatero
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]
  danger: harmless
  behaviour:
    en: On the first sunny days, crowds of them bask at the foot of lime trees. They suck fallen lime and mallow seeds, and most cannot fly. The pattern on each back looks like a painted mask.
    fr: Aux premiers beaux jours, ils se chauffent en foule au pied des tilleuls. Ils sucent les graines tombées des tilleuls et des mauves, et la plupart ne volent pas. Le dessin de leur dos ressemble à un masque.
    es: Con los primeros días de sol se amontonan al pie de los tilos. Chupan semillas caídas de tilo y malva, y casi ninguno vuela. El dibujo de su espalda parece una máscara pintada.
    de: An den ersten warmen Tagen sonnen sie sich in Scharen am Fuß von Linden. Sie saugen an Linden- und Malvensamen, und die meisten können nicht fliegen. Das Muster auf dem Rücken sieht aus wie eine Maske.
  look: red bug with two round black spots and a black head, in clusters
  larvaLook: bright red wingless nymph with black wing pads and small black dots

Scantius:
  size: [7, 10]
  regions: [western-north-america, europe, north-africa-middle-east, sub-saharan-africa]

Scantius aegyptius:
  size: [7, 9]
  colours: [red, black]
  regions: [western-north-america, europe, north-africa-middle-east]
  danger: harmless
  look: red and black fully winged bug with two small round black spots
