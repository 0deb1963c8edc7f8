# Model-written. See docs/catalogue.md.
Pneumoridae:
  name:
    en: Bladder grasshoppers
    fr: Pneumoridés
    es: Neumóridos
    de: Blasenschrecken
  phrase:
    en: a bladder grasshopper
    fr: un criquet pneumoridé
    es: un saltamontes neumórido
    de: eine Blasenschrecke
  size: [35, 55]
  colours: [green, white]
  regions: [sub-saharan-africa]
  danger: harmless
  behaviour:
    en: The males are puffed up like balloons, which makes their night call carry very far. By day they hide in the African shrubs that they eat.
    fr: Les mâles sont gonflés comme des ballons, ce qui fait porter très loin leur appel nocturne. Le jour, ils se cachent dans les arbustes d'Afrique qu'ils mangent.
    es: Los machos están hinchados como globos, y por eso su llamada nocturna llega muy lejos. De día se ocultan en los arbustos africanos que comen.
    de: Die Männchen sind aufgebläht wie Ballons, darum schallt ihr nächtlicher Ruf sehr weit. Tagsüber sitzen sie versteckt in den afrikanischen Sträuchern, die sie fressen.
  look: green grasshopper with a swollen balloon-like body and silvery white spots
