# Model-written. See docs/catalogue.md.
Pediculidae:
  name:
    en: Head and body lice
    fr: Poux de tête et de corps
    es: Piojos de la cabeza y del cuerpo
    de: Menschenläuse
  phrase:
    en: a human louse
    fr: un pou
    es: un piojo
    de: eine Menschenlaus
  size: [2, 4]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Head lice only itch, but body lice, which live in clothes, can carry disease. Tell an adult so that they can be dealt with.
    fr: Les poux de tête ne font que démanger, mais ceux du corps, qui vivent dans les habits, peuvent transmettre des maladies. Préviens un adulte pour t'en débarrasser.
    es: Los piojos de la cabeza solo causan picor, pero los del cuerpo, que viven en la ropa, pueden transmitir enfermedades. Avisa a un adulto para eliminarlos.
    de: Kopfläuse jucken nur, doch Kleiderläuse können Krankheiten übertragen. Sag einem Erwachsenen Bescheid, damit ihr sie loswerdet.
  behaviour:
    en: These lice cling to hair or clothes with hooked claws and sip blood. They can neither jump nor fly.
    fr: Ces poux s'agrippent aux cheveux ou aux habits avec leurs griffes et boivent du sang. Ils ne savent ni sauter ni voler.
    es: Estos piojos se agarran al pelo o a la ropa con sus garras y chupan sangre. No pueden saltar ni volar.
    de: Diese Läuse klammern sich mit Hakenkrallen an Haare oder Kleidung und saugen Blut. Sie können weder springen noch fliegen.
  look: tiny flat elongated greyish wingless insect with hooked legs, in hair

Pediculus humanus:
  name:
    fr: Pou de l'homme
    es: Piojo humano
    de: Menschenlaus
  size: [2, 4]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  behaviour:
    en: It walks from head to head when hair touches, sips blood and glues its eggs, called nits, to hairs. Having lice does not mean that you are dirty.
    fr: Il passe de tête en tête quand les cheveux se touchent, boit du sang et colle ses œufs, les lentes, aux cheveux. Avoir des poux ne veut pas dire être sale.
    es: Pasa de una cabeza a otra al tocarse el pelo, bebe sangre y pega sus huevos, las liendres, a los cabellos. Tener piojos no significa estar sucio.
    de: Sie krabbelt von Kopf zu Kopf, saugt Blut und klebt ihre Eier, die Nissen, an Haare. Läuse zu haben heißt nicht, dass du schmutzig bist.
  look: tiny flat greyish-tan wingless louse with hooked claws, in hair
