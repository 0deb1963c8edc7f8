# Model-written. See docs/catalogue.md.
Melandryidae:
  name:
    en: False darkling beetles
    fr: Mélandryidés
    es: Melándridos
    de: Düsterkäfer
  phrase:
    en: a false darkling beetle
    fr: un mélandryide
    es: un melándrido
    de: ein Düsterkäfer
  size: [5, 12]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These shy forest beetles grow up in dead wood softened by fungus. The adults hide under bark or visit blossom, and tumble away when disturbed.
    fr: Ces discrets coléoptères des forêts grandissent dans le bois mort ramolli par les champignons. Les adultes se cachent sous l'écorce ou visitent les fleurs, et se laissent tomber à la moindre alerte.
    es: Estos tímidos escarabajos del bosque crecen en madera muerta ablandada por hongos. Los adultos se ocultan bajo la corteza o visitan flores, y se dejan caer si se asustan.
    de: Diese scheuen Waldkäfer wachsen in verpilztem Totholz heran. Sie verstecken sich unter Rinde oder besuchen Blüten und lassen sich bei Störung fallen.
  look: narrow tapering brown beetle with pale markings on dead wood

Dircaea liturata:
  regions: [eastern-north-america]

Osphya varians:
  regions: [eastern-north-america]
