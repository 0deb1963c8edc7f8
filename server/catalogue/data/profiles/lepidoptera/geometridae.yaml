# Model-written. See docs/catalogue.md.
Geometridae:
  name:
    en: Geometer moths
    fr: Géomètres
    es: Geómetras
    de: Spanner
  phrase:
    en: a geometer moth
    fr: une phalène
    es: una polilla geómetra
    de: ein Spanner
  size: [10, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: These slender moths mostly fly at night and spend the day pressed against bark or leaves. Their leaf-eating caterpillars walk in loops, as if measuring the ground. Many can freeze and look exactly like a twig.
    fr: Ces papillons fins volent surtout la nuit et passent le jour plaqués sur l'écorce ou les feuilles. Leurs chenilles mangent des feuilles et avancent en faisant des boucles, comme pour mesurer le sol. Beaucoup savent se figer et imiter une brindille.
    es: Estas esbeltas polillas vuelan sobre todo de noche y pasan el día pegadas a cortezas u hojas. Sus orugas comen hojas y caminan arqueándose, como si midieran el suelo. Muchas se quedan quietas y parecen una ramita.
    de: Diese schlanken Falter fliegen meist nachts und sitzen tagsüber flach an Rinde oder Blättern. Ihre Raupen fressen Laub und machen beim Laufen einen Buckel, als würden sie den Weg ausmessen. Viele können erstarren und sehen dann aus wie ein Zweig.
  look: slim-bodied moth resting with broad wings spread flat and crossed by fine wavy lines
  larvaLook: thin hairless green or twig-like inchworm with legs only at both ends, looping

Abraxas:
  phrase:
    en: a magpie moth
    fr: une zérène
    es: una polilla urraca
    de: ein Harlekin-Spanner
  size: [32, 48]
  colours: [white]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: It cannot sting, but it is bitter and bad to eat. Keep it out of your mouth.
    fr: Il ne pique pas, mais il est amer et mauvais à avaler. Ne le mets pas à la bouche.
    es: No pica, pero es amarga y sienta mal. No te la lleves a la boca.
    de: Er sticht nicht, ist aber bitter und ungenießbar. Nimm ihn nicht in den Mund.
  larvaLook: white or yellow looper with black spots or stripes

Abraxas grossulariata:
  name:
    fr: Zérène du groseillier
    de: Stachelbeerspanner
  colours: [white, black, orange]
  regions: [europe, northern-asia]
  habitats: [gardens, hedges, woods]
  look: white moth with bold black spots and an orange-yellow band

Abraxas pantaria:
  regions: [europe, north-africa-middle-east]
  look: white moth with a row of tan spots and a spotted yellow body

Abraxas sylvata:
  name:
    de: Ulmen-Harlekin
  colours: [white, grey, brown]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: mild
  behaviour:
    en: It rests in full view on top of leaves, where it looks just like a bird dropping. The caterpillar feeds on elm in damp woods.
    fr: Elle se pose bien en vue sur les feuilles, où on la prend pour une fiente d'oiseau. Sa chenille mange l'orme dans les bois humides.
    es: Descansa a la vista sobre las hojas, donde parece un excremento de pájaro. La oruga come olmo en bosques húmedos.
    de: Er ruht offen auf Blättern und sieht dort genau wie ein Vogelklecks aus. Die Raupe frisst in feuchten Wäldern an Ulmen.
  mark:
    en: White wings with grey blotches and rusty patches
    fr: Ailes blanches à taches grises et plaques rousses
    es: Alas blancas con manchas grises y parches rojizos
    de: Weiße Flügel mit grauen und rostbraunen Flecken
  look: white moth with grey blotches and rusty patches like bird droppings

Acasis viretata:
  regions: [europe, northern-asia, southern-asia]
  look: small olive-green to yellowish moth with a broad dark grey central band

Acasis viridata:
  regions: [western-north-america, eastern-north-america]
  look: small mossy green and grey moth with wavy blackish bands

Acronyctodes mexicanaria:
  regions: [central-america]

Adactylotis gesticularia:
  regions: [europe]

Aeolochroma:
  size: [30, 45]
  regions: [australia]

Aeolochroma hypochromaria:
  regions: [australia]
  look: mottled grey-green and brown moth with jagged black lines on spread wings

Aeolochroma metarhodata:
  regions: [australia]
  look: mossy green moth with dark wavy lines and pinkish-brown mottling

Aeolochroma quadrilinea:
  regions: [australia]
  look: mottled green and brown moth with scalloped wings and dark toothed lines

Aeolochroma viridicata:
  regions: [australia]
  look: moss-green moth with dark zigzag lines and brownish patches on spread wings

Aethaloida packardaria:
  regions: [western-north-america, central-america]

Aethalura intertexta:
  regions: [western-north-america, eastern-north-america]
  look: small grey moth with four broken dark crosslines

Aethalura punctulata:
  regions: [europe, northern-asia]
  look: small ash-grey moth with faint crosslines darkening into spots at the leading edge

Agathia:
  size: [28, 42]
  colours: [green, brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]

Agathia carissima:
  regions: [northern-asia]

Agathia laetata:
  regions: [southern-asia]

Agathia lycaenaria:
  look: bright green moth with reddish-brown spots and edge blotches and short-tailed hindwings

Agathia prasinaspis:
  regions: [australia]

Agriopis:
  size: [25, 40]
  regions: [europe, north-africa-middle-east, northern-asia]

Agriopis aurantiaria:
  regions: [europe, north-africa-middle-east]
  look: golden-orange speckled moth with thin purplish-brown crosslines on its wings

Agriopis bajaria:
  regions: [europe, north-africa-middle-east]

Agriopis dira:
  regions: [northern-asia]

Agriopis leucophaearia:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: mottled brown triangular moth with a whitish central band between curved black lines

Agriopis marginaria:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: tawny brown moth with thin crosslines and a row of black edge dots

Alcis deversata:
  regions: [europe, northern-asia]

Alcis repandata:
  name:
    fr: Boarmie recourbée
    de: Wellenlinien-Rindenspanner
  size: [35, 48]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its mottled wings vanish against bark, and hardly two are alike. The caterpillar sleeps through winter, then eats bilberry, birch, bramble and much else.
    fr: Ses ailes marbrées disparaissent sur l'écorce, et il n'y en a guère deux pareilles. La chenille dort en hiver, puis mange myrtille, bouleau, ronce et bien d'autres plantes.
    es: Sus alas jaspeadas desaparecen sobre la corteza, y casi no hay dos iguales. La oruga duerme en invierno y luego come arándano, abedul, zarza y mucho más.
    de: Seine marmorierten Flügel verschwinden auf Rinde, und kaum zwei sehen gleich aus. Die Raupe überwintert und frisst dann Heidelbeere, Birke, Brombeere und vieles mehr.
  mark:
    en: Mottled wings with a dark line that bends twice
    fr: Ailes marbrées à ligne sombre deux fois courbée
    es: Alas moteadas con una línea oscura que se curva dos veces
    de: Gescheckte Flügel mit zweimal gebogener dunkler Linie
  look: mottled grey-brown flat moth with wavy black lines and scalloped hindwings

Aleucis distinctata:
  regions: [europe, north-africa-middle-east]
  look: small dark grey-brown moth with two wavy lines and white-dotted abdomen

Alex palparia:
  regions: [southern-asia]

Alsophila aceraria:
  regions: [europe]
  look: pale ochre-brown moth with overlapping wings, faint toothed lines and a dark dot

Alsophila aescularia:
  name:
    fr: Phalène du marronnier
    de: Frühlings-Kreuzflügel
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth with tightly overlapping wings and toothed white-edged crosslines

Alsophila pometaria:
  name:
    fr: Arpenteuse d'automne
  size: [26, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: In late autumn the wingless females climb tree trunks to lay their eggs. In spring the caterpillars dangle on threads and can strip oaks, maples and elms.
    fr: À la fin de l'automne, les femelles sans ailes grimpent aux troncs pour pondre. Au printemps, les chenilles pendent à des fils et peuvent dépouiller chênes, érables et ormes.
    es: A finales del otoño, las hembras, sin alas, trepan por los troncos para poner huevos. En primavera, las orugas cuelgan de hilos y pueden pelar robles, arces y olmos.
    de: Im Spätherbst klettern die flügellosen Weibchen zur Eiablage die Stämme hinauf. Im Frühling baumeln die Raupen an Fäden und können Eichen, Ahorne und Ulmen kahl fressen.
  mark:
    en: 'Male: overlapping grey wings with a jagged pale line'
    fr: 'Mâle : ailes grises superposées à ligne pâle dentée'
    es: 'Macho: alas grises solapadas con una línea clara dentada'
    de: 'Männchen: überlappende graue Flügel mit heller Zackenlinie'
  look: glossy grey-brown moth with overlapping wings and jagged pale line, females wingless

Amblychia angeronaria:
  regions: [southern-asia, australia]
  look: large ochre-brown leaf-like moth with pointed wings, a crossline and white spots

Anavitrinella atristrigaria:
  look: grey moth with thin slanting black lines across spread wings

Anavitrinella pampinaria:
  size: [23, 34]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Many grey moths look alike, but this one wears a pale belt. It comes to lights from spring to autumn. Its caterpillar eats everything from clover to apple leaves.
    fr: Bien des papillons gris se ressemblent, mais celui-ci porte une ceinture claire. Il vient aux lampes du printemps à l'automne. Sa chenille mange de tout, du trèfle au pommier.
    es: Muchas polillas grises se parecen, pero esta lleva un cinturón claro. Acude a las luces de primavera a otoño. Su oruga come de todo, de trébol a manzano.
    de: Viele graue Falter ähneln sich, doch dieser trägt einen hellen Gürtel. Er kommt von Frühling bis Herbst ans Licht. Seine Raupe frisst alles von Klee bis Apfellaub.
  mark:
    en: A pale belt on the body, between mottled grey wings
    fr: Une ceinture pâle sur le corps, ailes grises marbrées
    es: Un cinturón claro en el cuerpo, alas grises moteadas
    de: Heller Gürtel am Körper, grau gescheckte Flügel
  look: mottled grey flat moth with black lines and a pale band on the abdomen

Angerona prunaria:
  name:
    de: Schlehenspanner
  regions: [europe, northern-asia]
  look: orange or pale yellow moth with fine dark flecks, sometimes broadly bordered brown

Antepione thisoaria:
  name:
    en: Variable Antepione
  regions: [eastern-north-america, central-america]
  look: yellow or tan moth with angled wings and a brown triangle near each tip

Anticlea derivata:
  regions: [europe, northern-asia]
  look: violet-grey moth with dark bands and a black streamer mark from the leading edge

Anticlea vasiliata:
  size: [25, 32]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: One of the first moths of spring in northern woods, it varies greatly in its bands. The caterpillar eats wild raspberry leaves.
    fr: C'est l'un des premiers papillons du printemps dans les forêts du nord, et ses bandes varient beaucoup. La chenille mange les feuilles du framboisier sauvage.
    es: Es una de las primeras polillas de la primavera en los bosques del norte, y sus bandas varían mucho. La oruga come hojas de frambueso silvestre.
    de: Er gehört in nördlichen Wäldern zu den ersten Faltern des Frühlings, und seine Binden wechseln stark. Die Raupe frisst Blätter wilder Himbeeren.
  mark:
    en: Dark lines on brown, often with a pale middle band
    fr: Lignes sombres sur brun, souvent une bande pâle au milieu
    es: Líneas oscuras sobre pardo, a menudo con banda central clara
    de: Dunkle Linien auf Braun, oft mit heller Mittelbinde
  look: brown triangular moth with dark lines and often a pale central band

Anticollix sparsata:
  regions: [europe, northern-asia]
  look: small grey-brown pug moth with long forewings and toothed hindwing edges

Antictenia punctunculus:
  regions: [australia]

Apeira syringaria:
  regions: [europe, northern-asia]
  look: lilac and orange-brown moth with creased leading edges like a crumpled dead leaf

Aplasta ononaria:
  regions: [europe, north-africa-middle-east]
  look: small buff moth densely speckled brick red with a faint darker band

Aplocera plagiata:
  name:
    en: Treble-bar
    fr: Triple Raie
    de: Großer Johanniskrautspanner
  size: [32, 43]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Three dark bars cross each grey wing. Its caterpillar eats St John's wort, and it was taken to North America to control that plant.
    fr: Trois barres sombres traversent chaque aile grise. Sa chenille mange le millepertuis, et on l'a introduite en Amérique du Nord pour freiner cette plante.
    es: Tres barras oscuras cruzan cada ala gris. Su oruga come hierba de San Juan, y la llevaron a Norteamérica para controlar esa planta.
    de: Drei dunkle Binden queren jeden grauen Flügel. Seine Raupe frisst Johanniskraut, und um es einzudämmen, brachte man ihn nach Nordamerika.
  mark:
    en: Dark bars of three lines each across pointed grey wings
    fr: Barres de trois lignes sombres sur des ailes grises pointues
    es: Barras de tres líneas oscuras en alas grises en punta
    de: Binden aus je drei dunklen Linien auf spitzen grauen Flügeln
  look: pointed grey triangular moth with dark triple-lined bars

Aplocera praeformata:
  regions: [europe]
  look: grey triangular moth with dark triple-lined bands and reddish wingtip streaks

Apocheima hispidaria:
  regions: [europe]
  look: stout furry brown moth with a pale outer band and orange feathery antennae

Aporandria specularia:
  regions: [southern-asia]
  look: large green moth with angled hindwings each bearing a pale brown-marked patch

Archiearis infans:
  regions: [western-north-america, eastern-north-america]
  look: furry dark brown moth with white marks and orange and black hindwings

Archiearis parthenias:
  name:
    fr: Intruse
    de: Birken-Jungfernkind
  regions: [europe, northern-asia]
  look: dark brown moth with whitish blotches and orange hindwings marked black

Archirhoe neomexicana:
  look: grey-brown moth with many fine wavy lines and a darker central band

Arhodia lasiocamparia:
  size: [55, 72]
  colours: [brown, grey]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This stout Australian moth may be pinkish, grey or tan, with a dark blotch hidden under its wings. The caterpillar eats gum leaves.
    fr: Ce robuste papillon australien peut être rosé, gris ou beige, avec une tache sombre cachée sous les ailes. Sa chenille mange des feuilles d'eucalyptus.
    es: Esta robusta polilla australiana puede ser rosada, gris o canela, con una mancha oscura oculta bajo las alas. La oruga come hojas de eucalipto.
    de: Dieser kräftige australische Falter ist rosa, grau oder beige und verbirgt unter den Flügeln einen dunklen Fleck. Die Raupe frisst Eukalyptusblätter.
  mark:
    en: Furry and pinkish-fawn, with rosy back wings
    fr: Velu et beige rosé, ailes arrière rosées
    es: Peluda y beige rosado, con alas traseras rosadas
    de: Pelzig und rosabeige, mit rosigen Hinterflügeln
  look: large furry pinkish fawn moth with a faint line and rosy hindwings

Arichanna melanaria:
  regions: [europe, northern-asia]
  look: moth with black-spotted whitish-grey forewings and black-spotted yellow hindwings

Asaphodes:
  regions: [new-zealand-pacific]

Asaphodes aegrota:
  regions: [new-zealand-pacific]

Asaphodes beata:
  regions: [new-zealand-pacific]

Ascotis selenaria:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: large whitish-grey moth with toothed lines and a dark-ringed moon spot on each wing

Aspitates gilvaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale straw moth with one brown diagonal stripe from the wingtip

Aspitates ochrearia:
  regions: [europe, north-africa-middle-east]
  look: speckled yellow moth with two purplish-brown crosslines on its wings

Asthena albulata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small white moth with many fine wavy pale brown lines

Azelina biplaga:
  regions: [australia]

Besma endropiaria:
  regions: [eastern-north-america]
  look: thin-winged pale straw moth with angled edges and fine brown lines

Besma quercivoraria:
  size: [27, 41]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Fine brown lines and veins make its straw-coloured wings look like a dry leaf. The twig-like caterpillar is fond of oak, but eats other trees too.
    fr: De fines lignes et nervures brunes donnent à ses ailes couleur paille l'air d'une feuille sèche. Sa chenille en forme de brindille aime le chêne, mais mange aussi d'autres arbres.
    es: Finas líneas y venas marrones hacen que sus alas pajizas parezcan una hoja seca. La oruga, igual a una ramita, prefiere el roble, aunque come otros árboles.
    de: Feine braune Linien und Adern lassen seine strohgelben Flügel wie ein trockenes Blatt wirken. Die zweigähnliche Raupe mag Eichen, frisst aber auch an anderen Bäumen.
  mark:
    en: Thin brown lines and veins on angular straw-coloured wings
    fr: Fines lignes et nervures brunes sur ailes paille anguleuses
    es: Finas líneas y venas pardas en alas pajizas angulosas
    de: Dünne braune Linien und Adern auf eckigen strohgelben Flügeln
  look: straw angular moth with thin brown lines and veins

Biston:
  size: [38, 75]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Biston betularia:
  name:
    en: Peppered Moth
    fr: Phalène du bouleau
    es: Mariposa del abedul
    de: Birkenspanner
  size: [38, 60]
  colours: [white, black, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: When factory soot blackened the trees, black moths of this kind hid better and became common. With cleaner air, the speckled ones came back. The caterpillar changes colour to match its twig.
    fr: Quand la suie des usines a noirci les arbres, les phalènes noires, mieux cachées, sont devenues communes. Avec l'air pur, les claires sont revenues. La chenille prend la couleur de sa branche.
    es: Cuando el hollín de las fábricas ennegreció los árboles, las negras se ocultaban mejor y se hicieron comunes. Con el aire limpio volvieron las claras. La oruga toma el color de su rama.
    de: Als Fabrikruß die Bäume schwärzte, waren schwarze Birkenspanner besser getarnt und wurden häufig. Mit sauberer Luft kehrten die hellen zurück. Die Raupe nimmt die Farbe ihres Zweiges an.
  mark:
    en: Long wings peppered black and white, or all sooty
    fr: Longues ailes poivre et sel, ou toutes noires
    es: Alas largas salpicadas de blanco y negro, o todas negras
    de: Lange Flügel, schwarz-weiß gesprenkelt oder ganz rußschwarz
  look: stout long-winged white moth peppered with black, or entirely sooty
  forms:
    typical: stout white moth with long spread wings densely peppered with black
    dark form: stout sooty black moth with long plain wings spread flat
    grey form: stout smoky grey moth with dense speckling and jagged black lines on long wings

Biston panterinaria:
  regions: [northern-asia, southern-asia]
  look: white moth with grey blotches and an outer band of orange-brown spots

Biston perclara:
  regions: [southern-asia]
  look: large stout whitish moth with thin wavy black lines and ochre shading

Biston strataria:
  regions: [europe, north-africa-middle-east]
  look: stout furry speckled white moth with two broad black-edged chestnut bands

Biston suppressaria:
  regions: [northern-asia, southern-asia]
  look: stout grey-white moth peppered black with wavy yellowish bands

Boudinotiana notha:
  regions: [europe, northern-asia]
  look: grey-brown moth with faint pale marks and orange hindwings marked black

Bracca matutinata:
  regions: [australia]

Bracca rotundata:
  regions: [australia]

Bupalus:
  habitats: [conifer-woods]

Bupalus piniaria:
  name:
    fr: Fidonie du pin
    de: Kiefernspanner
  regions: [europe, northern-asia]
  look: dark-bordered white, yellow or orange moth resting with white-streaked wings closed upright

Cabera:
  size: [22, 35]
  colours: [white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Cabera erythemaria:
  size: [22, 29]
  colours: [white, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Its creamy wings look dusted with yellow-brown powder. It lives near willows and poplars, whose leaves feed its green caterpillar.
    fr: Ses ailes crème semblent poudrées de jaune-brun. Il vit près des saules et des peupliers, dont les feuilles nourrissent sa chenille verte.
    es: Sus alas de color crema parecen espolvoreadas de ocre. Vive cerca de sauces y álamos, cuyas hojas alimentan a su oruga verde.
    de: Seine cremefarbenen Flügel wirken gelbbraun bestäubt. Er lebt bei Weiden und Pappeln, deren Blätter seine grüne Raupe frisst.
  mark:
    en: Cream wings dusted yellowish, with faint tan lines
    fr: Ailes crème poudrées de jaune, à vagues lignes beiges
    es: Alas crema con polvo amarillento y tenues líneas canela
    de: Cremeweiße, gelblich bestäubte Flügel mit zarten Linien
  look: cream moth dusted yellowish with faint tan lines

Cabera exanthemata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: creamy white finely speckled moth with three curved sandy lines

Cabera pusaria:
  name:
    fr: Cabère virginale
    de: Weißstirn-Weißspanner
  size: [25, 32]
  colours: [white]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Three thin grey lines cross its pure white forewings. It flutters out of birches and alders when a branch is shaken, and its caterpillar eats their leaves.
    fr: Trois fines lignes grises traversent ses ailes avant d'un blanc pur. Elle s'échappe des bouleaux et des aulnes quand une branche bouge, et sa chenille en mange les feuilles.
    es: Tres finas líneas grises cruzan sus alas delanteras, de un blanco puro. Sale de abedules y alisos cuando se mueve una rama, y su oruga come sus hojas.
    de: Drei dünne graue Linien queren seine reinweißen Vorderflügel. Er flattert aus Birken und Erlen, wenn ein Ast wackelt, und seine Raupe frisst ihr Laub.
  mark:
    en: Three thin grey lines across white front wings
    fr: Trois fines lignes grises sur les ailes avant blanches
    es: Tres finas líneas grises en las alas delanteras blancas
    de: Drei dünne graue Linien auf weißen Vorderflügeln
  look: white moth with three thin grey lines

Cabera variolaria:
  name:
    en: Pink-striped Willow Spanworm Moth
  regions: [western-north-america, eastern-north-america]
  look: white moth lightly dusted grey with very faint crosslines

Campaea margaritaria:
  name:
    fr: Céladon
    de: Perlglanzspanner
  size: [32, 50]
  colours: [green, white]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Fresh from its pupa it is soft green, but within days it fades almost to white. It lives in leafy woods. In winter its caterpillar lies along twigs and nibbles bark.
    fr: À sa naissance, il est vert tendre, mais il blanchit en quelques jours. Il vit dans les bois de feuillus. L'hiver, sa chenille s'allonge sur les rameaux et grignote l'écorce.
    es: Nace de un verde suave, pero en pocos días queda casi blanca. Vive en bosques frondosos. En invierno, su oruga se tiende en las ramitas y roe la corteza.
    de: Frisch geschlüpft ist er zartgrün, nach Tagen fast weiß. Er lebt in Laubwäldern. Im Winter liegt seine Raupe an Zweigen und knabbert Rinde.
  mark:
    en: Straight white lines and tiny red wingtips
    fr: Lignes blanches droites et minuscules pointes rouges
    es: Líneas blancas rectas y diminutas puntas rojas
    de: Gerade weiße Linien und winzige rote Flügelspitzen
  look: pale green moth with straight white lines and tiny red wingtips

Campaea perlata:
  name:
    fr: Arpenteuse perlée
  size: [28, 51]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This moth starts out pale green and fades to pearly white. Its fringed caterpillar eats many kinds of tree leaves and spends the winter pressed against bare bark.
    fr: Ce papillon naît vert pâle, puis devient blanc perle. Sa chenille frangée mange les feuilles de nombreux arbres et passe l'hiver plaquée sur l'écorce.
    es: Nace verde pálida y se va volviendo blanca como una perla. Su oruga con flecos come hojas de muchos árboles y pasa el invierno pegada a la corteza.
    de: Dieser Falter ist erst blassgrün und bleicht dann perlweiß aus. Seine gefranste Raupe frisst an vielen Bäumen und überwintert flach an die Rinde gedrückt.
  mark:
    en: Two straight white-edged lines on greenish-white wings
    fr: Deux lignes droites bordées de blanc sur blanc verdâtre
    es: Dos líneas rectas de borde blanco en alas blanco verdoso
    de: Zwei gerade, weiß gesäumte Linien auf Grünlichweiß
  look: pale greenish white moth with two straight white-edged lines

Camptogramma bilineata:
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Fine ripples cover its golden wings, like those on a seashell. It flits out of hedges as you pass and hides under a leaf. The caterpillar eats chickweed and bedstraw.
    fr: De fines vagues couvrent ses ailes dorées, comme sur un coquillage. Elle jaillit des haies à ton passage et file sous une feuille. La chenille mange mouron et gaillet.
    es: Finas ondas cubren sus alas doradas, como en una concha. Sale de los setos cuando pasas y se mete bajo una hoja. La oruga come pamplina y galio.
    de: Feine Wellen überziehen die goldenen Flügel wie bei einer Muschel. Er huscht vor dir aus der Hecke und schlüpft unter ein Blatt. Die Raupe frisst Vogelmiere und Labkraut.
  mark:
    en: Golden-yellow wings rippled with fine brown and white lines
    fr: Ailes jaune d'or à fines ondes brunes et blanches
    es: Alas doradas con finas ondas pardas y blancas
    de: Goldgelbe Flügel mit feinen braunen und weißen Wellen
  look: golden yellow moth with many fine wavy brown and white lines

Caripeta:
  size: [27, 42]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [conifer-woods]

Caripeta aequaliaria:
  regions: [western-north-america]
  look: reddish-tan moth with a darker pale-edged central band and pale spot

Caripeta angustiorata:
  regions: [eastern-north-america]
  look: orange-brown moth with irregular silvery white bands and a white spot

Caripeta divisata:
  name:
    fr: Arpenteuse grise de l'épinette
  size: [27, 38]
  colours: [grey, brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: A dark band with a white spot crosses each speckled forewing. The caterpillar eats the needles of spruce, fir and hemlock in late summer.
    fr: Une bande sombre à tache blanche barre chaque aile avant mouchetée. En fin d'été, la chenille mange les aiguilles de l'épinette, du sapin et de la pruche.
    es: Una banda oscura con una mancha blanca cruza cada ala delantera. A finales del verano, la oruga come agujas de pícea, abeto y tsuga.
    de: Eine dunkle Binde mit weißem Fleck quert jeden gesprenkelten Vorderflügel. Im Spätsommer frisst die Raupe Nadeln von Fichte, Tanne und Hemlocktanne.
  mark:
    en: A white spot inside a white-edged brown band
    fr: Une tache blanche dans une bande brune bordée de blanc
    es: Una mancha blanca dentro de una banda parda de borde blanco
    de: Weißer Fleck in einer weiß gesäumten braunen Binde
  look: speckled grey moth with white-edged brown band and white spot

Caripeta piniata:
  size: [30, 38]
  colours: [orange, brown, white]
  regions: [eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: Its orange-brown wings are streaked with silvery white. The caterpillar eats pine needles and looks like a rough pine twig.
    fr: Ses ailes brun orangé sont striées de blanc argenté. La chenille mange des aiguilles de pin et ressemble à un rameau rugueux.
    es: Sus alas anaranjadas están veteadas de blanco plateado. La oruga come agujas de pino y parece una ramita rugosa.
    de: Seine orangebraunen Flügel sind silberweiß gestreift. Die Raupe frisst Kiefernnadeln und gleicht einem rauen Kiefernzweig.
  mark:
    en: Silvery-white lines and streaks on orange-brown wings
    fr: Lignes et stries argentées sur des ailes brun orangé
    es: Líneas y rayas plateadas en alas pardo anaranjado
    de: Silberweiße Linien und Striche auf orangebraunen Flügeln
  look: orange-brown moth with silvery white lines and streaks

Carsia sororiata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey moth with angular brown bands and a rusty flush near the tips

Casbia melanops:
  regions: [australia]

Casbia rectaria:
  regions: [australia]

Cataclysme riguata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-brown moth with many fine wavy crosslines

Catarhoe basochesiata:
  regions: [europe, north-africa-middle-east]
  look: grey-brown carpet moth with a dark base and dark wavy central band

Catarhoe cuculata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white carpet moth with blackish and chestnut bands at the base and tips

Catarhoe rubidata:
  regions: [europe, north-africa-middle-east]
  look: reddish-chestnut carpet moth with a greyer black-edged central band

Cepphis advenaria:
  regions: [europe, northern-asia]
  look: small speckled cream moth with brown bands and scalloped hindwings held half raised

Cepphis armataria:
  regions: [eastern-north-america]
  look: small brown banded moth with deeply scalloped wing edges

Ceratodalia gueneata:
  regions: [western-north-america]

Ceratonyx satanaria:
  regions: [eastern-north-america]
  look: stout grey-brown moth with narrow wings and slanting black lines

Chaetolopha leucophragma:
  regions: [australia]
  look: small brown triangular moth with a dark white-edged central band

Chaetolopha oxyntis:
  regions: [australia]
  look: small brown moth with pointed wings and a sharply angled dark band

Chalastra pellurgata:
  regions: [new-zealand-pacific]

Charissa mucidaria:
  regions: [europe, north-africa-middle-east]
  look: speckled grey and ochre moth with wavy lines and tiny ring spots

Charissa obscurata:
  regions: [europe, north-africa-middle-east]
  look: dusky grey moth with a small ring on each wing and scalloped hindwings

Chemerina caliginearia:
  regions: [europe, north-africa-middle-east]

Chesias isabella:
  regions: [europe]
  look: narrow-winged grey moth with rusty brown bands and a pale outer line

Chesias legatella:
  regions: [europe]
  look: glossy brown moth with a long creamy streak on pointed tented wings

Chesias rufata:
  regions: [europe, north-africa-middle-east]
  look: narrow-winged grey moth with a rusty orange band and pale outer line

Chiasmia:
  size: [20, 36]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]

Chiasmia aestimaria:
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth with a pale-edged outer line, darker band and angled hindwings

Chiasmia clathrata:
  colours: [brown, white, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Its wings look like a garden trellis. It flies in sunny meadows and often rests with them half raised, like a butterfly. The caterpillar eats clover and lucerne.
    fr: Ses ailes ressemblent à un treillis de jardin. Il vole dans les prés ensoleillés et se pose souvent les ailes à demi levées. La chenille mange trèfle et luzerne.
    es: Sus alas parecen una celosía. Vuela por prados soleados y suele posarse con ellas medio levantadas, como una mariposa. La oruga come trébol y alfalfa.
    de: Seine Flügel sehen aus wie ein Rankgitter. Er fliegt auf sonnigen Wiesen und hält sie im Sitzen oft halb erhoben. Die Raupe frisst Klee und Luzerne.
  mark:
    en: A dark lattice on pale wings with chequered fringes
    fr: Un treillis sombre sur ailes pâles, franges à damier
    es: Una celosía oscura en alas claras con flecos a cuadros
    de: Dunkles Gitter auf hellen Flügeln, gescheckte Fransen
  look: cream or yellowish moth with a dark brown lattice and chequered fringe
  forms:
    upperside: small cream or yellowish moth with a dark brown lattice across its spread wings
    underside: small butterfly-like moth with raised whitish wings netted in brown and chequered fringes

Chiasmia emersaria:
  size: [25, 34]
  colours: [brown, grey]
  regions: [southern-asia]
  habitats: [tropical-forests, gardens]
  danger: harmless
  mark:
    en: A pale middle band, and angled back wings
    fr: Une bande pâle au milieu, ailes arrière anguleuses
    es: Una banda central clara y alas traseras angulosas
    de: Helle Mittelbinde und eckige Hinterflügel
  look: grey-brown speckled moth with a pale central band and angled hindwings

Chiasmia fidoniata:
  regions: [southern-asia]

Chiasmia nora:
  regions: [southern-asia]

Chiasmia subcurvaria:
  regions: [sub-saharan-africa]
  look: speckled grey-buff moth with dark crosslines and angled hindwings

Chloraspilates bicoloraria:
  size: [19, 26]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  mark:
    en: Green front wings with a brown line, tan back wings
    fr: Ailes avant vertes à ligne brune, ailes arrière beiges
    es: Alas delanteras verdes con línea parda, traseras canela
    de: Grüne Vorderflügel mit brauner Linie, beige Hinterflügel
  look: small green moth with a brown line and dots and tan hindwings

Chlorissa cloraria:
  look: small green moth with thin white lines and slightly angled hindwings

Chlorissa viridata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small dull green moth with white crosslines and a buff leading edge

Chlorochlamys appellaria:
  regions: [western-north-america, central-america]
  look: tiny olive-green or tan moth with two pale crosslines

Chlorochlamys chloroleucaria:
  size: [14, 23]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This small green moth lives at the edges of fields. Its slim caterpillar eats blackberries and flower petals, and sticks out from them like a stalk.
    fr: Ce petit papillon vert vit au bord des champs. Sa fine chenille mange mûres et pétales, et s'y dresse comme une petite tige.
    es: Esta polillita verde vive en los bordes de los campos. Su fina oruga come moras y pétalos, y se queda tiesa sobre ellos como un tallito.
    de: Dieser kleine grüne Falter lebt an Feldrändern. Seine dünne Raupe frisst Brombeeren und Blütenblätter und steht davon ab wie ein Stiel.
  mark:
    en: Grey-green wings with wide cream lines, cream body stripe
    fr: Ailes gris-vert à larges lignes crème, raie crème sur le corps
    es: Alas verde gris con líneas crema, raya crema en el cuerpo
    de: Graugrün mit breiten hellen Linien, heller Rückenstreif
  look: small grey-green moth with two cream lines and a cream body stripe

Chlorochlamys phyllinaria:
  look: tiny grey-green moth with two thin cream crosslines

Chloroclysta miata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: triangular moth with dark green and whitish wavy bands

Chloroclysta siterata:
  name:
    fr: Cidarie à bandes vertes
    de: Olivgrüner Bindenspanner
  size: [26, 34]
  colours: [green, red]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: This green moth with reddish streaks appears in autumn. Only the females live through the winter, to lay their eggs on oaks and other trees in spring.
    fr: Ce papillon vert strié de rougeâtre paraît en automne. Seules les femelles passent l'hiver, pour pondre au printemps sur les chênes et d'autres arbres.
    es: Esta polilla verde con vetas rojizas aparece en otoño. Solo las hembras sobreviven al invierno, y en primavera ponen huevos en robles y otros árboles.
    de: Dieser grüne, rötlich gestreifte Falter erscheint im Herbst. Nur die Weibchen überwintern und legen im Frühling ihre Eier an Eichen und andere Bäume.
  mark:
    en: Dark green wings streaked with red-brown
    fr: Ailes vert foncé striées de brun-rouge
    es: Alas verde oscuro con vetas rojizas
    de: Dunkelgrüne Flügel mit rotbraunen Streifen
  look: dark green triangular moth streaked with reddish brown

Chloroclystis:
  size: [13, 24]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Chloroclystis approximata:
  regions: [australia]
  look: small greenish-brown pug moth with a darker wavy central band

Chloroclystis catastreptes:
  regions: [australia]

Chloroclystis filata:
  size: [18, 24]
  colours: [brown, grey]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This small Australian moth has also settled in New Zealand. Its caterpillar eats flowers, among them those of wattles and gorse.
    fr: Ce petit papillon australien s'est aussi installé en Nouvelle-Zélande. Sa chenille mange des fleurs, dont celles des acacias et des ajoncs.
    es: Esta pequeña polilla australiana se ha instalado también en Nueva Zelanda. Su oruga come flores, entre ellas las de acacias y tojos.
    de: Dieser kleine australische Falter hat sich auch in Neuseeland angesiedelt. Seine Raupe frisst Blüten, etwa von Akazien und Stechginster.
  mark:
    en: Finely rippled brown wings, often with a pale patch
    fr: Ailes brunes finement ondées, souvent à tache pâle
    es: Alas pardas con finas ondas, a menudo con una mancha clara
    de: Fein gewellte braune Flügel, oft mit hellem Fleck
  look: small brown moth with fine wavy lines and often a pale patch

Chloroclystis inductata:
  size: [15, 21]
  colours: [brown, grey]
  regions: [new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This small moth lives only in New Zealand and rests with its rippled wings spread flat. Its caterpillar eats the flowers of many native plants.
    fr: Ce petit papillon ne vit qu'en Nouvelle-Zélande et se pose ses ailes ondées bien à plat. Sa chenille mange les fleurs de nombreuses plantes du pays.
    es: Esta pequeña polilla solo vive en Nueva Zelanda y descansa con sus alas onduladas bien abiertas. Su oruga come flores de muchas plantas nativas.
    de: Dieser kleine Falter lebt nur in Neuseeland und ruht mit flach ausgebreiteten, gewellten Flügeln. Seine Raupe frisst Blüten vieler heimischer Pflanzen.
  mark:
    en: Narrow brownish wings held flat, with fine wavy bands
    fr: Étroites ailes brunâtres à plat, à fines bandes ondulées
    es: Alas parduscas estrechas y planas, con finas ondas
    de: Schmale, flach gehaltene bräunliche Flügel mit feinen Wellen
  look: tiny brownish moth with fine wavy bands and spread narrow wings

Chloroclystis metallospora:
  regions: [australia]
  look: small grey-brown pug moth with fine wavy lines on outstretched wings

Chloroclystis mniochroa:
  regions: [australia]
  look: small mossy green pug moth with dark wavy lines

Chloroclystis pyrrholopha:
  regions: [australia]

Chloroclystis sphragitis:
  regions: [new-zealand-pacific]

Chloroclystis v-ata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small green pug moth with a black V on each forewing

Chlorocoma:
  size: [18, 32]
  colours: [green]
  regions: [australia]

Chlorocoma assimilis:
  regions: [australia]

Chlorocoma cadmaria:
  regions: [australia]

Chlorocoma carenaria:
  regions: [australia]

Chlorocoma dichloraria:
  regions: [australia]
  look: green moth with faint zigzag white lines and a pale leading edge

Chlorocoma melocrossa:
  regions: [australia]

Chlorocoma stereota:
  regions: [australia]
  look: small green moth with faint pale lines on spread wings

Chloropteryx nordicaria:
  look: small grey-green moth with dotted white lines and pointed hindwings

Chloropteryx tepperaria:
  regions: [eastern-north-america]
  look: small olive-green moth with white dotted lines, chequered fringes and pointed hindwings

Chorodna strixaria:
  regions: [southern-asia, australia]
  look: large brown moth with fine striations and dark lines across broad spread wings

Chrysocraspeda faganaria:
  regions: [southern-asia]

Cidaria fulvata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small bright yellow moth with an angular orange-brown central band

Cingilia catenaria:
  name:
    fr: Arpenteuse caténaire
  size: [30, 40]
  colours: [white, black]
  regions: [eastern-north-america]
  habitats: [heaths, marshes]
  danger: harmless
  behaviour:
    en: Chains of black dots cross its white wings, and it flies on early autumn days over bogs and heaths. The yellow caterpillars sometimes strip blueberry and sweetfern bushes.
    fr: Des chaînes de points noirs traversent ses ailes blanches, et elle vole de jour sur les tourbières et les landes au début de l'automne. Ses chenilles jaunes dépouillent parfois bleuets et comptonies.
    es: Cadenas de puntos negros cruzan sus alas blancas, y vuela de día sobre turberas y brezales al empezar el otoño. Sus orugas amarillas a veces pelan las matas de arándano.
    de: Ketten schwarzer Punkte queren seine weißen Flügel, und im Frühherbst fliegt er tags über Moore und Heiden. Die gelben Raupen fressen manchmal Heidelbeeren und Farnmyrten kahl.
  mark:
    en: Chains of black dots on white, and an orange head
    fr: Chaînes de points noirs sur blanc, tête orange
    es: Cadenas de puntos negros sobre blanco y cabeza naranja
    de: Schwarze Punktketten auf Weiß, oranger Kopf
  look: white moth with chains of black dots and an orange head

Circopetes obtusata:
  size: [50, 65]
  colours: [grey, brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: It rests with its body bent to one side, so that it looks like a broken dead leaf. The caterpillar lives on gum trees.
    fr: Il se pose le corps tordu sur le côté, comme une feuille morte cassée. Sa chenille vit sur les eucalyptus.
    es: Descansa con el cuerpo torcido hacia un lado, y así parece una hoja seca rota. La oruga vive en los eucaliptos.
    de: Er ruht mit seitlich gebogenem Leib und sieht so wie ein zerbrochenes welkes Blatt aus. Die Raupe lebt auf Eukalyptusbäumen.
  mark:
    en: Like a dry leaf, with its body bent sideways
    fr: Comme une feuille sèche, le corps plié de côté
    es: Como una hoja seca, con el cuerpo doblado hacia un lado
    de: Wie ein dürres Blatt, Hinterleib zur Seite gebogen
  look: grey-brown dry-leaf moth resting with its abdomen bent sideways

Cladara atroliturata:
  size: [23, 30]
  colours: [green, white, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Black lines wander over its pale green wings like scribbles. It flies in spring, and its caterpillar eats alder and birch leaves.
    fr: Des lignes noires courent sur ses ailes vert pâle comme des gribouillis. Il vole au printemps, et sa chenille mange l'aulne et le bouleau.
    es: Unas líneas negras recorren sus alas verde pálido como garabatos. Vuela en primavera, y su oruga come hojas de aliso y abedul.
    de: Schwarze Linien laufen wie Gekritzel über seine blassgrünen Flügel. Er fliegt im Frühling, und seine Raupe frisst Erlen- und Birkenlaub.
  mark:
    en: Black scribbles on pale green or whitish wings
    fr: Gribouillis noirs sur des ailes vert pâle ou blanchâtres
    es: Garabatos negros en alas verde claro o blanquecinas
    de: Schwarzes Gekritzel auf blassgrünen oder weißlichen Flügeln
  look: pale green or whitish moth with scribbled black lines

Cladara limitaria:
  size: [22, 30]
  colours: [grey, green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: This mottled grey moth flies early in spring in evergreen forests. Its green caterpillar hides among the new needles of fir, spruce and hemlock.
    fr: Ce papillon gris marbré vole tôt au printemps dans les forêts de conifères. Sa chenille verte se cache parmi les jeunes aiguilles du sapin, de l'épinette et de la pruche.
    es: Esta polilla gris jaspeada vuela al inicio de la primavera en bosques de coníferas. Su oruga verde se oculta entre las agujas nuevas de abetos, píceas y tsugas.
    de: Dieser grau marmorierte Falter fliegt zeitig im Frühjahr in Nadelwäldern. Seine grüne Raupe versteckt sich zwischen jungen Nadeln von Tanne, Fichte und Hemlocktanne.
  mark:
    en: Grey wings with mottled brown and greenish bands
    fr: Ailes grises à bandes marbrées brunes et verdâtres
    es: Alas grises con bandas moteadas pardas y verdosas
    de: Graue Flügel mit braun und grünlich gescheckten Binden
  look: grey triangular moth mottled with green and brown bands

Cleora:
  size: [28, 48]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Cleora alienaria:
  regions: [southern-asia]
  look: mottled grey-brown moth with toothed black lines and variable whitish patches

Cleora cinctaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: mottled grey moth with dark double lines, oval ring spots and a white waistband

Cleora displicata:
  regions: [australia]

Cleora fraterna:
  regions: [southern-asia]
  look: whitish moth mottled brown with toothed lines and dark-ringed central spots

Cleora goldfinchi:
  regions: [australia]

Cleora illustraria:
  regions: [australia]

Cleora injectaria:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: grey-brown bark-like moth with thin wavy dark lines and central spots

Cleora repetita:
  regions: [southern-asia, australia]
  look: speckled grey-brown moth with toothed black lines and a spot on each wing

Cleora sabulata:
  regions: [australia]

Cleora scriptaria:
  regions: [new-zealand-pacific]
  look: mottled brown moth with scalloped lines and a pale or dark forewing spot

Cleora sublunaria:
  regions: [eastern-north-america]
  look: grey moth with a doubled black inner line and a pale oval spot

Cleorodes lichenaria:
  regions: [europe, north-africa-middle-east]
  look: grey-green lichen-like moth with jagged black crosslines on its wings

Coenotephria ablutaria:
  look: small mottled grey carpet moth with ochre tints and a darker wavy band

Colostygia:
  size: [20, 32]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Colostygia aptata:
  regions: [europe, northern-asia]
  look: whitish carpet moth with a dark olive-brown central band

Colostygia multistrigaria:
  regions: [europe]
  look: pale grey moth with faint wavy bands and dark-dotted veins

Colostygia olivata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: olive-green carpet moth with a darker central band edged in white

Colostygia pectinataria:
  name:
    fr: Cidarie verdâtre
    de: Prachtgrüner Bindenspanner
  size: [22, 28]
  colours: [green, black]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: It is moss green when new, but soon fades to yellowish white. The caterpillar eats bedstraws along hedges and woodland edges.
    fr: Vert mousse à la naissance, elle pâlit vite jusqu'au blanc jaunâtre. Sa chenille mange les gaillets le long des haies et des lisières.
    es: Recién nacida es verde musgo, pero pronto se destiñe hasta un blanco amarillento. La oruga come galios en setos y bordes de bosque.
    de: Frisch geschlüpft ist er moosgrün, verblasst aber bald zu Gelblichweiß. Die Raupe frisst Labkraut an Hecken und Waldrändern.
  mark:
    en: Green wings with black wedges on the front edge
    fr: Ailes vertes à coins noirs sur le bord avant
    es: Alas verdes con cuñas negras en el borde delantero
    de: Grüne Flügel mit schwarzen Keilen am Vorderrand
  look: mossy green triangular moth with black edge marks and white lines

Colotois pennaria:
  name:
    fr: Himère plume
    de: Federfühler-Herbstspanner
  size: [35, 48]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: It flies on cold autumn nights, coloured like the falling leaves. The male has broad, feathery antennae, and the eggs wait on twigs until spring.
    fr: Elle vole par les nuits froides d'automne, de la couleur des feuilles qui tombent. Le mâle a de larges antennes en plumes, et les œufs attendent le printemps sur les rameaux.
    es: Vuela en las noches frías de otoño, con el color de las hojas que caen. El macho tiene anchas antenas plumosas, y los huevos esperan la primavera en las ramitas.
    de: Er fliegt in kalten Herbstnächten, gefärbt wie das fallende Laub. Das Männchen hat breite Federfühler, und die Eier warten an Zweigen auf den Frühling.
  mark:
    en: Orange-brown wings, often with a white dot near the tip
    fr: Ailes brun orangé, souvent un point blanc vers la pointe
    es: Alas anaranjadas, a menudo con un punto blanco en la punta
    de: Orangebraune Flügel, oft mit weißem Punkt nahe der Spitze
  look: furry orange-brown moth with two lines, white tip dot and feathery antennae

Comibaena bajularia:
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods]
  look: bright green moth with cream and brown blotches at its wing corners

Comibaena mariae:
  regions: [australia]

Comostola:
  size: [12, 24]
  colours: [green]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Comostola laesaria:
  size: [12, 18]
  colours: [green]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  behaviour:
    en: This tiny blue-green moth is decorated with red and cream dots. It lives in warm forests from India to Australia.
    fr: Ce minuscule papillon bleu-vert est orné de points rouges et crème. Il vit dans les forêts chaudes, de l'Inde à l'Australie.
    es: Esta diminuta polilla verde azulada está adornada con puntos rojos y crema. Vive en bosques cálidos desde la India hasta Australia.
    de: Dieser winzige blaugrüne Falter ist mit roten und cremefarbenen Punkten verziert. Er lebt in warmen Wäldern von Indien bis Australien.
  mark:
    en: Red and cream spots on blue-green wings
    fr: Taches rouges et crème sur des ailes bleu-vert
    es: Manchas rojas y crema en alas verdiazules
    de: Rote und cremefarbene Flecken auf blaugrünen Flügeln
  look: tiny blue-green moth with red and cream spots on each wing

Comostola leucomerata:
  regions: [australia]
  look: small green moth with a whitish leading edge and small reddish dots

Comostola meritaria:
  regions: [southern-asia]

Comostola pyrrhogona:
  regions: [southern-asia, australia]
  look: tiny pale blue-green moth with orange-red speckled borders around its wings

Comostolopsis stillata:
  regions: [sub-saharan-africa]

Compsoptera opacaria:
  regions: [europe]
  look: speckled grey to reddish-brown moth with pale crosslines and pointed wings

Corymica arnearia:
  regions: [northern-asia, southern-asia]

Coryphista meadii:
  size: [30, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Its plump caterpillar is dark with white stripes and an orange head. It eats barberry and Oregon grape, so the moth often lives in gardens.
    fr: 'Sa chenille dodue est sombre, à rayures blanches et tête orange. Elle mange l''épine-vinette et le mahonia : le papillon vit donc souvent dans les jardins.'
    es: Su oruga rechoncha es oscura, con rayas blancas y cabeza naranja. Come agracejo y mahonia, por eso la polilla suele vivir en jardines.
    de: Seine dicke Raupe ist dunkel mit weißen Streifen und orangem Kopf. Sie frisst Berberitze und Mahonie, darum lebt der Falter oft in Gärten.
  mark:
    en: Scalloped brown wings, often with an orange-tan band
    fr: Ailes brunes festonnées, souvent à bande fauve
    es: Alas pardas festoneadas, a menudo con banda anaranjada
    de: Gezackte braune Flügel, oft mit orangebrauner Binde
  look: brown scalloped moth with wavy lines and often an orange-tan band

Cosmorhoe ocellata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: creamy white moth with a broad purplish-black central band and dark shoulders

Costaconvexa centrostrigaria:
  size: [17, 23]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This little moth flies from early spring until the frosts. The female wears a darker band than the male. The caterpillar eats knotweed and smartweed.
    fr: Ce petit papillon vole du début du printemps jusqu'aux gelées. La femelle porte une bande plus sombre que le mâle. La chenille mange les renouées.
    es: Esta polillita vuela desde el inicio de la primavera hasta las heladas. La hembra lleva una banda más oscura que el macho. La oruga come hierbas silvestres.
    de: Dieser kleine Falter fliegt vom Vorfrühling bis zum Frost. Das Weibchen trägt eine dunklere Binde als das Männchen. Die Raupe frisst Knöterich.
  mark:
    en: A dark, bent band and tiny black dots on grey
    fr: Bande sombre coudée et petits points noirs sur gris
    es: Banda oscura acodada y puntitos negros sobre gris
    de: Dunkle geknickte Binde und schwarze Pünktchen auf Grau
  look: small grey moth with a dark bent band and tiny black dots

Costaconvexa polygrammata:
  regions: [europe, north-africa-middle-east]
  look: small pale brown moth with many fine parallel lines and a dark dot

Crocallis elinguaria:
  name:
    fr: Phalène de la mancienne
    de: Heller Schmuckspanner
  size: [32, 42]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: A brown band with one black dot crosses each pale yellow forewing. Its eggs, shaped like tiny bricks, spend the winter in a row on a twig.
    fr: Une bande brune à point noir barre chaque aile avant jaune pâle. Ses œufs, en forme de petites briques, passent l'hiver alignés sur un rameau.
    es: Una banda marrón con un punto negro cruza cada ala delantera amarillenta. Sus huevos, como ladrillos diminutos, pasan el invierno en fila sobre una ramita.
    de: Eine braune Binde mit schwarzem Punkt quert jeden blassgelben Vorderflügel. Seine Eier sehen aus wie winzige Ziegel und überwintern aufgereiht an einem Zweig.
  mark:
    en: A black dot in a wide brown band on yellow
    fr: Un point noir dans une large bande brune sur fond jaune
    es: Un punto negro en una ancha banda parda sobre amarillo
    de: Schwarzer Punkt in breiter brauner Binde auf Gelb
  look: pale yellow moth with a broad brown band holding a black dot

Crocallis tusciaria:
  regions: [europe, north-africa-middle-east]
  look: stout ochre-brown moth with a darker central band edged by wavy dark lines

Crypsiphona ocultaria:
  size: [38, 50]
  colours: [grey, white, red]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: From above it is plain grey, but underneath it is white with crimson and black bands. Its blue-green caterpillar holds itself stiff among gum leaves.
    fr: Gris terne dessus, il est blanc dessous, avec des bandes cramoisies et noires. Sa chenille bleu-vert se tient toute raide parmi les feuilles d'eucalyptus.
    es: Por arriba es gris, pero por debajo es blanca con bandas carmesí y negras. Su oruga verde azulada se queda tiesa entre las hojas de eucalipto.
    de: Von oben ist er schlicht grau, unten aber weiß mit karminroten und schwarzen Binden. Seine blaugrüne Raupe sitzt stocksteif zwischen Eukalyptusblättern.
  mark:
    en: Pale grey above; underside white with red and black bands
    fr: Dessus gris pâle ; dessous blanc à bandes rouges et noires
    es: Gris claro por encima; debajo, bandas rojas y negras
    de: Oben hellgrau; unten weiß mit roten und schwarzen Binden
  look: pale grey flat moth with toothed lines, red and black banded beneath
  forms:
    upperside: pale grey moth lying flat with thin toothed dark lines across its wings
    underside: white moth with bold crimson and black bands and a black forewing spot

Crypsiphona tasmanica:
  regions: [australia]

Cyclophora:
  size: [15, 33]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Cyclophora albipunctata:
  regions: [europe, northern-asia]
  look: pale grey speckled moth with a small white-centred ring on each wing

Cyclophora annularia:
  regions: [europe, north-africa-middle-east]
  look: cream moth with a dark ring on each wing and smoky zigzag bands

Cyclophora dataria:
  regions: [western-north-america]
  look: speckled tan moth with a small dark-ringed white spot on each wing

Cyclophora linearia:
  name:
    fr: Éphyre trilignée
    de: Rotbuchen-Gürtelpuppenspanner
  size: [26, 33]
  colours: [orange, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Three lines cross its clay-coloured wings. It lives in beech woods, and its pupa is tied to a leaf by a silk belt, like a butterfly's.
    fr: Trois lignes traversent ses ailes couleur d'argile. Elle vit dans les hêtraies, et sa chrysalide est attachée à une feuille par une ceinture de soie.
    es: Tres líneas cruzan sus alas de color arcilla. Vive en hayedos, y su crisálida se sujeta a una hoja con un cinturón de seda.
    de: Drei Linien queren seine lehmfarbenen Flügel. Er lebt in Buchenwäldern, und seine Puppe ist wie bei Tagfaltern mit einem Seidengürtel am Blatt befestigt.
  mark:
    en: Three thin lines on clay-orange wings, the middle one boldest
    fr: Trois lignes sur ailes ocre, celle du milieu plus marquée
    es: Tres líneas en alas ocres, la central más marcada
    de: Drei Linien auf lehmgelben Flügeln, die mittlere am stärksten
  look: clay-orange moth with three thin dark lines

Cyclophora myrtaria:
  regions: [eastern-north-america]
  look: small reddish-tan moth with dotted lines and a tiny white eyespot on each wing

Cyclophora nanaria:
  size: [15, 20]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: Each of its four tawny wings has a tiny white dot with a dark rim. It lives in the warm parts of the Americas and has reached Hawaii.
    fr: Chacune de ses quatre ailes fauves porte un minuscule point blanc bordé de sombre. Il vit dans les régions chaudes des Amériques et a atteint Hawaï.
    es: Cada una de sus cuatro alas leonadas tiene un puntito blanco de borde oscuro. Vive en las zonas cálidas de América y ha llegado a Hawái.
    de: Jeder seiner vier gelbbraunen Flügel trägt einen winzigen weißen Punkt mit dunklem Rand. Er lebt in den warmen Teilen Amerikas und hat Hawaii erreicht.
  mark:
    en: A dark-ringed white dot on each heavily speckled wing
    fr: Un point blanc cerclé sur chaque aile très mouchetée
    es: Un punto blanco con aro oscuro en cada ala muy moteada
    de: Dunkel umringter weißer Punkt je stark gesprenkeltem Flügel
  look: small speckled tawny moth with a dark-ringed white dot on each wing

Cyclophora packardi:
  size: [17, 24]
  colours: [orange, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Each tawny wing has a small white dot ringed with dark. The caterpillar is thought to feed on oak and sweetfern.
    fr: Chaque aile fauve porte un petit point blanc cerclé de sombre. On pense que sa chenille mange le chêne et la comptonie.
    es: Cada ala leonada tiene un puntito blanco con borde oscuro. Se cree que la oruga come roble y un arbusto llamado comptonia.
    de: Jeder gelbbraune Flügel trägt einen kleinen weißen, dunkel umringten Punkt. Die Raupe frisst wohl an Eiche und Farnmyrte.
  mark:
    en: Ringed white dots and dotted lines on orange-tan wings
    fr: Points blancs cerclés et pointillés sur des ailes fauves
    es: Puntos blancos con aro y líneas punteadas sobre anaranjado
    de: Umringte weiße Punkte und Punktlinien auf Orangebraun
  look: orange-tan moth with dotted lines and a ringed white dot on each wing

Cyclophora pendularia:
  regions: [europe, northern-asia]
  look: mottled grey moth flushed pink with a small white-centred ring on each wing

Cyclophora pendulinaria:
  size: [17, 26]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Look for four little rings, one on each pale grey wing. The caterpillar eats birch, alder and sweetfern.
    fr: Cherche quatre petits anneaux, un sur chaque aile gris pâle. La chenille mange le bouleau, l'aulne et la comptonie voyageuse.
    es: Busca cuatro anillitos, uno en cada ala gris clara. La oruga come abedul, aliso y comptonia.
    de: Achte auf vier kleine Ringe, einen auf jedem hellgrauen Flügel. Die Raupe frisst Birke, Erle und Farnmyrte.
  mark:
    en: A small ring on each speckled pale grey wing
    fr: Un petit anneau sur chaque aile gris pâle mouchetée
    es: Un pequeño aro en cada ala gris claro moteada
    de: Kleiner Ring auf jedem hellgrau gesprenkelten Flügel
  look: speckled pale grey moth with a small ring on each wing

Cyclophora punctaria:
  regions: [europe, north-africa-middle-east]
  look: buff moth with a reddish central line and blushing blotches on its pointed forewings

Cyclophora puppillaria:
  regions: [europe, north-africa-middle-east]
  look: pinkish-orange moth with pointed forewings and a tiny ringed white dot on each wing

Cyclophora ruficiliaria:
  regions: [europe, north-africa-middle-east]
  look: finely freckled pinkish-buff moth with a dusky central line and tiny white dots

Cyllopoda jatropharia:
  regions: [central-america, south-america]

Cymatophora approximaria:
  regions: [eastern-north-america]
  look: large grey-brown moth with scalloped spread wings crossed by thin wavy black lines

Cyneoterpna wilsoni:
  regions: [australia]
  look: mottled silvery grey moth with long spread wings and fine jagged black lines

Dasyboarmia subpilosa:
  regions: [southern-asia]

Declana:
  size: [27, 48]
  regions: [new-zealand-pacific]

Declana atronivea:
  regions: [new-zealand-pacific]

Declana egregia:
  regions: [new-zealand-pacific]
  look: white moth with bold chocolate-brown zebra bands and a row of dark edge bars

Declana floccosa:
  size: [27, 38]
  colours: [grey, brown]
  regions: [new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This furry grey New Zealand moth comes in many patterns. Its caterpillar has a fringe along its sides that blends it into twigs, on native trees and planted pines alike.
    fr: Ce papillon gris et velu de Nouvelle-Zélande a des dessins très variés. Une frange sur les flancs fond sa chenille dans les rameaux, sur les arbres du pays comme sur les pins plantés.
    es: Esta polilla gris y peluda de Nueva Zelanda tiene dibujos muy variados. Un fleco en los costados funde a su oruga con las ramas, en árboles nativos y en pinos plantados.
    de: Dieser pelzige graue Neuseeländer kommt in vielen Mustern vor. Seitliche Fransen lassen seine Raupe mit Zweigen verschmelzen, auf heimischen Bäumen wie auf gepflanzten Kiefern.
  mark:
    en: A woolly back and grey wings speckled like lichen
    fr: Dos laineux, ailes grises mouchetées comme un lichen
    es: Dorso lanudo y alas grises moteadas como un liquen
    de: Wolliger Rücken, graue Flügel wie Flechten gesprenkelt
  look: furry grey moth with variable dark speckles, lines and blotches

Declana junctilinea:
  regions: [new-zealand-pacific]

Declana leptomera:
  regions: [new-zealand-pacific]
  look: furry grey-brown moth with narrow streaked and speckled wings folded like bark

Declana niveata:
  regions: [new-zealand-pacific]

Deileptenia ribeata:
  regions: [europe, northern-asia]
  look: dusty grey-brown moth with broad rounded spread wings and blurred dark cross lines

Dichorda illustraria:
  regions: [western-north-america]
  look: emerald green moth with straight white cross lines and a pinkish-speckled leading edge

Dichorda iridaria:
  size: [20, 30]
  colours: [green, white]
  regions: [eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Bold white lines cross its leaf-green wings. The brown caterpillar lives on sumac and has flaps along its sides, like a withered scrap of leaf.
    fr: De nettes lignes blanches traversent ses ailes vert feuille. Sa chenille brune vit sur le sumac et porte des lobes sur les côtés, comme un débris de feuille fanée.
    es: Marcadas líneas blancas cruzan sus alas verdes. La oruga parda vive en el zumaque y tiene aletas a los lados, como un trozo de hoja marchita.
    de: Kräftige weiße Linien queren seine blattgrünen Flügel. Die braune Raupe lebt an Sumach und hat seitliche Lappen wie ein welker Blattrest.
  mark:
    en: Bold, straight white lines and a speckled front edge
    fr: Nettes lignes blanches droites, bord avant moucheté
    es: Líneas blancas rectas y marcadas, borde delantero moteado
    de: Kräftige gerade weiße Linien, gesprenkelter Vorderrand
  look: green moth with bold straight white lines and a speckled front edge

Dichorda rectaria:
  look: green moth with two straight white lines across each forewing and tiny dark dots

Dichromodes:
  size: [18, 30]
  colours: [grey, brown]
  regions: [australia, new-zealand-pacific]

Dichromodes ainaria:
  regions: [australia]

Dichromodes atrosignata:
  regions: [australia]
  look: triangular grey-brown moth with a snout and sharp black marks across its forewings

Dichromodes confluaria:
  regions: [australia]

Dichromodes estigmaria:
  regions: [australia]

Dichromodes mesogonia:
  regions: [australia]

Dichromodes stilbiata:
  regions: [australia]

Dicrognophos sartata:
  regions: [europe, north-africa-middle-east]

Didymoctenia exsuperata:
  size: [30, 40]
  colours: [grey, brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: Thin wavy dark lines on flat, speckled grey wings
    fr: Fines ondes sombres sur des ailes plates gris moucheté
    es: Finas ondas oscuras en alas planas gris moteado
    de: Dünne dunkle Wellen auf flachen, grau gesprenkelten Flügeln
  look: speckled pale grey flat moth with thin wavy dark lines

Digrammia:
  size: [20, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe]

Digrammia atrofasciata:
  size: [22, 28]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: Two thick black bands across grey wings
    fr: Deux épaisses bandes noires sur des ailes grises
    es: Dos gruesas bandas negras en alas grises
    de: Zwei dicke schwarze Querbinden auf grauen Flügeln
  look: grey moth with two thick black cross bands

Digrammia colorata:
  regions: [western-north-america, central-america]

Digrammia continuata:
  size: [22, 28]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Two dark curved lines cross its grey wings. The caterpillar is green with white flecks, and almost impossible to spot on the junipers that it eats.
    fr: Deux lignes sombres et courbes barrent ses ailes grises. Verte et tachetée de blanc, sa chenille est presque invisible sur les genévriers qu'elle mange.
    es: Dos líneas oscuras y curvas cruzan sus alas grises. La oruga, verde con motas blancas, es casi invisible en los enebros que come.
    de: Zwei dunkle Bogenlinien queren seine grauen Flügel. Die grüne, weiß gefleckte Raupe ist auf dem Wacholder, den sie frisst, kaum zu entdecken.
  mark:
    en: Two bold, curved black lines on grey wings
    fr: Deux nettes lignes noires courbes sur des ailes grises
    es: Dos líneas negras curvas y marcadas en alas grises
    de: Zwei kräftige schwarze Bogenlinien auf grauen Flügeln
  look: grey moth with two bold curved black lines

Digrammia gnophosaria:
  size: [20, 28]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: This dusty grey-brown moth has a small hollow spot on each forewing. Its caterpillar eats willow, so look near rivers and wet ground.
    fr: 'Ce papillon gris-brun poudré a une petite tache creuse sur chaque aile avant. Sa chenille mange le saule : cherche-le près des rivières et des lieux humides.'
    es: Esta polilla gris parda tiene una manchita hueca en cada ala delantera. Su oruga come sauce, así que búscala cerca de ríos y terrenos húmedos.
    de: Dieser staubig graubraune Falter hat auf jedem Vorderflügel einen kleinen hohlen Fleck. Seine Raupe frisst Weide, suche ihn also an Flüssen und nassen Stellen.
  mark:
    en: Speckled grey-brown wings with a small hollow spot
    fr: Ailes gris-brun mouchetées à petite tache creuse
    es: Alas pardas moteadas con una manchita hueca
    de: Graubraun gesprenkelte Flügel mit kleinem hohlem Fleck
  look: speckled grey-brown moth with dark lines and a small hollow spot

Digrammia mellistrigata:
  regions: [western-north-america, eastern-north-america]
  look: grey moth with thin honey-orange edged lines across its spread wings

Digrammia muscariata:
  regions: [western-north-america]

Digrammia neptaria:
  regions: [western-north-america, eastern-north-america]
  look: grey-tan moth with a nearly straight pale and brown line across each forewing

Digrammia ocellinata:
  size: [21, 27]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A row of blurry dark spots runs near the edge of its grey wings. The caterpillar feeds on black locust trees.
    fr: Une rangée de taches sombres et floues longe le bord de ses ailes grises. La chenille se nourrit sur le robinier.
    es: Una fila de manchas oscuras y borrosas corre junto al borde de sus alas grises. La oruga come falsa acacia.
    de: Eine Reihe verwaschener dunkler Flecken läuft am Rand seiner grauen Flügel entlang. Die Raupe frisst an Robinien.
  mark:
    en: A row of blurry dark spots across grey-tan wings
    fr: Un rang de taches sombres floues sur des ailes gris-beige
    es: Una fila de manchas oscuras borrosas en alas grisáceas
    de: Reihe unscharfer dunkler Flecken auf graubeigen Flügeln
  look: grey-tan moth with a row of blurred dark spots across the wings

Disclisioprocta stellata:
  size: [25, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: Many fine wavy lines ripple across its sombre brown wings. The caterpillar nibbles bougainvillea leaves at night in warm gardens.
    fr: De nombreuses lignes fines ondulent sur ses ailes brun sombre. La nuit, sa chenille grignote les bougainvilliers des jardins chauds.
    es: Muchas líneas finas ondulan por sus alas pardas. De noche, la oruga mordisquea las buganvillas en los jardines cálidos.
    de: Viele feine Wellenlinien kräuseln seine düsterbraunen Flügel. Die Raupe knabbert nachts in warmen Gärten an Bougainvilleen.
  mark:
    en: Dark brown wings covered in fine scalloped lines
    fr: Ailes brun foncé couvertes de fines lignes festonnées
    es: Alas pardo oscuro cubiertas de finas líneas festoneadas
    de: Dunkelbraune Flügel voller feiner Bogenlinien
  look: dark brown moth with many fine scalloped lines

Drepanogynis bifasciata:
  regions: [sub-saharan-africa]

Drepanulatrix bifilata:
  regions: [western-north-america]

Drepanulatrix unicalcararia:
  regions: [western-north-america]
  look: pinkish-tan to orange moth with pointed forewings and faint dusky cross lines

Dysphania:
  phrase:
    en: a false tiger moth
    fr: une phalène tigrée
    es: una falsa polilla tigre
    de: ein Tigerspanner
  size: [65, 95]
  regions: [southern-asia, australia]
  danger: mild
  dangerNote:
    en: Its colours warn that it is bad to eat. Keep it out of your mouth.
    fr: Ses couleurs préviennent qu'il est mauvais à avaler. Ne le mets pas à la bouche.
    es: Sus colores avisan de que no se puede comer. No te la lleves a la boca.
    de: Seine Farben warnen, dass er ungenießbar ist. Nimm ihn nicht in den Mund.
  larvaLook: bright yellow looper with rows of black or bluish spots

Dysphania militaris:
  size: [75, 95]
  colours: [yellow, black, purple]
  regions: [southern-asia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: Bright yellow with blue-black marks, it flies slowly by day and is often taken for a butterfly. Its yellow, spotted caterpillar eats the leaves of Carallia trees.
    fr: Jaune vif marqué de bleu-noir, il vole lentement en plein jour, comme un papillon de jour. Sa chenille jaune à pois mange les feuilles d'un arbre tropical, le carallia.
    es: Amarilla con marcas negras azuladas, vuela despacio de día y suele pasar por mariposa. Su oruga, amarilla y moteada, come hojas de caralia, un árbol tropical.
    de: Leuchtend gelb mit blauschwarzen Zeichen fliegt er langsam am Tag und wird oft für einen Tagfalter gehalten. Seine gelbe, getupfte Raupe frisst Blätter von Carallia-Bäumen.
  mark:
    en: Yellow with blue-black spots, and dark, pale-spotted wingtips
    fr: Jaune taché de bleu-noir, bout des ailes sombre à taches pâles
    es: Amarilla con manchas negras, puntas oscuras con motas claras
    de: Gelb mit blauschwarzen Flecken, Spitzen dunkel, hell gefleckt
  look: large yellow day-flying moth with blue-black spots and dark white-spotted wingtips

Dysphania numana:
  regions: [southern-asia, australia]

Dysphania percota:
  regions: [southern-asia]
  look: large pale blue moth heavily spotted and banded with blue-black, with yellow hindwing marks

Dyspteris abortivaria:
  size: [20, 28]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: The hindwings of this pale green moth are oddly small beside its forewings. Its caterpillar eats wild grape and Virginia creeper.
    fr: Les ailes arrière de ce papillon vert pâle sont étrangement petites à côté des ailes avant. Sa chenille mange la vigne sauvage et la vigne vierge.
    es: Las alas traseras de esta polilla verde clara son curiosamente pequeñas junto a las delanteras. Su oruga come vid silvestre y parra virgen.
    de: Die Hinterflügel dieses blassgrünen Falters sind neben den Vorderflügeln seltsam klein. Seine Raupe frisst Wildreben und Wilden Wein.
  mark:
    en: Blue-green, with back wings much smaller than the front
    fr: Bleu-vert, ailes arrière bien plus petites que l'avant
    es: Verdiazul, con alas traseras mucho menores que las delanteras
    de: Blaugrün, Hinterflügel viel kleiner als die vorderen
  look: blue-green moth with two white lines and very small hindwings

Dysstroma citrata:
  name:
    en: Dark Marbled Carpet
  size: [26, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: It flies in late summer on moors and in northern woods, and its eggs wait out the winter. The caterpillar eats bilberry, willow and birch.
    fr: Il vole en fin d'été sur les landes et dans les bois du nord, et ses œufs passent l'hiver. La chenille mange la myrtille, le saule et le bouleau.
    es: Vuela a finales del verano en páramos y bosques del norte, y sus huevos pasan el invierno. La oruga come arándano, sauce y abedul.
    de: Er fliegt im Spätsommer in Mooren und nördlichen Wäldern, und seine Eier überwintern. Die Raupe frisst Heidelbeere, Weide und Birke.
  mark:
    en: A dark middle band with a long outward tooth
    fr: Une bande médiane sombre à longue dent vers l'extérieur
    es: Una banda central oscura con un largo diente hacia fuera
    de: Dunkle Mittelbinde mit langem Zahn nach außen
  look: marbled triangular moth with jagged grey or black band and rusty edges

Dysstroma hersiliata:
  size: [24, 31]
  colours: [grey, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: An orange bar crosses each grey forewing near its base. The caterpillar feeds on currant and gooseberry bushes.
    fr: Une barre orange traverse chaque aile avant grise, près de sa base. La chenille se nourrit sur les groseilliers.
    es: Una barra naranja cruza cada ala delantera gris cerca de la base. La oruga se alimenta de groselleros.
    de: Eine orange Binde quert jeden grauen Vorderflügel nahe der Wurzel. Die Raupe frisst an Johannis- und Stachelbeeren.
  mark:
    en: An orange bar near the base of grey wings
    fr: Une barre orange près de la base des ailes grises
    es: Una barra naranja cerca de la base de las alas grises
    de: Orange Binde nahe dem Ansatz der grauen Flügel
  look: grey triangular moth with an orange bar near the wing base

Dysstroma truncata:
  name:
    en: Common Marbled Carpet
    fr: Cidarie roussâtre
    de: Möndchenflecken-Bindenspanner
  size: [28, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: The middle of its wings may be white, grey, black or rusty orange. Its slim green caterpillar eats bramble, strawberry, birch and many other plants.
    fr: Le milieu de ses ailes peut être blanc, gris, noir ou roux. Sa fine chenille verte mange la ronce, le fraisier, le bouleau et bien d'autres plantes.
    es: El centro de sus alas puede ser blanco, gris, negro o anaranjado. Su fina oruga verde come zarza, fresa, abedul y muchas otras plantas.
    de: Die Mitte seiner Flügel kann weiß, grau, schwarz oder rostorange sein. Seine schlanke grüne Raupe frisst Brombeere, Erdbeere, Birke und vieles mehr.
  mark:
    en: Marbled wings with a wide orange, white or grey middle
    fr: Ailes marbrées à large milieu orange, blanc ou gris
    es: Alas jaspeadas con ancho centro naranja, blanco o gris
    de: Marmorierte Flügel, Mitte breit orange, weiß oder grau
  look: marbled dark triangular moth with a white, grey or orange central patch
  forms:
    orange form: dark grey-brown triangular moth with a large tawny orange patch on each wing
    pale form: marbled triangular moth with a whitish central band between rusty and dark bands
    dark form: blackish-grey triangular moth with fine wavy lines and dull rusty bands

Earophila badiata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: chestnut-brown triangular moth with a pale cream central band and small white edge mark

Ecliptopera silaceata:
  name:
    fr: Cidarie ochracée
    de: Braunleibiger Springkrautspanner
  size: [23, 30]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: The dark band on its wings is often cut in two by pale lines, and the male rests with his tail curled up. The caterpillar eats willowherbs.
    fr: La bande sombre de ses ailes est souvent coupée en deux par des lignes claires, et le mâle se pose le bout du corps relevé. La chenille mange les épilobes.
    es: La banda oscura de sus alas suele estar partida por líneas claras, y el macho descansa con la cola levantada. La oruga come epilobios.
    de: Die dunkle Binde seiner Flügel ist oft von hellen Linien zerteilt, und das Männchen ruht mit hochgebogenem Hinterleib. Die Raupe frisst Weidenröschen.
  mark:
    en: White lines pinch or cut the dark middle band
    fr: Des lignes blanches pincent ou coupent la bande sombre
    es: Líneas blancas estrechan o cortan la banda oscura
    de: Weiße Linien schnüren die dunkle Mittelbinde ein
  look: dark brown triangular moth with white lines pinching the central band

Ectropis:
  size: [25, 45]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Ectropis bhurmitra:
  regions: [southern-asia, australia]
  look: pale buff speckled moth with spread wings and fine toothed brown lines

Ectropis bispinaria:
  regions: [australia]

Ectropis crepuscularia:
  name:
    en: Engrailed
    fr: Boarmie crépusculaire
    de: Zackenbindiger Rindenspanner
  size: [30, 42]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Fine toothed lines hide this moth on bark from early spring onwards. Its caterpillar is not fussy, and eats both broad leaves and conifer needles.
    fr: 'De fines lignes dentées la cachent sur l''écorce dès le début du printemps. Sa chenille n''est pas difficile : elle mange feuilles et aiguilles.'
    es: 'Finas líneas dentadas la ocultan en la corteza desde el inicio de la primavera. Su oruga no es exigente: come tanto hojas como agujas.'
    de: Feine Zackenlinien tarnen ihn schon im Vorfrühling auf Rinde. Seine Raupe ist nicht wählerisch und frisst Laub ebenso wie Nadeln.
  mark:
    en: A dark double tooth on each pale, finely lined wing
    fr: Une double dent sombre par aile pâle finement rayée
    es: Un doble diente oscuro en cada ala clara de líneas finas
    de: Dunkler Doppelzahn auf jedem hellen, fein linierten Flügel
  look: pale grey-brown flat moth with fine toothed lines and a dark double tooth

Ectropis excursaria:
  regions: [australia]
  look: grey bark-patterned moth with flat spread wings and fine wavy dark lines

Ectropis fractaria:
  regions: [australia]
  look: small mottled grey-brown moth with spread wings and broken dark cross lines

Eilicrinia trinotata:
  regions: [europe]

Electrophaes corylata:
  regions: [europe, northern-asia]
  look: white and olive-brown marbled moth with a dark central band pinched or broken

Elvia glaucata:
  regions: [new-zealand-pacific]

Ematurga amitaria:
  regions: [eastern-north-america]
  look: small heavily speckled brown and ochre moth with dark bands and feathery antennae

Ematurga atomaria:
  name:
    fr: Phalène picotée
  size: [22, 34]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, meadows]
  danger: harmless
  behaviour:
    en: On sunny days, these freckled moths rise from heather and grass at every step. Males show off big feathery antennae. The caterpillar eats heather and clover.
    fr: Par beau temps, ces papillons mouchetés s'envolent de la bruyère à chaque pas. Les mâles arborent de grandes antennes plumeuses. La chenille mange bruyère et trèfle.
    es: En días de sol, estas polillas pecosas salen del brezo a cada paso. Los machos lucen grandes antenas plumosas. La oruga come brezo y trébol.
    de: An Sonnentagen fliegen diese gesprenkelten Falter bei jedem Schritt aus der Heide auf. Die Männchen tragen große Federfühler. Die Raupe frisst Heidekraut und Klee.
  mark:
    en: Speckled wings with brown bands and chequered fringes
    fr: Ailes mouchetées à bandes brunes et franges à damier
    es: Alas moteadas con bandas pardas y flecos a cuadros
    de: Gesprenkelte Flügel mit braunen Binden, gescheckte Fransen
  look: speckled ochre or whitish day-flying moth with brown bands and chequered fringe
  forms:
    male: speckled ochre-yellow moth with brown cross bands and large feathery antennae
    female: whitish moth with dark grey-brown speckles and cross bands and thin antennae

Enchoria lacteata:
  regions: [western-north-america]
  look: small brown triangular moth with wavy dark bands and a milky pale patch

Ennomos:
  size: [30, 60]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Ennomos alniaria:
  regions: [western-north-america, europe]
  look: orange moth with raised scalloped wings and a furry canary-yellow thorax

Ennomos autumnaria:
  regions: [europe, northern-asia]
  look: large orange-yellow moth with ragged raised wings heavily freckled with brown

Ennomos erosaria:
  regions: [europe, north-africa-middle-east]
  look: plain ochre-yellow moth with steeply raised scalloped wings and two thin brown lines

Ennomos fuscantaria:
  regions: [europe]
  look: ochre moth with raised scalloped wings shaded mauve-grey on the outer part

Ennomos magnaria:
  name:
    en: Maple Spanworm Moth
    fr: Arpenteuse nouée
  size: [43, 60]
  colours: [orange, yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It flies in autumn and holds its ragged wings up like a curling maple leaf. Its caterpillar eats tree leaves and is one of the best twig copies in the woods.
    fr: Il vole en automne et relève ses ailes découpées comme une feuille d'érable. Sa chenille mange les feuilles des arbres et compte parmi les meilleures imitatrices de brindilles.
    es: Vuela en otoño y levanta sus alas recortadas como una hoja de arce. Su oruga come hojas de árboles y es de las mejores imitadoras de ramitas.
    de: Er fliegt im Herbst und hebt die zackigen Flügel wie ein welkes Ahornblatt. Seine Raupe frisst Laub und ist eine der besten Zweigkopien im Wald.
  mark:
    en: Ragged, freckled orange wings raised like an autumn leaf
    fr: Ailes orange découpées, levées comme une feuille d'automne
    es: Alas naranjas recortadas, alzadas como una hoja de otoño
    de: Zackige orange Flügel, angehoben wie ein Herbstblatt
  look: orange-yellow freckled moth with ragged wings held raised like an autumn leaf

Ennomos quercinaria:
  regions: [europe, north-africa-middle-east]
  look: straw-yellow moth with half-raised scalloped wings and two kinked brown lines

Ennomos subsignaria:
  name:
    en: Elm Spanworm Moth
    fr: Arpenteuse de l'orme
  size: [35, 40]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: In outbreak years these pure white moths swirl around lights like a summer snowstorm. The caterpillars can strip elms, hickories, oaks and maples.
    fr: Les années de pullulation, ces papillons tout blancs tourbillonnent autour des lampes comme une neige d'été. Les chenilles peuvent dépouiller ormes, caryers, chênes et érables.
    es: En años de plaga, estas polillas blancas giran en torno a las luces como una nevada de verano. Las orugas pueden pelar olmos, nogales americanos, robles y arces.
    de: In Massenjahren wirbeln diese reinweißen Falter wie ein Sommerschneesturm um die Lampen. Die Raupen können Ulmen, Hickorys, Eichen und Ahorne kahl fressen.
  mark:
    en: Pure white wings with angled edges, held partly raised
    fr: Ailes blanc pur à bord anguleux, un peu relevées
    es: Alas blanco puro de borde anguloso, algo alzadas
    de: Reinweiße eckige Flügel, halb angehoben
  look: pure white angular moth holding its wings partly raised

Entephria caesiata:
  regions: [europe, northern-asia]
  look: granite-grey triangular moth with many wavy lines and a darker central band

Epelis truncataria:
  regions: [western-north-america, eastern-north-america]
  look: small orange moth with speckled blackish-brown bands across all its wings

Epidesmia chilonaria:
  regions: [australia]
  look: triangular brown moth with a long snout, straight cross line and orange hindwings

Epidesmia hypenaria:
  regions: [australia]
  look: flat triangular grey-brown moth with a long snout and one straight cross line

Epidesmia tryxaria:
  size: [30, 38]
  colours: [brown, grey]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: A long snout and a straight line across flat wings
    fr: Un long museau et une ligne droite sur des ailes plates
    es: Hocico largo y una línea recta en alas planas
    de: Lange Schnauze und gerade Linie auf flachen Flügeln
  look: grey-tan triangular moth with a long snout and straight dark cross line

Epimecis hortaria:
  size: [43, 55]
  colours: [brown, grey, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Big as it is, this zigzagged moth is very hard to spot on bark. Its caterpillar has swollen shoulders and eats tulip tree and sassafras leaves.
    fr: Malgré sa taille, ce papillon à zigzags est presque invisible sur l'écorce. Sa chenille aux épaules gonflées mange tulipier et sassafras.
    es: Pese a su tamaño, cuesta mucho ver sus zigzags sobre la corteza. Su oruga de hombros hinchados come tulípero y sasafrás.
    de: Trotz seiner Größe ist dieser Zickzackfalter auf Rinde kaum zu sehen. Seine Raupe mit den dicken Schultern frisst Tulpenbaum und Sassafras.
  mark:
    en: Zigzag bands and deeply scalloped back wings
    fr: Bandes en zigzag, ailes arrière très festonnées
    es: Bandas en zigzag y alas traseras muy festoneadas
    de: Zickzackbinden und tief gezackte Hinterflügel
  look: large flat moth with zigzag brown and cream bands and scalloped hindwings
  forms:
    typical: large flat whitish-grey moth with dark zigzag lines and scalloped hindwings
    banded form: large flat cream and brown moth with heavy blackish bands and scalloped hindwings
    dark form: large flat sooty blackish moth with faint pale zigzags and scalloped hindwings

Epione repandaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: orange moth with finely netted wings and a broad purplish border tapering to the tip

Epiphryne undosata:
  regions: [new-zealand-pacific]

Epiphryne verriculata:
  regions: [new-zealand-pacific]
  look: straw-coloured moth with many fine parallel brown lines running across its spread wings

Epirrhoe:
  size: [20, 32]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Epirrhoe alternata:
  name:
    fr: Alternée
    de: Graubinden-Labkrautspanner
  size: [20, 27]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Its brown and white bands look like a patterned carpet. It is easily startled from hedges by day. The caterpillar eats bedstraws, including the sticky one that clings to socks.
    fr: Ses bandes brunes et blanches rappellent un tapis. De jour, elle s'envole vite des haies. La chenille mange les gaillets, dont celui qui s'accroche aux chaussettes.
    es: Sus bandas pardas y blancas recuerdan a una alfombra. De día sale fácilmente de los setos. La oruga come galios, incluido el que se pega a los calcetines.
    de: Seine braun-weißen Binden erinnern an einen Teppich. Tagsüber fliegt er leicht aus Hecken auf. Die Raupe frisst Labkraut, auch das, das an Socken klebt.
  mark:
    en: A thin grey line runs through the white band
    fr: Une fine ligne grise parcourt la bande blanche
    es: Una fina línea gris recorre la banda blanca
    de: Eine dünne graue Linie teilt die weiße Binde
  look: white and grey-brown banded moth with a thin line through the white band

Epirrhoe galiata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: chalky white triangular moth with a broad dark blue-grey central band

Epirrhoe plebeculata:
  regions: [western-north-america]
  look: small moth with brown and grey banded forewings and dull orange hindwings

Epirrhoe rivata:
  regions: [europe, north-africa-middle-east]
  look: white moth with a dark brown central band and broad clean white outer stripe

Epirrhoe tristata:
  regions: [europe, northern-asia]
  look: small black and white banded moth with dotted white stripes and chequered fringes

Epirrita autumnata:
  name:
    fr: Épirrite automnale
    de: Birken-Moorwald-Herbstspanner
  size: [30, 40]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: This silvery grey moth flies in autumn. About every ten years its green caterpillars strip whole birch forests in Lapland.
    fr: Ce papillon gris argenté vole en automne. Tous les dix ans environ, ses chenilles vertes dépouillent des forêts entières de bouleaux en Laponie.
    es: Esta polilla gris plateada vuela en otoño. Más o menos cada diez años, sus orugas verdes pelan bosques enteros de abedules en Laponia.
    de: Dieser silbergraue Falter fliegt im Herbst. Etwa alle zehn Jahre fressen seine grünen Raupen in Lappland ganze Birkenwälder kahl.
  mark:
    en: Rounded silvery-grey wings with faint wavy bands
    fr: Ailes rondes gris argenté à vagues bandes ondulées
    es: Alas redondas gris plata con tenues bandas onduladas
    de: Runde silbergraue Flügel mit blassen Wellenbinden
  look: silvery grey rounded moth with faint wavy darker bands

Epirrita dilutata:
  regions: [europe]
  look: dull grey moth with rounded wings crossed by faint darker wavy bands

Epyaxa lucidata:
  regions: [new-zealand-pacific]

Epyaxa rosearia:
  size: [22, 30]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: It lives only in New Zealand and may be pinkish, brown or greenish. The caterpillar eats low plants such as clover and watercress.
    fr: Il ne vit qu'en Nouvelle-Zélande et peut être rosé, brun ou verdâtre. Sa chenille mange des plantes basses, comme le trèfle et le cresson.
    es: Solo vive en Nueva Zelanda y puede ser rosada, parda o verdosa. La oruga come plantas bajas, como el trébol y el berro.
    de: Er lebt nur in Neuseeland und kann rosa, braun oder grünlich sein. Die Raupe frisst niedrige Pflanzen wie Klee und Brunnenkresse.
  mark:
    en: Pinkish or olive-tan wings with a darker wavy band
    fr: Ailes rosées ou olive à bande ondulée plus sombre
    es: Alas rosadas u oliva con una banda ondulada más oscura
    de: Rosa oder olivbeige Flügel mit dunklerer Wellenbinde
  look: pinkish or olive-tan triangular moth with a darker wavy band

Epyaxa sodaliata:
  regions: [australia]
  look: small triangular grey-brown moth with faint wavy lines and a darker central band

Epyaxa subidaria:
  regions: [australia]
  look: small triangular brown moth with fine rippled lines and a dark central band

Erannis defoliaria:
  name:
    fr: Hibernie défeuillante
    es: Falena deshojadora
    de: Großer Frostspanner
  size: [35, 45]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [oak-woods, orchards]
  danger: harmless
  behaviour:
    en: Males fly on cold nights at the end of the year. The spotted female has no wings and climbs trunks like a spider. In spring the caterpillars eat tree leaves and dangle on threads.
    fr: Les mâles volent par les nuits froides de fin d'année. La femelle, sans ailes, grimpe aux troncs comme une araignée. Au printemps, les chenilles mangent les feuilles et pendent à des fils.
    es: Los machos vuelan en las noches frías de fin de año. La hembra no tiene alas y trepa por los troncos como una araña. En primavera, las orugas comen hojas y cuelgan de hilos.
    de: Die Männchen fliegen in kalten Nächten am Jahresende. Das flügellose Weibchen klettert wie eine Spinne am Stamm hoch. Im Frühling fressen die Raupen Laub und baumeln an Fäden.
  mark:
    en: Male brown-banded or freckled; female wingless and black-spotted
    fr: Mâle rayé ou moucheté ; femelle sans ailes, à points noirs
    es: Macho con bandas o pecas; hembra sin alas, con puntos negros
    de: Männchen gebändert oder gesprenkelt; Weibchen ohne Flügel
  look: tan moth with dark brown bands, or wingless black-spotted female
  forms:
    banded male: triangular cream or tan moth with two wavy dark brown bands and a dark dot
    plain male: triangular rusty brown moth evenly covered in fine dark freckles
    female: wingless spider-like moth with long legs and a plump whitish body spotted with black
  larvaLook: red-brown looper with yellow side patches

Erannis tiliaria:
  name:
    fr: Arpenteuse du tilleul
  regions: [western-north-america, eastern-north-america]
  look: tan triangular moth with speckled forewings and two wavy brown bands

Erannis vancouverensis:
  regions: [western-north-america]
  look: freckled buff triangular moth with bold dark brown wavy cross bands

Erastria cruentaria:
  regions: [western-north-america, eastern-north-america]

Erastria decrepitaria:
  regions: [eastern-north-america, central-america, south-america]
  look: yellow to olive-tan moth with pointed spread wings and brownish outer shading

Eubaphe mendica:
  size: [21, 30]
  colours: [yellow, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Grey patches on its thin yellow wings look like holes in a worn coat. It flutters weakly through woods, and its caterpillar eats violets.
    fr: Les taches grises de ses fines ailes jaunes évoquent les trous d'un vieux manteau. Il volette faiblement dans les bois, et sa chenille mange des violettes.
    es: Las manchas grises de sus finas alas amarillas parecen agujeros de un abrigo viejo. Revolotea sin fuerza por el bosque, y su oruga come violetas.
    de: Graue Flecken auf seinen dünnen gelben Flügeln wirken wie Löcher in einem alten Mantel. Er flattert matt durch den Wald, und seine Raupe frisst Veilchen.
  mark:
    en: Grey blotches on see-through pale yellow wings
    fr: Taches grises sur des ailes jaune pâle translucides
    es: Manchas grises en alas amarillo claro translúcidas
    de: Graue Flecken auf durchscheinend hellgelben Flügeln
  look: translucent pale yellow moth with rows of grey blotches

Eubaphe unicolor:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small plain bright orange moth with rounded unmarked wings

Eucaterva variaria:
  look: white moth peppered with black specks that cluster into rough bands

Euchlaena:
  size: [28, 52]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]

Euchlaena amoenaria:
  size: [30, 48]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: A pale patch at each tip of brown-bordered wings
    fr: Une tache pâle à la pointe des ailes bordées de brun
    es: Una mancha clara en la punta de las alas de borde pardo
    de: Heller Fleck an jeder Spitze der braun gesäumten Flügel
  look: yellowish speckled moth with brown outer band and pale wingtip patch

Euchlaena irraria:
  regions: [western-north-america, eastern-north-america]
  look: pale tan speckled moth with thin brown lines and darker shaded outer wings

Euchlaena johnsonaria:
  regions: [western-north-america, eastern-north-america]
  look: tan to rusty moth with thin dark lines and strongly scalloped hindwings

Euchlaena muzaria:
  regions: [eastern-north-america]
  look: pale tan moth with browner outer wings, pointed tips and toothed hindwings

Euchlaena obtusaria:
  regions: [western-north-america, eastern-north-america]
  look: pinkish-brown moth with serrated hindwings, tiny central dots and dark marks at the wingtips

Euchlaena serrata:
  size: [38, 52]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its yellow wings have broad brown borders, with the hind edges toothed like a saw. The caterpillar eats apple, maple and blueberry leaves.
    fr: Ses ailes jaunes ont une large bordure brune, dentée à l'arrière comme une scie. La chenille mange les feuilles du pommier, de l'érable et du bleuet.
    es: Sus alas amarillas tienen un ancho borde marrón, dentado por detrás como una sierra. La oruga come hojas de manzano, arce y arándano.
    de: Seine gelben Flügel haben breite braune Säume, hinten gezähnt wie eine Säge. Die Raupe frisst Blätter von Apfel, Ahorn und Heidelbeere.
  mark:
    en: Yellow with wide brown borders and saw-toothed back wings
    fr: Jaune à large bord brun, ailes arrière en dents de scie
    es: Amarilla con ancho borde pardo y alas traseras aserradas
    de: Gelb mit breitem braunem Saum und gesägten Hinterflügeln
  look: yellow moth with broad brown borders and saw-toothed hindwings

Euchlaena tigrinaria:
  regions: [western-north-america, eastern-north-america]
  look: orange-tan moth finely flecked with brown, with thin lines and dark outer blotches

Euchoeca nebulata:
  regions: [europe, northern-asia]
  look: small plain dusky ochre moth with chequered fringes, wings closed upright like a butterfly

Eucrostes indigenata:
  regions: [europe, north-africa-middle-east]
  look: tiny bright green moth with reddish dots and red and yellow wing edges

Eucyclodes:
  size: [24, 36]
  colours: [green]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Eucyclodes insperata:
  regions: [australia]

Eucyclodes metaspila:
  regions: [australia]

Eucyclodes pieroides:
  regions: [australia]

Eucyclodes semialba:
  regions: [southern-asia]

Eudrepanulatrix rectifascia:
  regions: [western-north-america]

Eufidonia notataria:
  regions: [eastern-north-america]
  look: white moth densely powdered with brown specks and ragged brown bands

Eugonobapta nivosaria:
  regions: [eastern-north-america]
  look: plain satiny snow-white moth with broad unmarked slightly angled wings

Eulithis:
  size: [25, 38]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Eulithis explanata:
  size: [26, 35]
  colours: [white, grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: This whitish moth with a dark middle band flies in northern woods and bogs in summer. Its caterpillar feeds on blueberry bushes.
    fr: Ce papillon blanchâtre à bande sombre vole en été dans les bois et les tourbières du nord. Sa chenille se nourrit sur les bleuets.
    es: Esta polilla blanquecina con una banda oscura vuela en verano por bosques y turberas del norte. Su oruga come matas de arándano.
    de: Dieser weißliche Falter mit dunkler Mittelbinde fliegt im Sommer in Wäldern und Mooren des Nordens. Seine Raupe frisst an Heidelbeeren.
  mark:
    en: Dark bands on whitish wings, tail curled up
    fr: Bandes sombres sur ailes blanchâtres, queue relevée
    es: Bandas oscuras en alas blanquecinas, cola levantada
    de: Dunkle Binden auf weißlichen Flügeln, Hinterleib erhoben
  look: whitish moth with dark grey-brown bands, abdomen curled up

Eulithis mellinata:
  regions: [eastern-north-america, europe, northern-asia]
  look: yellow moth with outstretched forewings, thin angled brown lines and chequered fringes

Eulithis molliculata:
  regions: [eastern-north-america]
  look: pale tan moth with brown angled bands and a dark crescent below each wingtip

Eulithis populata:
  regions: [europe, northern-asia]
  look: straw-yellow moth with a brown central band and a dark wedge below each wingtip

Eulithis propulsata:
  regions: [western-north-america, eastern-north-america]
  look: ochre-yellow moth with a slightly darker angled band and an upcurled abdomen

Eulithis prunata:
  regions: [europe, northern-asia]
  look: dark chocolate moth with jagged white-edged bands and a dark crescent below each wingtip

Eulithis serrataria:
  regions: [eastern-north-america]

Eulithis testata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: orange-tan moth with V-shaped cross lines and a white-edged patch at the wingtip

Eulithis xylina:
  regions: [western-north-america, eastern-north-america]
  look: tan moth with a jagged white-edged brown central band and upcurled abdomen

Eumacaria madopata:
  regions: [western-north-america, eastern-north-america]
  look: small pale grey moth with thin brown lines and broad rusty-brown wing borders

Eumelea ludovicata:
  regions: [southern-asia, australia]
  look: long-legged yellow moth with spread wings freckled and banded with orange-pink

Eumelea rosalia:
  regions: [southern-asia, australia]
  look: long-legged moth with yellow wings densely speckled and banded with crimson-pink

Euphyia biangulata:
  regions: [europe, north-africa-middle-east]
  look: mossy green and blackish moth with a white band beyond its double-toothed dark centre

Euphyia frustata:
  regions: [europe, north-africa-middle-east]
  look: olive-green and grey triangular moth dusted yellow with wavy white lines

Euphyia intermediata:
  size: [20, 27]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The dark band on its forewing juts out in a sharp angle against a white stripe. Its caterpillar eats low plants such as chickweed.
    fr: La bande sombre de son aile avant forme un angle pointu contre une raie blanche. Sa chenille mange des plantes basses, comme la stellaire.
    es: La banda oscura de su ala delantera forma un ángulo agudo contra una franja blanca. Su oruga come plantas bajas, como la pamplina.
    de: Die dunkle Binde des Vorderflügels springt mit spitzer Ecke in einen weißen Streifen vor. Die Raupe frisst niedrige Pflanzen wie Vogelmiere.
  mark:
    en: A dark band with a sharp tooth, followed by white
    fr: Une bande sombre à dent pointue, suivie de blanc
    es: Una banda oscura con un diente agudo, seguida de blanco
    de: Dunkle Binde mit spitzem Zahn, dahinter Weiß
  look: dark brown moth with a sharply toothed central band followed by white

Euphyia unangulata:
  regions: [europe, northern-asia]
  look: brown and white moth with a dark central band bearing one sharp tooth

Eupithecia:
  size: [12, 27]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Eupithecia abbreviata:
  regions: [europe, north-africa-middle-east]
  look: small brindled ochre-grey moth with narrow outstretched wings and short black vein streaks

Eupithecia absinthiata:
  name:
    en: Wormwood Pug
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small warm brown moth with narrow outstretched wings, black spots and white corner dots

Eupithecia assimilata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey-brown moth with outstretched wings, black central dashes and bold white corner spots

Eupithecia breviculata:
  regions: [europe, north-africa-middle-east]
  look: tiny creamy white moth with outstretched wings bordered rusty brown and grey

Eupithecia centaureata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small white moth with narrow outstretched wings and a dark blotch on each leading edge

Eupithecia cretaceata:
  look: small chalky white moth with long outstretched wings and faint grey wavy lines

Eupithecia dodoneata:
  regions: [europe, north-africa-middle-east]
  look: tiny pale grey moth with outstretched wings, fine dark bands and black central dots

Eupithecia exiguata:
  regions: [europe, northern-asia]
  look: small grey-brown moth with narrow outstretched wings and rows of black wedge dashes

Eupithecia haworthiata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny grey moth with outstretched wings and an orange band on its abdomen

Eupithecia icterata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey moth with large tawny-orange patches on its narrow outstretched wings

Eupithecia intricata:
  name:
    en: Freyer's Pug
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small grey-brown moth with finely lined outstretched wings and a dark-belted abdomen

Eupithecia inturbata:
  regions: [europe]
  look: tiny dull grey-brown moth with faintly rippled outstretched wings and chequered fringes

Eupithecia linariata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small orange-brown moth with a solid blackish white-edged band across its outstretched wings

Eupithecia melanolopha:
  regions: [australia]

Eupithecia miserulata:
  size: [12, 20]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This small grey moth holds its narrow wings straight out and flies from early spring to late autumn. Its caterpillar eats petals, often on asters and black-eyed Susans.
    fr: Ce petit papillon gris tient ses ailes étroites bien écartées et vole du début du printemps à la fin de l'automne. Sa chenille mange des pétales, souvent d'asters et de rudbeckies.
    es: Esta pequeña polilla gris extiende rectas sus alas estrechas y vuela desde la primavera hasta finales del otoño. Su oruga come pétalos, a menudo de ásteres y rudbeckias.
    de: Dieser kleine graue Falter streckt die schmalen Flügel gerade aus und fliegt vom Vorfrühling bis zum Spätherbst. Seine Raupe frisst Blütenblätter, oft von Astern und Sonnenhut.
  mark:
    en: Narrow grey-brown wings held straight out, each with a dot
    fr: Ailes étroites gris-brun bien étalées, un point chacune
    es: Alas grisáceas estrechas y extendidas, con un punto cada una
    de: Schmale graubraune Flügel, abgespreizt, mit je einem Punkt
  look: tiny grey-brown moth with long narrow wings held straight out, black dots

Eupithecia nanata:
  regions: [europe]
  look: small grey moth with very narrow pointed wings crossed by slanting white lines

Eupithecia oxycedrata:
  regions: [europe, north-africa-middle-east]
  look: small grey-brown moth with narrow pointed outstretched wings and oblique dark streaks

Eupithecia phoeniceata:
  regions: [europe, north-africa-middle-east]
  look: small grey-brown moth with long pointed wings, sharply slanted black lines and dark belt

Eupithecia pulchellata:
  regions: [europe, north-africa-middle-east]
  look: small moth with outstretched wings banded ginger, buff and mottled charcoal

Eupithecia pusillata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-brown moth with outstretched wings, angled dark lines and pale central patches

Eupithecia ravocostaliata:
  name:
    en: Tawny Eupithecia
  regions: [western-north-america, eastern-north-america]
  look: small whitish moth with tawny-brown blotches along the front of its outstretched wings

Eupithecia subapicata:
  regions: [western-north-america]

Eupithecia subfuscata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small plain grey moth with narrow outstretched wings and faint rippled lines

Eupithecia succenturiata:
  regions: [europe, northern-asia]
  look: small moth with a white thorax and white wing centres bordered smoky grey

Eupithecia tantillaria:
  regions: [europe, north-africa-middle-east]
  look: tiny pale grey moth with dark bands and bold spots on its outstretched wings

Eupithecia tripunctaria:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small dark grey moth with white dots near the edges of its outstretched wings

Eupithecia ultimaria:
  regions: [europe, north-africa-middle-east]
  look: tiny grey-brown moth with narrow outstretched wings crossed by many fine lines

Eupithecia venosata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale grey-buff moth with a net of black lines on its outstretched wings

Eupithecia virgaureata:
  regions: [europe, northern-asia]
  look: small grey moth with black central spots and speckled veins on its outstretched wings

Eupithecia vulgata:
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: small dull brown moth with narrow outstretched wings and tiny white corner spots

Eurranthis plummistaria:
  regions: [europe]
  look: cream and orange-yellow moth blotched with black, with huge feathery antennae

Eusarca confusaria:
  size: [29, 41]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: This straw-coloured moth rises from long grass as you walk by. It has so many look-alikes that it was named confusing. Its caterpillar eats asters and goldenrod.
    fr: Ce papillon paille s'envole des hautes herbes à ton passage. Il a tant de sosies qu'on le confond souvent. Sa chenille mange asters et verge d'or.
    es: Esta polilla color paja sale de la hierba alta cuando pasas. Tiene tantas dobles que es fácil confundirla. Su oruga come ásteres y vara de oro.
    de: Dieser strohfarbene Falter fliegt vor dir aus hohem Gras auf. Er hat so viele Doppelgänger, dass man ihn leicht verwechselt. Seine Raupe frisst Astern und Goldrute.
  mark:
    en: A thin straight line that fades before the wingtip
    fr: Une fine ligne droite qui s'efface avant la pointe
    es: Una fina línea recta que se borra antes de la punta
    de: Dünne gerade Linie, die vor der Flügelspitze verblasst
  look: pale tan moth with one thin straight brown line and small dots

Eusarca fundaria:
  regions: [eastern-north-america]

Eutrapela clemataria:
  size: [38, 56]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Hooked wingtips help this large moth pass for a dry leaf. Its caterpillar eats tree leaves and copies a twig, complete with bumps like buds.
    fr: Le bout crochu de ses ailes le fait passer pour une feuille sèche. Sa chenille mange le feuillage des arbres et imite un rameau, faux bourgeons compris.
    es: Las puntas curvas de sus alas la hacen pasar por una hoja seca. Su oruga come hojas de árboles e imita una ramita, con bultos como yemas.
    de: Mit hakigen Flügelspitzen geht er als trockenes Blatt durch. Seine Raupe frisst Laub und ahmt einen Zweig nach, samt falschen Knospen.
  mark:
    en: A thin pale line across hooked, leaf-like brown wings
    fr: Une fine ligne pâle sur des ailes crochues en feuille morte
    es: Una fina línea clara en alas ganchudas como hojas secas
    de: Dünne helle Linie auf blattartigen braunen Hakenflügeln
  look: large brown leaf-like moth with hooked tips and a thin straight pale line

Fascellina chromataria:
  regions: [southern-asia]
  look: dark purplish-chestnut moth with deeply notched wing edges and small pale spots

Fascellina plagiata:
  regions: [southern-asia]

Fernaldella fimetaria:
  size: [18, 25]
  colours: [brown, yellow, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: It flies by day over dry plains and shows white patches under its wings when it lands. The caterpillar eats snakeweed and broomweed.
    fr: Il vole de jour sur les plaines sèches et montre en se posant des taches blanches sous ses ailes. Sa chenille mange de petits buissons à fleurs jaunes, les gutierrézies.
    es: Vuela de día por llanuras secas y al posarse muestra manchas blancas bajo las alas. La oruga come escobillas, unas matas de flores amarillas.
    de: Er fliegt tags über trockene Ebenen und zeigt beim Landen weiße Flecken auf der Flügelunterseite. Die Raupe frisst gelb blühende Gutierrezia-Büsche.
  mark:
    en: Holds its wings upright, showing white spots underneath
    fr: Ailes dressées, montrant des taches blanches dessous
    es: Alas levantadas, con manchas blancas por debajo
    de: Flügel hochgeklappt, unterseits weiß gefleckt
  look: small ochre moth holding wings upright, showing white-spotted undersides

Gabriola dyari:
  regions: [western-north-america]
  look: stout mottled grey-brown moth with two curving black lines and whitish corner patches

Gandaritis atricolorata:
  regions: [eastern-north-america]

Gandaritis pyraliata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: straw-yellow moth with thin brown lines, its forewings held straight out hiding the hindwings

Gastrina cristaria:
  size: [32, 42]
  colours: [brown, grey]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Dark wavy lines hide this Australian moth on bark. Its caterpillar feeds on wattles.
    fr: Des lignes sombres et ondulées cachent ce papillon australien sur l'écorce. Sa chenille se nourrit d'acacias.
    es: Unas líneas oscuras y onduladas ocultan a esta polilla australiana en la corteza. Su oruga se alimenta de acacias.
    de: Dunkle Wellenlinien tarnen diesen australischen Falter auf Rinde. Seine Raupe frisst an Akazien.
  mark:
    en: Black zigzags on streaky wings, crest behind the head
    fr: Zigzags noirs sur ailes striées, crête derrière la tête
    es: Zigzags negros en alas rayadas, cresta tras la cabeza
    de: Schwarze Zacken auf streifigen Flügeln, Schopf hinterm Kopf
  look: streaked grey-brown moth with zigzag black lines and a crested thorax

Gastrophora henricaria:
  regions: [australia]
  look: stout grey-brown moth with a dark cross line and bright orange hindwings

Geometra papilionaria:
  name:
    fr: Grande Naïade
  size: [45, 62]
  colours: [green]
  regions: [europe, northern-asia]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: This big green moth lives among birches. Its caterpillar is brown like a twig in winter and turns green in spring, when it looks like a catkin.
    fr: Ce grand papillon vert vit parmi les bouleaux. Brune comme un rameau en hiver, sa chenille verdit au printemps et ressemble alors à un chaton.
    es: Esta gran polilla verde vive entre abedules. Su oruga es parda como una ramita en invierno y se vuelve verde en primavera, como los brotes del árbol.
    de: Dieser große grüne Falter lebt bei Birken. Seine Raupe ist im Winter braun wie ein Zweig und wird im Frühling grün wie ein Birkenkätzchen.
  mark:
    en: Bright green wings with rows of small white scallops
    fr: Ailes vert vif à rangs de petits festons blancs
    es: Alas verde vivo con filas de pequeños arcos blancos
    de: Leuchtend grüne Flügel mit Reihen kleiner weißer Bögen
  look: large bright green moth with fine scalloped white lines

Gerinia honoraria:
  regions: [europe, north-africa-middle-east]

Glena cribrataria:
  regions: [eastern-north-america]
  look: pale grey moth with rows of black dots across its spread wings

Glena plumosaria:
  regions: [eastern-north-america]
  look: finely dusted pale grey moth with faint dotted lines and feathery antennae

Glena quinquelinearia:
  size: [22, 30]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: Several thin, slanting parallel lines on pale grey wings
    fr: Plusieurs fines lignes obliques parallèles sur gris pâle
    es: Varias líneas finas, oblicuas y paralelas sobre gris claro
    de: Mehrere dünne parallele Schräglinien auf Hellgrau
  look: pale grey flat moth with several thin slanted parallel lines

Glenoides texanaria:
  size: [16, 24]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Despite its link with Texas, this small speckled moth lives across much of the eastern United States. It comes to lights near woods until late in the year.
    fr: Décrit du Texas, ce petit papillon moucheté habite une grande partie de l'est des États-Unis. Il vient aux lampes près des bois jusque tard dans l'année.
    es: Aunque lleva el nombre de Texas, esta polillita moteada vive en gran parte del este de Estados Unidos. Acude a las luces cerca de bosques hasta fin de año.
    de: Obwohl nach Texas benannt, lebt dieser kleine Sprenkelfalter in weiten Teilen der östlichen USA. Er kommt in Waldnähe bis spät im Jahr ans Licht.
  mark:
    en: Speckled grey, with dark front-edge spots and a brown band
    fr: Gris moucheté, bord avant taché de sombre et bande brune
    es: Gris moteado, con manchas en el borde delantero y banda parda
    de: Grau gesprenkelt, dunkle Vorderrandflecken, braune Binde
  look: small speckled grey flat moth with dark edge spots and a brown outer band

Gnophos obfuscata:
  look: large dusty ash-grey moth with spread wings and faint toothed lines

Gymnoscelis derogata:
  regions: [australia]

Gymnoscelis lophopus:
  regions: [australia]

Gymnoscelis rufifasciata:
  name:
    fr: Fausse-Eupithécie
    de: Rotgebänderter Blütenspanner
  size: [15, 19]
  colours: [brown, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: This tiny moth rests with its wings straight out and can turn up in almost any month. Its caterpillar eats flowers and often matches their colour.
    fr: Ce minuscule papillon se pose les ailes en croix et se montre presque toute l'année. Sa chenille mange des fleurs et en a souvent la couleur.
    es: Esta polilla diminuta se posa con las alas en cruz y aparece casi cualquier mes. Su oruga come flores y suele tener su mismo color.
    de: Dieser Winzling ruht mit gerade abgespreizten Flügeln und taucht fast in jedem Monat auf. Seine Raupe frisst Blüten und hat oft deren Farbe.
  mark:
    en: Reddish bands on narrow wings held straight out
    fr: Bandes rougeâtres sur d'étroites ailes bien étalées
    es: Bandas rojizas en alas estrechas y extendidas
    de: Rötliche Binden auf schmalen, abgespreizten Flügeln
  look: tiny narrow-winged moth with reddish and dark bands, wings held straight out

Haematopis grataria:
  size: [20, 26]
  colours: [yellow, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Yellow with pink stripes, this moth flies by day over lawns and fields. Males have antennae like feathers. The caterpillar eats chickweed and clover.
    fr: Jaune rayé de rose, il vole de jour sur les pelouses et les champs. Les mâles ont des antennes en plumes. La chenille mange mouron et trèfle.
    es: Amarilla con rayas rosas, vuela de día sobre céspedes y campos. Los machos tienen antenas como plumas. La oruga come pamplina y trébol.
    de: Gelb mit rosa Streifen fliegt er tagsüber über Rasen und Felder. Die Männchen haben Fühler wie Federn. Die Raupe frisst Vogelmiere und Klee.
  mark:
    en: Yellow wings with two pink bands and a pink dot
    fr: Ailes jaunes à deux bandes roses et un point rose
    es: Alas amarillas con dos bandas y un punto rosas
    de: Gelbe Flügel mit zwei rosa Binden und rosa Punkt
  look: yellow moth with two pink bands, pink dot and pink fringe

Heliomata cycladata:
  size: [17, 22]
  colours: [black, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Dark with big creamy patches, it flies by day in late spring. It stays close to black locust trees, which feed its caterpillar.
    fr: Sombre avec de grandes taches crème, il vole de jour à la fin du printemps. Il reste près des robiniers, qui nourrissent sa chenille.
    es: Oscura con grandes manchas crema, vuela de día a finales de la primavera. No se aleja de las falsas acacias, que alimentan a su oruga.
    de: Dunkel mit großen cremefarbenen Flecken fliegt er im späten Frühling am Tag. Er bleibt nahe bei Robinien, an denen seine Raupe frisst.
  mark:
    en: Big cream patches on blackish wings, orange collar
    fr: Grandes taches crème sur ailes noirâtres, col orange
    es: Grandes manchas crema en alas negruzcas, collar naranja
    de: Große cremeweiße Flecken auf Schwarz, oranger Kragen
  look: small blackish moth with large cream patches and an orange collar

Heliomata glarearia:
  regions: [europe, north-africa-middle-east]
  look: small pale yellow moth speckled and banded with grey-brown

Heliomystis electrica:
  regions: [australia]
  look: stout mottled grey moth with jagged black lines and yellow dark-bordered hindwings

Hemistola chrysoprasaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  mark:
    en: Blue-green wings with thin, smoothly curved white lines
    fr: Ailes bleu-vert à fines lignes blanches en courbe douce
    es: Alas verdiazules con finas líneas blancas de curva suave
    de: Blaugrüne Flügel mit dünnen, glatt gebogenen weißen Linien
  look: soft blue-green moth with thin smoothly curved white lines across its rounded wings

Hemithea aestivaria:
  name:
    fr: Phalène sillonnée
    de: Gebüsch-Grünspanner
  size: [24, 32]
  colours: [green]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Its dull green wings have chequered fringes, and each hindwing has a little point. It flies along hedges on summer evenings, and the caterpillar eats hawthorn and blackthorn.
    fr: Ses ailes vert mat ont des franges en damier, et chaque aile arrière a une petite pointe. Elle longe les haies les soirs d'été, et sa chenille mange l'aubépine et le prunellier.
    es: Sus alas verde mate tienen flecos ajedrezados, y cada ala trasera, una puntita. Vuela junto a los setos en las tardes de verano, y la oruga come espino y endrino.
    de: Seine mattgrünen Flügel haben gescheckte Fransen, die Hinterflügel eine kleine Spitze. Er fliegt an Sommerabenden an Hecken, und die Raupe frisst Weißdorn und Schlehe.
  mark:
    en: Green, with chequered fringes and pointed back wings
    fr: Vert, à franges en damier et ailes arrière pointues
    es: Verde, con flecos a cuadros y alas traseras en punta
    de: Grün, mit gescheckten Fransen und spitzen Hinterflügeln
  look: dull green moth with pointed hindwings, white lines and chequered fringe

Hemithea tritonaria:
  regions: [northern-asia, southern-asia]

Hesperumia sulphuraria:
  regions: [western-north-america, eastern-north-america]
  look: sulphur-yellow moth with a purplish-brown spot and variable brown bands on each forewing

Heteralex unilinea:
  regions: [southern-asia]

Heterophleps refusaria:
  regions: [eastern-north-america]
  look: pale grey-tan moth with small dark brown marks along each leading edge

Heterophleps triguttaria:
  size: [18, 24]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Three dark spots sit along the front edge of each pale wing. It flutters up from the undergrowth of damp woods in summer.
    fr: Trois taches sombres s'alignent sur le bord avant de chaque aile pâle. En été, il s'envole du sous-bois des forêts humides.
    es: Tres manchas oscuras se alinean en el borde delantero de cada ala pálida. En verano sale revoloteando de la maleza de los bosques húmedos.
    de: Drei dunkle Flecken sitzen am Vorderrand jedes hellen Flügels. Im Sommer flattert er aus dem Unterwuchs feuchter Wälder auf.
  mark:
    en: Three dark spots along each wing's front edge
    fr: Trois taches sombres au bord avant de chaque aile
    es: Tres manchas oscuras en el borde delantero de cada ala
    de: Drei dunkle Flecken an jedem Flügelvorderrand
  look: pale tan moth with three black spots on each front edge

Heterusia:
  regions: [central-america, south-america]

Hethemia pistasciaria:
  size: [17, 28]
  colours: [green]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Pistachio green when fresh, it fades to orange-brown with age. Its very thin caterpillar eats oak, birch and blueberry leaves.
    fr: Vert pistache quand il est jeune, il vire au brun orangé avec l'âge. Sa chenille très fine mange le chêne, le bouleau et le bleuet.
    es: De joven es verde pistacho, y con la edad se vuelve anaranjada. Su finísima oruga come hojas de roble, abedul y arándano.
    de: Frisch ist er pistaziengrün, mit dem Alter wird er orangebraun. Seine sehr dünne Raupe frisst Laub von Eiche, Birke und Heidelbeere.
  mark:
    en: Dull green or tan, with faint lines, angled back wings
    fr: Vert terne ou fauve, lignes discrètes, ailes arrière anguleuses
    es: Verde apagado o canela, líneas tenues, traseras angulosas
    de: Mattgrün oder bräunlich, blasse Linien, eckige Hinterflügel
  look: dull green or orange-tan moth with faint lines and angled hindwings

Homochlodes fritillaria:
  regions: [eastern-north-america]
  look: mottled brown moth with a row of small white spots across its wings

Horisme intestinata:
  size: [24, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Fine wavy lines make its brown wings look like the grain of wood. The caterpillar feeds on clematis.
    fr: De fines lignes ondulées donnent à ses ailes brunes l'aspect du bois veiné. La chenille se nourrit de clématite.
    es: Finas líneas onduladas hacen que sus alas pardas parezcan vetas de madera. La oruga se alimenta de clemátide.
    de: Feine Wellenlinien lassen seine braunen Flügel wie gemasertes Holz aussehen. Die Raupe frisst an Waldrebe.
  mark:
    en: Tan wings with fine parallel lines like wood grain
    fr: Ailes beiges à fines lignes parallèles comme du bois
    es: Alas canela con finas líneas paralelas como de madera
    de: Hellbraune Flügel mit feinen Linien wie Holzmaserung
  look: tan wood-grained flat moth with fine parallel lines and scalloped hindwings

Horisme tersata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale brown moth with many fine wavy lines across its flat spread wings

Horisme vitalbata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown wood-grained moth with a broad cream stripe running across its outstretched forewings

Hydrelia:
  size: [14, 24]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia]

Hydrelia albifera:
  regions: [western-north-america, eastern-north-america]
  look: small white moth with thin wavy tan lines and dark forewing marks

Hydrelia condensata:
  regions: [eastern-north-america]

Hydrelia flammeolaria:
  regions: [europe, northern-asia]
  look: small cream moth closely banded with wavy orange-yellow lines

Hydrelia inornata:
  regions: [eastern-north-america]
  look: small whitish moth with many faint wavy grey-brown lines

Hydrelia sylvata:
  regions: [europe, northern-asia]
  look: small greyish-white moth freckled and crossed with wavy grey-brown lines

Hydriomena:
  size: [24, 38]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]

Hydriomena albifasciata:
  regions: [western-north-america]
  look: triangular grey-green moth with a whitish band between dark cross bands

Hydriomena deltoidata:
  regions: [new-zealand-pacific]

Hydriomena furcata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: broad-shouldered mossy green or brown moth with irregular dark bands

Hydriomena impluviata:
  regions: [europe, northern-asia]
  look: triangular dark grey moth with a broad pale grey-green central band

Hydriomena manzanita:
  regions: [western-north-america]
  look: long-winged grey moth with faint oblique dark bands and fine streaks

Hydriomena nubilofasciata:
  regions: [western-north-america]
  look: triangular olive and reddish-brown banded moth with a dark clouded outer border

Hydriomena perfracta:
  regions: [western-north-america, eastern-north-america]
  look: triangular grey moth with pinkish-rust shading and blue-grey cross bands

Hylaea:
  habitats: [conifer-woods]

Hylaea fasciaria:
  name:
    de: Zweibindiger Nadelwald-Spanner
  regions: [europe, northern-asia]
  look: brick-red or green moth with two curved pale lines enclosing a central band

Hypagyrtis esther:
  regions: [eastern-north-america]
  look: purplish grey-brown moth with scalloped wings and a pale spot near each wingtip

Hypagyrtis piniata:
  regions: [western-north-america, eastern-north-america]
  look: speckled grey-brown moth with scalloped hindwings, wavy black lines and pale wingtip spots

Hypagyrtis unipunctata:
  size: [22, 45]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its colour varies a great deal, but a pale spot usually shows near each wing tip. The caterpillar spends the winter out on the bark of oaks and other trees.
    fr: Sa couleur varie beaucoup, mais une tache pâle se voit d'habitude près du bout de l'aile. La chenille passe l'hiver à découvert sur l'écorce des chênes et d'autres arbres.
    es: Su color varía mucho, pero suele tener una mancha clara cerca de la punta del ala. La oruga pasa el invierno al aire libre sobre la corteza de robles y otros árboles.
    de: Seine Farbe wechselt stark, doch meist sitzt nahe der Flügelspitze ein heller Fleck. Die Raupe überwintert frei auf der Rinde von Eichen und anderen Bäumen.
  mark:
    en: One pale spot near the tip of each mottled wing
    fr: Une tache pâle vers la pointe de chaque aile marbrée
    es: Una mancha clara cerca de la punta de cada ala moteada
    de: Ein heller Fleck nahe der Spitze jedes gescheckten Flügels
  look: mottled tan scalloped moth with a pale spot near each wingtip

Hyperythra lutea:
  regions: [southern-asia]
  look: yellow moth with pinkish-brown lines and shading and scalloped hindwings

Hypobapta:
  regions: [australia]

Hypobapta barnardi:
  regions: [australia]
  look: grey moth with flat spread wings and fine wavy black cross lines

Hypobapta diffundens:
  regions: [australia]
  look: mottled pale grey moth with spread wings and thin toothed dark lines

Hypobapta tachyhalotaria:
  regions: [australia]
  look: stout grey bark-like moth with two thin black lines across its spread wings

Hypochrosis hyadaria:
  regions: [southern-asia]

Hypodoxa:
  size: [32, 50]
  regions: [australia]

Hypodoxa bryophylla:
  regions: [australia]
  look: moss-green moth with spread scalloped wings and fine zigzag black lines

Hypodoxa emiliaria:
  regions: [australia]
  look: lichen-mottled grey-green or brown moth with spread wings and toothed black lines

Hypodoxa muscosaria:
  regions: [australia]
  look: mottled mossy grey-brown moth with scalloped spread wings and jagged dark lines

Hypomecis:
  size: [30, 62]
  colours: [grey, brown]
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Hypomecis agoraea:
  regions: [australia]

Hypomecis cineracea:
  regions: [southern-asia]
  look: ashy grey-brown moth with flat spread wings and faint toothed lines

Hypomecis externaria:
  regions: [australia]

Hypomecis punctinalis:
  name:
    fr: Boarmie pointillée
    de: Aschgrauer Rindenspanner
  size: [40, 52]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: By day it lies flat on a tree trunk, ash grey with a small hollow spot on each hindwing. The caterpillar eats oak and birch leaves.
    fr: Le jour, elle reste plaquée sur un tronc, gris cendré avec une petite tache creuse sur chaque aile arrière. Sa chenille mange le chêne et le bouleau.
    es: De día se aplana contra un tronco, gris ceniza y con una manchita hueca en cada ala trasera. La oruga come hojas de roble y abedul.
    de: Tags liegt er flach an einem Stamm, aschgrau mit einem kleinen Ringfleck auf jedem Hinterflügel. Die Raupe frisst Eichen- und Birkenlaub.
  mark:
    en: A small hollow ring on each grey back wing
    fr: Un petit anneau creux sur chaque aile arrière grise
    es: Un pequeño aro hueco en cada ala trasera gris
    de: Kleiner hohler Ring auf jedem grauen Hinterflügel
  look: pale grey flat moth with toothed lines and a small hindwing ring

Hypomecis roboraria:
  regions: [europe, northern-asia]
  look: large speckled grey moth with spread wings, wavy blackish lines and feathery antennae

Hypomecis transcissa:
  regions: [southern-asia]

Hypomecis umbrosaria:
  regions: [eastern-north-america]
  look: dusty grey moth with spread wings, scalloped dark lines and small oval hindwing spots

Hyposidra infixaria:
  regions: [southern-asia]
  look: buff-brown moth with hooked wingtips and a dark streak along each forewing

Hyposidra talaca:
  size: [30, 55]
  colours: [brown, grey]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, fields]
  danger: harmless
  behaviour:
    en: The young caterpillars are black with rings of white dots. They eat many trees and shrubs, and are a serious pest in the tea gardens of India.
    fr: Les jeunes chenilles sont noires, cerclées de points blancs. Elles mangent beaucoup d'arbres et d'arbustes et ravagent les plantations de thé en Inde.
    es: Las orugas jóvenes son negras con anillos de puntos blancos. Comen muchos árboles y arbustos, y son una plaga seria en las plantaciones de té de la India.
    de: Die jungen Raupen sind schwarz mit Ringen aus weißen Punkten. Sie fressen an vielen Gehölzen und richten in Indiens Teegärten großen Schaden an.
  mark:
    en: Long, hooked dark grey-brown wings with faint bands
    fr: Longues ailes crochues gris-brun foncé à vagues bandes
    es: Alas largas y ganchudas, pardo oscuro, con bandas tenues
    de: Lange, dunkel graubraune Hakenflügel mit blassen Binden
  look: dark grey-brown moth with long hooked forewings and faint bands

Hypoxystis pluviaria:
  regions: [europe, northern-asia]
  look: speckled pale buff moth with pointed forewings and one slanting brown line

Idaea:
  size: [10, 30]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Idaea attenuaria:
  regions: [europe, north-africa-middle-east]

Idaea aureolaria:
  size: [15, 20]
  regions: [europe, northern-asia]
  look: small golden-yellow moth with thin dark cross lines and blackish fringes

Idaea aversata:
  name:
    fr: Impolie
    de: Breitgebänderter Staudenspanner
  size: [23, 30]
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: 'It comes in two styles: with a dark ribbon across the wings, or with only thin lines. Both visit windows on summer nights. The caterpillar eats dandelion and dock.'
    fr: 'Elle existe en deux modèles : avec un ruban sombre, ou avec de simples lignes. Tous deux viennent aux fenêtres les nuits d''été. La chenille mange pissenlit et oseille.'
    es: 'Hay dos modelos: con una cinta oscura en las alas o solo con líneas finas. Ambos visitan las ventanas en verano. La oruga come diente de león y acedera.'
    de: 'Es gibt ihn in zwei Ausführungen: mit dunklem Band oder nur mit dünnen Linien. Beide kommen in Sommernächten ans Fenster. Die Raupe frisst Löwenzahn und Ampfer.'
  mark:
    en: A dark ribbon, or a line kinked near the front
    fr: Un ruban sombre, ou une ligne coudée près du bord avant
    es: Una cinta oscura, o una línea quebrada cerca del borde
    de: Dunkles Band oder eine am Vorderrand geknickte Linie
  look: sandy moth with thin lines or a dark ribbon and small black dots
  forms:
    plain form: sandy moth with spread wings crossed by thin dark lines and tiny black dots
    banded form: sandy moth with a broad dark grey-brown ribbon across all four spread wings

Idaea basinta:
  look: tiny straw-yellow moth with dark reddish-purple wing bases

Idaea belemiata:
  regions: [europe, north-africa-middle-east]
  look: tiny sandy-buff moth with fine wavy brown lines and dark dots

Idaea biselata:
  name:
    fr: Truie
    de: Breitgesäumter Zwergspanner
  size: [16, 22]
  colours: [white, brown]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: The male of this small cream moth has fans of hair on his hind legs. It likes shady woods and hedges, and its caterpillar eats withered leaves.
    fr: Le mâle de ce petit papillon crème porte des éventails de poils aux pattes arrière. Il aime les bois et les haies ombragés, et sa chenille mange des feuilles fanées.
    es: El macho de esta polillita crema lleva abanicos de pelo en las patas traseras. Le gustan los bosques y setos sombríos, y su oruga come hojas marchitas.
    de: Das Männchen dieses kleinen cremefarbenen Falters trägt Haarfächer an den Hinterbeinen. Er mag schattige Wälder und Hecken, und seine Raupe frisst welke Blätter.
  mark:
    en: Cream wings with black dots and a cloudy grey border
    fr: Ailes crème à points noirs et bordure nuageuse grise
    es: Alas crema con puntos negros y borde gris nublado
    de: Cremeweiße Flügel mit schwarzen Punkten und wolkigem Saum
  look: small cream moth with black dots and grey-brown clouded outer band

Idaea bonifata:
  look: tiny glossy tan moth with wavy brown bands across its spread wings

Idaea calunetaria:
  look: small greyish-white moth with sharply slanted pencil-like dark lines

Idaea camparia:
  regions: [europe, north-africa-middle-east]

Idaea celtima:
  regions: [western-north-america, eastern-north-america]

Idaea cervantaria:
  regions: [europe, north-africa-middle-east]

Idaea chotaria:
  regions: [southern-asia]

Idaea coercita:
  regions: [australia]

Idaea contiguaria:
  regions: [europe]
  look: small speckled cream-grey moth with thin lines starting from dark leading-edge marks

Idaea costaria:
  regions: [australia]

Idaea costiguttata:
  regions: [southern-asia]

Idaea degeneraria:
  name:
    fr: Acidalie dégénérée
    de: Zweifarbiger Doppellinien-Zwergspanner
  size: [22, 29]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [scrub, dry-grassland]
  danger: harmless
  behaviour:
    en: 'A reddish brown ribbon crosses its pale wings. It loves warmth: common around the Mediterranean, in Britain it has long lived on the Isle of Portland.'
    fr: 'Un ruban brun-roux traverse ses ailes pâles. Elle aime la chaleur : commune autour de la Méditerranée, elle vit depuis longtemps sur l''île de Portland, en Angleterre.'
    es: 'Una cinta rojiza cruza sus alas pálidas. Le gusta el calor: es común en torno al Mediterráneo, y en Inglaterra vive desde hace mucho en la isla de Portland.'
    de: 'Ein rotbraunes Band quert seine hellen Flügel. Er liebt Wärme: Am Mittelmeer ist er häufig, in England lebt er seit Langem auf der Insel Portland.'
  mark:
    en: A red-brown band and front edge on pale wings
    fr: Bande et bord avant brun-rouge sur des ailes pâles
    es: Banda y borde delantero rojizos en alas claras
    de: Rotbraune Binde und Vorderrand auf hellen Flügeln
  look: pale buff moth with reddish brown inner band and front edge

Idaea demissaria:
  size: [14, 19]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [dry-grassland, meadows]
  danger: harmless
  mark:
    en: Tan wings with reddish borders
    fr: Ailes beiges à bordure rougeâtre
    es: Alas canela con bordes rojizos
    de: Hellbraune Flügel mit rötlichem Saum
  look: tiny tan moth with reddish outer borders

Idaea deversaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small straw-coloured moth with thin brown cross lines and tiny black dots

Idaea dilutaria:
  regions: [europe, north-africa-middle-east]
  look: small silky cream moth with faint wavy ochre lines

Idaea dimidiata:
  name:
    fr: Acidalie écussonnée
    de: Braungewinkelter Zwergspanner
  size: [13, 20]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  habitats: [marshes, woods, gardens]
  danger: harmless
  behaviour:
    en: This little dotted moth likes damp hedges and ditches. Its caterpillar nibbles cow parsley and withered leaves, and sleeps through the winter while still small.
    fr: Ce petit papillon pointillé aime les haies et les fossés humides. Sa chenille grignote cerfeuil sauvage et feuilles fanées, et hiverne encore toute petite.
    es: Esta polillita punteada prefiere setos y zanjas húmedas. Su oruga come perifollo silvestre y hojas marchitas, y pasa el invierno siendo aún pequeña.
    de: Dieser gepunktete Zwerg mag feuchte Hecken und Gräben. Seine Raupe knabbert Wiesenkerbel und welke Blätter und überwintert noch ganz klein.
  mark:
    en: A brown smudge at each front wing's back corner
    fr: Une tache brune au coin arrière de chaque aile avant
    es: Un borrón pardo en la esquina trasera de cada ala delantera
    de: Brauner Wisch an der hinteren Ecke jedes Vorderflügels
  look: small straw moth with black dots and a brown smudge at the wing corner

Idaea distinctaria:
  regions: [europe, north-africa-middle-east]

Idaea elongaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small narrow-winged dirty white moth with dotted lines and black central dots

Idaea emarginata:
  regions: [europe, northern-asia]
  look: small ochre moth with scalloped angular wings, thin brown lines and dark dots

Idaea eugeniata:
  regions: [europe, north-africa-middle-east]
  look: small pinkish-ochre moth with rows of tiny dark dots across its spread wings

Idaea filicata:
  regions: [europe, north-africa-middle-east]
  look: tiny creamy white moth with brown inner forewings and greyish outer marbling

Idaea flaveolaria:
  regions: [europe]
  look: small plain orange-yellow moth with faint lines and dark fringes

Idaea furciferata:
  regions: [eastern-north-america]
  look: tiny pale yellowish moth with a forked purplish-brown band near the wing edges

Idaea fuscovenosa:
  regions: [europe, north-africa-middle-east]
  look: small cream moth with black dots and a brown streak at each shoulder

Idaea gemmata:
  look: tiny pale yellow moth with wavy orange-brown bands across its spread wings

Idaea halmaea:
  regions: [australia]

Idaea humiliata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small straw-yellow moth with a rusty red leading edge and faint wavy lines

Idaea incisaria:
  regions: [europe, north-africa-middle-east]

Idaea infirmaria:
  regions: [europe, north-africa-middle-east]
  look: tiny speckled grey and reddish moth with wavy lines and black dots

Idaea inquinata:
  look: tiny buff moth dusted and blotched with rusty brown wavy markings

Idaea inversata:
  regions: [australia]

Idaea longaria:
  regions: [europe, north-africa-middle-east]

Idaea macilentaria:
  regions: [europe, north-africa-middle-east]

Idaea mediaria:
  look: tiny whitish moth with faint sandy wavy lines and black dots

Idaea minuscularia:
  regions: [europe, north-africa-middle-east]

Idaea moniliata:
  regions: [europe, north-africa-middle-east]
  look: small straw moth with a necklace of white spots along its outer wings

Idaea muricata:
  regions: [europe, northern-asia]
  look: small pink-purple moth with golden-yellow patches and yellow fringes

Idaea mustelata:
  look: tiny white moth with a dark brown patch across each forewing

Idaea obfusaria:
  regions: [western-north-america, eastern-north-america]
  look: small whitish moth with black dots and smoky wavy outer bands

Idaea obsoletaria:
  regions: [europe, north-africa-middle-east]

Idaea ochrata:
  regions: [europe, north-africa-middle-east]
  look: small sandy orange moth with fine darker wavy cross lines

Idaea ostrinaria:
  regions: [europe, north-africa-middle-east]
  look: small yellow moth with purplish-pink outer borders and a thin curved line

Idaea pallidata:
  regions: [europe, northern-asia]
  look: small creamy moth with soft broad pale ochre wavy bands

Idaea phaeocrossa:
  regions: [southern-asia]

Idaea philocosma:
  regions: [australia]

Idaea pilosata:
  regions: [australia]

Idaea politaria:
  regions: [europe, north-africa-middle-east]
  look: tiny glossy straw moth with black dots and a dusky grey outer band

Idaea punctatissima:
  regions: [australia]

Idaea rubraria:
  regions: [europe]

Idaea rufaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small pale ochre moth with reddish wavy lines and a dot on each wing

Idaea rusticata:
  name:
    fr: Acidalie campagnarde
    de: Südlicher Zwergspanner
  size: [15, 20]
  colours: [white, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: This tiny white moth with a dark brown band often sits on walls in summer. Its caterpillar eats withered leaves, including those of ivy and clematis.
    fr: Ce minuscule papillon blanc à bande brun foncé se pose souvent sur les murs en été. Sa chenille mange des feuilles fanées, dont celles du lierre et de la clématite.
    es: Esta diminuta polilla blanca con una banda marrón se posa a menudo en las paredes en verano. Su oruga come hojas marchitas, como las de hiedra y clemátide.
    de: Dieser winzige weiße Falter mit dunkelbrauner Binde sitzt im Sommer oft an Mauern. Seine Raupe frisst welke Blätter, auch von Efeu und Waldrebe.
  mark:
    en: A dark brown band across the middle of white wings
    fr: Une bande brun foncé au milieu des ailes blanches
    es: Una banda pardo oscuro en medio de las alas blancas
    de: Dunkelbraune Binde mitten über weißen Flügeln
  look: tiny white moth with a dark brown central band

Idaea scintillularia:
  regions: [eastern-north-america]
  look: tiny orange-yellow and brown moth with glittering silvery lines

Idaea seriata:
  name:
    fr: Vieillie
    de: Grauer Zwergspanner
  size: [15, 21]
  colours: [grey, white]
  regions: [europe, north-africa-middle-east]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: Looking like a smudge of dust, this tiny moth sits on house walls, even in big cities. Its caterpillar lives on ivy and dry leaves, sometimes in window boxes.
    fr: Pareil à une trace de poussière, ce petit papillon se pose sur les murs, même en ville. Sa chenille vit de lierre et de feuilles sèches, parfois dans les jardinières.
    es: Parece una mancha de polvo y se posa en las paredes, incluso en grandes ciudades. Su oruga vive de hiedra y hojas secas, a veces en macetas.
    de: Wie ein Staubfleck sitzt dieser Winzling an Hauswänden, selbst in Großstädten. Seine Raupe lebt von Efeu und trockenem Laub, manchmal im Blumenkasten.
  mark:
    en: Dusty grey-white wings with dotted lines and black dots
    fr: Ailes blanc-gris poudreuses, à pointillés et points noirs
    es: Alas grisáceas empolvadas con líneas punteadas y puntos negros
    de: Staubig grauweiße Flügel mit Punktlinien und schwarzen Punkten
  look: tiny dusty grey-white moth with dotted lines and black central dots

Idaea sericeata:
  regions: [europe, north-africa-middle-east, northern-asia]

Idaea serpentata:
  regions: [europe, northern-asia]
  look: small bright ochre-orange moth with thin wavy brown lines and dark fringes

Idaea straminata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small plain greyish-cream moth with faint lines and a black dot on each wing

Idaea subsericeata:
  regions: [europe, north-africa-middle-east]
  look: small satiny white moth with several faint grey parallel lines

Idaea tacturata:
  size: [13, 20]
  colours: [white, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  mark:
    en: Whitish wings crossed by dotted tan lines
    fr: Ailes blanchâtres à lignes pointillées beiges
    es: Alas blanquecinas con líneas punteadas canela
    de: Weißliche Flügel mit gepunkteten hellbraunen Linien
  look: tiny whitish moth with dotted tan lines

Idaea trigeminata:
  regions: [europe, north-africa-middle-east]
  look: small cream moth with paired dark brown blotches along its outer forewings

Idaea trypheropa:
  regions: [australia]

Idaea violacearia:
  regions: [eastern-north-america]

Idiodes apicata:
  size: [38, 48]
  colours: [brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: With pointed brown wings and a line like a midrib, this Australian moth looks like a dead leaf. Its caterpillar eats bracken.
    fr: Avec ses ailes brunes pointues et sa ligne en forme de nervure, ce papillon australien imite une feuille morte. Sa chenille mange des fougères.
    es: Con sus alas pardas y puntiagudas y una línea como un nervio, esta polilla australiana parece una hoja seca. Su oruga come helechos.
    de: Mit spitzen braunen Flügeln und einer Linie wie eine Blattrippe gleicht dieser Australier einem welken Blatt. Seine Raupe frisst Adlerfarn.
  mark:
    en: One straight line across pointed, leaf-like brown wings
    fr: Une ligne droite sur des ailes pointues en feuille morte
    es: Una línea recta en alas en punta como hojas secas
    de: Eine gerade Linie auf spitzen, blattartigen braunen Flügeln
  look: brown leaf-like moth with pointed tips and one straight line

Idiodes siculoides:
  regions: [australia]
  look: tan-brown leaf-like moth with sickle-pointed tips and a straight line across its spread wings

Ilexia intractata:
  size: [21, 31]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Four small black dots mark its reddish tan wings. Its plump green caterpillar cuts deep notches in the leaves of American holly.
    fr: Quatre petits points noirs marquent ses ailes beige-roux. Sa chenille verte et dodue taille de profondes encoches dans les feuilles du houx d'Amérique.
    es: Cuatro puntitos negros marcan sus alas rojizas. Su oruga, verde y rechoncha, hace profundas muescas en las hojas del acebo americano.
    de: Vier kleine schwarze Punkte zieren seine rötlich beigen Flügel. Seine dicke grüne Raupe frisst tiefe Kerben in die Blätter der Amerikanischen Stechpalme.
  mark:
    en: A black dot on each of four reddish-tan wings
    fr: Un point noir sur chacune des quatre ailes fauves
    es: Un punto negro en cada una de las cuatro alas rojizas
    de: Ein schwarzer Punkt auf jedem der vier rötlichen Flügel
  look: ruddy tan moth with faint bands and a black dot on each wing

Iridopsis:
  size: [22, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Iridopsis defectaria:
  size: [24, 36]
  colours: [grey, brown]
  regions: [eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Brown shadows along its wavy lines make it look like weathered wood. It flies nearly all year where winters are mild. The caterpillar eats oak, willow and cherry.
    fr: Ses lignes ombrées de brun lui donnent l'air d'un vieux bois. Il vole presque toute l'année là où l'hiver est doux. La chenille mange chêne, saule et cerisier.
    es: Sus líneas sombreadas de marrón la hacen parecer madera vieja. Vuela casi todo el año donde el invierno es suave. La oruga come roble, sauce y cerezo.
    de: Braune Schatten an den Wellenlinien lassen ihn wie verwittertes Holz wirken. In milden Gegenden fliegt er fast ganzjährig. Die Raupe frisst Eiche, Weide und Kirsche.
  mark:
    en: Thin black lines shaded by warm brown bands
    fr: Fines lignes noires doublées de bandes brun chaud
    es: Finas líneas negras junto a bandas de un pardo cálido
    de: Dünne schwarze Linien, von warmbraunen Binden begleitet
  look: pale grey flat moth with thin black lines shaded by warm brown bands

Iridopsis ephyraria:
  regions: [western-north-america, eastern-north-america]
  look: pale grey moth with thin black lines and a hollow oval spot on each wing

Iridopsis fragilaria:
  regions: [western-north-america]

Iridopsis larvaria:
  size: [26, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A thin black line bends sharply across its pale grey wings. The caterpillar eats birch, alder, willow and many other trees.
    fr: Une fine ligne noire fait un coude sur ses ailes gris pâle. La chenille mange le bouleau, l'aulne, le saule et bien d'autres arbres.
    es: Una fina línea negra hace un codo sobre sus alas gris claro. La oruga come abedul, aliso, sauce y muchos otros árboles.
    de: Eine dünne schwarze Linie zieht mit scharfem Knick über seine hellgrauen Flügel. Die Raupe frisst an Birke, Erle, Weide und vielen anderen Bäumen.
  mark:
    en: A sharply bent black line on each pale grey wing
    fr: Une ligne noire très coudée par aile gris pâle
    es: Una línea negra muy acodada en cada ala gris claro
    de: Scharf geknickte schwarze Linie je hellgrauem Flügel
  look: pale grey flat moth with sharply bent black lines and brown shading

Iridopsis obliquaria:
  look: grey-brown moth with long spread wings and strongly slanted black lines

Iridopsis vellivolata:
  regions: [eastern-north-america]
  look: purplish-grey moth with curving black lines edged in reddish brown

Ischalis:
  regions: [new-zealand-pacific]

Ischalis fortinata:
  regions: [new-zealand-pacific]
  look: tan moth with ragged angular wings and bold dark zigzag lines

Ischalis variabilis:
  regions: [new-zealand-pacific]
  look: yellowish-brown leaf-like moth with pointed wings and a thin dark cross line

Isturgia:
  size: [20, 32]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Isturgia arenacearia:
  regions: [europe, northern-asia]
  look: sandy yellow moth with a brown cross line and darker outer shading

Isturgia dislocaria:
  size: [22, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Pale veins stand out on its speckled grey-brown wings. It flies mainly in spring, and its caterpillar feeds on hackberry trees.
    fr: Des nervures pâles ressortent sur ses ailes gris-brun mouchetées. Il vole surtout au printemps, et sa chenille vit sur le micocoulier.
    es: Unas venas pálidas destacan en sus alas grises y moteadas. Vuela sobre todo en primavera, y su oruga come almez.
    de: Helle Adern heben sich von seinen graubraun gesprenkelten Flügeln ab. Er fliegt vor allem im Frühling, und seine Raupe frisst am Zürgelbaum.
  mark:
    en: Pale veins cut through the dark lines
    fr: Des nervures pâles coupent les lignes sombres
    es: Venas claras cortan las líneas oscuras
    de: Helle Adern durchschneiden die dunklen Linien
  look: grey-tan speckled moth with pale veins and dark broken lines

Isturgia famula:
  regions: [europe]

Isturgia limbaria:
  regions: [europe]
  look: orange-yellow moth with blackish borders and a frosted white-streaked hindwing underside

Isturgia miniosaria:
  regions: [europe, north-africa-middle-east]
  look: speckled pinkish-grey to brick moth with faint lines and small dark outer spots

Isturgia murinaria:
  regions: [europe, north-africa-middle-east, northern-asia]

Isturgia penthearia:
  regions: [australia]

Itame vincularia:
  regions: [europe, north-africa-middle-east]
  look: soft grey moth with a dark chestnut band and spot on each forewing

Jodis lactearia:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small delicate very pale green to white moth with thin white lines

Jodis putata:
  regions: [europe, northern-asia]
  look: small whitish-green moth with toothed white lines and angled hindwings

Krananda latimarginaria:
  regions: [northern-asia, southern-asia]

Krananda oliveomarginata:
  regions: [southern-asia]
  look: pale tan moth with angular notched wings and broad olive-brown borders

Krananda semihyalina:
  regions: [northern-asia, southern-asia]
  look: ragged-edged brown moth with translucent inner wings and hooked tips

Lambdina fervidaria:
  regions: [eastern-north-america]
  look: dusty grey-tan moth with two thin dark lines across its slightly angled wings

Lambdina fiscellaria:
  name:
    fr: Arpenteuse de la pruche
  size: [30, 45]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: These moths flutter through forests in autumn. Their caterpillars are wasteful eaters, taking one bite from a needle and moving on. In some years they turn whole fir forests brown.
    fr: 'Ces papillons volettent en forêt à l''automne. Leurs chenilles gaspillent : une bouchée par aiguille, et elles passent à la suivante. Certaines années, des sapinières entières brunissent.'
    es: 'Revolotean por los bosques en otoño. Sus orugas son derrochadoras: muerden una aguja y pasan a otra. Algunos años dejan pardos bosques enteros de abetos.'
    de: Diese Falter flattern im Herbst durch den Wald. Ihre Raupen beißen jede Nadel nur an und ziehen weiter. In manchen Jahren werden so ganze Tannenwälder braun.
  mark:
    en: Two dark lines edged with orange on angled wings
    fr: Deux lignes sombres bordées d'orange, ailes anguleuses
    es: Dos líneas oscuras con borde naranja en alas angulosas
    de: Zwei dunkle, orange gesäumte Linien auf eckigen Flügeln
  look: thin tan moth with angled wings and two dark lines edged orange

Lampropteryx suffumata:
  regions: [western-north-america, europe, northern-asia]
  look: glossy brown triangular moth with a jagged dark central band edged in white

Larentia clavaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large warm brown triangular moth with darker bands finely edged in white

Larentia malvata:
  regions: [europe, north-africa-middle-east]
  look: brown triangular moth with a dark wavy central band outlined in white

Leptostales:
  size: [13, 22]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Leptostales ferruminaria:
  look: tiny rusty reddish-brown moth with pointed wings and darker wavy bands

Leptostales laevitaria:
  regions: [eastern-north-america, central-america]

Leptostales pannaria:
  size: [13, 18]
  colours: [red, yellow, brown]
  regions: [eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: This tiny moth is reddish pink with yellow bands. It lives in the far south of the United States and around the Caribbean.
    fr: Ce minuscule papillon est rose rougeâtre à bandes jaunes. Il vit dans l'extrême sud des États-Unis et autour des Caraïbes.
    es: Esta polilla diminuta es de un rosa rojizo con bandas amarillas. Vive en el extremo sur de Estados Unidos y en torno al Caribe.
    de: Dieser winzige Falter ist rötlich rosa mit gelben Binden. Er lebt im tiefen Süden der USA und rund um die Karibik.
  mark:
    en: Wavy yellowish bands on red-brown wings
    fr: Bandes ondulées jaunâtres sur des ailes brun-rouge
    es: Bandas onduladas amarillentas en alas pardo rojizo
    de: Wellige gelbliche Binden auf rotbraunen Flügeln
  look: tiny reddish brown moth with wavy yellowish bands

Leptostales rubromarginaria:
  look: small reddish-orange moth with dark wavy lines and darker red borders

Leuciris fimbriaria:
  regions: [eastern-north-america, central-america, south-america]

Ligdia adustata:
  name:
    fr: Phalène du fusain
  size: [20, 26]
  colours: [white, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Its cream wings look scorched at the base and near the edge. It lives only where spindle bushes grow, since the caterpillar needs their leaves.
    fr: Ses ailes crème semblent roussies à la base et près du bord. Elle ne vit que là où pousse le fusain, dont sa chenille a besoin.
    es: Sus alas de color crema parecen chamuscadas en la base y junto al borde. Solo vive donde crece el bonetero, porque la oruga necesita sus hojas.
    de: Seine cremefarbenen Flügel wirken an der Wurzel und am Rand wie angesengt. Er lebt nur, wo Pfaffenhütchen wachsen, denn die Raupe braucht ihre Blätter.
  mark:
    en: Cream wings with scorched-looking shoulders and outer band
    fr: Ailes crème comme roussies aux épaules et vers le bout
    es: Alas crema como chamuscadas en los hombros y hacia el final
    de: Cremeweiße Flügel, an Ansatz und Außenbinde wie versengt
  look: cream moth with scorched brown and blue-black base and outer band

Lobocleta ossularia:
  size: [13, 19]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, meadows]
  danger: harmless
  mark:
    en: Several wavy brown lines and black dots on speckled tan
    fr: Ondes brunes et points noirs sur fond beige moucheté
    es: Ondas pardas y puntos negros sobre canela moteado
    de: Braune Wellen und schwarze Punkte auf gesprenkeltem Beige
  look: tiny speckled tan moth with several wavy brown lines and black dots

Lobocleta peralbata:
  look: tiny white moth with faint tan lines and fine black specks

Lobocleta plemyraria:
  regions: [western-north-america, eastern-north-america]
  look: tiny pale tan moth with straight slanting brown lines across its spread wings

Lobophora halterata:
  regions: [europe, northern-asia]
  look: broad-winged whitish moth dusted grey with a darker band near the base

Lobophora nivigerata:
  size: [21, 26]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its broad forewings look powdered with grey and hide much smaller white hindwings. The green caterpillar eats aspen leaves.
    fr: Ses larges ailes avant, comme poudrées de gris, cachent des ailes arrière blanches bien plus petites. La chenille verte mange les feuilles du tremble.
    es: Sus anchas alas delanteras, como empolvadas de gris, ocultan unas traseras blancas mucho menores. La oruga verde come hojas de álamo temblón.
    de: Seine breiten, grau bepuderten Vorderflügel verdecken viel kleinere weiße Hinterflügel. Die grüne Raupe frisst Espenlaub.
  mark:
    en: Broad, powdery whitish wings with grey bands
    fr: Larges ailes blanchâtres poudreuses à bandes grises
    es: Alas anchas, blanquecinas y empolvadas, con bandas grises
    de: Breite, pudrig weißliche Flügel mit grauen Binden
  look: powdery whitish moth with broad forewings and grey bands

Lomaspilis marginata:
  name:
    fr: Bordure entrecoupée
    de: Schwarzrand-Harlekin
  size: [22, 28]
  colours: [white, black]
  regions: [europe, northern-asia]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Dark blotches border its white wings, a little differently on every moth. It lives in damp places with willows and poplars, which its caterpillar eats.
    fr: Des taches sombres bordent ses ailes blanches, un peu différemment chez chacune. Elle vit dans les lieux humides à saules et peupliers, que mange sa chenille.
    es: Manchas oscuras bordean sus alas blancas, algo distintas en cada ejemplar. Vive en lugares húmedos con sauces y álamos, que come su oruga.
    de: Dunkle Flecken säumen seine weißen Flügel, bei jedem Falter etwas anders. Er lebt an feuchten Orten mit Weiden und Pappeln, die seine Raupe frisst.
  mark:
    en: White wings with blotchy dark brown borders
    fr: Ailes blanches bordées de taches brun foncé
    es: Alas blancas con bordes manchados de pardo oscuro
    de: Weiße Flügel mit fleckigem dunkelbraunem Rand
  look: white moth with irregular blackish brown blotched borders

Lomographa:
  size: [17, 28]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]

Lomographa bimaculata:
  regions: [europe, northern-asia]
  look: pure white moth with two dark brown spots on each leading edge

Lomographa glomeraria:
  size: [22, 26]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This dusty grey moth flies early in spring, as the buds open. Its caterpillar feeds on wild cherry trees.
    fr: Ce papillon gris poudré vole tôt au printemps, quand s'ouvrent les bourgeons. Sa chenille se nourrit sur les cerisiers sauvages.
    es: Esta polilla gris empolvada vuela al principio de la primavera, cuando se abren las yemas. Su oruga come cerezos silvestres.
    de: Dieser staubgraue Falter fliegt zeitig im Frühling, wenn die Knospen aufgehen. Seine Raupe frisst an wilden Kirschbäumen.
  mark:
    en: Grey-dusted wings with a faint line and small dots
    fr: Ailes poudrées de gris, ligne discrète et petits points
    es: Alas con polvo gris, una línea tenue y puntitos
    de: Grau bestäubte Flügel mit blasser Linie und Pünktchen
  look: pale dusted grey moth with faint lines and small dark dots

Lomographa semiclarata:
  regions: [western-north-america, eastern-north-america]
  look: small white moth with forewings dusted and banded smoky grey

Lomographa temerata:
  regions: [europe, northern-asia]
  look: silky white moth with smoky dark clouding near the forewing edges

Lomographa vestaliata:
  size: [17, 25]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Silky white without a single line, it often flies by day in late spring. The caterpillar eats cherry, hawthorn and apple leaves.
    fr: D'un blanc soyeux, sans la moindre ligne, il vole souvent de jour à la fin du printemps. Sa chenille mange le cerisier, l'aubépine et le pommier.
    es: De un blanco sedoso y sin una sola línea, suele volar de día a finales de la primavera. La oruga come hojas de cerezo, espino y manzano.
    de: Seidenweiß und ohne jede Linie fliegt er im späten Frühling oft am Tag. Die Raupe frisst Laub von Kirsche, Weißdorn und Apfel.
  mark:
    en: Rounded satin-white wings with no markings at all
    fr: Ailes rondes blanc satiné, sans aucun dessin
    es: Alas redondas blanco satinado, sin ningún dibujo
    de: Runde seidenweiße Flügel ganz ohne Zeichnung
  look: plain satiny translucent white moth with rounded wings

Lophophleps purpurea:
  regions: [southern-asia]

Lophophleps triangularis:
  regions: [southern-asia]

Luxiaria ochrophara:
  regions: [australia]

Lychnosea intermicata:
  regions: [eastern-north-america]
  look: pale yellowish speckled moth with two straight slanting brown lines

Lycia:
  size: [28, 48]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Lycia alpina:
  regions: [europe]
  habitats: [mountains]
  look: very furry moth with translucent whitish-grey wings and dark wavy lines

Lycia hirtaria:
  name:
    fr: Phalène hérissée
    de: Schwarzfühler-Dickleibspanner
  regions: [europe, north-africa-middle-east, northern-asia]
  look: stout furry grey-brown moth dusted yellow with blackish bands and feathery antennae

Lycia ursaria:
  name:
    en: Stout Spanworm Moth
  regions: [western-north-america, eastern-north-america]
  look: stout furry smoky grey moth with blackish cross lines and feathery antennae

Lycia ypsilon:
  regions: [eastern-north-america]
  look: woolly grey moth with curving black lines and brown-shaded bands

Lythria:
  size: [18, 28]
  colours: [yellow, purple]
  regions: [europe, north-africa-middle-east, northern-asia]

Lythria cruentaria:
  regions: [europe]
  look: small olive-yellow moth with bright magenta bands and orange hindwings

Lythria purpuraria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small ochre-yellow moth with two narrow purple-pink bands on each forewing

Lythria sanguinaria:
  regions: [europe]

Lytrosis unitaria:
  size: [45, 60]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This large moth is streaked like a piece of split wood. Its long caterpillar, a perfect twig, spends the winter on trees such as hawthorn, maple and oak.
    fr: Ce grand papillon est veiné comme un morceau de bois fendu. Sa longue chenille, parfaite brindille, passe l'hiver sur l'aubépine, l'érable ou le chêne.
    es: Esta gran polilla está veteada como un trozo de leña. Su larga oruga, una ramita perfecta, pasa el invierno en espinos, arces o robles.
    de: Dieser große Falter ist gemasert wie ein Holzscheit. Seine lange Raupe, ein perfekter Zweig, überwintert auf Bäumen wie Weißdorn, Ahorn und Eiche.
  mark:
    en: Wood-grained wings with black lines and scalloped back edges
    fr: Ailes veinées comme du bois, lignes noires, bord festonné
    es: Alas veteadas como madera, con líneas negras y festones
    de: Holzartig gemaserte Flügel, schwarze Linien, gezackter Rand
  look: large flat wood-grained brown moth with black lines and scalloped hindwings

Macaria:
  size: [18, 33]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]

Macaria adonis:
  regions: [western-north-america]
  look: grey moth with rusty-orange outer bands, dark leading-edge marks and angled hindwings

Macaria aemulataria:
  size: [20, 25]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A dark mark like a tiny paw print sits on each pale forewing. Its caterpillar eats maple leaves.
    fr: Une marque sombre, comme une minuscule empreinte de patte, orne chaque aile avant pâle. Sa chenille mange les feuilles d'érable.
    es: Una marca oscura, como una huella diminuta, adorna cada ala delantera. Su oruga come hojas de arce.
    de: Auf jedem hellen Vorderflügel sitzt ein dunkles Zeichen wie ein winziger Pfotenabdruck. Seine Raupe frisst Ahornblätter.
  mark:
    en: A dark pawprint on each pale, notched wing
    fr: Une empreinte de patte sur chaque aile pâle échancrée
    es: Una huella oscura en cada ala clara con muesca
    de: Dunkler Pfotenabdruck auf jedem hellen, gekerbten Flügel
  look: pale tan moth with a dark pawprint mark and notched wingtips

Macaria alternata:
  name:
    fr: Philobie alternée
    de: Dunkelgrauer Eckflügelspanner
  size: [22, 30]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Below each wing tip is a dark-edged notch, as if a bite were missing. The caterpillar feeds on willow, alder and blackthorn.
    fr: Sous la pointe de chaque aile, une encoche bordée de sombre fait penser à une morsure. La chenille mange le saule, l'aulne et le prunellier.
    es: Bajo la punta de cada ala hay una muesca de borde oscuro, como un mordisco. La oruga come sauce, aliso y endrino.
    de: Unter jeder Flügelspitze liegt eine dunkel gesäumte Kerbe, als fehlte ein Bissen. Die Raupe frisst an Weide, Erle und Schlehe.
  mark:
    en: A grey band through the pawprint on each notched wing
    fr: Une bande grise traverse l'empreinte de l'aile échancrée
    es: Una banda gris cruza la huella de cada ala con muesca
    de: Graue Binde durch den Pfotenabdruck der gekerbten Flügel
  look: greyish moth with a dark pawprint, grey band and notched wingtips

Macaria bicolorata:
  regions: [eastern-north-america]
  look: grey-brown moth with an ochre head, dark leading-edge marks and angled hindwings

Macaria bisignata:
  size: [21, 28]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: This grey-brown moth has a reddish head. Its striped green caterpillar lies along the needles of white pine, where it is very hard to see.
    fr: Ce papillon gris-brun a la tête rousse. Sa chenille verte rayée s'allonge sur les aiguilles du pin blanc, où elle est très dure à voir.
    es: Esta polilla gris parda tiene la cabeza rojiza. Su oruga, verde y rayada, se estira sobre las agujas del pino blanco, donde cuesta mucho verla.
    de: Dieser graubraune Falter hat einen rötlichen Kopf. Seine grün gestreifte Raupe liegt längs auf den Nadeln der Weymouth-Kiefer und ist dort kaum zu sehen.
  mark:
    en: An orange-red head and a brown spot near each wingtip
    fr: Tête rousse et tache brune vers chaque bout d'aile
    es: Cabeza rojiza y una mancha parda cerca de cada punta
    de: Orangeroter Kopf, brauner Fleck nahe jeder Flügelspitze
  look: tan moth with an orange-red head and a brown spot near the wingtip

Macaria bitactata:
  regions: [western-north-america, eastern-north-america]

Macaria brunneata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: small rusty orange moth with thin brown lines, often with wings closed upright

Macaria coortaria:
  regions: [western-north-america, eastern-north-america]

Macaria fissinotata:
  regions: [eastern-north-america]
  look: speckled grey-tan moth with a split dark spot on each forewing and angled hindwings

Macaria granitata:
  regions: [eastern-north-america]
  look: granite-mottled grey moth with a chestnut patch near each wingtip

Macaria liturata:
  name:
    fr: Philobie effacée
    de: Violettgrauer Eckflügelspanner
  size: [24, 32]
  colours: [grey, orange]
  regions: [europe, northern-asia]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: A tawny band crosses its violet-grey wings. It lives in conifer woods, where the striped green caterpillar eats pine and spruce needles.
    fr: Une bande fauve traverse ses ailes gris violacé. Elle vit dans les bois de conifères, où sa chenille verte rayée mange les aiguilles de pin et d'épicéa.
    es: Una banda leonada cruza sus alas de color gris violáceo. Vive en bosques de coníferas, donde su oruga verde y rayada come agujas de pino y pícea.
    de: Eine rostgelbe Binde quert seine violettgrauen Flügel. Er lebt in Nadelwäldern, wo die grün gestreifte Raupe Kiefern- und Fichtennadeln frisst.
  mark:
    en: A tawny orange band across violet-grey wings
    fr: Une bande fauve sur des ailes gris violacé
    es: Una banda anaranjada en alas gris violáceo
    de: Rostgelbe Binde auf veilchengrauen Flügeln
  look: violet-grey moth with a tawny orange band and head

Macaria minorata:
  regions: [eastern-north-america]
  look: small grey moth with an orange head and reddish patch near each notched wingtip

Macaria multilineata:
  regions: [eastern-north-america]
  look: grey-brown moth with many straight parallel lines and angled hindwings

Macaria notata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: whitish moth with a dark paw-print mark, notched forewings and pointed hindwings

Macaria oweni:
  look: mottled grey moth with dark cross lines and a blackish outer forewing spot

Macaria pinistrobata:
  regions: [eastern-north-america]

Macaria pustularia:
  size: [18, 27]
  colours: [white, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In early summer, these white moths can gather at lights like snowflakes. Their green inchworms feed on maple leaves and drop on a thread when shaken.
    fr: Au début de l'été, ces papillons blancs tourbillonnent aux lampes comme des flocons. Leurs chenilles vertes mangent l'érable et descendent sur un fil si on les secoue.
    es: Al empezar el verano, estas polillas blancas llegan a las luces como copos de nieve. Sus orugas verdes comen arce y se descuelgan por un hilo si las sacuden.
    de: Im Frühsommer wirbeln diese weißen Falter wie Schneeflocken um Lampen. Ihre grünen Raupen fressen Ahorn und seilen sich bei Erschütterung ab.
  mark:
    en: White wings with golden-brown spots along the front edge
    fr: Ailes blanches à taches brun doré le long du bord avant
    es: Alas blancas con manchas doradas en el borde delantero
    de: Weiße Flügel mit goldbraunen Flecken am Vorderrand
  look: white moth with thin golden-brown lines starting from spots on the front edge

Macaria ribearia:
  look: pale yellow moth with a broken row of grey-brown spots across its wings

Macaria signaria:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: dusky speckled grey moth with wavy lines and a dark smudge on each forewing

Macaria subcessaria:
  regions: [eastern-north-america]

Macaria transitaria:
  regions: [eastern-north-america]
  look: grey moth with a blurred chocolate band across its wings and angled hindwings

Macaria varadaria:
  regions: [eastern-north-america]

Macaria wauaria:
  regions: [eastern-north-america, europe, northern-asia]
  look: pale grey moth with a black V mark on each forewing

Maxates centrophylla:
  regions: [australia]
  look: green moth with fine wavy pale lines and angled hindwings

Melanchroia aterea:
  regions: [south-america]

Melanchroia chephise:
  size: [28, 36]
  colours: [black, white, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: Its black wings look dipped in white paint. It visits flowers by day in warm places. Its yellow and black caterpillars can strip a snowbush hedge bare.
    fr: Ses ailes noires semblent trempées dans la peinture blanche. Il butine de jour dans les pays chauds. Ses chenilles jaune et noir peuvent dépouiller une haie entière.
    es: Sus alas negras parecen mojadas en pintura blanca. Visita flores de día en zonas cálidas. Sus orugas amarillas y negras pueden pelar un seto entero.
    de: Seine schwarzen Flügel wirken wie in weiße Farbe getaucht. In warmen Ländern besucht er tagsüber Blüten. Die gelb-schwarzen Raupen können ganze Hecken kahl fressen.
  mark:
    en: Blue-black wings with white tips, orange behind the head
    fr: Ailes bleu-noir à bout blanc, orange derrière la tête
    es: Alas negro azulado de punta blanca, naranja tras la cabeza
    de: Blauschwarze Flügel mit weißen Spitzen, oranger Nacken
  look: velvety blue-black day-flying moth with white wingtips and orange thorax

Melanodes anthracitaria:
  size: [42, 52]
  colours: [black]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This Australian moth is as black as coal, though some have yellow patches. Its caterpillar eats gum leaves.
    fr: Ce papillon australien est noir comme le charbon, même si certains ont des taches jaunes. Sa chenille mange des feuilles d'eucalyptus.
    es: Esta polilla australiana es negra como el carbón, aunque algunas tienen manchas amarillas. Su oruga come hojas de eucalipto.
    de: Dieser australische Falter ist kohlschwarz, manche tragen aber gelbe Flecken. Seine Raupe frisst Eukalyptuslaub.
  mark:
    en: Flat sooty black wings, sometimes blotched with yellow
    fr: Ailes plates noir suie, parfois tachées de jaune
    es: Alas planas negro hollín, a veces con manchas amarillas
    de: Flache rußschwarze Flügel, manchmal gelb gefleckt
  look: sooty black flat moth with fine lines, sometimes blotched yellow

Melanolophia canadaria:
  size: [28, 36]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It is among the commonest brown moths of spring in eastern forests. The green, striped caterpillar eats the leaves of birch, maple and oak, and even pine needles.
    fr: C'est l'un des papillons bruns les plus communs au printemps dans les forêts de l'Est américain. Sa chenille verte rayée mange bouleau, érable, chêne et même des aiguilles de pin.
    es: Es una de las polillas pardas más comunes en primavera en los bosques del este de Norteamérica. Su oruga verde come abedul, arce, roble e incluso agujas de pino.
    de: Im Osten Nordamerikas zählt er zu den häufigsten braunen Frühlingsfaltern. Die grüne, gestreifte Raupe frisst Birke, Ahorn, Eiche und sogar Kiefernnadeln.
  mark:
    en: A row of dark dots near the mottled wings' edge
    fr: Un rang de points sombres près du bord des ailes marbrées
    es: Una fila de puntos oscuros junto al borde de las alas
    de: Dunkle Punktreihe nahe dem Rand der gescheckten Flügel
  look: mottled grey-brown flat moth with rows of dark dots

Melanolophia imitata:
  size: [32, 42]
  colours: [grey, brown]
  regions: [western-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: It flies in spring in the evergreen forests of the Pacific coast. Its green caterpillar, striped with white, eats the needles of hemlock and Douglas fir.
    fr: Il vole au printemps dans les forêts de conifères de la côte pacifique. Sa chenille verte rayée de blanc mange les aiguilles de la pruche et du douglas.
    es: Vuela en primavera en los bosques de coníferas de la costa del Pacífico. Su oruga, verde con rayas blancas, come agujas de tsuga y de abeto de Douglas.
    de: Er fliegt im Frühling in den Nadelwäldern der Pazifikküste. Seine grüne, weiß gestreifte Raupe frisst Nadeln von Hemlocktanne und Douglasie.
  mark:
    en: Dotted, scalloped lines across mottled grey-brown wings
    fr: Lignes pointillées et festonnées sur gris-brun marbré
    es: Líneas punteadas y festoneadas en alas pardas moteadas
    de: Gepunktete Bogenlinien auf graubraun gescheckten Flügeln
  look: mottled grey-brown flat moth with dotted scalloped lines

Melanolophia signataria:
  regions: [eastern-north-america]
  look: mottled grey-brown moth with faint scalloped lines and a row of dark outer spots

Melanthia procellata:
  regions: [europe, northern-asia]
  look: white moth with dark brown shoulders, leading-edge blotch and white-spotted brown border

Mellilla xanthometata:
  size: [16, 22]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: It looks plain brown until it flies and flashes its orange hindwings. The caterpillar feeds on honey locust trees.
    fr: Il paraît tout brun, jusqu'à ce qu'il s'envole et montre ses ailes arrière orange. La chenille se nourrit sur le févier.
    es: Parece toda parda hasta que vuela y enseña sus alas traseras naranjas. La oruga come acacia de tres espinas.
    de: Er wirkt schlicht braun, bis er auffliegt und seine orangen Hinterflügel aufblitzen. Die Raupe frisst am Lederhülsenbaum.
  mark:
    en: Grey-brown front wings and bright orange back wings
    fr: Ailes avant gris-brun, ailes arrière orange vif
    es: Alas delanteras pardo grisáceo, traseras naranja vivo
    de: Graubraune Vorderflügel, leuchtend orange Hinterflügel
  look: small moth with grey-brown forewings and bright orange hindwings

Menophra abruptaria:
  regions: [europe, north-africa-middle-east]
  look: buff moth with dark brown wood-grain streaks across its scalloped spread wings

Menophra japygiaria:
  regions: [europe, north-africa-middle-east]

Mesoleuca albicillata:
  regions: [europe, northern-asia]
  look: creamy white moth with chocolate wing bases, dark tip patches and grey borders

Mesoleuca gratulata:
  regions: [western-north-america]
  look: small moth with dark wing bases, a broad white middle and mottled dark tips

Mesoleuca ruficillata:
  size: [22, 29]
  colours: [white, brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: A broad white ribbon runs between the dark base and dark tip of each forewing. Its caterpillar eats raspberry and blackberry leaves.
    fr: Un large ruban blanc sépare la base et la pointe sombres de chaque aile avant. Sa chenille mange les feuilles du framboisier et de la ronce.
    es: Una ancha cinta blanca separa la base y la punta oscuras de cada ala delantera. Su oruga come hojas de frambueso y zarza.
    de: Ein breites weißes Band trennt die dunkle Wurzel von der dunklen Spitze jedes Vorderflügels. Die Raupe frisst Himbeer- und Brombeerblätter.
  mark:
    en: A wide white middle between dark shoulders and dark wingtips
    fr: Un large milieu blanc entre épaules et pointes sombres
    es: Un ancho centro blanco entre hombros y puntas oscuros
    de: Breite weiße Mitte zwischen dunklen Schultern und Spitzen
  look: white moth with dark brown wing bases and dark tip patches

Mesothea incertata:
  regions: [western-north-america, eastern-north-america]
  look: small green moth fading to yellowish with faint thin white lines

Mesotype didymata:
  regions: [europe]
  look: small grey-brown rippled moth with twin black spots near each wingtip

Mesotype verberata:
  regions: [europe]

Metallochlora lineata:
  regions: [australia]

Metanema determinata:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with angular wings, two pale lines and a dark central dot

Metanema inatomaria:
  size: [26, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Two pale lines cross its grey, pointed wings, with a reddish spot near the tip. The twig-like caterpillar lives on aspens and other poplars.
    fr: Deux lignes pâles traversent ses ailes grises et pointues, tachées de roux près du bout. Sa chenille en forme de brindille vit sur les trembles et autres peupliers.
    es: Dos líneas claras cruzan sus alas grises y puntiagudas, con una mancha rojiza cerca de la punta. La oruga, igual a una ramita, vive en los álamos.
    de: Zwei helle Linien queren seine grauen, spitzen Flügel, die nahe der Spitze rötlich gefleckt sind. Die zweigähnliche Raupe lebt auf Espen und anderen Pappeln.
  mark:
    en: Yellowish lines and a chestnut spot near each grey wingtip
    fr: Lignes jaunâtres, tache marron vers le bout de l'aile grise
    es: Líneas amarillentas y mancha castaña en la punta del ala gris
    de: Gelbliche Linien, brauner Fleck nahe der grauen Flügelspitze
  look: pale grey angular moth with yellowish lines and a chestnut spot near the tip

Metarranthis duaria:
  regions: [western-north-america, eastern-north-america]
  look: speckled tan to pinkish-grey moth with two blurry dark lines and central dots

Metarranthis obfirmaria:
  regions: [eastern-north-america]
  look: dark reddish-brown moth with a broad orange-yellow wash across its hindwings

Microdes squamulata:
  regions: [australia]
  look: small grey moth with narrow triangular wings and fine wavy dark lines

Microdes villosata:
  regions: [australia]

Microloxia herbaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny green moth with a thin whitish line across its wings and pale fringes

Milionia zonea:
  phrase:
    en: a moth that is poisonous to eat
    fr: un papillon toxique si on le mange
    es: una polilla tóxica si se come
    de: ein ungenießbarer Falter
  size: [50, 60]
  colours: [black, orange, blue]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, gardens]
  danger: mild
  dangerNote:
    en: It stores poison from the trees it ate as a caterpillar. Keep it out of your mouth.
    fr: Il garde le poison des arbres mangés par sa chenille. Ne le mets pas à la bouche.
    es: Guarda el veneno de los árboles que comió de oruga. No te la lleves a la boca.
    de: Er speichert Gift aus seinen Raupenbäumen. Nimm ihn nicht in den Mund.
  behaviour:
    en: It flies by day, black with shining blue streaks and an orange band. The caterpillars eat yew pines and can strip whole hedges in southern Japan.
    fr: Il vole de jour, noir avec des reflets bleus et une bande orange. Ses chenilles mangent les podocarpes et peuvent dépouiller des haies entières dans le sud du Japon.
    es: Vuela de día, negra con destellos azules y una banda naranja. Las orugas comen podocarpos y pueden pelar setos enteros en el sur de Japón.
    de: Er fliegt am Tag, schwarz mit blau glänzenden Streifen und oranger Binde. Die Raupen fressen Steineiben und können in Südjapan ganze Hecken entlauben.
  mark:
    en: Orange bands and shiny blue streaks on black wings
    fr: Bandes orange et stries bleu brillant sur ailes noires
    es: Bandas naranjas y rayas azul brillante en alas negras
    de: Orange Binden und blau glänzende Striche auf Schwarz
  look: velvety black moth with metallic blue streaks and orange bands

Minoa murinata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small plain silky mouse-brown moth with rounded unmarked wings

Mixocera latilineata:
  regions: [australia]

Nebula ibericata:
  regions: [europe, north-africa-middle-east]

Nematocampa resistaria:
  name:
    fr: Arpenteuse cornue
  size: [19, 25]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The moth looks like a half-rotted leaf. Its caterpillar, which feeds on many trees, has curly tentacles on its back that stretch out when it is alarmed.
    fr: Le papillon ressemble à une feuille à demi décomposée. Sa chenille, qui vit sur de nombreux arbres, a sur le dos des tentacules qui se déroulent en cas d'alerte.
    es: La polilla parece una hoja medio podrida. Su oruga, que come en muchos árboles, tiene en el lomo unos tentáculos que se estiran cuando se alarma.
    de: Der Falter gleicht einem halb verrotteten Blatt. Seine Raupe frisst an vielen Bäumen und hat Tentakel auf dem Rücken, die sich bei Gefahr ausstrecken.
  mark:
    en: Brown-netted cream wings with purplish outer patches
    fr: Ailes crème à réseau brun et taches violacées au bord
    es: Alas crema con red parda y manchas violáceas en el borde
    de: Cremefarbene, braun genetzte Flügel mit violetten Randflecken
  look: cream moth with brown netted veins and purplish brown outer patches
  larvaLook: brown looper with four curled white-tipped filaments on its back

Nemoria:
  size: [14, 32]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Nemoria bifilata:
  regions: [eastern-north-america]
  look: green or brownish moth with white cross lines and a white stripe along its abdomen

Nemoria bistriaria:
  size: [20, 27]
  colours: [green, white]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Summer moths are green, but those of early spring are often brownish. The knobbly caterpillar lives on oak and looks like a scrap of dead leaf.
    fr: Les papillons d'été sont verts, mais ceux du début du printemps sont souvent brunâtres. Sa chenille bosselée vit sur le chêne et imite un débris de feuille morte.
    es: Las de verano son verdes, pero las del inicio de la primavera suelen ser parduscas. La oruga, llena de salientes, vive en el roble y parece un trozo de hoja seca.
    de: Die Sommerfalter sind grün, die des Vorfrühlings oft bräunlich. Die höckerige Raupe lebt auf Eichen und gleicht einem welken Blattrest.
  mark:
    en: Two thin, fairly straight pale lines and pinkish fringes
    fr: Deux fines lignes pâles assez droites, franges rosées
    es: Dos finas líneas claras casi rectas y flecos rosados
    de: Zwei dünne, recht gerade helle Linien, rosa Fransen
  look: green or tan moth with white lines, pinkish fringe and ringed abdominal spots
  forms:
    green form: green moth with two thin white lines, pink fringes and ringed spots on the abdomen
    brown form: pinkish-tan moth with two thin lines across spread wings and reddish fringes

Nemoria darwiniata:
  regions: [western-north-america]
  look: green moth with thin white lines, tiny reddish dots and red-ringed abdominal spots

Nemoria elfa:
  regions: [eastern-north-america]
  look: tiny green or brown moth with faint white lines and reddish wing edges

Nemoria leptalea:
  regions: [western-north-america, central-america]
  look: green moth with straight white lines and pink-tinged fringes

Nemoria lixaria:
  size: [20, 30]
  colours: [green, white, red]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: A thin red line borders its green wings, and red-ringed white spots run down its back. It lives among oaks in the south-eastern United States.
    fr: Un liseré rouge borde ses ailes vertes, et des points blancs cerclés de rouge suivent son dos. Il vit parmi les chênes du sud-est des États-Unis.
    es: Una fina línea roja bordea sus alas verdes, y por el dorso lleva puntos blancos con aro rojo. Vive entre robles en el sureste de Estados Unidos.
    de: Eine dünne rote Linie säumt seine grünen Flügel, und rot umringte weiße Punkte laufen über den Rücken. Er lebt bei Eichen im Südosten der USA.
  mark:
    en: Red-edged green wings, red-ringed white spots on the body
    fr: Ailes vertes liserées de rouge, points cerclés sur le corps
    es: Alas verdes de borde rojo, puntos con aro rojo en el cuerpo
    de: Grüne, rot gesäumte Flügel, rot umringte Punkte am Körper
  look: green moth with wavy white lines, red edging and ringed abdominal spots

Nemoria mimosaria:
  size: [20, 27]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This green moth with white lines and white fringes flies in late spring in northern woods. Its caterpillar eats birch and other trees, even fir.
    fr: Ce papillon vert à lignes et franges blanches vole à la fin du printemps dans les bois du nord. Sa chenille mange le bouleau et d'autres arbres, même le sapin.
    es: Esta polilla verde con líneas y flecos blancos vuela a finales de la primavera en los bosques del norte. Su oruga come abedul y otros árboles, incluso abeto.
    de: Dieser grüne Falter mit weißen Linien und Fransen fliegt im späten Frühling in nördlichen Wäldern. Seine Raupe frisst an Birke und anderen Bäumen, sogar an Tanne.
  mark:
    en: Green wings with two white lines and white fringes
    fr: Ailes vertes à deux lignes blanches et franges blanches
    es: Alas verdes con dos líneas blancas y flecos blancos
    de: Grüne Flügel mit zwei weißen Linien und weißen Fransen
  look: pale green moth with two white lines and white fringe

Nemoria pulcherrima:
  regions: [western-north-america]
  look: finely mottled green or reddish-brown moth with a dark dot on each wing

Nemoria saturiba:
  regions: [eastern-north-america]
  look: green moth with dark dots, red-chequered fringes and purplish-brown blotches on its abdomen

Nemoria unitaria:
  regions: [western-north-america]
  look: green moth with white lines, pale fringes and red-ringed white abdominal spots

Nemoria zygotaria:
  look: green moth with thin white lines and a plain green abdomen

Neoalcis californiaria:
  size: [28, 38]
  colours: [brown, grey]
  regions: [western-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: This bark-coloured moth is common along the Pacific coast, mostly in late summer. Its caterpillar eats Douglas fir and hemlock needles, as well as broad leaves.
    fr: Ce papillon couleur d'écorce est commun sur la côte pacifique, surtout en fin d'été. Sa chenille mange les aiguilles du douglas et de la pruche, mais aussi des feuilles.
    es: Esta polilla de color corteza es común en la costa del Pacífico, sobre todo al final del verano. Su oruga come agujas de abeto de Douglas y tsuga, y también hojas anchas.
    de: Dieser rindenfarbene Falter ist an der Pazifikküste häufig, vor allem im Spätsommer. Seine Raupe frisst Nadeln von Douglasie und Hemlocktanne, aber auch Laub.
  mark:
    en: Wavy black lines across flat, mottled brown wings
    fr: Lignes noires ondulées sur des ailes plates brun marbré
    es: Líneas negras onduladas en alas planas pardas y moteadas
    de: Schwarze Wellenlinien auf flachen, braun gescheckten Flügeln
  look: mottled brown flat moth with wavy black lines

Neoterpes edwardsata:
  regions: [western-north-america]

Neoterpes trianguliferata:
  regions: [western-north-america]
  look: yellow moth with brown triangles along the leading edge of its pointed forewings

Nepheloleuca politia:
  regions: [central-america, south-america]
  look: yellow moth with brown flecks, brown edge blotches and short pointed hindwing tails

Nepytia:
  habitats: [conifer-woods]

Nepytia canosaria:
  name:
    fr: Fausse arpenteuse de la pruche
  size: [28, 35]
  colours: [grey, white]
  regions: [eastern-north-america]
  habitats: [conifer-woods]
  danger: harmless
  behaviour:
    en: Two jagged dark lines cross its thin whitish wings. It flies in late summer and autumn, and its caterpillar eats fir, spruce and hemlock needles.
    fr: Deux lignes sombres en dents de scie barrent ses fines ailes blanchâtres. Elle vole en fin d'été et en automne, et sa chenille mange le sapin, l'épinette et la pruche.
    es: Dos líneas oscuras y dentadas cruzan sus finas alas blanquecinas. Vuela a finales del verano y en otoño, y su oruga come agujas de abeto, pícea y tsuga.
    de: Zwei gezackte dunkle Linien queren seine dünnen weißlichen Flügel. Er fliegt im Spätsommer und Herbst, und seine Raupe frisst Nadeln von Tanne, Fichte und Hemlocktanne.
  mark:
    en: Two toothed dark lines on pale grey, yellowish head
    fr: Deux lignes sombres dentées sur gris pâle, tête jaunâtre
    es: Dos líneas oscuras dentadas sobre gris, cabeza amarillenta
    de: Zwei dunkle Zackenlinien auf Hellgrau, gelblicher Kopf
  look: pale grey moth with two toothed dark lines and a yellowish head

Nepytia pellucidaria:
  regions: [eastern-north-america]
  look: thin-winged smoky grey moth with toothed dark lines and a yellowish head

Nepytia phantasmaria:
  regions: [western-north-america]
  look: white moth with bold scalloped black lines and black central spots

Nepytia semiclusaria:
  name:
    en: Southern Nepytia
  regions: [eastern-north-america]
  look: translucent pale grey moth with scalloped dark lines and an orange-yellow head

Nothomiza flavicosta:
  regions: [southern-asia]

Obeidia tigrata:
  size: [55, 70]
  colours: [orange, black, white]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its long orange and white wings are spotted with black like a big cat's coat. It flies by day in the wooded hills of eastern Asia.
    fr: Ses longues ailes orange et blanches sont tachetées de noir comme le pelage d'un fauve. Il vole de jour dans les collines boisées d'Asie orientale.
    es: Sus largas alas naranjas y blancas tienen manchas negras, como la piel de un felino. Vuela de día por los montes boscosos del este de Asia.
    de: Seine langen orange-weißen Flügel sind schwarz gefleckt wie das Fell einer Raubkatze. Er fliegt am Tag in den bewaldeten Hügeln Ostasiens.
  mark:
    en: Long orange wings spotted with black
    fr: Longues ailes orange tachées de noir
    es: Alas largas naranjas con manchas negras
    de: Lange orange Flügel mit schwarzen Flecken
  look: long-winged orange moth spotted with black, with white hindwing bases

Odezia atrata:
  name:
    de: Schwarzspanner
  colours: [black]
  regions: [europe, northern-asia]
  habitats: [meadows, mountains]
  danger: harmless
  behaviour:
    en: Sooty black with just a touch of white at the wing tips, it flies over meadows in sunshine. The caterpillar eats the flowers of pignut and chervil.
    fr: Noir de suie, avec juste un peu de blanc au bout des ailes, il survole les prés au soleil. Sa chenille mange les fleurs du conopode et du cerfeuil sauvage.
    es: Negra como el hollín, con un toque blanco en la punta de las alas, vuela al sol por los prados. La oruga come flores de castañuela y perifollo.
    de: Rußschwarz mit einem Hauch Weiß an den Flügelspitzen fliegt er bei Sonne über Wiesen. Die Raupe frisst Blüten von Kälberkropf und Erdkastanie.
  mark:
    en: All black except for thin white wingtips
    fr: Tout noir, sauf un fin liseré blanc au bout des ailes
    es: Toda negra, salvo un fino borde blanco en las puntas
    de: Ganz schwarz bis auf schmale weiße Flügelspitzen
  look: sooty black day-flying moth with tiny white wingtips

Odontopera bidentata:
  regions: [europe, northern-asia]
  look: furry brown moth with scalloped wing edges and a small dark ring on each wing

Oenochroma vinaria:
  regions: [australia]
  look: stout wine-pink moth with hooked wingtips and a straight line across its spread wings

Onycodes rubra:
  regions: [australia]

Oospila venezuelata:
  regions: [central-america, south-america]

Operophtera:
  size: [22, 36]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Operophtera bruceata:
  name:
    en: Bruce Spanworm Moth
    fr: Arpenteuse de Bruce
  size: [25, 33]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The males fly in late autumn, even when it is close to freezing, while the females have only stubs for wings. The caterpillars eat maple, beech and aspen in spring.
    fr: Les mâles volent à la fin de l'automne, même près du gel, tandis que les femelles n'ont que des moignons d'ailes. Au printemps, les chenilles mangent l'érable, le hêtre et le tremble.
    es: Los machos vuelan a finales del otoño, incluso casi helando, y las hembras solo tienen muñones de alas. En primavera, las orugas comen arce, haya y álamo temblón.
    de: Die Männchen fliegen im Spätherbst, selbst nahe dem Gefrierpunkt, die Weibchen haben nur Flügelstummel. Im Frühling fressen die Raupen Ahorn, Buche und Espe.
  mark:
    en: 'Male: thin grey wings with scalloped lines and dotted veins'
    fr: 'Mâle : fines ailes grises à festons et nervures pointillées'
    es: 'Macho: alas grises finas con festones y venas punteadas'
    de: 'Männchen: dünne graue Flügel, Bogenlinien, gepunktete Adern'
  look: translucent grey-brown moth with fine scalloped lines and dotted veins
  forms:
    male: thin translucent grey-brown moth with rounded wings and fine scalloped lines
    female: small plump wingless grey-brown moth with long thin legs, on tree bark

Operophtera brumata:
  name:
    fr: Cheimatobie
    es: Falena invernal
  size: [22, 30]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: Males flutter through the cold nights of early winter, seeking flightless females on tree trunks. In spring, tits feed their chicks on its countless green caterpillars.
    fr: Les mâles volettent dans les nuits froides du début de l'hiver, cherchant sur les troncs les femelles qui ne volent pas. Au printemps, les mésanges nourrissent leurs petits de ses chenilles vertes.
    es: Los machos vuelan en las noches frías del inicio del invierno y buscan en los troncos a las hembras, que no vuelan. En primavera, los carboneros ceban a sus pollos con sus orugas verdes.
    de: Die Männchen flattern durch kalte Frühwinternächte und suchen an Stämmen die flugunfähigen Weibchen. Im Frühling füttern Meisen ihre Jungen mit den zahllosen grünen Raupen.
  mark:
    en: Male dull brown with faint bands; female has wing stubs
    fr: Mâle brun terne à vagues bandes ; femelle à moignons d'ailes
    es: Macho pardo con bandas tenues; hembra con muñones de alas
    de: Männchen mattbraun, blass gebändert; Weibchen mit Stummeln
  look: thin grey-brown moth with faint bands, or female with stubby wings
  forms:
    male: thin dull grey-brown moth with rounded wings and faint darker bands
    female: small plump grey-brown moth with tiny dark-banded wing stubs and long legs

Operophtera fagata:
  regions: [europe]
  look: silky pale grey-brown moth with rounded wings and faint wavy bands

Operophtera occidentalis:
  regions: [western-north-america]

Ophthalmitis herbidaria:
  regions: [southern-asia]

Opisthograptis luteolata:
  name:
    de: Gelbspanner
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: Bright as a lemon, this moth flutters along hedges at dusk. Its caterpillar eats hawthorn and blackthorn, and has a bump on its back just like a thorn.
    fr: Jaune citron, elle volette le long des haies au crépuscule. Sa chenille mange aubépine et prunellier, et porte sur le dos une bosse qui imite une épine.
    es: Amarilla como un limón, revolotea por los setos al anochecer. Su oruga come espino y endrino, y tiene en el lomo un bulto igual que una espina.
    de: Zitronengelb flattert er in der Dämmerung an Hecken entlang. Seine Raupe frisst Weißdorn und Schlehe und hat einen Höcker, der wie ein Dorn aussieht.
  mark:
    en: Bright yellow with rusty marks along the front edge
    fr: Jaune vif, à marques rousses le long du bord avant
    es: Amarillo vivo con marcas rojizas en el borde delantero
    de: Leuchtend gelb mit rostroten Flecken am Vorderrand
  look: bright yellow moth with chestnut marks along the front edge

Orthoclydon praefectata:
  look: silky white moth with pointed wings and thin straight pale brown lines

Orthofidonia flavivenata:
  regions: [eastern-north-america]
  look: mottled grey-brown and white moth with yellowish veins

Orthonama obstipata:
  name:
    fr: Escortée
    de: Wandernder Blattspanner
  size: [15, 22]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Small as it is, this moth crosses seas on the wind. The darker female wears a white-ringed spot like a gem. The caterpillar eats many low plants.
    fr: Tout petit, ce papillon traverse pourtant les mers avec le vent. La femelle, plus sombre, porte un point cerclé de blanc comme un bijou. La chenille mange des plantes basses.
    es: Aunque es pequeña, cruza mares con el viento. La hembra, más oscura, lleva un punto con aro blanco, como una joya. La oruga come muchas plantas bajas.
    de: So klein er ist, überquert er mit dem Wind Meere. Das dunklere Weibchen trägt einen weiß umringten Punkt wie ein Juwel. Die Raupe frisst niedrige Kräuter.
  mark:
    en: Male tan with dark band; female maroon with white-ringed dot
    fr: Mâle beige à bande sombre ; femelle brun-rouge à point cerclé
    es: Macho canela con banda oscura; hembra granate con aro blanco
    de: Männchen beige, dunkle Binde; Weibchen rotbraun, weißer Ring
  look: small tan moth with dark band, or maroon with a white-ringed dot
  forms:
    male: small tan moth with a dark grey central band and slanting wingtip streak
    female: small dark reddish-brown moth with a white-ringed dot on each forewing

Ourapteryx clara:
  regions: [southern-asia]

Ourapteryx sambucaria:
  name:
    de: Nachtschwalbenschwanz
  colours: [yellow, white]
  regions: [europe, north-africa-middle-east]
  habitats: [gardens, hedges]
  danger: harmless
  behaviour:
    en: This big lemon-yellow moth has a little tail on each hindwing and flies for a few weeks in midsummer. Its long, twig-like caterpillar is fond of ivy and elder.
    fr: Ce grand papillon jaune citron a une petite queue à chaque aile arrière et vole quelques semaines en plein été. Sa longue chenille en forme de brindille aime le lierre et le sureau.
    es: Esta gran polilla amarillo limón tiene una colita en cada ala trasera y vuela unas semanas en pleno verano. A su larga oruga, igual a una ramita, le gustan la hiedra y el saúco.
    de: Dieser große zitronengelbe Falter hat an jedem Hinterflügel ein Schwänzchen und fliegt wenige Wochen im Hochsommer. Seine lange, zweigähnliche Raupe mag Efeu und Holunder.
  mark:
    en: Pale lemon wings with short pointed tails
    fr: Ailes citron pâle à courtes queues pointues
    es: Alas limón claro con colitas puntiagudas
    de: Blass zitronengelbe Flügel mit kurzen spitzen Schwänzchen
  look: large pale lemon moth with thin lines and short pointed tails

Oxydia trychiata:
  regions: [central-america, south-america]

Pachycnemia hippocastanaria:
  regions: [europe, north-africa-middle-east]
  look: grey moth with narrow oval overlapping wings and a faint central band

Paleacrita merriccata:
  name:
    en: White-Spotted Canker Worm Moth
  regions: [eastern-north-america]
  look: thin grey moth with short black streaks and a small white forewing spot

Paleacrita vernata:
  name:
    fr: Arpenteuse du printemps
  size: [22, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: As soon as the ground thaws, the wingless females crawl up trees to hide their eggs in the bark. The caterpillars eat the new leaves of elm and apple.
    fr: Dès le dégel, les femelles sans ailes montent aux arbres pour cacher leurs œufs dans l'écorce. Les chenilles mangent les jeunes feuilles de l'orme et du pommier.
    es: En cuanto se deshiela el suelo, las hembras, sin alas, suben a los árboles a esconder sus huevos en la corteza. Las orugas comen hojas nuevas de olmo y manzano.
    de: Sobald der Boden taut, kriechen die flügellosen Weibchen auf Bäume und verstecken ihre Eier in der Rinde. Die Raupen fressen junges Laub von Ulme und Apfel.
  mark:
    en: 'Male: silky grey wings with dark dashes along the veins'
    fr: 'Mâle : ailes gris soyeux à tirets sombres sur les nervures'
    es: 'Macho: alas gris sedoso con guiones oscuros en las venas'
    de: 'Männchen: seidig graue Flügel, dunkle Striche auf den Adern'
  look: silky grey moth with dark vein dashes, females wingless

Pantherodes:
  regions: [central-america, south-america]

Paradarisa consonaria:
  regions: [europe, northern-asia]
  look: pale grey-brown moth with spread wings and a dark squarish spot on each forewing

Parectropis similaria:
  regions: [europe, northern-asia]
  look: brindled olive-brown moth with a whitish patch near each outer forewing edge

Pareulype berberata:
  regions: [europe, north-africa-middle-east]
  look: grey-brown triangular moth with dark bands, a toothed line and black wingtip streak

Pasiphila muscosata:
  regions: [new-zealand-pacific]

Pasiphila rectangulata:
  name:
    fr: Eupithécie rectangulaire
    de: Obstbaum-Blütenspanner
  size: [17, 21]
  colours: [green, black]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [orchards, woods, gardens]
  danger: harmless
  behaviour:
    en: This little moth may be green or almost black. Its stubby caterpillar lives inside the blossom of apple and pear trees.
    fr: Ce petit papillon peut être vert ou presque noir. Sa chenille trapue vit dans les fleurs des pommiers et des poiriers.
    es: Esta polillita puede ser verde o casi negra. Su oruga rechoncha vive dentro de las flores de manzanos y perales.
    de: Dieser kleine Falter kann grün oder fast schwarz sein. Seine gedrungene Raupe lebt in den Blüten von Apfel- und Birnbäumen.
  mark:
    en: Green or blackish wings, and a dark belt
    fr: Ailes vertes ou noirâtres, ceinture sombre
    es: Alas verdes o negruzcas y un cinturón oscuro
    de: Grüne oder schwärzliche Flügel, dunkler Gürtel
  look: tiny green or blackish moth with wavy black lines and dark belt
  forms:
    green form: tiny green moth with wavy black lines on spread wings and a dark belt
    dark form: tiny blackish-brown moth with faint wavy lines on wings spread flat

Patalene olyzonaria:
  size: [21, 30]
  colours: [brown, orange]
  regions: [eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: This rusty moth with hooked wings lives near junipers and cedars. Its caterpillar is patterned so like their scaly twigs that it is nearly impossible to find.
    fr: Ce papillon roux aux ailes crochues vit près des genévriers et des thuyas. Sa chenille imite si bien leurs rameaux écailleux qu'elle est presque introuvable.
    es: Esta polilla rojiza de alas ganchudas vive cerca de enebros y tuyas. Su oruga imita tan bien sus ramitas escamosas que es casi imposible hallarla.
    de: Dieser rostbraune Falter mit Hakenflügeln lebt an Wacholder und Lebensbaum. Seine Raupe gleicht den schuppigen Zweigen so sehr, dass man sie kaum findet.
  mark:
    en: A straight line that turns sharply near the hooked wingtip
    fr: Une ligne droite qui se plie près de la pointe crochue
    es: Una línea recta que se dobla junto a la punta ganchuda
    de: Gerade Linie, die vor der Hakenspitze scharf abknickt
  look: orange-brown moth with hooked wingtips and a straight line bent near the tip

Pelagodes antiquadraria:
  regions: [northern-asia, southern-asia]

Pelurga comitata:
  regions: [europe, northern-asia]
  look: ochre-yellow triangular moth with a bulging brown central band and dark wingtip dash

Pennithera:
  habitats: [conifer-woods]

Pennithera firmata:
  regions: [europe]
  look: pale grey-brown moth with a reddish central band deeply notched on its inner edge

Perconia strigillaria:
  regions: [europe, north-africa-middle-east]
  look: greyish-white speckled moth with several brown lines across its spread wings

Peribatodes:
  size: [30, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east, northern-asia]

Peribatodes ilicaria:
  regions: [europe, north-africa-middle-east]
  look: dusty grey-brown moth with spread wings and thin wavy black lines

Peribatodes rhomboidaria:
  name:
    fr: Boarmie rhomboïdale
    de: Rauten-Rindenspanner
  size: [32, 45]
  colours: [grey, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Spread flat on a trunk or fence, it almost disappears. It is common in gardens, where its twig-like caterpillar eats ivy, privet and hawthorn.
    fr: À plat sur un tronc ou une clôture, elle disparaît presque. Elle est commune au jardin, où sa chenille en brindille mange lierre, troène et aubépine.
    es: Extendida sobre un tronco o una cerca, casi desaparece. Es común en jardines, donde su oruga con forma de ramita come hiedra, aligustre y espino.
    de: Flach an Stamm oder Zaun ist er fast unsichtbar. Er ist häufig in Gärten, wo seine Zweigraupe Efeu, Liguster und Weißdorn frisst.
  mark:
    en: Dark lines come together at each front wing's inner edge
    fr: Les lignes sombres se rejoignent au bord interne de l'aile
    es: Las líneas oscuras se juntan en el borde interior del ala
    de: Dunkle Linien laufen am Flügelinnenrand zusammen
  look: speckled grey-brown flat moth with dark lines converging at the inner edge

Peribatodes secundaria:
  regions: [europe]
  look: mottled grey and warm brown moth with black lines and strongly feathered antennae

Peribatodes umbraria:
  regions: [europe, north-africa-middle-east]
  look: grey-buff moth with bold slanting black lines shaded brown and feathery antennae

Perizoma:
  size: [14, 30]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Perizoma affinitata:
  regions: [europe]
  look: small dark brown moth with a wavy double white band across each forewing

Perizoma albulata:
  regions: [europe, northern-asia]
  look: small whitish moth with soft pale grey-brown wavy bands

Perizoma alchemillata:
  name:
    fr: Périzome coupée
    de: Hohlzahn-Kapselspanner
  size: [14, 20]
  colours: [brown, white]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: A wavy white band runs like a stream across its small brown wings. The caterpillar eats the flowers and seeds of hemp-nettle.
    fr: Une bande blanche ondule comme un ruisseau sur ses petites ailes brunes. La chenille mange les fleurs et les graines du galéopsis.
    es: Una banda blanca ondula como un arroyo por sus pequeñas alas pardas. La oruga come flores y semillas de galeopsis, una pariente de la menta.
    de: Eine weiße Wellenbinde läuft wie ein Bach über seine kleinen braunen Flügel. Die Raupe frisst Blüten und Samen des Hohlzahns.
  mark:
    en: A wavy double white band across grey-brown wings
    fr: Une double bande blanche ondulée sur des ailes gris-brun
    es: Una doble banda blanca ondulada en alas pardo grisáceo
    de: Wellige weiße Doppelbinde auf graubraunen Flügeln
  look: small grey-brown moth with a wavy double white band

Perizoma basaliata:
  regions: [western-north-america, eastern-north-america]
  look: small grey-brown moth with dark wing bases and a squarish dark leading-edge patch

Perizoma bifaciata:
  regions: [europe, north-africa-middle-east]
  look: small grey-brown moth with a dark central band edged by wavy white lines

Perizoma blandiata:
  regions: [europe, northern-asia]
  look: small white moth with a blackish leading-edge blotch and grey-brown borders

Perizoma costiguttata:
  regions: [western-north-america]

Perizoma curvilinea:
  regions: [western-north-america]
  look: small triangular tan moth with dark brown bands edged by curving pale lines

Perizoma custodiata:
  regions: [western-north-america, central-america]
  look: triangular grey-tan moth with fine lines and a darker angled central band

Perizoma flavofasciata:
  regions: [europe, northern-asia]
  look: small white moth with wavy sandy-orange bands

Perizoma grandis:
  regions: [western-north-america]

Pero:
  size: [28, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Pero ancetaria:
  regions: [eastern-north-america]
  look: stout brown moth with creased ragged wings, dark inner area and paler outer band

Pero behrensaria:
  regions: [western-north-america]
  look: speckled grey moth with creased scalloped wings and a broad rusty-brown central band

Pero honestaria:
  regions: [western-north-america, eastern-north-america]
  look: dark grey-brown moth with creased angular wings and a sinuous line before paler tips

Pero meskaria:
  regions: [western-north-america, eastern-north-america, central-america]
  look: stout grey-tan moth with creased angular wings and a darker middle band

Pero mizon:
  regions: [western-north-america]
  look: reddish-brown moth with creased ragged wings and a dark wavy-edged central band

Pero morrisonaria:
  regions: [western-north-america, eastern-north-america]
  look: mottled tan and dark brown moth with creased ragged wings and small white marks

Pero zalissaria:
  regions: [eastern-north-america]

Petelia medardaria:
  regions: [southern-asia, australia]
  look: purplish-brown finely streaked moth with broad spread wings and blurred straight dark bands

Petrophora chlorosata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: pale brown triangular moth with two straight silver-edged dark lines

Petrophora subaequaria:
  regions: [eastern-north-america]
  look: speckled tan triangular moth with two straight white-edged lines and a tiny dot

Phaeoura quernaria:
  size: [37, 56]
  colours: [brown, black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This stout moth is dark grey-brown with white patches, like bark with lichen. Its thick caterpillar passes for a twig on oak, birch and other trees.
    fr: Ce papillon trapu est gris-brun taché de blanc, comme une écorce à lichens. Sa grosse chenille passe pour un rameau sur le chêne, le bouleau et d'autres arbres.
    es: Esta polilla robusta es parda con manchas blancas, como corteza con líquenes. Su gruesa oruga pasa por una rama en robles, abedules y otros árboles.
    de: Dieser kräftige Falter ist graubraun mit weißen Flecken, wie Rinde mit Flechten. Seine dicke Raupe gibt sich auf Eiche, Birke und anderen Bäumen als Zweig aus.
  mark:
    en: Dark brown wings with black lines, often patched with white
    fr: Ailes brun foncé à lignes noires, souvent tachées de blanc
    es: Alas pardas con líneas negras, a menudo con manchas blancas
    de: Dunkelbraune Flügel mit schwarzen Linien, oft weiß gefleckt
  look: stout dark brown moth with black lines and irregular white patches

Phaiogramma etruscaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small green moth with fine pale marbling and thin white cross lines

Phaiogramma faustinata:
  regions: [europe, north-africa-middle-east]

Phibalapteryx virgata:
  regions: [europe, northern-asia]
  look: small pale grey-brown moth with straight oblique dark and white stripes

Phigalia:
  size: [28, 45]
  colours: [grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Phigalia denticulata:
  regions: [eastern-north-america]
  look: mottled grey triangular moth with toothed black cross lines and feathery antennae

Phigalia pilosaria:
  regions: [europe]
  look: furry greenish-grey triangular moth with blurry dark lines and feathery antennae

Phigalia plumogeraria:
  regions: [western-north-america]
  look: dusty grey triangular moth with wavy dark lines and very large feathery antennae

Phigalia strigataria:
  size: [28, 38]
  colours: [grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The small grey males fly on mild nights at the very end of winter. Females cannot fly and wait on the trunks of oaks and other trees.
    fr: Les petits mâles gris volent par les nuits douces de la toute fin de l'hiver. Les femelles ne volent pas et attendent sur le tronc des chênes et d'autres arbres.
    es: Los pequeños machos grises vuelan en las noches templadas del final del invierno. Las hembras no vuelan y esperan en los troncos de robles y otros árboles.
    de: Die kleinen grauen Männchen fliegen in milden Nächten ganz am Ende des Winters. Die Weibchen können nicht fliegen und warten an Eichen und anderen Bäumen.
  mark:
    en: 'Male: speckled olive-grey wings with thin dark lines'
    fr: 'Mâle : ailes gris olive mouchetées à fines lignes sombres'
    es: 'Macho: alas gris oliva moteadas con finas líneas oscuras'
    de: 'Männchen: olivgrau gesprenkelt mit dünnen dunklen Linien'
  look: speckled olive-grey moth with thin dark lines and feathery antennae

Phigalia titea:
  size: [30, 40]
  colours: [grey, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The female has wings far too short for flying. Males appear in early spring, some pale with dark lines and some charcoal all over.
    fr: La femelle a des ailes bien trop courtes pour voler. Les mâles paraissent au début du printemps, les uns pâles à lignes sombres, les autres tout charbonneux.
    es: La hembra tiene las alas demasiado cortas para volar. Los machos aparecen al inicio de la primavera, unos claros con líneas oscuras y otros de color carbón.
    de: Die Flügel des Weibchens sind zum Fliegen viel zu kurz. Die Männchen erscheinen im Vorfrühling, manche hell mit dunklen Linien, manche ganz kohlgrau.
  mark:
    en: 'Male: bold black lines on pale, speckled grey wings'
    fr: 'Mâle : nettes lignes noires sur ailes gris pâle moucheté'
    es: 'Macho: líneas negras marcadas en alas gris claro moteado'
    de: 'Männchen: kräftige schwarze Linien auf gesprenkeltem Hellgrau'
  look: pale speckled grey moth with black lines, females with stubby wings

Philereme transversata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown moth with a jagged dark band, scalloped hindwings and upturned abdomen

Philereme vetulata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: plain grey-brown moth with faint rippled lines and slightly scalloped hindwings

Pholodes sinistraria:
  size: [45, 60]
  colours: [brown, grey]
  regions: [australia]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Males are dark brown and the larger females are paler, both covered in wavy lines. The young caterpillars are black with white bands and eat many Australian garden plants.
    fr: Les mâles sont brun foncé et les femelles, plus grandes, plus claires, tous couverts de lignes ondulées. Les jeunes chenilles, noires à bandes blanches, mangent bien des plantes des jardins australiens.
    es: Los machos son pardo oscuro y las hembras, mayores, más claras, todos con líneas onduladas. Las orugas jóvenes, negras con bandas blancas, comen muchas plantas de los jardines australianos.
    de: Die Männchen sind dunkelbraun, die größeren Weibchen heller, beide voller Wellenlinien. Die jungen Raupen sind schwarz mit weißen Ringen und fressen viele australische Gartenpflanzen.
  mark:
    en: Flat brown wings with fine ripples and scalloped edges
    fr: Ailes brunes à plat, à fines ondes et bord festonné
    es: Alas pardas planas con finas ondas y borde festoneado
    de: Flache braune Flügel mit feinen Wellen und gezacktem Rand
  look: large flat brown moth with fine wavy lines and scalloped edges

Phrissogonus laticostata:
  size: [14, 20]
  colours: [grey, brown]
  regions: [australia, new-zealand-pacific]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: The male has an odd tuft on the front of each wing, like a shoulder pad. The caterpillar eats flowers, including wattle, and sometimes nibbles young apples.
    fr: Le mâle porte une drôle de touffe à l'avant de chaque aile, comme une épaulette. La chenille mange des fleurs, dont le mimosa, et grignote parfois les jeunes pommes.
    es: El macho tiene un curioso mechón delante de cada ala, como una hombrera. La oruga come flores, como las de acacia, y a veces manzanas tiernas.
    de: Das Männchen hat vorn an jedem Flügel ein Büschel wie ein Schulterpolster. Die Raupe frisst Blüten, etwa von Akazien, und benagt manchmal junge Äpfel.
  mark:
    en: 'Male: a tuft on each wing''s front edge'
    fr: 'Mâle : une touffe au bord avant de chaque aile'
    es: 'Macho: un mechón en el borde delantero de cada ala'
    de: 'Männchen: ein Büschel an jedem Flügelvorderrand'
  look: tiny grey-brown moth with spread wings, males with a tuft on the front edge

Phrygionis:
  regions: [eastern-north-america, central-america, south-america]

Phrygionis polita:
  regions: [central-america, south-america]
  look: grey-tan moth with yellow and silver bands and a red spot at each hindwing point

Phrygionis privignaria:
  look: grey moth with silver-edged yellow bands and small eyespots on its pointed hindwings

Pingasa:
  size: [35, 50]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Pingasa chlora:
  regions: [southern-asia, australia]
  look: whitish moth with flat spread wings, thin toothed lines and mottled grey-brown borders

Pingasa cinerea:
  regions: [australia]

Pingasa ruginaria:
  regions: [sub-saharan-africa, northern-asia, southern-asia]
  look: whitish moth with toothed black lines and broad reddish-brown outer borders

Pityeja:
  regions: [central-america, south-america]

Pityeja histrionaria:
  regions: [central-america, south-america]
  look: white moth with converging orange-brown stripes and black spots on orange hindwing edges

Plagodis:
  size: [22, 38]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Plagodis alcoolaria:
  size: [26, 35]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its pale yellow wings have two brown bands and a small spot that is often hollow. The caterpillar copies the twigs of birch, maple and oak.
    fr: Ses ailes jaune pâle ont deux bandes brunes et une petite tache souvent creuse. La chenille imite les rameaux du bouleau, de l'érable et du chêne.
    es: Sus alas amarillentas tienen dos bandas marrones y una manchita a menudo hueca. La oruga imita las ramitas del abedul, el arce y el roble.
    de: Seine blassgelben Flügel haben zwei braune Binden und einen kleinen, oft hohlen Fleck. Die Raupe ahmt Zweige von Birke, Ahorn und Eiche nach.
  mark:
    en: Two brown bands with a spot between, on pale yellow
    fr: Deux bandes brunes encadrant une tache, sur jaune pâle
    es: Dos bandas pardas con una mancha en medio, sobre amarillo
    de: Zwei braune Binden mit Fleck dazwischen auf Hellgelb
  look: pale yellow moth with two brown bands and a hollow spot

Plagodis dolabraria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tan moth covered in fine brown streaks with scorched-looking dark rear corners

Plagodis fervidaria:
  regions: [eastern-north-america]
  look: yellowish speckled moth with brown cross lines and notched purplish rear wing corners

Plagodis kuetzingi:
  regions: [eastern-north-america]
  look: finely streaked tan moth with dark purple-brown outer wings

Plagodis phlogosaria:
  size: [22, 35]
  colours: [brown, orange, purple]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The rear corner of each wing looks scorched, and spring and summer moths differ in colour. Its humped caterpillar eats alder, birch and cherry leaves.
    fr: Le coin arrière de chaque aile semble brûlé, et les papillons du printemps n'ont pas la couleur de ceux de l'été. Sa chenille bossue mange l'aulne, le bouleau et le cerisier.
    es: La esquina trasera de cada ala parece quemada, y las de primavera y verano difieren en color. Su oruga jorobada come aliso, abedul y cerezo.
    de: Die hintere Ecke jedes Flügels wirkt versengt, und Frühlings- und Sommerfalter sind verschieden gefärbt. Die buckelige Raupe frisst Erle, Birke und Kirsche.
  mark:
    en: Straight dark lines and a scorched-looking notched corner
    fr: Lignes sombres droites, coin échancré comme roussi
    es: Líneas oscuras rectas y una esquina con muesca, como quemada
    de: Gerade dunkle Linien, gekerbte Ecke wie versengt
  look: tan moth with straight purplish lines and a scorched notched corner

Plagodis pulveraria:
  name:
    fr: Numérie poudrée
    de: Pulverspanner
  size: [28, 36]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its wings look powdered with rust and carry one broad brown band. It flies in old woods in late spring, and the caterpillar eats hazel, birch and willow.
    fr: Ses ailes semblent poudrées de rouille et portent une large bande brune. Elle vole dans les vieux bois à la fin du printemps, et sa chenille mange noisetier, bouleau et saule.
    es: Sus alas parecen espolvoreadas de óxido y llevan una ancha banda marrón. Vuela en bosques viejos a finales de la primavera, y la oruga come avellano, abedul y sauce.
    de: Seine Flügel wirken rostig gepudert und tragen eine breite braune Binde. Er fliegt im späten Frühling in alten Wäldern, und die Raupe frisst Hasel, Birke und Weide.
  mark:
    en: A wide darker band across finely speckled red-brown wings
    fr: Une large bande sombre sur des ailes rousses mouchetées
    es: Una ancha banda oscura en alas rojizas moteadas
    de: Breite dunklere Binde auf fein gesprenkeltem Rotbraun
  look: speckled reddish tan moth with a broad darker central band

Plagodis serinaria:
  size: [27, 36]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Lemon-yellow wings washed with pinkish brown mark out this moth of late spring. Its caterpillar feeds on maple, birch and other forest trees.
    fr: Des ailes jaune citron lavées de brun rosé distinguent ce papillon de la fin du printemps. Sa chenille vit sur l'érable, le bouleau et d'autres arbres de la forêt.
    es: Unas alas amarillo limón teñidas de pardo rosado distinguen a esta polilla de finales de la primavera. Su oruga come arce, abedul y otros árboles del bosque.
    de: Zitronengelbe, rosabraun überhauchte Flügel kennzeichnen diesen Falter des späten Frühlings. Seine Raupe frisst an Ahorn, Birke und anderen Waldbäumen.
  mark:
    en: Blurry pinkish-brown bands on pale yellow wings
    fr: Bandes floues brun rosé sur des ailes jaune pâle
    es: Bandas borrosas pardo rosado en alas amarillo claro
    de: Unscharfe rosabraune Binden auf hellgelben Flügeln
  look: pale yellow moth with blurred pinkish brown bands

Plataea trilinearia:
  regions: [western-north-america, central-america]
  look: pale grey moth with a white-edged brown tapering band on each pointed forewing

Plemyria georgii:
  regions: [western-north-america, eastern-north-america]

Plemyria rubiginata:
  regions: [europe, northern-asia]
  look: small white moth with a brown leading-edge blotch and blue-grey borders

Pleuroprucha insulsaria:
  size: [14, 21]
  colours: [brown, yellow]
  regions: [eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: This tiny tan moth often sits on lit walls in late summer. Its caterpillar prefers flowers to leaves, and even nibbles the silky threads of corn cobs.
    fr: Ce petit papillon beige se pose souvent sur les murs éclairés en fin d'été. Sa chenille préfère les fleurs aux feuilles et grignote même les soies du maïs.
    es: Esta polillita canela suele posarse en paredes iluminadas a finales del verano. Su oruga prefiere las flores a las hojas y hasta come los pelos del maíz.
    de: Dieser kleine beige Falter sitzt im Spätsommer oft an hellen Wänden. Seine Raupe mag Blüten lieber als Blätter und knabbert sogar Maisfäden.
  mark:
    en: Speckled tan wings with faint waves and dotted edges
    fr: Ailes beiges mouchetées, ondes discrètes et bord pointillé
    es: Alas canela moteadas con ondas tenues y borde punteado
    de: Beige gesprenkelte Flügel, blasse Wellen, gepunkteter Rand
  look: small speckled tan moth with faint wavy lines and dotted margins

Plutodes costatus:
  regions: [southern-asia]
  look: rusty-brown moth with a toothed yellow leading edge and yellow wing margins

Plutodes flavescens:
  regions: [southern-asia]

Poecilasthena:
  size: [18, 28]
  regions: [southern-asia, australia, new-zealand-pacific]

Poecilasthena anthodes:
  regions: [australia]
  look: small whitish moth with many fine wavy grey lines across its spread wings

Poecilasthena pulchraria:
  regions: [australia, new-zealand-pacific]
  look: delicate blue-green moth rippled with many fine wavy white lines

Poecilasthena schistaria:
  regions: [new-zealand-pacific]

Poecilasthena thalassias:
  regions: [australia]
  look: small translucent sea-green moth with fine white ripples and a tan leading edge

Pogonopygia nigralbata:
  regions: [northern-asia, southern-asia]
  look: long-winged white moth with large black spots and densely black-spotted borders

Polyclysta hypogrammata:
  regions: [australia]

Prasinocyma:
  size: [20, 32]
  colours: [green]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Prasinocyma albicosta:
  regions: [australia]

Prasinocyma iosticta:
  regions: [australia]

Prasinocyma rhodocosma:
  regions: [australia]
  look: bright green moth with faint pale flecks and tiny reddish central dots

Prasinocyma semicrocea:
  size: [22, 30]
  colours: [green]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: This green Australian moth spreads its wings flat and blends in with leaves. Its slender caterpillar feeds on gum trees.
    fr: Ce papillon vert d'Australie étale ses ailes à plat et se confond avec les feuilles. Sa chenille élancée vit sur les eucalyptus.
    es: Esta polilla verde australiana extiende las alas y se confunde con las hojas. Su esbelta oruga se alimenta de eucaliptos.
    de: Dieser grüne Australier breitet die Flügel flach aus und verschwindet zwischen Blättern. Seine schlanke Raupe frisst an Eukalyptus.
  mark:
    en: Green wings with faint pale ripples and pale front edge
    fr: Ailes vertes à vagues ondes pâles et bord avant pâle
    es: Alas verdes con tenues ondas y borde delantero claros
    de: Grüne Flügel mit zarten hellen Wellen und hellem Vorderrand
  look: green moth with faint wavy white lines and a pale front edge

Problepsis clemens:
  regions: [australia]
  look: white moth with silver-flecked olive-tan eyespots and grey-spotted borders

Problepsis sancta:
  regions: [australia]
  look: white moth with a silvery brown eye-like mark on each wing

Problepsis vulgaris:
  regions: [southern-asia]

Probole amicaria:
  size: [23, 35]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A line with a sharp bulge divides its pale wings from their darker border. The caterpillar eats dogwood, maple and other leaves.
    fr: Une ligne à pointe saillante sépare ses ailes pâles de leur bordure plus sombre. La chenille mange les feuilles du cornouiller, de l'érable et d'autres arbres.
    es: Una línea con un pico saliente separa sus alas claras del borde más oscuro. La oruga come hojas de cornejo, arce y otros árboles.
    de: Eine Linie mit spitzer Ausbuchtung trennt seine hellen Flügel vom dunkleren Saum. Die Raupe frisst Laub von Hartriegel, Ahorn und anderen Gehölzen.
  mark:
    en: A sharply pointed line borders the darker wing end
    fr: Une ligne à pointe aiguë borde le bout plus sombre
    es: Una línea con un pico limita el final oscuro del ala
    de: Linie mit spitzem Zacken begrenzt das dunklere Flügelende
  look: cream moth with reddish brown outer wing bounded by a pointed line

Prochoerodes forficaria:
  regions: [western-north-america]
  look: tan to reddish moth with pointed wings crossed by straight pale-edged lines

Prochoerodes lineola:
  name:
    en: Large Maple Spanworm Moth
  size: [35, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: One straight line turns this moth into a dead leaf with a middle vein. Its caterpillar eats maple and many other plants, and poses as a stick by day.
    fr: Une ligne droite change ce papillon en feuille morte avec sa nervure. Sa chenille mange l'érable et bien d'autres plantes, et joue au bâton le jour.
    es: Una línea recta convierte a esta polilla en una hoja seca con su nervio. Su oruga come arce y muchas otras plantas, y de día se hace pasar por un palito.
    de: Eine gerade Linie macht diesen Falter zum welken Blatt mit Mittelrippe. Seine Raupe frisst Ahorn und vieles mehr und spielt tagsüber Stöckchen.
  mark:
    en: One straight line across tan wings, back pair pointed
    fr: Une ligne droite sur ailes beiges, l'arrière en pointe
    es: Una línea recta en alas canela, las traseras con pico
    de: Gerade Linie über hellbraune Flügel, die hinteren mit Spitze
  look: tan leaf-like moth with pointed wings and one straight line across them
  forms:
    plain form: tan leaf-like moth with pointed wings crossed by one straight dark line
    dark form: brown leaf-like moth with pointed wings, a straight cross line and blotchy blackish shading

Protitame virginalis:
  regions: [western-north-america, eastern-north-america]
  look: small white moth lightly dusted grey with very faint cross lines

Protoboarmia porcelaria:
  size: [25, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: Speckled like old china, this moth rests on tree trunks in summer. Its caterpillar eats conifer needles and leaves, and sits out the winter half grown.
    fr: Moucheté comme une vieille porcelaine, il se pose sur les troncs en été. Sa chenille mange aiguilles et feuilles, et hiverne à mi-croissance.
    es: Moteada como porcelana antigua, descansa en los troncos en verano. Su oruga come agujas y hojas, y pasa el invierno a medio crecer.
    de: Gesprenkelt wie altes Porzellan ruht er im Sommer an Stämmen. Seine Raupe frisst Nadeln und Blätter und überwintert halb erwachsen.
  mark:
    en: Dotted, scalloped lines and dark spots on the front edge
    fr: Festons pointillés et taches sombres au bord avant
    es: Festones punteados y manchas oscuras en el borde delantero
    de: Gepunktete Bogenlinien und dunkle Flecken am Vorderrand
  look: mottled grey flat moth with dotted scalloped lines and dark edge spots

Protuliocnemis partita:
  regions: [southern-asia, australia]

Psamatodes abydata:
  size: [22, 28]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This American moth has hopped from island to island right across the Pacific. Its green caterpillar eats the feathery leaves of acacias and their relatives.
    fr: Ce papillon américain a traversé tout le Pacifique d'île en île. Sa chenille verte mange les fines feuilles des acacias et d'arbres voisins.
    es: Esta polilla americana ha cruzado todo el Pacífico de isla en isla. Su oruga verde come las finas hojas de acacias y árboles parecidos.
    de: Dieser amerikanische Falter ist von Insel zu Insel über den ganzen Pazifik gelangt. Seine grüne Raupe frisst die Fiederblätter von Akazien und Verwandten.
  mark:
    en: A dotted line, then a darker band; angled back wings
    fr: Un pointillé puis une bande sombre ; ailes arrière anguleuses
    es: Línea punteada y banda oscura; alas traseras angulosas
    de: Punktlinie, dann dunklere Binde; eckige Hinterflügel
  look: tan moth with darker outer band, dotted line and angled hindwings

Pseudocoremia:
  size: [24, 38]
  regions: [new-zealand-pacific]

Pseudocoremia fenerata:
  regions: [new-zealand-pacific]

Pseudocoremia indistincta:
  regions: [new-zealand-pacific]

Pseudocoremia leucelaea:
  regions: [new-zealand-pacific]
  look: narrow triangular dark brown moth with contrasting whitish bands

Pseudocoremia productata:
  regions: [new-zealand-pacific]
  look: mottled brown triangular moth with wavy pale bands and yellowish hindwings

Pseudocoremia suavis:
  size: [26, 35]
  colours: [brown, grey]
  regions: [new-zealand-pacific]
  habitats: [conifer-woods, woods]
  danger: harmless
  behaviour:
    en: This New Zealand moth can be seen all year round. Its caterpillars eat native trees, but have also stripped whole plantations of pines.
    fr: Ce papillon de Nouvelle-Zélande se voit toute l'année. Ses chenilles mangent les arbres du pays, mais ont aussi dépouillé des plantations entières de pins.
    es: Esta polilla de Nueva Zelanda se ve todo el año. Sus orugas comen árboles nativos, pero también han pelado plantaciones enteras de pinos.
    de: Dieser Neuseeländer ist das ganze Jahr zu sehen. Seine Raupen fressen an heimischen Bäumen, haben aber auch schon ganze Kiefernpflanzungen entnadelt.
  mark:
    en: Mottled brown front wings over plain yellowish back wings
    fr: Ailes avant brun marbré, ailes arrière jaunâtres
    es: Alas delanteras pardas moteadas, traseras amarillentas
    de: Braun gescheckte Vorderflügel, gelbliche Hinterflügel
  look: mottled brown moth with wavy dark lines and yellowish hindwings

Pseudopanthera macularia:
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Yellow with dark spots like a leopard, it flies in sunny woodland clearings in May and June. The caterpillar eats wood sage and dead-nettles.
    fr: Jaune à taches sombres comme un fauve, elle vole dans les clairières ensoleillées en mai et juin. Sa chenille mange la germandrée et les lamiers.
    es: Amarilla con manchas oscuras como un leopardo, vuela en claros soleados del bosque en mayo y junio. La oruga come escorodonia y ortigas muertas.
    de: Gelb mit dunklen Flecken wie ein Leopard fliegt er im Mai und Juni auf sonnigen Lichtungen. Die Raupe frisst Salbei-Gamander und Taubnesseln.
  mark:
    en: Yellow wings with dark blotches like a leopard
    fr: Ailes jaunes tachées de sombre comme une panthère
    es: Alas amarillas con manchas oscuras de leopardo
    de: Gelbe Flügel mit dunklen Flecken wie ein Leopard
  look: yellow day-flying moth with dark brown leopard blotches

Pseudoterpna coronillaria:
  regions: [europe, north-africa-middle-east]
  look: pale grey moth with spread wings and two toothed blackish lines

Pseudoterpna pruinata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: frosted grey-green moth with two wavy darker green lines

Psodos quadrifaria:
  regions: [europe]
  habitats: [mountains]
  look: small sooty black moth with a broad orange-yellow patch on each wing

Pterapherapteryx sexalata:
  regions: [europe, northern-asia]
  look: small round-winged moth banded with grey, brown and white

Pungeleria capreolaria:
  regions: [europe]
  look: speckled grey-brown moth with a darker central band between two finely toothed lines

Racotis boarmiaria:
  regions: [northern-asia, southern-asia]
  look: mottled olive-brown moth with broad spread wings and rows of dark toothed marks

Rheumaptera:
  size: [26, 38]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Rheumaptera hastata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: boldly black and white moth with a spearhead mark and chequered fringes

Rheumaptera prunivorata:
  regions: [eastern-north-america]
  look: tan moth covered in tightly packed scalloped brown and cream lines

Rheumaptera undulata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: pale brown moth with dense scalloped lines and a white zigzag near the edge

Rhodometra sacraria:
  name:
    fr: Phalène sacrée
    de: Rotgestreifter Wanderspanner
  size: [22, 28]
  colours: [yellow, red]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: It folds its pink-striped wings into a steep tent on dry stalks. Warm winds carry it from Africa far into Europe. The caterpillar eats knotgrass.
    fr: Elle replie en tente ses ailes rayées de rose sur les tiges sèches. Les vents chauds la portent d'Afrique jusqu'au nord de l'Europe. La chenille mange la renouée.
    es: Pliega sus alas con raya rosa como una tienda sobre tallos secos. Los vientos cálidos la llevan de África al norte de Europa. La oruga come centinodia.
    de: An dürren Halmen faltet er die rosa gestreiften Flügel zum steilen Zelt. Warme Winde tragen ihn von Afrika weit nach Europa. Die Raupe frisst Vogelknöterich.
  mark:
    en: One slanting pink or brown stripe on tented yellow wings
    fr: Une raie oblique rose ou brune sur des ailes jaunes en toit
    es: Una raya oblicua rosa o parda en alas amarillas en tejado
    de: Rosa oder brauner Schrägstreif auf gelbem Flügeldach
  look: pale yellow moth with a pink diagonal stripe, wings held in a steep tent
  forms:
    pink-striped form: lemon-yellow moth with a crimson diagonal stripe on steeply tented wings
    brown-striped form: straw-coloured moth with a brown diagonal stripe on steeply tented wings

Rhodostrophia calabra:
  regions: [europe, north-africa-middle-east]
  look: olive-yellow moth with broad rose-pink bands and pink borders

Rhodostrophia vibicaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: buff moth with thin rose-pink cross lines and pink fringes

Rhoptria asperaria:
  regions: [europe, north-africa-middle-east]

Rhuma subaurata:
  regions: [australia]

Rindgea s-signata:
  regions: [western-north-america, eastern-north-america, central-america]

Sabulodes aegrotata:
  size: [35, 45]
  colours: [yellow, brown]
  regions: [western-north-america, central-america]
  habitats: [orchards, gardens]
  danger: harmless
  behaviour:
    en: The caterpillar hides between leaves tied with silk and comes out to feed at night. It eats all kinds of plants, and is well known in California's avocado orchards.
    fr: La chenille se cache entre des feuilles liées de soie et sort manger la nuit. Elle dévore toutes sortes de plantes, et les producteurs d'avocats de Californie la connaissent bien.
    es: La oruga se esconde entre hojas atadas con seda y sale a comer de noche. Come toda clase de plantas y es bien conocida en las huertas de aguacate de California.
    de: Die Raupe versteckt sich zwischen versponnenen Blättern und frisst nachts. Sie mag alle möglichen Pflanzen und ist in Kaliforniens Avocadogärten gut bekannt.
  mark:
    en: Pale buff, finely speckled wings with faint grey bands
    fr: Ailes beige pâle finement mouchetées, vagues bandes grises
    es: Alas beige finamente moteadas con tenues bandas grises
    de: Hellbeige, fein gesprenkelte Flügel mit blassgrauen Binden
  look: pale buff speckled moth with faint grey bands

Sabulodes edwardsata:
  regions: [western-north-america]

Sauris lichenias:
  regions: [australia]

Scopula:
  size: [14, 32]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Scopula aemulata:
  regions: [eastern-north-america]

Scopula cacuminaria:
  regions: [western-north-america, eastern-north-america]
  look: pale tan speckled moth with black dots, thin lines and pointed hindwings

Scopula caricaria:
  regions: [europe, northern-asia]
  look: silky white moth with faint ochre lines and tiny black dots

Scopula compensata:
  regions: [eastern-north-america]

Scopula decorata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white moth with a lacy border of blue-grey and brown blotches

Scopula emissaria:
  look: small buff moth with pointed wings, an oblique brown line and black dots

Scopula floslactata:
  regions: [europe, northern-asia]
  look: creamy white moth with several wavy pale brown lines

Scopula imitaria:
  regions: [europe, north-africa-middle-east]
  look: sandy moth with a reddish-brown line across its wings and pointed hindwings

Scopula immorata:
  name:
    fr: Acidalie hardie
    de: Marmorierter Kleinspanner
  size: [22, 28]
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: This marbled grey-brown moth flies up from dry meadows by day. In Britain it lived in just one place near the town of Lewes, where it has died out.
    fr: Ce papillon gris-brun marbré s'envole de jour dans les prés secs. En Angleterre, il ne vivait que sur un site près de Lewes, d'où il a disparu.
    es: Esta polilla jaspeada alza el vuelo de día en los prados secos. En Inglaterra vivía en un solo lugar cerca de Lewes, donde se extinguió.
    de: Dieser graubraun marmorierte Falter fliegt tags aus trockenen Wiesen auf. In England lebte er nur an einer Stelle bei Lewes, wo er ausgestorben ist.
  mark:
    en: Speckled wings with wavy dark bands and chequered fringes
    fr: Ailes mouchetées à bandes ondulées et franges à damier
    es: Alas moteadas con bandas onduladas y flecos a cuadros
    de: Gesprenkelte Flügel mit Wellenbinden, gescheckte Fransen
  look: speckled grey-brown moth with wavy dark bands and chequered fringe

Scopula immutata:
  regions: [europe, northern-asia]
  look: small white moth with wavy yellowish lines and a black dot on each wing

Scopula incanata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dusty pale grey moth with fine wavy lines and tiny black dots

Scopula inductata:
  regions: [western-north-america, eastern-north-america]
  look: small dusty grey-tan moth with soft wavy lines and tiny dots

Scopula junctaria:
  regions: [western-north-america, eastern-north-america]
  look: plain white moth with very faint tan cross lines

Scopula lautaria:
  regions: [eastern-north-america]
  look: tiny frosted white moth with dark blotches near the outer forewing edges

Scopula limboundata:
  size: [20, 30]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Its wings seem trimmed with lace. It rests flat on leaves in summer woods. The thread-thin caterpillar eats blueberry, clover and other plants.
    fr: Ses ailes semblent bordées de dentelle. L'été, il se pose à plat sur les feuilles des bois. Sa chenille, fine comme un fil, mange myrtille, trèfle et autres plantes.
    es: Sus alas parecen bordadas con encaje. En verano se posa plana en las hojas del bosque. Su oruga, fina como un hilo, come arándano, trébol y otras plantas.
    de: Seine Flügel wirken wie mit Spitze besetzt. Im Sommerwald ruht er flach auf Blättern. Die fadendünne Raupe frisst Heidelbeere, Klee und anderes.
  mark:
    en: Cream wings, often with dark lacy blotches near the edge
    fr: Ailes crème, souvent à dentelle sombre près du bord
    es: Alas crema, a menudo con encaje oscuro junto al borde
    de: Cremeweiße Flügel, oft mit dunklem Spitzenmuster am Rand
  look: cream moth with wavy tan lines and often dark lacy border blotches
  forms:
    blotched form: cream moth with dark lacy blotches along the outer borders of its spread wings
    plain form: creamy white moth with faint wavy tan lines and tiny black dots

Scopula marginepunctata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: speckled greyish-cream moth with black central dots and cloudy dotted margins

Scopula minorata:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: tiny pale buff moth with faint wavy lines and black dots

Scopula nigropunctata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dusty cream moth with grey-brown lines, black dots and slightly angled hindwings

Scopula optivata:
  regions: [australia]
  look: small pale tan moth with wavy pinkish-grey bands and tiny black dots

Scopula ornata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: bright white moth with a lacy grey border and ginger-brown blotches

Scopula perlata:
  regions: [australia]
  look: small pearly whitish moth with wavy grey-green bands and black dots

Scopula propinquaria:
  look: small white moth with ochre wavy lines and grey clouded outer blotches

Scopula rubiginata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small tawny to purplish-red moth with three thin dark lines

Scopula rubraria:
  size: [18, 23]
  colours: [brown, orange]
  regions: [australia, new-zealand-pacific]
  habitats: [meadows, pastures]
  danger: harmless
  behaviour:
    en: In Australia and New Zealand, clouds of these little moths rise from dry paddocks in late summer. Their thin caterpillars eat plantain leaves.
    fr: En Australie et en Nouvelle-Zélande, ces petits papillons s'envolent en nuées des prés secs en fin d'été. Leurs fines chenilles mangent le plantain.
    es: En Australia y Nueva Zelanda, nubes de estas polillitas salen de los pastos secos a finales del verano. Sus finas orugas comen llantén.
    de: In Australien und Neuseeland fliegen im Spätsommer Wolken dieser kleinen Falter von trockenen Weiden auf. Ihre dünnen Raupen fressen Wegerich.
  mark:
    en: Reddish-tan wings with wavy lines and a black dot each
    fr: Ailes fauves à lignes ondulées, un point noir chacune
    es: Alas rojizas con ondas y un punto negro cada una
    de: Rötlichbeige Flügel mit Wellen und je einem schwarzen Punkt
  look: small reddish tan moth with wavy grey-brown lines and black dots

Scopula submutata:
  regions: [europe, north-africa-middle-east]
  look: whitish moth with fine wavy lines and blue-grey clouded borders

Scopula ternata:
  regions: [europe, northern-asia]
  look: smoky off-white moth finely dusted grey with faint lines and no dots

Scopula umbilicata:
  regions: [eastern-north-america, central-america, south-america]

Scopula virgulata:
  regions: [europe, northern-asia]
  look: small grey-dusted whitish moth with oblique brownish lines and tiny dots

Scotopteryx:
  size: [28, 38]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Scotopteryx bipunctaria:
  regions: [europe, north-africa-middle-east]
  look: chalky grey triangular moth with fine bands and two tiny black dots per forewing

Scotopteryx chenopodiata:
  name:
    fr: Phalène de l'ansérine
    de: Braunbinden-Wellenstriemenspanner
  size: [28, 36]
  colours: [brown]
  regions: [europe, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: A broad stripe in shades of toffee crosses its wings. It flutters up from long grass in high summer. The caterpillar eats vetch and clover.
    fr: Une large bande aux tons caramel barre ses ailes. Elle s'envole des hautes herbes en plein été. La chenille mange vesce et trèfle.
    es: Una ancha franja de tonos caramelo cruza sus alas. Sale de la hierba alta en pleno verano. La oruga come veza y trébol.
    de: Ein breites Band in Karamelltönen quert seine Flügel. Im Hochsommer flattert er aus hohem Gras auf. Die Raupe frisst Wicken und Klee.
  mark:
    en: A wide shaded band and a dark wingtip dash
    fr: Une large bande ombrée et un tiret sombre à la pointe
    es: Una ancha banda sombreada y un guion oscuro en la punta
    de: Breite schattierte Binde, dunkler Strich an der Spitze
  look: warm brown triangular moth with a broad shaded band and small tip streak

Scotopteryx moeniata:
  regions: [europe, north-africa-middle-east]
  look: grey triangular moth with a broad dark brown band jutting to a point

Scotopteryx peribolata:
  regions: [europe, north-africa-middle-east]
  look: grey triangular moth with crisp dark brown and white lines around a pale centre

Selenia:
  size: [28, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Selenia alciphearia:
  regions: [western-north-america, eastern-north-america]
  look: ochre-brown moth with raised angular wings, three brown lines and rusty tips

Selenia dentaria:
  name:
    fr: Ennomos illunaire
    de: Dreistreifiger Mondfleckspanner
  regions: [europe, northern-asia]
  look: tan moth with brown lines and scalloped wings closed upright like a butterfly

Selenia kentaria:
  regions: [western-north-america, eastern-north-america]
  look: orange-brown moth with raised ragged wings washed with pinkish-white bands

Selenia lunularia:
  regions: [europe, north-africa-middle-east]
  look: ochre moth with deeply scalloped half-raised wings and small white crescents

Selenia tetralunaria:
  name:
    fr: Ennomos illustre
    de: Violettbrauner Mondfleckspanner
  regions: [europe, northern-asia]
  look: purple-brown and pinkish moth with half-raised scalloped wings and clear crescents

Selidosema taeniolaria:
  regions: [europe]

Sericoptera mahometaria:
  regions: [central-america, south-america]
  look: silky white moth with brown leading-edge markings and short pointed hindwing tails

Sicya macularia:
  size: [26, 36]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Its bright yellow, pointed wings often have a pinkish brown border. The caterpillar has horns on its back, like a thorny twig, and eats willow, poplar and other shrubs.
    fr: Ses ailes pointues, jaune vif, ont souvent une bordure brun rosé. Cornue comme un rameau épineux, sa chenille mange le saule, le peuplier et d'autres arbustes.
    es: Sus alas puntiagudas, de un amarillo vivo, suelen tener un borde pardo rosado. La oruga tiene cuernos, como una rama espinosa, y come sauce, álamo y otros arbustos.
    de: Seine spitzen, leuchtend gelben Flügel haben oft einen rosabraunen Saum. Die Raupe trägt Hörner wie ein Dornenzweig und frisst Weide, Pappel und andere Gehölze.
  mark:
    en: Pointed yellow wings, often with pinkish-brown ends
    fr: Ailes jaunes pointues, souvent brun rosé au bout
    es: Alas amarillas en punta, a menudo con final pardo rosado
    de: Spitze gelbe Flügel, oft mit rosabraunen Enden
  look: bright yellow moth with pointed wings and pinkish brown outer patches

Sigilliclystis insigillata:
  size: [15, 20]
  colours: [brown]
  regions: [australia]
  habitats: [woods, scrub]
  danger: harmless
  mark:
    en: 'Male: a hump on each brown wing''s front edge'
    fr: 'Mâle : une bosse au bord avant de chaque aile brune'
    es: 'Macho: una joroba en el borde delantero de cada ala parda'
    de: 'Männchen: ein Buckel am Vorderrand jedes braunen Flügels'
  look: tiny brown moth with curved fine lines and humped front wing edges

Sigilliclystis kendricki:
  regions: [southern-asia]

Simena luctifera:
  regions: [central-america]

Siona lineata:
  name:
    de: Hartheu-Spanner
  size: [35, 45]
  colours: [white]
  regions: [europe, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: It looks like a white butterfly, with dark veins that show best underneath. It flies up from tall grass in early summer, and its caterpillar spins its cocoon on a grass stem.
    fr: On dirait un papillon de jour blanc, aux nervures sombres surtout visibles dessous. Elle s'envole des hautes herbes au début de l'été, et sa chenille file son cocon sur une tige.
    es: Parece una mariposa blanca, con venas oscuras que se ven mejor por debajo. Sale de la hierba alta a principios del verano, y su oruga teje el capullo en un tallo.
    de: Er sieht aus wie ein Weißling, mit dunklen Adern vor allem auf der Unterseite. Im Frühsommer fliegt er aus hohem Gras auf, und seine Raupe spinnt ihren Kokon an einen Halm.
  mark:
    en: White wings with dark veins, boldest underneath
    fr: Ailes blanches à nervures sombres, surtout dessous
    es: Alas blancas con venas oscuras, sobre todo por debajo
    de: Weiße Flügel mit dunklen Adern, unterseits am stärksten
  look: white moth with dark veins, clearest on the underside
  forms:
    upperside: plain silky white moth with faint grey veins and a long slender abdomen
    underside: white butterfly-like moth with bold black veins and a thin dark cross line

Spargania luctuata:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: blackish-grey moth with a broad white band across all its wings

Spargania magnoliata:
  regions: [western-north-america, eastern-north-america]
  look: grey triangular moth with many scalloped black lines and darker bands

Sphacelodes vulneraria:
  regions: [eastern-north-america, central-america, south-america]
  look: dark brown moth with an orange-tan triangle on each leading edge

Spodolepis substriataria:
  regions: [western-north-america, eastern-north-america]

Stamnodes marmorata:
  regions: [western-north-america]
  look: small moth with wings closed upright showing marbled brown and white undersides

Stegania cararia:
  regions: [europe, northern-asia]
  look: small yellow moth freckled rusty with dark loops along its wing borders

Stegania trimaculata:
  regions: [europe, north-africa-middle-east]
  look: small cream moth with thin lines and three brown marks on each leading edge

Synchlora aerata:
  size: [15, 24]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [gardens, meadows]
  danger: harmless
  behaviour:
    en: Its caterpillar dresses up! It fixes bits of petal to its back to hide on the flower it is eating, and changes them when they wilt.
    fr: Sa chenille se déguise ! Elle fixe des bouts de pétales sur son dos pour se cacher sur la fleur qu'elle mange, et les change quand ils fanent.
    es: ¡Su oruga se disfraza! Se pega trocitos de pétalo en el lomo para ocultarse en la flor que come, y los cambia cuando se marchitan.
    de: Seine Raupe verkleidet sich! Sie heftet sich Blütenstückchen auf den Rücken, um auf ihrer Futterblume nicht aufzufallen, und wechselt sie, wenn sie welken.
  mark:
    en: Wavy white lines on green, white stripe down the body
    fr: Ondes blanches sur vert, raie blanche le long du corps
    es: Ondas blancas sobre verde, raya blanca por el cuerpo
    de: Weiße Wellen auf Grün, weißer Streif längs des Körpers
  look: small green moth with wavy white lines and a white abdominal stripe
  larvaLook: small looper covered in attached petal fragments on a flower head

Synchlora frondaria:
  size: [14, 22]
  colours: [green, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [gardens, scrub]
  danger: harmless
  behaviour:
    en: This little emerald of warm lands has white zigzags on its wings. Its caterpillar feeds on daisy-like flowers, hidden under a costume of chewed petals.
    fr: Cette petite émeraude des pays chauds a des zigzags blancs sur les ailes. Sa chenille mange des fleurs, cachée sous un costume de pétales découpés.
    es: Esta pequeña esmeralda de tierras cálidas tiene zigzags blancos en las alas. Su oruga come margaritas, oculta bajo un traje de pétalos recortados.
    de: Dieser kleine Smaragd warmer Länder hat weiße Zacken auf den Flügeln. Seine Raupe frisst Korbblüten, versteckt unter einem Kostüm aus Blütenschnipseln.
  mark:
    en: Jagged white lines on green, white stripe down the body
    fr: Lignes blanches dentées sur vert, raie blanche sur le corps
    es: Líneas blancas dentadas sobre verde, raya blanca por el cuerpo
    de: Weiße Zacken auf Grün, weißer Streif längs des Körpers
  look: small green moth with jagged white lines and a white abdominal stripe

Synchlora gerularia:
  regions: [central-america, south-america]
  look: small green moth with brown-edged wings, brown central spots and brown patches

Syneora:
  size: [28, 42]
  colours: [grey, brown]
  regions: [australia]

Syneora acrotypa:
  regions: [australia]

Syneora adelphodes:
  regions: [australia]

Syneora hemeropa:
  regions: [australia]

Syneora lithina:
  regions: [australia]

Syneora mundifera:
  regions: [australia]

Synopsia sociaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: dusty buff-brown moth with spread wings and thin slanting blackish lines

Tacparia detersata:
  regions: [western-north-america, eastern-north-america]
  look: dusty grey-tan moth with pointed forewings and a faint dotted cross line

Taxeotis:
  regions: [australia]

Taxeotis intextata:
  regions: [australia]

Taxeotis perlinearia:
  regions: [australia]

Tetracis:
  size: [28, 50]
  regions: [western-north-america, eastern-north-america, central-america]

Tetracis cachexiata:
  size: [34, 50]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: One slanting orange-brown line crosses each creamy white forewing. It flies in late spring, and its twig-like caterpillar eats cherry, birch, maple and many other trees.
    fr: Une seule ligne oblique brun orangé barre chaque aile avant blanc crème. Il vole à la fin du printemps, et sa chenille mange cerisier, bouleau, érable et bien d'autres arbres.
    es: Una sola línea oblicua anaranjada cruza cada ala delantera, de color blanco crema. Vuela a finales de la primavera, y su oruga come cerezo, abedul, arce y muchos otros árboles.
    de: Eine einzige orangebraune Schräglinie quert jeden cremeweißen Vorderflügel. Er fliegt im späten Frühling, und seine Raupe frisst Kirsche, Birke, Ahorn und viele andere Bäume.
  mark:
    en: One straight orange-brown line across creamy white wings
    fr: Une ligne droite brun orangé sur des ailes blanc crème
    es: Una línea recta anaranjada en alas blanco crema
    de: Eine gerade orangebraune Linie auf cremeweißen Flügeln
  look: creamy white moth with one straight slanted orange-brown line

Tetracis cervinaria:
  regions: [western-north-america]
  look: fawn moth with angular pointed wings and two pale-edged cross lines

Tetracis crocallata:
  size: [28, 45]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: With a brown line slanting across yellow wings, it looks like a fallen leaf. The caterpillar feeds on alder, willow and sumac.
    fr: Avec sa ligne brune en travers de ses ailes jaunes, il ressemble à une feuille tombée. La chenille mange l'aulne, le saule et le sumac.
    es: Con una línea marrón atravesada en sus alas amarillas, parece una hoja caída. La oruga come aliso, sauce y zumaque.
    de: Mit der braunen Schräglinie auf gelben Flügeln gleicht er einem gefallenen Blatt. Die Raupe frisst Erle, Weide und Sumach.
  mark:
    en: A slanting brown line and a dot on yellow wings
    fr: Une ligne brune oblique et un point sur des ailes jaunes
    es: Una línea parda oblicua y un punto en alas amarillas
    de: Braune Schräglinie und ein Punkt auf gelben Flügeln
  look: yellow angular moth with a slanted brown line and small dot

Tetracis jubararia:
  regions: [western-north-america]
  look: orange-ochre moth with angular wings, two wavy brown lines and a dark dot

Thalaina:
  size: [38, 50]
  colours: [white]
  regions: [australia]

Thalaina angulosa:
  regions: [australia]

Thalaina clara:
  regions: [australia]
  look: satin white moth with dark-edged orange-brown stripes forming zigzag triangles

Thalaina selenaea:
  regions: [australia]
  look: satin white moth with rusty-orange wing edging and a dark hindwing blotch

Thalera fimbrialis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: green moth with white lines, red-chequered fringes and notched hindwings

Thallophaga hyperborea:
  regions: [western-north-america]
  look: tan to reddish moth with pointed wings, a shadowy band and dotted line

Thera:
  size: [18, 32]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods]

Thera britannica:
  regions: [europe]
  look: small grey triangular moth with a dark scalloped central band edged in white

Thera cognata:
  regions: [europe]
  look: small purplish-chestnut moth with a darker central band finely edged in white

Thera contractata:
  name:
    en: Evergreen Spanworm Moth
  regions: [eastern-north-america]
  look: small grey moth with a black-edged brown band narrowing toward the inner margin

Thera cupressata:
  regions: [europe]
  look: grey-brown moth with faint wavy bands and black dashes running to each wingtip

Thera juniperata:
  regions: [western-north-america, eastern-north-america, europe]
  look: small pale grey moth with a jagged darker band and black wingtip streak

Thera obeliscata:
  regions: [europe, northern-asia]
  look: small grey-brown triangular moth with a smooth-edged reddish or dark central band

Thera variata:
  regions: [europe, northern-asia]
  look: small grey-brown moth with a darker wavy central band pinched toward the rear

Theria primaria:
  regions: [europe]
  look: dull brown triangular moth with two dark lines and a dark central spot

Thetidia smaragdaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: bright green moth with wavy white lines and a white spot on each forewing

Thyrinteina arnobia:
  regions: [central-america, south-america]
  look: stout furry white or brownish moth with dark specks and thin wavy lines

Timandra amaturaria:
  size: [20, 28]
  colours: [brown, red]
  regions: [eastern-north-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: A reddish line runs straight across all four wings, from tip to tip. The caterpillar has a swollen neck like a little cobra and eats docks and knotweeds.
    fr: Une ligne rousse traverse tout droit ses quatre ailes, d'une pointe à l'autre. La chenille a le cou renflé comme un petit cobra et mange patiences et renouées.
    es: Una línea rojiza cruza recta sus cuatro alas, de punta a punta. La oruga tiene el cuello hinchado como una pequeña cobra y come acederas y polígonos.
    de: Eine rötliche Linie läuft von Spitze zu Spitze gerade über alle vier Flügel. Die Raupe hat einen verdickten Hals wie eine kleine Kobra und frisst Ampfer und Knöterich.
  mark:
    en: A straight red-brown line across speckled, pointed tan wings
    fr: Une ligne droite brun-rouge sur des ailes beiges pointues
    es: Una línea recta rojiza en alas canela puntiagudas
    de: Gerade rotbraune Linie auf spitzen hellbraunen Flügeln
  look: tan pointed-winged moth with a straight red-brown line from tip to tip

Timandra comae:
  colours: [brown, red]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: A red line runs from one wingtip to the other, like a vein. Look for this moth in damp, weedy places. Its caterpillar eats dock and sorrel.
    fr: Une ligne rouge court d'un bout à l'autre de ses ailes, comme une veine. Cherche-la dans les friches humides. Sa chenille mange patience et oseille.
    es: Una línea roja va de punta a punta de sus alas, como una vena. Búscala en herbazales húmedos. Su oruga come acederas.
    de: Eine rote Linie läuft wie eine Ader von Flügelspitze zu Flügelspitze. Suche ihn an feuchten, krautigen Stellen. Seine Raupe frisst Ampfer.
  mark:
    en: One straight red line from wingtip to wingtip
    fr: Une ligne rouge droite d'une pointe d'aile à l'autre
    es: Una línea roja recta de punta a punta de las alas
    de: Eine gerade rote Linie von Flügelspitze zu Flügelspitze
  look: cream pointed-winged moth with a red diagonal line and pink fringes

Timandra convectaria:
  regions: [northern-asia, southern-asia]

Tornos scolopacinaria:
  regions: [eastern-north-america]
  look: small brown moth with narrow outstretched wings and a dark tufted forewing spot

Traminda aventiaria:
  size: [24, 32]
  colours: [green, brown]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless
  mark:
    en: Hooked green or tan wings with a straight line
    fr: Ailes crochues vertes ou beiges à ligne droite
    es: Alas ganchudas verdes o canela con una línea recta
    de: Grüne oder beige Hakenflügel mit gerader Linie
  look: green or tan moth with hooked wingtips, a straight line and ringed spot

Traminda mundissima:
  regions: [southern-asia, australia]
  look: green or tan moth with pointed wings, an oblique line and small ringed spots

Trichodezia albovittata:
  size: [20, 25]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its white stripes flicker as it flies by day through damp, shady woods. It is often taken for a butterfly. The caterpillar eats jewelweed.
    fr: Ses bandes blanches clignotent quand il vole de jour dans les bois humides. On le prend souvent pour un papillon de jour. La chenille mange l'impatiente.
    es: Sus franjas blancas parpadean cuando vuela de día por bosques húmedos. Suele confundirse con una mariposa. La oruga come balsaminas silvestres.
    de: Seine weißen Streifen flackern, wenn er tagsüber durch feuchte Wälder fliegt. Oft hält man ihn für einen Tagfalter. Die Raupe frisst Springkraut.
  mark:
    en: One white bar across each black front wing
    fr: Une barre blanche sur chaque aile avant noire
    es: Una barra blanca en cada ala delantera negra
    de: Ein weißer Querbalken auf jedem schwarzen Vorderflügel
  look: small black day-flying moth with one white bar across each forewing

Trichodezia californiata:
  regions: [western-north-america]

Trichopteryx carpinata:
  regions: [europe, northern-asia]
  look: pale grey moth with long rounded forewings and faint toothed cross lines

Trigrammia quadrinotaria:
  regions: [eastern-north-america]

Triphosa dubitata:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: glossy brown moth flushed pink with rippled lines and scalloped hindwings

Triphosa haesitata:
  name:
    en: American Tissue Moth
  size: [34, 45]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, caves]
  danger: harmless
  behaviour:
    en: This rippled grey-brown moth spends the winter as an adult, often in caves and old mines. Its caterpillar eats buckthorn and cascara.
    fr: Ce papillon gris-brun ondé passe l'hiver à l'état adulte, souvent dans les grottes et les vieilles mines. Sa chenille mange les nerpruns.
    es: Esta polilla parda de líneas onduladas pasa el invierno como adulta, a menudo en cuevas y minas viejas. Su oruga come espino cerval y cáscara sagrada.
    de: Dieser graubraun gewellte Spanner überwintert als Falter, oft in Höhlen und alten Stollen. Seine Raupe frisst Kreuzdorn und Faulbaum.
  mark:
    en: Glossy, finely rippled wings, the back pair deeply scalloped
    fr: Ailes luisantes et ondées, l'arrière très festonné
    es: Alas brillantes con finas ondas, las traseras muy festoneadas
    de: Glänzende, fein gewellte Flügel, die hinteren tief gezackt
  look: glossy grey-brown moth with many wavy lines and scalloped hindwings

Tympanota perophora:
  regions: [australia]

Urolitha bipunctifera:
  regions: [australia]

Venusia cambrica:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: pale grey moth with fine wavy lines and two black spurs on each forewing

Venusia comptaria:
  regions: [western-north-america, eastern-north-america]
  look: small pale grey moth with fine wavy lines and a brown-shaded outer band

Venusia pearsalli:
  regions: [western-north-america]
  look: small whitish-grey moth with thin wavy black and brown lines

Visiana brujata:
  regions: [australia]
  look: dark brown moth with many fine wavy lines across its flat spread wings

Xanthorhoe:
  size: [18, 33]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Xanthorhoe anaspila:
  regions: [australia]

Xanthorhoe biriviata:
  regions: [europe, northern-asia]
  look: small triangular moth with a dark brown central band followed by a white stripe

Xanthorhoe defensaria:
  regions: [western-north-america]
  look: small grey-brown triangular moth with a darker reddish wavy central band

Xanthorhoe designata:
  regions: [europe, northern-asia]
  look: small grey moth with a black-edged reddish band bearing two outer points

Xanthorhoe ferrugata:
  name:
    fr: Rouillée
    de: Dunkler Rostfarben-Blattspanner
  size: [18, 25]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: Look for a dark band across each forewing and two black spots near its edge. It flies in spring and again in summer, and the caterpillar eats bedstraw and ground ivy.
    fr: Cherche une bande sombre sur chaque aile avant et deux points noirs près du bord. Elle vole au printemps puis en été, et sa chenille mange le gaillet et le lierre terrestre.
    es: Busca una banda oscura en cada ala delantera y dos puntos negros junto al borde. Vuela en primavera y otra vez en verano, y la oruga come galio y hiedra terrestre.
    de: Achte auf eine dunkle Binde auf jedem Vorderflügel und zwei schwarze Punkte am Rand. Er fliegt im Frühling und wieder im Sommer, und die Raupe frisst Labkraut und Gundermann.
  mark:
    en: A wide dark band and twin spots near the wingtip
    fr: Une large bande sombre, deux points jumeaux vers la pointe
    es: Una ancha banda oscura y dos puntos juntos cerca de la punta
    de: Breite dunkle Binde und Doppelfleck nahe der Flügelspitze
  look: small moth with dark or reddish central band and twin outer spots
  forms:
    red form: small triangular buff moth with a broad reddish central band and twin dark spots
    dark form: small triangular pale moth with a broad blackish central band and twin dark spots

Xanthorhoe fluctuata:
  name:
    fr: Incertaine
    de: Garten-Blattspanner
  size: [22, 30]
  colours: [white, grey, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [towns, gardens]
  danger: harmless
  behaviour:
    en: On a shed wall, this moth could be a splash of bird dropping. It likes gardens, where its caterpillar eats cabbage, wallflowers and their relatives.
    fr: Sur le mur d'une cabane, elle passe pour une fiente d'oiseau. Elle aime les jardins, où sa chenille mange choux, giroflées et plantes voisines.
    es: En una pared podría pasar por caca de pájaro. Le gustan los huertos, donde su oruga come coles, alhelíes y plantas parecidas.
    de: An der Schuppenwand könnte er ein Vogelklecks sein. Er mag Gärten, wo seine Raupe Kohl, Goldlack und verwandte Pflanzen frisst.
  mark:
    en: Three dark blotches along each pale wing's front edge
    fr: Trois taches sombres au bord avant de chaque aile pâle
    es: Tres manchas oscuras en el borde delantero del ala clara
    de: Drei dunkle Flecken am Vorderrand jedes hellen Flügels
  look: greyish white triangular moth with three dark blotches along the front edge

Xanthorhoe labradorensis:
  regions: [western-north-america, eastern-north-america]
  look: small pale grey moth with a black-edged reddish-brown central band

Xanthorhoe lacustrata:
  size: [20, 26]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: The broad brown band on its forewing sticks out in a blunt tooth. It flies from spring to late summer in damp North American woods.
    fr: La large bande brune de son aile avant s'avance en une dent arrondie. Il vole du printemps à la fin de l'été dans les bois humides d'Amérique du Nord.
    es: La ancha banda marrón de su ala delantera sobresale en un diente romo. Vuela de la primavera al final del verano en bosques húmedos de Norteamérica.
    de: Die breite braune Binde des Vorderflügels springt in einem stumpfen Zahn vor. Er fliegt vom Frühling bis zum Spätsommer in feuchten Wäldern Nordamerikas.
  mark:
    en: A toothed brown band across the middle of pale wings
    fr: Une bande brune dentée au milieu des ailes pâles
    es: Una banda parda dentada en medio de las alas claras
    de: Gezähnte braune Binde mitten über hellen Flügeln
  look: pale triangular moth with a toothed brown central band

Xanthorhoe montanata:
  name:
    fr: Mélanthie montagnarde
    de: Schwarzbraunbinden-Blattspanner
  size: [26, 33]
  colours: [white, brown]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Silvery white with a brown band, it flutters up from damp hedges and woodland paths in early summer. The caterpillar eats bedstraw and primrose.
    fr: Blanc argenté à bande brune, elle s'envole des haies humides et des chemins forestiers au début de l'été. Sa chenille mange le gaillet et la primevère.
    es: Blanca plateada con una banda marrón, sale de setos húmedos y senderos del bosque a principios del verano. La oruga come galio y primavera.
    de: Silberweiß mit brauner Binde flattert er im Frühsommer aus feuchten Hecken und von Waldwegen auf. Die Raupe frisst Labkraut und Schlüsselblume.
  mark:
    en: One uneven grey-brown band across white wings
    fr: Une bande gris-brun irrégulière sur des ailes blanches
    es: Una banda parda irregular en alas blancas
    de: Eine unregelmäßige graubraune Binde auf weißen Flügeln
  look: white triangular moth with an irregular grey-brown central band

Xanthorhoe packardata:
  regions: [eastern-north-america]

Xanthorhoe quadrifasiata:
  regions: [europe, northern-asia]
  look: grey-brown triangular moth with a broad blackish band and small twin outer spots

Xanthorhoe saturata:
  regions: [northern-asia, southern-asia]
  look: small grey-brown triangular moth with a broad dark band and pale wavy lines

Xanthorhoe semifissata:
  regions: [new-zealand-pacific]

Xanthorhoe spadicearia:
  regions: [europe, northern-asia]
  look: small moth with a red-brown band, ochre shading and twin dark wingtip spots

Xanthyris flaveolata:
  regions: [south-america]

Xyridacma:
  regions: [new-zealand-pacific]

Xyridacma alectoraria:
  regions: [new-zealand-pacific]

Xyridacma ustaria:
  regions: [new-zealand-pacific]

Xyridacma veronicae:
  regions: [new-zealand-pacific]

Yezognophos dilucidaria:
  regions: [europe]

Zenophleps lignicolorata:
  regions: [western-north-america]

Zermizinga sinuata:
  regions: [australia]
  look: small speckled grey moth with sinuous dark lines and feathery antennae
