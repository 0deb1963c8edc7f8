# Model-written. See docs/catalogue.md.
Corydalidae:
  name:
    en: Dobsonflies and fishflies
    fr: Corydalidés
    es: Coridálidos
    de: Corydaliden
  phrase:
    en: a dobsonfly or fishfly
    fr: une corydale
    es: un coridálido
    de: ein Großflügler
  size: [20, 70]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [streams]
  danger: mild
  dangerNote:
    en: The larva, and sometimes the adult, can nip if held. Watch without touching.
    fr: La larve, et parfois l'adulte, peut mordre si tu la tiens. Observe sans toucher.
    es: La larva, y a veces el adulto, puede morder si la sujetas. Observa sin tocar.
    de: Die Larve und manchmal das erwachsene Tier zwicken, wenn du sie hältst. Schau nur zu.
  behaviour:
    en: The larvae live for years in streams and ponds, eating small creatures. The big, floppy-winged adults last about a week and often come to lights on summer nights.
    fr: Les larves vivent des années dans les ruisseaux et les étangs et mangent de petites bêtes. Les adultes, aux grandes ailes molles, vivent environ une semaine et viennent aux lumières en été.
    es: Las larvas viven años en arroyos y estanques comiendo animalitos. Los adultos, de grandes alas blandas, duran cerca de una semana y acuden a las luces en verano.
    de: Die Larven leben jahrelang in Bächen und Teichen und fressen kleine Tiere. Die Erwachsenen mit den großen, weichen Flügeln leben etwa eine Woche und kommen im Sommer ans Licht.
  look: large grey-brown insect with long net-veined wings, a neck and strong jaws
  larvaLook: long dark flattened aquatic larva with big jaws and pointed side filaments

Archichauliodes:
  phrase:
    en: a New Zealand dobsonfly
    fr: une corydale de Nouvelle-Zélande
    es: un coridálido de Nueva Zelanda
    de: ein neuseeländischer Großflügler
  size: [25, 40]
  colours: [brown, grey]
  regions: [new-zealand-pacific]
  danger: caution
  dangerNote:
    en: The larva, found under stream stones, can bite painfully. Don't pick it up, and wash any bite.
    fr: La larve, cachée sous les pierres des ruisseaux, peut mordre douloureusement. Ne la ramasse pas et lave toute morsure.
    es: La larva, que vive bajo las piedras de los arroyos, puede morder fuerte. No la agarres y lava cualquier mordedura.
    de: Die Larve unter Bachsteinen kann schmerzhaft beißen. Heb sie nicht auf und wasch Bisse aus.
  larvaLook: long dark aquatic larva with strong jaws and leg-like gills along its sides

Archichauliodes diversus:
  regions: [new-zealand-pacific]
  look: large grey-brown dobsonfly with long translucent dark-speckled wings folded over its back

Chauliodes pectinicornis:
  size: [25, 45]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: Both males and females wear antennae like little combs. They fly on summer nights near woodland pools. The larva feeds in still water, then crawls into a rotten log to become an adult.
    fr: Mâles et femelles portent des antennes en forme de peigne. Ils volent les nuits d'été près des mares forestières. La larve se nourrit dans l'eau calme, puis gagne un tronc pourri pour devenir adulte.
    es: Machos y hembras llevan antenas como pequeños peines. Vuelan en noches de verano junto a charcas del bosque. La larva come en aguas quietas y luego se mete en un tronco podrido para hacerse adulta.
    de: Männchen wie Weibchen tragen Fühler wie kleine Kämme. Sie fliegen in Sommernächten an Waldtümpeln. Die Larve frisst im stillen Wasser und kriecht zur Verwandlung in einen morschen Stamm.
  mark:
    en: Comb-like feelers and pale marks on a dark head
    fr: Antennes en peigne, marques pâles sur une tête sombre
    es: Antenas de peine y marcas claras en la cabeza oscura
    de: Kammfühler, helle Flecken auf dunklem Kopf
  look: large grey net-winged insect with comb-like antennae and pale marks on its head

Chauliodes rastricornis:
  size: [25, 42]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: mild
  behaviour:
    en: It flaps clumsily to lamps near ponds and swamps in spring. The larva breathes through two tubes on its tail, like snorkels, and eats plants and small animals.
    fr: Au printemps, il vole maladroitement vers les lampes près des étangs et des marais. Sa larve respire par deux tubes au bout du corps, comme des tubas, et mange plantes et petites bêtes.
    es: En primavera vuela con torpeza hacia las lámparas cerca de estanques y pantanos. La larva respira por dos tubos de la cola, como un buzo, y come plantas y animalitos.
    de: Im Frühling flattert er an Teichen und Sümpfen unbeholfen zu Lampen. Die Larve atmet durch zwei Schnorchel am Hinterende und frisst Pflanzen und kleine Tiere.
  mark:
    en: Dark marks on a pale head, and small jaws
    fr: Marques sombres sur une tête pâle, petites mâchoires
    es: Marcas oscuras en la cabeza clara y mandíbulas pequeñas
    de: Dunkle Flecken auf hellem Kopf, kleine Kiefer
  look: large grey-brown net-winged insect with dark marks on its head and small jaws

Corydalus:
  phrase:
    en: a dobsonfly
    fr: une corydale
    es: un coridálido gigante
    de: eine Dobsonfliege
  size: [40, 70]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: caution
  dangerNote:
    en: Females and larvae can bite painfully, though without venom. Do not pick one up, and wash any bite.
    fr: Les femelles et les larves mordent douloureusement, mais sans venin. Ne les prends pas et lave toute morsure.
    es: Las hembras y las larvas dan mordiscos dolorosos, aunque sin veneno. No las agarres y lava cualquier mordedura.
    de: Weibchen und Larven können schmerzhaft beißen, sind aber ungiftig. Heb sie nicht auf und wasch einen Biss aus.
  larvaLook: large dark flattened larva with strong pincer jaws and pointed side filaments

Corydalus cornutus:
  name:
    fr: Grande corydale
  size: [48, 65]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: caution
  behaviour:
    en: The male's huge tusks are for jousting with rivals; it is the short-jawed female that bites hard. The larva hunts under river stones for up to three years. Adults live only days and fly to lights.
    fr: Les énormes défenses du mâle servent aux duels ; c'est la femelle, aux mâchoires courtes, qui mord fort. La larve chasse jusqu'à trois ans sous les pierres des rivières. Les adultes vivent quelques jours et viennent aux lumières.
    es: Los enormes colmillos del macho sirven para luchar con rivales; la que muerde fuerte es la hembra, de mandíbulas cortas. La larva caza hasta tres años bajo las piedras del río. Los adultos viven pocos días y acuden a la luz.
    de: Mit seinen riesigen Zangen kämpft das Männchen gegen Rivalen; kräftig beißt aber das Weibchen mit den kurzen Kiefern. Die Larve jagt bis zu drei Jahre unter Flusssteinen. Die Erwachsenen leben nur Tage und fliegen ans Licht.
  mark:
    en: White-dotted wings and big jaws, like tusks on the male
    fr: Ailes à points blancs, grosses mâchoires, en défenses chez le mâle
    es: Alas con puntos blancos; mandíbulas como colmillos en el macho
    de: Weiß getupfte Flügel, große Kiefer, beim Männchen wie Stoßzähne
  look: huge grey-brown insect with white-dotted veined wings, males with long crossed tusks
  forms:
    male: huge grey-brown insect with long veined wings and long curved crossing tusks
    female: huge grey-brown insect with white-dotted veined wings, a flat head and short stout jaws

Corydalus luteus:
  regions: [eastern-north-america, central-america]

Corydalus texanus:
  regions: [western-north-america, central-america]

Dysmicohermes disjunctus:
  regions: [western-north-america]

Neohermes concolor:
  regions: [eastern-north-america]
  look: large grey fishfly with finely speckled wings and long bead-like antennae

Neohermes filicornis:
  regions: [western-north-america]
  look: large grey fishfly with dark-flecked wings and very long bristly beaded antennae

Nigronia:
  size: [18, 28]
  colours: [black, white]
  regions: [eastern-north-america]

Nigronia fasciata:
  regions: [eastern-north-america]

Nigronia serricornis:
  name:
    en: Saw-combed Fishfly
  regions: [eastern-north-america]
  look: blackish fishfly with a broken white band across broad wings and saw-toothed antennae
