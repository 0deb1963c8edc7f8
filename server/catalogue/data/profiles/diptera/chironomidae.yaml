# Model-written. See docs/catalogue.md.
Chironomidae:
  name:
    en: Non-biting midges
    fr: Chironomes
    es: Quironómidos
    de: Zuckmücken
  phrase:
    en: a non-biting midge
    fr: un chironome
    es: un quironómido
    de: eine Zuckmücke
  size: [1, 13]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Clouds of these midges dance near ponds and lakes, and none of them bites. The larvae live in mud or on water plants and are food for many fish. Males listen for females with their feathery antennae.
    fr: Ces moucherons dansent en nuages près des mares et des lacs, et aucun ne pique. Les larves vivent dans la vase ou sur les plantes aquatiques et nourrissent de nombreux poissons. Les mâles écoutent les femelles avec leurs antennes plumeuses.
    es: Bailan en nubes cerca de charcas y lagos, y ninguno pica. Las larvas viven en el fango o en plantas acuáticas y alimentan a muchos peces. Los machos oyen a las hembras con sus antenas plumosas.
    de: In Wolken tanzen diese Mücken an Teichen und Seen, und keine sticht. Die Larven leben im Schlamm oder an Wasserpflanzen und ernähren viele Fische. Die Männchen hören die Weibchen mit ihren gefiederten Fühlern.
  look: small slender midge with humped thorax and raised front legs, or winding trails on floating leaves

Chironomus plumosus:
  name:
    en: Buzzer Midge
    fr: Chironome plumeux
  size: [9, 13]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [ponds]
  rarity: 1
  behaviour:
    en: The males dance over lake shores in swarms that look like smoke, and none of them bites. The blood-red larvae live in the mud and feed many fish.
    fr: Les mâles dansent au bord des lacs en essaims pareils à de la fumée, et aucun ne pique. Les larves rouges, les vers de vase, nourrissent beaucoup de poissons.
    es: Los machos bailan junto a los lagos en enjambres que parecen humo, y ninguno pica. Las larvas, rojas como la sangre, viven en el lodo y alimentan a muchos peces.
    de: Die Männchen tanzen an Seeufern in Schwärmen, die wie Rauch aussehen, und keines sticht. Die blutroten Larven leben im Schlamm und ernähren viele Fische.
  look: slender grey-brown midge with feathery antennae, raised front legs, short wings and no proboscis
  larvaLook: thin bright blood-red segmented worm-like larva in pond mud or water

Polypedilum braseniae:
  regions: [eastern-north-america]
