# Model-written. See docs/catalogue.md.
Caeciliusidae:
  name:
    en: Lizard barklice
    fr: Caeciliusidés
    es: Ceciliúsidos
    de: Caeciliusiden
  phrase:
    en: a lizard barklouse
    fr: un psoque des feuilles
    es: un psoco de las hojas
    de: eine blattbewohnende Staublaus
  size: [2, 4]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: They live on tree leaves and eat the mould that grows there. Mothers cover their eggs with silk spun from the mouth.
    fr: Ils vivent sur les feuilles des arbres et en mangent les moisissures. Les mères couvrent leurs œufs d'une soie filée par la bouche.
    es: Viven en las hojas de los árboles y comen el moho que crece allí. Las madres cubren los huevos con seda que hilan por la boca.
    de: Sie leben auf Baumblättern und fressen den Schimmel darauf. Die Mütter decken ihre Eier mit Seide aus dem Mund zu.
  look: tiny yellow barklouse with clear yellowish wings held like a roof
