# Model-written. See docs/catalogue.md.
Eremiaphilidae:
  name:
    en: Desert and Iris Mantises
    fr: Érémiaphilidés
    es: Eremiafílidos
    de: Eremiaphiliden
  phrase:
    en: an iris mantis
    fr: une mante ocellée
    es: una mantis de ocelos
    de: eine Mittelmeer-Fangschrecke
  size: [28, 60]
  colours: [green, brown]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: It has no venom, but may give a small pinch if held. Just watch it.
    fr: Elle n'a pas de venin, mais peut pincer un peu si tu la tiens. Observe-la simplement.
    es: No tiene veneno, pero puede dar un pellizquito si la sujetas. Solo obsérvala.
    de: Sie ist ungiftig, kann aber leicht kneifen, wenn du sie hältst. Schau ihr einfach zu.
  behaviour:
    en: These mantises hunt insects in hot, dry scrub and grass. When threatened, some rear up and flash colourful wings with spots like staring eyes.
    fr: Ces mantes chassent les insectes dans les herbes et les broussailles sèches. Menacées, certaines se dressent et déploient des ailes colorées ornées de faux yeux.
    es: Estas mantis cazan insectos en matorrales y pastos secos. Ante una amenaza, algunas se yerguen y muestran alas de colores con manchas como ojos.
    de: Diese Fangschrecken jagen in heißem, trockenem Gestrüpp und Gras. Bei Gefahr richten sich manche auf und zeigen bunte Flügel mit starrenden Augenflecken.
  look: slim green or brown mantis with dark eyespots on colourful hind wings
