# Model-written. See docs/catalogue.md.
Opomyzidae:
  name:
    en: Opomyzid flies
    fr: Opomyzidés
    es: Opomícidos
    de: Wiesenfliegen
  phrase:
    en: an opomyzid fly
    fr: un opomyzidé
    es: un opomícido
    de: eine Wiesenfliege
  size: [3, 4]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Narrow, spotted wings mark out these little meadow flies. They keep low among the stems. Each larva lives hidden in a grass shoot and eats it from the inside.
    fr: Des ailes étroites et tachetées signalent ces petites mouches des prés. Elles restent en bas, parmi les tiges. Chaque larve vit cachée dans une pousse d'herbe qu'elle mange de l'intérieur.
    es: Unas alas estrechas y moteadas distinguen a estas mosquitas de los prados. Se quedan abajo, entre los tallos. Cada larva vive oculta en un brote de hierba y se lo come por dentro.
    de: Schmale, gefleckte Flügel kennzeichnen diese kleinen Fliegen. Sie bleiben tief unten zwischen den Halmen. Jede Larve lebt versteckt in einem Grastrieb und frisst ihn von innen.
  look: tiny slim glossy fly with three dark spots on each narrow wing

Geomyza tripunctata:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny glossy dark and reddish fly with three black spots on each narrow wing
