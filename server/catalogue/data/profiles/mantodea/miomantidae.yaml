# Model-written. See docs/catalogue.md.
Miomantidae:
  name:
    en: Miomantid mantises
    fr: Miomantidés
    es: Miomántidos
    de: Miomantiden
  phrase:
    en: an African mantis
    fr: une mante africaine
    es: una mantis africana
    de: eine afrikanische Fangschrecke
  size: [30, 50]
  colours: [green, brown]
  regions: [western-north-america, europe, sub-saharan-africa, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It may give a small pinch if held, but has no venom. Leave it where it is.
    fr: Elle peut pincer un peu si tu la tiens, mais n'a pas de venin. Laisse-la où elle est.
    es: Puede pellizcar un poco si la sujetas, pero no tiene veneno. Déjala donde está.
    de: Sie kann leicht kneifen, wenn du sie hältst, ist aber ungiftig. Lass sie, wo sie ist.
  behaviour:
    en: These mantises come from Africa and hunt insects in grass and gardens. The slim males fly well, while the plump females stay on their plants.
    fr: Originaires d'Afrique, ces mantes chassent les insectes dans l'herbe et les jardins. Les mâles, minces, volent bien ; les femelles, dodues, restent sur les plantes.
    es: Originarias de África, estas mantis cazan insectos en hierbas y jardines. Los machos, delgados, vuelan bien; las hembras, gruesas, se quedan en las plantas.
    de: Diese Fangschrecken stammen aus Afrika und jagen Insekten in Gras und Gärten. Die schlanken Männchen fliegen gut, die dicken Weibchen bleiben auf ihren Pflanzen.
  look: medium pale green mantis with a narrow neck and plump abdomen
