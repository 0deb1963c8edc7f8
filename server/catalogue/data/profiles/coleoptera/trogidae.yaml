# Model-written. See docs/catalogue.md.
Trogidae:
  name:
    en: Hide beetles
    fr: Trox
    es: Trógidos
    de: Erdkäfer
  phrase:
    en: a hide beetle
    fr: un trox
    es: un trógido
    de: ein Erdkäfer
  size: [5, 8]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [dry-grassland, sandy-ground]
  danger: harmless
  behaviour:
    en: Hide beetles eat dry fur, feathers and skin, often in the nests of owls and other birds. Caked in dirt and keeping still, they pass for crumbs of earth.
    fr: Les trox mangent poils, plumes et peau sèche, souvent dans les nids des chouettes et d'autres oiseaux. Immobiles et couverts de saleté, ils passent pour des grains de terre.
    es: Estos escarabajos comen pelo, plumas y piel seca, a menudo en nidos de búhos y otras aves. Quietos y cubiertos de polvo, parecen terroncitos.
    de: Erdkäfer fressen trockene Haare, Federn und Haut, oft in den Nestern von Eulen und anderen Vögeln. Dreckverkrustet und reglos sehen sie aus wie Erdkrümel.
  look: small domed rough grey-brown beetle crusted with dirt

Trox scaber:
  look: small domed dirt-crusted grey-brown beetle with rows of tiny bristle tufts
