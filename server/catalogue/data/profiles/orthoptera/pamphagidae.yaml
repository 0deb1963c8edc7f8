# Model-written. See docs/catalogue.md.
Pamphagidae:
  name:
    en: Stone grasshoppers
    fr: Pamphagidés
    es: Panfágidos
    de: Steinschrecken
  phrase:
    en: a stone grasshopper
    fr: un criquet-pierre
    es: un saltamontes de piedra
    de: eine Steinschrecke
  size: [25, 55]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: Slow and heavy, they plod over dry, stony ground and eat low plants. Most cannot fly. They escape birds by keeping still and looking just like a pebble.
    fr: Lents et lourds, ils marchent sur les sols secs et pierreux et broutent les plantes basses. La plupart ne volent pas. Immobiles, ils passent pour des cailloux aux yeux des oiseaux.
    es: Lentos y pesados, caminan por terrenos secos y pedregosos comiendo plantas bajas. La mayoría no vuela. Engañan a las aves quedándose quietos como una piedra.
    de: Langsam stapfen sie über trockenen, steinigen Boden und fressen niedrige Pflanzen. Die meisten können nicht fliegen. Halten sie still, sehen Vögel nur einen Kiesel.
  look: stout, rough, flightless stone-coloured grasshopper with a ridged back

Eumigus ayresi:
  regions: [europe]
