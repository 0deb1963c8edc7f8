# Model-written. See docs/catalogue.md.
Achilidae:
  name:
    en: Achilid planthoppers
    fr: Achilidés
    es: Aquílidos
    de: Rindenzikaden
  phrase:
    en: an achilid planthopper
    fr: un fulgore achilidé
    es: un aquílido
    de: eine Rindenzikade
  size: [5, 8]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: The adults sip sap from trees and fold their wings flat, one tip over the other. Their young feed on fungus in rotting wood.
    fr: Les adultes boivent la sève des arbres et replient leurs ailes à plat, un bout sur l'autre. Les jeunes se nourrissent de champignons dans le bois pourri.
    es: Los adultos chupan savia de los árboles y pliegan las alas planas, una punta sobre otra. Las crías se alimentan de hongos en madera podrida.
    de: Die Erwachsenen saugen Baumsaft und legen die Flügelspitzen flach übereinander. Ihre Jungen ernähren sich von Pilzen in morschem Holz.
  look: small flat mottled brown hopper with wing tips overlapping
