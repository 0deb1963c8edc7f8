# Model-written. See docs/catalogue.md.
Limacodidae:
  name:
    en: Slug moths
    fr: Limacodidés
    es: Limacódidos
    de: Schneckenspinner
  phrase:
    en: a slug moth
    fr: un papillon à chenille-limace
    es: una polilla de oruga babosa
    de: ein Schneckenspinner
  size: [14, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [woods, tropical-forests]
  danger: caution
  dangerNote:
    en: Many caterpillars of this family have spines that sting painfully. Do not touch; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Beaucoup de chenilles de cette famille ont des épines très douloureuses. N'y touche pas ; en cas de piqûre, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Muchas orugas de esta familia tienen espinas que causan mucho dolor. No las toques; si te pican, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Viele Raupen dieser Familie haben schmerzhaft brennende Stacheln. Fass sie nicht an; wasch einen Stich ab, sag es einem Erwachsenen und hol bei Atemnot sofort Hilfe.
  adultDanger: harmless
  behaviour:
    en: These chubby moths fly at night near trees and shrubs. Their strange caterpillars glide over leaves on suckers, like slugs. Each spins a hard little cocoon that opens with a lid.
    fr: Ces papillons trapus volent la nuit près des arbres et des arbustes. Leurs étranges chenilles glissent sur les feuilles grâce à des ventouses, comme des limaces. Chacune file un petit cocon dur qui s'ouvre par un couvercle.
    es: Estas polillas rechonchas vuelan de noche cerca de árboles y arbustos. Sus extrañas orugas se deslizan por las hojas con ventosas, como babosas. Cada una teje un capullito duro que se abre con una tapa.
    de: Diese pummeligen Falter fliegen nachts um Bäume und Sträucher. Ihre seltsamen Raupen gleiten auf Saugnäpfen wie Schnecken über die Blätter. Jede spinnt einen harten kleinen Kokon mit Deckel.
  look: small stout furry moth with rounded tented wings, brown or green-patched, abdomen often raised
  larvaLook: squat slug-like green or brightly patterned caterpillar without visible legs, often with spiny horns

Acharia stimulea:
  phrase:
    en: a saddleback caterpillar
    fr: une chenille à selle
    es: un gusano montura
    de: eine Sattelraupe
  size: [26, 43]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: dangerous
  dangerNote:
    en: The caterpillar's spines give a fierce sting that sometimes needs a doctor. Never touch it; if stung, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les épines de la chenille causent une piqûre violente, qui nécessite parfois un médecin. N'y touche jamais ; sinon, lave, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las espinas de la oruga causan una picadura intensa que a veces requiere un médico. Nunca la toques; si te pica, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Stacheln der Raupe brennen heftig, manchmal ist ein Arzt nötig. Nie anfassen; nach einem Stich waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: harmless
  behaviour:
    en: The caterpillar seems to wear a green blanket with a brown saddle. It feeds under the leaves of many trees and garden plants in late summer. Its bold outfit warns everyone to stay away.
    fr: La chenille semble porter une couverture verte et une selle brune. En fin d'été, elle mange sous les feuilles de nombreux arbres et plantes de jardin. Ce costume prévient qu'il faut rester à distance.
    es: La oruga parece llevar una manta verde con una silla de montar. A finales del verano come bajo las hojas de muchos árboles y plantas. Su traje avisa de que no hay que acercarse.
    de: 'Die Raupe scheint eine grüne Decke mit braunem Sattel zu tragen. Im Spätsommer frisst sie unter Blättern vieler Bäume und Gartenpflanzen. Ihre Tracht warnt: Abstand halten!'
  mark:
    en: Glossy dark chocolate wings with tiny white dots
    fr: Ailes chocolat luisant à minuscules points blancs
    es: Alas chocolate brillante con diminutos puntos blancos
    de: Glänzend schokobraune Flügel mit winzigen weißen Punkten
  look: stout glossy dark chocolate moth with tiny white dots and furry legs
  larvaLook: brown spiny-horned slug caterpillar with a green blanket and white-ringed brown saddle

Adoneta:
  larvaLook: small green slug caterpillar with a wavy purple-red back edged in yellow and spiny knobs

Adoneta spinuloides:
  regions: [eastern-north-america]
  look: small stout dark rusty-brown moth with whitish streaks and black dots

Apoda biguttata:
  size: [19, 30]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its pale green caterpillar glides under oak leaves like a small slug, with two light stripes on its back. The moth has two reddish patches on each forewing.
    fr: Sa chenille vert pâle, à deux raies claires, glisse sous les feuilles de chêne comme une petite limace. Le papillon a deux taches rousses sur chaque aile avant.
    es: Su oruga verde pálida, con dos rayas claras, se desliza bajo las hojas de roble como una babosa. El adulto tiene dos manchas rojizas en cada ala delantera.
    de: Die blassgrüne Raupe mit zwei hellen Streifen gleitet wie eine Schnecke unter Eichenblättern. Der Falter hat zwei rötliche Flecken auf jedem Vorderflügel.
  mark:
    en: Two rusty spots beside a cream line on each wing
    fr: Deux taches rousses contre une ligne crème par aile
    es: Dos manchas rojizas junto a una línea crema en cada ala
    de: Zwei Rostflecken neben einer hellen Linie je Flügel
  look: grey-brown moth with a cream line and rusty spots near the wing edge
  larvaLook: smooth oval blue-green slug caterpillar with two pale stripes

Apoda limacodes:
  name:
    fr: Tortue
  size: [20, 32]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  larvaLook: smooth oval green slug caterpillar with two yellow lines dotted red
  look: small stout orange-brown moth with two diverging dark lines on tented wings

Apoda y-inversum:
  size: [21, 30]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The lines on its tan wings form an upside-down Y. Its green caterpillar wears a yellow collar and feeds under hickory leaves.
    fr: Les lignes de ses ailes fauves dessinent un Y à l'envers. Sa chenille verte porte un collier jaune et mange sous les feuilles de caryer.
    es: Las líneas de sus alas ocres forman una Y al revés. Su oruga verde lleva un collar amarillo y come bajo las hojas del nogal americano.
    de: Die Linien auf den hellbraunen Flügeln bilden ein umgedrehtes Y. Die grüne Raupe trägt einen gelben Kragen und frisst unter Hickoryblättern.
  mark:
    en: Thin brown lines form an upside-down Y
    fr: De fines lignes brunes dessinent un Y à l'envers
    es: Finas líneas pardas forman una Y al revés
    de: Dünne braune Linien bilden ein umgedrehtes Y
  look: pale orange-tan moth with thin brown lines forming an upside-down Y
  larvaLook: smooth oval pale green slug caterpillar with yellow stripes and collar

Birthamula:
  larvaLook: oval legless green slug caterpillar with rows of short spiny knobs

Birthamula rufa:
  regions: [southern-asia]

Cania:
  larvaLook: flat oval green slug caterpillar rimmed with short spiny lobes

Cania bilinea:
  regions: [southern-asia]

Darna pallivitta:
  name:
    en: Nettle Caterpillar Moth
  size: [18, 26]
  colours: [brown]
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, fields]
  behaviour:
    en: This Asian moth was found in Hawaii in 2001. Its stinging caterpillars hide under the leaves of palms, grasses and garden plants.
    fr: Ce papillon d'Asie a été découvert à Hawaï en 2001. Ses chenilles urticantes se cachent sous les feuilles des palmiers, des herbes et des plantes de jardin.
    es: Esta polilla asiática se encontró en Hawái en 2001. Sus orugas urticantes se esconden bajo hojas de palmeras, hierbas y plantas de jardín.
    de: Der asiatische Falter wurde 2001 auf Hawaii entdeckt. Seine brennenden Raupen sitzen unter den Blättern von Palmen, Gräsern und Gartenpflanzen.
  look: small stout rusty brown moth with a pale diagonal line across each forewing
  larvaLook: grey-white slug caterpillar with a dark back stripe and rows of bristly spines

Doratifera:
  size: [20, 50]
  colours: [brown]
  regions: [australia]
  larvaLook: bright saddle-shaped slug caterpillar with rosettes of spines at the ends

Doratifera oxleyi:
  regions: [australia]
  look: stout furry moth, males with clear wings and orange tufts, females brown

Doratifera pinguis:
  regions: [australia]
  look: stout furry pale brown moth with a short row of dark forewing dots

Doratifera quadriguttata:
  regions: [australia]
  look: stout furry reddish-brown moth with wrinkled wings and small dark spots

Doratifera vulnerans:
  name:
    en: Mottled Cup Moth
  regions: [australia]
  rarity: 2
  look: stout furry chestnut moth with glossy wrinkled wings and paler outer borders
  larvaLook: stout slug caterpillar with a yellow-green saddle and rosettes of spines at both ends

Euclea:
  larvaLook: oval green slug caterpillar with two ridges of spiny knobs and red or yellow marks

Euclea delphinii:
  size: [19, 31]
  colours: [brown, green]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This chubby moth wears mint-green patches. Its flat caterpillar glides over oak and other leaves like a tiny, spiny parade float, in green, orange or red.
    fr: Ce papillon dodu porte des taches vert menthe. Sa chenille plate glisse sur les feuilles de chêne comme un petit char de carnaval épineux, vert, orange ou rouge.
    es: Esta polilla rechoncha luce manchas verde menta. Su oruga plana se desliza por las hojas de roble como una carroza con espinas, verde, naranja o roja.
    de: Dieser pummelige Falter trägt mintgrüne Flecken. Seine flache Raupe gleitet wie ein stacheliger kleiner Festwagen über Eichenblätter, in Grün, Orange oder Rot.
  mark:
    en: Green patches on brown wings, brown behind the head
    fr: Taches vertes sur ailes brunes, brun derrière la tête
    es: Manchas verdes en alas pardas, pardo tras la cabeza
    de: Grüne Flecken auf braunen Flügeln, brauner Nacken
  look: stout brown moth with mint green patches edged white
  larvaLook: flattened green or orange slug caterpillar with rows of spiny lobes

Euclea incisa:
  size: [19, 27]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: A broad green patch fills much of each brown forewing. It lives in Texas and nearby states, and its spiny caterpillar feeds on trees and shrubs.
    fr: Une large tache verte couvre une bonne part de chaque aile avant brune. Il vit au Texas et dans les États voisins, et sa chenille épineuse mange arbres et arbustes.
    es: Una gran mancha verde ocupa buena parte de cada ala delantera parda. Vive en Texas y estados vecinos, y su oruga espinosa come en árboles y arbustos.
    de: Ein breiter grüner Fleck füllt einen großen Teil jedes braunen Vorderflügels. Er lebt in Texas und den Nachbarstaaten, seine Stachelraupe frisst an Bäumen und Sträuchern.
  mark:
    en: Mostly bright green wings, edged with brown
    fr: Ailes surtout vert vif, bordées de brun
    es: Alas casi todas verde vivo, con borde pardo
    de: Überwiegend leuchtend grüne Flügel mit braunem Rand
  look: stout moth with mostly bright green wings edged brown

Euclea nanina:
  regions: [eastern-north-america]

Heterogenea:
  larvaLook: tiny smooth green slug caterpillar with a red and yellow cross on its back

Heterogenea shurtleffi:
  regions: [eastern-north-america]

Hoyosia:
  larvaLook: small oval green slug caterpillar with pale ridges along its back, on oak

Hoyosia codeti:
  regions: [europe, north-africa-middle-east]

Isa textula:
  size: [17, 25]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its flat green caterpillar is ringed with stinging plumes, like a crown. It feeds under oak leaves until late in autumn.
    fr: Sa chenille verte et plate est entourée de plumets urticants, comme une couronne. Elle mange sous les feuilles de chêne jusque tard en automne.
    es: Su oruga verde y plana está rodeada de penachos urticantes, como una corona. Come bajo las hojas de roble hasta bien entrado el otoño.
    de: Die flache grüne Raupe ist wie eine Krone von Brennfiedern umringt. Sie frisst bis spät in den Herbst unter Eichenblättern.
  mark:
    en: Fuzzy orange-brown wings with frosty grey ripples
    fr: Ailes velues brun orangé à ondes gris givré
    es: Alas peludas anaranjadas con ondas gris escarcha
    de: Flaumige orangebraune Flügel mit frostgrauen Wellen
  look: small fuzzy pale orange-brown moth with silvery grey wavy sheen
  larvaLook: flat pale green oval caterpillar fringed with feathery spiny lobes

Isochaetes beutenmuelleri:
  size: [19, 24]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its see-through caterpillar looks as if it were made of spun glass. It lives under oak and beech leaves, and drops its bristly arms before making a cocoon.
    fr: Sa chenille translucide semble faite de verre filé. Elle vit sous les feuilles de chêne et de hêtre, et perd ses bras hérissés avant de faire son cocon.
    es: Su oruga translúcida parece de vidrio hilado. Vive bajo hojas de roble y haya, y suelta sus brazos erizados antes de hacer el capullo.
    de: Die durchscheinende Raupe sieht aus wie gesponnenes Glas. Sie lebt unter Eichen- und Buchenblättern und wirft vor dem Einspinnen ihre borstigen Arme ab.
  mark:
    en: Yellowish wings with orange-brown blotches, tufted legs
    fr: Ailes jaunâtres tachées de fauve, pattes à touffes
    es: Alas amarillentas con manchas ocres, patas con mechones
    de: Gelbliche Flügel mit orangebraunen Flecken, buschige Beine
  look: fuzzy yellowish moth with orange-brown blotches and tufted legs
  larvaLook: translucent pale green caterpillar covered in glassy spiny arms

Lithacodes fasciola:
  phrase:
    en: a slug moth
    fr: un papillon à chenille-limace
    es: una polilla de oruga babosa
    de: ein Schneckenspinner
  size: [15, 25]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: The caterpillar has no big spines, but many of its relatives sting. Leave it on its leaf.
    fr: La chenille n'a pas de grosses épines, mais beaucoup de ses cousines piquent. Laisse-la sur sa feuille.
    es: La oruga no tiene grandes espinas, pero muchas parientes suyas pican. Déjala en su hoja.
    de: Die Raupe hat keine großen Stacheln, doch viele Verwandte brennen. Lass sie auf ihrem Blatt.
  adultDanger: harmless
  behaviour:
    en: The moth often rests with its tail in the air, showing a wavy white band on each wing. Its small green caterpillar is covered in pits and eats many kinds of tree leaves.
    fr: Le papillon se pose souvent le ventre en l'air, une bande blanche ondulée sur chaque aile. Sa petite chenille verte, criblée de fossettes, mange les feuilles de nombreux arbres.
    es: El adulto suele posarse con la cola en alto y tiene una banda blanca ondulada en cada ala. Su pequeña oruga verde, llena de hoyuelos, come hojas de muchos árboles.
    de: Der Falter ruht oft mit erhobenem Hinterleib und hat ein weißes Wellenband auf jedem Flügel. Seine kleine grüne Raupe ist voller Grübchen und frisst vielerlei Laub.
  mark:
    en: A jagged white band across orange-brown wings
    fr: Une bande blanche dentée sur des ailes brun orangé
    es: Una banda blanca dentada en alas pardo anaranjado
    de: Gezackte weiße Binde auf orangebraunen Flügeln
  look: small orange-brown moth with a jagged white band and raised abdomen
  larvaLook: smooth oval yellow-green slug caterpillar with pitted back

Monema:
  size: [30, 38]
  colours: [yellow, brown]
  regions: [eastern-north-america, northern-asia, southern-asia]
  larvaLook: green slug caterpillar with a purple-brown dumbbell mark and spiny horns

Monema flavescens:
  regions: [eastern-north-america, northern-asia, southern-asia]
  rarity: 2
  look: stout moth with a yellow front half, tan rear and two thin slanting lines

Monoleuca:
  larvaLook: orange-red slug caterpillar with dark lengthwise stripes and rows of short spiny knobs

Monoleuca semifascia:
  regions: [eastern-north-america]

Natada:
  larvaLook: squarish green slug caterpillar with yellow lines and small red-orange spiny warts

Natada nasoni:
  regions: [eastern-north-america]
  look: small stout tan moth with furry legs and two converging dark lines

Packardia:
  larvaLook: pale green slug caterpillar with whitish ridges and a short pointed tail

Packardia elegans:
  regions: [eastern-north-america]
  look: small grey-brown moth with curving white lines and dark spots at the wing corner

Packardia geminata:
  regions: [eastern-north-america]

Parasa:
  size: [18, 45]
  colours: [green, brown]
  regions: [eastern-north-america, central-america, south-america, northern-asia, southern-asia]
  larvaLook: green or orange striped slug caterpillar with spiny horns or tufts

Parasa chloris:
  size: [18, 27]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, oak-woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This little brown moth wears a bright green cape. Its humped caterpillar lives on oak and elm, and pushes out stinging spines when alarmed.
    fr: Ce petit papillon brun porte une cape vert vif. Sa chenille bossue vit sur le chêne et l'orme, et sort ses épines urticantes en cas d'alerte.
    es: Esta pequeña polilla parda lleva una capa verde brillante. Su oruga jorobada vive en robles y olmos, y saca sus espinas urticantes si se asusta.
    de: Der kleine braune Falter trägt einen leuchtend grünen Umhang. Seine bucklige Raupe lebt an Eichen und Ulmen und fährt bei Gefahr Brennstacheln aus.
  mark:
    en: Green back and a wide green band on brown wings
    fr: Dos vert et large bande verte sur des ailes brunes
    es: Dorso verde y ancha banda verde en alas pardas
    de: Grüner Rücken, breite grüne Binde auf braunen Flügeln
  look: stout brown moth with green thorax and broad green band
  larvaLook: humped tan or pinkish slug caterpillar with spine clusters and a pointed tail

Parasa indetermina:
  name:
    en: Stinging Rose Caterpillar Moth
  regions: [eastern-north-america]
  look: stout green moth with brown shoulders and a brown border holding a dark spot
  larvaLook: red, orange or yellow slug caterpillar with purple pinstripes and long spiny horns

Parasa lepida:
  name:
    en: Blue-striped Nettle Grub
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: stout furry brown moth with a broad bright green band and green thorax sides
  larvaLook: yellow-green slug caterpillar with a blue back stripe and clusters of green spines

Parasa wellesca:
  regions: [central-america, south-america]

Phobetron:
  size: [18, 35]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  larvaLook: furry brown caterpillar with curling arms, like a spider or dead leaf

Phobetron hipparchia:
  regions: [central-america, south-america]
  look: stout mottled brown and orange moth with tufted legs, males with translucent wings

Phobetron pithecium:
  size: [20, 28]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [woods, orchards]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its caterpillar, the monkey slug, has curly brown arms and looks like a hairy spider's shed skin. The male moth has clear patches on his wings and resembles a wasp.
    fr: Sa chenille a des bras bruns et tordus, et ressemble à la mue d'une araignée velue. Le mâle a des fenêtres claires sur les ailes et fait penser à une guêpe.
    es: Su oruga tiene brazos pardos y retorcidos, y parece la muda de una araña peluda. El macho tiene ventanas claras en las alas y recuerda a una avispa.
    de: Die Raupe hat krumme braune Arme und gleicht der abgestreiften Haut einer haarigen Spinne. Das Männchen hat glasige Flügelflecken und ähnelt einer Wespe.
  mark:
    en: Dark wings and pale tufts on the legs
    fr: Ailes sombres et touffes pâles aux pattes
    es: Alas oscuras y mechones claros en las patas
    de: Dunkle Flügel und helle Büschel an den Beinen
  look: dark purplish brown moth with pale leg tufts, males with translucent wings
  larvaLook: brown furry caterpillar with curling arms, like a dead leaf or spider

Prolimacodes:
  larvaLook: smooth green boat-shaped slug caterpillar with a flat ridged back and pointed tail

Prolimacodes badia:
  phrase:
    en: a slug moth
    fr: un papillon à chenille-limace
    es: una polilla de oruga babosa
    de: ein Schneckenspinner
  size: [24, 35]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  dangerNote:
    en: The smooth caterpillar has no spines but can ooze a smelly liquid. Wash your hands after contact.
    fr: La chenille lisse n'a pas d'épines, mais peut suinter un liquide malodorant. Lave-toi les mains après un contact.
    es: La oruga lisa no tiene espinas, pero puede soltar un líquido maloliente. Lávate las manos si la tocas.
    de: Die glatte Raupe hat keine Stacheln, kann aber stinkende Tropfen abgeben. Wasch dir danach die Hände.
  adultDanger: harmless
  behaviour:
    en: Its smooth green caterpillar is shaped like a little boat, with brown marks that copy dead spots on a leaf. The moth has a dark half-moon on each wing.
    fr: Sa chenille verte et lisse a la forme d'une petite barque, avec des marques brunes qui imitent les taches d'une feuille. Le papillon a une demi-lune sombre sur chaque aile.
    es: Su oruga verde y lisa tiene forma de barquita, con marcas pardas que imitan las manchas de una hoja. El adulto lleva una media luna oscura en cada ala.
    de: Die glatte grüne Raupe ist geformt wie ein kleines Boot, braune Male ahmen welke Blattstellen nach. Der Falter hat auf jedem Flügel einen dunklen Halbmond.
  mark:
    en: A big white-edged dark half-circle on each wing
    fr: Un grand demi-cercle sombre bordé de blanc par aile
    es: Un gran semicírculo oscuro de borde blanco en cada ala
    de: Großer dunkler, weiß gerandeter Halbkreis je Flügel
  look: pale brown moth with a large dark semicircle edged white on each wing
  larvaLook: smooth green boat-shaped slug caterpillar with brown marks and a pointed tail

Prolimacodes trigona:
  regions: [western-north-america, central-america]

Thosea:
  size: [28, 42]
  colours: [brown, grey]
  regions: [northern-asia, southern-asia]
  larvaLook: flat oval green slug caterpillar with a pale stripe and spiny fringe

Thosea sinensis:
  regions: [northern-asia, southern-asia]

Tortricidia:
  larvaLook: smooth oval green slug caterpillar with a yellow-edged red patch on its back

Tortricidia flexuosa:
  regions: [eastern-north-america]

Tortricidia pallida:
  regions: [eastern-north-america]
  look: small stout pale orange-tan moth with faint darker lines on tented wings

Tortricidia testacea:
  size: [15, 26]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This pale orange moth flies earlier in the year than most of its family. Its caterpillar is a green button with a red patch, stuck under a beech, birch or oak leaf.
    fr: Ce papillon orange pâle vole plus tôt dans l'année que la plupart de ses cousins. Sa chenille est un bouton vert taché de rouge, collé sous une feuille de hêtre, de bouleau ou de chêne.
    es: Esta polilla naranja pálida vuela antes en el año que casi toda su familia. Su oruga es un botón verde con una mancha roja, pegado bajo una hoja de haya, abedul o roble.
    de: Der blassorange Falter fliegt früher im Jahr als die meisten Verwandten. Seine Raupe klebt wie ein grüner Knopf mit rotem Fleck unter Buchen-, Birken- oder Eichenblättern.
  mark:
    en: Pale orange wings with a blurry, slanting rusty shade
    fr: Ailes orange pâle à ombre rousse oblique et floue
    es: Alas naranja claro con una sombra rojiza oblicua
    de: Blassorange Flügel mit unscharfem rostigem Schrägschatten
  look: small pale orange moth with a diffuse rusty diagonal shade
  larvaLook: smooth oval green slug caterpillar with a red patch on its back
