# Model-written. See docs/catalogue.md.
Diapheromeridae:
  name:
    en: Walkingsticks
    fr: Diaphéroméridés
    es: Diaferoméridos
    de: Diapheromeriden
  phrase:
    en: a walkingstick
    fr: un phasme bâton
    es: un insecto palo delgado
    de: eine Stabschrecke
  size: [40, 180]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  danger: harmless
  behaviour:
    en: Walkingsticks eat the leaves of trees and low plants. They sway as they walk, like a twig moving in the breeze.
    fr: Ces phasmes mangent les feuilles des arbres et des plantes basses. Ils se balancent en marchant, comme une brindille dans le vent.
    es: Estos insectos palo comen hojas de árboles y plantas bajas. Se mecen al caminar, como una ramita con la brisa.
    de: Diese Stabschrecken fressen Blätter von Bäumen und niedrigen Pflanzen. Beim Gehen schaukeln sie wie ein Zweig im Wind.
  look: thin wingless twig-like insect with long thread-like legs
