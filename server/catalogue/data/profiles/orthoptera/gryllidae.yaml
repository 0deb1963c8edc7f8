# Model-written. See docs/catalogue.md.
Gryllidae:
  name:
    en: Crickets
    fr: Grillons
    es: Grillos
    de: Echte Grillen
  phrase:
    en: a cricket
    fr: un grillon
    es: un grillo
    de: eine Grille
  size: [10, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It cannot sting. The female's long needle is only for laying eggs.
    fr: Il ne pique pas. La longue aiguille de la femelle ne sert qu'à pondre.
    es: No pica. La larga aguja de la hembra solo sirve para poner huevos.
    de: Sie kann nicht stechen. Die lange Nadel des Weibchens dient nur zum Eierlegen.
  behaviour:
    en: Crickets live on the ground or in bushes and eat leaves, seeds and small insects. Most males sing by rubbing their wings together, faster when it is warm. They listen with ears on their front legs.
    fr: Les grillons vivent au sol ou dans les buissons et mangent des feuilles, des graines et de petits insectes. La plupart des mâles chantent en frottant leurs ailes, plus vite quand il fait chaud. Leurs oreilles sont sur leurs pattes avant.
    es: Los grillos viven en el suelo o en arbustos y comen hojas, semillas e insectos pequeños. Casi todos los machos cantan frotando las alas, más rápido cuando hace calor. Oyen con las patas delanteras.
    de: Grillen leben am Boden oder im Gebüsch und fressen Blätter, Samen und kleine Insekten. Die meisten Männchen zirpen, indem sie die Flügel aneinanderreiben, bei Wärme schneller. Ihre Ohren sitzen an den Vorderbeinen.
  look: flat-backed black, brown or pale green cricket with long antennae and two tail feelers

Tarbinskiellus:
  phrase:
    en: a giant cricket
    fr: un grillon géant
    es: un grillo gigante
    de: eine Riesengrille
  size: [35, 45]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: This big cricket can nip and kick if held. Leave it by its burrow.
    fr: Ce gros grillon peut mordre et ruer si tu le tiens. Laisse-le près de son terrier.
    es: Este gran grillo puede morder y patear si lo sujetas. Déjalo junto a su madriguera.
    de: Diese große Grille kann zwicken und treten, wenn du sie hältst. Lass sie an ihrem Bau.
