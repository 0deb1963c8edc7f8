# Model-written. See docs/catalogue.md.
Eriococcidae:
  name:
    en: Felt scales
    fr: Cochenilles feutrées
    es: Cochinillas de fieltro
    de: Filzschildläuse
  phrase:
    en: a felt scale
    fr: une cochenille feutrée
    es: una cochinilla
    de: eine Schildlaus
  size: [0.5, 1]
  colours: [white, yellow]
  regions: [eastern-north-america, europe, north-africa-middle-east]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Felt scales suck from bark under a blanket of woolly wax. A crowd of them can make a beech trunk look dusted with snow.
    fr: Ces cochenilles sucent l'écorce sous une couverture de cire laineuse. En foule, elles donnent à un tronc de hêtre l'air d'être saupoudré de neige.
    es: Estas cochinillas chupan la corteza bajo una manta de cera lanosa. Cuando hay muchas, el tronco de un haya parece espolvoreado de nieve.
    de: Diese Schildläuse saugen unter einer Decke aus Wachswolle an der Rinde. Sind es viele, sieht ein Buchenstamm aus wie beschneit.
  look: specks of white woolly wax covering smooth beech bark

Cryptococcus fagisuga:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: minute scale insect forming white woolly specks on smooth grey bark
