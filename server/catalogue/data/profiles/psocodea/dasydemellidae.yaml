# Model-written. See docs/catalogue.md.
Dasydemellidae:
  name:
    en: Shaggy barklice
    fr: Dasydémellidés
    es: Dasidemélidos
    de: Dasydemelliden
  phrase:
    en: a shaggy barklouse
    fr: un psoque dasydémellidé
    es: un psoco dasidemélido
    de: eine Dasydemelliden-Staublaus
  size: [4, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: These woodland barklice scrape algae and fungi from twigs and foliage. They do the trees no harm at all.
    fr: Ces psoques des bois raclent algues et champignons sur les rameaux et le feuillage. Ils ne font aucun mal aux arbres.
    es: Estos psocos del bosque raspan algas y hongos de ramitas y follaje. No hacen ningún daño a los árboles.
    de: Diese Wald-Staubläuse schaben Algen und Pilze von Zweigen und Laub. Den Bäumen schaden sie kein bisschen.
  look: small pale brown barklouse with long dark-veined clear wings
