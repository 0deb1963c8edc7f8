# Model-written. See docs/catalogue.md.
Byturidae:
  name:
    en: Fruitworm beetles
    fr: Byturidés
    es: Bitúridos
    de: Blütenfresser
  phrase:
    en: a raspberry beetle
    fr: un byture
    es: un escarabajo de la frambuesa
    de: ein Himbeerkäfer
  size: [3, 5]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: These downy beetles nibble pollen and buds in spring. Their grubs grow up in fruits and seed heads, and the little worm in a raspberry is often one of them.
    fr: Ces coléoptères duveteux grignotent pollen et boutons au printemps. Leurs larves grandissent dans les fruits, et le petit ver de la framboise est souvent l'une d'elles.
    es: Estos escarabajos aterciopelados comen polen y capullos en primavera. Sus larvas crecen en los frutos, y el gusanito de una frambuesa suele ser una de ellas.
    de: Diese flaumigen Käfer knabbern im Frühling Pollen und Knospen. Ihre Larven wachsen in Früchten heran, und der kleine Wurm in der Himbeere ist oft eine davon.
  look: small oval downy yellow-brown beetle in a flower

Byturus ochraceus:
  regions: [europe, northern-asia]
  look: small oval downy golden-ochre beetle with large black eyes

Byturus tomentosus:
  regions: [europe, northern-asia]
  rarity: 2
  look: small oval light brown beetle clothed in fine yellowish-grey down
