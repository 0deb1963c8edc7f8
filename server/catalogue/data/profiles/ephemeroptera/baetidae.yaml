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
    de: eine kleine Eintagsfliege
  size: [6, 12]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Their young dart through ponds like tiny fish and graze on algae. Adult males have extra eyes, shaped like turbans, for spotting females overhead.
    fr: Leurs larves filent dans les mares comme de petits poissons et broutent des algues. Les mâles adultes ont des yeux en plus, en forme de turban, pour repérer les femelles au-dessus d'eux.
    es: Sus crías nadan por las charcas como pececitos y comen algas. Los machos adultos tienen ojos extra, con forma de turbante, para ver pasar a las hembras por encima.
    de: Ihre Larven flitzen wie Fischchen durch Teiche und weiden Algen ab. Die Männchen haben zusätzliche Turbanaugen, um Weibchen über sich zu entdecken.
  look: small mayfly with two tails and tiny or missing hind wings

Callibaetis pictus:
  regions: [western-north-america, central-america]
  look: small speckled brown mayfly with two tails and brown-marked leading wing edges

Cloeon dipterum:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small brownish mayfly with two ringed tails and one pair of amber-edged wings
