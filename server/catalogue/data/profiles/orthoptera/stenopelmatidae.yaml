# Model-written. See docs/catalogue.md.
Stenopelmatidae:
  name:
    en: Jerusalem crickets
    fr: Grillons de Jérusalem
    es: Caras de niño
    de: Jerusalemgrillen
  phrase:
    en: a Jerusalem cricket
    fr: un grillon de Jérusalem
    es: un cara de niño
    de: eine Jerusalemgrille
  size: [20, 55]
  colours: [orange, brown, black]
  regions: [western-north-america, central-america, sub-saharan-africa, southern-asia]
  habitats: [under-stones, sandy-ground]
  danger: caution
  dangerNote:
    en: It is not venomous, but its bite hurts. Do not pick it up, and wash any bite.
    fr: Il n'est pas venimeux, mais sa morsure fait mal. Ne le ramasse pas, et lave toute morsure.
    es: No es venenoso, pero su mordedura duele. No lo levantes y lava cualquier mordedura.
    de: Sie ist nicht giftig, aber ihr Biss tut weh. Heb sie nicht auf und wasch einen Biss aus.
  behaviour:
    en: They dig through the soil, eating roots and insects, and come up at night. With no wings to sing with, they call each other by drumming their bellies on the ground.
    fr: Ils creusent le sol, mangent racines et insectes, et sortent la nuit. Faute d'ailes pour chanter, ils s'appellent en tambourinant sur le sol avec leur ventre.
    es: Cavan la tierra, comen raíces e insectos y salen de noche. Como no tienen alas para cantar, se llaman golpeando el suelo con el vientre.
    de: Sie graben im Boden, fressen Wurzeln und Insekten und kommen nachts herauf. Weil ihnen Flügel zum Singen fehlen, trommeln sie mit dem Bauch auf die Erde.
  look: stout wingless cricket with a huge round shiny head and a banded abdomen

Ammopelmatus:
  size: [25, 55]
  regions: [western-north-america, central-america]

Ammopelmatus mahogany:
  name:
    en: Mahogany Jerusalem Cricket
  regions: [western-north-america]

Ammopelmatus pictus:
  regions: [western-north-america]

Stenopelmatus:
  size: [25, 50]
  regions: [central-america]

Stenopelmatus talpa:
  regions: [central-america]
