# Model-written. See docs/catalogue.md.
Nepidae:
  name:
    en: Water scorpions
    fr: Nèpes et ranatres
    es: Escorpiones de agua
    de: Skorpionswanzen
  phrase:
    en: a water scorpion
    fr: un scorpion d'eau
    es: un escorpión de agua
    de: eine Skorpionswanze
  size: [17, 42]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [ponds]
  danger: mild
  dangerNote:
    en: The tail is not a sting, but the beak can give a sharp prick if you hold it. Wash the spot.
    fr: Sa queue n'est pas un dard, mais son rostre peut piquer si tu la tiens. Lave l'endroit.
    es: La cola no es un aguijón, pero el pico puede dar un buen pinchazo si lo sujetas. Lava la zona.
    de: Der Schwanz ist kein Stachel, aber mit dem Rüssel kann sie stechen, wenn du sie festhältst. Wasch die Stelle.
  behaviour:
    en: Water scorpions wait in shallow ponds, looking like dead leaves or sticks, and snatch whatever swims past. Their long tail is a snorkel.
    fr: Ces punaises attendent dans l'eau peu profonde, pareilles à des feuilles mortes ou à des brindilles, et saisissent ce qui passe. Leur longue queue est un tuba.
    es: Los escorpiones de agua esperan en la orilla, como hojas secas o palitos, y atrapan lo que pasa nadando. Su larga cola es un tubo para respirar.
    de: Skorpionswanzen lauern im flachen Wasser, getarnt als welkes Blatt oder Stöckchen, und packen, was vorbeischwimmt. Ihr langer Schwanz ist ein Schnorchel.
  look: flat or stick-like brown water bug with grasping arms and a tail tube

Laccotrephes tristis:
  regions: [australia]

Nepa cinerea:
  name:
    fr: Nèpe cendrée
    es: Escorpión de agua
  size: [17, 23]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]
  danger: mild
  behaviour:
    en: It lies in shallow water like a dead leaf and grabs tadpoles with its front legs. Its tail is not a sting but a snorkel.
    fr: Elle attend dans l'eau peu profonde, pareille à une feuille morte, et saisit les têtards avec ses pattes avant. Sa queue n'est pas un dard, mais un tuba.
    es: Espera en agua poco honda como una hoja muerta y atrapa renacuajos con las patas delanteras. Su cola no es un aguijón, sino un tubo para respirar.
    de: Er liegt wie ein totes Blatt im flachen Wasser und packt Kaulquappen mit den Vorderbeinen. Sein Schwanz ist kein Stachel, sondern ein Schnorchel.
  mark:
    en: Flat like a dead leaf, with pincers and thin tail
    fr: Plate comme une feuille morte, pinces et queue fine
    es: Plano como hoja seca, con pinzas y cola fina
    de: Flach wie ein welkes Blatt, mit Fangarmen und dünnem Schwanz
  look: flat leaf-like dark brown water bug with pincer forelegs and a thin tail

Ranatra:
  size: [30, 42]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Ranatra fusca:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: long brown stick-like water bug with mantis-like forelegs and a thin tail tube

Ranatra linearis:
  name:
    en: Water Stick Insect
    fr: Ranatre linéaire
    es: Insecto palo acuático
    de: Stabwanze
  size: [30, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  look: yellow-brown stick-like water bug with grasping forelegs and a very long breathing tube
