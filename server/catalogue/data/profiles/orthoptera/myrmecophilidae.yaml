# Model-written. See docs/catalogue.md.
Myrmecophilidae:
  name:
    en: Ant crickets
    fr: Grillons fourmigrils
    es: Grillos de los hormigueros
    de: Ameisengrillen
  phrase:
    en: an ant cricket
    fr: un fourmigril
    es: un grillo de los hormigueros
    de: eine Ameisengrille
  size: [2, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: These tiny, silent crickets live in ant nests and steal food there. They get away with it by taking on the ants' smell.
    fr: Ces minuscules grillons muets vivent dans les fourmilières et y volent leur repas. Pour passer inaperçus, ils prennent l'odeur des fourmis.
    es: Estos grillos diminutos y mudos viven en hormigueros, donde roban comida. Para que no los descubran, adoptan el olor de las hormigas.
    de: Diese winzigen, stummen Grillen leben in Ameisennestern und stehlen dort Futter. Damit es nicht auffällt, nehmen sie den Geruch der Ameisen an.
  look: tiny round wingless brown cricket with very thick hind legs, among ants
