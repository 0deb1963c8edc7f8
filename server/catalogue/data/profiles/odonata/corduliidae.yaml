# Model-written. See docs/catalogue.md.
Corduliidae:
  name:
    en: Emerald dragonflies
    fr: Cordulies
    es: Cordúlidos
    de: Falkenlibellen
  phrase:
    en: an emerald dragonfly
    fr: une cordulie
    es: una libélula esmeralda
    de: eine Falkenlibelle
  size: [30, 75]
  colours: [green, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It has no sting and does not attack people.
    fr: Elle n'a pas de dard et n'attaque pas les gens.
    es: No tiene aguijón y no ataca a las personas.
    de: Sie hat keinen Stachel und greift keine Menschen an.
  behaviour:
    en: Many of these dragonflies have eyes that glow like green jewels. They patrol lakes, bogs and forest tracks, stopping to hover and snapping up small flies. To rest, they usually hang from a twig.
    fr: Beaucoup de cordulies ont des yeux qui brillent comme des émeraudes. Elles patrouillent au-dessus des lacs, des tourbières et des chemins forestiers en happant des moucherons. Au repos, elles se suspendent souvent à une brindille.
    es: Muchas de estas libélulas tienen ojos que brillan como joyas verdes. Patrullan lagos, turberas y caminos del bosque atrapando mosquitas. Para descansar suelen colgarse de una ramita.
    de: Bei vielen Falkenlibellen leuchten die Augen wie grüne Edelsteine. Sie fliegen Seen, Moore und Waldwege ab und schnappen dabei kleine Fliegen. Zum Ausruhen hängen sie sich meist an einen Zweig.
  look: dark dragonfly with shining green eyes and a hairy, often metallic green thorax
