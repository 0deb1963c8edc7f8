# Model-written. See docs/catalogue.md.
Meloidae:
  name:
    en: Blister beetles
    fr: Méloïdés
    es: Escarabajos vesicantes
    de: Ölkäfer
  phrase:
    en: a blister beetle
    fr: un méloé
    es: un escarabajo aceitero
    de: ein Ölkäfer
  size: [6, 70]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, deserts, meadows]
  danger: caution
  dangerNote:
    en: 'Do not touch it: its juice blisters skin and is very poisonous to swallow. Rinse skin or eyes and tell an adult; get help at once if juice got in an eye or one was swallowed.'
    fr: 'N''y touche pas : son liquide donne des cloques et il est très toxique si on l''avale. Rince la peau ou les yeux et préviens un adulte ; appelle vite les secours si un œil est touché ou s''il a été avalé.'
    es: 'No lo toques: su líquido causa ampollas y es muy venenoso si se traga. Lava la piel o los ojos y avisa a un adulto; pide ayuda enseguida si el líquido entró en un ojo o alguien lo tragó.'
    de: 'Nicht anfassen: Sein Saft macht Blasen und ist beim Verschlucken sehr giftig. Spül Haut oder Augen und sag es einem Erwachsenen; hol sofort Hilfe, wenn Saft ins Auge kam oder er verschluckt wurde.'
  behaviour:
    en: Blister beetles munch flowers and leaves in the open, protected by poison. Their larvae eat grasshopper eggs or grow up in the nests of wild bees. Some get there by riding on a bee.
    fr: Protégés par leur poison, les méloïdés mangent fleurs et feuilles sans se cacher. Leurs larves dévorent des œufs de criquets ou grandissent dans les nids d'abeilles sauvages. Certaines y arrivent à dos d'abeille.
    es: Protegidos por su veneno, estos escarabajos comen flores y hojas sin esconderse. Sus larvas devoran huevos de saltamontes o crecen en nidos de abejas silvestres. Algunas llegan montadas en una abeja.
    de: Durch Gift geschützt, fressen Ölkäfer ganz offen Blüten und Blätter. Ihre Larven fressen Heuschreckeneier oder wachsen in Wildbienennestern auf. Manche reisen auf einer Biene dorthin.
  look: soft-bodied beetle with a broad head, narrow neck and long or swollen abdomen

Berberomeloe:
  size: [30, 70]
  regions: [europe, north-africa-middle-east]

Berberomeloe castuo:
  regions: [europe]
  look: huge black oil beetle with tiny wing cases and a long sausage-like abdomen

Berberomeloe majalis:
  name:
    en: Red-striped Oil Beetle
    es: Aceitera común
  size: [30, 70]
  colours: [black, red]
  regions: [europe, north-africa-middle-east]
  look: huge black oil beetle with a long swollen abdomen crossed by red lines

Ceroctis capensis:
  regions: [sub-saharan-africa]
  look: small black blister beetle with yellow spots and patches

Cissites auriculata:
  regions: [eastern-north-america, central-america]
  look: stout glossy orange-red blister beetle with black bands and a big jawed head

Cissites maculata:
  regions: [central-america, south-america]
  look: stout orange blister beetle with black patches and a broad triangular head

Cysteodemus armatus:
  size: [10, 18]
  colours: [black, white, yellow]
  regions: [western-north-america, central-america]
  habitats: [deserts]
  danger: caution
  behaviour:
    en: Its pitted wing cases are puffed up like a balloon, and often crusted white or yellow. It cannot fly, and runs between spring flowers in the desert.
    fr: Ses élytres creusés de fossettes sont gonflés comme un ballon, souvent encroûtés de blanc ou de jaune. Il ne vole pas et court entre les fleurs du désert au printemps.
    es: Sus élitros con hoyuelos están inflados como un globo, a menudo con una costra blanca o amarilla. No vuela y corre entre las flores del desierto en primavera.
    de: Seine grubigen Flügeldecken sind wie ein Ballon aufgebläht und oft weiß oder gelb verkrustet. Er fliegt nicht und läuft im Frühling zwischen Wüstenblumen umher.
  mark:
    en: Pitted balloon-shaped body, often crusted white or yellow
    fr: Corps en ballon criblé, souvent à croûte blanche ou jaune
    es: Cuerpo de globo con hoyos, a menudo con costra blanca o amarilla
    de: Narbiger Ballonkörper, oft weiß oder gelb verkrustet
  look: balloon-shaped pitted black beetle coated white or yellow, with a tiny head

Cysteodemus wislizeni:
  regions: [western-north-america, central-america]
  look: metallic blue blister beetle with a pitted balloon-like body and tiny head

Epicauta:
  size: [6, 28]
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia]

Epicauta albida:
  regions: [western-north-america, eastern-north-america, central-america]

Epicauta atrata:
  regions: [western-north-america, eastern-north-america]
  look: slim black or grey blister beetle, often with a red head

Epicauta atrivittata:
  regions: [western-north-america, central-america]
  look: large grey blister beetle with bold black lengthwise stripes

Epicauta conferta:
  regions: [western-north-america, eastern-north-america]

Epicauta fabricii:
  regions: [western-north-america, eastern-north-america]
  look: slender ash-grey blister beetle with black antennae and dark shoulder marks

Epicauta funebris:
  regions: [eastern-north-america]
  look: matt black blister beetle with wing cases outlined in grey

Epicauta hirticornis:
  regions: [southern-asia]
  look: long black blister beetle with a bright red head

Epicauta immaculata:
  regions: [western-north-america, eastern-north-america]

Epicauta murina:
  regions: [western-north-america, eastern-north-america]
  look: slender dark mouse-grey blister beetle with black antennae

Epicauta nigritarsis:
  regions: [western-north-america, eastern-north-america, central-america]

Epicauta pennsylvanica:
  name:
    fr: Méloé noir
  size: [7, 15]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: caution
  behaviour:
    en: This all-black beetle crowds onto goldenrod in late summer to eat the flowers. Its larvae dig into the soil and eat grasshopper eggs.
    fr: Ce coléoptère tout noir se presse sur les verges d'or en fin d'été pour en manger les fleurs. Ses larves s'enfoncent dans le sol et mangent des œufs de criquets.
    es: Este escarabajo negro se agolpa en las varas de oro a finales del verano para comer sus flores. Sus larvas se entierran y comen huevos de saltamontes.
    de: Dieser ganz schwarze Käfer drängt sich im Spätsommer auf Goldruten und frisst die Blüten. Seine Larven graben sich ein und fressen Heuschreckeneier.
  mark:
    en: Slim and dull black all over, with a narrow neck
    fr: Mince, tout noir mat, cou étroit
    es: Delgado, todo negro mate, de cuello estrecho
    de: Schlank, ganz mattschwarz, mit schmalem Hals
  look: slim matt black soft beetle with a narrow neck, on goldenrod

Epicauta polingi:
  regions: [western-north-america, central-america]

Epicauta puncticollis:
  regions: [western-north-america]

Epicauta segmenta:
  regions: [western-north-america, central-america]

Epicauta vittata:
  name:
    en: Striped Blister Beetle
  regions: [eastern-north-america]
  look: slender orange-yellow blister beetle with black lengthwise stripes

Eupompha elegans:
  regions: [western-north-america, central-america]

Hycleus:
  size: [10, 35]
  colours: [black, yellow, red]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Hycleus biundulatus:
  regions: [sub-saharan-africa]

Hycleus lunatus:
  regions: [sub-saharan-africa]

Hycleus oculatus:
  regions: [sub-saharan-africa]

Hycleus phaleratus:
  name:
    en: Chinese Blister Beetle
  size: [15, 30]
  colours: [black, orange]
  regions: [northern-asia, southern-asia]
  habitats: [fields, meadows]
  rarity: 3
  behaviour:
    en: The adults eat the flowers of beans and other crops, while the larvae eat grasshopper eggs. Its poison has long been used in Chinese medicine.
    fr: Les adultes mangent les fleurs des haricots et d'autres cultures, et les larves des œufs de criquets. Son poison sert depuis longtemps dans la médecine chinoise.
    es: Los adultos comen flores de legumbres y otros cultivos, y las larvas, huevos de saltamontes. Su veneno se usa desde antiguo en la medicina china.
    de: Die Käfer fressen Blüten von Bohnen und anderen Nutzpflanzen, die Larven Heuschreckeneier. Sein Gift wird seit Langem in der chinesischen Medizin genutzt.
  look: long black beetle with broad wavy orange-yellow bands, eating a flower

Hycleus polymorphus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hairy black blister beetle with wavy yellow bands and spots

Lytta:
  size: [8, 33]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Lytta aenea:
  regions: [eastern-north-america]

Lytta auriculata:
  regions: [western-north-america]

Lytta eucera:
  regions: [central-america]

Lytta magister:
  size: [16, 33]
  colours: [black, orange]
  regions: [western-north-america, central-america]
  habitats: [deserts]
  danger: caution
  behaviour:
    en: In spring, swarms of these big orange-headed beetles eat the flowers of brittlebush in the desert. Their larvae live in the underground nests of bees.
    fr: Au printemps, ces gros coléoptères à tête orange dévorent en troupes les fleurs des buissons du désert. Leurs larves vivent dans les nids souterrains des abeilles.
    es: En primavera, enjambres de estos grandes escarabajos de cabeza naranja comen las flores del incienso en el desierto. Sus larvas viven en nidos subterráneos de abejas.
    de: Im Frühling fressen Schwärme dieser großen Käfer mit orangem Kopf die Blüten von Wüstensträuchern. Ihre Larven leben in den Erdnestern von Bienen.
  mark:
    en: Orange head, collar and legs, with a black back
    fr: Tête, col et pattes orange, dos noir
    es: Cabeza, cuello y patas naranjas, dorso negro
    de: Kopf, Hals und Beine orange, Rücken schwarz
  look: large beetle with an orange-red head, thorax and legs and black wing cases

Lytta nuttalli:
  regions: [western-north-america, eastern-north-america]
  look: large blister beetle in iridescent green and purple with dark legs

Lytta polita:
  regions: [eastern-north-america]

Lytta quadrimaculata:
  regions: [central-america]

Lytta sayi:
  regions: [eastern-north-america]
  look: metallic green blister beetle with orange legs and black knees

Lytta stygica:
  regions: [western-north-america]

Lytta vesicatoria:
  name:
    fr: Cantharide officinale
    es: Cantárida
    de: Spanische Fliege
  size: [12, 22]
  colours: [green]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  behaviour:
    en: Despite its nickname of Spanish fly, it is a beetle. Swarms eat the leaves of ash, lilac and privet, and smell of mice. Long ago its poison was used as a medicine, with dangerous results.
    fr: Malgré son surnom de mouche d'Espagne, c'est un coléoptère. Ses essaims mangent les feuilles de frêne, de lilas et de troène, et sentent la souris. Son poison servait jadis de remède, avec de graves dangers.
    es: Aunque la llaman mosca española, es un escarabajo. Sus enjambres comen hojas de fresno, lila y aligustre, y huelen a ratón. Antiguamente su veneno se usó como medicina, con resultados peligrosos.
    de: Trotz des Namens ist sie ein Käfer. Ihre Schwärme fressen an Esche, Flieder und Liguster und riechen nach Mäusen. Früher nahm man ihr Gift als Arznei, mit gefährlichen Folgen.
  look: slender shining golden-green beetle with a heart-shaped head and soft wing cases

Megetra cancellata:
  regions: [western-north-america, central-america]
  look: humped black blister beetle with red-banded swollen abdomen and short red-netted wing cases

Megetra punctata:
  regions: [western-north-america, central-america]
  look: bloated black blister beetle with red abdominal bands and short pitted red-marked wing cases

Meloe:
  size: [7, 40]
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Meloe americanus:
  regions: [eastern-north-america]

Meloe autumnalis:
  regions: [europe, north-africa-middle-east]

Meloe laevis:
  regions: [western-north-america, central-america]
  look: smooth matt black oil beetle with short wing cases and a bloated abdomen

Meloe proscarabaeus:
  name:
    fr: Méloé printanier
    es: Aceitera negra
  size: [11, 35]
  colours: [black, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: caution
  behaviour:
    en: In spring the swollen female drags herself over sunny paths and buries thousands of eggs. The tiny larvae climb flowers and hitch a ride to a wild bee's nest.
    fr: Au printemps, la femelle gonflée se traîne sur les chemins ensoleillés et enterre des milliers d'œufs. Les larves grimpent sur les fleurs et se font porter au nid d'une abeille.
    es: En primavera, la hembra hinchada se arrastra por caminos soleados y entierra miles de huevos. Las larvas suben a las flores y viajan sobre una abeja hasta su nido.
    de: Im Frühling schleppt sich das pralle Weibchen über sonnige Wege und vergräbt Tausende Eier. Die winzigen Larven klettern auf Blüten und reisen per Anhalter in ein Wildbienennest.
  mark:
    en: Swollen black body, short wings and a coarsely pitted collar
    fr: Corps noir gonflé, ailes courtes, col à gros creux
    es: Cuerpo negro hinchado, alas cortas, cuello de hoyos gruesos
    de: Praller schwarzer Körper, kurze Flügel, grob punktierter Hals
  look: black flightless beetle with a swollen abdomen and short gaping wing cases
  larvaLook: tiny yellow-orange louse-like larvae clustered on flowers or stems

Meloe rugosus:
  regions: [europe, north-africa-middle-east]

Meloe tuccius:
  regions: [europe, north-africa-middle-east]

Meloe violaceus:
  name:
    fr: Méloé violet
    es: Aceitera violácea
    de: Violetter Ölkäfer
  size: [10, 32]
  colours: [blue, purple, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: This blue-violet oil beetle munches celandines and buttercups at wood edges in spring. Its black larvae wait in the same flowers for a mining bee.
    fr: Ce méloé bleu-violet mâche ficaires et boutons d'or en lisière au printemps. Ses larves noires attendent dans ces mêmes fleurs le passage d'une abeille.
    es: Esta aceitera azul violeta come celidonias y ranúnculos en los linderos en primavera. Sus larvas negras esperan en esas flores a que pase una abeja.
    de: Dieser blauviolette Ölkäfer frisst im Frühling am Waldrand Scharbockskraut und Hahnenfuß. Seine schwarzen Larven warten in denselben Blüten auf eine Sandbiene.
  mark:
    en: Swollen violet-blue body, short wings and a finely pitted collar
    fr: Corps bleu-violet gonflé, ailes courtes, col à creux fins
    es: Cuerpo violeta hinchado, alas cortas, cuello de hoyos finos
    de: Prall und blauviolett, kurze Flügel, fein punktierter Hals
  look: violet-blue flightless beetle with a bloated abdomen and short overlapping wing cases

Mylabris:
  size: [8, 18]
  colours: [black, orange]
  regions: [europe, north-africa-middle-east, northern-asia]

Mylabris quadripunctata:
  regions: [europe, north-africa-middle-east, northern-asia]

Mylabris variabilis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black blister beetle with wavy orange-yellow bands and black tips

Nemognatha:
  size: [7, 14]
  regions: [western-north-america, eastern-north-america]

Nemognatha nemorensis:
  regions: [eastern-north-america]
  look: small downy blister beetle with dark wing cases and an orange head and thorax

Nemognatha piazata:
  regions: [eastern-north-america]

Physomeloe corallifer:
  regions: [europe]
  look: black oil beetle with coral-red knobs at the corners of its thorax

Pyrota:
  size: [8, 22]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]

Pyrota akhurstiana:
  regions: [western-north-america, central-america]
  look: long glossy yellow-orange blister beetle with black streaks and spots

Pyrota insulata:
  regions: [eastern-north-america, central-america]

Pyrota tenuicostatis:
  regions: [eastern-north-america, central-america]

Sitaris muralis:
  regions: [europe, north-africa-middle-east]
  look: black beetle with narrow tapering gaping wing cases, orange-yellow at the base

Tegrodera aloga:
  regions: [western-north-america, central-america]
  look: large blister beetle with red head and netted yellow wing cases banded black

Tricrania sanguinipennis:
  regions: [eastern-north-america]
  look: stout blister beetle with blood-red wing cases and black head and thorax

Zonitis sayi:
  regions: [western-north-america]
