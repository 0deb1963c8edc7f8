# Model-written. See docs/catalogue.md.
Reduviidae:
  name:
    en: Assassin bugs
    fr: Réduves
    es: Chinches asesinas
    de: Raubwanzen
  phrase:
    en: an assassin bug
    fr: un réduve
    es: una chinche asesina
    de: eine Raubwanze
  size: [6, 38]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Adults and young can bite very painfully, so do not touch. Wash a bite and tell an adult; get help at once if breathing is hard.
    fr: 'Adultes et jeunes peuvent faire une piqûre très douloureuse : n''y touche pas. Lave la piqûre et préviens un adulte ; appelle vite les secours si tu respires mal.'
    es: 'Adultos y crías pueden dar una picadura muy dolorosa: no los toques. Lava la picadura y avisa a un adulto; pide ayuda enseguida si te cuesta respirar.'
    de: Alte und junge Tiere können sehr schmerzhaft stechen, also nicht anfassen. Wasch den Stich und sag es einem Erwachsenen; hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Most assassin bugs stalk or ambush other insects and drink them through a curved beak. They hunt on flowers, leaves and the ground. Many can squeak by scraping the beak along their chest.
    fr: La plupart des réduves traquent ou guettent d'autres insectes et les vident avec leur rostre courbe. Ils chassent sur les fleurs, les feuilles et le sol. Beaucoup grincent en frottant ce rostre contre leur poitrine.
    es: Casi todas estas chinches acechan a otros insectos y los sorben con un pico curvo. Cazan en flores, hojas y el suelo. Muchas chirrían frotando el pico contra el pecho.
    de: Die meisten Raubwanzen belauern andere Insekten und saugen sie mit ihrem krummen Rüssel aus. Sie jagen auf Blüten, Blättern und am Boden. Viele zirpen, indem sie den Rüssel über die Brust reiben.
  look: long-legged bug with a narrow head, a neck and a stout curved beak
  larvaLook: wingless long-legged nymph with a curved beak and often a raised abdomen
