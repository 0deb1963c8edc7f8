# Model-written. See docs/catalogue.md.
Galinthiadidae:
  name:
    en: African flower mantises
    fr: Galinthiadidés
    es: Galintiádidos
    de: Galinthiadiden
  phrase:
    en: a flower mantis
    fr: une mante-fleur
    es: una mantis flor
    de: eine Blütenmantis
  size: [18, 32]
  colours: [green, white]
  regions: [sub-saharan-africa]
  habitats: [scrub, meadows]
  danger: harmless
  behaviour:
    en: Small and brightly patterned, they hide among African flowers. Flies and bees that come for nectar often miss the pointed eyes watching them.
    fr: Petites et bariolées, elles se cachent parmi les fleurs d'Afrique. Les mouches et les abeilles venues butiner ne voient pas les yeux pointus qui les guettent.
    es: Pequeñas y vistosas, se esconden entre las flores de África. Las moscas y abejas que buscan néctar no ven los ojos puntiagudos que las vigilan.
    de: Klein und bunt gemustert verstecken sie sich in Afrikas Blüten. Fliegen und Bienen auf Nektarsuche übersehen oft die spitzen Augen, die sie belauern.
  look: small green, white and pink banded mantis with pointed eyes, on a flower

Harpagomantis tricolor:
  regions: [sub-saharan-africa]
