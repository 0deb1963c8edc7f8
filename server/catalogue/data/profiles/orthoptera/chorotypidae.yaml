# Model-written. See docs/catalogue.md.
Chorotypidae:
  name:
    en: Asian monkey grasshoppers
    fr: Chorotypidés
    es: Corotípidos
    de: Chorotypiden
  phrase:
    en: an Asian monkey grasshopper
    fr: un criquet-singe d'Asie
    es: un saltamontes mono asiático
    de: eine asiatische Affenschrecke
  size: [15, 32]
  colours: [green, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: These odd little grasshoppers nibble leaves on bushes in warm Asian forests. They have a tall head with very short feelers, and often sit with their back legs stuck out sideways.
    fr: Ces drôles de petits criquets grignotent les feuilles des buissons dans les forêts chaudes d'Asie. Ils ont une tête haute aux antennes très courtes et se tiennent souvent les pattes arrière écartées.
    es: Estos curiosos saltamontes mordisquean hojas de arbustos en los bosques cálidos de Asia. Tienen la cabeza alta y antenas muy cortas, y suelen posarse con las patas traseras abiertas hacia los lados.
    de: Diese seltsamen kleinen Schrecken knabbern an Büschen in warmen Wäldern Asiens. Sie haben einen hohen Kopf mit sehr kurzen Fühlern und spreizen im Sitzen oft die Hinterbeine seitlich ab.
  look: small grasshopper with a tall pointed head, very short antennae and hind legs splayed sideways

Erianthella formosana:
  regions: [southern-asia]
