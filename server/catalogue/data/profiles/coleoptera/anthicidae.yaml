# Model-written. See docs/catalogue.md.
Anthicidae:
  name:
    en: Ant-like flower beetles
    fr: Anthicidés
    es: Antícidos
    de: Blütenmulmkäfer
  phrase:
    en: an ant-like beetle
    fr: un anthicide
    es: un antícido
    de: ein Blütenmulmkäfer
  size: [3, 6]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [sandy-ground, fields, gardens]
  danger: mild
  dangerNote:
    en: It does not bite, but it can carry a little poison. Keep it away from your mouth.
    fr: Il ne mord pas, mais peut contenir un peu de poison. Ne le porte pas à la bouche.
    es: No muerde, pero puede llevar un poco de veneno. No te lo lleves a la boca.
    de: Er beißt nicht, kann aber etwas Gift enthalten. Nimm ihn nicht in den Mund.
  behaviour:
    en: These little beetles run about like ants on flowers, sand and rotting plants, eating scraps. Some have a horn that juts out over the head.
    fr: Ces petits coléoptères courent comme des fourmis sur les fleurs, le sable et les plantes pourries, et mangent des débris. Certains ont une corne qui avance au-dessus de la tête.
    es: Estos pequeños escarabajos corren como hormigas por flores, arena y plantas podridas, comiendo restos. Algunos tienen un cuerno que asoma sobre la cabeza.
    de: Diese kleinen Käfer laufen wie Ameisen über Blüten, Sand und faulende Pflanzen und fressen Reste. Manche haben ein Horn, das über den Kopf ragt.
  look: tiny ant-like beetle with a narrow neck and patterned wing cases

Anthicus antherinus:
  regions: [europe, north-africa-middle-east, northern-asia]

Notoxus monoceros:
  regions: [europe, northern-asia]
  look: tiny hairy tan beetle with black patches and a horn jutting over its head
