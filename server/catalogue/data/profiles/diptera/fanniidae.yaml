# Model-written. See docs/catalogue.md.
Fanniidae:
  name:
    en: Lesser house flies
    fr: Fanniidés
    es: Fánidos
    de: Fanniiden
  phrase:
    en: a lesser house fly
    fr: une petite mouche domestique
    es: una mosca doméstica menor
    de: eine Kleine Stubenfliege
  size: [3, 7]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, houses]
  danger: mild
  dangerNote:
    en: It does not bite, but may bring germs from dung or rotting things. Keep it off food and wash your hands after touching it.
    fr: Elle ne pique pas, mais peut apporter des microbes venus du fumier ou des déchets. Éloigne-la des aliments et lave-toi les mains si tu l'as touchée.
    es: No pica, pero puede traer microbios del estiércol o la basura. Apártala de la comida y lávate las manos si la tocas.
    de: Sie sticht nicht, kann aber Keime aus Mist oder Abfall mitbringen. Halte sie vom Essen fern und wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: The males dance in small swarms under branches. The flat, fringed larvae live in rotting leaves, nests and dung.
    fr: Les mâles dansent en petits essaims sous les branches. Les larves, plates et frangées, vivent dans les feuilles pourries, les nids et le fumier.
    es: Los machos bailan en pequeños enjambres bajo las ramas. Las larvas, planas y con flecos, viven en hojas podridas, nidos y estiércol.
    de: Die Männchen tanzen in kleinen Schwärmen unter Ästen. Die flachen, gefransten Larven leben in faulem Laub, in Nestern und im Mist.
  look: small slim dark grey fly with big red-brown eyes and overlapping clear wings

Fannia canicularis:
  name:
    en: Lesser House Fly
    fr: Petite mouche domestique
    es: Mosca doméstica menor
    de: Kleine Stubenfliege
  size: [4, 6]
  colours: [grey, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, towns]
  rarity: 1
  behaviour:
    en: This is the fly that patrols under the ceiling lamp, making sudden sharp turns. Those are males, each guarding his own patch of air.
    fr: C'est la mouche qui patrouille sous le lustre en faisant de brusques virages. Ce sont des mâles, qui gardent chacun leur coin d'air.
    es: Es la mosca que patrulla bajo la lámpara del techo con giros bruscos. Son machos, y cada uno vigila su trozo de aire.
    de: Das ist die Fliege, die mit plötzlichen Haken unter der Deckenlampe kreist. Es sind Männchen, und jedes bewacht sein Stück Luft.
  look: small slim grey fly with faint thorax stripes and yellowish patches on the abdomen, indoors
