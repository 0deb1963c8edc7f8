# Model-written. See docs/catalogue.md.
Tipulidae:
  name:
    en: Crane flies
    fr: Tipules
    es: Típulas
    de: Schnaken
  phrase:
    en: a crane fly
    fr: une tipule
    es: una típula
    de: eine Schnake
  size: [10, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods, marshes]
  danger: harmless
  dangerNote:
    en: It may look like a giant mosquito, but it cannot bite or sting.
    fr: On dirait un moustique géant, mais elle ne pique pas et ne mord pas.
    es: Puede parecer un mosquito gigante, pero no pica ni muerde.
    de: Sie sieht vielleicht aus wie eine riesige Stechmücke, kann aber weder stechen noch beißen.
  behaviour:
    en: Crane flies wobble over damp grass and bump around lamps at night. Their larvae eat roots, dead leaves or rotten wood. If a bird grabs one by a leg, the leg drops off and the fly escapes.
    fr: Les tipules volent maladroitement sur l'herbe humide et se cognent aux lampes la nuit. Leurs larves mangent racines, feuilles mortes ou bois pourri. Si un oiseau en attrape une par la patte, la patte se détache et la tipule s'enfuit.
    es: Las típulas vuelan con torpeza sobre la hierba húmeda y chocan de noche con las lámparas. Sus larvas comen raíces, hojas muertas o madera podrida. Si un ave atrapa a una por la pata, la pata se suelta y la típula escapa.
    de: Schnaken taumeln über feuchtes Gras und nachts um Lampen. Ihre Larven fressen Wurzeln, Laub oder morsches Holz. Packt ein Vogel eine am Bein, fällt das Bein ab und die Schnake entkommt.
  look: large slender fly with very long fragile legs and narrow wings, like a giant mosquito
  larvaLook: plump legless grey-brown leathery grub with fleshy lobes at the blunt tail end

Ctenophora:
  size: [14, 25]
  regions: [europe]

Ctenophora festiva:
  regions: [europe]

Ctenophora flaveolata:
  regions: [europe]

Ctenophora ornata:
  regions: [europe]
  look: wasp-like yellow, chestnut and black crane fly with dark wingtip spots and combed antennae

Ctenophora pectinicornis:
  regions: [europe]

Dictenidia bimaculata:
  regions: [europe, northern-asia]
  look: glossy black and orange crane fly with two dark patches on each wing

Holorusia hespera:
  regions: [western-north-america]
  look: giant reddish-brown crane fly with white-striped thorax sides and plain amber wings

Leptotarsus:
  size: [12, 35]
  regions: [australia, new-zealand-pacific]

Leptotarsus albistigma:
  regions: [new-zealand-pacific]

Leptotarsus clavatus:
  regions: [australia]

Leptotarsus costalis:
  regions: [australia]

Leptotarsus huttoni:
  regions: [new-zealand-pacific]

Nephrotoma:
  size: [11, 20]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]

Nephrotoma appendiculata:
  regions: [europe, north-africa-middle-east]
  look: yellow crane fly with black-striped thorax and broad dark stripe down its abdomen

Nephrotoma australasiae:
  regions: [australia]

Nephrotoma crocata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: velvet black crane fly with bright yellow abdominal bands and an orange head

Nephrotoma ferruginea:
  name:
    en: Ferruginous Tiger Crane Fly
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: orange crane fly with rusty-striped thorax and row of black abdominal spots

Nephrotoma flavescens:
  regions: [europe, northern-asia]
  look: yellow crane fly with glossy black thorax stripes and dark spots along its abdomen

Nephrotoma flavipalpis:
  regions: [europe, north-africa-middle-east]
  look: glossy yellow crane fly with black thorax stripes and dark triangular abdominal marks

Nephrotoma quadrifaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: yellow and black crane fly with a dark streak across each outer wing

Nephrotoma wulpiana:
  regions: [western-north-america]

Phoroctenia vittata:
  regions: [western-north-america, europe, northern-asia]

Tanyptera:
  size: [14, 30]
  regions: [eastern-north-america, europe, northern-asia]

Tanyptera atrata:
  regions: [europe, northern-asia]

Tanyptera dorsalis:
  regions: [eastern-north-america]

Tipula:
  size: [12, 40]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east]

Tipula abdominalis:
  size: [25, 40]
  colours: [grey, brown, orange]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: This very large crane fly has velvety black spots on its grey thorax. Its plump larvae live in woodland streams and shred sunken leaves.
    fr: Cette très grande tipule a des taches noir velours sur son thorax gris. Ses larves dodues vivent dans les ruisseaux des bois et déchiquettent les feuilles noyées.
    es: Esta típula enorme tiene manchas negras aterciopeladas en el tórax gris. Sus larvas rollizas viven en arroyos de bosque y trituran hojas hundidas.
    de: Diese sehr große Schnake hat samtschwarze Flecken auf der grauen Brust. Ihre dicken Larven leben in Waldbächen und zerkleinern versunkenes Laub.
  mark:
    en: Velvety black spots on a grey back, blotched wings
    fr: Taches noir velours sur dos gris, ailes tachées
    es: Manchas negras en el dorso gris, alas manchadas
    de: Samtschwarze Flecken auf grauem Rücken, gefleckte Flügel
  look: very large crane fly with black-spotted grey thorax, orange-striped abdomen and blotched wings

Tipula furca:
  regions: [eastern-north-america]
  look: grey-brown crane fly with dark-sided abdomen and faintly streaked wings

Tipula maxima:
  regions: [europe]
  look: very large crane fly with bold chocolate brown patches along its wings

Tipula metacomet:
  regions: [eastern-north-america]

Tipula oleracea:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east]
  rarity: 1
  look: grey-brown crane fly with long wings edged brown above a pale streak

Tipula paludosa:
  name:
    fr: Tipule des prairies
  size: [16, 25]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [meadows, gardens, pastures]
  rarity: 1
  look: dull tan crane fly with grey thorax and plain brown-edged wings

Tipula vernalis:
  regions: [europe]
  look: crane fly with green eyes, dark-striped yellowish abdomen and pale-streaked wings

Zelandotipula novarae:
  regions: [new-zealand-pacific]
