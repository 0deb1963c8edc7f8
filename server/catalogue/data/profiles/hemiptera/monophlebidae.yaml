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
  danger: harmless
  behaviour:
    en: These scale insects suck sap from the twigs of trees and shrubs. A mother can keep hundreds of eggs in a ridged cushion of white wax.
    fr: Ces cochenilles sucent la sève sur les rameaux des arbres et des arbustes. Une mère peut garder des centaines d'œufs dans un coussin cannelé de cire blanche.
    es: Estas cochinillas chupan savia en las ramitas de árboles y arbustos. Una madre puede guardar cientos de huevos en un cojín acanalado de cera blanca.
    de: Diese Schildläuse saugen an Zweigen von Bäumen und Sträuchern. Eine Mutter kann Hunderte Eier in einem gerillten Kissen aus weißem Wachs tragen.
  look: orange-brown scale insect with a large fluted white cottony egg sac
