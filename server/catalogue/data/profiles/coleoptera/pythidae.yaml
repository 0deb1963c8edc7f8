# Model-written. See docs/catalogue.md.
Pythidae:
  name:
    en: Dead-log beetles
    fr: Pythidés
    es: Pítidos
    de: Drachenkäfer
  phrase:
    en: a dead-log beetle
    fr: un pythide
    es: un pítido
    de: ein Drachenkäfer
  size: [7, 16]
  colours: [blue, brown, black]
  regions: [europe, northern-asia]
  habitats: [conifer-woods, dead-wood]
  danger: harmless
  behaviour:
    en: These flat beetles live under the bark of dead pines in cold forests. They can freeze solid in winter and wake up again in spring.
    fr: Ces coléoptères plats vivent sous l'écorce des pins morts des forêts froides. Ils peuvent geler en hiver et se réveiller au printemps.
    es: Estos escarabajos planos viven bajo la corteza de pinos muertos en bosques fríos. Pueden congelarse en invierno y despertar en primavera.
    de: Diese flachen Käfer leben in kalten Wäldern unter der Rinde toter Kiefern. Sie können im Winter einfrieren und im Frühling wieder aufwachen.
  look: flat shiny blue or brown beetle with two dents in the thorax

Pytho depressus:
  regions: [europe, northern-asia]
