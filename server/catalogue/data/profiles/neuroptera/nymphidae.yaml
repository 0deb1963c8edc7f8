# Model-written. See docs/catalogue.md.
Nymphidae:
  name:
    en: Split-footed lacewings
    fr: Nymphidés
    es: Nínfidos
    de: Nymphiden
  phrase:
    en: a split-footed lacewing
    fr: un nymphidé
    es: un nínfido
    de: eine Nymphide
  size: [20, 40]
  colours: [orange, brown]
  regions: [australia]
  danger: mild
  dangerNote:
    en: The adult can smell bad and the larva may nip. Just watch them.
    fr: L'adulte peut sentir mauvais et la larve peut mordiller. Observe-les seulement.
    es: El adulto puede oler mal y la larva puede mordisquear. Solo obsérvalos.
    de: Das erwachsene Tier kann stinken, die Larve zwicken. Schau sie nur an.
  behaviour:
    en: These Australian lacewings flap weakly through woods and gardens, and their larvae ambush insects. Some lay their stalked eggs in a horseshoe shape.
    fr: Ces névroptères d'Australie volent mollement dans les bois et les jardins, et leurs larves guettent les insectes. Certains pondent leurs œufs en fer à cheval.
    es: Estos neurópteros australianos aletean por bosques y jardines, y sus larvas acechan insectos. Algunos ponen los huevos en forma de herradura.
    de: Diese australischen Netzflügler flattern durch Wälder und Gärten, und ihre Larven lauern auf Insekten. Manche legen ihre gestielten Eier in Hufeisenform ab.
  look: large orange-brown lacewing with long clear white-tipped wings and dark antennae
