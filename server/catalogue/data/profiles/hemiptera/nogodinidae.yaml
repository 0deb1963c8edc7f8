# Model-written. See docs/catalogue.md.
Nogodinidae:
  name:
    en: Nogodinid planthoppers
    fr: Nogodinidés
    es: Nogodínidos
    de: Nogodiniden
  phrase:
    en: a planthopper
    fr: un fulgore
    es: un nogodínido
    de: eine Spitzkopfzikade
  size: [12, 18]
  colours: [green]
  regions: [southern-asia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These hoppers suck sap from shrubs in warm countries. Sitting still, some look just like a small leaf, until the leaf suddenly jumps.
    fr: Ces sauteurs sucent la sève des arbustes des pays chauds. Immobiles, certains ont tout d'une petite feuille, jusqu'à ce que la feuille bondisse.
    es: Estos saltadores chupan la savia de arbustos en países cálidos. Quietos, algunos parecen una hojita, hasta que la hoja salta de repente.
    de: Diese Zikaden saugen in warmen Ländern an Sträuchern. Manche sehen aus wie ein Blättchen, bis das Blatt plötzlich davonspringt.
  look: green leaf-like planthopper with a pointed head and pointed wings

Tonga westwoodi:
  regions: [southern-asia]
