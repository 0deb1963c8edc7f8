# Model-written. See docs/catalogue.md.
Psocidae:
  name:
    en: Common barklice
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
  habitats: [woods]
  danger: harmless
  behaviour:
    en: On trunks and branches they graze lichen, algae and fungus without hurting the tree. Some gather in herds that scatter when startled and then drift back together.
    fr: Sur les troncs et les branches, ils broutent lichens, algues et champignons sans nuire à l'arbre. Certains forment des troupeaux qui se dispersent à la moindre alerte, puis se reforment.
    es: En troncos y ramas comen líquenes, algas y hongos sin dañar el árbol. Algunos forman rebaños que se dispersan al asustarse y luego se reúnen.
    de: An Stämmen und Ästen weiden sie Flechten, Algen und Pilze ab, ohne dem Baum zu schaden. Manche bilden Herden, die bei Schreck auseinanderstieben und sich wieder sammeln.
  look: small dark barklouse with long antennae and roof-like wings, on bark

Cerastipsocus venosus:
  size: [5, 8]
  colours: [black, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: They graze on lichen and algae in a tight herd on tree trunks, doing the tree no harm. When startled, the herd scatters, then slowly gathers again like cattle.
    fr: Ils broutent lichens et algues en troupeau serré sur les troncs, sans nuire à l'arbre. À la moindre alerte, le troupeau se disperse, puis se reforme doucement comme des vaches au pré.
    es: Pastan líquenes y algas en un rebaño apretado sobre los troncos, sin dañar el árbol. Si se asustan, se dispersan y luego vuelven a juntarse como el ganado.
    de: Als dichte Herde weiden sie Flechten und Algen an Stämmen ab, ohne dem Baum zu schaden. Bei Schreck stieben sie auseinander und sammeln sich dann wieder wie Kühe.
  mark:
    en: Blackish roof-like wings with a white triangle, often in herds
    fr: Ailes noirâtres en toit à triangle blanc, souvent en troupeau
    es: Alas negruzcas con triángulo blanco, a menudo en rebaño
    de: Schwärzliche Dachflügel mit weißem Dreieck, oft in Herden
  look: dark barklice with blackish roof-like wings and long antennae, herded on bark
  larvaLook: dense herd of tiny wingless nymphs with dark and yellow banded abdomens on bark

Metylophorus nebulosus:
  regions: [europe, northern-asia]
  look: dark barklouse with smoky brown roofed wings and very long antennae

Metylophorus novaescotiae:
  regions: [eastern-north-america]
  look: brown barklouse with dusky roofed wings, bulging face and long dark antennae
