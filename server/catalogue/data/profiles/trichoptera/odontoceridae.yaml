# Model-written. See docs/catalogue.md.
Odontoceridae:
  name:
    en: Mortarjoint caddisflies
    fr: Odontocéridés
    es: Odontocéridos
    de: Odontoceriden
  phrase:
    en: a mortarjoint caddisfly
    fr: un odontocère
    es: una frigánea odontocérida
    de: eine Odontoceriden-Köcherfliege
  size: [12, 18]
  colours: [grey]
  regions: [europe]
  danger: harmless
  behaviour:
    en: The larvae live in clear, stony streams and eat plants and small animals. They cement sand grains into a very strong case, curved like a tusk.
    fr: Les larves vivent dans les ruisseaux clairs et mangent plantes et petits animaux. Elles cimentent du sable en un fourreau très solide, courbé comme une défense.
    es: Las larvas viven en arroyos claros y comen plantas y animalitos. Pegan granos de arena en un estuche muy fuerte, curvo como un colmillo.
    de: Die Larven leben in klaren Bächen und fressen Pflanzen und kleine Tiere. Sie mauern aus Sandkörnern einen sehr festen Köcher, gebogen wie ein Stoßzahn.
  look: silvery-grey caddisfly with long pale finely toothed antennae
