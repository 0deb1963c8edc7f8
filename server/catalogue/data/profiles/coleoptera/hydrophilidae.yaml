# Model-written. See docs/catalogue.md.
Hydrophilidae:
  name:
    en: Water scavenger beetles
    fr: Hydrophiles
    es: Hidrofílidos
    de: Wasserkäfer
  phrase:
    en: a water scavenger beetle
    fr: un hydrophile
    es: un escarabajo acuático
    de: ein Wasserkäfer
  size: [5, 50]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]
  danger: mild
  dangerNote:
    en: The larva can nip, and big adults have a sharp spine underneath. Watch it without holding it.
    fr: La larve peut mordre, et les gros adultes ont une épine pointue sous le corps. Observe-le sans le prendre.
    es: La larva puede morder, y los adultos grandes tienen una espina afilada debajo. Obsérvalo sin sujetarlo.
    de: Die Larve kann zwicken, und große Käfer haben unten einen spitzen Dorn. Schau ihn an, ohne ihn festzuhalten.
  behaviour:
    en: Most of these beetles paddle about in ponds eating plants and scraps, though a few live in dung. The swimmers collect air with their feelers and carry it as a silver bubble.
    fr: La plupart barbotent dans les mares et mangent plantes et débris, mais quelques-uns vivent dans les bouses. Les nageurs prennent l'air avec leurs antennes et l'emportent en bulle argentée.
    es: Casi todos nadan en charcas comiendo plantas y restos, aunque algunos viven en el estiércol. Los nadadores toman aire con las antenas y lo llevan como una burbuja plateada.
    de: Die meisten paddeln in Teichen und fressen Pflanzen und Reste, einige leben in Kuhfladen. Die Schwimmer holen mit den Fühlern Luft und tragen sie als silberne Blase.
  look: domed glossy black oval water beetle with short clubbed antennae
  larvaLook: fat soft wrinkled grey-brown underwater larva with curved jaws

Hydrobius fuscipes:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small domed oval black water beetle with fine grooves and reddish legs

Hydrochara caraboides:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval domed glossy black water beetle with a faint greenish sheen

Hydrophilus:
  size: [27, 50]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Hydrophilus ovatus:
  regions: [eastern-north-america]
  look: very large broad highly domed glossy greenish-black water beetle

Hydrophilus piceus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: huge glossy greenish-black water beetle with a pointed rear and reddish clubbed antennae

Hydrophilus triangularis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large long streamlined olive-black water beetle with yellowish spots along its belly

Sphaeridium scarabaeoides:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small round glossy black beetle with dark red shoulder spots and yellowish tips

Tropisternus:
  size: [7, 11]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Tropisternus collaris:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: small streamlined water beetle striped in yellow and dark green

Tropisternus lateralis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2
  look: small glossy olive-black water beetle with a thin yellow border
