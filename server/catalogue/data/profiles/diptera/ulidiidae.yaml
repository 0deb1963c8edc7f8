# Model-written. See docs/catalogue.md.
Ulidiidae:
  name:
    en: Picture-winged flies
    fr: Ulidiidés
    es: Ulídidos
    de: Schmuckfliegen
  phrase:
    en: a picture-winged fly
    fr: une mouche aux ailes peintes
    es: una mosca de alas pintadas
    de: eine Schmuckfliege
  size: [3, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Look for them on leaves, logs and fences, slowly rowing their patterned wings. Most larvae feed in rotting plants or under bark. One kind lifts its wings together like a peacock's tail.
    fr: Cherche-les sur les feuilles, les troncs et les clôtures, où elles rament lentement de leurs ailes décorées. La plupart des larves mangent dans les plantes pourries ou sous l'écorce. Une espèce fait la roue avec ses ailes, comme un paon.
    es: Búscalas en hojas, troncos y cercas, remando despacio con sus alas decoradas. Casi todas las larvas comen en plantas podridas o bajo la corteza. Una especie levanta las alas como la cola de un pavo real.
    de: Du findest sie auf Blättern, Stämmen und Zäunen, wo sie langsam mit den gemusterten Flügeln rudern. Die meisten Larven fressen in faulen Pflanzen oder unter Rinde. Eine Art schlägt mit den Flügeln ein Rad wie ein Pfau.
  look: small fly with boldly striped or spotted wings held out from the body

Callopistromyia:
  size: [3, 6]
  regions: [western-north-america, eastern-north-america, europe]

Callopistromyia annulipes:
  regions: [western-north-america, eastern-north-america, europe]
  look: small speckled grey fly raising its spotted wings upright like a peacock's tail

Callopistromyia strigula:
  regions: [western-north-america, eastern-north-america]

Ceroxys latiusculus:
  regions: [western-north-america]

Ceroxys urticae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: fly with grey thorax, grey-banded black abdomen and bold dark wing bands

Delphinia picta:
  size: [7, 10]
  colours: [brown, white]
  regions: [eastern-north-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: It strolls over leaves and compost, rowing its brown and white wings like oars. The larvae eat rotting plants. Courting flies sometimes blow bubbles from their mouths.
    fr: Elle se promène sur les feuilles et le compost en ramant de ses ailes brunes et blanches. Ses larves mangent des plantes pourries. Pendant la parade, elle fait parfois des bulles avec la bouche.
    es: Pasea por hojas y compost moviendo sus alas pardas y blancas como remos. Las larvas comen plantas podridas. Durante el cortejo, a veces hace burbujas con la boca.
    de: Sie spaziert über Blätter und Kompost und rudert mit ihren braun-weißen Flügeln. Die Larven fressen faule Pflanzen. Bei der Balz macht sie manchmal Blasen mit dem Mund.
  mark:
    en: Two white triangles on each dark wing's front edge
    fr: Deux triangles blancs au bord avant de chaque aile sombre
    es: Dos triángulos blancos al frente de cada ala oscura
    de: Zwei weiße Dreiecke vorn an jedem dunklen Flügel
  look: reddish-brown fly with a long snout and dark wings bearing two white triangles

Diacrita costalis:
  regions: [western-north-america, central-america]
  look: brownish picture-winged fly with a broad dark stripe along each wing's front edge

Dorycera graminum:
  regions: [europe]
  look: grey fly with projecting yellow-orange head and smoky marks near its wingtips

Idana marginata:
  regions: [eastern-north-america]
  look: large picture-winged fly with striped grey thorax and broad brown wing markings

Myennis octopunctata:
  regions: [europe]
  look: small grey fly with black-spotted thorax and dark brown wing bands

Otites porcus:
  regions: [europe]

Physiphora alceae:
  look: small glossy green-black fly with rainbow-striped eyes, reddish face and clear wings

Pseudotephritis vau:
  regions: [western-north-america, eastern-north-america]
  look: small speckled grey-brown fly with brown-blotched wings and banded legs

Seioptera vibrans:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: slim glossy black fly with red forehead and a black spot at each wingtip

Stictomyia longicornis:
  regions: [western-north-america, central-america]

Tritoxa:
  size: [6, 9]
  regions: [western-north-america, eastern-north-america]

Tritoxa flexa:
  regions: [eastern-north-america]
  look: slender black fly with black wings crossed by three thin curved white lines

Tritoxa incurva:
  regions: [eastern-north-america]
