# Model-written. See docs/catalogue.md.
Ephemeroptera:
  name:
    en: Mayflies
    fr: Éphémères
    es: Efímeras
    de: Eintagsfliegen
  phrase:
    en: a mayfly
    fr: un éphémère
    es: una efímera
    de: eine Eintagsfliege
  size: [4, 32]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Mayflies grow up under water for months or years. The adults cannot eat, and most live only a few hours or days.
    fr: Les éphémères grandissent sous l'eau pendant des mois ou des années. Les adultes ne peuvent pas manger et ne vivent souvent que quelques heures ou jours.
    es: Las efímeras crecen bajo el agua durante meses o años. Los adultos no pueden comer y casi todos viven solo horas o días.
    de: Eintagsfliegen wachsen monate- oder jahrelang im Wasser heran. Erwachsen können sie nicht fressen und leben meist nur Stunden oder Tage.
  look: delicate insect with upright triangular wings and two or three long tail threads
  larvaLook: underwater nymph with three feathery tails and gills along the abdomen
