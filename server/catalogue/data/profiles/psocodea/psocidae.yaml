# Model-written. See docs/catalogue.md.
Psocidae:
  name:
    en: Common Barklice
    fr: Psocidés
    es: Psócidos
    de: Rindenläuse
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Rindenlaus
  size: [4, 7]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: On trunks and branches they graze lichen, algae and fungus without hurting the tree. Some gather in herds that scatter when startled and then drift back together.
    fr: Sur les troncs et les branches, ils broutent lichens, algues et champignons sans nuire à l'arbre. Certains forment des troupeaux qui se dispersent à la moindre alerte, puis se reforment.
    es: En troncos y ramas comen líquenes, algas y hongos sin dañar el árbol. Algunos forman rebaños que se dispersan al asustarse y luego se reúnen.
    de: An Stämmen und Ästen weiden sie Flechten, Algen und Pilze ab, ohne dem Baum zu schaden. Manche bilden Herden, die bei Schreck auseinanderstieben und sich wieder sammeln.
  look: small dark barklouse with long antennae and roof-like wings, on bark
