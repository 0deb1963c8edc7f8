# Model-written. See docs/catalogue.md.
Glaphyridae:
  name:
    en: Bumblebee scarabs
    fr: Glaphyridés
    es: Glafíridos
    de: Glaphyriden
  phrase:
    en: a bumblebee scarab
    fr: un scarabée velu
    es: un escarabajo abejorro
    de: ein Hummelkäfer
  size: [9, 17]
  colours: []
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: These furry beetles buzz between spring flowers like bees and eat pollen. Many love red poppies and anemones, and even sleep inside them.
    fr: Ces scarabées velus volent de fleur en fleur au printemps, comme des abeilles, et mangent du pollen. Beaucoup adorent les coquelicots et les anémones rouges, et y dorment même.
    es: Estos escarabajos peludos zumban como abejas entre las flores de primavera y comen polen. A muchos les encantan las amapolas y anémonas rojas, y hasta duermen dentro.
    de: Diese pelzigen Käfer brummen im Frühling wie Bienen von Blüte zu Blüte und fressen Pollen. Viele lieben roten Mohn und Anemonen und schlafen sogar darin.
  look: very furry metallic scarab sitting in a red or yellow flower

Pygopleurus vulpes:
  regions: [europe, north-africa-middle-east]
  look: bumblebee-like scarab beetle covered in long shaggy fox-orange hair
