# Model-written. See docs/catalogue.md.
Mantodea:
  name:
    en: Mantises
    fr: Mantes
    es: Mantis
    de: Fangschrecken
  phrase:
    en: a mantis
    fr: une mante
    es: una mantis
    de: eine Fangschrecke
  size: [10, 120]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [scrub, meadows, tropical-forests]
  danger: mild
  dangerNote:
    en: It has no venom, but a big one can pinch or nip if held. Let it be.
    fr: Elle n'a pas de venin, mais une grosse peut pincer ou mordiller si tu la tiens. Laisse-la tranquille.
    es: No tiene veneno, pero una grande puede pellizcar o morder si la sujetas. Déjala tranquila.
    de: Sie ist ungiftig, aber eine große kann kneifen oder zwicken, wenn du sie hältst. Lass sie in Ruhe.
  behaviour:
    en: They wait with folded front legs, then snatch an insect faster than you can blink. Look for them on plants in warm places. They can turn their heads to watch you.
    fr: Elles attendent, pattes avant repliées, puis saisissent un insecte en moins d'un clin d'œil. Cherche-les sur les plantes des lieux chauds. Elles savent tourner la tête pour te regarder.
    es: Esperan con las patas delanteras plegadas y atrapan un insecto en menos de un parpadeo. Búscalas en las plantas de lugares cálidos. Pueden girar la cabeza para mirarte.
    de: Sie warten mit gefalteten Vorderbeinen und packen ein Insekt schneller, als du blinzelst. Du findest sie an warmen Orten auf Pflanzen. Sie können den Kopf drehen und dich ansehen.
  look: long insect with a triangular head and spiny front legs folded as if praying
