# Model-written. See docs/catalogue.md.
Acrididae:
  name:
    en: Short-horned grasshoppers
    fr: Criquets
    es: Saltamontes y langostas
    de: Feldheuschrecken
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: eine Feldheuschrecke
  size: [9, 90]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, dry-grassland, scrub]
  danger: mild
  dangerNote:
    en: It cannot sting, but may spit brown juice if held, and big ones kick with spiny legs or nip. Wash your hands afterwards.
    fr: Il ne pique pas, mais peut cracher un jus brun si tu le tiens, et les gros griffent ou mordillent. Lave-toi les mains ensuite.
    es: No pica, pero puede escupir un jugo pardo si lo sujetas, y los grandes arañan o muerden. Lávate las manos después.
    de: Sie sticht nicht, kann in der Hand aber braunen Saft spucken, und große kratzen oder zwicken. Wasch dir danach die Hände.
  behaviour:
    en: Grasshoppers munch grass and leaves in sunny places and escape with a huge leap. Many sing by rubbing their back legs against their wings, or flash hidden colours as they fly. Their ears are on the sides of their body.
    fr: Les criquets grignotent herbes et feuilles au soleil et s'échappent d'un grand bond. Beaucoup chantent en frottant leurs pattes arrière contre leurs ailes, ou dévoilent en vol des couleurs cachées. Leurs oreilles sont sur leurs flancs.
    es: Los saltamontes mastican hierba y hojas en sitios soleados y escapan de un gran salto. Muchos cantan frotando las patas traseras contra las alas, o muestran colores ocultos al volar. Tienen los oídos en los costados.
    de: Feldheuschrecken knabbern an sonnigen Orten Gras und Blätter und fliehen mit einem Riesensprung. Viele singen, indem sie die Hinterbeine an den Flügeln reiben, oder zeigen im Flug versteckte Farben. Ihre Ohren sitzen an den Körperseiten.
  look: brown or green grasshopper with short antennae, a saddle-shaped back and thick hind thighs
  larvaLook: tiny big-headed green or brown grasshopper nymph with short wing buds instead of wings

Abisares:
  regions: [sub-saharan-africa]

Abisares viridipennis:
  regions: [sub-saharan-africa]

Abracris flavolineata:
  size: [18, 30]
  colours: [brown, yellow]
  regions: [central-america, south-america]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: This brown grasshopper has a yellowish line along each hind thigh. It lives on sunny forest edges from Mexico to South America.
    fr: Ce criquet brun porte une ligne jaunâtre le long de chaque cuisse arrière. Il vit aux lisières ensoleillées des forêts, du Mexique à l'Amérique du Sud.
    es: Este saltamontes pardo tiene una línea amarillenta en cada muslo trasero. Vive en bordes soleados de bosque, desde México hasta Sudamérica.
    de: Diese braune Heuschrecke trägt auf jedem Hinterschenkel eine gelbliche Linie. Sie lebt an sonnigen Waldrändern von Mexiko bis Südamerika.
  mark:
    en: Brown, with a pale yellow line along the back thigh
    fr: Brun, une ligne jaune pâle le long de la cuisse arrière
    es: Pardo, con una línea amarilla en el muslo trasero
    de: Braun, mit hellgelber Linie am Hinterschenkel
  look: small brown grasshopper with bulging eyes and a pale yellow line along the hind thigh

Acanthacris:
  phrase:
    en: a garden locust
    fr: un grand criquet africain
    es: una langosta africana de jardín
    de: eine afrikanische Gartenheuschrecke
  size: [50, 80]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  danger: mild
  dangerNote:
    en: A kick from its spiny back legs can break the skin. Do not pick it up, and wash any scratch.
    fr: Une ruade de ses pattes épineuses peut entailler la peau. Ne le prends pas, et lave toute égratignure.
    es: Una patada de sus patas espinosas puede cortar la piel. No la agarres, y lava el arañazo.
    de: Ein Tritt ihrer dornigen Hinterbeine kann die Haut ritzen. Nimm sie nicht in die Hand und wasch einen Kratzer aus.

Acanthacris ruficornis:
  size: [50, 80]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: This big brown grasshopper lives alone in the trees and gardens of Africa, and does not swarm. It defends itself by kicking with its spiny hind legs.
    fr: Ce grand criquet brun vit seul dans les arbres et les jardins d'Afrique, sans former d'essaims. Il se défend en ruant avec ses pattes arrière épineuses.
    es: Este gran saltamontes pardo vive solo en árboles y jardines de África, y no forma enjambres. Se defiende dando patadas con sus espinosas patas traseras.
    de: Diese große braune Heuschrecke lebt einzeln in Afrikas Bäumen und Gärten und bildet keine Schwärme. Sie wehrt sich mit Tritten ihrer dornigen Hinterbeine.
  mark:
    en: Pale back stripe and big spines on the back shins
    fr: Bande pâle sur le dos, grosses épines aux tibias arrière
    es: Franja dorsal clara y grandes espinas en las tibias traseras
    de: Heller Rückenstreif, große Dornen an den Hinterschienen
  look: large brown grasshopper with a pale back stripe, blotched wings and heavily spined shins

Achurum:
  size: [24, 42]
  regions: [western-north-america, eastern-north-america, central-america]

Achurum carinatum:
  regions: [eastern-north-america]
  look: extremely thin straw-brown grasshopper with long slanted head, sword-shaped antennae and tiny wings

Acrida cinerea:
  size: [40, 85]
  colours: [green, brown]
  regions: [northern-asia, southern-asia]
  habitats: [meadows, pastures]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its long pointed head makes it look like a blade of grass. The male, far smaller than the female, makes a ticking sound as he flies.
    fr: Sa longue tête pointue le fait ressembler à un brin d'herbe. Le mâle, bien plus petit que la femelle, cliquette en volant.
    es: Su larga cabeza puntiaguda lo hace parecer una brizna de hierba. El macho, mucho menor que la hembra, chasquea al volar.
    de: Mit ihrem langen, spitzen Kopf gleicht sie einem Grashalm. Das Männchen ist viel kleiner als das Weibchen und klappert beim Fliegen.
  mark:
    en: Very long pointed head and back legs like stilts
    fr: Très longue tête pointue, pattes arrière en échasses
    es: Cabeza muy larga en punta y patas traseras de zanco
    de: Sehr langer spitzer Kopf, Hinterbeine wie Stelzen
  look: very long green or tan grasshopper with a tall pointed head and stilt-like hind legs

Acrida conica:
  size: [40, 80]
  colours: [green, brown]
  regions: [australia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This long Australian grasshopper has its eyes near the top of a cone-shaped head. It flies poorly and relies on looking like green or dry grass.
    fr: Ce long criquet australien a les yeux presque au sommet de sa tête en cône. Il vole mal et compte sur sa ressemblance avec l'herbe verte ou sèche.
    es: Este largo saltamontes australiano tiene los ojos casi en la punta de su cabeza cónica. Vuela mal y confía en parecerse a la hierba verde o seca.
    de: Bei dieser langen australischen Heuschrecke sitzen die Augen fast an der Spitze des Kegelkopfs. Sie fliegt schlecht und verlässt sich darauf, wie grünes oder dürres Gras auszusehen.
  mark:
    en: Long cone-shaped head, thin body and pointed wings
    fr: Longue tête en cône, corps fin, ailes pointues
    es: Larga cabeza cónica, cuerpo fino y alas en punta
    de: Langer Kegelkopf, dünner Körper, spitze Flügel
  look: very long green or striped brown grasshopper with a pointed head and thin legs

Acrida ungarica:
  name:
    fr: Truxale méditerranéenne
    de: Gewöhnliche Nasenschrecke
  size: [30, 70]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [sandy-ground, dry-grassland]
  danger: harmless
  behaviour:
    en: With a long nose, flat antennae and thin legs, it disappears among grass stems. It lives in dunes and dry meadows of southern Europe, and may be green or straw-coloured.
    fr: Avec son long nez, ses antennes plates et ses pattes fines, il disparaît parmi les tiges. Vert ou couleur paille, il vit dans les dunes et les prés secs du sud de l'Europe.
    es: Con su larga nariz, antenas planas y patas finas, desaparece entre los tallos. Verde o de color paja, vive en dunas y prados secos del sur de Europa.
    de: Mit langer Nase, flachen Fühlern und dünnen Beinen verschwindet sie zwischen Halmen. Grün oder strohfarben lebt sie in Dünen und Trockenwiesen Südeuropas.
  mark:
    en: Long cone-shaped head with flat, sword-like feelers
    fr: Longue tête en cône, antennes plates en épée
    es: Larga cabeza cónica con antenas planas como espadas
    de: Langer Kegelkopf mit flachen Schwertfühlern
  look: stick-thin green or straw grasshopper with a long conical head and flat antennae

Acrolophitus:
  size: [25, 50]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]

Acrolophitus hirtipes:
  regions: [western-north-america, eastern-north-america, central-america]
  look: green grasshopper with pointed head, high crest, hairy legs and red antennae

Acrotylus:
  size: [12, 26]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [sandy-ground, dry-grassland]

Acrotylus fischeri:
  regions: [europe, north-africa-middle-east]
  look: small stocky hairy mottled brown grasshopper with short thorax and red hindwings

Acrotylus insubricus:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  look: hairy mottled grey-brown grasshopper with red hindwings bearing a dark crescent

Acrotylus patruelis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: slender hairy mottled grasshopper with long antennae and dark-banded red hindwings

Aeropedellus:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Aeropedellus clavatus:
  regions: [western-north-america, eastern-north-america]
  look: small grey-green striped grasshopper with dark club-tipped antennae

Ageneotettix:
  regions: [western-north-america, eastern-north-america, central-america]

Ageneotettix deorum:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small speckled brown grasshopper with whitish antennae and orange-red hind shins

Aidemona azteca:
  size: [14, 24]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: The adults are plain grey-brown, but the young are boldly coloured in black, yellow and red. It lives in weedy places from the southern United States through Mexico.
    fr: Les adultes sont gris-brun, mais les jeunes sont bariolés de noir, de jaune et de rouge. Il vit dans les friches, du sud des États-Unis à tout le Mexique.
    es: Los adultos son de un gris pardo, pero los jóvenes lucen negro, amarillo y rojo. Vive entre la maleza, desde el sur de Estados Unidos y por todo México.
    de: Die Erwachsenen sind schlicht graubraun, die Jungen aber kräftig schwarz, gelb und rot. Sie lebt auf Brachen vom Süden der USA durch ganz Mexiko.
  mark:
    en: Grey-brown with black patches on the back thighs
    fr: Gris-brun, taches noires aux cuisses arrière
    es: Gris pardo, con manchas negras en los muslos traseros
    de: Graubraun, schwarze Flecken an den Hinterschenkeln
  look: small grey-brown grasshopper with black-patched thighs; nymphs black with yellow and red marks

Aiolopus:
  size: [15, 32]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Aiolopus puissanti:
  regions: [europe, north-africa-middle-east]
  look: slender long-winged green or brown grasshopper with dark and pale wing patches

Aiolopus strepens:
  name:
    fr: Aïolope automnale
    de: Braune Strandschrecke
  size: [18, 31]
  colours: [brown, green]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: Unlike most European grasshoppers it spends the winter as an adult, and flies on sunny winter days. Its hindwings show a blue-green tint as it goes.
    fr: Contrairement à la plupart des criquets d'Europe, il passe l'hiver adulte et vole dès qu'il fait soleil. Ses ailes arrière montrent alors une teinte bleu-vert.
    es: A diferencia de casi todos los saltamontes europeos, pasa el invierno como adulto y vuela en los días de sol. Sus alas traseras muestran entonces un tono verde azulado.
    de: Anders als die meisten Heuschrecken Europas überwintert sie erwachsen und fliegt an sonnigen Wintertagen. Dabei schimmern ihre Hinterflügel blaugrün.
  mark:
    en: Pale bands on dark wings, thick thighs and red shins
    fr: Bandes pâles sur ailes sombres, grosses cuisses, tibias rouges
    es: Alas oscuras con bandas claras, muslos gruesos, tibias rojas
    de: Helle Binden auf dunklen Flügeln, dicke Schenkel, rote Schienen
  look: stocky brown or green grasshopper with pale wing bands, thick thighs and red hind shins
  forms:
    brown form: stocky brown grasshopper with pale wing bands, thick thighs and red hind shins
    green form: stocky grasshopper with a green head, back and thighs and dark banded wings

Aiolopus thalassinus:
  name:
    fr: Aïolope émeraudine
    de: Grüne Strandschrecke
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: slim green or brown grasshopper with long blotched wings and reddish hind shins

Amblytropidia:
  size: [19, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Amblytropidia australis:
  regions: [south-america]
  look: plain brown grasshopper with a rounded slanted face and short antennae

Amblytropidia mysteca:
  regions: [western-north-america, eastern-north-america, central-america]
  look: smooth plain brown grasshopper with slanted face, paler back and short antennae

Amphitornus:
  regions: [western-north-america, eastern-north-america, central-america]

Amphitornus coloradus:
  regions: [western-north-america, eastern-north-america]
  look: tan slant-faced grasshopper with dark brown lengthwise stripes and blue hind shins

Anacridium:
  phrase:
    en: a tree locust
    fr: un criquet arboricole
    es: una langosta de los árboles
    de: eine Baumheuschrecke
  size: [32, 85]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It cannot sting, but it may scratch with its spiny legs if you grab it. Wash any scratch.
    fr: Il n'a pas de dard, mais peut griffer avec ses pattes épineuses si tu le saisis. Lave toute égratignure.
    es: No pica, pero puede arañar con sus patas espinosas si la agarras. Lava el arañazo.
    de: Sie kann nicht stechen, aber mit den Dornenbeinen kratzen, wenn du sie packst. Wasch einen Kratzer aus.

Anacridium aegyptium:
  name:
    fr: Criquet égyptien
    es: Langosta egipcia
    de: Ägyptische Wanderheuschrecke
  size: [32, 70]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: 'Look at its eyes: they are striped like pyjamas! This giant lives alone in Mediterranean bushes and gardens, eating leaves, and does not form swarms. It survives the winter and sunbathes on walls on mild days.'
    fr: 'Regarde ses yeux : ils sont rayés comme un pyjama ! Ce géant vit seul dans les buissons et les jardins méditerranéens, mange des feuilles et ne forme pas d''essaims. Il passe l''hiver et se chauffe sur les murs par temps doux.'
    es: 'Mira sus ojos: ¡tienen rayas como un pijama! Esta gigante vive sola en arbustos y jardines mediterráneos, come hojas y no forma enjambres. Sobrevive al invierno y toma el sol en los muros en días templados.'
    de: 'Schau dir ihre Augen an: Sie sind gestreift wie ein Schlafanzug! Diese Riesin lebt einzeln in Büschen und Gärten am Mittelmeer, frisst Blätter und bildet keine Schwärme. An milden Wintertagen sonnt sie sich an Mauern.'
  mark:
    en: Eyes striped from top to bottom
    fr: Yeux rayés de haut en bas
    es: Ojos rayados de arriba abajo
    de: Augen von oben nach unten gestreift
  look: very large grey-brown grasshopper with vertically striped eyes and an orange-ridged back
  larvaLook: stout bright green or orange grasshopper nymph with striped eyes and small wing pads

Anacridium moestum:
  regions: [sub-saharan-africa]
  look: large grey-brown locust with striped eyes, ridged thorax and long mottled wings

Anapodisma:
  regions: [northern-asia]

Anapodisma miramae:
  regions: [northern-asia]
  look: bright green flightless grasshopper with tiny reddish wing pads and dark eye stripe

Anconia:
  regions: [western-north-america, central-america]

Anconia integra:
  regions: [western-north-america, central-america]
  habitats: [deserts]

Angaracris:
  regions: [northern-asia]

Angaracris barabensis:
  regions: [northern-asia]

Apalacris:
  regions: [southern-asia]

Apalacris varicornis:
  regions: [southern-asia]

Aptenopedes:
  regions: [eastern-north-america]

Aptenopedes sphenarioides:
  regions: [eastern-north-america]
  look: wingless green or brown grasshopper with tapering body and thin pale lengthwise stripes

Arcyptera:
  size: [20, 42]
  regions: [europe, north-africa-middle-east, northern-asia]

Arcyptera fusca:
  name:
    en: Large Banded Grasshopper
    fr: Arcyptère bariolée
    de: Große Höckerschrecke
  regions: [europe, northern-asia]
  look: large olive-yellow grasshopper with black markings, pale-ringed black knees and red hind shins

Arcyptera microptera:
  regions: [europe, north-africa-middle-east, northern-asia]

Arphia:
  size: [20, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Arphia behrensi:
  regions: [western-north-america]

Arphia conspersa:
  regions: [western-north-america, eastern-north-america, central-america]
  look: speckled grey-brown grasshopper with pale back line and red or yellow hindwings

Arphia granulata:
  regions: [eastern-north-america]
  look: brown grasshopper with low thorax ridge and black-bordered bright yellow hindwings

Arphia pseudonietana:
  regions: [western-north-america, eastern-north-america, central-america]
  look: blackish speckled grasshopper with black-bordered bright red hindwings

Arphia ramona:
  regions: [western-north-america, central-america]

Arphia simplex:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large grey-brown grasshopper with pale back stripe and black-banded yellow hindwings

Arphia sulphurea:
  regions: [eastern-north-america]
  look: dark brown grasshopper with ridged thorax and black-bordered sulphur-yellow hindwings

Arphia xanthoptera:
  regions: [eastern-north-america]
  look: large dark brown grasshopper with a high arched thorax crest and yellow-orange hindwings

Aulocara:
  regions: [western-north-america, eastern-north-america, central-america]

Aulocara elliotti:
  regions: [western-north-america, eastern-north-america, central-america]
  look: big-headed grey-brown grasshopper with pale X on its thorax and blue hind shins

Austracris guttulosa:
  size: [50, 80]
  colours: [brown]
  regions: [australia]
  danger: mild
  dangerNote:
    en: The large spines on its back legs can prick if you hold it. Wash any scratch.
    fr: Les grandes épines de ses pattes arrière peuvent piquer si tu le tiens. Lave toute égratignure.
    es: Las grandes espinas de sus patas traseras pueden pinchar si la sujetas. Lava el arañazo.
    de: Die großen Dornen an ihren Hinterbeinen können piksen, wenn du sie festhältst. Wasch einen Kratzer aus.
  look: large slender brown locust with pale back stripe and long spotted wings

Baeacris:
  regions: [south-america]

Baeacris punctulata:
  regions: [south-america]

Barytettix:
  regions: [western-north-america, central-america]

Barytettix humphreysii:
  regions: [western-north-america, central-america]

Bohemanella:
  regions: [western-north-america, europe, northern-asia]

Bohemanella frigida:
  regions: [western-north-america, europe, northern-asia]
  habitats: [mountains]

Booneacris:
  regions: [western-north-america, eastern-north-america]

Booneacris glacialis:
  regions: [eastern-north-america]
  look: wingless olive-green grasshopper with black side stripes and red beneath its thighs

Boopedon:
  size: [22, 50]
  regions: [western-north-america, eastern-north-america, central-america]

Boopedon gracile:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large-headed green and brown grasshopper with dark-barred thighs, females short-winged

Boopedon nubilum:
  regions: [western-north-america, eastern-north-america, central-america]
  look: big-headed glossy black grasshopper with shortish wings, females stout and brown

Bootettix:
  regions: [western-north-america, central-america]

Bootettix argentatus:
  regions: [western-north-america, central-america]
  habitats: [deserts]
  look: olive-green slant-faced grasshopper with pearly silver patches and dark spots

Brachaspis:
  regions: [new-zealand-pacific]

Brachaspis nivalis:
  regions: [new-zealand-pacific]
  habitats: [mountains]
  look: stout flightless stone-grey grasshopper with mottled body and tiny wing pads

Bradynotes:
  regions: [western-north-america]

Bradynotes obesa:
  regions: [western-north-america]
  look: fat wingless dark grey-brown grasshopper with pale markings and red hind shins

Calliptamus:
  size: [12, 38]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]

Calliptamus barbarus:
  name:
    fr: Caloptène ochracé
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stocky mottled brown grasshopper with pink hindwings, orange shins and black inner thigh patch

Calliptamus italicus:
  name:
    fr: Caloptène italien
    es: Langosta italiana
    de: Italienische Schönschrecke
  size: [15, 34]
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stocky brown grasshopper with spotted wings, red hind shins and often pale back stripes

Calliptamus siciliae:
  regions: [europe]
  look: small stocky grey-brown grasshopper with tapering wings and red hind shins

Calliptamus wattenwylianus:
  regions: [europe, north-africa-middle-east]
  look: heavy mottled brown grasshopper with shortish tapering wings and orange-red hind shins

Camnula pellucida:
  name:
    fr: Criquet pellucide
  size: [19, 30]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, fields]
  danger: harmless
  behaviour:
    en: Its relatives flash coloured wings, but this one's hindwings are clear. Females gather in crowded egg beds, and in some years the young strip pastures and wheat fields.
    fr: Ses cousins ont des ailes colorées, mais les siennes sont transparentes. Les femelles se rassemblent pour pondre, et certaines années les jeunes rasent pâtures et champs de blé.
    es: Sus parientes lucen alas de colores, pero las suyas son transparentes. Las hembras se reúnen para poner, y algunos años los jóvenes arrasan pastos y trigales.
    de: Ihre Verwandten zeigen bunte Flügel, doch ihre Hinterflügel sind klar. Die Weibchen legen dicht gedrängt ihre Eier, und in manchen Jahren fressen die Jungen Weiden und Weizenfelder kahl.
  mark:
    en: Dark wing blotches and two pale lines meeting on top
    fr: Ailes tachées, deux lignes pâles qui se rejoignent dessus
    es: Alas manchadas y dos líneas claras que se unen encima
    de: Dunkle Flügelflecken, oben zwei helle zusammenlaufende Linien
  look: tan grasshopper with dark wing blotches and two pale lines meeting along the back

Campylacantha:
  regions: [western-north-america, eastern-north-america, central-america]

Campylacantha olivacea:
  regions: [western-north-america, eastern-north-america, central-america]

Caryanda spuria:
  regions: [southern-asia]

Ceracris:
  size: [18, 38]
  regions: [northern-asia, southern-asia]

Ceracris fasciata:
  regions: [southern-asia]
  look: green grasshopper with black side stripe and white-tipped dark antennae

Ceracris nigricornis:
  regions: [northern-asia, southern-asia]
  look: green grasshopper with black antennae, black side stripes and black-kneed reddish thighs

Chimarocephala pacifica:
  size: [16, 28]
  colours: [brown, green, grey]
  regions: [western-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This Californian grasshopper grows up during the winter rains and is adult by early spring. Females may be green or brown, while the smaller males are dark.
    fr: Ce criquet de Californie grandit pendant les pluies d'hiver et devient adulte au début du printemps. Les femelles sont vertes ou brunes, les mâles plus petits et sombres.
    es: Este saltamontes de California crece con las lluvias de invierno y es adulto al empezar la primavera. Las hembras son verdes o pardas, y los machos, más pequeños y oscuros.
    de: Diese kalifornische Heuschrecke wächst im Winterregen heran und ist im Vorfrühling erwachsen. Die Weibchen sind grün oder braun, die kleineren Männchen dunkel.
  mark:
    en: Rough and mottled, with a ridged neck and short feelers
    fr: Rugueux et marbré, cou à crête, antennes courtes
    es: Áspero y moteado, con cresta en el cuello y antenas cortas
    de: Rau und gefleckt, gekielter Hals, kurze Fühler
  look: small rough mottled brown or green grasshopper with a ridged back and short antennae

Chloealtis:
  regions: [western-north-america, eastern-north-america]

Chloealtis conspersa:
  regions: [western-north-america, eastern-north-america]
  look: tan grasshopper with glossy black thorax sides and reddish hind shins

Chondracris rosea:
  size: [50, 85]
  colours: [green]
  regions: [northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: This big grasshopper kicks with sharply spined legs if held. Wash any scratch.
    fr: Si tu le tiens, ce gros criquet rue avec ses pattes aux épines pointues. Lave toute égratignure.
    es: Si lo sujetas, este gran saltamontes patea con sus patas de espinas afiladas. Lava el arañazo.
    de: Festgehalten tritt diese große Heuschrecke mit spitz bedornten Beinen. Wasch einen Kratzer aus.
  look: huge bright green grasshopper with a rough crested thorax and red hind shins

Chorthippus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [12, 26]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Chorthippus albomarginatus:
  name:
    fr: Criquet marginé
    de: Weißrandiger Grashüpfer
  size: [13, 21]
  regions: [europe, northern-asia]
  look: straw or pale green grasshopper with straight thorax ridges and a white wing streak

Chorthippus apicalis:
  regions: [europe, north-africa-middle-east]
  look: small brown or greenish grasshopper with long wings and reddish abdomen tip

Chorthippus apricarius:
  name:
    fr: Criquet des adrets
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small yellowish-brown grasshopper with broadened ladder-veined wings and angled thorax lines

Chorthippus biguttulus:
  name:
    fr: Criquet mélodieux
  size: [13, 22]
  regions: [europe, northern-asia]
  rarity: 2
  look: small brown or green grasshopper with bowed wing edges and reddish abdomen tip

Chorthippus binotatus:
  regions: [europe]
  look: green and brown grasshopper with dark-barred thighs and bright red hind shins

Chorthippus brunneus:
  name:
    fr: Criquet duettiste
  size: [14, 25]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: It loves dry, short grass, which it eats, and warm walls for sunbathing. The male's song is one short buzz, repeated every few seconds. Two rivals take turns, as if they were having an argument.
    fr: Il aime l'herbe rase et sèche, qu'il mange, et les murs chauds pour prendre le soleil. Le chant du mâle est un bref grésillement répété. Deux rivaux chantent à tour de rôle, comme s'ils se disputaient.
    es: Le encantan la hierba corta y seca, que come, y los muros calientes para tomar el sol. El canto del macho es un zumbido breve que se repite. Dos rivales cantan por turnos, como si discutieran.
    de: Er liebt kurzes, trockenes Gras zum Fressen und warme Mauern zum Sonnen. Das Lied des Männchens ist ein kurzes Schwirren alle paar Sekunden. Zwei Rivalen singen abwechselnd, als würden sie streiten.
  mark:
    en: Long wings and pinched-in pale lines behind the head
    fr: Ailes longues, lignes pâles pincées derrière la tête
    es: Alas largas y líneas claras estrechadas tras la cabeza
    de: Lange Flügel, eingeknickte helle Linien hinterm Kopf
  look: mottled brown long-winged grasshopper with pinched back markings and often an orange abdomen tip
  forms:
    brown form: mottled brown long-winged grasshopper with pinched pale lines behind the head
    pink form: long-winged pinkish-purple grasshopper with dark wedge marks behind the head

Chorthippus dichrous:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plain green or straw grasshopper with long wings and nearly straight thorax ridges

Chorthippus dorsatus:
  name:
    fr: Criquet verte-échine
    de: Wiesengrashüpfer
  size: [14, 25]
  regions: [europe, northern-asia]
  look: plain brown or green-backed grasshopper with gently curved thorax ridges and reddish abdomen tip

Chorthippus mollis:
  name:
    fr: Criquet des jachères
    de: Verkannter Grashüpfer
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small mottled brown grasshopper with angled pale thorax lines and narrow wings

Chorthippus vagans:
  name:
    fr: Criquet des pins
  regions: [europe, north-africa-middle-east]
  look: small mottled grey-brown grasshopper with dark-banded thighs and orange abdomen tip

Chortoicetes terminifera:
  size: [22, 42]
  colours: [brown, green]
  regions: [australia]
  rarity: 2
  danger: harmless
  behaviour:
    en: After rain in the Australian outback, its young march across the land in dense bands, eating grass. The adults take off at dusk and can ride the wind for hundreds of kilometres in a single night.
    fr: Après la pluie dans l'intérieur de l'Australie, ses jeunes avancent en bandes serrées en mangeant l'herbe. Les adultes décollent au crépuscule et peuvent parcourir des centaines de kilomètres en une nuit, portés par le vent.
    es: Tras la lluvia en el interior de Australia, sus crías avanzan en bandas apretadas comiendo hierba. Los adultos despegan al anochecer y pueden recorrer cientos de kilómetros con el viento en una sola noche.
    de: Nach Regen im australischen Outback marschieren ihre Jungen in dichten Trupps übers Land und fressen Gras. Die Erwachsenen starten in der Dämmerung und können mit dem Wind in einer Nacht Hunderte Kilometer zurücklegen.
  look: slim brown or green locust with black-tipped clear hindwings and red hind shins

Chortophaga australior:
  size: [20, 34]
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: In Florida it can be found all year on lawns and roadsides, in green and brown forms. The males crackle as they fly.
    fr: En Floride, on le trouve toute l'année sur les pelouses et au bord des routes, en vert ou en brun. Les mâles crépitent en volant.
    es: En Florida se ve todo el año en céspedes y cunetas, en forma verde o parda. Los machos crepitan al volar.
    de: In Florida findet man sie das ganze Jahr auf Rasen und an Straßenrändern, grün oder braun. Die Männchen knattern beim Fliegen.
  mark:
    en: Ridged neck, blotched wings and dark bars on the thighs
    fr: Cou à crête, ailes tachées, cuisses barrées de sombre
    es: Cuello con cresta, alas manchadas, muslos con barras oscuras
    de: Gekielter Hals, gefleckte Flügel, dunkel gebänderte Schenkel
  look: green or brown grasshopper with a ridged back, blotched wings and barred thighs

Chortophaga viridifasciata:
  size: [22, 38]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: While most grasshoppers pass the winter as eggs, this one does so half grown. That makes it one of the first to fly in spring, crackling over the grass that it eats. Females are often green and males brown.
    fr: La plupart des criquets passent l'hiver dans l'œuf, mais celui-ci est déjà à moitié grand. Il est donc parmi les premiers à voler au printemps, en crépitant sur l'herbe qu'il mange. Les femelles sont souvent vertes et les mâles bruns.
    es: Casi todos los saltamontes pasan el invierno como huevos, pero este lo hace a medio crecer. Por eso es de los primeros en volar en primavera, chasqueando sobre la hierba que come. Las hembras suelen ser verdes y los machos, pardos.
    de: Die meisten Heuschrecken überwintern als Ei, diese aber halb erwachsen. Darum fliegt sie im Frühling als eine der Ersten knisternd über das Gras, das sie frisst. Die Weibchen sind oft grün, die Männchen braun.
  mark:
    en: A raised ridge like a roof behind the head
    fr: Une crête en toit derrière la tête
    es: Una cresta como un tejado tras la cabeza
    de: Ein dachartiger Kiel hinter dem Kopf
  look: green or brown grasshopper with a ridged back and brown-edged wings, in short grass
  forms:
    green form: bright green grasshopper with a ridged back and brown along the wings
    brown form: grey-brown grasshopper with a ridged back, short antennae and faintly mottled wings

Chrysochraon dispar:
  name:
    fr: Criquet des clairières
    de: Große Goldschrecke
  size: [16, 30]
  colours: [green, brown]
  regions: [europe, northern-asia]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: The male is shining green and the larger female grey-brown with red under her hind legs. She lays her eggs in the pith of broken stems, in damp meadows.
    fr: Le mâle est vert brillant, la femelle plus grande et gris-brun, avec du rouge sous les pattes arrière. Elle pond dans la moelle des tiges cassées, dans les prés humides.
    es: El macho es verde brillante, y la hembra, mayor, es parda con rojo bajo las patas traseras. Pone sus huevos en la médula de tallos rotos, en prados húmedos.
    de: Das Männchen glänzt grün, das größere Weibchen ist graubraun mit roter Unterseite der Hinterbeine. Es legt seine Eier auf feuchten Wiesen ins Mark abgebrochener Stängel.
  mark:
    en: 'Male: glossy green, black knees; female: bronze, short wings'
    fr: 'Mâle : vert luisant, genoux noirs ; femelle : bronze, ailes courtes'
    es: 'Macho: verde, rodillas negras; hembra: bronce, alas cortas'
    de: 'Männchen: grün, schwarze Knie; Weibchen: bronzen, kurze Flügel'
  look: glossy green male with black knees, or larger short-winged bronze female with red under thighs

Cibolacris:
  regions: [western-north-america, central-america]

Cibolacris parviceps:
  regions: [western-north-america, central-america]
  habitats: [deserts]
  look: pale gravel-coloured speckled grasshopper with a small head and pinched thorax

Conozoa:
  regions: [western-north-america, central-america]

Conozoa sulcifrons:
  regions: [western-north-america]
  look: slender tan grasshopper with dark wing-edge patches and orange-red hind shins

Coryphistes:
  regions: [australia]

Coryphistes ruricola:
  regions: [australia]
  look: rough grey-brown bark-like grasshopper with a projecting head and flattened antennae

Cryptobothrus:
  regions: [australia]

Cryptobothrus chrysophorus:
  regions: [australia]
  look: small stocky brown grasshopper with dark-bordered golden hindwings

Cyrtacanthacris tatarica:
  size: [40, 65]
  colours: [brown, yellow]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  danger: mild
  dangerNote:
    en: Its spiny back legs can scratch if you pick it up. Wash any scratch.
    fr: Ses pattes arrière épineuses peuvent griffer si tu le prends. Lave toute égratignure.
    es: Sus patas traseras espinosas pueden arañar si lo agarras. Lava el arañazo.
    de: Ihre dornigen Hinterbeine können kratzen, wenn du sie hochnimmst. Wasch einen Kratzer aus.
  look: large brown locust with cream back stripe, white thorax patches and dark-blotched wings

Dactylotum:
  danger: mild
  dangerNote:
    en: It cannot sting, but its bright colours warn that it is bad to eat. Keep it out of your mouth, and wash your hands after touching it.
    fr: Il ne pique pas, mais ses couleurs vives préviennent qu'il est mauvais à manger. Ne le mets pas à la bouche et lave-toi les mains après l'avoir touché.
    es: No pica, pero sus colores vivos avisan de que sienta mal comerlo. No te lo lleves a la boca y lávate las manos después de tocarlo.
    de: Sie sticht nicht, aber ihre bunten Farben warnen, dass sie ungenießbar ist. Nimm sie nicht in den Mund und wasch dir nach dem Anfassen die Hände.

Dactylotum bicolor:
  name:
    es: Chapulín arcoíris
  size: [20, 35]
  colours: [black, red, yellow]
  regions: [western-north-america, central-america]
  habitats: [deserts, dry-grassland]
  danger: mild
  behaviour:
    en: Its bright patches of red, yellow and blue-black warn birds that it tastes bad. It cannot fly, and walks about openly in dry grassland.
    fr: Ses taches vives rouges, jaunes et bleu-noir préviennent les oiseaux qu'il a mauvais goût. Incapable de voler, il se promène à découvert dans les prairies sèches.
    es: Sus vivas manchas rojas, amarillas y negras azuladas avisan a las aves de su mal sabor. No puede volar y pasea a la vista por los pastizales secos.
    de: Ihre grellen roten, gelben und blauschwarzen Flecken warnen Vögel vor dem üblen Geschmack. Sie kann nicht fliegen und läuft offen durch trockenes Grasland.
  mark:
    en: Bold patches of black, red and yellow, with wing stubs
    fr: Grosses taches noires, rouges et jaunes, moignons d'ailes
    es: Manchas vivas negras, rojas y amarillas, alas diminutas
    de: Kräftig schwarz, rot und gelb gefleckt, Stummelflügel
  look: short-winged grasshopper boldly patterned in black, red-orange, yellow and blue-green

Dendrotettix:
  regions: [eastern-north-america]

Dendrotettix quercus:
  regions: [eastern-north-america]
  look: yellowish and grey-green grasshopper with black side stripes, red-marked thighs and usually short wings

Dichromorpha viridis:
  size: [15, 28]
  colours: [green, brown]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: The small male is usually green on top with brown sides, while the much bigger female is all green or all brown. They eat grass on lawns and woodland edges. With such short wings, most can only hop.
    fr: Le petit mâle a en général le dos vert et les flancs bruns ; la femelle, bien plus grosse, est toute verte ou toute brune. Ils mangent l'herbe des pelouses et des lisières. Avec leurs ailes courtes, la plupart ne peuvent que sauter.
    es: El macho, pequeño, suele ser verde por arriba y pardo por los lados; la hembra, mucho mayor, es toda verde o toda parda. Comen hierba en céspedes y bordes del bosque. Con alas tan cortas, casi todos solo pueden saltar.
    de: Das kleine Männchen ist meist oben grün und seitlich braun, das viel größere Weibchen ganz grün oder ganz braun. Sie fressen Gras auf Rasen und an Waldrändern. Mit den kurzen Flügeln können die meisten nur hüpfen.
  mark:
    en: Slanted face, short wings and straight lines behind the head
    fr: Face oblique, ailes courtes, lignes droites derrière la tête
    es: Cara inclinada, alas cortas, líneas rectas tras la cabeza
    de: Schräges Gesicht, kurze Flügel, gerade Linien hinterm Kopf
  look: slant-faced green or brown grasshopper with short wings, males green above with brown sides
  forms:
    male: small slant-faced grasshopper with a green back, brown sides and short wings
    green female: stout all-green slant-faced grasshopper with short wings and a thin dark side line
    brown female: stout speckled brown grasshopper with a slanted face and short wings

Dichroplus:
  regions: [central-america, south-america]

Dichroplus elongatus:
  regions: [south-america]
  look: slim olive-brown grasshopper with a dark side stripe above a cream streak

Dissosteira:
  size: [25, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]

Dissosteira carolina:
  name:
    fr: Criquet de Caroline
  size: [32, 55]
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground, dry-grassland]
  danger: harmless
  behaviour:
    en: On a dusty track it is invisible, until it leaps up on black wings edged with yellow, like a butterfly. It eats grass and weeds. Males show off by hovering in one spot with a soft crackle.
    fr: Sur un chemin poussiéreux, il est invisible, jusqu'à ce qu'il s'envole comme un papillon sur ses ailes noires bordées de jaune. Il mange des herbes. Les mâles paradent en faisant du surplace avec un léger crépitement.
    es: En un camino polvoriento es invisible, hasta que alza el vuelo como una mariposa con sus alas negras de borde amarillo. Come pastos y hierbas. Los machos presumen quedándose quietos en el aire con un suave chasquido.
    de: Auf staubigen Wegen ist sie unsichtbar, bis sie wie ein Falter mit schwarzen, gelb gesäumten Flügeln auffliegt. Sie frisst Gras und Kräuter. Die Männchen werben, indem sie leise knisternd in der Luft stehen.
  mark:
    en: Plain dusty colour; in flight, black wings with pale edges
    fr: Couleur poussière ; en vol, ailes noires à bord pâle
    es: Color polvo; al volar, alas negras de borde claro
    de: Staubfarben; im Flug schwarze Flügel mit hellem Rand
  look: dusty tan or grey grasshopper on bare ground, hindwings black with a pale yellow border
  forms:
    at rest: plain dusty tan or grey grasshopper with long folded wings on bare ground
    wings spread: tan grasshopper showing broad black hindwings with a pale yellow border

Dissosteira pictipennis:
  regions: [western-north-america]
  look: mottled brown grasshopper with crested thorax and black-banded rose-red hindwings

Dissosteira spurcata:
  regions: [western-north-america]

Dociostaurus:
  size: [10, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Dociostaurus jagoi:
  regions: [europe, north-africa-middle-east]
  look: small mottled tan grasshopper with pale cross on its thorax and bluish shins

Dociostaurus maroccanus:
  name:
    fr: Criquet marocain
    es: Langosta mediterránea
    de: Marokkanische Wanderheuschrecke
  size: [20, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  look: sandy dark-spotted locust with a cream X on its thorax and red hind shins

Encoptolophus:
  size: [17, 32]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Encoptolophus costalis:
  name:
    en: Western Clouded Grasshopper
  regions: [western-north-america, eastern-north-america, central-america]
  look: small stocky brown or greenish grasshopper with dark wing bands and blue shins

Encoptolophus sordidus:
  regions: [eastern-north-america]
  look: dusky brown grasshopper with dark-banded wings and a pale X on its thorax

Epipodisma:
  regions: [europe]

Epipodisma pedemontana:
  regions: [europe]
  habitats: [mountains]

Eritettix:
  regions: [western-north-america, eastern-north-america, central-america]

Eritettix simplex:
  regions: [western-north-america, eastern-north-america]
  look: small slant-faced tan or green grasshopper with velvety dark stripes along its back

Euchorthippus:
  size: [14, 27]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]

Euchorthippus declivus:
  name:
    fr: Criquet des mouillères
  regions: [europe]
  look: straw-coloured grasshopper with large head, fine lengthwise stripes and shortened wings

Euchorthippus elegantulus:
  regions: [europe]
  look: slim pale straw grasshopper with large eyes, lengthwise stripes and white wing streak

Eujivarus meridionalis:
  regions: [south-america]

Euthystira brachyptera:
  name:
    fr: Criquet des genévriers
    de: Kleine Goldschrecke
  size: [13, 26]
  colours: [green, yellow]
  regions: [europe, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: It shines golden green, and the female has tiny pink wings. She hides her eggs in foam between folded blades of grass.
    fr: Il brille d'un vert doré, et la femelle a de minuscules ailes roses. Elle cache ses œufs dans de l'écume, entre des feuilles d'herbe pliées.
    es: Brilla con un verde dorado, y la hembra tiene unas alitas rosadas. Esconde sus huevos en espuma, entre hojas de hierba dobladas.
    de: Sie glänzt goldgrün, und das Weibchen hat winzige rosa Flügel. Es versteckt seine Eier in Schaum zwischen gefalteten Grasblättern.
  mark:
    en: Shiny yellow-green; female has tiny pink wing flaps
    fr: Vert-jaune brillant ; femelle à minuscules ailes roses
    es: Verde amarillento brillante; hembra con alitas rosadas
    de: Glänzend gelbgrün; Weibchen mit winzigen rosa Flügeln
  look: shiny yellow-green grasshopper with short wings, females with tiny pink wing flaps

Eyprepocnemis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Eyprepocnemis plorans:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: brown grasshopper with striped eyes, black tear streak and blue and red hind shins

Gastrimargus:
  size: [25, 50]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Gastrimargus musicus:
  regions: [australia]
  look: green and brown locust with arched thorax ridge and black-banded yellow hindwings

Gomphocerippus rufus:
  name:
    fr: Gomphocère roux
  size: [14, 24]
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its antennae end in dark clubs with white tips. On sunny woodland edges the male courts a female by swinging them and nodding his head.
    fr: Ses antennes finissent en massues sombres à pointe blanche. Aux lisières ensoleillées, le mâle fait sa cour en les balançant et en hochant la tête.
    es: Sus antenas acaban en mazas oscuras de punta blanca. En los bordes soleados del bosque, el macho corteja a la hembra agitándolas y moviendo la cabeza.
    de: Ihre Fühler enden in dunklen Keulen mit weißer Spitze. An sonnigen Waldrändern wirbt das Männchen, indem es sie schwenkt und mit dem Kopf wackelt.
  mark:
    en: Feelers end in a dark club with a white tip
    fr: Antennes en massue sombre à pointe blanche
    es: Antenas acabadas en maza oscura de punta blanca
    de: Fühler enden in dunkler Keule mit weißer Spitze
  look: brown grasshopper with clubbed black antennae ending in white tips

Gomphocerus:
  size: [17, 25]
  regions: [europe, north-africa-middle-east, northern-asia]

Gomphocerus sibiricus:
  name:
    fr: Gomphocère des alpages
    de: Sibirische Keulenschrecke
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [mountains]
  look: brown-green grasshopper with clubbed antennae, males with balloon-like swollen forelegs

Goniaea:
  size: [25, 55]
  colours: [brown]
  regions: [australia]

Goniaea australasiae:
  regions: [australia]
  look: dead-leaf brown grasshopper with a tall arched crest on its thorax

Goniaea opomaloides:
  regions: [australia]
  look: slender plain brown dead-leaf grasshopper with a low straight thorax ridge

Goniaea vocans:
  regions: [australia]
  look: long-winged reddish or grey-brown dead-leaf grasshopper with a low thorax ridge

Gonista:
  regions: [north-africa-middle-east, northern-asia, southern-asia]

Gonista bicolor:
  regions: [northern-asia, southern-asia]

Hadrotettix:
  regions: [western-north-america, eastern-north-america, central-america]

Hadrotettix trifasciatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stout tan grasshopper with three dark wing bands, long dark antennae and orange shins

Hesperotettix:
  size: [16, 35]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]

Hesperotettix speciosus:
  regions: [western-north-america, eastern-north-america]
  look: stout green grasshopper with a pinkish-purple back stripe, antennae and thigh edges

Hesperotettix viridis:
  size: [16, 30]
  colours: [green, white, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: Green with white stripes and pinkish bands on its legs, it hides in small prairie shrubs. It eats snakeweed, a plant that ranchers are glad to lose.
    fr: Vert à raies blanches, les pattes baguées de rose, il se cache dans les petits buissons des prairies. Il mange la gutierrézie, une plante dont les éleveurs se passent volontiers.
    es: Verde con rayas blancas y anillos rosados en las patas, se oculta en las matas de la pradera. Come escobilla, una planta que los ganaderos no quieren.
    de: Grün mit weißen Streifen und rosa Beinringen versteckt sie sich in kleinen Präriebüschen. Sie frisst Gutierrezia, ein Kraut, das Viehzüchter gern los sind.
  mark:
    en: Green with white stripes and pink bands above the knees
    fr: Vert rayé de blanc, anneaux roses au-dessus des genoux
    es: Verde con rayas blancas y bandas rosadas sobre las rodillas
    de: Grün mit weißen Streifen, rosa Ringe über den Knien
  look: bright green grasshopper with thin white stripes and pink-orange bands above the knees

Heteracris littoralis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  look: sandy grasshopper with dark-spotted wings, pale back stripes, striped eyes and red shins

Hippiscus:
  size: [28, 53]
  regions: [western-north-america, eastern-north-america, central-america]

Hippiscus ocelote:
  regions: [western-north-america, eastern-north-america, central-america]
  look: heavy brown grasshopper with leopard-spotted wings and pale X on its wrinkled thorax

Jivarus:
  regions: [south-america]

Jivarus antisanae:
  regions: [south-america]
  look: small stubby flightless brown or green grasshopper with short antennae

Kosciuscola:
  regions: [australia]

Kosciuscola tristis:
  regions: [australia]
  habitats: [mountains]
  look: small flightless grasshopper, turquoise-blue to nearly black, with tiny wing pads

Lactista:
  size: [16, 32]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Lactista azteca:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small grey-brown grasshopper with a dark wing bar and black-banded yellow hindwings

Lactista gibbosus:
  regions: [western-north-america, central-america]
  look: dark speckled brown grasshopper with ridged thorax and black-bordered yellow hindwings

Laplatacris:
  regions: [south-america]

Laplatacris dispar:
  regions: [south-america]

Leprus:
  regions: [western-north-america, central-america]

Leprus intermedius:
  regions: [western-north-america, central-america]
  look: stout rough grey-brown grasshopper with dark-blotched forewings and blue hindwings

Leptysma marginicollis:
  size: [28, 40]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Thin and pointed as a toothpick, it clings to cattails and rushes beside water. When you come near it slips round to the far side of the stem.
    fr: Fin et pointu comme un cure-dent, il s'agrippe aux massettes et aux joncs du bord de l'eau. À ton approche, il glisse de l'autre côté de la tige.
    es: Fino y puntiagudo como un palillo, se aferra a espadañas y juncos junto al agua. Cuando te acercas, se desliza al otro lado del tallo.
    de: Dünn und spitz wie ein Zahnstocher klammert sie sich am Wasser an Rohrkolben und Binsen. Kommst du näher, rutscht sie auf die Rückseite des Halms.
  mark:
    en: Toothpick-thin, with a pointed head and pale side stripe
    fr: Fin comme un cure-dent, tête pointue, bande pâle au flanc
    es: Fino como un palillo, cabeza en punta, franja lateral clara
    de: Dünn wie ein Zahnstocher, spitzer Kopf, heller Seitenstreif
  look: toothpick-thin tan or green grasshopper with a pointed head and pale side stripe, hugging stems

Liebermannacris dorsualis:
  regions: [south-america]

Ligurotettix:
  regions: [western-north-america, central-america]

Ligurotettix coquilletti:
  regions: [western-north-america, central-america]
  habitats: [deserts]
  look: small slim grey-brown twig-coloured grasshopper with large eyes and short antennae

Locusta migratoria:
  name:
    fr: Criquet migrateur
    es: Langosta migratoria
  size: [33, 60]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, fields]
  danger: mild
  dangerNote:
    en: It cannot sting, but it may kick or nip if you hold it. Wash your hands afterwards.
    fr: Il n'a pas de dard, mais peut ruer ou mordiller si tu le tiens. Lave-toi les mains ensuite.
    es: No tiene aguijón, pero puede patear o morder si la sujetas. Lávate las manos después.
    de: Sie kann nicht stechen, aber treten oder zwicken, wenn du sie festhältst. Wasch dir danach die Hände.
  behaviour:
    en: Alone, it is a quiet green or brown grass eater. When many are crowded together, their young change colour and start to march. As adults they fly in huge swarms that can eat whole fields.
    fr: Seul, c'est un paisible mangeur d'herbe vert ou brun. Quand ils sont très nombreux, les jeunes changent de couleur et se mettent en marche. Adultes, ils volent en immenses essaims capables de dévorer des champs entiers.
    es: Sola, es una tranquila comedora de hierba, verde o parda. Cuando se juntan muchas, las crías cambian de color y se ponen en marcha. De adultas vuelan en enormes enjambres que pueden devorar campos enteros.
    de: Allein ist sie eine ruhige grüne oder braune Grasfresserin. Wird es eng, wechseln die Jungen die Farbe und marschieren los. Erwachsen fliegen sie in riesigen Schwärmen, die ganze Felder kahl fressen können.
  mark:
    en: Dark jaws and very long, finely speckled wings
    fr: Mâchoires sombres, très longues ailes mouchetées
    es: Mandíbulas oscuras y alas muy largas con motas finas
    de: Dunkle Kiefer, sehr lange, fein gesprenkelte Flügel
  look: large green or brown grasshopper with an arched back, long mottled wings and dark jaws
  forms:
    green form: large green grasshopper with an arched back and long brown mottled wings
    brown form: large grey-brown grasshopper with dark jaws, a dark neck stripe and long speckled wings
  larvaLook: orange and black or green locust hopper with a large head and short wing pads

Machaerocera:
  regions: [western-north-america, central-america]

Machaerocera mexicana:
  regions: [western-north-america, central-america]

Macrotona:
  size: [15, 32]
  colours: [brown]
  regions: [australia]

Macrotona australis:
  regions: [australia]
  look: slim grey-brown grasshopper with dark-marked thorax sides and reddish hind legs

Macrotona securiformis:
  regions: [australia]

Mecostethus:
  size: [17, 32]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [marshes]

Mecostethus parapleurus:
  name:
    fr: Criquet des roseaux
    de: Lauchschrecke
  regions: [europe, north-africa-middle-east, northern-asia]

Melanoplus:
  size: [15, 50]
  regions: [western-north-america, eastern-north-america, central-america]

Melanoplus bivittatus:
  name:
    fr: Criquet birayé
  size: [28, 50]
  colours: [green, yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: mild
  behaviour:
    en: Two pale stripes run from its eyes and meet on its wings in a long V. It eats all sorts of weeds and garden plants. In the evening it climbs a tall stem to sleep, and sunbathes there at dawn.
    fr: Deux rayures pâles partent de ses yeux et se rejoignent en V sur ses ailes. Il mange toutes sortes d'herbes et de plantes du jardin. Le soir, il grimpe dormir sur une haute tige, où il prend le soleil du matin.
    es: Dos rayas claras salen de sus ojos y se juntan en las alas formando una V. Come todo tipo de hierbas y plantas de huerto. Al atardecer trepa a un tallo alto para dormir, y allí toma el sol al amanecer.
    de: Zwei helle Streifen beginnen an ihren Augen und treffen sich auf den Flügeln zu einem V. Sie frisst allerlei Kräuter und Gartenpflanzen. Abends klettert sie zum Schlafen auf einen hohen Stängel und sonnt sich dort am Morgen.
  mark:
    en: Two pale stripes from the eyes to the wingtips
    fr: Deux bandes pâles des yeux au bout des ailes
    es: Dos franjas claras de los ojos a la punta de las alas
    de: Zwei helle Streifen von den Augen bis zur Flügelspitze
  look: stout olive or brown grasshopper with two pale stripes from eyes to wingtips

Melanoplus borealis:
  regions: [western-north-america, eastern-north-america]
  look: dark olive-brown grasshopper with plain shortish wings and red hind shins

Melanoplus dawsoni:
  regions: [western-north-america, eastern-north-america]
  look: small short-winged brown grasshopper with yellow belly, black-ringed abdomen and red shins

Melanoplus devastator:
  regions: [western-north-america]
  look: slim grey-tan grasshopper with a row of dark wing spots and barred thighs

Melanoplus differentialis:
  name:
    fr: Criquet différentiel
    es: Chapulín diferencial
  size: [28, 50]
  colours: [yellow, green, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: mild
  behaviour:
    en: Black arrowheads line its big back legs like a fishbone pattern. It munches ragweed, sunflowers and crops in late summer. The female pushes her tail into the soil and buries her eggs in a case of foam.
    fr: Des chevrons noirs ornent ses grosses cuisses, comme des arêtes de poisson. En fin d'été, il grignote ambroisies, tournesols et cultures. La femelle enfonce son corps dans le sol et y enterre ses œufs dans un étui de mousse.
    es: Unas flechas negras adornan sus grandes muslos como una espina de pescado. A finales del verano mastica hierbas, girasoles y cultivos. La hembra hunde el abdomen en la tierra y entierra sus huevos en un estuche de espuma.
    de: Schwarze Winkel zieren ihre dicken Hinterschenkel wie ein Fischgrätmuster. Im Spätsommer frisst sie Wildkräuter, Sonnenblumen und Feldfrüchte. Das Weibchen bohrt den Hinterleib in die Erde und vergräbt seine Eier in einer Schaumhülle.
  mark:
    en: A row of black V marks on the back thighs
    fr: Un rang de V noirs sur les cuisses arrière
    es: Una fila de uves negras en los muslos traseros
    de: Eine Reihe schwarzer V auf den Hinterschenkeln
  look: large glossy olive-yellow grasshopper with black herringbone marks on its hind thighs

Melanoplus fasciatus:
  regions: [western-north-america, eastern-north-america]
  look: dark grey-brown grasshopper with shortish wings, black-banded thighs and red shins

Melanoplus femurrubrum:
  name:
    fr: Criquet à pattes rouges
    es: Chapulín de patas rojas
  size: [17, 30]
  colours: [brown, green, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Walk through a North American meadow in late summer and these grasshoppers spray out ahead of you. They seem to wear red socks. They eat clover and weeds, and are a favourite meal of wild turkeys and other birds.
    fr: Traverse un pré d'Amérique du Nord en fin d'été, et ces criquets jaillissent devant toi. On dirait qu'ils portent des chaussettes rouges. Ils mangent du trèfle et des herbes, et les dindons sauvages en raffolent, comme d'autres oiseaux.
    es: Cruza un prado de Norteamérica a finales del verano y saltarán a montones delante de ti. Parecen llevar calcetines rojos. Comen trébol y hierbas, y son un manjar para los pavos silvestres y otras aves.
    de: Gehst du im Spätsommer über eine Wiese in Nordamerika, spritzen diese Heuschrecken vor dir auseinander. Sie scheinen rote Strümpfe zu tragen. Sie fressen Klee und Kräuter und sind ein Leckerbissen für Truthühner und andere Vögel.
  mark:
    en: Red back shins and no pale stripes on top
    fr: Tibias arrière rouges, pas de bandes pâles dessus
    es: Tibias traseras rojas, sin franjas claras encima
    de: Rote Hinterschienen, oben keine hellen Streifen
  look: small olive-brown grasshopper with a yellow belly and bright red hind shins

Melanoplus glaucipes:
  regions: [western-north-america, eastern-north-america, central-america]

Melanoplus keeleri:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown grasshopper with dark eye stripe, yellow under its thighs and red shins

Melanoplus packardii:
  name:
    fr: Criquet de Packard
  regions: [western-north-america, eastern-north-america]
  look: yellowish-tan grasshopper with two pale stripes bordering a dark band behind its head

Melanoplus ponderosus:
  regions: [western-north-america, eastern-north-america]

Melanoplus punctulatus:
  size: [20, 40]
  colours: [grey, black]
  regions: [eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: This grasshopper lives in trees, where its speckled grey coat looks just like lichen on bark. It nibbles pine needles and leaves. Instead of laying eggs in soil, the female tucks them into holes in dead wood.
    fr: Ce criquet vit dans les arbres, où son habit gris moucheté imite le lichen de l'écorce. Il grignote des aiguilles de pin et des feuilles. Au lieu de pondre dans le sol, la femelle glisse ses œufs dans les trous du bois mort.
    es: Este saltamontes vive en los árboles, donde su traje gris moteado parece liquen de la corteza. Mordisquea agujas de pino y hojas. En vez de poner los huevos en el suelo, la hembra los mete en agujeros de la madera muerta.
    de: Diese Heuschrecke lebt auf Bäumen, wo ihr graues Sprenkelkleid wie Flechte auf der Rinde aussieht. Sie knabbert Kiefernnadeln und Blätter. Das Weibchen legt seine Eier nicht in die Erde, sondern in Löcher in totem Holz.
  mark:
    en: Grey and peppered with dark spots, like lichen
    fr: Gris poivré de points sombres, comme un lichen
    es: Gris salpicado de puntos oscuros, como un liquen
    de: Grau und dunkel gesprenkelt wie eine Flechte
  look: grey grasshopper peppered with dark spots, with banded thighs red inside, on bark

Melanoplus sanguinipes:
  name:
    fr: Criquet voyageur
  regions: [western-north-america, eastern-north-america, central-america]
  rarity: 2
  look: grey-brown grasshopper with dark eye stripe, long spot-lined wings and barred thighs

Melanoplus scudderi:
  regions: [eastern-north-america]
  look: small brown grasshopper with short oval wing pads and red hind shins

Melanoplus thomasi:
  regions: [western-north-america, central-america]

Melanoplus viridipes:
  regions: [eastern-north-america]
  look: small short-winged grasshopper with green legs and black and white striped sides

Melanoplus yarrowii:
  regions: [western-north-america, central-america]
  look: yellowish-brown long-winged grasshopper with dark eye stripe and red hind shins

Mermiria:
  size: [28, 58]
  regions: [western-north-america, eastern-north-america, central-america]

Mermiria bivittata:
  size: [28, 56]
  colours: [brown, yellow, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: A dark stripe runs back from each eye of this slender, slant-faced grasshopper. It lives in tall prairie grass and eats almost nothing but grasses.
    fr: Une bande sombre part de chaque œil de ce criquet élancé au front fuyant. Il vit dans les hautes herbes des prairies et ne mange guère que des graminées.
    es: Una franja oscura sale de cada ojo de este esbelto saltamontes de cara inclinada. Vive en la hierba alta de las praderas y casi solo come gramíneas.
    de: Von jedem Auge dieser schlanken Heuschrecke mit schrägem Gesicht zieht ein dunkler Streifen nach hinten. Sie lebt im hohen Präriegras und frisst fast nur Gräser.
  mark:
    en: Slanted face, sword-shaped feelers and a dark side stripe
    fr: Face oblique, antennes en épée, bande sombre au flanc
    es: Cara inclinada, antenas de espada y franja lateral oscura
    de: Schräges Gesicht, Schwertfühler, dunkler Seitenstreif
  look: long slender slant-faced straw grasshopper with dark side stripes and sword-shaped antennae

Mermiria intertexta:
  regions: [eastern-north-america]
  look: long slender yellowish slant-faced grasshopper with dark side stripes and sword-shaped antennae

Mermiria picta:
  regions: [western-north-america, eastern-north-america, central-america]
  look: long green slant-faced grasshopper with reddish-brown stripes and sword-shaped antennae

Metaleptea:
  size: [25, 50]
  regions: [eastern-north-america, central-america, south-america]

Metaleptea adspersa:
  regions: [central-america, south-america]
  look: slender green and brown grasshopper with pointed head and obliquely cut wingtips

Metaleptea brevicornis:
  regions: [eastern-north-america, central-america]
  look: slant-faced green and brown grasshopper with flattened antennae and squarely clipped wingtips

Miramella:
  size: [16, 30]
  colours: [green, black]
  regions: [europe]

Miramella alpina:
  name:
    de: Alpine Gebirgsschrecke
  regions: [europe]
  habitats: [mountains]
  look: shiny bright green grasshopper with black stripes and small brown wing pads

Miramella irena:
  regions: [europe]
  look: shiny green grasshopper with black side stripes and short tan wings

Morphacris fasciata:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: brown grasshopper with finely ridged thorax, black and cream side stripe and red hindwings

Myrmeleotettix:
  habitats: [sandy-ground, dry-grassland]

Myrmeleotettix maculatus:
  name:
    fr: Gomphocère tacheté
  size: [11, 17]
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny mottled grasshopper with sharply angled thorax lines and thickened antenna tips

Nadigella:
  regions: [europe]

Nadigella formosanta:
  regions: [europe]

Nebulatettix subgracilis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small dull brown or green grasshopper with dusky wing patches and bluish shins

Oedaleonotus:
  regions: [western-north-america]

Oedaleonotus enigma:
  regions: [western-north-america]
  look: stout tan grasshopper with a cream collar, usually short wings and blue shins

Oedaleus:
  size: [18, 45]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Oedaleus decorus:
  name:
    fr: Œdipode soufrée
    de: Kreuzschrecke
  regions: [europe, north-africa-middle-east, northern-asia]
  look: green or tan grasshopper with dark-banded wings and white X on its thorax

Oedaleus infernalis:
  regions: [northern-asia]
  look: brown grasshopper with dark-banded wings, faint thorax X and reddish hind shins

Oedipoda:
  size: [15, 32]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [sandy-ground, dry-grassland]

Oedipoda caerulescens:
  name:
    fr: Œdipode turquoise
    es: Saltamontes de alas azules
  size: [15, 28]
  colours: [grey, brown, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [sandy-ground, dry-grassland]
  danger: harmless
  behaviour:
    en: A pebble seems to jump up, flash turquoise and vanish again. This grasshopper nibbles plants on dry, stony ground. As it grows, its colour slowly changes to match the soil where it lives.
    fr: Un caillou semble bondir, lancer un éclair turquoise et disparaître. Ce criquet grignote les plantes des terrains secs et pierreux. En grandissant, il prend peu à peu la couleur du sol où il vit.
    es: Parece que una piedrita salta, lanza un destello turquesa y desaparece. Este saltamontes mordisquea plantas en terrenos secos y pedregosos. Al crecer, va tomando el color del suelo donde vive.
    de: Ein Steinchen scheint aufzuspringen, türkis zu blitzen und wieder zu verschwinden. Diese Heuschrecke knabbert Pflanzen auf trockenem, steinigem Boden. Beim Heranwachsen nimmt sie langsam die Farbe ihres Untergrunds an.
  mark:
    en: Dark crossbands; in flight, blue wings with a black band
    fr: Bandes sombres ; en vol, ailes bleues à bande noire
    es: Bandas oscuras; al volar, alas azules con banda negra
    de: Dunkle Querbinden; im Flug blaue Flügel mit schwarzer Binde
  look: stone-coloured grasshopper with dark crossbands on bare ground, hindwings blue with a black band
  forms:
    at rest: stone-grey or sandy grasshopper with dark crossbands, camouflaged on bare ground
    wings spread: mottled grasshopper showing bright turquoise-blue hindwings with a black band

Oedipoda charpentieri:
  look: sandy rough-backed grasshopper with dark forewing bands and black-banded blue hindwings

Oedipoda coerulea:
  regions: [europe]
  look: stone-grey banded grasshopper with bright blue hindwings crossed by a broad black band

Oedipoda germanica:
  name:
    en: Red-winged Grasshopper
    fr: Œdipode rouge
    de: Rotflügelige Ödlandschrecke
  size: [17, 30]
  colours: [grey, brown, red]
  regions: [europe, north-africa-middle-east]
  look: stone-grey banded grasshopper with bright red hindwings bordered in black

Oedipoda miniata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: rough sandy banded grasshopper with rose-red hindwings and a narrow black band

Ognevia:
  regions: [northern-asia]

Ognevia longipennis:
  regions: [northern-asia]
  look: green grasshopper with a black side stripe and long brown wings

Ommatolampis:
  regions: [south-america]

Ommatolampis perspicillata:
  regions: [south-america]

Omocestus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [10, 24]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Omocestus haemorrhoidalis:
  name:
    fr: Criquet rouge-queue
    de: Rotleibiger Grashüpfer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-brown grasshopper with angled white thorax lines and orange-red abdomen tip

Omocestus raymondi:
  regions: [europe, north-africa-middle-east]
  look: small slim grey-brown grasshopper with long dusky-tipped wings and orange abdomen

Omocestus rufipes:
  name:
    fr: Criquet noir-ébène
  size: [12, 21]
  colours: [brown, black, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, heaths]
  danger: harmless
  behaviour:
    en: The male is almost black, with a red tip to his body and white tips to his mouth feelers. His buzzing song grows louder and then stops suddenly.
    fr: Le mâle est presque noir, avec le bout du ventre rouge et des palpes à pointe blanche. Son chant grésillant enfle, puis s'arrête net.
    es: El macho es casi negro, con la punta del abdomen roja y los palpos de la boca acabados en blanco. Su zumbido va subiendo y se corta de golpe.
    de: Das Männchen ist fast schwarz, mit roter Hinterleibsspitze und weißen Tasterenden. Sein schwirrender Gesang wird lauter und bricht plötzlich ab.
  mark:
    en: Dark, with white tips by the mouth and red belly
    fr: Sombre, pointes blanches à la bouche, ventre rouge
    es: Oscuro, con puntas blancas en la boca y vientre rojo
    de: Dunkel, weiße Spitzen am Mund, roter Bauch
  look: dark grasshopper with white-tipped mouthparts and a red abdomen tip; females green-backed

Omocestus viridulus:
  name:
    fr: Criquet verdelet
  size: [13, 24]
  colours: [green, brown]
  regions: [europe, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Its song ticks on and on, growing louder, like the wheel of a coasting bicycle. It eats grass in damp meadows and on hills. It is one of the first grasshoppers that you hear in summer.
    fr: Son chant cliquette longtemps, de plus en plus fort, comme un vélo en roue libre. Il mange l'herbe des prés humides et des montagnes. C'est l'un des premiers criquets que tu entends en été.
    es: Su canto es un tictac largo y cada vez más fuerte, como una bicicleta que rueda sin pedalear. Come hierba en prados húmedos y montes. Es de los primeros saltamontes que se oyen en verano.
    de: Sein Lied tickt lange und wird immer lauter, wie ein Fahrrad im Leerlauf. Er frisst Gras auf feuchten Wiesen und im Bergland. Im Sommer ist er einer der ersten Grashüpfer, die du hörst.
  mark:
    en: Usually green on top, with no red on the tail
    fr: Souvent vert dessus, sans rouge au bout du ventre
    es: Casi siempre verde por encima, sin rojo en la cola
    de: Oben meist grün, kein Rot am Hinterleib
  look: green-backed grasshopper with curved pale lines behind the head and no red on the abdomen
  forms:
    female: green grasshopper with curved pale lines behind the head and a dark wing side
    brown male: olive-brown grasshopper with dark wingtips and gently curved pale lines behind the head

Orphulella:
  size: [14, 28]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Orphulella pelidna:
  regions: [western-north-america, eastern-north-america, central-america]
  look: slim brown or green slant-faced grasshopper with a row of dark wing spots

Orphulella punctata:
  regions: [central-america, south-america]

Orphulella speciosa:
  regions: [western-north-america, eastern-north-america]
  look: small green or tan slant-faced grasshopper with pale thorax lines edged in black

Oxya:
  size: [18, 40]
  colours: [green, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Oxya japonica:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: shiny yellow-green grasshopper with a dark brown stripe running back from each eye

Oxya sinuosa:
  regions: [northern-asia, southern-asia]
  look: green rice grasshopper with tan back and a dark stripe behind each eye

Oxya yezoensis:
  regions: [northern-asia]
  rarity: 2

Paracinema:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]

Paracinema tricolor:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: green grasshopper with two dark thorax stripes and bright red hind shins

Pardalophora:
  size: [30, 55]
  regions: [western-north-america, eastern-north-america, central-america]

Pardalophora apiculata:
  regions: [western-north-america, eastern-north-america]
  look: large brown grasshopper with dark-blotched forewings and coral-red hindwings

Pardalophora phoenicoptera:
  regions: [eastern-north-america]
  look: large leopard-spotted brown or green grasshopper with orange hindwings and blue inner thighs

Paroxya:
  size: [18, 42]
  regions: [eastern-north-america]
  habitats: [marshes]

Paroxya atlantica:
  regions: [eastern-north-america]
  look: glossy yellowish-brown grasshopper with a black side stripe and blue-green hind shins

Paroxya clavuligera:
  regions: [eastern-north-america]
  look: glossy olive-green grasshopper with very long antennae and a black side stripe

Patanga japonica:
  size: [38, 60]
  colours: [brown]
  regions: [northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It may kick with its prickly back legs if held. Wash any scratch.
    fr: Il peut ruer avec ses pattes arrière piquantes si tu le tiens. Lave toute égratignure.
    es: Puede patear con sus patas traseras llenas de púas si lo sujetas. Lava el arañazo.
    de: Festgehalten kann sie mit den stacheligen Hinterbeinen treten. Wasch einen Kratzer aus.

Paulinia:
  habitats: [ponds, marshes]

Paulinia acuminata:
  regions: [south-america, sub-saharan-africa]

Percassa:
  regions: [australia]

Percassa rugifrons:
  regions: [australia]

Pezotettix giornae:
  name:
    fr: Criquet pansu
    de: Kleine Knarrschrecke
  size: [11, 18]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: This tiny brown grasshopper has only little flaps for wings, so adults look like youngsters. Pairs are seen late into autumn, the small male riding on the female.
    fr: 'Ce tout petit criquet brun n''a que des écailles en guise d''ailes : les adultes ont l''air de jeunes. On voit des couples jusque tard en automne, le petit mâle sur le dos de la femelle.'
    es: Este diminuto saltamontes pardo solo tiene escamitas por alas, y los adultos parecen crías. Se ven parejas hasta bien entrado el otoño, con el pequeño macho sobre la hembra.
    de: Diese winzige braune Heuschrecke hat nur Flügelschuppen, darum wirken Erwachsene wie Jungtiere. Bis spät in den Herbst sieht man Paare, das kleine Männchen huckepack.
  mark:
    en: Stocky and brown, with tiny oval wing flaps
    fr: Trapu et brun, minuscules ailes ovales
    es: Rechoncho y pardo, con alitas ovaladas diminutas
    de: Gedrungen und braun, winzige ovale Flügelschuppen
  look: tiny stocky brown grasshopper with small oval wing flaps, resembling a nymph

Phaulacridium marginale:
  size: [9, 18]
  colours: [brown, grey]
  regions: [new-zealand-pacific]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: This small grasshopper lives only in New Zealand, in sunny lowland grass. Most have tiny wings and cannot fly, and they prefer low herbs to grasses.
    fr: Ce petit criquet ne vit qu'en Nouvelle-Zélande, dans les prés ensoleillés de plaine. La plupart ont des ailes minuscules et ne volent pas ; ils préfèrent les plantes basses aux graminées.
    es: Este pequeño saltamontes solo vive en Nueva Zelanda, en prados bajos y soleados. Casi todos tienen alas diminutas y no vuelan, y prefieren las plantas de hoja ancha a la hierba.
    de: Diese kleine Heuschrecke lebt nur in Neuseeland, in sonnigem Tieflandgras. Die meisten haben Stummelflügel und fliegen nicht, und sie mögen Kräuter lieber als Gräser.
  mark:
    en: Tiny wing flaps, often two pale lines along the back
    fr: Ailes minuscules, souvent deux lignes pâles sur le dos
    es: Alas diminutas, a menudo dos líneas claras en el dorso
    de: Winzige Flügel, oft zwei helle Rückenlinien
  look: small brown grasshopper with tiny wing flaps and often two pale lines along the back

Phaulacridium vittatum:
  size: [10, 20]
  colours: [brown, grey, orange]
  regions: [australia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Despite its English name, some adults have full wings and can fly. In dry Australian summers it moves from pastures into gardens and vineyards.
    fr: Les Australiens le disent sans ailes, mais certains adultes en ont de longues et volent. Les étés secs, il quitte les pâtures pour les jardins et les vignes.
    es: En Australia lo llaman saltamontes sin alas, pero algunos adultos las tienen largas y vuelan. En los veranos secos pasa de los pastos a huertos y viñedos.
    de: In Australien nennt man sie flügellos, doch manche haben lange Flügel und fliegen. In trockenen Sommern zieht sie von Weiden in Gärten und Weinberge.
  mark:
    en: Usually wing stubs, with orange on the back thighs
    fr: Souvent des moignons d'ailes, de l'orange aux cuisses
    es: Suele tener alas diminutas y naranja en los muslos traseros
    de: Meist Stummelflügel, Orange an den Hinterschenkeln
  look: small brown usually short-winged grasshopper with orange thighs and often two white stripes

Phlaeoba:
  size: [18, 35]
  colours: [brown]
  regions: [northern-asia, southern-asia]

Phlaeoba antennata:
  regions: [southern-asia]
  look: brown slant-faced grasshopper with long flattened white-tipped antennae

Phlaeoba infumata:
  regions: [southern-asia]
  look: plain dull brown slant-faced grasshopper with flattened sword-shaped antennae

Phoetaliotes:
  regions: [western-north-america, eastern-north-america, central-america]

Phoetaliotes nebrascensis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: grey-green grasshopper with an oversized head, dark eye stripe and short pointed wings

Podisma:
  size: [17, 30]
  regions: [europe, northern-asia]

Podisma pedestris:
  name:
    en: Brown Mountain Grasshopper
    de: Gewöhnliche Gebirgsschrecke
  regions: [europe, northern-asia]
  habitats: [mountains]
  look: flightless brown grasshopper with black and yellow banded abdomen and blue hind shins

Poecilotettix:
  regions: [western-north-america, central-america]

Poecilotettix pantherinus:
  regions: [western-north-america, central-america]

Prumnacris:
  regions: [western-north-america]

Prumnacris rainierensis:
  regions: [western-north-america]

Pseudochorthippus:
  phrase:
    en: a meadow grasshopper
    fr: un criquet des prés
    es: un saltamontes de prado
    de: ein Grashüpfer
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless

Pseudochorthippus curtipennis:
  size: [12, 24]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: It lives in damp meadows across North America, from lowland marshes to high mountains. Males have black knees and sing a short, raspy song by rubbing their legs on their wings.
    fr: Il vit dans les prés humides d'Amérique du Nord, des marais jusqu'en haute montagne. Les mâles ont les genoux noirs et lancent un chant bref et râpeux en frottant leurs pattes sur leurs ailes.
    es: Vive en prados húmedos de Norteamérica, desde las ciénagas hasta la alta montaña. Los machos tienen rodillas negras y emiten un canto breve y áspero frotando las patas con las alas.
    de: Er lebt auf feuchten Wiesen Nordamerikas, vom Sumpf bis ins Hochgebirge. Die Männchen haben schwarze Knie und singen kurz und kratzig, indem sie die Beine an den Flügeln reiben.
  mark:
    en: Slanted face, black back knees and a yellowish belly
    fr: Face oblique, genoux arrière noirs, ventre jaunâtre
    es: Cara inclinada, rodillas traseras negras, vientre amarillento
    de: Schräges Gesicht, schwarze Hinterknie, gelblicher Bauch
  look: small slant-faced green or tan grasshopper with black hind knees and shortish wings

Pseudochorthippus montanus:
  name:
    fr: Criquet palustre
    de: Sumpfgrashüpfer
  regions: [europe, northern-asia]
  look: green grasshopper with dark hind knees, shortened wings and nearly straight thorax ridges

Pseudochorthippus parallelus:
  name:
    fr: Criquet des pâtures
    es: Saltamontes de los prados
  size: [13, 23]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: Its wings are usually too short for flying, so it hops through the meadow, eating grass. The male makes a short, scratchy song with his back legs. Now and then a bright pink one turns up!
    fr: Ses ailes sont en général trop courtes pour voler, alors il saute dans le pré, dont il mange l'herbe. Le mâle gratte un petit chant avec ses pattes arrière. De temps en temps, on en trouve un tout rose !
    es: Sus alas suelen ser demasiado cortas para volar, así que salta por el prado comiendo hierba. El macho rasca un canto breve con las patas traseras. ¡De vez en cuando aparece uno de color rosa!
    de: Seine Flügel sind meist zu kurz zum Fliegen, also hüpft er durch die Wiese und frisst Gras. Das Männchen kratzt mit den Hinterbeinen ein kurzes Lied. Ab und zu taucht ein knallrosa Exemplar auf!
  mark:
    en: Short wings and dark back knees
    fr: Ailes courtes, genoux arrière sombres
    es: Alas cortas y rodillas traseras oscuras
    de: Kurze Flügel und dunkle Hinterknie
  look: small green grasshopper with short wings and dark hind knees, in meadow grass
  forms:
    male: small green grasshopper with brownish wings nearly reaching the tail and black knees
    female: plump green grasshopper with very short wing pads and dark hind knees
    pink form: pinkish-purple grasshopper with short wing pads and darker hind knees

Pseudopomala:
  regions: [western-north-america, eastern-north-america]

Pseudopomala brachyptera:
  regions: [western-north-america, eastern-north-america]
  look: slender pale brown grasshopper with steeply slanted face, sword-shaped antennae and short wings

Pseudoxya:
  regions: [southern-asia]

Pseudoxya diminuta:
  regions: [southern-asia]
  look: small brown-backed yellow-green grasshopper with black side stripe and shortened wings

Psinidia:
  regions: [eastern-north-america, central-america]

Psinidia fenestralis:
  regions: [eastern-north-america]
  look: small sand-coloured speckled grasshopper with long flattened antennae and orange-red hindwings

Psoloessa:
  regions: [western-north-america, eastern-north-america, central-america]

Psoloessa texana:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small mottled grey-brown grasshopper with pinched thorax and dark triangles on its thighs

Psophus stridulus:
  name:
    fr: Œdipode stridulante
    de: Rotflügelige Schnarrschrecke
  size: [20, 38]
  colours: [brown, black, red]
  regions: [europe, northern-asia]
  look: stout blackish or brown grasshopper with ridged thorax and black-tipped red hindwings

Pycnostictus:
  regions: [australia]

Pycnostictus seriatus:
  regions: [australia]
  look: mottled earth-brown grasshopper with yellowish hindwings bordered in dark brown

Ramburiella:
  regions: [europe, north-africa-middle-east, northern-asia]

Ramburiella hispanica:
  regions: [europe, north-africa-middle-east]
  look: slim tan grasshopper with a cream stripe down its back and bluish shins

Ronderosia:
  regions: [south-america]

Ronderosia bergii:
  regions: [south-america]
  look: brown grasshopper with a yellowish thorax side patch and red inside its hind thighs

Schistocerca:
  phrase:
    en: a bird grasshopper
    fr: un grand criquet voyageur
    es: una langosta
    de: eine große Wanderheuschrecke
  size: [30, 85]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, north-africa-middle-east, sub-saharan-africa, southern-asia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but its spiny back legs can scratch if you hold it. Wash any scratch.
    fr: Il n'a pas de dard, mais ses pattes arrière épineuses peuvent griffer si tu le tiens. Lave toute égratignure.
    es: No tiene aguijón, pero sus patas traseras espinosas pueden arañar si lo sujetas. Lava el arañazo.
    de: Sie hat keinen Stachel, doch ihre dornigen Hinterbeine können kratzen, wenn du sie festhältst. Wasch einen Kratzer aus.

Schistocerca albolineata:
  regions: [western-north-america, central-america]
  look: large dark olive grasshopper with yellow back stripe, black-banded thighs and red shins

Schistocerca americana:
  name:
    es: Langosta americana
  size: [39, 68]
  colours: [brown, orange, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [fields, scrub, woods]
  danger: mild
  behaviour:
    en: Startle this big grasshopper and it flies right up into a tree, like a bird. It eats grass, crops and orange leaves. Its young are green when they grow up alone, but orange and black in a crowd.
    fr: Surpris, ce grand criquet s'envole jusque dans un arbre, comme un oiseau. Il mange de l'herbe, des cultures et des feuilles d'oranger. Ses petits sont verts s'ils grandissent seuls, mais orange et noir en groupe.
    es: Si se asusta, este gran saltamontes vuela hasta un árbol, como un pájaro. Come hierba, cultivos y hojas de naranjo. Sus crías son verdes si crecen solas, pero naranjas y negras si crecen en grupo.
    de: Aufgeschreckt fliegt diese große Heuschrecke wie ein Vogel hinauf in einen Baum. Sie frisst Gras, Feldfrüchte und Orangenblätter. Ihre Jungen sind grün, wenn sie allein aufwachsen, im Gedränge aber orange und schwarz.
  mark:
    en: Orange-brown with a cream stripe and bold wing spots
    fr: Brun orangé, bande crème, grosses taches aux ailes
    es: Pardo anaranjado, franja crema y alas con manchas marcadas
    de: Orangebraun, heller Streif, kräftige Flügelflecken
  look: large orange-brown grasshopper with a cream back stripe and dark-spotted long wings

Schistocerca camerata:
  regions: [central-america]

Schistocerca cancellata:
  name:
    es: Langosta sudamericana
  regions: [south-america]
  look: large tan locust with pale back stripe and long brown-spotted wings

Schistocerca damnifica:
  regions: [eastern-north-america]
  look: stocky rusty-brown grasshopper with a ridged thorax and thin pale back line

Schistocerca flavofasciata:
  look: large olive-brown grasshopper with pale back stripe and yellow streak along its wing edge

Schistocerca gregaria:
  name:
    fr: Criquet pèlerin
    es: Langosta del desierto
  size: [45, 75]
  colours: [yellow, brown]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  habitats: [deserts, fields]
  rarity: 2
  danger: mild
  behaviour:
    en: Usually it lives alone in the desert. After good rains it multiplies, changes colour and gathers in swarms of billions that strip fields bare. Each one eats about its own weight in plants every day.
    fr: D'ordinaire, il vit seul dans le désert. Après de bonnes pluies, il se multiplie, change de couleur et forme des essaims de milliards d'insectes qui dévorent les champs. Chacun mange environ son poids de plantes par jour.
    es: Normalmente vive sola en el desierto. Tras buenas lluvias se multiplica, cambia de color y forma enormes enjambres que arrasan los campos. Cada una come al día más o menos su peso en plantas.
    de: Meist lebt sie allein in der Wüste. Nach viel Regen vermehrt sie sich, wechselt die Farbe und bildet Milliardenschwärme, die Felder kahl fressen. Jede frisst täglich etwa ihr eigenes Gewicht an Pflanzen.
  look: large yellow, pink or sandy locust with striped eyes and long dark-spotted wings
  larvaLook: yellow and black patterned locust hopper with striped eyes and short wing pads

Schistocerca lineata:
  size: [32, 62]
  colours: [yellow, brown, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: mild
  behaviour:
    en: This large, strong flier usually has a pale stripe down its back. In Texas some of the young eat hop-tree leaves, which make them taste bad to lizards.
    fr: Ce grand criquet, bon voilier, a d'ordinaire une raie claire sur le dos. Au Texas, certains jeunes mangent des feuilles de ptéléa, qui les rendent infects pour les lézards.
    es: Este saltamontes grande y buen volador suele tener una raya clara en el dorso. En Texas, algunos jóvenes comen hojas de un arbusto amargo que los vuelve incomibles para las lagartijas.
    de: Diese große, flugstarke Heuschrecke hat meist einen hellen Rückenstreifen. In Texas fressen manche Jungtiere Blätter der Kleeulme und schmecken dann Eidechsen nicht mehr.
  mark:
    en: A pale back stripe and yellow dots on the neck
    fr: Bande pâle sur le dos, points jaunes au cou
    es: Franja dorsal clara y puntos amarillos en el cuello
    de: Heller Rückenstreif, gelbe Punkte am Hals
  look: large yellowish, tan or olive grasshopper with a pale back stripe and yellow-dotted thorax

Schistocerca melanocera:
  regions: [south-america]
  look: large dark locust with bright yellow and red-orange markings and black antennae

Schistocerca nitens:
  size: [40, 70]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: It bursts out of a garden bush with such a whirr that you might take it for a small bird. It eats the leaves of many shrubs and trees. In Hawaii, a swarm once stripped a small island almost bare.
    fr: Il jaillit d'un buisson avec un tel bruit d'ailes qu'on le prend pour un petit oiseau. Il mange les feuilles de nombreux arbres et arbustes. À Hawaï, un essaim a un jour dévoré presque toute la verdure d'une petite île.
    es: Sale de un arbusto con tal zumbido que parece un pajarito. Come hojas de muchos arbustos y árboles. En Hawái, una plaga dejó una vez casi pelada una pequeña isla.
    de: Sie schwirrt so laut aus dem Gartenbusch, dass du sie für einen kleinen Vogel halten könntest. Sie frisst Blätter vieler Sträucher und Bäume. Auf Hawaii fraß ein Schwarm einmal eine kleine Insel fast kahl.
  mark:
    en: Mottled dull grey-brown with a pale back stripe
    fr: Gris-brun terne marbré, bande pâle sur le dos
    es: Gris pardo moteado, con franja dorsal clara
    de: Matt graubraun gefleckt, heller Rückenstreif
  look: large mottled grey-brown grasshopper with long wings and a pale stripe down the back
  larvaLook: plump bright green or tan grasshopper nymph with striped eyes and short wing pads

Schistocerca obscura:
  size: [36, 65]
  colours: [green, brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, scrub, woods]
  danger: mild
  behaviour:
    en: A yellow stripe runs down the back of this big olive grasshopper. It eats the leaves of shrubs at the edges of fields and woods. When you come near, it shuffles round to hide behind its stem.
    fr: Une ligne jaune parcourt le dos de ce grand criquet olive. Il mange les feuilles des arbustes en lisière des champs et des bois. À ton approche, il tourne autour de sa tige pour se cacher derrière.
    es: Una raya amarilla recorre el dorso de este gran saltamontes oliva. Come hojas de arbustos en los bordes de campos y bosques. Cuando alguien pasa, gira alrededor de su tallo para esconderse detrás.
    de: Ein gelber Streifen läuft über den Rücken dieser großen olivgrünen Heuschrecke. Sie frisst an Sträuchern am Feld- und Waldrand. Kommt jemand näher, rutscht sie um ihren Stängel herum und versteckt sich dahinter.
  mark:
    en: Olive green with brown wings and blackish back shins
    fr: Vert olive, ailes brunes, tibias arrière noirâtres
    es: Verde oliva, con alas pardas y tibias traseras negruzcas
    de: Olivgrün, braune Flügel, schwärzliche Hinterschienen
  look: large olive-green grasshopper with brown wings, a yellow back stripe and blackish hind shins

Schistocerca piceifrons:
  name:
    es: Langosta centroamericana
  regions: [central-america, south-america]
  look: large yellowish or reddish-brown locust with striped thorax and dark-blotched long wings

Schistocerca rubiginosa:
  regions: [eastern-north-america]
  look: large rusty-brown grasshopper with faintly speckled long wings, usually without a back stripe

Schistocerca shoshone:
  regions: [western-north-america, central-america]
  look: large green grasshopper with red hind shins and often a yellow back stripe

Schizobothrus:
  regions: [australia]

Schizobothrus flavovittatus:
  regions: [australia]

Scotussa:
  regions: [south-america]

Scotussa cliens:
  regions: [south-america]

Shirakiacris:
  regions: [northern-asia, southern-asia]

Shirakiacris shirakii:
  regions: [northern-asia, southern-asia]
  look: brown grasshopper with dark pale-edged thorax saddle, spotted wings and red shins

Spathosternum:
  regions: [sub-saharan-africa, southern-asia]

Spathosternum prasiniferum:
  regions: [southern-asia]
  look: small green or brown grasshopper with dark eye stripe and white-streaked wing patch

Spharagemon:
  size: [22, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [sandy-ground, dry-grassland]

Spharagemon bolli:
  regions: [western-north-america, eastern-north-america]
  look: grey or rusty grasshopper with faint wing bands and black and red hind shins

Spharagemon collare:
  regions: [western-north-america, eastern-north-america]
  look: speckled sandy grasshopper with notched thorax crest, pale collar and orange-red shins

Spharagemon cristatum:
  regions: [western-north-america, eastern-north-america, central-america]
  look: speckled sandy grasshopper with a very high notched thorax crest and red shins

Spharagemon equale:
  regions: [western-north-america, eastern-north-america]
  look: speckled grey-tan grasshopper with dark wing bands and orange hind shins

Spharagemon marmorata:
  regions: [eastern-north-america]
  look: grey and reddish grasshopper marbled with black, with dark-banded yellow hindwings

Sphingonotus:
  size: [14, 35]
  colours: [grey, brown]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [sandy-ground, dry-grassland]

Sphingonotus caerulans:
  name:
    en: Slender Blue-winged Grasshopper
    fr: Œdipode aigue-marine
    de: Blauflügelige Sandschrecke
  size: [14, 31]
  colours: [grey, blue]
  regions: [europe, north-africa-middle-east]
  look: slender stone-grey grasshopper with faint bands and unbanded pale blue hindwings

Sphingonotus rubescens:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: slender sandy grasshopper with very long dark-banded forewings and nearly clear hindwings

Stauroderus:
  size: [18, 29]
  regions: [europe, north-africa-middle-east, northern-asia]

Stauroderus scalaris:
  name:
    fr: Criquet jacasseur
    de: Gebirgsgrashüpfer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown or green grasshopper with broad dark ladder-veined wings and black knees

Stenacris:
  regions: [eastern-north-america, central-america, south-america]

Stenacris vitreipennis:
  regions: [eastern-north-america, central-america]
  look: very slender green grasshopper with pointed head, pale side stripe and sword-shaped antennae

Stenobothrus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [11, 27]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Stenobothrus lineatus:
  name:
    fr: Sténobothre de la Palène
  size: [15, 26]
  regions: [europe, northern-asia]
  look: green grasshopper with white wing stripe, white comma mark and orange-red abdomen tip

Stenobothrus nigromaculatus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: green grasshopper with a row of black wing spots and red abdomen tip

Stenobothrus rubicundulus:
  regions: [europe, north-africa-middle-east]
  look: dark green or brown grasshopper with broad blackish wings and red abdomen

Stenobothrus stigmaticus:
  name:
    fr: Sténobothre nain
  regions: [europe, north-africa-middle-east]
  look: very small green grasshopper with pale thorax lines and narrow white-spotted wings

Stenocatantops:
  regions: [northern-asia, southern-asia, australia]

Stenocatantops angustifrons:
  regions: [australia]
  look: slender brown grasshopper with dark-streaked pale thighs and reddish hind shins

Stenopola:
  regions: [central-america, south-america]

Stenopola boliviana:
  regions: [south-america]

Stenopola dorsalis:
  regions: [central-america, south-america]

Stethophyma:
  size: [16, 39]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Stethophyma gracile:
  regions: [western-north-america, eastern-north-america]
  look: yellow-green and brown grasshopper with black knees and red beneath its hind thighs

Stethophyma grossum:
  name:
    fr: Criquet ensanglanté
    de: Sumpfschrecke
  size: [16, 39]
  colours: [green, yellow, red]
  regions: [europe, northern-asia]
  habitats: [marshes, meadows]
  danger: harmless
  behaviour:
    en: It lives only in wet meadows and bogs, because its eggs must not dry out. The male does not chirp but clicks, by flicking a hind leg against his wing.
    fr: 'Il ne vit que dans les prés humides et les tourbières, car ses œufs ne doivent pas sécher. Le mâle ne stridule pas : il claque, en lançant une patte arrière contre son aile.'
    es: Solo vive en prados húmedos y turberas, porque sus huevos no deben secarse. El macho no chirría, sino que chasquea golpeando el ala con una pata trasera.
    de: Sie lebt nur in Nasswiesen und Mooren, denn ihre Eier dürfen nicht austrocknen. Das Männchen zirpt nicht, sondern knipst, indem es ein Hinterbein am Flügel entlangschnellt.
  mark:
    en: Back thighs red underneath, yellow streak on the wing
    fr: Cuisses arrière rouges dessous, trait jaune sur l'aile
    es: Muslos traseros rojos por debajo, raya amarilla en el ala
    de: Hinterschenkel unten rot, gelber Streif am Flügel
  look: olive-green grasshopper with a yellow wing streak, red thigh undersides and black knees

Syrbula:
  size: [20, 42]
  regions: [western-north-america, eastern-north-america, central-america]

Syrbula admirabilis:
  size: [22, 42]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: The large female is usually green with a wavy dark pattern, and the slim male brown. He courts her with a long routine of songs and leg waving.
    fr: La grande femelle est d'ordinaire verte à dessin sombre ondulé, et le mâle, mince, est brun. Il la courtise par un long numéro de chants et de mouvements de pattes.
    es: La hembra, grande, suele ser verde con un dibujo oscuro ondulado, y el macho, delgado, es pardo. La corteja con un largo número de cantos y movimientos de patas.
    de: Das große Weibchen ist meist grün mit dunklem Wellenmuster, das schlanke Männchen braun. Es wirbt mit einer langen Vorführung aus Gesang und Beinschwenken.
  mark:
    en: Slanted face and a wavy dark pattern along the wing
    fr: Face oblique, dessin sombre ondulé le long de l'aile
    es: Cara inclinada y dibujo oscuro ondulado en el ala
    de: Schräges Gesicht, dunkles Wellenmuster längs des Flügels
  look: slender slant-faced green or brown grasshopper with long legs and wavy dark wing spots
  forms:
    female: slender green slant-faced grasshopper with a row of wavy dark wing spots
    male: thin dark brown slant-faced grasshopper with pale streaks and very long hind legs

Syrbula montezuma:
  regions: [western-north-america, central-america]
  look: slender slant-faced grasshopper, blackish with cream stripes or green with spotted wings

Tasmaniacris:
  regions: [australia]

Tasmaniacris tasmaniensis:
  regions: [australia]

Tetrataenia:
  regions: [south-america]

Tetrataenia surinama:
  regions: [south-america]

Trachyrhachys:
  regions: [western-north-america, eastern-north-america, central-america]

Trachyrhachys kiowa:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small mottled grey-brown grasshopper with raised head, rough thorax and dark wing patches

Traulia:
  size: [18, 45]
  regions: [northern-asia, southern-asia]

Traulia azureipennis:
  regions: [southern-asia]

Traulia ornata:
  regions: [southern-asia]
  look: stout dark brown short-winged grasshopper with cream-marked thighs and orange-red shins

Trilophidia:
  size: [12, 26]
  colours: [brown, grey]
  regions: [north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Trilophidia annulata:
  regions: [northern-asia, southern-asia]
  look: small hairy mottled grey-brown grasshopper with toothed thorax ridge and ringed hind shins

Trimerotropis:
  size: [18, 45]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Trimerotropis fontana:
  regions: [western-north-america]
  look: grey-brown grasshopper with dark forewing bands, yellowish hindwings and blue shins

Trimerotropis maritima:
  size: [26, 42]
  colours: [grey, white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [sandy-ground, coasts]
  danger: harmless
  behaviour:
    en: Speckled like sand, it is almost invisible on beaches and river bars. It shows pale yellow wings with a black band only when it flies.
    fr: Moucheté comme le sable, il est presque invisible sur les plages et les bancs des rivières. Il ne montre ses ailes jaune pâle à bande noire qu'en vol.
    es: Moteado como la arena, es casi invisible en playas y arenales de río. Solo al volar enseña sus alas amarillentas con una banda negra.
    de: Gesprenkelt wie Sand ist sie an Stränden und auf Flussbänken fast unsichtbar. Nur im Flug zeigt sie blassgelbe Flügel mit schwarzer Binde.
  mark:
    en: Pale and speckled like sand, with only faint bands
    fr: Pâle et moucheté comme le sable, bandes à peine visibles
    es: Claro y moteado como arena, con bandas muy tenues
    de: Hell gesprenkelt wie Sand, Binden nur schwach
  look: pale speckled sand-coloured grasshopper with yellow black-banded hindwings, on a beach

Trimerotropis occidentalis:
  regions: [western-north-america]
  look: slender speckled grey-brown grasshopper with banded forewings and black-banded yellow hindwings

Trimerotropis pallidipennis:
  size: [28, 45]
  colours: [grey, brown]
  regions: [western-north-america, central-america, south-america]
  habitats: [deserts, dry-grassland]
  danger: harmless
  behaviour:
    en: It blends into desert gravel, then flies off clicking on pale yellow wings. It eats grass and weeds, and multiplies after a wet winter. In 2019, millions were drawn to the bright lights of Las Vegas.
    fr: Il se fond dans le gravier du désert, puis s'envole en cliquetant sur ses ailes jaune pâle. Il mange des herbes et pullule après un hiver pluvieux. En 2019, les lumières de Las Vegas en ont attiré des millions.
    es: Se confunde con la grava del desierto y de pronto vuela chasqueando con sus alas amarillo pálido. Come hierbas y se multiplica tras un invierno lluvioso. En 2019, las luces de Las Vegas atrajeron a millones.
    de: Sie verschmilzt mit dem Wüstenkies und fliegt dann klickend auf blassgelben Flügeln davon. Sie frisst Gras und Kräuter und vermehrt sich nach nassen Wintern stark. 2019 lockten die Lichter von Las Vegas Millionen an.
  mark:
    en: Two clear dark bands across grey-tan wings
    fr: Deux bandes sombres nettes sur des ailes gris-beige
    es: Dos bandas oscuras nítidas en alas gris canela
    de: Zwei klare dunkle Binden auf graubeigen Flügeln
  look: slender grey-tan grasshopper with two dark wing bands and pale yellow hindwings, on gravel

Trimerotropis saxatilis:
  regions: [eastern-north-america]
  look: lichen-patterned grasshopper mottled pale green, grey and black

Trimerotropis thalassica:
  regions: [western-north-america]

Trimerotropis verruculata:
  size: [22, 36]
  colours: [black, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, mountains]
  danger: harmless
  behaviour:
    en: This sooty grasshopper basks on rocks and gravel in northern forests. The males hover in the air, snapping their yellow wings with a loud crackle.
    fr: Ce criquet couleur de suie se chauffe sur les rochers et le gravier des forêts du nord. Les mâles volent sur place en faisant crépiter très fort leurs ailes jaunes.
    es: Este saltamontes de color hollín toma el sol en rocas y gravas de los bosques del norte. Los machos se ciernen en el aire haciendo crepitar con fuerza sus alas amarillas.
    de: Diese rußfarbene Heuschrecke sonnt sich auf Felsen und Kies in nördlichen Wäldern. Die Männchen stehen in der Luft und knattern laut mit ihren gelben Flügeln.
  mark:
    en: Sooty grey; in flight, yellow wings with a black border
    fr: Gris suie ; en vol, ailes jaunes bordées de noir
    es: Gris hollín; al volar, alas amarillas de borde negro
    de: Rußgrau; im Flug gelbe Flügel mit schwarzem Rand
  look: sooty grey speckled grasshopper with yellow black-bordered hindwings, on rock or gravel

Tropidolophus:
  regions: [western-north-america, eastern-north-america, central-america]

Tropidolophus formosus:
  regions: [western-north-america, central-america]

Tropidopola:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Tropidopola cylindrica:
  regions: [europe, north-africa-middle-east]

Truxalis:
  size: [35, 72]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Truxalis nasuta:
  regions: [europe, north-africa-middle-east]
  look: long stick-like green or brown streaked grasshopper with conical head and flattened antennae

Valanga:
  phrase:
    en: a giant grasshopper
    fr: un criquet géant
    es: un saltamontes gigante
    de: eine Riesenheuschrecke
  size: [45, 90]
  colours: [brown, green]
  regions: [southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It kicks hard when held, and the spines on its legs can prick you. Wash any scratch.
    fr: Il rue fort quand on le tient, et les épines de ses pattes peuvent te piquer. Lave toute égratignure.
    es: Da fuertes patadas si lo sujetas, y las espinas de sus patas pueden pincharte. Lava el arañazo.
    de: Festgehalten tritt sie kräftig aus, und die Dornen an ihren Beinen können piksen. Wasch einen Kratzer aus.

Valanga irregularis:
  size: [55, 90]
  colours: [brown, grey]
  regions: [australia]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: Australia's largest grasshopper lives in shrubs and garden hedges, eating their leaves. The young are usually green and turn grey-brown as adults.
    fr: Le plus grand criquet d'Australie vit dans les arbustes et les haies, dont il mange les feuilles. Les jeunes sont souvent verts et deviennent gris-brun à l'âge adulte.
    es: El mayor saltamontes de Australia vive en arbustos y setos, comiendo sus hojas. Los jóvenes suelen ser verdes y de adultos se vuelven pardos.
    de: Australiens größte Feldheuschrecke lebt in Sträuchern und Gartenhecken und frisst deren Laub. Die Jungen sind meist grün und werden als Erwachsene graubraun.
  mark:
    en: Grey-brown, with a ridged neck and dark-tipped leg spines
    fr: Gris-brun, cou à crête, épines des pattes à bout sombre
    es: Gris pardo, cuello con cresta, espinas de punta oscura
    de: Graubraun, gekielter Hals, Beindornen mit dunkler Spitze
  look: huge grey-brown grasshopper with a ridged back, blotchy wings and red-tipped leg spines
  larvaLook: large bright green or brown grasshopper nymph with a dark back stripe and wing pads

Valanga nigricornis:
  size: [45, 75]
  colours: [yellow, green, brown]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: mild
  behaviour:
    en: This big yellowish grasshopper of South-East Asia shows rosy hindwings in flight. It eats the leaves of trees and shrubs, including young oil palms and rubber trees.
    fr: Ce grand criquet jaunâtre d'Asie du Sud-Est montre en vol des ailes arrière rosées. Il mange les feuilles d'arbres et d'arbustes, dont les jeunes palmiers à huile et les hévéas.
    es: Este gran saltamontes amarillento del Sudeste Asiático muestra al volar unas alas rosadas. Come hojas de árboles y arbustos, como palmas de aceite y árboles del caucho jóvenes.
    de: Diese große gelbliche Heuschrecke Südostasiens zeigt im Flug rosige Hinterflügel. Sie frisst Laub von Bäumen und Sträuchern, auch von jungen Ölpalmen und Kautschukbäumen.
  mark:
    en: Yellowish green with dark feelers and black-barred thighs
    fr: Vert jaunâtre, antennes sombres, cuisses barrées de noir
    es: Verde amarillento, antenas oscuras, muslos con barras negras
    de: Gelbgrün, dunkle Fühler, schwarz gebänderte Schenkel
  look: large yellowish-green or brown grasshopper with dark antennae and black-barred spiny hind legs

Xanthippus:
  size: [28, 60]
  regions: [western-north-america, eastern-north-america, central-america]

Xanthippus corallipes:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large heavy leopard-spotted grasshopper with rough thorax and bright red inner hind legs

Xenocatantops:
  size: [17, 34]
  colours: [brown]
  regions: [northern-asia, southern-asia]

Xenocatantops brachycerus:
  regions: [northern-asia, southern-asia]

Xenocatantops humilis:
  size: [20, 34]
  colours: [brown, yellow, red]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: This brown grasshopper has black bands on its pale hind thighs and reddish shins. It sits on leaves along forest paths in tropical Asia.
    fr: Ce criquet brun a les cuisses arrière claires barrées de noir et les tibias rougeâtres. Il se tient sur les feuilles au bord des sentiers, dans les forêts d'Asie tropicale.
    es: Este saltamontes pardo tiene los muslos traseros claros con bandas negras y las tibias rojizas. Se posa en las hojas junto a los senderos de los bosques de Asia tropical.
    de: Diese braune Heuschrecke hat schwarze Binden auf hellen Hinterschenkeln und rötliche Schienen. Sie sitzt im tropischen Asien auf Blättern an Waldwegen.
  mark:
    en: Two black bands on yellowish thighs, orange-red shins
    fr: Deux bandes noires sur cuisses jaunâtres, tibias rouge orangé
    es: Dos bandas negras en muslos amarillentos, tibias rojizas
    de: Zwei schwarze Binden auf gelblichen Schenkeln, rote Schienen
  look: brown grasshopper with two black bands on yellowish thighs and orange-red shins

Xiphiola cyanoptera:
  regions: [south-america]
