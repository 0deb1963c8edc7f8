# Model-written. See docs/catalogue.md.
Chloropidae:
  name:
    en: Grass flies
    fr: Chloropidés
    es: Clorópidos
    de: Halmfliegen
  phrase:
    en: a grass fly
    fr: un chloropidé
    es: un clorópido
    de: eine Halmfliege
  size: [2, 3]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Meadows are full of these tiny flies, which sip nectar among the grasses. Many larvae live inside grass stems. Others hunt aphids underground, on the roots of plants.
    fr: Les prés regorgent de ces mouches minuscules, qui butinent parmi les herbes. Beaucoup de larves vivent dans les tiges des graminées. D'autres chassent les pucerons sous terre, sur les racines.
    es: Los prados están llenos de estas moscas diminutas, que beben néctar entre la hierba. Muchas larvas viven dentro de los tallos. Otras cazan pulgones bajo tierra, en las raíces.
    de: Auf Wiesen wimmelt es von diesen winzigen Fliegen, die zwischen den Gräsern Nektar trinken. Viele Larven leben in Grashalmen. Andere jagen unter der Erde Läuse an Wurzeln.
  look: tiny shiny yellow fly with broad black stripes on the thorax

Thaumatomyia glabra:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny glossy yellow fly with broad black stripes on its thorax
