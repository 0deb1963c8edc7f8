# Model-written. See docs/catalogue.md.
Andrenidae:
  name:
    en: Mining bees
    fr: Andrènes
    es: Abejas mineras
    de: Sandbienen
  phrase:
    en: a mining bee
    fr: une andrène
    es: una abeja minera
    de: eine Sandbiene
  size: [5, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, sandy-ground, meadows]
  danger: caution
  dangerNote:
    en: It is gentle, but a female may give a weak sting if squeezed. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle est paisible, mais une femelle peut piquer légèrement si on la serre. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Es tranquila, pero la hembra puede dar una picadura leve si la aprietas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist friedlich, doch ein Weibchen kann leicht stechen, wenn man es drückt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Each female digs her own burrow and stocks it with balls of pollen for her young. Many fly in early spring. Little volcanoes of soil on a lawn or path show where they live.
    fr: Chaque femelle creuse son propre terrier et le garnit de boulettes de pollen pour ses petits. Beaucoup volent dès le début du printemps. De petits volcans de terre sur une pelouse ou un chemin montrent où elles habitent.
    es: Cada hembra cava su propio túnel y lo llena de bolitas de polen para sus crías. Muchas vuelan al empezar la primavera. Unos volcancitos de tierra en el césped o el camino señalan dónde viven.
    de: Jedes Weibchen gräbt seinen eigenen Gang und füllt ihn mit Pollenkugeln für die Brut. Viele fliegen schon früh im Jahr. Kleine Erdvulkane auf Rasen oder Wegen zeigen, wo sie wohnen.
  look: small to medium bee with furry thorax, flattish abdomen and pollen-laden hind legs

Andrena:
  size: [6, 17]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Andrena agilissima:
  regions: [europe, north-africa-middle-east]
  look: glossy blue-black mining bee with white hair tufts and dark bluish wings

Andrena asteris:
  regions: [eastern-north-america]
  look: dark mining bee with pale tawny thorax hair and thin whitish abdominal bands

Andrena bicolor:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small mining bee with ginger thorax, black-haired face and orange hind leg brushes

Andrena carlini:
  regions: [eastern-north-america]
  look: black mining bee with pale buff furry thorax and black-haired legs

Andrena cerasifolii:
  regions: [western-north-america]
  look: dark blue-black mining bee with pale thorax hair and smoky wingtips

Andrena cineraria:
  name:
    fr: Andrène cendrée
  size: [10, 15]
  colours: [black, grey]
  regions: [europe, northern-asia]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: This grey and black spring bee digs in sunny paths and lawns. She closes her front door with soil at night and when it rains.
    fr: Cette abeille printanière grise et noire creuse les chemins et les pelouses ensoleillés. Elle ferme sa porte avec de la terre la nuit et quand il pleut.
    es: Esta abeja primaveral, gris y negra, cava en caminos y céspedes soleados. Cierra su puerta con tierra de noche y cuando llueve.
    de: Diese grauschwarze Frühlingsbiene gräbt in sonnigen Wegen und Rasenflächen. Nachts und bei Regen verschließt sie ihre Haustür mit Erde.
  mark:
    en: 'Female: two ash-grey fur bands and a shiny black rear'
    fr: 'Femelle : deux bandes de poils cendrés, arrière noir brillant'
    es: 'Hembra: dos bandas de pelo ceniza y abdomen negro brillante'
    de: 'Weibchen: zwei aschgraue Pelzbinden, Hinterleib glänzend schwarz'
  look: bee with two ash-grey bands on the thorax and a glossy blue-black abdomen
  forms:
    female: black bee with two ash-grey furry thorax bands and a glossy blue-black abdomen
    male: slim black bee with a white moustache and fluffy grey-white hair over the thorax

Andrena clarkella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: furry mining bee with fox red thorax, black abdomen and orange hind legs

Andrena crataegi:
  regions: [western-north-america, eastern-north-america]
  look: shiny black mining bee with thin pale yellowish hair on its thorax

Andrena denticulata:
  regions: [europe, northern-asia]
  look: mining bee with grey-fringed dark thorax, bold white bands and brown tail

Andrena dunningi:
  regions: [eastern-north-america]
  look: mining bee with rusty orange furry thorax and shiny black abdomen

Andrena erigeniae:
  regions: [eastern-north-america]
  look: small shiny black mining bee with sparse whitish hair, often carrying pink pollen

Andrena flavipes:
  regions: [europe, north-africa-middle-east, northern-asia]

Andrena florea:
  regions: [europe, north-africa-middle-east]

Andrena frigida:
  regions: [western-north-america, eastern-north-america]
  look: dark mining bee with long shaggy greyish-white hair on thorax and face

Andrena fulva:
  name:
    de: Fuchsrote Sandbiene
  colours: [red, orange, black]
  regions: [europe]
  habitats: [hedges, gardens]
  danger: caution
  behaviour:
    en: Furry and red as a fox, she visits currant and fruit blossom in spring. Her burrow opens at the top of a tiny volcano of soil in the lawn.
    fr: Rousse comme un renard, elle visite au printemps groseilliers et arbres fruitiers. Son terrier s'ouvre au sommet d'un petit volcan de terre dans la pelouse.
    es: Peluda y roja como un zorro, visita groselleros y frutales en primavera. Su túnel se abre en lo alto de un volcancito de tierra en el césped.
    de: Pelzig und rot wie ein Fuchs besucht sie im Frühling Johannisbeeren und Obstblüten. Ihr Gang öffnet sich auf einem winzigen Erdvulkan im Rasen.
  mark:
    en: 'Female: fox-red fur on top, black head and legs'
    fr: 'Femelle : fourrure roux renard dessus, tête et pattes noires'
    es: 'Hembra: pelo rojo zorro encima, cabeza y patas negras'
    de: 'Weibchen: oben fuchsroter Pelz, Kopf und Beine schwarz'
  look: bee with dense fox-red fur on thorax and abdomen, black head and legs
  forms:
    female: plump bee with dense fox-red fur on its back and black head and legs
    male: slim brownish bee with thin tawny hair, a white moustache and long jaws

Andrena gravida:
  regions: [europe]

Andrena haemorrhoa:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: mining bee with neat fox red thorax and black abdomen tipped orange

Andrena hattorfiana:
  regions: [europe, north-africa-middle-east]
  look: large dark mining bee, often red-belted, with golden tail and pink pollen loads

Andrena helianthi:
  regions: [western-north-america, eastern-north-america]
  look: dark mining bee with tawny thorax, golden leg brushes and amber wings

Andrena hirticincta:
  regions: [western-north-america, eastern-north-america]
  look: fuzzy mining bee with lemon yellow hair and thick yellow abdominal bands

Andrena milwaukeensis:
  regions: [western-north-america, eastern-north-america]
  look: black mining bee with bright orange fur on thorax and front of abdomen

Andrena miserabilis:
  regions: [western-north-america, eastern-north-america]
  look: small dark mining bee with pale thorax hair and thin whitish abdominal bands

Andrena nigroaenea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout mining bee with brown fur, black face and tail and orange leg brushes

Andrena nitida:
  regions: [europe, north-africa-middle-east]

Andrena nubecula:
  regions: [western-north-america, eastern-north-america]
  look: small black mining bee with white abdominal bands and dark-clouded wingtips

Andrena prunorum:
  regions: [western-north-america]
  look: wasp-like mining bee with orange-red and black abdomen, reddish legs and dark wingtips

Andrena rudbeckiae:
  regions: [eastern-north-america]
  look: large black mining bee with short tawny thorax hair and smoky wings

Andrena scotica:
  regions: [europe]
  rarity: 2
  look: dark chocolate brown mining bee with dull brown thorax fur and unbanded abdomen

Andrena thoracica:
  regions: [europe, north-africa-middle-east, northern-asia]

Andrena vaga:
  regions: [europe, northern-asia]
  look: large mining bee with pale grey furry thorax and glossy black abdomen

Andrena vicina:
  regions: [western-north-america, eastern-north-america]
  look: mining bee with buff furry thorax and shiny black unbanded abdomen

Andrena wilkella:
  size: [9, 12]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows]
  danger: caution
  behaviour:
    en: This mining bee collects pollen from clover, vetch and other plants of the pea family. It reached North America from Europe, perhaps in ships' ballast soil.
    fr: Cette andrène récolte le pollen des trèfles, des vesces et d'autres légumineuses. Elle est passée d'Europe en Amérique du Nord, peut-être dans le lest des navires.
    es: Esta abeja minera recoge polen de tréboles, vezas y otras leguminosas. Llegó de Europa a Norteamérica, quizá en la tierra de lastre de los barcos.
    de: Diese Sandbiene sammelt Pollen an Klee, Wicken und anderen Schmetterlingsblütlern. Sie kam aus Europa nach Nordamerika, vielleicht in der Ballasterde von Schiffen.
  mark:
    en: Thin, broken pale bands; female has orange back shins
    fr: Fines bandes pâles coupées ; femelle à tibias arrière orange
    es: Finas bandas claras cortadas; hembra de tibias traseras naranjas
    de: Dünne unterbrochene Binden; Weibchen mit orangen Hinterschienen
  look: dark bee with tawny thorax hair, thin broken pale abdominal bands and orange hind shins

Calliopsis:
  size: [5, 10]
  regions: [western-north-america, eastern-north-america, central-america]

Calliopsis andreniformis:
  regions: [eastern-north-america]
  look: tiny dark banded bee with greenish eyes, males with yellow face and legs

Calliopsis subalpina:
  regions: [western-north-america, central-america]
  look: small pale-haired bee with light eyes and cream bands on its abdomen

Panurgus calcaratus:
  regions: [europe]
