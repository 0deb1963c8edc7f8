# Model-written. See docs/catalogue.md.
Blissidae:
  name:
    en: Chinch bugs
    fr: Blissidés
    es: Blísidos
    de: Schmalwanzen
  phrase:
    en: a chinch bug
    fr: une punaise des graminées
    es: una chinche de los pastos
    de: eine Schmalwanze
  size: [4, 6]
  colours: [black, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: These narrow bugs suck sap from grasses and reeds, often in great crowds. Their flat bodies slide neatly between leaf and stem.
    fr: Ces punaises étroites sucent la sève des herbes et des roseaux, souvent en foule. Leur corps plat se glisse entre la feuille et la tige.
    es: Estas chinches estrechas chupan la savia de hierbas y cañas, a menudo en multitud. Su cuerpo plano se desliza entre la hoja y el tallo.
    de: Diese schmalen Wanzen saugen an Gräsern und Schilf, oft in großen Scharen. Ihr flacher Körper passt genau zwischen Blatt und Halm.
  look: narrow flat black and straw bug, often short-winged, clustered on grass

Ischnodemus sabuleti:
  regions: [europe, north-africa-middle-east]
  look: small narrow flat black bug with straw-coloured wings that are often short
