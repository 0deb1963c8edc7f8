# Model-written. See docs/catalogue.md.
Bacillidae:
  name:
    en: Bacillid stick insects
    fr: Bacillidés
    es: Bacílidos
    de: Bacilliden
  phrase:
    en: a short-horned stick insect
    fr: un phasme à antennes courtes
    es: un insecto palo de antenas cortas
    de: eine Stabschrecke mit kurzen Fühlern
  size: [45, 105]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  danger: harmless
  behaviour:
    en: These wingless stick insects browse on brambles and other shrubs at night. In several kinds, females have young without any male.
    fr: Ces phasmes sans ailes broutent la nuit les ronces et d'autres arbustes. Chez plusieurs espèces, les femelles ont des petits sans aucun mâle.
    es: Estos insectos palo sin alas comen zarzas y otros arbustos de noche. En varias especies, las hembras tienen crías sin ningún macho.
    de: Diese flügellosen Stabschrecken fressen nachts an Brombeeren und anderen Sträuchern. Bei mehreren Arten bekommen Weibchen ganz ohne Männchen Nachwuchs.
  look: smooth wingless green or brown stick insect with very short antennae
