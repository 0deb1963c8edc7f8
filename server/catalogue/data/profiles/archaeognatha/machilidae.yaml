# Model-written. See docs/catalogue.md.
Machilidae:
  name:
    en: Rock bristletails
    fr: Machilidés
    es: Maquílidos
    de: Machiliden
  phrase:
    en: a rock bristletail
    fr: un machile
    es: un pececillo de cobre
    de: ein Felsenspringer
  size: [8, 14]
  colours: [grey, brown]
  regions: [eastern-north-america, europe]
  habitats: [under-stones, woods, coasts]
  danger: harmless
  behaviour:
    en: Covered in shimmering scales, they blend in with the stones and bark where they nibble algae. They have three tails and no wings, and go on shedding their skin all their lives.
    fr: Couverts d'écailles chatoyantes, ils se confondent avec les pierres et l'écorce où ils broutent des algues. Ils ont trois queues, pas d'ailes, et muent toute leur vie.
    es: Cubiertos de escamas brillantes, se confunden con las piedras y cortezas donde comen algas. Tienen tres colas, carecen de alas y mudan la piel toda su vida.
    de: Mit schimmernden Schuppen sind sie auf Steinen und Rinde getarnt, wo sie Algen fressen. Sie haben drei Schwanzfäden, keine Flügel und häuten sich ihr Leben lang.
  look: mottled bronze wingless insect with an arched back and a long middle tail

Lepismachilis y-signata:
  regions: [europe]

Trigoniophthalmus alternatus:
  regions: [eastern-north-america, europe]
  look: humpbacked wingless bristletail with mottled grey-brown scales, long antennae and three tails
