# Model-written. See docs/catalogue.md.
Mimallonidae:
  name:
    en: Sack-bearer moths
    fr: Mimallonidés
    es: Mimalónidos
    de: Mimalloniden
  phrase:
    en: a sack-bearer moth
    fr: un papillon porte-sac
    es: una polilla portasacos
    de: ein Mimalloniden-Falter
  size: [20, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These leaf-coloured moths fly at night in oak woods. Each caterpillar builds a sack of leaves and silk that is open at both ends. It spends the winter inside.
    fr: Ces papillons couleur de feuille morte volent la nuit dans les bois de chênes. Chaque chenille bâtit un sac de feuilles et de soie, ouvert aux deux bouts. Elle y passe l'hiver.
    es: Estas polillas de color hoja seca vuelan de noche en los robledales. Cada oruga fabrica un saco de hojas y seda abierto por los dos extremos. Dentro pasa el invierno.
    de: Diese laubfarbenen Falter fliegen nachts in Eichenwäldern. Jede Raupe baut aus Blättern und Seide einen Sack, der an beiden Enden offen ist. Darin überwintert sie.
  look: stout tan or pinkish grey moth with hooked or scalloped wings and fine dark speckles

Cicinnus melsheimeri:
  regions: [western-north-america, eastern-north-america]

Lacosoma chiridota:
  regions: [eastern-north-america]
  look: stout orange-brown moth with scalloped hooked wings and small dark central spots
