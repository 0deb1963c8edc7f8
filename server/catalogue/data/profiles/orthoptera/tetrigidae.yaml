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
    en: Groundhoppers graze moss and algae on bare soil, often beside water. A long pointed shield covers their back, and many can swim.
    fr: Les tétrix broutent mousses et algues sur le sol nu, souvent au bord de l'eau. Un long bouclier pointu couvre leur dos, et beaucoup savent nager.
    es: Comen musgo y algas en el suelo desnudo, a menudo junto al agua. Un largo escudo puntiagudo les cubre el dorso, y muchos saben nadar.
    de: Dornschrecken weiden Moos und Algen auf kahlem Boden ab, oft am Wasser. Ein langer, spitzer Schild bedeckt ihren Rücken, und viele können schwimmen.
  look: tiny mud-coloured grasshopper whose back shield extends to a point over the abdomen
