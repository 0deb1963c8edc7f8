# Model-written. See docs/catalogue.md.
Myrmeleontidae:
  name:
    en: Antlions and Owlflies
    fr: Fourmilions et ascalaphes
    es: Hormigas león y ascaláfidos
    de: Ameisenjungfern und Schmetterlingshafte
  phrase:
    en: an antlion or owlfly
    fr: un fourmilion ou un ascalaphe
    es: una hormiga león o un ascaláfido
    de: eine Ameisenjungfer oder ein Schmetterlingshaft
  size: [18, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  danger: mild
  dangerNote:
    en: The adult cannot sting, but the larva may nip if you pick it up. Wash the spot if it does.
    fr: L'adulte ne pique pas, mais la larve peut mordre si tu la prends. Dans ce cas, lave l'endroit.
    es: El adulto no pica, pero la larva puede morder si la levantas. Si ocurre, lava la zona.
    de: Das erwachsene Tier sticht nicht, aber die Larve kann zwicken, wenn du sie aufhebst. Wasch dann die Stelle.
  behaviour:
    en: The adults look like dragonflies with club-tipped feelers and like warm, dry places. Their larvae lie in wait for insects with huge open jaws. Some dig slippery pits in sand to trap ants.
    fr: Les adultes, pareils à des libellules aux antennes en massue, aiment les lieux chauds et secs. Leurs larves guettent les insectes, mâchoires grandes ouvertes. Certaines creusent des entonnoirs de sable pour piéger les fourmis.
    es: Los adultos parecen libélulas con antenas en maza y prefieren lugares cálidos y secos. Sus larvas acechan insectos con las enormes mandíbulas abiertas. Algunas cavan embudos en la arena para atrapar hormigas.
    de: Die Erwachsenen ähneln Libellen mit Keulenfühlern und mögen warme, trockene Orte. Ihre Larven lauern mit riesigen offenen Kiefern auf Insekten. Manche graben Sandtrichter als Ameisenfallen.
  look: damselfly-like insect with clubbed antennae and long net-veined, often spotted wings
  larvaLook: plump bristly sand-coloured larva with a flat head and huge sickle jaws
