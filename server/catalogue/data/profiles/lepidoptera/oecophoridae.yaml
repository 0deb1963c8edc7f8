# Model-written. See docs/catalogue.md.
Oecophoridae:
  name:
    en: Concealer moths
    fr: Œcophoridés
    es: Ecofóridos
    de: Faulholzmotten
  phrase:
    en: a concealer moth
    fr: un petit papillon œcophoridé
    es: una polillita ecofórida
    de: eine Faulholzmotte
  size: [8, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: The caterpillars of these small moths hide under bark, among dead leaves or in silk tubes. Most are recyclers that eat rotten wood and plant scraps. Australia has thousands of kinds.
    fr: Les chenilles de ces petits papillons se cachent sous l'écorce, dans les feuilles mortes ou dans des tubes de soie. La plupart recyclent le bois pourri et les débris de plantes. L'Australie en compte des milliers d'espèces.
    es: Las orugas de estas polillitas se ocultan bajo la corteza, entre hojas secas o en tubos de seda. La mayoría recicla madera podrida y restos de plantas. En Australia hay miles de especies.
    de: Die Raupen dieser kleinen Motten verstecken sich unter Rinde, im Falllaub oder in Seidenröhren. Die meisten verwerten morsches Holz und Pflanzenreste. In Australien gibt es Tausende Arten.
  look: small moth with flat or roofed patterned wings and long sickle-shaped palps
