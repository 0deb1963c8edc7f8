# Model-written. See docs/catalogue.md.
Calamoceratidae:
  name:
    en: Comb-lipped caddisflies
    fr: Calamocératidés
    es: Calamocerátidos
    de: Calamoceratiden
  phrase:
    en: a caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [8, 14]
  colours: [brown, orange]
  regions: [australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Adults rest on plants beside slow streams. The larvae eat sunken leaves and hide between two cut-out pieces, like the filling in a sandwich.
    fr: Les adultes se posent près des ruisseaux lents. Les larves mangent des feuilles noyées et se cachent entre deux morceaux découpés, comme dans un sandwich.
    es: Los adultos descansan junto a arroyos lentos. Las larvas comen hojas hundidas y se esconden entre dos trozos recortados, como en un sándwich.
    de: Die Erwachsenen ruhen an langsamen Bächen. Die Larven fressen versunkenes Laub und stecken zwischen zwei ausgeschnittenen Stücken wie in einem Sandwich.
  look: caddisfly with broad triangular two-toned wings and very long antennae

Anisocentropus bicoloratus:
  regions: [australia]
