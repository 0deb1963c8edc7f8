# Model-written. See docs/catalogue.md.
Rhopalidae:
  name:
    en: Scentless plant bugs
    fr: Rhopalidés
    es: Ropálidos
    de: Glasflügelwanzen
  phrase:
    en: a scentless plant bug
    fr: une punaise rhopalide
    es: una chinche de las semillas
    de: eine Glasflügelwanze
  size: [5, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These bugs suck seeds in weedy fields and under trees. The small brown kinds are easy to miss, but some red and black ones gather in hundreds in the sun.
    fr: Ces punaises sucent des graines dans les friches et sous les arbres. Les petites brunes passent inaperçues, mais certaines rouge et noir se rassemblent par centaines au soleil.
    es: Estas chinches chupan semillas en herbazales y bajo los árboles. Las pequeñas y pardas pasan inadvertidas, pero algunas rojas y negras se juntan por cientos al sol.
    de: Diese Wanzen saugen auf Brachen und unter Bäumen an Samen. Die kleinen braunen übersieht man leicht, doch manche rot-schwarzen sonnen sich zu Hunderten.
  look: oblong brown or red and black bug with many-veined wing tips
