# Model-written. See docs/catalogue.md.
Rhipiceridae:
  name:
    en: Cicada parasite beetles
    fr: Rhipicéridés
    es: Ripicéridos
    de: Rhipiceriden
  phrase:
    en: a feather-horned beetle
    fr: un rhipicère
    es: un escarabajo de antenas de abanico
    de: ein Fächerfühlerkäfer
  size: [12, 25]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Males spread their feelers like fans to catch the scent of a female. Look for them on trunks and stems. The few larvae ever found were feeding on young cicadas underground.
    fr: Les mâles déploient leurs antennes en éventail pour capter l'odeur d'une femelle. Cherche-les sur les troncs et les tiges. Les rares larves connues mangeaient de jeunes cigales sous terre.
    es: Los machos abren sus antenas como abanicos para captar el olor de una hembra. Búscalos en troncos y tallos. Las pocas larvas conocidas comían cigarras jóvenes bajo tierra.
    de: Die Männchen spreizen ihre Fühler wie Fächer, um den Duft eines Weibchens aufzufangen. Such sie an Stämmen und Halmen. Die wenigen bekannten Larven fraßen im Boden an jungen Zikaden.
  look: oblong dark beetle, the male with large fan-shaped antennae

Rhipicera femorata:
  regions: [australia]

Sandalus niger:
  regions: [eastern-north-america]
  look: stout black or brown beetle with a conical thorax and reddish fan-like antennae
