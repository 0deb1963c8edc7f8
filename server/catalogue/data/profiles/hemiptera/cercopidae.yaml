# Model-written. See docs/catalogue.md.
Cercopidae:
  name:
    en: Froghoppers
    fr: Cercopes
    es: Cercópidos
    de: Blutzikaden
  phrase:
    en: a froghopper
    fr: un cercope
    es: un salivazo
    de: eine Blutzikade
  size: [6, 17]
  colours: [black, red]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Froghoppers sit on grasses and bushes sucking sap, then vanish with one mighty leap. Their young hide in foam, often down among the roots. Bright colours tell birds to leave the adults alone.
    fr: Les cercopes sucent la sève des herbes et des buissons, puis disparaissent d'un bond. Leurs larves se cachent dans de la mousse, souvent près des racines. Les couleurs vives des adultes découragent les oiseaux.
    es: Los cercópidos chupan savia en hierbas y arbustos, y desaparecen de un gran salto. Sus crías se esconden en espuma, a menudo junto a las raíces. Los colores vivos de los adultos alejan a las aves.
    de: Blutzikaden saugen an Gräsern und Sträuchern und verschwinden mit einem gewaltigen Satz. Ihre Larven stecken in Schaum, oft an den Wurzeln. Die grellen Farben warnen Vögel.
  look: boldly marked red and black hopper with roof-like wings
