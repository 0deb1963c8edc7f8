# Model-written. See docs/catalogue.md.
Dascillidae:
  name:
    en: Soft-bodied plant beetles
    fr: Dascillidés
    es: Dascílidos
    de: Moorweichkäfer
  phrase:
    en: a soft-bodied plant beetle
    fr: un dascille
    es: un dascílido
    de: ein Moorweichkäfer
  size: [8, 20]
  colours: [grey, brown]
  regions: [western-north-america, europe]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: These downy beetles sit on flowers and bushes in spring and early summer. Their grubs spend far longer in the soil, feeding among roots.
    fr: Ces coléoptères duveteux se posent sur les fleurs et les buissons au printemps et au début de l'été. Leurs larves passent bien plus de temps dans le sol, parmi les racines.
    es: Estos escarabajos vellosos se posan en flores y arbustos en primavera y a principios del verano. Sus larvas pasan mucho más tiempo bajo tierra, comiendo entre las raíces.
    de: Diese flaumigen Käfer sitzen im Frühling und Frühsommer auf Blüten und Büschen. Ihre Larven leben viel länger im Boden und fressen zwischen Wurzeln.
  look: oblong beetle covered in fine grey or tawny down

Dascillus cervinus:
  name:
    fr: null
  regions: [europe]
  look: oblong beetle covered in dense grey or tawny down, with thread-like antennae

Dascillus davidsoni:
  regions: [western-north-america]
