# Model-written. See docs/catalogue.md.
Nanomantidae:
  name:
    en: Miniature mantises
    fr: Nanomantidés
    es: Nanomántidos
    de: Nanomantiden
  phrase:
    en: a miniature mantis
    fr: une mante miniature
    es: una mantis en miniatura
    de: eine Zwergfangschrecke
  size: [12, 30]
  colours: []
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These miniature hunters catch small flies on leaves and bark. Some lie flat under a leaf, while others wave their front legs like boxers.
    fr: Ces chasseuses miniatures attrapent des moucherons sur les feuilles et l'écorce. Certaines s'aplatissent sous une feuille, d'autres agitent les pattes comme des boxeuses.
    es: Estas cazadoras en miniatura atrapan mosquitas en hojas y cortezas. Unas se aplanan bajo una hoja y otras mueven las patas como boxeadoras.
    de: Diese Minijäger fangen auf Blättern und Rinde kleine Fliegen. Manche liegen flach unter einem Blatt, andere schwenken die Vorderbeine wie Boxer.
  look: tiny delicate mantis, pale green with clear wings or dark like bark

Kongobatha diademata:
  regions: [australia]
  look: small delicate flattened pale green mantis with translucent net-veined wings

Paraoxypilus tasmaniensis:
  regions: [australia]

Tropidomantis gressitti:
  regions: [southern-asia]
