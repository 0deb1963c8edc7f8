# Model-written. See docs/catalogue.md.
Phryganeidae:
  name:
    en: Giant casemakers
    fr: Phryganéidés
    es: Friganeidos
    de: Phryganeiden
  phrase:
    en: a giant casemaker
    fr: une grande phrygane
    es: una frigánea grande
    de: eine große Köcherfliege
  size: [11, 18]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Their lively larvae hunt and graze among pond plants. Many build their case from strips of leaf arranged in a neat spiral.
    fr: Leurs larves vives chassent et broutent parmi les plantes des étangs. Beaucoup bâtissent leur fourreau avec des bandes de feuille rangées en spirale.
    es: Sus inquietas larvas cazan y pastan entre las plantas de los estanques. Muchas hacen su estuche con tiras de hoja colocadas en espiral.
    de: Ihre lebhaften Larven jagen und weiden zwischen Teichpflanzen. Viele bauen ihren Köcher aus Blattstreifen, sauber in einer Spirale angeordnet.
  look: caddisfly with yellowish wings netted with dark brown markings
