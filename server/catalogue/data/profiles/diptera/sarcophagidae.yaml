# Model-written. See docs/catalogue.md.
Sarcophagidae:
  name:
    en: Flesh flies
    fr: Mouches à damier
    es: Moscas de la carne
    de: Fleischfliegen
  phrase:
    en: a flesh fly
    fr: une mouche à damier
    es: una mosca de la carne
    de: eine Fleischfliege
  size: [4, 22]
  colours: [grey, black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, pastures, gardens]
  danger: mild
  dangerNote:
    en: It cannot bite, but it may carry germs from dung. Cover food, and wash your hands if you touch it.
    fr: Elle ne pique pas, mais peut porter des microbes venus des crottes. Couvre les aliments et lave-toi les mains si tu la touches.
    es: No pica, pero puede llevar microbios del estiércol. Tapa la comida y lávate las manos si la tocas.
    de: Sie sticht nicht, kann aber Keime aus Dung an sich tragen. Deck Essen ab und wasch dir die Hände, wenn du sie berührt hast.
  behaviour:
    en: These striped flies sun themselves on stones and drink from flowers. Their maggots clear away dung or dead animals. Mothers give birth to live maggots instead of laying eggs.
    fr: Ces mouches rayées se chauffent sur les pierres et boivent aux fleurs. Leurs asticots font disparaître crottes et animaux morts. Les mères déposent des asticots vivants au lieu de pondre des œufs.
    es: Estas moscas rayadas toman el sol en las piedras y beben en las flores. Sus larvas eliminan estiércol o animales muertos. Las madres paren larvas vivas en vez de poner huevos.
    de: Diese gestreiften Fliegen sonnen sich auf Steinen und trinken an Blüten. Ihre Maden beseitigen Dung oder Aas. Die Mütter legen keine Eier, sondern bringen lebende Maden zur Welt.
  look: grey or golden fly with three black thorax stripes, red eyes and a chequered abdomen

Oxysarcodexia varia:
  regions: [south-america, australia, new-zealand-pacific]
  look: golden-grey flesh fly with three black thorax stripes, red eyes and chequered abdomen

Sarcophaga carnaria:
  name:
    en: Common Flesh Fly
    fr: Mouche à damier
    de: Graue Fleischfliege
  size: [10, 18]
  colours: [grey, black]
  regions: [europe, northern-asia]
  habitats: [gardens, meadows]
  rarity: 1
  behaviour:
    en: It basks on garden fences and flowers, showing its chessboard back. The female lays live larvae, which feed mostly on earthworms.
    fr: Elle se chauffe sur les clôtures et les fleurs en montrant son dos en damier. La femelle pond des larves déjà vivantes, qui mangent surtout des vers de terre.
    es: Toma el sol en vallas y flores, luciendo su dorso de ajedrez. La hembra pone larvas vivas, que comen sobre todo lombrices.
    de: Sie sonnt sich auf Zäunen und Blüten und zeigt ihr Schachbrettmuster. Das Weibchen setzt lebende Larven ab, die vor allem Regenwürmer fressen.
  mark:
    en: Three black back stripes and a chequered grey rear
    fr: Trois rayures noires sur le dos, arrière en damier gris
    es: Tres rayas negras en el dorso, abdomen a cuadros grises
    de: Drei schwarze Rückenstreifen, grau gewürfelter Hinterleib
  look: large bristly grey fly with red eyes, three black thorax stripes and a chequered abdomen
