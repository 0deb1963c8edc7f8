# Model-written. See docs/catalogue.md.
Goeridae:
  name:
    en: Weighted-case caddisflies
    fr: Goéridés
    es: Goéridos
    de: Goeriden
  phrase:
    en: a weighted-case caddisfly
    fr: une phrygane à fourreau lesté
    es: una frigánea de estuche lastrado
    de: eine Goeriden-Köcherfliege
  size: [8, 13]
  colours: [brown, yellow]
  regions: [europe]
  danger: harmless
  behaviour:
    en: The larvae scrape algae from stones in moving water. They glue pebbles to the sides of their case so that they are not swept away.
    fr: Les larves raclent les algues des pierres dans l'eau agitée. Elles collent des cailloux sur les côtés de leur fourreau pour ne pas être emportées.
    es: Las larvas raspan algas de las piedras en aguas movidas. Pegan piedritas a los lados de su estuche para que no se las lleve la corriente.
    de: Die Larven schaben in bewegtem Wasser Algen von Steinen. Sie kleben Kiesel seitlich an ihren Köcher, um nicht weggespült zu werden.
  look: stout very hairy yellowish-brown caddisfly with thick antenna bases
