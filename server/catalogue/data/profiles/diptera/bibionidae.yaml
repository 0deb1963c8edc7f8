# Model-written. See docs/catalogue.md.
Bibionidae:
  name:
    en: March flies and lovebugs
    fr: Bibions
    es: Bibiónidos
    de: Haarmücken
  phrase:
    en: a march fly
    fr: un bibion
    es: un bibiónido
    de: eine Haarmücke
  size: [4, 14]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These slow flies appear all at once and drift over the grass with their legs dangling. Their larvae eat dead leaves and roots in the soil. Males have huge eyes and females tiny ones, so they look like two different insects.
    fr: 'Ces mouches lentes sortent toutes en même temps et flottent au-dessus de l''herbe, pattes pendantes. Leurs larves mangent feuilles mortes et racines dans le sol. Les mâles ont des yeux énormes et les femelles des yeux minuscules : on dirait deux espèces.'
    es: Estas moscas lentas salen todas a la vez y flotan sobre la hierba con las patas colgando. Sus larvas comen hojas muertas y raíces en el suelo. Los machos tienen ojos enormes y las hembras diminutos, así que parecen insectos distintos.
    de: Diese trägen Mücken erscheinen alle auf einmal und schweben mit baumelnden Beinen über dem Gras. Ihre Larven fressen im Boden Laub und Wurzeln. Die Männchen haben riesige Augen, die Weibchen winzige, als wären es zwei Arten.
  look: hairy black fly with short antennae and dangling legs, sometimes red or orange on the thorax
