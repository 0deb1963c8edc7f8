# Model-written. See docs/catalogue.md.
Crambidae:
  name:
    en: Grass moths and pearls
    fr: Crambidés
    es: Crámbidos
    de: Rüsselzünsler
  phrase:
    en: a grass moth or pearl moth
    fr: une pyrale
    es: una polilla crámbida
    de: ein Zünsler
  size: [8, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, fields, gardens]
  danger: harmless
  behaviour:
    en: Many of these moths seem to have a pointed nose, which is really a pair of feelers. They flutter up from grass and bushes as you walk by, and come to lamps at night. Their caterpillars hide in stems, rolled leaves or silk tubes, and a few even live under water.
    fr: Beaucoup de ces papillons semblent avoir un nez pointu, qui est en fait une paire de palpes. Ils s'envolent des herbes et des buissons à ton passage et viennent aux lampes la nuit. Leurs chenilles se cachent dans des tiges, des feuilles roulées ou des tubes de soie, et quelques-unes vivent même sous l'eau.
    es: Muchas de estas polillas parecen tener una nariz puntiaguda, que en realidad es un par de palpos. Salen volando de la hierba y los arbustos a tu paso, y de noche acuden a las luces. Sus orugas se ocultan en tallos, hojas enrolladas o tubos de seda, y algunas hasta viven bajo el agua.
    de: Viele dieser Falter scheinen eine spitze Nase zu haben, die in Wahrheit ein Paar Taster ist. Sie flattern aus Gras und Büschen auf, wenn du vorbeigehst, und kommen nachts ans Licht. Ihre Raupen verstecken sich in Stängeln, Blattrollen oder Seidenröhren, einige leben sogar unter Wasser.
  look: small long-legged moth with a snout, wings rolled narrow or spread in a triangle
  larvaLook: slender glossy green or cream caterpillar with dark dots, in webbed or rolled leaves

Acentria:
  habitats: [ponds, marshes]

Acentria ephemerella:
  regions: [eastern-north-america, europe]
  look: tiny plain greyish-white moth with thin semi-translucent pointed wings

Achyra:
  size: [17, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Achyra affinitalis:
  size: [18, 22]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: It is common across Australia and also lives in New Zealand. The caterpillars spin webs over cotton, lucerne and weeds, and wriggle wildly when disturbed.
    fr: Commune en Australie, elle vit aussi en Nouvelle-Zélande. Ses chenilles tissent des toiles sur le coton, la luzerne et les herbes folles, et se tortillent vivement si on les dérange.
    es: Es común en Australia y vive también en Nueva Zelanda. Sus orugas tejen telas sobre el algodón, la alfalfa y las malezas, y se retuercen con fuerza si se las molesta.
    de: Er ist in Australien häufig und lebt auch in Neuseeland. Die Raupen überspinnen Baumwolle, Luzerne und Wildkräuter und zappeln heftig, wenn man sie stört.
  mark:
    en: Mottled brown wings with a pale line along the end
    fr: Ailes brunes marbrées, ligne pâle au bout
    es: Alas pardas moteadas con una línea clara al final
    de: Braun gescheckte Flügel mit heller Linie am Ende
  look: small triangular mottled brown moth with dark spots and a pale marginal line

Achyra bifidalis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: small triangular straw moth with slanting brown streaks and bands

Achyra massalis:
  look: small ochre-yellow moth with reddish-brown streaks and outer band

Achyra nudalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: small pale sandy yellow moth with a few dark brown spots

Achyra rantalis:
  size: [17, 23]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: In fields and vegetable gardens, this small brown moth darts up and quickly dives again. Its spotted caterpillars spin webs over alfalfa, beans and weeds. When disturbed, they wriggle backwards at top speed.
    fr: Dans les champs et les potagers, ce petit papillon brun décolle et replonge aussitôt. Ses chenilles à points noirs tissent des toiles sur la luzerne, les haricots et les herbes folles. Dérangées, elles reculent en gigotant à toute vitesse.
    es: En campos y huertos, esta polillita parda alza el vuelo y enseguida vuelve a caer. Sus orugas moteadas tejen telas sobre alfalfa, frijoles y malezas. Si las molestan, retroceden retorciéndose a toda velocidad.
    de: Auf Feldern und in Gemüsegärten schießt dieser kleine braune Falter hoch und taucht gleich wieder ab. Seine gepunkteten Raupen überspinnen Luzerne, Bohnen und Wildkräuter. Bei Störung zappeln sie blitzschnell rückwärts.
  mark:
    en: Two dark spots and jagged lines on each tan wing
    fr: Deux points sombres et des lignes dentées par aile beige
    es: Dos puntos oscuros y líneas dentadas en cada ala canela
    de: Zwei dunkle Punkte und Zackenlinien je hellbraunem Flügel
  look: small tan or orange-brown triangular moth with two dark spots and jagged pale lines

Aethaloessa calidalis:
  regions: [southern-asia, australia]
  look: small bright orange moth with dark brown bands and borders enclosing orange patches

Aetholix flavibasalis:
  regions: [southern-asia, australia]
  look: small purplish-brown moth with yellow-orange wing bases and translucent white patches

Agathodes:
  size: [28, 40]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia]

Agathodes ostentalis:
  regions: [southern-asia, australia]
  look: narrow-winged olive-buff moth with a white-edged pink diagonal band and upcurved abdomen

Agrioglypta:
  size: [18, 28]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Agrioglypta itysalis:
  look: brown and ochre moth with large pearly white translucent patches on spread wings

Agrioglypta zelimalis:
  look: small whitish moth with many slanting brown bands and ochre borders

Agriphila:
  size: [16, 34]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, pastures]

Agriphila geniculea:
  regions: [europe, north-africa-middle-east]
  look: narrow greyish-buff snouted grass moth with two sharply elbowed dark crosslines

Agriphila inquinatella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow straw snouted grass moth with pale streak and dark brown smudges

Agriphila ruricolellus:
  regions: [western-north-america, eastern-north-america]

Agriphila selasella:
  regions: [europe, northern-asia]
  look: narrow ochre grass moth with a clean white lengthwise stripe forking at the end

Agriphila straminella:
  name:
    fr: Crambus des chaumes
  size: [16, 20]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Small and plain as a wisp of straw, it flies up by the dozen when you walk through summer grass. Its caterpillar feeds on sheep's fescue and other grasses.
    fr: Petit et uni comme un brin de paille, il s'envole par dizaines quand tu marches dans l'herbe en été. Sa chenille mange la fétuque ovine et d'autres graminées.
    es: Pequeña y lisa como una brizna de paja, sale volando por docenas cuando caminas por la hierba en verano. Su oruga come festuca y otras gramíneas.
    de: Klein und schlicht wie ein Strohhalm fliegt er zu Dutzenden auf, wenn du im Sommer durchs Gras gehst. Seine Raupe frisst Schafschwingel und andere Gräser.
  mark:
    en: Plain straw-coloured wings with no stripe or cross line
    fr: Ailes paille unies, sans rayure ni ligne en travers
    es: Alas pajizas lisas, sin franja ni línea transversal
    de: Schlicht strohgelbe Flügel ohne Streifen oder Querlinie
  look: small slim plain straw-coloured snouted moth with a shiny fringe and tiny edge dots

Agriphila tristella:
  name:
    de: Gestreifter Graszünsler
  size: [23, 30]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Late summer meadows are full of these slim moths, each hugging a grass stem. A pale streak along the wing splits at the end like fingers. The caterpillars live in silk tubes low down in the grass.
    fr: En fin d'été, les prés sont pleins de ces fins papillons, chacun plaqué contre une tige. Une raie claire parcourt l'aile et se divise au bout comme des doigts. Les chenilles vivent dans des tubes de soie, au pied des herbes.
    es: Al final del verano, los prados se llenan de estas finas polillas, cada una pegada a un tallo. Una raya clara recorre el ala y se abre al final como unos dedos. Las orugas viven en tubos de seda al pie de la hierba.
    de: Im Spätsommer sind die Wiesen voll von diesen schlanken Faltern, jeder an einen Halm geschmiegt. Ein heller Streifen auf dem Flügel teilt sich am Ende wie Finger. Die Raupen leben in Seidenröhren tief unten im Gras.
  mark:
    en: A long cream streak that splits into fingers
    fr: Une longue rayure crème qui se divise en doigts
    es: Una larga raya crema que se abre en dedos
    de: Langer cremefarbener Streif, der sich wie Finger teilt
  look: slim ochre snouted moth with a cream lengthwise streak that splits into fingers

Agriphila vulgivagellus:
  size: [22, 34]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This streaky grass moth flies late, at the end of summer and in early autumn. Its caterpillars feed in lawns and pastures, and sometimes on wheat and rye.
    fr: Ce papillon strié vole tard, à la fin de l'été et au début de l'automne. Ses chenilles vivent dans les pelouses et les pâtures, parfois sur le blé et le seigle.
    es: Esta polilla rayada vuela tarde, a finales del verano y principios del otoño. Sus orugas comen en céspedes y pastizales, y a veces en el trigo y el centeno.
    de: Dieser gestreifte Graszünsler fliegt spät, im Spätsommer und Frühherbst. Seine Raupen fressen in Rasen und Weiden, manchmal auch an Weizen und Roggen.
  mark:
    en: Many thin dark streaks and a shiny bronze fringe
    fr: Nombreuses stries sombres et frange bronze brillante
    es: Muchas rayitas oscuras y fleco de bronce brillante
    de: Viele dünne dunkle Streifen, bronzeglänzende Fransen
  look: slim long-snouted tan moth with dark streaks between the veins and a bronze fringe

Agrotera nemoralis:
  regions: [europe, northern-asia]
  look: small purplish-brown moth with cream wing bases netted in orange

Anageshna primordialis:
  size: [12, 16]
  colours: [brown, yellow, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Angular cream patches on brown wings
    fr: Taches crème anguleuses sur des ailes brunes
    es: Manchas angulosas crema en alas pardas
    de: Eckige cremefarbene Flecken auf braunen Flügeln
  look: tiny long-legged brown moth with angular cream patches and wavy lines

Anania:
  size: [17, 34]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Anania coronata:
  regions: [europe, northern-asia]
  look: dusky grey-brown moth with large creamy white blotches and a toothed pale band

Anania funebris:
  size: [19, 23]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Black with eight big white spots, it flies in sunshine with a spinning flight that is hard to follow. The caterpillar eats goldenrod.
    fr: Noire à huit grosses taches blanches, elle vole au soleil en tournoyant, si bien qu'on la perd vite de vue. Sa chenille mange la verge d'or.
    es: Negra con ocho grandes manchas blancas, vuela al sol dando giros difíciles de seguir. Su oruga come vara de oro.
    de: Schwarz mit acht großen weißen Flecken wirbelt er durch den Sonnenschein, sodass man ihm kaum folgen kann. Die Raupe frisst Goldrute.
  mark:
    en: Two white spots on each black wing, yellow shoulders
    fr: Deux taches blanches par aile noire, épaules jaunes
    es: Dos manchas blancas en cada ala negra, hombros amarillos
    de: Zwei weiße Flecken je schwarzem Flügel, gelbe Schultern
  look: small black moth with two round white spots on each wing and yellow shoulders

Anania fuscalis:
  regions: [europe, northern-asia]
  look: plain grey-brown triangular moth with a faint pale-edged wavy line

Anania hortulata:
  name:
    fr: Pyrale de l'ortie
  size: [24, 32]
  colours: [white, black, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Black and white wings and a yellow body make this moth easy to recognise. It flutters out of nettle beds by day and comes to windows at night. Its caterpillar rolls a nettle leaf around itself and spends the winter in a silk cocoon.
    fr: Ses ailes noir et blanc et son corps jaune rendent ce papillon facile à reconnaître. Il s'envole des orties le jour et vient aux fenêtres la nuit. Sa chenille s'enroule dans une feuille d'ortie et passe l'hiver dans un cocon de soie.
    es: Sus alas blancas y negras y su cuerpo amarillo la hacen fácil de reconocer. De día sale de entre las ortigas y de noche acude a las ventanas. Su oruga se envuelve en una hoja de ortiga y pasa el invierno en un capullo de seda.
    de: An den schwarz-weißen Flügeln und dem gelben Körper erkennst du diesen Falter leicht. Tagsüber flattert er aus Brennnesseln auf, nachts kommt er ans Fenster. Seine Raupe rollt sich in ein Nesselblatt und überwintert in einem Seidenkokon.
  mark:
    en: Black-spotted white wings and a yellow and black body
    fr: Ailes blanches tachées de noir, corps jaune et noir
    es: Alas blancas con manchas negras, cuerpo amarillo y negro
    de: Weiße, schwarz gefleckte Flügel, gelb-schwarzer Körper
  look: white moth with grey-black spots and borders and a yellow and black body

Anania lancealis:
  regions: [europe, northern-asia]
  look: long-winged pale brown moth with creamy patches, jagged lines and a long abdomen

Anania mysippusalis:
  regions: [western-north-america, eastern-north-america]

Anania stachydalis:
  regions: [europe, northern-asia]
  look: dark brown moth with squarish pale yellow spots on rounded wings

Anania tertialis:
  regions: [western-north-america, eastern-north-america]

Anania verbascalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: ochre-yellow moth dusted brown with looping dark crosslines

Antigastra catalaunalis:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: small long-legged buff moth with pointed wings and rusty red veins

Aphytoceros lucusalis:
  regions: [australia]

Apogeshna stenialis:
  size: [13, 18]
  colours: [white, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Narrow wings chequered in white and brown
    fr: Ailes étroites à damier blanc et brun
    es: Alas estrechas a cuadros blancos y pardos
    de: Schmale, weiß und braun gewürfelte Flügel
  look: small long-legged moth with narrow wings chequered in white and brown

Aporodes floralis:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  look: small mottled brown moth with dark-banded orange hindwings

Argyria lacteella:
  size: [10, 14]
  colours: [white, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This tiny satin-white moth has a dark dot in the middle of each forewing. It lives in grassy places from the southern United States to South America.
    fr: Ce minuscule papillon blanc satiné porte un point sombre au milieu de chaque aile avant. Il vit dans les lieux herbeux, du sud des États-Unis à l'Amérique du Sud.
    es: Esta diminuta polilla blanca satinada tiene un punto oscuro en medio de cada ala delantera. Vive en herbazales desde el sur de Estados Unidos hasta Sudamérica.
    de: Dieser winzige seidenweiße Falter trägt mitten auf jedem Vorderflügel einen dunklen Punkt. Er lebt an grasigen Stellen vom Süden der USA bis Südamerika.
  mark:
    en: Satin-white wings with brown spots across the middle
    fr: Ailes blanc satiné, taches brunes au milieu
    es: Alas blanco satinado con manchas pardas en el centro
    de: Seidenweiße Flügel mit braunen Flecken in der Mitte
  look: tiny satin-white moth with small brown spots at the middle and a rusty edge

Arthroschista hilaralis:
  regions: [southern-asia, australia]
  look: leaf-green moth with thin brown edges and tiny dark dots on spread wings

Asciodes gordialis:
  regions: [eastern-north-america, central-america, south-america]
  look: grey-brown moth with jagged dark lines on narrow forewings and translucent pale hindwings

Ategumia ebulealis:
  regions: [eastern-north-america, central-america, south-america]
  look: small creamy white moth with brown lines and broad purplish-brown borders

Blepharomastix ranalis:
  size: [16, 21]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Each pale brown forewing carries small spots that look hollow, like tiny rings. Its caterpillar feeds on goosefoot.
    fr: Chaque aile avant, brun pâle, porte de petites taches qui semblent creuses, comme des anneaux. Sa chenille mange le chénopode.
    es: Cada ala delantera, de color pardo claro, lleva manchitas que parecen huecas, como anillos. Su oruga come cenizo.
    de: Jeder blassbraune Vorderflügel trägt kleine Flecken, die hohl wirken wie Ringlein. Die Raupe frisst Gänsefuß.
  mark:
    en: Thin brown lines and hollow spots on pale tan
    fr: Fines lignes brunes et taches creuses sur fond beige
    es: Líneas pardas finas y manchas huecas sobre beige
    de: Dünne braune Linien und hohle Flecken auf Beige
  look: small pale tan moth with thin brown lines and hollow outlined spots

Bocchoris inspersalis:
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  look: small black moth with large and small round white spots on spread wings

Botyodes asialis:
  regions: [sub-saharan-africa, southern-asia]
  look: large yellow moth with grey-brown ring spots and broad reddish-brown borders

Bradina admixtalis:
  look: pale straw-brown moth with a thin crossline, dark spots and long slender abdomen

Bradina diagonalis:
  look: grey-brown moth with a straight dark diagonal line and long thin abdomen

Calamotropha paludella:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [marshes]
  look: narrow plain buff-brown snouted moth with tiny dark dots and white hindwings

Camptomastix hisbonalis:
  regions: [northern-asia, southern-asia]
  look: small dark reddish-brown moth with narrow wings, a pale spot and long snout

Carectocultus perstrialis:
  look: narrow brown snouted moth with a bold white lengthwise stripe

Cataclysta:
  size: [17, 24]
  colours: [white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]

Cataclysta lemnata:
  name:
    en: Small China-mark
    de: Wasserlinsenzünsler
  regions: [europe, north-africa-middle-east]
  look: small white or brownish moth with a black hindwing band holding silvery blue dots

Catoptria:
  size: [16, 25]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Catoptria falsella:
  regions: [europe]
  look: narrow brown-streaked grass moth with a widening white stripe and curved outer line

Catoptria latiradiellus:
  regions: [western-north-america, eastern-north-america]

Catoptria margaritella:
  regions: [europe]
  look: narrow chestnut grass moth with one unbroken widening pearly white stripe

Catoptria oregonicus:
  regions: [western-north-america]

Catoptria pinella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow orange-brown grass moth with a silvery white stripe cut into two patches

Catoptria verellus:
  regions: [europe]
  look: small dark brown grass moth with a smudged broken whitish stripe

Chalcoela:
  size: [14, 20]
  regions: [western-north-america, eastern-north-america, central-america]

Chalcoela iphitalis:
  size: [15, 20]
  colours: [orange, grey, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: 'Its caterpillars do not eat leaves: they live in the nests of paper wasps and eat the young wasps. The mother sneaks up at night to lay her eggs.'
    fr: 'Ses chenilles ne mangent pas de feuilles : elles vivent dans les nids des guêpes polistes et dévorent leurs petits. La mère s''approche de nuit pour pondre.'
    es: 'Sus orugas no comen hojas: viven en nidos de avispas papeleras y se comen a sus crías. La madre se acerca de noche a poner los huevos.'
    de: 'Seine Raupen fressen keine Blätter: Sie leben in Nestern von Feldwespen und verzehren deren Brut. Die Mutter schleicht sich nachts zur Eiablage heran.'
  mark:
    en: Wings orange near the body, sooty grey beyond
    fr: Ailes orange près du corps, gris suie ensuite
    es: Alas naranjas junto al cuerpo y luego gris hollín
    de: Flügel innen orange, außen rußgrau
  look: small moth with orange inner wings, sooty grey outer wings and black hindwing spots

Chalcoela pegasalis:
  regions: [eastern-north-america, central-america]

Chilo phragmitella:
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes]
  look: long narrow straw-brown moth with pointed wings and a very long snout

Chrysendeton:
  size: [11, 17]
  colours: [brown, white]
  regions: [eastern-north-america, central-america, south-america]

Chrysendeton imitabilis:
  regions: [eastern-north-america]

Chrysendeton medicinalis:
  regions: [eastern-north-america]

Chrysocrambus:
  size: [18, 26]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Chrysocrambus linetella:
  regions: [europe, north-africa-middle-east]

Chrysoteuchia culmella:
  name:
    fr: Crambus des jardins
  size: [18, 24]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: In midsummer, almost every step through a meadow sends one of these moths flying. It lands head down on a stem and seems to turn into straw. Its caterpillars live at the foot of grasses, and its wing tips shine like gold.
    fr: En plein été, presque chaque pas dans un pré fait décoller un de ces papillons. Il se pose la tête en bas sur une tige et semble devenir un brin de paille. Ses chenilles vivent au pied des herbes, et le bout de ses ailes brille comme de l'or.
    es: En pleno verano, casi cada paso por un prado levanta una de estas polillas. Se posa cabeza abajo en un tallo y parece volverse paja. Sus orugas viven al pie de las hierbas, y las puntas de sus alas brillan como el oro.
    de: Im Hochsommer scheucht fast jeder Schritt durch eine Wiese einen dieser Falter auf. Er landet kopfunter am Halm und scheint zu Stroh zu werden. Seine Raupen leben am Fuß von Gräsern, und seine Flügelspitzen glänzen wie Gold.
  mark:
    en: A bent line near the wingtip and a golden fringe
    fr: Une ligne coudée près du bout de l'aile, frange dorée
    es: Una línea acodada cerca de la punta y fleco dorado
    de: Geknickte Linie nahe der Flügelspitze, goldene Fransen
  look: slim straw-coloured snouted moth with an angled line near the tip and golden fringe

Chrysoteuchia topiarius:
  name:
    fr: Anneleur de la canneberge
  size: [16, 21]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: The caterpillars chew grass roots, and also gnaw the bark from cranberry stems. That is why growers call this insect the cranberry girdler.
    fr: Les chenilles rongent les racines des herbes, et aussi l'écorce des canneberges, tout autour de la tige. Les producteurs ne les aiment guère.
    es: Las orugas mastican raíces de hierba y también roen la corteza del arándano rojo, alrededor del tallo. Por eso preocupan a quienes lo cultivan.
    de: Die Raupen fressen Graswurzeln und nagen auch rundum die Rinde von Cranberry-Trieben ab. Darum sind sie bei den Anbauern unbeliebt.
  mark:
    en: Dark streaks, then a bent silver line before golden wingtips
    fr: Stries sombres, ligne argentée coudée, bout doré
    es: Rayas oscuras, línea plateada acodada y punta dorada
    de: Dunkle Streifen, geknickte Silberlinie, goldene Spitze
  look: slim straw moth with dark-lined veins, an angled silver line and golden wing tip

Cirrhochrista:
  size: [18, 30]
  colours: [white, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]

Cirrhochrista arcusalis:
  look: satin white snouted moth with thin orange-brown crosslines and brown edges

Cirrhochrista brizoalis:
  look: satin white snouted moth with brown borders and brown triangles along the leading edge

Cnaphalocrocis medinalis:
  size: [15, 20]
  colours: [yellow, brown]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: The caterpillar stitches a rice leaf into a tube and scrapes it from inside, leaving white streaks. Each year the moths ride the wind far north into China, Korea and Japan.
    fr: La chenille coud une feuille de riz en tube et la racle de l'intérieur, laissant des traînées blanches. Chaque année, le vent porte les papillons loin au nord, en Chine, en Corée et au Japon.
    es: La oruga cose una hoja de arroz en forma de tubo y la raspa por dentro, dejando rayas blancas. Cada año, el viento lleva a las polillas muy al norte, a China, Corea y Japón.
    de: Die Raupe näht ein Reisblatt zur Röhre und schabt es von innen ab, sodass weiße Streifen bleiben. Jedes Jahr trägt der Wind die Falter weit nach Norden, nach China, Korea und Japan.
  mark:
    en: Golden wings with thin cross lines and dark end borders
    fr: Ailes dorées à fines lignes et bordure sombre
    es: Alas doradas con líneas finas y borde oscuro
    de: Goldgelbe Flügel mit dünnen Querlinien und dunklem Saum
  look: small golden-yellow moth with thin dark cross lines and dark outer borders

Cnaphalocrocis poeyalis:
  size: [15, 20]
  colours: [brown, yellow]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [fields]
  danger: harmless
  behaviour:
    en: This small, finely lined moth lives in warm lands from Africa to the Pacific islands. Its caterpillar hides in rolled leaves of rice and other grasses.
    fr: Ce petit papillon finement rayé habite les pays chauds, de l'Afrique aux îles du Pacifique. Sa chenille se cache dans des feuilles roulées de riz et d'autres graminées.
    es: Esta pequeña polilla de líneas finas vive en tierras cálidas, desde África hasta las islas del Pacífico. Su oruga se oculta en hojas enrolladas de arroz y otras gramíneas.
    de: Dieser kleine, fein linierte Falter lebt in warmen Ländern von Afrika bis zu den Pazifikinseln. Seine Raupe versteckt sich in gerollten Blättern von Reis und anderen Gräsern.
  mark:
    en: Straw-coloured wings with brown lines and wide grey-brown borders
    fr: Ailes paille à lignes brunes et large bordure gris-brun
    es: Alas pajizas con líneas pardas y ancho borde grisáceo
    de: Strohgelb mit braunen Linien und breitem graubraunem Saum
  look: small straw-coloured moth with brown cross lines and broad grey-brown borders

Colomychus talis:
  regions: [eastern-north-america]
  look: small rosy purple moth with translucent yellowish-white spots

Compacta hirtalis:
  look: white moth with brown and grey blotches near the wingtips and fine dark lines

Conchylodes:
  size: [18, 30]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Conchylodes concinnalis:
  look: white moth with black lines and ring spots and an orange-marked abdomen

Conchylodes octonalis:
  regions: [western-north-america, central-america]
  look: small white moth with orange spots outlined in dark brown

Conchylodes ovulalis:
  size: [23, 30]
  colours: [white, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Dark stripes cross its white wings like a zebra's, and its body has an orange band near the tip. The caterpillar is said to feed on American sycamore.
    fr: Des rayures sombres barrent ses ailes blanches comme celles d'un zèbre, et son corps est marqué d'orange près du bout. Sa chenille se nourrirait de platane d'Amérique.
    es: Unas rayas oscuras cruzan sus alas blancas como las de una cebra, y su cuerpo lleva naranja cerca de la punta. Se dice que la oruga come plátano americano.
    de: Dunkle Streifen queren seine weißen Flügel wie bei einem Zebra, und der Leib ist nahe der Spitze orange. Die Raupe soll an Amerikanischer Platane fressen.
  mark:
    en: Black zebra lines and a hollow oval on white
    fr: Zébrures noires et ovale creux sur fond blanc
    es: Rayas negras de cebra y un óvalo hueco sobre blanco
    de: Schwarze Zebralinien und ein hohles Oval auf Weiß
  look: white moth with black zebra lines, a hollow oval spot and an orange-tipped abdomen

Conchylodes salamisalis:
  regions: [central-america, south-america]
  look: pearly white moth with bold black crosslines and an orange-tipped abdomen

Condylorrhiza vestigialis:
  regions: [eastern-north-america, central-america, south-america]
  look: yellow to tan moth with thin wavy grey-brown lines across spread wings

Conogethes:
  size: [18, 28]
  colours: [yellow]
  regions: [northern-asia, southern-asia, australia]

Conogethes haemactalis:
  look: small yellow moth with reddish spots, lines and blotches

Conogethes punctiferalis:
  name:
    en: Yellow Peach Moth
  regions: [northern-asia, southern-asia, australia]
  look: bright orange-yellow moth peppered with black dots on wings and body

Crambus:
  size: [14, 32]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [meadows, pastures]

Crambus agitatellus:
  size: [17, 22]
  colours: [white, orange, brown]
  regions: [eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Walk across a summer lawn and this little moth may flutter up ahead of you. It lands on a stem and rolls its wings tight, so that it looks like a grass seed. Up close, it is striped with gold and satin white.
    fr: Traverse une pelouse en été et ce petit papillon s'envolera peut-être devant toi. Il se pose sur une tige et roule ses ailes jusqu'à ressembler à une graine. De près, il est rayé d'or et de blanc satiné.
    es: Cruza un césped en verano y quizá esta polillita salga volando delante de ti. Se posa en un tallo y enrolla las alas hasta parecer una semilla. De cerca tiene rayas doradas y de un blanco satinado.
    de: Geh im Sommer über einen Rasen, dann flattert dieser kleine Falter vielleicht vor dir auf. Er landet am Halm und rollt die Flügel ein, bis er einem Grassamen gleicht. Aus der Nähe ist er golden und seidenweiß gestreift.
  mark:
    en: A wide white streak with a white patch beyond it
    fr: Une large rayure blanche suivie d'une tache blanche
    es: Una ancha raya blanca seguida de una mancha blanca
    de: Breiter weißer Streif, dahinter ein weißer Fleck
  look: slim snouted golden moth with a broad white streak and a second white patch beyond

Crambus albellus:
  regions: [western-north-america, eastern-north-america]
  look: tiny narrow white grass moth with fine ochre lines near the wingtips

Crambus bidens:
  regions: [western-north-america, eastern-north-america]
  look: narrow golden-brown grass moth with a very broad toothed silver stripe

Crambus girardellus:
  regions: [eastern-north-america]
  look: narrow satin white grass moth with an orange-yellow lengthwise streak

Crambus laqueatellus:
  regions: [eastern-north-america]
  look: narrow ochre grass moth with two silver stripes and fine dark outer streaks

Crambus lathoniellus:
  regions: [europe, northern-asia]
  look: narrow brown grass moth with a thin white streak angled at its end

Crambus leachellus:
  regions: [western-north-america, eastern-north-america]
  look: narrow golden-brown grass moth with a broad pointed silver stripe along the edge

Crambus pascuella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: narrow ochre grass moth with a broad pointed white stripe and white patch beyond

Crambus perlella:
  name:
    fr: Crambus perlé
  size: [21, 28]
  colours: [white, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Its narrow wings shine like mother-of-pearl, sometimes with grey streaks. On summer days it sits head down on grass stems in dry meadows.
    fr: Ses ailes étroites brillent comme de la nacre, parfois striées de gris. En été, il passe la journée tête en bas sur les tiges des prés secs.
    es: Sus alas estrechas brillan como el nácar, a veces con vetas grises. En verano pasa el día cabeza abajo en los tallos de los prados secos.
    de: Seine schmalen Flügel glänzen wie Perlmutt, manchmal mit grauen Streifen. An Sommertagen sitzt er kopfunter an Halmen trockener Wiesen.
  mark:
    en: Glossy pearl-white wings with no cross lines
    fr: Ailes blanc nacré, sans lignes en travers
    es: Alas blanco perla, sin líneas transversales
    de: Perlweiß glänzende Flügel ohne Querlinien
  look: slim snouted moth with glossy pearl-white wings, sometimes streaked grey

Crambus praefectellus:
  regions: [western-north-america, eastern-north-america]
  look: narrow bronze-brown grass moth with a slim tapering silver stripe

Crambus pratella:
  regions: [europe, north-africa-middle-east]
  look: narrow ochre-brown grass moth with a slender toothed white streak

Crambus quinquareatus:
  regions: [eastern-north-america]
  look: narrow golden grass moth with a pointed silver stripe and sharp wingtips

Crambus saltuellus:
  regions: [eastern-north-america]
  look: narrow golden-tan grass moth with a short silver stripe and fine dark streaks

Crambus satrapellus:
  regions: [eastern-north-america]
  look: narrow golden-orange grass moth with a long spurred silver stripe and pointed tips

Crambus sperryellus:
  regions: [western-north-america]

Crambus unistriatellus:
  regions: [western-north-america, eastern-north-america]
  look: narrow golden-brown grass moth with one silver stripe running the full wing length

Crocidolomia:
  size: [20, 28]
  colours: [brown]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Crocidolomia pavonana:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: straw and brown mottled triangular moth with two small white spots and dark tufts

Crocidolomia suffusalis:
  look: mottled grey-brown and ochre moth with wavy lines and dark tufts on its back

Crocidophora serratissimalis:
  regions: [eastern-north-america]
  look: glossy pale straw moth with strongly saw-toothed brown crosslines

Crocidophora tuberculalis:
  regions: [eastern-north-america]
  look: pale yellowish moth with wavy brown lines and a dusky outer band

Culladia cuneiferellus:
  size: [11, 16]
  colours: [grey, white, brown]
  regions: [australia, new-zealand-pacific]
  habitats: [meadows, pastures]
  danger: harmless
  mark:
    en: Dark wedges and zigzags on slim whitish wings
    fr: Coins et zigzags sombres sur de fines ailes blanchâtres
    es: Cuñas y zigzags oscuros en alas finas blanquecinas
    de: Dunkle Keile und Zacken auf schmalen weißlichen Flügeln
  look: tiny slim whitish-grey snouted moth with dark wedge marks and zigzag lines

Culladia hastiferalis:
  look: small narrow pale grey-buff grass moth with dark streaks and zigzag lines

Cydalima:
  phrase:
    en: a box tree moth or its cousin
    fr: une pyrale du buis ou sa cousine
    es: una polilla del boj o una pariente
    de: ein Buchsbaumzünsler oder ein Verwandter
  size: [30, 45]
  colours: [white, brown]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: harmless

Cydalima laticostalis:
  regions: [southern-asia, australia]
  look: pearly translucent white moth with a broad brown leading edge

Cydalima perspectalis:
  name:
    fr: Pyrale du buis
    es: Polilla del boj
    de: Buchsbaumzünsler
  phrase:
    en: a box tree moth
    fr: une pyrale du buis
    es: una polilla del boj
    de: ein Buchsbaumzünsler
  size: [36, 45]
  colours: [white, brown]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [towns, gardens]
  danger: mild
  dangerNote:
    en: The caterpillar does not sting, but it stores poison from box leaves. Never put one in your mouth, and wash your hands after touching it.
    fr: La chenille ne pique pas, mais elle garde en elle le poison du buis. Ne la mets jamais à la bouche, et lave-toi les mains après l'avoir touchée.
    es: La oruga no pica, pero guarda el veneno de las hojas de boj. Nunca te la lleves a la boca, y lávate las manos después de tocarla.
    de: Die Raupe brennt nicht, speichert aber Gift aus den Buchsblättern. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  adultDanger: harmless
  behaviour:
    en: This pearly moth came from East Asia with garden plants and was first noticed in Europe around 2007. Its green and black caterpillars can strip a box hedge in days. Sparrows and tits have begun to learn to eat them.
    fr: Ce papillon nacré, venu d'Asie avec des plantes de jardin, a été repéré en Europe vers 2007. Ses chenilles vert et noir peuvent dévorer une haie de buis en quelques jours. Moineaux et mésanges ont commencé à apprendre à les manger.
    es: Esta polilla nacarada llegó de Asia con plantas de jardín y se detectó en Europa hacia 2007. Sus orugas verdes y negras pueden pelar un seto de boj en pocos días. Gorriones y carboneros han empezado a aprender a comérselas.
    de: Dieser perlweiße Falter kam mit Gartenpflanzen aus Ostasien und fiel in Europa um 2007 auf. Seine grün-schwarzen Raupen können eine Buchshecke in Tagen kahl fressen. Spatzen und Meisen lernen inzwischen, sie zu fressen.
  mark:
    en: A white comma in the brown front edge
    fr: Une virgule blanche dans le bord avant brun
    es: Una coma blanca en el borde delantero pardo
    de: Ein weißes Komma im braunen Vorderrand
  look: pearly white moth with broad dark brown borders and a white forewing comma, sometimes all brown
  forms:
    typical: pearly white triangular moth with broad dark brown borders and a small white comma
    dark form: glossy dark brown triangular moth with a purple sheen and two small white commas
  larvaLook: green caterpillar with black and white stripes, black dots and a shiny black head, on box

Cynaeda dentalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: cream and tan moth with dramatic jagged saw-toothed bands

Desmia:
  size: [18, 28]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Desmia funeralis:
  size: [20, 28]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This black moth with white spots flies by day as well as at night. Its caterpillar folds a grape leaf over with silk and feeds inside.
    fr: Ce papillon noir à taches blanches vole de jour comme de nuit. Sa chenille replie une feuille de vigne avec de la soie et mange à l'intérieur.
    es: Esta polilla negra con manchas blancas vuela tanto de día como de noche. Su oruga dobla una hoja de vid con seda y come dentro.
    de: Dieser schwarze Falter mit weißen Flecken fliegt tags wie nachts. Seine Raupe faltet ein Weinblatt mit Seide zusammen und frisst darin.
  mark:
    en: Two white spots on each black front wing
    fr: Deux taches blanches par aile avant noire
    es: Dos manchas blancas en cada ala delantera negra
    de: Zwei weiße Flecken je schwarzem Vorderflügel
  look: black moth with two white spots on each forewing and a white hindwing patch

Desmia maculalis:
  regions: [western-north-america, eastern-north-america]

Desmia subdivisalis:
  look: black moth with two white forewing spots and a pinched white hindwing patch

Diacme:
  size: [17, 24]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Diacme adipaloides:
  size: [17, 23]
  colours: [yellow, brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Yellow-orange wings with wavy lines and wide dusky borders
    fr: Ailes jaune orangé à lignes ondulées et large bord sombre
    es: Alas anaranjadas con ondas y ancho borde oscuro
    de: Gelborange Flügel mit Wellenlinien und breitem dunklem Saum
  look: small yellow-orange moth with brown wavy lines and broad dusky borders

Diacme elealis:
  look: small yellow moth with wavy brown lines and broad brown borders

Diaphania:
  size: [22, 32]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Diaphania costata:
  regions: [eastern-north-america, central-america, south-america]
  look: pearly white moth with a narrow brown stripe along the leading edge

Diaphania hyalinata:
  name:
    fr: Pyrale du melon
    es: Gusano del melón
  size: [25, 31]
  colours: [white, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: It waves a bushy tuft at the tip of its body while resting on pearly, dark-edged wings. The green caterpillars eat the leaves of melons, squashes and cucumbers.
    fr: Posée, ses ailes nacrées bordées de sombre bien à plat, elle agite un plumeau au bout de son corps. Ses chenilles vertes mangent les feuilles des melons, des courges et des concombres.
    es: Posada con sus alas nacaradas de borde oscuro, agita un plumero en la punta del cuerpo. Sus orugas verdes comen hojas de melón, calabaza y pepino.
    de: Mit ausgebreiteten, dunkel gesäumten Perlmuttflügeln schwenkt er einen Haarbusch am Körperende. Die grünen Raupen fressen Blätter von Melonen, Kürbissen und Gurken.
  mark:
    en: White wings with unbroken brown borders, bushy tail tuft
    fr: Ailes blanches à bordure brune continue, queue en pinceau
    es: Alas blancas con borde pardo continuo y cola de pincel
    de: Weiße Flügel mit durchgehend braunem Rand, Schwanzbüschel
  look: pearly white triangular moth with dark brown borders and a bushy tail tuft

Diaphania indica:
  name:
    fr: Pyrale du concombre
  size: [22, 28]
  colours: [white, brown]
  regions: [eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Originally from southern Asia, it now follows cucumbers and gourds around the tropics. The female twirls an orange-brown brush on her tail to spread her scent.
    fr: Venue du sud de l'Asie, elle suit aujourd'hui concombres et courges sous tous les tropiques. La femelle fait tourner un pinceau brun orangé au bout de son corps pour répandre son parfum.
    es: Originaria del sur de Asia, hoy acompaña a pepinos y calabazas por los trópicos. La hembra hace girar un pincel anaranjado en su cola para esparcir su aroma.
    de: Er stammt aus Südasien und folgt heute Gurken und Kürbissen durch die Tropen. Das Weibchen lässt einen orangebraunen Pinsel am Hinterleib kreisen, um seinen Duft zu verteilen.
  mark:
    en: Wide brown wing borders, dark band before the tail tuft
    fr: Large bordure brune, anneau sombre avant la touffe de la queue
    es: Ancho borde pardo y anillo oscuro antes del pincel de la cola
    de: Breiter brauner Rand, dunkler Ring vor dem Schwanzbüschel
  look: pearly white moth with broad dark brown borders and an orange-brown tail brush

Diaphania nitidalis:
  name:
    en: Pickleworm Moth
  size: [25, 32]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: This moth waves a brush of scales at the tip of its tail to spread its scent. It flies at night in warm parts of the Americas. Its caterpillars eat squash flowers and then bore into cucumbers and melons.
    fr: Ce papillon agite un pinceau d'écailles au bout de son corps pour répandre son parfum. Il vole la nuit dans les régions chaudes d'Amérique. Ses chenilles mangent les fleurs de courge, puis percent concombres et melons.
    es: Esta polilla agita un pincel de escamas en la punta del cuerpo para esparcir su olor. Vuela de noche en las zonas cálidas de América. Sus orugas comen flores de calabaza y luego perforan pepinos y melones.
    de: Dieser Falter schwenkt einen Schuppenpinsel am Hinterende, um seinen Duft zu verbreiten. Er fliegt nachts in den warmen Teilen Amerikas. Seine Raupen fressen Kürbisblüten und bohren sich dann in Gurken und Melonen.
  look: purplish-brown moth with translucent yellow patches and a bushy tail tuft

Diasemia:
  size: [14, 22]
  colours: [brown, white]
  regions: [europe, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Diasemia accalis:
  regions: [southern-asia, australia]
  look: small narrow-winged brown moth with dark patches and angular whitish lines

Diasemia grammalis:
  regions: [new-zealand-pacific]

Diasemia reticularis:
  regions: [europe, northern-asia]
  look: small dark brown moth with crisp white lines and triangles on spread wings

Diasemiodes janassialis:
  regions: [eastern-north-america, central-america]
  look: small blackish moth with a thin white band crossing both wings

Diasemiopsis ramburialis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small marbled grey-brown moth with irregular white bands on narrow spread wings

Diastictis:
  size: [18, 25]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]

Diastictis fracturalis:
  size: [18, 24]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  mark:
    en: Dark-edged silvery spots on tan wings
    fr: Taches argentées bordées de sombre sur fond beige
    es: Manchas plateadas de borde oscuro en alas canela
    de: Dunkel gerandete Silberflecken auf hellbraunen Flügeln
  look: small tan moth with clusters of dark-edged silvery white spots

Diastictis ventralis:
  regions: [western-north-america, eastern-north-america]
  look: small brown moth with clusters of round silvery white spots

Diathrausta harlequinalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small black moth with white spots and thin orange wavy lines

Diatraea lisetta:
  look: small whitish-tan snouted moth with two rows of brown spots

Dichocrocis clytusalis:
  regions: [australia]
  look: orange-yellow moth with thin black crosslines on spread wings

Dicymolomia:
  size: [13, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Dicymolomia julianalis:
  size: [14, 19]
  colours: [orange, brown, white]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Its caterpillar has odd tastes. It lives in cattail heads or in prickly pears, and even creeps into bagworm cases to eat the eggs.
    fr: Sa chenille a de drôles de goûts. Elle vit dans les épis de massette ou les figuiers de Barbarie, et se glisse même dans les fourreaux des psychés pour manger leurs œufs.
    es: Su oruga tiene gustos raros. Vive en espigas de espadaña o en nopales, e incluso se cuela en los estuches de las orugas de saco para comerse los huevos.
    de: Seine Raupe hat einen seltsamen Geschmack. Sie lebt in Rohrkolben oder Feigenkakteen und kriecht sogar in die Säcke von Sackträgern, um deren Eier zu fressen.
  mark:
    en: Grey-dusted orange wings, black spots edging the back pair
    fr: Ailes orange poudrées de gris, points noirs à l'arrière
    es: Alas naranjas con polvo gris, puntos negros en las traseras
    de: Orange, grau bestäubt, schwarze Punkte am Hinterflügelrand
  look: small orange-tan moth with grey dusting, white lines and black metallic hindwing spots

Dicymolomia metalliferalis:
  regions: [western-north-america]
  look: small tan and grey moth with metallic-dotted black spots along the hindwing edge

Diplopseustis perieresalis:
  regions: [europe, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small grey-brown triangular moth with thin pale crosslines and a dark spot

Dolicharthria bruguieralis:
  look: small brown moth with dark lines, a white spot and wavy wing edges

Dolicharthria punctalis:
  regions: [europe, north-africa-middle-east]
  look: long-legged brown moth with a small white crescent on each narrow wing

Donacaula:
  habitats: [marshes]

Donacaula forficella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: ochre long-snouted moth with pointed wings and a dark streak slanting from the tip

Duponchelia fovealis:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa]
  look: small grey-brown moth with thin white lines and a long upcurved abdomen

Dysallacta negatalis:
  regions: [sub-saharan-africa, southern-asia, australia]

Ecpyrrhorrhoe rubiginalis:
  regions: [europe, northern-asia]
  look: small orange-ochre moth with brown wavy lines, a dark blotch and dusky borders

Elophila:
  size: [10, 30]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes]

Elophila ekthlipsis:
  regions: [eastern-north-america]
  look: brown and ochre moth with bold dark-outlined white patches and bands

Elophila gyralis:
  size: [17, 30]
  colours: [brown, orange, grey]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The caterpillar first nibbles water-lily leaves, then bores down into the leaf stalk under water. Male and female moths look so different that they seem to be two species.
    fr: La chenille grignote d'abord les feuilles de nénuphar, puis creuse leur tige sous l'eau. Mâle et femelle sont si différents qu'on dirait deux espèces.
    es: La oruga primero mordisquea hojas de nenúfar y luego perfora su tallo bajo el agua. El macho y la hembra son tan distintos que parecen dos especies.
    de: Die Raupe knabbert erst an Seerosenblättern und bohrt sich dann unter Wasser in den Blattstiel. Männchen und Weibchen sehen aus wie zwei verschiedene Arten.
  mark:
    en: Male white-patched; female plain orange-brown with a dark spot
    fr: Mâle taché de blanc ; femelle brun orangé à point sombre
    es: Macho con manchas blancas; hembra parda con un punto oscuro
    de: Männchen weiß gefleckt; Weibchen orangebraun mit dunklem Fleck
  look: long-legged moth, grey-brown with white patches or plain orange-brown with a dark spot

Elophila icciusalis:
  size: [16, 25]
  colours: [yellow, white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Look for this yellow and silver-white moth at the edge of ponds. Its caterpillar lives in the water, in a case cut from pondweed or other water plants.
    fr: Cherche ce papillon jaune et blanc argenté au bord des étangs. Sa chenille vit dans l'eau, dans un étui découpé dans des potamots ou d'autres plantes aquatiques.
    es: Busca esta polilla amarilla y plateada a orillas de los estanques. Su oruga vive en el agua, en un estuche recortado de plantas acuáticas.
    de: Suche diesen gelb und silberweiß gemusterten Falter am Teichufer. Seine Raupe lebt im Wasser, in einem Köcher aus Laichkraut oder anderen Wasserpflanzen.
  mark:
    en: Dark-edged silvery patches on yellow wings
    fr: Taches argentées bordées de sombre sur des ailes jaunes
    es: Manchas plateadas de borde oscuro en alas amarillas
    de: Dunkel gerandete Silberflecken auf gelben Flügeln
  look: small yellow-ochre moth with dark-edged silvery white bands and patches

Elophila nymphaeata:
  name:
    en: Brown China-mark
    de: Seerosenzünsler
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown moth with intricate dark-outlined rounded white patches on spread wings

Elophila obliteralis:
  size: [10, 22]
  colours: [brown, white, orange]
  regions: [western-north-america, eastern-north-america, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Its caterpillar lives on ponds, in a boat of its own making. It cuts out two pieces of floating leaf, joins them with silk and drifts about inside, nibbling water plants. The small dark moths rest on lily pads and come to lamps.
    fr: Sa chenille vit sur les mares, dans un bateau qu'elle fabrique. Elle découpe deux morceaux de feuille flottante, les coud avec de la soie et dérive en grignotant les plantes. Les petits papillons sombres se posent sur les nénuphars et viennent aux lampes.
    es: Su oruga vive en las charcas, en un barco que ella misma fabrica. Recorta dos trozos de hoja flotante, los une con seda y navega dentro royendo plantas. Las polillas, pequeñas y oscuras, se posan en los nenúfares y acuden a las luces.
    de: Seine Raupe lebt auf Teichen in einem selbst gebauten Boot. Sie schneidet zwei Stücke aus einem Schwimmblatt, verbindet sie mit Seide und treibt darin knabbernd umher. Die kleinen dunklen Falter ruhen auf Seerosen und kommen ans Licht.
  mark:
    en: Dark brown wings with blurry bands and thin white marks
    fr: Ailes brun foncé à bandes floues et fins traits blancs
    es: Alas pardo oscuro con bandas borrosas y trazos blancos
    de: Dunkelbraun mit unscharfen Binden und feinen weißen Strichen
  look: small dark brown moth with blurred orange-brown bands and thin white marks

Elophila responsalis:
  regions: [australia]

Elophila tinealis:
  regions: [western-north-america, eastern-north-america]

Eoparargyractis:
  size: [11, 16]
  regions: [eastern-north-america]

Eoparargyractis irroratalis:
  regions: [eastern-north-america]

Eoparargyractis plevie:
  regions: [eastern-north-america]

Epipagis fenestralis:
  regions: [eastern-north-america]

Euchromius bella:
  regions: [europe, north-africa-middle-east, northern-asia]

Euchromius cambridgei:
  look: narrow speckled buff moth with yellowish crossbands and black dots on the wing end

Euchromius ocellea:
  size: [16, 26]
  colours: [brown, yellow, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: A row of glittering dots at the end of each wing looks like a tiny necklace. This slim moth rides warm winds, and has turned up on almost every continent. Its caterpillars feed on dry scraps of plants.
    fr: Une rangée de points scintillants au bout de chaque aile forme un petit collier. Ce fin papillon se laisse porter par les vents chauds et a atteint presque tous les continents. Ses chenilles se nourrissent de débris de plantes sèches.
    es: Una fila de puntos brillantes al final de cada ala parece un collarcito. Esta fina polilla viaja con los vientos cálidos y ha llegado a casi todos los continentes. Sus orugas comen restos secos de plantas.
    de: Eine Reihe glitzernder Punkte am Flügelende sieht aus wie eine winzige Halskette. Der schlanke Falter reist mit warmen Winden und hat fast jeden Kontinent erreicht. Seine Raupen fressen trockene Pflanzenreste.
  mark:
    en: Two golden bands, and black dots along the wing end
    fr: Deux bandes dorées, points noirs au bout de l'aile
    es: Dos bandas doradas y puntos negros al final del ala
    de: Zwei goldene Binden, schwarze Punkte am Flügelende
  look: slim tan moth with two golden crossbands and a row of black and silver edge dots

Eudonia:
  size: [13, 27]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Eudonia angustea:
  regions: [europe, north-africa-middle-east]
  look: small very narrow grey-brown moth with whitish crosslines and dark marks

Eudonia aphrodes:
  regions: [australia]

Eudonia bisinualis:
  regions: [new-zealand-pacific]

Eudonia cataxesta:
  regions: [new-zealand-pacific]

Eudonia cleodoralis:
  regions: [australia]

Eudonia delunella:
  regions: [europe, north-africa-middle-east]
  look: small white triangular moth with bold black blotches

Eudonia heterosalis:
  regions: [eastern-north-america]
  look: small narrow grey moth with black dashes and pale curved crosslines

Eudonia lacustrata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small chalky grey triangular moth with brownish mottling and a dark X mark

Eudonia leptalaea:
  regions: [new-zealand-pacific]

Eudonia lineola:
  regions: [europe, north-africa-middle-east]

Eudonia mercurella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dark grey-brown mottled moth with white crosslines forming an X near the tip

Eudonia minualis:
  regions: [new-zealand-pacific]

Eudonia octophora:
  regions: [new-zealand-pacific]

Eudonia pallida:
  regions: [europe]
  look: small pale whitish-brown moth with a few dark dots and dashes

Eudonia philerga:
  regions: [new-zealand-pacific]

Eudonia sabulosella:
  regions: [new-zealand-pacific]
  look: narrow sandy buff moth with a few tiny dark dots

Eudonia steropaea:
  regions: [new-zealand-pacific]

Eudonia strigalis:
  regions: [eastern-north-america]
  look: small pale grey moth with fine black lengthwise streaks

Eudonia submarginalis:
  regions: [new-zealand-pacific]
  look: narrow grey-brown moth with dark streaks and pale toothed crosslines

Eudonia truncicolella:
  regions: [europe, northern-asia]
  look: small grey moth heavily peppered black with jagged pale crosslines

Eurrhyparodes:
  size: [15, 22]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia]

Eurrhyparodes bracteolalis:
  look: small purplish-brown moth with irregular pale yellow patches, largest on the hindwings

Eurrhyparodes tricoloralis:
  look: small moth with a patchwork of dark brown and pale yellow blotches

Eurrhypis pollinalis:
  regions: [europe, north-africa-middle-east]
  look: small black moth with two bold white spots on each wing

Eustixia pupula:
  size: [14, 18]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: With black dots on white, it looks like a tiny Dalmatian. Its caterpillar feeds on peppergrass and other plants of the cabbage family.
    fr: Blanc à points noirs, il ressemble à un minuscule dalmatien. Sa chenille mange la passerage et d'autres cousines du chou.
    es: Blanca con puntos negros, parece un dálmata diminuto. Su oruga come mastuerzo y otras plantas de la familia de la col.
    de: Weiß mit schwarzen Punkten sieht er aus wie ein winziger Dalmatiner. Seine Raupe frisst Kresse und andere Verwandte des Kohls.
  mark:
    en: White wings with evenly scattered black dots
    fr: Ailes blanches semées de points noirs bien espacés
    es: Alas blancas con puntos negros bien repartidos
    de: Weiße Flügel mit gleichmäßig verteilten schwarzen Punkten
  look: small white moth with evenly scattered black dots

Evergestis:
  size: [20, 33]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Evergestis extimalis:
  regions: [europe, northern-asia]
  look: pale straw-yellow moth with a rusty brown smudge on the outer edge

Evergestis forficalis:
  name:
    en: Garden Pebble
    fr: Pyrale du chou
    de: Kohlzünsler
  size: [25, 29]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [gardens, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: Vegetable gardens are home to this straw-coloured moth, which flies at dusk. Its caterpillars hide under silk in the hearts of cabbages and nibble the leaves. They spend the winter in cocoons in the soil.
    fr: Ce papillon couleur paille habite les potagers et vole au crépuscule. Ses chenilles se cachent sous de la soie au cœur des choux et grignotent les feuilles. Elles passent l'hiver dans un cocon, sous terre.
    es: Esta polilla color paja vive en los huertos y vuela al anochecer. Sus orugas se esconden bajo seda en el cogollo de las coles y roen las hojas. Pasan el invierno en capullos bajo tierra.
    de: Dieser strohfarbene Falter lebt in Gemüsegärten und fliegt in der Dämmerung. Seine Raupen verstecken sich unter Seide im Herzen von Kohlköpfen und knabbern an den Blättern. Sie überwintern in Kokons im Boden.
  look: straw-coloured moth with slanting brown lines and wings held in a steep roof

Evergestis frumentalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: olive-buff moth marbled with slanting white and brown lines

Evergestis isatidalis:
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth with blurred slanting wavy lines on long wings

Evergestis limbata:
  regions: [europe, north-africa-middle-east]
  look: bright yellow moth with fine brown lines and a broad purplish-brown border

Evergestis pallidata:
  name:
    en: Purple-backed Cabbageworm Moth
  size: [24, 29]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: This straw-coloured moth likes damp ground. Its purplish caterpillars feed together on wintercress, and sometimes on cabbages and turnips.
    fr: Ce papillon couleur paille aime les terrains humides. Ses chenilles violacées mangent en groupe la barbarée, et parfois les choux et les navets.
    es: A esta polilla de color paja le gustan los terrenos húmedos. Sus orugas moradas comen en grupo hierba de Santa Bárbara, y a veces coles y nabos.
    de: Dieser strohgelbe Falter mag feuchte Stellen. Seine violetten Raupen fressen gemeinsam an Barbarakraut, manchmal auch an Kohl und Rüben.
  mark:
    en: Brown lines and rings chequer the straw-yellow wings
    fr: Ailes paille quadrillées de lignes et d'anneaux bruns
    es: Alas pajizas cuadriculadas con líneas y aros pardos
    de: Strohgelbe Flügel mit Gitter aus braunen Linien und Ringen
  look: straw-yellow moth with brown veins, cross lines and linked rings forming a chequered pattern

Evergestis rimosalis:
  regions: [western-north-america, eastern-north-america, central-america]

Filodes fulvidorsalis:
  regions: [southern-asia]

Fissicrambus:
  size: [15, 24]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Fissicrambus haytiellus:
  look: narrow tan grass moth with a thin white stripe, resting head down

Fissicrambus mutabilis:
  regions: [western-north-america, eastern-north-america]
  look: narrow grey-brown grass moth with a dark dot, resting head down

Fumibotys fumalis:
  regions: [western-north-america, eastern-north-america]

Gesneria centuriella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: smoky grey triangular moth with faint crosslines and a dark spot

Glaphyria:
  size: [11, 18]
  regions: [eastern-north-america, central-america, south-america]

Glaphyria fulminalis:
  regions: [eastern-north-america]
  look: tiny brown and ochre moth with white zigzag crosslines

Glaphyria glaphyralis:
  regions: [eastern-north-america]
  look: tiny pale yellow-orange moth with wavy white crosslines

Glaphyria sesquistrialis:
  size: [12, 17]
  colours: [orange, brown, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Thin white lines run like ropes across its yellow-brown wings. Its caterpillars have been found living in the nests of ants.
    fr: De fines lignes blanches traversent ses ailes jaune-brun comme des cordelettes. On a trouvé ses chenilles dans des nids de fourmis.
    es: Unas finas líneas blancas cruzan como cuerdas sus alas amarillentas. Sus orugas se han encontrado viviendo en hormigueros.
    de: Dünne weiße Linien laufen wie Schnüre über seine gelbbraunen Flügel. Seine Raupen hat man in Ameisennestern gefunden.
  mark:
    en: Two looping white lines on orange-tan wings
    fr: Deux lignes blanches sinueuses sur des ailes fauves
    es: Dos líneas blancas sinuosas en alas anaranjadas
    de: Zwei geschwungene weiße Linien auf orangebraunen Flügeln
  look: tiny tan-orange moth with two looping white lines and black edge dots

Glaucocharis dilatella:
  regions: [australia]

Glaucocharis lepidella:
  regions: [new-zealand-pacific]

Glyphodes:
  size: [16, 38]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Glyphodes bicolor:
  look: dark brown moth with large white forewing patches and dark-bordered white hindwings

Glyphodes bivitralis:
  regions: [southern-asia, australia]
  look: chestnut moth with glassy white oval patches and brown-bordered translucent hindwings

Glyphodes caesalis:
  regions: [southern-asia]
  look: straw-yellow moth with an intricate pattern of dark-edged bands and ovals

Glyphodes canthusalis:
  regions: [southern-asia, australia]
  look: pale orange-brown mottled moth with translucent whitish patches and fine dark lines

Glyphodes cosmarcha:
  regions: [australia]
  look: ochre and brown moth with dark-edged translucent lilac-white bands

Glyphodes microta:
  regions: [australia]
  look: small brown moth with translucent white spots and bands

Glyphodes onychinalis:
  size: [16, 22]
  colours: [white, brown]
  regions: [western-north-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Its white wings are marbled with brown, like lace. The caterpillars eat plants with milky or bitter sap, such as swan plant and oleander.
    fr: Ses ailes blanches marbrées de brun font penser à de la dentelle. Les chenilles mangent des plantes à sève laiteuse ou amère, comme le faux cotonnier et le laurier-rose.
    es: Sus alas blancas jaspeadas de marrón parecen de encaje. Las orugas comen plantas de savia lechosa o amarga, como el algodoncillo y la adelfa.
    de: Seine weißen Flügel sind braun marmoriert wie Spitze. Die Raupen fressen Pflanzen mit milchigem oder bitterem Saft, etwa Seidenpflanzen und Oleander.
  mark:
    en: A maze of dark brown double bands on white
    fr: Un dédale de doubles bandes brunes sur fond blanc
    es: Un laberinto de bandas pardas dobles sobre blanco
    de: Ein Gewirr dunkelbrauner Doppelbinden auf Weiß
  look: white moth with an intricate pattern of dark brown double bands

Glyphodes pyloalis:
  regions: [eastern-north-america, north-africa-middle-east, northern-asia, southern-asia]
  look: ochre-brown moth with translucent white bands and white hindwings broadly bordered brown

Glyphodes sibillalis:
  regions: [eastern-north-america, central-america, south-america]
  look: tan moth with dark-outlined translucent white patches and bordered pearly hindwings

Glyphodes stolalis:
  look: brown moth with many slanting iridescent pinkish-white stripes and patches

Hahncappsia pergilvalis:
  look: pale straw-yellow triangular moth with faint wavy brown lines

Heliothela wulfeniana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny blackish-brown moth with a small white spot on each wing

Hellula:
  size: [14, 21]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Hellula hydralis:
  size: [16, 21]
  colours: [brown, grey]
  regions: [australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This Australian moth lays its eggs on cabbages, canola and their relatives. The caterpillar burrows into the heart of the plant and webs the young leaves together.
    fr: Ce papillon australien pond sur les choux, le colza et leurs cousins. La chenille s'enfonce au cœur de la plante et lie les jeunes feuilles avec de la soie.
    es: Esta polilla australiana pone sus huevos en coles, colza y plantas afines. La oruga se mete en el cogollo y une las hojas tiernas con seda.
    de: Dieser australische Falter legt seine Eier an Kohl, Raps und deren Verwandte. Die Raupe bohrt sich ins Herz der Pflanze und verspinnt die jungen Blätter.
  mark:
    en: A dark bean-shaped spot between pale wavy lines
    fr: Une tache sombre en haricot entre des ondes pâles
    es: Una mancha oscura de riñón entre ondas claras
    de: Dunkler Bohnenfleck zwischen hellen Wellenlinien
  look: small grey-brown moth with pale wavy lines and a dark kidney-shaped spot

Hellula rogatalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small yellowish-brown moth with wavy white lines and a dark kidney spot

Hellula undalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small sandy grey moth with wavy pale lines and a dark kidney spot

Helvibotys helvialis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small ochre-yellow triangular moth with thin brown crosslines

Heortia vitessoides:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: pale yellow moth with black bands and streaks and a black-ringed orange abdomen

Herpetogramma:
  size: [17, 36]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Herpetogramma aeglealis:
  regions: [eastern-north-america]
  look: brown to buff moth with jagged pale-edged lines and dark veins

Herpetogramma bipunctalis:
  size: [21, 27]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Two dark dots mark each pale forewing. In warm countries its caterpillars web together the leaves of beet and amaranth.
    fr: Deux points sombres marquent chacune de ses ailes avant pâles. Dans les pays chauds, ses chenilles lient de soie les feuilles de betterave et d'amarante.
    es: Dos puntos oscuros marcan cada una de sus pálidas alas delanteras. En países cálidos, sus orugas unen con seda hojas de remolacha y amaranto.
    de: Zwei dunkle Punkte zieren jeden blassen Vorderflügel. In warmen Ländern verspinnen seine Raupen die Blätter von Rüben und Amarant.
  mark:
    en: Two black spots on the body, between pale wings
    fr: Deux points noirs sur le corps, entre des ailes pâles
    es: Dos puntos negros en el cuerpo, entre alas claras
    de: Zwei schwarze Punkte auf dem Körper, helle Flügel
  look: pale tan moth with dark forewing dots, wavy lines and two black abdominal spots

Herpetogramma fluctuosalis:
  look: pale yellowish-brown moth with wavy grey lines and small dark spots

Herpetogramma licarsisalis:
  name:
    en: Grass Webworm Moth
  size: [20, 26]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [pastures, gardens]
  danger: harmless
  behaviour:
    en: The caterpillars hide in silk tunnels by day and graze at night, sometimes stripping whole pastures of kikuyu grass. It has spread from the tropics to Hawaii, New Zealand and southern Europe.
    fr: Les chenilles se cachent le jour dans des tunnels de soie et broutent la nuit, rasant parfois des prés entiers de kikuyu. L'espèce a gagné Hawaï, la Nouvelle-Zélande et le sud de l'Europe.
    es: Las orugas se ocultan de día en túneles de seda y pastan de noche, y a veces arrasan prados enteros de kikuyo. Se ha extendido a Hawái, Nueva Zelanda y el sur de Europa.
    de: Die Raupen sitzen tags in Seidentunneln und grasen nachts, manchmal ganze Kikuyugras-Weiden ab. Aus den Tropen hat die Art Hawaii, Neuseeland und Südeuropa erreicht.
  mark:
    en: Plain fawn wings with small dark dots and faint lines
    fr: Ailes fauves à petits points sombres et lignes discrètes
    es: Alas leonadas con puntitos oscuros y líneas tenues
    de: Rehbraune Flügel mit dunklen Pünktchen und blassen Linien
  look: plain fawn triangular moth with faint wavy lines and small dark dots

Herpetogramma pertextalis:
  regions: [eastern-north-america]
  look: glossy pale straw moth with many fine zigzag brown lines

Herpetogramma phaeopteralis:
  size: [17, 21]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [pastures, gardens]
  danger: harmless
  behaviour:
    en: Clouds of these dull brown moths rise from lawns in Florida and along the Gulf Coast in late summer. At night their caterpillars chew ragged patches in St Augustine grass.
    fr: En fin d'été, des nuées de ces papillons brun terne s'élèvent des pelouses de Floride et du golfe du Mexique. La nuit, leurs chenilles y broutent le gazon par plaques.
    es: A finales del verano, nubes de estas polillas pardas se alzan de los céspedes de Florida y del golfo de México. De noche, sus orugas dejan calvas en el pasto San Agustín.
    de: Im Spätsommer steigen in Florida und an der Golfküste Wolken dieser mattbraunen Falter aus dem Rasen. Nachts fressen ihre Raupen kahle Stellen ins St.-Augustin-Gras.
  mark:
    en: Dingy brown wings with faint dark wavy lines
    fr: Ailes brun terne à vagues lignes sombres
    es: Alas pardo apagado con tenues ondas oscuras
    de: Trübbraune Flügel mit schwachen dunklen Wellenlinien
  look: small dingy brown triangular moth with faint dark wavy lines and dots

Herpetogramma sphingealis:
  regions: [eastern-north-america]

Herpetogramma thestealis:
  regions: [western-north-america, eastern-north-america]
  look: whitish moth with bold grey-brown zigzag lines and shaded borders

Hileithia magualis:
  size: [14, 19]
  colours: [white, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Cream wings with brown rings and dark front-edge marks
    fr: Ailes crème à anneaux bruns, bord avant taché de sombre
    es: Alas crema con aros pardos y marcas en el borde delantero
    de: Cremeweiß mit braunen Ringen und dunklen Vorderrandflecken
  look: small cream moth with brown lines, ringed spots and dark marks along the front edge

Hodebertia testalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  look: pearly cream moth with thin wavy brown lines and small ring spots

Hyalobathra crenulata:
  look: small orange-brown moth with thin scalloped dark lines and pale fringes

Hyalorista taeniolalis:
  look: small yellow moth with purplish-pink crossbands and border

Hydriris ornatalis:
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: small orange-brown moth with dark-ringed spots, paler hindwings and an upcurled abdomen

Hygraula nitens:
  size: [13, 18]
  colours: [brown, white]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Its caterpillar lives under water in Australian and New Zealand ponds, breathing through gills. It builds a shelter from pieces of the water plants that it eats.
    fr: Sa chenille vit sous l'eau dans les étangs d'Australie et de Nouvelle-Zélande, et respire par des branchies. Elle se bâtit un abri avec des morceaux des plantes qu'elle mange.
    es: Su oruga vive bajo el agua en estanques de Australia y Nueva Zelanda, y respira por branquias. Se hace un refugio con trozos de las plantas que come.
    de: Seine Raupe lebt in Teichen Australiens und Neuseelands unter Wasser und atmet mit Kiemen. Aus Stücken ihrer Futterpflanzen baut sie sich ein Versteck.
  mark:
    en: Uneven white bands and streaks on narrow tan wings
    fr: Bandes et stries blanches inégales sur d'étroites ailes beiges
    es: Bandas y rayas blancas desiguales en alas canela estrechas
    de: Ungleiche weiße Binden auf schmalen hellbraunen Flügeln
  look: small narrow-winged tan moth with irregular white bands and streaks

Hymenia perspectalis:
  name:
    en: Spotted Beet Webworm Moth
  size: [16, 22]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: White dashes and spots break up the brown of this small moth. It sips from flowers by day as well as by night, and often lands under a leaf. Its caterpillars eat beet, chard and amaranth in warm countries all round the world.
    fr: Des traits et des points blancs égaient le brun de ce petit papillon. Il butine de jour comme de nuit et se pose souvent sous une feuille. Ses chenilles mangent betteraves, blettes et amarantes dans les pays chauds du monde entier.
    es: Rayitas y puntos blancos salpican el marrón de esta pequeña polilla. Liba de día y de noche, y suele posarse debajo de una hoja. Sus orugas comen acelga, remolacha y amaranto en países cálidos de todo el mundo.
    de: Weiße Striche und Punkte lockern das Braun dieses kleinen Falters auf. Er saugt bei Tag und Nacht an Blüten und landet oft unter einem Blatt. Seine Raupen fressen in warmen Ländern rund um die Welt Rüben, Mangold und Amarant.
  mark:
    en: Thin, broken white bands on brown wings
    fr: Fines bandes blanches interrompues sur des ailes brunes
    es: Bandas blancas finas y cortadas en alas pardas
    de: Dünne, unterbrochene weiße Binden auf braunen Flügeln
  look: small reddish-brown moth with narrow broken white forewing marks and an uneven white hindwing band

Lamprosema commixta:
  look: small buff moth heavily mottled with dark brown lines and patches

Lamprosema victoriae:
  size: [15, 21]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  mark:
    en: Dark wavy lines and outlined spots on yellowish wings
    fr: Lignes ondulées et taches cernées sur fond jaunâtre
    es: Ondas oscuras y manchas perfiladas en alas amarillentas
    de: Dunkle Wellenlinien und umrandete Flecken auf Gelblich
  look: small pale yellowish moth with dark wavy lines and outlined spots

Leucinodes cordalis:
  size: [22, 30]
  colours: [brown, white]
  regions: [australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: The pink caterpillar tunnels in the berries of poroporo, a wild nightshade, and sometimes in aubergines and tomatoes. The moth rests with its tail curled upwards.
    fr: La chenille rose creuse les baies du poroporo, une morelle sauvage, et parfois les aubergines et les tomates. Le papillon se pose le bout du corps recourbé vers le haut.
    es: La oruga rosada perfora las bayas del poroporo, una solanácea silvestre, y a veces berenjenas y tomates. La polilla descansa con la cola curvada hacia arriba.
    de: Die rosa Raupe bohrt in den Beeren des Poroporo, eines wilden Nachtschattens, manchmal auch in Auberginen und Tomaten. Der Falter ruht mit hochgebogenem Hinterleib.
  mark:
    en: Dark wingtips and a tail curled up
    fr: Bout des ailes sombre, queue recourbée vers le haut
    es: Puntas de las alas oscuras y cola curvada hacia arriba
    de: Dunkle Flügelspitzen, Hinterleib nach oben gekrümmt
  look: pale brown moth with hooked dark wing tips, clear patches and an upcurled abdomen

Leucinodes orbonalis:
  name:
    en: Eggplant Fruit and Shoot Borer
    de: Auberginenfruchtbohrer
  size: [18, 24]
  colours: [white, brown]
  regions: [southern-asia]
  habitats: [gardens, fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: A small round hole in an aubergine often means that this moth's pink caterpillar has been inside. It also tunnels in the shoots, making them droop. The white adult rests under leaves with its tail curled upwards.
    fr: Un petit trou rond dans une aubergine signale souvent le passage de sa chenille rose. Elle creuse aussi les pousses, qui se fanent. Le papillon blanc se repose sous les feuilles, le bout du corps recourbé vers le haut.
    es: Un agujerito redondo en una berenjena suele indicar que su oruga rosada estuvo dentro. También perfora los brotes, que se marchitan. La polilla blanca descansa bajo las hojas con la cola curvada hacia arriba.
    de: Ein kleines rundes Loch in einer Aubergine verrät oft seine rosa Raupe. Sie bohrt auch in den Trieben, die dann welken. Der weiße Falter ruht mit hochgebogenem Hinterleib unter Blättern.
  look: white moth with brown and rusty patches and an upcurled abdomen

Lineodes:
  size: [16, 23]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Lineodes fontella:
  look: slender long-legged tan moth with narrow outstretched wings and an upcurled abdomen

Lineodes integra:
  size: [18, 23]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: It stands on long thin legs with narrow wings spread and its tail curled over its back. The caterpillar rolls the leaves of aubergines, peppers and tomatoes.
    fr: Il se tient sur de longues pattes fines, ses ailes étroites écartées et le bout du corps recourbé sur le dos. Sa chenille roule les feuilles d'aubergine, de poivron et de tomate.
    es: Se posa sobre patas largas y finas, con las alas estrechas abiertas y la cola curvada sobre el dorso. La oruga enrolla hojas de berenjena, pimiento y tomate.
    de: Er steht auf langen dünnen Beinen, die schmalen Flügel gespreizt, den Hinterleib über den Rücken gekrümmt. Die Raupe rollt Blätter von Aubergine, Paprika und Tomate ein.
  mark:
    en: Very narrow swirled wings, tail curled over the back
    fr: Ailes très étroites à volutes, queue recourbée sur le dos
    es: Alas muy estrechas con remolinos, cola curvada sobre el dorso
    de: Sehr schmale, gemaserte Flügel, Hinterleib hochgerollt
  look: long-legged moth with very narrow swirled brown wings and an abdomen curled upwards

Lineodes interrupta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: long-legged brown moth with curved white streaks on narrow wings and an upcurled abdomen

Lipocosma:
  size: [12, 18]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Lipocosma sicalis:
  regions: [eastern-north-america]
  look: tiny whitish moth washed orange-brown with fine curved crosslines

Lipocosmodes fuliginosalis:
  regions: [eastern-north-america]

Loxostege:
  size: [20, 38]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Loxostege albiceralis:
  regions: [western-north-america, central-america]
  look: grey streaked moth with a broad creamy patch along the leading edge

Loxostege allectalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: grey triangular moth with dark spots and a toothed pale outer line

Loxostege cereralis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: grey-brown moth with black and buff streaks and a cream outer band

Loxostege sticticalis:
  name:
    en: Beet Webworm Moth
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: brown triangular moth with a pale central spot and a yellow outer line

Loxostegopsis merrickalis:
  regions: [eastern-north-america]

Lygropia rivulalis:
  size: [16, 20]
  colours: [white, brown]
  regions: [eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: Brown lines join into a net of rounded cells on its whitish wings. It flies in summer in bogs and other wet places.
    fr: Des lignes brunes forment un filet à mailles rondes sur ses ailes blanchâtres. Il vole en été dans les tourbières et autres lieux humides.
    es: Unas líneas marrones forman una red de celdas redondeadas en sus alas blanquecinas. Vuela en verano por turberas y otros lugares húmedos.
    de: Braune Linien bilden auf seinen weißlichen Flügeln ein Netz aus rundlichen Maschen. Er fliegt im Sommer in Mooren und an anderen nassen Orten.
  mark:
    en: A net of thick brown lines on cream wings
    fr: Un réseau d'épaisses lignes brunes sur fond crème
    es: Una red de gruesas líneas pardas en alas crema
    de: Netz aus dicken braunen Linien auf cremeweißen Flügeln
  look: small cream-white moth with a network of thick brown lines

Mabra eryxalis:
  regions: [southern-asia, australia]
  look: tiny yellow-orange moth with purplish-grey outer patches and fine lines

Margarosticha euprepialis:
  regions: [australia]
  look: small orange and white patterned moth with jewelled black dots edging its hindwings

Maruca vitrata:
  size: [22, 28]
  colours: [brown, white]
  regions: [central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields]
  danger: harmless
  behaviour:
    en: Its brown forewings have clear windows. Across the tropics the spotted caterpillars bore into the flowers and pods of cowpeas and other beans.
    fr: Ses ailes avant brunes ont des fenêtres transparentes. Sous les tropiques, ses chenilles tachetées percent les fleurs et les gousses du niébé et d'autres haricots.
    es: Sus alas delanteras marrones tienen ventanas transparentes. En los trópicos, sus orugas moteadas perforan flores y vainas del caupí y de otros frijoles.
    de: Seine braunen Vorderflügel haben durchsichtige Fenster. Überall in den Tropen bohren die gefleckten Raupen in Blüten und Hülsen von Augenbohnen und anderen Bohnen.
  mark:
    en: Brown front wings with clear windows, glassy back wings
    fr: Ailes avant brunes à fenêtres, ailes arrière vitreuses
    es: Alas delanteras pardas con ventanas, traseras transparentes
    de: Braune Vorderflügel mit Fenstern, glasige Hinterflügel
  look: moth with outstretched brown forewings bearing clear windows and glassy brown-tipped hindwings

Mecyna asinalis:
  regions: [europe, north-africa-middle-east]
  look: long-winged grey moth with a dark brown blotch on each forewing

Mecyna flavalis:
  look: yellow moth with wavy grey-brown lines and ring spots

Metasia:
  size: [13, 20]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Metasia capnochroa:
  regions: [australia]
  look: small smoky grey-brown moth with faint dark wavy lines

Metasia dicealis:
  regions: [australia]

Metasia ophialis:
  look: tiny buff-grey moth with strongly looping dark lines

Metasia suppandalis:
  look: tiny ochre-orange moth with thin wavy brown lines

Metasia tiasalis:
  regions: [australia]

Metaxmeste phrygialis:
  regions: [europe]
  habitats: [mountains]
  look: small furry blackish moth with silvery blue-grey bands

Microcrambus:
  size: [10, 19]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Microcrambus biguttellus:
  size: [13, 19]
  colours: [white, yellow]
  regions: [eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This tiny white grass moth has two dark dots on each forewing. It flies in summer in grassy places in eastern North America.
    fr: Ce minuscule papillon blanc porte deux points sombres sur chaque aile avant. Il vole en été dans les lieux herbeux de l'est de l'Amérique du Nord.
    es: Esta diminuta polilla blanca tiene dos puntos oscuros en cada ala delantera. Vuela en verano por los herbazales del este de Norteamérica.
    de: Dieser winzige weiße Graszünsler hat auf jedem Vorderflügel zwei dunkle Punkte. Er fliegt im Sommer an grasigen Stellen im Osten Nordamerikas.
  mark:
    en: Two black dots on each slim white wing
    fr: Deux points noirs sur chaque fine aile blanche
    es: Dos puntos negros en cada ala blanca y fina
    de: Zwei schwarze Punkte auf jedem schmalen weißen Flügel
  look: tiny white snouted moth with thin golden lines and two black dots

Microcrambus elegans:
  size: [12, 15]
  colours: [white, brown]
  regions: [eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Seen from above, the marks on this tiny white moth can look like a little face. It hides in grass by day and comes to lamps on summer nights. Its long snout is really a pair of furry feelers.
    fr: Vus de dessus, les dessins de ce minuscule papillon blanc forment parfois un petit visage. Il se cache dans l'herbe le jour et vient aux lampes les nuits d'été. Son long museau est en fait une paire de palpes velus.
    es: Vistas desde arriba, las marcas de esta diminuta polilla blanca pueden parecer una carita. De día se esconde en la hierba y en las noches de verano acude a las luces. Su largo hocico es en realidad un par de palpos peludos.
    de: Von oben sieht die Zeichnung dieses winzigen weißen Falters oft wie ein Gesichtchen aus. Tagsüber steckt er im Gras, in Sommernächten kommt er ans Licht. Seine lange Schnauze ist eigentlich ein Paar pelziger Taster.
  mark:
    en: A brown half-moon across the back of white wings
    fr: Un croissant brun sur le dos des ailes blanches
    es: Una media luna parda sobre el dorso de las alas blancas
    de: Brauner Halbmond quer über den weißen Flügeln
  look: tiny white snouted moth with a brown crescent across the back and dotted wing edge

Microcrambus minor:
  regions: [eastern-north-america]
  look: tiny narrow whitish grass moth with brown patches and crosslines

Microtheoris ophionalis:
  size: [10, 15]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  mark:
    en: A pale snaking line near the end of brown wings
    fr: Une ligne pâle sinueuse au bout des ailes brunes
    es: Una línea clara sinuosa al final de las alas pardas
    de: Helle Schlangenlinie nahe dem Ende brauner Flügel
  look: minute reddish-brown moth with yellowish veins and a pale wavy outer line

Microtheoris vibicalis:
  size: [9, 13]
  colours: [yellow, red, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  mark:
    en: Two slanting red-purple bands on pale yellow
    fr: Deux bandes obliques pourpres sur fond jaune pâle
    es: Dos bandas oblicuas púrpuras sobre amarillo claro
    de: Zwei schräge purpurrote Binden auf Hellgelb
  look: minute pale yellow moth with two slanting reddish-purple bands

Mimorista subcostalis:
  look: small yellow moth with wavy brown lines and brown shading

Mimoschinia rufofascialis:
  size: [14, 19]
  colours: [red, brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: Reddish bands cross the pale wings of this moth of dry, open country. Its caterpillar eats the unripe seeds of mallows and hollyhocks.
    fr: Des bandes rousses barrent les ailes pâles de ce papillon des terrains secs et ouverts. Sa chenille mange les graines encore vertes des mauves et des roses trémières.
    es: Unas bandas rojizas cruzan las alas pálidas de esta polilla de terrenos secos y abiertos. Su oruga come semillas verdes de malvas y malvarrosas.
    de: Rötliche Binden queren die hellen Flügel dieses Falters trockener, offener Gegenden. Seine Raupe frisst unreife Samen von Malven und Stockrosen.
  mark:
    en: Slanting red-brown bands on cream wings
    fr: Bandes obliques brun-rouge sur des ailes crème
    es: Bandas oblicuas rojizas en alas crema
    de: Schräge rotbraune Binden auf cremeweißen Flügeln
  look: small cream moth with slanting reddish-brown bands and patches

Mnesictena flavidalis:
  regions: [new-zealand-pacific]

Musotima:
  size: [13, 20]
  colours: [brown]
  regions: [europe, northern-asia, southern-asia, australia, new-zealand-pacific]

Musotima nitidalis:
  regions: [europe, australia, new-zealand-pacific]
  look: small brown moth with white spots, dark-edged white lines and scalloped wings

Musotima ochropteralis:
  regions: [australia, new-zealand-pacific]
  look: small orange-ochre moth with fine crosslines and slightly hooked wings

Nacoleia:
  size: [13, 22]
  colours: [brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Nacoleia amphicedalis:
  regions: [australia]
  look: small whitish moth heavily patterned with brown patches and wavy lines

Nacoleia charesalis:
  look: dull brown moth with dark wavy lines and small ring spots

Nacoleia mesochlora:
  regions: [australia]
  look: small pale buff moth with brown mottling and wavy dark lines

Nacoleia rhoeoalis:
  size: [14, 19]
  colours: [brown, grey]
  regions: [australia]
  habitats: [woods, gardens]
  danger: harmless
  mark:
    en: Speckled grey-brown wings with dark wavy lines and rings
    fr: Ailes gris-brun mouchetées, à ondes et anneaux sombres
    es: Alas pardas moteadas con ondas y aros oscuros
    de: Graubraun gesprenkelt, mit dunklen Wellen und Ringen
  look: small speckled grey-brown moth with dark wavy lines and outlined spots

Nascia acutellus:
  regions: [eastern-north-america]

Nausinoe:
  size: [20, 32]
  colours: [brown, yellow, white]
  regions: [sub-saharan-africa, southern-asia, australia]

Nausinoe geometralis:
  regions: [sub-saharan-africa, southern-asia, australia]
  look: yellow-brown finely lined moth with dark-edged translucent white patches

Nausinoe perspectata:
  regions: [southern-asia, australia]

Neocataclysta magnificalis:
  regions: [eastern-north-america]

Nephrogramma reniculalis:
  regions: [eastern-north-america]
  look: small grey-brown moth with a white-outlined kidney mark on each forewing

Nevrina procopia:
  regions: [southern-asia, australia]
  look: moth with orange dark-spotted wing bases and dark purplish outer wings rayed white

Nomophila:
  size: [22, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Nomophila corticalis:
  regions: [southern-asia, australia]
  look: long narrow grey-brown moth with dark blotches, wings folded flat

Nomophila nearctica:
  name:
    en: Lucerne Moth
  size: [24, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: It folds its long wings so tightly that it looks like a splinter on legs. This moth springs up from lawns and fields, where its caterpillars eat grass and clover. It is a traveller, and moves far north in summer.
    fr: Il replie si bien ses longues ailes qu'on dirait une écharde sur pattes. Ce papillon jaillit des pelouses et des champs, où ses chenilles mangent l'herbe et le trèfle. C'est un voyageur, qui remonte loin au nord en été.
    es: Pliega tanto sus largas alas que parece una astilla con patas. Esta polilla salta de céspedes y campos, donde sus orugas comen hierba y trébol. Es viajera, y en verano llega muy al norte.
    de: Er faltet seine langen Flügel so eng, dass er wie ein Splitter auf Beinen aussieht. Er fliegt aus Rasen und Feldern auf, wo seine Raupen Gras und Klee fressen. Im Sommer wandert er weit nach Norden.
  mark:
    en: Long, narrow overlapped wings with dark figure-of-eight blotches
    fr: Longues ailes étroites superposées, taches sombres en 8
    es: Alas largas, estrechas y solapadas, con manchas en 8
    de: Lange, schmale, überlappende Flügel mit dunklen Achten
  look: long narrow brown moth with overlapped wings and dark figure-of-eight blotches

Nomophila noctuella:
  name:
    fr: Pyrale de la luzerne
    de: Wanderzünsler
  size: [26, 32]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: At rest it lays one wing over the other and looks long and narrow. It is a great traveller, flying from the Mediterranean to northern Europe, in some years in huge numbers.
    fr: Au repos, elle croise ses ailes l'une sur l'autre et paraît longue et étroite. Grande voyageuse, elle remonte de la Méditerranée au nord de l'Europe, en masse certaines années.
    es: 'En reposo monta un ala sobre la otra y se ve larga y estrecha. Es una gran viajera: vuela del Mediterráneo al norte de Europa, algunos años en masa.'
    de: In Ruhe legt er die Flügel übereinander und wirkt lang und schmal. Er wandert vom Mittelmeer bis nach Nordeuropa, in manchen Jahren in riesiger Zahl.
  mark:
    en: Dark double blotches on long, narrow overlapped wings
    fr: Doubles taches sombres sur de longues ailes superposées
    es: Manchas oscuras dobles en alas largas y solapadas
    de: Dunkle Doppelflecken auf langen, überlappenden Flügeln
  look: long narrow brown moth with overlapping wings, dark kidney-shaped blotches and long legs

Nymphula:
  habitats: [ponds, marshes]

Nymphula nitidulata:
  regions: [europe, northern-asia]
  look: small shining white moth with looping brown bands and yellowish borders

Oenobotys vinotinctalis:
  regions: [eastern-north-america, central-america]

Omiodes:
  size: [17, 26]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Omiodes diemenalis:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: small orange-yellow moth with dark brown wavy bands and borders

Omiodes indicata:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: small orange-brown moth with thin wavy blackish lines across spread wings

Orocrambus:
  size: [18, 45]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [meadows, pastures]

Orocrambus angustipennis:
  regions: [new-zealand-pacific]
  look: long narrow pale ochre grass moth with whitish streaks and pointed wings

Orocrambus cyclopicus:
  regions: [new-zealand-pacific]

Orocrambus flexuosellus:
  size: [19, 26]
  colours: [brown, white]
  regions: [new-zealand-pacific]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Found only in New Zealand, it flits up from lawns and paddocks all summer. Its caterpillar eats both native grasses and those that settlers brought.
    fr: Propre à la Nouvelle-Zélande, il s'envole des pelouses et des prés tout l'été. Sa chenille mange aussi bien les herbes du pays que celles apportées par les colons.
    es: Solo vive en Nueva Zelanda, donde revolotea por céspedes y prados todo el verano. Su oruga come tanto hierbas nativas como las que llevaron los colonos.
    de: Er lebt nur in Neuseeland und flattert dort den ganzen Sommer aus Rasen und Koppeln auf. Seine Raupe frisst heimische Gräser ebenso wie eingeführte.
  mark:
    en: A long white stripe, with a zigzag near the wingtip
    fr: Une longue rayure blanche, un zigzag au bout de l'aile
    es: Una larga raya blanca y un zigzag cerca de la punta
    de: Langer weißer Streif, Zickzack nahe der Flügelspitze
  look: slim brown snouted moth with a white lengthwise stripe and zigzag line near the tip

Orocrambus ramosellus:
  regions: [new-zealand-pacific]

Orocrambus vittellus:
  regions: [new-zealand-pacific]

Orocrambus vulgaris:
  regions: [new-zealand-pacific]

Ostrinia:
  size: [20, 35]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]

Ostrinia furnacalis:
  size: [22, 32]
  colours: [yellow, brown]
  regions: [northern-asia, southern-asia, australia]
  habitats: [fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: In Asia, this moth's caterpillars bore into the stalks and cobs of maize. The adults hide in the fields by day. A courting male rubs his wings against his body to whisper a song too high for our ears.
    fr: En Asie, les chenilles de ce papillon percent les tiges et les épis de maïs. Les adultes se cachent le jour dans les champs. Pour séduire, le mâle frotte ses ailes contre son corps et murmure un chant trop aigu pour nos oreilles.
    es: En Asia, las orugas de esta polilla perforan los tallos y las mazorcas del maíz. Los adultos se esconden de día en los campos. Al cortejar, el macho frota las alas contra el cuerpo y susurra un canto demasiado agudo para nosotros.
    de: In Asien bohren die Raupen dieses Falters in Stängeln und Kolben von Mais. Die Falter verstecken sich tagsüber im Feld. Beim Werben reibt das Männchen die Flügel am Körper und flüstert ein Lied, das für uns zu hoch ist.
  look: yellowish triangular moth with brown zigzag lines

Ostrinia nubilalis:
  name:
    en: European Corn Borer Moth
    fr: Pyrale du maïs
    es: Taladro del maíz
    de: Maiszünsler
  size: [24, 33]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [fields]
  danger: harmless
  behaviour:
    en: The caterpillars of this plain moth tunnel inside maize stalks until they snap in the wind. They spend the winter in the stubble. Many farmers fight them with tiny wasps, which lay their own eggs inside the moth's eggs.
    fr: Les chenilles de ce papillon discret creusent les tiges de maïs, qui finissent par casser au vent. Elles passent l'hiver dans les chaumes. Beaucoup d'agriculteurs les combattent avec de minuscules guêpes qui pondent dans les œufs du papillon.
    es: Las orugas de esta discreta polilla taladran los tallos del maíz hasta que el viento los parte. Pasan el invierno en el rastrojo. Muchos agricultores las combaten con avispas diminutas que ponen sus huevos dentro de los de la polilla.
    de: Die Raupen dieses schlichten Falters bohren in Maisstängeln, bis sie im Wind knicken. Sie überwintern in den Stoppeln. Viele Bauern bekämpfen sie mit winzigen Wespen, die ihre Eier in die Eier des Falters legen.
  mark:
    en: Zigzag cross lines on straw-yellow or brown wings
    fr: Lignes en zigzag sur des ailes paille ou brunes
    es: Líneas en zigzag en alas pajizas o pardas
    de: Zickzacklinien auf strohgelben oder braunen Flügeln
  look: pale yellow or brown triangular moth with zigzag cross lines
  forms:
    female: pale straw-yellow triangular moth with thin brown zigzag cross lines
    male: grey-brown triangular moth with jagged yellow bands and a small yellow patch
  larvaLook: pinkish-grey caterpillar with small brown spots and a dark head, inside a maize stalk

Ostrinia penitalis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: orange-brown triangular moth with zigzag darker lines and a dusky central smudge

Palpita:
  size: [20, 45]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Palpita flegia:
  regions: [eastern-north-america, central-america, south-america]
  look: large satin white moth with a blue-grey leading edge

Palpita freemanalis:
  regions: [eastern-north-america]
  look: translucent white moth with an orange-brown leading edge

Palpita illibalis:
  regions: [eastern-north-america]
  look: translucent white moth lightly dusted with grey-brown specks

Palpita magniferalis:
  size: [22, 28]
  colours: [grey, white, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Dark blotches on pale grey hide it well on bark. Its caterpillar eats ash leaves, so it lives in woods where ash trees grow.
    fr: 'Ses taches sombres sur fond gris pâle le cachent bien sur l''écorce. Sa chenille mange les feuilles du frêne : il vit donc dans les bois où pousse cet arbre.'
    es: Sus manchas oscuras sobre gris claro la ocultan bien en la corteza. Su oruga come hojas de fresno, así que vive en bosques con ese árbol.
    de: Dunkle Flecken auf hellem Grau tarnen ihn gut auf Rinde. Seine Raupe frisst Eschenblätter, darum lebt er in Wäldern mit Eschen.
  mark:
    en: Whitish wings heavily blotched with dark brown
    fr: Ailes blanchâtres très tachées de brun foncé
    es: Alas blanquecinas muy manchadas de pardo oscuro
    de: Weißliche Flügel mit vielen dunkelbraunen Flecken
  look: greyish-white moth heavily blotched with dark brown and black on spread wings

Palpita nigropunctalis:
  regions: [northern-asia, southern-asia]
  look: translucent white moth with an ochre leading edge and small black dots

Palpita quadristigmalis:
  size: [25, 31]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Its see-through white wings have a brown front edge with a few tiny dark dots. The caterpillar feeds on privet hedges.
    fr: Ses ailes blanches translucides ont un bord avant brun, avec quelques minuscules points sombres. Sa chenille se nourrit dans les haies de troène.
    es: Sus alas blancas translúcidas tienen el borde delantero marrón, con unos puntitos oscuros. La oruga come en los setos de aligustre.
    de: Seine durchscheinend weißen Flügel haben einen braunen Vorderrand mit ein paar dunklen Pünktchen. Die Raupe frisst an Ligusterhecken.
  mark:
    en: See-through white wings with a rusty front edge
    fr: Ailes blanches translucides à bord avant roux
    es: Alas blancas translúcidas con borde delantero rojizo
    de: Durchscheinend weiße Flügel mit rostigem Vorderrand
  look: translucent white moth with a rusty front edge and four tiny black dots

Palpita vitrealis:
  name:
    fr: Pyrale du jasmin
    es: Polilla del jazmín
  size: [27, 31]
  colours: [white, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: This glassy white moth lives around the Mediterranean and sometimes wanders far north. Its green caterpillars eat the tender shoots of olive trees and jasmine.
    fr: Ce papillon d'un blanc vitreux vit autour de la Méditerranée et s'aventure parfois loin au nord. Ses chenilles vertes mangent les jeunes pousses d'olivier et de jasmin.
    es: Esta polilla de un blanco cristalino vive en torno al Mediterráneo y a veces viaja muy al norte. Sus orugas verdes comen brotes tiernos de olivo y jazmín.
    de: Dieser glasig weiße Falter lebt am Mittelmeer und wandert manchmal weit nach Norden. Seine grünen Raupen fressen zarte Triebe von Ölbaum und Jasmin.
  mark:
    en: Satin-white see-through wings with an orange-brown front edge
    fr: Ailes blanc satiné translucides à bord avant fauve
    es: Alas satinadas translúcidas con borde delantero anaranjado
    de: Seidenweiße, glasige Flügel mit orangebraunem Vorderrand
  look: translucent satin-white moth with an orange-brown front edge and tiny black dots

Pantographa limata:
  name:
    fr: Enrouleuse du tilleul
  size: [32, 40]
  colours: [yellow, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The caterpillar cuts partway across a basswood leaf and rolls the flap into a hanging cone. It lives and feeds inside during late summer.
    fr: La chenille entaille une feuille de tilleul et roule le morceau en un cornet pendant. Elle y vit et s'y nourrit à la fin de l'été.
    es: La oruga corta a medias una hoja de tilo y enrolla el trozo como un cucurucho colgante. Dentro vive y come a finales del verano.
    de: Die Raupe schneidet ein Lindenblatt ein und rollt den Lappen zu einer hängenden Tüte. Darin wohnt und frisst sie im Spätsommer.
  mark:
    en: Pointed cream wings with olive blotches and a violet-brown patch
    fr: Ailes crème pointues, taches olive et plage brun violacé
    es: Alas crema en punta, con manchas oliva y una zona violácea
    de: Spitze cremegelbe Flügel, oliv und violettbraun gefleckt
  look: cream moth with olive-brown outlined blotches and a violet-brown patch on pointed wings

Paracorsia repandalis:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Parapediasia decorellus:
  regions: [eastern-north-america]
  look: narrow pale grass moth with orange-brown crosslines and golden fringes

Parapediasia teterrellus:
  size: [15, 21]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, northern-asia]
  habitats: [pastures, gardens]
  danger: harmless
  behaviour:
    en: At dusk the females flutter low over lawns and drop their eggs into the grass. The caterpillars are fond of bluegrass, and the species has spread from America to Japan.
    fr: Au crépuscule, les femelles volettent au ras des pelouses et y laissent tomber leurs œufs. Les chenilles aiment le pâturin, et l'espèce est passée d'Amérique au Japon.
    es: Al anochecer, las hembras revolotean sobre el césped y dejan caer sus huevos. A las orugas les gusta la poa, y la especie ha pasado de América a Japón.
    de: In der Dämmerung flattern die Weibchen tief über den Rasen und lassen ihre Eier fallen. Die Raupen mögen Rispengras, und die Art ist von Amerika bis nach Japan gelangt.
  mark:
    en: Slim tan wings ending in a row of black dots
    fr: Fines ailes beiges terminées par un rang de points noirs
    es: Alas finas canela con una fila de puntos negros al final
    de: Schmale beige Flügel mit schwarzer Punktreihe am Ende
  look: slim tan snouted moth with faint orange-brown cross lines and black edge dots

Parapoynx:
  size: [12, 30]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes]

Parapoynx allionealis:
  size: [15, 23]
  colours: [white, brown, orange]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This white moth with orange-brown bands stays near ponds in eastern North America. Its caterpillar lives under water on watermilfoil and other plants.
    fr: Ce papillon blanc à bandes brun orangé reste près des étangs de l'est de l'Amérique du Nord. Sa chenille vit sous l'eau, sur le myriophylle et d'autres plantes.
    es: Esta polilla blanca con bandas anaranjadas vive junto a estanques del este de Norteamérica. Su oruga vive bajo el agua, en la milenrama acuática y otras plantas.
    de: Dieser weiße Falter mit orangebraunen Binden bleibt an Teichen im Osten Nordamerikas. Seine Raupe lebt unter Wasser an Tausendblatt und anderen Pflanzen.
  mark:
    en: Whitish wings with tan bands and orange edges
    fr: Ailes blanchâtres à bandes beiges et bords orange
    es: Alas blanquecinas con bandas canela y bordes naranjas
    de: Weißliche Flügel mit beigen Binden und orangem Saum
  look: small whitish moth with tan bands, thin dark lines and orange margins

Parapoynx badiusalis:
  size: [16, 23]
  colours: [white, brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Chestnut bands decorate its white wings. The caterpillar breathes with feathery gills and lives on pondweed in lakes, wrapped in bits of leaf.
    fr: Des bandes châtain ornent ses ailes blanches. La chenille respire par des branchies plumeuses et vit sur les potamots des lacs, enveloppée de bouts de feuille.
    es: Unas bandas castañas adornan sus alas blancas. La oruga respira por branquias plumosas y vive en las espigas de agua de los lagos, envuelta en trozos de hoja.
    de: Kastanienbraune Binden schmücken seine weißen Flügel. Die Raupe atmet mit fedrigen Kiemen und lebt, in Blattstücke gehüllt, am Laichkraut der Seen.
  mark:
    en: Bold brown bands on white, with orange-yellow borders
    fr: Nettes bandes brunes sur blanc, bordure jaune orangé
    es: Bandas pardas marcadas sobre blanco, borde anaranjado
    de: Kräftige braune Binden auf Weiß, orangegelber Saum
  look: small white moth with brown bands and orange-yellow wing borders

Parapoynx crisonalis:
  look: small pale ochre moth with wavy white and brown bands and dark dots

Parapoynx diminutalis:
  size: [12, 19]
  colours: [white, brown, orange]
  regions: [eastern-north-america, central-america, sub-saharan-africa, southern-asia, australia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Its underwater caterpillar eats hydrilla, a weed that chokes lakes. The moth has travelled with aquarium plants, and reached Florida from Asia in the 1970s.
    fr: Sa chenille aquatique mange l'hydrille, une plante qui étouffe les lacs. Ce papillon asiatique voyage avec les plantes d'aquarium et a atteint la Floride dans les années 1970.
    es: Su oruga acuática come hidrila, una maleza que ahoga los lagos. Esta polilla asiática viaja con las plantas de acuario y llegó a Florida en los años setenta.
    de: Seine Unterwasserraupe frisst Grundnessel, die ganze Seen zuwuchert. Der asiatische Falter reist mit Aquarienpflanzen und erreichte in den 1970er-Jahren Florida.
  mark:
    en: Wavy tan bands and fine black marks on white
    fr: Bandes beiges ondulées et fins traits noirs sur blanc
    es: Bandas canela onduladas y trazos negros sobre blanco
    de: Wellige beige Binden und feine schwarze Striche auf Weiß
  look: tiny white moth with wavy tan bands and fine black marks

Parapoynx fluctuosalis:
  look: small narrow-winged white moth with slanting ochre bands edged in black

Parapoynx maculalis:
  size: [18, 25]
  colours: [white, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Some are white with dark patches and others are dusky all over. The caterpillars live in the water and cut their shelters from water-lily leaves.
    fr: Certains sont blancs à taches sombres, d'autres tout gris. Les chenilles vivent dans l'eau et découpent leur abri dans des feuilles de nénuphar.
    es: Unas son blancas con manchas oscuras y otras son grises del todo. Las orugas viven en el agua y recortan su refugio en hojas de nenúfar.
    de: Manche sind weiß mit dunklen Flecken, andere ganz düster gefärbt. Die Raupen leben im Wasser und schneiden sich ihr Versteck aus Seerosenblättern.
  mark:
    en: 'Male: grey-black blotches on narrow white wings'
    fr: 'Mâle : taches gris-noir sur d''étroites ailes blanches'
    es: 'Macho: manchas negruzcas en alas blancas estrechas'
    de: 'Männchen: grauschwarze Flecken auf schmalen weißen Flügeln'
  look: narrow-winged white moth with grey-black blotches, or plain grey-brown

Parapoynx obscuralis:
  regions: [eastern-north-america]
  look: small whitish moth dusted brown with black lines and orange-edged hindwings

Parapoynx seminealis:
  regions: [eastern-north-america]

Parapoynx stagnalis:
  look: tiny white moth with broken pale ochre bands and black specks

Parapoynx stratiotata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small tawny moth with a dark-ringed white dot and dark-lined white hindwings

Paratalanta pandalis:
  regions: [europe, northern-asia]
  look: silky pale yellowish moth with wavy grey-brown lines and shaded borders

Patania balteata:
  look: ochre-yellow moth with faint wavy brown lines and a small dark spot

Patania ruralis:
  name:
    fr: Pyrale du houblon
  size: [28, 40]
  colours: [yellow, white, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: In the right light, its wings shimmer pink and gold like the inside of a shell. Its caterpillar lives in a rolled nettle leaf. To escape danger, it can curl into a wheel and roll away backwards.
    fr: Sous une bonne lumière, ses ailes ont des reflets roses et dorés, comme l'intérieur d'un coquillage. Sa chenille vit dans une feuille d'ortie roulée. Pour fuir, elle peut se mettre en roue et rouler en arrière.
    es: Con buena luz, sus alas brillan en rosa y oro como el interior de una concha. Su oruga vive en una hoja de ortiga enrollada. Para huir, puede hacerse una rueda y rodar hacia atrás.
    de: Im richtigen Licht schimmern seine Flügel rosa und golden wie das Innere einer Muschel. Seine Raupe lebt in einem gerollten Nesselblatt. Auf der Flucht kann sie sich zum Rad krümmen und rückwärts davonrollen.
  mark:
    en: Pale wings with a pearly shine and grey waves
    fr: Ailes pâles à reflets nacrés et ondes grises
    es: Alas claras con brillo de nácar y ondas grises
    de: Helle Flügel mit Perlmuttglanz und grauen Wellen
  look: pale straw moth with a pearly sheen and wavy grey lines on spread wings

Patania silicalis:
  regions: [eastern-north-america, central-america, south-america]
  look: plain yellowish-tan moth with faint crosslines and small dark marks

Pediasia:
  size: [20, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Pediasia contaminella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow sandy brown grass moth with a tiny dot, resting head down

Pediasia luteella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow plain ochre-yellow grass moth with a long snout

Pediasia trisecta:
  regions: [western-north-america, eastern-north-america]
  look: narrow greyish-tan grass moth with pale veins and dark smudges

Perispasta caeculalis:
  size: [16, 21]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This small dark moth has a pale, curved window in each forewing. It is easily flushed from meadows by day, and its English name honours the American naturalist Titian Peale.
    fr: Ce petit papillon sombre a une fenêtre pâle et courbe sur chaque aile avant. Il s'envole facilement des prés en journée, et son nom anglais honore le naturaliste américain Titian Peale.
    es: Esta pequeña polilla oscura tiene una ventana pálida y curva en cada ala delantera. De día se espanta fácilmente en los prados, y su nombre inglés honra al naturalista Titian Peale.
    de: Dieser kleine dunkle Falter hat in jedem Vorderflügel ein helles, gebogenes Fenster. Tags fliegt er leicht aus Wiesen auf, und sein englischer Name ehrt den Naturforscher Titian Peale.
  mark:
    en: Dark brown wings with white fringes and slightly hooked tips
    fr: Ailes brun foncé à franges blanches, un peu crochues
    es: Alas pardo oscuro con flecos blancos y puntas algo curvas
    de: Dunkelbraune Flügel, weiße Fransen, leicht gebogene Spitzen
  look: small dark brown moth with white fringes, slightly hooked tips and a pale forewing patch

Petrophila:
  size: [11, 24]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams]

Petrophila bifascialis:
  size: [12, 22]
  colours: [white, orange, brown]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Two orange-brown bands cross its wings, and a row of glittering black spots looks like a jumping spider's eyes. The caterpillar scrapes algae from stones in fast streams.
    fr: Deux bandes brun orangé barrent ses ailes, et une rangée de points noirs brillants imite les yeux d'une araignée sauteuse. La chenille racle les algues sur les pierres des rivières rapides.
    es: Dos bandas anaranjadas cruzan sus alas, y una fila de puntos negros brillantes parece los ojos de una araña saltarina. La oruga raspa algas de las piedras en arroyos rápidos.
    de: Zwei orangebraune Binden queren seine Flügel, und eine Reihe glitzernder schwarzer Punkte wirkt wie Springspinnenaugen. Die Raupe schabt in schnellen Bächen Algen von Steinen.
  mark:
    en: Orange-brown bands on white, black beads edging the back wings
    fr: Bandes fauves sur blanc, perles noires aux ailes arrière
    es: Bandas ocres sobre blanco, cuentas negras en las alas traseras
    de: Orangebraune Binden auf Weiß, schwarze Perlen am Hinterflügel
  look: small white moth with orange-brown bands and black metallic spots lining the hindwing

Petrophila canadensis:
  regions: [eastern-north-america]
  look: small grey-brown and white banded moth with jewelled black spots on its hindwing edges

Petrophila confusalis:
  regions: [western-north-america]
  look: small moth banded grey, tan and white with metallic black spots lining the hindwings

Petrophila fulicalis:
  regions: [eastern-north-america]

Petrophila jaliscalis:
  size: [14, 22]
  colours: [brown, grey, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Named after Jalisco in Mexico, it lives along rivers north to Texas and California. Its caterpillar grazes algae beneath a silk sheet on a rock under water.
    fr: Nommé d'après le Jalisco, au Mexique, il suit les rivières jusqu'au Texas et en Californie. Sa chenille broute les algues sous un voile de soie, sur un rocher immergé.
    es: Debe su nombre a Jalisco, en México, y vive junto a los ríos hasta Texas y California. Su oruga come algas bajo una lámina de seda, en una roca sumergida.
    de: Er ist nach Jalisco in Mexiko benannt und lebt an Flüssen bis Texas und Kalifornien. Seine Raupe weidet unter einer Seidendecke Algen von Steinen im Wasser ab.
  mark:
    en: Reddish bands, and black beads edging the back wings
    fr: Bandes rougeâtres, perles noires aux ailes arrière
    es: Bandas rojizas y cuentas negras en las alas traseras
    de: Rötliche Binden, schwarze Perlen am Hinterflügelrand
  look: small moth with reddish bands and a row of black metallic spots on the hindwing edge

Pilocrocis ramentalis:
  regions: [eastern-north-america, central-america, south-america]
  look: dark grey-brown moth with thin white wavy lines across spread wings

Platytes alpinella:
  regions: [europe, northern-asia]
  look: narrow brown grass moth with a white streak, zigzag lines and hooked tips

Platytes cerussella:
  regions: [europe, north-africa-middle-east]
  look: tiny brown or whitish grass moth with two zigzag crosslines

Polygrammodes flavidalis:
  regions: [eastern-north-america]
  look: pale yellow moth with rows of wavy ochre-brown lines and spots

Prooedema inscisalis:
  regions: [southern-asia, australia]

Psammotis pulveralis:
  regions: [europe, northern-asia]
  look: small powdery ochre moth with faint darker crosslines

Psara obscuralis:
  look: dull grey-brown moth with faint wavy lines and small dark spots

Pycnarmon cribrata:
  regions: [sub-saharan-africa, southern-asia, australia]
  look: small white moth with black dots and lines and a black-spotted abdomen

Pygospila tyres:
  regions: [southern-asia, australia]
  look: black moth with many pearly white spots and a white-striped body

Pyrausta:
  size: [11, 26]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Pyrausta acrionalis:
  size: [14, 18]
  colours: [purple, red, yellow]
  regions: [eastern-north-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: This little wine-red and yellow moth lives in eastern North America. Its caterpillars eat mint, so it turns up in herb gardens.
    fr: 'Ce petit papillon lie-de-vin et jaune vit dans l''est de l''Amérique du Nord. Ses chenilles mangent la menthe : on le croise donc parmi les herbes aromatiques.'
    es: Esta polillita de color vino y amarillo vive en el este de Norteamérica. Sus orugas comen menta, por eso aparece en los huertos de aromáticas.
    de: Dieser kleine weinrot-gelbe Falter lebt im Osten Nordamerikas. Seine Raupen fressen Minze, darum taucht er in Kräutergärten auf.
  mark:
    en: Red-purple wings with yellow flecks and a yellow fringe
    fr: Ailes pourpres tachetées de jaune, frange jaune
    es: Alas púrpuras con motas y fleco amarillos
    de: Purpurrote Flügel mit gelben Tupfen und gelben Fransen
  look: tiny reddish-purple triangular moth with scattered yellow patches and a yellow fringe

Pyrausta aerealis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small olive-grey moth with a faint pale outer band

Pyrausta aurata:
  name:
    fr: Pyrale de la menthe
    es: Polilla de la menta
    de: Goldzünsler
  size: [15, 20]
  colours: [purple, yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, dry-grassland]
  danger: harmless
  behaviour:
    en: A pot of mint or marjoram is enough to bring this purple and gold moth to your garden. It flits about in the sunshine and perches on the leaves. Its caterpillars happily eat the strong-smelling herbs that put most insects off.
    fr: Un pot de menthe ou d'origan suffit à attirer ce papillon pourpre et or dans ton jardin. Il volette au soleil et se pose sur les feuilles. Ses chenilles mangent volontiers ces herbes dont l'odeur forte repousse la plupart des insectes.
    es: Una maceta de menta u orégano basta para atraer a tu jardín a esta polilla púrpura y dorada. Revolotea al sol y se posa en las hojas. Sus orugas comen con gusto esas hierbas cuyo olor ahuyenta a casi todos los insectos.
    de: Ein Topf Minze oder Dost genügt, um diesen purpur-goldenen Falter in deinen Garten zu locken. Er schwirrt in der Sonne umher und sitzt auf den Blättern. Seine Raupen fressen gern die duftenden Kräuter, die viele Insekten abschrecken.
  mark:
    en: One main golden spot on each purple-brown front wing
    fr: Une seule grande tache dorée par aile avant pourprée
    es: Una mancha dorada principal en cada ala delantera púrpura
    de: Ein größerer Goldfleck je purpurbraunem Vorderflügel
  look: tiny purple-brown moth with one main golden forewing spot and a golden hindwing band

Pyrausta bicoloralis:
  size: [14, 19]
  colours: [orange, brown, purple]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its wings are two-toned, yellow-orange near the body and purplish brown at the edge. It comes to lights in eastern North America through the summer.
    fr: Ses ailes sont bicolores, jaune orangé près du corps et brun violacé au bord. Il vient aux lampes tout l'été dans l'est de l'Amérique du Nord.
    es: 'Sus alas son de dos colores: anaranjadas junto al cuerpo y pardo violáceo en el borde. Acude a las luces todo el verano en el este de Norteamérica.'
    de: Seine Flügel sind zweifarbig, am Körper gelborange und am Rand violettbraun. Im Osten Nordamerikas kommt er den ganzen Sommer ans Licht.
  mark:
    en: Wings yellow-orange near the body, purplish-brown beyond
    fr: Ailes jaune orangé près du corps, brun violacé ensuite
    es: Alas anaranjadas junto al cuerpo y luego pardo violáceo
    de: Flügel innen gelborange, außen purpurbraun
  look: tiny moth with yellow-orange inner wings and purplish-brown outer wings

Pyrausta californicalis:
  regions: [western-north-america]
  look: small orange-brown moth with darker wavy lines and black-banded orange hindwings

Pyrausta dapalis:
  regions: [western-north-america]
  look: small dark grey-brown moth with bright red black-bordered hindwings

Pyrausta despicata:
  name:
    fr: Pyrale du plantain
  size: [14, 20]
  colours: [brown, grey, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: This small brown moth whizzes over short, dry turf in the sunshine and is hard to follow. When it settles, look for straw-coloured bands on its hind wings. Its caterpillars live in silk tunnels at the foot of plantains.
    fr: Ce petit papillon brun file au soleil sur les pelouses sèches, et il est dur à suivre. Quand il se pose, cherche les bandes couleur paille de ses ailes arrière. Ses chenilles vivent dans des tunnels de soie au pied du plantain.
    es: Esta polillita parda zumba al sol sobre pastos cortos y secos, y cuesta seguirla. Cuando se pose, busca las bandas color paja de sus alas traseras. Sus orugas viven en túneles de seda al pie del llantén.
    de: Dieser kleine braune Falter schwirrt in der Sonne über kurzen, trockenen Rasen und ist schwer zu verfolgen. Wenn er sitzt, achte auf die strohgelben Binden der Hinterflügel. Seine Raupen leben in Seidengängen am Fuß von Wegerich.
  mark:
    en: Dull brown, with straw-coloured bands on the back wings
    fr: Brun terne, bandes paille sur les ailes arrière
    es: Pardo apagado, con bandas pajizas en las alas traseras
    de: Mattbraun, mit strohgelben Binden auf den Hinterflügeln
  look: small mottled grey-brown moth with straw-coloured bands on dark hindwings

Pyrausta falcatalis:
  look: small purplish-brown moth with golden-yellow spots and a curved hindwing band

Pyrausta inornatalis:
  size: [12, 16]
  colours: [red, purple]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Its forewings are plain deep pink, without any pattern. The caterpillars eat the flowers of sages, and it has spread across the United States with garden plants.
    fr: Ses ailes avant sont d'un rose vif uni, sans aucun dessin. Les chenilles mangent les fleurs des sauges, et il s'est répandu aux États-Unis avec les plantes de jardin.
    es: Sus alas delanteras son de un rosa intenso, sin ningún dibujo. Las orugas comen flores de salvia, y se ha extendido por Estados Unidos con las plantas de jardín.
    de: Seine Vorderflügel sind einfarbig tiefrosa, ganz ohne Muster. Die Raupen fressen Salbeiblüten, und mit Gartenpflanzen hat er sich in den USA ausgebreitet.
  mark:
    en: Deep pink front wings with no markings
    fr: Ailes avant rose vif, sans aucun dessin
    es: Alas delanteras rosa intenso, sin dibujos
    de: Tiefrosa Vorderflügel ganz ohne Zeichnung
  look: tiny triangular moth with unmarked deep pinkish-red forewings

Pyrausta laticlavia:
  size: [14, 19]
  colours: [purple, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Broad pink-purple stripes on yellow make this tiny moth easy to know. In gardens of the southern United States its caterpillar feeds on rosemary.
    fr: De larges bandes rose pourpre sur fond jaune rendent ce petit papillon facile à reconnaître. Dans les jardins du sud des États-Unis, sa chenille mange le romarin.
    es: Unas franjas anchas de color púrpura sobre amarillo delatan a esta polillita. En los jardines del sur de Estados Unidos, su oruga come romero.
    de: Breite purpurrosa Streifen auf Gelb machen diesen Winzling leicht kenntlich. In Gärten im Süden der USA frisst seine Raupe Rosmarin.
  mark:
    en: Wide pink-purple bands and front edge on yellow
    fr: Larges bandes et bord avant rose pourpre sur fond jaune
    es: Anchas bandas y borde delantero rosados sobre amarillo
    de: Breite purpurrosa Binden und Vorderrand auf Gelb
  look: tiny yellow moth with broad pinkish-purple bands and front edge

Pyrausta nigrata:
  regions: [europe]
  look: small black moth with a wavy white band across every wing

Pyrausta niveicilialis:
  regions: [eastern-north-america]
  look: small blackish moth with crisp snow-white fringes on its wings

Pyrausta orphisalis:
  size: [14, 18]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: It visits flowers in sunshine, showing an orange spot on each forewing and an orange bar behind. The caterpillars eat bee balm and other mints.
    fr: Il butine au soleil, avec une tache orange sur chaque aile avant et une barre orange derrière. Les chenilles mangent la monarde et d'autres cousines de la menthe.
    es: Visita flores al sol, luciendo una mancha naranja en cada ala delantera y una barra naranja detrás. Las orugas comen monarda y otras parientes de la menta.
    de: Er besucht bei Sonne Blüten und zeigt vorn je einen orangen Fleck, hinten eine orange Binde. Die Raupen fressen Indianernessel und andere Minzgewächse.
  mark:
    en: Orange spot on front wings, orange band on back wings
    fr: Tache orange aux ailes avant, bande orange à l'arrière
    es: Mancha naranja en las alas delanteras, banda en las traseras
    de: Oranger Fleck vorn, orange Binde auf den Hinterflügeln
  look: tiny dark reddish-brown moth with an orange forewing spot and orange hindwing band

Pyrausta ostrinalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small purple moth with a pale yellow band and yellow spots

Pyrausta phoenicealis:
  look: small orange-yellow moth with irregular purplish-red bands on its wings

Pyrausta pseuderosnealis:
  look: small dull reddish moth with faint yellowish crosslines

Pyrausta pseudonythesalis:
  look: small orange-yellow moth with reddish wavy lines and outer band

Pyrausta purpuralis:
  name:
    fr: Pyrale pourprée
    de: Purpurroter Zünsler
  size: [16, 22]
  colours: [purple, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: A broken row of golden spots crosses its purple wings. It flies by day and night over dry grassland, where its caterpillar eats thyme and wild mint.
    fr: Une rangée de taches dorées traverse ses ailes pourpres. Elle vole jour et nuit sur les pelouses sèches, où sa chenille mange le thym et la menthe sauvage.
    es: Una fila de manchas doradas cruza sus alas púrpuras. Vuela de día y de noche por pastos secos, donde su oruga come tomillo y menta silvestre.
    de: Eine Reihe goldener Flecken quert seine purpurnen Flügel. Er fliegt tags und nachts über Trockenrasen, wo seine Raupe Thymian und wilde Minze frisst.
  mark:
    en: A row of three golden spots across each purple wing
    fr: Un rang de trois taches dorées par aile pourpre
    es: Una fila de tres manchas doradas en cada ala púrpura
    de: Drei Goldflecken in einer Reihe je Purpurflügel
  look: tiny crimson-purple moth with a forewing band of three golden spots

Pyrausta rubricalis:
  regions: [western-north-america, eastern-north-america]
  look: small reddish-brown moth with a wavy yellowish outer line

Pyrausta sanguinalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small yellow moth with two broad crimson-pink bands

Pyrausta signatalis:
  size: [15, 20]
  colours: [red, purple, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Its wings are the colour of raspberries, but that is not what it eats. The spotted caterpillar lives in the flower heads of bee balm and horsemint.
    fr: Ses ailes ont la couleur des framboises, mais il n'en mange pas. Sa chenille tachetée vit dans les fleurs des monardes.
    es: Sus alas son de color frambuesa, pero no come esa fruta. La oruga moteada vive en las flores de las monardas.
    de: Seine Flügel sind himbeerrot, doch Himbeeren frisst er nicht. Die getupfte Raupe lebt in den Blütenköpfen von Indianernesseln.
  mark:
    en: Thin cream lines and a cream spot on pink
    fr: Fines lignes et tache crème sur fond rose
    es: Líneas finas y una mancha crema sobre rosa
    de: Dünne Linien und ein Fleck in Creme auf Rosa
  look: small raspberry-pink moth with thin wavy cream lines and a cream spot

Pyrausta subsequalis:
  regions: [western-north-america, eastern-north-america]
  look: small orange-brown moth with dark marks and black-banded orange hindwings

Pyrausta tyralis:
  size: [14, 18]
  colours: [red, purple, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This crimson and yellow moth sips from flowers in broad daylight. In Florida its caterpillar feeds on wild coffee bushes.
    fr: Ce papillon cramoisi et jaune butine en plein jour. En Floride, sa chenille se nourrit sur un arbuste appelé café sauvage.
    es: Esta polilla carmesí y amarilla liba flores a plena luz del día. En Florida, su oruga come un arbusto llamado café silvestre.
    de: Dieser karminrot-gelbe Falter saugt am hellen Tag an Blüten. In Florida frisst seine Raupe an Sträuchern des Wilden Kaffees.
  mark:
    en: Wavy yellow-orange bands on wine-red wings
    fr: Bandes ondulées jaune orangé sur des ailes bordeaux
    es: Bandas onduladas anaranjadas en alas color vino
    de: Wellige gelborange Binden auf weinroten Flügeln
  look: tiny wine-red moth with wavy yellow-orange bands

Pyrausta unifascialis:
  regions: [western-north-america, eastern-north-america]
  look: small dark grey-brown moth with one pale band across each wing

Pyrausta volupialis:
  size: [17, 22]
  colours: [red, purple, white]
  regions: [western-north-america, central-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Two thin white lines cross its deep pink wings. It has become common in Californian gardens, where the caterpillar feeds on rosemary.
    fr: Deux fines lignes blanches traversent ses ailes rose foncé. Il est devenu commun dans les jardins de Californie, où sa chenille vit sur le romarin.
    es: Dos finas líneas blancas cruzan sus alas de color rosa oscuro. Se ha vuelto común en los jardines de California, donde la oruga vive en el romero.
    de: Zwei dünne weiße Linien queren seine dunkelrosa Flügel. In Kaliforniens Gärten ist er häufig geworden, dort lebt die Raupe an Rosmarin.
  mark:
    en: Two thin white lines across deep pink wings
    fr: Deux fines lignes blanches sur des ailes rose vif
    es: Dos líneas blancas finas en alas rosa intenso
    de: Zwei dünne weiße Querlinien auf tiefrosa Flügeln
  look: small deep pink moth with two thin white cross lines

Samea baccatalis:
  size: [20, 26]
  colours: [brown, yellow, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, meadows]
  danger: harmless
  mark:
    en: Golden-brown wings with many dark-edged pale spots
    fr: Ailes brun doré à nombreuses taches pâles cernées
    es: Alas pardo dorado con muchas manchas claras perfiladas
    de: Goldbraune Flügel mit vielen dunkel umrandeten hellen Flecken
  look: golden-brown moth with many dark-edged translucent pale spots

Samea ecclesialis:
  size: [18, 23]
  colours: [brown, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Rows of glassy white patches chequer its brown wings. It is common at lights in Florida and tropical America, and its caterpillar eats a weed called Mexican clover.
    fr: Des rangées de taches blanches vitreuses quadrillent ses ailes brunes. Il vient souvent aux lampes en Floride et en Amérique tropicale, et sa chenille mange une petite herbe, la richardie.
    es: Filas de manchas blancas y vidriosas cuadriculan sus alas marrones. Acude mucho a las luces en Florida y la América tropical, y su oruga come una hierba llamada richardia.
    de: Reihen glasig weißer Flecken würfeln seine braunen Flügel. In Florida und im tropischen Amerika kommt er oft ans Licht, und seine Raupe frisst das Wildkraut Richardia.
  mark:
    en: Glassy white patches and chequered fringes on brown wings
    fr: Taches vitreuses et franges à damier sur fond brun
    es: Manchas vítreas y flecos a cuadros en alas pardas
    de: Glasige Flecken und gescheckte Fransen an braunen Flügeln
  look: brown moth with many glassy white dark-edged patches and chequered fringes

Samea multiplicalis:
  size: [15, 21]
  colours: [brown, white]
  regions: [eastern-north-america, central-america, south-america, australia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Its caterpillars eat floating plants such as water lettuce and salvinia ferns. People took it to Australia to help clear these weeds from lakes.
    fr: Ses chenilles mangent des plantes flottantes, comme la laitue d'eau et la salvinie. On l'a introduit en Australie pour aider à en débarrasser les lacs.
    es: Sus orugas comen plantas flotantes, como la lechuga de agua y la salvinia. La llevaron a Australia para ayudar a limpiar los lagos de esas malezas.
    de: Seine Raupen fressen Schwimmpflanzen wie Wassersalat und Schwimmfarn. Man brachte ihn nach Australien, um Seen von diesen Pflanzen zu befreien.
  mark:
    en: Rows of pale spots between dark lines on tan
    fr: Rangs de taches pâles entre des lignes sombres sur beige
    es: Filas de manchas claras entre líneas oscuras sobre canela
    de: Helle Fleckenreihen zwischen dunklen Linien auf Hellbraun
  look: small tan moth with dark lines and rows of pale translucent spots

Sameodes cancellalis:
  size: [19, 24]
  colours: [brown, yellow, white]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Rows of pearly windows chequer its yellow-brown wings. It lives across the warm lands from Africa through Asia to Australia.
    fr: Des rangées de fenêtres nacrées quadrillent ses ailes jaune-brun. Il vit dans les pays chauds, de l'Afrique à l'Asie et à l'Australie.
    es: Filas de ventanas nacaradas cuadriculan sus alas de color ocre. Vive en tierras cálidas, desde África hasta Asia y Australia.
    de: Reihen perlmuttfarbener Fenster würfeln seine gelbbraunen Flügel. Er lebt in warmen Ländern von Afrika über Asien bis Australien.
  mark:
    en: A lattice of white spots on yellow-brown wings
    fr: Un treillis de taches blanches sur des ailes ocre
    es: Una celosía de manchas blancas en alas ocres
    de: Gitter aus weißen Flecken auf gelbbraunen Flügeln
  look: ochre-brown moth with a lattice of dark-edged translucent white spots

Saucrobotys futilalis:
  regions: [western-north-america, eastern-north-america]
  look: dull orange-brown triangular moth with faint saw-toothed lines

Schoenobius:
  habitats: [marshes]

Schoenobius gigantella:
  regions: [europe, northern-asia]
  look: large long-snouted ochre-brown moth with dark dots or a dark lengthwise stripe

Scirpophaga incertulas:
  name:
    en: Yellow Stem Borer
  size: [20, 34]
  colours: [yellow, brown]
  regions: [northern-asia, southern-asia]
  habitats: [fields]
  rarity: 2
  danger: harmless
  behaviour:
    en: Asian rice farmers know this pale moth well. Its caterpillar lives inside a rice stem and eats it hollow, so that the ear turns white and empty. The mother covers her eggs with a blanket of hair from her own tail.
    fr: Les riziculteurs d'Asie connaissent bien ce papillon pâle. Sa chenille vit dans une tige de riz et la vide, si bien que l'épi reste blanc et creux. La mère couvre ses œufs d'une couverture faite de ses propres poils.
    es: Los arroceros de Asia conocen bien a esta pálida polilla. Su oruga vive dentro de un tallo de arroz y lo vacía, y la espiga queda blanca y sin grano. La madre tapa sus huevos con una manta de sus propios pelos.
    de: Asiens Reisbauern kennen diesen blassen Falter gut. Seine Raupe höhlt einen Reishalm aus, sodass die Rispe weiß und leer bleibt. Die Mutter deckt ihre Eier mit Haaren von ihrem eigenen Hinterleib zu.
  look: pointed straw-yellow moth with one black dot on each forewing

Sclerocona acutellus:
  regions: [eastern-north-america, europe, northern-asia]

Scoparia:
  size: [13, 26]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Scoparia ambigualis:
  regions: [europe]
  look: small grey-brown triangular moth with pale crosslines and a dark figure-eight mark

Scoparia basalis:
  regions: [western-north-america, eastern-north-america]
  look: small narrow pale grey moth with dark dashes and brownish spots

Scoparia biplagialis:
  size: [13, 18]
  colours: [grey, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Grey wings with a dark blotch by the front edge
    fr: Ailes grises à tache sombre près du bord avant
    es: Alas grises con una mancha oscura junto al borde delantero
    de: Graue Flügel mit dunklem Fleck am Vorderrand
  look: small narrow triangular grey moth with black dashes and a blotch near the front edge

Scoparia cinereomedia:
  regions: [eastern-north-america]
  look: small grey moth with an ashy central band and blackish marks

Scoparia diphtheralis:
  regions: [new-zealand-pacific]

Scoparia pyralella:
  regions: [europe]
  look: small white and brown moth with ochre-filled dark spots

Scoparia subfusca:
  look: long-winged dusty grey-brown moth with faint markings on its wings

Sericoplaga externalis:
  regions: [eastern-north-america]

Siga liris:
  regions: [south-america]
  look: large stout pale turquoise-green moth with translucent white spots edged in dark red

Sitochroa:
  size: [22, 34]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Sitochroa chortalis:
  regions: [western-north-america, eastern-north-america]
  look: pale whitish-buff moth with fine wavy brown lines

Sitochroa palealis:
  name:
    de: Möhrenzünsler
  size: [26, 34]
  colours: [white, yellow, green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: This pale, greenish moth flies up from dry meadows where wild carrot grows. When the flower heads curl up like little birds' nests, its spotted caterpillars live inside. Each spins a silk tube there and eats the seeds.
    fr: Ce papillon vert pâle s'envole des prés secs où pousse la carotte sauvage. Quand les fleurs se referment comme de petits nids, ses chenilles tachetées habitent dedans. Chacune y file un tube de soie et mange les graines.
    es: Esta polilla verde pálido sale de los prados secos donde crece la zanahoria silvestre. Cuando las flores se cierran como niditos, sus orugas moteadas viven dentro. Cada una teje allí un tubo de seda y se come las semillas.
    de: Dieser blassgrüne Falter fliegt aus trockenen Wiesen mit Wilder Möhre auf. Wenn sich die Dolden wie kleine Vogelnester schließen, wohnen seine gefleckten Raupen darin. Jede spinnt dort eine Seidenröhre und frisst die Samen.
  mark:
    en: Pale greenish-yellow wings with faint dark veins
    fr: Ailes jaune verdâtre pâle à nervures un peu sombres
    es: Alas amarillo verdoso claro con venas algo oscuras
    de: Blass grüngelbe Flügel mit zarten dunklen Adern
  look: pale sulphur or greenish-white triangular moth with faint dark veins

Sitochroa verticalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: yellow-ochre moth with wavy brown lines and dark veins beneath

Sparagmia gonoptera:
  regions: [central-america, south-america]

Spoladea recurvalis:
  name:
    en: Hawaiian Beet Webworm Moth
  size: [20, 24]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: A white stripe runs right across this small brown moth. It flits up from low plants by day and visits flowers, and its caterpillars web the leaves of beet and spinach. Tiny as it is, it can cross seas on the wind.
    fr: Une rayure blanche traverse ce petit papillon brun. Il s'envole des plantes basses en journée et butine, et ses chenilles tissent sur les feuilles de betterave et d'épinard. Malgré sa taille, il peut franchir des mers avec le vent.
    es: Una raya blanca cruza de lado a lado a esta polillita marrón. De día sale de las plantas bajas y visita flores, y sus orugas tejen en hojas de acelga y espinaca. Aunque es pequeña, puede cruzar mares con el viento.
    de: Ein weißer Streifen läuft quer über diesen kleinen braunen Falter. Er fliegt tagsüber aus niedrigen Pflanzen auf, und seine Raupen verspinnen Rüben- und Spinatblätter. So klein er ist, kann er mit dem Wind Meere überqueren.
  mark:
    en: One wide white band across dark brown wings
    fr: Une large bande blanche sur des ailes brun foncé
    es: Una ancha banda blanca en alas pardo oscuro
    de: Eine breite weiße Binde über dunkelbraunen Flügeln
  look: small dark brown triangular moth with a bold white band across all wings

Sufetula hemiophthalma:
  look: tiny grey-brown moth with wavy whitish lines and dark marks along the leading edge

Synclera jarbusalis:
  look: translucent white moth with a lacework of ochre-brown bands

Syngamia florella:
  size: [14, 19]
  colours: [brown, orange, yellow]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Bright yellow-orange patches and a red-orange body make it look like a tiny butterfly. It visits flowers by day, and its caterpillar eats buttonweeds.
    fr: Avec ses taches jaune orangé et son corps rouge orangé, on dirait un minuscule papillon de jour. Il butine au soleil, et sa chenille mange de petites herbes cousines du caféier.
    es: Con sus manchas anaranjadas y su cuerpo rojizo parece una mariposa diminuta. Visita flores de día, y su oruga come hierbas parientes del cafeto.
    de: Mit gelborangen Flecken und rotorangem Leib wirkt er wie ein winziger Tagfalter. Er besucht tags Blüten, und seine Raupe frisst Kräuter aus der Kaffee-Verwandtschaft.
  mark:
    en: Big yellow spots on dark wings, red-orange body
    fr: Grosses taches jaunes sur ailes sombres, corps rouge orangé
    es: Grandes manchas amarillas en alas oscuras, cuerpo rojizo
    de: Große gelbe Flecken auf dunklen Flügeln, orangeroter Körper
  look: small dark moth with large yellow-orange spots and a red abdomen with silver rings

Talanga sexpunctalis:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: yellow moth with reddish forewing markings and black jewelled spots on whitish hindwings

Talanga tolumnialis:
  regions: [australia]
  look: yellow moth with red-brown forewing patches and metallic black spots on the hindwing edge

Terastia meticulosalis:
  regions: [eastern-north-america, central-america, south-america]
  look: mottled brown moth with long narrow wings and a knobbly upcurled abdomen

Thisanotia chrysonuchella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown peppered grass moth with white veins and two rusty crosslines

Udea:
  size: [16, 29]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Udea alpinalis:
  regions: [europe]
  look: grey-brown moth with a pale forewing patch and dark-bordered white hindwings

Udea ferrugalis:
  name:
    fr: Botys ferrugineux
  size: [18, 22]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This rusty little moth migrates north through Europe and is seen most in autumn. Its caterpillar is not fussy and eats burdock, mint, strawberry and many other plants.
    fr: Ce petit papillon rouille migre vers le nord de l'Europe et se voit surtout en automne. Peu difficile, sa chenille mange bardane, menthe, fraisier et bien d'autres plantes.
    es: Esta polillita de color óxido migra hacia el norte de Europa y se ve sobre todo en otoño. Su oruga come bardana, menta, fresa y muchas otras plantas.
    de: Dieser kleine rostfarbene Falter wandert durch Europa nach Norden und zeigt sich vor allem im Herbst. Seine Raupe frisst Klette, Minze, Erdbeere und vieles mehr.
  mark:
    en: Two dark spots on each rusty wing, pointed snout
    fr: Deux taches sombres par aile rousse, museau pointu
    es: Dos manchas oscuras en cada ala rojiza, hocico en punta
    de: Zwei dunkle Flecken je rostrotem Flügel, spitze Schnauze
  look: small rusty triangular moth with two dark forewing spots and a pointed snout

Udea fulvalis:
  look: tawny orange-brown triangular moth with dark wavy lines and ring spots

Udea lutealis:
  regions: [europe, northern-asia]
  look: pale creamy yellow triangular moth with faint ochre lines and rings

Udea numeralis:
  regions: [europe, north-africa-middle-east]
  look: grey-buff triangular moth with two darker spots and a toothed crossline

Udea olivalis:
  regions: [europe]
  look: olive grey-brown triangular moth with a squarish white spot and smaller white flecks

Udea prunalis:
  regions: [europe, northern-asia]
  look: grey-brown triangular moth with dark kidney spots and a finely toothed line

Udea rubigalis:
  size: [16, 21]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This little tan triangle is a regular at porch lights until late in autumn. Its see-through green caterpillars tie leaves together with silk and feed inside. They like celery, but will eat dozens of other plants, even in greenhouses.
    fr: Ce petit triangle beige fréquente les lampes jusque tard en automne. Ses chenilles vertes et translucides attachent des feuilles avec de la soie et mangent dedans. Elles aiment le céleri et des dizaines d'autres plantes, même en serre.
    es: Este triangulito pardo acude a las lámparas hasta bien entrado el otoño. Sus orugas, verdes y translúcidas, atan hojas con seda y comen dentro. Les gusta el apio, pero también decenas de plantas más, incluso en invernaderos.
    de: Dieses kleine hellbraune Dreieck sitzt bis in den Spätherbst an Lampen. Seine durchscheinend grünen Raupen binden Blätter mit Seide zusammen und fressen darin. Sie mögen Sellerie, aber auch Dutzende andere Pflanzen, sogar im Gewächshaus.
  mark:
    en: Faint dark rings on rusty-tan wings, pointed snout
    fr: Vagues anneaux sombres sur ailes fauves, museau pointu
    es: Aros oscuros tenues en alas canela, hocico en punta
    de: Blasse dunkle Ringe auf rostbeigen Flügeln, spitze Schnauze
  look: small rusty-tan triangular moth with a snout and faint dark rings and lines

Uresiphita:
  phrase:
    en: a broom moth
    fr: une pyrale du genêt
    es: una polilla de la retama
    de: ein Ginsterzünsler
  size: [25, 37]
  colours: [brown, yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The caterpillar does not sting, but it stores poison from the plants that it eats. Never put one in your mouth, and wash your hands after touching it.
    fr: La chenille ne pique pas, mais elle garde en elle le poison de ses plantes. Ne la mets jamais à la bouche, et lave-toi les mains après l'avoir touchée.
    es: La oruga no pica, pero guarda el veneno de las plantas que come. Nunca te la lleves a la boca, y lávate las manos después de tocarla.
    de: Die Raupe brennt nicht, speichert aber das Gift ihrer Futterpflanzen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  adultDanger: harmless
  larvaLook: green or orange caterpillar with black and white warts and sparse long white hairs

Uresiphita gilvata:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, new-zealand-pacific]
  look: a brown triangular moth with black-bordered yellow hindwings

Uresiphita maorialis:
  regions: [new-zealand-pacific]

Uresiphita ornithopteralis:
  regions: [australia]
  look: dark grey-brown snouted moth with orange-yellow hindwings bordered in black

Uresiphita reversalis:
  size: [27, 34]
  colours: [brown, orange, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, scrub]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Plain brown at rest, this moth shows orange hind wings when it flies. Its spotty caterpillars feed in loose webs on broom, lupins and wild indigo. They need not hide, for they store the plants' bitter poison in their skin.
    fr: Tout brun au repos, ce papillon montre en vol des ailes arrière orange. Ses chenilles tachetées mangent dans des toiles lâches, sur les genêts et les lupins. Elles n'ont pas à se cacher, car leur peau garde le poison amer de ces plantes.
    es: Parda en reposo, esta polilla enseña al volar unas alas traseras naranjas. Sus orugas moteadas comen en telas flojas sobre retamas y lupinos. No necesitan esconderse, pues guardan en la piel el veneno amargo de esas plantas.
    de: In Ruhe schlicht braun, zeigt dieser Falter im Flug orange Hinterflügel. Seine getupften Raupen fressen in lockeren Gespinsten an Ginster und Lupinen. Verstecken müssen sie sich nicht, denn sie speichern das bittere Gift der Pflanzen in ihrer Haut.
  mark:
    en: Rusty front wings with two dots, orange-yellow back wings
    fr: Ailes avant rousses à deux points, ailes arrière jaunes
    es: Alas delanteras rojizas con dos puntos, traseras amarillas
    de: Rostbraune Vorderflügel mit zwei Punkten, gelbe Hinterflügel
  look: triangular rusty-brown moth with two dark dots and bright orange-yellow hindwings

Urola nivalis:
  size: [15, 23]
  colours: [white]
  regions: [eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This little moth gleams like white satin, with a thin golden hem. It rests among grasses and shrubs by day, holding its wings like a steep roof. Look for it beside a lamp on warm summer nights.
    fr: Ce petit papillon luit comme du satin blanc, avec un fin ourlet doré. Le jour, il se repose dans les herbes et les buissons, les ailes en toit pointu. Cherche-le près d'une lampe par les chaudes nuits d'été.
    es: Esta polillita reluce como el satén blanco, con un fino borde dorado. De día descansa entre hierbas y arbustos, con las alas en forma de tejado. Búscala junto a una lámpara en las noches cálidas de verano.
    de: Dieser kleine Falter glänzt wie weißer Satin mit feinem Goldsaum. Tagsüber ruht er in Gras und Büschen, die Flügel wie ein steiles Dach. Such ihn in warmen Sommernächten neben einer Lampe.
  mark:
    en: Satin-white wings with a golden fringe and one dot
    fr: Ailes blanc satiné, frange dorée et un seul point
    es: Alas blanco satinado con fleco dorado y un punto
    de: Seidenweiße Flügel mit goldenen Fransen und einem Punkt
  look: shining satin-white moth with a golden-brown fringe and one tiny dark dot on the back

Xanthophysa psychicalis:
  regions: [eastern-north-america]
