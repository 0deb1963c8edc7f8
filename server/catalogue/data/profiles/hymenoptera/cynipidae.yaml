# Model-written. See docs/catalogue.md.
Cynipidae:
  name:
    en: Gall wasps
    fr: Cynips
    es: Avispas de las agallas
    de: Gallwespen
  phrase:
    en: a gall wasp
    fr: un cynips
    es: una avispa de las agallas
    de: eine Gallwespe
  size: [1, 8]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  habitats: [oak-woods, hedges]
  danger: harmless
  dangerNote:
    en: Gall wasps cannot sting. Their galls may look like fruit, but are not for eating.
    fr: Les cynips ne piquent pas. Leurs galles ressemblent parfois à des fruits, mais ne se mangent pas.
    es: Estas avispas no pican. Sus agallas pueden parecer frutas, pero no se comen.
    de: Gallwespen können nicht stechen. Ihre Gallen sehen manchmal wie Früchte aus, sind aber nicht zum Essen.
  behaviour:
    en: These tiny wasps lay their eggs in plants, most often oaks or roses. The plant grows a gall around each larva, which is both its house and its food. Galls can look like apples, buttons, stars or balls of wool.
    fr: Ces guêpes minuscules pondent dans les plantes, surtout les chênes et les rosiers. La plante forme autour de la larve une galle, à la fois maison et garde-manger. Les galles ressemblent à des pommes, des boutons, des étoiles ou des pelotes de laine.
    es: Estas avispas diminutas ponen sus huevos en plantas, sobre todo robles y rosales. La planta forma una agalla alrededor de la larva, que es a la vez su casa y su comida. Las agallas pueden parecer manzanas, botones, estrellas u ovillos de lana.
    de: Diese winzigen Wespen legen ihre Eier in Pflanzen, meist in Eichen oder Rosen. Um die Larve wächst eine Galle, die Haus und Futter zugleich ist. Gallen können wie Äpfel, Knöpfe, Sterne oder Wollknäuel aussehen.
  look: round, spiky or woolly gall on an oak or rose; rarely the tiny humpbacked wasp

Acraspis:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america]

Acraspis alaria:
  regions: [eastern-north-america]

Acraspis erinacei:
  regions: [eastern-north-america]
  look: tiny ant-like gall wasp with reddish head, stunted wings and dark rounded abdomen

Acraspis macrocarpae:
  regions: [eastern-north-america]

Acraspis pezomachoides:
  regions: [eastern-north-america]

Acraspis prinoides:
  regions: [eastern-north-america]

Acraspis quercushirta:
  regions: [eastern-north-america]

Acraspis villosa:
  regions: [eastern-north-america]

Amphibolips:
  size: [3, 8]
  regions: [western-north-america, eastern-north-america]

Amphibolips acuminata:
  regions: [eastern-north-america]

Amphibolips confluenta:
  size: [4, 7]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: This wasp turns a young oak leaf into a green ball that later dries brown and papery. One larva lives right in the centre, wrapped in spongy padding. A neat round hole shows that the wasp has left.
    fr: Cette guêpe change une jeune feuille de chêne en une boule verte, qui devient brune et sèche comme du papier. Une seule larve vit au centre, dans un rembourrage spongieux. Un petit trou rond montre que la guêpe est partie.
    es: Esta avispa convierte una hoja tierna de roble en una bola verde, que luego se seca como papel. Una sola larva vive en el centro, envuelta en un relleno esponjoso. Un agujerito redondo indica que la avispa ya salió.
    de: Diese Wespe verwandelt ein junges Eichenblatt in eine grüne Kugel, die später braun und papierartig wird. Genau in der Mitte lebt eine Larve, schwammig gepolstert. Ein rundes Loch zeigt, dass die Wespe ausgezogen ist.
  mark:
    en: A round green or papery brown ball on oak leaves
    fr: Boule verte ou brune comme du papier sur une feuille de chêne
    es: Bola verde o parda como de papel en una hoja de roble
    de: Grüne oder papierbraune Kugel an einem Eichenblatt
  look: round green or papery brown golf-ball-sized gall on a red oak leaf

Amphibolips cookii:
  regions: [eastern-north-america]

Amphibolips nubilipennis:
  regions: [eastern-north-america]

Amphibolips quercusinanis:
  regions: [eastern-north-america]

Amphibolips quercusjuglans:
  size: [5, 8]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: It makes a round, speckled gall grow from the side of an acorn cup. The gall looks like a small plum and is red inside, with one larva at its heart.
    fr: Il fait pousser une galle ronde et mouchetée sur la cupule d'un gland. Elle ressemble à une petite prune, rouge dedans, avec une seule larve au centre.
    es: Hace crecer una agalla redonda y moteada en el capuchón de una bellota. Parece una ciruelita, roja por dentro, con una sola larva en el centro.
    de: Sie lässt am Becher einer Eichel eine runde, gesprenkelte Galle wachsen. Diese ähnelt einer kleinen Pflaume, ist innen rot und birgt eine einzige Larve.
  mark:
    en: A mottled red ball like a plum, from an acorn
    fr: Boule rouge marbrée comme une prune, née d'un gland
    es: Bola roja moteada como ciruela, que sale de una bellota
    de: Rot gefleckte Kugel wie eine Pflaume, aus einer Eichel
  look: round mottled red plum-like gall growing from an acorn cup or lying under an oak

Amphibolips quercusostensackenii:
  regions: [eastern-north-america]

Amphibolips quercuspomiformis:
  size: [3, 6]
  colours: [brown, black]
  regions: [western-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: On California's live oaks, this wasp makes round galls covered in little spikes. Its next generation makes quite different ones on the leaves, shaped like tiny mushrooms. So each wasp grows up in a home like its grandmother's.
    fr: Sur les chênes verts de Californie, cette guêpe fait des galles rondes couvertes de picots. La génération suivante en fait de tout autres sur les feuilles, en forme de petits champignons. Chaque guêpe grandit donc dans la même sorte de maison que sa grand-mère.
    es: En los encinos de California, esta avispa forma agallas redondas cubiertas de piquitos. La siguiente generación hace otras muy distintas en las hojas, como hongos diminutos. Así, cada avispa crece en una casa como la de su abuela.
    de: An Kaliforniens immergrünen Eichen bildet diese Wespe runde Gallen voller kleiner Zacken. Die nächste Generation macht an den Blättern ganz andere, die wie Pilzchen aussehen. So wächst jede Wespe in einem Haus wie dem ihrer Großmutter auf.
  mark:
    en: A green or red ball with short spines, on oak
    fr: Boule verte ou rouge à courtes épines, sur un chêne
    es: Bola verde o roja con espinas cortas, en un roble
    de: Grüne oder rote Kugel mit kurzen Stacheln, an Eiche
  look: round green to red gall covered in short spines on a coast live oak twig

Andricus:
  size: [1, 6]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [oak-woods]

Andricus aciculatus:
  regions: [eastern-north-america]

Andricus aries:
  regions: [europe]

Andricus atrimentus:
  regions: [western-north-america]

Andricus biconicus:
  regions: [eastern-north-america]

Andricus brunneus:
  regions: [western-north-america]

Andricus capillatus:
  regions: [eastern-north-america]

Andricus caputmedusae:
  regions: [europe, north-africa-middle-east]

Andricus chinquapin:
  regions: [eastern-north-america]

Andricus confertus:
  regions: [western-north-america]

Andricus coriarius:
  regions: [europe, north-africa-middle-east]

Andricus crystallinus:
  regions: [western-north-america]

Andricus curvator:
  regions: [europe, north-africa-middle-east]

Andricus dentimitratus:
  regions: [europe, north-africa-middle-east]

Andricus dimorphus:
  regions: [eastern-north-america]

Andricus foecundatrix:
  regions: [europe, north-africa-middle-east]

Andricus fullawayi:
  regions: [western-north-america]

Andricus gigas:
  regions: [western-north-america]

Andricus glutinosus:
  regions: [europe]

Andricus grossulariae:
  regions: [europe, north-africa-middle-east]

Andricus ignotus:
  regions: [eastern-north-america]

Andricus infectorius:
  regions: [europe, north-africa-middle-east]

Andricus inflator:
  regions: [europe, north-africa-middle-east]

Andricus kingi:
  size: [1.5, 3]
  colours: [brown]
  regions: [western-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Its galls are tiny red cones on the leaves of California's valley oaks. One larva lives in each, and falls with the leaf in autumn.
    fr: Ses galles sont de minuscules cônes rouges sur les feuilles des chênes de Californie. Chacune abrite une larve, qui tombe avec la feuille en automne.
    es: Sus agallas son conitos rojos en las hojas de los robles del valle de California. En cada una vive una larva, que cae con la hoja en otoño.
    de: Ihre Gallen sind winzige rote Kegel auf den Blättern kalifornischer Eichen. In jeder lebt eine Larve, die im Herbst mit dem Blatt herabfällt.
  mark:
    en: Red or pink cones on an oak leaf
    fr: Cônes rouges ou roses sur une feuille de chêne
    es: Conos rojos o rosados en una hoja de roble
    de: Rote oder rosa Kegel auf einem Eichenblatt
  look: small red or pink cone-shaped galls on a valley oak leaf

Andricus kollari:
  name:
    en: Oak Marble Gall Wasp
  size: [4, 6]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  look: tiny amber-brown gall wasp with humped thorax, round abdomen and long clear wings

Andricus lignicola:
  regions: [europe, north-africa-middle-east]

Andricus lucidus:
  regions: [europe, north-africa-middle-east]

Andricus nigricens:
  regions: [eastern-north-america]

Andricus parmula:
  regions: [western-north-america]

Andricus pattersonae:
  regions: [western-north-america]

Andricus pattoni:
  regions: [eastern-north-america]

Andricus quercuscalicis:
  regions: [europe, north-africa-middle-east]
  look: tiny brown gall wasp with humped thorax and glossy rounded abdomen

Andricus quercuscalifornicus:
  size: [3, 5]
  colours: [brown]
  regions: [western-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: The apples on California's valley oaks are not fruit, but this wasp's nurseries. Several larvae feed in the middle of each. Old ones turn black and can hang on the tree for years.
    fr: Les pommes des chênes de Californie ne sont pas des fruits, mais les berceaux de cette guêpe. Plusieurs larves mangent au centre de chacune. Les vieilles noircissent et peuvent rester des années sur l'arbre.
    es: Las manzanas de los robles de California no son frutas, sino las cunas de esta avispa. En el centro de cada una comen varias larvas. Las viejas se ponen negras y pueden seguir años en el árbol.
    de: Die Äpfel an Kaliforniens Eichen sind keine Früchte, sondern die Kinderstuben dieser Wespe. In der Mitte fressen mehrere Larven. Alte Gallen werden schwarz und können jahrelang hängen bleiben.
  mark:
    en: A smooth ball like an apple on an oak twig
    fr: Boule lisse comme une pomme sur un rameau de chêne
    es: Bola lisa como una manzana en una rama de roble
    de: Glatte Kugel wie ein Apfel an einem Eichenzweig
  look: large smooth apple-like green, red or tan gall on an oak twig

Andricus quercusflocci:
  regions: [eastern-north-america]

Andricus quercusfoliatus:
  regions: [eastern-north-america]

Andricus quercusfrondosus:
  regions: [eastern-north-america]

Andricus quercuslanigera:
  regions: [eastern-north-america]

Andricus quercuspetiolicola:
  regions: [eastern-north-america]

Andricus quercusstrobilanus:
  regions: [eastern-north-america]

Andricus quercustozae:
  regions: [europe, north-africa-middle-east]

Andricus quercusutriculus:
  regions: [eastern-north-america]

Andricus robustus:
  regions: [eastern-north-america]

Andricus solitarius:
  regions: [europe, north-africa-middle-east]

Andricus texanus:
  regions: [eastern-north-america]

Andricus vacciniifoliae:
  regions: [western-north-america]

Andricus weldi:
  regions: [eastern-north-america]

Aphelonyx cerricola:
  regions: [europe, north-africa-middle-east]

Atrusca:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america, central-america]

Atrusca capronae:
  regions: [western-north-america]

Atrusca quercuscentricola:
  regions: [eastern-north-america]

Atrusca unica:
  regions: [eastern-north-america]

Belonocnema:
  size: [2, 4]
  regions: [eastern-north-america]

Belonocnema kinseyi:
  regions: [eastern-north-america]

Belonocnema treatae:
  regions: [eastern-north-america]
  look: tiny orange-brown humpbacked gall wasp with dark-veined wings

Biorhiza pallida:
  regions: [europe, north-africa-middle-east]
  look: tiny golden-brown gall wasp with glossy round abdomen, often wingless and ant-like

Callirhytis:
  size: [1, 5]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]

Callirhytis balanacea:
  regions: [eastern-north-america]

Callirhytis clavula:
  regions: [eastern-north-america]

Callirhytis congregata:
  regions: [western-north-america]

Callirhytis flavipes:
  regions: [eastern-north-america]

Callirhytis furva:
  regions: [eastern-north-america]

Callirhytis infuscata:
  regions: [eastern-north-america]

Callirhytis lanata:
  regions: [eastern-north-america]

Callirhytis perdens:
  regions: [western-north-america]

Callirhytis perfoveata:
  regions: [western-north-america]

Callirhytis piperoides:
  regions: [eastern-north-america]

Callirhytis quercusagrifoliae:
  regions: [western-north-america]

Callirhytis quercusbatatoides:
  regions: [eastern-north-america]

Callirhytis quercuscornigera:
  regions: [eastern-north-america]

Callirhytis quercusfutilis:
  regions: [eastern-north-america]

Callirhytis quercusgemmaria:
  regions: [eastern-north-america]

Callirhytis quercusoperator:
  regions: [eastern-north-america]

Callirhytis quercuspunctata:
  regions: [eastern-north-america]

Callirhytis quercussuttoni:
  regions: [western-north-america]

Callirhytis seminator:
  size: [2, 3]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: In spring its gall appears on white oak twigs, like a cotton ball with pink spots. The fluff hides a bunch of little capsules that look like seeds. A larva grows inside each one.
    fr: Au printemps, sa galle apparaît sur les rameaux du chêne blanc, telle une boule de coton à pois roses. Le duvet cache de petites capsules semblables à des graines. Une larve grandit dans chacune.
    es: En primavera su agalla aparece en las ramitas del roble blanco, como un algodón con lunares rosas. La pelusa esconde capsulitas que parecen semillas. En cada una crece una larva.
    de: Im Frühling erscheint ihre Galle an Zweigen der Weißeiche, wie ein Wattebausch mit rosa Tupfen. Der Flaum verbirgt kleine Kapseln, die wie Samen aussehen. In jeder wächst eine Larve.
  mark:
    en: A fluffy white ball with pink spots, on oak
    fr: Boule blanche duveteuse à points roses, sur un chêne
    es: Bola blanca esponjosa con puntos rosados, en un roble
    de: Flauschige weiße Kugel mit rosa Tupfen, an Eiche
  look: fluffy white ball with pink spots on a white oak twig

Callirhytis serricornis:
  regions: [western-north-america]

Callirhytis vaccinii:
  regions: [eastern-north-america]

Cynips:
  size: [2, 5]
  regions: [western-north-america, europe, north-africa-middle-east]

Cynips conspicuus:
  regions: [western-north-america]

Cynips divisa:
  name:
    en: Red-pea Gall Wasp
  regions: [europe, north-africa-middle-east]

Cynips douglasii:
  size: [2, 4]
  colours: [brown]
  regions: [western-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: In late summer its pink galls, crowned with blunt spikes, cluster under valley oak leaves. The wasps that come out of them are all female.
    fr: En fin d'été, ses galles roses couronnées de pointes se groupent sous les feuilles des chênes de Californie. Les guêpes qui en sortent sont toutes femelles.
    es: A finales del verano, sus agallas rosas coronadas de púas se agrupan bajo las hojas del roble del valle. Las avispas que salen de ellas son todas hembras.
    de: Im Spätsommer sitzen ihre rosa Gallen mit stumpfen Zacken unter den Blättern kalifornischer Eichen. Daraus schlüpfen nur Weibchen.
  mark:
    en: Pink, flat-topped stars with blunt points under an oak leaf
    fr: Étoiles roses à dessus plat sous une feuille de chêne
    es: Estrellas rosadas y planas bajo una hoja de roble
    de: Rosa Sterne mit flacher Oberseite unter einem Eichenblatt
  look: pink flat-topped galls with blunt spines under a valley oak leaf

Cynips longiventris:
  regions: [europe, north-africa-middle-east]

Cynips mirabilis:
  regions: [western-north-america]

Cynips multipunctata:
  regions: [western-north-america]

Cynips quercus:
  regions: [europe, north-africa-middle-east]

Cynips quercusechinus:
  regions: [western-north-america]

Cynips quercusfolii:
  regions: [europe, north-africa-middle-east]
  look: tiny dark humpbacked gall wasp with hairy legs, glossy abdomen and long wings

Diastrophus:
  size: [2, 3]
  regions: [western-north-america, eastern-north-america, europe]

Diastrophus cuscutaeformis:
  regions: [eastern-north-america]

Diastrophus kincaidii:
  regions: [western-north-america]

Diastrophus nebulosus:
  regions: [eastern-north-america]

Diastrophus rubi:
  regions: [europe]

Diplolepis:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Diplolepis mayri:
  regions: [europe, north-africa-middle-east]

Diplolepis nervosa:
  regions: [europe]

Diplolepis polita:
  size: [2, 4]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [hedges, scrub]
  danger: harmless
  behaviour:
    en: It makes small prickly balls grow on top of wild rose leaves. They turn from green to red, and each shelters one larva.
    fr: Il fait pousser de petites boules épineuses sur les feuilles des rosiers sauvages. Elles passent du vert au rouge, et chacune abrite une larve.
    es: Hace crecer bolitas espinosas sobre las hojas de los rosales silvestres. Pasan del verde al rojo, y cada una cobija una larva.
    de: Sie lässt auf Wildrosenblättern stachelige Kügelchen wachsen. Diese färben sich von Grün zu Rot, und jedes birgt eine Larve.
  mark:
    en: Spiny red or green balls on wild rose leaves
    fr: Boules épineuses rouges ou vertes sur feuilles d'églantier
    es: Bolitas espinosas rojas o verdes en hojas de rosal silvestre
    de: Stachlige rote oder grüne Kugeln auf Wildrosenblättern
  look: small round spiny red or green galls clustered on wild rose leaves

Diplolepis rosae:
  name:
    fr: Cynips du rosier
    es: Avispa del bedegar
    de: Gemeine Rosengallwespe
  size: [3, 5]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [hedges, scrub]
  danger: harmless
  behaviour:
    en: This tiny wasp makes wild roses grow a shaggy red and green pompom. Inside, dozens of larvae each have their own room for the winter. Almost all of them become females.
    fr: Cette guêpe minuscule fait pousser sur les églantiers un pompon hirsute, rouge et vert. Dedans, des dizaines de larves ont chacune leur chambre pour l'hiver. Presque toutes deviendront des femelles.
    es: Esta avispita hace que los rosales silvestres formen un pompón despeinado, rojo y verde. Dentro, decenas de larvas tienen cada una su cuarto para el invierno. Casi todas serán hembras.
    de: Diese winzige Wespe lässt an Wildrosen einen struppigen rotgrünen Bommel wachsen. Darin haben Dutzende Larven je ein eigenes Zimmer für den Winter. Fast alle werden Weibchen.
  mark:
    en: A mossy red and green ball on a wild rose
    fr: Boule moussue rouge et verte sur un églantier
    es: Bola como de musgo, roja y verde, en un rosal silvestre
    de: Moosige rot-grüne Kugel an einer Wildrose
  look: mossy tangled red and green ball on a wild rose stem; tiny black and orange wasp

Diplolepis spinosissimae:
  name:
    en: null
  regions: [europe, north-africa-middle-east]

Disholcaspis:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america]

Disholcaspis cinerosa:
  regions: [eastern-north-america]

Disholcaspis eldoradensis:
  regions: [western-north-america]

Disholcaspis globosa:
  regions: [eastern-north-america]

Disholcaspis prehensa:
  regions: [western-north-america]

Disholcaspis quercusglobulus:
  regions: [eastern-north-america]

Disholcaspis quercusmamma:
  regions: [eastern-north-america]

Disholcaspis quercusvirens:
  regions: [eastern-north-america]

Disholcaspis spongiosa:
  regions: [eastern-north-america]

Dryocosmus:
  size: [1, 4]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Dryocosmus asymmetricus:
  regions: [western-north-america]

Dryocosmus castanopsidis:
  regions: [western-north-america]

Dryocosmus cinereae:
  regions: [eastern-north-america]

Dryocosmus dubiosus:
  regions: [western-north-america]

Dryocosmus floridensis:
  regions: [eastern-north-america]

Dryocosmus kuriphilus:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  look: tiny glossy black gall wasp with orange-yellow legs and clear wings

Dryocosmus minusculus:
  regions: [western-north-america]

Dryocosmus quercuslaurifoliae:
  regions: [eastern-north-america]

Dryocosmus quercuspalustris:
  regions: [eastern-north-america]

Heteroecus:
  size: [2, 4]
  regions: [western-north-america]

Heteroecus flavens:
  regions: [western-north-america]

Heteroecus pacificus:
  regions: [western-north-america]

Heteroecus sanctaeclarae:
  regions: [western-north-america]

Liposthenes glechomae:
  regions: [eastern-north-america, europe]

Neuroterus:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [oak-woods]

Neuroterus albipes:
  regions: [europe, north-africa-middle-east]

Neuroterus anthracinus:
  regions: [europe, north-africa-middle-east]

Neuroterus niger:
  regions: [eastern-north-america]

Neuroterus numismalis:
  regions: [europe, north-africa-middle-east]

Neuroterus quercusbaccarum:
  regions: [europe, north-africa-middle-east]

Neuroterus quercusbatatus:
  regions: [eastern-north-america]

Neuroterus quercusirregularis:
  regions: [eastern-north-america]

Neuroterus quercusverrucarum:
  regions: [eastern-north-america]

Neuroterus saltarius:
  regions: [eastern-north-america]

Neuroterus saltatorius:
  name:
    en: Jumping Gall Wasp
  size: [1, 2]
  regions: [western-north-america]

Neuroterus tantulus:
  regions: [eastern-north-america]

Neuroterus umbilicatus:
  regions: [eastern-north-america]

Neuroterus vesicula:
  regions: [eastern-north-america]

Pediaspis aceris:
  regions: [europe, north-africa-middle-east]

Phanacis hypochoeridis:
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]

Philonix nigra:
  regions: [eastern-north-america]

Phylloteras:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]

Phylloteras poculum:
  regions: [eastern-north-america]

Phylloteras rubinum:
  regions: [eastern-north-america]

Phylloteras volutellae:
  regions: [eastern-north-america]

Plagiotrochus quercusilicis:
  regions: [europe, north-africa-middle-east]

Trigonaspis polita:
  regions: [eastern-north-america]

Zapatella quercusphellos:
  regions: [eastern-north-america]

Zopheroteras:
  size: [1, 3]
  regions: [eastern-north-america]

Zopheroteras compressum:
  regions: [eastern-north-america]

Zopheroteras guttatum:
  regions: [eastern-north-america]

Zopheroteras sphaerula:
  regions: [eastern-north-america]
