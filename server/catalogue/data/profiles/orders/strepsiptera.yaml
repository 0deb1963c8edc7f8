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
  danger: harmless
  dangerNote:
    en: It cannot hurt you, but the wasp or bee that carries it can sting. Do not touch.
    fr: Il ne peut pas te faire de mal, mais la guêpe ou l'abeille qui le porte peut piquer. N'y touche pas.
    es: No puede hacerte daño, pero la avispa o abeja que lo lleva sí pica. No la toques.
    de: Er tut dir nichts, aber die Wespe oder Biene, in der er steckt, kann stechen. Fass sie nicht an.
  behaviour:
    en: These odd insects grow inside wasps, bees and bugs. Most females never leave, while the winged males live only a few hours.
    fr: Ces étranges insectes grandissent dans des guêpes, des abeilles ou des cicadelles. La plupart des femelles n'en sortent jamais, et les mâles ailés ne vivent que quelques heures.
    es: Estos extraños insectos crecen dentro de avispas, abejas y chinches. Casi ninguna hembra sale jamás, y los machos alados viven solo unas horas.
    de: Diese seltsamen Insekten wachsen in Wespen, Bienen und Zikaden heran. Die meisten Weibchen bleiben für immer dort, die geflügelten Männchen leben nur Stunden.
  look: tiny dark insect with fan-shaped wings, or a lump between a wasp's abdominal segments
