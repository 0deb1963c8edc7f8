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
  habitats: [woods, tropical-forests, scrub]
  danger: dangerous
  dangerNote:
    en: Most are harmless, but a few spray a liquid that can injure eyes. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: La plupart sont inoffensifs, mais certains projettent un liquide qui peut blesser les yeux. N'approche pas ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Casi todos son inofensivos, pero algunos rocían un líquido que puede dañar los ojos. No acerques la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Die meisten sind harmlos, doch einige versprühen einen Saft, der die Augen verletzen kann. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: By day they pretend to be twigs or leaves, and at night they munch foliage. Even their eggs look like seeds. A young one can regrow a lost leg.
    fr: Le jour, ils se font passer pour des brindilles ou des feuilles ; la nuit, ils mangent le feuillage. Même leurs œufs ressemblent à des graines. Chez un jeune, une patte perdue peut repousser.
    es: De día fingen ser ramitas u hojas, y de noche comen follaje. Hasta sus huevos parecen semillas. A uno joven le puede volver a crecer una pata perdida.
    de: Tagsüber spielen sie Zweig oder Blatt, nachts fressen sie Laub. Sogar ihre Eier sehen aus wie Samen. Jungtieren kann ein verlorenes Bein nachwachsen.
  look: very long thin insect like a twig, with long thin legs
