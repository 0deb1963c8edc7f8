# Model-written. See docs/catalogue.md.
Coptopterygidae:
  name:
    en: Coptopterygid mantises
    fr: Coptoptérygidés
    es: Coptopterígidos
    de: Coptopterygiden
  phrase:
    en: a short-winged mantis
    fr: une mante à ailes courtes
    es: una mantis de alas cortas
    de: eine kurzflügelige Fangschrecke
  size: [50, 95]
  colours: [green, brown]
  regions: [eastern-north-america, south-america]
  danger: mild
  dangerNote:
    en: Its spiny front legs can pinch if you hold it. Leave it in the grass.
    fr: Ses pattes épineuses peuvent pincer si tu la tiens. Laisse-la dans l'herbe.
    es: Sus patas espinosas pueden pellizcar si la sujetas. Déjala en la hierba.
    de: Ihre Dornenbeine können kneifen, wenn du sie hältst. Lass sie im Gras.
  behaviour:
    en: These American mantises ambush insects in grass and shrubs. In one North American kind, every single one is a female.
    fr: Ces mantes d'Amérique guettent les insectes dans l'herbe et les buissons. Chez une espèce d'Amérique du Nord, il n'existe que des femelles.
    es: Estas mantis americanas acechan insectos entre hierbas y arbustos. En una especie de Norteamérica solo existen hembras.
    de: Diese amerikanischen Fangschrecken lauern in Gras und Büschen auf Insekten. Bei einer nordamerikanischen Art gibt es nur Weibchen.
  look: long slender green or brown mantis with very short wings in the female
