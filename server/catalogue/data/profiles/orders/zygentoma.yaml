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
  size: [7, 19]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Covered in slippery scales, these wingless insects wriggle away like little fish. Unlike most insects, they shed their skin all their life.
    fr: Couverts d'écailles glissantes, ces insectes sans ailes filent comme de petits poissons. Contrairement à la plupart des insectes, ils muent toute leur vie.
    es: Cubiertos de escamas resbaladizas, estos insectos sin alas huyen como pececitos. A diferencia de casi todos los insectos, mudan toda la vida.
    de: Mit glatten Schuppen bedeckt, flitzen diese flügellosen Insekten davon wie kleine Fische. Anders als die meisten Insekten häuten sie sich ihr Leben lang.
  look: flat tapering wingless silvery insect with long antennae and three tail bristles
