# Model-written. See docs/catalogue.md.
Ecnomidae:
  name:
    en: Ecnomid caddisflies
    fr: Ecnomidés
    es: Ecnómidos
    de: Ecnomiden
  phrase:
    en: a caddisfly
    fr: une phrygane
    es: una frigánea
    de: eine Köcherfliege
  size: [4, 6]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: These small caddisflies come to lights near lakes and canals. Their larvae carry no case, but catch tiny animals from silk tubes fixed to stones and plants.
    fr: 'Ces petites phryganes viennent aux lumières près des lacs et des canaux. Leurs larves n''ont pas de fourreau : elles chassent depuis des tubes de soie fixés aux pierres et aux plantes.'
    es: 'Estas pequeñas frigáneas acuden a las luces cerca de lagos y canales. Sus larvas no llevan estuche: cazan desde tubos de seda pegados a piedras y plantas.'
    de: Diese kleinen Köcherfliegen kommen an Seen und Kanälen ans Licht. Ihre Larven tragen keinen Köcher, sondern jagen aus Seidenröhren an Steinen und Pflanzen.
  look: tiny narrow caddisfly with mottled yellowish-grey wings

Ecnomus tenellus:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
