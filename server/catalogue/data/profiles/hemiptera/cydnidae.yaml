# Model-written. See docs/catalogue.md.
Cydnidae:
  name:
    en: Burrower bugs
    fr: Punaises fouisseuses
    es: Chinches excavadoras
    de: Erdwanzen
  phrase:
    en: a burrower bug
    fr: une punaise fouisseuse
    es: una chinche excavadora
    de: eine Erdwanze
  size: [3, 12]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, sandy-ground]
  danger: mild
  dangerNote:
    en: It can smell bad and leave brown marks on skin if squashed. Wash your hands afterwards.
    fr: Écrasée, elle peut sentir mauvais et tacher la peau en brun. Lave-toi les mains ensuite.
    es: Si se aplasta, puede oler mal y dejar manchas marrones en la piel. Lávate las manos después.
    de: Zerdrückt kann sie stinken und braune Flecken auf der Haut hinterlassen. Wasch dir danach die Hände.
  behaviour:
    en: Burrower bugs dig into the soil with spiny legs and suck roots or seeds. Some mothers guard their eggs and even bring food to their young.
    fr: Ces punaises creusent le sol avec leurs pattes épineuses et sucent racines ou graines. Certaines mères gardent leurs œufs et apportent même à manger à leurs petits.
    es: Estas chinches cavan con sus patas espinosas y chupan raíces o semillas. Algunas madres vigilan sus huevos y hasta llevan comida a sus crías.
    de: Erdwanzen graben sich mit stacheligen Beinen ein und saugen an Wurzeln oder Samen. Manche Mütter bewachen ihre Eier und bringen den Jungen sogar Futter.
  look: small oval shiny black bug with spiny legs, sometimes edged white

Canthophorus melanopterus:
  regions: [europe, north-africa-middle-east]

Cydnus aterrimus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval black burrowing bug with spiny legs and contrasting white wingtips

Legnotus limbosus:
  regions: [europe, north-africa-middle-east]

Macroscytus brunneus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Microporus nigrita:
  regions: [eastern-north-america, europe, northern-asia]

Pangaeus bilineatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small glossy black oval burrowing bug with spiny legs and pale wingtips

Sehirus:
  size: [4, 9]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Sehirus cinctus:
  size: [4, 7]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: This little bug feeds on the seeds of dead-nettles and mints in lawns and fields. The mother guards her eggs in a hollow in the soil. When they hatch, she fetches seeds for her young.
    fr: Cette petite punaise se nourrit de graines de lamiers et de menthes, dans les pelouses et les champs. La mère garde ses œufs dans un creux du sol. Après l'éclosion, elle rapporte des graines à ses petits.
    es: Esta chinchita come semillas de ortigas muertas y mentas en jardines y campos. La madre vigila sus huevos en un hueco del suelo. Cuando nacen las crías, les trae semillas.
    de: Diese kleine Wanze saugt in Rasen und Feldern an den Samen von Taubnesseln und Minzen. Die Mutter bewacht ihre Eier in einer Erdmulde. Nach dem Schlüpfen holt sie Samen für die Jungen.
  mark:
    en: Glossy black oval with a thin white rim
    fr: Ovale noir luisant à fin liseré blanc
    es: Óvalo negro brillante con fino borde blanco
    de: Glänzend schwarzes Oval mit dünnem weißem Rand
  look: small glossy blue-black oval bug with a thin white rim

Sehirus luctuosus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small oval finely pitted black shield bug with brownish wingtips

Tritomegas:
  size: [5, 8]
  colours: [black, white]
  regions: [europe, north-africa-middle-east, northern-asia]

Tritomegas bicolor:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: glossy black shield bug with white wing blotches and short white shoulder patches

Tritomegas sexmaculatus:
  regions: [europe, north-africa-middle-east]
  look: black shield bug with white wing blotches and long tapering white thorax edges
