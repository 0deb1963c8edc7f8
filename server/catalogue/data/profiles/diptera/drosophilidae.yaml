# Model-written. See docs/catalogue.md.
Drosophilidae:
  name:
    en: Vinegar flies
    fr: Drosophiles
    es: Moscas del vinagre
    de: Taufliegen
  phrase:
    en: a vinegar fly
    fr: une drosophile
    es: una mosca del vinagre
    de: eine Taufliege
  size: [2, 4]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: The smell of overripe fruit draws most of these little flies. They and their larvae eat the yeasts that grow on it. Males sing to females by shaking one wing.
    fr: L'odeur des fruits trop mûrs attire la plupart de ces petites mouches. Elles et leurs larves mangent les levures qui y poussent. Les mâles chantent pour les femelles en faisant vibrer une aile.
    es: El olor de la fruta pasada atrae a casi todas estas mosquitas. Ellas y sus larvas comen las levaduras que crecen allí. Los machos cantan a las hembras haciendo vibrar un ala.
    de: Der Duft von überreifem Obst lockt die meisten dieser kleinen Fliegen an. Sie und ihre Larven fressen die Hefen, die darauf wachsen. Die Männchen singen für die Weibchen, indem sie mit einem Flügel zittern.
  look: tiny tan or grey fly with bright red eyes, often on ripe fruit
