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
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: On bare, often damp ground, these tiny hoppers graze algae and moss. A long shield covers their back like a cape. Many can swim, even underwater.
    fr: Sur la terre nue, souvent humide, ces minuscules criquets broutent algues et mousses. Un long bouclier couvre leur dos comme une cape. Beaucoup savent nager, même sous l'eau.
    es: En el suelo desnudo, a menudo húmedo, estos saltamontes comen algas y musgo. Un largo escudo les cubre la espalda como una capa. Muchos saben nadar e incluso bucear.
    de: Auf kahlem, oft feuchtem Boden weiden diese Winzlinge Algen und Moos ab. Ein langer Schild bedeckt ihren Rücken wie ein Umhang. Viele können schwimmen und sogar tauchen.
  look: tiny mottled grasshopper whose pointed back shield covers the whole abdomen

Paratettix:
  size: [7, 13]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Tetrix:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Tetrix ceperoi:
  name:
    en: Cepero's Groundhopper
    fr: Tétrix des vasières
    de: Westliche Dornschrecke

Tetrix subulata:
  name:
    en: Slender Groundhopper
    fr: Tétrix riverain
    de: Säbel-Dornschrecke

Tetrix undulata:
  name:
    fr: Tétrix forestier
    de: Gemeine Dornschrecke
