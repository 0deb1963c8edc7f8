# Model-written. See docs/catalogue.md.
Anisopodidae:
  name:
    en: Wood gnats
    fr: Anisopodidés
    es: Anisopódidos
    de: Fenstermücken
  phrase:
    en: a wood gnat
    fr: un moucheron des fenêtres
    es: un mosquito de las ventanas
    de: eine Fenstermücke
  size: [4, 8]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: These gnats sip nectar and tree sap, and never bite. Their larvae grow in damp, rotting things such as compost. The adults often turn up on window panes.
    fr: Ces moucherons boivent du nectar et de la sève, et ne piquent jamais. Leurs larves grandissent dans les matières humides qui pourrissent, comme le compost. On trouve souvent les adultes sur les vitres.
    es: Estos mosquitos beben néctar y savia, y nunca pican. Sus larvas crecen en materia húmeda y podrida, como el compost. Los adultos aparecen a menudo en las ventanas.
    de: Diese Mücken trinken Nektar und Baumsaft und stechen nie. Ihre Larven wachsen in Feuchtem und Fauligem heran, etwa im Kompost. Die erwachsenen Tiere sitzen oft an Fensterscheiben.
  look: small long-legged gnat with striped thorax and blotched wings folded flat

Sylvicola:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sylvicola alternatus:
  regions: [eastern-north-america]
  rarity: 2
  look: small gnat with a striped thorax and wings boldly blotched with brown

Sylvicola fenestralis:
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2
  look: small brown gnat with three thorax stripes and spotted wings smudged at the tip

Sylvicola punctatus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: small gnat with a striped grey thorax and spotted wings with clear tips
