# Model-written. See docs/catalogue.md.
Lestidae:
  name:
    en: Spreadwings
    fr: Lestes
    es: Léstidos
    de: Teichjungfern
  phrase:
    en: a spreadwing damselfly
    fr: un leste
    es: un caballito del diablo de alas abiertas
    de: eine Teichjungfer
  size: [28, 62]
  colours: [green, blue, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these damselflies rest with their wings half open. They hang from rushes around ponds and marshes and catch small flies. Females slip their eggs inside stems, often well above the water.
    fr: Beaucoup de lestes se reposent les ailes entrouvertes. Ils s'accrochent aux joncs des mares et des marais et attrapent des moucherons. Les femelles glissent leurs œufs dans des tiges, souvent bien au-dessus de l'eau.
    es: Muchos de estos caballitos descansan con las alas entreabiertas. Se cuelgan de los juncos en charcas y pantanos y atrapan mosquitas. Las hembras meten los huevos en los tallos, a menudo muy por encima del agua.
    de: Viele Teichjungfern ruhen mit halb geöffneten Flügeln. Sie hängen an Binsen rund um Teiche und Sümpfe und fangen kleine Fliegen. Die Weibchen stechen ihre Eier in Stängel, oft weit über dem Wasser.
  look: slender metallic green or bronze damselfly hanging on a stem with wings half open
