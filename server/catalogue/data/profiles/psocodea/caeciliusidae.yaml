# Model-written. See docs/catalogue.md.
Caeciliusidae:
  name:
    en: Lizard barklice
    fr: Caeciliusidés
    es: Ceciliúsidos
    de: Caeciliusiden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [2, 4]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: They scurry over living leaves, cleaning off specks of fungus. The mother covers her eggs with a little sheet of silk from her mouth.
    fr: Ils trottent sur les feuilles vivantes et y broutent des traces de champignons. La mère couvre ses œufs d'un petit drap de soie tiré de sa bouche.
    es: Corretean por las hojas vivas limpiando motas de hongos. La madre tapa sus huevos con una sabanita de seda que sale de su boca.
    de: Sie huschen über grüne Blätter und putzen Pilzspuren weg. Die Mutter deckt ihre Eier mit einem Tuch aus Seide zu, die aus ihrem Mund kommt.
  look: tiny yellow barklouse with clear, dark-veined wings, on a leaf

Valenzuela flavidus:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny yellow barklouse with dark thorax top and yellowish clear wings
