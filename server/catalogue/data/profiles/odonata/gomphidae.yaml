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
  behaviour:
    en: Its young live buried in the mud of ponds and slow rivers, breathing through a long tail like a snorkel. The slim, reddish adult is found from Louisiana and Texas southwards.
    fr: Ses larves vivent dans la vase des étangs et des rivières lentes et respirent par une longue queue en tuba. L'adulte, fin et roussâtre, vit de la Louisiane et du Texas vers le sud.
    es: Sus crías viven enterradas en el lodo de estanques y ríos lentos y respiran por una cola larga como un esnórquel. La adulta, fina y rojiza, vive de Luisiana y Texas hacia el sur.
    de: Ihre Larven stecken im Schlamm von Teichen und trägen Flüssen und atmen durch ein langes Schnorchelende. Die schlanke, rötliche Libelle lebt von Louisiana und Texas südwärts.
  mark:
    en: Long reddish-brown tail with an orange tip, blue eyes
    fr: Longue queue brun-roux à bout orange, yeux bleus
    es: Cola larga pardo rojiza de punta naranja, ojos azules
    de: Langer rotbrauner Leib mit orangem Ende, blaue Augen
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
  behaviour:
    en: Most clubtails live on rivers, but this one rests on lily pads in marshy lakes. The male has azure eyes and a forked, yellowish tail tip.
    fr: La plupart des gomphes vivent en rivière, mais lui se pose sur les nénuphars des lacs marécageux. Le mâle a les yeux azur et le bout de la queue fourchu et jaunâtre.
    es: Casi todas sus parientes viven en ríos, pero esta descansa en los nenúfares de lagos pantanosos. El macho tiene ojos celestes y la punta de la cola amarillenta y bifurcada.
    de: Die meisten Flussjungfern leben an Flüssen, diese aber ruht auf Seerosenblättern sumpfiger Seen. Das Männchen hat azurblaue Augen und ein gegabeltes, gelbliches Hinterende.
  mark:
    en: 'Male: sky-blue eyes and a yellowish forked tail tip'
    fr: 'Mâle : yeux bleu ciel, bout de queue fourchu et jaunâtre'
    es: 'Macho: ojos azul cielo, punta de la cola amarillenta y bifurcada'
    de: 'Männchen: himmelblaue Augen, gelbliches gegabeltes Leibende'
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
  behaviour:
    en: Pale green like jade, with a rusty tail end, it sits on the bare shores of muddy lakes. It lives in the middle of the United States.
    fr: Vert pâle comme le jade, avec le bout de la queue rouille, il se pose sur les rives nues des lacs vaseux. Il vit au centre des États-Unis.
    es: Verde claro como el jade y con la punta color óxido, se posa en las orillas desnudas de lagos fangosos. Vive en el centro de Estados Unidos.
    de: Blassgrün wie Jade und mit rostrotem Hinterende sitzt sie an kahlen Ufern schlammiger Seen. Sie lebt in der Mitte der USA.
  mark:
    en: Pale jade-green chest and a rusty brown tail end
    fr: Thorax vert jade pâle, fin de la queue rousse
    es: Tórax verde jade claro y final de la cola rojizo
    de: Hell jadegrüne Brust und rostbraunes Leibende
  look: pale jade-green clubtail with faint thorax stripes and a rusty brown tail end

Arigomphus villosipes:
  colours: [green, black, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It is called the Unicorn Clubtail after a tiny horn between its eyes. The males wait on the muddy edges of ponds, even ones dug by people.
    fr: Une minuscule corne entre les yeux lui vaut le nom anglais de licorne. Les mâles attendent sur les bords vaseux des étangs, même ceux creusés par l'homme.
    es: Un cuernito entre los ojos le da su nombre inglés de unicornio. Los machos esperan en las orillas fangosas de los estanques, incluso de los artificiales.
    de: Wegen eines winzigen Horns zwischen den Augen heißt sie auf Englisch Einhorn. Die Männchen warten an schlammigen Teichufern, auch an künstlich angelegten.
  mark:
    en: Grey-green chest, and a dark tail with all-yellow tip
    fr: Thorax gris-vert, queue sombre à bout tout jaune
    es: Tórax verde grisáceo, cola oscura de punta toda amarilla
    de: Graugrüne Brust, dunkler Leib mit ganz gelbem Ende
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
  name:
    en: Inland Hunter
  regions: [australia]

Austrogomphus cornutus:
  name:
    en: Unicorn Hunter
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
  mark:
    en: Broad dark shoulders and long, spiny black back legs
    fr: Larges épaules sombres, longues pattes arrière épineuses
    es: Hombros anchos y oscuros, largas patas traseras con espinas
    de: Breite dunkle Schultern, lange stachlige Hinterbeine
  look: clubtail with green eyes, broad dark shoulders and very long spiny black hind legs

Dromogomphus spoliatus:
  colours: [yellow, orange, brown]
  regions: [eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: The male flies with his broad, rusty yellow tail raised like a flag. Very long, spiny hind legs help him to trap other insects.
    fr: Le mâle vole en levant sa large queue jaune rouille comme un drapeau. Ses très longues pattes arrière épineuses l'aident à piéger d'autres insectes.
    es: El macho vuela con su ancha cola amarillo óxido alzada como una bandera. Sus larguísimas patas traseras con espinas le ayudan a atrapar insectos.
    de: Das Männchen trägt im Flug sein breites, rostgelbes Hinterende erhoben wie eine Fahne. Mit sehr langen, dornigen Hinterbeinen packt es andere Insekten.
  mark:
    en: Very long back legs and a rusty yellow tail club
    fr: Très longues pattes arrière, massue jaune roux
    es: Patas traseras muy largas y maza de la cola amarillo óxido
    de: Sehr lange Hinterbeine, rostgelbe Keule am Leibende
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
  behaviour:
    en: It has a green chest, a ringed tail and a glowing orange club. On hot days beside sandy rivers it points its tail at the sun to keep cool.
    fr: Il a le thorax vert, la queue annelée et une massue orange vif. Par forte chaleur, au bord des rivières sableuses, il pointe sa queue vers le soleil pour rester au frais.
    es: Tiene el tórax verde, la cola anillada y una maza naranja brillante. En días de calor, junto a ríos arenosos, apunta la cola al sol para refrescarse.
    de: Sie hat eine grüne Brust, einen geringelten Hinterleib und eine leuchtend orange Keule. An heißen Tagen richtet sie am Sandfluss den Hinterleib zur Sonne, um kühl zu bleiben.
  mark:
    en: Green chest, pale-ringed tail and an orange club
    fr: Thorax vert, queue annelée de clair, massue orange
    es: Tórax verde, cola con anillos claros y maza naranja
    de: Grüne Brust, hell geringelter Leib, orange Keule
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
  name:
    en: Handsome Clubtail
  regions: [eastern-north-america]

Gomphurus dilatatus:
  name:
    en: Blackwater Clubtail
  regions: [eastern-north-america]

Gomphurus externus:
  size: [52, 60]
  colours: [yellow, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: This stout clubtail belongs to the wide, muddy rivers of the Great Plains. It rests on the bare bank or in the grass nearby, and its young burrow in the silt.
    fr: Ce gomphe robuste vit sur les larges rivières boueuses des Grandes Plaines. Il se repose sur la rive nue ou dans l'herbe voisine, et ses larves creusent le limon.
    es: Esta robusta libélula es propia de los anchos ríos turbios de las Grandes Llanuras. Descansa en la orilla desnuda o en la hierba cercana, y sus crías se entierran en el limo.
    de: Diese kräftige Flussjungfer gehört zu den breiten, trüben Flüssen der Great Plains. Sie ruht am kahlen Ufer oder im nahen Gras, und ihre Larven graben im Schlick.
  mark:
    en: Broad yellow stripes on top of the tail club
    fr: Larges traits jaunes sur le dessus de la massue
    es: Anchas rayas amarillas sobre la maza de la cola
    de: Breite gelbe Streifen oben auf der Leibkeule
  look: stout yellow-green clubtail with brown stripes and broad yellow marks atop the club

Gomphurus fraternus:
  name:
    fr: Gomphe fraternel
  size: [48, 55]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: A very strong flier, it patrols river rapids and the wave-beaten shores of big lakes. It often catches and eats other dragonflies.
    fr: Très bon voilier, il patrouille les rapides et les rives des grands lacs battues par les vagues. Il attrape et mange souvent d'autres libellules.
    es: Es una voladora muy potente que patrulla rápidos y orillas de grandes lagos batidas por las olas. A menudo atrapa y se come a otras libélulas.
    de: Als sehr starke Fliegerin patrouilliert sie an Stromschnellen und Brandungsufern großer Seen. Oft fängt und frisst sie andere Libellen.
  mark:
    en: Tail club mostly black on top, yellow at the sides
    fr: Massue surtout noire dessus, jaune sur les côtés
    es: Maza de la cola casi negra encima, amarilla a los lados
    de: Leibkeule oben meist schwarz, seitlich gelb
  look: stocky black and yellow-green clubtail with large yellow spots on the club sides

Gomphurus hybridus:
  name:
    en: Cocoa Clubtail
  regions: [eastern-north-america]

Gomphurus lineatifrons:
  name:
    en: Splendid Clubtail
  regions: [eastern-north-america]

Gomphurus vastus:
  name:
    fr: Gomphe-cobra
  size: [47, 57]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The end of its thin body spreads out like a cobra's hood, but it has no venom or sting. The males carry it raised as they fly over big rivers.
    fr: Le bout de son corps mince s'élargit comme la coiffe d'un cobra, mais il n'a ni venin ni dard. Les mâles le portent relevé en survolant les grandes rivières.
    es: El final de su fino cuerpo se ensancha como la capucha de una cobra, pero no tiene veneno ni aguijón. Los machos lo llevan alzado al sobrevolar grandes ríos.
    de: Das Ende ihres dünnen Körpers ist breit wie die Haube einer Kobra, doch sie hat weder Gift noch Stachel. Die Männchen tragen es über großen Flüssen erhoben.
  mark:
    en: Thin black tail with a very wide, cobra-like club
    fr: Fine queue noire à très large massue, comme un cobra
    es: Cola fina y negra con maza muy ancha, como una cobra
    de: Dünner schwarzer Leib mit sehr breiter Keule wie eine Kobra
  look: black and yellow-green clubtail with a thin abdomen and very wide yellow-sided club

Gomphurus ventricosus:
  name:
    en: Skillet Clubtail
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
  behaviour:
    en: Its young burrow in river silt for years, then nearly all climb out within a few days in spring. The adults fly off to the woods, so their empty skins are easier to find.
    fr: 'Ses larves creusent la vase des rivières pendant des années, puis sortent presque toutes en quelques jours au printemps. Les adultes gagnent les bois : leurs mues se trouvent mieux qu''eux.'
    es: Sus crías pasan años en el limo del río y salen casi todas en pocos días de primavera. Las adultas se van al bosque, así que es más fácil hallar sus mudas vacías.
    de: Ihre Larven graben jahrelang im Flussschlick und schlüpfen im Frühling fast alle binnen weniger Tage. Die Libellen ziehen in den Wald, darum findet man eher die leeren Häute.
  mark:
    en: All-black legs, and a tail club black on top
    fr: Pattes toutes noires, massue noire dessus
    es: Patas negras y maza de la cola negra por encima
    de: Ganz schwarze Beine, Leibkeule oben schwarz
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
  mark:
    en: Small head, very long legs and a thick black body
    fr: Petite tête, très longues pattes, corps noir épais
    es: Cabeza pequeña, patas muy largas y cuerpo negro grueso
    de: Kleiner Kopf, sehr lange Beine, dicker schwarzer Körper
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
  rarity: 2
  look: large tiger-striped yellow and black dragonfly with a flanged tail club

Ictinogomphus decoratus:
  name:
    en: Common Flangetail
  regions: [southern-asia]
  rarity: 2

Ictinogomphus ferox:
  regions: [sub-saharan-africa]
  look: large yellow and black dragonfly with separated eyes and leaf-like black tail flaps

Ictinogomphus pertinax:
  regions: [northern-asia, southern-asia]
  rarity: 2

Ictinogomphus rapax:
  name:
    en: Indian Common Clubtail
  size: [65, 75]
  colours: [black, yellow]
  regions: [southern-asia]
  habitats: [ponds, streams]
  danger: mild
  behaviour:
    en: Striped like a tiger, it keeps watch from the tip of a bare stick over Indian ponds. It dashes out after prey or rivals and returns to the same perch.
    fr: Rayé comme un tigre, il guette au bout d'un bâton au-dessus des étangs de l'Inde. Il fonce sur une proie ou un rival, puis revient au même perchoir.
    es: Rayada como un tigre, vigila desde la punta de un palo sobre los estanques de la India. Se lanza tras presas o rivales y vuelve a la misma percha.
    de: Getigert hält sie auf der Spitze eines kahlen Stocks über Indiens Teichen Wache. Sie stürzt sich auf Beute oder Rivalen und kehrt zum selben Ansitz zurück.
  mark:
    en: Yellow-ringed black tail with flaps near the tip
    fr: Queue noire annelée de jaune, à volets près du bout
    es: Cola negra con anillos amarillos y aletas cerca de la punta
    de: Schwarzer, gelb geringelter Leib mit Lappen vor dem Ende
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
  mark:
    en: 'Male: big hooked pincers at the tail tip'
    fr: 'Mâle : grosses pinces crochues au bout de la queue'
    es: 'Macho: grandes pinzas curvas en la punta de la cola'
    de: 'Männchen: große Hakenzangen am Leibende'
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
  name:
    en: Beaverpond Clubtail
  regions: [eastern-north-america]

Phanogomphus descriptus:
  name:
    en: Harpoon Clubtail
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
  mark:
    en: Yellow dagger marks down the tail, right to the end
    fr: Dagues jaunes sur la queue, jusqu'au bout
    es: Dagas amarillas por la cola, hasta el final
    de: Gelbe Dolchflecken auf dem Leib, bis zum Ende
  look: small slim brown clubtail with blue-grey eyes and yellow dagger marks down the back

Phanogomphus graslinellus:
  name:
    en: Pronghorn Clubtail
  regions: [western-north-america, eastern-north-america]
  look: blue-eyed clubtail dragonfly with brown-striped greenish thorax and bright yellow club markings

Phanogomphus kurilis:
  name:
    en: Pacific Clubtail
  regions: [western-north-america]

Phanogomphus lividus:
  name:
    fr: Gomphe livide
  size: [48, 56]
  colours: [brown, grey, yellow]
  regions: [eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Dull as ashes, it is hard to see on sunny paths near streams in spring. When disturbed, it may fly off in dips and climbs like a roller coaster.
    fr: Terne comme la cendre, il se voit mal sur les sentiers ensoleillés près des ruisseaux, au printemps. Dérangé, il file parfois en montagnes russes.
    es: Apagada como la ceniza, cuesta verla en primavera en los senderos soleados junto a los arroyos. Si se la molesta, puede huir subiendo y bajando como en una montaña rusa.
    de: Matt wie Asche ist sie im Frühling auf sonnigen Wegen am Bach schwer zu sehen. Aufgescheucht fliegt sie oft auf und ab wie eine Achterbahn.
  mark:
    en: Drab brown with blurry stripes and hardly any club
    fr: Brun terne à rayures floues, presque sans massue
    es: Pardo apagado con rayas borrosas, casi sin maza
    de: Mattbraun mit verwaschenen Streifen, kaum eine Keule
  look: drab brown clubtail with blurry grey-yellow stripes and a very slight club

Phanogomphus militaris:
  size: [47, 54]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: It is one of the yellowest clubtails, right to the tip of its tail. On the southern Great Plains it rests on the ground beside cattle ponds and slow streams.
    fr: C'est l'un des gomphes les plus jaunes, jusqu'au bout de la queue. Dans le sud des Grandes Plaines, il se pose au sol près des mares à bétail et des rivières lentes.
    es: Es de las más amarillas de su familia, hasta la punta de la cola. En el sur de las Grandes Llanuras se posa en el suelo junto a abrevaderos y arroyos lentos.
    de: Sie ist eine der gelbsten Flussjungfern, bis in die Hinterleibsspitze. In den südlichen Great Plains ruht sie am Boden bei Viehteichen und trägen Bächen.
  mark:
    en: Blue eyes and a mostly yellow tail club
    fr: Yeux bleus, massue de la queue surtout jaune
    es: Ojos azules y maza de la cola casi toda amarilla
    de: Blaue Augen und überwiegend gelbe Leibkeule
  look: yellow clubtail with brown stripes, blue eyes and a mostly yellow club

Phanogomphus minutus:
  name:
    en: Cypress Clubtail
  regions: [eastern-north-america]
  look: small slim brown and yellow-green clubtail dragonfly with blue eyes and yellowish club

Phanogomphus oklahomensis:
  name:
    en: Oklahoma Clubtail
  regions: [eastern-north-america]

Phanogomphus quadricolor:
  name:
    en: Rapids Clubtail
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
  behaviour:
    en: This dusky clubtail has hardly any club. In late spring it basks on sandy tracks and jetties around northern lakes.
    fr: Ce gomphe sombre n'a presque pas de massue. À la fin du printemps, il se chauffe sur les chemins sableux et les quais autour des lacs du nord.
    es: Esta libélula oscura apenas tiene la maza de sus parientes. A finales de primavera toma el sol en caminos de arena y muelles de los lagos del norte.
    de: Diese düstere Flussjungfer hat kaum eine Keule. Im späten Frühling sonnt sie sich auf Sandwegen und Stegen an Seen des Nordens.
  mark:
    en: Dull brown and grey-green, with a dark, narrow tail end
    fr: Brun terne et gris-vert, fin de queue étroite et sombre
    es: Pardo y verde grisáceo, final de la cola estrecho y oscuro
    de: Mattbraun und graugrün, Leibende schmal und dunkel
  look: dull brown and grey-green clubtail with blue eyes and barely any club, on the ground

Phyllogomphoides albrighti:
  colours: [black, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Wide flaps at the end of the male's body look like a small leaf. It perches on twigs over the rivers of Texas and north-east Mexico, with five pale stripes on each side of its chest.
    fr: De larges volets au bout du corps du mâle ressemblent à une petite feuille. Il se perche au-dessus des rivières du Texas et du nord-est du Mexique, le thorax marqué de cinq raies claires.
    es: Unas anchas aletas al final del cuerpo del macho parecen una hojita. Se posa en ramitas sobre los ríos de Texas y el noreste de México, con cinco rayas claras a cada lado del tórax.
    de: Breite Lappen am Hinterende des Männchens gleichen einem Blättchen. Sie sitzt auf Zweigen über Flüssen in Texas und Nordostmexiko und hat fünf helle Streifen je Brustseite.
  mark:
    en: Five pale chest stripes, wide leaf-like flaps on the tail
    fr: Cinq bandes pâles au thorax, larges volets sur la queue
    es: Cinco franjas claras en el tórax, aletas anchas en la cola
    de: Fünf helle Bruststreifen, breite Blattlappen am Leibende
  look: slender dark clubtail with blue eyes, whitish rings and a wide leaf-like flanged club

Phyllogomphoides stigmatus:
  colours: [yellow, black, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: This big, blue-eyed clubtail has one chest stripe fewer than its five-striped cousin. It hunts from tall stems near ponds and slow rivers, in and around Texas.
    fr: Ce grand gomphe aux yeux bleus a une raie de moins au thorax que son cousin à cinq raies. Il chasse depuis les hautes tiges près des étangs et des rivières lentes, au Texas et alentour.
    es: Esta gran libélula de ojos azules tiene una raya menos en el tórax que su prima de cinco rayas. Caza desde tallos altos junto a estanques y ríos lentos de Texas y alrededores.
    de: Diese große, blauäugige Flussjungfer hat einen Bruststreifen weniger als ihre fünfstreifige Verwandte. Sie jagt in und um Texas von hohen Halmen an Teichen und trägen Flüssen.
  mark:
    en: Four pale chest stripes, ringed tail with an orange-brown club
    fr: Quatre bandes pâles au thorax, queue annelée à massue rousse
    es: Cuatro franjas claras en el tórax, cola anillada con maza rojiza
    de: Vier helle Bruststreifen, geringelter Leib mit rostiger Keule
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
  behaviour:
    en: Its young can dig themselves into a sandy stream bed in seconds, and leave winding trails in the shallows. The adults perch on sandbars with their tails raised.
    fr: Ses larves s'enfouissent en quelques secondes dans le sable des ruisseaux et y laissent des pistes sinueuses. Les adultes se posent sur les bancs de sable, queue levée.
    es: Sus crías se entierran en segundos en la arena del arroyo y dejan rastros sinuosos en el fondo. Las adultas se posan en los bancos de arena con la cola alzada.
    de: Ihre Larven graben sich in Sekunden in den Bachsand ein und hinterlassen gewundene Spuren. Die Libellen sitzen mit erhobenem Hinterleib auf Sandbänken.
  mark:
    en: Cream prongs at the tail tip, and brown wing bases
    fr: Pointes crème au bout de la queue, base des ailes brune
    es: Puntas crema al final de la cola, base de las alas parda
    de: Cremeweiße Spitzen am Leibende, brauner Flügelansatz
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
  behaviour:
    en: One of the smallest clubtails, it perches on stones in the middle of clear, rippling streams. The white tip of its tail is often the first thing you see.
    fr: C'est l'un des plus petits gomphes, posé sur les pierres au milieu des ruisseaux clairs et vifs. On repère souvent d'abord le bout blanc de sa queue.
    es: Es de las más pequeñas de su familia y se posa en piedras en medio de arroyos claros y rápidos. La punta blanca de su cola suele ser lo primero que ves.
    de: Als eine der kleinsten Flussjungfern sitzt sie auf Steinen mitten in klaren, plätschernden Bächen. Oft siehst du zuerst ihre weiße Hinterleibsspitze.
  mark:
    en: Black tail with thin pale rings and white tip prongs
    fr: Queue noire à fins anneaux pâles et pointes blanches
    es: Cola negra con finos anillos claros y puntas blancas
    de: Schwarzer Leib mit dünnen hellen Ringen und weißen Spitzen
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
  behaviour:
    en: It lands on a leaf, which bends until the dragonfly hangs almost straight down. The males, with their russet clubs, patrol far out over wide rivers late in summer.
    fr: Il se pose sur une feuille, qui plie jusqu'à le laisser pendre presque à la verticale. Les mâles à massue rousse patrouillent au large des grandes rivières en fin d'été.
    es: Se posa en una hoja, que se dobla hasta dejarla colgando casi vertical. Los machos, de maza rojiza, patrullan el centro de los ríos anchos a finales de verano.
    de: Sie landet auf einem Blatt, das sich biegt, bis sie fast senkrecht hängt. Die Männchen mit der rostroten Keule patrouillieren im Spätsommer weit draußen über breiten Flüssen.
  mark:
    en: Grey-green chest, and a long tail with rusty orange club
    fr: Thorax gris-vert, longue queue à massue orange rouille
    es: Tórax verde grisáceo, cola larga con maza naranja óxido
    de: Graugrüne Brust, langer Leib mit rostoranger Keule
  look: long grey-green clubtail with blue eyes and a rusty orange club, hanging from a leaf

Stylurus scudderi:
  regions: [eastern-north-america]
  look: black clubtail dragonfly with pale rings, green eyes and a wide club

Stylurus spiniceps:
  regions: [eastern-north-america]
  look: long blackish clubtail dragonfly with green eyes and an elongated narrow club
