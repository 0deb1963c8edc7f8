# Model-written. See docs/catalogue.md.
Oxycarenidae:
  name:
    en: Oxycarenid seed bugs
    fr: Oxycarénidés
    es: Oxicarénidos
    de: Oxycareniden
  phrase:
    en: a seed bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [3, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, scrub, gardens]
  danger: harmless
  behaviour:
    en: These little bugs suck the seeds of mallows, lime trees, daisies and other plants. Some huddle together in thousands to get through the winter.
    fr: Ces petites punaises sucent les graines des mauves, des tilleuls, des camomilles et d'autres plantes. Certaines se serrent par milliers pour passer l'hiver.
    es: Estas pequeñas chinches chupan semillas de malvas, tilos, margaritas y otras plantas. Algunas se apiñan por miles para pasar el invierno.
    de: Diese kleinen Wanzen saugen an den Samen von Malven, Linden, Kamillen und anderen Pflanzen. Manche drängen sich im Winter zu Tausenden zusammen.
  look: tiny flat bug with a pointed dark head and silvery wings, often massed

Macroplax fasciata:
  regions: [europe, north-africa-middle-east]

Metopoplax ditomoides:
  regions: [western-north-america, europe, north-africa-middle-east]

Oxycarenus:
  size: [3, 6]

Oxycarenus hyalinipennis:
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: tiny black seed bug with pointed head and glassy silvery white wings

Oxycarenus lavaterae:
  name:
    fr: Punaise du tilleul
    de: Lindenwanze
  size: [4, 6]
  colours: [red, black, white]
  regions: [europe, north-africa-middle-east]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: In autumn thousands pack together on the trunks of lime trees to pass the winter. It has spread north from the Mediterranean, and also feeds on mallows.
    fr: En automne, elles se serrent par milliers sur les troncs des tilleuls pour passer l'hiver. Venue de Méditerranée, l'espèce gagne le Nord et pique aussi les mauves.
    es: En otoño se apiñan por miles en los troncos de los tilos para pasar el invierno. Se ha extendido al norte desde el Mediterráneo y también vive en las malvas.
    de: Im Herbst drängen sich Tausende zum Überwintern an Lindenstämmen. Sie hat sich vom Mittelmeer nach Norden ausgebreitet und saugt auch an Malven.
  mark:
    en: Black front, brick-red wings and silvery wingtips
    fr: Avant noir, ailes rouge brique à bout argenté
    es: Negra por delante, alas rojo ladrillo de punta plateada
    de: Vorn schwarz, ziegelrote Flügel mit Silberspitzen
  look: small black and brick-red bug with silvery wings, massed on lime trunks

Oxycarenus pallens:
  regions: [europe, north-africa-middle-east, northern-asia]
