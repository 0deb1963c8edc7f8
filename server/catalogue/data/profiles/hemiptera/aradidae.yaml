# Model-written. See docs/catalogue.md.
Aradidae:
  name:
    en: Flat bugs
    fr: Punaises plates
    es: Chinches planas
    de: Rindenwanzen
  phrase:
    en: a flat bug
    fr: une punaise plate
    es: una chinche plana
    de: eine Rindenwanze
  size: [4, 7]
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: Flat bugs are thin enough to slip under the bark of dead trees. There they suck fungus through a long feeding tube, which coils up inside the head.
    fr: Ces punaises sont assez minces pour se glisser sous l'écorce des arbres morts. Elles y sucent des champignons avec un long tube, qui s'enroule dans leur tête.
    es: Estas chinches son tan delgadas que caben bajo la corteza de los árboles muertos. Allí chupan hongos con un tubo largo que se enrolla dentro de la cabeza.
    de: Rindenwanzen sind so flach, dass sie unter die Rinde toter Bäume passen. Dort saugen sie an Pilzen, mit langen Borsten, die sie im Kopf aufrollen.
  look: very flat, rough, dark brown oval bug on bark

Aneurus avenius:
  regions: [europe]

Aradus depressus:
  regions: [europe, northern-asia]
  look: very flat mottled brown bark bug with cream shoulder patches and thick antennae
