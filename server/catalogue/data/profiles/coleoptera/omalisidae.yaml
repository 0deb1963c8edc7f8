# Model-written. See docs/catalogue.md.
Omalisidae:
  name:
    en: Omalisid beetles
    fr: Omalisidés
    es: Omalísidos
    de: Breithalsfliegenkäfer
  phrase:
    en: an omalisid beetle
    fr: un omalise
    es: un omalísido
    de: ein Breithalsfliegenkäfer
  size: [5, 9]
  colours: [red, black]
  regions: [europe]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The males of these beetles rest on plants at shady woodland edges. The females cannot fly and stay hidden in the leaf litter, so hardly anyone has seen one.
    fr: 'Les mâles se posent sur les plantes des lisières ombragées. Les femelles ne volent pas et restent cachées dans les feuilles mortes : presque personne n''en a vu.'
    es: Los machos se posan en las plantas del borde sombrío de los bosques. Las hembras no vuelan y viven ocultas en la hojarasca, así que casi nadie las ha visto.
    de: Die Männchen sitzen an schattigen Waldrändern auf Pflanzen. Die Weibchen können nicht fliegen und bleiben im Laub verborgen, kaum jemand hat je eines gesehen.
  look: small flat black beetle with pitted red-sided wing cases

Omalisus fontisbellaquei:
  regions: [europe]
  look: small flat black beetle with red pitted wing cases and a broad black centre stripe
