# Model-written. See docs/catalogue.md.
Tephritidae:
  name:
    en: True fruit flies
    fr: Mouches des fruits
    es: Moscas de la fruta
    de: Bohrfliegen
  phrase:
    en: a fruit fly
    fr: une mouche des fruits
    es: una mosca de la fruta
    de: eine Bohrfliege
  size: [3, 11]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: They strut about on plants, turning their prettily marked wings to signal to each other. Females push their eggs into fruits, flower heads or stems, where the larvae feed. Some make the plant swell into a round nursery.
    fr: Elles paradent sur les plantes en tournant leurs jolies ailes pour se faire des signes. Les femelles enfoncent leurs œufs dans les fruits, les fleurs ou les tiges, où mangent les larves. Certaines font gonfler la plante en un berceau tout rond.
    es: Se pasean por las plantas girando sus bonitas alas para hacerse señales. Las hembras meten los huevos en frutos, flores o tallos, donde comen las larvas. Algunas hacen que la planta se hinche y forme una cuna redonda.
    de: Sie stolzieren auf Pflanzen umher und geben sich mit den hübsch gemusterten Flügeln Zeichen. Die Weibchen bohren ihre Eier in Früchte, Blütenköpfe oder Stängel, wo die Larven fressen. Manche lassen die Pflanze zu einer runden Kinderstube anschwellen.
  look: small fly with boldly banded or spotted wings and often green eyes, on flower heads or fruit
