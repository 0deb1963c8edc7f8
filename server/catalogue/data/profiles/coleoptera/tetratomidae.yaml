# Model-written. See docs/catalogue.md.
Tetratomidae:
  name:
    en: Polypore fungus beetles
    fr: Tétratomidés
    es: Tetratómidos
    de: Keulendüsterkäfer
  phrase:
    en: a fungus beetle
    fr: un coléoptère des champignons
    es: un escarabajo de los hongos
    de: ein Pilzkäfer
  size: [4, 14]
  colours: [black]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These dark beetles hide under loose bark by day. At night they come out to graze on the shelf-like fungi that grow on dead trees.
    fr: Ces coléoptères sombres passent la journée sous les écorces décollées. La nuit, ils broutent les champignons en étagère des arbres morts.
    es: Estos escarabajos oscuros pasan el día bajo la corteza suelta. De noche salen a comer los hongos con forma de repisa de los árboles muertos.
    de: Diese dunklen Käfer verstecken sich tagsüber unter loser Rinde. Nachts weiden sie an den Baumschwämmen toter Bäume.
  look: oval black beetle on bracket fungus or under bark

Eustrophopsis bicolor:
  regions: [eastern-north-america]

Penthe obliquata:
  regions: [eastern-north-america]

Penthe pimelia:
  regions: [eastern-north-america]
  look: broad oval velvety black beetle with rows of pits and thick antennae
