# Model-written. See docs/catalogue.md.
Deroplatyidae:
  name:
    en: Twig and dead-leaf mantises
    fr: Déroplatyidés
    es: Deroplátidos
    de: Deroplatyiden
  phrase:
    en: a twig mantis
    fr: une mante brindille
    es: una mantis rama
    de: eine Astmantis
  size: [55, 80]
  colours: [brown, grey]
  regions: [sub-saharan-africa]
  danger: mild
  dangerNote:
    en: It may pinch with its front legs if grabbed. Leave it on its branch.
    fr: Elle peut pincer avec ses pattes avant si tu la saisis. Laisse-la sur sa branche.
    es: Puede pellizcar con las patas delanteras si la agarras. Déjala en su rama.
    de: Sie kann mit den Vorderbeinen kneifen, wenn du sie packst. Lass sie auf ihrem Ast.
  behaviour:
    en: Disguised as dry twigs or leaves, these mantises wait for insects to come close. They can hold the same pose for hours.
    fr: Déguisées en brindilles ou en feuilles sèches, ces mantes attendent qu'un insecte approche. Elles gardent la pose pendant des heures.
    es: Disfrazadas de ramitas u hojas secas, estas mantis esperan a que se acerque un insecto. Aguantan horas en la misma postura.
    de: Als dürre Zweige oder Blätter getarnt, warten diese Fangschrecken auf Insekten. Sie halten stundenlang dieselbe Pose.
  look: knobbly brown mantis resembling a broken twig, front legs held out straight
