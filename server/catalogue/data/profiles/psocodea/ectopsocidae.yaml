# Model-written. See docs/catalogue.md.
Ectopsocidae:
  name:
    en: Outer barklice
    fr: Ectopsocidés
    es: Ectopsócidos
    de: Ectopsociden
  phrase:
    en: an outer barklouse
    fr: un psoque ectopsocidé
    es: un psoco ectopsócido
    de: eine Ectopsociden-Staublaus
  size: [2, 3]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Withered leaves are their home, and mould is their food. Some are out and about even in winter.
    fr: Les feuilles flétries sont leur maison, et la moisissure leur repas. Certains sont actifs même en hiver.
    es: Las hojas marchitas son su casa, y el moho, su comida. Algunos están activos incluso en invierno.
    de: Welke Blätter sind ihr Zuhause, und Schimmel ist ihr Futter. Manche sind sogar im Winter unterwegs.
  look: minute tan barklouse with clear wings dotted along the edge
