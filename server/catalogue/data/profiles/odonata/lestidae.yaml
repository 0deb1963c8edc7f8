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
    es: un caballito de alas abiertas
    de: eine Teichjungfer
  size: [30, 62]
  colours: [green, blue, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These damselflies cling to stems around ponds and marshes and flit out after small flies. Many rest with their wings half open. Females slip their eggs inside plants, often above the water.
    fr: Ces demoiselles s'accrochent aux tiges des mares et des marais et chassent les moucherons. Beaucoup se reposent ailes entrouvertes. Les femelles glissent leurs œufs dans des plantes, souvent hors de l'eau.
    es: Estos caballitos se agarran a los tallos de charcas y pantanos y cazan mosquitas. Muchos descansan con las alas entreabiertas. Las hembras meten sus huevos en las plantas, a menudo fuera del agua.
    de: Diese Kleinlibellen klammern sich an Teichen und Sümpfen an Halme und jagen kleine Fliegen. Viele ruhen mit halb offenen Flügeln. Die Weibchen stechen ihre Eier in Pflanzen, oft über dem Wasser.
  look: slender metallic green or brown damselfly, usually hanging with wings half open
