# Model-written. See docs/catalogue.md.
Staphylinidae:
  name:
    en: Rove beetles
    fr: Staphylins
    es: Estafilínidos
    de: Kurzflügler
  phrase:
    en: a rove beetle
    fr: un staphylin
    es: un estafilínido
    de: ein Kurzflügler
  size: [3, 32]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, woods, fields]
  danger: mild
  dangerNote:
    en: It has no sting, but it may nip or give off an irritating liquid. Never squash one on your skin, and wash if you touch it.
    fr: Il n'a pas de dard, mais peut mordre ou libérer un liquide irritant. Ne l'écrase jamais sur ta peau, et lave-toi si tu le touches.
    es: No tiene aguijón, pero puede morder o soltar un líquido irritante. Nunca lo aplastes sobre la piel, y lávate si lo tocas.
    de: Er hat keinen Stachel, kann aber zwicken oder eine reizende Flüssigkeit abgeben. Zerdrück ihn nie auf der Haut und wasch dich nach dem Berühren.
  behaviour:
    en: Most rove beetles hunt among dead leaves, dung and compost. Their bendy bodies fit through tight gaps. Many can fly, and fold their wings like origami under very short covers.
    fr: La plupart des staphylins chassent dans les feuilles mortes, le crottin et le compost. Leur corps souple passe partout. Beaucoup volent et plient leurs ailes comme un origami sous des étuis très courts.
    es: Casi todos cazan entre hojarasca, estiércol y compost. Su cuerpo flexible pasa por huecos estrechos. Muchos vuelan y pliegan las alas como un origami bajo cubiertas muy cortas.
    de: Die meisten Kurzflügler jagen in Laub, Mist und Kompost. Ihr biegsamer Körper passt durch enge Spalten. Viele können fliegen und falten die Flügel wie Origami unter ganz kurze Deckel.
  look: long narrow flexible beetle with very short wing cases and an exposed abdomen

Anthobium unicolor:
  regions: [europe]

Astrapaeus ulmi:
  regions: [europe]

Creophilus:
  size: [12, 23]

Creophilus erythrocephalus:
  regions: [south-america, australia, new-zealand-pacific]

Creophilus maxillosus:
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  look: large black rove beetle with bands of grey fur and big jaws

Creophilus oculatus:
  regions: [new-zealand-pacific]

Deleaster dichrous:
  regions: [eastern-north-america, europe]
  look: small orange-brown rove beetle with black head and dark abdomen

Drusilla canaliculata:
  regions: [eastern-north-america, europe, northern-asia]
  look: small slender ant-like reddish-brown rove beetle with dark head and dark abdominal band

Leistotrophus versicolor:
  regions: [central-america, south-america]

Ocypus:
  size: [12, 32]
  colours: [black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]

Ocypus brunnipes:
  regions: [europe]

Ocypus nitens:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: long narrow black rove beetle with shiny head and very short wing cases

Ocypus olens:
  name:
    fr: Staphylin odorant
    es: Asnillo
    de: Schwarzer Moderkäfer
  size: [20, 32]
  colours: [black]
  regions: [western-north-america, europe, north-africa-middle-east]
  habitats: [gardens, under-stones]
  danger: mild
  dangerNote:
    en: Its jaws can give a sharp nip and it oozes a smelly liquid, so do not pick it up. Wash the spot if it nips.
    fr: 'Il peut mordre vivement et libère un liquide puant : ne le ramasse pas. Lave l''endroit s''il t''a mordu.'
    es: 'Puede dar un buen mordisco y suelta un líquido maloliente: no lo levantes. Lava la zona si te muerde.'
    de: Er kann kräftig zwicken und gibt eine stinkende Flüssigkeit ab, also heb ihn nicht auf. Wasch die Stelle, wenn er gezwickt hat.
  behaviour:
    en: When threatened, it opens its jaws and curls up its tail like a scorpion. It has no sting, only a bad smell. At night it hunts slugs and woodlice in gardens.
    fr: Menacé, il ouvre ses mandibules et relève la queue comme un scorpion. Il n'a pas de dard, juste une mauvaise odeur. La nuit, il chasse limaces et cloportes dans les jardins.
    es: Si se ve amenazado, abre las mandíbulas y levanta la cola como un escorpión. No tiene aguijón, solo mal olor. De noche caza babosas y cochinillas en los jardines.
    de: Bei Gefahr öffnet er die Kiefer und krümmt den Hinterleib hoch wie ein Skorpion. Einen Stachel hat er nicht, er stinkt nur. Nachts jagt er im Garten Schnecken und Asseln.
  mark:
    en: Long and dull black all over, often raising its tail
    fr: Long, tout noir mat, relève souvent la queue
    es: Largo y todo negro mate; suele alzar la cola
    de: Lang, ganz mattschwarz, hebt oft das Hinterende
  look: long matt black beetle with short wing cases, big jaws and a raised tail

Ocypus ophthalmicus:
  regions: [europe, north-africa-middle-east]
  look: large black rove beetle with a metallic blue sheen on its front half

Ontholestes:
  size: [10, 20]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Ontholestes cingulatus:
  regions: [western-north-america, eastern-north-america]
  look: mottled brown furry rove beetle with big eyes and a shining golden tail

Ontholestes murinus:
  regions: [europe, northern-asia]

Ontholestes tessellatus:
  regions: [europe, northern-asia]

Oxyporus rufus:
  regions: [europe, northern-asia]
  look: glossy orange rove beetle with big black head, long jaws and black tail

Paederus:
  phrase:
    en: a blistering rove beetle
    fr: un staphylin pédère
    es: un escarabajo del latigazo
    de: ein Uferkurzflügler
  size: [6, 10]
  colours: [orange, black, blue]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: dangerous
  dangerNote:
    en: 'Never squash it: its juice causes burning blisters hours later and can harm eyes. Blow it off, wash with soap and tell an adult; if juice gets in an eye, do not rub, but rinse and have a doctor called at once.'
    fr: 'Ne l''écrase jamais : son liquide donne des cloques brûlantes des heures après et peut abîmer les yeux. Souffle dessus, lave-toi au savon et préviens un adulte ; si un œil est touché, rince sans frotter et fais appeler aussitôt un médecin.'
    es: 'Nunca lo aplastes: su líquido causa ampollas ardientes horas después y puede dañar los ojos. Sopla para quitarlo, lávate con jabón y avisa a un adulto; si el líquido entra en un ojo, enjuaga sin frotar y pide que llamen enseguida a un médico.'
    de: 'Zerdrück ihn nie: Sein Saft macht Stunden später brennende Blasen und kann den Augen schaden. Puste ihn weg, wasch dich mit Seife und sag es einem Erwachsenen; kommt Saft ins Auge, reib nicht, spül es aus und lass sofort einen Arzt rufen.'
  behaviour:
    en: These bright little hunters run over damp ground by rivers and fields, catching tiny insects. In warm countries they fly to lamps at night. Their poison is made by bacteria that live inside them.
    fr: Ces petits chasseurs colorés courent sur le sol humide des rives et des champs après de minuscules insectes. Dans les pays chauds, ils viennent aux lampes la nuit. Leur poison est fabriqué par des bactéries qui vivent en eux.
    es: Estos pequeños cazadores corren por el suelo húmedo de orillas y campos tras insectos diminutos. En países cálidos vuelan a las lámparas de noche. Su veneno lo fabrican bacterias que viven en su interior.
    de: Diese bunten kleinen Jäger laufen an Ufern und auf Feldern über feuchten Boden und fangen winzige Insekten. In warmen Ländern fliegen sie nachts ans Licht. Ihr Gift stammt von Bakterien in ihrem Körper.
  look: slim ant-like beetle banded orange and black with short metallic blue wing cases
  larvaLook: slim pale orange larva with a darker head and two tail bristles

Paederus fuscipes:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [fields, marshes]
  rarity: 2
  behaviour:
    en: It hunts planthoppers in the rice fields of Asia, which helps the farmers. At harvest time, crowds of them fly to the lights of nearby homes.
    fr: Il chasse les cicadelles dans les rizières d'Asie, ce qui aide les paysans. À la récolte, il vole en foule vers les lumières des maisons voisines.
    es: Caza chicharritas en los arrozales de Asia, lo que ayuda a los agricultores. En la cosecha, vuela en masa hacia las luces de las casas cercanas.
    de: Er jagt in Asiens Reisfeldern Zikaden und hilft so den Bauern. Zur Erntezeit fliegt er in Scharen zu den Lichtern naher Häuser.
  mark:
    en: Very slim, orange and black, with blue wing covers
    fr: Très fin, orange et noir, étuis des ailes bleus
    es: Muy fino, naranja y negro, con alitas azules
    de: Sehr schlank, orange-schwarz, mit blauen Flügeldecken

Paederus littoralis:
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, dry-grassland, under-stones]
  rarity: 2
  behaviour:
    en: Although its scientific name means "of the shore", it often lives in fairly dry grassland. It cannot fly, and hunts on foot among the stems.
    fr: Son nom savant veut dire « du rivage », mais il vit souvent dans des prés assez secs. Il ne vole pas et chasse à pied entre les tiges.
    es: Aunque su nombre científico significa «de la orilla», suele vivir en prados bastante secos. No vuela y caza a pie entre los tallos.
    de: Sein wissenschaftlicher Name bedeutet „vom Ufer“, doch er lebt oft auf recht trockenen Wiesen. Er fliegt nicht und jagt zu Fuß zwischen den Halmen.
  mark:
    en: Orange and black, with a ball-shaped collar and black jaws
    fr: Orange et noir, col en boule, mâchoires noires
    es: Naranja y negro, con cuello de bola y mandíbulas negras
    de: Orange-schwarz, kugeliger Halsschild, schwarze Kiefer

Paederus riparius:
  regions: [europe, northern-asia]
  habitats: [marshes, ponds]
  rarity: 2
  behaviour:
    en: It clambers over reeds and sedges in Europe's fens, hunting small insects. It spends the winter as an adult in tussocks and heaps of dead reed.
    fr: Il escalade les roseaux et les laîches des marais d'Europe pour chasser de petits insectes. L'adulte passe l'hiver dans les touffes et les tas de roseaux morts.
    es: Trepa por carrizos y juncias en los humedales de Europa, cazando insectos pequeños. El adulto pasa el invierno en matas y montones de carrizo seco.
    de: Er klettert in Europas Sümpfen über Schilf und Seggen und jagt kleine Insekten. Den Winter verbringt er als Käfer in Grasbüscheln und totem Schilf.
  mark:
    en: Orange and black, with an oval collar and yellowish jaws
    fr: Orange et noir, col ovale, mâchoires jaunâtres
    es: Naranja y negro, con cuello ovalado y mandíbulas amarillentas
    de: Orange-schwarz, ovaler Halsschild, gelbliche Kiefer

Paederus sabaeus:
  name:
    en: Nairobi Fly
  size: [6, 10]
  colours: [black, orange]
  regions: [sub-saharan-africa]
  habitats: [marshes, fields]
  rarity: 3
  behaviour:
    en: Despite its English name, it is a beetle. After heavy rains in tropical Africa, great numbers fly to lamps and into homes.
    fr: Ce petit coléoptère chasse sur les sols humides d'Afrique tropicale. Après de fortes pluies, il vole en masse vers les lampes et entre dans les maisons.
    es: Este pequeño escarabajo caza en suelos húmedos del África tropical. Tras lluvias fuertes, vuela en masa hacia las luces y entra en las casas.
    de: Dieser kleine Käfer jagt auf feuchten Böden im tropischen Afrika. Nach starkem Regen fliegt er in Massen zu Lampen und in Häuser.
  mark:
    en: Black head, middle and tail, with orange in between
    fr: Tête, milieu et queue noirs, orange entre les deux
    es: Cabeza, centro y cola negros, con naranja en medio
    de: Kopf, Mitte und Ende schwarz, dazwischen orange
  look: slender ant-like beetle banded black and orange with short blue-black wing cases, on a wall

Philonthus:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Philonthus caeruleipennis:
  regions: [eastern-north-america]

Philonthus cognatus:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: slender black rove beetle with a polished thorax and bronze-green wing cases

Philonthus decorus:
  regions: [europe, northern-asia]

Platydracus:
  size: [12, 30]
  regions: [western-north-america, eastern-north-america, europe]

Platydracus cinnamopterus:
  regions: [eastern-north-america]

Platydracus fossator:
  regions: [eastern-north-america]

Platydracus fulvipes:
  regions: [europe]

Platydracus maculosus:
  regions: [eastern-north-america]

Platydracus stercorarius:
  regions: [europe]

Scaphidium quadrimaculatum:
  name:
    en: null
  regions: [europe]
  look: small boat-shaped glossy black beetle with four red spots and a pointed tail

Staphylinus:
  size: [14, 25]
  colours: [black, brown]
  regions: [europe, northern-asia]

Staphylinus caesareus:
  regions: [europe, north-africa-middle-east]

Staphylinus dimidiaticornis:
  regions: [europe]

Staphylinus erythropterus:
  regions: [europe, northern-asia]
  look: black rove beetle with red wing cases and legs and golden abdominal spots

Stenus bimaculatus:
  regions: [europe, northern-asia]

Tachinus subterraneus:
  regions: [europe]

Tachyporus:
  size: [3, 4]
  regions: [europe, north-africa-middle-east, northern-asia]

Tachyporus hypnorum:
  regions: [europe, north-africa-middle-east, northern-asia]

Tachyporus obtusus:
  regions: [europe, northern-asia]

Tasgius ater:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: long black rove beetle with a glossy head and thorax and sickle jaws

Thinopinus pictus:
  regions: [western-north-america]
  habitats: [coasts]
  look: pale sandy rove beetle with black ring markings and long curved jaws
