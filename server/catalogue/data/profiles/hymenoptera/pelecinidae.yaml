# Model-written. See docs/catalogue.md.
Pelecinidae:
  name:
    en: Pelecinid wasps
    fr: Pélécinidés
    es: Pelecínidos
    de: Peleciniden
  phrase:
    en: a pelecinid wasp
    fr: un pélécinide
    es: una avispa pelecínida
    de: eine Pelecinide
  size: [15, 62]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: The long tail is not a sting, though it can give a small prick if she is held. Just watch her.
    fr: Sa longue queue n'est pas un dard, mais peut piquer un peu si on la tient. Contente-toi de la regarder.
    es: Su larga cola no es un aguijón, aunque puede dar un pinchacito si la sujetas. Solo mírala.
    de: Der lange Hinterleib ist kein Stachel, kann aber leicht piksen, wenn man sie festhält. Schau ihr einfach zu.
  behaviour:
    en: Females drift slowly along woodland edges, trailing a very long, thin abdomen. They push it into the soil to lay eggs on beetle grubs. Their relatives were already flying in the time of the dinosaurs.
    fr: Les femelles volent lentement aux lisières en traînant un abdomen très long et fin. Elles l'enfoncent dans le sol pour pondre sur des larves de hannetons. Leurs parentes volaient déjà au temps des dinosaures.
    es: Las hembras vuelan despacio por el borde del bosque con su abdomen larguísimo y fino. Lo hunden en el suelo para poner huevos en larvas de escarabajo. Sus parientes ya volaban en tiempos de los dinosaurios.
    de: Die Weibchen schweben mit ihrem überlangen, dünnen Hinterleib langsam an Waldrändern entlang. Sie schieben ihn in den Boden, um Eier an Engerlinge zu legen. Ihre Verwandten flogen schon zur Zeit der Dinosaurier.
  look: glossy black wasp with short wings and an extremely long thin curved abdomen
