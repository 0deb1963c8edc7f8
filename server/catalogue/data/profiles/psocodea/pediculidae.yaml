# Model-written. See docs/catalogue.md.
Pediculidae:
  name:
    en: Head and body lice
    fr: Poux
    es: Piojos
    de: Menschenläuse
  phrase:
    en: a louse
    fr: un pou
    es: un piojo
    de: eine Laus
  size: [2, 4]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [on-animals]
  danger: caution
  dangerNote:
    en: Its bites itch, so tell an adult. Head lice spread no disease, but the body lice that live in clothes can.
    fr: 'Ses piqûres démangent : préviens un adulte. Les poux de tête ne transmettent pas de maladie, mais ceux des vêtements le peuvent.'
    es: 'Sus picaduras dan comezón: avisa a un adulto. Los piojos de la cabeza no transmiten enfermedades, pero los de la ropa sí pueden.'
    de: Die Stiche jucken, also sag es einem Erwachsenen. Kopfläuse übertragen keine Krankheiten, Kleiderläuse können es.
  behaviour:
    en: They cling to hair or clothing with hooked claws and drink tiny sips of blood. They can neither jump nor fly. Their eggs have been found on Egyptian mummies.
    fr: Ils s'agrippent aux cheveux ou aux vêtements avec leurs griffes et boivent un peu de sang. Ils ne sautent pas et ne volent pas. On a trouvé leurs œufs sur des momies égyptiennes.
    es: Se aferran al pelo o a la ropa con sus garras y beben sorbitos de sangre. No saltan ni vuelan. Se han hallado sus huevos en momias egipcias.
    de: Mit Hakenkrallen halten sie sich an Haaren oder Kleidung fest und trinken winzige Schlucke Blut. Sie können weder springen noch fliegen. Ihre Eier fand man schon an ägyptischen Mumien.
  look: tiny flat wingless greyish insect with an elongated body and hooked claws

Pediculus humanus:
  name:
    fr: Pou de l'homme
    es: Piojo humano
    de: Menschenlaus
  size: [2, 4]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: caution
  behaviour:
    en: It walks from head to head when hair touches, sips blood and glues its eggs, called nits, to hairs. Having lice does not mean that you are dirty.
    fr: Il passe de tête en tête quand les cheveux se touchent, boit du sang et colle ses œufs, les lentes, aux cheveux. Avoir des poux ne veut pas dire être sale.
    es: Pasa de una cabeza a otra al tocarse el pelo, bebe sangre y pega sus huevos, las liendres, a los cabellos. Tener piojos no significa estar sucio.
    de: Sie krabbelt von Kopf zu Kopf, saugt Blut und klebt ihre Eier, die Nissen, an Haare. Läuse zu haben heißt nicht, dass du schmutzig bist.
  look: tiny flat greyish-tan wingless louse with hooked claws, in hair
