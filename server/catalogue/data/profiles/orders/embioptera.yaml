# Model-written. See docs/catalogue.md.
Embioptera:
  name:
    en: Webspinners
    fr: Embioptères
    es: Embiópteros
    de: Tarsenspinner
  phrase:
    en: a webspinner
    fr: un embioptère
    es: un embióptero
    de: ein Tarsenspinner
  size: [6, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Webspinners live in silk tunnels on bark or under stones. They spin the silk with their front feet!
    fr: Les embioptères vivent dans des tunnels de soie, sur l'écorce ou sous les pierres. Ils filent cette soie avec leurs pattes avant !
    es: Los embiópteros viven en túneles de seda sobre la corteza o bajo piedras. ¡Hilan la seda con las patas delanteras!
    de: Tarsenspinner leben in Seidengängen auf Rinde oder unter Steinen. Die Seide spinnen sie mit den Vorderfüßen!
  look: small slender dark insect with narrow smoky wings and swollen front feet
