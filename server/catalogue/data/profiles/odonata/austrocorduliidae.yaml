# Model-written. See docs/catalogue.md.
Austrocorduliidae:
  name:
    en: Shutwings and their relatives
    fr: Austrocorduliidés
    es: Austrocordúlidos
    de: Austrocorduliiden
  phrase:
    en: a shutwing dragonfly
    fr: une petite libellule australienne
    es: una pequeña libélula australiana
    de: eine kleine australische Libelle
  size: [28, 35]
  colours: [black, yellow]
  regions: [australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Shutwings hunt small insects along Australian streams, mostly in autumn. They bask on rocks and tree trunks. Though they are true dragonflies, they close their wings like damselflies.
    fr: Ces libellules chassent de petits insectes le long des ruisseaux d'Australie, surtout en automne. Elles se chauffent sur les rochers et les troncs. Ce sont de vraies libellules, mais elles ferment leurs ailes comme des demoiselles.
    es: Estas libélulas cazan pequeños insectos en los arroyos de Australia, sobre todo en otoño. Toman el sol en rocas y troncos. Aunque son libélulas de verdad, cierran las alas como los caballitos del diablo.
    de: Diese Libellen jagen vor allem im Herbst an australischen Bächen kleine Insekten. Sie sonnen sich auf Felsen und Stämmen. Obwohl sie Großlibellen sind, schließen sie ihre Flügel wie Kleinlibellen.
  look: small black and yellow dragonfly resting on a trunk or rock with wings closed

Cordulephya pygmaea:
  regions: [australia]
  look: small black and yellow banded dragonfly resting with its wings closed like a damselfly
