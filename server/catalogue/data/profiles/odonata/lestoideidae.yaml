# Model-written. See docs/catalogue.md.
Lestoideidae:
  name:
    en: Rockmasters and Bluestreaks
    fr: Lestoïdéidés
    es: Lestoideidos
    de: Lestoideiden
  phrase:
    en: a rockmaster damselfly
    fr: une demoiselle bleue d'Australie
    es: un caballito azul australiano
    de: eine australische Kleinlibelle
  size: [45, 55]
  colours: [blue, black]
  regions: [australia]
  danger: harmless
  behaviour:
    en: Bright blue males guard sunny boulders in rushing Australian streams and chase flying insects. They are so sturdy, and hold their wings so flat, that people take them for dragonflies.
    fr: Les mâles, bleu vif, gardent les rochers ensoleillés des torrents australiens et poursuivent les insectes. Trapus, les ailes à plat, ils passent souvent pour de grandes libellules.
    es: Los machos, de un azul vivo, vigilan las rocas soleadas de los torrentes australianos y persiguen insectos. Robustos y con las alas extendidas, pasan por libélulas.
    de: Leuchtend blaue Männchen bewachen sonnige Felsen in Australiens Wildbächen und jagen Insekten. Weil sie so kräftig sind und die Flügel ausbreiten, hält man sie oft für Großlibellen.
  look: large sturdy bright blue and black damselfly on a rock with wings spread
