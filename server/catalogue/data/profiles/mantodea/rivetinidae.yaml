# Model-written. See docs/catalogue.md.
Rivetinidae:
  name:
    en: Rivetinid mantises
    fr: Rivétinidés
    es: Rivetínidos
    de: Rivetiniden
  phrase:
    en: a ground mantis
    fr: une mante terrestre
    es: una mantis de suelo
    de: eine Bodenfangschrecke
  size: [15, 55]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: Coloured like dust and stones, these mantises live on dry, open ground. They often run down their prey instead of waiting for it.
    fr: Couleur de poussière et de pierre, ces mantes vivent sur les sols secs et dégagés. Elles courent souvent après leurs proies au lieu de les attendre.
    es: Del color del polvo y las piedras, estas mantis viven en suelos secos y abiertos. A menudo persiguen a sus presas en vez de esperarlas.
    de: Gefärbt wie Staub und Steine leben diese Fangschrecken auf trockenem, offenem Boden. Oft laufen sie ihrer Beute nach, statt auf sie zu warten.
  look: earth-coloured ground mantis with short wings or none and long running legs
