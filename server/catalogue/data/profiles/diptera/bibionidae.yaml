# Model-written. See docs/catalogue.md.
Bibionidae:
  name:
    en: March flies and lovebugs
    fr: Bibions
    es: Bibiónidos
    de: Haarmücken
  phrase:
    en: a march fly
    fr: un bibion
    es: un bibiónido
    de: eine Haarmücke
  size: [4, 14]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: These slow flies appear all at once and drift over the grass with their legs dangling. Their larvae eat dead leaves and roots in the soil. Males have huge eyes and females tiny ones, so they look like two different insects.
    fr: 'Ces mouches lentes sortent toutes en même temps et flottent au-dessus de l''herbe, pattes pendantes. Leurs larves mangent feuilles mortes et racines dans le sol. Les mâles ont des yeux énormes et les femelles des yeux minuscules : on dirait deux espèces.'
    es: Estas moscas lentas salen todas a la vez y flotan sobre la hierba con las patas colgando. Sus larvas comen hojas muertas y raíces en el suelo. Los machos tienen ojos enormes y las hembras diminutos, así que parecen insectos distintos.
    de: Diese trägen Mücken erscheinen alle auf einmal und schweben mit baumelnden Beinen über dem Gras. Ihre Larven fressen im Boden Laub und Wurzeln. Die Männchen haben riesige Augen, die Weibchen winzige, als wären es zwei Arten.
  look: hairy black fly with short antennae and dangling legs, sometimes red or orange on the thorax

Bibio:
  size: [5, 14]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Bibio albipennis:
  regions: [western-north-america, eastern-north-america]
  rarity: 2

Bibio articulatus:
  regions: [eastern-north-america]

Bibio femoratus:
  regions: [eastern-north-america]

Bibio hortulanus:
  regions: [europe, north-africa-middle-east]
  rarity: 2

Bibio imitator:
  regions: [australia, new-zealand-pacific]
  look: smoky-winged fly, orange with a small dark head or all black with big eyes

Bibio lanigerus:
  regions: [europe]

Bibio longipes:
  regions: [western-north-america, eastern-north-america]
  look: slender hairy black fly with long clubbed hind legs, females with reddish legs

Bibio marci:
  name:
    fr: Mouche de Saint-Marc
    es: Mosca de San Marcos
    de: Märzfliege
  size: [10, 14]
  colours: [black]
  regions: [europe, north-africa-middle-east]
  look: hairy glossy black fly with large round eyes and long dangling legs

Bibio pomonae:
  regions: [europe, northern-asia]
  look: hairy black fly with bright red thighs

Bibio slossonae:
  regions: [western-north-america, eastern-north-america]

Dilophus:
  size: [4, 8]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]

Dilophus febrilis:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: small shiny black fly with spiny front legs and clear or blackish wings

Dilophus nigrostigma:
  regions: [new-zealand-pacific]

Dilophus orbatus:
  regions: [western-north-america, eastern-north-america]

Dilophus spinipes:
  regions: [eastern-north-america]

Penthetria heteroptera:
  regions: [eastern-north-america]
  look: slender matt black fly with sooty wings and long legs

Plecia nearctica:
  name:
    es: Mosca del amor
  size: [6, 9]
  colours: [black, red]
  regions: [eastern-north-america, central-america]
  habitats: [pastures, meadows]
  danger: harmless
  behaviour:
    en: Lovebugs fly in pairs, joined tail to tail for days, and even sip nectar that way. They appear in clouds in late spring and late summer. Their larvae recycle dead grass.
    fr: Ces mouches volent en couple, attachées par la queue pendant des jours, même pour butiner. Elles sortent en nuées à la fin du printemps et de l'été. Leurs larves recyclent l'herbe morte.
    es: Vuelan en pareja, unidas por la cola durante días, incluso para beber néctar. Salen en nubes al final de la primavera y del verano. Sus larvas reciclan la hierba muerta.
    de: Diese Mücken fliegen tagelang als Paar, am Hinterende verbunden, und trinken sogar so Nektar. Im späten Frühling und Spätsommer erscheinen sie in Wolken. Ihre Larven zersetzen totes Gras.
  mark:
    en: All black except an orange-red hump behind the head
    fr: Toute noire, sauf une bosse rouge orangé derrière la tête
    es: Toda negra, salvo una joroba rojiza tras la cabeza
    de: Ganz schwarz bis auf den orangeroten Buckel
  look: slender black fly with an orange-red thorax, usually in pairs joined tail to tail
