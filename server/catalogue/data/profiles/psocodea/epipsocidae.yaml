# Model-written. See docs/catalogue.md.
Epipsocidae:
  name:
    en: Elliptical barklice
    fr: Épipsocidés
    es: Epipsócidos
    de: Epipsociden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [2, 3]
  colours: [brown]
  regions: [europe]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: They shun the light and graze algae and mould under stones and dead leaves. In Europe nearly all are wingless females, which breed without males.
    fr: Ils fuient la lumière et broutent algues et moisissures sous les pierres et les feuilles mortes. En Europe, presque tous sont des femelles sans ailes, qui pondent sans mâle.
    es: Huyen de la luz y comen algas y moho bajo piedras y hojarasca. En Europa casi todos son hembras sin alas, que se reproducen sin machos.
    de: Sie meiden das Licht und weiden unter Steinen und Laub Algen und Schimmel ab. In Europa sind fast alle flügellose Weibchen, die sich ohne Männchen vermehren.
  look: tiny dark wingless barklouse with a plump abdomen, under stones or leaves

Bertkauia lucifuga:
  regions: [europe]
  look: tiny plump wingless dark brown barklouse with long thin antennae
