# Model-written. See docs/catalogue.md.
Calamoceratidae:
  name:
    en: Comb-lipped caddisflies
    fr: Calamocératidés
    es: Calamocerátidos
    de: Calamoceratiden
  phrase:
    en: a comb-lipped caddisfly
    fr: une phrygane calamocératidée
    es: un tricóptero calamocerátido
    de: eine Calamoceratiden-Köcherfliege
  size: [8, 14]
  colours: [brown, orange]
  regions: [australia]
  danger: harmless
  behaviour:
    en: The larvae eat sunken leaves in quiet water. Many hide between two cut pieces of leaf, like the filling in a sandwich.
    fr: Les larves mangent les feuilles tombées dans l'eau calme. Beaucoup se cachent entre deux morceaux de feuille, comme dans un sandwich.
    es: Las larvas comen hojas hundidas en aguas tranquilas. Muchas se esconden entre dos trozos de hoja, como en un sándwich.
    de: Die Larven fressen versunkenes Laub in ruhigem Wasser. Viele stecken zwischen zwei Blattstücken wie der Belag im Butterbrot.
  look: caddisfly with broad triangular two-toned wings and very long antennae
