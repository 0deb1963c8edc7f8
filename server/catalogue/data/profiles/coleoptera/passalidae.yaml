# Model-written. See docs/catalogue.md.
Passalidae:
  name:
    en: Bess beetles
    fr: Passales
    es: Pasálidos
    de: Zuckerkäfer
  phrase:
    en: a bess beetle
    fr: un passale
    es: un pasálido
    de: ein Zuckerkäfer
  size: [25, 40]
  colours: [black]
  regions: [eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: Bess beetles live in families, most of them inside rotting logs. Parents prepare chewed food for their grubs, and young and old keep in touch by squeaking.
    fr: Les passales vivent en famille, le plus souvent dans des troncs pourris. Les parents mâchent la nourriture des larves, et petits et grands se parlent en grinçant.
    es: Los pasálidos viven en familia, casi siempre dentro de troncos podridos. Los padres mastican la comida de las larvas, y todos se comunican con chirridos.
    de: Zuckerkäfer leben in Familien, meist in morschen Stämmen. Die Eltern kauen den Larven das Futter vor, und Jung und Alt verständigen sich durch Zirpen.
  look: long glossy black beetle with grooved wing cases and a distinct waist
