# Model-written. See docs/catalogue.md.
Figitidae:
  name:
    en: Figitid wasps
    fr: Figitidés
    es: Figítidos
    de: Figitiden
  phrase:
    en: a figitid wasp
    fr: un figitidé
    es: una avispa figítida
    de: eine Figitide
  size: [2, 4]
  colours: [black]
  regions: [australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: harmless
  behaviour:
    en: These glossy little wasps are cousins of the gall wasps, but make no galls. They search leaves for the larvae of flies or lacewings. Their own young grow inside those larvae.
    fr: Ces petites guêpes luisantes sont cousines des cynips, mais ne font pas de galles. Elles cherchent sur les feuilles des larves de mouches ou d'hémérobes. Leurs petits grandissent dans ces larves.
    es: Estas avispitas brillantes son primas de las avispas de las agallas, pero no hacen agallas. Buscan en las hojas larvas de moscas o de neurópteros. Sus crías crecen dentro de esas larvas.
    de: Diese glänzenden kleinen Wespen sind mit den Gallwespen verwandt, bilden aber keine Gallen. Sie suchen auf Blättern nach Larven von Fliegen oder Netzflüglern. Darin wächst ihr Nachwuchs heran.
  look: tiny glossy black wasp with a thin stalked abdomen and yellowish legs

Anacharis zealandica:
  regions: [australia, new-zealand-pacific]
  look: tiny glossy black wasp with thin stalked abdomen and yellowish legs
