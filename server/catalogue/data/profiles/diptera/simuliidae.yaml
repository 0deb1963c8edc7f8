# Model-written. See docs/catalogue.md.
Simuliidae:
  name:
    en: Black flies
    fr: Simulies
    es: Jejenes y moscas negras
    de: Kriebelmücken
  phrase:
    en: a black fly
    fr: une simulie
    es: una mosca negra
    de: eine Kriebelmücke
  size: [2, 4]
  colours: [black]
  regions: [north-africa-middle-east, sub-saharan-africa]
  danger: dangerous
  dangerNote:
    en: Bites itch and swell, and in tropical Africa many bites can pass on river blindness. Cover your skin near rivers and tell an adult if bitten.
    fr: Les piqûres grattent et enflent et, en Afrique tropicale, des piqûres répétées peuvent transmettre la cécité des rivières. Couvre ta peau près des cours d'eau et préviens un adulte en cas de piqûre.
    es: Las picaduras se hinchan y, en África tropical, si son muchas, pueden transmitir la ceguera de los ríos. Cúbrete la piel cerca del agua y avisa a un adulto si te pican.
    de: Die Bisse jucken und schwellen an, und im tropischen Afrika können viele Bisse die Flussblindheit übertragen. Bedecke an Flüssen deine Haut und sag nach Bissen einem Erwachsenen Bescheid.
  behaviour:
    en: The females of these humpbacked little flies drink blood by day, near rivers. Their larvae cling to stones in rushing water. They sieve out food with two fans on their head.
    fr: Les femelles de ces moucherons bossus boivent du sang le jour, près des rivières. Leurs larves s'accrochent aux pierres dans le courant. Elles filtrent leur nourriture avec deux éventails placés sur la tête.
    es: Las hembras de estas mosquitas jorobadas beben sangre de día, cerca de los ríos. Sus larvas se aferran a las piedras en plena corriente. Filtran la comida con dos abanicos que llevan en la cabeza.
    de: Die Weibchen dieser buckligen kleinen Mücken saugen tagsüber an Flüssen Blut. Ihre Larven haften in der Strömung an Steinen. Mit zwei Fächern am Kopf sieben sie Futter aus dem Wasser.
  look: tiny stout humpbacked black fly with short legs and broad clear wings

Simulium damnosum:
  name:
    en: null
