# Model-written. See docs/catalogue.md.
Agromyzidae:
  name:
    en: Leaf-miner flies
    fr: Mouches mineuses
    es: Moscas minadoras
    de: Minierfliegen
  phrase:
    en: a leaf-miner fly
    fr: une mouche mineuse
    es: una mosca minadora
    de: eine Minierfliege
  size: [1.5, 4]
  colours: [black, yellow, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: harmless
  behaviour:
    en: The maggots of these flies live inside leaves and eat tunnels between the top and bottom skins. Look for pale scribbles or blotches on a leaf. A trail gets wider as its maker grows.
    fr: Les asticots de ces mouches vivent dans l'épaisseur des feuilles et y creusent des galeries. Cherche des gribouillis ou des taches pâles sur une feuille. La galerie s'élargit à mesure que la larve grandit.
    es: Las larvas de estas moscas viven dentro de las hojas y abren túneles al comer. Busca garabatos o manchas claras en una hoja. El camino se ensancha a medida que la larva crece.
    de: Die Maden dieser Fliegen leben im Inneren von Blättern und fressen dort Gänge. Such nach hellen Kritzeleien oder Flecken auf einem Blatt. Der Gang wird breiter, je größer die Made wird.
  look: tiny black or yellow and black fly on a leaf
  larvaLook: pale winding trail or blotch mined inside a green leaf

Agromyza alnivora:
  regions: [europe]

Agromyza aristata:
  regions: [eastern-north-america]

Agromyza vockerothi:
  regions: [eastern-north-america]

Amauromyza flavifrons:
  regions: [eastern-north-america, europe]
  look: tiny shiny black fly with a yellow forehead and clear wings

Aulagromyza cornigera:
  regions: [eastern-north-america, europe]

Calycomyza flavinotum:
  regions: [eastern-north-america]
  look: tiny black fly with a yellow forehead and yellow shoulder patches

Calycomyza malvae:
  look: tiny glossy black fly with pale yellow forehead and thorax sides

Calycomyza promissa:
  look: tiny shiny black fly with whitish-yellow forehead and shoulders

Calycomyza solidaginis:
  look: tiny black clear-winged fly with a yellow face and yellow shoulders

Cerodontha dorsalis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: tiny slender yellow fly with a dark-striped back and black antennae

Japanagromyza viridula:
  regions: [eastern-north-america]

Liriomyza:
  size: [1, 2.5]
  colours: [yellow, black]

Liriomyza asclepiadis:
  look: tiny black and yellow fly with a yellow head and yellow back spot

Liriomyza brassicae:
  look: tiny fly with shiny black back, yellow head, sides and back spot

Liriomyza carphephori:
  regions: [eastern-north-america]

Liriomyza eupatorii:
  look: tiny black-backed fly with yellow face, flanks and spot between the wings

Liriomyza fricki:
  regions: [eastern-north-america]
  look: tiny yellow and black fly with reddish eyes and a yellow back spot

Liriomyza violivora:
  regions: [eastern-north-america]

Nemorimyza posticata:
  look: tiny stout shiny black fly, often with a whitish tip to its abdomen

Ophiomyia kwansonis:
  regions: [western-north-america, eastern-north-america, northern-asia]

Ophiomyia maura:
  look: tiny stocky all-black fly with clear wings

Phytoliriomyza melampyga:
  regions: [eastern-north-america, europe]
  look: tiny yellow fly with dark stripes on its thorax

Phytomyza:
  size: [1.5, 3]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Phytomyza aralivora:
  regions: [eastern-north-america]

Phytomyza ilicicola:
  regions: [eastern-north-america]
  rarity: 2
  look: tiny grey-black bristly fly with clear rounded wings

Phytomyza ilicis:
  regions: [western-north-america, europe]
  look: tiny dull blackish fly with clear wings and pale balancers

Phytomyza lappae:
  regions: [europe]

Phytomyza loewii:
  regions: [eastern-north-america]

Phytomyza opacae:
  regions: [eastern-north-america]

Phytomyza ranunculi:
  look: tiny grey and yellow fly with a yellow head and black antennae

Phytomyza scolopendri:
  regions: [europe]

Phytomyza spinaciae:
  regions: [europe]

Phytomyza syngenesiae:
  rarity: 2

Phytomyza tiarellae:
  regions: [western-north-america]
