# Model-written. See docs/catalogue.md.
Castniidae:
  name:
    en: Giant butterfly-moths
    fr: Castniidés
    es: Cástnidos
    de: Castniiden
  phrase:
    en: a giant butterfly-moth
    fr: un papillon castniidé
    es: una polilla cástnida
    de: ein Falter aus der Familie der Castniiden
  size: [80, 110]
  colours: [brown, orange, black]
  regions: [central-america, south-america, europe, southern-asia, australia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: These powerful moths race about in hot sunshine and have clubbed antennae, just like butterflies. Their dull front wings hide a flash of colour. The caterpillars tunnel inside palms and other tough plants.
    fr: Ces papillons puissants filent en plein soleil et ont des antennes en massue, comme les papillons de jour. Leurs ailes avant ternes cachent un éclair de couleur. Les chenilles creusent des galeries dans les palmiers et d'autres plantes coriaces.
    es: Estas potentes polillas vuelan veloces bajo el sol y tienen antenas en forma de maza, como las mariposas. Sus alas delanteras apagadas esconden un destello de color. Las orugas hacen túneles en palmeras y otras plantas duras.
    de: Diese kräftigen Falter sausen durch die pralle Sonne und haben keulige Fühler wie Tagfalter. Unter ihren matten Vorderflügeln blitzt Farbe hervor. Die Raupen bohren in Palmen und anderen zähen Pflanzen.
  look: big day-flying moth with clubbed antennae, olive-brown forewings and orange, black and white hindwings

Paysandisia archon:
  name:
    en: Palm Moth
    fr: Papillon du palmier
    es: Barrenador de las palmeras
    de: Palmenmotte
  size: [80, 110]
  colours: [brown, orange, black]
  regions: [south-america, europe]
  habitats: [gardens, towns]
  rarity: 2
  danger: harmless
  behaviour:
    en: This big South American moth reached the Mediterranean hidden in palm trees. It flies fast in the midday sun, flashing orange. Its fat white caterpillars tunnel in the heart of a palm and can kill it.
    fr: Ce grand papillon d'Amérique du Sud est arrivé en Méditerranée caché dans des palmiers. Il vole vite sous le soleil de midi, dans un éclair orange. Ses grosses chenilles blanches creusent le cœur du palmier et peuvent le tuer.
    es: Esta gran polilla sudamericana llegó al Mediterráneo escondida en palmeras. Vuela rápido bajo el sol del mediodía, con destellos naranjas. Sus gruesas orugas blancas taladran el corazón de la palmera y pueden matarla.
    de: Dieser große Falter aus Südamerika kam in Palmen versteckt ans Mittelmeer. Er fliegt schnell durch die Mittagssonne und blitzt dabei orange. Seine dicken weißen Raupen bohren im Herzen einer Palme und können sie töten.
  look: large olive-brown day-flying moth with orange hindwings bearing a black and white band
