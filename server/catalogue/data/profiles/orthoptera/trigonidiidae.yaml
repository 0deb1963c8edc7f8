# Model-written. See docs/catalogue.md.
Trigonidiidae:
  name:
    en: Ground crickets and trigs
    fr: Trigonidiidés
    es: Trigonídidos
    de: Zwerggrillen
  phrase:
    en: a small cricket
    fr: un petit grillon
    es: un grillo pequeño
    de: eine kleine Grille
  size: [4, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These little crickets live in grass, shrubs and fallen leaves and eat all sorts of scraps. Many trill by day too, and are far easier to hear than to see.
    fr: Ces petits grillons vivent dans l'herbe, les buissons et les feuilles mortes et mangent toutes sortes de débris. Beaucoup chantent aussi le jour, et on les entend plus qu'on ne les voit.
    es: Estos grillitos viven en hierbas, arbustos y hojarasca y comen restos de todo tipo. Muchos cantan también de día, y es más fácil oírlos que verlos.
    de: Diese kleinen Grillen leben in Gras, Büschen und Laub und fressen allerlei Reste. Viele zirpen auch am Tag und sind leichter zu hören als zu sehen.
  look: very small cricket with long antennae and long spines on its hind legs
