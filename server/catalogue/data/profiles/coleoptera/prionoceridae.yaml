# Model-written. See docs/catalogue.md.
Prionoceridae:
  name:
    en: Prionocerid beetles
    fr: Prionocéridés
    es: Prionocéridos
    de: Prionoceriden
  phrase:
    en: a soft-winged flower beetle
    fr: un prionocéride
    es: un prionocérido
    de: ein Prionoceride
  size: [5, 20]
  colours: []
  regions: [europe, north-africa-middle-east, southern-asia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These slim, soft beetles live in warm countries and visit flowers for pollen. They are easily mistaken for soldier beetles.
    fr: Ces coléoptères minces et mous vivent dans les pays chauds et visitent les fleurs pour leur pollen. On les confond facilement avec des téléphores.
    es: Estos escarabajos finos y blandos viven en países cálidos y visitan las flores por su polen. Es fácil confundirlos con escarabajos soldado.
    de: Diese schlanken, weichen Käfer leben in warmen Ländern und holen sich Pollen von Blüten. Man verwechselt sie leicht mit Weichkäfern.
  look: slender soft metallic or yellow and dark beetle on flowers

Idgia oculata:
  regions: [southern-asia]

Lobonyx aeneus:
  regions: [europe, north-africa-middle-east]
  look: slender soft metallic green beetle with upright black hairs and a narrow head
