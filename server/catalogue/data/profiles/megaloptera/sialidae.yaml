# Model-written. See docs/catalogue.md.
Sialidae:
  name:
    en: Alderflies
    fr: Sialidés
    es: Siálidos
    de: Schlammfliegen
  phrase:
    en: an alderfly
    fr: un sialis
    es: un siálido
    de: eine Schlammfliege
  size: [10, 20]
  colours: [black, brown]
  regions: [europe, northern-asia]
  danger: harmless
  behaviour:
    en: Alderflies sit on waterside plants in spring and lay neat patches of eggs. The hatchlings drop into the water and hunt in the mud.
    fr: Au printemps, les sialis se posent sur les plantes des rives et y pondent des plaques d'œufs bien rangés. Les larves tombent à l'eau et chassent dans la vase.
    es: En primavera se posan en plantas de la orilla y ponen huevos muy ordenados. Las larvas caen al agua y cazan en el lodo.
    de: Im Frühling sitzen sie auf Uferpflanzen und legen ordentliche Eipolster ab. Die Larven fallen ins Wasser und jagen im Schlamm.
  look: blackish insect with smoky thick-veined wings held like a roof, near water
