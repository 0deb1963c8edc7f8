# Model-written. See docs/catalogue.md.
Adelgidae:
  name:
    en: Adelgids
    fr: Chermès
    es: Adélgidos
    de: Fichtengallenläuse
  phrase:
    en: an adelgid
    fr: un chermès
    es: un adélgido
    de: eine Fichtengallenlaus
  size: [0.5, 2.5]
  colours: [white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: These relatives of aphids suck sap only from conifers. Some hide under white wool, and others make spruce shoots swell into little pineapples.
    fr: Ces cousins des pucerons ne boivent que la sève des conifères. Certains se cachent sous une laine blanche, d'autres changent les pousses d'épicéa en petits ananas.
    es: Estos parientes de los pulgones solo chupan savia de coníferas. Unos se ocultan bajo lana blanca y otros hinchan los brotes de las píceas como pequeñas piñas.
    de: Diese Verwandten der Blattläuse saugen nur an Nadelbäumen. Manche stecken unter weißer Wolle, andere lassen Fichtentriebe zu kleinen Ananas anschwellen.
  look: white woolly tufts or pineapple-shaped galls on conifer twigs
