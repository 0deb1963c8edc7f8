# Model-written. See docs/catalogue.md.
Coenagrionidae:
  name:
    en: Pond Damselflies
    fr: Agrions
    es: Cenagriónidos
    de: Schlanklibellen
  phrase:
    en: a pond damselfly
    fr: un agrion
    es: un caballito del diablo
    de: eine Schlanklibelle
  size: [18, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These slender fliers weave between plants near water, snapping up gnats and greenfly. Their young grow up as underwater hunters. A mating pair bends into the shape of a heart.
    fr: Ces fines demoiselles se faufilent entre les plantes, près de l'eau, et happent moucherons et pucerons. Leurs larves chassent sous l'eau. En s'accouplant, le mâle et la femelle dessinent un cœur.
    es: Estos finos voladores zigzaguean entre las plantas cercanas al agua y atrapan mosquitas y pulgones. Sus crías cazan bajo el agua. Al aparearse, la pareja forma un corazón.
    de: Diese zarten Flieger schlängeln sich am Wasser durch die Pflanzen und schnappen Mücken und Blattläuse. Ihre Larven jagen unter Wasser. Bei der Paarung bilden beide Partner ein Herz.
  look: small, very slender damselfly with wide-set eyes and clear wings folded along the body
  larvaLook: slim green or brown underwater nymph with three leaf-like gills at the tail
