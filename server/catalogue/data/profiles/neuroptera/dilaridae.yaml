# Model-written. See docs/catalogue.md.
Dilaridae:
  name:
    en: Pleasing lacewings
    fr: Dilaridés
    es: Diláridos
    de: Dilariden
  phrase:
    en: a pleasing lacewing
    fr: un petit névroptère
    es: un pequeño neuróptero
    de: ein kleiner Netzflügler
  size: [3, 5]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: These rarely seen woodland insects look like tiny moths. Their larvae hunt soft grubs under dead bark. The males have feelers like combs.
    fr: Ces insectes forestiers, rarement vus, ressemblent à de minuscules papillons de nuit. Leurs larves chassent sous l'écorce morte. Les mâles ont des antennes en peigne.
    es: Estos insectos de bosque, que rara vez se ven, parecen polillas diminutas. Sus larvas cazan bajo la corteza muerta. Los machos tienen antenas como peines.
    de: Diese selten gesehenen Waldinsekten ähneln winzigen Motten. Ihre Larven jagen unter toter Rinde. Die Männchen haben Fühler wie Kämme.
  look: tiny hairy moth-like lacewing with mottled wings, males with comb-like antennae

Nallachius americanus:
  regions: [eastern-north-america]
  look: tiny moth-like lacewing with hairy brown-banded wings, males with comb-like antennae
