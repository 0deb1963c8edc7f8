# Model-written. See docs/catalogue.md.
Pachygronthidae:
  name:
    en: Thick-armed seed bugs
    fr: Pachygronthidés
    es: Paquigróntidos
    de: Pachygronthiden
  phrase:
    en: a seed bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [5, 9]
  colours: [brown]
  regions: [eastern-north-america, central-america, northern-asia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: These straw-coloured bugs suck the seeds of sedges and grasses. Their bulging front legs make them look like tiny weightlifters.
    fr: Ces punaises couleur paille sucent les graines des laîches et des herbes. Leurs pattes avant gonflées leur donnent un air de petits haltérophiles.
    es: Estas chinches de color paja chupan semillas de juncias y hierbas. Sus abultadas patas delanteras las hacen parecer pequeños levantadores de pesas.
    de: Diese strohfarbenen Wanzen saugen an den Samen von Seggen und Gräsern. Mit ihren dicken Vorderbeinen sehen sie aus wie winzige Gewichtheber.
  look: narrow straw-coloured bug with swollen spiny front thighs on sedge

Oedancala crassimana:
  regions: [eastern-north-america]

Oedancala dorsalis:
  regions: [eastern-north-america]
  look: narrow tan seed bug with swollen front thighs and pale-lined dark scutellum

Pachygrontha antennata:
  regions: [northern-asia]
  look: slender brown seed bug with very long antennae and swollen front thighs
