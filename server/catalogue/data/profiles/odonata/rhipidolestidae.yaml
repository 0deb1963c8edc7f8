# Model-written. See docs/catalogue.md.
Rhipidolestidae:
  name:
    en: Shadeflies
    fr: Rhipidolestidés
    es: Ripidoléstidos
    de: Rhipidolestiden
  phrase:
    en: an Asian forest damselfly
    fr: une demoiselle des forêts d'Asie
    es: un caballito de los bosques de Asia
    de: eine asiatische Kleinlibelle
  size: [38, 55]
  colours: [black]
  regions: [northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: These damselflies keep to dim East Asian forests, where they catch small flies. A trickle of water over rocks and dead leaves is enough for their young.
    fr: Ces demoiselles chassent les moucherons dans les forêts sombres d'Asie de l'Est. Un filet d'eau sur des pierres et des feuilles mortes suffit à leurs larves.
    es: Estos caballitos cazan mosquitas en los bosques umbríos del este de Asia. A sus crías les basta un hilo de agua entre piedras y hojarasca.
    de: Diese Kleinlibellen jagen in dämmrigen Wäldern Ostasiens kleine Fliegen. Ihren Larven genügt ein Rinnsal über Steinen und Laub.
  look: slender dark forest damselfly with a coloured face, by a shaded trickle
