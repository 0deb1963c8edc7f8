# Model-written. See docs/catalogue.md.
Stratiomyidae:
  name:
    en: Soldier flies
    fr: Mouches soldats
    es: Moscas soldado
    de: Waffenfliegen
  phrase:
    en: a soldier fly
    fr: une mouche soldat
    es: una mosca soldado
    de: eine Waffenfliege
  size: [3, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, marshes]
  danger: harmless
  dangerNote:
    en: Some soldier flies look like wasps, but none can sting or bite.
    fr: Certaines mouches soldats ressemblent à des guêpes, mais aucune ne pique ni ne mord.
    es: Algunas moscas soldado parecen avispas, pero ninguna pica ni muerde.
    de: Manche Waffenfliegen sehen aus wie Wespen, doch keine kann stechen oder beißen.
  behaviour:
    en: Soldier flies laze on leaves and flowers with their wings neatly folded. Many wear bright stripes or shine like a smart uniform. Their leathery larvae live in compost, soil or shallow water.
    fr: Les mouches soldats paressent sur les feuilles et les fleurs, ailes bien repliées. Beaucoup portent des rayures vives ou brillent comme un bel uniforme. Leurs larves coriaces vivent dans le compost, le sol ou l'eau peu profonde.
    es: Las moscas soldado descansan en hojas y flores con las alas bien plegadas. Muchas lucen rayas vivas o brillan como un uniforme de gala. Sus larvas, de piel dura, viven en compost, tierra o agua poco profunda.
    de: Waffenfliegen ruhen mit ordentlich gefalteten Flügeln auf Blättern und Blüten. Viele sind bunt gestreift oder glänzen wie eine schicke Uniform. Ihre ledrigen Larven leben in Kompost, Erde oder flachem Wasser.
  look: smooth flat-bodied fly, metallic or wasp-patterned, with wings folded over each other on its back

Actina chalybea:
  regions: [europe]
  look: small slim soldier fly with hairy metallic green thorax and dark abdomen

Beris chalybata:
  regions: [europe]
  look: small soldier fly with metallic green spined thorax, dark abdomen and yellow legs

Chloromyia formosa:
  regions: [europe, north-africa-middle-east]
  look: soldier fly with metallic green thorax, flat bronze or blue abdomen and hairy eyes

Clitellaria ephippium:
  name:
    fr: null
  regions: [europe]
  look: black soldier fly with velvety red spined thorax and dark wings

Exaireta spinigera:
  size: [11, 15]
  colours: [black]
  regions: [western-north-america, australia, new-zealand-pacific]
  habitats: [gardens]
  danger: harmless
  behaviour:
    en: This slim black fly from Australia has dark wing tips and looks like a wasp. It hangs around compost bins, where its larvae eat the scraps.
    fr: Cette fine mouche noire d'Australie a le bout des ailes sombre et ressemble à une guêpe. Elle rôde autour des composts, où ses larves mangent les déchets.
    es: Esta mosca negra y delgada de Australia tiene las puntas de las alas oscuras y parece una avispa. Ronda el compost, donde sus larvas comen los restos.
    de: Diese schlanke schwarze Fliege aus Australien hat dunkle Flügelspitzen und ähnelt einer Wespe. Sie hält sich am Kompost auf, wo ihre Larven die Abfälle fressen.
  mark:
    en: Slim and shiny black, with dark wingtips and white-banded legs
    fr: Fine, noir brillant, bout des ailes sombre, du blanc aux pattes
    es: Fina y negra, puntas de alas oscuras, patas con blanco
    de: Schlank, schwarz, dunkle Flügelspitzen, Beine mit Weiß
  look: slender glossy black fly with dark-tipped wings, white leg bands and spines behind the thorax

Hermetia illucens:
  name:
    fr: Mouche soldat noire
    es: Mosca soldado negra
  size: [14, 20]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: Its hungry larvae turn kitchen scraps into compost so fast that people farm them. The adults hardly eat at all. Two clear windows in their body make them seem to have a wasp's waist.
    fr: Ses larves affamées changent si vite les épluchures en compost qu'on en fait l'élevage. Les adultes ne mangent presque rien. Deux fenêtres transparentes sur leur corps leur donnent une fausse taille de guêpe.
    es: Sus larvas hambrientas convierten las sobras en abono tan rápido que se crían en granjas. Los adultos casi no comen. Dos ventanitas transparentes en el cuerpo les dan una falsa cintura de avispa.
    de: Ihre hungrigen Larven machen aus Küchenabfall so schnell Kompost, dass man sie züchtet. Die Fliegen selbst fressen kaum. Zwei durchsichtige Fenster im Körper täuschen eine Wespentaille vor.
  mark:
    en: Long black body with white feet
    fr: Long corps noir aux pieds blancs
    es: Cuerpo largo y negro con pies blancos
    de: Langer schwarzer Körper mit weißen Füßen
  look: long black wasp-like fly with white feet, long antennae and two translucent abdominal windows
  larvaLook: flattened leathery cream to dark brown segmented maggots in compost

Hoplitimyia constans:
  regions: [western-north-america, eastern-north-america]
  look: wasp-like black and yellow soldier fly with broad banded abdomen and dark-edged wings

Hoplitimyia mutabilis:
  regions: [central-america, south-america]

Inopus rubriceps:
  regions: [western-north-america, australia, new-zealand-pacific]
  look: black soldier fly with smoky wings and a small orange-red head in females

Microchrysa:
  size: [4, 6]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]

Microchrysa flaviventris:
  look: tiny soldier fly with metallic green thorax, big red eyes and yellow or dark abdomen

Microchrysa polita:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny glossy metallic green soldier fly with red eyes and mostly dark legs

Nemotelus kansensis:
  regions: [western-north-america, eastern-north-america]
  look: tiny black and creamy white soldier fly with a pointed snout

Odontomyia cincta:
  regions: [western-north-america, eastern-north-america]
  look: bright green soldier fly with black-backed thorax and black marks on its flat abdomen

Oplodontha viridula:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small soldier fly with dark thorax and flat green abdomen with black central stripe

Pachygaster atra:
  regions: [europe, north-africa-middle-east]
  look: tiny round-bodied black soldier fly with pale legs and dark wing bases

Ptecticus:
  size: [10, 20]
  regions: [eastern-north-america, central-america, south-america, northern-asia, southern-asia]

Ptecticus aurifer:
  regions: [northern-asia, southern-asia]

Ptecticus testaceus:
  regions: [central-america, south-america]

Ptecticus trivittatus:
  size: [10, 14]
  colours: [yellow, green, brown]
  regions: [eastern-north-america]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This yellowish fly with green eyes hovers over compost and rotting fruit. The males chase each other away from the best heaps.
    fr: Cette mouche jaunâtre aux yeux verts vole au-dessus du compost et des fruits pourris. Les mâles se chassent les uns les autres des meilleurs tas.
    es: Esta mosca amarillenta de ojos verdes revolotea sobre el compost y la fruta podrida. Los machos se echan unos a otros de los mejores montones.
    de: Diese gelbliche Fliege mit grünen Augen schwirrt über Kompost und faulem Obst. Die Männchen vertreiben einander von den besten Haufen.
  mark:
    en: Yellowish with green eyes and dark bars on the rear
    fr: Jaunâtre, yeux verts, barres sombres à l'arrière
    es: Amarillenta, con ojos verdes y barras oscuras detrás
    de: Gelblich, grüne Augen, dunkle Balken am Hinterleib
  look: slender yellowish fly with green eyes, faintly striped thorax and dark abdominal bars

Sargus:
  size: [7, 14]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east]

Sargus bipunctatus:
  regions: [western-north-america, europe, north-africa-middle-east]
  look: slender metallic green soldier fly with two white forehead spots and orange legs

Sargus fasciatus:
  regions: [eastern-north-america, central-america, south-america]
  look: slender soldier fly with metallic blue-green thorax and yellow and bronze banded abdomen

Stratiomys:
  size: [12, 17]
  regions: [europe, north-africa-middle-east, northern-asia]

Stratiomys chamaeleon:
  regions: [europe, north-africa-middle-east, northern-asia]

Stratiomys longicornis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: broad flat dark soldier fly with tawny furry thorax and long elbowed antennae

Stratiomys potamida:
  regions: [europe]
  look: large black soldier fly with broad flat abdomen narrowly banded bright yellow

Stratiomys singularior:
  name:
    fr: null
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large dark soldier fly with broad flat abdomen bearing narrow cream side spots
