# Model-written. See docs/catalogue.md.
Nanomantidae:
  name:
    en: Nanomantid mantises
    fr: Nanomantidés
    es: Nanomántidos
    de: Nanomantiden
  phrase:
    en: a tiny mantis
    fr: une mante miniature
    es: una mantis diminuta
    de: eine winzige Fangschrecke
  size: [12, 35]
  colours: [green, brown]
  regions: [southern-asia, australia]
  danger: harmless
  behaviour:
    en: These dainty mantises catch small flies on leaves and bark. Some are almost see-through, and others wave their front legs like boxers.
    fr: Ces mantes délicates attrapent des moucherons sur les feuilles et l'écorce. Certaines sont presque transparentes, d'autres agitent les pattes comme des boxeurs.
    es: Estas delicadas mantis atrapan mosquitas en hojas y cortezas. Unas son casi transparentes y otras mueven las patas como boxeadores.
    de: Diese zierlichen Fangschrecken erbeuten kleine Fliegen auf Blättern und Rinde. Manche sind fast durchsichtig, andere schwenken die Vorderbeine wie Boxer.
  look: small delicate mantis, either translucent green or dark and bark-like
