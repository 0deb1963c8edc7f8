# Model-written. See docs/catalogue.md.
Acanthosomatidae:
  name:
    en: Parent bugs and allies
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
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia]
  danger: mild
  dangerNote:
    en: It may give off a smelly liquid if handled. Wash your hands and don't rub your eyes.
    fr: Elle peut libérer un liquide malodorant si tu la prends. Lave-toi les mains et ne te frotte pas les yeux.
    es: Puede soltar un líquido maloliente si la agarras. Lávate las manos y no te frotes los ojos.
    de: Beim Anfassen kann sie stinkenden Saft abgeben. Wasch dir die Hände und reib dir nicht die Augen.
  behaviour:
    en: These shield bugs suck berries and seeds on trees and shrubs. In several kinds the mother stands guard over her eggs and young.
    fr: Ces punaises sucent baies et graines dans les arbres et les arbustes. Chez plusieurs espèces, la mère monte la garde sur ses œufs et ses petits.
    es: Estas chinches chupan bayas y semillas en árboles y arbustos. En varias especies, la madre monta guardia sobre sus huevos y crías.
    de: Diese Wanzen saugen an Beeren und Samen von Bäumen und Sträuchern. Bei mehreren Arten bewacht die Mutter ihre Eier und Jungen.
  look: shield-shaped green or brown bug with reddish markings and pointed shoulders
