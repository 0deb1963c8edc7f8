# Model-written. See docs/catalogue.md.
Pieridae:
  name:
    en: Whites and yellows
    fr: Piérides
    es: Piéridos
    de: Weißlinge
  phrase:
    en: a white or yellow butterfly
    fr: une piéride
    es: una mariposa blanca o amarilla
    de: ein Weißling
  size: [20, 100]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, scrub, gardens]
  danger: harmless
  behaviour:
    en: Most of these butterflies are white, yellow or orange, and they love sunshine and flowers. Crowds of them sometimes drink together at the edge of a puddle. Their wings often carry patterns in ultraviolet, a colour that they can see and we cannot.
    fr: La plupart de ces papillons sont blancs, jaunes ou orange, et ils aiment le soleil et les fleurs. Ils boivent parfois en foule au bord d'une flaque. Leurs ailes portent souvent des dessins ultraviolets, une couleur qu'ils voient et nous non.
    es: Casi todas estas mariposas son blancas, amarillas o anaranjadas, y les encantan el sol y las flores. A veces beben en multitud a la orilla de un charco. Sus alas suelen llevar dibujos ultravioletas, un color que ellas ven y nosotros no.
    de: Die meisten dieser Falter sind weiß, gelb oder orange und lieben Sonne und Blüten. Manchmal trinken sie in Scharen am Rand einer Pfütze. Ihre Flügel tragen oft Muster in Ultraviolett, einer Farbe, die sie sehen können und wir nicht.
  look: white, yellow or orange butterfly with rounded wings and dark tips or borders
  larvaLook: slender velvety green caterpillar with a pale side stripe and no spines

Abaeis:
  size: [28, 52]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Abaeis albula:
  regions: [central-america, south-america]

Abaeis boisduvaliana:
  regions: [central-america]

Abaeis deva:
  regions: [south-america]

Abaeis nicippe:
  size: [35, 52]
  colours: [orange, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, scrub]
  danger: harmless
  behaviour:
    en: There is nothing sleepy about its dashing flight, but a small mark on its wing looks like a closed eye. It gathers at puddles, and its caterpillars eat senna. Summer butterflies are yellow underneath, and winter ones rusty like dead leaves.
    fr: Son vol n'a rien d'endormi, mais une petite marque sur son aile ressemble à un œil fermé. Il se rassemble aux flaques, et ses chenilles mangent du séné. Les papillons d'été sont jaunes dessous, ceux d'hiver roux comme des feuilles mortes.
    es: Su vuelo no tiene nada de dormilón, pero una marquita del ala parece un ojo cerrado. Se reúne en los charcos, y sus orugas comen senas. Las de verano son amarillas por debajo, y las de invierno, rojizas como hojas secas.
    de: Sein Flug ist alles andere als schläfrig, doch ein Fleckchen am Flügel gleicht einem geschlossenen Auge. Er sammelt sich an Pfützen, und seine Raupen fressen Senna. Sommerfalter sind unten gelb, Winterfalter rostrot wie welkes Laub.
  look: deep orange butterfly with uneven black borders and a brown smear on its yellow underside
  forms:
    summer underside: small yellow butterfly with a diagonal brown smear on its closed wings
    winter underside: small rusty tan butterfly with darker brown smudges on its closed wings
    upperside: deep orange butterfly with uneven black borders and a small black forewing dash

Abaeis salome:
  regions: [central-america, south-america]

Anteos clorinde:
  size: [72, 95]
  colours: [white, yellow, green]
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  look: very large white leaf-shaped butterfly with a yellow-orange patch on each forewing

Anteos maerula:
  size: [80, 110]
  colours: [yellow, green]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  look: very large yellow butterfly with hooked leaf-shaped wings and a veined green underside

Anthocharis:
  size: [26, 48]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Anthocharis cardamines:
  name:
    es: Aurora
  colours: [white, orange, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges, gardens]
  danger: harmless
  behaviour:
    en: Only the male has orange tips, which flash along hedges and damp meadows in spring. With its mossy underside showing, it vanishes on a flower. Eggs are laid one to a plant, because the caterpillars would eat each other.
    fr: Seul le mâle a le bout des ailes orange, qui brille au printemps le long des haies et des prés humides. Ailes fermées, couleur de mousse, il disparaît sur une fleur. La femelle pond un seul œuf par plante, car les chenilles se mangeraient entre elles.
    es: Solo el macho tiene las puntas naranjas, que destellan en primavera por setos y prados húmedos. Al cerrar las alas, color de musgo, desaparece sobre una flor. La hembra pone un solo huevo por planta, porque las orugas se comerían entre sí.
    de: Nur das Männchen hat orange Spitzen, die im Frühling an Hecken und auf feuchten Wiesen aufleuchten. Mit seiner moosigen Unterseite verschwindet es auf einer Blüte. Auf jede Pflanze kommt nur ein Ei, denn die Raupen würden einander fressen.
  look: white butterfly with mossy green mottling underneath, the male with bright orange wing tips
  forms:
    male: white butterfly with bright orange patches at the tips of its open forewings
    female: white butterfly with grey-black tips and one black spot on each forewing
    underside: small white butterfly with mossy green mottling over its closed wings

Anthocharis cethura:
  regions: [western-north-america, central-america]
  look: small white or yellowish butterfly with orange tips and green-banded undersides

Anthocharis euphenoides:
  regions: [europe]
  look: small bright yellow butterfly with black-edged orange wingtips, females white

Anthocharis julia:
  regions: [western-north-america]
  look: small white butterfly with black-bordered orange tips and grey-green marbled undersides

Anthocharis midea:
  colours: [white, orange, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  look: small white butterfly with hooked, often orange forewing tips and a finely marbled underside
  forms:
    male: small white butterfly with hooked orange wingtips and a black forewing dot
    female: small white butterfly with hooked tips and one black dot on each forewing
    underside: small hook-winged white butterfly finely marbled with grey-brown on closed wings

Anthocharis sara:
  colours: [white, orange, green]
  regions: [western-north-america]
  habitats: [oak-woods, scrub]
  danger: harmless
  behaviour:
    en: Orange wing tips bobbing along a canyon are one of California's first signs of spring. The males follow the same route again and again, hardly stopping. The caterpillars eat wild mustard pods, and the chrysalis looks just like a thorn.
    fr: 'Des bouts d''ailes orange qui dansent dans un canyon : voilà le printemps en Californie. Les mâles refont sans cesse le même trajet, presque sans halte. Les chenilles mangent les fruits des moutardes sauvages, et la chrysalide ressemble à une épine.'
    es: Unas puntas naranjas bailando por un cañón anuncian la primavera en California. Los machos repiten la misma ruta una y otra vez, casi sin parar. Las orugas comen vainas de mostaza silvestre, y la crisálida parece una espina.
    de: Orange Flügelspitzen, die durch eine Schlucht tanzen, künden in Kalifornien den Frühling an. Die Männchen fliegen fast ohne Halt immer dieselbe Strecke. Die Raupen fressen Schoten von wildem Senf, und die Puppe gleicht einem Dorn.
  look: small white butterfly with black-edged orange-red wing tips and grey-green marbling underneath
  forms:
    upperside: small white butterfly with black-edged orange-red tips on its open wings
    underside: small white butterfly with grey-green marbling and a glimpse of orange on closed wings

Anthocharis scolymus:
  regions: [northern-asia]
  look: small white butterfly with hooked yellow-orange wingtips and green marbled undersides

Anthocharis thoosa:
  regions: [western-north-america, central-america]
  look: small white butterfly with deep orange tips, thick black bars and dark marbled undersides

Aphrissa:
  size: [58, 76]
  colours: [yellow]
  regions: [eastern-north-america, central-america, south-america]

Aphrissa statira:
  size: [60, 76]
  regions: [eastern-north-america, central-america, south-america]
  look: pale butterfly with lemon-yellow inner wings and chalky whitish outer halves

Aporia crataegi:
  name:
    es: Blanca del majuelo
  colours: [white, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges, orchards]
  danger: harmless
  behaviour:
    en: Black veins run through its white wings like the lead in a church window. Females lose their scales until they are almost see-through. The caterpillars spend the winter together in a silk nest on hawthorn or blackthorn.
    fr: Des nervures noires parcourent ses ailes blanches comme le plomb d'un vitrail. Les femelles perdent leurs écailles jusqu'à devenir presque transparentes. Les chenilles passent l'hiver ensemble dans un nid de soie, sur l'aubépine ou le prunellier.
    es: Unas venas negras recorren sus alas blancas como el plomo de una vidriera. Las hembras pierden escamas hasta quedar casi transparentes. Las orugas pasan el invierno juntas en un nido de seda, en majuelos o endrinos.
    de: Schwarze Adern durchziehen seine weißen Flügel wie das Blei ein Kirchenfenster. Die Weibchen verlieren Schuppen, bis sie fast durchsichtig sind. Die Raupen überwintern gemeinsam in einem Seidennest an Weißdorn oder Schlehe.
  look: large papery white butterfly with sharp black veins and no spots

Appias:
  size: [48, 78]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Appias albina:
  regions: [southern-asia, australia]
  look: plain white butterfly with pointed forewings, females with dark spotted tips

Appias indra:
  regions: [southern-asia]
  look: white butterfly with white-spotted black tips and a speckled buff underside

Appias libythea:
  colours: [white, black, grey]
  regions: [southern-asia]
  habitats: [scrub, gardens]
  danger: harmless
  look: white butterfly with dark-streaked pointed tips, the female with broad dusky stripes

Appias lyncida:
  colours: [white, yellow, brown]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: white butterfly with a bright yellow hindwing underside and broad chocolate border

Appias nero:
  regions: [southern-asia]
  look: vivid orange-red butterfly with pointed forewings and thin dark veins

Appias paulina:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: white butterfly with dark wingtips and yellow or pearly hindwing undersides

Archonias:
  habitats: [tropical-forests]

Archonias brassolis:
  regions: [central-america, south-america]
  look: black butterfly with a white forewing patch and red hindwing patch, sometimes tiger-striped

Ascia monuste:
  name:
    fr: Piéride craie
    es: Pirpinto
  size: [55, 75]
  colours: [white, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [coasts, gardens]
  danger: harmless
  behaviour:
    en: 'Look closely at its antennae: the tips are bright turquoise. This butterfly lives along warm coasts and in fields, and its caterpillars eat saltwort and cabbages. Sometimes thousands travel together in a stream, like blowing snow.'
    fr: 'Regarde bien ses antennes : leur bout est turquoise. Ce papillon vit sur les côtes chaudes et dans les champs, et ses chenilles mangent des choux et des plantes du littoral. Parfois des milliers voyagent ensemble, comme une rafale de neige.'
    es: 'Mira bien sus antenas: las puntas son turquesas. Vive en costas cálidas y campos, y sus orugas comen coles y plantas de la orilla. A veces viajan miles juntas, como una ráfaga de nieve.'
    de: 'Sieh dir seine Fühler an: Die Spitzen sind türkis. Er lebt an warmen Küsten und auf Feldern, und seine Raupen fressen Kohl und Strandpflanzen. Manchmal ziehen Tausende gemeinsam dahin wie Schneegestöber.'
  look: large white or smoky butterfly with zigzag black forewing edges and turquoise antenna tips
  forms:
    upperside: large white butterfly with zigzag black forewing edges and turquoise antenna tips
    underside: creamy yellowish butterfly with plain closed wings and turquoise antenna tips
    dark female: smoky grey-brown butterfly with darker wing edges and turquoise antenna tips

Belenois aurota:
  colours: [white, black, brown]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [scrub]
  danger: harmless
  look: white butterfly with white-spotted black tips and a net of brown veins underneath

Belenois creona:
  colours: [white, black, yellow]
  regions: [sub-saharan-africa]
  habitats: [scrub]
  danger: harmless
  look: white butterfly with spotted black borders and a yellowish, dark-veined underside

Belenois java:
  colours: [white, black, yellow]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: In some springs, so many of these butterflies cross eastern Australia that it seems to be snowing. They grow up inland on caper bushes, which the caterpillars can strip bare. Winds sometimes carry them far out to sea.
    fr: Certains printemps, ils sont si nombreux à traverser l'est de l'Australie qu'on croirait qu'il neige. Ils grandissent dans l'intérieur sur des câpriers, que les chenilles dévorent parfois en entier. Le vent les emporte parfois loin en mer.
    es: Algunas primaveras cruzan tantas el este de Australia que parece que nieva. Crecen tierra adentro sobre alcaparros, que las orugas pueden dejar pelados. A veces el viento las lleva mar adentro.
    de: In manchem Frühling ziehen so viele durch Ostaustralien, dass es zu schneien scheint. Sie wachsen im Landesinneren an Kapernsträuchern auf, die die Raupen kahl fressen können. Manchmal trägt der Wind sie weit aufs Meer hinaus.
  look: white black-bordered butterfly with thick black veins and yellow-orange spots underneath
  forms:
    upperside: white butterfly with black wing borders containing a row of white spots
    underside: butterfly with thick black veins, white cells and yellow-orange spots on closed wings

Catasticta:
  size: [40, 60]
  regions: [central-america, south-america]
  habitats: [tropical-forests, mountains]

Catasticta flisa:
  size: [45, 55]
  regions: [central-america, south-america]

Catasticta nimbice:
  name:
    es: Mariposa dardo blanco mexicana
  colours: [brown, yellow, black]
  regions: [central-america]
  habitats: [woods, mountains]
  danger: harmless
  look: dark butterfly with a veined cream band and small yellow marks along the underside edge

Catasticta teutila:
  size: [48, 60]
  regions: [central-america, south-america]

Catopsilia:
  size: [50, 78]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Catopsilia florella:
  colours: [white, yellow, green]
  regions: [north-africa-middle-east, sub-saharan-africa]
  habitats: [scrub, gardens]
  danger: harmless
  look: large greenish-white or yellow butterfly with faint mottling and small ringed spots underneath

Catopsilia pomona:
  colours: [yellow, green, white]
  regions: [southern-asia, australia]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: After the rains, rivers of these pale yellow butterflies flow across the countryside. They fly in strong, bounding leaps and crowd together on damp sand. Their caterpillars eat the leaves of golden shower trees and other cassias.
    fr: Après les pluies, des fleuves de ces papillons jaune pâle traversent la campagne. Ils volent par grands bonds et se serrent sur le sable humide. Leurs chenilles mangent les feuilles des cassias, des arbres à fleurs d'or.
    es: Tras las lluvias, ríos de estas mariposas amarillo pálido cruzan el campo. Vuelan a grandes saltos y se apiñan en la arena húmeda. Sus orugas comen hojas del árbol lluvia de oro y otras casias.
    de: Nach dem Regen fließen Ströme dieser blassgelben Falter übers Land. Sie fliegen in kräftigen Sprüngen und drängen sich auf feuchtem Sand. Ihre Raupen fressen die Blätter goldblühender Kassienbäume.
  look: large lemon or greenish-white butterfly, sometimes with silver-centred spots or reddish blotches underneath
  forms:
    pale form: large plain greenish-white butterfly with a lemon-yellow flush at the wing bases
    yellow female: large deep yellow butterfly with silver-centred spots and reddish-brown blotches on closed wings

Catopsilia pyranthe:
  colours: [white, green]
  regions: [southern-asia, australia]
  habitats: [scrub, gardens]
  danger: harmless
  look: chalky greenish-white butterfly finely mottled with brown streaks underneath

Catopsilia scylla:
  regions: [southern-asia, australia]
  look: butterfly with black-edged white forewings, golden hindwings and a deep yellow underside

Cepora:
  size: [42, 62]
  regions: [southern-asia, australia, new-zealand-pacific]

Cepora iudith:
  regions: [southern-asia]

Cepora nadina:
  regions: [southern-asia]
  look: white butterfly with dark borders and olive-yellow undersides with a whitish patch

Cepora nerissa:
  colours: [white, yellow, black]
  regions: [southern-asia]
  habitats: [scrub]
  danger: harmless
  look: white butterfly with a yellow underside and broad olive-brown veins

Cepora perimale:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: white butterfly with spotted black borders and yellow or brown hindwing undersides

Colias:
  size: [32, 62]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [meadows, fields]

Colias alexandra:
  regions: [western-north-america]
  look: lemon-yellow butterfly with pale grey-green undersides and a small unrimmed white spot

Colias alfacariensis:
  regions: [europe, north-africa-middle-east]
  look: bright lemon-yellow butterfly with rounded black-tipped forewings and a vivid orange hindwing spot

Colias behrii:
  regions: [western-north-america]
  look: small dull green butterfly with dark borders and a pale hindwing dot

Colias christina:
  regions: [western-north-america]
  look: yellow butterfly with orange outer wings, black borders and a greenish underside

Colias croceus:
  name:
    fr: Souci
    es: Colias común
    de: Postillon
  colours: [yellow, orange, black]
  regions: [europe, north-africa-middle-east]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Each year this golden butterfly races north from the Mediterranean, and in some summers it arrives in thousands. Look over fields of clover and lucerne, which its caterpillars eat. It nearly always shuts its wings the instant it lands.
    fr: Chaque année, ce papillon doré remonte de la Méditerranée, et certains étés il arrive par milliers. Cherche-le sur les champs de trèfle et de luzerne, que mangent ses chenilles. Il ferme presque toujours les ailes dès qu'il se pose.
    es: Cada año, esta mariposa dorada viaja al norte desde el Mediterráneo, y algunos veranos llega a millares. Búscala en campos de trébol y alfalfa, que comen sus orugas. Casi siempre cierra las alas en cuanto se posa.
    de: Jedes Jahr eilt dieser goldene Falter vom Mittelmeer nach Norden, in manchen Sommern zu Tausenden. Such ihn über Klee und Luzerne, die seine Raupen fressen. Beim Landen klappt er die Flügel fast immer sofort zu.
  look: deep orange-yellow butterfly with black borders and a silver figure-of-eight spot underneath
  forms:
    underside: yellow butterfly with a greenish hindwing, silver double spot and orange-flushed forewing
    upperside: deep orange-yellow butterfly with broad black borders and a black forewing spot
    pale female: creamy greenish-white butterfly with grey-black borders and a silver hindwing spot

Colias dimera:
  regions: [south-america]
  look: small butterfly with orange forewings, lemon hindwings, dark borders and pink fringes

Colias erate:
  name:
    de: Steppen-Gelbling
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: lemon-yellow butterfly with black borders, a black forewing dot and orange hindwing spot

Colias eurytheme:
  name:
    fr: Coliade de la luzerne
    es: Mariposa de la alfalfa
  colours: [orange, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Clouds of these butterflies can turn an alfalfa field orange. Their green caterpillars eat alfalfa and clover. The males' wings flash with ultraviolet light, a signal that the females can see and you cannot.
    fr: Ces papillons sont parfois si nombreux qu'ils colorent d'orange un champ de luzerne. Leurs chenilles vertes mangent la luzerne et le trèfle. Les ailes des mâles lancent des éclairs ultraviolets, que les femelles voient et toi non.
    es: Nubes de estas mariposas pueden teñir de naranja un campo de alfalfa. Sus orugas verdes comen alfalfa y trébol. Las alas de los machos lanzan destellos ultravioletas, una señal que las hembras ven y tú no.
    de: Wolken dieser Falter können ein Luzernefeld orange färben. Ihre grünen Raupen fressen Luzerne und Klee. Die Flügel der Männchen blitzen ultraviolett, ein Signal, das die Weibchen sehen und du nicht.
  look: yellow butterfly flushed orange with black borders and a red-ringed silver hindwing spot
  forms:
    underside: yellow butterfly with an orange-flushed forewing, brown dots and a red-ringed silver spot
    upperside: orange butterfly with black borders and a black spot on each open forewing
    white female: greenish-white butterfly with pink fringes, a silver spot and shadowy dark borders

Colias fieldii:
  regions: [northern-asia, southern-asia]
  look: deep orange butterfly with broad black borders and pink-fringed yellow undersides

Colias harfordii:
  regions: [western-north-america]
  look: warm yellow butterfly with narrow black borders and a red-rimmed underside spot

Colias hyale:
  regions: [europe, northern-asia]
  look: pale yellow butterfly with spotted black wingtips and a figure-eight underside spot

Colias interior:
  name:
    fr: Coliade intérieur
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [heaths, woods]
  danger: harmless
  look: clean yellow butterfly with bright pink fringes and a single pink-ringed hindwing spot

Colias lesbia:
  name:
    es: Isoca de la alfalfa
  regions: [south-america]
  look: orange butterfly with narrow dark borders and yellow undersides, females often greyish-white

Colias meadii:
  regions: [western-north-america]
  look: deep orange butterfly with wide black borders and pink-fringed green undersides

Colias myrmidone:
  regions: [europe]
  look: rich reddish-orange butterfly with black borders and yellow undersides with a double spot

Colias palaeno:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: pale yellow butterfly with solid black borders, pink fringes and a tiny white spot

Colias phicomone:
  name:
    fr: Candide
    de: Alpen-Gelbling
  regions: [europe]
  look: greenish-yellow butterfly heavily dusted with grey and fringed in pink

Colias philodice:
  name:
    fr: Coliade du trèfle
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: From spring until the frosts, this yellow butterfly skims over clover fields and lawns. Males sit in clubs round muddy puddles, drinking salts. Some females are not yellow at all, but greenish white.
    fr: Du printemps aux gelées, ce papillon jaune rase les champs de trèfle et les pelouses. Les mâles s'attablent en groupe autour des flaques pour boire des sels. Certaines femelles ne sont pas jaunes du tout, mais blanc verdâtre.
    es: Desde la primavera hasta las heladas, esta mariposa amarilla vuela a ras de tréboles y céspedes. Los machos forman corros en los charcos para beber sales. Algunas hembras no son amarillas, sino de un blanco verdoso.
    de: Vom Frühling bis zum Frost streicht dieser gelbe Falter über Kleefelder und Rasen. Die Männchen sitzen in Runden um Pfützen und trinken Salze. Manche Weibchen sind gar nicht gelb, sondern grünlich weiß.
  look: lemon-yellow butterfly with black borders, pink fringes and a double silver hindwing spot
  forms:
    underside: lemon-yellow butterfly with pink fringes and a double silver spot on closed wings
    upperside: clear yellow butterfly with sharp black borders and a black forewing spot
    white female: pale greenish-white butterfly with pink edges and a ringed silver hindwing spot

Colias poliographus:
  regions: [northern-asia, southern-asia]

Colias vauthierii:
  regions: [south-america]

Colotis:
  size: [25, 62]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [scrub]

Colotis amata:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small salmon-pink butterfly with spotted black borders and yellowish undersides

Colotis aurora:
  regions: [southern-asia]
  look: small white or sulphur-yellow butterfly with dark-edged orange wingtips

Colotis danae:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: white butterfly with large crimson wingtips edged in black

Colotis etrida:
  regions: [southern-asia]
  look: small white butterfly with black-edged orange tips and black dots along the hindwings

Colotis euippe:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small round-winged white butterfly with orange-red tips fully framed in black

Colotis evagore:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: tiny white butterfly with orange tips marked by a small black inner notch

Colotis fausta:
  regions: [north-africa-middle-east, southern-asia]
  look: salmon-orange butterfly with spotted black wingtips and a small dark forewing spot

Colotis ione:
  regions: [sub-saharan-africa]
  look: white butterfly with shining purple wingtips bordered in black

Colotis phisadia:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small butterfly with salmon forewings, blue-grey bases, whitish hindwings and black borders

Colotis regina:
  regions: [sub-saharan-africa]
  look: white butterfly with thin black veins and large glossy violet wingtips

Colotis vesta:
  regions: [sub-saharan-africa]
  look: salmon-yellow butterfly with white bases, chequered black borders and brown-veined yellow undersides

Delias:
  size: [55, 90]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods]

Delias aganippe:
  regions: [australia]
  look: black and white butterfly with a row of red spots and yellow patches beneath

Delias argenthona:
  regions: [australia]
  look: white butterfly with yellow underside bases and scarlet spots in a black border

Delias belladonna:
  regions: [northern-asia, southern-asia]
  look: black butterfly with whitish streaks and yellow spots on its hindwings

Delias descombesi:
  regions: [southern-asia]
  look: butterfly with yellow hindwing undersides, a red basal streak and dark forewings

Delias eucharis:
  colours: [white, yellow, red]
  regions: [southern-asia]
  habitats: [gardens, woods]
  danger: harmless
  look: black-veined butterfly with a yellow hindwing underside edged by white-ringed red arrowheads

Delias harpalyce:
  regions: [australia]
  look: butterfly with grey and black undersides crossed by scarlet and yellow bands

Delias hyparete:
  colours: [white, yellow, red]
  regions: [southern-asia]
  habitats: [gardens, tropical-forests]
  danger: harmless
  look: black-veined white butterfly with a yellow hindwing underside bordered by red spots

Delias mysis:
  regions: [australia]
  look: white butterfly with yellow underside bases and a continuous red band in a black border

Delias nigrina:
  regions: [australia]
  look: butterfly with black undersides bearing a thin wavy red line and yellow wingtip band

Delias pasithoe:
  colours: [black, yellow, red]
  regions: [southern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Its brightest colours are on the underside, where red and yellow warn birds of a nasty taste. It floats round flowering trees, even in the cool months. The caterpillars feed side by side on mistletoe, high in the branches.
    fr: 'Ses plus belles couleurs sont dessous : le rouge et le jaune annoncent aux oiseaux un mauvais goût. Il flotte autour des arbres en fleurs, même à la saison fraîche. Ses chenilles mangent côte à côte sur le gui, tout en haut des branches.'
    es: Sus colores más vivos están por debajo, donde el rojo y el amarillo avisan a las aves de su mal sabor. Flota entre árboles en flor, incluso en los meses frescos. Las orugas comen muérdago una junto a otra, en lo alto de las ramas.
    de: Seine buntesten Farben trägt er unten, wo Rot und Gelb Vögel vor üblem Geschmack warnen. Er schwebt um blühende Bäume, selbst in den kühlen Monaten. Die Raupen fressen Seite an Seite an Misteln hoch im Geäst.
  look: black butterfly with red hindwing bases and large yellow patches underneath
  forms:
    underside: black butterfly with red hindwing bases and large yellow patches on closed wings
    upperside: black butterfly with blue-grey streaks and a yellow patch on each inner hindwing

Enantia:
  habitats: [tropical-forests]

Enantia lina:
  regions: [central-america, south-america]

Eronia cleodora:
  regions: [sub-saharan-africa]
  look: cream butterfly with black borders and yellow undersides edged with silvery brown

Euchloe:
  size: [30, 48]
  colours: [white, green]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Euchloe ausonia:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white butterfly with spotted black tips and yellow-green undersides dappled with white

Euchloe ausonides:
  colours: [white, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, mountains]
  danger: harmless
  look: cream-white butterfly with grey-patterned tips and yellow-green marbling under the hindwing

Euchloe belemia:
  regions: [europe, north-africa-middle-east]
  look: small white butterfly with green and white striped undersides

Euchloe crameri:
  regions: [europe, north-africa-middle-east]
  look: white butterfly with dark tips and moss-green undersides with pearly white spots

Euchloe lotta:
  regions: [western-north-america, central-america]
  look: small white butterfly with a thick black forewing bar and heavy green marbling beneath

Euchloe olympia:
  regions: [western-north-america, eastern-north-america]
  look: small white butterfly with sparse yellow-green underside bands and a rosy flush

Eurema:
  size: [26, 52]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Eurema andersoni:
  regions: [southern-asia]
  look: small yellow black-bordered butterfly with a single squiggle in the forewing cell beneath

Eurema blanda:
  size: [38, 48]
  colours: [yellow, black]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  look: small yellow black-bordered butterfly with three tiny spots near the forewing base underneath

Eurema brigitta:
  colours: [yellow, black]
  regions: [sub-saharan-africa, southern-asia, australia]
  habitats: [dry-grassland]
  danger: harmless
  look: small yellow butterfly with broad smooth black borders and a speckled underside

Eurema daira:
  size: [28, 38]
  colours: [yellow, white, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [pastures, scrub]
  danger: harmless
  behaviour:
    en: This little butterfly changes its look with the seasons. Those of the wet summer are satin white underneath, and those of the dry winter are tan or brick red. It flutters low over pastures and roadsides, where its caterpillars eat small wild peas.
    fr: Ce petit papillon change d'allure avec les saisons. Ceux de l'été humide sont blanc satiné dessous, ceux de l'hiver sec beiges ou rouge brique. Il volette bas sur les pâturages et les talus, où ses chenilles mangent de petits pois sauvages.
    es: Esta mariposita cambia de aspecto con las estaciones. Las del verano lluvioso son blancas por debajo, y las del invierno seco, pardas o rojizas. Revolotea bajo por pastizales y caminos, donde sus orugas comen pequeñas leguminosas.
    de: Dieser kleine Falter wechselt mit den Jahreszeiten sein Aussehen. Im feuchten Sommer ist er unten seidenweiß, im trockenen Winter hellbraun oder ziegelrot. Er flattert niedrig über Weiden, wo seine Raupen kleine wilde Erbsengewächse fressen.
  look: small yellow or white butterfly with black tips and a dark bar along the forewing's rear edge
  forms:
    summer underside: small satin-white butterfly lightly dusted with grey on its closed wings
    winter underside: small tan or brick-red butterfly with faint speckling on its closed wings
    male upperside: small yellow butterfly with black tips and a dark bar along each forewing

Eurema elathea:
  regions: [central-america, south-america]

Eurema hecabe:
  colours: [yellow, black]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows, scrub]
  danger: harmless
  behaviour:
    en: Like a petal in the wind, this small yellow butterfly tumbles along just above the grass. It lives from Africa to the Pacific and often drinks in groups at puddles. Its slim green caterpillars lie along the leaves of plants of the pea family.
    fr: Comme un pétale au vent, ce petit papillon jaune virevolte juste au-dessus de l'herbe. Il vit de l'Afrique au Pacifique et boit souvent en groupe aux flaques. Ses fines chenilles vertes s'allongent sur des plantes de la famille du pois.
    es: Como un pétalo al viento, esta mariposita amarilla da tumbos sobre la hierba. Vive desde África hasta el Pacífico y suele beber en grupo en los charcos. Sus finas orugas verdes se estiran sobre hojas de leguminosas.
    de: Wie ein Blütenblatt im Wind taumelt dieser kleine gelbe Falter übers Gras. Er lebt von Afrika bis zum Pazifik und trinkt oft in Gruppen an Pfützen. Seine schlanken grünen Raupen liegen längs auf Blättern von Erbsengewächsen.
  look: small bright yellow butterfly with notched black borders and brown squiggles underneath

Eurema laeta:
  regions: [northern-asia, southern-asia, australia]
  look: small yellow butterfly with pointed black-tipped forewings and straight streaks on dull undersides

Eurema mandarina:
  regions: [northern-asia]
  look: small lemon-yellow butterfly with black wingtips and finely brown-speckled undersides

Eurema mexicana:
  colours: [white, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  look: cream butterfly with pointed hindwings and a black border outlining a long-nosed dog's face

Eurema sari:
  regions: [southern-asia]
  look: small yellow butterfly with a solid dark brown wingtip patch beneath

Eurema senegalensis:
  regions: [sub-saharan-africa]
  look: small bright yellow butterfly with scalloped black borders and faint brown underside marks

Eurema simulatrix:
  regions: [southern-asia]
  look: small yellow butterfly with a large split red-brown wingtip patch beneath

Eurema smilax:
  regions: [australia]
  look: tiny yellow butterfly with black wingtips and brown flecks beneath

Gandaca:
  habitats: [tropical-forests]

Gandaca harina:
  regions: [southern-asia]
  look: plain pale lemon butterfly with narrow black wingtips and unmarked undersides

Ganyra josephina:
  size: [70, 92]
  colours: [white, black]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests]
  danger: harmless
  look: very large white butterfly with one round black spot on each forewing

Glutophrissa drusilla:
  size: [52, 70]
  colours: [white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  look: satiny white butterfly with pointed forewings and a yellow touch at the wing base

Gonepteryx cleopatra:
  name:
    en: Cleopatra
    es: Cleopatra
    de: Kleopatra-Falter
  colours: [yellow, orange, green]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, woods]
  danger: harmless
  look: leaf-shaped yellow butterfly, the male with a large orange flush on the forewing
  forms:
    male: leaf-shaped lemon-yellow butterfly with a deep orange flush on the forewing
    female: pale greenish-white butterfly with veined leaf-shaped wings and a small brown spot

Gonepteryx rhamni:
  name:
    es: Limonera
  colours: [yellow, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: It spends the winter outdoors, hanging in ivy like a pale leaf, with antifreeze in its blood. On the first warm day of the year the yellow males are out again. It can live for almost a year, and its caterpillars eat buckthorn.
    fr: Il passe l'hiver dehors, pendu dans le lierre comme une feuille pâle, avec de l'antigel dans le sang. Dès le premier beau jour, les mâles jaunes ressortent. Il peut vivre près d'un an, et ses chenilles mangent de la bourdaine et du nerprun.
    es: Pasa el invierno al aire libre, colgada en la hiedra como una hoja pálida, con anticongelante en la sangre. El primer día templado del año ya vuelan los machos amarillos. Puede vivir casi un año, y sus orugas comen arraclán y espino cerval.
    de: Er überwintert im Freien, hängt wie ein blasses Blatt im Efeu und hat Frostschutz im Blut. Am ersten warmen Tag des Jahres fliegen die gelben Männchen wieder. Er kann fast ein Jahr alt werden, und seine Raupen fressen Faulbaum und Kreuzdorn.
  look: sulphur-yellow or greenish-white butterfly with pointed leaf-shaped wings and a small brown spot
  forms:
    male: sulphur-yellow butterfly with pointed leaf-shaped wings and a small brown spot
    female: pale greenish-white butterfly with strongly veined pointed wings like a leaf

Hebomoia glaucippe:
  colours: [white, orange, black]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: very large white butterfly with black-edged orange tips and a mottled dead-leaf underside

Itaballia:
  habitats: [tropical-forests]

Itaballia demophile:
  regions: [central-america, south-america]
  look: white butterfly with black tips, a slanting black forewing bar and dusky-bordered underside

Ixias:
  size: [48, 66]
  regions: [southern-asia]

Ixias marianne:
  regions: [southern-asia]
  look: white butterfly with large black-framed orange tips and brown-spotted yellow undersides

Ixias pyrene:
  colours: [yellow, orange, black]
  regions: [southern-asia]
  habitats: [scrub, woods]
  danger: harmless
  look: yellow butterfly with a broad orange band inside black forewing tips

Kricogonia lyside:
  size: [38, 56]
  colours: [yellow, green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub]
  danger: harmless
  look: pale greenish or cream butterfly with squared tips, yellow wing bases and a raised hindwing vein
  forms:
    green form: pale green butterfly with squared tips and a raised whitish hindwing vein
    yellow form: creamy yellow butterfly with plain closed wings and a brighter yellow forewing base

Leptidea:
  size: [32, 44]
  colours: [white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows]

Leptidea sinapis:
  name:
    fr: Piéride de la moutarde
    es: Blanca esbelta
    de: Senfweißling
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small delicate white butterfly with rounded wings, grey tips and a long thin body

Leptophobia:
  size: [38, 52]
  colours: [white, black]
  regions: [central-america, south-america]

Leptophobia aripa:
  name:
    es: Mariposa blanca de la col
  colours: [white, black]
  regions: [central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  look: white butterfly with green eyes, black forewing tips and a pearly underside with one dot

Leptophobia eleone:
  regions: [south-america]
  look: small yellow butterfly with jagged black forewing borders and a pearly underside

Leptosia nina:
  colours: [white, black, green]
  regions: [southern-asia, australia]
  habitats: [gardens, woods]
  danger: harmless
  look: small round-winged white butterfly with one black forewing spot and fine greenish streaks underneath

Melete:
  habitats: [tropical-forests]

Melete lycimnia:
  regions: [central-america, south-america]
  look: white or yellow butterfly with dark borders and a short dark forewing bar

Mylothris agathina:
  size: [50, 64]
  colours: [white, yellow, orange]
  regions: [sub-saharan-africa]
  habitats: [gardens, woods]
  danger: harmless
  look: white or ochre butterfly with black marginal dots and an orange flush at the wing base

Nathalis iole:
  name:
    es: Mariposa azufre elegante
  size: [20, 30]
  colours: [yellow, black, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: This scrap of yellow flies just a hand's width above the ground. Tiny as it is, it spreads hundreds of kilometres north each summer. Those born in cool weather are darker, which helps them to soak up the sun.
    fr: Ce confetti jaune vole à une main du sol. Tout petit qu'il est, il gagne chaque été des centaines de kilomètres vers le nord. Ceux qui naissent par temps frais sont plus sombres, ce qui les aide à capter le soleil.
    es: Este confeti amarillo vuela a solo un palmo del suelo. Aunque es diminuta, cada verano avanza cientos de kilómetros al norte. Las que nacen con frío son más oscuras, y así aprovechan mejor el sol.
    de: Dieser gelbe Schnipsel fliegt nur eine Handbreit über dem Boden. So winzig er ist, breitet er sich jeden Sommer Hunderte Kilometer nach Norden aus. Wer in kühler Zeit schlüpft, ist dunkler und fängt so mehr Sonne ein.
  look: tiny yellow butterfly with black tips and bars and an olive hindwing underside
  forms:
    underside: tiny olive-yellow butterfly with black spots and an orange flush on the forewing
    upperside: tiny yellow butterfly with black tips and a black bar along the forewing's rear edge

Neophasia menapia:
  colours: [white, black]
  regions: [western-north-america]
  habitats: [conifer-woods]
  danger: harmless
  look: white butterfly with a black forewing edge curling inwards and black hindwing veins underneath

Pareronia:
  size: [60, 80]
  colours: [blue, black]
  regions: [southern-asia, australia]

Pareronia hippia:
  size: [62, 80]
  colours: [blue, black, white]
  regions: [southern-asia]
  habitats: [woods, scrub]
  danger: harmless
  look: pale blue butterfly with black veins and borders

Pareronia valeria:
  regions: [southern-asia]
  look: pale blue butterfly with bold black veins and borders

Pereute:
  habitats: [tropical-forests]

Pereute charops:
  regions: [central-america, south-america]

Perrhybris:
  habitats: [tropical-forests]

Perrhybris pamela:
  regions: [central-america, south-america]
  look: white black-tipped butterfly with orange and black underside stripes, females tiger-patterned

Phoebis:
  size: [55, 98]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Phoebis agarithe:
  size: [56, 80]
  colours: [orange, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: The male is as orange as a mango, while the female may be peach or nearly white. They fly high and fast, then drop suddenly onto hibiscus and other flowers. The caterpillars eat the tender new leaves of tropical trees of the pea family.
    fr: Le mâle est orange comme une mangue, la femelle couleur pêche ou presque blanche. Ils volent haut et vite, puis plongent sur les hibiscus et d'autres fleurs. Les chenilles mangent les jeunes feuilles d'arbres tropicaux de la famille du pois.
    es: El macho es naranja como un mango, y la hembra puede ser rosada o casi blanca. Vuelan alto y rápido, y de pronto bajan a los hibiscos y otras flores. Las orugas comen hojas tiernas de árboles como el guamúchil.
    de: Das Männchen ist orange wie eine Mango, das Weibchen pfirsichfarben oder fast weiß. Sie fliegen hoch und schnell und lassen sich plötzlich auf Hibiskus und andere Blüten fallen. Die Raupen fressen junges Laub tropischer Bäume aus der Erbsenfamilie.
  look: large bright orange butterfly with a straight diagonal brown line under the forewing
  forms:
    male: large bright orange-yellow butterfly with a straight diagonal brown line on the forewing
    pale female: large creamy pinkish-white butterfly with brown mottling and a diagonal forewing line

Phoebis argante:
  regions: [central-america, south-america]
  look: bright apricot-orange butterfly with rusty speckles and a broken zigzag line beneath

Phoebis neocypris:
  regions: [central-america, south-america]
  look: yellow and orange butterfly with short pointed hindwing tails

Phoebis philea:
  size: [70, 98]
  colours: [yellow, orange]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, tropical-forests]
  danger: harmless
  look: very large yellow butterfly with an orange forewing bar and orange hindwing border
  forms:
    male: very large bright yellow butterfly with an orange forewing bar and orange hindwing edge
    female: very large orange-yellow butterfly with rosy speckling and silver spots on closed wings

Phoebis sennae:
  name:
    fr: Piéride des jardins
    es: Azufre sin nubes
  size: [55, 78]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: In autumn these big lemon-yellow butterflies stream south, one after another. Their extra-long tongues reach into deep red flowers. The caterpillars feed on senna, and are usually green if they eat its leaves but yellow if they eat its petals.
    fr: 'En automne, ces grands papillons jaune citron filent vers le sud, l''un après l''autre. Leur très longue trompe atteint le fond des fleurs rouges. Les chenilles vivent sur le séné : souvent vertes si elles mangent ses feuilles, jaunes si elles mangent ses pétales.'
    es: En otoño, estas grandes mariposas amarillo limón pasan hacia el sur una tras otra. Su larguísima trompa llega al fondo de las flores rojas. Las orugas viven en las senas y suelen ser verdes si comen hojas y amarillas si comen pétalos.
    de: Im Herbst ziehen diese großen zitronengelben Falter einer nach dem anderen südwärts. Ihr extralanger Rüssel reicht in tiefe rote Blüten. Die Raupen leben an Senna und sind meist grün, wenn sie Blätter fressen, und gelb, wenn sie Blüten fressen.
  look: large clear lemon-yellow butterfly with a few small pink-edged spots underneath
  forms:
    male: large almost unmarked lemon to greenish-yellow butterfly with closed wings
    female: large yellow butterfly with broken brown lines and pink-rimmed silver spots
  larvaLook: green caterpillar with a yellow side stripe and blue dots, or yellow with dark bands

Pieris:
  phrase:
    en: a cabbage white or its cousin
    fr: une piéride blanche
    es: una mariposa blanquita
    de: ein Kohlweißling oder ein Verwandter
  size: [34, 68]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Pieris angelika:
  regions: [western-north-america]
  look: white butterfly with dusky grey-green veins on a yellowish underside

Pieris brassicae:
  name:
    en: Large White
    es: Mariposa de la col
  phrase:
    en: a large white butterfly
    fr: une piéride du chou
    es: una mariposa de la col
    de: ein Großer Kohlweißling
  colours: [white, black]
  regions: [south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [gardens, fields]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillars can upset the stomach if they are swallowed. Wash your hands after touching them.
    fr: Le papillon est inoffensif, mais les chenilles peuvent donner mal au ventre si on les avale. Lave-toi les mains après les avoir touchées.
    es: La mariposa es inofensiva, pero las orugas pueden causar dolor de estómago si se tragan. Lávate las manos después de tocarlas.
    de: Der Falter ist harmlos, aber verschluckte Raupen können Bauchweh machen. Wasch dir die Hände, wenn du sie angefasst hast.
  adultDanger: harmless
  behaviour:
    en: This strong flier visits gardens everywhere and can even cross the sea. It lays batches of yellow eggs under cabbage and nasturtium leaves. The caterpillars feed openly in gangs, because the mustard oils in their food make them taste awful.
    fr: Ce bon voilier visite tous les jardins et peut même traverser la mer. Il pond des plaques d'œufs jaunes sous les feuilles de chou et de capucine. Ses chenilles mangent en bande sans se cacher, car leur nourriture leur donne un affreux goût de moutarde.
    es: Esta gran voladora visita todos los huertos y hasta puede cruzar el mar. Pone grupos de huevos amarillos bajo hojas de col y capuchina. Las orugas comen en pandilla sin esconderse, porque su comida les da un horrible sabor a mostaza.
    de: Dieser starke Flieger besucht alle Gärten und kann sogar das Meer überqueren. Er legt gelbe Eigelege unter Kohl und Kapuzinerkresse. Die Raupen fressen offen in Trupps, denn die Senföle aus ihrem Futter lassen sie scheußlich schmecken.
  look: large white butterfly with bold black tips running down the forewing edge
  forms:
    male: large white butterfly with bold black tips on otherwise unspotted open forewings
    female: large white butterfly with bold black tips and two round black spots per forewing
    underside: large butterfly with a grey-dusted pale yellow hindwing and black-spotted white forewing
  larvaLook: yellow-green caterpillars blotched with black and thinly hairy, in groups on cabbage

Pieris bryoniae:
  name:
    fr: Piéride de l'Arabette
  regions: [europe, north-africa-middle-east]
  look: white to yellowish butterfly with veins broadly smudged in grey-brown

Pieris canidia:
  size: [42, 58]
  colours: [white, black]
  regions: [northern-asia, southern-asia]
  habitats: [gardens, fields]
  danger: harmless
  look: white butterfly with toothed black tips and black dots along the hindwing edge
  forms:
    upperside: white butterfly with toothed black tips and black dots along the hindwing edge
    underside: creamy white butterfly with grey dusting and a yellow streak at the hindwing base

Pieris ergane:
  name:
    fr: Piéride de l'Aethionème
  regions: [europe, north-africa-middle-east]
  look: small white butterfly with squarish grey tips and unspotted undersides

Pieris mannii:
  name:
    fr: Piéride de l'Ibéride
    de: Karst-Weißling
  regions: [europe, north-africa-middle-east]
  look: white butterfly with black tips extending down the edge and a squarish black spot

Pieris marginalis:
  colours: [white, grey]
  regions: [western-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Most white butterflies love open fields, but this one drifts through damp, shady western forests. Its caterpillars eat wild cresses beside streams. Spring butterflies have dark veins underneath, while summer ones are almost pure white.
    fr: La plupart des piérides aiment les champs, mais celle-ci flotte dans les forêts humides de l'Ouest américain. Ses chenilles mangent des cressons sauvages près des ruisseaux. Celles du printemps ont des nervures sombres dessous, celles d'été sont presque toutes blanches.
    es: Casi todas las mariposas blancas prefieren el campo abierto, pero esta flota por los bosques húmedos del oeste norteamericano. Sus orugas comen berros junto a los arroyos. Las de primavera tienen venas oscuras por debajo, y las de verano son casi blancas del todo.
    de: Die meisten Weißlinge lieben offene Felder, dieser schwebt durch feuchte Wälder im amerikanischen Westen. Seine Raupen fressen wilde Kresse an Bächen. Frühlingsfalter haben unten dunkle Adern, Sommerfalter sind fast reinweiß.
  look: nearly unmarked white butterfly with grey-green or faint yellowish veins underneath

Pieris melete:
  regions: [northern-asia]
  look: white butterfly with thin grey-black veins and a yellow dot at the hindwing base

Pieris napi:
  name:
    es: Blanca verdinerviada
  colours: [white, green, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges, woods]
  danger: harmless
  behaviour:
    en: 'The green veins under its wings are a trick: they are made of tiny black and yellow scales. It likes damp meadows and hedges, where its caterpillars eat wild cresses. The males give off a scent of lemon.'
    fr: 'Les nervures vertes sous ses ailes sont une illusion : elles sont faites d''écailles noires et jaunes. Elle aime les prés humides et les haies, où ses chenilles mangent des cardamines. Les mâles dégagent un parfum de citron.'
    es: 'Las venas verdes bajo sus alas son un truco: están hechas de escamas negras y amarillas. Le gustan los prados húmedos y los setos, donde sus orugas comen berros silvestres. Los machos huelen a limón.'
    de: 'Die grünen Adern unter seinen Flügeln sind ein Trick: Sie bestehen aus schwarzen und gelben Schuppen. Er mag feuchte Wiesen und Hecken, wo seine Raupen Schaumkraut fressen. Die Männchen duften nach Zitrone.'
  look: white butterfly with grey-green shading along the veins of its yellowish underside
  forms:
    underside: pale yellowish butterfly with grey-green shading along the veins of closed wings
    upperside: white butterfly with thin grey veins, dusky tips and small black forewing spots

Pieris oleracea:
  name:
    fr: Piéride des crucifères
  colours: [white, grey, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  look: unspotted white butterfly, in spring with sharp dark green veins underneath

Pieris rapae:
  name:
    es: Blanquita de la col
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Wherever people grow cabbages, this white butterfly has followed. The female tastes each leaf with her feet before laying an egg on it. Her velvety caterpillars are so exactly cabbage green that you often find the holes first.
    fr: Partout où l'on cultive des choux, ce papillon blanc a suivi. La femelle goûte chaque feuille avec ses pattes avant d'y pondre un œuf. Ses chenilles veloutées sont d'un vert si parfait qu'on trouve souvent les trous avant elles.
    es: Allí donde se cultivan coles ha llegado esta mariposa blanca. La hembra prueba cada hoja con las patas antes de poner un huevo. Sus orugas aterciopeladas son tan verdes como la col, y sueles ver antes los agujeros.
    de: Wo Menschen Kohl anbauen, ist dieser weiße Falter gefolgt. Das Weibchen kostet jedes Blatt mit den Füßen, bevor es ein Ei darauf legt. Die samtigen Raupen sind so kohlgrün, dass du meist zuerst die Löcher findest.
  look: white butterfly with small grey-black forewing tips, one or two dots and plain yellowish underside
  forms:
    upperside: white butterfly with small charcoal tips and one or two black dots per forewing
    underside: butterfly with plain pale creamy yellow closed wings lightly dusted with grey
  larvaLook: velvety green caterpillar with a thin yellow back line, on cabbage leaves

Pieris virginiensis:
  name:
    fr: Piéride de Virginie
  colours: [white, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  look: translucent unspotted white woodland butterfly with blurry grey-brown veins underneath

Pontia:
  size: [32, 52]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Pontia beckerii:
  name:
    en: Becker's White
  regions: [western-north-america]
  look: white butterfly with a square black forewing spot and broad yellow-green underside veins

Pontia callidice:
  name:
    fr: Piéride du Vélar
    de: Alpen-Weißling
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white butterfly with black tip marks and green undersides with white arrowheads

Pontia daplidice:
  name:
    fr: Marbré-de-vert
    es: Blanquiverdosa
    de: Resedafalter
  colours: [white, green, black]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, fields]
  danger: harmless
  look: white butterfly with chequered black tips and mossy green patches under the hindwing

Pontia edusa:
  size: [36, 48]
  colours: [white, green, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: Green blotches under its wings hide this white butterfly as soon as it lands. It wanders widely over dry, stony ground, where its caterpillars eat wild mignonette. It has a western twin so alike that experts need a laboratory to tell them apart.
    fr: Des marbrures vertes sous ses ailes cachent ce papillon blanc dès qu'il se pose. Il vagabonde sur les terrains secs et pierreux, où ses chenilles mangent du réséda. Son jumeau de l'Ouest lui ressemble tant qu'il faut un laboratoire pour les distinguer.
    es: Las manchas verdes bajo sus alas ocultan a esta mariposa blanca en cuanto se posa. Vaga por terrenos secos y pedregosos, donde sus orugas comen reseda. Tiene una gemela occidental tan parecida que hace falta un laboratorio para distinguirlas.
    de: Grüne Flecken unter den Flügeln tarnen diesen Weißling, sobald er landet. Er streift weit über trockenes, steiniges Land, wo seine Raupen Reseda fressen. Sein westlicher Zwilling ist ihm so ähnlich, dass man zum Unterscheiden ein Labor braucht.
  look: white butterfly with black-spotted tips and broad olive-green blotches under the hindwing
  forms:
    underside: white butterfly with broad olive-green blotches on its closed wings
    upperside: white butterfly with white-spotted black tips and a squarish black forewing patch

Pontia occidentalis:
  colours: [white, grey, green]
  regions: [western-north-america]
  habitats: [mountains, dry-grassland]
  danger: harmless
  look: white butterfly with charcoal forewing checks and grey-green veins underneath

Pontia protodice:
  name:
    fr: Piéride damier
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, dry-grassland]
  danger: harmless
  behaviour:
    en: Dry, weedy, sun-baked places suit this fast white butterfly. Females have more dark checks than males. They lay orange eggs on wild mustards, and pass over plants that already carry one.
    fr: Les friches sèches et brûlées de soleil plaisent à ce rapide papillon blanc. Les femelles ont plus de carreaux sombres que les mâles. Elles pondent des œufs orange sur les moutardes sauvages et évitent les plantes qui en portent déjà.
    es: A esta veloz mariposa blanca le gustan los terrenos secos y soleados. Las hembras tienen más cuadros oscuros que los machos. Ponen huevos naranjas en mostazas silvestres y evitan las plantas que ya tienen uno.
    de: Trockenes, sonnenverbranntes Brachland gefällt diesem schnellen Weißling. Die Weibchen haben mehr dunkle Karos als die Männchen. Sie legen orange Eier an wilden Senf und meiden Pflanzen, die schon eines tragen.
  look: white butterfly with chequered charcoal forewing marks and tan-lined veins underneath
  forms:
    male: white butterfly with a few scattered charcoal marks on the forewings
    female: white butterfly heavily chequered with grey-brown patches and marginal zigzags
    underside: white butterfly with yellowish-tan veins and chevrons on its closed wings

Pontia sisymbrii:
  name:
    en: Spring White
  regions: [western-north-america]
  look: small white butterfly with black wingtip dashes and olive-brown underside veins

Prioneris:
  habitats: [tropical-forests]

Prioneris thestylis:
  regions: [southern-asia]
  look: large black and white butterfly with yellow hindwing undersides spotted and veined in black

Pyrisitia:
  size: [28, 55]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Pyrisitia dina:
  regions: [eastern-north-america, central-america]
  look: small orange-yellow butterfly with very narrow black borders and rusty underside marks

Pyrisitia lisa:
  name:
    fr: Petit coliade
  size: [28, 40]
  colours: [yellow, black]
  regions: [eastern-north-america, central-america]
  habitats: [fields, sandy-ground]
  danger: harmless
  behaviour:
    en: Low over dry fields and roadsides, this small yellow butterfly dances without a pause. Its caterpillars eat partridge pea. Huge swarms have sometimes flown out over the Atlantic and landed on Bermuda.
    fr: Ce petit papillon jaune danse sans arrêt au ras des champs secs et des talus. Ses chenilles mangent des plantes de la famille du pois. D'immenses essaims se sont parfois envolés sur l'Atlantique jusqu'aux Bermudes.
    es: Esta mariposita amarilla baila sin parar a ras de campos secos y caminos. Sus orugas comen leguminosas silvestres. A veces, enormes enjambres se han adentrado en el Atlántico hasta llegar a las Bermudas.
    de: Ohne Pause tanzt dieser kleine gelbe Falter über trockene Felder und Wegränder. Seine Raupen fressen wilde Erbsengewächse. Riesige Schwärme sind schon auf den Atlantik hinausgeflogen und auf Bermuda gelandet.
  look: small yellow butterfly with black tips, a rusty hindwing spot and two tiny basal dots
  forms:
    yellow form: small yellow butterfly with faint smudges and a rusty spot on closed wings
    white female: small creamy white butterfly with dusky smudges and a rusty hindwing spot

Pyrisitia nise:
  size: [28, 40]
  colours: [yellow, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [scrub, woods]
  danger: harmless
  look: small yellow butterfly with narrow black forewing tips and a rusty hindwing corner spot

Pyrisitia proterpia:
  size: [35, 52]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, pastures]
  danger: harmless
  look: deep orange butterfly with a black front edge and angular or pointed hindwings
  forms:
    summer form: small plain deep orange butterfly with squared tips and angular hindwings
    winter form: small tan-orange butterfly with brown leaf-like netting and a pointed hindwing tail

Rhabdodryas:
  habitats: [tropical-forests]

Rhabdodryas trite:
  regions: [central-america, south-america]

Tatochila:
  size: [42, 60]
  colours: [white, black]
  regions: [south-america]

Tatochila autodice:
  regions: [south-america]

Tatochila mercedis:
  regions: [south-america]

Tatochila theodice:
  regions: [south-america]

Theochila maenacte:
  regions: [south-america]

Zerene:
  size: [48, 68]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Zerene cesonia:
  name:
    es: Mariposa cara de perro
  size: [48, 68]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: When the sun shines through its wing, you can see the head of a poodle, complete with an eye. This butterfly flies fast over dry, open country and stops briefly at flowers. Its caterpillars eat wild relatives of clover.
    fr: Quand le soleil traverse son aile, on y voit une tête de caniche, avec son œil. Ce papillon vole vite sur les terrains secs et s'arrête à peine sur les fleurs. Ses chenilles mangent des cousins sauvages du trèfle.
    es: Cuando el sol atraviesa su ala, se ve la cabeza de un perrito, con ojo y todo. Vuela rápido por terrenos secos y abiertos y se detiene poco en las flores. Sus orugas comen parientes silvestres del trébol.
    de: Scheint die Sonne durch seinen Flügel, erkennst du einen Pudelkopf samt Auge. Er fliegt schnell über trockenes Land und hält nur kurz an Blüten. Seine Raupen fressen wilde Verwandte des Klees.
  look: yellow butterfly with pointed forewings whose black border outlines a dog's head
  forms:
    underside: yellow butterfly with pointed closed wings, a dark forewing eye and silver hindwing spots
    winter underside: yellow butterfly with pointed closed wings heavily flushed with rosy pink
    upperside: yellow butterfly with black borders outlining a dog's head on each forewing

Zerene eurydice:
  regions: [western-north-america, central-america]
  look: yellow butterfly with a pink-orange dog's head on black forewings, females plain yellow
