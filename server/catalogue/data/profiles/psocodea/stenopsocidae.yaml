# Model-written. See docs/catalogue.md.
Stenopsocidae:
  name:
    en: Narrow barklice
    fr: Sténopsocidés
    es: Estenopsócidos
    de: Stenopsociden
  phrase:
    en: a narrow barklouse
    fr: un psoque sténopsocidé
    es: un psoco estenopsócido
    de: eine Stenopsociden-Staublaus
  size: [3, 6]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: Turn over a leaf in a hedge and you may find one grazing on algae and fungi. They shelter their eggs under a thin sheet of silk.
    fr: 'Retourne une feuille dans une haie : tu en verras peut-être un brouter algues et champignons. Ils abritent leurs œufs sous un voile de soie.'
    es: Mira bajo una hoja de un seto y quizá veas uno comiendo algas y hongos. Protegen sus huevos con un velo de seda.
    de: Dreh in einer Hecke ein Blatt um, vielleicht weidet dort eine Algen und Pilze ab. Ihre Eier schützen sie mit einem dünnen Seidentuch.
  look: tiny pale barklouse with clear wings, often with bold dark patches
