# Model-written. See docs/catalogue.md.
Pallopteridae:
  name:
    en: Flutter flies
    fr: Palloptéridés
    es: Paloptéridos
    de: Zitterfliegen
  phrase:
    en: a flutter fly
    fr: un palloptéridé
    es: un paloptérido
    de: eine Zitterfliege
  size: [3, 6]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: As they walk, these small flies quiver their patterned wings. They like shady leaves and sometimes come to windows. Some larvae live under bark, where they hunt beetle grubs.
    fr: En marchant, ces petites mouches font trembler leurs ailes décorées. Elles aiment les feuillages ombragés et viennent parfois aux fenêtres. Certaines larves chassent celles des coléoptères sous l'écorce.
    es: Al caminar, estas mosquitas hacen temblar sus alas decoradas. Les gustan las hojas sombreadas y a veces llegan a las ventanas. Algunas larvas cazan larvas de escarabajo bajo la corteza.
    de: Beim Laufen zittern diese kleinen Fliegen mit ihren gemusterten Flügeln. Sie mögen schattiges Laub und kommen manchmal ans Fenster. Manche Larven jagen unter der Rinde Käferlarven.
  look: small yellowish fly holding out long wings with bold brown bands or loops

Toxonevra muliebris:
  regions: [western-north-america, eastern-north-america, europe]
  look: small pale fly with outstretched wings bordered by a looping orange-brown band

Toxonevra superba:
  regions: [eastern-north-america]
  look: small yellowish fly with broad brown patches on long wings held outward
