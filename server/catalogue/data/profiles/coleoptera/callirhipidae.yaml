# Model-written. See docs/catalogue.md.
Callirhipidae:
  name:
    en: Cedar beetles
    fr: Callirhipidés
    es: Calirrípidos
    de: Callirhipiden
  phrase:
    en: a cedar beetle
    fr: un callirhipide
    es: un calirrípido
    de: ein Callirhipide
  size: [11, 15]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These dark woodland beetles hide under bark and fly to lights at night. Their hard, tube-shaped grubs eat rotting wood.
    fr: Ces coléoptères sombres des forêts se cachent sous l'écorce et viennent aux lampes la nuit. Leurs larves dures, en forme de tube, mangent le bois pourri.
    es: Estos escarabajos oscuros del bosque se esconden bajo la corteza y acuden a las luces de noche. Sus larvas, duras y con forma de tubo, comen madera podrida.
    de: Diese dunklen Waldkäfer verstecken sich unter Rinde und fliegen nachts ans Licht. Ihre harten, walzenförmigen Larven fressen morsches Holz.
  look: elongate shiny dark brown beetle with ribbed, pitted wing cases

Zenoa picea:
  regions: [eastern-north-america]
