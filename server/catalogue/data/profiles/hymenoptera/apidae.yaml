# Model-written. See docs/catalogue.md.
Apidae:
  name:
    en: Honey bees, bumblebees and their relatives
    fr: Abeilles, bourdons et apparentés
    es: Abejas, abejorros y afines
    de: Echte Bienen
  phrase:
    en: a bee
    fr: une abeille
    es: una abeja
    de: eine Biene
  size: [3, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: caution
  dangerNote:
    en: Females can sting painfully if held, stepped on or disturbed at the nest. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Les femelles peuvent piquer douloureusement si on les saisit, si on marche dessus ou si on dérange leur nid. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Las hembras pueden dar una picadura dolorosa si las sujetas, las pisas o molestas su nido. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen können schmerzhaft stechen, wenn man sie festhält, auf sie tritt oder ihr Nest stört. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These bees fly from flower to flower for nectar, carrying the pollen that plants need to make seeds. Some live in colonies, many nest alone, and a few sneak their eggs into other bees' nests. They can see ultraviolet patterns on petals that are invisible to you.
    fr: Ces abeilles vont de fleur en fleur chercher du nectar et transportent le pollen dont les plantes ont besoin pour faire des graines. Certaines vivent en colonie, beaucoup nichent seules, et quelques-unes pondent en cachette chez les autres. Elles voient sur les pétales des dessins ultraviolets invisibles pour toi.
    es: Estas abejas van de flor en flor buscando néctar y llevan el polen que las plantas necesitan para dar semillas. Unas viven en colonias, muchas anidan solas y algunas cuelan sus huevos en nidos ajenos. Ven en los pétalos dibujos ultravioletas invisibles para ti.
    de: Diese Bienen fliegen für Nektar von Blüte zu Blüte und tragen dabei den Pollen weiter, den Pflanzen für ihre Samen brauchen. Manche leben in Völkern, viele nisten allein, einige schmuggeln ihre Eier in fremde Nester. Sie sehen auf Blüten ultraviolette Muster, die für dich unsichtbar sind.
  look: robust, often furry bee with elbowed antennae, visiting a flower

Amegilla:
  size: [8, 18]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Amegilla albigena:
  regions: [europe, north-africa-middle-east, northern-asia]

Amegilla andrewsi:
  regions: [southern-asia]

Amegilla bombiformis:
  regions: [australia]
  look: plump bee covered in golden-orange fur like a teddy bear, with thin dark bands

Amegilla cingulata:
  name:
    en: Blue-banded Bee
  regions: [australia]
  rarity: 2
  look: stout bee with golden thorax, green eyes and pale blue bands on black abdomen

Amegilla garrula:
  regions: [europe, north-africa-middle-east]

Amegilla quadrifasciata:
  regions: [europe, north-africa-middle-east, northern-asia]

Anthophora:
  size: [7, 17]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Anthophora abrupta:
  regions: [eastern-north-america]
  look: stout bumblebee-like bee with pale tawny thorax and black abdomen

Anthophora aestivalis:
  regions: [europe, north-africa-middle-east]

Anthophora bimaculata:
  regions: [europe, north-africa-middle-east]
  look: small dumpy brown bee with big green eyes and thin pale bands

Anthophora bomboides:
  regions: [western-north-america, eastern-north-america]
  look: stout bumblebee-like bee with yellowish fur and black abdomen often banded orange or yellow

Anthophora californica:
  size: [11, 15]
  colours: [grey, black, white]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: caution
  behaviour:
    en: This fast, stout bee has ivory bands that are part of its shell rather than hair. It digs its nest in dry ground and hovers at desert flowers.
    fr: Cette abeille trapue et rapide a des bandes ivoire qui font partie de sa carapace et ne sont pas des poils. Elle creuse son nid en sol sec et butine les fleurs du désert.
    es: Esta abeja robusta y veloz tiene bandas de marfil que son parte de su coraza y no pelos. Excava su nido en suelo seco y visita flores del desierto.
    de: Diese flinke, gedrungene Biene hat Elfenbeinbinden, die zum Panzer gehören und keine Haare sind. Sie gräbt ihr Nest in trockenen Boden und schwirrt vor Wüstenblüten.
  mark:
    en: Stocky, with buff fur and smooth ivory bands
    fr: Trapue, fourrure beige, bandes ivoire lisses
    es: Robusta, con pelo beige y bandas marfil lisas
    de: Gedrungen, beiger Pelz, glatte elfenbeinweiße Binden
  look: stocky buff-grey furry bee with smooth ivory bands on the abdomen and pale green eyes

Anthophora curta:
  regions: [western-north-america, central-america]
  look: small stout grey bee with green eyes and broad white abdominal bands

Anthophora furcata:
  regions: [europe, northern-asia]

Anthophora plagiata:
  regions: [europe, northern-asia]
  look: stout furry bee, grey-brown or black with a rusty orange abdomen

Anthophora plumipes:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plump furry bee, black with orange hind legs or ginger with a cream face

Anthophora quadrimaculata:
  regions: [europe, north-africa-middle-east, northern-asia]

Anthophora terminalis:
  regions: [western-north-america, eastern-north-america]
  look: stocky greyish bee with thin pale bands and an orange tail tip

Anthophora urbana:
  size: [10, 13]
  colours: [grey, black, white]
  regions: [western-north-america, central-america]
  habitats: [gardens, scrub]
  danger: caution
  behaviour:
    en: With a high whine, this speedy bee zips and hovers between flowers. Each female digs her own burrow in dry soil, often with many neighbours.
    fr: Avec un sifflement aigu, cette abeille rapide file et fait du surplace entre les fleurs. Chaque femelle creuse son terrier dans la terre sèche, souvent entourée de voisines.
    es: Con un zumbido agudo, esta abeja veloz va y viene entre las flores. Cada hembra cava su túnel en tierra seca, a menudo con muchas vecinas.
    de: Mit hohem Sirren saust und schwebt diese flinke Biene zwischen Blüten. Jedes Weibchen gräbt seinen Gang in trockene Erde, oft mit vielen Nachbarinnen.
  mark:
    en: Grey fur and crisp white bands on a black rear
    fr: Fourrure grise, bandes blanches nettes sur l'arrière noir
    es: Pelo gris y bandas blancas nítidas en el abdomen negro
    de: Grauer Pelz, scharfe weiße Binden auf schwarzem Hinterleib
  look: stocky bee with grey furry thorax, crisp white bands on a black abdomen and greenish eyes

Anthophora villosula:
  regions: [eastern-north-america, northern-asia]
  look: plump densely furry grey-brown bee with long tongue and faint bands

Apis:
  phrase:
    en: a honey bee
    fr: une abeille à miel
    es: una abeja de la miel
    de: eine Honigbiene
  size: [7, 20]
  danger: caution

Apis andreniformis:
  regions: [southern-asia]
  look: very small blackish honey bee with narrow white abdominal bands

Apis cerana:
  name:
    fr: Abeille asiatique
    es: Abeja melífera asiática
  size: [9, 13]
  colours: [brown, black, yellow]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: Asia's own honey bee nests in hollow trees and hives. When a hornet attacks, hundreds of workers wrap it in a buzzing ball until it overheats.
    fr: Cette abeille d'Asie niche dans les arbres creux et les ruches. Quand un frelon attaque, des centaines d'ouvrières l'enferment dans une boule vibrante jusqu'à ce qu'il surchauffe.
    es: Esta abeja de Asia anida en árboles huecos y colmenas. Si ataca un avispón, cientos de obreras lo envuelven en una bola hasta sofocarlo de calor.
    de: Asiens eigene Honigbiene nistet in hohlen Bäumen und Stöcken. Greift eine Hornisse an, hüllen Hunderte sie in eine summende Kugel, bis sie überhitzt.
  mark:
    en: Even, crisp pale bands right to the tail
    fr: Bandes pâles nettes et régulières jusqu'au bout
    es: Bandas claras nítidas y parejas hasta la cola
    de: Gleichmäßige, scharfe helle Binden bis zum Ende
  look: small dark honey bee with even, distinct pale bands along the whole abdomen

Apis dorsata:
  name:
    fr: Abeille géante
    es: Abeja melífera gigante
    de: Riesenhonigbiene
  phrase:
    en: a giant honey bee
    fr: une abeille géante
    es: una abeja melífera gigante
    de: eine Riesenhonigbiene
  size: [17, 20]
  colours: [orange, black]
  regions: [southern-asia]
  habitats: [tropical-forests, towns]
  danger: dangerous
  dangerNote:
    en: A disturbed colony attacks in thousands and chases far, so never go near the hanging combs. If stung, tell an adult, and get help at once for many stings or if breathing is hard.
    fr: 'Une colonie dérangée attaque par milliers et poursuit loin : n''approche jamais des rayons suspendus. Préviens un adulte et appelle vite les secours si les piqûres sont nombreuses ou si tu respires mal.'
    es: 'Una colonia molestada ataca por miles y persigue lejos: nunca te acerques a sus panales. Avisa a un adulto y pide ayuda de inmediato si son muchas picaduras o te cuesta respirar.'
    de: Ein gestörtes Volk greift zu Tausenden an und verfolgt weit, also geh nie zu den hängenden Waben. Sag einem Erwachsenen Bescheid und hol bei vielen Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: Its colony lives on one huge comb that hangs in the open from a branch or cliff. To scare off hornets, the bees flip up in turn, like a wave in a stadium.
    fr: Sa colonie vit sur un seul rayon géant, suspendu en plein air à une branche ou une falaise. Pour effrayer les frelons, les abeilles se soulèvent tour à tour, comme une ola.
    es: Su colonia vive en un único panal enorme, colgado al aire de una rama o un risco. Para asustar a los avispones, las abejas se levantan por turnos, como la ola de un estadio.
    de: Ihr Volk lebt auf einer einzigen Riesenwabe, die frei an einem Ast oder Felsen hängt. Um Hornissen abzuschrecken, machen die Bienen eine Welle wie im Stadion.
  mark:
    en: Smoky wings and a long rear, orange then dark
    fr: Ailes fumées, long arrière orange puis sombre
    es: Alas ahumadas y abdomen largo, naranja y luego oscuro
    de: Rauchige Flügel, langer Hinterleib, erst orange, dann dunkel
  look: large long honey bee with smoky wings and abdomen orange in front, dark behind; huge open comb

Apis florea:
  name:
    fr: Abeille naine
    es: Abeja melífera enana
    de: Zwerghonigbiene
  size: [7, 10]
  colours: [orange, black, white]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [scrub, gardens, tropical-forests]
  danger: caution
  behaviour:
    en: This little honey bee builds a single comb around a twig, in the open air. It smears sticky rings on the twig to keep ants away.
    fr: Cette petite abeille bâtit un seul rayon autour d'une brindille, en plein air. Elle enduit la branche d'anneaux collants pour arrêter les fourmis.
    es: Esta pequeña abeja construye un solo panal alrededor de una ramita, al aire libre. Unta anillos pegajosos en la rama para frenar a las hormigas.
    de: Diese kleine Honigbiene baut im Freien eine einzige Wabe um einen Zweig. Gegen Ameisen bestreicht sie den Zweig mit Leimringen.
  mark:
    en: Brick red behind the waist, then black and white bands
    fr: Rouge brique après la taille, puis bandes noires et blanches
    es: Rojo ladrillo tras la cintura, luego bandas blancas y negras
    de: Hinter der Taille ziegelrot, dann schwarz-weiße Binden
  look: tiny honey bee with red-orange abdomen base followed by black and white bands

Apis mellifera:
  name:
    es: Abeja melífera
  colours: [brown, orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: caution
  dangerNote:
    en: It stings in defence and leaves its sting in the skin; keep away from hives and swarms, which in the warmer Americas and Africa can be fierce. If stung, tell an adult, and get help at once for several stings or if breathing is hard.
    fr: Elle pique pour se défendre et laisse son dard dans la peau ; reste loin des ruches et des essaims, parfois très agressifs en Afrique et dans les régions chaudes d'Amérique. Préviens un adulte, et appelle vite les secours si tu as plusieurs piqûres ou si tu respires mal.
    es: Pica para defenderse y deja el aguijón en la piel; aléjate de colmenas y enjambres, que en África y la América cálida pueden ser muy agresivos. Avisa a un adulto y pide ayuda de inmediato si tienes varias picaduras o te cuesta respirar.
    de: Sie sticht zur Abwehr, und der Stachel bleibt stecken; meide Stöcke und Schwärme, die in Afrika und im warmen Amerika sehr wehrhaft sein können. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei mehreren Stichen oder Atemnot sofort Hilfe.
  behaviour:
    en: Tens of thousands of honey bees share one nest of wax combs, where they turn nectar into honey for the winter. A worker who finds good flowers dances to show her sisters the way. In her whole life she makes less than a teaspoon of honey.
    fr: Des dizaines de milliers d'abeilles partagent des rayons de cire, où elles changent le nectar en miel pour l'hiver. Une ouvrière qui trouve de bonnes fleurs danse pour montrer le chemin à ses sœurs. De toute sa vie, elle fait moins d'une cuillerée de miel.
    es: Decenas de miles de abejas comparten panales de cera, donde convierten el néctar en miel para el invierno. La obrera que encuentra buenas flores baila para indicar el camino a sus hermanas. En toda su vida hace menos de una cucharadita de miel.
    de: Zehntausende Honigbienen teilen sich Waben aus Wachs und machen dort aus Nektar Honig für den Winter. Findet eine Arbeiterin gute Blüten, zeigt sie ihren Schwestern tanzend den Weg. In ihrem ganzen Leben macht sie weniger als einen Teelöffel Honig.
  mark:
    en: Fuzzy brown back, amber and dark bands behind
    fr: Dos brun duveteux, arrière à bandes ambre et sombres
    es: Dorso pardo con pelusa, abdomen a bandas ámbar y oscuras
    de: Flaumig brauner Rücken, hinten bernsteingelbe und dunkle Binden
  look: slim golden-brown bee with fuzzy thorax, amber and dark banded abdomen and pollen baskets
  forms:
    golden form: slim bee with a fuzzy tan thorax and amber abdomen ringed with black
    dark form: slim blackish-brown bee with a fuzzy thorax and narrow grey abdominal bands

Bombus:
  name:
    en: Bumblebees
    fr: Bourdons
    es: Abejorros
    de: Hummeln
  phrase:
    en: a bumblebee
    fr: un bourdon
    es: un abejorro
    de: eine Hummel
  size: [8, 33]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  behaviour:
    en: Bumblebees live in small colonies and gather nectar and pollen even in cool weather, warming up by shivering. A few kinds, the cuckoo bumblebees, take over another's nest instead.
    fr: Les bourdons vivent en petites colonies et butinent même par temps frais, car ils se réchauffent en frissonnant. Quelques espèces, les bourdons coucous, s'emparent plutôt du nid des autres.
    es: Los abejorros viven en colonias pequeñas y visitan flores incluso con frío, porque se calientan tiritando. Unas pocas especies, los abejorros cuco, se apoderan de nidos ajenos.
    de: Hummeln leben in kleinen Völkern und sammeln selbst bei Kühle, denn sie zittern sich warm. Einige Arten, die Kuckuckshummeln, übernehmen stattdessen fremde Nester.

Bombus affinis:
  name:
    en: Rusty Patched Bumble Bee
    fr: Bourdon à tache rousse
  regions: [eastern-north-america]
  look: yellow bumblebee with black head and tail and a rusty patch on its abdomen

Bombus appositus:
  regions: [western-north-america]
  look: bumblebee with white shoulders, black thorax band and golden-yellow abdomen

Bombus argillaceus:
  regions: [europe, north-africa-middle-east]
  look: large dark-winged bumblebee with two broad yellow thorax bands and black or white-tailed abdomen

Bombus auricomus:
  size: [17, 26]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: One of the prairie's biggest bees, it reaches deep into bee balm and clover. Its colonies are small, often with only a few dozen workers.
    fr: C'est l'un des plus gros bourdons des prairies, et il plonge sa langue dans la monarde et le trèfle. Ses colonies ne comptent souvent que quelques dizaines d'ouvrières.
    es: Es uno de los mayores abejorros de la pradera y bebe en la monarda y el trébol. Sus colonias suelen tener solo unas decenas de obreras.
    de: Sie ist eine der größten Hummeln der Prärie und trinkt tief aus Indianernesseln und Klee. Ihre Völker haben oft nur wenige Dutzend Arbeiterinnen.
  mark:
    en: 'Female: yellow on the head, dark wings, wide yellow belt'
    fr: 'Femelle : du jaune sur la tête, ailes sombres, large bande jaune'
    es: 'Hembra: amarillo en la cabeza, alas oscuras, ancha faja amarilla'
    de: 'Weibchen: Gelb am Scheitel, dunkle Flügel, breiter gelber Gürtel'
  look: very large short-haired bumblebee with dark wings, yellow crown and broad yellow abdominal band

Bombus bellicosus:
  regions: [south-america]

Bombus bifarius:
  regions: [western-north-america]
  look: small yellow bumblebee with black thorax wedge and orange or black abdominal band

Bombus bimaculatus:
  name:
    fr: Bourdon à deux taches
  size: [11, 22]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [gardens, meadows, woods]
  danger: caution
  behaviour:
    en: Its queens wake early in spring to feed on willows and woodland flowers. Look for two yellow spots on its back, often joined like a W.
    fr: Ses reines s'éveillent tôt au printemps pour butiner les saules et les fleurs des bois. Cherche sur son dos deux taches jaunes, souvent réunies en W.
    es: Sus reinas despiertan al empezar la primavera y comen en sauces y flores del bosque. Busca en su lomo dos manchas amarillas, a menudo unidas como una W.
    de: Ihre Königinnen erwachen früh im Jahr und besuchen Weiden und Waldblumen. Achte auf zwei gelbe Flecken am Rücken, die oft ein W bilden.
  mark:
    en: A small yellow W just behind the yellow waist
    fr: Un petit W jaune juste après la taille jaune
    es: Una pequeña W amarilla justo tras la cintura amarilla
    de: Ein kleines gelbes W gleich hinter der gelben Taille
  look: bumblebee with yellow thorax and a small yellow W on the second segment of the black abdomen

Bombus bohemicus:
  name:
    en: Bohemian Cuckoo Bumblebee
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: black bumblebee with pale yellow collar and white tail with faint yellow sides

Bombus borealis:
  name:
    fr: Bourdon boréal
  size: [12, 23]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: caution
  behaviour:
    en: Dressed in amber fur, it visits vetch and thistles in northern meadows. Its queens sleep late and appear weeks after the first bumblebees of spring.
    fr: Vêtu d'ambre, il visite vesces et chardons dans les prés du nord. Ses reines font la grasse matinée et sortent des semaines après les premiers bourdons.
    es: Vestido de ámbar, visita vezas y cardos en los prados del norte. Sus reinas son dormilonas y salen semanas después que los primeros abejorros.
    de: Im bernsteingelben Pelz besucht sie Wicken und Disteln auf nördlichen Wiesen. Ihre Königinnen sind Langschläfer und erscheinen Wochen nach den ersten Hummeln.
  mark:
    en: Golden, with pale face and black band between the wings
    fr: Doré, face pâle, bande noire entre les ailes
    es: Dorado, con cara clara y banda negra entre las alas
    de: Golden, helles Gesicht, schwarze Binde zwischen den Flügeln
  look: amber-yellow bumblebee with pale face, black band between the wings and dark thorax sides

Bombus californicus:
  size: [11, 23]
  colours: [black, yellow]
  regions: [western-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Its long tongue suits sages and other deep flowers on western hills. It looks just like its yellow-faced neighbour, except that its face is black.
    fr: Sa longue langue convient aux sauges et aux autres fleurs profondes des collines de l'Ouest. Il ressemble à son voisin à face jaune, mais sa face à lui est noire.
    es: Su larga lengua es ideal para salvias y otras flores hondas de las colinas del oeste. Es igual que su vecino de cara amarilla, pero con la cara negra.
    de: Ihre lange Zunge passt zu Salbei und anderen tiefen Blüten in Amerikas Westen. Sie gleicht ihrer gelbgesichtigen Nachbarin, hat aber ein schwarzes Gesicht.
  mark:
    en: Black face, yellow shoulders and one yellow tail band
    fr: Face noire, épaules jaunes, bande jaune vers le bout
    es: Cara negra, hombros amarillos y banda amarilla junto a la cola
    de: Schwarzes Gesicht, gelbe Schultern, gelbe Binde vorm Ende
  look: black bumblebee with black face, yellow shoulders and one yellow band near the tail

Bombus campestris:
  regions: [europe, northern-asia]
  look: sparsely haired shiny black bumblebee with dull yellow thorax bands and yellow-sided tail

Bombus centralis:
  regions: [western-north-america]
  look: yellow bumblebee with black thorax band and orange rear half of the abdomen

Bombus citrinus:
  size: [13, 22]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: This cuckoo bumblebee drinks nectar but never collects pollen. The female takes over another bumblebee's nest and makes the workers raise her young.
    fr: Ce bourdon coucou boit du nectar, mais ne récolte jamais de pollen. La femelle s'empare du nid d'un autre bourdon et fait élever ses petits par les ouvrières.
    es: Este abejorro cuco bebe néctar, pero nunca recoge polen. La hembra se apodera del nido de otro abejorro y hace que las obreras críen a sus hijos.
    de: Diese Kuckuckshummel trinkt Nektar, sammelt aber nie Pollen. Das Weibchen erobert ein fremdes Hummelnest und lässt die Arbeiterinnen seine Brut aufziehen.
  mark:
    en: 'Female: lemon-yellow back and a shiny, thinly haired black rear'
    fr: 'Femelle : dos jaune citron, arrière noir brillant peu velu'
    es: 'Hembra: dorso limón y abdomen negro brillante con poco pelo'
    de: 'Weibchen: zitronengelber Rücken, Hinterleib fast kahl und schwarz'
  look: bumblebee with lemon-yellow thorax, sparsely haired shiny black abdomen and no pollen baskets
  forms:
    female: bumblebee with a dense lemon-yellow thorax and a shiny sparsely haired black abdomen
    male: shaggy bumblebee with lemon-yellow shoulders and front half of abdomen, and a black tail

Bombus consobrinus:
  regions: [europe, northern-asia]
  look: long-faced shaggy bumblebee with orange-brown thorax, black abdominal band and greyish tail

Bombus crotchii:
  regions: [western-north-america, central-america]
  look: short-haired black bumblebee with yellow collar, yellow abdominal band and often rusty tail

Bombus cryptarum:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: black bumblebee with white tail, two yellow bands and a black notch in its collar

Bombus dahlbomii:
  name:
    en: Patagonian Bumblebee
    es: Abejorro chileno
  regions: [south-america]
  look: huge bumblebee covered in bright ginger-orange fur, with black legs and underside

Bombus distinguendus:
  regions: [europe, northern-asia]
  look: large mustard yellow bumblebee with a single black band between its wings

Bombus ephippiatus:
  regions: [central-america]
  rarity: 2
  look: black bumblebee with yellow sides and a yellow or rusty orange abdominal saddle

Bombus eximius:
  regions: [southern-asia]
  look: large black bumblebee with orange legs, orange tail and amber wings

Bombus fervidus:
  name:
    fr: Bourdon ardent
  size: [11, 22]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Almost all yellow, it works the clover in grassy fields with its long tongue. It defends its nest by smearing intruding bees with sticky honey.
    fr: Presque tout jaune, il butine le trèfle des prés avec sa longue langue. Il défend son nid en barbouillant de miel les bourdons intrus.
    es: Casi todo amarillo, recorre el trébol de los prados con su larga lengua. Defiende el nido embadurnando de miel a los abejorros intrusos.
    de: Fast ganz gelb besucht sie mit langer Zunge den Klee auf Wiesen. Ihr Nest verteidigt sie, indem sie fremde Hummeln mit Honig beschmiert.
  mark:
    en: Yellow, with black face and black bar between the wings
    fr: Jaune, face noire, barre noire entre les ailes
    es: Amarillo, con cara negra y barra negra entre las alas
    de: Gelb, schwarzes Gesicht, schwarzer Balken zwischen den Flügeln
  look: mostly yellow bumblebee with a narrow black bar between the wings and a black tail tip

Bombus flavidus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: bumblebee with yellow shoulders, sparse black abdomen and pale yellow tail

Bombus flavifrons:
  size: [9, 18]
  colours: [yellow, black, orange]
  regions: [western-north-america]
  habitats: [mountains, meadows]
  danger: caution
  behaviour:
    en: In mountain meadows it pushes its long tongue into larkspurs and bluebells. It often flies the same round of flowers again and again, like a postman.
    fr: Dans les prés de montagne, il plonge sa longue langue dans les pieds-d'alouette et les clochettes. Il refait souvent la même tournée de fleurs, comme un facteur.
    es: En los prados de montaña mete su larga lengua en espuelas de caballero y campanillas. Suele repetir la misma ruta de flores, como un cartero.
    de: Auf Bergwiesen steckt sie ihre lange Zunge in Rittersporn und andere tiefe Blüten. Oft fliegt sie immer dieselbe Runde, wie ein Briefträger.
  mark:
    en: Shaggy, with a yellow face, cloudy shoulders and yellow waist
    fr: Hirsute, face jaune, épaules grisées, taille jaune
    es: Greñudo, cara amarilla, hombros grisáceos, cintura amarilla
    de: Struppig, gelbes Gesicht, grau melierte Schultern, gelbe Taille
  look: shaggy bumblebee with yellow face, cloudy thorax and yellow abdomen base with orange or black rear
  forms:
    orange form: shaggy bumblebee with cloudy yellow thorax, yellow abdomen base and orange rear
    black-tailed form: shaggy bumblebee with yellow face, yellow thorax and abdomen base, and black rear

Bombus fraternus:
  regions: [eastern-north-america]
  look: large sleek yellow bumblebee with black thorax band, black rear and dark wings

Bombus frigidus:
  regions: [western-north-america, eastern-north-america]
  look: small shaggy yellow bumblebee with two black bands and a pale orange tail

Bombus funebris:
  regions: [south-america]
  look: black bumblebee with a white patch on its thorax and a white tail

Bombus griseocollis:
  name:
    fr: Bourdon à ceinture brune
  size: [10, 25]
  colours: [yellow, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: It loves milkweed and coneflowers in meadows and towns. The big-eyed males keep watch from tall stems and dash after anything that might be a queen.
    fr: Il adore l'asclépiade et l'échinacée, dans les prés comme en ville. Les mâles aux gros yeux guettent du haut des tiges et foncent sur tout ce qui ressemble à une reine.
    es: Le encantan el algodoncillo y la equinácea de prados y ciudades. Los machos, de ojos grandes, vigilan desde tallos altos y persiguen todo lo que parezca una reina.
    de: Sie liebt Seidenpflanzen und Sonnenhut auf Wiesen und in Städten. Die großäugigen Männchen spähen von hohen Stängeln und jagen allem nach, was eine Königin sein könnte.
  mark:
    en: Short neat fur and a brown belt behind the waist
    fr: Poil ras, ceinture brune après la taille
    es: Pelo corto y faja marrón tras la cintura
    de: Kurzer Pelz, brauner Gürtel hinter der Taille
  look: short-haired bumblebee with yellow thorax, a brown crescent on the black abdomen and dark wings
  forms:
    female: short-haired bumblebee with black head, yellow thorax and brown crescent on a black abdomen
    male: bumblebee with very large eyes, yellow face and thorax and a brown abdominal belt

Bombus hortorum:
  name:
    en: Garden Bumblebee
    fr: Bourdon des jardins
    de: Gartenhummel
  regions: [europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  look: long-faced black bumblebee with three yellow bands and a white tail

Bombus hortulanus:
  regions: [south-america]

Bombus humilis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tawny bumblebee with chestnut thorax and a brown band on its buff abdomen

Bombus huntii:
  size: [10, 20]
  colours: [yellow, orange, black]
  regions: [western-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This orange-belted bumblebee lives on the high plains and scrub of the American West. In autumn it crowds onto yellow rabbitbrush for the last nectar of the year.
    fr: Ce bourdon à ceinture orange habite les hautes plaines et les broussailles de l'Ouest américain. En automne, il se presse sur les buissons jaunes pour le dernier nectar de l'année.
    es: Este abejorro de cinturón naranja vive en altiplanos y matorrales del oeste americano. En otoño llena los arbustos amarillos buscando el último néctar del año.
    de: Diese Hummel mit orangem Gürtel lebt auf den Hochebenen des amerikanischen Westens. Im Herbst holt sie an gelb blühenden Büschen den letzten Nektar des Jahres.
  mark:
    en: Yellow face, straight black back band and bright orange belt
    fr: Face jaune, bande noire droite sur le dos, ceinture orange
    es: Cara amarilla, banda dorsal negra recta y faja naranja
    de: Gelbes Gesicht, gerade schwarze Rückenbinde, oranger Gürtel
  look: bumblebee with yellow face, neat black thorax band and a bright orange abdominal belt

Bombus hypnorum:
  name:
    fr: Bourdon des arbres
  size: [9, 20]
  colours: [orange, black, white]
  regions: [europe, northern-asia]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: It nests up high, in tree holes, roofs and bird boxes, and loves raspberry flowers. In early summer, males dance outside the nest waiting for young queens.
    fr: Il niche en hauteur, dans les arbres creux, les toits et les nichoirs, et adore les fleurs de framboisier. Au début de l'été, les mâles dansent devant le nid en attendant les jeunes reines.
    es: Anida en alto, en huecos de árboles, tejados y cajas nido, y adora las flores del frambueso. Al empezar el verano, los machos bailan ante el nido esperando a las reinas jóvenes.
    de: Sie nistet hoch oben in Baumhöhlen, Dächern und Nistkästen und liebt Himbeerblüten. Im Frühsommer tanzen Männchen vor dem Nest und warten auf junge Königinnen.
  mark:
    en: Ginger back, black middle and white tail
    fr: Dos roux, milieu noir, bout blanc
    es: Dorso rojizo, centro negro y cola blanca
    de: Rotbrauner Rücken, schwarze Mitte, weißes Ende
  look: bumblebee with ginger thorax, black abdomen and white tail

Bombus ignitus:
  regions: [northern-asia]
  look: velvety black bumblebee with orange tail, males with broad yellow bands

Bombus impatiens:
  name:
    fr: Bourdon fébrile
  size: [9, 23]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, meadows, woods]
  danger: caution
  behaviour:
    en: This bumblebee nests underground and visits gardens from spring to late autumn. It shakes pollen out of tomato flowers by buzzing, so growers keep it in greenhouses.
    fr: Ce bourdon niche sous terre et visite les jardins du printemps à la fin de l'automne. Il fait tomber le pollen des tomates en vibrant, si bien qu'on l'élève dans les serres.
    es: Este abejorro anida bajo tierra y visita jardines de primavera a finales de otoño. Sacude el polen del tomate con su zumbido, por eso lo crían en invernaderos.
    de: Diese Hummel nistet im Boden und besucht Gärten vom Frühling bis zum Spätherbst. Sie schüttelt brummend den Pollen aus Tomatenblüten, darum hält man sie in Gewächshäusern.
  mark:
    en: Only one pale yellow band on the black rear
    fr: Une seule bande jaune pâle sur l'arrière noir
    es: Una sola banda amarillo pálido en el abdomen negro
    de: Nur eine blassgelbe Binde am schwarzen Hinterleib
  look: bumblebee with pale yellow thorax and first abdominal segment, the rest of the abdomen black

Bombus insularis:
  regions: [western-north-america, eastern-north-america]
  look: bumblebee with yellow face tuft, yellow thorax and black abdomen with yellow rear sides

Bombus jonellus:
  name:
    en: Heath Bumblebee
  regions: [western-north-america, europe, northern-asia]
  look: small shaggy round-faced bumblebee with three yellow bands and a white tail

Bombus lapidarius:
  name:
    en: Red-tailed Bumblebee
    fr: Bourdon des pierres
    es: Abejorro de cola roja
  size: [12, 22]
  colours: [black, red, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Black with a fiery tail, it nests under stones and in old walls. It likes yellow flowers and flat ones that it can walk across.
    fr: Noir au derrière de feu, il niche sous les pierres et dans les vieux murs. Il aime les fleurs jaunes et celles, bien plates, où il peut marcher.
    es: Negro y con la cola de fuego, anida bajo piedras y en muros viejos. Le gustan las flores amarillas y las planas, por las que puede caminar.
    de: Schwarz mit feuerrotem Ende nistet sie unter Steinen und in alten Mauern. Sie mag gelbe Blüten und flache, auf denen sie herumlaufen kann.
  mark:
    en: Velvet black with a red tail; male has yellow too
    fr: Noir velours à bout rouge ; mâle avec du jaune en plus
    es: Negro terciopelo con cola roja; el macho lleva también amarillo
    de: Samtschwarz mit rotem Ende; Männchen auch mit Gelb
  look: velvet-black bumblebee with an orange-red tail; males with yellow face and collar
  forms:
    female: velvety jet-black bumblebee with a bright orange-red tail and no yellow
    male: black bumblebee with a yellow face, yellow collar and orange-red tail

Bombus lucorum:
  name:
    en: White-tailed Bumblebee
    de: Helle Erdhummel
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 1
  look: black bumblebee with two lemon yellow bands and a pure white tail

Bombus medius:
  regions: [central-america]
  look: black bumblebee with yellow collar, single yellow abdominal band and dark wings

Bombus melanopygus:
  size: [10, 19]
  colours: [yellow, black, orange]
  regions: [western-north-america, central-america]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: It starts flying in late winter and often moves into old bird boxes. In the north it wears an orange belt, but in most of California a black one.
    fr: Il vole dès la fin de l'hiver et s'installe souvent dans de vieux nichoirs. Au nord, il porte une ceinture orange, mais en Californie elle est le plus souvent noire.
    es: Vuela desde finales del invierno y suele instalarse en casitas de pájaros. En el norte lleva un cinturón naranja, pero en casi toda California lo lleva negro.
    de: Sie fliegt schon im Spätwinter und zieht oft in alte Nistkästen. Im Norden trägt sie einen orangen Gürtel, in Kalifornien meist einen schwarzen.
  mark:
    en: Cloudy grey-yellow shoulders and an orange or black belt
    fr: Épaules gris-jaune, ceinture orange ou noire
    es: Hombros gris amarillento y faja naranja o negra
    de: Graugelb melierte Schultern, oranger oder schwarzer Gürtel
  look: bumblebee with cloudy yellow-grey thorax and an orange or black band across the mid abdomen
  forms:
    orange form: bumblebee with cloudy yellow-grey thorax and a broad bright orange band across the abdomen
    black form: yellow and black banded bumblebee with a yellow face and a black mid abdomen

Bombus mixtus:
  size: [8, 17]
  colours: [yellow, black, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [mountains, meadows]
  danger: caution
  behaviour:
    en: Small and fluffy, it visits berry flowers in mountains and cool gardens. The males have tiny fringes of hair on their antennae.
    fr: Petit et duveteux, il visite les fleurs des petits fruits en montagne et dans les jardins frais. Les mâles ont de minuscules franges de poils aux antennes.
    es: Pequeño y esponjoso, visita flores de bayas en montañas y jardines frescos. Los machos tienen flequitos de pelo en las antenas.
    de: Klein und flauschig besucht sie Beerenblüten in Bergen und kühlen Gärten. Die Männchen haben winzige Haarfransen an den Fühlern.
  mark:
    en: Fluffy, with a black belt and a pale orange tail
    fr: Ébouriffé, ceinture noire, bout orange pâle
    es: Esponjoso, con faja negra y cola naranja pálido
    de: Flauschig, schwarzer Gürtel, blassoranges Ende
  look: small fluffy bumblebee with cloudy yellow thorax, black mid abdomen and pale orange tail

Bombus monticola:
  name:
    en: Bilberry Bumblebee
  regions: [europe]
  look: small bumblebee with yellow collar and mostly fiery orange-red abdomen

Bombus morrisoni:
  regions: [western-north-america]
  look: large bumblebee with dense golden-yellow thorax and upper abdomen and black tail

Bombus muscorum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: bumblebee with velvety bright ginger thorax and blond abdomen without black hairs

Bombus nevadensis:
  size: [15, 26]
  colours: [yellow, black]
  regions: [western-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This big, velvety bumblebee drones over western grasslands, visiting vetches and thistles. The males have enormous eyes for spotting queens against the sky.
    fr: Ce gros bourdon de velours vrombit sur les prairies de l'Ouest, entre vesces et chardons. Les mâles ont des yeux énormes pour repérer les reines dans le ciel.
    es: Este gran abejorro aterciopelado zumba por las praderas del oeste entre vezas y cardos. Los machos tienen ojos enormes para distinguir a las reinas en el cielo.
    de: Diese große, samtige Hummel brummt über Amerikas westliche Grasländer zu Wicken und Disteln. Die Männchen haben riesige Augen, um Königinnen am Himmel zu erspähen.
  mark:
    en: 'Female: short golden fur, all-black head and dark wings'
    fr: 'Femelle : poil ras doré, tête toute noire, ailes sombres'
    es: 'Hembra: pelo corto dorado, cabeza toda negra, alas oscuras'
    de: 'Weibchen: kurzer Goldpelz, ganz schwarzer Kopf, dunkle Flügel'
  look: very large short-haired golden bumblebee with black head, dark wings and black tail
  forms:
    female: very large golden bumblebee with an all-black head, dark wings and black tail
    male: golden-yellow bumblebee with huge eyes, a yellow face and a rusty tail tip

Bombus occidentalis:
  name:
    en: Western Bumble Bee
    fr: Bourdon de l'Ouest
  regions: [western-north-america]
  look: black bumblebee with yellow shoulders and a white tail

Bombus opifex:
  regions: [south-america]

Bombus pascuorum:
  name:
    en: Common Carder Bee
    fr: Bourdon des champs
    es: Abejorro cardador
  size: [9, 18]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This ginger bumblebee visits clover and dead-nettles until late autumn. It combs moss and dry grass into a cosy roof for its nest.
    fr: Ce bourdon roux visite trèfles et lamiers jusqu'à la fin de l'automne. Il peigne mousse et herbe sèche pour faire un toit douillet à son nid.
    es: Este abejorro pelirrojo visita tréboles y ortigas muertas hasta finales de otoño. Peina musgo y hierba seca para hacerle un techo abrigado al nido.
    de: Diese fuchsrote Hummel besucht bis in den Spätherbst Klee und Taubnesseln. Aus Moos und trockenem Gras kämmt sie ein warmes Dach für ihr Nest.
  mark:
    en: Shaggy ginger back and no white tail
    fr: Dos roux hirsute, pas de bout blanc
    es: Dorso rojizo greñudo, sin cola blanca
    de: Struppiger rotbrauner Rücken, kein weißes Ende
  look: shaggy bumblebee with ginger thorax and dull buff and dark abdomen without a white tail

Bombus patagiatus:
  regions: [europe, northern-asia]

Bombus pauloensis:
  regions: [south-america]
  rarity: 2

Bombus pensylvanicus:
  name:
    fr: Bourdon américain
  size: [13, 27]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: It nests among tufts of long grass and reaches into deep flowers with its long tongue. Once common across the prairies and farms, it has vanished from many northern places.
    fr: Il niche dans les touffes de hautes herbes et butine les fleurs profondes avec sa longue langue. Autrefois commun dans les prairies, il a disparu de bien des régions du nord.
    es: Anida entre matas de hierba alta y alcanza flores profundas con su larga lengua. Antes era común en praderas y granjas, pero ha desaparecido de muchos lugares del norte.
    de: Sie nistet in hohen Grasbüscheln und reicht mit ihrer langen Zunge in tiefe Blüten. Früher war sie in Prärien häufig, doch im Norden ist sie vielerorts verschwunden.
  mark:
    en: 'Female: yellow shoulders, then black, then a wide yellow belt'
    fr: 'Femelle : épaules jaunes, puis du noir, large ceinture jaune'
    es: 'Hembra: hombros amarillos, luego negro y ancha faja amarilla'
    de: 'Weibchen: gelbe Schultern, dann Schwarz, breiter gelber Gürtel'
  look: large dark-winged bumblebee with thorax yellow in front, black behind, and a broad yellow abdominal band
  forms:
    female: large dark-winged bumblebee with yellow collar, black rear thorax and broad yellow abdominal band
    male: dark-winged bumblebee with a long almost wholly yellow abdomen, often tipped with orange

Bombus perplexus:
  size: [11, 21]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: This shaggy bumblebee visits brambles and other flowers near woods. Its coat varies so much that it puzzles even experts, which is how it got its name.
    fr: Ce bourdon ébouriffé visite les ronces et d'autres fleurs près des bois. Sa robe varie tant qu'elle laisse même les experts perplexes.
    es: Este abejorro despeinado visita zarzas y otras flores cerca del bosque. Su pelaje varía tanto que deja perplejos hasta a los expertos.
    de: Diese zottelige Hummel besucht Brombeeren und andere Blüten am Wald. Ihr Pelz ist so wandelbar, dass selbst Fachleute rätseln.
  mark:
    en: Bright yellow back with no black spot, usually dark sides
    fr: Dos jaune vif sans tache noire, flancs souvent sombres
    es: Dorso amarillo sin mancha negra, costados a menudo oscuros
    de: Leuchtend gelber Rücken ohne Fleck, Seiten meist dunkel
  look: shaggy bumblebee with bright yellow thorax top, dark sides and yellow front of abdomen
  forms:
    female: bumblebee with a bright yellow thorax top, black sides and mostly black abdomen
    male: fluffy bumblebee covered almost entirely in lemon-yellow hair, with long antennae

Bombus pratorum:
  name:
    fr: Bourdon des prés
  size: [9, 17]
  colours: [black, yellow, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens]
  danger: caution
  behaviour:
    en: This nimble little bumblebee is among the first to nest each spring. It hangs upside down from currant flowers, and many colonies are finished by midsummer.
    fr: Ce petit bourdon agile est l'un des premiers à nicher au printemps. Il se suspend aux fleurs de groseillier, et bien des colonies s'éteignent dès le milieu de l'été.
    es: Este abejorro pequeño y ágil es de los primeros en anidar en primavera. Se cuelga de las flores del grosellero, y muchas colonias terminan a mitad del verano.
    de: Diese wendige kleine Hummel nistet im Frühling als eine der ersten. Sie hängt kopfüber an Johannisbeerblüten, und viele Völker enden schon im Hochsommer.
  mark:
    en: Yellow collar and a small orange tail tip
    fr: Collier jaune, petit bout orange
    es: Collar amarillo y puntita de la cola naranja
    de: Gelber Kragen und kleine orange Hinterleibsspitze
  look: small fluffy bumblebee with lemon-yellow collar, often a yellow abdominal band, and orange tail tip
  forms:
    female: small black bumblebee with a yellow collar, black face and dull orange tail tip
    male: small shaggy bumblebee with a yellow face, broad yellow bands and an orange tail

Bombus pullatus:
  regions: [central-america, south-america]
  look: large short-haired entirely black bumblebee with dark smoky wings

Bombus robustus:
  regions: [south-america]

Bombus rubicundus:
  regions: [south-america]
  look: bumblebee with rich rusty red fur over its back and black underside

Bombus ruderarius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small round black bumblebee with orange-red tail and red hairs on hind legs

Bombus ruderatus:
  regions: [south-america, europe, north-africa-middle-east, new-zealand-pacific]
  look: large neat long-faced bumblebee with two mustard thorax bands and white tail

Bombus rufocinctus:
  name:
    fr: Bourdon à ceinture rouge
  size: [9, 18]
  colours: [yellow, black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This small bumblebee sips from shallow flowers such as clover and asters. It comes in dozens of colour patterns, and some have no red belt at all.
    fr: Ce petit bourdon butine des fleurs peu profondes, comme le trèfle et les asters. Il existe en des dizaines de robes, parfois sans aucune ceinture rouge.
    es: Este pequeño abejorro bebe en flores poco profundas, como tréboles y ásteres. Tiene decenas de combinaciones de color, algunas sin cinturón rojo.
    de: Diese kleine Hummel trinkt an flachen Blüten wie Klee und Astern. Es gibt sie in Dutzenden Farbmustern, manche ganz ohne roten Gürtel.
  mark:
    en: Yellow crescent behind the waist, often with a red belt
    fr: Croissant jaune après la taille, souvent une ceinture rousse
    es: Media luna amarilla tras la cintura, a menudo faja rojiza
    de: Gelber Halbmond hinter der Taille, oft ein roter Gürtel
  look: small short-faced bumblebee with yellow thorax and variable red, yellow and black abdominal bands
  forms:
    red form: small bumblebee with yellow thorax, black central patch and a rusty-red abdominal belt
    dark form: small short-faced bumblebee with yellow thorax and abdomen base and a black rear

Bombus rupestris:
  regions: [europe, northern-asia]
  look: large shiny black bumblebee with red tail and very dark wings

Bombus schrencki:
  regions: [europe, northern-asia]

Bombus sichelii:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black bumblebee with pale greyish-yellow bands and a light orange tail

Bombus sitkensis:
  regions: [western-north-america]
  look: shaggy bumblebee with clouded yellow and black thorax and pale coppery tail

Bombus sonorus:
  name:
    es: Abejorro de Sonora
  size: [13, 26]
  colours: [yellow, black]
  regions: [western-north-america, central-america]
  habitats: [deserts, gardens, fields]
  danger: caution
  behaviour:
    en: This golden bumblebee lives in deserts and dry valleys, visiting sunflowers and thistles. It nests in empty rodent burrows, out of the heat.
    fr: Ce bourdon doré vit dans les déserts et les vallées sèches, où il visite tournesols et chardons. Il niche dans des terriers vides, à l'abri de la chaleur.
    es: Este abejorro dorado vive en desiertos y valles secos, donde visita girasoles y cardos. Anida en madrigueras vacías, a salvo del calor.
    de: Diese goldgelbe Hummel lebt in Wüsten und trockenen Tälern und besucht Sonnenblumen und Disteln. Sie nistet in leeren Nagerbauen, geschützt vor der Hitze.
  mark:
    en: Deep yellow, black between the wings and at the tail
    fr: Jaune vif, noir entre les ailes et au bout
    es: Amarillo intenso, negro entre las alas y en la cola
    de: Sattgelb, zwischen den Flügeln und am Ende schwarz
  look: large deep yellow bumblebee with a black band between dark wings and a black tail

Bombus soroeensis:
  name:
    en: Broken-belted Bumblebee
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small bumblebee with yellow collar, broken yellow belt and white or reddish tail

Bombus subterraneus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: short-haired dark bumblebee with dull yellow thorax bands and off-white tail

Bombus sylvarum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: greyish-straw bumblebee with black thorax band, thin dark stripes and pale orange tail

Bombus sylvestris:
  regions: [europe, northern-asia]
  look: black bumblebee with yellow collar and curled white tail tipped black or ginger

Bombus sylvicola:
  regions: [western-north-america, eastern-north-america]
  look: small shaggy yellow bumblebee with black thorax band and broad red-orange abdominal band

Bombus ternarius:
  name:
    fr: Bourdon tricolore
  size: [8, 19]
  colours: [yellow, orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: A bright orange belt marks this northern bumblebee on blueberry and goldenrod flowers. Only the young queens live through the winter, asleep in the soil.
    fr: Une ceinture orange vif signale ce bourdon du nord sur les bleuets et les verges d'or. Seules les jeunes reines passent l'hiver, endormies dans le sol.
    es: Un cinturón naranja distingue a este abejorro norteño en las flores de arándano y vara de oro. Solo las reinas jóvenes pasan el invierno, dormidas bajo tierra.
    de: Ein leuchtend oranger Gürtel verrät diese Hummel des Nordens an Blaubeeren und Goldruten. Nur die jungen Königinnen überstehen den Winter, schlafend im Boden.
  mark:
    en: Wide orange belt and a black wedge on the back
    fr: Large ceinture orange, pointe noire sur le dos
    es: Ancha faja naranja y cuña negra en el dorso
    de: Breiter oranger Gürtel, schwarzer Keil auf dem Rücken
  look: small bumblebee with a broad orange abdominal belt between yellow bands and a black thorax wedge

Bombus terrestris:
  name:
    es: Abejorro común
  size: [11, 23]
  colours: [black, yellow, white]
  regions: [south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: caution
  behaviour:
    en: Hundreds can live together in an old mouse hole. When a flower is too deep for its short tongue, this bumblebee bites a hole in the side and steals the nectar.
    fr: Ils peuvent vivre par centaines dans un vieux trou de souris. Quand une fleur est trop profonde pour sa courte langue, ce bourdon la perce sur le côté et vole le nectar.
    es: Cientos pueden vivir en una vieja madriguera de ratón. Si una flor es demasiado honda para su lengua corta, este abejorro la agujerea por un lado y roba el néctar.
    de: Hunderte können in einem alten Mauseloch wohnen. Ist eine Blüte zu tief für ihre kurze Zunge, beißt diese Hummel seitlich ein Loch und stiehlt den Nektar.
  mark:
    en: Two dark yellow bands and a white or buff tail
    fr: Deux bandes jaune foncé, bout blanc ou beige
    es: Dos bandas amarillo oscuro y cola blanca o beige
    de: Zwei dunkelgelbe Binden, weißes oder beiges Ende
  look: black bumblebee with dark yellow collar, one yellow abdominal band and a white or buff tail
  forms:
    worker: black bumblebee with two deep yellow bands and a whitish tail
    queen: very large black bumblebee with two dark ochre bands and a buff-brown tail

Bombus terricola:
  name:
    fr: Bourdon terricole
  size: [9, 21]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: It lives in cool northern woods and bogs, buzzing pollen out of blueberry flowers. It became much rarer in the 1990s, so every sighting is worth noting.
    fr: 'Il vit dans les bois frais et les tourbières du nord, où il fait vibrer les fleurs de bleuet. Il s''est beaucoup raréfié dans les années 1990 : chaque observation compte.'
    es: Vive en bosques frescos y turberas del norte, donde sacude el polen de los arándanos. Se volvió mucho más raro en los años noventa, así que cada observación cuenta.
    de: Sie lebt in kühlen Wäldern und Mooren des Nordens und schüttelt Pollen aus Blaubeerblüten. Seit den 1990er-Jahren ist sie viel seltener, darum zählt jede Beobachtung.
  mark:
    en: Wide yellow belt and a pale fringe at the tail
    fr: Large ceinture jaune, frange pâle au bout
    es: Ancha faja amarilla y fleco claro en la cola
    de: Breiter gelber Gürtel, heller Saum am Hinterende
  look: stout bumblebee with yellow collar, wide yellow mid-abdomen band and a pale fringe at the tail

Bombus vagans:
  size: [9, 20]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: caution
  behaviour:
    en: Yellow in front and black behind, it looks as if it had been dipped in ink. Unlike many bumblebees, it happily searches for flowers in shady woods.
    fr: Jaune devant et noir derrière, il semble avoir été trempé dans l'encre. Contrairement à bien des bourdons, il butine volontiers à l'ombre des bois.
    es: Amarillo por delante y negro por detrás, parece mojado en tinta. A diferencia de muchos abejorros, busca flores a gusto en el bosque sombrío.
    de: Vorn gelb und hinten schwarz sieht sie aus wie in Tinte getaucht. Anders als viele Hummeln sucht sie gern im schattigen Wald nach Blüten.
  mark:
    en: Shaggy; rear is yellow in front and black behind
    fr: Hirsute ; arrière moitié jaune, puis moitié noir
    es: Greñudo; abdomen mitad amarillo y luego mitad negro
    de: Struppig; Hinterleib vorn gelb, hinten schwarz
  look: small shaggy bumblebee with yellow thorax and first two abdominal segments, the rear half black

Bombus vancouverensis:
  size: [8, 19]
  colours: [yellow, black, orange]
  regions: [western-north-america]
  habitats: [mountains, meadows]
  danger: caution
  behaviour:
    en: It is one of the commonest bumblebees of the mountain meadows of western North America. Its middle band is red in some regions and black in others.
    fr: C'est l'un des bourdons les plus communs des prés de montagne de l'Ouest américain. Sa bande du milieu est rousse dans certaines régions et noire dans d'autres.
    es: Es uno de los abejorros más comunes de los prados de montaña del oeste de Norteamérica. Su banda central es roja en unas regiones y negra en otras.
    de: Sie ist eine der häufigsten Hummeln auf den Bergwiesen im Westen Nordamerikas. Ihre mittlere Binde ist in manchen Gegenden rot, in anderen schwarz.
  mark:
    en: Pale face and a black V behind the wings
    fr: Face pâle, V noir derrière les ailes
    es: Cara clara y una V negra tras las alas
    de: Helles Gesicht, schwarzes V hinter den Flügeln
  look: small bumblebee with pale face, black V on the rear thorax and black or orange abdominal band

Bombus vandykei:
  regions: [western-north-america]
  look: black bumblebee with yellow face, shoulders and rear band, males almost all yellow

Bombus vestalis:
  regions: [europe, north-africa-middle-east]
  look: large black bumblebee with deep yellow collar and white tail with bright yellow patches

Bombus veteranus:
  regions: [europe, northern-asia]
  look: sandy grey bumblebee with black thorax band and faintly striped abdomen

Bombus vosnesenskii:
  size: [9, 22]
  colours: [black, yellow]
  regions: [western-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Along America's Pacific coast, this is the bumblebee you are most likely to meet on poppies and lupins. Its colonies live in old gopher burrows.
    fr: Sur la côte pacifique de l'Amérique du Nord, c'est le bourdon le plus courant sur les pavots et les lupins. Ses colonies habitent de vieux terriers de rongeurs.
    es: En la costa norteamericana del Pacífico es el abejorro más fácil de ver en amapolas y lupinos. Sus colonias viven en viejas madrigueras de roedores.
    de: An Nordamerikas Pazifikküste triffst du auf Mohn und Lupinen meist diese Hummel. Ihre Völker wohnen in alten Bauen von Taschenratten.
  mark:
    en: Black, with yellow face, shoulders and one tail band
    fr: Noir ; face, épaules et une bande arrière jaunes
    es: Negro, con cara, hombros y una banda trasera amarillos
    de: Schwarz; Gesicht, Schultern und eine hintere Binde gelb
  look: black bumblebee with yellow face, yellow shoulders and one yellow band near the tail

Bombus wurflenii:
  regions: [europe, north-africa-middle-east]
  look: shaggy black bumblebee with short face and a broad orange-red tail

Brachymelecta californica:
  regions: [western-north-america, central-america]
  look: dark bee with greyish thorax fur and broken cream bands on its abdomen

Centris:
  size: [12, 17]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Centris nitida:
  regions: [eastern-north-america, central-america, south-america]
  look: stout bee with bright yellow furry thorax and glossy black abdomen

Centris rhodopus:
  regions: [western-north-america, central-america]
  look: stout bee with pale tawny thorax, reddish eyes and red legs

Cephalotrigona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [8, 10]
  regions: [central-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Cephalotrigona zexmeniae:
  regions: [central-america]

Ceratina:
  size: [3, 9]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, southern-asia, new-zealand-pacific]

Ceratina arizonensis:
  regions: [western-north-america, central-america]
  look: minute slender shiny black bee with pale face markings

Ceratina calcarata:
  regions: [eastern-north-america]
  rarity: 2
  look: small nearly hairless dark metallic blue-green bee with a blunt barrel-shaped abdomen

Ceratina cucurbitina:
  name:
    fr: null
  regions: [europe, north-africa-middle-east]

Ceratina smaragdula:
  regions: [southern-asia, new-zealand-pacific]
  look: small brilliant metallic emerald bee with paired black spots near its tail

Ceratina strenua:
  regions: [eastern-north-america]
  look: tiny shiny dark blue-green bee with white face mark and white leg stripes

Diadasia:
  size: [7, 16]
  regions: [western-north-america, eastern-north-america, central-america]

Diadasia bituberculata:
  regions: [western-north-america]
  look: stocky grey-brown furry bee with rounded head and pale abdominal bands

Diadasia enavata:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stocky tawny bee with pale-banded abdomen and shaggy hind legs

Diadasia ochracea:
  regions: [western-north-america, central-america]
  look: small plump bee covered in velvety ochre hair, with pale grey-blue eyes

Epeoloides coecutiens:
  name:
    fr: null
  regions: [europe]

Epeolus:
  size: [6, 11]
  regions: [western-north-america, eastern-north-america, central-america]

Epeolus bifasciatus:
  regions: [eastern-north-america, central-america]
  look: small black wasp-like bee with two yellow abdominal bands and red legs

Epeolus scutellaris:
  regions: [eastern-north-america]
  look: small black bee with cream bands, red legs and rusty red rear thorax

Eucera:
  size: [13, 16]
  regions: [europe, northern-asia]

Eucera longicornis:
  regions: [europe, northern-asia]
  look: furry brown bee with yellow face and antennae as long as its body

Euglossa:
  size: [10, 13]
  regions: [eastern-north-america, central-america]

Euglossa dilemma:
  regions: [eastern-north-america, central-america]
  mark:
    en: Chunky and shiny green, with wide flat back legs
    fr: Trapue, vert brillant, pattes arrière larges et plates
    es: Robusta, verde brillante, patas traseras anchas y planas
    de: Gedrungen, glänzend grün, breite flache Hinterbeine
  look: brilliant metallic green bee with very long tongue and swollen hind legs

Eulaema:
  size: [18, 28]
  regions: [central-america, south-america]

Eulaema cingulata:
  regions: [central-america, south-america]
  look: large bee with velvety black thorax and orange-yellow abdomen with a black band

Eulaema nigrita:
  regions: [central-america, south-america]
  look: large velvety black bee with dark wings and enlarged hind legs

Eulaema polychroma:
  regions: [central-america, south-america]

Frieseomelitta:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [5, 7]
  regions: [central-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Frieseomelitta nigra:
  regions: [central-america]

Habropoda:
  size: [13, 17]
  regions: [western-north-america, eastern-north-america]

Habropoda depressa:
  regions: [western-north-america]
  look: stout bee with grey-buff furry thorax and dark abdomen

Habropoda laboriosa:
  regions: [eastern-north-america]
  look: bumblebee-like bee with pale yellow furry thorax and black abdomen

Habropoda tristissima:
  regions: [western-north-america]

Holcopasites calliopsidis:
  regions: [western-north-america, eastern-north-america]
  look: tiny bee with black head and thorax and red abdomen with white spots

Melecta albifrons:
  name:
    en: Common Mourning Bee
  size: [12, 15]
  colours: [black, white]
  regions: [europe, north-africa-middle-east]
  look: black bee with grey-brown fur and white spots along its pointed abdomen

Melipona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [9, 11]
  regions: [central-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Melipona beecheii:
  name:
    es: Xunán kab
  regions: [central-america]
  look: stocky stingless bee with orange-fringed thorax and thin yellow bands on black abdomen

Melissodes:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america]

Melissodes bimaculatus:
  size: [11, 15]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This black bee nests in the ground and visits squash and many garden flowers. The long-horned males sleep in groups, gripping stems with their jaws.
    fr: Cette abeille noire niche dans le sol et visite les courges et bien d'autres fleurs. Les mâles aux longues antennes dorment en groupe, accrochés aux tiges par les mandibules.
    es: Esta abeja negra anida en el suelo y visita calabazas y muchas flores de jardín. Los machos, de antenas largas, duermen en grupo sujetos a los tallos con las mandíbulas.
    de: Diese schwarze Biene nistet im Boden und besucht Kürbis und viele Gartenblumen. Die Männchen mit den langen Fühlern schlafen in Gruppen, an Stängeln festgebissen.
  mark:
    en: Black with white-haired back legs; female has two white spots
    fr: Noire, pattes arrière à poils blancs ; femelle à deux taches
    es: Negra, patas traseras de pelo blanco; hembra con dos manchas
    de: Schwarz, Hinterbeine weiß behaart; Weibchen mit zwei Flecken
  look: jet-black bee with two white spots near the tail and pale shaggy hind legs; male long-horned
  forms:
    female: stocky jet-black bee with shaggy white hind legs and two white spots near the tail
    male: black bee with very long antennae, a pale yellow face and whitish leg hairs

Melissodes denticulatus:
  regions: [eastern-north-america]

Melissodes dentiventris:
  regions: [eastern-north-america]
  look: stocky dark bee with pale thorax fur and bushy hind legs, males long-horned

Melissodes desponsus:
  regions: [eastern-north-america]

Melissodes druriellus:
  regions: [western-north-america, eastern-north-america]
  look: stocky buff-haired bee with pale bands and bushy hind legs, males long-horned

Melissodes trinodis:
  regions: [eastern-north-america]
  look: small bee with orange-tawny thorax and dark abdomen, males with very long antennae

Melitoma taurea:
  regions: [eastern-north-america]
  look: dark bee with grey and black patterned thorax and crisp white abdominal bands

Nannotrigona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [3, 5]
  regions: [central-america, south-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Nannotrigona perilampoides:
  regions: [central-america, south-america]
  rarity: 2

Nannotrigona testaceicornis:
  regions: [south-america]
  look: tiny black stingless bee with rough pitted thorax and orange-brown antennae

Nomada:
  size: [7, 14]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Nomada fervida:
  regions: [eastern-north-america]
  look: wasp-like black bee with yellow bands, reddish legs and dark wings

Nomada fucata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: wasp-like bee with one yellow thorax spot and yellow-banded abdomen red at the base

Nomada goodeniana:
  regions: [europe, northern-asia]
  look: wasp-like black bee with unbroken yellow bands and orange legs and antennae

Nomada lathburiana:
  regions: [europe, northern-asia]

Nomada luteoloides:
  regions: [eastern-north-america]
  look: slender wasp-like bee boldly marked black and yellow, with yellow-orange legs

Nomada marshamella:
  regions: [europe]
  look: wasp-like black bee with orange antennae and yellow bands, the front ones broken

Nomada texana:
  regions: [western-north-america, eastern-north-america]
  look: small wasp-like black bee with pale yellow bands and red legs

Peponapis:
  size: [11, 14]
  regions: [western-north-america, eastern-north-america, central-america]

Peponapis pruinosa:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: stout bee with tawny furry thorax and neat whitish bands on dark abdomen

Plebeia:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [3, 5]
  regions: [south-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Plebeia emerina:
  regions: [south-america]

Ptilothrix bombiformis:
  regions: [eastern-north-america]
  look: bumblebee-like bee with short pale yellow thorax fur, black abdomen and long legs

Scaptotrigona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [5, 7]
  regions: [central-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Scaptotrigona mexicana:
  regions: [central-america]
  look: small stocky matt black stingless bee with amber-tinged wings

Scaptotrigona pectoralis:
  regions: [central-america]

Svastra:
  size: [12, 18]
  regions: [western-north-america, eastern-north-america, central-america]

Svastra obliqua:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large stout bee with tawny thorax, dark pale-banded abdomen and bushy hind legs

Svastra petulca:
  regions: [western-north-america, eastern-north-america, central-america]

Tetragona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [6, 8]
  regions: [south-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Tetragona clavipes:
  regions: [south-america]
  look: slender brown and yellow stingless bee with long club-shaped hind legs

Tetragonisca:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [4, 5]
  colours: [yellow, black]
  regions: [central-america, south-america]
  danger: mild
  dangerNote:
    en: This gentle little bee has no sting, and at most gives a faint nip. Other bees do sting, so just watch.
    fr: Cette petite abeille paisible n'a pas de dard et peut tout au plus mordiller. D'autres abeilles piquent, alors regarde seulement.
    es: Esta abejita mansa no tiene aguijón y, como mucho, da un mordisquito. Otras abejas sí pican, así que solo mira.
    de: Diese sanfte kleine Biene hat keinen Stachel und zwickt höchstens ganz leicht. Andere Bienen stechen, also schau nur zu.

Tetragonisca angustula:
  name:
    es: Abeja angelita
  size: [4, 5]
  colours: [yellow, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests, towns]
  danger: mild
  behaviour:
    en: This tiny stingless bee enters its nest through a wax tube, with guards hovering outside. People keep it for its prized honey.
    fr: Cette minuscule abeille sans dard entre dans son nid par un tube de cire, devant lequel volent des gardiennes. On l'élève pour son miel très apprécié.
    es: Esta abejita sin aguijón entra en su nido por un tubo de cera, ante el que vuelan las guardianas. Se cría por su apreciada miel.
    de: Diese winzige stachellose Biene betritt ihr Nest durch eine Wachsröhre, vor der Wächterinnen schweben. Man hält sie wegen ihres begehrten Honigs.
  mark:
    en: Slim golden rear and long dangling back legs
    fr: Arrière fin et doré, longues pattes arrière pendantes
    es: Abdomen fino y dorado, largas patas traseras colgantes
    de: Schlanker goldener Hinterleib, lange hängende Hinterbeine
  look: tiny slender golden bee with dark thorax and dangling hind legs, at a wax entrance tube

Tetragonisca fiebrigi:
  regions: [south-america]

Tetragonula:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [3, 5]
  regions: [southern-asia, australia]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Tetragonula carbonaria:
  regions: [australia]
  rarity: 2
  look: tiny black stingless bee with fine whitish hair on its face and sides

Tetragonula valdezi:
  regions: [southern-asia]

Tetrigona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [5, 8]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Tetrigona apicalis:
  regions: [southern-asia]

Thygater aethiops:
  regions: [central-america, south-america]

Thyreus:
  size: [9, 14]
  regions: [southern-asia, australia]

Thyreus caeruleopunctatus:
  regions: [australia]

Thyreus himalayensis:
  regions: [southern-asia]

Thyreus nitidulus:
  regions: [australia]
  look: black bee with brilliant metallic blue patches and dark wings

Triepeolus:
  size: [9, 17]
  regions: [western-north-america, eastern-north-america, central-america]

Triepeolus concavus:
  regions: [western-north-america, eastern-north-america]

Triepeolus lunatus:
  regions: [western-north-america, eastern-north-america, central-america]

Triepeolus remigatus:
  regions: [western-north-america, eastern-north-america, central-america]

Triepeolus rufithorax:
  regions: [eastern-north-america]

Trigona:
  phrase:
    en: a stingless bee
    fr: une abeille sans dard
    es: una abeja sin aguijón
    de: eine Stachellose Biene
  size: [5, 8]
  regions: [central-america, south-america]
  danger: mild
  dangerNote:
    en: It has no sting, but near its nest it may nip and get into your hair. Just walk away.
    fr: Elle n'a pas de dard, mais près du nid elle peut mordiller et se prendre dans tes cheveux. Éloigne-toi simplement.
    es: No tiene aguijón, pero cerca del nido puede morder y enredarse en tu pelo. Basta con que te alejes.
    de: Sie hat keinen Stachel, kann am Nest aber zwicken und ins Haar krabbeln. Geh einfach weg.

Trigona fulviventris:
  size: [5, 7]
  colours: [black, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests, gardens]
  danger: mild
  behaviour:
    en: This black stingless bee with an orange belly nests among the roots of big trees. It often bites a hole in a flower to steal the nectar.
    fr: Cette abeille noire sans dard, au ventre orange, niche entre les racines des grands arbres. Elle perce souvent les fleurs pour voler leur nectar.
    es: Esta abeja negra sin aguijón, de abdomen naranja, anida entre las raíces de árboles grandes. A menudo agujerea las flores para robar el néctar.
    de: Diese schwarze stachellose Biene mit orangem Hinterleib nistet zwischen den Wurzeln großer Bäume. Oft beißt sie Blüten auf, um den Nektar zu stehlen.
  mark:
    en: Black with an orange rear
    fr: Noire à l'arrière orange
    es: Negra con el abdomen naranja
    de: Schwarz mit orangem Hinterleib
  look: small black bee with an orange abdomen and long dangling hind legs

Trigona spinipes:
  regions: [south-america]
  rarity: 2
  look: small shiny black stingless bee with smoky wings and orange-brown hind legs

Xylocopa:
  name:
    en: Large carpenter bees
    fr: Xylocopes
    es: Abejorros carpinteros
    de: Holzbienen
  phrase:
    en: a carpenter bee
    fr: une abeille charpentière
    es: un abejorro carpintero
    de: eine Holzbiene
  size: [12, 35]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  behaviour:
    en: Most carpenter bees chew nest tunnels in dead wood or hollow stems. They do not eat the wood, but feed on nectar and pollen.
    fr: La plupart des abeilles charpentières creusent leur nid dans le bois mort ou les tiges creuses. Elles ne mangent pas le bois, mais du nectar et du pollen.
    es: Casi todas las abejas carpinteras excavan su nido en madera muerta o tallos huecos. No comen madera, sino néctar y polen.
    de: Die meisten Holzbienen nagen Nistgänge in totes Holz oder hohle Stängel. Das Holz fressen sie nicht, sondern Nektar und Pollen.

Xylocopa aestuans:
  regions: [southern-asia]
  rarity: 2
  look: large black carpenter bee with bright yellow thorax and dark wings

Xylocopa appendiculata:
  regions: [northern-asia]
  rarity: 2
  look: large carpenter bee with yellow furry thorax, glossy black abdomen and smoky wings

Xylocopa augusti:
  regions: [south-america]
  rarity: 2
  look: large black carpenter bee with rusty fringes along its abdomen, males all tawny

Xylocopa caffra:
  regions: [sub-saharan-africa]
  rarity: 2
  look: black carpenter bee with two yellow or white bands, males all greenish-yellow

Xylocopa californica:
  size: [20, 27]
  colours: [black, blue]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: caution
  behaviour:
    en: This big blue-black bee tunnels into dead yucca and agave stalks or soft timber. It slits ocotillo flowers at the base to drink their nectar.
    fr: Cette grosse abeille bleu-noir creuse les hampes sèches de yucca et d'agave, ou le bois tendre. Elle fend la base des fleurs d'ocotillo pour boire leur nectar.
    es: Esta gran abeja negra azulada perfora tallos secos de yuca y agave, o madera blanda. Corta la base de las flores del ocotillo para beber su néctar.
    de: Diese große blauschwarze Biene nagt Gänge in tote Yucca- und Agavenstängel oder weiches Holz. Ocotillo-Blüten schlitzt sie unten auf, um den Nektar zu trinken.
  mark:
    en: Nearly hairless, with a blue-green shine and dark wings
    fr: Presque sans poils, reflet bleu-vert, ailes sombres
    es: Casi sin pelo, con brillo verde azulado y alas oscuras
    de: Fast kahl, blaugrüner Glanz, dunkle Flügel
  look: large nearly hairless black bee with a blue-green metallic sheen and dark wings

Xylocopa cantabrita:
  regions: [europe, north-africa-middle-east]

Xylocopa darwini:
  regions: [south-america]
  look: large glossy black carpenter bee with dark wings, males golden brown

Xylocopa dejeanii:
  regions: [southern-asia]
  look: large dark-winged carpenter bee with pale fur on its thorax and abdomen base

Xylocopa fenestrata:
  regions: [north-africa-middle-east, southern-asia]
  look: large glossy black carpenter bee with dark purple iridescent wings

Xylocopa fimbriata:
  regions: [central-america, south-america]

Xylocopa flavorufa:
  regions: [sub-saharan-africa]

Xylocopa frontalis:
  regions: [central-america, south-america]
  rarity: 2
  look: huge black carpenter bee often with red-brown abdominal bands, males golden orange

Xylocopa latipes:
  regions: [southern-asia]
  rarity: 2
  look: huge shiny black carpenter bee with metallic blue-green and purple wings

Xylocopa micans:
  size: [15, 21]
  colours: [black, blue]
  regions: [eastern-north-america, central-america]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: Sunlight turns this dark bee blue and purple. It nests in dead branches and shakes pollen from flowers with a loud buzz.
    fr: Au soleil, cette abeille sombre devient bleue et violette. Elle niche dans les branches mortes et secoue le pollen des fleurs en vrombissant.
    es: Con el sol, esta abeja oscura se vuelve azul y morada. Anida en ramas muertas y sacude el polen de las flores con un fuerte zumbido.
    de: In der Sonne schimmert diese dunkle Biene blau und violett. Sie nistet in toten Ästen und schüttelt mit lautem Brummen Pollen aus Blüten.
  mark:
    en: Blue-purple shine on the body; male has green eyes
    fr: Corps à reflet bleu-violet ; mâle aux yeux verts
    es: Cuerpo con brillo azul violeta; macho de ojos verdes
    de: Blauvioletter Körperglanz; Männchen mit grünen Augen
  look: large bee with blue-purple metallic black body; male with yellowish thorax and green eyes
  forms:
    female: large glossy black bee with a blue-purple sheen and dark wings
    male: large metallic blue bee with a yellowish furry thorax and big green eyes

Xylocopa mordax:
  regions: [central-america]

Xylocopa nasalis:
  regions: [southern-asia]
  look: large black carpenter bee with dark wings shining purple, green and bronze

Xylocopa phalothorax:
  regions: [southern-asia]

Xylocopa pubescens:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  rarity: 2
  look: large black carpenter bee with yellow furry thorax, males olive yellow all over

Xylocopa ruficornis:
  regions: [southern-asia]

Xylocopa sonorina:
  size: [18, 26]
  colours: [black, orange]
  regions: [western-north-america, central-america, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: Females are shiny black and tunnel into dead branches. The males are golden and fluffy with green eyes, and give off a flowery perfume.
    fr: Les femelles, noir brillant, creusent les branches mortes. Les mâles, dorés et pelucheux, ont les yeux verts et dégagent un parfum de fleur.
    es: Las hembras, de un negro brillante, excavan en ramas muertas. Los machos son dorados y peludos, de ojos verdes, y despiden un perfume floral.
    de: Die glänzend schwarzen Weibchen nagen Gänge in tote Äste. Die Männchen sind golden und flauschig, haben grüne Augen und duften nach Blumen.
  mark:
    en: 'Female: glossy black, bronze wings; male: golden fur'
    fr: 'Femelle : noir luisant, ailes bronze ; mâle : fourrure dorée'
    es: 'Hembra: negra brillante, alas bronce; macho: pelo dorado'
    de: 'Weibchen: schwarz, Bronzeflügel; Männchen: goldener Pelz'
  look: large glossy all-black bee with bronze wings; male golden and furry with green eyes
  forms:
    female: very large glossy all-black bee with smoky bronze wings
    male: large plump bee covered in golden-ginger fur, with pale green eyes

Xylocopa splendidula:
  regions: [south-america]

Xylocopa tabaniformis:
  size: [13, 19]
  colours: [black, grey]
  regions: [western-north-america, central-america, south-america]
  habitats: [gardens, scrub]
  danger: caution
  behaviour:
    en: This smallish carpenter bee is named for its likeness to a horse fly. It flies from early morning until dusk, and often steals nectar from sage flowers.
    fr: Ce xylocope assez petit doit son nom à sa ressemblance avec un taon. Il vole de l'aube au crépuscule et dérobe souvent le nectar des sauges.
    es: Esta abeja carpintera, más bien pequeña, debe su nombre a su parecido con un tábano. Vuela del alba al anochecer y suele robar néctar de las salvias.
    de: Diese eher kleine Holzbiene ist nach ihrer Ähnlichkeit mit einer Bremse benannt. Sie fliegt von früh bis zur Dämmerung und stiehlt oft Nektar aus Salbeiblüten.
  mark:
    en: Stocky and black; male has grey-blue eyes and pale fur
    fr: Trapue et noire ; mâle aux yeux gris-bleu et poils pâles
    es: Robusta y negra; macho de ojos gris azulado y pelo claro
    de: Gedrungen, schwarz; Männchen mit graublauen Augen, hellem Pelz
  look: stocky black carpenter bee with pale tufts on the abdomen sides; male with grey-blue eyes

Xylocopa tenuiscapa:
  regions: [southern-asia]
  look: huge glossy black carpenter bee with iridescent violet-green wings and large eyes

Xylocopa tranquebarorum:
  regions: [southern-asia]

Xylocopa valga:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large black carpenter bee with blue-violet wings and wholly black antennae

Xylocopa violacea:
  name:
    es: Abejorro carpintero europeo
  colours: [black, purple, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: One of Europe's biggest bees, it roars around wisteria on violet wings. The female tunnels into dead wood and builds walls of sawdust between her nurseries.
    fr: C'est l'une des plus grosses abeilles d'Europe, et ses ailes violettes vrombissent autour des glycines. La femelle creuse le bois mort et sépare ses berceaux par des cloisons de sciure.
    es: Es una de las mayores abejas de Europa y ronda las glicinias con sus alas violetas. La hembra perfora madera muerta y separa las cunas con tabiques de serrín.
    de: Sie ist eine der größten Bienen Europas und brummt mit violetten Flügeln um den Blauregen. Das Weibchen nagt Gänge in totes Holz und trennt die Kinderzimmer mit Wänden aus Spänen.
  mark:
    en: Glossy black, with wings that shine violet-blue
    fr: Noir luisant, ailes à reflets bleu-violet
    es: Negro brillante, con alas de reflejos violeta
    de: Glänzend schwarz, Flügel schillern blauviolett
  look: very large glossy black bee with dark wings shining violet-blue

Xylocopa virginica:
  name:
    fr: Xylocope de Virginie
  size: [19, 24]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [gardens, woods]
  danger: caution
  behaviour:
    en: The female chews a perfectly round doorway into wood and raises her young in the tunnel behind it. White-faced males hover nearby and stare at passers-by, but have no sting.
    fr: La femelle ronge dans le bois une porte toute ronde et élève ses petits dans la galerie. Les mâles à face blanche font du surplace et dévisagent les passants, mais n'ont pas de dard.
    es: La hembra roe en la madera una puerta perfectamente redonda y cría en el túnel. Los machos, de cara blanca, vuelan cerca y miran fijamente a quien pasa, pero no tienen aguijón.
    de: Das Weibchen nagt eine kreisrunde Tür ins Holz und zieht im Gang dahinter die Brut auf. Die weißgesichtigen Männchen mustern im Schwebflug jeden Vorbeigehenden, haben aber keinen Stachel.
  mark:
    en: Yellow fur with a black bald spot, shiny black rear
    fr: Poils jaunes à tache noire nue, arrière noir brillant
    es: Pelo amarillo con calva negra, abdomen negro brillante
    de: Gelber Pelz mit schwarzer Glatze, Hinterleib glänzend schwarz
  look: large bee with yellow furry thorax, central black spot and a bare shiny black abdomen
  forms:
    female: large bee with a broad black head, yellow furry thorax and shiny black abdomen
    male: large bee with a white face patch, greenish eyes, yellow thorax and shiny black abdomen
