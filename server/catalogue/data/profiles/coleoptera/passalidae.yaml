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
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: Bess beetles live in families, most of them inside rotting logs. Parents prepare chewed food for their grubs, and young and old keep in touch by squeaking.
    fr: Les passales vivent en famille, le plus souvent dans des troncs pourris. Les parents mâchent la nourriture des larves, et petits et grands se parlent en grinçant.
    es: Los pasálidos viven en familia, casi siempre dentro de troncos podridos. Los padres mastican la comida de las larvas, y todos se comunican con chirridos.
    de: Zuckerkäfer leben in Familien, meist in morschen Stämmen. Die Eltern kauen den Larven das Futter vor, und Jung und Alt verständigen sich durch Zirpen.
  look: long glossy black beetle with grooved wing cases and a distinct waist

Odontotaenius disjunctus:
  size: [28, 38]
  colours: [black]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: Families live together in rotting logs, where the parents feed their grubs chewed wood. It can make more than a dozen different squeaks. One sounds just like a kiss.
    fr: Il vit en famille dans les troncs pourris, où les parents donnent du bois mâché aux larves. Il sait faire plus de douze grincements différents. L'un d'eux ressemble à un bruit de baiser.
    es: Vive en familia en troncos podridos, donde los padres dan madera masticada a las larvas. Sabe hacer más de doce chirridos distintos. Uno suena igual que un beso.
    de: Er lebt als Familie in morschen Stämmen, wo die Eltern ihre Larven mit zerkautem Holz füttern. Er kennt mehr als ein Dutzend Zirplaute. Einer klingt wie ein Kuss.
  mark:
    en: Glossy black, with a grooved back and a little horn
    fr: Noir luisant, dos rainuré, petite corne
    es: Negro brillante, con dorso surcado y un cuernito
    de: Glänzend schwarz, gerillter Rücken, kleines Horn
  look: long glossy black grooved beetle with a narrow waist and small head horn

Ptichopus angulatus:
  regions: [central-america]
  look: long glossy black beetle with grooved wing cases, narrow waist and broad front legs
