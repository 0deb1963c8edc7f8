# Model-written. See docs/catalogue.md.
Dilaridae:
  name:
    en: Pleasing lacewings
    fr: Dilaridés
    es: Diláridos
    de: Dilariden
  phrase:
    en: a pleasing lacewing
    fr: un dilaridé
    es: un dilárido
    de: eine Dilaride
  size: [3, 5]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: These rarely seen insects could pass for tiny moths, and the males have antennae like combs. The larvae hunt under the bark of dead trees.
    fr: Ces insectes rarement vus passent pour de minuscules papillons de nuit, et les mâles ont des antennes en peigne. Les larves chassent sous l'écorce des arbres morts.
    es: Rara vez vistos, parecen polillas diminutas, y los machos tienen antenas como peines. Las larvas cazan bajo la corteza de árboles muertos.
    de: Diese selten gesehenen Insekten ähneln winzigen Motten, und die Männchen haben Kammfühler. Die Larven jagen unter der Rinde toter Bäume.
  look: tiny moth-like insect with hairy speckled wings and comb-like antennae
