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
  regions: [sub-saharan-africa]
  look: tiny blue butterfly with a white streak across its black-spotted grey-buff underside

Acytolepis puspa:
  colours: [white, blue, black]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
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
  regions: [southern-asia]
  look: small long-bodied butterfly with whitish undersides finely freckled with brown

Aloeides pierus:
  regions: [sub-saharan-africa]
  look: small orange and dark brown butterfly with metallic-flecked grey-brown undersides

Amblypodia anita:
  regions: [southern-asia]
  look: purple-blue butterfly with dead-leaf brown undersides, a dark midline and stubby tail

Ancema:
  habitats: [tropical-forests]

Ancema blanka:
  regions: [southern-asia]

Anthene:
  size: [21, 34]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Anthene amarah:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: small grey-brown butterfly with white-edged bands, black basal spots and an orange eyespot

Anthene emolus:
  colours: [grey, brown, purple]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  look: purple blue with white-edged bands on a grey-brown underside and tiny hair tufts as tails

Anthene larydas:
  regions: [sub-saharan-africa]
  look: small dark violet butterfly with brown undersides crossed by broken white lines

Anthene lycaenina:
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
  regions: [southern-asia]
  look: small three-tailed butterfly with blotched purplish-brown undersides and a white edge spot

Arhopala amantes:
  regions: [southern-asia]

Arhopala bazalus:
  regions: [northern-asia, southern-asia]
  look: tailed butterfly with mottled purplish-brown undersides and dark purple uppersides

Arhopala centaurus:
  regions: [southern-asia]
  look: large tailed purple-blue butterfly with brown undersides and silvery-green forewing lines

Arhopala japonica:
  regions: [northern-asia, southern-asia]

Arhopala madytus:
  regions: [australia]
  look: tailed purple-blue butterfly with brown-banded undersides washed with white

Arhopala micale:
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
  look: small brown butterfly with a bold complete band of orange marginal spots

Aricia nicias:
  name:
    fr: Azuré des Géraniums
  regions: [europe, northern-asia]
  look: small silvery-blue or brown butterfly with a white streak on pale grey undersides

Artipe eryx:
  regions: [southern-asia]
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
  look: minute copper-brown butterfly with blue wing bases and a row of metallic black hindwing spots
  forms:
    underside: minute copper and pale grey butterfly with a row of glittering black hindwing spots
    upperside: minute copper-brown butterfly with blue at the base of its open wings

Brephidium pseudofea:
  regions: [eastern-north-america, central-america]
  look: tiny brown butterfly with white dashes and a row of metallic black hindwing spots

Cacyreus:
  size: [18, 28]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Cacyreus lingeus:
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
  regions: [southern-asia]
  look: small tailed butterfly with white undersides and angular black blotches

Caleta elna:
  regions: [southern-asia]
  look: small white tailed butterfly with a black elbow-shaped band and joined black blotches

Caleta roxus:
  regions: [southern-asia]
  look: small white tailed butterfly with a straight black basal bar and black blotches

Callophrys:
  size: [20, 32]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Callophrys affinis:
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
  look: small tailless reddish-brown butterfly with a darker inner half to the hindwing

Callophrys dumetorum:
  colours: [green, brown, grey]
  regions: [western-north-america]
  habitats: [scrub]
  danger: harmless
  look: small tailless green hairstreak with a few white dots and a brownish forewing patch

Callophrys eryphon:
  name:
    fr: Lutin du pin gris
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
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
  regions: [western-north-america]

Callophrys niphon:
  name:
    fr: Lutin des pins
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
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
  look: grey-brown hairstreak with a bold white-edged red band and two pairs of tails

Calycopis isobeon:
  colours: [grey, red, blue]
  regions: [eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  look: grey-brown hairstreak with a thin red band widening into a W near the tails

Candalides:
  size: [24, 32]
  regions: [australia]

Candalides heathi:
  regions: [australia]
  look: small butterfly with silvery-white undersides and a row of black marginal dots

Candalides xanthospilos:
  regions: [australia]
  look: small dark butterfly with yellow forewing patches and black-dotted white undersides

Castalius rosimon:
  colours: [white, black]
  regions: [southern-asia]
  habitats: [scrub, woods]
  danger: harmless
  look: small white tailed butterfly with bold black spots and blue-dusted wing bases

Catochrysops:
  size: [25, 35]
  colours: [grey, blue]
  regions: [southern-asia, australia, new-zealand-pacific]

Catochrysops panormus:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: silvery-blue tailed butterfly with pale grey banded undersides and an orange-capped eyespot

Catochrysops strabo:
  colours: [grey, blue, white]
  regions: [southern-asia]
  habitats: [scrub, meadows]
  danger: harmless
  look: tailed lilac blue with a pale grey banded underside and an orange-capped eyespot

Catopyrops:
  size: [20, 28]
  regions: [southern-asia, australia]

Catopyrops ancyra:
  regions: [southern-asia, australia]
  look: small tailed butterfly with white-lined grey undersides and two orange-crowned eyespots

Catopyrops florinda:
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
  look: violet-blue butterfly with a chalky white underside finely flecked with grey
  forms:
    underside: small chalky white butterfly with closed wings finely flecked with grey
    upperside: small violet-blue butterfly with open wings, narrow dark edges and white fringes

Celastrina ladon:
  colours: [blue, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  look: small violet-blue spring butterfly with a pale grey, dark-flecked underside and no tails

Celastrina lavendularis:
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
  look: small tailless blue with a pale spotted underside, often with a brown hindwing blotch

Chilades pandava:
  colours: [grey, blue, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, towns]
  danger: harmless
  look: tailed lavender blue with white-edged bands, black dots and orange-capped eyespots, near cycads

Chilades parrhasius:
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
  regions: [southern-asia]

Cigaritis lohita:
  colours: [yellow, red, brown]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: cream butterfly with long silver-centred dark red bands, an orange lobe and four tails

Cigaritis natalensis:
  regions: [sub-saharan-africa]
  look: twin-tailed butterfly with cream undersides crossed by silver-centred orange-brown bars

Cigaritis syama:
  regions: [northern-asia, southern-asia]
  look: twin-tailed cream butterfly with silver-centred black or red bars and an orange corner

Cigaritis vulcanus:
  colours: [yellow, orange, brown]
  regions: [southern-asia]
  habitats: [scrub]
  danger: harmless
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
  look: butterfly with pointed wings, silvery-white undersides and orange or white patches above

Curetis thetis:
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
  regions: [sub-saharan-africa]
  look: tailed grey-buff butterfly with thin white-edged bands and a coppery-blue sheen above

Deudorix diovis:
  regions: [australia]

Deudorix epijarbas:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: red and black tailed butterfly with fine white lines on grey-brown undersides

Discolampa:
  habitats: [tropical-forests]

Discolampa ethion:
  regions: [southern-asia]
  look: small tailed butterfly with white undersides boldly barred and spotted black

Drupadia:
  habitats: [tropical-forests]

Drupadia ravindra:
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
  look: orange butterfly with a black and white hindwing patch and long white tails

Erina:
  size: [20, 30]
  regions: [southern-asia, australia]

Erina acasta:
  regions: [australia]
  look: small dusky butterfly with speckled grey undersides and a dark hindwing smudge

Erina erina:
  regions: [southern-asia, australia]

Erina hyacinthina:
  regions: [australia]

Erora:
  habitats: [oak-woods]

Erora quaderna:
  regions: [western-north-america, central-america]
  look: small tailless butterfly with pale green undersides, orange spots and orange fringes

Erysichton:
  habitats: [tropical-forests]

Erysichton lineata:
  regions: [australia]
  look: small tailed lilac butterfly with banded grey-brown undersides, females with white forewing patches

Euchrysops:
  size: [22, 33]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Euchrysops cnejus:
  colours: [grey, purple, orange]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [fields, scrub]
  danger: harmless
  look: tailed lilac blue with a pale buff underside and two orange-capped black spots
  forms:
    underside: small pale buff tailed butterfly with grey dashes and two orange-capped black spots
    male: small lilac butterfly with open wings and two dark spots near thin tails
    female: small brown butterfly with shiny blue wing centres and two orange-capped hindwing spots

Euchrysops malathana:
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
  look: velvet-black butterfly with rows of shiny blue spots, a red hindwing patch and red abdomen

Eumaeus childrenae:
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
  regions: [western-north-america]
  look: small blue butterfly with black-spotted grey undersides and an orange hindwing band

Euphilotes bernardino:
  colours: [blue, grey, orange]
  regions: [western-north-america, central-america]
  habitats: [scrub, deserts]
  danger: harmless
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
  regions: [southern-asia, australia]

Favonius quercus:
  name:
    es: Nazarena
  colours: [grey, purple, black]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  danger: harmless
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
  look: small orange and black butterfly with fine silvery rings on a reddish-brown underside

Flos:
  habitats: [tropical-forests]

Flos apidanus:
  regions: [southern-asia]
  look: tailed purple-blue butterfly with blotchy brown and buff undersides and red wing bases

Freyeria:
  size: [12, 20]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  habitats: [dry-grassland]

Freyeria putli:
  regions: [southern-asia, australia]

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
  look: golden-brown hairstreak with short tails and faint silvery crescents underneath

Heliophorus:
  size: [28, 35]
  regions: [northern-asia, southern-asia]

Heliophorus epicles:
  colours: [yellow, red, purple]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: tailed butterfly with a yellow underside edged by a broad white-dusted red border

Heliophorus ila:
  colours: [yellow, red, purple]
  regions: [southern-asia]
  habitats: [woods]
  danger: harmless
  look: tailed butterfly with a deep yellow underside and red marginal band edged in white

Heliophorus sena:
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
  look: tiny blue with a grey dashed underside, two black front dots and an orange-rimmed eyespot
  forms:
    underside: tiny grey butterfly with white-edged dashes, black dots and an orange-rimmed eyespot
    male: tiny violet-blue butterfly with thin dark edges and a black dot on each hindwing
    female: tiny dark brown butterfly with blue wing bases and a black hindwing spot

Hemiargus hanno:
  regions: [central-america, south-america]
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
  look: grey butterfly with a thin orange-brown line, eyespots and two pairs of white-tipped tails

Hypolycaena othona:
  regions: [southern-asia]

Hypolycaena philippus:
  regions: [sub-saharan-africa]
  look: twin-tailed butterfly with thin orange-brown lines on pale grey undersides

Hypolycaena phorbas:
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
  look: small blue with dark borders and a black-edged orange hindwing band

Icaricia saepiolus:
  name:
    fr: Bleu verdâtre
  colours: [blue, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, mountains]
  danger: harmless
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
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  look: metallic pale blue tailed butterfly with broken white lines and a large orange eyespot underneath

Jamides bochus:
  colours: [brown, blue]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: harmless
  look: tailed butterfly, brown with fine pale lines below and dazzling dark blue above

Jamides celeno:
  colours: [grey, white, blue]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  look: milky blue tailed butterfly with white lines on a grey-brown underside and an orange eyespot

Jamides phaseli:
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
  look: tailed blue with a fawn rippled underside, a white hindwing stripe and two eyespots
  forms:
    underside: small fawn butterfly with pale ripples, a white stripe and two eyespots by the tail
    male: small hairy violet-blue butterfly with two black spots beside each thin tail
    female: small brown butterfly with blue wing centres, black hindwing spots and thin tails

Leptomyrina lara:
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
  look: small tailed violet blue with irregular brown and white zebra bands underneath
  forms:
    underside: small tailed butterfly with irregular brown and white zebra bands on closed wings
    male: small violet-blue butterfly with open wings, narrow dark edges and thin tails
    female: small brown butterfly with blue bases and white forewing patches chequered with dark spots

Leptotes trigemmatus:
  regions: [south-america]

Loxura atymnus:
  colours: [orange, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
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
  look: orange copper with a violet sheen, dark spots and a grey dotted underside

Lycaena arota:
  colours: [brown, orange, grey]
  regions: [western-north-america]
  habitats: [scrub, oak-woods]
  danger: harmless
  look: tailed copper with a grey-brown underside marked by dark scrawls and a white band

Lycaena bleusei:
  regions: [europe]
  look: small orange and brown butterfly with black-spotted yellow undersides and short tails

Lycaena boldenarum:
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
  look: purplish-brown or yellow-chequered copper with a pale underside, black dots and red marginal spots

Lycaena helle:
  regions: [europe, northern-asia]
  look: small violet-sheened butterfly with black-spotted orange undersides and a red hindwing band

Lycaena helloides:
  colours: [orange, brown, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: harmless
  look: purple-glossed brown or orange copper with a thin orange zigzag along the hindwing

Lycaena heteronea:
  colours: [blue, white, grey]
  regions: [western-north-america]
  habitats: [scrub, mountains]
  danger: harmless
  look: bright blue dark-veined butterfly with a whitish underside and black forewing spots

Lycaena hippothoe:
  name:
    es: Manto de cobre
  colours: [orange, purple, brown]
  regions: [europe, northern-asia]
  habitats: [meadows, mountains]
  danger: harmless
  look: deep red-orange copper with purple-glossed dark borders and a grey dotted underside

Lycaena hyllus:
  name:
    fr: Bronzé
  colours: [orange, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  look: large copper with an off-white black-dotted hindwing underside and broad orange border

Lycaena mariposa:
  colours: [grey, orange, brown]
  regions: [western-north-america]
  habitats: [conifer-woods, marshes]
  danger: harmless
  look: small copper with a mottled ash-grey hindwing underside and chequered fringes

Lycaena ottomanus:
  regions: [europe, north-africa-middle-east]
  look: fiery orange butterfly with black-dotted greyish undersides and a red hindwing band

Lycaena panava:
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
  look: small butterfly with shiny black-spotted orange forewings and dark hindwings with an orange band
  forms:
    upperside: small butterfly with shiny black-spotted orange forewings and dark orange-banded hindwings
    underside: small butterfly with a finely dotted grey-brown hindwing and black-spotted pale orange forewing

Lycaena salustius:
  regions: [new-zealand-pacific]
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
  look: large grey-brown copper with a pale black-dotted underside and thin orange hindwing scallops

Mahathala ameria:
  regions: [southern-asia]
  look: dark blue butterfly with mottled brown undersides, scooped hindwings and spoon-shaped tails

Megisba malaya:
  colours: [white, brown, black]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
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
  regions: [southern-asia, australia]
  look: small tailed lilac butterfly with white-lined grey-brown undersides and an orange-ringed eyespot

Nacaduba beroe:
  regions: [southern-asia]
  look: small tailed violet butterfly with narrow pale-edged bands on brown undersides

Nacaduba biocellata:
  regions: [australia]
  look: tiny tailless lilac butterfly with sandy undersides and two black hindwing eyespots

Nacaduba cyanea:
  regions: [southern-asia, australia]
  look: tailed butterfly with a broad white band and metallic green-edged black hindwing spots

Nacaduba kurava:
  colours: [grey, brown, purple]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  look: tailed violet blue with many fine white lines on a grey-brown underside

Neolucia:
  habitats: [heaths]

Neolucia agricola:
  regions: [australia]
  look: small bronze-brown butterfly with chequered fringes and dark chevrons on mottled undersides

Neopithecops:
  habitats: [tropical-forests]

Neopithecops zalmora:
  regions: [southern-asia]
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
  look: grey-brown hairstreak with a white M, a red spot and brilliant blue upperwings

Parrhasius moctezuma:
  regions: [central-america]

Parrhasius polibetes:
  regions: [central-america, south-america]
  look: grey-brown hairstreak butterfly with broken black and white dashes and brilliant blue uppersides

Petrelaea dana:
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
  regions: [southern-asia]
  look: tiny round-winged butterfly with white undersides, a large black spot and thin orange lines

Plebejus:
  size: [22, 33]
  colours: [blue, brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Plebejus anna:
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
  look: small blue with narrow dark borders and orange crescents with metallic spots underneath

Plebejus melissa:
  name:
    fr: Bleu mélissa
  colours: [blue, orange, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, fields]
  danger: harmless
  look: blue or brown butterfly with a continuous orange band and metallic spots under both wings
  forms:
    male: small violet-blue butterfly with thin black edges and white fringes on open wings
    female: small brown butterfly with a wavy orange band edging all four wings
    underside: small pale grey butterfly with black dots and an orange band with metallic spots

Plebejus samuelis:
  name:
    fr: Bleu mélissa
  size: [22, 30]
  colours: [blue, orange, grey]
  regions: [eastern-north-america]
  habitats: [sandy-ground, oak-woods]
  danger: harmless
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
  look: brilliant sky-blue or brown butterfly with white fringes crossed by black lines
  forms:
    male: small electric sky-blue butterfly with white fringes crossed by black lines
    female: small chocolate butterfly with orange crescents, blue dusting and chequered fringes
    underside: small grey-brown butterfly with ringed black spots, orange crescents and chequered fringes

Polyommatus celina:
  regions: [europe, north-africa-middle-east]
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
  regions: [southern-asia]
  look: small black and iridescent blue butterfly with densely rippled grey and brown undersides

Prosotas dubiosa:
  colours: [brown, grey, purple]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  look: tiny tailless blue with pale-edged bands on a grey-brown underside and one black eyespot

Prosotas nora:
  colours: [brown, grey, purple]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, scrub]
  danger: harmless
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
  look: small pale blue with a greyish underside dotted with pale-ringed dark spots and no tails
  forms:
    underside: small pale grey-buff butterfly with arcs of pale-ringed dark spots on closed wings
    male: small pale silvery-blue butterfly with dark borders on its open wings
    female: small blackish-brown butterfly with faint blue dusting on its open wings

Psychonotis caelius:
  regions: [australia]
  look: small butterfly with a broad white band, black borders and metallic green markings underneath

Rapala:
  size: [28, 40]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests, woods]

Rapala dieneces:
  regions: [southern-asia]

Rapala iarbus:
  regions: [southern-asia]
  look: red butterfly with dark borders, thin tails and finely lined pale grey undersides

Rapala manea:
  regions: [southern-asia]

Rapala nissa:
  regions: [southern-asia]

Rapala pheretima:
  regions: [southern-asia]

Rapala varuna:
  regions: [southern-asia, australia]
  look: tailed butterfly with broad white-edged bands on glossy purplish-brown undersides

Rathinda amor:
  regions: [southern-asia]
  look: small three-tailed butterfly with white and ochre undersides scribbled with dark marks

Rekoa:
  size: [24, 38]
  regions: [central-america, south-america]

Rekoa marius:
  regions: [central-america, south-america]

Rekoa meton:
  regions: [central-america, south-america]
  look: hairstreak butterfly with many brown and orange tiger stripes on pale undersides

Rekoa palegon:
  regions: [central-america, south-america]
  look: grey hairstreak butterfly with thin dark lines and golden-brown bands underneath

Remelana:
  habitats: [tropical-forests]

Remelana jangala:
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
  look: silver-grey hairstreak with round black dots and an orange-capped blue tail spot

Satyrium auretorum:
  regions: [western-north-america]
  look: brown hairstreak butterfly with short tails, faint dark dashes and a small orange spot

Satyrium behrii:
  colours: [grey, brown, orange]
  regions: [western-north-america]
  habitats: [scrub, mountains]
  danger: harmless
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
  look: grey-brown hairstreak with white-edged dark dashes and orange and blue spots by the tails

Satyrium californica:
  colours: [grey, brown, orange]
  regions: [western-north-america]
  habitats: [scrub, oak-woods]
  danger: harmless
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
  look: grey-brown hairstreak with a white W-shaped line and orange patch by the tails

Satyrium ilicis:
  regions: [europe, north-africa-middle-east]
  look: dark brown hairstreak butterfly with a broken white line and black-edged orange crescents

Satyrium liparops:
  name:
    fr: Porte-queue rayé
  colours: [brown, orange, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  look: brown hairstreak with widely spaced white stripes and an orange-capped blue spot

Satyrium pruni:
  regions: [europe, northern-asia]
  look: golden-brown hairstreak butterfly with a broad orange band lined with black spots

Satyrium saepium:
  colours: [brown]
  regions: [western-north-america]
  habitats: [scrub]
  danger: harmless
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
  look: grey-brown hairstreak with a bold white line and a big blue spot by the tail

Satyrium sylvinus:
  colours: [grey, white, orange]
  regions: [western-north-america]
  habitats: [streams, meadows]
  danger: harmless
  look: pale grey hairstreak with small black dots and a little orange beside a blue spot

Satyrium titus:
  name:
    fr: Porte-queue abrogé
  colours: [brown, orange, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [scrub, meadows]
  danger: harmless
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
  look: pale grey hairstreak with a curved row of dark spots and two dots near the hindwing base

Strymon martialis:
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
  look: grey hairstreak with a black and white line, orange hindwing spots and thin tails
  forms:
    underside: small pale grey tailed butterfly with a black and white line and orange spots
    upperside: small slate-grey butterfly with open wings and an orange spot above each tail

Strymon mulucha:
  regions: [central-america, south-america]
  look: small tailed hairstreak butterfly with whitish undersides mottled and spotted grey-brown

Strymon rufofusca:
  regions: [central-america, south-america]
  look: small tan-grey hairstreak butterfly with a red-orange line and orange-capped eyespots

Strymon yojoa:
  regions: [central-america, south-america]
  look: grey-brown tailed hairstreak butterfly with a blurry white band across the hindwing

Surendra:
  size: [28, 36]
  colours: [brown]
  regions: [southern-asia]

Surendra quercetorum:
  regions: [southern-asia]
  look: small tailed butterfly with dull brown undersides and a thin broken silvery-dark line

Surendra vivarna:
  regions: [southern-asia]
  look: small tailed butterfly with earthy brown undersides, faint zigzag lines and purple uppersides

Tajuria cippus:
  regions: [southern-asia]
  look: twin-tailed blue butterfly with black dashes and two orange eyespots on pale grey undersides

Talicada nyseus:
  colours: [white, black, orange]
  regions: [southern-asia]
  habitats: [gardens, scrub]
  danger: harmless
  look: small black-spotted white butterfly with a broad orange-red hindwing border

Taraka:
  habitats: [woods]

Taraka hamada:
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
  regions: [western-north-america, eastern-north-america]
  look: grey butterfly with black-dotted whitish undersides and an orange hindwing band

Tharsalea dorcas:
  regions: [western-north-america, eastern-north-america]
  look: small purple-sheened brown butterfly with black dots and orange-brown undersides

Tharsalea dospassosi:
  regions: [eastern-north-america]
  look: small purplish-brown butterfly with bold black dots on pale yellow-ochre undersides

Tharsalea editha:
  name:
    en: Edith's Copper
  regions: [western-north-america]
  look: grey-brown butterfly with large white-edged brown blotches on its hindwing undersides

Tharsalea epixanthe:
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
  regions: [europe, northern-asia]
  habitats: [hedges, woods]
  danger: harmless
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
  regions: [southern-asia]

Zeltus:
  habitats: [tropical-forests]

Zeltus amasa:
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
  regions: [north-africa-middle-east, southern-asia, australia]
  habitats: [dry-grassland, gardens]
  danger: harmless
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
  danger: harmless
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
  look: tiny lilac blue with a pale grey underside and a broken arc of small dark spots
  forms:
    underside: tiny pale grey-buff butterfly with a broken arc of small dark spots
    male: tiny lilac-blue butterfly with brown borders on its open wings
    female: tiny brown butterfly with a blue sheen at the base of open wings

Zizina oxleyi:
  regions: [new-zealand-pacific]

Zizula:
  size: [15, 22]
  colours: [blue, grey]
  regions: [western-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Zizula cyna:
  regions: [western-north-america, central-america, south-america]
  look: tiny slender lilac-blue butterfly with fine black dots on pale grey undersides

Zizula hylax:
  size: [15, 22]
  colours: [grey, blue]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, dry-grassland]
  danger: harmless
  look: minute long-winged blue with a pale grey finely dotted underside and slim abdomen
  forms:
    underside: minute pale grey butterfly with long closed wings marked with fine dark dots
    upperside: minute dull blue butterfly with dusky borders and a long slim abdomen
