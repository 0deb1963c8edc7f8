# Model-written. See docs/catalogue.md.
Lycaenidae:
  name:
    en: Blues, Coppers and Hairstreaks
    fr: Azurés, cuivrés et thècles
    es: Licénidos
    de: Bläulinge
  phrase:
    en: a blue, copper or hairstreak butterfly
    fr: un azuré, un cuivré ou un thècle
    es: una mariposa licénida
    de: ein Bläuling
  size: [12, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These dainty butterflies often shine blue or copper when they open their wings. They flit round flowers and bushes and gather on damp ground to drink. Many of their caterpillars make sweet drops for ants, which guard them in return.
    fr: Ces papillons délicats brillent souvent de bleu ou de cuivre quand ils ouvrent les ailes. Ils voltigent autour des fleurs et des buissons et viennent boire sur le sol humide. Beaucoup de leurs chenilles offrent des gouttes sucrées aux fourmis, qui les protègent en échange.
    es: Estas delicadas mariposas suelen brillar de azul o de cobre al abrir las alas. Revolotean entre flores y arbustos y se juntan a beber en el suelo húmedo. Muchas de sus orugas dan gotas dulces a las hormigas, que a cambio las protegen.
    de: Diese zarten Falter glänzen oft blau oder kupferrot, wenn sie die Flügel öffnen. Sie flattern um Blüten und Büsche und trinken an feuchten Bodenstellen. Viele ihrer Raupen geben Ameisen süße Tropfen und werden dafür bewacht.
  look: small delicate blue, copper or brown butterfly with spotted or streaked undersides and ringed antennae
  larvaLook: small plump green slug-shaped caterpillar with a hidden head, often attended by ants
