# Model-written. See docs/catalogue.md.
Tetrigidae:
  name:
    en: Groundhoppers
    fr: Tétrix
    es: Saltamontes pigmeos
    de: Dornschrecken
  phrase:
    en: a groundhopper
    fr: un tétrix
    es: un saltamontes pigmeo
    de: eine Dornschrecke
  size: [6, 20]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, streams, meadows]
  danger: harmless
  behaviour:
    en: On bare, often damp ground, these tiny hoppers graze algae and moss. A long shield covers their back like a cape. Many can swim, even underwater.
    fr: Sur la terre nue, souvent humide, ces minuscules criquets broutent algues et mousses. Un long bouclier couvre leur dos comme une cape. Beaucoup savent nager, même sous l'eau.
    es: En el suelo desnudo, a menudo húmedo, estos saltamontes comen algas y musgo. Un largo escudo les cubre la espalda como una capa. Muchos saben nadar e incluso bucear.
    de: Auf kahlem, oft feuchtem Boden weiden diese Winzlinge Algen und Moos ab. Ein langer Schild bedeckt ihren Rücken wie ein Umhang. Viele können schwimmen und sogar tauchen.
  look: tiny mottled grasshopper whose pointed back shield covers the whole abdomen

Criotettix bispinosus:
  regions: [northern-asia, southern-asia]

Paratettix:
  size: [7, 13]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Paratettix meridionalis:
  regions: [europe, north-africa-middle-east]
  look: tiny mottled grey-brown groundhopper with bulging close-set eyes and long tapering back shield

Paratettix mexicanus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny mud-coloured pygmy grasshopper with bulging eyes and a flat long-pointed back

Tetrix:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Tetrix arenosa:
  regions: [eastern-north-america]
  look: tiny rough grey-brown pygmy grasshopper with a flat elongated back shield

Tetrix bipunctata:
  regions: [europe, northern-asia]
  look: tiny stocky groundhopper with arched back, two black spots and short antennae

Tetrix ceperoi:
  name:
    en: Cepero's Groundhopper
    fr: Tétrix des vasières
    de: Westliche Dornschrecke
  regions: [europe, north-africa-middle-east]
  look: tiny mottled greenish-brown groundhopper with back shield extending well past its knees

Tetrix depressa:
  regions: [europe, north-africa-middle-east, northern-asia]

Tetrix japonica:
  regions: [northern-asia, southern-asia]

Tetrix subulata:
  name:
    en: Slender Groundhopper
    fr: Tétrix riverain
    de: Säbel-Dornschrecke
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  look: tiny slender brown groundhopper with a flat back shield drawn into a long point

Tetrix tenuicornis:
  name:
    fr: Tétrix des carrières
    de: Langfühler-Dornschrecke
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny stocky grey-brown groundhopper with ridged back and thin antennae

Tetrix undulata:
  name:
    fr: Tétrix forestier
    de: Gemeine Dornschrecke
  regions: [europe]
  rarity: 2
  look: tiny stout brown groundhopper with a short high-keeled back shield

Tettigidea lateralis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small pygmy grasshopper with brown back shield and black sides, males white-faced
