# Model-written. See docs/catalogue.md.
Syrphidae:
  name:
    en: Hoverflies
    fr: Syrphes
    es: Sírfidos
    de: Schwebfliegen
  phrase:
    en: a hoverfly
    fr: un syrphe
    es: una mosca de las flores
    de: eine Schwebfliege
  size: [4, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: harmless
  dangerNote:
    en: Hoverflies cannot sting, though many look like wasps or bees. If you are not sure which it is, just watch.
    fr: Les syrphes ne piquent pas, même si beaucoup ressemblent à des guêpes ou à des abeilles. Dans le doute, contente-toi de regarder.
    es: Los sírfidos no pican, aunque muchos parecen avispas o abejas. Si tienes dudas, solo mira.
    de: Schwebfliegen können nicht stechen, auch wenn viele wie Wespen oder Bienen aussehen. Wenn du unsicher bist, schau nur zu.
  behaviour:
    en: Hoverflies can hang still in the air, then dart away in any direction. They feed on nectar and pollen, and many fool birds by dressing as wasps or bees. Some larvae gobble aphids, while others live in water, plants or rotten wood.
    fr: Les syrphes savent rester immobiles en l'air, puis filer dans n'importe quel sens. Ils mangent nectar et pollen, et beaucoup trompent les oiseaux en se déguisant en guêpes ou en abeilles. Certaines larves dévorent les pucerons, d'autres vivent dans l'eau, les plantes ou le bois pourri.
    es: Los sírfidos pueden quedarse quietos en el aire y salir disparados en cualquier dirección. Comen néctar y polen, y muchos engañan a las aves disfrazados de avispa o abeja. Unas larvas devoran pulgones y otras viven en agua, plantas o madera podrida.
    de: Schwebfliegen können in der Luft stehen und dann in jede Richtung davonflitzen. Sie fressen Nektar und Pollen, und viele täuschen Vögel mit einem Wespen- oder Bienenkostüm. Manche Larven vertilgen Blattläuse, andere leben in Wasser, Pflanzen oder morschem Holz.
  look: fly with big eyes, short antennae and often a yellow and black banded abdomen, on a flower

Allograpta:
  size: [6, 9]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]

Allograpta exotica:
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  rarity: 2
  look: small slim hoverfly with yellow bands and slanted yellow stripes at the tail

Allograpta obliqua:
  size: [6, 9]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Males hover in sunbeams as though hanging from a thread. Females lay their eggs beside aphids, so the green larvae hatch next to their dinner.
    fr: 'Les mâles flottent dans les rayons de soleil, comme pendus à un fil. Les femelles pondent près des pucerons : leurs larves vertes naissent à côté de leur dîner.'
    es: Los machos flotan en los rayos de sol como colgados de un hilo. Las hembras ponen sus huevos entre pulgones, y las larvas verdes nacen junto a su cena.
    de: Die Männchen stehen im Sonnenstrahl, als hingen sie an einem Faden. Die Weibchen legen ihre Eier zu Blattläusen, sodass die grünen Larven neben dem Essen schlüpfen.
  mark:
    en: Two straight and two slanting yellow dashes at the tail
    fr: Deux traits jaunes droits et deux obliques au bout
    es: Dos rayitas amarillas rectas y dos oblicuas en la cola
    de: Am Hinterende zwei gerade und zwei schräge gelbe Striche
  look: slim yellow-banded hoverfly with two straight and two slanting yellow stripes at the tail

Anasimyia:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america]

Anasimyia bilinearis:
  regions: [western-north-america, eastern-north-america]

Anasimyia chrysostoma:
  regions: [eastern-north-america]
  look: narrow hoverfly with striped thorax and hooked yellow marks on its abdomen

Baccha elongata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: delicate dark hoverfly with a very long thin club-shaped abdomen banded yellow

Blera scitula:
  regions: [western-north-america]

Brachypalpus oarus:
  regions: [eastern-north-america]
  look: dark bee-like hoverfly with tawny hair and thickened hind thighs

Brachypalpus valgus:
  regions: [europe]
  look: dark furry bee-like hoverfly with swollen hind thighs and curved shins

Ceriana conopsoides:
  regions: [europe, north-africa-middle-east, northern-asia]

Chalcosyrphus:
  size: [8, 17]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Chalcosyrphus chalybeus:
  regions: [eastern-north-america]
  look: wasp-like glossy blue-black hoverfly with dark wings and thick hind thighs

Chalcosyrphus nemorum:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dark hoverfly with paired dull orange spots and swollen hind thighs

Chalcosyrphus piger:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: black hoverfly with brick red abdomen and thick black hind legs

Cheilosia:
  size: [5, 13]
  regions: [europe, northern-asia]

Cheilosia fasciata:
  regions: [europe]
  look: small slim black hoverfly with paired grey bands on its abdomen

Cheilosia grossa:
  regions: [europe, northern-asia]
  look: stout dark bee-like hoverfly covered in tawny fur, with black antennae

Cheilosia illustrata:
  regions: [europe, northern-asia]
  look: furry hoverfly with whitish and black bands, orange tail and dark wing patches

Cheilosia pagana:
  regions: [europe, northern-asia]
  look: small shiny black hoverfly with round orange antennae and clear wings

Chrysogaster solstitialis:
  regions: [europe, north-africa-middle-east]
  look: small matt black hoverfly with bright red eyes and darkened wings

Chrysotoxum:
  size: [9, 16]
  regions: [europe, north-africa-middle-east, northern-asia]

Chrysotoxum arcuatum:
  regions: [europe, northern-asia]
  look: wasp-like hoverfly with rounded humped abdomen, arched yellow bars and long antennae

Chrysotoxum bicinctum:
  regions: [europe, northern-asia]
  look: black wasp-like hoverfly with two yellow bands, brown wing patches and long antennae

Chrysotoxum cautum:
  regions: [europe, north-africa-middle-east]
  look: large broad wasp-like hoverfly, heavily banded yellow, with long black antennae

Chrysotoxum elegans:
  regions: [europe, north-africa-middle-east]
  look: wasp-like hoverfly with long antennae and alternating broken and narrow yellow bands

Chrysotoxum festivum:
  regions: [europe, northern-asia]
  look: black wasp-like hoverfly with paired curved yellow bars, orange legs and long antennae

Chrysotoxum intermedium:
  regions: [europe, north-africa-middle-east]

Copestylum:
  size: [6, 20]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Copestylum apiciferum:
  regions: [western-north-america, central-america]

Copestylum avidum:
  regions: [western-north-america, central-america]

Copestylum fornax:
  regions: [western-north-america, central-america]

Copestylum haagii:
  regions: [western-north-america, central-america]

Copestylum isabellina:
  regions: [western-north-america, central-america]

Copestylum lentum:
  regions: [western-north-america, central-america]

Copestylum marginatum:
  regions: [western-north-america, central-america]
  look: stout black and pale yellow hoverfly with pointed face and thick projecting antennae

Copestylum mexicanum:
  size: [15, 20]
  colours: [black, purple]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: Big, black and shiny, it passes for a carpenter bee on desert flowers. Its larvae grow in the soggy insides of rotting cacti.
    fr: Grosse, noire et luisante, elle passe pour une abeille charpentière sur les fleurs du désert. Ses larves grandissent dans la chair détrempée des cactus pourris.
    es: Grande, negra y brillante, pasa por abeja carpintera en las flores del desierto. Sus larvas crecen en el interior blando de los cactus podridos.
    de: Groß, schwarz und glänzend geht sie auf Wüstenblumen als Holzbiene durch. Ihre Larven wachsen im matschigen Inneren faulender Kakteen.
  mark:
    en: Glossy purple-black, with wings black at the base
    fr: Noir violacé luisant, ailes noires à la base
    es: Negro violáceo brillante, con alas negras en la base
    de: Glänzend violettschwarz, Flügel am Ansatz schwarz
  look: large glossy purplish-black fly with wings black at the base and clear at the tips

Copestylum satur:
  regions: [western-north-america]
  look: stout yellowish hoverfly with pointed face, dark-backed thorax and banded abdomen

Copestylum sexmaculatum:
  regions: [eastern-north-america, central-america]

Copestylum tamaulipanum:
  regions: [eastern-north-america, central-america]

Copestylum vesicularium:
  regions: [eastern-north-america]

Copestylum violaceum:
  regions: [central-america]

Copestylum vittatum:
  regions: [western-north-america, eastern-north-america]
  look: stout yellow and dark brown hoverfly with pointed face and marked wings

Dasysyrphus:
  size: [8, 12]
  regions: [europe, north-africa-middle-east, northern-asia]

Dasysyrphus albostriatus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hoverfly with two grey thorax stripes and slanting yellow bars on black abdomen

Dasysyrphus tricinctus:
  regions: [europe, northern-asia]
  look: black hoverfly with one broad yellow band followed by a much thinner one

Didea:
  size: [10, 14]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Didea fasciata:
  regions: [europe, northern-asia]
  look: broad flat hoverfly with wide slanting yellow bands on a black abdomen

Didea fuscipes:
  regions: [western-north-america, eastern-north-america]
  look: broad flat black hoverfly with slanted yellow spots and thick notched yellow bands

Dideopsis aegrota:
  regions: [southern-asia, australia]

Dioprosopa clavata:
  size: [8, 12]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: With its thin waist, this fly passes for a small wasp as it hovers by flowers. Its larvae clear aphids from orange trees and milkweeds.
    fr: Avec sa taille fine, cette mouche passe pour une petite guêpe quand elle plane près des fleurs. Ses larves débarrassent orangers et asclépiades de leurs pucerons.
    es: Con su cintura fina, esta mosca pasa por una avispita cuando flota junto a las flores. Sus larvas limpian de pulgones los naranjos y los algodoncillos.
    de: Mit ihrer dünnen Taille geht diese Fliege vor Blüten als kleine Wespe durch. Ihre Larven befreien Orangenbäume und Seidenpflanzen von Blattläusen.
  mark:
    en: Thin waist and club-shaped rear with small white marks
    fr: Taille fine, arrière en massue à petites marques blanches
    es: Cintura fina y abdomen de maza con marquitas blancas
    de: Dünne Taille, Keulenleib mit kleinen weißen Flecken
  look: dark wasp-waisted hoverfly with a club-shaped abdomen bearing four small white marks

Epistrophe:
  size: [9, 14]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Epistrophe eligans:
  regions: [europe, north-africa-middle-east]
  look: hoverfly with shiny bronze thorax and black abdomen marked yellow near the base

Epistrophe grossulariae:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: hoverfly with dull golden-green thorax and broad straight yellow and black bands

Episyrphus balteatus:
  colours: [orange, black]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, fields, meadows]
  danger: harmless
  behaviour:
    en: You can meet this hoverfly in gardens almost all year. Each larva eats hundreds of aphids. In autumn, millions of adults ride high winds south, even across seas and mountains.
    fr: On croise ce syrphe au jardin presque toute l'année. Chaque larve mange des centaines de pucerons. En automne, des millions d'adultes filent vers le sud avec le vent, par-dessus mers et montagnes.
    es: Este sírfido se ve en los jardines casi todo el año. Cada larva come cientos de pulgones. En otoño, millones de adultos viajan al sur con el viento, cruzando mares y montañas.
    de: Diese Schwebfliege triffst du fast das ganze Jahr im Garten. Jede Larve frisst Hunderte Blattläuse. Im Herbst ziehen Millionen mit dem Wind nach Süden, sogar über Meere und Gebirge.
  mark:
    en: Thick and thin black bands in pairs on orange
    fr: Bandes noires par paires, épaisse et fine, sur orange
    es: Pares de bandas negras, gruesa y fina, sobre naranja
    de: Je eine dicke und eine dünne schwarze Binde auf Orange
  look: slim orange hoverfly with paired thick and thin black bands and red-brown eyes
  larvaLook: translucent whitish slug-like maggot with visible dark gut, among aphids

Episyrphus viridaureus:
  regions: [southern-asia, australia]
  look: slim orange hoverfly with alternating thick and thin black bands and bronze thorax

Eristalinus:
  size: [7, 14]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Eristalinus aeneus:
  name:
    fr: Éristale bronzé
    de: Glänzende Faulschlammschwebfliege
  size: [9, 12]
  colours: [black, brown, green]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [coasts, marshes]
  danger: harmless
  behaviour:
    en: Its body shines like bronze and its eyes are covered in freckles. It often lives by the sea, where its larvae grow in pools of rotting seaweed.
    fr: Son corps brille comme du bronze et ses yeux sont couverts de taches de rousseur. Cette mouche vit souvent près de la mer, où ses larves grandissent dans les flaques d'algues pourries.
    es: Su cuerpo brilla como el bronce y tiene los ojos llenos de pecas. Suele vivir junto al mar, donde sus larvas crecen en charcos de algas podridas.
    de: Ihr Körper glänzt wie Bronze, und ihre Augen sind voller Sommersprossen. Oft lebt sie am Meer, wo ihre Larven in Tümpeln mit faulem Tang wachsen.
  mark:
    en: Spotted eyes and a plain, shiny bronze-black rear
    fr: Yeux tachetés, arrière bronze-noir brillant uni
    es: Ojos moteados y abdomen liso negro bronceado
    de: Gepunktete Augen, einfarbig bronzeschwarzer Hinterleib
  look: shiny bronze-black fly with yellowish eyes peppered with dark spots

Eristalinus megacephalus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]

Eristalinus punctulatus:
  regions: [australia, new-zealand-pacific]
  look: stout hoverfly with speckled yellow eyes, striped thorax and black and orange banded abdomen

Eristalinus sepulchralis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dumpy shiny black hoverfly with speckled eyes and faint grey thorax stripes

Eristalinus taeniops:
  name:
    fr: null
    es: Mosca tigre
  colours: [orange, brown, yellow]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [gardens, towns]
  danger: harmless
  behaviour:
    en: Even its eyes are striped! It visits flowers in warm countries, disguised as a honey bee, and its larvae live in stagnant pools.
    fr: Même ses yeux sont rayés ! Déguisée en abeille, cette mouche butine dans les pays chauds, et ses larves vivent dans l'eau stagnante.
    es: ¡Tiene rayados hasta los ojos! Visita flores en países cálidos disfrazada de abeja, y sus larvas viven en aguas estancadas.
    de: Sogar ihre Augen sind gestreift! Als Honigbiene verkleidet besucht sie Blüten in warmen Ländern, ihre Larven leben in Tümpeln.
  mark:
    en: Eyes with dark and yellow stripes
    fr: Yeux rayés de sombre et de jaune
    es: Ojos con rayas oscuras y amarillas
    de: Augen mit dunklen und gelben Streifen
  look: bee-like orange fly with vertically striped eyes and dull lines on the thorax

Eristalis:
  size: [9, 17]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Eristalis anthophorina:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: bumblebee-like hoverfly with dense yellow-orange fur and a brown smudge on each wing

Eristalis arbustorum:
  name:
    fr: Éristale des arbustes
    de: Kleine Keilfleckschwebfliege
  size: [9, 12]
  colours: [black, orange, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This small bee lookalike feeds on flat flower heads, and its larvae live in muddy water. Males wear a black hourglass between two orange patches.
    fr: Cette petite imitatrice d'abeille butine les fleurs plates, et ses larves vivent dans l'eau boueuse. Les mâles portent un sablier noir entre deux taches orange.
    es: Esta pequeña imitadora de abejas come en flores planas, y sus larvas viven en agua fangosa. Los machos lucen un reloj de arena negro entre dos manchas naranjas.
    de: Diese kleine Bienen-Doppelgängerin besucht flache Blütenstände, ihre Larven leben in schlammigem Wasser. Die Männchen tragen eine schwarze Sanduhr zwischen zwei orangen Flecken.
  mark:
    en: Bee-like, with a pale face and no dark face stripe
    fr: Comme une abeille, face pâle sans bande sombre
    es: Como una abeja, con cara clara sin franja oscura
    de: Bienenartig, helles Gesicht ohne dunklen Streif
  look: small bee-like fly with an all-pale face and orange patches beside a black hourglass
  forms:
    male: small bee-like fly with broad orange abdomen patches beside a black hourglass
    female: small bee-like fly with a pale face and blackish abdomen crossed by thin white rings

Eristalis bogotensis:
  regions: [south-america]

Eristalis cerealis:
  regions: [northern-asia, southern-asia]
  rarity: 2

Eristalis dimidiata:
  size: [10, 14]
  colours: [black, brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This dark bee lookalike is out from the first willow catkins to the last asters. Its long-tailed larvae sieve their food from murky water.
    fr: Cette sombre imitatrice d'abeille vole des premiers chatons de saule aux derniers asters. Ses larves à longue queue filtrent leur nourriture dans l'eau trouble.
    es: Esta oscura imitadora de abejas vuela desde las primeras flores del sauce hasta los últimos ásteres. Sus larvas de cola larga filtran su comida del agua turbia.
    de: Diese dunkle Bienen-Doppelgängerin fliegt von den ersten Weidenkätzchen bis zu den letzten Astern. Ihre langschwänzigen Larven sieben Futter aus trübem Wasser.
  mark:
    en: Glossy black rear with very thin white rings
    fr: Arrière noir luisant à très fins anneaux blancs
    es: Abdomen negro brillante con anillos blancos muy finos
    de: Glänzend schwarzer Hinterleib mit feinen weißen Ringen
  look: glossy dark bee-like fly with thin white abdominal rings and dull yellow side patches

Eristalis flavipes:
  size: [13, 17]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: While most drone flies copy honey bees, this furry one copies a bumblebee. Its larva lives in murky water and breathes through a long tail.
    fr: La plupart des éristales imitent l'abeille, mais celui-ci, tout velu, imite le bourdon. Sa larve vit dans l'eau trouble et respire par une longue queue.
    es: Casi todas sus parientes imitan a la abeja, pero esta, muy peluda, imita a un abejorro. Su larva vive en agua turbia y respira por una larga cola.
    de: Die meisten Mistbienen ahmen Honigbienen nach, diese pelzige aber eine Hummel. Ihre Larve lebt in trübem Wasser und atmet durch einen langen Schwanz.
  mark:
    en: Furry like a bumblebee, with orange back feet
    fr: Velue comme un bourdon, pieds arrière orange
    es: Peluda como un abejorro, con pies traseros naranjas
    de: Pelzig wie eine Hummel, mit orangen Hinterfüßen
  look: furry bumblebee-like fly with yellow thorax, black abdomen and orange hind feet

Eristalis hirta:
  regions: [western-north-america, europe, northern-asia]
  look: bee-like drone fly with tawny-haired thorax, orange side patches and thin pale rings

Eristalis horticola:
  regions: [europe, northern-asia]
  look: bee-like drone fly with bright yellow side patches and a dark zigzag wing mark

Eristalis intricaria:
  regions: [europe, northern-asia]
  look: furry bumblebee-like hoverfly, black with ginger patches and a white or tawny tail

Eristalis jugorum:
  regions: [europe]

Eristalis nemorum:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small bee-like drone fly with yellow side triangles, thin white rings and clear wings

Eristalis obscura:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dark bee-like drone fly with brown-haired thorax and narrow pale abdominal rings

Eristalis pertinax:
  name:
    fr: Éristale opiniâtre
    de: Gemeine Keilfleckschwebfliege
  size: [11, 16]
  colours: [brown, black, orange]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: From early spring, males hover at head height over sunny paths and chase off anything that flies by. The larvae live in ditches and puddles. Yellow front feet tell it from its bee-like cousins.
    fr: Dès le début du printemps, les mâles planent au-dessus des chemins et chassent tout ce qui passe. Les larves vivent dans les fossés et les flaques. Ses pieds avant jaunes la distinguent de ses cousines.
    es: Desde el inicio de la primavera, los machos flotan sobre los senderos y persiguen todo lo que pasa. Las larvas viven en zanjas y charcos. Sus pies delanteros amarillos la distinguen de sus primas.
    de: Ab dem Vorfrühling stehen die Männchen über sonnigen Wegen und verjagen alles, was vorbeifliegt. Die Larven leben in Gräben und Pfützen. Gelbe Vorderfüße unterscheiden sie von ihren Verwandten.
  mark:
    en: Bee-like, with yellow front feet and a tapering rear
    fr: Comme une abeille, pieds avant jaunes, arrière effilé
    es: Como una abeja, con pies delanteros amarillos y abdomen cónico
    de: Bienenartig, gelbe Vorderfüße, keilförmiger Hinterleib
  look: dark bee-like fly with a tapering abdomen and yellow-orange front and middle feet

Eristalis rupium:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: glossy dark drone fly with a strong brown wing patch and pale hind feet

Eristalis similis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large brown bee-like drone fly with dull orange side patches and dark feet

Eristalis stipator:
  size: [10, 14]
  colours: [black, yellow, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Sunflowers and asters in open country attract this stocky fly, which carries pollen just as bees do. It starts life in soggy mud, breathing through its tail.
    fr: Tournesols et asters attirent cette mouche trapue, qui transporte le pollen comme une abeille. Elle commence sa vie dans la boue, en respirant par la queue.
    es: Los girasoles y ásteres atraen a esta mosca robusta, que transporta polen igual que las abejas. Empieza su vida en el barro, respirando por la cola.
    de: Sonnenblumen und Astern locken diese kräftige Fliege an, die Pollen trägt wie eine Biene. Ihr Leben beginnt im nassen Schlamm, wo sie durch den Schwanz atmet.
  mark:
    en: Thin white rings and pale fuzz near the tail
    fr: Fins anneaux blancs, duvet pâle vers le bout
    es: Anillos blancos finos y pelusa clara cerca de la cola
    de: Dünne weiße Ringe und heller Flaum am Hinterende
  look: bee-like fly with yellowish-haired thorax and black abdomen with thin white rings and pale tip

Eristalis tenax:
  name:
    en: Common Drone Fly
    fr: Éristale gluante
    es: Mosca zángano
  size: [13, 16]
  colours: [brown, orange, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: It looks so like a honey bee that birds and people are fooled as it feeds on flowers. Its larva lives in dirty water and breathes through a tail that stretches like a telescope.
    fr: Cette mouche ressemble tant à une abeille qu'elle trompe oiseaux et humains quand elle butine. Sa larve vit dans l'eau sale et respire par une queue qui s'allonge comme un télescope.
    es: Se parece tanto a una abeja que engaña a aves y personas mientras come en las flores. Su larva vive en agua sucia y respira por una cola que se estira como un telescopio.
    de: Beim Blütenbesuch ähnelt sie einer Honigbiene so sehr, dass Vögel und Menschen darauf hereinfallen. Ihre Larve lebt in Schmutzwasser und atmet durch einen Schwanz, der sich wie ein Fernrohr ausziehen lässt.
  mark:
    en: Bee-like, with a wide dark stripe down the face
    fr: Comme une abeille, large bande sombre sur la face
    es: Como una abeja, con ancha franja oscura en la cara
    de: Bienenartig, mit breitem dunklem Gesichtsstreif
  look: stout brown honey-bee-like fly with orange abdominal patches, dark face stripe and thick dark hind legs
  forms:
    typical: stout honey-bee-like fly with big dark eyes and orange patches on a dark brown abdomen
    dark form: stout bee-like fly with an almost wholly black glossy abdomen and brown furry thorax
  larvaLook: plump pale translucent maggot with a very long thin tail, in dirty water

Eristalis transversa:
  size: [9, 12]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: It is fond of yellow, daisy-like flowers, which match its own colours. Before it could fly, it lived in stagnant water and breathed through a snorkel.
    fr: Cette mouche aime les fleurs jaunes en forme de marguerite, assorties à ses couleurs. Avant de savoir voler, elle vivait dans l'eau stagnante et respirait avec un tuba.
    es: Le gustan las flores amarillas tipo margarita, a juego con sus colores. Antes de poder volar, vivía en agua estancada y respiraba por un tubo.
    de: Sie mag gelbe Korbblüten, die zu ihren Farben passen. Bevor sie fliegen konnte, lebte sie in stehendem Wasser und atmete durch einen Schnorchel.
  mark:
    en: Grey bands and a bright yellow half-moon on the back
    fr: Bandes grises et demi-lune jaune vif sur le dos
    es: Bandas grises y media luna amarilla en el dorso
    de: Graue Binden und leuchtend gelber Halbmond am Rücken
  look: bee-like fly with grey-banded thorax, bright yellow scutellum and yellow abdominal patches

Eupeodes:
  size: [7, 12]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Eupeodes americanus:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: hoverfly with shiny bronze thorax and black abdomen with yellow spots and broad bands

Eupeodes corollae:
  name:
    fr: Syrphe des corolles
  size: [7, 10]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Small as it is, this hoverfly crosses seas on its migrations. Growers release it in greenhouses, where the adults pollinate flowers and the larvae eat aphids.
    fr: Tout petit qu'il est, ce syrphe traverse des mers en migrant. On le lâche dans les serres, où les adultes pollinisent les fleurs et les larves mangent les pucerons.
    es: Aunque es pequeño, este sírfido cruza mares al migrar. Lo sueltan en invernaderos, donde los adultos polinizan y las larvas comen pulgones.
    de: So klein sie ist, überquert diese Schwebfliege auf Wanderungen ganze Meere. Gärtner setzen sie in Gewächshäusern aus, wo sie bestäubt und ihre Larven Blattläuse fressen.
  mark:
    en: Wide yellow commas that reach the body's edges
    fr: Larges virgules jaunes qui touchent les bords du corps
    es: Comas amarillas anchas que llegan al borde del cuerpo
    de: Breite gelbe Kommas, die bis zum Körperrand reichen
  look: oval hoverfly with three pairs of broad yellow crescents reaching the abdomen's edge

Eupeodes fumipennis:
  regions: [western-north-america]
  rarity: 2
  look: black and yellow banded hoverfly with glossy dark thorax and lightly smoky wings

Eupeodes latifasciatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: shiny black hoverfly with broad wavy yellow bands and a yellow face

Eupeodes luniger:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black hoverfly with three pairs of yellow crescents and a shiny bronze thorax

Eupeodes pomus:
  regions: [eastern-north-america]
  look: small hoverfly with glossy bronze thorax and gently wavy yellow bands on black

Eupeodes volucris:
  size: [7, 10]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This hoverfly is at home in dry western fields and gardens, where its larvae feast on aphids. The male has a little black tube for a tail, which only looks like a sting.
    fr: Ce syrphe vit dans les champs et jardins secs de l'Ouest américain, où ses larves se gavent de pucerons. Le mâle a pour queue un petit tube noir, qui n'a du dard que l'apparence.
    es: Este sírfido vive en campos y jardines secos del oeste americano, donde sus larvas devoran pulgones. El macho tiene por cola un tubito negro que solo parece un aguijón.
    de: Diese Schwebfliege lebt auf trockenen Feldern im Westen Amerikas, wo ihre Larven Blattläuse vertilgen. Das Männchen trägt hinten ein schwarzes Röhrchen, das nur wie ein Stachel aussieht.
  mark:
    en: Curved whitish bars; male has a narrow tail stub
    fr: Barres blanchâtres courbes ; mâle à petit bout étroit
    es: Barras blancuzcas curvas; macho con colita estrecha
    de: Gebogene weißliche Balken; Männchen mit schmalem Endzapfen
  look: black hoverfly with three pairs of curved whitish bars; male with a narrow projecting tail

Ferdinandea:
  size: [9, 14]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Ferdinandea croesus:
  regions: [western-north-america]
  look: hoverfly with shining golden abdomen, grey-striped bristly thorax and dark wing marks

Ferdinandea cuprea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: hoverfly with metallic brassy abdomen, grey-striped thorax, yellow legs and dark wing marks

Helophilus:
  size: [10, 18]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Helophilus antipodus:
  regions: [new-zealand-pacific]
  look: stout hoverfly with pale lengthwise thorax stripes and yellow patches on black abdomen

Helophilus eristaloidea:
  regions: [northern-asia]

Helophilus fasciatus:
  size: [11, 15]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [marshes, ponds, meadows]
  danger: harmless
  behaviour:
    en: Its stripes run lengthwise in front and crosswise behind. It visits flowers from early spring to late autumn, and its larvae live among rotting plants in ponds.
    fr: Ses rayures sont en long à l'avant et en travers à l'arrière. Ce syrphe butine du début du printemps à la fin de l'automne, et ses larves vivent parmi les plantes pourries des mares.
    es: Sus rayas van a lo largo por delante y a lo ancho por detrás. Visita flores de primavera a finales de otoño, y sus larvas viven entre plantas podridas de las charcas.
    de: Ihre Streifen laufen vorn längs und hinten quer. Sie besucht Blüten vom Frühling bis zum Spätherbst, ihre Larven leben zwischen faulenden Pflanzen in Teichen.
  mark:
    en: Stripes along the back, lemon bands across the rear
    fr: Dos rayé en long, bandes citron en travers de l'arrière
    es: Rayas a lo largo del dorso, bandas limón en el abdomen
    de: Längsstreifen am Rücken, zitronengelbe Querbinden hinten
  look: hoverfly with pale lengthwise thorax stripes and bright lemon-yellow bands across the abdomen

Helophilus hybridus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: hoverfly with striped thorax, large merging yellow side patches and mostly black hind legs

Helophilus lapponicus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dark hoverfly with thin pale thorax stripes and narrow yellow and grey abdominal bars

Helophilus latifrons:
  regions: [western-north-america, eastern-north-america]
  look: large hoverfly with cream-striped thorax and broad lemon yellow abdominal bands

Helophilus obscurus:
  regions: [western-north-america, eastern-north-america]
  look: hoverfly with lengthwise yellowish thorax stripes and paired yellow patches on black abdomen

Helophilus pendulus:
  name:
    en: Footballer Hoverfly
    fr: Hélophile suspendu
  size: [11, 14]
  colours: [yellow, black]
  regions: [europe, northern-asia]
  habitats: [marshes, ponds, meadows]
  danger: harmless
  behaviour:
    en: It seems to be wearing a striped football shirt. Look for it sunbathing and buzzing on leaves beside ponds, where its larvae live in the mud.
    fr: Ce syrphe semble porter un maillot de foot rayé. Cherche-le qui bourdonne au soleil sur les feuilles, près des mares où ses larves vivent dans la vase.
    es: Parece llevar una camiseta de fútbol a rayas. Búscalo zumbando al sol en las hojas junto a las charcas, donde sus larvas viven en el fango.
    de: Sie scheint ein gestreiftes Fußballtrikot zu tragen. Du findest sie summend beim Sonnenbad an Teichen, wo ihre Larven im Schlamm leben.
  mark:
    en: Striped back and a black stripe down the face
    fr: Dos rayé, bande noire sur la face
    es: Dorso rayado y franja negra en la cara
    de: Gestreifter Rücken, schwarzer Gesichtsstreif
  look: hoverfly with lengthwise yellow thorax stripes, black face stripe and yellow abdominal patches

Helophilus seelandicus:
  regions: [new-zealand-pacific]

Helophilus trivittatus:
  name:
    en: Large Tiger Hoverfly
    fr: Hélophile à bandes grises
  size: [14, 18]
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds, meadows]
  danger: harmless
  behaviour:
    en: This lemon-striped hoverfly is a great traveller and turns up on flowers far from water. Its larvae need the wet mud of marshes and ditches.
    fr: Ce syrphe rayé de jaune citron est un grand voyageur, qu'on trouve sur les fleurs loin de l'eau. Ses larves ont besoin de la vase des marais et des fossés.
    es: Este sírfido de rayas limón es un gran viajero y aparece en flores lejos del agua. Sus larvas necesitan el fango de pantanos y zanjas.
    de: Diese zitronengelb gestreifte Schwebfliege wandert weit und taucht auch fern vom Wasser auf Blüten auf. Ihre Larven brauchen den Schlamm von Sümpfen und Gräben.
  mark:
    en: Striped back, lemon patches and no black face stripe
    fr: Dos rayé, taches citron, face sans bande noire
    es: Dorso rayado, manchas limón, cara sin franja negra
    de: Gestreifter Rücken, Zitronenflecken, Gesicht ohne Schwarz
  look: large hoverfly with striped thorax, lemon-yellow patches, whitish rear markings and no black face stripe

Ischiodon:
  size: [8, 11]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Ischiodon aegyptius:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: small hoverfly with glossy black yellow-sided thorax, broad yellow bands and orange tail

Ischiodon scutellaris:
  regions: [north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2

Lapposyrphus lapponicus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: glossy black hoverfly with three pairs of narrow arched yellow marks

Leucozona:
  size: [9, 13]
  regions: [europe, northern-asia]

Leucozona glaucia:
  name:
    fr: null
  regions: [europe, northern-asia]
  look: black hoverfly with large pale blue-grey abdominal patches and a yellow scutellum

Leucozona laternaria:
  regions: [europe, northern-asia]
  look: black hoverfly with whitish-grey abdominal patches and a black scutellum

Leucozona lucorum:
  regions: [europe, northern-asia]
  look: furry hoverfly with tawny thorax, broad ivory belt and black wing patches

Mallota:
  size: [12, 18]
  regions: [western-north-america, eastern-north-america]

Mallota bautias:
  regions: [eastern-north-america]
  look: bumblebee-like hoverfly with furry yellow thorax, black abdomen and swollen hind thighs

Mallota posticata:
  regions: [eastern-north-america]
  look: stout bumblebee-like hoverfly with dense yellow thorax fur and massive black hind thighs

Megasyrphus laxus:
  regions: [western-north-america, eastern-north-america]
  look: broad black hoverfly with yellow spots and bands and hairy eyes

Melangyna:
  size: [8, 12]
  regions: [australia, new-zealand-pacific]

Melangyna novaezelandiae:
  size: [9, 12]
  colours: [black, yellow]
  regions: [new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: This dark hoverfly lives only in New Zealand, where it pollinates many flowers and crops. Its larvae eat aphids and small caterpillars.
    fr: Ce syrphe sombre ne vit qu'en Nouvelle-Zélande, où il pollinise bien des fleurs et des cultures. Ses larves mangent des pucerons et de petites chenilles.
    es: Este sírfido oscuro solo vive en Nueva Zelanda, donde poliniza muchas flores y cultivos. Sus larvas comen pulgones y orugas pequeñas.
    de: Diese dunkle Schwebfliege lebt nur in Neuseeland, wo sie viele Blumen und Nutzpflanzen bestäubt. Ihre Larven fressen Blattläuse und kleine Raupen.
  mark:
    en: Three pairs of narrow pale bars on black
    fr: Trois paires de fines barres pâles sur noir
    es: Tres pares de barras claras estrechas sobre negro
    de: Drei Paar schmale helle Balken auf Schwarz
  look: dark hoverfly with red-brown eyes and three pairs of narrow pale yellow bars

Melangyna viridiceps:
  regions: [australia]
  rarity: 2

Melanostoma:
  size: [5, 9]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, new-zealand-pacific]

Melanostoma fasciatum:
  regions: [new-zealand-pacific]
  rarity: 2
  look: small narrow glossy black hoverfly with paired orange patches on its abdomen

Melanostoma mellinum:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small shiny black hoverfly with black face and paired yellow-orange abdominal spots

Melanostoma scalare:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small long slim black hoverfly with paired yellow triangles or oblong spots

Meligramma cincta:
  regions: [europe]

Meliscaeva:
  size: [8, 11]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Meliscaeva auricollis:
  regions: [europe, north-africa-middle-east]
  look: slim hoverfly with bronze thorax, slanting oval yellow spots and notched bands

Meliscaeva cinctella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: slim hoverfly with blunt yellow spots followed by two straight broad yellow bands

Merodon equestris:
  name:
    fr: Mouche du narcisse
    es: Mosca del narciso
  size: [12, 15]
  colours: [black, orange, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: This furry fly comes in several colour patterns, each copying a different bumblebee. Its larva spends the winter eating out the inside of a daffodil bulb.
    fr: Cette mouche velue existe en plusieurs robes, chacune imitant un bourdon différent. Sa larve passe l'hiver à manger l'intérieur d'un bulbe de narcisse.
    es: Esta mosca peluda tiene varias combinaciones de color, y cada una imita a un abejorro distinto. Su larva pasa el invierno comiéndose por dentro un bulbo de narciso.
    de: Diese pelzige Fliege gibt es in mehreren Farben, und jede ahmt eine andere Hummel nach. Ihre Larve frisst im Winter eine Narzissenzwiebel von innen leer.
  mark:
    en: Furry like a bumblebee, with big eyes and all-black legs
    fr: Velue comme un bourdon, gros yeux, pattes toutes noires
    es: Peluda como un abejorro, ojos grandes, patas todas negras
    de: Pelzig wie eine Hummel, große Augen, ganz schwarze Beine
  look: furry bumblebee-like fly with all-black legs and thick hind thighs, in ginger, buff or black
  forms:
    ginger form: stout bumblebee-like fly covered in tawny ginger fur, with big eyes and black legs
    banded form: furry bumblebee-like fly with ginger shoulders, a black middle and a buff tail
    dark form: furry black bumblebee-like fly with a greyish-buff tail and thick black hind legs

Meromacrus acutus:
  regions: [eastern-north-america, central-america]
  look: black hoverfly with thin bright yellow markings, reddish legs and dark leading wing edges

Milesia:
  size: [18, 28]
  regions: [eastern-north-america, central-america, europe, north-africa-middle-east]

Milesia crabroniformis:
  regions: [europe, north-africa-middle-east]
  look: huge hornet-like hoverfly with yellow face, yellow and red-brown body and amber wings

Milesia virginiensis:
  size: [18, 28]
  colours: [yellow, black, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This big, loud fly hovers in front of people as if it had something to tell them. That is why some call it the good news bee. Its larvae live in wet, rotting tree holes.
    fr: Cette grosse mouche bruyante fait du surplace devant les gens, comme pour leur parler. On dit qu'elle apporte de bonnes nouvelles. Ses larves vivent dans les creux humides des vieux arbres.
    es: Esta mosca grande y ruidosa se queda flotando ante la gente como si quisiera contarle algo. Dicen que trae buenas noticias. Sus larvas viven en huecos húmedos de árboles viejos.
    de: Diese große, laute Fliege schwebt vor Menschen, als hätte sie etwas zu erzählen. Darum heißt es, sie bringe gute Nachrichten. Ihre Larven leben in nassen, morschen Baumhöhlen.
  mark:
    en: Hornet-like, with bold yellow lines across the shoulders
    fr: Comme un frelon, gros traits jaunes en travers des épaules
    es: Como un avispón, con líneas amarillas cruzando los hombros
    de: Hornissenartig, kräftige gelbe Querlinien auf den Schultern
  look: very large hornet-like fly with bold yellow thorax markings, yellow bands and yellow legs

Myathropa florea:
  name:
    en: Batman Hoverfly
    fr: Éristale des fleurs
  colours: [yellow, black]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Look behind its head for a black mark like Batman's sign. It feeds on hogweed and ivy flowers, and its larvae grow in rainwater trapped in tree holes.
    fr: Cherche derrière sa tête une marque noire qui rappelle le signe de Batman. Cette mouche butine la berce et le lierre, et ses larves grandissent dans l'eau des arbres creux.
    es: Busca tras su cabeza una marca negra como el símbolo de Batman. Come en la hiedra y otras flores, y sus larvas crecen en el agua de lluvia de los huecos de los árboles.
    de: Hinter ihrem Kopf siehst du einen schwarzen Fleck wie das Zeichen von Batman. Sie besucht Bärenklau und Efeu, ihre Larven wachsen im Regenwasser von Baumhöhlen.
  mark:
    en: A black bat shape on the back
    fr: Une chauve-souris noire dessinée sur le dos
    es: Una silueta negra de murciélago en el dorso
    de: Eine schwarze Fledermausform auf dem Rücken
  look: yellow and black hoverfly with yellow hair fringe and a bat-shaped mark on the thorax

Ocyptamus dimidiatus:
  regions: [central-america, south-america]

Ocyptamus fuscipennis:
  size: [8, 12]
  colours: [brown, black, red]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This slender fly with smoky wings drifts slowly among garden plants. The female is looking for aphids, which her larvae will suck dry one by one.
    fr: Cette mouche élancée aux ailes fumées glisse lentement entre les plantes du jardin. La femelle cherche des pucerons, que ses larves videront un à un.
    es: Esta mosca esbelta de alas ahumadas se desliza despacio entre las plantas del jardín. La hembra busca pulgones, que sus larvas sorberán uno a uno.
    de: Diese schlanke Fliege mit rauchigen Flügeln gleitet langsam zwischen Gartenpflanzen umher. Das Weibchen sucht Blattläuse, die seine Larven einzeln aussaugen.
  mark:
    en: Long slim rear and dark wings with clear tips
    fr: Arrière long et fin, ailes sombres à bout clair
    es: Abdomen largo y fino, alas oscuras de punta transparente
    de: Langer dünner Hinterleib, dunkle Flügel mit klarer Spitze
  look: slender hoverfly with a long reddish-brown abdomen and mostly dark wings with clear tips

Ornidia obesa:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: stout brilliant metallic green hoverfly with small black spots on its wings

Orthonevra nitida:
  regions: [eastern-north-america]
  look: tiny dark metallic hoverfly with zigzag-patterned eyes, striped thorax and speckled wings

Orthoprosopa bilineata:
  regions: [new-zealand-pacific]

Palpada:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Palpada agrorum:
  regions: [eastern-north-america, central-america, south-america]
  look: hoverfly with grey-barred black thorax, yellow-orange side patches and thin cream rings

Palpada albifrons:
  regions: [eastern-north-america, central-america, south-america]
  look: stout hoverfly with white face, grey-banded thorax and yellow-patched black abdomen

Palpada alhambra:
  regions: [western-north-america, central-america]

Palpada furcata:
  regions: [eastern-north-america, central-america, south-america]
  look: small stout hoverfly with lengthwise grey thorax stripes and orange abdominal side patches

Palpada mexicana:
  regions: [western-north-america, eastern-north-america, central-america]
  look: bee-like hoverfly with fuzzy yellowish thorax, black and yellow abdomen and thick hind legs

Palpada pusilla:
  regions: [eastern-north-america, central-america, south-america]

Palpada vinetorum:
  size: [10, 14]
  colours: [brown, yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: It buzzes between flowers in the warm parts of the Americas, looking much like a honey bee. Its thick hind legs even resemble a bee's pollen baskets.
    fr: Cette mouche bourdonne de fleur en fleur dans les régions chaudes d'Amérique, pareille à une abeille. Ses grosses pattes arrière rappellent même des corbeilles à pollen.
    es: Zumba de flor en flor en las zonas cálidas de América, muy parecida a una abeja. Sus gruesas patas traseras hasta recuerdan a las cestas de polen.
    de: In Amerikas warmen Gegenden summt sie wie eine Honigbiene von Blüte zu Blüte. Ihre dicken Hinterbeine erinnern sogar an Pollenhöschen.
  mark:
    en: Grey bands across the back and thick reddish back legs
    fr: Bandes grises sur le dos, grosses pattes arrière rousses
    es: Bandas grises en el dorso, patas traseras gruesas y rojizas
    de: Graue Querbinden am Rücken, dicke rötliche Hinterbeine
  look: bee-like fly with grey bands across the thorax, orange abdominal patches and thick reddish hind legs

Paragus haemorrhous:
  size: [4, 6]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: One of the tiniest hoverflies, it weaves low among grass stems in dry, sunny places. The end of its black body is often red.
    fr: C'est l'un des plus petits syrphes ; il se faufile entre les herbes des lieux secs et ensoleillés. Le bout de son corps noir est souvent rouge.
    es: Es uno de los sírfidos más pequeños y vuela bajo entre la hierba de lugares secos y soleados. La punta de su cuerpo negro suele ser roja.
    de: Sie ist eine der kleinsten Schwebfliegen und fliegt an trockenen, sonnigen Stellen tief zwischen Halmen. Das Ende ihres schwarzen Körpers ist oft rot.
  mark:
    en: Dark with a pale face, often with a red rear
    fr: Sombre à face pâle, arrière souvent rouge
    es: Oscura de cara clara, a menudo con abdomen rojo
    de: Dunkel mit hellem Gesicht, Hinterleib oft rot
  look: tiny dark hoverfly with a pale face and often a red-tipped abdomen

Parhelophilus:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america]

Parhelophilus integer:
  regions: [eastern-north-america]

Parhelophilus laetus:
  regions: [western-north-america, eastern-north-america]
  look: small hoverfly with yellow-striped thorax and orange-yellow patches on its abdomen

Parhelophilus obsoletus:
  regions: [western-north-america, eastern-north-america]
  look: small dark hoverfly with faintly striped thorax and dull yellow abdominal marks

Parhelophilus rex:
  regions: [western-north-america, eastern-north-america]
  look: small hoverfly with lengthwise pale thorax stripes and paired yellowish abdominal marks

Pelecinobaccha costata:
  regions: [eastern-north-america]
  look: slender black wasp-waisted hoverfly with a dark stripe along each wing's front edge

Phytomia zonata:
  regions: [northern-asia, southern-asia]

Pipiza quadrimaculata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small black hoverfly with four yellow spots on its oval abdomen

Platycheirus:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Platycheirus albimanus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small slim black hoverfly with paired silvery grey spots on its abdomen

Platycheirus trichopus:
  regions: [western-north-america]
  look: small slim dark bronze hoverfly with paired dull grey or coppery abdominal spots

Pterallastes thoracicus:
  regions: [eastern-north-america]
  look: hoverfly with a velvety mustard yellow thorax and plain black abdomen

Pyrophaena granditarsis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Rhingia:
  size: [7, 11]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Rhingia campestris:
  regions: [europe, northern-asia]
  look: hoverfly with long beak-like snout, dark thorax and black-edged orange abdomen

Rhingia nasica:
  regions: [eastern-north-america]
  look: long-snouted hoverfly with dark thorax and yellow-orange abdomen divided by black lines

Rhingia rostrata:
  regions: [europe, northern-asia]
  look: snouted hoverfly with blue-grey thorax and plain bright orange abdomen and legs

Scaeva:
  size: [11, 16]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Scaeva affinis:
  size: [11, 15]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This big hoverfly has three pairs of white curves on its black back. It was long taken for its European twin, and its green larva eats hundreds of aphids.
    fr: Ce grand syrphe a trois paires de virgules blanches sur son dos noir. On l'a longtemps pris pour son jumeau européen, et sa larve verte mange des centaines de pucerons.
    es: Este gran sírfido tiene tres pares de curvas blancas en su dorso negro. Mucho tiempo se confundió con su gemelo europeo, y su larva verde come cientos de pulgones.
    de: Diese große Schwebfliege hat drei Paar weiße Bögen auf schwarzem Grund. Lange hielt man sie für ihren europäischen Zwilling, und ihre grüne Larve frisst Hunderte Blattläuse.
  mark:
    en: Six curved white bars on black, and a bulging forehead
    fr: Six barres blanches courbes sur noir, front bombé
    es: Seis barras blancas curvas sobre negro, frente abultada
    de: Sechs gebogene weiße Balken auf Schwarz, gewölbte Stirn
  look: large black hoverfly with three pairs of curved white bars and a swollen forehead

Scaeva pyrastri:
  name:
    fr: Syrphe du poirier
  size: [11, 15]
  colours: [black, white]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: Six white commas decorate this strong flier, which migrates north in summer. Its green larva, with a white stripe down the back, eats hundreds of aphids.
    fr: Six virgules blanches décorent ce bon voilier, qui migre vers le nord en été. Sa larve verte, rayée de blanc sur le dos, mange des centaines de pucerons.
    es: Seis comas blancas adornan a este gran volador, que migra al norte en verano. Su larva verde, con una raya blanca en el lomo, come cientos de pulgones.
    de: Sechs weiße Kommas schmücken diese starke Fliegerin, die im Sommer nach Norden wandert. Ihre grüne Larve mit weißem Rückenstreifen frisst Hunderte Blattläuse.
  mark:
    en: Three pairs of slanting white commas on black
    fr: Trois paires de virgules blanches obliques sur noir
    es: Tres pares de comas blancas oblicuas sobre negro
    de: Drei Paar schräge weiße Kommas auf Schwarz
  look: large black hoverfly with three pairs of slanting white commas and a bulging forehead

Scaeva selenitica:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large black hoverfly with bulging forehead and three pairs of thin pale yellow crescents

Senaspis haemorrhoa:
  regions: [sub-saharan-africa]

Sericomyia:
  size: [11, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sericomyia bombiformis:
  regions: [europe]

Sericomyia chalcopyga:
  regions: [western-north-america]
  look: stout black hoverfly with narrow paired yellow bars and a brassy tail

Sericomyia chrysotoxoides:
  regions: [eastern-north-america]
  look: stout black hoverfly with yellow face and narrow slanting broken yellow bands

Sericomyia flagrans:
  regions: [western-north-america]
  look: stout bumblebee-like hoverfly with dense yellow fur and dark wing patches

Sericomyia lappona:
  regions: [europe, northern-asia]
  look: black hoverfly with thin paired whitish bars, reddish scutellum and reddish legs

Sericomyia lata:
  regions: [eastern-north-america]
  look: broad black hoverfly with slanted yellow bars pinched into rows of spots

Sericomyia militaris:
  regions: [western-north-america, eastern-north-america]
  look: stout black hoverfly with small paired spots and thin slanted pale yellow bars

Sericomyia silentis:
  regions: [europe, northern-asia]
  look: large wasp-like black hoverfly with wedge-shaped yellow bands and orange legs

Sericomyia superbiens:
  regions: [europe]

Simosyrphus grandicornis:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: slim hoverfly with glossy black thorax, yellow face and black and yellow-orange bands

Somula decora:
  regions: [eastern-north-america]
  look: hoverfly with projecting forehead, brassy thorax and large slanted yellow ovals on black

Sphaerophoria:
  size: [5, 12]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]

Sphaerophoria contigua:
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: tiny slender hoverfly with yellow-edged thorax and yellow-banded abdomen ending in orange

Sphaerophoria macrogaster:
  regions: [northern-asia, southern-asia, australia]
  rarity: 2

Sphaerophoria philanthus:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: small narrow cylindrical hoverfly with yellow thorax sides and black and yellow bands

Sphaerophoria rueppellii:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny yellow-banded hoverfly with slightly club-shaped abdomen and broken yellow thorax stripe

Sphaerophoria scripta:
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: The male is as thin as a matchstick, with a body that sticks out beyond his wings. It flies low through flowery grass, where its larvae eat aphids.
    fr: Le mâle est fin comme une allumette, et son corps dépasse de ses ailes. Ce syrphe vole bas dans les herbes fleuries, où ses larves mangent des pucerons.
    es: El macho es fino como un fósforo y el cuerpo le sobresale de las alas. Vuela bajo entre la hierba florida, donde sus larvas comen pulgones.
    de: Das Männchen ist dünn wie ein Streichholz, und sein Körper ragt über die Flügel hinaus. Es fliegt tief durch Blumenwiesen, wo die Larven Blattläuse fressen.
  mark:
    en: 'Male: stick-thin yellow-banded body, longer than the wings'
    fr: 'Mâle : corps en bâton rayé de jaune, dépassant les ailes'
    es: 'Macho: cuerpo de palito con amarillo, más largo que las alas'
    de: 'Männchen: gelb gebänderter Stiftleib, länger als die Flügel'
  look: very slim hoverfly with yellow-banded stick-like abdomen longer than the wings and yellow-edged thorax
  forms:
    male: very slim hoverfly with a yellow-banded stick-like abdomen reaching well beyond the wings
    female: small hoverfly with a pointed black abdomen, narrow yellow bands and yellow-edged thorax

Sphaerophoria sulphuripes:
  regions: [western-north-america]
  look: small slender hoverfly with yellow legs, yellow scutellum and narrow banded abdomen

Sphecomyia vittata:
  regions: [eastern-north-america]
  look: long yellowjacket-like hoverfly with very long antennae and yellow-striped thorax

Spilomyia:
  size: [12, 19]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia]

Spilomyia alcimus:
  regions: [eastern-north-america]

Spilomyia diophthalma:
  regions: [europe, northern-asia]
  look: wasp-like hoverfly with blotchy patterned eyes, thin yellow bands and brown-edged wings

Spilomyia fusca:
  regions: [eastern-north-america]
  look: large black and ivory hornet-like hoverfly with patterned eyes and brown-edged wings

Spilomyia longicornis:
  size: [12, 16]
  colours: [yellow, black]
  regions: [eastern-north-america, central-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: It copies a yellowjacket so well that it waves its dark front legs like wasp antennae. Its larvae live in water-filled holes in trees.
    fr: Il imite si bien une guêpe qu'il agite ses pattes avant sombres comme des antennes. Ses larves vivent dans les creux d'arbres remplis d'eau.
    es: Imita tan bien a una avispa que agita sus patas delanteras oscuras como si fueran antenas. Sus larvas viven en huecos de árboles llenos de agua.
    de: Sie ahmt eine Wespe so gut nach, dass sie ihre dunklen Vorderbeine wie Fühler schwenkt. Ihre Larven leben in wassergefüllten Baumhöhlen.
  mark:
    en: Wasp-like, with blotchy eyes and a yellow V on top
    fr: Comme une guêpe, yeux tachés, V jaune sur le dos
    es: Como una avispa, con ojos manchados y V amarilla en el dorso
    de: Wespenartig, gefleckte Augen, gelbes V am Rücken
  look: yellowjacket-like fly with blotch-patterned eyes, yellow V on the thorax and dark wing fronts

Spilomyia sayi:
  regions: [western-north-america, eastern-north-america]
  look: wasp-like black hoverfly with mottled eyes, yellow bands and dark leading wing edges

Syritta flaviventris:
  look: small narrow hoverfly with swollen black hind thighs and pale yellow abdominal patches

Syritta pipiens:
  name:
    fr: Syritte piaulante
  size: [7, 9]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: This slim flower visitor has hind thighs like a bodybuilder's, and its larvae live in compost. Males can fly sideways while keeping their eyes fixed on a female.
    fr: Cette fine butineuse a des cuisses de culturiste, et ses larves vivent dans le compost. Les mâles savent voler de côté sans quitter une femelle des yeux.
    es: Esta delgada visitante de las flores tiene muslos de culturista, y sus larvas viven en el compost. Los machos vuelan de lado sin perder de vista a la hembra.
    de: Dieser schlanke Blütengast hat Schenkel wie ein Bodybuilder, und seine Larven leben im Kompost. Die Männchen können seitwärts fliegen, ohne ein Weibchen aus den Augen zu lassen.
  mark:
    en: Thin body with very fat back thighs
    fr: Corps fin, cuisses arrière très épaisses
    es: Cuerpo fino con muslos traseros muy gruesos
    de: Dünner Körper mit sehr dicken Hinterschenkeln
  look: small narrow dark hoverfly with hugely swollen hind thighs and pale paired abdominal spots

Syrphus:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Syrphus knabi:
  regions: [eastern-north-america]
  look: yellow and black banded hoverfly with dull olive thorax edged yellowish

Syrphus opinator:
  regions: [western-north-america]
  rarity: 2
  look: hoverfly with dull olive thorax and yellow bands stopping short of the abdomen's edge

Syrphus rectus:
  regions: [eastern-north-america]
  look: hoverfly with dull bronze thorax, two yellow spots and fairly straight yellow bands

Syrphus ribesii:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 1
  look: hoverfly with dull olive thorax, yellow legs, two yellow spots and moustache-shaped bands

Syrphus torvus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: yellow-banded hoverfly with dull olive thorax, finely hairy eyes and dark thigh bases

Syrphus vitripennis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  rarity: 2
  look: yellow-banded hoverfly with dull greenish thorax, clear wings and mostly black hind thighs

Temnostoma:
  size: [11, 18]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Temnostoma alternans:
  regions: [eastern-north-america]
  look: yellowjacket-like hoverfly with yellow-marked thorax and alternating broad and thin yellow bands

Temnostoma daochus:
  regions: [eastern-north-america]
  look: wasp-like black and yellow hoverfly with dark-edged wings and raised front legs

Temnostoma excentrica:
  regions: [eastern-north-america]

Temnostoma vespiforme:
  regions: [europe, northern-asia]
  look: large wasp-like hoverfly with yellow bands, short antennae and black front legs

Toxomerus:
  size: [4, 9]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, new-zealand-pacific]

Toxomerus boscii:
  regions: [eastern-north-america]

Toxomerus corbis:
  regions: [eastern-north-america]

Toxomerus floralis:
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa]
  look: tiny slim hoverfly with yellow-edged thorax and orange abdomen with dark bands and lines

Toxomerus geminatus:
  size: [6, 8]
  colours: [yellow, black]
  regions: [eastern-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: The pattern on its back looks as if it had been drawn with a fine pen. It visits small flowers along woods and in gardens, while its larvae hunt aphids.
    fr: Le dessin de son dos semble tracé à la plume. Ce syrphe visite les petites fleurs des lisières et des jardins, tandis que ses larves chassent les pucerons.
    es: El dibujo de su lomo parece trazado con una pluma fina. Visita florecitas de jardines y bordes del bosque, mientras sus larvas cazan pulgones.
    de: Das Muster auf ihrem Rücken sieht aus wie mit feiner Feder gezeichnet. Sie besucht kleine Blüten an Waldrändern und in Gärten, ihre Larven jagen Blattläuse.
  mark:
    en: Black bands reach the body's edges, with keyhole marks
    fr: Bandes noires jusqu'aux bords, motifs en trou de serrure
    es: Bandas negras hasta el borde, con marcas de cerradura
    de: Schwarze Binden bis zum Rand, mit Schlüssellochmuster
  look: small slim hoverfly with keyhole-like yellow and black abdominal markings and dark reaching the edges

Toxomerus marginatus:
  size: [5, 6]
  colours: [yellow, black]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This tiny hoverfly hangs over lawns and may land on you to taste your salty skin. Its larvae eat aphids. Those that grow up in cool weather become darker flies.
    fr: Ce minuscule syrphe plane sur les pelouses et se pose parfois sur toi pour goûter ta peau salée. Ses larves mangent des pucerons. Celles qui grandissent au frais donnent des mouches plus foncées.
    es: Este sírfido diminuto flota sobre el césped y puede posarse en ti para probar tu piel salada. Sus larvas comen pulgones. Las que crecen con frío dan moscas más oscuras.
    de: Diese winzige Schwebfliege steht über Rasenflächen und landet manchmal auf dir, um Salz zu kosten. Ihre Larven fressen Blattläuse. Wachsen sie bei Kühle auf, werden dunklere Fliegen daraus.
  mark:
    en: An unbroken yellow rim around the striped rear
    fr: Un liseré jaune continu autour de l'arrière rayé
    es: Un borde amarillo continuo rodea el abdomen rayado
    de: Durchgehender gelber Rand um den gestreiften Hinterleib
  look: tiny slim hoverfly with a fine dark pattern on an abdomen edged all round in yellow

Toxomerus mutuus:
  regions: [central-america]

Toxomerus occidentalis:
  size: [6, 8]
  colours: [yellow, black]
  regions: [western-north-america]
  habitats: [meadows, gardens]
  danger: harmless
  behaviour:
    en: This tiny hoverfly of America's west coast has a pattern like fine pen strokes on its back. It visits low flowers, and its larvae eat aphids.
    fr: Ce minuscule syrphe de la côte ouest américaine a sur le dos un dessin fin comme tracé à la plume. Il visite les fleurs basses, et ses larves mangent des pucerons.
    es: Este sírfido diminuto de la costa oeste de Norteamérica lleva un dibujo como hecho a pluma. Visita flores bajas, y sus larvas comen pulgones.
    de: Diese winzige Schwebfliege der amerikanischen Westküste trägt ein Muster wie feine Federstriche. Sie besucht niedrige Blüten, ihre Larven fressen Blattläuse.
  mark:
    en: Paired yellow marks beside a dark-edged middle line
    fr: Marques jaunes par paires, ligne centrale bordée de sombre
    es: Pares de marcas amarillas, línea central de borde oscuro
    de: Gelbe Fleckenpaare neben dunkel gesäumter Mittellinie
  look: small slim hoverfly with paired yellow abdominal marks split by a dark-edged central line

Toxomerus pictus:
  regions: [central-america, south-america]

Toxomerus politus:
  size: [7, 9]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: It can be very common in fields of maize. While most of its relatives grow up hunting aphids, its larvae are vegetarians and eat maize pollen.
    fr: Ce syrphe abonde parfois dans les champs de maïs. Alors que ses cousins grandissent en chassant les pucerons, ses larves sont végétariennes et mangent le pollen du maïs.
    es: Puede ser muy abundante en los maizales. Casi todos sus parientes crecen cazando pulgones, pero sus larvas son vegetarianas y comen polen de maíz.
    de: In Maisfeldern kann sie sehr häufig sein. Während ihre Verwandten als Larven Blattläuse jagen, leben ihre Larven vegetarisch von Maispollen.
  mark:
    en: Thin yellow and brown lines across the rear
    fr: Fines lignes jaunes et brunes en travers de l'arrière
    es: Finas líneas amarillas y pardas cruzan el abdomen
    de: Dünne gelbe und braune Querlinien am Hinterleib
  look: small slim hoverfly with thin yellow and brown lines across the abdomen, on maize or grass

Tropidia:
  size: [8, 12]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Tropidia quadrata:
  regions: [western-north-america, eastern-north-america]
  look: narrow hoverfly with greyish striped thorax, orange abdominal patches and swollen toothed hind thighs

Tropidia scita:
  regions: [europe, northern-asia]
  look: narrow black hoverfly with orange-sided tapering abdomen and swollen curved hind thighs

Volucella:
  size: [12, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Volucella bombylans:
  name:
    fr: Volucelle bourdon
  size: [12, 16]
  colours: [black, yellow, white]
  regions: [europe, northern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: It comes in a red-tailed and a white-tailed form, each copying a different bumblebee. The female slips into bumblebee nests, where her larvae eat the rubbish.
    fr: Elle existe en deux formes, à bout rouge ou blanc, qui imitent chacune un bourdon différent. La femelle se glisse dans les nids de bourdons, où ses larves mangent les déchets.
    es: Tiene una forma de cola roja y otra de cola blanca, y cada una imita a un abejorro distinto. La hembra se cuela en nidos de abejorros, donde sus larvas comen los desechos.
    de: Es gibt sie mit rotem und mit weißem Hinterende, jede Form ahmt eine andere Hummel nach. Das Weibchen schlüpft in Hummelnester, wo die Larven den Abfall fressen.
  mark:
    en: Like a bumblebee, with feathery feelers and dark wing smudges
    fr: Comme un bourdon, antennes plumeuses, ailes à tache sombre
    es: Como un abejorro, con antenas plumosas y mancha en las alas
    de: Wie eine Hummel, gefiederte Fühler, dunkler Flügelfleck
  look: furry bumblebee-like fly with feathery antennae, dark wing cloud and a white or red tail

Volucella elegans:
  regions: [europe]

Volucella evecta:
  regions: [eastern-north-america]

Volucella facialis:
  regions: [western-north-america, eastern-north-america]

Volucella inanis:
  name:
    de: Gebänderte Waldschwebfliege
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, woods]
  danger: harmless
  behaviour:
    en: The female lays her eggs in the nests of wasps and hornets. Her flat larvae squeeze into the cells and feed on the wasp grubs.
    fr: La femelle pond dans les nids de guêpes et de frelons. Ses larves plates se glissent dans les alvéoles et se nourrissent des larves de guêpes.
    es: La hembra pone sus huevos en nidos de avispas y avispones. Sus larvas planas se meten en las celdas y se alimentan de las larvas de avispa.
    de: Das Weibchen legt seine Eier in die Nester von Wespen und Hornissen. Die flachen Larven zwängen sich in die Zellen und fressen an der Wespenbrut.
  mark:
    en: Yellow rear with black bands and no chestnut
    fr: Arrière jaune à bandes noires, sans châtain
    es: Abdomen amarillo con bandas negras, sin castaño
    de: Gelber Hinterleib mit schwarzen Binden, ohne Rotbraun
  look: large wasp-like fly with yellow abdomen crossed by black bands and a dull dark thorax

Volucella inflata:
  regions: [europe]
  look: plump black hoverfly with broad orange belt, yellow face and dark wing marks

Volucella pellucens:
  name:
    de: Gemeine Waldschwebfliege
  colours: [black, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Males hover above woodland paths, and sunlight shines right through their white belt. The adults love bramble flowers, and the larvae live in wasps' nests.
    fr: Les mâles planent au-dessus des chemins forestiers, et le soleil traverse leur ceinture blanche. Les adultes adorent les fleurs de ronce, et les larves vivent dans les nids de guêpes.
    es: Los machos flotan sobre los senderos del bosque y el sol atraviesa su cinturón blanco. A los adultos les encanta la flor de la zarza, y las larvas viven en avisperos.
    de: Die Männchen schweben über Waldwegen, und die Sonne scheint durch ihren weißen Gürtel hindurch. Die Fliegen lieben Brombeerblüten, die Larven leben in Wespennestern.
  mark:
    en: Black with one wide ivory-white band
    fr: Noire à une large bande ivoire
    es: Negra con una ancha banda marfil
    de: Schwarz mit einer breiten elfenbeinweißen Binde
  look: large glossy black fly with a broad ivory band and a dark spot on each wing

Volucella zonaria:
  colours: [orange, brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, towns, woods]
  danger: harmless
  behaviour:
    en: This huge hoverfly is dressed as a hornet and drinks from ivy and buddleia. Its larvae live inside wasp and hornet nests, eating scraps without being attacked.
    fr: Cet énorme syrphe déguisé en frelon butine le lierre et le buddleia. Ses larves vivent dans les nids de guêpes et de frelons, où elles mangent les déchets sans être attaquées.
    es: Este enorme sírfido va disfrazado de avispón y bebe en la hiedra y la budelia. Sus larvas viven en nidos de avispas y avispones, comiendo restos sin que las ataquen.
    de: Diese riesige Schwebfliege ist als Hornisse verkleidet und trinkt an Efeu und Sommerflieder. Ihre Larven leben unbehelligt in Wespen- und Hornissennestern und fressen Abfälle.
  mark:
    en: Shiny chestnut back and two black bands on orange-yellow
    fr: Dos châtain brillant, deux bandes noires sur jaune orangé
    es: Dorso castaño brillante, dos bandas negras sobre amarillo
    de: Glänzend rotbrauner Rücken, zwei schwarze Binden auf Gelb
  look: very large hornet-like fly with glossy chestnut thorax, yellow face and two black abdominal bands

Xanthandrus comtus:
  regions: [europe, northern-asia]
  look: flat black hoverfly with two round orange spots and broad joined orange patches

Xanthogramma:
  size: [9, 13]
  regions: [eastern-north-america, europe]

Xanthogramma citrofasciatum:
  regions: [europe]

Xanthogramma dives:
  regions: [europe]

Xanthogramma flavipes:
  regions: [eastern-north-america]
  look: black hoverfly with vivid yellow thorax side stripes, yellow bands and yellow legs

Xanthogramma pedissequum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: velvet black hoverfly with vivid yellow thorax stripes and yellow abdominal triangles

Xylota:
  size: [10, 16]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Xylota segnis:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: long narrow black hoverfly with an orange belt and thick hind thighs

Xylota sylvarum:
  regions: [europe, northern-asia]
  look: long black hoverfly with a golden-haired tail and partly yellow legs
