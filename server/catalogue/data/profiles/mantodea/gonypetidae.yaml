# Model-written. See docs/catalogue.md.
Gonypetidae:
  name:
    en: Gonypetid mantises
    fr: Gonypétidés
    es: Gonipétidos
    de: Gonypetiden
  phrase:
    en: a small Asian mantis
    fr: une petite mante d'Asie
    es: una pequeña mantis asiática
    de: eine kleine asiatische Fangschrecke
  size: [12, 20]
  colours: [brown]
  regions: [northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Small and brown, these Asian mantises hunt on bark or the forest floor. They dart after prey as tiny as ants.
    fr: Petites et brunes, ces mantes d'Asie chassent sur l'écorce ou le sol des forêts. Elles poursuivent des proies aussi menues que des fourmis.
    es: Pequeñas y pardas, estas mantis asiáticas cazan en cortezas o en el suelo del bosque. Persiguen presas tan diminutas como hormigas.
    de: Klein und braun jagen diese asiatischen Fangschrecken auf Rinde oder am Waldboden. Sie flitzen hinter Beute her, die so winzig ist wie Ameisen.
  look: tiny mottled brown short-winged mantis on leaf litter
