# Model-written. See docs/catalogue.md.
Nymphalidae:
  name:
    en: Brush-footed butterflies
    fr: Nymphalidés
    es: Ninfálidos
    de: Edelfalter
  phrase:
    en: a brush-footed butterfly
    fr: un papillon nymphalidé
    es: una mariposa ninfálida
    de: ein Edelfalter
  size: [20, 170]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: 'Butterflies of this huge family drink from flowers, fallen fruit or tree sap. Many are bright on top but look like bark or a dead leaf when they close their wings. Count their legs: they stand on only four, with the front pair tucked away.'
    fr: 'Les papillons de cette immense famille boivent sur les fleurs, les fruits tombés ou la sève des arbres. Beaucoup sont colorés dessus, mais ressemblent à une écorce ou à une feuille morte quand ils ferment les ailes. Compte leurs pattes : ils se tiennent sur quatre seulement, les deux de devant restent repliées.'
    es: 'Las mariposas de esta enorme familia beben de flores, fruta caída o savia. Muchas son vistosas por arriba, pero parecen corteza o una hoja seca al cerrar las alas. Cuenta sus patas: se apoyan solo en cuatro y llevan las dos delanteras recogidas.'
    de: 'Die Falter dieser riesigen Familie saugen an Blüten, Fallobst oder Baumsaft. Viele sind oben bunt, sehen mit geschlossenen Flügeln aber wie Rinde oder ein welkes Blatt aus. Zähl ihre Beine: Sie stehen nur auf vieren, das vordere Paar ist eingeklappt.'
  look: boldly patterned or eyespotted butterfly with clubbed antennae, standing on only four legs
  larvaLook: caterpillar with rows of branched spines, or smooth with head horns and a forked tail

Acraea:
  phrase:
    en: an acraea butterfly
    fr: un acrée
    es: una mariposa acrea
    de: ein Acraea-Falter
  size: [34, 75]
  colours: []
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  larvaLook: brown or yellowish caterpillar with rows of branched dark spines, feeding in groups

Acraea andromacha:
  name:
    en: Australian Glasswing
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: butterfly with transparent forewings and cream hindwings with black spots and border

Acraea cabira:
  name:
    en: Yellow-banded Acraea
  regions: [sub-saharan-africa]
  look: small blackish butterfly with broad pale yellow patches and a striped underside margin

Acraea encedon:
  regions: [sub-saharan-africa]
  rarity: 2
  look: tawny black-spotted butterfly with a white bar across black wingtips

Acraea esebria:
  name:
    en: Dusky Acraea
  regions: [sub-saharan-africa]
  look: long-winged dark brown butterfly with orange or cream patches and rayed hindwings

Acraea horta:
  colours: [orange, red, black]
  regions: [sub-saharan-africa]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: You can see right through the tips of this South African butterfly's wings. It floats slowly round gardens, where its caterpillars swarm on wild peach trees. Most birds find them disgusting, but cuckoos gobble them up.
    fr: On voit à travers le bout des ailes de ce papillon d'Afrique du Sud. Il flotte lentement dans les jardins, où ses chenilles grouillent sur certains arbres. La plupart des oiseaux les trouvent infectes, mais les coucous s'en régalent.
    es: Se puede ver a través de las puntas de las alas de esta mariposa sudafricana. Flota despacio por los jardines, donde sus orugas cubren ciertos árboles. A casi todas las aves les dan asco, pero los cucos las devoran.
    de: Durch die Flügelspitzen dieses südafrikanischen Falters kannst du hindurchsehen. Langsam schwebt er durch Gärten, wo seine Raupen auf manchen Bäumen wimmeln. Die meisten Vögel finden sie eklig, doch Kuckucke verschlingen sie.
  mark:
    en: Brick-orange wings with see-through tips
    fr: Ailes orange brique à bout transparent
    es: Alas naranja ladrillo con puntas transparentes
    de: Ziegelorange Flügel mit durchsichtigen Spitzen
  look: brick-orange butterfly with see-through forewing tips and black-spotted hindwings
  forms:
    male: brick-red butterfly with see-through forewing tips and black-spotted hindwings
    female: dull straw-brown butterfly with mostly transparent forewings and black-spotted hindwings

Acraea issoria:
  colours: [yellow, orange, black]
  regions: [northern-asia, southern-asia]
  habitats: [woods, scrub]
  danger: mild
  behaviour:
    en: It drifts slowly on long yellow wings, because birds know that it tastes bad. Its spiny caterpillars feed in crowds on ramie and other nettle relatives.
    fr: Il flotte lentement sur ses longues ailes jaunes, car les oiseaux savent qu'il a mauvais goût. Ses chenilles épineuses mangent en groupe la ramie et d'autres cousines de l'ortie.
    es: Flota despacio con sus largas alas amarillas, porque las aves saben que sabe mal. Sus orugas espinosas comen en grupo ramio y otros parientes de la ortiga.
    de: Er gleitet gemächlich auf langen gelben Flügeln, denn Vögel wissen, dass er schlecht schmeckt. Seine dornigen Raupen fressen in Scharen an Ramie und anderen Nesselgewächsen.
  mark:
    en: Long yellow wings with dark veins and zigzag borders
    fr: Longues ailes jaunes à nervures sombres et bords en zigzag
    es: Alas largas y amarillas con venas oscuras y borde en zigzag
    de: Lange gelbe Flügel mit dunklen Adern und Zickzackrand
  look: long-winged yellow-ochre butterfly with dark veins and a zigzag dark and orange border

Acraea natalica:
  regions: [sub-saharan-africa]
  look: pinkish-orange butterfly with black spots, dark wing bases and black hindwing borders

Acraea oncaea:
  name:
    en: Window Acraea
  regions: [sub-saharan-africa]
  look: dull orange butterfly with small black dots and fine dark streaks near the tips

Acraea petraea:
  name:
    en: Blood-red Acraea
  regions: [sub-saharan-africa]

Acraea serena:
  colours: [orange, black]
  regions: [sub-saharan-africa]
  habitats: [scrub, meadows]
  danger: mild
  behaviour:
    en: This small orange butterfly dances over grassland in most of Africa south of the Sahara. The males look alike, but the females range from orange to nearly see-through.
    fr: Ce petit papillon orange danse sur les savanes de presque toute l'Afrique au sud du Sahara. Les mâles se ressemblent, mais les femelles vont de l'orange au presque transparent.
    es: Esta mariposita naranja baila sobre los pastizales de casi toda África al sur del Sahara. Los machos son parecidos, pero las hembras van del naranja a lo casi transparente.
    de: Dieser kleine orange Falter tanzt in fast ganz Afrika südlich der Sahara über Grasland. Die Männchen gleichen sich, die Weibchen reichen von orange bis fast durchsichtig.
  mark:
    en: Orange wings with orange spots in the black borders
    fr: Ailes orange à bordures noires tachées d'orange
    es: Alas naranjas con manchas naranjas en el borde negro
    de: Orange Flügel mit orangen Flecken im schwarzen Rand
  look: small narrow-winged orange butterfly with orange-spotted black borders and a dotted cream underside

Acraea terpsicore:
  colours: [orange, black]
  regions: [southern-asia, australia]
  habitats: [scrub, gardens]
  danger: mild
  behaviour:
    en: Slow and fearless, it drifts over grassy places, protected by an oily liquid that birds hate. Its caterpillars feed in groups on passion vines. In a few decades it has spread from India all the way to Australia.
    fr: Lent et sans crainte, il flotte sur les herbes, protégé par un liquide huileux que les oiseaux détestent. Ses chenilles mangent en groupe sur les passiflores. En quelques dizaines d'années, il s'est répandu de l'Inde jusqu'en Australie.
    es: Lenta y sin miedo, flota sobre los herbazales, protegida por un líquido aceitoso que las aves odian. Sus orugas comen en grupo sobre pasionarias. En pocas décadas se ha extendido desde la India hasta Australia.
    de: Langsam und furchtlos treibt er über Grasland, geschützt durch eine ölige Flüssigkeit, die Vögel verabscheuen. Seine Raupen fressen in Gruppen an Passionsblumen. In wenigen Jahrzehnten hat er sich von Indien bis Australien ausgebreitet.
  mark:
    en: Black-spotted tawny wings with a white-spotted black back border
    fr: Ailes fauves à points noirs, bord arrière noir taché de blanc
    es: Alas leonadas con puntos negros, borde trasero negro con blanco
    de: Orangebraun mit schwarzen Punkten, Hinterrand schwarz-weiß
  look: narrow-winged tawny butterfly with black spots and a white-spotted black hindwing border
  forms:
    upperside: narrow-winged tawny orange butterfly with black spots and a white-dotted black hindwing border
    underside: pale yellowish-orange butterfly with closed wings, black spots and a white-spotted black rim

Actinote:
  phrase:
    en: an actinote butterfly
    fr: un papillon du genre Actinote
    es: una mariposa perezosa
    de: ein Actinote-Falter
  size: [45, 70]
  colours: [orange, black]
  regions: [central-america, south-america]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Actinote anteas:
  regions: [central-america, south-america]
  look: long-winged butterfly with yellowish bands on dark forewings and black-rayed orange hindwings

Actinote pellenea:
  regions: [south-america]
  rarity: 2
  look: long-winged orange and black butterfly with a cream forewing band and dark-veined hindwings

Adelpha:
  size: [42, 100]
  colours: [brown, white, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, woods]

Adelpha alala:
  regions: [south-america]
  look: dark brown butterfly with a white band and small rusty-orange marks

Adelpha basiloides:
  name:
    en: Spot-celled Sister
  regions: [central-america, south-america]
  look: brown butterfly with a white band, orange wingtip patch and extra white forewing spot

Adelpha californica:
  size: [62, 88]
  colours: [brown, white, orange]
  regions: [western-north-america, central-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Gliding on flat wings, this butterfly patrols the oak canyons of California and Oregon. Its caterpillars eat oak leaves. It comes down to drink at stream edges and from fallen fruit, and its black and white coat reminded people of a nun's habit.
    fr: Les ailes à plat, ce papillon plane dans les canyons à chênes de Californie et de l'Oregon. Ses chenilles mangent les feuilles de ces arbres. Il descend boire au bord des ruisseaux et sur les fruits tombés, dans un costume qui rappelle celui d'une religieuse.
    es: Con las alas planas, planea por los cañones con robles de California y Oregón. Sus orugas comen las hojas de esos árboles. Baja a beber a los arroyos y a la fruta caída, con un traje que recuerda al hábito de una monja.
    de: Auf flachen Flügeln gleitet dieser Falter durch die Eichenschluchten Kaliforniens und Oregons. Seine Raupen fressen Eichenlaub. Zum Trinken kommt er an Bäche und Fallobst, in einem Kleid, das an eine Nonnentracht erinnert.
  mark:
    en: A white band, and orange patches just inside the wingtips
    fr: Bande blanche, tache orange juste avant le bout de l'aile
    es: Banda blanca y mancha naranja justo antes de la punta
    de: Weiße Binde, oranger Fleck kurz vor der Flügelspitze
  look: dark brown butterfly with a white band and a big orange patch near each forewing tip
  forms:
    upperside: dark brown butterfly with a white band and large orange forewing patches
    underside: butterfly with closed wings banded in lavender-blue, white and orange-brown

Adelpha cytherea:
  regions: [central-america, south-america]
  look: brown butterfly with a white band and a long smooth orange forewing band

Adelpha eulalia:
  size: [70, 100]
  colours: [brown, white, orange]
  regions: [western-north-america, central-america]
  habitats: [oak-woods, mountains]
  danger: harmless
  behaviour:
    en: It glides through mountain canyons where oaks feed its caterpillars, and lands to drink from mud. It was long mistaken for its twin, the California Sister.
    fr: Il plane dans les canyons où les chênes nourrissent ses chenilles, et se pose pour boire dans la boue. On l'a longtemps confondu avec son jumeau de Californie.
    es: Planea por cañones de montaña donde los encinos alimentan a sus orugas, y baja a beber al lodo. Durante mucho tiempo se la confundió con su gemela de California.
    de: Er gleitet durch Bergschluchten, wo Eichen seine Raupen ernähren, und trinkt am Schlamm. Lange hielt man ihn für seinen Zwilling aus Kalifornien.
  mark:
    en: White band and orange patches, with blue-grey bands underneath
    fr: Bande blanche et taches orange, bandes gris-bleu dessous
    es: Banda blanca y manchas naranjas, bandas azuladas debajo
    de: Weiße Binde und orange Flecken, unten blaugraue Binden
  look: large dark brown butterfly with a white band, orange forewing patches and bluish underside bars
  forms:
    upperside: large blackish-brown butterfly with a white band and orange patches near the tips
    underside: large butterfly with closed wings striped pale blue, white and golden brown

Adelpha fessonia:
  colours: [brown, white, orange]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Its white band runs right up to the front edge of the wing, unlike that of most of its sisters. It sips from flowers and fallen fruit, as far north as the tip of Texas.
    fr: Sa bande blanche monte jusqu'au bord avant de l'aile, ce qui est rare chez ses proches. Il boit aux fleurs et aux fruits tombés, jusqu'à la pointe sud du Texas.
    es: Su banda blanca llega hasta el borde delantero del ala, algo raro entre sus parientes. Liba flores y fruta caída, y llega hasta la punta sur de Texas.
    de: Sein weißes Band reicht bis an den Vorderrand des Flügels, anders als bei den meisten Verwandten. Er saugt an Blüten und Fallobst, nordwärts bis zur Südspitze von Texas.
  mark:
    en: White band runs right to the wing's front edge
    fr: La bande blanche atteint le bord avant de l'aile
    es: La banda blanca llega al borde delantero del ala
    de: Die weiße Binde reicht bis zum Vorderrand
  look: brown butterfly with a white band reaching the front edge and an orange forewing patch

Adelpha iphicleola:
  colours: [brown, white, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  mark:
    en: White band stops short of a big orange spot
    fr: La bande blanche s'arrête avant une grosse tache orange
    es: La banda blanca acaba antes de una gran mancha naranja
    de: Die weiße Binde endet vor einem großen orangen Fleck
  look: brown butterfly with a broad white band stopping short of a large orange forewing spot

Adelpha iphiclus:
  regions: [central-america, south-america]
  look: dark brown butterfly with a broad white band and squarish orange wingtip patch

Adelpha lycorias:
  regions: [central-america, south-america]
  look: dark brown butterfly with a slanting pink-red or orange forewing band

Adelpha melanthe:
  regions: [central-america, south-america]
  look: dark brown butterfly with a broad orange forewing band and dark-rayed underside

Adelpha syma:
  regions: [south-america]
  look: small brown butterfly with a white band and an orange patch near the tip

Aeria:
  phrase:
    en: a tigerwing butterfly
    fr: un papillon tigré d'Amérique tropicale
    es: una mariposa alas de tigre
    de: ein getigerter Tropenfalter
  size: [40, 52]
  colours: [yellow, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Aeria eurimedia:
  regions: [central-america, south-america]
  look: slender long-winged black butterfly with broad lemon-yellow stripes

Aglais:
  size: [42, 65]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Aglais caschmirensis:
  name:
    en: Indian Tortoiseshell
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: dull orange butterfly with black and yellow forewing bars and dusky brown borders

Aglais io:
  name:
    fr: Paon-du-jour
    es: Mariposa pavo real
  colours: [red, blue, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, woods, meadows]
  danger: harmless
  dangerNote:
    en: The spiny caterpillar looks fierce but cannot sting. The nettles that it sits on can.
    fr: La chenille épineuse a l'air redoutable, mais elle ne pique pas. Les orties où elle vit, elles, piquent.
    es: La oruga espinosa parece feroz, pero no pica. Las ortigas donde vive sí pican.
    de: Die dornige Raupe sieht gefährlich aus, brennt aber nicht. Die Brennnesseln, auf denen sie sitzt, schon.
  behaviour:
    en: Closed, it looks like a dead leaf, but when alarmed it flashes four huge eyes and hisses by rubbing its wings. It visits garden flowers and sleeps through winter in sheds and hollow trees. Its black caterpillars live in crowds on nettles.
    fr: Fermé, on dirait une feuille morte, mais en cas d'alerte il montre quatre yeux énormes et siffle en frottant ses ailes. Il butine au jardin et dort tout l'hiver dans les remises et les arbres creux. Ses chenilles noires vivent en bande sur les orties.
    es: Cerrada parece una hoja seca, pero si se asusta enseña cuatro ojos enormes y sisea frotando las alas. Visita jardines y duerme todo el invierno en cobertizos y árboles huecos. Sus orugas negras viven en grupo sobre las ortigas.
    de: Geschlossen gleicht es einem welken Blatt, doch bei Gefahr zeigt es vier riesige Augen und zischt mit den Flügeln. Es besucht Gartenblumen und verschläft den Winter in Schuppen und hohlen Bäumen. Seine schwarzen Raupen leben in Scharen auf Brennnesseln.
  mark:
    en: A big eyespot on each dark red wing
    fr: Un grand œil sur chaque aile rouge sombre
    es: Un gran ojo en cada ala rojo oscuro
    de: Ein großer Augenfleck auf jedem dunkelroten Flügel
  look: deep red butterfly with four large blue and yellow eyespots and a blackish underside
  forms:
    upperside: deep red butterfly with a large blue and yellow eyespot on each wing
    underside: almost black butterfly with jagged closed wings finely rippled like charred bark
  larvaLook: jet-black spiny caterpillar dotted with white, in groups on nettles

Aglais milberti:
  name:
    fr: Petite vanesse
  colours: [brown, orange, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, streams]
  danger: harmless
  behaviour:
    en: A band like a ring of fire runs round this butterfly's dark wings. It ranges from damp meadows to mountain tops and sleeps through winter in bark or barns. The female heaps hundreds of eggs under a nettle leaf.
    fr: Une bande comme un cercle de feu entoure ses ailes sombres. Ce papillon va des prés humides aux sommets et dort l'hiver sous une écorce ou dans une grange. La femelle entasse des centaines d'œufs sous une feuille d'ortie.
    es: Una banda como un aro de fuego rodea sus alas oscuras. Vive desde los prados húmedos hasta las cumbres y duerme en invierno bajo cortezas o en graneros. La hembra amontona cientos de huevos bajo una hoja de ortiga.
    de: Ein Band wie ein Feuerring umläuft seine dunklen Flügel. Er lebt von der Feuchtwiese bis zum Gipfel und verschläft den Winter unter Rinde oder in Scheunen. Das Weibchen häuft Hunderte Eier unter ein Brennnesselblatt.
  mark:
    en: Dark wings with a broad yellow-to-orange outer band
    fr: Ailes sombres à large bande externe jaune et orange
    es: Alas oscuras con ancha banda externa amarilla y naranja
    de: Dunkle Flügel mit breiter gelb-oranger Außenbinde
  look: blackish-brown butterfly with a broad yellow to orange outer band and two orange forewing bars
  forms:
    upperside: blackish butterfly with a broad yellow and orange band around its open wings
    underside: jagged butterfly with closed wings blackish inside and bark brown on the outer half

Aglais urticae:
  name:
    es: Ortiguera
  colours: [orange, black, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: One of the first butterflies of spring, it has often spent the winter asleep in a shed or attic. It visits flowers from gardens to mountain tops. Its young caterpillars share a silk web on nettles and all twitch together when disturbed.
    fr: Parmi les premiers papillons du printemps, il a souvent dormi tout l'hiver dans une remise ou un grenier. Il butine des jardins jusqu'aux sommets. Ses jeunes chenilles partagent une toile sur les orties et sursautent toutes ensemble si on les dérange.
    es: Es de las primeras mariposas de la primavera, y a menudo ha dormido todo el invierno en un desván. Visita flores desde los jardines hasta las cumbres. Sus orugas jóvenes comparten una tela en las ortigas y se sacuden a la vez si algo las molesta.
    de: Er ist einer der ersten Falter im Frühling und hat den Winter oft im Schuppen oder auf dem Dachboden verschlafen. Er besucht Blüten vom Garten bis zum Berggipfel. Seine jungen Raupen teilen ein Gespinst auf Brennnesseln und zucken bei Störung alle zugleich.
  mark:
    en: Orange wings edged with a row of blue spots
    fr: Ailes orange bordées d'un rang de taches bleues
    es: Alas naranjas con una fila de manchas azules al borde
    de: Orange Flügel mit einer Reihe blauer Randflecken
  look: orange butterfly with black and yellow forewing bars and a border of blue crescents
  forms:
    upperside: orange butterfly with black and yellow bars and a border of blue crescents
    underside: jagged dark brown butterfly with closed wings and a straw-coloured forewing patch
  larvaLook: black spiny caterpillar with yellow stripes and speckles, in groups on nettles

Agraulis:
  phrase:
    en: a Gulf fritillary
    fr: un papillon des passiflores
    es: una mariposa de espejitos
    de: ein Passionsblumenfalter
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Agraulis vanillae:
  name:
    es: Espejitos
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [gardens, fields]
  rarity: 1
  danger: mild
  behaviour:
    en: Long silver spots flash beneath this orange butterfly as it hurries between garden flowers. Plant a passion vine and its spiny orange caterpillars will soon appear. The chrysalis hangs nearby, looking just like a curled dead leaf.
    fr: De longues taches d'argent brillent sous ce papillon orange quand il court de fleur en fleur. Plante une passiflore, et ses chenilles orange à épines arriveront vite. La chrysalide pend tout près, pareille à une feuille morte recroquevillée.
    es: Largas manchas de plata destellan bajo esta mariposa naranja cuando va de flor en flor. Planta una pasionaria y pronto aparecerán sus orugas naranjas con espinas. La crisálida cuelga cerca, igual que una hoja seca enroscada.
    de: Lange Silberflecken blitzen unter diesem orangen Falter, wenn er von Blüte zu Blüte eilt. Pflanz eine Passionsblume, und bald sind seine dornigen orangen Raupen da. Die Puppe hängt in der Nähe und gleicht einem eingerollten welken Blatt.
  mark:
    en: Three black-ringed white dots on each orange front wing
    fr: Trois points blancs cerclés de noir sur l'aile avant orange
    es: Tres puntos blancos con aro negro en el ala delantera naranja
    de: Drei schwarz umringte weiße Punkte im orangen Vorderflügel
  look: bright orange long-winged butterfly with three black-ringed white dots and long silver spots underneath
  larvaLook: glossy orange caterpillar with grey stripes and rows of black branched spines, on passion vine

Altinote:
  phrase:
    en: an altinote butterfly
    fr: un papillon du genre Altinote
    es: una mariposa del género Altinote
    de: ein Altinote-Falter
  size: [45, 65]
  colours: [black, red, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests, mountains]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Altinote ozomene:
  regions: [south-america]
  look: long-winged velvety blue-black butterfly with crimson patches at the forewing bases

Altinote stratonice:
  regions: [central-america, south-america]
  look: long-winged black butterfly with a large orange forewing patch crossed by a black bar

Amathusia:
  phrase:
    en: a palm king butterfly
    fr: un papillon des palmiers
    es: una mariposa de las palmeras
    de: ein Palmenfalter
  size: [90, 110]
  colours: [brown]
  regions: [southern-asia]
  habitats: [tropical-forests, orchards]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's hairs may irritate the skin. Look without touching, and wash your hands if you did touch it.
    fr: Le papillon est inoffensif, mais les poils de la chenille peuvent irriter la peau. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La mariposa es inofensiva, pero los pelos de la oruga pueden irritar la piel. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Der Falter ist harmlos, aber die Haare der Raupe können die Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless

Amathusia phidippus:
  name:
    en: Palm King
  regions: [southern-asia]
  look: large brown butterfly with pale-striped undersides, two eyespots and lobed hindwings

Anaea aidea:
  name:
    en: Tropical Leafwing
  colours: [orange, red, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: Flame-red when open, it turns into a dead grey leaf when it shuts its wings. It prefers sap and rotting fruit to flowers, and its caterpillars eat crotons.
    fr: Rouge flamme quand il est ouvert, il devient une feuille morte grise en fermant les ailes. Il préfère la sève et les fruits pourris aux fleurs, et ses chenilles mangent des crotons.
    es: Abierta es rojo fuego, y al cerrar las alas se vuelve una hoja seca y gris. Prefiere la savia y la fruta podrida a las flores, y sus orugas comen crotones.
    de: Offen ist er flammend rot, geschlossen ein graues welkes Blatt. Baumsaft und faules Obst mag er lieber als Blüten, und seine Raupen fressen Kroton.
  mark:
    en: Orange wings with slightly toothed edges beside the tails
    fr: Ailes orange un peu dentelées près des queues
    es: Alas naranjas algo dentadas junto a las colas
    de: Orange Flügel, neben den Schwänzchen leicht gezähnt
  look: red-orange butterfly with hooked tips, short tails and a grey dead-leaf underside

Anaea andria:
  colours: [orange, red, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, fields]
  danger: harmless
  behaviour:
    en: One moment it is a streak of orange, and the next it is just a dead leaf on a twig. This butterfly drinks sap and rotting fruit, and lives through the winter as an adult. Its caterpillar rolls a leaf of goatweed into a tube to live in.
    fr: Un instant c'est un éclair orange, l'instant d'après une simple feuille morte. Ce papillon boit la sève et les fruits pourris, et passe l'hiver à l'état adulte. Sa chenille roule une feuille de croton en tube pour y habiter.
    es: En un momento es un rayo naranja y al siguiente, solo una hoja seca en una rama. Bebe savia y fruta podrida, y pasa el invierno como adulta. Su oruga enrolla una hoja de crotón para vivir dentro.
    de: Eben noch ein oranger Blitz, ist er im nächsten Moment nur ein welkes Blatt am Zweig. Er saugt Baumsaft und faules Obst und überwintert als Falter. Seine Raupe rollt sich ein Krotonblatt zur Wohnröhre.
  mark:
    en: Pointed orange wings with smooth edges and short tails
    fr: Ailes orange pointues, à bord lisse et queues courtes
    es: Alas naranjas agudas, de borde liso y colas cortas
    de: Spitze orange Flügel, glatter Rand, kurze Schwänzchen
  look: red-orange butterfly with pointed forewings, short tails and a grey-brown dead-leaf underside
  forms:
    underside: grey-brown butterfly with pointed closed wings and short tails, like a dead leaf
    male: bright red-orange butterfly with hooked forewings, dusky edges and short tails
    female: tawny orange butterfly with dark borders, a pale yellowish band and short tails

Anartia amathea:
  name:
    en: Scarlet Peacock
    es: Princesa roja
  colours: [red, black, white]
  regions: [central-america, south-america]
  habitats: [pastures, marshes]
  danger: harmless
  behaviour:
    en: Scarlet patches make the male easy to spot beside South American rivers and ditches. The female is a softer orange-brown. They flutter low from flower to flower, and their caterpillars eat weeds of damp ground.
    fr: Ses taches écarlates rendent le mâle facile à repérer au bord des rivières et des fossés d'Amérique du Sud. La femelle est d'un brun orangé plus doux. Ils volettent bas de fleur en fleur, et leurs chenilles mangent des plantes des sols humides.
    es: Sus manchas escarlatas hacen que el macho se vea enseguida junto a ríos y zanjas de Sudamérica. La hembra es de un pardo anaranjado más suave. Revolotean bajo de flor en flor, y sus orugas comen hierbas de suelos húmedos.
    de: An seinen scharlachroten Flecken entdeckst du das Männchen an Südamerikas Flüssen und Gräben sofort. Das Weibchen ist sanfter orangebraun. Sie flattern niedrig von Blüte zu Blüte, und ihre Raupen fressen Kräuter feuchter Böden.
  mark:
    en: Broad red patches on dark wings with white spots
    fr: Larges plages rouges sur ailes sombres tachées de blanc
    es: Amplias zonas rojas en alas oscuras con puntos blancos
    de: Breite rote Felder auf dunklen, weiß gefleckten Flügeln
  look: dark butterfly with broad scarlet patches and white spots on the outer wings
  forms:
    upperside: black butterfly with broad scarlet patches and white spots on open wings
    underside: brown butterfly with dull reddish shading and white spot bands on closed wings

Anartia fatima:
  name:
    es: Pavo real con bandas blancas
  colours: [brown, white, red]
  regions: [eastern-north-america, central-america]
  habitats: [pastures, gardens]
  danger: harmless
  behaviour:
    en: Along Central American roadsides, few butterflies are easier to find. It flutters low between flowers, near the wild petunias that feed its caterpillars. Its bands often start out creamy yellow and fade to white as it gets older.
    fr: Au bord des routes d'Amérique centrale, peu de papillons sont plus faciles à trouver. Il volette bas entre les fleurs, près des ruellies que mangent ses chenilles. Ses bandes, souvent jaune crème au début, blanchissent avec l'âge.
    es: En los caminos de Centroamérica hay pocas mariposas más fáciles de encontrar. Revolotea bajo entre las flores, cerca de las ruelias que comen sus orugas. Sus bandas suelen empezar de color crema y se vuelven blancas con la edad.
    de: An Mittelamerikas Wegrändern ist kaum ein Falter leichter zu finden. Er flattert niedrig von Blüte zu Blüte, nahe den Ruellien, die seine Raupen fressen. Seine Binden sind anfangs oft cremegelb und werden mit dem Alter weiß.
  mark:
    en: Brown with a cream band and red back-wing spots
    fr: Brun à bande crème et taches rouges à l'arrière
    es: Parda con banda crema y manchas rojas detrás
    de: Braun mit heller Binde und roten Flecken hinten
  look: dark brown butterfly with a white or cream band and red hindwing spots

Anartia jatrophae:
  name:
    fr: Nymphale cendrée
    es: Pavo real blanca
  colours: [white, brown, orange]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [pastures, marshes, gardens]
  danger: harmless
  behaviour:
    en: Pale as a ghost, this butterfly glides low beside ponds, ditches and damp lawns. Each male guards a patch of the creeping plants that the caterpillars eat. He chases off other insects and waits there for a female.
    fr: Pâle comme un fantôme, ce papillon plane bas au bord des mares, des fossés et des pelouses humides. Chaque mâle garde un tapis des plantes rampantes que mangent les chenilles. Il en chasse les autres insectes et y attend une femelle.
    es: Pálida como un fantasma, planea bajo junto a charcas, zanjas y céspedes húmedos. Cada macho vigila un rincón con las plantas rastreras que comen las orugas. Echa de allí a otros insectos y espera a una hembra.
    de: Blass wie ein Gespenst gleitet dieser Falter niedrig an Teichen, Gräben und feuchten Wiesen entlang. Jedes Männchen bewacht ein Fleckchen der Kriechpflanzen, die die Raupen fressen. Dort verjagt es andere Insekten und wartet auf ein Weibchen.
  mark:
    en: Whitish wings with three black dots on each side
    fr: Ailes blanchâtres à trois points noirs de chaque côté
    es: Alas blanquecinas con tres puntos negros a cada lado
    de: Weißliche Flügel mit drei schwarzen Punkten je Seite
  look: whitish butterfly with brown scrawls, orange margins and three black dots on each side

Anthanassa:
  size: [26, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Anthanassa ardys:
  regions: [central-america, south-america]
  look: small dark brown butterfly with cream spots and a thin pale hindwing band

Anthanassa argentea:
  regions: [central-america]

Anthanassa drusilla:
  regions: [central-america, south-america]

Anthanassa frisia:
  regions: [eastern-north-america, central-america]
  look: small orange butterfly with blackish bands and borders and slightly indented forewings

Anthanassa hermas:
  regions: [south-america]

Anthanassa texana:
  name:
    es: Mariposa lunita tejana
  colours: [black, white, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: The edge of each front wing looks as if someone had taken a small bite from it. This dark little butterfly flies low along gullies, streams and gardens. Males watch from stones or twigs and dart out at passers-by.
    fr: Le bord de chaque aile avant semble avoir été un peu croqué. Ce petit papillon sombre vole bas le long des ravins, des ruisseaux et des jardins. Les mâles guettent depuis une pierre ou un rameau et foncent sur ce qui passe.
    es: Al borde de cada ala delantera parece faltarle un mordisquito. Esta mariposita oscura vuela bajo por barrancos, arroyos y jardines. Los machos vigilan desde piedras o ramas y salen tras lo que pasa.
    de: Der Rand jedes Vorderflügels sieht aus wie leicht angebissen. Der kleine dunkle Falter fliegt niedrig durch Schluchten, an Bächen und in Gärten. Die Männchen spähen von Steinen oder Zweigen und schießen auf alles los, was vorbeikommt.
  mark:
    en: Blackish with white spots, rusty red near the body
    fr: Noirâtre à taches blanches, roux près du corps
    es: Negruzca con manchas blancas, rojiza junto al cuerpo
    de: Schwärzlich mit weißen Flecken, am Körper rostrot
  look: small blackish butterfly with white spots, rusty wing bases and a notched forewing edge
  forms:
    upperside: small blackish butterfly with white spots, rusty wing bases and notched forewings
    underside: small buff butterfly with a white hindwing band and an orange forewing base

Anthanassa tulcis:
  size: [28, 36]
  colours: [brown, yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, pastures]
  danger: harmless
  behaviour:
    en: Most crescents are orange, but this one is dark with a creamy band. It flies low over weedy clearings from southern Texas through Central America.
    fr: La plupart de ses cousins sont orange, mais lui est sombre avec une bande crème. Il vole bas dans les clairières en friche, du sud du Texas à l'Amérique centrale.
    es: Casi todas sus parientes son naranjas, pero ella es oscura con una banda crema. Vuela bajo por claros con maleza, desde el sur de Texas hasta Centroamérica.
    de: Die meisten seiner Verwandten sind orange, er aber ist dunkel mit cremefarbenem Band. Er fliegt niedrig über krautige Lichtungen von Südtexas bis Mittelamerika.
  mark:
    en: Dark brown with a broad cream band, no rusty red
    fr: Brun foncé à large bande crème, sans roux
    es: Pardo oscura con ancha banda crema, sin rojizo
    de: Dunkelbraun mit breiter Cremebinde, ohne Rostrot
  look: small dark brown butterfly with cream spots and a cream hindwing band

Antillea pelops:
  regions: [central-america]
  look: tiny orange butterfly with a network of black spots and dark borders

Apatura:
  size: [52, 85]
  colours: [brown, purple]
  regions: [europe, northern-asia]
  habitats: [woods]

Apatura ilia:
  name:
    es: Tornasolada chica
  colours: [brown, purple, orange]
  regions: [europe, northern-asia]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: The male looks brown until he turns, and then his wings blaze violet. He lives high in poplars near rivers and comes down in the morning to drink from puddles and dung. The caterpillar looks like a green slug with two horns.
    fr: Le mâle paraît brun, puis il tourne et ses ailes s'embrasent de violet. Il vit en haut des peupliers, près des rivières, et descend le matin boire sur les flaques et les crottes. Sa chenille ressemble à une limace verte à deux cornes.
    es: El macho parece marrón hasta que gira, y entonces sus alas se encienden de violeta. Vive en lo alto de los álamos junto a los ríos y baja por la mañana a beber en charcos y estiércol. La oruga parece una babosa verde con dos cuernos.
    de: Das Männchen wirkt braun, bis es sich dreht und seine Flügel violett aufleuchten. Es lebt hoch in Pappeln an Flüssen und saugt morgens unten an Pfützen und Kot. Die Raupe sieht aus wie eine grüne Nacktschnecke mit zwei Hörnern.
  mark:
    en: An orange-ringed dark spot on each front wing
    fr: Une tache sombre cerclée d'orange sur l'aile avant
    es: Una mancha oscura con aro naranja en el ala delantera
    de: Ein orange umringter dunkler Fleck im Vorderflügel
  look: dark butterfly with violet sheen, white or orange bands and an orange-ringed forewing eyespot
  forms:
    typical form: dark butterfly with violet sheen, white bands and an orange-ringed eyespot on each wing
    orange form: brown butterfly with broad orange-yellow bands, dark eyespots and a purple sheen
    underside: soft olive-tan butterfly with a faint pale band and an orange-ringed forewing eyespot

Apatura iris:
  name:
    fr: Grand Mars changeant
    es: Tornasolada
  colours: [purple, black, white]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The male's wings flash purple only when the light strikes them just right. He rules the treetops and ignores flowers, but comes down for puddles and dung.
    fr: Les ailes du mâle ne brillent de violet que sous le bon angle. Il règne sur la cime des arbres et dédaigne les fleurs, mais descend pour les flaques et les crottes.
    es: Las alas del macho solo destellan de morado si la luz les da en el ángulo justo. Reina en las copas e ignora las flores, pero baja a los charcos y al estiércol.
    de: Die Flügel des Männchens schillern nur im richtigen Licht blauviolett. Es herrscht über die Baumkronen und meidet Blüten, kommt aber zu Pfützen und Kot herab.
  mark:
    en: White band with a sharp tooth on the back wing
    fr: Bande blanche à dent pointue sur l'aile arrière
    es: Banda blanca con un diente agudo en el ala trasera
    de: Weiße Binde mit spitzem Zahn im Hinterflügel
  look: large dark butterfly with purple-blue sheen, a toothed white band and an orange-ringed hindwing eyespot
  forms:
    male: large butterfly with glowing purple-blue wings, white bands and small orange hindwing rings
    female: large dark brown butterfly with broad white bands and small orange hindwing rings
    underside: large chestnut and grey butterfly with a white wedge band and big forewing eyespot
  larvaLook: plump green slug-like caterpillar with two long head horns and slanting yellow lines

Apatura metis:
  name:
    de: Donau-Schillerfalter
  regions: [europe, northern-asia]
  mark:
    en: Orange band with a step in it on back wing
    fr: Bande orange en marche d'escalier sur l'aile arrière
    es: Banda naranja con un escalón en el ala trasera
    de: Orange Binde mit einer Stufe im Hinterflügel
  look: brown butterfly with a purple sheen, orange bands and small eyespots

Aphantopus hyperantus:
  name:
    es: Sortijitas
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: A chain of little golden rings decorates the underside of this chocolate-brown butterfly. Its dark wings warm up quickly, so it flies under clouds and even in drizzle. Look on bramble flowers near damp, long grass, which its caterpillars eat.
    fr: Une chaîne de petits anneaux dorés orne le dessous de ce papillon chocolat. Ses ailes sombres se réchauffent vite, si bien qu'il vole sous les nuages et même sous la bruine. Cherche-le sur les ronces, près des herbes humides que mangent ses chenilles.
    es: Una cadena de anillitos dorados adorna el reverso de esta mariposa color chocolate. Sus alas oscuras se calientan pronto, así que vuela con nubes e incluso con llovizna. Búscala en las zarzas, cerca de la hierba húmeda que comen sus orugas.
    de: Eine Kette goldener Ringe schmückt die Unterseite dieses schokoladenbraunen Falters. Seine dunklen Flügel werden schnell warm, darum fliegt er auch bei Wolken und Nieselregen. Such ihn auf Brombeerblüten nahe dem feuchten Gras, das seine Raupen fressen.
  mark:
    en: 'Underside: yellow-ringed eyespots on plain dark brown'
    fr: 'Dessous : yeux cerclés de jaune sur brun foncé uni'
    es: 'Por debajo: ojos con aro amarillo sobre pardo oscuro liso'
    de: 'Unterseite: gelb umringte Augenflecken auf schlichtem Braun'
  look: dark velvety brown butterfly with a chain of yellow-ringed eyespots underneath and white fringes
  forms:
    underside: brown butterfly with a chain of yellow-ringed eyespots on its closed wings
    upperside: sooty brown butterfly with open wings, faint black dots and thin white fringes

Araschnia:
  size: [30, 48]
  regions: [europe, northern-asia]

Araschnia burejana:
  regions: [northern-asia]
  look: small dark butterfly with orange or white bands and a map-lined reddish underside

Araschnia levana:
  name:
    fr: Carte géographique
    es: Protea
  colours: [orange, black, white]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Spring butterflies of this species are orange, but their summer children are black and white. The lines underneath look like roads on a map. The female hangs her eggs under nettle leaves in tiny strings, like green beads.
    fr: Au printemps, ces papillons sont orange, mais leurs enfants d'été sont noir et blanc. Les lignes du dessous rappellent les routes d'une carte. La femelle suspend ses œufs sous les feuilles d'ortie, en petits chapelets verts.
    es: En primavera estas mariposas son naranjas, pero sus hijas de verano son blancas y negras. Las líneas del reverso parecen caminos en un mapa. La hembra cuelga sus huevos bajo las hojas de ortiga, como collares de cuentas verdes.
    de: Im Frühling sind diese Falter orange, ihre Sommerkinder aber schwarz-weiß. Die Linien auf der Unterseite sehen aus wie Straßen auf einer Karte. Das Weibchen hängt seine Eier wie grüne Perlenschnüre unter Brennnesselblätter.
  mark:
    en: 'Underside: a web of white lines like a map'
    fr: 'Dessous : réseau de lignes blanches comme une carte'
    es: 'Por debajo: red de líneas blancas, como un mapa'
    de: 'Unterseite: weißes Liniennetz wie eine Landkarte'
  look: small butterfly, orange with black spots or black with white band, map-like lines underneath
  forms:
    spring form: small orange butterfly with black blotches and a few white forewing spots
    summer form: small black butterfly with a broken white band and thin orange lines
    underside: small reddish-brown butterfly with a cream band and a web of fine white lines

Archaeoprepona:
  size: [90, 120]
  colours: [black, blue]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Archaeoprepona demophon:
  regions: [central-america, south-america]
  look: large stout black butterfly with a shining turquoise band and pale brown underside

Archaeoprepona demophoon:
  name:
    en: Two-spotted Prepona
  regions: [central-america, south-america]

Arethusana:
  habitats: [dry-grassland]

Arethusana arethusa:
  name:
    fr: Mercure
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown butterfly with an orange spot band, single eyespot and mottled pale-banded underside

Argynnis:
  size: [45, 85]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Argynnis adippe:
  name:
    fr: Moyen Nacré
    es: Adipe
    de: Feuriger Perlmutterfalter
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Fast and fiery, this butterfly sweeps through sunny clearings and stops at thistles and brambles. Its eggs lie among dead leaves all winter, each with a tiny caterpillar ready inside. They hatch in spring and eat violets.
    fr: Vif et flamboyant, ce papillon traverse les clairières et s'arrête sur les chardons et les ronces. Ses œufs passent l'hiver dans les feuilles mortes, chacun avec une petite chenille déjà prête. Elles éclosent au printemps et mangent des violettes.
    es: Rápida y encendida, cruza los claros soleados y se para en cardos y zarzas. Sus huevos pasan el invierno entre hojas secas, cada uno con una oruguita ya lista. Nacen en primavera y comen violetas.
    de: Schnell und feurig fegt dieser Falter über Lichtungen und hält an Disteln und Brombeeren. Seine Eier liegen den Winter über im Laub, jedes mit einem fertigen Räupchen darin. Im Frühling schlüpfen sie und fressen Veilchen.
  mark:
    en: 'Underside: row of rusty rings with silver centres'
    fr: 'Dessous : rang d''anneaux roux à cœur argenté'
    es: 'Por debajo: fila de anillos rojizos de centro plateado'
    de: 'Unterseite: Reihe rostroter Ringe mit Silberkern'
  look: orange black-spotted butterfly with silver spots and a row of rust-ringed dots underneath
  forms:
    upperside: golden-orange butterfly with black spots and marginal crescents on open wings
    underside: buff butterfly with large silver spots and a row of small rust-ringed dots

Argynnis hyperbius:
  colours: [orange, black, white]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: The female has dark, white-barred wing tips that copy the poisonous Plain Tiger. The black and red caterpillars eat violets, even pansies in town gardens.
    fr: La femelle a le bout des ailes sombre barré de blanc, pour imiter le Petit Monarque toxique. Les chenilles noir et rouge mangent des violettes, et même les pensées des jardins.
    es: La hembra tiene puntas oscuras con una barra blanca, que imitan a la venenosa mariposa tigre. Las orugas, negras y rojas, comen violetas y hasta pensamientos de jardín.
    de: Das Weibchen ahmt mit dunklen, weiß gebänderten Spitzen den giftigen Kleinen Monarchen nach. Die schwarz-roten Raupen fressen Veilchen, sogar Stiefmütterchen im Garten.
  mark:
    en: Black-edged back wings; female has white-barred dark tips
    fr: Ailes arrière bordées de noir ; femelle à bouts noirs barrés de blanc
    es: Alas traseras de borde negro; hembra con barra blanca en la punta
    de: Hinten schwarzer Rand; Weibchen mit weißem Balken in der Spitze
  look: orange leopard-spotted butterfly with black hindwing edges, the female with white-barred blue-black tips
  forms:
    male: orange butterfly with black leopard spots and dark blue-flecked hindwing edges
    female: orange spotted butterfly with blue-black forewing tips crossed by a white band
    underside: butterfly with an olive, buff and silver marbled hindwing and salmon-pink forewing base
  larvaLook: black spiny caterpillar with an orange-red back stripe and red spines, on violets

Argynnis laodice:
  regions: [europe, northern-asia]
  mark:
    en: 'Underside: back wing half yellow-green, half purple-brown'
    fr: 'Dessous : aile arrière mi-vert jaune, mi-brun violacé'
    es: 'Por debajo: ala trasera mitad verdosa, mitad pardo violácea'
    de: 'Unterseite: Hinterflügel halb gelbgrün, halb violettbraun'
  look: orange black-spotted butterfly with hindwing underside half yellow-green and half violet-brown

Argynnis niobe:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: orange black-spotted butterfly with pale underside spots and small silver-centred rusty dots

Argynnis pandora:
  name:
    en: Cardinal
    es: Pandora
  colours: [orange, green, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: It hides a patch of cardinal red under each forewing. This big, greenish fritillary of warm countries is fond of thistle flowers.
    fr: Il cache une tache rouge cardinal sous chaque aile avant. Ce grand nacré verdâtre des pays chauds adore les fleurs de chardon.
    es: Esconde una mancha rojo cardenal bajo cada ala delantera. Esta gran mariposa verdosa de tierras cálidas adora las flores de cardo.
    de: Unter jedem Vorderflügel verbirgt er ein kardinalrotes Feld. Der große, grünliche Perlmuttfalter warmer Länder liebt Distelblüten.
  mark:
    en: 'Underside: rose-red front wing and green back wing'
    fr: 'Dessous : aile avant rouge rosé, aile arrière verte'
    es: 'Por debajo: ala delantera rojo rosado y trasera verde'
    de: 'Unterseite: Vorderflügel rosenrot, Hinterflügel grün'
  look: large greenish-orange black-spotted butterfly with a rose-red forewing and green hindwing underneath
  forms:
    upperside: large orange butterfly washed with olive-green and covered in black spots
    underside: large butterfly with a green silver-streaked hindwing and rose-red black-spotted forewing

Argynnis paphia:
  name:
    es: Nacarada
  colours: [orange, black, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This big orange butterfly swoops along sunny forest tracks and stops at brambles and thistles. A courting male flies loops around the female. She lays her eggs on tree bark, so in spring the caterpillars must climb down to find violets.
    fr: Ce grand papillon orange plane dans les allées forestières et s'arrête sur les ronces et les chardons. Le mâle fait des loopings autour de la femelle. Elle pond sur l'écorce des arbres, et au printemps les chenilles doivent descendre chercher des violettes.
    es: Esta gran mariposa naranja planea por los caminos del bosque y se para en zarzas y cardos. El macho da vueltas en el aire alrededor de la hembra. Ella pone los huevos en la corteza, y en primavera las orugas deben bajar a buscar violetas.
    de: Dieser große orange Falter segelt über sonnige Waldwege und rastet an Brombeeren und Disteln. Das Männchen fliegt beim Werben Schleifen um das Weibchen. Die Eier liegen an Baumrinde, sodass die Raupen im Frühling zu den Veilchen hinabklettern müssen.
  mark:
    en: 'Underside: silver streaks on green, with no rose-red'
    fr: 'Dessous : traînées argentées sur vert, sans rouge rosé'
    es: 'Por debajo: rayas plateadas sobre verde, sin rojo rosado'
    de: 'Unterseite: Silberstreifen auf Grün, ohne Rosenrot'
  look: large orange butterfly with black spots and streaks, green underneath with silver washes
  forms:
    male: large bright orange butterfly with black spots and thick black streaks along forewing veins
    dark female: large bronze grey-green butterfly with rows of bold black spots
    underside: large butterfly with closed wings, the greenish hindwing washed with silver streaks

Argynnis sagana:
  regions: [northern-asia]
  look: large butterfly, orange with black spots in males, dark greenish with white bands in females

Argyrophenga:
  size: [35, 45]
  colours: [brown, orange]
  regions: [new-zealand-pacific]
  habitats: [meadows, mountains]

Argyrophenga antipodum:
  name:
    en: Common Tussock
  regions: [new-zealand-pacific]
  look: brown butterfly with orange eyespotted patches and silver streaks along its underside

Argyrophorus chiliensis:
  regions: [south-america]

Ariadne:
  size: [45, 60]
  colours: [orange, brown]
  regions: [sub-saharan-africa, southern-asia]

Ariadne ariadne:
  colours: [orange, brown]
  regions: [northern-asia, southern-asia]
  habitats: [scrub, fields]
  danger: harmless
  behaviour:
    en: Thin wavy lines ripple across its rusty, angular wings. It seldom sails far from castor-oil plants, on which its caterpillars feed.
    fr: De fines lignes ondulent sur ses ailes rousses et anguleuses. Il s'éloigne rarement des ricins, que mangent ses chenilles.
    es: Unas finas líneas onduladas recorren sus alas rojizas y angulosas. Rara vez se aleja de los ricinos, de los que comen sus orugas.
    de: Feine Wellenlinien kräuseln sich über seine rostroten, eckigen Flügel. Er segelt selten weit vom Rizinus fort, an dem seine Raupen fressen.
  mark:
    en: Angular rusty wings with thin, wavy black lines
    fr: Ailes rousses anguleuses à fines lignes noires ondulées
    es: Alas rojizas angulosas con finas líneas negras onduladas
    de: Eckige rostrote Flügel mit feinen schwarzen Wellenlinien
  look: rusty butterfly with angular wings, thin wavy black lines and one white tip dot

Ariadne merione:
  name:
    en: Common Castor
  regions: [southern-asia]
  rarity: 2
  look: rusty-orange butterfly with many fine wavy dark lines and a tiny white wingtip dot

Asterocampa:
  size: [38, 72]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america]

Asterocampa celtis:
  name:
    fr: Papillon du micocoulier
  colours: [brown, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: If a butterfly lands on your arm near a hackberry tree, it may well be this one, licking the salt from your skin. It flies fast and prefers sap and rotten fruit to flowers. Its green caterpillar wears a pair of tiny antlers.
    fr: Si un papillon se pose sur ton bras près d'un micocoulier, c'est peut-être lui, venu lécher le sel de ta peau. Il vole vite et préfère la sève et les fruits pourris aux fleurs. Sa chenille verte porte deux minuscules bois de cerf.
    es: Si una mariposa se posa en tu brazo cerca de un almez, quizá sea esta, que viene a lamer la sal de tu piel. Vuela rápido y prefiere la savia y la fruta podrida a las flores. Su oruga verde lleva dos diminutas astas de ciervo.
    de: Landet bei einem Zürgelbaum ein Falter auf deinem Arm, ist es wohl dieser, der Salz von deiner Haut leckt. Er fliegt schnell und mag Baumsaft und faules Obst lieber als Blüten. Seine grüne Raupe trägt ein winziges Geweih.
  mark:
    en: 'Front wing: a black eyespot, and one bar broken up'
    fr: 'Aile avant : un œil noir et une barre coupée en deux'
    es: 'Ala delantera: un ojo negro y una barra partida'
    de: 'Vorderflügel: schwarzer Augenfleck, ein Balken geteilt'
  look: olive-brown butterfly with white-spotted dark tips, one black forewing eyespot and a hindwing row
  forms:
    upperside: olive-brown butterfly with white-spotted dark tips and a black eyespot on each forewing
    underside: pale grey-brown butterfly with wavy lines and a row of blue-centred yellow-ringed eyespots

Asterocampa clyton:
  name:
    fr: Empereur fauve
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This emperor holds court in hackberry trees and comes down for sap, mud and rotting fruit. The female stacks hundreds of eggs in one neat heap. Her caterpillars stay together, and spend the winter huddled in a curled dead leaf.
    fr: Ce papillon fauve règne sur les micocouliers et en descend pour la sève, la boue et les fruits pourris. La femelle empile des centaines d'œufs en un tas bien net. Ses chenilles restent ensemble et passent l'hiver blotties dans une feuille morte.
    es: Esta mariposa leonada reina en los almeces y baja en busca de savia, barro y fruta podrida. La hembra apila cientos de huevos en un montón ordenado. Sus orugas siguen juntas y pasan el invierno acurrucadas en una hoja seca.
    de: Dieser gelbbraune Falter residiert in Zürgelbäumen und kommt für Baumsaft, Schlamm und faules Obst herab. Das Weibchen stapelt Hunderte Eier zu einem ordentlichen Haufen. Die Raupen bleiben zusammen und überwintern dicht gedrängt in einem welken Blatt.
  mark:
    en: 'Front wing: two solid dark bars and no eyespot'
    fr: 'Aile avant : deux barres sombres entières, sans œil'
    es: 'Ala delantera: dos barras oscuras enteras, sin ojo'
    de: 'Vorderflügel: zwei ganze dunkle Balken, kein Augenfleck'
  look: tawny butterfly with two dark forewing bars, black hindwing spots and no forewing eyespot
  forms:
    upperside: tawny orange butterfly with dark forewing bars and a row of black hindwing spots
    underside: soft grey-tan butterfly with wavy brown lines and small faint bluish eyespots

Asterocampa idyja:
  regions: [central-america]
  look: brown and tawny butterfly with a pale forewing band and row of hindwing spots

Asterocampa leilia:
  colours: [orange, brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, deserts]
  danger: harmless
  behaviour:
    en: Dry desert streambeds are this butterfly's kingdom. In the morning each male guards a spot on the ground beside a spiny hackberry bush, where females will hatch. When the sand gets too hot, he moves up into the branches.
    fr: Les ruisseaux à sec du désert sont le royaume de ce papillon. Le matin, chaque mâle garde une place au sol près d'un micocoulier épineux, où naîtront des femelles. Quand le sable devient brûlant, il monte dans les branches.
    es: Los cauces secos del desierto son el reino de esta mariposa. Por la mañana, cada macho vigila un sitio en el suelo junto a un granjeno, donde nacerán las hembras. Cuando la arena quema, sube a las ramas.
    de: Trockene Bachbetten in der Wüste sind das Reich dieses Falters. Morgens bewacht jedes Männchen einen Platz am Boden neben einem dornigen Zürgelstrauch, wo Weibchen schlüpfen werden. Wird der Sand zu heiß, zieht es in die Zweige um.
  mark:
    en: 'Front wing: two solid brown bars and two eyespots'
    fr: 'Aile avant : deux barres brunes entières et deux yeux'
    es: 'Ala delantera: dos barras pardas enteras y dos ojos'
    de: 'Vorderflügel: zwei ganze braune Balken, zwei Augenflecken'
  look: chestnut butterfly with two solid brown forewing bars, white spots and black eyespots
  forms:
    upperside: chestnut butterfly with two brown forewing bars, white spots and black eyespots
    underside: pale grey butterfly with brown bars and a row of yellow-ringed eyespots

Aterica:
  habitats: [tropical-forests]

Aterica galene:
  name:
    en: Forest Glade Nymph
  regions: [sub-saharan-africa]
  look: black butterfly with cream forewing spots and a large oval hindwing patch

Aterica rabena:
  regions: [sub-saharan-africa]

Athyma:
  size: [48, 75]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]

Athyma asura:
  regions: [northern-asia, southern-asia]
  look: black butterfly with white bands, the outer hindwing band studded with black dots

Athyma cama:
  regions: [southern-asia]
  look: black butterfly with a white band and orange wingtip spot, females orange-striped

Athyma inara:
  regions: [southern-asia]

Athyma kanwa:
  name:
    en: Dot-dash Sergeant
  regions: [southern-asia]
  look: blackish butterfly with white bands and a white streak ending in a separate triangle

Athyma nefte:
  regions: [southern-asia]
  look: black butterfly with bluish-white bands and orange wingtip marks, females orange-striped

Athyma perius:
  name:
    en: Common Sergeant
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: black butterfly with white spot bands and ochre underside with a row of black dots

Athyma pravara:
  regions: [southern-asia]
  look: blackish butterfly with white bands and an unbroken club-shaped forewing streak

Athyma ranga:
  name:
    en: Blackvein Sergeant
  regions: [southern-asia]
  look: black butterfly with white bands broken into many spots by black veins

Athyma selenophora:
  colours: [black, white, brown]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The male wears one bold white band and the female three stripes, so they look like different species. He guards a sunny leaf beside a forest path.
    fr: 'Le mâle porte une large bande blanche et la femelle trois rayures : on dirait deux espèces. Il monte la garde sur une feuille au soleil, au bord d''un sentier.'
    es: El macho lleva una gran banda blanca y la hembra tres rayas, así que parecen especies distintas. Él vigila desde una hoja soleada junto a un sendero.
    de: Das Männchen trägt ein kräftiges weißes Band, das Weibchen drei Streifen, als wären es zwei Arten. Er hält auf einem sonnigen Blatt am Waldweg Wache.
  mark:
    en: 'Male: black with one broad blue-edged white band'
    fr: 'Mâle : noir à large bande blanche lisérée de bleu'
    es: 'Macho: negro con una ancha banda blanca de borde azul'
    de: 'Männchen: schwarz mit einer breiten, blau gesäumten weißen Binde'
  look: black butterfly with one bluish-white band, or three white stripes, and a brown underside

Auca coctei:
  regions: [south-america]
  look: small brown butterfly with a rusty forewing patch and a dark wingtip eyespot

Biblis:
  size: [52, 75]
  colours: [black, red]
  regions: [eastern-north-america, central-america, south-america]

Biblis aganisa:
  regions: [eastern-north-america, central-america]
  rarity: 2

Biblis hyperia:
  colours: [black, red]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: A red rim on its black hindwings shows clearly as it flaps slowly by. Its caterpillars eat noseburn, a vine that stings like a nettle.
    fr: Le liseré rouge de ses ailes noires se voit bien quand il passe lentement. Ses chenilles mangent une liane qui pique comme l'ortie.
    es: El ribete rojo de sus alas negras se ve muy bien cuando pasa aleteando despacio. Sus orugas comen una enredadera que pica como la ortiga.
    de: Der rote Saum seiner schwarzen Hinterflügel fällt auf, wenn er langsam vorbeiflattert. Seine Raupen fressen eine Ranke, die wie eine Nessel brennt.
  mark:
    en: Black with a red band along the back wings
    fr: Noir à bande rouge le long des ailes arrière
    es: Negra con banda roja a lo largo de las alas traseras
    de: Schwarz mit roter Binde entlang der Hinterflügel
  look: brownish-black butterfly with a bright red band along the scalloped hindwing edge

Bicyclus:
  size: [36, 50]
  colours: [brown]
  regions: [sub-saharan-africa]
  habitats: [tropical-forests]

Bicyclus cottrelli:
  regions: [sub-saharan-africa]

Bicyclus safitza:
  size: [40, 48]
  colours: [brown]
  regions: [sub-saharan-africa]
  habitats: [woods]
  rarity: 2
  danger: harmless
  behaviour:
    en: In Africa's rainy season it has big eyespots, but those that hatch in the dry season have hardly any. It bobs through shady grass and feeds on fallen fruit.
    fr: En Afrique, il a de gros ocelles à la saison des pluies, mais ceux qui naissent en saison sèche n'en ont presque pas. Il sautille dans l'herbe ombragée et boit aux fruits tombés.
    es: En África tiene grandes ocelos en época de lluvias, pero las que nacen en la seca casi no los tienen. Brinca por la hierba sombreada y sorbe fruta caída.
    de: In Afrikas Regenzeit hat er große Augenflecken, die Falter der Trockenzeit dagegen kaum welche. Er hüpft durch schattiges Gras und saugt an Fallobst.
  mark:
    en: 'Underside: brown, with a straight pale line beside the eyespots'
    fr: 'Dessous : brun, ligne pâle droite le long des yeux'
    es: 'Por debajo: parda, con línea clara recta junto a los ojos'
    de: 'Unterseite: braun, gerade helle Linie neben den Augenflecken'
  look: plain brown butterfly with a pale straight line and a row of eyespots underneath

Bicyclus vulgaris:
  regions: [sub-saharan-africa]
  look: dull brown butterfly with a pale underside line and row of ringed eyespots

Boloria:
  size: [28, 48]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, marshes]

Boloria alaskensis:
  regions: [western-north-america, northern-asia]
  look: small orange black-marked butterfly with angular hindwings and dusky wing bases

Boloria aquilonaris:
  regions: [europe, northern-asia]
  look: small orange black-spotted butterfly with angular hindwings marbled brick-red and silver beneath

Boloria bellona:
  name:
    fr: Boloria des prés
  colours: [orange, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: The tips of its wings look snipped off with scissors. This little fritillary zigzags low over damp pastures and hayfields, stopping at yellow flowers. Its caterpillars eat violets, mostly after dark.
    fr: Le bout de ses ailes semble coupé aux ciseaux. Ce petit papillon zigzague bas sur les pâturages humides et les prés de fauche, et s'arrête sur les fleurs jaunes. Ses chenilles mangent des violettes, surtout la nuit.
    es: Las puntas de sus alas parecen cortadas con tijeras. Esta mariposita zigzaguea bajo sobre pastos húmedos y se detiene en las flores amarillas. Sus orugas comen violetas, sobre todo de noche.
    de: Seine Flügelspitzen sehen aus wie mit der Schere gekappt. Der kleine Falter fliegt im Zickzack über feuchte Weiden und Heuwiesen und hält an gelben Blüten. Seine Raupen fressen Veilchen, meist im Dunkeln.
  mark:
    en: Squared-off wingtips, and no heavy black border
    fr: Bout des ailes tronqué, sans grosse bordure noire
    es: Puntas recortadas, sin borde negro grueso
    de: Gestutzte Flügelspitzen, kein kräftiger schwarzer Rand
  look: small orange black-spotted butterfly with squared wing tips and a purplish-brown underside without silver
  forms:
    upperside: small orange butterfly with black spots and squared tips on open wings
    underside: small butterfly with closed wings mottled rusty brown and fading to purplish grey

Boloria chariclea:
  name:
    fr: Boloria arctique
  colours: [orange, black, purple]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [mountains, marshes]
  danger: harmless
  behaviour:
    en: 'Few butterflies live farther north: it even flies in Greenland. Where summers are short, its caterpillar needs two years to grow up.'
    fr: 'Peu de papillons vivent plus au nord : il vole même au Groenland. Là où l''été est court, sa chenille met deux ans à grandir.'
    es: 'Pocas mariposas viven más al norte: vuela incluso en Groenlandia. Donde el verano es corto, su oruga tarda dos años en crecer.'
    de: 'Kaum ein Tagfalter lebt weiter nördlich: Er fliegt sogar auf Grönland. Wo der Sommer kurz ist, braucht seine Raupe zwei Jahre zum Wachsen.'
  mark:
    en: 'Underside: purplish rust with thin white dashes along the edge'
    fr: 'Dessous : roux violacé à fins tirets blancs au bord'
    es: 'Por debajo: óxido violáceo con rayitas blancas al borde'
    de: 'Unterseite: violett-rostrot mit feinen weißen Randstrichen'
  look: small orange black-marked butterfly with a purplish-rust underside and thin white marginal dashes

Boloria dia:
  name:
    es: Perlada violeta
  colours: [orange, black, purple]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: This small fritillary is violet underneath, and violets are also its caterpillars' food. It has two or three broods, so it flies from spring to early autumn.
    fr: Ce petit nacré est violet dessous, et ses chenilles mangent justement des violettes. Avec deux ou trois générations, il vole du printemps au début de l'automne.
    es: Esta pequeña mariposa es violeta por debajo, y sus orugas comen justamente violetas. Con dos o tres generaciones, vuela de la primavera a principios de otoño.
    de: Dieser kleine Perlmuttfalter ist unten violett, und seine Raupen fressen Veilchen. Mit zwei oder drei Generationen fliegt er vom Frühling bis in den Frühherbst.
  mark:
    en: 'Underside: angular violet-brown back wing with silver spots'
    fr: 'Dessous : aile arrière anguleuse, brun violet à taches argentées'
    es: 'Por debajo: ala trasera angulosa, pardo violeta con manchas de plata'
    de: 'Unterseite: eckiger violettbrauner Hinterflügel mit Silberflecken'
  look: small orange black-spotted butterfly with an angular violet-brown hindwing underside and silver spots
  forms:
    upperside: small orange butterfly with heavy round black spots on its open wings
    underside: small butterfly with an angular violet-brown hindwing marked with silver spots and dark dots

Boloria epithore:
  colours: [orange, black]
  regions: [western-north-america]
  habitats: [meadows, conifer-woods]
  danger: harmless
  behaviour:
    en: It flutters through damp forest openings near North America's Pacific coast, looking for violets. Its underside is purple and yellow, without the silver of many fritillaries.
    fr: Il cherche des violettes dans les clairières humides proches de la côte Pacifique. Son dessous est violet et jaune, sans l'argent de bien des nacrés.
    es: Busca violetas en los claros húmedos cercanos a la costa norteamericana del Pacífico. Su envés es morado y amarillo, sin la plata de muchas parientes.
    de: Er sucht auf feuchten Lichtungen nahe Nordamerikas Pazifikküste nach Veilchen. Seine Unterseite ist violett und gelb, ohne das Silber vieler Perlmuttfalter.
  mark:
    en: Rounded wingtips; purple and yellow underneath, without silver
    fr: Bouts arrondis ; dessous violet et jaune, sans argent
    es: Puntas redondeadas; violeta y amarilla debajo, sin plata
    de: Runde Spitzen, unten violett und gelb, ohne Silber
  look: small round-winged orange butterfly with black spots and a purple and yellow underside

Boloria eunomia:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small orange butterfly with cream underside bands and a row of small pale rings

Boloria euphrosyne:
  name:
    fr: Grand Collier argenté
    es: Perlada rojiza
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Seven silver pearls edge the underside of each hindwing. It flies in spring in fresh woodland clearings, where its caterpillars sunbathe on dead leaves beside violets.
    fr: Sept perles d'argent bordent le dessous de chaque aile arrière. Il vole au printemps dans les coupes forestières, où ses chenilles se chauffent sur les feuilles mortes près des violettes.
    es: Siete perlas de plata bordean el envés de cada ala trasera. Vuela en primavera por claros del bosque, donde sus orugas toman el sol en la hojarasca junto a las violetas.
    de: Sieben Silberperlen säumen die Unterseite jedes Hinterflügels. Er fliegt im Frühling auf Waldschlägen, wo sich seine Raupen auf welkem Laub neben Veilchen sonnen.
  mark:
    en: 'Underside: silver edge pearls and one silver middle patch'
    fr: 'Dessous : perles argentées au bord, une tache argentée au milieu'
    es: 'Por debajo: perlas plateadas al borde y una mancha plateada en medio'
    de: 'Unterseite: Silberperlen am Rand, ein Silberfleck in der Mitte'
  look: orange black-spotted butterfly with a reddish underside, silver border pearls and one central silver patch
  forms:
    upperside: small orange butterfly with black zigzags, dots and marginal triangles on open wings
    underside: small brick-red and yellow butterfly with silver border pearls and one central silver patch

Boloria freija:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small tawny butterfly with a black zigzag and white arrowhead on its underside

Boloria frigga:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: orange butterfly with dark wing bases and a lilac-grey outer hindwing underside

Boloria kriemhild:
  regions: [western-north-america]
  look: small orange butterfly with thin black marks and a yellowish banded underside

Boloria napaea:
  name:
    fr: Nacré des Renouées
  regions: [europe, northern-asia]
  look: orange butterfly with fine black marks and a pale greenish-yellow angular underside

Boloria pales:
  name:
    fr: Nacré subalpin
    de: Hochalpen-Perlmutterfalter
  regions: [europe]
  look: small bright orange black-spotted butterfly with angular rusty and silver hindwing undersides

Boloria polaris:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dull orange butterfly with a rusty underside heavily flecked with white

Boloria selene:
  name:
    es: Perlada castaña
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: A row of silver pearls edges the underside of this butterfly's wings. It flutters and glides low over wet meadows and bogs. Its shy caterpillars eat violets and sleep through the winter in dead leaves.
    fr: Un rang de perles d'argent borde le dessous de ses ailes. Ce papillon volette et plane bas sur les prés humides et les tourbières. Ses chenilles discrètes mangent des violettes et dorment tout l'hiver dans les feuilles mortes.
    es: Una hilera de perlas de plata bordea el reverso de sus alas. Aletea y planea bajo sobre prados húmedos y turberas. Sus tímidas orugas comen violetas y duermen todo el invierno entre hojas secas.
    de: Eine Reihe silberner Perlen säumt die Unterseite seiner Flügel. Der Falter flattert und gleitet niedrig über nasse Wiesen und Moore. Seine scheuen Raupen fressen Veilchen und verschlafen den Winter im welken Laub.
  mark:
    en: 'Underside: many silver patches and one bold black dot'
    fr: 'Dessous : nombreuses taches argentées et un gros point noir'
    es: 'Por debajo: muchas manchas plateadas y un punto negro marcado'
    de: 'Unterseite: viele Silberflecken und ein kräftiger schwarzer Punkt'
  look: small orange black-spotted butterfly with many silver patches and a silver-spotted border underneath
  forms:
    upperside: small orange butterfly with black dots and dark chevrons joined to the border
    underside: small butterfly with a mosaic of silver, cream and chestnut cells on closed wings

Boloria thore:
  regions: [europe, northern-asia]
  look: dusky orange butterfly with heavy smudged black markings and a yellow underside band

Boloria titania:
  name:
    fr: Nacré porphyrin
    de: Natterwurz-Perlmutterfalter
  regions: [europe, northern-asia]
  look: orange black-spotted butterfly with purplish marbled undersides and sharp marginal chevrons

Brassolis:
  size: [70, 105]
  colours: [brown, orange]
  regions: [south-america]

Brassolis sophorae:
  regions: [south-america]
  rarity: 2
  look: stout dark brown butterfly with a broad orange band across each forewing

Brenthis:
  size: [33, 52]
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]

Brenthis daphne:
  name:
    es: Laurel
  colours: [orange, black, purple]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: 'Brambles give it everything: leaves for the caterpillars and flowers for the adults. As summers grow warmer, it is spreading north through Europe.'
    fr: 'La ronce lui donne tout : des feuilles pour les chenilles, des fleurs pour les adultes. Avec les étés plus chauds, il gagne le nord de l''Europe.'
    es: 'La zarza se lo da todo: hojas para las orugas y flores para las adultas. Con los veranos más cálidos, avanza hacia el norte de Europa.'
    de: 'Die Brombeere gibt ihm alles: Blätter für die Raupen und Blüten für die Falter. Mit den wärmeren Sommern breitet er sich in Europa nach Norden aus.'
  mark:
    en: 'Underside: back wing half yellow, half marbled violet'
    fr: 'Dessous : aile arrière mi-jaune, mi-marbrée de violet'
    es: 'Por debajo: ala trasera mitad amarilla, mitad jaspeada de violeta'
    de: 'Unterseite: Hinterflügel halb gelb, halb violett marmoriert'
  look: round-winged orange black-spotted butterfly with a half yellow, half violet-marbled hindwing underside

Brenthis hecate:
  name:
    fr: Nacré de la Filipendule
    de: Saumfleck-Perlmutterfalter
  regions: [europe, north-africa-middle-east, northern-asia]
  look: orange butterfly with two parallel rows of black dots along the wing margins

Brenthis ino:
  name:
    es: Laurel menor
  colours: [orange, black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: It flutters gently over damp meadows that have been left unmown. Its caterpillars eat meadowsweet instead of the violets that most fritillaries need.
    fr: Il volette doucement sur les prés humides qu'on ne fauche plus. Ses chenilles mangent la reine-des-prés, et non les violettes comme la plupart des nacrés.
    es: Revolotea con suavidad sobre prados húmedos sin segar. Sus orugas comen ulmaria, y no violetas como casi todas sus parientes.
    de: Er flattert gemächlich über feuchte, ungemähte Wiesen. Seine Raupen fressen Mädesüß statt der Veilchen, die die meisten Perlmuttfalter brauchen.
  mark:
    en: 'Underside: yellowish with a violet smudge and no silver'
    fr: 'Dessous : jaunâtre à traînée violette, sans argent'
    es: 'Por debajo: amarillenta con un borrón violeta, sin plata'
    de: 'Unterseite: gelblich mit violettem Wisch, ohne Silber'
  look: small orange black-spotted butterfly with a solid dark margin and yellowish, violet-tinged underside
  forms:
    upperside: small orange butterfly with black spots and a solid thin black margin
    underside: small yellowish butterfly with a violet-brown smudged band and ringed dots on closed wings

Brintesia circe:
  name:
    es: Rey moro
  colours: [black, white, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, woods]
  danger: harmless
  behaviour:
    en: This big black and white butterfly glides over dry meadows and open woods. The moment it lands on a trunk, it seems to turn into bark. The female drops her eggs into the grass, sometimes while flying.
    fr: Ce grand papillon noir et blanc plane sur les prés secs et les bois clairs. Dès qu'il se pose sur un tronc, il semble se changer en écorce. La femelle laisse tomber ses œufs dans l'herbe, parfois en plein vol.
    es: Esta gran mariposa blanca y negra planea sobre prados secos y bosques abiertos. En cuanto se posa en un tronco, parece volverse corteza. La hembra deja caer sus huevos en la hierba, a veces en pleno vuelo.
    de: Dieser große schwarz-weiße Falter gleitet über trockene Wiesen und durch lichte Wälder. Kaum landet er an einem Stamm, scheint er zu Rinde zu werden. Das Weibchen lässt seine Eier ins Gras fallen, manchmal im Flug.
  mark:
    en: 'Underside: a white band, plus a short one further in'
    fr: 'Dessous : bande blanche, et une plus courte vers le corps'
    es: 'Por debajo: banda blanca y otra corta más adentro'
    de: 'Unterseite: weiße Binde und eine kurze weiter innen'
  look: large blackish butterfly with a broad white band and a bark-like underside
  forms:
    underside: large butterfly with closed wings mottled like grey bark, white bands and one eyespot
    upperside: large blackish butterfly with a broad creamy white band across open wings

Byblia ilithyia:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: orange butterfly with black bands, small black dots and white-banded undersides

Caligo:
  size: [110, 170]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Caligo atreus:
  regions: [central-america, south-america]
  look: huge butterfly with owl eyespots, a cream-yellow band and deep purple-blue forewings

Caligo brasiliensis:
  regions: [central-america, south-america]
  look: huge butterfly with owl eyespots on finely rippled brown undersides and blue-grey uppersides

Caligo eurilochus:
  name:
    en: Forest Giant Owl
  regions: [central-america, south-america]
  look: huge grey-brown rippled butterfly with a large yellow-ringed black eye on each hindwing

Caligo illioneus:
  regions: [central-america, south-america]
  look: huge butterfly with owl eyespots on marbled undersides and cream-lined blue uppersides

Caligo telamonius:
  name:
    es: null
  size: [120, 150]
  colours: [brown, grey, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests, orchards]
  danger: harmless
  behaviour:
    en: By day it sits on a trunk, showing a spot like an owl's eye, and at dusk it flies to rotting fruit. Its huge caterpillars eat banana and heliconia leaves.
    fr: Le jour, posé sur un tronc, il montre une tache en œil de hibou ; au crépuscule, il vole vers les fruits pourris. Ses énormes chenilles mangent bananiers et héliconias.
    es: De día se posa en un tronco y enseña una mancha como un ojo de búho; al anochecer vuela a la fruta podrida. Sus enormes orugas comen hojas de plátano y heliconia.
    de: Tagsüber sitzt er am Stamm und zeigt einen Fleck wie ein Eulenauge, in der Dämmerung fliegt er zu faulem Obst. Seine riesigen Raupen fressen Bananen- und Helikonienblätter.
  mark:
    en: 'Underside: one huge owl eye on rippled brown'
    fr: 'Dessous : un énorme œil de hibou sur brun ondulé'
    es: 'Por debajo: un enorme ojo de búho sobre pardo ondulado'
    de: 'Unterseite: ein riesiges Eulenauge auf gewelltem Braun'
  look: huge butterfly with a rippled brown underside and one big owl-like eye on the hindwing

Caligo uranus:
  regions: [central-america]

Calisto:
  size: [28, 42]
  colours: [brown]
  regions: [central-america]

Calisto herophile:
  regions: [central-america]
  look: small brown butterfly with a red forewing patch, yellow-ringed eyespots and white dots

Calisto nubila:
  regions: [central-america]
  look: small dark brown butterfly with a rusty underside flush and ringed eyespots

Callerebia:
  size: [45, 62]
  colours: [brown]
  regions: [northern-asia, southern-asia]
  habitats: [mountains, woods]

Callerebia nirmala:
  regions: [southern-asia]

Callerebia scanda:
  regions: [southern-asia]
  look: dark brown butterfly with a twin-pupilled eyespot and white-frosted hindwing underside

Callicore:
  size: [42, 62]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Callicore astarte:
  regions: [central-america, south-america]
  look: black butterfly with red bands above and yellow lines around blue spots beneath

Callicore cynosura:
  regions: [south-america]

Callicore hydaspes:
  regions: [south-america]
  look: small black butterfly with red and blue patches, yellow rings around blue spots beneath

Callicore lyca:
  regions: [central-america, south-america]
  look: black butterfly with an orange forewing band and yellow-striped undersides with blue dots

Callicore pitheas:
  regions: [central-america, south-america]

Callicore sorana:
  regions: [south-america]

Cassionympha cassius:
  name:
    en: Rainforest Brown
  regions: [sub-saharan-africa]
  look: small brown butterfly with a rusty forewing patch and yellow-ringed twin-pupilled eyespot

Castilia:
  size: [30, 52]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Castilia eranites:
  regions: [central-america, south-america]

Castilia myia:
  regions: [central-america]

Catagramma:
  size: [40, 55]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Catagramma pygas:
  regions: [south-america]

Catagramma pyracmon:
  regions: [south-america]

Catoblepia:
  habitats: [tropical-forests]

Catoblepia berecynthia:
  regions: [south-america]

Catonephele:
  size: [55, 75]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Catonephele acontius:
  regions: [south-america]
  look: velvety black butterfly with one broad orange band, females striped with pale yellow

Catonephele mexicana:
  regions: [central-america, south-america]

Catonephele numilia:
  regions: [central-america, south-america]
  look: velvety black butterfly with six bright orange spots, females with a cream band

Catuna:
  habitats: [tropical-forests]

Catuna crithea:
  regions: [sub-saharan-africa]
  look: dark brown butterfly with a web of tan lines and a pale hindwing band

Cercyonis:
  size: [35, 70]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Cercyonis meadii:
  name:
    en: Mead's Wood-Nymph
  regions: [western-north-america, central-america]
  look: brown butterfly with a reddish flush around two forewing eyespots

Cercyonis oetus:
  name:
    en: Small Wood-Nymph
  regions: [western-north-america]
  look: small dark brown butterfly with two unequal forewing eyespots and jagged underside lines

Cercyonis pegala:
  name:
    fr: Satyre des prés
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: With a bouncing flight, this brown butterfly bobs through tall meadows and drops out of sight when chased. Its caterpillars eat grass. It can hear with its wings, through tiny ears at the base of swollen veins.
    fr: D'un vol sautillant, ce papillon brun traverse les hautes prairies et plonge dans l'herbe si on le poursuit. Ses chenilles mangent des graminées. Il entend avec ses ailes, grâce à de minuscules oreilles à la base de nervures gonflées.
    es: Esta mariposa parda cruza los prados altos a saltitos y se deja caer si la persiguen. Sus orugas comen hierba. Oye con las alas, gracias a unos oídos diminutos en la base de unas venas hinchadas.
    de: Hüpfend fliegt dieser braune Falter durch hohe Wiesen und taucht ab, wenn man ihn verfolgt. Seine Raupen fressen Gras. Er hört mit den Flügeln, denn am Ansatz verdickter Adern sitzen winzige Ohren.
  mark:
    en: Two big front-wing eyespots, often in a yellow patch
    fr: Deux grands yeux à l'avant, souvent dans une plage jaune
    es: Dos grandes ojos delante, a menudo en una zona amarilla
    de: Zwei große Augenflecken vorn, oft in gelbem Feld
  look: brown butterfly with two large yellow-ringed forewing eyespots, often in a yellow patch
  forms:
    yellow-patched form: brown butterfly with two black eyespots inside a big yellow forewing patch
    dark form: dark brown finely striated butterfly with two large pale-ringed forewing eyespots

Cercyonis sthenele:
  regions: [western-north-america]
  look: grey-brown butterfly with two similar forewing eyespots and a bark-like underside

Cethosia:
  phrase:
    en: a lacewing butterfly
    fr: un papillon du genre Cethosia
    es: una mariposa de encaje
    de: ein Cethosia-Falter
  size: [65, 95]
  colours: [orange, black, white]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  larvaLook: red caterpillar banded yellow or white, with long thin black spines, in groups

Cethosia biblis:
  name:
    en: Red Lacewing
  regions: [southern-asia]
  look: red-orange butterfly with scalloped black borders, white crescents and lacy undersides

Cethosia cyane:
  name:
    en: Leopard Lacewing
  regions: [southern-asia]
  look: orange butterfly with black spots, a white forewing band and lacy scalloped edges

Cethosia hypsea:
  name:
    en: Malay Lacewing
  regions: [southern-asia]
  look: orange-red butterfly with black forewings, a cream band and lacy scalloped borders

Cethosia mahratta:
  regions: [southern-asia]

Charaxes:
  size: [65, 100]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  habitats: [tropical-forests, woods]

Charaxes bernardus:
  colours: [orange, brown, black]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: One of the fastest butterflies of Asian forests, it stops for sap, dung and rotten fruit. Its green caterpillar has four horns, like a little dragon.
    fr: C'est l'un des papillons les plus rapides des forêts d'Asie, mais il s'arrête pour la sève, les crottes et les fruits pourris. Sa chenille verte a quatre cornes de petit dragon.
    es: Es de las mariposas más veloces de los bosques de Asia, pero se detiene por savia, estiércol y fruta podrida. Su oruga verde tiene cuatro cuernos, como un dragoncito.
    de: Er ist einer der schnellsten Falter in Asiens Wäldern, hält aber für Baumsaft, Kot und faules Obst. Seine grüne Raupe hat vier Hörner wie ein kleiner Drache.
  mark:
    en: Tawny wings with black tips and short pointed tails
    fr: Ailes fauves à bout noir et courtes queues pointues
    es: Alas leonadas con puntas negras y colas cortas
    de: Orangebraune Flügel, schwarze Spitzen, kurze Schwänzchen
  look: stout tawny butterfly with black forewing borders, often a white band, and short tails

Charaxes candiope:
  regions: [sub-saharan-africa]
  look: large orange-brown tailed butterfly with yellowish wing bases and green veins

Charaxes jasius:
  name:
    fr: Pacha à deux queues
    es: Mariposa del madroño
    de: Erdbeerbaumfalter
  colours: [brown, orange, white]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: This big Mediterranean butterfly grows up on the strawberry tree. It loves overripe figs and will even land on a glass of wine.
    fr: Ce grand papillon méditerranéen grandit sur l'arbousier. Il raffole des figues trop mûres et se pose même sur un verre de vin.
    es: Esta gran mariposa mediterránea se cría en el madroño. Le encantan los higos pasados y hasta se posa en un vaso de vino.
    de: Dieser große Mittelmeerfalter wächst am Erdbeerbaum auf. Er liebt überreife Feigen und landet sogar auf einem Glas Wein.
  mark:
    en: Orange borders and two tails on each back wing
    fr: Bordures orange et deux queues par aile arrière
    es: Bordes naranjas y dos colas en cada ala trasera
    de: Orange Ränder und zwei Schwänze je Hinterflügel
  look: large dark butterfly with orange borders, four tails and a maze-patterned white-banded underside
  larvaLook: green caterpillar with four red-tipped head horns and two small eyespots on its back

Charaxes sempronius:
  name:
    en: Tailed Emperor
  regions: [australia]
  rarity: 2

Charaxes solon:
  regions: [southern-asia]
  look: blackish twin-tailed butterfly with a pale yellow spot band and silvery-grey underside

Charaxes wakefieldi:
  regions: [sub-saharan-africa]

Chazara:
  size: [45, 65]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]

Chazara briseis:
  name:
    en: Hermit
    fr: Hermite
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey-brown butterfly with a creamy band, two eyespots and blotched pale underside

Chersonesia:
  size: [32, 45]
  colours: [orange, brown]
  regions: [southern-asia]
  habitats: [tropical-forests]

Chersonesia rahria:
  name:
    en: Wavy Maplet
  regions: [southern-asia]
  look: small orange butterfly with thin dark stripes and angular short-tailed hindwings

Chersonesia risa:
  name:
    en: Common Maplet
  regions: [southern-asia]
  look: small orange-yellow butterfly crossed by many straight thin dark lines

Chitoria:
  habitats: [woods]

Chitoria chrysolora:
  regions: [southern-asia]

Chlosyne:
  size: [28, 65]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Chlosyne acastus:
  colours: [orange, black, white]
  regions: [western-north-america]
  habitats: [scrub, deserts]
  danger: harmless
  behaviour:
    en: It flies along dry gullies in the sagebrush country of the American West. Its black, spiny caterpillars eat rabbitbrush and desert asters.
    fr: Il suit les ravines sèches des steppes à armoise de l'Ouest américain. Ses chenilles noires et épineuses mangent des asters du désert et des buissons voisins.
    es: Vuela por cauces secos en las estepas de artemisa del oeste norteamericano. Sus orugas, negras y espinosas, comen ásteres del desierto y arbustos afines.
    de: Er fliegt durch trockene Rinnen in den Beifußsteppen des amerikanischen Westens. Seine schwarzen Dornraupen fressen Wüstenastern und verwandte Sträucher.
  mark:
    en: Pale orange chequers on top, chalk-white bands underneath
    fr: Damier orange pâle dessus, bandes blanches dessous
    es: Cuadros naranja claro encima, bandas blancas debajo
    de: Oben hellorange gewürfelt, unten weiße Binden
  look: pale orange chequered butterfly with glossy white and orange bands underneath

Chlosyne californica:
  regions: [western-north-america, central-america]
  look: dark brown butterfly with a broad yellow-orange band and orange marginal spots

Chlosyne ehrenbergii:
  name:
    es: Mariposa parche negra
  size: [42, 55]
  colours: [black, white]
  regions: [central-america]
  habitats: [scrub, towns]
  danger: harmless
  behaviour:
    en: Black with pale rays, it lives only in Mexico, even in the middle of the capital. Its caterpillars feed in crowds on buddleia bushes.
    fr: Noir à rayons pâles, il ne vit qu'au Mexique, jusqu'en pleine capitale. Ses chenilles mangent en groupe sur les buddleias.
    es: Negra con rayos claros, solo vive en México, incluso en plena capital. Sus orugas comen en grupo en los tepozanes.
    de: Schwarz mit hellen Strahlen lebt er nur in Mexiko, sogar mitten in der Hauptstadt. Seine Raupen fressen in Scharen an Sommerflieder.
  mark:
    en: Black wings with cream rays between the veins
    fr: Ailes noires à rayons crème entre les nervures
    es: Alas negras con rayos crema entre las venas
    de: Schwarze Flügel mit hellen Strahlen zwischen den Adern
  look: black butterfly with cream-white rays between the veins

Chlosyne erodyle:
  regions: [central-america, south-america]

Chlosyne fulvia:
  name:
    en: Fulvia Checkerspot
  regions: [western-north-america, central-america]
  look: orange butterfly with cream spots and a black-veined cream underside with a chain band

Chlosyne gabbii:
  colours: [orange, black, white]
  regions: [western-north-america]
  habitats: [scrub, oak-woods]
  danger: harmless
  behaviour:
    en: It flies in spring in the hills and canyons of southern California. The pale bands under its wings shine like mother-of-pearl.
    fr: Il vole au printemps dans les collines et les canyons du sud de la Californie. Les bandes claires sous ses ailes brillent comme de la nacre.
    es: Vuela en primavera por los cerros y cañones del sur de California. Las bandas claras de su envés brillan como el nácar.
    de: Er fliegt im Frühling in den Hügeln und Schluchten Südkaliforniens. Die hellen Binden unter seinen Flügeln glänzen wie Perlmutt.
  mark:
    en: 'Underside: shiny pearl-white bands between orange ones'
    fr: 'Dessous : bandes blanc nacré brillant entre des bandes orange'
    es: 'Por debajo: bandas blancas nacaradas entre otras naranjas'
    de: 'Unterseite: perlweiß glänzende Binden zwischen orangen'
  look: bright orange and black chequered butterfly with pearly white bands underneath

Chlosyne gorgone:
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: A zigzag of white arrowheads marks the underside of this prairie butterfly. Its young caterpillars feed side by side on wild sunflowers.
    fr: Un zigzag de flèches blanches marque le dessous de ce papillon des Prairies. Ses jeunes chenilles mangent côte à côte sur les tournesols sauvages.
    es: Un zigzag de flechas blancas marca el envés de esta mariposa de las praderas. Sus orugas jóvenes comen juntas en los girasoles silvestres.
    de: Ein Zickzack aus weißen Pfeilspitzen ziert die Unterseite dieses Präriefalters. Seine jungen Raupen fressen Seite an Seite an wilden Sonnenblumen.
  mark:
    en: 'Underside: a zigzag band of white arrowheads'
    fr: 'Dessous : bande en zigzag de chevrons blancs'
    es: 'Por debajo: banda en zigzag de flechas blancas'
    de: 'Unterseite: Zickzackbinde aus weißen Pfeilspitzen'
  look: orange and black butterfly with a zigzag band of white arrowheads under the hindwing

Chlosyne harrisii:
  name:
    fr: Damier de Harris
  colours: [orange, black, white]
  regions: [eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: Its caterpillars eat just one plant, the flat-topped white aster of wet meadows. While young they share a silken web.
    fr: Ses chenilles ne mangent qu'une plante, l'aster à ombelles des prés humides. Jeunes, elles partagent une toile de soie.
    es: Sus orugas comen una sola planta, un áster blanco de los prados húmedos. De jóvenes comparten una tela de seda.
    de: Seine Raupen fressen nur eine Pflanze, die Schirm-Aster nasser Wiesen. Solange sie jung sind, teilen sie ein Gespinst.
  mark:
    en: 'Underside: brick-red and white bands, with a red outer edge'
    fr: 'Dessous : bandes rouge brique et blanches, bord externe rouge'
    es: 'Por debajo: bandas rojo ladrillo y blancas, con borde externo rojo'
    de: 'Unterseite: ziegelrote und weiße Binden, roter Außenrand'
  look: orange black-bordered butterfly with complete bands of white and brick-red checks underneath

Chlosyne hippodrome:
  regions: [central-america, south-america]

Chlosyne hoffmanni:
  regions: [western-north-america]
  look: orange and black chequered butterfly with dark bases and a creamy middle band

Chlosyne janais:
  name:
    es: Mariposa parche carmesí
  colours: [black, red, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: A big crimson patch glows on each black hindwing. Its pale, black-spined caterpillars feed in groups and can strip a flame acanthus bush.
    fr: Une grande tache cramoisie brille sur chaque aile arrière noire. Ses chenilles pâles à épines noires mangent en groupe et peuvent dénuder un buisson d'acanthacée.
    es: Un gran parche carmesí brilla en cada ala trasera negra. Sus orugas, pálidas con espinas negras, comen en grupo y pueden pelar un arbusto de la familia del acanto.
    de: Auf jedem schwarzen Hinterflügel leuchtet ein großer karminroter Fleck. Seine hellen, schwarz bedornten Raupen fressen in Gruppen manchen Akanthusstrauch kahl.
  mark:
    en: White-dotted black, with a big red patch on back wings
    fr: Noir à points blancs, grande tache rouge à l'arrière
    es: Negra con puntos blancos y gran mancha roja detrás
    de: Schwarz mit weißen Punkten, hinten ein großer roter Fleck
  look: black butterfly with small white forewing dots and a big red hindwing patch
  forms:
    upperside: black butterfly with white forewing dots and a large red patch on each hindwing
    underside: black butterfly with a black-spotted yellow hindwing base, red band and white dots

Chlosyne lacinia:
  name:
    es: Mariposa parche bordeado
  colours: [black, orange, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, fields]
  danger: harmless
  behaviour:
    en: Hardly any two of these butterflies look alike, for their orange patches may be wide, thin or missing. They visit flowers in fields and along roads. Their caterpillars feed in crowds on sunflowers and can turn a leaf into lace.
    fr: 'Il n''y en a presque pas deux pareils : leurs taches orange sont larges, fines ou absentes. Ces papillons butinent dans les champs et au bord des routes. Leurs chenilles mangent en foule sur les tournesols et changent une feuille en dentelle.'
    es: Casi no hay dos iguales, pues sus parches naranjas pueden ser anchos, finos o faltar. Estas mariposas visitan flores en campos y caminos. Sus orugas comen en multitud sobre los girasoles y dejan las hojas como un encaje.
    de: Kaum zwei dieser Falter sehen gleich aus, denn ihre orangen Flecken sind breit, schmal oder fehlen ganz. Sie besuchen Blüten auf Feldern und an Straßen. Ihre Raupen fressen in Scharen an Sonnenblumen und machen aus Blättern Spitzendeckchen.
  mark:
    en: Black wings with white dots and an orange band
    fr: Ailes noires à points blancs et bande orange
    es: Alas negras con puntos blancos y banda naranja
    de: Schwarze Flügel mit weißen Punkten und oranger Binde
  look: black butterfly with a broad orange or cream band and rows of white dots
  forms:
    upperside: black butterfly with a broad orange band and rows of tiny white dots
    underside: black butterfly with cream bands, white dots and an orange spot on closed wings

Chlosyne leanira:
  name:
    en: Leanira Checkerspot
  regions: [western-north-america]
  look: black and orange cream-spotted butterfly with a black chain across its cream underside

Chlosyne melanarge:
  regions: [central-america]

Chlosyne melitaeoides:
  regions: [central-america]

Chlosyne nycteis:
  name:
    fr: Damier argenté
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Silvery white checks pattern the underside of this butterfly of streamsides and damp clearings. Its caterpillars feed side by side on sunflowers and coneflowers. If something bumps their leaf, they curl up and tumble to the ground.
    fr: Un damier blanc argenté orne le dessous de ce papillon des ruisseaux et des clairières humides. Ses chenilles mangent côte à côte sur les tournesols et les rudbeckies. Si on heurte leur feuille, elles s'enroulent et se laissent tomber.
    es: Unos cuadros plateados adornan el reverso de esta mariposa de arroyos y claros húmedos. Sus orugas comen una junto a otra en girasoles y flores parecidas. Si algo golpea su hoja, se enroscan y se dejan caer.
    de: Silberweiße Karos zieren die Unterseite dieses Falters der Bachufer und feuchten Lichtungen. Seine Raupen fressen Seite an Seite an Sonnenblumen und Sonnenhut. Stößt etwas an ihr Blatt, rollen sie sich ein und purzeln zu Boden.
  mark:
    en: Row of black back-wing dots, some with pale centres
    fr: Rang de points noirs à l'arrière, certains à cœur clair
    es: Fila de puntos negros detrás, algunos de centro claro
    de: Hinten eine Reihe schwarzer Punkte, manche hell gekernt
  look: orange butterfly with wide black borders and hindwing dots, some with pale centres
  forms:
    upperside: small orange butterfly with wide black borders and a row of black hindwing dots
    underside: small tan butterfly with silvery white bands and a dark patch around a white crescent

Chlosyne palla:
  colours: [orange, black, white]
  regions: [western-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: The males are orange, but some females are almost black with cream spots. It lives in woodland clearings of the American West, where its caterpillars eat asters.
    fr: Les mâles sont orange, mais certaines femelles sont presque noires à taches crème. Il vit dans les clairières de l'Ouest américain, où ses chenilles mangent des asters.
    es: Los machos son naranjas, pero algunas hembras son casi negras con manchas crema. Vive en claros del oeste norteamericano, donde sus orugas comen ásteres.
    de: Die Männchen sind orange, manche Weibchen aber fast schwarz mit cremefarbenen Flecken. Er lebt auf Lichtungen im Westen Amerikas, wo seine Raupen Astern fressen.
  mark:
    en: 'Underside: cream-yellow bands between brick-red ones'
    fr: 'Dessous : bandes jaune crème entre des bandes rouge brique'
    es: 'Por debajo: bandas amarillo crema entre otras rojo ladrillo'
    de: 'Unterseite: cremegelbe Binden zwischen ziegelroten'
  look: orange and black chequered butterfly with cream and brick-red bands underneath
  forms:
    upperside: small red-orange butterfly chequered with black lines and paler orange bands
    dark female: small blackish butterfly with rows of cream spots and a few red marks
    underside: small butterfly with closed wings banded in black-edged cream and brick-red spots

Chlosyne rosita:
  regions: [central-america]
  look: black butterfly with white forewing spots and a red-orange hindwing patch

Chlosyne theona:
  colours: [orange, black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, oak-woods]
  danger: harmless
  behaviour:
    en: Rows of cream and orange tiles cover its wings like a mosaic. In Texas and northern Mexico its caterpillars eat the silvery cenizo bush.
    fr: Des rangs de carreaux crème et orange couvrent ses ailes comme une mosaïque. Au Texas et dans le nord du Mexique, ses chenilles mangent le cenizo, un buisson argenté.
    es: Filas de azulejos crema y naranja cubren sus alas como un mosaico. En Texas y el norte de México, sus orugas comen cenizo.
    de: Reihen cremefarbener und oranger Kacheln bedecken seine Flügel wie ein Mosaik. In Texas und Nordmexiko fressen seine Raupen am silbrigen Cenizo-Strauch.
  mark:
    en: A row of cream blocks beside a row of orange
    fr: Un rang de pavés crème contre un rang orange
    es: Una fila de bloques crema junto a otra naranja
    de: Eine Reihe cremefarbener Kästchen neben einer orangen
  look: dark butterfly with bands of cream and orange rectangles, banded white and orange underneath
  forms:
    upperside: small dark butterfly with bands of cream and orange rectangles on open wings
    underside: small butterfly with alternating white and orange bands crossed by black veins

Cirrochroa:
  size: [55, 85]
  colours: [orange, brown]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]

Cirrochroa aoris:
  name:
    en: Large Yeoman
  regions: [southern-asia]
  look: tawny butterfly with slightly hooked wingtips, wavy dark lines and a pale underside band

Cirrochroa emalea:
  name:
    en: Malay Yeoman
  regions: [southern-asia]
  look: orange-brown butterfly with dark forewing borders and an uneven whitish underside band

Cirrochroa orissa:
  name:
    en: Banded Yeoman
  regions: [southern-asia]
  look: orange-brown butterfly with a broad yellow forewing band and black tips

Cirrochroa thais:
  regions: [southern-asia]
  look: bright tawny butterfly with wavy black lines and a white spot on the hindwing edge

Cirrochroa tyche:
  name:
    en: Common Yeoman
  regions: [southern-asia]
  look: orange butterfly with thin wavy marginal lines, black dots and a narrow underside band

Cissia:
  size: [30, 42]
  colours: [brown]
  regions: [central-america, south-america]

Cissia eous:
  regions: [south-america]

Cissia penelope:
  regions: [south-america]
  look: small brown butterfly with two underside lines, ringed eyespots and a yellowish forewing patch

Cissia phronius:
  regions: [south-america]

Cissia pompilia:
  regions: [central-america, south-america]

Cissia similis:
  regions: [central-america]

Cissia themis:
  regions: [central-america]

Cithaerias:
  habitats: [tropical-forests]

Cithaerias pireta:
  regions: [central-america, south-america]
  look: transparent butterfly with a rose-pink flush and small eyespot on each hindwing

Coenonympha:
  size: [25, 42]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]

Coenonympha amaryllis:
  regions: [northern-asia]
  look: small yellow-orange butterfly with rows of pale-ringed eyespots and a silvery line

Coenonympha arcania:
  name:
    es: Mancha leonada
  colours: [orange, brown, white]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, scrub]
  danger: harmless
  behaviour:
    en: A creamy band, a row of eyespots and a thread of silver decorate this small butterfly. It hops along bushes at sunny woodland edges and perches with its wings shut. Its green caterpillars eat grasses.
    fr: Une bande crème, une rangée de faux yeux et un fil d'argent ornent ce petit papillon. Il sautille le long des buissons des lisières ensoleillées et se pose ailes fermées. Ses chenilles vertes mangent des herbes.
    es: Una banda crema, una fila de ojos falsos y un hilo de plata adornan a esta mariposita. Va a saltitos entre los arbustos del borde del bosque y se posa con las alas cerradas. Sus orugas verdes comen hierbas.
    de: Eine cremeweiße Binde, eine Reihe Augenflecken und ein Silberfaden schmücken diesen kleinen Falter. Er hüpft an sonnigen Waldrändern die Büsche entlang und sitzt mit geschlossenen Flügeln. Seine grünen Raupen fressen Gräser.
  mark:
    en: 'Underside: a broad cream band beside the back wing''s eyespots'
    fr: 'Dessous : large bande crème le long des yeux de l''aile arrière'
    es: 'Por debajo: ancha banda crema junto a los ojos del ala trasera'
    de: 'Unterseite: breite Cremebinde neben den Augen des Hinterflügels'
  look: small butterfly with orange forewings and a broad cream band beside eyespots under the hindwing

Coenonympha california:
  name:
    en: Common Ringlet
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small creamy-white to ochre butterfly with a broken pale band and tiny eyespots

Coenonympha corinna:
  regions: [europe]
  look: small bright orange butterfly with a wingtip eyespot and irregular cream underside band

Coenonympha dorus:
  regions: [europe, north-africa-middle-east]
  look: small sandy butterfly with a cream band, curved row of eyespots and silver line

Coenonympha gardetta:
  name:
    fr: Satyrion
    de: Alpen-Wiesenvögelchen
  regions: [europe]
  look: small grey-brown butterfly with black eyespots set in a white underside band

Coenonympha glycerion:
  name:
    es: Castaña morena
  colours: [brown, orange, grey]
  regions: [europe, northern-asia]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: The male is chestnut brown on top, but you will hardly see it, because he always rests with his wings shut. It lives in old, unfertilised meadows.
    fr: Le mâle est marron dessus, mais tu ne le verras guère, car il se pose toujours ailes fermées. Il vit dans les vieilles prairies sans engrais.
    es: El macho es castaño por arriba, pero apenas lo verás, porque siempre se posa con las alas cerradas. Vive en prados viejos sin abonar.
    de: Das Männchen ist oben rotbraun, doch das siehst du kaum, denn es sitzt immer mit geschlossenen Flügeln. Er lebt auf alten, ungedüngten Wiesen.
  mark:
    en: 'Underside: eyespots on the back wing, usually none in front'
    fr: 'Dessous : yeux sur l''aile arrière, en général aucun à l''avant'
    es: 'Por debajo: ojos en el ala trasera, casi nunca en la delantera'
    de: 'Unterseite: Augenflecken im Hinterflügel, vorn meist keine'
  look: small chestnut butterfly with a plain forewing and eyespots beside white patches under the hindwing

Coenonympha haydenii:
  name:
    en: Hayden's Ringlet
  regions: [western-north-america]

Coenonympha hero:
  regions: [europe, northern-asia]
  look: small dark brown butterfly with orange-ringed eyespots beside a white band

Coenonympha oedippus:
  regions: [europe, northern-asia]
  look: golden-brown butterfly with a row of yellow-ringed eyespots and a silver marginal line

Coenonympha pamphilus:
  name:
    es: Níspola
  colours: [orange, grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland, heaths]
  danger: harmless
  behaviour:
    en: This little butterfly almost never opens its wings when it lands. It leans sideways to catch the sun, then tucks its eyespot away and melts into the dry grass. Look in short meadows, where its green caterpillars eat fine grasses.
    fr: Ce petit papillon n'ouvre presque jamais les ailes une fois posé. Il se penche pour prendre le soleil, puis range son faux œil et se fond dans l'herbe sèche. Cherche-le dans les prés ras, où ses chenilles vertes mangent des herbes fines.
    es: Esta mariposita casi nunca abre las alas al posarse. Se inclina para tomar el sol, y luego esconde su falso ojo y se confunde con la hierba seca. Búscala en prados bajos, donde sus orugas verdes comen hierbas finas.
    de: Dieser kleine Falter öffnet im Sitzen fast nie die Flügel. Er neigt sich zur Sonne, versteckt dann seinen Augenfleck und verschwindet im trockenen Gras. Such ihn auf kurzen Wiesen, wo seine grünen Raupen feine Gräser fressen.
  mark:
    en: 'Underside: one eyespot on orange, plain grey-brown back wing'
    fr: 'Dessous : un œil sur l''orange, aile arrière gris-brun uni'
    es: 'Por debajo: un ojo sobre naranja, ala trasera pardo grisácea lisa'
    de: 'Unterseite: ein Auge auf Orange, Hinterflügel schlicht graubraun'
  look: small closed-winged butterfly with an orange forewing, one eyespot and a grey-brown hindwing

Coenonympha tullia:
  colours: [orange, grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [marshes, meadows]
  rarity: 2
  danger: harmless
  behaviour:
    en: In Europe it lives on wet bogs, where its caterpillars eat cotton-grass. It keeps flying even in dull weather, and has more eyespots in some places than in others.
    fr: En Europe, il vit dans les tourbières, où ses chenilles mangent des linaigrettes. Il vole même par temps gris, et a plus ou moins d'ocelles selon la région.
    es: En Europa vive en turberas, donde sus orugas comen hierba algodonera. Vuela incluso con cielo gris, y tiene más o menos ocelos según la región.
    de: In Europa lebt er in nassen Mooren, wo seine Raupen Wollgras fressen. Er fliegt auch bei trübem Wetter und hat je nach Gegend mehr oder weniger Augenflecken.
  mark:
    en: 'Underside: a broken white band, often beside small eyespots'
    fr: 'Dessous : bande blanche brisée, souvent près de petits yeux cerclés'
    es: 'Por debajo: banda blanca cortada, a menudo junto a ojitos anillados'
    de: 'Unterseite: unterbrochene weiße Binde, oft neben kleinen Augenflecken'
  look: small closed-winged ochre and grey butterfly with a broken white band and small eyespots

Colobura:
  size: [62, 80]
  colours: [white, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Colobura annulata:
  regions: [central-america, south-america]
  look: butterfly with zebra-striped cream and black undersides and a cream band above

Colobura dirce:
  colours: [white, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It rests head down on tree trunks, showing a maze of zebra stripes. It feeds on rotting fruit, and its caterpillars eat cecropia leaves.
    fr: Il se pose tête en bas sur les troncs et montre un labyrinthe de zébrures. Il boit aux fruits pourris, et ses chenilles mangent les feuilles du bois-canon.
    es: Se posa cabeza abajo en los troncos y muestra un laberinto de rayas de cebra. Sorbe fruta podrida, y sus orugas comen hojas de guarumo.
    de: Er sitzt kopfunter an Stämmen und zeigt ein Labyrinth aus Zebrastreifen. Er saugt an faulem Obst, und seine Raupen fressen Blätter des Ameisenbaums.
  mark:
    en: 'Underside: a maze of cream and dark zebra stripes'
    fr: 'Dessous : labyrinthe de zébrures crème et sombres'
    es: 'Por debajo: laberinto de rayas de cebra crema y oscuras'
    de: 'Unterseite: Labyrinth aus hellen und dunklen Zebrastreifen'
  look: butterfly with a zebra-striped cream and dark underside, resting head down on trunks

Consul:
  habitats: [tropical-forests]

Consul fabius:
  name:
    en: Tiger Leafwing
  regions: [central-america, south-america]
  look: orange, yellow and black tailed butterfly with hooked wings and a dead-leaf underside

Cupha:
  size: [48, 60]
  colours: [orange, brown]
  regions: [southern-asia, australia]

Cupha erymanthis:
  colours: [orange, brown, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Never still for long, it flits along forest edges and keeps turning about even when perched. A broad yellow band lights up each black-tipped forewing.
    fr: Jamais tranquille, il longe les lisières et tourne sur lui-même une fois posé. Une large bande jaune éclaire chaque aile avant à bout noir.
    es: 'Nunca está quieta: recorre los bordes del bosque y sigue girando aun posada. Una ancha banda amarilla ilumina cada ala delantera de punta negra.'
    de: Er hält nie lange still, huscht an Waldrändern entlang und dreht sich sogar im Sitzen. Ein breites gelbes Band erhellt jeden Vorderflügel mit schwarzer Spitze.
  mark:
    en: Tawny with a broad yellow band beside black wingtips
    fr: Fauve, à large bande jaune contre le bout noir
    es: Leonada con ancha banda amarilla junto a la punta negra
    de: Orangebraun mit breiter gelber Binde vor schwarzer Spitze
  look: tawny butterfly with a broad yellow forewing band and black tips
  forms:
    upperside: tawny brown butterfly with a broad yellow forewing band and black tips
    underside: pale ochre butterfly with a wavy lilac band and small dark spots on closed wings

Cupha prosope:
  name:
    en: Bordered Rustic
  regions: [australia]

Cyllopsis:
  size: [34, 46]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]

Cyllopsis gemma:
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Instead of big eyespots it wears a patch of tiny silver and black gems. Its caterpillars are green in summer and brown in autumn, like the grass that they eat.
    fr: Au lieu de gros ocelles, il porte de minuscules bijoux noir et argent. Ses chenilles sont vertes en été et brunes en automne, comme l'herbe qu'elles mangent.
    es: En vez de grandes ocelos lleva unas joyitas negras y plateadas. Sus orugas son verdes en verano y pardas en otoño, como la hierba que comen.
    de: Statt großer Augenflecken trägt er winzige schwarz-silberne Juwelen. Seine Raupen sind im Sommer grün und im Herbst braun wie das Gras, das sie fressen.
  mark:
    en: 'Underside: a silvery edge patch holding tiny black dots'
    fr: 'Dessous : plage argentée à petits points noirs au bord'
    es: 'Por debajo: zona plateada con puntitos negros en el borde'
    de: 'Unterseite: silbriger Randfleck mit schwarzen Pünktchen'
  look: small soft brown butterfly with a silvery patch of tiny black gems at the hindwing edge

Cyllopsis pertepida:
  regions: [western-north-america, central-america]
  look: reddish-brown butterfly with wavy lines and two dark spots in a silvery hindwing patch

Cyllopsis pyracmon:
  name:
    en: Nabokov's Satyr
  regions: [western-north-america, central-america]
  look: tan butterfly with jagged rusty lines and silver-edged black spots on the hindwing margin

Cymothoe:
  habitats: [tropical-forests]

Cymothoe caenis:
  regions: [sub-saharan-africa]
  look: creamy-white butterfly with dark zigzag borders, females brown with a white band

Cyrestis:
  size: [42, 62]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Cyrestis cocles:
  name:
    en: Marbled Map
  regions: [southern-asia]
  look: pale grey-brown and white butterfly with fine map-like lines and short tails

Cyrestis maenalis:
  regions: [southern-asia]
  look: white butterfly with thin black stripes, dark borders and orange near its short tails

Cyrestis themire:
  regions: [southern-asia]
  look: small white butterfly with ochre-brown lines, grey-brown borders and short tails

Cyrestis thyodamas:
  colours: [white, brown, orange]
  regions: [northern-asia, southern-asia]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Fine lines cross its white wings like roads on a map. It spreads them flat on wet stones to drink, and its caterpillars eat fig leaves.
    fr: De fines lignes parcourent ses ailes blanches comme les routes d'une carte. Il les étale sur les pierres mouillées pour boire, et ses chenilles mangent des feuilles de figuier.
    es: Unas finas líneas cruzan sus alas blancas como caminos en un mapa. Las extiende sobre piedras mojadas para beber, y sus orugas comen hojas de higuera.
    de: Feine Linien ziehen über seine weißen Flügel wie Straßen auf einer Landkarte. Zum Trinken breitet er sie auf nassen Steinen aus, und seine Raupen fressen Feigenblätter.
  mark:
    en: White wings with fine dark lines like a map
    fr: Ailes blanches à fines lignes sombres, comme une carte
    es: Alas blancas con finas líneas oscuras, como un mapa
    de: Weiße Flügel mit feinen dunklen Linien wie eine Landkarte
  look: white flat-winged butterfly with fine map-like dark lines, short tails and orange corners

Danaus:
  phrase:
    en: a monarch or tiger butterfly
    fr: un monarque
    es: una mariposa monarca o tigre
    de: ein Monarchfalter
  size: [55, 105]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.
  larvaLook: smooth caterpillar banded black, white and yellow with pairs of soft black filaments

Danaus affinis:
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: dark brown butterfly with broad white patches, white dots and tawny underside marks

Danaus chrysippus:
  name:
    en: Plain Tiger
    es: Mariposa tigre
    de: Kleiner Monarch
  colours: [orange, black, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [scrub, gardens]
  danger: mild
  behaviour:
    en: It flies slowly over dry, open country, for birds have learnt that it makes them sick. Its caterpillars get their poison from milkweeds. An Egyptian artist painted this butterfly on the wall of a tomb more than 3,000 years ago.
    fr: Il vole sans se presser sur les terrains secs, car les oiseaux savent qu'il les rend malades. Ses chenilles tirent leur poison des asclépiades. Un artiste égyptien a peint ce papillon dans un tombeau il y a plus de 3 000 ans.
    es: Vuela sin prisa por terrenos secos y abiertos, pues las aves saben que les sienta mal. Sus orugas sacan el veneno de los algodoncillos. Un artista egipcio la pintó en una tumba hace más de 3000 años.
    de: Gemächlich fliegt er über trockenes Land, denn Vögel haben gelernt, dass ihnen von ihm übel wird. Seine Raupen holen ihr Gift aus Seidenpflanzen. Ein ägyptischer Künstler malte ihn vor über 3000 Jahren an eine Grabwand.
  mark:
    en: Black wingtips with a white bar, no thick black veins
    fr: Bouts noirs barrés de blanc, sans grosses nervures noires
    es: Puntas negras con barra blanca, sin gruesas venas negras
    de: Schwarze Spitzen mit weißem Balken, keine dicken schwarzen Adern
  look: tawny-orange butterfly with black forewing tips crossed by white, and a few black hindwing spots
  forms:
    upperside: tawny orange butterfly with open wings and black tips crossed by a white band
    underside: pale ochre butterfly with closed wings, white-dotted black borders and a few black spots

Danaus eresimus:
  name:
    en: Soldier
    es: Mariposa soldado
  colours: [orange, brown, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [pastures, scrub]
  danger: mild
  behaviour:
    en: This darker cousin of the Monarch has a row of faint pale blotches under its hindwing. Its caterpillars eat climbing milkweeds, which make it poisonous to birds.
    fr: Ce cousin sombre du Monarque a un rang de taches pâles sous l'aile arrière. Ses chenilles mangent des asclépiades grimpantes, qui le rendent toxique pour les oiseaux.
    es: Esta prima oscura de la monarca tiene una fila de manchas tenues bajo el ala trasera. Sus orugas comen algodoncillos trepadores, que la hacen venenosa para las aves.
    de: Dieser dunklere Vetter des Monarchen hat eine Reihe blasser Flecken unter dem Hinterflügel. Seine Raupen fressen kletternde Seidenpflanzen, die ihn für Vögel giftig machen.
  mark:
    en: 'Underside: a band of faint pale blotches on back wing'
    fr: 'Dessous : bande de taches pâles et floues sur l''aile arrière'
    es: 'Por debajo: banda de manchas claras tenues en el ala trasera'
    de: 'Unterseite: Binde blasser Flecken im Hinterflügel'
  look: chestnut butterfly with thin dark veins, white-dotted borders and pale blotches under the hindwing

Danaus erippus:
  name:
    es: Monarca del sur
  colours: [orange, black, white]
  regions: [south-america]
  habitats: [meadows, gardens]
  danger: mild
  behaviour:
    en: South America has its own monarch, almost the twin of the northern one. It also travels with the seasons, though much about its journeys is still a mystery. Its striped caterpillars eat milkweed and turn into jade-green chrysalises dotted with gold.
    fr: L'Amérique du Sud a son propre monarque, presque jumeau de celui du Nord. Lui aussi voyage au fil des saisons, mais ses trajets restent mystérieux. Ses chenilles rayées mangent de l'asclépiade et deviennent des chrysalides vert jade à points d'or.
    es: Sudamérica tiene su propia monarca, casi gemela de la del norte. También viaja con las estaciones, aunque sus rutas aún guardan misterios. Sus orugas rayadas comen asclepias y se vuelven crisálidas verde jade con puntos de oro.
    de: Südamerika hat seinen eigenen Monarchfalter, fast ein Zwilling des nördlichen. Auch er wandert mit den Jahreszeiten, doch seine Wege sind noch rätselhaft. Seine gestreiften Raupen fressen Seidenpflanzen und werden zu jadegrünen Puppen mit Goldpunkten.
  mark:
    en: Black-veined orange; front wing's rear edge orange, not black
    fr: Orange nervuré de noir ; bord arrière de l'aile avant orange
    es: Naranja con venas negras; borde posterior del ala delantera naranja
    de: Orange, schwarz geadert; Hinterrand des Vorderflügels orange
  look: large orange black-veined butterfly with white-dotted borders and an orange rear forewing edge

Danaus genutia:
  colours: [orange, black, white]
  regions: [northern-asia, southern-asia, australia]
  habitats: [scrub, woods]
  danger: mild
  behaviour:
    en: Its tiger stripes warn birds to look for another meal. This Asian cousin of the monarch flies slowly through scrub and gardens, and its caterpillars eat climbing milkweeds. Males crowd onto withered plants to collect ingredients for their perfume.
    fr: Ses rayures de tigre conseillent aux oiseaux de chercher un autre repas. Ce cousin asiatique du monarque vole lentement dans les jardins, et ses chenilles mangent des lianes toxiques. Les mâles se pressent sur des plantes fanées pour y récolter de quoi faire leur parfum.
    es: Sus rayas de tigre aconsejan a las aves buscar otra comida. Esta prima asiática de la monarca vuela despacio por los jardines, y sus orugas comen enredaderas tóxicas. Los machos se apiñan en plantas marchitas para reunir los ingredientes de su perfume.
    de: Seine Tigerstreifen raten Vögeln, sich anderes Futter zu suchen. Der asiatische Vetter des Monarchfalters fliegt langsam durch Gärten, und seine Raupen fressen giftige Kletterpflanzen. Die Männchen sammeln an welken Pflanzen Zutaten für ihren Duft.
  mark:
    en: Thick black veins, and a white band across black tips
    fr: Grosses nervures noires, bande blanche sur le bout noir
    es: Gruesas venas negras y banda blanca en la punta negra
    de: Dicke schwarze Adern, weiße Binde in der schwarzen Spitze
  look: orange butterfly with thick black veins and a white band across black forewing tips

Danaus gilippus:
  name:
    es: Mariposa reina
  colours: [orange, brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, deserts, gardens]
  danger: mild
  behaviour:
    en: A darker cousin of the monarch, the queen sails over warm fields and deserts. Its caterpillars eat milkweed, which makes them taste horrible to birds. A courting male pushes out two little brushes and dusts the female with perfume.
    fr: Ce cousin plus sombre du monarque plane sur les champs chauds et les déserts. Ses chenilles mangent de l'asclépiade, qui leur donne un goût affreux pour les oiseaux. Pour séduire, le mâle sort deux petits pinceaux et poudre la femelle de parfum.
    es: Prima más oscura de la monarca, la reina planea sobre campos cálidos y desiertos. Sus orugas comen algodoncillo, que les da un sabor horrible para las aves. Al cortejar, el macho saca dos pincelitos y espolvorea perfume sobre la hembra.
    de: Dieser dunklere Vetter des Monarchfalters segelt über warme Felder und Wüsten. Seine Raupen fressen Seidenpflanzen und schmecken Vögeln darum scheußlich. Beim Werben streckt das Männchen zwei Pinselchen aus und pudert das Weibchen mit Duft.
  mark:
    en: Chestnut wings with white dots scattered on the brown
    fr: Ailes châtain à points blancs semés sur le brun
    es: Alas castañas con puntos blancos sobre el pardo
    de: Kastanienbraune Flügel mit weißen Punkten im Braun
  look: chestnut-orange butterfly with white forewing spots, black borders and no black veins above
  forms:
    upperside: plain chestnut butterfly with white forewing spots and black borders on open wings
    underside: chestnut butterfly with closed wings, black hindwing veins and white-dotted black borders
  larvaLook: black and white ringed caterpillar with yellow spots and three pairs of black filaments

Danaus melanippus:
  regions: [southern-asia]
  rarity: 2
  look: butterfly with orange forewings, black-veined white hindwings and white-spotted black borders

Danaus petilia:
  size: [58, 72]
  colours: [orange, black, white]
  regions: [australia]
  habitats: [dry-grassland, woods]
  danger: mild
  behaviour:
    en: It wanders across nearly all of Australia, even the dry centre. Unlike the bigger Monarch it is a native there, and its caterpillars have three pairs of soft horns.
    fr: Il vagabonde dans presque toute l'Australie, même le centre aride. Contrairement au Monarque, il y est chez lui depuis toujours, et sa chenille a trois paires de cornes molles.
    es: Vaga por casi toda Australia, incluso por el árido centro. A diferencia de la monarca, es nativa de allí, y su oruga tiene tres pares de cuernos blandos.
    de: Er wandert durch fast ganz Australien, selbst die trockene Mitte. Anders als der größere Monarch ist er dort heimisch, und seine Raupe hat drei Paar weiche Hörner.
  mark:
    en: White-barred black wingtips, nearly plain dark back border
    fr: Bouts noirs barrés de blanc, bord arrière sombre presque uni
    es: Puntas negras con barra blanca, borde trasero oscuro casi liso
    de: Schwarze Spitzen mit weißem Balken, Hinterrand kaum gefleckt
  look: tawny butterfly with white-barred black forewing tips and a plain dark hindwing border

Danaus plexippus:
  name:
    fr: Monarque
    es: Mariposa monarca
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  habitats: [meadows, gardens, fields]
  danger: mild
  behaviour:
    en: Each autumn, millions of monarchs fly up to 4,000 kilometres to spend the winter in Mexico's mountain forests. None of them has ever been there before. Look near milkweed, whose poison the striped caterpillars store to put birds off.
    fr: Chaque automne, des millions de monarques parcourent jusqu'à 4 000 kilomètres pour hiverner dans les montagnes du Mexique. Aucun d'eux n'y est jamais allé. Cherche-les près de l'asclépiade, dont les chenilles rayées gardent le poison pour dégoûter les oiseaux.
    es: Cada otoño, millones de monarcas vuelan hasta 4000 kilómetros para invernar en los bosques de montaña de México. Ninguna ha estado allí antes. Búscalas cerca del algodoncillo, cuyo veneno guardan las orugas rayadas para ahuyentar a las aves.
    de: Jeden Herbst fliegen Millionen Monarchfalter bis zu 4000 Kilometer weit, um in Mexikos Bergwäldern zu überwintern. Keiner von ihnen war je zuvor dort. Such sie an Seidenpflanzen, deren Gift die gestreiften Raupen zum Schutz vor Vögeln speichern.
  mark:
    en: Thick black veins on all four orange wings
    fr: Grosses nervures noires sur les quatre ailes orange
    es: Gruesas venas negras en las cuatro alas naranjas
    de: Dicke schwarze Adern auf allen vier orangen Flügeln
  look: large orange butterfly with thick black veins and white-dotted black borders
  forms:
    upperside: large bright orange butterfly with open wings, black veins and white-dotted black borders
    underside: large butterfly with closed pale buff-orange wings, thick black veins and a white-dotted body
  larvaLook: smooth caterpillar ringed in yellow, black and white with two black filaments at each end

Diaethria:
  size: [32, 46]
  colours: [black, white, red]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Diaethria anna:
  name:
    en: Anna's Eighty-eight
    es: Mariposa ochenta y ocho
  colours: [white, black, red]
  regions: [central-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The number 88 seems to be written under each hindwing. The males land on wet ground in mountain forests, and sometimes on people, to sip salts.
    fr: Le nombre 88 semble écrit sous chaque aile arrière. Dans les forêts de montagne, les mâles se posent sur le sol mouillé, et parfois sur les gens, pour boire des sels.
    es: Parece llevar escrito el número 88 bajo cada ala trasera. En los bosques de montaña, los machos se posan en el suelo mojado, y a veces en la gente, para sorber sales.
    de: Unter jedem Hinterflügel scheint die Zahl 88 zu stehen. In Bergwäldern landen die Männchen auf nassem Boden und manchmal auf Menschen, um Salz zu saugen.
  mark:
    en: 'Underside: a black 88 on white, with red in front'
    fr: 'Dessous : un 88 noir sur blanc, du rouge à l''avant'
    es: 'Por debajo: un 88 negro sobre blanco, con rojo delante'
    de: 'Unterseite: eine schwarze 88 auf Weiß, vorn Rot'
  look: small butterfly with a black 88 on white hindwings and a red forewing patch underneath

Diaethria astala:
  regions: [central-america, south-america]
  look: black butterfly flashed blue, with red and a black 89 pattern on white beneath

Diaethria bacchis:
  regions: [central-america]

Diaethria candrena:
  regions: [south-america]
  rarity: 2
  look: blue-glossed black butterfly with red forewings and an 80 pattern on white beneath

Diaethria clymena:
  name:
    en: Cramer's Eighty-eight
  regions: [central-america, south-america]
  rarity: 2
  look: butterfly with a bold black 88 on white hindwings and red forewing undersides

Diaethria pandama:
  regions: [central-america]
  look: small dark butterfly with red forewing undersides and thin looped lines on pale hindwings

Dichorragia:
  habitats: [woods]

Dichorragia nesimachus:
  name:
    en: Constable
  regions: [northern-asia, southern-asia]
  look: dark blue-green butterfly with white speckles and white zigzags along the margins

Dione:
  phrase:
    en: a silverspot butterfly
    fr: un papillon des passiflores
    es: una mariposa de espejitos
    de: ein Passionsblumenfalter
  size: [60, 82]
  colours: [orange]
  regions: [western-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Dione glycera:
  regions: [south-america]
  look: long-winged orange butterfly with black veins and elongated silver spots beneath

Dione juno:
  colours: [orange, black, white]
  regions: [central-america, south-america]
  habitats: [gardens, tropical-forests]
  danger: mild
  behaviour:
    en: Orange above and splashed with silver below, this butterfly visits flowers in tropical gardens. Its caterpillars live in tight crowds and do everything together. A single troop can strip a passion fruit vine bare.
    fr: Orange dessus et éclaboussé d'argent dessous, ce papillon butine dans les jardins tropicaux. Ses chenilles vivent serrées et font tout ensemble. Une seule troupe peut dévorer toutes les feuilles d'un pied de fruit de la passion.
    es: Naranja por arriba y salpicada de plata por debajo, visita las flores de los jardines tropicales. Sus orugas viven muy juntas y lo hacen todo en grupo. Una sola tropa puede dejar sin hojas una planta de maracuyá.
    de: Oben orange, unten silbern gefleckt, besucht dieser Falter Blüten in tropischen Gärten. Seine Raupen leben dicht gedrängt und tun alles gemeinsam. Ein einziger Trupp kann eine Maracujapflanze kahl fressen.
  mark:
    en: Long orange wings, solid black borders, silver spots underneath
    fr: Longues ailes orange à bord noir plein, taches argentées dessous
    es: Alas largas naranjas de borde negro liso, con plata debajo
    de: Lange orange Flügel mit schwarzem Rand, unten Silberflecken
  look: long-winged orange butterfly with black borders and elongated silver spots underneath
  forms:
    upperside: long-winged orange butterfly with black borders and two dark forewing bars
    underside: ragged-edged brown butterfly with long silver spots on its closed wings
  larvaLook: dark brown spiny caterpillars with small orange spots, massed on passion vine

Dione moneta:
  name:
    es: Mariposa pasionaria mexicana
  colours: [orange, brown, white]
  regions: [western-north-america, central-america, south-america]
  habitats: [woods, gardens]
  danger: mild
  behaviour:
    en: Under its wings lie big silver spots that flash like coins in the sun. This butterfly lives mainly in the mountains, from Mexico to the Andes, and visits roadside flowers. Its caterpillars eat passion vines.
    fr: Sous ses ailes, de grandes taches d'argent brillent au soleil comme des pièces. Ce papillon vit surtout en montagne, du Mexique aux Andes, et butine au bord des routes. Ses chenilles mangent des passiflores.
    es: Bajo sus alas hay grandes manchas de plata que relucen al sol como monedas. Vive sobre todo en las montañas, desde México hasta los Andes, y visita las flores de los caminos. Sus orugas comen pasionarias.
    de: Unter seinen Flügeln blinken große Silberflecken wie Münzen in der Sonne. Er lebt vor allem im Gebirge, von Mexiko bis zu den Anden, und besucht Blumen am Wegrand. Seine Raupen fressen Passionsblumen.
  mark:
    en: Black-veined orange wings, darker brown near the body
    fr: Ailes orange nervurées de noir, brunes près du corps
    es: Alas naranjas con venas negras, pardas junto al cuerpo
    de: Orange, schwarz geaderte Flügel, am Körper braun
  look: long-winged orange butterfly with dark veins, brown wing bases and big silver spots underneath
  forms:
    upperside: long-winged orange butterfly with black veins and chestnut brown wing bases
    underside: olive-brown butterfly with closed wings crowded with large shining silver spots

Dira clytus:
  colours: [brown, orange]
  regions: [sub-saharan-africa]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: In the South African autumn, these dark butterflies drift low over the grass in numbers. The female simply scatters her eggs among the stems.
    fr: Pendant l'automne sud-africain, ces papillons sombres flottent en nombre au ras de l'herbe. La femelle sème simplement ses œufs parmi les tiges.
    es: En el otoño sudafricano, estas mariposas oscuras flotan en gran número a ras de la hierba. La hembra simplemente deja caer sus huevos entre los tallos.
    de: Im südafrikanischen Herbst schweben diese dunklen Falter zahlreich dicht über dem Gras. Das Weibchen streut seine Eier einfach zwischen die Halme.
  mark:
    en: Dark brown with a row of orange-ringed back-wing eyespots
    fr: Brun foncé, rang d'yeux cerclés d'orange à l'arrière
    es: Pardo oscura con fila de ojos de aro naranja detrás
    de: Dunkelbraun, hinten eine Reihe orange umringter Augen
  look: velvety dark brown butterfly with blue-pupilled forewing eyespots and orange-ringed hindwing spots

Dircenna:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [60, 78]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Dircenna dero:
  regions: [central-america, south-america]

Discophora:
  phrase:
    en: a duffer butterfly
    fr: un papillon des bambous
    es: una mariposa del bambú
    de: ein Bambusfalter
  size: [70, 90]
  colours: [brown]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's hairs may irritate the skin. Look without touching, and wash your hands if you did touch it.
    fr: Le papillon est inoffensif, mais les poils de la chenille peuvent irriter la peau. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La mariposa es inofensiva, pero los pelos de la oruga pueden irritar la piel. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Der Falter ist harmlos, aber die Haare der Raupe können die Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless

Discophora sondaica:
  name:
    en: Common Duffer
  regions: [southern-asia]
  look: brown butterfly with pointed wings, rows of bluish spots and an ochre-brown underside

Doleschallia bisaltide:
  colours: [orange, brown, black]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: When it shuts its orange wings it becomes a dead leaf, complete with a midrib and a stalk. Hardly any two are marked alike underneath.
    fr: Quand il ferme ses ailes orange, il devient une feuille morte, avec sa nervure et sa tige. Il n'y en a guère deux qui aient le même dessous.
    es: Al cerrar sus alas naranjas se convierte en una hoja seca, con nervio y tallo incluidos. Casi no hay dos con el mismo dibujo por debajo.
    de: Schließt er die orangen Flügel, wird er zum welken Blatt samt Mittelrippe und Stiel. Kaum zwei sind unten gleich gezeichnet.
  mark:
    en: 'Underside: a dead leaf, with a middle line and stalk'
    fr: 'Dessous : une feuille morte, avec nervure centrale et tige'
    es: 'Por debajo: una hoja seca, con nervio central y tallo'
    de: 'Unterseite: ein welkes Blatt mit Mittelrippe und Stiel'
  look: orange black-tipped butterfly with a short tail and dead-leaf underside with a midrib

Doxocopa:
  size: [48, 80]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]

Doxocopa agathina:
  regions: [south-america]
  look: dark butterfly glossed deep purple, females brown with an orange forewing band

Doxocopa cyane:
  regions: [central-america, south-america]
  look: black butterfly with a brilliant blue hindwing patch and angular wingtips

Doxocopa kallina:
  regions: [south-america]

Doxocopa laure:
  colours: [brown, white, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Its underside shines like silver, and the male has a purple gleam on top. It feeds on rotting fruit and sap with a green tongue, and grows up on hackberry.
    fr: Son dessous brille comme l'argent, et le mâle a un reflet violet dessus. Il boit sève et fruits pourris avec une trompe verte, et grandit sur les micocouliers.
    es: Su envés brilla como la plata, y el macho tiene un reflejo morado por arriba. Sorbe savia y fruta podrida con una trompa verde, y se cría en los almeces.
    de: Seine Unterseite glänzt wie Silber, und das Männchen schillert oben violett. Er saugt mit grünem Rüssel an Baumsaft und faulem Obst und wächst am Zürgelbaum auf.
  mark:
    en: A white band meeting orange in front, silvery underneath
    fr: Bande blanche rejoignant l'orange à l'avant, dessous argenté
    es: Banda blanca con naranja delante, plateada por debajo
    de: Weiße Binde mit Orange vorn, unten silbrig
  look: dark butterfly with a white band turning orange on the forewing and a silvery underside

Doxocopa laurentia:
  name:
    en: Turquoise Emperor
  regions: [central-america, south-america]
  look: dark butterfly with a dazzling turquoise and blue band across angular wings

Doxocopa linda:
  regions: [central-america, south-america]
  look: brown butterfly with a white band turning orange on the forewing and silvery underside

Doxocopa pavon:
  regions: [central-america, south-america]
  look: purple-glossed butterfly with a faint white band and orange wingtip spots

Dryadula:
  phrase:
    en: a banded orange butterfly
    fr: un papillon des passiflores
    es: una mariposa de alas largas
    de: ein Passionsblumenfalter
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Dryadula phaetusa:
  colours: [orange, black]
  regions: [central-america, south-america]
  habitats: [pastures, marshes]
  danger: mild
  behaviour:
    en: Its tiger stripes warn birds that it tastes bad. It likes open, marshy pastures, and at night several sleep together low in the grass.
    fr: Ses rayures de tigre préviennent les oiseaux de son mauvais goût. Il aime les pâtures marécageuses, et la nuit plusieurs dorment ensemble dans l'herbe.
    es: Sus rayas de tigre avisan a las aves de que sabe mal. Le gustan los pastizales pantanosos, y de noche duermen varias juntas entre la hierba.
    de: Seine Tigerstreifen warnen Vögel, dass er schlecht schmeckt. Er mag offene, sumpfige Weiden, und nachts schlafen mehrere gemeinsam tief im Gras.
  mark:
    en: Orange with thick black tiger stripes and no yellow
    fr: Orange à grosses rayures noires, sans jaune
    es: Naranja con gruesas rayas negras, sin amarillo
    de: Orange mit dicken schwarzen Tigerstreifen, ohne Gelb
  look: bright orange butterfly with thick black tiger stripes across elongated wings

Dryas:
  phrase:
    en: a Julia butterfly
    fr: un papillon flambeau
    es: una mariposa Julia
    de: ein Passionsblumenfalter
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  larvaLook: brown and cream caterpillar with long black spines, on passion vine

Dryas iulia:
  name:
    fr: Flambeau
    es: Mariposa Julia
    de: Fackel
  colours: [orange, black]
  regions: [eastern-north-america, central-america, south-america, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: mild
  behaviour:
    en: Like a flying flame, this long-winged butterfly speeds along forest edges from flower to flower. Its caterpillars eat passion vines. In the Amazon it has been seen sipping salty tears from the eyes of turtles and caimans.
    fr: Telle une flamme volante, ce papillon aux longues ailes file de fleur en fleur le long des lisières. Ses chenilles mangent des passiflores. En Amazonie, on l'a vu boire les larmes salées des tortues et des caïmans.
    es: Como una llama voladora, esta mariposa de alas largas va de flor en flor por el borde de la selva. Sus orugas comen pasionarias. En la Amazonia se la ha visto beber las lágrimas saladas de tortugas y caimanes.
    de: Wie eine fliegende Flamme eilt dieser langflügelige Falter am Waldrand von Blüte zu Blüte. Seine Raupen fressen Passionsblumen. Am Amazonas hat man ihn salzige Tränen aus den Augen von Schildkröten und Kaimanen trinken sehen.
  mark:
    en: Long, narrow, nearly plain orange wings without silver spots
    fr: Longues ailes étroites, orange presque uni, sans argent
    es: Alas largas y estrechas, naranja casi liso, sin plata
    de: Lange, schmale, fast rein orange Flügel ohne Silber
  look: bright orange butterfly with very long narrow wings and few dark marks
  forms:
    male: vivid orange butterfly with long narrow open wings and few black marks
    female: dull orange long-winged butterfly with dark borders and a black bar across each forewing
    underside: pale tan butterfly with long closed wings and a whitish streak near the base

Dymasia dymas:
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: This tiny chequered butterfly flutters weakly along desert stream beds. It can appear in great numbers after the summer rains.
    fr: Ce minuscule damier volette mollement le long des oueds du désert. Il peut apparaître en très grand nombre après les pluies d'été.
    es: Esta diminuta mariposa a cuadros revolotea débilmente por los arroyos del desierto. Puede aparecer en gran número tras las lluvias de verano.
    de: Dieser winzige Scheckenfalter flattert schwach an Wüstenbachbetten entlang. Nach den Sommerregen kann er in großer Zahl erscheinen.
  mark:
    en: 'Underside: back wing''s outer edge has white spots, not orange'
    fr: 'Dessous : bord de l''aile arrière taché de blanc, pas d''orange'
    es: 'Por debajo: borde del ala trasera con manchas blancas, no naranjas'
    de: 'Unterseite: Hinterflügelrand mit weißen statt orangen Flecken'
  look: tiny narrow-winged orange butterfly with fine black lines and white marginal spots underneath

Dynamine:
  size: [26, 46]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]

Dynamine agacles:
  regions: [central-america, south-america]

Dynamine artemisia:
  regions: [central-america, south-america]

Dynamine dyonis:
  regions: [central-america]
  look: small golden-green butterfly with two blue-centred eyespots on white and brown banded undersides

Dynamine postverta:
  colours: [green, black, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The male is metallic green, while the female is brown with white stripes like a sailor's shirt. Both have two blue-centred eyespots under each hindwing.
    fr: Le mâle est vert métallique, la femelle brune rayée de blanc comme une marinière. Tous deux ont deux ocelles à cœur bleu sous chaque aile arrière.
    es: El macho es verde metálico, y la hembra, parda con rayas blancas de marinero. Ambos tienen dos ocelos de centro azul bajo cada ala trasera.
    de: Das Männchen ist metallisch grün, das Weibchen braun und weiß gestreift wie ein Matrosenhemd. Beide haben zwei blau gekernte Augenflecken unter jedem Hinterflügel.
  mark:
    en: 'Underside: two blue-centred eyespots among white and brown bands'
    fr: 'Dessous : deux yeux à cœur bleu parmi des bandes blanches et brunes'
    es: 'Por debajo: dos ojos de centro azul entre bandas blancas y pardas'
    de: 'Unterseite: zwei blau gekernte Augen zwischen weiß-braunen Binden'
  look: small metallic green or white-banded butterfly with two blue eyespots on a banded underside

Dynamine tithia:
  regions: [south-america]

Ectima:
  habitats: [tropical-forests]

Ectima thecla:
  regions: [central-america, south-america]
  look: small bark-patterned grey-brown butterfly with a white diagonal forewing band

Elymnias:
  size: [58, 95]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]

Elymnias caudata:
  name:
    en: Tailed Palmfly
  regions: [southern-asia]
  look: dark brown short-tailed butterfly with a white forewing band and tawny hindwings

Elymnias hypermnestra:
  colours: [brown, blue, orange]
  regions: [southern-asia]
  habitats: [gardens, tropical-forests]
  danger: harmless
  behaviour:
    en: Look in the shade of palm trees for this dark butterfly, which rests with its wings shut. Its horned green caterpillars eat palm leaves, even on potted ones. In some regions the female is orange and copies a poisonous tiger butterfly.
    fr: Cherche ce papillon sombre à l'ombre des palmiers, posé ailes fermées. Ses chenilles vertes et cornues mangent les palmes, même en pot. Dans certaines régions, la femelle est orange et imite un papillon toxique.
    es: Busca a esta mariposa oscura a la sombra de las palmeras, posada con las alas cerradas. Sus orugas verdes con cuernos comen hojas de palma, incluso en macetas. En algunas regiones, la hembra es naranja e imita a una mariposa tóxica.
    de: Such diesen dunklen Falter im Schatten von Palmen, wo er zugeklappt ruht. Seine gehörnten grünen Raupen fressen Palmblätter, sogar an Topfpflanzen. In manchen Gegenden ist das Weibchen orange und ahmt einen giftigen Falter nach.
  mark:
    en: 'Underside: finely rippled red-brown, with a pale wingtip patch'
    fr: 'Dessous : brun-rouge finement strié, tache pâle au bout'
    es: 'Por debajo: pardo rojiza con finas ondas y mancha clara en la punta'
    de: 'Unterseite: fein gerieseltes Rotbraun, heller Fleck an der Spitze'
  look: scalloped dark brown butterfly with blue forewing spots and a finely rippled reddish underside
  forms:
    underside: scalloped reddish-brown butterfly with finely rippled closed wings and a pale tip patch
    male: blackish butterfly with blue spots along the forewing edges and chestnut hindwing borders
    orange female: tawny orange butterfly with white-spotted dark borders and a white forewing band

Elymnias malelas:
  name:
    en: Spotted Palmfly
  regions: [southern-asia]
  look: dark brown butterfly with glossy blue forewings spotted with pale blue

Elymnias nesaea:
  regions: [southern-asia]
  look: scalloped butterfly streaked blue-green and black, with a rippled brown underside

Elymnias panthera:
  name:
    en: Tawny Palmfly
  regions: [southern-asia]
  look: dark brown scalloped butterfly with a pale hindwing band holding dark spots

Epiphile:
  habitats: [tropical-forests]

Epiphile adrasta:
  regions: [central-america]
  look: dark brown butterfly with broad diagonal orange bands and squared wingtips

Episcada:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [42, 55]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Episcada salvinia:
  regions: [central-america]

Epityches:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [48, 60]
  regions: [south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Epityches eupompe:
  regions: [south-america]

Erebia:
  size: [28, 52]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [mountains, meadows]

Erebia aethiops:
  colours: [brown, orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: When the sun comes out, these velvety butterflies rise from the grass, and when a cloud passes they drop back in. They fly in late summer in hill meadows and open woods. They like salt, and may land on a sweaty hand.
    fr: Quand le soleil paraît, ces papillons de velours sortent de l'herbe, et au premier nuage ils y replongent. Ils volent en fin d'été dans les prés de montagne et les bois clairs. Ils aiment le sel et se posent parfois sur une main en sueur.
    es: Cuando sale el sol, estas mariposas aterciopeladas se alzan de la hierba, y con la primera nube vuelven a ella. Vuelan al final del verano en prados de montaña y bosques abiertos. Les gusta la sal y pueden posarse en una mano sudada.
    de: Kommt die Sonne, steigen diese samtigen Falter aus dem Gras, und bei der ersten Wolke tauchen sie wieder ab. Sie fliegen im Spätsommer auf Bergwiesen und in lichten Wäldern. Sie mögen Salz und landen gern auf einer verschwitzten Hand.
  mark:
    en: Plain grey-brown wing edges, with no white chequers
    fr: Bord des ailes gris-brun uni, sans damier blanc
    es: Flecos pardo grisáceos lisos, sin cuadros blancos
    de: Flügelsaum schlicht graubraun, nicht weiß gescheckt
  look: velvety dark brown butterfly with rusty bands holding white-pupilled eyespots and a grey-banded underside
  forms:
    upperside: velvety dark brown butterfly with white-pupilled eyespots set in rusty orange bands
    underside: reddish-brown butterfly with a pale grey hindwing band and eyespots on an orange patch

Erebia alberganus:
  name:
    fr: Moiré lancéolé
  regions: [europe]
  look: dark brown butterfly with almond-shaped orange spots holding tiny eyespots

Erebia callias:
  regions: [western-north-america, northern-asia]
  look: brown butterfly with twin eyespots in a rusty patch and silvery-grey underside

Erebia cassioides:
  regions: [europe]
  look: brassy brown butterfly with twin wingtip eyespots and a mottled silver-grey underside

Erebia discoidalis:
  regions: [western-north-america, eastern-north-america, northern-asia]
  look: blackish-brown butterfly with a large chestnut forewing patch and no eyespots

Erebia epiphron:
  name:
    fr: Moiré de la Canche
  regions: [europe]
  look: small dark brown butterfly with a broken orange band holding small black dots

Erebia epipsodea:
  colours: [brown, orange]
  regions: [western-north-america]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: It is the dark brown butterfly most often met in Rocky Mountain meadows in early summer. Its caterpillars eat grass and sleep through the winter under the snow.
    fr: C'est le moiré qu'on croise le plus dans les prés des Rocheuses au début de l'été. Ses chenilles mangent de l'herbe et dorment tout l'hiver sous la neige.
    es: Es la mariposa pardo oscura más frecuente en los prados de las Rocosas a principios de verano. Sus orugas comen hierba y pasan el invierno dormidas bajo la nieve.
    de: Er ist im Frühsommer der häufigste Mohrenfalter auf den Wiesen der Rocky Mountains. Seine Raupen fressen Gras und verschlafen den Winter unter dem Schnee.
  mark:
    en: Dark brown with white-centred eyespots in orange patches
    fr: Brun foncé, yeux à cœur blanc dans des taches orange
    es: Pardo oscura con ojos de centro blanco en manchas naranjas
    de: Dunkelbraun, weiß gekernte Augen in orangen Flecken
  look: dark brown butterfly with white-centred eyespots in orange patches on all wings

Erebia euryale:
  name:
    fr: Moiré frange-pie
    de: Weißbindiger Bergwald-Mohrenfalter
  colours: [brown, orange]
  regions: [europe, northern-asia]
  habitats: [mountains, conifer-woods]
  danger: harmless
  behaviour:
    en: It swarms along paths in mountain spruce forests and may land on hikers to sip sweat. It takes two years to grow up, so in many places it is common only every other summer.
    fr: Il abonde sur les chemins des forêts d'épicéas en montagne et vient boire la sueur des randonneurs. Il met deux ans à grandir, et n'est souvent commun qu'un été sur deux.
    es: Abunda en los caminos de los bosques de montaña y se posa en los excursionistas para sorber sudor. Tarda dos años en crecer, y en muchos sitios solo abunda un verano de cada dos.
    de: Er wimmelt auf Wegen im Bergfichtenwald und saugt gern den Schweiß von Wanderern. Er wächst zwei Jahre heran und ist daher vielerorts nur jeden zweiten Sommer häufig.
  mark:
    en: Chequered wing edges, and only small dots in rusty bands
    fr: Frange en damier, petits points dans les bandes rousses
    es: Flecos a cuadros y solo puntitos en las bandas rojizas
    de: Schecksaum, nur kleine Punkte in den rostroten Binden
  look: dark brown mountain butterfly with small dots in rusty bands and chequered fringes

Erebia gorge:
  name:
    fr: Moiré chamoisé
    de: Felsen-Mohrenfalter
  regions: [europe]
  look: silky brown butterfly with a broad red forewing band and dark marbled underside

Erebia ligea:
  colours: [brown, orange, white]
  regions: [europe, northern-asia]
  habitats: [woods, mountains]
  danger: harmless
  behaviour:
    en: A splash of white under its hindwing looks like spilt milk. Its English name comes from the Scottish isle of Arran, though nobody has proved that it ever lived there.
    fr: Une éclaboussure blanche sous son aile arrière ressemble à du lait renversé. Son nom anglais vient de l'île écossaise d'Arran, où nul n'a prouvé qu'il ait vécu.
    es: Una salpicadura blanca bajo su ala trasera parece leche derramada. Su nombre inglés viene de la isla escocesa de Arran, aunque nadie ha probado que viviera allí.
    de: Ein weißer Spritzer unter dem Hinterflügel sieht aus wie verschüttete Milch. Sein englischer Name stammt von der schottischen Insel Arran, wo er nie sicher nachgewiesen wurde.
  mark:
    en: Chequered wing edges and a white streak underneath
    fr: Frange en damier et trait blanc dessous
    es: Flecos a cuadros y una raya blanca por debajo
    de: Gescheckter Saum und unten ein weißer Streif
  look: dark brown butterfly with eyespots in red bands, chequered fringes and a white underside streak
  forms:
    upperside: dark brown butterfly with eyespots in orange-red bands and chequered fringes
    underside: dark brown butterfly with a jagged white streak and small eyespots on closed wings

Erebia manto:
  regions: [europe]
  look: dark brown butterfly with small rusty marks above and yellowish blotches beneath

Erebia medusa:
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Most of its dark relatives fly on high mountains in midsummer. This one appears as early as May, and lives in lowland and hill meadows too.
    fr: La plupart des moirés volent en haute montagne au cœur de l'été. Celui-ci paraît dès le mois de mai et vit aussi dans les prés des plaines et des collines.
    es: Casi todas sus oscuras parientes vuelan en la alta montaña en pleno verano. Esta aparece ya en mayo y vive también en prados de llanuras y colinas.
    de: Die meisten Mohrenfalter fliegen im Hochsommer im Gebirge. Dieser erscheint schon im Mai und lebt auch auf Wiesen im Flach- und Hügelland.
  mark:
    en: Orange-ringed eyespots, the same on top and underneath
    fr: Yeux cerclés d'orange, pareils dessus et dessous
    es: Ojos con aro naranja, iguales por encima y por debajo
    de: Orange umringte Augenflecken, oben und unten gleich
  look: dark brown butterfly with orange-ringed white-pupilled eyespots alike on both sides

Erebia melampus:
  name:
    fr: Moiré des Pâturins
  regions: [europe]
  look: small dark brown butterfly with rounded wings and black-dotted orange spots

Erebia meolans:
  name:
    fr: Moiré des Fétuques
    de: Randaugen-Mohrenfalter
  regions: [europe]
  look: velvety blackish butterfly with orange-red bands holding white-pupilled eyespots

Erebia mnestra:
  name:
    fr: Moiré fauve
    de: Blindpunkt-Mohrenfalter
  regions: [europe]
  look: brown butterfly with a broad rusty forewing band and almost no eyespots

Erebia montanus:
  regions: [europe]
  look: dark brown butterfly with orange-banded eyespots and a marbled white-veined underside

Erebia neoridas:
  name:
    fr: Moiré automnal
  regions: [europe]
  look: dark brown butterfly with a tapering orange band, eyespots and grey-banded underside

Erebia niphonica:
  regions: [northern-asia]
  look: dark brown butterfly with an orange forewing patch holding white-pupilled eyespots

Erebia oeme:
  name:
    fr: Moiré des Luzules
    de: Doppelaugen-Mohrenfalter
  regions: [europe]
  look: dark brown butterfly with small orange-ringed eyespots with bright white pupils

Erebia pandrose:
  name:
    fr: Moiré cendré
  regions: [europe, northern-asia]
  look: brown butterfly with four black dots on rusty forewings and a grey wavy-lined underside

Erebia pawloskii:
  regions: [western-north-america, northern-asia]
  look: dark brown butterfly with a row of small rusty dashes, cream spots beneath

Erebia pharte:
  name:
    fr: Moiré aveuglé
  regions: [europe]
  look: small dark brown butterfly with narrow orange bands and no eyespots

Erebia pronoe:
  name:
    de: Pronoe-Mohrenfalter
  regions: [europe]
  look: dark brown butterfly with twin eyespots and a violet-grey banded underside

Erebia triarius:
  name:
    fr: Moiré printanier
  regions: [europe]
  look: dark brown butterfly with three joined wingtip eyespots in an orange band

Erebia tyndarus:
  regions: [europe]
  look: small brassy brown butterfly with two tiny wingtip eyespots and a grey underside

Eresia:
  size: [38, 58]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Eresia clio:
  regions: [central-america, south-america]
  look: small long-winged black butterfly with white forewing patches and a white hindwing band

Eresia lansdorfi:
  regions: [south-america]
  look: long-winged black butterfly with a rusty-red forewing patch and yellow hindwing stripe

Eresia phillyra:
  regions: [central-america]

Eryphanis:
  habitats: [tropical-forests]

Eryphanis aesacus:
  regions: [central-america]

Eueides:
  phrase:
    en: a longwing butterfly
    fr: un papillon des passiflores
    es: una mariposa de alas largas
    de: ein Passionsblumenfalter
  size: [50, 86]
  colours: [orange, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Eueides aliphera:
  regions: [central-america, south-america]
  look: small narrow-winged orange butterfly with black borders and thin dark veins

Eueides isabella:
  colours: [orange, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: It wears the same tiger stripes as several other bad-tasting butterflies, so birds need learn only one warning. Its caterpillars eat passion-flower leaves.
    fr: 'Il porte les mêmes rayures de tigre que d''autres papillons au mauvais goût : les oiseaux n''ont qu''un signal à retenir. Ses chenilles mangent des passiflores.'
    es: Lleva las mismas rayas de tigre que otras mariposas de mal sabor, así que las aves solo deben aprender un aviso. Sus orugas comen hojas de pasionaria.
    de: Er trägt dieselben Tigerstreifen wie andere übel schmeckende Falter, so müssen Vögel nur eine Warnung lernen. Seine Raupen fressen Passionsblumenblätter.
  mark:
    en: Tiger-striped long wings, with white dots along the back edge
    fr: Longues ailes tigrées, points blancs au bord arrière
    es: Alas largas atigradas, con puntos blancos en el borde trasero
    de: Lange getigerte Flügel, weiße Punkte am Hinterrand
  look: long-winged orange and black striped butterfly with yellow forewing patches and white marginal dots

Eulaceura:
  habitats: [tropical-forests]

Eulaceura osteria:
  name:
    en: Purple Duke
  regions: [southern-asia]

Eunica:
  size: [38, 55]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]

Eunica eburnea:
  regions: [south-america]

Eunica monima:
  colours: [brown, purple, grey]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It looks dull brown until the sun brings out a faint purple glow. Its caterpillars eat gumbo-limbo trees, and in some years the adults migrate in huge numbers.
    fr: Il paraît brun terne, jusqu'à ce que le soleil révèle une lueur violette. Ses chenilles mangent le gommier rouge, et certaines années les adultes migrent en masse.
    es: Parece parda y apagada hasta que el sol le saca un brillo morado. Sus orugas comen palo mulato, y algunos años las adultas migran en masa.
    de: Er wirkt mattbraun, bis die Sonne einen violetten Schimmer weckt. Seine Raupen fressen am Weißgummibaum, und in manchen Jahren wandern die Falter in Massen.
  mark:
    en: Dull brown with a faint purple gloss, blurry white spots
    fr: Brun terne à léger reflet violet, taches blanches floues
    es: Pardo apagado con leve brillo morado y manchas blancas borrosas
    de: Mattbraun mit zartem Lilaglanz, verwaschene weiße Flecken
  look: dull brown butterfly with a faint purple gloss, blurred white spots and grey underside

Eunica tatila:
  regions: [eastern-north-america, central-america, south-america]
  look: dark butterfly glossed purple-blue with white spots on notched forewing tips

Euphaedra:
  size: [55, 80]
  regions: [sub-saharan-africa]
  habitats: [tropical-forests]

Euphaedra medon:
  regions: [sub-saharan-africa]
  look: metallic green butterfly with a yellow forewing bar, females purplish with a white bar

Euphaedra neophron:
  regions: [sub-saharan-africa]
  look: violet-blue butterfly with a broad golden-orange band across black forewing tips

Euphydryas:
  phrase:
    en: a checkerspot butterfly
    fr: un damier
    es: una mariposa doncella
    de: ein Scheckenfalter
  size: [30, 68]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar cannot sting, but they can store bitter poisons from their food plants. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille ne piquent pas, mais ils peuvent garder les poisons amers de leurs plantes. Ne les mets jamais à la bouche et lave-toi les mains après les avoir touchés.
    es: La mariposa y su oruga no pican, pero pueden guardar los venenos amargos de las plantas que comen. Nunca te las lleves a la boca y lávate las manos después de tocarlas.
    de: Falter und Raupe stechen nicht, können aber bittere Gifte aus ihren Futterpflanzen speichern. Nimm sie nie in den Mund und wasch dir nach dem Anfassen die Hände.

Euphydryas anicia:
  regions: [western-north-america, central-america]
  look: red-orange, cream and black chequered butterfly with yellow antenna clubs

Euphydryas aurinia:
  name:
    es: Doncella de ondas rojas
  colours: [orange, yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, marshes, dry-grassland]
  danger: mild
  behaviour:
    en: Its wings look like a stained-glass window. The black caterpillars share a silk web on scabious or honeysuckle and huddle together in the spring sun to warm up.
    fr: Ses ailes ressemblent à un vitrail. Les chenilles noires partagent une toile sur la succise ou le chèvrefeuille et se serrent au soleil du printemps pour se réchauffer.
    es: Sus alas parecen una vidriera. Las orugas negras comparten una tela de seda sobre escabiosas o madreselvas y se apiñan al sol de primavera para calentarse.
    de: Seine Flügel gleichen einem Kirchenfenster. Die schwarzen Raupen teilen ein Gespinst an Teufelsabbiss oder Geißblatt und wärmen sich dicht gedrängt in der Frühlingssonne.
  mark:
    en: Orange and cream chequers, black dots in an orange band
    fr: Damier orange et crème, points noirs dans une bande orange
    es: Cuadros naranjas y crema, puntos negros en una banda naranja
    de: Orange-creme gewürfelt, schwarze Punkte in oranger Binde
  look: orange, cream and brown chequered butterfly with black dots in an orange hindwing band
  forms:
    upperside: butterfly chequered orange, cream and brown with black dots in the hindwing band
    underside: pale orange butterfly with cream bands and a row of ringed black dots

Euphydryas chalcedona:
  colours: [black, white, red]
  regions: [western-north-america, central-america]
  habitats: [scrub, woods]
  danger: mild
  behaviour:
    en: Some are mostly black and others mostly red, depending on where they live. They visit flowers on western hillsides, and their caterpillars eat monkeyflowers and similar plants. In a dry year a caterpillar can go back to sleep and wait for a better spring.
    fr: Selon l'endroit, ces papillons sont surtout noirs ou surtout rouges. Ils butinent sur les collines de l'Ouest américain, et leurs chenilles mangent des mimules et des plantes voisines. Si l'année est sèche, une chenille peut se rendormir et attendre un meilleur printemps.
    es: Según dónde vivan, unas son casi negras y otras casi rojas. Visitan flores en las laderas del oeste norteamericano, y sus orugas comen mímulos y plantas parecidas. En un año seco, la oruga puede volver a dormirse y esperar una primavera mejor.
    de: Je nach Wohnort sind diese Falter eher schwarz oder eher rot. Sie besuchen Blüten an den Hängen des amerikanischen Westens, und ihre Raupen fressen Gauklerblumen und Ähnliches. In einem trockenen Jahr kann eine Raupe wieder einschlafen und auf einen besseren Frühling warten.
  mark:
    en: Cream and red chequers, often white dots along the body
    fr: Damier crème et rouge, souvent des points blancs sur le corps
    es: Cuadros crema y rojos, a menudo puntos blancos en el cuerpo
    de: Creme-rot gewürfelt, oft weiße Punkte am Hinterleib
  look: black butterfly chequered with cream and red spots, with yellow antenna clubs
  forms:
    upperside: black butterfly with rows of cream spots, red edge marks and yellow antenna clubs
    red form: brick-red butterfly chequered with cream and black, with yellow antenna clubs
    underside: brick-red butterfly with bands of black-edged cream spots on its closed wings
  larvaLook: black bristly caterpillar with white speckles and orange spots at the spine bases

Euphydryas colon:
  regions: [western-north-america]
  look: mostly black butterfly chequered with cream spots and edged with red

Euphydryas cynthia:
  name:
    de: Veilchen-Scheckenfalter
  regions: [europe]
  look: chequered butterfly, males white, black and red, females dull orange

Euphydryas editha:
  colours: [red, black, white]
  regions: [western-north-america]
  habitats: [dry-grassland, mountains]
  danger: mild
  behaviour:
    en: Scientists have followed its colonies in the American West for more than fifty years. It was one of the first animals shown to be shifting north and uphill as the climate warms.
    fr: Des chercheurs suivent ses colonies dans l'Ouest américain depuis plus de cinquante ans. C'est l'un des premiers animaux qu'on a vus gagner le nord et l'altitude avec le réchauffement.
    es: Los científicos siguen sus colonias en el oeste norteamericano desde hace más de cincuenta años. Fue de los primeros animales en que se vio el avance al norte y a las cumbres por el calentamiento.
    de: Forscher beobachten seine Kolonien im Westen Amerikas seit über fünfzig Jahren. An ihm zeigte man früh, dass Tiere mit der Erwärmung nach Norden und bergauf ausweichen.
  mark:
    en: Red, black and cream bands; no white dots on body
    fr: Bandes rouges, noires et crème ; corps sans points blancs
    es: Bandas rojas, negras y crema; cuerpo sin puntos blancos
    de: Rote, schwarze und helle Binden, Körper ohne weiße Punkte
  look: round-winged butterfly chequered in bands of red, black and cream

Euphydryas intermedia:
  name:
    fr: Damier du Chèvrefeuille
    de: Alpen-Scheckenfalter
  regions: [europe, northern-asia]
  look: orange-red butterfly with a dark grid and a thin line through its pale underside band

Euphydryas maturna:
  regions: [europe, northern-asia]
  look: dark butterfly with a bold orange-red outer band and scattered cream spots

Euphydryas phaeton:
  name:
    fr: Baltimore
  colours: [black, orange, white]
  regions: [eastern-north-america]
  habitats: [marshes, meadows]
  danger: mild
  behaviour:
    en: Black, orange and cream warn birds that this butterfly tastes bitter. It lives in wet meadows, where its caterpillars share a silk nest on a plant called turtlehead. They stop eating in summer and wait until spring to finish growing.
    fr: Le noir, l'orange et le crème préviennent les oiseaux que ce papillon est amer. Il vit dans les prés humides, où ses chenilles partagent un nid de soie sur la galane. Elles cessent de manger en été et attendent le printemps pour finir de grandir.
    es: El negro, el naranja y el crema avisan a las aves de que esta mariposa es amarga. Vive en prados húmedos, donde sus orugas comparten un nido de seda. Dejan de comer en verano y esperan a la primavera para terminar de crecer.
    de: Schwarz, Orange und Creme warnen Vögel, dass dieser Falter bitter schmeckt. Er lebt auf nassen Wiesen, wo seine Raupen ein Seidennest auf der Schildblume teilen. Im Sommer hören sie auf zu fressen und wachsen erst im Frühling zu Ende.
  mark:
    en: Black with cream dots and an orange-red border
    fr: Noir à points crème et bordure rouge orangé
    es: Negra con puntos crema y borde rojo anaranjado
    de: Schwarz mit cremeweißen Punkten und orangerotem Rand
  look: black butterfly with rows of cream spots, an orange-red border and orange antenna clubs
  forms:
    upperside: black butterfly with rows of small cream spots and an orange-red border
    underside: black butterfly with closed wings densely chequered white, with orange blotches and border
  larvaLook: orange caterpillar with thin black rings, black ends and bristly black spines

Euploea:
  phrase:
    en: a crow butterfly
    fr: un papillon du genre Euploea
    es: una mariposa cuervo
    de: ein Krähenfalter
  size: [58, 120]
  colours: [brown, black, white]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Euploea core:
  colours: [brown, black, white]
  regions: [southern-asia, australia]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: This dark butterfly sails lazily through gardens, for birds know that it tastes foul. Its caterpillars eat oleander and fig leaves. The chrysalis shines like polished silver or gold, a tiny mirror hanging under a leaf.
    fr: Ce papillon sombre plane sans hâte dans les jardins, car les oiseaux connaissent son mauvais goût. Ses chenilles mangent du laurier-rose et du figuier. Sa chrysalide brille comme de l'argent ou de l'or, petit miroir pendu sous une feuille.
    es: Esta mariposa oscura planea sin prisa por los jardines, pues las aves saben que sabe muy mal. Sus orugas comen hojas de adelfa e higuera. La crisálida brilla como plata u oro, un espejito colgado bajo una hoja.
    de: Träge segelt dieser dunkle Falter durch Gärten, denn Vögel wissen, wie übel er schmeckt. Seine Raupen fressen Oleander und Feigenblätter. Die Puppe glänzt wie Silber oder Gold, ein kleiner Spiegel unter einem Blatt.
  mark:
    en: Dark brown with white edge spots and no blue gloss
    fr: Brun foncé à taches blanches au bord, sans reflet bleu
    es: Pardo oscura con manchas blancas al borde, sin brillo azul
    de: Dunkelbraun mit weißen Randflecken, ohne Blauglanz
  look: glossy dark brown butterfly with rows of white marginal spots and a white-dotted body
  larvaLook: orange-brown caterpillar with black and white rings and four pairs of long black filaments

Euploea eunice:
  name:
    en: Blue-banded King Crow
  regions: [southern-asia]
  look: dark brown blue-glossed butterfly with rows of small bluish-white spots

Euploea klugii:
  name:
    en: Brown King Crow
  regions: [southern-asia]
  look: dark brown butterfly with rows of white marginal spots, sometimes glossed blue

Euploea lewinii:
  regions: [new-zealand-pacific]

Euploea midamus:
  name:
    en: Blue-spotted Crow
  colours: [brown, blue, white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: Its dark forewings shine blue as it sails slowly by. In Hong Kong, crowds of them spend the winter together in sheltered woods.
    fr: Ses ailes avant sombres brillent de bleu quand il plane lentement. À Hong Kong, ils passent l'hiver en foule dans des bois abrités.
    es: Sus oscuras alas delanteras brillan de azul cuando planea despacio. En Hong Kong pasan el invierno en multitud en bosques resguardados.
    de: Seine dunklen Vorderflügel glänzen blau, wenn er langsam vorbeisegelt. In Hongkong überwintern sie in Scharen in geschützten Wäldern.
  mark:
    en: Blue-glossed front wings, two rows of white back-wing dots
    fr: Ailes avant à reflet bleu, deux rangs de points blancs à l'arrière
    es: Brillo azul delante, dos filas de puntos blancos detrás
    de: Vorn Blauglanz, hinten zwei Reihen weißer Punkte
  look: dark brown butterfly with blue-glossed forewings and double rows of white marginal dots

Euploea mulciber:
  name:
    en: Striped Blue Crow
  colours: [black, blue, white]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: The male gleams blue, and the female has fine white stripes on her hindwings. Birds avoid them, and several harmless butterflies copy their looks.
    fr: Le mâle a des reflets bleus, et la femelle de fines raies blanches sur les ailes arrière. Les oiseaux les évitent, et plusieurs papillons inoffensifs les imitent.
    es: El macho reluce de azul y la hembra tiene finas rayas blancas en las alas traseras. Las aves los evitan, y varias mariposas inofensivas los imitan.
    de: Das Männchen schillert blau, das Weibchen hat feine weiße Streifen auf den Hinterflügeln. Vögel meiden sie, und mehrere harmlose Falter ahmen sie nach.
  mark:
    en: Spotted shiny blue front wings; female white-streaked behind
    fr: Ailes avant bleu brillant tachetées ; femelle striée à l'arrière
    es: Azul brillante con puntos delante; hembra con rayas blancas detrás
    de: Vorn glänzend blau mit Punkten; Weibchen hinten weiß gestreift
  look: dark butterfly with white-dotted shining blue forewings, the female with white-streaked hindwings

Euploea phaenareta:
  name:
    en: King Crow
  regions: [southern-asia, australia]
  look: very large dark brown butterfly with pale violet-white spots near the wingtips

Euploea radamanthus:
  name:
    en: Magpie Crow
  regions: [southern-asia]
  look: blue-black butterfly with a large white forewing patch and white hindwing streaks

Euploea sylvester:
  name:
    en: Double-branded Crow
  regions: [southern-asia, australia, new-zealand-pacific]
  look: dark brown butterfly with white marginal spots and a white-dotted black body

Euploea tulliolus:
  name:
    en: Purple Crow
  colours: [brown, purple, white]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, coasts]
  danger: mild
  behaviour:
    en: It is one of the smallest crow butterflies, with a purple gloss. In Taiwan it flies south to spend the winter by the thousand in warm valleys.
    fr: C'est l'un des plus petits de son groupe, avec un reflet violet. À Taïwan, il descend vers le sud pour hiverner par milliers dans des vallées tièdes.
    es: Es de las más pequeñas de su grupo, con un brillo morado. En Taiwán vuela al sur para invernar por millares en valles templados.
    de: Er ist einer der kleinsten Krähenfalter und glänzt violett. Auf Taiwan zieht er nach Süden und überwintert zu Tausenden in warmen Tälern.
  mark:
    en: Rounded purple-glossed front wings with bold white edge spots
    fr: Ailes avant rondes à reflet violet, taches blanches au bord
    es: Alas delanteras redondeadas, brillo morado y manchas blancas
    de: Runde Vorderflügel mit Lilaglanz und weißen Randflecken
  look: smallish dark brown butterfly with purple-glossed forewings and white marginal spots

Euptoieta:
  size: [42, 72]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Euptoieta claudia:
  name:
    fr: Fritillaire panachée
    es: Mariposa organillo oscura
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Wary and quick, this butterfly darts low over fields and is hard to creep up on. Its caterpillars eat violets and passion flowers. The chrysalis looks like a jewel, pearly white with little golden spikes.
    fr: Méfiant et rapide, ce papillon file au ras des champs et se laisse difficilement approcher. Ses chenilles mangent des violettes et des passiflores. Sa chrysalide ressemble à un bijou, blanc nacré avec de petites pointes dorées.
    es: Desconfiada y veloz, esta mariposa vuela bajo por los campos y cuesta acercarse a ella. Sus orugas comen violetas y pasionarias. La crisálida parece una joya, blanca como una perla y con puntitas doradas.
    de: Scheu und flink huscht dieser Falter über die Felder und lässt kaum jemanden heran. Seine Raupen fressen Veilchen und Passionsblumen. Die Puppe sieht aus wie ein Schmuckstück, perlweiß mit goldenen Spitzchen.
  mark:
    en: Black zigzags across all wings, and no silver underneath
    fr: Zigzags noirs sur toutes les ailes, sans argent dessous
    es: Zigzags negros en todas las alas, sin plata por debajo
    de: Schwarzes Zickzack auf allen Flügeln, unten kein Silber
  look: tawny butterfly with black zigzags, a pale middle band, black dots and no silver spots
  forms:
    upperside: tawny butterfly with black zigzags, a pale middle band and a row of black dots
    underside: butterfly with a mottled tan pale-veined hindwing, whitish band and orange forewing base
  larvaLook: red-orange caterpillar with white broken stripes and black spines, two long ones on the head

Euptoieta hegesia:
  name:
    es: Mariposa organillo clara
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Always in a hurry, this orange butterfly keeps its wings quivering even while it drinks. It flies low over sunny fields and gardens in the American tropics. Its shiny red caterpillars eat passion vines and yellow alder.
    fr: Toujours pressé, ce papillon orange fait frémir ses ailes même en butinant. Il vole bas sur les champs et les jardins de l'Amérique tropicale. Ses chenilles rouges et luisantes mangent des passiflores et des turnéras.
    es: Siempre con prisa, esta mariposa naranja agita las alas incluso mientras bebe. Vuela bajo por campos y jardines soleados de la América tropical. Sus orugas, rojas y brillantes, comen pasionarias y damianas.
    de: Immer in Eile, zittert dieser orange Falter selbst beim Trinken mit den Flügeln. Er fliegt niedrig über sonnige Felder und Gärten im tropischen Amerika. Seine glänzend roten Raupen fressen Passionsblumen und Safranmalven.
  mark:
    en: Back wings plain orange, except along the edge
    fr: Ailes arrière orange uni, sauf au bord
    es: Alas traseras de naranja liso, salvo en el borde
    de: Hinterflügel bis auf den Rand einfarbig orange
  look: orange butterfly with black-marked forewings and plain orange inner hindwings, without silver spots
  forms:
    upperside: orange butterfly with black-marked forewings and plain inner hindwings bordered by dots
    underside: dull yellowish-brown butterfly with faintly mottled closed wings and an orange forewing base

Euptoieta hortensia:
  regions: [south-america]
  rarity: 2

Euptychoides laccine:
  regions: [south-america]

Euripus:
  habitats: [tropical-forests]

Euripus nyctelius:
  regions: [southern-asia]
  look: yellow-eyed blue-black butterfly with white streaks and scalloped hindwings

Euthalia:
  size: [52, 80]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]

Euthalia aconthea:
  colours: [brown, white, green]
  regions: [southern-asia]
  habitats: [gardens, orchards]
  danger: harmless
  behaviour:
    en: Its feathery green caterpillar lies along the middle of a mango leaf and all but disappears. The adult sips fallen fruit in gardens.
    fr: Sa chenille verte et plumeuse s'allonge au milieu d'une feuille de manguier et devient presque invisible. L'adulte boit aux fruits tombés des jardins.
    es: Su oruga, verde y plumosa, se tiende en el centro de una hoja de mango y casi desaparece. La adulta sorbe fruta caída en los jardines.
    de: Seine gefiederte grüne Raupe legt sich auf die Mitte eines Mangoblatts und wird fast unsichtbar. Der Falter saugt in Gärten an Fallobst.
  mark:
    en: Olive brown with a short arc of white spots
    fr: Brun olive à court arc de taches blanches
    es: Pardo oliva con un arco corto de manchas blancas
    de: Olivbraun mit kurzem Bogen weißer Flecken
  look: stout olive-brown butterfly with a short arc of white forewing spots and a green tongue
  forms:
    male: stout dark olive-brown butterfly with a short arc of small white forewing spots
    female: pale brown butterfly with a band of large white forewing spots and dark squiggles
    underside: pale grey-buff butterfly with small dark loops on closed wings and a green tongue
  larvaLook: green caterpillar with a pale back line and long feathery side spines, flat on a mango leaf

Euthalia adonia:
  regions: [southern-asia]
  look: dark green butterfly with white spots and red hindwing dots, females white-banded

Euthalia lubentina:
  name:
    en: Gaudy Baron
  regions: [southern-asia]
  look: bronze-green butterfly with crimson spots and white forewing patches

Euthalia monina:
  regions: [southern-asia]
  look: dark brown butterfly with a pale grey or bluish outer band marked with zigzags

Euthalia nais:
  name:
    en: Baronet
  regions: [southern-asia]
  look: orange butterfly with black spots and bands and white underside markings

Euthalia phemius:
  name:
    en: White-edged Blue Baron
  regions: [southern-asia]
  look: dark brown butterfly with fine white forewing streaks and blue and white hindwing edges

Faunis:
  phrase:
    en: a faun butterfly
    fr: un papillon du genre Faunis
    es: una mariposa del género Faunis
    de: ein Falter der Gattung Faunis
  size: [55, 82]
  colours: [brown]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's hairs may irritate the skin. Look without touching, and wash your hands if you did touch it.
    fr: Le papillon est inoffensif, mais les poils de la chenille peuvent irriter la peau. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La mariposa es inofensiva, pero los pelos de la oruga pueden irritar la piel. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Der Falter ist harmlos, aber die Haare der Raupe können die Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless

Faunis canens:
  name:
    en: Common Faun
  regions: [southern-asia]
  look: plain round-winged brown butterfly with a row of tiny white dots beneath

Faunis eumeus:
  colours: [brown, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: It keeps to the dim forest floor, making short flights between fallen leaves. A curved string of cream dots runs under its round brown wings.
    fr: Il reste dans la pénombre du sous-bois et fait de petits vols entre les feuilles mortes. Un chapelet de points crème court sous ses ailes brunes et rondes.
    es: Se queda en la penumbra del suelo del bosque, con vuelos cortos entre la hojarasca. Un collar de puntos crema recorre el envés de sus alas pardas y redondas.
    de: Er bleibt am dämmrigen Waldboden und fliegt nur kurz von Laub zu Laub. Eine gebogene Kette cremefarbener Punkte läuft unter seinen runden braunen Flügeln entlang.
  mark:
    en: 'Underside: reddish brown with a curved row of cream dots'
    fr: 'Dessous : brun-roux avec un arc de points crème'
    es: 'Por debajo: pardo rojiza con un arco de puntos crema'
    de: 'Unterseite: rotbraun mit einem Bogen cremeweißer Punkte'
  look: round-winged reddish-brown butterfly with a curved row of cream dots underneath

Fountainea:
  habitats: [tropical-forests]

Fountainea glycerium:
  name:
    en: Angled Leafwing
  regions: [central-america, south-america]

Geitoneura:
  size: [36, 46]
  colours: [orange, brown]
  regions: [australia]
  habitats: [woods]

Geitoneura acantha:
  name:
    en: Ringed Xenica
  regions: [australia]
  look: orange and brown butterfly with a prominent ringed eyespot on each wing

Geitoneura klugii:
  colours: [orange, brown, black]
  regions: [australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It flits through the grassy woodlands of southern Australia in summer. When it drops to the ground and shuts its wings, it looks like a scrap of bark.
    fr: En été, il volette dans les bois herbeux du sud de l'Australie. Quand il se laisse tomber au sol, ailes fermées, on dirait un bout d'écorce.
    es: En verano revolotea por los bosques herbosos del sur de Australia. Cuando se deja caer al suelo y cierra las alas, parece un trozo de corteza.
    de: Im Sommer huscht er durch die grasigen Wälder Südaustraliens. Lässt er sich zu Boden fallen und schließt die Flügel, gleicht er einem Stück Rinde.
  mark:
    en: 'Underside: marbled grey-brown back wing without bold eyespots'
    fr: 'Dessous : aile arrière marbrée de gris-brun, sans yeux nets'
    es: 'Por debajo: ala trasera jaspeada de gris pardo, sin ojos marcados'
    de: 'Unterseite: Hinterflügel graubraun marmoriert, ohne deutliche Augen'
  look: orange and black patterned butterfly with one eyespot per wing and marbled grey underside

Greta:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [48, 62]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Greta andromica:
  regions: [central-america, south-america]
  look: transparent butterfly with dark borders and a white bar across the forewing

Greta morgane:
  name:
    en: Thick-tipped Greta
  regions: [central-america]
  look: transparent butterfly with rusty-brown borders and a white band near the wingtip

Gyrocheilus:
  habitats: [woods, mountains]

Gyrocheilus patrobas:
  regions: [western-north-america, central-america]
  look: velvety dark brown butterfly with broad red hindwing borders and white forewing dots

Haematera:
  habitats: [tropical-forests]

Haematera pyrame:
  regions: [south-america]
  look: small black butterfly with large crimson patches and a violet sheen

Haetera:
  habitats: [tropical-forests]

Haetera piera:
  regions: [south-america]
  look: transparent round-winged butterfly with amber-tinted hindwings and two eyespots

Hamadryas:
  size: [52, 95]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]

Hamadryas amphichloe:
  regions: [central-america, south-america]
  look: pale blue-grey calico butterfly with whitish forewing patches and hindwing eyespots

Hamadryas amphinome:
  name:
    es: Tronadora roja
  colours: [blue, black, red]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Marbled blue on top, it hides brick-red hindwings underneath. The males perch head down on trunks and make a crackling noise as they chase each other.
    fr: Marbré de bleu dessus, il cache du rouge brique sous ses ailes arrière. Les mâles se posent tête en bas sur les troncs et crépitent en se poursuivant.
    es: Jaspeada de azul por arriba, esconde un rojo ladrillo bajo las alas traseras. Los machos se posan cabeza abajo en los troncos y truenan al perseguirse.
    de: Oben blau marmoriert, verbirgt er unten ziegelrote Hinterflügel. Die Männchen sitzen kopfunter an Stämmen und knattern, wenn sie einander jagen.
  mark:
    en: Blue-marbled with a white band, brick red underneath
    fr: Marbré de bleu à bande blanche, dessous rouge brique
    es: Jaspeada de azul con banda blanca, rojo ladrillo debajo
    de: Blau marmoriert mit weißer Binde, unten ziegelrot
  look: blue-marbled black butterfly with a white forewing band and brick-red hindwing underside

Hamadryas arete:
  regions: [south-america]
  look: velvety black butterfly spangled with blue spots, females with a white band

Hamadryas atlantis:
  regions: [central-america]
  look: grey-blue mottled butterfly with a blackish forewing patch and ringed hindwing spots

Hamadryas chloe:
  regions: [south-america]
  look: small dark blue-grey marbled butterfly with red marks near the wing bases

Hamadryas epinome:
  regions: [south-america]
  rarity: 2
  look: grey-brown calico butterfly with whitish forewing spots and a row of hindwing eyespots

Hamadryas februa:
  name:
    es: Tronadora gris
  colours: [grey, brown, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: 'Listen for a crackle in the air: the males snap their wings loudly as they chase each other. Then they land head down, flat against a tree trunk, and vanish into the bark. They feed on rotting fruit instead of flowers.'
    fr: 'Écoute ce crépitement : les mâles font claquer leurs ailes en se poursuivant. Puis ils se posent la tête en bas, à plat sur un tronc, et disparaissent sur l''écorce. Ils se nourrissent de fruits pourris plutôt que de fleurs.'
    es: 'Escucha ese chasquido: los machos hacen tronar las alas mientras se persiguen. Luego se posan cabeza abajo, pegados a un tronco, y desaparecen en la corteza. Se alimentan de fruta podrida en vez de flores.'
    de: 'Horch auf ein Knattern in der Luft: Die Männchen knacken laut mit den Flügeln, wenn sie sich jagen. Dann landen sie kopfunter flach an einem Stamm und verschwinden auf der Rinde. Statt an Blüten saugen sie an faulem Obst.'
  mark:
    en: Mottled grey, with red half-moons in the back-wing eyespots
    fr: Gris marbré, demi-lunes rouges dans les yeux arrière
    es: Gris jaspeada, con lunas rojas en los ojos traseros
    de: Grau gescheckt, rote Halbmonde in den hinteren Augen
  look: mottled grey butterfly flat on bark, with red crescents in its hindwing eyespots

Hamadryas feronia:
  colours: [grey, blue, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Its wings are a mosaic of grey and blue, just like lichen on a trunk. Males wait head down on trees and fly out with loud clicks. Charles Darwin heard them in Brazil and was amazed that a butterfly could make a noise.
    fr: Ses ailes sont une mosaïque de gris et de bleu, comme du lichen sur un tronc. Les mâles attendent la tête en bas et s'élancent en claquant. Charles Darwin les a entendus au Brésil, étonné qu'un papillon puisse faire du bruit.
    es: Sus alas son un mosaico gris y azul, igual que el liquen de un tronco. Los machos esperan cabeza abajo y salen volando con fuertes chasquidos. Charles Darwin los oyó en Brasil y se asombró de que una mariposa hiciera ruido.
    de: Seine Flügel sind ein Mosaik aus Grau und Blau, wie Flechten am Stamm. Die Männchen warten kopfunter an Bäumen und fliegen laut klickend los. Charles Darwin hörte sie in Brasilien und staunte, dass ein Falter Lärm machen kann.
  mark:
    en: Blue-grey mosaic; back-wing eyespots have no red
    fr: Mosaïque gris-bleu ; yeux de l'aile arrière sans rouge
    es: Mosaico gris azulado; ojos del ala trasera sin rojo
    de: Blaugraues Mosaik, hintere Augenflecken ohne Rot
  look: blue-grey, brown and white mosaic butterfly flat on bark, with a red forewing bar

Hamadryas fornax:
  name:
    en: Orange Cracker
  regions: [central-america, south-america]

Hamadryas glauconome:
  regions: [central-america]
  look: grey bark-patterned butterfly with chalky white outer forewings and hindwing eyespots

Hamadryas guatemalena:
  colours: [grey, brown, blue]
  regions: [central-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Pressed flat on a trunk in Mexico or Central America, it looks like a patch of lichen. Then it darts out at a passer-by with a loud clicking of its wings.
    fr: Plaqué sur un tronc au Mexique ou en Amérique centrale, il passe pour du lichen. Puis il fonce vers un passant en faisant claquer ses ailes.
    es: Pegada a un tronco en México o Centroamérica, parece una mancha de liquen. De pronto se lanza hacia quien pasa, tronando las alas.
    de: Flach an einen Stamm in Mexiko oder Mittelamerika gedrückt, gleicht er einer Flechte. Dann schießt er mit laut klickenden Flügeln auf Vorbeikommende zu.
  mark:
    en: Grey-brown mosaic with big, blue-ringed back-wing eyespots
    fr: Mosaïque gris-brun, grands yeux cerclés de bleu à l'arrière
    es: Mosaico pardo grisáceo con grandes ojos de aro azul detrás
    de: Graubraunes Mosaik, hinten große, blau umringte Augen
  look: large grey, brown and blue calico butterfly flat on bark, with ringed hindwing eyespots

Hamadryas laodamia:
  name:
    en: Starry Night Cracker
  regions: [central-america, south-america]
  look: velvety black butterfly covered in shining blue spots, females with a white diagonal band

Hamanumida:
  habitats: [scrub]

Hamanumida daedalus:
  name:
    en: Guineafowl
  regions: [north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  look: grey butterfly with black-edged white dots and an orange-brown underside

Heliconius:
  phrase:
    en: a longwing butterfly
    fr: un héliconius
    es: una mariposa de alas largas
    de: ein Passionsblumenfalter
  size: [55, 100]
  colours: []
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  larvaLook: white or yellowish caterpillar with long black spines, on passion vine

Heliconius charithonia:
  name:
    es: Mariposa cebra
    de: Zebrafalter
  colours: [black, yellow]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, gardens]
  danger: mild
  behaviour:
    en: Unlike most butterflies, this one eats pollen as well as nectar, and so lives for months. It floats slowly through shady gardens, near the passion vines that feed its caterpillars. Every evening a group returns to the same twig to sleep.
    fr: Contrairement à la plupart des papillons, il mange du pollen en plus du nectar, et vit ainsi des mois. Il flotte lentement dans les jardins ombragés, près des passiflores de ses chenilles. Chaque soir, un groupe revient dormir sur le même rameau.
    es: A diferencia de casi todas las mariposas, come polen además de néctar, y por eso vive meses. Flota despacio por jardines sombreados, cerca de las pasionarias de sus orugas. Cada tarde, un grupo vuelve a la misma ramita para dormir.
    de: Anders als die meisten Falter frisst er neben Nektar auch Pollen und lebt darum monatelang. Langsam schwebt er durch schattige Gärten, nahe den Passionsblumen seiner Raupen. Jeden Abend kehrt eine Gruppe zum Schlafen an denselben Zweig zurück.
  mark:
    en: Long black wings with pale yellow zebra stripes
    fr: Longues ailes noires zébrées de jaune pâle
    es: Alas largas y negras con rayas de cebra amarillas
    de: Lange schwarze Flügel mit hellgelben Zebrastreifen
  look: long narrow black wings with pale yellow zebra stripes
  larvaLook: white caterpillar with black dots and long black spines, on passion vine

Heliconius clysonymus:
  regions: [central-america, south-america]
  look: long-winged black butterfly with a yellow forewing band and broad red hindwing band

Heliconius cydno:
  regions: [central-america, south-america]
  look: long-winged blue-black butterfly with bold white or pale yellow bands

Heliconius doris:
  name:
    en: Doris Longwing
  regions: [central-america, south-america]

Heliconius erato:
  name:
    es: Pequeño cartero
    de: Kleiner Kurier
  colours: [black, red, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: Like a postman, it follows the same round of flowers every day. It eats pollen as well as nectar, which lets it live for months.
    fr: Comme un facteur, il fait chaque jour la même tournée de fleurs. Il mange du pollen en plus du nectar, ce qui lui permet de vivre des mois.
    es: Como un cartero, hace cada día la misma ronda de flores. Come polen además de néctar, y por eso vive varios meses.
    de: Wie ein Postbote macht er jeden Tag dieselbe Runde von Blüte zu Blüte. Er frisst neben Nektar auch Pollen und lebt dadurch monatelang.
  mark:
    en: Long black wings, usually with a red band in front
    fr: Longues ailes noires, en général à bande rouge à l'avant
    es: Alas largas y negras, casi siempre con banda roja delante
    de: Lange schwarze Flügel, vorn meist mit roter Binde
  look: long-winged black butterfly with a red forewing band and often a yellow hindwing stripe
  forms:
    upperside: long-winged black butterfly with a red forewing band and a yellow hindwing stripe
    underside: dark brown long-winged butterfly with a pale pink band, cream stripe and red basal dots

Heliconius ethilla:
  regions: [central-america, south-america]
  rarity: 2
  look: long-winged orange and black striped butterfly with a yellow band and pale wingtip spot

Heliconius hecale:
  regions: [central-america, south-america]
  rarity: 2
  look: long-winged butterfly with cream-spotted black forewings and orange hindwings

Heliconius hortense:
  name:
    en: Mexican Longwing
  regions: [central-america]
  look: long-winged black butterfly with a yellow forewing band and scalloped red-banded hindwings

Heliconius ismenius:
  regions: [central-america, south-america]
  look: long-winged orange butterfly with black stripes and white or yellow spots on black tips

Heliconius numata:
  regions: [south-america]
  look: long-winged orange butterfly with black tiger blotches and often a yellow forewing band

Heliconius sara:
  regions: [central-america, south-america]
  rarity: 2
  look: long-winged black butterfly with two pale yellow bands and metallic blue wing bases

Hermeuptychia:
  size: [28, 38]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]

Hermeuptychia harmonia:
  regions: [central-america, south-america]

Hermeuptychia hermes:
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [pastures, tropical-forests]
  danger: harmless
  behaviour:
    en: This small brown butterfly hops over shady grass in tropical America. DNA tests showed that several look-alike species had been hiding under its name.
    fr: Ce petit papillon brun sautille sur l'herbe ombragée d'Amérique tropicale. L'ADN a montré que plusieurs espèces sosies se cachaient sous son nom.
    es: Esta mariposita parda brinca sobre la hierba sombreada de la América tropical. El ADN reveló que bajo su nombre se escondían varias especies casi iguales.
    de: Dieser kleine braune Falter hüpft im tropischen Amerika über schattiges Gras. Erbgut-Tests zeigten, dass sich unter seinem Namen mehrere Doppelgänger verbargen.
  mark:
    en: 'Underside: two thin lines and a row of small eyespots'
    fr: 'Dessous : deux fines lignes et un rang de petits yeux'
    es: 'Por debajo: dos líneas finas y una fila de ojitos'
    de: 'Unterseite: zwei feine Linien und eine Reihe kleiner Augenflecken'
  look: small grey-brown butterfly with two thin lines and a row of ringed eyespots underneath

Hermeuptychia hermybius:
  name:
    en: South Texas Satyr
  regions: [eastern-north-america, central-america]
  look: small plain brown butterfly with two thin underside lines and small ringed eyespots

Hermeuptychia intricata:
  name:
    en: Intricate Satyr
  regions: [eastern-north-america]
  look: small grey-brown butterfly with fairly straight underside lines and yellow-ringed eyespots

Hermeuptychia sosybius:
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Plain brown on top, this small butterfly keeps its row of tiny eyes underneath. It bobs slowly along shady paths and lawns, hardly higher than your ankles. It sips from sap and fallen fruit, and its caterpillars eat grass.
    fr: Tout brun dessus, ce petit papillon cache dessous une rangée de petits yeux. Il sautille lentement sur les sentiers et les pelouses ombragés, à peine plus haut que tes chevilles. Il boit la sève et les fruits tombés, et ses chenilles mangent de l'herbe.
    es: Toda marrón por arriba, esta mariposita guarda debajo una fila de ojitos. Avanza a saltos lentos por senderos y céspedes con sombra, apenas sobre tus tobillos. Bebe savia y jugo de fruta caída, y sus orugas comen hierba.
    de: Oben schlicht braun, trägt dieser kleine Falter unten eine Reihe winziger Augen. Langsam hüpft er über schattige Wege und Rasen, kaum höher als deine Knöchel. Er saugt an Baumsaft und Fallobst, und seine Raupen fressen Gras.
  mark:
    en: Plain brown on top, with eyespots only underneath
    fr: Dessus brun uni, des yeux seulement dessous
    es: Pardo liso por encima, con ojos solo por debajo
    de: Oben schlicht braun, Augenflecken nur unten
  look: small plain brown butterfly with two dark lines and a row of yellow-ringed eyespots underneath

Herona:
  habitats: [tropical-forests]

Herona marathus:
  name:
    en: Pasha
  regions: [southern-asia]
  look: dark brown butterfly with broad slanting orange bands and angular wings

Hestina:
  size: [60, 95]
  colours: [black, white]
  regions: [northern-asia, southern-asia]

Hestina assimilis:
  size: [70, 95]
  colours: [black, white, red]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Red rings hem its hindwings like a skirt, and it drinks tree sap with a yellow tongue. Its horned caterpillars eat hackberry leaves.
    fr: Des anneaux rouges ourlent ses ailes arrière comme une jupe, et il boit la sève avec une trompe jaune. Ses chenilles cornues mangent les feuilles du micocoulier.
    es: Unos anillos rojos ribetean sus alas traseras como una falda, y bebe savia con una trompa amarilla. Sus orugas cornudas comen hojas de almez.
    de: Rote Ringe säumen seine Hinterflügel wie einen Rock, und er trinkt Baumsaft mit gelbem Rüssel. Seine gehörnten Raupen fressen Zürgelbaumblätter.
  mark:
    en: Black-veined pale wings, usually with red back-wing rings
    fr: Ailes pâles nervurées de noir, souvent à anneaux rouges
    es: Alas claras con venas negras, casi siempre con anillos rojos
    de: Helle, schwarz geaderte Flügel, hinten meist rote Ringe
  look: black-veined greenish-white butterfly with red rings along the hindwing edge and a yellow tongue

Hestina persimilis:
  regions: [northern-asia, southern-asia]
  look: black butterfly with greenish-white streaks and spots and a yellow proboscis

Hestinalis:
  habitats: [woods]

Hestinalis nama:
  name:
    en: Circe
  regions: [southern-asia]

Heteronympha:
  size: [42, 72]
  regions: [australia]
  habitats: [woods]

Heteronympha banksii:
  name:
    en: Banks' Brown
  regions: [australia]
  look: dark brown butterfly with orange patches, a hindwing eyespot and purplish underside

Heteronympha merope:
  colours: [orange, brown, black]
  regions: [australia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Males fill the grassy woods of southern Australia in late spring. The females doze in the shade through the summer heat and lay their eggs only in autumn. By then the rain is bringing fresh grass for the caterpillars.
    fr: À la fin du printemps, les mâles envahissent les bois herbeux du sud de l'Australie. Les femelles somnolent à l'ombre pendant les chaleurs et ne pondent qu'en automne. La pluie fait alors pousser de l'herbe fraîche pour les chenilles.
    es: A finales de la primavera, los machos llenan los bosques herbosos del sur de Australia. Las hembras dormitan a la sombra durante el calor y no ponen huevos hasta el otoño. Para entonces, la lluvia trae hierba fresca a las orugas.
    de: Im späten Frühling bevölkern die Männchen die grasigen Wälder Südaustraliens. Die Weibchen verdösen die Sommerhitze im Schatten und legen erst im Herbst Eier. Dann bringt der Regen frisches Gras für die Raupen.
  mark:
    en: One eyespot per orange wing; female has cream-spotted black tips
    fr: Un œil par aile orange ; femelle à bouts noirs tachés de crème
    es: Un ojo por ala naranja; hembra con puntas negras y crema
    de: Ein Auge je orangem Flügel; Weibchen mit schwarz-hellen Spitzen
  look: orange-brown butterfly with dark scrolls or black and cream tips and one eyespot per wing
  forms:
    male: orange butterfly with dark brown scrolls and one small eyespot on each wing
    female: orange butterfly with black outer forewings bearing pale yellow patches and an eyespot
    underside: butterfly with a mottled leaf-brown hindwing and an orange forewing with one eyespot

Heteronympha mirifica:
  name:
    en: Wonder Brown
  regions: [australia]

Heteronympha paradelpha:
  name:
    en: Spotted Brown
  regions: [australia]

Heteronympha penelope:
  name:
    en: Shouldered Brown
  regions: [australia]

Heteronympha solandri:
  name:
    en: Solander's Brown
  regions: [australia]

Hipparchia:
  size: [44, 76]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, woods]

Hipparchia alcyone:
  name:
    en: Rock Grayling
    fr: Petit Sylvandre
    de: Kleiner Waldportier
  regions: [europe, north-africa-middle-east]

Hipparchia aristaeus:
  regions: [europe]
  look: butterfly with a marbled grey-brown underside and broadly orange eyespotted forewing

Hipparchia cretica:
  regions: [europe]
  look: bark-patterned grey-brown butterfly with a whitish zigzag band and orange eyespotted forewing

Hipparchia fagi:
  name:
    fr: Sylvandre
  regions: [europe]
  look: large dark brown butterfly with a broad whitish band and bark-like underside

Hipparchia fatua:
  regions: [europe, north-africa-middle-east]
  look: dark grey-brown butterfly with finely rippled undersides, black wavy lines and yellow-ringed eyespots

Hipparchia fidia:
  regions: [europe, north-africa-middle-east]
  look: grey butterfly with bold black zigzags and white bands beneath and yellow-ringed eyespots

Hipparchia semele:
  name:
    es: Sátiro común
  colours: [grey, brown, orange]
  regions: [europe]
  habitats: [heaths, coasts, dry-grassland]
  danger: harmless
  behaviour:
    en: It lands on bare ground, tucks away its eyespots and vanishes. It even leans towards the sun, so that it casts hardly any shadow.
    fr: Il se pose sur le sol nu, rentre ses ocelles et disparaît. Il se penche même vers le soleil, si bien qu'il ne fait presque pas d'ombre.
    es: Se posa en el suelo desnudo, esconde sus ocelos y desaparece. Hasta se inclina hacia el sol, de modo que casi no da sombra.
    de: Er landet auf kahlem Boden, versteckt seine Augenflecken und verschwindet. Er neigt sich sogar zur Sonne, sodass er kaum Schatten wirft.
  mark:
    en: 'Underside: bark-like back wing, and two eyespots on orange'
    fr: 'Dessous : aile arrière couleur d''écorce, deux yeux sur orange'
    es: 'Por debajo: ala trasera como corteza y dos ojos sobre naranja'
    de: 'Unterseite: Hinterflügel wie Rinde, zwei Augenflecken auf Orange'
  look: closed-winged butterfly with a marbled grey hindwing and two eyespots on an orange forewing

Hipparchia statilinus:
  name:
    es: Sátiro moreno
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, sandy-ground]
  danger: harmless
  behaviour:
    en: It flies late in the summer, in hot, sandy or stony places with scattered trees. Its dusky grey wings are hard to spot on the ground or on bark.
    fr: Il vole tard en été, dans les lieux chauds, sableux ou pierreux, aux arbres épars. Ses ailes gris sombre se voient mal sur le sol ou l'écorce.
    es: Vuela al final del verano en lugares cálidos, arenosos o pedregosos, con árboles dispersos. Sus alas gris oscuro apenas se ven en el suelo o la corteza.
    de: Er fliegt spät im Sommer an heißen, sandigen oder steinigen Orten mit einzelnen Bäumen. Seine düstergrauen Flügel sind auf Boden und Rinde kaum zu sehen.
  mark:
    en: 'Underside: dusky grey, two white dots between two eyespots'
    fr: 'Dessous : gris sombre, deux points blancs entre deux yeux'
    es: 'Por debajo: gris oscura, dos puntos blancos entre dos ojos'
    de: 'Unterseite: düster grau, zwei weiße Punkte zwischen zwei Augen'
  look: dusky grey-brown butterfly with two yellow-ringed eyespots and two white dots under the forewing

Hipparchia syriaca:
  regions: [europe, north-africa-middle-east]
  look: large dusky butterfly with a narrow whitish band and one wingtip eyespot

Historis:
  size: [75, 130]
  colours: [orange, brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Historis acheronta:
  name:
    en: Tailed Cecropian
  regions: [central-america, south-america]
  look: large short-tailed butterfly with orange bases, white-spotted black tips and leaf-like underside

Historis odius:
  colours: [orange, brown, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: This big, powerful flier swoops down from the treetops for rotting mangoes and bananas. Its spiny caterpillars live on cecropia trees.
    fr: Ce grand voilier puissant plonge de la cime des arbres vers les mangues et les bananes pourries. Ses chenilles épineuses vivent sur le bois-canon.
    es: Esta voladora grande y potente baja de las copas en busca de mangos y plátanos podridos. Sus orugas espinosas viven en los guarumos.
    de: Dieser große, kräftige Flieger stürzt für faule Mangos und Bananen aus den Baumkronen herab. Seine dornigen Raupen leben auf Ameisenbäumen.
  mark:
    en: Hooked black wingtips with one white spot, orange further in
    fr: Bouts noirs crochus à tache blanche, orange vers le corps
    es: Puntas negras en gancho con mancha blanca, naranja hacia dentro
    de: Schwarze Hakenspitzen mit weißem Fleck, innen orange
  look: very large butterfly with orange forewing bases, hooked black tips and a leaf-like underside

Hypanartia:
  size: [48, 65]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Hypanartia bella:
  regions: [south-america]
  rarity: 2

Hypanartia dione:
  regions: [central-america, south-america]

Hypanartia godmanii:
  regions: [central-america, south-america]

Hypanartia lethe:
  regions: [central-america, south-america]
  rarity: 2
  look: orange-brown butterfly with black forewing tips barred yellow-orange and short jagged tails

Hypna:
  habitats: [tropical-forests]

Hypna clytemnestra:
  name:
    en: Marbled Leafwing
  regions: [central-america, south-america]
  look: large dark tailed butterfly with a cream forewing band and silver-spotted leaf-like underside

Hypocysta:
  size: [28, 38]
  colours: [orange, brown]
  regions: [australia]

Hypocysta adiante:
  name:
    en: Orange Ringlet
  regions: [australia]
  rarity: 2

Hypocysta irius:
  name:
    en: Orange-streaked Ringlet
  regions: [australia]
  look: small orange-brown butterfly with dusky borders and two silver-ringed hindwing eyespots

Hypocysta metirius:
  colours: [brown, orange]
  regions: [australia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It bobs weakly over the grass at forest edges in eastern Australia. When it basks, it shows an orange patch and an eyespot on each hindwing.
    fr: Il sautille mollement sur l'herbe des lisières de l'est de l'Australie. Au soleil, il montre une tache orange et un ocelle sur chaque aile arrière.
    es: Brinca débilmente sobre la hierba en los bordes del bosque del este de Australia. Al tomar el sol enseña una mancha naranja y un ocelo en cada ala trasera.
    de: Er hüpft an Ostaustraliens Waldrändern matt über das Gras. Beim Sonnen zeigt er auf jedem Hinterflügel ein oranges Feld und einen Augenfleck.
  mark:
    en: Brown front wings, and an orange patch on back wings
    fr: Ailes avant brunes, plage orange sur les ailes arrière
    es: Alas delanteras pardas y mancha naranja en las traseras
    de: Braune Vorderflügel, oranger Fleck auf den Hinterflügeln
  look: small brown butterfly with an orange hindwing patch and two silver-ringed eyespots underneath

Hypolimnas:
  size: [60, 95]
  regions: [central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Hypolimnas alimena:
  name:
    en: Blue-banded Eggfly
  regions: [southern-asia, australia]
  look: black butterfly with a blue band and rows of small white dots

Hypolimnas anomala:
  name:
    en: Malayan Eggfly
  regions: [southern-asia, australia]
  look: brown butterfly with rows of small white dots and a faint purple sheen

Hypolimnas anthedon:
  regions: [sub-saharan-africa]
  look: large black butterfly with big pearly white patches and a white-dotted head

Hypolimnas bolina:
  name:
    de: Große Eierfliege
  size: [70, 95]
  colours: [black, white, blue]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: The male's white spots are ringed with a violet glow that shows only from certain angles. He guards the same sunny perch in a garden or clearing for days. Females look quite different, and in many places copy butterflies that taste bad.
    fr: Les taches blanches du mâle sont cerclées d'un éclat violet, visible seulement sous certains angles. Il garde plusieurs jours le même perchoir, dans un jardin ou une clairière. Les femelles, très différentes, imitent souvent des papillons au mauvais goût.
    es: Las manchas blancas del macho tienen un halo violeta que solo se ve desde ciertos ángulos. Vigila durante días el mismo sitio soleado de un jardín o un claro. Las hembras son muy distintas y a menudo imitan a mariposas de mal sabor.
    de: Die weißen Flecken des Männchens umgibt ein violetter Schein, den man nur aus manchen Winkeln sieht. Tagelang bewacht es denselben Sonnenplatz im Garten oder auf einer Lichtung. Die Weibchen sehen ganz anders aus und ahmen vielerorts übel schmeckende Falter nach.
  mark:
    en: 'Underside: dark brown with a row of white edge spots'
    fr: 'Dessous : brun foncé à rang de taches blanches au bord'
    es: 'Por debajo: pardo oscura con fila de manchas blancas al borde'
    de: 'Unterseite: dunkelbraun mit einer Reihe weißer Randflecken'
  look: black butterfly with white oval patches ringed in shining violet-blue, or brown with white edging
  forms:
    male: black butterfly with large white ovals ringed in shining violet-blue
    female: dark brown butterfly with cream-spotted wing borders and small blue forewing marks
    orange-patched female: black butterfly with white bands and an orange patch on each forewing
    underside: brown butterfly with a whitish band and rows of white marginal spots on closed wings
  larvaLook: black caterpillar with branched orange spines and an orange head with two black horns

Hypolimnas misippus:
  colours: [black, white, orange]
  regions: [central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  habitats: [scrub, gardens]
  danger: harmless
  behaviour:
    en: The male is black with white egg-shaped spots, but the female is orange. She is an almost perfect copy of a poisonous monarch, so birds leave her alone. Look in warm, open country, where the caterpillars eat purslane.
    fr: Le mâle est noir avec des taches blanches en forme d'œuf, mais la femelle est orange. Elle copie presque parfaitement un monarque toxique, et les oiseaux la laissent tranquille. Cherche-les dans les lieux chauds et ouverts, où les chenilles mangent du pourpier.
    es: El macho es negro con manchas blancas en forma de huevo, pero la hembra es naranja. Copia casi a la perfección a una monarca tóxica, y las aves la dejan en paz. Búscalos en terrenos cálidos y abiertos, donde las orugas comen verdolaga.
    de: Das Männchen ist schwarz mit weißen Eiflecken, das Weibchen aber orange. Es gleicht fast perfekt einem giftigen Monarchfalter, darum lassen Vögel es in Ruhe. Such sie in warmem, offenem Land, wo die Raupen Portulak fressen.
  mark:
    en: 'Male: crisp, round white patches; female: orange with black tips'
    fr: 'Mâle : taches blanches rondes et nettes ; femelle : orange à bouts noirs'
    es: 'Macho: manchas blancas redondas; hembra: naranja con puntas negras'
    de: 'Männchen: runde weiße Flecken; Weibchen: orange, Spitzen schwarz'
  look: black butterfly with violet-edged white ovals, or orange with black and white tips
  forms:
    male: black butterfly with big violet-edged white ovals on its open wings
    female: orange butterfly with black borders and black forewing tips crossed by white
    underside: golden-chestnut butterfly with a very broad white hindwing band and white forewing patch

Hyponephele:
  size: [36, 48]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]

Hyponephele lupinus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey-brown butterfly with scalloped hindwings and an orange forewing underside with an eyespot

Hyponephele lycaon:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small butterfly with mottled grey hindwings and orange forewings bearing one or two eyespots

Hypothyris:
  phrase:
    en: a tigerwing butterfly
    fr: un papillon tigré d'Amérique tropicale
    es: una mariposa alas de tigre
    de: ein getigerter Tropenfalter
  size: [48, 60]
  colours: [orange, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Hypothyris euclea:
  regions: [central-america, south-america]

Idea:
  phrase:
    en: a tree nymph butterfly
    fr: un papillon planeur
    es: una mariposa cometa de papel
    de: eine Baumnymphe
  size: [100, 155]
  colours: [white, black]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Idea leuconoe:
  name:
    fr: Grand planeur
    es: Mariposa cometa de papel
    de: Weiße Baumnymphe
  colours: [white, black]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, coasts]
  danger: mild
  behaviour:
    en: Like a sheet of tissue paper, this huge butterfly floats slowly through coastal forests in Asia. It can afford to dawdle, because it tastes bad to birds. It is a favourite in butterfly houses, and its chrysalis shines like gold.
    fr: Comme une feuille de papier de soie, cet immense papillon flotte dans les forêts côtières d'Asie. Il peut flâner, car les oiseaux le trouvent mauvais. C'est une vedette des serres à papillons, et sa chrysalide brille comme de l'or.
    es: Como una hoja de papel de seda, esta enorme mariposa flota por los bosques costeros de Asia. Puede ir sin prisa porque sabe mal a las aves. Es una estrella de los mariposarios, y su crisálida brilla como el oro.
    de: Wie ein Bogen Seidenpapier schwebt dieser riesige Falter durch Asiens Küstenwälder. Er darf trödeln, denn Vögeln schmeckt er nicht. In Schmetterlingshäusern ist er ein Liebling, und seine Puppe glänzt wie Gold.
  look: very large translucent white butterfly with black veins and spots

Idea malabarica:
  name:
    en: Malabar Tree Nymph
  regions: [southern-asia]
  look: very large translucent white butterfly with black veins and bold black spots

Ideopsis:
  phrase:
    en: a glassy tiger butterfly
    fr: un cousin asiatique du monarque
    es: una pariente asiática de la monarca
    de: ein asiatischer Verwandter des Monarchfalters
  size: [68, 100]
  colours: [black, white, blue]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Ideopsis gaura:
  name:
    en: Smaller Wood Nymph
  regions: [southern-asia]
  look: translucent smoky-white butterfly with black veins and rounded black marginal spots

Ideopsis juventa:
  name:
    en: Grey Glassy Tiger
  regions: [southern-asia, australia]
  rarity: 2
  look: dark brown butterfly with translucent whitish streaks and rows of white marginal dots

Ideopsis similis:
  colours: [black, blue]
  regions: [northern-asia, southern-asia]
  habitats: [woods, gardens]
  danger: mild
  behaviour:
    en: Its pale blue streaks look like tinted glass. On Japan's southern islands, groups spend cold days hanging together from twigs.
    fr: Ses stries bleu pâle ressemblent à du verre teinté. Dans les îles du sud du Japon, ils passent les jours froids suspendus en groupe aux brindilles.
    es: Sus rayas azul claro parecen de vidrio teñido. En las islas del sur de Japón pasan los días fríos colgadas en grupo de las ramitas.
    de: Seine hellblauen Streifen wirken wie getöntes Glas. Auf Japans südlichen Inseln hängen sie an kalten Tagen in Gruppen an Zweigen.
  mark:
    en: Pale blue streaks, one thin along the wing's front edge
    fr: Stries bleu pâle, dont une fine au bord avant de l'aile
    es: Rayas azul claro, una fina en el borde delantero del ala
    de: Hellblaue Streifen, ein dünner am Vorderrand des Flügels
  look: dark brown butterfly with translucent pale blue streaks and a thin line along the forewing edge

Ideopsis vulgaris:
  name:
    en: Blue Glassy Tiger
  regions: [southern-asia]
  rarity: 2
  look: blackish butterfly with narrow pale blue streaks and rows of small spots

Issoria lathonia:
  name:
    es: Sofía
  colours: [orange, black, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, fields, sandy-ground]
  danger: harmless
  behaviour:
    en: Big silver patches shine like mirrors under this butterfly's wings. It basks on bare tracks, dunes and stubble fields, and can wander a long way. Its caterpillars eat wild pansies.
    fr: De grandes taches d'argent brillent comme des miroirs sous ses ailes. Ce papillon se chauffe sur les chemins, les dunes et les chaumes, et peut voyager loin. Ses chenilles mangent des pensées sauvages.
    es: Grandes manchas de plata brillan como espejos bajo sus alas. Toma el sol en caminos, dunas y rastrojos, y puede viajar muy lejos. Sus orugas comen pensamientos silvestres.
    de: Große Silberflecken glänzen wie Spiegel unter seinen Flügeln. Der Falter sonnt sich auf Feldwegen, Dünen und Stoppeläckern und kann weit wandern. Seine Raupen fressen wilde Stiefmütterchen.
  mark:
    en: 'Underside: huge silver patches like mirrors'
    fr: 'Dessous : énormes taches argentées comme des miroirs'
    es: 'Por debajo: enormes manchas plateadas como espejos'
    de: 'Unterseite: riesige Silberflecken wie Spiegel'
  look: orange butterfly with round black spots and very large silver mirrors under the hindwing
  forms:
    upperside: angular orange butterfly with rows of round black spots and greenish wing bases
    underside: buff-orange butterfly with very large silver mirror patches on its closed wings

Ithomia:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [45, 60]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Ithomia heraldica:
  regions: [central-america]

Ithomia patilla:
  regions: [central-america]

Janatella leucodesma:
  regions: [central-america, south-america]

Junonia:
  size: [38, 70]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Junonia almana:
  size: [50, 62]
  colours: [orange, brown]
  regions: [northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Two great eyes on its orange wings make this butterfly look like a watchful face. It basks beside rice fields, ponds and gardens. Those that grow up in the dry season have pointed wings that close into a perfect dead leaf.
    fr: Deux grands yeux sur ses ailes orange lui font un visage attentif. Ce papillon se chauffe près des rizières, des mares et des jardins. Ceux qui grandissent à la saison sèche ont des ailes pointues qui se ferment en parfaite feuille morte.
    es: Dos grandes ojos en sus alas naranjas le dan aspecto de cara vigilante. Toma el sol junto a arrozales, charcas y jardines. Las que crecen en la estación seca tienen alas puntiagudas que, cerradas, son una perfecta hoja muerta.
    de: Zwei große Augen auf orangen Flügeln lassen ihn wie ein wachsames Gesicht aussehen. Er sonnt sich an Reisfeldern, Teichen und in Gärten. Wer in der Trockenzeit aufwächst, hat spitze Flügel, die sich zum perfekten welken Blatt schließen.
  mark:
    en: Bright orange wings with big eyespots
    fr: Ailes orange vif à grands yeux
    es: Alas naranja vivo con grandes ojos
    de: Leuchtend orange Flügel mit großen Augenflecken
  look: orange butterfly with large peacock eyespots on the hindwings and smaller ones on the forewings
  forms:
    upperside: orange butterfly with large peacock eyespots and dark bars along the front edge
    dry-season underside: angular brown butterfly with a straight midrib line, like a dead leaf
    wet-season underside: pale ochre butterfly with a whitish stripe and several eyespots on closed wings

Junonia atlites:
  colours: [grey, brown]
  regions: [southern-asia]
  habitats: [fields, marshes]
  danger: harmless
  behaviour:
    en: Soft grey with wavy lines, this butterfly looks as if it had been drawn in pencil. It glides low round rice fields and marshes. Its caterpillars eat waterside plants, so it is seldom far from wet ground.
    fr: Gris tendre et parcouru de lignes ondulées, ce papillon semble dessiné au crayon. Il plane bas autour des rizières et des marais. Ses chenilles mangent des plantes des rives, et il s'éloigne donc peu de l'eau.
    es: Gris suave y con líneas onduladas, parece dibujada a lápiz. Planea bajo en torno a arrozales y pantanos. Sus orugas comen plantas de la orilla, así que rara vez se aleja del agua.
    de: Zartgrau mit Wellenlinien sieht dieser Falter aus wie mit Bleistift gezeichnet. Er gleitet niedrig um Reisfelder und Sümpfe. Seine Raupen fressen Uferpflanzen, darum ist er selten weit vom Wasser.
  mark:
    en: Pale grey wings with wavy lines and an eyespot row
    fr: Ailes gris pâle à lignes ondulées et rang d'yeux
    es: Alas gris claro con líneas onduladas y una fila de ojos
    de: Hellgraue Flügel mit Wellenlinien und einer Augenreihe
  look: pale lavender-grey butterfly with wavy brown lines and a row of orange and black eyespots
  forms:
    upperside: lavender-grey butterfly with wavy brown lines and a row of orange and black eyespots
    underside: very pale grey-buff butterfly with a thin straight line and faint eyespots

Junonia chorimene:
  regions: [sub-saharan-africa]
  look: orange-brown angular butterfly with dark wavy lines and a dead-leaf underside

Junonia coenia:
  name:
    fr: Papillon ocellé
    es: Ojo de venado común
  colours: [brown, orange, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows, gardens]
  danger: harmless
  behaviour:
    en: Big false eyes stare up from this butterfly's wings and may startle a hungry bird. Males sit on bare paths and dash at anything that flies by. The caterpillars eat plantain and snapdragons, and in autumn the adults stream south.
    fr: De grands faux yeux te fixent depuis ses ailes et peuvent effrayer un oiseau affamé. Les mâles se postent sur les chemins et foncent sur tout ce qui vole. Les chenilles mangent du plantain et des mufliers, et en automne les adultes filent vers le sud.
    es: Grandes ojos falsos miran desde sus alas y pueden asustar a un pájaro hambriento. Los machos se posan en los caminos y se lanzan contra todo lo que vuela. Las orugas comen llantén y boca de dragón, y en otoño los adultos viajan al sur.
    de: Große falsche Augen starren von seinen Flügeln und können einen hungrigen Vogel erschrecken. Die Männchen sitzen auf Wegen und stürzen sich auf alles, was vorbeifliegt. Die Raupen fressen Wegerich und Löwenmäulchen, und im Herbst ziehen die Falter nach Süden.
  mark:
    en: A cream band curling around the front wing's big eyespot
    fr: Bande crème enroulée autour du grand œil de l'aile avant
    es: Banda crema que rodea el gran ojo del ala delantera
    de: Helle Binde um das große Auge des Vorderflügels
  look: brown butterfly with large multicoloured eyespots, two orange bars and a cream forewing band
  forms:
    upperside: brown butterfly with large multicoloured eyespots, orange bars and a cream forewing band
    underside: sandy tan butterfly with closed wings, small hindwing spots and one large forewing eyespot
    autumn underside: butterfly with closed rosy reddish-brown wings and a partly hidden forewing eyespot
  larvaLook: black caterpillar with blue-based spines, orange and cream side spots and an orange head

Junonia erigone:
  name:
    en: Northern Argus
  regions: [southern-asia, australia]

Junonia evarete:
  regions: [central-america, south-america]
  rarity: 2
  look: brown butterfly with large eyespots, orange bars and a pale forewing band

Junonia genoveva:
  colours: [brown, orange]
  regions: [south-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This South American buckeye basks on bare ground with its big eyespots on show. It is so like its relatives that scientists swapped their names around for years.
    fr: Ce papillon sud-américain se chauffe sur le sol nu en montrant ses gros ocelles. Il ressemble tant à ses cousins que les savants ont longtemps mélangé leurs noms.
    es: Esta mariposa sudamericana toma el sol en el suelo luciendo sus grandes ocelos. Se parece tanto a sus parientes que los científicos confundieron sus nombres durante años.
    de: Dieser Südamerikaner sonnt sich auf kahlem Boden und zeigt seine großen Augenflecken. Er gleicht seinen Verwandten so sehr, dass Forscher die Namen jahrelang vertauschten.
  mark:
    en: An orange-tinted band beside the front wing's big eyespot
    fr: Bande teintée d'orange près du grand œil de l'aile avant
    es: Banda anaranjada junto al gran ojo del ala delantera
    de: Orange getönte Binde am großen Auge des Vorderflügels
  look: brown butterfly with eyespots, orange bars and a pale orange-tinted forewing band

Junonia gregorii:
  regions: [sub-saharan-africa]

Junonia grisea:
  name:
    en: Gray Buckeye
  regions: [western-north-america, central-america]
  rarity: 2
  look: grey-brown butterfly with large eyespots, two orange bars and a cream forewing band

Junonia hedonia:
  size: [50, 62]
  colours: [brown, orange]
  regions: [southern-asia, australia]
  habitats: [marshes, gardens]
  danger: harmless
  behaviour:
    en: Swampy ground and damp gardens suit this rust-coloured butterfly. A line of small eyespots runs round its wings like a row of buttons. Males defend a sunny leaf, and the caterpillars eat plants that grow with their roots in the wet.
    fr: Les marais et les jardins humides plaisent à ce papillon couleur rouille. De petits faux yeux s'alignent sur ses ailes comme des boutons. Les mâles défendent une feuille au soleil, et les chenilles mangent des plantes qui poussent les pieds dans l'eau.
    es: Los pantanos y jardines húmedos le gustan a esta mariposa color óxido. Unos ojitos falsos recorren sus alas como una fila de botones. Los machos defienden una hoja soleada, y las orugas comen plantas de suelo encharcado.
    de: Sümpfe und feuchte Gärten gefallen diesem rostfarbenen Falter. Kleine Augenflecken reihen sich wie Knöpfe auf seinen Flügeln. Die Männchen verteidigen ein sonniges Blatt, und die Raupen fressen Pflanzen, die im Nassen wurzeln.
  mark:
    en: Rusty wings with a row of small reddish eyespots
    fr: Ailes rousses à rang de petits yeux rougeâtres
    es: Alas color óxido con una fila de ojitos rojizos
    de: Rostbraune Flügel mit einer Reihe kleiner rötlicher Augen
  look: rusty-brown butterfly with a row of small reddish eyespots and a dark leaf-like underside
  forms:
    upperside: rusty orange-brown butterfly with dark lines and a row of small reddish eyespots
    underside: dark purplish-brown butterfly with closed wings shaped and lined like a dead leaf

Junonia hierta:
  colours: [yellow, black, blue]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [dry-grassland, scrub]
  rarity: 2
  danger: harmless
  behaviour:
    en: Yellow and black with a spot of blue, it looks like a pansy dropped on the path. It loves hot, dry, stony ground in Africa and Asia.
    fr: Jaune et noir avec une tache bleue, il ressemble à une pensée tombée sur le chemin. Il aime les sols chauds, secs et pierreux d'Afrique et d'Asie.
    es: Amarilla y negra con una mancha azul, parece un pensamiento caído en el camino. Le encantan los suelos cálidos, secos y pedregosos de África y Asia.
    de: Gelb und schwarz mit einem blauen Fleck gleicht er einem Stiefmütterchen auf dem Weg. Er liebt heißen, trockenen, steinigen Boden in Afrika und Asien.
  mark:
    en: Big yellow patches; male has a blue back-wing spot
    fr: Grandes plages jaunes ; mâle à tache bleue sur l'aile arrière
    es: Grandes zonas amarillas; macho con mancha azul en el ala trasera
    de: Große gelbe Felder; Männchen mit blauem Fleck im Hinterflügel
  look: butterfly with big yellow patches, black borders and a blue spot on each hindwing

Junonia iphita:
  colours: [brown]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: Coloured like milk and dark chocolate, this butterfly likes damp paths and forest edges. It perches low down and returns to the same leaf after a chase. When it shuts its wings, a line across them looks like the rib of a leaf.
    fr: Couleur chocolat au lait et chocolat noir, ce papillon aime les sentiers humides et les lisières. Il se perche bas et revient sur la même feuille après une poursuite. Quand il ferme les ailes, une ligne imite la nervure d'une feuille.
    es: De color chocolate con leche y chocolate negro, prefiere senderos húmedos y bordes de bosque. Se posa bajo y vuelve a la misma hoja tras una persecución. Al cerrar las alas, una línea imita el nervio de una hoja.
    de: Gefärbt wie helle und dunkle Schokolade, mag dieser Falter feuchte Wege und Waldränder. Er sitzt niedrig und kehrt nach einer Jagd aufs selbe Blatt zurück. Schließt er die Flügel, sieht eine Linie darauf wie eine Blattrippe aus.
  mark:
    en: Chocolate brown with darker bands and only faint eyespots
    fr: Brun chocolat à bandes sombres, yeux à peine visibles
    es: Chocolate con bandas más oscuras y ojos muy tenues
    de: Schokobraun mit dunkleren Binden und nur blassen Augen
  look: chocolate-brown butterfly with darker wavy bands, tiny eyespots and a leaf-like underside
  forms:
    upperside: chocolate-brown butterfly with darker wavy bands and tiny eyespots on open wings
    underside: dark brown leaf-like butterfly with hooked closed wings and a midrib stripe

Junonia lemonias:
  colours: [brown, yellow, orange]
  regions: [southern-asia]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Pale lemon flecks and bright eyespots decorate this butterfly of Asian gardens. It basks low down with its wings wide open and chases others from its patch. In the dry season its underside turns plain, to match the dead leaves.
    fr: Des mouchetures citron et de faux yeux vifs ornent ce papillon des jardins d'Asie. Il se chauffe près du sol, ailes grandes ouvertes, et chasse les intrus. Ceux de la saison sèche ont un dessous uni, couleur de feuille morte.
    es: Motas color limón y vivos ojos falsos adornan a esta mariposa de los jardines asiáticos. Toma el sol cerca del suelo con las alas abiertas y echa a los intrusos. Las de la estación seca tienen el reverso liso, como una hoja muerta.
    de: Zitronengelbe Tupfen und leuchtende Augenflecken schmücken diesen Falter asiatischer Gärten. Er sonnt sich weit geöffnet nah am Boden und verjagt Eindringlinge. Die Falter der Trockenzeit sind unten schlicht wie welkes Laub.
  mark:
    en: Brown wings with lemon-yellow spots and orange-ringed eyespots
    fr: Ailes brunes à taches citron et yeux cerclés d'orange
    es: Alas pardas con manchas limón y ojos de aro naranja
    de: Braun mit zitronengelben Flecken und orange umringten Augen
  look: brown butterfly with lemon-yellow forewing spots and orange-ringed eyespots
  forms:
    upperside: brown butterfly with pale yellow forewing spots and orange-ringed eyespots
    underside: sandy or pinkish-brown butterfly with faint wavy lines on its closed wings

Junonia natalica:
  colours: [brown, orange, white]
  regions: [sub-saharan-africa]
  habitats: [woods]
  rarity: 2
  danger: harmless
  behaviour:
    en: While many African pansies love open ground, this brown one prefers shady woodland. White spots near its wing tips give it away, but shut it looks like a dead leaf.
    fr: Ses cousins d'Afrique aiment le plein soleil, mais lui préfère les bois ombragés. Des taches blanches au bout des ailes le trahissent ; fermé, c'est une feuille morte.
    es: Sus parientes africanas aman el campo abierto, pero ella prefiere el bosque sombreado. La delatan unas manchas blancas en las puntas; cerrada parece una hoja seca.
    de: Viele afrikanische Verwandte lieben offenes Land, er zieht schattigen Wald vor. Weiße Flecken an den Flügelspitzen verraten ihn, geschlossen gleicht er einem welken Blatt.
  mark:
    en: Brown with white spots, red bars and small reddish eyespots
    fr: Brun à taches blanches, barres rouges et petits yeux roux
    es: Parda con manchas blancas, barras rojas y ojitos rojizos
    de: Braun mit weißen Flecken, roten Balken und rötlichen Äuglein
  look: brown butterfly with white forewing spots, orange-red bars and small reddish eyespots

Junonia neildi:
  regions: [eastern-north-america, central-america]
  look: brown butterfly with an orange band around its forewing eyespot and smallish hindwing eyespots

Junonia nigrosuffusa:
  name:
    en: Dark Buckeye
  regions: [western-north-america, central-america]
  look: very dark brown butterfly with eyespots and orange bars but no white band

Junonia oenone:
  size: [42, 54]
  colours: [black, blue, white]
  regions: [sub-saharan-africa]
  habitats: [gardens, scrub]
  rarity: 2
  danger: harmless
  behaviour:
    en: A patch of deep blue shines on each black hindwing. In African gardens the male picks a spot on a path or lawn and chases off every butterfly that passes.
    fr: Une tache bleu profond brille sur chaque aile arrière noire. Dans les jardins d'Afrique, le mâle choisit un coin d'allée ou de pelouse et chasse tout papillon qui passe.
    es: Una mancha azul intenso brilla en cada ala trasera negra. En los jardines de África, el macho elige un trozo de camino o césped y echa a toda mariposa que pase.
    de: Auf jedem schwarzen Hinterflügel glänzt ein tiefblauer Fleck. In Afrikas Gärten besetzt das Männchen ein Stück Weg oder Rasen und verjagt jeden Falter.
  mark:
    en: One round blue patch on each black back wing
    fr: Une tache bleue ronde sur l'aile arrière noire
    es: Una mancha azul redonda en cada ala trasera negra
    de: Ein runder blauer Fleck auf jedem schwarzen Hinterflügel
  look: black butterfly with a big blue hindwing patch, white forewing marks and red-ringed eyespots

Junonia orithya:
  name:
    en: Blue Pansy
  colours: [blue, black, brown]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: The male spreads his vivid blue wings on the hottest, barest ground that he can find. If you come near, he skims off and lands a few steps ahead. This butterfly lives from Africa to Australia, and its caterpillars eat low weeds.
    fr: Le mâle étale ses ailes bleu vif sur le sol le plus chaud et le plus nu qu'il trouve. Si tu approches, il file et se repose quelques pas plus loin. Ce papillon vit de l'Afrique à l'Australie, et ses chenilles mangent des plantes basses.
    es: El macho extiende sus alas azul intenso en el suelo más caliente y pelado que encuentra. Si te acercas, se aleja y se posa unos pasos más allá. Vive desde África hasta Australia, y sus orugas comen hierbas bajas.
    de: Das Männchen breitet seine leuchtend blauen Flügel auf dem heißesten, kahlsten Boden aus. Kommst du näher, huscht es ein paar Schritte weiter. Der Falter lebt von Afrika bis Australien, und seine Raupen fressen niedrige Kräuter.
  mark:
    en: Back wings widely bright blue, with orange-ringed eyespots
    fr: Ailes arrière largement bleu vif, à yeux cerclés d'orange
    es: Alas traseras muy azules, con ojos de aro naranja
    de: Hinterflügel weithin leuchtend blau, mit orange umringten Augen
  look: butterfly with bright blue hindwings, black and cream forewings and orange-ringed eyespots
  forms:
    male: butterfly with brilliant blue hindwings and black forewings barred with cream
    female: brown butterfly with cream forewing bars, large orange-ringed eyespots and little blue
    underside: pale greyish-buff butterfly with wavy lines, orange forewing bars and faint eyespots

Junonia rhadama:
  name:
    en: Brilliant Blue
  regions: [sub-saharan-africa]
  look: brilliant blue butterfly with black bars, white wingtip marks and hindwing eyespots

Junonia sophia:
  regions: [sub-saharan-africa]
  rarity: 2
  look: small dark brown butterfly with broad orange or white patches

Junonia stemosa:
  regions: [eastern-north-america, central-america]
  look: blackish-brown butterfly with orange forewing bars, ringed eyespots and a dusky band

Junonia terea:
  colours: [brown, orange, yellow]
  regions: [sub-saharan-africa]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A broad yellow-orange band crosses its brown wings like a soldier's sash. It flies low along paths and clearings in Africa's forests.
    fr: Une large bande jaune orangé barre ses ailes brunes comme l'écharpe d'un soldat. Il vole bas le long des chemins et des clairières des forêts d'Afrique.
    es: Una ancha banda amarilla anaranjada cruza sus alas pardas como la faja de un soldado. Vuela bajo por caminos y claros de los bosques de África.
    de: Ein breites gelboranges Band zieht über seine braunen Flügel wie eine Soldatenschärpe. Er fliegt niedrig über Wege und Lichtungen in Afrikas Wäldern.
  mark:
    en: Dark brown with a broad yellow-orange band across both wings
    fr: Brun foncé à large bande jaune orangé sur les deux ailes
    es: Pardo oscura con ancha banda amarilla en ambas alas
    de: Dunkelbraun mit breiter gelboranger Binde über beide Flügel
  look: dark brown butterfly with a broad yellow-orange band and tiny hindwing eyespots

Junonia vestina:
  regions: [south-america]

Junonia villida:
  colours: [brown, orange, blue]
  regions: [australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Eight eyespots gaze up from this butterfly as it basks on lawns and paths across Australia. It skims away with a few flaps and a glide, then settles again. Its black caterpillars eat plantain and other low weeds.
    fr: Huit faux yeux te regardent quand ce papillon se chauffe sur les pelouses et les chemins d'Australie. Il s'éloigne en quelques battements et un vol plané, puis se repose. Ses chenilles noires mangent du plantain et d'autres plantes basses.
    es: Ocho ojos falsos te miran cuando toma el sol en céspedes y caminos de Australia. Se aleja con unos aleteos y un planeo, y vuelve a posarse. Sus orugas negras comen llantén y otras hierbas bajas.
    de: Acht Augenflecken schauen dich an, wenn er sich auf Australiens Rasen und Wegen sonnt. Mit ein paar Schlägen gleitet er davon und setzt sich wieder. Seine schwarzen Raupen fressen Wegerich und andere niedrige Kräuter.
  mark:
    en: Two blue-centred eyespots set in orange on each wing
    fr: Deux yeux à cœur bleu dans l'orange de chaque aile
    es: Dos ojos de centro azul sobre naranja en cada ala
    de: Zwei blau gekernte Augen in Orange auf jedem Flügel
  look: brown butterfly with two orange-ringed blue-centred eyespots on each wing
  forms:
    upperside: brown butterfly with two blue-centred eyespots in orange patches on each wing
    underside: grey-tan butterfly with a plain hindwing and orange-marked forewing with a black eyespot

Junonia zonalis:
  regions: [eastern-north-america, central-america, south-america]
  rarity: 2
  look: brown butterfly with eyespots, a pinkish-cream forewing band and orange margins

Kallima:
  size: [85, 120]
  colours: [brown, blue]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]

Kallima horsfieldii:
  name:
    en: Southern Blue Oakleaf
  regions: [southern-asia]

Kallima inachus:
  name:
    fr: Papillon-feuille
    es: Mariposa hoja seca
    de: Indisches Blatt
  colours: [brown, blue, orange]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Open, it glows blue and orange, but closed it is a perfect dead leaf, with a stalk, veins and even spots of mould. No two are quite alike. It lives in Asian forests and drinks from sap and fallen fruit.
    fr: Ouvert, il brille de bleu et d'orange, mais fermé c'est une parfaite feuille morte, avec tige, nervures et même taches de moisi. Il n'y en a pas deux pareils. Il vit dans les forêts d'Asie et boit la sève et les fruits tombés.
    es: Abierta brilla en azul y naranja, pero cerrada es una hoja seca perfecta, con tallo, nervios y hasta manchas de moho. No hay dos iguales. Vive en los bosques de Asia y bebe savia y jugo de fruta caída.
    de: Offen leuchtet er blau und orange, geschlossen ist er ein perfektes welkes Blatt mit Stiel, Adern und sogar Schimmelflecken. Keine zwei sind gleich. Er lebt in Asiens Wäldern und saugt an Baumsaft und Fallobst.
  look: butterfly exactly like a dead leaf when closed, deep blue with an orange band above

Kaniska canace:
  colours: [black, blue]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A sky-blue band runs around its ragged, dark wings. It drinks tree sap, and in cool countries it sleeps through the winter disguised as bark.
    fr: Une bande bleu ciel fait le tour de ses ailes sombres et découpées. Il boit la sève et, dans les pays frais, dort tout l'hiver déguisé en écorce.
    es: Una banda celeste rodea sus alas oscuras y recortadas. Bebe savia y, en países fríos, duerme todo el invierno disfrazada de corteza.
    de: Ein himmelblaues Band läuft um seine zackigen, dunklen Flügel. Er trinkt Baumsaft und verschläft in kühlen Ländern den Winter als Rinde getarnt.
  mark:
    en: Jagged blue-black wings with a pale blue band
    fr: Ailes découpées bleu-noir à bande bleu pâle
    es: Alas recortadas negro azuladas con banda azul claro
    de: Gezackte blauschwarze Flügel mit hellblauer Binde
  look: jagged blue-black butterfly with a pale blue outer band and a bark-like underside

Kirinia:
  habitats: [woods, scrub]

Kirinia roxelana:
  regions: [europe, north-africa-middle-east]
  look: large grey-brown butterfly with orange forewings and a chain of yellow-ringed hindwing eyespots

Lasiommata:
  size: [35, 56]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]

Lasiommata maera:
  name:
    es: Pedregosa
  colours: [brown, orange, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, mountains]
  danger: harmless
  behaviour:
    en: Rocky slopes and stony paths are the places to meet this butterfly, which shelters under overhangs when it rains. Its caterpillars eat grasses. Male and female look so different that in French each has its own name.
    fr: 'Tu rencontreras ce papillon sur les pentes rocheuses et les chemins pierreux, où il s''abrite de la pluie sous les rochers. Ses chenilles mangent des herbes. Mâle et femelle ont chacun leur nom : lui, c''est le Némusien, et elle, l''Ariane.'
    es: Encontrarás a esta mariposa en laderas rocosas y caminos de piedra, donde se resguarda de la lluvia bajo los salientes. Sus orugas comen hierbas. Macho y hembra son tan distintos que en francés cada uno tiene su nombre.
    de: An Felshängen und Steinwegen triffst du diesen Falter, der bei Regen unter Vorsprüngen Schutz sucht. Seine Raupen fressen Gräser. Männchen und Weibchen sind so verschieden, dass sie auf Französisch je einen eigenen Namen haben.
  mark:
    en: Mostly brown, with orange around a big double-dotted eyespot
    fr: Surtout brun, orange autour d'un grand œil à deux points
    es: Casi toda parda, naranja en torno a un ojo de dos puntos
    de: Meist braun, Orange um ein großes, doppelt gekerntes Auge
  look: brown butterfly with an orange patch around a large double-pupilled eyespot and grey ringed underside
  forms:
    upperside: brown butterfly with a large eyespot in an orange forewing patch and small hindwing eyespots
    underside: pale grey butterfly with a row of ringed eyespots and an orange forewing

Lasiommata megera:
  name:
    en: Wall Brown
    es: Saltacercas
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, coasts]
  danger: harmless
  behaviour:
    en: Walls, rocks and stony paths are this butterfly's sunbeds. As you walk up, it flits ahead and lands again, over and over. With its wings shut it matches the stone, and its caterpillars hide in nearby tufts of grass.
    fr: Murs, rochers et chemins pierreux servent de chaises longues à ce papillon. Quand tu arrives, il s'envole et se repose un peu plus loin, encore et encore. Ailes fermées, il se confond avec la pierre, et ses chenilles se cachent dans les touffes d'herbe.
    es: Muros, rocas y caminos de piedra son el solárium de esta mariposa. Cuando te acercas, vuela un poco y se posa más adelante, una y otra vez. Con las alas cerradas parece piedra, y sus orugas se esconden en matas de hierba.
    de: Mauern, Felsen und Steinwege sind die Sonnenliegen dieses Falters. Kommst du näher, fliegt er ein Stück voraus und landet wieder, immer aufs Neue. Zugeklappt gleicht er dem Stein, und seine Raupen verstecken sich in Grasbüscheln.
  mark:
    en: Orange wings with a brown grid and eyespots
    fr: Ailes orange à quadrillage brun, avec des yeux
    es: Alas naranjas con rejilla parda y ojos
    de: Orange Flügel mit braunem Gitter und Augenflecken
  look: orange butterfly with a brown lattice pattern, eyespots and a finely marbled grey underside
  forms:
    upperside: orange butterfly with a dark brown lattice pattern and white-pupilled eyespots
    underside: grey-brown butterfly with zigzag lines, small ringed eyespots and an orange forewing

Lasiommata paramegaera:
  regions: [europe]
  look: small orange butterfly with thin incomplete brown lines and white-pupilled eyespots

Lasiommata petropolitana:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown butterfly with orange-ringed eyespots and a wavy dark line across the hindwing

Lasippa:
  habitats: [tropical-forests]

Lasippa tiga:
  name:
    en: Malayan Lascar
  regions: [southern-asia]
  look: small butterfly with alternating horizontal orange and black stripes

Lebadea martha:
  colours: [brown, white, orange]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The male's long forewings look as if their tips had been dipped in white paint. He basks on leaves at sunny forest edges in South-East Asia.
    fr: Les longues ailes avant du mâle semblent trempées dans la peinture blanche. Il se chauffe sur les feuilles des lisières ensoleillées d'Asie du Sud-Est.
    es: Las largas alas delanteras del macho parecen mojadas en pintura blanca por la punta. Toma el sol en las hojas de los bordes del bosque del sudeste asiático.
    de: Die langen Vorderflügel des Männchens sehen aus wie mit der Spitze in weiße Farbe getaucht. Es sonnt sich auf Blättern an Südostasiens Waldrändern.
  mark:
    en: Tawny brown with a narrow white band and whitish tips
    fr: Brun fauve à bande blanche étroite et bouts blanchâtres
    es: Leonada con banda blanca estrecha y puntas blanquecinas
    de: Gelbbraun mit schmaler weißer Binde und weißlichen Spitzen
  look: tawny-brown butterfly with a narrow white band, zigzag lines and white-tipped pointed forewings

Lethe:
  size: [40, 76]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, northern-asia, southern-asia]
  habitats: [woods]

Lethe anthedon:
  name:
    fr: Satyre perlé
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Deep shade suits this butterfly, which perches on tree trunks and flies until dusk. It ignores flowers and drinks from sap, mud and droppings. Its caterpillars eat woodland grasses and have two red-tipped horns on their heads.
    fr: Ce papillon aime l'ombre épaisse, se pose sur les troncs et vole jusqu'au crépuscule. Il ignore les fleurs et boit la sève, la boue et les crottes. Ses chenilles mangent les herbes des bois et portent sur la tête deux cornes à bout rouge.
    es: A esta mariposa le gusta la sombra, se posa en los troncos y vuela hasta el anochecer. Ignora las flores y bebe de savia, barro y excrementos. Sus orugas comen hierbas del bosque y tienen dos cuernos de punta roja.
    de: Dieser Falter mag tiefen Schatten, sitzt an Baumstämmen und fliegt bis zur Dämmerung. Blüten lässt er stehen und saugt an Baumsaft, Schlamm und Kot. Seine Raupen fressen Waldgräser und tragen zwei Hörner mit roten Spitzen.
  mark:
    en: Pearly eyespot rows; feeler tips black, ending in orange
    fr: Rangs d'yeux nacrés ; bout des antennes noir puis orange
    es: Filas de ojos nacarados; punta de las antenas negra y naranja
    de: Perlige Augenreihen, Fühlerkolben schwarz mit oranger Spitze
  look: lilac-brown scalloped butterfly with rows of pale-ringed eyespots and black-based orange antenna clubs
  forms:
    underside: lilac-brown scalloped butterfly with rows of pale-ringed eyespots on closed wings
    upperside: soft brown butterfly with a row of plain dark spots around its open wings

Lethe appalachia:
  name:
    fr: Satyre des Appalaches
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: You may need boots to find this butterfly, which lives in shady, wooded swamps. It makes short, hopping flights and feeds on sap instead of flowers. Its slim green caterpillars lie along the sedge leaves that they eat.
    fr: Il te faudra peut-être des bottes pour trouver ce papillon des marécages boisés. Il fait de petits vols sautillants et boit de la sève plutôt que du nectar. Ses fines chenilles vertes s'allongent sur les laîches qu'elles mangent.
    es: Quizá necesites botas para encontrar a esta mariposa de pantanos arbolados. Hace vuelos cortos a saltitos y bebe savia en vez de néctar. Sus finas orugas verdes se estiran sobre las juncias que comen.
    de: Für diesen Falter brauchst du vielleicht Gummistiefel, denn er lebt in schattigen Sumpfwäldern. Er fliegt kurz und hüpfend und trinkt Baumsaft statt Nektar. Seine schlanken grünen Raupen liegen längs auf den Seggen, die sie fressen.
  mark:
    en: 'Underside: a gently wavy dark line beside the eyespots'
    fr: 'Dessous : ligne sombre doucement ondulée le long des yeux'
    es: 'Por debajo: línea oscura suavemente ondulada junto a los ojos'
    de: 'Unterseite: sanft gewellte dunkle Linie neben den Augenflecken'
  look: soft brown butterfly with white-ringed eyespots and gently wavy dark lines underneath

Lethe chandica:
  regions: [northern-asia, southern-asia]
  look: brown butterfly with angled hindwings, jagged reddish underside lines and distorted eyespots

Lethe confusa:
  colours: [brown, white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: A slanting white band shows on its brown wings as it jerks through the shade. It lives in Asian hill forests, where its caterpillars eat grasses.
    fr: Une bande blanche oblique marque ses ailes brunes quand il zigzague dans l'ombre. Il vit dans les forêts des collines d'Asie, où ses chenilles mangent des graminées.
    es: Una banda blanca inclinada destaca en sus alas pardas mientras zigzaguea por la sombra. Vive en bosques de colinas de Asia, donde sus orugas comen hierbas.
    de: Ein schräges weißes Band leuchtet auf seinen braunen Flügeln, wenn er durch den Schatten zuckt. Er lebt in Asiens Bergwäldern, wo seine Raupen Gräser fressen.
  mark:
    en: 'Underside: a slanting white band and round, ringed eyespots'
    fr: 'Dessous : bande blanche oblique et yeux ronds cerclés'
    es: 'Por debajo: banda blanca oblicua y ojos redondos anillados'
    de: 'Unterseite: schräge weiße Binde und runde, umringte Augenflecken'
  look: brown butterfly with a slanting white forewing band, lilac lines and ringed eyespots

Lethe creola:
  name:
    en: Creole Pearly-eye
  regions: [eastern-north-america]
  look: brown butterfly with pointed forewings and rows of yellow-ringed eyespots edged in white

Lethe diana:
  regions: [northern-asia]
  look: dark brown butterfly with violet-ringed eyespots on its underside

Lethe drypetis:
  name:
    en: Tamil Treebrown
  regions: [southern-asia]

Lethe europa:
  colours: [brown, white]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It hides in bamboo thickets by day and comes out at dawn and dusk. Its caterpillars eat bamboo leaves, while the adult likes rotting fruit.
    fr: Il se cache le jour dans les bambous et sort à l'aube et au crépuscule. Ses chenilles mangent les feuilles de bambou, et l'adulte aime les fruits pourris.
    es: De día se esconde entre los bambúes y sale al amanecer y al anochecer. Sus orugas comen hojas de bambú, y a la adulta le gusta la fruta podrida.
    de: Tagsüber versteckt er sich im Bambusdickicht und kommt in der Dämmerung heraus. Seine Raupen fressen Bambusblätter, der Falter mag faules Obst.
  mark:
    en: 'Underside: a straight white line and big smeared eyespots'
    fr: 'Dessous : ligne blanche droite et grands yeux déformés'
    es: 'Por debajo: línea blanca recta y grandes ojos emborronados'
    de: 'Unterseite: gerade weiße Linie und große verwischte Augenflecken'
  look: brown butterfly with a straight white line and a chain of large smeared eyespots underneath

Lethe eurydice:
  name:
    fr: Satyre ocellé
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes]
  danger: harmless
  behaviour:
    en: It weaves weakly through open sedge marshes and seldom leaves them. Its green caterpillar has red-tipped horns on its head.
    fr: Il se faufile mollement dans les marais à laîches et les quitte rarement. Sa chenille verte porte sur la tête des cornes à bout rouge.
    es: Se cuela con vuelo débil por los pantanos de juncias y rara vez los deja. Su oruga verde lleva en la cabeza cuernos de punta roja.
    de: Er schlängelt sich matt durch offene Seggensümpfe und verlässt sie selten. Seine grüne Raupe trägt Hörner mit roten Spitzen am Kopf.
  mark:
    en: 'Underside: a sharply zigzag dark line beside the eyespots'
    fr: 'Dessous : ligne sombre en zigzag net le long des yeux'
    es: 'Por debajo: línea oscura en zigzag marcado junto a los ojos'
    de: 'Unterseite: scharf gezackte dunkle Linie neben den Augenflecken'
  look: pale brown marsh butterfly with rows of eyespots and a jagged dark line underneath

Lethe mekara:
  regions: [southern-asia]
  look: brown short-tailed butterfly with a straight pale underside line and row of eyespots

Lethe portlandia:
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: It lives in shady southern swamps of the United States, among the wild bamboo called cane. It skips flowers for sap and rotting fruit, and often flies at dusk.
    fr: Il vit dans les marais ombragés du sud des États-Unis, parmi les bambous sauvages. Il délaisse les fleurs pour la sève et les fruits pourris, et vole souvent au crépuscule.
    es: Vive en pantanos sombríos del sur de Estados Unidos, entre cañas de bambú silvestre. Cambia las flores por savia y fruta podrida, y suele volar al anochecer.
    de: Er lebt in schattigen Sümpfen der südlichen USA zwischen wildem Bambus. Statt Blüten sucht er Baumsaft und faules Obst und fliegt oft in der Dämmerung.
  mark:
    en: Pearly eyespot rows; feeler tips all orange
    fr: Rangs d'yeux nacrés ; bout des antennes tout orange
    es: Filas de ojos nacarados; punta de las antenas toda naranja
    de: Perlige Augenreihen, Fühlerkolben ganz orange
  look: pearly brown butterfly with rows of yellow-ringed eyespots and all-orange antenna clubs

Lethe rohria:
  name:
    en: Common Treebrown
  regions: [southern-asia]
  look: brown butterfly with whitish underside bands and one large eyespot above distorted smaller ones

Lethe sicelis:
  regions: [northern-asia]

Lethe verma:
  name:
    en: Straight-banded Treebrown
  regions: [northern-asia, southern-asia]
  look: brown butterfly with a straight white forewing band and lilac-ringed eyespots

Lexias:
  size: [80, 110]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]

Lexias dirtea:
  name:
    en: Dark Archduke
  regions: [southern-asia]
  look: black butterfly with broad blue hindwing borders, females covered in yellow spots

Lexias pardalis:
  colours: [black, blue, yellow]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: The female's yellow spots hide her in the dappled light of the forest floor. The male is black with a blue border, and both feast on fallen fruit.
    fr: Les taches jaunes de la femelle la cachent dans la lumière mouchetée du sous-bois. Le mâle est noir bordé de bleu, et tous deux se régalent de fruits tombés.
    es: Las motas amarillas de la hembra la ocultan entre las luces del suelo de la selva. El macho es negro con borde azul, y ambos se dan banquetes de fruta caída.
    de: Die gelben Tupfen tarnen das Weibchen im Lichtgesprenkel des Waldbodens. Das Männchen ist schwarz mit blauem Rand, und beide laben sich an Fallobst.
  mark:
    en: Orange feeler tips; male blue-bordered, female yellow-spotted
    fr: Antennes à bout orange ; mâle bordé de bleu, femelle à points jaunes
    es: Antenas de punta naranja; macho con borde azul, hembra moteada
    de: Orange Fühlerspitzen; Männchen blau gerandet, Weibchen gelb gefleckt
  look: black butterfly with blue-green borders, or brown with many yellow spots, and orange antenna tips

Libythea:
  size: [38, 55]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods]

Libythea celtis:
  name:
    fr: Échancré
    de: Zürgelbaum-Schnauzenfalter
  regions: [europe, north-africa-middle-east, northern-asia]
  look: long-snouted brown butterfly with orange patches and jagged wing edges

Libythea lepita:
  name:
    en: Common Beak
  regions: [northern-asia, southern-asia]
  look: long-snouted dark brown butterfly with orange streaks and white spots on hooked tips

Libythea myrrha:
  regions: [southern-asia]
  look: long-snouted dark brown butterfly with a club-shaped orange streak and orange hindwing band

Libytheana carinenta:
  name:
    fr: Papillon longs-palpes
    es: Mariposa pinocho
  size: [35, 50]
  colours: [brown, orange, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: 'Its long nose is part of a disguise: on a twig, the wings look like a dead leaf and the nose like its stalk. The caterpillars eat hackberry leaves. After good rains, millions may cross Texas and Mexico in clouds.'
    fr: 'Son long nez fait partie d''un déguisement : sur un rameau, les ailes imitent une feuille morte et le nez sa tige. Ses chenilles mangent du micocoulier. Après de bonnes pluies, des millions traversent parfois le Texas et le Mexique en nuages.'
    es: 'Su larga nariz es parte de un disfraz: en una rama, las alas parecen una hoja seca y la nariz, el tallo. Las orugas comen hojas de almez. Tras buenas lluvias, millones pueden cruzar Texas y México formando nubes.'
    de: 'Seine lange Nase gehört zur Tarnung: Am Zweig sehen die Flügel wie ein welkes Blatt aus und die Nase wie der Stiel. Die Raupen fressen am Zürgelbaum. Nach reichem Regen ziehen manchmal Millionen in Wolken durch Texas und Mexiko.'
  mark:
    en: A very long snout
    fr: Un très long museau
    es: Un hocico muy largo
    de: Eine sehr lange Schnauze
  look: brown and orange butterfly with a very long snout and squared white-spotted wing tips
  forms:
    underside: mottled grey-brown butterfly like a dead leaf, with a long pointed snout
    upperside: long-snouted dark brown butterfly with orange patches and white-spotted square wingtips

Limenitis:
  size: [45, 90]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods]

Limenitis archippus:
  name:
    fr: Vice-roi
    es: Mariposa virrey
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: It looks just like a monarch, except for a black line across each hind wing. Both taste bad to birds, so sharing one warning coat helps them both. Look near willows by water, where its caterpillar poses as a bird dropping.
    fr: Il ressemble au monarque, à part une ligne noire en travers de chaque aile arrière. Tous deux ont mauvais goût pour les oiseaux, et porter le même costume les protège mieux. Cherche-le près des saules, où sa chenille se fait passer pour une fiente.
    es: Es igual que una monarca, salvo por una línea negra que cruza cada ala trasera. Las dos saben mal a las aves, y llevar el mismo traje las protege a ambas. Búscala cerca de los sauces, donde su oruga finge ser un excremento de pájaro.
    de: Er sieht aus wie ein Monarchfalter, bis auf eine schwarze Linie quer über jedem Hinterflügel. Beide schmecken Vögeln schlecht, und dasselbe Warnkleid hilft beiden. Such ihn bei Weiden am Wasser, wo seine Raupe sich als Vogelkot ausgibt.
  mark:
    en: A black line crossing the veins of each back wing
    fr: Une ligne noire en travers des nervures de l'aile arrière
    es: Una línea negra que cruza las venas del ala trasera
    de: Eine schwarze Linie quer über die Adern des Hinterflügels
  look: orange black-veined butterfly like a monarch, with a black line across each hindwing
  forms:
    typical form: orange butterfly with black veins, white-dotted borders and a black line across each hindwing
    dark form: deep mahogany butterfly with white-dotted black borders and a thin line across each hindwing
  larvaLook: humped olive-brown caterpillar with a white saddle and two knobbly horns, like a bird dropping

Limenitis arthemis:
  name:
    en: White Admiral or Red-spotted Purple
    fr: Amiral
  colours: [black, blue, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: 'This woodland butterfly has two costumes: white-banded in the north and shimmering blue in the south. The blue form copies a swallowtail that birds dislike. Look on muddy tracks and fallen fruit, near the cherry and birch trees that feed its caterpillars.'
    fr: 'Ce papillon des bois a deux costumes : à bande blanche au nord, bleu chatoyant au sud. La forme bleue imite un porte-queue que les oiseaux détestent. Cherche-le sur la boue et les fruits tombés, près des cerisiers et des bouleaux de ses chenilles.'
    es: 'Esta mariposa del bosque tiene dos trajes: con banda blanca en el norte y azul brillante en el sur. La forma azul imita a otra mariposa que las aves detestan. Búscala en el barro y la fruta caída, cerca de los cerezos y abedules de sus orugas.'
    de: 'Dieser Waldfalter hat zwei Kostüme: im Norden mit weißer Binde, im Süden schillernd blau. Die blaue Form ahmt einen Ritterfalter nach, den Vögel nicht mögen. Such ihn auf Matsch und Fallobst, nahe den Kirschen und Birken seiner Raupen.'
  mark:
    en: Blue sheen on back wings, red-orange spots underneath
    fr: Reflet bleu à l'arrière, taches rouge orangé dessous
    es: Brillo azul detrás, manchas rojo anaranjadas por debajo
    de: Hinten blauer Schimmer, unten orangerote Flecken
  look: black butterfly with iridescent blue hindwings or a broad white band, and red spots underneath
  forms:
    banded form: black butterfly with a broad white band and blue marks along the hindwing edge
    blue form: tailless black butterfly with iridescent blue hindwings and no white band
    underside: dark blue-sheened butterfly with orange-red spots at the base and edge of closed wings
  larvaLook: humped brown and cream caterpillar with two long knobbly horns, like a bird dropping

Limenitis camilla:
  name:
    es: Ninfa de bosque
  colours: [black, white, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Few butterflies glide as gracefully as this one, slipping in and out of woodland shade. It drinks from bramble flowers. Its young caterpillar nibbles a honeysuckle leaf from the tip and rests on the bare middle rib, as if on a diving board.
    fr: Peu de papillons planent avec autant de grâce entre l'ombre et la lumière des bois. Il butine les fleurs de ronce. Sa jeune chenille grignote une feuille de chèvrefeuille par le bout et se repose sur la nervure nue, comme sur un plongeoir.
    es: Pocas mariposas planean con tanta gracia entre las luces y sombras del bosque. Bebe en las flores de zarza. Su oruga joven roe una hoja de madreselva desde la punta y descansa en el nervio pelado, como en un trampolín.
    de: Kaum ein Falter gleitet so elegant durch Licht und Schatten des Waldes. Er saugt an Brombeerblüten. Seine junge Raupe benagt ein Geißblatt von der Spitze her und ruht auf der kahlen Mittelrippe wie auf einem Sprungbrett.
  mark:
    en: Sooty brown with a white band and no blue shine
    fr: Brun suie à bande blanche, sans reflet bleu
    es: Pardo hollín con banda blanca, sin brillo azul
    de: Rußbraun mit weißer Binde, ohne Blauglanz
  look: sooty-black butterfly with a white band and an orange-brown underside with two rows of dots
  forms:
    upperside: sooty black butterfly with a white band across its open wings
    underside: orange-brown butterfly with a white band, rows of black dots and bluish wing bases

Limenitis helmanni:
  regions: [northern-asia]
  look: blackish butterfly with a white spot band, white forewing streak and orange-brown underside

Limenitis lorquini:
  name:
    fr: Amiral de Lorquin
  colours: [black, white, orange]
  regions: [western-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: The male guards his stretch of stream so fiercely that he will even fly at birds. Look for him on willows and poplars, which feed the caterpillars. Each young one spends the winter in a rolled leaf, tied to its twig with silk.
    fr: Le mâle défend son bout de ruisseau avec tant d'ardeur qu'il fonce même sur les oiseaux. Cherche-le sur les saules et les peupliers, qui nourrissent les chenilles. Chacune passe l'hiver dans une feuille roulée, attachée au rameau par de la soie.
    es: El macho defiende su tramo de arroyo con tal genio que se lanza hasta contra los pájaros. Búscalo en los sauces y álamos que alimentan a las orugas. Cada una pasa el invierno en una hoja enrollada, atada a la rama con seda.
    de: Das Männchen verteidigt sein Stück Bach so heftig, dass es sogar Vögel anfliegt. Such es auf Weiden und Pappeln, an denen die Raupen fressen. Jede überwintert in einem gerollten Blatt, das sie mit Seide am Zweig festbindet.
  mark:
    en: Orange wingtips beyond a white band
    fr: Bout des ailes orange au-delà d'une bande blanche
    es: Puntas naranjas más allá de una banda blanca
    de: Orange Flügelspitzen hinter einer weißen Binde
  look: black butterfly with a broad white band and narrow orange forewing tips
  forms:
    upperside: black butterfly with a broad white band and orange forewing tips
    underside: butterfly with closed wings banded in brick-red, white and blue-grey

Limenitis populi:
  colours: [black, white, orange]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: One of Europe's largest butterflies, it stays in the treetops except when males come down to puddles and dung. Its caterpillar winters in a rolled piece of aspen leaf.
    fr: C'est l'un des plus grands papillons d'Europe ; il reste dans les cimes, sauf quand les mâles descendent aux flaques et aux crottes. Sa chenille hiverne dans un bout de feuille de tremble roulé.
    es: Es de las mayores mariposas de Europa y vive en las copas, salvo cuando los machos bajan a charcos y estiércol. Su oruga inverna en un trozo enrollado de hoja de álamo temblón.
    de: Er ist einer der größten Tagfalter Europas und bleibt in den Kronen, nur die Männchen kommen zu Pfützen und Kot herab. Seine Raupe überwintert in einem gerollten Stück Espenblatt.
  mark:
    en: A row of orange half-moons along the back wings
    fr: Rang de demi-lunes orange le long des ailes arrière
    es: Fila de medias lunas naranjas en las alas traseras
    de: Reihe oranger Halbmonde entlang der Hinterflügel
  look: very large dark butterfly with white spots, orange marginal crescents and an orange underside

Limenitis reducta:
  name:
    fr: Sylvain azuré
    es: Ninfa de los arroyos
  colours: [black, white, blue]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: A steel-blue sheen slides over its black wings as it glides along warm woodland edges. Males keep returning to a favourite branch. The caterpillar eats honeysuckle and spends the winter in a tiny sleeping bag made from a leaf.
    fr: Un reflet bleu acier glisse sur ses ailes noires quand il plane le long des lisières chaudes. Les mâles reviennent sans cesse à leur branche préférée. La chenille mange du chèvrefeuille et passe l'hiver dans un petit sac de couchage en feuille.
    es: Un brillo azul acero recorre sus alas negras cuando planea por los bordes cálidos del bosque. Los machos vuelven una y otra vez a su rama favorita. La oruga come madreselva y pasa el invierno en un saquito de dormir hecho de hoja.
    de: Stahlblau schimmern seine schwarzen Flügel, wenn er an warmen Waldrändern entlanggleitet. Die Männchen kehren immer wieder auf ihren Lieblingszweig zurück. Die Raupe frisst Heckenkirsche und überwintert in einem winzigen Schlafsack aus Blatt.
  mark:
    en: Blue-black, with a bold white spot inside the white band
    fr: Bleu-noir, grosse tache blanche entre le corps et la bande
    es: Negro azulada, con mancha blanca entre el cuerpo y la banda
    de: Blauschwarz, weißer Fleck zwischen Körper und weißer Binde
  look: blue-black butterfly with a band of white spots and a brick-red and white underside
  forms:
    upperside: blue-black butterfly with a band of white patches and tiny blue marginal dots
    underside: brick-red butterfly with a white band, pearly wing bases and a row of black dots

Limenitis sulpitia:
  regions: [northern-asia, southern-asia]

Limenitis weidemeyerii:
  name:
    fr: Amiral de Weidemeyer
  colours: [black, white]
  regions: [western-north-america]
  habitats: [streams, mountains]
  danger: harmless
  behaviour:
    en: The black and white males guard streamsides in the Rocky Mountains and dash out at anything that flies by. The caterpillar, on willow or aspen, looks like a bird dropping.
    fr: Les mâles noir et blanc gardent les bords de ruisseaux des Rocheuses et foncent sur tout ce qui vole. La chenille, sur un saule ou un tremble, imite une fiente d'oiseau.
    es: Los machos, blancos y negros, vigilan los arroyos de las Rocosas y se lanzan tras todo lo que vuela. La oruga, en sauces o álamos, parece un excremento de ave.
    de: Die schwarz-weißen Männchen bewachen Bachufer in den Rocky Mountains und stürzen sich auf alles, was fliegt. Die Raupe an Weide oder Espe sieht aus wie Vogelkot.
  mark:
    en: Wide white band, white edge dots and no orange tips
    fr: Large bande blanche, points blancs au bord, sans bouts orange
    es: Ancha banda blanca, puntos blancos al borde, sin puntas naranjas
    de: Breite weiße Binde, weiße Randpunkte, keine orangen Spitzen
  look: large black butterfly with a broad white band and small white marginal dots
  forms:
    upperside: large black butterfly with a broad white band and small white marginal dots
    underside: butterfly with black-lined blue-grey closed wings, a white band and dull red spots

Lopinga:
  size: [45, 56]
  colours: [brown, yellow]
  regions: [europe, northern-asia]
  habitats: [woods]

Lopinga achine:
  regions: [europe, northern-asia]
  look: brown butterfly with a chain of large yellow-ringed black spots along every wing

Lycorea:
  phrase:
    en: a tiger mimic-queen
    fr: un cousin tigré du monarque
    es: una pariente atigrada de la monarca
    de: ein getigerter Verwandter des Monarchfalters
  size: [80, 105]
  colours: [orange, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Lycorea halia:
  name:
    en: Tiger Mimic-Queen
  regions: [central-america, south-america]
  look: long-winged orange, yellow and black striped butterfly with white-dotted hindwing borders

Magneuptychia:
  habitats: [tropical-forests]

Magneuptychia libye:
  regions: [central-america, south-america]

Manataria:
  habitats: [tropical-forests]

Manataria maculata:
  regions: [central-america, south-america]

Maniola:
  size: [38, 55]
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]

Maniola jurtina:
  name:
    es: Loba
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Even on dull days, when other butterflies hide, this one flops along over the long grass. It drinks from thistles and knapweed, and its caterpillars graze at night. If startled, it lifts its front wing to show a staring eye.
    fr: Même par temps gris, quand les autres papillons se cachent, celui-ci volette sur les hautes herbes. Il butine chardons et centaurées, et ses chenilles broutent la nuit. Surpris, il lève son aile avant pour montrer un œil grand ouvert.
    es: Incluso en días grises, cuando otras mariposas se esconden, esta aletea sobre la hierba alta. Bebe en cardos y centáureas, y sus orugas pastan de noche. Si se asusta, levanta el ala delantera y enseña un ojo muy abierto.
    de: Selbst an trüben Tagen, wenn andere Falter sich verstecken, taumelt dieser über das hohe Gras. Er saugt an Disteln und Flockenblumen, und seine Raupen weiden nachts. Erschrickt er, hebt er den Vorderflügel und zeigt ein starrendes Auge.
  mark:
    en: One eyespot, usually with one white dot; brown back wings
    fr: Un œil, souvent à un seul point blanc ; ailes arrière brunes
    es: Un ojo, casi siempre con un punto blanco; alas traseras pardas
    de: Ein Auge, meist mit einem weißen Punkt; Hinterflügel braun
  look: brown butterfly with an orange forewing patch and one black eyespot with a white pupil
  forms:
    underside: butterfly with a grey-brown hindwing and an orange forewing bearing one black eyespot
    male: plain dark brown butterfly with one small orange-ringed eyespot on each open forewing
    female: brown butterfly with an orange patch and bold eyespot on each open forewing

Maniola telmessia:
  regions: [europe, north-africa-middle-east]
  look: brown butterfly with orange-flushed forewings, one eyespot and a grey-brown hindwing underside

Marpesia:
  size: [48, 92]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]

Marpesia berania:
  regions: [central-america, south-america]
  look: orange butterfly with thin dark stripes and long dagger tails

Marpesia chiron:
  colours: [brown, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: With its dagger-like tails it could be taken for a small swallowtail. The striped males crowd on wet sand, and the caterpillars eat leaves of the fig family.
    fr: Avec ses queues en poignard, on le prendrait pour un petit machaon. Les mâles rayés se pressent sur le sable mouillé, et les chenilles mangent des cousins du figuier.
    es: Con sus colas como dagas podría pasar por una pequeña cola de golondrina. Los machos rayados se agolpan en la arena mojada, y las orugas comen parientes de la higuera.
    de: Mit seinen Dolchschwänzen könnte man ihn für einen kleinen Schwalbenschwanz halten. Die gestreiften Männchen drängen sich auf nassem Sand, die Raupen fressen Feigengewächse.
  mark:
    en: Long tails on brown wings with dark stripes
    fr: Longues queues, ailes brunes à rayures sombres
    es: Colas largas en alas pardas con rayas oscuras
    de: Lange Schwänze an braunen, dunkel gestreiften Flügeln
  look: long-tailed brown butterfly with dark lengthwise stripes and a whitish inner underside
  forms:
    upperside: long-tailed brown butterfly with dark lengthwise stripes on open wings
    underside: long-tailed butterfly with closed wings silvery white inside and brown outside, finely lined orange

Marpesia corinna:
  regions: [south-america]

Marpesia crethon:
  regions: [south-america]
  look: dark brown butterfly with a broad white band and long dagger tails

Marpesia furcula:
  regions: [central-america, south-america]
  look: long-tailed butterfly with orange inner wings and dark borders often glossed purple

Marpesia marcella:
  regions: [central-america, south-america]

Marpesia merops:
  regions: [central-america, south-america]

Marpesia petreus:
  name:
    es: Alas de daga naranja
  colours: [orange, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: With hooked wings and two dagger-shaped tails, this butterfly looks cut from orange paper. It flies round the tops of fig trees, where its caterpillars feed. It comes down for flowers and puddles, and folds up into a dead leaf.
    fr: Avec ses ailes crochues et ses deux queues en poignard, il semble découpé dans du papier orange. Il vole autour de la cime des figuiers, où mangent ses chenilles. Il descend vers les fleurs et les flaques, et se replie en feuille morte.
    es: Con alas ganchudas y dos colas como dagas, parece recortada en papel naranja. Vuela por las copas de las higueras, donde comen sus orugas. Baja a las flores y los charcos, y al cerrarse parece una hoja seca.
    de: Mit Hakenflügeln und zwei dolchförmigen Schwänzen wirkt er wie aus orangem Papier geschnitten. Er umfliegt die Kronen der Feigenbäume, wo seine Raupen fressen. Zu Blüten und Pfützen kommt er herab und faltet sich zum welken Blatt.
  mark:
    en: Long dagger tails on orange wings with thin stripes
    fr: Longues queues en dague, ailes orange finement rayées
    es: Largas colas de daga en alas naranjas con rayas finas
    de: Lange Dolchschwänze an orangen, fein gestreiften Flügeln
  look: orange butterfly with thin dark stripes, hooked forewings and long dagger-like tails
  forms:
    upperside: orange butterfly with thin dark stripes, hooked forewings and long tails
    underside: purplish-brown butterfly like a dead leaf, with a white body and long tails

Marpesia zerynthia:
  regions: [central-america, south-america]
  look: long-tailed dark brown butterfly with undersides half white and half brown

Mechanitis:
  phrase:
    en: a tigerwing butterfly
    fr: un papillon tigré d'Amérique tropicale
    es: una mariposa alas de tigre
    de: ein getigerter Tropenfalter
  size: [55, 76]
  colours: [orange, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Mechanitis lysimnia:
  regions: [central-america, south-america]
  rarity: 2
  look: slender orange, yellow and black butterfly with a white spot on black wingtips

Mechanitis polymnia:
  colours: [orange, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: Its chrysalis shines like polished metal and mirrors the leaves around it. The slow, tiger-striped adult tastes so bad that birds leave it alone.
    fr: Sa chrysalide brille comme du métal poli et reflète les feuilles voisines. L'adulte, lent et tigré, a si mauvais goût que les oiseaux le laissent tranquille.
    es: Su crisálida brilla como metal pulido y refleja las hojas de alrededor. La adulta, lenta y atigrada, sabe tan mal que las aves la dejan en paz.
    de: Seine Puppe glänzt wie poliertes Metall und spiegelt die Blätter ringsum. Der langsame, getigerte Falter schmeckt so schlecht, dass Vögel ihn in Ruhe lassen.
  mark:
    en: Tiger-striped narrow wings, a thin body and yellowish feelers
    fr: Ailes étroites tigrées, corps fin, antennes jaunâtres
    es: Alas estrechas atigradas, cuerpo fino, antenas amarillentas
    de: Schmale getigerte Flügel, dünner Körper, gelbliche Fühler
  look: slender long-winged butterfly with orange, black and yellow tiger stripes and yellowish antennae

Megisto cymela:
  name:
    fr: Petit satyre des bois
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: It seems to bounce along on a string, dodging through bushes at the edge of the woods. This butterfly seldom visits flowers and sips sap and honeydew instead. Its caterpillars come out at night to eat grass.
    fr: On le dirait suspendu à un élastique quand il rebondit entre les buissons de la lisière. Ce papillon visite peu les fleurs et préfère la sève et le miellat. Ses chenilles sortent la nuit pour manger de l'herbe.
    es: Parece colgada de un elástico cuando rebota entre los arbustos del borde del bosque. Visita pocas flores y prefiere la savia y el líquido dulce de los pulgones. Sus orugas salen de noche a comer hierba.
    de: Wie an einem Gummiband hüpft dieser Falter durch die Büsche am Waldrand. Blüten besucht er selten, lieber saugt er Baumsaft und Honigtau. Seine Raupen kommen nachts hervor, um Gras zu fressen.
  mark:
    en: Two big yellow-ringed eyespots on each brown wing
    fr: Deux grands yeux cerclés de jaune par aile brune
    es: Dos grandes ojos de aro amarillo en cada ala parda
    de: Zwei große, gelb umringte Augen auf jedem braunen Flügel
  look: soft brown butterfly with two yellow-ringed eyespots on each wing and two dark lines

Megisto rubricata:
  colours: [brown, red, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: A coppery red glow on its brown wings shows as it bounces along. It keeps to the shade of oaks and junipers in the dry south-western United States and Mexico.
    fr: Une lueur rouge cuivré paraît sur ses ailes brunes quand il vole par bonds. Il reste à l'ombre des chênes et des genévriers du sud-ouest des États-Unis et du Mexique.
    es: Un rubor cobrizo asoma en sus alas pardas cuando vuela a saltos. Se queda a la sombra de encinos y enebros en el suroeste de Estados Unidos y en México.
    de: Beim hüpfenden Flug zeigt sich ein kupferroter Schein auf seinen braunen Flügeln. Er bleibt im Schatten von Eichen und Wacholdern im Südwesten der USA und in Mexiko.
  mark:
    en: A coppery red flush and one eyespot on each wing
    fr: Une plage rouge cuivré et un œil sur chaque aile
    es: Un tinte rojo cobre y un ojo en cada ala
    de: Kupferroter Hauch und ein Auge auf jedem Flügel
  look: brown butterfly with a coppery red flush and one eyespot on each wing

Melanargia:
  size: [44, 60]
  colours: [white, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]

Melanargia arge:
  regions: [europe]
  mark:
    en: Mostly white, with blue-centred eyespots on the back wings
    fr: Surtout blanc, yeux à cœur bleu sur les ailes arrière
    es: Casi toda blanca, con ojos de centro azul detrás
    de: Überwiegend weiß, hinten blau gekernte Augenflecken
  look: white butterfly with sparse black markings and blue-centred hindwing eyespots

Melanargia galathea:
  name:
    es: Medioluto norteña
  colours: [white, black]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: Chequered like a chessboard, this butterfly drifts over tall summer meadows and loves purple flowers. The female does not glue her eggs to a plant. She simply lets them drop into the grass that her caterpillars will eat.
    fr: Quadrillé comme un échiquier, ce papillon flotte sur les hautes prairies d'été et adore les fleurs violettes. La femelle ne colle pas ses œufs sur une plante. Elle les laisse simplement tomber dans l'herbe que mangeront ses chenilles.
    es: Cuadriculada como un tablero de ajedrez, flota sobre los prados altos del verano y adora las flores moradas. La hembra no pega sus huevos a una planta. Simplemente los deja caer en la hierba que comerán sus orugas.
    de: Schwarz-weiß kariert gaukelt dieser Falter über hohe Sommerwiesen und liebt lila Blüten. Das Weibchen klebt seine Eier nicht an eine Pflanze. Es lässt sie einfach ins Gras fallen, das seine Raupen fressen werden.
  mark:
    en: Chequered with about equal black and white
    fr: Damier avec autant de noir que de blanc
    es: A cuadros, con tanto negro como blanco
    de: Schachbrett mit etwa gleich viel Schwarz und Weiß
  look: black and white chequered butterfly with small eyespots on a paler underside
  forms:
    upperside: butterfly with open wings boldly chequered in black and white
    underside: creamy white butterfly with thin dark lines and small eyespots in a grey-buff band

Melanargia ines:
  regions: [europe, north-africa-middle-east]
  look: black and white chequered butterfly with a thick forewing bar and colourful eyespots

Melanargia lachesis:
  name:
    fr: Échiquier d'Ibérie
    es: Medioluto ibérica
  colours: [white, black]
  regions: [europe]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: It is a whiter version of the Marbled White, found in Spain, Portugal and southern France. Despite its colour it belongs with the browns, and its caterpillars eat grass.
    fr: C'est un Demi-deuil en plus blanc, qui vit en Espagne, au Portugal et dans le sud de la France. Malgré sa couleur, c'est un satyre, et ses chenilles mangent de l'herbe.
    es: Es más blanca que la medioluto norteña y vive en España, Portugal y el sur de Francia. Pese a su color es pariente de las mariposas pardas, y sus orugas comen hierba.
    de: Er ist ein weißeres Schachbrett aus Spanien, Portugal und Südfrankreich. Trotz seiner Farbe gehört er zu den Augenfaltern, und seine Raupen fressen Gras.
  mark:
    en: White near the body, black mostly at the edges
    fr: Blanc près du corps, noir surtout aux bords
    es: Blanca junto al cuerpo, negra sobre todo en los bordes
    de: Am Körper weiß, Schwarz vor allem an den Rändern
  look: mostly white butterfly with black marbling concentrated towards the wing edges
  forms:
    upperside: white butterfly with black marbling towards the edges of its open wings
    underside: white butterfly with fine dark lines, pale grey bands and small ringed eyespots

Melanargia larissa:
  regions: [europe, north-africa-middle-east]
  mark:
    en: Wings smoky grey near the body
    fr: Ailes gris fumée près du corps
    es: Alas gris humo junto al cuerpo
    de: Flügel am Körper rauchgrau
  look: black and white chequered butterfly with heavily smoky wing bases

Melanargia occitanica:
  name:
    fr: Échiquier d'Occitanie
  regions: [europe, north-africa-middle-east]
  look: black and white butterfly with rusty-brown underside veins and blue-centred eyespots

Melanargia russiae:
  name:
    fr: Échiquier de Russie
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white butterfly with fine black marbling and a zigzag line across the forewing cell

Melanargia titea:
  regions: [north-africa-middle-east]
  look: creamy-white butterfly with black marbling, dark borders and small hindwing eyespots

Melanitis leda:
  colours: [brown, orange]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields, woods]
  danger: harmless
  behaviour:
    en: This butterfly hides among fallen leaves by day and comes out at dusk to feed on rotting fruit. In the wet season it has eyespots, but in the dry season it looks just like a dead leaf. Its horned caterpillars eat grasses and rice.
    fr: Ce papillon se cache le jour dans les feuilles mortes et sort au crépuscule pour boire les fruits pourris. À la saison des pluies il porte de faux yeux, à la saison sèche il imite une feuille. Ses chenilles cornues mangent des herbes et du riz.
    es: Se esconde de día entre la hojarasca y sale al anochecer a beber de la fruta podrida. En la estación de lluvias tiene ojos falsos, y en la seca parece una hoja muerta. Sus orugas con cuernos comen hierbas y arroz.
    de: Tagsüber versteckt sich dieser Falter im Laub, in der Dämmerung saugt er an faulem Obst. In der Regenzeit trägt er Augenflecken, in der Trockenzeit gleicht er einem welken Blatt. Seine gehörnten Raupen fressen Gräser und Reis.
  mark:
    en: 'Underside: finely rippled with eyespots, or like a dead leaf'
    fr: 'Dessous : finement strié avec des yeux, ou en feuille morte'
    es: 'Por debajo: finas ondas con ojos, o como una hoja seca'
    de: 'Unterseite: fein gerieselt mit Augenflecken oder wie welkes Laub'
  look: angular brown butterfly resembling a dead leaf, or finely rippled with a row of eyespots
  forms:
    dry-season form: angular mottled brown butterfly with closed wings like a dead leaf
    wet-season form: finely rippled grey-brown butterfly with a row of yellow-ringed eyespots
    upperside: brown butterfly with a white-pupilled black spot in an orange patch on each forewing

Melanitis phedima:
  colours: [brown]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: All day it sits among dead leaves on the forest floor, and it starts to fly as the light fades. It is darker than the Common Evening Brown and keeps more to the woods.
    fr: Tout le jour, il reste parmi les feuilles mortes du sous-bois, et il s'envole quand la lumière baisse. Il est plus sombre et plus forestier que son cousin des jardins.
    es: Pasa el día entre la hojarasca del bosque y echa a volar cuando cae la luz. Es más oscura y más de bosque que su pariente de los jardines.
    de: Den ganzen Tag sitzt er im Laub am Waldboden und fliegt erst, wenn das Licht schwindet. Er ist dunkler als sein Verwandter aus den Gärten und bleibt mehr im Wald.
  mark:
    en: Very dark, angular dead-leaf wings with only tiny eyespots
    fr: Ailes très sombres en feuille morte, à yeux minuscules
    es: Alas muy oscuras de hoja seca, con ojos diminutos
    de: Sehr dunkle, eckige Blattflügel mit winzigen Augenflecken
  look: very dark brown angular butterfly with a dead-leaf underside and tiny eyespots

Melitaea:
  size: [28, 50]
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]

Melitaea arduinna:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: orange butterfly with black zigzags and black dots within the orange hindwing band

Melitaea athalia:
  name:
    es: Doncella común
  colours: [orange, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: In England it was called the woodman's follower, because it moves into freshly cut clearings. There its caterpillars find cow-wheat and plantain.
    fr: En Angleterre, on disait qu'il suivait le bûcheron, car il s'installe dans les coupes fraîches. Ses chenilles y trouvent mélampyre et plantain.
    es: En Inglaterra decían que seguía al leñador, porque se instala en los claros recién talados. Allí sus orugas encuentran melampiro y llantén.
    de: In England hieß es, er folge dem Holzfäller, denn er zieht auf frische Waldschläge. Dort finden seine Raupen Wachtelweizen und Wegerich.
  mark:
    en: An even dark grid on orange, with no round dots
    fr: Quadrillage sombre régulier sur orange, sans points ronds
    es: Rejilla oscura regular sobre naranja, sin puntos redondos
    de: Gleichmäßiges dunkles Gitter auf Orange, ohne runde Punkte
  look: orange butterfly with an even dark brown grid and cream and orange bands underneath

Melitaea celadussa:
  regions: [europe]
  look: orange butterfly with a dark brown grid and cream-banded underside

Melitaea cinxia:
  name:
    es: Doncella punteada
  colours: [orange, black, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Its black, red-headed caterpillars spend the winter together in a silk tent and sunbathe in a heap in spring. They eat plantain in dry, flowery meadows. The butterfly's English name honours Eleanor Glanville, who studied insects 300 years ago.
    fr: Ses chenilles noires à tête rouge passent l'hiver ensemble sous une tente de soie et prennent le soleil en tas au printemps. Elles mangent du plantain dans les prés secs. Son nom anglais honore Eleanor Glanville, qui étudiait les insectes il y a 300 ans.
    es: Sus orugas negras de cabeza roja pasan el invierno juntas en una tienda de seda y en primavera toman el sol amontonadas. Comen llantén en prados secos. Su nombre inglés honra a Eleanor Glanville, que estudiaba insectos hace 300 años.
    de: Seine schwarzen, rotköpfigen Raupen überwintern gemeinsam in einem Seidenzelt und sonnen sich im Frühling auf einem Haufen. Sie fressen Wegerich auf trockenen Wiesen. Sein englischer Name ehrt Eleanor Glanville, die vor 300 Jahren Insekten erforschte.
  mark:
    en: Black dots inside a row of orange back-wing spots
    fr: Points noirs dans un rang de taches orange à l'arrière
    es: Puntos negros en una fila de manchas naranjas traseras
    de: Schwarze Punkte in einer Reihe oranger Hinterflügelflecken
  look: orange and black chequered butterfly with a row of black dots in orange hindwing spots
  forms:
    upperside: orange butterfly with a black lattice and a row of black hindwing dots
    underside: cream-white butterfly with two black-edged orange bands and many small black dots
  larvaLook: black bristly caterpillar with white dots and a red head, in groups on plantain

Melitaea deione:
  name:
    fr: Mélitée des Linaires
  regions: [europe, north-africa-middle-east]
  look: pale orange butterfly with a fine dark grid and slightly two-toned bands

Melitaea diamina:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: chequered orange butterfly with very dark hindwings and white fringes

Melitaea didyma:
  name:
    es: Doncella tímida
  colours: [orange, black, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland]
  danger: harmless
  behaviour:
    en: The males glow fiery orange over hot, dry slopes, while the females are often dusted with grey. They sleep on flower heads, showing cream and orange stripes. Their caterpillars eat plantain and toadflax.
    fr: Les mâles flamboient sur les pentes chaudes et sèches, tandis que les femelles sont souvent poudrées de gris. Ils dorment sur les fleurs en montrant leurs bandes crème et orange. Leurs chenilles mangent du plantain et de la linaire.
    es: Los machos brillan como el fuego en laderas secas y calurosas, y las hembras suelen ir empolvadas de gris. Duermen sobre las flores mostrando franjas crema y naranja. Sus orugas comen llantén y linaria.
    de: Die Männchen leuchten feuerrot über heißen, trockenen Hängen, die Weibchen sind oft grau bestäubt. Sie schlafen auf Blütenköpfen und zeigen dabei helle und orange Binden. Ihre Raupen fressen Wegerich und Leinkraut.
  mark:
    en: Fiery orange with separate black spots, not a grid
    fr: Orange feu à taches noires séparées, sans quadrillage
    es: Naranja fuego con manchas negras sueltas, sin rejilla
    de: Feuerorange mit einzelnen schwarzen Flecken statt Gitter
  look: fiery orange butterfly with separate black spots and two orange bands on a cream underside
  forms:
    male: fiery red-orange butterfly with scattered black spots and black edges
    female: black-spotted butterfly with dusky grey-olive forewings and dull orange hindwings
    underside: cream butterfly with two orange bands and rows of black spots on closed wings

Melitaea parthenoides:
  name:
    fr: Mélitée de la Lancéole
  regions: [europe]
  look: small orange butterfly with a thin black grid and slanting central forewing mark

Melitaea phoebe:
  name:
    fr: Mélitée des centaurées
    es: Doncella mayor
  colours: [orange, black, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Its wings are a patchwork of yellow, orange and black. Look on warm, flowery slopes where knapweed grows, for that plant feeds both butterfly and caterpillar. The young caterpillars live together under a silk web.
    fr: Ses ailes sont un patchwork de jaune, d'orange et de noir. Cherche-la sur les pentes chaudes où pousse la centaurée, qui nourrit le papillon comme la chenille. Les jeunes chenilles vivent ensemble sous une toile de soie.
    es: Sus alas son un mosaico de amarillo, naranja y negro. Búscala en laderas cálidas con centáureas, que alimentan tanto a la mariposa como a la oruga. Las orugas jóvenes viven juntas bajo una tela de seda.
    de: Seine Flügel sind ein Flickenteppich aus Gelb, Orange und Schwarz. Such ihn an warmen Hängen mit Flockenblumen, denn sie ernähren Falter und Raupe. Die jungen Raupen leben gemeinsam unter einem Seidengespinst.
  mark:
    en: One extra-big arrowhead along the front wing's edge
    fr: Un chevron plus grand que les autres au bord de l'aile avant
    es: Una flecha mayor que las demás al borde del ala delantera
    de: Ein besonders großer Pfeilfleck am Rand des Vorderflügels
  look: chequered butterfly in several shades of orange and yellow, with one enlarged forewing marginal crescent
  forms:
    upperside: butterfly chequered in orange, yellow and black bands on open wings
    underside: cream butterfly with fine black lines and a row of round orange spots

Melitaea trivia:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small orange black-spotted butterfly with triangular marginal marks and orange-banded cream underside

Memphis:
  habitats: [tropical-forests]

Memphis forreri:
  regions: [central-america]

Mestra amymone:
  size: [35, 46]
  colours: [white, grey, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: This pale butterfly drifts so gently that it seems to be carried by the breeze. Yet it sometimes strays hundreds of kilometres north from Mexico and Texas. Its caterpillars eat noseburn, a little plant that stings like a nettle.
    fr: Ce papillon pâle flotte si doucement qu'il semble porté par la brise. Il s'égare pourtant parfois à des centaines de kilomètres au nord du Mexique et du Texas. Ses chenilles mangent une petite plante qui pique comme l'ortie.
    es: Esta pálida mariposa flota con tal suavidad que parece llevada por la brisa. Aun así, a veces se aleja cientos de kilómetros al norte de México y Texas. Sus orugas comen una plantita que pica como la ortiga.
    de: Dieser blasse Falter schwebt so sacht, als trüge ihn nur der Wind. Trotzdem gerät er manchmal von Mexiko und Texas Hunderte Kilometer nach Norden. Seine Raupen fressen ein Pflänzchen, das wie eine Nessel brennt.
  mark:
    en: Whitish-grey wings with an orange back border
    fr: Ailes gris blanchâtre à bordure arrière orange
    es: Alas gris blanquecino con borde trasero naranja
    de: Weißgraue Flügel mit orangem Hinterrand
  look: delicate whitish-grey butterfly with an orange hindwing border and pale orange underside
  forms:
    upperside: delicate whitish butterfly with grey wing edges and an orange hindwing border
    underside: small pale orange butterfly with bands of white spots on closed wings

Metamorpha:
  habitats: [tropical-forests]

Metamorpha elissa:
  regions: [central-america, south-america]

Methona:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [72, 100]
  colours: [yellow, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Methona confusa:
  regions: [central-america, south-america]
  look: large long-winged translucent amber butterfly with black bars, borders and yellow antenna tips

Methona themisto:
  regions: [south-america]
  rarity: 2
  look: long-winged translucent yellowish butterfly with thick black veins, bars and borders

Microtia elva:
  name:
    en: Elf
    es: Mariposa duende
  colours: [black, orange]
  regions: [western-north-america, central-america]
  habitats: [scrub, tropical-forests]
  danger: harmless
  behaviour:
    en: This little black elf wears broad orange bars on its narrow wings. It flutters low along paths in the dry forests of Mexico and Central America, mostly in the rainy season.
    fr: Ce petit lutin noir porte de larges barres orange sur ses ailes étroites. Il volette bas dans les forêts sèches du Mexique et d'Amérique centrale, surtout à la saison des pluies.
    es: Este duendecillo negro lleva anchas barras naranjas en sus alas estrechas. Vuela bajo por las selvas secas de México y Centroamérica, sobre todo en época de lluvias.
    de: Dieser kleine schwarze Kobold trägt breite orange Balken auf schmalen Flügeln. Er flattert vor allem zur Regenzeit niedrig durch die Trockenwälder Mexikos und Mittelamerikas.
  mark:
    en: Rounded black wings crossed by broad yellow-orange bars
    fr: Ailes noires arrondies à larges barres jaune orangé
    es: Alas negras redondeadas con anchas barras anaranjadas
    de: Runde schwarze Flügel mit breiten gelborangen Balken
  look: tiny black butterfly with rounded wings crossed by broad yellow-orange bars

Mimathyma:
  habitats: [tropical-forests]

Mimathyma ambica:
  regions: [southern-asia]
  look: blue-flashed black butterfly with a white band and silvery underside striped orange-brown

Minois dryas:
  name:
    fr: Dryade
  colours: [brown, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: Two eyespots with sky-blue centres look out from each dark forewing. It flaps slowly over tall grass in late summer, on damp meadows as well as dry slopes.
    fr: Deux ocelles au cœur bleu ciel te regardent sur chaque aile avant sombre. En fin d'été, il vole lentement sur les hautes herbes des prés humides comme des coteaux secs.
    es: Dos ocelos de centro celeste miran desde cada oscura ala delantera. A finales de verano aletea despacio sobre la hierba alta, en prados húmedos y laderas secas.
    de: Zwei Augenflecken mit himmelblauem Kern blicken von jedem dunklen Vorderflügel. Im Spätsommer flattert er langsam über hohes Gras, auf Feuchtwiesen wie an trockenen Hängen.
  mark:
    en: Two blue-centred eyespots on each dark front wing
    fr: Deux yeux à cœur bleu sur l'aile avant sombre
    es: Dos ojos de centro azul en cada ala delantera oscura
    de: Zwei blau gekernte Augen auf jedem dunklen Vorderflügel
  look: large dark brown butterfly with two blue-centred eyespots on each forewing

Moduza procris:
  colours: [red, brown, white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Red-brown with a row of big white spots, it glides fast through forest clearings. Its young caterpillar builds a barrier of its own droppings to keep ants away.
    fr: Brun-rouge avec un rang de grosses taches blanches, il plane vite dans les clairières. Sa jeune chenille bâtit une barrière de crottes pour écarter les fourmis.
    es: Rojiza con una fila de grandes manchas blancas, planea veloz por los claros. Su oruga joven levanta una barrera con sus excrementos para alejar a las hormigas.
    de: Rotbraun mit einer Reihe großer weißer Flecken gleitet er schnell über Lichtungen. Seine junge Raupe baut aus ihrem Kot eine Sperre gegen Ameisen.
  mark:
    en: Reddish brown with a band of big white spots
    fr: Brun-roux à bande de grosses taches blanches
    es: Pardo rojiza con banda de grandes manchas blancas
    de: Rotbraun mit einer Binde großer weißer Flecken
  look: reddish-brown butterfly with a band of large white spots and black marginal marks

Morpho:
  phrase:
    en: a morpho butterfly
    fr: un morpho
    es: una mariposa morfo
    de: ein Morphofalter
  size: [75, 160]
  colours: []
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's hairs may irritate the skin. Look without touching, and wash your hands if you did touch it.
    fr: Le papillon est inoffensif, mais les poils de la chenille peuvent irriter la peau. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La mariposa es inofensiva, pero los pelos de la oruga pueden irritar la piel. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Der Falter ist harmlos, aber die Haare der Raupe können die Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless
  larvaLook: red-brown caterpillar with bright yellow-green patches and tufts of fine hair

Morpho achilles:
  name:
    en: Achilles Morpho
  regions: [south-america]
  look: large black butterfly with a shining blue band and ringed eyespots beneath

Morpho epistrophus:
  name:
    es: Bandera argentina
  regions: [south-america]
  look: large pearly bluish-white butterfly with small dark marks and a row of eyespots

Morpho helenor:
  name:
    fr: Morpho bleu
    es: Morfo azul
    de: Blauer Morphofalter
  colours: [blue, black, brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: 'Each wingbeat sends a flash of blue down the rainforest path. The colour is not paint: tiny ridges on the scales bounce blue light back to you. It lands on rotting fruit to drink, and shuts its wings to show only brown.'
    fr: 'Chaque battement d''ailes lance un éclair bleu dans la forêt tropicale. Ce n''est pas un pigment : de minuscules stries sur les écailles te renvoient la lumière bleue. Il se pose sur les fruits pourris pour boire et ne montre alors que du brun.'
    es: 'Cada aleteo lanza un destello azul por el sendero de la selva. El color no es pintura: unas estrías diminutas de las escamas te devuelven la luz azul. Se posa a beber en fruta podrida y, al cerrar las alas, solo muestra marrón.'
    de: 'Jeder Flügelschlag schickt einen blauen Blitz durch den Regenwald. Das ist kein Farbstoff: Winzige Rillen auf den Schuppen werfen blaues Licht zurück. Er landet zum Trinken auf faulem Obst und zeigt zugeklappt nur Braun.'
  mark:
    en: Shining blue with black borders; brown with eyespots underneath
    fr: Bleu brillant bordé de noir ; dessous brun avec des yeux
    es: Azul brillante con borde negro; parda con ojos por debajo
    de: Glänzend blau mit schwarzem Rand, unten braun mit Augen
  look: huge shining blue butterfly with black borders and a brown underside with ringed eyespots

Morpho menelaus:
  name:
    en: Menelaus Blue Morpho
  regions: [central-america, south-america]
  look: large brilliant metallic blue butterfly with a brown underside bearing small eyespots

Morpho polyphemus:
  regions: [central-america]
  look: very large pearly white butterfly with a row of small hindwing eyespots

Mycalesis:
  size: [35, 55]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]

Mycalesis anaxias:
  name:
    en: White-bar Bushbrown
  regions: [southern-asia]
  look: dark brown butterfly with a white bar near the forewing tip and small eyespots

Mycalesis francisca:
  regions: [northern-asia, southern-asia]
  look: dark brown butterfly with a lilac underside line and unequal ringed eyespots

Mycalesis gotama:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: pale tan butterfly with a cream underside band and large ringed eyespots

Mycalesis janardana:
  regions: [southern-asia]

Mycalesis junonia:
  regions: [southern-asia]

Mycalesis mineus:
  size: [40, 50]
  colours: [brown, white]
  regions: [southern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: In Asia's rainy months it wears a row of bold eyespots, and in the dry months only dots. It hops through shady grass and seldom rises above your knees.
    fr: Pendant la mousson, il porte un rang de gros ocelles, et en saison sèche de simples points. Il sautille dans l'herbe ombragée d'Asie, rarement plus haut que tes genoux.
    es: En los meses de lluvia de Asia luce una fila de grandes ocelos, y en los secos, solo puntitos. Brinca por la hierba sombreada y rara vez sube más que tus rodillas.
    de: In Asiens Regenzeit trägt er eine Reihe kräftiger Augenflecken, in der Trockenzeit nur Punkte. Er hüpft durch schattiges Gras, selten höher als deine Knie.
  mark:
    en: 'Underside: a straight white line beside yellow-ringed eyespots'
    fr: 'Dessous : ligne blanche droite le long d''yeux cerclés de jaune'
    es: 'Por debajo: línea blanca recta junto a ojos de aro amarillo'
    de: 'Unterseite: gerade weiße Linie neben gelb umringten Augen'
  look: brown butterfly with a straight white line and a row of ringed eyespots underneath

Mycalesis mucianus:
  size: [38, 48]
  colours: [brown]
  regions: [southern-asia]
  habitats: [woods]
  danger: harmless
  mark:
    en: Squared-off wingtips, with a pale line and eyespots underneath
    fr: Bout des ailes tronqué, ligne pâle et yeux dessous
    es: Puntas recortadas, con línea clara y ojos por debajo
    de: Gestutzte Flügelspitzen, unten helle Linie und Augenflecken
  look: brown butterfly with slightly squared forewing tips, a pale line and eyespots underneath

Mycalesis perseoides:
  regions: [southern-asia]
  look: dull brown butterfly with a thin pale underside line and row of eyespots

Mycalesis perseus:
  name:
    en: Dingy Bushbrown
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: small grey-brown butterfly with a thin white line and curved row of small eyespots

Mycalesis terminus:
  name:
    en: Orange Bushbrown
  regions: [southern-asia, australia]

Mycalesis visala:
  name:
    en: Long-brand Bushbrown
  regions: [southern-asia]
  look: brown butterfly with pointed forewings, a large forewing eyespot and pale underside line

Mynes:
  habitats: [tropical-forests]

Mynes geoffroyi:
  name:
    en: Jezebel Nymph
  regions: [australia]
  look: creamy-white black-edged butterfly with short tails and dark undersides marked red and yellow

Myscelia:
  size: [50, 76]
  colours: [blue, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests]

Myscelia cyananthe:
  regions: [central-america]
  look: black butterfly with iridescent blue stripes and squared wingtips

Myscelia cyaniris:
  regions: [central-america, south-america]
  look: dark butterfly with electric blue and whitish stripes and white forewing spots

Myscelia ethusa:
  colours: [blue, black, white]
  regions: [eastern-north-america, central-america]
  habitats: [tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: Electric blue stripes light up its open wings. When it closes them on a tree trunk, it turns into a piece of bark.
    fr: Des rayures bleu électrique illuminent ses ailes ouvertes. Quand il les ferme sur un tronc, il se change en morceau d'écorce.
    es: Unas rayas azul eléctrico iluminan sus alas abiertas. Cuando las cierra sobre un tronco, se convierte en un trozo de corteza.
    de: Leuchtend blaue Streifen erhellen seine offenen Flügel. Schließt er sie an einem Stamm, wird er zu einem Stück Rinde.
  mark:
    en: Shining blue stripes across black wings
    fr: Rayures bleu brillant sur ailes noires
    es: Franjas azules brillantes sobre alas negras
    de: Glänzend blaue Streifen auf schwarzen Flügeln
  look: black butterfly with shining blue stripes and white spots near the squared wing tips

Myscelia orsis:
  regions: [south-america]
  look: intense violet-blue butterfly with hooked wingtips, females dark with white spots

Neominois:
  habitats: [dry-grassland]

Neominois ridingsii:
  regions: [western-north-america]
  look: grey-brown butterfly with a band of elongated cream patches and black forewing eyespots

Neonympha areolatus:
  regions: [eastern-north-america]
  look: brown butterfly with elongated eyespots enclosed by an orange oval beneath

Neope:
  size: [55, 75]
  colours: [brown]
  regions: [northern-asia, southern-asia]
  habitats: [woods]

Neope goschkevitschii:
  regions: [northern-asia]
  look: brown butterfly with yellow-ochre spots and intricately marbled undersides with eyespots

Neope muirheadii:
  regions: [northern-asia, southern-asia]
  look: grey-brown butterfly with squiggly underside marks, a thin pale band and small eyespots

Neorina:
  habitats: [tropical-forests]

Neorina lowii:
  regions: [southern-asia]

Neptis:
  size: [40, 70]
  regions: [europe, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, tropical-forests]

Neptis clinia:
  regions: [southern-asia]
  look: black butterfly with creamy-white stripes and a long pointed spot beyond its forewing streak

Neptis hylas:
  name:
    en: Common Sailer
  colours: [black, white, brown]
  regions: [northern-asia, southern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: 'One flick of the wings, then a long, flat glide: this butterfly really does seem to sail. Look for its black and white stripes along sunny paths and forest edges. Its caterpillar hides among scraps of withered leaf that it has cut itself.'
    fr: 'Un coup d''ailes, puis une longue glissade à plat : ce papillon semble naviguer. Cherche ses rayures noires et blanches le long des sentiers et des lisières. Sa chenille se cache parmi des bouts de feuille fanée qu''elle a découpés elle-même.'
    es: 'Un golpe de alas y un largo planeo: esta mariposa parece navegar. Busca sus rayas blancas y negras por senderos soleados y bordes de bosque. Su oruga se esconde entre trocitos de hoja marchita que ella misma recorta.'
    de: 'Ein Flügelschlag, dann ein langes, flaches Gleiten: Dieser Falter scheint zu segeln. Such seine schwarz-weißen Streifen an sonnigen Wegen und Waldrändern. Seine Raupe versteckt sich zwischen welken Blattstückchen, die sie selbst zuschneidet.'
  mark:
    en: Three rows of white marks across black wings
    fr: Trois rangs de marques blanches sur ailes noires
    es: Tres filas de marcas blancas sobre alas negras
    de: Drei Reihen weißer Flecken auf schwarzen Flügeln
  look: black butterfly with three rows of white bars and a golden-brown underside
  forms:
    upperside: black butterfly with three rows of white bars across its flat open wings
    underside: golden-brown butterfly with black-edged white bands on its closed wings

Neptis jumbah:
  regions: [southern-asia]
  look: black butterfly with white stripes and chestnut streaks on its underside

Neptis leucoporos:
  regions: [southern-asia]

Neptis miah:
  name:
    en: Small Yellow Sailer
  regions: [southern-asia]
  look: dark brown butterfly with narrow horizontal orange stripes

Neptis nata:
  regions: [southern-asia]
  look: blackish butterfly with narrow clear white stripes and a reddish-brown underside

Neptis pryeri:
  name:
    en: Pryer's Sailer
  regions: [northern-asia, southern-asia]
  look: black butterfly with broken white bands and black dots at the hindwing base beneath

Neptis rivularis:
  regions: [europe, northern-asia]
  look: blackish butterfly with a single broad white hindwing band and chestnut underside

Neptis sappho:
  name:
    fr: Sylvain de la gesse
  colours: [black, white, brown]
  regions: [europe, northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It gives a flick of its striped wings and then glides with them held flat. In Europe its caterpillars eat spring pea, and have also taken to false acacia trees.
    fr: Il donne un coup de ses ailes rayées, puis plane en les tenant à plat. En Europe, ses chenilles mangent la gesse printanière et ont aussi adopté le robinier.
    es: Da un golpe con sus alas rayadas y luego planea con ellas planas. En Europa sus orugas comen almortas de bosque y también se han aficionado a la falsa acacia.
    de: Er schlägt kurz mit den gestreiften Flügeln und gleitet dann flach dahin. In Europa fressen seine Raupen Frühlings-Platterbse und inzwischen auch Robinie.
  mark:
    en: Two white back-wing bands, and rusty red-brown underneath
    fr: Deux bandes blanches à l'arrière, dessous brun-roux
    es: Dos bandas blancas detrás, pardo rojiza por debajo
    de: Hinten zwei weiße Binden, unten rostbraun
  look: black butterfly with two white hindwing bands, a white forewing streak and a rusty underside

Neptis soma:
  regions: [southern-asia]
  look: black butterfly with dingy cream stripes and a red-brown underside

Neptis taiwana:
  regions: [southern-asia]

Nessaea:
  habitats: [tropical-forests]

Nessaea obrinus:
  regions: [south-america]
  look: black butterfly with sky-blue bands, orange hindwing patches and a leaf-green underside

Nica:
  habitats: [tropical-forests]

Nica flavilla:
  regions: [central-america, south-america]

Nymphalis:
  phrase:
    en: a tortoiseshell butterfly
    fr: une vanesse
    es: una mariposa ninfálida de orugas espinosas
    de: ein Fuchsfalter
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's spines can prick and irritate the skin. Look without touching, and wash the skin if you did touch it.
    fr: Le papillon est inoffensif, mais les épines de la chenille peuvent piquer et irriter la peau. Regarde sans toucher, et lave la peau si tu l'as touchée.
    es: La mariposa es inofensiva, pero las espinas de la oruga pueden pinchar e irritar la piel. Mírala sin tocarla, y lava la piel si la tocaste.
    de: Der Falter ist harmlos, aber die Dornen der Raupe können piksen und die Haut reizen. Schau nur hin, und wasch die Haut, falls du sie berührt hast.
  adultDanger: harmless
  larvaLook: dark caterpillar with branched black or yellow spines, in groups on trees and shrubs

Nymphalis antiopa:
  name:
    es: Antíope
  colours: [brown, yellow, blue]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, streams, gardens]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: This butterfly can live for nearly a year, sleeping through the frost behind loose bark. It may fly on the first mild day, while snow still lies in the woods. It prefers tree sap to flowers, and its caterpillars eat willow, birch and elm.
    fr: Ce papillon peut vivre près d'un an et dort pendant le gel derrière une écorce. Il vole parfois dès le premier redoux, quand la neige couvre encore les bois. Il préfère la sève aux fleurs, et ses chenilles mangent du saule, du bouleau et de l'orme.
    es: Esta mariposa puede vivir casi un año y duerme durante las heladas tras una corteza suelta. A veces vuela el primer día templado, con nieve aún en el bosque. Prefiere la savia a las flores, y sus orugas comen sauce, abedul y olmo.
    de: Dieser Falter kann fast ein Jahr alt werden und verschläft den Frost hinter loser Rinde. Oft fliegt er am ersten milden Tag, wenn im Wald noch Schnee liegt. Er mag Baumsaft lieber als Blüten, und seine Raupen fressen Weide, Birke und Ulme.
  mark:
    en: Dark maroon wings with cream borders
    fr: Ailes bordeaux foncé à bordure crème
    es: Alas granate oscuro con borde crema
    de: Dunkel weinrote Flügel mit cremefarbenem Rand
  look: large dark maroon butterfly with cream-yellow borders and a row of blue spots
  forms:
    upperside: large dark maroon butterfly with cream-yellow borders and a row of blue spots
    underside: charcoal butterfly with bark-like closed wings and a ragged whitish border
  larvaLook: black spiny caterpillar with white speckles and a row of red spots along the back

Nymphalis californica:
  colours: [orange, black, brown]
  regions: [western-north-america]
  habitats: [scrub, mountains]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Some years you can hardly find one, and in others millions pour over the mountain passes. The caterpillars feed in crowds on wild lilac bushes. With its wings closed, the butterfly looks like a flake of bark.
    fr: Certaines années on n'en voit presque pas, d'autres fois des millions déferlent sur les cols. Les chenilles mangent en foule sur les buissons de céanothe. Ailes fermées, le papillon ressemble à un éclat d'écorce.
    es: Algunos años apenas se ve una, y otros, millones cruzan los pasos de montaña. Las orugas comen en multitud sobre arbustos de ceanoto. Con las alas cerradas, la mariposa parece un trozo de corteza.
    de: In manchen Jahren findet man kaum einen, in anderen strömen Millionen über die Bergpässe. Die Raupen fressen in Scharen an Säckelblumen. Mit geschlossenen Flügeln sieht der Falter aus wie ein Stück Rinde.
  mark:
    en: Jagged orange wings with dark borders and few black spots
    fr: Ailes orange découpées, bords sombres, peu de taches noires
    es: Alas naranjas recortadas, borde oscuro y pocas manchas negras
    de: Gezackte orange Flügel, dunkler Rand, wenige schwarze Flecken
  look: jagged-winged orange butterfly with black spots and borders and a dark bark-like underside
  forms:
    upperside: jagged orange butterfly with black forewing spots and dark borders
    underside: ragged grey-brown butterfly like bark, with a darker inner half to closed wings

Nymphalis l-album:
  name:
    en: Compton Tortoiseshell
    fr: Grande vanesse
    de: Weißes L
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: In northern forests this big butterfly lives for about ten months, much of it asleep in a hollow tree or cabin. It wakes to drink sap while the trees are still bare. Its caterpillars feed in groups on birch, willow and aspen.
    fr: Dans les forêts du Nord, ce grand papillon vit environ dix mois, dont beaucoup à dormir dans un arbre creux ou une cabane. Il se réveille pour boire la sève quand les arbres sont encore nus. Ses chenilles mangent en groupe sur le bouleau, le saule et le tremble.
    es: En los bosques del norte, esta gran mariposa vive unos diez meses, muchos de ellos dormida en un árbol hueco o una cabaña. Despierta para beber savia con los árboles aún desnudos. Sus orugas comen en grupo en abedules, sauces y álamos.
    de: In nördlichen Wäldern lebt dieser große Falter etwa zehn Monate und verschläft viele davon in hohlen Bäumen oder Hütten. Er erwacht und trinkt Baumsaft, wenn die Bäume noch kahl sind. Seine Raupen fressen in Gruppen an Birken, Weiden und Espen.
  mark:
    en: One white spot on the front edge of every wing
    fr: Une tache blanche au bord avant de chaque aile
    es: Una mancha blanca en el borde delantero de cada ala
    de: Ein weißer Fleck am Vorderrand jedes Flügels
  look: large ragged rusty butterfly with black blotches and one white spot on each wing's front edge
  forms:
    upperside: ragged rusty and gold butterfly with black blotches and a white spot on each wing
    underside: ragged grey-brown butterfly with bark-like closed wings and a tiny white mark

Nymphalis polychloros:
  name:
    es: Olmera
  colours: [orange, black, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, orchards]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: It sleeps through the winter in hollow trees and woodpiles, then drinks from willow catkins in early spring. Its spiny caterpillars live together on elm, willow and cherry trees.
    fr: Il dort tout l'hiver dans un arbre creux ou un tas de bois, puis butine les chatons de saule. Ses chenilles épineuses vivent en groupe sur les ormes, les saules et les cerisiers.
    es: Duerme todo el invierno en troncos huecos y leñeras, y luego liba en los sauces en flor. Sus orugas espinosas viven en grupo en olmos, sauces y cerezos.
    de: Er verschläft den Winter in hohlen Bäumen und Holzstapeln und saugt dann an Weidenkätzchen. Seine dornigen Raupen leben gesellig auf Ulmen, Weiden und Kirschbäumen.
  mark:
    en: Dark legs, and dull orange wings without white tip spots
    fr: Pattes sombres, ailes orange terne sans tache blanche au bout
    es: Patas oscuras, alas naranja apagado sin blanco en la punta
    de: Dunkle Beine, mattorange Flügel ohne weißen Spitzenfleck
  look: large dull orange jagged butterfly with black blotches, dark legs and a bark-like underside
  forms:
    upperside: dull orange jagged butterfly with black blotches and dark borders with blue crescents
    underside: jagged brown butterfly with bark-like closed wings, a slate-blue edge and dark legs

Nymphalis xanthomelas:
  colours: [orange, black, brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods, streams]
  danger: mild
  adultDanger: harmless
  behaviour:
    en: Pale legs tell it from the dark-legged Large Tortoiseshell. In some years it pours west across Europe, and in 2014 it even reached England.
    fr: Ses pattes claires le distinguent de la Grande Tortue, aux pattes sombres. Certaines années, il déferle vers l'ouest de l'Europe, et en 2014 il a même atteint l'Angleterre.
    es: Sus patas claras la distinguen de la olmera, que las tiene oscuras. Algunos años avanza en masa hacia el oeste de Europa, y en 2014 llegó hasta Inglaterra.
    de: Helle Beine unterscheiden ihn vom dunkelbeinigen Großen Fuchs. In manchen Jahren strömt er westwärts durch Europa, 2014 sogar bis nach England.
  mark:
    en: Yellowish legs, and a whitish mark near each wingtip
    fr: Pattes jaunâtres, marque blanchâtre près du bout de l'aile
    es: Patas amarillentas y marca blanquecina cerca de la punta
    de: Gelbliche Beine, weißlicher Fleck nahe der Flügelspitze
  look: large jagged bright orange butterfly with black blotches, a white tip mark and pale legs
  forms:
    upperside: bright orange jagged butterfly with black blotches, broad dark borders and white tip marks
    underside: jagged bark-brown butterfly with a paler outer band and light brown legs

Oeneis:
  size: [38, 64]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [mountains]

Oeneis bore:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: translucent grey-brown butterfly without eyespots, with a white-edged dark underside band

Oeneis chryxus:
  regions: [western-north-america, eastern-north-america]
  look: orange-brown butterfly with small eyespots and a bark-like striated underside

Oeneis glacialis:
  name:
    fr: Chamoisé des glaciers
  regions: [europe]
  look: pale tawny butterfly with small eyespots and a dark mottled white-veined underside

Oeneis jutta:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: grey-brown butterfly with yellow-ringed eyespots and a mottled bark-like underside

Oeneis macounii:
  regions: [western-north-america, eastern-north-america]
  look: orange-brown dark-bordered butterfly with two forewing eyespots and a grey bark-like underside

Oeneis melissa:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: translucent smoky butterfly with finely mottled black and grey undersides and no eyespots

Oeneis nevadensis:
  regions: [western-north-america]
  look: large tawny butterfly with scalloped dark borders, small eyespots and bark-like underside

Oeneis uhleri:
  regions: [western-north-america, eastern-north-america]
  look: dull orange butterfly with many small eyespots and a dark-striated whitish underside

Oleria:
  phrase:
    en: a glasswing butterfly
    fr: un papillon aux ailes de verre
    es: una mariposa de cristal
    de: ein Glasflügelfalter
  size: [42, 52]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Oleria paula:
  regions: [central-america]

Opsiphanes:
  size: [65, 95]
  colours: [brown, orange]
  regions: [central-america, south-america]
  habitats: [tropical-forests, gardens]

Opsiphanes boisduvallii:
  regions: [central-america]

Opsiphanes cassina:
  regions: [central-america, south-america]
  rarity: 2
  look: stout brown butterfly with a forked orange forewing band and large underside eyespots

Opsiphanes invirae:
  regions: [central-america, south-america]
  rarity: 2

Oressinoma:
  habitats: [tropical-forests]

Oressinoma typhla:
  regions: [central-america, south-america]

Orsotriaena medus:
  colours: [brown, white]
  regions: [southern-asia, australia]
  habitats: [meadows, tropical-forests]
  danger: harmless
  behaviour:
    en: One straight white line crosses its dark underside, as if drawn with a ruler. It flies weakly in damp grass, and its caterpillars sometimes eat rice.
    fr: Une ligne blanche bien droite traverse son dessous sombre, comme tracée à la règle. Il vole mollement dans l'herbe humide, et ses chenilles mangent parfois du riz.
    es: Una línea blanca y recta cruza su envés oscuro, como trazada con regla. Vuela débilmente entre la hierba húmeda, y sus orugas a veces comen arroz.
    de: Eine gerade weiße Linie quert seine dunkle Unterseite wie mit dem Lineal gezogen. Er fliegt matt durch feuchtes Gras, und seine Raupen fressen manchmal Reis.
  mark:
    en: 'Underside: one bold white stripe and five eyespots on dark'
    fr: 'Dessous : une nette rayure blanche et cinq yeux sur fond sombre'
    es: 'Por debajo: una franja blanca marcada y cinco ojos sobre oscuro'
    de: 'Unterseite: ein weißer Streifen und fünf Augen auf dunklem Grund'
  look: dark brown butterfly with one straight white stripe and five eyespots underneath

Ortilia:
  size: [28, 40]
  regions: [central-america, south-america]

Ortilia ithra:
  name:
    es: Bataraza
  regions: [south-america]
  rarity: 2
  look: small blackish-brown butterfly with white forewing spots and a white hindwing band

Ortilia velica:
  regions: [south-america]

Oxeoschistus:
  habitats: [tropical-forests]

Oxeoschistus tauropolis:
  regions: [central-america]

Panacea:
  habitats: [tropical-forests]

Panacea prola:
  regions: [central-america, south-america]
  look: black butterfly with shimmering blue-green bands and bright red hindwing undersides

Pandita:
  habitats: [tropical-forests]

Pandita sinope:
  regions: [southern-asia]

Pantoporia:
  size: [35, 50]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]

Pantoporia consimilis:
  regions: [australia]

Pantoporia hordonia:
  name:
    en: Common Lascar
  regions: [southern-asia]
  rarity: 2
  look: small butterfly with broad orange and black stripes and a marbled underside

Pantoporia paraka:
  name:
    en: Perak Lascar
  regions: [southern-asia]

Panyapedaliodes:
  habitats: [mountains]

Panyapedaliodes drymaea:
  regions: [south-america]

Parantica:
  phrase:
    en: a glassy tiger butterfly
    fr: un cousin asiatique du monarque
    es: una pariente asiática de la monarca
    de: ein asiatischer Verwandter des Monarchfalters
  size: [60, 105]
  colours: [black, blue, white]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Parantica aglea:
  colours: [black, white, blue]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: mild
  behaviour:
    en: Light shines through the glassy streaks on its wings as it floats along. Its chrysalis is green, with shining spots like drops of metal.
    fr: La lumière traverse les stries vitreuses de ses ailes quand il flotte dans l'air. Sa chrysalide est verte, avec des taches brillantes comme des gouttes de métal.
    es: La luz atraviesa las rayas vidriosas de sus alas mientras flota en el aire. Su crisálida es verde, con manchas brillantes como gotas de metal.
    de: Licht scheint durch die glasigen Streifen seiner Flügel, wenn er dahinschwebt. Seine Puppe ist grün, mit glänzenden Flecken wie Metalltropfen.
  mark:
    en: Glassy whitish streaks, split by fine dark lines
    fr: Stries vitreuses blanchâtres, fendues de fines lignes sombres
    es: Rayas blanquecinas vidriosas, partidas por líneas oscuras
    de: Glasig weißliche Streifen, von feinen dunklen Linien geteilt
  look: dark butterfly with translucent bluish-white streaks and rows of spots

Parantica agleoides:
  regions: [southern-asia]
  rarity: 2
  look: dark brown butterfly with narrow translucent grey-white streaks and dots

Parantica aspasia:
  name:
    en: Yellow Glassy Tiger
  regions: [southern-asia]
  look: black-veined bluish-grey butterfly with a bright yellow wash at the hindwing base

Parantica melaneus:
  name:
    en: Chocolate Tiger
  regions: [southern-asia]
  look: butterfly with translucent pale blue streaks and chocolate-brown borders

Parantica sita:
  name:
    en: Chestnut Tiger
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: butterfly with translucent pale blue panels, black forewings and chestnut hindwings

Parantica swinhoei:
  regions: [southern-asia]

Pararge:
  size: [38, 50]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Pararge aegeria:
  name:
    en: Speckled Wood
    es: Mariposa de los muros
  colours: [brown, yellow, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: Each male claims a patch of sunlight on the woodland floor. If another arrives, the two spiral upwards until one gives in, and the owner usually wins. They sip sweet honeydew from leaves, and the caterpillars eat grass.
    fr: Chaque mâle s'approprie une tache de soleil dans le sous-bois. Si un autre arrive, tous deux montent en spirale jusqu'à ce que l'un cède, et le propriétaire gagne presque toujours. Ils lèchent le miellat des feuilles, et les chenilles mangent de l'herbe.
    es: Cada macho se adueña de una mancha de sol en el bosque. Si llega otro, suben los dos en espiral hasta que uno se rinde, y suele ganar el dueño. Beben el líquido dulce que los pulgones dejan en las hojas, y las orugas comen hierba.
    de: Jedes Männchen besetzt einen Sonnenfleck am Waldboden. Kommt ein anderes, schrauben sich beide in die Höhe, bis eines aufgibt, und meist gewinnt der Besitzer. Sie saugen Honigtau von Blättern, und die Raupen fressen Gras.
  mark:
    en: Brown wings dappled with cream or orange spots
    fr: Ailes brunes parsemées de taches crème ou orange
    es: Alas pardas salpicadas de manchas crema o naranjas
    de: Braune Flügel mit cremegelben oder orangen Tupfen
  look: brown butterfly dappled with cream or orange spots and small black eyespots
  forms:
    northern form: dark brown butterfly dappled with cream spots and small black eyespots
    southern form: brown butterfly chequered with orange patches and small black eyespots
    underside: softly marbled brown butterfly with small pale hindwing dots and one forewing eyespot

Pararge xiphioides:
  regions: [europe]
  look: dark brown butterfly with orange spots and a white streak on its rusty underside

Pareuptychia:
  size: [32, 42]
  colours: [white, brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Pareuptychia metaleuca:
  regions: [central-america, south-america]
  look: small brown butterfly with a white underside band and a row of ringed eyespots

Pareuptychia ocirrhoe:
  regions: [central-america, south-america]
  look: small white butterfly with brown underside stripes and yellow-ringed eyespots

Pareuptychia summandosa:
  regions: [south-america]

Parthenos sylvia:
  name:
    de: Blauer Segler
  size: [90, 115]
  colours: [brown, blue, white]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It sails fast on stiff wings, with white patches like the sails of a clipper ship. Depending on where it lives, it is blue, green or bronze.
    fr: Il file sur ses ailes raides, aux taches blanches comme les voiles d'un navire. Selon la région, il est bleu, vert ou bronze.
    es: Navega veloz con las alas rígidas, con manchas blancas como las velas de un barco. Según dónde viva, es azul, verde o color bronce.
    de: Er segelt schnell auf steifen Flügeln, deren weiße Flecken Schiffssegeln gleichen. Je nach Heimat ist er blau, grün oder bronzefarben.
  mark:
    en: Big glassy white front-wing spots, and a striped body
    fr: Grandes taches blanches vitrées à l'avant, corps rayé
    es: Grandes manchas blancas vidriosas delante y cuerpo rayado
    de: Vorn große glasig weiße Flecken, gestreifter Körper
  look: large striped blue, green or bronze butterfly with big glassy white forewing spots

Paryphthimoides poltys:
  regions: [south-america]

Penthema:
  habitats: [woods]

Penthema formosanum:
  regions: [southern-asia]

Phaedyma:
  size: [55, 72]
  colours: [black, white]
  regions: [southern-asia, australia]

Phaedyma columella:
  colours: [black, white, brown]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: It glides on flat black and white wings at forest edges and in Asian parks. The white band on its hindwing stops short of the front edge.
    fr: Il plane sur ses ailes noir et blanc le long des lisières et dans les parcs d'Asie. La bande blanche de son aile arrière s'arrête avant le bord.
    es: Planea con sus alas blancas y negras por bordes de bosque y parques de Asia. La banda blanca de su ala trasera se corta antes de llegar al borde.
    de: Er gleitet auf flachen schwarz-weißen Flügeln an Waldrändern und durch Asiens Parks. Das weiße Band auf dem Hinterflügel endet vor dem Vorderrand.
  mark:
    en: Rounded white spots; back-wing band stops short of the edge
    fr: Taches blanches rondes ; la bande arrière n'atteint pas le bord
    es: Manchas blancas redondas; la banda trasera no llega al borde
    de: Runde weiße Flecken; hintere Binde endet vor dem Rand
  look: black butterfly with rounded white spots and a white hindwing band stopping short of the edge

Phaedyma shepherdi:
  regions: [australia]
  look: black butterfly with large white forewing spots and a broad white hindwing band

Phalanta:
  size: [38, 60]
  colours: [orange, black]
  regions: [sub-saharan-africa, southern-asia, australia]

Phalanta alcippe:
  name:
    en: Small Leopard
  regions: [southern-asia, australia]
  look: small bright orange butterfly with black spots, wavy borders and a faint violet sheen

Phalanta phalantha:
  colours: [orange, black]
  regions: [sub-saharan-africa, southern-asia, australia]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Spotted like a leopard, this butterfly loves the hottest sunshine and is rarely still. It dashes between garden flowers and drinks at damp patches. Its pale green chrysalis is studded with shining silver and red.
    fr: Tacheté comme un léopard, ce papillon aime le plein soleil et tient rarement en place. Il file entre les fleurs du jardin et boit sur le sol humide. Sa chrysalide vert pâle est cloutée d'argent et de rouge.
    es: Moteada como un leopardo, adora el sol más fuerte y rara vez se está quieta. Corre entre las flores del jardín y bebe en el suelo húmedo. Su crisálida verde claro lleva adornos plateados y rojos.
    de: Gefleckt wie ein Leopard, liebt dieser Falter die pralle Sonne und hält selten still. Er saust zwischen Gartenblumen umher und trinkt an feuchten Stellen. Seine hellgrüne Puppe ist silbern und rot besetzt.
  mark:
    en: Orange with black leopard spots and wavy edge lines
    fr: Orange à taches de léopard et lignes ondulées au bord
    es: Naranja con manchas de leopardo y ondas al borde
    de: Orange mit Leopardenflecken und welligen Randlinien
  look: tawny-orange butterfly with black leopard spots and wavy marginal lines
  forms:
    upperside: tawny orange butterfly with black leopard spots and wavy marginal lines
    underside: pale ochre butterfly with a lilac sheen, faint rusty lines and small dark dots

Philaethria:
  phrase:
    en: a green longwing butterfly
    fr: un papillon des passiflores
    es: una mariposa de alas largas
    de: ein Passionsblumenfalter
  size: [80, 100]
  colours: [green, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, and the caterpillar's spines may irritate sensitive skin. Look without touching, and wash your hands if you did touch one.
    fr: Le papillon et sa chenille sont toxiques si on les mange, et les épines de la chenille peuvent irriter les peaux sensibles. Regarde sans toucher, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, y las espinas de la oruga pueden irritar la piel sensible. Míralas sin tocarlas, y lávate las manos si las tocaste.
    de: Falter und Raupe sind giftig, wenn man sie isst, und die Dornen der Raupe können empfindliche Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.

Philaethria wernickei:
  regions: [south-america]

Phyciodes:
  size: [22, 42]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, fields]

Phyciodes batesii:
  regions: [western-north-america, eastern-north-america]
  look: small dark butterfly with orange bands and a nearly plain yellow hindwing underside

Phyciodes cocyta:
  name:
    fr: Croissant nordique
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: In northern summers this small orange butterfly is everywhere along tracks and in clearings. Males patrol low down and gather at puddles. The caterpillars eat asters, pause for the winter, and finish growing in spring.
    fr: Pendant l'été nordique, ce petit papillon orange est partout sur les chemins et dans les clairières. Les mâles patrouillent bas et se réunissent aux flaques. Les chenilles mangent des asters, font une pause en hiver et finissent de grandir au printemps.
    es: En los veranos del norte, esta mariposita naranja abunda en caminos y claros. Los machos patrullan bajo y se reúnen en los charcos. Las orugas comen ásteres, descansan en invierno y terminan de crecer en primavera.
    de: Im nordischen Sommer ist dieser kleine orange Falter überall auf Wegen und Lichtungen. Die Männchen fliegen niedrig Streife und sammeln sich an Pfützen. Die Raupen fressen Astern, machen Winterpause und wachsen im Frühling zu Ende.
  mark:
    en: 'Male: wide unlined orange patches and orange feeler tips'
    fr: 'Mâle : larges plages orange sans lignes, antennes à bout orange'
    es: 'Macho: amplias zonas naranjas sin líneas, antenas de punta naranja'
    de: 'Männchen: große orange Felder ohne Linien, orange Fühlerspitzen'
  look: small butterfly with wide open orange areas, black borders and orange antenna tips
  forms:
    upperside: small butterfly with wide clear orange areas, black borders and orange antenna tips
    underside: small yellow-orange butterfly with fine lines and a tan patch on the hindwing edge

Phyciodes graphica:
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: Fine black lines cover its orange wings like a pen drawing. It flies close to the ground in dry mesquite country and along roadsides, from Texas southwards.
    fr: De fines lignes noires couvrent ses ailes orange comme un dessin à la plume. Il vole au ras du sol dans les brousses sèches et au bord des routes, du Texas vers le sud.
    es: Finas líneas negras cubren sus alas naranjas como un dibujo a pluma. Vuela a ras de suelo en mezquitales secos y orillas de caminos, de Texas hacia el sur.
    de: Feine schwarze Linien bedecken seine orangen Flügel wie eine Federzeichnung. Er fliegt von Texas südwärts dicht am Boden durch trockenes Buschland und an Straßenrändern.
  mark:
    en: An even net of fine black lines on orange
    fr: Réseau régulier de fines lignes noires sur orange
    es: Red regular de finas líneas negras sobre naranja
    de: Gleichmäßiges Netz feiner schwarzer Linien auf Orange
  look: small orange butterfly with an even net of fine black lines and hindwing dots
  forms:
    upperside: small orange butterfly evenly netted with fine black lines and hindwing dots
    underside: small butterfly with a mottled cream and tan hindwing and black-marked orange forewing

Phyciodes mylitta:
  colours: [orange, black]
  regions: [western-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Prickly thistles are a nursery for this small orange butterfly, whose caterpillars eat their leaves. When weedy thistles arrived from Europe, it simply added them to the menu. Males glide up and down ditches and paths from early spring to autumn.
    fr: Les chardons piquants servent de crèche à ce petit papillon orange, dont les chenilles mangent leurs feuilles. Quand des chardons sont arrivés d'Europe, il les a ajoutés au menu. Les mâles longent fossés et chemins du début du printemps à l'automne.
    es: Los cardos son la guardería de esta mariposita naranja, cuyas orugas comen sus hojas. Cuando llegaron cardos de Europa, los añadió sin más al menú. Los machos recorren zanjas y senderos desde el inicio de la primavera hasta el otoño.
    de: Stachelige Disteln sind die Kinderstube dieses kleinen orangen Falters. Als neue Distelarten aus Europa kamen, setzten seine Raupen sie einfach mit auf den Speiseplan. Die Männchen gleiten vom Vorfrühling bis zum Herbst an Gräben und Wegen entlang.
  mark:
    en: Mostly bright orange, with fine lines and narrow dark borders
    fr: Surtout orange vif, lignes fines et bords sombres étroits
    es: Casi toda naranja, con líneas finas y borde oscuro estrecho
    de: Überwiegend orange, feine Linien, schmale dunkle Ränder
  look: small bright orange butterfly with fine black lines and narrow dark borders
  forms:
    upperside: small bright orange butterfly with fine black lines and narrow dark borders
    underside: small yellowish-brown butterfly with whitish bands and a pale crescent on closed wings

Phyciodes pallescens:
  regions: [central-america]

Phyciodes phaon:
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Wherever the creeping plant called frogfruit makes a mat, look for this tiny butterfly just above it. The adults sip from its flowers and the caterpillars eat its leaves. A cream stripe on the front wing tells it from its cousins.
    fr: Là où la verveine rampante forme un tapis, cherche ce tout petit papillon juste au-dessus. Les adultes butinent ses fleurs et les chenilles mangent ses feuilles. Une bande crème sur l'aile avant le distingue de ses cousins.
    es: Donde la verbena rastrera forma una alfombra, busca a esta mariposita justo encima. Los adultos beben de sus flores y las orugas comen sus hojas. Una franja crema en el ala delantera la distingue de sus primas.
    de: Wo die Teppichverbene den Boden bedeckt, fliegt dieser winzige Falter dicht darüber. Die Falter saugen an ihren Blüten, die Raupen fressen ihre Blätter. Ein cremefarbener Streifen auf dem Vorderflügel unterscheidet ihn von seinen Verwandten.
  mark:
    en: A cream band across each orange and black front wing
    fr: Bande crème sur l'aile avant orange et noire
    es: Banda crema en el ala delantera naranja y negra
    de: Cremeweiße Binde im orange-schwarzen Vorderflügel
  look: small orange and black butterfly with a cream band across the forewing
  forms:
    upperside: small orange and black butterfly with a cream band across each forewing
    underside: small butterfly with a brown-lined cream hindwing and an orange and black forewing

Phyciodes picta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small orange, cream and black butterfly with plain creamy hindwing undersides

Phyciodes pulchella:
  colours: [brown, orange, black]
  regions: [western-north-america]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: Darker than most of its cousins, this small butterfly lives in western meadows from the coast to high mountains. Males cruise just above the grass all day, looking for females. The caterpillars eat asters and start life in a group.
    fr: Plus sombre que ses cousins, ce petit papillon vit dans les prés de l'Ouest américain, de la côte aux montagnes. Les mâles rasent l'herbe toute la journée en quête de femelles. Les chenilles mangent des asters et commencent leur vie en groupe.
    es: Más oscura que sus primas, vive en los prados del oeste norteamericano, de la costa a la alta montaña. Los machos vuelan todo el día a ras de la hierba buscando hembras. Las orugas comen ásteres y empiezan su vida en grupo.
    de: Dunkler als seine Verwandten, lebt dieser kleine Falter auf Wiesen des amerikanischen Westens, von der Küste bis ins Gebirge. Die Männchen suchen den ganzen Tag dicht über dem Gras nach Weibchen. Die Raupen fressen Astern und leben anfangs in Gruppen.
  mark:
    en: Mostly dark, with bands of orange and pale yellow spots
    fr: Surtout sombre, à bandes de taches orange et jaune pâle
    es: Casi toda oscura, con bandas de manchas naranjas y amarillas
    de: Überwiegend dunkel mit orangen und hellgelben Fleckenbinden
  look: small mostly dark butterfly with orange and pale yellow spot bands and a yellowish underside
  forms:
    upperside: small blackish butterfly with bands of orange and pale yellow spots
    underside: small pale yellow-orange butterfly with faint rusty lines on its closed wings

Phyciodes tharos:
  name:
    fr: Croissant perlé
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Hidden under each hind wing is a small, pearly half-moon. This butterfly flaps and glides just above the grass in fields and on roadsides. Its caterpillars hatch in a crowd and feed together on asters.
    fr: Sous chaque aile arrière se cache une petite lune nacrée. Ce papillon bat des ailes puis plane, juste au-dessus de l'herbe des champs et des talus. Ses chenilles éclosent en groupe et mangent ensemble des asters.
    es: Bajo cada ala trasera se esconde una pequeña media luna de nácar. Esta mariposa aletea y planea a ras de la hierba en campos y caminos. Sus orugas nacen en grupo y comen juntas en los ásteres.
    de: Unter jedem Hinterflügel versteckt sich ein kleiner Halbmond wie aus Perlmutt. Der Falter flattert und gleitet knapp über Wiesen und Wegränder. Seine Raupen schlüpfen in Scharen und fressen gemeinsam an Astern.
  mark:
    en: Orange with lacy black lines and wide dark borders
    fr: Orange à dentelle noire et larges bords sombres
    es: Naranja con encaje negro y anchos bordes oscuros
    de: Orange mit feinem schwarzem Netz und breiten dunklen Rändern
  look: small orange butterfly with lacy black lines, dark borders and a row of hindwing dots
  forms:
    upperside: small orange butterfly with lacy black lines, dark borders and hindwing dots
    underside: small straw-yellow butterfly with fine brown lines and a pearly crescent in a dark patch

Pierella:
  size: [55, 80]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Pierella helvina:
  regions: [central-america, south-america]
  look: brown butterfly with thin crosslines and bright red hindwing patches

Pierella lamia:
  regions: [south-america]

Pierella lena:
  regions: [south-america]
  look: brown butterfly with broad dark hindwings spotted with blue and white

Pierella luna:
  regions: [central-america, south-america]
  look: brown butterfly with thin straight lines, broad hindwings and small dark eyespots

Pindis squamistriga:
  regions: [central-america]

Poladryas arachne:
  regions: [western-north-america, central-america]
  look: orange chequered butterfly with black-dotted white and orange bands beneath

Polygonia:
  size: [38, 72]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [woods]

Polygonia c-album:
  name:
    fr: Robert-le-Diable
    es: C-blanca
  colours: [orange, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens, hedges]
  danger: harmless
  behaviour:
    en: Its wings look torn, but they grow that way, to hide it among dead leaves in winter. Look for a small white C underneath as it feeds on blackberries or fallen fruit. Its caterpillar, on nettles and hops, is disguised as a bird dropping.
    fr: 'Ses ailes semblent déchirées, mais c''est leur forme : elle le cache en hiver parmi les feuilles mortes. Cherche un petit C blanc dessous, quand il se régale de mûres ou de fruits tombés. Sur l''ortie et le houblon, sa chenille se déguise en fiente d''oiseau.'
    es: Sus alas parecen rotas, pero son así para esconderla en invierno entre hojas secas. Busca una pequeña C blanca por debajo mientras bebe de moras o fruta caída. Su oruga, en ortigas y lúpulos, se disfraza de excremento de pájaro.
    de: Seine Flügel wirken zerrissen, wachsen aber so und tarnen ihn im Winter zwischen welkem Laub. Such unten das kleine weiße C, wenn er an Brombeeren oder Fallobst saugt. Seine Raupe auf Brennnesseln und Hopfen ist als Vogelkot verkleidet.
  mark:
    en: 'Underside: a small white C on ragged wings'
    fr: 'Dessous : un petit C blanc sur des ailes découpées'
    es: 'Por debajo: una pequeña C blanca en alas recortadas'
    de: 'Unterseite: ein kleines weißes C auf gezackten Flügeln'
  look: ragged-edged orange butterfly with dark spots and a white C on its bark-like underside
  forms:
    upperside: ragged-edged orange butterfly with dark brown spots and borders on open wings
    underside: ragged brown butterfly like a dead leaf, with a small white c-shaped mark
  larvaLook: spiny black and orange caterpillar with a white rear back, like a bird dropping

Polygonia c-aureum:
  colours: [orange, black, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [meadows, scrub]
  danger: harmless
  behaviour:
    en: Its Latin name means golden C, after the little mark under its hindwing. Its caterpillars fold the leaves of wild Japanese hop into tents.
    fr: Son nom latin signifie « C doré », à cause de la petite marque sous son aile arrière. Ses chenilles plient en tente les feuilles du houblon du Japon.
    es: Su nombre latino significa «C dorada», por la marquita bajo su ala trasera. Sus orugas doblan las hojas del lúpulo japonés como tiendas de campaña.
    de: Sein lateinischer Name bedeutet „goldenes C“, nach dem Zeichen unter dem Hinterflügel. Seine Raupen falten Blätter des Japanischen Hopfens zu Zelten.
  mark:
    en: Blue specks inside the back wing's black spots
    fr: Points bleus dans les taches noires de l'aile arrière
    es: Motas azules en las manchas negras del ala trasera
    de: Blaue Tupfen in den schwarzen Hinterflügelflecken
  look: jagged yellow-orange butterfly with black spots, some dusted blue, and a pale C underneath

Polygonia comma:
  name:
    fr: Polygone virgule
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A small silver comma is printed under each of its ragged hind wings. It sleeps through winter in a woodland crevice and comes out on the first warm days to drink sap. Its caterpillars hide in folded leaves of nettle, hop and elm.
    fr: Une petite virgule d'argent est imprimée sous chacune de ses ailes arrière découpées. Il dort tout l'hiver dans une fente d'arbre et sort aux premiers beaux jours boire de la sève. Ses chenilles se cachent dans des feuilles pliées d'ortie, de houblon ou d'orme.
    es: Lleva una pequeña coma de plata bajo cada una de sus recortadas alas traseras. Duerme todo el invierno en una grieta y sale los primeros días cálidos a beber savia. Sus orugas se ocultan en hojas dobladas de ortiga, lúpulo y olmo.
    de: Unter jedem seiner gezackten Hinterflügel steht ein kleines silbernes Komma. Er verschläft den Winter in einer Baumspalte und trinkt an den ersten warmen Tagen Baumsaft. Seine Raupen verstecken sich in gefalteten Blättern von Nesseln, Hopfen und Ulmen.
  mark:
    en: 'Underside: a silver comma, swollen at both ends, no dot'
    fr: 'Dessous : virgule argentée renflée aux deux bouts, sans point'
    es: 'Por debajo: coma plateada de extremos gruesos, sin punto'
    de: 'Unterseite: Silberkomma mit verdickten Enden, ohne Punkt'
  look: ragged orange butterfly with dark spots and a silver comma hooked at both ends underneath
  forms:
    winter form: ragged orange butterfly with dark spots and brown borders dotted with yellow
    summer form: ragged butterfly with dark-spotted orange forewings and nearly black hindwings
    underside: ragged mottled brown butterfly with a hooked silver mark on its closed wings

Polygonia egea:
  name:
    fr: Vanesse des Pariétaires
  regions: [europe, north-africa-middle-east, northern-asia]
  look: ragged-edged pale orange butterfly with few dark spots and a small white underside mark

Polygonia faunus:
  name:
    fr: Polygone à taches vertes
  colours: [orange, brown, green]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, mountains]
  danger: harmless
  behaviour:
    en: Specks of green under its tattered-looking wings copy the lichen on tree bark. This butterfly lives in cool forests and basks on dirt roads. It drinks sap and mud, and sleeps through the winter as an adult.
    fr: Des touches de vert sous ses ailes déchiquetées imitent le lichen des écorces. Ce papillon vit dans les forêts fraîches et se chauffe sur les chemins de terre. Il boit la sève et la boue, et dort tout l'hiver à l'état adulte.
    es: Unas motas verdes bajo sus alas recortadas imitan los líquenes de la corteza. Vive en bosques frescos y toma el sol en caminos de tierra. Bebe savia y barro, y duerme todo el invierno como adulta.
    de: Grüne Sprenkel unter seinen zerzaust wirkenden Flügeln ahmen Flechten auf Rinde nach. Er lebt in kühlen Wäldern und sonnt sich auf Erdwegen. Er saugt Baumsaft und Schlamm und verschläft den Winter als Falter.
  mark:
    en: 'Underside: mossy green marks along very ragged edges'
    fr: 'Dessous : marques vert mousse le long de bords très découpés'
    es: 'Por debajo: marcas verde musgo junto a bordes muy recortados'
    de: 'Unterseite: moosgrüne Flecken an stark gezackten Rändern'
  look: very ragged orange butterfly with dark borders and mossy green marks on a bark-like underside
  forms:
    upperside: very ragged orange butterfly with black blotches and wide dark borders holding yellow dots
    underside: very ragged grey-brown butterfly with mossy green flecks and a small white mark

Polygonia gracilis:
  name:
    fr: Polygone gracile
  colours: [orange, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, mountains]
  danger: harmless
  behaviour:
    en: The outer half of its underside is frosty grey, like old weathered wood. It lives in northern and mountain forests, where its caterpillars eat wild currant leaves.
    fr: La moitié extérieure de son dessous est gris givré, comme du vieux bois. Il vit dans les forêts du nord et des montagnes, où ses chenilles mangent des gadelliers sauvages.
    es: La mitad exterior de su envés es gris escarcha, como madera vieja. Vive en bosques del norte y de montaña, donde sus orugas comen groselleros silvestres.
    de: Die äußere Hälfte seiner Unterseite ist reifgrau wie verwittertes Holz. Er lebt in Wäldern des Nordens und der Berge, wo seine Raupen wilde Johannisbeeren fressen.
  mark:
    en: 'Underside: dark near the body, frosty grey further out'
    fr: 'Dessous : sombre près du corps, gris givré vers le bord'
    es: 'Por debajo: oscura junto al cuerpo, gris escarcha hacia fuera'
    de: 'Unterseite: innen dunkel, außen frostgrau'
  look: ragged orange butterfly with a two-toned underside, frosty grey on the outer half

Polygonia interrogationis:
  name:
    fr: Polygone à queue violacée
    de: Fragezeichenfalter
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Under each hind wing is a tiny silver curve and a dot, just like a question mark. With its wings shut, this woodland butterfly becomes a dead leaf. It drinks tree sap and rotting fruit, and lays its eggs in little towers on elm and hackberry.
    fr: Sous chaque aile arrière, une courbe et un point d'argent dessinent un point d'interrogation. Ailes fermées, ce papillon des bois devient une feuille morte. Il boit la sève et les fruits pourris, et empile ses œufs en petites tours sur l'orme et le micocoulier.
    es: Bajo cada ala trasera, una curva y un punto de plata forman un signo de interrogación. Con las alas cerradas, esta mariposa del bosque parece una hoja seca. Bebe savia y fruta podrida, y apila sus huevos en torrecitas sobre olmos y almeces.
    de: Unter jedem Hinterflügel bilden ein silberner Bogen und ein Punkt ein Fragezeichen. Mit geschlossenen Flügeln wird dieser Waldfalter zum welken Blatt. Er saugt Baumsaft und faules Obst und stapelt seine Eier zu Türmchen auf Ulmen und Zürgelbäumen.
  mark:
    en: 'Underside: a silver curve and dot, like a question mark'
    fr: 'Dessous : courbe et point argentés, en point d''interrogation'
    es: 'Por debajo: curva y punto plateados, como un signo de interrogación'
    de: 'Unterseite: Silberbogen und Punkt wie ein Fragezeichen'
  look: ragged hook-winged orange butterfly with violet edges and a silver curve and dot underneath
  forms:
    winter form: hook-winged orange butterfly with black spots, violet edges and short tails
    summer form: hook-winged butterfly with black-spotted orange forewings and black tailed hindwings
    underside: angular brown butterfly like a dead leaf, with a silver curve and dot
  larvaLook: dark white-speckled caterpillar with orange lines and branched orange or yellow spines

Polygonia oreas:
  regions: [western-north-america]
  look: ragged-edged orange butterfly with a blackish underside bearing a white L

Polygonia progne:
  name:
    fr: Polygone gris
  colours: [orange, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Fine grey streaks make its closed wings look like weathered wood, signed with a thin silver tick. It basks on forest tracks and sips sap in early spring. Its caterpillars eat the leaves of wild gooseberries and currants.
    fr: De fines stries grises donnent à ses ailes fermées l'air d'un vieux bois, signé d'un trait d'argent. Il se chauffe sur les chemins forestiers et boit la sève au début du printemps. Ses chenilles mangent les feuilles des groseilliers sauvages.
    es: Unas finas vetas grises hacen que sus alas cerradas parezcan madera vieja, firmada con un trazo de plata. Toma el sol en caminos del bosque y bebe savia al empezar la primavera. Sus orugas comen hojas de groselleros silvestres.
    de: Feine graue Striche lassen seine geschlossenen Flügel wie verwittertes Holz mit einem Silberhäkchen aussehen. Er sonnt sich auf Waldwegen und trinkt im Vorfrühling Baumsaft. Seine Raupen fressen an wilden Stachel- und Johannisbeeren.
  mark:
    en: 'Underside: finely streaked grey with a thin silver L'
    fr: 'Dessous : gris finement strié, à mince L argenté'
    es: 'Por debajo: gris con rayitas finas y una delgada L plateada'
    de: 'Unterseite: fein gestricheltes Grau mit dünnem silbernem L'
  look: ragged orange butterfly with a finely streaked grey underside and a thin silver L
  forms:
    upperside: ragged orange butterfly with small black spots and wide dark hindwing borders
    underside: ragged charcoal-grey butterfly with finely streaked closed wings and a thin silver tick

Polygonia satyrus:
  name:
    fr: Polygone satyre
  colours: [orange, yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: This golden butterfly with jagged wings darts through sunny gaps beside woodland streams. Closed, it looks like a chip of wood. Its caterpillar pulls the edges of a nettle leaf down around itself like an umbrella.
    fr: Ce papillon doré aux ailes dentelées file dans les trouées de soleil, près des ruisseaux forestiers. Fermé, il ressemble à un copeau de bois. Sa chenille rabat autour d'elle les bords d'une feuille d'ortie, comme un parapluie.
    es: Esta mariposa dorada de alas dentadas cruza los claros soleados junto a los arroyos del bosque. Cerrada parece una astilla de madera. Su oruga baja los bordes de una hoja de ortiga a su alrededor, como un paraguas.
    de: Dieser goldene Falter mit gezackten Flügeln flitzt durch Sonnenlücken an Waldbächen. Zugeklappt sieht er aus wie ein Holzspan. Seine Raupe zieht die Ränder eines Nesselblatts wie einen Schirm um sich herab.
  mark:
    en: Ragged golden wings, with hardly any dark back border
    fr: Ailes dorées découpées, presque sans bord arrière sombre
    es: Alas doradas recortadas, casi sin borde trasero oscuro
    de: Gezackte goldene Flügel, hinten kaum dunkler Rand
  look: ragged golden-orange butterfly with black spots and a wood-brown underside with a silver comma
  forms:
    upperside: ragged golden-orange butterfly with black spots and pale hindwing borders
    underside: ragged butterfly with wood-grained brown closed wings and a silver hooked mark

Polyura:
  size: [58, 115]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Polyura athamas:
  regions: [southern-asia]
  rarity: 2
  look: dark twin-tailed butterfly with a broad pale green-yellow band

Polyura eudamippus:
  regions: [northern-asia, southern-asia]
  look: large cream twin-tailed butterfly with spotted black borders and silvery undersides striped ochre

Polyura hebe:
  name:
    en: Plain Nawab
  regions: [southern-asia]
  look: twin-tailed greenish-white butterfly with black tips and brown-bordered undersides

Polyura nepenthes:
  regions: [southern-asia]
  look: large white twin-tailed butterfly with ochre stripes and black spots beneath

Posttaygetis:
  habitats: [tropical-forests]

Posttaygetis penelea:
  regions: [central-america, south-america]

Precis:
  size: [45, 62]
  regions: [north-africa-middle-east, sub-saharan-africa]

Precis andremiaja:
  regions: [sub-saharan-africa]

Precis antilope:
  regions: [sub-saharan-africa]
  look: orange butterfly with black markings, hooked wingtips and a dead-leaf underside

Precis cuama:
  regions: [sub-saharan-africa]
  look: yellow-orange butterfly with black spots, white wingtip dots and a leaf-like underside

Precis pelarga:
  regions: [sub-saharan-africa]
  look: dark brown angular butterfly with a broad orange and pale band holding black dots

Prepona:
  size: [80, 105]
  colours: [black, blue]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Prepona laertes:
  regions: [central-america, south-america]
  look: stout black butterfly with bright blue bands and two eyespots on pale undersides

Proterebia:
  habitats: [dry-grassland]

Proterebia afra:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark brown butterfly with greyish wingtips, many ringed eyespots and pale underside veins

Pseudergolis:
  habitats: [woods]

Pseudergolis wedah:
  name:
    en: Tabby
  regions: [northern-asia, southern-asia]
  look: chestnut-orange butterfly with thin dark lines, a row of dots and angular wings

Pseudohaetera:
  habitats: [tropical-forests]

Pseudohaetera hypaesia:
  regions: [south-america]
  look: transparent butterfly with dark brown hindwing borders enclosing clear windows and eyespots

Pseudonympha magus:
  regions: [sub-saharan-africa]
  look: small brown butterfly with an orange forewing patch, twin-pupilled eyespot and silvery underside

Pyronia bathseba:
  name:
    fr: Ocellé rubané
    es: Lobito listado
    de: Spanisches Ochsenauge
  colours: [orange, brown, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: A cream stripe and a row of eyespots decorate its hindwing. It flies from late spring among the bushes of Spain, Portugal, southern France and North Africa.
    fr: Une bande crème et un rang d'ocelles ornent son aile arrière. Il vole dès la fin du printemps dans les garrigues d'Espagne, du Portugal, du Midi et d'Afrique du Nord.
    es: Una lista crema y una fila de ocelos adornan su ala trasera. Vuela desde finales de primavera entre matorrales de España, Portugal, el sur de Francia y el norte de África.
    de: Ein cremefarbener Streifen und eine Reihe Augenflecken zieren seinen Hinterflügel. Er fliegt ab dem späten Frühling im Gebüsch Spaniens, Portugals, Südfrankreichs und Nordafrikas.
  mark:
    en: 'Underside: a cream stripe beside a row of eyespots'
    fr: 'Dessous : rayure crème le long d''un rang d''yeux'
    es: 'Por debajo: franja crema junto a una fila de ojos'
    de: 'Unterseite: cremefarbener Streifen neben einer Augenreihe'
  look: orange and brown butterfly with a cream stripe and row of eyespots under the hindwing

Pyronia cecilia:
  name:
    fr: Ocellé de la canche
    es: Lobito jaspeado
    de: Südliches Ochsenauge
  colours: [orange, brown, grey]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: In the Mediterranean summer heat it slips into the shade of bushes. Unlike other gatekeepers, it has no eyespots under its marbled grey hindwing.
    fr: Dans la chaleur de l'été méditerranéen, il se glisse à l'ombre des buissons. Contrairement à ses cousins, il n'a pas d'ocelles sous son aile arrière marbrée de gris.
    es: Con el calor del verano mediterráneo se mete a la sombra de los arbustos. A diferencia de otros lobitos, no tiene ocelos bajo su ala trasera jaspeada de gris.
    de: In der Sommerhitze am Mittelmeer schlüpft er in den Schatten der Büsche. Anders als andere Ochsenaugen hat er keine Augenflecken unter dem grau marmorierten Hinterflügel.
  mark:
    en: 'Underside: marbled grey back wing with no dots'
    fr: 'Dessous : aile arrière marbrée de gris, sans points'
    es: 'Por debajo: ala trasera jaspeada de gris, sin puntos'
    de: 'Unterseite: grau marmorierter Hinterflügel ohne Punkte'
  look: orange brown-bordered butterfly with a double-pupilled eyespot and marbled grey hindwing underside without spots
  forms:
    upperside: orange butterfly with brown borders and a double-pupilled eyespot on each forewing
    underside: butterfly with a marbled grey and white hindwing and orange forewing with one eyespot

Pyronia tithonus:
  name:
    es: Lobito agreste
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [hedges, meadows]
  danger: harmless
  behaviour:
    en: In high summer this orange butterfly hangs about hedges and field gates, sipping from bramble and marjoram. Look closely at its eyespot, which has two white pupils. Its caterpillars eat the grass at the foot of the bushes.
    fr: 'En plein été, ce papillon orange flâne le long des haies et butine les ronces et l''origan. Regarde bien son faux œil : il a deux pupilles blanches. Ses chenilles mangent l''herbe au pied des buissons.'
    es: 'En pleno verano, esta mariposa naranja ronda los setos y bebe en zarzas y oréganos. Mira bien su falso ojo: tiene dos pupilas blancas. Sus orugas comen la hierba que crece al pie de los arbustos.'
    de: 'Im Hochsommer bummelt dieser orange Falter an Hecken entlang und saugt an Brombeeren und Dost. Sieh dir seinen Augenfleck genau an: Er hat zwei weiße Pupillen. Seine Raupen fressen das Gras am Fuß der Büsche.'
  mark:
    en: 'Underside: small white dots on a brown back wing'
    fr: 'Dessous : petits points blancs sur l''aile arrière brune'
    es: 'Por debajo: puntitos blancos en el ala trasera parda'
    de: 'Unterseite: kleine weiße Punkte im braunen Hinterflügel'
  look: orange butterfly with broad brown borders and a black forewing eyespot with two white pupils
  forms:
    upperside: orange butterfly with broad brown borders and a twin-pupilled black forewing eyespot
    underside: butterfly with a brown and buff white-dotted hindwing and orange forewing with an eyespot

Pyrrhogyra:
  habitats: [tropical-forests]

Pyrrhogyra neaerea:
  regions: [central-america, south-america]

Ragadia:
  habitats: [tropical-forests]

Ragadia makuta:
  name:
    en: Striped Ringlet
  regions: [southern-asia]

Satyrotaygetis:
  habitats: [tropical-forests]

Satyrotaygetis satyrina:
  regions: [central-america]

Satyrus:
  size: [48, 62]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, mountains]

Satyrus actaea:
  name:
    fr: Petite Coronide
  regions: [europe]
  look: blackish-brown butterfly with one forewing eyespot and whitish underside bands

Satyrus ferula:
  name:
    fr: Grande Coronide
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large sooty butterfly with two white-pupilled forewing eyespots, females paler with orange

Sephisa:
  size: [65, 90]
  regions: [northern-asia, southern-asia]
  habitats: [woods]

Sephisa chandra:
  regions: [southern-asia]
  look: black butterfly with orange patches and white forewing spots, females blue-black

Sephisa princeps:
  regions: [northern-asia]
  look: orange butterfly with bold black veins, bands and spotted borders

Siderone:
  habitats: [tropical-forests]

Siderone galanthis:
  regions: [central-america, south-america]
  look: black butterfly with scarlet bands and a dark dead-leaf underside

Siproeta epaphus:
  colours: [black, orange, white]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: A white stripe divides its dark wings from their rusty orange tips. It flies along streams and forest edges in the hills of tropical America, and is a favourite in butterfly houses.
    fr: Une raie blanche sépare ses ailes sombres de leurs pointes rouille. Il longe ruisseaux et lisières des collines d'Amérique tropicale, et on le voit souvent dans les serres à papillons.
    es: Una raya blanca separa sus alas oscuras de las puntas color óxido. Vuela por arroyos y bordes de bosque en las sierras de la América tropical, y es habitual en los mariposarios.
    de: Ein weißer Streifen trennt seine dunklen Flügel von den rostroten Spitzen. Er fliegt an Bächen und Waldrändern im Bergland des tropischen Amerika und oft in Schmetterlingshäusern.
  mark:
    en: A white band between blackish wings and rusty tips
    fr: Bande blanche entre le noir et le bout roux des ailes
    es: Banda blanca entre el negro y las puntas color óxido
    de: Weiße Binde zwischen Schwarz und rostroten Spitzen
  look: large blackish butterfly with a white band and rusty-orange outer forewings

Siproeta stelenes:
  name:
    fr: Malachite
    es: Mariposa malaquita
    de: Malachitfalter
  colours: [green, black, brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, orchards]
  danger: harmless
  behaviour:
    en: Sunlight shines through its green patches as if through stained glass. Named after a green gemstone, it floats round orchards and forest edges. It drinks from flowers and rotten fruit, and sleeps hanging beneath a leaf.
    fr: Le soleil traverse ses taches vertes comme un vitrail. Ce papillon au nom de pierre précieuse flotte dans les vergers et les lisières. Il boit sur les fleurs et les fruits pourris, et dort suspendu sous une feuille.
    es: El sol atraviesa sus manchas verdes como si fueran de vidrio. Lleva el nombre de una piedra preciosa y flota por huertos y bordes de selva. Bebe de flores y fruta podrida, y duerme colgada bajo una hoja.
    de: Die Sonne scheint durch seine grünen Flecken wie durch buntes Glas. Er heißt nach einem Edelstein und schwebt durch Obstgärten und an Waldrändern. Er saugt an Blüten und faulem Obst und schläft unter einem Blatt hängend.
  mark:
    en: Big pale green patches on dark, scalloped wings
    fr: Grandes taches vert pâle sur ailes sombres festonnées
    es: Grandes manchas verde claro en alas oscuras onduladas
    de: Große hellgrüne Flecken auf dunklen, gewellten Flügeln
  look: large butterfly with translucent green patches on dark brown and a rusty, pearly underside
  forms:
    upperside: large blackish butterfly with bright lime-green bands and spots on open wings
    underside: large butterfly with pearly pale green patches framed by orange-brown and white bands

Smyrna blomfildia:
  colours: [orange, brown, black]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Its underside is covered in swirls like marbled paper. It feeds on rotting fruit, and its spiny caterpillars eat tropical stinging nettles.
    fr: Son dessous est couvert de volutes comme du papier marbré. Il boit aux fruits pourris, et ses chenilles épineuses mangent des orties tropicales.
    es: Su envés está cubierto de remolinos, como papel jaspeado. Sorbe fruta podrida, y sus orugas espinosas comen ortigas tropicales.
    de: Seine Unterseite ist voller Wirbel wie Marmorpapier. Er saugt an faulem Obst, und seine dornigen Raupen fressen tropische Brennnesseln.
  mark:
    en: 'Underside: swirling brown and cream lines with eyespots'
    fr: 'Dessous : volutes brunes et crème, avec des yeux'
    es: 'Por debajo: remolinos pardos y crema, con ojos'
    de: 'Unterseite: braun-cremefarbene Wirbel mit Augenflecken'
  look: stout orange butterfly with black tips and a swirling marbled underside with eyespots

Speyeria:
  size: [40, 110]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Speyeria aglaja:
  name:
    es: Lunares de plata
  size: [52, 66]
  colours: [orange, black, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: Even a stiff wind does not stop this powerful flier on hillsides, dunes and mountain meadows. It pauses on purple thistles, showing silver drops on mossy green. Its black caterpillars have red side spots and eat violets.
    fr: Même un vent fort n'arrête pas ce puissant voilier des coteaux, des dunes et des alpages. Il fait halte sur les chardons et montre des gouttes d'argent sur fond vert mousse. Ses chenilles noires à points rouges mangent des violettes.
    es: Ni el viento fuerte frena a esta gran voladora de laderas, dunas y prados de montaña. Se detiene en los cardos y muestra gotas de plata sobre verde musgo. Sus orugas, negras con puntos rojos, comen violetas.
    de: Selbst steifer Wind hält diesen starken Flieger an Hängen, in Dünen und auf Bergwiesen nicht auf. Auf Disteln zeigt er Silbertropfen auf Moosgrün. Seine schwarzen Raupen haben rote Seitenflecken und fressen Veilchen.
  mark:
    en: 'Underside: round silver spots on green, no rusty rings'
    fr: 'Dessous : taches argentées rondes sur vert, sans anneaux roux'
    es: 'Por debajo: manchas plateadas redondas sobre verde, sin anillos rojizos'
    de: 'Unterseite: runde Silberflecken auf Grün, keine rostroten Ringe'
  look: orange black-spotted butterfly with round silver spots on a green-washed hindwing underside
  forms:
    upperside: orange butterfly with black spots and a chain of dark crescents along the edges
    underside: yellowish butterfly with round silver spots on a green-washed closed hindwing

Speyeria aphrodite:
  name:
    fr: Argynne aphrodite
  size: [55, 76]
  colours: [orange, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Named after the Greek goddess of beauty, this butterfly wears silver spots on cinnamon brown. It visits milkweeds and thistles in prairies and clearings. The female can find where violets grow even after they have withered, and lays her eggs there.
    fr: Ce papillon au nom de déesse grecque porte des taches d'argent sur fond cannelle. Il butine asclépiades et chardons dans les prairies et les clairières. La femelle retrouve l'endroit où poussent les violettes même quand elles sont fanées, et y pond.
    es: Lleva el nombre de una diosa griega y luce manchas de plata sobre color canela. Visita algodoncillos y cardos en praderas y claros. La hembra encuentra dónde crecen las violetas aunque ya estén secas, y allí pone sus huevos.
    de: Benannt nach einer griechischen Göttin, trägt dieser Falter Silberflecken auf Zimtbraun. Er besucht Seidenpflanzen und Disteln in Prärien und auf Lichtungen. Das Weibchen findet Veilchenplätze sogar, wenn alles verwelkt ist, und legt dort seine Eier.
  mark:
    en: 'Underside: silver spots on cinnamon, pale band thin or missing'
    fr: 'Dessous : taches argentées sur cannelle, bande pâle fine ou absente'
    es: 'Por debajo: manchas de plata sobre canela, banda clara fina o ausente'
    de: 'Unterseite: Silberflecken auf Zimtbraun, helle Binde schmal oder fehlend'
  look: orange black-spotted butterfly with silver spots on a cinnamon underside and a narrow pale band
  forms:
    upperside: bright orange butterfly with black bars, dots and crescents on its open wings
    underside: cinnamon-brown butterfly with large silver spots and a narrow pale band on closed wings

Speyeria atlantis:
  name:
    fr: Argynne de l'Atlantique
  size: [50, 66]
  colours: [orange, black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Cool northern clearings and boggy meadows are home to this black-edged fritillary. Get a close look and you will see that its eyes are blue-grey. The female scatters her eggs near violets, and the caterpillars must find the leaves in spring.
    fr: Les clairières fraîches et les prés tourbeux du Nord abritent ce papillon bordé de noir. De près, tu verras que ses yeux sont gris-bleu. La femelle sème ses œufs près des violettes, et les chenilles doivent trouver les feuilles au printemps.
    es: Los claros frescos y los prados encharcados del norte son el hogar de esta mariposa de borde negro. De cerca verás que tiene los ojos gris azulado. La hembra reparte sus huevos cerca de violetas, y las orugas deben hallarlas en primavera.
    de: Kühle Lichtungen und moorige Wiesen des Nordens sind die Heimat dieses schwarz gesäumten Falters. Aus der Nähe siehst du seine blaugrauen Augen. Das Weibchen verteilt die Eier bei Veilchen, und die Raupen müssen die Blätter im Frühling selbst finden.
  mark:
    en: Solid black wing edges, silver spots on chocolate underneath
    fr: Bord des ailes tout noir, argent sur chocolat dessous
    es: Bordes negros continuos; debajo, plata sobre chocolate
    de: Durchgehend schwarzer Rand, unten Silber auf Schokobraun
  look: orange black-spotted butterfly with solid black margins and silver spots on a chocolate underside
  forms:
    upperside: orange butterfly with black spots and solid black margins on open wings
    underside: chocolate-brown butterfly with silver spots and a narrow yellow band on closed wings

Speyeria callippe:
  size: [48, 64]
  colours: [orange, brown, black]
  regions: [western-north-america]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: The males circle dry hilltops in the American West, looking for females. The caterpillars hatch in summer but eat nothing until violets sprout the next spring.
    fr: Les mâles tournent autour des sommets secs de l'Ouest américain en quête de femelles. Les chenilles éclosent en été, mais jeûnent jusqu'aux violettes du printemps.
    es: Los machos rondan las cimas secas del oeste norteamericano en busca de hembras. Las orugas nacen en verano, pero no comen hasta que brotan las violetas en primavera.
    de: Die Männchen umkreisen auf Weibchensuche trockene Kuppen im Westen Amerikas. Die Raupen schlüpfen im Sommer, fressen aber erst, wenn im Frühling die Veilchen sprießen.
  mark:
    en: 'Underside: long silver spots, with triangles along the edge'
    fr: 'Dessous : taches argentées allongées, en triangles au bord'
    es: 'Por debajo: manchas plateadas largas, triangulares en el borde'
    de: 'Unterseite: längliche Silberflecken, am Rand dreieckig'
  look: tawny black-marked fritillary with long silver spots on a green or brown underside

Speyeria coronis:
  regions: [western-north-america]
  look: orange black-marked butterfly with large oval silver spots on olive-brown undersides

Speyeria cybele:
  name:
    fr: Argynne cybèle
  size: [62, 88]
  colours: [orange, brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Silver spots flash under this butterfly's wings as it feeds on milkweed and thistles. Its caterpillars hatch in autumn and go to sleep without eating a single leaf. They wake in spring, just as the violets sprout.
    fr: Des taches d'argent brillent sous ses ailes quand il butine l'asclépiade et les chardons. Ses chenilles naissent en automne et s'endorment sans avoir mangé une seule feuille. Elles se réveillent au printemps, juste quand poussent les violettes.
    es: Unas manchas de plata destellan bajo sus alas mientras bebe en algodoncillos y cardos. Sus orugas nacen en otoño y se duermen sin comer ni una hoja. Despiertan en primavera, justo cuando brotan las violetas.
    de: Silberflecken blitzen unter seinen Flügeln, wenn er an Seidenpflanzen und Disteln saugt. Seine Raupen schlüpfen im Herbst und schlafen ein, ohne ein einziges Blatt zu fressen. Im Frühling erwachen sie, gerade wenn die Veilchen sprießen.
  mark:
    en: 'Underside: a wide cream band between rows of silver spots'
    fr: 'Dessous : large bande crème entre les rangs de taches argentées'
    es: 'Por debajo: ancha banda crema entre filas de manchas plateadas'
    de: 'Unterseite: breite Cremebinde zwischen Reihen von Silberflecken'
  look: large orange butterfly with dark wing bases, silver spots and a wide cream band underneath
  forms:
    upperside: large orange butterfly with black spots and darker brown wing bases
    underside: large tan-brown butterfly with silver spots and a wide cream band on closed wings
    western female: large straw-white butterfly with blackish-brown inner wings and dark spots

Speyeria diana:
  regions: [eastern-north-america]
  look: large blackish butterfly with broad orange borders, females black and blue

Speyeria edwardsii:
  regions: [western-north-america]
  look: large orange black-bordered butterfly with elongated silver spots on grey-green undersides

Speyeria egleis:
  regions: [western-north-america]
  look: orange black-marked butterfly with dusky bases and small silver spots on brownish undersides

Speyeria hesperis:
  name:
    en: Northwestern Fritillary
  regions: [western-north-america]
  rarity: 2
  look: orange black-marked butterfly with cream or silver spots on red-brown undersides

Speyeria hydaspe:
  regions: [western-north-america]
  look: orange heavily black-marked butterfly with cream spots on maroon undersides

Speyeria idalia:
  size: [70, 102]
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Orange in front and blue-black behind, it soars over North America's tallgrass prairies. As wild grassland was lost, it vanished from most of the East.
    fr: Orange devant et bleu-noir derrière, il survole les prairies d'herbes hautes d'Amérique du Nord. Avec la perte des herbages sauvages, il a disparu de presque tout l'Est.
    es: Naranja por delante y negro azulada por detrás, sobrevuela las praderas altas de Norteamérica. Al perderse los pastizales, desapareció de casi todo el este.
    de: Vorn orange und hinten blauschwarz segelt er über Nordamerikas Hochgrasprärien. Mit dem wilden Grasland verschwand er aus fast dem ganzen Osten.
  mark:
    en: Orange front wings, blue-black back wings with pale spots
    fr: Ailes avant orange, ailes arrière bleu-noir à taches pâles
    es: Alas delanteras naranjas, traseras negras con manchas claras
    de: Vorn orange, hinten blauschwarz mit hellen Flecken
  look: large fritillary with orange forewings and blue-black hindwings bearing two rows of pale spots

Speyeria mormonia:
  size: [40, 56]
  colours: [orange, black]
  regions: [western-north-america]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: This smallish fritillary can fill high meadows in the Rocky Mountains in late summer. When the snow melts too early, frost kills its flowers and it lays fewer eggs.
    fr: Cet argynne assez petit peut remplir les hauts prés des Rocheuses en fin d'été. Si la neige fond trop tôt, le gel tue ses fleurs et il pond moins d'œufs.
    es: Esta mariposa puede llenar los prados altos de las Rocosas a finales de verano. Si la nieve se derrite muy pronto, las heladas matan sus flores y pone menos huevos.
    de: Dieser eher kleine Perlmuttfalter füllt im Spätsommer die Hochwiesen der Rocky Mountains. Schmilzt der Schnee zu früh, erfrieren seine Blumen, und er legt weniger Eier.
  mark:
    en: Rounded wings with fine black marks, often greenish underneath
    fr: Ailes arrondies à fins dessins noirs, dessous souvent verdâtre
    es: Alas redondeadas con marcas finas, a menudo verdosas debajo
    de: Runde, fein schwarz gezeichnete Flügel, unten oft grünlich
  look: smallish orange fritillary with fine black marks and a pale greenish, silver-spotted underside

Speyeria zerene:
  regions: [western-north-america]
  look: orange black-marked butterfly with silver spots on tan to reddish undersides

Stibochiona:
  habitats: [woods]

Stibochiona nicea:
  name:
    en: Popinjay
  regions: [northern-asia, southern-asia]
  look: velvety black butterfly with white dots and blue and white rings edging the hindwings

Stygionympha vigilans:
  regions: [sub-saharan-africa]
  look: brown butterfly with rusty patches, a twin-pupilled eyespot and speckled grey underside

Symbrenthia:
  size: [40, 55]
  colours: [orange, black]
  regions: [northern-asia, southern-asia, australia]
  habitats: [tropical-forests]

Symbrenthia hypselis:
  regions: [southern-asia]
  look: orange and black striped butterfly with black-spotted undersides bearing metallic green cones

Symbrenthia lilaea:
  colours: [orange, black]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: Striped black and orange like a jester, it darts along forest streams in Asia. Its caterpillars eat ramie and other plants of the nettle family.
    fr: Rayé de noir et d'orange comme un bouffon, il file le long des ruisseaux forestiers d'Asie. Ses chenilles mangent la ramie et d'autres cousines de l'ortie.
    es: Rayada de negro y naranja como un bufón, recorre veloz los arroyos de los bosques de Asia. Sus orugas comen ramio y otros parientes de la ortiga.
    de: Schwarz-orange gestreift wie ein Hofnarr flitzt er an Asiens Waldbächen entlang. Seine Raupen fressen Ramie und andere Nesselgewächse.
  mark:
    en: Three orange bands on black, and pointed back wings
    fr: Trois bandes orange sur noir, ailes arrière à pointe
    es: Tres bandas naranjas sobre negro, alas traseras con pico
    de: Drei orange Binden auf Schwarz, Hinterflügel mit Zipfel
  look: black butterfly with three orange bands, a short hindwing point and marbled orange underside

Tanaecia:
  size: [52, 80]
  colours: [brown]
  regions: [southern-asia]
  habitats: [tropical-forests]

Tanaecia iapis:
  name:
    en: Horsfield's Baron
  regions: [southern-asia]

Tanaecia jahnu:
  name:
    en: Plain Earl
  regions: [southern-asia]

Tanaecia julii:
  regions: [southern-asia]
  look: brown butterfly with a bright blue hindwing border in males

Tanaecia lepidea:
  name:
    en: Grey Count
  regions: [southern-asia]

Tanaecia pelea:
  colours: [brown, grey, white]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: A row of pale arrowheads edges its light brown wings. It glides low along rainforest trails in Malaysia and Singapore and settles on fallen fruit.
    fr: Un rang de pointes de flèche pâles borde ses ailes brun clair. Il plane bas sur les sentiers des forêts de Malaisie et de Singapour et se pose sur les fruits tombés.
    es: Una fila de puntas de flecha pálidas bordea sus alas pardo claras. Planea bajo por los senderos de las selvas de Malasia y Singapur y se posa en la fruta caída.
    de: Eine Reihe heller Pfeilspitzen säumt seine hellbraunen Flügel. Er gleitet niedrig über Regenwaldpfade in Malaysia und Singapur und landet auf Fallobst.
  mark:
    en: Pale brown with a band of whitish arrowheads
    fr: Brun pâle à bande de chevrons blanchâtres
    es: Pardo claro con una banda de flechas blanquecinas
    de: Hellbraun mit einer Binde weißlicher Pfeilspitzen
  look: pale brown flat-winged butterfly with a band of whitish arrowhead marks

Taygetina:
  habitats: [tropical-forests]

Taygetina kerea:
  regions: [central-america, south-america]

Taygetis:
  size: [55, 85]
  colours: [brown]
  regions: [central-america, south-america]
  habitats: [tropical-forests]

Taygetis inconspicua:
  regions: [central-america]

Taygetis laches:
  regions: [central-america, south-america]
  look: large brown butterfly with scalloped hindwings, leaf-like banded undersides and small eyespots

Taygetis rufomarginata:
  regions: [central-america, south-america]

Taygetis thamyra:
  regions: [central-america, south-america]
  look: large dead-leaf brown butterfly with a lilac-grey underside band and tiny eyespots

Taygetis uncinata:
  regions: [central-america]

Taygetis uzza:
  regions: [central-america]

Tegosa:
  size: [27, 36]
  colours: [orange, brown]
  regions: [central-america, south-america]

Tegosa anieta:
  regions: [central-america, south-america]
  look: small orange butterfly with dark brown borders and a dark forewing bar

Tegosa claudina:
  name:
    es: Claudina
  colours: [orange, brown]
  regions: [south-america]
  habitats: [tropical-forests, meadows]
  danger: harmless
  behaviour:
    en: Groups of these small orange butterflies drink together on damp South American paths. Their caterpillars feed in clusters on climbing hempvine.
    fr: Ces petits papillons orange boivent en groupe sur les chemins humides d'Amérique du Sud. Leurs chenilles mangent ensemble sur une liane, le guaco.
    es: Estas maripositas naranjas beben en grupo en los caminos húmedos de Sudamérica. Sus orugas comen juntas en el guaco, una enredadera.
    de: Gruppen dieser kleinen orangen Falter trinken auf feuchten Wegen Südamerikas. Ihre Raupen fressen gemeinsam an der Guaco-Ranke.
  mark:
    en: Plain yellow-orange with dark borders and one dark bar
    fr: Jaune orangé uni, à bords sombres et une barre sombre
    es: Amarillo anaranjado con bordes y una barra oscuros
    de: Schlicht gelborange mit dunklem Rand und dunklem Balken
  look: small yellow-orange butterfly with dark brown borders and a dark forewing bar

Tegosa guatemalena:
  regions: [central-america]

Telenassa berenice:
  regions: [south-america]

Temenis:
  habitats: [tropical-forests]

Temenis laothoe:
  regions: [central-america, south-america]
  look: orange butterfly with dark squared wingtips and a rusty leaf-like underside

Terinos:
  habitats: [tropical-forests]

Terinos terpander:
  name:
    en: Royal Assyrian
  regions: [southern-asia]
  look: velvety purple butterfly with angular wings and pale orange or whitish hindwing patches

Texola:
  size: [21, 30]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america, central-america]

Texola elada:
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, deserts]
  danger: harmless
  behaviour:
    en: A dense black net covers the orange wings of this tiny butterfly. It stays close to the ground in the thorn scrub of Texas and Mexico, visiting yellow daisies.
    fr: Un filet noir serré couvre les ailes orange de ce minuscule papillon. Il reste près du sol dans les broussailles épineuses du Texas et du Mexique, sur les marguerites jaunes.
    es: Una tupida red negra cubre las alas naranjas de esta diminuta mariposa. Vuela a ras de suelo en el matorral espinoso de Texas y México, visitando margaritas amarillas.
    de: Ein dichtes schwarzes Netz bedeckt die orangen Flügel dieses Winzlings. Er bleibt im Dornbusch von Texas und Mexiko nah am Boden und besucht gelbe Korbblüten.
  mark:
    en: 'Underside: back wing''s outer edge is orange, not white'
    fr: 'Dessous : bord de l''aile arrière orange, pas blanc'
    es: 'Por debajo: borde del ala trasera naranja, no blanco'
    de: 'Unterseite: Hinterflügelrand orange statt weiß'
  look: tiny orange butterfly with a dense black net and an orange outer edge underneath

Texola perse:
  regions: [western-north-america, central-america]

Thaumantis:
  phrase:
    en: a jungle glory butterfly
    fr: un papillon du genre Thaumantis
    es: una mariposa del género Thaumantis
    de: ein Falter der Gattung Thaumantis
  size: [90, 115]
  colours: [brown, blue]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's hairs may irritate the skin. Look without touching, and wash your hands if you did touch it.
    fr: Le papillon est inoffensif, mais les poils de la chenille peuvent irriter la peau. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La mariposa es inofensiva, pero los pelos de la oruga pueden irritar la piel. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Der Falter ist harmlos, aber die Haare der Raupe können die Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless

Thaumantis diores:
  name:
    en: Jungle Glory
  regions: [southern-asia]
  look: large round-winged dark brown butterfly with glowing blue patches

Thaumantis klugius:
  regions: [southern-asia]
  look: large butterfly flashing deep blue above, with dark brown undersides and two eyespots

Timelaea:
  habitats: [woods]

Timelaea albescens:
  regions: [northern-asia, southern-asia]

Tirumala:
  phrase:
    en: a blue tiger butterfly
    fr: un cousin bleu du monarque
    es: una mariposa tigre azul
    de: ein blauer Verwandter des Monarchfalters
  size: [70, 105]
  colours: [black, blue]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Tirumala hamata:
  name:
    en: Blue Wanderer
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: black butterfly with narrow pale blue streaks and many small spots

Tirumala limniace:
  colours: [black, blue, white]
  regions: [southern-asia]
  habitats: [gardens, woods]
  danger: mild
  behaviour:
    en: In southern India it migrates in great streams with the monsoons. The males gather on wilted rattlepod and heliotrope plants to collect ingredients for their perfume.
    fr: Dans le sud de l'Inde, il migre en grands flots au rythme des moussons. Les mâles se rassemblent sur les crotalaires et héliotropes fanés pour y puiser de quoi faire leur parfum.
    es: En el sur de la India migra en grandes riadas con los monzones. Los machos se juntan en crotalarias y heliotropos marchitos para recoger los ingredientes de su perfume.
    de: In Südindien wandert er mit dem Monsun in großen Strömen. Die Männchen sammeln an welken Klapperhülsen und Sonnenwenden die Zutaten für ihren Duft.
  mark:
    en: Broad, pale blue streaks and spots on black
    fr: Larges stries et taches bleu pâle sur noir
    es: Rayas y manchas anchas, azul claro sobre negro
    de: Breite hellblaue Streifen und Flecken auf Schwarz
  look: large black butterfly with broad pale blue streaks and spots and a dotted thorax

Tirumala petiverana:
  regions: [sub-saharan-africa]
  look: black butterfly covered with pale blue-green spots, with a brownish underside

Tirumala septentrionis:
  name:
    en: Dark Blue Tiger
  colours: [black, blue]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: Its blue streaks are narrower and darker than the Blue Tiger's. Before the monsoon, huge numbers leave India's western mountains for the drier plains.
    fr: Ses stries bleues sont plus fines et plus sombres que celles de son cousin. Avant la mousson, il quitte en masse les montagnes de l'ouest de l'Inde pour les plaines plus sèches.
    es: Sus rayas azules son más finas y oscuras que las de su pariente. Antes del monzón, deja en masa las montañas del oeste de la India rumbo a llanuras más secas.
    de: Seine blauen Streifen sind schmaler und dunkler als beim nächsten Verwandten. Vor dem Monsun zieht er in Massen aus Indiens westlichen Bergen in trockenere Ebenen.
  mark:
    en: Narrow, deeper blue streaks with much black between
    fr: Stries étroites d'un bleu soutenu, avec beaucoup de noir
    es: Rayas estrechas de azul más vivo, con mucho negro
    de: Schmale, kräftiger blaue Streifen mit viel Schwarz
  look: large blackish butterfly with narrow blue streaks and small blue spots

Tisiphone abeona:
  colours: [brown, orange, black]
  regions: [australia]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: It flaps slowly through damp gullies in south-east Australia, never far from sharp-leaved sword grass. Its green caterpillars hide deep in the clumps.
    fr: Il vole lentement dans les ravins humides du sud-est de l'Australie, jamais loin des grandes laîches coupantes. Ses chenilles vertes se cachent au fond des touffes.
    es: Aletea despacio por barrancos húmedos del sureste de Australia, siempre cerca de unas juncias de hojas cortantes. Sus orugas verdes se esconden dentro de las matas.
    de: Er flattert langsam durch feuchte Senken Südostaustraliens, nie weit vom scharfblättrigen Schwertgras. Seine grünen Raupen verstecken sich tief in den Horsten.
  mark:
    en: Dark brown with an orange or cream band, blue-centred eyespots
    fr: Brun foncé à bande orange ou crème, yeux à cœur bleu
    es: Pardo oscura con banda naranja o crema y ojos de centro azul
    de: Dunkelbraun, orange oder helle Binde, blau gekernte Augen
  look: dark brown butterfly with an orange or cream forewing band and blue-centred eyespots

Tithorea:
  phrase:
    en: a tigerwing butterfly
    fr: un papillon tigré d'Amérique tropicale
    es: una mariposa alas de tigre
    de: ein getigerter Tropenfalter
  size: [60, 90]
  colours: [orange, black, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly and its caterpillar are poisonous to eat, but they cannot sting or bite. Never put one in your mouth, and wash your hands after touching it.
    fr: Le papillon et sa chenille sont toxiques si on les mange, mais ils ne piquent pas et ne mordent pas. Ne les mets jamais à la bouche, et lave-toi les mains si tu les as touchés.
    es: La mariposa y su oruga son tóxicas si se comen, pero no pican ni muerden. Nunca te las lleves a la boca, y lávate las manos si las tocas.
    de: Falter und Raupe sind giftig, wenn man sie isst, können aber weder stechen noch beißen. Nimm sie nie in den Mund, und wasch dir nach dem Anfassen die Hände.

Tithorea harmonia:
  regions: [central-america, south-america]
  look: long-winged orange and black striped butterfly with yellow forewing bars

Tithorea tarricina:
  name:
    en: Cream-spotted Tigerwing
  regions: [central-america, south-america]
  look: butterfly with yellow-spotted black forewings and orange hindwings edged in black

Vagrans:
  size: [52, 65]
  colours: [orange, brown]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests]

Vagrans egista:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: tawny-orange butterfly with dark brown forewing markings and short hindwing tails

Vanessa:
  size: [40, 68]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Vanessa annabella:
  colours: [orange, black, white]
  regions: [western-north-america, central-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Four small blue spots line each hind wing of this western butterfly. In the afternoon, males wait on sunny paths and hilltops and whirl up after each other. The caterpillars live in leaf tents on mallows, even in city lots.
    fr: Quatre petits points bleus bordent chaque aile arrière de ce papillon de l'Ouest américain. L'après-midi, les mâles attendent sur les chemins et les collines, puis se poursuivent en tourbillon. Les chenilles campent dans les feuilles de mauve, même en ville.
    es: Cuatro puntitos azules bordean cada ala trasera de esta mariposa del oeste norteamericano. Por la tarde, los machos esperan en caminos y cimas y se persiguen en remolino. Las orugas acampan en hojas de malva, incluso en la ciudad.
    de: Vier blaue Pünktchen säumen jeden Hinterflügel dieses Falters aus dem amerikanischen Westen. Nachmittags warten die Männchen auf Wegen und Hügeln und wirbeln einander nach. Die Raupen zelten in Malvenblättern, sogar mitten in der Stadt.
  mark:
    en: Orange bar, not white, near the squared-off wingtip
    fr: Barre orange, pas blanche, près du bout tronqué de l'aile
    es: Barra naranja, no blanca, cerca de la punta recortada
    de: Oranger statt weißer Balken nahe der gestutzten Spitze
  look: orange butterfly with squared black tips, an orange forewing bar and four blue hindwing spots
  forms:
    upperside: orange butterfly with squared black tips, orange forewing bars and blue hindwing spots
    underside: butterfly with a marbled tan and cream hindwing, blurred eyespots and an orange forewing

Vanessa atalanta:
  name:
    es: Almirante rojo
  colours: [black, red, white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [gardens, woods, orchards]
  danger: harmless
  behaviour:
    en: This bold butterfly loves fallen fruit and ivy flowers, and may even land on your shoulder. Its caterpillar lives in a tent of nettle leaves. In autumn many fly south, some so high up that only radar can follow them.
    fr: Ce papillon hardi adore les fruits tombés et les fleurs de lierre, et peut même se poser sur ton épaule. Sa chenille vit dans une tente en feuilles d'ortie. En automne, beaucoup partent vers le sud, parfois si haut que seul un radar peut les suivre.
    es: A esta atrevida mariposa le encantan la fruta caída y las flores de hiedra, y hasta puede posarse en tu hombro. Su oruga vive en un refugio de hojas de ortiga. En otoño muchas vuelan al sur, algunas tan alto que solo un radar puede seguirlas.
    de: Dieser kecke Falter liebt Fallobst und Efeublüten und landet vielleicht sogar auf deiner Schulter. Seine Raupe wohnt in einem Zelt aus Brennnesselblättern. Im Herbst ziehen viele nach Süden, manche so hoch, dass nur ein Radar ihnen folgen kann.
  mark:
    en: Red bands across black wings
    fr: Bandes rouges sur ailes noires
    es: Bandas rojas sobre alas negras
    de: Rote Binden auf schwarzen Flügeln
  look: velvet-black butterfly with red-orange bands and white spots at the forewing tips
  forms:
    upperside: velvet black butterfly with red-orange bands and white spots at the forewing tips
    underside: dark bark-mottled butterfly with closed wings showing red, white and blue forewing marks
  larvaLook: dark spiny caterpillar with a row of cream side spots, in a folded nettle leaf

Vanessa braziliensis:
  name:
    es: Dama pintada
  colours: [orange, red, black]
  regions: [south-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This South American painted lady has a rosy glow and two big eyespots under each hindwing. Its caterpillars make woolly nests on cudweeds.
    fr: Cette belle-dame d'Amérique du Sud a des reflets roses et deux gros ocelles sous chaque aile arrière. Ses chenilles font des nids laineux sur les gnaphales.
    es: Esta dama sudamericana tiene un tono rosado y dos grandes ocelos bajo cada ala trasera. Sus orugas hacen nidos lanosos en las marcelas y plantas afines.
    de: Dieser südamerikanische Distelfalter schimmert rosig und hat zwei große Augenflecken unter jedem Hinterflügel. Seine Raupen bauen wollige Nester an Ruhrkräutern.
  mark:
    en: Pinkish red; two big eyespots beside a white band underneath
    fr: Ailes rouge rosé ; dessous, deux grands yeux et une bande blanche
    es: Alas rojo rosado; debajo, dos grandes ojos y una banda blanca
    de: Rosarote Flügel, unten zwei große Augen neben weißer Binde
  look: pinkish-orange butterfly with white-spotted black tips and two large eyespots under the hindwing
  forms:
    upperside: pinkish-orange butterfly with dark markings and white-spotted black wingtips
    underside: brown white-webbed butterfly with two large hindwing eyespots and a pink forewing patch

Vanessa cardui:
  name:
    es: Vanesa de los cardos
  colours: [orange, black, white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [fields, gardens, meadows]
  danger: harmless
  behaviour:
    en: No butterfly is a greater traveller. In one year, several generations fly in relay from tropical Africa to northern Europe and back, crossing the Sahara on the way. Look on thistles, which feed both the adults and their caterpillars.
    fr: Aucun papillon ne voyage plus loin. En un an, plusieurs générations se relaient de l'Afrique tropicale au nord de l'Europe et retour, en traversant le Sahara. Cherche-le sur les chardons, qui nourrissent les adultes comme les chenilles.
    es: Ninguna mariposa viaja más lejos. En un año, varias generaciones se relevan desde el África tropical hasta el norte de Europa y de vuelta, cruzando el Sáhara. Búscala en los cardos, que alimentan a adultos y orugas.
    de: Kein Falter reist weiter. In einem Jahr fliegen mehrere Generationen wie beim Staffellauf vom tropischen Afrika nach Nordeuropa und zurück, quer über die Sahara. Such ihn auf Disteln, die Falter und Raupen ernähren.
  mark:
    en: White wingtip bar, and black dots along orange back wings
    fr: Barre blanche au bout, points noirs sur l'aile arrière orange
    es: Barra blanca en la punta, puntos negros en el ala trasera naranja
    de: Weißer Spitzenbalken, schwarze Punkte im orangen Hinterflügel
  look: salmon-orange butterfly with white-spotted black tips and four or five small hindwing eyespots
  forms:
    upperside: salmon-orange butterfly with black blotches and white-spotted black forewing tips
    underside: marbled tan and white butterfly with a row of small eyespots and pinkish forewing
  larvaLook: grey-black caterpillar with pale branched spines and yellow lines, in a web on thistle

Vanessa carye:
  name:
    es: Mariposa colorada
  colours: [orange, black, white]
  regions: [south-america, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: From city squares to high Andean slopes, this is one of South America's most familiar butterflies. It has even reached remote Easter Island. Males bask on the ground in the afternoon, and the caterpillars live in folded mallow and nettle leaves.
    fr: Des places des villes aux pentes des Andes, c'est l'un des papillons les plus familiers d'Amérique du Sud. Il a même atteint la lointaine île de Pâques. Les mâles se chauffent au sol l'après-midi, et les chenilles vivent dans des feuilles pliées de mauve ou d'ortie.
    es: De las plazas a las laderas de los Andes, es una de las mariposas más conocidas de Sudamérica. Ha llegado incluso a la lejana isla de Pascua. Los machos se asolean en el suelo por la tarde, y las orugas viven en hojas dobladas de malva y ortiga.
    de: Vom Stadtplatz bis hoch in die Anden ist er einer der bekanntesten Falter Südamerikas. Sogar die ferne Osterinsel hat er erreicht. Nachmittags sonnen sich die Männchen am Boden, und die Raupen leben in gefalteten Malven- und Nesselblättern.
  mark:
    en: Orange wingtip bar and four blue-centred back-wing spots
    fr: Barre orange au bout, quatre taches à cœur bleu à l'arrière
    es: Barra naranja en la punta, cuatro manchas de centro azul detrás
    de: Oranger Spitzenbalken, hinten vier blau gekernte Flecken
  look: orange butterfly with squared black tips and four blue-centred spots on each hindwing
  forms:
    upperside: orange butterfly with squared black tips and four blue-centred spots on each hindwing
    underside: marbled grey-brown butterfly with pale veins, small eyespots and an orange forewing patch

Vanessa gonerilla:
  colours: [black, red, blue]
  regions: [new-zealand-pacific]
  habitats: [woods, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: It lives only in New Zealand, where its Māori name, kahukura, means red cloak. Its caterpillars shelter in folded leaves of the fiercely stinging tree nettle.
    fr: Il ne vit qu'en Nouvelle-Zélande, où son nom maori, kahukura, signifie « cape rouge ». Ses chenilles s'abritent dans les feuilles pliées d'une ortie géante très urticante.
    es: Solo vive en Nueva Zelanda, donde su nombre maorí, kahukura, significa «capa roja». Sus orugas se refugian en hojas dobladas de una ortiga arbustiva que pica muchísimo.
    de: Er lebt nur in Neuseeland, wo sein Māori-Name Kahukura „roter Umhang“ bedeutet. Seine Raupen wohnen in gefalteten Blättern der heftig brennenden Baumnessel.
  mark:
    en: Blue-centred black rings in a red back-wing patch
    fr: Anneaux noirs à cœur bleu dans le rouge de l'aile arrière
    es: Anillos negros de centro azul en el rojo del ala trasera
    de: Blau gekernte schwarze Ringe im Rot des Hinterflügels
  look: black butterfly with red forewing bars and blue-centred rings in red hindwing patches

Vanessa indica:
  name:
    de: Indischer Admiral
  colours: [black, orange, red]
  regions: [northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Asia's red admiral has a broader, more ragged red band than its European cousin. Its caterpillar folds a ramie or nettle leaf into a pouch and lives inside.
    fr: Ce vulcain d'Asie a une bande rouge plus large et plus déchiquetée que son cousin d'Europe. Sa chenille plie une feuille de ramie ou d'ortie en bourse et vit dedans.
    es: Esta almirante de Asia tiene la banda roja más ancha e irregular que su prima europea. Su oruga dobla una hoja de ramio u ortiga como una bolsa y vive dentro.
    de: Asiens Admiral hat ein breiteres, zackigeres rotes Band als sein europäischer Vetter. Seine Raupe faltet ein Ramie- oder Nesselblatt zur Tasche und wohnt darin.
  mark:
    en: A broad, ragged orange-red band with black blotches in it
    fr: Large bande rouge orangé irrégulière, tachée de noir
    es: Ancha banda rojo anaranjada irregular, con manchas negras
    de: Breite, unregelmäßige orangerote Binde mit schwarzen Flecken
  look: dark butterfly with a broad irregular orange-red forewing band and white-spotted black tips

Vanessa itea:
  colours: [black, yellow, brown]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: This fast flier often rests head down on a sunny wall or trunk, flicking open its yellow patches. It lives in both Australia and New Zealand. The female seeks out stinging nettles, where each caterpillar folds a leaf into a hiding place.
    fr: Ce papillon rapide se pose souvent la tête en bas sur un mur ou un tronc et dévoile ses taches jaunes. Il vit en Australie et en Nouvelle-Zélande. La femelle cherche des orties, où chaque chenille plie une feuille pour s'y cacher.
    es: Esta veloz mariposa suele posarse cabeza abajo en un muro o un tronco y enseñar sus manchas amarillas. Vive en Australia y Nueva Zelanda. La hembra busca ortigas, donde cada oruga dobla una hoja para esconderse.
    de: Dieser schnelle Flieger sitzt oft kopfunter an sonnigen Mauern oder Stämmen und zeigt seine gelben Flecken. Er lebt in Australien und Neuseeland. Das Weibchen sucht Brennnesseln, wo sich jede Raupe ein Blatt zum Versteck faltet.
  mark:
    en: A big pale yellow patch on each front wing
    fr: Une grande tache jaune pâle sur l'aile avant
    es: Una gran mancha amarillo claro en el ala delantera
    de: Ein großer hellgelber Fleck auf jedem Vorderflügel
  look: dark butterfly with a big pale yellow forewing patch and rusty wing bases
  forms:
    upperside: dark butterfly with large pale yellow forewing patches and rusty wing bases
    underside: bark-brown butterfly with closed wings showing a cream patch and a blue ring

Vanessa kershawi:
  name:
    de: Australischer Distelfalter
  colours: [orange, black, white]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: In spring, great numbers of these butterflies hurry south across Australia. Some are blown right over the sea to New Zealand, about 2,000 kilometres away. Look on everlasting daisies, which feed their caterpillars.
    fr: Au printemps, ces papillons traversent l'Australie en grand nombre vers le sud. Le vent en emporte certains jusqu'en Nouvelle-Zélande, à environ 2 000 kilomètres. Cherche-les sur les immortelles, qui nourrissent leurs chenilles.
    es: En primavera, muchísimas de estas mariposas cruzan Australia hacia el sur. El viento lleva a algunas sobre el mar hasta Nueva Zelanda, a unos 2000 kilómetros. Búscalas en las siemprevivas, que alimentan a sus orugas.
    de: Im Frühling eilen diese Falter in großer Zahl südwärts durch Australien. Manche weht der Wind übers Meer bis ins rund 2000 Kilometer ferne Neuseeland. Such sie auf Strohblumen, an denen ihre Raupen fressen.
  mark:
    en: White wingtip bar and blue-centred spots on back wings
    fr: Barre blanche au bout, taches à cœur bleu à l'arrière
    es: Barra blanca en la punta, manchas de centro azul detrás
    de: Weißer Spitzenbalken, hinten blau gekernte Flecken
  look: orange butterfly with white-spotted black tips and blue-centred spots on the hindwing
  forms:
    upperside: orange butterfly with white-spotted black tips and blue-centred hindwing spots
    underside: marbled brown and cream butterfly with small eyespots and a reddish forewing patch

Vanessa myrinna:
  regions: [south-america]
  look: pinkish-orange butterfly with white-spotted black tips, dark hindwing bands and two large underside eyespots

Vanessa terpsichore:
  regions: [south-america]
  rarity: 2
  look: orange butterfly with white-spotted black wingtips and two eyespots on its cobwebbed underside

Vanessa virginiensis:
  name:
    fr: Vanesse de Virginie
    es: Vanesa americana
    de: Amerikanischer Distelfalter
  colours: [orange, black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: 'Count the eyes under the hind wing: this lady has two big ones, where the painted lady has a row of small ones. It visits flowers in sunny, open places. Its caterpillar weaves a nest from silk and the fluff of everlasting plants.'
    fr: 'Compte les yeux sous l''aile arrière : cette vanesse en a deux gros, la belle-dame une rangée de petits. Elle butine dans les lieux ouverts et ensoleillés. Sa chenille se tisse un nid avec de la soie et le duvet des immortelles.'
    es: 'Cuenta los ojos bajo el ala trasera: esta vanesa tiene dos grandes, y la de los cardos, una fila de pequeños. Visita flores en sitios abiertos y soleados. Su oruga teje un nido con seda y la pelusa de las plantas que come.'
    de: 'Zähl die Augen unter dem Hinterflügel: Dieser Falter hat zwei große, der Distelfalter eine Reihe kleiner. Er besucht Blüten an offenen, sonnigen Orten. Seine Raupe webt ein Nest aus Seide und dem Flaum von Ruhrkräutern.'
  mark:
    en: 'Underside: two big eyespots on the back wing'
    fr: 'Dessous : deux grands yeux sur l''aile arrière'
    es: 'Por debajo: dos grandes ojos en el ala trasera'
    de: 'Unterseite: zwei große Augenflecken im Hinterflügel'
  look: orange butterfly with black tips and two big eyespots under each cobweb-patterned hindwing
  forms:
    upperside: orange butterfly with white-spotted black tips and a row of blue-centred hindwing spots
    underside: brown butterfly with white cobweb lines, two big eyespots and a pink forewing patch
  larvaLook: black spiny caterpillar with fine cream bands and paired white and red spots

Vanessa vulcania:
  name:
    de: Kanarischer Admiral
  regions: [europe]
  rarity: 2
  look: black butterfly with broad irregular red bands and small white wingtip spots

Vindula:
  size: [72, 110]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]

Vindula arsinoe:
  name:
    en: Cruiser
  regions: [southern-asia, australia]
  look: large orange butterfly with wavy black lines and hindwing eyespots, females white-banded

Vindula dejone:
  name:
    en: Malay Cruiser
  regions: [southern-asia]
  look: large orange butterfly with a paler band, hindwing eyespots and short pointed tails

Vindula erota:
  name:
    en: Common Cruiser
  regions: [southern-asia]
  look: large tawny short-tailed butterfly with wavy lines, females grey-green with a white band

Xanthotaenia:
  habitats: [tropical-forests]

Xanthotaenia busiris:
  name:
    en: Yellow-barred
  regions: [southern-asia]

Yoma:
  habitats: [tropical-forests]

Yoma sabina:
  regions: [southern-asia, australia]
  look: dark brown butterfly with a broad orange band and hooked wingtips

Yphthimoides:
  size: [32, 45]
  colours: [brown]
  regions: [central-america, south-america]

Yphthimoides celmis:
  regions: [south-america]

Ypthima:
  size: [26, 55]
  colours: [brown, grey]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Ypthima arctous:
  name:
    en: Dusky Knight
  regions: [australia]

Ypthima argus:
  regions: [northern-asia]
  rarity: 2

Ypthima asterope:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  rarity: 2
  look: small grey-brown butterfly with one large yellow-ringed twin-pupilled eyespot and finely rippled underside

Ypthima baldus:
  colours: [brown, grey, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Yellow-ringed eyespots sit in pairs under its hindwing, and shrink to dots in the dry season. It hops through the grass all day and often basks with its wings open.
    fr: Des ocelles cerclés de jaune vont par paires sous son aile arrière, réduits à des points en saison sèche. Il sautille tout le jour dans l'herbe et se chauffe souvent ailes ouvertes.
    es: Bajo su ala trasera hay ocelos de aro amarillo en parejas, que se reducen a puntos en la época seca. Brinca todo el día por la hierba y suele asolearse con las alas abiertas.
    de: Gelb geringte Augenflecken sitzen paarweise unter dem Hinterflügel und schrumpfen in der Trockenzeit zu Punkten. Er hüpft den ganzen Tag durchs Gras und sonnt sich oft mit offenen Flügeln.
  mark:
    en: 'Underside: back wing''s eyespots come in three pairs'
    fr: 'Dessous : yeux de l''aile arrière groupés en trois paires'
    es: 'Por debajo: ojos del ala trasera en tres parejas'
    de: 'Unterseite: Augen des Hinterflügels in drei Paaren'
  look: small finely rippled grey-brown butterfly with one big forewing eyespot and paired hindwing rings
  forms:
    underside: small rippled grey-brown butterfly with one big forewing eyespot and paired hindwing rings
    upperside: small brown butterfly with large yellow-ringed forewing eyespots and two smaller on each hindwing

Ypthima ceylonica:
  name:
    en: White Four-ring
  regions: [southern-asia]
  look: small brown butterfly with white hindwings and yellow-ringed eyespots

Ypthima horsfieldii:
  regions: [southern-asia]

Ypthima huebneri:
  colours: [grey, brown, yellow]
  regions: [southern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: 'Count the rings under its hindwing: one at the top and three below. This small grey butterfly rarely flies higher than the grass that its caterpillars eat.'
    fr: 'Compte les anneaux sous son aile arrière : un en haut, trois en bas. Ce petit papillon gris vole rarement plus haut que l''herbe que mangent ses chenilles.'
    es: 'Cuenta los anillos bajo su ala trasera: uno arriba y tres abajo. Esta mariposita gris rara vez vuela más alto que la hierba que comen sus orugas.'
    de: 'Zähl die Ringe unter seinem Hinterflügel: einer oben und drei unten. Der kleine graue Falter fliegt selten höher als das Gras, das seine Raupen fressen.'
  mark:
    en: 'Underside: four back-wing eyespots, one apart and three together'
    fr: 'Dessous : quatre yeux à l''arrière, un isolé et trois groupés'
    es: 'Por debajo: cuatro ojos detrás, uno aparte y tres juntos'
    de: 'Unterseite: hinten vier Augen, eins einzeln und drei beisammen'
  look: small rippled grey butterfly with one large forewing eyespot and four hindwing rings
  forms:
    underside: small finely rippled grey butterfly with one large eyespot and four hindwing rings
    upperside: small plain brown butterfly with a big twin-pupilled eyespot on each open forewing

Ypthima lisandra:
  regions: [southern-asia]

Ypthima multistriata:
  regions: [northern-asia, southern-asia]

Ypthima nikaea:
  regions: [southern-asia]

Ypthima pandocus:
  name:
    en: Common Three-ring
  regions: [southern-asia]

Ypthima sakra:
  name:
    en: Himalayan Five-ring
  regions: [southern-asia]

Zaretis:
  habitats: [tropical-forests]

Zaretis ellops:
  regions: [central-america, south-america]

Zeuxidia:
  phrase:
    en: a saturn butterfly
    fr: un papillon du genre Zeuxidia
    es: una mariposa del género Zeuxidia
    de: ein Falter der Gattung Zeuxidia
  size: [85, 110]
  colours: [brown, blue]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  dangerNote:
    en: The butterfly is harmless, but the caterpillar's hairs may irritate the skin. Look without touching, and wash your hands if you did touch it.
    fr: Le papillon est inoffensif, mais les poils de la chenille peuvent irriter la peau. Regarde sans toucher, et lave-toi les mains si tu l'as touchée.
    es: La mariposa es inofensiva, pero los pelos de la oruga pueden irritar la piel. Mírala sin tocarla, y lávate las manos si la tocaste.
    de: Der Falter ist harmlos, aber die Haare der Raupe können die Haut reizen. Schau nur hin, und wasch dir die Hände, falls du sie berührt hast.
  adultDanger: harmless

Zeuxidia amethystus:
  name:
    en: Saturn
  regions: [southern-asia]
  look: large pointed-winged dark butterfly with blue patches and a dead-leaf underside
