# Model-written. See docs/catalogue.md.
Anthomyiidae:
  name:
    en: Root-maggot flies
    fr: Anthomyiidés
    es: Antómidos
    de: Blumenfliegen
  phrase:
    en: a root-maggot fly
    fr: une anthomyie
    es: una mosca antómida
    de: eine Blumenfliege
  size: [4, 7]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: harmless
  behaviour:
    en: They look like slim little house flies and rest on leaves or drink from flowers. The larvae feed in plants, droppings or rotting matter. Some grow up inside birds' nests.
    fr: Elles ressemblent à de petites mouches domestiques élancées, posées sur les feuilles ou les fleurs. Les larves se nourrissent dans les plantes, les crottes ou les déchets. Certaines grandissent dans des nids d'oiseaux.
    es: Parecen moscas domésticas pequeñas y delgadas, y descansan en las hojas o beben en las flores. Las larvas comen dentro de plantas, excrementos o restos podridos. Algunas crecen en nidos de aves.
    de: Sie sehen aus wie schlanke kleine Stubenfliegen und sitzen auf Blättern oder trinken an Blüten. Die Larven fressen in Pflanzen, Kot oder Fauligem. Manche wachsen in Vogelnestern auf.
  look: small bristly pale grey fly with velvet-black spots or bands and red eyes

Anthomyia illocata:
  regions: [eastern-north-america, northern-asia, southern-asia]

Anthomyia oculifera:
  regions: [eastern-north-america]

Anthomyia procellaris:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small pale grey fly with bold velvety black spots and red eyes

Anthomyia punctipennis:
  regions: [australia, new-zealand-pacific]
