# Model-written. See docs/catalogue.md.
Tephritidae:
  name:
    en: True fruit flies
    fr: Mouches des fruits
    es: Moscas de la fruta
    de: Bohrfliegen
  phrase:
    en: a fruit fly
    fr: une mouche des fruits
    es: una mosca de la fruta
    de: eine Bohrfliege
  size: [3, 11]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, orchards]
  danger: harmless
  behaviour:
    en: They strut about on plants, turning their prettily marked wings to signal to each other. Females push their eggs into fruits, flower heads or stems, where the larvae feed. Some make the plant swell into a round nursery.
    fr: Elles paradent sur les plantes en tournant leurs jolies ailes pour se faire des signes. Les femelles enfoncent leurs œufs dans les fruits, les fleurs ou les tiges, où mangent les larves. Certaines font gonfler la plante en un berceau tout rond.
    es: Se pasean por las plantas girando sus bonitas alas para hacerse señales. Las hembras meten los huevos en frutos, flores o tallos, donde comen las larvas. Algunas hacen que la planta se hinche y forme una cuna redonda.
    de: Sie stolzieren auf Pflanzen umher und geben sich mit den hübsch gemusterten Flügeln Zeichen. Die Weibchen bohren ihre Eier in Früchte, Blütenköpfe oder Stängel, wo die Larven fressen. Manche lassen die Pflanze zu einer runden Kinderstube anschwellen.
  look: small fly with boldly banded or spotted wings and often green eyes, on flower heads or fruit

Acanthiophilus helianthi:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: small ash grey fruit fly with green eyes, yellow legs and faintly marked wings

Acidia cognata:
  regions: [europe]
  look: orange fruit fly with green eyes and broad amber and dark brown wing bands

Aciurina:
  size: [4, 6]
  regions: [western-north-america]

Aciurina bigeloviae:
  regions: [western-north-america]
  look: small fruit fly with shiny reddish abdomen and dark wings cut by clear wedges

Aciurina trixa:
  regions: [western-north-america]
  look: small fruit fly with grey thorax, glossy orange abdomen and brown-patterned wings

Anastrepha ludens:
  regions: [central-america]
  rarity: 2
  look: yellow-brown fruit fly with green eyes, looping amber wing bands and long ovipositor

Anomoia purmunda:
  regions: [europe, northern-asia]

Bactrocera:
  size: [4, 8]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Bactrocera dorsalis:
  regions: [sub-saharan-africa, southern-asia, new-zealand-pacific]
  rarity: 2
  look: wasp-like fruit fly with yellow-marked dark thorax and black T on orange abdomen

Bactrocera oleae:
  name:
    fr: Mouche de l'olive
    es: Mosca del olivo
    de: Olivenfruchtfliege
  size: [4, 5]
  colours: [brown, orange]
  regions: [western-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [orchards]
  rarity: 2
  danger: harmless
  behaviour:
    en: The female lays one egg in an olive, and the larva tunnels through the flesh. Helpful bacteria in its gut let it eat the bitter, unripe fruit.
    fr: La femelle pond un œuf dans une olive, et la larve en creuse la chair. Des bactéries de son intestin lui permettent de manger ce fruit vert et amer.
    es: La hembra pone un huevo en una aceituna y la larva perfora la pulpa. Unas bacterias de su intestino le permiten comer el fruto verde y amargo.
    de: Das Weibchen legt ein Ei in eine Olive, und die Larve frisst Gänge ins Fruchtfleisch. Bakterien im Darm helfen ihr, die bittere, unreife Frucht zu verdauen.
  look: small brown fruit fly with ivory scutellum and a dark dot at each wingtip

Bactrocera tryoni:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: reddish-brown wasp-like fruit fly with yellow thorax patches and dark-edged clear wings

Ceratitis capitata:
  name:
    fr: Mouche méditerranéenne des fruits
    es: Mosca del Mediterráneo
    de: Mittelmeerfruchtfliege
  size: [4, 5]
  colours: [yellow, brown, black]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [orchards]
  rarity: 2
  danger: harmless
  behaviour:
    en: This colourful little fly comes from Africa and has travelled widely in fruit. Its larvae feed in oranges, peaches and over two hundred other kinds.
    fr: Cette petite mouche colorée vient d'Afrique et a beaucoup voyagé dans les fruits. Ses larves mangent oranges, pêches et plus de deux cents autres sortes de fruits.
    es: Esta mosquita de colores viene de África y ha viajado mucho dentro de la fruta. Sus larvas comen naranjas, duraznos y más de doscientos frutos distintos.
    de: Diese bunte kleine Fliege stammt aus Afrika und ist in Obst weit gereist. Ihre Larven fressen in Orangen, Pfirsichen und über zweihundert anderen Früchten.
  look: small fruit fly with black and silver blotched thorax and drooping yellow-banded wings

Dioxyna picciola:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: tiny grey fruit fly with elongated head and faintly dappled wings

Euaresta:
  size: [3, 6]
  regions: [western-north-america, eastern-north-america]

Euaresta aequalis:
  regions: [western-north-america, eastern-north-america]
  look: yellow-tan fruit fly with green eyes and brown wings covered in white spots

Euaresta bella:
  regions: [western-north-america, eastern-north-america]
  look: tiny greyish fruit fly with dark white-spotted wings rayed around the edges

Euaresta festiva:
  regions: [western-north-america, eastern-north-america]
  look: yellow-orange fruit fly with green eyes and dark brown wings with white spots and rays

Euleia heraclei:
  regions: [europe, north-africa-middle-east]
  look: glossy amber or black fruit fly with green eyes and wavy brown wing bands

Eurosta solidaginis:
  name:
    fr: Mouche gallicole de la verge d'or
  size: [6, 8]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Its larva lives in a round ball on a goldenrod stem. It can freeze solid in winter and wake up unharmed in spring, unless a woodpecker finds it first.
    fr: Sa larve vit dans une boule sur une tige de verge d'or. Elle peut geler en hiver et se réveiller intacte au printemps, si un pic ne l'a pas trouvée avant.
    es: Su larva vive en una bola en el tallo de la vara de oro. Puede congelarse en invierno y despertar ilesa en primavera, si antes no la encuentra un pájaro carpintero.
    de: Ihre Larve lebt in einer Kugel an einem Goldrutenstängel. Im Winter kann sie durchfrieren und im Frühling unversehrt erwachen, falls kein Specht sie vorher findet.
  mark:
    en: Mottled brown wings, or a round ball on goldenrod stems
    fr: Ailes brunes marbrées, ou boule sur une tige de verge d'or
    es: Alas pardas moteadas, o una bola en un tallo de vara de oro
    de: Braun gefleckte Flügel oder eine Kugel am Goldrutenstängel
  look: round ball gall on a goldenrod stem; plump brown fly with mottled brown wings

Eutreta noveboracensis:
  regions: [eastern-north-america]

Icterica seriata:
  regions: [eastern-north-america]
  look: yellow-orange fruit fly with long dark-bordered wings finely speckled with amber

Neotephritis finalis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small grey-tan fruit fly with brown wings dappled with rounded clear spots

Oxyna flavipennis:
  regions: [europe]
  look: small yellowish fruit fly with green eyes and yellow-brown netted wings

Philophylla caesio:
  regions: [europe]
  look: glossy black fruit fly with green-red eyes and winding dark wing bands

Procecidochares atra:
  regions: [eastern-north-america]
  look: small glossy black fruit fly with yellow legs and bold dark wing bands

Rhagoletis cerasi:
  name:
    en: European Cherry Fruit Fly
    fr: Mouche de la cerise
    es: Mosca de la cereza
    de: Kirschfruchtfliege
  size: [3, 5]
  colours: [black, yellow]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [orchards]
  rarity: 2
  danger: harmless
  behaviour:
    en: The little white maggot in a cherry is usually this fly's larva. After laying an egg, the mother marks the fruit with a scent that tells others it is taken.
    fr: Le petit ver blanc des cerises est souvent la larve de cette mouche. Après avoir pondu, la mère marque le fruit d'une odeur qui signale qu'il est occupé.
    es: El gusanito blanco de las cerezas suele ser la larva de esta mosca. Tras poner un huevo, la madre marca el fruto con un olor que avisa de que está ocupado.
    de: Die kleine weiße Made in der Kirsche ist meist die Larve dieser Fliege. Nach der Eiablage markiert die Mutter die Frucht mit einem Duft, der besetzt bedeutet.
  look: small black fruit fly with yellow scutellum, green eyes and black-banded wings

Rhagoletis suavis:
  regions: [eastern-north-america]
  look: tawny fruit fly with cream scutellum and broad joined dark wing bands

Sphenella fascigera:
  regions: [new-zealand-pacific]

Sphenella marginata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-yellow fruit fly with one brown crossband and dark tip on each wing

Sphenella ruficeps:
  regions: [australia]

Tephritis:
  size: [4, 6]
  regions: [europe, north-africa-middle-east]

Tephritis bardanae:
  regions: [europe, north-africa-middle-east]
  look: small yellowish-grey fruit fly with grey-brown wings dappled with clear spots

Tephritis formosa:
  regions: [europe, north-africa-middle-east]
  look: small pale brown fruit fly with green eyes and large pale-dotted dark wing patches

Terellia tussilaginis:
  regions: [europe, northern-asia]
  look: yellow fruit fly with green eyes and four yellow-brown bands across each wing

Urophora:
  size: [3, 7]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]

Urophora cardui:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: black fruit fly with pale head and a thick black zigzag on white wings

Urophora quadrifasciata:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: tiny black fruit fly with yellow scutellum and four black wing bands

Urophora stylata:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  look: dark grey fruit fly with yellow scutellum, thin dark wing bands and long ovipositor

Xyphosia miliaria:
  regions: [europe, northern-asia]
  look: orange fruit fly with green eyes and dappled wings bearing three dark patches
