# Model-written. See docs/catalogue.md.
Mydidae:
  name:
    en: Mydas flies
    fr: Mydidés
    es: Moscas midas
    de: Mydasfliegen
  phrase:
    en: a mydas fly
    fr: une mouche mydas
    es: una mosca midas
    de: eine Mydasfliege
  size: [18, 45]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, deserts, woods]
  danger: mild
  dangerNote:
    en: It has no sting, but its spiny hind legs can pinch. It looks very like a stinging wasp, so leave it alone.
    fr: Elle n'a pas de dard, mais ses pattes arrière épineuses peuvent pincer. Elle ressemble beaucoup à une guêpe qui pique, alors laisse-la tranquille.
    es: No tiene aguijón, pero puede pellizcar con sus patas traseras espinosas. Se parece mucho a una avispa que sí pica, así que déjala en paz.
    de: Sie hat keinen Stachel, kann aber mit den dornigen Hinterbeinen zwicken. Sie ähnelt sehr einer stechenden Wespe, also lass sie in Ruhe.
  behaviour:
    en: This family holds the largest flies in the world. Many pose as big wasps while they visit flowers in hot weather. Their larvae hunt beetle grubs in soil and rotten wood.
    fr: Cette famille compte les plus grandes mouches du monde. Beaucoup imitent de grosses guêpes et visitent les fleurs par temps chaud. Leurs larves chassent celles des coléoptères dans le sol et le bois pourri.
    es: A esta familia pertenecen las moscas más grandes del mundo. Muchas imitan a grandes avispas y visitan flores cuando hace calor. Sus larvas cazan larvas de escarabajo en el suelo y la madera podrida.
    de: Zu dieser Familie gehören die größten Fliegen der Welt. Viele ahmen große Wespen nach und besuchen bei Hitze Blüten. Ihre Larven jagen Käferlarven im Boden und in morschem Holz.
  look: very large wasp-like black fly with long clubbed antennae and often orange markings

Mydas chrysostomus:
  regions: [eastern-north-america, central-america]

Mydas clavatus:
  size: [25, 32]
  colours: [black, orange]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: This big black fly with an orange belt imitates a spider wasp, but has no sting. Its larvae hunt beetle grubs in rotting stumps.
    fr: Cette grande mouche noire à ceinture orange imite un pompile, mais n'a pas de dard. Ses larves chassent des vers blancs dans les souches pourries.
    es: Esta gran mosca negra con cinturón naranja imita a una avispa cazadora de arañas, pero no tiene aguijón. Sus larvas cazan larvas de escarabajo en tocones podridos.
    de: Diese große schwarze Fliege mit orangem Gürtel ahmt eine Wegwespe nach, hat aber keinen Stachel. Ihre Larven jagen Engerlinge in morschen Stümpfen.
  mark:
    en: Velvet black with one orange band
    fr: Noir velours à une bande orange
    es: Negro terciopelo con una banda naranja
    de: Samtschwarz mit einer orangen Binde
  look: very large velvet-black fly with one orange abdominal band, dark wings and clubbed antennae

Mydas maculiventris:
  regions: [eastern-north-america]

Mydas tibialis:
  regions: [eastern-north-america]
