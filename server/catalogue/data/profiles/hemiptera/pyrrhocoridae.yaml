# Model-written. See docs/catalogue.md.
Dysdercus sidae:
  regions: [australia, new-zealand-pacific]

Pyrrhocoridae:
  name:
    en: Firebugs and cotton stainers
    fr: Pyrrhocoridés
    es: Chinches rojas
    de: Feuerwanzen
  phrase:
    en: a firebug
    fr: une punaise rouge
    es: una chinche roja
    de: eine Feuerwanze
  size: [7, 20]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, scrub, gardens]
  danger: harmless
  behaviour:
    en: These bright bugs crowd together, and most suck the seeds of mallows, cotton and their relatives. Mating pairs walk about joined tail to tail.
    fr: Ces punaises colorées vivent en groupes, et la plupart sucent les graines des mauves, du cotonnier et de leurs cousins. Les couples se promènent attachés par l'arrière.
    es: Estas chinches llamativas viven en grupo, y casi todas chupan semillas de malvas, algodón y plantas afines. Las parejas pasean unidas por la cola.
    de: Diese bunten Wanzen leben in Scharen, und die meisten saugen an Samen von Malven, Baumwolle und deren Verwandten. Paare laufen am Hinterende verbunden umher.
  look: oblong red or orange bug with black spots or bands, often in groups

Antilochus coquebertii:
  regions: [southern-asia]
  look: bright red oval bug with black wingtips, antennae and lower legs

Antilochus nigripes:
  regions: [southern-asia]

Dindymus:
  size: [10, 17]
  regions: [southern-asia, australia]

Dindymus brevis:
  regions: [southern-asia]

Dindymus sanguineus:
  regions: [southern-asia]

Dindymus versicolor:
  size: [10, 13]
  colours: [red, black]
  regions: [australia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: This red and black Australian bug is green or yellow underneath. It clusters on fences and tree trunks, and sucks mallows, tomatoes and fruit.
    fr: Cette punaise australienne rouge et noire a le ventre vert ou jaune. Elle se groupe sur les clôtures et les troncs, et pique mauves, tomates et fruits.
    es: Esta chinche australiana roja y negra es verde o amarilla por debajo. Se agrupa en vallas y troncos, y chupa malvas, tomates y frutas.
    de: Diese rot-schwarze australische Wanze ist unten grün oder gelb. Sie sammelt sich an Zäunen und Stämmen und saugt an Malven, Tomaten und Obst.
  mark:
    en: Orange-red and black above, yellow-green underneath
    fr: Rouge orangé et noire dessus, vert-jaune dessous
    es: Roja y negra por arriba, verde amarillenta por debajo
    de: Oben orangerot und schwarz, unten gelbgrün
  look: orange-red and black bug with a black head and yellow-green underside

Dysdercus:
  size: [8, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Dysdercus albofasciatus:
  regions: [south-america]

Dysdercus andreae:
  regions: [eastern-north-america, central-america]
  look: red and black bug with a bold white diagonal cross on its back

Dysdercus cingulatus:
  size: [12, 18]
  colours: [red, black, white]
  regions: [southern-asia, australia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: This red bug with a white collar sucks the seeds of cotton, okra and hibiscus in Asia. Its feeding stains the white cotton yellow.
    fr: Cette punaise rouge à col blanc pique les graines du coton, du gombo et de l'hibiscus en Asie. Ses piqûres tachent de jaune le coton blanc.
    es: Esta chinche roja de collar blanco chupa semillas de algodón, okra e hibisco en Asia. Al comer, mancha de amarillo el algodón.
    de: Diese rote Wanze mit weißem Kragen saugt in Asien an den Samen von Baumwolle, Okra und Hibiskus. Dabei färbt sie die weiße Baumwolle gelb.
  mark:
    en: A white collar and two black spots on orange-red
    fr: Col blanc et deux points noirs sur rouge orangé
    es: Collar blanco y dos puntos negros sobre rojo anaranjado
    de: Weißer Kragen und zwei schwarze Punkte auf Orangerot
  look: red-orange bug with a white collar, two black spots and black wing tips

Dysdercus concinnus:
  regions: [eastern-north-america, central-america, south-america]

Dysdercus decussatus:
  regions: [southern-asia, australia, new-zealand-pacific]

Dysdercus fasciatus:
  regions: [sub-saharan-africa]

Dysdercus mimulus:
  regions: [western-north-america, eastern-north-america, central-america]

Dysdercus poecilus:
  regions: [southern-asia]

Dysdercus suturellus:
  regions: [eastern-north-america, central-america]
  look: bug with red head and thorax and dark wings crossed by thin cream lines

Pyrrhocoris apterus:
  name:
    es: Zapatero
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: On the first sunny days, crowds of them bask at the foot of lime trees. They suck fallen lime and mallow seeds, and most cannot fly. The pattern on each back looks like a painted mask.
    fr: Aux premiers beaux jours, ils se chauffent en foule au pied des tilleuls. Ils sucent les graines tombées des tilleuls et des mauves, et la plupart ne volent pas. Le dessin de leur dos ressemble à un masque.
    es: Con los primeros días de sol se amontonan al pie de los tilos. Chupan semillas caídas de tilo y malva, y casi ninguno vuela. El dibujo de su espalda parece una máscara pintada.
    de: An den ersten warmen Tagen sonnen sie sich in Scharen am Fuß von Linden. Sie saugen an Linden- und Malvensamen, und die meisten können nicht fliegen. Das Muster auf dem Rücken sieht aus wie eine Maske.
  mark:
    en: Two big round black spots, usually on short red wings
    fr: Deux gros ronds noirs sur des ailes rouges souvent courtes
    es: Dos grandes puntos negros en alas rojas, casi siempre cortas
    de: Zwei große runde schwarze Punkte auf meist kurzen roten Flügeln
  look: red bug with two round black spots and a black head, in clusters
  larvaLook: bright red wingless nymph with black wing pads and small black dots

Scantius:
  size: [7, 10]
  regions: [western-north-america, europe, north-africa-middle-east, sub-saharan-africa]

Scantius aegyptius:
  size: [7, 9]
  colours: [red, black]
  regions: [western-north-america, europe, north-africa-middle-east]
  habitats: [dry-grassland, towns]
  danger: harmless
  behaviour:
    en: It looks like a firebug and gathers in crowds on dry ground to suck mallow seeds. It was first noticed in California in 2009.
    fr: Elle ressemble au gendarme et se rassemble en foule sur le sol sec pour piquer les graines de mauve. On l'a remarquée en Californie en 2009.
    es: Se parece al zapatero y se reúne en masa en suelo seco para chupar semillas de malva. Se detectó en California en 2009.
    de: Sie ähnelt der Feuerwanze und sammelt sich auf trockenem Boden in Scharen, um an Malvensamen zu saugen. 2009 fiel sie erstmals in Kalifornien auf.
  mark:
    en: Two small black spots on red wings, usually full length
    fr: Deux petits points noirs sur ailes rouges souvent longues
    es: Dos puntos negros pequeños en alas rojas, casi siempre largas
    de: Zwei kleine schwarze Punkte auf meist langen roten Flügeln
  look: red and black fully winged bug with two small round black spots

Scantius forsteri:
  regions: [north-africa-middle-east, sub-saharan-africa]
