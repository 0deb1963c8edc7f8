# Model-written. See docs/catalogue.md.
Culicidae:
  name:
    en: Mosquitoes
    fr: Moustiques
    es: Mosquitos
    de: Stechmücken
  phrase:
    en: a mosquito
    fr: un moustique
    es: un mosquito
    de: eine Stechmücke
  size: [2, 15]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes, gardens]
  danger: caution
  dangerNote:
    en: Females leave itchy bites and in some places pass on illness. Cover your skin, and tell an adult if you feel ill after a bite.
    fr: Les piqûres des femelles démangent et, dans certaines régions, transmettent des maladies. Couvre ta peau et préviens un adulte si tu te sens malade après une piqûre.
    es: Las picaduras de las hembras dan comezón y en algunos lugares transmiten enfermedades. Cúbrete la piel y avisa a un adulto si te sientes mal después.
    de: Die Stiche der Weibchen jucken und übertragen mancherorts Krankheiten. Bedecke deine Haut und sag einem Erwachsenen Bescheid, wenn du dich danach krank fühlst.
  behaviour:
    en: Mosquitoes drink nectar, but most females also need blood to make their eggs. They find you by following your breath. Their larvae wriggle in still water and breathe air through their tail end.
    fr: Les moustiques boivent du nectar, mais la plupart des femelles ont aussi besoin de sang pour leurs œufs. Elles te trouvent en suivant ton souffle. Leurs larves gigotent dans l'eau calme et respirent par le bout de la queue.
    es: Los mosquitos beben néctar, pero casi todas las hembras necesitan además sangre para sus huevos. Te encuentran siguiendo tu aliento. Sus larvas se retuercen en el agua quieta y respiran por la cola.
    de: Stechmücken trinken Nektar, doch die meisten Weibchen brauchen für ihre Eier auch Blut. Sie finden dich, indem sie deinem Atem folgen. Ihre Larven zappeln in stillem Wasser und atmen mit dem Hinterende.
  look: slender long-legged fly with narrow scaly wings and a long needle-like proboscis
  larvaLook: wriggling aquatic larva with swollen thorax, hanging head down from the water surface

Aedes:
  size: [3, 9]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution

Aedes aegypti:
  name:
    fr: Moustique de la fièvre jaune
    es: Mosquito de la fiebre amarilla
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  size: [3, 7]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: dangerous
  dangerNote:
    en: It is the main carrier of dengue, and also spreads Zika and yellow fever. Avoid bites, and see a doctor quickly if you get a fever.
    fr: C'est le principal porteur de la dengue, et il transmet aussi le Zika et la fièvre jaune. Évite les piqûres et vois vite un médecin en cas de fièvre.
    es: Es el principal transmisor del dengue, y también del zika y la fiebre amarilla. Evita las picaduras y ve pronto al médico si tienes fiebre.
    de: Sie ist die wichtigste Überträgerin von Dengue und verbreitet auch Zika und Gelbfieber. Meide Stiche und geh bei Fieber rasch zum Arzt.
  behaviour:
    en: It lives around houses in warm countries and sneaks up on ankles by day. Its eggs can wait for months in a dry pot, then hatch when the rain comes.
    fr: Il vit près des maisons des pays chauds et s'approche des chevilles en plein jour. Ses œufs peuvent attendre des mois dans un pot sec, puis éclore à la première pluie.
    es: Vive junto a las casas en países cálidos y se acerca a los tobillos de día. Sus huevos pueden esperar meses en un recipiente seco y abrirse cuando llueve.
    de: Sie lebt in warmen Ländern an Häusern und schleicht sich tagsüber an Knöchel heran. Ihre Eier können monatelang in einem trockenen Topf warten, bis Regen kommt.
  mark:
    en: Two curved silver lines on the back, like a lyre
    fr: Deux lignes argentées courbes sur le dos, en lyre
    es: Dos líneas plateadas curvas en el dorso, como una lira
    de: Zwei gebogene Silberlinien am Rücken, wie eine Leier
  look: dark mosquito with white-banded legs and a silver lyre-shaped pattern on the thorax

Aedes alboannulatus:
  regions: [australia]

Aedes albopictus:
  name:
    fr: Moustique tigre
    es: Mosquito tigre
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  size: [3, 7]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: dangerous
  dangerNote:
    en: It can pass on dengue, chikungunya and Zika. Cover your skin, and see a doctor if fever or a rash follows a bite.
    fr: Il peut transmettre la dengue, le chikungunya et le Zika. Couvre ta peau et vois un médecin en cas de fièvre ou d'éruption après une piqûre.
    es: Puede transmitir dengue, chikunguña y zika. Cúbrete la piel y ve al médico si después tienes fiebre o sarpullido.
    de: Sie kann Dengue, Chikungunya und Zika übertragen. Bedecke deine Haut und geh zum Arzt, wenn Fieber oder Ausschlag folgt.
  behaviour:
    en: This striped mosquito bites by day and has travelled the world in used tyres. Its larvae can grow in a bottle cap of water, so emptying saucers and buckets keeps it away.
    fr: 'Ce moustique rayé pique le jour et a fait le tour du monde dans de vieux pneus. Un bouchon plein d''eau suffit à ses larves : vider soucoupes et seaux le tient à distance.'
    es: Este mosquito rayado pica de día y ha recorrido el mundo en neumáticos usados. A sus larvas les basta un tapón con agua, así que vaciar platos y cubos lo mantiene lejos.
    de: Diese gestreifte Mücke sticht tagsüber und ist in Altreifen um die Welt gereist. Ihren Larven genügt ein Flaschendeckel voll Wasser, darum hilft es, Untersetzer und Eimer zu leeren.
  mark:
    en: One white stripe down the black head and back
    fr: Une seule ligne blanche sur la tête et le dos noirs
    es: Una sola línea blanca por la cabeza y el dorso negros
    de: Ein weißer Streif über schwarzen Kopf und Rücken
  look: black mosquito with white-banded legs and a single white stripe down the thorax

Aedes alternans:
  name:
    en: Hexham Grey
  size: [7, 11]
  regions: [australia, new-zealand-pacific]

Aedes atlanticus:
  regions: [eastern-north-america]

Aedes camptorhynchus:
  name:
    en: Southern Saltmarsh Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [australia]
  habitats: [coasts, marshes]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  behaviour:
    en: It breeds in the salt marshes of southern Australia and can carry Ross River virus. It once reached New Zealand, where it was wiped out again.
    fr: Il se reproduit dans les marais salés du sud de l'Australie et peut transmettre le virus Ross River. Arrivé un jour en Nouvelle-Zélande, il y a été éliminé.
    es: Cría en las marismas del sur de Australia y puede transmitir el virus del río Ross. Llegó a Nueva Zelanda, pero allí lograron eliminarlo.
    de: Sie brütet in den Salzwiesen Südaustraliens und kann das Ross-River-Virus übertragen. Einst erreichte sie Neuseeland, wurde dort aber wieder ausgerottet.
  mark:
    en: Brown, with speckled legs and white-ringed feet
    fr: Brun, pattes mouchetées, pieds annelés de blanc
    es: Pardo, con patas moteadas y pies con anillos blancos
    de: Braun, gesprenkelte Beine, weiß geringelte Füße

Aedes canadensis:
  regions: [western-north-america, eastern-north-america]
  rarity: 2

Aedes caspius:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2

Aedes geniculatus:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: blackish mosquito with white knee spots, cream-striped thorax and white abdominal side patches

Aedes japonicus:
  name:
    en: Asian Bush Mosquito
    fr: Moustique japonais
    es: Mosquito del Japón
    de: Asiatische Buschmücke
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [western-north-america, eastern-north-america, europe, northern-asia, new-zealand-pacific]
  habitats: [gardens, woods]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  behaviour:
    en: It came from Japan and Korea, probably in shipments of used tyres. It copes well with cold, and breeds in rock pools, rain barrels and cemetery vases.
    fr: Il est venu du Japon et de Corée, sans doute avec des pneus usagés. Il supporte bien le froid et pond dans les creux de rocher, les tonneaux et les vases des cimetières.
    es: Llegó de Japón y Corea, probablemente en neumáticos usados. Aguanta bien el frío y cría en huecos de rocas, bidones y floreros de cementerios.
    de: Sie kam aus Japan und Korea, wohl mit gebrauchten Reifen. Kälte verträgt sie gut, und sie brütet in Felstümpeln, Regentonnen und Friedhofsvasen.
  mark:
    en: Golden stripes on the back and white-ringed legs
    fr: Rayures dorées sur le dos, pattes annelées de blanc
    es: Rayas doradas en el dorso y patas con anillos blancos
    de: Goldene Rückenstreifen, weiß geringelte Beine
  look: dark mosquito with golden thorax stripes and white-banded legs

Aedes notoscriptus:
  name:
    en: Australian Backyard Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [western-north-america, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  behaviour:
    en: This Australian mosquito breeds in plant saucers and gutters, and has a silver lyre shape on its back. It can pass heartworm to dogs.
    fr: Ce moustique australien pond dans les soucoupes et les gouttières, et porte une lyre argentée sur le dos. Il peut transmettre le ver du cœur aux chiens.
    es: Este mosquito australiano cría en platos de macetas y canalones, y lleva una lira plateada en el dorso. Puede transmitir el gusano del corazón a los perros.
    de: Diese australische Mücke brütet in Untersetzern und Dachrinnen und trägt eine silberne Leier auf dem Rücken. Sie kann Hunden den Herzwurm übertragen.
  mark:
    en: Thin pale back lines and a white-ringed beak
    fr: Fines lignes pâles sur le dos, anneau blanc à la trompe
    es: Líneas claras en el dorso y anillo blanco en la trompa
    de: Feine helle Rückenlinien, weißer Ring am Rüssel
  look: dark mosquito with a silvery lyre pattern, banded legs and white-ringed proboscis

Aedes sierrensis:
  regions: [western-north-america]
  rarity: 2

Aedes sollicitans:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2

Aedes taeniorhynchus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2

Aedes triseriatus:
  name:
    en: Eastern Treehole Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  behaviour:
    en: Its larvae grow in the rainwater that collects in tree holes and old tyres. It bites chipmunks and squirrels, and is the main carrier of La Crosse virus.
    fr: Ses larves grandissent dans l'eau de pluie des creux d'arbres et des vieux pneus. Il pique les tamias et les écureuils, et c'est le principal vecteur du virus de La Crosse.
    es: Sus larvas crecen en el agua de lluvia de huecos de árboles y neumáticos viejos. Pica a las ardillas y es el principal transmisor del virus de La Crosse.
    de: Ihre Larven wachsen im Regenwasser von Baumhöhlen und alten Reifen. Sie sticht Streifen- und Eichhörnchen und ist die Hauptüberträgerin des La-Crosse-Virus.
  mark:
    en: Silver-white sides and dark legs with no rings
    fr: Flancs blanc argenté, pattes sombres sans anneaux
    es: Costados plateados y patas oscuras sin anillos
    de: Silberweiße Seiten, dunkle Beine ohne Ringe
  look: dark mosquito with silvery-white thorax sides and plain dark legs

Aedes trivittatus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2

Aedes vexans:
  name:
    de: Rheinschnake
  size: [4, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, meadows]
  rarity: 1
  danger: caution
  dangerNote:
    en: Its bites are very itchy and only rarely pass on illness. Cover your skin, and tell an adult if you feel ill afterwards.
    fr: Ses piqûres grattent beaucoup, mais transmettent rarement des maladies. Couvre ta peau et préviens un adulte si tu te sens malade ensuite.
    es: Sus picaduras dan mucha comezón y rara vez transmiten enfermedades. Cúbrete la piel y avisa a un adulto si luego te sientes mal.
    de: Ihre Stiche jucken stark, übertragen aber nur selten Krankheiten. Bedecke deine Haut und sag Bescheid, wenn du dich danach krank fühlst.
  behaviour:
    en: Its eggs can wait for years on dry ground until a river floods. Then huge numbers hatch together and fly many kilometres to find blood.
    fr: Ses œufs peuvent attendre des années sur le sol sec qu'une rivière déborde. Ils éclosent alors en masse, et les moustiques font des kilomètres pour trouver du sang.
    es: Sus huevos pueden esperar años en suelo seco hasta que un río se desborda. Entonces nacen en masa y vuelan muchos kilómetros en busca de sangre.
    de: Ihre Eier können jahrelang auf trockenem Boden auf ein Hochwasser warten. Dann schlüpfen riesige Mengen zugleich und fliegen auf Blutsuche viele Kilometer weit.
  mark:
    en: Pale tail bands notched like a B, thin leg rings
    fr: Bandes pâles en forme de B, fins anneaux aux pattes
    es: Bandas claras en forma de B, anillos finos en las patas
    de: Helle Binden in B-Form, schmale Ringe an den Beinen
  look: brown mosquito with narrow pale leg rings and notched pale bands on the abdomen

Aedes vigilax:
  name:
    en: Northern Saltmarsh Mosquito
  phrase:
    en: an Aedes mosquito
    fr: un moustique Aedes
    es: un mosquito Aedes
    de: eine Aedes-Mücke
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [coasts, marshes]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Its bites itch, and mosquitoes of this group can pass on serious viruses. Cover your skin, and see a doctor if fever follows a bite.
    fr: Ses piqûres démangent, et les moustiques de ce groupe peuvent transmettre des virus graves. Couvre ta peau et vois un médecin en cas de fièvre après une piqûre.
    es: Sus picaduras dan comezón, y los mosquitos de este grupo pueden transmitir virus graves. Cúbrete la piel y ve al médico si después tienes fiebre.
    de: Ihre Stiche jucken, und Mücken dieser Gruppe können gefährliche Viren übertragen. Bedecke deine Haut und geh zum Arzt, wenn nach einem Stich Fieber kommt.
  behaviour:
    en: Its eggs wait in the mud of mangroves and salt marshes until a very high tide floods them. The adults then fly many kilometres inland.
    fr: Ses œufs attendent dans la vase des mangroves et des marais salés qu'une grande marée les inonde. Les adultes volent ensuite à des kilomètres dans les terres.
    es: Sus huevos esperan en el lodo de manglares y marismas hasta que los cubre una marea muy alta. Luego los adultos vuelan muchos kilómetros tierra adentro.
    de: Ihre Eier warten im Schlamm von Mangroven und Salzwiesen, bis eine Springflut sie überspült. Die Mücken fliegen dann viele Kilometer landeinwärts.
  mark:
    en: Dark, with white-ringed legs and no lines on the back
    fr: Sombre, pattes annelées de blanc, dos sans lignes
    es: Oscuro, con anillos blancos en las patas y dorso sin líneas
    de: Dunkel, weiß geringelte Beine, Rücken ohne Linien

Aedes vittiger:
  regions: [australia]

Anopheles:
  phrase:
    en: a malaria mosquito
    fr: un anophèle
    es: un mosquito anófeles
    de: eine Malariamücke
  size: [3, 7]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [ponds, marshes]
  danger: dangerous
  dangerNote:
    en: Where malaria occurs, its bite can pass it on. Sleep under a net there, and see a doctor at once about any fever, even weeks later.
    fr: Là où sévit le paludisme, sa piqûre peut le transmettre. Dors alors sous une moustiquaire et vois tout de suite un médecin en cas de fièvre, même des semaines après.
    es: Donde hay malaria, su picadura puede transmitirla. Allí duerme con mosquitero y ve al médico enseguida si tienes fiebre, aunque sea semanas después.
    de: Wo es Malaria gibt, kann ihr Stich sie übertragen. Schlaf dort unter einem Netz und geh bei Fieber sofort zum Arzt, auch Wochen später.
  behaviour:
    en: These mosquitoes feed from dusk to dawn and rest with their tail tipped up in the air. Their larvae lie flat just under the surface of still water.
    fr: Ces moustiques piquent du soir au matin et se posent l'arrière du corps en l'air. Leurs larves flottent à plat sous la surface de l'eau calme.
    es: Estos mosquitos pican del anochecer al amanecer y se posan con la cola levantada. Sus larvas flotan tumbadas bajo la superficie del agua quieta.
    de: Diese Mücken stechen von abends bis morgens und sitzen mit schräg erhobenem Hinterleib. Ihre Larven liegen flach unter der Oberfläche stiller Gewässer.

Anopheles darlingi:
  size: [4, 6]
  colours: [brown, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests, streams]
  rarity: 2
  behaviour:
    en: It is the main carrier of malaria in the Amazon. Its larvae live along calm river edges and in ponds where forest has been cleared.
    fr: C'est le principal vecteur du paludisme en Amazonie. Ses larves vivent au bord des rivières calmes et dans les mares des zones déboisées.
    es: Es el principal transmisor de la malaria en la Amazonia. Sus larvas viven en orillas tranquilas de ríos y en charcas de zonas taladas.
    de: Sie ist die wichtigste Malariaüberträgerin am Amazonas. Ihre Larven leben an ruhigen Flussufern und in Teichen auf gerodetem Land.
  mark:
    en: Rests tail up, with white back feet
    fr: Se pose queue levée, pieds arrière blancs
    es: Se posa con la cola alzada; pies traseros blancos
    de: Sitzt schräg aufgerichtet, weiße Hinterfüße
  look: slender dark mosquito with pale-patched wings and white hind feet, resting tail-up

Anopheles funestus:
  size: [3, 5]
  colours: [black, brown]
  regions: [sub-saharan-africa]
  habitats: [marshes, houses]
  rarity: 2
  behaviour:
    en: It breeds in lasting swamps full of plants, so it keeps biting through the dry season. It is one of Africa's chief carriers of malaria.
    fr: Il se reproduit dans les marais permanents pleins de plantes et pique donc même en saison sèche. C'est l'un des principaux vecteurs du paludisme en Afrique.
    es: Cría en pantanos permanentes llenos de plantas, así que sigue picando en la estación seca. Es uno de los principales transmisores de la malaria en África.
    de: Sie brütet in dauerhaften, pflanzenreichen Sümpfen und sticht darum auch in der Trockenzeit. Sie ist eine der wichtigsten Malariaüberträgerinnen Afrikas.
  mark:
    en: Rests tail up, with spotted wings and plain dark legs
    fr: Se pose queue levée, ailes tachées, pattes sombres unies
    es: Se posa con la cola alzada; alas manchadas, patas oscuras
    de: Sitzt schräg, gefleckte Flügel, einfarbig dunkle Beine
  look: small dark mosquito with pale-spotted wings and plain dark legs, resting tail-up

Anopheles gambiae:
  regions: [sub-saharan-africa]
  habitats: [houses, ponds]
  rarity: 2
  behaviour:
    en: It breeds in sunny puddles, even in hoofprints, and prefers people to any animal. It bites indoors late at night, which is why bed nets save so many lives in Africa.
    fr: 'Il pond dans les flaques ensoleillées, même dans les traces de sabots, et préfère les humains aux animaux. Il pique la nuit dans les maisons : les moustiquaires sauvent donc bien des vies en Afrique.'
    es: Cría en charcos soleados, incluso en huellas de pezuñas, y prefiere a las personas. Pica de noche dentro de las casas, por eso los mosquiteros salvan tantas vidas en África.
    de: Sie brütet in sonnigen Pfützen, sogar in Hufspuren, und zieht Menschen jedem Tier vor. Sie sticht nachts im Haus, darum retten Moskitonetze in Afrika so viele Leben.
  mark:
    en: Rests tail up, with cream-patched wings and speckled legs
    fr: Se pose queue levée, ailes tachées de crème, pattes mouchetées
    es: Se posa con la cola alzada; alas con crema, patas moteadas
    de: Sitzt schräg, hell gefleckte Flügel, gesprenkelte Beine
  look: pale brown mosquito with cream and black spotted wings, resting tail up

Anopheles maculipennis:
  size: [5, 8]
  colours: [brown]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds, pastures]
  rarity: 2
  behaviour:
    en: It prefers cattle to people and often rests in stables. With its close relatives, it spread malaria in Europe until the last century.
    fr: Il préfère le bétail aux humains et se repose souvent dans les étables. Avec ses proches cousins, il a transmis le paludisme en Europe jusqu'au siècle dernier.
    es: Prefiere el ganado a las personas y suele descansar en los establos. Junto con sus parientes cercanos, transmitió la malaria en Europa hasta el siglo pasado.
    de: Sie zieht Rinder den Menschen vor und ruht oft in Ställen. Mit ihren nächsten Verwandten übertrug sie bis ins letzte Jahrhundert in Europa die Malaria.
  mark:
    en: Rests tail up, with a few dark dots per wing
    fr: Se pose queue levée, quelques points sombres par aile
    es: Se posa con la cola alzada; unos puntos oscuros por ala
    de: Sitzt schräg, wenige dunkle Punkte auf jedem Flügel
  look: long-legged brown mosquito with several dark spots on each wing, resting tail-up

Anopheles punctipennis:
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, ponds, streams]
  rarity: 2
  behaviour:
    en: This North American mosquito has pale patches on its dark wings and bites outdoors at dusk. The females spend the winter in cellars, caves and hollow trees.
    fr: Ce moustique nord-américain a des taches claires sur ses ailes sombres et pique dehors au crépuscule. Les femelles hivernent dans les caves, les grottes et les arbres creux.
    es: Este mosquito norteamericano tiene manchas claras en sus alas oscuras y pica al aire libre al anochecer. Las hembras invernan en sótanos, cuevas y árboles huecos.
    de: Diese nordamerikanische Mücke hat helle Flecken auf den dunklen Flügeln und sticht abends im Freien. Die Weibchen überwintern in Kellern, Höhlen und hohlen Bäumen.
  mark:
    en: Rests tail up, with cream patches on dark wing edges
    fr: Se pose queue levée, taches crème au bord des ailes sombres
    es: Se posa con la cola alzada; alas oscuras con manchas crema
    de: Sitzt schräg, helle Flecken am dunklen Flügelrand
  look: brown long-legged mosquito with cream patches on dark wings, resting tail up

Anopheles stephensi:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [towns, houses]
  rarity: 2
  behaviour:
    en: Unlike most malaria mosquitoes, it thrives in cities, breeding in water tanks and wells. It has recently spread from Asia into Africa.
    fr: Contrairement à la plupart des moustiques du paludisme, il prospère en ville, dans les citernes et les puits. Il est récemment passé d'Asie en Afrique.
    es: A diferencia de casi todos los mosquitos de la malaria, prospera en las ciudades, en depósitos de agua y pozos. Hace poco pasó de Asia a África.
    de: Anders als die meisten Malariamücken gedeiht sie in Städten, wo sie in Wassertanks und Brunnen brütet. Seit Kurzem breitet sie sich von Asien nach Afrika aus.
  mark:
    en: Rests tail up; greyish, with spotted wings and speckled legs
    fr: Se pose queue levée ; grisâtre, ailes et pattes tachetées
    es: Se posa con la cola alzada; grisáceo, alas y patas moteadas
    de: Sitzt schräg; gräulich, Flügel und Beine gesprenkelt
  look: slender grey-brown mosquito with spotted wings, speckled legs and tilted stance

Armigeres subalbatus:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: large dark mosquito with white belly bands, pale-rimmed thorax and a drooping proboscis

Coquillettidia perturbans:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: salt-and-pepper speckled mosquito with banded legs and a pale-ringed proboscis

Culex:
  phrase:
    en: a house mosquito
    fr: un moustique commun
    es: un mosquito común
    de: eine Hausmücke
  size: [3, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Most bites only itch, but it can pass on West Nile virus and other illnesses. Cover up at dusk, and see a doctor if fever or a bad headache follows.
    fr: En général, la piqûre ne fait que gratter, mais elle peut transmettre le virus du Nil occidental et d'autres maladies. Couvre-toi le soir et vois un médecin en cas de fièvre ou de fort mal de tête.
    es: Casi siempre solo da comezón, pero puede transmitir el virus del Nilo Occidental y otras enfermedades. Cúbrete al anochecer y ve al médico si tienes fiebre o te duele mucho la cabeza.
    de: Meist juckt der Stich nur, doch er kann das West-Nil-Virus und andere Erreger übertragen. Bedecke abends deine Haut und geh bei Fieber oder starkem Kopfweh zum Arzt.

Culex erraticus:
  regions: [eastern-north-america, central-america, south-america]
  habitats: [marshes, ponds]
  rarity: 2
  behaviour:
    en: This small dark mosquito breeds among the plants at the edges of lakes and swamps. It bites herons and other birds, as well as deer and even reptiles.
    fr: Ce petit moustique sombre pond parmi les plantes au bord des lacs et des marais. Il pique les hérons et d'autres oiseaux, mais aussi les cerfs et même les reptiles.
    es: Este mosquito pequeño y oscuro cría entre las plantas de las orillas de lagos y pantanos. Pica a garzas y otras aves, a ciervos y hasta a reptiles.
    de: Diese kleine dunkle Mücke brütet zwischen den Uferpflanzen von Seen und Sümpfen. Sie sticht Reiher und andere Vögel, dazu Hirsche und sogar Reptilien.
  mark:
    en: Dark brown, with plain dark legs and thin tail bands
    fr: Brun foncé, pattes sombres unies, fines bandes à l'arrière
    es: Marrón oscuro, patas lisas y bandas finas en el abdomen
    de: Dunkelbraun, einfarbige Beine, dünne Binden am Hinterleib
  look: small dark brown mosquito with plain dark legs and thin pale abdominal bands

Culex pipiens:
  name:
    fr: Moustique commun
    es: Mosquito común
  size: [4, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [houses, gardens]
  rarity: 1
  danger: dangerous
  behaviour:
    en: This is the mosquito that whines in bedrooms at night, though it often prefers birds. It lays its eggs on still water in tiny floating rafts.
    fr: C'est le moustique qui siffle la nuit dans les chambres, même s'il préfère souvent les oiseaux. Il pond sur l'eau calme de minuscules radeaux d'œufs.
    es: Es el mosquito que zumba de noche en los dormitorios, aunque suele preferir a las aves. Pone sus huevos en agua quieta, en diminutas balsas flotantes.
    de: Diese Mücke sirrt nachts im Schlafzimmer, obwohl sie oft Vögel bevorzugt. Ihre Eier legt sie als winzige Schiffchen auf stilles Wasser.
  mark:
    en: Light brown, with a blunt pale-banded tail and plain legs
    fr: Brun clair, arrière arrondi à bandes pâles, pattes unies
    es: Pardo claro, abdomen romo con bandas claras, patas lisas
    de: Hellbraun, stumpfer hell gebänderter Leib, Beine ohne Ringe
  look: plain light brown mosquito with a pale-banded blunt abdomen and unbanded legs

Culex quinquefasciatus:
  size: [4, 6]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [towns, houses]
  rarity: 1
  danger: dangerous
  behaviour:
    en: It breeds in dirty drains and whines around beds in warm countries. Ships took it to Hawaii, where the bird malaria it carries has killed many native songbirds.
    fr: Il pond dans les eaux sales et siffle autour des lits dans les pays chauds. Des bateaux l'ont amené à Hawaï, où le paludisme des oiseaux qu'il transmet a décimé les passereaux.
    es: Cría en desagües sucios y zumba junto a las camas en los países cálidos. Los barcos lo llevaron a Hawái, donde la malaria aviar que transmite ha matado a muchos pájaros nativos.
    de: Sie brütet in schmutzigen Gräben und sirrt in warmen Ländern ums Bett. Schiffe brachten sie nach Hawaii, wo ihre Vogelmalaria viele heimische Singvögel getötet hat.
  mark:
    en: Light brown, with half-moon tail bands and plain legs
    fr: Brun clair, bandes en demi-lune à l'arrière, pattes unies
    es: Pardo claro, abdomen con medias lunas, patas lisas
    de: Hellbraun, Halbmonde am Hinterleib, Beine ohne Ringe
  look: plain light brown mosquito with unbanded legs and a blunt pale-banded abdomen

Culex tarsalis:
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, marshes]
  rarity: 2
  behaviour:
    en: It breeds in the irrigated farmland of western North America and has a white ring around its beak. It bites mostly birds in spring, and more mammals in late summer.
    fr: Il se reproduit dans les champs irrigués de l'Ouest américain et porte un anneau blanc sur la trompe. Il pique surtout les oiseaux au printemps, et davantage les mammifères en fin d'été.
    es: Cría en los campos de riego del oeste de Norteamérica y tiene un anillo blanco en la trompa. En primavera pica sobre todo a aves, y a finales de verano, a más mamíferos.
    de: Sie brütet im bewässerten Farmland des amerikanischen Westens und hat einen weißen Ring am Rüssel. Im Frühling sticht sie meist Vögel, im Spätsommer öfter Säugetiere.
  mark:
    en: Brown, with white rings on the beak and legs
    fr: Brun, anneaux blancs à la trompe et aux pattes
    es: Pardo, con anillos blancos en la trompa y las patas
    de: Braun, mit weißen Ringen an Rüssel und Beinen
  look: brown mosquito with a white-ringed proboscis and white-banded legs

Culiseta:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Culiseta annulata:
  regions: [europe, north-africa-middle-east]
  look: large grey-brown mosquito with white-ringed legs and dark-spotted wings

Culiseta incidens:
  regions: [western-north-america]
  rarity: 2
  look: large dark mosquito with spotted wings, white abdominal bands and faintly ringed legs

Culiseta inornata:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: large dusty tan mosquito with unspotted wings and speckled unbanded legs

Culiseta longiareolata:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  rarity: 2
  look: large brown mosquito with white thorax lines and white-spotted legs

Mansonia titillans:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: dark brown mosquito with broad speckled wing scales, banded legs and blunt abdomen

Psorophora:
  size: [4, 12]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Psorophora ciliata:
  size: [7, 12]
  colours: [brown, yellow, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [marshes, pastures]
  danger: caution
  behaviour:
    en: This giant mosquito with shaggy legs appears after heavy rain has flooded the fields. Its larvae eat the larvae of other mosquitoes.
    fr: Ce moustique géant aux pattes hirsutes apparaît quand de fortes pluies ont inondé les champs. Ses larves mangent celles des autres moustiques.
    es: Este mosquito gigante de patas peludas aparece cuando las lluvias fuertes inundan los campos. Sus larvas se comen a las de otros mosquitos.
    de: Diese Riesenmücke mit zottigen Beinen erscheint, wenn Starkregen die Felder überflutet hat. Ihre Larven fressen die Larven anderer Stechmücken.
  mark:
    en: Shaggy banded legs and a golden back stripe
    fr: Pattes annelées hirsutes, bande dorée sur le dos
    es: Patas peludas con bandas y franja dorada en el dorso
    de: Zottige geringelte Beine, goldener Rückenstreif
  look: very large yellowish-brown mosquito with shaggy banded legs and a golden thorax stripe

Psorophora columbiae:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: dark mosquito peppered with white, with banded legs and a pale-banded proboscis

Psorophora cyanescens:
  regions: [eastern-north-america, central-america, south-america]
  look: mosquito with golden-dusted thorax, yellowish thighs and iridescent purple legs

Psorophora ferox:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: iridescent purple mosquito with gold-flecked thorax and white hind feet

Psorophora howardii:
  regions: [eastern-north-america, central-america]
  look: very large blue-black mosquito with white-sided thorax and long yellowish legs

Toxorhynchites:
  phrase:
    en: an elephant mosquito
    fr: un moustique éléphant
    es: un mosquito elefante
    de: eine Elefantenmücke
  size: [8, 15]
  colours: [blue, black]
  regions: [eastern-north-america, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: This mosquito cannot bite and never drinks blood.
    fr: Ce moustique ne pique pas et ne boit jamais de sang.
    es: Este mosquito no pica y nunca bebe sangre.
    de: Diese Mücke kann nicht stechen und saugt nie Blut.
  behaviour:
    en: These giant, glittering mosquitoes drink only nectar. Their larvae live in water-filled tree holes and eat the larvae of biting mosquitoes.
    fr: Ces moustiques géants et scintillants ne boivent que du nectar. Leurs larves vivent dans l'eau des arbres creux et mangent celles des moustiques piqueurs.
    es: Estos mosquitos gigantes y relucientes solo beben néctar. Sus larvas viven en huecos de árboles con agua y se comen las de los mosquitos que pican.
    de: Diese glitzernden Riesenmücken trinken nur Nektar. Ihre Larven leben in wassergefüllten Baumhöhlen und fressen die Larven stechender Mücken.

Toxorhynchites rutilus:
  regions: [eastern-north-america]
  look: giant metallic blue and gold mosquito with down-curved proboscis and white feet

Toxorhynchites speciosus:
  regions: [australia]
  look: giant metallic blue-green mosquito with bent proboscis, white-banded legs and golden tail tufts

Toxorhynchites splendens:
  regions: [southern-asia]
  look: giant iridescent green and purple mosquito with bent proboscis and orange-black tail tufts

Uranotaenia sapphirina:
  regions: [eastern-north-america, central-america]
  look: tiny brown mosquito with lines of shining sapphire blue scales on its thorax
