# Model-written. See docs/catalogue.md.
Blaberidae:
  name:
    en: Giant cockroaches
    fr: Blabéridés
    es: Blabéridos
    de: Riesenschaben
  phrase:
    en: a tropical cockroach
    fr: une blatte tropicale
    es: una cucaracha tropical
    de: eine tropische Schabe
  size: [12, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, but may give off a smelly or irritating liquid. Wash your hands after any contact.
    fr: Elle ne pique pas, mais peut libérer un liquide malodorant ou irritant. Lave-toi les mains après tout contact.
    es: No pica, pero puede soltar un líquido maloliente o irritante. Lávate las manos si la tocas.
    de: Sie sticht nicht, kann aber stinkenden oder reizenden Saft abgeben. Wasch dir nach einer Berührung die Hände.
  behaviour:
    en: Most live outdoors in warm lands, eating rotting leaves, fruit or wood. Mothers carry their eggs inside them until the young hatch.
    fr: La plupart vivent dehors dans les pays chauds et mangent feuilles, fruits ou bois pourris. Les mères gardent leurs œufs en elles jusqu'à l'éclosion.
    es: Casi todas viven al aire libre en zonas cálidas y comen hojas, fruta o madera podridas. Las madres llevan los huevos dentro hasta que nacen las crías.
    de: Die meisten leben in warmen Ländern im Freien und fressen faules Laub, Obst oder Holz. Die Mütter tragen die Eier im Körper, bis die Jungen schlüpfen.
  look: broad sturdy cockroach with short legs and a large shield over its head
