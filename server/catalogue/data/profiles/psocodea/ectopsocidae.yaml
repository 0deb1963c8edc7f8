# Model-written. See docs/catalogue.md.
Ectopsocidae:
  name:
    en: Outer barklice
    fr: Ectopsocidés
    es: Ectopsócidos
    de: Ectopsociden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [2, 3]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Withered leaves are their favourite home, and mould is their food. They have travelled the world hidden in plants, and can be found even in winter.
    fr: Les feuilles fanées sont leur maison préférée, et les moisissures leur repas. Cachés dans des plantes, ils ont fait le tour du monde, et on en trouve même en hiver.
    es: Las hojas marchitas son su casa favorita, y el moho, su comida. Han recorrido el mundo ocultos en plantas y se encuentran incluso en invierno.
    de: Welke Blätter sind ihr liebstes Zuhause, Schimmel ist ihr Futter. In Pflanzen versteckt sind sie um die Welt gereist, und du findest sie sogar im Winter.
  look: minute tan barklouse with dark dots around the edge of clear wings
