# Model-written. See docs/catalogue.md.
Gracillariidae:
  name:
    en: Leaf blotch miner moths
    fr: Gracillariidés
    es: Gracilláridos
    de: Miniermotten
  phrase:
    en: a leaf miner moth
    fr: une teigne mineuse
    es: una polilla minadora
    de: eine Miniermotte
  size: [4, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: The young caterpillars are so flat that they live inside a leaf or under a plant's thin skin. Look for the pale blotches and winding trails they leave. Many of the moths sit propped up on their front legs.
    fr: Les jeunes chenilles sont si plates qu'elles vivent dans l'épaisseur d'une feuille ou sous la fine peau d'une plante. Cherche les taches pâles et les galeries sinueuses qu'elles laissent. Beaucoup d'adultes se tiennent dressés sur leurs pattes avant.
    es: Las orugas jóvenes son tan planas que viven dentro de una hoja o bajo la fina piel de una planta. Busca las manchas claras y los caminitos que dejan. Muchos adultos se posan erguidos sobre las patas delanteras.
    de: Die jungen Raupen sind so flach, dass sie in einem Blatt oder unter der dünnen Haut einer Pflanze leben. Achte auf helle Flecken und geschlängelte Spuren. Viele Falter sitzen hoch auf ihre Vorderbeine gestützt.
  look: minute slender moth with fringed banded wings, often propped up on its front legs
  larvaLook: pale blotch or winding silvery trail in a leaf, with a tiny flat larva inside

Acrocercops astericola:
  regions: [eastern-north-america]

Acrocercops brongniardella:
  look: tiny slender brown moth with slanting dark-edged white streaks, propped on its front legs

Caloptilia:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Caloptilia azaleella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]
  look: tiny slender purplish-brown moth with a long yellow edge patch, propped on its forelegs

Caloptilia bimaculatella:
  regions: [eastern-north-america]
  look: tiny slender purplish-brown moth with two yellow patches per wing, propped on its forelegs

Caloptilia blandella:
  regions: [eastern-north-america]
  look: tiny slender purplish moth with a long golden edge patch, standing on raised forelegs

Caloptilia fraxinella:
  regions: [western-north-america, eastern-north-america]
  look: tiny slender mottled grey-brown moth propped up on long tufted front legs

Caloptilia packardella:
  regions: [eastern-north-america]
  look: tiny slender orange moth with a pale golden triangle, propped on its forelegs

Caloptilia rhoifoliella:
  regions: [western-north-america, eastern-north-america]
  look: tiny slender dark brown moth with a speckled pale lower edge, propped on its forelegs

Caloptilia serotinella:
  regions: [eastern-north-america]

Caloptilia stigmatella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny slender chestnut moth with a hooked cream triangle, propped on its forelegs

Caloptilia triadicae:
  regions: [eastern-north-america, northern-asia]

Cameraria:
  size: [6, 9]
  colours: [orange, white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Cameraria aceriella:
  regions: [eastern-north-america]
  look: tiny narrow orange-brown moth with slanting black-edged white bands

Cameraria caryaefoliella:
  regions: [eastern-north-america]
  look: tiny narrow reddish-orange moth with angled white bands edged in black

Cameraria corylisella:
  regions: [eastern-north-america]

Cameraria gaultheriella:
  regions: [western-north-america]
  look: tiny narrow tawny moth with dark-edged white bars

Cameraria guttifinitella:
  regions: [western-north-america, eastern-north-america]
  look: tiny narrow coppery-orange moth with thin black-edged silvery bands

Cameraria hamameliella:
  regions: [eastern-north-america]

Cameraria ohridella:
  name:
    fr: Mineuse du marronnier
    es: Minador del castaño de Indias
  size: [6, 9]
  colours: [orange, brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: If horse chestnut leaves turn brown in midsummer, this tiny moth is often the cause. Hold a leaf up to the light to see the caterpillars living inside.
    fr: Si les marronniers brunissent en plein été, c'est souvent à cause de ce minuscule papillon. Regarde une feuille à contre-jour pour voir les chenilles dedans.
    es: Si los castaños de Indias se ponen pardos en pleno verano, suele ser por esta polillita. Mira una hoja al trasluz y verás las orugas dentro.
    de: Werden Rosskastanien schon im Hochsommer braun, steckt oft diese winzige Motte dahinter. Halte ein Blatt gegen das Licht, dann siehst du die Raupen darin.
  mark:
    en: Black-edged white bands across narrow coppery wings
    fr: Bandes blanches bordées de noir sur de fines ailes cuivrées
    es: Bandas blancas de borde negro en alas cobrizas estrechas
    de: Schwarz gerandete weiße Binden auf schmalen Kupferflügeln
  look: minute coppery moth with black-edged white bands
  larvaLook: brown and pale blotches between the veins of horse chestnut leaves

Cyphosticha panconita:
  regions: [australia]

Dialectica scalariella:
  regions: [europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: tiny slender golden-brown moth with a jagged white stripe along its back

Euspilapteryx auroguttella:
  look: tiny slender dark grey moth with golden-yellow spots and white antenna tips

Gracillaria syringella:
  name:
    en: Lilac Leafminer
    fr: Teigne du lilas
    de: Fliedermotte
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2
  look: tiny slender moth marbled golden-brown and white, propped on tufted front legs

Leucanthiza amphicarpeaefoliella:
  regions: [eastern-north-america]

Leucanthiza dircella:
  regions: [eastern-north-america]

Macrosaccus robiniella:
  regions: [western-north-america, eastern-north-america, europe]
  rarity: 2

Marmara arbutiella:
  regions: [western-north-america]

Marmara fasciella:
  regions: [eastern-north-america]

Marmara smilacisella:
  regions: [eastern-north-america]

Micrurapteryx salicifoliella:
  regions: [western-north-america, eastern-north-america]
  look: tiny slender grey-brown moth with a white back and slanting white streaks

Neurobathra strigifinitella:
  regions: [eastern-north-america]

Parectopa plantaginisella:
  regions: [eastern-north-america]

Parectopa robiniella:
  regions: [eastern-north-america, europe]
  look: tiny slender dark brown moth with a white head and slanting white dashes

Phyllocnistis:
  size: [4, 8]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Phyllocnistis citrella:
  name:
    en: Citrus Leafminer
    fr: Mineuse des agrumes
    es: Minador de los cítricos
    de: Zitrusminiermotte
  size: [4, 5]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: Silvery squiggles on a curled lemon or orange leaf are this caterpillar's work. It lives just under the leaf's skin, drinking sap.
    fr: Les gribouillis argentés sur une feuille de citronnier ou d'oranger sont l'œuvre de cette chenille. Elle vit juste sous la peau de la feuille et boit la sève.
    es: Los garabatos plateados en una hoja de limonero o naranjo son obra de esta oruga. Vive justo bajo la piel de la hoja y bebe su savia.
    de: Silberne Schnörkel auf Zitronen- oder Orangenblättern stammen von dieser Raupe. Sie lebt direkt unter der Blatthaut und trinkt Saft.
  look: minute silvery white moth with a black dot at each wingtip

Phyllocnistis insignis:
  regions: [western-north-america, eastern-north-america]
  look: minute silvery moth with orange patches, dark streaks and a black wingtip spot

Phyllocnistis labyrinthella:
  regions: [europe]
  look: minute slender white moth with fine grey streaks and a black wingtip dot

Phyllocnistis liquidambarisella:
  regions: [eastern-north-america]

Phyllocnistis liriodendronella:
  regions: [eastern-north-america]

Phyllocnistis magnoliella:
  regions: [eastern-north-america]

Phyllocnistis populiella:
  name:
    fr: Mineuse serpentine du tremble
  size: [5, 7]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The tiny caterpillar lives inside the skin of an aspen leaf and leaves a winding silver trail. In some summers whole forests in Alaska and Canada turn silvery.
    fr: La minuscule chenille vit dans la peau d'une feuille de tremble et y trace un chemin argenté en lacets. Certains étés, des forêts entières d'Alaska et du Canada en deviennent argentées.
    es: La diminuta oruga vive dentro de la piel de una hoja de álamo temblón y deja un sinuoso rastro plateado. Algunos veranos, bosques enteros de Alaska y Canadá se ven de plata.
    de: Die winzige Raupe lebt in der Haut eines Espenblatts und hinterlässt eine silberne Schlängelspur. In manchen Sommern schimmern ganze Wälder in Alaska und Kanada silbrig.
  mark:
    en: Narrow shiny white wings with faint lines near the tips
    fr: Fines ailes blanc brillant, vagues lignes vers le bout
    es: Alas finas blanco brillante con líneas tenues en la punta
    de: Schmale, glänzend weiße Flügel, zarte Linien an der Spitze
  look: minute shining white moth with faint dark lines near the fringed tips
  larvaLook: silvery maze-like winding trail covering an aspen leaf

Phyllocnistis vitegenella:
  regions: [eastern-north-america, europe]
  look: minute silvery white moth with thin dark bars and a black wingtip dot

Phyllocnistis vitifoliella:
  regions: [western-north-america, eastern-north-america]

Phyllonorycter:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Phyllonorycter coryli:
  regions: [europe]
  rarity: 2
  look: tiny golden-brown moth with dark-edged white wedges and a white basal streak

Phyllonorycter issikii:
  regions: [europe, northern-asia]
  look: tiny narrow ochre or grey-speckled moth with faint slanting white streaks

Phyllonorycter leucographella:
  regions: [europe, north-africa-middle-east]
  look: tiny bright orange moth with a white head and white streaks

Phyllonorycter lucetiella:
  regions: [eastern-north-america]
  look: tiny moth with a silvery white front half and golden black-marked rear

Phyllonorycter maestingella:
  regions: [europe]
  look: tiny ochre-brown moth with a white basal streak and curved white wedges

Phyllonorycter messaniella:
  regions: [europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: tiny pale golden moth with dark-edged whitish wedges and a black tip dot

Porphyrosela minuta:
  look: minute orange moth with shining silver bars edged in black
