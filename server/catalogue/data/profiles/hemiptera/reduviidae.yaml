# Model-written. See docs/catalogue.md.
Reduviidae:
  name:
    en: Assassin bugs
    fr: Réduves
    es: Chinches asesinas
    de: Raubwanzen
  phrase:
    en: an assassin bug
    fr: un réduve
    es: una chinche asesina
    de: eine Raubwanze
  size: [6, 38]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows, woods]
  danger: caution
  dangerNote:
    en: Adults and young can bite very painfully, so do not touch. Wash a bite and tell an adult; get help at once if breathing is hard.
    fr: 'Adultes et jeunes peuvent faire une piqûre très douloureuse : n''y touche pas. Lave la piqûre et préviens un adulte ; appelle vite les secours si tu respires mal.'
    es: 'Adultos y crías pueden dar una picadura muy dolorosa: no los toques. Lava la picadura y avisa a un adulto; pide ayuda enseguida si te cuesta respirar.'
    de: Alte und junge Tiere können sehr schmerzhaft stechen, also nicht anfassen. Wasch den Stich und sag es einem Erwachsenen; hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Most assassin bugs stalk or ambush other insects and drink them through a curved beak. They hunt on flowers, leaves and the ground. Many can squeak by scraping the beak along their chest.
    fr: La plupart des réduves traquent ou guettent d'autres insectes et les vident avec leur rostre courbe. Ils chassent sur les fleurs, les feuilles et le sol. Beaucoup grincent en frottant ce rostre contre leur poitrine.
    es: Casi todas estas chinches acechan a otros insectos y los sorben con un pico curvo. Cazan en flores, hojas y el suelo. Muchas chirrían frotando el pico contra el pecho.
    de: Die meisten Raubwanzen belauern andere Insekten und saugen sie mit ihrem krummen Rüssel aus. Sie jagen auf Blüten, Blättern und am Boden. Viele zirpen, indem sie den Rüssel über die Brust reiben.
  look: long-legged bug with a narrow head, a neck and a stout curved beak
  larvaLook: wingless long-legged nymph with a curved beak and often a raised abdomen

Agriosphodrus dohrni:
  regions: [northern-asia, southern-asia]

Apiomerus:
  size: [12, 20]
  regions: [western-north-america, eastern-north-america, central-america]

Apiomerus californicus:
  size: [12, 16]
  colours: [red, black]
  regions: [western-north-america, central-america]
  habitats: [scrub, deserts]
  danger: caution
  behaviour:
    en: This red and black hunter waits on California's wildflowers for bees. It smears its hairy front legs with sticky plant resin to hold them.
    fr: Ce chasseur rouge et noir guette les abeilles sur les fleurs de Californie. Il enduit ses pattes avant velues de résine collante pour les retenir.
    es: Este cazador rojo y negro espera a las abejas en las flores de California. Se unta las patas delanteras con resina pegajosa para sujetarlas.
    de: Dieser rot-schwarze Jäger lauert auf Kaliforniens Wildblumen Bienen auf. Um sie festzuhalten, bestreicht er seine haarigen Vorderbeine mit klebrigem Harz.
  mark:
    en: Stout, red and black, with thick hairy front legs
    fr: Trapue, rouge et noire, grosses pattes avant velues
    es: Robusta, roja y negra, con patas delanteras gruesas y peludas
    de: Gedrungen, rot-schwarz, dicke haarige Vorderbeine
  look: stout hairy black and red assassin bug with pale-marked edges, on flowers

Apiomerus crassipes:
  regions: [eastern-north-america]
  look: stout hairy black assassin bug with red-edged thorax and abdomen

Apiomerus flaviventris:
  regions: [western-north-america, central-america]
  look: stout red, black and yellow assassin bug with yellow belly and hairy forelegs

Apiomerus longispinis:
  regions: [central-america]
  look: stout hairy blackish assassin bug with thick front legs and pale-marked abdomen edges

Apiomerus montanus:
  regions: [western-north-america]

Apiomerus spissipes:
  name:
    en: Plains Bee Assassin
  size: [13, 18]
  colours: [red, brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, meadows]
  danger: caution
  behaviour:
    en: It ambushes bees on the prairie flowers of the Great Plains. The female collects plant resin and coats her eggs with it.
    fr: Il guette les abeilles sur les fleurs des Grandes Plaines. La femelle récolte de la résine et en enduit ses œufs.
    es: Acecha a las abejas en las flores de las Grandes Llanuras. La hembra recoge resina de las plantas y cubre con ella sus huevos.
    de: Sie lauert auf den Prärieblumen der Great Plains Bienen auf. Das Weibchen sammelt Pflanzenharz und überzieht damit seine Eier.
  mark:
    en: Red-brown back, pale chequered edges and hairy front legs
    fr: Dos brun-roux, bords en damier pâle, pattes avant velues
    es: Dorso rojizo, bordes a cuadros, patas delanteras peludas
    de: Rotbrauner Rücken, gewürfelter Rand, haarige Vorderbeine
  look: stout hairy reddish-brown and black assassin bug with pale-chequered edges, on flowers

Arilus:
  size: [25, 38]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Arilus carinatus:
  regions: [south-america]

Arilus cristatus:
  name:
    es: Chinche rueda
  size: [28, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: caution
  dangerNote:
    en: Its bite can hurt more than a wasp sting and stay sore for days, so never pick it up. Wash a bite and tell an adult; get help at once if breathing is hard.
    fr: 'Sa piqûre peut faire plus mal que celle d''une guêpe, et pendant des jours : ne le prends jamais. Lave la piqûre et préviens un adulte ; appelle vite les secours si tu respires mal.'
    es: 'Su picadura puede doler más que la de una avispa y durar días: nunca la toques. Lávala y avisa a un adulto; pide ayuda enseguida si te cuesta respirar.'
    de: Ihr Stich kann mehr wehtun als ein Wespenstich und tagelang schmerzen, also nie anfassen. Wasch ihn und sag es einem Erwachsenen; hol bei Atemnot sofort Hilfe.
  behaviour:
    en: No one is sure why this slow hunter wears half a cogwheel on its back. It stalks caterpillars and beetles on trees and flowers. Its young start life with bright red tails.
    fr: Personne ne sait vraiment pourquoi ce lent chasseur porte une demi-roue dentée sur le dos. Il traque chenilles et coléoptères sur les arbres et les fleurs. Ses petits naissent avec un ventre rouge vif.
    es: Nadie sabe bien por qué esta lenta cazadora lleva media rueda dentada en la espalda. Acecha orugas y escarabajos en árboles y flores. Sus crías empiezan la vida con la cola roja.
    de: Niemand weiß genau, warum diese langsame Jägerin ein halbes Zahnrad auf dem Rücken trägt. Sie beschleicht Raupen und Käfer auf Bäumen und Blüten. Ihre Jungen haben anfangs einen knallroten Hinterleib.
  mark:
    en: A crest like half a cogwheel on the back
    fr: Une crête en demi-roue dentée sur le dos
    es: Una cresta como media rueda dentada en el dorso
    de: Ein Kamm wie ein halbes Zahnrad auf dem Rücken
  look: large grey bug with a toothed cogwheel crest and a stout curved beak
  larvaLook: spidery black or grey nymph with a raised red abdomen and orange-tipped antennae

Atrachelus cinereus:
  regions: [eastern-north-america, central-america]

Brontostoma discus:
  regions: [central-america, south-america]

Coranus griseus:
  regions: [europe, north-africa-middle-east]

Cosmoclopius nigroannulatus:
  regions: [south-america]

Ectrychotes andreae:
  regions: [northern-asia, southern-asia]

Epidaus tuberosus:
  regions: [northern-asia]

Euagoras plagiatus:
  regions: [southern-asia]
  look: slender orange assassin bug with black back stripe, shoulder spines and long legs

Gminatus australis:
  regions: [australia]

Melanolestes picipes:
  size: [15, 20]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [under-stones, woods]
  danger: caution
  behaviour:
    en: This black hunter hides under stones and logs, gripping prey with spongy pads on its legs. Males fly to lamps, while females often have only wing stubs.
    fr: Ce chasseur noir se cache sous les pierres et les troncs, et tient ses proies grâce aux coussinets de ses pattes. Les mâles volent vers les lampes ; les femelles ont souvent des ailes réduites.
    es: Este cazador negro se oculta bajo piedras y troncos, y sujeta a sus presas con almohadillas en las patas. Los machos vuelan a las luces; las hembras suelen tener alas diminutas.
    de: Dieser schwarze Jäger steckt unter Steinen und Holz und hält Beute mit Haftpolstern fest. Die Männchen fliegen ans Licht, die Weibchen haben oft nur Flügelstummel.
  mark:
    en: Black, with short, thick front legs; sometimes red-edged
    fr: Noire, pattes avant courtes et épaisses ; parfois bord rouge
    es: Negra, patas delanteras cortas y gruesas; a veces borde rojo
    de: Schwarz, kurze dicke Vorderbeine; manchmal rot gerandet
  look: sturdy black assassin bug with thick front legs, sometimes red-edged or short-winged

Microtomus purcis:
  regions: [eastern-north-america]

Nagusta goedelii:
  regions: [europe, north-africa-middle-east]

Oncerotrachelus acuminatus:
  regions: [eastern-north-america]
  look: small hairy yellowish assassin bug with a dark stripe down its back

Oncocephalus geniculatus:
  regions: [eastern-north-america]

Panstrongylus:
  phrase:
    en: a kissing bug
    fr: un triatome
    es: una vinchuca o chinche besucona
    de: eine Kusswanze
  regions: [central-america, south-america]
  habitats: [tropical-forests, houses]
  danger: dangerous
  dangerNote:
    en: Its droppings can pass on Chagas disease, so never touch or squash it. Wash a bite without scratching and tell an adult, who should call a doctor; get help at once if breathing is hard.
    fr: 'Ses crottes peuvent transmettre la maladie de Chagas : ne le touche pas et ne l''écrase pas. Lave la piqûre sans gratter et préviens un adulte, qui appellera un médecin ; appelle vite les secours si tu respires mal.'
    es: 'Sus heces pueden transmitir la enfermedad de Chagas: no la toques ni la aplastes. Lava la picadura sin rascarte y avisa a un adulto para que consulte al médico; pide ayuda enseguida si te cuesta respirar.'
    de: Ihr Kot kann die Chagas-Krankheit übertragen, also nie anfassen oder zerdrücken. Wasch den Stich, ohne zu kratzen, und sag es einem Erwachsenen, der einen Arzt fragt; hol bei Atemnot sofort Hilfe.

Panstrongylus geniculatus:
  size: [22, 30]
  colours: [brown, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests, houses]
  rarity: 3
  behaviour:
    en: It usually hides in armadillo burrows and drinks the owners' blood. At night, lamps draw the adults into houses.
    fr: Elle se cache d'ordinaire dans les terriers des tatous, dont elle boit le sang. La nuit, les lampes attirent les adultes dans les maisons.
    es: Suele esconderse en las madrigueras de los armadillos y bebe su sangre. De noche, las luces atraen a los adultos a las casas.
    de: Meist versteckt sie sich in Gürteltierbauen und saugt das Blut der Bewohner. Nachts locken Lampen die erwachsenen Wanzen in Häuser.
  mark:
    en: Tan, with dark knees and chequered edges
    fr: Beige, genoux sombres, bords en damier
    es: Canela, con rodillas oscuras y bordes a cuadros
    de: Hellbraun, dunkle Knie, gewürfelter Rand
  look: large flat tan cone-headed bug with black thorax marks, dark knees and chequered edges

Panstrongylus megistus:
  size: [26, 38]
  colours: [black, red]
  regions: [south-america]
  habitats: [tropical-forests, houses]
  rarity: 3
  behaviour:
    en: It lives in the damp forests of Brazil, often in opossum nests, and also moves into houses. In 1909 Carlos Chagas found in this bug the germ of the disease named after him.
    fr: Elle vit dans les forêts humides du Brésil, souvent dans les nids d'opossums, et s'installe aussi dans les maisons. En 1909, Carlos Chagas a décrit le microbe qu'elle transmet.
    es: Vive en los bosques húmedos de Brasil, a menudo en nidos de zarigüeyas, y también entra en las casas. En 1909, Carlos Chagas describió el microbio que transmite.
    de: Sie lebt in Brasiliens feuchten Wäldern, oft in Opossumnestern, und zieht auch in Häuser. 1909 beschrieb Carlos Chagas den Erreger, den sie überträgt.
  mark:
    en: Black, with red collar spots and red-barred edges
    fr: Noire, taches rouges au col, bords barrés de rouge
    es: Negra, con manchas rojas en el cuello y los bordes
    de: Schwarz, rote Halsflecken, rot gebänderter Rand
  look: large flat black cone-headed bug with red marks on thorax and red-barred abdomen edges

Peirates:
  size: [10, 14]
  colours: [red, black]
  regions: [europe, north-africa-middle-east]

Peirates hybridus:
  regions: [europe, north-africa-middle-east]

Peirates stridulus:
  regions: [europe, north-africa-middle-east]

Phymata:
  size: [6, 12]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Phymata americana:
  name:
    en: null
  size: [7, 11]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows]
  danger: caution
  behaviour:
    en: Knobbly and yellow, it sits unseen on goldenrod. With its hooked front legs it grabs bees and butterflies far bigger than itself.
    fr: Jaune et bosselée, elle passe inaperçue sur la verge d'or. Avec ses pattes avant crochues, elle saisit des abeilles et des papillons bien plus gros qu'elle.
    es: Amarilla y rugosa, pasa inadvertida en la vara de oro. Con sus patas en gancho atrapa abejas y mariposas mucho mayores que ella.
    de: Gelb und höckerig sitzt sie unbemerkt auf Goldruten. Mit ihren Fangbeinen packt sie Bienen und Falter, die viel größer sind als sie.
  mark:
    en: Jagged yellow body with a dark band and thick arms
    fr: Corps jaune anguleux à bande sombre, gros bras
    es: Cuerpo amarillo anguloso con banda oscura y brazos gruesos
    de: Kantiger gelber Körper, dunkle Binde, dicke Fangarme
  look: chunky jagged yellow and dark brown bug with thick grasping forelegs, in flowers

Phymata crassipes:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small angular red-brown ambush bug with flared abdomen and thick grasping forelegs

Phymata fasciata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: jagged yellow ambush bug with a brown band across its flared abdomen

Phymata pacifica:
  regions: [western-north-america]
  look: small angular cream and brown ambush bug with thick hooked forelegs

Phymata pennsylvanica:
  regions: [eastern-north-america]
  look: chunky jagged yellow and dark brown ambush bug with dark crossband and hooked forelegs

Pristhesancus plagipennis:
  regions: [australia]
  rarity: 2
  look: large downy brown assassin bug with upturned abdomen edges and a curved beak

Pselliopus:
  size: [11, 15]
  colours: [orange, black]
  regions: [eastern-north-america]

Pselliopus barberi:
  size: [12, 15]
  colours: [orange, black]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: This orange hunter has black rings on its legs, like striped socks. Adults spend the winter in groups under loose bark.
    fr: Ce chasseur orange a des anneaux noirs aux pattes, comme des chaussettes rayées. Les adultes passent l'hiver en groupe sous les écorces.
    es: Este cazador naranja tiene anillos negros en las patas, como calcetines de rayas. Los adultos pasan el invierno en grupo bajo la corteza suelta.
    de: Dieser orange Jäger hat schwarze Ringe an den Beinen wie Ringelsocken. Die Erwachsenen überwintern in Gruppen unter loser Rinde.
  mark:
    en: Bright orange with black-ringed legs
    fr: Orange vif, pattes annelées de noir
    es: Naranja vivo con anillos negros en las patas
    de: Leuchtend orange mit schwarz geringelten Beinen
  look: bright orange assassin bug with black-ringed legs and antennae

Pselliopus cinctus:
  regions: [eastern-north-america]
  look: dull orange assassin bug with black and white ringed legs and antennae

Pygolampis pectoralis:
  regions: [eastern-north-america]
  look: long narrow dull brown assassin bug with thick forward-pointing antenna bases

Rasahus:
  size: [16, 23]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Rasahus biguttatus:
  regions: [western-north-america, eastern-north-america, central-america]

Rasahus hamatus:
  size: [16, 20]
  colours: [black, orange, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [under-stones, fields]
  danger: caution
  behaviour:
    en: A round yellow spot shines on its dark folded wings. It hides under stones by day, runs down insects at night, and often comes to lamps.
    fr: Une tache jaune et ronde brille sur ses ailes sombres. Il se cache le jour sous les pierres, poursuit les insectes la nuit et vient souvent aux lampes.
    es: Una mancha amarilla redonda destaca en sus alas oscuras. De día se oculta bajo piedras, de noche persigue insectos y suele acudir a las luces.
    de: Auf ihren dunklen Flügeln leuchtet ein runder gelber Fleck. Tagsüber steckt sie unter Steinen, nachts jagt sie Insekten und kommt oft ans Licht.
  mark:
    en: One round yellow spot on the dark wingtips
    fr: Un rond jaune sur le bout sombre des ailes
    es: Una mancha amarilla redonda en el final oscuro de las alas
    de: Ein runder gelber Fleck auf den dunklen Flügelenden
  look: dark assassin bug with orange-brown wing bases and one round yellow spot

Rasahus thoracicus:
  regions: [western-north-america, central-america]
  look: amber and black assassin bug with a round orange spot on its dark wings

Reduvius personatus:
  name:
    fr: Réduve masqué
    es: Chinche enmascarada
    de: Staubwanze
  size: [15, 22]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [houses]
  danger: caution
  behaviour:
    en: At night it hunts small insects, even bed bugs, in attics and sheds. Its young cover themselves in dust as a disguise. They look like bits of fluff with legs.
    fr: La nuit, il chasse de petits insectes, même des punaises de lit, dans les greniers et les remises. Ses larves se déguisent en se couvrant de poussière. On dirait des moutons de poussière à pattes.
    es: De noche caza insectos pequeños, incluso chinches de cama, en desvanes y cobertizos. Sus crías se disfrazan cubriéndose de polvo. Parecen pelusas con patas.
    de: Nachts jagt sie auf Dachböden und in Schuppen kleine Insekten, sogar Bettwanzen. Ihre Larven tarnen sich mit Staub. Sie sehen aus wie Fusseln mit Beinen.
  mark:
    en: Plain brown-black, with a short head and curved beak
    fr: Brun-noir uni, tête courte, bec courbe
    es: Pardo negruzco liso, con cabeza corta y pico curvo
    de: Einfarbig braunschwarz, kurzer Kopf, gebogener Rüssel
  look: uniformly dark brown-black assassin bug with a small head and short beak
  larvaLook: nymph completely coated in grey dust, lint or sand

Repipta taurus:
  size: [11, 14]
  colours: [red, black]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This slim red and black hunter has two spines on its head, like a bull's horns. It stalks small insects on leaves.
    fr: Ce mince chasseur rouge et noir a deux épines sur la tête, comme des cornes de taureau. Il traque de petits insectes sur les feuilles.
    es: Este esbelto cazador rojo y negro tiene dos espinas en la cabeza, como cuernos de toro. Acecha a insectos pequeños en las hojas.
    de: Dieser schlanke rot-schwarze Jäger hat zwei Dornen auf dem Kopf wie Stierhörner. Auf Blättern beschleicht er kleine Insekten.
  mark:
    en: Red with black wings, two horns and long back spines
    fr: Rouge à ailes noires, deux cornes, longues épines au dos
    es: Roja de alas negras, con dos cuernos y espinas largas
    de: Rot mit schwarzen Flügeln, zwei Hörnern und langen Dornen
  look: slender red assassin bug with black wings and legs, horns and long thorax spines

Rhiginia cinctiventris:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stout assassin bug with red head and thorax, black wings and red-edged abdomen

Rhiginia cruciata:
  regions: [eastern-north-america]
  look: stout red assassin bug with black wings and a dark cross-grooved thorax mark

Rhodnius:
  phrase:
    en: a kissing bug
    fr: un triatome
    es: una chinche besucona
    de: eine Kusswanze
  size: [17, 22]
  colours: [brown]
  regions: [central-america, south-america]
  danger: dangerous
  dangerNote:
    en: It drinks blood, and its droppings can pass on Chagas disease. Do not touch it; wash a bite without scratching and tell an adult, who should call a doctor.
    fr: Il boit du sang, et ses crottes peuvent transmettre la maladie de Chagas. N'y touche pas ; lave la piqûre sans gratter et préviens un adulte, qui appellera un médecin.
    es: Bebe sangre, y sus heces pueden transmitir la enfermedad de Chagas. No la toques; lava la picadura sin rascarte y avisa a un adulto para que consulte al médico.
    de: Sie saugt Blut, und ihr Kot kann die Chagas-Krankheit übertragen. Fass sie nicht an; wasch einen Stich, ohne zu kratzen, und sag es einem Erwachsenen, der einen Arzt fragt.
  look: light brown bug with pale lines and a very long narrow head
  larvaLook: flat pear-shaped mottled brown wingless nymph with a very long head

Rhodnius prolixus:
  name:
    es: Chipo
  size: [17, 22]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests, houses]
  danger: dangerous
  behaviour:
    en: This night-time blood drinker lives in palm trees and palm-leaf roofs. A young one can swallow up to ten times its own weight in one meal.
    fr: Ce buveur de sang nocturne vit dans les palmiers et les toits de palmes. Un jeune peut avaler jusqu'à dix fois son poids en un seul repas.
    es: Esta bebedora nocturna de sangre vive en palmeras y techos de palma. Una cría puede tragar hasta diez veces su peso en una sola comida.
    de: Diese nächtliche Blutsaugerin lebt in Palmen und Palmblattdächern. Eine Larve kann bei einer Mahlzeit bis zum Zehnfachen ihres Gewichts trinken.
  mark:
    en: Brown with pale lines, feelers near the long head's tip
    fr: Brune à lignes pâles, antennes au bout de la longue tête
    es: Parda con líneas claras, antenas al final de la larga cabeza
    de: Braun mit hellen Linien, Fühler vorn am langen Kopf
  look: light brown kissing bug with pale lines and a very long narrow head

Rhynocoris:
  size: [10, 18]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Rhynocoris annulatus:
  regions: [europe, northern-asia]

Rhynocoris erythropus:
  regions: [europe, north-africa-middle-east]

Rhynocoris iracundus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: red and black assassin bug with chequered abdomen edges and red-banded legs

Rhynocoris punctiventris:
  regions: [europe, north-africa-middle-east]

Rhynocoris ventralis:
  regions: [western-north-america, eastern-north-america]
  look: black assassin bug with reddish wings and red-barred abdomen edges

Rocconota annulicornis:
  regions: [eastern-north-america, central-america]
  look: slender brown assassin bug with four thorax spines and long banded antennae

Sclomina erinacea:
  regions: [southern-asia]

Sinea:
  size: [11, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Sinea diadema:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: brown assassin bug with spiny head and forelegs and wavy-edged abdomen

Sinea spinipes:
  regions: [eastern-north-america, central-america]
  look: brown assassin bug with spiny front legs, bumpy thorax and pale-marked flared abdomen

Sirthenea carinata:
  regions: [eastern-north-america, central-america]

Sphedanolestes impressicollis:
  regions: [northern-asia, southern-asia]

Stenopoda spinulosa:
  regions: [eastern-north-america, central-america]

Sycanus croceovittatus:
  regions: [southern-asia]

Tegea atropicta:
  regions: [australia]

Triatoma:
  name:
    en: Kissing bugs
    fr: Triatomes
    es: Chinches besuconas
    de: Kusswanzen
  phrase:
    en: a kissing bug
    fr: un triatome
    es: una vinchuca o chinche besucona
    de: eine Kusswanze
  size: [13, 35]
  colours: [black, brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, houses, woods]
  danger: dangerous
  dangerNote:
    en: Its droppings can pass on Chagas disease, so never touch or squash it. Wash a bite without scratching and tell an adult, who should call a doctor; get help at once if breathing is hard.
    fr: 'Ses crottes peuvent transmettre la maladie de Chagas : ne le touche pas et ne l''écrase pas. Lave la piqûre sans gratter et préviens un adulte, qui appellera un médecin ; appelle vite les secours si tu respires mal.'
    es: 'Sus heces pueden transmitir la enfermedad de Chagas: no la toques ni la aplastes. Lava la picadura sin rascarte y avisa a un adulto para que consulte al médico; pide ayuda enseguida si te cuesta respirar.'
    de: Ihr Kot kann die Chagas-Krankheit übertragen, also nie anfassen oder zerdrücken. Wasch den Stich, ohne zu kratzen, und sag es einem Erwachsenen, der einen Arzt fragt; hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Kissing bugs hide by day in animal nests and cracks in walls. At night they drink the blood of sleeping animals and people. They find them by their warmth and breath.
    fr: Les triatomes se cachent le jour dans les nids d'animaux et les fissures des murs. La nuit, ils boivent le sang des animaux et des gens endormis. Ils les trouvent grâce à leur chaleur et à leur souffle.
    es: Estas chinches se esconden de día en nidos de animales y grietas de las paredes. De noche beben la sangre de animales y personas dormidas. Los encuentran por su calor y su aliento.
    de: Diese Wanzen verstecken sich tagsüber in Tiernestern und Mauerritzen. Nachts saugen sie Blut an schlafenden Tieren und Menschen. Sie finden sie durch deren Wärme und Atem.
  look: flat dark bug with a cone-shaped head and orange or yellow striped edges
  larvaLook: flat pear-shaped wingless brown nymph with a long cone-shaped head

Triatoma dimidiata:
  name:
    en: null
    es: Chinche picuda
  size: [24, 35]
  colours: [black, yellow, orange]
  regions: [central-america, south-america]
  habitats: [houses, tropical-forests, caves]
  rarity: 2
  danger: dangerous
  behaviour:
    en: It is the main carrier of Chagas disease in Central America, living in caves and forests as well as houses. The young hide by covering themselves with dust.
    fr: C'est le principal vecteur de la maladie de Chagas en Amérique centrale, dans les grottes et les forêts comme dans les maisons. Les jeunes se cachent en se couvrant de poussière.
    es: Es la principal transmisora del mal de Chagas en Centroamérica, y vive en cuevas, bosques y casas. Las crías se camuflan cubriéndose de polvo.
    de: Sie ist in Mittelamerika die Hauptüberträgerin der Chagas-Krankheit und lebt in Höhlen, Wäldern und Häusern. Die Jungen tarnen sich mit Staub.
  mark:
    en: Yellow-orange wings with black spots, and barred edges
    fr: Ailes jaune orangé à taches noires, bords barrés
    es: Alas anaranjadas con manchas negras y bordes con barras
    de: Gelborange Flügel mit schwarzen Flecken, gebänderter Rand
  look: large cone-headed bug with yellow-orange wings, black spots and barred edges

Triatoma gerstaeckeri:
  size: [23, 29]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, houses]
  danger: dangerous
  behaviour:
    en: This is the kissing bug most often found in Texas. It lives in woodrat nests and dog kennels, and flies to porch lights on summer nights.
    fr: C'est le triatome que l'on trouve le plus souvent au Texas. Il vit dans les nids de rats des bois et les chenils, et vole vers les lampes les nuits d'été.
    es: Es la chinche besucona más frecuente en Texas. Vive en nidos de ratas de campo y en perreras, y vuela a las luces en las noches de verano.
    de: Sie ist die Raubwanze ihrer Gruppe, die man in Texas am häufigsten findet. Sie lebt in Buschrattennestern und Hundezwingern und fliegt in Sommernächten ans Licht.
  mark:
    en: Black and cone-headed, with thin yellow bars along the edges
    fr: Noire, tête en cône, fines barres jaunes aux bords
    es: Negra, cabeza cónica, finas barras amarillas en los bordes
    de: Schwarz, Kegelkopf, dünne gelbe Striche am Rand
  look: long flat black cone-headed bug with narrow yellow bars on the abdomen edge

Triatoma infestans:
  name:
    en: Vinchuca
    es: Vinchuca
  size: [21, 29]
  colours: [black, yellow]
  regions: [south-america]
  habitats: [houses, scrub]
  danger: dangerous
  behaviour:
    en: It lives in the cracks of mud walls, thatched roofs and hen houses, and drinks blood at night. It is the main carrier of Chagas disease in southern South America. Smooth, plastered walls leave it nowhere to hide.
    fr: Il vit dans les fissures des murs de terre, les toits de chaume et les poulaillers, et boit du sang la nuit. C'est le principal porteur de la maladie de Chagas dans le sud de l'Amérique du Sud. Des murs bien lisses le privent de cachettes.
    es: Vive en grietas de paredes de adobe, techos de paja y gallineros, y bebe sangre de noche. Es la principal transmisora del Chagas en el sur de Sudamérica. Las paredes lisas la dejan sin escondites.
    de: Sie lebt in Lehmwänden, Strohdächern und Hühnerställen und saugt nachts Blut. Im Süden Südamerikas ist sie die wichtigste Überträgerin der Chagas-Krankheit. Glatt verputzte Wände nehmen ihr die Verstecke.
  mark:
    en: Dark, with yellow-barred edges and yellow leg bases
    fr: Sombre, bords barrés de jaune, base des pattes jaune
    es: Oscura, con barras amarillas al borde y base de patas amarilla
    de: Dunkel, gelb gebänderter Rand, gelbe Beinansätze
  look: dark cone-headed bug with yellow-barred abdomen edges and yellow leg bases

Triatoma protracta:
  size: [13, 23]
  colours: [black, brown]
  regions: [western-north-america, central-america]
  habitats: [scrub, deserts]
  rarity: 3
  danger: dangerous
  behaviour:
    en: This plain black bug shares the stick nests of woodrats in California and nearby deserts. Its bite is painless, but some people are badly allergic to it.
    fr: Cette punaise toute noire partage les nids de brindilles des rats des bois, en Californie et dans les déserts voisins. Sa piqûre est indolore, mais certains y sont très allergiques.
    es: Esta chinche negra comparte los nidos de ramitas de las ratas de campo en California y los desiertos cercanos. Su picadura no duele, pero hay gente muy alérgica a ella.
    de: Diese ganz schwarze Wanze bewohnt die Reisignester von Buschratten in Kalifornien und nahen Wüsten. Ihr Stich tut nicht weh, doch manche Menschen reagieren stark allergisch.
  mark:
    en: Plain brown-black and flat, with a long cone-shaped head
    fr: Plate, brun-noir uni, longue tête en cône
    es: Plana, pardo negruzco liso, con larga cabeza cónica
    de: Flach, einfarbig braunschwarz, langer Kegelkopf
  look: flat plain brown-black bug with a cone-shaped head and thin straight beak

Triatoma rubida:
  size: [15, 23]
  colours: [brown, black, red]
  regions: [western-north-america, central-america]
  habitats: [deserts, houses]
  danger: dangerous
  behaviour:
    en: It lives with packrats in the Sonoran Desert. In the hot weeks before the summer rains, the adults fly at dusk and end up at lighted houses.
    fr: Elle vit avec les rats des bois dans le désert de Sonora. Pendant les semaines chaudes avant les pluies d'été, les adultes s'envolent le soir vers les maisons éclairées.
    es: Vive con las ratas de campo en el desierto de Sonora. En las semanas calurosas antes de las lluvias, los adultos vuelan al anochecer hacia las casas iluminadas.
    de: Sie lebt bei Buschratten in der Sonora-Wüste. In den heißen Wochen vor dem Sommerregen fliegt sie abends los und landet an beleuchteten Häusern.
  mark:
    en: Dark and cone-headed, with an unbroken reddish rim
    fr: Sombre, tête en cône, bord rougeâtre continu
    es: Oscura, de cabeza cónica, con borde rojizo continuo
    de: Dunkel, Kegelkopf, durchgehender rötlicher Rand
  look: dark brown cone-headed bug with a continuous reddish rim round the abdomen

Triatoma sanguisuga:
  name:
    en: Eastern Bloodsucking Conenose
  size: [16, 23]
  colours: [black, orange, red]
  regions: [eastern-north-america]
  habitats: [woods, houses]
  danger: dangerous
  behaviour:
    en: In the woods of the south-eastern United States, it hides in hollow trees near raccoons and opossums. It even drinks the blood of tree frogs.
    fr: Dans les bois du sud-est des États-Unis, elle se cache dans les arbres creux près des ratons laveurs et des opossums. Elle boit même le sang des rainettes.
    es: En los bosques del sureste de Estados Unidos se oculta en árboles huecos, cerca de mapaches y zarigüeyas. Bebe incluso sangre de ranas arborícolas.
    de: In den Wäldern im Südosten der USA versteckt sie sich in hohlen Bäumen bei Waschbären und Opossums. Sie saugt sogar an Laubfröschen.
  mark:
    en: Black and cone-headed, with orange-red bars along the edges
    fr: Noire, tête en cône, barres rouge orangé aux bords
    es: Negra, cabeza cónica, barras rojizas en los bordes
    de: Schwarz, Kegelkopf, orangerote Balken am Rand
  look: flat black cone-headed bug with red-orange bars round the abdomen edge

Velinus nodipes:
  regions: [northern-asia]

Zelus:
  size: [10, 21]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, new-zealand-pacific]

Zelus armillatus:
  regions: [south-america]

Zelus cervicalis:
  regions: [eastern-north-america, central-america]
  look: very slender brown or reddish assassin bug with long thin legs and narrow head

Zelus grassans:
  regions: [central-america]

Zelus leucogrammus:
  regions: [south-america]

Zelus longipes:
  size: [14, 19]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: caution
  behaviour:
    en: 'Do not mix it up with the seed-eating milkweed bugs: this one is a hunter. It lurks in warm gardens and catches flies and caterpillars on its long, sticky front legs.'
    fr: 'Ne le confonds pas avec les punaises de l''asclépiade, qui mangent des graines : lui est un chasseur. Tapi dans les jardins chauds, il prend mouches et chenilles avec ses longues pattes collantes.'
    es: 'No la confundas con las chinches del algodoncillo, que comen semillas: esta es cazadora. Acecha en jardines cálidos y atrapa moscas y orugas con sus largas patas pegajosas.'
    de: 'Verwechsle sie nicht mit den Seidenpflanzenwanzen, die Samen fressen: Sie ist eine Jägerin. In warmen Gärten fängt sie Fliegen und Raupen mit ihren langen, klebrigen Vorderbeinen.'
  mark:
    en: Slim, orange and black, with very long black legs
    fr: Fine, orange et noire, très longues pattes noires
    es: Fina, naranja y negra, con patas negras muy largas
    de: Schlank, orange-schwarz, sehr lange schwarze Beine
  look: slender orange and black assassin bug with very long black legs
  larvaLook: orange wingless nymph with very long black legs and white dots

Zelus luridus:
  size: [12, 18]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: caution
  behaviour:
    en: It waits on a tree leaf with its front legs held up. They are coated in a glue that it makes itself. Any small fly that brushes against them is stuck.
    fr: Il attend sur une feuille d'arbre, les pattes avant levées. Elles sont enduites d'une colle qu'il fabrique lui-même. Le moucheron qui les frôle reste pris.
    es: Espera en la hoja de un árbol con las patas delanteras en alto. Las lleva untadas de un pegamento que fabrica ella misma. La mosquita que las roza se queda pegada.
    de: Mit erhobenen Vorderbeinen wartet sie auf einem Baumblatt. Die Beine sind mit selbst gemachtem Leim bestrichen. Jede kleine Fliege, die sie streift, klebt fest.
  mark:
    en: Slim and green, with a small spine on each shoulder
    fr: Fine et verte, une petite épine à chaque épaule
    es: Fina y verde, con una espinita en cada hombro
    de: Schlank und grün, ein kleiner Dorn an jeder Schulter
  look: slender pale green assassin bug with brownish wings and small shoulder spines
  larvaLook: very slender bright green nymph with red eyes and long thin legs

Zelus renardii:
  size: [10, 15]
  colours: [green, brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: caution
  behaviour:
    en: Gardens and orchards are its hunting ground for leafhoppers and aphids. Its newly hatched young smear their legs with glue from their own egg cluster. From America it has travelled to the Mediterranean.
    fr: Il chasse cicadelles et pucerons dans les jardins et les vergers. À peine nés, ses petits s'enduisent les pattes de la colle qui entoure leurs œufs. Parti d'Amérique, il a gagné la Méditerranée.
    es: Caza chicharritas y pulgones en jardines y huertos. Sus crías recién nacidas se untan las patas con el pegamento que cubre los huevos. Desde América ha llegado al Mediterráneo.
    de: In Gärten und Obsthainen jagt sie Zikaden und Blattläuse. Frisch geschlüpft bestreichen die Jungen ihre Beine mit Leim vom eigenen Gelege. Aus Amerika ist sie bis ans Mittelmeer gereist.
  mark:
    en: Slim and yellow-green, with red-brown wings
    fr: Fine, vert-jaune, ailes brun-roux
    es: Fina, verde amarillenta, con alas rojizas
    de: Schlank, gelbgrün, mit rotbraunen Flügeln
  look: slender yellow-green assassin bug with reddish-brown wings and long legs

Zelus tetracanthus:
  size: [11, 16]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows, scrub]
  danger: caution
  behaviour:
    en: A row of four little spikes crosses its grey-brown shoulders. It catches small insects with front legs coated in its own glue.
    fr: Une rangée de quatre petites pointes barre ses épaules gris-brun. Il attrape de petits insectes avec ses pattes avant enduites de sa propre colle.
    es: Una fila de cuatro púas cruza sus hombros pardos. Atrapa insectos pequeños con las patas delanteras, cubiertas de su propio pegamento.
    de: Quer über ihre graubraunen Schultern stehen vier kleine Dornen. Sie fängt kleine Insekten mit Vorderbeinen, die mit eigenem Leim überzogen sind.
  mark:
    en: A row of four small spines across the shoulders
    fr: Un rang de quatre petites épines sur les épaules
    es: Una fila de cuatro espinitas sobre los hombros
    de: Vier kleine Dornen quer über den Schultern
  look: slender grey-brown assassin bug with four small spines across the thorax
