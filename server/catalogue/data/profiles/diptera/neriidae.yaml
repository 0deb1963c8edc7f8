# Model-written. See docs/catalogue.md.
Neriidae:
  name:
    en: Cactus and banana-stalk flies
    fr: Nériidés
    es: Néridos
    de: Neriiden
  phrase:
    en: a neriid fly
    fr: un nériidé
    es: un nérido
    de: eine Neriide
  size: [6, 15]
  colours: [brown, grey]
  regions: [western-north-america, central-america, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These leggy flies gather on rotting bark, fruit or cactus in warm countries. Their larvae feed in the soft mush. Males rear up tall and wrestle for the best places.
    fr: Ces mouches hautes sur pattes se réunissent sur l'écorce, les fruits ou les cactus pourris des pays chauds. Leurs larves mangent cette bouillie. Les mâles se dressent et luttent pour les meilleures places.
    es: Estas moscas patilargas se juntan en cortezas, frutas o cactus podridos de países cálidos. Sus larvas comen esa papilla. Los machos se yerguen y luchan por los mejores sitios.
    de: Diese langbeinigen Fliegen sammeln sich in warmen Ländern auf fauler Rinde, Früchten oder Kakteen. Ihre Larven fressen den weichen Brei. Die Männchen richten sich hoch auf und ringen um die besten Plätze.
  look: slender striped brown fly with very long legs, elongated head and forward-pointing antennae

Derocephalus angusticollis:
  regions: [australia]
  look: slender brown stilt-legged fly with elongated head, striped thorax and forward-pointing antennae

Odontoloxozus longicornis:
  regions: [western-north-america, central-america]
  look: slender speckled grey-brown stilt-legged fly with long head and dark side stripe

Telostylinus lineolatus:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: slender dark brown stilt-legged fly with cream lengthwise stripes and red eyes
