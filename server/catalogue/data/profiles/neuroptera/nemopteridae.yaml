# Model-written. See docs/catalogue.md.
Nemopteridae:
  name:
    en: Spoonwings
    fr: Némoptères
    es: Nemoptéridos
    de: Fadenhafte
  phrase:
    en: a spoonwing
    fr: un némoptère
    es: un nemóptero
    de: ein Fadenhaft
  size: [12, 20]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: They flutter over dry, flowery slopes and feed on pollen. Their hind wings trail behind like the ribbons of a kite.
    fr: Ils volettent sur les pentes sèches et fleuries et mangent du pollen. Leurs ailes arrière traînent comme les rubans d'un cerf-volant.
    es: Revolotean por laderas secas y floridas y comen polen. Sus alas traseras ondean como las cintas de una cometa.
    de: Sie flattern über trockene Blumenhänge und fressen Pollen. Ihre Hinterflügel wehen hinterher wie die Bänder eines Drachens.
  look: yellow and dark marbled round front wings with very long ribbon-like hind wings
