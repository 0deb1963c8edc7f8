# Model-written. See docs/catalogue.md.
Attelabidae:
  name:
    en: Leaf-rolling weevils
    fr: Attélabes et rhynchites
    es: Gorgojos enrolladores
    de: Blattroller
  phrase:
    en: a leaf-rolling weevil
    fr: un charançon cigarier
    es: un gorgojo enrollador
    de: ein Blattroller
  size: [2, 25]
  colours: []
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Many of these weevils cut a leaf and roll it into a neat parcel around their eggs. The grubs eat their own wrapping. Other kinds lay in young fruit instead.
    fr: Beaucoup de ces charançons découpent une feuille et la roulent en petit paquet autour de leurs œufs. Les larves mangent leur emballage. D'autres pondent plutôt dans de jeunes fruits.
    es: Muchos de estos gorgojos cortan una hoja y la enrollan como un paquetito alrededor de sus huevos. Las larvas se comen el envoltorio. Otros ponen en frutos tiernos.
    de: Viele dieser Käfer schneiden ein Blatt an und rollen es zu einem Päckchen um ihre Eier. Die Larven fressen ihre eigene Verpackung. Andere Arten legen die Eier in junge Früchte.
  look: shiny red, black or metallic weevil with square shoulders and straight antennae

Apoderus:
  size: [6, 8]
  colours: [red, black]
  regions: [europe, northern-asia]

Apoderus coryli:
  regions: [europe, northern-asia]
  look: bright red weevil with square wing cases and a black head on a narrow neck

Attelabus:
  size: [4, 6]
  colours: [red, black]
  regions: [europe, north-africa-middle-east]

Attelabus nitens:
  regions: [europe, north-africa-middle-east]
  look: stubby rounded shiny red weevil with black head and legs

Byctiscus:
  size: [4, 7]
  regions: [europe, north-africa-middle-east, northern-asia]

Byctiscus betulae:
  regions: [europe, north-africa-middle-east, northern-asia]

Byctiscus populi:
  name:
    en: Poplar Leaf-roller
  regions: [europe, northern-asia]
  look: small square-backed weevil in brilliant metallic green or copper with dark blue underside

Deporaus betulae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small glossy black weevil with squarish pitted wing cases and swollen hind thighs

Homoeolabus analis:
  regions: [eastern-north-america]
  look: stubby glossy orange-red weevil with black head and black legs

Rhynchites:
  size: [4, 9]
  regions: [europe, north-africa-middle-east, northern-asia]

Rhynchites auratus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hairy metallic coppery-purple and golden weevil with a long dark snout

Rhynchites bacchus:
  regions: [europe, north-africa-middle-east, northern-asia]

Synolabus bipustulatus:
  regions: [eastern-north-america]

Tatianaerhynchites aequatus:
  regions: [europe, north-africa-middle-east]

Trachelophorus giraffa:
  name:
    en: Giraffe Weevil
    fr: Charançon girafe
    es: Gorgojo jirafa
    de: Giraffenhalskäfer
  size: [14, 25]
  colours: [red, black]
  regions: [sub-saharan-africa]
  danger: harmless
  behaviour:
    en: It lives only in the forests of Madagascar. Males duel with their extraordinary necks. The female rolls a leaf into a tube and lays a single egg inside.
    fr: Il ne vit que dans les forêts de Madagascar. Les mâles se battent en duel avec leur cou démesuré. La femelle roule une feuille en tube et y pond un seul œuf.
    es: Solo vive en los bosques de Madagascar. Los machos se baten en duelo con su larguísimo cuello. La hembra enrolla una hoja y pone dentro un solo huevo.
    de: Er lebt nur in den Wäldern Madagaskars. Die Männchen duellieren sich mit ihren langen Hälsen. Das Weibchen rollt ein Blatt zur Röhre und legt ein einziges Ei hinein.
  look: black weevil with bright red wing cases and a very long neck
