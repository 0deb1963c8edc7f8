# Model-written. See docs/catalogue.md.
Galinthiadidae:
  name:
    en: False flower mantises
    fr: Galinthiadidés
    es: Galintiádidos
    de: Galinthiadiden
  phrase:
    en: an African flower mantis
    fr: une mante-fleur africaine
    es: una mantis flor africana
    de: eine afrikanische Blütenmantis
  size: [18, 35]
  colours: [green, white]
  regions: [sub-saharan-africa]
  danger: harmless
  behaviour:
    en: These small African mantises sit among blossoms and grab visiting insects. Their patchy colours make them vanish among the petals.
    fr: Ces petites mantes d'Afrique se postent dans les fleurs et saisissent les visiteurs. Leurs taches les font disparaître parmi les pétales.
    es: Estas pequeñas mantis africanas se posan en las flores y atrapan a los visitantes. Sus manchas las hacen desaparecer entre los pétalos.
    de: Diese kleinen afrikanischen Fangschrecken sitzen in Blüten und packen deren Besucher. Ihr Fleckenmuster lässt sie zwischen den Blütenblättern verschwinden.
  look: small green, white and pink banded mantis with pointed eyes, on a flower
