# Model-written. See docs/catalogue.md.
Mantidae:
  name:
    en: Praying mantises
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
    en: With front legs folded as if in prayer, they lie in wait for insects on plants. Females wrap their eggs in a foam that sets hard.
    fr: Les pattes avant repliées comme en prière, elles guettent les insectes sur les plantes. Les femelles enveloppent leurs œufs d'une mousse qui durcit.
    es: Con las patas delanteras plegadas como si rezaran, acechan insectos en las plantas. Las hembras envuelven sus huevos en una espuma que se endurece.
    de: Mit wie zum Gebet gefalteten Vorderbeinen lauern sie auf Pflanzen nach Insekten. Die Weibchen hüllen ihre Eier in Schaum, der hart wird.
  look: large green or brown mantis with a long neck and raised spiny front legs
  larvaLook: tiny wingless mantis with a big triangular head and upcurled abdomen
