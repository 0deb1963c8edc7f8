# Model-written. See docs/catalogue.md.
Psilidae:
  name:
    en: Rust flies
    fr: Psilidés
    es: Moscas de la zanahoria y afines
    de: Nacktfliegen
  phrase:
    en: a rust fly
    fr: une mouche psilidée
    es: una pariente de la mosca de la zanahoria
    de: eine Nacktfliege
  size: [7, 10]
  colours: [orange]
  regions: [europe]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Smooth and almost bald, they rest on leaves in damp, shady spots. Their larvae tunnel in roots and stems. The carrot fly, well known to gardeners, is one of the family.
    fr: Lisses et presque chauves, ces mouches se posent sur les feuilles des coins frais et ombragés. Leurs larves creusent les racines et les tiges. La mouche de la carotte, bien connue des jardiniers, est de la famille.
    es: Lisas y casi calvas, descansan en hojas de rincones húmedos y sombríos. Sus larvas hacen túneles en raíces y tallos. La mosca de la zanahoria, famosa en los huertos, es de esta familia.
    de: Glatt und fast kahl sitzen sie auf Blättern an feuchten, schattigen Stellen. Ihre Larven bohren in Wurzeln und Stängeln. Auch die Möhrenfliege, die jeder Gärtner kennt, gehört zur Familie.
  look: slender shiny orange fly with few bristles and yellow-tinted wings

Psila fimetaria:
  regions: [europe]
  look: slender shiny orange fly with dark eyes and long yellow-tinged wings
