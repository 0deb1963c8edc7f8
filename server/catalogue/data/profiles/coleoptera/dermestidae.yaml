# Model-written. See docs/catalogue.md.
Dermestidae:
  name:
    en: Carpet and larder beetles
    fr: Dermestes et anthrènes
    es: Derméstidos
    de: Speckkäfer
  phrase:
    en: a carpet beetle
    fr: un dermeste
    es: un escarabajo de las alfombras
    de: ein Speckkäfer
  size: [1.5, 10]
  colours: [brown, black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: mild
  dangerNote:
    en: The larva's hairs can cause an itchy rash or sneezing. Wash your skin after touching one.
    fr: Les poils de la larve peuvent donner des boutons ou faire éternuer. Lave ta peau si tu en as touché une.
    es: Los pelos de la larva pueden causar sarpullido o estornudos. Lávate la piel si has tocado una.
    de: Die Haare der Larve können juckenden Ausschlag oder Niesen auslösen. Wasch deine Haut, wenn du eine berührt hast.
  adultDanger: harmless
  behaviour:
    en: The bristly larvae of these beetles eat dry leftovers such as fur, feathers, wool and dead insects. They often live in nests and houses. Museums use some kinds to clean skeletons.
    fr: 'Les larves poilues de ces coléoptères mangent des restes secs : poils, plumes, laine, insectes morts. Elles vivent souvent dans les nids et les maisons. Les musées en emploient certaines pour nettoyer les squelettes.'
    es: Las larvas peludas de estos escarabajos comen restos secos, como pelo, plumas, lana e insectos muertos. Suelen vivir en nidos y casas. Los museos usan algunas para limpiar esqueletos.
    de: Die borstigen Larven dieser Käfer fressen trockene Reste wie Haare, Federn, Wolle und tote Insekten. Oft leben sie in Nestern und Häusern. Museen lassen manche Arten Skelette säubern.
  look: small oval beetle patterned with tiny scales or hairs
  larvaLook: small brown banded bristly larva with tufts of hair at the tail

Anthrenus:
  size: [1.5, 4.5]

Anthrenus angustefasciatus:
  regions: [europe, north-africa-middle-east]
  look: tiny round black and orange-flecked carpet beetle with a narrow white band

Anthrenus fuscus:
  regions: [eastern-north-america, europe]
  rarity: 2
  look: tiny round blackish carpet beetle with thin yellowish bands and pale thorax corners

Anthrenus lepidus:
  regions: [western-north-america]
  look: tiny round carpet beetle with patchy white, orange and black scales

Anthrenus museorum:
  name:
    fr: Anthrène des musées
    es: Escarabajo de los museos
    de: Museumskäfer
  size: [2, 3.5]
  colours: [black, yellow, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Its larvae eat dried insects, whether in a spider's web or a museum drawer. The adults prefer fresh air and feed on flowers.
    fr: Ses larves mangent les insectes secs, dans une toile d'araignée comme dans un tiroir de musée. Les adultes préfèrent le grand air et les fleurs.
    es: Sus larvas comen insectos secos, ya sea en una telaraña o en el cajón de un museo. Los adultos prefieren el aire libre y las flores.
    de: Seine Larven fressen trockene Insekten, ob im Spinnennetz oder in der Museumsschublade. Die Käfer mögen lieber frische Luft und Blüten.
  look: tiny round dark beetle with thin wavy yellowish bands

Anthrenus pimpinellae:
  look: tiny round black carpet beetle with a broad white band and rusty flecks

Anthrenus scrophulariae:
  name:
    fr: Anthrène de la scrofulaire
    de: Teppichkäfer
  size: [3, 4]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: A red stripe runs down the back of this pollen-eater. Its shaggy larvae chew wool carpets and feathers in dark corners. Outdoors they tidy up old birds' nests.
    fr: Une ligne rouge court sur le dos de ce mangeur de pollen. Ses larves hirsutes rongent tapis de laine et plumes dans les coins sombres. Dehors, elles nettoient les vieux nids.
    es: Una raya roja recorre el lomo de este comedor de polen. Sus larvas greñudas roen alfombras de lana y plumas en rincones oscuros. Fuera de casa limpian nidos viejos.
    de: Ein roter Streifen läuft über den Rücken dieses Pollenfressers. Seine zottigen Larven nagen in dunklen Ecken an Wollteppichen und Federn. Draußen räumen sie alte Vogelnester auf.
  look: tiny round black beetle with white patches and a red midline

Anthrenus verbasci:
  name:
    fr: Anthrène bigarré
    es: Escarabajo de las alfombras
  size: [2, 3.5]
  colours: [brown, white, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, gardens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The adult eats pollen and often turns up on windowsills, trying to get out. Its bristly larva eats wool, feathers and dead insects. Museums dread it, because it can munch a whole collection.
    fr: L'adulte mange du pollen et se retrouve souvent aux fenêtres, cherchant à sortir. Sa larve poilue mange laine, plumes et insectes morts. Les musées la redoutent, car elle peut dévorer toute une collection.
    es: El adulto come polen y suele aparecer en las ventanas, intentando salir. Su larva peluda come lana, plumas e insectos muertos. Los museos la temen, porque puede devorar una colección entera.
    de: Der Käfer frisst Pollen und sitzt oft am Fenster, weil er hinauswill. Seine borstige Larve frisst Wolle, Federn und tote Insekten. Museen fürchten sie, denn sie kann ganze Sammlungen zernagen.
  mark:
    en: Round, with wavy white, yellow and brown bands
    fr: Rond, à bandes ondulées blanches, jaunes et brunes
    es: Redondo, con ondas blancas, amarillas y pardas
    de: Rund, mit weißen, gelben und braunen Wellenbinden
  look: tiny round beetle with wavy bands of white, yellow and brown scales

Attagenus:
  size: [2.5, 6]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  larvaLook: carrot-shaped golden-brown larva with a long tail tuft of hair

Attagenus fasciatus:
  look: small oval dark brown beetle with one pale tan band across its shoulders

Attagenus pellio:
  name:
    en: Two-spotted Carpet Beetle
    fr: Attagène des pelleteries
  size: [4, 6]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Two white dots mark this beetle of nests and old houses. Its golden larva eats fur and wool, and trails a long tuft of hair like a paintbrush.
    fr: Deux points blancs distinguent cet habitant des nids et des vieilles maisons. Sa larve dorée mange fourrure et laine, et traîne une longue touffe de poils en pinceau.
    es: Dos puntos blancos distinguen a este habitante de nidos y casas viejas. Su larva dorada come piel y lana, y arrastra un largo mechón como un pincel.
    de: Zwei weiße Punkte kennzeichnen diesen Bewohner von Nestern und alten Häusern. Seine goldene Larve frisst Pelz und Wolle und zieht einen langen Haarpinsel hinter sich her.
  look: oval black beetle with one white dot on each wing case

Attagenus smirnovi:
  name:
    en: Brown Carpet Beetle
    de: Brauner Pelzkäfer
  size: [2.5, 4]
  colours: [brown]
  regions: [europe, sub-saharan-africa, northern-asia]
  rarity: 2
  danger: mild
  adultDanger: harmless
  behaviour:
    en: It probably came from Africa, and in the north it lives only in heated buildings. Its larvae eat the hair and fluff that collect along the edges of floors.
    fr: Sans doute venu d'Afrique, il ne vit au nord que dans les bâtiments chauffés. Ses larves mangent les cheveux et les peluches qui s'amassent le long des plinthes.
    es: Probablemente vino de África, y en el norte solo vive en edificios con calefacción. Sus larvas comen los pelos y pelusas que se juntan en los bordes del suelo.
    de: Er stammt wohl aus Afrika und lebt im Norden nur in geheizten Häusern. Seine Larven fressen Haare und Flusen, die sich an Fußleisten sammeln.
  look: small oval beetle with light brown wing cases and a dark thorax

Attagenus trifasciatus:
  regions: [europe, north-africa-middle-east]
  look: small oval black beetle with three wavy yellowish-grey hair bands

Dermestes:
  size: [5, 9]

Dermestes laniarius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: oval convex black beetle with sparse grey flecks and a white underside

Dermestes lardarius:
  name:
    fr: Dermeste du lard
    es: Escarabajo del tocino
    de: Gemeiner Speckkäfer
  size: [7, 9]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Before there were fridges, it raided ham and bacon in larders. Today it makes do with pet food and dead flies. Its larvae can chew into wood to make a safe bed.
    fr: Avant les réfrigérateurs, il pillait le jambon et le lard des garde-manger. Aujourd'hui, il se contente de croquettes et de mouches mortes. Ses larves peuvent creuser le bois pour s'y faire un lit.
    es: Antes de los refrigeradores saqueaba el jamón y el tocino de las despensas. Hoy se conforma con comida de mascotas y moscas muertas. Sus larvas pueden roer madera para hacerse una cama.
    de: Bevor es Kühlschränke gab, plünderte er Schinken und Speck. Heute begnügt er sich mit Tierfutter und toten Fliegen. Seine Larven können sich ein sicheres Bett ins Holz nagen.
  mark:
    en: A wide pale band with six dark dots
    fr: Une large bande pâle à six points sombres
    es: Una banda clara ancha con seis puntos oscuros
    de: Breite helle Binde mit sechs dunklen Punkten
  look: oblong black beetle with a pale tan band bearing six dark spots
  larvaLook: tapering dark brown bristly larva with two curved tail spines

Dermestes undulatus:
  look: oblong black beetle with grey-marbled wing cases and rusty-mottled thorax

Megatoma undata:
  regions: [europe]

Trogoderma angustum:
  regions: [south-america, europe]
  look: tiny narrow dark brown beetle with three whitish crossbands
