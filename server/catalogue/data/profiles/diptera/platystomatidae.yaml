# Model-written. See docs/catalogue.md.
Platystomatidae:
  name:
    en: Signal flies
    fr: Platystomatidés
    es: Platistomátidos
    de: Breitmundfliegen
  phrase:
    en: a signal fly
    fr: un platystome
    es: un platistomátido
    de: eine Breitmundfliege
  size: [3, 30]
  colours: []
  regions: [western-north-america, europe, sub-saharan-africa, australia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Many stroll over leaves waving their patterned wings like flags. They lap up sap, nectar and droppings. Seen close up, some look as if they were wearing a gas mask.
    fr: Beaucoup se promènent sur les feuilles en agitant leurs ailes décorées comme des drapeaux. Ils lèchent sève, nectar et crottes. De près, certains semblent porter un masque à gaz.
    es: Muchos pasean por las hojas agitando sus alas decoradas como banderas. Lamen savia, néctar y excrementos. De cerca, algunos parecen llevar una máscara antigás.
    de: Viele spazieren über Blätter und schwenken ihre gemusterten Flügel wie Fahnen. Sie lecken Pflanzensaft, Nektar und Kot. Aus der Nähe sehen manche aus, als trügen sie eine Gasmaske.
  look: sturdy fly with banded, speckled or dark wings and a large snout-like mouth

Bromophila caffra:
  regions: [sub-saharan-africa]

Platystoma seminationis:
  regions: [europe]
  look: squat grey speckled fly with dark white-dotted wings and a thick snout

Pogonortalis doclea:
  regions: [western-north-america, australia]

Rivellia syngenesiae:
  regions: [europe]
