# Model-written. See docs/catalogue.md.
Ceratopogonidae:
  name:
    en: Biting midges
    fr: Cératopogonidés
    es: Ceratopogónidos
    de: Gnitzen
  phrase:
    en: a biting midge
    fr: un moucheron piqueur
    es: un jején
    de: eine Gnitze
  size: [1, 3]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, coasts, pastures]
  danger: caution
  dangerNote:
    en: Its bites burn and itch, and in the tropics a few kinds pass on a fever. Cover your skin at dusk, wash bites and tell an adult.
    fr: Ses piqûres brûlent et démangent, et sous les tropiques quelques espèces transmettent une fièvre. Couvre ta peau le soir, lave les piqûres et préviens un adulte.
    es: Sus picaduras arden y pican, y en el trópico algunas especies transmiten una fiebre. Cúbrete al atardecer, lava las picaduras y avisa a un adulto.
    de: Ihre Stiche brennen und jucken, und in den Tropen übertragen manche Arten ein Fieber. Bedecke abends deine Haut, wasch die Stiche und sag es einem Erwachsenen.
  behaviour:
    en: These midges are small enough to slip through window screens. The females of many kinds drink blood, while others pollinate the cocoa tree.
    fr: Ces moucherons sont assez petits pour traverser les moustiquaires. Les femelles de nombreuses espèces boivent du sang, et d'autres pollinisent le cacaoyer.
    es: Estos jejenes son tan pequeños que atraviesan los mosquiteros. Las hembras de muchas especies beben sangre, y otras polinizan el cacao.
    de: Diese Mücken sind so klein, dass sie durch Fliegengitter schlüpfen. Die Weibchen vieler Arten saugen Blut, andere bestäuben den Kakaobaum.
  look: minute humpbacked grey midge with dappled wings folded flat, biting human skin

Culicoides furens:
  size: [1, 2]
  colours: [grey]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [coasts, marshes]
  rarity: 2
  behaviour:
    en: It grows up in the salty mud of mangroves and coastal marshes. At dawn and dusk, the females bite people on the beaches of Florida and the Caribbean.
    fr: Il grandit dans la vase salée des mangroves et des marais côtiers. À l'aube et au crépuscule, les femelles piquent sur les plages de Floride et des Caraïbes.
    es: Crece en el lodo salado de manglares y marismas. Al amanecer y al anochecer, las hembras pican en las playas de Florida y del Caribe.
    de: Sie wächst im salzigen Schlamm von Mangroven und Küstensümpfen auf. In der Dämmerung stechen die Weibchen an den Stränden Floridas und der Karibik.
  look: minute grey midge with a dotted thorax and white-spotted smoky wings, on skin

Culicoides impunctatus:
  name:
    en: Highland Midge
  size: [1, 2]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [heaths, marshes]
  rarity: 2
  behaviour:
    en: Clouds of these midges rise from the bogs of Scotland on still, damp summer evenings. A light breeze is enough to keep them down.
    fr: Des nuages de ces moucherons montent des tourbières d'Écosse par les soirs d'été calmes et humides. Une brise légère suffit à les clouer au sol.
    es: Nubes de estos jejenes salen de las turberas de Escocia en las tardes de verano húmedas y sin viento. Basta una brisa para que no vuelen.
    de: An stillen, feuchten Sommerabenden steigen Wolken dieser Gnitzen aus Schottlands Mooren. Schon ein leichter Wind hält sie am Boden.
  look: minute grey-brown midge with dark-blotched wings folded flat, on skin
