# Model-written. See docs/catalogue.md.
Sphecidae:
  name:
    en: Thread-waisted wasps
    fr: Sphécidés
    es: Esfécidos
    de: Langstielgrabwespen
  phrase:
    en: a thread-waisted wasp
    fr: une guêpe à taille fine
    es: una avispa de cintura de hilo
    de: eine Langstielgrabwespe
  size: [12, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [sandy-ground, meadows, gardens]
  danger: caution
  dangerNote:
    en: It seldom bothers people, but females can sting if held or trapped. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle s'en prend rarement aux gens, mais la femelle peut piquer si elle est tenue ou coincée. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Casi nunca molesta a la gente, pero la hembra puede picar si se ve atrapada. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie behelligt Menschen selten, doch Weibchen können stechen, wenn sie festgehalten oder eingeklemmt werden. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: A waist as thin as a thread marks out these wasps, which drink from flowers. Each female digs a burrow, fills a hollow stem or builds with mud. She stocks her nest with caterpillars, crickets, spiders or other prey for her young.
    fr: Une taille fine comme un fil distingue ces guêpes, qui butinent les fleurs. Chaque femelle creuse un terrier, garnit une tige creuse ou bâtit avec de la boue. Elle remplit son nid de chenilles, de grillons, d'araignées ou d'autres proies pour ses petits.
    es: Una cintura fina como un hilo distingue a estas avispas, que beben en las flores. Cada hembra cava un túnel, ocupa un tallo hueco o construye con barro. Llena el nido de orugas, grillos, arañas u otras presas para sus crías.
    de: Eine fadendünne Taille kennzeichnet diese Wespen, die an Blüten trinken. Jedes Weibchen gräbt einen Gang, füllt einen hohlen Stängel oder baut mit Lehm. Ins Nest trägt es Raupen, Grillen, Spinnen oder andere Beute für die Brut.
  look: long-legged wasp with a very thin stalk-like waist, on flowers, mud or bare ground

Ammophila:
  size: [14, 38]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia, australia]

Ammophila aberti:
  regions: [western-north-america, central-america]
  look: very slender silvery-grey thread-waisted wasp with a mostly orange abdomen

Ammophila clavus:
  regions: [australia]

Ammophila nigricans:
  regions: [eastern-north-america]
  look: long blue-black thread-waisted wasp with dark wings and a red abdominal band

Ammophila pictipennis:
  regions: [eastern-north-america, central-america]
  look: black thread-waisted wasp with orange wings and an orange-red abdominal band

Ammophila procera:
  size: [22, 38]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, meadows]
  danger: caution
  behaviour:
    en: It has silver stripes on its sides and hauls one big caterpillar to each burrow. It finds the hidden entrance again by remembering landmarks.
    fr: Elle a des rayures argentées sur les flancs et traîne une grosse chenille dans chaque terrier. Elle retrouve l'entrée cachée en mémorisant des repères.
    es: Tiene rayas plateadas en los costados y arrastra una gran oruga a cada galería. Vuelve a hallar la entrada oculta recordando puntos de referencia.
    de: Sie hat silberne Seitenstreifen und schleppt in jeden Bau eine große Raupe. Den versteckten Eingang findet sie wieder, weil sie sich Landmarken merkt.
  mark:
    en: Silver stripes on the sides and an orange-banded thin waist
    fr: Traits argentés aux flancs, taille fine à bande orange
    es: Rayas plateadas en los lados, cintura fina con banda naranja
    de: Silberstreifen an den Seiten, dünne Taille mit Orange
  look: very long slim black wasp with orange abdominal band and silver stripes on the thorax sides

Ammophila sabulosa:
  regions: [europe, northern-asia]
  look: slender black thread-waisted wasp with an orange abdominal band and short clear wings

Chalybion:
  size: [12, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Chalybion bengalense:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: slender metallic blue thread-waisted wasp with lightly smoky wings

Chalybion californicum:
  size: [13, 22]
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: This blue wasp softens old mud nests with water and remodels them for her own young. She fills them with spiders, even black widows. To lure one out, she plucks its web like a trapped fly.
    fr: Cette guêpe bleue ramollit de vieux nids de boue avec de l'eau et les rénove pour ses petits. Elle les remplit d'araignées, même de veuves noires. Pour en attirer une, elle secoue sa toile comme une mouche prise au piège.
    es: Esta avispa azul ablanda con agua viejos nidos de barro y los reforma para sus crías. Los llena de arañas, incluso viudas negras. Para atraerlas, sacude la tela como una mosca atrapada.
    de: Diese blaue Wespe weicht alte Lehmnester mit Wasser auf und baut sie für ihre Brut um. Sie füllt sie mit Spinnen, sogar mit Schwarzen Witwen. Um eine anzulocken, zupft sie am Netz wie eine gefangene Fliege.
  mark:
    en: Steel blue with a thread-thin waist and hairy back
    fr: Bleu acier, taille en fil, dos velu
    es: Azul acero, con cintura de hilo y dorso peludo
    de: Stahlblau, fadendünne Taille, behaarter Rücken
  look: metallic steel-blue wasp with a short thread waist and dark blue wings

Chalybion japonicum:
  regions: [northern-asia, southern-asia]

Chalybion zimmermanni:
  regions: [western-north-america, eastern-north-america, central-america]
  look: dark metallic blue thread-waisted wasp with dusky wings and whitish thorax hair

Chlorion aerarium:
  size: [18, 30]
  colours: [blue, purple, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, fields]
  danger: caution
  behaviour:
    en: This shining blue wasp searches cracks for crickets to feed to her young. She often starts her tunnel inside a cicada killer's burrow.
    fr: Cette guêpe d'un bleu brillant fouille les fissures en quête de grillons pour ses larves. Elle commence souvent sa galerie dans le terrier d'une guêpe tueuse de cigales.
    es: Esta avispa azul brillante registra las grietas en busca de grillos para sus crías. A menudo empieza su túnel dentro del de una avispa cazadora de cigarras.
    de: Diese blau glänzende Wespe sucht in Spalten nach Grillen für ihre Brut. Oft beginnt sie ihren Gang im Bau einer Zikadenjägerin.
  mark:
    en: Brilliant blue or blue-green, with a wide head, big jaws
    fr: Bleu ou bleu-vert éclatant, tête large, grosses mâchoires
    es: Azul o verde azulado brillante, cabeza ancha, grandes mandíbulas
    de: Leuchtend blau oder blaugrün, breiter Kopf, große Kiefer
  look: large brilliant metallic blue or blue-green wasp with a broad head and dark wings

Eremnophila aureonotata:
  name:
    en: Gold-marked Thread-waisted Wasp
  size: [20, 27]
  colours: [black, white]
  regions: [eastern-north-america, central-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: Pairs of these slender wasps often fly from flower to flower joined together. The female buries one big caterpillar for each larva. Then she hides the entrance with bits of soil and leaf.
    fr: Ces guêpes très fines volent souvent en couple de fleur en fleur, attachées l'une à l'autre. La femelle enterre une grosse chenille pour chaque larve. Puis elle cache l'entrée sous de la terre et des bouts de feuille.
    es: Estas avispas finísimas suelen volar de flor en flor unidas en pareja. La hembra entierra una oruga grande para cada larva. Luego oculta la entrada con tierra y trocitos de hoja.
    de: Diese schlanken Wespen fliegen oft als verbundenes Paar von Blüte zu Blüte. Das Weibchen vergräbt für jede Larve eine große Raupe. Dann tarnt es den Eingang mit Erde und Blattstückchen.
  mark:
    en: Thread-waisted and black, with silver-gold patches on the sides
    fr: Noire à taille en fil, taches or argenté aux flancs
    es: Negra con cintura de hilo y manchas doradas en los lados
    de: Schwarz mit Fadentaille, silbergoldene Seitenflecken
  look: very slender black thread-waisted wasp with silvery-gold patches on the thorax sides

Isodontia:
  size: [14, 22]
  regions: [western-north-america, eastern-north-america, central-america, europe, new-zealand-pacific]

Isodontia auripes:
  regions: [eastern-north-america]
  look: black thread-waisted wasp with reddish-brown legs and dark violet wings

Isodontia elegans:
  regions: [western-north-america]
  look: thread-waisted wasp with golden-grey thorax fur, a reddish-brown abdomen and amber wings

Isodontia exornata:
  regions: [eastern-north-america]

Isodontia mexicana:
  name:
    fr: Isodonte mexicaine
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, europe, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: You may see her flying with a long blade of grass trailing behind. She stuffs it into a hollow stem or window frame, along with tree crickets for her young. A tuft sticking out gives the nest away.
    fr: Tu la verras peut-être voler avec un long brin d'herbe à la traîne. Elle le fourre dans une tige creuse ou un cadre de fenêtre, avec des grillons pour ses petits. Une touffe qui dépasse trahit le nid.
    es: Quizá la veas volar con una larga brizna de hierba colgando. La mete en un tallo hueco o en el marco de una ventana, junto con grillos para sus crías. Un mechón que asoma delata el nido.
    de: Vielleicht siehst du sie mit einem langen Grashalm im Schlepp fliegen. Sie stopft ihn in einen hohlen Stängel oder Fensterrahmen, zusammen mit Grillen für ihre Brut. Ein herausragendes Büschel verrät das Nest.
  mark:
    en: All black, with whitish hair and smoky brown wings
    fr: Toute noire, poils blanchâtres, ailes brun fumé
    es: Toda negra, con pelo blancuzco y alas pardas ahumadas
    de: Ganz schwarz, weißliches Haar, rauchbraune Flügel
  look: black thread-waisted wasp with whitish hair on the thorax and smoky brown wings

Isodontia philadelphica:
  regions: [western-north-america, eastern-north-america, central-america]

Podalonia tydei:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Podium luctuosum:
  regions: [eastern-north-america]

Podium rufipes:
  regions: [eastern-north-america, central-america, south-america]
  look: slim black long-necked wasp with a thread waist, red legs and banded wings

Prionyx kirbii:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Sceliphron:
  size: [14, 30]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Sceliphron assimile:
  regions: [eastern-north-america, central-america]

Sceliphron caementarium:
  name:
    fr: Pélopée maçonne
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: She rolls mud into balls at the edge of a puddle and flies them to a sheltered wall. There she builds rooms and packs them with spiders for her young. She buzzes loudly as she spreads the mud.
    fr: Elle roule des boulettes de boue au bord d'une flaque et les emporte vers un mur abrité. Elle y bâtit des loges qu'elle bourre d'araignées pour ses petits. Elle bourdonne fort en étalant la boue.
    es: Hace bolitas de barro al borde de un charco y las lleva a una pared protegida. Allí construye celdas y las llena de arañas para sus crías. Zumba con fuerza mientras extiende el barro.
    de: Am Pfützenrand rollt sie Lehmkugeln und fliegt sie zu einer geschützten Wand. Dort baut sie Kammern und stopft sie mit Spinnen für ihre Brut voll. Beim Verstreichen des Lehms summt sie laut.
  mark:
    en: Long thread-thin waist and black and yellow legs
    fr: Longue taille en fil, pattes noir et jaune
    es: Larga cintura de hilo y patas negras y amarillas
    de: Lange fadendünne Taille, schwarz-gelbe Beine
  look: black wasp with yellow-marked thorax and legs and a very long straight thread waist

Sceliphron curvatum:
  name:
    fr: Pélopée courbée
  regions: [south-america, europe, northern-asia, southern-asia]
  rarity: 2
  look: dark mud dauber wasp with a thread waist, yellow and rusty bands and brownish legs

Sceliphron deforme:
  regions: [europe, northern-asia, southern-asia]
  look: black mud dauber wasp with a thread waist and narrow yellow and brown bands

Sceliphron destillatorium:
  regions: [europe, north-africa-middle-east, northern-asia]

Sceliphron fistularium:
  regions: [central-america, south-america]

Sceliphron formosum:
  regions: [australia]

Sceliphron javanum:
  regions: [southern-asia]

Sceliphron laetum:
  regions: [australia]
  rarity: 2
  look: black and bright yellow mud dauber wasp with a long yellow waist and banded abdomen

Sceliphron madraspatanum:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Sceliphron spirifex:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: black mud dauber wasp with a very long yellow waist and yellow-banded legs

Sphex:
  size: [16, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]

Sphex argentatus:
  regions: [northern-asia, southern-asia, australia]

Sphex diabolicus:
  regions: [northern-asia, southern-asia]

Sphex dorsalis:
  regions: [eastern-north-america, central-america, south-america]

Sphex funerarius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large black digger wasp with silvery hair and an orange-red, black-tipped abdomen

Sphex habenus:
  regions: [eastern-north-america, central-america]

Sphex ichneumoneus:
  name:
    fr: Grand sphex doré
  size: [18, 28]
  colours: [orange, black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: She digs a shaft in sandy soil and stocks it with bush crickets. Before pulling one in, she always leaves it at the door and checks inside. If it has been moved meanwhile, she often starts the whole check again.
    fr: Elle creuse un puits dans le sable et le remplit de sauterelles. Avant d'en rentrer une, elle la laisse à la porte et inspecte l'intérieur. Si la proie a été déplacée entre-temps, elle recommence souvent toute l'inspection.
    es: Cava un pozo en suelo arenoso y lo llena de saltamontes verdes. Antes de meter uno, lo deja en la puerta y revisa el interior. Si mientras tanto alguien lo mueve, suele repetir toda la revisión.
    de: Sie gräbt einen Schacht in Sandboden und füllt ihn mit Laubheuschrecken. Bevor sie eine hineinzieht, legt sie sie am Eingang ab und schaut drinnen nach. Wurde die Beute inzwischen verschoben, beginnt sie die Kontrolle oft von vorn.
  mark:
    en: Golden fur, orange legs and a half-orange, half-black rear
    fr: Poils dorés, pattes orange, arrière mi-orange, mi-noir
    es: Pelo dorado, patas naranjas, abdomen mitad naranja, mitad negro
    de: Goldpelz, orange Beine, Hinterleib halb orange, halb schwarz
  look: large wasp with golden-haired thorax, orange legs and abdomen orange in front and black behind

Sphex jamaicensis:
  regions: [eastern-north-america, central-america]
  look: large digger wasp with golden thorax hair, orange-red legs and abdomen and dusky wings

Sphex latreillei:
  regions: [south-america]

Sphex lucae:
  regions: [western-north-america, central-america]
  look: black digger wasp with a red abdomen and amber wings, males all black

Sphex nudus:
  size: [17, 25]
  colours: [black, orange]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: caution
  behaviour:
    en: This black digger wasp has orange legs. It stocks its burrow with leaf-rolling crickets, which it finds hiding in the trees.
    fr: Cette guêpe fouisseuse noire a des pattes orange. Elle garnit son terrier de sauterelles enrouleuses de feuilles, qu'elle déniche dans les arbres.
    es: Esta avispa excavadora negra tiene las patas naranjas. Llena su galería de grillos enrolladores de hojas, que encuentra escondidos en los árboles.
    de: Diese schwarze Grabwespe hat orange Beine. Sie füllt ihren Bau mit blattrollenden Grillen, die sie in ihren Verstecken auf Bäumen aufspürt.
  mark:
    en: Orange legs and an all-black rear
    fr: Pattes orange, arrière tout noir
    es: Patas naranjas y abdomen todo negro
    de: Orange Beine, ganz schwarzer Hinterleib
  look: black thread-waisted wasp with orange legs, silvery-haired thorax and clear amber wings

Sphex pensylvanicus:
  name:
    fr: Grand sphex noir
  size: [22, 35]
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Its dark wings flash blue as it feeds on milkweed and mint flowers. Females carry big green bush crickets to their underground nests. Sparrows sometimes wait nearby and steal the catch.
    fr: Ses ailes sombres lancent des reflets bleus quand il butine l'asclépiade et la menthe. Les femelles portent de grosses sauterelles vertes à leur nid souterrain. Des moineaux les guettent parfois pour voler leur prise.
    es: Sus alas oscuras lanzan destellos azules mientras bebe en el algodoncillo y la menta. Las hembras llevan grandes saltamontes verdes a sus nidos subterráneos. A veces los gorriones esperan cerca y les roban la presa.
    de: Ihre dunklen Flügel blitzen blau, wenn sie an Seidenpflanzen und Minze trinkt. Die Weibchen tragen große grüne Laubheuschrecken in ihre Erdnester. Manchmal lauern Spatzen in der Nähe und stehlen die Beute.
  mark:
    en: All-black body, with dark wings that shine blue
    fr: Corps tout noir, ailes sombres à reflets bleus
    es: Cuerpo todo negro, alas oscuras de reflejos azules
    de: Ganz schwarzer Körper, dunkle blau schillernde Flügel
  look: large all-black thread-waisted wasp with smoky wings shining blue

Sphex sericeus:
  regions: [southern-asia, australia]

Sphex subtruncatus:
  regions: [southern-asia]

Sphex tepanecus:
  regions: [western-north-america, central-america]
