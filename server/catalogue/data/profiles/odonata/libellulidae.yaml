# Model-written. See docs/catalogue.md.
Libellulidae:
  name:
    en: Skimmers
    fr: Libellulidés
    es: Libelúlidos
    de: Segellibellen
  phrase:
    en: a skimmer dragonfly
    fr: une libellule
    es: una libélula
    de: eine Segellibelle
  size: [15, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It looks fierce, but it cannot sting.
    fr: Elle impressionne, mais elle ne peut pas piquer.
    es: Impresiona, pero no puede picar.
    de: Sie sieht wild aus, kann aber nicht stechen.
  behaviour:
    en: Most pick a sunny perch near water, dart out to catch a fly and return to the same spot. Their young hunt underwater with a lip that shoots forward. On hot days, many point their tails at the sun to keep cool.
    fr: La plupart choisissent un perchoir au soleil près de l'eau, attrapent une mouche et reviennent s'y poser. Leurs larves chassent sous l'eau en projetant leur lèvre. Par forte chaleur, beaucoup pointent la queue vers le soleil pour moins chauffer.
    es: La mayoría elige un posadero soleado junto al agua, sale a cazar una mosca y vuelve al mismo sitio. Sus crías cazan bajo el agua disparando el labio. Con calor, muchas apuntan la cola al sol para no calentarse.
    de: Die meisten wählen einen sonnigen Sitzplatz am Wasser, fangen eine Fliege und kehren zurück. Ihre Larven jagen unter Wasser mit einer vorschnellenden Lippe. Bei Hitze richten viele den Hinterleib zur Sonne, um kühl zu bleiben.
  look: colourful dragonfly with touching eyes, perched on a stem with wings spread flat
  larvaLook: squat brown underwater nymph with big eyes and a broad oval abdomen
