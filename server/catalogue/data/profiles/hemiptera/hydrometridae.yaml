# Model-written. See docs/catalogue.md.
Hydrometridae:
  name:
    en: Water measurers
    fr: Hydromètres
    es: Medidores de agua
    de: Teichläufer
  phrase:
    en: a water measurer
    fr: un hydromètre
    es: un medidor de agua
    de: ein Teichläufer
  size: [9, 13]
  colours: [black, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Water measurers pace slowly over the edges of ponds, as if measuring them. They spear tiny animals through the surface. Their eyes sit partway along a very long head.
    fr: Les hydromètres arpentent lentement le bord des mares, comme pour les mesurer. Ils harponnent de minuscules animaux à travers la surface. Leurs yeux sont plantés en chemin sur une très longue tête.
    es: Estos insectos recorren despacio el borde de las charcas, como si las midieran. Ensartan animalitos a través de la superficie. Tienen los ojos a medio camino de una cabeza larguísima.
    de: Teichläufer schreiten langsam über das Wasser am Ufer, als wollten sie es ausmessen. Sie spießen winzige Tiere durch die Oberfläche auf. Ihre Augen sitzen mitten an einem sehr langen Kopf.
  look: needle-thin dark bug with a very long head walking on water

Hydrometra stagnorum:
  regions: [europe, north-africa-middle-east]
  look: needle-thin blackish water bug with very long head and thread-like legs
