# Model-written. See docs/catalogue.md.
Gomphidae:
  name:
    en: Clubtails
    fr: Gomphes
    es: Gónfidos
    de: Flussjungfern
  phrase:
    en: a clubtail dragonfly
    fr: un gomphe
    es: una libélula de cola de maza
    de: eine Flussjungfer
  size: [29, 90]
  colours: [black, yellow, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [streams]
  danger: mild
  dangerNote:
    en: It cannot sting, but a big one may nip if you hold it. Just watch it.
    fr: Il ne pique pas, mais un gros peut mordiller si tu le tiens. Observe-le simplement.
    es: No pica, pero una grande puede mordisquear si la sujetas. Solo obsérvala.
    de: Sie sticht nicht, aber eine große kann zwicken, wenn du sie hältst. Schau nur zu.
  behaviour:
    en: Clubtails wait on stones, sand or leaves near rivers and lakes, then dash after flying insects. Their eyes are set wide apart, and many have a tail that ends in a club. The young burrow in sand or mud underwater.
    fr: Les gomphes guettent les insectes volants depuis une pierre, le sable ou une feuille, près des rivières et des lacs. Leurs yeux sont bien écartés et leur corps finit souvent en massue. Les larves creusent dans le sable ou la vase.
    es: Los gónfidos esperan en piedras, arena u hojas cerca de ríos y lagos y persiguen insectos voladores. Tienen los ojos muy separados y, muchos, la cola en forma de maza. Las crías se entierran en la arena o el lodo del fondo.
    de: Flussjungfern lauern an Flüssen und Seen auf Steinen, Sand oder Blättern auf fliegende Insekten. Ihre Augen stehen weit auseinander, und oft endet der Hinterleib in einer Keule. Die Larven graben sich in Sand oder Schlamm ein.
  look: yellow or green and black dragonfly with widely separated eyes and a clubbed tail
  larvaLook: flat muddy brown nymph or empty skin with short thick antennae and stubby digging legs

Aphylla:
  size: [60, 76]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [ponds, streams]

Aphylla angustifolia:
  colours: [brown, yellow, orange]
  regions: [eastern-north-america, central-america]
  habitats: [ponds, streams]
  danger: harmless
  look: long slim reddish-brown clubtail with blue eyes, yellow thorax stripes and orange-brown tip

Aphylla protracta:
  regions: [eastern-north-america, central-america]
  look: long brown clubtail dragonfly with blue eyes, narrow pale stripes and rusty flanged tail

Aphylla williamsoni:
  regions: [eastern-north-america]
  look: long dark clubtail dragonfly with yellow-green thorax stripes and orange flanges on its tail

Arigomphus:
  size: [46, 62]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]

Arigomphus cornutus:
  regions: [western-north-america, eastern-north-america]
  look: blue-eyed clubtail dragonfly with yellow-green thorax, dark abdomen and horn-like claspers

Arigomphus furcifer:
  name:
    fr: Gomphe fourchu
  colours: [green, black]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  look: grey-green and black clubtail with azure eyes and yellowish forked tip, on a lily pad

Arigomphus lentulus:
  regions: [eastern-north-america]
  look: pale grey-green clubtail dragonfly with thin brown shoulder stripes and rusty tail

Arigomphus pallidus:
  regions: [eastern-north-america]
  look: pale grey-green clubtail dragonfly with nearly unmarked thorax and brownish tail

Arigomphus submedianus:
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  look: pale jade-green clubtail with faint thorax stripes and a rusty brown tail end

Arigomphus villosipes:
  colours: [green, black, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  look: grey-green clubtail with turquoise eyes, dark abdomen and a yellow tail tip

Austroepigomphus:
  regions: [australia]

Austroepigomphus praeruptus:
  regions: [australia]

Austrogomphus:
  size: [36, 50]
  colours: [yellow, black]
  regions: [australia]

Austrogomphus amphiclitus:
  regions: [australia]
  look: slender black and pale yellow clubtail dragonfly with widely separated eyes

Austrogomphus australis:
  regions: [australia]

Austrogomphus cornutus:
  regions: [australia]

Austrogomphus guerini:
  regions: [australia]
  look: black and yellow clubtail dragonfly with a yellow stripe down its abdomen

Austrogomphus ochraceus:
  regions: [australia]
  look: small yellow and black clubtail dragonfly with separated green eyes

Austrogomphus prasinus:
  regions: [australia]
  look: slender black clubtail dragonfly with green-marked thorax and a lemon-yellow tail tip

Ceratogomphus:
  size: [50, 57]
  regions: [sub-saharan-africa]

Ceratogomphus pictus:
  regions: [sub-saharan-africa]
  look: yellow-green and black clubtail dragonfly with blue-grey eyes and flanged yellow tail club

Dromogomphus spinosus:
  name:
    fr: Gomphe épineux
  colours: [black, green, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Long, spiny back legs work like a trap for the insects that this clubtail catches in flight. It waits on rocks and leaves beside rivers and lakes. In hot sun it points its tail at the sky to keep cool.
    fr: Ses longues pattes arrière épineuses piègent les insectes que ce gomphe attrape en vol. Il guette sur les rochers et les feuilles au bord des rivières et des lacs. En plein soleil, il pointe son corps vers le ciel pour rester au frais.
    es: Sus largas patas traseras con espinas son una trampa para los insectos que caza al vuelo. Espera en rocas y hojas junto a ríos y lagos. A pleno sol apunta la cola al cielo para no calentarse.
    de: Ihre langen, dornigen Hinterbeine sind eine Falle für die Insekten, die sie im Flug fängt. Sie wartet auf Steinen und Blättern an Flüssen und Seen. Bei Hitze reckt sie den Hinterleib zum Himmel, um kühl zu bleiben.
  look: clubtail with green eyes, broad dark shoulders and very long spiny black hind legs

Dromogomphus spoliatus:
  colours: [yellow, orange, brown]
  regions: [eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  look: pale yellow-green clubtail with blue eyes, long hind legs and a rusty yellow club

Erpetogomphus:
  size: [40, 56]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Erpetogomphus compositus:
  regions: [western-north-america, central-america]
  look: clubtail dragonfly with white-belted striped thorax, white-ringed abdomen and golden club

Erpetogomphus crotalinus:
  regions: [western-north-america, central-america]
  look: clubtail dragonfly with plain yellow-green thorax, yellowish legs and pale-ringed abdomen

Erpetogomphus designatus:
  colours: [green, orange, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  look: clubtail with yellow-green thorax, pale-ringed brown abdomen, orange club and blue eyes

Erpetogomphus eutainia:
  regions: [eastern-north-america, central-america]
  look: small clubtail dragonfly with blue face and eyes, striped turquoise thorax and orange club

Erpetogomphus lampropeltis:
  regions: [western-north-america, central-america]
  look: clubtail dragonfly with dark-striped grey or green thorax, pale rings and orange club

Gomphidia:
  regions: [northern-asia, southern-asia]

Gomphidia confluens:
  regions: [northern-asia, southern-asia]

Gomphurus:
  size: [46, 73]
  regions: [western-north-america, eastern-north-america]

Gomphurus crassus:
  regions: [eastern-north-america]

Gomphurus dilatatus:
  regions: [eastern-north-america]

Gomphurus externus:
  size: [52, 60]
  colours: [yellow, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams]
  danger: harmless
  look: stout yellow-green clubtail with brown stripes and broad yellow marks atop the club

Gomphurus fraternus:
  name:
    fr: Gomphe fraternel
  size: [48, 55]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  look: stocky black and yellow-green clubtail with large yellow spots on the club sides

Gomphurus hybridus:
  regions: [eastern-north-america]

Gomphurus lineatifrons:
  regions: [eastern-north-america]

Gomphurus vastus:
  name:
    fr: Gomphe-cobra
  size: [47, 57]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  look: black and yellow-green clubtail with a thin abdomen and very wide yellow-sided club

Gomphurus ventricosus:
  regions: [eastern-north-america]

Gomphus:
  size: [40, 50]
  regions: [europe, north-africa-middle-east, northern-asia]

Gomphus pulchellus:
  name:
    fr: Gomphe joli
    de: Westliche Keiljungfer
  regions: [europe]
  look: pale yellow dragonfly with thin black lines, separated blue eyes and barely clubbed abdomen

Gomphus schneiderii:
  regions: [europe, north-africa-middle-east]
  look: black and yellow clubtail dragonfly with separated bluish eyes and black legs

Gomphus simillimus:
  name:
    fr: Gomphe semblable
    de: Gelbe Keiljungfer
  regions: [europe, north-africa-middle-east]
  look: bright yellow and black clubtail dragonfly with blue eyes and yellow-striped legs

Gomphus vulgatissimus:
  name:
    fr: Gomphe vulgaire
    de: Gemeine Keiljungfer
  colours: [black, yellow, green]
  regions: [europe, northern-asia]
  habitats: [streams]
  danger: harmless
  look: black and yellow-green dragonfly with separated eyes, all-black legs and a clubbed tail
  forms:
    male: black and pale green dragonfly with separated eyes and a broad clubbed tail
    female: stout black and bright yellow dragonfly with separated eyes and black legs

Hagenius brevistylus:
  name:
    fr: Hagénie
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: mild
  dangerNote:
    en: It cannot sting, but its strong jaws can nip if you hold it. Just watch it.
    fr: Il n'a pas de dard, mais ses fortes mâchoires peuvent pincer si tu le tiens. Contente-toi de l'observer.
    es: No tiene aguijón, pero sus fuertes mandíbulas pueden morder si la sujetas. Solo mírala.
    de: Sie kann nicht stechen, aber mit ihren kräftigen Kiefern zwicken, wenn du sie festhältst. Schau nur zu.
  behaviour:
    en: This giant of forest rivers hunts other dragonflies, some nearly as big as itself. It catches large butterflies too. Its young is flat and round, and looks just like a dead leaf on the river bed.
    fr: Ce géant des rivières forestières chasse d'autres libellules, parfois presque aussi grosses que lui. Il attrape aussi de grands papillons. Sa larve, plate et ronde, ressemble à une feuille morte au fond de l'eau.
    es: Este gigante de los ríos del bosque caza otras libélulas, algunas casi de su tamaño. También atrapa mariposas grandes. Su cría es plana y redonda, igual que una hoja seca en el fondo del río.
    de: Dieser Riese der Waldflüsse jagt andere Libellen, manche fast so groß wie er selbst. Auch große Falter fängt er. Seine Larve ist flach und rund und sieht aus wie ein totes Blatt am Flussgrund.
  look: huge black and yellow dragonfly with small head, long legs and down-curved tail tip
  larvaLook: very flat round dark brown nymph shaped like a dead leaf, with long legs

Hemigomphus:
  size: [42, 52]
  colours: [black, yellow]
  regions: [australia]

Hemigomphus gouldii:
  regions: [australia]
  look: slender black and yellow clubtail dragonfly with pale vice-like tail claspers

Hemigomphus heteroclytus:
  regions: [australia]
  look: black and yellow clubtail dragonfly with separated eyes and stout pale pincers

Ictinogomphus:
  size: [62, 80]
  colours: [black, yellow]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [ponds, streams]

Ictinogomphus australis:
  regions: [australia]
  look: large tiger-striped yellow and black dragonfly with a flanged tail club

Ictinogomphus decoratus:
  regions: [southern-asia]

Ictinogomphus ferox:
  regions: [sub-saharan-africa]
  look: large yellow and black dragonfly with separated eyes and leaf-like black tail flaps

Ictinogomphus pertinax:
  regions: [northern-asia, southern-asia]

Ictinogomphus rapax:
  name:
    en: Indian Common Clubtail
  size: [65, 75]
  colours: [black, yellow]
  regions: [southern-asia]
  habitats: [ponds, streams]
  danger: mild
  look: large black and yellow ringed dragonfly with grey-blue eyes and flaps on the club

Lanthus:
  size: [29, 40]
  regions: [eastern-north-america]

Lanthus parvulus:
  regions: [eastern-north-america]
  look: tiny black clubtail dragonfly with green eyes and two dark stripes on yellow sides

Lanthus vernalis:
  regions: [eastern-north-america]
  look: tiny black clubtail dragonfly with green eyes and one dark stripe on yellow sides

Lindenia:
  size: [69, 80]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]

Lindenia tetraphylla:
  name:
    de: Seedrache
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large pale sandy and dark dragonfly with leaf-like flaps near its tail tip

Octogomphus:
  size: [49, 53]
  regions: [western-north-america, central-america]

Octogomphus specularis:
  regions: [western-north-america, central-america]
  look: clubtail dragonfly with yellow urn mark on its thorax and thin black abdomen

Onychogomphus:
  size: [46, 53]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Onychogomphus forcipatus:
  name:
    fr: Gomphe à pinces
    de: Kleine Zangenlibelle
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male sits on a river pebble with his tail raised, showing a big pair of pincers. They look fierce, but are only for holding his mate. He dashes off after flies and often returns to the same stone.
    fr: Le mâle se tient sur un galet de rivière, le corps relevé, montrant une grosse pince. Elle impressionne, mais ne sert qu'à tenir la femelle. Il s'élance sur les mouches et revient souvent à la même pierre.
    es: El macho se posa en una piedra del río con la cola levantada y muestra unas grandes pinzas. Parecen temibles, pero solo sirven para sujetar a su pareja. Persigue moscas y suele volver a la misma piedra.
    de: Das Männchen sitzt mit erhobenem Hinterleib auf einem Flusskiesel und zeigt seine große Zange. Sie sieht gefährlich aus, hält aber nur das Weibchen fest. Es jagt Fliegen und kehrt oft zum selben Stein zurück.
  look: yellow and black dragonfly with separated green eyes and big tail pincers, on pebbles
  forms:
    male: yellow and black dragonfly with separated green eyes and big tail pincers
    female: black dragonfly with broad yellow patches down a straight abdomen without pincers

Onychogomphus uncatus:
  name:
    fr: Gomphe à crochets
    de: Große Zangenlibelle
  regions: [europe, north-africa-middle-east]
  look: black and yellow dragonfly with blue-grey eyes and large yellow tail pincers

Ophiogomphus:
  size: [40, 60]
  colours: [green, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Ophiogomphus aspersus:
  regions: [eastern-north-america]
  look: clubtail dragonfly with bright green thorax and black abdomen with small yellow marks

Ophiogomphus bison:
  regions: [western-north-america]
  look: clubtail dragonfly with green thorax, broad dark shoulder stripe and yellow-marked black abdomen

Ophiogomphus carolus:
  regions: [eastern-north-america]
  look: clubtail dragonfly with green thorax, black legs and thinly yellow-marked dark abdomen

Ophiogomphus cecilia:
  name:
    fr: Gomphe serpentin
    de: Grüne Flussjungfer
  regions: [europe, northern-asia]
  look: clubtail dragonfly with grass-green eyes and thorax and a black and yellow abdomen

Ophiogomphus colubrinus:
  regions: [western-north-america, eastern-north-america]
  look: clubtail dragonfly with green thorax, black-lined green face and dark abdomen

Ophiogomphus mainensis:
  regions: [eastern-north-america]
  look: clubtail dragonfly with green thorax, dark shoulder stripes and mostly black abdomen

Ophiogomphus occidentis:
  regions: [western-north-america]
  look: clubtail dragonfly with green thorax, wavy double shoulder stripe and yellow-spotted abdomen

Ophiogomphus rupinsulensis:
  regions: [eastern-north-america]
  look: clubtail dragonfly with bright green thorax and a rusty brown mottled abdomen

Ophiogomphus severus:
  regions: [western-north-america]
  look: clubtail dragonfly with nearly unmarked pale green thorax, blue eyes and yellow-marked abdomen

Paragomphus:
  size: [37, 52]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]

Paragomphus cognatus:
  regions: [sub-saharan-africa]
  look: dull yellow and black clubtail dragonfly with striped thorax and hooked claspers

Paragomphus genei:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: small clubtail dragonfly with green thorax, mottled yellow-brown abdomen and hooked claspers

Paragomphus lineatus:
  regions: [north-africa-middle-east, southern-asia]
  look: sandy yellow clubtail dragonfly with brown lines, flanged tail and downcurved hooks

Phanogomphus:
  size: [39, 57]
  regions: [western-north-america, eastern-north-america, central-america]

Phanogomphus borealis:
  regions: [eastern-north-america]

Phanogomphus descriptus:
  regions: [eastern-north-america]
  look: slender dark clubtail dragonfly with grey-green striped thorax and almost black club

Phanogomphus exilis:
  name:
    fr: Gomphe exilé
  size: [39, 48]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: A row of yellow daggers runs down the back of this small clubtail. It lies flat on sunny paths and jetties near lakes, waiting for insects. When startled, it swoops away up and down like a roller coaster.
    fr: Une rangée de poignards jaunes orne le dos de ce petit gomphe. Il guette les insectes à plat sur les sentiers et les pontons ensoleillés près des lacs. Surpris, il s'enfuit en montant et descendant comme sur des montagnes russes.
    es: Una fila de dagas amarillas recorre el dorso de esta pequeña libélula. Espera insectos aplastada sobre senderos y muelles soleados junto a los lagos. Si se asusta, huye subiendo y bajando como una montaña rusa.
    de: Eine Reihe gelber Dolche zieht sich über den Rücken dieser kleinen Flussjungfer. Sie lauert flach auf sonnigen Wegen und Stegen an Seen auf Insekten. Aufgeschreckt fliegt sie auf und ab davon wie eine Achterbahn.
  look: small slim brown clubtail with blue-grey eyes and yellow dagger marks down the back

Phanogomphus graslinellus:
  regions: [western-north-america, eastern-north-america]
  look: blue-eyed clubtail dragonfly with brown-striped greenish thorax and bright yellow club markings

Phanogomphus kurilis:
  regions: [western-north-america]

Phanogomphus lividus:
  name:
    fr: Gomphe livide
  size: [48, 56]
  colours: [brown, grey, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  look: drab brown clubtail with blurry grey-yellow stripes and a very slight club

Phanogomphus militaris:
  size: [47, 54]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, streams]
  danger: harmless
  look: yellow clubtail with brown stripes, blue eyes and a mostly yellow club

Phanogomphus minutus:
  regions: [eastern-north-america]
  look: small slim brown and yellow-green clubtail dragonfly with blue eyes and yellowish club

Phanogomphus oklahomensis:
  regions: [eastern-north-america]

Phanogomphus quadricolor:
  regions: [eastern-north-america]
  look: small clubtail dragonfly with blue-green eyes, striped thorax and slender black abdomen

Phanogomphus spicatus:
  name:
    fr: Gomphe pointu
  size: [46, 50]
  colours: [brown, grey, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  look: dull brown and grey-green clubtail with blue eyes and barely any club, on the ground

Phyllogomphoides albrighti:
  colours: [black, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  look: slender dark clubtail with blue eyes, whitish rings and a wide leaf-like flanged club

Phyllogomphoides stigmatus:
  colours: [yellow, black, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  look: large clubtail with blue eyes, pale-ringed abdomen and a flanged orange-brown club

Progomphus:
  size: [51, 62]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Progomphus borealis:
  regions: [western-north-america, central-america]
  look: clubtail dragonfly with grey thorax sides, cream-marked black abdomen and pale claspers

Progomphus obscurus:
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [streams, sandy-ground]
  danger: harmless
  look: brown and yellow clubtail with cream tail appendages and dark wing bases, on sand

Sieboldius:
  phrase:
    en: a giant clubtail
    fr: un gomphe géant
    es: una libélula gigante de río
    de: eine Riesenflussjungfer
  size: [75, 90]
  colours: [black, yellow]
  regions: [northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: This big hunter has no sting, but it can nip if you hold it. Just watch it.
    fr: Ce grand chasseur n'a pas de dard, mais peut mordre si tu le tiens. Contente-toi de l'observer.
    es: Esta gran cazadora no tiene aguijón, pero puede morder si la sujetas. Solo mírala.
    de: Diese große Jägerin hat keinen Stachel, kann aber zwicken, wenn du sie festhältst. Schau nur zu.

Sieboldius albardae:
  regions: [northern-asia]

Sinictinogomphus:
  size: [70, 85]
  colours: [black, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [ponds]

Sinictinogomphus clavatus:
  regions: [northern-asia, southern-asia]
  look: large black and yellow dragonfly with rounded yellow-centred flaps under its tail

Stylogomphus albistylus:
  name:
    fr: Gomphe à styles blancs
  colours: [black, green, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  look: tiny black clubtail with green eyes, thin pale rings and white tail appendages

Stylurus:
  size: [45, 68]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]

Stylurus amnicola:
  regions: [eastern-north-america]
  look: slim black clubtail dragonfly with yellow-green thorax, yellow thighs and yellow-spotted club

Stylurus flavipes:
  name:
    fr: Gomphe à pattes jaunes
    de: Asiatische Keiljungfer
  regions: [europe, northern-asia]
  look: slender yellow and black clubtail dragonfly with mostly yellow legs and blue eyes

Stylurus laurae:
  regions: [eastern-north-america]
  look: slender clubtail dragonfly with green eyes, dark-striped thorax and rusty yellow club

Stylurus notatus:
  regions: [eastern-north-america]
  look: long blackish clubtail dragonfly with blue eyes and pale yellow spots on its club

Stylurus olivaceus:
  regions: [western-north-america]
  look: clubtail dragonfly with grey-olive thorax, blue eyes and pale-marked black abdomen

Stylurus plagiatus:
  colours: [green, orange, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  look: long grey-green clubtail with blue eyes and a rusty orange club, hanging from a leaf

Stylurus scudderi:
  regions: [eastern-north-america]
  look: black clubtail dragonfly with pale rings, green eyes and a wide club

Stylurus spiniceps:
  regions: [eastern-north-america]
  look: long blackish clubtail dragonfly with green eyes and an elongated narrow club
