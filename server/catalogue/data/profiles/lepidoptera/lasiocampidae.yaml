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
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and its cocoon can cause a rash and hurt the eyes. Do not touch; if you did, wash your skin and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent causer des rougeurs et blesser les yeux. N'y touche pas ; en cas de contact, lave ta peau et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar sarpullido y dañar los ojos. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare von Raupe und Kokon können Ausschlag auslösen und den Augen schaden. Fass sie nicht an; falls doch, wasch die Haut und sag es einem Erwachsenen.
  behaviour:
    en: 'These plump, furry moths never eat: they live on what they stored as caterpillars. The hairy caterpillars feed on leaves, and some share a silk tent. Males find females by smell, using their feathery antennae.'
    fr: 'Ces papillons dodus et velus ne mangent jamais : ils vivent sur leurs réserves de chenille. Les chenilles poilues se nourrissent de feuilles, et certaines partagent une tente de soie. Les mâles trouvent les femelles à l''odeur, grâce à leurs antennes plumeuses.'
    es: 'Estas polillas gorditas y peludas nunca comen: viven de lo que guardaron siendo orugas. Las orugas, muy peludas, comen hojas, y algunas comparten una tienda de seda. Los machos huelen a las hembras con sus antenas plumosas.'
    de: 'Diese dicken, pelzigen Falter fressen nie: Sie zehren von ihren Vorräten aus der Raupenzeit. Die haarigen Raupen fressen Blätter, manche teilen sich ein Seidenzelt. Die Männchen riechen die Weibchen mit ihren gefiederten Fühlern.'
  look: stout very furry brown or grey moth with roofed wings and comb-like antennae
  larvaLook: long furry caterpillar with hair fringes along the sides, sometimes grouped on a silk tent

Artace cribrarius:
  size: [25, 62]
  colours: [white, black]
  regions: [eastern-north-america, central-america, south-america]
  danger: caution
  look: fluffy white moth with rows of black dots

Chondrostega vandalicia:
  look: small furry grey-buff moth with faint bands and feathery antennae

Dendrolimus:
  size: [45, 80]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and cocoon can cause a painful rash and sometimes sore joints. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent irriter la peau et parfois les articulations. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar sarpullido y a veces dolor articular. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe und Kokon können Ausschlag und manchmal Gelenkschmerzen auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.

Dendrolimus pini:
  look: large furry grey moth with a jagged reddish-brown band and white forewing spot

Eriogaster:
  size: [28, 45]
  colours: [brown]
  regions: [europe, northern-asia]

Eriogaster catax:
  look: furry golden-orange moth with purplish outer wings and a round white spot

Eriogaster lanestris:
  look: furry reddish-brown moth with two white spots and a thin white line per forewing

Euthrix potatoria:
  name:
    fr: Buveuse
    de: Grasglucke
  size: [45, 65]
  colours: [yellow, brown]
  regions: [europe, northern-asia]
  danger: caution
  behaviour:
    en: This moth is named after its caterpillar, which drinks drops of dew. It eats tall grasses and reeds in damp places, then spins a long papery cocoon on a stem.
    fr: La buveuse doit son nom à sa chenille, qui boit les gouttes de rosée. Elle mange hautes herbes et roseaux des lieux humides, puis file un long cocon sur une tige.
    es: Su oruga es famosa por beber gotas de rocío. Come hierbas altas y carrizos en sitios húmedos, y luego teje un largo capullo en un tallo.
    de: Ihre Raupe ist dafür bekannt, dass sie Tautropfen trinkt. Sie frisst hohe Gräser und Schilf an feuchten Orten und spinnt dann einen langen Kokon an einen Halm.
  look: furry ochre or rusty moth with a snout, diagonal line and two white spots
  larvaLook: dark hairy caterpillar with golden speckles, white side tufts and a tuft at each end
  forms:
    male: furry reddish-brown moth with feathery antennae, a diagonal line and two white spots
    female: plump pale yellow moth with tented wings, a snout and a brown diagonal line

Gastropacha:
  size: [45, 90]
  colours: [brown]
  regions: [europe, northern-asia]

Gastropacha populifolia:
  look: large pale orange-tan moth with scalloped wings and snout, resembling dead leaves

Gastropacha quercifolia:
  look: large purplish-brown snouted moth with scalloped wings held like a bundle of dead leaves

Gloveria arizonensis:
  look: large furry grey moth with jagged dark lines and a small white dot

Heteropacha rileyana:
  look: small furry grey-brown moth with faint pale bands and chequered fringes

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
  danger: caution
  behaviour:
    en: Males zigzag wildly in the sunshine, sniffing for females. The caterpillar eats bramble and heather rather than oak. It is the cocoon that looks like an acorn.
    fr: Les mâles zigzaguent follement au soleil, à la recherche de l'odeur des femelles. La chenille mange plutôt ronce et bruyère que chêne. C'est son cocon qui ressemble à un gland.
    es: Los machos zigzaguean al sol tras el olor de las hembras. La oruga come zarza y brezo más que roble. Su capullo parece una bellota.
    de: Die Männchen sausen bei Sonne im Zickzack dem Duft der Weibchen nach. Die Raupe frisst eher Brombeere und Heide als Eiche. Ihr Kokon aber gleicht einer Eichel.
  look: furry chestnut or buff moth with a yellow band and white spot
  larvaLook: large brown furry caterpillar with black rings and white side dashes
  forms:
    male: furry chocolate moth with a broad yellow band, white spot and feathery antennae
    female: large furry sandy-buff moth with a paler band and a white forewing spot

Lasiocampa trifolii:
  look: stout furry reddish-brown moth with a white spot and curved pale line

Lebeda nobilis:
  look: very large furry brown moth with curving pale lines and a white forewing spot

Macrothylacia rubi:
  name:
    fr: Bombyx de la ronce
  size: [40, 65]
  colours: [brown, grey]
  regions: [europe, northern-asia]
  danger: caution
  behaviour:
    en: Fox-red males race over heaths on sunny afternoons. The big furry caterpillar eats heather and bramble. It sleeps all winter, then sunbathes in spring without eating again.
    fr: Les mâles roux filent sur les landes les après-midi de soleil. La grosse chenille velue mange bruyère et ronce. Elle dort tout l'hiver, puis se chauffe au printemps sans plus manger.
    es: Los machos, rojizos como zorros, recorren los brezales en tardes de sol. La gran oruga peluda come brezo y zarza. Duerme todo el invierno y en primavera toma el sol sin volver a comer.
    de: Fuchsrote Männchen rasen an sonnigen Nachmittagen über die Heide. Die große Pelzraupe frisst Heidekraut und Brombeere. Sie verschläft den Winter und sonnt sich im Frühling, ohne noch zu fressen.
  look: furry fox-red or grey-brown moth with two thin pale lines
  larvaLook: large velvety black and tawny hairy caterpillar, orange-ringed when young
  forms:
    male: furry fox-red moth with two thin cream lines and feathery antennae
    female: heavy grey-brown moth with long wings crossed by two faint pale lines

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
  larvaLook: softly hairy caterpillar with blue, orange and white stripes, in groups on silk

Malacosoma americana:
  name:
    fr: Livrée d'Amérique
  size: [22, 44]
  colours: [brown]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: In spring, the caterpillars build a silk tent in the fork of a cherry or apple tree. It warms them like a greenhouse. They lay scent trails to lead each other to the best leaves.
    fr: Au printemps, les chenilles tissent une tente dans la fourche d'un cerisier ou d'un pommier. Elle les chauffe comme une serre. Des pistes odorantes les guident vers les meilleures feuilles.
    es: En primavera, las orugas tejen una tienda entre las ramas de un cerezo o un manzano. Las calienta como un invernadero. Dejan rastros de olor hacia las mejores hojas.
    de: Im Frühling weben die Raupen ein Zelt in eine Astgabel von Kirsche oder Apfel. Es wärmt wie ein Gewächshaus. Mit Duftspuren führen sie einander zu den besten Blättern.
  look: stout furry reddish tan moth with two parallel cream lines
  larvaLook: hairy black caterpillar with a solid white back stripe and blue side spots

Malacosoma californica:
  name:
    en: Western Tent Caterpillar Moth
  size: [25, 40]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: stout furry rusty or straw moth with two cross lines

Malacosoma castrense:
  look: stout furry cream or reddish-brown moth with two curving cross lines

Malacosoma disstria:
  name:
    fr: Livrée des forêts
  size: [25, 45]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  behaviour:
    en: Despite their name, the caterpillars make no tent, but huddle on silk mats on trunks. They eat aspen, oak and maple. Each has a row of white footprints down its back.
    fr: 'Ces chenilles ne font pas de tente : elles se serrent sur des tapis de soie, sur les troncs. Elles mangent tremble, chêne et érable. Chacune porte sur le dos une file d''empreintes blanches.'
    es: 'Estas orugas no hacen tienda: se apiñan en alfombras de seda sobre los troncos. Comen álamo, roble y arce. Cada una lleva una fila de huellas blancas en el lomo.'
    de: Diese Raupen bauen kein Zelt, sondern kuscheln auf Seidenmatten am Stamm. Sie fressen Espe, Eiche und Ahorn. Jede trägt eine Reihe weißer Fußspuren auf dem Rücken.
  look: stout furry tan moth with two darker lines or a dark band
  larvaLook: hairy blue-sided caterpillar with white keyhole spots along the back

Malacosoma neustria:
  name:
    fr: Livrée des arbres
    es: Oruga de librea
    de: Ringelspinner
  size: [25, 40]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  look: stout ochre or red-brown moth with two cross lines

Odonestis pruni:
  look: furry orange moth with scalloped wings, thin dark lines and a white spot

Opsirhina lechriodes:
  look: furry reddish grey-brown moth with a pointed snout and faint cross lines

Pernattia pusilla:
  look: small furry brown moth with fine pale lines and feathery antennae

Phyllodesma americana:
  phrase:
    en: a moth with itchy caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit hautreizenden Raupen
  size: [29, 49]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  behaviour:
    en: At rest, this moth looks like a little pile of dead leaves. Its flat caterpillar has a fringe that hides its shadow on twigs. It eats poplar, birch and oak.
    fr: Au repos, ce papillon imite un petit tas de feuilles mortes. Sa chenille plate a une frange qui efface son ombre sur les rameaux. Elle mange peuplier, bouleau et chêne.
    es: Posada, parece un montoncito de hojas secas. Su oruga plana tiene un fleco que borra su sombra en las ramas. Come álamo, abedul y roble.
    de: In Ruhe gleicht er einem Häufchen Laub. Seine flache Raupe hat Fransen, die ihren Schatten am Zweig verbergen. Sie frisst Pappel, Birke und Eiche.
  look: rusty scalloped moth with hindwings jutting out below, like dead leaves
  larvaLook: flat grey fringed caterpillar with orange bands behind the head

Poecilocampa populi:
  look: furry charcoal moth with a cream collar and wavy cream cross lines

Porela delineata:
  look: furry grey-white moth with sharp dark brown lines and streaks

Tolype:
  size: [26, 58]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]

Tolype laricis:
  size: [26, 38]
  colours: [grey, white]
  regions: [eastern-north-america]
  danger: caution
  look: fluffy charcoal or white and grey moth with pale wavy lines

Tolype velleda:
  size: [32, 58]
  colours: [white, grey]
  regions: [eastern-north-america]
  danger: caution
  look: very fluffy white and grey moth with a dark curly stripe on the thorax

Trabala vishnou:
  size: [45, 80]
  colours: [green, yellow]
  regions: [southern-asia]
  danger: caution
  look: furry pale green or yellow moth with thin lines and jutting hindwings

Trichiura crataegi:
  look: furry ash-grey moth with a darker black-edged central band
