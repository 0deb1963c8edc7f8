# Model-written. See docs/catalogue.md.
Tachinidae:
  name:
    en: Bristle flies
    fr: Tachinaires
    es: Taquínidos
    de: Raupenfliegen
  phrase:
    en: a bristle fly
    fr: une tachinaire
    es: una mosca taquínida
    de: eine Raupenfliege
  size: [3, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these flower visitors are as bristly as a hedgehog. Their larvae grow inside caterpillars, bugs or beetles. That makes them good helpers for gardeners and farmers.
    fr: Beaucoup de ces visiteuses de fleurs sont hérissées comme un hérisson. Leurs larves grandissent dans des chenilles, des punaises ou des coléoptères. Elles rendent ainsi service aux jardiniers et aux agriculteurs.
    es: Muchas de estas visitantes de las flores tienen tantas cerdas como púas un erizo. Sus larvas crecen dentro de orugas, chinches o escarabajos. Por eso son buenas aliadas de jardineros y agricultores.
    de: Viele dieser Blütengäste sind borstig wie ein Igel. Ihre Larven wachsen in Raupen, Wanzen oder Käfern heran. Damit sind sie gute Helfer für Gärtner und Bauern.
  look: stout fly with long stiff bristles on the abdomen, often on flowers

Cylindromyia:
  size: [8, 14]
  regions: [europe, north-africa-middle-east, northern-asia]

Hystricia abrupta:
  size: [10, 14]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: stout fly with a round orange-red abdomen covered in long black spines

Phasia:
  size: [4, 13]
  regions: [europe, northern-asia]

Tachina:
  size: [9, 20]
  regions: [europe, north-africa-middle-east, northern-asia]

Tachina fera:
  name:
    fr: Tachinaire sauvage
  size: [9, 15]
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Prickly as a hedgehog, it feeds on mint and other late summer flowers. Its tiny larvae wait on leaves for a caterpillar to pass, then grow up inside it.
    fr: Hérissée de poils raides, elle butine la menthe et d'autres fleurs de fin d'été. Ses minuscules larves attendent sur les feuilles qu'une chenille passe, puis grandissent dedans.
    es: Erizada de cerdas, come en la menta y otras flores de finales del verano. Sus larvas diminutas esperan en las hojas a que pase una oruga y crecen dentro de ella.
    de: Stachelig wie ein Igel besucht sie Minze und andere Spätsommerblüten. Ihre winzigen Larven warten auf Blättern, bis eine Raupe vorbeikommt, und wachsen dann in ihr heran.
  look: stout spiny fly with orange abdomen bearing a black central stripe and yellowish wing bases

Trichopoda:
  size: [7, 16]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, new-zealand-pacific]

Trichopoda pennipes:
  name:
    fr: null
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This flower visitor has a fringe like a feather on each hind leg. It glues its eggs onto squash bugs and stink bugs, which it finds by their smell.
    fr: Cette butineuse porte une frange en forme de plume à chaque patte arrière. Elle colle ses œufs sur des punaises, qu'elle repère à l'odeur.
    es: Esta visitante de las flores lleva un fleco como una pluma en cada pata trasera. Pega sus huevos sobre chinches, a las que encuentra por el olor.
    de: Dieser Blütengast trägt an jedem Hinterbein eine Franse wie eine Feder. Seine Eier klebt er auf Wanzen, die er am Geruch findet.
  look: fly with orange abdomen, dark wings and a feather-like fringe on the hind legs

Trigonospila brevifacies:
  size: [5, 8]
  colours: [black, white]
  regions: [australia, new-zealand-pacific]
  danger: harmless
  look: small slender fly with bold black and whitish bands across thorax and abdomen
