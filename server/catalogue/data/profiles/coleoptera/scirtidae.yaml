# Model-written. See docs/catalogue.md.
Scirtidae:
  name:
    en: Marsh beetles
    fr: Scirtidés
    es: Escírtidos
    de: Sumpfkäfer
  phrase:
    en: a marsh beetle
    fr: un scirtide
    es: un escarabajo de pantano
    de: ein Sumpfkäfer
  size: [3, 6]
  colours: [brown]
  regions: [eastern-north-america, central-america, europe]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Marsh beetles sit on plants near water, and some can jump. Their larvae sieve food from pools, even from puddles in hollow trees.
    fr: Ces coléoptères se posent sur les plantes près de l'eau, et certains sautent. Leurs larves filtrent leur nourriture dans les mares, et même dans les flaques des arbres creux.
    es: Estos escarabajos se posan en plantas cerca del agua, y algunos saltan. Sus larvas filtran comida en las charcas, incluso en el agua de los árboles huecos.
    de: Sumpfkäfer sitzen auf Pflanzen am Wasser, und manche können springen. Ihre Larven sieben Futter aus Tümpeln, sogar aus Pfützen in hohlen Bäumen.
  look: small soft oval brownish beetle, sometimes with thick jumping hind legs

Microcara testacea:
  regions: [europe]

Ora discoidea:
  regions: [eastern-north-america, central-america]

Ora texana:
  regions: [eastern-north-america, central-america]

Ora troberti:
  regions: [eastern-north-america, central-america]

Sacodes pulchella:
  regions: [eastern-north-america]

Scirtes orbiculatus:
  regions: [eastern-north-america, central-america]
