# Model-written. See docs/catalogue.md.
Hemiphlebiidae:
  name:
    en: Greenlings
    fr: Hémiphlébiidés
    es: Hemiflébidos
    de: Hemiphlebiiden
  phrase:
    en: a greenling damselfly
    fr: une demoiselle naine d'Australie
    es: un caballito enano australiano
    de: eine australische Kleinlibelle
  size: [22, 25]
  colours: [green]
  regions: [australia]
  danger: harmless
  behaviour:
    en: Hidden among reeds in south-eastern Australia, these tiny damselflies catch even tinier flies. They keep flicking their tails up. Their relatives flew in the days of the dinosaurs.
    fr: Cachées dans les joncs du sud-est de l'Australie, ces demoiselles chassent de minuscules moucherons. Elles relèvent sans cesse la queue. Leurs cousines volaient déjà au temps des dinosaures.
    es: Ocultos entre los juncos del sureste de Australia, estos caballitos cazan mosquitas diminutas. Levantan la cola una y otra vez. Sus parientes ya volaban en tiempos de los dinosaurios.
    de: Versteckt im Röhricht Südostaustraliens fangen diese Kleinlibellen winzige Fliegen. Immer wieder wippen sie mit dem Hinterleib. Ihre Verwandten flogen schon zur Zeit der Dinosaurier.
  look: tiny metallic green damselfly with white tail tips, among swamp reeds
