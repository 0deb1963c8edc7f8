# Model-written. See docs/catalogue.md.
Phasmida:
  name:
    en: Stick insects
    fr: Phasmes
    es: Insectos palo
    de: Gespenstschrecken
  phrase:
    en: a stick insect
    fr: un phasme
    es: un insecto palo
    de: eine Gespenstschrecke
  size: [12, 260]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Most are harmless, but a few spray a liquid that can injure eyes. Keep your face away; if sprayed, rinse with plenty of water and tell an adult at once.
    fr: La plupart sont inoffensifs, mais certains projettent un liquide qui peut blesser les yeux. Éloigne ton visage ; en cas de jet, rince à grande eau et préviens vite un adulte.
    es: Casi todos son inofensivos, pero algunos rocían un líquido que puede dañar los ojos. Aleja la cara; si te alcanza, enjuaga con mucha agua y avisa enseguida a un adulto.
    de: Die meisten sind harmlos, doch einige versprühen einen Saft, der die Augen verletzen kann. Halte das Gesicht fern; spüle Spritzer mit viel Wasser ab und sag sofort einem Erwachsenen Bescheid.
  behaviour:
    en: By day, stick insects pretend to be twigs or leaves, and at night they feed on plants. A young one that loses a leg can grow it back.
    fr: Le jour, les phasmes se font passer pour des brindilles ou des feuilles, et la nuit ils mangent des plantes. Un jeune qui perd une patte peut la faire repousser.
    es: De día, los insectos palo fingen ser ramitas u hojas, y de noche comen plantas. Si un joven pierde una pata, puede volver a crecerle.
    de: Tagsüber tarnen sich Gespenstschrecken als Zweig oder Blatt, nachts fressen sie Pflanzen. Verliert ein Jungtier ein Bein, kann es nachwachsen.
  look: very long thin twig-like insect with long slender legs, on a plant
