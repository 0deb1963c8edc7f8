# Model-written. See docs/catalogue.md.
Tenebrionidae:
  name:
    en: Darkling beetles
    fr: Ténébrions
    es: Tenebriónidos
    de: Schwarzkäfer
  phrase:
    en: a darkling beetle
    fr: un ténébrion
    es: un tenebriónido
    de: ein Schwarzkäfer
  size: [3, 40]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, deserts, dead-wood]
  danger: mild
  dangerNote:
    en: It may give off a smelly liquid that stains skin and stings eyes. Keep it away from your face and wash your hands.
    fr: Il peut libérer un liquide puant qui tache la peau et pique les yeux. Garde-le loin de ton visage et lave-toi les mains.
    es: Puede soltar un líquido maloliente que mancha la piel e irrita los ojos. No lo acerques a la cara y lávate las manos.
    de: Er kann eine stinkende Flüssigkeit abgeben, die die Haut färbt und in den Augen brennt. Halte ihn vom Gesicht fern und wasch dir die Hände.
  behaviour:
    en: Darkling beetles mostly eat dead plants, rotten wood and fungi, and a few visit flowers. Many come out after dark. The desert kinds can live almost without drinking.
    fr: Les ténébrions mangent surtout plantes mortes, bois pourri et champignons, et quelques-uns visitent les fleurs. Beaucoup sortent la nuit. Ceux des déserts vivent presque sans boire.
    es: Los tenebriónidos comen sobre todo plantas muertas, madera podrida y hongos, y algunos visitan flores. Muchos salen de noche. Los del desierto viven casi sin beber.
    de: Schwarzkäfer fressen meist tote Pflanzen, morsches Holz und Pilze, einige besuchen Blüten. Viele kommen erst im Dunkeln hervor. Die Wüstenarten leben fast ohne zu trinken.
  look: hard, usually black or brown beetle with bead-like antennae, walking slowly

Accanthopus velikensis:
  regions: [europe]
  look: broad rounded black darkling beetle with long legs and toothed front thighs

Akis bacarozzo:
  regions: [europe]

Alobates pensylvanicus:
  regions: [western-north-america, eastern-north-america]

Arthromacra aenea:
  regions: [eastern-north-america]

Bolitophagus reticulatus:
  regions: [europe, northern-asia]

Bolitotherus cornutus:
  size: [10, 12]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: It looks like a crumb of bark and lives on bracket fungi. Males use their two furry horns to pry rivals away from females.
    fr: Il ressemble à un bout d'écorce et vit sur les polypores. Avec leurs deux cornes velues, les mâles délogent leurs rivaux.
    es: Parece un trocito de corteza y vive en los hongos de repisa. Los machos usan sus dos cuernos peludos para apartar a sus rivales.
    de: Er sieht aus wie ein Rindenkrümel und lebt auf Baumpilzen. Mit ihren zwei pelzigen Hörnern hebeln die Männchen Rivalen von den Weibchen weg.
  mark:
    en: Knobbly like bark; male has two forward-pointing horns
    fr: Bosselé comme l'écorce ; mâle à deux cornes en avant
    es: Rugoso como corteza; macho con dos cuernos hacia delante
    de: Höckrig wie Rinde; Männchen mit zwei Hörnern nach vorn
  look: knobbly dull brown bark-like beetle, males with two hairy-tipped horns

Coelocnemis dilaticollis:
  regions: [western-north-america]

Corticeus unicolor:
  regions: [europe]

Crypticus quisquilius:
  regions: [europe, northern-asia]

Cryptoglossa variolosa:
  regions: [western-north-america, central-america]

Cteniopus sulphureus:
  regions: [europe]
  look: sulphur-yellow oval beetle with black eyes and long darkening antennae

Diaperis:
  size: [5, 8]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Diaperis boleti:
  regions: [europe, north-africa-middle-east, northern-asia]

Diaperis maculata:
  regions: [eastern-north-america, central-america]

Diaperis nigronotata:
  regions: [eastern-north-america]

Edrotes ventricosus:
  regions: [western-north-america, central-america]

Eleodes:
  phrase:
    en: a desert stink beetle
    fr: un ténébrion puant
    es: un pinacate
    de: ein Stinkkäfer
  size: [12, 40]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, dry-grassland, scrub]
  danger: mild
  dangerNote:
    en: When it stands on its head, it is about to spray a stinking liquid that burns eyes. Keep your face away; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Quand il fait le poirier, il va projeter un liquide puant qui brûle les yeux. N'approche pas ton visage ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Cuando se para de cabeza, va a rociar un líquido apestoso que arde en los ojos. No acerques la cara; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Macht er Kopfstand, spritzt er gleich eine stinkende Flüssigkeit, die in den Augen brennt. Halte das Gesicht fern; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  look: black flightless beetle walking with its head down and tail raised

Eleodes acuta:
  regions: [western-north-america, eastern-north-america]
  look: large long black darkling beetle with a flattened sharp-edged back and reddish seam

Eleodes acuticauda:
  regions: [western-north-america, central-america]
  look: large smooth black darkling beetle with a rounded thorax and pointed tail

Eleodes armata:
  regions: [western-north-america, central-america]
  look: large smooth black darkling beetle with long legs and a spine on each thigh

Eleodes caudifera:
  regions: [western-north-america, central-america]
  look: dull black darkling beetle with roughened wing cases drawn into a short tail

Eleodes fusiformis:
  regions: [western-north-america, eastern-north-america]
  look: smooth black spindle-shaped darkling beetle tapering at both ends

Eleodes goryi:
  regions: [eastern-north-america, central-america]
  look: large black darkling beetle with rows of coarse dents on its wing cases

Eleodes grandicollis:
  regions: [western-north-america, central-america]
  look: large plump glossy black darkling beetle with a broad rounded thorax

Eleodes hispilabris:
  regions: [western-north-america, eastern-north-america, central-america]
  look: long black darkling beetle with deeply furrowed wing cases, often reddish along the middle

Eleodes longicollis:
  regions: [western-north-america, central-america]
  look: long narrow smooth black darkling beetle with an elongated thorax

Eleodes obscura:
  size: [25, 35]
  colours: [black]
  regions: [western-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: mild
  behaviour:
    en: It is one of the biggest of the desert's head-standing beetles, with grooves down its back. It roams at dusk, eating dead plants and seeds.
    fr: C'est l'un des plus gros coléoptères du désert qui font le poirier, et son dos est strié. Il erre au crépuscule et mange plantes mortes et graines.
    es: Es uno de los mayores pinacates del desierto y tiene surcos en el dorso. Deambula al anochecer y come plantas secas y semillas.
    de: Er ist einer der größten Kopfstandkäfer der Wüste und hat Rillen auf dem Rücken. In der Dämmerung streift er umher und frisst tote Pflanzen und Samen.
  mark:
    en: Grooved black back, often with its rear in the air
    fr: Dos noir rainuré, souvent l'arrière en l'air
    es: Dorso negro con surcos, a menudo con la cola en alto
    de: Gerillter schwarzer Rücken, Hinterteil oft hochgereckt
  look: large black darkling beetle with grooved wing cases, often standing on its head

Eleodes osculans:
  name:
    en: Woolly Darkling Beetle
  size: [12, 16]
  colours: [black, brown]
  regions: [western-north-america]
  habitats: [scrub]
  danger: mild
  behaviour:
    en: Unlike its smooth relatives, it is covered in reddish hair. It plods along California's trails and tips its rear up when alarmed.
    fr: Contrairement à ses cousins lisses, il est couvert de poils roux. Il chemine sur les sentiers de Californie et lève l'arrière-train quand il a peur.
    es: A diferencia de sus parientes lisos, está cubierto de pelo rojizo. Camina por los senderos de California y levanta la cola si se asusta.
    de: Anders als seine glatten Verwandten ist er rötlich behaart. Er stapft über Kaliforniens Wanderwege und reckt bei Gefahr das Hinterteil hoch.
  mark:
    en: Black body covered in red-brown hair
    fr: Corps noir couvert de poils roux
    es: Cuerpo negro cubierto de pelo rojizo
    de: Schwarzer Körper voller rotbrauner Haare
  look: stout black darkling beetle covered with reddish-brown hair

Eleodes suturalis:
  regions: [western-north-america, eastern-north-america]
  look: flat-backed black darkling beetle with upturned thorax edges and a dark red stripe

Eleodes tricostata:
  regions: [western-north-america, eastern-north-america]
  look: dull black oval darkling beetle with rough raised ribs on its wing cases

Eusattus muricatus:
  regions: [western-north-america, central-america]

Eusattus reticulatus:
  regions: [western-north-america, central-america]

Gnaptor spinimanus:
  regions: [europe]

Gonodera luperus:
  regions: [europe]

Heliotaurus ruficollis:
  regions: [europe, north-africa-middle-east]

Iphthiminus serratus:
  regions: [western-north-america]
  look: long matt black darkling beetle with a rough thorax with jagged edges

Lagria hirta:
  name:
    en: null
    fr: Lagrie hérissée
    de: Gemeiner Wollkäfer
  size: [7, 10]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [hedges, meadows, woods]
  danger: harmless
  behaviour:
    en: This soft, hairy beetle with tawny wing cases sits on leaves and flowers in summer. Its larvae spend the winter eating fallen leaves.
    fr: Ce coléoptère mou et velu aux élytres fauves se tient sur les feuilles et les fleurs en été. Ses larves passent l'hiver à manger des feuilles mortes.
    es: Este escarabajo blando y peludo, de alas leonadas, se posa en hojas y flores en verano. Sus larvas pasan el invierno comiendo hojarasca.
    de: Dieser weiche, wollige Käfer mit gelbbraunen Flügeldecken sitzt im Sommer auf Blättern und Blüten. Seine Larven fressen den Winter über Falllaub.
  mark:
    en: Hairy tawny back and a narrow black front
    fr: Dos fauve velu, avant noir et étroit
    es: Dorso canela peludo, negro y estrecho por delante
    de: Haariger gelbbrauner Rücken, vorn schmal und schwarz
  look: soft hairy beetle with tawny wing cases and a narrow black head and thorax

Meracantha contracta:
  regions: [eastern-north-america]

Nalassus laevioctostriatus:
  regions: [europe]

Neomida bicornis:
  regions: [eastern-north-america]
  look: tiny glossy metallic green beetle with often red thorax and two small horns

Omophlus lepturoides:
  regions: [europe]
  look: elongated beetle with orange-brown wing cases and black head, thorax and legs

Opatrum:
  size: [7, 10]
  colours: [black, grey]
  regions: [europe, northern-asia]

Opatrum sabulosum:
  regions: [europe, northern-asia]

Opatrum subaratum:
  regions: [northern-asia]

Platydema:
  size: [4, 7]
  regions: [eastern-north-america]

Platydema elliptica:
  regions: [eastern-north-america]

Platydema ruficornis:
  regions: [eastern-north-america]

Psammodes gibbus:
  regions: [sub-saharan-africa]

Pseudocistela ceramboides:
  regions: [europe]

Scaphidema metallica:
  regions: [europe]

Scaurus uncinus:
  regions: [europe, north-africa-middle-east]

Scotobius pilularius:
  regions: [south-america]

Stenomax aeneus:
  regions: [europe]
  look: long-legged dark bronze darkling beetle with grooved wing cases ending in small points

Stenomorpha opaca:
  regions: [western-north-america, eastern-north-america]

Strongylium auratum:
  regions: [central-america]

Strongylium erythrocephalum:
  regions: [southern-asia]

Tarpela micans:
  regions: [eastern-north-america]

Tenebrio molitor:
  name:
    en: Mealworm Beetle
    fr: Ténébrion meunier
    es: Escarabajo de la harina
    de: Mehlkäfer
  size: [12, 18]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  danger: mild
  behaviour:
    en: Its larva is the mealworm that people feed to birds and lizards. It lives in flour, grain and old nests. A new beetle is white at first, then turns brown and finally black.
    fr: Sa larve est le ver de farine qu'on donne aux oiseaux et aux lézards. Il vit dans la farine, le grain et les vieux nids. Le jeune adulte est d'abord blanc, puis brun, et enfin noir.
    es: Su larva es el gusano de la harina que se da a aves y lagartos. Vive en harina, grano y nidos viejos. El adulto nuevo es blanco al principio, luego marrón y al final negro.
    de: Seine Larve ist der Mehlwurm, den man an Vögel und Echsen verfüttert. Er lebt in Mehl, Getreide und alten Nestern. Ein frischer Käfer ist erst weiß, dann braun und schließlich schwarz.
  look: oblong dark brown to black beetle with finely grooved wing cases
  larvaLook: smooth shiny golden-yellow cylindrical larva with darker rings

Tribolium castaneum:
  name:
    en: Red Flour Beetle
    fr: Tribolium rouge de la farine
    es: Gorgojo castaño de la harina
    de: Rotbrauner Reismehlkäfer
  size: [3, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens]
  rarity: 1
  behaviour:
    en: It lives in flour in warm kitchens and mills, and flies to find new stores. It was the first beetle to have all its genes read.
    fr: Il vit dans la farine des cuisines et des moulins bien chauds, et vole vers de nouvelles réserves. C'est le premier coléoptère dont on a lu tous les gènes.
    es: Vive en la harina de cocinas y molinos cálidos, y vuela en busca de más. Fue el primer escarabajo del que se leyeron todos los genes.
    de: Er lebt im Mehl warmer Küchen und Mühlen und fliegt zu neuen Vorräten. Er war der erste Käfer, dessen Erbgut ganz entziffert wurde.
  look: tiny flat shiny red-brown beetle with clubbed antennae, in flour

Tribolium confusum:
  name:
    en: Confused Flour Beetle
    fr: Tribolium brun de la farine
    es: Gorgojo confuso de la harina
    de: Amerikanischer Reismehlkäfer
  size: [3, 4]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [kitchens]
  rarity: 2
  behaviour:
    en: It spends its whole life in flour and cereals, without ever drinking. It is so often mistaken for the red flour beetle that scientists named it "confused".
    fr: Il passe toute sa vie dans la farine et les céréales, sans jamais boire. On le confond si souvent avec son cousin rouge que les savants l'ont nommé « confus ».
    es: Pasa toda su vida en harinas y cereales, sin beber nunca. Se confunde tanto con su pariente rojo que los científicos lo llamaron «confuso».
    de: Er verbringt sein ganzes Leben in Mehl und Müsli, ohne je zu trinken. Man verwechselt ihn so oft mit seinem rotbraunen Vetter, dass er wissenschaftlich „der Verwechselte“ heißt.
  look: tiny flat shiny red-brown beetle with gradually thickening antennae, in flour

Uloma:
  size: [7, 12]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Uloma culinaris:
  regions: [europe]
  look: oblong glossy chestnut darkling beetle with grooved wing cases and short antennae

Uloma tenebrionoides:
  regions: [new-zealand-pacific]

Upis ceramboides:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: long black darkling beetle with coarsely wrinkled wing cases and a narrow thorax
