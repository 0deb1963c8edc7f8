# Model-written. See docs/catalogue.md.
Psychodidae:
  name:
    en: Moth flies and sand flies
    fr: Psychodidés
    es: Psicódidos
    de: Schmetterlingsmücken
  phrase:
    en: a moth fly
    fr: un moucheron-papillon
    es: una mosca de la humedad
    de: eine Schmetterlingsmücke
  size: [2, 5]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [marshes, woods, houses]
  danger: harmless
  behaviour:
    en: Most look like tiny furry moths and move in short hops. Their larvae eat the slime in drains, ditches and other wet places. Water drops roll right off their hairy wings.
    fr: La plupart ressemblent à de minuscules papillons poilus et avancent par petits bonds. Leurs larves mangent le dépôt gluant des canalisations, des fossés et d'autres lieux mouillés. Les gouttes d'eau roulent sur leurs ailes velues.
    es: Casi todas parecen polillas diminutas y peludas, y avanzan a saltitos. Sus larvas comen el limo de desagües, zanjas y otros sitios mojados. Las gotas de agua resbalan por sus alas peludas.
    de: Die meisten sehen aus wie winzige pelzige Motten und bewegen sich in kurzen Hüpfern. Ihre Larven fressen den Schleim in Abflüssen, Gräben und an anderen nassen Orten. Wassertropfen perlen von ihren haarigen Flügeln ab.
  look: tiny furry moth-like fly with broad leaf-shaped hairy wings

Clogmia albipunctata:
  name:
    en: Bathroom Moth Fly
    fr: Moucheron des éviers
    es: Mosca del baño
  size: [3, 5]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses]
  danger: harmless
  behaviour:
    en: This furry little heart on the bathroom wall is a fly that does not bite. It grew up in the drain, eating the slime inside the pipe.
    fr: Ce petit cœur poilu sur le mur de la salle de bains est un moucheron qui ne pique pas. Il a grandi dans le siphon, en mangeant le dépôt du tuyau.
    es: Ese corazoncito peludo en la pared del baño es una mosca que no pica. Creció en el desagüe, comiendo el limo de la tubería.
    de: Das pelzige Herzchen an der Badezimmerwand ist eine Mücke, die nicht sticht. Aufgewachsen ist sie im Abfluss, wo sie den Schleim im Rohr gefressen hat.
  mark:
    en: Furry grey heart shape with white dots along the wings
    fr: Cœur gris velu, points blancs au bord des ailes
    es: Corazón gris peludo con puntos blancos en las alas
    de: Pelziges graues Herz mit weißen Punkten am Flügelrand
  look: tiny furry grey heart-shaped fly with white dots on the wing edges, on a wall

Lutzomyia longipalpis:
  phrase:
    en: a sand fly
    fr: un phlébotome
    es: un flebótomo
    de: eine Sandmücke
  size: [2, 3]
  colours: [yellow, brown]
  regions: [central-america, south-america]
  habitats: [towns, scrub]
  rarity: 3
  danger: dangerous
  dangerNote:
    en: Its bite can pass on leishmaniasis or a fever. Cover your skin at night, and see a doctor about fever or a sore that will not heal.
    fr: Sa piqûre peut transmettre la leishmaniose ou une fièvre. Couvre ta peau la nuit et vois un médecin en cas de fièvre ou de plaie qui ne guérit pas.
    es: Su picadura puede transmitir leishmaniasis o una fiebre. Cúbrete de noche y ve al médico si tienes fiebre o una llaga que no sana.
    de: Ihr Stich kann Leishmaniose oder ein Fieber übertragen. Bedecke nachts deine Haut und geh bei Fieber oder einer Wunde, die nicht heilt, zum Arzt.
  behaviour:
    en: It gathers at night around henhouses and dogs, where the males sing by buzzing their wings. It is the main carrier of the worst kind of leishmaniasis in Latin America.
    fr: Il se rassemble la nuit près des poulaillers et des chiens, où les mâles chantent en vibrant des ailes. C'est le principal vecteur de la plus grave leishmaniose d'Amérique latine.
    es: Se reúne de noche junto a gallineros y perros, donde los machos cantan vibrando las alas. Es el principal transmisor de la leishmaniasis más grave de América Latina.
    de: Nachts sammelt sie sich bei Hühnerställen und Hunden, wo die Männchen mit den Flügeln singen. In Lateinamerika ist sie die wichtigste Überträgerin der schwersten Leishmaniose.
  mark:
    en: Hairy, straw-brown and humped, with narrow raised wings
    fr: Velu, brun paille, bossu, ailes étroites dressées
    es: Peludo, pardo pajizo y jorobado, con alas estrechas alzadas
    de: Haarig, strohbraun, bucklig, schmale erhobene Flügel
  look: tiny hairy straw-coloured humpbacked fly with black eyes and narrow raised wings, on skin

Phlebotomus:
  phrase:
    en: a sand fly
    fr: un phlébotome
    es: un flebótomo
    de: eine Sandmücke
  size: [2, 3]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [scrub, deserts, houses]
  danger: dangerous
  dangerNote:
    en: Its bite can pass on leishmaniasis or a fever. Cover your skin at night, and see a doctor about fever or a sore that will not heal.
    fr: Sa piqûre peut transmettre la leishmaniose ou une fièvre. Couvre ta peau la nuit et vois un médecin en cas de fièvre ou de plaie qui ne guérit pas.
    es: Su picadura puede transmitir leishmaniasis o una fiebre. Cúbrete de noche y ve al médico si tienes fiebre o una llaga que no sana.
    de: Ihr Stich kann Leishmaniose oder ein Fieber übertragen. Bedecke nachts deine Haut und geh bei Fieber oder einer Wunde, die nicht heilt, zum Arzt.
  behaviour:
    en: Sand flies hide in cracks and burrows by day, and females seek blood on warm, still nights. They fly silently, in little hops.
    fr: Les phlébotomes se cachent le jour dans les fissures et les terriers, et les femelles cherchent du sang par les nuits chaudes et calmes. Ils volent sans bruit, par petits bonds.
    es: Los flebótomos se ocultan de día en grietas y madrigueras, y las hembras buscan sangre en noches cálidas y sin viento. Vuelan en silencio, a saltitos.
    de: Sandmücken verstecken sich tagsüber in Spalten und Tierbauen, und in warmen, stillen Nächten suchen die Weibchen Blut. Sie fliegen lautlos in kleinen Sprüngen.
  look: tiny hairy straw-coloured long-legged fly with wings held up in a V

Phlebotomus papatasi:
  name:
    en: null
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [deserts, houses]
  rarity: 3
  behaviour:
    en: In dry lands it lives in the burrows of gerbils and sand rats, and also enters houses. The three-day pappataci fever is named after it.
    fr: Dans les régions sèches, il vit dans les terriers des gerbilles et entre aussi dans les maisons. Il transmet la fièvre de trois jours, dite fièvre à pappataci.
    es: En tierras secas vive en madrigueras de jerbos y también entra en las casas. Transmite la fiebre de los tres días, o fiebre papataci.
    de: In trockenen Ländern lebt sie in den Bauen von Rennmäusen und kommt auch in Häuser. Sie überträgt das dreitägige Pappataci-Fieber.
  mark:
    en: Pale sandy and hairy, with wings raised in a V
    fr: Velu, sable pâle, ailes dressées en V
    es: Peludo, color arena, con las alas alzadas en V
    de: Haarig, hell sandfarben, Flügel zum V erhoben
  look: tiny hairy straw-coloured sand fly with black eyes and wings raised in a V

Phlebotomus perniciosus:
  size: [2, 3]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, gardens]
  rarity: 3
  behaviour:
    en: It flies on summer nights around the western Mediterranean and rests in old stone walls. There it is the main carrier of leishmaniasis among dogs.
    fr: Il vole les nuits d'été autour de la Méditerranée occidentale et se repose dans les vieux murs. Il y est le principal vecteur de la leishmaniose du chien.
    es: Vuela en las noches de verano en el Mediterráneo occidental y descansa en muros viejos. Allí es el principal transmisor de la leishmaniasis de los perros.
    de: Sie fliegt in Sommernächten am westlichen Mittelmeer und ruht in alten Mauern. Dort ist sie die wichtigste Überträgerin der Leishmaniose bei Hunden.
  mark:
    en: Hairy yellowish grey, with black eyes and raised pointed wings
    fr: Velu, gris jaunâtre, yeux noirs, ailes pointues dressées
    es: Peludo, gris amarillento, ojos negros, alas agudas alzadas
    de: Haarig gelbgrau, schwarze Augen, spitze erhobene Flügel
  look: tiny hairy yellowish-grey long-legged fly with black eyes and pointed wings held up

Psychoda:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, marshes]

Psychoda alternata:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny fuzzy grey-tan moth fly with roof-like wings dotted dark along their edges

Psychoda sigma:
  look: tiny fuzzy cream moth fly with a wavy brown band across its wings
