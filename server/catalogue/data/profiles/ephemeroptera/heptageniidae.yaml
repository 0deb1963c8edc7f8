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
    de: eine Eintagsfliege
  size: [7, 16]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The young scrape algae from stones in streams, and are so flat that the current slides over them. The adults, with two long tails, often come to lights.
    fr: Les larves raclent les algues sur les pierres des ruisseaux, si plates que le courant glisse sur elles. Les adultes, à deux longues queues, viennent souvent aux lumières.
    es: Las crías raspan algas de las piedras de los arroyos, y son tan planas que la corriente les resbala por encima. Los adultos, con dos largas colas, acuden a las luces.
    de: Die Larven schaben Algen von Bachsteinen und sind so flach, dass die Strömung über sie hinweggleitet. Die Erwachsenen mit ihren zwei langen Schwanzfäden kommen oft ans Licht.
  look: pale mayfly with a flat head, cross-veined wings and two long tails

Maccaffertium modestum:
  regions: [eastern-north-america]
  look: pale cream flat-headed mayfly with banded legs and two long tails

Maccaffertium vicarium:
  regions: [eastern-north-america]
  look: brown mayfly with mottled upright wings, banded legs and two long tails

Stenacron interpunctatum:
  regions: [eastern-north-america]
  rarity: 2
  look: pale yellow mayfly with greenish eyes, black-flecked wing edges and two long tails

Stenonema femoratum:
  regions: [eastern-north-america]
