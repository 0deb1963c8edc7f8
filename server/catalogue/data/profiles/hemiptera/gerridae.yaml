# Model-written. See docs/catalogue.md.
Gerridae:
  name:
    en: Pond skaters
    fr: Gerris
    es: Zapateros
    de: Wasserläufer
  phrase:
    en: a pond skater
    fr: un gerris
    es: un zapatero
    de: ein Wasserläufer
  size: [3, 20]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Pond skaters stand on the water with waterproof, hairy feet and row with their middle legs. They feel the ripples made by a fallen insect and race over to eat it.
    fr: Les gerris tiennent sur l'eau grâce à leurs pattes aux poils imperméables et rament avec celles du milieu. Ils sentent les vaguelettes d'un insecte tombé et foncent le manger.
    es: Los zapateros se sostienen sobre el agua con patas de pelos impermeables y reman con las del medio. Notan las ondas de un insecto caído y corren a comérselo.
    de: Wasserläufer stehen mit wasserabweisenden Härchen auf dem Wasser und rudern mit den Mittelbeinen. Sie spüren die Wellen eines hineingefallenen Insekts und sausen hin, um es zu fressen.
  look: slim dark bug standing on water on four long splayed legs
