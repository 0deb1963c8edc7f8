# Model-written. See docs/catalogue.md.
Nolidae:
  name:
    en: Tuft moths
    fr: Nolidés
    es: Nólidos
    de: Kahneulchen
  phrase:
    en: a tuft moth
    fr: un papillon nolidé
    es: una polilla nólida
    de: ein Kahneulchen
  size: [10, 75]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, tropical-forests]
  danger: mild
  dangerNote:
    en: Some caterpillars of this family have hairs that can make skin itch. Leave hairy ones alone, and wash your hands after contact.
    fr: Certaines chenilles de cette famille ont des poils qui peuvent démanger. Laisse les poilues tranquilles et lave-toi les mains après un contact.
    es: Algunas orugas de esta familia tienen pelos que pueden dar picor. Deja en paz a las peludas y lávate las manos si las tocas.
    de: Manche Raupen dieser Familie haben Haare, die jucken können. Lass haarige Raupen in Ruhe und wasch dir nach einer Berührung die Hände.
  adultDanger: harmless
  behaviour:
    en: These night-flying moths are often grey like bark or green like leaves. Their caterpillars feed on leaves, buds or seeds. Many spin a cocoon shaped like an upturned boat.
    fr: Ces papillons de nuit sont souvent gris comme l'écorce ou verts comme les feuilles. Leurs chenilles mangent feuilles, bourgeons ou graines. Beaucoup filent un cocon en forme de barque retournée.
    es: Estas polillas nocturnas suelen ser grises como la corteza o verdes como las hojas. Sus orugas comen hojas, brotes o semillas. Muchas tejen un capullo con forma de barca volcada.
    de: Diese Nachtfalter sind oft grau wie Rinde oder grün wie Laub. Ihre Raupen fressen Blätter, Knospen oder Samen. Viele spinnen einen Kokon, der wie ein umgedrehter Kahn aussieht.
  look: small triangular grey or white moth with raised scale tufts, or a plain green one

Afrida ydatodes:
  regions: [eastern-north-america, central-america]
  look: tiny whitish moth with grey-brown bands and fine black lines

Baileya:
  size: [22, 32]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless

Baileya australis:
  regions: [eastern-north-america]
  look: silvery-grey moth with a pale shoulder patch and black dash near the wingtip

Baileya dormitans:
  regions: [eastern-north-america]
  look: grey moth with wavy dark lines, a pale shoulder and small dark-centred spot

Baileya doubledayi:
  size: [25, 32]
  colours: [grey, white]
  regions: [eastern-north-america]
  habitats: [marshes, woods]
  danger: harmless
  behaviour:
    en: It lives in damp places where alders grow, since its green caterpillar eats their leaves. The grey moth has a whitish patch on each shoulder.
    fr: Il vit dans les lieux humides où poussent les aulnes, dont sa chenille verte mange les feuilles. Le papillon gris a une tache blanchâtre sur chaque épaule.
    es: Vive en lugares húmedos con alisos, pues su oruga verde come sus hojas. El adulto, gris, tiene una mancha blanquecina en cada hombro.
    de: Er lebt an feuchten Orten mit Erlen, deren Laub seine grüne Raupe frisst. Der graue Falter hat auf jeder Schulter einen weißlichen Fleck.
  mark:
    en: Whitish behind the head, pale patch on the front edge
    fr: Blanchâtre derrière la tête, tache pâle au bord avant
    es: Blanquecina tras la cabeza, mancha clara en el borde delantero
    de: Weißlicher Nacken, heller Fleck am Vorderrand
  look: grey moth with a whitish thorax and a pale patch on the front edge

Baileya ophthalmica:
  size: [25, 32]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A small ring on each grey wing looks like an eye. The moth flies from spring, and its caterpillar eats hornbeam and hazel leaves.
    fr: Un petit anneau sur chaque aile grise ressemble à un œil. Le papillon vole dès le printemps, et sa chenille mange les feuilles de charme et de noisetier.
    es: Un anillito en cada ala gris parece un ojo. El adulto vuela desde la primavera, y su oruga come hojas de carpe y avellano.
    de: Ein kleiner Ring auf jedem grauen Flügel sieht aus wie ein Auge. Der Falter fliegt ab dem Frühling, seine Raupe frisst Hainbuchen- und Hasellaub.
  mark:
    en: A small eye-like ring and a black wingtip mark
    fr: Un petit anneau en œil et une marque noire à la pointe
    es: Un pequeño aro como un ojo y una marca negra en la punta
    de: Kleiner Augenring und schwarzes Zeichen an der Spitze
  look: grey moth with a pale furry thorax, small eye ring and black tip mark

Bena:
  danger: harmless

Bena bicolorana:
  name:
    fr: Halias du chêne
    de: Eichen-Kahneulchen
  regions: [europe, north-africa-middle-east]
  look: bright green moth with two thin parallel cream diagonal lines and white hindwings

Carea angulata:
  regions: [southern-asia]
  look: reddish-brown moth with squared pointed wingtips and two dark slanting lines

Diphthera festiva:
  size: [37, 48]
  colours: [yellow, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, scrub]
  danger: harmless
  behaviour:
    en: Blue-black lines and dots on its yellow wings look like ancient writing. Its boldly ringed caterpillars feed in the open on weeds of the mallow family.
    fr: Les traits et points bleu-noir de ses ailes jaunes font penser à des hiéroglyphes. Ses chenilles annelées mangent à découvert des herbes de la famille des mauves.
    es: Las líneas y puntos negro azulados de sus alas amarillas parecen jeroglíficos. Sus orugas anilladas comen a la vista en hierbas de la familia de las malvas.
    de: Blauschwarze Linien und Punkte auf den gelben Flügeln sehen aus wie Hieroglyphen. Die geringelten Raupen fressen offen an wilden Malvengewächsen.
  mark:
    en: Blue-black scrolls and three rows of dots on yellow
    fr: Arabesques bleu-noir et trois rangs de points sur jaune
    es: Volutas negras y tres filas de puntos sobre amarillo
    de: Blauschwarze Schnörkel und drei Punktreihen auf Gelb
  look: yellow-orange moth with blue-black scrolls and three rows of dots

Earias:
  size: [17, 26]
  colours: [green]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Earias biplaga:
  regions: [sub-saharan-africa]

Earias clorana:
  name:
    fr: Halias du saule
    de: Weiden-Kahneulchen
  regions: [europe, northern-asia]
  look: small pea-green moth with a creamy-white leading edge and white hindwings

Earias cupreoviridis:
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  look: small yellow-green moth with a coppery-brown fringe and reddish central dots

Earias flavida:
  regions: [southern-asia, australia]
  look: small bright yellow tent-shaped moth with faint reddish marks

Earias huegeliana:
  regions: [australia, new-zealand-pacific]

Earias insulana:
  name:
    en: Egyptian Bollworm Moth
    es: Oruga espinosa del algodón
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: small green or straw-yellow moth with three faint angled crosslines

Earias luteolaria:
  look: small yellow moth with faint rusty lines and a brown fringe

Earias smaragdina:
  regions: [australia]

Earias vernana:
  regions: [europe]
  look: small pale whitish-green moth with two thin darker green crosslines

Eligma narcissus:
  regions: [northern-asia, southern-asia]
  look: long grey moth with a white stripe, black dots and yellow hindwings tipped blue-black

Garella nilotica:
  look: tiny narrow grey-brown moth with fine wavy bands, resting flat

Maceda mansueta:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: mottled grey-brown moth with wavy lines and white-centred dark hindwings

Meganola:
  size: [16, 26]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Meganola albula:
  regions: [europe, northern-asia]
  look: small white triangular moth with a broad tan-brown central band

Meganola minuscula:
  regions: [western-north-america, eastern-north-america]
  look: small grey triangular moth with thin black lines and dark leading-edge patches

Meganola phylla:
  regions: [eastern-north-america]
  look: small silvery-grey moth with fine curved lines and a dark leading-edge spot

Meganola strigula:
  regions: [europe, north-africa-middle-east]
  look: small grey and white triangular moth with toothed black crosslines

Negeta contrariata:
  look: tan moth with pointed wings, a slanting line and dark spot near the tip

Nola:
  size: [12, 24]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]

Nola aerugula:
  regions: [europe, northern-asia]
  look: tiny chalk-white moth with wavy tan-brown bands

Nola cereella:
  size: [12, 18]
  colours: [white, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, meadows]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The tiny bristly caterpillars of this white moth eat ripening seeds in the heads of sorghum and other grasses. There are several broods each year.
    fr: Les minuscules chenilles poilues de ce papillon blanc mangent les grains qui mûrissent dans les épis de sorgho et d'autres graminées. Il y a plusieurs générations par an.
    es: Las diminutas orugas cerdosas de esta polilla blanca comen los granos que maduran en el sorgo y otras gramíneas. Hay varias generaciones al año.
    de: Die winzigen borstigen Raupen des weißen Falters fressen reifende Körner in den Rispen von Hirse und anderen Gräsern. Es gibt mehrere Bruten im Jahr.
  mark:
    en: White triangular wings with tan bands and raised tufts
    fr: Triangle d'ailes blanches à bandes beiges et touffes
    es: Alas blancas triangulares con bandas canela y mechones
    de: Weiße Dreiecksflügel mit beigen Binden und Büscheln
  look: tiny white triangular moth with tan bands and raised tufts

Nola cilicoides:
  regions: [western-north-america, eastern-north-america]
  look: tiny white moth with a brown and grey patch, resembling a bird dropping

Nola confusalis:
  regions: [europe, northern-asia]
  look: small whitish-grey triangular moth with fine arched black lines

Nola cucullatella:
  regions: [europe, north-africa-middle-east]
  look: small grey moth with a dark cloak-like base edged by a curved black line

Nola desmotes:
  size: [14, 20]
  colours: [white, grey]
  regions: [australia]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  mark:
    en: Whitish triangular wings with dark bands and raised tufts
    fr: Triangle d'ailes blanchâtres à bandes sombres et touffes
    es: Alas claras triangulares con bandas oscuras y mechones
    de: Weißliche Dreiecksflügel mit dunklen Binden und Büscheln
  look: tiny whitish triangular moth with dark bands and raised tufts

Nola epicentra:
  regions: [australia]

Nola fasciata:
  look: tiny whitish triangular moth with a dark brown central band

Nola infantula:
  regions: [europe, north-africa-middle-east]

Nola lucidalis:
  regions: [southern-asia]

Nola minna:
  regions: [western-north-america]
  look: small pale grey moth with dotted lines and raised dark tufts near the leading edge

Nola monozona:
  regions: [australia]

Nola phaeogramma:
  regions: [australia]

Nola pleurochorda:
  regions: [australia]

Nola pleurosema:
  regions: [australia]

Nola pustulata:
  regions: [eastern-north-america]
  look: small white moth with a broad black and silvery middle band

Nola pycnopasta:
  regions: [australia]

Nola tholera:
  regions: [australia]

Nola tornotis:
  regions: [australia]

Nola triquetrana:
  regions: [eastern-north-america]
  look: small grey triangular moth with three dark spots along the leading edge

Nola vernalis:
  regions: [australia]

Nycteola degenerana:
  regions: [europe, northern-asia]
  look: small square-shouldered moth marbled greenish-white, grey and black

Nycteola metaspilella:
  regions: [eastern-north-america]
  look: small flat grey moth with fine wavy lines and a dark leading-edge patch

Nycteola revayana:
  regions: [europe, north-africa-middle-east, southern-asia]
  look: small flat square-shouldered grey-brown moth with a long snout and dark dots

Pisara hyalospila:
  regions: [australia]

Pseudoips prasinana:
  name:
    fr: Halias du hêtre
    de: Buchen-Kahneulchen
  size: [30, 40]
  colours: [green, white]
  regions: [europe, northern-asia]
  habitats: [woods, oak-woods]
  danger: harmless
  behaviour:
    en: Silver lines cross its leaf-green wings, and the males make clicking sounds in flight. The caterpillar eats beech and oak, then spins a cocoon like an upturned boat.
    fr: Des lignes d'argent barrent ses ailes vert feuille, et les mâles cliquettent en vol. La chenille mange le hêtre et le chêne, puis file un cocon en barque renversée.
    es: Líneas plateadas cruzan sus alas verdes, y los machos chasquean al volar. La oruga come haya y roble, y teje un capullo como una barca volcada.
    de: Silberlinien queren die blattgrünen Flügel, und die Männchen klicken im Flug. Die Raupe frisst Buche und Eiche und spinnt einen Kokon wie ein umgedrehtes Boot.
  mark:
    en: Slanting silvery lines on green tented wings
    fr: Lignes argentées obliques sur des ailes vertes en toit
    es: Líneas plateadas oblicuas en alas verdes en tejado
    de: Schräge Silberlinien auf grünem Flügeldach
  look: green tent-winged moth with slanted silvery lines and pink fringes

Sinna extrema:
  regions: [northern-asia, southern-asia]

Uraba lugens:
  phrase:
    en: a moth with stinging caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit nesselnden Raupen
  size: [20, 30]
  colours: [grey]
  regions: [australia, new-zealand-pacific]
  habitats: [woods, towns]
  danger: caution
  dangerNote:
    en: The caterpillar's bristles sting and raise itchy welts. Do not touch; if stung, wash and tell an adult.
    fr: Les poils de la chenille piquent et causent des plaques. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Las cerdas de la oruga pican y causan ronchas. No la toques; si te pica, lávate y avisa a un adulto.
    de: Die Borsten der Raupe brennen und machen Quaddeln. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  behaviour:
    en: Each time it moults, the stinging caterpillar keeps its old head case, stacking them up like a tall hat. The young ones graze gum leaves down to the veins.
    fr: À chaque mue, la chenille urticante garde l'enveloppe de sa tête et les empile comme un haut chapeau. Les jeunes rongent les feuilles d'eucalyptus jusqu'aux nervures.
    es: En cada muda, la oruga urticante guarda la cáscara de su cabeza y las apila como un sombrero alto. Las jóvenes roen las hojas de eucalipto hasta dejar los nervios.
    de: Bei jeder Häutung behält die brennende Raupe ihre alte Kopfkapsel und stapelt sie zu einem hohen Hut. Jung nagt sie Eukalyptusblätter bis auf die Adern ab.
  mark:
    en: Fine wavy dark lines across grey wings
    fr: Fines lignes sombres ondulées sur des ailes grises
    es: Finas líneas oscuras onduladas en alas grises
    de: Feine dunkle Wellenlinien auf grauen Flügeln
  look: small grey moth with fine wavy dark lines
  larvaLook: hairy yellow and brown caterpillar wearing a stack of old head capsules
