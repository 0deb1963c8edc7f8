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
    es: un caballito del diablo de la selva asiática
    de: eine asiatische Waldlibelle
  size: [35, 48]
  colours: [brown, grey]
  regions: [southern-asia]
  habitats: [streams, tropical-forests]
  danger: harmless
  behaviour:
    en: These dull-coloured damselflies live by trickles and tiny streams in the rainforests of South-East Asia. They sit still on twigs in deep shade, waiting for small insects, and are very easy to miss.
    fr: Ces demoiselles ternes vivent près des filets d'eau dans les forêts tropicales d'Asie du Sud-Est. Immobiles sur une brindille à l'ombre, elles guettent de petits insectes et passent facilement inaperçues.
    es: Estos caballitos de colores apagados viven junto a hilos de agua en las selvas del sudeste asiático. Esperan insectos pequeños quietos en una ramita a la sombra, y es muy fácil no verlos.
    de: Diese unscheinbaren Libellen leben an Rinnsalen in den Regenwäldern Südostasiens. Sie lauern reglos im tiefen Schatten auf kleine Insekten und sind leicht zu übersehen.
  look: dull grey-brown damselfly with narrow clear dark-tipped wings, perched in forest shade

Devadatta argyoides:
  regions: [southern-asia]
