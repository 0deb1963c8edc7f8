# Model-written. See docs/catalogue.md.
Corduliidae:
  name:
    en: Emerald Dragonflies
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
  behaviour:
    en: Tireless fliers, they patrol lake shores, bogs and streams and hunt midges in clearings. Many start adult life with brown eyes that later turn a glowing green.
    fr: Infatigables, elles longent lacs, tourbières et ruisseaux, et chassent les moucherons dans les clairières. Chez beaucoup, les yeux sont d'abord bruns, puis deviennent vert brillant.
    es: Incansables, recorren lagos, turberas y arroyos, y cazan mosquitas en los claros. Muchas empiezan con los ojos pardos, que después se vuelven de un verde brillante.
    de: Unermüdlich fliegen sie Seeufer, Moore und Bäche ab und jagen Mücken auf Lichtungen. Bei vielen sind die Augen erst braun und werden später leuchtend grün.
  look: dark, often metallic and hairy dragonfly with bright green eyes, hanging from a twig
