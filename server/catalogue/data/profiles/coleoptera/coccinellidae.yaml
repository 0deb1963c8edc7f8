# Model-written. See docs/catalogue.md.
Coccinellidae:
  name:
    en: Ladybirds
    fr: Coccinelles
    es: Mariquitas
    de: Marienkäfer
  phrase:
    en: a ladybird
    fr: une coccinelle
    es: una mariquita
    de: ein Marienkäfer
  size: [1, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows, woods]
  danger: harmless
  behaviour:
    en: Most ladybirds hunt aphids and scale insects, though some eat mildew or leaves. Their bright colours warn birds of a bitter taste. The number of spots does not tell their age.
    fr: La plupart des coccinelles chassent pucerons et cochenilles, mais certaines mangent des moisissures ou des feuilles. Leurs couleurs annoncent aux oiseaux un goût amer. Le nombre de points ne donne pas leur âge.
    es: Casi todas las mariquitas cazan pulgones y cochinillas, aunque algunas comen moho u hojas. Sus colores avisan a las aves de su sabor amargo. El número de puntos no indica su edad.
    de: Die meisten Marienkäfer jagen Blatt- und Schildläuse, manche fressen Mehltau oder Blätter. Ihre Farben warnen Vögel vor dem bitteren Geschmack. Die Zahl der Punkte verrät nicht ihr Alter.
  look: small round domed shiny beetle, usually spotted, with short legs
  larvaLook: tapered warty dark larva with orange or yellow spots, like a tiny alligator

Adalia:
  size: [3.5, 5.5]

Adalia bipunctata:
  name:
    en: Two-spot Ladybird
    fr: Coccinelle à deux points
    es: Mariquita de dos puntos
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns, woods]
  danger: harmless
  behaviour:
    en: It hunts aphids in town trees and often winters in window frames. Most are red with two black spots, but some are black with red ones. The black ones warm up faster in the sun.
    fr: Elle chasse les pucerons dans les arbres des villes et hiverne souvent aux fenêtres. La plupart sont rouges à deux points noirs, certaines noires à points rouges. Les noires se réchauffent plus vite au soleil.
    es: Caza pulgones en los árboles de la ciudad y suele invernar en los marcos de las ventanas. Casi todas son rojas con dos puntos negros, pero hay negras con puntos rojos. Las negras se calientan antes al sol.
    de: Er jagt Blattläuse in Stadtbäumen und überwintert oft in Fensterrahmen. Die meisten sind rot mit zwei schwarzen Punkten, manche schwarz mit roten. Die schwarzen werden in der Sonne schneller warm.
  mark:
    en: Two black spots on red, or black with red spots
    fr: Deux points noirs sur rouge, ou noire à taches rouges
    es: Dos puntos negros sobre rojo, o negra con manchas rojas
    de: Zwei schwarze Punkte auf Rot oder schwarz mit roten Flecken
  look: small red ladybird with two black spots, or black with red spots
  forms:
    typical: small red ladybird with one black spot on each wing case and black legs
    dark form: small glossy black ladybird with four or six red spots, the largest covering the shoulders

Adalia decempunctata:
  name:
    en: Ten-spot Ladybird
    fr: Coccinelle à dix points
    es: Mariquita de diez puntos
  colours: [orange, black, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: 'Do not trust its name: it can have many spots, none, or a chequered coat. Its orange-brown legs are a better clue. It hunts aphids in oaks, limes and hedges.'
    fr: 'Ne te fie pas à son nom : elle peut avoir beaucoup de points, aucun, ou un habit à carreaux. Ses pattes brun orangé sont un meilleur indice. Elle chasse les pucerons des chênes, des tilleuls et des haies.'
    es: 'No te fíes de su nombre: puede tener muchos puntos, ninguno o un traje a cuadros. Sus patas anaranjadas son mejor pista. Caza pulgones en robles, tilos y setos.'
    de: 'Trau seinem Namen nicht: Er kann viele Punkte haben, gar keine oder ein Karomuster. Die orangebraunen Beine verraten ihn eher. Er jagt Blattläuse in Eichen, Linden und Hecken.'
  mark:
    en: Orange-brown legs; back dotted, chequered or dark
    fr: Pattes brun orangé ; dos à points, en damier ou sombre
    es: Patas anaranjadas; dorso punteado, a cuadros u oscuro
    de: Orangebraune Beine; Rücken gepunktet, gewürfelt oder dunkel
  look: small ladybird with orange legs, finely spotted, chequered or dark with shoulder marks
  forms:
    typical: small orange ladybird with fine black dots, a spotted white thorax and amber legs
    chequered form: small ladybird with ten cream or orange patches set in a dark brown grid
    dark form: small blackish ladybird with an orange crescent on each shoulder and amber legs

Adalia deficiens:
  regions: [south-america]

Anatis:
  size: [7, 10]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Anatis labiculata:
  regions: [eastern-north-america]
  look: large ladybird, ash-grey to dark purplish-red, with fifteen black spots

Anatis lecontei:
  regions: [western-north-america]
  look: large spotless orange-brown ladybird with a black thorax striped white at the sides

Anatis mali:
  regions: [western-north-america, eastern-north-america]
  look: large red-brown ladybird with black spots ringed in cream

Anatis ocellata:
  name:
    en: Eyed Ladybird
    es: Mariquita ocelada
    de: Augenmarienkäfer
  colours: [red, black, white]
  regions: [europe, northern-asia]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: One of Europe's biggest ladybirds, it hunts aphids high in pine trees. Its black spots usually have pale rings, like eyes.
    fr: C'est l'une des plus grandes coccinelles d'Europe ; elle chasse les pucerons en haut des pins. Ses points noirs sont souvent cerclés de clair, comme des yeux.
    es: Es una de las mayores mariquitas de Europa y caza pulgones en lo alto de los pinos. Sus puntos negros suelen tener un aro claro, como ojos.
    de: Er ist einer der größten Marienkäfer Europas und jagt Blattläuse hoch in Kiefern. Seine schwarzen Punkte sind meist hell umringt wie Augen.
  mark:
    en: Black spots with pale rings, like eyes
    fr: Points noirs cerclés de clair, comme des yeux
    es: Puntos negros con aro claro, como ojos
    de: Schwarze Punkte mit hellem Ring, wie Augen
  look: large red ladybird with black spots ringed in cream

Anatis rathvoni:
  regions: [western-north-america]

Anisosticta:
  size: [3, 4]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Anisosticta bitriangularis:
  regions: [western-north-america, eastern-north-america]
  look: small elongated pale yellow ladybird with many partly joined black spots

Anisosticta novemdecimpunctata:
  name:
    fr: Coccinelle des roseaux
  regions: [europe, northern-asia]
  look: elongated flattish buff or orange-red ladybird with nineteen black spots

Aphidecta obliterata:
  name:
    fr: Coccinelle brune
  regions: [western-north-america, eastern-north-america, europe]
  look: small plain tan ladybird with a dark M on its thorax

Axion plagiatum:
  regions: [western-north-america, central-america]
  look: domed glossy black ladybird with two large red patches and a flared rim

Azya orbigera:
  regions: [eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: round blue-grey downy ladybird with two round black patches

Brachiacantha:
  size: [2, 4]
  regions: [eastern-north-america]

Brachiacantha decempustulata:
  regions: [eastern-north-america]
  look: tiny round black ladybird with ten yellow-orange spots

Brachiacantha ursina:
  regions: [eastern-north-america]
  look: small oval black ladybird with ten large yellow-orange spots and a yellow face

Calvia:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]

Calvia decemguttata:
  regions: [europe, northern-asia]

Calvia muiri:
  regions: [northern-asia, southern-asia]

Calvia quatuordecimguttata:
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: In Europe it looks like a chocolate drop with spots of cream. In North America it can also be black, or pink with dark spots. It hunts aphids and jumping plant lice in trees and hedges.
    fr: En Europe, on dirait une pastille de chocolat à pois de crème. En Amérique du Nord, elle peut aussi être noire, ou rose à taches sombres. Elle chasse pucerons et psylles dans les arbres et les haies.
    es: En Europa parece una gota de chocolate con lunares de crema. En Norteamérica también puede ser negra, o rosa con manchas oscuras. Caza pulgones y psílidos en árboles y setos.
    de: In Europa sieht er aus wie eine Schokolinse mit Sahnetupfen. In Nordamerika kann er auch schwarz sein oder rosa mit dunklen Flecken. Er jagt Blattläuse und Blattflöhe in Bäumen und Hecken.
  mark:
    en: Brown with cream spots, six in a row across
    fr: Brune à taches crème, dont six alignées en travers
    es: Marrón con puntos crema, seis en una fila cruzada
    de: Braun mit hellen Punkten, sechs in einer Querreihe
  look: maroon-brown ladybird with fourteen cream spots, six in a row across
  forms:
    typical: glossy chestnut-brown ladybird with fourteen round cream spots in neat crosswise rows
    black form: glossy black ladybird with fourteen round white spots on its wing cases
    pink form: pinkish-orange ladybird with about twelve large oval black blotches on its back

Ceratomegilla:
  size: [4, 7]
  regions: [europe, north-africa-middle-east, northern-asia]

Ceratomegilla alpina:
  regions: [europe]

Ceratomegilla notata:
  regions: [europe, northern-asia]

Ceratomegilla undecimnotata:
  regions: [europe, north-africa-middle-east, northern-asia]

Cheilomenes:
  size: [3.5, 8]
  regions: [south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Cheilomenes lunata:
  size: [5, 8]
  colours: [red, yellow, black]
  regions: [sub-saharan-africa]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: This African ladybird has curved red and yellow patches framed in black. It eats aphids in gardens and wheat fields.
    fr: Cette coccinelle africaine a des taches courbes rouges et jaunes, cernées de noir. Elle mange les pucerons des jardins et des champs de blé.
    es: Esta mariquita africana tiene manchas curvas rojas y amarillas enmarcadas en negro. Come pulgones en jardines y trigales.
    de: Dieser afrikanische Marienkäfer hat geschwungene rote und gelbe Flecken in schwarzem Rahmen. Er frisst Blattläuse in Gärten und Weizenfeldern.
  mark:
    en: Big red or yellow crescents and patches on black
    fr: Grands croissants et taches rouges ou jaunes sur noir
    es: Medias lunas y manchas rojas o amarillas sobre negro
    de: Große rote oder gelbe Monde und Flecken auf Schwarz
  look: round black ladybird with large red or yellow crescents and patches

Cheilomenes propinqua:
  regions: [north-africa-middle-east, sub-saharan-africa]

Cheilomenes sexmaculata:
  name:
    en: Six-spotted Zigzag Ladybird
  size: [3.5, 6]
  colours: [orange, red, black]
  regions: [central-america, south-america, north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Black zigzags cross its back like little lightning bolts. It clears aphids from beans and garden plants across warm Asia. In cooler places, many are almost all black.
    fr: Des zigzags noirs traversent son dos comme de petits éclairs. Elle débarrasse haricots et plantes de jardin de leurs pucerons dans toute l'Asie chaude. Dans les régions plus fraîches, beaucoup sont presque noires.
    es: Unos zigzags negros cruzan su lomo como pequeños rayos. Limpia de pulgones legumbres y plantas de jardín en el Asia cálida. En zonas más frescas, muchas son casi negras.
    de: Schwarze Zickzacklinien laufen wie kleine Blitze über seinen Rücken. Im warmen Asien befreit er Bohnen und Gartenpflanzen von Blattläusen. In kühleren Gegenden sind viele fast ganz schwarz.
  mark:
    en: Usually black zigzags, with two spots at the rear
    fr: Souvent des zigzags noirs et deux points à l'arrière
    es: Suele tener zigzags negros y dos puntos detrás
    de: Meist schwarze Zickzackbinden, hinten zwei Punkte
  look: small orange or pinkish ladybird with black zigzag bands and two rear spots
  forms:
    typical: small round orange-red ladybird with black zigzag bands, black seam and two rear spots
    dark form: small mostly black ladybird with red shoulder patches and a white-edged thorax

Cheilomenes sulphurea:
  regions: [sub-saharan-africa]

Chilocorus:
  size: [3, 6]

Chilocorus bipustulatus:
  name:
    fr: Coccinelle des bruyères
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small domed glossy black ladybird with a line of tiny red spots across its middle

Chilocorus cacti:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2
  look: domed glossy black ladybird with two large round red-orange spots

Chilocorus nigritus:
  regions: [south-america, sub-saharan-africa, southern-asia, new-zealand-pacific]
  look: small round glossy unspotted black ladybird with an orange face

Chilocorus renipustulatus:
  regions: [europe, northern-asia]
  look: round glossy black ladybird with two red kidney-shaped spots and a flared rim

Chilocorus stigma:
  size: [4, 5]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Shiny black with two red dots, it patrols tree trunks for scale insects. It prises up their shields to eat what is underneath. Its larvae look like tiny black cactuses.
    fr: Noire et brillante avec deux points rouges, elle parcourt les troncs en quête de cochenilles. Elle soulève leur bouclier pour manger ce qu'il cache. Ses larves ressemblent à de petits cactus noirs.
    es: Negra y brillante, con dos puntos rojos, recorre los troncos buscando cochinillas. Les levanta el escudo para comer lo que hay debajo. Sus larvas parecen pequeños cactus negros.
    de: Glänzend schwarz mit zwei roten Punkten sucht er Stämme nach Schildläusen ab. Er hebelt ihre Schilde hoch und frisst, was darunter ist. Seine Larven sehen aus wie winzige schwarze Kakteen.
  mark:
    en: Shiny black all over except two round red spots
    fr: Toute noir brillant, sauf deux points rouges ronds
    es: Toda negra brillante, salvo dos puntos rojos redondos
    de: Glänzend schwarz bis auf zwei runde rote Punkte
  look: round glossy black ladybird with two red spots and a flared rim
  larvaLook: dark oval larva covered in long branched spines, with a pale band

Chnootriba elaterii:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: downy orange ladybird with twelve pale-haloed black spots and a plain thorax

Coccidula:
  size: [2.5, 3]
  regions: [europe, northern-asia]

Coccidula rufa:
  regions: [europe, northern-asia]
  look: tiny elongated downy ladybird in plain rusty red

Coccidula scutellata:
  regions: [europe, northern-asia]

Coccinella:
  size: [4, 8]

Coccinella californica:
  size: [5, 7]
  colours: [red, black]
  regions: [western-north-america]
  habitats: [coasts, gardens, meadows]
  danger: harmless
  behaviour:
    en: This red ladybird usually has no spots, just a thin dark line down its back. It hunts aphids along the Pacific coast.
    fr: Cette coccinelle rouge n'a en général aucun point, juste une fine ligne sombre sur le dos. Elle chasse les pucerons le long de la côte pacifique.
    es: Esta mariquita roja no suele tener puntos, solo una fina línea oscura en el dorso. Caza pulgones a lo largo de la costa del Pacífico.
    de: Dieser rote Marienkäfer hat meist keine Punkte, nur eine dünne dunkle Rückenlinie. Er jagt Blattläuse entlang der Pazifikküste.
  mark:
    en: Spotless red back with a thin dark middle line
    fr: Dos rouge sans points, fine ligne sombre au milieu
    es: Dorso rojo sin puntos, con fina línea central oscura
    de: Roter Rücken ohne Punkte, dünne dunkle Mittellinie
  look: spotless red ladybird with a thin dark seam and two white thorax corners

Coccinella hieroglyphica:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small tan ladybird with black streaks and blotches joined like script

Coccinella magnifica:
  name:
    fr: Coccinelle écarlate
  regions: [europe, northern-asia]
  look: highly domed red ladybird with large central black spots and small front ones

Coccinella monticola:
  regions: [western-north-america, eastern-north-america]

Coccinella novemnotata:
  regions: [western-north-america, eastern-north-america]
  look: orange-red ladybird with nine small black spots and a thin dark seam

Coccinella quinquepunctata:
  regions: [europe, northern-asia]
  look: small round red ladybird with five black spots

Coccinella septempunctata:
  name:
    en: Seven-spot Ladybird
    es: Mariquita de siete puntos
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, fields, meadows]
  danger: harmless
  behaviour:
    en: Gardeners love it, because it can eat dozens of aphids in a day. Look for it on roses, nettles and beans. When scared, it plays dead and leaks bitter yellow drops from its knees.
    fr: Les jardiniers l'adorent, car elle mange des dizaines de pucerons par jour. Cherche-la sur les rosiers, les orties et les fèves. Effrayée, elle fait la morte et laisse perler de ses genoux des gouttes jaunes et amères.
    es: Los jardineros la adoran, porque come decenas de pulgones al día. Búscala en rosales, ortigas y habas. Si se asusta, se hace la muerta y suelta gotas amarillas y amargas por las rodillas.
    de: Gärtner lieben ihn, denn er frisst Dutzende Blattläuse am Tag. Such ihn auf Rosen, Brennnesseln und Bohnen. Bei Gefahr stellt er sich tot und lässt bittere gelbe Tropfen aus den Knien treten.
  mark:
    en: Seven black spots on red
    fr: Sept points noirs sur rouge
    es: Siete puntos negros sobre rojo
    de: Sieben schwarze Punkte auf Rot
  look: red domed ladybird with seven black spots and two white thorax corners
  larvaLook: slate-grey warty larva with four pairs of orange spots

Coccinella transversalis:
  name:
    en: Transverse Ladybird
  size: [4, 7]
  colours: [orange, red, black]
  regions: [southern-asia, australia]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: In place of spots it wears wavy black bands, like brush strokes. It hunts aphids on low plants and crops from India to Australia. Its larvae are just as hungry as the adults.
    fr: Au lieu de points, elle porte des bandes noires ondulées, comme des coups de pinceau. Elle chasse les pucerons des plantes basses et des cultures, de l'Inde à l'Australie. Ses larves sont aussi gourmandes qu'elle.
    es: En lugar de puntos lleva bandas negras onduladas, como pinceladas. Caza pulgones en plantas bajas y cultivos, de la India a Australia. Sus larvas son tan glotonas como los adultos.
    de: Statt Punkten trägt er wellige schwarze Bänder wie Pinselstriche. Von Indien bis Australien jagt er Blattläuse auf Kräutern und Feldern. Seine Larven sind so hungrig wie die Käfer.
  mark:
    en: Black V shapes and wavy bands beside a black line
    fr: Des V et des bandes noirs, ligne noire au milieu
    es: Uves y bandas onduladas negras, línea central negra
    de: Schwarze V-Flecken und Wellenbinden, schwarze Mittellinie
  look: orange-red ladybird with a black midline and wavy V-shaped black bands

Coccinella transversoguttata:
  regions: [western-north-america, eastern-north-america, central-america, northern-asia]
  look: red-orange ladybird with a black shoulder band and elongated black spots

Coccinella trifasciata:
  name:
    fr: Coccinelle à trois bandes
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: It wears three black bands instead of spots. It hunts aphids in northern meadows, and has become scarcer in places where foreign ladybirds have arrived.
    fr: Elle porte trois bandes noires au lieu de points. Elle chasse les pucerons dans les prés du Nord et s'est raréfiée là où des coccinelles étrangères sont arrivées.
    es: Lleva tres bandas negras en vez de puntos. Caza pulgones en los prados del norte y escasea más donde han llegado mariquitas de fuera.
    de: Er trägt drei schwarze Binden statt Punkte. Er jagt Blattläuse auf nördlichen Wiesen und ist seltener geworden, wo fremde Marienkäfer ankamen.
  mark:
    en: Three black bands across orange, the rear two split
    fr: Trois bandes noires sur orange, les deux dernières coupées
    es: Tres bandas negras sobre naranja, las dos últimas partidas
    de: Drei schwarze Binden auf Orange, die hinteren geteilt
  look: orange ladybird with three pale-edged black crossbands

Coccinella undecimpunctata:
  name:
    en: Eleven-spot Ladybird
    fr: Coccinelle à onze points
    es: Mariquita de once puntos
    de: Elfpunkt-Marienkäfer
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [coasts, fields]
  danger: harmless
  behaviour:
    en: It is most at home on dunes and salt marshes by the sea. It was taken to New Zealand in the 1870s to eat aphids.
    fr: Elle se plaît surtout dans les dunes et les prés salés du bord de mer. On l'a introduite en Nouvelle-Zélande vers 1870 pour manger les pucerons.
    es: Vive sobre todo en dunas y marismas junto al mar. Se llevó a Nueva Zelanda hacia 1870 para que comiera pulgones.
    de: Am wohlsten fühlt er sich auf Dünen und Salzwiesen am Meer. In den 1870er Jahren brachte man ihn gegen Blattläuse nach Neuseeland.
  mark:
    en: Usually eleven black spots on a long red oval
    fr: Souvent onze points noirs sur un ovale rouge allongé
    es: Suele tener once puntos negros en un óvalo rojo alargado
    de: Meist elf schwarze Punkte auf länglichem rotem Rücken
  look: small oblong red ladybird with eleven black spots

Coccinula quatuordecimpustulata:
  name:
    fr: null

Coelophora biplagiata:
  regions: [northern-asia, southern-asia]

Coelophora inaequalis:
  name:
    en: Variable Ladybird
  size: [4, 6]
  colours: [orange, yellow, black]
  regions: [eastern-north-america, central-america, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: 'Spots, blotches or stripes: brothers and sisters can all look different. It eats aphids in warm gardens and fields. People shipped it to Hawaii to protect their sugar cane.'
    fr: 'Points, taches ou rayures : frères et sœurs peuvent tous être différents. Elle mange les pucerons des jardins et des champs chauds. On l''a expédiée à Hawaï pour protéger la canne à sucre.'
    es: 'Puntos, manchas o rayas: las hermanas pueden ser todas distintas. Come pulgones en jardines y campos cálidos. La llevaron a Hawái para proteger la caña de azúcar.'
    de: 'Punkte, Kleckse oder Streifen: Geschwister können alle verschieden aussehen. Er frisst Blattläuse in warmen Gärten und Feldern. Man verschiffte ihn nach Hawaii, um das Zuckerrohr zu schützen.'
  mark:
    en: Round and orange, often with black blotches and middle line
    fr: Ronde, orange, souvent à taches et ligne centrale noires
    es: Redonda y naranja, a menudo con manchas y línea negras
    de: Rund, orange, oft mit schwarzen Flecken und Mittellinie
  look: round orange-yellow ladybird with variable black blotches and often a black midline

Coelophora saucia:
  regions: [northern-asia, southern-asia]

Coleomegilla maculata:
  name:
    en: Pink Spotted Lady Beetle
    fr: Coccinelle maculée
    es: Catarina rosada
  size: [5, 7]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: This pink ladybird likes pollen almost as much as aphids, so look in dandelions in spring. It also eats the eggs of crop pests. In winter, hundreds huddle under leaves at the foot of a tree.
    fr: 'Cette coccinelle rose aime le pollen presque autant que les pucerons : regarde dans les pissenlits au printemps. Elle mange aussi les œufs des ravageurs. En hiver, des centaines se serrent sous les feuilles au pied d''un arbre.'
    es: 'A esta mariquita rosada le gusta el polen casi tanto como los pulgones: búscala en los dientes de león. También come huevos de plagas. En invierno se apiñan cientos bajo las hojas al pie de un árbol.'
    de: Dieser rosa Marienkäfer mag Pollen fast so gern wie Blattläuse, also schau im Frühling in den Löwenzahn. Er frisst auch Eier von Schädlingen. Im Winter drängen sich Hunderte im Laub am Fuß eines Baumes.
  mark:
    en: Long pinkish body with black spots, two on the collar
    fr: Corps rosé allongé à taches noires, dont deux au col
    es: Cuerpo rosado alargado con manchas negras, dos en el cuello
    de: Länglich rosa mit schwarzen Flecken, zwei am Halsschild
  look: oblong pinkish-red ladybird with large black spots on wings and thorax

Coleomegilla quadrifasciata:
  regions: [south-america]

Cryptolaemus montrouzieri:
  name:
    de: Australischer Marienkäfer
  size: [3.5, 5]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: Growers around the world release this Australian ladybird to eat mealybugs. Its larva wears shaggy white wax and looks just like its prey.
    fr: Dans le monde entier, on lâche cette coccinelle australienne contre les cochenilles farineuses. Sa larve, couverte de cire blanche, ressemble à ses proies.
    es: En todo el mundo se suelta esta mariquita australiana para que coma cochinillas harinosas. Su larva, cubierta de cera blanca, se parece a sus presas.
    de: Gärtner in aller Welt setzen diesen australischen Marienkäfer gegen Schmierläuse aus. Seine Larve trägt zottiges weißes Wachs und sieht aus wie ihre Beute.
  mark:
    en: Fuzzy dark back with an orange front and tail tip
    fr: Dos sombre duveteux, avant et bout orange
    es: Dorso oscuro con pelusa, frente y punta naranjas
    de: Flaumig dunkler Rücken, vorn und an der Spitze orange
  look: small downy blackish ladybird with an orange head, thorax and tail tip
  larvaLook: larva covered in shaggy white wax curls, like a large mealybug

Curinus coeruleus:
  regions: [eastern-north-america, central-america, south-america, southern-asia, new-zealand-pacific]

Cycloneda:
  size: [3.5, 6.5]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Cycloneda ancoralis:
  regions: [south-america]

Cycloneda conjugata:
  regions: [south-america]

Cycloneda emarginata:
  regions: [central-america, south-america]

Cycloneda munda:
  size: [4, 6]
  colours: [orange, red, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Its plain orange back shines as if it had just been polished. White curls behind its head look like a pair of spectacles. It hunts aphids on shrubs and meadow plants.
    fr: Son dos orange uni brille comme s'il venait d'être ciré. Derrière sa tête, des boucles blanches font penser à des lunettes. Elle chasse les pucerons des arbustes et des prés.
    es: Su lomo naranja y liso brilla como recién pulido. Unos rizos blancos tras la cabeza parecen unos anteojos. Caza pulgones en arbustos y plantas del prado.
    de: Sein einfarbig oranger Rücken glänzt wie frisch poliert. Weiße Kringel hinter dem Kopf sehen aus wie eine Brille. Er jagt Blattläuse auf Sträuchern und Wiesenpflanzen.
  mark:
    en: Spotless orange back, white curls on the collar, pale legs
    fr: Dos orange uni, boucles blanches au col, pattes pâles
    es: Dorso naranja liso, rizos blancos en el cuello, patas claras
    de: Orange ohne Punkte, weiße Bögen am Hals, helle Beine
  look: spotless orange-red ladybird with white curls on a black thorax and pale legs

Cycloneda polita:
  size: [3.5, 6]
  colours: [red, black, white]
  regions: [western-north-america]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This glossy ladybird of western North America has no spots at all. White loops mark its black collar, and it hunts aphids on shrubs.
    fr: Cette coccinelle luisante de l'Ouest américain n'a aucun point. Des boucles blanches ornent son col noir, et elle chasse les pucerons sur les arbustes.
    es: Esta mariquita brillante del oeste de Norteamérica no tiene ningún punto. Lleva aros blancos en su collar negro y caza pulgones en los arbustos.
    de: Dieser glänzende Marienkäfer aus dem Westen Nordamerikas hat gar keine Punkte. Weiße Schleifen zieren seinen schwarzen Halsschild, und er jagt Blattläuse auf Sträuchern.
  mark:
    en: Spotless red back, white curls on the collar, dark legs
    fr: Dos rouge uni, boucles blanches au col, pattes sombres
    es: Dorso rojo liso, rizos blancos en el cuello, patas oscuras
    de: Rot ohne Punkte, weiße Bögen am Hals, dunkle Beine
  look: spotless glossy red ladybird with white curls on a black thorax

Cycloneda sanguinea:
  name:
    es: Catarina sin manchas
  size: [4, 6.5]
  colours: [red, black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: There is not a single spot on its shiny red back. It hunts aphids in warm gardens, and often tackles the yellow ones on milkweed. It even lives on the Galápagos Islands.
    fr: Pas un seul point sur son dos rouge et brillant. Elle chasse les pucerons dans les jardins chauds, souvent les jaunes de l'asclépiade. Elle vit même aux îles Galápagos.
    es: No tiene ni un punto en su brillante lomo rojo. Caza pulgones en jardines cálidos, a menudo los amarillos del algodoncillo. Vive incluso en las islas Galápagos.
    de: Auf seinem glänzend roten Rücken sitzt kein einziger Punkt. Er jagt in warmen Gärten Blattläuse, oft die gelben auf Seidenpflanzen. Er lebt sogar auf den Galápagosinseln.
  mark:
    en: Spotless red back, two white dots on the black collar
    fr: Dos rouge uni, deux points blancs sur le col noir
    es: Dorso rojo liso, dos puntos blancos en el cuello negro
    de: Rot ohne Punkte, zwei weiße Tupfen am schwarzen Hals
  look: round spotless red ladybird with two white dots on a white-edged black thorax

Cynegetis impunctata:
  regions: [europe]
  look: small domed downy dull brown ladybird with a black head

Diomus notescens:
  regions: [australia, new-zealand-pacific]
  look: tiny downy greenish-black ladybird with two orange-red patches

Epilachna:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia]

Epilachna borealis:
  regions: [eastern-north-america]
  rarity: 2
  look: large downy yellow-orange ladybird with big black spots and a spotted thorax

Epilachna mexicana:
  size: [7, 10]
  colours: [black, yellow]
  regions: [central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This dark, spotted ladybird of Mexico eats leaves instead of aphids. It and its spiny larvae graze on plants of the nightshade family.
    fr: Cette coccinelle sombre et tachetée du Mexique mange des feuilles, pas des pucerons. Avec ses larves épineuses, elle broute des plantes de la famille de la tomate.
    es: Esta mariquita mexicana, oscura y moteada, come hojas en vez de pulgones. Ella y sus larvas espinosas se alimentan de solanáceas.
    de: Dieser dunkle, gefleckte Marienkäfer aus Mexiko frisst Blätter statt Blattläuse. Er und seine stacheligen Larven weiden auf Nachtschattengewächsen.
  mark:
    en: Big pale spots on a fuzzy black dome
    fr: Grosses taches pâles sur un dôme noir duveteux
    es: Grandes manchas claras en una cúpula negra con pelusa
    de: Große helle Flecken auf flaumig schwarzer Kuppel
  look: domed downy black ladybird with large pale yellow or orange spots

Epilachna paenulata:
  regions: [south-america]

Epilachna tredecimnotata:
  regions: [western-north-america, central-america, south-america]
  look: large domed downy orange-yellow ladybird with rows of round black spots

Epilachna varivestis:
  name:
    fr: Coccinelle mexicaine des haricots
    es: Conchuela del frijol
  size: [6, 8]
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, northern-asia]
  rarity: 2
  danger: harmless
  behaviour:
    en: This ladybird is a vegetarian. With its spiny yellow larvae it scrapes bean leaves from below until they look like lace.
    fr: Cette coccinelle est végétarienne. Avec ses larves jaunes et épineuses, elle racle le dessous des feuilles de haricot jusqu'à en faire de la dentelle.
    es: Esta mariquita es vegetariana. Junto con sus larvas amarillas y espinosas, raspa las hojas de frijol por debajo hasta dejarlas como encaje.
    de: Dieser Marienkäfer ist Vegetarier. Mit seinen stacheligen gelben Larven schabt er Bohnenblätter von unten ab, bis sie wie Spitze aussehen.
  look: coppery-yellow ladybird with sixteen small black spots and a plain thorax
  larvaLook: oval yellow larva covered in black-tipped branched spines

Exochomus childreni:
  regions: [eastern-north-america, central-america]
  look: tiny round orange-red ladybird with black thorax and two black spots near the tip

Exochomus quadripustulatus:
  name:
    de: Vierfleckiger Kugelmarienkäfer
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: One of the first ladybirds to wake in spring, it hunts scale insects on pines and other trees. Its shell has a rim like a helmet. When ants attack, it clamps down flat on the bark.
    fr: Parmi les premières éveillées au printemps, elle chasse les cochenilles des pins et d'autres arbres. Sa carapace a un rebord de casque. Si des fourmis attaquent, elle se plaque contre l'écorce.
    es: Es de las primeras en despertar en primavera y caza cochinillas en pinos y otros árboles. Su caparazón tiene un reborde como un casco. Si atacan las hormigas, se pega a la corteza.
    de: Als einer der ersten Marienkäfer im Frühling jagt er Schildläuse auf Kiefern und anderen Bäumen. Sein Panzer hat einen Rand wie ein Helm. Greifen Ameisen an, presst er sich fest an die Rinde.
  mark:
    en: Black with two red commas and two red dots
    fr: Noire à deux virgules et deux points rouges
    es: Negra con dos comas y dos puntos rojos
    de: Schwarz mit zwei roten Kommas und zwei roten Punkten
  look: round rimmed black ladybird with two red commas and two red dots

Halmus chalybeus:
  size: [3, 4]
  colours: [blue, green]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: A blue ladybird sounds made up, but this one is real. It eats scale insects and mites on citrus trees and shrubs. It was brought from Australia to help New Zealand's orchards.
    fr: Une coccinelle bleue, ça semble inventé, et pourtant elle existe. Elle mange cochenilles et acariens sur les agrumes et les arbustes. On l'a apportée d'Australie pour aider les vergers de Nouvelle-Zélande.
    es: Una mariquita azul parece un invento, pero existe. Come cochinillas y ácaros en cítricos y arbustos. La llevaron de Australia para ayudar a los frutales de Nueva Zelanda.
    de: Ein blauer Marienkäfer klingt erfunden, doch es gibt ihn. Er frisst Schildläuse und Milben auf Zitrusbäumen und Sträuchern. Man holte ihn aus Australien, um Neuseelands Obstgärten zu helfen.
  mark:
    en: Round and shiny steel blue, with no spots
    fr: Ronde, bleu acier brillant, sans points
    es: Redonda, azul acero brillante, sin puntos
    de: Rund, glänzend stahlblau, ohne Punkte
  look: tiny round metallic steel-blue ladybird without spots

Halyzia sedecimguttata:
  name:
    en: Orange Ladybird
    fr: Grande coccinelle orange
    es: Mariquita naranja
    de: Sechzehnfleckiger Marienkäfer
  colours: [orange, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It grazes mildew from the leaves of sycamore and ash. The rim of its shell is see-through, so it can peep out as if under a visor. It often flies to lamps at night.
    fr: 'Elle broute les moisissures des feuilles d''érable et de frêne. Le bord de sa carapace est transparent : elle regarde au travers comme sous une visière. La nuit, elle vient souvent aux lampes.'
    es: Come el moho de las hojas de arces y fresnos. El borde de su caparazón es transparente, y mira a través de él como por una visera. De noche suele volar a las lámparas.
    de: Er weidet Mehltau von Ahorn- und Eschenblättern. Der Rand seines Panzers ist durchsichtig, er schaut hindurch wie durch ein Visier. Nachts fliegt er oft ans Licht.
  mark:
    en: Orange with white spots and a see-through rim
    fr: Orange à points blancs, bord transparent
    es: Naranja con puntos blancos y borde transparente
    de: Orange mit weißen Punkten und durchsichtigem Rand
  look: orange ladybird with sixteen white spots and a translucent rim

Harmonia:
  phrase:
    en: a ladybird
    fr: une coccinelle
    es: una mariquita
    de: ein Marienkäfer
  size: [5, 10]
  danger: harmless

Harmonia axyridis:
  name:
    en: Harlequin Ladybird
    es: Mariquita asiática
  phrase:
    en: a harlequin ladybird
    fr: une coccinelle asiatique
    es: una mariquita asiática
    de: ein Asiatischer Marienkäfer
  colours: [orange, red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, towns, woods]
  danger: mild
  dangerNote:
    en: It may give a tiny nip and leak a smelly yellow liquid, to which a few people are allergic. Wash your hands after touching it.
    fr: Elle peut mordiller et libérer un liquide jaune odorant, auquel quelques personnes sont allergiques. Lave-toi les mains après l'avoir touchée.
    es: Puede dar un mordisquito y soltar un líquido amarillo y oloroso, al que algunas personas son alérgicas. Lávate las manos después de tocarla.
    de: Er kann leicht zwicken und eine stinkende gelbe Flüssigkeit abgeben, auf die manche allergisch sind. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: It may be orange with many spots, plain red, or black with red patches. Brought from Asia to eat aphids, it now lives almost everywhere and eats other ladybirds too. In autumn, crowds move into houses.
    fr: Elle peut être orange à nombreux points, toute rouge ou noire à taches rouges. Importée d'Asie contre les pucerons, elle vit presque partout et mange aussi d'autres coccinelles. En automne, elle entre en foule dans les maisons.
    es: Puede ser naranja con muchos puntos, roja lisa o negra con manchas rojas. Traída de Asia para comer pulgones, ya vive casi en todas partes y también come otras mariquitas. En otoño entra en masa en las casas.
    de: Er kann orange mit vielen Punkten, ganz rot oder schwarz mit roten Flecken sein. Gegen Blattläuse aus Asien geholt, lebt er heute fast überall und frisst auch andere Marienkäfer. Im Herbst zieht er scharenweise in Häuser.
  mark:
    en: Often a black M on the white collar
    fr: Souvent un M noir sur le col blanc
    es: A menudo, una M negra en el cuello blanco
    de: Oft ein schwarzes M auf dem weißen Halsschild
  look: orange, red or black ladybird, variably spotted, with a black M on white thorax
  forms:
    spotted form: domed orange ladybird with many black spots and a black M on its white thorax
    dark form: glossy black ladybird with two or four large red spots and white cheeks
    spotless form: plain orange or red ladybird with a black M mark on its white thorax
  larvaLook: spiky black alligator-like larva with an orange stripe along each side

Harmonia conformis:
  name:
    en: Large Spotted Ladybird
  size: [6, 8]
  colours: [orange, black]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, towns, woods]
  danger: harmless
  behaviour:
    en: In Australian gardens it works its way over roses and wattles, eating aphids and other sap-suckers. Its yellow eggs stand upright in little clusters. It was taken to New Zealand to guard trees there.
    fr: Dans les jardins d'Australie, elle inspecte rosiers et acacias pour manger pucerons et autres suceurs de sève. Ses œufs jaunes se dressent en petits groupes. On l'a emmenée en Nouvelle-Zélande pour y protéger les arbres.
    es: En los jardines australianos recorre rosales y acacias comiendo pulgones y otros chupadores de savia. Sus huevos amarillos están de pie, en grupitos. La llevaron a Nueva Zelanda para proteger los árboles.
    de: In Australiens Gärten sucht er Rosen und Akazien nach Blattläusen und anderen Saftsaugern ab. Seine gelben Eier stehen aufrecht in Grüppchen. Man brachte ihn nach Neuseeland, damit er dort Bäume schützt.
  mark:
    en: Many big black spots spread evenly over shiny orange
    fr: Beaucoup de gros points noirs réguliers sur orange brillant
    es: Muchos puntos negros grandes y parejos sobre naranja
    de: Viele große schwarze Punkte, gleichmäßig auf Orange
  look: bright orange ladybird evenly covered with large black spots

Harmonia dimidiata:
  regions: [northern-asia, southern-asia]
  look: large round orange ladybird with thirteen black spots or a black rear half

Harmonia quadripunctata:
  name:
    fr: Coccinelle à quatre points
  regions: [eastern-north-america, south-america, europe, north-africa-middle-east]
  look: pinkish-orange ladybird with cream streaks, black spots and a black-dotted white thorax

Henosepilachna argus:
  name:
    fr: Coccinelle des melons
  regions: [europe, north-africa-middle-east]
  look: downy amber-orange ladybird with eleven black spots and a plain orange thorax

Henosepilachna vigintioctopunctata:
  size: [5, 7]
  colours: [orange, black]
  regions: [south-america, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This downy ladybird with up to 28 spots is a vegetarian. It scrapes the leaves of aubergine and potato into a pattern like lace.
    fr: Cette coccinelle duveteuse, qui a jusqu'à 28 points, est végétarienne. Elle racle les feuilles d'aubergine et de pomme de terre, qui deviennent de la dentelle.
    es: Esta mariquita aterciopelada, de hasta 28 puntos, es vegetariana. Raspa las hojas de la berenjena y plantas afines hasta dejarlas como encaje.
    de: Dieser flaumige Marienkäfer mit bis zu 28 Punkten ist Vegetarier. Er schabt die Blätter von Aubergine und Kartoffel ab, bis sie wie Spitze aussehen.
  mark:
    en: Fuzzy dull orange with up to twenty-eight black spots
    fr: Orange terne duveteux, jusqu'à vingt-huit points noirs
    es: Naranja mate con pelusa y hasta veintiocho puntos negros
    de: Flaumig mattorange mit bis zu 28 schwarzen Punkten
  look: downy dull orange ladybird with twenty-eight black spots, on nightshade leaves
  larvaLook: oval yellow larva covered in branched dark spines

Hippodamia:
  size: [3, 8]

Hippodamia caseyi:
  regions: [western-north-america]

Hippodamia convergens:
  name:
    fr: Coccinelle convergente
    es: Catarina convergente
  size: [4, 7]
  colours: [orange, red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields, meadows]
  danger: harmless
  behaviour:
    en: Two white dashes behind its head lean towards each other. It hunts aphids in fields and gardens. In the west, millions fly to the mountains and spend the winter in huge red heaps.
    fr: Derrière sa tête, deux traits blancs penchent l'un vers l'autre. Elle chasse les pucerons des champs et des jardins. Dans l'Ouest américain, des millions gagnent les montagnes et hivernent en énormes tas rouges.
    es: Tras su cabeza, dos rayitas blancas se inclinan una hacia otra. Caza pulgones en campos y jardines. En el oeste de Norteamérica, millones vuelan a las montañas e invernan en enormes montones rojos.
    de: Zwei weiße Striche hinter seinem Kopf laufen aufeinander zu. Er jagt Blattläuse in Feldern und Gärten. Im Westen Amerikas fliegen Millionen in die Berge und überwintern in riesigen roten Haufen.
  mark:
    en: Two slanting white dashes on the black collar
    fr: Deux traits blancs obliques sur le col noir
    es: Dos rayitas blancas oblicuas en el cuello negro
    de: Zwei schräge weiße Striche auf dem schwarzen Halsschild
  look: oval orange ladybird with small black spots and two converging white thorax lines

Hippodamia glacialis:
  regions: [western-north-america, eastern-north-america]
  look: oval red-orange ladybird with a slanting black rear band and spots near the tips

Hippodamia parenthesis:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small oval orange ladybird with curved black bracket marks at the rear

Hippodamia quinquesignata:
  regions: [western-north-america, eastern-north-america]
  look: oval orange-red ladybird with a black shoulder bar and thick rear patches

Hippodamia tredecimpunctata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: elongated orange ladybird with thirteen black spots and a pale-sided thorax

Hippodamia variegata:
  name:
    en: Adonis Ladybird
  colours: [red, orange, black]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Dry, weedy places suit this small aphid hunter. It may have just three spots or as many as fifteen, mostly near its tail. Farmers in many countries welcome it as a helper.
    fr: Les friches sèches plaisent à cette petite chasseuse de pucerons. Elle a de trois à quinze points, surtout vers l'arrière. Dans bien des pays, les agriculteurs l'accueillent en alliée.
    es: Los herbazales secos le van bien a esta pequeña cazadora de pulgones. Puede tener de tres a quince puntos, casi todos hacia atrás. Agricultores de muchos países la reciben como aliada.
    de: Trockene Brachen gefallen diesem kleinen Blattlausjäger. Er hat drei bis fünfzehn Punkte, die meisten weit hinten. Bauern in vielen Ländern schätzen ihn als Helfer.
  mark:
    en: Black spots mostly at the rear of an oval back
    fr: Points noirs surtout à l'arrière d'un dos ovale
    es: Puntos negros sobre todo detrás, en un dorso ovalado
    de: Schwarze Punkte vor allem hinten auf dem ovalen Rücken
  look: small oval red ladybird with black spots mostly at the rear

Hyperaspis:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Hyperaspis bigeminata:
  regions: [eastern-north-america]

Hyperaspis festiva:
  regions: [south-america]

Hyperaspis trifurcata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny round ladybird with a black trident pattern on red or cream

Illeis galbula:
  size: [4, 5]
  colours: [yellow, black]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Turn over a mildewy pumpkin leaf and you may find this yellow ladybird grazing. It eats the white fungus, not the plant. It is quick to drop or fly when disturbed.
    fr: 'Retourne une feuille de courge moisie : cette coccinelle jaune y broute peut-être. Elle mange le champignon blanc, pas la plante. Dérangée, elle tombe ou s''envole aussitôt.'
    es: Mira bajo una hoja de calabaza con moho y quizá la encuentres pastando. Come el hongo blanco, no la planta. Si la molestan, se deja caer o vuela enseguida.
    de: Dreh ein Kürbisblatt mit Mehltau um, vielleicht weidet dort dieser gelbe Marienkäfer. Er frisst den weißen Pilz, nicht die Pflanze. Bei Störung lässt er sich sofort fallen oder fliegt weg.
  mark:
    en: Black zigzag bands on bright yellow
    fr: Zigzags noirs sur jaune vif
    es: Zigzags negros sobre amarillo vivo
    de: Schwarze Zickzackbinden auf leuchtendem Gelb
  look: bright yellow ladybird with black zigzag bands and a pale thorax

Illeis koebelei:
  regions: [northern-asia, southern-asia]
  look: small lemon-yellow ladybird with two black dots on its white thorax

Micraspis discolor:
  regions: [southern-asia]
  rarity: 2
  look: round plain orange-red ladybird with a thin dark seam and black-marked pale thorax

Mulsantina:
  size: [3, 5]
  regions: [western-north-america, eastern-north-america]

Mulsantina hudsonica:
  regions: [western-north-america, eastern-north-america]
  look: small tan ladybird with wavy black lengthwise streaks and a dark seam

Mulsantina picta:
  regions: [western-north-america, eastern-north-america]
  look: small cream to tan ladybird with a looping black or brown painted pattern

Myrrha octodecimguttata:
  name:
    fr: Coccinelle des pins
  regions: [europe, north-africa-middle-east, northern-asia]
  look: maroon-brown ladybird with cream spots, the front ones forming a crown shape

Myzia:
  size: [6, 9]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Myzia oblongoguttata:
  regions: [europe, northern-asia]
  look: large chestnut ladybird with cream lengthwise stripes and dashes

Myzia pullata:
  regions: [western-north-america, eastern-north-america]
  look: tan to reddish ladybird with faint streaks and a dark thorax with white sides

Naemia seriata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: elongated orange-red ladybird with rows of large joined black spots

Neda marginalis:
  regions: [central-america]

Neda norrisi:
  regions: [south-america]

Neoharmonia venusta:
  regions: [eastern-north-america, central-america]

Nephus quadrimaculatus:
  regions: [europe, north-africa-middle-east]
  look: tiny downy black ladybird with four orange-red spots

Novius cardinalis:
  name:
    en: Vedalia Beetle
  size: [2.5, 4]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: small downy crimson ladybird with curved black blotches and a black seam

Oenopia:
  size: [3, 5]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Oenopia conglobata:
  name:
    fr: Coccinelle rosée
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale pink ladybird with angular, partly joined black spots

Oenopia formosana:
  regions: [southern-asia]

Oenopia lyncea:
  regions: [europe, north-africa-middle-east]

Olla v-nigrum:
  name:
    es: Catarina gris
  size: [4, 6]
  colours: [grey, black, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: 'This ladybird has two quite different looks: pale grey with black dots, or black with two red patches. Both hunt aphids and jumping plant lice in trees. They can be brother and sister.'
    fr: 'Cette coccinelle a deux allures : gris pâle à points noirs, ou noire à deux taches rouges. Toutes deux chassent pucerons et psylles dans les arbres. Elles peuvent être frère et sœur.'
    es: 'Esta mariquita tiene dos aspectos: gris claro con puntos negros, o negra con dos manchas rojas. Ambas cazan pulgones y psílidos en los árboles. Pueden ser hermanas.'
    de: Diesen Marienkäfer gibt es hellgrau mit schwarzen Punkten oder schwarz mit zwei roten Flecken. Beide jagen in Bäumen Blattläuse und Blattflöhe. Sie können Geschwister sein.
  mark:
    en: Grey with black dots, or white-edged black with red spots
    fr: Grise à points noirs, ou noire bordée de blanc à taches rouges
    es: Gris con puntos negros, o negra con borde blanco y manchas rojas
    de: Grau mit schwarzen Punkten oder schwarz mit Rot und Weißrand
  look: ash-grey ladybird with black dots, or black with two red spots
  forms:
    pale form: round ash-grey or cream ladybird with rows of small black spots
    dark form: glossy black ladybird with two red-orange patches and a white-edged thorax

Orcus australasiae:
  regions: [australia]

Paranaemia vittigera:
  regions: [western-north-america, central-america]

Parexochomus nigromaculatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Platynaspis luteorubra:
  regions: [europe, north-africa-middle-east]

Propylea:
  size: [3, 5]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Propylea japonica:
  regions: [northern-asia, southern-asia]
  rarity: 2

Propylea quatuordecimpunctata:
  name:
    en: Fourteen-spot Ladybird
    fr: Coccinelle à damier
    es: Mariquita de catorce puntos
  size: [3.5, 5]
  colours: [yellow, black]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Its spots are square and often join up like a chessboard. Sometimes they even make a smiling face. It runs briskly over nettles and meadow plants after aphids.
    fr: Ses points sont carrés et se rejoignent souvent en damier. Parfois, ils dessinent même un visage souriant. Elle court après les pucerons sur les orties et les plantes des prés.
    es: Sus manchas son cuadradas y suelen unirse como un tablero de ajedrez. A veces hasta forman una cara sonriente. Corre tras los pulgones por ortigas y plantas del prado.
    de: Seine Flecken sind eckig und fließen oft zu einem Schachbrett zusammen. Manchmal ergeben sie sogar ein lachendes Gesicht. Flink jagt er auf Brennnesseln und Wiesenpflanzen Blattläuse.
  mark:
    en: Square black spots on yellow, like a chessboard
    fr: Taches noires carrées sur jaune, en damier
    es: Manchas negras cuadradas sobre amarillo, como un ajedrez
    de: Eckige schwarze Flecken auf Gelb, wie ein Schachbrett
  look: small yellow ladybird with squarish black spots joined like a chessboard
  forms:
    typical: small yellow ladybird with squarish black spots joined into an anchor pattern
    dark form: small mostly black ladybird chequered with pale yellow patches, with yellowish legs

Psyllobora:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Psyllobora bicongregata:
  regions: [south-america]

Psyllobora borealis:
  regions: [western-north-america]
  look: tiny ivory ladybird with many dark brown spots and a dotted thorax

Psyllobora confluens:
  regions: [central-america, south-america]

Psyllobora renifer:
  regions: [western-north-america, eastern-north-america, central-america]
  look: tiny cream ladybird with merged brown kidney-shaped blotches

Psyllobora variegata:
  regions: [sub-saharan-africa]

Psyllobora vigintiduopunctata:
  name:
    en: 22-spot Ladybird
    fr: Coccinelle à vingt-deux points
    es: Mariquita de veintidós puntos
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Instead of hunting, this lemon-yellow ladybird grazes the white mildew on leaves. It scrapes it up with tiny combs on its jaws. Its larvae are yellow with black spots too.
    fr: Au lieu de chasser, cette coccinelle jaune citron broute la moisissure blanche des feuilles. Elle la racle avec les petits peignes de ses mâchoires. Ses larves aussi sont jaunes à points noirs.
    es: En vez de cazar, esta mariquita amarillo limón pasta el moho blanco de las hojas. Lo raspa con unos peinecitos de sus mandíbulas. Sus larvas también son amarillas con puntos negros.
    de: Statt zu jagen, weidet dieser zitronengelbe Marienkäfer Mehltau von Blättern. Er schabt ihn mit winzigen Kämmen an den Kiefern ab. Auch seine Larven sind gelb mit schwarzen Punkten.
  mark:
    en: Round black spots on lemon yellow, on the collar too
    fr: Points noirs ronds sur jaune citron, même sur le col
    es: Puntos negros sobre amarillo limón, también en el cuello
    de: Runde schwarze Punkte auf Zitronengelb, auch am Hals
  look: tiny lemon-yellow ladybird with many round black spots
  larvaLook: small yellow larva with rows of black dots

Psyllobora vigintimaculata:
  name:
    en: Twenty-spotted Lady Beetle
    fr: Coccinelle à vingt points
  size: [2, 3]
  colours: [white, black, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: You need sharp eyes for this pale speck of a ladybird. It grazes on mildew, so check leaves that look dusted with flour. It finds its food by the mouldy smell.
    fr: 'Il faut de bons yeux pour voir cette coccinelle pâle et minuscule. Elle broute les moisissures : inspecte les feuilles qui semblent farinées. Elle trouve son repas à l''odeur de moisi.'
    es: Hace falta buena vista para ver esta motita pálida de mariquita. Come moho, así que revisa las hojas que parecen enharinadas. Encuentra su comida por el olor.
    de: Für diesen blassen Winzling brauchst du scharfe Augen. Er weidet Mehltau ab, also such auf Blättern, die wie bemehlt aussehen. Sein Futter findet er am Schimmelgeruch.
  mark:
    en: Cream with merging black and brown blotches
    fr: Crème à taches noires et brunes qui se touchent
    es: Crema con manchas negras y pardas que se unen
    de: Cremeweiß mit verfließenden schwarzen und braunen Flecken
  look: minute cream ladybird with merging black, brown and orange blotches

Rhyzobius:
  size: [2, 3.5]

Rhyzobius chrysomeloides:
  regions: [europe]
  look: tiny oval downy brown ladybird with dark streaks and long antennae

Rhyzobius litura:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: tiny downy tan ladybird with a dark U mark at the rear

Rhyzobius lophanthae:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  rarity: 2
  look: tiny bristly ladybird with blackish wing cases and reddish-brown head and thorax

Scymnus:
  size: [1.5, 2.5]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, new-zealand-pacific]

Scymnus interruptus:
  regions: [europe, north-africa-middle-east]

Scymnus loewii:
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: tiny downy orange-brown ladybird with a black wedge down its back

Serangium maculigerum:
  regions: [australia, new-zealand-pacific]

Sospita vigintiguttata:
  name:
    fr: Coccinelle à 20 points
  regions: [europe]

Stethorus pusillus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2

Subcoccinella vigintiquatuorpunctata:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small domed downy russet-red ladybird with many black spots and a red head

Tytthaspis sedecimpunctata:
  name:
    fr: Coccinelle à 16 points
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: tiny beige ladybird with a black seam and side spots fused into a zigzag

Vibidia duodecimguttata:
  name:
    fr: Petite coccinelle orange
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small orange-brown ladybird with twelve round white spots
