# Model-written. See docs/catalogue.md.
Carposinidae:
  name:
    en: Fruitworm moths
    fr: Carposinidés
    es: Carposínidos
    de: Fruchtwickler
  phrase:
    en: a fruitworm moth
    fr: un petit papillon carposinidé
    es: una pequeña polilla carposínida
    de: ein Fruchtwickler
  size: [12, 20]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Little tufts of raised scales make these moths look as rough as the bark that they rest on. They fly at night. Their caterpillars tunnel out of sight in fruit, buds or swellings on twigs.
    fr: De petites touffes d'écailles rendent ces papillons aussi rugueux que l'écorce où ils se posent. Ils volent la nuit. Leurs chenilles creusent en cachette les fruits, les bourgeons ou les renflements des rameaux.
    es: Unos mechones de escamas hacen que estas polillas parezcan tan ásperas como la corteza donde descansan. Vuelan de noche. Sus orugas excavan a escondidas en frutos, brotes o bultos de las ramas.
    de: Kleine Schuppenbüschel lassen diese Falter so rau aussehen wie die Rinde, auf der sie ruhen. Sie fliegen nachts. Ihre Raupen bohren versteckt in Früchten, Knospen oder Wucherungen an Zweigen.
  look: small narrow grey moth with raised tufts of scales and a dark crescent mark

Bondia crescentella:
  regions: [western-north-america, eastern-north-america]
  look: small narrow dark grey moth with a pale-edged crescent and raised scale tufts
