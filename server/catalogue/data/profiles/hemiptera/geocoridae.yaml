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
  habitats: [dry-grassland, sandy-ground]
  danger: mild
  dangerNote:
    en: It may give a tiny prick if it lands on your skin. Brush it off and wash the spot.
    fr: Elle peut piquer légèrement si elle se pose sur ta peau. Chasse-la et lave l'endroit.
    es: Puede dar un pinchacito si se posa en tu piel. Apártala y lava la zona.
    de: Auf der Haut kann sie ganz leicht piksen. Streif sie ab und wasch die Stelle.
  behaviour:
    en: Big-eyed bugs dash over warm ground and low plants after aphids, mites and insect eggs. Their eyes are so large that they stick out past their shoulders.
    fr: Ces punaises courent sur le sol chaud et les plantes basses après les pucerons, les acariens et les œufs d'insectes. Leurs yeux sont si gros qu'ils dépassent de leurs épaules.
    es: Estas chinches corren por el suelo cálido y las plantas bajas tras pulgones, ácaros y huevos de insectos. Sus ojos son tan grandes que sobresalen de los hombros.
    de: Diese Wanzen flitzen über warmen Boden und Kräuter und jagen Blattläuse, Milben und Insekteneier. Ihre Augen sind so groß, dass sie über die Schultern ragen.
  look: tiny oval bug with a very wide head and bulging eyes

Geocoris erythrocephalus:
  regions: [europe, north-africa-middle-east]

Geocoris megacephalus:
  regions: [europe, north-africa-middle-east]
