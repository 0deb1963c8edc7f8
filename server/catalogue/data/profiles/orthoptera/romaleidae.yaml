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
  habitats: [scrub, dry-grassland, tropical-forests]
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

Brachystola behrensii:
  regions: [central-america]

Brachystola magna:
  name:
    es: Chapulín gordinflón
  size: [40, 65]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland]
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
  mark:
    en: Tiny round wing stubs with black dots
    fr: Minuscules ailes rondes à points noirs
    es: Alitas redondas diminutas con puntos negros
    de: Winzige runde Flügelstummel mit schwarzen Punkten
  look: huge stout green or brown grasshopper with tiny pinkish black-dotted wing pads

Brachystola mexicana:
  regions: [central-america]

Chromacris:
  size: [22, 45]
  regions: [central-america, south-america]

Chromacris colorata:
  regions: [central-america]

Chromacris icterus:
  regions: [south-america]

Chromacris psittacus:
  regions: [central-america, south-america]

Chromacris speciosa:
  regions: [south-america]

Coryacris angustipennis:
  regions: [south-america]

Dracotettix monstrosus:
  regions: [western-north-america]

Prionolopha serrata:
  regions: [south-america]
  look: large green or brown grasshopper with a long arched finely saw-edged thorax crest

Romalea microptera:
  name:
    en: Eastern Lubber Grasshopper
    de: null
  size: [43, 80]
  colours: [yellow, orange, black]
  regions: [eastern-north-america]
  habitats: [marshes, conifer-woods, gardens]
  danger: mild
  behaviour:
    en: Too heavy to fly, it plods through gardens and roadsides eating leaves. Its bright colours warn that it is poisonous. When bothered, it hisses and froths.
    fr: Trop lourd pour voler, il arpente jardins et talus en mangeant des feuilles. Ses couleurs annoncent qu'il est toxique. Dérangé, il siffle et mousse.
    es: Demasiado pesado para volar, recorre jardines y cunetas comiendo hojas. Sus colores avisan de que es tóxico. Si lo molestan, sisea y echa espuma.
    de: Zu schwer zum Fliegen stapft sie blätterfressend durch Gärten und an Wegen entlang. Ihre Farben warnen vor Gift. Bei Störung zischt und schäumt sie.
  mark:
    en: Short pink or red wings on a heavy body
    fr: Courtes ailes roses ou rouges sur un corps massif
    es: Alas cortas rosadas o rojas en un cuerpo macizo
    de: Kurze rosa oder rote Flügel auf massigem Körper
  look: huge flightless yellow-orange or black grasshopper with short pink-tinted wings
  forms:
    yellow form: huge yellow-orange grasshopper with black markings and short pink-tinted wings
    black form: huge glossy black grasshopper with thin yellow or red stripes and short wings
  larvaLook: black wingless grasshopper nymph with a yellow or red stripe down its back

Staleochlora viridicata:
  regions: [south-america]

Taeniopoda:
  size: [35, 70]
  regions: [western-north-america, central-america]

Taeniopoda auricornis:
  regions: [central-america]

Taeniopoda centurio:
  regions: [central-america]

Taeniopoda eques:
  size: [38, 70]
  colours: [black, yellow]
  regions: [western-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: mild
  behaviour:
    en: Big and black with yellow lines, it plods across the desert after the summer rains. When threatened it flashes red wings and hisses out a smelly foam.
    fr: Grand et noir à lignes jaunes, il arpente le désert après les pluies d'été. Menacé, il déploie des ailes rouges et crache en sifflant une mousse malodorante.
    es: Grande y negro con líneas amarillas, recorre el desierto tras las lluvias de verano. Si lo amenazan, enseña sus alas rojas y suelta con un siseo una espuma maloliente.
    de: Groß und schwarz mit gelben Linien stapft sie nach dem Sommerregen durch die Wüste. Bei Gefahr zeigt sie rote Flügel und stößt zischend stinkenden Schaum aus.
  mark:
    en: Shiny black with yellow lines and yellow-veined wings
    fr: Noir brillant à lignes jaunes, ailes nervurées de jaune
    es: Negro brillante, con líneas amarillas y alas de venas amarillas
    de: Glänzend schwarz, gelbe Linien, gelb geäderte Flügel
  look: large shiny black grasshopper with yellow lines, yellow-veined wings and orange-ringed antennae

Taeniopoda gutturosa:
  regions: [central-america]

Taeniopoda reticulata:
  regions: [central-america]

Taeniopoda tamaulipensis:
  regions: [central-america]

Taeniopoda varipennis:
  regions: [central-america]

Tropidacris collaris:
  name:
    es: Tucura quebrachera
  size: [60, 105]
  colours: [green, brown, blue]
  regions: [south-america]
  habitats: [scrub, fields]
  danger: mild
  behaviour:
    en: One of the world's largest grasshoppers, it opens blue-violet wings when it flies. It eats the leaves of trees in South America, and its boldly coloured young live in groups.
    fr: C'est l'un des plus grands criquets du monde, et il ouvre en vol des ailes bleu-violet. Il mange les feuilles des arbres d'Amérique du Sud, et ses jeunes très colorés vivent en groupe.
    es: Es uno de los saltamontes más grandes del mundo y al volar abre unas alas azul violeta. Come hojas de árboles en Sudamérica, y sus coloridas crías viven en grupo.
    de: Sie zählt zu den größten Heuschrecken der Welt und öffnet im Flug blauviolette Flügel. Sie frisst in Südamerika Baumlaub, und ihre bunten Jungen leben in Gruppen.
  mark:
    en: Yellow feelers and a bumpy neck; blue wings in flight
    fr: Antennes jaunes, cou bosselé ; ailes bleues en vol
    es: Antenas amarillas y cuello rugoso; alas azules al volar
    de: Gelbe Fühler, höckriger Hals; im Flug blaue Flügel
  look: enormous green grasshopper with yellow antennae, a bumpy collar and bluish hind wings
  larvaLook: dark grasshopper nymph with red and yellow markings and tiny wing pads

Tropidacris cristata:
  size: [60, 120]
  colours: [green, brown, red]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: With its red wings spread, this giant can be mistaken for a bird. It has a toothed crest behind its head, and its young are striped in dark brown and yellow.
    fr: Ses ailes rouges déployées, ce géant peut passer pour un oiseau. Il porte une crête dentée derrière la tête, et ses jeunes sont rayés de brun sombre et de jaune.
    es: Con sus alas rojas abiertas, este gigante puede confundirse con un pájaro. Tiene una cresta dentada tras la cabeza, y sus crías son de rayas oscuras y amarillas.
    de: Mit ausgebreiteten roten Flügeln kann man diesen Riesen für einen Vogel halten. Hinter dem Kopf trägt er einen gezähnten Kamm, und seine Jungen sind dunkelbraun-gelb gestreift.
  mark:
    en: A tall toothed crest behind the head
    fr: Une haute crête dentée derrière la tête
    es: Una cresta alta y dentada tras la cabeza
    de: Ein hoher gezackter Kamm hinter dem Kopf
  look: enormous olive grasshopper with a toothed crest, pale-veined wings and red hind wings
  larvaLook: black and yellow striped wingless grasshopper nymphs in a group

Xyleus discoideus:
  regions: [south-america]

Zoniopoda tarsata:
  regions: [south-america]
