# Model-written. See docs/catalogue.md.
Pentatomidae:
  name:
    en: Stink bugs
    fr: Punaises à bouclier
    es: Chinches hediondas
    de: Baumwanzen
  phrase:
    en: a stink bug
    fr: une punaise à bouclier
    es: una chinche hedionda
    de: eine Baumwanze
  size: [4, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: If handled, it can give off a smelly liquid that stings eyes, and rarely it pricks. Wash your hands afterwards.
    fr: Si on la prend, elle peut libérer un liquide puant qui irrite les yeux et, rarement, piquer. Lave-toi les mains ensuite.
    es: Si la tocas, puede soltar un líquido maloliente que irrita los ojos y, rara vez, pinchar. Lávate las manos después.
    de: Beim Anfassen kann sie eine stinkende Flüssigkeit abgeben, die in den Augen brennt, und selten pikst sie. Wasch dir danach die Hände.
  behaviour:
    en: Most of these shield-shaped bugs suck fruits, seeds and sap, though a few hunt caterpillars. They lay neat clusters of eggs like tiny barrels. A strong smell is their defence against birds.
    fr: La plupart de ces punaises sucent fruits, graines et sève, mais quelques-unes chassent les chenilles. Leurs œufs bien rangés ressemblent à de petits tonneaux. Une forte odeur les protège des oiseaux.
    es: Casi todas estas chinches con forma de escudo chupan frutos, semillas y savia, aunque algunas cazan orugas. Ponen huevos ordenados como barrilitos. Un olor fuerte las defiende de las aves.
    de: Die meisten dieser schildförmigen Wanzen saugen an Früchten, Samen und Stängeln, einige jagen Raupen. Ihre Eier stehen ordentlich beisammen wie kleine Fässer. Starker Geruch schützt sie vor Vögeln.
  look: shield-shaped bug with a large triangle in the middle of its back
  larvaLook: round wingless nymph with dark plates down its back, often in clusters
