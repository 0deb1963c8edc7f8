# Model-written. See docs/catalogue.md.
Romaleidae:
  name:
    en: Lubber grasshoppers
    fr: Romaléidés
    es: Romaleidos
    de: Romaleiden
  phrase:
    en: a lubber grasshopper
    fr: un criquet géant d'Amérique
    es: un saltamontes gigante americano
    de: eine amerikanische Riesenheuschrecke
  size: [20, 120]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: Its spiny legs can scratch, and some kinds give off irritating foam and are poisonous to eat. Wash your hands if you touch one.
    fr: Ses pattes épineuses griffent, et certains produisent une mousse irritante et sont toxiques si on les avale. Lave-toi les mains si tu en touches un.
    es: Sus patas espinosas arañan, y algunos sueltan espuma irritante y son tóxicos si se comen. Lávate las manos si tocas uno.
    de: Die Dornenbeine können kratzen, und manche Arten bilden reizenden Schaum und sind giftig. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: These big American grasshoppers clamber slowly over plants and eat all sorts of leaves. Many have bright colours that tell birds they taste awful. Their young often travel in groups.
    fr: Ces gros criquets d'Amérique grimpent lentement sur les plantes et mangent toutes sortes de feuilles. Les couleurs vives de beaucoup annoncent leur mauvais goût aux oiseaux. Les jeunes se déplacent souvent en groupe.
    es: Estos grandes saltamontes americanos trepan despacio por las plantas y comen todo tipo de hojas. Muchos avisan a las aves de su mal sabor con colores vivos. Las crías suelen ir en grupo.
    de: Diese großen amerikanischen Heuschrecken klettern gemächlich über Pflanzen und fressen allerlei Blätter. Viele zeigen Vögeln mit bunten Farben, dass sie scheußlich schmecken. Die Jungen ziehen oft in Gruppen umher.
  look: large heavy grasshopper, often boldly coloured, with spiny hind legs
  larvaLook: wingless black grasshopper nymphs with red or yellow stripes, often clustered

Brachystola:
  size: [40, 65]
  regions: [western-north-america, eastern-north-america, central-america]

Brachystola magna:
  name:
    es: Chapulín gordinflón
  size: [40, 65]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: It can kick hard with its spiny legs or nip if you hold it. Wash any scratch.
    fr: Il peut ruer fort avec ses pattes épineuses ou mordre si tu le tiens. Lave toute égratignure.
    es: Puede dar fuertes patadas con sus espinas o morder si lo sujetas. Lava cualquier rasguño.
    de: Sie kann mit ihren Dornenbeinen kräftig treten oder zwicken, wenn du sie festhältst. Wasch Kratzer aus.
  behaviour:
    en: Its wings are far too small to lift it, so it walks along prairie roadsides. Wild sunflowers are its favourite food, but it eats dead insects too. Its eggs can wait two winters before hatching.
    fr: Ses ailes sont bien trop petites pour le porter, alors il marche le long des routes de la prairie. Il adore les tournesols sauvages, mais mange aussi des insectes morts. Ses œufs peuvent attendre deux hivers avant d'éclore.
    es: Sus alas son demasiado pequeñas para levantarlo, así que camina junto a los caminos de la pradera. Le encantan los girasoles silvestres, pero también come insectos muertos. Sus huevos pueden esperar dos inviernos para abrirse.
    de: Ihre Flügel sind viel zu klein zum Fliegen, also wandert sie an Präriestraßen entlang. Am liebsten frisst sie wilde Sonnenblumen, aber auch tote Insekten. Ihre Eier können zwei Winter bis zum Schlüpfen warten.
  look: huge stout green or brown grasshopper with tiny pinkish black-dotted wing pads

Chromacris:
  size: [22, 45]
  regions: [central-america, south-america]

Prionolopha serrata:
  look: large green or brown grasshopper with a long arched finely saw-edged thorax crest

Romalea microptera:
  name:
    en: Eastern Lubber Grasshopper
    de: null
  size: [43, 80]
  colours: [yellow, orange, black]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Too heavy to fly, it plods through gardens and roadsides eating leaves. Its bright colours warn that it is poisonous. When bothered, it hisses and froths.
    fr: Trop lourd pour voler, il arpente jardins et talus en mangeant des feuilles. Ses couleurs annoncent qu'il est toxique. Dérangé, il siffle et mousse.
    es: Demasiado pesado para volar, recorre jardines y cunetas comiendo hojas. Sus colores avisan de que es tóxico. Si lo molestan, sisea y echa espuma.
    de: Zu schwer zum Fliegen stapft sie blätterfressend durch Gärten und an Wegen entlang. Ihre Farben warnen vor Gift. Bei Störung zischt und schäumt sie.
  look: huge flightless yellow-orange or black grasshopper with short pink-tinted wings
  larvaLook: black wingless grasshopper nymph with a yellow or red stripe down its back
  forms:
    yellow form: huge yellow-orange grasshopper with black markings and short pink-tinted wings
    black form: huge glossy black grasshopper with thin yellow or red stripes and short wings

Taeniopoda:
  size: [35, 70]
  regions: [western-north-america, central-america]

Taeniopoda eques:
  size: [38, 70]
  colours: [black, yellow]
  regions: [western-north-america, central-america]
  danger: mild
  look: large shiny black grasshopper with yellow lines, yellow-veined wings and orange-ringed antennae

Tropidacris collaris:
  name:
    es: Tucura quebrachera
  size: [60, 105]
  colours: [green, brown, blue]
  regions: [south-america]
  danger: mild
  look: enormous green grasshopper with yellow antennae, a bumpy collar and bluish hind wings
  larvaLook: dark grasshopper nymph with red and yellow markings and tiny wing pads

Tropidacris cristata:
  size: [60, 120]
  colours: [green, brown, red]
  regions: [central-america, south-america]
  danger: mild
  look: enormous olive grasshopper with a toothed crest, pale-veined wings and red hind wings
  larvaLook: black and yellow striped wingless grasshopper nymphs in a group
