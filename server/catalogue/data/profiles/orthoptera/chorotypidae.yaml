# Model-written. See docs/catalogue.md.
Chorotypidae:
  name:
    en: Asian Monkey Grasshoppers
    fr: Chorotypidés
    es: Corotípidos
    de: Chorotypiden
  phrase:
    en: a monkey grasshopper
    fr: un criquet-singe
    es: un saltamontes mono
    de: eine Affenschrecke
  size: [15, 30]
  colours: [green, brown]
  regions: [southern-asia]
  danger: harmless
  behaviour:
    en: These odd grasshoppers nibble leaves in warm Asian forests. They have very short feelers and often sit with their back legs stuck out sideways.
    fr: Ces drôles de criquets grignotent des feuilles dans les forêts chaudes d'Asie. Ils ont des antennes minuscules et se tiennent souvent les pattes arrière écartées.
    es: Estos curiosos saltamontes mordisquean hojas en los bosques cálidos de Asia. Tienen antenas muy cortas y suelen posarse con las patas traseras abiertas.
    de: Diese seltsamen Schrecken knabbern in Asiens warmen Wäldern an Blättern. Sie haben winzige Fühler und spreizen im Sitzen oft die Hinterbeine ab.
  look: small grasshopper with a raised head, tiny antennae and sprawling hind legs
