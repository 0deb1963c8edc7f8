# Model-written. See docs/catalogue.md.
Ectobiidae:
  name:
    en: Wood Cockroaches and Relatives
    fr: Ectobiidés
    es: Ectóbidos
    de: Waldschaben und Verwandte
  phrase:
    en: a small cockroach
    fr: une petite blatte
    es: una cucaracha pequeña
    de: eine kleine Schabe
  size: [5, 25]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most of these small cockroaches live outdoors, in dead leaves and bushes, and eat plant scraps. They sometimes fly to a lit window, but only a few kinds can live in a house.
    fr: La plupart de ces petites blattes vivent dehors, dans les feuilles mortes et les buissons, et mangent des débris. Elles volent parfois vers une fenêtre éclairée, mais peu d'espèces peuvent vivre dans une maison.
    es: Casi todas estas cucarachas viven al aire libre, en hojarasca y arbustos, y comen restos de plantas. A veces vuelan a una ventana iluminada, pero pocas especies pueden vivir en una casa.
    de: Die meisten dieser kleinen Schaben leben draußen in Laub und Büschen und fressen Pflanzenreste. Manchmal fliegen sie an helle Fenster, doch nur wenige Arten können im Haus leben.
  look: small slim tan or brown cockroach with long antennae and a pale-edged shield
