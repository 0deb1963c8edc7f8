# Model-written. See docs/catalogue.md.
Thanerocleridae:
  name:
    en: Thaneroclerid beetles
    fr: Thanérocléridés
    es: Tanerocléridos
    de: Thanerocleriden
  phrase:
    en: a chequered beetle
    fr: un clairon
    es: un clérido
    de: ein Buntkäfer
  size: [4, 7]
  colours: [red, brown]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These small hunters live under bark and in rotten wood. They follow other beetles' tunnels to find their prey.
    fr: Ces petits chasseurs vivent sous l'écorce et dans le bois pourri. Ils suivent les galeries d'autres coléoptères pour trouver leurs proies.
    es: Estos pequeños cazadores viven bajo la corteza y en la madera podrida. Siguen los túneles de otros escarabajos para encontrar a sus presas.
    de: Diese kleinen Jäger leben unter Rinde und in morschem Holz. Ihre Beute finden sie in den Gängen anderer Käfer.
  look: small hairy beetle with blood-red wing cases and a dark brown thorax

Zenodosus sanguineus:
  regions: [eastern-north-america]
