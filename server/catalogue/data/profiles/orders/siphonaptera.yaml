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
  danger: dangerous
  dangerNote:
    en: Bites itch, and fleas from rodents can carry serious diseases. Wash the bites and tell an adult, above all if a fever follows.
    fr: Les piqûres démangent, et les puces de rongeurs peuvent transmettre de graves maladies. Lave les piqûres et préviens un adulte, surtout en cas de fièvre.
    es: Las picaduras molestan, y las pulgas de roedores pueden transmitir enfermedades graves. Lávalas y avisa a un adulto, sobre todo si tienes fiebre.
    de: Die Stiche jucken, und Flöhe von Nagetieren können schwere Krankheiten übertragen. Wasch die Stiche und sag einem Erwachsenen Bescheid, vor allem bei Fieber.
  behaviour:
    en: Fleas drink the blood of mammals and birds. They have no wings, but can leap dozens of times their own length.
    fr: Les puces boivent le sang des mammifères et des oiseaux. Sans ailes, elles sautent des dizaines de fois leur longueur.
    es: Las pulgas beben sangre de mamíferos y aves. No tienen alas, pero saltan decenas de veces su longitud.
    de: Flöhe saugen Blut von Säugetieren und Vögeln. Sie haben keine Flügel, springen aber dutzendmal so weit, wie sie lang sind.
  look: tiny shiny brown wingless insect, flattened from the sides, with long hind legs
