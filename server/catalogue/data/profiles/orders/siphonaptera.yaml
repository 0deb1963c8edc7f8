# Model-written. See docs/catalogue.md.
Siphonaptera:
  name:
    en: Fleas
    fr: Puces
    es: Pulgas
    de: Flöhe
  phrase:
    en: a flea
    fr: une puce
    es: una pulga
    de: ein Floh
  size: [1, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals, houses]
  danger: dangerous
  dangerNote:
    en: Flea bites itch, and those from rats and wild rodents can pass on serious illness. Wash the bites and tell an adult, especially if you get a fever.
    fr: Les piqûres démangent, et les puces des rats et des rongeurs sauvages peuvent transmettre de graves maladies. Lave les piqûres et préviens un adulte, surtout en cas de fièvre.
    es: Sus picaduras dan comezón, y las pulgas de ratas y roedores silvestres pueden transmitir enfermedades graves. Lava las picaduras y avisa a un adulto, sobre todo si tienes fiebre.
    de: Flohstiche jucken, und Flöhe von Ratten und wilden Nagern können schwere Krankheiten übertragen. Wasch die Stiche und sag es einem Erwachsenen, besonders bei Fieber.
  behaviour:
    en: Flat from side to side, they slip through fur and feathers to drink blood. They have no wings. A built-in spring fires them dozens of times their own length.
    fr: Aplaties sur les côtés, elles se glissent entre poils et plumes pour boire du sang. Elles n'ont pas d'ailes. Un ressort les propulse à des dizaines de fois leur longueur.
    es: Aplanadas por los lados, se deslizan entre pelos y plumas para beber sangre. No tienen alas. Un resorte las lanza a decenas de veces su tamaño.
    de: Seitlich flach schlüpfen sie durch Fell und Federn und saugen Blut. Flügel haben sie nicht. Eine eingebaute Feder schleudert sie dutzendfach so weit, wie sie lang sind.
  look: tiny shiny brown wingless insect, flattened sideways, with long jumping legs
