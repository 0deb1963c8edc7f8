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
  habitats: [woods]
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

Pelecinus polyturator:
  size: [20, 62]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: In late summer the female floats through the woods with her long tail curled beneath her. She pokes it into the soil to reach May beetle grubs. In the north, males are so rare that females have young without them.
    fr: À la fin de l'été, la femelle flotte dans les bois, sa longue queue recourbée sous elle. Elle la plonge dans le sol pour atteindre les vers blancs. Dans le nord, les mâles sont si rares que les femelles ont des petits sans eux.
    es: A finales del verano, la hembra flota por el bosque con su larga cola curvada. La clava en el suelo para alcanzar larvas de escarabajo. En el norte hay tan pocos machos que las hembras tienen crías sin ellos.
    de: Im Spätsommer schwebt das Weibchen mit eingerolltem Hinterleib durch den Wald. Es steckt ihn in den Boden, um Engerlinge zu erreichen. Im Norden sind Männchen so selten, dass die Weibchen ohne sie Nachwuchs bekommen.
  mark:
    en: 'Female: glossy black, with a very long, thin, jointed tail'
    fr: 'Femelle : noir luisant, très longue queue fine articulée'
    es: 'Hembra: negra brillante, con cola articulada fina y larguísima'
    de: 'Weibchen: glänzend schwarz, sehr langer dünner Gliederleib'
  look: glossy black wasp with swollen hind shins and an extremely long thin jointed curling abdomen
