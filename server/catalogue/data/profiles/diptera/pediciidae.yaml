# Model-written. See docs/catalogue.md.
Pediciidae:
  name:
    en: Hairy-eyed crane flies
    fr: Pédiciidés
    es: Pedícidos
    de: Pediciiden
  phrase:
    en: a hairy-eyed crane fly
    fr: une tipule aux yeux poilus
    es: una típula de ojos peludos
    de: eine Pediciide
  size: [20, 35]
  colours: [brown, grey]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [streams, marshes]
  danger: harmless
  behaviour:
    en: Springs and boggy woods are the places to find these long-legged flies, which cannot bite. Their larvae hunt worms in wet mud. Tiny hairs grow on the adults' eyes.
    fr: Ces mouches à longues pattes, qui ne piquent pas, vivent près des sources et dans les bois marécageux. Leurs larves chassent des vers dans la boue. De minuscules poils poussent sur les yeux des adultes.
    es: Estas moscas de patas largas, que no pican, viven en manantiales y bosques encharcados. Sus larvas cazan gusanos en el barro. A los adultos les crecen pelitos en los ojos.
    de: An Quellen und in sumpfigen Wäldern findest du diese langbeinigen Mücken, die nicht stechen. Ihre Larven jagen Würmer im Schlamm. Auf den Augen der erwachsenen Tiere wachsen winzige Haare.
  look: large crane fly with a bold dark brown triangle pattern on each wing

Pedicia albivitta:
  regions: [eastern-north-america]
  look: large crane fly with a dark brown triangle outlined on each clear wing

Pedicia rivosa:
  regions: [europe]
  look: large grey-brown crane fly with chestnut stripes forming a triangle on each wing
