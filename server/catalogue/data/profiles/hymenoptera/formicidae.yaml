# Model-written. See docs/catalogue.md.
Podomyrma adelaidae:
  regions: [australia]

Formicidae:
  name:
    en: Ants
    fr: Fourmis
    es: Hormigas
    de: Ameisen
  phrase:
    en: an ant
    fr: une fourmi
    es: una hormiga
    de: eine Ameise
  size: [1, 30]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: caution
  dangerNote:
    en: Many ants bite, sting or spray acid, so keep hands and feet away from the nest. Wash any sore spot, tell an adult, and get help at once if breathing is hard.
    fr: 'Beaucoup de fourmis mordent, piquent ou projettent de l''acide : garde mains et pieds loin du nid. Lave l''endroit qui fait mal, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'Muchas hormigas muerden, pican o lanzan ácido: aleja manos y pies del nido. Lava la zona dolorida, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Viele Ameisen beißen, stechen oder spritzen Säure, also bleib mit Händen und Füßen vom Nest weg. Wasch die Stelle, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Ants live in colonies where queens lay the eggs and their daughters do the work. They collect insects, seeds or sweet juices, and many mark the way with scent. The ones with wings are young queens and males leaving home.
    fr: Les fourmis vivent en colonies où les reines pondent et où leurs filles travaillent. Elles récoltent insectes, graines ou jus sucrés, et beaucoup marquent le chemin d'une odeur. Celles qui ont des ailes sont de jeunes reines et des mâles qui quittent le nid.
    es: Las hormigas viven en colonias donde las reinas ponen los huevos y sus hijas trabajan. Recogen insectos, semillas o jugos dulces, y muchas marcan el camino con olor. Las que tienen alas son reinas jóvenes y machos que dejan el nido.
    de: Ameisen leben in Völkern, in denen Königinnen die Eier legen und ihre Töchter arbeiten. Sie sammeln Insekten, Samen oder süße Säfte, und viele markieren den Weg mit Duft. Tiere mit Flügeln sind junge Königinnen und Männchen beim Auszug.
  look: ant with elbowed antennae and a narrow knobbed waist, usually wingless

Acromyrmex:
  size: [3, 10]
  regions: [western-north-america, central-america, south-america]

Acromyrmex octospinosus:
  regions: [central-america, south-america]
  rarity: 2
  look: reddish-brown leafcutter ant with spiny back, bumpy abdomen and long legs

Acromyrmex versicolor:
  regions: [western-north-america, central-america]
  look: dull red-brown leafcutter ant with spiny thorax and heart-shaped head

Amblyopone australis:
  regions: [australia, new-zealand-pacific]
  look: long reddish-brown ant with tiny eyes, thick waist and long toothed jaws

Anoplolepis:
  size: [3, 10]
  regions: [central-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Anoplolepis custodiens:
  regions: [sub-saharan-africa]
  look: long-legged reddish-brown ant with a silky chequered sheen on its abdomen

Anoplolepis gracilipes:
  name:
    fr: Fourmi folle jaune
    es: Hormiga loca amarilla
    de: Gelbe Spinnerameise
  size: [4, 5]
  colours: [yellow, orange]
  regions: [central-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, gardens]
  danger: caution
  dangerNote:
    en: It has no sting, but sprays acid that can burn skin and eyes. Wash it off your skin; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Elle n'a pas de dard, mais projette un acide qui peut brûler la peau et les yeux. Lave ta peau ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: No tiene aguijón, pero lanza un ácido que puede quemar piel y ojos. Lávate la piel; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie hat keinen Stachel, versprüht aber Säure, die auf Haut und Augen brennt. Wasch die Haut ab; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: It dashes about wildly on long legs and forms giant colonies on tropical islands. On Christmas Island it has killed millions of red crabs with its acid.
    fr: Elle court en tous sens sur ses longues pattes et forme des colonies géantes dans les îles tropicales. Sur l'île Christmas, son acide a tué des millions de crabes rouges.
    es: Corre alocada con sus largas patas y forma colonias gigantes en islas tropicales. En la isla de Navidad ha matado con su ácido a millones de cangrejos rojos.
    de: Sie rennt auf langen Beinen wild umher und bildet auf Tropeninseln Riesenkolonien. Auf der Weihnachtsinsel hat sie mit ihrer Säure Millionen rote Krabben getötet.
  mark:
    en: Thin yellow body with extremely long legs and feelers
    fr: Corps jaune et fin, pattes et antennes très longues
    es: Cuerpo amarillo y fino, patas y antenas larguísimas
    de: Dünner gelber Körper, extrem lange Beine und Fühler
  look: slender yellow-orange ant with extremely long legs and antennae and darker abdomen

Anoplolepis steingroeveri:
  regions: [sub-saharan-africa]
  look: long-legged dark reddish-brown to black ant with shiny abdomen

Aphaenogaster:
  size: [3, 8]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia]

Aphaenogaster longiceps:
  regions: [australia]

Aphaenogaster occidentalis:
  regions: [western-north-america]
  look: slender reddish-brown ant with darker glossy abdomen and long legs

Aphaenogaster picea:
  regions: [eastern-north-america]
  look: slender blackish-brown ant with long paler legs and short thorax spines

Aphaenogaster senilis:
  regions: [europe, north-africa-middle-east]
  look: slender long-legged matt black ant with bristly white hairs

Aphaenogaster tennesseensis:
  regions: [eastern-north-america]
  look: deep red ant with long thorax spines and smooth hairless orange abdomen

Atta:
  name:
    en: Leafcutter ants
    fr: Fourmis coupe-feuille
    es: Hormigas cortadoras de hojas
    de: Blattschneiderameisen
  phrase:
    en: a leafcutter ant
    fr: une fourmi coupe-feuille
    es: una hormiga cortadora de hojas
    de: eine Blattschneiderameise
  size: [2, 25]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: caution
  dangerNote:
    en: The big soldiers have jaws sharp enough to cut skin. Stay off the nest, wash any bite and tell an adult.
    fr: Les gros soldats ont des mandibules capables d'entailler la peau. Ne marche pas sur le nid, lave toute morsure et préviens un adulte.
    es: Los grandes soldados tienen mandíbulas capaces de cortar la piel. No pises el nido, lava cualquier mordedura y avisa a un adulto.
    de: Die großen Soldatinnen können mit ihren Kiefern die Haut aufschneiden. Bleib vom Nest weg, wasch einen Biss und sag es einem Erwachsenen.
  behaviour:
    en: Long lines of these ants carry pieces of leaf like little green sails. They do not eat the leaves, but grow a fungus on them underground. One nest can hold millions of ants.
    fr: De longues files de ces fourmis portent des bouts de feuille comme de petites voiles vertes. Elles ne les mangent pas, mais y cultivent un champignon sous terre. Un nid peut abriter des millions de fourmis.
    es: 'Largas filas de estas hormigas cargan trozos de hoja como velitas verdes. No se los comen: cultivan con ellos un hongo bajo tierra. Un nido puede albergar millones de hormigas.'
    de: In langen Reihen tragen diese Ameisen Blattstücke wie kleine grüne Segel. Sie fressen sie nicht, sondern züchten darauf unter der Erde einen Pilz. In einem Nest können Millionen leben.

Atta cephalotes:
  name:
    en: Hairy-headed Leafcutter Ant
  size: [2, 18]
  colours: [red, brown, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: caution
  behaviour:
    en: Its workers carry pieces of leaf along rainforest highways to feed an underground fungus garden. Tiny sisters ride on the leaves to fend off flies.
    fr: Ses ouvrières portent des bouts de feuilles à travers la forêt tropicale pour nourrir un champignon souterrain. De minuscules sœurs voyagent dessus pour chasser les mouches.
    es: Sus obreras llevan trozos de hoja por senderos de la selva para alimentar un hongo subterráneo. Sus hermanas diminutas viajan encima para espantar moscas.
    de: Ihre Arbeiterinnen tragen Blattstücke über Straßen im Regenwald zu einem unterirdischen Pilzgarten. Winzige Schwestern reiten mit und wehren Fliegen ab.
  mark:
    en: Spiny and red-brown; soldiers have a woolly forehead
    fr: Épineuse, brun-roux ; soldats au front laineux
    es: Espinosa y rojiza; soldados de frente lanuda
    de: Dornig und rotbraun; Soldaten mit wolliger Stirn
  look: reddish-brown spiny ant carrying a leaf piece; soldiers with huge woolly-fronted heads

Atta laevigata:
  regions: [south-america]
  rarity: 2
  look: large red-brown leafcutter ant with spiny thorax and huge glossy heart-shaped head

Atta mexicana:
  name:
    es: Hormiga chicatana
  size: [3, 16]
  colours: [brown, red]
  regions: [western-north-america, central-america]
  habitats: [scrub, woods, fields]
  danger: caution
  behaviour:
    en: Workers cut leaves and petals to grow the fungus that the colony eats. With the first summer rains, huge winged queens fly out. Each carries a pinch of fungus in her mouth to start a new garden.
    fr: Les ouvrières coupent feuilles et pétales pour cultiver le champignon qui nourrit la colonie. Aux premières pluies d'été, d'énormes reines ailées s'envolent. Chacune emporte dans sa bouche un peu de champignon pour créer un nouveau jardin.
    es: Las obreras cortan hojas y pétalos para cultivar el hongo del que vive la colonia. Con las primeras lluvias del verano salen volando enormes reinas. Cada una lleva en la boca una pizca de hongo para empezar un huerto nuevo.
    de: Arbeiterinnen schneiden Blätter und Blüten, um den Pilz zu züchten, von dem das Volk lebt. Mit dem ersten Sommerregen fliegen riesige Königinnen aus. Jede trägt ein Stückchen Pilz im Mund, um einen neuen Garten anzulegen.
  mark:
    en: Spiny and dark brown, with a hairless heart-shaped head
    fr: Épineuse, brun foncé, tête en cœur sans poils
    es: Espinosa, marrón oscuro, con cabeza de corazón sin pelo
    de: Dornig, dunkelbraun, kahler herzförmiger Kopf
  look: dark red-brown spiny ant with a large heart-shaped head, carrying leaves; huge winged queens
  forms:
    worker: dark red-brown spiny ant with a large heart-shaped head, carrying a leaf piece
    queen: huge dark brown ant with a humped thorax, globular abdomen and long brown wings

Atta sexdens:
  regions: [central-america, south-america]
  rarity: 2
  look: dull reddish-brown leafcutter ant with big heart-shaped head and three pairs of spines

Atta texana:
  size: [2, 14]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods, fields]
  danger: caution
  behaviour:
    en: These ants snip leaves and carry them home to feed their fungus gardens. In hot summers they work the night shift. Their underground town has hundreds of rooms and can be bigger than a house.
    fr: Ces fourmis découpent des feuilles et les rapportent pour nourrir leurs jardins de champignons. Pendant les étés chauds, elles travaillent de nuit. Leur ville souterraine compte des centaines de salles et peut dépasser une maison.
    es: Estas hormigas recortan hojas y las llevan a casa para alimentar sus huertos de hongos. En los veranos calurosos trabajan de noche. Su ciudad subterránea tiene cientos de cámaras y puede ser mayor que una casa.
    de: Diese Ameisen schneiden Blätter und tragen sie als Futter in ihre Pilzgärten. In heißen Sommern arbeiten sie nachts. Ihre unterirdische Stadt hat Hunderte Kammern und kann größer als ein Haus sein.
  mark:
    en: Dull rust brown with back spines, often carrying leaf pieces
    fr: Rouille mat, dos épineux, porte souvent un bout de feuille
    es: Óxido mate, dorso espinoso, suele cargar trozos de hoja
    de: Matt rostbraun, Rückendornen, trägt oft Blattstücke
  look: dull rust-brown long-legged ant with spines on the thorax, carrying a leaf piece
  forms:
    worker: rust-brown long-legged ant with a spiny thorax, carrying a leaf piece
    queen: huge dark reddish-brown ant with a bulky thorax, round abdomen and long smoky wings

Brachymyrmex:
  phrase:
    en: a rover ant
    fr: une fourmi minuscule
    es: una hormiga diminuta
    de: eine winzige Ameise
  size: [1, 2.5]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, and at worst gives a faint nip. Wash your hands if it has walked on them.
    fr: Elle ne pique pas et, au pire, mordille un peu. Lave-toi les mains si elle a marché dessus.
    es: No pica y, como mucho, da un mordisco leve. Lávate las manos si ha caminado por ellas.
    de: Sie kann nicht stechen und zwickt höchstens schwach. Wasch dir die Hände, wenn sie darüber gelaufen ist.

Brachymyrmex depilis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: minute soft-bodied pale yellow ant with short thorax and plump abdomen

Brachymyrmex obscurior:
  regions: [eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: minute compact brown ant with finely downy plump abdomen

Brachymyrmex patagonicus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2
  look: minute shiny dark brown ant with short thorax and oversized abdomen

Brachyponera chinensis:
  name:
    en: Asian Needle Ant
    de: Asiatische Nadelameise
  phrase:
    en: a needle ant
    fr: une fourmi à aiguillon
    es: una hormiga con aguijón
    de: eine Nadelameise
  size: [3.5, 5]
  colours: [black, brown]
  regions: [eastern-north-america, europe, northern-asia, southern-asia]
  habitats: [dead-wood, woods, gardens]
  rarity: 3
  danger: dangerous
  dangerNote:
    en: Its sting burns for a long time and can cause a serious allergy. Do not touch it; if stung, tell an adult, and get help at once if breathing is hard.
    fr: Sa piqûre brûle longtemps et peut causer une grave allergie. N'y touche pas ; en cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Su picadura arde mucho rato y puede causar una alergia grave. No la toques; si te pica, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Ihr Stich brennt lange und kann eine schwere Allergie auslösen. Fass sie nicht an; sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: It hunts termites in rotting logs and has spread from East Asia to the United States. A worker that finds food carries a nestmate there in her jaws.
    fr: Elle chasse les termites dans le bois pourri et a gagné les États-Unis depuis l'Asie de l'Est. Une ouvrière qui trouve à manger y porte une compagne entre ses mandibules.
    es: Caza termitas en troncos podridos y ha pasado de Asia oriental a Estados Unidos. La obrera que halla comida lleva hasta allí a una compañera en las mandíbulas.
    de: Sie jagt Termiten in morschem Holz und ist aus Ostasien in die USA gelangt. Findet eine Arbeiterin Futter, trägt sie eine Nestgenossin in den Kiefern dorthin.
  mark:
    en: Slim and shiny black, with orange-brown legs and jaws
    fr: Fine, noir brillant, pattes et mâchoires brun orangé
    es: Fina y negra brillante, con patas y mandíbulas anaranjadas
    de: Schlank, glänzend schwarz, Beine und Kiefer orangebraun
  look: small slender shiny black ant with orange-brown legs and jaws and one waist node

Brachyponera sennaarensis:
  name:
    en: Samsum Ant
  phrase:
    en: a needle ant
    fr: une fourmi à aiguillon
    es: una hormiga con aguijón
    de: eine Nadelameise
  size: [4, 6]
  colours: [black, brown]
  regions: [north-africa-middle-east, sub-saharan-africa]
  habitats: [towns, gardens, dry-grassland]
  rarity: 2
  danger: dangerous
  dangerNote:
    en: Its sting burns for a long time and can cause a serious allergy. Do not touch it; if stung, tell an adult, and get help at once if breathing is hard.
    fr: Sa piqûre brûle longtemps et peut causer une grave allergie. N'y touche pas ; en cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Su picadura arde mucho rato y puede causar una alergia grave. No la toques; si te pica, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Ihr Stich brennt lange und kann eine schwere Allergie auslösen. Fass sie nicht an; sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: This ant of the African savanna has settled in the watered gardens and streets of Arabia. Unlike most of its hunting relatives, it also gathers seeds.
    fr: Cette fourmi des savanes africaines s'est installée dans les rues et les jardins arrosés d'Arabie. Contrairement à la plupart de ses cousines chasseuses, elle récolte aussi des graines.
    es: Esta hormiga de la sabana africana se ha instalado en las calles y los jardines regados de Arabia. A diferencia de casi todas sus parientes cazadoras, también recoge semillas.
    de: Diese Ameise der afrikanischen Savanne lebt auch in den Straßen und bewässerten Gärten Arabiens. Anders als die meisten ihrer jagenden Verwandten sammelt sie auch Samen.
  mark:
    en: Black-brown, with a broad head and one tall waist bump
    fr: Brun-noir, tête large, une haute bosse à la taille
    es: Pardo negruzca, cabeza ancha, un bulto alto en la cintura
    de: Schwarzbraun, breiter Kopf, ein hoher Taillenhöcker
  look: small black-brown ant with a broad head, tall waist scale and reddish legs, on sand

Camponotus:
  name:
    en: Carpenter ants
    fr: Fourmis charpentières
    es: Hormigas carpinteras
    de: Rossameisen
  phrase:
    en: a carpenter or sugar ant
    fr: une fourmi charpentière
    es: una hormiga carpintera
    de: eine Rossameise
  size: [3, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It has no sting, but big workers can bite painfully and squirt acid on the spot. Wash the bite and tell an adult.
    fr: Elle n'a pas de dard, mais les grandes ouvrières mordent fort et projettent de l'acide sur la morsure. Lave-la et préviens un adulte.
    es: No tiene aguijón, pero las obreras grandes muerden fuerte y echan ácido en la herida. Lava la zona y avisa a un adulto.
    de: Sie hat keinen Stachel, doch große Arbeiterinnen beißen schmerzhaft und spritzen Säure auf die Stelle. Wasch den Biss und sag es einem Erwachsenen.

Camponotus aeneopilosus:
  regions: [australia]
  look: black ant with a shimmering golden-haired abdomen and arched thorax

Camponotus aethiops:
  regions: [europe, north-africa-middle-east]

Camponotus americanus:
  regions: [eastern-north-america]
  look: large glossy honey-coloured carpenter ant with a dark brown head

Camponotus atriceps:
  regions: [central-america, south-america]
  rarity: 2
  look: large bristly amber-brown carpenter ant with dark head and long golden hairs

Camponotus castaneus:
  size: [7, 16]
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: caution
  behaviour:
    en: Glossy as a chestnut, this ant nests in soil and rotting logs in the woods. Workers come out mostly after dark for sweet juices and dead insects. They carry drinks home in a special stomach and share them mouth to mouth.
    fr: Luisante comme une châtaigne, cette fourmi niche dans le sol et les troncs pourris des bois. Les ouvrières sortent surtout la nuit chercher jus sucrés et insectes morts. Elles rapportent à boire dans un estomac spécial et partagent de bouche à bouche.
    es: Brillante como una castaña, anida en el suelo y en troncos podridos del bosque. Las obreras salen sobre todo de noche por jugos dulces e insectos muertos. Llevan la bebida en un estómago especial y la comparten de boca a boca.
    de: Glänzend wie eine Kastanie nistet diese Ameise im Waldboden und in morschen Stämmen. Meist nachts holen die Arbeiterinnen süße Säfte und tote Insekten. Flüssiges tragen sie in einem Extramagen heim und teilen es von Mund zu Mund.
  mark:
    en: Glossy chestnut orange all over
    fr: Toute châtain orangé luisant
    es: Toda castaño anaranjado brillante
    de: Überall glänzend orangebraun
  look: large glossy ant, evenly chestnut orange all over, with long legs
  forms:
    worker: large glossy long-legged wingless ant, chestnut orange all over
    male: slender orange winged ant with a small head, humped thorax and long antennae
    queen: very large glossy reddish-orange ant with a bulky thorax and long amber wings

Camponotus chromaiodes:
  regions: [eastern-north-america]
  rarity: 2
  look: large black carpenter ant with red waist and legs and golden-haired abdomen

Camponotus cinctellus:
  regions: [sub-saharan-africa]
  look: matt black ant with silky golden-grey abdomen and reddish legs

Camponotus compressus:
  regions: [southern-asia]
  rarity: 2
  look: large matt black ant with massive head and long brownish legs

Camponotus consobrinus:
  name:
    en: Banded Sugar Ant
  size: [5, 15]
  colours: [orange, black]
  regions: [australia]
  rarity: 2
  look: large ant with black head, orange thorax and orange band on black abdomen

Camponotus conspicuus:
  regions: [central-america, south-america]

Camponotus cruentatus:
  regions: [europe, north-africa-middle-east]

Camponotus decipiens:
  regions: [eastern-north-america]

Camponotus detritus:
  regions: [sub-saharan-africa]
  look: long-legged dark reddish ant with white-haired abdomen marked by dark stripes

Camponotus fallax:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small glossy carpenter ant with dark reddish-brown thorax and black abdomen

Camponotus festinatus:
  regions: [western-north-america, central-america]
  look: slender long-legged translucent yellow carpenter ant with black eyes

Camponotus floridanus:
  size: [6, 15]
  colours: [orange, red, black]
  regions: [eastern-north-america]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: These ants live in stumps, logs and sometimes walls, and search for sweets and insects at night. They are surgeons too. When a sister's thigh is badly hurt, they bite off the leg, and she usually survives.
    fr: Ces fourmis vivent dans les souches, les troncs et parfois les murs, et cherchent sucre et insectes la nuit. Elles sont aussi chirurgiennes. Si une sœur est gravement blessée à la cuisse, elles lui coupent la patte, et elle survit le plus souvent.
    es: Viven en tocones, troncos y a veces paredes, y de noche buscan dulces e insectos. También son cirujanas. Si una hermana tiene el muslo malherido, le cortan la pata, y casi siempre sobrevive.
    de: Diese Ameisen wohnen in Stümpfen, Stämmen und manchmal Wänden und suchen nachts Süßes und Insekten. Sie sind auch Chirurginnen. Ist eine Schwester am Schenkel schwer verletzt, beißen sie das Bein ab, und meist überlebt sie.
  mark:
    en: Bristly, rusty orange in front, with a black rear
    fr: Hérissée, orange rouille devant, arrière noir
    es: Con cerdas, naranja óxido por delante y abdomen negro
    de: Borstig, vorn rostorange, Hinterleib schwarz
  look: large bristly ant with rusty-orange head and thorax and a black abdomen
  forms:
    worker: large bristly ant with a rusty-orange head and thorax and a black abdomen
    queen: large winged ant with a bulky reddish thorax, black abdomen and amber-tinted wings

Camponotus fulvopilosus:
  size: [10, 18]
  colours: [black, yellow, orange]
  regions: [sub-saharan-africa]
  habitats: [deserts, scrub]
  danger: caution
  behaviour:
    en: This big ant of southern Africa's dry lands has a coat of tawny hair on its rear. It sees well, and curls its body forward to squirt acid.
    fr: Cette grande fourmi des terres sèches d'Afrique australe a l'abdomen couvert de poils fauves. Elle voit bien et se recourbe pour projeter de l'acide.
    es: Esta gran hormiga de las tierras secas del sur de África tiene el abdomen cubierto de pelo leonado. Ve bien y se curva hacia delante para lanzar ácido.
    de: Diese große Ameise aus dem trockenen Süden Afrikas hat einen gelbbraunen Pelz am Hinterleib. Sie sieht gut und krümmt sich nach vorn, um Säure zu spritzen.
  mark:
    en: Black, with thick tawny-yellow fur on the rear
    fr: Noire, épaisse fourrure jaune fauve à l'arrière
    es: Negra, con denso pelo amarillo ocre en el abdomen
    de: Schwarz, dichter gelbbrauner Pelz am Hinterleib
  look: large matt black ant with the abdomen covered in thick tawny-yellow hair

Camponotus habereri:
  regions: [southern-asia]

Camponotus herculeanus:
  name:
    en: Hercules Ant
    de: Schwarze Rossameise
  size: [6, 18]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: large stout black ant with dull abdomen and dark red legs and waist

Camponotus innexus:
  regions: [australia]

Camponotus intrepidus:
  regions: [australia]

Camponotus japonicus:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: large matt black carpenter ant with fine golden hairs on its abdomen

Camponotus laevissimus:
  regions: [western-north-america]
  look: glossy blue-black carpenter ant covered in short bristly white hairs

Camponotus lateralis:
  regions: [europe, north-africa-middle-east]
  look: small shiny ant with red head, notched reddish thorax and black abdomen

Camponotus ligniperda:
  name:
    de: Braunschwarze Rossameise
  size: [6, 18]
  colours: [black, red]
  regions: [europe]
  look: very large ant with black head, chestnut thorax and glossy red-based black abdomen

Camponotus maculatus:
  regions: [north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  look: large ant with dark head, yellowish legs and pale spots along its abdomen

Camponotus modoc:
  size: [7, 16]
  colours: [black, red]
  regions: [western-north-america]
  habitats: [conifer-woods, dead-wood]
  danger: caution
  behaviour:
    en: This black ant with dark red legs carves its nest in logs and stumps in western conifer forests. Bears and woodpeckers tear the wood open to eat it.
    fr: Cette fourmi noire à pattes rouge sombre creuse son nid dans les troncs et les souches des forêts de l'Ouest. Ours et pics éventrent le bois pour la manger.
    es: Esta hormiga negra de patas rojizas talla su nido en troncos y tocones de los pinares del oeste. Osos y pájaros carpinteros abren la madera para comérsela.
    de: Diese schwarze Ameise mit dunkelroten Beinen nagt ihr Nest in Stämme und Stümpfe westlicher Nadelwälder. Bären und Spechte brechen das Holz auf, um sie zu fressen.
  mark:
    en: Dull black with dark red legs
    fr: Noir mat, pattes rouge sombre
    es: Negra mate con patas rojo oscuro
    de: Mattschwarz mit dunkelroten Beinen
  look: large dull black ant with dark red legs and golden hairs on the abdomen

Camponotus mus:
  regions: [south-america]

Camponotus nearcticus:
  regions: [eastern-north-america]
  rarity: 2
  look: small shiny black carpenter ant, sometimes with a reddish thorax

Camponotus nicobarensis:
  regions: [southern-asia]

Camponotus nigriceps:
  regions: [australia]
  look: large long-legged honey-orange ant with a contrasting black head

Camponotus niveosetosus:
  size: [5, 9]
  colours: [black, white]
  regions: [sub-saharan-africa]
  habitats: [scrub, gardens]
  danger: caution
  behaviour:
    en: This black southern African ant is sprinkled with stiff, snow-white hairs. It climbs shrubs to collect nectar and honeydew.
    fr: Cette fourmi noire d'Afrique australe est parsemée de poils raides, blancs comme neige. Elle grimpe aux arbustes pour récolter nectar et miellat.
    es: Esta hormiga negra del sur de África está salpicada de pelos tiesos, blancos como la nieve. Sube a los arbustos a recoger néctar y melaza.
    de: Diese schwarze Ameise aus dem südlichen Afrika ist mit steifen, schneeweißen Haaren übersät. Sie klettert auf Sträucher und sammelt Nektar und Honigtau.
  mark:
    en: Black with stiff snow-white bristles
    fr: Noire à soies raides blanc neige
    es: Negra con cerdas tiesas blancas como la nieve
    de: Schwarz mit steifen schneeweißen Borsten
  look: matt black ant with stiff snow-white bristles on the abdomen and thorax

Camponotus novaeboracensis:
  size: [7, 16]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, dead-wood]
  danger: caution
  behaviour:
    en: It has a red middle between a black head and rear. It nests in rotting logs in northern woods, and guards aphids and treehoppers for their honeydew.
    fr: Elle a le milieu du corps rouge, entre une tête et un abdomen noirs. Elle niche dans les troncs pourris des forêts du Nord et garde des pucerons pour leur miellat.
    es: Tiene el centro rojo, entre una cabeza y un abdomen negros. Anida en troncos podridos de los bosques del norte y cuida pulgones por su melaza.
    de: Zwischen schwarzem Kopf und Hinterleib hat sie eine rote Mitte. Sie nistet in morschen Stämmen nördlicher Wälder und hütet Blattläuse wegen des Honigtaus.
  mark:
    en: Black head, deep red middle and shiny black rear
    fr: Tête noire, milieu rouge sombre, arrière noir brillant
    es: Cabeza negra, centro rojo oscuro y abdomen negro brillante
    de: Kopf schwarz, Mitte tiefrot, Hinterleib glänzend schwarz
  look: large ant with black head, deep red thorax and shiny black abdomen

Camponotus ocreatus:
  regions: [western-north-america, central-america]
  look: large slender yellow-orange carpenter ant with black head and dark shins

Camponotus pennsylvanicus:
  name:
    fr: Fourmi charpentière noire
    es: Hormiga carpintera negra
  size: [6, 18]
  colours: [black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, dead-wood, houses]
  danger: caution
  behaviour:
    en: These big ants carve smooth tunnels in dead trees and damp timber. They do not eat the wood, but drop it outside in heaps like sawdust. At night they go out for insects and the sweet honeydew of aphids.
    fr: Ces grosses fourmis creusent des galeries lisses dans les arbres morts et les poutres humides. Elles ne mangent pas le bois, mais le jettent dehors en tas de sciure. La nuit, elles cherchent des insectes et le miellat sucré des pucerons.
    es: 'Estas hormigas grandes tallan túneles lisos en árboles muertos y vigas húmedas. No se comen la madera: la tiran fuera en montoncitos de serrín. De noche salen por insectos y por el jugo dulce de los pulgones.'
    de: Diese großen Ameisen nagen glatte Gänge in tote Bäume und feuchte Balken. Das Holz fressen sie nicht, sondern werfen es wie Sägemehl hinaus. Nachts holen sie Insekten und süßen Honigtau von Blattläusen.
  mark:
    en: Dull black, with fine golden hairs on the rear
    fr: Noir mat, fins poils dorés à l'arrière
    es: Negra mate, con finos pelos dorados en el abdomen
    de: Mattschwarz, feine goldene Haare am Hinterleib
  look: large dull black ant with evenly arched thorax and pale golden hairs on the abdomen
  forms:
    worker: large dull black wingless ant with fine golden hairs on the abdomen
    queen: very large black ant with a bulky thorax and long amber-tinted wings

Camponotus piceus:
  regions: [europe, north-africa-middle-east]

Camponotus planatus:
  size: [3, 6]
  colours: [red, brown, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, gardens]
  danger: caution
  behaviour:
    en: This small, bristly red and black carpenter ant nests in hollow twigs. It is out by day, visiting plants for their nectar.
    fr: Cette petite fourmi charpentière rouge et noire, hérissée de poils, niche dans les brindilles creuses. Elle sort le jour et visite les plantes pour leur nectar.
    es: Esta pequeña hormiga carpintera, roja y negra y con cerdas, anida en ramitas huecas. Sale de día y visita las plantas por su néctar.
    de: Diese kleine, borstige rot-schwarze Rossameise nistet in hohlen Zweigen. Sie ist tagsüber unterwegs und besucht Pflanzen wegen ihres Nektars.
  mark:
    en: Stocky and red-brown, with a dark, white-haired rear
    fr: Trapue, brun-roux, arrière sombre à poils blancs
    es: Robusta y rojiza, con abdomen oscuro de pelos blancos
    de: Gedrungen, rotbraun, dunkler weiß behaarter Hinterleib
  look: small compact ant with red-brown head and thorax and dark abdomen covered in pale hairs

Camponotus rectangularis:
  regions: [central-america, south-america]

Camponotus rufipes:
  regions: [south-america]

Camponotus sansabeanus:
  regions: [western-north-america, central-america]
  look: stocky shiny carpenter ant with black head and amber thorax and abdomen

Camponotus semitestaceus:
  regions: [western-north-america, central-america]
  look: large carpenter ant with dark head, reddish thorax and yellowish-brown abdomen

Camponotus sericeiventris:
  size: [10, 20]
  colours: [yellow, black, grey]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: caution
  behaviour:
    en: A coat of fine hairs makes this ant shine like gold or silver. It nests in big tropical trees and runs along the trunks by day, collecting nectar and insects. A beetle copies its looks so that enemies leave it alone.
    fr: Un manteau de poils fins fait briller cette fourmi comme de l'or ou de l'argent. Elle niche dans les grands arbres tropicaux et court sur les troncs le jour, en quête de nectar et d'insectes. Un coléoptère l'imite pour avoir la paix.
    es: Una capa de pelitos hace brillar a esta hormiga como oro o plata. Anida en grandes árboles tropicales y recorre los troncos de día buscando néctar e insectos. Un escarabajo imita su aspecto para que lo dejen en paz.
    de: Ein Kleid aus feinen Haaren lässt diese Ameise wie Gold oder Silber schimmern. Sie nistet in großen Tropenbäumen und sammelt tagsüber an den Stämmen Nektar und Insekten. Ein Käfer ahmt sie nach, damit Feinde ihn in Ruhe lassen.
  mark:
    en: Black head and a body of shimmering gold or silver
    fr: Tête noire, corps chatoyant d'or ou d'argent
    es: Cabeza negra y cuerpo de brillo dorado o plateado
    de: Schwarzer Kopf, golden oder silbern schimmernder Körper
  look: large black ant with thorax and abdomen covered in shimmering golden or silvery hair

Camponotus sexguttatus:
  regions: [eastern-north-america, central-america, south-america]
  look: small shiny dark ant with reddish front and pale spots on its abdomen

Camponotus singularis:
  regions: [southern-asia]
  look: large velvety grey-black ant with a contrasting blood red head

Camponotus snellingi:
  regions: [eastern-north-america]

Camponotus socius:
  regions: [eastern-north-america]
  look: large matt rusty red ant with golden and dark bands on its abdomen

Camponotus storeatus:
  regions: [sub-saharan-africa]

Camponotus subbarbatus:
  regions: [eastern-north-america]
  look: small glossy reddish-brown carpenter ant with yellow and dark banded abdomen

Camponotus suffusus:
  regions: [australia]

Camponotus sylvaticus:
  regions: [europe, north-africa-middle-east]

Camponotus texanus:
  regions: [eastern-north-america]

Camponotus vagus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large entirely dull black carpenter ant with whitish hairs on its abdomen

Camponotus vestitus:
  regions: [sub-saharan-africa]

Camponotus vicinus:
  regions: [western-north-america, central-america]
  rarity: 2
  look: large carpenter ant with black head, red thorax and legs and dark abdomen

Camponotus werthi:
  regions: [sub-saharan-africa]

Camponotus xerxes:
  regions: [north-africa-middle-east, northern-asia]

Cataglyphis nodus:
  regions: [europe, north-africa-middle-east]

Cephalotes:
  size: [5, 14]
  regions: [central-america, south-america]

Cephalotes atratus:
  regions: [central-america, south-america]
  look: large black armoured ant with flat broad head, long spines and round glossy abdomen

Cephalotes clypeatus:
  regions: [south-america]
  look: flat golden amber ant with translucent flanges around its head and abdomen

Colobopsis:
  size: [3, 6]
  regions: [europe, north-africa-middle-east, australia]

Colobopsis gasseri:
  regions: [australia]

Colobopsis truncata:
  regions: [europe, north-africa-middle-east]
  look: small reddish ant with pale-spotted dark abdomen, soldiers with flat plug-shaped heads

Crematogaster:
  size: [2, 6]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa]

Crematogaster ashmeadi:
  regions: [eastern-north-america]
  look: small shiny dark ant with pointed heart-shaped abdomen and very short spines

Crematogaster auberti:
  regions: [europe, north-africa-middle-east]
  look: small glossy brown ant with a darker pointed heart-shaped abdomen

Crematogaster castanea:
  regions: [sub-saharan-africa]
  look: small chestnut-orange ant with darker heart-shaped abdomen often cocked upward

Crematogaster cerasi:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small dark reddish-brown ant with black heart-shaped abdomen and two thorax spines

Crematogaster laeviuscula:
  regions: [eastern-north-america, central-america]
  look: shiny orange-red ant with a black pointed heart-shaped abdomen

Crematogaster peringueyi:
  name:
    en: Black Cocktail Ant
  size: [3, 6]
  colours: [black, brown]
  regions: [sub-saharan-africa]
  habitats: [scrub]
  danger: caution
  behaviour:
    en: It builds dark, papery nests in the shrubs of South Africa's Cape. When alarmed, the workers pour out with their heart-shaped tails cocked.
    fr: Elle bâtit des nids de carton sombre dans les arbustes de la région du Cap. Alertées, les ouvrières en jaillissent, leur abdomen en cœur dressé.
    es: Construye nidos oscuros de cartón en los arbustos de la región del Cabo. Si se alarman, las obreras salen con su abdomen de corazón levantado.
    de: Sie baut dunkle Kartonnester in den Sträuchern am Kap. Bei Alarm strömen die Arbeiterinnen mit aufgerichtetem, herzförmigem Hinterleib heraus.
  mark:
    en: Dark, with a pointed heart-shaped rear, often raised
    fr: Sombre, arrière pointu en cœur, souvent relevé
    es: Oscura, con abdomen de corazón, a menudo alzado
    de: Dunkel, spitzer herzförmiger Hinterleib, oft erhoben
  look: small dark ant with a pointed heart-shaped abdomen cocked upward, near a carton nest

Crematogaster schmidti:
  regions: [europe, north-africa-middle-east]

Crematogaster scutellaris:
  name:
    fr: Fourmi du liège
    es: Hormiga del alcornoque
  size: [3, 5]
  colours: [red, black]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods, towns, dead-wood]
  danger: caution
  behaviour:
    en: This red-headed ant marches in long lines over Mediterranean trees and walls. It nests in dead wood and in the bark of cork oaks.
    fr: Cette fourmi à tête rouge défile en longues colonnes sur les arbres et les murs du Midi. Elle niche dans le bois mort et l'écorce des chênes-lièges.
    es: Esta hormiga de cabeza roja desfila en largas hileras por árboles y muros del Mediterráneo. Anida en madera muerta y en el corcho de los alcornoques.
    de: Diese rotköpfige Ameise zieht am Mittelmeer in langen Reihen über Bäume und Mauern. Sie nistet in totem Holz und in der Rinde von Korkeichen.
  mark:
    en: Red head and a pointed, heart-shaped black rear
    fr: Tête rouge, arrière noir pointu en cœur
    es: Cabeza roja y abdomen negro en forma de corazón
    de: Roter Kopf, spitzer herzförmiger schwarzer Hinterleib
  look: small glossy black ant with a bright red head and pointed heart-shaped abdomen

Crematogaster sordidula:
  regions: [europe, north-africa-middle-east]

Cyphomyrmex rimosus:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny dull brown ant with knobbly thorax and broad lobes over its face

Daceton armigerum:
  regions: [south-america]
  look: large amber ant with heart-shaped head, long trap jaws and spiny thorax

Dilobocondyla fouqueti:
  regions: [southern-asia]

Dinoponera gigantea:
  size: [30, 40]
  colours: [black]
  regions: [south-america]
  habitats: [tropical-forests]
  rarity: 4
  dangerNote:
    en: Its sting is very painful, so never pick it up. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Sa piqûre fait très mal : ne la ramasse jamais. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: Su picadura duele mucho, así que nunca la toques. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Ihr Stich tut sehr weh, also heb sie nie auf. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: 'This Amazon giant hunts alone on the forest floor. Its colonies have no queen: one of the workers lays the eggs.'
    fr: 'Cette géante d''Amazonie chasse seule sur le sol de la forêt. Ses colonies n''ont pas de reine : c''est une ouvrière qui pond.'
    es: 'Esta gigante amazónica caza sola por el suelo de la selva. Sus colonias no tienen reina: una de las obreras pone los huevos.'
    de: 'Diese Riesin vom Amazonas jagt allein am Waldboden. Ihre Völker haben keine Königin: Eine Arbeiterin legt die Eier.'
  look: huge black long-legged ant with golden hairs and long toothed jaws on leaf litter

Dolichoderus:
  size: [3, 11]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, southern-asia, australia]

Dolichoderus attelaboides:
  regions: [south-america]
  look: long-legged rough dark brown ant with necked head and two long back spines

Dolichoderus bispinosus:
  regions: [central-america, south-america]
  look: dark silky ant with broad heart-shaped head and two short thorax spines

Dolichoderus doriae:
  regions: [australia]

Dolichoderus extensispinus:
  regions: [australia]

Dolichoderus quadripunctatus:
  regions: [europe, north-africa-middle-east]
  look: small ant with red thorax and four pale spots on glossy black abdomen

Dolichoderus scabridus:
  regions: [australia]
  look: rough-pitted black ant with two back spines, glossy abdomen and often reddish legs

Dolichoderus scrobiculatus:
  regions: [australia]

Dolichoderus sibiricus:
  regions: [northern-asia]
  look: small pitted reddish-brown ant with four yellowish spots on shiny black abdomen

Dolichoderus taschenbergi:
  regions: [eastern-north-america]
  look: small jet black ant with angular thorax and very glossy abdomen

Dolichoderus thoracicus:
  regions: [southern-asia]
  rarity: 2
  look: small blackish ant with humped rough thorax and brownish legs

Dorylus:
  name:
    en: Driver ants
    fr: Fourmis magnans
    es: Hormigas safari
    de: Treiberameisen
  phrase:
    en: a driver ant
    fr: une fourmi légionnaire
    es: una hormiga legionaria
    de: eine Treiberameise
  dangerNote:
    en: The workers attack in great numbers and their bite can cut the skin. Step well away from the column, pull off any that cling, and tell an adult.
    fr: Les ouvrières attaquent en masse et leur morsure peut entailler la peau. Éloigne-toi de la colonne, retire celles qui s'accrochent et préviens un adulte.
    es: Las obreras atacan en masa y su mordedura puede cortar la piel. Aléjate de la columna, quítate las que se agarren y avisa a un adulto.
    de: Die Arbeiterinnen greifen in Massen an, und ihr Biss kann die Haut aufschneiden. Geh weit von der Kolonne weg, zupf festgebissene Tiere ab und sag es einem Erwachsenen.

Dorylus helvolus:
  size: [2, 8]
  colours: [red, brown]
  regions: [sub-saharan-africa]
  habitats: [dry-grassland, gardens]
  rarity: 3
  behaviour:
    en: The blind workers of this southern African ant hunt mostly underground. People more often see the huge winged males, called sausage flies, which come to lamps.
    fr: Les ouvrières aveugles de cette fourmi d'Afrique australe chassent surtout sous terre. On voit plus souvent les énormes mâles ailés, en forme de saucisse, attirés par les lampes.
    es: Las obreras ciegas de esta hormiga del sur de África cazan sobre todo bajo tierra. Se ven más los enormes machos alados, con forma de salchicha, que acuden a las luces.
    de: Die blinden Arbeiterinnen dieser Ameise aus dem südlichen Afrika jagen meist unter der Erde. Öfter sieht man die riesigen, wurstförmigen Männchen, die ans Licht fliegen.
  look: shiny eyeless orange-red ants of mixed sizes, or a big winged sausage-shaped brown male

Dorylus wilverthi:
  size: [3, 13]
  colours: [brown, red]
  regions: [sub-saharan-africa]
  habitats: [tropical-forests]
  rarity: 3
  behaviour:
    en: Millions of blind workers sweep the floor of the Congo rainforest for prey. Their queen is among the largest ants in the world.
    fr: Des millions d'ouvrières aveugles ratissent le sol de la forêt du Congo en quête de proies. Leur reine est l'une des plus grandes fourmis du monde.
    es: Millones de obreras ciegas barren el suelo de la selva del Congo en busca de presas. Su reina es una de las hormigas más grandes del mundo.
    de: Millionen blinder Arbeiterinnen durchkämmen den Boden des Kongo-Regenwalds nach Beute. Ihre Königin gehört zu den größten Ameisen der Welt.
  look: dense column of eyeless dark red-brown ants guarded by big-headed soldiers with open jaws

Dorymyrmex:
  phrase:
    en: a pyramid ant
    fr: une fourmi pyramide
    es: una hormiga piramidal
    de: eine Pyramidenameise
  size: [2, 4]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: It has no sting, but may nip near its nest. Fire ants can look similar, so leave it alone.
    fr: Elle n'a pas de dard, mais peut mordiller près du nid. Les fourmis de feu lui ressemblent, alors laisse-la.
    es: No tiene aguijón, pero puede morder cerca del nido. Las hormigas de fuego se le parecen, así que déjala en paz.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken. Feuerameisen sehen ähnlich aus, also lass sie in Ruhe.

Dorymyrmex bicolor:
  regions: [western-north-america, central-america]
  look: small slender long-legged ant with orange head and thorax and black abdomen

Dorymyrmex bureni:
  regions: [eastern-north-america]
  rarity: 2
  look: small slender yellow-orange ant with long legs and darker abdomen tip

Dorymyrmex flavus:
  regions: [western-north-america, eastern-north-america, central-america]

Dorymyrmex insanus:
  regions: [western-north-america, central-america]
  rarity: 2
  look: small slender dark brown ant with long legs and a cone on its back

Eciton:
  size: [3, 14]
  regions: [central-america, south-america]
  behaviour:
    en: Army ants sweep across the rainforest floor in huge raids, catching insects. They build no nest, but hook their bodies together into a living shelter. They make bridges the same way.
    fr: Les fourmis légionnaires ratissent le sol de la forêt tropicale en immenses raids pour attraper des insectes. Elles ne bâtissent pas de nid, mais s'accrochent entre elles pour former un abri vivant. Elles font des ponts de la même façon.
    es: 'Las hormigas legionarias barren el suelo de la selva en enormes cacerías de insectos. No construyen nido: enganchan sus cuerpos y forman un refugio vivo. Hacen puentes de la misma manera.'
    de: Wanderameisen ziehen in riesigen Raubzügen über den Regenwaldboden und fangen Insekten. Sie bauen kein Nest, sondern verhaken sich zu einem lebenden Zelt. Genauso bilden sie Brücken.

Eciton burchellii:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  look: long-legged dark army ant with orange-brown abdomen, soldiers with pale heads and hooked jaws

Eciton hamatum:
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  look: long-legged orange army ant, soldiers with glossy cream heads and sickle jaws

Ectatomma:
  size: [7, 12]
  regions: [central-america, south-america]

Ectatomma ruidum:
  regions: [central-america, south-america]
  rarity: 2
  look: stocky dark reddish-black ant with wrinkled body and constricted abdomen

Ectatomma tuberculatum:
  name:
    en: null
  regions: [central-america, south-america]
  look: large orange-brown ant with wrinkled knobbed thorax and long triangular jaws

Forelius pruinosus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: tiny slender brown to orange ant with a frosty grey sheen

Formica:
  phrase:
    en: a wood or field ant
    fr: une fourmi des bois ou des prés
    es: una hormiga de bosque o de campo
    de: eine Waldameise
  size: [4, 11]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: It cannot sting, but it bites and sprays burning acid, so keep your face away from the nest. Wash it off your skin; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: 'Elle n''a pas de dard, mais mord et projette un acide qui brûle : n''approche pas ton visage du nid. Lave ta peau ; si un œil est touché, rince à grande eau et demande à un adulte d''appeler aussitôt un médecin.'
    es: 'No tiene aguijón, pero muerde y lanza un ácido que arde: no acerques la cara al nido. Lávate la piel; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.'
    de: Sie sticht nicht, beißt aber und spritzt brennende Säure, also halte dein Gesicht vom Nest fern. Wasch die Haut ab; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.

Formica cinerea:
  regions: [europe, northern-asia]
  look: large-eyed dark ant with dense silvery grey sheen over its body

Formica cunicularia:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: dull grey-black ant with reddish-brown patches on cheeks and thorax

Formica exsectoides:
  regions: [eastern-north-america]
  look: ant with rusty red thorax, red head notched behind and black abdomen

Formica fusca:
  name:
    en: Silky Ant
  size: [4, 8]
  colours: [black]
  regions: [europe, northern-asia]
  look: long-legged black ant with a faint silky grey sheen

Formica integroides:
  regions: [western-north-america]
  look: wood ant with orange-red head and thorax and dull dark abdomen

Formica japonica:
  regions: [northern-asia]
  rarity: 2
  look: long-legged matt grey-black ant with faint silky bands on its abdomen

Formica moki:
  regions: [western-north-america]
  look: ant with dusky head, dull orange thorax and silvery grey abdomen

Formica obscuripes:
  size: [4, 8]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, conifer-woods]
  danger: caution
  behaviour:
    en: It heaps twigs and grass stems into a big dome, like a thatched roof. In Oregon, one colony was found to link more than two hundred nests.
    fr: Elle entasse brindilles et tiges en un gros dôme, comme un toit de chaume. En Oregon, on a trouvé une colonie reliant plus de deux cents nids.
    es: Amontona ramitas y tallos en una gran cúpula, como un techo de paja. En Oregón se halló una colonia que unía más de doscientos nidos.
    de: Sie häuft Zweiglein und Halme zu einer großen Kuppel wie ein Strohdach. In Oregon fand man eine Kolonie, die über zweihundert Nester verband.
  mark:
    en: All-red head, dark legs and a black rear
    fr: Tête toute rouge, pattes sombres, arrière noir
    es: Cabeza toda roja, patas oscuras y abdomen negro
    de: Ganz roter Kopf, dunkle Beine, schwarzer Hinterleib
  look: ant with red head, red or dark thorax and black abdomen, on a mound of twigs

Formica pallidefulva:
  regions: [eastern-north-america]
  rarity: 2
  look: slender glossy golden to chestnut brown ant with long legs

Formica pratensis:
  name:
    en: Black-backed Meadow Ant
  regions: [europe, northern-asia]
  look: red wood ant with sharply defined black thorax patch and matt black abdomen

Formica rufa:
  name:
    fr: Fourmi rousse des bois
    es: Hormiga roja de la madera
  size: [5, 10]
  colours: [red, black, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, woods]
  danger: caution
  behaviour:
    en: These forest ants heap needles and twigs into mounds that can be as tall as you. They hunt insects and milk aphids in the treetops. In spring they sunbathe, then carry the warmth down into the nest.
    fr: Ces fourmis des forêts entassent aiguilles et brindilles en dômes parfois aussi hauts que toi. Elles chassent des insectes et traient les pucerons dans les arbres. Au printemps, elles prennent le soleil, puis portent la chaleur dans le nid.
    es: Estas hormigas del bosque apilan agujas y ramitas en montículos que pueden ser tan altos como tú. Cazan insectos y ordeñan pulgones en los árboles. En primavera toman el sol y llevan ese calor al nido.
    de: Diese Waldbewohner türmen Nadeln und Zweige zu Hügeln, die so hoch sein können wie du. Sie jagen Insekten und melken Läuse in den Baumkronen. Im Frühling sonnen sie sich und tragen die Wärme ins Nest.
  mark:
    en: Red middle, dark-capped head and black rear
    fr: Milieu rouge, tête à calotte sombre, arrière noir
    es: Centro rojo, cabeza oscura por arriba y abdomen negro
    de: Rote Mitte, Kopf oben dunkel, schwarzer Hinterleib
  look: large ant with red thorax, dark-topped head and black abdomen, on a mound of pine needles

Formica rufibarbis:
  regions: [europe, northern-asia]
  rarity: 2
  look: ant with orange-red thorax and cheeks, dark crown and dull grey abdomen

Formica sanguinea:
  regions: [europe, northern-asia]
  look: large ant with bright red head, thorax and legs and grey-black abdomen

Formica subsericea:
  regions: [eastern-north-america]
  rarity: 2
  look: black ant with silvery silky bands across its abdomen and long legs

Formica ulkei:
  regions: [western-north-america, eastern-north-america]
  look: ant with red thorax, dark-topped notched head and shiny black abdomen

Gigantiops destructor:
  regions: [south-america]
  look: black ant with enormous eyes, long hind legs and yellow-tipped antennae

Harpegnathos venator:
  regions: [southern-asia]
  look: slender dark ant with huge eyes, yellowish legs and very long upcurved jaws

Iridomyrmex purpureus:
  size: [6, 12]
  colours: [red, purple, black]
  regions: [australia]
  habitats: [dry-grassland, woods]
  danger: caution
  behaviour:
    en: Its wide, bare mounds are covered with gravel and linked by paths. Neighbouring colonies settle their borders with kicking contests instead of real fights.
    fr: Ses larges dômes nus sont couverts de gravier et reliés par des pistes. Les colonies voisines règlent leurs frontières par des duels de coups de pattes, sans vrai combat.
    es: Sus anchos montículos están cubiertos de grava y unidos por senderos. Las colonias vecinas fijan sus fronteras con duelos de patadas, sin pelear de verdad.
    de: Ihre breiten, kahlen Hügel sind mit Kies bedeckt und durch Wege verbunden. Nachbarvölker klären ihre Grenzen mit Tretwettkämpfen statt echter Kämpfe.
  mark:
    en: Reddish head and a purple shine on the body
    fr: Tête rougeâtre, corps à reflet violet
    es: Cabeza rojiza y cuerpo con brillo morado
    de: Rötlicher Kopf, violetter Schimmer am Körper
  look: long-legged ant with reddish head, purple sheen and dark abdomen, on a gravel mound

Labidus coecus:
  regions: [eastern-north-america, central-america, south-america]
  look: glossy reddish-brown eyeless army ant, soldiers with massive heads

Lasius:
  phrase:
    en: a garden or meadow ant
    fr: une fourmi des jardins
    es: una hormiga de jardín
    de: eine Wegameise
  size: [2, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: It has no sting, but may nip and leave a little acid that tingles. Wash the spot with water.
    fr: Elle n'a pas de dard, mais peut mordiller et laisser un peu d'acide qui picote. Lave l'endroit à l'eau.
    es: No tiene aguijón, pero puede morder y dejar un poco de ácido que molesta. Lava la zona con agua.
    de: Sie hat keinen Stachel, kann aber zwicken und etwas kribbelnde Säure abgeben. Wasch die Stelle mit Wasser.

Lasius americanus:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small brown ant with finely downy plump abdomen and paler legs

Lasius aphidicola:
  regions: [western-north-america, eastern-north-america]

Lasius brunneus:
  regions: [europe, north-africa-middle-east]
  look: small ant with pale yellowish-brown thorax, broad head and dark brown abdomen

Lasius claviger:
  regions: [eastern-north-america]
  rarity: 2
  look: small shiny yellow-orange ant with tiny eyes and slightly clubbed antennae

Lasius emarginatus:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  rarity: 2
  look: small ant with reddish-orange thorax and dark brown head and abdomen

Lasius flavus:
  name:
    fr: Fourmi jaune des prés
  size: [2, 9]
  colours: [yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  rarity: 1
  look: small soft yellow ant with tiny eyes and a plump abdomen

Lasius fuliginosus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: very glossy jet black ant with a broad heart-shaped head

Lasius interjectus:
  regions: [western-north-america, eastern-north-america]
  look: shiny lemon yellow to orange ant with tiny eyes and long sparse hairs

Lasius neoniger:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small light brown ant with a velvety sheen and short thorax

Lasius niger:
  name:
    fr: Fourmi noire des jardins
    es: Hormiga negra de jardín
  size: [3, 9]
  colours: [black, brown]
  regions: [europe, northern-asia]
  habitats: [gardens, towns]
  rarity: 1
  danger: mild
  behaviour:
    en: This ant nests under paving and lawns and farms aphids for their sweet honeydew. On sultry summer days, its winged queens and males all fly at once. One queen lived for almost 29 years.
    fr: Cette fourmi niche sous les dalles et les pelouses et élève des pucerons pour leur miellat. Par les lourdes journées d'été, reines et mâles ailés s'envolent tous ensemble. Une reine a vécu près de 29 ans.
    es: Anida bajo baldosas y céspedes y cría pulgones por su jugo dulce. En días bochornosos de verano, reinas y machos alados vuelan todos a la vez. Una reina vivió casi 29 años.
    de: Diese Ameise nistet unter Platten und Rasen und hält Blattläuse wegen des Honigtaus. An schwülen Sommertagen fliegen Königinnen und Männchen alle zugleich aus. Eine Königin wurde fast 29 Jahre alt.
  look: small matt dark brown-black ant with a single waist scale, on paving or among aphids

Lepisiota capensis:
  regions: [sub-saharan-africa]

Leptogenys elongata:
  regions: [eastern-north-america, central-america]
  look: slender shiny reddish-brown ant with narrow head and elongated abdomen

Leptomyrmex:
  size: [7, 12]
  regions: [australia]

Leptomyrmex cnemidatus:
  regions: [australia]
  look: slender orange and black ant with spidery legs and abdomen held over its back

Leptomyrmex erythrocephalus:
  regions: [australia]
  look: spidery long-legged black ant with narrow orange-red head and raised abdomen

Leptomyrmex ruficeps:
  regions: [australia]
  look: slender dark ant with red head, very long legs and upturned abdomen

Leptomyrmex rufipes:
  regions: [australia]
  look: spidery orange ant with very long legs and a raised black abdomen

Leptomyrmex tibialis:
  regions: [australia]
  look: very long-legged dark ant with narrow orange head and abdomen held high

Linepithema humile:
  name:
    fr: Fourmi d'Argentine
    es: Hormiga argentina
    de: Argentinische Ameise
  phrase:
    en: an Argentine ant
    fr: une fourmi d'Argentine
    es: una hormiga argentina
    de: eine Argentinische Ameise
  size: [2, 3]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: mild
  dangerNote:
    en: It has no sting and gives only a tiny nip. Keep food covered.
    fr: Elle n'a pas de dard et mordille à peine. Couvre les aliments.
    es: No tiene aguijón y apenas da un mordisquito. Tapa la comida.
    de: Sie hat keinen Stachel und zwickt nur ganz leicht. Deck Lebensmittel ab.
  behaviour:
    en: Ships carried this little ant from South America around the world. It marches in busy lines to anything sweet. Neighbouring nests cooperate, and one supercolony in Europe stretches for thousands of kilometres.
    fr: Des bateaux ont transporté cette petite fourmi d'Amérique du Sud dans le monde entier. Elle file en colonnes vers tout ce qui est sucré. Les nids voisins s'entraident, et en Europe une supercolonie s'étend sur des milliers de kilomètres.
    es: Los barcos llevaron a esta hormiguita de Sudamérica a todo el mundo. Marcha en fila hacia cualquier cosa dulce. Los nidos vecinos colaboran, y en Europa una supercolonia se extiende miles de kilómetros.
    de: Schiffe brachten diese kleine Ameise aus Südamerika in alle Welt. In dichten Straßen zieht sie zu allem Süßen. Nachbarnester helfen einander, und in Europa reicht eine Superkolonie über Tausende Kilometer.
  mark:
    en: Slim and the same dull brown all over
    fr: Fine, toute du même brun terne
    es: Fina y toda del mismo pardo apagado
    de: Schlank und überall gleich mattbraun
  look: small slender evenly light brown ants running in dense trails

Liometopum:
  size: [3, 7]
  regions: [western-north-america, central-america, europe, north-africa-middle-east]

Liometopum luctuosum:
  regions: [western-north-america, central-america]
  look: small shiny dark brown ant with heart-shaped head and smoothly arched thorax

Liometopum microcephalum:
  regions: [europe, north-africa-middle-east]
  look: ant with orange-red thorax, heart-shaped head and velvety silver-grey abdomen

Liometopum occidentale:
  size: [3, 6]
  colours: [orange, grey, black]
  regions: [western-north-america, central-america]
  habitats: [oak-woods]
  danger: caution
  behaviour:
    en: It runs in busy trails up and down old oaks in California. Its grey rear shines like velvet, and it gives off a sharp smell when disturbed.
    fr: Elle circule en files animées sur les vieux chênes de Californie. Son abdomen gris luit comme du velours, et elle dégage une odeur forte si on la dérange.
    es: Sube y baja en filas apretadas por los viejos robles de California. Su abdomen gris brilla como terciopelo, y suelta un olor fuerte si se la molesta.
    de: Sie läuft auf belebten Straßen an Kaliforniens alten Eichen auf und ab. Ihr grauer Hinterleib schimmert wie Samt, und bei Störung riecht sie streng.
  mark:
    en: Orange middle and a velvety grey rear
    fr: Milieu orange, arrière gris velouté
    es: Centro naranja y abdomen gris aterciopelado
    de: Orange Mitte, samtgrauer Hinterleib
  look: ant with orange-red thorax, dark head and velvety grey abdomen, in trails on trees

Manica rubida:
  regions: [europe]
  look: reddish-brown ant with two waist knobs, spineless thorax and glossy abdomen

Megaponera analis:
  name:
    en: Matabele Ant
    fr: Fourmi Matabele
    es: Hormiga matabele
    de: Matabele-Ameise
  size: [5, 18]
  colours: [black]
  regions: [sub-saharan-africa]
  habitats: [dry-grassland, scrub]
  rarity: 3
  dangerNote:
    en: Its sting is very painful, so never pick it up. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Sa piqûre fait très mal : ne la ramasse jamais. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: Su picadura duele mucho, así que nunca la toques. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Ihr Stich tut sehr weh, also heb sie nie auf. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: It marches out in columns to raid termites. Afterwards the workers carry their injured home and treat their wounds.
    fr: Elle part en colonnes attaquer les termites. Ensuite, les ouvrières ramènent les blessées au nid et soignent leurs plaies.
    es: Sale en columnas a asaltar a las termitas. Después, las obreras llevan a casa a las heridas y las curan.
    de: Sie zieht in Kolonnen aus, um Termiten zu überfallen. Danach tragen die Arbeiterinnen Verletzte heim und versorgen ihre Wunden.
  look: column of large slender dull black ants carrying termites across savanna soil

Meranoplus:
  size: [3, 5]
  regions: [southern-asia, australia]

Meranoplus bicolor:
  regions: [southern-asia]
  look: small very hairy ant with red shield-like spined thorax and black abdomen

Meranoplus hirsutus:
  regions: [australia]

Messor:
  size: [3, 14]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Messor barbarus:
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, fields]
  look: glossy black harvester ant, large workers with big dark red heads

Messor capensis:
  regions: [sub-saharan-africa]

Messor capitatus:
  regions: [europe, north-africa-middle-east]
  look: glossy all-black harvester ant, large workers with massive square heads

Messor ibericus:
  regions: [europe]

Messor minor:
  regions: [europe, north-africa-middle-east]

Messor structor:
  regions: [europe, north-africa-middle-east, northern-asia]

Messor wasmanni:
  regions: [europe, north-africa-middle-east]

Monomorium:
  phrase:
    en: a tiny house ant
    fr: une petite fourmi
    es: una hormiga diminuta
    de: eine winzige Knotenameise
  size: [1.5, 4]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It is too small to hurt much, but can carry germs into food. Cover food and tell an adult if you see it indoors.
    fr: Elle est trop petite pour faire bien mal, mais peut apporter des microbes dans les aliments. Couvre-les et préviens un adulte si tu la vois dans la maison.
    es: Es demasiado pequeña para hacer mucho daño, pero puede llevar microbios a la comida. Tápala y avisa a un adulto si la ves en casa.
    de: Sie ist zu klein, um richtig wehzutun, kann aber Keime ins Essen tragen. Deck es ab und sag einem Erwachsenen Bescheid, wenn du sie im Haus siehst.

Monomorium ergatogyna:
  regions: [western-north-america]
  look: minute slender glossy black ant with two waist knobs and clubbed antennae

Monomorium floricola:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: minute slender ant with dark head and abdomen and pale orange thorax

Monomorium minimum:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: minute smooth shiny jet black ant with a two-knobbed waist

Monomorium pharaonis:
  name:
    fr: Fourmi pharaon
    es: Hormiga faraona
    de: Pharaoameise
  size: [1.5, 4]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  rarity: 2
  danger: mild
  behaviour:
    en: This tiny tropical ant lives in heated buildings around the world. It eats sweet and greasy scraps. A nest with several queens can fit between two sheets of paper.
    fr: Cette minuscule fourmi tropicale vit dans les bâtiments chauffés du monde entier. Elle mange des restes sucrés ou gras. Un nid à plusieurs reines peut tenir entre deux feuilles de papier.
    es: Esta diminuta hormiga tropical vive en edificios cálidos de todo el mundo. Come restos dulces y grasientos. Un nido con varias reinas cabe entre dos hojas de papel.
    de: Diese winzige Tropenameise lebt weltweit in geheizten Gebäuden. Sie frisst süße und fettige Reste. Ein Nest mit mehreren Königinnen passt zwischen zwei Blatt Papier.
  look: minute amber-yellow ant with a darker tip to the abdomen, trailing indoors

Myrmecia:
  name:
    en: Bull ants
    fr: Fourmis bouledogues
    es: Hormigas bulldog
    de: Bulldoggenameisen
  phrase:
    en: a bull ant
    fr: une fourmi bouledogue
    es: una hormiga bulldog
    de: eine Bulldoggenameise
  size: [10, 37]
  colours: []
  regions: [australia]
  habitats: [woods, scrub]
  danger: dangerous
  dangerNote:
    en: It is quick to attack, and its very painful sting can cause a life-threatening allergy. Keep away, tell an adult if stung, and get help at once if breathing is hard.
    fr: Elle attaque vite, et sa piqûre très douloureuse peut provoquer une allergie mortelle. Reste loin, préviens un adulte en cas de piqûre et appelle vite les secours si tu respires mal.
    es: Ataca enseguida y su picadura, muy dolorosa, puede causar una alergia mortal. Aléjate, avisa a un adulto si te pica y pide ayuda de inmediato si te cuesta respirar.
    de: Sie greift schnell an, und ihr sehr schmerzhafter Stich kann eine lebensgefährliche Allergie auslösen. Bleib weg, sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Bull ants have huge eyes and long, toothed jaws. They hunt alone, catching insects for their larvae and drinking nectar themselves. They see so well that they turn to watch you go by.
    fr: Les fourmis bouledogues ont des yeux énormes et de longues mandibules dentées. Elles chassent seules des insectes pour leurs larves et boivent du nectar. Elles voient si bien qu'elles se tournent pour te regarder passer.
    es: Las hormigas bulldog tienen ojos enormes y largas mandíbulas dentadas. Cazan solas insectos para sus larvas y ellas beben néctar. Ven tan bien que se giran para mirarte pasar.
    de: Bulldoggenameisen haben riesige Augen und lange, gezähnte Kiefer. Sie jagen allein Insekten für ihre Larven und trinken selbst Nektar. Sie sehen so gut, dass sie sich nach dir umdrehen.

Myrmecia brevinoda:
  name:
    en: Giant Bull Ant
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: It is one of the longest ants on Earth. It builds big earth mounds in the damp forests of eastern Australia.
    fr: C'est l'une des plus longues fourmis du monde. Elle bâtit de gros dômes de terre dans les forêts humides de l'est de l'Australie.
    es: Es una de las hormigas más largas del mundo. Levanta grandes montículos de tierra en los bosques húmedos del este de Australia.
    de: Sie ist eine der längsten Ameisen der Welt. In den feuchten Wäldern Ostaustraliens baut sie große Erdhügel.
  mark:
    en: Red-brown with a black rear and long toothed jaws
    fr: Brun-roux, arrière noir, longues mâchoires dentées
    es: Rojiza, con abdomen negro y largas mandíbulas dentadas
    de: Rotbraun, schwarzer Hinterleib, lange gezähnte Kiefer
  look: huge reddish-brown bull ant with black abdomen, large eyes and long toothed jaws

Myrmecia forficata:
  name:
    en: Inchman
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: Tasmanians call it the inchman, because it is about an inch long. It often nests under rocks and logs in the bush.
    fr: Les Tasmaniens l'appellent « inchman », car elle mesure environ un pouce. Elle niche souvent sous les pierres et les troncs.
    es: En Tasmania la llaman «inchman» porque mide cerca de una pulgada. Suele anidar bajo piedras y troncos.
    de: In Tasmanien heißt sie „Inchman“, weil sie etwa einen Zoll lang ist. Sie nistet oft unter Steinen und Stämmen.
  mark:
    en: Dark red with long jaws and a glossy black rear
    fr: Rouge sombre, longues mâchoires, arrière noir luisant
    es: Rojo oscuro, mandíbulas largas y abdomen negro brillante
    de: Dunkelrot, lange Kiefer, glänzend schwarzer Hinterleib
  look: large dark red bull ant with glossy black abdomen and long serrated jaws

Myrmecia fulvipes:
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: This smaller bull ant of south-eastern Australia is black with orange legs, which gave it its scientific name. Golden hairs shine on its rear end.
    fr: Cette petite fourmi bouledogue du sud-est de l'Australie est noire à pattes orange, d'où son nom savant. Des poils dorés brillent au bout de son corps.
    es: Esta pequeña hormiga toro del sureste de Australia es negra con patas naranjas, de ahí su nombre científico. En su parte trasera brillan pelos dorados.
    de: Diese kleinere Bulldoggenameise aus Südostaustralien ist schwarz mit orangen Beinen, daher ihr wissenschaftlicher Name. Am Hinterleib glänzen goldene Haare.
  mark:
    en: Black with orange legs and a golden-haired rear
    fr: Noire, pattes orange, arrière à poils dorés
    es: Negra, con patas naranjas y abdomen de pelo dorado
    de: Schwarz, orange Beine, golden behaarter Hinterleib
  look: black bull ant with orange legs and a golden-haired abdomen

Myrmecia gulosa:
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: It was among the first Australian insects known to science, collected on Captain Cook's voyage in 1770. It nests in sandy ground near the east coast.
    fr: C'est l'un des premiers insectes australiens connus des savants, récolté lors du voyage de Cook en 1770. Elle niche dans les sols sableux près de la côte est.
    es: Fue uno de los primeros insectos australianos conocidos por la ciencia, recogido en el viaje de Cook de 1770. Anida en suelos arenosos cerca de la costa este.
    de: Sie war eines der ersten erforschten Insekten Australiens, gesammelt 1770 auf Kapitän Cooks Reise. Sie nistet in sandigem Boden nahe der Ostküste.
  mark:
    en: Orange-red with yellow jaws and a black tail end
    fr: Rouge orangé, mâchoires jaunes, bout noir
    es: Rojo anaranjado, con mandíbulas amarillas y cola negra
    de: Orangerot, gelbe Kiefer, schwarzes Hinterende
  look: large orange-red bull ant with black abdomen tip and long yellow jaws

Myrmecia mandibularis:
  regions: [australia]
  habitats: [woods, scrub]
  mark:
    en: Black with long, thin dark jaws and a rusty-gold rear
    fr: Noire, longues mâchoires fines et sombres, arrière roux doré
    es: Negra, mandíbulas largas, finas y oscuras, abdomen dorado
    de: Schwarz, lange dünne dunkle Kiefer, rotgoldener Hinterleib
  look: black bull ant with long dark jaws and rusty golden-haired abdomen

Myrmecia nigriceps:
  name:
    en: Black-headed Bull Ant
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: Its black head stands out against its red body. The workers come out at dusk and climb eucalyptus trees to find food in the dark.
    fr: Sa tête noire tranche sur son corps rouge. Les ouvrières sortent au crépuscule et grimpent aux eucalyptus pour se nourrir dans le noir.
    es: Su cabeza negra destaca sobre el cuerpo rojo. Las obreras salen al anochecer y suben a los eucaliptos a buscar comida en la oscuridad.
    de: Ihr schwarzer Kopf hebt sich vom roten Körper ab. Die Arbeiterinnen kommen in der Dämmerung heraus und suchen im Dunkeln auf Eukalyptusbäumen Futter.
  mark:
    en: Red, with a black head, black rear and long jaws
    fr: Rouge, tête et arrière noirs, longues mâchoires
    es: Roja, con cabeza y abdomen negros y mandíbulas largas
    de: Rot, Kopf und Hinterleib schwarz, lange Kiefer
  look: large red bull ant with black head, black abdomen and yellowish jaws

Myrmecia nigriscapa:
  regions: [australia]
  habitats: [woods, scrub]
  mark:
    en: Red head with dark feeler bases, and a black rear
    fr: Tête rouge, base des antennes sombre, arrière noir
    es: Cabeza roja, base de las antenas oscura y abdomen negro
    de: Roter Kopf, dunkler Fühlerschaft, schwarzer Hinterleib
  look: large red bull ant with black abdomen, dark antenna bases and yellowish jaws

Myrmecia nigrocincta:
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: This orange and black ant of eastern Australia is a strong jumper. When its nest is disturbed, the workers come bounding out.
    fr: Cette fourmi orange et noire de l'est de l'Australie saute très bien. Quand on dérange son nid, les ouvrières en sortent par bonds.
    es: Esta hormiga naranja y negra del este de Australia es una gran saltadora. Si se molesta su nido, las obreras salen dando brincos.
    de: Diese orange-schwarze Ameise aus Ostaustralien ist eine starke Springerin. Wird ihr Nest gestört, kommen die Arbeiterinnen in Sätzen heraus.
  mark:
    en: Black and orange in turn, with long yellow jaws
    fr: Noir et orange en alternance, longues mâchoires jaunes
    es: Negro y naranja alternados, largas mandíbulas amarillas
    de: Abwechselnd schwarz und orange, lange gelbe Kiefer
  look: slender bull ant with alternating orange and black body and long yellow jaws

Myrmecia piliventris:
  regions: [australia]
  habitats: [woods, scrub]
  mark:
    en: Black with dark legs and a furry golden rear
    fr: Noire, pattes sombres, arrière à fourrure dorée
    es: Negra, con patas oscuras y abdomen de pelo dorado
    de: Schwarz, dunkle Beine, golden pelziger Hinterleib
  look: black bull ant with long thin jaws and dense golden fur on its abdomen

Myrmecia pilosula:
  name:
    en: Jack Jumper Ant
  size: [10, 14]
  colours: [black, orange]
  regions: [australia]
  habitats: [woods, gardens]
  danger: dangerous
  behaviour:
    en: It moves in quick hops and covers its nest mound with fine gravel. In Tasmania, its sting is a leading cause of serious allergic attacks.
    fr: Elle avance par petits bonds et couvre son nid de fins graviers. En Tasmanie, sa piqûre est une cause majeure d'allergies graves.
    es: Avanza a saltos rápidos y cubre su nido con grava fina. En Tasmania, su picadura es una de las principales causas de alergias graves.
    de: Sie bewegt sich in schnellen Sprüngen und bedeckt ihren Nesthügel mit feinem Kies. In Tasmanien ist ihr Stich eine Hauptursache schwerer Allergien.
  mark:
    en: Black with yellow-orange jaws, feelers and feet
    fr: Noire ; mâchoires, antennes et pieds jaune orangé
    es: Negra, con mandíbulas, antenas y pies anaranjados
    de: Schwarz; Kiefer, Fühler und Füße gelborange
  look: black ant with large eyes, long yellow-orange jaws and orange lower legs

Myrmecia pyriformis:
  name:
    en: Brown Bulldog Ant
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: The workers leave the nest at twilight and spend the night feeding in a eucalyptus tree. They find their way by landmarks, even in very dim light.
    fr: Les ouvrières quittent le nid au crépuscule et passent la nuit à se nourrir dans un eucalyptus. Elles se guident grâce à des repères, même dans la pénombre.
    es: Las obreras dejan el nido al anochecer y pasan la noche comiendo en un eucalipto. Se orientan por puntos de referencia, incluso con muy poca luz.
    de: Die Arbeiterinnen verlassen das Nest in der Dämmerung und suchen nachts auf einem Eukalyptus Futter. Selbst bei schwächstem Licht finden sie den Weg an Landmarken.
  mark:
    en: Blackish brown, with long, broad, toothed dark jaws
    fr: Brun noirâtre, longues et larges mâchoires sombres dentées
    es: Pardo negruzca, mandíbulas oscuras, largas, anchas y dentadas
    de: Schwarzbraun, lange breite gezähnte dunkle Kiefer
  look: very large dark brown bull ant with black abdomen and long toothed jaws

Myrmecia simillima:
  regions: [australia]
  habitats: [woods, scrub]
  mark:
    en: Dark red-brown with a black rear, big eyes, long jaws
    fr: Brun-roux foncé, arrière noir, gros yeux, longues mâchoires
    es: Rojiza oscura, abdomen negro, ojos grandes, mandíbulas largas
    de: Dunkel rotbraun, hinten schwarz, große Augen, lange Kiefer
  look: large dark reddish-brown bull ant with black abdomen and big eyes

Myrmecia tarsata:
  regions: [australia]
  habitats: [woods, scrub]
  behaviour:
    en: This blue-black bull ant has yellow jaws and an orange tail tip. It hunts by day on the tree trunks of eastern Australia.
    fr: Cette fourmi bouledogue bleu-noir a des mandibules jaunes et le bout du corps orange. Elle chasse le jour sur les troncs, dans l'est de l'Australie.
    es: Esta hormiga toro negra azulada tiene mandíbulas amarillas y la punta del abdomen naranja. Caza de día en los troncos del este de Australia.
    de: Diese blauschwarze Bulldoggenameise hat gelbe Kiefer und eine orange Hinterleibsspitze. Sie jagt tagsüber an Baumstämmen in Ostaustralien.
  mark:
    en: Black with yellow jaws and an orange tail tip
    fr: Noire, mâchoires jaunes, bout orange
    es: Negra, con mandíbulas amarillas y punta de la cola naranja
    de: Schwarz, gelbe Kiefer, orange Hinterleibsspitze
  look: large blue-black bull ant with yellow jaws and an orange abdomen tip

Myrmecina graminicola:
  regions: [europe, north-africa-middle-east]
  look: tiny stocky wrinkled black ant with short reddish legs and small spines

Myrmica:
  name:
    en: Red ants
    fr: Fourmis rouges
    es: Hormigas rojas
    de: Rote Knotenameisen
  size: [4, 7]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, gardens, woods]
  dangerNote:
    en: This red ant has a sting that burns like a nettle. Wash the spot, tell an adult, and get help at once if breathing is hard.
    fr: La piqûre de cette fourmi rouge brûle comme une ortie. Lave la peau, préviens un adulte et appelle vite les secours si tu respires mal.
    es: La picadura de esta hormiga roja arde como una ortiga. Lava la zona, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Der Stich dieser roten Ameise brennt wie eine Brennnessel. Wasch die Stelle, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.

Myrmica rubra:
  name:
    en: European Fire Ant
    fr: Fourmi rouge
  size: [4, 6]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 1
  danger: caution
  behaviour:
    en: These reddish ants nest in damp lawns and under stones. They catch small creatures and collect honeydew. Some blue butterflies trick them into raising their caterpillars.
    fr: Ces fourmis rousses nichent dans les pelouses humides et sous les pierres. Elles attrapent de petites bêtes et récoltent du miellat. Certains papillons bleus les dupent pour qu'elles élèvent leurs chenilles.
    es: Estas hormigas rojizas anidan en céspedes húmedos y bajo piedras. Cazan animalitos y recogen el jugo dulce de los pulgones. Algunas mariposas azules las engañan para que críen a sus orugas.
    de: Diese rötlichen Ameisen nisten in feuchtem Rasen und unter Steinen. Sie fangen kleine Tiere und sammeln Honigtau. Manche Bläulinge bringen sie mit einem Trick dazu, ihre Raupen großzuziehen.
  look: small reddish-amber ant with two waist knobs and short thorax spines

Myrmica ruginodis:
  name:
    en: null
  regions: [europe, northern-asia]
  rarity: 2
  look: reddish-brown ant with wrinkled thorax, two waist knobs and long spines

Myrmicaria:
  size: [5, 8]
  regions: [sub-saharan-africa]

Myrmicaria natalensis:
  regions: [sub-saharan-africa]
  look: hairy red-brown ant with spined thorax and dark abdomen drooping downward

Myrmicaria nigra:
  regions: [sub-saharan-africa]

Neoponera:
  size: [10, 18]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  dangerNote:
    en: Its sting is very painful, so never pick it up. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Sa piqûre fait très mal : ne la ramasse jamais. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: Su picadura duele mucho, así que nunca la toques. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Ihr Stich tut sehr weh, also heb sie nie auf. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.

Neoponera apicalis:
  regions: [central-america, south-america]

Neoponera villosa:
  size: [12, 18]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: caution
  behaviour:
    en: This big hunter with golden hair nests in hollow branches and bromeliads. Workers carry drops of nectar home between their jaws.
    fr: Cette grande chasseuse aux poils dorés niche dans les branches creuses et les broméliacées. Les ouvrières rapportent des gouttes de nectar entre leurs mandibules.
    es: Esta gran cazadora de pelo dorado anida en ramas huecas y bromelias. Las obreras llevan gotas de néctar a casa entre las mandíbulas.
    de: Diese große, golden behaarte Jägerin nistet in hohlen Ästen und Bromelien. Die Arbeiterinnen tragen Nektartropfen zwischen den Kiefern heim.
  mark:
    en: Long black body with silky golden hair and reddish legs
    fr: Long corps noir à soies dorées, pattes rousses
    es: Cuerpo negro largo con pelo dorado sedoso y patas rojizas
    de: Lang und schwarz, seidiges Goldhaar, rötliche Beine
  look: large long black ant with silky golden hair and reddish legs, on a tree trunk

Notoncus:
  size: [3, 7]
  regions: [australia]

Notoncus capitatus:
  regions: [australia]

Notoncus spinisquamis:
  regions: [australia]

Nylanderia flavipes:
  regions: [eastern-north-america, northern-asia]
  rarity: 2

Ochetellus glaber:
  regions: [eastern-north-america, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny compact glossy black ant with a faint iridescent sheen

Odontomachus:
  size: [7, 14]
  regions: [eastern-north-america, central-america, south-america]

Odontomachus brunneus:
  regions: [eastern-north-america]
  look: dark brown trap-jaw ant with elongated head and long straight jaws

Odontomachus erythrocephalus:
  regions: [central-america]

Odontomachus hastatus:
  regions: [central-america, south-america]
  look: large slender orange-brown trap-jaw ant with very long legs and jaws

Odontomachus ruginodis:
  regions: [eastern-north-america, central-america, south-america]
  look: dark reddish-brown trap-jaw ant with paler legs and straight jaws held wide open

Odontoponera denticulata:
  regions: [southern-asia]
  rarity: 2

Oecophylla:
  size: [6, 18]
  colours: [orange, green]
  regions: [sub-saharan-africa, southern-asia, australia]
  dangerNote:
    en: It has no sting, but swarms from its leaf nests to bite hard and spray acid. Step away and brush them off; if acid gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Elle n'a pas de dard, mais sort en masse de ses nids de feuilles pour mordre et projeter de l'acide. Écarte-toi et enlève-les ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: No tiene aguijón, pero sale en masa de sus nidos de hojas para morder y lanzar ácido. Apártate y quítatelas; si te entra ácido en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie hat keinen Stachel, stürmt aber aus ihren Blattnestern, beißt kräftig und spritzt Säure. Geh weg und streif sie ab; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.

Oecophylla longinoda:
  name:
    en: African Weaver Ant
  size: [6, 11]
  colours: [orange, brown]
  regions: [sub-saharan-africa]
  rarity: 2
  look: slender long-legged orange weaver ant with black eyes and long antennae

Oecophylla smaragdina:
  name:
    en: Asian Weaver Ant
    fr: Fourmi tisserande
    es: Hormiga tejedora
    de: Asiatische Weberameise
  size: [6, 11]
  colours: [orange, green]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, orchards]
  danger: caution
  behaviour:
    en: Teams of workers link into chains to pull living leaves together high in a tree. Others stick the edges with silk, holding their own larvae like tubes of glue. They hunt so many insects that farmers use them to guard orchards.
    fr: Des ouvrières forment des chaînes pour rapprocher les feuilles d'un arbre. D'autres collent les bords avec de la soie, en tenant leurs larves comme des tubes de colle. Elles chassent tant d'insectes qu'on leur confie la garde des vergers.
    es: Las obreras forman cadenas para juntar hojas vivas en lo alto de un árbol. Otras pegan los bordes con seda, usando a sus larvas como tubos de pegamento. Cazan tantos insectos que los agricultores las usan para cuidar sus frutales.
    de: Arbeiterinnen bilden Ketten und ziehen hoch im Baum Blätter zusammen. Andere verkleben die Ränder mit Seide und halten dazu ihre Larven wie Klebstofftuben. Sie jagen so viele Insekten, dass Bauern sie Obstgärten bewachen lassen.
  mark:
    en: Long-legged and orange or green, with big black eyes
    fr: Orange ou verte, longues pattes, gros yeux noirs
    es: Naranja o verde, de patas largas y grandes ojos negros
    de: Langbeinig, orange oder grün, große schwarze Augen
  look: long-legged orange ant with black eyes, green abdomen in Australia, on leaves or a leaf nest
  forms:
    orange worker: slender long-legged orange ant with black eyes and long antennae, on leaves
    green worker: slender long-legged yellowish ant with a lime-green abdomen and greenish head
    queen: large stout green or tan ant with a bulky thorax and plump banded abdomen

Opisthopsis:
  size: [4, 7]
  regions: [australia]

Opisthopsis pictus:
  regions: [australia]

Opisthopsis rufithorax:
  regions: [australia]

Pachycondyla harpax:
  regions: [eastern-north-america, central-america, south-america]
  look: stout elongate black ant with block-shaped waist and constricted abdomen

Paraponera clavata:
  name:
    fr: Fourmi balle de fusil
    es: Hormiga bala
    de: 24-Stunden-Ameise
  phrase:
    en: a bullet ant
    fr: une fourmi balle de fusil
    es: una hormiga bala
    de: eine 24-Stunden-Ameise
  size: [18, 30]
  colours: [black, brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: dangerous
  dangerNote:
    en: Its sting is among the most painful of all and can hurt for a whole day. Never touch it; if stung, tell an adult, and get help at once if breathing is hard.
    fr: Sa piqûre est l'une des plus douloureuses et peut faire mal une journée entière. N'y touche jamais ; en cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Su picadura es de las más dolorosas que existen y puede doler un día entero. Nunca la toques; si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Ihr Stich gehört zu den schmerzhaftesten überhaupt und kann einen ganzen Tag wehtun. Fass sie nie an; sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: This giant nests at the foot of rainforest trees and climbs to the top to feed. It catches insects and collects nectar. It carries the sweet drops home between its jaws.
    fr: Cette géante niche au pied des arbres de la forêt tropicale et grimpe à leur cime pour se nourrir. Elle attrape des insectes et récolte du nectar. Elle rapporte les gouttes sucrées entre ses mandibules.
    es: Esta gigante anida al pie de los árboles de la selva y sube a las copas a buscar comida. Caza insectos y recoge néctar. Lleva las gotas dulces a casa entre las mandíbulas.
    de: Diese Riesin nistet am Fuß von Regenwaldbäumen und klettert zur Futtersuche in die Kronen. Sie fängt Insekten und sammelt Nektar. Die süßen Tropfen trägt sie zwischen den Kiefern heim.
  mark:
    en: Hairy and reddish black, with two little shoulder horns
    fr: Velue, noir rougeâtre, deux petites cornes aux épaules
    es: Peluda, negro rojizo, con dos cuernitos en los hombros
    de: Haarig, rotschwarz, mit zwei kleinen Schulterhörnern
  look: huge hairy reddish-black ant with heavy jaws and a blocky waist node

Paratrechina longicornis:
  name:
    fr: Fourmi folle noire
    es: Hormiga loca
  phrase:
    en: a small ant
    fr: une petite fourmi
    es: una hormiga pequeña
    de: eine kleine Ameise
  size: [2, 3]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, towns]
  danger: mild
  dangerNote:
    en: It cannot sting and its bite is barely felt. Keep it out of food.
    fr: Elle ne pique pas et sa morsure se sent à peine. Tiens-la à l'écart des aliments.
    es: No pica y su mordisco apenas se nota. No dejes que llegue a la comida.
    de: Sie kann nicht stechen, und ihr Biss ist kaum zu spüren. Halte sie von Lebensmitteln fern.
  behaviour:
    en: It zigzags about so wildly that it is called a crazy ant. It lives in warm towns all over the world, eating crumbs, insects and sweets. Teams work together to haul food far bigger than themselves.
    fr: Elle zigzague tellement qu'on l'appelle fourmi folle. Elle vit dans les villes chaudes du monde entier et mange miettes, insectes et sucreries. En équipe, elle déplace des morceaux bien plus gros qu'elle.
    es: Corre en zigzag de tal modo que la llaman hormiga loca. Vive en ciudades cálidas de todo el mundo y come migas, insectos y dulces. En equipo arrastra comida mucho más grande que ella.
    de: Sie rennt so wild im Zickzack, dass man sie verrückt nennt. Sie lebt weltweit in warmen Städten und frisst Krümel, Insekten und Süßes. Im Team schleppt sie Brocken, die viel größer sind als sie selbst.
  mark:
    en: Slim and dark, with extremely long legs and feelers
    fr: Fine et sombre, pattes et antennes très longues
    es: Fina y oscura, con patas y antenas larguísimas
    de: Schlank und dunkel, extrem lange Beine und Fühler
  look: small slender dark ant with extremely long legs and antennae

Pheidole:
  size: [1.5, 9]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Pheidole megacephala:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  rarity: 1
  look: tiny brown ant with glossy darker abdomen, soldiers with huge heart-shaped heads

Pheidole obscurithorax:
  regions: [eastern-north-america, south-america]

Pheidole pallidula:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny shiny amber ant with darker abdomen, soldiers with oversized heads

Pheidole rhea:
  regions: [western-north-america, central-america]
  look: dark reddish-brown ant with long spines, soldiers with enormous grooved heads

Plectroctena mandibularis:
  regions: [sub-saharan-africa]
  look: large glossy black ant with square head and long curved jaws

Podomyrma:
  size: [4, 9]
  regions: [australia]

Podomyrma gratiosa:
  regions: [australia]

Pogonomyrmex:
  phrase:
    en: a harvester ant
    fr: une fourmi moissonneuse
    es: una hormiga cosechadora
    de: eine Ernteameise
  size: [5, 12]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: dangerous
  dangerNote:
    en: Its venom is strong, and a sting can hurt for hours, so stay off the bare ground around the nest. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Son venin est puissant et la piqûre peut faire mal des heures : ne marche pas sur le sol nu autour du nid. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'Su veneno es fuerte y la picadura puede doler horas: no pises el suelo pelado que rodea el nido. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Ihr Gift ist stark, und ein Stich kann stundenlang wehtun, also meide den kahlen Boden ums Nest. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.

Pogonomyrmex badius:
  regions: [eastern-north-america]
  habitats: [sandy-ground, conifer-woods]
  rarity: 2
  behaviour:
    en: It is the only harvester ant of its kind east of the Mississippi. It stores seeds deep in the sand and decorates its mound with bits of charcoal.
    fr: C'est la seule moissonneuse de son genre à l'est du Mississippi. Elle stocke des graines au fond du sable et décore son dôme de morceaux de charbon.
    es: Es la única cosechadora de su género al este del Misisipi. Guarda semillas muy hondo en la arena y adorna su montículo con trocitos de carbón.
    de: Sie ist die einzige Ernteameise ihrer Gattung östlich des Mississippi. Sie lagert Samen tief im Sand und schmückt ihren Hügel mit Holzkohlestückchen.
  mark:
    en: Rusty red; some workers have a hugely oversized head
    fr: Rouge rouille ; certaines ouvrières à tête énorme
    es: Rojo óxido; algunas obreras con cabeza enorme
    de: Rostrot; manche Arbeiterinnen mit riesigem Kopf
  look: rusty red harvester ant with square head, some workers with hugely enlarged heads

Pogonomyrmex barbatus:
  name:
    es: Hormiga roja cosechadora
  size: [7, 11]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: dangerous
  behaviour:
    en: These ants clear a wide, bare circle around their nest and store seeds in rooms below. Their queen can live for more than twenty years. They are the favourite food of horned lizards.
    fr: Ces fourmis dégagent un grand cercle nu autour de leur nid et stockent des graines dans des salles souterraines. Leur reine peut vivre plus de vingt ans. Elles sont le plat préféré des lézards cornus.
    es: Estas hormigas despejan un gran círculo alrededor del nido y guardan semillas en cámaras subterráneas. Su reina puede vivir más de veinte años. Son la comida favorita de los lagartos cornudos.
    de: Diese Ameisen räumen einen weiten Kreis um ihr Nest kahl und lagern Samen in Kammern darunter. Ihre Königin kann über zwanzig Jahre alt werden. Sie sind das Lieblingsfutter der Krötenechsen.
  mark:
    en: Brick red all over, with a big square head
    fr: Toute rouge brique, grosse tête carrée
    es: Toda rojo ladrillo, con gran cabeza cuadrada
    de: Ganz ziegelrot, mit großem eckigem Kopf
  look: large brick-red ant with a square head, on bare gravelly ground
  forms:
    worker: large brick-red wingless ant with a square head, on bare gravel
    queen: large rusty-red ant with a square head, thick thorax and long clear wings

Pogonomyrmex californicus:
  size: [6, 9]
  colours: [red, orange]
  regions: [western-north-america, central-america]
  habitats: [deserts, sandy-ground]
  danger: dangerous
  behaviour:
    en: It gathers seeds on sand so hot that other ants stay at home. In some places, several young queens start a nest together.
    fr: Elle récolte des graines sur un sable si chaud que les autres fourmis restent au nid. Par endroits, plusieurs jeunes reines fondent une colonie ensemble.
    es: Recoge semillas sobre arena tan caliente que otras hormigas no salen. En algunos lugares, varias reinas jóvenes fundan juntas un nido.
    de: Sie sammelt Samen auf so heißem Sand, dass andere Ameisen daheimbleiben. Mancherorts gründen mehrere junge Königinnen gemeinsam ein Nest.
  mark:
    en: Light red, with a square head and no back spines
    fr: Rouge clair, tête carrée, dos sans épines
    es: Rojo claro, con cabeza cuadrada y dorso sin espinas
    de: Hellrot, eckiger Kopf, keine Rückendornen
  look: light rusty-red ant with a square head, running on sand with the abdomen raised

Pogonomyrmex comanche:
  name:
    en: Comanche Harvester Ant
  regions: [eastern-north-america]
  habitats: [sandy-ground, dry-grassland]
  behaviour:
    en: It nests only in deep sand, in prairie clearings among the oak woods of Texas and nearby states. The entrance lies in a small sandy crater.
    fr: Elle ne niche que dans le sable profond, dans les clairières des chênaies du Texas et des États voisins. L'entrée s'ouvre dans un petit cratère de sable.
    es: Solo anida en arena profunda, en claros de los robledales de Texas y estados vecinos. La entrada está en un pequeño cráter de arena.
    de: Sie nistet nur in tiefem Sand, auf Prärielichtungen in den Eichenwäldern von Texas und Nachbarstaaten. Der Eingang liegt in einem kleinen Sandkrater.
  mark:
    en: Deep red, with a broad head and short back spines
    fr: Rouge foncé, tête large, courtes épines au dos
    es: Rojo intenso, con cabeza ancha y espinas dorsales cortas
    de: Tiefrot, breiter Kopf, kurze Rückendornen
  look: deep red harvester ant with broad finely grooved head and short spines

Pogonomyrmex occidentalis:
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, deserts]
  rarity: 2
  behaviour:
    en: It builds a cone of gravel in a circle that it clears of plants. Fossil hunters search these mounds for tiny teeth that the ants have collected.
    fr: Elle bâtit un cône de gravier au milieu d'un cercle qu'elle désherbe. Les chercheurs de fossiles y trouvent de minuscules dents ramassées par les fourmis.
    es: Levanta un cono de grava en un círculo que limpia de plantas. Los buscadores de fósiles hallan en él dientes diminutos recogidos por las hormigas.
    de: Sie baut einen Kieskegel in einem Kreis, den sie von Pflanzen freihält. Fossiliensucher finden darin winzige Zähne, die die Ameisen gesammelt haben.
  mark:
    en: Rusty red with two back spines, on a gravel cone
    fr: Rouge rouille, deux épines au dos, sur un cône de gravier
    es: Rojo óxido, dos espinas dorsales, en un cono de grava
    de: Rostrot, zwei Rückendornen, auf einem Kieskegel
  look: rusty red harvester ant with blocky bearded head and two thorax spines

Pogonomyrmex rugosus:
  size: [7, 11]
  colours: [black, brown, red]
  regions: [western-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: dangerous
  behaviour:
    en: Long columns set out across the desert to gather seeds. The nest is marked by a flat disc of gravel. A beard of long hairs under the head works as a basket for carrying sand.
    fr: De longues colonnes partent récolter des graines dans le désert. Un disque plat de gravier signale le nid. Sous la tête, une barbe de longs poils sert de panier pour porter le sable.
    es: Largas columnas salen por el desierto a recoger semillas. Un disco plano de grava señala el nido. Una barba de pelos largos bajo la cabeza les sirve de cesta para llevar arena.
    de: In langen Kolonnen ziehen sie durch die Wüste und sammeln Samen. Eine flache Scheibe aus Kies zeigt das Nest an. Ein Bart aus langen Haaren unter dem Kopf dient als Korb zum Sandtragen.
  mark:
    en: Nearly black square head, often with a reddish rear
    fr: Tête carrée presque noire, arrière souvent rougeâtre
    es: Cabeza cuadrada casi negra, abdomen a menudo rojizo
    de: Fast schwarzer eckiger Kopf, Hinterleib oft rötlich
  look: large dark brown to black ant with a square grooved head and often reddish abdomen

Polyergus rufescens:
  regions: [europe, northern-asia]
  look: shiny orange-red ant with narrow sickle-shaped jaws and a tall waist scale

Polyrhachis:
  size: [5, 14]
  regions: [sub-saharan-africa, southern-asia, australia]

Polyrhachis ammon:
  regions: [australia]

Polyrhachis armata:
  regions: [southern-asia]

Polyrhachis aurea:
  regions: [australia]

Polyrhachis australis:
  regions: [australia]

Polyrhachis brisbanensis:
  regions: [australia]

Polyrhachis cupreata:
  regions: [australia]

Polyrhachis daemeli:
  regions: [australia]

Polyrhachis demangei:
  regions: [southern-asia]

Polyrhachis dives:
  regions: [southern-asia, australia]
  rarity: 2
  look: black ant with silky golden sheen and sharp spines on thorax and waist

Polyrhachis femorata:
  regions: [australia]

Polyrhachis hookeri:
  regions: [australia]

Polyrhachis ornata:
  regions: [australia]

Polyrhachis rufifemur:
  regions: [australia]

Polyrhachis schistacea:
  regions: [sub-saharan-africa]

Polyrhachis schlueteri:
  regions: [sub-saharan-africa]

Polyrhachis vermiculosa:
  regions: [australia]

Ponera pennsylvanica:
  regions: [eastern-north-america]
  look: tiny narrow dark brown ant with thick waist and pinched cylindrical abdomen

Prenolepis imparis:
  name:
    en: Winter Ant
  phrase:
    en: a small ant
    fr: une petite fourmi
    es: una hormiga pequeña
    de: eine kleine Ameise
  size: [2.5, 4.5]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: mild
  dangerNote:
    en: It cannot sting, and at worst gives a faint nip. Wash your hands if it has walked on them.
    fr: Elle ne pique pas et, au pire, mordille un peu. Lave-toi les mains si elle a marché dessus.
    es: No pica y, como mucho, da un mordisco leve. Lávate las manos si ha caminado por ellas.
    de: Sie kann nicht stechen und zwickt höchstens schwach. Wasch dir die Hände, wenn sie darüber gelaufen ist.
  behaviour:
    en: This ant goes out in chilly weather, when other ants stay at home. It sleeps through the summer heat in a nest that can be deeper than a room is high. Some workers swell up with food and act as living larders.
    fr: Cette fourmi sort par temps froid, quand les autres restent chez elles. Elle passe l'été au repos dans un nid parfois plus profond qu'une pièce n'est haute. Certaines ouvrières gonflent et servent de garde-manger vivants.
    es: Esta hormiga sale cuando hace frío y las demás se quedan en casa. Pasa el verano descansando en un nido que puede ser más hondo que alta una habitación. Algunas obreras se hinchan de comida y sirven de despensas vivas.
    de: Diese Ameise ist bei Kälte unterwegs, wenn andere daheim bleiben. Die Sommerhitze verschläft sie in einem Nest, das tiefer sein kann, als ein Zimmer hoch ist. Manche Arbeiterinnen schwellen zu lebenden Vorratskammern an.
  mark:
    en: Very shiny brown, with a pointed, often swollen rear
    fr: Brun très brillant, arrière pointu, souvent gonflé
    es: Parda muy brillante, abdomen en punta, a menudo hinchado
    de: Stark glänzend braun, Hinterleib spitz und oft prall
  look: small very shiny brown ant with a pinched thorax and pointed, often swollen abdomen
  forms:
    worker: small very shiny brown ant with a pinched thorax and pointed abdomen
    queen: stout orange-brown ant with a bulky thorax, long plump abdomen and tinted wings
    male: tiny black winged ant with a small head and pale clear wings

Pristomyrmex punctatus:
  regions: [northern-asia, southern-asia]
  rarity: 2

Pseudomyrmex:
  size: [3, 10]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Pseudomyrmex apache:
  regions: [western-north-america, central-america]
  look: slender golden-orange ant with large oval black eyes and short antennae

Pseudomyrmex ejectus:
  regions: [eastern-north-america, central-america]
  look: small very slender dark brown ant with big eyes and long waist

Pseudomyrmex gracilis:
  size: [7, 10]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: caution
  dangerNote:
    en: It stings sharply if it gets caught in clothes, so flick it off gently. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Elle pique vivement si elle se coince dans un vêtement : fais-la tomber doucement. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: Pica fuerte si queda atrapada en la ropa, así que sacúdela con suavidad. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie sticht heftig, wenn sie in die Kleidung gerät, also schüttle sie sanft ab. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Slim and big-eyed, this ant hunts alone on leaves and branches. It darts round to the back of a twig when it sees you. Its whole colony fits inside one hollow stem.
    fr: Mince, avec de grands yeux, cette fourmi chasse seule sur les feuilles et les branches. Elle file derrière une brindille dès qu'elle te voit. Toute sa colonie tient dans une tige creuse.
    es: Delgada y de ojos grandes, esta hormiga caza sola por hojas y ramas. Cuando te ve, corre a esconderse tras una ramita. Toda su colonia cabe en un tallo hueco.
    de: Schlank und großäugig jagt diese Ameise allein auf Blättern und Ästen. Sieht sie dich, huscht sie hinter den Zweig. Ihr ganzes Volk passt in einen hohlen Stängel.
  mark:
    en: Long and thin, orange and black, with huge eyes
    fr: Longue et fine, orange et noire, aux yeux énormes
    es: Larga y fina, naranja y negra, con ojos enormes
    de: Lang und dünn, orange-schwarz, mit riesigen Augen
  look: long slender wasp-like orange and black ant with very large oval eyes

Pseudomyrmex pallidus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small slender glossy yellow-orange ant with large dark eyes

Rhytidoponera:
  size: [4, 10]
  regions: [australia, new-zealand-pacific]
  dangerNote:
    en: Its sting burns and can cause an allergic reaction, so look before you sit on grass. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Sa piqûre brûle et peut déclencher une allergie : regarde avant de t''asseoir dans l''herbe. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'Su picadura arde y puede causar alergia: mira antes de sentarte en la hierba. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Ihr Stich brennt und kann eine Allergie auslösen, also schau, bevor du dich ins Gras setzt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.

Rhytidoponera anceps:
  regions: [australia]

Rhytidoponera chalybaea:
  regions: [australia, new-zealand-pacific]

Rhytidoponera croesus:
  regions: [australia]

Rhytidoponera metallica:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: pitted ant with metallic green and purple sheen and constricted abdomen

Rhytidoponera tasmaniensis:
  regions: [australia]

Rhytidoponera victoriae:
  regions: [australia]

Solenopsis:
  name:
    en: Fire ants and thief ants
    fr: Fourmis de feu et fourmis voleuses
    es: Hormigas de fuego y hormigas ladronas
    de: Feuer- und Diebsameisen
  phrase:
    en: a fire ant
    fr: une fourmi de feu
    es: una hormiga de fuego
    de: eine Feuerameise
  size: [2, 8]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: Fire ants swarm out and give burning stings that blister and can cause a serious allergy. Move away, brush them off, tell an adult, and get help at once for many stings or if breathing is hard.
    fr: Les fourmis de feu sortent en masse, et leurs piqûres brûlent, font des cloques et peuvent causer une allergie grave. Éloigne-toi, enlève-les, préviens un adulte et appelle vite les secours si tu as beaucoup de piqûres ou si tu respires mal.
    es: Las hormigas de fuego salen en masa y sus picaduras arden, forman ampollas y pueden causar una alergia grave. Aléjate, quítatelas, avisa a un adulto y pide ayuda de inmediato si tienes muchas picaduras o te cuesta respirar.
    de: Feuerameisen stürmen in Massen hervor, ihre Stiche brennen, bilden Bläschen und können schwere Allergien auslösen. Geh weg, streif sie ab, sag es einem Erwachsenen und hol bei vielen Stichen oder Atemnot sofort Hilfe.

Solenopsis fugax:
  phrase:
    en: a small ant
    fr: une petite fourmi
    es: una hormiga pequeña
    de: eine kleine Ameise
  size: [1.5, 6]
  colours: [yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: This tiny relative of fire ants can give only a faint prick. Leave it alone, as stinging kinds look similar.
    fr: Cette minuscule cousine des fourmis de feu pique à peine. Laisse-la, car des espèces qui piquent fort lui ressemblent.
    es: Esta diminuta pariente de las hormigas de fuego apenas pincha. Déjala en paz, porque se parece a otras que pican fuerte.
    de: Diese winzige Verwandte der Feuerameisen pikst nur schwach. Lass sie in Ruhe, denn stechende Arten sehen ähnlich aus.
  look: minute shiny yellow ant with tiny eyes and a two-knobbed waist

Solenopsis geminata:
  name:
    fr: Fourmi de feu tropicale
    es: Hormiga de fuego tropical
    de: Tropische Feuerameise
  size: [2, 8]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, towns]
  rarity: 2
  behaviour:
    en: Spanish trading ships carried it from Mexico around the tropics about four hundred years ago. Its biggest workers have huge square heads for milling seeds.
    fr: Des navires espagnols l'ont transportée du Mexique à travers les tropiques il y a environ quatre siècles. Ses plus grandes ouvrières ont une énorme tête carrée pour moudre les graines.
    es: Los galeones españoles la llevaron de México por los trópicos hace unos cuatro siglos. Sus obreras mayores tienen una enorme cabeza cuadrada para moler semillas.
    de: Spanische Handelsschiffe trugen sie vor rund vierhundert Jahren von Mexiko durch die Tropen. Ihre größten Arbeiterinnen mahlen mit riesigen, eckigen Köpfen Samen.
  mark:
    en: Orange-brown; the biggest workers have huge, grooved square heads
    fr: Brun orangé ; grandes ouvrières à énorme tête carrée fendue
    es: Anaranjada; obreras mayores con enorme cabeza cuadrada
    de: Orangebraun; die größten Arbeiterinnen mit riesigem Eckkopf
  look: shiny orange-red to brown fire ant, large workers with oversized square heads

Solenopsis invicta:
  name:
    fr: Fourmi de feu
    es: Hormiga roja de fuego
  size: [2, 7]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, southern-asia, australia]
  habitats: [pastures, gardens, fields]
  danger: dangerous
  behaviour:
    en: These South American ants have spread to many warm countries, where they heap up mounds in sunny grass. They eat insects, seeds and almost anything else. In a flood they link legs and float as a living raft.
    fr: Ces fourmis d'Amérique du Sud ont gagné de nombreux pays chauds, où elles élèvent des dômes de terre dans l'herbe. Elles mangent insectes, graines et presque tout le reste. Lors d'une inondation, elles s'accrochent entre elles et forment un radeau vivant.
    es: Estas hormigas sudamericanas han llegado a muchos países cálidos, donde levantan montículos en prados soleados. Comen insectos, semillas y casi cualquier cosa. En una inundación enlazan las patas y flotan como una balsa viva.
    de: Diese Ameisen aus Südamerika haben viele warme Länder erobert und häufen dort Erdhügel im Gras auf. Sie fressen Insekten, Samen und fast alles andere. Bei Hochwasser haken sie sich ein und treiben als lebendes Floß.
  mark:
    en: Red-brown with a darker rear and a two-bump waist
    fr: Brun-roux, arrière plus sombre, taille à deux bosses
    es: Rojiza, abdomen más oscuro y cintura con dos bultos
    de: Rotbraun, dunklerer Hinterleib, zwei Taillenhöcker
  look: small shiny red-brown ants of mixed sizes with darker abdomens, on a loose soil mound
  forms:
    worker: small shiny red-brown ants with darker abdomens swarming over loose soil
    queen: reddish-brown winged ant with a humped thorax and long dark abdomen

Solenopsis molesta:
  name:
    de: null
  phrase:
    en: a small ant
    fr: une petite fourmi
    es: una hormiga pequeña
    de: eine kleine Ameise
  size: [1.5, 5]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  danger: mild
  dangerNote:
    en: Its sting is too small to hurt much, but it gets into food. Leave it alone, as young fire ant colonies look similar.
    fr: Son dard est trop petit pour faire bien mal, mais elle entre dans les aliments. Laisse-la, car les petites fourmis de feu lui ressemblent.
    es: Su aguijón es demasiado pequeño para doler mucho, pero se mete en la comida. Déjala, porque se parece a las hormigas de fuego pequeñas.
    de: Ihr Stachel ist zu klein, um richtig wehzutun, doch sie geht an Lebensmittel. Lass sie in Ruhe, denn kleine Feuerameisen sehen ähnlich aus.
  look: minute smooth pale yellow ant with tiny eyes and clubbed antennae

Solenopsis punctaticeps:
  phrase:
    en: a stinging ant
    fr: une fourmi qui pique
    es: una hormiga que pica
    de: eine stechende Ameise
  size: [1.5, 4]
  colours: [yellow, brown]
  regions: [sub-saharan-africa]
  danger: caution
  dangerNote:
    en: This small relative of fire ants can sting. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Cette petite cousine des fourmis de feu peut piquer. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Esta pequeña pariente de las hormigas de fuego puede picar. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Diese kleine Verwandte der Feuerameisen kann stechen. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.

Solenopsis richteri:
  name:
    fr: Fourmi de feu noire
    de: Schwarze Feuerameise
  size: [3, 7]
  colours: [black, brown]
  regions: [eastern-north-america, south-america]
  habitats: [pastures, fields]
  rarity: 2
  behaviour:
    en: It came by ship from South America to Alabama about a century ago. The red fire ant, which arrived later, pushed it north into a small area.
    fr: Elle est arrivée d'Amérique du Sud en Alabama par bateau il y a environ un siècle. La fourmi de feu rouge, venue plus tard, l'a repoussée dans une petite zone au nord.
    es: Llegó en barco de Sudamérica a Alabama hace cerca de un siglo. La hormiga de fuego roja, que vino después, la arrinconó en una zona pequeña más al norte.
    de: Sie kam vor etwa hundert Jahren per Schiff aus Südamerika nach Alabama. Die später eingeschleppte Rote Feuerameise drängte sie in ein kleines Gebiet weiter nördlich.
  mark:
    en: Blackish, often with an orange patch on the rear
    fr: Noirâtre, souvent une tache orange sur l'arrière
    es: Negruzca, a menudo con una mancha naranja en el abdomen
    de: Schwärzlich, oft mit orangem Fleck am Hinterleib
  look: shiny blackish-brown fire ant with an orange patch on its abdomen

Solenopsis xyloni:
  size: [2, 6]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, towns, gardens]
  rarity: 2
  behaviour:
    en: This fire ant is native to the southern United States and Mexico, and makes low, loose heaps of soil. In the south-east, the imported fire ant has mostly driven it out.
    fr: Cette fourmi de feu est originaire du sud des États-Unis et du Mexique, et fait de petits tas de terre meuble. Dans le Sud-Est, la fourmi de feu importée l'a presque chassée.
    es: Esta hormiga de fuego es nativa del sur de Estados Unidos y de México, y hace montones bajos de tierra suelta. En el sureste, la especie importada casi la ha desplazado.
    de: Diese Feuerameise ist im Süden der USA und in Mexiko heimisch und macht flache, lockere Erdhaufen. Im Südosten hat die eingeschleppte Feuerameise sie fast verdrängt.
  mark:
    en: Shiny red front, black rear and a two-bump waist
    fr: Avant rouge brillant, arrière noir, taille à deux bosses
    es: Roja brillante delante, abdomen negro, cintura con dos bultos
    de: Vorn glänzend rot, hinten schwarz, zwei Taillenhöcker
  look: small shiny fire ant with red head and thorax and black abdomen

Stigmatomma pallipes:
  regions: [western-north-america, eastern-north-america]
  look: elongate dark reddish-brown ant with thick waist and long saw-toothed jaws

Tapinoma:
  phrase:
    en: an odorous ant
    fr: une fourmi odorante
    es: una hormiga olorosa
    de: eine Drüsenameise
  size: [1.3, 3.5]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but may nip and gives off an odd smell. Keep food covered and wash your hands.
    fr: Elle n'a pas de dard, mais peut mordiller et dégage une drôle d'odeur. Couvre les aliments et lave-toi les mains.
    es: No tiene aguijón, pero puede dar un mordisquito y suelta un olor raro. Tapa la comida y lávate las manos.
    de: Sie hat keinen Stachel, kann aber zwicken und riecht seltsam. Deck Lebensmittel ab und wasch dir die Hände.

Tapinoma melanocephalum:
  name:
    en: Ghost Ant
    fr: Fourmi fantôme
    es: Hormiga fantasma
    de: Schwarzkopfameise
  size: [1.3, 2]
  colours: [black, white]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  rarity: 1
  danger: mild
  behaviour:
    en: Its legs and abdomen are so pale that only the dark head seems to move. It nests in flowerpots and cracks in warm places. Sweet spills bring it running.
    fr: Ses pattes et son abdomen sont si pâles que seule la tête sombre semble avancer. Elle niche au chaud, dans les pots de fleurs et les fissures. La moindre goutte sucrée la fait accourir.
    es: Tiene las patas y el abdomen tan pálidos que solo parece moverse la cabeza oscura. Anida en macetas y grietas de lugares cálidos. Acude corriendo a cualquier gota dulce.
    de: Beine und Hinterleib sind so blass, dass nur der dunkle Kopf zu laufen scheint. Sie nistet an warmen Orten in Blumentöpfen und Ritzen. Süße Kleckse locken sie sofort an.
  look: minute ant with dark head and thorax and translucent whitish abdomen and legs

Tapinoma sessile:
  name:
    fr: Fourmi odorante
  size: [2, 3.5]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [houses, gardens]
  danger: mild
  behaviour:
    en: These little ants often trail into kitchens after rain, looking for sugar. They nest under almost anything and move house every few weeks. When alarmed they smell like blue cheese.
    fr: Ces petites fourmis entrent souvent dans les cuisines après la pluie, en quête de sucre. Elles nichent sous n'importe quoi et déménagent au bout de quelques semaines. Affolées, elles sentent le fromage bleu.
    es: Estas hormiguitas suelen entrar en las cocinas tras la lluvia en busca de azúcar. Anidan debajo de casi cualquier cosa y se mudan cada pocas semanas. Cuando se alarman huelen a queso azul.
    de: Diese kleinen Ameisen ziehen nach Regen oft in Küchen und suchen Zucker. Sie nisten unter fast allem und ziehen alle paar Wochen um. Bei Aufregung riechen sie nach Blauschimmelkäse.
  mark:
    en: Dark brown, with no bump showing at the waist
    fr: Brun foncé, sans bosse visible à la taille
    es: Marrón oscuro, sin bulto visible en la cintura
    de: Dunkelbraun, kein sichtbarer Höcker an der Taille
  look: small dark brown ant with the abdomen overhanging and hiding its flat waist node

Technomyrmex:
  phrase:
    en: a white-footed ant
    fr: une fourmi à pattes blanches
    es: una hormiga de patas blancas
    de: eine Weißfußameise
  size: [2, 4]
  colours: [black]
  regions: [sub-saharan-africa, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, and at most gives a tiny nip. Keep sweet food covered.
    fr: Elle ne pique pas et mordille tout au plus. Couvre les aliments sucrés.
    es: No pica y como mucho da un mordisquito. Tapa los alimentos dulces.
    de: Sie kann nicht stechen und zwickt höchstens ganz leicht. Deck Süßes ab.

Technomyrmex jocosus:
  regions: [australia, new-zealand-pacific]

Technomyrmex pallipes:
  regions: [sub-saharan-africa]

Temnothorax:
  size: [2, 3]
  regions: [eastern-north-america]

Temnothorax curvispinosus:
  regions: [eastern-north-america]
  rarity: 2
  look: tiny yellow ant with curved spines and two dark abdominal spots

Temnothorax longispinosus:
  regions: [eastern-north-america]
  look: tiny blackish-brown ant with long straight thorax spines and paler legs

Tetramorium:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Tetramorium bicarinatum:
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: small wrinkled orange ant with short spines and glossy dark brown abdomen

Tetramorium immigrans:
  name:
    fr: Fourmi des pavés
    es: Hormiga del pavimento
  phrase:
    en: a small ant
    fr: une petite fourmi
    es: una hormiga pequeña
    de: eine kleine Ameise
  size: [2.5, 4]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east]
  habitats: [gardens, towns]
  danger: mild
  dangerNote:
    en: Its sting is usually too weak to feel, but may itch. Wash the spot if it does.
    fr: Sa piqûre est en général trop faible pour être sentie, mais peut gratter. Dans ce cas, lave la peau.
    es: Su picadura suele ser tan débil que no se nota, pero puede dar comezón. Si pasa, lava la zona.
    de: Ihr Stich ist meist zu schwach, um ihn zu spüren, kann aber jucken. Wasch dann die Stelle.
  behaviour:
    en: Little heaps of sand between paving stones mark its front doors. It eats crumbs, seeds and dead insects. In spring, neighbouring colonies meet on the pavement for huge wrestling matches.
    fr: De petits tas de sable entre les pavés marquent ses portes. Elle mange miettes, graines et insectes morts. Au printemps, les colonies voisines s'affrontent sur le trottoir en d'immenses mêlées.
    es: Unos montoncitos de arena entre las baldosas señalan sus puertas. Come migas, semillas e insectos muertos. En primavera, las colonias vecinas se enfrentan en la acera en enormes luchas.
    de: Sandhäufchen zwischen Pflastersteinen zeigen ihre Haustüren. Sie frisst Krümel, Samen und tote Insekten. Im Frühling treffen sich Nachbarvölker auf dem Gehweg zu riesigen Ringkämpfen.
  mark:
    en: Dark brown, with a finely grooved head and two-bump waist
    fr: Brun foncé, tête finement striée, taille à deux bosses
    es: Marrón oscuro, cabeza estriada y cintura con dos bultos
    de: Dunkelbraun, fein gerillter Kopf, zwei Taillenhöcker
  look: small dark brown ant with finely grooved head, two waist nodes, at pavement cracks
  forms:
    worker: tiny dark brown ants with paler legs, massed together on pavement
    queen: glossy blackish ant with a humped thorax, long abdomen and clear wings

Tetramorium sericeiventre:
  regions: [north-africa-middle-east, sub-saharan-africa]

Tetramorium tsushimae:
  regions: [eastern-north-america, northern-asia]
  rarity: 2
  look: small dark brown ant with finely grooved square head and two waist knobs

Tetraponera:
  phrase:
    en: a slender tree ant
    fr: une fourmi arboricole
    es: una hormiga arborícola
    de: eine Baumameise
  size: [10, 13]
  colours: [black, orange]
  regions: [sub-saharan-africa, southern-asia]
  danger: dangerous
  dangerNote:
    en: This tree ant has a very painful sting that can cause a serious allergy. If stung, tell an adult, and get help at once if breathing is hard.
    fr: La piqûre de cette fourmi des arbres fait très mal et peut causer une allergie grave. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: La picadura de esta hormiga de los árboles duele mucho y puede causar una alergia grave. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Der Stich dieser Baumameise tut sehr weh und kann eine schwere Allergie auslösen. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.

Tetraponera rufonigra:
  name:
    en: Bicoloured Arboreal Ant
  regions: [sub-saharan-africa, southern-asia]
  habitats: [tropical-forests, gardens]
  rarity: 2
  behaviour:
    en: This long orange and black ant nests in holes in dead branches and hunts on tree trunks in southern Asia. Some jumping spiders copy its look to stay safe.
    fr: Cette longue fourmi orange et noire niche dans les branches mortes et chasse sur les troncs en Asie du Sud. Certaines araignées l'imitent pour se protéger.
    es: Esta hormiga larga, naranja y negra, anida en ramas muertas y caza en los troncos del sur de Asia. Algunas arañas la imitan para protegerse.
    de: Diese lange orange-schwarze Ameise nistet in toten Ästen und jagt an Baumstämmen in Südasien. Manche Spinnen ahmen sie zum Schutz nach.
  mark:
    en: Long and slim, black with an orange-red middle
    fr: Longue et fine, noire au milieu rouge orangé
    es: Larga y fina, negra con el centro rojo anaranjado
    de: Lang und schlank, schwarz mit orangeroter Mitte
  look: long slender ant with black head and abdomen and orange-red thorax

Trachymyrmex septentrionalis:
  regions: [eastern-north-america]
  look: small dull orange-brown ant covered in little spines and bumps

Veromessor:
  size: [3, 8]
  regions: [western-north-america, central-america]

Veromessor andrei:
  regions: [western-north-america, central-america]
  look: hairy dark red to blackish harvester ant with square head and long spines

Veromessor pergandei:
  size: [3, 8]
  colours: [black]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: caution
  behaviour:
    en: These ants live in some of America's hottest deserts and march out for seeds in the cool of the morning. They pile the husks in a ring around the nest. If a sister is caught in a spider's web, they pull it apart to free her.
    fr: Ces fourmis des déserts les plus chauds d'Amérique partent chercher des graines à la fraîche. Elles entassent les enveloppes en cercle autour du nid. Si une sœur est prise dans une toile d'araignée, elles la déchirent pour la libérer.
    es: Viven en los desiertos más calurosos de América y salen por semillas con el fresco de la mañana. Amontonan las cáscaras en un anillo alrededor del nido. Si una hermana cae en una telaraña, la rompen para liberarla.
    de: Diese Ameisen leben in Amerikas heißesten Wüsten und holen in der Morgenkühle Samen. Die Spelzen häufen sie als Ring ums Nest. Hängt eine Schwester im Spinnennetz, zerreißen sie es und befreien sie.
  mark:
    en: Glossy jet black all over, often carrying seeds
    fr: Toute noir de jais luisant, porte souvent des graines
    es: Toda negro azabache brillante, suele cargar semillas
    de: Ganz glänzend pechschwarz, trägt oft Samen
  look: glossy jet-black ants of mixed sizes carrying seeds around a sandy crater

Vollenhovia emeryi:
  regions: [eastern-north-america, northern-asia]
  look: tiny narrow reddish-brown ant with short legs and a dark forehead patch

Wasmannia:
  phrase:
    en: a little fire ant
    fr: une fourmi électrique
    es: una pequeña hormiga de fuego
    de: eine Kleine Feuerameise
  size: [1, 2]
  colours: [orange, yellow]
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: dangerous
  dangerNote:
    en: These tiny ants drop from plants and give burning stings that can harm the eyes. Wash the skin and tell an adult, and get help at once for a sting in the eye or if breathing is hard.
    fr: Ces fourmis minuscules tombent des plantes, et leurs piqûres brûlantes peuvent abîmer les yeux. Lave la peau, préviens un adulte et appelle vite les secours si l'œil est touché ou si tu respires mal.
    es: Estas hormigas diminutas caen de las plantas y sus picaduras arden y pueden dañar los ojos. Lava la piel, avisa a un adulto y pide ayuda de inmediato si te pican en un ojo o te cuesta respirar.
    de: Diese winzigen Ameisen fallen von Pflanzen, und ihre brennenden Stiche können den Augen schaden. Wasch die Haut, sag es einem Erwachsenen und hol bei einem Stich ins Auge oder Atemnot sofort Hilfe.

Wasmannia auropunctata:
  name:
    fr: Fourmi électrique
    es: Pequeña hormiga de fuego
    de: Kleine Feuerameise
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, gardens, orchards]
  rarity: 2
  behaviour:
    en: This speck of an ant has travelled with plants from tropical America to many islands. The workers fall out of trees onto people, and sting when trapped under clothes.
    fr: Cette fourmi minuscule a voyagé avec des plantes de l'Amérique tropicale vers bien des îles. Les ouvrières tombent des arbres et piquent quand elles sont coincées sous les habits.
    es: Esta hormiga minúscula ha viajado con plantas desde la América tropical a muchas islas. Las obreras caen de los árboles y pican al quedar atrapadas bajo la ropa.
    de: Dieser Winzling reiste mit Pflanzen aus dem tropischen Amerika auf viele Inseln. Die Arbeiterinnen fallen von Bäumen und stechen, wenn sie unter die Kleidung geraten.
  mark:
    en: Golden orange all over, with two back spines
    fr: Toute orange doré, deux épines au dos
    es: Toda naranja dorado, con dos espinas en el dorso
    de: Ganz goldorange, mit zwei Rückendornen
  look: minute golden-orange ant with two thorax spines and clubbed antennae
