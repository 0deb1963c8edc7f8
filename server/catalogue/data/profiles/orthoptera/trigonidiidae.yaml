# Model-written. See docs/catalogue.md.
Trigonidiidae:
  name:
    en: Trigs and Ground Crickets
    fr: Trigonidiidés
    es: Trigonídidos
    de: Zwerggrillen
  phrase:
    en: a tiny cricket
    fr: un petit grillon
    es: un grillo diminuto
    de: eine Zwerggrille
  size: [4, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These tiny crickets live in grass, dead leaves and bushes and eat scraps of all kinds. Many sing a high, tinkling song even by day. They are far easier to hear than to see.
    fr: Ces tout petits grillons vivent dans l'herbe, les feuilles mortes et les buissons, et mangent un peu de tout. Beaucoup lancent un chant aigu, même de jour. On les entend bien plus qu'on ne les voit.
    es: Estos grillos diminutos viven en la hierba, la hojarasca y los arbustos, y comen de todo un poco. Muchos entonan un canto agudo incluso de día. Es más fácil oírlos que verlos.
    de: Diese winzigen Grillen leben in Gras, Laub und Büschen und fressen allerlei Reste. Viele singen hell und fein, auch am Tag. Du hörst sie viel eher, als du sie siehst.
  look: very small cricket with long antennae and long-spined hind legs
