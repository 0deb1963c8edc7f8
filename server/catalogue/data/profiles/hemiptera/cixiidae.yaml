# Model-written. See docs/catalogue.md.
Cixiidae:
  name:
    en: Lace-winged planthoppers
    fr: Cixiidés
    es: Cíxidos
    de: Glasflügelzikaden
  phrase:
    en: a planthopper
    fr: un fulgore
    es: un cíxido
    de: eine Glasflügelzikade
  size: [4, 8]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: These small hoppers suck sap from bushes and grasses. Their young live on roots in the dark and wear a tuft of white wax on their tails.
    fr: Ces petits sauteurs sucent la sève des buissons et des herbes. Leurs larves vivent dans le noir, sur les racines, avec un plumet de cire blanche au derrière.
    es: Estos pequeños saltadores chupan la savia de arbustos y hierbas. Sus crías viven a oscuras en las raíces y llevan un penacho de cera blanca en la cola.
    de: Diese kleinen Zikaden saugen an Büschen und Gräsern. Ihre Larven leben im Dunkeln an Wurzeln und tragen ein weißes Wachsbüschel am Hinterende.
  look: small planthopper with clear or smoky wings and dotted veins

Bothriocera cognita:
  regions: [eastern-north-america]

Melanoliarus placitus:
  regions: [eastern-north-america]
  look: small dark brown planthopper with flat clear wings with dotted veins and brown marks

Pintalia delicata:
  regions: [eastern-north-america]

Pintalia vibex:
  regions: [eastern-north-america]
  look: small brown planthopper with mottled translucent wings held steeply like a tent

Tachycixius pilosus:
  regions: [europe]
