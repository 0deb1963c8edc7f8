# Model-written. See docs/catalogue.md.
Strepsiptera:
  name:
    en: Twisted-wing insects
    fr: Strepsiptères
    es: Estrepsípteros
    de: Fächerflügler
  phrase:
    en: a twisted-wing insect
    fr: un strepsiptère
    es: un estrepsíptero
    de: ein Fächerflügler
  size: [1, 8]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals]
  danger: harmless
  dangerNote:
    en: It cannot hurt you, but the wasp or bee that carries it can sting. Do not touch.
    fr: Il ne peut pas te faire de mal, mais la guêpe ou l'abeille qui le porte peut piquer. N'y touche pas.
    es: No puede hacerte daño, pero la avispa o abeja que lo lleva sí pica. No la toques.
    de: Er tut dir nichts, aber die Wespe oder Biene, in der er steckt, kann stechen. Fass sie nicht an.
  behaviour:
    en: They grow up inside living bees, wasps and other insects, and most females never leave. Males have eyes like raspberries and only a few hours to find a mate.
    fr: Ils grandissent dans des abeilles, des guêpes ou d'autres insectes vivants, que la plupart des femelles ne quittent jamais. Les mâles, aux yeux en framboise, n'ont que quelques heures pour trouver une partenaire.
    es: Crecen dentro de abejas, avispas y otros insectos vivos, y casi ninguna hembra sale jamás. Los machos, con ojos como frambuesas, tienen pocas horas para encontrar pareja.
    de: Sie wachsen in lebenden Bienen, Wespen und anderen Insekten auf, und die meisten Weibchen bleiben für immer dort. Die Männchen haben Augen wie Himbeeren und nur Stunden für die Partnersuche.
  look: minute dark insect with fan-shaped wings, branched antennae and berry-like eyes
