# Model-written. See docs/catalogue.md.
Trigonidiidae:
  name:
    en: Trigs and ground crickets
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
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, marshes]
  danger: harmless
  behaviour:
    en: These tiny crickets live in grass, dead leaves and bushes and eat scraps of all kinds. Many sing a high, tinkling song even by day. They are far easier to hear than to see.
    fr: Ces tout petits grillons vivent dans l'herbe, les feuilles mortes et les buissons, et mangent un peu de tout. Beaucoup lancent un chant aigu, même de jour. On les entend bien plus qu'on ne les voit.
    es: Estos grillos diminutos viven en la hierba, la hojarasca y los arbustos, y comen de todo un poco. Muchos entonan un canto agudo incluso de día. Es más fácil oírlos que verlos.
    de: Diese winzigen Grillen leben in Gras, Laub und Büschen und fressen allerlei Reste. Viele singen hell und fein, auch am Tag. Du hörst sie viel eher, als du sie siehst.
  look: very small cricket with long antennae and long-spined hind legs

Allonemobius:
  size: [7, 12]
  regions: [western-north-america, eastern-north-america]

Allonemobius fasciatus:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small bristly brown ground cricket with dark lengthwise stripes on its head

Anaxipha:
  size: [5, 8]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Anaxipha exigua:
  regions: [eastern-north-america]
  look: tiny tan cricket with striped face and a dark line along its hind thighs

Cyrtoxipha columbiana:
  regions: [eastern-north-america]
  look: tiny pale green cricket with flat translucent wings and reddish eyes

Eunemobius:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america]

Eunemobius carolinus:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small glossy brown ground cricket with white palps and paler legs

Homoeoxipha lycoides:
  regions: [southern-asia]

Metioche maorica:
  regions: [new-zealand-pacific]

Nemobius sylvestris:
  name:
    fr: Grillon des bois
    es: Grillo de bosque
  size: [7, 11]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges]
  look: small dark brown short-winged cricket with a pale Y on its head

Phyllopalpus pulchellus:
  size: [6, 9]
  colours: [red, black]
  regions: [eastern-north-america]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: For such a tiny cricket, it has a very loud, crackling trill. It lives in shrubs, nibbling leaves and insect eggs. Two black paddles beside its mouth wave about almost nonstop.
    fr: Pour un si petit grillon, son trille crépitant est étonnamment fort. Il vit dans les arbustes et grignote feuilles et œufs d'insectes. Deux palettes noires s'agitent presque sans arrêt près de sa bouche.
    es: Para ser un grillo tan pequeño, su trino suena fortísimo. Vive en arbustos y come hojas y huevos de insectos. Junto a la boca agita casi sin parar dos paletas negras.
    de: Für eine so winzige Grille trillert sie erstaunlich laut. Sie lebt in Sträuchern und knabbert Blätter und Insekteneier. Neben ihrem Mund wedeln fast pausenlos zwei schwarze Paddel.
  mark:
    en: Red head and neck, black wings and pale legs
    fr: Tête et cou rouges, ailes noires, pattes pâles
    es: Cabeza y cuello rojos, alas negras y patas claras
    de: Kopf und Hals rot, schwarze Flügel, helle Beine
  look: tiny cricket with a red head and neck, glossy black wings and pale legs

Polionemobius taprobanensis:
  regions: [northern-asia, southern-asia]

Pteronemobius heydenii:
  name:
    en: Marsh Cricket
    fr: Grillon des marais
    de: Sumpfgrille
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes]

Svistella bifasciata:
  regions: [northern-asia, southern-asia]

Trigonidium cicindeloides:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: tiny glossy black beetle-like cricket with orange-red hind legs
