# Model-written. See docs/catalogue.md.
Buprestidae:
  name:
    en: Jewel beetles
    fr: Buprestes
    es: Escarabajos joya
    de: Prachtkäfer
  phrase:
    en: a jewel beetle
    fr: un bupreste
    es: un escarabajo joya
    de: ein Prachtkäfer
  size: [2, 70]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: Jewel beetles love hot sun and sit on flowers, leaves and logs. Their grubs tunnel in wood, stems or leaves. Their shine comes from tiny layers that bend light, so it hardly ever fades.
    fr: Les buprestes aiment le grand soleil et se posent sur les fleurs, les feuilles et les troncs. Leurs larves creusent le bois, les tiges ou les feuilles. Leur éclat vient de fines couches qui jouent avec la lumière et ne pâlit presque jamais.
    es: Los escarabajos joya adoran el sol y se posan en flores, hojas y troncos. Sus larvas excavan en madera, tallos u hojas. Su brillo viene de capas finísimas que juegan con la luz y casi nunca se apaga.
    de: Prachtkäfer lieben pralle Sonne und sitzen auf Blüten, Blättern und Stämmen. Ihre Larven bohren in Holz, Stängeln oder Blättern. Ihr Glanz entsteht durch feine Schichten, die das Licht brechen, und verblasst fast nie.
  look: bullet-shaped, often metallic beetle with short antennae and a tapered rear

Acmaeodera:
  size: [5, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Acmaeodera alicia:
  regions: [western-north-america]

Acmaeodera amabilis:
  regions: [western-north-america, central-america]

Acmaeodera amplicollis:
  regions: [western-north-america, central-america]
  look: wedge-shaped jewel beetle with yellow-edged black thorax and yellow wing cases marked black

Acmaeodera bowditchi:
  regions: [western-north-america]

Acmaeodera connexa:
  regions: [western-north-america]

Acmaeodera decipiens:
  regions: [western-north-america, central-america]

Acmaeodera diffusa:
  regions: [western-north-america]
  look: small hairy bronze-black jewel beetle with scattered irregular yellow markings

Acmaeodera disjuncta:
  regions: [western-north-america, central-america]

Acmaeodera flavomarginata:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Acmaeodera flavopicta:
  regions: [western-north-america, central-america]

Acmaeodera gibbula:
  regions: [western-north-america, central-america]
  look: bullet-shaped black jewel beetle with yellow spots and red spots along the rear edges

Acmaeodera haemorrhoa:
  regions: [western-north-america, eastern-north-america, central-america]

Acmaeodera hepburnii:
  regions: [western-north-america]

Acmaeodera macra:
  regions: [western-north-america, eastern-north-america, central-america]

Acmaeodera mixta:
  regions: [western-north-america, eastern-north-america, central-america]

Acmaeodera neglecta:
  regions: [western-north-america, eastern-north-america, central-america]

Acmaeodera ornata:
  regions: [eastern-north-america]

Acmaeodera ornatoides:
  regions: [western-north-america, eastern-north-america, central-america]

Acmaeodera pulchella:
  regions: [western-north-america, eastern-north-america]
  look: bullet-shaped bronze-black jewel beetle with yellow-orange side patches and rear bands

Acmaeodera rubronotata:
  regions: [western-north-america, central-america]
  look: dark bullet-shaped jewel beetle with small yellow flecks and red marks near the tip

Acmaeodera scalaris:
  regions: [western-north-america, eastern-north-america, central-america]

Acmaeodera solitaria:
  regions: [western-north-america, central-america]

Acmaeodera tubulus:
  regions: [eastern-north-america]
  look: tiny bronze-black bullet-shaped jewel beetle with two rows of small yellow spots

Acmaeoderella flavofasciata:
  regions: [europe, north-africa-middle-east]

Agaeocera scintillans:
  regions: [western-north-america, central-america]

Agrilus:
  size: [4, 14]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Agrilus bilineatus:
  regions: [eastern-north-america]
  look: slender black jewel beetle with two thin golden lines down its back

Agrilus cuprescens:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small slender tapering jewel beetle of plain coppery olive-bronze

Agrilus cyanescens:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small narrow metallic deep blue jewel beetle with a broad blunt head

Agrilus lecontei:
  regions: [eastern-north-america]
  look: small narrow dark bronze jewel beetle with looping pale grey hair markings

Agrilus planipennis:
  name:
    fr: Agrile du frêne
    es: Barrenador esmeralda del fresno
    de: Asiatischer Eschenprachtkäfer
  size: [8, 14]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Its grubs carve winding tunnels under the bark of ash trees. Each new beetle leaves by a hole shaped like a letter D. Carried from Asia by accident, it has killed millions of trees.
    fr: Ses larves creusent des galeries sinueuses sous l'écorce des frênes. Chaque adulte sort par un trou en forme de D. Apporté d'Asie par accident, il a tué des millions d'arbres.
    es: Sus larvas abren túneles sinuosos bajo la corteza de los fresnos. Cada adulto sale por un agujero con forma de D. Llegó de Asia por accidente y ha matado millones de árboles.
    de: Seine Larven nagen gewundene Gänge unter die Rinde von Eschen. Jeder Käfer schlüpft durch ein Loch in Form eines D. Versehentlich aus Asien eingeschleppt, hat er Millionen Bäume getötet.
  mark:
    en: Slim bullet shape, shiny green with no spots
    fr: Fin et fuselé, vert brillant sans taches
    es: Fino como una bala, verde brillante sin manchas
    de: Schlank und spitz, glänzend grün ohne Flecken
  look: slim bullet-shaped metallic emerald beetle with a flat head, on ash
  larvaLook: flat cream segmented grub in S-shaped tunnels under ash bark

Agrilus ruficollis:
  regions: [eastern-north-america]
  look: slender matt black jewel beetle with a coppery-red head and thorax

Anthaxia:
  size: [4, 15]
  regions: [europe, north-africa-middle-east, northern-asia]

Anthaxia dimidiata:
  regions: [europe, north-africa-middle-east]

Anthaxia fulgurans:
  regions: [europe]

Anthaxia helvetica:
  regions: [europe]

Anthaxia hungarica:
  regions: [europe, north-africa-middle-east]

Anthaxia millefolii:
  regions: [europe, north-africa-middle-east]

Anthaxia nitidula:
  name:
    fr: null
  regions: [europe, north-africa-middle-east]
  look: small flat brilliant green jewel beetle, often with a golden-red thorax

Anthaxia podolica:
  regions: [europe, north-africa-middle-east]

Anthaxia quadripunctata:
  regions: [europe, northern-asia]
  look: small flat dull bronze-black jewel beetle with four dimples across its thorax

Anthaxia salicis:
  regions: [europe, north-africa-middle-east]

Bilyaxia concinna:
  regions: [south-america]

Brachys:
  size: [3, 7]
  regions: [western-north-america, eastern-north-america]

Brachys aerosus:
  regions: [western-north-america, eastern-north-america]

Brachys ovatus:
  regions: [eastern-north-america]
  look: tiny broad oval dark jewel beetle with wavy bands of gold and white hair

Buprestis:
  size: [10, 25]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Buprestis aurulenta:
  size: [13, 20]
  colours: [green, orange]
  regions: [western-north-america]
  habitats: [conifer-woods, dead-wood]
  danger: harmless
  behaviour:
    en: Its larvae tunnel in dead Douglas firs and pines. In sawn timber they grow so slowly that beetles have come out of houses decades after they were built.
    fr: Ses larves creusent les douglas et les pins morts. Dans le bois scié, elles grandissent si lentement que des adultes sortent des maisons des dizaines d'années après.
    es: Sus larvas excavan abetos de Douglas y pinos muertos. En la madera serrada crecen tan despacio que han salido adultos de casas construidas décadas antes.
    de: Seine Larven bohren in toten Douglasien und Kiefern. In Bauholz wachsen sie so langsam, dass Käfer noch Jahrzehnte nach dem Hausbau schlüpfen.
  mark:
    en: Ridged green back edged with copper
    fr: Dos vert côtelé, bordé de cuivre
    es: Dorso verde con costillas y borde cobrizo
    de: Gerippter grüner Rücken mit Kupferrand
  look: iridescent green ridged beetle with coppery edges and midline

Buprestis confluenta:
  regions: [western-north-america, eastern-north-america]

Buprestis haemorrhoidalis:
  regions: [europe, north-africa-middle-east, northern-asia]

Buprestis lineata:
  regions: [eastern-north-america, central-america]
  look: dark bronze bullet-shaped jewel beetle with four orange lengthwise stripes

Buprestis lyrata:
  regions: [western-north-america]

Buprestis maculativentris:
  regions: [western-north-america, eastern-north-america]
  look: grooved dark bronze-green jewel beetle with orange spots along its belly

Buprestis novemmaculata:
  regions: [europe, north-africa-middle-east, northern-asia]

Buprestis octoguttata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: metallic blue-black jewel beetle with paired squarish yellow spots down its back

Buprestis rufipes:
  regions: [eastern-north-america]

Buprestis rustica:
  regions: [europe, northern-asia]

Buprestis striata:
  regions: [eastern-north-america]
  look: coppery-brown to green metallic jewel beetle with strongly ribbed wing cases

Capnodis:
  size: [12, 40]
  regions: [europe, north-africa-middle-east]

Capnodis cariosa:
  regions: [europe, north-africa-middle-east]

Capnodis tenebricosa:
  regions: [europe, north-africa-middle-east]

Capnodis tenebrionis:
  regions: [europe, north-africa-middle-east]

Castiarina:
  size: [8, 18]
  regions: [australia]

Castiarina decemmaculata:
  regions: [australia]

Castiarina erythroptera:
  regions: [australia]

Castiarina octomaculata:
  regions: [australia]

Castiarina octospilota:
  regions: [australia]

Castiarina sexplagiata:
  regions: [australia]

Castiarina xanthopilosa:
  regions: [australia]

Chalcophora:
  size: [20, 33]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Chalcophora angulicollis:
  regions: [western-north-america]
  look: large bronze-black jewel beetle sculpted with shiny ridges and greyish hollows

Chalcophora georgiana:
  regions: [eastern-north-america]

Chalcophora mariana:
  regions: [europe, north-africa-middle-east, northern-asia]

Chalcophora virginiensis:
  regions: [eastern-north-america]

Chrysobothris:
  size: [10, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Chrysobothris affinis:
  regions: [europe, north-africa-middle-east]
  look: flattened dark bronze jewel beetle with small golden dimples on its wing cases

Chrysobothris octocola:
  regions: [western-north-america, central-america]

Chrysochroa:
  size: [30, 41]
  colours: [green, red]
  regions: [northern-asia, southern-asia]

Chrysochroa fulgidissima:
  regions: [northern-asia, southern-asia]
  look: large brilliant metallic green jewel beetle with two purple-red lengthwise stripes

Coraebus:
  size: [5, 11]
  regions: [europe, north-africa-middle-east, northern-asia]

Coraebus elatus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small bullet-shaped jewel beetle in plain grainy metallic bronze-green

Coraebus rubi:
  regions: [europe, north-africa-middle-east]
  look: blackish bullet-shaped jewel beetle with wavy grey bands across its wing cases

Dicerca:
  size: [15, 23]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Dicerca aenea:
  regions: [europe, north-africa-middle-east, northern-asia]

Dicerca divaricata:
  regions: [eastern-north-america]
  look: speckled coppery-grey jewel beetle tapering to narrow splayed wing tips

Euchroma giganteum:
  size: [50, 75]
  colours: [green, red, purple]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The biggest jewel beetle of the Americas grows up in dead kapok trees and their relatives. Amazon peoples make ornaments of its shining wing cases.
    fr: Le plus grand bupreste d'Amérique grandit dans les fromagers morts et leurs cousins. Des peuples d'Amazonie font des parures avec ses élytres brillants.
    es: El mayor escarabajo joya de América crece en ceibas muertas y árboles afines. Los pueblos amazónicos hacen adornos con sus alas brillantes.
    de: Der größte Prachtkäfer Amerikas wächst in toten Kapokbäumen und ihren Verwandten heran. Völker am Amazonas machen Schmuck aus seinen glänzenden Flügeldecken.
  mark:
    en: Two black spots on the collar, wrinkled shiny back
    fr: Deux taches noires au col, dos ridé brillant
    es: Dos manchas negras en el cuello, dorso rugoso brillante
    de: Zwei schwarze Halsflecken, runzliger Glanzrücken
  look: huge wrinkled metallic green and copper beetle with two black thorax spots

Gyascutus caelatus:
  regions: [western-north-america, central-america]

Lampetis drummondi:
  regions: [western-north-america, eastern-north-america, central-america]

Lamprodila festiva:
  regions: [europe, north-africa-middle-east]

Latipalpis plana:
  regions: [europe, north-africa-middle-east]

Melanophila consputa:
  regions: [western-north-america]
  look: flattened black jewel beetle with small yellow spots and a pointed rear

Ptosima gibbicollis:
  regions: [eastern-north-america]
  look: small cylindrical blue-black jewel beetle with long yellow shoulder patches and yellow rear spots

Ptosima undecimmaculata:
  regions: [europe, north-africa-middle-east]
  look: cylindrical glossy black jewel beetle with three pairs of bold yellow patches

Stigmodera macularia:
  regions: [australia]
  look: large jewel beetle with black thorax and yellow wing cases covered in dark pits

Trachys:
  size: [2, 3.5]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Trachys minutus:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: tiny broad triangular glossy black jewel beetle with wavy white hair bands

Trachys troglodytiformis:
  regions: [europe, north-africa-middle-east]
  look: tiny teardrop-shaped jewel beetle with metallic blue wing cases and coppery thorax
