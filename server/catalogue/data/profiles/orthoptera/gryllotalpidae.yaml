# Model-written. See docs/catalogue.md.
Gryllotalpidae:
  name:
    en: Mole Crickets
    fr: Courtilières
    es: Grillos topo
    de: Maulwurfsgrillen
  phrase:
    en: a mole cricket
    fr: une courtilière
    es: un grillo topo
    de: eine Maulwurfsgrille
  size: [19, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may pinch or squirt a smelly liquid if held. Wash your hands afterwards.
    fr: Elle peut pincer ou lâcher un liquide malodorant si tu la tiens. Lave-toi les mains ensuite.
    es: Puede pellizcar o soltar un líquido maloliente si lo sujetas. Lávate las manos después.
    de: In der Hand kann sie kneifen oder eine stinkende Flüssigkeit abgeben. Wasch dir danach die Hände.
  behaviour:
    en: With front legs like shovels, they tunnel through damp soil and eat roots, worms and grubs. Males sing from a burrow shaped like a trumpet, which makes them much louder.
    fr: Avec leurs pattes en forme de pelles, elles creusent la terre humide et mangent racines, vers et larves. Les mâles chantent dans un terrier en trompette qui amplifie le son.
    es: Con sus patas como palas, cavan la tierra húmeda y comen raíces, lombrices y larvas. Los machos cantan desde un túnel con forma de trompeta que amplifica el sonido.
    de: Mit Schaufelbeinen graben sie sich durch feuchte Erde und fressen Wurzeln, Würmer und Larven. Die Männchen singen in einer trompetenförmigen Höhle, die sie viel lauter macht.
  look: velvety brown cylindrical cricket with shovel-like front legs and short wings
