# Model-written. See docs/catalogue.md.
Sialidae:
  name:
    en: Alderflies
    fr: Sialis
    es: Siálidos
    de: Schlammfliegen
  phrase:
    en: an alderfly
    fr: un sialis
    es: un siálido
    de: eine Schlammfliege
  size: [10, 20]
  colours: [brown, black]
  regions: [europe, northern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: In spring they sit on waterside plants with their wings folded like a roof. They lay neat patches of eggs above the water. The larvae drop in and hunt in the mud.
    fr: Au printemps, ils se posent sur les plantes des rives, les ailes en toit. Ils pondent des plaques d'œufs bien rangés au-dessus de l'eau. Les larves y tombent et chassent dans la vase.
    es: En primavera se posan en las plantas de la orilla con las alas en tejado. Ponen placas de huevos bien ordenados sobre el agua. Las larvas caen en ella y cazan en el fango.
    de: Im Frühling sitzen sie mit dachförmig gefalteten Flügeln auf Uferpflanzen. Ihre Eier legen sie in ordentlichen Flecken über dem Wasser ab. Die Larven fallen hinein und jagen im Schlamm.
  look: dark insect with smoky, thick-veined wings held like a roof, on waterside plants

Sialis lutaria:
  name:
    en: Common Alderfly
    fr: Sialis de la vase
    de: Gemeine Wasserflorfliege
  size: [10, 20]
  colours: [black, brown]
  regions: [europe, northern-asia]
  rarity: 2
  look: black-bodied alderfly with smoky brown heavily veined wings held like a roof
