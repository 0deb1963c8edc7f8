# Model-written. See docs/catalogue.md.
Buprestidae:
  name:
    en: Jewel beetles
    fr: Buprestes
    es: Escarabajos joya
    de: Prachtkäfer
  phrase:
    en: a jewel beetle
    fr: un bupreste
    es: un escarabajo joya
    de: ein Prachtkäfer
  size: [2, 70]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Jewel beetles love hot sun and sit on flowers, leaves and logs. Their grubs tunnel in wood, stems or leaves. Their shine comes from tiny layers that bend light, so it hardly ever fades.
    fr: Les buprestes aiment le grand soleil et se posent sur les fleurs, les feuilles et les troncs. Leurs larves creusent le bois, les tiges ou les feuilles. Leur éclat vient de fines couches qui jouent avec la lumière et ne pâlit presque jamais.
    es: Los escarabajos joya adoran el sol y se posan en flores, hojas y troncos. Sus larvas excavan en madera, tallos u hojas. Su brillo viene de capas finísimas que juegan con la luz y casi nunca se apaga.
    de: Prachtkäfer lieben pralle Sonne und sitzen auf Blüten, Blättern und Stämmen. Ihre Larven bohren in Holz, Stängeln oder Blättern. Ihr Glanz entsteht durch feine Schichten, die das Licht brechen, und verblasst fast nie.
  look: bullet-shaped, often metallic beetle with short antennae and a tapered rear

Acmaeodera:
  size: [5, 15]
  regions: [western-north-america, eastern-north-america, central-america]

Agrilus:
  size: [4, 14]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Agrilus planipennis:
  name:
    fr: Agrile du frêne
    es: Barrenador esmeralda del fresno
    de: Asiatischer Eschenprachtkäfer
  size: [8, 14]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: Its grubs carve winding tunnels under the bark of ash trees. Each new beetle leaves by a hole shaped like a letter D. Carried from Asia by accident, it has killed millions of trees.
    fr: Ses larves creusent des galeries sinueuses sous l'écorce des frênes. Chaque adulte sort par un trou en forme de D. Apporté d'Asie par accident, il a tué des millions d'arbres.
    es: Sus larvas abren túneles sinuosos bajo la corteza de los fresnos. Cada adulto sale por un agujero con forma de D. Llegó de Asia por accidente y ha matado millones de árboles.
    de: Seine Larven nagen gewundene Gänge unter die Rinde von Eschen. Jeder Käfer schlüpft durch ein Loch in Form eines D. Versehentlich aus Asien eingeschleppt, hat er Millionen Bäume getötet.
  look: slim bullet-shaped metallic emerald beetle with a flat head, on ash
  larvaLook: flat cream segmented grub in S-shaped tunnels under ash bark

Anthaxia:
  size: [4, 15]
  regions: [europe, north-africa-middle-east, northern-asia]

Anthaxia nitidula:
  name:
    fr: null

Brachys:
  size: [3, 7]
  regions: [western-north-america, eastern-north-america]

Buprestis:
  size: [10, 25]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Buprestis aurulenta:
  size: [13, 20]
  colours: [green, orange]
  regions: [western-north-america]
  danger: harmless
  look: iridescent green ridged beetle with coppery edges and midline

Capnodis:
  size: [12, 40]
  regions: [europe, north-africa-middle-east]

Castiarina:
  size: [8, 18]
  regions: [australia]

Chalcophora:
  size: [20, 33]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Chrysobothris:
  size: [10, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Chrysochroa:
  size: [30, 41]
  colours: [green, red]
  regions: [northern-asia, southern-asia]

Coraebus:
  size: [5, 11]
  regions: [europe, north-africa-middle-east]

Dicerca:
  size: [15, 23]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Euchroma giganteum:
  size: [50, 75]
  colours: [green, red, purple]
  regions: [central-america, south-america]
  danger: harmless
  look: huge wrinkled metallic green and copper beetle with two black thorax spots

Trachys:
  size: [2, 3.5]
  regions: [europe, northern-asia]
