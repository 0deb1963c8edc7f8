# Model-written. See docs/catalogue.md.
Ichneumonidae:
  name:
    en: Ichneumon wasps
    fr: Ichneumons
    es: Icneumónidos
    de: Schlupfwespen
  phrase:
    en: an ichneumon wasp
    fr: un ichneumon
    es: una avispa icneumónida
    de: eine Schlupfwespe
  size: [4, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: caution
  dangerNote:
    en: It does not attack, but some females give a sharp sting if held. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Cet insecte n'attaque pas, mais certaines femelles piquent vivement si on les saisit. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: No ataca, pero algunas hembras dan un pinchazo doloroso si las sujetas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie greift nicht an, doch manche Weibchen stechen spürbar, wenn man sie festhält. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: With quivering antennae, they search leaves and bark for caterpillars, grubs or spiders. Their larvae grow up by feeding on these. The long tail of some females is a tool for laying eggs in hidden places.
    fr: Antennes frémissantes, ils fouillent feuilles et écorces à la recherche de chenilles, de larves ou d'araignées. Leurs petits grandissent en les mangeant. La longue queue de certaines femelles sert à pondre dans des cachettes.
    es: Con las antenas temblando, registran hojas y cortezas en busca de orugas, larvas o arañas. Sus crías crecen alimentándose de ellas. La larga cola de algunas hembras sirve para poner huevos en escondites.
    de: Mit zitternden Fühlern suchen sie Blätter und Rinde nach Raupen, Larven oder Spinnen ab. Davon ernährt sich ihr Nachwuchs. Der lange Schwanz mancher Weibchen dient dazu, Eier in Verstecke zu legen.
  look: slender wasp with very long antennae, narrow abdomen and sometimes a long thread-like ovipositor

Acrotaphus wiltii:
  regions: [eastern-north-america]
  look: slender orange wasp with black head and yellow wings banded black

Amblyteles armatorius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black ichneumon wasp with yellow thorax spot, two broad yellow bands and yellow legs

Ctenochares bicolorus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  look: orange ichneumon wasp with black rear, dark wingtips and white-banded antennae

Diphyus quadripunctorius:
  regions: [europe]

Diplazon laetatorius:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small black wasp with red belt and black, white and orange hind legs

Dolichomitus irritator:
  regions: [western-north-america, eastern-north-america, central-america]

Echthromorpha agrestoria:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Echthromorpha intricatoria:
  regions: [australia, new-zealand-pacific]
  look: black ichneumon wasp with cream spots along its abdomen and orange legs and antennae

Enicospilus purgatus:
  size: [15, 22]
  colours: [orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows, fields]
  danger: caution
  behaviour:
    en: This thin orange wasp flies at night and often comes to lamps. Its larvae grow inside caterpillars such as armyworms.
    fr: Cette fine guêpe orange vole la nuit et vient souvent aux lampes. Ses larves grandissent dans des chenilles de noctuelles.
    es: Esta avispa delgada y naranja vuela de noche y suele acudir a las luces. Sus larvas crecen dentro de orugas como el gusano soldado.
    de: Diese dünne orange Schlupfwespe fliegt nachts und kommt oft ans Licht. Ihre Larven wachsen in den Raupen von Eulenfaltern.
  mark:
    en: Orange and sickle-shaped, with two specks in each front wing
    fr: Orange, en faucille, deux petits points dans chaque aile avant
    es: Naranja, en forma de hoz, dos motitas en cada ala delantera
    de: Orange, sichelförmig, zwei Fleckchen in jedem Vorderflügel
  look: slender orange wasp with long antennae and a flattened sickle-shaped abdomen, at a light

Glabridorsum stokesii:
  regions: [australia, new-zealand-pacific]
  look: small ichneumon wasp with white-marked black thorax, red abdomen and white-banded antennae

Gnamptopelta obsidianator:
  regions: [eastern-north-america]
  look: large black ichneumon wasp with black wings and bright orange antennae

Ichneumon:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Ichneumon centrator:
  regions: [eastern-north-america]

Ichneumon promissorius:
  regions: [australia, new-zealand-pacific]

Ichneumon sarcitorius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black ichneumon wasp with red bands and white tail, males banded pale yellow

Ichneumon xanthorius:
  regions: [europe, north-africa-middle-east]
  look: black ichneumon wasp with yellow abdominal bands and yellow-orange legs and antennae

Labena grallator:
  regions: [eastern-north-america]
  look: slender reddish-brown ichneumon wasp with yellow markings and dark-tipped wings

Limonethe maurator:
  regions: [eastern-north-america]
  look: black ichneumon wasp with red abdomen, dark wings and white-banded antennae

Lissopimpla excelsa:
  regions: [australia, new-zealand-pacific]
  look: orange-red ichneumon wasp with dark wings and white spots on black abdomen

Megarhyssa:
  phrase:
    en: a giant ichneumon wasp
    fr: un ichneumon géant
    es: un icneumónido gigante
    de: eine Riesenschlupfwespe
  size: [20, 50]
  regions: [western-north-america, eastern-north-america, central-america, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The very long tail is a drill for wood, not a sting. At most it pricks if she is held, so just watch.
    fr: Sa très longue queue est une tarière pour le bois, pas un dard. Elle égratigne tout au plus si on la tient, alors regarde seulement.
    es: La larguísima cola es un taladro para madera, no un aguijón. Como mucho pincha si la sujetas, así que solo mira.
    de: Der lange Schwanz ist ein Holzbohrer und kein Giftstachel. Er pikst höchstens, wenn man sie festhält, also schau nur zu.
  behaviour:
    en: The female's tail is longer than her body, and she drills it deep into dead trees. There she lays an egg beside a horntail grub, which her larva will eat. The drill is hardly thicker than a hair.
    fr: La queue de la femelle est plus longue que son corps, et elle l'enfonce profondément dans les arbres morts. Elle y pond près d'une larve de sirex, que son petit mangera. Cette tarière est à peine plus épaisse qu'un cheveu.
    es: La cola de la hembra es más larga que su cuerpo y con ella taladra árboles muertos. Pone un huevo junto a una larva de avispa de la madera, que su cría se comerá. El taladro es apenas más grueso que un pelo.
    de: Der Bohrer des Weibchens ist länger als sein Körper und dringt tief in tote Bäume. Dort legt es ein Ei an eine Holzwespenlarve, die sein Nachwuchs frisst. Der Bohrer ist kaum dicker als ein Haar.

Megarhyssa atrata:
  size: [30, 45]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: The black female has an egg drill about three times as long as her body. She works it deep into dead trees to reach the larvae of horntails.
    fr: La femelle, noire, a une tarière environ trois fois plus longue que son corps. Elle l'enfonce dans les arbres morts pour atteindre les larves de sirex.
    es: La hembra, negra, tiene un taladro para huevos unas tres veces más largo que su cuerpo. Lo hunde en árboles muertos hasta dar con larvas de avispa de la madera.
    de: Das schwarze Weibchen hat einen Legebohrer, etwa dreimal so lang wie sein Körper. Es treibt ihn tief in tote Bäume, um Holzwespenlarven zu erreichen.
  mark:
    en: 'Female: black, with a yellow head and long tail threads'
    fr: 'Femelle : noire, tête jaune, longs fils à l''arrière'
    es: 'Hembra: negra, con cabeza amarilla y largos hilos en la cola'
    de: 'Weibchen: schwarz, gelber Kopf, lange Schwanzfäden'
  look: large black ichneumon with yellow head and legs, dark wings and an extremely long ovipositor
  forms:
    female: large black wasp with a yellow head, dark wings and extremely long thread-like tail
    male: very slender dark wasp with yellow thorax marks and a long stick-like abdomen without tail threads

Megarhyssa greenei:
  regions: [eastern-north-america]
  look: large slender orange-brown and yellow wasp with very long ovipositor and one wing spot

Megarhyssa macrurus:
  size: [25, 45]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: This brown and yellow wasp has dark patches on its wings and a very long egg drill. Males gather on a dead trunk when they hear a new adult chewing its way out.
    fr: Cette guêpe brune et jaune a des ailes tachées et une très longue tarière. Les mâles se rassemblent sur un tronc mort quand ils entendent un adulte ronger pour sortir.
    es: Esta avispa parda y amarilla tiene manchas en las alas y un taladro larguísimo. Los machos se juntan en un tronco muerto al oír a un nuevo adulto abrirse paso.
    de: Diese braun-gelbe Schlupfwespe hat gefleckte Flügel und einen sehr langen Legebohrer. Männchen sammeln sich am toten Stamm, wenn sie hören, dass sich ein Tier herausnagt.
  mark:
    en: Brown with yellow V marks; female has long tail threads
    fr: Brune à V jaunes ; femelle à longs fils à l'arrière
    es: Parda con uves amarillas; hembra con largos hilos en la cola
    de: Braun mit gelben V-Flecken; Weibchen mit langen Schwanzfäden
  look: large red-brown ichneumon with yellow chevrons, dark-spotted wings and extremely long ovipositor, on a trunk
  forms:
    female: large red-brown wasp with yellow chevrons, dark-spotted wings and extremely long tail threads
    male: very slender brown and yellow wasp with a straight stick-like abdomen and no tail threads

Megarhyssa nortoni:
  regions: [western-north-america, eastern-north-america, australia, new-zealand-pacific]
  look: large black and red-brown wasp with round yellow spots and extremely long ovipositor

Netelia:
  size: [12, 22]
  regions: [australia, new-zealand-pacific]

Netelia ephippiata:
  regions: [australia, new-zealand-pacific]

Netelia producta:
  regions: [australia, new-zealand-pacific]
  look: slender orange wasp with long antennae, dark eyes and curved flattened abdomen

Opheltes glaucopterus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: large orange ichneumon wasp with amber wings, black thorax sides and black tail

Pimpla:
  size: [9, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Pimpla pedalis:
  regions: [western-north-america, eastern-north-america]
  look: black ichneumon wasp with orange legs, black hind shins and short ovipositor

Pimpla rufipes:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black ichneumon wasp with bright orange legs and a short stout ovipositor

Rhyssa persuasoria:
  name:
    en: Sabre Wasp
    fr: Rhysse persuasive
  size: [20, 40]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]
  look: long slender black wasp with white spots, orange legs and very long ovipositor

Setanta compta:
  regions: [eastern-north-america]

Stenarella domator:
  regions: [europe, north-africa-middle-east]

Therion circumflexum:
  look: slender wasp with black thorax, thin arched orange abdomen and long hind legs

Theronia hilaris:
  regions: [eastern-north-america]

Thyreodon atricolor:
  regions: [eastern-north-america]

Trogus pennator:
  regions: [eastern-north-america]
  look: rusty orange ichneumon wasp with blue-black wings and deeply segmented abdomen

Vulgichneumon brevicinctor:
  regions: [western-north-america, eastern-north-america]
  look: black ichneumon wasp with white antenna bands, white thorax spot and white tail dot

Xanthocryptus novozealandicus:
  regions: [australia, new-zealand-pacific]
  look: slender black wasp with white spots and bands, orange legs and white-ringed antennae

Xanthopimpla rhopaloceros:
  regions: [australia, new-zealand-pacific]
