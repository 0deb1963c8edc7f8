# Model-written. See docs/catalogue.md.
Odontoceridae:
  name:
    en: Mortarjoint caddisflies
    fr: Odontocéridés
    es: Odontocéridos
    de: Odontoceriden
  phrase:
    en: a caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [12, 18]
  colours: [grey]
  regions: [europe]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: They live by clear, stony streams, where their larvae eat plants and small animals. Each larva cements sand grains into a tough, curved case like a tiny tusk.
    fr: Elles vivent près des ruisseaux clairs, où leurs larves mangent plantes et petites bêtes. Chaque larve cimente du sable en un solide fourreau courbé comme une petite défense d'éléphant.
    es: Viven junto a arroyos claros, donde sus larvas comen plantas y animalitos. Cada larva une granos de arena en un estuche duro y curvo como un colmillito.
    de: Sie leben an klaren, steinigen Bächen, wo ihre Larven Pflanzen und kleine Tiere fressen. Jede Larve mauert aus Sand einen festen Köcher, gebogen wie ein kleiner Stoßzahn.
  look: silvery grey caddisfly with long, pale, finely toothed antennae

Odontocerum albicorne:
  regions: [europe]
