# Model-written. See docs/catalogue.md.
Isostictidae:
  name:
    en: Narrow-wings
    fr: Isostictidés
    es: Isostíctidos
    de: Isostictiden
  phrase:
    en: a narrow-wing damselfly
    fr: une demoiselle d'Australie
    es: un caballito australiano
    de: eine australische Kleinlibelle
  size: [30, 50]
  colours: [grey, brown, black]
  regions: [australia]
  danger: harmless
  behaviour:
    en: Thin as wire, these Australian damselflies hang in the plants beside streams and rivers. They feed on tiny flies and are easy to miss until they move.
    fr: Fines comme du fil de fer, ces demoiselles australiennes se suspendent aux plantes des rives. Elles mangent des moucherons et passent inaperçues tant qu'elles ne bougent pas.
    es: Finos como un alambre, estos caballitos australianos cuelgan de las plantas de la ribera. Comen mosquitas y es difícil verlos hasta que se mueven.
    de: Dünn wie Draht hängen diese australischen Kleinlibellen in den Uferpflanzen. Sie fressen winzige Fliegen und fallen erst auf, wenn sie sich bewegen.
  look: very thin, dull bronze or greyish damselfly on streamside plants
