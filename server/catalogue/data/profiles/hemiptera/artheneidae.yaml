# Model-written. See docs/catalogue.md.
Artheneidae:
  name:
    en: Bulrush bugs and allies
    fr: Arthénéidés
    es: Arteneidos
    de: Artheneiden
  phrase:
    en: a bulrush bug
    fr: une punaise des massettes
    es: una chinche de las espadañas
    de: eine Rohrkolbenwanze
  size: [3.5, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: These little bugs suck the seeds of bulrushes beside ponds. They even spend the winter tucked inside the fluffy seed heads.
    fr: Ces petites punaises sucent les graines des massettes au bord des étangs. Elles passent même l'hiver blotties dans le duvet des épis.
    es: Estas pequeñas chinches chupan las semillas de las espadañas junto a los estanques. Incluso pasan el invierno metidas en la pelusa de las espigas.
    de: Diese kleinen Wanzen saugen am Teichufer an den Samen von Rohrkolben. Sogar den Winter verbringen sie in den flauschigen Kolben.
  look: small flat shiny straw-coloured bug on a cattail seed head

Chilacis typhae:
  regions: [western-north-america, eastern-north-america, europe]
  look: small flat oval straw-brown seed bug with dark pits and pale lines
