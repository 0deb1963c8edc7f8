# Model-written. See docs/catalogue.md.
Raphidioptera:
  name:
    en: Snakeflies
    fr: Raphidies
    es: Moscas serpiente
    de: Kamelhalsfliegen
  phrase:
    en: a snakefly
    fr: une raphidie
    es: una mosca serpiente
    de: eine Kamelhalsfliege
  size: [8, 20]
  colours: [black, brown]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: They hunt greenfly on trees and bushes, raising their long necks like tiny snakes. Their larvae need a cold winter before they can grow up.
    fr: Elles chassent les pucerons dans les arbres et les buissons, en dressant leur long cou comme de petits serpents. Leurs larves ont besoin d'un hiver froid pour devenir adultes.
    es: Cazan pulgones en árboles y arbustos, alzando su largo cuello como pequeñas serpientes. Sus larvas necesitan un invierno frío para hacerse adultas.
    de: Sie jagen Blattläuse auf Bäumen und Büschen und recken dabei den langen Hals wie kleine Schlangen. Ihre Larven brauchen einen kalten Winter, um erwachsen zu werden.
  look: dark insect with a very long neck, flat head and clear veined wings
