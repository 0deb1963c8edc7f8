# Model-written. See docs/catalogue.md.
Plecoptera:
  name:
    en: Stoneflies
    fr: Perles
    es: Moscas de las piedras
    de: Steinfliegen
  phrase:
    en: a stonefly
    fr: une perle
    es: una mosca de las piedras
    de: eine Steinfliege
  size: [5, 50]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Their young live under stones in cold streams, so finding them is a sign of clean water. Adults stay near the bank and find each other by drumming with their bellies.
    fr: 'Leurs larves vivent sous les pierres des ruisseaux froids : en trouver est signe d''eau propre. Les adultes restent près de la rive et s''appellent en tambourinant avec leur ventre.'
    es: Sus crías viven bajo las piedras de arroyos fríos, y encontrarlas es señal de agua limpia. Los adultos se quedan en la orilla y se llaman tamborileando con el vientre.
    de: Ihre Larven leben unter Steinen in kalten Bächen und zeigen sauberes Wasser an. Die Erwachsenen bleiben am Ufer und finden einander, indem sie mit dem Bauch trommeln.
  look: flattened drab insect with wings folded flat, long antennae and two tails
  larvaLook: flat brown underwater nymph with two tails and long antennae, on a stone
