# Model-written. See docs/catalogue.md.
Hymenoptera:
  name:
    en: Bees, wasps, ants and sawflies
    fr: Abeilles, guêpes, fourmis et tenthrèdes
    es: Abejas, avispas, hormigas y moscas de sierra
    de: Hautflügler
  phrase:
    en: a bee, wasp or ant
    fr: une abeille, une guêpe ou une fourmi
    es: una abeja, una avispa o una hormiga
    de: eine Biene, Wespe oder Ameise
  size: [1, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: dangerous
  dangerNote:
    en: Many sting, and stings can be an emergency, so do not touch and keep away from nests. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: 'Beaucoup piquent, et leurs piqûres peuvent être une urgence : ne touche pas et reste loin des nids. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.'
    es: 'Muchas pican y sus picaduras pueden ser una emergencia: no las toques y aléjate de los nidos. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.'
    de: 'Viele stechen, und Stiche können ein Notfall sein: Fass sie nicht an und bleib von Nestern weg. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.'
  behaviour:
    en: Bees gather pollen, wasps hunt other insects and ants eat almost anything. Some live in huge families with a queen, but most kinds live alone. Only females can have a sting, because it developed from the tube used for laying eggs.
    fr: Les abeilles récoltent du pollen, les guêpes chassent d'autres insectes et les fourmis mangent presque de tout. Certaines vivent en immenses familles autour d'une reine, mais la plupart des espèces sont solitaires. Seules les femelles peuvent avoir un dard, car il vient de l'organe qui sert à pondre.
    es: Las abejas recogen polen, las avispas cazan otros insectos y las hormigas comen casi de todo. Algunas viven en familias enormes con una reina, pero la mayoría de las especies son solitarias. Solo las hembras pueden tener aguijón, porque procede del tubo de poner huevos.
    de: Bienen sammeln Pollen, Wespen jagen andere Insekten und Ameisen fressen fast alles. Manche leben in riesigen Familien mit einer Königin, doch die meisten Arten leben allein. Nur Weibchen können einen Stachel haben, denn er ist aus dem Legebohrer entstanden.
  look: insect with two pairs of thin wings, long antennae and often a narrow waist
