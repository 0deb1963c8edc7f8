# Model-written. See docs/catalogue.md.
Largidae:
  name:
    en: Bordered plant bugs
    fr: Largidés
    es: Lárgidos
    de: Largiden
  phrase:
    en: a bordered plant bug
    fr: une punaise bordée
    es: una chinche bordeada
    de: eine Largide
  size: [7, 18]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia]
  danger: harmless
  behaviour:
    en: These bugs wander over the ground and plants, sucking seeds, fruit and sap. Many have a bright border, and the young often look nothing like their parents.
    fr: Ces punaises parcourent le sol et les plantes pour sucer graines, fruits et sève. Beaucoup ont une bordure vive, et les jeunes ne ressemblent souvent pas du tout à leurs parents.
    es: Estas chinches recorren el suelo y las plantas chupando semillas, frutos y savia. Muchas tienen un borde llamativo, y las crías no suelen parecerse a sus padres.
    de: Diese Wanzen wandern über Boden und Pflanzen und saugen an Samen, Früchten und Stängeln. Viele haben einen bunten Rand, und die Jungen sehen oft ganz anders aus als die Eltern.
  look: oval dark bug with an orange or red border round the body
