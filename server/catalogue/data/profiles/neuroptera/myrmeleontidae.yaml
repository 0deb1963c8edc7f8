# Model-written. See docs/catalogue.md.
Myrmeleontidae:
  name:
    en: Antlions and owlflies
    fr: Fourmilions et ascalaphes
    es: Hormigas león y ascaláfidos
    de: Ameisenjungfern und Schmetterlingshafte
  phrase:
    en: an antlion or owlfly
    fr: un fourmilion ou un ascalaphe
    es: una hormiga león o un ascaláfido
    de: eine Ameisenjungfer oder ein Schmetterlingshaft
  size: [18, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  danger: mild
  dangerNote:
    en: The adult cannot sting, but the larva may nip if you pick it up. Wash the spot if it does.
    fr: L'adulte ne pique pas, mais la larve peut mordre si tu la prends. Dans ce cas, lave l'endroit.
    es: El adulto no pica, pero la larva puede morder si la levantas. Si ocurre, lava la zona.
    de: Das erwachsene Tier sticht nicht, aber die Larve kann zwicken, wenn du sie aufhebst. Wasch dann die Stelle.
  behaviour:
    en: The adults look like dragonflies with clubbed antennae. Their big-jawed larvae ambush insects, some from the bottom of a slippery pit dug in sand.
    fr: Les adultes ressemblent à des libellules aux antennes en massue. Leurs larves à grandes mâchoires guettent les insectes, certaines au fond d'un entonnoir de sable.
    es: Los adultos parecen libélulas con antenas en maza. Sus larvas, de grandes mandíbulas, acechan insectos, algunas en el fondo de un embudo de arena.
    de: Die Erwachsenen ähneln Libellen mit Keulenfühlern. Ihre Larven lauern mit großen Kiefern auf Insekten, manche am Grund eines rutschigen Sandtrichters.
  look: damselfly-like insect with four long net-veined wings and clubbed antennae
  larvaLook: squat bristly sand-coloured larva with a flat head and huge toothed sickle jaws
