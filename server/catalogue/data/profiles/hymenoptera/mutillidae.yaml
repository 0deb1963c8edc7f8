# Model-written. See docs/catalogue.md.
Mutillidae:
  name:
    en: Velvet ants
    fr: Mutilles
    es: Hormigas de terciopelo
    de: Ameisenwespen
  phrase:
    en: a velvet ant
    fr: une mutille
    es: una hormiga de terciopelo
    de: eine Ameisenwespe
  size: [3, 25]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, sandy-ground]
  danger: caution
  dangerNote:
    en: The wingless female looks soft but has a very painful sting, so never pick her up. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'La femelle sans ailes paraît toute douce, mais sa piqûre fait très mal : ne la ramasse jamais. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'La hembra sin alas parece suave, pero su picadura duele muchísimo: nunca la toques. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Das flügellose Weibchen sieht kuschelig aus, sticht aber sehr schmerzhaft, also heb es nie auf. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: They look like furry ants but are really wasps, and only the males have wings. Females hurry over sandy ground seeking the nests of bees and wasps to lay their eggs in. When alarmed, they squeak.
    fr: On dirait des fourmis poilues, mais ce sont des guêpes, et seuls les mâles ont des ailes. Les femelles courent sur le sable à la recherche de nids d'abeilles ou de guêpes où pondre. Inquiètes, elles couinent.
    es: Parecen hormigas peludas, pero son avispas, y solo los machos tienen alas. Las hembras corren por suelos arenosos buscando nidos de abejas y avispas donde poner sus huevos. Si se alarman, chirrían.
    de: Sie sehen aus wie pelzige Ameisen, sind aber Wespen, und nur die Männchen haben Flügel. Die Weibchen eilen über Sandboden und suchen Bienen- und Wespennester für ihre Eier. Bei Gefahr quietschen sie.
  look: furry wingless ant-like wasp with bright red, orange or white hair; males have dark wings

Darditilla debilis:
  regions: [south-america]

Dasymutilla:
  size: [6, 25]
  regions: [western-north-america, eastern-north-america, central-america]

Dasymutilla arachnoides:
  regions: [central-america]

Dasymutilla aureola:
  name:
    en: Pacific Velvet Ant
  size: [10, 18]
  colours: [orange, red, black]
  regions: [western-north-america]
  habitats: [dry-grassland, sandy-ground]
  danger: caution
  behaviour:
    en: Like a scrap of orange fluff on legs, the female hurries along dry trails in California and nearby. She lays her eggs in the burrows of bees and wasps. Her armour is so hard that most hunters give up.
    fr: Tel un flocon orange sur pattes, la femelle trotte sur les sentiers secs de Californie et des environs. Elle pond dans les terriers d'abeilles et de guêpes. Son armure est si dure que la plupart des prédateurs abandonnent.
    es: Como una pelusa naranja con patas, la hembra corre por senderos secos de California y alrededores. Pone sus huevos en nidos de abejas y avispas. Su coraza es tan dura que casi todos los depredadores se rinden.
    de: Wie ein oranger Flausch auf Beinen eilt das Weibchen über trockene Pfade in und um Kalifornien. Es legt seine Eier in die Erdnester von Bienen und Wespen. Sein Panzer ist so hart, dass die meisten Jäger aufgeben.
  mark:
    en: 'Female: wide square head and long gold or red fur'
    fr: 'Femelle : large tête carrée, longs poils dorés ou rouges'
    es: 'Hembra: ancha cabeza cuadrada y largo pelo dorado o rojo'
    de: 'Weibchen: breiter eckiger Kopf, langer goldener oder roter Pelz'
  look: wingless ant-like wasp with a broad square head and long golden to red fur, black below
  forms:
    female: wingless ant-like wasp with a broad head and long golden to red fur
    male: furry wasp with dark wings, black legs and golden to red hair on its back

Dasymutilla bioculata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: wingless ant-like wasp with orange-red fuzz and large orange patches on its abdomen

Dasymutilla californica:
  regions: [western-north-america]

Dasymutilla coccineohirta:
  regions: [western-north-america]

Dasymutilla erythrina:
  regions: [central-america]

Dasymutilla foxi:
  regions: [western-north-america, central-america]

Dasymutilla gloriosa:
  regions: [western-north-america, central-america]
  look: wingless ant-like wasp covered in long wispy white hair like a thistle seed

Dasymutilla gorgon:
  regions: [eastern-north-america]

Dasymutilla klugii:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large black velvet ant with a shaggy orange head, thorax and abdomen top

Dasymutilla magnifica:
  regions: [western-north-america, central-america]
  look: large velvet ant with a black head and thorax and furry red-orange abdomen

Dasymutilla nigripes:
  regions: [western-north-america, eastern-north-america]

Dasymutilla occidentalis:
  size: [15, 25]
  colours: [red, black]
  regions: [eastern-north-america]
  habitats: [dry-grassland, sandy-ground]
  danger: caution
  behaviour:
    en: This scarlet runner is a wingless wasp, not an ant. She searches sandy fields for other wasps' burrows to lay her eggs in. Her nickname is cow killer, though she has never been known to kill a cow.
    fr: Cette coureuse écarlate est une guêpe sans ailes, pas une fourmi. Elle cherche dans les champs sableux des terriers d'autres guêpes pour y pondre. On la surnomme tueuse de vaches, bien qu'elle n'en ait jamais tué.
    es: Esta corredora escarlata es una avispa sin alas, no una hormiga. Busca en campos arenosos los nidos de otras avispas para poner sus huevos. La apodan matavacas, aunque no se sabe que haya matado ninguna.
    de: Diese scharlachrote Läuferin ist eine flügellose Wespe, keine Ameise. Auf Sandflächen sucht sie Nester anderer Wespen für ihre Eier. Ihr Spitzname ist Kuhtöter, obwohl sie wohl nie eine Kuh getötet hat.
  mark:
    en: Scarlet velvet with a black band across the rear
    fr: Velours écarlate, bande noire en travers de l'arrière
    es: Terciopelo escarlata con una banda negra en el abdomen
    de: Scharlachroter Samt mit schwarzer Binde am Hinterleib
  look: large wingless ant-like wasp in dense scarlet fur with a black band and black legs
  forms:
    female: large wingless ant-like wasp in velvety scarlet fur with a black abdominal band
    male: black-winged wasp with velvety red head, thorax and tail and a black abdomen base

Dasymutilla pulchra:
  regions: [central-america]

Dasymutilla quadriguttata:
  regions: [western-north-america, eastern-north-america]
  look: rusty red wingless velvet ant with four orange spots and a dark-banded tail

Dasymutilla sackenii:
  regions: [western-north-america, central-america]
  look: velvet ant with shaggy creamy white fur above and black legs and underside

Dasymutilla scaevola:
  regions: [western-north-america, eastern-north-america]

Dasymutilla sicheliana:
  regions: [western-north-america, central-america]

Dasymutilla vesta:
  regions: [western-north-america, eastern-north-america, central-america]

Dasymutilla vestita:
  regions: [western-north-america, eastern-north-america, central-america]

Dasymutilla zelaya:
  regions: [western-north-america, eastern-north-america, central-america]

Hoplocrates monacha:
  regions: [south-america]

Hoplomutilla spinosa:
  regions: [south-america]

Mutilla:
  size: [10, 16]
  regions: [europe, north-africa-middle-east, northern-asia]

Mutilla europaea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: wingless velvet ant with a red thorax and black abdomen banded in silvery white

Mutilla marginata:
  regions: [europe]

Mutilla quinquemaculata:
  regions: [europe, north-africa-middle-east]

Nemka viduata:
  regions: [europe, north-africa-middle-east]

Pseudomethoca:
  size: [4, 15]
  regions: [western-north-america, eastern-north-america]

Pseudomethoca frigida:
  regions: [eastern-north-america]

Pseudomethoca oceola:
  regions: [eastern-north-america]

Pseudomethoca propinqua:
  regions: [western-north-america, eastern-north-america]

Pseudomethoca simillima:
  regions: [eastern-north-america]

Ronisia:
  size: [8, 16]
  regions: [europe, north-africa-middle-east]

Ronisia barbarula:
  regions: [europe, north-africa-middle-east]

Ronisia brutia:
  regions: [europe, north-africa-middle-east]

Ronisia ghilianii:
  regions: [europe, north-africa-middle-east]

Sphaeropthalma:
  size: [7, 14]
  regions: [western-north-america, eastern-north-america]

Sphaeropthalma auripilis:
  regions: [western-north-america, eastern-north-america]

Sphaeropthalma pensylvanica:
  regions: [eastern-north-america]

Sphaeropthalma unicolor:
  regions: [western-north-america]

Timulla vagans:
  regions: [western-north-america, eastern-north-america, central-america]

Tropidotilla litoralis:
  regions: [europe, north-africa-middle-east]
