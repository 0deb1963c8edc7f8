# Model-written. See docs/catalogue.md.
Anostostomatidae:
  name:
    en: Wētā and king crickets
    fr: Wetas
    es: Wetas
    de: Wetas
  phrase:
    en: a wētā or king cricket
    fr: un weta
    es: un weta
    de: eine Weta
  size: [35, 85]
  colours: [brown]
  regions: [western-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, dead-wood, under-stones]
  danger: caution
  dangerNote:
    en: It has no sting, but it can bite painfully and scratch with its spiny legs. Leave it be; wash any bite and tell an adult.
    fr: Il n'a pas de dard, mais peut mordre fort et griffer avec ses pattes épineuses. Laisse-le tranquille ; lave toute morsure et préviens un adulte.
    es: No tiene aguijón, pero puede morder fuerte y arañar con sus patas espinosas. Déjalo en paz; lava la mordedura y avisa a un adulto.
    de: Sie hat keinen Stachel, kann aber schmerzhaft beißen und mit den Dornenbeinen kratzen. Lass sie in Ruhe; wasch einen Biss aus und sag es einem Erwachsenen.
  behaviour:
    en: These heavy, wingless crickets hide by day in tree holes, in burrows or under stones. At night they come out to eat leaves, fruit or other insects. The giant kinds can weigh more than a mouse.
    fr: Ces gros grillons sans ailes se cachent le jour dans un trou d'arbre, un terrier ou sous une pierre. La nuit, ils sortent manger des feuilles, des fruits ou des insectes. Les espèces géantes peuvent peser plus qu'une souris.
    es: Estos grillos pesados y sin alas se ocultan de día en huecos de árboles, madrigueras o bajo piedras. De noche salen a comer hojas, frutos o insectos. Los gigantes pueden pesar más que un ratón.
    de: Diese schweren, flügellosen Schrecken verstecken sich tagsüber in Baumlöchern, Erdhöhlen oder unter Steinen. Nachts fressen sie Blätter, Früchte oder Insekten. Die Riesen unter ihnen können mehr wiegen als eine Maus.
  look: huge wingless brown cricket with a banded abdomen, long antennae and thick spiny hind legs

Anostostoma:
  size: [50, 80]
  regions: [australia]

Anostostoma australasiae:
  name:
    en: Giant King Cricket
  regions: [australia]

Deinacrida:
  size: [45, 82]
  regions: [new-zealand-pacific]

Deinacrida heteracantha:
  name:
    en: Wētāpunga
  size: [55, 82]
  colours: [brown]
  regions: [new-zealand-pacific]
  danger: caution
  behaviour:
    en: One of the heaviest insects on Earth, it can outweigh a sparrow and is too heavy to jump well. It climbs trees at night to eat leaves. It survives only on New Zealand islands that are free of rats.
    fr: 'C''est l''un des insectes les plus lourds du monde : il peut peser plus qu''un moineau et ne saute guère. La nuit, il grimpe aux arbres pour manger des feuilles. Il ne survit que sur des îles de Nouvelle-Zélande sans rats.'
    es: 'Es uno de los insectos más pesados del mundo: puede pesar más que un gorrión y apenas salta. De noche trepa a los árboles para comer hojas. Solo sobrevive en islas de Nueva Zelanda libres de ratas.'
    de: Sie ist eines der schwersten Insekten der Welt, kann mehr wiegen als ein Spatz und springt kaum. Nachts klettert sie auf Bäume und frisst Blätter. Sie überlebt nur auf rattenfreien Inseln Neuseelands.
  look: enormous heavy wingless golden-brown cricket with an armoured back and thick spiny hind legs

Deinacrida rugosa:
  name:
    en: Cook Strait Giant Weta
  regions: [new-zealand-pacific]
  look: huge plump golden-brown wingless weta with wrinkled armour plates and spiny hind legs

Hemideina:
  size: [40, 70]
  regions: [new-zealand-pacific]

Hemideina crassidens:
  size: [40, 70]
  colours: [brown, black, yellow]
  regions: [new-zealand-pacific]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: By day it hides in holes in trees, and at night it comes out to eat leaves. The males have huge heads and jaws, with which they fight over holes where females live.
    fr: Le jour, il se cache dans les trous des arbres ; la nuit, il sort manger des feuilles. Les mâles ont une tête et des mâchoires énormes, pour se disputer les trous où vivent les femelles.
    es: De día se esconde en huecos de árboles y de noche sale a comer hojas. Los machos tienen cabeza y mandíbulas enormes, con las que pelean por los huecos donde viven las hembras.
    de: Tags versteckt sie sich in Baumlöchern, nachts kommt sie heraus und frisst Blätter. Die Männchen kämpfen mit riesigen Köpfen und Kiefern um Höhlen, in denen Weibchen wohnen.
  mark:
    en: Dark and yellow bands across a wingless body
    fr: Bandes sombres et jaunes sur un corps sans ailes
    es: Bandas oscuras y amarillas en un cuerpo sin alas
    de: Dunkle und gelbe Binden auf flügellosem Körper
  look: big wingless cricket with dark and yellow banded abdomen, spiny legs and large red-brown head

Hemideina maori:
  regions: [new-zealand-pacific]
  habitats: [mountains]
  look: stout wingless weta with black and cream banded abdomen and large head

Hemideina thoracica:
  size: [40, 60]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: It lives in forests and gardens over much of New Zealand's North Island, and has a pale saddle with dark marks. When alarmed it lifts its spiny hind legs and makes a rasping sound.
    fr: Il vit dans les forêts et les jardins de l'île du Nord, en Nouvelle-Zélande, et porte une selle claire marquée de sombre. Inquiet, il lève ses pattes épineuses et produit un bruit de râpe.
    es: Vive en bosques y jardines de la Isla Norte de Nueva Zelanda, y tiene una silla clara con marcas oscuras. Si se asusta, alza sus espinosas patas traseras y hace un ruido áspero.
    de: Sie lebt in Wäldern und Gärten auf Neuseelands Nordinsel und hat einen hellen, dunkel gezeichneten Sattel. Bei Gefahr hebt sie die dornigen Hinterbeine und raspelt laut.
  mark:
    en: A pale saddle with black marks, and plain brown rear
    fr: Selle pâle marquée de noir, arrière brun uni
    es: Montura clara con marcas negras y abdomen pardo liso
    de: Heller Sattel mit schwarzer Zeichnung, hinten einfarbig braun
  look: big wingless brown cricket with a pale black-marked saddle, dark head and spiny hind legs
