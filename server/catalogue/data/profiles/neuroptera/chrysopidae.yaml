# Model-written. See docs/catalogue.md.
Chrysopidae:
  name:
    en: Green lacewings
    fr: Chrysopes
    es: Crisopas
    de: Florfliegen
  phrase:
    en: a green lacewing
    fr: une chrysope
    es: una crisopa
    de: eine Florfliege
  size: [7, 25]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The adult can only smell bad, but the larva may give an itchy nip. Brush it off and wash the spot.
    fr: L'adulte peut seulement sentir mauvais, mais la larve mordille parfois et cela démange. Écarte-la et lave l'endroit.
    es: El adulto solo puede oler mal, pero la larva puede dar un mordisquito que pica. Apártala y lava la zona.
    de: Das erwachsene Tier kann höchstens stinken, aber die Larve zwickt manchmal, und das juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: Their larvae gobble up aphids, and some hide under a backpack of leftovers. Each egg is laid on top of its own hair-thin stalk.
    fr: Leurs larves dévorent les pucerons, et certaines se cachent sous un sac à dos de restes. Chaque œuf est pondu au bout d'un fil fin comme un cheveu.
    es: Sus larvas devoran pulgones, y algunas se ocultan bajo una mochila de sobras. Cada huevo se pone en la punta de un hilo fino como un pelo.
    de: Ihre Larven vertilgen Blattläuse, und manche tarnen sich mit einem Rucksack aus Resten. Jedes Ei sitzt auf einem eigenen haardünnen Stiel.
  look: delicate green insect with golden eyes and large clear net-veined wings
  larvaLook: small tapered mottled larva with sickle jaws, sometimes under a heap of debris
