# Model-written. See docs/catalogue.md.
Psocidae:
  name:
    en: Common barklice
    fr: Psocidés
    es: Psócidos
    de: Rindenläuse
  phrase:
    en: a barklouse
    fr: un psoque
    es: un psoco
    de: eine Rindenlaus
  size: [4, 8]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: They clean tree trunks by grazing on algae, lichen and fungi. Despite being related to lice, they never live on people.
    fr: Ils nettoient les troncs en broutant algues, lichens et champignons. Bien que cousins des poux, ils ne vivent jamais sur les gens.
    es: Limpian los troncos comiendo algas, líquenes y hongos. Aunque son parientes de los piojos, nunca viven en las personas.
    de: Sie putzen Baumstämme, indem sie Algen, Flechten und Pilze abweiden. Obwohl sie mit Läusen verwandt sind, leben sie nie auf Menschen.
  look: small dark barklouse with very long antennae and roof-like wings, on bark
