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

Caloptilia:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]

Cameraria:
  size: [6, 9]
  colours: [orange, white]
  regions: [western-north-america, eastern-north-america, europe]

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

Phyllocnistis:
  size: [4, 8]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Phyllocnistis citrella:
  name:
    en: Citrus Leafminer
    fr: Mineuse des agrumes
    es: Minador de los cítricos
    de: Zitrusminiermotte
  size: [4, 5]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Silvery squiggles on a curled lemon or orange leaf are this caterpillar's work. It lives just under the leaf's skin, drinking sap.
    fr: Les gribouillis argentés sur une feuille de citronnier ou d'oranger sont l'œuvre de cette chenille. Elle vit juste sous la peau de la feuille et boit la sève.
    es: Los garabatos plateados en una hoja de limonero o naranjo son obra de esta oruga. Vive justo bajo la piel de la hoja y bebe su savia.
    de: Silberne Schnörkel auf Zitronen- oder Orangenblättern stammen von dieser Raupe. Sie lebt direkt unter der Blatthaut und trinkt Saft.
  look: minute silvery white moth with a black dot at each wingtip

Phyllocnistis populiella:
  size: [5, 7]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: minute shining white moth with faint dark lines near the fringed tips
  larvaLook: silvery maze-like winding trail covering an aspen leaf

Phyllonorycter:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]
