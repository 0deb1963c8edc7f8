# Model-written. See docs/catalogue.md.
Cicadellidae:
  name:
    en: Leafhoppers
    fr: Cicadelles
    es: Chicharritas
    de: Zwergzikaden
  phrase:
    en: a leafhopper
    fr: une cicadelle
    es: una chicharrita
    de: eine Zwergzikade
  size: [2, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Leafhoppers suck sap and shuffle sideways round a stem when they see you coming. They live on grasses, bushes and trees. They sing to each other by sending tiny shivers through the plant.
    fr: Les cicadelles sucent la sève et filent de côté derrière la tige quand tu arrives. Elles vivent sur les herbes, les buissons et les arbres. Elles chantent en faisant vibrer la plante.
    es: Las chicharritas chupan savia y se esconden de lado tras el tallo cuando te ven llegar. Viven en hierbas, arbustos y árboles. Se cantan unas a otras haciendo vibrar la planta.
    de: Zwergzikaden saugen Pflanzensaft und huschen seitwärts hinter den Stängel, wenn du kommst. Sie leben auf Gräsern, Büschen und Bäumen. Sie singen, indem sie die Pflanze ganz fein zittern lassen.
  look: small slim wedge-shaped hopper with rows of spines on the hind legs
