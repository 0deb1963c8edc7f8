# Model-written. See docs/catalogue.md.
Rhagionidae:
  name:
    en: Snipe flies
    fr: Rhagionidés
    es: Ragiónidos
    de: Schnepfenfliegen
  phrase:
    en: a snipe fly
    fr: un rhagion
    es: un ragiónido
    de: eine Schnepfenfliege
  size: [5, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: Snipe flies sit on leaves and trunks in damp woods and meadows. Many perch head down, as if keeping watch on the ground. Their larvae hunt small creatures in moist soil.
    fr: Ces mouches se posent sur les feuilles et les troncs des bois et des prés humides. Beaucoup se tiennent tête en bas, comme pour surveiller le sol. Leurs larves chassent de petites bêtes dans la terre fraîche.
    es: Estas moscas se posan en hojas y troncos de bosques y prados húmedos. Muchas se ponen cabeza abajo, como si vigilaran el suelo. Sus larvas cazan animalitos en la tierra húmeda.
    de: Schnepfenfliegen sitzen in feuchten Wäldern und Wiesen auf Blättern und Stämmen. Viele hocken kopfüber, als bewachten sie den Boden. Ihre Larven jagen kleine Tiere in feuchter Erde.
  look: slender long-legged fly with a round head and tapering abdomen, often resting head down
