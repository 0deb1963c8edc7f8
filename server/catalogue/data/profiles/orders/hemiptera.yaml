# Model-written. See docs/catalogue.md.
Hemiptera:
  name:
    en: True bugs, cicadas and aphids
    fr: Punaises, cigales et pucerons
    es: Chinches, cigarras y pulgones
    de: Schnabelkerfe
  phrase:
    en: a true bug
    fr: une punaise ou une cousine
    es: una chinche o un pariente
    de: ein Schnabelkerf
  size: [1, 110]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: dangerous
  dangerNote:
    en: Most are harmless, but some bite painfully, and kissing bugs in the Americas can pass on a disease. Do not touch one that you do not know, and tell an adult if bitten.
    fr: La plupart sont inoffensifs, mais certains piquent douloureusement, et les triatomes d'Amérique peuvent transmettre une maladie. Ne touche pas ceux que tu ne connais pas et préviens un adulte en cas de piqûre.
    es: La mayoría son inofensivos, pero algunos dan picaduras dolorosas, y las vinchucas o chinches besuconas pueden transmitir una enfermedad. No toques los que no conozcas y avisa a un adulto si te pican.
    de: Die meisten sind harmlos, doch manche stechen schmerzhaft, und einige Raubwanzen in Amerika übertragen eine Krankheit. Fass keine an, die du nicht kennst, und sag nach einem Stich einem Erwachsenen Bescheid.
  behaviour:
    en: All of them drink their food through a beak like a sharp straw. Most sip plant sap, some hunt, and a few take blood. They live almost everywhere, even on the open sea.
    fr: Tous boivent leur repas avec un bec pareil à une paille pointue. La plupart sirotent la sève, certains chassent et quelques-uns prennent du sang. Ils vivent presque partout, même en pleine mer.
    es: Todos beben su comida por un pico como un tubito afilado. La mayoría sorbe savia, algunos cazan y unos pocos toman sangre. Viven casi en todas partes, incluso en alta mar.
    de: Alle trinken ihre Nahrung durch einen Rüssel wie durch einen spitzen Strohhalm. Die meisten saugen Pflanzensaft, manche jagen, wenige saugen Blut. Sie leben fast überall, sogar auf dem offenen Meer.
  look: insect with a piercing beak and wings held flat and overlapping or roof-like
