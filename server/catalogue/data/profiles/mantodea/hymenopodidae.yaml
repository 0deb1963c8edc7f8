# Model-written. See docs/catalogue.md.
Hymenopodidae:
  name:
    en: Flower mantises
    fr: Mantes-fleurs
    es: Mantis flor
    de: Blütenmantiden
  phrase:
    en: a flower mantis
    fr: une mante-fleur
    es: una mantis flor
    de: eine Blütenmantis
  size: [14, 60]
  colours: []
  regions: [sub-saharan-africa, southern-asia]
  danger: mild
  behaviour:
    en: Dressed up as flowers or leaves, these tropical mantises ambush insects. Many hatch out looking just like black ants.
    fr: Déguisées en fleurs ou en feuilles, ces mantes tropicales surprennent les insectes. Beaucoup ressemblent à des fourmis noires à la naissance.
    es: Disfrazadas de flores u hojas, estas mantis tropicales emboscan insectos. Muchas parecen hormigas negras al nacer.
    de: Als Blüten oder Blätter verkleidet, lauern diese tropischen Fangschrecken Insekten auf. Viele sehen nach dem Schlüpfen wie schwarze Ameisen aus.
  look: ornate mantis with lobed legs and flower-like or leaf-like markings
