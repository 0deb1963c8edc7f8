# Model-written. See docs/catalogue.md.
Raphidiidae:
  name:
    en: Common snakeflies
    fr: Raphidies
    es: Rafídidos
    de: Raphidiiden
  phrase:
    en: a snakefly
    fr: une raphidie
    es: una mosca serpiente
    de: eine Kamelhalsfliege
  size: [8, 16]
  colours: [black, brown]
  regions: [europe, northern-asia]
  danger: harmless
  dangerNote:
    en: The female's long needle is for laying eggs. It cannot sting.
    fr: La longue aiguille de la femelle sert à pondre. Elle ne pique pas.
    es: La larga aguja de la hembra sirve para poner huevos. No pica.
    de: Die lange Nadel des Weibchens dient zum Eierlegen. Stechen kann sie nicht.
  behaviour:
    en: The adults catch small insects at the edges of woods. Their flat larvae hunt under bark or in the soil and can dash backwards.
    fr: Les adultes attrapent de petits insectes en lisière des bois. Leurs larves plates chassent sous l'écorce ou dans le sol et savent filer à reculons.
    es: Los adultos atrapan insectos pequeños en los bordes del bosque. Sus larvas planas cazan bajo la corteza o en el suelo y saben correr hacia atrás.
    de: Die Erwachsenen fangen kleine Insekten an Waldrändern. Ihre flachen Larven jagen unter Rinde oder im Boden und können rückwärts flitzen.
  look: shiny black long-necked insect with a flat head and clear veined wings
