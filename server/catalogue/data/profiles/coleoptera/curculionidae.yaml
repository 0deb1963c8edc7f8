# Model-written. See docs/catalogue.md.
Curculionidae:
  name:
    en: Weevils
    fr: Charançons
    es: Gorgojos
    de: Rüsselkäfer
  phrase:
    en: a weevil
    fr: un charançon
    es: un gorgojo
    de: ein Rüsselkäfer
  size: [1.5, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Weevils eat plants, and most have their tiny jaws at the tip of a snout. Their legless grubs live in seeds, stems, wood or soil. Many drop off a leaf and play dead when disturbed.
    fr: Les charançons mangent des plantes, et la plupart ont leurs petites mâchoires au bout d'un museau. Leurs larves sans pattes vivent dans les graines, les tiges, le bois ou le sol. Dérangés, beaucoup se laissent tomber et font le mort.
    es: Los gorgojos comen plantas, y casi todos tienen las mandíbulas en la punta de un hocico. Sus larvas sin patas viven en semillas, tallos, madera o tierra. Muchos se dejan caer y se hacen los muertos.
    de: Rüsselkäfer fressen Pflanzen, und bei den meisten sitzen die Kiefer an der Spitze eines Rüssels. Die beinlosen Larven leben in Samen, Stängeln, Holz oder Erde. Viele lassen sich bei Störung fallen und stellen sich tot.
  look: hard-bodied beetle with a snout and elbowed, clubbed antennae

Anthonomus:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cactophagus spinolae:
  name:
    es: Picudo del nopal
  size: [18, 28]
  colours: [black, orange, red]
  regions: [western-north-america, central-america]
  danger: harmless
  look: large black weevil, often with orange-red bands, on prickly pear

Cionus:
  size: [3.5, 5]
  regions: [europe]

Conotrachelus:
  size: [3.5, 7]
  regions: [western-north-america, eastern-north-america]

Curculio:
  size: [4, 10]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Curculio glandium:
  name:
    fr: Balanin des glands
    de: Eichelbohrer
  size: [4, 8]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Curculio nucum:
  name:
    en: Nut Weevil
    fr: Balanin des noisettes
    es: Gorgojo de la avellana
    de: Haselnussbohrer
  size: [6, 9]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: The female drills into a young hazelnut with her long snout and lays an egg. The grub eats the kernel, then chews its way out. That is who makes the neat round hole in an empty nut.
    fr: La femelle perce une jeune noisette avec son long museau et y pond un œuf. La larve mange l'amande, puis sort en rongeant la coque. Voilà qui fait le petit trou rond des noisettes vides.
    es: La hembra taladra una avellana tierna con su largo hocico y pone un huevo. La larva se come el fruto y sale royendo la cáscara. De ahí el agujerito redondo de las avellanas vacías.
    de: Das Weibchen bohrt mit dem langen Rüssel eine junge Haselnuss an und legt ein Ei. Die Larve frisst den Kern und nagt sich hinaus. Daher stammt das runde Loch in leeren Nüssen.
  look: tawny weevil with a very long thin curved snout, on hazel

Curculio venosus:
  name:
    en: null
  size: [6, 9]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Cyrtepistomus castaneus:
  size: [4.5, 6]
  colours: [brown, green]
  regions: [eastern-north-america, northern-asia]
  danger: harmless
  behaviour:
    en: This small weevil from Asia chews the edges of oak and chestnut leaves. Its grubs feed on fine roots. It flies to lights, and in autumn often wanders indoors by mistake.
    fr: Ce petit charançon d'Asie ronge le bord des feuilles de chêne et de châtaignier. Ses larves mangent de fines racines. Attiré par les lumières, il entre souvent par erreur dans les maisons en automne.
    es: Este pequeño gorgojo de Asia roe los bordes de las hojas de roble y castaño. Sus larvas comen raíces finas. Vuela hacia las luces y en otoño suele entrar en las casas por error.
    de: Dieser kleine Rüsselkäfer aus Asien benagt die Ränder von Eichen- und Kastanienblättern. Seine Larven fressen feine Wurzeln. Er fliegt ans Licht und verirrt sich im Herbst oft ins Haus.
  look: small chestnut-brown broad-nosed weevil thinly dusted with greenish-grey scales

Diaprepes abbreviatus:
  size: [10, 19]
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: large broad-nosed weevil with orange, yellow or white scales and black stripes

Eudiagogus:
  size: [5, 8]
  regions: [eastern-north-america, central-america, south-america]

Hylobius:
  size: [8, 14]
  colours: [brown]
  regions: [europe, northern-asia]

Hypera:
  size: [3, 6]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Hypera postica:
  name:
    fr: Charançon de la luzerne
    es: Gorgojo de la alfalfa
  size: [4, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Its green larvae look like little caterpillars and shred the tips of alfalfa plants. When fully grown, each spins a cocoon like a ball of white lace.
    fr: Ses larves vertes, pareilles à de petites chenilles, déchiquettent les pousses de luzerne. Une fois grandes, elles filent un cocon en dentelle blanche.
    es: Sus larvas verdes parecen oruguitas y destrozan los brotes de alfalfa. Al terminar de crecer, tejen un capullo como de encaje blanco.
    de: Seine grünen Larven sehen aus wie Räupchen und zerfressen die Spitzen der Luzerne. Ausgewachsen spinnen sie einen Kokon wie aus weißer Spitze.
  look: small brown weevil with a dark stripe down its back

Ips typographus:
  name:
    fr: Bostryche typographe
    de: Buchdrucker
  size: [4, 5.5]
  colours: [brown]
  regions: [europe, northern-asia]
  danger: harmless
  behaviour:
    en: It bores under spruce bark and calls others in with a scent. Together they can kill a whole tree. The tunnels of a family look like the lines of an open book.
    fr: Il creuse sous l'écorce des épicéas et appelle les autres par une odeur. Ensemble, ils peuvent tuer un arbre. Les galeries d'une famille ressemblent aux lignes d'un livre ouvert.
    es: Perfora bajo la corteza de las píceas y llama a otros con un olor. Juntos pueden matar un árbol entero. Los túneles de una familia parecen los renglones de un libro abierto.
    de: Er bohrt sich unter Fichtenrinde und ruft mit einem Duft andere herbei. Gemeinsam können sie einen ganzen Baum töten. Die Gänge einer Familie sehen aus wie die Zeilen eines offenen Buches.
  look: tiny hairy cylindrical brown beetle with a scooped, toothed rear end

Larinus:
  size: [3, 13]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Larinus carlinae:
  size: [5, 8]
  colours: [black, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  danger: harmless
  look: oval dark weevil with patches of grey-yellow down, on thistle buds

Liparus:
  size: [10, 21]
  colours: [black]
  regions: [europe]

Lixus:
  size: [5, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Metamasius:
  size: [9, 16]
  regions: [eastern-north-america, central-america, south-america]

Naupactus:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, south-america, sub-saharan-africa, australia, new-zealand-pacific]

Orchestes:
  size: [2, 3.5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Otiorhynchus:
  size: [4, 13]

Otiorhynchus sulcatus:
  name:
    fr: Otiorhynque de la vigne
    es: Gorgojo de la vid
    de: Gefurchter Dickmaulrüssler
  size: [8, 11]
  colours: [black]
  regions: [western-north-america, eastern-north-america, south-america, europe, northern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: At night it bites notches round the edges of leaves, like a ticket punch. Its grubs eat roots in flowerpots. Every one is a female, and she lays eggs without needing a male.
    fr: La nuit, il découpe des encoches au bord des feuilles, comme une poinçonneuse. Ses larves mangent les racines dans les pots. Il n'y a que des femelles, qui pondent sans avoir besoin de mâle.
    es: De noche recorta muescas en el borde de las hojas, como una perforadora. Sus larvas comen raíces en las macetas. Todos son hembras y ponen huevos sin necesitar un macho.
    de: Nachts beißt er Buchten in Blattränder wie eine Lochzange. Seine Larven fressen Wurzeln in Blumentöpfen. Es gibt nur Weibchen, und sie legen Eier ganz ohne Männchen.
  look: matt black grooved weevil with tiny yellowish tufts and a broad snout
  larvaLook: plump legless cream C-shaped grub with a brown head among roots

Pantomorus cervinus:
  size: [6, 9]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: It leaves ragged edges on rose and citrus leaves, feeding mostly at night. It cannot fly. Even so, it has travelled from South America round the world, hidden among plants.
    fr: Il déchiquette le bord des feuilles de rosiers et d'agrumes, surtout la nuit. Il ne sait pas voler. Pourtant, parti d'Amérique du Sud, il a fait le tour du monde, caché dans des plantes.
    es: Deja mordidos los bordes de las hojas de rosales y cítricos, sobre todo de noche. No puede volar. Aun así, desde Sudamérica ha dado la vuelta al mundo, escondido entre plantas.
    de: Meist nachts zerfranst er die Blätter von Rosen und Zitrusbäumen. Fliegen kann er nicht. Trotzdem ist er, in Pflanzen versteckt, von Südamerika aus um die Welt gereist.
  look: grey-brown broad-nosed weevil with a short slanting white mark on each side

Phyllobius:
  size: [3, 12]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Phyllobius pomaceus:
  name:
    en: Green Nettle Weevil
    fr: Charançon de l'ortie
  size: [7, 10]
  colours: [green, blue, black]
  regions: [europe, northern-asia]
  danger: harmless
  behaviour:
    en: In late spring, nettle patches sparkle with these weevils. They munch the leaves and never seem to get stung. Look with your eyes only, because the nettle will sting you.
    fr: À la fin du printemps, les orties scintillent de ces charançons. Ils en croquent les feuilles sans jamais sembler se piquer. Regarde seulement avec les yeux, car l'ortie, elle, te piquera.
    es: A finales de primavera, las ortigas centellean con estos gorgojos. Se comen las hojas sin que parezca picarles. Mira sin tocar, porque a ti la ortiga sí te picará.
    de: Im späten Frühling glitzern Brennnesseln von diesen Käfern. Sie fressen die Blätter und scheinen sich nie zu brennen. Schau nur mit den Augen, denn dich brennt die Nessel schon.
  look: elongate black weevil dusted with metallic blue-green scales, on nettles

Polydrusus:
  size: [4, 9]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Polydrusus formosus:
  name:
    fr: Charançon vert soyeux
    de: Seidiger Glanzrüssler
  size: [5, 7]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe]
  danger: harmless
  behaviour:
    en: Its green glitter is made of thousands of tiny scales, and underneath it is black. It nibbles the leaves of hazel, birch and fruit trees. Older ones get dark patches where the scales rub off.
    fr: Ses paillettes vertes sont des milliers de petites écailles ; dessous, il est noir. Il grignote les feuilles des noisetiers, des bouleaux et des arbres fruitiers. Avec l'âge, les écailles s'usent et laissent des taches sombres.
    es: Su brillo verde está hecho de miles de escamitas, y debajo es negro. Mordisquea hojas de avellanos, abedules y frutales. Con la edad pierde escamas y le salen manchas oscuras.
    de: Sein grüner Glitzer besteht aus Tausenden Schüppchen, darunter ist er schwarz. Er knabbert an Hasel, Birke und Obstbäumen. Ältere Käfer bekommen dunkle Stellen, wo die Schuppen abgerieben sind.
  look: short-snouted weevil with shining green scales, fine black lines and yellowish legs

Rhodobaenus:
  size: [6, 12]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]

Rhodobaenus quinquepunctatus:
  size: [6, 10]
  colours: [red, black]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: red long-snouted weevil with five black thorax spots and a black rear patch

Rhynchophorus:
  size: [25, 50]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Rhynchophorus ferrugineus:
  name:
    fr: Charançon rouge du palmier
    es: Picudo rojo
    de: Roter Palmrüssler
  size: [25, 40]
  colours: [red, orange, black]
  regions: [central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: harmless
  look: large rusty-red weevil with black thorax spots and a long curved snout
  larvaLook: very fat legless cream grub with a dark brown head, inside a palm

Sciaphilus asperatus:
  name:
    en: null

Scolytus:
  size: [2, 7]

Scyphophorus:
  size: [10, 19]
  colours: [black]

Sitona:
  size: [3, 7]
  colours: [brown, grey]

Sphenophorus:
  size: [5, 20]
  regions: [western-north-america, eastern-north-america, central-america]

Strophosoma:
  size: [3, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe]
