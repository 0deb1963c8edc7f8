# Model-written. See docs/catalogue.md.
Isostictidae:
  name:
    en: Narrow-wings
    fr: Isostictidés
    es: Isostíctidos
    de: Isostictiden
  phrase:
    en: a narrow-wing damselfly
    fr: une fine demoiselle australienne
    es: un caballito del diablo australiano
    de: eine australische Schmalflügellibelle
  size: [32, 48]
  colours: [brown, grey, black]
  regions: [australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Thin as wire, these damselflies hang from plants along Australian streams and rivers. They catch tiny flying insects, and their quiet colours make them almost vanish in the shade.
    fr: Fines comme un fil de fer, ces demoiselles s'accrochent aux plantes le long des rivières australiennes. Elles attrapent de minuscules insectes, et leurs couleurs discrètes les rendent presque invisibles à l'ombre.
    es: Finos como un alambre, estos caballitos se cuelgan de las plantas junto a los ríos australianos. Atrapan insectos diminutos, y sus colores discretos los hacen casi invisibles en la sombra.
    de: Dünn wie Draht hängen diese Libellen an Pflanzen entlang australischer Bäche und Flüsse. Sie fangen winzige Insekten und sind mit ihren matten Farben im Schatten fast unsichtbar.
  look: very thin dull bronze or grey damselfly with narrow clear wings, hanging from streamside plants

Labidiosticta vallisi:
  name:
    en: Large Wiretail
  regions: [australia]

Oristicta filicicola:
  regions: [australia]
  look: very slender dull bronze-black damselfly with a long wire-thin abdomen

Rhadinosticta simplex:
  name:
    en: Powdered Wiretail
  regions: [australia]
  look: thin dark damselfly with powdery grey-blue thorax and wire-like abdomen
