# Model-written. See docs/catalogue.md.
Histeridae:
  name:
    en: Clown beetles
    fr: Histéridés
    es: Histéridos
    de: Stutzkäfer
  phrase:
    en: a clown beetle
    fr: un hister
    es: un histérido
    de: ein Stutzkäfer
  size: [7, 15]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [pastures, woods]
  danger: harmless
  behaviour:
    en: Clown beetles hunt maggots in dung or under bark. In danger they pull in their head and legs like a tortoise.
    fr: Les histers chassent les asticots dans le crottin ou sous l'écorce. En cas de danger, ils rentrent la tête et les pattes comme une tortue.
    es: Estos escarabajos cazan larvas de mosca en el estiércol o bajo la corteza. Ante el peligro esconden la cabeza y las patas como una tortuga.
    de: Stutzkäfer jagen Maden in Mist oder unter Rinde. Bei Gefahr ziehen sie Kopf und Beine ein wie eine Schildkröte.
  look: compact glossy black beetle with shortened wing cases and flat legs

Hister quadrimaculatus:
  regions: [europe, north-africa-middle-east]
  look: squat glossy black beetle with red crescent patches on its shortened wing cases

Hololepta plana:
  regions: [europe, northern-asia]
  look: extremely flat rectangular glossy black beetle with protruding jaws
