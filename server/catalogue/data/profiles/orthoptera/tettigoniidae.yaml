# Model-written. See docs/catalogue.md.
Tettigoniidae:
  name:
    en: Bush-crickets and katydids
    fr: Sauterelles
    es: Esperanzas y grillos de matorral
    de: Laubheuschrecken
  phrase:
    en: a bush-cricket or katydid
    fr: une sauterelle
    es: un saltamontes de antenas largas
    de: eine Laubheuschrecke
  size: [10, 105]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, hedges, woods]
  danger: mild
  dangerNote:
    en: It may nip if you hold it, so just watch. The female's 'sword' is for laying eggs and cannot sting.
    fr: Elle peut mordre si tu la tiens, alors observe-la seulement. Le « sabre » de la femelle sert à pondre et ne pique pas.
    es: Puede morder si lo sujetas, así que solo míralo. La «espada» de la hembra sirve para poner huevos y no pica.
    de: Sie kann zwicken, wenn du sie festhältst, also schau nur zu. Der „Säbel“ des Weibchens dient zum Eierlegen und sticht nicht.
  behaviour:
    en: Hidden in grass, bushes and trees, they eat plants, and many hunt insects too. Males sing by rubbing their wings together. They listen with ears just below their front knees.
    fr: Cachées dans l'herbe, les buissons et les arbres, elles mangent des plantes et souvent des insectes. Les mâles chantent en frottant leurs ailes. Leurs oreilles sont juste sous les genoux avant.
    es: Ocultos en hierbas, arbustos y árboles, comen plantas y muchos también cazan insectos. Los machos cantan frotando las alas. Tienen los oídos justo bajo las rodillas delanteras.
    de: Versteckt in Gras, Büschen und Bäumen fressen sie Pflanzen, viele auch Insekten. Die Männchen singen, indem sie die Flügel aneinanderreiben. Ihre Ohren sitzen unter den Vorderknien.
  look: green or brown grasshopper-like insect with thread-like antennae longer than its body
  larvaLook: tiny wingless long-legged hopper with very long, often banded antennae

Acanthoplus:
  phrase:
    en: an armoured cricket
    fr: une sauterelle cuirassée
    es: un grillo acorazado
    de: eine Panzerschrecke
  size: [35, 50]
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  danger: caution
  dangerNote:
    en: It can bite hard and squirt a bitter liquid. Do not touch it, and wash if it splashes you.
    fr: Elle peut mordre fort et projeter un liquide âcre. Ne la touche pas, et lave-toi si elle t'éclabousse.
    es: Puede morder fuerte y lanzar un líquido amargo. No lo toques y lávate si te salpica.
    de: Sie kann fest beißen und eine bittere Flüssigkeit verspritzen. Fass sie nicht an und wasch Spritzer ab.

Acanthoplus discoidalis:
  name:
    en: Armoured Katydid
  regions: [sub-saharan-africa]

Acripeza:
  phrase:
    en: a mountain katydid
    fr: une sauterelle des montagnes australiennes
    es: un saltamontes de montaña australiano
    de: eine australische Bergschrecke
  size: [20, 35]
  colours: [black, brown]
  regions: [australia]
  danger: mild
  dangerNote:
    en: Its red and blue stripes warn that it is bad to eat. Wash your hands if you touch it.
    fr: Ses rayures rouges et bleues préviennent qu'elle est mauvaise à manger. Lave-toi les mains si tu la touches.
    es: Sus rayas rojas y azules avisan de que no se debe comer. Lávate las manos si lo tocas.
    de: Ihre roten und blauen Streifen warnen, dass sie ungenießbar ist. Wasch dir nach dem Anfassen die Hände.

Acripeza reticulata:
  regions: [australia]
  habitats: [mountains]
  look: round blackish katydid lifting shell-like wings to show red and blue abdominal bands

Amblycorypha:
  size: [22, 32]
  regions: [western-north-america, eastern-north-america, central-america]

Amblycorypha oblongifolia:
  regions: [eastern-north-america]
  look: leaf-green katydid with oblong rounded wings and long thin hind legs

Anabrus:
  size: [25, 50]
  regions: [western-north-america]

Anabrus longipes:
  regions: [western-north-america]
  look: large plump flightless brown or green shield-backed katydid with long hind legs

Anabrus simplex:
  name:
    es: Grillo mormón
  size: [28, 50]
  colours: [brown, black]
  regions: [western-north-america]
  habitats: [scrub, dry-grassland]
  danger: mild
  behaviour:
    en: It cannot fly, but in some years millions march together across the sagebrush of the American West. They keep moving partly because those behind will eat any that stop.
    fr: Il ne vole pas, mais certaines années des millions marchent ensemble à travers les steppes de l'Ouest américain. S'ils avancent toujours, c'est aussi que ceux de derrière mangent ceux qui s'arrêtent.
    es: No puede volar, pero algunos años marchan millones juntos por las estepas del oeste de Estados Unidos. No se detienen, en parte porque los de atrás se comen a los que paran.
    de: Sie kann nicht fliegen, doch in manchen Jahren marschieren Millionen durch die Steppen des amerikanischen Westens. Sie laufen auch deshalb weiter, weil die Hinteren jede fressen, die stehen bleibt.
  mark:
    en: Fat, with a long smooth saddle hiding the wings
    fr: Dodue, longue selle lisse qui cache les ailes
    es: Gordo, con una larga montura lisa que tapa las alas
    de: Dick, ein langer glatter Sattel verdeckt die Flügel
  look: fat flightless dark brown, black or green katydid with a big saddle-like shield

Antaxius:
  size: [14, 24]
  regions: [europe]

Antaxius pedestris:
  regions: [europe]
  look: mottled grey-brown bush-cricket with tiny pale-spotted wings and long hind legs

Antaxius spinibrachius:
  regions: [europe]
  look: mottled brown flightless bush-cricket with dark-sided thorax and long spiny legs

Austrosalomona falcata:
  regions: [australia]

Barbitistes:
  size: [15, 25]
  regions: [europe]

Barbitistes constrictus:
  regions: [europe]
  look: green and black speckled bush-cricket with yellow lines and tiny reddish wings

Barbitistes fischeri:
  regions: [europe]
  look: plump speckled green or brown bush-cricket with pale stripes and tiny rusty wings

Barbitistes obtusus:
  regions: [europe]
  look: green flightless bush-cricket with yellow lines, reddish legs and red-brown wing stubs

Barbitistes serricauda:
  name:
    fr: Barbitiste des bois
    de: Laubholz-Säbelschrecke
  regions: [europe]
  look: green speckled bush-cricket with yellow side lines, chestnut wing stubs and red claspers

Bicolorana:
  size: [14, 18]
  regions: [europe, northern-asia]

Bicolorana bicolor:
  name:
    fr: Decticelle bicolore
    de: Zweifarbige Beißschrecke
  regions: [europe, northern-asia]
  look: bright green short-winged bush-cricket with a brown stripe along its back

Caedicia simplex:
  size: [20, 35]
  colours: [green]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This leaf-green katydid lives in gardens in Australia and New Zealand and gives a soft call at night. Young ones that eat pink flowers can turn pink themselves.
    fr: Cette sauterelle vert feuille vit dans les jardins d'Australie et de Nouvelle-Zélande et chante doucement la nuit. Les jeunes qui mangent des fleurs roses peuvent devenir roses.
    es: Este insecto verde hoja vive en jardines de Australia y Nueva Zelanda y canta bajito de noche. Los jóvenes que comen flores rosadas pueden volverse rosados.
    de: Diese blattgrüne Schrecke lebt in Gärten Australiens und Neuseelands und ruft nachts leise. Jungtiere, die rosa Blüten fressen, können selbst rosa werden.
  mark:
    en: Plain green, with narrow wings veined like a leaf
    fr: Vert uni, ailes étroites nervurées comme une feuille
    es: Verde liso, con alas estrechas nervadas como una hoja
    de: Einfarbig grün, schmale Flügel mit Blattadern
  look: leaf-green katydid with narrow veined wings and long thin legs

Capnobotes fuliginosus:
  regions: [western-north-america, central-america]
  habitats: [deserts]
  look: large mottled grey-brown katydid with very long wings and sooty hindwings

Conocephalus:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Conocephalus albescens:
  regions: [australia, new-zealand-pacific]

Conocephalus bilineatus:
  regions: [australia, new-zealand-pacific]
  look: small green or brown meadow katydid with pale-edged dark back stripe

Conocephalus brevipennis:
  size: [11, 16]
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: This little katydid eats grass flowers and seeds in damp fields. Its ticks and buzzes are so high that many grown-ups cannot hear them. To hide, it slides round to the back of a stem.
    fr: Cette petite sauterelle mange fleurs et graines d'herbes dans les prés humides. Son chant est si aigu que beaucoup d'adultes ne l'entendent pas. Pour se cacher, elle glisse derrière une tige.
    es: Come flores y semillas de hierbas en campos húmedos. Su canto es tan agudo que muchos adultos no lo oyen. Para esconderse, se desliza detrás de un tallo.
    de: Diese kleine Schrecke frisst Grasblüten und Samen auf feuchten Wiesen. Ihr Ticken und Sirren ist so hoch, dass viele Erwachsene es nicht hören. Zum Verstecken rutscht sie hinter einen Halm.
  mark:
    en: Brown back, short wings and an orange-yellow tail end
    fr: Dos brun, ailes courtes, bout du ventre jaune orangé
    es: Dorso pardo, alas cortas y cola amarillo anaranjado
    de: Brauner Rücken, kurze Flügel, gelboranges Hinterende
  look: small green katydid with a brown back, short wings and orange-yellow abdomen tip

Conocephalus cinereus:
  regions: [eastern-north-america, central-america, south-america]
  look: small slim green katydid with brown back stripe, long wings and yellowish abdomen tip

Conocephalus conocephalus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: small slim pale green katydid with brown back stripe and long narrow wings

Conocephalus dorsalis:
  name:
    fr: Conocéphale des roseaux
    de: Kurzflügelige Schwertschrecke
  regions: [europe, northern-asia]
  habitats: [marshes]
  look: small green bush-cricket with brown back stripe and half-length brown wings

Conocephalus exemptus:
  regions: [northern-asia, southern-asia]

Conocephalus fasciatus:
  size: [12, 18]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Its wings reach well past the tip of its slim green body. In grassy fields the male sings a faint run of ticks and buzzes, too high for many grown-ups to hear.
    fr: Ses ailes dépassent nettement son mince corps vert. Dans les prés, le mâle enchaîne tics et grésillements, trop aigus pour bien des adultes.
    es: Sus alas sobrepasan con mucho su delgado cuerpo verde. En los prados, el macho canta con chasquidos y zumbidos tan agudos que muchos adultos no los oyen.
    de: Ihre Flügel überragen deutlich den schlanken grünen Leib. Auf Wiesen tickt und schwirrt das Männchen so hoch, dass viele Erwachsene es nicht hören.
  mark:
    en: Very slim, with long wings and a green tail end
    fr: Très fine, ailes longues, bout du ventre vert
    es: Muy fino, con alas largas y cola verde
    de: Sehr schlank, lange Flügel, grünes Hinterende
  look: very slim small green katydid with a brown back stripe and long narrow wings

Conocephalus fuscus:
  name:
    fr: Conocéphale bigarré
    de: Langflügelige Schwertschrecke
  size: [12, 19]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: Green with a brown back, it stretches out along a reed or grass stem and edges round it to hide. The female has a straight, sword-like tube for laying eggs in stems.
    fr: Vert à dos brun, il s'allonge contre un jonc ou une herbe et tourne autour pour se cacher. La femelle a une sorte d'épée droite pour pondre dans les tiges.
    es: Verde con el dorso pardo, se estira contra un junco o una hierba y gira a su alrededor para ocultarse. La hembra tiene una especie de espada recta para poner huevos en los tallos.
    de: Grün mit braunem Rücken streckt sie sich an einem Halm aus und rutscht zum Verstecken um ihn herum. Das Weibchen legt seine Eier mit einer geraden Legeröhre in Stängel.
  mark:
    en: Green, with a brown back stripe and long brown wings
    fr: Vert, bande brune sur le dos, longues ailes brunes
    es: Verde, con franja dorsal parda y largas alas pardas
    de: Grün, brauner Rückenstreif, lange braune Flügel
  look: slim green bush-cricket with a brown back stripe and long brown wings

Conocephalus longipes:
  regions: [south-america]

Conocephalus maculatus:
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: small green katydid with brown back stripe and dark-spotted long wings

Conocephalus melaenus:
  size: [14, 19]
  colours: [green, black]
  regions: [northern-asia, southern-asia]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Adults are green with black knees, but the young are bright red and black. It lives in tall grass in warm parts of Asia.
    fr: Les adultes sont verts à genoux noirs, mais les jeunes sont rouge vif et noirs. Il vit dans les hautes herbes des régions chaudes d'Asie.
    es: Los adultos son verdes con rodillas negras, pero los jóvenes son rojos y negros. Vive en la hierba alta de las zonas cálidas de Asia.
    de: Erwachsene sind grün mit schwarzen Knien, die Jungen aber leuchtend rot und schwarz. Sie lebt im hohen Gras warmer Gegenden Asiens.
  mark:
    en: Green, with black back knees and dark wings
    fr: Vert, genoux arrière noirs, ailes sombres
    es: Verde, con rodillas traseras negras y alas oscuras
    de: Grün, schwarze Hinterknie, dunkle Flügel
  look: small green katydid with black hind knees and dark brown wings
  larvaLook: tiny bright red-orange and black nymph with extremely long antennae

Conocephalus nigropleurum:
  regions: [eastern-north-america]
  look: small katydid with shiny black abdomen, brown head and bright green legs

Conocephalus strictus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small green short-winged katydid with brown back, females with a very long straight ovipositor

Copiphora:
  phrase:
    en: a horned katydid
    fr: une sauterelle à corne
    es: una esperanza con cuerno
    de: eine gehörnte Laubheuschrecke
  size: [35, 60]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: caution
  dangerNote:
    en: Its powerful jaws can bite painfully. Do not pick it up, and wash any bite.
    fr: Ses puissantes mâchoires mordent douloureusement. Ne la prends pas et lave toute morsure.
    es: Sus potentes mandíbulas dan mordiscos dolorosos. No la agarres y lava cualquier mordedura.
    de: Ihre kräftigen Kiefer können schmerzhaft beißen. Heb sie nicht auf und wasch einen Biss aus.

Copiphora rhinoceros:
  name:
    en: Rhinoceros Katydid
  regions: [central-america]
  look: large green katydid with a sharp horn on its head and spiny legs

Cyrtaspis scutata:
  regions: [europe, north-africa-middle-east]

Dasyscelus normalis:
  regions: [south-america]

Decticus:
  phrase:
    en: a wart-biter
    fr: un dectique
    es: un grillo de matorral
    de: ein Warzenbeißer
  size: [24, 44]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: Its strong jaws can give a painful bite if you hold it. It has no venom, so just wash the spot.
    fr: 'Ses fortes mâchoires peuvent mordre douloureusement si tu le tiens. Il n''a pas de venin : lave simplement l''endroit.'
    es: 'Sus fuertes mandíbulas dan un mordisco doloroso si lo sujetas. No tiene veneno: basta con lavar la zona.'
    de: Seine starken Kiefer können schmerzhaft beißen, wenn du ihn hältst. Er ist ungiftig, wasch die Stelle einfach.

Decticus albifrons:
  name:
    fr: Dectique à front blanc
    de: Südlicher Warzenbeißer
  size: [32, 40]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [scrub, dry-grassland]
  danger: caution
  behaviour:
    en: This big, pale-faced bush-cricket sings with sharp clicks in the midday heat of Mediterranean fields. It eats seeds and other insects, even grasshoppers.
    fr: Cette grosse sauterelle à face pâle lance des cliquetis aigus en pleine chaleur dans les champs méditerranéens. Elle mange des graines et d'autres insectes, même des criquets.
    es: Este gran grillo de cara pálida canta con chasquidos agudos al calor del mediodía en los campos mediterráneos. Come semillas y otros insectos, incluso saltamontes.
    de: Diese große, hellgesichtige Schrecke singt mit scharfen Klicks in der Mittagshitze der Mittelmeerfelder. Sie frisst Samen und andere Insekten, sogar Heuschrecken.
  mark:
    en: A broad ivory face and long mottled brown wings
    fr: Large face ivoire, longues ailes brunes marbrées
    es: Ancha cara marfil y largas alas pardas moteadas
    de: Breites elfenbeinweißes Gesicht, lange braun gefleckte Flügel
  look: big mottled brown long-winged bush-cricket with a broad pale face

Decticus verrucivorus:
  name:
    fr: Dectique verrucivore
    de: Warzenbeißer
  size: [24, 44]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, mountains]
  danger: caution
  behaviour:
    en: It clicks faster and faster in sunny meadows, where it eats insects and plants. Long ago, people in Sweden let it bite off their warts, which is how it got its name.
    fr: Il cliquette de plus en plus vite dans les prés ensoleillés, où il mange insectes et plantes. Autrefois, en Suède, on lui faisait mordre les verrues, d'où son nom.
    es: Chasquea cada vez más rápido en prados soleados, donde come insectos y plantas. Hace siglos, en Suecia lo usaban para arrancar verrugas a mordiscos.
    de: Auf sonnigen Wiesen tickt er immer schneller und frisst Insekten und Pflanzen. Früher ließen sich Menschen in Schweden von ihm Warzen abbeißen, daher sein Name.
  mark:
    en: Dark square blotches along the wings
    fr: Taches carrées sombres le long des ailes
    es: Manchas cuadradas oscuras a lo largo de las alas
    de: Dunkle Würfelflecken längs der Flügel
  look: bulky green or brown bush-cricket with dark square blotches on its wings
  forms:
    green form: bulky green bush-cricket with dark eyes and dark square blotches on its wings
    brown form: bulky mottled grey-brown bush-cricket with chequered wings and very long hind legs

Ducetia japonica:
  regions: [northern-asia, southern-asia]
  look: slim green or tan katydid with narrow wings and a brown line along its back

Elimaea fallax:
  regions: [northern-asia]
  look: slender green katydid with narrow finely dotted wings and reddish-brown back line

Ephippiger:
  size: [20, 35]
  regions: [europe]
  habitats: [scrub, dry-grassland]

Ephippiger discoidalis:
  regions: [europe]
  look: plump green bush-cricket with saddle-shaped thorax and black-rimmed white-spotted wing stubs

Ephippiger diurnus:
  name:
    en: Western Saddle Bush-cricket
    fr: Éphippigère des vignes
    de: Westliche Sattelschrecke
  regions: [europe]
  look: plump green or brown bush-cricket with raised saddle, black nape and yellow-ringed abdomen

Ephippiger ephippiger:
  name:
    en: Eastern Saddle Bush-cricket
  regions: [europe]
  look: plump green flightless bush-cricket with saddle-shaped thorax, black nape and rusty wing stubs

Ephippiger terrestris:
  regions: [europe]
  look: plump green or brownish flightless bush-cricket with saddle-shaped thorax and tiny tan wings

Ephippitytha trigintiduoguttata:
  regions: [australia]

Eupholidoptera:
  size: [18, 30]
  regions: [europe, north-africa-middle-east]

Eupholidoptera chabrieri:
  regions: [europe]
  look: bright green short-winged bush-cricket with yellow-edged black thorax sides and black knees

Eupholidoptera megastyla:
  regions: [europe]
  look: stout short-winged bush-cricket with pale-bordered black thorax sides and black-marked face and thighs

Eupholidoptera schmidti:
  regions: [europe]

Eupholidoptera smyrnensis:
  regions: [europe, north-africa-middle-east]

Gampsocleis:
  size: [20, 40]
  regions: [europe, north-africa-middle-east, northern-asia]

Gampsocleis glabra:
  regions: [europe, northern-asia]
  look: green bush-cricket with brown-spotted wings and a pale rim around its thorax

Gampsocleis ussuriensis:
  regions: [northern-asia]

Hetrodes:
  phrase:
    en: an armoured cricket
    fr: une sauterelle cuirassée
    es: un grillo acorazado
    de: eine Panzerschrecke
  size: [35, 55]
  colours: [brown]
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  danger: caution
  dangerNote:
    en: It is spiny, can bite hard and may squirt a bitter liquid. Don't touch it, and wash if it splashes you.
    fr: Elle est épineuse, peut mordre fort et projeter un liquide amer. N'y touche pas et lave-toi si elle t'éclabousse.
    es: Tiene espinas, puede morder fuerte y lanzar un líquido amargo. No lo toques y lávate si te salpica.
    de: Sie ist stachelig, kann fest zubeißen und bitteren Saft spritzen. Fass sie nicht an und wasch Spritzer ab.

Hetrodes pupus:
  regions: [sub-saharan-africa]

Holochlora japonica:
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  look: large bright green katydid with broad leaf-like wings and dark-veined wing bases

Idiostatus aequalis:
  regions: [western-north-america]
  look: brown or grey shield-backed katydid with very short wings and long hind legs

Insara covilleae:
  regions: [western-north-america, central-america]
  habitats: [deserts]
  look: slender olive-green katydid with bold white and brown patches along its wings

Insara elegans:
  regions: [western-north-america, central-america]
  look: slender green katydid with white herringbone marks along narrow wings

Isophya:
  size: [16, 26]
  regions: [europe, north-africa-middle-east, northern-asia]

Isophya pyrenaea:
  regions: [europe]
  look: plump green finely speckled bush-cricket with tiny wings and pale lines behind its eyes

Leptophyes:
  size: [9, 22]
  regions: [europe, north-africa-middle-east]

Leptophyes albovittata:
  name:
    de: Gestreifte Zartschrecke
  regions: [europe, north-africa-middle-east]
  look: small green speckled flightless bush-cricket with a white stripe along each side

Leptophyes boscii:
  regions: [europe]

Leptophyes laticauda:
  regions: [europe]
  look: green speckled long-legged bush-cricket with tiny wings, females with a long broad ovipositor

Leptophyes punctatissima:
  name:
    fr: Leptophye ponctuée
  size: [9, 18]
  colours: [green]
  regions: [europe]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Plump, green and covered in tiny dark dots, it clambers through brambles and rose bushes. Its song is too high for us, and the female answers the male with a click of her own.
    fr: Dodue, verte et piquetée de points sombres, elle grimpe dans les ronces et les rosiers. Son chant est trop aigu pour nous, et la femelle répond au mâle par un petit clic.
    es: Rechoncho, verde y cubierto de puntitos oscuros, trepa por zarzas y rosales. Su canto es demasiado agudo para nosotros, y la hembra responde al macho con un clic.
    de: Rundlich, grün und fein dunkel gepunktet klettert sie durch Brombeeren und Rosen. Ihr Gesang ist für uns zu hoch, und das Weibchen antwortet dem Männchen mit einem Klick.
  mark:
    en: Plump, green, nearly wingless and covered in tiny dark dots
    fr: Dodue, verte, presque sans ailes, criblée de points sombres
    es: Gordito, verde, casi sin alas y lleno de puntitos oscuros
    de: Plump, grün, fast flügellos, voller dunkler Pünktchen
  look: plump humped green nearly wingless bush-cricket covered in tiny black dots
  larvaLook: tiny green black-speckled wingless nymph with long banded antennae

Meconema meridionale:
  name:
    fr: Méconème fragile
    de: Südliche Eichenschrecke
  size: [11, 17]
  colours: [green]
  regions: [eastern-north-america, europe]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Although it cannot fly, it has spread far north by hitching rides on cars and lorries. At night it hunts small insects in town trees and hedges.
    fr: Incapable de voler, il a pourtant gagné le nord en s'accrochant aux voitures et aux camions. La nuit, il chasse de petits insectes dans les arbres et les haies des villes.
    es: Aunque no vuela, ha llegado muy al norte viajando agarrado a coches y camiones. De noche caza insectos pequeños en árboles y setos de las ciudades.
    de: Obwohl sie nicht fliegen kann, ist sie als Anhalterin auf Autos und Lastwagen weit nach Norden gereist. Nachts jagt sie kleine Insekten in Stadtbäumen und Hecken.
  mark:
    en: Pale green with wing stubs and a yellow back stripe
    fr: Vert pâle, moignons d'ailes, ligne jaune sur le dos
    es: Verde pálido, con alas diminutas y línea dorsal amarilla
    de: Blassgrün, Stummelflügel, gelber Rückenstreif
  look: small pale green bush-cricket with tiny wing stubs and a yellow back stripe

Meconema thalassinum:
  name:
    en: Oak Bush-cricket
    fr: Méconème tambourinaire
    de: Gemeine Eichenschrecke
  size: [12, 17]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [oak-woods, gardens]
  danger: harmless
  behaviour:
    en: Instead of singing, the male drums on a leaf with his hind foot. It hunts aphids and small caterpillars in the treetops at night, and sometimes flies in through a lit window.
    fr: Au lieu de chanter, le mâle tambourine sur une feuille avec sa patte arrière. Il chasse la nuit pucerons et petites chenilles dans les arbres, et entre parfois par une fenêtre éclairée.
    es: En vez de cantar, el macho tamborilea sobre una hoja con la pata trasera. De noche caza pulgones y oruguitas en las copas, y a veces entra por una ventana iluminada.
    de: Statt zu singen, trommelt das Männchen mit dem Hinterfuß auf ein Blatt. Nachts jagt sie in Baumkronen Blattläuse und kleine Raupen und fliegt manchmal durch helle Fenster herein.
  mark:
    en: Pale green with full wings and a yellow back stripe
    fr: Vert pâle, ailes complètes, ligne jaune sur le dos
    es: Verde pálido, con alas completas y línea dorsal amarilla
    de: Blassgrün, lange Flügel, gelber Rückenstreif
  look: small pale green fully winged bush-cricket with a yellow stripe along its back

Mecopoda:
  size: [30, 45]
  regions: [northern-asia, southern-asia, australia]

Mecopoda elongata:
  name:
    en: null
  regions: [northern-asia, southern-asia]
  look: very large brown or green katydid with long leaf-like wings, often dark-blotched

Metrioptera:
  size: [12, 21]
  regions: [europe, northern-asia]

Metrioptera brachyptera:
  name:
    fr: Decticelle des bruyères
  regions: [europe, northern-asia]
  look: dark brown short-winged bush-cricket with green underside and often a green back

Metrioptera saussuriana:
  regions: [europe]

Microcentrum:
  size: [20, 40]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Microcentrum californicum:
  regions: [western-north-america]
  look: green katydid with broad leaf-like wings angled into a hump above its back

Microcentrum retinerve:
  size: [20, 32]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: mild
  behaviour:
    en: Its wings are shaped and veined just like a green leaf. It lives high in trees, where males give short rattling calls at night with long pauses between.
    fr: Ses ailes ont la forme et les nervures d'une feuille verte. Elle vit haut dans les arbres, où les mâles lancent la nuit de brefs crépitements séparés de longues pauses.
    es: Sus alas tienen la forma y las venas de una hoja verde. Vive en lo alto de los árboles, donde de noche los machos dan breves traqueteos separados por largas pausas.
    de: Ihre Flügel sind geformt und geädert wie ein grünes Blatt. Sie lebt hoch in Bäumen, wo die Männchen nachts kurz rasseln und dann lange schweigen.
  mark:
    en: Leaf-shaped; male has a brown patch behind the neck
    fr: En forme de feuille ; mâle à tache brune derrière le cou
    es: Con forma de hoja; macho con mancha parda tras el cuello
    de: Blattförmig; Männchen mit braunem Fleck hinterm Hals
  look: green leaf-shaped katydid with angled wings and a small brown patch behind the neck

Microcentrum rhombifolium:
  size: [25, 40]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, towns]
  danger: mild
  behaviour:
    en: Its wings copy a leaf right down to the veins. It feeds high in trees and ticks at night like two pebbles tapped together. Its flat eggs overlap on twigs like roof tiles.
    fr: Ses ailes imitent une feuille jusqu'aux nervures. Elle mange en haut des arbres et cliquette la nuit comme deux cailloux qu'on entrechoque. Ses œufs plats se chevauchent sur les rameaux comme des tuiles.
    es: Sus alas imitan una hoja hasta en los nervios. Come en lo alto de los árboles y de noche suena como dos piedritas al chocar. Sus huevos planos se solapan en las ramitas como tejas.
    de: Ihre Flügel gleichen einem Blatt bis in die Adern. Sie frisst hoch in Bäumen und tickt nachts wie zwei aneinandergeschlagene Kiesel. Ihre flachen Eier liegen wie Dachziegel auf Zweigen.
  mark:
    en: Broad leaf-like wings with an angled, all-green top
    fr: Larges ailes en feuille, dessus anguleux et tout vert
    es: Anchas alas de hoja, con el lomo anguloso y todo verde
    de: Breite Blattflügel, oben gewinkelt und ganz grün
  look: large bright green katydid with broad angled wings veined like a leaf

Montezumina modesta:
  regions: [eastern-north-america]
  look: small green katydid with elongated oval eyes and narrow leaf-like wings

Neduba steindachneri:
  regions: [western-north-america]
  look: mottled brown flightless katydid with a large flared shield over its back

Neobarrettia:
  phrase:
    en: a predatory katydid
    fr: une sauterelle prédatrice
    es: una esperanza depredadora
    de: eine räuberische Laubheuschrecke
  size: [34, 52]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: caution
  dangerNote:
    en: It defends itself with a painful bite that can bleed. Keep your fingers away, and wash any bite.
    fr: Elle se défend par une morsure douloureuse qui peut saigner. Éloigne tes doigts et lave toute morsure.
    es: Se defiende con un mordisco doloroso que puede sangrar. Aleja los dedos y lava cualquier mordedura.
    de: Sie wehrt sich mit einem schmerzhaften Biss, der bluten kann. Halte die Finger fern und wasch einen Biss aus.

Neobarrettia spinosa:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large green katydid with red eyes, heavily spined legs and short spotted wings

Neocallicrania selligera:
  regions: [europe]

Neoconocephalus:
  size: [26, 45]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Neoconocephalus ensiger:
  regions: [western-north-america, eastern-north-america]
  look: long slim green or tan katydid with a pointed head cone edged black beneath

Neoconocephalus retusus:
  regions: [eastern-north-america]
  look: slim green or brown katydid with a short rounded head cone and long wings

Neoconocephalus triops:
  size: [30, 45]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: mild
  behaviour:
    en: The male's loud buzz can fill a whole street, even on warm nights in early spring. It cracks grass seeds with its strong jaws. Those that live through the winter are often brown instead of green.
    fr: Le puissant bourdonnement du mâle peut emplir toute une rue, dès les nuits douces du début du printemps. Ses fortes mâchoires croquent les graines d'herbes. Ceux qui passent l'hiver sont souvent bruns plutôt que verts.
    es: El fuerte zumbido del macho puede llenar toda una calle, incluso en noches templadas al empezar la primavera. Parte semillas de hierba con sus potentes mandíbulas. Los que pasan el invierno suelen ser pardos en vez de verdes.
    de: Das laute Surren des Männchens füllt eine ganze Straße, schon in milden Vorfrühlingsnächten. Mit starken Kiefern knackt sie Grassamen. Tiere, die überwintern, sind oft braun statt grün.
  mark:
    en: A short, wide, rounded cone on the head
    fr: Un cône court, large et arrondi sur la tête
    es: Un cono corto, ancho y redondeado en la cabeza
    de: Ein kurzer, breiter, runder Kegel auf dem Kopf
  look: long green or brown katydid with a short rounded cone on its slanted head
  forms:
    green form: long leaf-green katydid with a short rounded cone on its slanted head
    brown form: long straw-brown katydid with narrow wings and a blunt cone-shaped head

Obolopteryx brevihastata:
  look: plump green katydid with tiny wings, white side stripes and very long legs

Obolopteryx castanea:
  regions: [eastern-north-america, central-america]
  look: plump green and chestnut katydid with tiny wings, pale stripes and long legs

Odontoxiphidium apterum:
  regions: [eastern-north-america]
  look: small nearly wingless green and brown katydid with a dark back stripe

Odontura glabricauda:
  regions: [europe, north-africa-middle-east]

Orchelimum:
  size: [14, 24]
  regions: [western-north-america, eastern-north-america, central-america]

Orchelimum minor:
  regions: [eastern-north-america]
  look: small brown-backed meadow katydid with green on its sides and wings

Orchelimum nigripes:
  size: [16, 22]
  colours: [green, black, yellow]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: mild
  behaviour:
    en: With red eyes, a pale face and black shins, it is one of the most colourful meadow katydids. It lives beside ponds and marshes and sings a few ticks followed by a buzz.
    fr: Yeux rouges, face pâle et tibias noirs en font l'une des sauterelles des prés les plus colorées. Elle vit au bord des étangs et des marais, et chante quelques tics suivis d'un grésillement.
    es: Con ojos rojos, cara pálida y patas negras, es de los más coloridos de su grupo. Vive junto a estanques y pantanos, y canta unos chasquidos seguidos de un zumbido.
    de: Mit roten Augen, hellem Gesicht und schwarzen Schienen ist sie besonders bunt. Sie lebt an Teichen und Sümpfen und singt ein paar Ticks, gefolgt von einem Schwirren.
  mark:
    en: Black lower legs, red eyes and a pale face
    fr: Bas des pattes noir, yeux rouges, face pâle
    es: Patas negras por abajo, ojos rojos y cara clara
    de: Beine unten schwarz, rote Augen, helles Gesicht
  look: blue-green katydid with a pale face, red eyes and black lower legs

Orchelimum pulchellum:
  regions: [eastern-north-america]
  look: meadow katydid with blue eyes, reddish head and legs and turquoise-green wings

Pachytrachis gracilis:
  regions: [europe]
  look: slim tan nearly wingless bush-cricket with dark side stripe and very long hind legs

Paracyrtophyllus robustus:
  regions: [eastern-north-america]
  look: stout green or pinkish-red katydid with broad convex leaf-like wings

Pediodectes haldemanii:
  regions: [western-north-america, eastern-north-america, central-america]

Phaneroptera falcata:
  name:
    fr: Phanéroptère commun
  size: [12, 18]
  colours: [green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: This slender green bush-cricket flies well and has spread north as summers have warmed. The female slips her flat eggs inside leaves, between the upper and lower skin.
    fr: Cette fine sauterelle verte vole bien et gagne le nord à mesure que les étés se réchauffent. La femelle glisse ses œufs plats dans l'épaisseur des feuilles.
    es: Este esbelto grillo verde vuela bien y avanza hacia el norte a medida que los veranos se calientan. La hembra mete sus huevos planos dentro de las hojas, entre sus dos caras.
    de: Diese schlanke grüne Schrecke fliegt gut und breitet sich mit den wärmeren Sommern nach Norden aus. Das Weibchen schiebt seine flachen Eier zwischen Ober- und Unterhaut von Blättern.
  mark:
    en: Green with dark dots; long wingtips pass the back knees
    fr: Vert pointillé ; bout des ailes dépassant les genoux
    es: Verde con puntitos; las alas pasan de las rodillas traseras
    de: Grün gepunktet; Flügelspitzen überragen die Hinterknie
  look: slender green dark-dotted bush-cricket with long hind wings projecting beyond the forewings

Phaneroptera nana:
  name:
    fr: Phanéroptère méridional
    de: Vierpunktige Sichelschrecke
  size: [13, 18]
  colours: [green]
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: This dainty leaf eater lives in garden shrubs and gives soft ticks after dark. The female slips her flat eggs into the edge of a leaf, like letters into an envelope.
    fr: Ce délicat mangeur de feuilles vit dans les arbustes des jardins et émet de petits clics la nuit. La femelle glisse ses œufs plats dans l'épaisseur d'une feuille, comme des lettres dans une enveloppe.
    es: Este delicado comedor de hojas vive en arbustos de jardín y hace suaves chasquidos de noche. La hembra mete sus huevos planos en el borde de una hoja, como cartas en un sobre.
    de: Diese zarte Blattfresserin lebt in Gartensträuchern und tickt nachts leise. Das Weibchen schiebt seine flachen Eier in den Rand eines Blattes wie Briefe in einen Umschlag.
  mark:
    en: Speckled green; male has four dark dots on the back
    fr: Vert moucheté ; mâle à quatre points sombres sur le dos
    es: Verde moteado; macho con cuatro puntos oscuros en el dorso
    de: Grün gesprenkelt; Männchen mit vier dunklen Rückenpunkten
  look: slender finely speckled green katydid with hind wings sticking out past the forewings
  larvaLook: tiny green black-speckled wingless nymph with very long legs and antennae

Phaneroptera nigroantennata:
  regions: [northern-asia, southern-asia]

Pholidoptera:
  size: [13, 30]
  regions: [europe, north-africa-middle-east]

Pholidoptera aptera:
  name:
    de: Alpen-Strauchschrecke
  regions: [europe]
  look: dark brown flightless bush-cricket with a cream rear edge to its thorax

Pholidoptera fallax:
  regions: [europe]
  look: brown flightless bush-cricket with dark thorax sides bordered by a white band

Pholidoptera femorata:
  regions: [europe]

Pholidoptera griseoaptera:
  name:
    fr: Decticelle cendrée
  size: [13, 20]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: Listen for short, sharp chirps in brambles and hedges, well into autumn nights. It eats leaves and small insects. Its dark, leggy young are often mistaken for spiders.
    fr: Écoute ses petits cris brefs dans les ronces et les haies, jusque dans les nuits d'automne. Elle mange feuilles et petits insectes. Ses jeunes, sombres et tout en pattes, passent souvent pour des araignées.
    es: Escucha sus chirridos breves en zarzas y setos, incluso en noches de otoño. Come hojas e insectos pequeños. A sus crías, oscuras y patilargas, las confunden a menudo con arañas.
    de: Bis in die Herbstnächte hörst du ihr kurzes, scharfes Zirpen aus Brombeeren und Hecken. Sie frisst Blätter und kleine Insekten. Ihre dunklen, langbeinigen Jungen hält man oft für Spinnen.
  mark:
    en: Brown and nearly wingless, with a yellow belly
    fr: Brune, presque sans ailes, ventre jaune
    es: Pardo y casi sin alas, con el vientre amarillo
    de: Braun, fast flügellos, mit gelbem Bauch
  look: stocky dark brown nearly wingless bush-cricket with a yellow belly
  larvaLook: small dark spider-like bush-cricket nymph with a broad pale brown back

Phricta spinosa:
  regions: [australia]

Platycleis:
  size: [16, 28]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [scrub, dry-grassland]

Platycleis affinis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large mottled grey-brown bush-cricket with long dark-spotted wings

Platycleis albopunctata:
  name:
    fr: Decticelle chagrinée
  regions: [europe, north-africa-middle-east]
  look: grey-brown bush-cricket with long wings flecked dark and white

Platycleis grisea:
  regions: [europe]

Platycleis intermedia:
  regions: [europe, north-africa-middle-east, northern-asia]

Platylyra californica:
  regions: [western-north-america]
  look: small green katydid with rounded leaf-like wings and a flat-topped thorax

Poecilimon:
  size: [13, 22]
  regions: [europe, north-africa-middle-east, northern-asia]

Poecilimon intermedius:
  regions: [europe, northern-asia]

Poecilimon thoracicus:
  regions: [europe]
  look: plump speckled green flightless bush-cricket with red-marked thorax and tiny yellowish wings

Polysarcus:
  size: [24, 47]
  regions: [europe, north-africa-middle-east]

Polysarcus denticauda:
  name:
    fr: Barbitiste ventru
    de: Wanstschrecke
  regions: [europe]
  look: large fat green flightless bush-cricket with tiny yellow wings and shortish antennae

Pterophylla beltrani:
  regions: [central-america]

Pterophylla camellifolia:
  size: [25, 40]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  behaviour:
    en: On summer nights whole treetops ring with its harsh call, which sounds like "katy did, katy didn't". It can barely fly, so if it falls it walks back up the trunk.
    fr: 'Les nuits d''été, les cimes résonnent de son appel râpeux, où les Américains entendent « katy did ». Elle vole à peine : si elle tombe, elle remonte le tronc à pied.'
    es: En las noches de verano, las copas resuenan con su áspero canto, que en inglés suena como «katy did». Apenas vuela, así que si se cae vuelve a subir el tronco andando.
    de: In Sommernächten hallen ganze Wipfel von ihrem rauen Ruf, der wie „katy did“ klingt. Sie kann kaum fliegen und läuft nach einem Sturz den Stamm wieder hinauf.
  mark:
    en: Bulging leaf-like wings that cup the body
    fr: Ailes bombées en feuille qui enveloppent le corps
    es: Alas abombadas como hojas que envuelven el cuerpo
    de: Gewölbte Blattflügel, die den Körper umschließen
  look: big green katydid with bulging cupped leaf-like wings and a brown back patch

Pycnopalpa bicordata:
  regions: [central-america, south-america]

Pyrgocorypha uncinata:
  regions: [eastern-north-america, central-america]
  look: long green or brown katydid with a sharp hook-tipped cone on its head

Rhacocleis:
  size: [14, 28]
  regions: [europe, north-africa-middle-east]

Rhacocleis annulata:
  regions: [europe]

Rhacocleis germanica:
  regions: [europe, north-africa-middle-east]
  look: brown flightless bush-cricket with dark flanks, pale-edged thorax and long hind legs

Rhacocleis poneli:
  regions: [europe]

Roeseliana roeselii:
  name:
    fr: Decticelle bariolée
  size: [14, 20]
  colours: [brown, green, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, pastures]
  danger: mild
  behaviour:
    en: Its song is a steady buzz, like a power line in the rain. It lives in long grass and eats grass, seeds and small insects. Most have short wings, but in hot summers some grow long ones and fly off.
    fr: Son chant est un grésillement continu, comme une ligne électrique sous la pluie. Elle vit dans les hautes herbes et mange herbe, graines et petits insectes. La plupart ont des ailes courtes, mais les étés chauds, certaines en ont de longues et s'envolent.
    es: Su canto es un zumbido continuo, como un cable eléctrico bajo la lluvia. Vive en la hierba alta y come hierba, semillas e insectos pequeños. Casi todos tienen alas cortas, pero en veranos calurosos a algunos les crecen largas y se van volando.
    de: Ihr Gesang sirrt gleichmäßig wie eine Stromleitung im Regen. Sie lebt im hohen Gras und frisst Gras, Samen und kleine Insekten. Die meisten sind kurzflügelig, doch in heißen Sommern bekommen manche lange Flügel und fliegen davon.
  mark:
    en: A cream U on each side behind the head
    fr: Un U crème de chaque côté, derrière la tête
    es: Una U crema a cada lado, tras la cabeza
    de: Ein helles U auf jeder Seite hinter dem Kopf
  look: brown or green short-winged bush-cricket with a cream U-shaped border behind the head
  forms:
    short-winged form: brown and green short-winged bush-cricket with a cream u-shaped border behind the head
    long-winged form: bush-cricket with long brown wings past its abdomen and a cream-edged neck shield

Ruspolia nitidula:
  name:
    fr: Conocéphale gracieux
    de: Große Schiefkopfschrecke
  size: [20, 33]
  colours: [green]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [marshes, meadows]
  danger: mild
  behaviour:
    en: It has a pointed head and hides in the tall grass of warm, damp meadows. After dark the male gives a piercing, unbroken buzz like an electric wire.
    fr: Avec sa tête pointue, il se cache dans les hautes herbes des prés chauds et humides. La nuit, le mâle émet un grésillement perçant et continu, comme un fil électrique.
    es: Tiene la cabeza puntiaguda y se oculta en la hierba alta de prados cálidos y húmedos. De noche, el macho emite un zumbido agudo y continuo, como un cable eléctrico.
    de: Sie hat einen spitzen Kopf und versteckt sich im hohen Gras warmer, feuchter Wiesen. Nachts sirrt das Männchen durchdringend und pausenlos wie eine Stromleitung.
  mark:
    en: Long, slim and plain, with a pointed cone-shaped head
    fr: Long, fin et uni, tête pointue en cône
    es: Largo, fino y liso, con cabeza cónica en punta
    de: Lang, schlank, einfarbig, mit spitzem Kegelkopf
  look: long slender plain green bush-cricket with a pointed cone-shaped head

Saga:
  phrase:
    en: a predatory bush-cricket
    fr: une magicienne
    es: un grillo depredador
    de: eine Sägeschrecke
  size: [55, 105]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [scrub, dry-grassland]
  danger: caution
  dangerNote:
    en: This big hunter has no venom, but its bite hurts and its legs are spiny. Do not pick it up.
    fr: Cette grande chasseuse n'a pas de venin, mais sa morsure fait mal et ses pattes sont épineuses. Ne la prends pas.
    es: Este gran cazador no tiene veneno, pero su mordedura duele y sus patas pinchan. No lo agarres.
    de: Diese große Jägerin ist ungiftig, aber ihr Biss tut weh und ihre Beine sind dornig. Heb sie nicht auf.

Saga ephippigera:
  regions: [north-africa-middle-east]

Saga pedo:
  name:
    fr: Magicienne dentelée
    de: Große Sägeschrecke
  size: [55, 75]
  colours: [green]
  regions: [europe, northern-asia]
  look: huge elongated wingless green bush-cricket with pale side stripe and spiny grasping forelegs

Scaphura elegans:
  regions: [south-america]

Scudderia:
  size: [15, 26]
  regions: [western-north-america, eastern-north-america, central-america]

Scudderia fasciata:
  regions: [eastern-north-america]
  look: dark green katydid with black and brown stripes along its narrow wings

Scudderia furcata:
  size: [15, 25]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: It nibbles leaves, flowers and young fruit in bushes and gardens. The male calls with a brief lisp, and the female answers with a tick. He is named for the tiny fork on his tail end.
    fr: Elle grignote feuilles, fleurs et jeunes fruits dans les buissons et les jardins. Le mâle lance un bref chuintement, et la femelle répond par un clic. Il porte une minuscule fourche au bout du corps.
    es: Mordisquea hojas, flores y frutos tiernos en arbustos y jardines. El macho llama con un breve siseo y la hembra contesta con un clic. Él lleva una horquilla diminuta al final del cuerpo.
    de: Sie knabbert in Büschen und Gärten an Blättern, Blüten und jungen Früchten. Das Männchen ruft mit kurzem Zischen, das Weibchen antwortet mit einem Tick. Am Hinterende trägt das Männchen eine winzige Gabel.
  mark:
    en: Long narrow green wings; male has a forked tail piece
    fr: Longues ailes vertes étroites ; mâle à queue fourchue
    es: Alas verdes largas y estrechas; macho con cola ahorquillada
    de: Lange schmale grüne Flügel; Männchen mit Gabel am Ende
  look: slim leaf-green katydid with long narrow wings and long thin hind legs
  larvaLook: small green speckled wingless nymph with black and white banded antennae

Scudderia mexicana:
  size: [16, 25]
  colours: [green]
  regions: [western-north-america, central-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This narrow-winged green katydid lives in shrubs and gardens from California into Mexico. Its young have black and white banded antennae and nibble flowers.
    fr: Cette sauterelle verte aux ailes étroites vit dans les arbustes et les jardins, de la Californie au Mexique. Ses jeunes, aux antennes annelées de noir et de blanc, grignotent les fleurs.
    es: Esta esperanza verde de alas estrechas vive en arbustos y jardines, de California a México. Sus crías tienen antenas con anillos blancos y negros y mordisquean flores.
    de: Diese schmalflügelige grüne Schrecke lebt von Kalifornien bis Mexiko in Sträuchern und Gärten. Ihre Jungen haben schwarz-weiß geringelte Fühler und knabbern an Blüten.
  mark:
    en: Slim and green, with narrow wings and very long legs
    fr: Fine et verte, ailes étroites, très longues pattes
    es: Fino y verde, con alas estrechas y patas muy largas
    de: Schlank und grün, schmale Flügel, sehr lange Beine
  look: slender green katydid with long narrow wings and very long hind legs

Scudderia pistillata:
  regions: [western-north-america, eastern-north-america]
  look: green katydid with broad leaf-like wings and long slender hind legs

Scudderia septentrionalis:
  size: [16, 22]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It lives up in trees and is seldom seen unless it comes to a light. In early summer the male sings a run of ticks followed by quick lisping notes.
    fr: Elle vit dans les arbres, et on ne la voit guère que lorsqu'elle vient aux lampes. Au début de l'été, le mâle chante une série de tics suivis de notes rapides et chuintantes.
    es: Vive en los árboles y rara vez se ve, salvo cuando acude a una luz. A principios del verano, el macho canta una serie de chasquidos seguidos de rápidas notas siseantes.
    de: Sie lebt oben in Bäumen und zeigt sich fast nur, wenn sie ans Licht kommt. Im Frühsommer singt das Männchen eine Reihe Ticks, gefolgt von schnellen Zischlauten.
  mark:
    en: Green, with rather short, broad, rounded wings
    fr: Verte, ailes assez courtes, larges et arrondies
    es: Verde, con alas algo cortas, anchas y redondeadas
    de: Grün, mit eher kurzen, breiten, runden Flügeln
  look: small green bush katydid with rather broad rounded wings and long legs

Sepiana sepium:
  regions: [europe]
  look: reddish-brown short-winged bush-cricket with pale-edged thorax and very long dark-streaked hind legs

Sinochlora longifissa:
  regions: [northern-asia, southern-asia]

Stilpnochlora azteca:
  regions: [central-america]

Stilpnochlora couloniana:
  size: [40, 60]
  colours: [green]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: mild
  behaviour:
    en: The largest katydid in the United States lives in Florida, and also in Cuba. It looks like a big glossy leaf and feeds in the treetops at night.
    fr: La plus grande sauterelle des États-Unis vit en Floride, et aussi à Cuba. Semblable à une grande feuille luisante, elle mange la nuit dans les cimes.
    es: La mayor esperanza de Estados Unidos vive en Florida, y también en Cuba. Parece una gran hoja brillante y come de noche en las copas de los árboles.
    de: Die größte Laubheuschrecke der USA lebt in Florida und auch auf Kuba. Sie gleicht einem großen glänzenden Blatt und frisst nachts in den Baumkronen.
  mark:
    en: Very tall, glossy green wings like a laurel leaf
    fr: Très hautes ailes vert luisant, en feuille de laurier
    es: Alas muy altas, verde brillante, como hoja de laurel
    de: Sehr hohe, glänzend grüne Flügel wie ein Lorbeerblatt
  look: huge bright green katydid with tall glossy leaf-like wings

Tessellana tessellata:
  name:
    fr: Decticelle carroyée
    de: Braunfleckige Beißschrecke
  size: [14, 17]
  colours: [brown]
  regions: [western-north-america, europe, north-africa-middle-east]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: A row of dark diamonds runs along each wing of this small, straw-coloured bush-cricket. It lives in dry grass and has a faint, scratchy song.
    fr: Une rangée de losanges sombres orne chaque aile de cette petite sauterelle couleur paille. Elle vit dans l'herbe sèche, et son chant est un faible grattement.
    es: Una fila de rombos oscuros recorre cada ala de este pequeño grillo de color paja. Vive en la hierba seca, y su canto es un leve rasgueo.
    de: Eine Reihe dunkler Rauten ziert jeden Flügel dieser kleinen strohfarbenen Schrecke. Sie lebt in dürrem Gras und singt leise und kratzend.
  mark:
    en: A row of dark diamonds along each straw-brown wing
    fr: Un rang de losanges sombres sur chaque aile paille
    es: Una fila de rombos oscuros en cada ala pajiza
    de: Eine Reihe dunkler Rauten auf jedem strohbraunen Flügel
  look: small straw-brown bush-cricket with a row of dark diamonds along each wing

Tettigonia:
  size: [20, 42]
  regions: [europe, north-africa-middle-east, northern-asia]

Tettigonia cantans:
  name:
    fr: Sauterelle cymbalière
  size: [20, 35]
  colours: [green]
  regions: [europe, northern-asia]
  habitats: [meadows, mountains]
  danger: mild
  behaviour:
    en: From tall plants in damp hill meadows, the male whirrs from midday into the night. The colder it gets, the slower he sings. It eats both insects and leaves.
    fr: Perché sur les hautes plantes des prés humides de montagne, le mâle chante de midi jusque dans la nuit. Plus il fait froid, plus il ralentit. Cette sauterelle mange insectes et feuilles.
    es: Desde plantas altas de prados húmedos de montaña, el macho canta del mediodía a la noche. Cuanto más frío hace, más despacio canta. Come insectos y hojas.
    de: Auf hohen Stauden feuchter Bergwiesen schwirrt das Männchen von Mittag bis in die Nacht. Je kälter es wird, desto langsamer singt es. Sie frisst Insekten und Blätter.
  mark:
    en: Broad green wings that end near the back knees
    fr: Larges ailes vertes s'arrêtant vers les genoux arrière
    es: Anchas alas verdes que acaban junto a las rodillas traseras
    de: Breite grüne Flügel, die etwa an den Hinterknien enden
  look: stout green bush-cricket with broad rounded wings barely longer than its abdomen

Tettigonia caudata:
  name:
    de: Östliches Heupferd
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large green long-winged bush-cricket with black spines beneath its hind thighs

Tettigonia orientalis:
  regions: [northern-asia]

Tettigonia viridissima:
  name:
    fr: Grande sauterelle verte
    es: Saltamontes verde común
    de: Grünes Heupferd
  size: [28, 42]
  colours: [green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: mild
  dangerNote:
    en: It can give a sharp nip if you hold it; wash the spot. The female's long blade is for laying eggs and cannot sting.
    fr: Elle peut mordre vivement si tu la tiens ; lave alors l'endroit. Le long sabre de la femelle sert à pondre et ne pique pas.
    es: Puede dar un buen mordisco si lo sujetas; lava la zona. El largo sable de la hembra sirve para poner huevos y no pica.
    de: Es kann kräftig zwicken, wenn du es festhältst; wasch dann die Stelle. Der lange Säbel des Weibchens dient zum Eierlegen und sticht nicht.
  behaviour:
    en: On summer evenings the male rattles away from a bush or tree like a sewing machine. You can hear him from fifty metres away. This giant mostly hunts flies and caterpillars.
    fr: Les soirs d'été, le mâle crépite dans un buisson ou un arbre comme une machine à coudre. Tu peux l'entendre à cinquante mètres. Cette géante chasse surtout mouches et chenilles.
    es: En las noches de verano, el macho suena como una máquina de coser desde un arbusto o un árbol. Puedes oírlo a cincuenta metros. Este gigante caza sobre todo moscas y orugas.
    de: An Sommerabenden rattert das Männchen in Busch oder Baum wie eine Nähmaschine. Du hörst es fünfzig Meter weit. Dieser Riese jagt vor allem Fliegen und Raupen.
  mark:
    en: Long green wings reaching far past the back knees
    fr: Longues ailes vertes dépassant bien les genoux arrière
    es: Largas alas verdes que pasan mucho de las rodillas traseras
    de: Lange grüne Flügel, weit über die Hinterknie hinaus
  look: large leaf-green bush-cricket with a brown back stripe and wings far beyond the abdomen
  larvaLook: bright green wingless bush-cricket nymph with a brown line down its back

Theudoria melanocnemis:
  regions: [south-america]

Thyreonotus bidens:
  regions: [europe]

Turpilia rostrata:
  regions: [eastern-north-america]
  look: bright green katydid with glossy leaf-like wings and flat-topped thorax

Tylopsis:
  size: [13, 23]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Tylopsis lilifolia:
  name:
    fr: Phanéroptère liliacé
  regions: [europe, north-africa-middle-east]
  look: very slender green or straw bush-cricket with narrow wings and extremely long legs

Uromenus:
  size: [24, 32]
  regions: [europe, north-africa-middle-east]

Uromenus rugosicollis:
  regions: [europe]
  look: plump green flightless bush-cricket with a wrinkled sharp-edged saddle on its thorax

Yersinella:
  size: [12, 17]
  regions: [europe]

Yersinella raymondii:
  regions: [europe]
  look: tiny tan flightless bush-cricket with a broad dark stripe along each side

Zabalius ophthalmicus:
  regions: [sub-saharan-africa]
  look: large green katydid with broad veined leaf-like wings and a knobbly thorax
