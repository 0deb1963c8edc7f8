# Model-written. See docs/catalogue.md.
Megachilidae:
  name:
    en: Leafcutter and mason bees
    fr: Mégachiles et osmies
    es: Abejas cortadoras de hojas y albañiles
    de: Blattschneider- und Mauerbienen
  phrase:
    en: a leafcutter or mason bee
    fr: une mégachile ou une osmie
    es: una abeja cortadora o albañil
    de: eine Blattschneider- oder Mauerbiene
  size: [5, 27]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: caution
  dangerNote:
    en: It is not aggressive, but a female can sting or nip if squeezed. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle n'est pas agressive, mais une femelle peut piquer ou pincer si on la serre. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: No es agresiva, pero la hembra puede picar o morder si la aprietas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist nicht angriffslustig, doch ein Weibchen kann stechen oder zwicken, wenn man es drückt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Most of these bees build nurseries from cut leaves, mud, resin or plant fluff, often in bee hotels. They carry pollen on a brush under the belly. A few build nothing and lay their eggs in the others' nests.
    fr: La plupart de ces abeilles bâtissent des berceaux en feuilles découpées, en boue, en résine ou en duvet végétal, souvent dans les hôtels à insectes. Elles portent le pollen sur une brosse sous le ventre. Quelques-unes ne bâtissent rien et pondent chez les autres.
    es: Casi todas estas abejas hacen cunas con hojas cortadas, barro, resina o pelusa vegetal, a menudo en hoteles de insectos. Llevan el polen en un cepillo bajo el vientre. Unas pocas no construyen y ponen sus huevos en nidos ajenos.
    de: Die meisten dieser Bienen bauen Brutkammern aus Blattstücken, Lehm, Harz oder Pflanzenwolle, oft in Bienenhotels. Den Pollen tragen sie in einer Bürste am Bauch. Einige bauen nichts und legen ihre Eier in fremde Nester.
  look: stocky big-headed bee, often with a brush of pollen under the abdomen

Anthidiellum:
  size: [6, 8]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Anthidiellum notatum:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small round black bee with yellow spots, smoky wings and often reddish legs

Anthidiellum strigatum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dumpy black bee with bright yellow bars and yellow legs

Anthidium:
  size: [8, 18]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Anthidium florentinum:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: large stout black bee with paired yellow abdominal bars and reddish thorax hair

Anthidium maculosum:
  regions: [western-north-america, central-america]

Anthidium manicatum:
  name:
    fr: Anthidie cotonnière
    es: Abeja cardadora de lana
  size: [10, 17]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  habitats: [gardens, meadows]
  danger: caution
  behaviour:
    en: The female shaves fluff from woolly leaves and rolls it into balls to line her nest. The male patrols a patch of flowers and rams any other bee that comes in.
    fr: La femelle rase le duvet des feuilles laineuses et le roule en boule pour garnir son nid. Le mâle surveille un massif de fleurs et percute les abeilles qui s'y aventurent.
    es: La hembra afeita la pelusa de hojas lanudas y hace bolitas para forrar el nido. El macho patrulla un grupo de flores y embiste a las abejas que entran.
    de: Das Weibchen schabt Flaum von wolligen Blättern und rollt ihn zu Kugeln für sein Nest. Das Männchen bewacht ein Blumenbeet und rammt fremde Bienen.
  mark:
    en: Yellow spots down the sides, black and yellow legs
    fr: Taches jaunes sur les flancs, pattes noir et jaune
    es: Manchas amarillas en los lados, patas negras y amarillas
    de: Gelbe Flecken an den Seiten, schwarz-gelbe Beine
  look: stocky black bee with yellow spots along the abdomen sides and yellow-marked legs

Anthidium oblongatum:
  name:
    de: Felsspalten-Wollbiene
  size: [8, 11]
  colours: [black, yellow, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, meadows]
  danger: caution
  behaviour:
    en: This green-eyed bee darts between trefoil and stonecrop flowers in dry, stony places. She tucks a sleeping bag of plant wool into a crack for each larva.
    fr: Cette abeille aux yeux verts file entre lotiers et orpins dans les lieux secs et pierreux. Pour chaque larve, elle glisse dans une fente un sac de couchage en laine végétale.
    es: Esta abeja de ojos verdes vuela entre flores de lugares secos y pedregosos. Para cada larva mete en una grieta un saco de dormir de lana vegetal.
    de: Diese grünäugige Biene saust an trockenen, steinigen Orten zwischen Hornklee und Mauerpfeffer umher. Für jede Larve steckt sie einen Schlafsack aus Pflanzenwolle in eine Spalte.
  mark:
    en: Orange legs and green eyes
    fr: Pattes orange et yeux verts
    es: Patas naranjas y ojos verdes
    de: Orange Beine und grüne Augen
  look: small stocky black bee with paired yellow bars, green eyes and orange legs

Anthidium punctatum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small stocky dark bee with rows of whitish abdominal spots and greenish eyes

Anthidium septemspinosum:
  regions: [europe, northern-asia]
  look: stout black bee with paired yellow abdominal spots and dark wings

Chelostoma:
  size: [7, 11]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Chelostoma florisomne:
  regions: [europe]
  look: narrow cylindrical black bee with thin white bands and long jaws

Chelostoma rapunculi:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small slender black bee with large head and narrow white abdominal bands

Coelioxys:
  size: [8, 15]
  regions: [western-north-america, eastern-north-america]

Coelioxys dolichos:
  regions: [eastern-north-america]

Coelioxys modestus:
  regions: [eastern-north-america]

Coelioxys octodentatus:
  regions: [western-north-america, eastern-north-america]

Coelioxys rufitarsis:
  regions: [western-north-america, eastern-north-america]
  look: black bee with pointed conical abdomen, white bands and reddish feet

Coelioxys sayi:
  regions: [eastern-north-america]
  look: black bee with sharply tapered white-banded abdomen, green eyes and reddish legs

Heriades truncorum:
  regions: [eastern-north-america, europe, north-africa-middle-east]

Megachile:
  size: [7, 27]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Megachile albitarsis:
  regions: [eastern-north-america, central-america]

Megachile apicalis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: small black leafcutter bee with crisp white bands and a tapering abdomen

Megachile campanulae:
  regions: [eastern-north-america]
  look: narrow parallel-sided black bee with thin white bands and smoky wings

Megachile centuncularis:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: dark brown leafcutter bee with bright orange brush beneath its abdomen

Megachile ericetorum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark leafcutter bee with buff thorax fur and crisp pale bands across the abdomen

Megachile ferox:
  regions: [australia]

Megachile fidelis:
  regions: [western-north-america]
  look: black leafcutter bee with yellowish hair bands and a golden brush beneath the abdomen

Megachile frigida:
  regions: [western-north-america, eastern-north-america]
  look: stout black leafcutter bee with pale yellow fur and an orange belly brush

Megachile inermis:
  regions: [western-north-america, eastern-north-america]
  look: large black leafcutter bee with a massive head and thin pale abdominal bands

Megachile lanata:
  regions: [eastern-north-america, central-america, southern-asia, new-zealand-pacific]
  look: bee with rusty orange fur on thorax and waist, black abdomen thinly banded white

Megachile latimanus:
  name:
    en: Broad-handed Leafcutter Bee
  regions: [western-north-america, eastern-north-america]
  look: stout tawny-haired leafcutter bee with pale bands, males with broad fringed front legs

Megachile melanophaea:
  regions: [western-north-america, eastern-north-america]
  look: furry leafcutter bee, pale yellowish in front with an unbanded black rear abdomen

Megachile mendica:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: black leafcutter bee with thin white bands and a yellow brush under its tapered abdomen

Megachile montivaga:
  regions: [western-north-america, eastern-north-america]
  look: black leafcutter bee with sparse whitish fur and narrow white abdominal bands

Megachile parallela:
  regions: [western-north-america, eastern-north-america, central-america]
  look: black leafcutter bee with a parallel-sided abdomen crossed by crisp white bands

Megachile parietina:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout velvety black bee with smoky violet wings, males furred in tawny brown

Megachile perihirta:
  regions: [western-north-america, eastern-north-america]
  look: furry golden-grey leafcutter bee with pale bands and a bright orange belly brush

Megachile policaris:
  regions: [western-north-america, eastern-north-america, central-america]
  look: broad-headed black leafcutter bee with whitish fur and bold white abdominal bands

Megachile pugnata:
  regions: [western-north-america, eastern-north-america]
  look: long black leafcutter bee with a big square head and narrow white bands

Megachile relativa:
  regions: [western-north-america, eastern-north-america]
  look: small black leafcutter bee with thin pale bands and a golden-orange belly brush

Megachile rotundata:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  look: small dark grey leafcutter bee with thin pale bands and a silvery belly brush

Megachile sculpturalis:
  name:
    fr: Mégachile géante
    es: Abeja gigante de la resina
    de: Asiatische Mörtelbiene
  size: [14, 27]
  colours: [black, orange]
  regions: [eastern-north-america, europe, northern-asia, southern-asia]
  habitats: [gardens, towns]
  danger: caution
  behaviour:
    en: This big Asian bee has spread to Europe and America. She nests in holes in wood and seals them with tree resin, sometimes throwing out the owner first.
    fr: Cette grande abeille d'Asie a gagné l'Europe et l'Amérique. Elle niche dans des trous du bois qu'elle scelle à la résine, parfois après en avoir chassé la propriétaire.
    es: Esta gran abeja asiática ha llegado a Europa y América. Anida en agujeros de la madera y los sella con resina, a veces tras echar a la dueña.
    de: Diese große Biene aus Asien hat Europa und Amerika erreicht. Sie nistet in Holzlöchern und versiegelt sie mit Harz, manchmal nachdem sie die Besitzerin hinausgeworfen hat.
  mark:
    en: Long black tube-shaped rear, tawny fur and dark wingtips
    fr: Long arrière noir en tube, poils fauves, bout des ailes sombre
    es: Abdomen negro de tubo, pelo canela, puntas de alas oscuras
    de: Langer schwarzer Walzenleib, Rostpelz, dunkle Flügelspitzen
  look: large long cylindrical black bee with tawny thorax, big jaws and dark-tipped wings

Megachile sicula:
  regions: [europe, north-africa-middle-east]
  look: stout velvety black bee with a vivid rust-red thorax and dark wings

Megachile texana:
  regions: [western-north-america, eastern-north-america]
  look: stocky black leafcutter bee with bold white bands and a white-fringed thorax

Megachile umbripennis:
  regions: [southern-asia, new-zealand-pacific]
  look: black bee with a bright orange furry thorax and smoky wings

Megachile xylocopoides:
  size: [11, 15]
  colours: [black, blue]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, gardens]
  danger: caution
  behaviour:
    en: Glossy black, she looks like a small carpenter bee but is a leafcutter. She snips neat pieces from leaves and rolls them into cradles for her young.
    fr: D'un noir luisant, elle ressemble à une petite abeille charpentière, mais c'est une découpeuse. Elle taille des morceaux de feuille et les roule en berceaux pour ses petits.
    es: Negra y brillante, parece una pequeña abeja carpintera, pero es cortadora. Recorta trozos de hoja y los enrolla como cunas para sus crías.
    de: Glänzend schwarz sieht sie aus wie eine kleine Holzbiene, ist aber eine Blattschneiderin. Sie schneidet Blattstücke aus und rollt sie zu Wiegen für ihre Brut.
  mark:
    en: Shiny black with dark wings; female carries pollen underneath
    fr: Noir brillant, ailes sombres ; femelle à pollen sous le ventre
    es: Negra de alas oscuras; la hembra lleva polen bajo el vientre
    de: Schwarz, dunkle Flügel; Weibchen trägt Pollen am Bauch
  look: shiny all-black bee with dark violet wings and a pollen brush under the abdomen

Osmia:
  size: [8, 16]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]

Osmia aurulenta:
  regions: [europe, north-africa-middle-east]
  look: stocky mason bee with ginger-red fur and orange fringes on a dark abdomen

Osmia azteca:
  regions: [western-north-america, central-america]

Osmia bicolor:
  regions: [europe, northern-asia]
  look: mason bee with a black furry head and thorax and bright orange-red abdomen

Osmia bicornis:
  name:
    fr: Osmie rousse
    es: Abeja albañil roja
  size: [8, 13]
  colours: [orange, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [orchards, gardens]
  danger: caution
  behaviour:
    en: A regular guest at bee hotels, she fills a tube with a row of rooms walled with mud. Daughters go at the back and sons at the front, because the sons come out first.
    fr: Habituée des hôtels à insectes, elle aligne dans un tube des chambres aux murs de boue. Les filles sont au fond et les fils devant, car ils sortent les premiers.
    es: Asidua de los hoteles de insectos, llena un tubo con una fila de cuartos de barro. Las hijas van al fondo y los hijos delante, porque salen primero.
    de: Als Stammgast im Bienenhotel füllt sie ein Röhrchen mit Kammern aus Lehm. Die Töchter liegen hinten und die Söhne vorn, denn sie schlüpfen zuerst.
  mark:
    en: Grey-brown furry back and a ginger rear
    fr: Dos velu gris-brun, arrière roux
    es: Dorso peludo gris pardo y abdomen rojizo
    de: Graubraun pelziger Rücken, rotbrauner Hinterleib
  look: bee with dark head, grey-brown thorax and ginger-haired abdomen, at a bee hotel
  forms:
    female: stout bee with a big black head, grey-brown thorax and dense ginger abdomen
    male: small gingery bee with long antennae and a tuft of white hair on the face

Osmia bucephala:
  regions: [western-north-america, eastern-north-america]
  mark:
    en: A huge head and pale tan fur on the back
    fr: Tête énorme, poils beige pâle sur le dos
    es: Cabeza enorme y pelo canela claro en el dorso
    de: Riesiger Kopf, hellbrauner Pelz am Rücken
  look: large blue-black mason bee with a huge head and pale buff thorax fur

Osmia caerulescens:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small steely blue mason bee with thin white hair bands, males bronze-green and ginger

Osmia chalybea:
  regions: [eastern-north-america]
  look: robust dark metallic blue mason bee with a big head and smoky wings

Osmia cornifrons:
  regions: [eastern-north-america, northern-asia]
  rarity: 2
  look: stocky bronze-black mason bee with shaggy tan fur and a faintly banded abdomen

Osmia cornuta:
  name:
    fr: Osmie cornue
  size: [10, 15]
  colours: [black, orange, red]
  regions: [europe, north-africa-middle-east]
  habitats: [orchards, gardens]
  danger: caution
  behaviour:
    en: She flies in the first mild days of spring and is a champion at pollinating fruit trees. Two tiny horns sit on her face, just above the jaws that carry mud to her nest.
    fr: Elle vole dès les premiers jours doux et pollinise les arbres fruitiers comme une championne. Deux petites cornes ornent sa face, juste au-dessus des mandibules qui portent la boue au nid.
    es: Vuela en los primeros días templados y es campeona polinizando frutales. Tiene dos cuernecitos en la cara, justo sobre las mandíbulas con que lleva barro al nido.
    de: Sie fliegt an den ersten milden Tagen und ist eine Meisterin im Bestäuben von Obstbäumen. Zwei Hörnchen sitzen in ihrem Gesicht, gleich über den Kiefern, mit denen sie Lehm zum Nest trägt.
  mark:
    en: Black furry back and a bright rust-red rear
    fr: Dos velu noir, arrière roux vif
    es: Dorso peludo negro y abdomen rojo óxido vivo
    de: Schwarz pelziger Rücken, leuchtend rostroter Hinterleib
  look: furry bee with black head and thorax and bright rust-red abdomen; male white-faced
  forms:
    female: stout furry bee with jet-black head and thorax and a bright rust-red abdomen
    male: furry bee with a white face tuft, long antennae, dark thorax and rust-red abdomen

Osmia lignaria:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  mark:
    en: Shiny blue-black body with thin grey fur
    fr: Corps bleu-noir brillant à poils gris épars
    es: Cuerpo negro azulado brillante con poco pelo gris
    de: Glänzend blauschwarz mit dünnem grauem Pelz
  look: stocky metallic blue-black mason bee with greyish fur, males with a white moustache

Osmia ribifloris:
  regions: [western-north-america, central-america]
  look: shiny metallic blue-green mason bee with a round abdomen and sparse black hair

Osmia taurus:
  regions: [eastern-north-america, northern-asia]
  look: stocky dark mason bee thickly covered in long rusty ginger fur

Paranthidium jugatorium:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stout black bee with broken yellow abdominal bands and smoky wings

Protosmia rubifloris:
  regions: [western-north-america]
  look: tiny compact black bee with thin white bands on the abdomen

Pseudoanthidium nanum:
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Pseudoanthidium repetitum:
  regions: [sub-saharan-africa, australia]

Rhodanthidium:
  size: [10, 15]
  regions: [europe, north-africa-middle-east]

Rhodanthidium septemdentatum:
  regions: [europe, north-africa-middle-east]

Rhodanthidium sticticum:
  regions: [europe, north-africa-middle-east]

Stelis:
  size: [7, 11]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stelis louisae:
  regions: [eastern-north-america]

Stelis punctulatissima:
  regions: [europe, north-africa-middle-east, northern-asia]

Trachusa byssina:
  regions: [europe, northern-asia]
  look: stocky black bee with ginger-brown thorax fur and an unbanded rounded abdomen
