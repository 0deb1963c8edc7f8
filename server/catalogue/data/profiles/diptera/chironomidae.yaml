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
  size: [2, 5]
  colours: []
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Clouds of these midges dance near ponds and lakes, and none of them bites. The larvae live in mud or on water plants and are food for many fish. Males listen for females with their feathery antennae.
    fr: Ces moucherons dansent en nuages près des mares et des lacs, et aucun ne pique. Les larves vivent dans la vase ou sur les plantes aquatiques et nourrissent de nombreux poissons. Les mâles écoutent les femelles avec leurs antennes plumeuses.
    es: Bailan en nubes cerca de charcas y lagos, y ninguno pica. Las larvas viven en el fango o en plantas acuáticas y alimentan a muchos peces. Los machos oyen a las hembras con sus antenas plumosas.
    de: In Wolken tanzen diese Mücken an Teichen und Seen, und keine sticht. Die Larven leben im Schlamm oder an Wasserpflanzen und ernähren viele Fische. Die Männchen hören die Weibchen mit ihren gefiederten Fühlern.
  look: small slender midge with humped thorax and raised front legs, or winding trails on floating leaves
