# Model-written. See docs/catalogue.md.
Disteniidae:
  name:
    en: Disteniid longhorns
    fr: Disténiidés
    es: Disténidos
    de: Disteniiden
  phrase:
    en: a longhorn beetle
    fr: un longicorne
    es: un escarabajo longicornio
    de: ein Bockkäfer
  size: [16, 26]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: mild
  dangerNote:
    en: It may nip if you hold it, but it has no sting.
    fr: Il peut pincer si tu le tiens, mais n'a pas de dard.
    es: Puede morder si lo sujetas, pero no tiene aguijón.
    de: Er kann zwicken, wenn du ihn festhältst, hat aber keinen Stachel.
  behaviour:
    en: These slim woodland beetles come out on summer nights and often fly to lamps. Their grubs tunnel in the roots of dead or dying trees.
    fr: Ces minces coléoptères des forêts sortent les nuits d'été et viennent souvent aux lampes. Leurs larves creusent les racines des arbres morts ou mourants.
    es: Estos esbeltos escarabajos del bosque salen en las noches de verano y acuden a las lámparas. Sus larvas excavan en las raíces de árboles muertos o moribundos.
    de: Diese schlanken Waldkäfer fliegen in Sommernächten und kommen oft ans Licht. Ihre Larven bohren in den Wurzeln toter oder kranker Bäume.
  look: slender grey-brown longhorn with zigzag bands and very long antennae

Elytrimitatrix undata:
  regions: [eastern-north-america]
