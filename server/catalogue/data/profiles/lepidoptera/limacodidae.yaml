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
  look: stout glossy dark chocolate moth with tiny white dots and furry legs
  larvaLook: brown spiny-horned slug caterpillar with a green blanket and white-ringed brown saddle

Adoneta:
  larvaLook: small green slug caterpillar with a wavy purple-red back edged in yellow and spiny knobs

Adoneta spinuloides:
  look: small stout dark rusty-brown moth with whitish streaks and black dots

Apoda biguttata:
  size: [19, 30]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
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
  danger: caution
  adultDanger: harmless
  look: pale orange-tan moth with thin brown lines forming an upside-down Y
  larvaLook: smooth oval pale green slug caterpillar with yellow stripes and collar

Birthamula:
  larvaLook: oval legless green slug caterpillar with rows of short spiny knobs

Cania:
  larvaLook: flat oval green slug caterpillar rimmed with short spiny lobes

Darna pallivitta:
  name:
    en: Nettle Caterpillar Moth
  size: [18, 26]
  colours: [brown]
  regions: [northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, fields]
  look: small stout rusty brown moth with a pale diagonal line across each forewing
  larvaLook: grey-white slug caterpillar with a dark back stripe and rows of bristly spines

Doratifera:
  size: [20, 50]
  colours: [brown]
  regions: [australia]
  larvaLook: bright saddle-shaped slug caterpillar with rosettes of spines at the ends

Doratifera oxleyi:
  look: stout furry moth, males with clear wings and orange tufts, females brown

Doratifera pinguis:
  look: stout furry pale brown moth with a short row of dark forewing dots

Doratifera quadriguttata:
  look: stout furry reddish-brown moth with wrinkled wings and small dark spots

Doratifera vulnerans:
  name:
    en: Mottled Cup Moth
  look: stout furry chestnut moth with glossy wrinkled wings and paler outer borders
  larvaLook: stout slug caterpillar with a yellow-green saddle and rosettes of spines at both ends

Euclea:
  larvaLook: oval green slug caterpillar with two ridges of spiny knobs and red or yellow marks

Euclea delphinii:
  size: [19, 31]
  colours: [brown, green]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This chubby moth wears mint-green patches. Its flat caterpillar glides over oak and other leaves like a tiny, spiny parade float, in green, orange or red.
    fr: Ce papillon dodu porte des taches vert menthe. Sa chenille plate glisse sur les feuilles de chêne comme un petit char de carnaval épineux, vert, orange ou rouge.
    es: Esta polilla rechoncha luce manchas verde menta. Su oruga plana se desliza por las hojas de roble como una carroza con espinas, verde, naranja o roja.
    de: Dieser pummelige Falter trägt mintgrüne Flecken. Seine flache Raupe gleitet wie ein stacheliger kleiner Festwagen über Eichenblätter, in Grün, Orange oder Rot.
  look: stout brown moth with mint green patches edged white
  larvaLook: flattened green or orange slug caterpillar with rows of spiny lobes

Euclea incisa:
  size: [19, 27]
  colours: [green, brown]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: stout moth with mostly bright green wings edged brown

Heterogenea:
  larvaLook: tiny smooth green slug caterpillar with a red and yellow cross on its back

Hoyosia:
  larvaLook: small oval green slug caterpillar with pale ridges along its back, on oak

Isa textula:
  size: [17, 25]
  colours: [brown]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: small fuzzy pale orange-brown moth with silvery grey wavy sheen
  larvaLook: flat pale green oval caterpillar fringed with feathery spiny lobes

Isochaetes beutenmuelleri:
  size: [19, 24]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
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
  danger: mild
  dangerNote:
    en: The caterpillar has no big spines, but many of its relatives sting. Leave it on its leaf.
    fr: La chenille n'a pas de grosses épines, mais beaucoup de ses cousines piquent. Laisse-la sur sa feuille.
    es: La oruga no tiene grandes espinas, pero muchas parientes suyas pican. Déjala en su hoja.
    de: Die Raupe hat keine großen Stacheln, doch viele Verwandte brennen. Lass sie auf ihrem Blatt.
  adultDanger: harmless
  look: small orange-brown moth with a jagged white band and raised abdomen
  larvaLook: smooth oval yellow-green slug caterpillar with pitted back

Monema:
  size: [30, 38]
  colours: [yellow, brown]
  regions: [eastern-north-america, northern-asia, southern-asia]
  larvaLook: green slug caterpillar with a purple-brown dumbbell mark and spiny horns

Monema flavescens:
  look: stout moth with a yellow front half, tan rear and two thin slanting lines

Monoleuca:
  larvaLook: orange-red slug caterpillar with dark lengthwise stripes and rows of short spiny knobs

Natada:
  larvaLook: squarish green slug caterpillar with yellow lines and small red-orange spiny warts

Natada nasoni:
  look: small stout tan moth with furry legs and two converging dark lines

Packardia:
  larvaLook: pale green slug caterpillar with whitish ridges and a short pointed tail

Packardia elegans:
  look: small grey-brown moth with curving white lines and dark spots at the wing corner

Parasa:
  size: [18, 45]
  colours: [green, brown]
  regions: [eastern-north-america, central-america, northern-asia, southern-asia]
  larvaLook: green or orange striped slug caterpillar with spiny horns or tufts

Parasa chloris:
  size: [18, 27]
  colours: [green, brown]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: stout brown moth with green thorax and broad green band
  larvaLook: humped tan or pinkish slug caterpillar with spine clusters and a pointed tail

Parasa indetermina:
  name:
    en: Stinging Rose Caterpillar Moth
  look: stout green moth with brown shoulders and a brown border holding a dark spot
  larvaLook: red, orange or yellow slug caterpillar with purple pinstripes and long spiny horns

Parasa lepida:
  name:
    en: Blue-striped Nettle Grub
  look: stout furry brown moth with a broad bright green band and green thorax sides
  larvaLook: yellow-green slug caterpillar with a blue back stripe and clusters of green spines

Phobetron:
  size: [18, 35]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  larvaLook: furry brown caterpillar with curling arms, like a spider or dead leaf

Phobetron hipparchia:
  look: stout mottled brown and orange moth with tufted legs, males with translucent wings

Phobetron pithecium:
  size: [20, 28]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: caution
  adultDanger: harmless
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
  danger: mild
  dangerNote:
    en: The smooth caterpillar has no spines but can ooze a smelly liquid. Wash your hands after contact.
    fr: La chenille lisse n'a pas d'épines, mais peut suinter un liquide malodorant. Lave-toi les mains après un contact.
    es: La oruga lisa no tiene espinas, pero puede soltar un líquido maloliente. Lávate las manos si la tocas.
    de: Die glatte Raupe hat keine Stacheln, kann aber stinkende Tropfen abgeben. Wasch dir danach die Hände.
  adultDanger: harmless
  look: pale brown moth with a large dark semicircle edged white on each wing
  larvaLook: smooth green boat-shaped slug caterpillar with brown marks and a pointed tail

Thosea:
  size: [28, 42]
  colours: [brown, grey]
  regions: [northern-asia, southern-asia]
  larvaLook: flat oval green slug caterpillar with a pale stripe and spiny fringe

Tortricidia:
  larvaLook: smooth oval green slug caterpillar with a yellow-edged red patch on its back

Tortricidia pallida:
  look: small stout pale orange-tan moth with faint darker lines on tented wings

Tortricidia testacea:
  size: [15, 26]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  adultDanger: harmless
  look: small pale orange moth with a diffuse rusty diagonal shade
  larvaLook: smooth oval green slug caterpillar with a red patch on its back
