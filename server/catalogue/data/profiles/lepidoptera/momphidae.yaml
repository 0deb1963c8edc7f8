# Model-written. See docs/catalogue.md.
Momphidae:
  name:
    en: Mompha moths
    fr: Momphidés
    es: Mónfidos
    de: Fransenmotten
  phrase:
    en: a mompha moth
    fr: une teigne des épilobes
    es: una polillita mónfida
    de: eine Fransenmotte
  size: [7, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: These tiny moths have little tufts on their narrow wings. Most of their caterpillars live inside the leaves, stems or seed pods of willowherbs and evening primroses.
    fr: Ces tout petits papillons portent de petites touffes sur leurs ailes étroites. La plupart de leurs chenilles vivent dans les feuilles, les tiges ou les fruits des épilobes et des onagres.
    es: Estas polillas diminutas llevan pequeños mechones en sus alas estrechas. Casi todas sus orugas viven dentro de hojas, tallos o frutos de epilobios y onagras.
    de: Diese winzigen Motten tragen kleine Büschel auf ihren schmalen Flügeln. Ihre Raupen leben meist in Blättern, Stängeln oder Samenkapseln von Weidenröschen und Nachtkerzen.
  look: tiny narrow moth with raised scale tufts on dark or white patterned wings

Mompha circumscriptella:
  regions: [western-north-america, eastern-north-america]
  look: tiny narrow tan moth with a white head, thorax and white-outlined markings

Mompha eloisella:
  regions: [western-north-america, eastern-north-america]
  look: tiny white moth with black dots in front and bronze chevrons behind

Mompha murtfeldtella:
  regions: [western-north-america, eastern-north-america]

Mompha raschkiella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny narrow blackish moth with orange patches, silvery marks and white spots

Mompha sturnipennella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny narrow mottled grey-brown moth with whitish bands and raised scale tufts

Mompha subbistrigella:
  look: tiny narrow dark grey-brown moth with two irregular whitish bands
