# Model-written. See docs/catalogue.md.
Gracillariidae:
  name:
    en: Leaf blotch miner moths
    fr: Gracillariidés
    es: Gracilláridos
    de: Miniermotten
  phrase:
    en: a leaf miner moth
    fr: une teigne mineuse
    es: una polilla minadora
    de: eine Miniermotte
  size: [4, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: The young caterpillars are so flat that they live inside a leaf or under a plant's thin skin. Look for the pale blotches and winding trails they leave. Many of the moths sit propped up on their front legs.
    fr: Les jeunes chenilles sont si plates qu'elles vivent dans l'épaisseur d'une feuille ou sous la fine peau d'une plante. Cherche les taches pâles et les galeries sinueuses qu'elles laissent. Beaucoup d'adultes se tiennent dressés sur leurs pattes avant.
    es: Las orugas jóvenes son tan planas que viven dentro de una hoja o bajo la fina piel de una planta. Busca las manchas claras y los caminitos que dejan. Muchos adultos se posan erguidos sobre las patas delanteras.
    de: Die jungen Raupen sind so flach, dass sie in einem Blatt oder unter der dünnen Haut einer Pflanze leben. Achte auf helle Flecken und geschlängelte Spuren. Viele Falter sitzen hoch auf ihre Vorderbeine gestützt.
  look: minute slender moth with fringed banded wings, often propped up on its front legs
  larvaLook: pale blotch or winding silvery trail in a leaf, with a tiny flat larva inside

Cameraria ohridella:
  name:
    fr: Mineuse du marronnier
    es: Minador del castaño de Indias
  size: [6, 9]
  colours: [orange, brown, white]
  regions: [europe]
  danger: harmless
  behaviour:
    en: If horse chestnut leaves turn brown in midsummer, this tiny moth is often the cause. Hold a leaf up to the light to see the caterpillars living inside.
    fr: Si les marronniers brunissent en plein été, c'est souvent à cause de ce minuscule papillon. Regarde une feuille à contre-jour pour voir les chenilles dedans.
    es: Si los castaños de Indias se ponen pardos en pleno verano, suele ser por esta polillita. Mira una hoja al trasluz y verás las orugas dentro.
    de: Werden Rosskastanien schon im Hochsommer braun, steckt oft diese winzige Motte dahinter. Halte ein Blatt gegen das Licht, dann siehst du die Raupen darin.
  look: minute coppery moth with black-edged white bands
  larvaLook: brown and pale blotches between the veins of horse chestnut leaves

Phyllocnistis populiella:
  size: [5, 7]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: minute shining white moth with faint dark lines near the fringed tips
  larvaLook: silvery maze-like winding trail covering an aspen leaf
