# Model-written. See docs/catalogue.md.
Oligotomidae:
  name:
    en: Oligotomid webspinners
    fr: Oligotomidés
    es: Oligotómidos
    de: Oligotomiden
  phrase:
    en: a webspinner
    fr: un embioptère
    es: un tejedor
    de: ein Tarsenspinner
  size: [7, 11]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, north-africa-middle-east, southern-asia, australia]
  danger: harmless
  behaviour:
    en: Females stay in their silk galleries, eating dead plants, while the winged males fly to lamps. They can run backwards very fast.
    fr: Les femelles restent dans leurs galeries de soie et mangent des plantes mortes, tandis que les mâles volent vers les lampes. Ils courent très vite à reculons.
    es: Las hembras se quedan en sus galerías de seda comiendo plantas muertas, y los machos vuelan a las lámparas. Corren muy rápido hacia atrás.
    de: Die Weibchen bleiben in ihren Seidengängen und fressen tote Pflanzen, die Männchen fliegen zu Lampen. Sie können sehr schnell rückwärts laufen.
  look: slender dark brown insect with smoky striped wings and swollen front feet
