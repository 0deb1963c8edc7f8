# Model-written. See docs/catalogue.md.
Latridiidae:
  name:
    en: Minute brown scavenger beetles
    fr: Latridiidés
    es: Latrídidos
    de: Moderkäfer
  phrase:
    en: a mould beetle
    fr: un coléoptère des moisissures
    es: un escarabajo del moho
    de: ein Moderkäfer
  size: [1.5, 2.5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, woods]
  danger: harmless
  behaviour:
    en: These specks of beetles eat nothing but mould. They live in compost, dead leaves and damp corners, and leave a house once it dries out.
    fr: Ces coléoptères gros comme des miettes ne mangent que des moisissures. Ils vivent dans le compost, les feuilles mortes et les coins humides, et quittent une maison dès qu'elle sèche.
    es: Estos escarabajos como motas solo comen moho. Viven en el compost, la hojarasca y los rincones húmedos, y dejan una casa en cuanto se seca.
    de: Diese Käferkrümel fressen nur Schimmel. Sie leben in Kompost, Laub und feuchten Ecken und verschwinden aus einem Haus, sobald es trocken ist.
  look: minute brown beetle with a narrow thorax and ridged, pitted wing cases

Cartodere bifasciata:
  regions: [europe, australia, new-zealand-pacific]
  rarity: 2

Cartodere nodifer:
  rarity: 2
  look: minute dark brown beetle with narrow thorax and ridged bumpy wing cases
