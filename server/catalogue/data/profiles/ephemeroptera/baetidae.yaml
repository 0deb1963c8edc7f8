# Model-written. See docs/catalogue.md.
Baetidae:
  name:
    en: Small minnow mayflies
    fr: Baétidés
    es: Bétidos
    de: Glashafte
  phrase:
    en: a small mayfly
    fr: un petit éphémère
    es: una efímera pequeña
    de: ein Glashaft
  size: [5, 11]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: The young dart about ponds and streams like tiny fish, grazing on algae. Adult males have eyes like turbans, for spotting females overhead.
    fr: Les larves filent comme de petits poissons dans les mares et les ruisseaux et broutent des algues. Les mâles ont des yeux en turban pour repérer les femelles au-dessus d'eux.
    es: Las crías nadan como pececitos en charcas y arroyos y comen algas. Los machos tienen ojos como turbantes para ver a las hembras por encima.
    de: Die Larven flitzen wie Fischchen durch Teiche und Bäche und weiden Algen ab. Die Männchen haben Turbanaugen, um Weibchen über sich zu entdecken.
  look: small delicate mayfly with two tails and tiny or missing hind wings
