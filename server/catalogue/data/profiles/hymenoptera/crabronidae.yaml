# Model-written. See docs/catalogue.md.
Crabronidae:
  name:
    en: Sand wasps and their relatives
    fr: Crabronidés
    es: Crabrónidos
    de: Echte Grabwespen
  phrase:
    en: a digger wasp
    fr: une guêpe fouisseuse
    es: una avispa excavadora
    de: eine Grabwespe
  size: [6, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [sandy-ground, meadows, gardens]
  danger: caution
  dangerNote:
    en: It rarely bothers people, but females can sting if held or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle dérange rarement les gens, mais la femelle peut piquer si on la saisit ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Rara vez molesta a la gente, pero la hembra puede picar si la sujetas o la pisas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie stört Menschen kaum, doch Weibchen können stechen, wenn man sie festhält oder auf sie tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Each female nests on her own, in sand, wood or mud, and drinks nectar for energy. She hunts prey for her larvae and carries it home. Every kind has its favourite, such as flies, beetles, bees or spiders.
    fr: 'Chaque femelle niche seule, dans le sable, le bois ou la boue, et boit du nectar pour prendre des forces. Elle chasse pour ses larves et rapporte ses proies au nid. Chaque espèce a ses préférées : mouches, coléoptères, abeilles ou araignées.'
    es: Cada hembra anida sola, en arena, madera o barro, y bebe néctar para tener energía. Caza presas para sus larvas y las lleva al nido. Cada especie tiene sus favoritas, como moscas, escarabajos, abejas o arañas.
    de: Jedes Weibchen nistet für sich in Sand, Holz oder Lehm und stärkt sich mit Nektar. Es jagt Beute für seine Larven und trägt sie heim. Jede Art hat ihre Lieblingsbeute, etwa Fliegen, Käfer, Bienen oder Spinnen.
  look: sturdy big-headed wasp, often black with yellow bands, on flowers or sandy ground

Anacrabro ocellatus:
  regions: [eastern-north-america]
  look: small stocky black wasp with square head and paired yellow abdominal spots

Aphilanthops frigidus:
  regions: [western-north-america, eastern-north-america]
  look: black wasp with broad head, three yellow face stripes and yellow abdominal bands

Bembix:
  size: [13, 24]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Bembix americana:
  size: [13, 19]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, coasts]
  danger: caution
  behaviour:
    en: The female digs in loose sand like a dog, flinging it out behind her. She brings fresh flies to her larva day after day as it grows.
    fr: La femelle creuse le sable comme un chien, en le projetant derrière elle. Jour après jour, elle apporte des mouches fraîches à sa larve.
    es: La hembra cava en la arena como un perro, lanzándola hacia atrás. Día tras día lleva moscas frescas a su larva mientras crece.
    de: Das Weibchen gräbt im lockeren Sand wie ein Hund und schleudert ihn nach hinten. Tag für Tag bringt es seiner Larve frische Fliegen.
  mark:
    en: Wavy whitish bands, green eyes and yellow legs
    fr: Bandes blanchâtres ondulées, yeux verts, pattes jaunes
    es: Bandas blancuzcas onduladas, ojos verdes, patas amarillas
    de: Wellige weißliche Binden, grüne Augen, gelbe Beine
  look: stout sand wasp with green eyes, yellow legs and wavy bluish-white abdominal bands

Bembix oculata:
  regions: [europe, north-africa-middle-east, northern-asia]

Bembix rostrata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large stout sand wasp with green eyes, wavy yellow bands and beak-like mouth

Bicyrtes:
  size: [11, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Bicyrtes quadrifasciatus:
  size: [16, 20]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground, dry-grassland]
  danger: caution
  behaviour:
    en: She digs her burrow in loose sand, kicking it out behind her like a dog. Then she fills it with young stink bugs for her larva. Their smell does not put her off at all.
    fr: Elle creuse son terrier dans le sable en le rejetant derrière elle comme un chien. Puis elle le remplit de jeunes punaises pour sa larve. Leur odeur ne la dérange pas du tout.
    es: Cava su túnel en arena suelta, echándola hacia atrás como un perro. Luego lo llena de chinches apestosas jóvenes para su larva. El olor no le molesta nada.
    de: Sie gräbt ihren Gang in lockeren Sand und scharrt ihn wie ein Hund nach hinten. Dann füllt sie ihn mit jungen Stinkwanzen für ihre Larve. Der Geruch stört sie kein bisschen.
  mark:
    en: Pale bands split in the middle, and a black tail
    fr: Bandes pâles coupées au milieu, bout noir
    es: Bandas claras partidas en medio y cola negra
    de: In der Mitte geteilte helle Binden, schwarzes Ende
  look: black sand wasp with four pairs of pale bands broken in the middle and greenish eyes

Bicyrtes variegatus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Bicyrtes ventralis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: black sand wasp with tapering abdomen crossed by broken pale yellow bands

Cerceris:
  size: [7, 22]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Cerceris bicornuta:
  regions: [western-north-america, eastern-north-america, central-america]

Cerceris fumipennis:
  regions: [eastern-north-america]
  look: black wasp with smoky dark wings and one cream abdominal band

Cerceris insolita:
  regions: [eastern-north-america]

Cerceris nigrescens:
  regions: [western-north-america, eastern-north-america]
  look: small pitted black wasp with narrow whitish bands on its ribbed abdomen

Cerceris rybyensis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black wasp with ribbed abdomen, uneven yellow bands and yellow legs

Cerceris sextoides:
  regions: [western-north-america]
  look: pitted black and yellow wasp with constricted abdominal segments and yellow legs

Crabro latipes:
  regions: [western-north-america, eastern-north-america]
  look: black and yellow square-headed wasp, males with shield-like plates on their forelegs

Ectemnius:
  size: [7, 17]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Ectemnius cephalotes:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: black wasp with large square head and yellow abdominal bands and legs

Ectemnius continuus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: black square-headed wasp with silvery lip and unevenly spaced yellow abdominal marks

Ectemnius maculosus:
  regions: [eastern-north-america]
  look: black square-headed wasp with paired yellow spots along its abdomen

Larra bicolor:
  regions: [eastern-north-america, central-america, south-america]

Lestica clypeata:
  regions: [europe, north-africa-middle-east]

Mellinus arvensis:
  regions: [europe, northern-asia]
  look: glossy black and yellow wasp with narrow stalked waist and yellow-orange legs

Microbembex monodonta:
  regions: [western-north-america, eastern-north-america, central-america]

Philanthus:
  size: [7, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Philanthus bilunatus:
  regions: [eastern-north-america]
  look: small glossy black wasp with two yellow crescents and thin bands on its abdomen

Philanthus gibbosus:
  size: [8, 12]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, dry-grassland]
  danger: caution
  behaviour:
    en: This little wasp hunts sweat bees on flowers and at their nests. She flies each one home, held under her body, to a burrow in the sand. Sisters sometimes share the burrow they grew up in.
    fr: Cette petite guêpe chasse les halictes sur les fleurs et près de leurs nids. Elle les emporte sous son ventre jusqu'à un terrier dans le sable. Des sœurs partagent parfois le terrier où elles ont grandi.
    es: Esta avispita caza abejas del sudor en las flores y junto a sus nidos. Las lleva volando bajo el cuerpo hasta un túnel en la arena. A veces las hermanas comparten el túnel donde crecieron.
    de: Diese kleine Wespe jagt Furchenbienen auf Blüten und an deren Nestern. Unter dem Bauch fliegt sie jede zu ihrem Gang im Sand. Manchmal teilen sich Schwestern den Bau, in dem sie aufgewachsen sind.
  mark:
    en: Shiny black with deep pits and yellow bands
    fr: Noir brillant à creux profonds et bandes jaunes
    es: Negra brillante con hoyos profundos y bandas amarillas
    de: Glänzend schwarz mit tiefen Grübchen und gelben Binden
  look: small glossy deeply pitted black wasp with a broad head and yellow abdominal bands

Philanthus multimaculatus:
  regions: [western-north-america]
  look: small broad-headed black wasp with many pale yellow spots and bands

Philanthus politus:
  regions: [eastern-north-america]
  look: small shiny black broad-headed wasp with whitish spots and bands

Philanthus triangulum:
  name:
    fr: Philanthe apivore
    es: Lobo de las abejas
  size: [10, 17]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [sandy-ground, dry-grassland]
  danger: caution
  behaviour:
    en: The beewolf catches honey bees and carries them to her burrow in sunny sand. She grows helpful bacteria in her antennae and smears them on the nursery ceiling. They protect her young from mould.
    fr: Le philanthe capture des abeilles à miel et les emporte dans son terrier, creusé dans le sable. La femelle cultive de bonnes bactéries dans ses antennes et en enduit le plafond des chambres. Elles protègent ses petits des moisissures.
    es: Esta avispa caza abejas de la miel y las lleva a su túnel en la arena soleada. Cría bacterias útiles en las antenas y unta con ellas el techo de las cunas. Así protege del moho a sus crías.
    de: Der Bienenwolf fängt Honigbienen und trägt sie in seinen Bau im sonnigen Sand. Das Weibchen züchtet in den Fühlern nützliche Bakterien und streicht sie an die Decke der Brutkammer. Sie schützen den Nachwuchs vor Schimmel.
  mark:
    en: Black triangles down a yellow rear
    fr: Des triangles noirs le long d'un arrière jaune
    es: Triángulos negros a lo largo del abdomen amarillo
    de: Schwarze Dreiecke längs des gelben Hinterleibs
  look: big-headed wasp with yellow abdomen marked by black triangles, thick antennae and a pale face crown

Philanthus ventilabris:
  name:
    en: Flat-collared Beewolf
  regions: [western-north-america, eastern-north-america]
  look: pitted black wasp with yellow collar, yellow bands and thick antennae

Pison spinolae:
  regions: [australia, new-zealand-pacific]
  look: all-black wasp with faint silvery abdominal bands and smoky wings

Saygorytes phaleratus:
  regions: [western-north-america, eastern-north-america]

Sphecius speciosus:
  name:
    es: Avispa cazadora de cigarras
  size: [28, 45]
  colours: [black, yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, gardens]
  danger: caution
  behaviour:
    en: This huge wasp catches cicadas in the treetops and hauls them to a burrow for her young. Her load can weigh twice as much as she does. The males that zoom around the burrows are all show and have no sting.
    fr: 'Cette énorme guêpe capture des cigales dans les arbres et les traîne jusqu''à un terrier pour ses petits. Sa charge peut peser deux fois plus qu''elle. Les mâles qui foncent autour des terriers ne font que frimer : ils n''ont pas de dard.'
    es: 'Esta avispa enorme caza cigarras en los árboles y las lleva a un túnel para sus crías. Su carga puede pesar el doble que ella. Los machos que zumban junto a los nidos solo presumen: no tienen aguijón.'
    de: Diese riesige Wespe fängt Zikaden in den Bäumen und schleppt sie für ihre Brut in einen Erdgang. Die Last kann doppelt so schwer sein wie sie. Die Männchen, die um die Nester sausen, geben nur an und haben keinen Stachel.
  mark:
    en: Amber wings and black rear with three broken yellow bands
    fr: Ailes ambrées, arrière noir à trois bandes jaunes coupées
    es: Alas ámbar, abdomen negro con tres bandas amarillas cortadas
    de: Bernsteinflügel, hinten schwarz mit drei geteilten gelben Binden
  look: huge wasp with rusty thorax, amber wings and black abdomen with three broken pale yellow bands

Stictia:
  size: [22, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Stictia carolina:
  regions: [eastern-north-america]

Stictia signata:
  regions: [eastern-north-america, central-america, south-america]
  look: large sand wasp with green eyes, yellow-lined thorax and wavy yellow abdominal marks

Tachysphex nigerrimus:
  regions: [new-zealand-pacific]
  look: small shiny all-black digger wasp with pointed abdomen and spiny legs

Trypoxylon politum:
  size: [18, 25]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [towns, woods]
  danger: caution
  behaviour:
    en: It builds mud tubes side by side, like organ pipes, and fills them with spiders. Unusually for a wasp, the male stays to guard the nest.
    fr: Elle bâtit des tubes de boue côte à côte, comme des tuyaux d'orgue, et les remplit d'araignées. Fait rare chez les guêpes, le mâle garde le nid.
    es: Construye tubos de barro uno junto a otro, como los de un órgano, y los llena de arañas. Cosa rara en una avispa, el macho se queda a cuidar el nido.
    de: Sie baut Lehmröhren nebeneinander wie Orgelpfeifen und füllt sie mit Spinnen. Ungewöhnlich für eine Wespe bewacht das Männchen das Nest.
  mark:
    en: Long, slim and glossy black, with white back feet
    fr: Longue, fine, noir luisant, pieds arrière blancs
    es: Larga, fina y negra brillante, con pies traseros blancos
    de: Lang, schlank, glänzend schwarz, weiße Hinterfüße
  look: long slim glossy black wasp with white hind feet, at parallel mud tubes
