# Model-written. See docs/catalogue.md.
Zygentoma:
  name:
    en: Silverfish and relatives
    fr: Zygentomes
    es: Zigentomos
    de: Fischchen
  phrase:
    en: a silverfish
    fr: un poisson d'argent
    es: un pececillo de plata
    de: ein Fischchen
  size: [7, 18]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: harmless
  behaviour:
    en: Wingless and quick, they wriggle into cracks like little fish and come out at night to eat scraps. Insects much like them were around long before the dinosaurs.
    fr: Vifs et sans ailes, ils se faufilent dans les fentes comme de petits poissons et sortent la nuit manger des miettes. Des insectes très semblables existaient bien avant les dinosaures.
    es: Rápidos y sin alas, se cuelan por las grietas como pececitos y salen de noche a comer restos. Mucho antes de los dinosaurios ya había insectos muy parecidos.
    de: Flink und flügellos schlängeln sie sich wie Fische in Ritzen und fressen nachts Krümel. Ganz ähnliche Insekten gab es schon lange vor den Dinosauriern.
  look: wingless, carrot-shaped silvery insect with long antennae and three tail bristles
