# Model-written. See docs/catalogue.md.
Endromidae:
  name:
    en: Glory moths
    fr: Endromidés
    es: Endrómidos
    de: Birkenspinner
  phrase:
    en: a glory moth
    fr: un papillon de nuit endromidé
    es: una polilla endrómida
    de: ein Birkenspinner
  size: [50, 90]
  colours: [brown, white, orange]
  regions: [europe, northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These furry moths appear in birch woods very early in spring. The males zigzag through the sunshine, following the scent of a female with their feathery antennae. The young caterpillars huddle together on twigs and eat the new leaves.
    fr: Ces papillons velus apparaissent dans les bois de bouleaux tout au début du printemps. Les mâles zigzaguent au soleil en suivant le parfum d'une femelle avec leurs antennes plumeuses. Les jeunes chenilles se serrent sur les rameaux et mangent les feuilles nouvelles.
    es: Estas polillas peludas aparecen en los bosques de abedules al empezar la primavera. Los machos zigzaguean al sol siguiendo el olor de una hembra con sus antenas plumosas. Las orugas jóvenes se apiñan en las ramitas y comen las hojas nuevas.
    de: Diese pelzigen Falter erscheinen ganz früh im Jahr in Birkenwäldern. Die Männchen fliegen im Zickzack durch die Sonne und folgen mit gefiederten Fühlern dem Duft eines Weibchens. Die jungen Raupen sitzen dicht beisammen an Zweigen und fressen das frische Laub.
  look: large furry chestnut moth boldly marked with white patches and black cross lines
  larvaLook: plump smooth green caterpillar with slanting cream stripes and a pointed hump at the rear

Endromis versicolora:
  name:
    fr: Versicolore
    de: Birkenspinner
  regions: [europe, northern-asia]
  look: large furry chestnut and white marbled moth with black crosslines and white wingtip spots
