# Model-written. See docs/catalogue.md.
Zygaenidae:
  name:
    en: Burnets and foresters
    fr: Zygènes
    es: Zigenas
    de: Widderchen
  phrase:
    en: a burnet or forester moth
    fr: une zygène
    es: una zigena
    de: ein Widderchen
  size: [14, 85]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows, woods]
  danger: mild
  dangerNote:
    en: The moth and its caterpillar are poisonous to eat, and some caterpillars irritate the skin. Keep them away from your mouth and wash your hands after contact.
    fr: Le papillon et sa chenille sont toxiques si on les avale, et certaines chenilles irritent la peau. Ne les porte pas à la bouche et lave-toi les mains après un contact.
    es: La polilla y su oruga son tóxicas si se comen, y algunas orugas irritan la piel. No te las lleves a la boca y lávate las manos si las tocas.
    de: Falter und Raupe sind beim Verschlucken giftig, und manche Raupen reizen die Haut. Nimm sie nicht in den Mund und wasch dir nach einer Berührung die Hände.
  behaviour:
    en: These shiny moths fly slowly by day and sit boldly on flowers. They have no need to hide, because they make their own poison and birds soon learn their colours. Their stubby caterpillars eat leaves.
    fr: 'Ces papillons brillants volent lentement de jour et s''affichent sur les fleurs. Inutile de se cacher : ils fabriquent leur propre poison et les oiseaux retiennent vite leurs couleurs. Leurs chenilles trapues mangent des feuilles.'
    es: 'Estas polillas brillantes vuelan despacio de día y se posan sin miedo en las flores. No necesitan esconderse: fabrican su propio veneno y las aves aprenden pronto sus colores. Sus orugas rechonchas comen hojas.'
    de: Diese glänzenden Falter fliegen langsam am Tag und sitzen offen auf Blüten. Verstecken müssen sie sich nicht, denn sie bilden ihr eigenes Gift, und Vögel merken sich ihre Farben. Ihre gedrungenen Raupen fressen Blätter.
  look: day-flying moth with glossy black red-spotted or metallic wings and thick antennae
  larvaLook: short plump yellow or green caterpillar with rows of black spots and short bristles

Acoloithus falsarius:
  regions: [eastern-north-america]
  look: tiny narrow-winged black moth with an orange collar split in the middle

Adscita statices:
  name:
    fr: Turquoise
    de: Ampfer-Grünwidderchen
  regions: [europe, north-africa-middle-east, northern-asia]
  look: shiny metallic green moth with plain wings and thick comb-like antennae

Aglaope infausta:
  regions: [europe]
  look: small smoky black moth with a red collar and red hindwing bases

Artona:
  phrase:
    en: a bamboo moth
    fr: une zygène du bambou
    es: una zigena del bambú
    de: ein Bambuswidderchen
  size: [16, 24]
  colours: [black]
  regions: [europe, northern-asia, southern-asia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: The caterpillar's bristles sting and leave an itchy rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille piquent et donnent des boutons. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Las cerdas de la oruga pican y dejan sarpullido. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Borsten der Raupe brennen und machen Ausschlag. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it is poisonous to eat. Keep it away from your mouth.
    fr: Le papillon ne pique pas, mais il est toxique si on l'avale. Ne le porte pas à la bouche.
    es: La polilla no pica, pero es tóxica si se come. No te la lleves a la boca.
    de: Der Falter sticht nicht, ist aber beim Verschlucken giftig. Nimm ihn nicht in den Mund.
  larvaLook: orange-yellow caterpillar with black bristly warts on bamboo

Artona hainana:
  regions: [southern-asia]

Artona martini:
  regions: [europe, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [gardens, towns]

Chalcosia remota:
  regions: [northern-asia]

Clelea formosana:
  regions: [southern-asia]
  look: small black moth with shining metallic blue-green lines across its wings

Cyclosia papilionaris:
  regions: [southern-asia]
  look: butterfly-like moth, white with black veins or brown with white dashes, and bluish body

Eterusia aedea:
  regions: [northern-asia, southern-asia]
  look: dark green moth with white spots, blue-edged hindwings and yellow abdomen

Harrisina:
  size: [18, 30]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: The moth and its caterpillar are poisonous to eat, and the caterpillar's bristles can cause an itchy rash. Do not handle them; wash after contact.
    fr: Le papillon et sa chenille sont toxiques si on les avale, et les poils de la chenille peuvent donner des boutons. N'y touche pas ; sinon, lave-toi.
    es: La polilla y su oruga son tóxicas si se comen, y las cerdas de la oruga pueden dar sarpullido. No las toques; si ocurre, lávate.
    de: Falter und Raupe sind beim Verschlucken giftig, und die Borsten der Raupe können Ausschlag machen. Nicht anfassen; sonst die Haut waschen.
  larvaLook: yellow caterpillars with black or purple bands, lined up on a grape leaf

Harrisina americana:
  size: [18, 28]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, hedges]
  danger: mild
  behaviour:
    en: Its yellow caterpillars line up side by side on a grape leaf and eat until only the veins are left. The black moth with an orange collar flies by day.
    fr: Ses chenilles jaunes s'alignent côte à côte sur une feuille de vigne et n'en laissent que les nervures. Le papillon noir à col orange vole de jour.
    es: Sus orugas amarillas se alinean en una hoja de vid y comen hasta dejar solo los nervios. La polilla, negra con collar naranja, vuela de día.
    de: Die gelben Raupen reihen sich auf einem Weinblatt auf und lassen nur die Adern übrig. Der schwarze Falter mit orangem Kragen fliegt am Tag.
  mark:
    en: Very narrow black wings, an orange collar and fan tail
    fr: Ailes noires très étroites, col orange, queue en éventail
    es: Alas negras muy estrechas, collar naranja y cola en abanico
    de: Sehr schmale schwarze Flügel, oranger Kragen, Fächerschwanz
  look: narrow-winged blue-black moth with an orange collar and fan-tipped abdomen

Harrisina metallica:
  name:
    en: Western Grapeleaf Skeletonizer
  regions: [western-north-america, central-america]
  look: narrow-winged metallic blue-black moth with comb-like antennae, sometimes an orange collar

Histia flabellicornis:
  regions: [southern-asia]
  look: black swallowtail-like moth with long blue-sheened hindwings and red head and underside

Pidorus atratus:
  regions: [northern-asia, southern-asia]

Pollanisus viridipulverulenta:
  regions: [australia]
  look: small glittering metallic blue-green moth with dark grey hindwings

Pryeria sinica:
  regions: [eastern-north-america, northern-asia]
  look: furry black moth with clear yellow-based wings and an orange tufted abdomen

Pyromorpha dimidiata:
  size: [18, 28]
  colours: [black, orange]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: mild
  behaviour:
    en: Half orange and half smoky black, it looks like a bad-tasting net-winged beetle. It flies by day in oak woods, and its caterpillar eats fallen leaves.
    fr: Mi-orange, mi-noir fumé, il ressemble à un coléoptère au goût infect. Il vole de jour dans les bois de chênes, et sa chenille mange des feuilles mortes.
    es: Mitad naranja y mitad negra ahumada, se parece a un escarabajo de mal sabor. Vuela de día en los robledales, y su oruga come hojas caídas.
    de: Halb orange, halb rauchschwarz gleicht er einem übel schmeckenden Rotdeckenkäfer. Er fliegt tags in Eichenwäldern, und seine Raupe frisst Falllaub.
  mark:
    en: Smoky see-through wings with orange patches, all-black body
    fr: Ailes fumées translucides tachées d'orange, corps tout noir
    es: Alas ahumadas translúcidas con naranja, cuerpo todo negro
    de: Rauchig durchscheinende Flügel mit Orange, schwarzer Körper
  look: smoky translucent black moth with an orange patch on the front wing half

Retina rubrivitta:
  regions: [southern-asia]

Rhagades pruni:
  regions: [europe, northern-asia]
  look: small dark brownish moth with blue-green sheen and feathery antennae

Trypanophora semihyalina:
  regions: [southern-asia]
  look: wasp-like black moth with clear wing windows and an orange-banded abdomen

Zygaena:
  size: [22, 42]
  colours: [black, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]

Zygaena carniolica:
  name:
    fr: Zygène du sainfoin
    de: Esparsetten-Widderchen
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black burnet moth with cream-ringed red spots and a red wingtip crescent

Zygaena ephialtes:
  name:
    fr: Zygène de la coronille
    de: Veränderliches Widderchen
  regions: [europe, north-africa-middle-east]
  look: blue-black burnet moth with white or red spots and a red or yellow belt

Zygaena erythrus:
  regions: [europe]
  look: large dark burnet moth with broad merging red streaks covering most of each wing

Zygaena exulans:
  regions: [europe, northern-asia]
  habitats: [mountains]
  look: hairy burnet moth with translucent dark grey wings and five small red spots

Zygaena fausta:
  name:
    fr: Zygène de la petite coronille
    de: Bergkronwicken-Widderchen
  regions: [europe]
  look: burnet moth with joined cream-edged orange-red patches, red collar and red belt

Zygaena filipendulae:
  name:
    fr: Zygène de la filipendule
    es: Zigena de seis puntos
    de: Sechsfleck-Widderchen
  size: [30, 40]
  colours: [black, red]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: Six red spots on each wing warn that it is poisonous, so it can laze on meadow flowers. The caterpillar eats bird's-foot trefoil. Look for its papery yellow cocoon on grass stems.
    fr: 'Six taches rouges par aile annoncent son poison : elle peut donc paresser sur les fleurs. La chenille mange le lotier. Cherche son cocon jaune sur les tiges d''herbe.'
    es: Seis manchas rojas por ala avisan de su veneno, así que descansa tranquila en las flores. La oruga come cuernecillo. Busca su capullo amarillo en los tallos de hierba.
    de: Sechs rote Flecken je Flügel warnen vor seinem Gift, darum kann es auf Blüten faulenzen. Die Raupe frisst Hornklee. Such ihren gelben Kokon an Grashalmen.
  mark:
    en: Six red spots on each wing, all-black feelers
    fr: Six taches rouges par aile, antennes toutes noires
    es: Seis manchas rojas en cada ala, antenas todas negras
    de: Sechs rote Flecken je Flügel, ganz schwarze Fühler
  look: glossy black moth with six red spots per forewing and clubbed antennae

Zygaena lavandulae:
  regions: [europe]
  look: blue-black burnet moth with a white collar and five black-ringed red spots

Zygaena lonicerae:
  name:
    fr: Zygène du chèvrefeuille
    de: Klee-Widderchen
  size: [30, 42]
  colours: [black, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: It has five red spots on each forewing and crowds onto knapweed and thistle flowers in summer. The long-haired caterpillar eats clovers and vetchlings.
    fr: Elle a cinq taches rouges par aile avant et se presse en été sur les centaurées et les chardons. Sa chenille à longs poils mange des trèfles et des gesses.
    es: Tiene cinco manchas rojas en cada ala delantera y en verano se amontona en centaureas y cardos. Su oruga, de pelos largos, come tréboles y almortas.
    de: Es hat fünf rote Flecken je Vorderflügel und drängt sich im Sommer auf Flockenblumen und Disteln. Die lang behaarte Raupe frisst Klee und Platterbsen.
  mark:
    en: Five red spots on each wing
    fr: Cinq taches rouges sur chaque aile
    es: Cinco manchas rojas en cada ala
    de: Fünf rote Flecken auf jedem Flügel
  look: glossy black moth with five red spots per forewing and red hindwings

Zygaena loti:
  name:
    fr: Zygène du lotier
    de: Beilfleck-Widderchen
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark burnet moth with red spots, the outermost kidney-shaped, and pale legs

Zygaena minos:
  regions: [europe, north-africa-middle-east]
  mark:
    en: Three long red streaks instead of spots
    fr: Trois longues traînées rouges au lieu de taches
    es: Tres largas rayas rojas en vez de manchas
    de: Drei lange rote Streifen statt Flecken
  look: translucent dark burnet moth with three long blood-red streaks on each wing

Zygaena occitanica:
  regions: [europe]
  look: black burnet moth with white-ringed red spots, white wingtip spot and red belt

Zygaena osterodensis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black burnet moth with long narrow red streaks and slender antennae

Zygaena punctum:
  regions: [europe, north-africa-middle-east]
  look: small greyish burnet moth with a spreading red blotch and small red dot

Zygaena purpuralis:
  name:
    fr: Zygène pourpre
    de: Thymian-Widderchen
  regions: [europe, north-africa-middle-east, northern-asia]
  look: burnet moth with thinly scaled blackish wings and three elongated red streaks

Zygaena rhadamanthus:
  regions: [europe]
  look: blue-grey burnet moth with red spots flanked by black marks

Zygaena romeo:
  regions: [europe]
  look: black burnet moth with rounded wingtips and elongated partly joined red spots

Zygaena sarpedon:
  regions: [europe]
  look: small translucent dark burnet moth with reduced red marks and a red belt

Zygaena transalpina:
  name:
    fr: Zygène transalpine
    de: Hufeisenklee-Widderchen
  size: [28, 36]
  colours: [black, red]
  regions: [europe]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: This burnet flies over sunny limestone slopes, in and around the Alps and through Italy. Its caterpillar feeds on horseshoe vetch and crown vetch.
    fr: Cette zygène survole les pentes calcaires ensoleillées, dans les Alpes, autour d'elles et en Italie. Sa chenille mange l'hippocrépide et la coronille.
    es: Esta zigena vuela por laderas calizas soleadas, en los Alpes, sus alrededores e Italia. Su oruga come hierba de la herradura y coronilla.
    de: Dieses Widderchen fliegt an sonnigen Kalkhängen in und um die Alpen und in Italien. Seine Raupe frisst Hufeisenklee und Kronwicke.
  mark:
    en: Six small red spots and white-tipped feelers
    fr: Six petites taches rouges, antennes à bout blanc
    es: Seis manchitas rojas y antenas de punta blanca
    de: Sechs kleine rote Flecken, Fühler mit weißer Spitze
  look: blue-black moth with six small red spots and white-tipped clubbed antennae

Zygaena trifolii:
  name:
    fr: Zygène des prés
    de: Sumpfhornklee-Widderchen
  regions: [europe, north-africa-middle-east]
  look: glossy black burnet moth with five red spots, the middle pair often joined

Zygaena viciae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dull black burnet moth with five small red spots and slender antennae
