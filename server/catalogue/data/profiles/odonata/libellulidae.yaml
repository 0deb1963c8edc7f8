# Model-written. See docs/catalogue.md.
Libellulidae:
  name:
    en: Skimmers and darters
    fr: Libellulidés
    es: Libelúlidos
    de: Segellibellen
  phrase:
    en: a skimmer dragonfly
    fr: une libellule
    es: una libélula
    de: eine Segellibelle
  size: [15, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes, streams]
  danger: harmless
  dangerNote:
    en: It has no sting and will not hurt you, even if it lands on you.
    fr: Elle n'a pas de dard et ne te fera aucun mal, même si elle se pose sur toi.
    es: No tiene aguijón y no te hará daño, aunque se pose sobre ti.
    de: Sie hat keinen Stachel und tut dir nichts, auch wenn sie auf dir landet.
  behaviour:
    en: Most of these dragonflies watch from a sunny perch near water, dart out to catch an insect and return to the same spot. Males are often brighter than females. The young hunt underwater with a lip that shoots out to grab prey.
    fr: La plupart de ces libellules guettent depuis un perchoir ensoleillé près de l'eau, foncent sur un insecte et reviennent au même endroit. Les mâles sont souvent plus colorés que les femelles. Les larves chassent sous l'eau en dépliant d'un coup leur lèvre.
    es: Casi todas estas libélulas vigilan desde un sitio soleado junto al agua, salen a atrapar un insecto y vuelven al mismo lugar. Los machos suelen ser más vistosos que las hembras. Las crías cazan bajo el agua con un labio que sale disparado.
    de: Die meisten Segellibellen spähen von einem sonnigen Sitzplatz am Wasser, schnappen ein Insekt und kehren zurück. Die Männchen sind oft bunter als die Weibchen. Die Larven jagen unter Wasser mit einer Lippe, die blitzschnell vorschießt.
  look: stout red, blue or brown dragonfly perched on a stick with wings held flat
  larvaLook: squat brown underwater nymph or empty skin with big eyes, wing buds and long legs

Acisoma:
  size: [24, 30]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Acisoma inflatum:
  name:
    en: Stout Pintail
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small pale blue dragonfly marbled black, with swollen abdomen narrowing to a thin tip

Acisoma panorpoides:
  colours: [blue, black, white]
  regions: [northern-asia, southern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Its body is swollen in front and thin as a pin behind, like a little trumpet. Pale blue with black scribbles, it makes short flights among marsh plants.
    fr: Son corps est renflé devant et fin comme une épingle derrière, telle une petite trompette. Bleu pâle griffonné de noir, elle fait de petits vols parmi les plantes des marais.
    es: Su cuerpo es hinchado por delante y fino como un alfiler por detrás, como una trompetita. Celeste con garabatos negros, hace vuelos cortos entre las plantas del pantano.
    de: Ihr Hinterleib ist vorn dick und hinten nadeldünn wie eine kleine Trompete. Hellblau mit schwarzem Gekritzel fliegt sie kurze Strecken zwischen Sumpfpflanzen.
  mark:
    en: A swollen tail that narrows suddenly to a pin
    fr: Queue renflée qui s'affine d'un coup en épingle
    es: Cola hinchada que se afina de golpe como un alfiler
    de: Bauchiger Hinterleib, der plötzlich nadeldünn wird
  look: tiny pale blue dragonfly with black scribbles and a bulbous abdomen narrowing to a pin

Aethriamanta:
  size: [25, 33]
  regions: [sub-saharan-africa, southern-asia, australia]

Aethriamanta aethra:
  regions: [southern-asia]

Aethriamanta brevipennis:
  name:
    en: Scarlet Marsh Hawk
  regions: [southern-asia]
  look: small stubby dragonfly with blackish thorax, scarlet abdomen and dark wing bases

Aethriamanta circumsignata:
  name:
    en: Square-spot Basker
  regions: [australia]

Aethriamanta gracilis:
  name:
    en: Pond Adjudant
  regions: [southern-asia]

Aethriamanta nymphaeae:
  regions: [australia]
  look: small stocky dragonfly with dark-striped reddish abdomen and dark hindwing base marks

Agrionoptera insignis:
  size: [36, 42]
  colours: [red, black, yellow]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, tropical-forests]
  danger: harmless
  behaviour:
    en: Most red dragonflies love the sun, but this slim one keeps to shady forest pools. It sits still on a twig for a long time.
    fr: La plupart des libellules rouges aiment le soleil, mais celle-ci, toute fine, préfère les mares ombragées en forêt. Elle reste longtemps immobile sur une brindille.
    es: Casi todas las libélulas rojas aman el sol, pero esta, muy delgada, prefiere las pozas sombreadas del bosque. Se queda mucho rato quieta en una ramita.
    de: Die meisten roten Libellen lieben die Sonne, diese schlanke aber schattige Waldtümpel. Sie sitzt lange reglos auf einem Zweig.
  mark:
    en: Thin red black-tipped tail, dark chest mottled with yellow
    fr: Fine queue rouge à bout noir, thorax marbré de jaune
    es: Cola fina roja de punta negra, tórax moteado de amarillo
    de: Dünner roter Leib mit schwarzem Ende, gelb gescheckte Brust
  look: slender dragonfly with thin red black-tipped abdomen and dark thorax mottled with yellow

Anatya:
  regions: [central-america, south-america]

Anatya guttata:
  regions: [central-america, south-america]

Brachydiplax:
  size: [25, 38]
  colours: [blue, black]
  regions: [northern-asia, southern-asia, australia]

Brachydiplax chalybea:
  colours: [blue, brown, black]
  regions: [northern-asia, southern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The powder-blue male has rusty sides and a black tail tip. He guards a stem at a weedy pond in Asia and dashes at every rival.
    fr: Le mâle bleu poudré a les flancs rouille et le bout de la queue noir. Il garde une tige dans une mare herbeuse d'Asie et fonce sur chaque rival.
    es: El macho, azul empolvado, tiene los costados color óxido y la punta negra. Vigila un tallo en un estanque de Asia y se lanza contra cada rival.
    de: Das puderblaue Männchen hat rostfarbene Seiten und eine schwarze Spitze. Es bewacht einen Halm an einem krautigen Teich Asiens und stürzt sich auf jeden Rivalen.
  mark:
    en: 'Male: powder blue, with tawny sides and amber wing bases'
    fr: 'Mâle : bleu poudré, flancs fauves et base des ailes ambrée'
    es: 'Macho: azul empolvado, costados leonados, base de las alas ámbar'
    de: 'Männchen: blau bereift, Seiten und Flügelansatz gelbbraun'
  look: small powder-blue dragonfly with tawny thorax sides, black tail tip and amber wing bases

Brachydiplax denticauda:
  regions: [australia]
  look: small powder-blue dragonfly with dark tail tip, pale mouth and clear wings

Brachydiplax duivenbodei:
  regions: [southern-asia, australia]
  look: small powder-blue dragonfly with dark tail, dark mouth and metallic forehead

Brachydiplax farinosa:
  regions: [southern-asia]

Brachydiplax sobrina:
  name:
    en: Little Blue Marsh Hawk
  regions: [southern-asia]
  look: small powder-blue dragonfly with black tail tip and yellow and black thorax sides

Brachymesia:
  size: [39, 55]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Brachymesia furcata:
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The male picks a twig sticking out of a warm pond and perches at the very end, like a red flag. He makes fast, low flights over the water and feeds on small flying insects.
    fr: Le mâle choisit une brindille qui dépasse d'un étang chaud et se pose tout au bout, comme un drapeau rouge. Il fait de rapides sorties au ras de l'eau et se nourrit de petits insectes volants.
    es: El macho elige una ramita que asoma de un estanque cálido y se posa en la punta, como una bandera roja. Hace vuelos rápidos a ras del agua y come pequeños insectos voladores.
    de: Das Männchen wählt einen Zweig, der aus einem warmen Teich ragt, und sitzt ganz vorn wie ein rotes Fähnchen. Es fliegt schnell und tief übers Wasser und frisst kleine Fluginsekten.
  mark:
    en: 'Male: short bright red tail and a plain olive-brown chest'
    fr: 'Mâle : courte queue rouge vif, thorax brun olive uni'
    es: 'Macho: cola corta rojo vivo y tórax pardo oliva liso'
    de: 'Männchen: kurzer knallroter Leib, schlicht olivbraune Brust'
  look: dragonfly with short bright red abdomen, plain olive-brown thorax and small amber hindwing bases
  forms:
    male: dragonfly with a short bright red abdomen, red face and olive-brown thorax
    female: plain yellowish-brown dragonfly with clear wings and black marks atop the tail tip

Brachymesia gravida:
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [ponds, coasts]
  danger: harmless
  behaviour:
    en: Each wing has a dark smudge and a bright white dot near its tip. These dragonflies line up on wires and twig tips near lakes and coasts, all facing into the wind, and take off after midges.
    fr: Chaque aile porte une tache sombre et un point blanc vif près du bout. Ces libellules s'alignent sur les fils et les brindilles près des lacs et des côtes, face au vent, et décollent après les moucherons.
    es: Cada ala tiene un borrón oscuro y un punto blanco cerca de la punta. Estas libélulas se alinean en cables y ramitas cerca de lagos y costas, de cara al viento, y despegan tras las mosquitas.
    de: Jeder Flügel hat einen dunklen Klecks und nahe der Spitze einen weißen Punkt. Diese Libellen reihen sich an Seen und Küsten auf Drähten und Zweigen auf, alle gegen den Wind, und starten zur Mückenjagd.
  mark:
    en: A dark blotch and a white spot on each wing
    fr: Une tache sombre et un point blanc sur chaque aile
    es: Un borrón oscuro y un punto blanco en cada ala
    de: Ein dunkler Fleck und ein weißes Mal auf jedem Flügel
  look: slender dark dragonfly with a black blotch and a bright white spot on each wing
  forms:
    mature: slender blue-black dragonfly with a black blotch and white spot on each wing
    immature: orange-brown dragonfly with a black abdominal stripe, faint wing smudges and white wing spots

Brachymesia herbida:
  regions: [eastern-north-america, central-america, south-america]
  look: tawny brown dragonfly with black stripe down its yellowish abdomen and tinted wings

Brachythemis:
  size: [25, 34]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]

Brachythemis contaminata:
  colours: [orange, brown]
  regions: [southern-asia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: This orange jewel lives even beside dirty drains, where few other dragonflies can. It flies just above the water in Asian towns and fields, and keeps hunting midges after sunset.
    fr: Ce bijou orange vit même près des fossés sales, là où peu de libellules survivent. Il vole au ras de l'eau dans les villes et les campagnes d'Asie et chasse encore les moucherons après le coucher du soleil.
    es: Esta joya naranja vive incluso junto a desagües sucios, donde pocas libélulas aguantan. Vuela a ras del agua en ciudades y campos de Asia, y sigue cazando mosquitas tras la puesta de sol.
    de: Dieses orange Juwel lebt sogar an schmutzigen Gräben, wo es kaum andere Libellen aushalten. Es fliegt in Asiens Städten und Feldern dicht übers Wasser und jagt noch nach Sonnenuntergang Mücken.
  mark:
    en: 'Male: orange body and broad orange patches across the wings'
    fr: 'Mâle : corps orange, larges plages orange sur les ailes'
    es: 'Macho: cuerpo naranja y amplias zonas naranjas en las alas'
    de: 'Männchen: oranger Körper, breite orange Flügelfelder'
  look: small orange dragonfly with broad orange wing patches; females pale yellow with clear wings
  forms:
    male: small orange dragonfly with broad deep orange patches across its wings
    female: small pale straw dragonfly with thin dark lines and clear wings with yellow spots

Brachythemis impartita:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  look: small black dragonfly with a dark brown band across each wing

Brachythemis lacustris:
  regions: [sub-saharan-africa]
  look: small stocky red dragonfly with deep orange patches over the inner wings

Brachythemis leucosticta:
  colours: [black]
  regions: [sub-saharan-africa]
  habitats: [ponds, pastures]
  danger: harmless
  behaviour:
    en: It sits on bare ground by African lakes and follows large animals, snapping up the insects they disturb. It will follow your feet in just the same way.
    fr: Posée sur le sol nu près des lacs d'Afrique, elle suit les grands animaux pour gober les insectes qu'ils dérangent. Elle suivra tes pas de la même façon.
    es: Se posa en el suelo junto a los lagos de África y sigue a los animales grandes para cazar los insectos que espantan. Seguirá tus pasos de la misma manera.
    de: Sie sitzt an Afrikas Seen auf kahlem Boden und folgt großen Tieren, um aufgescheuchte Insekten zu schnappen. Genauso folgt sie deinen Füßen.
  mark:
    en: 'Male: black; each wing has dark band and pale spot'
    fr: 'Mâle : noir, une bande sombre et un point clair par aile'
    es: 'Macho: negro, con banda oscura y punto claro en cada ala'
    de: 'Männchen: schwarz, je Flügel eine dunkle Binde und ein helles Mal'
  look: small black dragonfly with a black band across each wing, on bare ground

Bradinopyga:
  size: [35, 45]
  colours: [grey, black]
  regions: [sub-saharan-africa, southern-asia]

Bradinopyga cornuta:
  regions: [sub-saharan-africa]
  look: mottled dark grey and brown rock-coloured dragonfly with smoky wingtips

Bradinopyga geminata:
  name:
    en: Granite Ghost
  regions: [southern-asia]
  rarity: 2
  look: granite-speckled grey dragonfly with clear wings and black and white wingtip spots

Bradinopyga strachani:
  name:
    en: Red Rockdweller
  regions: [sub-saharan-africa]
  look: mottled grey rock-coloured dragonfly with dark brown patches at its wing bases

Brechmorhoga mendax:
  colours: [grey, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: It flies back and forth low over the ripples of a rocky stream, showing two pale spots near its tail tip. Its clubbed body makes it look like a clubtail, but it is a skimmer.
    fr: Elle va et vient au ras des rapides, montrant deux taches pâles au bout de sa queue. Son corps en massue la fait passer pour un gomphe, mais ce n'en est pas un.
    es: Va y viene a ras de los rápidos de un arroyo pedregoso, mostrando dos manchas claras cerca de la punta. Su cuerpo en forma de maza la hace parecer de otra familia.
    de: Sie fliegt tief über den Schnellen steiniger Bäche hin und her und zeigt zwei helle Flecken am Hinterende. Mit ihrer Keule gleicht sie einer Flussjungfer, ist aber eine Segellibelle.
  mark:
    en: Two big pale spots near the thin black tail's end
    fr: Deux grosses taches pâles vers le bout de la fine queue noire
    es: Dos grandes manchas claras casi al final de la cola negra
    de: Zwei große helle Flecken vor dem Ende des schwarzen Leibs
  look: slender grey-striped dragonfly with two large pale spots on its clubbed black abdomen

Camacinia:
  size: [50, 62]
  colours: [red, brown]
  regions: [southern-asia, australia]

Camacinia gigantea:
  regions: [southern-asia]

Cannaphila:
  size: [35, 40]
  regions: [eastern-north-america, central-america, south-america]

Cannaphila insularis:
  regions: [eastern-north-america, central-america]
  look: slim dark dragonfly with blue-green eyes, white face and powdery grey waist

Celithemis:
  size: [24, 42]
  regions: [western-north-america, eastern-north-america, central-america]

Celithemis amanda:
  regions: [eastern-north-america]
  look: small red or yellow dragonfly with large amber black-marked hindwing base patches

Celithemis bertha:
  regions: [eastern-north-america]
  look: small red and black dragonfly with red veins on mostly clear wings

Celithemis elisa:
  name:
    fr: Célithème indienne
  colours: [red, black, yellow]
  regions: [eastern-north-america]
  habitats: [ponds, meadows]
  danger: harmless
  behaviour:
    en: A row of little hearts runs down its back, red on males and yellow on females. It balances on grass tips in meadows near ponds, swinging in the breeze until a small insect flies by.
    fr: Une rangée de petits cœurs orne son dos, rouges chez le mâle et jaunes chez la femelle. Elle se balance au bout des herbes, dans les prés proches des étangs, jusqu'à ce qu'un petit insecte passe.
    es: Una fila de corazoncitos le recorre el dorso, rojos en el macho y amarillos en la hembra. Se mece en la punta de las hierbas, en prados cercanos a estanques, hasta que pasa un insecto pequeño.
    de: Eine Reihe kleiner Herzen ziert ihren Rücken, rot beim Männchen und gelb beim Weibchen. Sie schaukelt auf Grasspitzen in Wiesen nahe Teichen, bis ein kleines Insekt vorbeifliegt.
  mark:
    en: Red or yellow hearts along the tail, dark-spotted wings
    fr: Cœurs rouges ou jaunes sur la queue, ailes tachées
    es: Corazones rojos o amarillos en la cola, alas manchadas
    de: Rote oder gelbe Herzen auf dem Leib, gefleckte Flügel
  look: small dragonfly with red or yellow hearts along the abdomen and dark-spotted wings
  forms:
    male: small dragonfly with red hearts along a black abdomen and dark-spotted wings
    female: small dragonfly with yellow hearts along a black abdomen and brown-spotted wings

Celithemis eponina:
  name:
    fr: Célithème géante
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes, meadows]
  danger: harmless
  behaviour:
    en: Dressed in Halloween orange and black, it clings to the very tip of a grass stem and waves in the wind like a flag. It flutters over marshes and fields like a butterfly, catching small insects.
    fr: Vêtue d'orange et de noir comme pour Halloween, elle s'agrippe tout au bout d'une herbe et flotte au vent comme un fanion. Elle papillonne sur les marais et les champs en attrapant de petits insectes.
    es: Vestida de naranja y negro como en Halloween, se agarra a la punta de una hierba y ondea al viento como un banderín. Revolotea como una mariposa por pantanos y campos, atrapando insectos pequeños.
    de: In Halloween-Orange und Schwarz sitzt sie ganz oben auf einem Halm und weht im Wind wie ein Wimpel. Sie gaukelt wie ein Falter über Sümpfe und Felder und fängt kleine Insekten.
  mark:
    en: Orange wings crossed by dark brown bands
    fr: Ailes orange barrées de brun foncé
    es: Alas naranjas cruzadas por bandas pardas
    de: Orange Flügel mit dunkelbraunen Binden
  look: dragonfly with orange wings crossed by dark brown bands, on a tall stem tip
  forms:
    male: dragonfly with red-veined orange wings crossed by dark brown bands
    female: dragonfly with yellow wings banded dark brown and a yellow-striped abdomen

Celithemis fasciata:
  colours: [black, blue]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Black blots cover its wings, as if a pen had leaked on them. It perches on the tips of rushes around clear ponds and swivels in the breeze like a weathervane, watching for gnats.
    fr: Ses ailes sont couvertes de taches noires, comme si un stylo avait fui dessus. Posée au bout des joncs des étangs clairs, elle tourne au vent comme une girouette en guettant les moucherons.
    es: Tiene las alas llenas de manchas negras, como si les hubiera caído tinta. Se posa en la punta de los juncos de estanques limpios y gira con la brisa como una veleta, atenta a las mosquitas.
    de: Schwarze Kleckse bedecken ihre Flügel, als wäre ein Füller ausgelaufen. Sie sitzt auf Binsenspitzen an klaren Teichen, dreht sich im Wind wie eine Wetterfahne und späht nach Mücken.
  mark:
    en: Bold black blotches and tips on clear wings
    fr: Ailes claires à grosses taches et bouts noirs
    es: Alas transparentes con manchas y puntas negras
    de: Klare Flügel mit schwarzen Flecken und Spitzen
  look: small blue-black dragonfly with bold black blotches and tips on clear wings
  forms:
    male: small blue-black dragonfly with bold black blotches and tips on clear wings
    female: small black and yellow dragonfly with black wing blotches enclosing amber patches

Celithemis martha:
  colours: [black, blue, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It lives only near the north-east coast of North America, at sandy ponds. The blue-black male sways on a rush tip, with one big dark patch on each hindwing.
    fr: Elle ne vit que près de la côte nord-est de l'Amérique, sur des étangs sableux. Le mâle bleu-noir se balance au bout d'un jonc, une grande tache sombre sur chaque aile arrière.
    es: Solo vive cerca de la costa noreste de Norteamérica, en estanques arenosos. El macho, negro azulado, se mece en la punta de un junco, con una gran mancha en cada ala trasera.
    de: Sie lebt nur nahe Nordamerikas Nordostküste an sandigen Teichen. Das blauschwarze Männchen wiegt sich auf einer Binsenspitze, mit einem großen dunklen Fleck je Hinterflügel.
  mark:
    en: Clear wings, but for one big dark back-wing patch
    fr: Ailes claires, sauf une grosse tache sombre à l'arrière
    es: Alas transparentes, salvo una gran mancha oscura detrás
    de: Klare Flügel bis auf einen großen dunklen Fleck hinten
  look: small blue-black or yellow-marked dragonfly with a large dark patch at each hindwing base

Celithemis ornata:
  regions: [eastern-north-america]
  look: small dark dragonfly with red abdominal spots and striped amber hindwing base patches

Celithemis verna:
  regions: [eastern-north-america]
  look: small slim blackish dragonfly with a small black spot at each hindwing base

Chalcostephia:
  regions: [sub-saharan-africa]

Chalcostephia flavifrons:
  regions: [sub-saharan-africa]
  look: small powdery grey-blue dragonfly with green eyes, yellow face and metallic forehead

Cratilla:
  size: [44, 56]
  regions: [southern-asia]
  habitats: [tropical-forests, ponds]

Cratilla lineata:
  name:
    en: Emerald-banded Skimmer
  regions: [southern-asia]
  look: dark blue-grey forest dragonfly with thin yellow thorax stripes and back line

Cratilla metallica:
  name:
    en: Dark-tipped Forest Skimmer
  regions: [southern-asia]
  look: dark metallic dragonfly with black wingtips and a powdery blue abdominal band

Crocothemis:
  size: [31, 46]
  regions: [eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Crocothemis divisa:
  regions: [sub-saharan-africa]
  look: slender dragonfly with a red abdomen, dull brown thorax and clear wings

Crocothemis erythraea:
  name:
    fr: Libellule écarlate
    es: Libélula escarlata
  colours: [red]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The male is scarlet all over, from his eyes to his legs, while the female is sandy brown. He hunts flies from stems by sunny ponds. As summers grow warmer, this lover of heat is spreading north through Europe.
    fr: Le mâle est écarlate des yeux jusqu'aux pattes, tandis que la femelle est couleur sable. Il chasse les mouches depuis les tiges des mares ensoleillées. Avec les étés plus chauds, cette libellule gagne le nord de l'Europe.
    es: El macho es escarlata de los ojos a las patas, y la hembra, de color arena. Caza moscas desde los tallos de las charcas soleadas. Con los veranos más cálidos, se está extendiendo hacia el norte de Europa.
    de: Das Männchen ist von den Augen bis zu den Beinen feuerrot, das Weibchen sandbraun. Es jagt Fliegen von Halmen an sonnigen Teichen. Weil die Sommer wärmer werden, breitet sich die Art in Europa nach Norden aus.
  mark:
    en: 'Male: scarlet all over, even the legs, with broad tail'
    fr: 'Mâle : tout écarlate, même les pattes, queue large'
    es: 'Macho: todo escarlata, hasta las patas, con cola ancha'
    de: 'Männchen: ganz feuerrot, auch die Beine, mit breitem Hinterleib'
  look: entirely scarlet dragonfly with broad flat abdomen, red legs and amber hindwing bases
  forms:
    male: entirely scarlet dragonfly with a broad flat abdomen and amber hindwing bases
    female: yellow-brown dragonfly with a broad abdomen and a white stripe between the wings

Crocothemis nigrifrons:
  regions: [australia]
  look: dragonfly with black head and thorax and a broad powder-blue abdomen

Crocothemis sanguinolenta:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small bright red dragonfly with black dashes along its abdomen sides

Crocothemis servilia:
  colours: [red]
  regions: [eastern-north-america, central-america, north-africa-middle-east, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [ponds, fields]
  danger: harmless
  behaviour:
    en: A thin black line runs down the back of this red hunter of small insects. It perches by rice fields and park ponds across Asia. People carried it by accident to Florida and Hawaii, probably on water plants.
    fr: Un fin trait noir parcourt le dos de cette chasseuse d'insectes toute rouge. Elle se pose près des rizières et des bassins dans toute l'Asie. Elle est arrivée par accident en Floride et à Hawaï, sans doute avec des plantes aquatiques.
    es: Una fina línea negra recorre el dorso de esta roja cazadora de insectos. Se posa junto a arrozales y estanques de Asia. Llegó por accidente a Florida y Hawái, probablemente con plantas acuáticas.
    de: Eine dünne schwarze Linie läuft über den Rücken dieser roten Insektenjägerin. Sie sitzt an Reisfeldern und Parkteichen Asiens. Nach Florida und Hawaii kam sie aus Versehen, wohl mit Wasserpflanzen.
  mark:
    en: A thin black line down the red or yellow tail
    fr: Fine ligne noire sur la queue rouge ou jaune
    es: Fina línea negra a lo largo de la cola roja o amarilla
    de: Dünne schwarze Linie auf rotem oder gelbem Hinterleib
  look: bright red dragonfly with a thin black line down the abdomen; females golden yellow
  forms:
    male: bright red dragonfly with a thin black line down its abdomen
    female: golden-yellow dragonfly with a thin black abdominal line and amber wing bases

Deielia:
  size: [37, 44]
  regions: [northern-asia, southern-asia]

Deielia phaon:
  regions: [northern-asia, southern-asia]

Diastatops:
  regions: [south-america]

Diastatops obscura:
  regions: [south-america]

Diplacodes:
  size: [22, 40]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Diplacodes bipunctata:
  colours: [red, yellow, black]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Small as it is, this dragonfly has crossed the sea to many Pacific islands. It perches low on grass or bare ground near swamps and pops up after gnats. Two dark dots mark each side of its chest.
    fr: Malgré sa petite taille, cette libellule a traversé la mer jusqu'à de nombreuses îles du Pacifique. Posée dans l'herbe ou au sol près des marais, elle bondit sur les moucherons. Deux points sombres marquent chaque côté de son thorax.
    es: Aunque es pequeña, ha cruzado el mar hasta muchas islas del Pacífico. Se posa en la hierba baja o en el suelo cerca de los pantanos y salta tras las mosquitas. Tiene dos puntos oscuros a cada lado del tórax.
    de: So klein sie ist, hat sie doch übers Meer viele Pazifikinseln erreicht. Sie sitzt tief im Gras oder am Boden nahe Sümpfen und schnellt Mücken nach. Zwei dunkle Punkte zieren jede Brustseite.
  mark:
    en: Two dark dots on the chest side, black-marked tail
    fr: Deux points sombres sur le côté du thorax, queue marquée de noir
    es: Dos puntos oscuros al lado del tórax, cola con marcas negras
    de: Zwei dunkle Punkte an der Brustseite, Leib schwarz gefleckt
  look: small orange-red or yellow dragonfly with black abdominal marks and two dark thorax spots
  forms:
    male: small orange-red dragonfly with black abdominal marks and two dark thorax spots
    female: small sandy yellow dragonfly with black marks along the abdomen and clear wings

Diplacodes haematodes:
  size: [30, 36]
  colours: [red]
  regions: [australia, new-zealand-pacific]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Hot stones beside Australian creeks are this dragonfly's favourite seats. The male is pure scarlet, while the sandy female blends into the ground. Both zip up after tiny flies and settle straight back down.
    fr: Les pierres brûlantes des ruisseaux australiens sont ses sièges préférés. Le mâle est tout écarlate, tandis que la femelle couleur sable se fond dans le sol. Tous deux jaillissent sur un moucheron et se reposent aussitôt.
    es: Las piedras calientes de los arroyos australianos son su asiento favorito. El macho es todo escarlata, y la hembra, color arena, se confunde con el suelo. Ambos saltan tras las mosquitas y enseguida vuelven a posarse.
    de: Heiße Steine an australischen Bächen sind ihre Lieblingssitze. Das Männchen ist rein scharlachrot, das sandfarbene Weibchen verschmilzt mit dem Boden. Beide flitzen winzigen Fliegen nach und landen sofort wieder.
  mark:
    en: 'Male: unmarked scarlet; female: yellow with brown-tinted wingtips'
    fr: 'Mâle : écarlate uni ; femelle : jaune, bout des ailes bruni'
    es: 'Macho: escarlata liso; hembra: amarilla con puntas de ala pardas'
    de: 'Männchen: rein scharlachrot; Weibchen: gelb, Flügelspitzen braun'
  look: small unmarked scarlet dragonfly with amber wing bases on rocks; females yellow with brown wingtips
  forms:
    male: small unmarked scarlet dragonfly with red eyes and amber wing bases
    female: small ochre-yellow dragonfly with fine dark marks and brown-tinted wingtips

Diplacodes lefebvrii:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  rarity: 2
  look: small all-black dragonfly with a small dark patch at each hindwing base

Diplacodes luminans:
  name:
    en: Barbet Percher
  regions: [sub-saharan-africa]
  look: dragonfly with red face, thorax and abdomen base and a yellow-spotted black rear

Diplacodes melanopsis:
  regions: [australia]
  rarity: 2
  look: small dragonfly with black face and thorax and black-marked red abdomen

Diplacodes nebulosa:
  regions: [southern-asia, australia]
  look: tiny dark blue-grey dragonfly with sharply black-tipped wings

Diplacodes trivialis:
  colours: [blue, green, black]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, ponds, gardens]
  danger: harmless
  behaviour:
    en: Look down to find this little dragonfly, for it hardly ever flies above your knees. It sits on paths, lawns and dry rice fields, hopping up after gnats. Males turn from yellow-green to chalky blue.
    fr: 'Baisse les yeux pour trouver cette petite libellule : elle vole rarement plus haut que tes genoux. Posée sur les chemins, les pelouses et les rizières sèches, elle saute sur les moucherons. Les mâles passent du vert-jaune au bleu craie.'
    es: Mira al suelo para encontrarla, porque rara vez vuela por encima de tus rodillas. Se posa en caminos, céspedes y arrozales secos y salta tras las mosquitas. Los machos pasan del verde amarillento al azul tiza.
    de: Schau nach unten, denn diese kleine Libelle fliegt selten höher als deine Knie. Sie sitzt auf Wegen, Rasen und trockenen Reisfeldern und hüpft Mücken nach. Die Männchen färben sich von Gelbgrün zu Kreideblau.
  mark:
    en: Powder blue or greenish, with white prongs at tail tip
    fr: Bleu poudré ou verdâtre, pointes blanches au bout de la queue
    es: Azul empolvada o verdosa, con puntas blancas al final de la cola
    de: Blau bereift oder grünlich, weiße Spitzen am Leibende
  look: small powder-blue or yellow-green and black dragonfly with pale tail appendages, on the ground
  forms:
    male: small powder-blue dragonfly with blue eyes, a darker tail and pale tip
    female: small greenish-yellow dragonfly with black abdominal markings and a white tail tip

Dythemis:
  size: [36, 50]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams]

Dythemis fugax:
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Its tail is chequered black and white like a racing flag. It balances on top of tall stalks near rivers and ponds in dry country, often tail up, and races off after small insects.
    fr: Son corps est à damier noir et blanc, comme un drapeau de course. Elle se tient en équilibre au sommet des tiges, près des rivières et des étangs des régions sèches, et démarre en trombe après les petits insectes.
    es: Su cola es a cuadros blancos y negros, como una bandera de carreras. Hace equilibrio en tallos altos cerca de ríos y estanques de tierras secas y arranca tras los insectos pequeños.
    de: Ihr Hinterleib ist schwarz-weiß kariert wie eine Zielflagge. Sie balanciert auf hohen Stängeln an Flüssen und Teichen trockener Gegenden und rast kleinen Insekten nach.
  mark:
    en: Black and white chequered tail, big brown wing bases
    fr: Queue à damier noir et blanc, base des ailes bien brune
    es: Cola a cuadros blancos y negros, base de las alas parda
    de: Schwarz-weiß gewürfelter Leib, großer brauner Flügelansatz
  look: dragonfly with black and white chequered abdomen, reddish face and large brown wing bases

Dythemis maya:
  regions: [western-north-america, central-america]
  look: bright red dragonfly with broad dark amber patches at its wing bases

Dythemis nigra:
  regions: [central-america, south-america]

Dythemis nigrescens:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The slate-black male perches on a twig with his tail up and wings forward, like a sprinter at the start. It lives along streams in Mexico and the south-western United States.
    fr: Le mâle noir ardoise se perche queue levée et ailes en avant, comme un coureur au départ. Elle vit le long des rivières du Mexique et du sud-ouest des États-Unis.
    es: El macho, negro pizarra, se posa con la cola alzada y las alas hacia delante, como un corredor en la salida. Vive en arroyos de México y del suroeste de Estados Unidos.
    de: Das schieferschwarze Männchen sitzt mit erhobenem Hinterleib und vorgeklappten Flügeln wie ein Sprinter am Start. Sie lebt an Bächen in Mexiko und im Südwesten der USA.
  mark:
    en: 'Male: slim and dark slate blue, wings held forward'
    fr: 'Mâle : mince, bleu ardoise foncé, ailes tenues en avant'
    es: 'Macho: delgado, azul pizarra oscuro, alas hacia delante'
    de: 'Männchen: schlank, dunkel schieferblau, Flügel nach vorn gestellt'
  look: slim dark slate-blue dragonfly with clear wings held forward and tail raised
  forms:
    male: slim dark slate-blue dragonfly with clear wings held forward and tail raised
    female: slim dark dragonfly with a cream-striped thorax, pale abdominal streaks and brown wingtips

Dythemis sterilis:
  regions: [central-america, south-america]

Dythemis velox:
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: It perches with its tail up and wings forward, like a sprinter waiting for the starting gun. Then off it goes after a passing fly. Look on twig tips along streams and lake shores.
    fr: Elle se pose le corps levé et les ailes en avant, comme un coureur qui attend le départ. Puis elle s'élance sur une mouche de passage. Cherche-la au bout des brindilles, le long des ruisseaux et des lacs.
    es: Se posa con la cola alta y las alas hacia delante, como un corredor que espera la salida. Y entonces arranca tras una mosca. Búscala en las puntas de las ramitas junto a arroyos y lagos.
    de: Sie sitzt mit erhobenem Hinterleib und vorgestreckten Flügeln da wie ein Läufer vor dem Startschuss. Dann saust sie einer Fliege nach. Such sie auf Zweigspitzen an Bächen und Seeufern.
  mark:
    en: Dark wingtips, and a bold pale spot near tail's end
    fr: Bout des ailes sombre, tache pâle vers le bout de la queue
    es: Puntas de las alas oscuras, mancha clara casi al final de la cola
    de: Dunkle Flügelspitzen, heller Fleck vor dem Leibende
  look: slim black dragonfly with pale streaks, a white tail spot and dark wingtips held forward

Erythemis:
  size: [36, 65]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Erythemis attala:
  regions: [central-america, south-america]
  look: black dragonfly with dark hindwing base spots, females with big yellow abdominal patches

Erythemis collocata:
  colours: [blue, green]
  regions: [western-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Blue males and green females look like two different kinds of dragonfly. Both lie low on the bank or on floating leaves in western North America, then pounce on damselflies and other insects.
    fr: Mâles bleus et femelles vertes semblent appartenir à deux espèces. Dans l'Ouest américain, tous se tapissent sur la berge ou les feuilles flottantes, puis bondissent sur des demoiselles et d'autres insectes.
    es: Los machos azules y las hembras verdes parecen dos especies distintas. En el oeste de Norteamérica, ambos se agazapan en la orilla o en hojas flotantes y saltan sobre caballitos del diablo y otros insectos.
    de: Blaue Männchen und grüne Weibchen wirken wie zwei verschiedene Arten. Beide ducken sich im Westen Nordamerikas ans Ufer oder auf Schwimmblätter und stürzen sich auf Kleinlibellen und andere Insekten.
  mark:
    en: 'Male: powder blue with green face and dark tail prongs'
    fr: 'Mâle : bleu poudré, face verte, pointes de la queue sombres'
    es: 'Macho: azul empolvado, cara verde, puntas de la cola oscuras'
    de: 'Männchen: blau bereift, grünes Gesicht, dunkle Spitzen am Leibende'
  look: stocky powder-blue dragonfly with green face and dark appendages; females green with a dark line
  forms:
    male: stocky powder-blue dragonfly with a green face and dark tail appendages
    female: grass-green dragonfly with a thin dark line down its yellowish-green abdomen

Erythemis haematogastra:
  regions: [central-america, south-america]

Erythemis mithroides:
  regions: [central-america, south-america]
  look: claret-red dragonfly with a broad abdomen and dark hindwing base spots

Erythemis peruviana:
  regions: [central-america, south-america]
  rarity: 2
  look: dragonfly with blue-black head and thorax and a flame-red abdomen

Erythemis plebeja:
  colours: [black, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The male is all black, with a tail as thin as a pin. He perches low beside tropical American ponds and is quick to chase other dragonflies.
    fr: Le mâle est tout noir, avec une queue fine comme une épingle. Il se perche bas au bord des mares d'Amérique tropicale et poursuit vite les autres libellules.
    es: El macho es todo negro, con la cola fina como un alfiler. Se posa bajo junto a las charcas de la América tropical y enseguida persigue a otras libélulas.
    de: Das Männchen ist ganz schwarz, mit nadeldünnem Hinterleib. Es sitzt tief an Teichen des tropischen Amerika und jagt sofort anderen Libellen nach.
  mark:
    en: A pin-thin tail, swollen where it begins, on dark body
    fr: Corps sombre, queue fine en épingle, renflée à la base
    es: Cuerpo oscuro, cola fina como alfiler, hinchada al inicio
    de: Dunkler Körper, nadeldünner Leib mit dickem Anfang
  look: black dragonfly with a pin-thin abdomen swollen at the base and dark hindwing spots

Erythemis simplicicollis:
  name:
    fr: Érythème des étangs
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This bold hunter waits on the ground near ponds and will tackle prey as big as itself. It may follow you to grab the insects that your feet stir up. Males start out grass green and slowly turn blue.
    fr: Cette chasseuse hardie guette au sol près des étangs et s'attaque à des proies aussi grosses qu'elle. Elle te suit parfois pour saisir les insectes que tes pas dérangent. Les mâles, d'abord vert pré, deviennent peu à peu bleus.
    es: Esta cazadora audaz espera en el suelo cerca de los estanques y se atreve con presas de su tamaño. Puede seguirte para atrapar los insectos que levantas al andar. Los machos empiezan siendo verdes y poco a poco se vuelven azules.
    de: Diese kühne Jägerin lauert am Boden nahe Teichen und packt Beute, die so groß ist wie sie selbst. Manchmal folgt sie dir und fängt, was deine Füße aufscheuchen. Die Männchen sind erst grasgrün und werden langsam blau.
  mark:
    en: Green face and white tail prongs; body green or blue
    fr: Face verte, pointes de la queue blanches ; corps vert ou bleu
    es: Cara verde, puntas de la cola blancas; cuerpo verde o azul
    de: Grünes Gesicht, weiße Spitzen am Leibende; grün oder blau
  look: grass-green dragonfly with black-banded abdomen, or powder-blue male with green face and white tip
  forms:
    male: powder-blue dragonfly with a green face and white tail appendages
    female: bright grass-green dragonfly with black bands on the rear of its abdomen
    young male: dragonfly with a green thorax and a powdery pale blue abdomen

Erythemis vesiculosa:
  colours: [green, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Leaf green from its face to its banded tail, it vanishes in the grass by tropical ponds. From there it ambushes butterflies and other dragonflies. Unlike some close cousins, the male never turns blue.
    fr: Vert feuille de la face jusqu'à son corps rayé, elle disparaît dans l'herbe des mares tropicales. De là, elle surprend papillons et libellules. Contrairement à certains proches cousins, le mâle ne devient jamais bleu.
    es: Verde hoja desde la cara hasta la cola rayada, desaparece entre la hierba de las charcas tropicales. Desde allí embosca a mariposas y otras libélulas. A diferencia de algunos primos, el macho nunca se vuelve azul.
    de: Blattgrün vom Gesicht bis zum gebänderten Hinterleib verschwindet sie im Gras tropischer Teiche. Von dort überfällt sie Falter und andere Libellen. Anders als bei nahen Verwandten wird das Männchen nie blau.
  mark:
    en: Bright green, with a long, thin, dark-banded tail
    fr: Vert vif, à longue queue fine barrée de sombre
    es: Verde vivo, con cola larga y fina de bandas oscuras
    de: Leuchtend grün mit langem, dünnem, dunkel gebändertem Leib
  look: large bright green dragonfly with a slender black-banded abdomen and pale tip

Erythrodiplax:
  size: [22, 47]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Erythrodiplax atroterminata:
  regions: [south-america]

Erythrodiplax basifusca:
  colours: [blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The little male is black in front and powder blue behind. He perches low in marshy spots on the highlands of Mexico and the south-western United States.
    fr: Le petit mâle est noir devant et bleu poudré derrière. Il se perche bas dans les coins marécageux des plateaux du Mexique et du sud-ouest des États-Unis.
    es: El pequeño macho es negro por delante y azul empolvado por detrás. Se posa bajo en rincones pantanosos del altiplano de México y del suroeste de Estados Unidos.
    de: Das kleine Männchen ist vorn schwarz und hinten puderblau. Es sitzt tief an sumpfigen Stellen im Hochland Mexikos und des Südwestens der USA.
  mark:
    en: 'Male: black face and chest, and a powder-blue tail'
    fr: 'Mâle : face et thorax noirs, queue bleu poudré'
    es: 'Macho: cara y tórax negros, cola azul empolvada'
    de: 'Männchen: Gesicht und Brust schwarz, Hinterleib blau bereift'
  look: small dragonfly with black face and thorax and a powder-blue abdomen with dark tip

Erythrodiplax berenice:
  name:
    fr: Érythrodiplax côtier
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [coasts, marshes]
  danger: harmless
  behaviour:
    en: Hardly any dragonfly can grow up in seawater, but this one can. It lives in salt marshes and mangroves, catching small flies from low stems. Its young even survive in pools saltier than the ocean.
    fr: Presque aucune libellule ne peut grandir dans l'eau de mer, mais celle-ci y parvient. Elle vit dans les marais salés et les mangroves, où elle attrape des moucherons. Ses larves survivent même dans des mares plus salées que l'océan.
    es: Casi ninguna libélula puede crecer en agua de mar, pero esta sí. Vive en marismas y manglares, donde caza mosquitas desde tallos bajos. Sus crías sobreviven hasta en charcas más saladas que el océano.
    de: Kaum eine Libelle kann in Meerwasser aufwachsen, diese aber schon. Sie lebt in Salzwiesen und Mangroven und fängt kleine Fliegen. Ihre Larven überleben sogar in Tümpeln, die salziger sind als der Ozean.
  mark:
    en: 'Male: blue-black; female: tiger-striped chest, orange-topped tail'
    fr: 'Mâle : tout bleu-noir ; femelle : thorax tigré, queue orange dessus'
    es: 'Macho: negro azulado; hembra: tórax atigrado, cola naranja encima'
    de: 'Männchen: blauschwarz; Weibchen: Brust getigert, Leib oben orange'
  look: small slim blue-black dragonfly; females with tiger-striped thorax and orange-topped abdomen, in salt marsh
  forms:
    male: small slim blue-black dragonfly with dark eyes and clear wings
    female: small dragonfly with a black and yellow tiger-striped thorax and orange-topped abdomen

Erythrodiplax connata:
  regions: [south-america]

Erythrodiplax corallina:
  regions: [south-america]

Erythrodiplax fervida:
  name:
    en: Red-mantled Dragonlet
  regions: [central-america, south-america]
  rarity: 2

Erythrodiplax funerea:
  colours: [black, brown]
  regions: [western-north-america, central-america, south-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The male's wings are mostly black, as if dressed for a funeral. The adults wait out the dry season in the forest and move to fresh pools when the rains come.
    fr: Les ailes du mâle sont presque toutes noires, comme en deuil. Les adultes passent la saison sèche en forêt et gagnent les nouvelles mares au retour des pluies.
    es: Las alas del macho son casi todas negras, como de luto. Las adultas pasan la época seca en el bosque y acuden a las charcas nuevas cuando llegan las lluvias.
    de: Die Flügel des Männchens sind größtenteils schwarz wie Trauerkleidung. Die Libellen warten die Trockenzeit im Wald ab und ziehen mit dem Regen zu frischen Tümpeln.
  mark:
    en: 'Male: inner half of the wings black, tips clear'
    fr: 'Mâle : moitié interne des ailes noire, bouts clairs'
    es: 'Macho: mitad interna de las alas negra, puntas transparentes'
    de: 'Männchen: innere Flügelhälfte schwarz, Spitzen klar'
  look: black dragonfly with wings broadly black from near the base, clear at the tips

Erythrodiplax fusca:
  regions: [central-america, south-america]
  rarity: 2
  look: small dragonfly with red face, red-brown thorax and wing bases, and blue abdomen

Erythrodiplax media:
  regions: [south-america]

Erythrodiplax melanorubra:
  regions: [south-america]

Erythrodiplax minuscula:
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: You could easily step past this midget in the grass beside a pond. It keeps close to the ground and makes short hops after gnats. Males start out yellow-brown and become dusted with blue.
    fr: Tu pourrais passer sans voir cette naine dans l'herbe au bord d'un étang. Elle reste près du sol et fait de petits bonds après les moucherons. Les mâles, d'abord brun-jaune, se poudrent ensuite de bleu.
    es: Es fácil pasar de largo junto a esta enanita entre la hierba de un estanque. Se queda cerca del suelo y da vuelos cortos tras las mosquitas. Los machos empiezan siendo amarillentos y luego se empolvan de azul.
    de: An diesem Winzling im Gras am Teich läufst du leicht vorbei. Er bleibt dicht am Boden und macht kurze Hüpfer nach Mücken. Die Männchen sind erst gelbbraun und werden dann blau bepudert.
  mark:
    en: 'Male: powder blue, with black tail end and white prongs'
    fr: 'Mâle : bleu poudré, fin de queue noire à pointes blanches'
    es: 'Macho: azul empolvado, final de la cola negro con puntas blancas'
    de: 'Männchen: blau bereift, schwarzes Leibende mit weißen Spitzen'
  look: tiny powder-blue dragonfly with a black tail end and white appendages; females yellow-brown
  forms:
    male: tiny powder-blue dragonfly with a black tail end and white appendages
    female: tiny yellow-brown dragonfly with dark abdominal stripes and a pale tail tip

Erythrodiplax nigricans:
  regions: [south-america]

Erythrodiplax umbrata:
  colours: [black, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Each of the male's wings has a black band, as if painted with one stroke of a brush. It hunts small insects around rain pools in tropical America. Adults can wait out the dry season among trees until the rain returns.
    fr: Chaque aile du mâle porte une bande noire, comme peinte d'un coup de pinceau. Il chasse de petits insectes autour des mares de pluie d'Amérique tropicale. Les adultes peuvent passer la saison sèche parmi les arbres en attendant la pluie.
    es: Cada ala del macho lleva una banda negra, como pintada de un brochazo. Caza insectos pequeños en los charcos de lluvia de la América tropical. Los adultos pueden pasar la estación seca entre los árboles hasta que vuelve a llover.
    de: Jeder Flügel des Männchens trägt ein schwarzes Band wie von einem Pinselstrich. Es jagt kleine Insekten an Regentümpeln im tropischen Amerika. Die Trockenzeit können die Tiere zwischen Bäumen abwarten, bis es wieder regnet.
  mark:
    en: 'Male: one broad black band across each clear wing'
    fr: 'Mâle : une large bande noire sur chaque aile claire'
    es: 'Macho: una ancha banda negra en cada ala transparente'
    de: 'Männchen: eine breite schwarze Binde auf jedem klaren Flügel'
  look: dark olive dragonfly with a broad black band across each wing; females tan with dark tips
  forms:
    male: dark slate-olive dragonfly with a broad black band across each wing
    female: olive-tan dragonfly with pale abdominal rectangles and clear wings tipped dusky

Hemistigma:
  regions: [sub-saharan-africa]

Hemistigma albipunctum:
  regions: [sub-saharan-africa]
  look: slim blue-grey dragonfly with black and white wingtip spots and dark forewing streaks

Hydrobasileus:
  size: [46, 55]
  regions: [southern-asia, australia]

Hydrobasileus brevistylus:
  regions: [australia]
  look: large dark dragonfly with yellow abdominal spots and broad faintly tinted wings

Hydrobasileus croceus:
  regions: [southern-asia]
  look: golden-brown dragonfly with amber wings and a dark band along the hindwing rear edge

Idiataphe:
  size: [34, 42]
  regions: [eastern-north-america, central-america, south-america]

Idiataphe cubensis:
  regions: [eastern-north-america, central-america, south-america]
  look: slim dark dragonfly with a metallic bronze thorax and narrow clear wings

Indothemis:
  regions: [southern-asia]

Indothemis carnatica:
  regions: [southern-asia]
  look: small dark violet-blue dragonfly with clear wings and pale tail appendages

Ladona:
  size: [31, 46]
  regions: [western-north-america, eastern-north-america]

Ladona deplanata:
  colours: [blue, brown]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: One of the first dragonflies of spring, it presses itself against sunny paths and tree trunks to warm up. It hunts small flies near sandy ponds. By the time summer is hot, it has gone.
    fr: Parmi les premières libellules du printemps, elle se plaque sur les chemins et les troncs ensoleillés pour se réchauffer. Elle chasse les moucherons près des étangs sableux. Quand l'été devient chaud, elle a déjà disparu.
    es: Es de las primeras libélulas de la primavera, y se pega a caminos y troncos soleados para calentarse. Caza mosquitas cerca de estanques arenosos. Cuando aprieta el verano, ya ha desaparecido.
    de: Als eine der ersten Frühlingslibellen drückt sie sich zum Aufwärmen an sonnige Wege und Stämme. Sie jagt kleine Fliegen an sandigen Teichen. Wenn der Sommer heiß wird, ist sie schon verschwunden.
  mark:
    en: Blue or brown, with dark streaks at the wing bases
    fr: Bleu ou brun, à traits sombres à la base des ailes
    es: Azul o parda, con rayas oscuras en la base de las alas
    de: Blau oder braun, dunkle Striche am Flügelansatz
  look: small stocky dark blue or brown dragonfly with dark streaks at wing bases, on ground
  forms:
    male: small stocky dark blue dragonfly with dark streaks at the wing bases
    female: small brown dragonfly with pale shoulder stripes and a black line down the abdomen

Ladona exusta:
  regions: [eastern-north-america]
  look: small stocky dragonfly with chalk-white abdomen, brown thorax and dark wing bases

Ladona julia:
  name:
    fr: Libellule julienne
  colours: [white, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Two white bars on its shoulders look like a corporal's stripes. Dozens bask together on rocks and tracks by northern lakes. They often follow hikers, snapping up the mosquitoes and deer flies around them.
    fr: Deux barres blanches sur ses épaules rappellent des galons de caporal. Par dizaines, ces libellules se chauffent sur les rochers et les chemins près des lacs du Nord. Elles suivent souvent les marcheurs pour happer moustiques et taons.
    es: Dos barras blancas en los hombros parecen los galones de un cabo. Toman el sol por docenas en rocas y caminos junto a los lagos del norte. Suelen seguir a los caminantes para atrapar los mosquitos y tábanos que los rondan.
    de: Zwei weiße Schulterbalken erinnern an die Streifen einer Uniform. Zu Dutzenden sonnen sich die Tiere auf Felsen und Wegen an nördlichen Seen. Oft folgen sie Wanderern und schnappen die Mücken und Bremsen um sie herum.
  mark:
    en: Two chalky shoulder bars, and chalk where the tail begins
    fr: Deux barres crayeuses aux épaules, début de la queue crayeux
    es: Dos barras color tiza en los hombros y tiza al inicio de la cola
    de: Zwei kreidige Schulterbalken, kreidiger Leibanfang
  look: stocky dark dragonfly with two chalky white shoulder bars and a white abdomen base
  forms:
    mature: stocky dark dragonfly with chalky white shoulder bars and a white abdomen base
    immature: stocky orange-brown dragonfly with pale shoulders and a black stripe down the abdomen

Lathrecista asiatica:
  colours: [red, brown, yellow]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, ponds]
  danger: harmless
  behaviour:
    en: The male's thin, straight tail is blood red. He perches on bare twigs near shady forest pools, from India to the Pacific islands.
    fr: La queue fine et droite du mâle est rouge sang. Il se perche sur les brindilles nues près des mares forestières, de l'Inde aux îles du Pacifique.
    es: La cola del macho, fina y recta, es rojo sangre. Se posa en ramitas secas junto a pozas sombreadas del bosque, desde la India hasta las islas del Pacífico.
    de: Der dünne, gerade Hinterleib des Männchens ist blutrot. Es sitzt auf kahlen Zweigen bei schattigen Waldtümpeln, von Indien bis zu den Pazifikinseln.
  mark:
    en: 'Male: straight, thin blood-red tail with a black tip'
    fr: 'Mâle : queue droite et fine, rouge sang à bout noir'
    es: 'Macho: cola recta y fina, rojo sangre con punta negra'
    de: 'Männchen: gerader, dünner blutroter Leib mit schwarzem Ende'
  look: dragonfly with thin straight blood-red abdomen, black tip and yellow-striped dark thorax
  forms:
    male: dragonfly with a thin blood-red abdomen, black tip and dark striped thorax
    female: slim brown dragonfly with yellow thorax stripes, a yellow back line and dusky wingtips

Leucorrhinia:
  size: [27, 44]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [marshes, ponds]

Leucorrhinia albifrons:
  name:
    fr: Leucorrhine à front blanc
    de: Östliche Moosjungfer
  regions: [europe, northern-asia]
  look: dark white-faced dragonfly with powdery grey abdomen base and white tail appendages

Leucorrhinia borealis:
  regions: [western-north-america, eastern-north-america]
  look: white-faced black dragonfly with broad red spots running nearly to its tail tip

Leucorrhinia caudalis:
  name:
    fr: Leucorrhine à large queue
    de: Zierliche Moosjungfer
  regions: [europe, northern-asia]
  look: white-faced dragonfly with powdery blue waist, black clubbed tail and white wingtip spots

Leucorrhinia dubia:
  name:
    fr: Leucorrhine douteuse
    de: Kleine Moosjungfer
  regions: [europe, northern-asia]
  look: small slim black dragonfly with white face and small red or yellow back spots

Leucorrhinia frigida:
  name:
    fr: Leucorrhine frigide
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The base of the male's dark tail looks coated in frost. He guards a small patch of boggy pond, and may grab a rival and hold him while his mate lays her eggs.
    fr: La base de la queue sombre du mâle semble givrée. Il garde un coin d'étang tourbeux et peut saisir un rival et le retenir pendant que sa femelle pond.
    es: La base de la oscura cola del macho parece escarchada. Vigila un trocito de turbera y puede agarrar a un rival y retenerlo mientras su pareja pone los huevos.
    de: Der Ansatz des dunklen Hinterleibs wirkt beim Männchen wie bereift. Es bewacht ein Stück Moorteich und hält manchmal einen Rivalen fest, während sein Weibchen Eier legt.
  mark:
    en: 'Male: white face, frosty white tail base and no red'
    fr: 'Mâle : face blanche, base de la queue givrée, sans rouge'
    es: 'Macho: cara blanca, base de la cola escarchada, sin rojo'
    de: 'Männchen: weißes Gesicht, weiß bereifter Leibanfang, kein Rot'
  look: small dark dragonfly with a white face and a frosted white abdomen base
  forms:
    male: small dark dragonfly with a white face and frosted white abdomen base
    female: small white-faced dark dragonfly with yellow abdominal marks and amber wing bases

Leucorrhinia glacialis:
  name:
    fr: Leucorrhine glaciale
  colours: [black, red, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The male has a white face, a crimson chest and a tail that is nearly all black. He basks on logs and rocks beside boggy northern and mountain lakes.
    fr: Le mâle a la face blanche, le thorax cramoisi et la queue presque toute noire. Il se chauffe sur les troncs et les rochers des lacs tourbeux du nord et des montagnes.
    es: El macho tiene la cara blanca, el tórax carmesí y la cola casi toda negra. Toma el sol en troncos y rocas junto a lagos de turbera del norte y de montaña.
    de: Das Männchen hat ein weißes Gesicht, eine karminrote Brust und einen fast ganz schwarzen Hinterleib. Es sonnt sich auf Holz und Felsen an Moorseen des Nordens und der Berge.
  mark:
    en: 'Male: white face, red chest and a plain black tail'
    fr: 'Mâle : face blanche, thorax rouge et queue noir uni'
    es: 'Macho: cara blanca, tórax rojo y cola negra lisa'
    de: 'Männchen: weißes Gesicht, rote Brust, rein schwarzer Hinterleib'
  look: black dragonfly with a white face and bright red on the thorax and abdomen base

Leucorrhinia hudsonica:
  name:
    fr: Leucorrhine hudsonienne
  colours: [black, red, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: This little white-faced dragonfly lives in cold bogs as far north as Alaska. It appears soon after the ice melts. Between midge hunts it warms up on logs and pale stones, or on a light shirt.
    fr: Cette petite libellule à face blanche vit dans les tourbières froides, jusqu'en Alaska. Elle apparaît peu après la fonte des glaces. Entre deux chasses aux moucherons, elle se réchauffe sur un tronc, une pierre ou une chemise claire.
    es: Esta pequeña libélula de cara blanca vive en turberas frías, hasta en Alaska. Aparece poco después del deshielo. Entre cacerías de mosquitas se calienta en troncos, en piedras o en una camisa clara.
    de: Diese kleine Libelle mit dem weißen Gesicht lebt in kalten Mooren bis hinauf nach Alaska. Sie erscheint bald nach der Eisschmelze. Zwischen Mückenjagden wärmt sie sich auf Stämmen, Steinen oder einem hellen Hemd.
  mark:
    en: White face, red or yellow spots all down the tail
    fr: Face blanche, taches rouges ou jaunes le long de la queue
    es: Cara blanca, manchas rojas o amarillas por toda la cola
    de: Weißes Gesicht, rote oder gelbe Fleckenreihe auf dem Leib
  look: small black dragonfly with white face and a row of red or yellow dorsal spots
  forms:
    male: small black dragonfly with a white face and red spots down its back
    female: small black dragonfly with a white face and broad yellow spots down its back

Leucorrhinia intacta:
  name:
    fr: Leucorrhine mouchetée
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: A snow-white face at one end and a yellow dot at the other make this one easy to name. In early summer it sits on lily pads and catches midges. Youngsters have a whole row of dots, which fade in males.
    fr: 'Une face blanc neige à un bout, un point jaune à l''autre : elle est facile à reconnaître. En début d''été, elle guette les moucherons sur les nénuphars. Les jeunes ont toute une rangée de points, qui s''effacent chez les mâles.'
    es: Una cara blanca en un extremo y un punto amarillo en el otro la hacen fácil de reconocer. A principios del verano caza mosquitas desde los nenúfares. Las jóvenes tienen toda una fila de puntos, que se borran en los machos.
    de: 'Vorn ein schneeweißes Gesicht, hinten ein gelber Punkt: So ist sie leicht zu erkennen. Im Frühsommer fängt sie von Seerosenblättern aus Mücken. Junge Tiere haben eine ganze Punktreihe, die bei Männchen verblasst.'
  mark:
    en: White face, and one yellow dot near the tail's end
    fr: Face blanche, un point jaune vers le bout de la queue
    es: Cara blanca y un punto amarillo casi al final de la cola
    de: Weißes Gesicht, ein gelber Punkt vor dem Leibende
  look: small black dragonfly with a white face and one yellow dot near the tail
  forms:
    male: small black dragonfly with a white face and one yellow dot near the tail
    female: small white-faced black dragonfly with a row of yellow spots along the abdomen

Leucorrhinia orientalis:
  regions: [northern-asia]

Leucorrhinia patricia:
  regions: [western-north-america, eastern-north-america]
  look: tiny white-faced dragonfly with red-marked thorax and a thin almost wholly black abdomen

Leucorrhinia pectoralis:
  name:
    fr: Leucorrhine à gros thorax
    de: Große Moosjungfer
  regions: [europe, northern-asia]
  look: white-faced dark dragonfly with brownish-red back spots and one lemon-yellow tail spot

Leucorrhinia proxima:
  name:
    fr: Leucorrhine apprivoisée
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: In the west of North America the male wears a red belt, but in the east it is usually chalky white. It lives at marshy lakes in the northern forests.
    fr: Dans l'ouest de l'Amérique du Nord, le mâle porte une ceinture rouge, mais dans l'est elle est souvent blanc craie. Elle vit sur les lacs marécageux des forêts du nord.
    es: En el oeste de Norteamérica el macho lleva un cinturón rojo, pero en el este suele ser blanco tiza. Vive en lagos pantanosos de los bosques del norte.
    de: Im Westen Nordamerikas trägt das Männchen einen roten Gürtel, im Osten meist einen kreideweißen. Sie lebt an sumpfigen Seen der nördlichen Wälder.
  mark:
    en: 'Male: white face, red between wings, slim tail often white-belted'
    fr: 'Mâle : face blanche, rouge entre les ailes, souvent une ceinture blanche'
    es: 'Macho: cara blanca, rojo entre las alas, a menudo con cinturón blanco'
    de: 'Männchen: weißes Gesicht, Rot zwischen den Flügeln, oft weißer Gürtel'
  look: slim black dragonfly with white face and red or chalky white abdomen base
  forms:
    red male: slim black dragonfly with a white face and red between the wings
    frosted male: slim white-faced black dragonfly with a chalky white belt at the abdomen base
    female: white-faced black dragonfly with yellow thorax patches and narrow yellow abdominal streaks

Leucorrhinia rubicunda:
  name:
    fr: Leucorrhine rubiconde
    de: Nordische Moosjungfer
  regions: [europe, northern-asia]
  look: white-faced black dragonfly with large ruby back spots and reddish wingtip spots

Libellula:
  size: [39, 63]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Libellula auripennis:
  colours: [orange, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Golden veins make its wings glow in the sun. It perches on tall stems by grassy ponds in the pinewoods of the south-eastern United States.
    fr: Des nervures dorées font briller ses ailes au soleil. Elle se perche sur les hautes tiges près des mares des pinèdes du sud-est des États-Unis.
    es: Unas venas doradas hacen brillar sus alas al sol. Se posa en tallos altos junto a charcas de los pinares del sureste de Estados Unidos.
    de: Goldene Adern lassen ihre Flügel in der Sonne leuchten. Sie sitzt auf hohen Halmen an grasigen Teichen in den Kiefernwäldern im Südosten der USA.
  mark:
    en: Golden veins all over the wings, and black back legs
    fr: Nervures dorées sur toute l'aile, pattes arrière noires
    es: Venas doradas en toda el ala y patas traseras negras
    de: Goldene Adern im ganzen Flügel, schwarze Hinterbeine
  look: orange dragonfly with golden wing veins and a black stripe down the abdomen

Libellula axilena:
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [ponds, woods]
  danger: harmless
  behaviour:
    en: A thin black bar runs along the front of each wing. It lives at shallow woodland pools in the south-eastern United States, and in some years wanders far north.
    fr: Une fine barre noire longe l'avant de chaque aile. Elle vit dans les mares forestières du sud-est des États-Unis et, certaines années, s'aventure loin au nord.
    es: Una fina barra negra recorre el borde de cada ala. Vive en charcas de bosque del sureste de Estados Unidos, y algunos años se aventura muy al norte.
    de: Ein dünner schwarzer Balken läuft am Vorderrand jedes Flügels entlang. Sie lebt an flachen Waldtümpeln im Südosten der USA und wandert in manchen Jahren weit nach Norden.
  mark:
    en: Dark face, and thin black bars along the wing fronts
    fr: Face sombre, fines barres noires à l'avant des ailes
    es: Cara oscura y finas barras negras al frente de las alas
    de: Dunkles Gesicht, dünne schwarze Balken am Flügelvorderrand
  look: dark grey-blue dragonfly with a black face and thin black bars along the wing fronts

Libellula comanche:
  colours: [blue, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: The blue male has a white face and a bright white spot near each wing tip. It lives at springs and slow streams in the dry American Southwest.
    fr: Le mâle bleu a la face blanche et une tache blanc vif au bout de chaque aile. Elle vit près des sources et des ruisseaux lents du Sud-Ouest américain aride.
    es: El macho azul tiene la cara blanca y una mancha muy blanca cerca de la punta de cada ala. Vive en manantiales y arroyos lentos del árido suroeste norteamericano.
    de: Das blaue Männchen hat ein weißes Gesicht und ein leuchtend weißes Mal an jeder Flügelspitze. Sie lebt an Quellen und trägen Bächen im trockenen Südwesten Amerikas.
  mark:
    en: White face, and a white spot near each wingtip
    fr: Face blanche, un point blanc près du bout de chaque aile
    es: Cara blanca y un punto blanco cerca de la punta de cada ala
    de: Weißes Gesicht, ein weißes Mal vor jeder Flügelspitze
  look: powder-blue dragonfly with a white face and white spots near the wingtips

Libellula composita:
  regions: [western-north-america]
  look: pale powdery blue dragonfly with white face, pearly eyes and white wing edges

Libellula croceipennis:
  name:
    es: Rayadora neón
  colours: [red, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male is so red that he seems to be lit from inside. He guards a sunny patch on a shady creek and swoops on passing insects. Garden ponds sometimes get a visit too.
    fr: Le mâle est si rouge qu'il semble éclairé de l'intérieur. Il garde un coin de soleil sur un ruisseau ombragé et fond sur les insectes de passage. Il visite parfois aussi les bassins de jardin.
    es: El macho es tan rojo que parece encendido por dentro. Defiende un claro de sol en un arroyo sombreado y cae sobre los insectos que pasan. A veces visita también los estanques de jardín.
    de: Das Männchen ist so rot, als leuchte es von innen. Es bewacht einen Sonnenfleck an einem schattigen Bach und stößt auf vorbeifliegende Insekten herab. Manchmal besucht es auch Gartenteiche.
  mark:
    en: 'Male: glowing red, wings amber only close to the body'
    fr: 'Mâle : rouge éclatant, ailes ambrées seulement près du corps'
    es: 'Macho: rojo encendido, alas ámbar solo junto al cuerpo'
    de: 'Männchen: leuchtend rot, Flügel nur am Körper bernsteingelb'
  look: large glowing red dragonfly with a broad abdomen and amber only at the wing bases
  forms:
    male: large glowing red dragonfly with a broad abdomen and amber wing bases
    female: stout tawny brown dragonfly with clear wings and a pale stripe down the thorax

Libellula cyanea:
  colours: [blue, white, black]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: A bright white spot near each wing tip twinkles like a sequin when it flies. It hunts small insects around grassy ponds and marshes. Brown females have the same sparkles as the blue males.
    fr: Près du bout de chaque aile, un point blanc scintille en vol comme une paillette. Elle chasse de petits insectes autour des étangs herbeux et des marais. Les femelles brunes ont les mêmes paillettes que les mâles bleus.
    es: Un punto blanco cerca de la punta de cada ala centellea al volar como una lentejuela. Caza insectos pequeños en estanques con hierba y pantanos. Las hembras pardas brillan igual que los machos azules.
    de: Ein weißer Fleck nahe jeder Flügelspitze glitzert im Flug wie eine Paillette. Sie jagt kleine Insekten an grasigen Teichen und Sümpfen. Die braunen Weibchen funkeln genauso wie die blauen Männchen.
  mark:
    en: A half-white, half-black spot near each wingtip
    fr: Tache mi-blanche, mi-noire près du bout de chaque aile
    es: Mancha mitad blanca, mitad negra cerca de la punta del ala
    de: Halb weißes, halb schwarzes Mal vor jeder Flügelspitze
  look: blue or brown and yellow dragonfly with a white and black spot on each wing
  forms:
    male: slate-blue dragonfly with a white and black spot near each wingtip
    female: brown and yellow striped dragonfly with dark wingtips and white wing spots

Libellula depressa:
  name:
    fr: Libellule déprimée
    es: Libélula de vientre plano
  colours: [blue, yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, gardens]
  danger: harmless
  behaviour:
    en: This wide, flat dragonfly is often the first to move into a new garden pond. It chases insects from a stick and keeps coming back to it. The golden female can be mistaken for a hornet, but she has no sting.
    fr: Large et plate, elle est souvent la première à s'installer dans une nouvelle mare de jardin. Elle poursuit les insectes depuis un bâton et y revient sans cesse. On peut prendre la femelle dorée pour un frelon, mais elle n'a pas de dard.
    es: Ancha y plana, suele ser la primera en instalarse en un estanque nuevo. Persigue insectos desde un palo al que vuelve una y otra vez. La hembra dorada puede parecer un avispón, pero no tiene aguijón.
    de: Diese breite, flache Libelle zieht oft als Erste an einem neuen Gartenteich ein. Sie jagt Insekten von einem Stock aus und kehrt immer wieder dorthin zurück. Das goldene Weibchen ähnelt einer Hornisse, hat aber keinen Stachel.
  mark:
    en: Very broad, flat tail with yellow side spots
    fr: Queue très large et plate, à taches jaunes sur les côtés
    es: Cola muy ancha y plana, con manchas amarillas a los lados
    de: Sehr breiter, platter Hinterleib mit gelben Seitenflecken
  look: dragonfly with very broad flat blue or golden abdomen, yellow side spots and dark wing bases
  forms:
    male: dragonfly with a very broad powder-blue abdomen, yellow side spots and dark wing bases
    female: dragonfly with a very broad golden-brown abdomen, yellow edges and dark wing bases

Libellula flavida:
  colours: [blue, yellow, brown]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: It seeks out boggy seeps fed by springs instead of ordinary ponds. The yellow sides of its chest fade under a blue powder as the male grows older.
    fr: Elle recherche les suintements tourbeux plutôt que les étangs ordinaires. Chez le mâle, les flancs jaunes du thorax se couvrent de poudre bleue avec l'âge.
    es: Busca rezumaderos de manantial en vez de estanques corrientes. En el macho, los costados amarillos del tórax se cubren de un polvo azul con la edad.
    de: Sie sucht moorige Sickerquellen statt gewöhnlicher Teiche. Beim Männchen verschwinden die gelben Brustseiten mit dem Alter unter blauem Puder.
  mark:
    en: Pale yellowish chest sides and amber wing fronts
    fr: Côtés du thorax jaunâtres, avant des ailes ambré
    es: Lados del tórax amarillentos y frente de las alas ámbar
    de: Gelbliche Brustseiten, bernsteingelber Flügelvorderrand
  look: blue or brown dragonfly with pale yellowish thorax sides and amber leading wing edges

Libellula forensis:
  colours: [black, white, brown]
  regions: [western-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Two black blotches on each wing make eight, with white ones added like splashes of paint. It hunts flying insects by muddy ponds and lakes in western North America. Its young lurk in the mud at the bottom.
    fr: Deux taches noires par aile, cela fait huit, avec du blanc en plus comme des éclaboussures de peinture. Elle chasse les insectes près des étangs vaseux de l'Ouest américain. Ses larves se tapissent dans la vase du fond.
    es: Dos manchas negras en cada ala suman ocho, con otras blancas como salpicaduras de pintura. Caza insectos junto a estanques y lagos lodosos del oeste de Norteamérica. Sus crías acechan en el lodo del fondo.
    de: Zwei schwarze Flecken pro Flügel ergeben acht, dazu kommen weiße wie Farbspritzer. Sie jagt Insekten an schlammigen Teichen und Seen im Westen Nordamerikas. Ihre Larven lauern im Schlamm am Grund.
  mark:
    en: Two black patches on each wing, with clear tips
    fr: Deux taches noires par aile, bouts clairs
    es: Dos manchas negras en cada ala, puntas transparentes
    de: Zwei schwarze Flecken je Flügel, Spitzen klar
  look: dragonfly with two black patches and white spots on each wing, wingtips clear
  forms:
    male: dragonfly with a pale blue abdomen and black and white patches on clear-tipped wings
    female: brown dragonfly with yellow side stripes and two dark patches on each wing

Libellula fulva:
  name:
    fr: Libellule fauve
  colours: [blue, orange, black]
  regions: [europe, north-africa-middle-east]
  habitats: [streams, marshes]
  danger: harmless
  behaviour:
    en: 'Bright orange when young, the male later turns powder blue. He hunts insects from reeds along slow rivers. Dark scuffs on his sides show that he has mated: the female''s feet rubbed the powder off.'
    fr: 'Orange vif dans sa jeunesse, le mâle devient ensuite bleu poudré. Il chasse les insectes depuis les roseaux des rivières lentes. Des traces sombres sur ses flancs montrent qu''il s''est accouplé : les pattes de la femelle ont effacé la poudre.'
    es: 'Naranja brillante de joven, el macho se vuelve después azul. Caza insectos desde los juncos de los ríos lentos. Unas rozaduras oscuras en sus costados indican que se ha apareado: las patas de la hembra le quitaron el polvillo azul.'
    de: 'Jung ist das Männchen leuchtend orange, später puderblau. Es jagt vom Schilf träger Flüsse aus Insekten. Dunkle Kratzer an den Seiten verraten, dass es sich gepaart hat: Die Füße des Weibchens haben den Puder abgerieben.'
  mark:
    en: Dark back-wing bases; tail blue, or orange with black stripe
    fr: Base des ailes arrière sombre ; queue bleue, ou orange rayée de noir
    es: Base del ala trasera oscura; cola azul, o naranja con raya negra
    de: Dunkler Hinterflügelansatz; Leib blau oder orange mit Mittelstreif
  look: blue dragonfly with black tip and grey-blue eyes; young orange with black stripe and smoky wingtips
  forms:
    male: dragonfly with a powder-blue abdomen, black tip and grey-blue eyes
    female: orange-brown dragonfly with a black back stripe, amber wing veins and smoky wingtips

Libellula herculea:
  name:
    en: Hercules Skimmer
  regions: [central-america, south-america]

Libellula incesta:
  name:
    fr: Libellule voluptueuse
  colours: [blue, black]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The old male looks as if he had been dipped in dark blue ink. He guards a twig at the edge of a woodland pond, rushing out at flies and rivals. Youngsters are brown with yellow stripes.
    fr: Le vieux mâle semble trempé dans l'encre bleu nuit. Il garde une brindille au bord d'un étang forestier et se rue sur les mouches et les rivaux. Les jeunes sont bruns à rayures jaunes.
    es: El macho adulto parece bañado en tinta azul oscura. Vigila desde una ramita en la orilla de un estanque del bosque y se lanza contra moscas y rivales. Los jóvenes son pardos con rayas amarillas.
    de: Das alte Männchen sieht aus wie in dunkelblaue Tinte getaucht. Es bewacht einen Zweig am Waldteich und stürzt sich auf Fliegen und Rivalen. Junge Tiere sind braun mit gelben Streifen.
  mark:
    en: 'Male: dark slate blue all over, with blackish eyes'
    fr: 'Mâle : tout bleu ardoise foncé, yeux noirâtres'
    es: 'Macho: todo azul pizarra oscuro, con ojos negruzcos'
    de: 'Männchen: ganz dunkel schieferblau mit schwärzlichen Augen'
  look: slender uniformly dark slate-blue dragonfly with dark eyes and clear wings; females brown
  forms:
    male: slender uniformly dark slate-blue dragonfly with black eyes and clear wings
    female: brown dragonfly with cream thorax sides, yellow abdominal stripes and dusky wingtips

Libellula luctuosa:
  name:
    fr: Libellule mélancolique
  colours: [black, white, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, meadows]
  danger: harmless
  behaviour:
    en: Big black patches on its wings make it look as if it wore a cloak. It flaps slowly over ponds and summer meadows, catching small insects. Only the males add a frosty white band to each wing.
    fr: Avec ses grandes taches noires sur les ailes, elle semble porter une cape. Elle vole lentement sur les étangs et les prés d'été en attrapant de petits insectes. Seuls les mâles ont en plus une bande blanc givré sur chaque aile.
    es: Con sus grandes manchas negras en las alas parece llevar capa. Aletea despacio sobre estanques y prados en verano, atrapando insectos pequeños. Solo los machos añaden una banda blanca en cada ala.
    de: Mit den großen schwarzen Flügelflecken sieht sie aus, als trüge sie einen Umhang. Sie flattert langsam über Teiche und Sommerwiesen und fängt kleine Insekten. Nur die Männchen haben dazu auf jedem Flügel ein reifweißes Band.
  mark:
    en: Broad black patches where the wings join the body
    fr: Larges plages noires à la base des ailes
    es: Amplias manchas negras donde las alas se unen al cuerpo
    de: Breite schwarze Felder am Ansatz der Flügel
  look: dragonfly with broad black wing bases, males with white bands beyond; females yellow-striped
  forms:
    male: powdery blue dragonfly with broad black wing bases and white bands beyond
    female: dark dragonfly with two yellow abdominal stripes and broad brown-black wing bases

Libellula needhami:
  colours: [orange, red]
  regions: [eastern-north-america, central-america]
  habitats: [coasts, marshes]
  danger: harmless
  behaviour:
    en: Coastal marshes are the home of this fiery dragonfly, whose young can cope with slightly salty water. Adults hunt flying insects from reed tops. They start out golden yellow, and the males redden with age.
    fr: Cette libellule flamboyante habite les marais côtiers, et ses larves supportent l'eau un peu salée. Les adultes guettent les insectes du haut des roseaux. Ils sont d'abord jaune d'or, puis les mâles rougissent avec l'âge.
    es: Esta libélula color de fuego vive en marismas costeras, y sus crías soportan el agua algo salada. Los adultos cazan insectos desde lo alto de los juncos. Empiezan siendo dorados, y los machos enrojecen con la edad.
    de: Küstensümpfe sind das Zuhause dieser feurigen Libelle, deren Larven leicht salziges Wasser vertragen. Die Erwachsenen jagen von Schilfspitzen aus Insekten. Anfangs sind sie goldgelb, später werden die Männchen rot.
  mark:
    en: Wings orange mainly along the front, and brown back legs
    fr: Ailes orange surtout à l'avant, pattes arrière brunes
    es: Alas naranjas sobre todo al frente, patas traseras pardas
    de: Flügel vor allem vorn orange, braune Hinterbeine
  look: red-orange or yellow dragonfly with black dorsal stripe and orange-tinted leading wing edges
  forms:
    male: red-orange dragonfly with a black abdominal stripe and orange-tinted wing edges
    female: yellow-brown dragonfly with a black abdominal stripe and golden front wing edges

Libellula nodisticta:
  regions: [western-north-america, central-america]
  look: hoary grey-blue dragonfly with black wing bases and a small black midwing spot

Libellula pulchella:
  name:
    fr: Libellule gracieuse
  colours: [black, white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, meadows]
  danger: harmless
  behaviour:
    en: 'Count the dark spots: three on each wing make twelve. Males grow white ones in between, which flash as they chase each other in loops over a pond. They hunt flying insects from tall stems.'
    fr: 'Compte les taches sombres : trois par aile, cela fait douze. Les mâles en ont aussi des blanches, qui brillent quand ils se poursuivent en boucles au-dessus de l''étang. Ils guettent les insectes depuis de hautes tiges.'
    es: 'Cuenta las manchas oscuras: tres en cada ala suman doce. Los machos tienen además otras blancas, que destellan cuando se persiguen dando vueltas sobre el estanque. Cazan insectos desde tallos altos.'
    de: 'Zähl die dunklen Flecken: Drei auf jedem Flügel ergeben zwölf. Die Männchen haben dazwischen weiße, die aufblitzen, wenn sie einander in Schleifen über den Teich jagen. Auf Insekten lauern sie an hohen Halmen.'
  mark:
    en: Three black spots per wing, and straight yellow tail stripes
    fr: Trois taches noires par aile, queue à lignes jaunes droites
    es: Tres manchas negras por ala, cola con líneas amarillas rectas
    de: Drei schwarze Flecken je Flügel, gerade gelbe Leibstreifen
  look: large dragonfly with three black spots on each wing, males with white spots between
  forms:
    male: dragonfly with a pale blue abdomen and alternating black and white wing spots
    female: brown dragonfly with straight yellow side stripes and three dark spots on each wing

Libellula quadrimaculata:
  name:
    fr: Libellule à quatre taches
    es: Libélula de cuatro manchas
  colours: [brown, yellow, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: It guards a pond or bog pool from a favourite stick, zooming off after midges. In some years it has travelled in swarms of millions. It is also the state insect of Alaska.
    fr: Elle surveille sa mare ou sa tourbière depuis un bâton favori et fonce sur les moucherons. Certaines années, elle a voyagé en essaims de plusieurs millions. C'est aussi l'insecte emblème de l'Alaska.
    es: Vigila su charca o turbera desde un palo favorito y sale zumbando tras las mosquitas. Algunos años ha viajado en enjambres de millones. Además, es el insecto oficial de Alaska.
    de: Von einem Lieblingsstock aus bewacht er seinen Teich oder Moortümpel und saust Mücken nach. In manchen Jahren zog er in Millionenschwärmen umher. Er ist auch das Wappeninsekt von Alaska.
  mark:
    en: A dark spot halfway along each wing's front edge
    fr: Une tache sombre au milieu du bord avant de chaque aile
    es: Una mancha oscura a mitad del borde delantero de cada ala
    de: Ein dunkler Fleck mitten am Vorderrand jedes Flügels
  look: golden-brown dragonfly with a dark spot midway along each wing and black tapering tip

Libellula saturata:
  name:
    es: Rayadora flameada
  colours: [orange, red]
  regions: [western-north-america, central-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Even its eyes and wing veins are the colour of fire. It hunts flies and moths from sticks beside warm ponds and streams. In Yellowstone, its young grow up in water heated by hot springs.
    fr: Même ses yeux et les nervures de ses ailes sont couleur de feu. Elle chasse mouches et papillons depuis un bâton, près des eaux tièdes. À Yellowstone, ses larves grandissent dans l'eau chauffée par les sources thermales.
    es: Hasta sus ojos y las venas de sus alas son del color del fuego. Caza moscas y polillas desde palos junto a estanques y arroyos cálidos. En Yellowstone, sus crías crecen en agua calentada por fuentes termales.
    de: Sogar ihre Augen und Flügeladern sind feuerfarben. Von Stöcken an warmen Teichen und Bächen aus jagt sie Fliegen und Falter. Im Yellowstone-Park wachsen ihre Larven in Wasser auf, das heiße Quellen erwärmen.
  mark:
    en: 'Male: flame orange, including the inner half of each wing'
    fr: 'Mâle : orange feu, y compris la moitié interne des ailes'
    es: 'Macho: naranja fuego, también la mitad interna de las alas'
    de: 'Männchen: flammend orange, auch die innere Flügelhälfte'
  look: large flame-orange dragonfly with the inner half of each wing washed orange
  forms:
    male: large flame-orange dragonfly with the inner half of each wing washed orange
    female: tawny brown dragonfly with an amber streak along the front of each wing

Libellula semifasciata:
  colours: [orange, brown, yellow]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Its wings look brushed with amber and brown watercolours. It hunts insects from tall stems near marshy woodland ponds. In spring it sometimes travels north along the coast and turns up in city parks.
    fr: Ses ailes semblent peintes à l'aquarelle, d'ambre et de brun. Elle guette les insectes sur de hautes tiges près des mares forestières. Au printemps, elle remonte parfois la côte vers le nord et apparaît dans les parcs des villes.
    es: Sus alas parecen pintadas con acuarela ámbar y marrón. Caza insectos desde tallos altos cerca de las charcas del bosque. En primavera a veces viaja al norte por la costa y aparece en los parques de las ciudades.
    de: Ihre Flügel wirken wie mit Wasserfarben in Bernstein und Braun bemalt. Sie jagt Insekten von hohen Halmen an sumpfigen Waldteichen. Im Frühling zieht sie manchmal die Küste nach Norden und taucht in Stadtparks auf.
  mark:
    en: Amber-washed wings with brown spots and a band near tips
    fr: Ailes ambrées à taches brunes et bande près du bout
    es: Alas ambarinas con manchas pardas y banda cerca de la punta
    de: Gelbliche Flügel mit braunen Flecken und Binde vor der Spitze
  look: tawny dragonfly with amber-washed wings marked with brown spots and bands near the tips

Libellula vibrans:
  colours: [blue, white]
  regions: [eastern-north-america]
  habitats: [marshes, woods]
  danger: harmless
  behaviour:
    en: Shady swamps and forest pools belong to this big, white-faced insect hunter. It often sits still while you look. The female scoops up drops of water with her tail and flings them onto the bank with her eggs.
    fr: Les marécages ombragés sont le domaine de cette grande chasseuse d'insectes à face blanche. Elle se laisse souvent observer. La femelle ramasse des gouttes d'eau du bout du corps et les lance sur la rive avec ses œufs.
    es: Los pantanos sombreados son el reino de esta gran cazadora de insectos de cara blanca. Suele quedarse quieta mientras la miras. La hembra recoge gotas de agua con la cola y las lanza a la orilla con sus huevos.
    de: Schattige Sümpfe und Waldtümpel gehören dieser großen Insektenjägerin mit dem weißen Gesicht. Oft lässt sie sich in Ruhe betrachten. Das Weibchen schöpft mit dem Hinterleib Wassertropfen und schleudert sie samt Eiern ans Ufer.
  mark:
    en: White face, blue-green eyes and small dark wingtip marks
    fr: Face blanche, yeux bleu-vert, bout des ailes marqué de sombre
    es: Cara blanca, ojos verde azulados, puntas de las alas oscuras
    de: Weißes Gesicht, blaugrüne Augen, dunkle Flügelspitzen
  look: large pale blue dragonfly with white face, teal eyes and small dark wingtip marks
  forms:
    male: large pale blue dragonfly with a white face, teal eyes and dark wingtips
    female: large dragonfly with white thorax sides, a black-striped yellowish abdomen and dark wingtips

Lyriothemis:
  size: [30, 50]
  regions: [northern-asia, southern-asia, australia]

Lyriothemis elegantissima:
  regions: [southern-asia]
  look: dragonfly with a broad red abdomen and yellow-striped black thorax

Lyriothemis pachygastra:
  regions: [northern-asia]

Lyriothemis tricolor:
  regions: [southern-asia]

Macrodiplax balteata:
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [coasts, ponds]
  danger: harmless
  behaviour:
    en: It breeds in brackish lagoons and lime-rich ponds that few dragonflies like. Big-headed and dark, the male sits on a twig tip like a little flag in the wind.
    fr: Elle se reproduit dans des lagunes saumâtres et des mares calcaires que peu de libellules aiment. Le mâle sombre à grosse tête flotte au bout d'une tige comme un fanion.
    es: Se cría en lagunas salobres y charcas calizas que gustan a pocas libélulas. El macho, oscuro y cabezón, ondea en la punta de una ramita como un banderín.
    de: Sie wächst in Brackwasserlagunen und Kalkteichen auf, die wenige Libellen mögen. Das dunkle, großköpfige Männchen sitzt auf Zweigspitzen wie ein Wimpel im Wind.
  mark:
    en: Big head, and a round dark patch at back-wing bases
    fr: Grosse tête, tache ronde sombre à la base des ailes arrière
    es: Cabeza grande, mancha oscura redonda en la base del ala trasera
    de: Großer Kopf, runder dunkler Fleck am Hinterflügelansatz
  look: big-headed black or yellow-grey dragonfly with round dark patches at the hindwing bases

Macrodiplax cora:
  colours: [red, black, yellow]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [coasts, ponds]
  danger: harmless
  behaviour:
    en: This red wanderer crosses the sea and has settled on islands all over the Indian and western Pacific Oceans. Its young can live in slightly salty lagoons.
    fr: Cette voyageuse rouge traverse la mer et a peuplé les îles de l'océan Indien et du Pacifique ouest. Ses larves peuvent vivre dans des lagunes un peu salées.
    es: Esta viajera roja cruza el mar y ha poblado islas del Índico y del Pacífico occidental. Sus crías pueden vivir en lagunas algo saladas.
    de: Diese rote Wanderin überquert das Meer und hat Inseln im Indischen Ozean und Westpazifik besiedelt. Ihre Larven können in leicht salzigen Lagunen leben.
  mark:
    en: A broad, knobbly black stripe down the whole tail
    fr: Large bande noire bosselée sur toute la queue
    es: Ancha franja negra irregular por toda la cola
    de: Breiter, knotiger schwarzer Streif auf dem ganzen Leib
  look: big-headed red or yellow dragonfly with a broad broken black stripe along the abdomen

Macrothemis:
  size: [32, 50]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams]

Macrothemis imitans:
  regions: [eastern-north-america, central-america, south-america]
  look: small slim black dragonfly with blue eyes, ivory thorax marks and clubbed tail

Macrothemis inacuta:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: slender brown dragonfly with blue eyes, pale thorax marks and straw-streaked abdomen

Macrothemis inequiunguis:
  regions: [eastern-north-america, central-america, south-america]
  look: small very slim black dragonfly with blue-green eyes and jade thorax stripes

Macrothemis pseudimitans:
  regions: [central-america, south-america]
  look: slim black dragonfly with pale-spotted thorax and white spots on its tail club

Miathyria:
  size: [35, 41]
  regions: [eastern-north-america, central-america, south-america]

Miathyria marcella:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: dragonfly with violet thorax, black-striped orange abdomen and narrow dark hindwing bands

Micrathyria:
  size: [24, 42]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Micrathyria aequalis:
  regions: [eastern-north-america, central-america, south-america]
  look: small powdery grey dragonfly with green eyes and two pale spots near its tail

Micrathyria atra:
  regions: [central-america, south-america]

Micrathyria didyma:
  regions: [eastern-north-america, central-america, south-america]
  look: slim black dragonfly with green eyes, three thorax stripes and square pale tail spots

Micrathyria hagenii:
  colours: [black, green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Bright green eyes and two pale spots near the tail tip mark this small dragonfly. It perches on twigs by weedy ponds and raises its tail in the heat.
    fr: Des yeux vert vif et deux taches pâles au bout de la queue signalent cette petite libellule. Elle se perche près des mares herbeuses et dresse sa queue par forte chaleur.
    es: Unos ojos verde vivo y dos manchas claras cerca de la punta distinguen a esta pequeña libélula. Se posa en ramitas junto a las charcas y alza la cola con el calor.
    de: Leuchtend grüne Augen und zwei helle Flecken am Hinterende kennzeichnen diese kleine Libelle. Sie sitzt auf Zweigen an krautigen Teichen und hebt bei Hitze den Hinterleib.
  mark:
    en: Green eyes, and two big pale spots near tail's end
    fr: Yeux verts, deux grosses taches pâles vers le bout de la queue
    es: Ojos verdes, dos grandes manchas claras casi al final de la cola
    de: Grüne Augen, zwei große helle Flecken vor dem Leibende
  look: small dark dragonfly with green eyes, white face and two large pale tail spots
  forms:
    male: small grey-black dragonfly with green eyes, white face and two pale tail spots
    female: small brown dragonfly with a striped thorax and rows of yellowish abdominal spots

Micrathyria hypodidyma:
  regions: [south-america]

Micrathyria longifasciata:
  regions: [south-america]

Micrathyria ocellata:
  regions: [central-america, south-america]

Nannodiplax rubra:
  size: [20, 25]
  colours: [red]
  regions: [australia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: This tiny red dragonfly is shorter than many damselflies. It perches on grass stems beside lagoons and streams in northern and eastern Australia.
    fr: Cette minuscule libellule rouge est plus courte que bien des demoiselles. Elle se perche sur les herbes des lagunes et des ruisseaux du nord et de l'est de l'Australie.
    es: Esta diminuta libélula roja es más corta que muchos caballitos. Se posa en hierbas junto a lagunas y arroyos del norte y el este de Australia.
    de: Diese winzige rote Libelle ist kürzer als viele Kleinlibellen. Sie sitzt auf Grashalmen an Lagunen und Bächen im Norden und Osten Australiens.
  mark:
    en: Short, bright red tail and mostly clear wings
    fr: Courte queue rouge vif, ailes presque toutes claires
    es: Cola corta rojo vivo y alas casi transparentes
    de: Kurzer knallroter Hinterleib, fast ganz klare Flügel
  look: tiny dragonfly with a bright red abdomen, reddish-brown thorax and clear wings

Nannophlebia:
  regions: [southern-asia, australia]
  habitats: [streams]

Nannophlebia eludens:
  regions: [australia]
  look: tiny black and yellow dragonfly with a thin arched club-tipped abdomen

Nannophlebia risi:
  regions: [australia]
  look: small green-eyed black and yellow dragonfly with a slender arched abdomen

Nannophya:
  size: [15, 25]
  colours: [red]
  regions: [northern-asia, southern-asia, australia]
  habitats: [marshes]

Nannophya australis:
  regions: [australia]
  look: tiny black dragonfly with a bright red clubbed tail

Nannophya dalei:
  regions: [australia]
  look: tiny dragonfly with a black thorax and mostly red abdomen

Nannophya pygmaea:
  regions: [southern-asia, australia]
  look: tiny all-scarlet dragonfly with amber wing bases, females banded brown and cream

Nannothemis bella:
  name:
    fr: Nannothème d'elfe
  colours: [blue, black, yellow]
  regions: [eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: North America's smallest dragonfly lives in bogs. The male is powder blue, while the female is banded black and yellow like a little wasp.
    fr: La plus petite libellule d'Amérique du Nord vit dans les tourbières. Le mâle est bleu poudré, la femelle rayée de noir et de jaune comme une petite guêpe.
    es: La libélula más pequeña de Norteamérica vive en turberas. El macho es azul empolvado, y la hembra tiene bandas negras y amarillas, como una avispita.
    de: Nordamerikas kleinste Großlibelle lebt in Mooren. Das Männchen ist puderblau, das Weibchen schwarz-gelb gebändert wie eine kleine Wespe.
  mark:
    en: White face; male powder blue, female banded like a wasp
    fr: Face blanche ; mâle bleu poudré, femelle rayée comme une guêpe
    es: Cara blanca; macho azul empolvado, hembra rayada como avispa
    de: Weißes Gesicht; Männchen blau bereift, Weibchen wie eine Wespe
  look: minute powder-blue dragonfly with a white face; females banded black and yellow like wasps

Nesciothemis:
  size: [39, 47]
  regions: [north-africa-middle-east, sub-saharan-africa]

Nesciothemis farinosa:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: dragonfly with whitish-blue thorax top and abdomen ending in a black tip

Nesoxenia:
  regions: [southern-asia, australia]

Nesoxenia lineata:
  regions: [southern-asia]

Neurothemis:
  size: [25, 42]
  regions: [southern-asia, australia]

Neurothemis fluctuans:
  size: [28, 35]
  colours: [red, brown]
  regions: [southern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: With his wine-red wings spread, the male looks like a little parasol with see-through edges. He waits for gnats beside ponds, drains and rice fields in South-East Asia. Females usually have clear wings.
    fr: Avec ses ailes lie-de-vin ouvertes, le mâle ressemble à une petite ombrelle aux bords transparents. Il guette les moucherons près des mares et des rizières d'Asie du Sud-Est. Les femelles ont en général les ailes claires.
    es: Con sus alas color vino abiertas, el macho parece una sombrillita de bordes transparentes. Espera mosquitas junto a estanques, zanjas y arrozales del sudeste asiático. Las hembras suelen tener las alas claras.
    de: Mit seinen weinroten Flügeln gleicht das Männchen einem Sonnenschirmchen mit durchsichtigem Rand. Es lauert an Teichen, Gräben und Reisfeldern Südostasiens auf Mücken. Die Weibchen haben meist klare Flügel.
  mark:
    en: 'Male: red-brown wings, clear at the tips and back edge'
    fr: 'Mâle : ailes brun-rouge, claires au bout et au bord arrière'
    es: 'Macho: alas pardo rojizas, con punta y borde trasero transparentes'
    de: 'Männchen: rotbraune Flügel, an Spitze und Hinterrand klar'
  look: small dragonfly with deep brownish-red wings clear only at the tips and hind edge
  forms:
    male: small dragonfly with deep brownish-red wings clear only at the tips
    female: small yellowish-brown dragonfly with nearly clear wings and dark abdominal stripes

Neurothemis fulvia:
  size: [33, 40]
  colours: [red, brown]
  regions: [southern-asia]
  habitats: [marshes, tropical-forests]
  danger: harmless
  behaviour:
    en: The male's wings are deep rusty red, with just a small clear window at each tip. Groups often perch together at forest edges, some way from water.
    fr: Les ailes du mâle sont rouge rouille, avec juste une petite fenêtre claire au bout. Elles se perchent souvent en groupe aux lisières, à l'écart de l'eau.
    es: Las alas del macho son rojo óxido, con solo una ventanita transparente en cada punta. Suelen posarse en grupo en los bordes del bosque, algo lejos del agua.
    de: Die Flügel des Männchens sind tief rostrot, nur an der Spitze bleibt ein klares Fensterchen. Oft sitzen mehrere zusammen an Waldrändern, ein Stück vom Wasser entfernt.
  mark:
    en: 'Male: dark red wings, each tipped with a clear window'
    fr: 'Mâle : ailes rouge sombre à petite fenêtre claire au bout'
    es: 'Macho: alas rojo oscuro con una ventanita en la punta'
    de: 'Männchen: dunkelrote Flügel mit kleinem Fenster an der Spitze'
  look: rusty red dragonfly with dark red wings and a small clear window at each tip
  forms:
    male: rusty red dragonfly with dark red wings and small clear tips
    female: ochre-brown dragonfly with amber-yellow wings and a dark streak along their front

Neurothemis intermedia:
  regions: [southern-asia]
  look: small reddish or straw dragonfly with amber wing bases and dark abdominal side stripe

Neurothemis manadensis:
  regions: [southern-asia]

Neurothemis ramburii:
  regions: [southern-asia, australia]
  rarity: 2

Neurothemis stigmatizans:
  regions: [australia]
  rarity: 2
  look: red dragonfly with deep red inner wings, females yellowish with brown wing patches

Neurothemis taiwanensis:
  size: [34, 42]
  colours: [red, brown]
  regions: [southern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This wine-red dragonfly is a familiar sight at Taiwan's ponds. Yet it was only recognised as a species of its own in 2016.
    fr: Cette libellule lie-de-vin est familière sur les étangs de Taïwan. Elle n'a pourtant été reconnue comme une espèce à part qu'en 2016.
    es: Esta libélula color vino es habitual en los estanques de Taiwán. Sin embargo, no se la reconoció como especie propia hasta 2016.
    de: Diese weinrote Libelle ist an Taiwans Teichen ein vertrauter Anblick. Doch erst 2016 erkannte man sie als eigene Art.
  mark:
    en: 'Male: deep red wings with the whole tip clear'
    fr: 'Mâle : ailes rouge profond au bout entièrement clair'
    es: 'Macho: alas rojo intenso con toda la punta transparente'
    de: 'Männchen: tiefrote Flügel mit ganz klarer Spitze'
  look: dark red dragonfly with deep red wings that are clear at the tips

Neurothemis terminata:
  regions: [southern-asia]
  rarity: 2
  look: dragonfly with deep maroon wings ending in straight-edged clear tips

Neurothemis tullia:
  size: [25, 30]
  colours: [black, white]
  regions: [southern-asia]
  habitats: [fields, marshes]
  danger: harmless
  behaviour:
    en: The male's black and white wings flicker as he flutters low over rice fields and marshes. Farmers are glad to see him, because he eats the little hoppers and flies that live on rice.
    fr: Les ailes noir et blanc du mâle clignotent quand il volette au ras des rizières et des marais. Les paysans l'apprécient, car il mange les cicadelles et les moucherons qui vivent sur le riz.
    es: Las alas blancas y negras del macho parpadean cuando revolotea bajo sobre arrozales y pantanos. Los campesinos se alegran de verlo, porque come las chicharritas y mosquitas que viven en el arroz.
    de: Die schwarz-weißen Flügel des Männchens flimmern, wenn es tief über Reisfelder und Sümpfe flattert. Die Bauern freuen sich, denn es frisst die kleinen Zikaden und Fliegen, die am Reis leben.
  mark:
    en: 'Male: inner half of wings black, edged milky white'
    fr: 'Mâle : moitié interne des ailes noire, bordée de blanc laiteux'
    es: 'Macho: mitad interna de las alas negra, con borde lechoso'
    de: 'Männchen: innere Flügelhälfte schwarz, milchweiß gesäumt'
  look: small dragonfly with black inner wings edged milky white; females with brown bands and tips
  forms:
    male: small black dragonfly with black inner wings edged milky white
    female: small yellowish dragonfly with amber wing bases, dark mid-wing patches and dark tips

Olpogastra:
  regions: [sub-saharan-africa]
  habitats: [streams]

Olpogastra lugubris:
  regions: [sub-saharan-africa]
  look: large black yellow-spotted dragonfly with a bulbous base to its needle-thin abdomen

Onychothemis:
  regions: [southern-asia]
  habitats: [streams]

Onychothemis testacea:
  regions: [southern-asia]
  look: stout black dragonfly with green eyes, thin yellow bands and long legs

Orchithemis:
  regions: [southern-asia]

Orchithemis pulcherrima:
  name:
    en: Variable Sentinel
  regions: [southern-asia]

Orthemis:
  size: [45, 56]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Orthemis discolor:
  colours: [red, purple]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The male glows carmine, with a red face and red eyes. It breeds even in puddles and ditches in tropical America, and was long confused with the Roseate Skimmer.
    fr: Le mâle est d'un carmin éclatant, face et yeux rouges. Elle se reproduit jusque dans les flaques et fossés d'Amérique tropicale, et on l'a longtemps confondue avec sa cousine rose.
    es: El macho brilla de carmín, con la cara y los ojos rojos. Se cría hasta en charcos y zanjas de la América tropical, y mucho tiempo se la confundió con su prima rosada.
    de: Das Männchen leuchtet karminrot, mit rotem Gesicht und roten Augen. Sie wächst im tropischen Amerika sogar in Pfützen und Gräben auf und wurde lange mit ihrer rosa Verwandten verwechselt.
  mark:
    en: 'Male: bright red face and tail, plain purple chest'
    fr: 'Mâle : face et queue rouge vif, thorax violet uni'
    es: 'Macho: cara y cola rojo vivo, tórax morado liso'
    de: 'Männchen: Gesicht und Leib knallrot, Brust einfarbig violett'
  look: dragonfly with carmine abdomen, plain purple thorax, red face and dark red eyes
  forms:
    male: dragonfly with a carmine abdomen, purplish thorax, red face and dark red eyes
    female: reddish-brown dragonfly with a pale stripe down the thorax and clear wings

Orthemis ferruginea:
  name:
    es: Rayadora rosácea
  colours: [purple, red]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Few animals are as pink as this male dragonfly. He patrols ponds, ditches and even cattle troughs, and catches insects on the wing. While the brown female splashes her eggs ashore, he hovers nearby on guard.
    fr: Peu d'animaux sont aussi roses que ce mâle. Il patrouille sur les mares, les fossés et même les abreuvoirs, et attrape des insectes en vol. Pendant que la femelle brune projette ses œufs vers la rive, il monte la garde.
    es: Pocos animales son tan rosados como este macho. Patrulla charcas, zanjas y hasta abrevaderos, y atrapa insectos al vuelo. Mientras la hembra parda salpica sus huevos hacia la orilla, él monta guardia en el aire.
    de: Kaum ein Tier ist so pink wie dieses Männchen. Es fliegt Teiche, Gräben und sogar Viehtränken ab und fängt Insekten im Flug. Während das braune Weibchen seine Eier ans Ufer spritzt, hält es in der Luft Wache.
  mark:
    en: 'Male: rosy pink tail, with purplish face and chest'
    fr: 'Mâle : queue rose, face et thorax violacés'
    es: 'Macho: cola rosa, con cara y tórax violáceos'
    de: 'Männchen: rosa Hinterleib, Gesicht und Brust violett getönt'
  look: dragonfly with rosy pink abdomen, violet thorax and clear wings; females orange-brown
  forms:
    male: dragonfly with a rosy pink abdomen, violet thorax and clear wings
    female: orange-brown dragonfly with white thorax markings and small flaps near the tail tip

Orthemis nodiplaga:
  regions: [south-america]
  rarity: 2

Orthemis schmidti:
  regions: [central-america, south-america]
  look: robust bright red dragonfly with purplish-red thorax and clear wings

Orthetrum:
  size: [33, 65]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Orthetrum albistylum:
  name:
    fr: Orthétrum à stylets blancs
    de: Östlicher Blaupfeil
  colours: [blue, white, black]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Look for the tiny white prongs at the very end of its dark-tipped tail. It lives from France to Japan, where it is one of the best-known dragonflies of the rice fields.
    fr: Cherche les petits stylets blancs tout au bout de sa queue sombre. Il vit de la France au Japon, où c'est l'une des libellules les plus connues des rizières.
    es: Busca las puntitas blancas al final de su cola oscura. Vive desde Francia hasta Japón, donde es una de las libélulas más conocidas de los arrozales.
    de: Achte auf die winzigen weißen Anhänge ganz am dunklen Hinterende. Sie lebt von Frankreich bis Japan, wo sie eine der bekanntesten Libellen der Reisfelder ist.
  mark:
    en: White prongs at the tip of a dark-ended tail
    fr: Pointes blanches au bout sombre de la queue
    es: Puntas blancas en el final oscuro de la cola
    de: Weiße Spitzen am dunklen Leibende
  look: pale blue-white dragonfly with black tail end and white appendages; females yellow with black curves
  forms:
    male: pale blue-white dragonfly with a black tail end and white appendages
    female: straw-yellow dragonfly with curved black abdominal marks and a white tail tip

Orthetrum boumiera:
  name:
    en: Brownwater Skimmer
  regions: [australia]

Orthetrum brachiale:
  regions: [sub-saharan-africa]
  look: powder-blue skimmer dragonfly with greenish dark-striped thorax and blue-green eyes

Orthetrum brunneum:
  name:
    fr: Orthétrum brun
    de: Südlicher Blaupfeil
  colours: [blue, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: 'Only the females and young are brown: the grown male is pale blue from shoulders to tail. It likes warm, shallow ditches and quarry pools with bare banks, where it sits on stones and hunts flies.'
    fr: 'Seuls les femelles et les jeunes sont bruns : le mâle adulte est bleu pâle d''un bout à l''autre. Il aime les fossés tièdes et les mares de carrière aux rives nues, où il guette les mouches sur les pierres.'
    es: 'Solo las hembras y los jóvenes son pardos: el macho adulto es celeste de los hombros a la cola. Le gustan las acequias templadas y las charcas de cantera con orillas desnudas, donde caza moscas desde las piedras.'
    de: Nur Weibchen und Jungtiere sind braun, das reife Männchen ist von den Schultern bis zum Ende hellblau. Er mag warme, flache Gräben und Kiesgrubentümpel mit kahlen Ufern, wo er von Steinen aus Fliegen jagt.
  mark:
    en: 'Male: powder blue on chest and tail, no black tip'
    fr: 'Mâle : thorax et queue bleu poudré, sans bout noir'
    es: 'Macho: tórax y cola azul empolvado, sin punta negra'
    de: 'Männchen: Brust und Leib blau bereift, ohne schwarzes Ende'
  look: dragonfly powder blue on both thorax and abdomen with pale face; females plain brown
  forms:
    male: dragonfly powder blue over both thorax and abdomen, with a pale face
    female: plain sandy brown dragonfly with a thin dark line and paired abdominal dots

Orthetrum caffrum:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: powder-blue skimmer dragonfly with two white stripes on each brownish thorax side

Orthetrum caledonicum:
  size: [42, 48]
  colours: [blue, black, yellow]
  regions: [australia, new-zealand-pacific]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: Nearly every pond in Australia has one, even waterholes in the desert. It chases flies from a rock or a twig. The male's blue is really a coat of wax that grows over his yellow and black skin.
    fr: Presque chaque mare d'Australie a le sien, même en plein désert. Il poursuit les mouches depuis un rocher ou une brindille. Le bleu du mâle est en fait une couche de cire qui recouvre sa peau jaune et noire.
    es: Casi todas las charcas de Australia tienen una, incluso en el desierto. Persigue moscas desde una roca o una ramita. El azul del macho es en realidad una capa de cera que cubre su piel amarilla y negra.
    de: Fast jeder Teich Australiens hat einen, selbst Wasserlöcher in der Wüste. Er jagt Fliegen von einem Stein oder Zweig aus. Das Blau des Männchens ist eine Wachsschicht auf seiner gelb-schwarzen Haut.
  mark:
    en: 'Male: powder blue, with dark tail tip and tinted wingtips'
    fr: 'Mâle : bleu poudré, bout de queue sombre, bout des ailes teinté'
    es: 'Macho: azul empolvado, cola de punta oscura, alas de punta teñida'
    de: 'Männchen: blau bereift, dunkles Leibende, getönte Flügelspitzen'
  look: powder-blue dragonfly with a dark tail tip and tinted wingtips; females yellow and black
  forms:
    male: powder-blue dragonfly with a dark tail tip and faintly tinted wingtips
    female: yellowish-brown dragonfly with black markings along the abdomen and clear wings

Orthetrum cancellatum:
  name:
    en: Black-tailed Skimmer
    fr: Orthétrum réticulé
  colours: [blue, black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: It sunbathes on bare paths and stones by lakes, and often lands again just ahead of you. The blue male skims low over the water like an arrow. It eats flies, and even grasshoppers and damselflies.
    fr: Il prend le soleil sur les chemins et les pierres près des lacs, et se repose souvent juste devant toi. Le mâle bleu rase l'eau comme une flèche. Il mange des mouches, et même des criquets et des demoiselles.
    es: Toma el sol en caminos y piedras junto a los lagos, y suele volver a posarse justo delante de ti. El macho azul roza el agua como una flecha. Come moscas, e incluso saltamontes y caballitos del diablo.
    de: Er sonnt sich auf kahlen Wegen und Steinen am See und landet oft gleich wieder vor dir. Das blaue Männchen schießt wie ein Pfeil übers Wasser. Er frisst Fliegen und sogar Grashüpfer und Kleinlibellen.
  mark:
    en: 'Male: blue tail, black tip; female: black ladder on yellow'
    fr: 'Mâle : queue bleue à bout noir ; femelle : échelle noire sur jaune'
    es: 'Macho: cola azul de punta negra; hembra: escalera negra en amarillo'
    de: 'Männchen: blau, Ende schwarz; Weibchen: schwarze Leiter auf Gelb'
  look: powder-blue dragonfly with black tail tip on bare ground; females yellow with black ladder pattern
  forms:
    male: dragonfly with a brown thorax and powder-blue abdomen ending in a black tip
    female: yellow dragonfly with two black lengthwise stripes forming a ladder down the abdomen

Orthetrum chrysis:
  size: [41, 48]
  colours: [red, brown]
  regions: [southern-asia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The male has a scarlet tail and a dark brown chest, with a little tuft of bristles under his waist. He guards small pools and slow streams in tropical Asia.
    fr: Le mâle a la queue écarlate et le thorax brun foncé, avec une petite touffe de soies sous la taille. Il garde les mares et ruisseaux lents d'Asie tropicale.
    es: El macho tiene la cola escarlata y el tórax pardo oscuro, con un mechoncito de cerdas bajo la cintura. Vigila pozas y arroyos lentos del Asia tropical.
    de: Das Männchen hat einen scharlachroten Hinterleib, eine dunkelbraune Brust und ein Borstenbüschel unter der Taille. Es bewacht Tümpel und träge Bäche im tropischen Asien.
  mark:
    en: 'Male: bright red tail, dark brown chest and grey eyes'
    fr: 'Mâle : queue rouge vif, thorax brun foncé, yeux gris'
    es: 'Macho: cola rojo vivo, tórax pardo oscuro y ojos grises'
    de: 'Männchen: knallroter Leib, dunkelbraune Brust, graue Augen'
  look: dragonfly with bright red abdomen, dark brown thorax, red face and dark grey eyes
  forms:
    male: dragonfly with a bright red abdomen, dark brown thorax and red face
    female: dull orange-brown dragonfly with clear wings and dark flaps near the tail tip

Orthetrum chrysostigma:
  name:
    de: Rahmstreif-Blaupfeil
  colours: [blue, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: A white stripe on each side of its chest looks like a soldier's shoulder braid, until blue powder hides it in old males. It lives all over Africa, even at desert pools, and in southern Spain.
    fr: Une bande blanche orne son thorax comme une épaulette, cachée sous une poudre bleue chez les vieux mâles. Il vit dans toute l'Afrique, même au désert, et dans le sud de l'Espagne.
    es: Una raya blanca adorna su tórax como una charretera, hasta que un polvo azul la tapa en los machos viejos. Vive en toda África, hasta en pozas del desierto, y en el sur de España.
    de: Ein weißer Streifen ziert die Brustseite wie eine Schulterklappe, bis ihn bei alten Männchen blauer Puder verdeckt. Sie lebt in ganz Afrika, selbst an Wüstentümpeln, und in Südspanien.
  mark:
    en: One white side stripe; older males blue with narrow waist
    fr: Une bande latérale blanche ; mâle âgé bleu à taille fine
    es: Una franja lateral blanca; macho maduro azul con cintura fina
    de: Ein weißer Seitenstreif; alte Männchen blau mit schmaler Taille
  look: powder-blue dragonfly with a waisted abdomen; females brown with one white thorax stripe

Orthetrum coerulescens:
  name:
    en: Keeled Skimmer
    fr: Orthétrum bleuissant
    de: Kleiner Blaupfeil
  colours: [blue, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [streams, heaths]
  danger: harmless
  behaviour:
    en: Tiny trickles through bogs and meadows are all the water that it needs. It sits low with its wings swept forward, then skips off after a fly. Its young hide in the soft mud.
    fr: De minuscules filets d'eau dans les tourbières et les prés lui suffisent. Il se pose bas, les ailes rabattues vers l'avant, puis s'élance sur une mouche. Ses larves se cachent dans la vase molle.
    es: Le bastan los hilos de agua que cruzan turberas y prados. Se posa bajo, con las alas echadas hacia delante, y sale de pronto tras una mosca. Sus crías se esconden en el lodo blando.
    de: Winzige Rinnsale in Mooren und Wiesen reichen ihm völlig. Er sitzt tief mit nach vorn geklappten Flügeln und flitzt dann einer Fliege nach. Seine Larven verstecken sich im weichen Schlamm.
  mark:
    en: Two pale shoulder stripes, yellow-orange spots near the wingtips
    fr: Deux bandes d'épaule pâles, taches jaune orangé au bout des ailes
    es: Dos franjas claras en los hombros, manchas ocres en las alas
    de: Zwei helle Schulterstreifen, gelborange Flügelmale
  look: slim blue dragonfly with brown pale-striped thorax and orange wing spots; females ochre
  forms:
    male: slim dragonfly with a powder-blue abdomen, brown thorax and orange wing spots
    female: ochre dragonfly with a thin black abdominal line and pale shoulder stripes

Orthetrum glaucum:
  colours: [blue, black]
  regions: [southern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: Hikers in the hills of tropical Asia often find this blue dragonfly sitting on the path. It catches small insects along streams and ditches. Even a trickle beside the road is enough for its young.
    fr: Dans les collines d'Asie tropicale, les marcheurs trouvent souvent cette libellule bleue posée sur le sentier. Elle attrape de petits insectes le long des ruisseaux et des fossés. Un filet d'eau au bord de la route suffit à ses larves.
    es: En las colinas del Asia tropical, los caminantes suelen encontrar esta libélula azul posada en el sendero. Atrapa insectos pequeños junto a arroyos y zanjas. A sus crías les basta un hilo de agua al borde del camino.
    de: In den Hügeln des tropischen Asiens sitzt diese blaue Libelle oft mitten auf dem Wanderweg. Sie fängt kleine Insekten an Bächen und Gräben. Ihren Larven genügt schon ein Rinnsal am Straßenrand.
  mark:
    en: 'Male: dark blue chest, paler blue tail with dark tip'
    fr: 'Mâle : thorax bleu foncé, queue plus claire à bout sombre'
    es: 'Macho: tórax azul oscuro, cola más clara de punta oscura'
    de: 'Männchen: dunkelblaue Brust, hellerer Leib mit dunklem Ende'
  look: dragonfly with dark blue thorax, pale blue abdomen, dark tip and blue-green eyes
  forms:
    male: dragonfly with a dark blue thorax, pale blue abdomen and blue-green eyes
    female: yellowish-brown dragonfly with dark thorax stripes and a dusky tail tip

Orthetrum julia:
  colours: [blue, black, green]
  regions: [sub-saharan-africa]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: Most of Africa's blue skimmers like open sunshine, but this one prefers wooded streams and pools. It perches in patches of light, and visits shady garden ponds too.
    fr: La plupart des orthétrums d'Afrique aiment le plein soleil, mais lui préfère les ruisseaux et mares boisés. Il se pose dans les taches de lumière et visite les bassins ombragés.
    es: Casi todas sus parientes azules de África buscan pleno sol, pero esta prefiere arroyos y pozas con árboles. Se posa en los claros de luz y visita estanques de jardín sombreados.
    de: Die meisten Blaupfeile Afrikas mögen pralle Sonne, dieser aber Bäche und Tümpel im Wald. Er sitzt in Lichtflecken und besucht auch schattige Gartenteiche.
  mark:
    en: 'Male: blue tail, with a darker, often greenish striped chest'
    fr: 'Mâle : queue bleue, thorax plus sombre, souvent rayé de verdâtre'
    es: 'Macho: cola azul y tórax más oscuro, a menudo con rayas verdosas'
    de: 'Männchen: blauer Leib, Brust dunkler, oft grünlich gestreift'
  look: slim dragonfly with blue abdomen, dark greenish or blue thorax and blue-green eyes

Orthetrum luzonicum:
  colours: [blue]
  regions: [northern-asia, southern-asia]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: The male starts out yellowish and turns pale blue all over, with blue-green eyes. He perches low in marshes and old, wet rice fields.
    fr: D'abord jaunâtre, le mâle devient tout bleu pâle, avec des yeux bleu-vert. Il se perche bas dans les marais et les vieilles rizières humides.
    es: El macho empieza siendo amarillento y se vuelve todo celeste, con ojos verde azulados. Se posa bajo en pantanos y viejos arrozales encharcados.
    de: Das Männchen ist erst gelblich und wird dann ganz hellblau, mit blaugrünen Augen. Es sitzt tief in Sümpfen und alten, nassen Reisfeldern.
  mark:
    en: 'Male: slim and pale blue, with blue-green eyes, pale face'
    fr: 'Mâle : mince et bleu pâle, yeux bleu-vert, face claire'
    es: 'Macho: delgado y celeste, ojos verde azulados, cara clara'
    de: 'Männchen: schlank und hellblau, blaugrüne Augen, helles Gesicht'
  look: slender pale blue dragonfly with blue-green eyes and pale face; females yellow-brown

Orthetrum melania:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: robust blue-grey dragonfly with black head, black tail tip and dark wing bases

Orthetrum pruinosum:
  colours: [red, purple, black]
  regions: [northern-asia, southern-asia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: A powdery bloom, like that on a plum, turns the male's red body pink and purple. It is common at ditches and ponds across southern Asia.
    fr: Une pruine, comme celle des prunes, rend rose et violet le corps rouge du mâle. Il est commun dans les fossés et les mares de tout le sud de l'Asie.
    es: Un polvillo como el de las ciruelas vuelve rosa y morado el cuerpo rojo del macho. Es común en zanjas y estanques de todo el sur de Asia.
    de: Ein Reif wie auf einer Pflaume färbt den roten Körper des Männchens rosa und violett. Sie ist in ganz Südasien an Gräben und Teichen häufig.
  mark:
    en: 'Male: crimson-pink tail and a dark purple-grey chest'
    fr: 'Mâle : queue rose carmin, thorax gris violet foncé'
    es: 'Macho: cola rosa carmín y tórax gris morado oscuro'
    de: 'Männchen: karminrosa Hinterleib, dunkel violettgraue Brust'
  look: dragonfly with a crimson-pink abdomen and dark powdery purple-grey thorax
  forms:
    male: dragonfly with a crimson-pink abdomen and dark powdery purple-grey thorax
    female: plain dull ochre-brown dragonfly with clear wings and brownish eyes

Orthetrum sabina:
  name:
    de: Schlanker Blaupfeil
  colours: [green, black, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, fields]
  danger: harmless
  behaviour:
    en: Striped like a green tiger, it lurks in the grass by ponds and fields. It pounces on butterflies and other dragonflies, and even eats its own kind.
    fr: Rayé comme un tigre vert, cet orthétrum se tapit dans l'herbe près des mares et des champs. Il bondit sur les papillons et les autres libellules, et dévore même ses semblables.
    es: Rayada como un tigre verde, acecha en la hierba junto a charcas y campos. Se abalanza sobre mariposas y otras libélulas, y hasta se come a las de su especie.
    de: Gestreift wie ein grüner Tiger lauert er im Gras an Teichen und Feldern. Er stürzt sich auf Falter und andere Libellen und frisst sogar Artgenossen.
  mark:
    en: Green tiger-striped chest and a thin black and white tail
    fr: Thorax vert tigré, fine queue noire et blanche
    es: Tórax verde atigrado y cola fina blanca y negra
    de: Grün getigerte Brust, dünner schwarz-weißer Hinterleib
  look: green tiger-striped dragonfly with a thin black and white abdomen swollen at the base

Orthetrum serapia:
  name:
    en: Green Skimmer
  regions: [southern-asia, australia, new-zealand-pacific]

Orthetrum stemmale:
  name:
    en: Bold Skimmer
  regions: [sub-saharan-africa]

Orthetrum taeniolatum:
  regions: [europe, north-africa-middle-east, southern-asia]
  look: small powder-blue dragonfly with brown-topped eyes, females striped brown and cream

Orthetrum testaceum:
  name:
    en: Orange Skimmer
  colours: [red, orange]
  regions: [southern-asia]
  habitats: [ponds, gardens]
  danger: harmless
  behaviour:
    en: The male has a scarlet tail and an orange chest, with amber at the base of his hindwings. He is at home by drains and garden ponds in South-East Asia.
    fr: Le mâle a la queue écarlate, le thorax orange et de l'ambre à la base des ailes arrière. Il se plaît près des rigoles et des bassins de jardin d'Asie du Sud-Est.
    es: El macho tiene la cola escarlata, el tórax naranja y ámbar en la base de las alas traseras. Está a gusto en acequias y estanques de jardín del sudeste asiático.
    de: Das Männchen hat einen scharlachroten Hinterleib, eine orange Brust und Bernstein am Ansatz der Hinterflügel. Es ist an Gräben und Gartenteichen Südostasiens zu Hause.
  mark:
    en: 'Male: scarlet tail, orange-brown chest and pale brown eyes'
    fr: 'Mâle : queue écarlate, thorax brun orangé, yeux brun clair'
    es: 'Macho: cola escarlata, tórax pardo anaranjado, ojos pardo claros'
    de: 'Männchen: scharlachroter Leib, orangebraune Brust, hellbraune Augen'
  look: dragonfly with scarlet abdomen, orange-brown thorax, pale brown eyes and amber hindwing bases

Orthetrum triangulare:
  size: [44, 51]
  colours: [black, blue]
  regions: [northern-asia, southern-asia]
  habitats: [marshes, mountains]
  danger: harmless
  behaviour:
    en: The male is velvet black with a pale blue tail, and has a dark triangle at the base of each hindwing. It lives by marshes and brooks in the mountains of Asia.
    fr: Le mâle est noir velours à queue bleu pâle, avec un triangle sombre à la base de chaque aile arrière. Il vit près des marais et des ruisseaux des montagnes d'Asie.
    es: El macho es negro aterciopelado con la cola celeste, y tiene un triángulo oscuro en la base de cada ala trasera. Vive en pantanos y arroyos de las montañas de Asia.
    de: Das Männchen ist samtschwarz mit hellblauem Hinterleib und einem dunklen Dreieck am Ansatz jedes Hinterflügels. Es lebt an Sümpfen und Bächen in Asiens Bergen.
  mark:
    en: 'Male: velvet-black chest, and a pale blue tail tipped black'
    fr: 'Mâle : thorax noir velours, queue bleu pâle à bout noir'
    es: 'Macho: tórax negro aterciopelado, cola celeste de punta negra'
    de: 'Männchen: samtschwarze Brust, hellblauer Leib mit schwarzem Ende'
  look: robust dragonfly with velvet black thorax, pale blue abdomen and a black tip

Orthetrum trinacria:
  name:
    de: Langer Blaupfeil
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: long slender slate-dark dragonfly with blue eyes and a cylindrical yellow-streaked abdomen

Orthetrum villosovittatum:
  size: [40, 48]
  colours: [red, brown]
  regions: [australia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: The male's fiery red tail stands out beside creeks and boggy pools in eastern Australia. He darts after flies from a sunny leaf and quickly drives other males away. The female is a quiet yellow-brown.
    fr: Le corps rouge feu du mâle se remarque près des ruisseaux et des mares de l'est de l'Australie. Il fonce sur les mouches depuis une feuille au soleil et chasse vite les autres mâles. La femelle est d'un brun-jaune discret.
    es: La cola rojo fuego del macho destaca junto a arroyos y charcas del este de Australia. Persigue moscas desde una hoja soleada y echa enseguida a otros machos. La hembra es de un discreto pardo amarillento.
    de: Der feuerrote Hinterleib des Männchens fällt an Bächen und Sumpftümpeln Ostaustraliens auf. Es jagt von einem sonnigen Blatt aus Fliegen und vertreibt andere Männchen sofort. Das Weibchen ist schlicht gelbbraun.
  mark:
    en: 'Male: red tail with a narrow waist, olive-brown chest'
    fr: 'Mâle : queue rouge à taille fine, thorax brun olive'
    es: 'Macho: cola roja con cintura fina y tórax pardo oliva'
    de: 'Männchen: roter Leib mit schmaler Taille, olivbraune Brust'
  look: dragonfly with bright red waisted abdomen, olive-brown thorax and amber wing bases
  forms:
    male: dragonfly with a bright red waisted abdomen, olive-brown thorax and amber wing bases
    female: ochre-brown dragonfly with an olive thorax and amber-tinted wing bases

Pachydiplax longipennis:
  colours: [blue, green, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: From the tip of a stem by a pond, it dashes out to catch gnats and hardly ever misses. On hot days it does a handstand, pointing its tail at the sun to stay cool.
    fr: Du bout d'une tige au bord d'un étang, elle fonce sur les moucherons et ne les rate presque jamais. Quand il fait chaud, elle fait le poirier, le corps pointé vers le soleil, pour rester au frais.
    es: Desde la punta de un tallo junto al estanque se lanza sobre las mosquitas y casi nunca falla. En días de calor se pone de cabeza, con la cola hacia el sol, para mantenerse fresca.
    de: Von einer Halmspitze am Teich stürzt sie sich auf Mücken und verfehlt sie fast nie. An heißen Tagen macht sie Handstand und zeigt mit dem Hinterleib zur Sonne, um kühl zu bleiben.
  mark:
    en: White face and a yellow and dark striped chest
    fr: Face blanche, thorax rayé de jaune et de sombre
    es: Cara blanca y tórax con rayas amarillas y oscuras
    de: Weißes Gesicht, gelb und dunkel gestreifte Brust
  look: powder-blue dragonfly with green eyes, white face and striped thorax; females dark with yellow dashes
  forms:
    male: powder-blue dragonfly with green eyes, white face, striped thorax and black tail tip
    female: dark dragonfly with paired yellow dashes along a blunt abdomen and a striped thorax

Palpopleura:
  size: [21, 31]
  regions: [sub-saharan-africa, northern-asia, southern-asia]

Palpopleura jucunda:
  regions: [sub-saharan-africa]
  look: tiny stubby blue-bodied dragonfly with amber wings, yellow veins and black blotches

Palpopleura lucia:
  colours: [black, blue]
  regions: [sub-saharan-africa]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: This stubby little African dragonfly wears black over most of its wings, like a widow's veil. The blue-bodied male perches on a grass tip over marshy pools.
    fr: Cette petite libellule trapue d'Afrique a les ailes presque toutes noires, comme un voile de veuve. Le mâle au corps bleu se perche sur une herbe au-dessus des mares.
    es: Esta libélula africana, pequeña y rechoncha, lleva casi toda el ala negra, como un velo de viuda. El macho, de cuerpo azul, se posa en una hierba sobre las charcas.
    de: Diese gedrungene kleine Libelle Afrikas trägt fast ganz schwarze Flügel wie einen Witwenschleier. Das blauleibige Männchen sitzt auf Grasspitzen über Sumpftümpeln.
  mark:
    en: 'Male: stubby pale blue tail and mostly black wings'
    fr: 'Mâle : queue trapue bleu pâle, ailes surtout noires'
    es: 'Macho: cola corta celeste y alas casi negras'
    de: 'Männchen: gedrungener hellblauer Leib, überwiegend schwarze Flügel'
  look: small stubby dragonfly with a pale blue abdomen and mostly black wings with clear tips

Palpopleura portia:
  name:
    en: Portia Widow
  regions: [sub-saharan-africa]
  look: small pale blue dragonfly with wavy-edged black patches along the front of its wings

Palpopleura sexmaculata:
  regions: [northern-asia, southern-asia]
  look: tiny stubby dragonfly with pale blue abdomen and black-streaked yellow-tinted wings

Palpopleura vestita:
  regions: [sub-saharan-africa]
  look: small stubby pale blue dragonfly with glossy blue-black patches on its inner wings

Paltothemis lineatipes:
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: It presses itself flat on boulders in rocky canyon streams. Each rusty red male guards a short stretch of water for a few hours, mostly in the morning.
    fr: Elle se plaque sur les rochers des torrents de canyon. Chaque mâle rouge rouille garde un petit bout de ruisseau pendant quelques heures, surtout le matin.
    es: Se pega a las rocas de los arroyos de los cañones. Cada macho, rojo óxido, vigila un tramo corto de agua durante unas horas, sobre todo por la mañana.
    de: Sie drückt sich in steinigen Schluchtbächen flach auf Felsen. Jedes rostrote Männchen bewacht für einige Stunden ein kurzes Stück Wasser, meist am Vormittag.
  mark:
    en: 'Male: rusty red, with a fine black pattern all over'
    fr: 'Mâle : rouge rouille, couvert de fins dessins noirs'
    es: 'Macho: rojo óxido, cubierto de finos dibujos negros'
    de: 'Männchen: rostrot, überall fein schwarz gemustert'
  look: rusty red dragonfly with intricate black markings and red wing bases, flat on rocks

Pantala flavescens:
  name:
    fr: Libellule globe-trotteur
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, fields, towns]
  danger: harmless
  behaviour:
    en: This world traveller rides the wind across the ocean from India to Africa, eating tiny insects high in the sky. It follows the rains and lays eggs in fresh puddles. Sometimes it mistakes a shiny car for one!
    fr: Cette grande voyageuse traverse l'océan de l'Inde à l'Afrique, portée par le vent, en mangeant de minuscules insectes. Elle suit les pluies et pond dans les flaques toutes neuves. Parfois, elle prend une voiture brillante pour une mare !
    es: Esta viajera cruza el océano de la India a África con el viento, comiendo insectos diminutos en lo alto. Sigue las lluvias y pone huevos en charcos recientes. ¡A veces confunde un auto brillante con uno!
    de: Diese Weltreisende segelt mit dem Wind von Indien übers Meer nach Afrika und frisst hoch oben winzige Insekten. Sie folgt dem Regen und legt Eier in frische Pfützen. Manchmal hält sie ein glänzendes Auto für eine!
  mark:
    en: Golden tapering tail, and very broad unspotted back wings
    fr: Queue dorée effilée, ailes arrière très larges sans tache
    es: Cola dorada afilada, alas traseras muy anchas sin mancha
    de: Goldener, spitzer Leib, sehr breite ungefleckte Hinterflügel
  look: golden-yellow dragonfly with reddish eyes, tapered abdomen and very broad clear hindwings
  forms:
    male: dragonfly with an orange-red topped tapering abdomen, reddish eyes and broad clear hindwings
    female: straw-yellow dragonfly with a dark line down its tapering abdomen and broad clear wings

Pantala hymenaea:
  name:
    fr: Pantale bimaculée
    de: null
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds, fields]
  danger: harmless
  behaviour:
    en: It spends almost the whole day in the air, feeding on swarms of tiny insects. It travels long distances to find rain pools and even fountains. Its young grow up in a few weeks, before the water dries.
    fr: Elle passe presque toute la journée en l'air à manger des nuées de minuscules insectes. Elle voyage loin pour trouver des flaques de pluie, et même des fontaines. Ses larves grandissent en quelques semaines, avant que l'eau s'évapore.
    es: Pasa casi todo el día en el aire, comiendo nubes de insectos diminutos. Viaja muy lejos en busca de charcos de lluvia e incluso fuentes. Sus crías crecen en pocas semanas, antes de que el agua se seque.
    de: Fast den ganzen Tag ist sie in der Luft und frisst aus Schwärmen winziger Insekten. Sie reist weit, um Regentümpel und sogar Brunnen zu finden. Ihre Larven wachsen in wenigen Wochen heran, bevor das Wasser verdunstet.
  mark:
    en: A round dark spot on each back wing, near body
    fr: Tache ronde sombre sur l'aile arrière, près du corps
    es: Mancha oscura redonda en el ala trasera, junto al cuerpo
    de: Runder dunkler Fleck im Hinterflügel, nah am Körper
  look: mottled brown dragonfly with reddish face and a round dark spot at each hindwing base

Perithemis:
  size: [19, 29]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Perithemis domitia:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny dragonfly with orange wings, dark legs and a striped brown abdomen

Perithemis icteroptera:
  regions: [south-america]

Perithemis intensa:
  colours: [orange]
  regions: [western-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Tiny and glowing orange from wing to wing, the male can be mistaken for a wasp. He perches just above ponds in western Mexico and the desert Southwest.
    fr: Minuscule et orange vif d'une aile à l'autre, le mâle peut passer pour une guêpe. Il se perche au ras des mares de l'ouest du Mexique et des déserts voisins des États-Unis.
    es: Diminuto y naranja encendido de ala a ala, el macho puede pasar por una avispa. Se posa a ras de los estanques del oeste de México y los desiertos vecinos de Estados Unidos.
    de: Winzig und von Flügel zu Flügel leuchtend orange geht das Männchen als Wespe durch. Es sitzt dicht über Teichen in Westmexiko und den Wüsten im Südwesten der USA.
  mark:
    en: 'Male: bright orange wings and an almost unmarked orange body'
    fr: 'Mâle : ailes orange vif, corps orange presque uni'
    es: 'Macho: alas naranja vivo y cuerpo naranja casi liso'
    de: 'Männchen: leuchtend orange Flügel, fast ungezeichneter oranger Körper'
  look: tiny stubby dragonfly with bright orange wings and an almost unmarked orange body
  forms:
    male: tiny stubby orange dragonfly with solid bright orange wings
    female: tiny stubby yellowish dragonfly with orange bands and dark spots on clear wings

Perithemis tenera:
  name:
    fr: Périthème délicate
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: This tiny dragonfly pretends to be a wasp, twitching its wings and ringed body, but it has no sting. It eats gnats near ponds. The amber-winged male picks a good place for eggs and leads a female to see it.
    fr: Cette minuscule libellule imite une guêpe en agitant ses ailes et son corps annelé, mais elle n'a pas de dard. Elle mange des moucherons près des étangs. Le mâle aux ailes d'ambre choisit un lieu de ponte et y conduit une femelle.
    es: Esta libélula diminuta finge ser una avispa moviendo las alas y el cuerpo anillado, pero no tiene aguijón. Come mosquitas cerca de los estanques. El macho, de alas ámbar, elige un buen sitio para los huevos y guía hasta él a una hembra.
    de: Diese winzige Libelle wippt mit Flügeln und geringeltem Körper wie eine Wespe, hat aber keinen Stachel. Sie frisst Mücken an Teichen. Das Männchen mit den Bernsteinflügeln sucht einen Platz für die Eier aus und führt ein Weibchen hin.
  mark:
    en: Amber or blotched wings, stubby brown tail with yellow rings
    fr: Ailes ambrées ou tachées, queue trapue brune annelée de jaune
    es: Alas ámbar o manchadas, cola corta parda con anillos amarillos
    de: Flügel bernsteingelb oder gefleckt, Leib braun mit gelben Ringen
  look: tiny stubby dragonfly with solid amber wings; females with brown-blotched wings
  forms:
    male: tiny stubby dragonfly with solid amber wings and a ringed brown abdomen
    female: tiny stubby brown dragonfly with brown and amber blotches on clear wings

Planiplax:
  regions: [eastern-north-america, central-america, south-america]

Planiplax sanguiniventris:
  name:
    en: Mexican Scarlet-tail
  regions: [eastern-north-america, central-america]

Plathemis:
  size: [40, 51]
  regions: [western-north-america, eastern-north-america, central-america]

Plathemis lydia:
  name:
    fr: Lydienne
  colours: [white, brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The male lifts his chalk-white body like a flag to warn rivals away from his bit of pond. The brown female has spotted wings. Both like to sit on paths and logs between chases after flies.
    fr: Le mâle lève son corps blanc comme un drapeau pour éloigner ses rivaux de son coin d'étang. La femelle, brune, a les ailes tachetées. Tous deux aiment se poser sur les sentiers et les troncs entre deux chasses aux mouches.
    es: El macho levanta su cuerpo blanco como una bandera para alejar a los rivales de su rincón del estanque. La hembra es parda, con alas manchadas. Entre una cacería de moscas y otra, ambos se posan en senderos y troncos.
    de: Das Männchen hebt seinen kreideweißen Hinterleib wie eine Flagge, um Rivalen von seinem Teichstück fernzuhalten. Das braune Weibchen hat gefleckte Flügel. Zwischen ihren Fliegenjagden sitzen beide gern auf Wegen und Stämmen.
  mark:
    en: 'Male: chalk-white tail; female: white zigzag dashes along tail'
    fr: 'Mâle : queue blanc craie ; femelle : tirets blancs en zigzag'
    es: 'Macho: cola blanco tiza; hembra: rayitas blancas en zigzag'
    de: 'Männchen: kreideweißer Leib; Weibchen: weiße Zickzackstriche'
  look: stout dragonfly with chalk-white abdomen and broad black wing bands; females brown with spotted wings
  forms:
    male: stout dragonfly with a chalk-white abdomen and broad black wing bands
    female: stout brown dragonfly with slanted white side dashes and three dark patches per wing
    young male: stout brown dragonfly with pale side dashes and broad black bands on clear-tipped wings

Plathemis subornata:
  regions: [western-north-america, central-america]
  look: stocky white-tailed dragonfly with double dark wing bands and white inner wings

Potamarcha congener:
  colours: [blue, yellow, black]
  regions: [southern-asia, australia]
  habitats: [ponds, fields]
  danger: harmless
  behaviour:
    en: The male is powdery blue in front and streaked with yellow behind. Groups perch high on bare twigs and wires near ponds and rice fields.
    fr: Le mâle est bleu poudré devant et strié de jaune derrière. Elles se perchent en groupe sur les branches nues et les fils, près des mares et des rizières.
    es: El macho es azul empolvado por delante y con rayas amarillas por detrás. Se posan en grupo en ramas secas y cables, cerca de charcas y arrozales.
    de: Das Männchen ist vorn puderblau und hinten gelb gestreift. Gruppen sitzen hoch auf kahlen Zweigen und Drähten bei Teichen und Reisfeldern.
  mark:
    en: 'Male: powdery blue-grey in front, tail streaked yellow-orange'
    fr: 'Mâle : gris-bleu poudré devant, queue striée de jaune orangé'
    es: 'Macho: gris azulado delante, cola con rayas anaranjadas detrás'
    de: 'Männchen: vorn blaugrau bereift, Leib hinten gelborange gestreift'
  look: dragonfly with powdery blue-grey thorax and abdomen base, rear half streaked yellow-orange
  forms:
    male: dragonfly with a powdery blue-grey front half and yellow-streaked rear abdomen
    female: brown dragonfly with yellow thorax stripes, orange abdominal streaks and flaps near the tip

Pseudoleon superbus:
  size: [34, 45]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Its wings look like black lace, and even its eyes are striped. It perches on stones in clear, rocky streams from Arizona and Texas to Costa Rica.
    fr: Ses ailes ressemblent à de la dentelle noire, et même ses yeux sont rayés. Elle se pose sur les pierres des ruisseaux clairs, de l'Arizona et du Texas au Costa Rica.
    es: Sus alas parecen de encaje negro, y hasta sus ojos tienen rayas. Se posa en las piedras de arroyos claros, desde Arizona y Texas hasta Costa Rica.
    de: Ihre Flügel gleichen schwarzer Spitze, und sogar die Augen sind gestreift. Sie sitzt auf Steinen in klaren Bächen von Arizona und Texas bis Costa Rica.
  mark:
    en: Lacy black patterns on the wings, and striped eyes
    fr: Dentelle noire sur les ailes, yeux rayés
    es: Encaje negro en las alas y ojos rayados
    de: Schwarzes Spitzenmuster auf den Flügeln, gestreifte Augen
  look: dark dragonfly with lacy black-patterned wings and striped eyes, on a rock
  forms:
    male: blackish dragonfly with dark eyes and wings heavily patched with black
    female: mottled tan dragonfly with striped eyes, abdominal chevrons and lacy brown wing bands

Pseudothemis:
  size: [36, 50]
  colours: [black, white]
  regions: [northern-asia, southern-asia]

Pseudothemis jorina:
  regions: [southern-asia]

Pseudothemis zonata:
  colours: [black, white, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: A white belt on its black body makes it look as if it had a gap in the middle. The males patrol tirelessly over tree-lined ponds, even in city parks.
    fr: Une ceinture blanche sur son corps noir donne l'impression d'un trou au milieu. Les mâles patrouillent sans relâche sur les étangs bordés d'arbres, même en ville.
    es: Un cinturón blanco en su cuerpo negro hace que parezca partida por la mitad. Los machos patrullan sin descanso los estanques arbolados, incluso en parques urbanos.
    de: Ein weißer Gürtel lässt ihren schwarzen Körper aussehen, als hätte er eine Lücke. Die Männchen patrouillieren unermüdlich über baumgesäumten Teichen, auch in Stadtparks.
  mark:
    en: Black, with a broad white or yellow belt
    fr: Noir, à large ceinture blanche ou jaune
    es: Negra, con un ancho cinturón blanco o amarillo
    de: Schwarz mit breitem weißem oder gelbem Gürtel
  look: black dragonfly with a broad white or yellow belt at the abdomen base

Raphismia:
  regions: [southern-asia, australia]
  habitats: [coasts]

Raphismia bispina:
  regions: [southern-asia, australia]
  look: small slim dark dragonfly with powdery blue-grey thorax and abdomen base

Rhodothemis:
  size: [38, 45]
  colours: [red]
  regions: [southern-asia, australia]

Rhodothemis lieftincki:
  regions: [australia]
  look: bright red dragonfly with tapering abdomen, reddish-brown thorax and dark legs

Rhodothemis rufa:
  regions: [southern-asia]
  look: scarlet dragonfly with reddish-brown thorax, females brown with a pale back stripe

Rhyothemis:
  size: [23, 42]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Rhyothemis fenestrina:
  name:
    en: Skylight Flutterer
  regions: [sub-saharan-africa]

Rhyothemis fuliginosa:
  regions: [northern-asia]
  look: dark dragonfly with broad iridescent blue-black wings and clear forewing tips

Rhyothemis graphiptera:
  size: [30, 37]
  colours: [brown, yellow]
  regions: [australia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Brown bands are scrawled across its amber wings like writing. It flutters over the lagoons of northern and eastern Australia more like a butterfly than a dragonfly.
    fr: Des bandes brunes couvrent ses ailes ambrées comme une écriture. Elle volette sur les lagunes du nord et de l'est de l'Australie, plus papillon que libellule.
    es: Unas bandas pardas cruzan sus alas ámbar como una escritura. Revolotea sobre las lagunas del norte y el este de Australia, más como mariposa que como libélula.
    de: Braune Binden ziehen wie Schriftzeichen über ihre Bernsteinflügel. Über den Lagunen Nord- und Ostaustraliens flattert sie eher wie ein Falter als wie eine Libelle.
  mark:
    en: Broad amber wings with brown bands and blotches
    fr: Larges ailes ambrées à bandes et taches brunes
    es: Alas anchas color ámbar con bandas y manchas pardas
    de: Breite bernsteingelbe Flügel mit braunen Binden und Flecken
  look: dark dragonfly with broad amber wings crossed by brown bands and blotches

Rhyothemis obsolescens:
  regions: [southern-asia]

Rhyothemis phyllis:
  size: [33, 41]
  colours: [black, yellow]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Yellow and black bars at the base of its wings make it look like a big bee from afar. Swarms glide gently together over grassy places, catching midges.
    fr: Des barres jaunes et noires à la base des ailes la font ressembler de loin à un gros bourdon. Elles planent en essaims au-dessus des herbes pour attraper des moucherons.
    es: Unas barras amarillas y negras en la base de las alas la hacen parecer de lejos un abejorro. Planean en enjambres sobre los pastizales, cazando mosquitos.
    de: Gelbe und schwarze Balken am Flügelansatz lassen sie von fern wie eine große Hummel wirken. Schwärme gleiten sanft über Grasflächen und fangen Mücken.
  mark:
    en: Black and yellow bars only at the back wings' base
    fr: Barres noires et jaunes à la base des ailes arrière seulement
    es: Barras negras y amarillas solo en la base del ala trasera
    de: Schwarz-gelbe Balken nur am Ansatz der Hinterflügel
  look: dark dragonfly with black and yellow bars at the broad hindwing bases and dark wingtips

Rhyothemis plutonia:
  regions: [southern-asia]

Rhyothemis princeps:
  name:
    en: Sapphire Flutterer
  regions: [australia]

Rhyothemis resplendens:
  regions: [australia]
  look: small dark dragonfly with brilliant metallic blue inner wings and clear tips

Rhyothemis semihyalina:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small black dragonfly with a large metallic purple-black patch on each hindwing

Rhyothemis triangularis:
  regions: [southern-asia]
  look: small dark dragonfly with deep metallic blue bases on all four wings

Rhyothemis variegata:
  colours: [yellow, black]
  regions: [southern-asia]
  habitats: [marshes, ponds, fields]
  danger: harmless
  behaviour:
    en: With broad black and gold wings and a slow, fluttering flight, it is often taken for a butterfly. The female has more colour on her wings than the male.
    fr: Avec ses larges ailes noir et or et son vol lent, on la prend souvent pour un papillon. La femelle a les ailes plus colorées que le mâle.
    es: Con sus anchas alas negras y doradas y su lento revoloteo, a menudo la toman por mariposa. La hembra tiene más color en las alas que el macho.
    de: Mit breiten schwarz-goldenen Flügeln und langsamem Flatterflug hält man sie oft für einen Falter. Das Weibchen hat mehr Farbe auf den Flügeln als das Männchen.
  mark:
    en: Yellow and black patches spread across the broad wings
    fr: Taches jaunes et noires réparties sur les larges ailes
    es: Manchas amarillas y negras repartidas por las anchas alas
    de: Gelbe und schwarze Flecken über die breiten Flügel verteilt
  look: dark dragonfly with broad butterfly-like wings boldly patterned in yellow and black

Selysiothemis:
  size: [30, 38]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Selysiothemis nigra:
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  look: small large-headed black dragonfly with very clear pale-veined wings, females sandy

Sympetrum:
  size: [26, 48]
  colours: [red, brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Sympetrum ambiguum:
  colours: [red, blue, grey]
  regions: [eastern-north-america]
  habitats: [ponds, woods]
  danger: harmless
  behaviour:
    en: A turquoise face on a red-tailed dragonfly is a surprise in the autumn woods. It hunts small flies from twigs around shady pools. Its eggs are dropped on dry ground and wait for the pools to refill.
    fr: Une face turquoise sur une libellule rouge, quelle surprise dans les bois d'automne ! Elle guette les moucherons autour des mares ombragées. Ses œufs, lâchés sur le sol sec, attendent que l'eau revienne.
    es: Una cara turquesa en una libélula de cola roja es toda una sorpresa en el bosque otoñal. Caza mosquitas desde ramitas junto a charcas sombreadas. Suelta los huevos en suelo seco, donde esperan a que vuelva el agua.
    de: Ein türkises Gesicht an einer roten Libelle ist eine Überraschung im Herbstwald. Sie jagt von Zweigen an schattigen Tümpeln kleine Fliegen. Ihre Eier fallen auf trockenen Boden und warten, bis das Wasser zurückkehrt.
  mark:
    en: Turquoise face, and black rings around the tail
    fr: Face turquoise, anneaux noirs autour de la queue
    es: Cara turquesa y anillos negros en la cola
    de: Türkises Gesicht, schwarze Ringe um den Hinterleib
  look: dragonfly with turquoise face, grey-brown thorax and red abdomen with black rings
  forms:
    male: dragonfly with a turquoise face, grey thorax and red abdomen ringed with black
    female: grey-tan dragonfly with black abdominal rings, a pale face and tan legs

Sympetrum cordulegaster:
  regions: [northern-asia]

Sympetrum corruptum:
  name:
    fr: Sympétrum bagarreur
  colours: [red, grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: A great traveller, it turns up on beaches, in deserts and on mountain paths, hunting small flies from the ground. In autumn, thousands sometimes stream south along the Pacific coast.
    fr: Grand voyageur, ce sympétrum apparaît sur les plages, dans les déserts et sur les sentiers de montagne, où il chasse les moucherons depuis le sol. En automne, des milliers filent parfois vers le sud le long du Pacifique.
    es: Gran viajera, aparece en playas, desiertos y senderos de montaña, donde caza mosquitas desde el suelo. En otoño, a veces miles vuelan hacia el sur por la costa del Pacífico.
    de: Diese große Wanderin taucht an Stränden, in Wüsten und auf Bergpfaden auf und jagt vom Boden aus kleine Fliegen. Im Herbst ziehen manchmal Tausende an der Pazifikküste nach Süden.
  mark:
    en: A row of whitish spots along the tail's sides
    fr: Rang de taches blanchâtres sur les côtés de la queue
    es: Fila de manchas blanquecinas a los lados de la cola
    de: Reihe weißlicher Flecken an den Seiten des Hinterleibs
  look: dragonfly with red and grey patterned abdomen, white side spots and two yellow thorax dots
  forms:
    male: dragonfly with a red-ringed greyish abdomen, pinkish wing veins and yellow thorax dots
    female: grey dragonfly with orange-yellow rings, white side spots and pale thorax stripes

Sympetrum costiferum:
  name:
    fr: Sympétrum rubigineux
  colours: [red, yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: A saffron stripe runs along the front of each wing and fades with age. It flies late into autumn at open ponds, even rather salty ones.
    fr: Une bande safran longe l'avant de chaque aile et pâlit avec l'âge. Il vole tard en automne sur les étangs découverts, même un peu salés.
    es: Una franja azafrán recorre el borde de cada ala y se borra con la edad. Vuela hasta bien entrado el otoño en estanques abiertos, incluso algo salados.
    de: Ein safrangelber Streifen läuft am Vorderrand jedes Flügels entlang und verblasst im Alter. Sie fliegt bis spät in den Herbst an offenen Teichen, selbst an etwas salzigen.
  mark:
    en: A golden stripe along the front of each wing
    fr: Une bande dorée à l'avant de chaque aile
    es: Una franja dorada al frente de cada ala
    de: Ein goldener Streif am Vorderrand jedes Flügels
  look: dull red or golden dragonfly with a saffron stripe along the front of each wing
  forms:
    male: dull red dragonfly with a brown thorax and a black line along the abdomen side
    female: golden-yellow dragonfly with a saffron stripe along the front of each wing

Sympetrum danae:
  name:
    fr: Sympétrum noir
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [marshes, heaths]
  danger: harmless
  behaviour:
    en: Its cousins are mostly red, but this little male turns coal black. The dark colour soaks up sunshine on chilly bogs and moors. It flits about after midges from late summer into autumn.
    fr: Ses cousins sont presque tous rouges, mais ce petit mâle devient noir charbon. Cette couleur capte la chaleur du soleil dans les tourbières fraîches. Il volette après les moucherons de la fin de l'été à l'automne.
    es: Casi todos sus primos son rojos, pero este pequeño macho se vuelve negro como el carbón. El color oscuro absorbe el sol en las frías turberas. Revolotea tras las mosquitas desde finales del verano hasta el otoño.
    de: Ihre Verwandten sind meist rot, doch dieses kleine Männchen wird kohlschwarz. Die dunkle Farbe saugt im kühlen Moor die Sonnenwärme auf. Vom Spätsommer bis in den Herbst flitzt es Mücken nach.
  mark:
    en: 'Male: nearly all black; female: black triangle behind the head'
    fr: 'Mâle : presque tout noir ; femelle : triangle noir derrière la tête'
    es: 'Macho: casi todo negro; hembra: triángulo negro tras la cabeza'
    de: 'Männchen: fast ganz schwarz; Weibchen: schwarzes Dreieck hinterm Kopf'
  look: small black dragonfly with waisted abdomen and black legs; females yellow with black thorax triangle
  forms:
    male: small black dragonfly with a waisted abdomen and black legs
    female: small yellow dragonfly with black underparts and a black triangle atop the thorax

Sympetrum depressiusculum:
  name:
    en: Spotted Darter
    fr: Sympétrum déprimé
    de: Sumpf-Heidelibelle
  regions: [europe, northern-asia]
  look: darter dragonfly with flattened orange-red abdomen bearing black teardrop side spots

Sympetrum eroticum:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: red darter dragonfly with two black face spots and upturned tail appendages

Sympetrum flaveolum:
  name:
    fr: Sympétrum jaune d'or
    de: Gefleckte Heidelibelle
  colours: [red, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: 'Golden patches on its wings glow as it flutters after gnats in flooded meadows. It is a wanderer: one summer it may arrive in crowds, and a few years later be gone again.'
    fr: 'Les taches dorées de ses ailes brillent quand il volette après les moucherons dans les prés inondés. C''est un vagabond : il peut arriver en foule un été, puis disparaître quelques années plus tard.'
    es: 'Las manchas doradas de sus alas relucen cuando revolotea tras las mosquitas en los prados inundados. Es una vagabunda: un verano puede llegar en masa y, pocos años después, desaparecer.'
    de: 'Goldene Flügelflecken leuchten, wenn sie auf überschwemmten Wiesen Mücken nachflattert. Sie ist eine Vagabundin: In einem Sommer kommt sie in Scharen, wenige Jahre später ist sie wieder fort.'
  mark:
    en: Big yellow patches where the wings join the body
    fr: Grandes plages jaunes à la base des ailes
    es: Grandes manchas amarillas en la base de las alas
    de: Große gelbe Flecken am Ansatz der Flügel
  look: red or yellow dragonfly with large saffron-yellow patches at the wing bases
  forms:
    male: red dragonfly with large saffron-yellow patches at the wing bases
    female: yellow-ochre dragonfly with a black side line and saffron patches on the wings

Sympetrum fonscolombii:
  name:
    fr: Sympétrum de Fonscolombe
    es: Dardo de venas rojas
    de: Frühe Heidelibelle
  colours: [red, yellow]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Its eyes are red-brown above and sky blue below. This nomad rides warm winds over seas and mountains to find shallow pools. Look for it on wire fences, where it waits for small flies.
    fr: Ses yeux sont brun-rouge dessus et bleu ciel dessous. Ce nomade franchit mers et montagnes sur les vents chauds pour trouver des mares peu profondes. Cherche-le sur les fils des clôtures, où il guette les moucherons.
    es: Tiene los ojos rojizos por arriba y celestes por abajo. Esta nómada cruza mares y montañas con los vientos cálidos en busca de charcas poco hondas. Búscala en las alambradas, donde espera mosquitas.
    de: Ihre Augen sind oben rotbraun und unten himmelblau. Mit warmen Winden zieht diese Nomadin über Meere und Berge zu flachen Tümpeln. Such sie auf Drahtzäunen, wo sie auf kleine Fliegen wartet.
  mark:
    en: Eyes blue-grey below, and red or yellow wing veins
    fr: Yeux gris-bleu dessous, nervures rouges ou jaunes
    es: Ojos gris azulados por debajo, venas rojas o amarillas
    de: Augen unten blaugrau, Flügeladern rot oder gelb
  look: red or yellow dragonfly with red or yellow wing veins and blue-grey lower eyes
  forms:
    male: red dragonfly with red wing veins and eyes blue-grey underneath
    female: yellow dragonfly with black side lines, yellow wing veins and blue lower eyes

Sympetrum frequens:
  regions: [northern-asia]
  rarity: 2
  look: darter dragonfly with orange-red abdomen and brown thorax with bold black side stripes

Sympetrum gilvum:
  regions: [south-america]

Sympetrum illotum:
  colours: [red]
  regions: [western-north-america, central-america, south-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Red as a cardinal bird, the male sits on a twig over a pond with his wings pulled forward. He leaves it only to grab an insect or chase a rival. Look for two white dots on each side of his chest.
    fr: Rouge comme l'oiseau cardinal, le mâle se tient sur une brindille au-dessus de l'étang, les ailes en avant. Il ne la quitte que pour saisir un insecte ou chasser un rival. Cherche deux points blancs de chaque côté de son thorax.
    es: Rojo como un cardenal, el macho se posa en una ramita sobre el estanque con las alas hacia delante. Solo la deja para atrapar un insecto o echar a un rival. Busca dos puntos blancos a cada lado de su tórax.
    de: Rot wie ein Kardinalvogel sitzt das Männchen mit vorgezogenen Flügeln auf einem Zweig über dem Teich. Es startet nur, um ein Insekt zu packen oder Rivalen zu verjagen. Achte auf zwei weiße Punkte an jeder Brustseite.
  mark:
    en: Wide red tail and two white spots on each side
    fr: Large queue rouge, deux taches blanches de chaque côté
    es: Cola roja ancha y dos manchas blancas a cada lado
    de: Breiter roter Hinterleib, zwei weiße Flecken je Seite
  look: stout brilliant red dragonfly with two white thorax spots and dark streaks at wing bases
  forms:
    male: stout brilliant red dragonfly with two white thorax spots and dark wing-base streaks
    female: tawny brown dragonfly with two white thorax spots and amber wing bases

Sympetrum infuscatum:
  regions: [northern-asia]
  rarity: 2

Sympetrum internum:
  name:
    fr: Sympétrum intime
  colours: [red, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: In the west of its range the male's face is as red as a cherry. Pairs drop their eggs onto dry grass, in hollows that will flood next spring.
    fr: Dans l'ouest de son aire, le mâle a la face rouge cerise. Les couples lâchent leurs œufs sur l'herbe sèche, dans des creux qui seront inondés au printemps.
    es: En el oeste de su área, el macho tiene la cara roja como una cereza. Las parejas sueltan sus huevos sobre hierba seca, en hondonadas que se inundarán en primavera.
    de: Im Westen ihres Gebiets ist das Gesicht des Männchens kirschrot. Die Paare werfen ihre Eier über trockenem Gras ab, in Senken, die im Frühling volllaufen.
  mark:
    en: 'Male: cherry-red face, and black triangles along the tail'
    fr: 'Mâle : face rouge cerise, triangles noirs le long de la queue'
    es: 'Macho: cara rojo cereza y triángulos negros en la cola'
    de: 'Männchen: kirschrotes Gesicht, schwarze Dreiecke am Hinterleib'
  look: small red dragonfly with cherry-red face, reddish wing veins and black side triangles

Sympetrum madidum:
  regions: [western-north-america]
  look: deep red dragonfly with red-veined tinted wings and white thorax side marks

Sympetrum meridionale:
  name:
    fr: Sympétrum méridional
    de: Südliche Heidelibelle
  colours: [orange, red, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: It is the plainest of Europe's darters, with hardly any black on its chest or legs. Tiny red water mites often ride on its wings like beads.
    fr: C'est le plus uni des sympétrums d'Europe, presque sans noir au thorax ni aux pattes. De minuscules acariens rouges voyagent souvent sur ses ailes comme des perles.
    es: Es la más lisa de su grupo en Europa, casi sin negro en el tórax ni en las patas. Unos diminutos ácaros rojos suelen viajar en sus alas como cuentas.
    de: Sie ist Europas schlichteste Heidelibelle, fast ohne Schwarz an Brust und Beinen. Oft reisen winzige rote Wassermilben wie Perlen auf ihren Flügeln mit.
  mark:
    en: Chest sides almost without black lines, legs mostly pale
    fr: Côtés du thorax presque sans lignes noires, pattes claires
    es: Lados del tórax casi sin líneas negras, patas claras
    de: Brustseiten fast ohne schwarze Linien, Beine meist hell
  look: pale red or sandy dragonfly with nearly unmarked thorax and mostly yellow legs
  forms:
    male: pale red dragonfly with a nearly unmarked tan thorax and yellowish legs
    female: sandy yellow dragonfly with hardly any black markings and pale legs

Sympetrum nigrifemur:
  regions: [europe]
  look: red darter dragonfly with black legs and yellow panels on its dark thorax

Sympetrum obtrusum:
  name:
    fr: Sympétrum éclaireur
  colours: [red, white, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: A china-white face peers out from this small red dragonfly. It hunts gnats in marshy meadows. The female sprinkles her eggs over dried-up pools, where they hatch once melting snow fills them again.
    fr: Une face blanche comme de la porcelaine éclaire cette petite libellule rouge. Elle chasse les moucherons dans les prés humides. La femelle sème ses œufs sur des mares à sec, où ils éclosent quand la fonte des neiges les remplit.
    es: Esta pequeña libélula roja tiene la cara blanca como la porcelana. Caza mosquitas en prados pantanosos. La hembra esparce los huevos sobre charcas secas, y se abren cuando el deshielo vuelve a llenarlas.
    de: Ein porzellanweißes Gesicht hat diese kleine rote Libelle. Sie jagt Mücken auf Sumpfwiesen. Das Weibchen streut seine Eier über trockene Tümpel, und die Larven schlüpfen, wenn Schmelzwasser sie wieder füllt.
  mark:
    en: Pure white face, and black triangles along the tail
    fr: Face blanc pur, triangles noirs le long de la queue
    es: Cara blanco puro y triángulos negros en la cola
    de: Reinweißes Gesicht, schwarze Dreiecke am Hinterleib
  look: small red dragonfly with a pure white face and black triangles along the abdomen sides
  forms:
    male: small red dragonfly with a white face and black triangles along the abdomen
    female: small olive-yellow dragonfly with a pale face and black triangles along its sides

Sympetrum pallipes:
  colours: [red, brown, white]
  regions: [western-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Pale stripes on its chest tell it from the other red dragonflies of western North America. It hunts gnats from bushes in late summer. Pairs scatter their eggs over grass that will be flooded next spring.
    fr: Les rayures pâles de son thorax le distinguent des autres libellules rouges de l'Ouest américain. Il chasse les moucherons depuis les buissons en fin d'été. Les couples sèment leurs œufs sur l'herbe qui sera inondée au printemps.
    es: Las rayas claras del tórax la distinguen de otras libélulas rojas del oeste de Norteamérica. Caza mosquitas desde los arbustos a finales del verano. Las parejas esparcen los huevos sobre hierba que se inundará en primavera.
    de: Helle Bruststreifen unterscheiden sie von anderen roten Libellen im Westen Nordamerikas. Im Spätsommer jagt sie von Büschen aus Mücken. Die Paare streuen ihre Eier über Gras, das im Frühling überflutet wird.
  mark:
    en: Two whitish stripes on each side of the chest
    fr: Deux bandes blanchâtres de chaque côté du thorax
    es: Dos franjas blanquecinas a cada lado del tórax
    de: Zwei weißliche Streifen an jeder Brustseite
  look: red dragonfly with a pale face and whitish stripes on the brown thorax
  forms:
    male: red dragonfly with a pale face and whitish stripes on its brown thorax
    female: tan dragonfly with cream thorax stripes and dark marks along the abdomen sides

Sympetrum pedemontanum:
  name:
    fr: Sympétrum du Piémont
    de: Gebänderte Heidelibelle
  colours: [red, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, marshes]
  danger: harmless
  behaviour:
    en: A brown band crosses each wing, and makes it surprisingly hard to see. It flutters low like a butterfly along slow ditches and marshy meadows.
    fr: Une bande brune barre chaque aile et le rend étonnamment difficile à voir. Il volette bas comme un papillon le long des fossés lents et des prés marécageux.
    es: Una banda parda cruza cada ala y la hace sorprendentemente difícil de ver. Revolotea bajo, como una mariposa, por acequias lentas y prados encharcados.
    de: Ein braunes Band quert jeden Flügel und macht sie erstaunlich schwer zu sehen. Sie flattert niedrig wie ein Falter an trägen Gräben und über Sumpfwiesen.
  mark:
    en: A brown band near the tip of each wing
    fr: Une bande brune près du bout de chaque aile
    es: Una banda parda cerca de la punta de cada ala
    de: Eine braune Binde vor jeder Flügelspitze
  look: small red or ochre dragonfly with a brown band near the tip of each wing

Sympetrum rubicundulum:
  regions: [eastern-north-america]
  look: red dragonfly with tan face and black triangles along its abdomen sides

Sympetrum sanguineum:
  name:
    fr: Sympétrum sanguin
    es: Libélula flecha roja
  colours: [red, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The deep red male skips over weedy ponds and hunts small flies from a stem. Pairs often drop their eggs on dry ground near the water. The eggs wait there for the winter rains to cover them.
    fr: Le mâle rouge sang sautille au-dessus des mares herbeuses et guette les moucherons depuis une tige. Les couples lâchent souvent leurs œufs sur la terre sèche près de l'eau. Ils y attendent que les pluies d'hiver les recouvrent.
    es: El macho, rojo intenso, vuela a saltitos sobre charcas con plantas y caza mosquitas desde un tallo. Las parejas suelen soltar los huevos en tierra seca junto al agua. Allí esperan a que los cubran las lluvias del invierno.
    de: Das tiefrote Männchen tänzelt über bewachsene Teiche und jagt von einem Halm aus kleine Fliegen. Die Paare werfen ihre Eier oft über trockenem Uferboden ab. Dort warten sie, bis der Winterregen sie überflutet.
  mark:
    en: All-black legs
    fr: Pattes toutes noires
    es: Patas totalmente negras
    de: Ganz schwarze Beine
  look: blood-red dragonfly with a waisted abdomen, red face and all-black legs; females ochre
  forms:
    male: blood-red dragonfly with a waisted abdomen, red face and black legs
    female: ochre-yellow dragonfly with thin black side marks and entirely black legs

Sympetrum semicinctum:
  name:
    fr: Sympétrum semi-ambré
  colours: [red, brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: The inner half of its wings looks dipped in honey. It likes marshes where the water trickles slowly, and hunts small flies from the tops of meadow plants.
    fr: La moitié de ses ailes semble trempée dans le miel. Il aime les marais où l'eau s'écoule doucement et guette les moucherons du haut des plantes des prés.
    es: La mitad interior de sus alas parece mojada en miel. Le gustan los pantanos donde el agua corre despacio, y caza mosquitas desde lo alto de las plantas del prado.
    de: Die innere Hälfte ihrer Flügel sieht aus wie in Honig getaucht. Sie mag Sümpfe, durch die das Wasser langsam sickert, und jagt von Wiesenpflanzen aus kleine Fliegen.
  mark:
    en: Inner half of the wings rusty amber
    fr: Moitié interne des ailes ambre roux
    es: Mitad interna de las alas ámbar rojizo
    de: Innere Flügelhälfte rostig bernsteinfarben
  look: small red or yellow dragonfly with the inner half of the wings rusty amber
  forms:
    male: small red dragonfly with the inner half of its wings rusty amber
    female: small olive-yellow dragonfly with black side stripes and amber bands on the inner wings

Sympetrum sinaiticum:
  regions: [europe, north-africa-middle-east]
  look: pale red darter dragonfly with greyish thorax and black bars on its abdomen base

Sympetrum striolatum:
  colours: [red, brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, gardens, streams]
  danger: harmless
  behaviour:
    en: It darts at flies from fences and paths, and flies until late autumn. On cool days it seeks pale, sunny surfaces, perhaps your hat. Pairs fly joined together, dipping to flick their eggs into the water.
    fr: Il fonce sur les mouches depuis les clôtures et les chemins, jusque tard en automne. Par temps frais, il cherche une surface claire au soleil, peut-être ton chapeau. Les couples volent attachés et jettent leurs œufs dans l'eau.
    es: Se lanza sobre las moscas desde cercas y caminos, y vuela hasta bien entrado el otoño. En días frescos busca superficies claras al sol, quizá tu gorra. Las parejas vuelan unidas y bajan a soltar los huevos en el agua.
    de: Von Zäunen und Wegen aus jagt sie Fliegen, bis in den Spätherbst. An kühlen Tagen sucht sie helle, sonnige Flächen, vielleicht deine Mütze. Die Paare fliegen aneinandergekoppelt und tippen ihre Eier ins Wasser.
  mark:
    en: Yellow-striped legs and two yellow panels on the chest side
    fr: Pattes rayées de jaune, deux plaques jaunes sur le côté du thorax
    es: Patas con raya amarilla, dos placas amarillas al lado del tórax
    de: Gelb gestreifte Beine, zwei gelbe Felder an der Brustseite
  look: orange-red or ochre dragonfly with yellow thorax side panels and yellow-striped legs
  forms:
    male: orange-red dragonfly with yellow panels on its brown thorax and pale-striped legs
    female: ochre to grey-brown dragonfly with fine black side dashes and pale-striped legs

Sympetrum vicinum:
  name:
    fr: Sympétrum tardif
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, woods]
  danger: harmless
  behaviour:
    en: Often the last dragonfly of the year, it keeps hunting midges by ponds after the first frosts. It warms up on fallen leaves and stones. If you sit still in the sun, it may land on you.
    fr: Souvent la dernière libellule de l'année, il chasse encore les moucherons près des étangs après les premières gelées. Il se réchauffe sur les feuilles mortes et les pierres. Si tu restes immobile au soleil, il se posera peut-être sur toi.
    es: Suele ser la última libélula del año y sigue cazando mosquitas en los estanques tras las primeras heladas. Se calienta en hojas caídas y piedras. Si te sientas al sol sin moverte, quizá se pose sobre ti.
    de: Oft ist sie die letzte Libelle des Jahres und jagt noch nach dem ersten Frost Mücken am Teich. Sie wärmt sich auf Laub und Steinen. Wenn du still in der Sonne sitzt, landet sie vielleicht auf dir.
  mark:
    en: Yellow or pale brown legs, never black
    fr: Pattes jaunes ou brun pâle, jamais noires
    es: Patas amarillas o pardo claras, nunca negras
    de: Gelbe oder hellbraune Beine, nie schwarz
  look: small slim plain red dragonfly with yellowish-brown legs and almost no black markings
  forms:
    male: small slim plain red dragonfly with brownish legs and hardly any black
    female: small yellowish-tan dragonfly with pale legs and a spout beneath the tail tip

Sympetrum vulgatum:
  name:
    fr: Sympétrum vulgaire
  colours: [red, brown]
  regions: [europe, northern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: A black line droops down each side of its face like a moustache. It basks on stones and benches near ponds in late summer and hunts small flies. Its eggs wait all winter before they hatch.
    fr: Un trait noir descend de chaque côté de sa face comme une moustache. En fin d'été, il se chauffe sur les pierres et les bancs près des étangs et chasse les moucherons. Ses œufs attendent tout l'hiver avant d'éclore.
    es: Una línea negra le baja por cada lado de la cara como un bigote. A finales del verano toma el sol en piedras y bancos cerca de los estanques y caza mosquitas. Sus huevos esperan todo el invierno para abrirse.
    de: Eine schwarze Linie hängt wie ein Schnurrbart an beiden Seiten ihres Gesichts herab. Im Spätsommer sonnt sie sich auf Steinen und Bänken am Teich und jagt kleine Fliegen. Ihre Eier ruhen den ganzen Winter.
  mark:
    en: Black face line droops beside the eyes like a moustache
    fr: Ligne noire descendant le long des yeux, en moustache
    es: Línea negra que baja junto a los ojos, como un bigote
    de: Schwarze Linie läuft wie ein Schnurrbart an den Augen herab
  look: red or ochre dragonfly with brown thorax, yellow-striped legs and black line beside the eyes
  forms:
    male: red dragonfly with a slightly clubbed abdomen, brown thorax and yellow-striped legs
    female: ochre-brown dragonfly with dark side lines and a spike beneath the tail tip

Tetrathemis:
  size: [23, 32]
  regions: [sub-saharan-africa, southern-asia, australia]

Tetrathemis platyptera:
  regions: [southern-asia]
  look: tiny black and yellow dragonfly with blue-green eyes and yellow-tinted hindwings

Tetrathemis polleni:
  regions: [sub-saharan-africa]
  look: small dark dragonfly with blue-green eyes and broad black patches across its outer wings

Tholymis:
  size: [42, 53]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Tholymis citrina:
  regions: [eastern-north-america, central-america, south-america]
  look: dull yellowish-brown dragonfly with a round amber spot on each hindwing

Tholymis tillarga:
  colours: [red, orange, white]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: It hangs in the shade all day and comes out at dusk. Then the milky patches on the male's wings flicker like little lights as he twists over the water.
    fr: Elle reste suspendue à l'ombre tout le jour et sort au crépuscule. Les taches laiteuses des ailes du mâle clignotent alors quand il virevolte sur l'eau.
    es: Pasa el día colgada a la sombra y sale al anochecer. Entonces las manchas lechosas de las alas del macho parpadean como lucecitas mientras gira sobre el agua.
    de: Den Tag über hängt sie im Schatten und kommt in der Dämmerung hervor. Dann flackern die milchigen Flügelflecken des Männchens wie Lichter, wenn es übers Wasser kurvt.
  mark:
    en: 'Male: a brown and a milky patch on back wings'
    fr: 'Mâle : une tache brune et une laiteuse sur l''aile arrière'
    es: 'Macho: una mancha parda y otra lechosa en el ala trasera'
    de: 'Männchen: ein brauner und ein milchweißer Fleck im Hinterflügel'
  look: orange-red dragonfly with a brown and a milky white patch on each hindwing
  forms:
    male: orange-red dragonfly with a brown and a milky white patch on each hindwing
    female: plain yellowish-brown dragonfly with a faint amber-brown smudge on each hindwing

Tramea:
  size: [41, 58]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Tramea abdominalis:
  regions: [eastern-north-america, central-america, south-america]
  look: red dragonfly with red face and a narrow dark band at each hindwing base

Tramea basilaris:
  regions: [sub-saharan-africa, southern-asia]
  rarity: 2
  look: reddish or yellowish dragonfly with amber-ringed dark keyhole patches on its hindwings

Tramea carolina:
  colours: [red, brown, black]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: High over ponds and fields, this red glider catches insects with barely a wingbeat. On hot days it lets its tail hang down, into the shade of the dark patches on its wings.
    fr: Haut au-dessus des étangs et des champs, ce planeur rouge attrape des insectes presque sans battre des ailes. Par forte chaleur, il laisse pendre son corps à l'ombre des taches sombres de ses ailes.
    es: En lo alto, sobre estanques y campos, esta planeadora roja atrapa insectos casi sin aletear. En días de calor deja colgar la cola a la sombra de las manchas oscuras de sus alas.
    de: Hoch über Teichen und Feldern fängt diese rote Seglerin Insekten fast ohne Flügelschlag. An heißen Tagen lässt sie den Hinterleib in den Schatten ihrer dunklen Flügelflecken hängen.
  mark:
    en: Solid dark red back-wing patches, and a black tail end
    fr: Taches rouge sombre pleines à l'arrière, fin de queue noire
    es: Manchas granates macizas en el ala trasera, final de la cola negro
    de: Volle dunkelrote Hinterflügelflecken, schwarzes Leibende
  look: red dragonfly with large dark red hindwing saddles, violet forehead and black tail end
  forms:
    male: red dragonfly with large dark red hindwing saddles and a black tail end
    female: orange-brown dragonfly with broad brown hindwing saddles and a black tail end

Tramea cophysa:
  regions: [south-america]

Tramea darwini:
  name:
    en: Striped Saddlebags
  regions: [eastern-north-america, central-america, south-america]

Tramea insularis:
  regions: [eastern-north-america, central-america]
  look: red dragonfly with violet forehead, black-topped tail and narrow dark hindwing bands

Tramea lacerata:
  name:
    fr: Traméa lacérée
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [ponds, fields]
  danger: harmless
  behaviour:
    en: Dark patches on its back wings look like bags slung over a horse. It glides for hours above fields and ponds, eating as it flies. In autumn, many migrate south like birds.
    fr: Les taches sombres de ses ailes arrière ressemblent aux sacoches d'un cheval. Elle plane des heures au-dessus des champs et des étangs et mange en volant. En automne, beaucoup migrent vers le sud comme les oiseaux.
    es: Las manchas oscuras de sus alas traseras parecen las alforjas de un caballo. Planea durante horas sobre campos y estanques, y come mientras vuela. En otoño, muchas migran al sur como las aves.
    de: Die dunklen Flecken auf ihren Hinterflügeln sehen aus wie Satteltaschen. Stundenlang segelt sie über Feldern und Teichen und frisst im Flug. Im Herbst ziehen viele wie Vögel nach Süden.
  mark:
    en: Black body, with ragged black patches on the back wings
    fr: Corps noir, taches noires découpées sur les ailes arrière
    es: Cuerpo negro, manchas negras irregulares en las alas traseras
    de: Schwarzer Körper, zackige schwarze Hinterflügelflecken
  look: black dragonfly with ragged black patches at the base of broad hindwings

Tramea limbata:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: dark red dragonfly with black tail tip and narrow dark hindwing base bands

Tramea loewii:
  name:
    en: Common Glider
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: red dragonfly with black tail marks and dark red saddles on its hindwings

Tramea onusta:
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: 'It sails over ponds and fields on wide, red-patched wings, feeding as it goes. Laying eggs is like a trapeze act: the male lets go of the female, she taps the water, and he catches her again.'
    fr: 'Elle plane sur les étangs et les champs avec ses larges ailes tachées de rouge et mange en vol. La ponte est un numéro de trapèze : le mâle lâche la femelle, elle touche l''eau, puis il la rattrape.'
    es: 'Planea sobre estanques y campos con sus anchas alas manchadas de rojo, y come en vuelo. La puesta parece un número de trapecio: el macho suelta a la hembra, ella toca el agua y él la vuelve a sujetar.'
    de: 'Auf breiten, rot gefleckten Flügeln segelt sie über Teiche und Felder und frisst unterwegs. Die Eiablage gleicht einer Trapeznummer: Das Männchen lässt das Weibchen los, es tippt aufs Wasser und wird wieder aufgefangen.'
  mark:
    en: Red back-wing patches with a big clear window beside body
    fr: Taches rouges à l'arrière, à grande fenêtre claire près du corps
    es: Manchas rojas del ala trasera con gran ventana junto al cuerpo
    de: Rote Hinterflügelflecken mit großem Fenster am Körper
  look: red dragonfly with large red-brown hindwing saddles containing a clear window
  forms:
    male: red dragonfly with large red-brown hindwing saddles containing a clear window
    female: tawny dragonfly with brown hindwing saddles and small black marks atop the tail

Tramea stenoloba:
  name:
    en: Narrow-lobed Glider
  regions: [southern-asia, australia]

Tramea transmarina:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: red dragonfly with dark thorax, black-tipped abdomen and small dark hindwing base patches

Tramea virginia:
  regions: [northern-asia, southern-asia]
  look: large red dragonfly with black tail tip and broad red-brown hindwing patches

Trithemis:
  size: [30, 44]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Trithemis annulata:
  name:
    fr: Trithémis annelé
    de: Violetter Sonnenzeiger
  colours: [purple, red]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The male's violet colour is really blue powder on a red body. He hunts from twigs by warm lakes and rivers, pointing his tail at the sun like a sundial. This African dragonfly has spread across southern Europe.
    fr: Le violet du mâle vient d'une poudre bleue posée sur un corps rouge. Il chasse depuis une brindille près des eaux chaudes, le corps pointé vers le soleil. Cette libellule africaine a gagné le sud de l'Europe.
    es: El violeta del macho es en realidad polvo azul sobre un cuerpo rojo. Caza desde ramitas junto a lagos y ríos cálidos, con la cola apuntando al sol. Esta libélula africana se ha extendido por el sur de Europa.
    de: Das Violett des Männchens ist eigentlich blauer Puder auf einem roten Körper. Es jagt von Zweigen an warmen Seen und Flüssen und zeigt mit dem Hinterleib zur Sonne. Die afrikanische Art hat Südeuropa erobert.
  mark:
    en: 'Male: violet-pink body and red wing veins'
    fr: 'Mâle : corps rose violacé, nervures rouges'
    es: 'Macho: cuerpo rosa violáceo y venas de las alas rojas'
    de: 'Männchen: violettrosa Körper und rote Flügeladern'
  look: violet-pink dragonfly with red wing veins and amber hindwing bases; females yellow-brown
  forms:
    male: violet-pink dragonfly with red eyes, red wing veins and amber hindwing bases
    female: yellow-brown dragonfly with dark thorax lines, amber hindwing bases and a black tail streak

Trithemis arteriosa:
  name:
    de: Rotader-Sonnenzeiger
  colours: [red, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: At waterholes all over Africa, even in desert oases, this slim red dragonfly waits on a stick for small flies. As soon as it lands, it drops its wings down and forward.
    fr: Aux points d'eau de toute l'Afrique, même dans les oasis, cette fine libellule rouge guette les moucherons sur un bâton. À peine posée, elle abaisse ses ailes vers l'avant.
    es: En las charcas de toda África, incluso en los oasis, esta fina libélula roja espera mosquitas sobre un palo. En cuanto se posa, deja caer las alas hacia delante.
    de: An Wasserlöchern in ganz Afrika, selbst in Oasen, wartet diese schlanke rote Libelle auf einem Stock auf kleine Fliegen. Kaum gelandet, klappt sie die Flügel nach vorn und unten.
  mark:
    en: 'Male: thin red tail with black side marks, red veins'
    fr: 'Mâle : fine queue rouge marquée de noir, nervures rouges'
    es: 'Macho: cola fina roja con marcas laterales negras, venas rojas'
    de: 'Männchen: dünner roter Leib mit schwarzen Seitenflecken, rote Adern'
  look: slender red dragonfly with red wing veins and black marks along the tail sides
  forms:
    male: slender red dragonfly with red wing veins and black marks along the tail
    female: slender yellow-orange dragonfly with black side marks and a black tail end

Trithemis aurora:
  colours: [red, purple]
  regions: [northern-asia, southern-asia]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: The male glows shocking pink beside ponds and streams in Asia, while the female is golden brown. Both hunt small flies. At midday they droop their wings and stand almost on their heads to catch less sun.
    fr: Le mâle brille d'un rose éclatant près des mares et des ruisseaux d'Asie, tandis que la femelle est brun doré. Tous deux chassent les moucherons. À midi, ils baissent les ailes et font presque le poirier pour recevoir moins de soleil.
    es: El macho luce un rosa chillón junto a estanques y arroyos de Asia, y la hembra es dorada. Ambos cazan mosquitas. A mediodía bajan las alas y se ponen casi de cabeza para recibir menos sol.
    de: Das Männchen leuchtet knallpink an Teichen und Bächen Asiens, das Weibchen ist goldbraun. Beide jagen kleine Fliegen. Mittags senken sie die Flügel und stehen fast kopf, um weniger Sonne abzubekommen.
  mark:
    en: 'Male: bright magenta body, crimson veins and brown wing bases'
    fr: 'Mâle : corps magenta vif, nervures carmin, base des ailes brune'
    es: 'Macho: cuerpo magenta vivo, venas carmín, base de las alas parda'
    de: 'Männchen: leuchtend magenta, rote Adern, brauner Flügelansatz'
  look: magenta-pink dragonfly with crimson wing veins and brown hindwing bases; females yellow-brown
  forms:
    male: magenta-pink dragonfly with crimson wing veins and brown hindwing bases
    female: ochre dragonfly with black thorax stripes, black side marks and amber hindwing bases

Trithemis dorsalis:
  regions: [sub-saharan-africa]
  look: dark indigo-blue dragonfly with clear wings and a fairly stout abdomen

Trithemis festiva:
  name:
    de: Schwarzer Sonnenzeiger
  colours: [blue, black]
  regions: [europe, north-africa-middle-east, southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The inky blue male claims a boulder in the middle of a stream. From it he chases small flies and any rival that comes near. The yellow-brown female stays away from the water until it is time to lay.
    fr: Le mâle bleu d'encre s'approprie un rocher au milieu d'un ruisseau. De là, il poursuit les moucherons et tout rival qui approche. La femelle brun-jaune reste loin de l'eau jusqu'au moment de pondre.
    es: El macho, azul tinta, se adueña de una roca en medio del arroyo. Desde ella persigue mosquitas y a cualquier rival que se acerque. La hembra, amarillenta, se queda lejos del agua hasta la hora de poner.
    de: Das tintenblaue Männchen besetzt einen Felsen mitten im Bach. Von dort jagt es kleine Fliegen und jeden Rivalen. Das gelbbraune Weibchen bleibt dem Wasser fern, bis es Eier legen will.
  mark:
    en: 'Male: dark indigo, with orange streaks on the tail'
    fr: 'Mâle : indigo foncé, à traits orange sur la queue'
    es: 'Macho: añil oscuro, con rayitas naranjas en la cola'
    de: 'Männchen: dunkel indigoblau mit orangen Strichen am Hinterleib'
  look: dark indigo dragonfly with orange abdominal streaks and dark hindwing bases, on stream rocks
  forms:
    male: dark indigo dragonfly with small orange abdominal streaks and dark hindwing bases
    female: yellow-brown dragonfly with black thorax stripes and black lines along the abdomen

Trithemis furva:
  regions: [sub-saharan-africa]
  look: slender dark navy-blue dragonfly with clear wings, often held drooped forward

Trithemis kirbyi:
  name:
    fr: Trithémis ambré
  colours: [red, orange]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: The blazing orange male sits on hot rocks, and even beside fountains and swimming pools. It crossed from Africa to Spain in 2007 and has been spreading ever since.
    fr: Le mâle orange flamboyant se pose sur les rochers brûlants, et même près des fontaines et des piscines. Passé d'Afrique en Espagne en 2007, il ne cesse de s'étendre.
    es: El macho, de un naranja encendido, se posa en rocas calientes y hasta junto a fuentes y piscinas. Llegó de África a España en 2007 y no ha dejado de extenderse.
    de: Das flammend orange Männchen sitzt auf heißen Felsen, sogar an Brunnen und Schwimmbecken. 2007 kam sie von Afrika nach Spanien und breitet sich seither aus.
  mark:
    en: 'Male: orange-red, with big orange patches on all wing bases'
    fr: 'Mâle : rouge orangé, grande plage orange à la base des quatre ailes'
    es: 'Macho: rojo anaranjado, gran mancha naranja en la base de cada ala'
    de: 'Männchen: orangerot, große orange Flecken an allen Flügelansätzen'
  look: bright orange-red dragonfly with large orange patches on all wing bases, on rocks

Trithemis pallidinervis:
  colours: [brown, yellow, black]
  regions: [north-africa-middle-east, southern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: It stands on the tip of a reed on very long legs, as if on stilts. With its wings raised, it turns in the breeze like a weather vane.
    fr: Elle se tient au bout d'un roseau sur de très longues pattes, comme sur des échasses. Les ailes levées, elle tourne dans la brise comme une girouette.
    es: Se sostiene en la punta de un junco sobre patas larguísimas, como en zancos. Con las alas alzadas, gira con la brisa como una veleta.
    de: Sie steht auf sehr langen Beinen wie auf Stelzen an der Spitze eines Halms. Mit erhobenen Flügeln dreht sie sich im Wind wie eine Wetterfahne.
  mark:
    en: Very long, spidery legs on a yellow-brown and black body
    fr: Très longues pattes d'araignée, corps brun-jaune et noir
    es: Patas muy largas, de araña, y cuerpo ocre y negro
    de: Sehr lange Spinnenbeine, gelbbraun-schwarzer Körper
  look: yellow-brown and black dragonfly with very long legs and raised wings on a stem tip

Trithemis pluvialis:
  regions: [sub-saharan-africa]
  look: orange-red dragonfly with red veins, amber hindwing bases and black tail marks

Trithemis stictica:
  regions: [sub-saharan-africa]
  look: dragonfly with powder-blue thorax, slim yellow-streaked black abdomen and amber hindwing patch

Tyriobapta:
  regions: [southern-asia]
  habitats: [tropical-forests, marshes]

Tyriobapta torrida:
  name:
    en: Treehugger
  regions: [southern-asia]

Uracis:
  size: [30, 42]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Uracis fastigiata:
  regions: [central-america, south-america]

Uracis imbuta:
  regions: [central-america, south-america]
  look: small slim grey-blue or brown dragonfly with dark brown wingtips

Urothemis:
  size: [38, 46]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]

Urothemis assignata:
  regions: [sub-saharan-africa]
  look: robust red dragonfly with dark red hindwing base patches and black tail marks

Urothemis edwardsii:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: dark blue dragonfly with black back stripe and blackish hindwing base patches

Urothemis signata:
  colours: [red]
  regions: [southern-asia]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: The scarlet male basks on the tip of a stick even in the midday sun. Two small black spots on top of his tail help to tell him from Asia's other red dragonflies.
    fr: Le mâle écarlate se chauffe au bout d'un bâton, même en plein midi. Deux petites taches noires sur sa queue aident à le distinguer des autres libellules rouges d'Asie.
    es: El macho escarlata toma el sol en la punta de un palo incluso a mediodía. Dos manchitas negras sobre la cola ayudan a distinguirlo de otras libélulas rojas de Asia.
    de: Das scharlachrote Männchen sonnt sich selbst mittags auf einer Stockspitze. Zwei schwarze Fleckchen oben am Hinterende helfen, es von anderen roten Libellen Asiens zu unterscheiden.
  mark:
    en: 'Male: red, with two black spots near the tail''s end'
    fr: 'Mâle : rouge, à deux taches noires vers le bout de la queue'
    es: 'Macho: rojo, con dos manchas negras casi al final de la cola'
    de: 'Männchen: rot mit zwei schwarzen Flecken vor dem Leibende'
  look: red dragonfly with dark hindwing bases and two small black spots atop the tail

Zygonyx:
  size: [50, 62]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [streams]

Zygonyx iris:
  regions: [southern-asia]
  look: long-winged dark metallic dragonfly with yellow thorax stripes and a yellow tail spot

Zygonyx torridus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: large dark long-winged dragonfly with yellow patches forming rings along its abdomen

Zyxomma:
  size: [42, 55]
  regions: [southern-asia, australia]

Zyxomma elgneri:
  name:
    en: Short-tailed Duskdarter
  regions: [australia]
  look: dull brown dragonfly with large eyes and a very thin bulb-based abdomen

Zyxomma obtusum:
  regions: [southern-asia]

Zyxomma petiolatum:
  regions: [southern-asia, australia]
  rarity: 2
  look: brown dragonfly with green eyes, needle-thin abdomen and smoky wingtips
