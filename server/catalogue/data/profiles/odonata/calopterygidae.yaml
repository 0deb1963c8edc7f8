# Model-written. See docs/catalogue.md.
Calopterygidae:
  name:
    en: Demoiselles and jewelwings
    fr: Caloptéryx
    es: Calopterígidos
    de: Prachtlibellen
  phrase:
    en: a demoiselle
    fr: un caloptéryx
    es: un caballito del diablo metálico
    de: eine Prachtlibelle
  size: [36, 72]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: These gleaming damselflies flutter along streams and rivers almost like butterflies. They catch small insects and return to a favourite perch. Males flash their wings to warn off rivals.
    fr: Ces demoiselles étincelantes volettent le long des ruisseaux et des rivières, presque comme des papillons. Elles attrapent de petits insectes puis regagnent leur perchoir. Les mâles font briller leurs ailes pour éloigner leurs rivaux.
    es: Estos brillantes caballitos revolotean por arroyos y ríos casi como mariposas. Cazan pequeños insectos y vuelven a su percha favorita. Los machos lucen las alas para ahuyentar a sus rivales.
    de: Diese schillernden Libellen flattern fast wie Schmetterlinge an Bächen und Flüssen entlang. Sie fangen kleine Insekten und kehren auf ihren Lieblingsplatz zurück. Die Männchen drohen Rivalen mit ihren Flügeln.
  look: large metallic damselfly with long legs and broad, often dark or red-patched wings held closed
  larvaLook: stick-like aquatic nymph with long legs, stout antennae and three narrow tail gills

Atrocalopteryx atrata:
  regions: [northern-asia]
  rarity: 2
  look: large damselfly with all-black wings, long legs and a metallic green abdomen

Calopteryx:
  size: [37, 62]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Calopteryx aequabilis:
  name:
    fr: Caloptéryx à taches apicales
  colours: [green, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male's wings look as if their tips had been dipped in ink. The female climbs right down under the river to lay her eggs, and can stay there for half an hour or more.
    fr: Les ailes du mâle semblent trempées dans l'encre. La femelle descend sous l'eau de la rivière pour pondre et peut y rester une demi-heure ou plus.
    es: Las alas del macho parecen mojadas en tinta por la punta. La hembra se sumerge en el río para poner sus huevos y puede quedarse allí media hora o más.
    de: Die Flügel des Männchens wirken wie mit der Spitze in Tinte getaucht. Das Weibchen klettert zur Eiablage unter Wasser und kann dort eine halbe Stunde oder länger bleiben.
  mark:
    en: Wings darker at the tips only
    fr: Ailes sombres au bout seulement
    es: Alas oscuras solo en la punta
    de: Flügel nur an den Spitzen dunkel
  look: metallic green damselfly with clear wings tipped black
  forms:
    male: metallic blue-green damselfly with clear wings ending in black tips
    female: bronze-green damselfly with smoky dark-tipped wings, each with a white dot

Calopteryx amata:
  regions: [eastern-north-america]
  look: long metallic green damselfly with narrow clear wings and brown hindwing tips

Calopteryx angustipennis:
  regions: [eastern-north-america]
  look: long slim metallic green damselfly with narrow unmarked clear wings

Calopteryx dimidiata:
  regions: [eastern-north-america]
  look: metallic blue-green damselfly with clear wings sharply tipped in black

Calopteryx haemorrhoidalis:
  name:
    fr: Caloptéryx hémorroïdal
    de: Bronzene Prachtlibelle
  colours: [brown, purple, black]
  regions: [europe, north-africa-middle-east]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male gleams like dark copper beside clear Mediterranean streams. To court a female he curls up his tail and shows its bright pink underside.
    fr: Le mâle luit comme du cuivre sombre au bord des ruisseaux méditerranéens. Pour séduire, il relève le bout de son corps et en montre le dessous rose vif.
    es: El macho reluce como cobre oscuro junto a los arroyos mediterráneos. Para cortejar levanta la cola y enseña su parte inferior, de un rosa vivo.
    de: Das Männchen glänzt an klaren Mittelmeerbächen wie dunkles Kupfer. Bei der Balz biegt es das Hinterende hoch und zeigt dessen leuchtend rosa Unterseite.
  mark:
    en: 'Male: coppery black, with pink under the tail tip'
    fr: 'Mâle : noir cuivré, rose sous le bout de la queue'
    es: 'Macho: negro cobrizo, con rosa bajo la punta de la cola'
    de: 'Männchen: kupferschwarz, unter dem Leibende rosa'
  look: coppery purple-black damselfly with dark wings and pink under the tail tip
  forms:
    male: coppery purple-black damselfly with dark wings and pink beneath the tail tip
    female: bronze-green damselfly with amber wings, dark hindwing tips and white wing dots

Calopteryx japonica:
  regions: [northern-asia]
  look: metallic green damselfly with broad blue-black wings, females brown-winged with white spots

Calopteryx maculata:
  name:
    fr: Caloptéryx bistré
  colours: [black, green, blue]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: With velvet black wings, it flutters along shady streams hunting gnats. It claps its wings open and shut as it perches. Females have a white dot on each wingtip.
    fr: Sur ses ailes de velours noir, il chasse les moucherons le long des ruisseaux ombragés. Posé, il ouvre et claque les ailes. La femelle a un point blanc au bout de chacune.
    es: Con sus alas de terciopelo negro, caza mosquitas por arroyos sombríos. Posado, abre y cierra las alas como si aplaudiera. La hembra tiene un punto blanco en cada punta.
    de: Auf samtschwarzen Flügeln jagt sie an schattigen Bächen Mücken. Im Sitzen klappt sie die Flügel auf und zu. Weibchen haben an jeder Flügelspitze einen weißen Punkt.
  mark:
    en: Wings dark from base to tip
    fr: Ailes sombres de la base au bout
    es: Alas oscuras de la base a la punta
    de: Flügel vom Ansatz bis zur Spitze dunkel
  look: metallic green damselfly with solid black wings, females with white wing dots
  forms:
    male: brilliant metallic blue-green damselfly with broad solid black wings
    female: dull bronze damselfly with smoky dark wings and bright white dots at the tips

Calopteryx splendens:
  name:
    fr: Caloptéryx éclatant
  colours: [blue, green]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: The male looks as if someone left an inky thumbprint on each wing. He dances over slow, sunny rivers to impress the green females. They can go right under water to lay eggs.
    fr: Le mâle semble porter une empreinte de pouce à l'encre sur chaque aile. Il danse sur les rivières lentes pour séduire les femelles vertes. Elles peuvent plonger entièrement pour pondre.
    es: El macho parece llevar una huella de tinta en cada ala. Baila sobre ríos lentos y soleados para impresionar a las hembras verdes. Ellas pueden sumergirse para poner los huevos.
    de: Das Männchen scheint auf jedem Flügel einen Tintenabdruck zu tragen. Es tanzt über langsamen Flüssen für die grünen Weibchen. Diese können zur Eiablage ganz untertauchen.
  mark:
    en: 'Male: a dark blue band across each clear wing'
    fr: 'Mâle : bande bleu foncé sur chaque aile claire'
    es: 'Macho: banda azul oscuro en cada ala transparente'
    de: 'Männchen: dunkelblaue Binde auf jedem klaren Flügel'
  look: metallic blue damselfly with a dark band across each wing, females green
  forms:
    male: metallic blue damselfly with a broad dark band across each wing
    female: metallic green damselfly with translucent greenish wings and small white tip spots

Calopteryx virgo:
  name:
    fr: Caloptéryx vierge
    es: Caballito del diablo azul
  colours: [blue, green, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: It needs cool, clean streams, so seeing one is good news for the water. The deep blue male guards a sunny leaf and courts the brown-winged female with a whirring dance.
    fr: 'Il lui faut des ruisseaux frais et propres : le voir est bon signe. Le mâle bleu nuit garde une feuille au soleil et courtise la femelle aux ailes brunes par une danse vibrante.'
    es: Necesita arroyos frescos y limpios, así que verlo es buena señal. El macho azul vigila una hoja soleada y corteja con un baile a la hembra de alas pardas.
    de: Sie braucht kühle, saubere Bäche und ist darum ein gutes Zeichen. Das tiefblaue Männchen bewacht ein sonniges Blatt und umwirbt das braunflügelige Weibchen im Schwirrflug.
  mark:
    en: Wings almost wholly dark blue, or brown in females
    fr: Ailes presque toutes bleu foncé, brunes chez la femelle
    es: Alas casi enteras azul oscuro, pardas en la hembra
    de: Flügel fast ganz dunkelblau, beim Weibchen braun
  look: metallic blue-green damselfly with wholly dark blue wings, females with brown wings
  forms:
    male: metallic blue-green damselfly with broad wholly dark blue wings
    female: metallic green damselfly with a bronze tail and brown wings with white dots

Calopteryx xanthostoma:
  name:
    fr: Caloptéryx occitan
  regions: [europe]
  look: metallic blue-green damselfly with the whole outer half of its wings dark blue

Hetaerina:
  size: [36, 51]
  colours: [red, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Hetaerina americana:
  name:
    fr: Courtisane d'Amérique
  colours: [red, brown, green]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Males perch on river rocks and circle each other in flying contests. Those with the biggest ruby spots tend to win. At night they sleep in groups on plants.
    fr: Les mâles se postent sur les rochers des rivières et se défient en tournoyant. Ceux qui ont les plus grosses taches rubis gagnent souvent. La nuit, ils dorment en groupe sur les plantes.
    es: Los machos se posan en rocas del río y se retan volando en círculos. Suelen ganar los de manchas rubí más grandes. De noche duermen en grupo sobre las plantas.
    de: Die Männchen sitzen auf Flusssteinen und umkreisen sich im Wettflug. Meist siegt, wer die größten Rubinflecken hat. Nachts schlafen sie in Gruppen an Pflanzen.
  mark:
    en: 'Male: a ruby patch at the base of clear wings'
    fr: 'Mâle : tache rubis à la base des ailes claires'
    es: 'Macho: mancha rubí en la base de las alas transparentes'
    de: 'Männchen: rubinroter Fleck am Ansatz der klaren Flügel'
  look: bronze-red damselfly with a ruby patch at the base of clear wings
  forms:
    male: dark bronze damselfly with a red thorax and ruby patches at the wing bases
    female: metallic green or coppery damselfly with pale thorax stripes and amber-washed wings

Hetaerina cruentata:
  regions: [central-america, south-america]
  rarity: 2
  look: dark damselfly with ruby-red wing bases, striped coppery thorax and dusky wingtips

Hetaerina occisa:
  regions: [central-america, south-america]
  rarity: 2

Hetaerina titia:
  colours: [black, red, brown]
  regions: [eastern-north-america, central-america]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Its wings can be almost clear or nearly black, depending on the season. It watches for small insects from branches hanging over slow rivers.
    fr: Ses ailes sont presque claires ou presque noires selon la saison. Elle guette les petits insectes depuis les branches qui surplombent les rivières lentes.
    es: Sus alas pueden ser casi transparentes o casi negras, según la estación. Acecha pequeños insectos desde ramas que cuelgan sobre ríos lentos.
    de: Ihre Flügel sind je nach Jahreszeit fast klar oder fast schwarz. Von Zweigen über langsamen Flüssen lauert sie auf kleine Insekten.
  mark:
    en: Blackish body, with smoky or dark-tipped wings
    fr: Corps noirâtre, ailes fumées ou à bout sombre
    es: Cuerpo negruzco, alas ahumadas o de punta oscura
    de: Schwärzlicher Körper, Flügel rauchig oder mit dunkler Spitze
  look: blackish damselfly with smoky to black wings, males with red at the base
  forms:
    dark male: slender black damselfly with wings almost entirely black and dark eyes
    clear-winged male: blackish damselfly with dark-tipped clear wings and dark red patches at their bases
    female: brown damselfly with metallic green thorax marks and smoky wings with pale dots

Hetaerina vulnerata:
  regions: [western-north-america, central-america]
  look: damselfly with red wing bases, dark coppery-red thorax and a blackish abdomen

Matrona basilaris:
  regions: [northern-asia, southern-asia]
  look: large metallic green damselfly with broad dark wings veined milky blue at the base

Matrona cyanoptera:
  size: [60, 68]
  colours: [green, blue, black]
  regions: [southern-asia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: This big green damselfly lives only along the forest streams of Taiwan. The male slowly opens and shuts his dark wings, which flash with blue.
    fr: Cette grande demoiselle verte ne vit que le long des ruisseaux forestiers de Taïwan. Le mâle ouvre et ferme ses ailes sombres, qui lancent des éclats bleus.
    es: Este gran caballito verde solo vive en los arroyos de los bosques de Taiwán. El macho abre y cierra sus alas oscuras, que lanzan destellos azules.
    de: Diese große grüne Prachtlibelle lebt nur an Taiwans Waldbächen. Das Männchen öffnet und schließt seine dunklen Flügel, die blau aufblitzen.
  mark:
    en: 'Male: metallic green, dark wings pale blue near the body'
    fr: 'Mâle : vert métallique, ailes sombres bleutées près du corps'
    es: 'Macho: verde metálico, alas oscuras azuladas junto al cuerpo'
    de: 'Männchen: metallgrün, dunkle Flügel am Körper hellblau'
  look: large metallic green damselfly with dark wings flashing blue at the base

Mnais mneme:
  regions: [southern-asia]
  look: robust metallic damselfly with coppery orange or clear wings and powdery white thorax

Mnais tenuis:
  regions: [northern-asia, southern-asia]

Neurobasis chinensis:
  regions: [southern-asia]
  rarity: 2
  look: long-legged metallic green damselfly with brilliant emerald dark-tipped hindwings

Phaon iridipennis:
  regions: [sub-saharan-africa]
  look: large dull brown and metallic green damselfly with clear iridescent wings

Psolodesmus mandarinus:
  regions: [southern-asia]
  look: large dark metallic green damselfly with black wingtips behind a milky white band

Vestalis:
  size: [48, 66]
  regions: [southern-asia]

Vestalis amethystina:
  regions: [southern-asia]

Vestalis apicalis:
  name:
    en: Black-tipped Forest Glory
  regions: [southern-asia]
  look: long slender metallic green damselfly with clear wings tipped blackish-brown

Vestalis gracilis:
  name:
    en: Clear-winged Forest Glory
  regions: [southern-asia]
  rarity: 2
  look: long slender metallic green damselfly with clear blue-glinting wings and thin yellow thorax lines

Vestalis luctuosa:
  regions: [southern-asia]
