# Model-written. See docs/catalogue.md.
Riodinidae:
  name:
    en: Metalmarks
    fr: Riodinidés
    es: Riodínidos
    de: Würfelfalter
  phrase:
    en: a metalmark butterfly
    fr: un papillon riodinidé
    es: una mariposa riodínida
    de: ein Würfelfalter
  size: [15, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, southern-asia]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: Many metalmarks have shiny flecks on their wings, like drops of silver paint. They make short, quick flights and sip from flowers or damp ground. Most live in warm countries, where they often rest flat on the underside of a leaf.
    fr: Beaucoup de ces papillons ont des paillettes sur les ailes, comme des gouttes de peinture argentée. Ils font de petits vols rapides et boivent sur les fleurs ou le sol humide. La plupart vivent dans les pays chauds, où ils se posent souvent à plat sous une feuille.
    es: Muchas de estas mariposas tienen motas brillantes en las alas, como gotas de pintura plateada. Hacen vuelos cortos y rápidos y beben de las flores o del suelo húmedo. La mayoría vive en países cálidos, donde suelen posarse extendidas debajo de una hoja.
    de: Viele Würfelfalter haben glänzende Tupfen auf den Flügeln, wie Tropfen aus Silberfarbe. Sie fliegen kurz und schnell und saugen an Blüten oder feuchtem Boden. Die meisten leben in warmen Ländern und ruhen dort oft flach unter einem Blatt.
  look: small butterfly with long antennae and metallic flecks or bright bands, resting with wings spread

Abisara:
  size: [38, 60]
  colours: [brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  habitats: [tropical-forests]

Abisara bifasciata:
  name:
    en: Double-banded Judy
  regions: [southern-asia]
  look: plum-brown butterfly with two pale bands, green eyes and black spots on angled hindwings

Abisara echerius:
  colours: [brown, purple, red]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It lands on a leaf with its plum-coloured wings half open, then hops and turns as if dancing. Its eyes are pale green.
    fr: Il se pose sur une feuille, ses ailes prune entrouvertes, puis sautille et pivote comme s'il dansait. Ses yeux sont vert pâle.
    es: Se posa en una hoja con sus alas color ciruela entreabiertas, y luego salta y gira como si bailara. Tiene los ojos verde claro.
    de: Er landet mit halb offenen pflaumenfarbenen Flügeln auf einem Blatt, hüpft und dreht sich wie im Tanz. Seine Augen sind hellgrün.
  mark:
    en: Plum-brown wings with angled back edges, and green eyes
    fr: Ailes brun prune, anguleuses à l'arrière, yeux verts
    es: Alas pardo ciruela, angulosas detrás, y ojos verdes
    de: Pflaumenbraune, hinten eckige Flügel und grüne Augen
  look: plum-brown green-eyed butterfly with angled hindwings and small black spots, perching half open

Abisara fylla:
  name:
    en: Dark Judy
  regions: [southern-asia]
  look: dark brown butterfly with a cream-yellow forewing band and small hindwing eyespots

Abisara neophron:
  name:
    en: Tailed Judy
  regions: [southern-asia]
  look: brown butterfly with a white forewing band and white-tipped tails

Abisara savitri:
  regions: [southern-asia]
  look: tawny-brown butterfly with two pale forewing stripes and long white tails

Amarynthis meneria:
  regions: [south-america]

Anteros carausius:
  regions: [central-america]

Apodemia:
  size: [18, 36]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, deserts]

Apodemia mejicanus:
  regions: [western-north-america, central-america]
  look: small orange and dark brown butterfly chequered with black-edged white spots

Apodemia mormo:
  regions: [western-north-america, central-america]
  look: small dark butterfly with white square spots, rusty forewing patches and green eyes

Apodemia nais:
  regions: [western-north-america, central-america]
  look: small coppery-orange butterfly with black spots and chequered fringes

Apodemia palmerii:
  regions: [western-north-america, central-america]
  look: tiny grey-brown butterfly with white spots and copper-orange margins

Apodemia virgulti:
  colours: [orange, black, white]
  regions: [western-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: Orange, black and spangled with white, this small butterfly basks on dry hillsides in California and Mexico. It rarely strays far from wild buckwheat, which feeds both adults and caterpillars. Look closely and you will see its green eyes.
    fr: Orange, noir et pailleté de blanc, ce petit papillon se chauffe sur les collines sèches de Californie et du Mexique. Il s'éloigne peu du sarrasin sauvage, qui nourrit adultes et chenilles. De près, tu verras ses yeux verts.
    es: Naranja, negra y salpicada de blanco, esta mariposita toma el sol en laderas secas de California y México. Se aleja poco del alforfón silvestre, que alimenta a adultos y orugas. De cerca verás sus ojos verdes.
    de: Orange, schwarz und weiß getupft sonnt sich dieser kleine Falter an trockenen Hängen in Kalifornien und Mexiko. Er bleibt beim wilden Buchweizen, der Falter und Raupen ernährt. Aus der Nähe siehst du seine grünen Augen.
  mark:
    en: Orange and dark brown wings with many white spots
    fr: Ailes orange et brun foncé à nombreuses taches blanches
    es: Alas naranjas y pardas con muchas manchas blancas
    de: Orange-dunkelbraune Flügel mit vielen weißen Flecken
  look: small orange and dark brown butterfly with many white spots and green eyes

Apodemia walkeri:
  regions: [central-america]
  look: tiny pale grey-brown butterfly with fine dark marks and whitish undersides

Apodemia zela:
  name:
    en: Zela Metalmark
  regions: [western-north-america, central-america]

Aricoris signata:
  regions: [south-america]

Baeotis zonata:
  regions: [central-america, south-america]

Calephelis:
  size: [14, 30]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, meadows]

Calephelis arizonensis:
  regions: [western-north-america, central-america]
  look: small reddish-brown butterfly with two silver lines and rows of dark dashes

Calephelis borealis:
  regions: [eastern-north-america]
  look: small dark chestnut butterfly with a dusky middle band and two silver lines

Calephelis muticum:
  regions: [eastern-north-america]
  look: small bright red-brown butterfly with rows of black dots and two metallic lines

Calephelis nemesis:
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, streams]
  danger: harmless
  behaviour:
    en: In English it is the Fatal Metalmark, but it is quite harmless. It rests with its silver-lined brown wings flat, near the mule-fat bushes of desert streams.
    fr: Son nom anglais le dit fatal, mais il est inoffensif. Il se pose à plat, ses ailes brunes rayées d'argent, près des buissons de baccharis des ruisseaux du désert.
    es: Su nombre inglés la llama fatal, pero es inofensiva. Descansa con sus alas pardas de líneas plateadas bien planas, junto a las jarillas de los arroyos del desierto.
    de: Sein englischer Name nennt ihn tödlich, doch er ist ganz harmlos. Er ruht mit flachen, silbern linierten Flügeln bei den Baccharis-Büschen der Wüstenbäche.
  mark:
    en: Dull brown with a darker middle band and silver lines
    fr: Brun terne à bande centrale sombre et lignes argentées
    es: Pardo apagado con banda central oscura y líneas plateadas
    de: Mattbraun mit dunkler Mittelbinde und Silberlinien
  look: small flat-winged brown butterfly with a darker middle band and two thin metallic lines
  forms:
    upperside: small flat-winged brown butterfly with a darker band and two thin metallic lines
    underside: small orange butterfly with rows of fine black dashes and silvery dots

Calephelis perditalis:
  regions: [eastern-north-america, central-america]
  look: tiny round-winged brown butterfly with thin silver lines and an orange underside

Calephelis virginiensis:
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [conifer-woods, meadows]
  danger: harmless
  behaviour:
    en: Two lines like silver wire cross its tiny rust-orange wings. It lives in grassy pinewoods of the south-eastern United States, where its caterpillars eat yellow thistle.
    fr: Deux lignes comme des fils d'argent traversent ses petites ailes rouille. Il vit dans les pinèdes herbeuses du sud-est des États-Unis, où ses chenilles mangent un chardon jaune.
    es: Dos líneas como hilos de plata cruzan sus alitas color óxido. Vive en pinares herbosos del sureste de Estados Unidos, donde sus orugas comen cardo amarillo.
    de: Zwei Linien wie Silberdraht queren seine winzigen rostorangen Flügel. Er lebt in grasigen Kiefernwäldern im Südosten der USA, wo seine Raupen Gelbe Disteln fressen.
  mark:
    en: Evenly rusty orange with two thin silver lines
    fr: Orange rouille uniforme à deux fines lignes argentées
    es: Naranja óxido uniforme con dos finas líneas plateadas
    de: Gleichmäßig rostorange mit zwei feinen Silberlinien
  look: tiny flat-winged rusty-orange butterfly with dark dashes and two silver lines

Calephelis wrighti:
  regions: [western-north-america, central-america]
  look: small smooth reddish-grey butterfly with silver lines and white-chequered fringes

Caria ino:
  colours: [brown, orange, red]
  regions: [eastern-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: Dark on top, it is brick red below and sprinkled with metallic flecks. It stays near spiny hackberry bushes in the thorn scrub of Texas and Mexico.
    fr: Sombre dessus, il est rouge brique dessous, semé d'éclats métalliques. Il reste près des micocouliers épineux dans les broussailles du Texas et du Mexique.
    es: Oscura por arriba, es rojo ladrillo por debajo, con chispas metálicas. No se aleja de los granjenos en el matorral espinoso de Texas y México.
    de: Oben dunkel, ist er unten ziegelrot und metallisch gesprenkelt. Er bleibt im Dornbusch von Texas und Mexiko nah bei stacheligen Zürgelsträuchern.
  mark:
    en: Dark brown with metallic flecks, red-orange underneath
    fr: Brun foncé à paillettes métalliques, dessous rouge orangé
    es: Pardo oscura con motas metálicas, rojiza por debajo
    de: Dunkelbraun mit Metallsprenkeln, unten orangerot
  look: small dark brown butterfly with reddish borders, metallic flecks and an orange underside

Chalodeta theodora:
  regions: [south-america]

Charis cadytis:
  regions: [south-america]

Detritivora barnesi:
  regions: [central-america]

Dodona:
  size: [30, 48]
  colours: [brown, orange]
  regions: [northern-asia, southern-asia]
  habitats: [woods, mountains]

Dodona durga:
  name:
    en: Common Punch
  regions: [southern-asia]
  look: small dark brown butterfly with ochre-orange spots and lobed hindwings

Dodona egeon:
  name:
    en: Orange Punch
  regions: [southern-asia]
  look: orange and black tailed butterfly with silver-white stripes on chestnut undersides

Emesis:
  size: [26, 42]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america]

Emesis emesia:
  colours: [brown, orange]
  regions: [central-america]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: The front edge of its tawny wings is curved like a wave. It perches with them spread flat, and its caterpillars eat the Mexican bird-of-paradise bush.
    fr: Le bord avant de ses ailes fauves ondule comme une vague. Il se pose en les étalant, et ses chenilles mangent un petit flamboyant du Mexique.
    es: El borde delantero de sus alas leonadas se curva como una ola. Se posa con ellas extendidas, y sus orugas comen tabachín de monte.
    de: Der Vorderrand seiner gelbbraunen Flügel ist geschwungen wie eine Welle. Er sitzt flach ausgebreitet, und seine Raupen fressen am Mexikanischen Pfauenstrauch.
  mark:
    en: Tawny front wings with a curvy edge and hooked tip
    fr: Ailes avant fauves à bord sinueux et bout crochu
    es: Alas delanteras leonadas, de borde curvo y punta en gancho
    de: Gelbbraune Vorderflügel, geschwungen, mit Hakenspitze
  look: small tawny flat-winged butterfly with curved, hooked forewings and a pale front patch

Emesis russula:
  regions: [south-america]

Emesis tenedia:
  regions: [central-america, south-america]
  look: small brown or ochre butterfly with fine dark dashes and slightly hooked forewings

Eurybia lycisca:
  regions: [central-america, south-america]
  look: dark butterfly with an orange-ringed forewing eyespot and brilliant blue hindwings

Hades noctula:
  regions: [central-america, south-america]

Hamearis lucina:
  name:
    es: Perico
  colours: [brown, orange, white]
  regions: [europe]
  habitats: [dry-grassland, woods]
  danger: harmless
  behaviour:
    en: It looks like a tiny fritillary, but is Europe's only member of the mostly tropical metalmark family. Its caterpillars eat cowslip and primrose leaves by night.
    fr: On dirait un tout petit damier, mais c'est le seul membre européen d'une famille surtout tropicale. Ses chenilles mangent la nuit les feuilles des primevères.
    es: Parece una doncella en miniatura, pero es la única europea de una familia sobre todo tropical. Sus orugas comen de noche hojas de prímula.
    de: Er gleicht einem winzigen Scheckenfalter, ist aber Europas einziger Vertreter einer meist tropischen Familie. Seine Raupen fressen nachts Schlüsselblumenblätter.
  mark:
    en: 'Underside: two rows of white spots on the back wing'
    fr: 'Dessous : deux rangs de taches blanches sur l''aile arrière'
    es: 'Por debajo: dos filas de manchas blancas en el ala trasera'
    de: 'Unterseite: zwei Reihen weißer Flecken im Hinterflügel'
  look: small dark butterfly chequered orange, with two rows of white spots under the hindwing

Helicopis cupido:
  regions: [south-america]
  look: cream and orange butterfly with many thin tails and metallic silver hindwing spots

Juditha caucana:
  regions: [central-america, south-america]

Lasaia:
  size: [22, 32]
  colours: [blue]
  regions: [eastern-north-america, central-america, south-america]

Lasaia agesilas:
  regions: [central-america, south-america]
  look: small glittering turquoise-blue butterfly with short black dashes

Lasaia sula:
  regions: [eastern-north-america, central-america]
  look: small metallic blue-green butterfly with fine black marks and chequered fringes

Lemonias zygia:
  regions: [south-america]

Melanis:
  size: [32, 48]
  colours: [black]
  regions: [eastern-north-america, central-america, south-america]

Melanis acroleuca:
  regions: [central-america]

Melanis aegates:
  regions: [south-america]

Melanis cephise:
  size: [36, 46]
  colours: [black, white, red]
  regions: [central-america]
  habitats: [tropical-forests]
  danger: harmless
  mark:
    en: Black with whitish rays, and red dots near the body
    fr: Noir à rayons blanchâtres, points rouges près du corps
    es: Negra con rayos blanquecinos y puntos rojos junto al cuerpo
    de: Schwarz mit weißlichen Strahlen, rote Punkte am Körper
  look: black butterfly with whitish rays on the outer wings and red dots at the base

Melanis electron:
  regions: [central-america, south-america]

Melanis pixe:
  colours: [black, red, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: Black with golden tips and red spots, this pixie flutters like a moth and hides under leaves. Its caterpillars eat the guamúchil tree, even in towns.
    fr: Noir à bouts dorés et points rouges, ce lutin volette comme un papillon de nuit et se cache sous les feuilles. Ses chenilles mangent un arbre, le guamúchil, même en ville.
    es: Negra con puntas doradas y lunares rojos, revolotea como una polilla y se esconde bajo las hojas. Sus orugas comen guamúchil, incluso en las ciudades.
    de: Schwarz mit goldenen Spitzen und roten Punkten flattert dieser Kobold wie ein Nachtfalter und versteckt sich unter Blättern. Seine Raupen fressen am Guamúchil-Baum, auch in Städten.
  mark:
    en: Black with yellow-orange tips and red edge spots
    fr: Noir à bouts jaune orangé et taches rouges au bord
    es: Negra con puntas amarillas y manchas rojas al borde
    de: Schwarz mit gelborangen Spitzen und roten Randflecken
  look: black butterfly with yellow-orange tips, red basal dots and red spots along the hindwing

Mesosemia:
  size: [28, 42]
  regions: [central-america, south-america]

Mesosemia lamachus:
  regions: [central-america, south-america]
  look: small purple-washed brown butterfly with dark lines and a central forewing eyespot

Mesosemia mevania:
  regions: [south-america]

Necyria bellona:
  regions: [south-america]
  look: black butterfly with iridescent blue rays and a red band

Notheme erota:
  regions: [central-america, south-america]

Parcella amarynthina:
  regions: [central-america, south-america]

Rhetus:
  size: [32, 45]
  colours: [blue, black]
  regions: [central-america, south-america]

Rhetus arcius:
  colours: [black, blue, red]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: With long, shining blue tails it looks like a miniature swallowtail. It flies very fast, then lands on wet ground with its wings spread flat.
    fr: Avec ses longues queues d'un bleu brillant, on dirait un porte-queue miniature. Il vole très vite, puis se pose à plat sur le sol mouillé.
    es: Con sus largas colas de azul brillante parece una cola de golondrina en miniatura. Vuela muy rápido y luego se posa en el suelo mojado con las alas extendidas.
    de: Mit langen, glänzend blauen Schwänzen gleicht er einem Mini-Schwalbenschwanz. Er fliegt sehr schnell und landet dann flach ausgebreitet auf nassem Boden.
  mark:
    en: Two white stripes and very long, shining blue tails
    fr: Deux rayures blanches et très longues queues bleu brillant
    es: Dos franjas blancas y colas azules muy largas
    de: Zwei weiße Streifen und sehr lange blaue Schwänze
  look: black butterfly with two white stripes, red spots and very long shining blue tails

Rhetus dysonii:
  regions: [central-america, south-america]

Rhetus periander:
  regions: [central-america, south-america]
  look: brilliant blue and black butterfly with short broad tails and red hindwing spots

Riodina:
  size: [28, 40]
  colours: [black, orange]
  regions: [south-america]

Riodina lycisca:
  regions: [south-america]

Riodina lysippoides:
  regions: [south-america]

Riodina lysippus:
  regions: [south-america]
  look: small black butterfly with a narrow orange diagonal band and angled hindwings

Stalachtis phlegia:
  regions: [south-america]
  look: orange and black butterfly dotted all over with white spots

Synargis mycone:
  regions: [central-america, south-america]

Taxila haquinus:
  regions: [southern-asia]
  look: small dark butterfly with red-brown undersides marked with black and silvery-blue spots

Thisbe lycorias:
  regions: [central-america, south-america]
  look: tailed black butterfly with white bands, white spots and red marks

Zemeros flegyas:
  colours: [brown, red, white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Tiny white dots are sprinkled over its red-brown wings. It skips from leaf to leaf near streams in Asian hill forests, keeping its wings half open.
    fr: De minuscules points blancs parsèment ses ailes brun-rouge. Il saute de feuille en feuille près des ruisseaux des collines boisées d'Asie, les ailes entrouvertes.
    es: Diminutos puntos blancos salpican sus alas rojizas. Salta de hoja en hoja junto a los arroyos de los montes de Asia, con las alas entreabiertas.
    de: Winzige weiße Punkte sind über seine rotbraunen Flügel gestreut. Mit halb offenen Flügeln hüpft er an Bächen in Asiens Bergwäldern von Blatt zu Blatt.
  mark:
    en: Reddish brown, sprinkled with black-edged white dots
    fr: Brun-roux semé de points blancs bordés de noir
    es: Pardo rojiza, salpicada de puntos blancos con negro
    de: Rotbraun, mit schwarz-weißen Pünktchen übersät
  look: small reddish-brown butterfly sprinkled with tiny black-edged white dots
