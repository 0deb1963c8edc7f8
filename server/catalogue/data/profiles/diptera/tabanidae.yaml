# Model-written. See docs/catalogue.md.
Tabanidae:
  name:
    en: Horse flies and deer flies
    fr: Taons
    es: Tábanos
    de: Bremsen
  phrase:
    en: a horse fly
    fr: un taon
    es: un tábano
    de: eine Bremse
  size: [6, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia]
  danger: caution
  dangerNote:
    en: Females of most kinds give a painful bite that can swell. Wash it and tell an adult, and get help at once if breathing is hard.
    fr: Chez la plupart des espèces, la piqûre des femelles fait mal et peut enfler. Lave-la, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras de casi todas las especies dan picaduras dolorosas que pueden hincharse. Lava la zona, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Die Weibchen der meisten Arten stechen schmerzhaft, und die Stelle kann anschwellen. Wasch sie, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: On hot days these fast flies patrol pastures, woods and watersides. Males drink nectar, while most females need blood for their eggs. Many have eyes that shimmer with rainbow stripes or spots.
    fr: Par temps chaud, ces mouches rapides patrouillent dans les prés, les bois et au bord de l'eau. Les mâles boivent du nectar, mais la plupart des femelles ont besoin de sang pour leurs œufs. Beaucoup ont des yeux rayés ou tachetés aux couleurs de l'arc-en-ciel.
    es: En días de calor, estas moscas veloces recorren pastos, bosques y orillas. Los machos beben néctar y casi todas las hembras necesitan sangre para sus huevos. Muchos tienen ojos con rayas o manchas de arcoíris.
    de: An heißen Tagen streifen diese schnellen Fliegen über Weiden, durch Wälder und an Ufern entlang. Die Männchen trinken Nektar, die meisten Weibchen brauchen Blut für ihre Eier. Bei vielen schillern die Augen in Regenbogenfarben.
  look: stout fly with a broad head, huge often colourful eyes and clear or dark-banded wings
