# Model-written. See docs/catalogue.md.
Buprestidae:
  name:
    en: Jewel beetles
    fr: Buprestes
    es: Escarabajos joya
    de: Prachtkäfer
  phrase:
    en: a jewel beetle
    fr: un bupreste
    es: un escarabajo joya
    de: ein Prachtkäfer
  size: [2, 70]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Jewel beetles love hot sun and sit on flowers, leaves and logs. Their grubs tunnel in wood, stems or leaves. Their shine comes from tiny layers that bend light, so it hardly ever fades.
    fr: Les buprestes aiment le grand soleil et se posent sur les fleurs, les feuilles et les troncs. Leurs larves creusent le bois, les tiges ou les feuilles. Leur éclat vient de fines couches qui jouent avec la lumière et ne pâlit presque jamais.
    es: Los escarabajos joya adoran el sol y se posan en flores, hojas y troncos. Sus larvas excavan en madera, tallos u hojas. Su brillo viene de capas finísimas que juegan con la luz y casi nunca se apaga.
    de: Prachtkäfer lieben pralle Sonne und sitzen auf Blüten, Blättern und Stämmen. Ihre Larven bohren in Holz, Stängeln oder Blättern. Ihr Glanz entsteht durch feine Schichten, die das Licht brechen, und verblasst fast nie.
  look: bullet-shaped, often metallic beetle with short antennae and a tapered rear
