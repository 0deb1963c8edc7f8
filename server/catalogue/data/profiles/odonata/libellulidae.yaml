# Model-written. See docs/catalogue.md.
Libellulidae:
  name:
    en: Skimmers and darters
    fr: Libellulidés
    es: Libelúlidos
    de: Segellibellen
  phrase:
    en: a skimmer dragonfly
    fr: une libellule
    es: una libélula
    de: eine Segellibelle
  size: [16, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It has no sting and will not hurt you, even if it lands on you.
    fr: Elle n'a pas de dard et ne te fera aucun mal, même si elle se pose sur toi.
    es: No tiene aguijón y no te hará daño, aunque se pose sobre ti.
    de: Sie hat keinen Stachel und tut dir nichts, auch wenn sie auf dir landet.
  behaviour:
    en: Most of these dragonflies watch from a sunny perch near water, dart out to catch an insect and return to the same spot. Males are often brighter than females. The young hunt underwater with a lip that shoots out to grab prey.
    fr: La plupart de ces libellules guettent depuis un perchoir ensoleillé près de l'eau, foncent sur un insecte et reviennent au même endroit. Les mâles sont souvent plus colorés que les femelles. Les larves chassent sous l'eau en dépliant d'un coup leur lèvre.
    es: Casi todas estas libélulas vigilan desde un sitio soleado junto al agua, salen a atrapar un insecto y vuelven al mismo lugar. Los machos suelen ser más vistosos que las hembras. Las crías cazan bajo el agua con un labio que sale disparado.
    de: Die meisten Segellibellen spähen von einem sonnigen Sitzplatz am Wasser, schnappen ein Insekt und kehren zurück. Die Männchen sind oft bunter als die Weibchen. Die Larven jagen unter Wasser mit einer Lippe, die blitzschnell vorschießt.
  look: stout red, blue or brown dragonfly perched on a stick with wings held flat
  larvaLook: squat brown underwater nymph or empty skin with big eyes, wing buds and long legs
