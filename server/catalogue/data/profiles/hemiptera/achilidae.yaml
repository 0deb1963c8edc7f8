# Model-written. See docs/catalogue.md.
Achilidae:
  name:
    en: Achilid planthoppers
    fr: Achilidés
    es: Aquílidos
    de: Rindenzikaden
  phrase:
    en: a planthopper
    fr: une petite cicadelle des bois
    es: una chicharrita de bosque
    de: eine Rindenzikade
  size: [5, 7]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: 'Flat and mottled like bark, the adults sip sap from woodland trees. Their young have an odd diet for hoppers: they suck fungus inside rotten logs.'
    fr: 'Plats et marbrés comme l''écorce, les adultes sirotent la sève des arbres. Leurs petits ont un menu étonnant : ils sucent des champignons dans le bois pourri.'
    es: 'Planos y jaspeados como la corteza, los adultos sorben savia de los árboles. Sus crías tienen un menú curioso: chupan hongos en troncos podridos.'
    de: 'Flach und gescheckt wie Rinde saugen die Erwachsenen an Waldbäumen. Ihre Jungen haben einen seltsamen Speiseplan: Sie saugen in morschem Holz an Pilzen.'
  look: small flat mottled planthopper with overlapping wing tips

Catonia nava:
  regions: [eastern-north-america]
