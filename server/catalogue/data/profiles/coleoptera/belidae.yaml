# Model-written. See docs/catalogue.md.
Belidae:
  name:
    en: Belid weevils
    fr: Bélidés
    es: Bélidos
    de: Beliden
  phrase:
    en: a weevil
    fr: un charançon
    es: un gorgojo
    de: ein Rüsselkäfer
  size: [10, 20]
  colours: []
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These long, thin weevils live on Australian wattles, and their grubs tunnel in the branches. Some copy the colours of beetles that taste bad.
    fr: Ces charançons longs et fins vivent sur les acacias d'Australie, et leurs larves creusent les branches. Certains copient les couleurs de coléoptères au mauvais goût.
    es: Estos gorgojos largos y finos viven en las acacias australianas, y sus larvas perforan las ramas. Algunos copian los colores de escarabajos que saben mal.
    de: Diese langen, dünnen Rüsselkäfer leben auf australischen Akazien, ihre Larven bohren in den Ästen. Manche ahmen die Farben übel schmeckender Käfer nach.
  look: very long narrow weevil with a slender snout and straight antennae

Rhinotia haemoptera:
  regions: [australia]
  look: long narrow weevil with brick-red wing cases and a black head and snout

Rhinotia lineata:
  regions: [australia]

Rhinotia suturalis:
  regions: [australia]
