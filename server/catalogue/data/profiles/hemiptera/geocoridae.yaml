# Model-written. See docs/catalogue.md.
Geocoridae:
  name:
    en: Big-eyed bugs
    fr: Géocoridés
    es: Chinches ojonas
    de: Großaugenwanzen
  phrase:
    en: a big-eyed bug
    fr: une punaise à gros yeux
    es: una chinche ojona
    de: eine Großaugenwanze
  size: [3, 5]
  colours: [black]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: Big-eyed bugs dash over warm ground and low plants after aphids, mites and insect eggs. Their eyes are so large that they stick out past their shoulders.
    fr: Ces punaises courent sur le sol chaud et les plantes basses après les pucerons, les acariens et les œufs d'insectes. Leurs yeux sont si gros qu'ils dépassent de leurs épaules.
    es: Estas chinches corren por el suelo cálido y las plantas bajas tras pulgones, ácaros y huevos de insectos. Sus ojos son tan grandes que sobresalen de los hombros.
    de: Diese Wanzen flitzen über warmen Boden und Kräuter und jagen Blattläuse, Milben und Insekteneier. Ihre Augen sind so groß, dass sie über die Schultern ragen.
  look: tiny oval bug with a very wide head and bulging eyes
