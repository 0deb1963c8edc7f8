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
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: Many of these flower visitors are as bristly as a hedgehog. Their larvae grow inside caterpillars, bugs or beetles. That makes them good helpers for gardeners and farmers.
    fr: Beaucoup de ces visiteuses de fleurs sont hérissées comme un hérisson. Leurs larves grandissent dans des chenilles, des punaises ou des coléoptères. Elles rendent ainsi service aux jardiniers et aux agriculteurs.
    es: Muchas de estas visitantes de las flores tienen tantas cerdas como púas un erizo. Sus larvas crecen dentro de orugas, chinches o escarabajos. Por eso son buenas aliadas de jardineros y agricultores.
    de: Viele dieser Blütengäste sind borstig wie ein Igel. Ihre Larven wachsen in Raupen, Wanzen oder Käfern heran. Damit sind sie gute Helfer für Gärtner und Bauern.
  look: stout fly with long stiff bristles on the abdomen, often on flowers

Adejeania vexatrix:
  regions: [western-north-america, central-america]
  look: plump orange fly with long black abdominal bristles and beak-like projecting mouthparts

Archytas apicifer:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: stout bristly fly with white face, grey-olive thorax and glossy blue-black abdomen

Belvosia borealis:
  regions: [western-north-america, eastern-north-america]

Cholomyia inaequipes:
  regions: [eastern-north-america, central-america, south-america]
  look: slender yellowish bristly fly with smoky wings and extraordinarily long middle legs

Cistogaster globosa:
  regions: [europe]
  look: tiny round fly with golden thorax and dark-marked orange abdomen, or all black

Cordyligaster septentrionalis:
  regions: [eastern-north-america]
  look: slender black wasp-waisted fly with long legs and thin silvery bands

Cylindromyia:
  size: [8, 14]
  regions: [europe, north-africa-middle-east, northern-asia]

Cylindromyia bicolor:
  regions: [europe, north-africa-middle-east]
  look: narrow wasp-like fly with black thorax, red cylindrical abdomen and smoky wings

Cylindromyia brassicaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow bristly fly with black-tipped red cylindrical abdomen and wings held apart

Dexiosoma caninum:
  regions: [europe]
  look: long-legged bristly yellowish-grey fly with banded tapering abdomen and orange legs

Dinera ferina:
  regions: [europe]
  look: long-legged bristly dark grey fly with striped thorax and chequered abdomen

Ectophasia crassipennis:
  regions: [europe, northern-asia]
  look: fly with flat orange dark-striped abdomen, golden thorax and broad dark-blotched wings

Epalpus signifer:
  regions: [western-north-america, eastern-north-america]
  look: bristly fly with grey thorax and black abdomen with a cream patch near the tip

Eriothrix rufomaculata:
  regions: [europe, north-africa-middle-east, northern-asia]

Gonia picea:
  regions: [europe, northern-asia]
  look: stout dark bristly fly with swollen yellowish head and thin pale abdominal bands

Gymnocheta viridis:
  regions: [europe, northern-asia]
  look: shiny metallic green fly with long black bristles and reddish-brown eyes

Gymnosoma rotundatum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small fly with ball-shaped orange abdomen bearing a row of black spots

Hystricia abrupta:
  size: [10, 14]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its round orange-red abdomen bristles with black spines. It sips from late summer flowers, and its larvae grow inside tiger moth caterpillars.
    fr: Son abdomen rond, rouge orangé, est hérissé d'épines noires. Elle butine les fleurs de fin d'été, et ses larves grandissent dans des chenilles d'écailles.
    es: Su abdomen redondo, rojo anaranjado, está erizado de cerdas negras. Liba en flores de finales del verano, y sus larvas crecen dentro de orugas peludas.
    de: Ihr runder, orangeroter Hinterleib starrt vor schwarzen Borsten. Sie saugt an Spätsommerblüten, und ihre Larven wachsen in Raupen von Bärenspinnern.
  mark:
    en: Round orange rear covered in long black spines
    fr: Arrière orange rond, hérissé de longues épines noires
    es: Abdomen naranja redondo con largas púas negras
    de: Runder oranger Hinterleib voller langer schwarzer Borsten
  look: stout fly with a round orange-red abdomen covered in long black spines

Istocheta aldrichi:
  regions: [eastern-north-america, northern-asia]
  look: small bristly grey fly with striped thorax and dark red eyes

Juriniopsis adusta:
  regions: [eastern-north-america, central-america]

Linnaemya vulpina:
  regions: [europe, north-africa-middle-east]
  look: bristly fly with orange legs, greyish thorax and dark-striped orange abdomen

Mintho rufiventris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender bristly black fly with narrow red-sided abdomen ringed silvery white

Nemoraea pellucida:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large bristly fly with dark grey thorax and broad orange-sided or black abdomen

Nowickia ferox:
  regions: [europe]
  look: bristly black fly with orange abdominal sides, black legs and yellow wing bases

Paradejeania rutilioides:
  regions: [western-north-america, central-america]
  look: very large fly with broad orange abdomen densely covered in black spines

Peleteria rubescens:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: bristly grey-black fly with white face and reddish-sided abdomen with black central stripe

Phania funesta:
  regions: [europe]
  look: tiny shiny black bristly fly with white wing flaps and curled abdomen tip

Phasia:
  size: [4, 13]
  regions: [europe, north-africa-middle-east, northern-asia]

Phasia aurigera:
  regions: [europe, northern-asia]
  look: broad flat dark fly with golden thorax patch and wide brown-marked wings

Phasia barbifrons:
  regions: [europe, northern-asia]
  look: tiny dark flat-bodied fly with large red-brown eyes and smoky wings

Phasia hemiptera:
  regions: [europe, northern-asia]
  look: broad flat fly with ginger-furred sides and wide blue-black patterned wings

Phasia obesa:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dumpy grey-black fly with big red eyes and broad clouded wings

Prosena siberita:
  look: pale grey long-legged fly with a long thin forward-pointing proboscis

Tachina:
  size: [9, 20]
  regions: [europe, north-africa-middle-east, northern-asia]

Tachina fera:
  name:
    fr: Tachinaire sauvage
  size: [9, 15]
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Prickly as a hedgehog, it feeds on mint and other late summer flowers. Its tiny larvae wait on leaves for a caterpillar to pass, then grow up inside it.
    fr: Hérissée de poils raides, elle butine la menthe et d'autres fleurs de fin d'été. Ses minuscules larves attendent sur les feuilles qu'une chenille passe, puis grandissent dedans.
    es: Erizada de cerdas, come en la menta y otras flores de finales del verano. Sus larvas diminutas esperan en las hojas a que pase una oruga y crecen dentro de ella.
    de: Stachelig wie ein Igel besucht sie Minze und andere Spätsommerblüten. Ihre winzigen Larven warten auf Blättern, bis eine Raupe vorbeikommt, und wachsen dann in ihr heran.
  mark:
    en: Bristly orange rear with a black middle stripe
    fr: Arrière orange hérissé, bande noire au milieu
    es: Abdomen naranja con cerdas y franja central negra
    de: Borstiger oranger Hinterleib mit schwarzem Mittelstreif
  look: stout spiny fly with orange abdomen bearing a black central stripe and yellowish wing bases

Tachina grossa:
  regions: [europe, northern-asia]
  look: huge bristly black fly with a bright yellow head and orange wing bases

Tachina lurida:
  regions: [europe]
  look: stout tawny-haired bristly fly with dull orange sides to its dark abdomen

Tachina ursina:
  regions: [europe, northern-asia]
  look: plump furry brown bee-like fly with a whitish band near its tail

Trichopoda:
  size: [7, 16]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, new-zealand-pacific]

Trichopoda lanipes:
  regions: [eastern-north-america]
  look: black fly with dark pale-edged wings and feathery fringes on its hind legs

Trichopoda pennipes:
  name:
    fr: null
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This flower visitor has a fringe like a feather on each hind leg. It glues its eggs onto squash bugs and stink bugs, which it finds by their smell.
    fr: Cette butineuse porte une frange en forme de plume à chaque patte arrière. Elle colle ses œufs sur des punaises, qu'elle repère à l'odeur.
    es: Esta visitante de las flores lleva un fleco como una pluma en cada pata trasera. Pega sus huevos sobre chinches, a las que encuentra por el olor.
    de: Dieser Blütengast trägt an jedem Hinterbein eine Franse wie eine Feder. Seine Eier klebt er auf Wanzen, die er am Geruch findet.
  mark:
    en: A feathery fringe on the back legs, orange rear
    fr: Frange plumeuse aux pattes arrière, ventre orange
    es: Fleco de pluma en las patas traseras, abdomen naranja
    de: Federsaum an den Hinterbeinen, oranger Hinterleib
  look: fly with orange abdomen, dark wings and a feather-like fringe on the hind legs
  forms:
    male: fly with a bright orange abdomen, amber-patched dark wings and feather-fringed hind legs
    female: fly with a black-tipped orange abdomen, black wings and feather-fringed hind legs

Trichopoda plumipes:
  regions: [eastern-north-america]
  look: fly with gold-lined thorax, yellow-spotted dark abdomen, dark wings and feathered hind legs

Trigonospila brevifacies:
  size: [5, 8]
  colours: [black, white]
  regions: [australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: This zebra-striped Australian fly lays its eggs on leaf-rolling caterpillars. It was taken to New Zealand to protect apple orchards.
    fr: Cette mouche australienne zébrée pond sur les chenilles qui enroulent les feuilles. On l'a introduite en Nouvelle-Zélande pour protéger les pommiers.
    es: Esta mosca australiana, rayada como una cebra, pone sus huevos en orugas enrolladoras de hojas. Se llevó a Nueva Zelanda para proteger los manzanos.
    de: Diese zebragestreifte australische Fliege legt ihre Eier auf Wicklerraupen. Sie wurde nach Neuseeland gebracht, um Apfelplantagen zu schützen.
  mark:
    en: Black and white bands across the body, like a zebra
    fr: Bandes noires et blanches, comme un zèbre
    es: Bandas negras y blancas, como una cebra
    de: Schwarz-weiße Querbinden wie ein Zebra
  look: small slender fly with bold black and whitish bands across thorax and abdomen

Voria ruralis:
  look: bristly black fly with grey-striped thorax, silvery abdominal bands and silver face

Zophomyia temula:
  regions: [europe, northern-asia]
  look: glossy black bristly fly with narrow abdomen and bright orange wing bases
