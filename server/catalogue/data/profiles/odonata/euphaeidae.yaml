# Model-written. See docs/catalogue.md.
Euphaeidae:
  name:
    en: Gossamerwings
    fr: Euphaéidés
    es: Eufeidos
    de: Orientjungfern
  phrase:
    en: a gossamerwing damselfly
    fr: une demoiselle des torrents
    es: un caballito de torrente
    de: eine Orientjungfer
  size: [35, 55]
  colours: []
  regions: [europe, north-africa-middle-east, southern-asia]
  danger: harmless
  behaviour:
    en: Look for these sturdy damselflies on rocks and twigs by fast streams, where they dart after small insects. Their young breathe underwater with a row of gills along each side of the belly.
    fr: Cherche ces robustes demoiselles sur les rochers et les brindilles des torrents, d'où elles fondent sur de petits insectes. Leurs larves respirent grâce à une rangée de branchies de chaque côté du ventre.
    es: Busca estos robustos caballitos en rocas y ramitas de los torrentes, desde donde cazan insectos pequeños. Sus crías respiran con una fila de branquias a cada lado del vientre.
    de: Diese kräftigen Kleinlibellen sitzen an schnellen Bächen auf Steinen und Zweigen und jagen kleine Insekten. Ihre Larven atmen mit einer Reihe Kiemen an jeder Bauchseite.
  look: sturdy dark damselfly with banded or coloured wings, on a rock in a stream
