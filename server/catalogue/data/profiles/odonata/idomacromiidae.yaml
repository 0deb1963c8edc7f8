# Model-written. See docs/catalogue.md.
Idomacromiidae:
  name:
    en: Orange-spotted Emeralds and Relatives
    fr: Idomacromiidés
    es: Idomacrómidos
    de: Idomacromiiden
  phrase:
    en: a river emerald dragonfly
    fr: une cordulie des rivières
    es: una libélula esmeralda de río
    de: ein Flussfalke
  size: [47, 54]
  colours: [green, orange]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: Males fly up and down short stretches of slow, tree-lined river. They hunt small insects in nearby clearings. The young grow up among the underwater roots of the trees.
    fr: Les mâles vont et viennent le long des rivières lentes bordées d'arbres. Ils chassent de petits insectes dans les clairières voisines. Les larves grandissent parmi les racines immergées.
    es: Los machos van y vienen por tramos de ríos lentos con árboles en la orilla. Cazan insectos pequeños en los claros cercanos. Las crías crecen entre las raíces sumergidas.
    de: Die Männchen fliegen an langsamen, von Bäumen gesäumten Flüssen auf und ab. Auf nahen Lichtungen jagen sie kleine Insekten. Die Larven wachsen zwischen Baumwurzeln im Wasser auf.
  look: slim metallic green dragonfly with green eyes and orange spots down the abdomen

Oxygastra curtisii:
  name:
    en: Orange-spotted Emerald
    fr: Cordulie à corps fin
    de: Gekielter Flussfalke
