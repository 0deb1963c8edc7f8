# Model-written. See docs/catalogue.md.
Goeridae:
  name:
    en: Weighted-case caddisflies
    fr: Goéridés
    es: Goéridos
    de: Goeriden
  phrase:
    en: a caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [8, 12]
  colours: [brown, yellow]
  regions: [europe]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Their larvae scrape algae from stones in streams and lakes. Each glues heavy pebbles to the sides of its case, so that the water cannot roll it away.
    fr: Leurs larves raclent les algues sur les pierres des ruisseaux et des lacs. Chacune colle de lourds cailloux sur les côtés de son fourreau pour ne pas être emportée.
    es: Sus larvas raspan algas de las piedras de arroyos y lagos. Cada una pega guijarros pesados a los lados de su estuche para que el agua no la arrastre.
    de: Ihre Larven schaben in Bächen und Seen Algen von Steinen. Jede klebt schwere Kiesel seitlich an ihren Köcher, damit das Wasser sie nicht fortrollt.
  look: hairy yellowish-brown caddisfly with thick-based antennae held forward

Goera pilosa:
  regions: [europe]
