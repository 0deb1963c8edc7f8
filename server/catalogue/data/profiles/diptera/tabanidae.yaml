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

Chrysops:
  size: [6, 12]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Chrysops vittatus:
  name:
    en: Striped Deer Fly

Haematopota pluvialis:
  colours: [grey, brown]
  regions: [europe, northern-asia]

Tabanus:
  size: [10, 28]
  regions: [western-north-america, eastern-north-america, central-america, europe, sub-saharan-africa]

Tabanus atratus:
  name:
    fr: Taon noir
    es: Tábano negro
  size: [20, 28]
  colours: [black, purple]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: caution
  behaviour:
    en: This huge black fly drones around cattle and horses, whose blood the females drink. Males sip nectar and have eyes that meet on top of the head. The larvae hunt in pond mud.
    fr: Cette énorme mouche noire vrombit autour des vaches et des chevaux, dont les femelles boivent le sang. Les mâles butinent, et leurs yeux se touchent sur la tête. Les larves chassent dans la vase.
    es: Esta enorme mosca negra zumba entre vacas y caballos, cuya sangre beben las hembras. Los machos toman néctar y sus ojos se juntan sobre la cabeza. Las larvas cazan en el fango.
    de: Diese riesige schwarze Fliege umbrummt Rinder und Pferde, deren Blut die Weibchen trinken. Die Männchen nippen Nektar, und ihre Augen stoßen oben zusammen. Die Larven jagen im Teichschlamm.
  look: very large all-black horse fly with dark wings and huge eyes
  larvaLook: long whitish maggot with dark rings, tapered at both ends, in wet mud
