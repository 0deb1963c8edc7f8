# Model-written. See docs/catalogue.md.
Cupedidae:
  name:
    en: Reticulated beetles
    fr: Cupédidés
    es: Cupédidos
    de: Cupediden
  phrase:
    en: a reticulated beetle
    fr: un cupédide
    es: un escarabajo reticulado
    de: ein Cupedide
  size: [7, 11]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These beetles grow up in rotting wood and have wing cases like rows of tiny windows. Beetles much like them lived when the first dinosaurs did.
    fr: Ces coléoptères grandissent dans le bois pourri et ont des élytres semblables à des rangées de petites fenêtres. Leurs sosies vivaient déjà au temps des premiers dinosaures.
    es: Estos escarabajos crecen en madera podrida y tienen cubiertas como filas de ventanitas. Otros muy parecidos vivían ya en tiempos de los primeros dinosaurios.
    de: Diese Käfer wachsen in morschem Holz heran, ihre Flügeldecken gleichen Reihen winziger Fenster. Ganz ähnliche Käfer lebten schon zur Zeit der ersten Dinosaurier.
  look: narrow flat grey-brown beetle with latticed wing cases and long thick antennae

Tenomerga cinerea:
  regions: [eastern-north-america]
  look: long flat grey-brown beetle with latticed wing cases, dark dashes and thick antennae
