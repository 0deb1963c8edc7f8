# Model-written. See docs/catalogue.md.
Amphipsocidae:
  name:
    en: Hairy-winged barklice
    fr: Amphipsocidés
    es: Anfipsócidos
    de: Amphipsociden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [3, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Turn over a tree leaf to find these tiny grazers of mould and algae. Their broad wings are fringed with fine hairs. Despite their name, they never live on people.
    fr: Retourne une feuille d'arbre pour trouver ces minuscules brouteurs de moisissures et d'algues. Leurs larges ailes sont bordées de poils fins. Ils ne vivent jamais sur les gens.
    es: Mira bajo las hojas de los árboles para hallar a estos diminutos comedores de moho y algas. Sus anchas alas tienen finos pelos. Nunca viven en las personas.
    de: Dreh ein Baumblatt um, und du findest diese winzigen Schimmel- und Algenfresser. Ihre breiten Flügel sind fein behaart. Auf Menschen leben sie nie.
  look: tiny barklouse with broad, hairy, glossy dark brown wings, under a leaf

Polypsocus corruptus:
  regions: [western-north-america, eastern-north-america]
  look: tiny barklouse with glossy dark brown wings, often pale-banded near the tip
