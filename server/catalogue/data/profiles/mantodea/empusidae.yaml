# Model-written. See docs/catalogue.md.
Empusidae:
  name:
    en: Conehead mantises
    fr: Empuses
    es: Empúsidos
    de: Haubenfangschrecken
  phrase:
    en: a conehead mantis
    fr: une empuse
    es: una empusa
    de: eine Haubenfangschrecke
  size: [45, 100]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: Swaying like dry plants in a breeze, they snatch flying insects in warm, scrubby places. They wear a pointed cap on their heads, and the males have feathery feelers.
    fr: En se balançant comme des herbes sèches, elles happent les insectes volants dans les broussailles chaudes. Elles portent un bonnet pointu, et les mâles ont des antennes plumeuses.
    es: Meciéndose como plantas secas, atrapan insectos voladores en matorrales cálidos. Llevan un gorro puntiagudo en la cabeza, y los machos tienen antenas plumosas.
    de: Sie schaukeln wie dürre Pflanzen im Wind und fangen in warmem Buschland Fluginsekten. Auf dem Kopf tragen sie eine spitze Haube, die Männchen auch gefiederte Fühler.
  look: spindly mantis with a cone on its head and leafy lobes on its legs

Blepharopsis:
  phrase:
    en: a thistle mantis
    fr: une mante des chardons
    es: una mantis del cardo
    de: eine Kleine Teufelsblume
  size: [50, 65]
  colours: [green, white]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  danger: mild
  dangerNote:
    en: It has no venom, but may pinch with its spiny front legs if held.
    fr: Elle n'a pas de venin, mais peut pincer avec ses pattes épineuses si tu la tiens.
    es: No tiene veneno, pero puede pellizcar con sus patas espinosas si la sujetas.
    de: Sie hat kein Gift, kann aber mit den Fangbeinen kneifen, wenn du sie festhältst.

Blepharopsis mendica:
  name:
    en: Thistle Mantis
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: green and white marbled mantis with a pointed crown and lobed legs

Empusa:
  size: [48, 75]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Empusa binotata:
  regions: [sub-saharan-africa]

Empusa fasciata:
  regions: [europe, north-africa-middle-east]

Empusa pennata:
  name:
    fr: Empuse pennée
    es: Mantis palo
    de: Haubenfangschrecke
  size: [50, 70]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: It wears a tall cone on its head, and the male has feathery antennae. The young spend the winter in dry scrub, with curled tails that make them look like little imps.
    fr: 'Elle porte un haut cône sur la tête, et le mâle a des antennes en plumes. Les jeunes passent l''hiver dans la garrigue, le ventre recourbé : on les appelle diablotins.'
    es: Lleva un alto cono en la cabeza, y el macho tiene antenas plumosas. Las jóvenes pasan el invierno en el matorral seco, con el abdomen enroscado como diablillos.
    de: Sie trägt einen hohen Kegel auf dem Kopf, und das Männchen hat gefiederte Fühler. Die Jungen überwintern im trockenen Gebüsch und sehen mit eingerolltem Hinterleib aus wie Teufelchen.
  mark:
    en: A tall cone on the head and flaps on legs
    fr: Un haut cône sur la tête, des lobes aux pattes
    es: Un cono alto en la cabeza y lóbulos en las patas
    de: Hoher Kegel auf dem Kopf, Lappen an den Beinen
  look: spindly long-necked mantis with a tall head cone and lobed legs
  larvaLook: twiggy grey-brown mantis nymph with a head cone and tightly curled spiky abdomen

Empusa pennicornis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender pale green mantis with a tall cone on its head and lobed legs

Gongylus:
  size: [70, 100]
  regions: [southern-asia]

Gongylus gongylodes:
  name:
    de: Wandelnde Geige
  regions: [southern-asia]
  look: brown mantis with an extremely long thin neck and leaf-like flaps on its legs
