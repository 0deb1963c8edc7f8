# Model-written. See docs/catalogue.md.
Rivetinidae:
  name:
    en: Steppe mantises
    fr: Rivétinidés
    es: Rivetínidos
    de: Rivetiniden
  phrase:
    en: a ground mantis
    fr: une mante terrestre
    es: una mantis de suelo
    de: eine Bodenmantis
  size: [15, 55]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, scrub]
  danger: mild
  dangerNote:
    en: It has no venom, but may give a small pinch if held. Just watch it.
    fr: Elle n'a pas de venin, mais peut pincer un peu si tu la tiens. Observe-la simplement.
    es: No tiene veneno, pero puede dar un pellizquito si la sujetas. Solo obsérvala.
    de: Sie ist ungiftig, kann aber leicht kneifen, wenn du sie hältst. Schau ihr einfach zu.
  behaviour:
    en: Coloured like dust, they hunt insects on dry, open ground. Many have short wings or none, and escape by running.
    fr: Couleur de poussière, elles chassent les insectes sur les sols secs et nus. Beaucoup ont des ailes courtes, ou pas d'ailes, et fuient en courant.
    es: Del color del polvo, cazan insectos en suelos secos y abiertos. Muchas tienen alas cortas o ninguna, y huyen corriendo.
    de: Staubfarben jagen sie auf trockenem, offenem Boden nach Insekten. Viele haben kurze oder keine Flügel und fliehen zu Fuß.
  look: sandy grey-brown ground mantis with short wings or none

Bolivaria brachyptera:
  regions: [europe, north-africa-middle-east, northern-asia]

Geomantis larvoides:
  regions: [europe, north-africa-middle-east]
