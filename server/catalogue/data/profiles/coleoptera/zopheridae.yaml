# Model-written. See docs/catalogue.md.
Zopheridae:
  name:
    en: Ironclad beetles
    fr: Zophéridés
    es: Escarabajos acorazados
    de: Rindenkäfer
  phrase:
    en: an ironclad beetle
    fr: un coléoptère cuirassé
    es: un escarabajo acorazado
    de: ein Rindenkäfer
  size: [2.5, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These beetles live on dead wood, where most eat fungus. The big kinds play dead when disturbed and have some of the hardest armour of any insect.
    fr: Ces coléoptères vivent sur le bois mort, où la plupart mangent des champignons. Les grandes espèces font le mort et portent l'une des armures les plus dures de tous les insectes.
    es: Estos escarabajos viven en la madera muerta, donde casi todos comen hongos. Los grandes se hacen los muertos y tienen una de las corazas más duras entre los insectos.
    de: Diese Käfer leben an Totholz, wo die meisten Pilze fressen. Die großen Arten stellen sich tot und tragen einen der härtesten Panzer aller Insekten.
  look: hard, flattened, knobbly or ridged beetle on dead wood

Bitoma crenata:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny flat narrow ridged black beetle with four large red patches

Phellopsis:
  size: [11, 16]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]

Phellopsis obcordata:
  regions: [eastern-north-america]
  look: elongated rough brown beetle covered in bark-like knobs and ridges

Phellopsis porcata:
  regions: [western-north-america]
  look: flattened dull dark brown beetle with knobbly ridges like a chip of bark

Phloeodes:
  size: [12, 25]
  regions: [western-north-america]

Phloeodes diabolicus:
  size: [15, 25]
  colours: [black, grey, brown]
  regions: [western-north-america]
  habitats: [oak-woods, dead-wood]
  danger: harmless
  behaviour:
    en: This beetle can survive being run over by a car. The two halves of its shell lock together like jigsaw pieces. It cannot fly, and lives quietly on fungus under oak bark.
    fr: Ce coléoptère peut survivre au passage d'une voiture. Les deux moitiés de sa carapace s'emboîtent comme des pièces de puzzle. Il ne vole pas et vit tranquillement de champignons sous l'écorce des chênes.
    es: Este escarabajo puede sobrevivir a que le pase un auto por encima. Las dos mitades de su coraza encajan como piezas de rompecabezas. No vuela y vive tranquilo, comiendo hongos bajo la corteza de los robles.
    de: Dieser Käfer kann es überleben, von einem Auto überrollt zu werden. Die Hälften seines Panzers greifen ineinander wie Puzzleteile. Er kann nicht fliegen und lebt still von Pilzen unter Eichenrinde.
  mark:
    en: Flat, rough and grey-black, like a chip of bark
    fr: Plat, rugueux, gris-noir, comme un bout d'écorce
    es: Plano, áspero y gris negruzco, como un trozo de corteza
    de: Flach, rau und grauschwarz wie ein Stück Rinde
  look: flat rough dull grey-black beetle that looks like a chip of bark

Phloeodes plicatus:
  regions: [western-north-america]
  look: thick-armoured dull grey-black beetle with a lumpy folded rear

Zopherus:
  size: [15, 45]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Zopherus chilensis:
  regions: [central-america, south-america]

Zopherus nodulosus:
  name:
    en: Texas Ironclad Beetle
  size: [15, 30]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: This knobbly black and white beetle cannot fly, and plays dead when disturbed. Its shell is so hard that collectors need a drill to pin it.
    fr: Ce coléoptère bosselé, noir et blanc, ne vole pas et fait le mort si on le dérange. Sa carapace est si dure que les collectionneurs doivent la percer au foret.
    es: Este escarabajo rugoso, blanco y negro, no vuela y se hace el muerto si lo molestan. Su coraza es tan dura que los coleccionistas necesitan un taladro.
    de: Dieser höckerige schwarz-weiße Käfer fliegt nicht und stellt sich bei Störung tot. Sein Panzer ist so hart, dass Sammler einen Bohrer brauchen.
  mark:
    en: Knobbly black splashes on chalky white
    fr: Taches noires bosselées sur blanc de craie
    es: Manchas negras con bultos sobre blanco tiza
    de: Höckrige schwarze Kleckse auf Kreideweiß
  look: hard knobbly beetle splashed black on chalky white
