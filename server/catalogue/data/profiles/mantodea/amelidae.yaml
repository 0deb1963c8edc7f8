# Model-written. See docs/catalogue.md.
Amelidae:
  name:
    en: Dwarf and ground mantises
    fr: Amélidés
    es: Amélidos
    de: Kleinfangschrecken
  phrase:
    en: a dwarf mantis
    fr: une mante naine
    es: una mantis enana
    de: eine Kleinfangschrecke
  size: [15, 35]
  colours: [brown, grey, green]
  regions: [western-north-america, central-america, europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: These little mantises hunt on the ground and in low plants in dry country. The females cannot fly, but they run and hop nimbly.
    fr: Ces petites mantes chassent au sol et dans les plantes basses des régions sèches. Les femelles ne volent pas, mais courent et sautent avec agilité.
    es: Estas pequeñas mantis cazan en el suelo y en plantas bajas de zonas secas. Las hembras no vuelan, pero corren y saltan con agilidad.
    de: Diese kleinen Fangschrecken jagen in trockenen Gegenden am Boden und auf niedrigen Pflanzen. Die Weibchen fliegen nicht, rennen und hüpfen aber flink.
  look: small mantis with a short neck and large eyes, females with stubby wings
