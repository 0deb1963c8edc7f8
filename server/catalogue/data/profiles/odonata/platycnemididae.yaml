# Model-written. See docs/catalogue.md.
Platycnemididae:
  name:
    en: Featherlegs and threadtails
    fr: Platycnémididés
    es: Platicnemídidos
    de: Federlibellen
  phrase:
    en: a featherleg damselfly
    fr: un agrion à larges pattes
    es: un caballito del diablo de patas anchas
    de: eine Federlibelle
  size: [28, 52]
  colours: []
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless
  behaviour:
    en: These wide-headed damselflies hunt tiny insects among plants beside streams and rivers. Some are as thin as thread. In others, the males have flat legs like little feathers, which they show off in flight.
    fr: Ces demoiselles à tête large chassent de minuscules insectes parmi les plantes des cours d'eau. Certaines sont minces comme un fil. Chez d'autres, les mâles exhibent en vol des pattes plates comme de petites plumes.
    es: Estos caballitos de cabeza ancha cazan insectos diminutos entre las plantas de arroyos y ríos. Algunos son finos como un hilo. En otros, los machos lucen al volar unas patas planas como plumitas.
    de: Diese breitköpfigen Libellen jagen winzige Insekten zwischen den Pflanzen an Bächen und Flüssen. Manche sind fadendünn. Bei anderen zeigen die Männchen im Flug ihre flachen Beine, die kleinen Federn ähneln.
  look: slender damselfly with a very wide head, often with pale flattened bristly legs
