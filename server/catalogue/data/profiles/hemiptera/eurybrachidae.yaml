# Model-written. See docs/catalogue.md.
Eurybrachidae:
  name:
    en: Broad-faced planthoppers
    fr: Eurybrachidés
    es: Euribráquidos
    de: Eurybrachiden
  phrase:
    en: a gum hopper
    fr: un fulgore de l'eucalyptus
    es: un saltador del eucalipto
    de: eine Eukalyptuszikade
  size: [10, 18]
  colours: [brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These wide-faced hoppers suck sap on the trunks of gum trees. They can walk backwards and sideways as easily as forwards.
    fr: Ces sauteurs à large face sucent la sève sur les troncs d'eucalyptus. Ils marchent aussi bien à reculons et de côté qu'en avant.
    es: Estos saltadores de cara ancha chupan savia en los troncos de eucalipto. Caminan hacia atrás y de lado tan bien como hacia delante.
    de: Diese breitköpfigen Zikaden saugen an Eukalyptusstämmen. Sie laufen rückwärts und seitwärts so gut wie vorwärts.
  look: broad-faced flat brown planthopper with pale spots on eucalyptus bark

Platybrachys decemmacula:
  regions: [australia]
