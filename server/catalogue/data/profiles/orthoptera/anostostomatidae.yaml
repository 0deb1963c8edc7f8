# Model-written. See docs/catalogue.md.
Anostostomatidae:
  name:
    en: Wētā and king crickets
    fr: Wetas
    es: Wetas
    de: Wetas
  phrase:
    en: a wētā or king cricket
    fr: un weta
    es: un weta
    de: eine Weta
  size: [35, 80]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It has no sting, but it can bite painfully and scratch with its spiny legs. Leave it be; wash any bite and tell an adult.
    fr: Il n'a pas de dard, mais peut mordre fort et griffer avec ses pattes épineuses. Laisse-le tranquille ; lave toute morsure et préviens un adulte.
    es: No tiene aguijón, pero puede morder fuerte y arañar con sus patas espinosas. Déjalo en paz; lava la mordedura y avisa a un adulto.
    de: Sie hat keinen Stachel, kann aber schmerzhaft beißen und mit den Dornenbeinen kratzen. Lass sie in Ruhe; wasch einen Biss aus und sag es einem Erwachsenen.
  behaviour:
    en: These heavy, wingless crickets hide by day in tree holes, in burrows or under stones. At night they come out to eat leaves, fruit or other insects. The giant kinds can weigh more than a mouse.
    fr: Ces gros grillons sans ailes se cachent le jour dans un trou d'arbre, un terrier ou sous une pierre. La nuit, ils sortent manger des feuilles, des fruits ou des insectes. Les espèces géantes peuvent peser plus qu'une souris.
    es: Estos grillos pesados y sin alas se ocultan de día en huecos de árboles, madrigueras o bajo piedras. De noche salen a comer hojas, frutos o insectos. Los gigantes pueden pesar más que un ratón.
    de: Diese schweren, flügellosen Schrecken verstecken sich tagsüber in Baumlöchern, Erdhöhlen oder unter Steinen. Nachts fressen sie Blätter, Früchte oder Insekten. Die Riesen unter ihnen können mehr wiegen als eine Maus.
  look: huge wingless brown cricket with a banded abdomen, long antennae and thick spiny hind legs
