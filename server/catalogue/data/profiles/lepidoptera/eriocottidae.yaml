# Model-written. See docs/catalogue.md.
Eriocottidae:
  name:
    en: Old World spiny-winged moths
    fr: Ériocottidés
    es: Eriocótidos
    de: Eriocottiden
  phrase:
    en: a small spiny-winged moth
    fr: un petit papillon ériocottidé
    es: una pequeña polilla eriocótida
    de: eine kleine Eriocottiden-Motte
  size: [14, 25]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: These drab little moths live in dry, open country. Their caterpillars stay hidden near the ground and are hardly ever seen. In some kinds the female cannot fly.
    fr: Ces petits papillons ternes vivent dans les paysages secs et ouverts. Leurs chenilles restent cachées près du sol et on ne les voit presque jamais. Chez certaines espèces, la femelle ne vole pas.
    es: Estas polillitas de color apagado viven en terrenos secos y abiertos. Sus orugas se esconden cerca del suelo y casi nunca se ven. En algunas especies la hembra no vuela.
    de: Diese unscheinbaren Motten leben in trockenem, offenem Land. Ihre Raupen bleiben am Boden verborgen und werden kaum je gesehen. Bei manchen Arten kann das Weibchen nicht fliegen.
  look: small grey-brown mottled moth with elongated wings and a rough-haired head

Deuterotinea casanella:
  regions: [europe]
