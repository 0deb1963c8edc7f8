# Model-written. See docs/catalogue.md.
Heptageniidae:
  name:
    en: Flat-headed mayflies
    fr: Heptagéniidés
    es: Heptagénidos
    de: Aderhafte
  phrase:
    en: a flat-headed mayfly
    fr: un éphémère à tête plate
    es: una efímera de cabeza plana
    de: ein Aderhaft
  size: [7, 16]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: The young are so flat that the current slides over them as they scrape algae off stones. Adults often rest on walls near streams.
    fr: Les larves sont si plates que le courant glisse sur elles quand elles raclent les algues des pierres. Les adultes se posent souvent sur les murs près des ruisseaux.
    es: Las crías son tan planas que la corriente les pasa por encima mientras raspan algas de las piedras. Los adultos suelen posarse en muros cercanos al agua.
    de: Die Larven sind so flach, dass die Strömung über sie hinweggleitet, während sie Algen von Steinen schaben. Erwachsene ruhen oft an Wänden in Bachnähe.
  look: pale mayfly with a flat head, banded legs, cross-veined wings and two tails
