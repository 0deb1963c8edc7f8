# Model-written. See docs/catalogue.md.
Acanthosomatidae:
  name:
    en: Parent Bugs and Shield Bugs
    fr: Acanthosomatidés
    es: Acantosomátidos
    de: Stachelwanzen
  phrase:
    en: a shield bug
    fr: une punaise des arbres
    es: una chinche de escudo
    de: eine Stachelwanze
  size: [6, 18]
  colours: [green, red, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It gives off a smelly liquid if bothered. Wash your hands and do not rub your eyes.
    fr: Dérangée, elle libère un liquide malodorant. Lave-toi les mains et ne te frotte pas les yeux.
    es: Si la molestas, suelta un líquido maloliente. Lávate las manos y no te frotes los ojos.
    de: Bei Störung gibt sie eine stinkende Flüssigkeit ab. Wasch dir die Hände und reib dir nicht die Augen.
  behaviour:
    en: These shield-shaped bugs suck berries, seeds and catkins on trees and shrubs. In several kinds, the mother stands guard over her eggs and babies.
    fr: Ces punaises en bouclier piquent baies, graines et chatons des arbres et des arbustes. Chez plusieurs espèces, la mère monte la garde sur ses œufs et ses petits.
    es: Estas chinches con forma de escudo chupan bayas y semillas de árboles y arbustos. En varias especies, la madre monta guardia sobre sus huevos y crías.
    de: Diese schildförmigen Wanzen saugen an Beeren, Samen und Kätzchen von Bäumen und Sträuchern. Bei mehreren Arten bewacht die Mutter ihre Eier und Jungen.
  look: shield-shaped green or brown bug with reddish markings and pointed shoulders
