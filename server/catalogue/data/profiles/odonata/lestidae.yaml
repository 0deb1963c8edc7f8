# Model-written. See docs/catalogue.md.
Lestidae:
  name:
    en: Spreadwings
    fr: Lestes
    es: Léstidos
    de: Teichjungfern
  phrase:
    en: a spreadwing damselfly
    fr: un leste
    es: un caballito del diablo de alas abiertas
    de: eine Teichjungfer
  size: [28, 62]
  colours: [green, blue, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: Many of these damselflies rest with their wings half open. They hang from rushes around ponds and marshes and catch small flies. Females slip their eggs inside stems, often well above the water.
    fr: Beaucoup de lestes se reposent les ailes entrouvertes. Ils s'accrochent aux joncs des mares et des marais et attrapent des moucherons. Les femelles glissent leurs œufs dans des tiges, souvent bien au-dessus de l'eau.
    es: Muchos de estos caballitos descansan con las alas entreabiertas. Se cuelgan de los juncos en charcas y pantanos y atrapan mosquitas. Las hembras meten los huevos en los tallos, a menudo muy por encima del agua.
    de: Viele Teichjungfern ruhen mit halb geöffneten Flügeln. Sie hängen an Binsen rund um Teiche und Sümpfe und fangen kleine Fliegen. Die Weibchen stechen ihre Eier in Stängel, oft weit über dem Wasser.
  look: slender metallic green or bronze damselfly hanging on a stem with wings half open

Archilestes californicus:
  colours: [brown, white, blue]
  regions: [western-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: This big spreadwing flies in late summer and autumn along streams near the Pacific. Pairs lay their eggs in willow and alder twigs, high above the water.
    fr: Ce grand leste vole en fin d'été et en automne le long des ruisseaux proches du Pacifique. Les couples pondent dans les rameaux de saule et d'aulne, bien au-dessus de l'eau.
    es: Este gran caballito vuela a finales de verano y en otoño por arroyos cercanos al Pacífico. Las parejas ponen sus huevos en ramitas de sauce y aliso, muy por encima del agua.
    de: Diese große Teichjungfer fliegt im Spätsommer und Herbst an Bächen nahe dem Pazifik. Die Paare legen ihre Eier hoch über dem Wasser in Weiden- und Erlenzweige.
  mark:
    en: Spread wings, and a short white stripe on the side
    fr: Ailes écartées, courte bande blanche sur le côté
    es: Alas abiertas y una franja blanca corta al costado
    de: Gespreizte Flügel, kurzer weißer Seitenstreifen
  look: large brown spreadwing with blue eyes, white thorax stripe and pale wing spots

Archilestes grandis:
  colours: [brown, yellow, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: One of North America's biggest damselflies hangs from twigs over slow streams, watching for insects. The female cuts her eggs into branches high above the water, so the hatchlings begin life with a long drop.
    fr: 'C''est l''une des plus grandes demoiselles d''Amérique du Nord. Elle guette les insectes, suspendue au-dessus des ruisseaux lents. La femelle pond dans des branches bien au-dessus de l''eau : les petits commencent leur vie par un grand plongeon.'
    es: Es uno de los caballitos más grandes de Norteamérica y acecha insectos colgado sobre arroyos lentos. La hembra mete los huevos en ramas muy por encima del agua, así que las crías empiezan la vida con un gran chapuzón.
    de: Eine der größten Kleinlibellen Nordamerikas hängt über trägen Bächen und lauert auf Insekten. Das Weibchen sticht seine Eier hoch über dem Wasser in Zweige. So beginnt das Leben der Larven mit einem tiefen Sprung.
  mark:
    en: Spread wings, and a long yellow stripe on the side
    fr: Ailes écartées, longue bande jaune sur le côté
    es: Alas abiertas y una franja amarilla larga al costado
    de: Gespreizte Flügel, langer gelber Seitenstreifen
  look: very large damselfly with blue eyes, a bright yellow thorax stripe and spread wings

Austrolestes:
  size: [29, 47]
  colours: [blue, black]
  regions: [australia, new-zealand-pacific]

Austrolestes analis:
  size: [35, 42]
  colours: [blue, black, brown]
  regions: [australia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: It belongs to the spreadwings, yet rests with its wings closed. Thin pale rings mark its long, dark body as it perches on rushes in southern Australia's swamps.
    fr: C'est un leste, et pourtant il se pose les ailes fermées. De fins anneaux pâles marquent son long corps sombre, sur les joncs des marais du sud de l'Australie.
    es: Es de una familia que se posa con las alas abiertas, pero él las cierra. Finos anillos claros marcan su largo cuerpo oscuro en los juncales del sur de Australia.
    de: Sie ist eine Teichjungfer und ruht doch mit geschlossenen Flügeln. Feine helle Ringe zieren ihren langen, dunklen Körper, wenn sie in Südaustraliens Sümpfen an Binsen sitzt.
  mark:
    en: Bronze-black tail with thin pale rings, wings held closed
    fr: Queue noir bronze à fins anneaux pâles, ailes fermées
    es: Cola negro bronce con finos anillos claros, alas cerradas
    de: Bronzeschwarzer Leib mit dünnen hellen Ringen, Flügel geschlossen
  look: slender bronze-black and pale blue damselfly with thin pale rings and closed wings

Austrolestes annulosus:
  regions: [australia]
  rarity: 2
  look: bright blue damselfly with black abdominal bands and black-striped thorax, wings closed

Austrolestes aridus:
  regions: [australia]
  look: pale blue damselfly with dark bronze markings along its back, wings closed

Austrolestes cingulatus:
  regions: [australia]
  look: metallic green-bronze damselfly with narrow pale rings along its abdomen

Austrolestes colensonis:
  name:
    en: New Zealand Blue Damselfly
  size: [40, 47]
  colours: [blue, black]
  regions: [new-zealand-pacific]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: New Zealand's largest damselfly can change colour. It turns dark when it is cold, to soak up the sun, and bright blue once it has warmed up.
    fr: La plus grande demoiselle de Nouvelle-Zélande sait changer de couleur. Elle fonce quand elle a froid, pour capter le soleil, et redevient bleu vif une fois réchauffée.
    es: El mayor caballito de Nueva Zelanda puede cambiar de color. Se oscurece con el frío, para absorber el sol, y se vuelve azul vivo al calentarse.
    de: Neuseelands größte Kleinlibelle kann die Farbe wechseln. Bei Kälte wird sie dunkel, um Sonne zu tanken, und aufgewärmt leuchtend blau.
  mark:
    en: 'Male: dark blue eyes, and a black tail ringed blue'
    fr: 'Mâle : yeux bleu foncé, queue noire annelée de bleu'
    es: 'Macho: ojos azul oscuro y cola negra con anillos azules'
    de: 'Männchen: dunkelblaue Augen, schwarzer Leib mit blauen Ringen'
  look: long blue and black ringed damselfly with dark blue eyes and closed wings

Austrolestes io:
  regions: [australia]
  look: slender blue and black damselfly with narrow blue rings and a blue tail tip

Austrolestes leda:
  size: [33, 38]
  colours: [blue, black]
  regions: [australia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: True to its name, this Australian damselfly wanders far from water and turns up in gardens to hunt gnats. You can meet it even on sunny winter days. Unlike many of its relatives, it rests with its wings shut.
    fr: Cette demoiselle australienne vagabonde loin de l'eau et vient chasser les moucherons dans les jardins. On la croise même par les belles journées d'hiver. Contrairement à beaucoup de lestes, elle se repose les ailes fermées.
    es: Este caballito australiano vaga lejos del agua y aparece en los jardines cazando mosquitas. Puedes verlo hasta en días soleados de invierno. A diferencia de muchos parientes, descansa con las alas cerradas.
    de: Diese australische Libelle streift weit vom Wasser umher und jagt Mücken in Gärten. Sogar an sonnigen Wintertagen kannst du ihr begegnen. Anders als viele Verwandte ruht sie mit geschlossenen Flügeln.
  mark:
    en: 'Male: pale blue tail rings split by a dark line'
    fr: 'Mâle : anneaux bleu pâle de la queue coupés d''un trait sombre'
    es: 'Macho: anillos celestes de la cola partidos por una línea oscura'
    de: 'Männchen: hellblaue Leibringe, von dunkler Linie geteilt'
  look: slim pale blue and black ringed damselfly with a blue tip and closed wings
  forms:
    male: slim pale blue and black banded damselfly with blue eyes and closed wings
    brown form: slim pale brown damselfly with dark bronze markings and closed wings

Austrolestes minjerriba:
  regions: [australia]
  look: slender damselfly with blue-sided thorax and a dark narrowly ringed abdomen

Austrolestes psyche:
  regions: [australia]
  look: slim blue and black damselfly with narrow rings and a cup-shaped abdominal base mark

Chalcolestes:
  size: [39, 50]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]

Chalcolestes parvidens:
  name:
    en: Eastern Willow Spreadwing
    de: Östliche Weidenjungfer
  regions: [europe, north-africa-middle-east]
  look: metallic green spreadwing damselfly with brown eyes and pale brown wingtip spots

Chalcolestes viridis:
  name:
    fr: Leste vert
  size: [39, 48]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [ponds, streams]
  danger: harmless
  behaviour:
    en: It hangs in trees beside ponds in late summer and catches small flies. The female lays her eggs under the bark of willow twigs, leaving neat rows of bumps. In spring the young drop into the water below.
    fr: En fin d'été, il se suspend aux arbres des étangs et attrape des moucherons. La femelle pond sous l'écorce des rameaux de saule, où elle laisse des rangées de petites bosses. Au printemps, les larves se laissent tomber à l'eau.
    es: A finales del verano se cuelga de los árboles junto a las charcas y atrapa mosquitas. La hembra pone los huevos bajo la corteza de las ramitas de sauce y deja filas de bultitos. En primavera, las crías caen al agua.
    de: Im Spätsommer hängt sie in Bäumen am Teich und fängt kleine Fliegen. Das Weibchen legt seine Eier unter die Rinde von Weidenzweigen und hinterlässt Reihen kleiner Beulen. Im Frühling fallen die Larven ins Wasser.
  mark:
    en: Metallic green with pale wing spots and no blue powder
    fr: Vert métallique, taches des ailes pâles, sans poudre bleue
    es: Verde metálico, manchas de las alas claras, sin polvo azul
    de: Metallgrün mit hellen Flügelmalen, ohne blauen Reif
  look: long metallic green damselfly with brown eyes, pale wing spots and no blue powder

Indolestes:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Indolestes tenuissimus:
  regions: [australia]
  look: blue and dark bronze damselfly with an extremely long thin abdomen

Lestes:
  size: [30, 60]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Lestes alacer:
  colours: [brown, blue, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: It lives at ponds and springs on the dry plateaus of the south-western United States and Mexico. Even pools that fill only after rain will do for its young.
    fr: Il vit près des mares et des sources des plateaux secs du sud-ouest des États-Unis et du Mexique. Même les flaques remplies par la pluie suffisent à ses larves.
    es: Vive en charcas y manantiales de las mesetas secas del suroeste de Estados Unidos y de México. A sus crías les bastan hasta las pozas que solo se llenan con la lluvia.
    de: Sie lebt an Teichen und Quellen der trockenen Hochebenen im Südwesten der USA und in Mexiko. Ihren Larven genügen sogar Tümpel, die sich nur nach Regen füllen.
  mark:
    en: One black back stripe between wide pale shoulders
    fr: Une bande noire sur le dos, entre de larges épaules pâles
    es: Una franja negra dorsal entre hombros anchos y claros
    de: Ein schwarzer Rückenstreif zwischen breiten hellen Schultern
  look: slender spreadwing with a black central thorax stripe and wide pale blue or tan shoulders

Lestes australis:
  colours: [brown, blue]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: It appears in spring, earlier than most spreadwings, at marshy ponds of the southern and eastern United States. It was long thought to be just a form of the Northern Spreadwing.
    fr: Il paraît au printemps, avant la plupart des lestes, sur les mares du sud et de l'est des États-Unis. On l'a longtemps pris pour une simple forme du Leste disjoint.
    es: Aparece en primavera, antes que casi todos sus parientes, en charcas del sur y el este de Estados Unidos. Mucho tiempo se lo creyó una simple forma de su primo del norte.
    de: Sie erscheint im Frühling vor den meisten Binsenjungfern an Sumpfteichen im Süden und Osten der USA. Lange hielt man sie nur für eine Form ihrer nördlichen Verwandten.
  mark:
    en: 'Male: bluish shoulder stripes and a grey tail tip'
    fr: 'Mâle : bandes d''épaule bleutées, bout de la queue gris'
    es: 'Macho: franjas del hombro azuladas y punta de la cola gris'
    de: 'Männchen: bläuliche Schulterstreifen und graues Leibende'
  look: dark bronze spreadwing with blue eyes, bluish shoulder stripes and a grey tail tip
  forms:
    male: dark spread-winged damselfly with blue eyes, bluish shoulder stripes and a grey tip
    female: stout bronze-backed damselfly with tan shoulder stripes, pale sides and half-open wings

Lestes barbarus:
  name:
    fr: Leste sauvage
    de: Südliche Binsenjungfer
  colours: [green, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The little mark near each wing tip is half brown and half white. A great wanderer, it finds pools that dry up in summer, where its eggs wait for the water to return.
    fr: La petite marque au bout de chaque aile est mi-brune, mi-blanche. Grand voyageur, il trouve des mares qui sèchent en été, où ses œufs attendent le retour de l'eau.
    es: La marquita de la punta de cada ala es mitad parda y mitad blanca. Gran viajero, encuentra charcas que se secan en verano, donde sus huevos esperan a que vuelva el agua.
    de: Das kleine Mal an jeder Flügelspitze ist halb braun, halb weiß. Sie wandert weit und findet Tümpel, die im Sommer austrocknen, wo ihre Eier auf neues Wasser warten.
  mark:
    en: The spot near each wingtip is half brown, half white
    fr: Tache au bout de l'aile mi-brune, mi-blanche
    es: Mancha de la punta del ala mitad parda, mitad blanca
    de: Der Fleck an der Flügelspitze ist halb braun, halb weiß
  look: pale metallic green spreadwing with cream sides and two-toned brown and white wing spots

Lestes concinnus:
  regions: [southern-asia, australia]
  look: plain pale sandy-brown damselfly resting with wings half spread

Lestes congener:
  name:
    fr: Leste tardif
  colours: [brown, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: When most damselflies have gone, this one still hunts midges around autumn ponds. Its eggs spend the winter inside dry stems under the snow, and survive bitter frost.
    fr: Quand la plupart des demoiselles ont disparu, celle-ci chasse encore les moucherons autour des étangs d'automne. Ses œufs passent l'hiver dans des tiges sèches sous la neige et résistent aux grands gels.
    es: Cuando casi todos los caballitos han desaparecido, este sigue cazando mosquitas en las charcas de otoño. Sus huevos pasan el invierno en tallos secos bajo la nieve y resisten fuertes heladas.
    de: Wenn die meisten Kleinlibellen verschwunden sind, jagt diese noch Mücken an herbstlichen Teichen. Ihre Eier überwintern in trockenen Stängeln unter dem Schnee und überstehen bitteren Frost.
  mark:
    en: Small dark spots low on the pale chest side
    fr: Petites taches sombres en bas du thorax pâle
    es: Manchitas oscuras en el costado bajo del tórax claro
    de: Kleine dunkle Flecken unten an der hellen Brustseite
  look: dark bronze spreadwing with blue eyes and small dark spots low on the pale thorax
  forms:
    male: dark bronze damselfly with blue eyes, a grey tail tip and half-open wings
    female: dull brown damselfly with brown eyes, pale sides and half-open wings

Lestes disjunctus:
  name:
    fr: Leste disjoint
  colours: [black, blue, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This is one of the commonest damselflies of Canada's marshes and bogs. Its eggs spend the winter inside rush stems, under the snow.
    fr: C'est l'une des demoiselles les plus communes des marais et tourbières du Canada. Ses œufs passent l'hiver dans les tiges des joncs, sous la neige.
    es: Es uno de los caballitos más comunes en los pantanos y turberas de Canadá. Sus huevos pasan el invierno dentro de tallos de junco, bajo la nieve.
    de: Sie ist eine der häufigsten Kleinlibellen in Kanadas Sümpfen und Mooren. Ihre Eier überwintern in Binsenhalmen unter dem Schnee.
  mark:
    en: 'Male: dark, with a powdery grey-blue chest and tail tip'
    fr: 'Mâle : sombre, thorax et bout de queue poudrés de gris-bleu'
    es: 'Macho: oscuro, con polvo gris azulado en tórax y punta de la cola'
    de: 'Männchen: dunkel, Brust und Leibende graublau bereift'
  look: dark spreadwing with blue eyes and a powdery grey-blue thorax and tail tip
  forms:
    male: dark damselfly with blue eyes, powdery grey-blue thorax and tip, and spread wings
    female: bronze-black damselfly with pale shoulder lines, creamy sides and half-open wings

Lestes dryas:
  name:
    fr: Leste dryade
    de: Glänzende Binsenjungfer
  colours: [green, blue]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Pools that dry up in summer suit this glittering midge hunter, because no fish can live in them. Its eggs wait in rushes until the water returns. The young then race to grow up in just a few weeks.
    fr: Les mares qui s'assèchent en été conviennent à ce brillant chasseur de moucherons, car aucun poisson n'y vit. Ses œufs attendent dans les joncs le retour de l'eau. Les larves se dépêchent alors de grandir en quelques semaines.
    es: A este reluciente cazador de mosquitas le convienen las charcas que se secan en verano, porque no tienen peces. Sus huevos esperan en los juncos a que vuelva el agua. Luego las crías crecen a toda prisa en pocas semanas.
    de: Tümpel, die im Sommer austrocknen, sind ideal für diese glitzernde Mückenjägerin, denn dort leben keine Fische. Ihre Eier warten in Binsen, bis das Wasser zurückkommt. Dann wachsen die Larven in wenigen Wochen heran.
  mark:
    en: Stocky and brilliant metallic green, with spread wings
    fr: Trapu, vert métallique éclatant, ailes écartées
    es: Robusto, verde metálico brillante, con alas abiertas
    de: Gedrungen, leuchtend metallgrün, mit gespreizten Flügeln
  look: stocky brilliant metallic green spreadwing with blue eyes and powdery blue base and tip
  forms:
    male: stocky metallic green damselfly with blue eyes, powder-blue tip and spread wings
    female: stout metallic green damselfly with cream sides, brownish eyes and spread wings

Lestes elatus:
  regions: [southern-asia]
  look: brownish spreadwing damselfly with blue eyes and metallic green hockey-stick thorax stripes

Lestes eurinus:
  name:
    fr: Leste flamboyant
  colours: [green, blue, yellow]
  regions: [eastern-north-america]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: Its wings are tinted with amber, unlike those of its neighbours. Big and strong for a damselfly, it flies out over the open water of ponds without fish.
    fr: Ses ailes sont teintées d'ambre, contrairement à celles de ses voisins. Grand et fort pour une demoiselle, il survole l'eau libre des étangs sans poissons.
    es: Sus alas están teñidas de ámbar, a diferencia de las de sus vecinos. Grande y fuerte para ser un caballito, vuela sobre el agua abierta de estanques sin peces.
    de: Ihre Flügel sind bernsteinfarben getönt, anders als bei ihren Nachbarn. Groß und kräftig für eine Kleinlibelle fliegt sie über das offene Wasser fischfreier Teiche.
  mark:
    en: Amber-tinted spread wings on a metallic green body
    fr: Ailes écartées ambrées, corps vert métallique
    es: Alas abiertas ambarinas y cuerpo verde metálico
    de: Gespreizte bernsteingelbe Flügel, metallgrüner Körper
  look: large sturdy metallic green spreadwing with amber-tinted wings and blue eyes

Lestes forcipatus:
  name:
    fr: Leste à forceps
  colours: [black, grey, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The female's egg-laying blade is so long that it reaches past the end of her body. She uses it to slit the stems of rushes and other marsh plants.
    fr: La lame qui sert à la femelle pour pondre est si longue qu'elle dépasse de son corps. Elle s'en sert pour fendre les tiges des joncs et d'autres plantes des marais.
    es: La cuchilla con que la hembra pone los huevos es tan larga que sobresale de su cuerpo. Con ella corta tallos de juncos y otras plantas del pantano.
    de: Der Legebohrer des Weibchens ist so lang, dass er über das Körperende hinausragt. Damit schlitzt es Binsen und andere Sumpfpflanzen auf.
  mark:
    en: 'Female: egg-laying blade reaches past the tail tip'
    fr: 'Femelle : la lame de ponte dépasse le bout de la queue'
    es: 'Hembra: la cuchilla de poner huevos sobresale de la cola'
    de: 'Weibchen: der Legebohrer ragt über das Leibende hinaus'
  look: dark spreadwing with blue eyes and heavy blue-grey powder on the thorax and tip

Lestes forficula:
  regions: [eastern-north-america, central-america, south-america]
  look: blue spreadwing damselfly with thin metallic green thorax stripes and pale grey tail

Lestes inaequalis:
  name:
    fr: Leste inégal
  colours: [green, yellow]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This long spreadwing is shining green above and yellow below. It keeps to shady shores, and the female has been seen laying her eggs in lily pads.
    fr: Ce long leste est vert brillant dessus et jaune dessous. Il reste sur les rives ombragées, et on a vu la femelle pondre dans les feuilles de nénuphar.
    es: Este largo caballito es verde brillante por arriba y amarillo por debajo. Vive en orillas sombreadas, y se ha visto a la hembra poner huevos en hojas de nenúfar.
    de: Diese lange Binsenjungfer ist oben glänzend grün und unten gelb. Sie bleibt an schattigen Ufern, und man sah Weibchen Eier in Seerosenblätter legen.
  mark:
    en: Bright metallic green back above plain yellow sides
    fr: Dos vert métallique vif, flancs jaune uni
    es: Dorso verde metálico vivo y costados amarillos lisos
    de: Leuchtend metallgrüner Rücken, rein gelbe Seiten
  look: large bright metallic green spreadwing with plain yellow thorax sides and blue-green eyes

Lestes macrostigma:
  name:
    fr: Leste à grands ptérostigmas
    de: Dunkle Binsenjungfer
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dark spreadwing damselfly with powdery violet-blue head and thorax and large black wingtip spots

Lestes pallidus:
  regions: [sub-saharan-africa]
  look: pale buff or bluish spreadwing damselfly with variable thin dark markings

Lestes plagiatus:
  name:
    en: Highland Spreadwing
  regions: [sub-saharan-africa]

Lestes praemorsus:
  regions: [southern-asia, australia]
  look: powdery pale blue spreadwing damselfly with black-dotted thorax and blue eyes

Lestes rectangularis:
  name:
    fr: Leste élancé
  colours: [brown, blue, yellow]
  regions: [eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The male's body is so long that his wings reach only about halfway down it. He hangs in shady plants near ponds and snaps up small flies. The female lays her eggs alone, in reed leaves above the water.
    fr: Le corps du mâle est si long que ses ailes n'en atteignent guère que la moitié. Il se suspend à l'ombre près des étangs et happe des moucherons. La femelle pond seule, dans les feuilles des roseaux au-dessus de l'eau.
    es: El cuerpo del macho es tan largo que las alas le llegan poco más allá de la mitad. Se cuelga a la sombra cerca de los estanques y atrapa mosquitas. La hembra pone los huevos sola, en hojas de junco sobre el agua.
    de: Das Männchen ist so lang, dass seine Flügel nur etwa bis zur Körpermitte reichen. Es hängt im Schatten an Teichen und schnappt kleine Fliegen. Das Weibchen legt seine Eier allein in Schilfblätter über dem Wasser.
  mark:
    en: Very long dark tail, and pale edges on the wingtips
    fr: Très longue queue sombre, bout des ailes liséré de clair
    es: Cola oscura muy larga, puntas de las alas con filo claro
    de: Sehr langer dunkler Leib, hell gesäumte Flügelspitzen
  look: extremely long thin dark damselfly with blue eyes, yellow sides and short half-open wings
  forms:
    male: extremely long thin dark damselfly with blue eyes and short half-open wings
    female: long bronze-brown damselfly with pale yellow sides, a thicker tail and half-open wings

Lestes sigma:
  regions: [eastern-north-america, central-america]
  look: spreadwing damselfly with chalky blue-grey thorax, blue eyes and pale tail

Lestes sponsa:
  name:
    fr: Leste fiancé
  colours: [green, blue]
  regions: [europe, northern-asia]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: This shiny green damselfly flutters among rushes in high summer, feeding on small flies. Pairs sometimes climb down a stem together to lay eggs underwater, wrapped in a silvery film of air.
    fr: En plein été, ce leste vert brillant volette parmi les joncs et mange des moucherons. Les couples descendent parfois ensemble le long d'une tige pour pondre sous l'eau, enveloppés d'un film d'air argenté.
    es: En pleno verano, este caballito verde brillante revolotea entre los juncos comiendo mosquitas. A veces la pareja baja por un tallo para poner los huevos bajo el agua, envuelta en una capa de aire plateada.
    de: Im Hochsommer flattert diese grün glänzende Libelle durch die Binsen und frisst kleine Fliegen. Manchmal steigen Paare zur Eiablage an einem Halm unter Wasser, umhüllt von einer silbrigen Luftschicht.
  mark:
    en: 'Male: metallic green, tail powder blue at both ends'
    fr: 'Mâle : vert métallique, queue poudrée de bleu aux deux bouts'
    es: 'Macho: verde metálico, cola con polvo azul en ambos extremos'
    de: 'Männchen: metallgrün, Hinterleib an beiden Enden blau bereift'
  look: metallic green damselfly with blue eyes, powder-blue base and tip, and half-open wings
  forms:
    male: metallic green damselfly with blue eyes, powder-blue base and tip, and half-open wings
    female: bronze-green damselfly with beige sides, brown eyes and half-open wings

Lestes stultus:
  regions: [western-north-america]
  look: bronze-black spreadwing damselfly with blue eyes and powdery grey tail tip

Lestes tenuatus:
  regions: [eastern-north-america, central-america, south-america]
  look: slender spreadwing damselfly with pale blue and metallic brown thorax stripes

Lestes tridens:
  regions: [sub-saharan-africa]
  look: pale blue spreadwing damselfly with dark thorax spots and a grey tail tip

Lestes undulatus:
  regions: [south-america]

Lestes unguiculatus:
  name:
    fr: Leste onguiculé
  colours: [brown, green, blue]
  regions: [western-north-america, eastern-north-america]
  habitats: [ponds, marshes]
  danger: harmless
  behaviour:
    en: The claspers at the male's tail tip curve like a tiny lyre. It can be very common at prairie pools, even those that dry up in summer.
    fr: Les pinces au bout de la queue du mâle se courbent comme une petite lyre. Il peut abonder dans les mares des Prairies, même celles qui sèchent en été.
    es: Las pinzas de la cola del macho se curvan como una lira diminuta. Puede abundar en las charcas de las praderas, incluso en las que se secan en verano.
    de: Die Zangen am Hinterende des Männchens sind geschwungen wie eine winzige Leier. An Prärietümpeln kann sie sehr häufig sein, selbst wenn diese im Sommer austrocknen.
  mark:
    en: The dark spot near each wingtip has pale ends
    fr: Tache sombre au bout de l'aile à extrémités pâles
    es: Mancha oscura de la punta del ala con extremos claros
    de: Der dunkle Fleck an der Flügelspitze hat helle Enden
  look: bronze-green spreadwing with blue eyes, pale-ended wing spots and a grey tail tip

Lestes vigilax:
  name:
    fr: Leste matinal
  colours: [green, brown]
  regions: [eastern-north-america]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: Long, thin and dark green, it hangs in the shade at the edges of swampy ponds. Unlike many spreadwings, it lives in lasting waters alongside fish.
    fr: Long, fin et vert sombre, il se suspend à l'ombre au bord des étangs marécageux. Contrairement à bien des lestes, il vit dans des eaux permanentes, avec des poissons.
    es: Largo, fino y verde oscuro, cuelga a la sombra en las orillas de estanques pantanosos. A diferencia de muchos parientes, vive en aguas permanentes con peces.
    de: Lang, dünn und dunkelgrün hängt sie im Schatten am Rand sumpfiger Teiche. Anders als viele Binsenjungfern lebt sie in dauerhaften Gewässern mit Fischen.
  mark:
    en: Metallic green, with a thin reddish-brown shoulder stripe
    fr: Vert métallique, à fine bande d'épaule brun-roux
    es: Verde metálico, con fina franja pardo rojiza en el hombro
    de: Metallgrün mit dünnem rotbraunem Schulterstreif
  look: long thin metallic green spreadwing with reddish-brown shoulder stripe and grey tip

Lestes virens:
  name:
    fr: Leste verdoyant
    de: Kleine Binsenjungfer
  colours: [green, blue]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, heaths]
  danger: harmless
  behaviour:
    en: This dainty spreadwing is yellow at the back of its head, and the male has blue only at his tail tip. It flies well into autumn among the rushes of shallow pools.
    fr: Ce leste menu a l'arrière de la tête jaune, et le mâle n'a de bleu qu'au bout de la queue. Il vole jusqu'en automne parmi les joncs des mares peu profondes.
    es: Este delicado caballito tiene la nuca amarilla, y el macho solo lleva azul en la punta de la cola. Vuela hasta bien entrado el otoño entre los juncos de charcas someras.
    de: Diese zierliche Binsenjungfer hat einen gelben Hinterkopf, und das Männchen ist nur am Hinterende blau bereift. Sie fliegt bis in den Herbst in den Binsen flacher Tümpel.
  mark:
    en: Yellow behind the head, and brown spots near the wingtips
    fr: Arrière de la tête jaune, taches brunes au bout des ailes
    es: Nuca amarilla y manchas pardas en la punta de las alas
    de: Gelber Hinterkopf, braune Flecken an den Flügelspitzen
  look: small metallic green spreadwing with yellow behind the head and a powder-blue tip

Lestes virgatus:
  regions: [sub-saharan-africa]
  look: spreadwing damselfly with smoky amber wings and metallic green thorax stripes

Sympecma fusca:
  name:
    fr: Leste brun
    de: Gemeine Winterlibelle
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [ponds, woods]
  danger: harmless
  behaviour:
    en: This damselfly spends the winter as an adult, clinging to a dry stem even when covered in frost. Its brown colours hide it perfectly. On the first warm days of spring it hunts gnats and heads for reedy ponds.
    fr: Ce leste passe l'hiver à l'état adulte, accroché à une tige sèche, même couvert de givre. Sa couleur brune le cache à merveille. Dès les premiers beaux jours, il chasse les moucherons et gagne les étangs à roseaux.
    es: Este caballito pasa el invierno como adulto, agarrado a un tallo seco aunque lo cubra la escarcha. Su color pardo lo oculta a la perfección. En los primeros días templados caza mosquitas y vuela a las charcas con juncos.
    de: Diese Libelle überwintert ausgewachsen an einem trockenen Halm, selbst wenn Raureif sie bedeckt. Ihr Braun tarnt sie perfekt. An den ersten warmen Tagen jagt sie Mücken und fliegt zu schilfigen Teichen.
  mark:
    en: Pale brown, with a straight-edged dark stripe on the back
    fr: Brun pâle, bande sombre du dos à bord droit
    es: Pardo claro, franja oscura del dorso de borde recto
    de: Hellbraun, dunkler Rückenstreif mit geradem Rand
  look: pale brown damselfly with bronze torpedo marks, wings closed to one side, on dry stems

Sympecma paedisca:
  name:
    fr: Leste enfant
    de: Sibirische Winterlibelle
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: It spends the winter as an adult, clinging to a dry stem even when covered in frost. Straw-brown and hard to see, it returns to the water in spring.
    fr: Elle passe l'hiver à l'état adulte, accrochée à une tige sèche, même couverte de givre. Couleur paille et presque invisible, elle retourne à l'eau au printemps.
    es: Pasa el invierno como adulto, agarrado a un tallo seco aunque lo cubra la escarcha. Color paja y difícil de ver, vuelve al agua en primavera.
    de: Sie überwintert als fertige Libelle an einem dürren Halm, selbst von Raureif bedeckt. Strohbraun und kaum zu sehen kehrt sie im Frühling ans Wasser zurück.
  mark:
    en: Pale brown, with a bulge on the dark back stripe
    fr: Brun pâle, bande sombre du dos avec une bosse
    es: Pardo claro, franja oscura del dorso con un saliente
    de: Hellbraun, dunkler Rückenstreif mit Ausbuchtung
  look: straw-brown damselfly with closed wings and a bulge on the dark thorax stripe
