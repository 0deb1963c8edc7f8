# Model-written. See docs/catalogue.md.
Asilidae:
  name:
    en: Robber flies
    fr: Asiles
    es: Moscas asesinas
    de: Raubfliegen
  phrase:
    en: a robber fly
    fr: un asile
    es: una mosca asesina
    de: eine Raubfliege
  size: [5, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows, woods]
  danger: caution
  dangerNote:
    en: It leaves people alone, but can give a painful bite if held. Watch without touching, and wash any bite.
    fr: Cette mouche ne s'en prend pas aux gens, mais sa piqûre fait mal si on la saisit. Regarde sans toucher, et lave la peau en cas de piqûre.
    es: No ataca a las personas, pero puede dar un picotazo doloroso si la sujetas. Mírala sin tocarla y, si te pica, lava la zona.
    de: Sie lässt Menschen in Ruhe, kann aber schmerzhaft zustechen, wenn man sie festhält. Schau nur zu und wasch einen Stich ab.
  behaviour:
    en: Robber flies wait on a sunny perch, then dart out and seize other insects in mid-air. They suck their catch dry through a stiff beak. A bristly moustache shields their face from kicking prey.
    fr: Les asiles guettent depuis un perchoir ensoleillé, puis foncent saisir d'autres insectes en plein vol. Ils vident leur proie avec leur trompe rigide. Une moustache de poils raides protège leur face des coups de patte.
    es: Las moscas asesinas esperan posadas al sol y se lanzan a atrapar otros insectos en el aire. Sorben a su presa con un pico rígido. Un bigote de cerdas les protege la cara de las patadas.
    de: Raubfliegen lauern an einem sonnigen Platz und packen andere Insekten mitten im Flug. Mit ihrem harten Rüssel saugen sie die Beute aus. Ein borstiger Bart schützt ihr Gesicht vor Tritten.
  look: bristly fly with bearded face, stout beak, spiny legs and long tapering abdomen, often holding prey

Archilestris magnificus:
  regions: [western-north-america, central-america]
  look: very large dark robber fly with orange-red wings and antennae

Asilus:
  size: [18, 28]
  regions: [eastern-north-america, europe, north-africa-middle-east]

Asilus crabroniformis:
  regions: [europe, north-africa-middle-east]
  look: large brown robber fly with amber wings and a black and bright yellow abdomen

Asilus sericeus:
  regions: [eastern-north-america]
  look: large silky golden-brown robber fly with brownish wings and reddish legs

Atomosia:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, central-america]

Atomosia melanopogon:
  regions: [western-north-america, eastern-north-america, central-america]

Atomosia puella:
  regions: [eastern-north-america]
  look: tiny shiny black robber fly with thin white abdominal bands and wide-set eyes

Choerades fimbriata:
  regions: [europe]

Colepia rufiventris:
  regions: [australia]

Didysmachus picipes:
  regions: [europe]

Dioctria:
  size: [8, 17]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Dioctria atricapilla:
  regions: [europe, northern-asia]
  look: slim shiny black robber fly with all-black legs and greenish eyes

Dioctria cothurnata:
  regions: [europe, northern-asia]
  look: slender glossy black robber fly with a pale face and mostly dark legs

Dioctria hyalipennis:
  size: [9, 14]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [woods, hedges]
  danger: caution
  behaviour:
    en: This slim robber fly waits on sunlit leaves along hedges. It darts out at small wasps and flies, then eats them back on its perch.
    fr: Cet asile élancé guette sur les feuilles ensoleillées des haies. Il fonce sur de petites guêpes et des mouches, puis revient les manger sur son perchoir.
    es: Esta delgada cazadora espera en las hojas soleadas de los setos. Se lanza sobre avispitas y moscas y vuelve a su puesto para comérselas.
    de: Diese schlanke Raubfliege wartet an Hecken auf sonnigen Blättern. Sie stürzt sich auf kleine Wespen und Fliegen und frisst sie auf ihrem Ansitz.
  mark:
    en: Slim and shiny black, with orange front legs
    fr: Fine, noir brillant, pattes avant orange
    es: Fina y negra brillante, con patas delanteras naranjas
    de: Schlank, glänzend schwarz, mit orangen Vorderbeinen
  look: slim glossy black robber fly with orange-yellow front legs and clear wings, on a leaf

Dioctria linearis:
  regions: [europe]
  look: slim robber fly with striped thorax, orange legs and yellow-banded abdomen

Dioctria oelandica:
  regions: [europe]
  look: glossy black robber fly with blackish wings and orange legs

Dioctria rufipes:
  regions: [europe, northern-asia]
  look: slim black robber fly with orange front legs and black hind legs

Diogmites:
  size: [17, 30]
  regions: [western-north-america, eastern-north-america]

Diogmites basalis:
  regions: [eastern-north-america]

Diogmites neoternatus:
  regions: [eastern-north-america]
  look: long-legged orange-brown robber fly with green eyes and dark thorax stripes

Diogmites platypterus:
  regions: [eastern-north-america]

Dysmachus trigonus:
  regions: [europe]
  look: grey-brown robber fly with black legs and a bristly mane along its thorax

Eccritosia zamon:
  regions: [western-north-america, central-america]
  look: large robber fly with black thorax, pale beard and bright orange abdomen

Efferia:
  size: [13, 26]
  regions: [western-north-america, eastern-north-america, central-america]

Efferia aestuans:
  size: [14, 26]
  colours: [grey, black, brown]
  regions: [eastern-north-america]
  habitats: [dry-grassland, sandy-ground]
  danger: caution
  behaviour:
    en: It hunts flies and moths from fences, trunks and bare ground. The male's tail has a silver band, and the female's ends in a blade for tucking eggs into cracks.
    fr: Cet asile chasse mouches et papillons depuis les clôtures, les troncs ou le sol. La queue du mâle a un anneau d'argent ; celle de la femelle finit en lame, pour glisser les œufs dans les fentes.
    es: Caza moscas y polillas desde cercas, troncos o el suelo. La cola del macho tiene una banda plateada, y la de la hembra acaba en una hoja para meter huevos en grietas.
    de: Von Zäunen, Stämmen und vom Boden aus jagt sie Fliegen und Falter. Das Männchen trägt hinten ein Silberband, das Weibchen eine Klinge, mit der es Eier in Ritzen schiebt.
  mark:
    en: Tail ends in white band and bulb, or black spike
    fr: Queue finie par un anneau blanc et un bulbe, ou une pointe noire
    es: Cola con banda blanca y bulbo, o con punta negra
    de: Hinterende mit weißem Ring und Kolben oder schwarzer Spitze
  look: grey robber fly; male with silver band and bulbous black tail, female with sword-like ovipositor
  forms:
    male: bristly grey robber fly with a silver band before its bulbous black tail
    female: bristly grey-brown robber fly with a tapering abdomen ending in a black sword-like point

Efferia albibarbis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: sandy-grey robber fly with a white beard and white band near its tail

Eudioctria sackeni:
  regions: [western-north-america]
  look: small slender dark robber fly with golden face and orange-tinted wing bases

Eutolmus rufibarbis:
  regions: [europe, northern-asia]
  look: large yellowish-grey robber fly with black legs and a tawny beard

Heteropogon macerinus:
  regions: [eastern-north-america]

Holcocephala:
  size: [5, 9]
  regions: [eastern-north-america]

Holcocephala calva:
  regions: [eastern-north-america]
  look: tiny grey-brown robber fly with wide goggle eyes and a narrow-based abdomen

Laphria:
  size: [11, 35]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Laphria divisor:
  regions: [eastern-north-america]
  look: bumblebee-like robber fly with a furry yellow thorax and yellow-banded black abdomen

Laphria flava:
  regions: [europe, northern-asia]
  look: stout black robber fly with shaggy golden-yellow fur and thick hairy legs

Laphria flavicollis:
  regions: [eastern-north-america]
  look: bumblebee-like robber fly with yellow beard and thorax and an all-black abdomen

Laphria gibbosa:
  regions: [europe, northern-asia]
  look: large stout black robber fly with a whitish-yellow furry rear half

Laphria grossa:
  regions: [eastern-north-america]
  look: very large bumblebee-like robber fly with dense yellow fur and thick black legs

Laphria janus:
  regions: [western-north-america, eastern-north-america]
  look: furry robber fly with a yellow-haired thorax and orange-haired abdomen

Laphria macquarti:
  size: [18, 25]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: caution
  behaviour:
    en: This robber fly passes for a bumblebee, with yellow fur on its thorax and the front of its abdomen. It darts from a sunny leaf to catch beetles in the air.
    fr: Cet asile se fait passer pour un bourdon, avec sa fourrure jaune sur le thorax et l'avant de l'abdomen. Il s'élance d'une feuille au soleil pour attraper des coléoptères en vol.
    es: Esta mosca asesina pasa por un abejorro, con pelo amarillo en el tórax y al inicio del abdomen. Se lanza desde una hoja soleada para atrapar escarabajos al vuelo.
    de: Diese Raubfliege geht mit ihrem gelben Pelz auf Brust und vorderem Hinterleib als Hummel durch. Von einem sonnigen Blatt aus fängt sie Käfer im Flug.
  mark:
    en: Like a bumblebee, with yellow tufts on the legs
    fr: Comme un bourdon, touffes jaunes aux pattes
    es: Como un abejorro, con mechones amarillos en las patas
    de: Wie eine Hummel, mit gelben Büscheln an den Beinen
  look: bumblebee-like robber fly with yellow thorax and abdomen base, black tail and yellow-tufted legs

Laphria posticata:
  regions: [western-north-america, eastern-north-america]
  look: bumblebee-like black robber fly with yellow fur on thorax and rear abdomen

Laphria sacrator:
  regions: [western-north-america, eastern-north-america]

Laphria saffrana:
  regions: [eastern-north-america]

Laphria thoracica:
  size: [15, 20]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: With its yellow thorax and black face, it copies a bumblebee and even hunts bees. Its larvae hunt beetle grubs in rotting wood.
    fr: Avec son thorax jaune et sa face noire, il imite un bourdon et chasse même les abeilles. Ses larves traquent d'autres larves dans le bois pourri.
    es: Con su tórax amarillo y su cara negra, imita a un abejorro e incluso caza abejas. Sus larvas cazan larvas de escarabajo en la madera podrida.
    de: Mit gelber Brust und schwarzem Gesicht ahmt sie eine Hummel nach und jagt sogar Bienen. Ihre Larven jagen in morschem Holz Käferlarven.
  mark:
    en: Like a bumblebee, with a mostly black beard
    fr: Comme un bourdon, à barbe surtout noire
    es: Como un abejorro, con la barba casi toda negra
    de: Wie eine Hummel, mit überwiegend schwarzem Bart
  look: bumblebee-like robber fly with yellow furry thorax, black beard and mostly black abdomen

Laphria virginica:
  regions: [eastern-north-america]

Leptogaster:
  size: [8, 15]
  regions: [europe, north-africa-middle-east, northern-asia]

Leptogaster cylindrica:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: very thin robber fly with a long stick-like abdomen, short wings and green eyes

Machimus:
  size: [13, 25]
  regions: [eastern-north-america, europe, north-africa-middle-east]

Machimus notatus:
  regions: [eastern-north-america]
  look: slender grey robber fly with black thighs and orange-based shins

Machimus rusticus:
  regions: [europe, north-africa-middle-east]
  look: large yellowish-grey robber fly with dark legs and a tapering abdomen

Machimus sadyates:
  regions: [eastern-north-america]
  look: bristly grey-brown robber fly with dark thorax stripes and a tapering abdomen

Mallophora:
  size: [14, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Mallophora bomboides:
  regions: [eastern-north-america]

Mallophora fautrix:
  size: [14, 20]
  colours: [yellow, black]
  regions: [western-north-america, central-america]
  habitats: [gardens, scrub]
  danger: caution
  behaviour:
    en: It looks like a fuzzy bumblebee, but it is a fly that hunts bees. It waits on a stem tip, turning to follow everything that passes.
    fr: On dirait un bourdon pelucheux, mais c'est une mouche qui chasse les abeilles. Elle guette au bout d'une tige et pivote pour suivre tout ce qui passe.
    es: Parece un abejorro de peluche, pero es una mosca que caza abejas. Espera en la punta de un tallo y gira para seguir todo lo que pasa.
    de: Sie sieht aus wie eine flauschige Hummel, ist aber eine Fliege, die Bienen jagt. Auf einer Stängelspitze wartet sie und dreht sich nach allem, was vorbeifliegt.
  mark:
    en: Furry yellow rear and a yellow beard
    fr: Arrière velu jaune et barbe jaune
    es: Parte trasera peluda amarilla y barba amarilla
    de: Gelb pelziger Hinterleib und gelber Bart
  look: furry bumblebee-like robber fly with yellow beard, dark thorax and yellow abdomen

Mallophora leschenaulti:
  size: [25, 35]
  colours: [black, yellow, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, meadows]
  danger: caution
  behaviour:
    en: This huge, furry black robber fly drones like a carpenter bee. It snatches bees and wasps in mid-air and sucks them dry on a stem.
    fr: Cet énorme asile noir et velu vrombit comme un xylocope. Il saisit abeilles et guêpes en plein vol et les vide, accroché à une tige.
    es: Esta enorme mosca asesina, negra y peluda, zumba como un abejorro carpintero. Atrapa abejas y avispas en el aire y las sorbe en un tallo.
    de: Diese riesige, pelzig schwarze Raubfliege brummt wie eine Holzbiene. Sie packt Bienen und Wespen in der Luft und saugt sie an einem Stängel aus.
  mark:
    en: Furry and black, with dark wings and a pale band
    fr: Noire et velue, ailes sombres, une bande pâle
    es: Negra y peluda, con alas oscuras y una banda clara
    de: Schwarz und pelzig, dunkle Flügel, eine helle Binde
  look: huge furry black robber fly with dark wings and a pale band across the body

Mallophora orcina:
  regions: [eastern-north-america]
  look: stout furry bumblebee-like robber fly, black and yellow with smoky wings

Mallophora ruficauda:
  regions: [south-america]

Microstylum galactodes:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large pale grey robber fly with milky wings and green eyes

Microstylum morosum:
  size: [35, 50]
  colours: [black, brown, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland]
  danger: caution
  behaviour:
    en: North America's largest robber fly has emerald eyes and dark wings. It hunts grasshoppers and even cicadas on the prairie.
    fr: Le plus grand asile d'Amérique du Nord a des yeux émeraude et des ailes sombres. Il chasse les criquets et même les cigales dans la prairie.
    es: La mayor mosca asesina de Norteamérica tiene ojos esmeralda y alas oscuras. Caza saltamontes y hasta cigarras en la pradera.
    de: Nordamerikas größte Raubfliege hat smaragdgrüne Augen und dunkle Flügel. In der Prärie jagt sie Heuschrecken und sogar Zikaden.
  mark:
    en: Emerald eyes on a long dark body with dark wings
    fr: Yeux émeraude, long corps et ailes sombres
    es: Ojos esmeralda, cuerpo largo y alas oscuros
    de: Smaragdgrüne Augen, langer dunkler Körper, dunkle Flügel
  look: enormous long dark robber fly with emerald-green eyes and dark wings

Microstylum oberthurii:
  regions: [southern-asia]

Molobratia teutonus:
  regions: [europe, north-africa-middle-east]

Neoaratus hercules:
  regions: [australia]

Neoitamus:
  size: [12, 18]
  regions: [eastern-north-america, europe, northern-asia]

Neoitamus cyanurus:
  regions: [europe, northern-asia]
  look: slender dark grey robber fly with orange shins and a steel-blue tail

Neoitamus flavofemoratus:
  regions: [eastern-north-america]
  look: slender dark robber fly with golden beard and yellow-orange on its legs

Neomochtherus geniculatus:
  regions: [europe]

Philonicus albiceps:
  regions: [europe, northern-asia]
  look: long pale sandy-grey robber fly with a white face and grey legs

Pogonosoma maroccanum:
  regions: [europe, north-africa-middle-east]

Proctacanthus fulviventris:
  regions: [eastern-north-america]

Prolepsis tristis:
  regions: [eastern-north-america, central-america]
  look: stout wasp-like robber fly, black or reddish-brown, with dark smoky wings

Promachus:
  size: [20, 38]
  regions: [western-north-america, eastern-north-america, central-america, northern-asia]

Promachus bastardii:
  regions: [eastern-north-america]
  look: large brown robber fly with pale-banded abdomen and a silvery-white tail tuft

Promachus hinei:
  size: [25, 35]
  colours: [brown, black, yellow]
  regions: [eastern-north-america]
  habitats: [dry-grassland, meadows]
  danger: caution
  behaviour:
    en: You may hear this tiger-striped hunter buzz from one stalk to the next in late summer. It is strong enough to catch bumblebees, wasps and even dragonflies.
    fr: À la fin de l'été, on entend ce chasseur tigré vrombir d'une tige à l'autre. Il est assez fort pour capturer bourdons, guêpes et même libellules.
    es: A finales del verano se oye a esta cazadora atigrada zumbar de un tallo a otro. Es tan fuerte que atrapa abejorros, avispas y hasta libélulas.
    de: Im Spätsommer hörst du diese getigerte Jägerin von Halm zu Halm brummen. Sie ist stark genug, um Hummeln, Wespen und sogar Libellen zu fangen.
  mark:
    en: Tiger-striped tail and reddish-brown thighs
    fr: Queue tigrée, cuisses brun-roux
    es: Cola atigrada y muslos rojizos
    de: Getigerter Hinterleib, rotbraune Schenkel
  look: very large robber fly with tiger-banded tapering abdomen, dark eyes and reddish-brown legs

Promachus rufipes:
  size: [28, 35]
  colours: [black, yellow, orange]
  regions: [eastern-north-america]
  habitats: [dry-grassland, meadows]
  danger: caution
  behaviour:
    en: Nicknamed the bee panther, it ambushes bees and wasps in meadows. Its long, bristly legs hold the prey so that the sting cannot reach.
    fr: Surnommé la panthère des abeilles, cet asile surprend abeilles et guêpes dans les prés. Ses longues pattes hérissées tiennent la proie de façon que le dard ne l'atteigne pas.
    es: Apodada pantera de las abejas, embosca a abejas y avispas en los prados. Sus largas patas con cerdas sujetan a la presa de modo que el aguijón no la alcance.
    de: Man nennt sie Bienenpanther, denn sie lauert auf Wiesen Bienen und Wespen auf. Ihre langen Borstenbeine halten die Beute so, dass der Stachel sie nicht erreicht.
  mark:
    en: Tiger-striped tail, black thighs and orange shins
    fr: Queue tigrée, cuisses noires, tibias orange
    es: Cola atigrada, muslos negros y tibias naranjas
    de: Getigerter Hinterleib, schwarze Schenkel, orange Schienen
  look: very large robber fly with tiger-banded abdomen, black thighs and orange shins

Promachus vertebratus:
  regions: [western-north-america, eastern-north-america]

Promachus yesonicus:
  regions: [northern-asia]

Stenopogon inquinatus:
  regions: [western-north-america]
  look: large humped reddish-brown and black robber fly with a long narrow abdomen

Stichopogon trifasciatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small silvery-grey robber fly with broad black bands on its abdomen

Taracticus octopunctatus:
  regions: [eastern-north-america]
  look: small slim robber fly with long antennae and white spots along its black abdomen

Tolmerus:
  size: [10, 16]
  regions: [europe, northern-asia]

Tolmerus atricapillus:
  regions: [europe, northern-asia]

Tolmerus cingulatus:
  regions: [europe]
  look: small grey-brown robber fly with legs ringed in orange and black

Triorla interrupta:
  size: [20, 28]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, fields]
  danger: caution
  behaviour:
    en: It waits on bare ground in fields and on paths, and often catches grasshoppers. The male has a bright white band near the tip of his abdomen.
    fr: Il guette sur le sol nu des champs et des chemins, et attrape souvent des criquets. Le mâle a une bande blanc vif près du bout de l'abdomen.
    es: Acecha en el suelo desnudo de campos y caminos, y suele atrapar saltamontes. El macho tiene una banda muy blanca cerca de la punta del abdomen.
    de: Sie lauert auf kahlem Boden an Feldern und Wegen und fängt oft Heuschrecken. Das Männchen hat eine leuchtend weiße Binde vor der Hinterleibsspitze.
  mark:
    en: Dark blocks down the tail, pale near the tip
    fr: Blocs sombres le long de la queue, pâle vers le bout
    es: Bloques oscuros por la cola, clara cerca de la punta
    de: Dunkle Blöcke auf dem Hinterleib, vor der Spitze hell
  look: grey-brown robber fly with paired dark abdominal blocks and a pale band near the tip
