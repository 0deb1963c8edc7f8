# Model-written. See docs/catalogue.md.
Meropeidae:
  name:
    en: Earwigflies
    fr: Méropéidés
    es: Meropeidos
    de: Meropeiden
  phrase:
    en: an earwigfly
    fr: un méropéidé
    es: un meropeido
    de: eine Meropeide
  size: [8, 15]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: These secretive insects come out at night in damp woods. Males carry long tail pincers, and how the larvae live is still a mystery.
    fr: Ces insectes discrets sortent la nuit dans les bois humides. Les mâles ont de longues pinces, et la vie des larves reste un mystère.
    es: Estos discretos insectos salen de noche en bosques húmedos. Los machos tienen largas pinzas, y la vida de las larvas sigue siendo un misterio.
    de: Diese heimlichen Insekten sind nachts in feuchten Wäldern unterwegs. Die Männchen tragen lange Zangen, und wie die Larven leben, ist noch ein Rätsel.
  look: flat tan insect with broad net-veined wings, the male with long tail forceps
