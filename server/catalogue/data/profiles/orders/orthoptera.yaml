# Model-written. See docs/catalogue.md.
Orthoptera:
  name:
    en: Grasshoppers and crickets
    fr: Criquets, sauterelles et grillons
    es: Saltamontes y grillos
    de: Heuschrecken
  phrase:
    en: a grasshopper or cricket
    fr: un criquet, une sauterelle ou un grillon
    es: un saltamontes o un grillo
    de: eine Heuschrecke
  size: [2, 120]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, dry-grassland, scrub]
  danger: dangerous
  dangerNote:
    en: None can sting and most are harmless, but big ones can bite hard and a few brightly coloured ones are very poisonous to eat. Wash any bite, and get help at once if one is swallowed.
    fr: Aucun n'a de dard et la plupart sont inoffensifs, mais les gros peuvent mordre fort et quelques-uns, très colorés, sont très toxiques à avaler. Lave toute morsure, et appelle vite les secours si quelqu'un en avale un.
    es: Ninguno tiene aguijón y casi todos son inofensivos, pero los grandes pueden morder fuerte y unos pocos de colores vivos son muy venenosos si se comen. Lava la mordedura y pide ayuda enseguida si alguien se traga uno.
    de: Keine kann stechen und die meisten sind harmlos, doch große können kräftig beißen und einige bunte sind sehr giftig, wenn man sie isst. Wasch einen Biss aus und hol sofort Hilfe, wenn jemand eine verschluckt.
  behaviour:
    en: Grasshoppers and crickets leap on powerful back legs. Most eat plants, and some hunt other insects too. Many males sing by rubbing their wings or legs, and their ears are on their front legs or the sides of their body.
    fr: Criquets, sauterelles et grillons bondissent grâce à leurs puissantes pattes arrière. La plupart mangent des plantes, et certains chassent aussi des insectes. Beaucoup de mâles chantent en frottant leurs ailes ou leurs pattes, et leurs oreilles sont sur les pattes avant ou les flancs.
    es: Los saltamontes y los grillos brincan con sus fuertes patas traseras. Casi todos comen plantas, y algunos también cazan insectos. Muchos machos cantan frotando las alas o las patas, y tienen los oídos en las patas delanteras o en los costados.
    de: Heuschrecken und Grillen springen mit kräftigen Hinterbeinen. Die meisten fressen Pflanzen, manche jagen auch Insekten. Viele Männchen singen, indem sie Flügel oder Beine reiben, und ihre Ohren sitzen an den Vorderbeinen oder den Körperseiten.
  look: green or brown insect with big bent jumping hind legs and wings folded along the back
