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
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: Weevils eat plants, and most have their tiny jaws at the tip of a snout. Their legless grubs live in seeds, stems, wood or soil. Many drop off a leaf and play dead when disturbed.
    fr: Les charançons mangent des plantes, et la plupart ont leurs petites mâchoires au bout d'un museau. Leurs larves sans pattes vivent dans les graines, les tiges, le bois ou le sol. Dérangés, beaucoup se laissent tomber et font le mort.
    es: Los gorgojos comen plantas, y casi todos tienen las mandíbulas en la punta de un hocico. Sus larvas sin patas viven en semillas, tallos, madera o tierra. Muchos se dejan caer y se hacen los muertos.
    de: Rüsselkäfer fressen Pflanzen, und bei den meisten sitzen die Kiefer an der Spitze eines Rüssels. Die beinlosen Larven leben in Samen, Stängeln, Holz oder Erde. Viele lassen sich bei Störung fallen und stellen sich tot.
  look: hard-bodied beetle with a snout and elbowed, clubbed antennae

Andrion regensteinense:
  regions: [western-north-america, europe]

Anthonomus:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Anthonomus pedicularius:
  regions: [europe]
  look: tiny reddish-brown weevil with a white crossband and slender snout

Anthonomus pomorum:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small grey-brown weevil with a pale V across its wing cases

Anthonomus quadrigibbus:
  regions: [western-north-america, eastern-north-america]
  look: small humped reddish-brown weevil with four rear bumps and a long snout

Anthonomus rectirostris:
  regions: [europe, northern-asia]

Anthonomus rubi:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny dull black weevil with a long thin snout and white dot behind the thorax

Aphrastus taeniatus:
  regions: [eastern-north-america]

Artipus floridanus:
  regions: [eastern-north-america, central-america]
  look: small chalky grey-white weevil with a short broad snout and rows of pits

Barynotus obscurus:
  regions: [western-north-america, eastern-north-america, europe]
  look: stout round-backed weevil mottled grey-brown with a short thick snout

Barypeithes pellucidus:
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2
  look: tiny shiny brown short-snouted weevil with sparse upright hairs and amber legs

Bothynoderes affinis:
  regions: [europe, north-africa-middle-east, northern-asia]

Brachycerus obesus:
  regions: [sub-saharan-africa]

Brachycerus undatus:
  regions: [europe, north-africa-middle-east]

Brachyderes incanus:
  regions: [europe]

Brachyolus punctatus:
  regions: [new-zealand-pacific]

Brachypera zoilus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Bradybatus kellneri:
  regions: [europe]

Cactophagus spinolae:
  name:
    es: Picudo del nopal
  size: [18, 28]
  colours: [black, orange, red]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: This big black weevil, often with orange bars, feeds on prickly pears. Its larvae tunnel inside the pads, which leak lumps of gum.
    fr: Ce gros charançon noir, souvent barré d'orange, se nourrit de figuiers de Barbarie. Ses larves creusent les raquettes, d'où suinte de la gomme.
    es: Este gran picudo negro, a menudo con barras naranjas, se alimenta de nopales. Sus larvas excavan las pencas, que sueltan grumos de goma.
    de: Dieser große schwarze Rüsselkäfer, oft mit orangen Binden, frisst an Feigenkakteen. Seine Larven bohren in den Trieben, aus denen dann Gummi quillt.
  mark:
    en: Black with a long snout, often two orange-red bands
    fr: Noir à long museau, souvent deux bandes rouge orangé
    es: Negro de trompa larga, a menudo con dos bandas rojizas
    de: Schwarz mit langem Rüssel, oft zwei orangerote Binden
  look: large black weevil, often with orange-red bands, on prickly pear

Calomycterus setarius:
  regions: [eastern-north-america, northern-asia]
  look: small plump grey-mottled weevil with short bristles and a stubby snout

Ceutorhynchus pallidactylus:
  mark:
    en: Mottled grey with a white back spot and reddish feet
    fr: Gris marbré, point blanc sur le dos, pieds roux
    es: Gris moteado, punto blanco en el dorso, pies rojizos
    de: Grau meliert, weißer Rückenfleck, rötliche Füße
  look: tiny round mottled grey weevil with a white back spot and reddish feet

Charagmus gressorius:
  regions: [europe, north-africa-middle-east]

Chlorophanus viridis:
  regions: [europe]

Cholus annulatus:
  regions: [south-america]

Chrysolopus spectabilis:
  regions: [australia]
  look: large black weevil splashed with metallic green or turquoise patches

Cionus:
  size: [3.5, 5]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Cionus scrophulariae:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small round chequered grey weevil with a cream thorax and black back spot

Cionus tuberculosus:
  regions: [europe, northern-asia]
  look: small round dark weevil with a black back spot and ochre-sided thorax

Cleonis pigra:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: elongated grey weevil with dark V-shaped bands and a thick grooved snout

Cleopus japonicus:
  regions: [northern-asia, new-zealand-pacific]

Compsus auricephalus:
  regions: [eastern-north-america, central-america]
  look: chalky white or pale green ridged weevil with a short golden-tinted snout

Compsus niveus:
  regions: [south-america]

Compsus viridivittatus:
  regions: [south-america]

Conotrachelus:
  size: [3.5, 7]
  regions: [western-north-america, eastern-north-america]

Conotrachelus anaglypticus:
  regions: [eastern-north-america]
  look: small ridged dark reddish-brown weevil with yellowish shoulder patches

Conotrachelus naso:
  regions: [eastern-north-america]
  look: small mottled reddish-brown weevil with a pale rear band and long curved snout

Conotrachelus nenuphar:
  regions: [eastern-north-america]
  rarity: 2
  look: small warty dark brown weevil with black humps and a whitish and ochre band

Conotrachelus posticatus:
  regions: [eastern-north-america]
  look: small rough brown weevil with fine ridges and a pale band near the rear

Conotrachelus seniculus:
  regions: [eastern-north-america]

Cosmopolites sordidus:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: elongated black weevil with a long pitted thorax, grooved wing cases and curved snout

Cratosomus punctulatus:
  regions: [central-america, south-america]

Cryptorhynchus lapathi:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: rough black weevil with a white rear end, like a bird dropping

Curculio:
  size: [4, 10]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods, woods, hedges]

Curculio elephas:
  regions: [europe, north-africa-middle-east]
  look: tawny golden weevil with an extremely long hair-thin curved snout

Curculio glandium:
  name:
    fr: Balanin des glands
    de: Eichelbohrer
  size: [4, 8]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  look: mottled tan-brown weevil with big black eyes and a long thin reddish snout

Curculio nucum:
  name:
    en: Nut Weevil
    fr: Balanin des noisettes
    es: Gorgojo de la avellana
    de: Haselnussbohrer
  size: [6, 9]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  rarity: 2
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

Cydianerus latruncularius:
  regions: [south-america]

Cyphocleonus achates:
  regions: [western-north-america, europe]
  look: large thick-snouted weevil marbled in grey, white and dark brown

Cyphocleonus dealbatus:
  regions: [europe, northern-asia]

Cyrtepistomus castaneus:
  size: [4.5, 6]
  colours: [brown, green]
  regions: [eastern-north-america, northern-asia]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This small weevil from Asia chews the edges of oak and chestnut leaves. Its grubs feed on fine roots. It flies to lights, and in autumn often wanders indoors by mistake.
    fr: Ce petit charançon d'Asie ronge le bord des feuilles de chêne et de châtaignier. Ses larves mangent de fines racines. Attiré par les lumières, il entre souvent par erreur dans les maisons en automne.
    es: Este pequeño gorgojo de Asia roe los bordes de las hojas de roble y castaño. Sus larvas comen raíces finas. Vuela hacia las luces y en otoño suele entrar en las casas por error.
    de: Dieser kleine Rüsselkäfer aus Asien benagt die Ränder von Eichen- und Kastanienblättern. Seine Larven fressen feine Wurzeln. Er fliegt ans Licht und verirrt sich im Herbst oft ins Haus.
  mark:
    en: Chestnut brown with grey-green dust and a short snout
    fr: Châtain poudré de gris-vert, museau court
    es: Castaño con polvillo gris verdoso y trompa corta
    de: Kastanienbraun, graugrün bestäubt, kurzer Rüssel
  look: small chestnut-brown broad-nosed weevil thinly dusted with greenish-grey scales

Dermatoxenus caesicollis:
  regions: [northern-asia]

Diaprepes abbreviatus:
  name:
    es: Picudo de la raíz de los cítricos
  size: [10, 19]
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: This striped weevil came to Florida from the Caribbean. It glues its eggs between two leaves, and the larvae drop down to eat the roots of citrus trees.
    fr: Ce charançon rayé est venu des Caraïbes en Floride. Il colle ses œufs entre deux feuilles, et les larves tombent au sol pour manger les racines des agrumes.
    es: Este picudo rayado llegó a Florida desde el Caribe. Pega sus huevos entre dos hojas, y las larvas caen al suelo para comer raíces de cítricos.
    de: Dieser gestreifte Rüsselkäfer kam aus der Karibik nach Florida. Er klebt seine Eier zwischen zwei Blätter, und die Larven fallen herab und fressen Zitruswurzeln.
  mark:
    en: Raised black stripes on an orange, yellow or white back
    fr: Rayures noires en relief sur dos orange, jaune ou blanc
    es: Rayas negras en relieve sobre naranja, amarillo o blanco
    de: Erhabene schwarze Streifen auf Orange, Gelb oder Weiß
  look: large broad-nosed weevil with orange, yellow or white scales and black stripes

Dorytomus longimanus:
  regions: [europe, north-africa-middle-east, northern-asia]

Dryophthorus americanus:
  regions: [eastern-north-america]
  look: tiny narrow dull blackish weevil with deeply grooved wing cases

Enteles vigorsii:
  regions: [australia]

Episomus chinensis:
  regions: [southern-asia]

Episomus turritus:
  regions: [northern-asia]

Ericydeus lautus:
  regions: [western-north-america, central-america]

Eudiagogus:
  size: [5, 8]
  regions: [eastern-north-america, central-america, south-america]

Eudiagogus episcopalis:
  regions: [south-america]

Eudiagogus pulcher:
  regions: [eastern-north-america, central-america]

Eudiagogus rosenschoeldi:
  regions: [eastern-north-america]
  look: small black short-snouted weevil with uneven pinkish-gold stripes

Euplatypus compositus:
  regions: [eastern-north-america]
  look: tiny long cylindrical reddish-brown beetle with a flat face and pointed wing tips

Eurhinus magnificus:
  regions: [eastern-north-america, central-america]

Eusomus ovulum:
  regions: [europe, northern-asia]

Eutyrhinus meditabundus:
  regions: [australia]

Exophthalmus jekelianus:
  regions: [central-america, south-america]

Gonipterus platensis:
  regions: [western-north-america, south-america, europe, sub-saharan-africa, australia, new-zealand-pacific]
  look: stout reddish-brown short-snouted weevil with a pale X across its back

Homalinotus coriaceus:
  regions: [south-america]

Hylesinus varius:
  regions: [europe, north-africa-middle-east]

Hylobius:
  size: [8, 14]
  colours: [brown]
  regions: [europe, northern-asia]

Hylobius abietis:
  regions: [europe, northern-asia]
  habitats: [conifer-woods]
  look: large dark brown weevil with broken bands of yellow flecks

Hypera:
  size: [3, 6]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Hypera nigrirostris:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small green weevil with a slender black snout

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

Hypera rumicis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small mottled brown weevil with a pale-striped thorax and darker saddle

Hypomeces pulviger:
  regions: [southern-asia]
  look: broad-snouted weevil dusted in glittering green and golden-yellow powder

Ips typographus:
  name:
    fr: Bostryche typographe
    de: Buchdrucker
  size: [4, 5.5]
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [conifer-woods]
  rarity: 2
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
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: The female bores into a thistle bud and lays an egg inside. Her larva eats the growing seeds, so the flower often never opens.
    fr: La femelle perce un bouton de chardon et y pond un œuf. Sa larve mange les jeunes graines, si bien que la fleur ne s'ouvre souvent jamais.
    es: La hembra perfora un capullo de cardo y pone un huevo dentro. Su larva se come las semillas, y muchas veces la flor no llega a abrirse.
    de: Das Weibchen bohrt eine Distelknospe an und legt ein Ei hinein. Die Larve frisst die jungen Samen, sodass die Blüte oft nie aufgeht.
  mark:
    en: Dark oval with patches of grey-yellow fuzz
    fr: Ovale sombre à plaques de duvet gris-jaune
    es: Óvalo oscuro con parches de pelusa amarillenta
    de: Dunkles Oval mit graugelben Flaumflecken
  look: oval dark weevil with patches of grey-yellow down, on thistle buds

Larinus minutus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small oval mottled grey-brown weevil with a short thick snout

Larinus obtusus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: plump dark weevil with yellowish hair patches and a short blunt snout

Larinus sturnus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout oval black weevil dappled with yellow-grey patches, with a long curved snout

Larinus turbinatus:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: plump dark weevil dusted yellowish, with a short straight conical snout

Lechriops oculatus:
  regions: [eastern-north-america]
  look: tiny diamond-shaped brown weevil with white markings and huge eyes

Leptopius duponti:
  regions: [australia]

Lepyrus capucinus:
  regions: [europe]
  look: grey-brown weevil with a pale-edged thorax and tiny pale spots near the rear

Lepyrus palustris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: grey-brown weevil with a white dot on each wing case and pale thorax stripes

Lignyodes bischoffi:
  regions: [eastern-north-america, europe]

Lignyodes enucleator:
  regions: [europe]

Liophloeus tessulatus:
  regions: [europe]
  look: plump grey-brown short-snouted weevil with faintly chequered wing cases

Liparus:
  size: [10, 21]
  colours: [black]
  regions: [europe]

Liparus coronatus:
  regions: [europe]
  look: large glossy black weevil with a yellow collar line and yellow thorax spots

Liparus germanus:
  regions: [europe]

Liparus glabrirostris:
  regions: [europe]
  look: very large black weevil dappled with many small yellow hair patches

Listroderes costirostris:
  regions: [western-north-america, eastern-north-america, south-america, europe, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  look: dull grey-brown weevil with a pale V near the rear and a stout snout

Lixus:
  size: [5, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Lixus anguinus:
  regions: [europe, north-africa-middle-east]

Lixus bardanae:
  regions: [europe, north-africa-middle-east, northern-asia]

Lixus concavus:
  regions: [western-north-america, eastern-north-america]
  look: long cylindrical dark weevil dusted with rusty-yellow powder

Lixus fasciculatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Lixus filiformis:
  regions: [europe, north-africa-middle-east]

Lixus iridis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: long narrow yellow-green powdered weevil with two pointed tail tips

Lixus juncii:
  regions: [europe, north-africa-middle-east]
  look: long narrow dark powdered weevil with a white stripe along its sides

Lixus ochraceus:
  regions: [europe, north-africa-middle-east]

Lixus pulverulentus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: long cylindrical blackish weevil coated with yellow or rusty dust

Lixus punctiventris:
  regions: [europe, north-africa-middle-east]

Lixus subtilis:
  regions: [europe, north-africa-middle-east, northern-asia]

Lixus vilis:
  regions: [europe, north-africa-middle-east]

Madarellus undulatus:
  regions: [eastern-north-america]
  look: tiny glossy black weevil with rippled wing cases and often a red thorax

Malvaevora timida:
  regions: [europe, north-africa-middle-east]

Mecinus pascuorum:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: tiny oblong weevil with grey hair over dark or reddish wing cases

Mecinus pyraster:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: tiny narrow cylindrical black weevil with sparse grey hair

Mesites pallidipennis:
  regions: [europe, north-africa-middle-east]

Metamasius:
  size: [9, 16]
  regions: [eastern-north-america, central-america, south-america]

Metamasius callizona:
  regions: [eastern-north-america, central-america]
  look: black weevil with one yellow-orange band across its wing cases

Metamasius hemipterus:
  regions: [eastern-north-america, central-america, south-america]
  look: sleek weevil streaked and blotched in orange-red and black, with a curved snout

Metapocyrtus adspersus:
  regions: [southern-asia]

Mogulones geographicus:
  regions: [europe, australia]

Mononychus punctumalbum:
  regions: [europe, north-africa-middle-east]

Mononychus vulpeculus:
  regions: [eastern-north-america]
  look: small round black weevil with pale yellowish underside and a slender snout

Myllocerus undecimpustulatus:
  regions: [eastern-north-america, southern-asia]
  look: whitish-grey short-snouted weevil with black mottling and a yellowish head

Naupactus:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, south-america, sub-saharan-africa, australia, new-zealand-pacific]

Naupactus auricinctus:
  regions: [south-america]

Naupactus leucoloma:
  regions: [western-north-america, eastern-north-america, south-america, sub-saharan-africa, australia, new-zealand-pacific]
  rarity: 2
  look: grey-brown short-snouted weevil with a white stripe along each side

Naupactus peregrinus:
  regions: [eastern-north-america, south-america]

Naupactus xanthographus:
  regions: [south-america]
  look: long-legged grey-brown weevil with yellow lengthwise stripes and a short snout

Nedyus quadrimaculatus:
  regions: [europe, northern-asia]
  look: tiny round blackish weevil with white side patches and a long thin snout

Ochyromera ligustri:
  regions: [eastern-north-america, northern-asia]

Odontocorynus salebrosus:
  regions: [eastern-north-america]

Odontocorynus umbellae:
  regions: [eastern-north-america]

Odontopus calceatus:
  regions: [eastern-north-america]
  look: tiny round glossy black weevil with grooved wing cases and thick front thighs

Orchestes:
  size: [2, 3.5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Orchestes fagi:
  regions: [eastern-north-america, europe]
  look: tiny black weevil with grey down, pale antennae and thick jumping hind legs

Orchestes quercus:
  regions: [europe]
  look: tiny reddish-brown weevil with large black eyes and thick jumping hind legs

Orchestes steppensis:
  regions: [western-north-america, eastern-north-america, northern-asia]

Orthorhinus cylindrirostris:
  regions: [australia]
  look: knobbly brown and grey weevil with long front legs and a long straight snout

Orthorhinus klugii:
  regions: [australia]

Otiorhynchus:
  size: [4, 13]

Otiorhynchus armadillo:
  regions: [europe]
  look: broad blackish short-snouted weevil with wrinkled wing cases and faint pale flecks

Otiorhynchus crataegi:
  regions: [europe]
  look: small round-bodied mottled brown weevil with a short snout and long elbowed antennae

Otiorhynchus cribricollis:
  regions: [western-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: dark brown short-snouted weevil with pitted thorax and bristly grooved wing cases

Otiorhynchus fullo:
  regions: [europe]

Otiorhynchus gemmatus:
  regions: [europe]
  look: black short-snouted weevil dotted with pale greenish scale patches

Otiorhynchus ligustici:
  look: large round-backed dusty grey weevil with grainy thorax and short snout

Otiorhynchus ovatus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small shiny blackish egg-shaped weevil with reddish legs and a short snout

Otiorhynchus raucus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: short-snouted weevil with a black thorax and round grey-brown mottled wing cases

Otiorhynchus rugosostriatus:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: dark reddish-brown short-snouted weevil with rough beaded wing cases

Otiorhynchus singularis:
  regions: [western-north-america, eastern-north-america, europe]
  look: clay-brown speckled short-snouted weevil with rows of tiny ringed pits

Otiorhynchus sulcatus:
  name:
    fr: Otiorhynque de la vigne
    es: Gorgojo de la vid
    de: Gefurchter Dickmaulrüssler
  size: [8, 11]
  colours: [black]
  regions: [western-north-america, eastern-north-america, south-america, europe, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens]
  danger: harmless
  behaviour:
    en: At night it bites notches round the edges of leaves, like a ticket punch. Its grubs eat roots in flowerpots. Every one is a female, and she lays eggs without needing a male.
    fr: La nuit, il découpe des encoches au bord des feuilles, comme une poinçonneuse. Ses larves mangent les racines dans les pots. Il n'y a que des femelles, qui pondent sans avoir besoin de mâle.
    es: De noche recorta muescas en el borde de las hojas, como una perforadora. Sus larvas comen raíces en las macetas. Todos son hembras y ponen huevos sin necesitar un macho.
    de: Nachts beißt er Buchten in Blattränder wie eine Lochzange. Seine Larven fressen Wurzeln in Blumentöpfen. Es gibt nur Weibchen, und sie legen Eier ganz ohne Männchen.
  mark:
    en: Grooved black back with tiny yellowish flecks
    fr: Dos noir rainuré à petites touches jaunâtres
    es: Dorso negro con surcos y motitas amarillentas
    de: Gefurchter schwarzer Rücken mit gelblichen Tupfen
  look: matt black grooved weevil with tiny yellowish tufts and a broad snout
  larvaLook: plump legless cream C-shaped grub with a brown head among roots

Oxyops fasciatus:
  regions: [australia]

Pachnaeus litus:
  regions: [eastern-north-america, central-america]
  look: bright powdery blue-green weevil with a short broad snout

Pachylobius picivorus:
  regions: [eastern-north-america]
  look: robust dark brown weevil with small yellowish hair patches and thick legs

Pachyrhinus lethierryi:
  regions: [europe]
  look: small shimmering green weevil with yellowish legs and a very short snout

Pandeleteius hilaris:
  regions: [eastern-north-america]
  look: small mottled grey-brown weevil with a short snout and enlarged front legs

Pantomorus cervinus:
  size: [6, 9]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: It leaves ragged edges on rose and citrus leaves, feeding mostly at night. It cannot fly. Even so, it has travelled from South America round the world, hidden among plants.
    fr: Il déchiquette le bord des feuilles de rosiers et d'agrumes, surtout la nuit. Il ne sait pas voler. Pourtant, parti d'Amérique du Sud, il a fait le tour du monde, caché dans des plantes.
    es: Deja mordidos los bordes de las hojas de rosales y cítricos, sobre todo de noche. No puede volar. Aun así, desde Sudamérica ha dado la vuelta al mundo, escondido entre plantas.
    de: Meist nachts zerfranst er die Blätter von Rosen und Zitrusbäumen. Fliegen kann er nicht. Trotzdem ist er, in Pflanzen versteckt, von Südamerika aus um die Welt gereist.
  mark:
    en: A short slanting white mark on each grey-brown side
    fr: Un court trait blanc oblique sur chaque flanc gris-brun
    es: Una rayita blanca oblicua en cada costado pardo
    de: Ein kurzer weißer Schrägstrich an jeder graubraunen Seite
  look: grey-brown broad-nosed weevil with a short slanting white mark on each side

Parethelcus pollinarius:
  regions: [europe]
  look: tiny squat dusty brown weevil with a long snout and knobbed thorax

Peritelus sphaeroides:
  regions: [europe]

Philopedon plagiatum:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: globular sandy-grey weevil with faint brown stripes and a short snout

Phlyctinus callosus:
  regions: [sub-saharan-africa, australia, new-zealand-pacific]

Phyllobius:
  size: [3, 12]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Phyllobius arborator:
  regions: [europe]
  look: slender metallic green weevil with upright dark hairs and brownish legs

Phyllobius argentatus:
  regions: [europe, northern-asia]
  look: shining golden-green short-snouted weevil with yellowish antennae and swollen thighs

Phyllobius betulinus:
  regions: [europe]

Phyllobius glaucus:
  regions: [europe]
  look: long greenish-bronze short-snouted weevil with reddish-orange legs

Phyllobius intrusus:
  regions: [western-north-america, eastern-north-america, northern-asia]
  look: slender metallic green-dusted short-snouted weevil with yellowish-brown legs

Phyllobius maculicornis:
  regions: [europe, northern-asia]

Phyllobius oblongus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small short-snouted weevil with brown wing cases and black head and thorax

Phyllobius pomaceus:
  name:
    en: Green Nettle Weevil
    fr: Charançon de l'ortie
  size: [7, 10]
  colours: [green, blue, black]
  regions: [europe, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: In late spring, nettle patches sparkle with these weevils. They munch the leaves and never seem to get stung. Look with your eyes only, because the nettle will sting you.
    fr: À la fin du printemps, les orties scintillent de ces charançons. Ils en croquent les feuilles sans jamais sembler se piquer. Regarde seulement avec les yeux, car l'ortie, elle, te piquera.
    es: A finales de primavera, las ortigas centellean con estos gorgojos. Se comen las hojas sin que parezca picarles. Mira sin tocar, porque a ti la ortiga sí te picará.
    de: Im späten Frühling glitzern Brennnesseln von diesen Käfern. Sie fressen die Blätter und scheinen sich nie zu brennen. Schau nur mit den Augen, denn dich brennt die Nessel schon.
  mark:
    en: Long body dusted with glittery blue-green
    fr: Corps allongé poudré de paillettes bleu-vert
    es: Cuerpo alargado con polvillo brillante verde azulado
    de: Langer Körper, blaugrün glitzernd bestäubt
  look: elongate black weevil dusted with metallic blue-green scales, on nettles

Phyllobius pyri:
  regions: [europe, northern-asia]
  look: coppery-bronze short-snouted weevil with a finely striped look and reddish legs

Phyllobius roboretanus:
  regions: [europe]

Phyllobius virideaeris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale green short-snouted weevil with yellowish legs and antennae

Phyllobius viridicollis:
  regions: [europe]

Polydrusus:
  size: [4, 9]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Polydrusus cervinus:
  regions: [eastern-north-america, europe, northern-asia]
  look: small coppery-brown short-snouted weevil chequered with dark bare spots

Polydrusus formosus:
  name:
    fr: Charançon vert soyeux
    de: Seidiger Glanzrüssler
  size: [5, 7]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Its green glitter is made of thousands of tiny scales, and underneath it is black. It nibbles the leaves of hazel, birch and fruit trees. Older ones get dark patches where the scales rub off.
    fr: Ses paillettes vertes sont des milliers de petites écailles ; dessous, il est noir. Il grignote les feuilles des noisetiers, des bouleaux et des arbres fruitiers. Avec l'âge, les écailles s'usent et laissent des taches sombres.
    es: Su brillo verde está hecho de miles de escamitas, y debajo es negro. Mordisquea hojas de avellanos, abedules y frutales. Con la edad pierde escamas y le salen manchas oscuras.
    de: Sein grüner Glitzer besteht aus Tausenden Schüppchen, darunter ist er schwarz. Er knabbert an Hasel, Birke und Obstbäumen. Ältere Käfer bekommen dunkle Stellen, wo die Schuppen abgerieben sind.
  mark:
    en: Shimmering green with fine black lines and yellowish legs
    fr: Vert scintillant à fines lignes noires, pattes jaunâtres
    es: Verde reluciente con finas líneas negras, patas amarillentas
    de: Schimmernd grün, feine schwarze Linien, gelbliche Beine
  look: short-snouted weevil with shining green scales, fine black lines and yellowish legs

Polydrusus impressifrons:
  regions: [western-north-america, eastern-north-america, europe]
  look: slender pale metallic green weevil with fine dark grooves and yellowish legs

Polydrusus inustus:
  regions: [europe, northern-asia]

Polydrusus mollis:
  regions: [europe, northern-asia]
  look: pear-shaped coppery-brown short-snouted weevil with finely lined wing cases

Polydrusus picus:
  regions: [europe]

Polydrusus pilosus:
  regions: [europe, northern-asia]

Polydrusus pterygomalis:
  regions: [europe]
  look: glittering green short-snouted weevil with yellow legs and bulging temples

Polydrusus tereticollis:
  regions: [europe, northern-asia]
  look: small brown short-snouted weevil with wavy pale grey bands

Pseudocleonus cinereus:
  regions: [europe]

Pseudocneorhinus bifasciatus:
  regions: [eastern-north-america, northern-asia]
  look: plump pear-shaped grey-brown weevil with two darker bands and a stubby snout

Pseudoedophrys hilleri:
  regions: [eastern-north-america, northern-asia]

Rhadinosomus acuminatus:
  regions: [new-zealand-pacific]

Rhinocyllus conicus:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: oblong dark weevil mottled with ochre hair tufts, with a very short snout

Rhinostomus barbirostris:
  regions: [central-america, south-america]
  look: large long black weevil with long front legs and a golden brush on its snout

Rhinusa tetra:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small plump weevil covered in yellowish-grey hair, with a thin snout

Rhodobaenus:
  size: [6, 12]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]

Rhodobaenus quinquepunctatus:
  size: [6, 10]
  colours: [red, black]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: This red weevil has black spots on its shoulders. It breeds in the stems of cocklebur, ragweed and other plants of the daisy family.
    fr: Ce charançon rouge a des points noirs sur le thorax. Il se reproduit dans les tiges de lampourde, d'ambroisie et d'autres plantes de la famille des marguerites.
    es: Este picudo rojo tiene puntos negros en el tórax. Cría en los tallos del cadillo, la ambrosía y otras plantas de la familia de las margaritas.
    de: Dieser rote Rüsselkäfer hat schwarze Punkte auf dem Halsschild. Er brütet in den Stängeln von Spitzklette, Ambrosia und anderen Korbblütlern.
  mark:
    en: Red with five collar spots and a black rear patch
    fr: Rouge, cinq points au col, tache noire à l'arrière
    es: Rojo, con cinco puntos en el cuello y mancha negra detrás
    de: Rot mit fünf Halspunkten und schwarzem Fleck hinten
  look: red long-snouted weevil with five black thorax spots and a black rear patch

Rhodobaenus sanguineus:
  regions: [central-america]

Rhodobaenus tredecimpunctatus:
  regions: [western-north-america, eastern-north-america, central-america]

Rhyephenes humeralis:
  regions: [south-america]

Rhyephenes maillei:
  regions: [south-america]

Rhynchophorus:
  size: [25, 50]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Rhynchophorus cruentatus:
  regions: [eastern-north-america]
  look: very large long-snouted weevil, black or boldly patterned in red and black

Rhynchophorus ferrugineus:
  name:
    fr: Charançon rouge du palmier
    es: Picudo rojo
    de: Roter Palmrüssler
  size: [25, 40]
  colours: [red, orange, black]
  regions: [central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [towns, orchards]
  danger: harmless
  behaviour:
    en: Its fat larvae eat out the heart of a palm until the crown falls. It spread from tropical Asia with traded palms and has killed many around the Mediterranean.
    fr: Ses grosses larves dévorent le cœur d'un palmier jusqu'à faire tomber sa couronne. Venu d'Asie tropicale avec des palmiers, il en a tué beaucoup autour de la Méditerranée.
    es: Sus gordas larvas devoran el corazón de la palmera hasta que cae la copa. Salió del Asia tropical con el comercio de palmeras y ha matado muchas en el Mediterráneo.
    de: Seine dicken Larven fressen das Herz einer Palme, bis die Krone fällt. Mit Palmen kam er aus dem tropischen Asien und hat am Mittelmeer viele getötet.
  mark:
    en: Rusty red with black collar spots and a long snout
    fr: Rouille, taches noires au col, long museau
    es: Rojo óxido, manchas negras en el cuello, trompa larga
    de: Rostrot mit schwarzen Halsflecken und langem Rüssel
  look: large rusty-red weevil with black thorax spots and a long curved snout
  larvaLook: very fat legless cream grub with a dark brown head, inside a palm

Rhynchophorus palmarum:
  regions: [western-north-america, central-america, south-america]
  look: very large velvety black weevil with short grooved wing cases and a long snout

Rhyssomatus lineaticollis:
  regions: [eastern-north-america]
  look: stout dull black weevil with ridged wing cases and finely furrowed thorax

Rhytideres plicatus:
  regions: [europe, north-africa-middle-east]

Romualdius scaber:
  regions: [western-north-america, eastern-north-america, europe]
  look: tiny bristly earth-brown weevil with an oval body and short snout

Sciaphilus asperatus:
  name:
    en: null
  regions: [western-north-america, eastern-north-america, europe]
  look: small round-backed grey-brown weevil with upright bristles and a short snout

Sciopithes obscurus:
  regions: [western-north-america]
  look: grey-brown short-snouted weevil with a wavy dark band across its rear

Scolopterus aequus:
  regions: [new-zealand-pacific]

Scolytus:
  size: [2, 7]

Scolytus multistriatus:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny stubby glossy bark beetle with black thorax and red-brown wing cases

Scolytus ratzeburgii:
  regions: [europe, northern-asia]

Scyphophorus:
  size: [10, 19]
  colours: [black]

Scyphophorus acupunctatus:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: matt black weevil with a long smooth thorax, grooved wing cases and curved snout

Scyphophorus yuccae:
  regions: [western-north-america, central-america]
  mark:
    en: Flat, grooved black back and a long snout
    fr: Dos noir plat et rainuré, long museau
    es: Dorso negro plano con surcos y trompa larga
    de: Flacher, gefurchter schwarzer Rücken, langer Rüssel
  look: flat-backed black weevil with deeply grooved wing cases and a long snout

Sipalinus gigas:
  regions: [northern-asia, southern-asia]
  look: very large rough knobbly grey-brown weevil with black dashes and a long snout

Sitona:
  size: [3, 7]
  colours: [brown, grey]

Sitona californius:
  regions: [western-north-america]

Sitona cylindricollis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small slim dark grey weevil with a short snout and faint thorax lines

Sitona discoideus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  look: small grey-brown short-snouted weevil with three pale thorax stripes and pale sides

Sitona hispidulus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small dark brown short-snouted weevil with striped thorax and upright grey bristles

Sitona lepidus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, new-zealand-pacific]
  look: small rusty-brown short-snouted weevil with tiny pale dots on its thorax

Sitona lineatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small slim short-snouted weevil striped lengthwise in buff and brown

Sitophilus granarius:
  name:
    en: Granary Weevil
    fr: Charançon du blé
    es: Gorgojo del trigo
    de: Kornkäfer
  size: [3, 5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [kitchens]
  rarity: 2
  behaviour:
    en: It cannot fly and lives only in stored grain, so it goes wherever people carry it. It has even been found in ancient Egyptian tombs.
    fr: 'Il ne vole pas et ne vit que dans le grain stocké : il va donc là où on le transporte. On l''a même trouvé dans des tombes de l''Égypte ancienne.'
    es: No vuela y solo vive en el grano almacenado, así que va adonde lo llevan. Se ha hallado hasta en tumbas del antiguo Egipto.
    de: Er kann nicht fliegen und lebt nur in gelagertem Getreide, reist also mit dem Menschen. Man fand ihn sogar in altägyptischen Gräbern.
  look: tiny shiny plain chestnut-brown weevil with a long snout, among wheat grains

Sitophilus oryzae:
  name:
    en: Rice Weevil
    fr: Charançon du riz
    es: Gorgojo del arroz
    de: Reiskäfer
  size: [2, 3.5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens]
  rarity: 1
  behaviour:
    en: The female drills into a grain of rice or wheat and seals an egg inside. The beetle that comes out has four pale spots and can fly.
    fr: La femelle perce un grain de riz ou de blé et y enferme un œuf. Le charançon qui en sort porte quatre taches claires et sait voler.
    es: La hembra perfora un grano de arroz o de trigo y encierra un huevo dentro. El gorgojo que sale tiene cuatro manchas claras y puede volar.
    de: Das Weibchen bohrt ein Reis- oder Weizenkorn an und verschließt ein Ei darin. Der Käfer, der herauskommt, hat vier helle Flecken und kann fliegen.
  look: tiny pitted dark brown long-snouted weevil with four faint orange spots, among rice grains

Sphenophorus:
  size: [5, 20]
  regions: [western-north-america, eastern-north-america, central-america]

Sphenophorus aequalis:
  regions: [western-north-america, eastern-north-america]

Sphenophorus coesifrons:
  look: spindle-shaped dull black weevil with a long pitted thorax and curved snout

Sphenophorus parvulus:
  regions: [western-north-america, eastern-north-america]
  look: small narrow grey-black weevil with evenly pitted thorax and a curved snout

Stereonychus fraxini:
  regions: [europe, north-africa-middle-east]

Strophosoma:
  size: [3, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe]

Strophosoma capitatum:
  regions: [europe]
  look: small globular mottled grey-brown weevil with bulging eyes and a stubby snout

Strophosoma melanogrammum:
  regions: [western-north-america, eastern-north-america, europe]
  look: small round brown weevil with bulging eyes and a short black seam stripe

Tachyerges salicis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  mark:
    en: Black with two wavy white bands
    fr: Noir à deux bandes blanches ondulées
    es: Negro con dos bandas blancas onduladas
    de: Schwarz mit zwei welligen weißen Binden
  look: tiny black weevil with two wavy white bands and an orange-tinged patch

Tanymecus palliatus:
  regions: [europe, northern-asia]

Tomicus minor:
  regions: [europe, northern-asia]

Tychius picirostris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny oval grey-scaled weevil with a slender dark snout

Zacladus geranii:
  regions: [europe, northern-asia]
