# Model-written. See docs/catalogue.md.
Halictidae:
  name:
    en: Sweat bees
    fr: Halictes
    es: Abejas del sudor
    de: Furchenbienen
  phrase:
    en: a sweat bee
    fr: un halicte
    es: una abeja del sudor
    de: eine Furchenbiene
  size: [3, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: caution
  dangerNote:
    en: Females can sting if pressed against your skin, so let them fly off. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Les femelles peuvent piquer si on les presse contre la peau : laisse-les s''envoler. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: Las hembras pueden picar si las aprietas contra la piel, así que deja que se vayan. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen können stechen, wenn man sie auf die Haut drückt, also lass sie wegfliegen. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Most of these small bees nest in bare ground, alone or in little families. They visit all sorts of flowers, and some shine like green metal. A few land on people to lick salty sweat.
    fr: La plupart de ces petites abeilles nichent dans le sol nu, seules ou en petites familles. Elles visitent toutes sortes de fleurs, et certaines brillent comme du métal vert. Quelques-unes se posent sur nous pour lécher la sueur salée.
    es: Casi todas estas abejitas anidan en suelo desnudo, solas o en familias pequeñas. Visitan toda clase de flores y algunas brillan como metal verde. Unas pocas se posan en la gente para lamer el sudor salado.
    de: Die meisten dieser kleinen Bienen nisten in kahlem Boden, allein oder in kleinen Familien. Sie besuchen allerlei Blüten, und manche glänzen wie grünes Metall. Einige landen auf Menschen, um salzigen Schweiß zu lecken.
  look: small slender bee, metallic green or dark with pale abdominal bands, on a flower

Agapostemon:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america, central-america]

Agapostemon melliventris:
  regions: [western-north-america, central-america]

Agapostemon sericeus:
  regions: [eastern-north-america]
  rarity: 2
  look: bright metallic green bee, males with a black and yellow striped abdomen

Agapostemon splendens:
  size: [10, 13]
  colours: [green, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, dry-grassland]
  danger: caution
  behaviour:
    en: This bee digs deep burrows in sandy places. Females are green all over, while males seem to wear yellow and black striped trousers.
    fr: Cette abeille creuse de profonds terriers dans le sable. Les femelles sont toutes vertes, et les mâles semblent porter un pantalon rayé jaune et noir.
    es: Esta abeja cava túneles hondos en lugares arenosos. Las hembras son todas verdes y los machos parecen llevar pantalones de rayas amarillas y negras.
    de: Diese Biene gräbt tiefe Gänge in Sandboden. Die Weibchen sind ganz grün, die Männchen tragen scheinbar gelb-schwarz gestreifte Hosen.
  mark:
    en: Shiny green with smoky brown wings
    fr: Vert brillant, ailes brun fumé
    es: Verde brillante con alas pardas ahumadas
    de: Glänzend grün mit rauchbraunen Flügeln
  look: metallic green bee with brownish wings; male with yellow and black striped abdomen
  forms:
    female: bee shining metallic green all over, with brownish wings and hairy hind legs
    male: bee with metallic green head and thorax, yellow legs and yellow and black striped abdomen

Agapostemon texanus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  mark:
    en: 'Female: shiny green all over, with nearly clear wings'
    fr: 'Femelle : toute vert brillant, ailes presque claires'
    es: 'Hembra: toda verde brillante, alas casi transparentes'
    de: 'Weibchen: ganz glänzend grün, fast klare Flügel'
  look: brilliant metallic green to blue-green bee, males with yellow-banded abdomen and yellow legs

Agapostemon virescens:
  size: [10, 12]
  colours: [green, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Green in front and striped behind, it sparkles on summer flowers. Many females share one entrance in the ground, but each has her own rooms, as in a block of flats.
    fr: Verte devant et rayée derrière, cette abeille étincelle sur les fleurs d'été. Plusieurs femelles partagent une entrée dans le sol, mais chacune a ses pièces, comme dans un immeuble.
    es: Verde por delante y rayada por detrás, reluce en las flores de verano. Muchas hembras comparten una entrada en el suelo, pero cada una tiene sus cuartos, como en un edificio.
    de: Vorn grün und hinten gestreift funkelt sie auf Sommerblumen. Viele Weibchen teilen sich einen Eingang im Boden, doch jedes hat eigene Zimmer wie in einem Wohnblock.
  mark:
    en: 'Female: green front, black and white striped rear'
    fr: 'Femelle : avant vert, arrière rayé noir et blanc'
    es: 'Hembra: verde delante, abdomen a rayas blancas y negras'
    de: 'Weibchen: vorn grün, hinten schwarz-weiß gestreift'
  look: bee with brilliant metallic green head and thorax and a black and white striped abdomen
  forms:
    female: bee with metallic green head and thorax and a black abdomen with white bands
    male: slim bee with metallic green thorax, long antennae and yellow and black striped abdomen

Augochlora pura:
  size: [7, 9]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: caution
  behaviour:
    en: Shining like an emerald, this bee visits flowers near woods. She builds her nurseries inside soft, rotting logs, and young females spend the winter there too.
    fr: Brillante comme une émeraude, cette abeille visite les fleurs près des bois. Elle bâtit ses berceaux dans les troncs pourris, où les jeunes femelles passent aussi l'hiver.
    es: Brillante como una esmeralda, visita flores cerca del bosque. Hace sus cunas en troncos podridos, donde también pasan el invierno las hembras jóvenes.
    de: Glänzend wie ein Smaragd besucht diese Biene Blüten am Wald. Ihre Brutkammern baut sie in morschen Stämmen, wo auch die jungen Weibchen überwintern.
  mark:
    en: Shiny green or coppery all over, with dark legs
    fr: Toute vert ou cuivre brillant, pattes sombres
    es: Toda verde o cobriza brillante, con patas oscuras
    de: Ganz glänzend grün oder kupfern, dunkle Beine
  look: small bee, brilliant metallic green or coppery all over

Augochlorella:
  size: [5, 7]
  regions: [western-north-america, eastern-north-america, central-america]

Augochlorella aurata:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small sweat bee, metallic golden-green all over, with brownish legs

Augochlorella pomoniella:
  regions: [western-north-america, central-america]
  look: small bright metallic green to blue-green sweat bee with dark legs

Augochloropsis metallica:
  size: [8, 11]
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This glittering green bee digs its nest in the ground. It can shake pollen out of flowers such as tomato and blueberry by buzzing.
    fr: Cette abeille d'un vert étincelant creuse son nid dans le sol. En vibrant, elle fait tomber le pollen de fleurs comme celles de la tomate et du bleuet.
    es: Esta abeja verde brillante excava su nido en el suelo. Con su zumbido sacude el polen de flores como las del tomate y el arándano.
    de: Diese grün glitzernde Biene gräbt ihr Nest in den Boden. Durch Summen schüttelt sie den Pollen aus Blüten wie denen von Tomate und Heidelbeere.
  mark:
    en: Brilliant green, even the little scales where the wings begin
    fr: Vert éclatant, même les écailles à la base des ailes
    es: Verde brillante, hasta las escamas de la base de las alas
    de: Leuchtend grün, sogar die Schüppchen am Flügelansatz
  look: stocky brilliant green bee with metallic green wing bases and finely fringed abdomen

Ceylalictus variegatus:
  regions: [europe, north-africa-middle-east, northern-asia]

Dieunomia heteropoda:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large blackish bee with dark smoky wings, males with oddly enlarged hind legs

Halictus:
  size: [6, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Halictus confusus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: small dull metallic bronze-green sweat bee with pale abdominal hair bands

Halictus farinosus:
  regions: [western-north-america]
  look: large black sweat bee with crisp cream bands and pale-haired legs

Halictus fulvipes:
  regions: [europe, north-africa-middle-east]

Halictus ligatus:
  size: [7, 10]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Look for this big-headed bee on daisies and sunflowers, dusted with pollen. A mother and her daughters share a burrow in hard, bare ground.
    fr: Cherche cette abeille à grosse tête sur les marguerites et les tournesols, poudrée de pollen. Une mère et ses filles partagent un terrier dans le sol nu et dur.
    es: Busca a esta abeja cabezona en margaritas y girasoles, cubierta de polen. Una madre y sus hijas comparten un túnel en suelo duro y pelado.
    de: Diese großköpfige Biene findest du pollenbestäubt auf Margeriten und Sonnenblumen. Mutter und Töchter teilen sich einen Bau in hartem, kahlem Boden.
  mark:
    en: Big square head and thin whitish bands
    fr: Grosse tête carrée, fines bandes blanchâtres
    es: Gran cabeza cuadrada y finas bandas blancuzcas
    de: Großer eckiger Kopf, dünne weißliche Binden
  look: small dark bee with a large square head and crisp pale bands, on daisy-like flowers
  forms:
    female: small dark bee with a big square head and crisp pale abdominal bands
    male: small slender dark bee with long antennae, yellow legs and white abdominal bands

Halictus parallelus:
  regions: [eastern-north-america]
  look: large dark sweat bee with pale bands, amber wings and orange legs

Halictus poeyi:
  size: [8, 11]
  colours: [black, brown, white]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This big-headed sweat bee loves daisy flowers and nests in small colonies in the ground. In southern Florida it flies all year round.
    fr: Cette petite abeille à grosse tête adore les fleurs en marguerite et niche en petites colonies dans le sol. Dans le sud de la Floride, elle vole toute l'année.
    es: Esta abejita de cabeza grande adora las margaritas y anida en pequeñas colonias en el suelo. En el sur de Florida vuela todo el año.
    de: Diese großköpfige Furchenbiene liebt Korbblüten und nistet in kleinen Völkern im Boden. In Südflorida fliegt sie das ganze Jahr.
  mark:
    en: Pale bands; female has a big head with pointed cheeks
    fr: Bandes pâles ; femelle à grosse tête aux joues pointues
    es: Bandas claras; hembra cabezona con mejillas en punta
    de: Helle Binden; Weibchen mit großem Kopf und spitzen Wangen
  look: small dark bee with a large head, toothed cheeks and pale abdominal bands

Halictus quadricinctus:
  regions: [europe, north-africa-middle-east, northern-asia]

Halictus rubicundus:
  name:
    de: Rotbeinige Furchenbiene
  size: [9, 12]
  colours: [black, brown, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: It nests in sunny banks right around the northern world. Where summers are long it lives in families, but where they are short each female works alone.
    fr: Elle niche dans les talus ensoleillés de tout le nord du globe. Là où l'été est long, elle vit en famille ; là où il est court, chaque femelle travaille seule.
    es: Anida en taludes soleados de todo el norte del planeta. Donde el verano es largo vive en familia, y donde es corto cada hembra trabaja sola.
    de: Sie nistet rund um die Nordhalbkugel in sonnigen Böschungen. Wo der Sommer lang ist, lebt sie in Familien, wo er kurz ist, arbeitet jedes Weibchen allein.
  mark:
    en: Thin white bands and orange or yellow back legs
    fr: Fines bandes blanches, pattes arrière orange ou jaunes
    es: Finas bandas blancas y patas traseras naranjas o amarillas
    de: Dünne weiße Binden, orange oder gelbe Hinterbeine
  look: dark bee with thin white abdominal bands and orange hind legs
  forms:
    female: dark bee with a rusty-haired thorax, thin white abdominal bands and orange hind legs
    male: slender black bee with long antennae, yellow legs and thin white abdominal bands

Halictus scabiosae:
  name:
    fr: Halicte de la scabieuse
  size: [12, 15]
  colours: [brown, yellow, black]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This long, striped bee loves thistles and knapweeds. Several females share a burrow in spring, and the biggest guards the door.
    fr: Cette longue abeille rayée adore chardons et centaurées. Au printemps, plusieurs femelles partagent un terrier, et la plus grosse garde la porte.
    es: A esta abeja alargada y rayada le encantan los cardos y las centáureas. En primavera varias hembras comparten un túnel, y la mayor vigila la puerta.
    de: Diese lange, gestreifte Biene liebt Disteln und Flockenblumen. Im Frühling teilen sich mehrere Weibchen einen Bau, und das größte bewacht die Tür.
  mark:
    en: Long body with wide, double sandy-yellow bands
    fr: Corps long à larges bandes doubles jaune sable
    es: Cuerpo largo con anchas bandas dobles color arena
    de: Langer Körper mit breiten sandgelben Doppelbinden
  look: long slender bee with broad double ochre-yellow bands on the abdomen, on thistles
  forms:
    female: long bee with broad double ochre bands on the abdomen and golden hairy legs
    male: very slender bee with long dark antennae, yellow legs and a narrow buff-banded abdomen

Halictus sexcinctus:
  regions: [europe, north-africa-middle-east]
  look: large elongate dark bee with bold cream bands and yellowish legs

Halictus tripartitus:
  size: [6, 8]
  colours: [brown, green, white]
  regions: [western-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This small bronze bee visits all kinds of flowers in the dry American West. Neighbouring nests can be joined by tunnels underground.
    fr: Cette petite abeille bronze visite toutes sortes de fleurs dans l'Ouest américain. Des tunnels relient parfois les nids voisins sous terre.
    es: Esta abejita bronceada visita toda clase de flores en el seco oeste americano. Los nidos vecinos pueden estar unidos por túneles.
    de: Diese kleine bronzefarbene Biene besucht allerlei Blüten im trockenen Westen Amerikas. Nachbarnester können durch Tunnel verbunden sein.
  mark:
    en: A dull bronze-green shine and pale bands
    fr: Reflet vert bronze terne, bandes pâles
    es: Brillo verde bronce apagado y bandas claras
    de: Matter bronzegrüner Schimmer und helle Binden
  look: small bee with a dull bronze-green sheen and pale bands on the abdomen

Lasioglossum:
  size: [3, 11]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, southern-asia, australia]

Lasioglossum albescens:
  regions: [southern-asia]

Lasioglossum coriaceum:
  regions: [eastern-north-america]
  look: slender black sweat bee with white hair bands at the abdominal segment bases

Lasioglossum fuscipenne:
  regions: [eastern-north-america]
  look: slim black sweat bee with white abdominal bands and smoky wings

Lasioglossum imitatum:
  regions: [eastern-north-america]
  rarity: 2
  look: minute dull metallic green sweat bee with dark brown abdomen

Lasioglossum lanarium:
  regions: [australia]
  look: small dark bee with woolly greyish thorax and whitish abdominal bands

Lasioglossum marginatum:
  regions: [europe, north-africa-middle-east]

Lasioglossum ovaliceps:
  regions: [western-north-america]
  look: small slender sweat bee with long black head, black thorax and red abdomen

Lasioglossum sisymbrii:
  regions: [western-north-america]
  look: black sweat bee with bold white hair bands across its abdomen

Lasioglossum vierecki:
  regions: [eastern-north-america]
  look: tiny sweat bee with golden-haired thorax and pale orange abdomen and legs

Lipotriches australica:
  regions: [australia]

Nomia:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, central-america, southern-asia]

Nomia nortoni:
  regions: [western-north-america, eastern-north-america, central-america]

Nomia penangensis:
  regions: [southern-asia]

Nomia strigata:
  regions: [southern-asia]

Nomia thoracica:
  regions: [southern-asia]

Ruizantheda proxima:
  regions: [south-america]

Sphecodes albilabris:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large nearly hairless black bee with glossy blood red abdomen and smoky wings
