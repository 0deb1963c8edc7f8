# Model-written. See docs/catalogue.md.
Xenidae:
  name:
    en: Xenid twisted-wing insects
    fr: Xénidés
    es: Xénidos
    de: Xeniden
  phrase:
    en: a wasp parasite
    fr: un parasite de guêpe
    es: un parásito de avispas
    de: ein Wespen-Fächerflügler
  size: [3, 8]
  colours: [black, brown]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  dangerNote:
    en: It cannot hurt you, but the wasp that carries it can sting. Don't touch the wasp.
    fr: Il ne peut pas te faire de mal, mais la guêpe qui le porte peut piquer. Ne la touche pas.
    es: No puede hacerte daño, pero la avispa que lo lleva sí pica. No la toques.
    de: Er selbst tut dir nichts, aber die Wespe, die ihn trägt, kann stechen. Fass sie nicht an.
  behaviour:
    en: They live inside wasps, with one end peeping out between the wasp's stripes. A wasp that carries one often stops working and leaves its nest.
    fr: Ils vivent dans des guêpes, un bout du corps dépassant entre les rayures. Une guêpe qui en porte un cesse souvent de travailler et quitte son nid.
    es: Viven dentro de avispas y asoman un extremo entre sus rayas. La avispa que lleva uno suele dejar de trabajar y abandonar el nido.
    de: Sie leben in Wespen und lugen mit einem Ende zwischen deren Streifen hervor. Eine befallene Wespe hört oft auf zu arbeiten und verlässt ihr Nest.
  look: small dark lump protruding between the abdominal segments of a paper wasp
