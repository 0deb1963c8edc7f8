# Model-written. See docs/catalogue.md.
Clastopteridae:
  name:
    en: Round spittlebugs
    fr: Clastoptéridés
    es: Clastoptéridos
    de: Clastopteriden
  phrase:
    en: a spittlebug
    fr: un cercope
    es: un salivazo
    de: eine Schaumzikade
  size: [3, 5]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These dumpy little hoppers suck sap from trees and flowers, and their young live in froth. Dark spots at the back can make the tail look like a head.
    fr: Ces petits sauteurs trapus sucent la sève des arbres et des fleurs, et leurs larves vivent dans la mousse. Des taches sombres peuvent faire prendre leur derrière pour une tête.
    es: Estos saltadores rechonchos chupan la savia de árboles y flores, y sus crías viven en espuma. Unas manchas oscuras pueden hacer que la cola parezca una cabeza.
    de: Diese rundlichen Hüpfer saugen an Bäumen und Blumen, ihre Larven leben in Schaum. Dunkle Flecken können das Hinterende wie einen Kopf aussehen lassen.
  look: tiny round blunt hopper with a dark spot near the wing tip

Clastoptera achatina:
  regions: [eastern-north-america]
  look: tiny rounded spittlebug, yellowish in front and reddish-brown behind

Clastoptera obtusa:
  regions: [western-north-america, eastern-north-america]
  look: tiny rounded brown spittlebug with cross-lined yellowish head and whitish wing band

Clastoptera proteus:
  regions: [western-north-america, eastern-north-america]
  look: tiny rounded glossy black spittlebug with bright yellow bands and patches

Clastoptera querci:
  regions: [eastern-north-america]

Clastoptera xanthocephala:
  regions: [eastern-north-america, central-america]
  look: tiny round shiny black or brown spittlebug with a yellow-banded face
