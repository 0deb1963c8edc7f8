# Model-written. See docs/catalogue.md.
Bittacidae:
  name:
    en: Hangingflies
    fr: Bittacidés
    es: Bitácidos
    de: Mückenhafte
  phrase:
    en: a hangingfly
    fr: un bittaque
    es: un bitácido
    de: ein Mückenhaft
  size: [12, 28]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, australia]
  danger: mild
  dangerNote:
    en: It cannot sting, but a large one might prick with its beak if held.
    fr: Il n'a pas de dard, mais un gros peut piquer un peu du bec si tu le tiens.
    es: No tiene aguijón, pero uno grande podría pinchar con el pico si lo sujetas.
    de: Er hat keinen Stachel, doch ein großer könnte mit dem Schnabel piksen, wenn du ihn festhältst.
  behaviour:
    en: They dangle from plants by their front legs and snatch insects with their hind feet. A male courts a female by bringing her a meal.
    fr: Suspendus aux plantes par les pattes avant, ils saisissent les insectes avec celles de derrière. Le mâle séduit la femelle en lui offrant un repas.
    es: Cuelgan de las plantas por las patas delanteras y atrapan insectos con las traseras. El macho corteja a la hembra llevándole comida.
    de: Sie hängen mit den Vorderbeinen an Pflanzen und schnappen Insekten mit den Hinterfüßen. Das Männchen umwirbt ein Weibchen mit einer Mahlzeit.
  look: crane-fly-like insect with a beak and four wings, hanging by its front legs
