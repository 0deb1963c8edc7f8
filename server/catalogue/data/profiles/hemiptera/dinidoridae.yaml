# Model-written. See docs/catalogue.md.
Dinidoridae:
  name:
    en: Dinidorid bugs
    fr: Dinidoridés
    es: Dinidóridos
    de: Dinidoriden
  phrase:
    en: a pumpkin bug
    fr: une punaise des courges
    es: una chinche de las calabazas
    de: eine Kürbiswanze
  size: [15, 20]
  colours: [orange, black]
  regions: [southern-asia]
  habitats: [fields, tropical-forests]
  danger: mild
  dangerNote:
    en: It gives off a smelly liquid if handled. Wash your hands and do not rub your eyes.
    fr: Elle libère un liquide puant si on la prend. Lave-toi les mains et ne te frotte pas les yeux.
    es: Suelta un líquido maloliente si la tocas. Lávate las manos y no te frotes los ojos.
    de: Beim Anfassen gibt sie eine stinkende Flüssigkeit ab. Wasch dir die Hände und reib dir nicht die Augen.
  behaviour:
    en: These broad bugs gather on pumpkin and gourd vines to suck sap. They lay their eggs end to end, like a little chain.
    fr: Ces larges punaises se rassemblent sur les tiges des courges pour sucer la sève. Elles pondent leurs œufs bout à bout, en chaînette.
    es: Estas chinches anchas se juntan en los tallos de las calabazas para chupar savia. Ponen sus huevos en fila, como una cadenita.
    de: Diese breiten Wanzen saugen in Gruppen an Kürbisranken. Ihre Eier legen sie aneinander wie eine kleine Kette.
  look: broad oval orange-brown bug with black wing tips on a gourd vine

Coridius ianus:
  regions: [southern-asia]
