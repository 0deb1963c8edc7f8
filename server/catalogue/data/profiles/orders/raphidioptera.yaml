# Model-written. See docs/catalogue.md.
Raphidioptera:
  name:
    en: Snakeflies
    fr: Raphidioptères
    es: Moscas serpiente
    de: Kamelhalsfliegen
  phrase:
    en: a snakefly
    fr: une raphidie
    es: una mosca serpiente
    de: eine Kamelhalsfliege
  size: [6, 20]
  colours: [black, brown]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Snakeflies hunt aphids on trees and bushes. They lift their head on a long neck, like a tiny snake about to strike.
    fr: Les raphidies chassent les pucerons dans les arbres et les buissons. Elles dressent la tête sur un long cou, comme un minuscule serpent.
    es: Las moscas serpiente cazan pulgones en árboles y arbustos. Alzan la cabeza sobre un largo cuello, como una culebra diminuta.
    de: Kamelhalsfliegen jagen Blattläuse auf Bäumen und Büschen. Sie recken den Kopf auf langem Hals wie eine winzige Schlange.
  look: dark slender insect with a very long neck and clear net-veined wings
