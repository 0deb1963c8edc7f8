# Model-written. See docs/catalogue.md.
Odonata:
  name:
    en: Dragonflies and damselflies
    fr: Libellules et demoiselles
    es: Libélulas y caballitos del diablo
    de: Libellen
  phrase:
    en: a dragonfly or damselfly
    fr: une libellule ou une demoiselle
    es: una libélula o un caballito del diablo
    de: eine Libelle
  size: [18, 120]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, streams, marshes]
  danger: mild
  dangerNote:
    en: None of them can sting. A big one may nip if it is held, so just watch it.
    fr: Aucune ne pique. Les grandes peuvent pincer si on les tient, alors contente-toi de les regarder.
    es: Ninguna tiene aguijón. Las grandes pueden dar un mordisco si las sujetas, así que solo míralas.
    de: Keine Libelle kann stechen. Große können zwicken, wenn man sie festhält, also schau nur zu.
  behaviour:
    en: Dragonflies and damselflies hunt flies and mosquitoes around ponds and rivers. Their young grow up under water and grab prey with a lip that shoots forward. Their ancestors were flying long before the dinosaurs.
    fr: Libellules et demoiselles chassent mouches et moustiques autour des mares et des rivières. Leurs larves grandissent sous l'eau et attrapent leurs proies avec une lèvre qui jaillit en avant. Leurs ancêtres volaient bien avant les dinosaures.
    es: Las libélulas y los caballitos del diablo cazan moscas y mosquitos junto a estanques y ríos. Sus crías crecen bajo el agua y atrapan a sus presas con un labio que sale disparado. Sus antepasados ya volaban mucho antes de los dinosaurios.
    de: Libellen jagen an Teichen und Flüssen Fliegen und Mücken. Ihre Larven wachsen unter Wasser auf und packen Beute mit einer vorschnellenden Fangmaske. Ihre Vorfahren flogen schon lange vor den Dinosauriern.
  look: long slender body, huge eyes, tiny antennae and four long net-veined wings, often near water
  larvaLook: drab six-legged underwater nymph with big eyes and wing buds, or its empty skin on a stem
