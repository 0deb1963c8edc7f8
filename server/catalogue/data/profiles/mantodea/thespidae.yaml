# Model-written. See docs/catalogue.md.
Thespidae:
  name:
    en: Grass mantises
    fr: Thespidés
    es: Téspidos
    de: Thespiden
  phrase:
    en: a grass mantis
    fr: une mante des herbes
    es: una mantis de la hierba
    de: eine Grasmantis
  size: [25, 56]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: Thin as dry stalks, these mantises catch small insects close to the ground. Only the males have wings.
    fr: Fines comme des tiges sèches, ces mantes capturent de petits insectes près du sol. Seuls les mâles ont des ailes.
    es: Finas como tallos secos, estas mantis atrapan insectos pequeños cerca del suelo. Solo los machos tienen alas.
    de: Dünn wie trockene Halme fangen diese Fangschrecken kleine Insekten in Bodennähe. Nur die Männchen haben Flügel.
  look: extremely thin brown mantis resembling a dry grass stem
