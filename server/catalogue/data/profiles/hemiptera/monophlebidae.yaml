# Model-written. See docs/catalogue.md.
Monophlebidae:
  name:
    en: Giant scales
    fr: Cochenilles géantes
    es: Cochinillas gigantes
    de: Riesenschildläuse
  phrase:
    en: a cushion scale
    fr: une cochenille
    es: una cochinilla acanalada
    de: eine Schildlaus
  size: [4, 10]
  colours: [white, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, orchards, gardens]
  danger: harmless
  behaviour:
    en: These scale insects suck sap from the twigs of trees and shrubs. A mother can keep hundreds of eggs in a ridged cushion of white wax.
    fr: Ces cochenilles sucent la sève sur les rameaux des arbres et des arbustes. Une mère peut garder des centaines d'œufs dans un coussin cannelé de cire blanche.
    es: Estas cochinillas chupan savia en las ramitas de árboles y arbustos. Una madre puede guardar cientos de huevos en un cojín acanalado de cera blanca.
    de: Diese Schildläuse saugen an Zweigen von Bäumen und Sträuchern. Eine Mutter kann Hunderte Eier in einem gerillten Kissen aus weißem Wachs tragen.
  look: orange-brown scale insect with a large fluted white cottony egg sac

Icerya purchasi:
  name:
    en: Cottony Cushion Scale
    fr: Cochenille australienne
    es: Cochinilla acanalada
    de: Australische Wollschildlaus
  size: [4, 10]
  colours: [white, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  danger: harmless
  behaviour:
    en: It sucks sap from citrus trees and shrubs, sitting on a grooved white bag of eggs. It once nearly ruined California's orange groves. A ladybird brought from Australia saved them.
    fr: Elle suce la sève des agrumes et des arbustes, posée sur un sac d'œufs blanc et cannelé. Elle a failli ruiner les orangeraies de Californie. Une coccinelle venue d'Australie les a sauvées.
    es: Chupa la savia de cítricos y arbustos, sentada sobre un saco de huevos blanco y acanalado. Casi arruinó los naranjales de California. Los salvó una mariquita traída de Australia.
    de: Sie saugt an Zitrusbäumen und Sträuchern und sitzt dabei auf einem gerillten weißen Eisack. Einst hätte sie fast Kaliforniens Orangenhaine vernichtet. Ein Marienkäfer aus Australien rettete sie.
  look: orange-brown scale insect on a large fluted white egg sac
