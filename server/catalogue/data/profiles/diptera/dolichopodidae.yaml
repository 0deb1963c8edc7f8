# Model-written. See docs/catalogue.md.
Dolichopodidae:
  name:
    en: Long-legged flies
    fr: Dolichopodidés
    es: Moscas de patas largas
    de: Langbeinfliegen
  phrase:
    en: a long-legged fly
    fr: un dolichopode
    es: una mosca de patas largas
    de: eine Langbeinfliege
  size: [3, 8]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  habitats: [meadows, woods, marshes]
  danger: harmless
  behaviour:
    en: These glittering little hunters run about on leaves and wet mud. They snap up tiny soft creatures such as mites and aphids. Many males dance for the females, waving their wings or legs.
    fr: Ces petites chasseuses scintillantes courent sur les feuilles et la boue. Elles happent de minuscules bêtes molles, comme les acariens et les pucerons. Beaucoup de mâles dansent pour les femelles en agitant ailes ou pattes.
    es: Estas cazadoras relucientes corretean por las hojas y el barro. Atrapan animalitos blandos, como ácaros y pulgones. Muchos machos bailan para las hembras agitando las alas o las patas.
    de: Diese glitzernden kleinen Jäger flitzen über Blätter und nassen Schlamm. Sie schnappen winzige weiche Tiere wie Milben und Blattläuse. Viele Männchen tanzen für die Weibchen und winken mit Flügeln oder Beinen.
  look: small slender metallic green or bronze fly standing high on long thin legs on a leaf

Austrosciapus proximus:
  regions: [australia, new-zealand-pacific]

Condylostylus:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Condylostylus longicornis:
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: small metallic blue-green long-legged fly with clear wings, dark legs and long antennal bristles

Condylostylus mundus:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2

Condylostylus occidentalis:
  regions: [western-north-america]
  look: slender metallic green and bronze long-legged fly with red eyes and tapering abdomen

Condylostylus patibulatus:
  regions: [eastern-north-america]
  rarity: 2
  look: metallic blue-green long-legged fly with black legs and joined dark wing bands

Liancalus virens:
  regions: [europe, north-africa-middle-east]
  look: very long-legged metallic green fly with bronze-striped thorax and dark-banded abdomen

Poecilobothrus nobilitatus:
  regions: [europe]
  look: shiny lime green long-legged fly with smoky wings tipped bright white

Sciapus platypterus:
  regions: [europe]
  look: slender grey-green fly with very long pale yellow legs and broad clear wings
