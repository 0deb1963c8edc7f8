# Model-written. See docs/catalogue.md.
Brentidae:
  name:
    en: Straight-snouted weevils
    fr: Brentes et apions
    es: Bréntidos
    de: Langkäfer und Spitzmausrüssler
  phrase:
    en: a straight-snouted weevil
    fr: un charançon
    es: un gorgojo
    de: ein Rüsselkäfer
  size: [1.5, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: The long, thin kinds of these weevils grow up in wood, and the tiny pear-shaped ones in seeds, stems and roots. Females drill holes for their eggs with their snouts.
    fr: Les espèces longues et fines grandissent dans le bois, les minuscules en forme de poire dans les graines, les tiges et les racines. Les femelles percent un trou pour leurs œufs avec leur museau.
    es: Las especies largas y finas crecen en la madera, y las diminutas con forma de pera, en semillas, tallos y raíces. Las hembras taladran con el hocico un agujero para sus huevos.
    de: Die langen, dünnen Arten wachsen im Holz heran, die winzigen birnenförmigen in Samen, Stängeln und Wurzeln. Die Weibchen bohren mit dem Rüssel Löcher für ihre Eier.
  look: tiny pear-shaped or very long narrow weevil with a straight snout

Apion:
  size: [2.5, 4.5]
  colours: [red]
  regions: [europe, north-africa-middle-east, northern-asia]

Apion frumentarium:
  regions: [europe, north-africa-middle-east, northern-asia]
  mark:
    en: Orange-red all over, with black eyes
    fr: Tout rouge orangé, yeux noirs
    es: Todo rojo anaranjado, con ojos negros
    de: Ganz orangerot, mit schwarzen Augen
  look: tiny pear-shaped weevil, entirely orange-red with black eyes

Arrhenodes minutus:
  name:
    en: Oak Timberworm Weevil
  size: [7, 25]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [oak-woods, dead-wood]
  danger: harmless
  behaviour:
    en: The female drills into wounded oaks with her needle-thin snout to lay eggs. The male, who has strong jaws instead, stands guard while she works.
    fr: La femelle perce les chênes blessés avec son rostre fin comme une aiguille pour y pondre. Le mâle, armé de fortes mandibules, monte la garde.
    es: La hembra taladra los robles heridos con su pico fino como una aguja para poner huevos. El macho, de fuertes mandíbulas, hace guardia mientras tanto.
    de: Das Weibchen bohrt mit seinem nadeldünnen Rüssel verletzte Eichen an, um Eier zu legen. Das Männchen hat kräftige Kiefer und hält dabei Wache.
  mark:
    en: Yellow dashes on a long, narrow red-brown back
    fr: Tirets jaunes sur un dos brun-roux long et étroit
    es: Rayitas amarillas en un dorso rojizo largo y estrecho
    de: Gelbe Striche auf langem, schmalem rotbraunem Rücken
  look: long narrow glossy red-brown weevil with yellow dashes and a straight snout

Baryrhynchus poweri:
  regions: [northern-asia, southern-asia]

Betulapion:
  size: [2, 2.5]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Betulapion simile:
  name:
    en: null
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Brentus:
  size: [10, 50]
  regions: [eastern-north-america, central-america, south-america]

Brentus anchorago:
  regions: [eastern-north-america, central-america, south-america]
  look: extremely long thin glossy black weevil with yellow streaks and a straight snout

Cylas:
  size: [5, 7]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Cylas formicarius:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: ant-like weevil with blue-black wing cases, orange-red thorax and legs, black snout

Exapion:
  size: [2, 3]
  colours: [grey]
  regions: [western-north-america, europe, australia, new-zealand-pacific]

Exapion ulicis:
  regions: [western-north-america, europe, australia, new-zealand-pacific]
  mark:
    en: Grey pear-shaped body with a long thin snout
    fr: Corps gris en poire, long museau fin
    es: Cuerpo gris en forma de pera, trompa larga y fina
    de: Grauer Birnenkörper mit langem, dünnem Rüssel
  look: tiny pear-shaped grey weevil with a long thin dark snout

Lasiorhynchus barbicornis:
  size: [15, 90]
  colours: [brown]
  regions: [new-zealand-pacific]
  look: very long thin brown weevil with yellowish spots and a body-length straight snout

Malvapion:
  size: [2, 2.5]
  regions: [europe, north-africa-middle-east]

Malvapion malvae:
  regions: [europe, north-africa-middle-east]

Nanophyes:
  size: [1.5, 2.5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Nanophyes marmoratus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Protapion:
  size: [1.5, 2.5]
  colours: [black]
  regions: [europe, north-africa-middle-east, northern-asia]

Protapion fulvipes:
  regions: [europe, north-africa-middle-east, northern-asia]

Rhopalapion:
  size: [2.5, 3.5]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Rhopalapion longirostre:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Trichopterapion holosericeum:
  regions: [europe, north-africa-middle-east]
