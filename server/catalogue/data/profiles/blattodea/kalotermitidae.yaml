# Model-written. See docs/catalogue.md.
Kalotermitidae:
  name:
    en: Drywood Termites
    fr: Termites du bois sec
    es: Termitas de madera seca
    de: Trockenholztermiten
  phrase:
    en: a drywood termite
    fr: un termite du bois sec
    es: una termita de madera seca
    de: eine Trockenholztermite
  size: [5, 12]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Small colonies live entirely inside dead branches, beams or furniture, eating the wood. Little heaps of droppings, like sand, give them away.
    fr: Leurs petites colonies vivent dans les branches mortes, les poutres ou les meubles, dont elles mangent le bois. De petits tas de crottes, comme du sable, les trahissent.
    es: Sus pequeñas colonias viven dentro de ramas secas, vigas o muebles y se comen la madera. Las delatan unos montoncitos de excrementos como arena.
    de: Ihre kleinen Völker leben in toten Ästen, Balken oder Möbeln und fressen das Holz. Sandartige Kothäufchen verraten sie.
  look: creamy termite in dry wood, or dark swarmer with an orange head or collar
