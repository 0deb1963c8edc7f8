# Model-written. See docs/catalogue.md.
Aleyrodidae:
  name:
    en: Whiteflies
    fr: Aleurodes
    es: Moscas blancas
    de: Mottenschildläuse
  phrase:
    en: a whitefly
    fr: un aleurode
    es: una mosca blanca
    de: eine Weiße Fliege
  size: [1, 2]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, woods, orchards]
  danger: harmless
  behaviour:
    en: Dusted with white wax, they look like the tiniest moths and suck sap under leaves. Their young stay fixed to one spot, some inside a beautiful crown of wax.
    fr: Poudrés de cire blanche, ils ressemblent à de minuscules papillons et sucent la sève sous les feuilles. Leurs larves restent fixées sur place, parfois dans une jolie couronne de cire.
    es: Empolvadas de cera blanca, parecen polillas minúsculas y chupan savia bajo las hojas. Sus crías se quedan fijas en un sitio, algunas dentro de una bonita corona de cera.
    de: Weiß bepudert sehen sie aus wie winzigste Motten und saugen unter Blättern Saft. Ihre Larven sitzen fest an einem Fleck, manche in einer hübschen Krone aus Wachs.
  look: minute powdery white winged insect, or black scale with white wax, under a leaf

Aleuroplatus coronata:
  regions: [western-north-america]

Tetraleurodes perileuca:
  regions: [eastern-north-america]

Trialeurodes vaporariorum:
  name:
    en: Greenhouse Whitefly
    fr: Aleurode des serres
    es: Mosca blanca de los invernaderos
    de: Gewächshausmottenschildlaus
  size: [1, 2]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, houses]
  rarity: 1
  behaviour:
    en: A white cloud of them rises when a tomato or cucumber plant is shaken. Gardeners fight it with a tiny wasp that turns its young black.
    fr: Un nuage blanc s'envole quand on secoue un pied de tomate ou de concombre. Les jardiniers le combattent avec une guêpe minuscule qui fait noircir ses larves.
    es: Al sacudir una mata de tomate o de pepino se levanta una nube blanca. Se combate con una avispa diminuta que vuelve negras a sus crías.
    de: Schüttelt man eine Tomaten- oder Gurkenpflanze, steigt eine weiße Wolke auf. Gärtner bekämpfen sie mit einer winzigen Wespe, die ihre Larven schwarz werden lässt.
  look: minute powdery white moth-like insects with flat triangular wings under a leaf
