# Model-written. See docs/catalogue.md.
Eremiaphilidae:
  name:
    en: Desert and Iris mantises
    fr: Érémiaphilidés
    es: Eremiafílidos
    de: Eremiaphiliden
  phrase:
    en: a dryland mantis
    fr: une mante des régions sèches
    es: una mantis de zonas áridas
    de: eine Fangschrecke trockener Gebiete
  size: [28, 55]
  colours: [green, brown]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: It has no venom, but may give a small pinch if held. Just watch it.
    fr: Elle n'a pas de venin, mais peut pincer un peu si tu la tiens. Observe-la simplement.
    es: No tiene veneno, pero puede dar un pellizquito si la sujetas. Solo obsérvala.
    de: Sie ist ungiftig, kann aber leicht kneifen, wenn du sie hältst. Schau ihr einfach zu.
  behaviour:
    en: These mantises catch insects in hot, dry places. Some startle birds by suddenly opening brightly marked hind wings.
    fr: Ces mantes capturent des insectes dans les lieux chauds et secs. Certaines effraient les oiseaux en ouvrant soudain leurs ailes colorées.
    es: Estas mantis atrapan insectos en lugares cálidos y secos. Algunas asustan a las aves abriendo de golpe sus alas de colores.
    de: Diese Fangschrecken erbeuten Insekten an heißen, trockenen Orten. Manche erschrecken Vögel, indem sie plötzlich ihre bunten Hinterflügel öffnen.
  look: slender green or tan mantis with dark eyespots on its colourful hind wings
