# Model-written. See docs/catalogue.md.
Orthoptera:
  name:
    en: Grasshoppers and Crickets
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
  danger: caution
  dangerNote:
    en: Most are harmless, but big ones can bite hard and some colourful ones are poisonous to eat. Look without touching.
    fr: La plupart sont inoffensifs, mais les gros peuvent mordre fort et certains, très colorés, sont toxiques si on les avale. Regarde sans toucher.
    es: La mayoría son inofensivos, pero los grandes muerden fuerte y algunos muy coloridos son tóxicos si se comen. Mira sin tocar.
    de: Die meisten sind harmlos, doch große können fest beißen und manche bunten sind beim Verschlucken giftig. Schau, ohne anzufassen.
  behaviour:
    en: Strong back legs catapult them out of danger. Most chew plants, and some hunt other insects. Many males sing by rubbing their wings or legs, and their ears are on their legs or belly.
    fr: Leurs puissantes pattes arrière les catapultent loin du danger. La plupart mangent des plantes, certains chassent. Beaucoup de mâles chantent en frottant leurs ailes ou leurs pattes, et leurs oreilles sont sur les pattes ou le ventre.
    es: Sus fuertes patas traseras los catapultan lejos del peligro. La mayoría come plantas y algunos cazan. Muchos machos cantan frotando las alas o las patas, y tienen los oídos en las patas o el vientre.
    de: Kräftige Hinterbeine katapultieren sie aus der Gefahr. Die meisten fressen Pflanzen, manche jagen. Viele Männchen singen mit Flügeln oder Beinen, und ihre Ohren sitzen an den Beinen oder am Bauch.
  look: insect with long, thick jumping hind legs and wings folded along the body
