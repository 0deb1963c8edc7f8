# Model-written. See docs/catalogue.md.
Diapheromeridae:
  name:
    en: Walkingsticks
    fr: Diaphéroméridés
    es: Diaferoméridos
    de: Diapheromeriden
  phrase:
    en: a walkingstick
    fr: un phasme
    es: un insecto palo
    de: eine Stabschrecke
  size: [45, 180]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  danger: harmless
  behaviour:
    en: These walking twigs feed on the leaves of trees, shrubs and herbs. To hide, they stretch their front legs straight ahead and rock gently, as if in a breeze.
    fr: Ces brindilles sur pattes mangent les feuilles des arbres, des buissons et des herbes. Pour se cacher, elles tendent les pattes avant et se balancent comme sous la brise.
    es: Estas ramitas andantes comen hojas de árboles, arbustos y hierbas. Para esconderse, estiran las patas delanteras y se mecen como con la brisa.
    de: Diese wandelnden Zweige fressen Blätter von Bäumen, Sträuchern und Kräutern. Zur Tarnung strecken sie die Vorderbeine aus und schaukeln wie im Wind.
  look: long, thin, wingless brown or green stick insect
