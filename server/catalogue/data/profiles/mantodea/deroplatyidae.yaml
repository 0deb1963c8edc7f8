# Model-written. See docs/catalogue.md.
Deroplatyidae:
  name:
    en: Twig and dead-leaf mantises
    fr: Déroplatyidés
    es: Deroplatíidos
    de: Deroplatyiden
  phrase:
    en: a twig mantis
    fr: une mante brindille
    es: una mantis rama
    de: eine Astmantis
  size: [55, 80]
  colours: [brown, grey]
  regions: [sub-saharan-africa, southern-asia]
  habitats: [scrub, tropical-forests]
  danger: mild
  dangerNote:
    en: It may pinch with its front legs if grabbed. Leave it on its branch.
    fr: Elle peut pincer avec ses pattes avant si tu la saisis. Laisse-la sur sa branche.
    es: Puede pellizcar con las patas delanteras si la agarras. Déjala en su rama.
    de: Sie kann mit den Vorderbeinen kneifen, wenn du sie packst. Lass sie auf ihrem Ast.
  behaviour:
    en: Disguised as dead wood, they wait in bushes for passing insects. When alarmed, they stretch out their front legs and freeze, just like a broken twig.
    fr: Déguisées en bois mort, elles attendent les insectes dans les buissons. Inquiètes, elles tendent les pattes avant et se figent comme une brindille cassée.
    es: Disfrazadas de madera seca, esperan insectos en los arbustos. Si se asustan, estiran las patas delanteras y se quedan como una ramita rota.
    de: Als totes Holz getarnt warten sie im Gebüsch auf Insekten. Bei Gefahr strecken sie die Vorderbeine aus und erstarren wie ein abgebrochener Zweig.
  look: knobbly brown mantis that looks like a broken twig

Popa spurca:
  regions: [sub-saharan-africa]
  look: rough knobbly brown mantis resembling a broken twig, with forelegs held forward
