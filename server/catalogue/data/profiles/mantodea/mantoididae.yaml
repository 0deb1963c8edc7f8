# Model-written. See docs/catalogue.md.
Mantoididae:
  name:
    en: Mantoidid mantises
    fr: Mantoïdidés
    es: Mantoídidos
    de: Mantoididen
  phrase:
    en: a wasp-like mantis
    fr: une mante à allure de guêpe
    es: una mantis con aspecto de avispa
    de: eine wespenähnliche Fangschrecke
  size: [13, 20]
  colours: [brown, black]
  regions: [eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: These tiny, restless mantises run after small insects. The young look like ants and the adults like little wasps.
    fr: Ces mantes minuscules et remuantes courent après de petits insectes. Les jeunes ressemblent à des fourmis, les adultes à de petites guêpes.
    es: Estas mantis diminutas e inquietas corren tras insectos pequeños. Las crías parecen hormigas, y las adultas, avispitas.
    de: Diese winzigen, rastlosen Fangschrecken rennen kleinen Insekten nach. Die Jungen ähneln Ameisen, die Erwachsenen kleinen Wespen.
  look: tiny wasp-like mantis with a short neck, big eyes and clear wings
