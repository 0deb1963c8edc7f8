# Model-written. See docs/catalogue.md.
Chrysopidae:
  name:
    en: Green Lacewings
    fr: Chrysopes
    es: Crisopas
    de: Florfliegen
  phrase:
    en: a green lacewing
    fr: une chrysope
    es: una crisopa
    de: eine Florfliege
  size: [7, 22]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The adult can only smell bad, but the larva may give an itchy nip. Brush it off and wash the spot.
    fr: L'adulte peut seulement sentir mauvais, mais la larve mordille parfois et cela démange. Écarte-la et lave l'endroit.
    es: El adulto solo puede oler mal, pero la larva puede dar un mordisquito que pica. Apártala y lava la zona.
    de: Das erwachsene Tier kann höchstens stinken, aber die Larve zwickt manchmal, und das juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: They flutter through gardens and woods at dusk and lay each egg on a hair-thin stalk. Most of their larvae gobble greenfly. Some hide under a backpack of rubbish.
    fr: Elles volettent au crépuscule dans les jardins et les bois et pondent chaque œuf au bout d'un fil. La plupart des larves dévorent des pucerons. Certaines se cachent sous un sac à dos de débris.
    es: Revolotean al anochecer por jardines y bosques y ponen cada huevo en la punta de un hilo. Casi todas sus larvas devoran pulgones. Algunas se ocultan bajo una mochila de desechos.
    de: In der Dämmerung flattern sie durch Gärten und Wälder und setzen jedes Ei auf einen haarfeinen Stiel. Die meisten Larven vertilgen Blattläuse. Manche tarnen sich mit einem Rucksack aus Abfall.
  look: delicate green insect with clear net-veined wings, long antennae and golden eyes
  larvaLook: small mottled alligator-shaped larva with sickle jaws, sometimes under a pile of debris
