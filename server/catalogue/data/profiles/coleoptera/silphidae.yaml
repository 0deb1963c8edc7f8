# Model-written. See docs/catalogue.md.
Silphidae:
  name:
    en: Carrion beetles
    fr: Silphes et nécrophores
    es: Escarabajos carroñeros
    de: Aaskäfer
  phrase:
    en: a carrion beetle
    fr: un silphe
    es: un escarabajo carroñero
    de: ein Aaskäfer
  size: [8, 45]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [woods, meadows]
  danger: mild
  dangerNote:
    en: It may nip or ooze a foul liquid, and it can carry germs. Wash your hands after touching it.
    fr: Il peut pincer ou libérer un liquide puant, et porter des microbes. Lave-toi les mains après l'avoir touché.
    es: Puede morder o soltar un líquido apestoso, y llevar microbios. Lávate las manos después de tocarlo.
    de: Er kann zwicken, eine stinkende Flüssigkeit abgeben und Keime tragen. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Most carrion beetles clear away dead animals, which they smell from far off, while a few hunt snails or caterpillars. Some pairs bury a whole mouse and feed their young like birds.
    fr: La plupart nettoient les animaux morts, qu'ils sentent de loin, et quelques-uns chassent escargots ou chenilles. Certains couples enterrent une souris entière et donnent la becquée à leurs petits.
    es: Casi todos limpian animales muertos, que huelen desde lejos, y unos pocos cazan caracoles u orugas. Algunas parejas entierran un ratón entero y alimentan a sus crías como las aves.
    de: Die meisten Aaskäfer räumen tote Tiere weg, die sie von Weitem riechen, einige jagen Schnecken oder Raupen. Manche Paare vergraben eine ganze Maus und füttern ihre Jungen wie Vögel.
  look: flat black beetle with clubbed antennae, sometimes with orange bands
  larvaLook: flat black tapering armoured larva resembling a woodlouse

Ablattaria laevigata:
  regions: [europe, north-africa-middle-east]
  look: smooth oval black carrion beetle without ribs, with a narrow head

Dendroxena quadrimaculata:
  regions: [europe, north-africa-middle-east]
  look: flat straw-yellow beetle with four black spots and a black thorax centre

Diamesus osculans:
  regions: [southern-asia, australia]
  look: large flat black carrion beetle with orange patches and a protruding abdomen

Eusilpha jakowlewi:
  regions: [northern-asia]

Heterosilpha ramosa:
  regions: [western-north-america]

Necrodes:
  size: [15, 25]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Necrodes littoralis:
  regions: [europe, northern-asia]
  look: large flat black carrion beetle with ribbed wing cases and orange antenna tips

Necrodes surinamensis:
  size: [15, 25]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: It can spray a stinking, irritating liquid from its tail, and it carries germs. Keep your face away and wash your hands; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il peut projeter par l'arrière un liquide puant et irritant, et porte des microbes. N'approche pas ton visage et lave-toi les mains ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Puede rociar por la cola un líquido apestoso e irritante, y lleva microbios. No acerques la cara y lávate las manos; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Er kann hinten eine stinkende, reizende Flüssigkeit versprühen und trägt Keime. Halte das Gesicht fern und wasch dir die Hände; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: It flies at night to large dead animals, where it eats mostly fly maggots. It can aim a stinking spray from its rear in any direction.
    fr: Il vole la nuit vers les gros cadavres, où il mange surtout des asticots. Il peut projeter un jet puant dans toutes les directions.
    es: Vuela de noche hacia animales muertos grandes, donde come sobre todo larvas de mosca. Puede lanzar un chorro apestoso en cualquier dirección.
    de: Nachts fliegt er zu großen toten Tieren und frisst dort vor allem Fliegenmaden. Aus dem Hinterleib kann er eine stinkende Flüssigkeit in jede Richtung spritzen.
  mark:
    en: Ridged black back, usually with red marks near the end
    fr: Dos noir côtelé, souvent marqué de rouge au bout
    es: Dorso negro con costillas, casi siempre con rojo al final
    de: Gerippter schwarzer Rücken, meist rote Flecken am Ende
  look: flat black ridged beetle with big eyes and red marks near the wing tips

Necrophila americana:
  name:
    fr: Silphe d'Amérique
  size: [13, 22]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: In flight it looks like a bumblebee. It hurries to dead animals and smelly fungi, and eats the maggots there. Tiny mites ride on it and hop off to eat fly eggs.
    fr: En vol, on dirait un bourdon. Il se presse vers les animaux morts et les champignons puants, et y mange les asticots. De petits acariens voyagent sur lui et descendent manger les œufs de mouches.
    es: En vuelo parece un abejorro. Acude a animales muertos y hongos apestosos, y allí come larvas de mosca. Lleva de pasajeros unos ácaros que se bajan a comer huevos de mosca.
    de: Im Flug sieht er aus wie eine Hummel. Er eilt zu toten Tieren und stinkenden Pilzen und frisst dort Maden. Winzige Milben reisen auf ihm mit und steigen ab, um Fliegeneier zu fressen.
  mark:
    en: A yellow collar with a black centre
    fr: Un col jaune à centre noir
    es: Cuello amarillo con el centro negro
    de: Gelber Halsschild mit schwarzer Mitte
  look: broad flat black beetle with a yellow thorax bearing a black centre

Nicrophorus:
  size: [11, 28]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods, meadows]

Nicrophorus carolina:
  regions: [western-north-america, eastern-north-america]
  look: black burying beetle with orange patches and a smooth domed thorax narrowing behind

Nicrophorus defodiens:
  regions: [western-north-america, eastern-north-america]
  look: black burying beetle with jagged orange markings and all-black antenna clubs

Nicrophorus humator:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large all-black burying beetle with orange antenna clubs

Nicrophorus interruptus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black burying beetle with broken orange bands and golden fringes on its abdomen

Nicrophorus investigator:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: black burying beetle with two broad orange bands, bare thorax and orange antenna tips

Nicrophorus marginatus:
  regions: [western-north-america, eastern-north-america]
  look: black burying beetle with wide orange bands joined at the sides and orange clubs

Nicrophorus nepalensis:
  regions: [northern-asia, southern-asia]
  look: black burying beetle with black-dotted orange bands and a red forehead spot

Nicrophorus nigrita:
  regions: [western-north-america]
  look: glossy black unbanded burying beetle with red-orange antenna tips

Nicrophorus orbicollis:
  size: [15, 23]
  colours: [black, orange]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: At night a pair buries a dead mouse in the forest floor. Their larvae beg like chicks, and cannot grow up unless the parents feed them.
    fr: La nuit, un couple enterre une souris morte dans le sol de la forêt. Ses larves quémandent comme des oisillons et ne survivent pas si les parents ne les nourrissent pas.
    es: De noche, una pareja entierra un ratón muerto en el bosque. Sus larvas piden comida como polluelos y no sobreviven si los padres no las alimentan.
    de: Nachts vergräbt ein Paar eine tote Maus im Waldboden. Die Larven betteln wie Küken und überleben nur, wenn die Eltern sie füttern.
  mark:
    en: Orange feeler tips and a round, bare black collar
    fr: Bout des antennes orange, col noir rond et nu
    es: Puntas de antenas naranjas, cuello negro redondo y sin pelo
    de: Orange Fühlerspitzen, runder kahler schwarzer Halsschild
  look: black burying beetle with orange wing patches, orange antenna clubs and round thorax

Nicrophorus pustulatus:
  regions: [western-north-america, eastern-north-america]
  look: glossy black burying beetle with small orange spots at sides and rear

Nicrophorus sayi:
  regions: [western-north-america, eastern-north-america]
  look: black burying beetle with orange shoulder bands, rear spots and curved hind shins

Nicrophorus tomentosus:
  size: [12, 19]
  colours: [black, orange, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Golden fur on its shoulders makes it look like a bumblebee as it flies by day. It hides a small dead animal in a shallow pit under leaves.
    fr: Une fourrure dorée sur le thorax le fait ressembler à un bourdon quand il vole, en plein jour. Il cache un petit cadavre dans un creux, sous des feuilles.
    es: El pelo dorado de su tórax lo hace parecer un abejorro cuando vuela de día. Esconde un animalito muerto en un hoyo poco hondo, bajo las hojas.
    de: Mit dem goldenen Pelz am Halsschild sieht er im Flug am Tag wie eine Hummel aus. Ein kleines totes Tier versteckt er in einer flachen Grube unter Laub.
  mark:
    en: Golden fur on the collar
    fr: Une fourrure dorée sur le col
    es: Pelo dorado en el cuello
    de: Goldener Pelz auf dem Halsschild
  look: black and orange banded burying beetle with golden fur on its thorax

Nicrophorus vespillo:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black and orange banded burying beetle with a golden-fringed collar and bent hind legs

Nicrophorus vespilloides:
  name:
    de: Schwarzhörniger Totengräber
  size: [12, 18]
  colours: [black, orange]
  regions: [western-north-america, europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Its antennae are black right to the tips, where most of its relatives' are orange. The parents bury a dead mouse, coat it with germ-killing juices and feed their larvae.
    fr: Ses antennes sont noires jusqu'au bout, alors que ses cousins les ont souvent orange. Les parents enterrent une souris, l'enduisent de sucs antiseptiques et nourrissent leurs larves.
    es: Sus antenas son negras hasta la punta, que en casi todos sus parientes es naranja. Los padres entierran un ratón, lo untan con jugos contra los microbios y alimentan a sus larvas.
    de: Seine Fühler sind bis zur Spitze schwarz, bei den meisten Verwandten ist sie orange. Die Eltern vergraben eine Maus, bestreichen sie mit keimtötendem Saft und füttern ihre Larven.
  mark:
    en: Feelers black right to the tips
    fr: Antennes noires jusqu'au bout
    es: Antenas negras hasta la punta
    de: Fühler bis zur Spitze schwarz
  look: black burying beetle with two orange bands and all-black antenna clubs

Oiceoptoma:
  size: [8, 16]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Oiceoptoma inaequale:
  regions: [eastern-north-america]
  look: flat oval matt black carrion beetle with ridged wing cases

Oiceoptoma noveboracense:
  regions: [western-north-america, eastern-north-america]
  look: flat dark brown carrion beetle with a pinkish-orange border around its thorax

Oiceoptoma thoracicum:
  name:
    fr: Silphe à corselet rouge
  size: [11, 16]
  colours: [black, orange]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: This flat black beetle with an orange collar visits dead animals and dung in woods. The stinkhorn fungus also lures it, and it carries off the spores.
    fr: Ce coléoptère plat et noir à col orange visite les cadavres et les crottes en forêt. Le satyre puant l'attire aussi, et il en disperse les spores.
    es: Este escarabajo plano y negro de collar naranja visita cadáveres y excrementos en el bosque. También lo atrae el hongo falo hediondo, cuyas esporas dispersa.
    de: Dieser flache schwarze Käfer mit orangem Halsschild besucht im Wald Aas und Kot. Auch die Stinkmorchel lockt ihn an, und er verbreitet ihre Sporen.
  mark:
    en: An orange-red collar on a flat black body
    fr: Un col rouge orangé sur un corps noir et plat
    es: Cuello rojo anaranjado en un cuerpo negro y plano
    de: Orangeroter Halsschild, flacher schwarzer Körper
  look: flat matt black beetle with a silky orange-red thorax

Oxelytrum discicolle:
  regions: [central-america, south-america]
  look: flat black ribbed carrion beetle with an orange thorax with a black centre

Phosphuga atrata:
  name:
    fr: Silphe des escargots
  size: [10, 16]
  colours: [black, brown]
  regions: [europe, northern-asia]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its long, narrow head is just right for reaching into a snail's shell. One bite, and its juices dissolve the slime. Look under bark and moss in damp woods.
    fr: Sa tête longue et étroite est parfaite pour entrer dans une coquille d'escargot. Il mord, et ses sucs dissolvent la bave. Cherche-le sous l'écorce et la mousse des bois humides.
    es: Su cabeza larga y estrecha es perfecta para entrar en la concha de un caracol. Muerde, y sus jugos disuelven la baba. Búscalo bajo la corteza y el musgo en bosques húmedos.
    de: Sein langer, schmaler Kopf passt genau in ein Schneckenhaus. Ein Biss, und seine Säfte lösen den Schleim auf. Such ihn in feuchten Wäldern unter Rinde und Moos.
  mark:
    en: Flat ridged oval with a long, narrow head
    fr: Ovale plat et côtelé, tête longue et étroite
    es: Óvalo plano con costillas, cabeza larga y estrecha
    de: Flaches geripptes Oval mit langem, schmalem Kopf
  look: flat oval ridged black or brown beetle with a long narrow head
  forms:
    black form: flat oval glossy black beetle with ridged wing cases and a long narrow head
    brown form: flat oval reddish-brown beetle with ridged wing cases and a long narrow head

Silpha:
  size: [12, 23]
  colours: [black]
  regions: [eastern-north-america, europe, northern-asia]

Silpha carinata:
  regions: [europe, northern-asia]

Silpha obscura:
  regions: [europe, northern-asia]

Silpha tristis:
  regions: [eastern-north-america, europe]
  look: flat oval dull black carrion beetle with fine ribs and dense pits

Silpha tyrolensis:
  regions: [europe]

Thanatophilus:
  size: [8, 14]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Thanatophilus lapponicus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: flat black carrion beetle with grey-haired thorax and rows of bumps

Thanatophilus rugosus:
  regions: [europe, northern-asia]

Thanatophilus sinuatus:
  regions: [europe, north-africa-middle-east, northern-asia]
