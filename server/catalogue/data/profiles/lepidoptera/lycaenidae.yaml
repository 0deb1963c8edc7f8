# Model-written. See docs/catalogue.md.
Lycaenidae:
  name:
    en: Blues, coppers and hairstreaks
    fr: Azurés, cuivrés et thècles
    es: Licénidos
    de: Bläulinge
  phrase:
    en: a blue, copper or hairstreak butterfly
    fr: un azuré, un cuivré ou un thècle
    es: una mariposa licénida
    de: ein Bläuling
  size: [12, 60]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, scrub, woods]
  danger: harmless
  behaviour:
    en: These dainty butterflies often shine blue or copper when they open their wings. They flit round flowers and bushes and gather on damp ground to drink. Many of their caterpillars make sweet drops for ants, which guard them in return.
    fr: Ces papillons délicats brillent souvent de bleu ou de cuivre quand ils ouvrent les ailes. Ils voltigent autour des fleurs et des buissons et viennent boire sur le sol humide. Beaucoup de leurs chenilles offrent des gouttes sucrées aux fourmis, qui les protègent en échange.
    es: Estas delicadas mariposas suelen brillar de azul o de cobre al abrir las alas. Revolotean entre flores y arbustos y se juntan a beber en el suelo húmedo. Muchas de sus orugas dan gotas dulces a las hormigas, que a cambio las protegen.
    de: Diese zarten Falter glänzen oft blau oder kupferrot, wenn sie die Flügel öffnen. Sie flattern um Blüten und Büsche und trinken an feuchten Bodenstellen. Viele ihrer Raupen geben Ameisen süße Tropfen und werden dafür bewacht.
  look: small delicate blue, copper or brown butterfly with spotted or streaked undersides and ringed antennae
  larvaLook: small plump green slug-shaped caterpillar with a hidden head, often attended by ants

Actizera lucida:
  name:
    en: Rayed Blue
  regions: [sub-saharan-africa]
  look: tiny blue butterfly with a white streak across its black-spotted grey-buff underside

Acytolepis puspa:
  colours: [white, blue, black]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: The shining blue males come down to drink from damp ground in Asian forests and parks. The caterpillars are not fussy and eat the soft new leaves of many different trees.
    fr: Les mâles bleu brillant descendent boire sur le sol humide des forêts et des parcs d'Asie. Peu difficiles, les chenilles mangent les jeunes feuilles de nombreux arbres.
    es: Los machos, de azul brillante, bajan a beber al suelo húmedo de bosques y parques de Asia. Las orugas no son exigentes y comen hojas tiernas de muchos árboles.
    de: Die glänzend blauen Männchen trinken in Asiens Wäldern und Parks an feuchtem Boden. Die Raupen sind nicht wählerisch und fressen junge Blätter vieler Bäume.
  mark:
    en: 'Underside: white with bold, uneven dark spots'
    fr: 'Dessous : blanc à grosses taches sombres inégales'
    es: 'Por debajo: blanca con manchas oscuras marcadas y desiguales'
    de: 'Unterseite: weiß mit kräftigen, ungleichen dunklen Flecken'
  look: shiny blue butterfly with a white underside marked by irregular bold dark spots
  forms:
    underside: small whitish butterfly with irregular bold dark spots and dashes on closed wings
    male: shiny violet-blue butterfly with black borders and pale patches on open wings

Agriades:
  size: [18, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [mountains]

Agriades glandon:
  name:
    fr: Azuré des soldanelles
    de: Dunkler Alpen-Bläuling
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey-blue butterfly with white blotches on its grey-brown hindwing underside

Agriades optilete:
  regions: [western-north-america, europe, northern-asia]
  look: small violet-blue butterfly with black-spotted grey undersides and one orange hindwing spot

Agriades orbitulus:
  name:
    de: Heller Alpen-Bläuling
  regions: [europe, northern-asia]
  look: small blue butterfly with large plain white spots on its beige hindwing underside

Agriades podarce:
  name:
    en: Sierra Nevada Blue
  regions: [western-north-america]

Ahlbergia frivaldszkyi:
  regions: [northern-asia]
  look: small butterfly with scalloped bark-brown mottled undersides and steel-blue uppersides

Allosmaitia strophius:
  regions: [central-america, south-america]
  look: grey-brown tailed hairstreak butterfly with a broken line of dashes and orange spots

Allotinus:
  habitats: [tropical-forests]

Allotinus unicolor:
  name:
    en: Lesser Darkie
  regions: [southern-asia]
  look: small long-bodied butterfly with whitish undersides finely freckled with brown

Aloeides pierus:
  name:
    en: Dull Copper
  regions: [sub-saharan-africa]
  look: small orange and dark brown butterfly with metallic-flecked grey-brown undersides

Amblypodia anita:
  name:
    en: Purple Leaf Blue
  regions: [southern-asia]
  look: purple-blue butterfly with dead-leaf brown undersides, a dark midline and stubby tail

Ancema:
  habitats: [tropical-forests]

Ancema blanka:
  name:
    en: Silver Royal
  regions: [southern-asia]

Anthene:
  size: [21, 34]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Anthene amarah:
  name:
    en: Black-striped Hairtail
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small grey-brown butterfly with white-edged bands, black basal spots and an orange eyespot

Anthene emolus:
  colours: [grey, brown, purple]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: The female lays her eggs where fierce weaver ants live. The ants carry her caterpillars about and guard them in return for sweet drops.
    fr: La femelle pond là où vivent les féroces fourmis tisserandes. Elles transportent ses chenilles et les gardent en échange de gouttes sucrées.
    es: La hembra pone sus huevos donde viven las feroces hormigas tejedoras. Ellas cargan y cuidan a sus orugas a cambio de gotas dulces.
    de: Das Weibchen legt seine Eier dort, wo wehrhafte Weberameisen leben. Die tragen die Raupen umher und bewachen sie für süße Tropfen.
  mark:
    en: 'Underside: white-edged bands, with tiny tufts instead of tails'
    fr: 'Dessous : bandes lisérées de blanc, petites touffes au lieu de queues'
    es: 'Por debajo: bandas de borde blanco y mechoncitos en vez de colas'
    de: 'Unterseite: weiß gesäumte Binden, Haarbüschel statt Schwänzchen'
  look: purple blue with white-edged bands on a grey-brown underside and tiny hair tufts as tails

Anthene larydas:
  regions: [sub-saharan-africa]
  look: small dark violet butterfly with brown undersides crossed by broken white lines

Anthene lycaenina:
  name:
    en: Pointed Ciliate Blue
  regions: [southern-asia]

Arawacus:
  size: [24, 35]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Arawacus aetolus:
  regions: [south-america]

Arawacus ellida:
  regions: [south-america]

Arawacus jada:
  name:
    en: Creamy Stripe-streak
  regions: [central-america]
  look: creamy hairstreak butterfly with converging yellow-orange stripes and thin tails

Arawacus lincoides:
  regions: [central-america, south-america]

Arawacus meliboeus:
  regions: [south-america]

Arawacus separata:
  regions: [south-america]

Arawacus sito:
  regions: [central-america]
  look: white hairstreak butterfly with converging dark stripes and an orange false head

Arawacus togarna:
  regions: [central-america, south-america]

Arhopala:
  size: [28, 58]
  colours: [brown, blue]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]

Arhopala abseus:
  name:
    en: Aberrant Oakblue
  regions: [southern-asia]
  look: small three-tailed butterfly with blotched purplish-brown undersides and a white edge spot

Arhopala amantes:
  name:
    en: Large Oakblue
  regions: [southern-asia]

Arhopala bazalus:
  name:
    en: Powdered Oakblue
  regions: [northern-asia, southern-asia]
  look: tailed butterfly with mottled purplish-brown undersides and dark purple uppersides

Arhopala centaurus:
  name:
    en: Centaur Oakblue
  regions: [southern-asia]
  look: large tailed purple-blue butterfly with brown undersides and silvery-green forewing lines

Arhopala japonica:
  name:
    en: Japanese Oakblue
  regions: [northern-asia, southern-asia]
  rarity: 2

Arhopala madytus:
  name:
    en: Bright Oak-blue
  regions: [australia]
  look: tailed purple-blue butterfly with brown-banded undersides washed with white

Arhopala micale:
  name:
    en: Shining Oak-blue
  regions: [australia]
  look: brilliant metallic blue tailed butterfly with darker chain-like bands on brown undersides

Arhopala perimuta:
  regions: [southern-asia]

Aricia:
  size: [22, 31]
  regions: [europe, north-africa-middle-east, northern-asia]

Aricia agestis:
  name:
    es: Morena serrana
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, heaths]
  danger: harmless
  behaviour:
    en: 'Here is a member of the blue family without any blue: both sexes are brown, with orange beads round the edges. It flies low over dry, flowery grassland and looks silvery in the sun. Its caterpillars eat rock-rose and wild geraniums.'
    fr: 'Voici un azuré sans aucun bleu : mâle et femelle sont bruns, bordés de perles orange. Il vole bas sur les pelouses sèches et fleuries et paraît argenté au soleil. Ses chenilles mangent de l''hélianthème et des géraniums sauvages.'
    es: 'Es de la familia de las azules, pero no tiene nada de azul: macho y hembra son marrones, con cuentas naranjas en el borde. Vuela bajo por prados secos y al sol parece plateada. Sus orugas comen jarillas y geranios silvestres.'
    de: 'Das ist ein Bläuling ganz ohne Blau: Männchen und Weibchen sind braun, mit orangen Perlen am Rand. Er fliegt niedrig über trockene Blumenwiesen und wirkt in der Sonne silbrig. Seine Raupen fressen Sonnenröschen und Storchschnabel.'
  mark:
    en: Brown on top with orange edge spots, no blue
    fr: Dessus brun à taches orange au bord, sans bleu
    es: Parda por encima con manchas naranjas al borde, sin azul
    de: Oben braun mit orangen Randflecken, ohne Blau
  look: dark brown butterfly with orange marginal crescents, white fringes and no blue
  forms:
    upperside: small dark brown butterfly with orange crescents and white fringes around open wings
    underside: small grey-fawn butterfly with white-ringed black dots and a bright orange spot border

Aricia artaxerxes:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dark brown butterfly with orange edge crescents and often a white forewing dot

Aricia cramera:
  name:
    es: Morena
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: It belongs to the blues, yet both sexes are brown with a bold orange border. It lives in dry, flowery places in Spain, Portugal and North Africa.
    fr: C'est un azuré, mais mâle et femelle sont bruns, avec une large bordure orange. Il vit dans les lieux secs et fleuris d'Espagne, du Portugal et d'Afrique du Nord.
    es: Es de la familia de las azules, pero macho y hembra son morenos con un vivo borde naranja. Vive en lugares secos y floridos de España, Portugal y el norte de África.
    de: Er ist ein Bläuling, doch beide Geschlechter sind braun mit kräftig orangem Rand. Er lebt an trockenen, blumigen Orten in Spanien, Portugal und Nordafrika.
  mark:
    en: Brown, with big orange edge spots reaching the wingtips
    fr: Brun, à grosses taches orange jusqu'au bout des ailes
    es: Parda, con grandes manchas naranjas hasta la punta del ala
    de: Braun, große orange Randflecken bis zur Flügelspitze
  look: small brown butterfly with a bold complete band of orange marginal spots

Aricia nicias:
  name:
    fr: Azuré des Géraniums
  regions: [europe, northern-asia]
  look: small silvery-blue or brown butterfly with a white streak on pale grey undersides

Artipe eryx:
  name:
    en: Green Flash
  regions: [northern-asia, southern-asia]
  look: butterfly with bright green undersides, a thin white line and hindwing tails

Atlides halesus:
  colours: [black, blue, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [oak-woods, woods]
  danger: harmless
  behaviour:
    en: When this dark butterfly takes off, it flashes electric blue. It lives high in trees, because its caterpillars eat only the mistletoe that grows there. Your best chance is when it comes down to drink from flowers.
    fr: Quand ce papillon sombre s'envole, il lance un éclair bleu électrique. Il vit en haut des arbres, car ses chenilles ne mangent que le gui qui y pousse. Tu as plus de chances de le voir quand il descend butiner.
    es: Cuando esta mariposa oscura despega, lanza un destello azul eléctrico. Vive en lo alto de los árboles, porque sus orugas solo comen el muérdago que crece allí. Es más fácil verla cuando baja a beber en las flores.
    de: Wenn dieser dunkle Falter auffliegt, blitzt er leuchtend blau. Er lebt hoch in den Bäumen, denn seine Raupen fressen nur die Misteln dort oben. Am ehesten siehst du ihn, wenn er zum Trinken zu den Blüten herabkommt.
  mark:
    en: Black wings with red spots, and an orange belly
    fr: Ailes noires à taches rouges, ventre orange
    es: Alas negras con manchas rojas y vientre naranja
    de: Schwarze Flügel mit roten Flecken, oranger Bauch
  look: large black hairstreak with an orange abdomen, red wing-base spots and brilliant blue upperwings

Axiocerses tjoane:
  regions: [sub-saharan-africa]
  look: small red and black tailed butterfly with gold-spotted reddish-brown undersides

Azanus:
  size: [16, 28]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [scrub]

Azanus jesous:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: small lilac butterfly with white-edged brown bars and black spots underneath

Azanus mirza:
  regions: [sub-saharan-africa]
  look: small violet-blue butterfly with dark bars and black spots on white undersides

Azanus moriqua:
  regions: [sub-saharan-africa]

Azanus natalensis:
  regions: [sub-saharan-africa]
  look: small blue butterfly with bold black spots and bars on whitish undersides

Azanus ubaldus:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: tiny blue butterfly with white-lined grey-brown undersides and two black corner spots

Brephidium:
  size: [12, 20]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, new-zealand-pacific]

Brephidium exilis:
  name:
    es: Mariposa azul pigmea
  colours: [brown, blue, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, new-zealand-pacific]
  habitats: [deserts, coasts]
  danger: harmless
  behaviour:
    en: This is one of the smallest butterflies in the world, and could sit on your fingernail. It flutters weakly round salt marshes, deserts and waste ground. Its caterpillars thrive on salty plants such as saltbush.
    fr: 'C''est l''un des plus petits papillons de jour du monde : il tiendrait sur ton ongle. Il volette dans les marais salés, les déserts et les terrains vagues. Ses chenilles se régalent de plantes salées comme l''arroche.'
    es: Es una de las mariposas más pequeñas del mundo y cabría en tu uña. Revolotea por marismas, desiertos y terrenos baldíos. Sus orugas viven muy bien de plantas saladas que crecen allí.
    de: Er ist einer der kleinsten Tagfalter der Welt und hätte auf deinem Fingernagel Platz. Er flattert durch Salzwiesen, Wüsten und Brachland. Seine Raupen gedeihen an salzigen Pflanzen wie der Melde.
  mark:
    en: 'Underside: coppery, with a row of shiny black edge spots'
    fr: 'Dessous : cuivré, à rang de taches noires brillantes au bord'
    es: 'Por debajo: cobriza, con fila de puntos negros brillantes al borde'
    de: 'Unterseite: kupfern, mit glänzend schwarzen Randflecken'
  look: minute copper-brown butterfly with blue wing bases and a row of metallic black hindwing spots
  forms:
    underside: minute copper and pale grey butterfly with a row of glittering black hindwing spots
    upperside: minute copper-brown butterfly with blue at the base of its open wings

Brephidium pseudofea:
  name:
    en: Eastern Pygmy Blue
  regions: [eastern-north-america, central-america]
  look: tiny brown butterfly with white dashes and a row of metallic black hindwing spots

Cacyreus:
  size: [18, 28]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Cacyreus lingeus:
  name:
    en: Bush Bronze
  regions: [sub-saharan-africa]
  look: small tailed blue butterfly with brown and white marbled undersides

Cacyreus marshalli:
  name:
    en: Geranium Bronze
    es: Taladro del geranio
    de: Pelargonien-Bläuling
  colours: [brown, grey, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: This South African butterfly hitched a lift to Europe in pot plants in the 1980s. Now it flits round balconies and window boxes in warm towns. Its caterpillars tunnel into the buds and stems of garden geraniums.
    fr: Ce papillon d'Afrique du Sud est arrivé en Europe dans des plantes en pot, dans les années 1980. Il volette aujourd'hui autour des balcons des villes chaudes. Ses chenilles creusent les boutons et les tiges des géraniums de jardinière.
    es: Esta mariposa sudafricana llegó a Europa escondida en macetas en los años ochenta. Ahora revolotea por balcones y ventanas de las ciudades cálidas. Sus orugas taladran los capullos y tallos de los geranios.
    de: Dieser Falter aus Südafrika reiste in den 1980er-Jahren in Topfpflanzen nach Europa. Heute flattert er in warmen Städten um Balkone und Blumenkästen. Seine Raupen bohren sich in Knospen und Stängel der Geranien.
  mark:
    en: Bronze-brown with chequered edges and tails, marbled underneath
    fr: Brun bronze, frange en damier, queues, dessous marbré
    es: Pardo bronce, flecos a cuadros y colas; jaspeada por debajo
    de: Bronzebraun mit Schecksaum und Schwänzchen, unten marmoriert
  look: small bronze-brown tailed butterfly with chequered fringes and a marbled grey-brown underside
  forms:
    underside: small tailed butterfly with closed wings marbled in grey, brown and white bands
    upperside: small plain bronze-brown butterfly with open wings, chequered white fringes and thin tails
  larvaLook: small bristly green slug-shaped caterpillar with pink stripes, on geranium buds

Caleta:
  size: [24, 32]
  colours: [black, white]
  regions: [southern-asia]
  habitats: [tropical-forests]

Caleta decidia:
  name:
    en: Angled Pierrot
  regions: [southern-asia]
  look: small tailed butterfly with white undersides and angular black blotches

Caleta elna:
  name:
    en: Elbowed Pierrot
  regions: [southern-asia]
  look: small white tailed butterfly with a black elbow-shaped band and joined black blotches

Caleta roxus:
  name:
    en: Straight Pierrot
  regions: [southern-asia]
  look: small white tailed butterfly with a straight black basal bar and black blotches

Callophrys:
  size: [20, 32]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Callophrys affinis:
  name:
    en: Western Green Hairstreak
  regions: [western-north-america, central-america]
  look: small tailless butterfly with apple-green undersides and few or no white marks

Callophrys augustinus:
  name:
    fr: Lutin brun
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [heaths, conifer-woods, scrub]
  danger: harmless
  behaviour:
    en: This small brown butterfly flies only in spring, in bogs, heaths and open pine woods. To warm up, it leans over with closed wings like a tiny solar panel. Its caterpillars eat the flowers and fruit of blueberries and other shrubs.
    fr: Ce petit papillon brun ne vole qu'au printemps, dans les tourbières, les landes et les pinèdes claires. Pour se réchauffer, il se penche, ailes fermées, comme un mini panneau solaire. Ses chenilles mangent les fleurs et les fruits des bleuets et d'autres arbustes.
    es: Esta mariposita parda solo vuela en primavera, en turberas, matorrales y pinares abiertos. Para calentarse se inclina con las alas cerradas, como un pequeño panel solar. Sus orugas comen flores y frutos de arándanos y otros arbustos.
    de: Dieser kleine braune Falter fliegt nur im Frühling, in Mooren, Heiden und lichten Kiefernwäldern. Zum Aufwärmen neigt er die geschlossenen Flügel wie ein winziges Solarmodul. Seine Raupen fressen Blüten und Früchte von Blaubeeren und anderen Sträuchern.
  mark:
    en: 'Underside: reddish brown, darker near the body, no tails'
    fr: 'Dessous : brun-roux, plus sombre près du corps, sans queues'
    es: 'Por debajo: pardo rojiza, más oscura junto al cuerpo, sin colas'
    de: 'Unterseite: rotbraun, innen dunkler, ohne Schwänzchen'
  look: small tailless reddish-brown butterfly with a darker inner half to the hindwing

Callophrys dumetorum:
  colours: [green, brown, grey]
  regions: [western-north-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: With its green wings shut, it looks like a new leaf on a Californian hillside in spring. Its caterpillars eat deerweed and wild buckwheat.
    fr: Ailes vertes fermées, il ressemble à une jeune feuille sur les collines de Californie au printemps. Ses chenilles mangent des lotiers et des sarrasins sauvages.
    es: Con sus alas verdes cerradas parece una hoja nueva en las laderas de California en primavera. Sus orugas comen lotos y alforfones silvestres.
    de: Mit geschlossenen grünen Flügeln gleicht er im Frühling einem jungen Blatt an Kaliforniens Hängen. Seine Raupen fressen Hornklee und Wollknöterich.
  mark:
    en: 'Underside: green, with a brownish patch on the front wing'
    fr: 'Dessous : vert, à plage brunâtre sur l''aile avant'
    es: 'Por debajo: verde, con una zona parduzca en el ala delantera'
    de: 'Unterseite: grün, mit bräunlichem Feld im Vorderflügel'
  look: small tailless green hairstreak with a few white dots and a brownish forewing patch

Callophrys eryphon:
  name:
    fr: Lutin du pin gris
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: Sharp zigzags make it look like a flake of pine bark. Its caterpillars eat young needles, mostly in the pine forests of western North America.
    fr: Ses zigzags pointus le font ressembler à une écaille d'écorce de pin. Ses chenilles mangent de jeunes aiguilles, surtout dans les pinèdes de l'ouest de l'Amérique du Nord.
    es: Sus agudos zigzags la hacen parecer una escama de corteza de pino. Sus orugas comen agujas tiernas, sobre todo en los pinares del oeste norteamericano.
    de: Mit seinen spitzen Zacken gleicht er einem Stück Kiefernrinde. Seine Raupen fressen junge Nadeln, vor allem in den Kiefernwäldern des westlichen Nordamerika.
  mark:
    en: 'Underside: sharp black arrowheads along the back wing''s edge'
    fr: 'Dessous : chevrons noirs pointus au bord de l''aile arrière'
    es: 'Por debajo: flechas negras agudas al borde del ala trasera'
    de: 'Unterseite: spitze schwarze Zacken am Hinterflügelrand'
  look: small tailless reddish-brown butterfly with sharp black zigzags under the hindwing

Callophrys gryneus:
  name:
    fr: Porte-queue verdâtre
  colours: [green, brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: This little butterfly spends most of its life on one kind of tree, the juniper. Males sit near the top and whirl out when another comes by. The green and white caterpillar looks exactly like the scaly twigs that it eats.
    fr: Ce petit papillon passe presque toute sa vie sur les genévriers. Les mâles se postent près de la cime et jaillissent dès qu'un autre approche. La chenille, verte et blanche, ressemble trait pour trait aux rameaux qu'elle mange.
    es: Esta mariposita pasa casi toda su vida en los enebros. Los machos se posan cerca de la copa y salen disparados si se acerca otro. La oruga, verde y blanca, es idéntica a las ramitas que come.
    de: Dieser kleine Falter verbringt fast sein ganzes Leben am Wacholder. Die Männchen sitzen nahe der Spitze und wirbeln los, wenn ein anderes vorbeikommt. Die grün-weiße Raupe sieht genauso aus wie die schuppigen Zweige, die sie frisst.
  mark:
    en: 'Underside: a jagged white line on green or rust, tailed'
    fr: 'Dessous : ligne blanche brisée sur vert ou roux, avec queues'
    es: 'Por debajo: línea blanca quebrada sobre verde u óxido, con colas'
    de: 'Unterseite: weiße Zackenlinie auf Grün oder Rost, mit Schwänzchen'
  look: green or rusty hairstreak with a jagged white hindwing line and short tails
  forms:
    green form: small green butterfly with rusty shading, a jagged white line and short tails
    brown form: small rusty purplish-brown butterfly with an uneven white line and short tails

Callophrys henrici:
  name:
    fr: Lutin des bleuets
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It flies in early spring, when the redbud trees are in bloom. Its caterpillars eat redbud in some regions, but holly or blueberry in others.
    fr: Il vole au début du printemps, quand les gainiers sont en fleurs. Selon la région, ses chenilles mangent du gainier, du houx ou des bleuets.
    es: Vuela al comenzar la primavera, cuando florecen los ciclamores. Según la región, sus orugas comen ciclamor, acebo o arándano.
    de: Er fliegt im zeitigen Frühling, wenn die Judasbäume blühen. Je nach Gegend fressen seine Raupen Judasbaum, Stechpalme oder Heidelbeere.
  mark:
    en: 'Underside: two-toned brown with a frosted edge and stubby tails'
    fr: 'Dessous : deux tons de brun, bord givré, queues courtes'
    es: 'Por debajo: dos tonos de pardo, borde escarchado, colas cortas'
    de: 'Unterseite: zweifarbig braun, bereifter Rand, Stummelschwänzchen'
  look: small two-toned brown butterfly with stubby tails and a frosted hindwing edge

Callophrys irus:
  name:
    en: Frosted Elfin
    fr: Lutin givré
  regions: [eastern-north-america]
  look: small brown butterfly with frosted hindwings, stubby tails and a dark corner spot

Callophrys mcfarlandi:
  regions: [western-north-america, central-america]
  look: small butterfly with golden-green undersides crossed by a black-edged white line

Callophrys mossii:
  regions: [western-north-america]
  look: small tailless butterfly with dark brown wing bases, a white line and chestnut margins

Callophrys muiri:
  name:
    en: Muir's Hairstreak
  regions: [western-north-america]

Callophrys niphon:
  name:
    fr: Lutin des pins
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: It spends much of the spring up in pine trees, coming down for flowers and puddles. Its green caterpillar has white stripes that hide it among the needles.
    fr: Il passe une bonne part du printemps dans les pins et descend pour les fleurs et les flaques. Sa chenille verte rayée de blanc disparaît parmi les aiguilles.
    es: Pasa buena parte de la primavera en lo alto de los pinos y baja a las flores y los charcos. Su oruga verde con rayas blancas se pierde entre las agujas.
    de: Er verbringt den Frühling meist oben in Kiefern und kommt zu Blüten und Pfützen herab. Seine grüne, weiß gestreifte Raupe verschwindet zwischen den Nadeln.
  mark:
    en: 'Underside: jagged brown bands, grey near the edge'
    fr: 'Dessous : bandes brunes dentelées, bande grise près du bord'
    es: 'Por debajo: bandas pardas quebradas y una gris junto al borde'
    de: 'Unterseite: braune Zackenbinden, graue Binde am Rand'
  look: small tailless brown butterfly with jagged dark, grey and white-edged bands underneath

Callophrys polios:
  name:
    fr: Lutin grisâtre
  regions: [western-north-america, eastern-north-america]
  look: small tailless brown butterfly with hoary grey frosting on its outer wings

Callophrys rubi:
  name:
    es: Cejialba
    de: Grüner Zipfelfalter
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: This butterfly seems to vanish when it lands, for its closed wings are as green as a spring leaf. It tilts sideways to catch the sun on heaths and bushy slopes. Its chrysalis can squeak loudly enough for a person to hear.
    fr: Ce papillon semble disparaître en se posant, car ses ailes fermées sont vertes comme une jeune feuille. Il se penche sur le côté pour prendre le soleil dans les landes et les buissons. Sa chrysalide grince assez fort pour qu'on l'entende.
    es: Esta mariposa parece esfumarse al posarse, pues sus alas cerradas son verdes como una hoja nueva. Se inclina de lado para tomar el sol en brezales y matorrales. Su crisálida chirría tan fuerte que una persona puede oírla.
    de: Beim Landen scheint dieser Falter zu verschwinden, denn seine geschlossenen Flügel sind grün wie junges Laub. Auf Heiden und buschigen Hängen kippt er zum Sonnen zur Seite. Seine Puppe kann so laut zirpen, dass man es hört.
  mark:
    en: 'Underside: bright green, often with a few white dots'
    fr: 'Dessous : vert vif, souvent à quelques points blancs'
    es: 'Por debajo: verde vivo, a menudo con unos puntos blancos'
    de: 'Unterseite: leuchtend grün, oft mit weißen Pünktchen'
  look: small butterfly with bright green closed wings and a faint row of white dots

Callophrys sheridanii:
  regions: [western-north-america]
  look: small tailless butterfly with deep green undersides crossed by a white line

Callophrys spinetorum:
  regions: [western-north-america, central-america]
  look: reddish-brown tailed butterfly with a bold white line forming a W

Callophrys viridis:
  regions: [western-north-america]

Callophrys xami:
  name:
    en: Xami Hairstreak
  regions: [western-north-america, eastern-north-america, central-america]
  look: yellow-green tailed butterfly with a white line forming a sharp W

Calycopis:
  size: [22, 30]
  colours: [grey, red]
  regions: [eastern-north-america, central-america, south-america]

Calycopis caulonia:
  regions: [south-america]

Calycopis cecrops:
  colours: [grey, red, brown]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: A red ribbon crosses the wings of this little butterfly of woodland edges. It shuffles its hind wings so that the tails twitch like antennae, fooling jumping spiders. Unusually, its caterpillars eat fallen, rotting leaves.
    fr: Un ruban rouge traverse les ailes de ce petit papillon des lisières. Il frotte ses ailes arrière pour faire bouger ses queues comme des antennes, ce qui trompe les araignées sauteuses. Chose rare, ses chenilles mangent des feuilles mortes.
    es: Una cinta roja cruza las alas de esta mariposita de los bordes del bosque. Frota las alas traseras para mover las colas como antenas y engañar a las arañas saltarinas. Sus orugas comen hojas caídas y podridas, algo poco común.
    de: Ein rotes Band ziert die Flügel dieses kleinen Waldrandfalters. Er reibt die Hinterflügel, bis die Schwänzchen wie Fühler zucken, und täuscht so Springspinnen. Seine Raupen fressen modriges Falllaub, was ungewöhnlich ist.
  mark:
    en: 'Underside: a red band edged with white across both wings'
    fr: 'Dessous : bande rouge bordée de blanc sur les deux ailes'
    es: 'Por debajo: banda roja con borde blanco en ambas alas'
    de: 'Unterseite: rote, weiß gesäumte Binde über beide Flügel'
  look: grey-brown hairstreak with a bold white-edged red band and two pairs of tails

Calycopis isobeon:
  colours: [grey, red, blue]
  regions: [eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Its caterpillars live on the ground and eat fallen leaves and fruit, a rare diet for a butterfly. The adult wiggles its tails so that its back end looks like a head.
    fr: Ses chenilles vivent au sol et mangent feuilles et fruits tombés, un menu rare chez les papillons. L'adulte agite ses queues pour faire croire à une tête.
    es: Sus orugas viven en el suelo y comen hojas y frutos caídos, algo raro en una mariposa. La adulta menea las colitas para que su parte trasera parezca una cabeza.
    de: Seine Raupen leben am Boden von Falllaub und Früchten, was bei Tagfaltern selten ist. Der Falter wackelt mit den Schwänzchen, sodass sein Hinterende wie ein Kopf wirkt.
  mark:
    en: 'Underside: a thin red band, widening near the tails'
    fr: 'Dessous : fine bande rouge élargie près des queues'
    es: 'Por debajo: banda roja fina que se ensancha junto a las colas'
    de: 'Unterseite: dünne rote Binde, bei den Schwänzchen breiter'
  look: grey-brown hairstreak with a thin red band widening into a W near the tails

Candalides:
  size: [24, 32]
  regions: [australia]

Candalides heathi:
  regions: [australia]
  look: small butterfly with silvery-white undersides and a row of black marginal dots

Candalides xanthospilos:
  name:
    en: Yellow-spotted Blue
  regions: [australia]
  look: small dark butterfly with yellow forewing patches and black-dotted white undersides

Castalius rosimon:
  colours: [white, black]
  regions: [southern-asia]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: White with black spots, it is dressed like Pierrot the clown. It flutters near the ground around thorny jujube bushes, which feed its caterpillars.
    fr: Blanc à pois noirs, il est habillé comme Pierrot. Il volette près du sol autour des jujubiers épineux qui nourrissent ses chenilles.
    es: Blanca con lunares negros, va vestida como el payaso Pierrot. Revolotea cerca del suelo junto a los azufaifos espinosos que alimentan a sus orugas.
    de: Weiß mit schwarzen Tupfen ist er gekleidet wie der Clown Pierrot. Er flattert dicht am Boden um dornige Jujubensträucher, das Futter seiner Raupen.
  mark:
    en: White wings with bold black spots
    fr: Ailes blanches à grosses taches noires
    es: Alas blancas con manchas negras marcadas
    de: Weiße Flügel mit kräftigen schwarzen Flecken
  look: small white tailed butterfly with bold black spots and blue-dusted wing bases

Catochrysops:
  size: [25, 35]
  colours: [grey, blue]
  regions: [southern-asia, australia, new-zealand-pacific]

Catochrysops panormus:
  name:
    en: Silver Forget-me-not
  regions: [southern-asia, australia, new-zealand-pacific]
  look: silvery-blue tailed butterfly with pale grey banded undersides and an orange-capped eyespot

Catochrysops strabo:
  colours: [grey, blue, white]
  regions: [southern-asia]
  habitats: [scrub, meadows]
  danger: harmless
  behaviour:
    en: This lilac butterfly shares its English name with a flower, the forget-me-not. It flies fast in open country, and its caterpillars eat the buds of wild peas and beans.
    fr: En anglais, ce papillon lilas porte le nom d'une fleur, le myosotis. Il vole vite en terrain ouvert, et ses chenilles mangent les boutons de pois et de haricots sauvages.
    es: En inglés, esta mariposa lila se llama como una flor, el nomeolvides. Vuela rápido en campo abierto, y sus orugas comen capullos de legumbres silvestres.
    de: 'Auf Englisch heißt dieser lila Falter wie eine Blume: Vergissmeinnicht. Er fliegt schnell durch offenes Land, und seine Raupen fressen Knospen wilder Hülsenfrüchte.'
  mark:
    en: 'Underside: pale grey, one dot on the front wing''s edge'
    fr: 'Dessous : gris pâle, un point au bord de l''aile avant'
    es: 'Por debajo: gris claro, un punto en el borde del ala delantera'
    de: 'Unterseite: hellgrau, ein Punkt am Vorderrand des Vorderflügels'
  look: tailed lilac blue with a pale grey banded underside and an orange-capped eyespot

Catopyrops:
  size: [20, 28]
  regions: [southern-asia, australia]

Catopyrops ancyra:
  regions: [southern-asia, australia]
  look: small tailed butterfly with white-lined grey undersides and two orange-crowned eyespots

Catopyrops florinda:
  name:
    en: Speckled Line-blue
  regions: [southern-asia, australia]
  look: small tailed lilac butterfly with speckled grey-brown bands and two orange eyespots

Celastrina:
  size: [22, 34]
  colours: [blue, white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Celastrina argiolus:
  name:
    es: Náyade
    de: Faulbaum-Bläuling
  colours: [blue, white]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, hedges, woods]
  danger: harmless
  behaviour:
    en: A blue butterfly flying high round garden bushes in spring is usually this one. Its caterpillars eat flower buds and young berries. They change their menu with the season, often choosing holly in spring and ivy in late summer.
    fr: 'Un papillon bleu qui vole haut autour des buissons au printemps, c''est presque toujours lui. Ses chenilles mangent des boutons de fleurs et de jeunes baies. Leur menu change avec la saison : souvent du houx au printemps, du lierre en fin d''été.'
    es: 'Si en primavera una mariposa azul vuela alto entre los arbustos del jardín, suele ser esta. Sus orugas comen capullos de flores y bayas tiernas. Cambian de menú según la estación: a menudo acebo en primavera y hiedra al final del verano.'
    de: 'Fliegt im Frühling ein blauer Falter hoch um die Gartenbüsche, ist es meist dieser. Seine Raupen fressen Blütenknospen und junge Beeren. Ihr Speiseplan wechselt mit der Jahreszeit: im Frühling oft Stechpalme, im Spätsommer Efeu.'
  mark:
    en: 'Underside: silvery blue with tiny black flecks, no orange'
    fr: 'Dessous : bleu argenté à petits traits noirs, sans orange'
    es: 'Por debajo: azul plateado con motitas negras, sin naranja'
    de: 'Unterseite: silberblau mit schwarzen Strichlein, ohne Orange'
  look: pale blue butterfly with a silvery underside, tiny black flecks and no orange
  forms:
    underside: small silvery blue-white butterfly with tiny black flecks on its closed wings
    male: small lilac-blue butterfly with open wings, thin black edges and chequered fringes
    female: small pale blue butterfly with broad black tips on its open forewings

Celastrina echo:
  colours: [blue, white]
  regions: [western-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Like a scrap of sky, this butterfly drifts along canyons and woodland trails early in the year. Males gather on wet mud to drink minerals. The caterpillars eat the buds of wild lilac and other shrubs, and often match their colour.
    fr: Tel un bout de ciel, ce papillon flotte le long des canyons et des sentiers dès le début de l'année. Les mâles viennent boire des sels minéraux sur la boue. Les chenilles mangent les boutons des céanothes et d'autres arbustes, dont elles ont souvent la couleur.
    es: Como un pedacito de cielo, esta mariposa recorre cañones y senderos al comenzar el año. Los machos se juntan en el barro para beber minerales. Las orugas comen capullos de ceanoto y otros arbustos, y suelen tener su mismo color.
    de: Wie ein Stückchen Himmel schwebt dieser Falter früh im Jahr durch Schluchten und über Waldwege. Die Männchen trinken Mineralien an nassem Schlamm. Die Raupen fressen Knospen von Säckelblumen und anderen Sträuchern und haben oft deren Farbe.
  mark:
    en: 'Underside: chalky white with fine grey flecks, no orange'
    fr: 'Dessous : blanc craie finement moucheté de gris, sans orange'
    es: 'Por debajo: blanco tiza con finas motas grises, sin naranja'
    de: 'Unterseite: kreideweiß, fein grau gesprenkelt, ohne Orange'
  look: violet-blue butterfly with a chalky white underside finely flecked with grey
  forms:
    underside: small chalky white butterfly with closed wings finely flecked with grey
    upperside: small violet-blue butterfly with open wings, narrow dark edges and white fringes

Celastrina ladon:
  colours: [blue, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It is one of the first butterflies to hatch in spring in the woods of the eastern United States. Its caterpillars eat the blossom of flowering dogwood.
    fr: C'est l'un des premiers papillons à éclore au printemps dans les bois de l'est des États-Unis. Ses chenilles mangent les fleurs du cornouiller.
    es: Es una de las primeras mariposas que nacen en primavera en los bosques del este de Estados Unidos. Sus orugas comen las flores del cornejo.
    de: Er schlüpft im Frühling als einer der ersten Falter in den Wäldern der östlichen USA. Seine Raupen fressen die Blüten des Hartriegels.
  mark:
    en: 'Underside: pale grey with dark flecks, no tails or orange'
    fr: 'Dessous : gris pâle moucheté, sans queues ni orange'
    es: 'Por debajo: gris claro con motas oscuras, sin colas ni naranja'
    de: 'Unterseite: hellgrau, dunkel gefleckt, ohne Schwänzchen und Orange'
  look: small violet-blue spring butterfly with a pale grey, dark-flecked underside and no tails

Celastrina lavendularis:
  name:
    en: Plain Hedge Blue
  regions: [southern-asia]
  look: small lavender-blue butterfly with whitish undersides marked with fine dark dashes

Celastrina lucia:
  name:
    fr: Azur printanier
  colours: [blue, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In northern forests this blue may be flying while the last snow is still melting. It has waited all winter as a chrysalis. Look on muddy tracks and near blueberries and wild cherries, whose flowers feed its caterpillars.
    fr: Dans les forêts du Nord, cet azuré vole parfois alors que la dernière neige fond encore. Il a attendu tout l'hiver en chrysalide. Cherche-le sur les chemins boueux et près des bleuets et des cerisiers sauvages, dont ses chenilles mangent les fleurs.
    es: En los bosques del norte, esta mariposita puede volar mientras aún se derrite la última nieve. Ha esperado todo el invierno como crisálida. Búscala en caminos con barro y cerca de arándanos y cerezos silvestres, cuyas flores comen sus orugas.
    de: In den Wäldern des Nordens fliegt dieser Bläuling oft schon, wenn der letzte Schnee noch taut. Er hat den ganzen Winter als Puppe gewartet. Such ihn auf matschigen Wegen und bei Blaubeeren und Wildkirschen, deren Blüten seine Raupen fressen.
  mark:
    en: 'Underside: grey, often with dark edges or a dark blotch'
    fr: 'Dessous : gris, souvent à bords ou à tache sombres'
    es: 'Por debajo: gris, a menudo con bordes o un borrón oscuros'
    de: 'Unterseite: grau, oft mit dunklem Rand oder Klecks'
  look: small blue with a grey underside, dark margins and often a dark central hindwing blotch
  forms:
    underside: small grey butterfly with dark margins and brown blotches on closed wings
    upperside: small sky-blue butterfly with open wings and dark chequered fringes

Celastrina neglecta:
  name:
    fr: Azur estival
  colours: [white, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: So pale that it can look white, this blue flutters round gardens and woodland edges all summer. Its caterpillars eat the flowers of dogwood and other plants. It shows its blue side mainly in flight, and snaps shut on landing.
    fr: Si pâle qu'il paraît parfois blanc, cet azuré volette tout l'été dans les jardins et les lisières. Ses chenilles mangent les fleurs du cornouiller et d'autres plantes. Il montre son bleu surtout en vol et se referme dès qu'il se pose.
    es: Tan pálida que puede parecer blanca, revolotea todo el verano por jardines y bordes de bosque. Sus orugas comen flores de cornejo y otras plantas. Enseña su lado azul sobre todo al volar y se cierra en cuanto se posa.
    de: Dieser Bläuling ist so blass, dass er weiß wirken kann, und flattert den ganzen Sommer durch Gärten und an Waldrändern. Seine Raupen fressen Blüten von Hartriegel und anderen Pflanzen. Sein Blau zeigt er vor allem im Flug, denn beim Landen klappt er zu.
  mark:
    en: 'Underside: nearly white with faint dashes and no tails'
    fr: 'Dessous : presque blanc à tirets pâles, sans queues'
    es: 'Por debajo: casi blanca con rayitas tenues, sin colas'
    de: 'Unterseite: fast weiß mit zarten Strichen, ohne Schwänzchen'
  look: powdery pale blue butterfly with a white underside, faint dark dashes and no tails
  forms:
    underside: small chalk-white butterfly with faint dark dashes and zigzags on closed wings
    female: small pale blue butterfly with white-washed open wings and broad blackish forewing borders

Celmia:
  habitats: [tropical-forests]

Celmia celmus:
  regions: [central-america, south-america]

Cheritra:
  habitats: [tropical-forests]

Cheritra freja:
  name:
    en: Common Imperial
  regions: [southern-asia]
  look: butterfly with white undersides washed ochre and very long trailing white tails

Chilades:
  size: [20, 32]
  colours: [blue, grey]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]

Chilades lajus:
  colours: [grey, blue, brown]
  regions: [southern-asia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: Few blues grow up on lime and orange trees, but this one does. In the dry season it wears a big brown blotch under its hindwing.
    fr: Peu d'azurés grandissent sur les citronniers et les orangers, mais lui, oui. En saison sèche, il porte une grosse tache brune sous l'aile arrière.
    es: Pocas azules se crían en limeros y naranjos, pero esta sí. En la estación seca lleva una gran mancha parda bajo el ala trasera.
    de: Nur wenige Bläulinge wachsen an Limetten- und Orangenbäumen auf, dieser schon. In der Trockenzeit trägt er einen großen braunen Fleck unter dem Hinterflügel.
  mark:
    en: 'Underside: bold dark spots, often a brown blotch, no tails'
    fr: 'Dessous : taches sombres, souvent une plage brune, sans queues'
    es: 'Por debajo: puntos oscuros, a menudo un borrón pardo, sin colas'
    de: 'Unterseite: dunkle Punkte, oft brauner Klecks, ohne Schwänzchen'
  look: small tailless blue with a pale spotted underside, often with a brown hindwing blotch

Chilades pandava:
  colours: [grey, blue, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, towns]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its caterpillars eat the soft new fronds of cycads and can strip them bare. By travelling with garden plants it has reached islands far from its Asian home.
    fr: Ses chenilles mangent les jeunes frondes des cycas et peuvent les dénuder. En voyageant avec les plantes de jardin, il a gagné des îles loin de son Asie natale.
    es: Sus orugas comen las hojas nuevas de las cícadas y pueden dejarlas peladas. Viajando con plantas de jardín ha llegado a islas muy lejos de su Asia natal.
    de: Seine Raupen fressen die jungen Wedel von Palmfarnen, manchmal ratzekahl. Mit Gartenpflanzen ist er auf Inseln fern seiner asiatischen Heimat gelangt.
  mark:
    en: 'Underside: white-edged bands, black dots near the body, tails'
    fr: 'Dessous : bandes lisérées de blanc, points noirs près du corps, queues'
    es: 'Por debajo: bandas de borde blanco, puntos negros junto al cuerpo, colas'
    de: 'Unterseite: weiß gesäumte Binden, innen schwarze Punkte, Schwänzchen'
  look: tailed lavender blue with white-edged bands, black dots and orange-capped eyespots, near cycads

Chilades parrhasius:
  name:
    en: Small Cupid
  regions: [north-africa-middle-east, southern-asia]
  look: small tailed blue butterfly with pale grey banded undersides and orange-capped black spots

Chlorostrymon simaethis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: lime-green hairstreak butterfly with a silver band and frosted maroon hindwing border

Chrysoritis chrysaor:
  regions: [sub-saharan-africa]

Cigaritis:
  size: [25, 40]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Cigaritis ictis:
  name:
    en: Common Shot Silverline
  regions: [southern-asia]

Cigaritis lohita:
  colours: [yellow, red, brown]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Lines of silver run through the dark red bands under its wings. Its caterpillars live in shelters guarded by acrobat ants.
    fr: Des fils d'argent parcourent les bandes rouge sombre du dessous de ses ailes. Ses chenilles vivent dans des abris gardés par des fourmis.
    es: Unos hilos de plata recorren las bandas rojo oscuro del envés de sus alas. Sus orugas viven en refugios vigilados por hormigas.
    de: Silberlinien ziehen durch die dunkelroten Binden auf seiner Unterseite. Seine Raupen leben in Verstecken, die von Ameisen bewacht werden.
  mark:
    en: 'Underside: broad dark red or black stripes with silver centres'
    fr: 'Dessous : larges rayures rouge sombre ou noires à cœur argenté'
    es: 'Por debajo: franjas anchas granates o negras de centro plateado'
    de: 'Unterseite: breite dunkelrote oder schwarze Streifen mit Silberkern'
  look: cream butterfly with long silver-centred dark red bands, an orange lobe and four tails

Cigaritis natalensis:
  name:
    en: Natal Bar
  regions: [sub-saharan-africa]
  look: twin-tailed butterfly with cream undersides crossed by silver-centred orange-brown bars

Cigaritis syama:
  name:
    en: Club Silverline
  regions: [northern-asia, southern-asia]
  look: twin-tailed cream butterfly with silver-centred black or red bars and an orange corner

Cigaritis vulcanus:
  colours: [yellow, orange, brown]
  regions: [southern-asia]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: In the dry scrub of India and Sri Lanka it flies too fast to follow. When it lands, four thin tails and an orange patch make a false head to fool hunters.
    fr: 'Dans les broussailles sèches de l''Inde et du Sri Lanka, il vole trop vite pour qu''on le suive. Posé, il trompe les chasseurs avec une fausse tête : quatre queues et une tache orange.'
    es: En el matorral seco de la India y Sri Lanka vuela tan rápido que no se la puede seguir. Al posarse, cuatro colitas y una mancha naranja forman una cabeza falsa.
    de: Im trockenen Busch Indiens und Sri Lankas fliegt er zu schnell fürs Auge. Im Sitzen täuschen vier dünne Schwänzchen und ein oranger Fleck einen Kopf vor.
  mark:
    en: 'Underside: black-edged orange-red stripes with silver centres'
    fr: 'Dessous : rayures rouge orangé bordées de noir, à cœur argenté'
    es: 'Por debajo: franjas rojizas de borde negro y centro plateado'
    de: 'Unterseite: orangerote, schwarz gesäumte Streifen mit Silberkern'
  look: cream butterfly with silver-centred reddish bands and two pairs of thin tails

Cupido:
  size: [18, 30]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Cupido alcetas:
  name:
    fr: Azuré de la Faucille
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small blue butterfly with tiny tails and finely dotted pale undersides without orange

Cupido amyntula:
  name:
    fr: Bleu porte-queue de l'Ouest
  colours: [blue, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its caterpillar chews into the pod of a milkvetch or wild pea and seals the hole with silk. Safe inside, it eats the seeds.
    fr: Sa chenille perce la gousse d'un astragale ou d'un pois sauvage et bouche le trou avec de la soie. Bien à l'abri, elle mange les graines.
    es: Su oruga entra en la vaina de un astrágalo o de otra legumbre silvestre y tapa el agujero con seda. A salvo dentro, se come las semillas.
    de: Seine Raupe nagt sich in die Hülse eines Tragants oder einer wilden Erbse und verschließt das Loch mit Seide. Gut geschützt frisst sie die Samen.
  mark:
    en: 'Underside: chalky white, faint dots, one orange spot by tail'
    fr: 'Dessous : blanc craie, points pâles, une tache orange près de la queue'
    es: 'Por debajo: blanco tiza, puntos tenues, una mancha naranja junto a la cola'
    de: 'Unterseite: kreideweiß, blasse Punkte, ein oranger Fleck am Schwänzchen'
  look: small tailed blue with a chalky white, faintly dotted underside and one small orange spot
  forms:
    underside: small chalky white tailed butterfly with faint dots and one little orange spot
    male: small lavender-blue butterfly with open wings, white fringes and tiny tails
    female: small dark brown butterfly with blue wing bases and tiny tails

Cupido argiades:
  name:
    es: Naranjitas rabicorta
  colours: [blue, grey, orange]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Two orange dots and a wisp of a tail mark each hind wing of this little blue. It lives in meadows, where its caterpillars eat the flowers of clover and lucerne. Warmer summers have helped it to spread north across Europe.
    fr: Deux points orange et un brin de queue ornent chaque aile arrière de ce petit azuré. Il vit dans les prés, où ses chenilles mangent les fleurs du trèfle et de la luzerne. Les étés plus chauds l'ont aidé à gagner le nord de l'Europe.
    es: Dos puntos naranjas y una colita adornan cada ala trasera de esta mariposita. Vive en prados, donde sus orugas comen flores de trébol y alfalfa. Los veranos más cálidos la han ayudado a extenderse hacia el norte de Europa.
    de: Zwei orange Punkte und ein zartes Schwänzchen schmücken jeden Hinterflügel dieses Bläulings. Er lebt auf Wiesen, wo seine Raupen Blüten von Klee und Luzerne fressen. Wärmere Sommer haben ihm geholfen, sich in Europa nach Norden auszubreiten.
  mark:
    en: 'Underside: silvery, with two orange spots beside a tiny tail'
    fr: 'Dessous : argenté, deux taches orange près d''une petite queue'
    es: 'Por debajo: plateada, dos manchas naranjas junto a una colita'
    de: 'Unterseite: silbrig, zwei orange Flecken am Schwänzchen'
  look: small violet blue with tiny tails and two orange spots on a silvery underside
  forms:
    underside: small silvery butterfly with black dots and two orange spots beside a tiny tail
    male: small violet-blue butterfly with thin black borders and tiny tails on open wings
    female: small blackish-brown butterfly with blue-dusted wing bases and tiny tails

Cupido comyntas:
  name:
    fr: Bleu porte-queue de l'Est
  colours: [blue, grey, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, fields, gardens]
  danger: harmless
  behaviour:
    en: Kneel by a patch of clover and you may see this butterfly's tails, each as fine as a hair. It flies so low that it seldom rises above your knees. The caterpillars eat flowers and seeds, and may spend the winter inside a pod.
    fr: Accroupis-toi près du trèfle et tu verras peut-être les queues de ce papillon, fines comme des cheveux. Il vole rarement plus haut que tes genoux. Ses chenilles mangent des fleurs et des graines, et passent parfois l'hiver dans une gousse.
    es: Agáchate junto a los tréboles y quizá veas las colas de esta mariposa, finas como cabellos. Rara vez vuela más alto que tus rodillas. Sus orugas comen flores y semillas, y a veces pasan el invierno dentro de una vaina.
    de: Knie dich neben den Klee, dann siehst du vielleicht die haarfeinen Schwänzchen dieses Bläulings. Er fliegt selten höher als deine Knie. Die Raupen fressen Blüten und Samen und überwintern manchmal in einer Hülse.
  mark:
    en: Thin tails beside orange spots, black-dotted pale underside
    fr: Fines queues près de taches orange, dessous pâle à points noirs
    es: Colas finas junto a manchas naranjas; debajo, clara con puntos
    de: Schwänzchen neben orangen Flecken, unten hell mit Punkten
  look: tiny blue with hair-like tails and a pale grey underside with orange hindwing spots
  forms:
    underside: tiny pale grey butterfly with black dots and orange spots beside a hair-like tail
    male: tiny bright blue butterfly with open wings, narrow dark borders and thin tails
    female: tiny charcoal butterfly with open wings, white fringes and orange spots by the tails

Cupido minimus:
  name:
    es: Duende oscuro
  colours: [brown, grey, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]
  danger: harmless
  behaviour:
    en: It is one of Europe's tiniest butterflies, and more sooty than blue. Its caterpillars live inside the woolly flower heads of kidney vetch.
    fr: C'est l'un des plus petits papillons d'Europe, plus couleur de suie que bleu. Ses chenilles vivent dans les fleurs laineuses de l'anthyllide.
    es: Es una de las mariposas más diminutas de Europa, más color hollín que azul. Sus orugas viven dentro de las flores lanosas de la vulneraria.
    de: Er ist einer der winzigsten Tagfalter Europas und eher rußig als blau. Seine Raupen leben in den wolligen Blütenköpfen des Wundklees.
  mark:
    en: Sooty brown on top, silver-grey with black dots underneath
    fr: Dessus brun suie, dessous gris argent à points noirs
    es: Pardo hollín por encima, gris plata con puntos por debajo
    de: Oben rußbraun, unten silbergrau mit schwarzen Punkten
  look: tiny sooty-brown butterfly with a silver-grey underside and a row of small black dots
  forms:
    underside: tiny silver-grey butterfly with one row of small black dots on closed wings
    upperside: tiny sooty-brown butterfly with open wings, white fringes and faint blue dusting

Cupido osiris:
  name:
    fr: Azuré de la Chevrette
    de: Kleiner Alpen-Bläuling
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small violet-blue butterfly with pale grey undersides and a row of black dots

Curetis:
  size: [35, 48]
  colours: [white, orange, brown]
  regions: [northern-asia, southern-asia, australia]
  habitats: [woods, tropical-forests]

Curetis acuta:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: butterfly with pointed wings, silvery-white undersides and orange or white patches above

Curetis thetis:
  name:
    en: Indian Sunbeam
  regions: [southern-asia]
  look: butterfly with plain silky white undersides and gleaming coppery-red uppersides

Cyaniris semiargus:
  name:
    es: Falsa limbada
  colours: [blue, brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: Deep, inky blue males patrol damp meadows and mountain pastures, and crowd together on muddy paths. The brown female pushes her eggs into heads of red clover. Her caterpillars then eat the flower from the inside.
    fr: Les mâles, d'un bleu d'encre, patrouillent les prés humides et les alpages et se serrent sur les chemins boueux. La femelle, brune, enfonce ses œufs dans les fleurs du trèfle des prés. Ses chenilles les mangent ensuite de l'intérieur.
    es: Los machos, de un azul tinta, recorren prados húmedos y pastos de montaña y se juntan en los caminos con barro. La hembra, marrón, mete sus huevos en las flores del trébol rojo. Luego sus orugas se las comen por dentro.
    de: Die tintenblauen Männchen streifen über feuchte Wiesen und Bergweiden und drängen sich auf matschigen Wegen. Das braune Weibchen schiebt seine Eier in die Köpfchen des Rotklees. Die Raupen fressen die Blüte dann von innen.
  mark:
    en: 'Underside: grey-brown with one row of ringed dots, no orange'
    fr: 'Dessous : gris-brun, un rang de points cerclés, sans orange'
    es: 'Por debajo: pardo grisácea, una fila de puntos anillados, sin naranja'
    de: 'Unterseite: graubraun, eine Reihe umringter Punkte, ohne Orange'
  look: deep violet-blue or brown butterfly with a plain grey-brown underside, ringed dots and no orange
  forms:
    underside: small grey-brown butterfly with one row of white-ringed black dots and bluish wing bases
    male: small deep violet-blue butterfly with dark veins, black borders and white fringes
    female: small plain dark brown butterfly with open wings and pale fringes

Cyanophrys:
  size: [22, 32]
  colours: [green]
  regions: [central-america, south-america]

Cyanophrys herodotus:
  regions: [central-america, south-america]
  look: small bright green hairstreak butterfly with thin tails and tiny white hindwing marks

Cyanophrys longula:
  regions: [central-america, south-america]
  look: green hairstreak butterfly with maroon hindwing edge spots and brilliant blue uppersides

Cyclyrius webbianus:
  regions: [europe]
  look: small butterfly with a white band on mottled brown hindwings and chequered fringes

Denivia:
  habitats: [tropical-forests]

Denivia hemon:
  regions: [south-america]

Deudorix:
  size: [26, 42]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Deudorix antalus:
  name:
    en: Brown Playboy
  regions: [sub-saharan-africa]
  look: tailed grey-buff butterfly with thin white-edged bands and a coppery-blue sheen above

Deudorix diovis:
  name:
    en: Bright Cornelian
  regions: [australia]

Deudorix epijarbas:
  name:
    en: Cornelian
  regions: [southern-asia, australia, new-zealand-pacific]
  look: red and black tailed butterfly with fine white lines on grey-brown undersides

Discolampa:
  habitats: [tropical-forests]

Discolampa ethion:
  name:
    en: Banded Blue Pierrot
  regions: [southern-asia]
  look: small tailed butterfly with white undersides boldly barred and spotted black

Drupadia:
  habitats: [tropical-forests]

Drupadia ravindra:
  name:
    en: Common Posy
  regions: [southern-asia]
  look: long-tailed butterfly with orange forewing undersides and black-barred white hindwings

Echinargus isola:
  colours: [grey, blue, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, scrub, deserts]
  danger: harmless
  behaviour:
    en: A string of black beads under the front wing marks out this small blue. It is a great wanderer, spreading from Mexico and Texas as far as Canada in some summers. Ants guard its caterpillars on clover and mesquite in return for sweet drops.
    fr: Un collier de perles noires sous l'aile avant signale ce petit azuré. Grand voyageur, il remonte certains étés du Mexique et du Texas jusqu'au Canada. Sur le trèfle et le mesquite, les fourmis gardent ses chenilles contre des gouttes sucrées.
    es: 'Un collar de cuentas negras bajo el ala delantera distingue a esta mariposita. Es muy viajera: algunos veranos llega desde México y Texas hasta Canadá. En tréboles y mezquites, las hormigas cuidan a sus orugas a cambio de gotas dulces.'
    de: Eine schwarze Perlenkette unter dem Vorderflügel kennzeichnet diesen kleinen Bläuling. In manchen Sommern wandert er von Mexiko und Texas bis nach Kanada. Ameisen bewachen seine Raupen auf Klee und Mesquite und bekommen dafür süße Tropfen.
  mark:
    en: 'Underside: a row of five bold black front-wing spots'
    fr: 'Dessous : cinq gros points noirs alignés sur l''aile avant'
    es: 'Por debajo: fila de cinco puntos negros en el ala delantera'
    de: 'Unterseite: Reihe aus fünf schwarzen Punkten im Vorderflügel'
  look: small blue with a row of five bold white-ringed black spots under the forewing
  forms:
    underside: small grey-tan butterfly with a row of bold white-ringed black forewing spots
    upperside: small lilac-blue butterfly with dusky borders and black spots at the hindwing corner

Eicochrysops hippocrates:
  regions: [sub-saharan-africa]
  look: tiny tailed butterfly with finely marked white undersides and white-tipped dark forewings

Electrostrymon:
  size: [19, 27]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]

Electrostrymon angelia:
  regions: [eastern-north-america, central-america]
  look: brown hairstreak butterfly with a broken white line, orange eyespot and coppery uppersides

Electrostrymon guzanta:
  regions: [central-america]

Electrostrymon hugon:
  regions: [eastern-north-america, central-america]

Eooxylides tharis:
  colours: [orange, white, black]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Long white tails trail behind it as it hops through the rainforest shade. It gathers on the young shoots of greenbrier vines, where its caterpillars feed.
    fr: De longues queues blanches flottent derrière lui dans l'ombre de la forêt tropicale. Il fréquente les jeunes pousses de salsepareille, que mangent ses chenilles.
    es: Unas largas colas blancas ondean tras ella en la sombra de la selva. Se reúne en los brotes de zarzaparrilla, donde comen sus orugas.
    de: Lange weiße Schwänze wehen ihm nach, wenn er durch den Regenwaldschatten hüpft. Er sammelt sich an jungen Stechwindentrieben, an denen seine Raupen fressen.
  mark:
    en: 'Underside: orange, black-and-white corner, long white tails'
    fr: 'Dessous : orange, coin noir et blanc, longues queues blanches'
    es: 'Por debajo: naranja, esquina blanca y negra, largas colas blancas'
    de: 'Unterseite: orange, schwarz-weiße Ecke, lange weiße Schwänze'
  look: orange butterfly with a black and white hindwing patch and long white tails

Erina:
  size: [20, 30]
  regions: [southern-asia, australia]

Erina acasta:
  name:
    en: Blotched Dusky-blue
  regions: [australia]
  look: small dusky butterfly with speckled grey undersides and a dark hindwing smudge

Erina erina:
  name:
    en: Small Dusky-blue
  regions: [southern-asia, australia]

Erina hyacinthina:
  name:
    en: Varied Dusky-blue
  regions: [australia]

Erora:
  habitats: [oak-woods]

Erora quaderna:
  regions: [western-north-america, central-america]
  look: small tailless butterfly with pale green undersides, orange spots and orange fringes

Erysichton:
  habitats: [tropical-forests]

Erysichton lineata:
  name:
    en: Hairy Line-blue
  regions: [australia]
  look: small tailed lilac butterfly with banded grey-brown undersides, females with white forewing patches

Euchrysops:
  size: [22, 33]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Euchrysops cnejus:
  colours: [grey, purple, orange]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, scrub]
  danger: harmless
  behaviour:
    en: Its caterpillars bore into the flowers and pods of mung beans and cowpeas. The adult has two orange-capped eyespots beside each little tail.
    fr: Ses chenilles percent les fleurs et les gousses du haricot mungo et du niébé. L'adulte a deux ocelles coiffés d'orange près de chaque petite queue.
    es: Sus orugas perforan flores y vainas de frijol mungo y de caupí. La adulta tiene dos ocelos con gorro naranja junto a cada colita.
    de: Seine Raupen bohren sich in Blüten und Hülsen von Mung- und Augenbohnen. Der Falter hat neben jedem Schwänzchen zwei orange gekrönte Augenflecken.
  mark:
    en: 'Underside: two equal orange-capped black spots by the tail'
    fr: 'Dessous : deux points noirs égaux coiffés d''orange près de la queue'
    es: 'Por debajo: dos puntos negros iguales con naranja junto a la cola'
    de: 'Unterseite: zwei gleiche schwarz-orange Flecken am Schwänzchen'
  look: tailed lilac blue with a pale buff underside and two orange-capped black spots
  forms:
    underside: small pale buff tailed butterfly with grey dashes and two orange-capped black spots
    male: small lilac butterfly with open wings and two dark spots near thin tails
    female: small brown butterfly with shiny blue wing centres and two orange-capped hindwing spots

Euchrysops malathana:
  name:
    en: Common Smoky Blue
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small tailless butterfly with white-ringed spots on grey undersides and one orange eyespot

Eumaeus:
  phrase:
    en: a cycad butterfly
    fr: un papillon des cycas
    es: una mariposa de las cícadas
    de: ein Palmfarn-Bläuling
  size: [38, 65]
  colours: [black, blue]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its red caterpillar store poison from the plants that they eat. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille rouge gardent en eux le poison de leurs plantes. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga roja guardan el veneno de las plantas que comen. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Der Falter und seine rote Raupe speichern das Gift ihrer Futterpflanzen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  larvaLook: bright red caterpillar with yellow or white markings, in groups on cycad leaves

Eumaeus atala:
  colours: [black, blue, red]
  regions: [eastern-north-america, central-america]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: It was thought to have died out in Florida when its food plant, the coontie, became scarce. Gardeners planted coontie again, and the butterfly came back.
    fr: On l'a cru disparu de Floride quand sa plante, un petit cycas, s'est faite rare. Les jardiniers l'ont replantée, et le papillon est revenu.
    es: Se la creyó extinta en Florida cuando escaseó su planta, la zamia. Los jardineros volvieron a plantarla y la mariposa regresó.
    de: In Florida galt er als ausgestorben, als seine Futterpflanze, ein kleiner Palmfarn, selten wurde. Gärtner pflanzten sie wieder an, und der Falter kam zurück.
  mark:
    en: Black with shiny blue dots and a red belly
    fr: Noir à points bleu brillant, ventre rouge
    es: Negra con puntos azules brillantes y vientre rojo
    de: Schwarz mit blau glänzenden Punkten und rotem Bauch
  look: velvet-black butterfly with rows of shiny blue spots, a red hindwing patch and red abdomen

Eumaeus childrenae:
  name:
    en: Great Cycadian
  regions: [central-america]

Eumaeus godartii:
  regions: [central-america, south-america]
  look: black butterfly with rows of metallic blue-green hindwing spots and a red abdomen

Eumaeus toxea:
  regions: [central-america]
  look: velvety black butterfly with turquoise-dotted hindwings, a red spot and orange-red abdomen

Eumedonia eumedon:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dark brown butterfly with black spots, orange crescents and a white streak underneath

Euphilotes:
  size: [17, 26]
  colours: [blue, grey, orange]
  regions: [western-north-america, central-america]
  habitats: [scrub]

Euphilotes ancilla:
  name:
    en: Rocky Mountain Dotted-Blue
  regions: [western-north-america]
  look: small blue butterfly with black-spotted grey undersides and an orange hindwing band

Euphilotes bernardino:
  colours: [blue, grey, orange]
  regions: [western-north-america, central-america]
  habitats: [scrub, deserts]
  danger: harmless
  behaviour:
    en: Its whole life turns around California buckwheat. The adults sip from the flowers, and the caterpillars eat them.
    fr: Toute sa vie tourne autour du sarrasin de Californie. Les adultes en butinent les fleurs, et les chenilles les mangent.
    es: Toda su vida gira en torno al alforfón de California. Las adultas liban sus flores y las orugas se las comen.
    de: Sein ganzes Leben dreht sich um den Kalifornischen Wollknöterich. Die Falter saugen an den Blüten, und die Raupen fressen sie.
  mark:
    en: 'Underside: square black spots, orange band without sparkles'
    fr: 'Dessous : taches noires carrées, bande orange sans paillettes'
    es: 'Por debajo: manchas negras cuadradas y banda naranja sin brillos'
    de: 'Unterseite: eckige schwarze Flecken, orange Binde ohne Glitzer'
  look: tiny blue with square black spots and an orange hindwing band, on wild buckwheat

Euphilotes enoptes:
  regions: [western-north-america]
  look: small blue butterfly with squarish black spots and separate orange hindwing dots underneath

Evenus:
  habitats: [tropical-forests]

Evenus regalis:
  regions: [central-america, south-america]
  look: glittering green long-tailed hairstreak butterfly with a crimson hindwing band

Everes lacturnus:
  name:
    en: Indian Cupid
  regions: [northern-asia, southern-asia, australia]
  rarity: 2

Favonius quercus:
  name:
    es: Nazarena
  colours: [grey, purple, black]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: It lives high in oak trees and drinks the honeydew that aphids leave on leaves. Look up on a warm summer evening to see silver specks chasing each other.
    fr: 'Il vit en haut des chênes et boit le miellat que les pucerons laissent sur les feuilles. Lève les yeux un soir d''été : de petits éclats argentés s''y poursuivent.'
    es: Vive en lo alto de robles y encinas y bebe la melaza que dejan los pulgones. Mira hacia arriba una tarde de verano y verás motas plateadas persiguiéndose.
    de: 'Er lebt hoch in Eichen und trinkt den Honigtau der Blattläuse. Schau an einem warmen Sommerabend hinauf: Dort jagen sich silberne Pünktchen.'
  mark:
    en: 'Underside: silver-grey with a white line and an orange eyespot'
    fr: 'Dessous : gris argent, ligne blanche et œil orange'
    es: 'Por debajo: gris plata con línea blanca y un ojo naranja'
    de: 'Unterseite: silbergrau mit weißer Linie und orangem Augenfleck'
  look: silver-grey hairstreak with a white line and orange eyespot, dark with purple sheen above

Feniseca tarquinius:
  name:
    fr: Moissonneur
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: This is North America's only meat-eating butterfly caterpillar. It hunts woolly aphids on alder trees, often hidden under their white fluff. The adult skips flowers and sips the aphids' sweet honeydew instead.
    fr: C'est le seul papillon de jour d'Amérique du Nord dont la chenille soit carnivore. Elle chasse les pucerons laineux des aulnes, souvent cachée sous leur duvet blanc. L'adulte délaisse les fleurs et boit le miellat sucré des pucerons.
    es: 'Es la única mariposa diurna de Norteamérica con oruga carnívora. Caza pulgones lanosos en los alisos, a menudo oculta bajo su pelusa blanca. El adulto no visita flores: bebe el líquido dulce de los pulgones.'
    de: Er ist der einzige Tagfalter Nordamerikas, dessen Raupe Fleisch frisst. Sie jagt Wollläuse an Erlen, oft unter deren weißem Flaum versteckt. Der Falter meidet Blüten und trinkt stattdessen den süßen Honigtau der Läuse.
  mark:
    en: 'Underside: reddish brown with fine silvery rings'
    fr: 'Dessous : brun-roux à fins anneaux argentés'
    es: 'Por debajo: pardo rojiza con finos anillos plateados'
    de: 'Unterseite: rotbraun mit feinen silbrigen Ringen'
  look: small orange and black butterfly with fine silvery rings on a reddish-brown underside

Flos:
  habitats: [tropical-forests]

Flos apidanus:
  name:
    en: Plain Plushblue
  regions: [southern-asia]
  look: tailed purple-blue butterfly with blotchy brown and buff undersides and red wing bases

Freyeria:
  size: [12, 20]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  habitats: [dry-grassland]

Freyeria putli:
  regions: [northern-asia, southern-asia, australia]
  rarity: 2

Freyeria trochylus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: tiny brown butterfly with a row of orange-capped jewel-like black hindwing spots

Glaucopsyche:
  size: [22, 35]
  colours: [blue, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Glaucopsyche alexis:
  name:
    es: Manchas verdes
  colours: [blue, grey, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: A wash of turquoise spreads under its hindwings, and big black dots line its forewings. It flies in spring over flowery slopes with vetches and sainfoin.
    fr: Un voile turquoise couvre le dessous de ses ailes arrière, et de gros points noirs ornent celles de devant. Il vole au printemps parmi les vesces et les sainfoins.
    es: Un baño turquesa cubre el envés de sus alas traseras, y las delanteras llevan grandes puntos negros. Vuela en primavera por laderas con vezas y esparcetas.
    de: Die Hinterflügel sind unten türkis überhaucht, die Vorderflügel tragen große schwarze Punkte. Er fliegt im Frühling an Hängen mit Wicken und Esparsetten.
  mark:
    en: 'Underside: big black front-wing spots, turquoise on the back wing'
    fr: 'Dessous : gros points noirs à l''avant, turquoise à l''arrière'
    es: 'Por debajo: grandes puntos negros delante, turquesa en el ala trasera'
    de: 'Unterseite: vorn große schwarze Punkte, hinten türkis'
  look: blue with big black forewing spots and a turquoise flush under the hindwing

Glaucopsyche lygdamus:
  name:
    fr: Bleu argenté
  colours: [blue, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: One of the first butterflies of spring, this blue gleams like polished metal. Look near lupins and vetches, whose flowers its caterpillars eat. They pay ants in sugary drops, and the ants drive away wasps and flies.
    fr: Parmi les premiers papillons du printemps, cet azuré luit comme du métal poli. Cherche-le près des lupins et des vesces, dont ses chenilles mangent les fleurs. Elles paient les fourmis en gouttes sucrées, et celles-ci chassent guêpes et mouches.
    es: Es de las primeras mariposas de la primavera y reluce como metal pulido. Búscala cerca de lupinos y vezas, cuyas flores comen sus orugas. Estas pagan con gotas dulces a las hormigas, que espantan a avispas y moscas.
    de: Als einer der ersten Frühlingsfalter glänzt dieser Bläuling wie poliertes Metall. Such ihn bei Lupinen und Wicken, deren Blüten seine Raupen fressen. Sie bezahlen Ameisen mit Zuckertropfen, und die vertreiben Wespen und Fliegen.
  mark:
    en: 'Underside: grey with one row of white-ringed black dots'
    fr: 'Dessous : gris, un rang de points noirs cerclés de blanc'
    es: 'Por debajo: gris con una fila de puntos negros de aro blanco'
    de: 'Unterseite: grau mit einer Reihe weiß umringter schwarzer Punkte'
  look: shining blue butterfly with a grey underside and one row of round white-ringed black spots
  forms:
    underside: small grey butterfly with a single row of round white-ringed black spots
    male: small shining silvery-blue butterfly with narrow black edges and white fringes
    female: small slate-brown butterfly with blue dusting at the base of open wings

Glaucopsyche melanops:
  regions: [europe, north-africa-middle-east]
  look: small blue butterfly with large white-ringed black forewing spots on grey-brown undersides

Glaucopsyche piasus:
  regions: [western-north-america]
  look: blue butterfly with white arrowheads on its black-spotted grey underside and chequered fringes

Habrodais grunus:
  colours: [brown, yellow, orange]
  regions: [western-north-america]
  habitats: [oak-woods, mountains]
  danger: harmless
  behaviour:
    en: It rests in the shade of canyon oaks through the heat of the day and hardly visits flowers. Late in the afternoon it comes out to dance around the branches.
    fr: Aux heures chaudes, il se repose à l'ombre des chênes des canyons et ne visite guère les fleurs. En fin d'après-midi, il sort danser autour des branches.
    es: En las horas de calor descansa a la sombra de los encinos de los cañones y apenas visita flores. Al caer la tarde sale a bailar entre las ramas.
    de: In der Tageshitze ruht er im Schatten der Schluchteichen und besucht kaum Blüten. Am späten Nachmittag tanzt er um die Zweige.
  mark:
    en: 'Underside: golden brown with faint silvery curves at the edge'
    fr: 'Dessous : brun doré à légers croissants argentés au bord'
    es: 'Por debajo: pardo dorada con tenues curvas plateadas al borde'
    de: 'Unterseite: goldbraun mit zarten Silberbögen am Rand'
  look: golden-brown hairstreak with short tails and faint silvery crescents underneath

Heliophorus:
  size: [28, 35]
  regions: [northern-asia, southern-asia]

Heliophorus epicles:
  colours: [yellow, red, purple]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Closed, it is yellow with a red hem; open, the male shines deep purple. Its caterpillars eat Chinese knotweed along forest paths.
    fr: Fermé, il est jaune ourlé de rouge ; ouvert, le mâle brille d'un violet profond. Ses chenilles mangent la renouée de Chine au bord des sentiers.
    es: Cerrada es amarilla con ribete rojo; abierto, el macho brilla de morado intenso. Sus orugas comen polígono chino junto a los senderos del bosque.
    de: Geschlossen ist er gelb mit rotem Saum, geöffnet glänzt das Männchen tiefviolett. Seine Raupen fressen an Waldwegen Chinesischen Knöterich.
  mark:
    en: 'Underside: yellow, with red borders running along both wings'
    fr: 'Dessous : jaune, bordé de rouge le long des deux ailes'
    es: 'Por debajo: amarilla, con borde rojo a lo largo de ambas alas'
    de: 'Unterseite: gelb, mit rotem Rand entlang beider Flügel'
  look: tailed butterfly with a yellow underside edged by a broad white-dusted red border

Heliophorus ila:
  colours: [yellow, red, purple]
  regions: [southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In Taiwan this yellow and red butterfly can be seen all year beside hill paths. Its caterpillars scrape little windows in knotweed leaves.
    fr: À Taïwan, on voit ce papillon jaune et rouge toute l'année le long des sentiers des collines. Ses chenilles grattent de petites fenêtres dans les feuilles de renouée.
    es: En Taiwán, esta mariposa amarilla y roja se ve todo el año junto a los senderos de montaña. Sus orugas raspan ventanitas en las hojas de polígono.
    de: Auf Taiwan sieht man diesen gelb-roten Falter das ganze Jahr an Bergwegen. Seine Raupen schaben kleine Fenster in Knöterichblätter.
  mark:
    en: 'Underside: deep yellow with a white-edged red border'
    fr: 'Dessous : jaune foncé à bordure rouge lisérée de blanc'
    es: 'Por debajo: amarillo intenso con borde rojo ribeteado de blanco'
    de: 'Unterseite: sattgelb mit weiß gesäumtem rotem Rand'
  look: tailed butterfly with a deep yellow underside and red marginal band edged in white

Heliophorus sena:
  name:
    en: Sorrel Sapphire
  regions: [southern-asia]
  look: tailed butterfly with yellow undersides and a white-edged red hindwing border

Hemiargus:
  size: [17, 27]
  colours: [blue, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Hemiargus ceraunus:
  size: [18, 27]
  colours: [grey, blue]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, pastures]
  danger: harmless
  behaviour:
    en: Ankle height is the place to look for this tiny blue, over weedy lawns and sunny roadsides. A glittering eyespot draws attackers to the edge of its wing. Its caterpillars eat the buds of wild peas and are hard to spot among them.
    fr: C'est à hauteur de cheville qu'il faut chercher cet azuré, sur les pelouses et les talus ensoleillés. Un faux œil pailleté attire les attaques vers le bord de son aile. Ses chenilles mangent des boutons de pois sauvages et s'y cachent très bien.
    es: Busca esta mariposita azul a la altura del tobillo, en céspedes y bordes de camino soleados. Un falso ojo brillante desvía los ataques hacia el borde del ala. Sus orugas comen capullos de leguminosas silvestres y se camuflan entre ellos.
    de: Diesen winzigen Bläuling suchst du am besten in Knöchelhöhe, über Rasen und sonnigen Wegrändern. Ein glitzernder Augenfleck lenkt Angreifer zum Flügelrand. Seine Raupen fressen Knospen wilder Erbsengewächse und sind dort kaum zu entdecken.
  mark:
    en: 'Underside: grey dashes, two black dots atop the back wing'
    fr: 'Dessous : tirets gris, deux points noirs en haut de l''aile arrière'
    es: 'Por debajo: rayitas grises, dos puntos negros en lo alto del ala trasera'
    de: 'Unterseite: graue Striche, zwei schwarze Punkte oben am Hinterflügel'
  look: tiny blue with a grey dashed underside, two black front dots and an orange-rimmed eyespot
  forms:
    underside: tiny grey butterfly with white-edged dashes, black dots and an orange-rimmed eyespot
    male: tiny violet-blue butterfly with thin dark edges and a black dot on each hindwing
    female: tiny dark brown butterfly with blue wing bases and a black hindwing spot

Hemiargus hanno:
  name:
    en: Hanno Blue
  regions: [central-america, south-america]
  rarity: 2
  look: tiny blue butterfly with white-edged spots on grey undersides and one dark eyespot

Hemiargus ramon:
  regions: [south-america]

Horaga:
  habitats: [tropical-forests]

Horaga onyx:
  regions: [southern-asia]
  look: small three-tailed butterfly with a white band across its ochre-brown undersides

Hypaurotis:
  habitats: [oak-woods]

Hypaurotis crysalus:
  regions: [western-north-america]
  look: deep purple tailed butterfly with black borders, orange spots and white-lined grey undersides

Hypolycaena:
  size: [23, 36]
  regions: [sub-saharan-africa, southern-asia, australia]

Hypolycaena erylus:
  colours: [grey, orange, blue]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, coasts]
  danger: harmless
  behaviour:
    en: Weaver ants swarm over its caterpillars, but as bodyguards, paid in sweet drops. The adult often lives in mangroves and has four white-tipped tails.
    fr: Les fourmis tisserandes couvrent ses chenilles, mais en gardes du corps payées en gouttes sucrées. L'adulte vit souvent dans les mangroves et porte quatre queues à bout blanc.
    es: Las hormigas tejedoras cubren a sus orugas, pero como guardaespaldas pagadas con gotas dulces. La adulta suele vivir en manglares y tiene cuatro colitas de punta blanca.
    de: Weberameisen wimmeln auf seinen Raupen, aber als Leibwache, bezahlt mit süßen Tropfen. Der Falter lebt oft in Mangroven und hat vier Schwänzchen mit weißer Spitze.
  mark:
    en: 'Underside: grey with one thin orange-brown line, four tails'
    fr: 'Dessous : gris à fine ligne brun orangé, quatre queues'
    es: 'Por debajo: gris con una fina línea pardo anaranjada, cuatro colas'
    de: 'Unterseite: grau mit feiner orangebrauner Linie, vier Schwänzchen'
  look: grey butterfly with a thin orange-brown line, eyespots and two pairs of white-tipped tails

Hypolycaena othona:
  name:
    en: Orchid Tit
  regions: [southern-asia]

Hypolycaena philippus:
  name:
    en: Purple-brown Hairstreak
  regions: [sub-saharan-africa]
  look: twin-tailed butterfly with thin orange-brown lines on pale grey undersides

Hypolycaena phorbas:
  name:
    en: Black-spotted Flash
  regions: [australia]
  look: twin-tailed butterfly with pale grey lined undersides and orange-capped black eyespots

Hypolycaena thecloides:
  regions: [southern-asia]

Icaricia:
  size: [19, 35]
  colours: [blue, grey]
  regions: [western-north-america, eastern-north-america, central-america]

Icaricia acmon:
  colours: [blue, orange, grey]
  regions: [western-north-america, central-america]
  habitats: [scrub, fields]
  danger: harmless
  behaviour:
    en: This western blue wears an orange band on its hind wings, with sparkling specks underneath. It flies from spring to autumn over dry fields and roadsides. Its caterpillars feed on wild buckwheat and small peas, with ants as bodyguards.
    fr: Cet azuré de l'Ouest américain porte une bande orange aux ailes arrière, pailletée en dessous. Il vole du printemps à l'automne sur les champs secs et les talus. Ses chenilles mangent du sarrasin sauvage et de petites légumineuses, avec des fourmis pour gardes du corps.
    es: Esta mariposita del oeste norteamericano luce una banda naranja en las alas traseras, con destellos por debajo. Vuela de primavera a otoño por campos secos. Sus orugas comen alforfón silvestre y pequeñas leguminosas, con hormigas como guardaespaldas.
    de: Dieser Bläuling des amerikanischen Westens trägt ein oranges Band auf den Hinterflügeln, das unten funkelt. Er fliegt von Frühling bis Herbst über trockene Felder. Seine Raupen fressen wilden Buchweizen und kleine Erbsengewächse, mit Ameisen als Leibwache.
  mark:
    en: A pink-orange band on the back wings only
    fr: Bande rose orangé sur les ailes arrière seulement
    es: Banda rosa anaranjada solo en las alas traseras
    de: Rosa-orange Binde nur auf den Hinterflügeln
  look: small blue or brown butterfly with a pink-orange hindwing band and black-dotted whitish underside
  forms:
    underside: small whitish butterfly with black dots and an orange hindwing band with metallic flecks
    male: small lilac-blue butterfly with a pinkish-orange band edging each open hindwing
    female: small dark brown butterfly with a broad orange band on each open hindwing

Icaricia icarioides:
  colours: [blue, grey, brown]
  regions: [western-north-america]
  habitats: [meadows, mountains, scrub]
  danger: harmless
  behaviour:
    en: Find lupins in the hills of the American West and this blue is seldom far away. Its caterpillars eat nothing else. Half grown, they hide at the foot of the plant and sleep from summer right through to the next spring.
    fr: Trouve des lupins dans les collines de l'Ouest américain, et cet azuré ne sera pas loin. Ses chenilles ne mangent rien d'autre. Encore petites, elles se cachent au pied de la plante et dorment de l'été jusqu'au printemps suivant.
    es: Donde haya lupinos en las colinas del oeste norteamericano, esta mariposa no andará lejos. Sus orugas no comen otra cosa. A medio crecer se esconden al pie de la planta y duermen desde el verano hasta la primavera siguiente.
    de: Wo in den Hügeln des amerikanischen Westens Lupinen wachsen, ist dieser Bläuling selten weit. Seine Raupen fressen nichts anderes. Halb erwachsen verstecken sie sich am Fuß der Pflanze und schlafen vom Sommer bis zum nächsten Frühling.
  mark:
    en: 'Underside: front-wing spots black, back-wing spots mostly white'
    fr: 'Dessous : points noirs à l''avant, surtout blancs à l''arrière'
    es: 'Por debajo: puntos negros delante y casi blancos en el ala trasera'
    de: 'Unterseite: Punkte vorn schwarz, hinten überwiegend weiß'
  look: largish blue with a grey underside, black forewing spots and mostly white hindwing spots
  forms:
    underside: small pale grey butterfly with black forewing spots and white-haloed hindwing dots
    male: small lilac-blue butterfly with dark borders and white fringes on open wings
    female: small grey-brown butterfly with white fringes and a little blue near the body

Icaricia lupini:
  colours: [blue, orange, grey]
  regions: [western-north-america, central-america]
  habitats: [scrub, mountains]
  danger: harmless
  behaviour:
    en: Its name is a mistake, for its caterpillars eat wild buckwheat, not lupins. It flies on rocky slopes in western North America.
    fr: 'Son nom est trompeur : ses chenilles mangent du sarrasin sauvage, pas des lupins. Il vole sur les pentes rocheuses de l''ouest de l''Amérique du Nord.'
    es: 'Su nombre engaña: sus orugas comen alforfón silvestre, no lupinos. Vuela por laderas rocosas del oeste de Norteamérica.'
    de: Sein Name führt in die Irre, denn seine Raupen fressen Wollknöterich, keine Lupinen. Er fliegt an felsigen Hängen im Westen Nordamerikas.
  mark:
    en: 'Male: wide dark borders and a black-edged orange back-wing band'
    fr: 'Mâle : larges bords sombres, bande arrière orange lisérée de noir'
    es: 'Macho: bordes oscuros anchos, banda trasera naranja con filo negro'
    de: 'Männchen: breite dunkle Ränder, hinten schwarz gesäumte orange Binde'
  look: small blue with dark borders and a black-edged orange hindwing band

Icaricia saepiolus:
  name:
    fr: Bleu verdâtre
  colours: [blue, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: It stays close to clover in damp mountain and northern meadows. The eggs are tucked into the flower heads, which the caterpillars then eat.
    fr: Il reste près du trèfle, dans les prés humides des montagnes et du nord. Les œufs sont glissés dans les fleurs, que les chenilles mangent ensuite.
    es: No se aleja del trébol en los prados húmedos de la montaña y del norte. Mete los huevos entre las flores, que luego se comen las orugas.
    de: Er bleibt auf feuchten Wiesen der Berge und des Nordens nah beim Klee. Die Eier stecken in den Blütenköpfen, die später die Raupen fressen.
  mark:
    en: 'Underside: rows of black spots, often greenish near the body'
    fr: 'Dessous : rangs de points noirs, souvent verdâtre près du corps'
    es: 'Por debajo: filas de puntos negros, a menudo verdosa junto al cuerpo'
    de: 'Unterseite: Reihen schwarzer Punkte, innen oft grünlich'
  look: silvery blue or brown butterfly with a grey black-spotted underside and greenish wing bases
  forms:
    underside: small grey butterfly with rows of black spots and blue-green wing bases
    male: small silvery-blue butterfly with dark borders and a black dash on each forewing
    female: small coppery-brown butterfly with open wings and faint orange hindwing marks

Icaricia shasta:
  regions: [western-north-america]
  look: small blue butterfly with brown-spotted grey undersides and metallic hindwing edge spots

Ionolyce:
  habitats: [tropical-forests]

Ionolyce helicon:
  name:
    en: Pointed Lineblue
  regions: [southern-asia, australia]
  look: small tailed purple butterfly with pointed forewings and white-lined grey-brown undersides

Iraota:
  size: [34, 45]
  regions: [southern-asia]
  habitats: [tropical-forests]

Iraota rochana:
  regions: [southern-asia]
  look: twin-tailed butterfly with chestnut undersides boldly streaked and spotted silvery white

Iraota timoleon:
  name:
    en: Silverstreak Blue
  regions: [southern-asia]

Jalmenus:
  size: [30, 38]
  colours: [blue, black]
  regions: [australia]
  habitats: [woods]

Jalmenus evagoras:
  regions: [australia]
  look: tailed butterfly with black-lined creamy undersides and metallic blue black-bordered uppersides

Jamides:
  size: [24, 44]
  colours: [blue, grey]
  regions: [southern-asia, australia, new-zealand-pacific]

Jamides alecto:
  colours: [grey, blue, white]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Its wings gleam like pale blue metal along forest edges. Its caterpillars eat the flowers and pods of cardamom and other gingers.
    fr: Ses ailes luisent comme du métal bleu pâle le long des lisières. Ses chenilles mangent les fleurs et les fruits de la cardamome et d'autres gingembres.
    es: Sus alas relucen como metal azul claro en los bordes del bosque. Sus orugas comen flores y frutos del cardamomo y de otros jengibres.
    de: Seine Flügel schimmern an Waldrändern wie hellblaues Metall. Seine Raupen fressen Blüten und Kapseln von Kardamom und anderen Ingwergewächsen.
  mark:
    en: 'Underside: broken white lines and a big orange eyespot'
    fr: 'Dessous : lignes blanches brisées et grand œil orange'
    es: 'Por debajo: líneas blancas cortadas y un gran ojo naranja'
    de: 'Unterseite: unterbrochene weiße Linien, großer oranger Augenfleck'
  look: metallic pale blue tailed butterfly with broken white lines and a large orange eyespot underneath

Jamides bochus:
  colours: [brown, blue]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: In flight the male blinks like a dark blue light. Once he lands and shuts his brown wings, he seems to vanish.
    fr: En vol, le mâle clignote comme une lumière bleu foncé. Dès qu'il se pose et ferme ses ailes brunes, il semble disparaître.
    es: En vuelo, el macho parpadea como una luz azul oscuro. En cuanto se posa y cierra sus alas pardas, parece esfumarse.
    de: Im Flug blinkt das Männchen wie ein dunkelblaues Licht. Sobald es landet und die braunen Flügel schließt, scheint es zu verschwinden.
  mark:
    en: Brown with fine lines underneath; male dazzling dark blue above
    fr: Dessous brun finement rayé ; mâle bleu foncé éclatant dessus
    es: Parda con líneas finas debajo; macho azul intenso por encima
    de: Unten braun, fein liniert; Männchen oben leuchtend dunkelblau
  look: tailed butterfly, brown with fine pale lines below and dazzling dark blue above

Jamides celeno:
  colours: [grey, white, blue]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: So pale that it looks white in flight, it flutters along hedges and forest paths all year. Its underside has neat lines in the rains and blotchy bands in the dry season.
    fr: Si pâle qu'il paraît blanc en vol, il longe haies et sentiers toute l'année. Son dessous porte de fines lignes à la saison des pluies, des bandes floues en saison sèche.
    es: Tan pálida que parece blanca al volar, recorre setos y senderos todo el año. Su envés lleva líneas finas en época de lluvias y bandas borrosas en la seca.
    de: So blass, dass er im Flug weiß wirkt, flattert er ganzjährig an Hecken und Waldwegen. Unten trägt er zur Regenzeit feine Linien, zur Trockenzeit fleckige Binden.
  mark:
    en: Milky blue on top, long straight white lines underneath
    fr: Dessus bleu laiteux, longues lignes blanches droites dessous
    es: Azul lechoso por encima, líneas blancas rectas por debajo
    de: Oben milchblau, unten lange, gerade weiße Linien
  look: milky blue tailed butterfly with white lines on a grey-brown underside and an orange eyespot

Jamides phaseli:
  name:
    en: Purple Cerulean
  regions: [australia]
  look: small tailed butterfly with faint pale lines on brown undersides and an orange eyespot

Kisutam:
  habitats: [tropical-forests]

Kisutam syllis:
  regions: [central-america, south-america]

Laeosopis:
  habitats: [woods]

Laeosopis roboris:
  regions: [europe]
  look: tailless butterfly with grey-buff undersides bordered by orange, black and silver-blue spots

Lampides boeticus:
  name:
    fr: Azuré porte-queue
    es: Canela estriada
    de: Großer Wanderbläuling
  colours: [brown, blue, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields, scrub]
  danger: harmless
  behaviour:
    en: Small but tireless, this blue crosses mountains and seas, and lives from Europe to Australia. It dashes round peas, beans and broom. Its caterpillar grows up inside a pod, eating the seeds, so one sometimes turns up in a kitchen.
    fr: Petit mais infatigable, cet azuré franchit mers et montagnes et vit de l'Europe à l'Australie. Il file autour des pois, des haricots et des genêts. Sa chenille grandit dans une gousse en mangeant les graines, et arrive ainsi parfois en cuisine.
    es: Pequeña pero incansable, cruza mares y montañas y vive desde Europa hasta Australia. Vuela rápido entre retamas y otras legumbres. Su oruga crece dentro de una vaina comiendo las semillas, así que a veces aparece en la cocina.
    de: Klein, aber unermüdlich überquert dieser Bläuling Berge und Meere und lebt von Europa bis Australien. Er saust um Erbsen, Bohnen und Ginster. Seine Raupe frisst in einer Hülse die Samen und landet so manchmal in der Küche.
  mark:
    en: 'Underside: tan ripples with one broad white stripe'
    fr: 'Dessous : ondulations beiges et une large rayure blanche'
    es: 'Por debajo: ondas canela con una franja blanca ancha'
    de: 'Unterseite: hellbraune Wellen mit einem breiten weißen Streifen'
  look: tailed blue with a fawn rippled underside, a white hindwing stripe and two eyespots
  forms:
    underside: small fawn butterfly with pale ripples, a white stripe and two eyespots by the tail
    male: small hairy violet-blue butterfly with two black spots beside each thin tail
    female: small brown butterfly with blue wing centres, black hindwing spots and thin tails

Leptomyrina lara:
  name:
    en: Cape Black-eye
  regions: [sub-saharan-africa]

Leptotes:
  size: [18, 30]
  colours: [blue, brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Leptotes cassius:
  colours: [white, blue, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This striped little blue hardly ever seems to sit still. It dances round hedges in warm gardens all year, especially blue plumbago. Its caterpillars eat the buds and seeds, and are almost invisible among them.
    fr: Ce petit azuré rayé ne tient presque jamais en place. Il danse toute l'année autour des haies des jardins chauds, surtout le plumbago bleu. Ses chenilles mangent les boutons et les graines, parmi lesquels elles sont presque invisibles.
    es: Esta mariposita rayada casi nunca se queda quieta. Baila todo el año junto a los setos de los jardines cálidos, sobre todo el plumbago azul. Sus orugas comen capullos y semillas, y entre ellos son casi invisibles.
    de: Dieser gestreifte kleine Bläuling sitzt fast nie still. In warmen Gärten tanzt er das ganze Jahr um Hecken, am liebsten um blaue Bleiwurz. Seine Raupen fressen Knospen und Samen und sind dazwischen fast unsichtbar.
  mark:
    en: 'Underside: broken brown stripes with plenty of white between'
    fr: 'Dessous : rayures brunes brisées, avec beaucoup de blanc'
    es: 'Por debajo: rayas pardas cortadas, con mucho blanco entre ellas'
    de: 'Unterseite: unterbrochene braune Streifen mit viel Weiß'
  look: small blue with a white underside, broken brown zebra stripes and two hindwing eyespots
  forms:
    underside: small white butterfly with broken brown stripes and two blue-flecked black eyespots
    male: small translucent violet-blue butterfly with open wings and thin dark edges
    female: small whitish butterfly with blue wing bases, brown borders and dark spots

Leptotes marina:
  name:
    es: Mariposa azul marina
  colours: [brown, white, purple]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, scrub, deserts]
  danger: harmless
  behaviour:
    en: Wavy stripes ripple across the underside of this restless little blue. It circles mesquite in the desert and plumbago hedges in town, where its caterpillars eat the buds. In summer some wander hundreds of kilometres north.
    fr: Des rayures ondulent comme des vagues sous les ailes de ce petit azuré remuant. Il tourne autour des mesquites du désert et des haies de plumbago, dont ses chenilles mangent les boutons. En été, certains partent à des centaines de kilomètres vers le nord.
    es: Unas rayas ondulan como olas bajo las alas de esta inquieta mariposita. Ronda los mezquites del desierto y los setos de plumbago, cuyos capullos comen sus orugas. En verano, algunas viajan cientos de kilómetros al norte.
    de: Wellenstreifen ziehen über die Unterseite dieses rastlosen kleinen Bläulings. Er umkreist Mesquitesträucher in der Wüste und Bleiwurzhecken in der Stadt, deren Knospen seine Raupen fressen. Im Sommer wandern manche Hunderte Kilometer nach Norden.
  mark:
    en: 'Underside: close tan stripes running right across the front wing'
    fr: 'Dessous : rayures beiges serrées sur toute l''aile avant'
    es: 'Por debajo: rayas canela apretadas por toda el ala delantera'
    de: 'Unterseite: dichte hellbraune Streifen quer über den Vorderflügel'
  look: small violet blue with tan and white wavy stripes and two eyespots underneath
  forms:
    underside: small butterfly with tan and white wavy stripes and two hindwing eyespots
    male: small lavender-purple butterfly with open wings, thin brown edges and white fringes
    female: small brown butterfly with blue wing bases and faint darker mottling

Leptotes pirithous:
  name:
    fr: Azuré de la luzerne
    es: Gris estriada
    de: Kleiner Wanderbläuling
  colours: [brown, white, purple]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [scrub, gardens, fields]
  danger: harmless
  behaviour:
    en: Common across Africa and round the Mediterranean, this marbled blue sometimes strays over the Alps. Look for it in gardens and lucerne fields in late summer. Its caterpillars eat flowers, from rosemary to plumbago.
    fr: Commun en Afrique et autour de la Méditerranée, cet azuré marbré franchit parfois les Alpes. Cherche-le en fin d'été dans les jardins et les champs de luzerne. Ses chenilles mangent des fleurs, du romarin au plumbago.
    es: Común en África y en torno al Mediterráneo, esta mariposita jaspeada a veces cruza los Alpes. Búscala al final del verano en jardines y campos de alfalfa. Sus orugas comen flores, desde el romero hasta el plumbago.
    de: Dieser marmorierte Bläuling ist in Afrika und am Mittelmeer häufig und verirrt sich manchmal über die Alpen. Such ihn im Spätsommer in Gärten und Luzernefeldern. Seine Raupen fressen Blüten, von Rosmarin bis Bleiwurz.
  mark:
    en: 'Underside: evenly marbled brown and white, no broad white stripe'
    fr: 'Dessous : marbré de brun et blanc, sans large rayure blanche'
    es: 'Por debajo: jaspeada de pardo y blanco, sin franja blanca ancha'
    de: 'Unterseite: braun-weiß marmoriert, ohne breiten weißen Streifen'
  look: small tailed violet blue with a brown and white marbled underside and two eyespots
  forms:
    underside: small tailed butterfly marbled in brown and white with two shiny eyespots
    male: small plain violet-blue butterfly with open wings and short thin tails
    female: small brown tailed butterfly with blue wing bases and dark forewing blotches

Leptotes plinius:
  colours: [brown, white, purple]
  regions: [southern-asia, australia]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Zebra stripes cover the underside of its wings. It circles plumbago bushes in gardens, because its caterpillars eat the buds and flowers.
    fr: Des zébrures couvrent le dessous de ses ailes. Il tourne autour des dentelaires des jardins, car ses chenilles en mangent les boutons et les fleurs.
    es: Unas rayas de cebra cubren el envés de sus alas. Ronda los plumbagos de los jardines, porque sus orugas comen los capullos y las flores.
    de: Zebrastreifen bedecken die Unterseite seiner Flügel. Er umkreist Bleiwurzbüsche in Gärten, denn seine Raupen fressen die Knospen und Blüten.
  mark:
    en: 'Underside: uneven dark brown zebra bands on white'
    fr: 'Dessous : zébrures inégales brun foncé sur blanc'
    es: 'Por debajo: bandas de cebra desiguales, pardas sobre blanco'
    de: 'Unterseite: ungleiche dunkelbraune Zebrabinden auf Weiß'
  look: small tailed violet blue with irregular brown and white zebra bands underneath
  forms:
    underside: small tailed butterfly with irregular brown and white zebra bands on closed wings
    male: small violet-blue butterfly with open wings, narrow dark edges and thin tails
    female: small brown butterfly with blue bases and white forewing patches chequered with dark spots

Leptotes trigemmatus:
  regions: [south-america]
  rarity: 2

Loxura atymnus:
  colours: [orange, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: This orange butterfly trails two long, twisted tails. It grows up on young yam and greenbrier shoots, watched over by ants.
    fr: Ce papillon orange traîne deux longues queues torsadées. Il grandit sur les jeunes pousses d'igname et de salsepareille, sous la garde des fourmis.
    es: Esta mariposa naranja arrastra dos largas colas retorcidas. Se cría en brotes de ñame y zarzaparrilla, cuidada por hormigas.
    de: Dieser orange Falter zieht zwei lange, gedrehte Schwänze nach. Er wächst an jungen Yams- und Stechwindentrieben auf, von Ameisen bewacht.
  mark:
    en: Orange wings with very long, white-tipped tails
    fr: Ailes orange à très longues queues au bout blanc
    es: Alas naranjas con colas muy largas de punta blanca
    de: Orange Flügel mit sehr langen Schwänzen mit weißer Spitze
  look: orange butterfly with black forewing tips and very long white-tipped tails

Lucia limbaria:
  name:
    en: Chequered Copper
  regions: [australia]
  look: small butterfly with coppery forewings, chequered fringes and white-edged brown spots underneath

Lycaena:
  size: [18, 44]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]

Lycaena alciphron:
  name:
    es: Manto de púrpura
  colours: [orange, purple, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: A violet sheen lies over the male's copper wings and changes as he turns. He guards a sunny spot near the sorrel on which the caterpillars feed.
    fr: Un reflet violet couvre les ailes cuivrées du mâle et change quand il tourne. Il garde un coin ensoleillé près des oseilles que mangent les chenilles.
    es: Un brillo violeta cubre las alas cobrizas del macho y cambia cuando gira. Vigila un rincón soleado cerca de las acederas que comen las orugas.
    de: Über den Kupferflügeln des Männchens liegt ein violetter Schiller, der sich beim Drehen ändert. Es bewacht einen Sonnenplatz beim Sauerampfer, dem Raupenfutter.
  mark:
    en: 'Male: dark-spotted orange wings with a violet sheen'
    fr: 'Mâle : ailes orange tachées de sombre, à reflet violet'
    es: 'Macho: alas naranjas con puntos oscuros y brillo violeta'
    de: 'Männchen: orange, dunkel gefleckt, mit violettem Schiller'
  look: orange copper with a violet sheen, dark spots and a grey dotted underside

Lycaena arota:
  colours: [brown, orange, grey]
  regions: [western-north-america]
  habitats: [scrub, oak-woods]
  danger: harmless
  behaviour:
    en: Unlike most American coppers, it has little tails like a hairstreak. Its caterpillars eat wild gooseberry and currant leaves.
    fr: Contrairement à la plupart des cuivrés d'Amérique, il a de petites queues. Ses chenilles mangent les feuilles des groseilliers sauvages.
    es: A diferencia de casi todas las cobrizas americanas, tiene colitas. Sus orugas comen hojas de groselleros silvestres.
    de: Anders als die meisten Feuerfalter Amerikas hat er Schwänzchen wie ein Zipfelfalter. Seine Raupen fressen Blätter wilder Stachel- und Johannisbeeren.
  mark:
    en: 'Underside: dark scrawls, a white band and short tails'
    fr: 'Dessous : griffonnages sombres, bande blanche, queues courtes'
    es: 'Por debajo: garabatos oscuros, banda blanca y colas cortas'
    de: 'Unterseite: dunkle Kritzel, weiße Binde, kurze Schwänzchen'
  look: tailed copper with a grey-brown underside marked by dark scrawls and a white band

Lycaena bleusei:
  regions: [europe]
  look: small orange and brown butterfly with black-spotted yellow undersides and short tails

Lycaena boldenarum:
  name:
    en: Boulder Copper
  regions: [new-zealand-pacific]

Lycaena cupreus:
  regions: [western-north-america]
  look: small shining red-orange butterfly with black spots and grey hindwing undersides

Lycaena dispar:
  colours: [orange, grey, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: Over marshes and damp meadows, the male blazes like a spark. The caterpillars feed on docks and can survive weeks under winter floods. This butterfly died out in Britain in the 1800s, after its marshes were drained.
    fr: Sur les marais et les prés humides, le mâle flamboie comme une étincelle. Les chenilles mangent des oseilles sauvages et peuvent survivre des semaines sous les crues d'hiver. Ce papillon a disparu de Grande-Bretagne au XIXe siècle, quand ses marais ont été asséchés.
    es: Sobre pantanos y prados húmedos, el macho brilla como una chispa. Las orugas comen romazas y pueden sobrevivir semanas bajo las crecidas del invierno. Esta mariposa desapareció de Gran Bretaña en el siglo XIX, cuando secaron sus pantanos.
    de: Über Sümpfen und Feuchtwiesen leuchtet das Männchen wie ein Funke. Die Raupen fressen Ampfer und können im Winter wochenlang unter Hochwasser überleben. In Großbritannien starb der Falter im 19. Jahrhundert aus, als man seine Sümpfe trockenlegte.
  mark:
    en: 'Underside: pale blue-grey back wing with an orange band'
    fr: 'Dessous : aile arrière gris-bleu pâle à bande orange'
    es: 'Por debajo: ala trasera gris azulada con banda naranja'
    de: 'Unterseite: Hinterflügel hell blaugrau mit oranger Binde'
  look: brilliant orange copper with a pale blue-grey hindwing underside, black dots and an orange band
  forms:
    male: brilliant orange butterfly with thin black edges and one small dash on each forewing
    female: butterfly with black-spotted orange forewings and dark brown hindwings banded with orange
    underside: butterfly with pale blue-grey hindwing, orange forewing, black dots and an orange border

Lycaena edna:
  regions: [new-zealand-pacific]

Lycaena gorgon:
  colours: [brown, orange, grey]
  regions: [western-north-america]
  habitats: [scrub, oak-woods]
  danger: harmless
  behaviour:
    en: The male glows purple-brown, while the female is chequered with cream. They fly in late spring on dry banks in California and Oregon, near tall wild buckwheat.
    fr: Le mâle a des reflets pourpres, la femelle un damier crème. Ils volent à la fin du printemps sur les talus secs de Californie et de l'Oregon, près des sarrasins sauvages.
    es: El macho tiene reflejos morados y la hembra, cuadros crema. Vuelan a finales de primavera en taludes secos de California y Oregón, junto al alforfón silvestre.
    de: Das Männchen schimmert purpurbraun, das Weibchen ist cremefarben gescheckt. Sie fliegen im späten Frühling an trockenen Böschungen Kaliforniens und Oregons beim Wollknöterich.
  mark:
    en: 'Underside: pale, black-dotted, with a row of red edge spots'
    fr: 'Dessous : pâle à points noirs, rang de taches rouges au bord'
    es: 'Por debajo: clara con puntos negros y manchas rojas al borde'
    de: 'Unterseite: hell, schwarz gepunktet, mit roten Randflecken'
  look: purplish-brown or yellow-chequered copper with a pale underside, black dots and red marginal spots

Lycaena helle:
  regions: [europe, northern-asia]
  look: small violet-sheened butterfly with black-spotted orange undersides and a red hindwing band

Lycaena helloides:
  colours: [orange, brown, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: The male looks brown until sunlight turns him purple. This copper is happy in weedy, damp places with docks and knotweeds, from sea level to the mountains.
    fr: Le mâle paraît brun, jusqu'à ce que le soleil le rende violet. Ce cuivré se contente de friches humides à patiences et renouées, de la mer à la montagne.
    es: El macho parece pardo hasta que el sol lo vuelve morado. Le bastan los herbazales húmedos con acederas y polígonos, desde el mar hasta la montaña.
    de: Das Männchen wirkt braun, bis die Sonne es violett färbt. Diesem Feuerfalter genügen feuchte Brachen mit Ampfer und Knöterich, vom Meer bis ins Gebirge.
  mark:
    en: An orange zigzag along the back wing's edge
    fr: Zigzag orange au bord de l'aile arrière
    es: Zigzag naranja en el borde del ala trasera
    de: Oranges Zickzack am Hinterflügelrand
  look: purple-glossed brown or orange copper with a thin orange zigzag along the hindwing

Lycaena heteronea:
  colours: [blue, white, grey]
  regions: [western-north-america]
  habitats: [scrub, mountains]
  danger: harmless
  behaviour:
    en: 'It is a copper in disguise: the male is brighter blue than many true blues. Look for it on wild buckwheat in the mountains of western North America.'
    fr: 'C''est un cuivré déguisé : le mâle est plus bleu que bien des azurés. Cherche-le sur les sarrasins sauvages des montagnes de l''ouest de l''Amérique du Nord.'
    es: 'Es una cobriza disfrazada: el macho es más azul que muchas azules de verdad. Búscala en el alforfón silvestre de las montañas del oeste norteamericano.'
    de: 'Er ist ein verkleideter Feuerfalter: Das Männchen ist blauer als viele echte Bläulinge. Such ihn auf Wollknöterich in den Bergen des westlichen Nordamerika.'
  mark:
    en: 'Male: bright blue with dark veins, whitish underneath'
    fr: 'Mâle : bleu vif à nervures sombres, dessous blanchâtre'
    es: 'Macho: azul vivo con venas oscuras, blanquecino por debajo'
    de: 'Männchen: leuchtend blau mit dunklen Adern, unten weißlich'
  look: bright blue dark-veined butterfly with a whitish underside and black forewing spots

Lycaena hippothoe:
  name:
    es: Manto de cobre
  colours: [orange, purple, brown]
  regions: [europe, northern-asia]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: The fiery red male has dark edges that glint purple. It needs damp, flowery meadows with sorrel, and disappears when they are drained or heavily fertilised.
    fr: Le mâle rouge feu a des bords sombres à reflets violets. Il lui faut des prés humides et fleuris avec de l'oseille, et il disparaît si on les draine ou les engraisse trop.
    es: El macho, rojo fuego, tiene bordes oscuros con brillo morado. Necesita prados húmedos con acederas, y desaparece si se desecan o se abonan mucho.
    de: Das feuerrote Männchen hat dunkle, lila schillernde Ränder. Er braucht feuchte Blumenwiesen mit Sauerampfer und verschwindet, wenn man sie entwässert oder stark düngt.
  mark:
    en: 'Male: deep red-orange with dark, often purple-glossed borders'
    fr: 'Mâle : rouge orangé à bords sombres, souvent violacés'
    es: 'Macho: rojo anaranjado con bordes oscuros, a menudo violáceos'
    de: 'Männchen: tief orangerot, dunkle Ränder oft mit Lilaschiller'
  look: deep red-orange copper with purple-glossed dark borders and a grey dotted underside

Lycaena hyllus:
  name:
    fr: Bronzé
  colours: [orange, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: This large copper sits low in marshes and wet ditches, near the docks that its caterpillars eat. A broad orange band edges its almost white hindwing.
    fr: Ce grand cuivré se tient bas dans les marais et les fossés, près des patiences que mangent ses chenilles. Une large bande orange borde son aile arrière presque blanche.
    es: Esta cobriza grande se posa baja en pantanos y zanjas, junto a las acederas que comen sus orugas. Una ancha banda naranja bordea su ala trasera casi blanca.
    de: Dieser große Feuerfalter sitzt tief in Sümpfen und Gräben, nah beim Ampfer, den seine Raupen fressen. Ein breites oranges Band säumt den fast weißen Hinterflügel.
  mark:
    en: 'Underside: off-white back wing with a broad orange border'
    fr: 'Dessous : aile arrière blanchâtre à large bordure orange'
    es: 'Por debajo: ala trasera blanquecina con ancho borde naranja'
    de: 'Unterseite: weißlicher Hinterflügel mit breitem orangem Rand'
  look: large copper with an off-white black-dotted hindwing underside and broad orange border

Lycaena mariposa:
  colours: [grey, orange, brown]
  regions: [western-north-america]
  habitats: [conifer-woods, marshes]
  danger: harmless
  behaviour:
    en: Its name is simply the Spanish word for butterfly. It lives in bogs and clearings of north-west American forests, where its caterpillars eat bilberry leaves.
    fr: Son nom, mariposa, veut simplement dire papillon en espagnol. Il vit dans les tourbières et clairières du nord-ouest américain, où ses chenilles mangent des airelles.
    es: Su nombre científico es, sin más, la palabra española mariposa. Vive en turberas y claros del noroeste norteamericano, donde sus orugas comen hojas de arándano.
    de: Sein Name mariposa ist einfach das spanische Wort für Schmetterling. Er lebt in Mooren und Lichtungen Nordwestamerikas, wo seine Raupen Heidelbeerblätter fressen.
  mark:
    en: 'Underside: mottled ash-grey back wing with chequered edges'
    fr: 'Dessous : aile arrière marbrée gris cendre, frange en damier'
    es: 'Por debajo: ala trasera moteada de gris ceniza, flecos a cuadros'
    de: 'Unterseite: aschgrau gescheckter Hinterflügel mit Schecksaum'
  look: small copper with a mottled ash-grey hindwing underside and chequered fringes

Lycaena ottomanus:
  regions: [europe, north-africa-middle-east]
  look: fiery orange butterfly with black-dotted greyish undersides and a red hindwing band

Lycaena panava:
  name:
    en: White-bordered Copper
  regions: [southern-asia]

Lycaena phlaeas:
  name:
    es: Manto bicolor
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, meadows, heaths]
  danger: harmless
  behaviour:
    en: Bright as a new coin, the male sits on a warm stone or bare patch and shoots up at any passing insect. Look in dry, sunny, grassy places. The caterpillars graze the underside of sorrel leaves, leaving little windows.
    fr: Brillant comme une pièce neuve, le mâle se poste sur une pierre chaude et fonce sur tout insecte qui passe. Cherche-le dans les herbes sèches et ensoleillées. Ses chenilles broutent le dessous des feuilles d'oseille et y laissent de petites fenêtres.
    es: Brillante como una moneda nueva, el macho se posa en una piedra caliente y se lanza contra todo insecto que pasa. Búscalo en herbazales secos y soleados. Las orugas raspan por debajo las hojas de acedera y dejan ventanitas.
    de: Blank wie eine neue Münze sitzt das Männchen auf einem warmen Stein und schießt auf jedes Insekt los. Such es an trockenen, sonnigen Grasplätzen. Die Raupen weiden Ampferblätter von unten ab und hinterlassen kleine Fenster.
  mark:
    en: Orange front wings; back wings plain grey-brown underneath
    fr: Ailes avant orange ; ailes arrière gris-brun uni dessous
    es: Alas delanteras naranjas; traseras pardo grisáceas por debajo
    de: Vorderflügel orange, Hinterflügel unten schlicht graubraun
  look: small butterfly with shiny black-spotted orange forewings and dark hindwings with an orange band
  forms:
    upperside: small butterfly with shiny black-spotted orange forewings and dark orange-banded hindwings
    underside: small butterfly with a finely dotted grey-brown hindwing and black-spotted pale orange forewing

Lycaena salustius:
  regions: [new-zealand-pacific]
  rarity: 2
  look: small coppery-orange butterfly with black veins and borders and yellow hindwing undersides

Lycaena thersamon:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: orange butterfly with black-spotted grey hindwing undersides edged by an orange band

Lycaena tityrus:
  name:
    fr: Cuivré fuligineux
    es: Manto oscuro
  colours: [brown, orange, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: The male looks as if he had flown down a chimney, while the female keeps some copper shine. Both visit daisies and thyme in flowery meadows. Their caterpillars eat sorrel and spend the winter at the foot of the plant.
    fr: Le mâle a l'air d'être passé par une cheminée, tandis que la femelle garde un éclat de cuivre. Tous deux butinent marguerites et thym dans les prés fleuris. Leurs chenilles mangent de l'oseille et passent l'hiver au pied de la plante.
    es: El macho parece haber bajado por una chimenea, mientras que la hembra conserva algo de brillo cobrizo. Ambos visitan margaritas y tomillos en prados floridos. Sus orugas comen acedera y pasan el invierno al pie de la planta.
    de: Das Männchen sieht aus, als wäre es durch einen Kamin geflogen, das Weibchen hat noch etwas Kupferglanz. Beide besuchen Margeriten und Thymian auf Blumenwiesen. Ihre Raupen fressen Sauerampfer und überwintern am Fuß der Pflanze.
  mark:
    en: 'Underside: yellowish grey with many bold black dots'
    fr: 'Dessous : gris jaunâtre à nombreux points noirs nets'
    es: 'Por debajo: gris amarillenta con muchos puntos negros'
    de: 'Unterseite: gelblich grau mit vielen kräftigen schwarzen Punkten'
  look: sooty brown or orange-patched copper with a yellowish-grey underside covered in black dots
  forms:
    male: small sooty-brown butterfly with black spots, faint orange crescents and white fringes
    female: small butterfly with dull orange black-spotted forewings and brown hindwings edged with orange spots
    underside: small yellowish-grey butterfly with many black dots and orange marginal spots

Lycaena virgaureae:
  name:
    es: Manto de oro
  colours: [orange, black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: The male glows like a hot coal in flowery clearings and mountain meadows. Look on goldenrod, thyme and yarrow in midsummer. The eggs spend the winter on dry stalks, and the caterpillars eat sorrel in spring.
    fr: Le mâle rougeoie comme une braise dans les clairières fleuries et les prés de montagne. Cherche-le en plein été sur la verge d'or, le thym et l'achillée. Les œufs passent l'hiver sur des tiges sèches, et les chenilles mangent de l'oseille au printemps.
    es: El macho arde como una brasa en claros floridos y prados de montaña. Búscalo en pleno verano sobre la vara de oro, el tomillo y la milenrama. Los huevos pasan el invierno en tallos secos, y las orugas comen acedera en primavera.
    de: Das Männchen leuchtet wie Glut auf blütenreichen Lichtungen und Bergwiesen. Such es im Hochsommer auf Goldrute, Thymian und Schafgarbe. Die Eier überwintern an trockenen Stängeln, und im Frühling fressen die Raupen Sauerampfer.
  mark:
    en: 'Underside: white flecks on a yellow-orange back wing'
    fr: 'Dessous : mouchetures blanches sur l''aile arrière jaune orangé'
    es: 'Por debajo: motas blancas en el ala trasera amarillo anaranjada'
    de: 'Unterseite: weiße Fleckchen im gelborangen Hinterflügel'
  look: fiery orange butterfly with black edges and white flecks on a yellowish hindwing underside
  forms:
    male: shining fiery orange butterfly with unspotted open wings and black edges
    female: golden-orange butterfly with rows of dark spots and brown-shaded hindwings
    underside: small ochre-yellow butterfly with sparse black dots and a row of white flecks

Lycaena xanthoides:
  colours: [grey, brown, orange]
  regions: [western-north-america]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: One of the biggest coppers, it is mostly grey-brown instead of shiny. It flies in California and Oregon in early summer, and its eggs wait near docks until the next spring.
    fr: C'est l'un des plus grands cuivrés, mais il est surtout gris-brun. Il vole en Californie et en Oregon au début de l'été, et ses œufs attendent le printemps près des patiences.
    es: Es una de las cobrizas más grandes, aunque es más bien gris parduzca. Vuela en California y Oregón a principios de verano, y sus huevos esperan la primavera junto a las acederas.
    de: Er ist einer der größten Feuerfalter, aber eher graubraun. Er fliegt im Frühsommer in Kalifornien und Oregon, und seine Eier warten beim Ampfer auf den Frühling.
  mark:
    en: Grey-brown on top; pale with thin orange scallops underneath
    fr: Dessus gris-brun ; dessous pâle à fins festons orange
    es: Pardo grisácea encima; clara con finas ondas naranjas debajo
    de: Oben graubraun, unten hell mit feinen orangen Bögen
  look: large grey-brown copper with a pale black-dotted underside and thin orange hindwing scallops

Mahathala ameria:
  name:
    en: Falcate Oakblue
  regions: [southern-asia]
  look: dark blue butterfly with mottled brown undersides, scooped hindwings and spoon-shaped tails

Megisba malaya:
  colours: [white, brown, black]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Although it is one of the blues, it is dark brown above and white below. The tiny males sip from wet ground and bird droppings on forest paths.
    fr: Bien que ce soit un azuré, il est brun foncé dessus et blanc dessous. Les minuscules mâles boivent sur le sol mouillé et les fientes des sentiers forestiers.
    es: Aunque es de las azules, es parda oscura por arriba y blanca por debajo. Los diminutos machos sorben del suelo mojado y de excrementos de ave en los senderos.
    de: Obwohl er ein Bläuling ist, ist er oben dunkelbraun und unten weiß. Die winzigen Männchen saugen auf Waldwegen an nassem Boden und Vogelkot.
  mark:
    en: White with black dots underneath, dark brown on top
    fr: Dessous blanc à points noirs, dessus brun foncé
    es: Blanca con puntos negros debajo, pardo oscura encima
    de: Unten weiß mit schwarzen Punkten, oben dunkelbraun
  look: tiny butterfly, white with black dots and grey dashes below, dark brown above

Ministrymon:
  size: [16, 25]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Ministrymon azia:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny pale grey hairstreak butterfly with a red-orange band and thin tails

Ministrymon clytie:
  regions: [eastern-north-america, central-america]
  look: tiny whitish-grey hairstreak butterfly with many short orange dashes underneath

Ministrymon leda:
  regions: [western-north-america, central-america]
  look: tiny grey hairstreak butterfly with a jagged white-edged red or dark line

Ministrymon una:
  regions: [central-america, south-america]

Nacaduba:
  size: [17, 34]
  regions: [southern-asia, australia]

Nacaduba berenice:
  name:
    en: Rounded Six-line Blue
  regions: [southern-asia, australia]
  look: small tailed lilac butterfly with white-lined grey-brown undersides and an orange-ringed eyespot

Nacaduba beroe:
  name:
    en: Opaque Six-line Blue
  regions: [southern-asia]
  look: small tailed violet butterfly with narrow pale-edged bands on brown undersides

Nacaduba biocellata:
  name:
    en: Two-spotted Line-blue
  regions: [australia]
  rarity: 2
  look: tiny tailless lilac butterfly with sandy undersides and two black hindwing eyespots

Nacaduba cyanea:
  regions: [southern-asia, australia]
  look: tailed butterfly with a broad white band and metallic green-edged black hindwing spots

Nacaduba kurava:
  colours: [grey, brown, purple]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The male's violet wings are so thin that the white lines underneath show through. It flies at rainforest edges from India to Australia.
    fr: Les ailes violettes du mâle sont si fines qu'on voit à travers les lignes blanches du dessous. Il vole en lisière de forêt tropicale, de l'Inde à l'Australie.
    es: Las alas violetas del macho son tan finas que se transparentan las líneas blancas del envés. Vuela en los bordes de la selva, desde la India hasta Australia.
    de: Die violetten Flügel des Männchens sind so dünn, dass die weißen Linien der Unterseite durchscheinen. Er fliegt an Regenwaldrändern von Indien bis Australien.
  mark:
    en: 'Underside: many fine white lines, even close to the body'
    fr: 'Dessous : nombreuses fines lignes blanches, jusque près du corps'
    es: 'Por debajo: muchas líneas blancas finas, hasta junto al cuerpo'
    de: 'Unterseite: viele feine weiße Linien, bis nah an den Körper'
  look: tailed violet blue with many fine white lines on a grey-brown underside

Neolucia:
  habitats: [heaths]

Neolucia agricola:
  regions: [australia]
  look: small bronze-brown butterfly with chequered fringes and dark chevrons on mottled undersides

Neopithecops:
  habitats: [tropical-forests]

Neopithecops zalmora:
  name:
    en: Quaker
  regions: [northern-asia, southern-asia]
  look: tiny round-winged butterfly with white undersides and one prominent black hindwing spot

Ocaria:
  habitats: [tropical-forests]

Ocaria ocrisia:
  regions: [central-america, south-america]
  look: blackish-brown hairstreak butterfly with mottled undersides and fine broken bluish-white lines

Ogyris:
  habitats: [woods]

Ogyris amaryllis:
  regions: [australia]
  look: brilliant satin-blue butterfly with bark-patterned grey-brown undersides and scalloped hindwings

Panthiades:
  size: [28, 38]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Panthiades bathildis:
  regions: [central-america, south-america]
  look: hairstreak butterfly with black and white zebra stripes and red near its tails

Panthiades bitias:
  regions: [central-america, south-america]
  look: brown hairstreak butterfly with thin white lines underneath and shining blue uppersides

Panthiades phaleros:
  regions: [central-america, south-america]
  look: cream hairstreak butterfly with bold converging dark stripes and a tailed false head

Paralucia:
  habitats: [woods]

Paralucia aurifer:
  name:
    en: Bright Copper
  regions: [australia]
  look: small dark brown butterfly with bright copper patches and stubby hindwing points

Parrhasius:
  size: [28, 40]
  colours: [brown, blue]
  regions: [eastern-north-america, central-america, south-america]

Parrhasius m-album:
  colours: [grey, brown, blue]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: A thin white line draws the letter M under its hindwing. It lives up in oak trees and shows its dazzling blue upper side only in flight.
    fr: Une fine ligne blanche dessine un M sous son aile arrière. Il vit en haut des chênes et ne montre son dessus bleu éclatant qu'en vol.
    es: Una fina línea blanca dibuja una M bajo su ala trasera. Vive en lo alto de los robles y solo enseña su deslumbrante dorso azul al volar.
    de: Eine feine weiße Linie zeichnet ein M unter seinen Hinterflügel. Er lebt oben in Eichen und zeigt seine strahlend blaue Oberseite nur im Flug.
  mark:
    en: 'Underside: a white M beside one red spot'
    fr: 'Dessous : un M blanc près d''une tache rouge'
    es: 'Por debajo: una M blanca junto a una mancha roja'
    de: 'Unterseite: ein weißes M neben einem roten Fleck'
  look: grey-brown hairstreak with a white M, a red spot and brilliant blue upperwings

Parrhasius moctezuma:
  regions: [central-america]

Parrhasius polibetes:
  regions: [central-america, south-america]
  look: grey-brown hairstreak butterfly with broken black and white dashes and brilliant blue uppersides

Petrelaea dana:
  name:
    en: Dingy Lineblue
  regions: [southern-asia]
  look: small tailless butterfly with pale-lined grey-brown undersides and two tiny black corner spots

Phaeostrymon alcestis:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown hairstreak butterfly with white central bars, a jagged line and orange band

Phengaris:
  size: [30, 44]
  colours: [blue, brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Phengaris alcon:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dull blue butterfly with pale-ringed black spots on grey-brown undersides and no orange

Phengaris arion:
  name:
    fr: Azuré du serpolet
    es: Hormiguera de lunares
    de: Thymian-Ameisenbläuling
  colours: [blue, black, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]
  danger: harmless
  behaviour:
    en: Its caterpillar starts life on wild thyme, then tricks red ants into carrying it home. It smells and even sounds like one of them. For ten months it lives in their nest, eating their young.
    fr: Sa chenille commence sa vie sur le serpolet, puis trompe des fourmis rouges qui l'emportent chez elles. Elle imite leur odeur et même leurs sons. Pendant dix mois, elle vit dans leur nid en mangeant leurs larves.
    es: Su oruga empieza la vida en el tomillo y luego engaña a unas hormigas rojas para que se la lleven a casa. Huele y hasta suena como ellas. Durante diez meses vive en su nido comiéndose a sus crías.
    de: Seine Raupe lebt zuerst auf Thymian und bringt dann rote Ameisen dazu, sie heimzutragen. Sie riecht und klingt sogar wie eine von ihnen. Zehn Monate lang wohnt sie im Nest und frisst die Ameisenbrut.
  look: large blue with black teardrop spots on the forewing and broad dark borders

Phengaris nausithous:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: butterfly with cinnamon-brown undersides bearing a single curved row of black dots

Phengaris teleius:
  regions: [europe, northern-asia]
  look: silvery-blue dark-bordered butterfly with two rows of dark spots on pale grey-brown undersides

Philotes:
  habitats: [scrub]

Philotes sonorensis:
  regions: [western-north-america, central-america]
  look: small shining sky-blue butterfly with red-orange patches, black spots and chequered fringes

Pithecops:
  habitats: [tropical-forests]

Pithecops corvus:
  name:
    en: Forest Quaker
  regions: [northern-asia, southern-asia]
  look: tiny round-winged butterfly with white undersides, a large black spot and thin orange lines

Plebejus:
  size: [22, 33]
  colours: [blue, brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Plebejus anna:
  name:
    en: Anna's Blue
  regions: [western-north-america]
  look: small blue butterfly with whitish undersides, tiny black dots and faint orange crescents

Plebejus argus:
  name:
    es: Niña hocecillas
  colours: [blue, brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, dry-grassland]
  danger: harmless
  behaviour:
    en: Tiny metallic studs glint under the wings of this blue of heaths and dry grassland. It lays its eggs near the nests of black ants, which shelter the caterpillars. The ants even stand guard while the new butterfly dries its wings.
    fr: De petits clous métalliques brillent sous les ailes de cet azuré des landes et des prés secs. Il pond près des nids de fourmis noires, qui abritent ses chenilles. Elles montent même la garde pendant que le jeune papillon sèche ses ailes.
    es: Unos puntitos metálicos relucen bajo las alas de esta mariposa de brezales y prados secos. Pone sus huevos junto a nidos de hormigas negras, que alojan a las orugas. Incluso montan guardia mientras la nueva mariposa seca sus alas.
    de: Winzige Metallpunkte blinken unter den Flügeln dieses Bläulings der Heiden und Trockenrasen. Er legt seine Eier nahe bei schwarzen Ameisen ab, die die Raupen aufnehmen. Sie halten sogar Wache, während der frische Falter seine Flügel trocknet.
  mark:
    en: 'Underside: shiny blue studs in the back wing''s edge spots'
    fr: 'Dessous : clous bleus brillants dans les taches du bord arrière'
    es: 'Por debajo: brillos azules en los puntos del borde trasero'
    de: 'Unterseite: glänzend blaue Kerne in den hinteren Randflecken'
  look: small blue with wide dark borders and shiny blue studs in the orange underside band
  forms:
    male: small deep blue butterfly with wide black borders and white fringes
    female: small brown butterfly with faint orange crescents along its open wings
    underside: small silver-grey butterfly with black spots and an orange band with shiny blue studs

Plebejus argyrognomon:
  regions: [europe, northern-asia]
  look: blue butterfly with pale spotted undersides, an orange band and silvery-blue studs

Plebejus fridayi:
  regions: [western-north-america]

Plebejus idas:
  name:
    es: Niña esmaltada
  colours: [blue, brown, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, mountains]
  danger: harmless
  behaviour:
    en: It lives on heaths and mountainsides right around the north of the world. Ants look after its caterpillars, which often turn into chrysalises inside the ants' nest.
    fr: Il vit dans les landes et les montagnes tout autour du nord du globe. Des fourmis soignent ses chenilles, qui se changent souvent en chrysalides dans la fourmilière.
    es: Vive en brezales y montañas por todo el norte del mundo. Las hormigas cuidan a sus orugas, que a menudo se vuelven crisálidas dentro del hormiguero.
    de: Er lebt in Heiden und Bergen rund um den Norden der Erde. Ameisen umsorgen seine Raupen, die sich oft im Ameisennest verpuppen.
  mark:
    en: 'Male: narrow dark borders, with shiny edge spots underneath'
    fr: 'Mâle : bords sombres étroits, taches brillantes au bord dessous'
    es: 'Macho: bordes oscuros estrechos; debajo, puntos brillantes al borde'
    de: 'Männchen: schmale dunkle Ränder, unten glänzende Randflecken'
  look: small blue with narrow dark borders and orange crescents with metallic spots underneath

Plebejus melissa:
  name:
    fr: Bleu mélissa
  colours: [blue, orange, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: An orange band runs under both pairs of its wings. Its caterpillars once ate only wild lupins and their relatives, but have taken to farmers' alfalfa too.
    fr: Une bande orange court sous ses quatre ailes. Ses chenilles ne mangeaient que des lupins sauvages et leurs cousins, puis elles ont adopté la luzerne des champs.
    es: Una banda naranja recorre el envés de sus cuatro alas. Sus orugas solo comían lupinos silvestres y plantas afines, pero se han aficionado a la alfalfa.
    de: Ein oranges Band läuft unter beiden Flügelpaaren entlang. Seine Raupen fraßen einst nur wilde Lupinen und deren Verwandte, heute auch die Luzerne der Bauern.
  mark:
    en: 'Underside: an orange band along both front and back wings'
    fr: 'Dessous : bande orange le long des ailes avant et arrière'
    es: 'Por debajo: banda naranja en las alas delanteras y traseras'
    de: 'Unterseite: orange Binde entlang der Vorder- und Hinterflügel'
  look: blue or brown butterfly with a continuous orange band and metallic spots under both wings
  forms:
    male: small violet-blue butterfly with thin black edges and white fringes on open wings
    female: small brown butterfly with a wavy orange band edging all four wings
    underside: small pale grey butterfly with black dots and an orange band with metallic spots

Plebejus samuelis:
  size: [22, 30]
  colours: [blue, orange, grey]
  regions: [eastern-north-america]
  habitats: [sandy-ground, oak-woods]
  danger: harmless
  behaviour:
    en: This endangered blue needs wild lupin growing on sand, the only food of its caterpillars. It was named by the novelist Vladimir Nabokov, who also studied butterflies.
    fr: Cet azuré menacé a besoin du lupin sauvage des sols sableux, seul aliment de ses chenilles. Il a été nommé par le romancier Vladimir Nabokov, qui étudiait aussi les papillons.
    es: Esta azul amenazada necesita el lupino silvestre de los arenales, único alimento de sus orugas. Le puso nombre el novelista Vladimir Nabokov, que también estudiaba mariposas.
    de: Dieser bedrohte Bläuling braucht wilde Lupinen auf Sand, das einzige Futter seiner Raupen. Benannt hat ihn der Schriftsteller Vladimir Nabokov, der auch Falter erforschte.
  mark:
    en: 'Underside: orange half-moons beside shiny spots on silver-grey'
    fr: 'Dessous : demi-lunes orange et points brillants sur gris argent'
    es: 'Por debajo: medias lunas naranjas y puntos brillantes sobre gris plata'
    de: 'Unterseite: orange Halbmonde und Glanzpunkte auf Silbergrau'
  look: small violet blue with orange crescents and metallic spots on a silver-grey underside

Polyommatus:
  size: [24, 38]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]

Polyommatus amandus:
  name:
    es: Niña estriada
  colours: [blue, grey, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Big for a blue, the male sails over tall meadows in early summer. Look for it where purple tufted vetch climbs through the grass.
    fr: Grand pour un azuré, le mâle plane sur les hautes prairies au début de l'été. Cherche-le là où la vesce violette grimpe dans l'herbe.
    es: Grande para ser una azul, el macho planea sobre los prados altos a principios de verano. Búscala donde la veza morada trepa entre la hierba.
    de: Für einen Bläuling groß, segelt das Männchen im Frühsommer über hohe Wiesen. Such ihn dort, wo die violette Vogel-Wicke durchs Gras klettert.
  mark:
    en: 'Male: sky blue, fading into smoky dark borders'
    fr: 'Mâle : bleu ciel fondu dans des bords enfumés'
    es: 'Macho: azul cielo que se funde en bordes ahumados'
    de: 'Männchen: himmelblau mit rauchig verlaufenden Rändern'
  look: large sky-blue butterfly with smoky borders and few orange spots on a grey underside

Polyommatus bellargus:
  name:
    fr: Azuré bleu céleste
    es: Niña celeste
    de: Himmelblauer Bläuling
  colours: [blue, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland]
  danger: harmless
  behaviour:
    en: Few butterflies are as dazzling a blue as this male. It lives on warm, short turf where horseshoe vetch grows for its caterpillars. Ants guard them day and night, and may even bury the chrysalis to keep it safe.
    fr: Peu de papillons sont d'un bleu aussi éclatant que ce mâle. Il vit sur les pelouses rases et chaudes où pousse l'hippocrépide, la plante de ses chenilles. Les fourmis les gardent jour et nuit, et enterrent parfois la chrysalide pour la protéger.
    es: Pocas mariposas tienen un azul tan deslumbrante como este macho. Vive en pastos cortos y cálidos donde crece la hierba de herradura que comen sus orugas. Las hormigas las cuidan día y noche, y a veces entierran la crisálida para protegerla.
    de: Kaum ein Falter ist so strahlend blau wie dieses Männchen. Es lebt auf warmem, kurzem Rasen, wo Hufeisenklee für die Raupen wächst. Ameisen bewachen sie Tag und Nacht und vergraben manchmal sogar die Puppe zu ihrem Schutz.
  mark:
    en: 'Male: brilliant sky blue, white edges crossed by black lines'
    fr: 'Mâle : bleu ciel éclatant, frange blanche barrée de noir'
    es: 'Macho: azul cielo intenso, flecos blancos cruzados de negro'
    de: 'Männchen: leuchtend himmelblau, weißer Saum schwarz gestrichelt'
  look: brilliant sky-blue or brown butterfly with white fringes crossed by black lines
  forms:
    male: small electric sky-blue butterfly with white fringes crossed by black lines
    female: small chocolate butterfly with orange crescents, blue dusting and chequered fringes
    underside: small grey-brown butterfly with ringed black spots, orange crescents and chequered fringes

Polyommatus celina:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: small blue butterfly with thin black margins and spotted undersides with orange crescents

Polyommatus coridon:
  name:
    fr: Argus bleu-nacré
    es: Niña coridón
    de: Silbergrüner Bläuling
  colours: [blue, grey, brown]
  regions: [europe]
  habitats: [dry-grassland]
  danger: harmless
  behaviour:
    en: In high summer, chalky hillsides can shimmer with hundreds of these milky-blue butterflies. The males drink from flowers, damp earth and even dung. The caterpillars come out at dusk to eat horseshoe vetch, with an escort of ants.
    fr: En plein été, les coteaux calcaires scintillent parfois de centaines de ces papillons bleu laiteux. Les mâles boivent sur les fleurs, la terre humide et même les crottes. Les chenilles sortent le soir manger l'hippocrépide, escortées de fourmis.
    es: En pleno verano, las laderas calizas pueden brillar con cientos de estas mariposas de un azul lechoso. Los machos beben en flores, tierra húmeda y hasta estiércol. Las orugas salen al anochecer a comer hierba de herradura, escoltadas por hormigas.
    de: Im Hochsommer flimmern Kalkhänge manchmal von Hunderten dieser milchig blauen Falter. Die Männchen saugen an Blüten, feuchter Erde und sogar an Kot. Die Raupen fressen in der Dämmerung Hufeisenklee, begleitet von Ameisen.
  mark:
    en: 'Male: milky silver-blue with dark borders and chequered edges'
    fr: 'Mâle : bleu argenté laiteux, bords sombres, frange en damier'
    es: 'Macho: azul plateado lechoso, bordes oscuros, flecos a cuadros'
    de: 'Männchen: milchig silberblau, dunkle Ränder, Schecksaum'
  look: milky silver-blue or brown butterfly with dark borders and chequered fringes
  forms:
    male: milky silver-blue butterfly with dusky borders and chequered fringes on open wings
    female: small brown butterfly with chequered fringes and faint orange-edged hindwing spots
    underside: small pale fawn butterfly with white-ringed black spots, orange crescents and chequered edges

Polyommatus damon:
  name:
    fr: Sablé du Sainfoin
    de: Weißdolch-Bläuling
  regions: [europe, north-africa-middle-east, northern-asia]
  look: silvery turquoise butterfly with a long white stripe across its tan hindwing underside

Polyommatus daphnis:
  regions: [europe, north-africa-middle-east]
  look: shining sky-blue butterfly with scalloped hindwings and pale spotted undersides

Polyommatus dorylas:
  regions: [europe, north-africa-middle-east]
  look: bright turquoise butterfly with white-margined spotted undersides and heart-shaped orange marks

Polyommatus eros:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small shining pale blue butterfly with dark borders and orange-edged spotted grey undersides

Polyommatus escheri:
  name:
    fr: Azuré de l'Adragant
  regions: [europe, north-africa-middle-east]
  look: bright blue butterfly with bold black spots and orange crescents on greyish undersides

Polyommatus hispana:
  regions: [europe]
  look: pale silvery grey-blue butterfly with dusky borders and chequered fringes

Polyommatus icarus:
  name:
    es: Ícaro
  colours: [blue, brown, orange]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland, gardens]
  danger: harmless
  behaviour:
    en: The males flash sky blue over summer meadows, while the females are often brown. Their caterpillars eat clover and bird's-foot trefoil. In the evening, look for little groups asleep on grass stems, all with their heads pointing down.
    fr: Les mâles brillent d'un bleu de ciel sur les prés d'été, tandis que les femelles sont souvent brunes. Leurs chenilles mangent du trèfle et du lotier. Le soir, cherche de petits groupes endormis sur les herbes, tous la tête en bas.
    es: Los machos destellan azul cielo en los prados de verano, mientras que las hembras suelen ser marrones. Sus orugas comen trébol y cuernecillo. Al atardecer, busca grupitos dormidos en los tallos de hierba, todos cabeza abajo.
    de: Die Männchen blitzen himmelblau über Sommerwiesen, die Weibchen sind oft braun. Ihre Raupen fressen Klee und Hornklee. Such am Abend kleine Gruppen, die an Grashalmen schlafen, alle mit dem Kopf nach unten.
  mark:
    en: 'Underside: front wing has an extra spot near the body'
    fr: 'Dessous : un point de plus sur l''aile avant, près du corps'
    es: 'Por debajo: un punto más en el ala delantera, junto al cuerpo'
    de: 'Unterseite: Vorderflügel mit zusätzlichem Punkt nah am Körper'
  look: violet-blue or brown butterfly with plain white fringes, ringed black spots and orange crescents underneath
  forms:
    male: small violet-blue butterfly with thin black edges and plain white fringes
    female: small brown butterfly dusted with blue, with orange crescents around its open wings
    underside: small grey-fawn butterfly with white-ringed black spots, orange crescents and bluish wing bases

Polyommatus ripartii:
  name:
    fr: Sablé provençal
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plain brown butterfly with a white stripe across its dotted beige underside

Polyommatus thersites:
  name:
    fr: Azuré de l'Esparcette
    de: Esparsetten-Bläuling
  regions: [europe, north-africa-middle-east, northern-asia]
  look: violet-blue butterfly with black-spotted grey-brown undersides and orange marginal crescents

Poritia:
  habitats: [tropical-forests]

Poritia hewitsoni:
  name:
    en: Common Gem
  regions: [southern-asia]
  look: small black and iridescent blue butterfly with densely rippled grey and brown undersides

Prosotas dubiosa:
  colours: [brown, grey, purple]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: Unlike its closest look-alikes, this tiny blue has no tails. It whirls around flowering acacias and other trees, whose buds feed its caterpillars.
    fr: Contrairement à ses sosies, ce minuscule azuré n'a pas de queues. Il tourbillonne autour des acacias et d'autres arbres en fleurs, dont ses chenilles mangent les boutons.
    es: A diferencia de sus dobles, esta diminuta azul no tiene colitas. Gira en torno a acacias y otros árboles en flor, cuyos capullos comen sus orugas.
    de: Anders als seine Doppelgänger hat dieser winzige Bläuling keine Schwänzchen. Er wirbelt um blühende Akazien und andere Bäume, deren Knospen seine Raupen fressen.
  mark:
    en: 'Underside: pale-edged bands and a black eyespot, but no tail'
    fr: 'Dessous : bandes lisérées de clair et œil noir, sans queue'
    es: 'Por debajo: bandas de borde claro y un ojo negro, sin cola'
    de: 'Unterseite: hell gesäumte Binden, schwarzes Auge, kein Schwänzchen'
  look: tiny tailless blue with pale-edged bands on a grey-brown underside and one black eyespot

Prosotas nora:
  colours: [brown, grey, purple]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: Crowds of the tiny males gather on wet sand to drink, each with two thread-like tails. The caterpillars hide among the fluffy flowers of acacias and mimosas.
    fr: Les minuscules mâles, aux deux queues fines comme un fil, boivent en foule sur le sable mouillé. Les chenilles se cachent dans les pompons des acacias et des mimosas.
    es: Los diminutos machos, con dos colitas como hilos, beben en grupo en la arena mojada. Las orugas se esconden en las flores esponjosas de acacias y mimosas.
    de: Scharen der winzigen Männchen mit ihren zwei Fadenschwänzchen trinken auf nassem Sand. Die Raupen verstecken sich in den flauschigen Blüten von Akazien und Mimosen.
  mark:
    en: 'Underside: dark-edged bands on yellowish brown, with a thin tail'
    fr: 'Dessous : bandes lisérées de sombre sur brun-jaune, fine queue'
    es: 'Por debajo: bandas de borde oscuro sobre ocre, con cola fina'
    de: 'Unterseite: dunkel gesäumte Binden auf Gelbbraun, mit Schwänzchen'
  look: tiny tailed blue with dark-edged bands on a yellowish-brown underside and an orange-rimmed eyespot

Pseudolycaena:
  size: [42, 60]
  colours: [blue, grey]
  regions: [central-america, south-america]

Pseudolycaena damo:
  regions: [central-america]

Pseudolycaena marsyas:
  regions: [south-america]
  look: large blue hairstreak butterfly with hooked forewings and black-spotted pale lilac-grey undersides

Pseudophilotes:
  size: [18, 25]
  colours: [blue, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]

Pseudophilotes baton:
  regions: [europe]
  look: tiny powder-blue butterfly with chequered fringes, bold black spots and orange hindwing dots

Pseudophilotes panoptes:
  regions: [europe]
  look: tiny dusky blue butterfly with chequered fringes and black-spotted undersides lacking orange

Pseudophilotes vicrama:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny pale blue butterfly with chequered fringes and grey undersides spotted black and orange

Pseudozizeeria maha:
  colours: [grey, blue]
  regions: [north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: Even the busiest Asian cities have room for this little blue. It flutters just above pavements, lawns and flowerpots. All that its caterpillars need is yellow wood sorrel, a weed that sprouts from cracks.
    fr: Même les villes d'Asie les plus animées ont une place pour ce petit azuré. Il volette au ras des trottoirs, des pelouses et des pots de fleurs. Ses chenilles n'ont besoin que d'oxalis jaune, une herbe qui pousse dans les fissures.
    es: Hasta las ciudades más bulliciosas de Asia tienen sitio para esta mariposita. Revolotea a ras de aceras, céspedes y macetas. Sus orugas solo necesitan acederilla amarilla, una hierba que brota en las grietas.
    de: Selbst die vollsten Städte Asiens haben Platz für diesen kleinen Bläuling. Er flattert dicht über Gehwege, Rasen und Blumentöpfe. Seine Raupen brauchen nur gelben Sauerklee, der aus jeder Ritze sprießt.
  mark:
    en: 'Underside: pale grey, spots darker on front wing than back'
    fr: 'Dessous : gris pâle, points plus sombres à l''avant qu''à l''arrière'
    es: 'Por debajo: gris claro, puntos más oscuros delante que detrás'
    de: 'Unterseite: hellgrau, Punkte vorn dunkler als hinten'
  look: small pale blue with a greyish underside dotted with pale-ringed dark spots and no tails
  forms:
    underside: small pale grey-buff butterfly with arcs of pale-ringed dark spots on closed wings
    male: small pale silvery-blue butterfly with dark borders on its open wings
    female: small blackish-brown butterfly with faint blue dusting on its open wings

Psychonotis caelius:
  name:
    en: Small Green-banded Blue
  regions: [australia]
  look: small butterfly with a broad white band, black borders and metallic green markings underneath

Rapala:
  size: [28, 40]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]

Rapala dieneces:
  name:
    en: Scarlet Flash
  regions: [southern-asia]

Rapala iarbus:
  name:
    en: Common Red Flash
  regions: [southern-asia]
  look: red butterfly with dark borders, thin tails and finely lined pale grey undersides

Rapala manea:
  name:
    en: Slate Flash
  regions: [southern-asia]

Rapala nissa:
  name:
    en: Common Flash
  regions: [southern-asia]

Rapala pheretima:
  name:
    en: Copper Flash
  regions: [southern-asia]

Rapala varuna:
  name:
    en: Indigo Flash
  regions: [southern-asia, australia]
  look: tailed butterfly with broad white-edged bands on glossy purplish-brown undersides

Rathinda amor:
  name:
    en: Monkey Puzzle
  regions: [southern-asia]
  rarity: 2
  look: small three-tailed butterfly with white and ochre undersides scribbled with dark marks

Rekoa:
  size: [24, 38]
  regions: [central-america, south-america]

Rekoa marius:
  name:
    en: Marius Hairstreak
  regions: [central-america, south-america]

Rekoa meton:
  regions: [central-america, south-america]
  look: hairstreak butterfly with many brown and orange tiger stripes on pale undersides

Rekoa palegon:
  name:
    en: Gold-bordered Hairstreak
  regions: [central-america, south-america]
  mark:
    en: 'Underside: grey and golden brown with many thin dark lines'
    fr: 'Dessous : gris et brun doré à nombreuses fines lignes sombres'
    es: 'Por debajo: gris y pardo dorada con muchas líneas oscuras finas'
    de: 'Unterseite: grau und goldbraun mit vielen feinen dunklen Linien'
  look: grey hairstreak butterfly with thin dark lines and golden-brown bands underneath

Remelana:
  habitats: [tropical-forests]

Remelana jangala:
  name:
    en: Chocolate Royal
  regions: [southern-asia]
  look: twin-tailed butterfly with ochre-brown undersides and black corner spots capped metallic green

Satyrium:
  size: [24, 36]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, scrub]

Satyrium acaciae:
  name:
    fr: Thécla de l'Amarel
    de: Kleiner Schlehen-Zipfelfalter
  regions: [europe, north-africa-middle-east]
  look: small grey-brown hairstreak butterfly with a thin white line and orange hindwing crescents

Satyrium acadica:
  name:
    fr: Porte-queue d'Acadie
  colours: [grey, orange, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, streams]
  danger: harmless
  behaviour:
    en: This silver-grey hairstreak keeps to wet meadows and streamsides with willows, its caterpillars' food. In midsummer it often sips from milkweed.
    fr: Ce porte-queue gris argent reste dans les prés humides et près des ruisseaux à saules, que mangent ses chenilles. En plein été, il butine souvent l'asclépiade.
    es: Esta mariposa gris plata vive en prados húmedos y riberas con sauces, alimento de sus orugas. En pleno verano suele libar en los algodoncillos.
    de: Dieser silbergraue Zipfelfalter hält sich an nasse Wiesen und Ufer mit Weiden, dem Futter seiner Raupen. Im Hochsommer saugt er oft an Seidenpflanzen.
  mark:
    en: 'Underside: silver-grey, black dots, orange-capped blue spot'
    fr: 'Dessous : gris argent à points noirs, tache bleue coiffée d''orange'
    es: 'Por debajo: gris plata con puntos negros, mancha azul con naranja'
    de: 'Unterseite: silbergrau, schwarze Punkte, blauer Fleck mit oranger Kappe'
  look: silver-grey hairstreak with round black dots and an orange-capped blue tail spot

Satyrium auretorum:
  regions: [western-north-america]
  look: brown hairstreak butterfly with short tails, faint dark dashes and a small orange spot

Satyrium behrii:
  colours: [grey, brown, orange]
  regions: [western-north-america]
  habitats: [scrub, mountains]
  danger: harmless
  behaviour:
    en: It is a hairstreak without tails, and orange on top. It lives on dry western slopes among bitterbrush, on whose twigs its eggs spend the winter.
    fr: C'est un porte-queue sans queue, orange sur le dessus. Il vit sur les pentes sèches de l'Ouest américain, parmi les purshies où ses œufs passent l'hiver.
    es: No tiene las colitas de sus parientes y es naranja por arriba. Vive en laderas secas del oeste norteamericano, entre arbustos de purshia donde invernan sus huevos.
    de: Er ist ein Zipfelfalter ohne Zipfel und oben orange. Er lebt an trockenen Hängen des amerikanischen Westens zwischen Antilopensträuchern, an denen seine Eier überwintern.
  mark:
    en: No tails; orange on top, white-edged black marks underneath
    fr: Sans queues ; dessus orange, marques noir et blanc dessous
    es: Sin colas; naranja encima, marcas negras y blancas debajo
    de: Ohne Schwänzchen; oben orange, unten schwarz-weiße Zeichen
  look: tailless grey-brown hairstreak with white-edged black marks and tawny orange upperwings

Satyrium calanus:
  name:
    fr: Porte-queue du chêne
  colours: [brown, grey, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: For a few weeks in early summer, the males spiral round each other in sunny gaps in the woods. They come down to drink from milkweed and dogbane. The eggs wait on oak and hickory twigs for about nine months before hatching.
    fr: Pendant quelques semaines, au début de l'été, les mâles se poursuivent en spirale dans les trouées des bois. Ils descendent butiner l'asclépiade et l'apocyn. Les œufs attendent environ neuf mois sur les rameaux de chêne ou de caryer avant d'éclore.
    es: Durante unas semanas, al empezar el verano, los machos se persiguen en espiral por los claros del bosque. Bajan a beber en algodoncillos y otras flores. Los huevos esperan unos nueve meses en ramitas de roble o nogal antes de abrirse.
    de: Im Frühsommer umkreisen sich die Männchen ein paar Wochen lang in sonnigen Waldlücken. Zum Trinken kommen sie zu Seidenpflanzen und anderen Blüten herab. Die Eier warten etwa neun Monate an Eichen- und Hickoryzweigen, bis die Raupen schlüpfen.
  mark:
    en: 'Underside: white-edged dark dashes, blue spot with no orange cap'
    fr: 'Dessous : tirets sombres lisérés de blanc, tache bleue sans orange'
    es: 'Por debajo: rayitas oscuras de borde blanco, mancha azul sin naranja'
    de: 'Unterseite: weiß gesäumte Striche, blauer Fleck ohne orange Kappe'
  look: grey-brown hairstreak with white-edged dark dashes and orange and blue spots by the tails

Satyrium californica:
  colours: [grey, brown, orange]
  regions: [western-north-america]
  habitats: [scrub, oak-woods]
  danger: harmless
  behaviour:
    en: In early summer it crowds onto buckeye and wild buckwheat flowers in the western foothills. Its caterpillars eat oak, California lilac and several other shrubs.
    fr: Au début de l'été, il se presse sur les fleurs de pavier et de sarrasin sauvage des collines de l'Ouest américain. Ses chenilles mangent chênes, céanothes et d'autres arbustes.
    es: A principios de verano se agolpa en las flores de castaño de California y de alforfón silvestre. Sus orugas comen roble, ceanoto y otros arbustos.
    de: Im Frühsommer drängt er sich in Amerikas westlichem Hügelland auf Rosskastanien- und Wollknöterichblüten. Seine Raupen fressen Eiche, Säckelblume und andere Sträucher.
  mark:
    en: 'Underside: grey-brown with black dots and orange edge half-moons'
    fr: 'Dessous : gris-brun à points noirs et demi-lunes orange au bord'
    es: 'Por debajo: pardo grisácea con puntos negros y lunas naranjas al borde'
    de: 'Unterseite: graubraun, schwarze Punkte, orange Randmonde'
  look: grey-brown hairstreak with a row of black dots and orange marginal crescents

Satyrium caryaevorus:
  regions: [eastern-north-america]
  look: grey-brown hairstreak butterfly with offset white-edged bands and a long blue patch

Satyrium edwardsii:
  name:
    fr: Porte-queue d'Edwards
  colours: [brown, grey, orange]
  regions: [eastern-north-america]
  habitats: [oak-woods, scrub]
  danger: harmless
  behaviour:
    en: By day its older caterpillars hide at the foot of a small oak, in a shelter built by ants. At night they climb up to feed, with the ants as an escort.
    fr: Le jour, ses grandes chenilles se cachent au pied d'un petit chêne, dans un abri bâti par des fourmis. La nuit, elles montent manger sous leur escorte.
    es: De día, sus orugas mayores se esconden al pie de un roble bajo, en un refugio hecho por hormigas. De noche suben a comer escoltadas por ellas.
    de: Tagsüber verstecken sich seine älteren Raupen am Fuß einer kleinen Eiche in einem Bau der Ameisen. Nachts klettern sie mit ihnen als Geleit zum Fressen hinauf.
  mark:
    en: 'Underside: a band of separate white-ringed dark ovals'
    fr: 'Dessous : bande d''ovales sombres séparés, cerclés de blanc'
    es: 'Por debajo: banda de óvalos oscuros separados, con aro blanco'
    de: 'Unterseite: Binde einzelner, weiß umringter dunkler Ovale'
  look: pale brown hairstreak with a band of separate white-ringed dark oval spots

Satyrium esculi:
  name:
    fr: Thécla du Kermès
  regions: [europe, north-africa-middle-east]
  look: brown hairstreak butterfly with a faint white line and small red hindwing spots

Satyrium favonius:
  colours: [brown, grey, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: It spends most of its short spring season up in oak trees, so it is easily missed. A white W is drawn beside the tails on its hindwing.
    fr: Il passe presque toute sa courte saison de printemps en haut des chênes, si bien qu'on le rate souvent. Un W blanc est dessiné près de ses queues.
    es: Pasa casi toda su corta temporada de primavera en lo alto de los robles, y es fácil no verla. Lleva una W blanca junto a las colitas.
    de: Seine kurze Flugzeit im Frühling verbringt er meist oben in Eichen, darum übersieht man ihn leicht. Neben den Schwänzchen steht ein weißes W.
  mark:
    en: 'Underside: a white W beside orange, on grey-brown'
    fr: 'Dessous : un W blanc près d''une tache orange, sur gris-brun'
    es: 'Por debajo: una W blanca junto a naranja, sobre pardo grisáceo'
    de: 'Unterseite: ein weißes W neben Orange, auf Graubraun'
  look: grey-brown hairstreak with a white W-shaped line and orange patch by the tails

Satyrium ilicis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown hairstreak butterfly with a broken white line and black-edged orange crescents

Satyrium liparops:
  name:
    fr: Porte-queue rayé
  colours: [brown, orange, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Widely spaced white lines make its underside look striped. It is usually met one at a time, near thickets of wild cherry, hawthorn or blueberry.
    fr: Des lignes blanches bien écartées rayent le dessous de ses ailes. On le rencontre en général seul, près des fourrés de cerisiers, d'aubépines ou de bleuets.
    es: Unas líneas blancas muy separadas rayan su envés. Suele verse de una en una, cerca de matorrales de cerezo silvestre, espino o arándano.
    de: Weit auseinanderstehende weiße Linien lassen seine Unterseite gestreift wirken. Meist trifft man ihn einzeln an Gebüschen aus Wildkirsche, Weißdorn oder Heidelbeere.
  mark:
    en: 'Underside: widely spaced white stripes, orange-capped blue spot'
    fr: 'Dessous : rayures blanches espacées, tache bleue coiffée d''orange'
    es: 'Por debajo: rayas blancas separadas, mancha azul con naranja'
    de: 'Unterseite: weit getrennte weiße Streifen, blauer Fleck mit oranger Kappe'
  look: brown hairstreak with widely spaced white stripes and an orange-capped blue spot

Satyrium pruni:
  regions: [europe, northern-asia]
  look: golden-brown hairstreak butterfly with a broad orange band lined with black spots

Satyrium saepium:
  colours: [brown]
  regions: [western-north-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: Plain brown when perched, it gleams like a new copper coin in flight. Its caterpillars eat California lilac on brushy hillsides.
    fr: Brun terne quand il est posé, il brille en vol comme une pièce de cuivre neuve. Ses chenilles mangent les céanothes des collines broussailleuses.
    es: Posada es parda y lisa, pero al volar brilla como una moneda de cobre nueva. Sus orugas comen ceanotos en laderas de matorral.
    de: Im Sitzen schlicht braun, glänzt er im Flug wie eine neue Kupfermünze. Seine Raupen fressen Säckelblumen an buschigen Hängen.
  mark:
    en: 'Underside: plain brown, one thin jagged line, hardly any orange'
    fr: 'Dessous : brun uni, fine ligne brisée, presque sans orange'
    es: 'Por debajo: pardo liso, fina línea quebrada, casi sin naranja'
    de: 'Unterseite: schlicht braun, feine Zackenlinie, kaum Orange'
  look: plain brown hairstreak with a thin jagged line, a faint blue spot and coppery upperwings

Satyrium semiluna:
  regions: [western-north-america]
  look: sooty grey-brown tailless butterfly with faint pale-ringed spots underneath

Satyrium spini:
  name:
    es: Mancha azul
  colours: [brown, blue, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: A big blue spot beside its tail tells it from Europe's other brown hairstreaks. It lays its eggs on low buckthorn bushes on hot, stony slopes.
    fr: Une grosse tache bleue près de la queue le distingue des autres théclas bruns d'Europe. Il pond sur les petits nerpruns des pentes chaudes et pierreuses.
    es: Una gran mancha azul junto a la colita la distingue de sus parientes pardas de Europa. Pone los huevos en aladiernos y espinos bajos de laderas cálidas y pedregosas.
    de: Ein großer blauer Fleck am Schwänzchen unterscheidet ihn von Europas anderen braunen Zipfelfaltern. Er legt seine Eier an niedrigen Kreuzdorn auf heißen, steinigen Hängen.
  mark:
    en: 'Underside: a white line, and a big blue corner spot'
    fr: 'Dessous : ligne blanche et grosse tache bleue dans le coin'
    es: 'Por debajo: línea blanca y gran mancha azul en la esquina'
    de: 'Unterseite: weiße Linie und großer blauer Eckfleck'
  look: grey-brown hairstreak with a bold white line and a big blue spot by the tail

Satyrium sylvinus:
  colours: [grey, white, orange]
  regions: [western-north-america]
  habitats: [streams, meadows]
  danger: harmless
  behaviour:
    en: In the dry American West, this pale hairstreak follows the willows that line streams. It leaves them mostly to drink from milkweed flowers.
    fr: Dans l'Ouest américain aride, ce porte-queue pâle suit les saules qui bordent les ruisseaux. Il les quitte surtout pour butiner les asclépiades.
    es: En el seco oeste norteamericano, esta mariposa pálida sigue los sauces que bordean los arroyos. Los deja sobre todo para libar en los algodoncillos.
    de: Im trockenen Westen Amerikas folgt dieser blasse Zipfelfalter den Weiden an den Bächen. Er verlässt sie vor allem, um an Seidenpflanzen zu saugen.
  mark:
    en: 'Underside: whitish grey with small black dots, very little orange'
    fr: 'Dessous : gris blanchâtre à petits points noirs, très peu d''orange'
    es: 'Por debajo: gris blanquecina con puntitos negros, muy poco naranja'
    de: 'Unterseite: weißgrau mit schwarzen Pünktchen, sehr wenig Orange'
  look: pale grey hairstreak with small black dots and a little orange beside a blue spot

Satyrium titus:
  name:
    fr: Porte-queue abrogé
  colours: [brown, orange, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [scrub, meadows]
  danger: harmless
  behaviour:
    en: It has no tails, but wears a row of coral-red beads along its hindwing. Orange butterfly weed is its favourite flower, and wild cherry feeds its caterpillars.
    fr: Il n'a pas de queues, mais un rang de perles rouge corail borde son aile arrière. Il adore l'asclépiade orange, et ses chenilles mangent le cerisier sauvage.
    es: No tiene colitas, pero luce un collar rojo coral en el ala trasera. Su flor favorita es el algodoncillo naranja, y sus orugas comen cerezo silvestre.
    de: Er hat keine Schwänzchen, aber eine korallenrote Perlenreihe am Hinterflügel. Seine Lieblingsblume ist die orange Seidenpflanze, und die Raupen fressen Wildkirsche.
  mark:
    en: 'Underside: a row of coral-red spots and no tails'
    fr: 'Dessous : rang de taches rouge corail, sans queues'
    es: 'Por debajo: fila de manchas rojo coral, sin colas'
    de: 'Unterseite: Reihe korallenroter Flecken, ohne Schwänzchen'
  look: tailless grey-brown hairstreak with a row of coral-red spots along the hindwing edge

Satyrium w-album:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown hairstreak butterfly with a white W and an orange hindwing band

Scolitantides:
  size: [24, 32]
  colours: [blue, black, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]

Scolitantides orion:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark blue butterfly with chequered fringes and white undersides with heavy black spots, orange band

Spalgis epius:
  name:
    en: Apefly
  regions: [southern-asia]
  look: small grey butterfly with many fine wavy brown lines underneath and no tails

Strephonota:
  habitats: [tropical-forests]

Strephonota tephraeus:
  regions: [central-america, south-america]
  look: pale grey hairstreak butterfly with a thin white line, red eyespots and blue uppersides

Strymon:
  size: [20, 34]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Strymon albata:
  regions: [central-america, south-america]
  look: whitish hairstreak butterfly with a thin broken line and dark-bordered white uppersides

Strymon alea:
  regions: [eastern-north-america, central-america]
  look: small grey hairstreak butterfly with a reddish-edged line and whitish mottled outer hindwing

Strymon astiocha:
  regions: [central-america, south-america]

Strymon bazochii:
  regions: [eastern-north-america, central-america, south-america, new-zealand-pacific]
  look: small tailless hairstreak butterfly with mottled brown undersides and a dark basal spot

Strymon bebrycia:
  regions: [central-america]
  look: grey hairstreak butterfly with a red and white line and orange eyespots

Strymon bubastus:
  regions: [central-america, south-america]
  look: small tailless grey hairstreak butterfly with white-ringed black spots and an orange eyespot

Strymon cestri:
  regions: [central-america, south-america]
  look: small tailless hairstreak butterfly marbled brown and white with a black hindwing spot

Strymon eurytulus:
  regions: [south-america]
  rarity: 2

Strymon istapa:
  size: [21, 28]
  colours: [grey, brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, fields]
  danger: harmless
  behaviour:
    en: Weedy, sunny corners are home to this small grey butterfly, whose caterpillars eat wild mallows. It often perches head down and rubs its hind wings together. That makes the tails wave, so its back end looks like its front.
    fr: Ce petit papillon gris habite les friches ensoleillées, où ses chenilles mangent des mauves sauvages. Il se pose souvent la tête en bas et frotte ses ailes arrière. Ses queues remuent alors, et on prend l'arrière pour l'avant.
    es: Esta mariposita gris vive en rincones soleados con maleza, donde sus orugas comen malvas silvestres. Suele posarse cabeza abajo y frotar las alas traseras. Así agita las colas, y su parte de atrás parece la de delante.
    de: Sonnige, verwilderte Ecken sind das Zuhause dieses grauen Falters, dessen Raupen wilde Malven fressen. Oft sitzt er kopfunter und reibt die Hinterflügel aneinander. Dann winken die Schwänzchen, und hinten sieht aus wie vorn.
  mark:
    en: 'Underside: two dark dots near the back wing''s base'
    fr: 'Dessous : deux points sombres à la base de l''aile arrière'
    es: 'Por debajo: dos puntos oscuros en la base del ala trasera'
    de: 'Unterseite: zwei dunkle Punkte am Ansatz des Hinterflügels'
  look: pale grey hairstreak with a curved row of dark spots and two dots near the hindwing base

Strymon martialis:
  name:
    en: Martial Scrub-Hairstreak
  regions: [eastern-north-america, central-america]
  look: grey hairstreak butterfly with a bold white line, orange patch and long tails

Strymon melinus:
  name:
    fr: Porte-queue gris
    es: Mariposa sedosa gris
  colours: [grey, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens, meadows]
  danger: harmless
  behaviour:
    en: The tails and orange spots on this butterfly's wings look like a second head. It wiggles them while it feeds, so a hunting spider may pounce on the wrong end. It turns up in almost any sunny place, as its caterpillars eat the flowers of many plants.
    fr: Les queues et les taches orange de ses ailes imitent une deuxième tête. Ce papillon les agite en butinant, et l'araignée qui le guette peut sauter du mauvais côté. Il vit presque partout au soleil, car ses chenilles mangent les fleurs de nombreuses plantes.
    es: Las colitas y manchas naranjas de esta mariposa parecen una segunda cabeza. Las mueve mientras come, y así una araña puede saltar al extremo equivocado. Aparece en casi cualquier sitio soleado, pues sus orugas comen flores de muchas plantas.
    de: Die Schwänzchen und orangen Flecken dieses Falters sehen wie ein zweiter Kopf aus. Beim Trinken wackelt er damit, sodass eine Spinne oft das falsche Ende anspringt. Er lebt fast überall, wo es sonnig ist, denn seine Raupen fressen die Blüten vieler Pflanzen.
  mark:
    en: 'Underside: plain grey, one black-and-white line, orange spots'
    fr: 'Dessous : gris uni, une ligne noir et blanc, taches orange'
    es: 'Por debajo: gris liso, una línea blanca y negra, manchas naranjas'
    de: 'Unterseite: schlicht grau, eine schwarz-weiße Linie, orange Flecken'
  look: grey hairstreak with a black and white line, orange hindwing spots and thin tails
  forms:
    underside: small pale grey tailed butterfly with a black and white line and orange spots
    upperside: small slate-grey butterfly with open wings and an orange spot above each tail

Strymon mulucha:
  regions: [central-america, south-america]
  look: small tailed hairstreak butterfly with whitish undersides mottled and spotted grey-brown

Strymon rufofusca:
  name:
    en: Red-crescent Scrub-Hairstreak
  regions: [central-america, south-america]
  look: small tan-grey hairstreak butterfly with a red-orange line and orange-capped eyespots

Strymon yojoa:
  name:
    en: Yojoa Scrub-Hairstreak
  regions: [central-america, south-america]
  look: grey-brown tailed hairstreak butterfly with a blurry white band across the hindwing

Surendra:
  size: [28, 36]
  colours: [brown]
  regions: [southern-asia]

Surendra quercetorum:
  name:
    en: Common Acacia Blue
  regions: [southern-asia]
  look: small tailed butterfly with dull brown undersides and a thin broken silvery-dark line

Surendra vivarna:
  regions: [southern-asia]
  look: small tailed butterfly with earthy brown undersides, faint zigzag lines and purple uppersides

Tajuria cippus:
  name:
    en: Peacock Royal
  regions: [southern-asia]
  look: twin-tailed blue butterfly with black dashes and two orange eyespots on pale grey undersides

Talicada nyseus:
  colours: [white, black, orange]
  regions: [southern-asia]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Its caterpillar tunnels inside the thick, juicy leaves of kalanchoe plants. So this black, white and orange butterfly often appears around flowerpots.
    fr: Sa chenille creuse des galeries dans les feuilles épaisses et juteuses des kalanchoés. Voilà pourquoi ce papillon noir, blanc et orange visite les pots de fleurs.
    es: Su oruga hace túneles dentro de las hojas gruesas y jugosas del kalanchoe. Por eso esta mariposa negra, blanca y naranja aparece entre las macetas.
    de: Seine Raupe gräbt Gänge in den dicken, saftigen Blättern der Kalanchoe. Darum taucht der schwarz-weiß-orange Falter oft bei Blumentöpfen auf.
  mark:
    en: 'Underside: black-spotted white with a broad orange-red border'
    fr: 'Dessous : blanc taché de noir, à large bordure rouge orangé'
    es: 'Por debajo: blanca con puntos negros y ancho borde rojo anaranjado'
    de: 'Unterseite: weiß, schwarz gefleckt, mit breitem orangerotem Rand'
  look: small black-spotted white butterfly with a broad orange-red hindwing border

Taraka:
  habitats: [woods]

Taraka hamada:
  name:
    en: Forest Pierrot
  regions: [northern-asia, southern-asia]
  look: tiny butterfly with white undersides evenly covered in large black spots

Tarucus:
  size: [18, 28]
  colours: [white, black, blue]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [scrub]

Tarucus balkanica:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: tiny tailed butterfly with black tiger streaks underneath and dark-spotted blue uppersides

Tarucus nara:
  name:
    en: Striped Pierrot
  regions: [southern-asia]
  look: tiny tailed violet-blue butterfly with white undersides striped with dark streaks

Tarucus rosacea:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: tiny tailed lilac-blue butterfly with black dashes forming lines on white undersides

Tarucus thespis:
  regions: [sub-saharan-africa]

Tharsalea:
  size: [20, 42]
  regions: [western-north-america, eastern-north-america]

Tharsalea dione:
  name:
    en: Gray Copper
  regions: [western-north-america, eastern-north-america]
  look: grey butterfly with black-dotted whitish undersides and an orange hindwing band

Tharsalea dorcas:
  name:
    en: Dorcas Copper
  regions: [western-north-america, eastern-north-america]
  look: small purple-sheened brown butterfly with black dots and orange-brown undersides

Tharsalea dospassosi:
  name:
    en: Maritime Copper
  regions: [eastern-north-america]
  look: small purplish-brown butterfly with bold black dots on pale yellow-ochre undersides

Tharsalea editha:
  name:
    en: Edith's Copper
  regions: [western-north-america]
  look: grey-brown butterfly with large white-edged brown blotches on its hindwing undersides

Tharsalea epixanthe:
  name:
    en: Bog Copper
  regions: [eastern-north-america]
  look: tiny purplish-brown butterfly with black-dotted cream undersides and a thin orange zigzag

Tharsalea nivalis:
  name:
    en: Lilac-bordered Copper
  regions: [western-north-america]
  look: coppery butterfly with yellow undersides fading to lilac-pink on the outer hindwing

Tharsalea rubidus:
  regions: [western-north-america]
  look: brilliant red-orange butterfly with nearly plain whitish hindwing undersides

Thecla betulae:
  name:
    es: Topacio
  colours: [orange, brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [hedges, woods]
  danger: harmless
  behaviour:
    en: The adults hide in treetops in late summer and are seldom seen. It is easier to find the eggs in winter, like tiny white sea urchins in the forks of blackthorn twigs.
    fr: 'Les adultes se cachent à la cime des arbres en fin d''été, et on les voit peu. Ses œufs se trouvent mieux : en hiver, de minuscules oursins blancs aux fourches des prunelliers.'
    es: Las adultas se esconden en las copas a finales de verano y se ven poco. Es más fácil hallar sus huevos en invierno, como ericitos blancos en las ramas del endrino.
    de: 'Die Falter leben im Spätsommer versteckt in Baumkronen. Leichter findet man im Winter die Eier: winzige weiße Seeigel in den Astgabeln der Schlehe.'
  mark:
    en: 'Underside: golden orange with two thin white lines'
    fr: 'Dessous : orange doré à deux fines lignes blanches'
    es: 'Por debajo: naranja dorado con dos líneas blancas finas'
    de: 'Unterseite: goldorange mit zwei feinen weißen Linien'
  look: tailed butterfly with a golden-orange underside crossed by two white lines, dark brown above

Theclinesthes:
  size: [17, 27]
  colours: [brown, blue]
  regions: [southern-asia, australia]

Theclinesthes miskini:
  regions: [australia]
  look: small tailed lilac butterfly with pale-edged grey-brown bands and two hindwing eyespots

Theclinesthes onycha:
  regions: [australia]
  look: small tailed lilac butterfly with white-edged brown bands and orange-capped black spots

Theclinesthes serpentata:
  regions: [australia]
  rarity: 2
  look: tiny blue-centred brown butterfly with marbled undersides, chequered fringes and stubby tails

Tmolus echion:
  regions: [central-america, south-america, new-zealand-pacific]
  look: pale grey hairstreak butterfly with rows of orange-red spots underneath

Tomares:
  habitats: [dry-grassland]

Tomares ballus:
  regions: [europe, north-africa-middle-east]
  look: small furry butterfly with green hindwing undersides and black-spotted orange forewings

Tongeia:
  size: [20, 27]
  colours: [brown, grey]
  regions: [europe, northern-asia, southern-asia]

Tongeia filicaudis:
  regions: [northern-asia, southern-asia]

Tongeia fischeri:
  regions: [europe, northern-asia]
  look: tiny blackish butterfly with black-spotted grey undersides, orange crescents and minute tails

Virachola isocrates:
  name:
    en: Common Guava Blue
  regions: [southern-asia]

Zeltus:
  habitats: [tropical-forests]

Zeltus amasa:
  name:
    en: Fluffy Tit
  regions: [southern-asia]

Zesius chrysomallus:
  regions: [southern-asia]
  look: tailed coppery butterfly with rows of reddish spots on pale grey undersides

Ziegleria:
  habitats: [tropical-forests]

Ziegleria hesperitis:
  regions: [central-america, south-america]

Zizeeria karsandra:
  colours: [grey, brown, blue]
  regions: [north-africa-middle-east, northern-asia, southern-asia, australia]
  habitats: [dry-grassland, gardens]
  danger: harmless
  behaviour:
    en: It flutters at ankle height over dry lawns and waste ground, from North Africa to Australia. Its caterpillars eat low weeds such as amaranth and puncture vine.
    fr: Il volette à hauteur de cheville sur les pelouses sèches et les friches, de l'Afrique du Nord à l'Australie. Ses chenilles mangent des herbes basses comme l'amarante et le tribule.
    es: Revolotea a la altura del tobillo por céspedes secos y baldíos, del norte de África a Australia. Sus orugas comen hierbas bajas, como el amaranto y el abrojo.
    de: Er flattert in Knöchelhöhe über trockene Rasen und Brachen, von Nordafrika bis Australien. Seine Raupen fressen niedrige Kräuter wie Amarant und Erd-Burzeldorn.
  mark:
    en: 'Underside: a bold arc of black dots on grey-brown'
    fr: 'Dessous : arc net de points noirs sur gris-brun'
    es: 'Por debajo: arco marcado de puntos negros sobre pardo grisáceo'
    de: 'Unterseite: kräftiger Bogen schwarzer Punkte auf Graubraun'
  look: tiny tailless dull blue with a grey-brown underside and bold arc of black dots

Zizeeria knysna:
  name:
    en: African Grass Blue
    fr: Azuré de la surelle
    es: Violetilla
  colours: [grey, brown, blue]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [gardens, dry-grassland]
  danger: harmless
  behaviour:
    en: One of Africa's commonest lawn butterflies, it also lives in Spain and Portugal. It flies so low that it seems to creep through the grass.
    fr: Très commun sur les pelouses d'Afrique, il vit aussi en Espagne et au Portugal. Il vole si bas qu'il semble se faufiler dans l'herbe.
    es: Es de las mariposas más comunes en los céspedes de África, y vive también en España y Portugal. Vuela tan bajo que parece colarse entre la hierba.
    de: Er ist einer der häufigsten Falter auf Afrikas Rasenflächen und lebt auch in Spanien und Portugal. Er fliegt so tief, dass er durchs Gras zu kriechen scheint.
  mark:
    en: Wide dark borders on top; black dots, no orange underneath
    fr: Larges bords sombres dessus ; points noirs sans orange dessous
    es: Bordes oscuros anchos encima; puntos negros sin naranja debajo
    de: Oben breite dunkle Ränder, unten Punkte ohne Orange
  look: tiny tailless violet blue with broad dark borders and a grey-brown dotted underside

Zizina:
  size: [17, 26]
  colours: [blue, grey]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Zizina labradus:
  size: [20, 25]
  colours: [grey, blue, purple]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, pastures]
  rarity: 2
  danger: harmless
  behaviour:
    en: Almost any Australian lawn or playing field with clover has this little lilac butterfly. Its caterpillars also nibble lucerne and garden beans.
    fr: En Australie, presque chaque pelouse ou terrain de sport où pousse du trèfle a ce petit papillon lilas. Ses chenilles grignotent aussi la luzerne et les haricots.
    es: En Australia, casi todo césped o campo de juego con trébol tiene esta mariposita lila. Sus orugas también mordisquean alfalfa y frijoles.
    de: In Australien hat fast jeder Rasen und Sportplatz mit Klee diesen kleinen lila Falter. Seine Raupen knabbern auch an Luzerne und Gartenbohnen.
  mark:
    en: 'Underside: pale grey-brown with only faint spots, no tails'
    fr: 'Dessous : gris-brun pâle à taches effacées, sans queues'
    es: 'Por debajo: pardo grisácea clara con manchas tenues, sin colas'
    de: 'Unterseite: hell graubraun mit blassen Flecken, ohne Schwänzchen'
  look: small tailless lilac blue with a pale grey-brown, faintly spotted underside

Zizina otis:
  colours: [grey, blue]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: You could walk across a lawn and never notice this tiny blue beside your shoes. It bobs from one little flower to the next, hardly above the grass. Its caterpillars eat small relatives of clover, including the sensitive plant that folds up when touched.
    fr: Tu pourrais traverser une pelouse sans remarquer ce minuscule azuré près de tes chaussures. Il sautille de fleurette en fleurette, juste au-dessus de l'herbe. Ses chenilles mangent de petits cousins du trèfle, dont la sensitive, qui se replie quand on la touche.
    es: Podrías cruzar un césped sin notar a esta mariposita junto a tus zapatos. Va de florecita en florecita, apenas por encima de la hierba. Sus orugas comen pequeños parientes del trébol, como la mimosa que se cierra al tocarla.
    de: Du könntest über einen Rasen gehen, ohne diesen Winzling neben deinen Schuhen zu bemerken. Knapp über dem Gras hüpft er von Blümchen zu Blümchen. Seine Raupen fressen kleine Verwandte des Klees, auch die Mimose, die bei Berührung zuklappt.
  mark:
    en: 'Underside: one dot out of line in back wing''s arc'
    fr: 'Dessous : un point décalé dans l''arc de l''aile arrière'
    es: 'Por debajo: un punto fuera de línea en el arco del ala trasera'
    de: 'Unterseite: ein Punkt im Bogen des Hinterflügels ist versetzt'
  look: tiny lilac blue with a pale grey underside and a broken arc of small dark spots
  forms:
    underside: tiny pale grey-buff butterfly with a broken arc of small dark spots
    male: tiny lilac-blue butterfly with brown borders on its open wings
    female: tiny brown butterfly with a blue sheen at the base of open wings

Zizina oxleyi:
  name:
    en: Southern Blue
  regions: [new-zealand-pacific]

Zizula:
  size: [15, 22]
  colours: [blue, grey]
  regions: [western-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Zizula cyna:
  name:
    en: Cyna Blue
  regions: [western-north-america, central-america, south-america]
  look: tiny slender lilac-blue butterfly with fine black dots on pale grey undersides

Zizula hylax:
  size: [15, 22]
  colours: [grey, blue]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, dry-grassland]
  danger: harmless
  behaviour:
    en: It is one of the smallest butterflies in the world. After landing it often rocks its closed wings from side to side.
    fr: C'est l'un des plus petits papillons du monde. Une fois posé, il balance souvent ses ailes fermées de gauche à droite.
    es: Es una de las mariposas más pequeñas del mundo. Al posarse suele mecer de lado a lado sus alas cerradas.
    de: Er ist einer der kleinsten Tagfalter der Welt. Nach der Landung wiegt er oft die geschlossenen Flügel hin und her.
  mark:
    en: 'Underside: fine dots, two on the long front wing''s edge'
    fr: 'Dessous : points fins, dont deux au bord de la longue aile avant'
    es: 'Por debajo: puntos finos, dos en el borde de la larga ala delantera'
    de: 'Unterseite: feine Punkte, zwei am Vorderrand des langen Vorderflügels'
  look: minute long-winged blue with a pale grey finely dotted underside and slim abdomen
  forms:
    underside: minute pale grey butterfly with long closed wings marked with fine dark dots
    upperside: minute dull blue butterfly with dusky borders and a long slim abdomen
