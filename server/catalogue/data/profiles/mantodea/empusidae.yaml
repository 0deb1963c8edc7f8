# Model-written. See docs/catalogue.md.
Empusidae:
  name:
    en: Conehead mantises
    fr: Empuses
    es: Empúsidos
    de: Haubenfangschrecken
  phrase:
    en: a conehead mantis
    fr: une empuse
    es: una empusa
    de: eine Haubenfangschrecke
  size: [45, 100]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: mild
  behaviour:
    en: Wearing a pointed crest like a hat, they hang in dry plants and catch flying insects. The males have feathery antennae to smell out females.
    fr: Coiffées d'une crête pointue, elles s'accrochent aux plantes sèches et attrapent des insectes en vol. Les mâles flairent les femelles avec leurs antennes plumeuses.
    es: Con una cresta puntiaguda como un gorro, cuelgan de plantas secas y atrapan insectos voladores. Los machos huelen a las hembras con sus antenas plumosas.
    de: Mit einer spitzen Haube auf dem Kopf hängen sie in trockenen Pflanzen und fangen fliegende Insekten. Die Männchen erschnuppern Weibchen mit gefiederten Fühlern.
  look: spindly mantis with a pointed cone on its head and leafy lobes on its legs
