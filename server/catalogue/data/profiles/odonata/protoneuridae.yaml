# Model-written. See docs/catalogue.md.
Protoneuridae:
  name:
    en: Threadtails
    fr: Protoneuridés
    es: Protonéuridos
    de: Protoneuriden
  phrase:
    en: a threadtail damselfly
    fr: une demoiselle filiforme
    es: un caballito de cola de hilo
    de: eine fadendünne Kleinlibelle
  size: [29, 39]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: They hover for ages just above shady streams and feed on tiny flies. Their tails are so thin that you may see only a spark of colour hanging in the air.
    fr: Elles font longtemps du surplace au ras des ruisseaux ombragés et mangent des moucherons. Leur queue est si fine qu'on ne voit parfois qu'une étincelle de couleur.
    es: Se quedan largo rato suspendidos sobre arroyos sombreados y comen mosquitas. Su cola es tan fina que a veces solo se ve una chispa de color en el aire.
    de: Lange stehen sie über schattigen Bächen in der Luft und fressen winzige Fliegen. Ihr Hinterleib ist so dünn, dass du oft nur einen Farbfunken siehst.
  look: needle-thin damselfly with an orange thorax, hovering over shaded water
