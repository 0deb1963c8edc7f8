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

Largus:
  size: [11, 17]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Largus californicus:
  size: [12, 17]
  colours: [black, orange]
  regions: [western-north-america, central-america]
  danger: harmless
  look: oval black bug with an orange border round thorax and abdomen
  larvaLook: round metallic blue-black nymph with one red spot on its back

Largus succinctus:
  name:
    en: Eastern Bordered Plant Bug
  size: [13, 17]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: oval speckled brown-black bug edged with orange, with orange leg bases

Physopelta:
  size: [11, 18]
  regions: [northern-asia, southern-asia, australia]

Physopelta gutta:
  name:
    en: null

Stenomacra marginella:
  name:
    es: Chinche roja
  size: [11, 15]
  colours: [black, orange]
  regions: [western-north-america, central-america]
  danger: harmless
  look: narrow dark bug with orange margins and long orange and black legs
