# Model-written. See docs/catalogue.md.
Stenopsocidae:
  name:
    en: Narrow barklice
    fr: Sténopsocidés
    es: Estenopsócidos
    de: Stenopsociden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [3, 5]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These tiny insects graze algae and fungus on the leaves of trees and hedges. They would rather run than fly, and shelter their eggs under silk threads.
    fr: Ces minuscules insectes broutent algues et champignons sur les feuilles des arbres et des haies. Ils préfèrent courir que voler et abritent leurs œufs sous des fils de soie.
    es: Estos insectos diminutos comen algas y hongos en las hojas de árboles y setos. Prefieren correr a volar y protegen sus huevos bajo hilos de seda.
    de: Diese Winzlinge weiden Algen und Pilze von den Blättern der Bäume und Hecken. Sie laufen lieber, als zu fliegen, und schützen ihre Eier mit Seidenfäden.
  look: tiny pale barklouse with clear or dark-patched wings, on a leaf

Graphopsocus cruciatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny barklouse with clear wings marked by dark basal spots and a smoky F

Stenopsocus immaculatus:
  regions: [europe]
  look: tiny pale barklouse with dark thorax, long black antennae and unmarked clear wings
