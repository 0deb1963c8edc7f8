# Model-written. See docs/catalogue.md.
Devadattidae:
  name:
    en: Grisettes
    fr: Dévadattidés
    es: Devadátidos
    de: Devadattiden
  phrase:
    en: a grisette damselfly
    fr: une demoiselle des forêts d'Asie
    es: un caballito de las selvas de Asia
    de: eine asiatische Kleinlibelle
  size: [35, 45]
  colours: [brown, grey]
  regions: [southern-asia]
  danger: harmless
  behaviour:
    en: In Asian rainforests, these damselflies sit quietly beside tiny streams and catch small flies. Their dull colours make them almost vanish in the shade.
    fr: Dans les forêts tropicales d'Asie, ces demoiselles guettent les moucherons près des ruisselets. Leurs couleurs ternes les rendent presque invisibles à l'ombre.
    es: En las selvas de Asia, estos caballitos acechan mosquitas junto a los arroyuelos. Sus colores apagados los hacen casi invisibles en la sombra.
    de: In Asiens Regenwäldern lauern diese Kleinlibellen an Rinnsalen auf kleine Fliegen. Mit ihren matten Farben sind sie im Schatten fast unsichtbar.
  look: drab grey-brown forest damselfly with narrow, dark-tipped wings held closed
