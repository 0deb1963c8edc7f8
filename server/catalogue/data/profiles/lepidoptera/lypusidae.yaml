# Model-written. See docs/catalogue.md.
Lypusidae:
  name:
    en: Lypusid moths
    fr: Lypusidés
    es: Lipúsidos
    de: Lypusiden
  phrase:
    en: a lypusid moth
    fr: un papillon lypusidé
    es: una polilla lipúsida
    de: eine Lypusiden-Motte
  size: [16, 30]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Look for these moths on tree trunks in early spring or late autumn. The females have short wings and cannot fly. The caterpillars feed between leaves spun together with silk.
    fr: Cherche ces papillons sur les troncs au début du printemps ou à la fin de l'automne. Les femelles ont des ailes courtes et ne volent pas. Les chenilles mangent entre des feuilles liées par de la soie.
    es: Busca estas polillas en los troncos al empezar la primavera o al final del otoño. Las hembras tienen alas cortas y no vuelan. Las orugas comen entre hojas unidas con seda.
    de: Diese Motten findest du im Vorfrühling oder Spätherbst an Baumstämmen. Die Weibchen haben kurze Flügel und können nicht fliegen. Die Raupen fressen zwischen zusammengesponnenen Blättern.
  look: long-winged speckled grey or brown moth on a trunk, females with short pointed wings

Diurnea fagella:
  regions: [europe, north-africa-middle-east]
  look: long-winged pale grey moth peppered and marked with small black dashes

Diurnea lipsiella:
  regions: [europe]
  look: long-winged plain brown moth with a faint whitish streak, females short-winged and grey
