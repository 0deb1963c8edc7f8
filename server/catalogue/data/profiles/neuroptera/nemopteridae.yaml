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
    es: un duende
    de: ein Fadenhaft
  size: [14, 20]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, deserts]
  danger: harmless
  behaviour:
    en: They float over dry, sunny hillsides and eat pollen from flowers. Their back wings are long ribbons that trail behind like the tails of a kite.
    fr: Ils flottent au-dessus des collines sèches et ensoleillées et mangent le pollen des fleurs. Leurs ailes arrière sont de longs rubans, comme la queue d'un cerf-volant.
    es: Flotan sobre laderas secas y soleadas y comen polen de las flores. Sus alas traseras son largas cintas que ondean como la cola de una cometa.
    de: Sie schweben über trockene, sonnige Hänge und fressen Blütenpollen. Ihre Hinterflügel sind lange Bänder, die wie ein Drachenschwanz hinterherwehen.
  look: yellow and black marbled lacewing with very long ribbon-like hind wings

Nemoptera bipennis:
  regions: [europe]
  look: pale yellow brown-marbled lacewing with rounded forewings and long twisted ribbon hindwings

Nemoptera sinuata:
  regions: [europe, north-africa-middle-east]
  look: yellow lacewing with dark zigzag bands and very long ribbon-like hindwing streamers
