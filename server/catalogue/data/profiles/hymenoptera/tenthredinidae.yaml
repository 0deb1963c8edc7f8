# Model-written. See docs/catalogue.md.
Tenthredinidae:
  name:
    en: Common sawflies
    fr: Tenthrèdes
    es: Moscas de sierra
    de: Echte Blattwespen
  phrase:
    en: a sawfly
    fr: une tenthrède
    es: una mosca de sierra
    de: eine Blattwespe
  size: [3, 15]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: harmless
  dangerNote:
    en: Sawflies cannot sting, even those that look like wasps. If you are not sure which it is, just watch.
    fr: Les tenthrèdes ne piquent pas, même celles qui ressemblent à des guêpes. Dans le doute, contente-toi de regarder.
    es: Las moscas de sierra no pican, ni siquiera las que parecen avispas. Si tienes dudas, solo mira.
    de: Blattwespen können nicht stechen, auch wenn manche wie Wespen aussehen. Wenn du unsicher bist, schau nur zu.
  behaviour:
    en: Sawflies are relatives of wasps with no narrow waist. The female has a tiny saw for cutting slits in plants, where she lays her eggs. The larvae eat leaves, and many look like caterpillars with extra legs.
    fr: Les tenthrèdes sont des cousines des guêpes, sans taille fine. La femelle possède une petite scie pour entailler les plantes et y pondre. Les larves mangent des feuilles, et beaucoup ressemblent à des chenilles avec des pattes en plus.
    es: Las moscas de sierra son parientes de las avispas, sin cintura estrecha. La hembra tiene una sierrita para hacer cortes en las plantas y poner allí sus huevos. Las larvas comen hojas y muchas parecen orugas con patas de más.
    de: Blattwespen sind Verwandte der Wespen ohne Wespentaille. Das Weibchen ritzt mit einer winzigen Säge Pflanzen an und legt die Eier hinein. Die Larven fressen Blätter, und viele sehen aus wie Raupen mit zusätzlichen Beinen.
  look: soft-bodied wasp-like insect with no waist and thread-like antennae, black, green or orange
  larvaLook: smooth caterpillar-like larva with round head and many belly legs, curled on a leaf edge

Aglaostigma aucupariae:
  regions: [europe, northern-asia]
  look: small black sawfly with a red abdominal belt and pale collar edges

Aglaostigma fulvipes:
  regions: [europe, northern-asia]
  look: slender black sawfly with a broad red belt and orange legs

Allantus cinctus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: slim glossy black sawfly with a white abdominal band and reddish shins

Athalia rosae:
  name:
    en: Turnip Sawfly
    fr: Tenthrède de la rave
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plump orange sawfly with a black head, black shoulder patches and black wing edges

Caliroa cerasi:
  name:
    fr: Tenthrède limace
    es: Babosita del peral
    de: Schwarze Kirschblattwespe
  size: [4, 6]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Its larva covers itself in dark slime and looks just like a little slug. It scrapes the green from cherry and pear leaves, leaving brown lace. The adult is a small, glossy black sawfly.
    fr: Sa larve s'enduit de bave sombre et ressemble à une petite limace. Elle racle les feuilles de cerisier et de poirier, ne laissant qu'une dentelle brune. L'adulte est une petite tenthrède noir brillant.
    es: Su larva se cubre de baba oscura y parece una babosa pequeña. Raspa las hojas de cerezos y perales y deja un encaje pardo. El adulto es pequeño y de un negro brillante.
    de: Ihre Larve hüllt sich in dunklen Schleim und sieht aus wie eine kleine Nacktschnecke. Sie schabt das Grün von Kirsch- und Birnblättern, bis braune Spitze bleibt. Die Blattwespe selbst ist klein und glänzend schwarz.
  larvaLook: small slimy black or olive slug-like larva, swollen at the front, on a leaf
  look: small stubby glossy black sawfly with lightly smoky wings

Cladius:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cladius grandis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cladius pectinicornis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small black sawfly with whitish shins, males with comb-like antennae

Eriocampa juglandis:
  regions: [eastern-north-america]

Eriocampa ovata:
  regions: [western-north-america, eastern-north-america, europe]
  look: stout black sawfly with a bright red patch on top of the thorax

Eutomostethus ephippium:
  regions: [eastern-north-america, europe]
  look: small stubby black sawfly with a red thorax and smoky wings

Euura:
  size: [3, 10]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Euura pavida:
  regions: [europe]
  look: small sawfly with a black head and thorax and orange abdomen and legs

Euura ribesii:
  name:
    fr: Tenthrède du groseillier
    de: Gelbe Stachelbeerblattwespe
  size: [5, 8]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: The spotted green larvae feed on gooseberry and currant leaves. They start deep inside the bush, where nobody notices. A few days later, only bare twigs and berries may be left.
    fr: Ses larves vertes à points noirs mangent les feuilles des groseilliers. Elles commencent au cœur du buisson, où personne ne les voit. Quelques jours plus tard, il ne reste parfois que les branches et les baies.
    es: Sus larvas verdes con puntos comen hojas de grosellero. Empiezan en el centro del arbusto, donde nadie las ve. A los pocos días pueden quedar solo ramas y bayas.
    de: Die grünen, gepunkteten Larven fressen Stachel- und Johannisbeerblätter. Sie beginnen tief im Strauch, wo es niemand merkt. Wenige Tage später sind manchmal nur noch Zweige und Beeren übrig.
  larvaLook: pale green black-spotted larva with a black head, on gooseberry leaves
  look: small yellow-orange sawfly with a black head, black thorax patches and clear wings

Euura salicis:
  look: plump yellow-orange sawfly with a black head and black-topped thorax

Euura tibialis:
  regions: [eastern-north-america, europe]

Hemichroa crocea:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: bright orange sawfly with black antennae and smoky tinted wings

Macrophya:
  size: [7, 13]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Macrophya annulata:
  regions: [europe, northern-asia]

Macrophya duodecimpunctata:
  regions: [europe, northern-asia]
  look: long-legged black sawfly with a cream thorax spot and white spots along its sides

Macrophya montana:
  regions: [europe, north-africa-middle-east]
  look: black sawfly with yellow collar, broken yellow abdominal bands and yellow and black legs

Macrophya punctumalbum:
  regions: [western-north-america, eastern-north-america, europe]
  look: black sawfly with bright red hind thighs and white side spots

Metallus lanceolatus:
  regions: [western-north-america, eastern-north-america, europe]

Monostegia abdominalis:
  regions: [eastern-north-america, europe]

Nematus septentrionalis:
  regions: [europe]
  look: black sawfly with a red belt and flattened paddle-like hind legs with white bases

Pachyprotasis rapae:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: slender long-legged black sawfly with intricate white markings and a pale underside

Phymatocera aterrima:
  regions: [europe]

Pontania californica:
  size: [4, 6]
  colours: [black, brown]
  regions: [western-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: It makes glossy red bumps, like tiny apples, swell on the leaves of arroyo willows. A single larva eats each one from the inside.
    fr: Elle fait gonfler des boules rouges et luisantes, comme de petites pommes, sur les feuilles de saule. Une seule larve mange chacune de l'intérieur.
    es: Hace crecer bultos rojos y brillantes, como manzanitas, en las hojas de los sauces. Una sola larva se come cada uno por dentro.
    de: Sie lässt auf Weidenblättern glänzend rote Beulen wie Äpfelchen schwellen. In jeder frisst eine einzelne Larve von innen.
  mark:
    en: Glossy red balls like berries on willow leaves
    fr: Boules rouges luisantes comme des baies sur feuilles de saule
    es: Bolas rojas brillantes como bayas en hojas de sauce
    de: Glänzend rote Kugeln wie Beeren auf Weidenblättern
  look: round glossy red berry-like galls on willow leaves; small dark sawfly

Profenusa thomsoni:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny stubby black sawfly with pale legs and faintly smoky wings

Rhadinoceraea micans:
  regions: [europe]
  look: stout all-black sawfly with dark smoky wings folded flat

Rhogogaster:
  size: [9, 13]
  regions: [europe, northern-asia]

Rhogogaster chlorosoma:
  regions: [europe, northern-asia]
  look: pale green sawfly with fine black marks on its head and thorax

Rhogogaster punctulata:
  regions: [europe, northern-asia]
  look: bright green sawfly with paired tiny black dots along the abdomen

Selandria serva:
  regions: [europe, northern-asia]
  look: stubby sawfly with a black head and thorax and yellow-orange abdomen and legs

Tenthredo:
  size: [8, 15]
  regions: [europe, northern-asia]

Tenthredo amoena:
  regions: [europe]
  look: glossy black wasp-like sawfly with yellow bands, yellow legs and yellow antenna bases

Tenthredo campestris:
  regions: [europe, northern-asia]

Tenthredo crassa:
  regions: [europe]

Tenthredo ferruginea:
  regions: [europe, northern-asia]
  look: slender black and rusty red sawfly with white-tipped antennae

Tenthredo koehleri:
  regions: [europe]

Tenthredo livida:
  regions: [europe, northern-asia]
  look: slender black sawfly with white-tipped antennae, white mouth and often a reddish abdomen

Tenthredo mandibularis:
  regions: [europe]

Tenthredo mesomela:
  regions: [europe, northern-asia]
  look: sawfly with a black back and bright apple-green sides and underside

Tenthredo notha:
  regions: [europe]
  look: black sawfly with narrow yellow bands, yellow sides and short black antennae

Tenthredo scrophulariae:
  regions: [europe]
  look: wasp-like black and yellow banded sawfly with orange antennae and brown wing edges

Tenthredo temula:
  regions: [europe]
  look: glossy black sawfly with a broad bright yellow belt across its abdomen

Tenthredo vespa:
  regions: [europe, northern-asia]
  look: wasp-like black sawfly with yellow bands and a dark brown stripe along each wing

Tethida barda:
  regions: [western-north-america, eastern-north-america]
