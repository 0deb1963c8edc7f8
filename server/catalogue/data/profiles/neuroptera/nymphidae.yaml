# Model-written. See docs/catalogue.md.
Nymphidae:
  name:
    en: Split-footed lacewings
    fr: Nymphidés
    es: Nínfidos
    de: Nymphiden
  phrase:
    en: a split-footed lacewing
    fr: un névroptère d'Australie
    es: un neuróptero australiano
    de: ein australischer Netzflügler
  size: [20, 35]
  colours: [orange, brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: mild
  dangerNote:
    en: The adult can smell bad and the larva may nip. Just watch them.
    fr: L'adulte peut sentir mauvais et la larve peut mordiller. Observe-les seulement.
    es: El adulto puede oler mal y la larva puede mordisquear. Solo obsérvalos.
    de: Das erwachsene Tier kann stinken, die Larve zwicken. Schau sie nur an.
  behaviour:
    en: These large Australian lacewings flap slowly through bushes, and their larvae ambush insects in dead leaves. The stalked eggs are laid in the shape of a horseshoe.
    fr: Ces grands névroptères australiens volent lentement dans les buissons, et leurs larves chassent à l'affût dans les feuilles mortes. Les œufs, perchés sur des fils, sont disposés en fer à cheval.
    es: Estos grandes neurópteros australianos aletean despacio entre arbustos, y sus larvas acechan en la hojarasca. Ponen los huevos sobre hilos, en forma de herradura.
    de: Diese großen australischen Netzflügler flattern langsam durchs Gebüsch, ihre Larven lauern im Laub. Die gestielten Eier werden in Hufeisenform abgelegt.
  look: large orange lacewing with long antennae and clear wings tipped brown and white

Nymphes myrmeleonoides:
  regions: [australia]
  look: large orange-brown lacewing with long clear wings tipped in brown and white
