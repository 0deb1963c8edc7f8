# Model-written. See docs/catalogue.md.
Tettigarctidae:
  name:
    en: Hairy cicadas
    fr: Cigales velues
    es: Cigarras peludas
    de: Haarzikaden
  phrase:
    en: a hairy cicada
    fr: une cigale velue
    es: una cigarra peluda
    de: eine Haarzikade
  size: [25, 40]
  colours: [brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Hairy cicadas suck sap in cool Australian mountain forests and come out at dusk. They call by shaking the plant instead of singing aloud. Their relatives lived alongside the dinosaurs.
    fr: Ces cigales sucent la sève dans les forêts fraîches des montagnes d'Australie et sortent le soir. Au lieu de chanter, elles font vibrer la plante. Leurs parentes côtoyaient les dinosaures.
    es: Estas cigarras chupan savia en los bosques frescos de las montañas australianas y salen al anochecer. En vez de cantar, hacen vibrar la planta. Sus parientes convivieron con los dinosaurios.
    de: Diese Zikaden saugen in kühlen Bergwäldern Australiens Pflanzensaft und werden abends munter. Statt laut zu singen, lassen sie die Pflanze zittern. Ihre Verwandten lebten schon zur Zeit der Dinosaurier.
  look: hairy brown cicada with a small head and mottled brownish wings

Tettigarcta crinita:
  name:
    en: Alpine Hairy Cicada
  regions: [australia]
  look: hairy brown cicada with small head and mottled brownish wings
