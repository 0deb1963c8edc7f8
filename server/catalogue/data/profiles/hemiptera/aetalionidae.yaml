# Model-written. See docs/catalogue.md.
Aetalionidae:
  name:
    en: Aetalionid treehoppers
    fr: Aétalionidés
    es: Etaliónidos
    de: Aetalioniden
  phrase:
    en: a tropical treehopper
    fr: une cicadelle tropicale
    es: una chicharrita tropical
    de: eine tropische Zikade
  size: [8, 11]
  colours: [brown, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Families crowd together on tropical branches to drink sap, and mothers sit on their eggs. Ants and stingless bees visit them for drops of sugary honeydew.
    fr: Leurs familles se serrent sur les branches tropicales pour boire la sève, et les mères couvrent leurs œufs. Fourmis et abeilles sans dard viennent récolter leur miellat sucré.
    es: Sus familias se apiñan en ramas tropicales para beber savia, y las madres cubren sus huevos. Hormigas y abejas sin aguijón las visitan por sus gotas azucaradas.
    de: Ganze Familien drängen sich auf tropischen Zweigen und trinken Saft, die Mütter sitzen auf ihren Eiern. Ameisen und stachellose Bienen holen sich ihren süßen Honigtau.
  look: blunt-headed rusty hopper with pale net-veined wings, clustered on a twig

Aetalion reticulatum:
  regions: [central-america, south-america]
