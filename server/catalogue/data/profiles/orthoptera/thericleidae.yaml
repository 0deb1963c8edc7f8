# Model-written. See docs/catalogue.md.
Thericleidae:
  name:
    en: Bush hoppers
    fr: Théricléidés
    es: Tericleidos
    de: Thericleiden
  phrase:
    en: an African bush hopper
    fr: un petit criquet d'Afrique
    es: un pequeño saltamontes africano
    de: eine afrikanische Buschschrecke
  size: [8, 20]
  colours: [green, brown]
  regions: [sub-saharan-africa]
  habitats: [scrub, meadows]
  danger: harmless
  behaviour:
    en: These stubby African grasshoppers sit in shrubs and nibble leaves. Most have no wings, but they are wonderful jumpers.
    fr: Ces criquets africains trapus grignotent les feuilles des arbustes. La plupart n'ont pas d'ailes, mais ils sautent à merveille.
    es: Estos rechonchos saltamontes africanos mordisquean hojas en los arbustos. La mayoría no tiene alas, pero saltan de maravilla.
    de: Diese gedrungenen afrikanischen Schrecken knabbern in Sträuchern an Blättern. Die meisten haben keine Flügel, springen aber großartig.
  look: small stubby wingless grasshopper with a tall face and tiny antennae

Thericlesiella meridionalis:
  regions: [sub-saharan-africa]
