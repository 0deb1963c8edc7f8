# Model-written. See docs/catalogue.md.
Nabidae:
  name:
    en: Damsel bugs
    fr: Nabidés
    es: Chinches damisela
    de: Sichelwanzen
  phrase:
    en: a damsel bug
    fr: une punaise demoiselle
    es: una chinche damisela
    de: eine Sichelwanze
  size: [6, 13]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: mild
  dangerNote:
    en: It can give a sharp little prick if handled. Wash the spot.
    fr: Elle peut faire une petite piqûre vive si on la prend. Lave l'endroit.
    es: Puede dar un pinchazo si la tocas. Lava la zona.
    de: Beim Anfassen kann sie spürbar piksen. Wasch die Stelle.
  behaviour:
    en: Damsel bugs prowl through grass and bushes for aphids and small caterpillars. They hold their catch with their front legs, like a tiny mantis.
    fr: Ces punaises rôdent dans l'herbe et les buissons en quête de pucerons et de petites chenilles. Elles tiennent leur proie avec les pattes avant, comme une mante miniature.
    es: Estas chinches rondan por hierbas y arbustos en busca de pulgones y oruguitas. Sujetan la presa con las patas delanteras, como una mantis en miniatura.
    de: Sichelwanzen pirschen in Gras und Gebüsch nach Blattläusen und kleinen Raupen. Ihre Beute halten sie mit den Vorderbeinen fest wie eine winzige Gottesanbeterin.
  look: slender dull brown bug with a curved beak and thickened front legs

Gorpis brevilineatus:
  regions: [northern-asia]

Himacerus:
  size: [7, 12]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Himacerus apterus:
  regions: [europe, northern-asia]
  look: reddish-brown damsel bug with short wings, broad dark abdomen and very long antennae

Himacerus major:
  regions: [western-north-america, europe]
  look: grey-brown long-winged damsel bug with pale-edged dark abdomen and mottled thighs

Himacerus mirmicoides:
  name:
    fr: null
  regions: [europe, north-africa-middle-east]
  look: stocky brown damsel bug with shortened wings and orange-spotted abdomen edges

Hoplistoscelis pallescens:
  regions: [eastern-north-america]

Metatropiphorus belfragii:
  regions: [eastern-north-america]
  look: slender grey-brown damsel bug with long narrow neck and thin legs

Nabis:
  size: [6, 10]

Nabis americoferus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: slender greyish-tan damsel bug with dark midline and thickened front legs

Nabis capsiformis:
  look: very slim pale straw damsel bug with long translucent wings

Nabis flavomarginatus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: short-winged brown damsel bug with yellow-edged dark abdomen

Nabis kinbergii:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: slender pale grey-tan damsel bug with narrow head and grasping front legs

Nabis limbatus:
  regions: [europe, northern-asia]
  look: straw-coloured damsel bug with tiny wing pads and dark-striped abdomen

Nabis roseipennis:
  regions: [western-north-america, eastern-north-america]
  look: mottled brown damsel bug with dark thorax stripe and dark-dotted legs

Nabis subcoleoptratus:
  regions: [western-north-america, eastern-north-america]

Prostemma guttula:
  regions: [europe, north-africa-middle-east]
