# Model-written. See docs/catalogue.md.
Castniidae:
  name:
    en: Giant Butterfly-moths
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
  regions: [south-america, europe]
  danger: harmless
  behaviour:
    en: These powerful moths race about in hot sunshine and have clubbed antennae, just like butterflies. Their dull front wings hide a flash of colour. The caterpillars tunnel inside palms and other tough plants.
    fr: Ces papillons puissants filent en plein soleil et ont des antennes en massue, comme les papillons de jour. Leurs ailes avant ternes cachent un éclair de couleur. Les chenilles creusent des galeries dans les palmiers et d'autres plantes coriaces.
    es: Estas potentes polillas vuelan veloces bajo el sol y tienen antenas en forma de maza, como las mariposas. Sus alas delanteras apagadas esconden un destello de color. Las orugas hacen túneles en palmeras y otras plantas duras.
    de: Diese kräftigen Falter sausen durch die pralle Sonne und haben keulige Fühler wie Tagfalter. Unter ihren matten Vorderflügeln blitzt Farbe hervor. Die Raupen bohren in Palmen und anderen zähen Pflanzen.
  look: big day-flying moth with clubbed antennae, olive-brown forewings and orange, black and white hindwings
