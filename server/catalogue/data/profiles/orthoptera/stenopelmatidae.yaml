# Model-written. See docs/catalogue.md.
Stenopelmatidae:
  name:
    en: Jerusalem crickets
    fr: Grillons de Jérusalem
    es: Grillos de Jerusalén
    de: Jerusalemgrillen
  phrase:
    en: a Jerusalem cricket
    fr: un grillon de Jérusalem
    es: un grillo cara de niño
    de: eine Jerusalemgrille
  size: [20, 60]
  colours: [orange, brown, black]
  regions: [western-north-america, central-america]
  danger: caution
  dangerNote:
    en: It has no venom, whatever people say, but its bite is painful. Don't pick it up, and wash any bite.
    fr: Quoi qu'on en dise, il n'a pas de venin, mais sa morsure fait mal. Ne le ramasse pas et lave toute morsure.
    es: Aunque se diga lo contrario, no es venenoso, pero su mordedura duele. No lo agarres y lava cualquier mordedura.
    de: Sie ist entgegen allen Gerüchten ungiftig, aber ihr Biss tut weh. Heb sie nicht auf und wasch Bisse aus.
  behaviour:
    en: These big-headed diggers live in the soil and eat roots and small creatures. Instead of chirping, they drum on the ground with their belly.
    fr: Ces fouisseurs à grosse tête vivent dans le sol et mangent racines et petites bêtes. Au lieu de chanter, ils tambourinent par terre avec leur ventre.
    es: Estos excavadores cabezones viven bajo tierra y comen raíces y bichitos. En vez de cantar, tamborilean en el suelo con el abdomen.
    de: Diese dickköpfigen Gräber leben im Boden und fressen Wurzeln und kleine Tiere. Statt zu zirpen, trommeln sie mit dem Bauch auf die Erde.
  look: wingless insect with a huge shiny round head and a fat banded abdomen
