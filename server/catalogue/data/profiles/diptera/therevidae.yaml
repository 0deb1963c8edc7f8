# Model-written. See docs/catalogue.md.
Therevidae:
  name:
    en: Stiletto flies
    fr: Thérévidés
    es: Terévidos
    de: Stilettfliegen
  phrase:
    en: a stiletto fly
    fr: un thérévidé
    es: un terévido
    de: eine Stilettfliege
  size: [8, 13]
  colours: [grey, brown]
  regions: [western-north-america]
  habitats: [dry-grassland, sandy-ground]
  danger: harmless
  behaviour:
    en: Furry and pointed at the tail, they bask on sandy paths and low plants. The adults drink water and sweet juices. Their thin larvae slither through loose soil like snakes, hunting grubs.
    fr: Velues et pointues à l'arrière, ces mouches se chauffent sur les sentiers sableux et les plantes basses. Les adultes boivent de l'eau et des jus sucrés. Leurs fines larves ondulent dans le sol comme des serpents pour chasser d'autres larves.
    es: Peludas y de cola puntiaguda, estas moscas toman el sol en senderos arenosos y plantas bajas. Los adultos beben agua y jugos dulces. Sus larvas delgadas serpentean por la tierra suelta cazando otras larvas.
    de: Pelzig und hinten spitz sonnen sie sich auf Sandwegen und niedrigen Pflanzen. Die Fliegen trinken Wasser und süße Säfte. Ihre dünnen Larven schlängeln sich durch lockeren Boden und jagen andere Larven.
  look: furry greyish fly with a pointed cone-shaped abdomen and slender legs
