# Model-written. See docs/catalogue.md.
Hepialidae:
  name:
    en: Swift and ghost moths
    fr: Hépiales
    es: Hepiálidos
    de: Wurzelbohrer
  phrase:
    en: a swift moth
    fr: une hépiale
    es: una polilla fantasma
    de: ein Wurzelbohrer
  size: [22, 170]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: These moths fly at dusk or on damp nights and cannot eat at all. Females scatter their eggs, often in flight. The caterpillars live out of sight, in the soil or in tunnels in wood.
    fr: Ces papillons volent au crépuscule ou par nuit humide et ne peuvent pas manger. Les femelles sèment leurs œufs, souvent en vol. Les chenilles vivent cachées dans le sol ou dans des galeries creusées dans le bois.
    es: Estas polillas vuelan al anochecer o en noches húmedas y no pueden comer. Las hembras esparcen sus huevos, a menudo en vuelo. Las orugas viven ocultas en el suelo o en túneles en la madera.
    de: Diese Falter fliegen in der Dämmerung oder in feuchten Nächten und können nichts fressen. Die Weibchen verstreuen ihre Eier, oft im Flug. Die Raupen leben verborgen im Boden oder in Gängen im Holz.
  look: furry moth with very short antennae and long wings held in a steep roof
  larvaLook: long whitish grub-like caterpillar with a shiny brown head, in soil or wood

Abantiades:
  size: [60, 170]
  colours: [grey, brown]
  regions: [australia]

Abantiades argentata:
  regions: [australia]

Abantiades atripalpis:
  regions: [australia]
  look: very large grey-brown moth with two ragged silver-white streaks and fine swirling lines

Abantiades hyalinatus:
  regions: [australia]
  look: large furry tan moth with silvery forewing streaks and pinkish-purple hindwings

Abantiades labyrinthicus:
  regions: [australia]
  look: large brown moth with silver streaks and maze-like lines on its long wings

Abantiades latipennis:
  regions: [australia]
  look: large furry brown moth with dark-edged silvery white bars on its long wings

Abantiades marcidus:
  regions: [australia]
  look: large furry grey-brown moth with faint scrolling patterns and whitish streaks

Aenetus:
  size: [50, 150]
  colours: [green]
  regions: [australia, new-zealand-pacific]

Aenetus eximia:
  regions: [australia]
  look: large green moth with tent-like wings marked by faint silvery or brown spots

Aenetus ligniveren:
  regions: [australia]
  look: bright green moth with silvery lines, or green patches on reddish-brown tented wings

Aenetus virescens:
  size: [90, 150]
  colours: [green]
  regions: [new-zealand-pacific]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: New Zealand's largest native moth is bright green and lives only a few days. Before that, its caterpillar spends about five years in a tunnel shaped like a 7 inside a tree trunk.
    fr: Le plus grand papillon de nuit de Nouvelle-Zélande est vert vif et ne vit que quelques jours. Avant cela, sa chenille passe environ cinq ans dans un tronc, dans un tunnel en forme de 7.
    es: La mayor polilla nativa de Nueva Zelanda es verde brillante y vive pocos días. Antes, su oruga pasa unos cinco años dentro de un tronco, en un túnel con forma de 7.
    de: Neuseelands größter heimischer Nachtfalter ist leuchtend grün und lebt nur wenige Tage. Davor verbringt seine Raupe etwa fünf Jahre in einem Stamm, in einem Gang in Form einer 7.
  mark:
    en: Long bright green wings with a mossy pattern
    fr: Longues ailes vert vif à motif de mousse
    es: Largas alas verde vivo con dibujo de musgo
    de: Lange leuchtend grüne Flügel mit Moosmuster
  look: huge bright green moth with mossy white or brown patterns

Elhamma australasiae:
  regions: [australia]
  look: furry fawn to reddish moth with speckled tented wings and very short antennae

Fraus simulans:
  regions: [australia]
  look: furry grey-brown moth with a white streak along each narrow forewing

Hepialus humuli:
  name:
    fr: Hépiale du houblon
    de: Großer Hopfen-Wurzelbohrer
  size: [44, 70]
  colours: [white, yellow]
  regions: [europe]
  look: long-winged moth with tiny antennae, either satin white or yellow with orange streaks

Korscheltellus fusconebulosa:
  regions: [europe, northern-asia]
  look: brown moth with map-like white markings and chequered fringes on tented wings

Korscheltellus gracilis:
  regions: [western-north-america, eastern-north-america]
  look: mottled grey-brown moth with an irregular pale slanting band and very short antennae

Korscheltellus lupulina:
  name:
    fr: Louvette
    de: Kleiner Hopfen-Wurzelbohrer
  size: [25, 40]
  colours: [brown, white]
  regions: [eastern-north-america, europe]
  habitats: [pastures, gardens]
  danger: harmless
  behaviour:
    en: At dusk in May and June the males dash low over the grass. Gardeners often dig up the white caterpillar, which eats roots all winter.
    fr: En mai et juin, au crépuscule, les mâles filent au ras de l'herbe. Les jardiniers déterrent souvent sa chenille blanche, qui ronge des racines tout l'hiver.
    es: En mayo y junio, al anochecer, los machos pasan veloces a ras de la hierba. Al cavar el huerto suele aparecer su oruga blanca, que come raíces todo el invierno.
    de: Im Mai und Juni sausen die Männchen in der Dämmerung dicht übers Gras. Gärtner graben oft die weiße Raupe aus, die den Winter über Wurzeln frisst.
  mark:
    en: 'Male: bent, broken white streaks on brown tented wings'
    fr: 'Mâle : traits blancs coudés et brisés sur ailes brunes'
    es: 'Macho: rayas blancas dobladas y cortadas en alas pardas'
    de: 'Männchen: geknickte, lückige weiße Streifen auf Braun'
  look: brown tent-winged moth with broken white streaks and tiny antennae
  forms:
    male: small brown moth with tented wings marked by bent white streaks and a furry head
    female: plain dull grey-brown moth with long tented wings, a furry head and tiny antennae

Leto venus:
  regions: [sub-saharan-africa]

Oxycanus:
  size: [45, 95]
  colours: [brown]
  regions: [australia]

Oxycanus antipoda:
  regions: [australia]
  look: furry grey-brown moth with small pale spots and streaks on long tented wings

Oxycanus australis:
  regions: [australia]
  look: stout furry brown moth with scattered whitish spots on long tented wings

Oxycanus beltista:
  regions: [australia]
  look: large furry ochre-brown moth with small forewing spots and reddish hindwings

Oxycanus dirempta:
  regions: [australia]
  look: furry brown moth with long tented wings often bearing a white lengthwise stripe

Phymatopus hecta:
  regions: [europe, northern-asia]
  look: small orange-brown moth with slanting rows of pale golden spots and tiny antennae

Sthenopis:
  size: [55, 100]
  regions: [western-north-america, eastern-north-america, northern-asia]

Sthenopis argenteomaculatus:
  regions: [eastern-north-america]
  look: large grey-tan moth with darker slanting bands and small silver spots near the base

Sthenopis pretiosus:
  regions: [eastern-north-america]
  look: pinkish-tan moth with brassy gold patches on long tented wings

Sthenopis purpurascens:
  regions: [western-north-america, eastern-north-america]
  look: large purplish-grey or ochre moth with slanting dark bands and tiny silver spots

Triodia sylvina:
  name:
    fr: Sylvine
    de: Ampfer-Wurzelbohrer
  size: [30, 48]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: This orange moth flies at dusk in late summer and never eats. Its pale caterpillar can spend two years underground, chewing roots of dock, dandelion and bracken.
    fr: Ce papillon orange vole au crépuscule en fin d'été et ne mange jamais. Sa chenille pâle peut passer deux ans sous terre à ronger des racines d'oseille, de pissenlit et de fougère.
    es: Esta polilla naranja vuela al anochecer a finales del verano y nunca come. Su pálida oruga puede pasar dos años bajo tierra royendo raíces.
    de: Dieser orange Falter fliegt an Spätsommerabenden und frisst nie. Seine bleiche Raupe nagt bis zu zwei Jahre im Boden an Wurzeln von Ampfer, Löwenzahn und Farn.
  mark:
    en: Two thin pale lines form a V on each wing
    fr: Deux fines lignes pâles en V sur chaque aile
    es: Dos finas líneas claras forman una V en cada ala
    de: Zwei dünne helle Linien bilden ein V auf jedem Flügel
  look: orange or brown moth with tented wings and white lines forming a V
  forms:
    male: bright orange moth with tented wings crossed by two thin white lines forming a V
    female: dull grey-brown moth with long tented wings, pale slanting lines and a furry head

Wiseana:
  size: [30, 60]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [meadows, pastures]

Wiseana cervinata:
  regions: [new-zealand-pacific]
  look: stout furry brown moth with irregular whitish streaks and spots on tented wings

Wiseana signata:
  regions: [new-zealand-pacific]
  look: furry tawny moth with a chain of dark-edged white marks along each forewing

Wiseana umbraculata:
  regions: [new-zealand-pacific]
  look: furry yellowish-tan moth with one dark-edged white stripe along each forewing
