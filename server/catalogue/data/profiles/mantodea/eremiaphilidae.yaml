# Model-written. See docs/catalogue.md.
Eremiaphilidae:
  name:
    en: Desert and iris mantises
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
  regions: [western-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [deserts, scrub]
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

Iris:
  size: [28, 48]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Iris oratoria:
  name:
    fr: Mante ocellée
    es: Mantis mediterránea
    de: Mittelmeer-Gottesanbeterin
  size: [30, 48]
  colours: [green, brown]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [scrub, dry-grassland]
  danger: mild
  behaviour:
    en: It waits for insects in dry grass and low bushes. When scared, it rears up and flashes two dark spots on its wings, like a pair of staring eyes.
    fr: Elle guette les insectes dans l'herbe sèche et les buissons bas. Effrayée, elle se dresse et dévoile sur ses ailes deux taches sombres, comme de grands yeux.
    es: Acecha insectos en la hierba seca y los matorrales. Si se asusta, se yergue y enseña dos manchas oscuras en las alas, como un par de ojos fijos.
    de: Sie lauert in trockenem Gras und niedrigen Büschen auf Insekten. Erschrickt sie, richtet sie sich auf und zeigt zwei dunkle Flügelflecken wie starrende Augen.
  mark:
    en: Violet-black eyespots on the back wings, when spread
    fr: Ocelles noir violacé sur les ailes arrière ouvertes
    es: Ojos falsos violáceos en las alas traseras abiertas
    de: Violettschwarze Augenflecken auf geöffneten Hinterflügeln
  look: slim green or tan mantis with violet-black eyespots on orange-edged hind wings
  forms:
    green form: slim green mantis with wings ending short of the abdomen tip
    brown form: slim straw-brown mantis with narrow folded wings and long thin legs
    display: mantis with raised wings showing violet-black eyespots on orange-edged fans

Iris polystictica:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender green or straw mantis with dark blue-spotted hindwings
