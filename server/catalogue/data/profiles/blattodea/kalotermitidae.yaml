# Model-written. See docs/catalogue.md.
Kalotermitidae:
  name:
    en: Drywood termites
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
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, houses]
  danger: harmless
  behaviour:
    en: Small colonies live entirely inside dead branches, beams or furniture, eating the wood. Little heaps of droppings, like sand, give them away.
    fr: Leurs petites colonies vivent dans les branches mortes, les poutres ou les meubles, dont elles mangent le bois. De petits tas de crottes, comme du sable, les trahissent.
    es: Sus pequeñas colonias viven dentro de ramas secas, vigas o muebles y se comen la madera. Las delatan unos montoncitos de excrementos como arena.
    de: Ihre kleinen Völker leben in toten Ästen, Balken oder Möbeln und fressen das Holz. Sandartige Kothäufchen verraten sie.
  look: creamy termite in dry wood, or dark swarmer with an orange head or collar

Cryptotermes brevis:
  name:
    en: West Indian Drywood Termite
  size: [4, 7]
  colours: [white, brown]
  regions: [eastern-north-america, central-america, south-america, europe, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [houses]
  rarity: 2
  behaviour:
    en: It lives wholly inside dry furniture and beams, and pushes out heaps of droppings like sand. Its soldiers plug the tunnels with their blunt black heads.
    fr: Il vit entièrement dans les meubles et les poutres secs, d'où il rejette des tas de crottes pareilles à du sable. Ses soldats bouchent les galeries avec leur tête noire.
    es: Vive dentro de muebles y vigas secos, de donde expulsa montoncitos de excrementos como arena. Sus soldados tapan los túneles con su cabeza negra y chata.
    de: Sie lebt ganz in trockenen Möbeln und Balken und wirft sandartige Kothäufchen hinaus. Ihre Soldaten verschließen die Gänge mit dem stumpfen schwarzen Kopf.
  look: cream termites with a black plug-headed soldier in dry wood, beside sand-like pellets

Incisitermes minor:
  name:
    en: Western Drywood Termite
  size: [7, 12]
  colours: [brown, orange]
  regions: [western-north-america, central-america, northern-asia]
  rarity: 2
  danger: harmless
  behaviour:
    en: It lives entirely inside dry wood, even furniture, and never needs soil. Small heaps of sand-like droppings show where it is at work.
    fr: Il vit entièrement dans le bois sec, même celui des meubles, sans jamais toucher le sol. De petits tas de crottes pareilles à du sable le trahissent.
    es: Vive siempre dentro de madera seca, incluso en muebles, y no necesita tierra. La delatan montoncitos de excrementos que parecen arena.
    de: Sie lebt ganz in trockenem Holz, sogar in Möbeln, und braucht keine Erde. Häufchen aus sandähnlichem Kot verraten sie.
  look: winged termite with an orange head, dark abdomen and smoky wings

Kalotermes flavicollis:
  name:
    en: Yellow-necked Drywood Termite
    fr: Termite à cou jaune
    es: Termita de cuello amarillo
    de: Gelbhalstermite
  size: [6, 10]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east]
  look: dark brown termite with a yellow collar and long smoky wings
