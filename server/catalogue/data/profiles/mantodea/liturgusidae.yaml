# Model-written. See docs/catalogue.md.
Liturgusidae:
  name:
    en: Bark mantises
    fr: Liturgusidés
    es: Liturgúsidos
    de: Liturgusiden
  phrase:
    en: a bark mantis
    fr: une mante des écorces
    es: una mantis de corteza
    de: eine Rindenmantis
  size: [19, 33]
  colours: [grey, green, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: They live on tropical tree trunks and chase small insects over the bark. If you come close, they sprint round to the far side like a squirrel.
    fr: Elles vivent sur les troncs tropicaux et poursuivent de petits insectes sur l'écorce. À ton approche, elles filent de l'autre côté, comme un écureuil.
    es: Viven en troncos tropicales y persiguen insectos por la corteza. Si te acercas, corren al otro lado del árbol como una ardilla.
    de: Sie leben an tropischen Baumstämmen und jagen kleine Insekten über die Rinde. Kommst du näher, flitzen sie wie ein Eichhörnchen auf die Rückseite.
  look: flattened mottled mantis with long legs, head down on tree bark

Liturgusa maya:
  regions: [eastern-north-america, central-america, south-america]
  look: flat mottled olive and brown bark mantis with wide eyes and long banded legs
