# Model-written. See docs/catalogue.md.
Thericleidae:
  name:
    en: Bush hoppers
    fr: Théricléidés
    es: Tericleidos
    de: Thericleiden
  phrase:
    en: a bush hopper
    fr: un criquet théricléidé
    es: un saltamontes tericleido
    de: eine Thericleiden-Heuschrecke
  size: [10, 25]
  colours: [green, brown]
  regions: [sub-saharan-africa]
  danger: harmless
  behaviour:
    en: These small African grasshoppers nibble the leaves of shrubs. Most have no wings, and their antennae are mere stubs.
    fr: Ces petits criquets d'Afrique grignotent les feuilles des arbustes. La plupart n'ont pas d'ailes, et leurs antennes sont toutes courtes.
    es: Estos pequeños saltamontes africanos mordisquean hojas de arbustos. La mayoría no tiene alas, y sus antenas son cortísimas.
    de: Diese kleinen afrikanischen Heuschrecken knabbern an Sträuchern. Die meisten sind flügellos, und ihre Fühler sind nur Stummel.
  look: small wingless grasshopper with a tall head and very short antennae
