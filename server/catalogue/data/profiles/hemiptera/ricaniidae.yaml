# Model-written. See docs/catalogue.md.
Ricaniidae:
  name:
    en: Ricaniid planthoppers
    fr: Ricaniidés
    es: Ricánidos
    de: Breitflügelzikaden
  phrase:
    en: a broad-winged planthopper
    fr: un fulgore à larges ailes
    es: un ricánido
    de: eine Breitflügelzikade
  size: [5, 12]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These hoppers look like small moths as they sit on stems sucking sap. Their young carry a fan of wax threads, like a tiny peacock's tail.
    fr: Posés sur les tiges dont ils sucent la sève, ces sauteurs ressemblent à de petits papillons de nuit. Leurs larves portent un éventail de fils de cire, comme une queue de paon.
    es: Posados en los tallos para chupar savia, estos saltadores parecen pequeñas polillas. Sus crías llevan un abanico de hilos de cera, como una cola de pavo real.
    de: Diese Zikaden sehen aus wie kleine Falter, wenn sie an Stängeln saugen. Ihre Larven tragen einen Fächer aus Wachsfäden wie ein winziges Pfauenrad.
  look: moth-like planthopper with broad triangular wings, often with clear patches

Ricania speculum:
  look: dark brown moth-like planthopper with broad triangular wings with clear window patches

Scolypopa australis:
  size: [5, 8]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  danger: harmless
  look: moth-like hopper with clear triangular wings bordered and barred in brown
  larvaLook: small pale nymph with an upright fluffy fan of wax at its tail
