# Model-written. See docs/catalogue.md.
Lasiocampidae:
  name:
    en: Eggars and lappet moths
    fr: Lasiocampidés
    es: Lasiocámpidos
    de: Glucken
  phrase:
    en: an eggar or lappet moth
    fr: un bombyx
    es: una polilla lasiocámpida
    de: eine Glucke
  size: [20, 130]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, hedges, heaths]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and its cocoon can cause a rash and hurt the eyes. Do not touch; if you did, wash your skin and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent causer des rougeurs et blesser les yeux. N'y touche pas ; en cas de contact, lave ta peau et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar sarpullido y dañar los ojos. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare von Raupe und Kokon können Ausschlag auslösen und den Augen schaden. Fass sie nicht an; falls doch, wasch die Haut und sag es einem Erwachsenen.
  adultDanger: harmless
  behaviour:
    en: 'These plump, furry moths never eat: they live on what they stored as caterpillars. The hairy caterpillars feed on leaves, and some share a silk tent. Males find females by smell, using their feathery antennae.'
    fr: 'Ces papillons dodus et velus ne mangent jamais : ils vivent sur leurs réserves de chenille. Les chenilles poilues se nourrissent de feuilles, et certaines partagent une tente de soie. Les mâles trouvent les femelles à l''odeur, grâce à leurs antennes plumeuses.'
    es: 'Estas polillas gorditas y peludas nunca comen: viven de lo que guardaron siendo orugas. Las orugas, muy peludas, comen hojas, y algunas comparten una tienda de seda. Los machos huelen a las hembras con sus antenas plumosas.'
    de: 'Diese dicken, pelzigen Falter fressen nie: Sie zehren von ihren Vorräten aus der Raupenzeit. Die haarigen Raupen fressen Blätter, manche teilen sich ein Seidenzelt. Die Männchen riechen die Weibchen mit ihren gefiederten Fühlern.'
  look: stout very furry brown or grey moth with roofed wings and comb-like antennae
  larvaLook: long furry caterpillar with hair fringes along the sides, sometimes grouped on a silk tent

Artace:
  larvaLook: flattened mottled grey caterpillar pressed to a twig, with a fringe of pale hairs

Artace cribrarius:
  size: [25, 62]
  colours: [white, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [oak-woods, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Rows of black dots cross the wings of this fluffy white moth. Its flat grey caterpillar lies along oak and cherry twigs, looking just like bark.
    fr: Des rangées de points noirs traversent les ailes de ce papillon blanc et duveteux. Sa chenille grise et plate se colle aux rameaux de chêne et de cerisier, pareille à l'écorce.
    es: Hileras de puntos negros cruzan las alas de esta polilla blanca y esponjosa. Su oruga, gris y plana, se pega a ramitas de roble y cerezo como si fuera corteza.
    de: Reihen schwarzer Punkte queren die Flügel des flauschigen weißen Falters. Seine flache graue Raupe liegt wie Rinde an Eichen- und Kirschzweigen.
  mark:
    en: Very fluffy and white, with rows of black dots
    fr: Blanc et très duveteux, à rangs de points noirs
    es: Blanca y muy peluda, con filas de puntos negros
    de: Sehr flauschig und weiß, mit schwarzen Punktreihen
  look: fluffy white moth with rows of black dots

Chondrostega:
  larvaLook: dark hairy caterpillar with orange-red and yellow marks, on the ground in short grass

Chondrostega vandalicia:
  regions: [europe]
  look: small furry grey-buff moth with faint bands and feathery antennae

Dendrolimus:
  size: [45, 80]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [conifer-woods]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and cocoon can cause a painful rash and sometimes sore joints. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent irriter la peau et parfois les articulations. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar sarpullido y a veces dolor articular. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe und Kokon können Ausschlag und manchmal Gelenkschmerzen auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: long grey-brown hairy caterpillar with two dark blue bands behind the head, on pine

Dendrolimus pini:
  name:
    fr: Bombyx du pin
    de: Kiefernspinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large furry grey moth with a jagged reddish-brown band and white forewing spot

Dendrolimus punctatus:
  name:
    en: Masson Pine Moth
  size: [40, 75]
  colours: [brown, grey]
  regions: [northern-asia, southern-asia]
  habitats: [conifer-woods]
  rarity: 2
  behaviour:
    en: Its bristly caterpillars can strip huge pine forests in southern China and Vietnam. Forest workers who touch them or their cocoons can get swollen joints.
    fr: Ses chenilles hérissées peuvent dépouiller d'immenses pinèdes du sud de la Chine et du Vietnam. Les forestiers qui les touchent, elles ou leurs cocons, peuvent avoir les articulations gonflées.
    es: Sus orugas cerdosas pueden pelar enormes pinares del sur de China y Vietnam. A quienes las tocan, o tocan sus capullos, se les pueden hinchar las articulaciones.
    de: Die borstigen Raupen können in Südchina und Vietnam riesige Kiefernwälder kahl fressen. Wer sie oder ihre Kokons berührt, kann geschwollene Gelenke bekommen.
  look: stout furry brown moth with wavy lines and a row of dark dots
  larvaLook: long grey or red-brown caterpillar with white side hairs and dark bristle bands, on pine

Eriogaster:
  size: [28, 45]
  colours: [brown]
  regions: [europe, northern-asia]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but loose hairs from the female's body can make skin itch. Leave it alone, and wash after contact.
    fr: Le papillon ne pique pas, mais les poils que perd la femelle peuvent démanger. Laisse-le tranquille et lave-toi après un contact.
    es: La polilla no pica, pero los pelos que suelta la hembra pueden dar picor. Déjala tranquila y lávate si hubo contacto.
    de: Der Falter sticht nicht, doch lose Haare des Weibchens können jucken. Lass ihn in Ruhe und wasch dich nach Kontakt.

Eriogaster catax:
  name:
    en: Eastern Eggar
    fr: Laineuse du prunellier
    de: Hecken-Wollafter
  regions: [europe, north-africa-middle-east]
  look: furry golden-orange moth with purplish outer wings and a round white spot
  larvaLook: dark caterpillar with long tawny hairs and blue and yellow side flecks, on blackthorn

Eriogaster lanestris:
  name:
    fr: Laineuse du cerisier
    de: Frühlings-Wollafter
  regions: [europe, northern-asia]
  look: furry reddish-brown moth with two white spots and a thin white line per forewing
  larvaLook: black hairy caterpillars with paired ginger patches ringed in cream, on a silk tent

Euthrix:
  larvaLook: grey-brown hairy caterpillar with white side tufts and an upright tuft at each end

Euthrix isocyma:
  regions: [southern-asia]

Euthrix potatoria:
  name:
    fr: Buveuse
    de: Grasglucke
  size: [45, 65]
  colours: [yellow, brown]
  regions: [europe, northern-asia]
  habitats: [marshes, meadows]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This moth is named after its caterpillar, which drinks drops of dew. It eats tall grasses and reeds in damp places, then spins a long papery cocoon on a stem.
    fr: La buveuse doit son nom à sa chenille, qui boit les gouttes de rosée. Elle mange hautes herbes et roseaux des lieux humides, puis file un long cocon sur une tige.
    es: Su oruga es famosa por beber gotas de rocío. Come hierbas altas y carrizos en sitios húmedos, y luego teje un largo capullo en un tallo.
    de: Ihre Raupe ist dafür bekannt, dass sie Tautropfen trinkt. Sie frisst hohe Gräser und Schilf an feuchten Orten und spinnt dann einen langen Kokon an einen Halm.
  mark:
    en: A line slanting to the wingtip, and two white spots
    fr: Une ligne oblique jusqu'à la pointe et deux taches blanches
    es: Una línea oblicua hasta la punta y dos manchas blancas
    de: Schräglinie bis zur Flügelspitze und zwei weiße Flecken
  look: furry ochre or rusty moth with a snout, diagonal line and two white spots
  forms:
    male: furry reddish-brown moth with feathery antennae, a diagonal line and two white spots
    female: plump pale yellow moth with tented wings, a snout and a brown diagonal line
  larvaLook: dark hairy caterpillar with golden speckles, white side tufts and a tuft at each end

Gastropacha:
  size: [45, 90]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  larvaLook: large flat grey caterpillar with hairy side flaps and blue slits behind the head

Gastropacha populifolia:
  name:
    en: Poplar Lappet
    fr: Feuille-morte du peuplier
    de: Pappelglucke
  regions: [europe, northern-asia]
  look: large pale orange-tan moth with scalloped wings and snout, resembling dead leaves

Gastropacha quercifolia:
  name:
    fr: Feuille-morte du chêne
    de: Kupferglucke
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large purplish-brown snouted moth with scalloped wings held like a bundle of dead leaves

Gloveria:
  larvaLook: large dark grey-brown caterpillar with pale lengthwise lines and a coat of fine hair

Gloveria arizonensis:
  regions: [western-north-america, central-america]
  look: large furry grey moth with jagged dark lines and a small white dot

Heteropacha:
  larvaLook: flattened grey-brown mottled caterpillar with a hairy fringe, lying along a honey locust twig

Heteropacha rileyana:
  regions: [eastern-north-america]
  look: small furry grey-brown moth with faint pale bands and chequered fringes

Kunugia:
  larvaLook: large mottled brown hairy caterpillar with dark bristle bands behind the head

Kunugia divaricata:
  regions: [southern-asia]

Lasiocampa:
  size: [40, 75]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Lasiocampa quercus:
  name:
    fr: Bombyx du chêne
    de: Eichenspinner
  size: [45, 75]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, hedges, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Males zigzag wildly in the sunshine, sniffing for females. The caterpillar eats bramble and heather rather than oak. It is the cocoon that looks like an acorn.
    fr: Les mâles zigzaguent follement au soleil, à la recherche de l'odeur des femelles. La chenille mange plutôt ronce et bruyère que chêne. C'est son cocon qui ressemble à un gland.
    es: Los machos zigzaguean al sol tras el olor de las hembras. La oruga come zarza y brezo más que roble. Su capullo parece una bellota.
    de: Die Männchen sausen bei Sonne im Zickzack dem Duft der Weibchen nach. Die Raupe frisst eher Brombeere und Heide als Eiche. Ihr Kokon aber gleicht einer Eichel.
  mark:
    en: One white spot and a wide pale band per wing
    fr: Un point blanc et une large bande claire par aile
    es: Un punto blanco y una ancha banda clara en cada ala
    de: Ein weißer Punkt und eine breite helle Binde je Flügel
  look: furry chestnut or buff moth with a yellow band and white spot
  forms:
    male: furry chocolate moth with a broad yellow band, white spot and feathery antennae
    female: large furry sandy-buff moth with a paler band and a white forewing spot
  larvaLook: large brown furry caterpillar with black rings and white side dashes

Lasiocampa trifolii:
  name:
    fr: Bombyx du trèfle
    de: Kleespinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout furry reddish-brown moth with a white spot and curved pale line
  larvaLook: velvety caterpillar with golden-orange fur, black rings and small white dots, in grass

Lebeda:
  larvaLook: very large grey-brown caterpillar with dark bristle patches and long tufts along its sides

Lebeda nobilis:
  regions: [northern-asia, southern-asia]
  look: very large furry brown moth with curving pale lines and a white forewing spot

Macrothylacia rubi:
  name:
    fr: Bombyx de la ronce
  size: [40, 65]
  colours: [brown, grey]
  regions: [europe, northern-asia]
  habitats: [heaths, meadows]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Fox-red males race over heaths on sunny afternoons. The big furry caterpillar eats heather and bramble. It sleeps all winter, then sunbathes in spring without eating again.
    fr: Les mâles roux filent sur les landes les après-midi de soleil. La grosse chenille velue mange bruyère et ronce. Elle dort tout l'hiver, puis se chauffe au printemps sans plus manger.
    es: Los machos, rojizos como zorros, recorren los brezales en tardes de sol. La gran oruga peluda come brezo y zarza. Duerme todo el invierno y en primavera toma el sol sin volver a comer.
    de: Fuchsrote Männchen rasen an sonnigen Nachmittagen über die Heide. Die große Pelzraupe frisst Heidekraut und Brombeere. Sie verschläft den Winter und sonnt sich im Frühling, ohne noch zu fressen.
  mark:
    en: Two thin pale lines and no white spot
    fr: Deux fines lignes pâles, pas de point blanc
    es: Dos finas líneas claras, sin punto blanco
    de: Zwei dünne helle Linien, kein weißer Punkt
  look: furry fox-red or grey-brown moth with two thin pale lines
  forms:
    male: furry fox-red moth with two thin cream lines and feathery antennae
    female: heavy grey-brown moth with long wings crossed by two faint pale lines
  larvaLook: large velvety black and tawny hairy caterpillar, orange-ringed when young

Malacosoma:
  phrase:
    en: a tent caterpillar moth
    fr: une livrée
    es: una polilla de librea
    de: ein Ringelspinner
  size: [22, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs can make sensitive skin itch. Keep it away from your eyes and mouth, and wash after contact.
    fr: Les poils de la chenille peuvent irriter les peaux sensibles. Tiens-la loin des yeux et de la bouche, et lave-toi après un contact.
    es: Los pelos de la oruga pueden irritar la piel sensible. Mantenla lejos de los ojos y la boca, y lávate si la tocas.
    de: Die Haare der Raupe können empfindliche Haut reizen. Halte sie von Augen und Mund fern und wasch dich danach.
  adultDanger: harmless
  larvaLook: softly hairy caterpillar with blue, orange and white stripes, in groups on silk

Malacosoma americana:
  name:
    fr: Livrée d'Amérique
  size: [22, 44]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [hedges, orchards, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: In spring, the caterpillars build a silk tent in the fork of a cherry or apple tree. It warms them like a greenhouse. They lay scent trails to lead each other to the best leaves.
    fr: Au printemps, les chenilles tissent une tente dans la fourche d'un cerisier ou d'un pommier. Elle les chauffe comme une serre. Des pistes odorantes les guident vers les meilleures feuilles.
    es: En primavera, las orugas tejen una tienda entre las ramas de un cerezo o un manzano. Las calienta como un invernadero. Dejan rastros de olor hacia las mejores hojas.
    de: Im Frühling weben die Raupen ein Zelt in eine Astgabel von Kirsche oder Apfel. Es wärmt wie ein Gewächshaus. Mit Duftspuren führen sie einander zu den besten Blättern.
  mark:
    en: Two straight cream lines across reddish-tan wings
    fr: Deux lignes crème droites sur des ailes fauves
    es: Dos líneas crema rectas en alas canela rojizo
    de: Zwei gerade cremeweiße Linien auf rötlichbraunen Flügeln
  look: stout furry reddish tan moth with two parallel cream lines
  larvaLook: hairy black caterpillar with a solid white back stripe and blue side spots

Malacosoma californica:
  name:
    en: Western Tent Caterpillar Moth
    fr: Livrée de l'Ouest
  size: [25, 40]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: In spring its caterpillars bask together on silk tents in western shrubs and aspens. They flick their heads from side to side when a fly comes near.
    fr: Au printemps, ses chenilles prennent le soleil ensemble sur des tentes de soie, dans les arbustes et les trembles de l'Ouest. Elles secouent la tête quand une mouche approche.
    es: En primavera sus orugas toman el sol juntas sobre tiendas de seda en arbustos y álamos del oeste. Sacuden la cabeza cuando se acerca una mosca.
    de: Im Frühling sonnen sich die Raupen gemeinsam auf Seidenzelten in Sträuchern und Espen des Westens. Naht eine Fliege, schlagen sie mit dem Kopf hin und her.
  mark:
    en: 'Two lines: pale on rusty wings, dark on straw-coloured ones'
    fr: Deux lignes, pâles sur ailes rousses ou sombres sur paille
    es: 'Dos líneas: claras en alas rojizas, oscuras en las pajizas'
    de: 'Zwei Linien: hell auf Rostbraun oder dunkel auf Strohgelb'
  look: stout furry rusty or straw moth with two cross lines

Malacosoma castrense:
  name:
    fr: Livrée des prés
    de: Wolfsmilch-Ringelspinner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout furry cream or reddish-brown moth with two curving cross lines

Malacosoma constricta:
  regions: [western-north-america]

Malacosoma disstria:
  name:
    fr: Livrée des forêts
  size: [25, 45]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Despite their name, the caterpillars make no tent, but huddle on silk mats on trunks. They eat aspen, oak and maple. Each has a row of white footprints down its back.
    fr: 'Ces chenilles ne font pas de tente : elles se serrent sur des tapis de soie, sur les troncs. Elles mangent tremble, chêne et érable. Chacune porte sur le dos une file d''empreintes blanches.'
    es: 'Estas orugas no hacen tienda: se apiñan en alfombras de seda sobre los troncos. Comen álamo, roble y arce. Cada una lleva una fila de huellas blancas en el lomo.'
    de: Diese Raupen bauen kein Zelt, sondern kuscheln auf Seidenmatten am Stamm. Sie fressen Espe, Eiche und Ahorn. Jede trägt eine Reihe weißer Fußspuren auf dem Rücken.
  mark:
    en: Two dark lines or a dark band across tan wings
    fr: Deux lignes ou une bande sombres sur des ailes beiges
    es: Dos líneas o una banda oscuras en alas canela
    de: Zwei dunkle Linien oder eine Binde auf hellbraunen Flügeln
  look: stout furry tan moth with two darker lines or a dark band
  larvaLook: hairy blue-sided caterpillar with white keyhole spots along the back

Malacosoma incurva:
  regions: [western-north-america, central-america]

Malacosoma neustria:
  name:
    fr: Livrée des arbres
    es: Oruga de librea
    de: Ringelspinner
  size: [25, 40]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [hedges, orchards, woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: The female glues her eggs round a twig like a bracelet. In spring the caterpillars, striped blue, orange and white, share a tent on blackthorn or fruit trees.
    fr: La femelle colle ses œufs en bracelet autour d'un rameau. Au printemps, les chenilles rayées de bleu, d'orange et de blanc partagent une tente sur un prunellier ou un arbre fruitier.
    es: La hembra pega sus huevos en una ramita como una pulsera. En primavera las orugas, de rayas azules, naranjas y blancas, comparten una tienda en endrinos o frutales.
    de: Das Weibchen klebt seine Eier wie ein Armband um einen Zweig. Im Frühling teilen sich die blau, orange und weiß gestreiften Raupen ein Zelt an Schlehen oder Obstbäumen.
  mark:
    en: Two nearly parallel lines, and a patchy fringe
    fr: Deux lignes presque parallèles, frange tachetée
    es: Dos líneas casi paralelas y fleco manchado
    de: Zwei fast parallele Linien, gescheckte Fransen
  look: stout ochre or red-brown moth with two cross lines

Malacosoma tigris:
  regions: [western-north-america, eastern-north-america, central-america]

Mesocelis:
  larvaLook: dark caterpillar thickly covered with long ginger and whitish hairs, on a low shrub

Mesocelis monticola:
  regions: [sub-saharan-africa]

Metanastria:
  larvaLook: grey-brown caterpillars with long side fringes and dark spots, resting together on bark

Metanastria gemella:
  regions: [southern-asia]

Odonestis:
  larvaLook: flattened blue-grey caterpillar with fine yellow lines and a reddish bar behind the head

Odonestis pruni:
  name:
    en: Plum Lappet
    fr: Feuille-morte du prunier
    de: Pflaumenglucke
  regions: [europe, northern-asia]
  look: furry orange moth with scalloped wings, thin dark lines and a white spot

Opsirhina:
  larvaLook: grey-brown caterpillar with a fringe of hair, lying flat along a eucalyptus twig

Opsirhina lechriodes:
  regions: [australia]
  look: furry reddish grey-brown moth with a pointed snout and faint cross lines

Pernattia:
  larvaLook: slim hairy brown and cream striped caterpillar with dark tufts, on she-oak needles

Pernattia brevipennis:
  regions: [australia]

Pernattia pusilla:
  regions: [australia]
  look: small furry brown moth with fine pale lines and feathery antennae

Phyllodesma:
  larvaLook: flat grey caterpillar with hairy side flaps and two orange bars behind the head

Phyllodesma americana:
  phrase:
    en: a moth with itchy caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit hautreizenden Raupen
  size: [29, 49]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  behaviour:
    en: At rest, this moth looks like a little pile of dead leaves. Its flat caterpillar has a fringe that hides its shadow on twigs. It eats poplar, birch and oak.
    fr: Au repos, ce papillon imite un petit tas de feuilles mortes. Sa chenille plate a une frange qui efface son ombre sur les rameaux. Elle mange peuplier, bouleau et chêne.
    es: Posada, parece un montoncito de hojas secas. Su oruga plana tiene un fleco que borra su sombra en las ramas. Come álamo, abedul y roble.
    de: In Ruhe gleicht er einem Häufchen Laub. Seine flache Raupe hat Fransen, die ihren Schatten am Zweig verbergen. Sie frisst Pappel, Birke und Eiche.
  mark:
    en: Scalloped back wings jut out below, like dead leaves
    fr: Ailes arrière festonnées qui dépassent, en feuilles mortes
    es: Alas traseras festoneadas que asoman como hojas secas
    de: Gezackte Hinterflügel ragen hervor wie welkes Laub
  look: rusty scalloped moth with hindwings jutting out below, like dead leaves
  larvaLook: flat grey fringed caterpillar with orange bands behind the head

Phyllodesma suberifolia:
  regions: [europe, north-africa-middle-east]

Phyllodesma tremulifolia:
  name:
    en: Aspen Lappet
    fr: Petite Feuille-morte
    de: Eichenglucke
  regions: [europe, north-africa-middle-east]

Poecilocampa:
  larvaLook: flattened grey mottled caterpillar with dark diamonds, orange dots and a short hairy fringe

Poecilocampa populi:
  name:
    fr: Bombyx du peuplier
    de: Kleine Pappelglucke
  regions: [europe, northern-asia]
  look: furry charcoal moth with a cream collar and wavy cream cross lines

Porela:
  larvaLook: hairy mottled grey-brown caterpillar with tufts beside the head, stretched along a twig

Porela cinerea:
  regions: [australia]

Porela delineata:
  regions: [australia]
  look: furry grey-white moth with sharp dark brown lines and streaks

Psilogaster:
  larvaLook: dark hairy caterpillar with orange cross marks and pale spots, on a rockrose bush

Psilogaster loti:
  regions: [europe, north-africa-middle-east]

Streblote:
  larvaLook: flattened grey-brown caterpillar with hairy side lobes and coloured bristle slits behind the head

Streblote cristata:
  regions: [sub-saharan-africa]

Tolype:
  size: [26, 58]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  larvaLook: flat grey bark-like caterpillar with hairy side flaps and two raised warts behind the head

Tolype distincta:
  regions: [western-north-america]

Tolype laricis:
  size: [26, 38]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its flat, mottled caterpillar hides on the twigs of larch, pine and fir. The males are much darker than the white and grey females.
    fr: Sa chenille plate et marbrée se cache sur les rameaux de mélèze, de pin et de sapin. Les mâles sont bien plus sombres que les femelles, blanches et grises.
    es: Su oruga, plana y jaspeada, se oculta en ramitas de alerce, pino y abeto. Los machos son mucho más oscuros que las hembras, blancas y grises.
    de: Die flache, gescheckte Raupe versteckt sich an Zweigen von Lärche, Kiefer und Tanne. Die Männchen sind viel dunkler als die weißgrauen Weibchen.
  mark:
    en: Fluffy; male mostly charcoal, female white and grey
    fr: Duveteux ; mâle surtout anthracite, femelle blanc et gris
    es: Peluda; macho casi gris carbón, hembra blanca y gris
    de: Flauschig; Männchen meist dunkelgrau, Weibchen weiß-grau
  look: fluffy charcoal or white and grey moth with pale wavy lines

Tolype velleda:
  size: [32, 58]
  colours: [white, grey]
  regions: [eastern-north-america]
  habitats: [woods, orchards]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This woolly white and grey moth comes to lamps in early autumn. Its caterpillar lives on apple, oak and other trees, with a hairy fringe that hides its shadow.
    fr: Ce papillon laineux, blanc et gris, vient aux lampes au début de l'automne. Sa chenille vit sur les pommiers, les chênes et d'autres arbres, et sa frange de poils efface son ombre.
    es: Esta polilla lanuda, blanca y gris, acude a las luces a comienzos del otoño. Su oruga vive en manzanos, robles y otros árboles, y un fleco de pelos borra su sombra.
    de: Der wollige weißgraue Falter kommt im Frühherbst ans Licht. Seine Raupe lebt auf Apfel, Eiche und anderen Bäumen, ein Haarsaum verbirgt ihren Schatten.
  mark:
    en: A dark curly stripe down the fluffy white back
    fr: Une raie sombre frisée sur le dos blanc duveteux
    es: Una franja oscura rizada en el dorso blanco y peludo
    de: Dunkler krauser Streif auf flauschig weißem Rücken
  look: very fluffy white and grey moth with a dark curly stripe on the thorax

Trabala:
  larvaLook: furry yellow or grey caterpillar with blue dots and two long tufts beside the head

Trabala pallida:
  regions: [southern-asia]

Trabala vishnou:
  size: [45, 80]
  colours: [green, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The male is pale green and the larger female is usually yellow, and both rest like leaves. The caterpillar eats castor and guava, and spins a cocoon with two humps.
    fr: Le mâle est vert pâle, la femelle plus grande et souvent jaune, et tous deux imitent une feuille. La chenille mange le ricin et le goyavier, puis file un cocon à deux bosses.
    es: El macho es verde claro y la hembra, mayor, suele ser amarilla; ambos parecen hojas. La oruga come ricino y guayabo, y teje un capullo con dos jorobas.
    de: Das Männchen ist hellgrün, das größere Weibchen meist gelb, und beide ruhen wie Blätter. Die Raupe frisst Rizinus und Guave und spinnt einen Kokon mit zwei Höckern.
  mark:
    en: Furry green or yellow, with back wings jutting out
    fr: Velu, vert ou jaune, ailes arrière qui dépassent
    es: Peluda, verde o amarilla, con alas traseras que asoman
    de: Pelzig grün oder gelb, mit vorstehenden Hinterflügeln
  look: furry pale green or yellow moth with thin lines and jutting hindwings

Trichiura:
  larvaLook: blackish sparsely hairy caterpillar with orange-red spots and white or yellow side marks

Trichiura crataegi:
  name:
    fr: Bombyx de l'aubépine
    de: Weißdornspinner
  regions: [europe, north-africa-middle-east]
  look: furry ash-grey moth with a darker black-edged central band
