# Model-written. See docs/catalogue.md.
Riodinidae:
  name:
    en: Metalmarks
    fr: Riodinidés
    es: Riodínidos
    de: Würfelfalter
  phrase:
    en: a metalmark butterfly
    fr: un papillon riodinidé
    es: una mariposa riodínida
    de: ein Würfelfalter
  size: [15, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Many metalmarks have shiny flecks on their wings, like drops of silver paint. They make short, quick flights and sip from flowers or damp ground. Most live in warm countries, where they often rest flat on the underside of a leaf.
    fr: Beaucoup de ces papillons ont des paillettes sur les ailes, comme des gouttes de peinture argentée. Ils font de petits vols rapides et boivent sur les fleurs ou le sol humide. La plupart vivent dans les pays chauds, où ils se posent souvent à plat sous une feuille.
    es: Muchas de estas mariposas tienen motas brillantes en las alas, como gotas de pintura plateada. Hacen vuelos cortos y rápidos y beben de las flores o del suelo húmedo. La mayoría vive en países cálidos, donde suelen posarse extendidas debajo de una hoja.
    de: Viele Würfelfalter haben glänzende Tupfen auf den Flügeln, wie Tropfen aus Silberfarbe. Sie fliegen kurz und schnell und saugen an Blüten oder feuchtem Boden. Die meisten leben in warmen Ländern und ruhen dort oft flach unter einem Blatt.
  look: small butterfly with long antennae and metallic flecks or bright bands, resting with wings spread
