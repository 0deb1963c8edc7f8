# Model-written. See docs/catalogue.md.
Cossidae:
  name:
    en: Carpenter moths
    fr: Cossidés
    es: Cósidos
    de: Holzbohrer
  phrase:
    en: a carpenter moth
    fr: un cossus
    es: una polilla carpintera
    de: ein Holzbohrer
  size: [18, 180]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, orchards, dead-wood]
  danger: mild
  dangerNote:
    en: The moth is harmless, but the caterpillar has strong jaws and may nip if it is picked up. Leave it where it is, and wash the skin if it nips you.
    fr: Le papillon est inoffensif, mais la chenille a de fortes mâchoires et peut pincer si on la prend. Laisse-la où elle est, et lave la peau si elle te pince.
    es: La polilla es inofensiva, pero la oruga tiene mandíbulas fuertes y puede morder si la agarras. Déjala donde está, y lava la piel si te muerde.
    de: Der Falter ist harmlos, aber die Raupe hat starke Kiefer und kann zwicken, wenn man sie aufhebt. Lass sie, wo sie ist, und wasch die Haut, falls sie dich zwickt.
  adultDanger: harmless
  behaviour:
    en: Carpenter moths fly at night and never eat as adults. Most of their caterpillars chew tunnels in trunks, stems or roots. Wood is such poor food that some take several years to grow up.
    fr: Ces papillons volent la nuit et ne mangent plus une fois adultes. La plupart de leurs chenilles rongent des galeries dans les troncs, les tiges ou les racines. Le bois nourrit si mal que certaines mettent plusieurs années à grandir.
    es: Las polillas carpinteras vuelan de noche y no comen de adultas. Casi todas sus orugas roen túneles en troncos, tallos o raíces. La madera alimenta tan poco que algunas tardan varios años en crecer.
    de: Holzbohrer fliegen nachts und fressen als Falter nichts mehr. Die meisten ihrer Raupen nagen Gänge in Stämme, Stängel oder Wurzeln. Holz ist so karge Kost, dass manche mehrere Jahre zum Wachsen brauchen.
  look: heavy long-bodied grey or white moth with finely netted or spotted wings held roof-like
  larvaLook: big shiny nearly hairless red, pink or cream caterpillar with a dark head

Acossus:
  size: [40, 70]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Acossus centerensis:
  name:
    en: Poplar Carpenterworm Moth
  regions: [western-north-america, eastern-north-america]
  look: stout grey moth with fine black netting and a darker inner wing half

Acossus populi:
  regions: [western-north-america, eastern-north-america]
  look: large stout pale grey moth with a network of fine black lines

Cossula magnifica:
  regions: [eastern-north-america]
  look: stout silvery grey moth with a round brown patch at each wingtip

Cossus cossus:
  name:
    fr: Cossus gâte-bois
    es: Taladro rojo
    de: Weidenbohrer
  size: [65, 95]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, streams]
  danger: mild
  dangerNote:
    en: The moth is harmless, but the big caterpillar can bite and give off a smelly liquid. Do not pick it up, and wash your skin if you touched it.
    fr: Le papillon est inoffensif, mais la grosse chenille peut mordre et rejeter un liquide malodorant. Ne la prends pas, et lave-toi la peau si tu l'as touchée.
    es: La polilla es inofensiva, pero la gran oruga puede morder y soltar un líquido maloliente. No la agarres, y lávate la piel si la tocaste.
    de: Der Falter ist harmlos, aber die große Raupe kann beißen und eine stinkende Flüssigkeit abgeben. Heb sie nicht auf, und wasch die Haut, falls du sie berührt hast.
  adultDanger: harmless
  behaviour:
    en: Its huge, wine-red caterpillar spends up to four years tunnelling inside a willow or another tree. It smells so strongly of goat and vinegar that you can sniff out its home. You may meet one crossing a path, looking for a place to become a moth.
    fr: Son énorme chenille rouge vin creuse jusqu'à quatre ans dans un saule ou un autre arbre. Elle sent si fort le bouc et le vinaigre qu'on repère sa maison au nez. Tu en verras peut-être une traverser un chemin, en quête d'un endroit où se transformer.
    es: Su enorme oruga color vino pasa hasta cuatro años excavando en un sauce u otro árbol. Huele tanto a cabra y vinagre que su casa se encuentra con la nariz. Quizá veas una cruzando un camino, en busca de un sitio donde transformarse.
    de: Seine riesige weinrote Raupe bohrt bis zu vier Jahre lang in einer Weide oder einem anderen Baum. Sie riecht so stark nach Ziege und Essig, dass man ihr Zuhause erschnuppern kann. Manchmal kreuzt eine den Weg und sucht einen Platz zum Verpuppen.
  mark:
    en: Fine black cracks like bark, and a pale collar
    fr: Fines craquelures noires comme une écorce, col pâle
    es: Finas grietas negras como de corteza y collar claro
    de: Feine schwarze Risse wie Rinde, heller Kragen
  look: very stout grey-brown moth with fine black cracks like bark and a pale collar
  larvaLook: huge shiny caterpillar, dark wine-red above and orange-yellow at the sides, with a black head

Culama:
  size: [35, 65]
  colours: [grey]
  regions: [australia]

Culama australis:
  regions: [australia]
  look: stout grey bark-like moth with fine black crosslines on roofed wings

Culama suffusca:
  regions: [australia]

Dyspessa ulula:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small furry grey-brown moth with blurred whitish patches on rounded wings

Givira:
  size: [22, 40]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Givira anna:
  regions: [eastern-north-america]

Givira francesca:
  regions: [eastern-north-america]

Idioses littleri:
  regions: [australia]

Langsdorfia franckii:
  regions: [central-america, south-america]
  look: stout furry brown moth with pale-outlined dark blotches and small silvery marks

Parahypopta caestrum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout furry creamy white moth with a slanting brown smudged band

Phragmataecia:
  size: [28, 50]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [marshes]

Phragmataecia castaneae:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: buff moth with finely speckled rounded wings and a very long protruding abdomen

Prionoxystus:
  size: [45, 85]
  colours: [grey]
  regions: [western-north-america, eastern-north-america]

Prionoxystus macmurtrei:
  name:
    en: Little Carpenterworm Moth
  regions: [eastern-north-america]
  look: large grey moth with thin translucent wings crossed by fine black lines

Prionoxystus robiniae:
  name:
    fr: Charpentier des bois tendres
  size: [45, 85]
  colours: [grey, black, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The caterpillar tunnels through living oak, ash and locust trees, and may take three or four years to grow. The male moth hides an orange-yellow patch on each hindwing.
    fr: La chenille creuse le bois vivant des chênes, des frênes et des robiniers, et peut mettre trois ou quatre ans à grandir. Le mâle cache une tache jaune orangé sur chaque aile arrière.
    es: La oruga perfora robles, fresnos y falsas acacias vivos, y puede tardar tres o cuatro años en crecer. El macho esconde una mancha anaranjada en cada ala trasera.
    de: Die Raupe bohrt in lebenden Eichen, Eschen und Robinien und kann drei bis vier Jahre zum Wachsen brauchen. Das Männchen verbirgt auf jedem Hinterflügel einen orangegelben Fleck.
  mark:
    en: Grey wings covered in a fine black net
    fr: Ailes grises couvertes d'un fin réseau noir
    es: Alas grises cubiertas por una fina red negra
    de: Graue Flügel mit feinem schwarzem Netz
  look: large stout moth with translucent grey, black-netted wings, the male with orange hindwing patches
  forms:
    female: large heavy grey moth with long translucent wings finely netted with black
    male: stout dark grey mottled moth with narrow forewings and orange and black hindwings

Xyleutes:
  size: [90, 180]
  regions: [southern-asia, australia]

Xyleutes persona:
  regions: [southern-asia, australia]
  look: large long-winged blackish-brown moth with a white thorax and white blotches

Xyleutes strix:
  regions: [southern-asia, australia]
  look: huge heavy grey-brown moth with long wings netted and blotched in black

Zeuzera pyrina:
  name:
    fr: Zeuzère du poirier
    es: Taladro amarillo
    de: Blausieb
  size: [38, 70]
  colours: [white, black, blue]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [orchards, woods, gardens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This white moth with blue-black spots never eats. Its yellow caterpillar spends up to three years tunnelling in the branches of apple, pear and many other trees.
    fr: Ce papillon blanc à points bleu-noir ne mange jamais. Sa chenille jaune passe jusqu'à trois ans à creuser les branches des pommiers, des poiriers et de bien d'autres arbres.
    es: Esta polilla blanca con puntos negros azulados nunca come. Su oruga amarilla pasa hasta tres años perforando ramas de manzanos, perales y muchos otros árboles.
    de: Dieser weiße Falter mit blauschwarzen Tupfen frisst nie. Seine gelbe Raupe bohrt bis zu drei Jahre lang in Ästen von Apfel, Birne und vielen anderen Bäumen.
  mark:
    en: Six big dark spots on the furry white back
    fr: Six gros points sombres sur le dos blanc et velu
    es: Seis puntos oscuros grandes en el dorso blanco y peludo
    de: Sechs große dunkle Punkte auf dem weißen Pelzrücken
  look: white moth covered in blue-black spots, with six large spots on its furry thorax
  larvaLook: yellow caterpillar with black dots and a dark head shield, inside a branch
