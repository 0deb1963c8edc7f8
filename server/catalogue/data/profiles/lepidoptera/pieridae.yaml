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
  name:
    en: Ghost Yellow
  regions: [central-america, south-america]
  rarity: 2

Abaeis boisduvaliana:
  name:
    en: Boisduval's Yellow
  regions: [central-america]

Abaeis deva:
  regions: [south-america]
  rarity: 2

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
  mark:
    en: Deep orange on top, a slanting brown smear underneath
    fr: Dessus orange foncé, traînée brune oblique dessous
    es: Naranja intenso encima, borrón pardo oblicuo debajo
    de: Oben tieforange, unten ein schräger brauner Wisch
  look: deep orange butterfly with uneven black borders and a brown smear on its yellow underside
  forms:
    summer underside: small yellow butterfly with a diagonal brown smear on its closed wings
    winter underside: small rusty tan butterfly with darker brown smudges on its closed wings
    upperside: deep orange butterfly with uneven black borders and a small black forewing dash

Abaeis salome:
  name:
    en: Salome Yellow
  regions: [central-america, south-america]

Anteos clorinde:
  size: [72, 95]
  colours: [white, yellow, green]
  regions: [central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  behaviour:
    en: This big white butterfly, with a yolk-yellow patch on each forewing, flies high and fast. At rest it looks like a pale, veined leaf.
    fr: Ce grand papillon blanc, taché de jaune d'œuf sur chaque aile avant, vole haut et vite. Au repos, il ressemble à une feuille pâle et nervurée.
    es: Esta gran mariposa blanca, con una mancha yema en cada ala delantera, vuela alto y rápido. En reposo parece una hoja pálida con nervios.
    de: Dieser große weiße Falter mit einem dottergelben Fleck auf jedem Vorderflügel fliegt hoch und schnell. In Ruhe gleicht er einem blassen, geäderten Blatt.
  mark:
    en: White leaf-shaped wings with a yellow-orange patch
    fr: Ailes blanches en feuille, à tache jaune orangé
    es: Alas blancas en forma de hoja con mancha amarilla
    de: Weiße Blattflügel mit gelborangem Fleck
  look: very large white leaf-shaped butterfly with a yellow-orange patch on each forewing

Anteos maerula:
  size: [80, 110]
  colours: [yellow, green]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  behaviour:
    en: It looks like a giant brimstone, yellow in flight and a green leaf at rest. It likes red flowers such as hibiscus, and its caterpillars eat senna.
    fr: On dirait un Citron géant, jaune en vol et feuille verte au repos. Il aime les fleurs rouges comme l'hibiscus, et ses chenilles mangent du séné.
    es: 'Parece una limonera gigante: amarilla en vuelo y hoja verde en reposo. Le gustan las flores rojas, como el hibisco, y sus orugas comen senas.'
    de: Er gleicht einem riesigen Zitronenfalter, gelb im Flug und in Ruhe ein grünes Blatt. Er mag rote Blüten wie Hibiskus, und seine Raupen fressen Senna.
  mark:
    en: Hooked, leaf-shaped wings, plain yellow on top
    fr: Ailes crochues en feuille, jaune uni dessus
    es: Alas de hoja con gancho, amarillo liso por encima
    de: Blattflügel mit Hakenspitze, oben einfarbig gelb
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
  mark:
    en: Mossy green underneath; male has orange wingtips
    fr: Dessous vert mousse ; mâle à bout des ailes orange
    es: Verde musgo por debajo; macho con puntas naranjas
    de: Unten moosgrün gescheckt; Männchen mit orangen Spitzen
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
  name:
    en: Julia Orangetip
  regions: [western-north-america]
  look: small white butterfly with black-bordered orange tips and grey-green marbled undersides

Anthocharis midea:
  colours: [white, orange, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its forewings end in little hooks, orange in the male. It flies for a few spring weeks in open woods, and spends the rest of the year as a thorn-like chrysalis.
    fr: Ses ailes avant finissent en petits crochets, orange chez le mâle. Il vole quelques semaines au printemps dans les bois clairs, puis passe l'année en chrysalide pareille à une épine.
    es: Sus alas delanteras acaban en ganchitos, naranjas en el macho. Vuela unas semanas de primavera en bosques abiertos y pasa el resto del año como crisálida con forma de espina.
    de: Seine Vorderflügel enden in Häkchen, die beim Männchen orange sind. Er fliegt wenige Frühlingswochen in lichten Wäldern und ist den Rest des Jahres eine dornförmige Puppe.
  mark:
    en: Hooked wingtips, orange in the male
    fr: Bout des ailes crochu, orange chez le mâle
    es: Puntas en gancho, naranjas en el macho
    de: Hakenförmige Flügelspitzen, beim Männchen orange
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
  mark:
    en: Rounded orange-red wingtips edged with black
    fr: Bout des ailes arrondi, rouge orangé bordé de noir
    es: Puntas redondeadas rojo anaranjadas con borde negro
    de: Runde orangerote Flügelspitzen mit schwarzem Rand
  look: small white butterfly with black-edged orange-red wing tips and grey-green marbling underneath
  forms:
    upperside: small white butterfly with black-edged orange-red tips on its open wings
    underside: small white butterfly with grey-green marbling and a glimpse of orange on closed wings

Anthocharis scolymus:
  regions: [northern-asia]
  look: small white butterfly with hooked yellow-orange wingtips and green marbled undersides

Anthocharis thoosa:
  name:
    en: Southwestern Orangetip
  regions: [western-north-america, central-america]
  look: small white butterfly with deep orange tips, thick black bars and dark marbled undersides

Aphrissa:
  size: [58, 76]
  colours: [yellow]
  regions: [eastern-north-america, central-america, south-america]

Aphrissa statira:
  size: [60, 76]
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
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
  mark:
    en: White wings with black veins and no spots
    fr: Ailes blanches à nervures noires, sans taches
    es: Alas blancas con venas negras, sin manchas
    de: Weiße Flügel mit schwarzen Adern, ohne Flecken
  look: large papery white butterfly with sharp black veins and no spots

Appias:
  size: [48, 78]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Appias albina:
  regions: [southern-asia, australia]
  rarity: 2
  look: plain white butterfly with pointed forewings, females with dark spotted tips

Appias indra:
  regions: [southern-asia]
  look: white butterfly with white-spotted black tips and a speckled buff underside

Appias libythea:
  colours: [white, black, grey]
  regions: [southern-asia]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: The male is nearly plain white, while the female is streaked with dusky grey. In Asian towns it breeds on weedy spider flowers and caper bushes.
    fr: Le mâle est presque tout blanc, la femelle striée de gris sombre. Dans les villes d'Asie, il se reproduit sur les cléomes sauvages et les câpriers.
    es: El macho es casi todo blanco y la hembra tiene rayas gris oscuro. En las ciudades de Asia se cría en cleomes silvestres y alcaparros.
    de: Das Männchen ist fast rein weiß, das Weibchen düstergrau gestreift. In Asiens Städten wächst er an wilden Spinnenblumen und Kapernsträuchern auf.
  mark:
    en: White with dark streaks running in from pointed wingtips
    fr: Blanc à stries sombres partant du bout pointu des ailes
    es: Blanca con rayas oscuras desde las puntas agudas
    de: Weiß mit dunklen Strichen an den spitzen Flügelenden
  look: white butterfly with dark-streaked pointed tips, the female with broad dusky stripes

Appias lyncida:
  colours: [white, yellow, brown]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Under its hindwing the male is lemon yellow with a chocolate border. He flies fast along forest rivers and joins crowds drinking on the wet sand.
    fr: Sous l'aile arrière, le mâle est jaune citron bordé de chocolat. Il file le long des rivières en forêt et rejoint les foules qui boivent sur le sable mouillé.
    es: Bajo el ala trasera, el macho es amarillo limón con borde de chocolate. Vuela rápido por los ríos de la selva y se une a los grupos que beben en la arena mojada.
    de: Unter dem Hinterflügel ist das Männchen zitronengelb mit Schokoladenrand. Es fliegt schnell an Waldflüssen entlang und trinkt in Scharen auf nassem Sand.
  mark:
    en: 'Underside: yellow back wing with a broad chocolate border'
    fr: 'Dessous : aile arrière jaune à large bordure chocolat'
    es: 'Por debajo: ala trasera amarilla con ancho borde chocolate'
    de: 'Unterseite: gelber Hinterflügel mit breitem Schokoladenrand'
  look: white butterfly with a bright yellow hindwing underside and broad chocolate border

Appias nero:
  regions: [southern-asia]
  look: vivid orange-red butterfly with pointed forewings and thin dark veins

Appias paulina:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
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
  mark:
    en: Turquoise feeler tips, and zigzag black wing edges
    fr: Bout des antennes turquoise, bord des ailes en zigzag noir
    es: Antenas de punta turquesa, borde de las alas en zigzag negro
    de: Türkise Fühlerspitzen, schwarz gezackte Flügelränder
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
  behaviour:
    en: In midsummer, millions drift north-east across South Africa like a snowstorm. They grow up on shepherd's trees and caper bushes in dry country.
    fr: En plein été, ils traversent l'Afrique du Sud par millions vers le nord-est, comme une tempête de neige. Ils grandissent sur les câpriers et leurs cousins des pays secs.
    es: En pleno verano, millones cruzan Sudáfrica hacia el noreste como una nevada. Se crían en alcaparros y árboles afines de tierras secas.
    de: Im Hochsommer treiben Millionen wie ein Schneegestöber nordostwärts durch Südafrika. Sie wachsen in trockenem Land an Hirtenbäumen und Kapernsträuchern auf.
  mark:
    en: Brown-netted underneath, with a dark hook on the front wing
    fr: Réseau brun dessous, crochet sombre sur l'aile avant
    es: Red parda por debajo, gancho oscuro en el ala delantera
    de: Unten braunes Adernetz, dunkler Haken im Vorderflügel
  look: white butterfly with white-spotted black tips and a net of brown veins underneath

Belenois creona:
  colours: [white, black, yellow]
  regions: [sub-saharan-africa]
  habitats: [scrub]
  rarity: 2
  danger: harmless
  behaviour:
    en: It is one of the commonest whites of the African savannah, and sometimes joins great migrations. The female has much wider black borders than the male.
    fr: C'est l'une des piérides les plus communes de la savane africaine, et elle se joint parfois à de grandes migrations. La femelle a des bordures noires bien plus larges que le mâle.
    es: Es de las blancas más comunes de la sabana africana, y a veces se une a grandes migraciones. La hembra tiene bordes negros mucho más anchos que el macho.
    de: Er ist einer der häufigsten Weißlinge der afrikanischen Savanne und schließt sich manchmal großen Wanderzügen an. Das Weibchen hat viel breitere schwarze Ränder als das Männchen.
  mark:
    en: Spotted black borders, and a small front-wing dot
    fr: Bordures noires tachetées, petit point sur l'aile avant
    es: Bordes negros moteados y un puntito en el ala delantera
    de: Gefleckte schwarze Ränder, kleiner Punkt im Vorderflügel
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
  mark:
    en: 'Underside: thick black veins and yellow-orange edge spots'
    fr: 'Dessous : grosses nervures noires, taches jaune orangé au bord'
    es: 'Por debajo: gruesas venas negras y manchas amarillas al borde'
    de: 'Unterseite: dicke schwarze Adern, gelborange Randflecken'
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
  behaviour:
    en: Though it belongs to the whites, it is mostly dark with a creamy band. Its caterpillars feed together on mistletoe, up in the trees of Mexico's and Central America's highlands.
    fr: Bien que ce soit une piéride, il est surtout sombre, avec une bande crème. Ses chenilles mangent en groupe le gui des arbres, dans les montagnes du Mexique et d'Amérique centrale.
    es: Aunque es de la familia de las blancas, es oscura con una banda crema. Sus orugas comen juntas el muérdago de los árboles en las tierras altas de México y Centroamérica.
    de: Obwohl er ein Weißling ist, ist er meist dunkel mit cremefarbenem Band. Seine Raupen fressen gemeinsam an Misteln im Hochland Mexikos und Mittelamerikas.
  mark:
    en: Dark wings with a cream band cut by veins
    fr: Ailes sombres à bande crème coupée de nervures
    es: Alas oscuras con banda crema cortada por venas
    de: Dunkle Flügel, cremefarbene Binde von Adern zerteilt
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
  behaviour:
    en: It crosses Africa in swarms, all flying fast in the same direction. In the 1960s it settled on the Canary Islands, where garden sennas feed its caterpillars.
    fr: Il traverse l'Afrique en essaims qui filent tous dans le même sens. Dans les années 1960, il s'est installé aux Canaries, où les sénés des jardins nourrissent ses chenilles.
    es: Cruza África en enjambres que vuelan rápido en una misma dirección. En los años sesenta se estableció en Canarias, donde las senas de jardín alimentan a sus orugas.
    de: Er zieht in Schwärmen durch Afrika, alle schnell in dieselbe Richtung. In den 1960ern siedelte er sich auf den Kanaren an, wo Gartensenna seine Raupen ernährt.
  mark:
    en: 'Underside: mottled greenish white or yellow, small rings'
    fr: 'Dessous : blanc verdâtre ou jaune, un peu chiné, à petits anneaux'
    es: 'Por debajo: blanco verdosa o amarilla, algo moteada, con anillitos'
    de: 'Unterseite: grünweiß oder gelb, zart gesprenkelt, kleine Ringflecken'
  look: large greenish-white or yellow butterfly with faint mottling and small ringed spots underneath

Catopsilia pomona:
  colours: [yellow, green, white]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: After the rains, rivers of these pale yellow butterflies flow across the countryside. They fly in strong, bounding leaps and crowd together on damp sand. Their caterpillars eat the leaves of golden shower trees and other cassias.
    fr: Après les pluies, des fleuves de ces papillons jaune pâle traversent la campagne. Ils volent par grands bonds et se serrent sur le sable humide. Leurs chenilles mangent les feuilles des cassias, des arbres à fleurs d'or.
    es: Tras las lluvias, ríos de estas mariposas amarillo pálido cruzan el campo. Vuelan a grandes saltos y se apiñan en la arena húmeda. Sus orugas comen hojas del árbol lluvia de oro y otras casias.
    de: Nach dem Regen fließen Ströme dieser blassgelben Falter übers Land. Sie fliegen in kräftigen Sprüngen und drängen sich auf feuchtem Sand. Ihre Raupen fressen die Blätter goldblühender Kassienbäume.
  mark:
    en: 'Underside: smooth lemon or greenish, often with silver spots'
    fr: 'Dessous : citron ou verdâtre lisse, souvent à points argentés'
    es: 'Por debajo: limón o verdosa lisa, a menudo con puntos plateados'
    de: 'Unterseite: glatt zitronengelb oder grünlich, oft mit Silberpunkten'
  look: large lemon or greenish-white butterfly, sometimes with silver-centred spots or reddish blotches underneath
  forms:
    pale form: large plain greenish-white butterfly with a lemon-yellow flush at the wing bases
    yellow female: large deep yellow butterfly with silver-centred spots and reddish-brown blotches on closed wings

Catopsilia pyranthe:
  colours: [white, green]
  regions: [northern-asia, southern-asia, australia]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: Fine brown flecks cover its greenish-white underside. It bounds quickly over roadsides and waste ground, laying eggs on senna bushes.
    fr: De fines mouchetures brunes couvrent son dessous blanc verdâtre. Il bondit à toute allure au-dessus des talus et des friches et pond sur les sénés.
    es: Unas finas motas pardas cubren su envés blanco verdoso. Avanza a saltos rápidos por caminos y baldíos, poniendo huevos en las senas.
    de: Feine braune Sprenkel bedecken seine grünlich weiße Unterseite. Er springt in raschem Flug über Wegränder und Brachen und legt Eier an Sennasträucher.
  mark:
    en: 'Underside: greenish white, covered in fine brown streaks'
    fr: 'Dessous : blanc verdâtre couvert de fines stries brunes'
    es: 'Por debajo: blanco verdosa, cubierta de finas rayitas pardas'
    de: 'Unterseite: grünlich weiß, voller feiner brauner Strichel'
  look: chalky greenish-white butterfly finely mottled with brown streaks underneath

Catopsilia scylla:
  regions: [southern-asia, australia]
  rarity: 2
  look: butterfly with black-edged white forewings, golden hindwings and a deep yellow underside

Cepora:
  size: [42, 62]
  regions: [southern-asia, australia, new-zealand-pacific]

Cepora iudith:
  name:
    en: Orange Gull
  regions: [southern-asia]

Cepora nadina:
  regions: [southern-asia]
  look: white butterfly with dark borders and olive-yellow undersides with a whitish patch

Cepora nerissa:
  colours: [white, yellow, black]
  regions: [southern-asia]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: Olive veins spread over its yellow underside, bold in the rains and faded in the dry season. It flies around thorny caper bushes, its caterpillars' food.
    fr: Des nervures olive parcourent son dessous jaune, vives à la saison des pluies et pâles en saison sèche. Il vole autour des câpriers épineux que mangent ses chenilles.
    es: Unas venas oliva recorren su envés amarillo, marcadas con las lluvias y desvaídas en la época seca. Vuela junto a los alcaparros espinosos que comen sus orugas.
    de: Olivgrüne Adern ziehen über seine gelbe Unterseite, kräftig zur Regenzeit und blass zur Trockenzeit. Er fliegt um dornige Kapernsträucher, das Futter seiner Raupen.
  mark:
    en: 'Underside: yellowish with broad olive-brown veins'
    fr: 'Dessous : jaunâtre à larges nervures brun olive'
    es: 'Por debajo: amarillenta con anchas venas pardo oliva'
    de: 'Unterseite: gelblich mit breiten olivbraunen Adern'
  look: white butterfly with a yellow underside and broad olive-brown veins

Cepora perimale:
  name:
    en: Caper Gull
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
  mark:
    en: Deep orange-yellow with broad black borders on top
    fr: Dessus jaune orangé foncé à larges bordures noires
    es: Amarillo anaranjado con anchos bordes negros por encima
    de: Oben kräftig orangegelb mit breiten schwarzen Rändern
  look: deep orange-yellow butterfly with black borders and a silver figure-of-eight spot underneath
  forms:
    underside: yellow butterfly with a greenish hindwing, silver double spot and orange-flushed forewing
    upperside: deep orange-yellow butterfly with broad black borders and a black forewing spot
    pale female: creamy greenish-white butterfly with grey-black borders and a silver hindwing spot

Colias dimera:
  regions: [south-america]
  rarity: 2
  look: small butterfly with orange forewings, lemon hindwings, dark borders and pink fringes

Colias erate:
  name:
    de: Steppen-Gelbling
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  rarity: 2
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
  mark:
    en: Yellow with an orange flush on the front wings
    fr: Jaune teinté d'orange sur les ailes avant
    es: Amarilla con tinte naranja en las alas delanteras
    de: Gelb mit orangem Hauch auf den Vorderflügeln
  look: yellow butterfly flushed orange with black borders and a red-ringed silver hindwing spot
  forms:
    underside: yellow butterfly with an orange-flushed forewing, brown dots and a red-ringed silver spot
    upperside: orange butterfly with black borders and a black spot on each open forewing
    white female: greenish-white butterfly with pink fringes, a silver spot and shadowy dark borders

Colias fieldii:
  name:
    en: Dark Clouded Yellow
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: deep orange butterfly with broad black borders and pink-fringed yellow undersides

Colias harfordii:
  name:
    en: Harford's Sulphur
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
  behaviour:
    en: A bright pink fringe trims its yellow wings. It lives in northern bogs and burnt or cleared forest, because its caterpillars eat blueberry leaves.
    fr: Une frange rose vif borde ses ailes jaunes. Il vit dans les tourbières, les brûlis et les coupes du nord, car ses chenilles mangent les feuilles du bleuet.
    es: Un fleco rosa vivo ribetea sus alas amarillas. Vive en turberas y bosques quemados o talados del norte, porque sus orugas comen hojas de arándano.
    de: Ein leuchtend rosa Saum ziert seine gelben Flügel. Er lebt in Mooren und auf Brand- und Kahlflächen des Nordens, denn seine Raupen fressen Heidelbeerblätter.
  mark:
    en: 'Underside: pink edges, one ringed spot, no row of dots'
    fr: 'Dessous : bords roses, une tache cerclée, sans rang de points'
    es: 'Por debajo: bordes rosas, una mancha anillada, sin fila de puntos'
    de: 'Unterseite: rosa Saum, ein Ringfleck, keine Punktreihe'
  look: clean yellow butterfly with bright pink fringes and a single pink-ringed hindwing spot

Colias lesbia:
  name:
    es: Isoca de la alfalfa
  regions: [south-america]
  rarity: 2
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
  mark:
    en: Lemon yellow without orange; row of dark dots underneath
    fr: Jaune citron sans orange ; rang de points sombres dessous
    es: Amarillo limón sin naranja; fila de puntos oscuros debajo
    de: Zitronengelb ohne Orange, unten eine dunkle Punktreihe
  look: lemon-yellow butterfly with black borders, pink fringes and a double silver hindwing spot
  forms:
    underside: lemon-yellow butterfly with pink fringes and a double silver spot on closed wings
    upperside: clear yellow butterfly with sharp black borders and a black forewing spot
    white female: pale greenish-white butterfly with pink edges and a ringed silver hindwing spot

Colias poliographus:
  regions: [northern-asia, southern-asia]
  rarity: 2

Colias vauthierii:
  regions: [south-america]
  rarity: 2

Colotis:
  size: [25, 62]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [scrub]

Colotis amata:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  rarity: 2
  look: small salmon-pink butterfly with spotted black borders and yellowish undersides

Colotis aurora:
  name:
    en: Plain Orange Tip
  regions: [southern-asia]
  look: small white or sulphur-yellow butterfly with dark-edged orange wingtips

Colotis danae:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  rarity: 2
  look: white butterfly with large crimson wingtips edged in black

Colotis etrida:
  regions: [southern-asia]
  rarity: 2
  look: small white butterfly with black-edged orange tips and black dots along the hindwings

Colotis euippe:
  regions: [north-africa-middle-east, sub-saharan-africa]
  rarity: 2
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
  name:
    en: Spotted Jezebel
  regions: [australia]
  look: black and white butterfly with a row of red spots and yellow patches beneath

Delias argenthona:
  name:
    en: Scarlet Jezebel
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
  rarity: 2
  danger: harmless
  behaviour:
    en: It flies slowly among India's treetops, showing off yellow and red that warn birds of a bad taste. Its caterpillars feed side by side on mistletoe.
    fr: Il vole lentement à la cime des arbres de l'Inde, et son jaune et son rouge annoncent son mauvais goût aux oiseaux. Ses chenilles mangent le gui côte à côte.
    es: Vuela despacio entre las copas de la India, luciendo un amarillo y un rojo que avisan de su mal sabor. Sus orugas comen muérdago una junto a otra.
    de: Er fliegt langsam durch Indiens Baumkronen, und sein Gelb und Rot warnt Vögel vor üblem Geschmack. Seine Raupen fressen Seite an Seite an Misteln.
  mark:
    en: 'Underside: red edge spots with a black line inside them'
    fr: 'Dessous : taches rouges au bord, longées d''une ligne noire'
    es: 'Por debajo: manchas rojas al borde, con línea negra por dentro'
    de: 'Unterseite: rote Randflecken, innen von schwarzer Linie begrenzt'
  look: black-veined butterfly with a yellow hindwing underside edged by white-ringed red arrowheads

Delias harpalyce:
  name:
    en: Imperial Jezebel
  regions: [australia]
  look: butterfly with grey and black undersides crossed by scarlet and yellow bands

Delias hyparete:
  colours: [white, yellow, red]
  regions: [southern-asia]
  habitats: [gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: Plain white from above, it is painted yellow and red below. It flutters high over South-East Asian streets and parks, where mistletoe on the trees feeds its yellow caterpillars.
    fr: Tout blanc dessus, il est peint de jaune et de rouge dessous. Il volette au-dessus des rues et des parcs d'Asie du Sud-Est, où le gui des arbres nourrit ses chenilles jaunes.
    es: Blanca por arriba, va pintada de amarillo y rojo por debajo. Revolotea sobre calles y parques del sudeste asiático, donde el muérdago alimenta a sus orugas amarillas.
    de: Von oben schlicht weiß, ist er unten gelb und rot bemalt. Er flattert hoch über Südostasiens Straßen und Parks, wo Misteln seine gelben Raupen ernähren.
  mark:
    en: 'Underside: red edge spots with no black line inside them'
    fr: 'Dessous : taches rouges au bord, sans ligne noire à l''intérieur'
    es: 'Por debajo: manchas rojas al borde, sin línea negra por dentro'
    de: 'Unterseite: rote Randflecken, innen ohne schwarze Linie'
  look: black-veined white butterfly with a yellow hindwing underside bordered by red spots

Delias mysis:
  name:
    en: Red-banded Jezebel
  regions: [australia]
  look: white butterfly with yellow underside bases and a continuous red band in a black border

Delias nigrina:
  name:
    en: Black Jezebel
  regions: [australia]
  rarity: 2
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
  mark:
    en: 'Underside: black and yellow, with red next to the body'
    fr: 'Dessous : noir et jaune, avec du rouge près du corps'
    es: 'Por debajo: negra y amarilla, con rojo junto al cuerpo'
    de: 'Unterseite: schwarz und gelb, mit Rot am Körper'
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
  behaviour:
    en: 'The green marbling under its wings is a trick: it is made of tiny yellow and black scales. Its caterpillars eat the flowers and pods of wild mustards.'
    fr: Les marbrures vertes sous ses ailes sont une illusion, faite de minuscules écailles jaunes et noires. Ses chenilles mangent les fleurs et les fruits des moutardes sauvages.
    es: 'El jaspeado verde de su envés es un truco: está hecho de escamitas amarillas y negras. Sus orugas comen flores y vainas de mostazas silvestres.'
    de: Die grüne Marmorierung seiner Unterseite ist eine Täuschung aus winzigen gelben und schwarzen Schuppen. Seine Raupen fressen Blüten und Schoten von wildem Senf.
  mark:
    en: 'Underside: yellow-green marbling on white, and no orange tips'
    fr: 'Dessous : marbré de vert-jaune sur blanc, sans bouts orange'
    es: 'Por debajo: jaspeado verde amarillento, sin puntas naranjas'
    de: 'Unterseite: gelbgrün auf Weiß marmoriert, ohne orange Spitzen'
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
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Three tiny spots near the base of its forewing tell it from other grass yellows. Its black-headed caterpillars feed in crowds, and their chrysalises hang in rows.
    fr: Trois petits points à la base de l'aile avant le distinguent de ses cousins jaunes. Ses chenilles à tête noire mangent en groupe, et leurs chrysalides pendent en rang.
    es: Tres puntitos en la base del ala delantera la distinguen de otras amarillas. Sus orugas de cabeza negra comen en grupo, y sus crisálidas cuelgan en fila.
    de: Drei Pünktchen an der Wurzel des Vorderflügels unterscheiden ihn von anderen Grasgelblingen. Seine schwarzköpfigen Raupen fressen in Scharen, und die Puppen hängen in Reihen.
  mark:
    en: 'Underside: three tiny front-wing spots close to the body'
    fr: 'Dessous : trois petits points sur l''aile avant, près du corps'
    es: 'Por debajo: tres puntitos en el ala delantera, junto al cuerpo'
    de: 'Unterseite: drei Pünktchen im Vorderflügel nah am Körper'
  look: small yellow black-bordered butterfly with three tiny spots near the forewing base underneath

Eurema brigitta:
  colours: [yellow, black]
  regions: [sub-saharan-africa, southern-asia, australia]
  habitats: [dry-grassland]
  rarity: 2
  danger: harmless
  behaviour:
    en: It flutters just above the grass on savannahs from Africa to Australia. In the dry season its underside often turns pinkish, like the withered plants.
    fr: Il volette au ras de l'herbe dans les savanes, de l'Afrique à l'Australie. En saison sèche, son dessous devient souvent rosé, comme les plantes fanées.
    es: Revolotea a ras de la hierba en las sabanas, desde África hasta Australia. En la época seca su envés suele volverse rosado, como las plantas marchitas.
    de: Er flattert von Afrika bis Australien dicht über dem Savannengras. In der Trockenzeit ist seine Unterseite oft rötlich wie die verdorrten Pflanzen.
  mark:
    en: Smoothly curved black borders on top, finely speckled underneath
    fr: Bordures noires sans encoche dessus, dessous moucheté
    es: Bordes negros sin muesca encima, finas motas debajo
    de: Oben glatt gebogene schwarze Ränder, unten fein gesprenkelt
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
  mark:
    en: 'Male: a dark bar along the front wing''s rear edge'
    fr: 'Mâle : barre sombre au bord arrière de l''aile avant'
    es: 'Macho: barra oscura en el borde posterior del ala delantera'
    de: 'Männchen: dunkler Balken am Hinterrand des Vorderflügels'
  look: small yellow or white butterfly with black tips and a dark bar along the forewing's rear edge
  forms:
    summer underside: small satin-white butterfly lightly dusted with grey on its closed wings
    winter underside: small tan or brick-red butterfly with faint speckling on its closed wings
    male upperside: small yellow butterfly with black tips and a dark bar along each forewing

Eurema elathea:
  regions: [central-america, south-america]
  rarity: 2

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
  mark:
    en: Yellow with a notched black border, brown squiggles underneath
    fr: Jaune à bordure noire échancrée, gribouillis bruns dessous
    es: Amarilla con muesca en el borde negro, garabatos pardos debajo
    de: Gelb mit gekerbtem schwarzem Rand, unten braune Kringel
  look: small bright yellow butterfly with notched black borders and brown squiggles underneath

Eurema laeta:
  regions: [northern-asia, southern-asia, australia]
  rarity: 2
  look: small yellow butterfly with pointed black-tipped forewings and straight streaks on dull undersides

Eurema mandarina:
  regions: [northern-asia]
  rarity: 2
  look: small lemon-yellow butterfly with black wingtips and finely brown-speckled undersides

Eurema mexicana:
  colours: [white, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: The black border of its creamy wings outlines the face of a long-nosed dog. Each summer some wander far north of Mexico, a few as far as Canada.
    fr: La bordure noire de ses ailes crème dessine une tête de chien au long museau. Chaque été, certains s'égarent loin au nord du Mexique, parfois jusqu'au Canada.
    es: El borde negro de sus alas crema dibuja la cara de un perro de hocico largo. Cada verano algunas se alejan mucho al norte de México, a veces hasta Canadá.
    de: Der schwarze Rand seiner cremefarbenen Flügel umreißt ein Hundegesicht mit langer Schnauze. Jeden Sommer wandern manche von Mexiko weit nach Norden, einzelne bis Kanada.
  mark:
    en: Creamy white, with a point on each back wing
    fr: Blanc crème, une pointe à chaque aile arrière
    es: Blanco crema, con un pico en cada ala trasera
    de: Cremeweiß mit einer Spitze an jedem Hinterflügel
  look: cream butterfly with pointed hindwings and a black border outlining a long-nosed dog's face

Eurema sari:
  name:
    en: Chocolate Grass Yellow
  regions: [southern-asia]
  look: small yellow butterfly with a solid dark brown wingtip patch beneath

Eurema senegalensis:
  regions: [sub-saharan-africa]
  look: small bright yellow butterfly with scalloped black borders and faint brown underside marks

Eurema simulatrix:
  regions: [southern-asia]
  look: small yellow butterfly with a large split red-brown wingtip patch beneath

Eurema smilax:
  name:
    en: Small Grass Yellow
  regions: [australia]
  rarity: 2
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
  behaviour:
    en: This giant among the whites has one round black spot on each forewing. It lives in dry tropical woods, where its caterpillars eat caper trees.
    fr: Ce géant des piérides porte un point noir tout rond sur chaque aile avant. Il vit dans les forêts tropicales sèches, où ses chenilles mangent des câpriers.
    es: Esta gigante entre las blancas lleva un lunar negro en cada ala delantera. Vive en selvas secas, donde sus orugas comen alcaparros.
    de: Dieser Riese unter den Weißlingen trägt einen runden schwarzen Fleck auf jedem Vorderflügel. Er lebt in tropischen Trockenwäldern, wo seine Raupen Kapernbäume fressen.
  mark:
    en: White with one round black spot on each front wing
    fr: Blanc, une tache noire ronde par aile avant
    es: Blanca con un punto negro redondo en cada ala delantera
    de: Weiß mit einem runden schwarzen Fleck je Vorderflügel
  look: very large white butterfly with one round black spot on each forewing

Glutophrissa drusilla:
  size: [52, 70]
  colours: [white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The male's pointed wings shine like white satin. Unlike most whites, it likes shady tropical woods, and dashes through them at speed.
    fr: Les ailes pointues du mâle brillent comme du satin blanc. Contrairement à la plupart des piérides, il aime les bois tropicaux ombragés et les traverse à toute vitesse.
    es: Las alas puntiagudas del macho brillan como raso blanco. A diferencia de casi todas las blancas, le gustan los bosques tropicales sombreados y los cruza a toda prisa.
    de: Die spitzen Flügel des Männchens glänzen wie weißer Satin. Anders als die meisten Weißlinge mag er schattige Tropenwälder und saust rasch hindurch.
  mark:
    en: Satiny white pointed wings, a little yellow near the body
    fr: Ailes pointues blanc satiné, un peu de jaune près du corps
    es: Alas agudas blanco satinado, algo de amarillo junto al cuerpo
    de: Spitze seidenweiße Flügel, etwas Gelb am Körper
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
  behaviour:
    en: The male is a brimstone with a blaze of orange on each forewing. It spends the Mediterranean winter hidden in evergreen bushes and comes out on mild days.
    fr: Le mâle est un Citron dont chaque aile avant flambe d'orange. Il passe l'hiver méditerranéen caché dans les buissons toujours verts et sort par temps doux.
    es: El macho es como una limonera con una llamarada naranja en cada ala delantera. Pasa el invierno mediterráneo oculta en arbustos de hoja perenne y sale en días templados.
    de: Das Männchen ist ein Zitronenfalter mit oranger Glut auf jedem Vorderflügel. Den Mittelmeerwinter verbringt er in immergrünen Büschen und kommt an milden Tagen heraus.
  mark:
    en: 'Male: leaf-shaped yellow wings with a big orange flush'
    fr: 'Mâle : ailes jaunes en feuille, à grande plage orange'
    es: 'Macho: alas amarillas de hoja con gran zona naranja'
    de: 'Männchen: gelbe Blattflügel mit großem orangem Feld'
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
  mark:
    en: Pointed leaf-shaped wings with no orange flush
    fr: Ailes pointues en feuille, sans plage orange
    es: Alas puntiagudas en forma de hoja, sin zona naranja
    de: Spitze Blattflügel ohne oranges Feld
  look: sulphur-yellow or greenish-white butterfly with pointed leaf-shaped wings and a small brown spot
  forms:
    male: sulphur-yellow butterfly with pointed leaf-shaped wings and a small brown spot
    female: pale greenish-white butterfly with strongly veined pointed wings like a leaf

Hebomoia glaucippe:
  colours: [white, orange, black]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Asia's largest white races along on orange-tipped wings, then shuts them and becomes a dead leaf. Its green caterpillar rears up like a little snake when alarmed.
    fr: La plus grande piéride d'Asie fonce sur ses ailes à bout orange, puis les ferme et devient feuille morte. Inquiète, sa chenille verte se dresse comme un petit serpent.
    es: La mayor blanca de Asia corre con sus alas de punta naranja, y al cerrarlas se vuelve hoja seca. Si se asusta, su oruga verde se alza como una culebrita.
    de: Asiens größter Weißling rast auf Flügeln mit orangen Spitzen dahin und wird geschlossen zum welken Blatt. Bei Gefahr bäumt sich seine grüne Raupe wie eine kleine Schlange auf.
  mark:
    en: White with black-edged orange tips, like a dead leaf underneath
    fr: Blanc à bouts orange bordés de noir, dessous feuille morte
    es: Blanca con puntas naranjas y negras, hoja seca por debajo
    de: Weiß mit orange-schwarzen Spitzen, unten wie welkes Laub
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
  rarity: 2
  look: white butterfly with large black-framed orange tips and brown-spotted yellow undersides

Ixias pyrene:
  colours: [yellow, orange, black]
  regions: [southern-asia]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: The yellow male carries a bright orange band inside each black wing tip. It flies briskly through Asian thorn scrub, where caper bushes feed its caterpillars.
    fr: Le mâle jaune porte une bande orange vif dans le bout noir de chaque aile. Il vole vivement dans les broussailles d'Asie, où les câpriers nourrissent ses chenilles.
    es: El macho amarillo lleva una banda naranja viva dentro de cada punta negra. Vuela ligero por el matorral espinoso de Asia, donde los alcaparros alimentan a sus orugas.
    de: Das gelbe Männchen trägt ein leuchtend oranges Band in jeder schwarzen Flügelspitze. Es fliegt flott durch Asiens Dornbusch, wo Kapernsträucher die Raupen ernähren.
  mark:
    en: 'Male: yellow with an orange band inside black wingtips'
    fr: 'Mâle : jaune, à bande orange dans le bout noir des ailes'
    es: 'Macho: amarillo con banda naranja en las puntas negras'
    de: 'Männchen: gelb mit oranger Binde in den schwarzen Spitzen'
  look: yellow butterfly with a broad orange band inside black forewing tips

Kricogonia lyside:
  size: [38, 56]
  colours: [yellow, green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: After good rains it can stream across Texas and Mexico in enormous numbers. Its caterpillars eat guayacan, a shrub with very hard wood.
    fr: Après de bonnes pluies, il peut déferler sur le Texas et le Mexique en nombre immense. Ses chenilles mangent le gaïac, un arbuste au bois très dur.
    es: Tras buenas lluvias puede cruzar Texas y México en cantidades enormes. Sus orugas comen guayacán, un arbusto de madera durísima.
    de: Nach ergiebigem Regen kann er in riesiger Zahl durch Texas und Mexiko strömen. Seine Raupen fressen Guajak, einen Strauch mit sehr hartem Holz.
  mark:
    en: 'Underside: pale greenish, with one raised whitish vein'
    fr: 'Dessous : verdâtre pâle, à nervure blanchâtre en relief'
    es: 'Por debajo: verdosa clara, con una vena blanquecina en relieve'
    de: 'Unterseite: blassgrün mit einer erhabenen weißlichen Ader'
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
  behaviour:
    en: This white butterfly has bright green eyes. In the highlands of Latin America its caterpillars munch in groups on cabbages and nasturtiums.
    fr: Ce papillon blanc a les yeux vert vif. Sur les hautes terres d'Amérique latine, ses chenilles dévorent en groupe choux et capucines.
    es: Esta mariposa blanca tiene los ojos de un verde vivo. En las tierras altas de América Latina, sus orugas devoran en grupo coles y capuchinas.
    de: Dieser weiße Falter hat leuchtend grüne Augen. Im Hochland Lateinamerikas futtern seine Raupen in Gruppen Kohl und Kapuzinerkresse.
  mark:
    en: Green eyes, and pearly wings with one dot underneath
    fr: Yeux verts, dessous nacré à un seul point
    es: Ojos verdes, alas nacaradas con un punto por debajo
    de: Grüne Augen, unten perlweiß mit einem Punkt
  look: white butterfly with green eyes, black forewing tips and a pearly underside with one dot

Leptophobia eleone:
  regions: [south-america]
  look: small yellow butterfly with jagged black forewing borders and a pearly underside

Leptosia nina:
  colours: [white, black, green]
  regions: [northern-asia, southern-asia, australia]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: It drifts just above the ground like a wandering snowflake, hardly ever settling. Each round white forewing has one black spot.
    fr: Il flotte au ras du sol comme un flocon vagabond, sans presque jamais se poser. Chaque aile avant, ronde et blanche, porte un point noir.
    es: Flota a ras de suelo como un copo de nieve errante, casi sin posarse. Cada ala delantera, blanca y redonda, lleva un punto negro.
    de: Er treibt wie eine verirrte Schneeflocke dicht über dem Boden und setzt sich kaum. Jeder runde weiße Vorderflügel hat einen schwarzen Fleck.
  mark:
    en: Round white wings with fine greenish streaks underneath
    fr: Ailes blanches rondes, finement striées de verdâtre dessous
    es: Alas blancas redondas con rayitas verdosas por debajo
    de: Runde weiße Flügel, unten fein grünlich gestrichelt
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
  rarity: 2
  danger: harmless
  behaviour:
    en: A neat row of black dots borders its wings as it floats slowly through African gardens. Its caterpillars live on mistletoe and follow each other in a line.
    fr: Un rang bien net de points noirs borde ses ailes quand il flotte dans les jardins d'Afrique. Ses chenilles vivent sur le gui et se suivent à la queue leu leu.
    es: Una ordenada fila de puntos negros bordea sus alas mientras flota por los jardines de África. Sus orugas viven en el muérdago y marchan en fila india.
    de: Eine ordentliche Reihe schwarzer Punkte säumt seine Flügel, wenn er durch Afrikas Gärten schwebt. Seine Raupen leben auf Misteln und laufen im Gänsemarsch.
  mark:
    en: Black dots around the edges, orange near the body underneath
    fr: Points noirs au bord, orange près du corps dessous
    es: Puntos negros al borde; debajo, naranja junto al cuerpo
    de: Schwarze Randpunkte, unten am Körper orange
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
  mark:
    en: Yellow front wing with a black tip and black bar
    fr: Aile avant jaune à bout noir et barre noire
    es: Ala delantera amarilla con punta y barra negras
    de: Gelber Vorderflügel mit schwarzer Spitze und schwarzem Balken
  look: tiny yellow butterfly with black tips and bars and an olive hindwing underside
  forms:
    underside: tiny olive-yellow butterfly with black spots and an orange flush on the forewing
    upperside: tiny yellow butterfly with black tips and a black bar along the forewing's rear edge

Neophasia menapia:
  colours: [white, black]
  regions: [western-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: It floats around the tops of pines and firs, whose needles its caterpillars eat. In some years there are so many that it seems to snow in summer.
    fr: Il flotte autour de la cime des pins et des sapins, dont ses chenilles mangent les aiguilles. Certaines années, il y en a tant qu'il semble neiger en été.
    es: Flota en torno a las copas de pinos y abetos, cuyas agujas comen sus orugas. Algunos años hay tantas que parece nevar en verano.
    de: Er schwebt um die Wipfel von Kiefern und Tannen, deren Nadeln seine Raupen fressen. In manchen Jahren sind es so viele, dass es im Sommer zu schneien scheint.
  mark:
    en: A black front edge that curls into the white wing
    fr: Bord avant noir qui se recourbe dans l'aile blanche
    es: Borde delantero negro que se curva hacia el ala blanca
    de: Schwarzer Vorderrand, der in den weißen Flügel einbiegt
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
  behaviour:
    en: The male is sky blue with black veins, an unusual colour among the whites. The female copies the poisonous Glassy Tiger, and even its lazy flight.
    fr: Le mâle est bleu ciel veiné de noir, une couleur rare chez les piérides. La femelle imite un papillon toxique, jusqu'à son vol paresseux.
    es: El macho es celeste con venas negras, un color raro entre las blancas. La hembra imita a una mariposa venenosa, hasta en su vuelo perezoso.
    de: Das Männchen ist himmelblau mit schwarzen Adern, eine seltene Farbe bei Weißlingen. Das Weibchen ahmt einen giftigen Falter nach, sogar dessen trägen Flug.
  mark:
    en: Pale blue wings with black veins and borders
    fr: Ailes bleu pâle à nervures et bordures noires
    es: Alas azul claro con venas y bordes negros
    de: Hellblaue Flügel mit schwarzen Adern und Rändern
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
  mark:
    en: 'Underside: one straight slanting line on the orange front wing'
    fr: 'Dessous : une ligne oblique droite sur l''aile avant orange'
    es: 'Por debajo: una línea oblicua recta en el ala delantera naranja'
    de: 'Unterseite: eine gerade Schräglinie im orangen Vorderflügel'
  look: large bright orange butterfly with a straight diagonal brown line under the forewing
  forms:
    male: large bright orange-yellow butterfly with a straight diagonal brown line on the forewing
    pale female: large creamy pinkish-white butterfly with brown mottling and a diagonal forewing line

Phoebis argante:
  regions: [central-america, south-america]
  rarity: 2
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
  behaviour:
    en: This big yellow butterfly, barred with orange in the male, speeds high over tropical gardens. Its caterpillars are green when they eat senna leaves and yellow when they eat the flowers.
    fr: Ce grand papillon jaune, barré d'orange chez le mâle, file au-dessus des jardins tropicaux. Ses chenilles sont vertes si elles mangent les feuilles du séné, jaunes si elles en mangent les fleurs.
    es: Esta gran mariposa amarilla, con barras naranjas en el macho, pasa veloz sobre los jardines tropicales. Sus orugas son verdes si comen hojas de sena y amarillas si comen las flores.
    de: Dieser große gelbe Falter, beim Männchen mit orangen Balken, saust hoch über Tropengärten. Seine Raupen sind grün, wenn sie Sennablätter fressen, und gelb, wenn sie die Blüten fressen.
  mark:
    en: 'Male: yellow with an orange bar on each front wing'
    fr: 'Mâle : jaune, une barre orange sur l''aile avant'
    es: 'Macho: amarillo con una barra naranja en el ala delantera'
    de: 'Männchen: gelb mit orangem Balken im Vorderflügel'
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
  mark:
    en: Clear lemon yellow, with small pink-edged spots underneath
    fr: Jaune citron pur, petites taches cerclées de rose dessous
    es: Amarillo limón con manchitas de borde rosa por debajo
    de: Rein zitronengelb, unten kleine rosa umrandete Flecken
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
  name:
    en: Arctic White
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
  mark:
    en: Bold black wingtip running far down the outer edge
    fr: Bout de l'aile bien noir, descendant loin sur le bord
    es: Punta bien negra que baja mucho por el borde del ala
    de: Tiefschwarze Spitze, die weit am Außenrand herabläuft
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
  behaviour:
    en: Black dots along the edge of its hindwing tell it from the Cabbage White. It is common in Asian hills and gardens, on wild cresses as well as cabbages.
    fr: Des points noirs au bord de l'aile arrière le distinguent de la Piéride de la rave. Il est commun dans les collines et jardins d'Asie, sur les cressons sauvages comme sur les choux.
    es: Unos puntos negros en el borde del ala trasera la distinguen de la blanquita de la col. Es común en colinas y huertos de Asia, en berros silvestres y en coles.
    de: Schwarze Punkte am Rand des Hinterflügels unterscheiden ihn vom Kleinen Kohlweißling. Er ist in Asiens Hügeln und Gärten häufig, an wilder Kresse wie an Kohl.
  mark:
    en: Black dots along the back wing's edge, on top
    fr: 'Dessus : points noirs au bord de l''aile arrière'
    es: 'Por encima: puntos negros al borde del ala trasera'
    de: 'Oberseite: schwarze Punkte am Hinterflügelrand'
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
  mark:
    en: Nearly unspotted white, with softly shaded veins underneath
    fr: Blanc presque sans taches, nervures ombrées dessous
    es: Blanca casi sin manchas, venas sombreadas por debajo
    de: Fast ungefleckt weiß, unten zart schattierte Adern
  look: nearly unmarked white butterfly with grey-green or faint yellowish veins underneath

Pieris melete:
  regions: [northern-asia]
  rarity: 2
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
  mark:
    en: 'Underside: veins shaded grey-green'
    fr: 'Dessous : nervures ombrées de gris-vert'
    es: 'Por debajo: venas sombreadas de verde grisáceo'
    de: 'Unterseite: Adern graugrün bestäubt'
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
  behaviour:
    en: In spring it has dark veins under its wings, but the summer brood is almost pure white. This native of North America's northern woods grows up on toothwort and rock cress.
    fr: Au printemps, il a des nervures sombres sous les ailes, mais en été il est presque tout blanc. Cet habitant des forêts du nord de l'Amérique grandit sur les dentaires et les arabettes.
    es: En primavera tiene venas oscuras por debajo, pero la generación de verano es casi toda blanca. Nativa de los bosques del norte de América, se cría en berros silvestres.
    de: Im Frühling hat er unten dunkle Adern, die Sommerfalter sind fast rein weiß. Er ist in Nordamerikas nördlichen Wäldern heimisch und wächst an Zahnwurz und Gänsekresse auf.
  mark:
    en: Unspotted white; in spring, sharp dark green veins underneath
    fr: Blanc sans taches ; au printemps, nervures vert foncé dessous
    es: Blanca sin manchas; en primavera, venas verde oscuro debajo
    de: Ungefleckt weiß, im Frühling unten scharfe dunkelgrüne Adern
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
  mark:
    en: Small grey wingtip and a plain yellowish underside
    fr: Petit bout d'aile gris, dessous jaunâtre uni
    es: Pequeña punta gris, amarillenta y lisa por debajo
    de: Kleine graue Flügelspitze, unten schlicht gelblich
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
  behaviour:
    en: It flies in spring woods before the leaves open, looking for toothwort. Sadly it also lays eggs on garlic mustard, a weed from Europe that kills its caterpillars.
    fr: Il vole au printemps dans les bois encore nus, en quête de dentaires. Hélas, il pond aussi sur l'alliaire, une plante venue d'Europe qui tue ses chenilles.
    es: Vuela en primavera por bosques aún sin hojas, buscando dentarias. Por desgracia también pone huevos en la aliaria, una hierba europea que mata a sus orugas.
    de: Er fliegt im Frühling vor dem Laubaustrieb durch den Wald und sucht Zahnwurz. Leider legt er auch Eier an die aus Europa eingeschleppte Knoblauchsrauke, an der die Raupen sterben.
  mark:
    en: Unspotted white, with blurry grey-brown veins underneath
    fr: Blanc sans taches, nervures floues gris-brun dessous
    es: Blanca sin manchas, venas pardas borrosas por debajo
    de: Ungefleckt weiß, unten verwaschene graubraune Adern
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
  behaviour:
    en: Mossy green patches cover its underside as it roams dry, stony ground in search of wild mignonette. Its English name is said to come from a piece of needlework made in Bath.
    fr: Des taches vert mousse couvrent son dessous, et il parcourt les terrains secs en quête de réséda. Son nom anglais viendrait d'une broderie faite dans la ville de Bath.
    es: Manchas verde musgo cubren su envés, y recorre terrenos secos en busca de resedas. Se dice que su nombre inglés viene de un bordado hecho en la ciudad de Bath.
    de: Moosgrüne Flecken bedecken seine Unterseite, und er streift auf der Suche nach Resede über trockenes Land. Sein englischer Name soll von einer Stickerei aus der Stadt Bath stammen.
  mark:
    en: Mossy green patches underneath, white-spotted black wingtips
    fr: Plaques vert mousse dessous, bouts noirs tachés de blanc
    es: Manchas verde musgo debajo, puntas negras con blanco
    de: Unten moosgrüne Flecken, Spitzen schwarz mit Weiß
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
  mark:
    en: 'Underside: broad olive-green blotches on white'
    fr: 'Dessous : larges plaques vert olive sur blanc'
    es: 'Por debajo: anchas manchas verde oliva sobre blanco'
    de: 'Unterseite: breite olivgrüne Flecken auf Weiß'
  look: white butterfly with black-spotted tips and broad olive-green blotches under the hindwing
  forms:
    underside: white butterfly with broad olive-green blotches on its closed wings
    upperside: white butterfly with white-spotted black tips and a squarish black forewing patch

Pontia occidentalis:
  colours: [white, grey, green]
  regions: [western-north-america]
  habitats: [mountains, dry-grassland]
  danger: harmless
  behaviour:
    en: The males gather on bare peaks in western North America to meet females. It warms up by holding its white wings in a V, which reflects sunlight onto its body.
    fr: Les mâles se rassemblent sur les sommets nus de l'Ouest américain pour rencontrer les femelles. Il se réchauffe en tenant ses ailes blanches en V, qui renvoient le soleil sur son corps.
    es: Los machos se reúnen en cumbres peladas del oeste norteamericano para encontrar hembras. Se calienta poniendo en V sus alas blancas, que reflejan el sol hacia su cuerpo.
    de: Die Männchen treffen sich auf kahlen Gipfeln des westlichen Nordamerika mit den Weibchen. Zum Aufwärmen hält er die weißen Flügel als V, das Sonnenlicht auf den Körper spiegelt.
  mark:
    en: Dark-chequered front wings, with grey-green veins underneath
    fr: Ailes avant à damier sombre, nervures gris-vert dessous
    es: Alas delanteras con cuadros oscuros, venas verdosas debajo
    de: Dunkel gewürfelte Vorderflügel, unten graugrüne Adern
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
  mark:
    en: Squarish dark patches chequering white front wings
    fr: Taches carrées sombres en damier sur l'aile avant blanche
    es: Cuadros oscuros en las alas delanteras blancas
    de: Eckige dunkle Flecken auf weißen Vorderflügeln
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
  mark:
    en: 'Underside: yellow, two tiny black dots close to the body'
    fr: 'Dessous : jaune, deux petits points noirs près du corps'
    es: 'Por debajo: amarilla, dos puntitos negros junto al cuerpo'
    de: 'Unterseite: gelb, zwei schwarze Pünktchen nah am Körper'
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
  behaviour:
    en: This small yellow keeps to brushy woodland edges and slips into the bushes when startled. Its caterpillars eat mimosas, including the sensitive plant that folds its leaves.
    fr: Ce petit papillon jaune reste aux lisières et se glisse dans les buissons s'il a peur. Ses chenilles mangent des mimosas, dont la sensitive qui replie ses feuilles.
    es: Esta pequeña amarilla vive en los bordes del bosque y se mete en los arbustos si se asusta. Sus orugas comen mimosas, incluida la sensitiva, que cierra sus hojas.
    de: Dieser kleine Gelbling bleibt an buschigen Waldrändern und schlüpft erschreckt ins Gesträuch. Seine Raupen fressen Mimosen, auch die Sinnpflanze, die ihre Blätter zuklappt.
  mark:
    en: Narrow black wingtips; no dots near the body underneath
    fr: Bouts noirs étroits ; pas de points près du corps dessous
    es: Puntas negras estrechas; debajo, sin puntos junto al cuerpo
    de: Schmale schwarze Spitzen, unten keine Punkte am Körper
  look: small yellow butterfly with narrow black forewing tips and a rusty hindwing corner spot

Pyrisitia proterpia:
  size: [35, 52]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, pastures]
  danger: harmless
  behaviour:
    en: This deep orange butterfly changes shape with the seasons. Those of the dry season have pointed tails, and those of the wet season have none.
    fr: Ce papillon orange vif change de forme avec les saisons. Ceux de la saison sèche ont des queues pointues, ceux de la saison des pluies n'en ont pas.
    es: Esta mariposa de intenso naranja cambia de forma con las estaciones. Las de la época seca tienen colas puntiagudas, y las de lluvias no.
    de: Dieser tieforange Falter ändert mit der Jahreszeit seine Form. Die Falter der Trockenzeit haben spitze Schwänzchen, die der Regenzeit keine.
  mark:
    en: Deep orange, with angled or pointed back wings
    fr: Orange foncé, ailes arrière anguleuses ou pointues
    es: Naranja intenso, alas traseras angulosas o en pico
    de: Tieforange mit eckigen oder spitzen Hinterflügeln
  look: deep orange butterfly with a black front edge and angular or pointed hindwings
  forms:
    summer form: small plain deep orange butterfly with squared tips and angular hindwings
    winter form: small tan-orange butterfly with brown leaf-like netting and a pointed hindwing tail

Rhabdodryas:
  habitats: [tropical-forests]

Rhabdodryas trite:
  name:
    en: Straight-lined Sulphur
  regions: [central-america, south-america]

Tatochila:
  size: [42, 60]
  colours: [white, black]
  regions: [south-america]

Tatochila autodice:
  regions: [south-america]
  rarity: 2

Tatochila mercedis:
  regions: [south-america]
  rarity: 2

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
  mark:
    en: A dog's head shape on each pointed front wing
    fr: Une tête de chien sur chaque aile avant pointue
    es: Una cabeza de perro en cada ala delantera puntiaguda
    de: Ein Hundekopf auf jedem spitzen Vorderflügel
  look: yellow butterfly with pointed forewings whose black border outlines a dog's head
  forms:
    underside: yellow butterfly with pointed closed wings, a dark forewing eye and silver hindwing spots
    winter underside: yellow butterfly with pointed closed wings heavily flushed with rosy pink
    upperside: yellow butterfly with black borders outlining a dog's head on each forewing

Zerene eurydice:
  regions: [western-north-america, central-america]
  look: yellow butterfly with a pink-orange dog's head on black forewings, females plain yellow
