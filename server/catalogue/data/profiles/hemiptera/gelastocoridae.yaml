# Model-written. See docs/catalogue.md.
Gelastocoridae:
  name:
    en: Toad bugs
    fr: Punaises crapauds
    es: Chinches sapo
    de: Krötenwanzen
  phrase:
    en: a toad bug
    fr: une punaise crapaud
    es: una chinche sapo
    de: eine Krötenwanze
  size: [6, 9]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: mild
  dangerNote:
    en: It may give a small prick if squeezed. Just watch it.
    fr: Elle peut piquer un peu si on la serre. Contente-toi de la regarder.
    es: Puede dar un pinchacito si la aprietas. Solo mírala.
    de: Wenn man sie drückt, kann sie leicht piksen. Schau sie nur an.
  behaviour:
    en: Toad bugs hop along muddy and sandy shores and pounce on small insects. With their bumpy backs and bulging eyes, they really do look like baby toads.
    fr: Ces punaises sautillent sur les rives de vase ou de sable et bondissent sur de petits insectes. Avec leur dos bosselé et leurs gros yeux, on dirait des bébés crapauds.
    es: Estas chinches brincan por orillas de barro o arena y se lanzan sobre insectos pequeños. Con su lomo rugoso y sus ojos saltones, parecen sapitos.
    de: Krötenwanzen hüpfen über schlammige und sandige Ufer und stürzen sich auf kleine Insekten. Mit Warzenrücken und Glupschaugen sehen sie aus wie Krötenbabys.
  look: squat warty mottled bug with bulging eyes on wet sand

Gelastocoris oculatus:
  size: [6, 9]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: mild
  behaviour:
    en: It looks and hops like a baby toad on the shores of streams and ponds. Its speckles match the sand, from which it pounces on small insects.
    fr: Elle ressemble à un bébé crapaud et saute comme lui au bord des ruisseaux et des mares. Mouchetée comme le sable, elle bondit sur de petits insectes.
    es: Parece un sapito y salta como él en las orillas de arroyos y charcas. Moteada como la arena, se abalanza sobre insectos pequeños.
    de: Sie sieht aus wie ein Krötenbaby und hüpft auch so an Bach- und Teichufern. Gesprenkelt wie der Sand, springt sie kleine Insekten an.
  mark:
    en: Squat and warty with bulging eyes, like a toad
    fr: Trapue, verruqueuse, yeux saillants, comme un crapaud
    es: Rechoncha y verrugosa, de ojos saltones, como un sapo
    de: Gedrungen und warzig mit Glupschaugen, wie eine Kröte
  look: squat warty sand-coloured bug with bulging eyes on a shore
