# Model-written. See docs/catalogue.md.
Ephydridae:
  name:
    en: Shore flies
    fr: Éphydridés
    es: Efídridos
    de: Sumpffliegen
  phrase:
    en: a shore fly
    fr: un éphydridé
    es: un efídrido
    de: eine Sumpffliege
  size: [2, 7]
  colours: [grey, black]
  regions: [western-north-america, central-america, europe, australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Most live on wet shores or in damp grass, where many graze on algae. Some thrive in lakes far saltier than the sea. One kind even walks underwater inside a bubble of air.
    fr: La plupart vivent sur les rives ou dans l'herbe humide, où beaucoup broutent des algues. Certains prospèrent dans des lacs bien plus salés que la mer. Une espèce marche même sous l'eau dans une bulle d'air.
    es: Casi todos viven en orillas o en hierba húmeda, donde muchos comen algas. Algunos prosperan en lagos mucho más salados que el mar. Una especie hasta camina bajo el agua dentro de una burbuja.
    de: Die meisten leben an Ufern oder in feuchtem Gras, wo viele Algen abweiden. Manche gedeihen in Seen, die viel salziger sind als das Meer. Eine Art läuft sogar in einer Luftblase unter Wasser.
  look: small dark fly with a bulging face, on mud, grass or a lake shore

Cirrula hians:
  regions: [western-north-america, central-america]

Discomyza incurva:
  regions: [europe]
  look: tiny glossy black fly with round flat abdomen and dark-edged down-curved wings

Hydrellia tritici:
  regions: [australia, new-zealand-pacific]
  look: tiny shiny dark fly with a pale face and clear iridescent wings
