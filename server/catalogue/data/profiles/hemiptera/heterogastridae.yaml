# Model-written. See docs/catalogue.md.
Heterogastridae:
  name:
    en: Nettle groundbugs and allies
    fr: Hétérogastridés
    es: Heterogástridos
    de: Heterogastriden
  phrase:
    en: a seed bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [5, 7]
  colours: [brown, grey]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: These bugs gather on nettles or wild sage in sunny spots and suck the seeds. The adults sleep through winter under bark or in other dry shelters.
    fr: Ces punaises se regroupent au soleil sur les orties ou les sauges et en sucent les graines. Les adultes passent l'hiver sous une écorce ou dans un autre abri sec.
    es: Estas chinches se reúnen al sol en ortigas o salvias y chupan sus semillas. Los adultos pasan el invierno bajo la corteza o en otro refugio seco.
    de: Diese Wanzen sammeln sich an sonnigen Stellen auf Brennnesseln oder Salbei und saugen an den Samen. Den Winter verschlafen sie unter Rinde oder in anderen trockenen Verstecken.
  look: small grey-brown oblong bug with banded legs and chequered sides

Heterogaster urticae:
  regions: [western-north-america, europe, north-africa-middle-east, new-zealand-pacific]

Platyplax salviae:
  regions: [europe, north-africa-middle-east]
