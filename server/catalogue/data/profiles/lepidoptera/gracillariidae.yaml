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
