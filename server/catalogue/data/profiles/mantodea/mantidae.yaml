# Model-written. See docs/catalogue.md.
Mantidae:
  name:
    en: Praying Mantises
    fr: Mantidés
    es: Mántidos
    de: Gottesanbeterinnen
  phrase:
    en: a praying mantis
    fr: une mante
    es: una mantis
    de: eine Gottesanbeterin
  size: [30, 120]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no venom, but it can pinch or nip if you grab it. Leave it on its plant.
    fr: Elle n'a pas de venin, mais peut pincer ou mordiller si tu la saisis. Laisse-la sur sa plante.
    es: No tiene veneno, pero puede pellizcar o morder si la agarras. Déjala en su planta.
    de: Sie ist ungiftig, kann aber kneifen oder zwicken, wenn du sie packst. Lass sie auf ihrer Pflanze.
  behaviour:
    en: Motionless among leaves, they ambush insects with their spiny front legs. The female wraps her eggs in foam that sets hard. Dozens of tiny mantises later tumble out of it.
    fr: Immobiles dans le feuillage, elles surprennent les insectes avec leurs pattes épineuses. La femelle enrobe ses œufs d'une mousse qui durcit. Des dizaines de mini-mantes en sortiront.
    es: Inmóviles entre las hojas, sorprenden a los insectos con sus patas espinosas. La hembra envuelve sus huevos en una espuma que se endurece. De ahí saldrán decenas de mantis diminutas.
    de: Reglos lauern sie im Laub und packen Insekten mit ihren Dornenbeinen. Das Weibchen hüllt seine Eier in Schaum, der hart wird. Später purzeln Dutzende Winzlinge heraus.
  look: large green or brown mantis with a long neck and folded spiny front legs
  larvaLook: tiny wingless mantis with a big triangular head and upcurled abdomen
