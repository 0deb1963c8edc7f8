# Model-written. See docs/catalogue.md.
Plecoptera:
  name:
    en: Stoneflies
    fr: Plécoptères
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
  danger: harmless
  behaviour:
    en: Stoneflies grow up under stones in cool streams, and finding them is a sign of clean water. The adults call to each other by drumming with their tail end.
    fr: Les perles grandissent sous les pierres des ruisseaux frais et signalent une eau propre. Les adultes s'appellent en tambourinant avec leur abdomen.
    es: Crecen bajo las piedras de arroyos frescos, y encontrarlas es señal de agua limpia. Los adultos se llaman tamborileando con el abdomen.
    de: Steinfliegen wachsen unter Steinen in kühlen Bächen auf und zeigen sauberes Wasser an. Erwachsene rufen einander, indem sie mit dem Hinterleib trommeln.
  look: long flat insect with veined wings folded flat, long antennae and two tails
  larvaLook: flat brown underwater nymph with two tails and long antennae, on a stone
