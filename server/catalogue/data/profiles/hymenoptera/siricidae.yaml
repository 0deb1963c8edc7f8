# Model-written. See docs/catalogue.md.
Siricidae:
  name:
    en: Horntails
    fr: Sirex
    es: Avispas de la madera
    de: Holzwespen
  phrase:
    en: a horntail
    fr: un sirex
    es: una avispa de la madera
    de: eine Holzwespe
  size: [12, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [woods, dead-wood]
  danger: mild
  dangerNote:
    en: The spike on its tail is not a sting, but its jaws can nip if it is held. It is easy to mistake for a hornet, so just watch.
    fr: La pointe de sa queue n'est pas un dard, mais ses mandibules peuvent pincer. On le confond facilement avec un frelon, alors regarde seulement.
    es: La punta de su cola no es un aguijón, pero puede morder si la sujetas. Es fácil confundirla con un avispón, así que solo mira.
    de: Der Dorn am Hinterleib ist kein Giftstachel, doch sie kann zwicken. Man verwechselt sie leicht mit einer Hornisse, also schau nur zu.
  behaviour:
    en: Females drill into sick or fallen trees to lay their eggs. They add a fungus that softens the wood for their larvae. These tunnel for a year or more, and sometimes come out of planks in a new house.
    fr: Les femelles percent les arbres malades ou tombés pour y pondre. Elles ajoutent un champignon qui ramollit le bois pour leurs larves. Celles-ci creusent un an ou plus, et l'adulte sort parfois des planches d'une maison neuve.
    es: Las hembras taladran árboles enfermos o caídos para poner sus huevos. Añaden un hongo que ablanda la madera para sus larvas. Estas excavan un año o más, y a veces el adulto sale de las tablas de una casa nueva.
    de: Die Weibchen bohren kranke oder gefällte Bäume an, um Eier zu legen. Sie geben einen Pilz dazu, der das Holz für die Larven mürbe macht. Diese nagen ein Jahr oder länger, und manchmal schlüpft eine Wespe aus den Brettern eines neuen Hauses.
  look: large cylindrical wasp-like insect with no waist and a spike at the tail, on a trunk

Eriotremex formosanus:
  regions: [eastern-north-america, southern-asia]

Sirex juvencus:
  regions: [europe, northern-asia]
  look: cylindrical blue-black woodwasp with orange legs and tail spike, males with an orange belt

Tremex columba:
  size: [20, 40]
  colours: [brown, yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: The female drills into dying maples, elms and beeches to lay her eggs. Her larvae chew tunnels through wood softened by a fungus. Even there they are not safe, because giant ichneumon wasps drill down to them.
    fr: 'La femelle perce les érables, ormes et hêtres mourants pour y pondre. Ses larves creusent le bois ramolli par un champignon. Même là, elles ne sont pas à l''abri : des ichneumons géants forent jusqu''à elles.'
    es: La hembra taladra arces, olmos y hayas moribundos para poner sus huevos. Sus larvas excavan en la madera ablandada por un hongo. Ni allí están a salvo, porque unas avispas gigantes de larga cola taladran hasta ellas.
    de: Das Weibchen bohrt sterbende Ahorne, Ulmen und Buchen an und legt Eier hinein. Die Larven nagen Gänge in Holz, das ein Pilz mürbe macht. Selbst dort sind sie nicht sicher, denn Riesenschlupfwespen bohren sich zu ihnen durch.
  mark:
    en: Tube-shaped banded body, red-brown head, short feelers
    fr: Corps rayé en tube, tête brun-roux, antennes courtes
    es: Cuerpo de tubo con bandas, cabeza rojiza, antenas cortas
    de: Gebänderter Walzenkörper, rotbrauner Kopf, kurze Fühler
  look: large cylindrical red-brown horntail with yellow and black banded abdomen, smoky wings and a tail spike

Tremex fuscicornis:
  regions: [south-america, europe, northern-asia]
  look: cylindrical rusty brown woodwasp with a yellow and black banded abdomen and amber wings

Urocerus:
  size: [12, 40]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia]

Urocerus albicornis:
  regions: [western-north-america, eastern-north-america]
  look: black woodwasp with white antennae, white cheeks, white-banded legs and smoky wings

Urocerus californicus:
  regions: [western-north-america]

Urocerus cressoni:
  regions: [eastern-north-america]

Urocerus flavicornis:
  regions: [western-north-america, eastern-north-america]

Urocerus gigas:
  name:
    en: Giant Woodwasp
    fr: Sirex géant
  size: [12, 40]
  colours: [yellow, black]
  regions: [south-america, europe, north-africa-middle-east, northern-asia]
  mark:
    en: Long yellow feelers and a yellow patch behind each eye
    fr: Longues antennes jaunes, tache jaune derrière chaque œil
    es: Largas antenas amarillas y mancha amarilla tras cada ojo
    de: Lange gelbe Fühler, gelber Fleck hinter jedem Auge
  look: large cylindrical black and yellow woodwasp with yellow antennae and a long tail spike
