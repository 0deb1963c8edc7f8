# Model-written. See docs/catalogue.md.
Cynipidae:
  name:
    en: Gall wasps
    fr: Cynips
    es: Avispas de las agallas
    de: Gallwespen
  phrase:
    en: a gall wasp
    fr: un cynips
    es: una avispa de las agallas
    de: eine Gallwespe
  size: [1, 8]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  dangerNote:
    en: Gall wasps cannot sting. Their galls may look like fruit, but are not for eating.
    fr: Les cynips ne piquent pas. Leurs galles ressemblent parfois à des fruits, mais ne se mangent pas.
    es: Estas avispas no pican. Sus agallas pueden parecer frutas, pero no se comen.
    de: Gallwespen können nicht stechen. Ihre Gallen sehen manchmal wie Früchte aus, sind aber nicht zum Essen.
  behaviour:
    en: These tiny wasps lay their eggs in plants, most often oaks or roses. The plant grows a gall around each larva, which is both its house and its food. Galls can look like apples, buttons, stars or balls of wool.
    fr: Ces guêpes minuscules pondent dans les plantes, surtout les chênes et les rosiers. La plante forme autour de la larve une galle, à la fois maison et garde-manger. Les galles ressemblent à des pommes, des boutons, des étoiles ou des pelotes de laine.
    es: Estas avispas diminutas ponen sus huevos en plantas, sobre todo robles y rosales. La planta forma una agalla alrededor de la larva, que es a la vez su casa y su comida. Las agallas pueden parecer manzanas, botones, estrellas u ovillos de lana.
    de: Diese winzigen Wespen legen ihre Eier in Pflanzen, meist in Eichen oder Rosen. Um die Larve wächst eine Galle, die Haus und Futter zugleich ist. Gallen können wie Äpfel, Knöpfe, Sterne oder Wollknäuel aussehen.
  look: round, spiky or woolly gall on an oak or rose; rarely the tiny humpbacked wasp
