# Model-written. See docs/catalogue.md.
Epipsocidae:
  name:
    en: Elliptical barklice
    fr: Épipsocidés
    es: Epipsócidos
    de: Epipsociden
  phrase:
    en: an elliptical barklouse
    fr: un psoque épipsocidé
    es: un psoco epipsócido
    de: eine Epipsociden-Staublaus
  size: [2, 3]
  colours: [brown]
  regions: [europe]
  danger: harmless
  behaviour:
    en: These shy barklice graze in damp leaf litter and under stones. In some kinds the females have no wings and males are hardly ever found.
    fr: Ces psoques timides broutent dans les feuilles mortes humides et sous les pierres. Chez certains, les femelles n'ont pas d'ailes et les mâles sont presque introuvables.
    es: Estos tímidos psocos comen en la hojarasca húmeda y bajo piedras. En algunas especies las hembras no tienen alas y casi nunca se ven machos.
    de: Diese scheuen Staubläuse weiden im feuchten Laub und unter Steinen. Bei manchen Arten sind die Weibchen flügellos, und Männchen findet man fast nie.
  look: tiny wingless brown barklouse with a large head and long legs
