# Model-written. See docs/catalogue.md.
Erebidae:
  name:
    en: Tiger moths, tussock moths and underwings
    fr: Érébidés
    es: Erébidos
    de: Bärenspinner, Trägspinner und Verwandte
  phrase:
    en: a tiger moth or one of its relatives
    fr: une écaille ou une de ses cousines
    es: una polilla tigre o una pariente suya
    de: ein Bärenspinner oder ein Verwandter
  size: [10, 290]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, tropical-forests]
  danger: mild
  dangerNote:
    en: Many moths of this family have caterpillars with itchy hairs, or are poisonous to eat. Look without touching, and wash your hands if you did touch.
    fr: Dans cette famille, beaucoup de chenilles ont des poils qui démangent, et certaines espèces sont toxiques si on les avale. Regarde sans toucher, et lave-toi les mains en cas de contact.
    es: En esta familia, muchas orugas tienen pelos que dan picor y algunas especies son tóxicas si se comen. Mira sin tocar y lávate las manos si hubo contacto.
    de: In dieser Familie haben viele Raupen juckende Haare, und manche Arten sind beim Verschlucken giftig. Schau nur hin und wasch dir nach einer Berührung die Hände.
  behaviour:
    en: Most of these moths fly at night and come to lamps. Some look like bark or dead leaves, while others wear bright warning colours. Their caterpillars eat leaves, lichens or fungi. The adults have ears that can hear bats coming.
    fr: La plupart de ces papillons volent la nuit et viennent aux lampes. Certains imitent l'écorce ou les feuilles mortes, d'autres portent de vives couleurs d'alerte. Leurs chenilles mangent feuilles, lichens ou champignons. Les adultes ont des oreilles qui entendent venir les chauves-souris.
    es: Casi todas estas polillas vuelan de noche y acuden a las luces. Unas parecen corteza u hojas secas y otras lucen vivos colores de aviso. Sus orugas comen hojas, líquenes u hongos. Los adultos tienen oídos que oyen llegar a los murciélagos.
    de: Die meisten dieser Falter fliegen nachts und kommen ans Licht. Manche sehen aus wie Rinde oder welkes Laub, andere tragen grelle Warnfarben. Ihre Raupen fressen Blätter, Flechten oder Pilze. Die Falter können Fledermäuse kommen hören.
  look: moth with broad patterned triangular wings, either bark-coloured or boldly spotted and striped
  larvaLook: densely hairy or tufted caterpillar, or a long smooth twig-coloured one

Abablemma:
  danger: harmless

Abablemma brimleyana:
  regions: [eastern-north-america]
  look: tiny pale grey-brown moth with dark speckling and a blackish central mark

Acantholipes:
  danger: harmless

Acantholipes trimeni:
  regions: [sub-saharan-africa]
  look: small grey-brown moth with a dark reddish band edged by a pale line

Achaea:
  phrase:
    en: a fruit-sucking moth
    fr: un papillon suceur de fruits
    es: una polilla chupadora de frutas
    de: ein fruchtsaugender Nachtfalter
  size: [45, 70]
  colours: [brown]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Achaea catella:
  regions: [north-africa-middle-east, sub-saharan-africa]
  look: stout grey-brown moth with wavy lines and black hindwings banded and spotted white

Achaea echo:
  regions: [sub-saharan-africa]

Achaea janata:
  size: [50, 65]
  colours: [brown, black, white]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [fields, scrub, orchards]
  danger: harmless
  behaviour:
    en: Its looping caterpillars can strip castor oil plants bare. At night the moth pierces ripe fruit to drink the juice.
    fr: Ses chenilles arpenteuses peuvent dépouiller les ricins. La nuit, le papillon perce les fruits mûrs pour en boire le jus.
    es: Sus orugas medidoras pueden pelar las plantas de ricino. De noche el adulto perfora frutas maduras para beber el jugo.
    de: Die buckelnd laufenden Raupen können Rizinuspflanzen kahl fressen. Nachts sticht der Falter reife Früchte an und trinkt den Saft.
  mark:
    en: 'Open wings: black back wings with white band and spots'
    fr: 'Ailes ouvertes : l''arrière noir à bande et taches blanches'
    es: 'Alas abiertas: traseras negras con banda y manchas blancas'
    de: 'Offene Flügel: hinten schwarz mit Binde und Flecken in Weiß'
  look: stout brown triangular moth with black hindwings banded and spotted white

Achaea lienardi:
  regions: [sub-saharan-africa]
  look: stout banded brown moth with dark hindwings bearing white edge spots

Achaea serva:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: large reddish-brown moth with faint wavy lines and white-spotted black hindwings

Aclytia heber:
  regions: [central-america, south-america]
  look: dark brown wasp-like moth with a yellow forewing spot and metallic blue abdomen

Adrapsa:
  danger: harmless

Adrapsa ablualis:
  regions: [southern-asia, australia]
  look: dark brown snouted moth with wavy pale lines and a white spot

Agaraea semivitrea:
  regions: [central-america, south-america]
  look: a narrow-winged grey-brown moth with semi-transparent wing centres

Allotria elonympha:
  size: [33, 44]
  colours: [grey, yellow, black]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: With yellow and black hindwings, it looks like a small underwing moth. Its caterpillar feeds on black gum trees.
    fr: Avec ses ailes arrière jaune et noir, il ressemble à une petite likenée. Sa chenille vit sur le tupélo noir.
    es: Con sus alas traseras amarillas y negras parece una catocala pequeña. Su oruga se alimenta del tupelo negro.
    de: Mit gelb-schwarzen Hinterflügeln sieht er aus wie ein kleines Ordensband. Seine Raupe frisst am Tupelobaum.
  mark:
    en: 'Open wings: yellow back wings with one wide black border'
    fr: 'Ailes ouvertes : l''arrière jaune à large bord noir'
    es: 'Alas abiertas: traseras amarillas con ancho borde negro'
    de: 'Offene Flügel: hinten gelb mit breitem schwarzem Rand'
  look: mottled grey moth with yellow-orange hindwings broadly bordered black

Amata:
  size: [20, 45]
  colours: [black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Amata aperta:
  regions: [australia]
  look: wasp-like moth with large translucent orange wing panes and an orange and black ringed body

Amata cerbera:
  regions: [sub-saharan-africa]
  rarity: 2

Amata fortunei:
  regions: [northern-asia]
  look: black wasp-like moth with clear wing windows and two yellow abdominal bands

Amata germana:
  regions: [northern-asia, southern-asia]

Amata grotei:
  regions: [southern-asia]

Amata huebneri:
  size: [24, 32]
  colours: [black, orange]
  regions: [southern-asia, australia]
  habitats: [gardens, fields]
  danger: mild
  behaviour:
    en: Orange bands and clear wing spots make it look like a wasp. It flies slowly by day, and its caterpillars are sometimes found on rice.
    fr: Ses anneaux orange et ses fenêtres sur les ailes le font ressembler à une guêpe. Il vole lentement de jour, et on trouve parfois ses chenilles sur le riz.
    es: Sus bandas naranjas y las ventanas de sus alas la hacen parecer una avispa. Vuela despacio de día, y sus orugas aparecen a veces en el arroz.
    de: Orange Ringe und glasige Flügelflecken lassen ihn wie eine Wespe aussehen. Er fliegt langsam am Tag, seine Raupen sitzen manchmal an Reis.
  mark:
    en: Clear wing windows and many orange body rings
    fr: Ailes à fenêtres, nombreux anneaux orange sur le corps
    es: Alas con ventanas y muchos anillos naranjas en el cuerpo
    de: Flügel mit Fenstern, viele orange Ringe am Körper
  look: wasp-like black moth with clear wing windows and orange abdominal bands

Amata kuhlweinii:
  regions: [sub-saharan-africa]

Amata marjana:
  regions: [europe]

Amata nigriceps:
  regions: [australia]
  look: black wasp-like moth with orange wing spots and an orange-ringed abdomen

Amata nigricornis:
  regions: [europe, north-africa-middle-east]
  look: blue-black narrow-winged moth with white spots and two yellow body bands

Amata passalis:
  regions: [southern-asia]
  look: black wasp-like moth with clear wing spots and thin orange-red abdominal rings

Amata phegea:
  name:
    fr: Sphinx du pissenlit
    de: Weißfleck-Widderchen
  size: [35, 40]
  colours: [black, white, yellow]
  regions: [europe]
  habitats: [dry-grassland, woods, scrub]
  danger: mild
  behaviour:
    en: It drifts slowly between flowers on warm, sunny slopes. White spots and a yellow belt warn birds that it tastes bad. Its dark, furry caterpillar eats dandelions and other low plants.
    fr: Il flotte lentement de fleur en fleur sur les pentes chaudes. Ses taches blanches et sa ceinture jaune annoncent aux oiseaux son mauvais goût. Sa chenille sombre et velue mange pissenlits et plantes basses.
    es: Vuela despacio de flor en flor por laderas soleadas. Sus manchas blancas y su cinturón amarillo avisan de su mal sabor. Su oruga oscura y peluda come diente de león y otras hierbas.
    de: An warmen Hängen gleitet es langsam von Blüte zu Blüte. Weiße Flecken und ein gelber Gürtel warnen Vögel vor dem Geschmack. Die dunkle Pelzraupe frisst Löwenzahn und andere Kräuter.
  mark:
    en: White-spotted blue-black wings and a yellow belt
    fr: Ailes bleu-noir à taches blanches, ceinture jaune
    es: Alas negro azulado con manchas blancas y cinturón amarillo
    de: Blauschwarze Flügel mit weißen Flecken, gelber Gürtel
  look: blue-black narrow-winged moth with white spots, yellow belt and white antenna tips

Amata polymita:
  regions: [southern-asia]

Amata sperbius:
  regions: [southern-asia]

Amerila:
  size: [45, 72]
  regions: [sub-saharan-africa, southern-asia, australia]

Amerila astreus:
  regions: [southern-asia, australia]
  look: whitish moth with glassy brown-tipped wings, black-dotted thorax and pink abdomen

Amerila crokeri:
  regions: [australia]
  look: white moth with clear grey-brown-tipped wings, black thorax dots and pinkish-red legs

Amerila rubripes:
  regions: [australia]
  look: white moth with translucent wing patches, black thorax dots and red legs

Amerila timolis:
  regions: [australia]
  look: stout moth with translucent brown-tipped wings, a black-dotted thorax and reddish legs

Ammalo helops:
  regions: [central-america, south-america]
  look: large stout orange-brown tiger moth with dusky patches and a red, black-banded abdomen

Amolita:
  danger: harmless

Amolita fessa:
  regions: [eastern-north-america]
  look: pale straw moth with a brown lengthwise streak and another slanting from the tip

Amphiongia:
  danger: harmless

Amphiongia chordophoides:
  regions: [australia]

Anaxita decorata:
  regions: [central-america]

Anisoneura:
  danger: harmless

Anisoneura aluco:
  regions: [southern-asia, australia]

Anomis:
  phrase:
    en: a scallop moth
    fr: une noctuelle des mauves
    es: una polilla de las malvas
    de: ein Malven-Nachtfalter
  size: [26, 40]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Anomis erosa:
  regions: [eastern-north-america, central-america, south-america]
  look: yellow-orange moth with purplish-brown outer wings, angled edges and thin rusty lines

Anomis flava:
  regions: [eastern-north-america, central-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: orange-yellow moth with a darker brown outer half and angular wing edges

Anomis illita:
  regions: [eastern-north-america, central-america, south-america]
  look: reddish-brown moth with pointed wings, thin lines and a small dark kidney spot

Anomis sabulifera:
  look: mottled dull brown moth with angled wing edges and thin wavy lines

Anticarsia:
  danger: harmless

Anticarsia gemmatalis:
  name:
    es: Oruga de las leguminosas
  size: [30, 40]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, pastures]
  danger: harmless
  behaviour:
    en: A line across its wings copies the middle vein of a dead leaf. This tropical moth travels far north each summer. Its caterpillar eats soya and leaps about when disturbed.
    fr: Une ligne sur ses ailes imite la nervure d'une feuille morte. Ce papillon tropical remonte loin au nord chaque été. Sa chenille mange le soja et bondit si on la dérange.
    es: Una línea en sus alas imita el nervio de una hoja seca. Esta polilla tropical viaja muy al norte cada verano. Su oruga come soja y brinca si la molestan.
    de: Eine Linie über den Flügeln ahmt die Ader eines welken Blattes nach. Jeden Sommer wandert dieser Tropenfalter weit nach Norden. Seine Raupe frisst Soja und hüpft bei Störung.
  mark:
    en: One straight line from wingtip to wingtip on grey-brown
    fr: Une ligne droite d'une pointe à l'autre sur fond gris-brun
    es: Una línea recta de punta a punta sobre pardo grisáceo
    de: Gerade Linie von Spitze zu Spitze auf Graubraun
  look: grey or brown moth with one straight line running from wingtip to wingtip
  forms:
    plain form: flat grey-tan moth with one straight rusty line running from wingtip to wingtip
    mottled form: flat brown moth heavily blotched with black, with a diagonal line across all wings

Anticarsia irrorata:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]

Aon:
  danger: harmless

Apaidia mesogona:
  regions: [europe, north-africa-middle-east]

Apantesis:
  size: [28, 70]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, dry-grassland]
  danger: mild
  larvaLook: black densely bristly caterpillar, often with a pale back stripe and rusty sides

Apantesis anna:
  regions: [eastern-north-america]
  look: black tiger moth with a network of cream lines and black-bordered yellow hindwings

Apantesis arge:
  size: [38, 50]
  colours: [white, black]
  regions: [eastern-north-america]
  habitats: [dry-grassland, sandy-ground, fields]
  danger: mild
  behaviour:
    en: It is paler than most tiger moths, creamy pink with thin black wedges. Its striped, bristly caterpillar eats low weeds in dry, sandy fields.
    fr: Plus pâle que la plupart des écailles, elle est crème rosé avec de fins coins noirs. Sa chenille rayée et poilue mange des herbes basses dans les champs secs et sableux.
    es: 'Es más pálida que casi todas las polillas tigre: crema rosada con finas cuñas negras. Su oruga, rayada y cerdosa, come hierbas bajas en campos secos y arenosos.'
    de: Er ist blasser als die meisten Bären, cremerosa mit schmalen schwarzen Keilen. Die gestreifte, borstige Raupe frisst niedrige Kräuter auf trockenen Sandfeldern.
  mark:
    en: Mostly pinkish-cream wings with thin black wedges
    fr: Ailes surtout crème rosé, à fins coins noirs
    es: Alas sobre todo crema rosado, con finas cuñas negras
    de: Überwiegend cremerosa Flügel mit schmalen schwarzen Keilen
  look: pinkish cream moth with thin black wedges and pale spotted hindwings

Apantesis carlotta:
  regions: [eastern-north-america]
  look: black tiger moth with cream stripes and edging and black-spotted yellowish hindwings

Apantesis figurata:
  regions: [western-north-america, eastern-north-america]
  look: black tiger moth with a few straight cream bars and red or black hindwings

Apantesis incorrupta:
  regions: [western-north-america, central-america]
  look: black tiger moth with a cream lattice and pink black-spotted hindwings

Apantesis nais:
  regions: [eastern-north-america]
  rarity: 2
  look: black tiger moth with branching cream stripes and yellow or red black-blotched hindwings

Apantesis nevadensis:
  regions: [western-north-america]
  look: black tiger moth with broad whitish crossbands and pinkish spotted hindwings

Apantesis ornata:
  size: [30, 45]
  colours: [black, white, orange]
  regions: [western-north-america]
  habitats: [meadows, dry-grassland, woods]
  danger: mild
  behaviour:
    en: A net of cream lines covers its black wings. In spring the males come to lamps in the far west of North America, while the females fly by day.
    fr: Un filet de lignes crème couvre ses ailes noires. Au printemps, dans l'Ouest américain, les mâles viennent aux lampes, tandis que les femelles volent de jour.
    es: Una red de líneas crema cubre sus alas negras. En primavera, en el oeste de Norteamérica, los machos acuden a las luces y las hembras vuelan de día.
    de: Ein Netz cremefarbener Linien überzieht die schwarzen Flügel. Im Frühling kommen im Westen Nordamerikas die Männchen ans Licht, die Weibchen fliegen am Tag.
  mark:
    en: Several cream bands form a lattice on black wings
    fr: Des bandes crème en treillis sur des ailes noires
    es: Varias bandas crema forman una celosía en alas negras
    de: Gitter aus cremefarbenen Binden auf schwarzen Flügeln
  look: black moth with a cream lattice and orange or red spotted hindwings

Apantesis parthenice:
  size: [35, 55]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: It flies in late summer, after the larger virgin tiger moth that it resembles. Its caterpillar sleeps through the winter and eats dandelions and other low plants.
    fr: Elle vole en fin d'été, après une grande cousine qui lui ressemble beaucoup. Sa chenille dort tout l'hiver et mange pissenlits et autres plantes basses.
    es: Vuela a finales del verano, después de una pariente mayor muy parecida. Su oruga duerme todo el invierno y come diente de león y otras plantas bajas.
    de: Er fliegt im Spätsommer, nach einem größeren, sehr ähnlichen Verwandten. Die Raupe verschläft den Winter und frisst Löwenzahn und andere niedrige Pflanzen.
  mark:
    en: Cream-netted wings; back wings spotted only near the edge
    fr: Réseau crème ; ailes arrière tachées seulement vers le bord
    es: Red crema; alas traseras con manchas solo cerca del borde
    de: Cremefarbenes Netz; Hinterflügel nur am Rand gefleckt
  look: black moth with fine cream veins and bands, pinkish orange spotted hindwings

Apantesis phalerata:
  size: [30, 42]
  colours: [black, white, red]
  regions: [eastern-north-america]
  habitats: [meadows, fields, gardens]
  danger: mild
  behaviour:
    en: The cream lines on its black wings look like the straps of a harness. Its bristly caterpillars hurry through lawns, eating clover, plantain and dandelion.
    fr: Les lignes crème de ses ailes noires rappellent les sangles d'un harnais. Ses chenilles poilues courent dans les pelouses et mangent trèfle, plantain et pissenlit.
    es: Las líneas crema de sus alas negras parecen las correas de un arnés. Sus orugas cerdosas corren por el césped y comen trébol, llantén y diente de león.
    de: Die hellen Linien auf den schwarzen Flügeln gleichen den Riemen eines Geschirrs. Die borstigen Raupen eilen über Rasen und fressen Klee, Wegerich und Löwenzahn.
  mark:
    en: A few bold cream stripes on black, no fine veins
    fr: Quelques larges rayures crème sur noir, sans fines nervures
    es: Pocas franjas crema anchas sobre negro, sin venas finas
    de: Wenige breite Cremestreifen auf Schwarz, keine feinen Adern
  look: black moth with bold cream stripes and yellow to pinkish hindwings

Apantesis phyllira:
  regions: [western-north-america, eastern-north-america]
  look: black tiger moth with bold cream bars, an outer zigzag and pinkish-red hindwings

Apantesis proxima:
  size: [32, 45]
  colours: [black, white, red]
  regions: [western-north-america, central-america]
  habitats: [dry-grassland, deserts, fields]
  danger: mild
  behaviour:
    en: Males have whitish hindwings, while those of the females are red. It has several broods a year in Mexico and the warm Southwest.
    fr: Les mâles ont les ailes arrière blanchâtres, les femelles les ont rouges. Elle a plusieurs générations par an au Mexique et dans le Sud-Ouest des États-Unis.
    es: Los machos tienen las alas traseras blanquecinas, y las hembras, rojas. Tiene varias generaciones al año en México y el suroeste de Estados Unidos.
    de: Die Männchen haben weißliche Hinterflügel, die Weibchen rote. In Mexiko und im Südwesten der USA gibt es mehrere Bruten im Jahr.
  mark:
    en: A cream grid on black wings, and a red body
    fr: Un quadrillage crème sur ailes noires, corps rouge
    es: Cuadrícula crema en alas negras y cuerpo rojo
    de: Cremefarbenes Gitter auf schwarzen Flügeln, roter Körper
  look: black moth with a cream grid, white or pink hindwings and red abdomen

Apantesis virgo:
  size: [45, 70]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods, marshes]
  danger: mild
  behaviour:
    en: One of the largest of the striped tiger moths, it flies in midsummer. If attacked, it shows its red hindwings and oozes a bad-smelling froth.
    fr: C'est l'une des plus grandes écailles rayées, et elle vole en plein été. Attaquée, elle montre ses ailes arrière rouges et laisse sortir une mousse malodorante.
    es: Es de las mayores polillas tigre rayadas y vuela en pleno verano. Si la atacan, enseña sus alas traseras rojas y suelta una espuma maloliente.
    de: Als einer der größten gestreiften Bären fliegt er im Hochsommer. Bei einem Angriff zeigt er die roten Hinterflügel und sondert übel riechenden Schaum ab.
  mark:
    en: Cream-netted wings; red back wings spotted in the middle too
    fr: Réseau crème ; ailes arrière rouges tachées jusqu'au milieu
    es: Red crema; alas traseras rojas con manchas también al centro
    de: Cremefarbenes Netz; rote Hinterflügel auch mittig gefleckt
  look: black moth netted with cream lines, with pink-red black-spotted hindwings
  forms:
    wings folded: triangular black moth covered with a network of cream stripes and veins
    wings spread: moth with cream-netted black forewings opened to show pink-red hindwings spotted with black

Apantesis virguncula:
  size: [33, 45]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: mild
  behaviour:
    en: This small tiger moth has finely netted forewings and yellow hindwings. It likes damp meadows and bogs, where its caterpillar eats low plants.
    fr: Cette petite écaille a les ailes avant finement quadrillées et les ailes arrière jaunes. Elle aime les prés humides et les tourbières, où sa chenille mange des plantes basses.
    es: Esta pequeña polilla tigre tiene una fina red en las alas delanteras y las traseras amarillas. Prefiere prados húmedos y turberas, donde su oruga come plantas bajas.
    de: Der kleine Bär hat fein genetzte Vorderflügel und gelbe Hinterflügel. Er mag feuchte Wiesen und Moore, wo seine Raupe niedrige Pflanzen frisst.
  mark:
    en: Fine cream veins on black, yellow back wings
    fr: Fines nervures crème sur noir, ailes arrière jaunes
    es: Finas venas crema sobre negro, alas traseras amarillas
    de: Feine cremefarbene Adern auf Schwarz, gelbe Hinterflügel
  look: black moth with fine cream veins and yellow black-spotted hindwings

Apantesis vittata:
  regions: [eastern-north-america]
  rarity: 2
  look: black tiger moth with few cream stripes and red hindwings broadly bordered black

Apantesis williamsii:
  regions: [western-north-america, eastern-north-america]
  look: dark brown tiger moth with thin cream lines and orange-pink spotted hindwings

Apistosia judas:
  regions: [central-america, south-america]

Apopestes spectrum:
  regions: [europe, north-africa-middle-east]
  look: large glossy yellowish-brown moth with dark wavy lines and plain brown hindwings

Arachnis picta:
  size: [42, 58]
  colours: [grey, white, red]
  regions: [western-north-america, central-america]
  habitats: [scrub, gardens, oak-woods]
  danger: mild
  behaviour:
    en: Marbled grey wings hide its bright pink hindwings. Its black bristly caterpillar rests through the dry summer, and the moth appears in autumn.
    fr: Ses ailes marbrées de gris cachent des ailes arrière rose vif. Sa chenille noire et poilue se repose pendant l'été sec, et le papillon paraît en automne.
    es: Sus alas jaspeadas de gris ocultan otras de un rosa vivo. Su oruga negra y cerdosa reposa durante el verano seco, y el adulto aparece en otoño.
    de: Grau marmorierte Flügel verbergen leuchtend rosa Hinterflügel. Die schwarze Borstenraupe ruht im trockenen Sommer, der Falter erscheint im Herbst.
  mark:
    en: Wavy black-edged grey bands on white wings
    fr: Bandes grises ondulées bordées de noir sur fond blanc
    es: Bandas grises onduladas de borde negro en alas blancas
    de: Wellige, schwarz gerandete graue Binden auf Weiß
  look: white moth with wavy black-edged grey bands and pink-red hindwings

Araeopteron:
  danger: harmless

Araeopteron canescens:
  regions: [australia]

Arctia:
  size: [32, 85]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  larvaLook: very furry black and ginger woolly bear caterpillar

Arctia angelica:
  regions: [europe, north-africa-middle-east]

Arctia caja:
  name:
    fr: Écaille martre
    es: Gitana
  size: [50, 75]
  colours: [brown, white, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  habitats: [meadows, gardens, marshes]
  danger: mild
  behaviour:
    en: No two of these moths have quite the same pattern. When threatened, one flashes its orange hindwings to say that it is poisonous. Its woolly caterpillar eats nettles and docks.
    fr: Il n'y a pas deux écailles martres au dessin identique. Menacée, elle montre ses ailes orange pour dire qu'elle est toxique. Sa chenille laineuse mange orties et oseilles.
    es: No hay dos gitanas con el mismo dibujo. Si la amenazan, enseña sus alas naranjas para avisar de que es tóxica. Su oruga lanuda come ortigas y acederas.
    de: Kein Brauner Bär ist gemustert wie der andere. Bei Gefahr zeigt er seine orangen Hinterflügel und warnt so vor seinem Gift. Seine zottige Raupe frisst Brennnesseln und Ampfer.
  mark:
    en: Chocolate patches split by cream lines, like a giraffe
    fr: Taches chocolat séparées de crème, comme une girafe
    es: Manchas chocolate entre líneas crema, como una jirafa
    de: Schokobraune Flecken zwischen hellen Linien, wie eine Giraffe
  look: chocolate and cream giraffe-patterned moth with orange hindwings spotted blue-black
  forms:
    wings folded: stout furry moth with chocolate-brown patches divided by winding cream lines
    wings spread: brown and cream patterned moth showing bright orange hindwings with round blue-black spots

Arctia festiva:
  name:
    en: Hebe Tiger Moth
    fr: Écaille rose
    de: Englischer Bär
  regions: [europe, north-africa-middle-east, northern-asia]
  look: white tiger moth with orange-edged black bands and red black-spotted hindwings

Arctia flavia:
  name:
    fr: Écaille jaune
    de: Engadiner Bär
  regions: [europe, northern-asia]
  look: large black tiger moth with crossing cream lines and yellow hindwings

Arctia matronula:
  name:
    fr: Matrone
    de: Augsburger Bär
  regions: [europe, northern-asia]

Arctia parthenos:
  size: [50, 65]
  colours: [brown, yellow, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, conifer-woods, mountains]
  danger: mild
  behaviour:
    en: This big brown moth with cream spots lives in cool northern forests. Its caterpillar needs two years to grow, so in many places the moth is seen mostly every other summer.
    fr: Cette grande écaille brune à taches crème vit dans les forêts fraîches du Nord. Sa chenille met deux ans à grandir, et en bien des lieux on voit surtout le papillon un été sur deux.
    es: Esta gran polilla parda con manchas crema vive en bosques frescos del norte. Su oruga tarda dos años en crecer, y en muchos sitios el adulto se ve sobre todo un verano de cada dos.
    de: Der große braune Bär mit hellen Flecken lebt in kühlen Wäldern des Nordens. Die Raupe braucht zwei Jahre, darum sieht man den Falter vielerorts vor allem jeden zweiten Sommer.
  mark:
    en: Small cream spots on chocolate-brown front wings
    fr: Petites taches crème sur des ailes avant chocolat
    es: Manchitas crema en alas delanteras color chocolate
    de: Kleine cremefarbene Flecken auf schokobraunen Vorderflügeln
  look: chocolate moth with small cream spots and yellow-orange black-banded hindwings

Arctia plantaginis:
  name:
    fr: Écaille du plantain
  size: [32, 40]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, mountains, heaths]
  danger: mild
  behaviour:
    en: Males fly in the sunshine, some with white hindwings and some with yellow. It makes two defensive fluids, one against birds and one against ants.
    fr: Les mâles volent au soleil, les uns avec des ailes arrière blanches, les autres jaunes. Elle produit deux liquides de défense, l'un contre les oiseaux, l'autre contre les fourmis.
    es: Los machos vuelan al sol, unos con las alas traseras blancas y otros amarillas. Produce dos líquidos de defensa, uno contra las aves y otro contra las hormigas.
    de: Die Männchen fliegen im Sonnenschein, manche mit weißen, manche mit gelben Hinterflügeln. Er bildet zwei Abwehrsäfte, einen gegen Vögel und einen gegen Ameisen.
  mark:
    en: Cream stripes form a cross near each black wingtip
    fr: Une croix crème vers le bout de chaque aile noire
    es: Una cruz crema cerca de la punta de cada ala negra
    de: Cremefarbenes Kreuz nahe jeder schwarzen Flügelspitze
  look: black moth with cream crossing stripes and yellow, white or red hindwings

Arctia testudinaria:
  regions: [europe]

Arctia tigrina:
  regions: [europe]
  look: cream tiger moth with irregular black bands and orange-red black-spotted hindwings

Arctia villica:
  name:
    fr: Écaille fermière
    de: Schwarzer Bär
  size: [45, 60]
  colours: [black, white, yellow]
  regions: [europe, north-africa-middle-east]
  habitats: [dry-grassland, scrub, coasts]
  danger: mild
  behaviour:
    en: In early summer it often rests in full view, black with big cream spots. Its dark, red-headed caterpillar basks in spring after sleeping through the winter.
    fr: Au début de l'été, elle se pose souvent bien en vue, noire à grosses taches crème. Sa chenille sombre à tête rouge prend le soleil au printemps, après avoir dormi tout l'hiver.
    es: A comienzos del verano suele posarse bien a la vista, negra con grandes manchas crema. Su oruga, oscura y de cabeza roja, toma el sol en primavera tras invernar.
    de: Im Frühsommer sitzt er oft ganz offen da, schwarz mit großen Cremeflecken. Die dunkle Raupe mit rotem Kopf sonnt sich im Frühling nach der Winterruhe.
  mark:
    en: Big cream spots on black, yellow back wings
    fr: Grosses taches crème sur noir, ailes arrière jaunes
    es: Grandes manchas crema sobre negro, alas traseras amarillas
    de: Große cremeweiße Flecken auf Schwarz, gelbe Hinterflügel
  look: black moth with large cream spots, yellow hindwings and red abdomen tip
  forms:
    wings folded: triangular velvety black moth with large rounded cream-white blotches
    wings spread: cream-spotted black moth showing yellow hindwings with black marks and a red-tipped abdomen

Arctia virginalis:
  size: [52, 68]
  colours: [black, white, orange]
  regions: [western-north-america]
  habitats: [meadows, marshes, coasts]
  danger: mild
  behaviour:
    en: It flies by day over damp western meadows. Its black and orange caterpillar has long white hairs and can eat lupins and even poison hemlock.
    fr: Elle vole de jour sur les prés humides de l'Ouest américain. Sa chenille noire et orange à longs poils blancs peut manger des lupins et même de la ciguë.
    es: Vuela de día sobre prados húmedos del oeste de Norteamérica. Su oruga negra y naranja, de largos pelos blancos, puede comer lupinos y hasta cicuta.
    de: Er fliegt tagsüber über feuchte Wiesen im Westen Nordamerikas. Die schwarz-orange Raupe mit langen weißen Haaren frisst Lupinen und sogar Schierling.
  mark:
    en: Many cream spots on black wings, and an orange head
    fr: Nombreuses taches crème sur ailes noires, tête orange
    es: Muchas manchas crema en alas negras y cabeza naranja
    de: Viele cremeweiße Flecken auf Schwarz, oranger Kopf
  look: black moth with many large cream spots and orange banded hindwings

Arctornis:
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless

Arctornis l-nigrum:
  name:
    fr: L noir
    de: Schwarzes L
  regions: [europe, northern-asia]
  look: silky white moth with a small black V on each forewing

Areas galactina:
  regions: [southern-asia]
  look: large white tiger moth with a black vein network and orange spotted hindwings

Argina astrea:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: orange-yellow moth with rows of pale-ringed black spots

Argyrostrotis:
  danger: harmless

Argyrostrotis anilis:
  regions: [eastern-north-america]
  look: small chocolate-brown moth with crisp white crosslines on its wings

Argyrostrotis quadrifilaris:
  regions: [eastern-north-america]
  look: small blackish-brown moth with two thin straight white crosslines

Arna:
  phrase:
    en: a tussock moth with itchy hairs
    fr: un bombyx urticant
    es: una polilla urticante
    de: ein Trägspinner mit Brennhaaren
  size: [25, 45]
  colours: [brown, yellow]
  regions: [northern-asia, southern-asia]
  danger: caution
  dangerNote:
    en: Hairs from the caterpillar or moth can cause a strong rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille ou du papillon peuvent fortement irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga o la polilla pueden irritar mucho. No las toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe oder Falter können stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  larvaLook: hairy dark and yellowish caterpillars feeding in dense groups

Arna bipunctapex:
  regions: [northern-asia, southern-asia]
  look: furry brown moth with yellow wing edges and two black dots near each tip

Arna pseudoconspersa:
  name:
    en: Tea Tussock Moth
  size: [20, 35]
  colours: [yellow, brown]
  regions: [northern-asia, southern-asia]
  habitats: [gardens, fields]
  rarity: 2
  behaviour:
    en: Its itchy caterpillars line up side by side on tea and camellia leaves. They are a well-known cause of rashes in Japanese gardens.
    fr: Ses chenilles urticantes s'alignent côte à côte sur les feuilles de théier et de camélia. Elles sont bien connues pour les boutons qu'elles causent dans les jardins japonais.
    es: Sus orugas urticantes se alinean una junto a otra en hojas de té y de camelia. Son una causa muy conocida de sarpullidos en los jardines de Japón.
    de: Die juckenden Raupen sitzen Seite an Seite auf Tee- und Kamelienblättern. In Japans Gärten sind sie als Ursache von Ausschlag bekannt.
  look: small furry yellow or brown moth with two black dots near each wing tip
  larvaLook: orange-yellow caterpillars with black warts and white hairs, side by side on camellia leaves

Arrade:
  danger: harmless

Arrade destituta:
  regions: [australia]

Arrade leucocosmalis:
  regions: [australia]

Artena:
  danger: harmless

Artena dotata:
  regions: [northern-asia, southern-asia]
  look: large brown moth with two pale lines, paired ring spots and a greyish border

Arugisa:
  danger: harmless

Arugisa lutea:
  regions: [eastern-north-america]
  look: small yellowish-tan moth with dotted dark crosslines and brown shading

Ascalapha odorata:
  name:
    fr: Sorcière noire
    es: Bruja negra
    de: Schwarze Hexe
  size: [110, 170]
  colours: [brown, purple]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [tropical-forests, gardens, towns]
  danger: harmless
  dangerNote:
    en: Despite the legends, it is harmless and cannot bite or sting.
    fr: 'Malgré les légendes, il est inoffensif : il ne mord pas et ne pique pas.'
    es: 'Pese a las leyendas, es inofensiva: no muerde ni pica.'
    de: Trotz aller Sagen ist er harmlos und kann weder beißen noch stechen.
  behaviour:
    en: As big as a bat, this moth rests under roofs by day and sips overripe fruit at night. It wanders vast distances. Some legends say it brings bad luck, others that it brings money.
    fr: Grand comme une chauve-souris, ce papillon dort sous les toits et boit la nuit le jus des fruits trop mûrs. Il voyage très loin. Selon les légendes, il porte malheur ou apporte la fortune.
    es: Grande como un murciélago, descansa bajo los techos y de noche bebe fruta muy madura. Viaja distancias enormes. Unas leyendas dicen que trae mala suerte y otras, que trae dinero.
    de: Groß wie eine Fledermaus ruht dieser Falter unter Dächern und saugt nachts an überreifem Obst. Er wandert sehr weit. Manchen Sagen nach bringt er Unglück, anderen nach Geld.
  mark:
    en: A comma-shaped eyespot on each dark front wing
    fr: Un œil en virgule sur chaque aile avant sombre
    es: Un ojo en forma de coma en cada ala delantera oscura
    de: Kommaförmiger Augenfleck auf jedem dunklen Vorderflügel
  look: huge dark brown bat-like moth with comma eyespots, females with a pale lilac band
  forms:
    male: huge blackish-brown moth with pointed spread wings, fine wavy lines and comma-shaped eyespots
    female: huge brown moth with a lacy white and lilac band across its spread wings

Asota:
  size: [48, 72]
  regions: [sub-saharan-africa, southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild

Asota caricae:
  phrase:
    en: a tiger moth
    fr: une écaille
    es: una polilla tigre
    de: ein Bärenspinner
  size: [52, 70]
  colours: [orange, grey, black]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, gardens, towns]
  danger: caution
  dangerNote:
    en: Scales and fluids from this moth can cause a rash or even a fever, above all when many gather at lamps. Do not touch it; wash after contact and tell an adult if you feel ill.
    fr: Les écailles et les liquides de ce papillon peuvent donner des boutons ou même de la fièvre, surtout quand il pullule près des lampes. N'y touche pas ; lave-toi après un contact et préviens un adulte si tu te sens mal.
    es: Las escamas y los líquidos de esta polilla pueden causar sarpullido o incluso fiebre, sobre todo cuando se juntan muchas en las lámparas. No la toques; lávate tras el contacto y avisa a un adulto si te sientes mal.
    de: Schuppen und Flüssigkeiten dieses Falters können Ausschlag oder sogar Fieber auslösen, vor allem wenn viele an Lampen sitzen. Fass ihn nicht an; wasch dich nach Kontakt und sag einem Erwachsenen Bescheid, wenn du dich krank fühlst.
  behaviour:
    en: Its caterpillars feed in groups on fig leaves. In southern India the orange moths sometimes swarm at house lights, and have been linked to outbreaks of fever.
    fr: Ses chenilles mangent en groupe les feuilles des figuiers. Dans le sud de l'Inde, les papillons orange envahissent parfois les lampes, et on les a liés à des vagues de fièvre.
    es: Sus orugas comen en grupo hojas de higueras. En el sur de la India los adultos, naranjas, invaden a veces las luces de las casas y se han relacionado con brotes de fiebre.
    de: Die Raupen fressen in Gruppen Feigenlaub. In Südindien schwärmen die orangen Falter manchmal an Hauslampen und wurden mit Fieberausbrüchen in Verbindung gebracht.
  mark:
    en: Pale-veined grey wings with black-dotted orange shoulders
    fr: Ailes grises veinées de clair, épaules orange à points noirs
    es: Alas grises de venas claras, hombros naranjas con puntos
    de: Graue, hell geaderte Flügel, orange Schultern mit Punkten
  look: grey-brown pale-veined moth with orange black-dotted base and orange spotted hindwings

Asota egens:
  regions: [southern-asia]
  look: plain orange-yellow moth with small black dots at the wing bases

Asota ficus:
  regions: [southern-asia]
  rarity: 2
  look: grey-brown pale-veined moth with black-dotted yellow wing bases and yellow hindwings

Asota heliconia:
  size: [50, 65]
  colours: [grey, white, orange]
  regions: [southern-asia, australia]
  habitats: [tropical-forests]
  danger: mild
  behaviour:
    en: A white streak runs down each grey-brown wing, behind orange shoulders dotted with black. It lives in warm forests from India to northern Australia.
    fr: Un trait blanc parcourt chaque aile gris-brun, derrière des épaules orange à points noirs. Il vit dans les forêts chaudes, de l'Inde au nord de l'Australie.
    es: Una raya blanca recorre cada ala pardo grisácea, tras unos hombros naranjas con puntos negros. Vive en selvas cálidas desde la India hasta el norte de Australia.
    de: Ein weißer Strich zieht über jeden graubraunen Flügel, die Schultern sind orange mit schwarzen Punkten. Er lebt in warmen Wäldern von Indien bis Nordaustralien.
  mark:
    en: A white streak along each grey-brown wing
    fr: Une rayure blanche le long de chaque aile gris-brun
    es: Una raya blanca a lo largo de cada ala grisácea
    de: Weißer Längsstreif auf jedem graubraunen Flügel
  look: grey-brown moth with a white lengthwise streak and orange black-dotted thorax

Asota iodamia:
  regions: [australia]
  look: pale greyish-buff moth with black-dotted orange shoulders and yellow hindwings

Asota orbona:
  regions: [australia]
  look: ochre-yellow moth with orange body and small black dots near the wing bases

Asota plagiata:
  regions: [australia]
  look: brown pale-veined moth with a white patch, orange body and black-spotted orange hindwings

Asota plaginota:
  regions: [southern-asia]
  look: grey-buff pale-veined moth with a white spot and black-dotted orange base and hindwings

Asota plana:
  regions: [southern-asia, australia]
  rarity: 2
  look: grey-brown moth with a large white patch, orange thorax and black-spotted white hindwings

Asota producta:
  regions: [southern-asia]
  look: brownish-ochre pale-veined moth with black-dotted orange shoulders and spotted orange hindwings

Asota speciosa:
  regions: [sub-saharan-africa]
  look: grey-buff moth with white veins and orange wing bases dotted black

Asota subsimilis:
  regions: [southern-asia]
  look: grey-brown moth with pale veins, a whitish streak and black-dotted orange thorax

Asura cervicalis:
  regions: [australia]
  look: small black moth with large orange spots and an orange collar

Asura lydia:
  regions: [australia]
  look: small black moth with bands of orange-yellow patches and feathery antennae

Asura zebrina:
  regions: [australia]

Atolmis rubricollis:
  name:
    de: Rotkragen-Flechtenbärchen
  colours: [black, red]
  regions: [europe, northern-asia]
  habitats: [conifer-woods, woods]
  danger: mild
  behaviour:
    en: Sooty black with a red collar, it sometimes swarms round treetops on sunny days. Its caterpillars graze lichens and algae on the branches.
    fr: Noire de suie à collier rouge, elle vole parfois en nombre autour des cimes par beau temps. Ses chenilles broutent lichens et algues sur les branches.
    es: Negra como el hollín y con collar rojo, a veces revolotea en masa por las copas en días de sol. Sus orugas pacen líquenes y algas en las ramas.
    de: Rußschwarz mit rotem Kragen schwärmt es an sonnigen Tagen manchmal um Baumwipfel. Die Raupen weiden Flechten und Algen von den Ästen.
  mark:
    en: Narrow black wings and a red collar
    fr: Ailes noires étroites et col rouge
    es: Alas negras estrechas y collar rojo
    de: Schmale schwarze Flügel und roter Kragen
  look: narrow sooty black moth with a red collar and yellow abdomen tip

Avatha:
  danger: harmless

Avatha discolor:
  regions: [southern-asia, australia]
  look: mottled brown moth with wavy lines and variable blackish patches

Axiocteta:
  danger: harmless

Axiocteta oenoplex:
  regions: [australia]

Azeta:
  danger: harmless

Azeta rhodogaster:
  regions: [central-america, south-america]

Bastilla:
  phrase:
    en: a banded owlet moth
    fr: une noctuelle à bandes
    es: una polilla de bandas
    de: ein gebänderter Nachtfalter
  size: [35, 60]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Bastilla arcuata:
  regions: [northern-asia, southern-asia]

Bastilla crameri:
  regions: [southern-asia]

Bastilla fulvotaenia:
  regions: [southern-asia]
  look: dark brown moth with a broad pale central band and orange-striped hindwings

Bastilla hamatilis:
  regions: [australia]
  look: purplish-brown triangular moth with dark pale-edged bands and a dark wingtip mark

Bastilla joviana:
  regions: [southern-asia, australia]

Bastilla solomonensis:
  regions: [australia, new-zealand-pacific]

Bendisodes:
  danger: harmless

Bertholdia trigona:
  regions: [western-north-america, central-america]
  look: grey-brown tiger moth with a large translucent yellowish triangle and pink abdomen

Bertula:
  danger: harmless

Bertula abjudicalis:
  regions: [southern-asia]

Blasticorhinus:
  danger: harmless

Blasticorhinus rivulosa:
  look: grey-buff moth with fine wavy lines and a dark line from the wingtip

Bleptina caradrinalis:
  size: [22, 32]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The front edge of its wings curves slightly inwards, and its long mouthparts curl up over its head. The caterpillar eats dead leaves on the ground.
    fr: Le bord avant de ses ailes est un peu creusé, et ses longs palpes se recourbent sur sa tête. La chenille mange des feuilles mortes au sol.
    es: El borde delantero de sus alas se curva un poco hacia dentro, y sus largos palpos se doblan sobre la cabeza. La oruga come hojas secas en el suelo.
    de: Der Vorderrand der Flügel ist leicht eingebogen, die langen Taster krümmen sich über den Kopf. Die Raupe frisst welkes Laub am Boden.
  mark:
    en: Slightly dented front edges and an orange or black spot
    fr: Bord avant un peu creusé, tache orange ou noire
    es: Borde delantero algo hundido y mancha naranja o negra
    de: Leicht eingebogener Vorderrand, oranger oder schwarzer Fleck
  look: grey-brown triangular moth with concave wing edges, upcurved palps and orange or black spot

Bocana:
  danger: harmless

Bocana manifestalis:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: dark brown triangular moth with thin wavy lines and a small pale spot

Brunia antica:
  size: [20, 30]
  colours: [grey, yellow]
  regions: [southern-asia, australia]
  habitats: [tropical-forests, coasts]
  danger: mild
  behaviour:
    en: This narrow, straw-coloured moth lives from India to Australia, often near the coast. Its caterpillar grazes lichens on bark.
    fr: Ce papillon étroit, couleur paille, vit de l'Inde à l'Australie, souvent près des côtes. Sa chenille broute les lichens des écorces.
    es: Esta polilla estrecha, de color paja, vive desde la India hasta Australia, a menudo cerca de la costa. Su oruga pace líquenes en la corteza.
    de: Der schmale strohgelbe Falter lebt von Indien bis Australien, oft nahe der Küste. Seine Raupe weidet Flechten auf Rinde ab.
  mark:
    en: Narrow buff or grey wings with a yellow front edge
    fr: Ailes étroites beiges ou grises à bord avant jaune
    es: Alas estrechas beige o grises con borde delantero amarillo
    de: Schmale beige oder graue Flügel mit gelbem Vorderrand
  look: narrow buff or grey moth with a pale yellow front edge

Bulia deducta:
  size: [32, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: It can crowd round lamps in dry country, where its caterpillars eat mesquite. Males have a pale band on each wing, while females are plainer.
    fr: Il se presse parfois autour des lampes en pays sec, où ses chenilles mangent le mesquite. Les mâles ont une bande pâle sur chaque aile, les femelles sont plus unies.
    es: Puede amontonarse en las luces de zonas secas, donde sus orugas comen mezquite. Los machos tienen una banda clara en cada ala, y las hembras son más lisas.
    de: In trockenem Land, wo die Raupen Mesquite fressen, drängt er sich oft an Lampen. Männchen haben ein helles Flügelband, Weibchen sind schlichter.
  mark:
    en: Grey-brown, often with a pale band and bean-shaped patch
    fr: Gris-brun, souvent à bande pâle et tache en haricot
    es: Pardo grisáceo, a menudo con banda clara y mancha de riñón
    de: Graubraun, oft mit heller Binde und Bohnenfleck
  look: grey-brown moth with a pale slanted band and kidney patch

Buzara:
  danger: harmless

Buzara frontinus:
  regions: [australia]

Buzara latizona:
  regions: [australia]

Buzara onelia:
  regions: [southern-asia]
  look: dark purplish-brown moth with a sharply bordered paler outer band

Caenurgia:
  danger: harmless

Caenurgia chloropha:
  size: [27, 36]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: It flits up from the grass as you walk by, showing yellowish hindwings. Its slim, looping caterpillar eats vetch.
    fr: Il s'envole de l'herbe à ton passage en montrant des ailes arrière jaunâtres. Sa fine chenille arpenteuse mange les vesces.
    es: Salta de la hierba a tu paso y enseña unas alas traseras amarillentas. Su delgada oruga medidora come veza.
    de: Er flattert vor deinen Füßen aus dem Gras auf und zeigt gelbliche Hinterflügel. Die schlanke Raupe läuft buckelnd und frisst Wicken.
  mark:
    en: Plain tan wings with faint lines, no bold bands
    fr: Ailes beiges à lignes discrètes, sans bandes nettes
    es: Alas canela con líneas tenues, sin bandas marcadas
    de: Schlicht beige Flügel mit blassen Linien, ohne starke Binden
  look: plain tan or yellowish triangular moth with faint lines and yellowish hindwings

Caenurgia togataria:
  regions: [western-north-america, central-america]

Caenurgina crassiuscula:
  size: [30, 40]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields, pastures]
  danger: harmless
  behaviour:
    en: Day or night, it makes short flights over hayfields and lawns. The caterpillar loops along clover and grass stems.
    fr: De jour comme de nuit, il fait de petits vols sur les prés et les pelouses. La chenille arpente les tiges de trèfle et d'herbe.
    es: De día o de noche hace vuelos cortos sobre prados y céspedes. La oruga avanza arqueándose por tallos de trébol y de hierba.
    de: Tags wie nachts fliegt er kurze Strecken über Wiesen und Rasen. Die Raupe buckelt an Klee- und Grashalmen entlang.
  mark:
    en: Two dark bands that often meet at the inner edge
    fr: Deux bandes sombres souvent réunies au bord interne
    es: Dos bandas oscuras que suelen unirse en el borde interior
    de: Zwei dunkle Binden, die sich am Innenrand oft treffen
  look: brown triangular moth with two dark bands meeting near the inner edge

Caenurgina erechtea:
  size: [30, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, pastures, fields]
  danger: harmless
  behaviour:
    en: Walk through a field and this moth may pop up ahead of your feet. It flies by day and night. Its caterpillar loops along grass and clover.
    fr: Traverse un champ et ce papillon surgira peut-être devant tes pieds. Il vole de jour comme de nuit. Sa chenille arpente l'herbe et le trèfle.
    es: Cruza un campo y quizá esta polilla salte delante de tus pies. Vuela de día y de noche. Su oruga avanza arqueándose por pastos y tréboles.
    de: Geh über eine Wiese, und dieser Falter fliegt vielleicht vor deinen Füßen auf. Er ist Tag und Nacht munter. Seine Raupe buckelt über Gras und Klee.
  mark:
    en: Two dark bands with a gap between them
    fr: Deux bandes sombres qui restent séparées
    es: Dos bandas oscuras que quedan separadas
    de: Zwei dunkle Binden mit einer Lücke dazwischen
  look: grey-brown triangular moth with two dark bands that do not touch

Calamidia hirta:
  regions: [australia]
  look: long-winged buff-brown footman moth with darker smudges and pale yellow hindwings

Callimorpha dominula:
  name:
    fr: Écaille marbrée
  colours: [black, red, white]
  regions: [europe, north-africa-middle-east]
  habitats: [marshes, streams, woods]
  danger: mild
  behaviour:
    en: It flies by day in damp places, with a green sheen on its black wings and scarlet beneath. The black and yellow caterpillars love comfrey.
    fr: Elle vole de jour dans les lieux humides, ses ailes noires à reflets verts couvrant de l'écarlate. Les chenilles noir et jaune adorent la consoude.
    es: Vuela de día en sitios húmedos, con un brillo verde en las alas negras y escarlata debajo. A sus orugas, negras y amarillas, les encanta la consuelda.
    de: Er fliegt tagsüber an feuchten Orten, die schwarzen Flügel schimmern grün, darunter leuchtet Rot. Die schwarz-gelben Raupen lieben Beinwell.
  mark:
    en: White and yellow spots on glossy green-black wings
    fr: Taches blanches et jaunes sur ailes noir-vert luisant
    es: Manchas blancas y amarillas en alas negro verdoso
    de: Weiße und gelbe Flecken auf grünschwarz glänzenden Flügeln
  look: glossy green-black moth with white and yellow spots and scarlet hindwings
  forms:
    wings folded: glossy green-black moth with white and yellow-orange spots on its closed wings
    wings spread: white-spotted black moth showing scarlet hindwings with black blotches and a red abdomen

Callistege:
  danger: harmless

Callistege intercalaris:
  regions: [western-north-america]
  look: brown moth with dark geometric patches sharply outlined in cream

Callistege mi:
  name:
    fr: Mi
    de: Scheck-Tageule
  size: [25, 32]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: Each wing shows the outline of a witch's face, with a hooked nose and chin. It flies in early summer sunshine over meadows with clover.
    fr: Chaque aile montre le profil d'une sorcière, au nez et au menton crochus. Il vole au soleil du début de l'été sur les prés à trèfle.
    es: Cada ala muestra el perfil de una bruja, de nariz y barbilla ganchudas. Vuela al sol de principios de verano sobre prados con trébol.
    de: Jeder Flügel zeigt das Profil einer Hexe mit Hakennase und spitzem Kinn. Sie fliegt in der Frühsommersonne über Wiesen mit Klee.
  mark:
    en: A witch's face outlined in cream on each wing
    fr: Un profil de sorcière tracé en crème sur chaque aile
    es: Un perfil de bruja trazado en crema en cada ala
    de: Hell umrandetes Hexengesicht auf jedem Flügel
  look: brown day-flying moth with a cream outline like a witch's face

Calliteara:
  phrase:
    en: a tussock moth
    fr: un bombyx à brosses
    es: una polilla de oruga con penachos
    de: ein Streckfuß
  size: [38, 70]
  colours: [grey, white]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause an itchy rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent irriter la peau. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga pueden causar sarpullido. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können Ausschlag auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: very hairy yellow or white caterpillar with four brushes and black gaps between segments

Calliteara grotei:
  regions: [southern-asia]
  look: furry grey-white moth with fine wavy dark lines and fluffy outstretched front legs

Calliteara pudibunda:
  name:
    fr: Pudibonde
    de: Buchen-Streckfuß
  size: [40, 65]
  colours: [grey, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, gardens]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: This moth rests with its furry front legs stretched out like a cat's. Its yellow caterpillar eats tree leaves and shows velvet black bands when alarmed. Hop pickers used to call it the hop dog.
    fr: Ce papillon se repose en étirant ses pattes velues comme un chat. Sa chenille jaune mange les feuilles des arbres et montre des bandes de velours noir en cas d'alerte. Les cueilleurs de houblon anglais la surnommaient « chien du houblon ».
    es: Descansa con las patas peludas estiradas como un gato. Su oruga amarilla come hojas de árboles y muestra bandas negras si se alarma. Los recolectores ingleses la llamaban «perro del lúpulo».
    de: Dieser Falter streckt seine pelzigen Vorderbeine aus wie eine Katze. Seine gelbe Raupe frisst Laub und zeigt bei Gefahr samtschwarze Ringe. Englische Hopfenpflücker nannten sie Hopfenhund.
  mark:
    en: Pale grey, with very fluffy front legs stretched forward
    fr: Gris pâle, pattes avant très velues tendues devant
    es: Gris claro, con patas delanteras muy peludas estiradas
    de: Hellgrau, sehr flauschige Vorderbeine nach vorn gestreckt
  look: pale grey furry moth with darker band and very fluffy forelegs stretched forward
  forms:
    male: furry grey moth with a dark central band, orange feathery antennae and outstretched forelegs
    female: large whitish-grey moth with thin brown cross lines and fluffy forelegs stretched forward
  larvaLook: yellow hairy caterpillar with four brushes, black bands and a red tail tuft

Calliteara pura:
  regions: [australia]

Calyptra:
  phrase:
    en: a vampire moth
    fr: un papillon vampire
    es: una polilla vampiro
    de: ein Vampirfalter
  size: [35, 60]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, southern-asia, australia]
  danger: mild
  dangerNote:
    en: These moths pierce fruit, and males of some kinds can, very rarely, pierce skin. Do not let one sit on you; wash any prick.
    fr: Ces papillons percent les fruits et, très rarement, certains mâles percent la peau. Ne le laisse pas se poser sur toi ; lave toute piqûre.
    es: Estas polillas perforan frutas y, muy rara vez, algunos machos perforan la piel. No dejes que se pose en ti; lava cualquier pinchazo.
    de: Diese Falter stechen Früchte an, manche Männchen sehr selten auch Haut. Lass keinen auf dir sitzen; wasch einen Stich ab.

Calyptra canadensis:
  regions: [eastern-north-america]
  look: tan leaf-like snouted moth with a diagonal line and scooped inner wing edge

Calyptra minuticornis:
  regions: [southern-asia, australia]
  look: grey-brown dead-leaf moth with fine ripples, a diagonal line and beaked snout

Calyptra thalictri:
  regions: [europe, northern-asia]
  look: pinkish-tan dead-leaf moth with a rusty diagonal line, humped back and pointed snout

Carales astur:
  regions: [central-america, south-america]
  look: pale grey-white tiger moth with rows of dark wavy spots and a dotted thorax

Castulo doubledayi:
  regions: [australia]

Catephia:
  danger: harmless

Catephia alchymista:
  name:
    fr: Alchimiste
    de: Weißes Ordensband
  regions: [europe, north-africa-middle-east]
  look: sooty black moth with brown wingtips and large white hindwing patches

Catephia linteola:
  regions: [australia]

Catocala:
  phrase:
    en: an underwing moth
    fr: une lichénée
    es: una catocala
    de: ein Ordensband
  size: [35, 100]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: By day, underwings vanish against tree bark. When startled, most flash brightly banded hindwings and dash away. At night they sip sap and rotting fruit, and their caterpillars eat tree leaves.
    fr: Le jour, les lichénées sont invisibles sur l'écorce. Surprises, la plupart dévoilent des ailes arrière aux bandes vives et filent. La nuit, elles boivent sève et fruits gâtés ; leurs chenilles mangent les feuilles des arbres.
    es: De día, las catocalas desaparecen sobre la corteza. Si se asustan, casi todas enseñan unas alas traseras de vivas bandas y huyen. De noche beben savia y fruta pasada; sus orugas comen hojas de árboles.
    de: Tagsüber verschwinden Ordensbänder auf der Rinde. Aufgeschreckt zeigen die meisten bunt gebänderte Hinterflügel und sausen davon. Nachts saugen sie Baumsaft und Fallobst, ihre Raupen fressen Laub.
  larvaLook: long flattened bark-coloured caterpillar lying along a twig

Catocala agrippina:
  regions: [eastern-north-america]
  look: large dark grey moth with rusty shading and white-fringed black hindwings

Catocala aholibah:
  regions: [western-north-america]
  look: large mottled grey-brown moth with rosy red hindwings banded black

Catocala amatrix:
  size: [75, 95]
  colours: [grey, red, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: This large moth hides rosy, black-banded hindwings. Its caterpillars eat poplar and willow, and the adults often shelter under bridges and eaves.
    fr: Ce grand papillon cache des ailes arrière roses barrées de noir. Ses chenilles mangent peupliers et saules, et les adultes s'abritent souvent sous les ponts et les toits.
    es: Esta gran polilla oculta alas traseras rosadas con bandas negras. Sus orugas comen álamo y sauce, y los adultos suelen refugiarse bajo puentes y aleros.
    de: Der große Falter verbirgt rosarote, schwarz gebänderte Hinterflügel. Die Raupen fressen Pappel und Weide, die Falter ruhen oft unter Brücken und Dächern.
  mark:
    en: Often a dark streak along each wing; pink-red back wings
    fr: Souvent une longue rayure sombre ; ailes arrière rouge rosé
    es: A menudo una larga raya oscura; alas traseras rojo rosado
    de: Oft ein dunkler Längsstreif; rosarote Hinterflügel
  look: large grey-brown moth with a dark lengthwise streak and pink-red banded hindwings

Catocala amestris:
  regions: [eastern-north-america]
  look: grey moth with bold black looping lines and yellow-orange black-banded hindwings

Catocala amica:
  regions: [eastern-north-america]
  look: small grey moth with yellow hindwings bearing only an outer black patch

Catocala andromedae:
  regions: [eastern-north-america]
  look: small grey moth with dark inner wing edges and all-black hindwings

Catocala antinympha:
  regions: [eastern-north-america]
  look: sooty black moth with orange-yellow hindwings banded in black

Catocala badia:
  regions: [eastern-north-america]
  look: smooth chestnut and tan banded moth with orange black-banded hindwings

Catocala blandula:
  regions: [western-north-america, eastern-north-america]
  look: small pale grey moth with dark brown wing bases and yellow black-looped hindwings

Catocala briseis:
  regions: [western-north-america, eastern-north-america]
  look: blackish-grey moth with a pale rippled patch and scarlet black-banded hindwings

Catocala cara:
  size: [70, 85]
  colours: [brown, red, black]
  regions: [eastern-north-america]
  habitats: [streams, woods]
  danger: harmless
  behaviour:
    en: Its dark, purplish forewings cover bright pink bands. It flies in late summer along rivers, where its caterpillars eat willow.
    fr: Ses ailes avant sombres et violacées couvrent des bandes rose vif. Il vole en fin d'été le long des rivières, où ses chenilles mangent le saule.
    es: Sus alas delanteras, oscuras y violáceas, tapan bandas de un rosa vivo. Vuela a finales del verano junto a los ríos, donde sus orugas comen sauce.
    de: Die dunklen, violett getönten Vorderflügel decken leuchtend rosa Bänder. Es fliegt im Spätsommer an Flüssen, wo die Raupen Weiden fressen.
  mark:
    en: Dark violet-brown front wings, bright pink back wings
    fr: Ailes avant brun violacé, ailes arrière rose vif
    es: Alas delanteras pardo violáceo, traseras rosa vivo
    de: Violettbraune Vorderflügel, leuchtend rosa Hinterflügel
  look: large dark violet-brown moth with bright pink black-banded hindwings

Catocala carissima:
  regions: [eastern-north-america]
  look: very large dark brown moth with pale wingtip patches and pink black-banded hindwings

Catocala cerogama:
  regions: [eastern-north-america]
  look: mottled grey moth with dark hindwings crossed by one golden-yellow band

Catocala clintonii:
  regions: [eastern-north-america]

Catocala coccinata:
  regions: [eastern-north-america]
  look: pale grey mottled moth with dark dashes and scarlet black-banded hindwings

Catocala concumbens:
  size: [60, 75]
  colours: [grey, red, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Smooth silver-grey forewings hide pink hindwings with a white fringe. It lives in the north, among the willows and poplars that feed its caterpillar.
    fr: Ses ailes avant gris argent cachent des ailes roses frangées de blanc. Il vit dans le Nord, parmi les saules et peupliers qui nourrissent sa chenille.
    es: Sus alas gris plata ocultan otras rosas con fleco blanco. Vive en el norte, entre los sauces y álamos que alimentan a su oruga.
    de: Glatte silbergraue Vorderflügel verbergen rosa Hinterflügel mit weißem Saum. Es lebt im Norden bei den Weiden und Pappeln, die seine Raupe frisst.
  mark:
    en: Smooth pale grey front wings, pink back wings
    fr: Ailes avant gris pâle uni, ailes arrière roses
    es: Alas delanteras gris claro liso, traseras rosas
    de: Glatt hellgraue Vorderflügel, rosa Hinterflügel
  look: smooth pale grey moth with pink black-banded hindwings fringed white

Catocala coniuncta:
  regions: [europe, north-africa-middle-east]
  look: grey-brown moth with jagged black lines and crimson hindwings with a narrow black band

Catocala connubialis:
  regions: [eastern-north-america]
  look: small whitish to dark grey moth with black lines and yellow black-banded hindwings

Catocala crataegi:
  regions: [eastern-north-america]
  look: grey moth with blackish wing bases and inner edges and orange black-banded hindwings

Catocala electa:
  name:
    fr: Élue
    de: Weidenkarmin
  regions: [europe, northern-asia]
  look: large pale grey moth with sharp black zigzags and rosy black-banded hindwings

Catocala elocata:
  name:
    fr: Déplacée
    de: Pappelkarmin
  regions: [europe, north-africa-middle-east, northern-asia]
  look: large dusty grey-brown moth with red hindwings crossed by a smoothly curved black band

Catocala epione:
  regions: [eastern-north-america]
  look: dark grey moth with a brown and white outer band and white-fringed black hindwings

Catocala flebilis:
  regions: [eastern-north-america]
  look: grey moth with a long black diagonal streak and white-fringed black hindwings

Catocala fraxini:
  name:
    fr: Lichénée bleue
    de: Blaues Ordensband
  size: [80, 100]
  colours: [grey, blue, black]
  regions: [europe, northern-asia]
  look: huge grey moth with black hindwings crossed by a pale violet-blue band

Catocala fulminea:
  name:
    fr: Lichénée jaune
    de: Gelbes Ordensband
  regions: [europe, northern-asia]
  look: violet-grey moth with sharply jagged black lines and yellow black-banded hindwings

Catocala gracilis:
  regions: [eastern-north-america]
  look: small pale grey moth with dark inner wing edges and orange black-banded hindwings

Catocala grynea:
  size: [40, 50]
  colours: [grey, orange, brown]
  regions: [eastern-north-america]
  habitats: [woods, orchards, hedges]
  danger: harmless
  behaviour:
    en: This small underwing is greenish grey, with a rusty edge and orange bands beneath. Its twig-like caterpillar lives on apple and hawthorn.
    fr: Cette petite likenée gris verdâtre a un bord rouille et des bandes orange dessous. Sa chenille en forme de brindille vit sur le pommier et l'aubépine.
    es: Esta pequeña catocala es gris verdosa, con un borde rojizo y bandas naranjas debajo. Su oruga, igual que una ramita, vive en manzanos y espinos.
    de: Das kleine Ordensband ist grünlich grau mit rostigem Rand und orangen Bändern darunter. Seine zweigähnliche Raupe lebt an Apfel und Weißdorn.
  mark:
    en: Greenish-grey wings with a rusty inner edge
    fr: Ailes gris verdâtre à bord interne roux
    es: Alas gris verdoso con borde interior rojizo
    de: Grüngraue Flügel mit rostrotem Innenrand
  look: greenish grey underwing with rusty inner edge and orange banded hindwings

Catocala habilis:
  regions: [eastern-north-america]
  look: pale grey moth with thin black zigzags and orange black-banded hindwings

Catocala ilia:
  size: [65, 82]
  colours: [grey, red, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Hidden on an oak trunk, this moth startles birds with a sudden flash of red. It drinks sap at night. Its caterpillar eats oak leaves and can look like a twig covered in lichen.
    fr: Caché sur un tronc de chêne, ce papillon surprend les oiseaux d'un éclair rouge. La nuit, il boit de la sève. Sa chenille mange du chêne et peut imiter une brindille couverte de lichen.
    es: Oculta en un tronco de roble, asusta a las aves con un destello rojo. De noche bebe savia. Su oruga come roble y puede parecer una ramita con liquen.
    de: Am Eichenstamm getarnt, erschreckt er Vögel mit einem roten Blitz. Nachts trinkt er Baumsaft. Seine Raupe frisst Eichenlaub und kann wie ein Zweig voller Flechten aussehen.
  mark:
    en: A white or white-ringed spot on each bark-like wing
    fr: Une tache blanche ou cerclée de blanc par aile d'écorce
    es: Una mancha blanca o con aro blanco en cada ala de corteza
    de: Weißer oder weiß umringter Fleck je rindenfarbenem Flügel
  look: large bark-patterned moth with white-ringed spot and red-orange black-banded hindwings
  forms:
    wings folded: large triangular moth mottled grey-brown like bark, with a whitish spot on each wing
    wings spread: large bark-patterned moth showing red-orange hindwings crossed by two wavy black bands

Catocala illecta:
  regions: [eastern-north-america]
  look: plain pale grey moth with fine lines and yellow black-banded hindwings

Catocala innubens:
  regions: [eastern-north-america]
  look: dark brown moth with a pale spot and wingtip and orange black-banded hindwings

Catocala insolabilis:
  regions: [eastern-north-america]
  look: grey moth with blackish inner wing edges and entirely black hindwings

Catocala judith:
  regions: [eastern-north-america]
  look: smallish plain pale grey moth with dark-fringed black hindwings

Catocala junctura:
  regions: [western-north-america, eastern-north-america]
  look: large dusty grey-brown moth with salmon hindwings crossed by a narrow black band

Catocala lacrymosa:
  regions: [eastern-north-america]
  look: dark mottled grey-brown moth with white crescents and black hindwings with chequered fringes

Catocala lineella:
  size: [35, 43]
  colours: [grey, yellow, black]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: One of the smallest underwings, it rests on oak trunks in summer. Its yellow hindwings lack the inner black band that most of its relatives have.
    fr: C'est l'une des plus petites likenées, posée en été sur les troncs de chêne. Ses ailes arrière jaunes n'ont pas la bande noire intérieure de la plupart de ses cousines.
    es: Es de las catocalas más pequeñas y en verano descansa en troncos de roble. A sus alas traseras amarillas les falta la banda negra interior de casi todas sus parientes.
    de: Als eines der kleinsten Ordensbänder ruht es im Sommer an Eichenstämmen. Den gelben Hinterflügeln fehlt das innere schwarze Band der meisten Verwandten.
  mark:
    en: Peppery grey front wings with black lines, yellow back wings
    fr: Ailes avant gris poivré à lignes noires, l'arrière jaune
    es: Alas grises moteadas con líneas negras, traseras amarillas
    de: Vorn grau gesprenkelt mit schwarzen Linien, hinten gelb
  look: small peppery grey underwing with black lines and yellow hindwings

Catocala maestosa:
  size: [78, 98]
  colours: [grey, black]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its hindwings are black with a white fringe, as if it were in mourning. This big southern moth grows up on pecan and walnut trees.
    fr: Ses ailes arrière sont noires à frange blanche, comme en deuil. Ce grand papillon du Sud grandit sur les pacaniers et les noyers.
    es: Sus alas traseras son negras con fleco blanco, como de luto. Esta gran polilla del sur se cría en pacanas y nogales.
    de: Die Hinterflügel sind schwarz mit weißem Saum, als trüge es Trauer. Der große Falter des Südens wächst auf Pekan- und Walnussbäumen heran.
  mark:
    en: Brown-shaded grey front wings, black back wings fringed white
    fr: Avant gris ombré de brun, arrière noir frangé de blanc
    es: Alas grises con sombra parda; traseras negras de fleco blanco
    de: Vorn grau mit Braun, Hinterflügel schwarz mit weißen Fransen
  look: large grey moth with brown shading and black hindwings fringed white
  forms:
    wings folded: large triangular grey moth with jagged lines, brown shading and a dark curved streak
    wings spread: large grey moth showing plain black hindwings with a white scalloped fringe

Catocala micronympha:
  size: [35, 50]
  colours: [brown, yellow, black]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: No two look quite alike, for its forewings range from pale and banded to almost black. The caterpillars eat young oak leaves in spring.
    fr: 'Il n''y en a pas deux pareils : ses ailes avant vont du clair rayé au presque noir. Les chenilles mangent les jeunes feuilles de chêne au printemps.'
    es: 'No hay dos iguales: sus alas delanteras van de claras con bandas a casi negras. Las orugas comen hojas tiernas de roble en primavera.'
    de: Keines gleicht dem anderen, die Vorderflügel reichen von hell gebändert bis fast schwarz. Die Raupen fressen im Frühling junges Eichenlaub.
  mark:
    en: Often a dark arc on each wing; yellow back wings
    fr: Souvent un arc sombre par aile ; ailes arrière jaunes
    es: A menudo un arco oscuro por ala; alas traseras amarillas
    de: Oft ein dunkler Bogen je Flügel; gelbe Hinterflügel
  look: small variable grey-brown underwing with curved dark band and yellow hindwings

Catocala minuta:
  regions: [eastern-north-america]
  look: small grey-brown moth with a whitish outer line and yellow black-banded hindwings

Catocala muliercula:
  regions: [eastern-north-america]
  look: deep reddish-brown moth with orange-yellow hindwings heavily banded black

Catocala nebulosa:
  regions: [eastern-north-america]
  look: large brown moth with very dark wing bases and orange black-banded hindwings

Catocala neogama:
  size: [70, 85]
  colours: [grey, orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It rests on trunks in late summer and flashes orange-yellow bands as it darts away. Its caterpillars eat walnut and butternut leaves.
    fr: Il se tient sur les troncs en fin d'été et montre des bandes jaune orangé en s'enfuyant. Ses chenilles mangent les feuilles des noyers.
    es: Descansa en los troncos a finales del verano y enseña bandas anaranjadas al huir. Sus orugas comen hojas de nogal.
    de: Es ruht im Spätsommer an Stämmen und zeigt beim Wegfliegen orangegelbe Bänder. Die Raupen fressen Walnuss- und Butternusslaub.
  mark:
    en: 'Open wings: yellow-orange back wings with wavy black bands'
    fr: 'Ailes ouvertes : l''arrière jaune orangé à ondes noires'
    es: 'Alas abiertas: traseras anaranjadas con ondas negras'
    de: 'Offene Flügel: hinten gelborange mit welligen schwarzen Binden'
  look: large grey-brown moth with yellow-orange hindwings and wavy black bands

Catocala nupta:
  name:
    fr: Mariée
    de: Rotes Ordensband
  size: [65, 80]
  colours: [grey, red, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [streams, woods, towns]
  danger: harmless
  behaviour:
    en: Grey as a wall by day, it startles birds with a flash of red when it takes off. It sips from rotting fruit, and its caterpillars eat willow and poplar.
    fr: Grise comme un mur le jour, elle surprend les oiseaux par un éclair rouge en s'envolant. Elle boit aux fruits pourris, et ses chenilles mangent saules et peupliers.
    es: Gris como un muro de día, asusta a los pájaros con un destello rojo al despegar. Bebe de la fruta pasada, y sus orugas comen sauce y álamo.
    de: Tagsüber grau wie eine Mauer, erschreckt es Vögel beim Abflug mit rotem Aufblitzen. Es saugt an Fallobst, die Raupen fressen Weide und Pappel.
  mark:
    en: 'Open wings: red back wings with a bent black band'
    fr: 'Ailes ouvertes : l''arrière rouge à bande noire coudée'
    es: 'Alas abiertas: traseras rojas con banda negra acodada'
    de: 'Offene Flügel: hinten rot mit geknickter schwarzer Binde'
  look: large mottled grey moth with red hindwings banded black

Catocala nymphaea:
  regions: [europe, north-africa-middle-east]
  look: mottled grey-brown moth with yellow-orange hindwings crossed by a narrow angled black band

Catocala nymphagoga:
  regions: [europe, north-africa-middle-east]
  look: small dark grey-brown mottled moth with yellow black-banded hindwings

Catocala obscura:
  regions: [eastern-north-america]
  look: plain dull grey moth with faint zigzags and white-fringed black hindwings

Catocala palaeogama:
  regions: [eastern-north-america]
  look: grey moth with heavy black jagged marks and deep orange black-banded hindwings

Catocala parta:
  regions: [western-north-america, eastern-north-america]
  look: large grey moth with black dashes, a pale patch and salmon black-banded hindwings

Catocala piatrix:
  size: [68, 84]
  colours: [brown, orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A pale slanting band near the shoulder marks this big orange-banded moth. It grows up on walnut and hickory, and often hides in sheds by day.
    fr: Une bande pâle oblique près de l'épaule distingue ce grand papillon à bandes orange. Il grandit sur les noyers et les caryers et se cache souvent le jour dans les remises.
    es: Una franja clara y oblicua junto al hombro distingue a esta gran polilla de bandas naranjas. Se cría en nogales y suele esconderse de día en cobertizos.
    de: Ein helles Schrägband nahe der Schulter kennzeichnet den großen, orange gebänderten Falter. Er wächst an Walnuss und Hickory heran und ruht tags oft in Schuppen.
  mark:
    en: A pale slanting band beyond dark shoulders
    fr: Une bande pâle oblique après des épaules sombres
    es: Una banda clara oblicua tras unos hombros oscuros
    de: Helle Schrägbinde hinter dunklen Schultern
  look: large grey-brown moth with a pale slanted band and orange banded hindwings

Catocala praeclara:
  regions: [western-north-america, eastern-north-america]
  look: silvery greenish-grey moth with a black basal dash and yellow black-banded hindwings

Catocala promissa:
  name:
    fr: Promise
    de: Kleines Eichenkarmin
  regions: [europe, north-africa-middle-east]
  look: mottled grey and whitish moth with crimson hindwings crossed by a thin black band

Catocala puerpera:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: sandy grey moth with orange-red hindwings crossed by a short black band

Catocala relicta:
  name:
    fr: Likenée blanche
  size: [67, 80]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: White, grey and black, it disappears on the pale trunks of birch and aspen. Unlike most underwings it has a white band, not a coloured one, on its hindwings.
    fr: Blanche, grise et noire, elle disparaît sur les troncs clairs des bouleaux et des trembles. Contrairement à la plupart des likenées, la bande de ses ailes arrière est blanche.
    es: Blanca, gris y negra, desaparece en los troncos claros de abedules y álamos. A diferencia de casi todas las catocalas, la banda de sus alas traseras es blanca.
    de: Weiß, grau und schwarz verschwindet es auf hellen Birken- und Espenstämmen. Anders als bei den meisten Ordensbändern ist das Band der Hinterflügel weiß.
  mark:
    en: White and grey like birch bark; white-banded black back wings
    fr: Blanc et gris comme un bouleau ; arrière noir à bande blanche
    es: Blanco y gris como abedul; traseras negras con banda blanca
    de: Weiß-grau wie Birkenrinde; hinten schwarz mit weißer Binde
  look: large white and grey moth with black hindwings crossed by a white band
  forms:
    wings folded: large triangular white moth with grey and black cross bands like birch bark
    wings spread: large white and grey moth showing black hindwings with a curved white band

Catocala residua:
  regions: [eastern-north-america]
  look: dark grey moth with a pale outer line and grey-fringed black hindwings

Catocala retecta:
  regions: [eastern-north-america]
  look: pale grey moth with black dashes and zigzags and white-fringed black hindwings

Catocala robinsonii:
  regions: [eastern-north-america]
  look: smooth pale grey moth with fine lines and white-fringed black hindwings

Catocala semirelicta:
  regions: [western-north-america, eastern-north-america]
  look: whitish-grey moth with dark lengthwise shading and orange-red black-banded hindwings

Catocala serena:
  regions: [eastern-north-america]
  look: even dusky grey moth with thin black lines and yellow-orange black-banded hindwings

Catocala similis:
  regions: [eastern-north-america]
  look: small grey moth with a pale triangular wingtip patch and yellow black-banded hindwings

Catocala sordida:
  regions: [eastern-north-america]
  look: small mottled grey moth with yellow-orange hindwings banded in black

Catocala sponsa:
  name:
    de: Großes Eichenkarmin
  regions: [europe, north-africa-middle-east]
  look: dark brown mottled moth with a pale patch and crimson hindwings with a black W

Catocala subnata:
  regions: [eastern-north-america]
  look: large pale grey moth with brown-tinged zigzags and yellow black-banded hindwings

Catocala ultronia:
  size: [46, 63]
  colours: [brown, grey, red]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, orchards]
  danger: harmless
  behaviour:
    en: A dark stripe along each forewing helps it pass for bark, with scarlet bands hidden below. Its caterpillars eat wild cherry and plum.
    fr: Une bande sombre le long de chaque aile avant l'aide à passer pour de l'écorce, l'écarlate restant caché dessous. Ses chenilles mangent cerisiers et pruniers sauvages.
    es: Una franja oscura en cada ala delantera la ayuda a pasar por corteza y oculta bandas escarlatas. Sus orugas comen cerezo y ciruelo silvestres.
    de: Ein dunkler Streifen auf jedem Vorderflügel tarnt es als Rinde, darunter liegen scharlachrote Bänder. Die Raupen fressen wilde Kirschen und Pflaumen.
  mark:
    en: A dark stripe down the back and brown wingtip patches
    fr: Une bande sombre sur le dos, bout des ailes brun
    es: Una franja oscura por el dorso y puntas pardas
    de: Dunkler Streif längs des Rückens, braune Spitzenflecken
  look: grey moth with dark brown lower wing edge and red black-banded hindwings
  forms:
    wings folded: triangular grey moth with a dark brown stripe down the back and brown wingtip patches
    wings spread: grey and brown moth showing bright red hindwings with two black bands

Catocala umbrosa:
  regions: [eastern-north-america]
  look: large mottled grey-brown moth with a pale-ringed spot and orange-red black-banded hindwings

Catocala unijuga:
  regions: [western-north-america, eastern-north-america]
  look: large grey moth with whitish bands and red black-banded hindwings fringed white

Catocala vidua:
  size: [70, 80]
  colours: [grey, black]
  regions: [eastern-north-america]
  habitats: [woods, oak-woods]
  danger: harmless
  behaviour:
    en: A black arc sweeps across each grey forewing, over black hindwings edged in white. It flies into autumn in woods of hickory, its caterpillar's food.
    fr: Un arc noir traverse chaque aile avant grise, au-dessus d'ailes noires bordées de blanc. Il vole jusqu'en automne dans les bois de caryers, dont vit sa chenille.
    es: Un arco negro cruza cada ala delantera gris, sobre otras negras con borde blanco. Vuela hasta el otoño en bosques de nogal americano, el alimento de su oruga.
    de: Ein schwarzer Bogen zieht über jeden grauen Vorderflügel, die Hinterflügel sind schwarz mit weißem Rand. Es fliegt bis in den Herbst in Hickorywäldern, wo die Raupe lebt.
  mark:
    en: Heavy black arcs on pale grey wings
    fr: De gros arcs noirs sur des ailes gris pâle
    es: Gruesos arcos negros en alas gris claro
    de: Kräftige schwarze Bögen auf hellgrauen Flügeln
  look: pale grey moth with heavy black arcs and black white-fringed hindwings

Celiptera:
  danger: harmless

Celiptera frustulum:
  regions: [eastern-north-america]
  look: smooth grey moth with a straight ochre-edged line and small black triangular spots

Cerynea:
  danger: harmless

Cerynea trogobasis:
  regions: [australia]

Chalciope:
  danger: harmless

Chalciope alcyona:
  regions: [australia, new-zealand-pacific]
  look: triangular moth with dark brown wings edged buff and split by a cream diagonal stripe

Chalciope mygdon:
  regions: [southern-asia]
  look: dark chocolate triangular moth with a white diagonal stripe and pale grey-brown borders

Chrysaeglia magnifica:
  regions: [southern-asia]
  look: orange-yellow footman moth with metallic blue-black crossband and wing edges

Chrysocale principalis:
  regions: [central-america]

Chytolita morbidalis:
  size: [29, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This ghostly pale moth flits up from the woodland floor in early summer. Its caterpillar lives among fallen leaves and eats them, even when they are brown and soggy.
    fr: Pâle comme un fantôme, ce papillon s'envole du sous-bois au début de l'été. Sa chenille vit dans les feuilles mortes et les mange, même brunes et détrempées.
    es: Pálida como un fantasma, alza el vuelo del suelo del bosque al empezar el verano. Su oruga vive en la hojarasca y se la come, aunque esté empapada.
    de: Geisterhaft blass flattert er im Frühsommer vom Waldboden auf. Seine Raupe lebt im Falllaub und frisst es, auch wenn es braun und matschig ist.
  mark:
    en: Pale tan wings with faint curved lines, long snout
    fr: Ailes beige pâle à vagues lignes courbes, long museau
    es: Alas beige con tenues líneas curvas, hocico largo
    de: Blassbeige Flügel mit zarten Bogenlinien, lange Schnauze
  look: pale greyish tan triangular moth with faint wavy lines and long curved palps

Cisseps fulvicollis:
  size: [29, 37]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, marshes]
  danger: mild
  behaviour:
    en: Easily taken for a wasp, this moth sips from goldenrod and other meadow flowers by day. At night it flies again and visits lamps. Its caterpillar eats grasses.
    fr: Souvent pris pour une guêpe, ce papillon butine de jour la verge d'or et d'autres fleurs des prés. La nuit, il repart vers les lampes. Sa chenille mange des herbes.
    es: Fácil de confundir con una avispa, bebe de día en la vara de oro y otras flores. De noche vuelve a volar y visita las luces. Su oruga come pastos.
    de: Dieser Falter wird leicht für eine Wespe gehalten und saugt tagsüber an Goldrute und anderen Blumen. Nachts besucht er auch Lampen. Seine Raupe frisst Gräser.
  mark:
    en: An orange collar behind a black head
    fr: Un col orange derrière une tête noire
    es: Un collar naranja tras una cabeza negra
    de: Oranger Kragen hinter schwarzem Kopf
  look: narrow smoky black moth with an orange collar and comb-like antennae, on flowers

Cissusa:
  danger: harmless

Cissusa spadix:
  regions: [eastern-north-america]
  look: tan to reddish-brown moth with thin crosslines and small black marks near the tip

Cisthene:
  size: [13, 22]
  regions: [western-north-america, eastern-north-america, central-america]

Cisthene angelus:
  regions: [western-north-america, central-america]
  look: small slate-grey moth with a broad yellow band and back stripe and pink abdomen

Cisthene barnesii:
  regions: [western-north-america]
  look: small dark grey moth with a narrow yellowish crossband and back stripe

Cisthene faustinula:
  regions: [western-north-america]
  look: small narrow grey moth with a pale creamy crossband

Cisthene liberomacula:
  regions: [western-north-america]
  look: small narrow grey moth with broken pale buff spots

Cisthene martini:
  regions: [western-north-america, central-america]
  look: small dark grey moth with orange patches and a pinkish-red abdomen

Cisthene packardii:
  regions: [eastern-north-america]
  look: small grey moth with a yellowish back stripe and pinkish spot at the wing edge

Cisthene picta:
  regions: [western-north-america, eastern-north-america]
  look: small dark grey moth with a broad yellow-orange band and back stripe and pink hindwings

Cisthene plumbea:
  size: [17, 20]
  colours: [grey, yellow]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: This tiny moth is the colour of lead, with yellow edges and pink hindwings. Its caterpillars graze lichens on tree bark.
    fr: Ce tout petit papillon est couleur de plomb, bordé de jaune, avec des ailes arrière roses. Ses chenilles broutent les lichens des écorces.
    es: Esta polilla diminuta es de color plomo, con bordes amarillos y alas traseras rosas. Sus orugas pacen líquenes en la corteza.
    de: Der winzige Falter ist bleigrau mit gelben Rändern und rosa Hinterflügeln. Seine Raupen weiden Flechten auf Baumrinde ab.
  mark:
    en: Lead-grey wings with a yellow back stripe and edge triangle
    fr: Ailes gris plomb, raie dorsale et triangle jaunes
    es: Alas gris plomo con franja dorsal y triángulo amarillos
    de: Bleigrau mit gelbem Rückenstreif und gelbem Randdreieck
  look: tiny lead-grey moth with a yellow back stripe and triangular edge spot

Cisthene subrufa:
  regions: [eastern-north-america, central-america]
  look: tiny grey-brown moth with a yellow back stripe and yellow triangular spots

Cisthene tenuifascia:
  size: [15, 20]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, woods]
  danger: mild
  behaviour:
    en: A thin orange band crosses its dark wings. It visits flowers by day in Texas and the Southwest, and its caterpillars live on lichens.
    fr: Une fine bande orange traverse ses ailes sombres. Il butine de jour au Texas et dans le Sud-Ouest, et ses chenilles vivent de lichens.
    es: Una fina banda naranja cruza sus alas oscuras. Visita flores de día en Texas y el suroeste, y sus orugas viven de líquenes.
    de: Ein schmales oranges Band quert die dunklen Flügel. In Texas und im Südwesten der USA besucht er tags Blüten, die Raupen leben von Flechten.
  mark:
    en: A thin orange band across dark wings
    fr: Une fine bande orange en travers des ailes sombres
    es: Una fina banda naranja que cruza las alas oscuras
    de: Dünne orange Querbinde auf dunklen Flügeln
  look: tiny dark moth with a thin orange cross band and pink-red abdomen

Cisthene unifascia:
  regions: [eastern-north-america, central-america]
  look: small dark grey moth with one yellow-orange crossband joined to a back stripe

Clemensia albata:
  size: [16, 24]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Small and speckled white, it hardly looks like one of the tiger moths. Its caterpillar grazes the green algae and lichens on damp trunks.
    fr: Petit et blanc moucheté, il ne ressemble guère à une écaille. Sa chenille broute les algues vertes et les lichens des troncs humides.
    es: Pequeña y blanca con motas, apenas parece una polilla tigre. Su oruga pace las algas verdes y los líquenes de los troncos húmedos.
    de: Klein und weiß gesprenkelt sieht er kaum wie ein Bärenspinner aus. Seine Raupe weidet Grünalgen und Flechten an feuchten Stämmen ab.
  mark:
    en: Rounded whitish wings, dusted brown, with a black spot
    fr: Ailes rondes blanchâtres poudrées de brun, un point noir
    es: Alas redondas blanquecinas con polvo pardo y un punto negro
    de: Runde weißliche Flügel, braun bestäubt, mit schwarzem Punkt
  look: small rounded whitish moth dusted grey-brown with a black spot

Clemensia ochreata:
  regions: [eastern-north-america]

Clemensia umbrata:
  regions: [western-north-america, eastern-north-america]

Clytie:
  danger: harmless

Clytie illunaris:
  regions: [europe, north-africa-middle-east]
  look: pale sandy grey moth with a faint kidney spot and dark-edged outer line

Colobochyla:
  danger: harmless

Colobochyla interpuncta:
  regions: [eastern-north-america]
  look: small grey-brown moth with three thin yellowish and brown crosslines

Colobochyla salicalis:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey triangular moth with three straight rusty crosslines

Composia fidelissima:
  regions: [eastern-north-america, central-america]
  look: blue-black moth with white spots and red marks at the leading edge

Corgatha:
  danger: harmless

Corgatha dipyra:
  regions: [australia]

Corgatha drosera:
  regions: [australia]

Coscinia chrysocephala:
  regions: [europe, north-africa-middle-east]

Coscinia cribraria:
  name:
    fr: Crible
    de: Weißer Grasbär
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow whitish moth with black speckles and streaks, wings wrapped around its body

Cosmosoma:
  size: [26, 40]
  regions: [eastern-north-america, central-america, south-america]

Cosmosoma auge:
  name:
    en: null
  regions: [central-america, south-america]
  look: wasp-like moth with clear black-edged wings and a scarlet body with metallic blue markings

Cosmosoma myrodora:
  regions: [eastern-north-america]
  rarity: 2
  look: scarlet wasp-like moth with clear black-bordered wings and a blue-spotted black abdomen stripe

Cosmosoma teuthras:
  regions: [central-america, south-america]
  look: wasp-like moth with clear dark-tipped wings, red wing marks and a blue-spotted reddish body

Crambidia cephalica:
  regions: [western-north-america, eastern-north-america]
  look: narrow satin white moth with a yellow head

Crambidia pallida:
  size: [19, 25]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: With its plain wings wrapped tight, it looks like a grass seed with pale veins. The caterpillar feeds on lichens in eastern woods.
    fr: Ses ailes unies bien serrées, il ressemble à une graine d'herbe aux nervures pâles. La chenille mange des lichens dans les bois de l'Est.
    es: Con sus alas lisas bien cerradas parece una semilla de hierba de venas claras. La oruga come líquenes en los bosques del este.
    de: Mit eng angelegten, schlichten Flügeln gleicht er einem hell geäderten Grassamen. Die Raupe frisst Flechten in den Wäldern des Ostens.
  mark:
    en: Narrow, plain grey-brown wings with slightly paler veins
    fr: Ailes étroites gris-brun à nervures un peu plus pâles
    es: Alas estrechas pardo grisáceo con venas algo más claras
    de: Schmale graubraune Flügel mit etwas helleren Adern
  look: narrow plain brownish grey moth with slightly paler veins

Creatonotos gangis:
  size: [35, 45]
  colours: [white, black, red]
  regions: [southern-asia, australia]
  habitats: [fields, gardens, meadows]
  danger: mild
  behaviour:
    en: The male blows up four hairy tubes from his tail to spread his scent. How big they grow depends on the plants that he ate as a caterpillar.
    fr: Le mâle gonfle quatre tubes poilus au bout de son ventre pour répandre son parfum. Leur taille dépend des plantes qu'il a mangées quand il était chenille.
    es: El macho infla cuatro tubos peludos en la cola para esparcir su olor. Su tamaño depende de las plantas que comió cuando era oruga.
    de: Das Männchen bläst am Hinterleib vier haarige Schläuche auf, um seinen Duft zu verbreiten. Wie groß sie werden, hängt von den Pflanzen ab, die es als Raupe fraß.
  mark:
    en: Bold black streaks on pinkish-buff wings, red body
    fr: Grosses rayures noires sur ailes beige rosé, corps rouge
    es: Gruesas rayas negras en alas beige rosado, cuerpo rojo
    de: Kräftige schwarze Streifen auf Rosabeige, roter Körper
  look: pinkish buff moth with bold black streaks and a red abdomen

Creatonotos transiens:
  size: [40, 55]
  colours: [white, grey, yellow]
  regions: [northern-asia, southern-asia]
  habitats: [fields, gardens, tropical-forests]
  danger: mild
  behaviour:
    en: Plain pale wings cover its yellow, black-dotted body. Males gather after dusk and puff out scent tubes to call the females to them.
    fr: Des ailes pâles et unies couvrent son corps jaune à points noirs. Les mâles se rassemblent à la nuit et déploient des tubes parfumés pour attirer les femelles.
    es: Unas alas pálidas y lisas cubren su cuerpo amarillo de puntos negros. Los machos se reúnen al anochecer e inflan tubos de olor para atraer a las hembras.
    de: Schlichte helle Flügel decken den gelben, schwarz gepunkteten Leib. Die Männchen sammeln sich abends und stülpen Duftschläuche aus, um Weibchen anzulocken.
  mark:
    en: Greyish-white wings with a few black dots, yellow body
    fr: Ailes blanc grisâtre à rares points noirs, corps jaune
    es: Alas blanco grisáceo con pocos puntos negros, cuerpo amarillo
    de: Grauweiße Flügel mit wenigen schwarzen Punkten, gelber Körper
  look: pale greyish white moth with a few black dots and a yellow abdomen

Crithote:
  danger: harmless

Ctenucha:
  size: [35, 52]
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Ctenucha brunnea:
  regions: [western-north-america]
  look: brown moth with black veins, white edges, red shoulders and a metallic blue body

Ctenucha multifaria:
  regions: [western-north-america]

Ctenucha rubriceps:
  regions: [south-america]

Ctenucha rubroscapus:
  regions: [western-north-america]
  look: black moth with white wingtips, a red head and shoulders and metallic blue body

Ctenucha venosa:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: black moth with yellowish lengthwise stripes, an orange-red head and blue body

Ctenucha virginica:
  name:
    fr: Cténuche de Virginie
  size: [40, 50]
  colours: [black, blue, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: mild
  behaviour:
    en: With its shining blue body and orange head, this moth is easy to spot on summer flowers. It flies by day and night. Its tufted caterpillar eats grasses in damp meadows.
    fr: Avec son corps bleu brillant et sa tête orange, ce papillon se repère bien sur les fleurs d'été. Il vole jour et nuit. Sa chenille touffue mange l'herbe des prés humides.
    es: Con su cuerpo azul brillante y su cabeza naranja, destaca en las flores de verano. Vuela de día y de noche. Su oruga peluda come pasto en prados húmedos.
    de: Mit blau glänzendem Körper und orangem Kopf fällt dieser Falter auf Sommerblumen auf. Er fliegt Tag und Nacht. Seine büschelige Raupe frisst Gras auf feuchten Wiesen.
  mark:
    en: A shiny blue body and an orange head
    fr: Corps bleu brillant et tête orange
    es: Cuerpo azul brillante y cabeza naranja
    de: Blau glänzender Körper und oranger Kopf
  look: dark brown moth with metallic blue body, orange head and feathery antennae
  larvaLook: tufted black, cream and yellow caterpillar with reddish feet

Ctenucha vittigera:
  regions: [south-america]

Cutina:
  habitats: [marshes]
  danger: harmless

Cutina albopunctella:
  regions: [eastern-north-america]
  look: small mottled grey-brown moth with dark streaks and a tiny white spot

Cutina aluticolor:
  regions: [eastern-north-america]
  look: small smooth tan moth with faint thin crosslines

Cutina arcuata:
  regions: [eastern-north-america]
  look: small grey-brown moth with curved dark crosslines on its wings

Cutina distincta:
  regions: [eastern-north-america]
  look: small grey moth with sharply marked black and whitish crosslines

Cyana:
  size: [22, 42]
  colours: [white, red]
  regions: [northern-asia, southern-asia]

Cyana hamata:
  regions: [northern-asia, southern-asia]
  look: white moth with wavy red crosslines and black dots

Cyana peregrina:
  regions: [southern-asia]

Cyana perornata:
  regions: [southern-asia]
  look: white moth with bold orange-red bands and black central dots

Cyana puella:
  regions: [southern-asia]
  look: small white moth with thin red crosslines and three black dots

Cyanopepla bella:
  regions: [central-america]

Cybosia mesomella:
  name:
    de: Elfenbein-Flechtenbärchen
  regions: [europe, northern-asia]
  look: pale grey or yellow footman moth with yellow edges and four tiny black dots

Cyclopis:
  danger: harmless

Cyclopis caecutiens:
  regions: [central-america, south-america]

Cycnia collaris:
  size: [25, 35]
  colours: [white, grey, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [dry-grassland, meadows]
  danger: mild
  behaviour:
    en: Its orange caterpillar, with tufts of grey hair, feeds on milkweeds in dry grassland. It keeps the plant's poisons to protect itself.
    fr: Sa chenille orange à touffes grises mange les asclépiades des prairies sèches. Elle garde les poisons de la plante pour se protéger.
    es: Su oruga naranja, con mechones grises, come algodoncillo en praderas secas. Guarda los venenos de la planta para protegerse.
    de: Die orange Raupe mit grauen Haarbüscheln frisst Seidenpflanzen in trockenem Grasland. Deren Gifte speichert sie zu ihrem Schutz.
  mark:
    en: A short yellow stripe on the pale wing's front edge
    fr: Une courte raie jaune au bord avant de l'aile pâle
    es: Una raya amarilla corta en el borde delantero del ala clara
    de: Kurzer gelber Streif am Vorderrand des hellen Flügels
  look: pale grey or white moth with orange-yellow head and short wing-edge stripe
  larvaLook: bright orange caterpillar with grey hair tufts on milkweed

Cycnia oregonensis:
  name:
    en: Oregon Cycnia
  regions: [western-north-america, eastern-north-america]
  look: greyish-cream moth with pale veins, a yellow head and black-dotted yellow abdomen

Cycnia tenera:
  size: [30, 40]
  colours: [white, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: This delicate moth answers hunting bats with bursts of clicks, and they swerve away. It tastes awful, because its fluffy grey caterpillar eats poisonous dogbane.
    fr: Ce papillon délicat répond aux chauves-souris par des rafales de clics, et elles font demi-tour. Il a un goût affreux, car sa chenille grise et duveteuse mange l'apocyn, une plante toxique.
    es: Esta delicada polilla responde a los murciélagos con ráfagas de clics, y ellos se apartan. Sabe fatal, porque su oruga gris y esponjosa come plantas venenosas.
    de: Dieser zarte Falter antwortet jagenden Fledermäusen mit Klicksalven, und sie drehen ab. Er schmeckt scheußlich, denn seine flauschige Raupe frisst giftiges Hundsgift.
  mark:
    en: A long butter-yellow front edge on white wings
    fr: Un long bord avant jaune beurre sur des ailes blanches
    es: Un largo borde delantero amarillo en alas blancas
    de: Langer buttergelber Vorderrand an weißen Flügeln
  look: white moth with butter-yellow head and front wing edges
  larvaLook: caterpillar covered in soft pale grey or white fur

Cyligramma latona:
  size: [70, 100]
  colours: [brown, white]
  regions: [north-africa-middle-east, sub-saharan-africa]
  habitats: [scrub, woods]
  danger: harmless
  behaviour:
    en: This big African moth has an owl-like eye and a cream stripe on each side. Its caterpillars eat acacia, and the adults come to overripe fruit and into houses.
    fr: Ce grand papillon africain porte de chaque côté un œil de hibou et une bande crème. Ses chenilles mangent l'acacia, et les adultes viennent aux fruits trop mûrs et dans les maisons.
    es: Esta gran polilla africana tiene a cada lado un ojo de búho y una franja crema. Sus orugas comen acacia, y los adultos acuden a la fruta pasada y entran en las casas.
    de: Der große afrikanische Falter hat auf jeder Seite ein Eulenauge und einen Cremestreifen. Die Raupen fressen Akazien, die Falter kommen an überreifes Obst und in Häuser.
  mark:
    en: Big swirling eyespots and a cream stripe across the wings
    fr: Gros yeux en spirale et bande crème en travers des ailes
    es: Grandes ojos en espiral y una franja crema en las alas
    de: Große Spiralaugen und ein cremefarbener Querstreif
  look: large brown moth with big swirling eyespots and a cream stripe across the wings

Cymbalophora pudica:
  name:
    fr: Écaille pudique
  regions: [europe, north-africa-middle-east]
  look: pinkish-cream tiger moth covered in black triangular patches

Daddala:
  danger: harmless

Daddala lucilla:
  regions: [northern-asia, southern-asia, australia]
  look: brown bark-like moth with streaky mottling and jagged wing edges

Dahana atripennis:
  regions: [eastern-north-america]
  look: narrow black moth with a blue sheen and an orange abdomen

Damias procrena:
  regions: [australia]

Dasychira:
  phrase:
    en: a tussock moth
    fr: un bombyx à brosses
    es: una polilla de oruga con penachos
    de: ein Bürstenspinner
  size: [30, 55]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, northern-asia, southern-asia]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and cocoon can cause a rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden irritar. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe und Kokon können reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: shaggy grey or brown caterpillar with dense back tufts and black plumes

Dasychira chekiangensis:
  size: [32, 45]
  colours: [brown, grey]
  regions: [northern-asia, southern-asia]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  mark:
    en: Mottled grey-brown, with hairy front legs stretched forward
    fr: Gris-brun marbré, pattes avant velues tendues devant
    es: Pardo moteado, con patas delanteras peludas estiradas
    de: Graubraun gescheckt, haarige Vorderbeine vorgestreckt
  look: furry mottled brown-grey moth with wavy lines and outstretched hairy forelegs

Dasychira meridionalis:
  regions: [eastern-north-america]
  look: furry grey-brown moth with black crosslines, whitish patches and fluffy front legs

Dasychira obliquata:
  regions: [eastern-north-america]
  look: furry grey moth with dark wavy crosslines and fluffy outstretched legs

Dasychira vagans:
  regions: [western-north-america, eastern-north-america]
  look: furry mottled grey moth with black jagged lines and a pale central patch

Dasypodia:
  phrase:
    en: a wattle moth
    fr: un papillon des acacias
    es: una polilla de las acacias
    de: ein Akazien-Nachtfalter
  size: [70, 90]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  danger: harmless

Dasypodia cymatodes:
  size: [70, 85]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  habitats: [woods, gardens, towns]
  danger: harmless
  behaviour:
    en: This large brown moth with blue-lined eyespots often shelters in houses and sheds. Its caterpillars eat wattle, and it has spread from Australia to New Zealand.
    fr: Ce grand papillon brun aux ocelles soulignés de bleu s'abrite souvent dans les maisons et les remises. Ses chenilles mangent l'acacia, et il a gagné la Nouvelle-Zélande depuis l'Australie.
    es: Esta gran polilla parda, de ocelos con azul, suele refugiarse en casas y cobertizos. Sus orugas comen acacia, y ha pasado de Australia a Nueva Zelanda.
    de: Der große braune Falter mit blau gesäumten Augenflecken ruht oft in Häusern und Schuppen. Die Raupen fressen Akazien, und von Australien aus hat er Neuseeland erreicht.
  mark:
    en: A blue-black eyespot on each brown front wing
    fr: Un œil bleu-noir sur chaque aile avant brune
    es: Un ojo negro azulado en cada ala delantera parda
    de: Blauschwarzer Augenfleck auf jedem braunen Vorderflügel
  look: large brown moth with wavy lines and a blue-black eyespot on each forewing

Dasypodia selenophora:
  regions: [australia, new-zealand-pacific]
  rarity: 2
  look: large brown moth with a blue and black crescent eyespot on each forewing

Diacrisia purpurata:
  name:
    en: Purple Tiger
    fr: Écaille pourprée
    de: Purpurbär
  regions: [europe, north-africa-middle-east, northern-asia]
  look: yellow tiger moth with grey-brown spots and red black-spotted hindwings

Diacrisia sannio:
  name:
    fr: Bordure ensanglantée
    de: Rotrandbär
  size: [35, 48]
  colours: [yellow, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [heaths, meadows, dry-grassland]
  danger: mild
  behaviour:
    en: The yellow, pink-edged male flies up from heather and grass by day. The smaller orange female looks like another species and seldom stirs before night.
    fr: Le mâle jaune bordé de rose s'envole de jour des bruyères et des herbes. La femelle, orange et plus petite, semble d'une autre espèce et bouge peu avant la nuit.
    es: El macho, amarillo con borde rosa, alza el vuelo de día entre brezos y hierbas. La hembra, naranja y menor, parece de otra especie y apenas se mueve antes de la noche.
    de: Das gelbe, rosa gesäumte Männchen fliegt tags aus Heide und Gras auf. Das kleinere orange Weibchen wirkt wie eine andere Art und regt sich kaum vor der Nacht.
  mark:
    en: Yellow or orange wings with pink fringes and reddish spot
    fr: Ailes jaunes ou orange, franges roses et tache rougeâtre
    es: Alas amarillas o naranjas con flecos rosas y mancha rojiza
    de: Gelbe oder orange Flügel, rosa Fransen, rötlicher Fleck
  look: yellow or orange moth with pink fringes and a reddish central spot
  forms:
    male: pale yellow triangular moth with pink fringes and a red and grey central spot
    female: deep orange moth with reddish veins and hindwings heavily marked with black

Diaphora mendica:
  name:
    fr: Écaille mendiante
    de: Graubär
  regions: [europe, north-africa-middle-east, northern-asia]
  look: furry sooty brown or translucent white moth with a few black dots

Dichromia:
  danger: harmless

Dichromia sagitta:
  regions: [southern-asia]
  look: grey snouted moth with a black triangular patch and black-bordered yellow hindwings

Diduga flavicostata:
  regions: [northern-asia, southern-asia, australia]

Dinia eagrus:
  regions: [central-america, south-america]
  look: clear-winged wasp-like moth with a flat black abdomen fringed in bright red hair

Dinia mena:
  regions: [south-america]

Dinumma:
  danger: harmless

Dinumma deponens:
  regions: [eastern-north-america, northern-asia, southern-asia]
  look: brown moth with a broad blackish wavy central band, wings folded flat

Donuca:
  danger: harmless

Donuca castalia:
  regions: [australia]
  look: dark brown moth with white bands and a swirling eyespot on each forewing

Donuca lanipes:
  regions: [australia]
  look: large brown moth with white bands, forewing eyespots and a reddish abdomen

Donuca orbigera:
  regions: [australia]
  look: large dark brown moth with round forewing eyespots and pale bands

Donuca rubropicta:
  regions: [australia]
  look: brown moth with swirled eyespots, white bands and a red abdomen

Drasteria:
  phrase:
    en: a graphic moth
    fr: un papillon de nuit marbré
    es: una polilla jaspeada
    de: ein marmorierter Nachtfalter
  size: [30, 45]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless

Drasteria adumbrata:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with a paler central band and black-marked dull yellowish hindwings

Drasteria cailino:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown moth with buff band and patch and white hindwings marked black

Drasteria divergens:
  regions: [western-north-america]

Drasteria edwardsii:
  regions: [western-north-america]
  look: banded grey-brown moth with orange hindwings marked in black

Drasteria grandirena:
  regions: [eastern-north-america]

Drasteria howlandii:
  regions: [western-north-america]
  look: brown and grey banded moth with a pale patch and orange-red black-marked hindwings

Drasteria hudsonica:
  regions: [western-north-america]

Drasteria ochracea:
  regions: [western-north-america]
  look: grey-brown banded moth with ochre-orange hindwings crossed by thin dark bands

Drasteria pallescens:
  regions: [western-north-america, central-america]
  look: pale grey and tan banded moth with white hindwings blotched black

Dysauxes:
  size: [20, 28]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Dysauxes ancilla:
  name:
    fr: Servante
    de: Kammerjungfer
  regions: [europe, north-africa-middle-east]
  look: small brown moth with a few white spots and orange-yellow hindwings and abdomen

Dysauxes famula:
  regions: [europe, north-africa-middle-east]
  look: small brown moth with translucent white spots and a yellow abdomen

Dysauxes punctata:
  regions: [europe, north-africa-middle-east]
  look: small dark brown moth with five white spots and dark-bordered yellow hindwings

Dysgonia:
  phrase:
    en: a banded owlet moth
    fr: une noctuelle à bandes
    es: una polilla de bandas
    de: ein gebänderter Nachtfalter
  size: [35, 50]
  colours: [brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless

Dysgonia algira:
  name:
    de: Brombeereule
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  habitats: [scrub, hedges, streams]
  danger: harmless
  behaviour:
    en: A pale band, pinched in the middle, crosses its dark wings. It loves warm places, where its caterpillar eats bramble and willow.
    fr: Une bande pâle, pincée au milieu, traverse ses ailes sombres. Elle aime les lieux chauds, où sa chenille mange la ronce et le saule.
    es: Una banda clara, estrecha en el centro, cruza sus alas oscuras. Le gustan los sitios cálidos, donde su oruga come zarza y sauce.
    de: Ein helles, in der Mitte eingeschnürtes Band quert die dunklen Flügel. Sie liebt warme Orte, wo ihre Raupe Brombeere und Weide frisst.
  mark:
    en: A pale hourglass band across dark brown wings
    fr: Une bande pâle en sablier sur des ailes brun foncé
    es: Una banda clara de reloj de arena en alas pardas
    de: Helle Sanduhrbinde auf dunkelbraunen Flügeln
  look: dark brown triangular moth with a pale hourglass band

Dysgonia constricta:
  regions: [australia]

Dysgonia senex:
  regions: [australia]

Dysgonia stuposa:
  regions: [northern-asia, southern-asia]

Dysgonia torrida:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: dark brown triangular moth with a whitish central band and grey outer border

Dyspyralis:
  danger: harmless

Dyspyralis illocata:
  regions: [eastern-north-america]
  look: tiny grey moth with a blackish band across the wings

Dyspyralis puncticosta:
  regions: [eastern-north-america]
  look: tiny grey-brown moth with dark dots along the leading edge

Dysschema:
  size: [55, 95]
  regions: [western-north-america, central-america, south-america]

Dysschema howardi:
  size: [75, 95]
  colours: [brown, white, orange]
  regions: [western-north-america, central-america]
  habitats: [mountains, oak-woods, streams]
  danger: mild
  behaviour:
    en: It is one of the biggest tiger moths north of Mexico. Males have white hindwings and females orange ones, and both fly in mountain canyons during the summer rains.
    fr: C'est l'une des plus grandes écailles au nord du Mexique. Les ailes arrière sont blanches chez le mâle, orange chez la femelle, et tous deux volent dans les canyons aux pluies d'été.
    es: Es una de las mayores polillas tigre al norte de México. El macho tiene las alas traseras blancas y la hembra naranjas, y vuelan en cañones de montaña con las lluvias de verano.
    de: Er ist einer der größten Bären nördlich von Mexiko. Männchen haben weiße, Weibchen orange Hinterflügel, beide fliegen zur Zeit der Sommerregen in Bergschluchten.
  mark:
    en: White-striped dark front wings, white or orange back wings
    fr: Ailes avant sombres rayées de blanc, arrière blanc ou orange
    es: Alas oscuras con rayas blancas; traseras blancas o naranjas
    de: Vorn dunkel mit weißen Streifen, hinten weiß oder orange
  look: large moth with white-striped dark forewings and white or orange hindwings

Dysschema leucophaea:
  regions: [central-america]

Dysschema sacrifica:
  regions: [south-america]
  look: dark grey-brown moth with crossing whitish bands and red spots at the wing base

Ectypia bivittata:
  regions: [western-north-america]
  look: white moth with black-edged orange-yellow bands across its wings

Ectypia clio:
  regions: [western-north-america]
  look: white moth with thin black lengthwise lines and a yellow-orange abdomen

Egnasia:
  danger: harmless

Egybolis vaillantina:
  regions: [sub-saharan-africa]
  look: metallic dark blue moth with orange band, spots and head

Eilema:
  phrase:
    en: a footman moth
    fr: une lithosie
    es: una polilla de los líquenes
    de: ein Flechtenbärchen
  size: [22, 40]
  colours: [grey, yellow]
  regions: [europe, north-africa-middle-east, northern-asia, australia]
  danger: caution
  dangerNote:
    en: The caterpillars of some footmen, often seen on walls, have hairs that cause an itchy rash. Do not touch them; wash after contact.
    fr: Les chenilles de certaines lithosies, fréquentes sur les murs, ont des poils urticants. N'y touche pas ; lave-toi après un contact.
    es: Algunas de estas orugas, frecuentes en los muros, tienen pelos urticantes. No las toques; lávate si hay contacto.
    de: Die Raupen mancher Flechtenbärchen, oft an Mauern, haben Haare, die Ausschlag auslösen. Fass sie nicht an; wasch dich nach Kontakt.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  larvaLook: small dark grey bristly caterpillar with orange marks, on lichen or walls

Eilema caniola:
  name:
    fr: Manteau pâle
    de: Weißgraues Flechtenbärchen
  regions: [europe, north-africa-middle-east]
  look: narrow silky pale grey footman moth with an orange-yellow head

Eilema complana:
  name:
    en: Scarce Footman
    fr: Manteau à tête jaune
    de: Gelbleib-Flechtenbärchen
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  look: grey footman moth with tightly rolled wings and an even yellow edge stripe

Eilema depressa:
  name:
    fr: Lithosie ocre
    de: Nadelwald-Flechtenbärchen
  size: [28, 36]
  colours: [grey, yellow]
  regions: [europe, northern-asia]
  habitats: [conifer-woods, woods]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: Its caterpillars graze lichens and algae on spruce, yew and other old trees. The male is pale buff, and the female greyer with a yellow edge.
    fr: Ses chenilles broutent lichens et algues sur les épicéas, les ifs et d'autres vieux arbres. Le mâle est beige pâle, la femelle plus grise et bordée de jaune.
    es: Sus orugas pacen líquenes y algas en píceas, tejos y otros árboles viejos. El macho es ocre claro, y la hembra más gris, con el borde amarillo.
    de: Die Raupen weiden Flechten und Algen auf Fichten, Eiben und anderen alten Bäumen ab. Das Männchen ist blass ocker, das Weibchen grauer mit gelbem Rand.
  mark:
    en: Flat, narrow buff or grey wings with yellowish edges
    fr: Ailes plates et étroites, beiges ou grises, bordées de jaune
    es: Alas planas y estrechas, beige o grises, de borde amarillento
    de: Flache, schmale beige oder graue Flügel, gelblich gerandet
  look: narrow flat buff or grey moth with yellowish edges

Eilema griseola:
  regions: [europe, northern-asia]
  rarity: 2
  look: broad round-winged grey footman moth with a thin pale yellow edge

Eilema lurideola:
  name:
    fr: Lithosie complanule
    de: Grauleib-Flechtenbärchen
  size: [28, 35]
  colours: [grey, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges, gardens]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: With its grey, yellow-edged wings laid flat, it looks like a melon seed. The caterpillar eats lichens on trunks, fences and walls.
    fr: Ses ailes grises bordées de jaune posées à plat, elle ressemble à un pépin de melon. La chenille mange les lichens des troncs, des clôtures et des murs.
    es: Con sus alas grises de borde amarillo bien planas, parece una pepita de melón. La oruga come líquenes de troncos, vallas y muros.
    de: Mit flach angelegten grauen, gelb gesäumten Flügeln gleicht es einem Melonenkern. Die Raupe frisst Flechten an Stämmen, Zäunen und Mauern.
  mark:
    en: A yellow edge stripe that narrows towards the grey wingtip
    fr: Un liseré jaune qui s'amincit vers le bout de l'aile grise
    es: Un borde amarillo que se afina hacia la punta del ala gris
    de: Gelber Randstreif, der zur grauen Spitze schmaler wird
  look: narrow lead-grey moth with a tapering yellow front edge

Eilema lutarella:
  regions: [europe, northern-asia]

Eilema plana:
  regions: [australia]
  look: small narrow plain yellowish-buff footman moth with wings folded flat

Eilema sororcula:
  name:
    fr: Manteau jaune
    de: Dottergelbes Flechtenbärchen
  size: [24, 30]
  colours: [yellow, orange]
  regions: [europe, northern-asia]
  habitats: [woods, oak-woods]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: Yellow as egg yolk, it flies in spring, earlier than most footman moths. Its caterpillars eat lichens on oak and beech.
    fr: Jaune d'œuf, il vole au printemps, plus tôt que la plupart des lithosies. Ses chenilles mangent les lichens des chênes et des hêtres.
    es: Amarilla como la yema, vuela en primavera, antes que casi todas sus parientes. Sus orugas comen líquenes de robles y hayas.
    de: Dottergelb fliegt es im Frühling, früher als die meisten Flechtenbärchen. Die Raupen fressen Flechten an Eichen und Buchen.
  mark:
    en: Plain orange-yellow wings wrapped round the body
    fr: Ailes jaune orangé uni enroulées autour du corps
    es: Alas amarillo anaranjado liso que envuelven el cuerpo
    de: Einfarbig dottergelbe Flügel, um den Körper gelegt
  look: small plain orange-yellow moth with wings wrapped round the body

Empyreuma pugione:
  regions: [eastern-north-america, central-america]
  look: wasp-like moth with red wings, a blue-black white-dotted body and orange antenna tips

Enispa:
  danger: harmless

Epidromia:
  danger: harmless

Epidromia rotundata:
  regions: [eastern-north-america, central-america]
  look: grey-brown moth with a pale-edged crossline and a dark kidney spot

Ercheia:
  danger: harmless

Ercheia cyllaria:
  regions: [southern-asia]
  look: brown moth with pale-streaked forewings and white-spotted black hindwings

Erebus:
  phrase:
    en: an owl moth
    fr: un papillon hibou
    es: una polilla búho
    de: ein großer Augenfleck-Nachtfalter
  size: [80, 160]
  colours: [brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [tropical-forests]
  danger: harmless

Erebus caprimulgus:
  regions: [southern-asia]

Erebus ephesperis:
  size: [85, 105]
  colours: [brown, white]
  regions: [northern-asia, southern-asia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Two huge swirling eyespots and a white band mark its brown wings. It hides in deep forest shade by day and sips from fruit at night.
    fr: Deux énormes ocelles en spirale et une bande blanche ornent ses ailes brunes. Il se cache le jour dans l'ombre des forêts et boit aux fruits la nuit.
    es: Dos enormes ocelos en espiral y una banda blanca adornan sus alas pardas. De día se oculta en la sombra del bosque y de noche bebe de las frutas.
    de: Zwei riesige gewirbelte Augenflecken und ein weißes Band zieren die braunen Flügel. Tags verbirgt er sich im Waldschatten, nachts saugt er an Früchten.
  mark:
    en: Swirling eyespots with a white band curving round them
    fr: Yeux en spirale contournés par une bande blanche
    es: Ojos en espiral rodeados por una banda blanca curva
    de: Spiralaugen, um die sich eine weiße Binde biegt
  look: very large brown moth with swirling eyespots and a curved white band

Erebus hieroglyphica:
  regions: [southern-asia]
  look: large velvety black-brown moth with swirled eyespots and a cream bar near each tip

Erebus macrops:
  regions: [southern-asia]
  rarity: 2
  look: huge brown moth with wavy lines and a large owl-like eyespot on each forewing

Erebus walkeri:
  regions: [sub-saharan-africa]
  look: huge dark brown moth with rippled lines and big ringed forewing eyespots

Eressa angustipenna:
  regions: [australia]
  look: small black wasp-like moth with translucent spots and an orange-red banded abdomen

Eressa confinis:
  regions: [southern-asia]

Erygia:
  danger: harmless

Erygia apicalis:
  regions: [northern-asia, southern-asia, australia]
  look: dark brown bark-like moth with fine wavy black lines

Estigmene acrea:
  name:
    es: Gusano peludo
  size: [45, 68]
  colours: [white, black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [fields, meadows, marshes]
  danger: mild
  behaviour:
    en: Despite its name, this moth lives in fields and gardens as well as marshes. Its furry caterpillar races over the ground between meals. Males puff out long scent tubes to attract females.
    fr: Ce papillon vit dans les champs, les jardins et les marais. Sa chenille poilue court sur le sol entre deux repas. Les mâles gonflent de longs tubes parfumés pour attirer les femelles.
    es: Esta polilla vive en campos, huertos y marismas. Su oruga peluda corre por el suelo entre comida y comida. Los machos inflan largos tubos perfumados para atraer a las hembras.
    de: Dieser Falter lebt auf Feldern, in Gärten und Sümpfen. Seine pelzige Raupe rennt zwischen den Mahlzeiten über den Boden. Die Männchen locken Weibchen mit aufblasbaren Duftschläuchen.
  mark:
    en: Long white wings peppered with black spots, orange body
    fr: Longues ailes blanches piquetées de noir, corps orange
    es: Alas blancas largas salpicadas de negro, cuerpo naranja
    de: Lange weiße Flügel mit schwarzen Tupfen, oranger Körper
  look: white moth peppered with black spots, with an orange black-spotted abdomen
  forms:
    wings folded: long white moth peppered with small black spots, with a furry thorax and banded legs
    male spread: black-dotted white moth showing orange-yellow hindwings and an orange abdomen with black spots
  larvaLook: long-haired blond, rusty or black caterpillar with yellow mottled sides

Eublemma:
  phrase:
    en: a small marbled moth
    fr: une petite noctuelle
    es: una polillita jaspeada
    de: ein Zwergeulchen
  size: [12, 28]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Eublemma candidana:
  regions: [europe, north-africa-middle-east]

Eublemma cochylioides:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: tiny moth with a creamy yellow front and rosy pink-brown outer half

Eublemma inconspicua:
  regions: [australia]
  look: tiny grey-brown moth with thin pale crosslines on its wings

Eublemma minima:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: tiny whitish moth with slanting olive-brown bands and small black dots

Eublemma ostrina:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small creamy moth with purple-brown streaked outer wings and a dark basal streak

Eublemma parva:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  look: tiny pale buff moth with a white-edged orange-brown band

Eublemma pura:
  regions: [europe, north-africa-middle-east]

Eublemma purpurina:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small moth with a creamy yellow base and rich pink-purple outer wings

Eublemma recta:
  regions: [eastern-north-america, central-america, south-america]
  look: tiny cream and reddish-brown moth with a straight slanting pale line

Eubolina impartialis:
  size: [25, 33]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: This small, mottled brown moth is common at lamps in the thorny brush of Texas and Mexico. Its pattern varies a lot from one moth to the next.
    fr: Ce petit papillon brun marbré est commun aux lampes dans les broussailles épineuses du Texas et du Mexique. Son dessin varie beaucoup d'un individu à l'autre.
    es: Esta pequeña polilla parda y jaspeada es común en las luces del matorral espinoso de Texas y México. Su dibujo varía mucho de una a otra.
    de: Der kleine braun gescheckte Falter ist im Dornbusch von Texas und Mexiko häufig an Lampen. Sein Muster ist von Tier zu Tier sehr verschieden.
  mark:
    en: Fine wavy lines across flat grey-brown wings
    fr: Fines lignes ondulées sur des ailes plates gris-brun
    es: Finas líneas onduladas en alas planas pardo grisáceo
    de: Feine Wellenlinien auf flachen graubraunen Flügeln
  look: grey-brown moth with fine wavy lines across its flat wings

Euchaetes bolteri:
  regions: [western-north-america, eastern-north-america, central-america]
  look: a fluffy white moth with a pinkish-red abdomen

Euchaetes egle:
  size: [32, 43]
  colours: [grey, yellow]
  regions: [eastern-north-america]
  habitats: [meadows, fields, gardens]
  danger: mild
  behaviour:
    en: The caterpillars look like scraps of orange, black and white wool, and crowd together on milkweed. They store its poison. The moth later clicks at bats to warn that it tastes bad.
    fr: Les chenilles, pareilles à des brins de laine orange, noire et blanche, se serrent sur l'asclépiade. Elles en gardent le poison. Plus tard, le papillon cliquette pour avertir les chauves-souris de son mauvais goût.
    es: Las orugas parecen trocitos de lana naranja, negra y blanca, y se apiñan en el algodoncillo. Guardan su veneno. Luego la polilla hace clics para avisar a los murciélagos de su mal sabor.
    de: Die Raupen sehen aus wie bunte Wollreste und drängen sich auf Seidenpflanzen. Sie speichern deren Gift. Der Falter warnt Fledermäuse später mit Klicklauten vor seinem Geschmack.
  mark:
    en: Plain grey wings over a black-dotted yellow body
    fr: Ailes gris uni sur un corps jaune à points noirs
    es: Alas gris liso sobre un cuerpo amarillo con puntos negros
    de: Schlicht graue Flügel, gelber Körper mit schwarzen Punkten
  look: plain grey moth with a yellow abdomen bearing rows of black dots
  larvaLook: caterpillar with dense black, orange and white tufts on milkweed

Euchromia polymena:
  regions: [southern-asia]
  look: black wasp-like moth with orange wing patches and a red and blue banded body

Euclidia:
  danger: harmless

Euclidia ardita:
  regions: [western-north-america]
  look: small grey-brown moth with dark bands and dull yellowish banded hindwings

Euclidia cuspidea:
  size: [28, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Dark triangles like teeth mark its grey-brown wings. It flies by day in late spring, low over the clover that its caterpillar eats.
    fr: Des triangles sombres comme des dents marquent ses ailes gris-brun. Il vole de jour à la fin du printemps, au ras du trèfle que mange sa chenille.
    es: Unos triángulos oscuros como dientes marcan sus alas pardas. Vuela de día a finales de la primavera, a ras del trébol que come su oruga.
    de: Dunkle Dreiecke wie Zähne zeichnen die graubraunen Flügel. Er fliegt im Spätfrühling am Tag, dicht über dem Klee, den seine Raupe frisst.
  mark:
    en: A dark tooth-shaped mark on each violet-brown wing
    fr: Une marque sombre en dent sur chaque aile brun violacé
    es: Una marca oscura como un diente en cada ala pardo violáceo
    de: Dunkler Zahnfleck auf jedem violettbraunen Flügel
  look: violet-brown moth with dark bands and a tooth-shaped black mark

Euclidia glyphica:
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, dry-grassland]
  danger: harmless
  behaviour:
    en: Often mistaken for a butterfly, this moth springs from the grass in sunny meadows and lands a few steps on. Its thin caterpillar eats clover.
    fr: Souvent pris pour un papillon de jour, il jaillit de l'herbe des prés ensoleillés et se repose quelques pas plus loin. Sa fine chenille mange du trèfle.
    es: 'Suele confundirse con una mariposa diurna: salta de la hierba en prados soleados y se posa unos pasos más allá. Su delgada oruga come trébol.'
    de: Oft für einen Tagfalter gehalten, fliegt er auf sonnigen Wiesen aus dem Gras auf und landet ein paar Schritte weiter. Seine dünne Raupe frisst Klee.
  mark:
    en: Brown-banded front wings, orange-yellow on the back wings
    fr: Ailes avant à bandes brunes, du jaune orangé à l'arrière
    es: Alas delanteras con bandas pardas, amarillo en las traseras
    de: Braun gebänderte Vorderflügel, Orangegelb auf den hinteren
  look: brown banded day-flying moth showing orange-yellow on the hindwings

Eudesmeola:
  danger: harmless

Eudesmeola lawsoni:
  regions: [australia]
  look: large grey-brown moth with rippled lines and a dark eyespot on each forewing

Eudesmia argentinensis:
  regions: [south-america]

Eudesmia arida:
  regions: [western-north-america, central-america]
  look: small moth with broad alternating orange-yellow and black bands

Eudesmia menea:
  regions: [central-america, south-america]
  look: small orange-yellow moth with a broad black band and black wingtips

Eudocima:
  phrase:
    en: a fruit-piercing moth
    fr: un papillon piqueur de fruits
    es: una polilla perforadora de frutas
    de: ein Fruchtstecher-Falter
  size: [70, 110]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, orchards]
  danger: harmless

Eudocima apta:
  name:
    en: null
  regions: [eastern-north-america, central-america, south-america]
  look: large rippled grey-brown moth with orange hindwings bearing a black dot and border

Eudocima homaena:
  regions: [southern-asia]

Eudocima hypermnestra:
  regions: [southern-asia]
  look: large olive-green moth with whitish patches and black-spotted orange hindwings

Eudocima materna:
  regions: [sub-saharan-africa, southern-asia, australia]
  look: large marbled grey-brown moth with black-bordered orange hindwings each with one black dot

Eudocima phalonia:
  size: [80, 100]
  colours: [brown, orange, black]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, orchards]
  danger: harmless
  behaviour:
    en: Its barbed tongue can drill through the peel of an orange, so fruit growers dread it. At rest it looks like a leaf, with orange hindwings tucked away.
    fr: Sa trompe barbelée perce la peau d'une orange, et les producteurs de fruits le redoutent. Au repos, il imite une feuille et cache ses ailes arrière orange.
    es: Su trompa con púas atraviesa la piel de una naranja, y los fruticultores la temen. En reposo parece una hoja y oculta sus alas traseras anaranjadas.
    de: Sein Rüssel mit Widerhaken durchbohrt Orangenschalen, darum fürchten ihn Obstbauern. In Ruhe gleicht er einem Blatt und verbirgt die orangen Hinterflügel.
  mark:
    en: 'Open wings: a black comma on each orange back wing'
    fr: 'Ailes ouvertes : une virgule noire par aile arrière orange'
    es: 'Alas abiertas: una coma negra en cada ala trasera naranja'
    de: 'Offene Flügel: schwarzes Komma je orangem Hinterflügel'
  look: large leaf-like brown moth with orange hindwings bearing a black comma
  larvaLook: dark caterpillar with two large eyespots, resting with its front end curled

Eudocima procus:
  regions: [central-america, south-america]
  look: large mottled brown leaf-like moth with orange hindwings heavily banded black

Eudocima salaminia:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: large glossy green moth with a broad cream leading stripe and orange and black hindwings

Eudocima tyrannus:
  regions: [northern-asia, southern-asia]

Euerythra phasma:
  regions: [eastern-north-america]
  look: white moth with a crossing brown stripe pattern and a red abdomen

Euerythra trimaculata:
  regions: [eastern-north-america]
  look: white moth with separate dark brown patches and a reddish abdomen

Euparthenos nubilis:
  size: [56, 70]
  colours: [grey, yellow, black]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its yellow hindwings carry several wavy black bands. The caterpillars feed at night on black locust trees.
    fr: Ses ailes arrière jaunes portent plusieurs bandes noires ondulées. Les chenilles mangent la nuit sur les robiniers.
    es: Sus alas traseras amarillas llevan varias bandas negras onduladas. Las orugas comen de noche en las falsas acacias.
    de: Die gelben Hinterflügel tragen mehrere schwarze Wellenbänder. Die Raupen fressen nachts an Robinien.
  mark:
    en: 'Open wings: four wavy black bands on yellow back wings'
    fr: 'Ailes ouvertes : quatre ondes noires sur l''arrière jaune'
    es: 'Alas abiertas: cuatro ondas negras en las traseras amarillas'
    de: 'Offene Flügel: vier schwarze Wellen auf gelben Hinterflügeln'
  look: grey-brown moth with yellow hindwings crossed by four wavy black bands

Euplagia quadripunctaria:
  name:
    fr: Écaille chinée
    es: Calimorfa
  colours: [black, white, red]
  regions: [europe, north-africa-middle-east]
  habitats: [hedges, gardens, woods]
  danger: mild
  behaviour:
    en: This striped moth visits flowers in late summer sunshine and flashes red as it takes off. On the Greek island of Rhodes, huge crowds gather in one cool valley.
    fr: Ce papillon zébré butine au soleil en fin d'été et lance un éclair rouge en s'envolant. Sur l'île grecque de Rhodes, il se rassemble en foule dans une vallée fraîche.
    es: Esta polilla rayada visita flores al sol a finales del verano y destella en rojo al despegar. En la isla griega de Rodas se reúnen multitudes en un valle fresco.
    de: Dieser gestreifte Falter besucht im Spätsommer Blüten und blitzt beim Abflug rot auf. Auf der Insel Rhodos sammeln sich riesige Scharen in einem kühlen Tal.
  mark:
    en: Slanting cream stripes on a black arrowhead shape
    fr: Rayures crème obliques sur un triangle noir
    es: Franjas crema oblicuas sobre un triángulo negro
    de: Schräge cremeweiße Streifen auf schwarzem Dreieck
  look: triangular black moth with cream stripes and red-orange black-spotted hindwings
  forms:
    wings folded: triangular black moth with bold slanting cream stripes like an arrowhead
    wings spread: cream-striped black moth showing bright red-orange hindwings with black spots
    yellow form: cream-striped black moth showing yellow hindwings with a few black spots

Euplocia membliaria:
  regions: [southern-asia]
  look: large grey-brown moth with white-rayed wing edges and an orange thorax

Euproctis:
  phrase:
    en: a tussock moth with itchy hairs
    fr: un bombyx urticant
    es: una polilla urticante
    de: ein Trägspinner mit Brennhaaren
  size: [22, 50]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: caution
  dangerNote:
    en: Tiny hairs from the caterpillar, cocoon or moth cause a fierce rash. Keep away; after contact, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les poils minuscules de la chenille, du cocon ou du papillon irritent très fort. Reste à distance ; après un contact, lave-toi, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Los pelitos de la oruga, el capullo o la polilla causan un fuerte sarpullido. Aléjate; si los tocas, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Winzige Haare von Raupe, Kokon oder Falter lösen heftigen Ausschlag aus. Halte Abstand; nach Kontakt waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  larvaLook: dark hairy caterpillar with red, yellow or white markings and humps behind the head

Euproctis baliolalis:
  regions: [australia]
  look: furry brown moth with pale yellowish wing edges and fluffy legs

Euproctis chrysorrhoea:
  name:
    fr: Bombyx cul-brun
    es: Oruga de zurrón
  phrase:
    en: a brown-tail moth
    fr: un bombyx cul-brun
    es: una oruga de zurrón
    de: ein Goldafter
  size: [32, 42]
  colours: [white, brown]
  regions: [eastern-north-america, europe, north-africa-middle-east]
  habitats: [hedges, orchards, coasts]
  danger: dangerous
  dangerNote:
    en: Hairs from the caterpillar and its nest blow about and can cause a severe rash, sore eyes or wheezing. Keep well away; after contact, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les poils de la chenille et du nid s'envolent et peuvent irriter gravement la peau, les yeux et les bronches. Reste loin ; après un contact, lave-toi, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Los pelos de la oruga y del nido vuelan y pueden irritar mucho la piel, los ojos y los bronquios. Aléjate; si te tocan, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Haare von Raupe und Nest verwehen und können Haut, Augen und Atemwege stark reizen. Bleib weit weg; nach Kontakt waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  adultDanger: caution
  adultDangerNote:
    en: Hairs from the moth's tail can cause a rash and sore eyes. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de l'abdomen du papillon peuvent irriter la peau et les yeux. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos del abdomen de la polilla pueden causar sarpullido e irritar los ojos. No la toques; si lo hiciste, lávate y avisa a un adulto.
    de: Haare vom Hinterleib des Falters können Ausschlag auslösen und die Augen reizen. Nicht anfassen; nach Kontakt waschen und Erwachsenen Bescheid sagen.
  behaviour:
    en: The caterpillars spend the winter together in tough white silk nests at the tips of branches. In spring they strip hedges and fruit trees. The female covers her eggs with brown hairs from her tail.
    fr: Les chenilles passent l'hiver ensemble dans de solides nids de soie blanche, au bout des branches. Au printemps, elles dépouillent haies et arbres fruitiers. La femelle couvre ses œufs des poils bruns de son ventre.
    es: Las orugas pasan el invierno juntas en nidos de seda blanca en la punta de las ramas. En primavera pelan setos y frutales. La hembra cubre los huevos con los pelos pardos de su cola.
    de: Die Raupen überwintern gemeinsam in festen weißen Nestern an Zweigspitzen. Im Frühling fressen sie Hecken und Obstbäume kahl. Das Weibchen bedeckt die Eier mit braunen Haaren vom Hinterleib.
  mark:
    en: Pure white wings and a brown tail tuft
    fr: Ailes blanc pur et touffe brune au bout du corps
    es: Alas blanco puro y un mechón pardo en la cola
    de: Reinweiße Flügel und braunes Schwanzbüschel
  look: pure white furry moth with a brown abdomen tipped by a thick brown tuft
  larvaLook: dark brown hairy caterpillar with white side dashes and two orange-red dots near the tail

Euproctis lucifuga:
  regions: [australia]

Euproctis lutea:
  regions: [australia]
  look: small furry yellow-orange moth with faint pale crosslines

Euproctis marginalis:
  regions: [australia]
  look: furry dark brown moth with pale wing margins and an orange tail tuft

Euproctis taiwana:
  regions: [southern-asia]

Eurata hermione:
  regions: [south-america]

Eurata strigiventris:
  regions: [south-america]

Fodina:
  danger: harmless

Fodina contigua:
  look: dark brown triangular moth with a cream diagonal band and yellow hindwings

Forsebia:
  danger: harmless

Forsebia cinis:
  regions: [western-north-america, central-america]
  look: grey-brown moth with a pale band and patch and dark-bordered white hindwings

Garudinia bimaculata:
  regions: [southern-asia]

Gesonia:
  danger: harmless

Gesonia obeditalis:
  regions: [sub-saharan-africa, southern-asia, australia]
  look: small tan moth with a slanting brown line and small dark dots

Gnamptonychia ventralis:
  regions: [western-north-america, central-america]
  look: slate-grey narrow-winged moth with an orange head and abdomen

Gnophaela latipennis:
  regions: [western-north-america]
  look: black moth with clusters of pale yellowish-white patches and an orange throat

Gnophaela vermiculata:
  name:
    en: Police Car Moth
  size: [42, 52]
  colours: [black, white]
  regions: [western-north-america]
  habitats: [mountains, meadows]
  danger: mild
  behaviour:
    en: Black and white like an old police car, it sips from flowers by day in the Rocky Mountains. Its caterpillars eat mountain bluebells.
    fr: Noir et blanc comme une vieille voiture de police, il butine de jour dans les Rocheuses. Ses chenilles mangent les mertensies à clochettes bleues.
    es: Blanca y negra como un viejo coche de policía, liba de día en las Montañas Rocosas. Sus orugas comen campanillas azules de montaña.
    de: Schwarz-weiß wie ein altes Polizeiauto saugt er tags in den Rocky Mountains an Blüten. Seine Raupen fressen Blauglöckchen.
  mark:
    en: Big white patches crossed by black veins on black wings
    fr: Grandes taches blanches veinées de noir sur ailes noires
    es: Grandes manchas blancas con venas negras en alas negras
    de: Große weiße, schwarz geaderte Felder auf schwarzen Flügeln
  look: black day-flying moth with large white black-veined patches and an orange throat

Goniapteryx:
  danger: harmless

Goniapteryx servia:
  regions: [eastern-north-america, central-america, south-america]
  look: brown moth with sharply angled wings and a pale patch on the leading edge

Gonitis:
  danger: harmless

Gonodonta:
  danger: harmless

Gonodonta pyrgo:
  regions: [central-america, south-america]
  look: dark brown moth with a pale leading stripe, white face and yellow-patched black hindwings

Gonodonta sinaldus:
  regions: [eastern-north-america, central-america, south-america]
  look: banded purplish-brown moth with a white face and orange-patched dark hindwings

Gracilodes:
  danger: harmless

Gracilodes caffra:
  regions: [sub-saharan-africa]

Grammodes:
  phrase:
    en: a banded owlet moth
    fr: une noctuelle à bandes
    es: una polilla de bandas
    de: ein gebänderter Nachtfalter
  size: [28, 45]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Grammodes bifasciata:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: dark brown triangular moth with two nearly parallel creamy white bands

Grammodes geometrica:
  regions: [southern-asia, australia]
  look: grey moth with a black patch crossed by two straight cream bands

Grammodes justa:
  regions: [australia]
  look: dark brown triangular moth with two cream crossbands and a greyer border

Grammodes ocellata:
  regions: [australia]
  look: dark brown moth with two white bands and an eyespot at the forewing corner

Grammodes oculicola:
  regions: [australia, new-zealand-pacific]
  look: dark brown moth with two narrow creamy bands and a small corner eyespot

Grammodes stolida:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: dark brown moth with one straight and one bent cream band and white-banded hindwings

Gynaephora:
  phrase:
    en: a tussock moth
    fr: un bombyx à brosses
    es: una polilla de oruga con penachos
    de: ein Bürstenspinner
  size: [35, 50]
  colours: [grey]
  regions: [europe, northern-asia]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause a rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga pueden irritar. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: dark caterpillar with yellowish hair and five black and white brushes

Gynaephora fascelina:
  regions: [europe, northern-asia]

Halone:
  size: [13, 22]
  regions: [southern-asia, australia]

Halone consolatrix:
  regions: [australia]
  look: small mottled grey-brown moth with pale yellow hindwings

Halone interspersa:
  regions: [australia]

Halone prosenes:
  regions: [australia]

Halone pteridaula:
  regions: [australia]

Halone sejuncta:
  size: [15, 20]
  colours: [white, brown]
  regions: [australia]
  habitats: [woods, towns]
  danger: mild
  behaviour:
    en: This tiny Australian moth could pass for a bird dropping. Its caterpillars graze on lichen-covered rocks and walls.
    fr: Ce minuscule papillon australien peut passer pour une fiente d'oiseau. Ses chenilles broutent sur les rochers et les murs couverts de lichens.
    es: Esta diminuta polilla australiana puede pasar por un excremento de pájaro. Sus orugas pacen en rocas y muros cubiertos de líquenes.
    de: Der winzige australische Falter geht als Vogelkot durch. Seine Raupen weiden auf Felsen und Mauern mit Flechten.
  mark:
    en: Uneven dark brown bands on whitish wings
    fr: Bandes brun foncé irrégulières sur des ailes blanchâtres
    es: Bandas pardas irregulares en alas blanquecinas
    de: Ungleichmäßige dunkelbraune Binden auf weißlichen Flügeln
  look: tiny whitish moth with irregular dark brown bands and yellow hindwings

Halysidota:
  size: [38, 55]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  larvaLook: densely hairy pale caterpillar with long hair pencils at both ends

Halysidota cinctipes:
  regions: [eastern-north-america, central-america]
  look: tan tiger moth with black-edged darker bands and turquoise thorax stripes

Halysidota davisii:
  regions: [western-north-america, central-america]
  look: pale yellow tiger moth with dark-edged ochre blotches and blue-green thorax stripes

Halysidota harrisii:
  size: [40, 50]
  colours: [yellow, brown]
  regions: [eastern-north-america, central-america]
  habitats: [streams, towns, woods]
  danger: mild
  behaviour:
    en: Its white caterpillar with orange tufts eats only sycamore leaves. The moth looks so like the banded tussock moth that even experts cannot tell them apart from a photo.
    fr: Sa chenille blanche à pinceaux orange ne mange que des feuilles de platane. Le papillon ressemble tant à l'halysidote du pommier que même les experts hésitent sur une photo.
    es: Su oruga blanca con mechones naranjas solo come hojas de sicomoro. La polilla se parece tanto a una pariente que ni los expertos las distinguen en una foto.
    de: Die weiße Raupe mit orangen Pinseln frisst nur Platanenblätter. Der Falter gleicht einem Verwandten so sehr, dass selbst Fachleute sie auf Fotos nicht unterscheiden können.
  mark:
    en: Straw-coloured wings and blue-green lines behind the head
    fr: Ailes paille et lignes bleu-vert derrière la tête
    es: Alas pajizas y líneas verdiazules tras la cabeza
    de: Strohgelbe Flügel, blaugrüne Linien hinter dem Kopf
  look: translucent straw moth with darker bands and blue-green lines on the thorax
  larvaLook: white or yellow furry caterpillar with orange hair pencils at the front

Halysidota ruscheweyhi:
  regions: [south-america]

Halysidota schausi:
  regions: [central-america, south-america]
  look: translucent pale tan tiger moth with dark-outlined bands and turquoise-lined thorax

Halysidota tessellaris:
  name:
    fr: Halysidote du pommier
  size: [40, 45]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Look for the turquoise stripes on this pale moth's furry shoulders. Its tufted caterpillar rests in full view on tree leaves in late summer, because birds do not like its taste.
    fr: Cherche les rayures turquoise sur le dos velu de ce papillon pâle. En fin d'été, sa chenille à pinceaux reste bien en vue sur les feuilles, car les oiseaux n'aiment pas son goût.
    es: Fíjate en las rayas turquesa del lomo de esta pálida polilla. A finales del verano su oruga descansa a la vista en las hojas, porque a las aves no les gusta su sabor.
    de: Achte auf die türkisen Streifen im Pelz dieses blassen Falters. Seine Raupe sitzt im Spätsommer offen auf Baumblättern, denn Vögel mögen ihren Geschmack nicht.
  mark:
    en: Wavy tan bands, and turquoise stripes behind the head
    fr: Bandes beiges ondulées, raies turquoise derrière la tête
    es: Bandas canela onduladas y rayas turquesa tras la cabeza
    de: Wellige beige Binden, türkise Streifen hinter dem Kopf
  look: translucent pale tan moth with wavy bands and turquoise stripes on the thorax
  larvaLook: grey or yellowish furry caterpillar with long black and white hair pencils

Hamodes:
  danger: harmless

Hamodes propitia:
  regions: [southern-asia, australia]
  look: ochre-orange moth with a straight dark line running from wingtip to wingtip

Haploa:
  size: [33, 55]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]

Haploa clymene:
  size: [40, 55]
  colours: [white, brown, yellow]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: When this moth closes its wings, the dark marks join into a cross. It rests on woodland leaves in midsummer and often flies by day. Its caterpillar sleeps through the winter.
    fr: Quand ce papillon ferme les ailes, ses marques sombres forment une croix. En plein été, il se pose sur les feuilles des bois et vole souvent de jour. Sa chenille dort tout l'hiver.
    es: Al cerrar las alas, sus marcas oscuras forman una cruz. En pleno verano se posa en hojas del bosque y suele volar de día. Su oruga duerme todo el invierno.
    de: Schließt dieser Falter die Flügel, bilden die dunklen Zeichen ein Kreuz. Im Hochsommer sitzt er auf Blättern im Wald und fliegt oft am Tag. Seine Raupe verschläft den Winter.
  mark:
    en: A bold dark cross on closed cream wings
    fr: Une grande croix sombre sur les ailes crème fermées
    es: Una gran cruz oscura en las alas crema cerradas
    de: Kräftiges dunkles Kreuz auf geschlossenen cremegelben Flügeln
  look: cream triangular moth with a bold dark cross shape and orange-yellow hindwings
  forms:
    wings folded: cream triangular moth with an orange head and bold dark cross on its back
    wings spread: moth with brown-edged cream forewings and orange-yellow hindwings each bearing a dark spot

Haploa confusa:
  size: [35, 43]
  colours: [white, brown]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: mild
  behaviour:
    en: Brown lines break its white wings into a muddle of patches. It is easily stirred up by day in midsummer, and its caterpillars like hound's-tongue.
    fr: Des lignes brunes découpent ses ailes blanches en un fouillis de taches. Elle s'envole facilement de jour en plein été, et ses chenilles aiment la cynoglosse.
    es: Unas líneas pardas parten sus alas blancas en un lío de manchas. Alza el vuelo fácilmente de día en pleno verano, y a sus orugas les gusta la lengua de perro.
    de: Braune Linien teilen die weißen Flügel in ein Gewirr von Flecken. Im Hochsommer fliegt er tags leicht auf, seine Raupen mögen Hundszunge.
  mark:
    en: A broken net of brown bands on white wings
    fr: Un réseau brisé de bandes brunes sur des ailes blanches
    es: Una red rota de bandas pardas en alas blancas
    de: Lückiges Netz brauner Binden auf weißen Flügeln
  look: white triangular moth with a broken network of brown bands

Haploa contigua:
  regions: [eastern-north-america]
  look: white moth with black-brown edging and connected lines enclosing large white patches

Haploa lecontei:
  size: [36, 50]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Some are boldly marked with brown, while others are almost pure white. It rests on leaves along woodland edges in early summer.
    fr: Certaines sont bien marquées de brun, d'autres presque toutes blanches. Elle se pose sur les feuilles des lisières au début de l'été.
    es: Unas tienen fuertes marcas pardas y otras son casi del todo blancas. Se posa en las hojas del borde del bosque a comienzos del verano.
    de: Manche sind kräftig braun gezeichnet, andere fast reinweiß. Im Frühsommer sitzt er an Waldrändern auf Blättern.
  mark:
    en: Brown-edged white wings with a stripe slanting from the tip
    fr: Ailes blanches bordées de brun, raie oblique depuis la pointe
    es: Alas blancas de borde pardo y raya oblicua desde la punta
    de: Weiße, braun gerandete Flügel, Schrägstreif ab der Spitze
  look: white triangular moth edged brown with a diagonal brown stripe

Haploa reversa:
  regions: [western-north-america, eastern-north-america]
  rarity: 2
  look: white moth with brown bands enclosing a large white triangle and outer spots

Heliosia jucunda:
  regions: [australia]
  look: tiny orange-yellow moth with black bands across its wings

Hemeroblemma:
  danger: harmless

Hemeroblemma mexicana:
  regions: [central-america]
  look: large brown moth with pointed wings, a straight crossline and mottled patches

Hemeroplanis:
  danger: harmless

Hemeroplanis habitalis:
  regions: [western-north-america, eastern-north-america]
  look: small grey-tan moth with dark marks along the leading edge and faint lines

Hemeroplanis historialis:
  regions: [western-north-america, central-america]
  look: small greyish-brown moth with two thin crosslines and a dark kidney spot

Hemeroplanis incusalis:
  regions: [western-north-america, central-america]
  look: small tan to reddish moth with thin pale lines starting from dark edge marks

Hemeroplanis scopulepes:
  regions: [eastern-north-america, central-america]
  look: yellowish to reddish-brown moth with a darker outer band and dark central spot

Herminia:
  phrase:
    en: a fan-foot moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [22, 35]
  colours: [brown]
  regions: [europe, northern-asia]
  danger: harmless

Herminia grisealis:
  regions: [europe, northern-asia]
  look: grey-buff triangular moth with three dark lines, the outer curving to the wingtip

Herminia tarsicrinalis:
  regions: [europe, northern-asia]
  look: buff triangular snouted moth with three thin lines and a shaded middle band

Herminia tarsipennalis:
  regions: [europe, northern-asia]
  look: plain brown triangular snouted moth with three thin dark lines

Heterallactis euchrysa:
  regions: [australia]

Heterallactis microchrysa:
  regions: [australia]

Heteranassa:
  danger: harmless

Heteranassa mima:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small grey-brown moth with thin black wavy lines and a whitish spot

Hipoepa:
  danger: harmless

Hipoepa biasalis:
  regions: [southern-asia]
  look: small brown triangular moth with dark crosslines and upcurved snout

Hipoepa fractalis:
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  look: small dull brown moth with a darker central band and wavy lines

Horama panthalon:
  regions: [eastern-north-america, central-america, south-america]
  look: wasp-like moth with narrow brown wings, a yellow-banded body and tufted hind legs

Horama plumipes:
  regions: [eastern-north-america, central-america, south-america]
  look: dark wasp-like moth with narrow wings, white body bands and feathery hind legs

Hormoschista:
  danger: harmless

Hormoschista latipalpis:
  regions: [eastern-north-america]

Hulodes:
  danger: harmless

Hulodes caranea:
  regions: [southern-asia, australia]
  look: large brown moth with pointed wings and a straight line bounding a pale border

Hydrillodes:
  danger: harmless

Hydrillodes lentalis:
  regions: [southern-asia, australia]
  look: small flat dark brown moth with a paler central band

Hypena:
  phrase:
    en: a snout moth
    fr: une noctuelle à museau
    es: una polilla de hocico
    de: eine Schnabeleule
  size: [20, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Hypena abalienalis:
  size: [25, 33]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Fine white lines curve across its dark, triangular wings. The caterpillar feeds on elm, above all slippery elm.
    fr: De fines lignes blanches ondulent sur ses ailes sombres et triangulaires. La chenille mange l'orme, surtout l'orme rouge.
    es: Finas líneas blancas se curvan sobre sus alas oscuras y triangulares. La oruga come olmo, sobre todo el olmo rojo.
    de: Feine weiße Linien schwingen über die dunklen, dreieckigen Flügel. Die Raupe frisst Ulme, vor allem die Rot-Ulme.
  mark:
    en: Wavy double white lines on dark brown wings
    fr: Doubles lignes blanches ondulées sur des ailes brun foncé
    es: Líneas blancas dobles y onduladas en alas pardo oscuro
    de: Wellige weiße Doppellinien auf dunkelbraunen Flügeln
  look: snouted dark brown moth with wavy double white lines

Hypena baltimoralis:
  size: [26, 32]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its pointed nose is really a pair of furry feelers. This moth flies in woods from spring to autumn. Its slim green caterpillar hides beneath maple leaves.
    fr: Son nez pointu est en fait une paire de palpes velus. Ce papillon vole dans les bois du printemps à l'automne. Sa fine chenille verte se cache sous les feuilles d'érable.
    es: Su nariz puntiaguda es en realidad un par de palpos peludos. Vuela en los bosques de primavera a otoño. Su fina oruga verde se oculta bajo hojas de arce.
    de: Seine spitze Nase ist in Wahrheit ein Paar pelziger Taster. Er fliegt von Frühling bis Herbst im Wald. Die schlanke grüne Raupe sitzt unter Ahornblättern.
  mark:
    en: A big dark patch that stops before the inner edge
    fr: Une grande tache sombre qui n'atteint pas le bord interne
    es: Una gran mancha oscura que no llega al borde interior
    de: Großer dunkler Fleck, der den Innenrand nicht erreicht
  look: snouted triangular moth with a large dark brown patch on each paler wing

Hypena bijugalis:
  size: [24, 31]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: The female has a big brown patch edged with white, while the male is sooty with one pale spot. Their slim green caterpillars eat dogwood.
    fr: La femelle a une grande tache brune bordée de blanc, le mâle est couleur de suie avec un point pâle. Leurs fines chenilles vertes mangent le cornouiller.
    es: La hembra tiene una gran mancha parda con borde blanco, y el macho es tiznado con un punto claro. Sus delgadas orugas verdes comen cornejo.
    de: Das Weibchen hat einen großen braunen, weiß gesäumten Fleck, das Männchen ist rußig mit einem hellen Punkt. Die schlanken grünen Raupen fressen Hartriegel.
  mark:
    en: Male sooty with a white spot; female pale, dark-patched
    fr: Mâle suie à point blanc ; femelle pâle à tache sombre
    es: Macho negruzco con punto blanco; hembra clara y manchada
    de: Männchen rußig mit weißem Fleck; Weibchen hell, dunkel gefleckt
  look: snouted moth, sooty with a white spot or pale with a large dark patch

Hypena californica:
  regions: [western-north-america]
  look: narrow triangular brown snout moth with a darker patch and pale streaks

Hypena conscitalis:
  regions: [sub-saharan-africa, southern-asia, australia]
  look: small grey-brown snout moth with a straight thin slanting line

Hypena crassalis:
  regions: [europe]
  look: triangular snout moth with a large chocolate patch edged in whitish grey

Hypena deceptalis:
  size: [28, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This snouted moth is easily confused with its relatives, which is how it got its name. It lives where basswood grows, the food of its caterpillar.
    fr: Ce papillon à museau se confond facilement avec ses cousins. Il vit là où pousse le tilleul d'Amérique, dont se nourrit sa chenille.
    es: Esta polilla hocicuda se confunde fácilmente con sus parientes. Vive donde crece el tilo americano, el alimento de su oruga.
    de: Die Schnabeleule ist leicht mit ihren Verwandten zu verwechseln. Sie lebt dort, wo die Amerikanische Linde wächst, das Futter ihrer Raupe.
  mark:
    en: A nearly straight pale line ends the dark inner wing
    fr: Une ligne pâle presque droite borde la zone sombre
    es: Una línea clara casi recta limita la zona oscura del ala
    de: Fast gerade helle Linie begrenzt das dunkle Flügelfeld
  look: snouted moth with dark brown inner wing bounded by a nearly straight pale line

Hypena degesalis:
  regions: [eastern-north-america]
  look: brown triangular snout moth with thin wavy crosslines

Hypena edictalis:
  regions: [western-north-america, eastern-north-america]
  look: large mottled brown snout moth with dark patches and a pale wingtip

Hypena eductalis:
  regions: [western-north-america, eastern-north-america]
  look: brown triangular snout moth with a sharply paler outer band

Hypena gonospilalis:
  look: brown triangular snout moth with a thin pale crossline and dark marks

Hypena humuli:
  regions: [western-north-america, eastern-north-america]
  look: narrow grey-brown snout moth with a dark patch at mid leading edge

Hypena laceratalis:
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  look: small mottled brown snout moth with an irregular crossline and dark wingtip dash

Hypena lividalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: small snout moth with a white diagonal line dividing olive-brown from grey

Hypena madefactalis:
  size: [25, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Its brown wings fade to grey at the outer edge. The green caterpillar lies under the leaves of walnut trees.
    fr: Ses ailes brunes passent au gris sur le bord. La chenille verte se tient sous les feuilles des noyers.
    es: Sus alas pardas se vuelven grises hacia el borde. La oruga verde vive bajo las hojas de los nogales.
    de: Die braunen Flügel werden zum Rand hin grau. Die grüne Raupe liegt unter den Blättern von Walnussbäumen.
  mark:
    en: Snout, and dull brown wings with a darker middle
    fr: Museau et ailes brun terne plus sombres au milieu
    es: Hocico y alas pardo apagado más oscuras en el centro
    de: Schnauze und mattbraune Flügel mit dunklerer Mitte
  look: snouted dull brown moth with a darker middle and grey outer edge

Hypena manalis:
  size: [23, 28]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: A pale line flows round the dark patch on each wing. It keeps to damp woods, where its caterpillar eats false nettle.
    fr: Une ligne pâle coule autour de la tache sombre de chaque aile. Il reste dans les bois humides, où sa chenille mange la fausse ortie.
    es: Una línea clara rodea la mancha oscura de cada ala. Vive en bosques húmedos, donde su oruga come falsa ortiga.
    de: Eine helle Linie umfließt den dunklen Fleck auf jedem Flügel. Sie lebt in feuchten Wäldern, wo ihre Raupe Scheinnesseln frisst.
  mark:
    en: A dark patch outlined by a flowing white line
    fr: Une tache sombre cernée d'une ligne blanche sinueuse
    es: Una mancha oscura perfilada por una línea blanca sinuosa
    de: Dunkler Fleck, von geschwungener weißer Linie umrahmt
  look: snouted pale moth with a dark brown patch outlined by a flowing white line

Hypena minualis:
  regions: [eastern-north-america, central-america]
  look: small dark brown triangular snout moth with a faint crossline

Hypena obsitalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: mottled brown snout moth with pointed wings and an angular dark patch

Hypena palparia:
  size: [27, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This mottled, long-snouted moth rests like a dark triangle in shady woods. Its caterpillar eats hop hornbeam and hazel.
    fr: Ce papillon marbré à long museau se pose en triangle sombre dans les bois ombragés. Sa chenille mange l'ostryer et le noisetier.
    es: Esta polilla jaspeada, de hocico largo, se posa como un triángulo oscuro en bosques umbríos. Su oruga come carpe negro y avellano.
    de: Die gescheckte Schnabeleule sitzt wie ein dunkles Dreieck in schattigen Wäldern. Ihre Raupe frisst Hopfenbuche und Hasel.
  mark:
    en: Snout, and dark brown wings with mottled pale ends
    fr: Museau et ailes brun foncé au bout pâle et marbré
    es: Hocico y alas pardo oscuro con final claro y moteado
    de: Schnauze und dunkelbraune Flügel mit hell gescheckten Enden
  look: snouted moth with a dark brown inner patch and mottled pale outer wing

Hypena proboscidalis:
  name:
    fr: Noctuelle à museau
  size: [28, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [hedges, woods, gardens]
  danger: harmless
  behaviour:
    en: This moth has a nose to rival Pinocchio's, made of two long feelers. It flutters around nettle patches at dusk. Its caterpillar eats the stinging leaves unharmed.
    fr: Ce papillon a un nez digne de Pinocchio, fait de deux longs palpes. Il volette au crépuscule autour des orties. Sa chenille en mange les feuilles sans se piquer.
    es: Tiene una nariz digna de Pinocho, formada por dos largos palpos. Revolotea al anochecer entre las ortigas. Su oruga se come las hojas sin pincharse.
    de: Dieser Falter hat eine Nase wie Pinocchio, gebildet aus zwei langen Tastern. In der Dämmerung flattert er um Brennnesseln. Seine Raupe frisst die Blätter unbeschadet.
  mark:
    en: A very long snout and slightly hooked brown wings
    fr: Très long museau et ailes brunes un peu crochues
    es: Hocico muy largo y alas pardas algo ganchudas
    de: Sehr lange Schnauze, braune Flügel mit leichter Hakenspitze
  look: brown triangular moth with a very long snout, cross lines and hooked tips

Hypena rostralis:
  name:
    fr: Toupet
    de: Hopfen-Zünslereule
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow grey-brown moth with a long snout and small raised button-like tufts

Hypena scabra:
  name:
    fr: Noctuelle des légumineuses
  size: [25, 35]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [fields, meadows, gardens]
  danger: harmless
  behaviour:
    en: This long-snouted moth flies even on mild winter nights. Its green caterpillar eats clover and beans, and flips about like a fish when disturbed.
    fr: Ce papillon au long museau vole même par les douces nuits d'hiver. Sa chenille verte mange trèfle et haricots, et frétille comme un poisson si on la dérange.
    es: Esta polilla de largo hocico vuela hasta en las noches templadas de invierno. Su oruga verde come trébol y soja, y salta como un pez si la molestan.
    de: Dieser langnasige Falter fliegt sogar in milden Winternächten. Seine grüne Raupe frisst Klee und Bohnen und zappelt bei Störung wie ein Fisch.
  mark:
    en: Long snout and narrow dark wings with tiny raised tufts
    fr: Long museau, ailes sombres étroites à petites touffes
    es: Hocico largo y alas oscuras estrechas con mechoncitos
    de: Lange Schnauze, schmale dunkle Flügel mit winzigen Büscheln
  look: narrow dark grey-brown triangular moth with a long snout and small raised tufts
  forms:
    plain form: narrow triangular sooty brown moth with a long snout and tiny raised tufts
    patterned form: narrow snouted brown moth with pale tan patches and black lengthwise dashes

Hypenodes:
  danger: harmless

Hypenodes caducus:
  regions: [eastern-north-america]
  look: tiny narrow grey-brown moth with slanting dark lines and a dark spot

Hypenodes fractilinea:
  regions: [western-north-america, eastern-north-america]
  look: tiny pale grey-brown moth with broken dark crosslines

Hypenula:
  danger: harmless

Hypenula cacuminalis:
  regions: [eastern-north-america]
  look: sooty brown moth with a small white spot and long upcurved snout

Hypercompe:
  size: [35, 91]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Hypercompe caudata:
  regions: [eastern-north-america, central-america]
  look: white tiger moth covered in dark rings with short-tailed hindwings

Hypercompe indecisa:
  regions: [south-america]

Hypercompe oslari:
  size: [38, 55]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub]
  danger: mild
  behaviour:
    en: This white moth, marked with small dark rings, lives in southern Texas and Mexico. It is a smaller cousin of the giant leopard moth.
    fr: Ce papillon blanc marqué de petits anneaux sombres vit au sud du Texas et au Mexique. C'est un petit cousin de la grande écaille léopard d'Amérique.
    es: Esta polilla blanca, con pequeños anillos oscuros, vive en el sur de Texas y en México. Es una prima menor de la polilla leopardo gigante.
    de: Der weiße Falter mit kleinen dunklen Ringen lebt in Südtexas und Mexiko. Er ist ein kleinerer Vetter des großen amerikanischen Leopardenbären.
  mark:
    en: Rows of thin dark rings on white wings
    fr: Rangs de fins anneaux sombres sur des ailes blanches
    es: Filas de finos aros oscuros en alas blancas
    de: Reihen dünner dunkler Ringe auf weißen Flügeln
  look: white moth with rows of dark-outlined rings

Hypercompe permaculata:
  regions: [western-north-america, central-america]
  look: white tiger moth with rows of many small black spots

Hypercompe scribonia:
  size: [57, 91]
  colours: [white, black]
  regions: [eastern-north-america, central-america]
  habitats: [woods, gardens, meadows]
  danger: mild
  behaviour:
    en: Under its leopard-spotted wings, this moth hides a shiny blue and orange body. Its black caterpillar eats garden weeds and curls up to show red rings when scared.
    fr: Sous ses ailes de léopard, ce papillon cache un corps bleu et orange brillant. Sa chenille noire mange des herbes et s'enroule en montrant ses anneaux rouges quand elle a peur.
    es: Bajo sus alas de leopardo, esta polilla esconde un cuerpo azul y naranja. Su oruga negra come hierbas y, si se asusta, se enrosca y muestra anillos rojos.
    de: Unter den Leopardenflügeln verbirgt dieser Falter einen blau-orangen Körper. Seine schwarze Raupe frisst Kräuter, rollt sich bei Angst ein und zeigt rote Ringe.
  mark:
    en: Bold black rings on white, blue and orange body
    fr: Gros anneaux noirs sur blanc, corps bleu et orange
    es: Aros negros marcados sobre blanco, cuerpo azul y naranja
    de: Kräftige schwarze Ringe auf Weiß, blau-oranger Körper
  look: large white moth covered in black rings, with blue and orange abdomen
  forms:
    wings folded: large white moth covered in hollow black rings and solid black spots
    wings spread: black-ringed white moth showing a thick metallic blue abdomen marked with orange
  larvaLook: large glossy black bristly caterpillar with red rings between segments

Hypercompe suffusa:
  regions: [western-north-america, central-america]
  look: white tiger moth with rows of dark-outlined grey-brown spots

Hyperstrotia:
  danger: harmless

Hyperstrotia nana:
  regions: [eastern-north-america]
  look: tiny grey-brown moth with faint wavy lines and small dark dots

Hyperstrotia pervertens:
  regions: [eastern-north-america]
  look: tiny grey moth with darker mottling and wavy whitish lines

Hyperstrotia secta:
  regions: [eastern-north-america]
  look: tiny pale grey moth with a black patch across the inner wing

Hyphantria cunea:
  name:
    en: Fall Webworm Moth
    fr: Écaille fileuse
    es: Gusano telarañero
    de: Amerikanischer Webebär
  size: [25, 42]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, towns, orchards]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  behaviour:
    en: In late summer, the caterpillars wrap the ends of branches in big silk webs and eat the leaves inside. When danger comes, they all twitch together.
    fr: En fin d'été, les chenilles enveloppent le bout des branches de grandes toiles et mangent les feuilles à l'abri. En cas de danger, elles s'agitent toutes en même temps.
    es: A finales del verano, las orugas envuelven las puntas de las ramas en grandes telas y se comen las hojas de dentro. Ante un peligro, se sacuden todas a la vez.
    de: Im Spätsommer hüllen die Raupen Zweigenden in große Gespinste und fressen die Blätter darin. Bei Gefahr zucken alle im Takt.
  mark:
    en: Furry white, plain or dark-dotted, often with orange front legs
    fr: Blanc velu, uni ou pointillé, pattes avant souvent orange
    es: Blanca, lisa o punteada, a menudo con naranja en las patas
    de: Pelzig weiß, oft gepunktet, Vorderbeine oft orange
  look: small furry white moth, plain or dotted with black, with orange on the front legs
  forms:
    white form: small furry pure white moth with unmarked wings held like a tent
    spotted form: small furry white moth with rows of many dark grey-brown spots
  larvaLook: pale long-haired caterpillars with dark dots in a loose web over branch tips

Hypocala:
  danger: harmless

Hypocala andremona:
  regions: [eastern-north-america, central-america, south-america]
  look: grey-brown snouted moth with black hindwings marked in orange-yellow

Hypocala deflorata:
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: mottled grey-brown moth with yellow hindwings looped and bordered in black

Hypocrisias minima:
  regions: [western-north-america, central-america]
  look: small tan tiger moth with rows of cream spots

Hypoprepia fucosa:
  size: [25, 35]
  colours: [red, yellow, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Its bright stripes warn that this woodland moth tastes bad. The caterpillar grazes on lichens and algae on trees, and can flick its droppings far away.
    fr: Ses rayures vives préviennent que ce papillon des bois a mauvais goût. La chenille broute lichens et algues sur les arbres, et sait catapulter ses crottes au loin.
    es: Sus vivas rayas avisan de que esta polilla del bosque sabe mal. La oruga come líquenes y algas de los árboles, y puede lanzar lejos sus excrementos.
    de: Grelle Streifen warnen, dass dieser Waldfalter schlecht schmeckt. Die Raupe weidet Flechten und Algen an Bäumen ab und kann ihren Kot weit wegschleudern.
  mark:
    en: Grey stripes on wings that are both yellow and red
    fr: Rayures grises sur des ailes à la fois jaunes et rouges
    es: Franjas grises en alas amarillas y rojas
    de: Graue Streifen auf gelb-roten Flügeln
  look: narrow yellow and red moth with broad lead-grey lengthwise stripes

Hypoprepia miniata:
  size: [28, 40]
  colours: [red, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, conifer-woods]
  danger: mild
  behaviour:
    en: Its scarlet wings with grey stripes warn that it tastes bad. The caterpillar eats lichens on trees, and can shoot its droppings far away.
    fr: Ses ailes écarlates rayées de gris annoncent son mauvais goût. La chenille mange les lichens des arbres et peut projeter ses crottes au loin.
    es: Sus alas escarlatas con rayas grises avisan de que sabe mal. La oruga come líquenes de los árboles y puede lanzar lejos sus excrementos.
    de: Scharlachrote Flügel mit grauen Streifen warnen vor seinem schlechten Geschmack. Die Raupe frisst Baumflechten und kann ihren Kot weit wegschleudern.
  mark:
    en: Grey stripes on scarlet wings with no yellow
    fr: Rayures grises sur des ailes écarlates, sans jaune
    es: Franjas grises en alas escarlata, sin amarillo
    de: Graue Streifen auf scharlachroten Flügeln ohne Gelb
  look: narrow scarlet moth with broad dark grey lengthwise stripes

Hypopyra:
  danger: harmless

Hypopyra capensis:
  regions: [sub-saharan-africa]
  look: large tan to rusty leaf-like moth with pointed wings and a straight crossline

Hypospila:
  danger: harmless

Hypospila bolinoides:
  regions: [southern-asia, australia]
  look: dark brown moth with a straight outer line and a small pale dot

Hypsoropha:
  danger: harmless

Hypsoropha hormos:
  size: [25, 34]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: A row of white spots crosses its closed wings like a necklace. The caterpillars feed on persimmon trees.
    fr: Une rangée de points blancs traverse ses ailes fermées comme un collier. Les chenilles vivent sur les plaqueminiers.
    es: Una hilera de puntos blancos cruza sus alas cerradas como un collar. Las orugas comen en los caquis silvestres.
    de: Eine Reihe weißer Flecken quert die geschlossenen Flügel wie eine Halskette. Die Raupen fressen an Persimonenbäumen.
  mark:
    en: A short necklace of white spots across the back
    fr: Un court collier de points blancs en travers du dos
    es: Un collar corto de puntos blancos sobre el dorso
    de: Kurze Kette weißer Punkte quer über dem Rücken
  look: grey-brown moth with a short necklace of white spots across the back

Hypsoropha monilis:
  regions: [eastern-north-america]
  look: brown moth with a row of large white spots like a necklace

Idia:
  phrase:
    en: a litter moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [14, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless

Idia aemula:
  size: [20, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This small woodland moth often rests on walls near porch lights. Its caterpillar skips fresh greens and eats dead leaves, helping to tidy the forest.
    fr: 'Ce petit papillon des bois se pose souvent sur les murs éclairés. Sa chenille boude la verdure et mange des feuilles mortes : elle fait le ménage en forêt.'
    es: Esta polillita del bosque suele posarse en paredes iluminadas. Su oruga prefiere las hojas secas a las verdes, y así ayuda a limpiar el bosque.
    de: Dieser kleine Waldfalter sitzt oft an beleuchteten Hauswänden. Seine Raupe frisst lieber welkes als frisches Laub und räumt so den Wald auf.
  mark:
    en: Fine jagged lines and a cream spot on grey-brown
    fr: Fines lignes dentées et tache crème sur fond gris-brun
    es: Finas líneas dentadas y mancha crema sobre pardo grisáceo
    de: Feine Zackenlinien und cremefarbener Fleck auf Graubraun
  look: flat grey-brown triangular moth with fine jagged lines and a cream kidney spot

Idia americalis:
  size: [20, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Zigzag lines hide this little moth on tree trunks. It flies from spring to autumn. Its caterpillar nibbles lichens and has even been found in ants' nests.
    fr: Ses zigzags cachent ce petit papillon sur les troncs. Il vole du printemps à l'automne. Sa chenille grignote des lichens et on l'a même trouvée dans des fourmilières.
    es: Sus zigzags ocultan a esta polillita en los troncos. Vuela de primavera a otoño. Su oruga mordisquea líquenes y hasta se ha encontrado en hormigueros.
    de: Zickzacklinien tarnen diesen kleinen Falter an Stämmen. Er fliegt von Frühling bis Herbst. Seine Raupe knabbert Flechten und wurde sogar in Ameisennestern gefunden.
  mark:
    en: Jagged black lines, thickest at the pale wing's front edge
    fr: Lignes noires dentées, épaissies au bord avant de l'aile pâle
    es: Líneas negras dentadas, más gruesas en el borde delantero
    de: Schwarze Zackenlinien, am Vorderrand am dicksten
  look: pale grey triangular moth with jagged black lines and an orange-brown kidney spot

Idia calvaria:
  regions: [europe, north-africa-middle-east]
  look: dark brown moth with white zigzag lines and ochre-yellow spots

Idia diminuendis:
  regions: [eastern-north-america]
  look: small dusky grey-brown moth with faint pale lines and spots

Idia forbesii:
  regions: [eastern-north-america]
  look: small dark brown moth with jagged whitish lines

Idia julia:
  regions: [eastern-north-america]
  look: small brown moth with faint wavy lines and a pale yellowish spot

Idia lubricalis:
  size: [25, 36]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: Its blackish wings shine as if they had been oiled. The caterpillar lives near the ground, on fungi, lichens and rotting plants.
    fr: Ses ailes noirâtres brillent comme si elles étaient huilées. La chenille vit près du sol, de champignons, de lichens et de plantes pourries.
    es: Sus alas negruzcas brillan como si tuvieran aceite. La oruga vive cerca del suelo, de hongos, líquenes y plantas podridas.
    de: Die schwärzlichen Flügel glänzen wie geölt. Die Raupe lebt am Boden von Pilzen, Flechten und faulenden Pflanzen.
  mark:
    en: Glossy blackish wings with jagged pale lines
    fr: Ailes noirâtres luisantes à lignes pâles dentées
    es: Alas negruzcas brillantes con líneas claras dentadas
    de: Glänzend schwärzliche Flügel mit hellen Zackenlinien
  look: glossy blackish brown moth with jagged pale yellowish lines

Idia rotundalis:
  size: [18, 25]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This small, sooty moth has rounded wings with hardly any pattern. Its caterpillar eats dead leaves and fungi on the forest floor.
    fr: Ce petit papillon couleur de suie a des ailes arrondies, presque sans dessin. Sa chenille mange feuilles mortes et champignons sur le sol des forêts.
    es: Esta pequeña polilla tiznada tiene alas redondeadas, casi sin dibujo. Su oruga come hojarasca y hongos en el suelo del bosque.
    de: Der kleine rußige Falter hat runde Flügel fast ohne Muster. Seine Raupe frisst Falllaub und Pilze am Waldboden.
  mark:
    en: Rounded, shiny sooty wings with barely any pattern
    fr: Ailes rondes, suie luisant, presque sans dessin
    es: Alas redondas, color hollín brillante, casi sin dibujo
    de: Runde, rußig glänzende Flügel fast ohne Muster
  look: small shiny sooty brown moth with rounded wings and faint lines

Idia scobialis:
  regions: [eastern-north-america]
  look: blackish moth with broken white lines and white speckles

Ischyja:
  danger: harmless

Ischyja ferrifracta:
  regions: [southern-asia]

Ischyja manlia:
  regions: [northern-asia, southern-asia, australia]
  look: large brown moth with pointed forewings and a bright violet-blue hindwing band

Isogona:
  danger: harmless

Isogona scindens:
  look: grey-tan moth with angled wings and thin pale crosslines

Isogona snowi:
  regions: [eastern-north-america, central-america]
  look: small tan moth with pointed angled wings and pale lines

Isogona tenuis:
  size: [26, 32]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Thin pale lines cross its pointed wings like the veins of a dry leaf. The caterpillar feeds on hackberry trees.
    fr: De fines lignes pâles barrent ses ailes pointues comme les nervures d'une feuille sèche. La chenille vit sur les micocouliers.
    es: Finas líneas claras cruzan sus alas puntiagudas como los nervios de una hoja seca. La oruga come en los almeces.
    de: Dünne helle Linien queren die spitzen Flügel wie die Adern eines dürren Blatts. Die Raupe frisst an Zürgelbäumen.
  mark:
    en: Thin pale veins and lines on pointed wings, dark collar
    fr: Fines nervures et lignes pâles, ailes pointues, col sombre
    es: Finas venas y líneas claras, alas en punta, collar oscuro
    de: Dünne helle Adern und Linien, spitze Flügel, dunkler Kragen
  look: grey-brown moth with pointed wings, thin pale veins and lines, dark collar

Isogona texana:
  regions: [western-north-america, eastern-north-america, central-america]
  look: grey-brown moth with pale veins, straight pale lines and dark wingtip patches

Lambula obliquilinea:
  regions: [australia]

Lambula pristina:
  regions: [australia]

Lambula transcripta:
  regions: [australia]

Lascoria ambigualis:
  size: [21, 25]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: The male has a notch in each wing, as if something had taken a bite. Look for it at lights near weedy fields. The caterpillar feeds on low plants.
    fr: Le mâle a une encoche dans chaque aile, comme si on l'avait croqué. Cherche-le aux lampes près des friches. La chenille mange des plantes basses.
    es: El macho tiene una muesca en cada ala, como si le hubieran dado un mordisco. Búscalo en las luces cerca de herbazales. La oruga come plantas bajas.
    de: Das Männchen hat in jedem Flügel eine Kerbe, als hätte jemand abgebissen. Suche es an Lampen nahe Brachen. Die Raupe frisst niedrige Pflanzen.
  mark:
    en: A straight dark band; males have notched wing ends
    fr: Une bande sombre droite ; ailes échancrées chez le mâle
    es: Una banda oscura recta; el macho, con muesca en las alas
    de: Gerade dunkle Binde; Männchen mit gekerbtem Flügelende
  look: small purplish brown triangular moth with a straight dark band and notched wing edge

Laspeyria:
  danger: harmless

Laspeyria concavata:
  regions: [australia]

Laspeyria flexula:
  name:
    de: Sicheleule
  colours: [grey, brown]
  regions: [europe, northern-asia]
  habitats: [woods, conifer-woods, orchards]
  danger: harmless
  behaviour:
    en: Its wing tips are hooked and edged with rust. The fringed, grey-green caterpillar eats lichens on twigs and looks just like them.
    fr: Le bout de ses ailes est crochu et bordé de rouille. La chenille gris-vert et frangée mange les lichens des rameaux et leur ressemble tout à fait.
    es: Las puntas de sus alas son ganchudas y de borde rojizo. La oruga, gris verdosa y con flecos, come líquenes de las ramas y es igual que ellos.
    de: Die Flügelspitzen sind sichelförmig und rostig gesäumt. Die graugrüne, gefranste Raupe frisst Flechten an Zweigen und sieht genauso aus.
  mark:
    en: Two pale lines on lilac-grey wings with rusty hooked tips
    fr: Deux lignes pâles sur gris lilas, pointes rousses crochues
    es: Dos líneas claras sobre gris lila, puntas rojizas ganchudas
    de: Zwei helle Linien auf Lilagrau, rostrote Hakenspitzen
  look: lilac-grey moth with hooked rusty wingtips and two pale lines

Latebraria:
  danger: harmless

Latebraria amphipyroides:
  regions: [central-america, south-america]
  look: large dark brown moth with scalloped lines and a kidney spot

Ledaea:
  danger: harmless

Ledaea perditalis:
  regions: [eastern-north-america]
  look: pale grey-tan moth with pointed wings and a dark diagonal stripe

Leptarctia californiae:
  regions: [western-north-america]
  look: small furry grey-brown tiger moth with white marks and orange or red hindwings

Lerina incarnata:
  regions: [western-north-america, central-america]
  look: moth with dark metallic blue-green wings and a bright red body and wing bases

Lesmone:
  danger: harmless

Lesmone detrahens:
  regions: [eastern-north-america]
  look: small dusky grey-brown moth with darker bands across spread wings

Lesmone formularis:
  regions: [central-america, south-america]
  look: grey-brown moth with broad dark bands running straight across pointed wings

Lesmone hinna:
  regions: [eastern-north-america, central-america, south-america]
  look: grey-brown moth with wavy dark lines and slightly pointed spread wings

Leucanopsis longa:
  regions: [eastern-north-america]
  look: pale yellowish-tan tiger moth with a brown streak and tiny specks

Leucoma salicis:
  name:
    fr: Bombyx du saule
    es: Mariposa blanca del chopo
    de: Pappelspinner
  size: [38, 55]
  colours: [white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [streams, towns, woods]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  behaviour:
    en: Its white wings shine like satin, above black and white ringed legs. The caterpillar, with a row of big white spots, eats poplar and willow.
    fr: Ses ailes blanches brillent comme du satin, sur des pattes annelées de noir. La chenille, ornée d'une rangée de grosses taches blanches, mange peupliers et saules.
    es: Sus alas blancas brillan como el raso, sobre patas anilladas de negro. La oruga, con una fila de grandes manchas blancas, come álamo y sauce.
    de: Die weißen Flügel glänzen wie Atlasseide, die Beine sind schwarz geringelt. Die Raupe mit einer Reihe großer weißer Flecken frisst Pappel und Weide.
  mark:
    en: Satin-white wings and black and white ringed legs
    fr: Ailes blanc satiné, pattes annelées de noir et blanc
    es: Alas blanco satinado y patas con anillos blancos y negros
    de: Seidenweiße Flügel, schwarz-weiß geringelte Beine
  look: satin white moth with black and white ringed legs
  larvaLook: hairy black caterpillar with a row of large white blotches and red warts

Lithosia quadra:
  name:
    de: Vierpunkt-Flechtenbärchen
  phrase:
    en: a moth with itchy caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit hautreizenden Raupen
  colours: [yellow, grey, black]
  regions: [europe, northern-asia]
  habitats: [woods, oak-woods]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause an itchy rash. Do not touch it; wash after contact.
    fr: Les poils de la chenille peuvent donner des boutons. N'y touche pas ; lave-toi après un contact.
    es: Los pelos de la oruga pueden causar sarpullido. No la toques; lávate si hay contacto.
    de: Die Haare der Raupe können Ausschlag auslösen. Fass sie nicht an; wasch dich nach Kontakt.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: Only the yellow female has the four dark spots, and the male is grey. The caterpillars graze lichens on old trees, especially oaks.
    fr: Seule la femelle, jaune, porte les quatre points sombres ; le mâle est gris. Les chenilles broutent les lichens des vieux arbres, surtout des chênes.
    es: Solo la hembra, amarilla, tiene los cuatro puntos oscuros; el macho es gris. Las orugas pacen líquenes en árboles viejos, sobre todo robles.
    de: Nur das gelbe Weibchen hat die vier dunklen Punkte, das Männchen ist grau. Die Raupen weiden Flechten an alten Bäumen ab, besonders an Eichen.
  mark:
    en: Female yellow with dark spots; male grey with yellow shoulders
    fr: Femelle jaune à points noirs ; mâle gris à épaules jaunes
    es: Hembra amarilla con puntos; macho gris de hombros amarillos
    de: Weibchen gelb mit Punkten; Männchen grau mit gelben Schultern
  look: long narrow moth, yellow with four dark spots or grey with a yellow shoulder
  forms:
    male: long narrow grey moth with an orange-yellow thorax and blue-black shoulder edge
    female: long narrow yellow moth with two blue-black spots on each forewing
  larvaLook: grey and yellow hairy caterpillar with red warts and black saddles

Litocala:
  danger: harmless

Litocala sexsignata:
  regions: [western-north-america]
  look: small dark grey moth with three cream spots on each black hindwing

Lopharthrum:
  danger: harmless

Lophocampa:
  phrase:
    en: a tussock moth
    fr: une halysidote
    es: una polilla de oruga con mechones
    de: ein Bärenspinner mit Büschelraupe
  size: [30, 55]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: caution
  dangerNote:
    en: The caterpillar's barbed hairs, also in its cocoon, can cause a burning rash. Keep it from skin and mouth; after contact, wash and tell an adult.
    fr: Les poils barbelés de la chenille et du cocon peuvent brûler la peau. Évite tout contact, surtout avec la bouche ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar un sarpullido que arde. Evita que toquen la piel o la boca; si ocurre, lávate y avisa a un adulto.
    de: Die Haare von Raupe und Kokon können brennenden Ausschlag auslösen. Halte sie von Haut und Mund fern; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  larvaLook: densely tufted caterpillar with longer hair pencils at both ends

Lophocampa annulosa:
  size: [30, 40]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub, woods]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  mark:
    en: Fine brown chain-like bands on pale tan wings
    fr: Fines bandes brunes en chaînette sur des ailes beiges
    es: Finas bandas pardas como cadenas en alas beige
    de: Feine braune Kettenbinden auf hellbeigen Flügeln
  look: pale tan moth with fine brown chain-like bands

Lophocampa argentata:
  size: [40, 52]
  colours: [brown, white]
  regions: [western-north-america, central-america]
  habitats: [conifer-woods]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: The young caterpillars share a web on Douglas fir and other conifers. They nibble needles even on mild winter days. The silver-spotted moths fly in summer.
    fr: Les jeunes chenilles partagent une toile sur le douglas et d'autres conifères. Elles grignotent des aiguilles même par les jours doux d'hiver. Les papillons tachés d'argent volent en été.
    es: Las orugas jóvenes comparten una tela en abetos y otras coníferas. Mordisquean agujas hasta en los días templados de invierno. Las polillas, de motas plateadas, vuelan en verano.
    de: Die jungen Raupen teilen sich ein Gespinst an Douglasien und anderen Nadelbäumen. Sie fressen sogar an milden Wintertagen. Die silbern gefleckten Falter fliegen im Sommer.
  mark:
    en: Rows of silvery-white spots on red-brown wings
    fr: Rangs de taches blanc argenté sur des ailes brun-rouge
    es: Filas de manchas plateadas en alas pardo rojizo
    de: Reihen silberweißer Flecken auf rotbraunen Flügeln
  look: reddish brown moth with rows of silvery white spots and a cream furry thorax
  larvaLook: rusty and black tufted caterpillar with yellow tufts along the back, on conifers

Lophocampa caryae:
  name:
    fr: Halysidote du caryer
  size: [37, 55]
  colours: [brown, yellow, white]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: In late summer, its black and white caterpillars feed on hickory, walnut and other trees. Each weaves its own hairs into its cocoon and waits for spring under fallen leaves.
    fr: En fin d'été, ses chenilles noir et blanc mangent caryers, noyers et autres arbres. Chacune tisse ses propres poils dans son cocon et attend le printemps sous les feuilles mortes.
    es: A finales del verano, sus orugas blancas y negras comen en nogales y otros árboles. Cada una teje sus propios pelos en el capullo y espera la primavera bajo la hojarasca.
    de: Im Spätsommer fressen die schwarz-weißen Raupen an Hickory, Walnuss und anderen Bäumen. Jede webt ihre Haare in den Kokon und wartet unter Laub auf den Frühling.
  mark:
    en: Rows of cream spots on golden-brown wings
    fr: Rangs de taches crème sur des ailes brun doré
    es: Filas de manchas crema en alas pardo dorado
    de: Reihen cremefarbener Flecken auf goldbraunen Flügeln
  look: golden tan moth with rows of translucent cream spots
  larvaLook: fluffy white caterpillar with black back tufts and four long black hair pencils

Lophocampa ingens:
  regions: [western-north-america, central-america]
  look: dark brown tiger moth with large white oval spots

Lophocampa maculata:
  name:
    fr: Halysidote maculée
  size: [35, 45]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: Its caterpillar wears a yellow belt and long white whiskers. It feeds on willow, alder and maple, then wanders off in autumn to spin a hairy cocoon.
    fr: Sa chenille porte une ceinture jaune et de longues moustaches blanches. Elle mange saule, aulne et érable, puis part en automne filer un cocon poilu.
    es: Su oruga lleva un cinturón amarillo y largos bigotes blancos. Come sauce, aliso y arce, y en otoño se marcha a tejer un capullo peludo.
    de: Seine Raupe trägt einen gelben Gürtel und lange weiße Schnurrhaare. Sie frisst an Weide, Erle und Ahorn und zieht im Herbst los, um einen haarigen Kokon zu spinnen.
  mark:
    en: Blotchy brown bands across deep yellow wings
    fr: Bandes de taches brunes sur des ailes jaune foncé
    es: Bandas de manchas pardas en alas amarillo intenso
    de: Fleckige braune Binden auf sattgelben Flügeln
  look: deep yellow moth with blotchy brown bands across pointed forewings
  larvaLook: furry caterpillar black at both ends, yellow-orange in the middle, with white lashes

Lophocampa mixta:
  regions: [western-north-america, central-america]
  look: tan-brown tiger moth with bands of pale cream spots

Lophocampa roseata:
  regions: [western-north-america]
  look: tiger moth with cream spots in brown bands and rosy orange veins

Loxioda:
  danger: harmless

Luceria:
  danger: harmless

Lycomorpha pholus:
  size: [25, 32]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, woods, scrub]
  danger: mild
  behaviour:
    en: Half orange and half blue-black, it copies a bad-tasting beetle as it visits goldenrod by day. Its caterpillars eat lichens on rocks.
    fr: Moitié orange, moitié bleu-noir, il imite un coléoptère au mauvais goût en butinant de jour la verge d'or. Ses chenilles mangent les lichens des rochers.
    es: Mitad naranja y mitad negra azulada, imita a un escarabajo de mal sabor mientras visita de día la vara de oro. Sus orugas comen líquenes de las rocas.
    de: Halb orange, halb blauschwarz ahmt er einen übel schmeckenden Käfer nach und besucht tags Goldruten. Seine Raupen fressen Flechten auf Felsen.
  mark:
    en: Orange in front, blue-black behind, with a black head
    fr: Orange devant, bleu-noir derrière, tête noire
    es: Naranja delante, negro azulado detrás, cabeza negra
    de: Vorn orange, hinten blauschwarz, schwarzer Kopf
  look: narrow beetle-like moth with orange front half and blue-black rear half

Lygephila:
  danger: harmless

Lygephila craccae:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: grey-brown moth with a black collar and dark marks along the leading edge

Lygephila pastinum:
  regions: [europe, northern-asia]
  look: pale grey moth with a velvety black collar and a black kidney mark

Lymantria:
  phrase:
    en: a spongy moth or a relative
    fr: un bombyx disparate ou un cousin
    es: una lagarta peluda o una pariente
    de: ein Schwammspinner oder ein Verwandter
  size: [30, 95]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and the egg masses can cause an itchy rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille et des pontes peuvent causer des boutons qui démangent. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga y de las puestas pueden causar sarpullido. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare von Raupe und Gelege können juckenden Ausschlag auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but loose hairs from the female's body can make skin itch. Leave it alone, and wash after contact.
    fr: Le papillon ne pique pas, mais les poils que perd la femelle peuvent démanger. Laisse-le tranquille et lave-toi après un contact.
    es: La polilla no pica, pero los pelos que suelta la hembra pueden dar picor. Déjala tranquila y lávate si hubo contacto.
    de: Der Falter sticht nicht, doch lose Haare des Weibchens können jucken. Lass ihn in Ruhe und wasch dich nach Kontakt.
  larvaLook: grey bristly caterpillar with a large head and rows of hairy warts

Lymantria dispar:
  name:
    en: Spongy Moth
    fr: Bombyx disparate
    es: Lagarta peluda
  size: [32, 62]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [oak-woods, woods, towns]
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but loose hairs from the female's body can make skin itch. Leave it alone, and wash after contact.
    fr: Le papillon ne pique pas, mais les poils que perd la femelle peuvent démanger. Laisse-le tranquille et lave-toi après un contact.
    es: La polilla no pica, pero los pelos que suelta la hembra pueden dar picor. Déjala tranquila y lávate si hubo contacto.
    de: Der Falter sticht nicht, doch lose Haare des Weibchens können jucken. Lass ihn in Ruhe und wasch dich nach Kontakt.
  behaviour:
    en: The caterpillars can strip whole oak woods in early summer. Newly hatched, they sail away on the wind on silk threads. The female lays her eggs on bark, in a patch like a beige sponge.
    fr: Les chenilles peuvent dépouiller des chênaies entières au début de l'été. À peine nées, elles s'envolent au bout d'un fil de soie. La femelle pond sur l'écorce un amas qui ressemble à une éponge beige.
    es: Las orugas pueden pelar robledales enteros a comienzos del verano. Recién nacidas, viajan con el viento colgadas de un hilo. La hembra pone en la corteza una masa de huevos como una esponja.
    de: Die Raupen können im Frühsommer ganze Eichenwälder kahl fressen. Frisch geschlüpft segeln sie an Seidenfäden im Wind. Das Gelege an der Rinde sieht aus wie ein beiger Schwamm.
  mark:
    en: Dark V and dot on brown or white wings
    fr: Un V et un point sombres sur des ailes brunes ou blanches
    es: Una V y un punto oscuros en alas pardas o blancas
    de: Dunkles V und Punkt auf braunen oder weißen Flügeln
  look: brown male with feathery antennae, or heavy white female with dark zigzag lines
  forms:
    male: brown triangular moth with dark wavy lines and large feathery antennae
    female: heavy creamy white moth with thin dark zigzags and a furry buff body
  larvaLook: hairy grey caterpillar with five pairs of blue warts then six pairs of red

Lymantria mathura:
  name:
    en: Rosy Spongy Moth
  regions: [northern-asia, southern-asia]
  look: furry whitish moth with grey-brown zigzag bands and pink or yellowish hindwings and legs

Lymantria monacha:
  name:
    fr: Nonne
    es: Monja
    de: Nonne
  size: [35, 55]
  colours: [white, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [conifer-woods, woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Black zigzags cross its white wings, and its body is tinged pink. In some years its caterpillars strip whole forests of spruce and pine.
    fr: Des zigzags noirs barrent ses ailes blanches, et son ventre est teinté de rose. Certaines années, ses chenilles dépouillent des forêts entières d'épicéas et de pins.
    es: Zigzags negros cruzan sus alas blancas, y su cuerpo tiene un tono rosa. Algunos años sus orugas pelan bosques enteros de pinos y píceas.
    de: Schwarze Zacken queren die weißen Flügel, der Leib ist rosa getönt. In manchen Jahren fressen die Raupen ganze Fichten- und Kiefernwälder kahl.
  mark:
    en: Bold black zigzags on white wings, pinkish body
    fr: Nets zigzags noirs sur ailes blanches, corps rosé
    es: Zigzags negros marcados en alas blancas, cuerpo rosado
    de: Kräftige schwarze Zacken auf weißen Flügeln, rosa Hinterleib
  look: white moth with black zigzag lines and a pink-banded abdomen
  larvaLook: grey bristly caterpillar with a dark back stripe broken by a pale saddle

Lymantria xylina:
  regions: [northern-asia, southern-asia]
  look: furry whitish moth with a brown crossline and pinkish-red collar

Lymire edwardsii:
  regions: [eastern-north-america]
  look: narrow-winged blue-grey moth with an orange-red collar and metallic blue abdomen

Macrobrochis gigas:
  regions: [southern-asia]

Macrochilo:
  phrase:
    en: a fan-foot moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [20, 32]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe]
  danger: harmless

Macrochilo absorptalis:
  regions: [eastern-north-america]
  look: tan snouted moth with thin brown crosslines and a dark spot

Macrochilo cribrumalis:
  regions: [europe]
  look: whitish-straw snouted moth with rows of small black dots

Macrochilo hypocritalis:
  regions: [eastern-north-america]
  look: small tan snouted moth with thin crosslines and black dots

Macrochilo litophora:
  regions: [eastern-north-america]
  look: pale brown snouted moth with three thin brown lines

Macrochilo louisiana:
  regions: [western-north-america, eastern-north-america]
  look: pale straw snouted moth with fine streaks and faint crosslines

Macrochilo orciferalis:
  regions: [eastern-north-america]
  look: narrow tan long-snouted moth with a dark streak and slanting wingtip dash

Macrocneme chrysitis:
  regions: [central-america]
  look: black wasp-like moth with metallic blue-green sheen and long white-tipped feathery hind legs

Maguda:
  danger: harmless

Matigramma:
  danger: harmless

Matigramma obscurior:
  look: dusky grey moth with fine wavy lines across spread wings

Mecodina praecipua:
  look: purplish-brown moth with wavy lines and a dark triangle near each wingtip

Melanomma:
  danger: harmless

Melanomma auricinctaria:
  regions: [eastern-north-america]
  look: small grey moth with a black yellow-ringed eyespot on each forewing

Melipotis:
  phrase:
    en: a graphic moth
    fr: un papillon de nuit marbré
    es: una polilla jaspeada
    de: ein marmorierter Nachtfalter
  size: [30, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  habitats: [scrub]
  danger: harmless

Melipotis acontioides:
  size: [36, 48]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [towns, scrub]
  danger: harmless
  behaviour:
    en: Its caterpillars climb flame trees and palo verde at night to eat the leaves. By day they hide near the foot of the trunk.
    fr: Ses chenilles montent la nuit dans les flamboyants et les palos verdes pour manger les feuilles. Le jour, elles se cachent près du pied de l'arbre.
    es: Sus orugas suben de noche a flamboyanes y palos verdes para comer las hojas. De día se esconden cerca del pie del tronco.
    de: Die Raupen klettern nachts zum Fressen auf Flammenbäume und Palo Verde. Tagsüber verstecken sie sich am Fuß des Stamms.
  mark:
    en: Streaky grey wings; a black patch on white back wings
    fr: Ailes grises striées ; tache noire sur l'arrière blanc
    es: Alas grises rayadas; mancha negra en las traseras blancas
    de: Grau gestreift; schwarzer Fleck auf weißen Hinterflügeln
  look: streaky grey moth with white hindwings bearing a black patch

Melipotis agrotoides:
  regions: [eastern-north-america, central-america, south-america]
  look: grey-brown moth with a pale patch and dark-bordered white hindwings

Melipotis cellaris:
  size: [35, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [scrub]
  danger: harmless
  behaviour:
    en: A narrow pale bar slants across each brown wing. It lives in warm thorn scrub and comes to lamps and fermenting fruit.
    fr: Une étroite barre pâle traverse en biais chaque aile brune. Il vit dans les broussailles épineuses chaudes et vient aux lampes et aux fruits fermentés.
    es: Una barra clara y estrecha cruza en diagonal cada ala parda. Vive en matorrales espinosos cálidos y acude a las luces y a la fruta fermentada.
    de: Ein schmaler heller Balken zieht schräg über jeden braunen Flügel. Er lebt in warmem Dornbusch und kommt an Lampen und gärendes Obst.
  mark:
    en: A narrow, straight pale band beside a dark triangle
    fr: Une étroite bande pâle droite près d'un triangle sombre
    es: Una banda clara, recta y estrecha, junto a un triángulo oscuro
    de: Schmale, gerade helle Binde neben dunklem Dreieck
  look: brown moth with a narrow straight pale band and a dark triangular patch

Melipotis famelica:
  regions: [eastern-north-america, central-america, south-america]
  look: brown moth with a slanting pale band and a whitish outer patch

Melipotis fasciolaris:
  regions: [eastern-north-america, central-america, south-america]
  look: brown moth with a straight creamy diagonal band and a pale oval patch

Melipotis indomita:
  size: [40, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  habitats: [scrub, deserts]
  danger: harmless
  behaviour:
    en: This moth of hot, dry country can swarm around lights. Its caterpillars hide by day under bark or on the ground, then climb mesquite trees to feed at night.
    fr: Ce papillon des régions chaudes et sèches peut pulluler autour des lampes. Ses chenilles se cachent le jour sous l'écorce ou au sol, puis grimpent manger dans les mesquites la nuit.
    es: Esta polilla de tierras cálidas y secas puede llegar en masa a las luces. Sus orugas se ocultan de día bajo la corteza o en el suelo, y de noche suben a comer a los mezquites.
    de: Dieser Falter heißer, trockener Gegenden umschwärmt oft Lampen. Seine Raupen verstecken sich tagsüber unter Rinde oder am Boden und klettern nachts zum Fressen auf Mesquitebäume.
  mark:
    en: A slanting cream band and a big pale patch
    fr: Une bande crème oblique et une grande tache pâle
    es: Una banda crema oblicua y una gran mancha clara
    de: Schräge cremefarbene Binde und großer heller Fleck
  look: grey-brown moth with a slanted cream band and a large pale patch

Melipotis jucunda:
  size: [35, 45]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [scrub, streams]
  danger: harmless
  behaviour:
    en: Streaky grey forewings cover white hindwings with a black border. In the west its caterpillars eat willow and acacia.
    fr: Ses ailes avant grises et striées couvrent des ailes blanches bordées de noir. Dans l'Ouest, ses chenilles mangent le saule et l'acacia.
    es: Sus alas delanteras grises y veteadas tapan otras blancas de borde negro. En el oeste sus orugas comen sauce y acacia.
    de: Grau gestrichelte Vorderflügel decken weiße Hinterflügel mit schwarzem Rand. Im Westen fressen die Raupen Weide und Akazie.
  mark:
    en: Streaky grey wings with a jagged pale patch
    fr: Ailes grises striées à tache pâle dentelée
    es: Alas grises rayadas con una mancha clara dentada
    de: Grau gestreifte Flügel mit gezacktem hellem Fleck
  look: streaky grey moth with a jagged pale patch and black and white hindwings

Melipotis novanda:
  regions: [western-north-america, central-america]
  look: mottled grey-brown moth with a pale toothed patch and white-based hindwings

Melipotis perpendicularis:
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  look: dark brown moth with an upright pale band and a whitish outer patch

Metachrostis:
  danger: harmless

Metachrostis velox:
  regions: [europe, north-africa-middle-east]

Metaemene atrigutta:
  regions: [southern-asia]

Metalectra:
  phrase:
    en: a fungus moth
    fr: une noctuelle des champignons
    es: una polilla de los hongos
    de: eine Pilzeule
  size: [16, 32]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless

Metalectra diabolica:
  regions: [eastern-north-america]
  look: small dark brown mottled moth with jagged black lines

Metalectra discalis:
  size: [20, 29]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, dead-wood]
  danger: harmless
  behaviour:
    en: Its caterpillar eats bracket fungi on dead wood instead of leaves. The mottled moth rests with its wings spread flat.
    fr: Sa chenille mange les champignons du bois mort au lieu de feuilles. Le papillon marbré se pose les ailes bien à plat.
    es: Su oruga come hongos de la madera muerta en vez de hojas. El adulto, jaspeado, se posa con las alas extendidas.
    de: Die Raupe frisst Baumpilze an Totholz statt Blätter. Der gescheckte Falter ruht mit flach ausgebreiteten Flügeln.
  mark:
    en: A squarish black spot on each mottled brown wing
    fr: Une tache noire carrée par aile brune marbrée
    es: Una mancha negra cuadrada en cada ala parda moteada
    de: Eckiger schwarzer Fleck je braun geschecktem Flügel
  look: mottled dark brown flat moth with a black squarish spot and wavy lines

Metalectra quadrisignata:
  regions: [eastern-north-america]
  look: mottled brown moth with a black spot on each spread wing

Metalectra richardsi:
  regions: [eastern-north-america]
  look: tiny purplish-brown moth with dark mottled bands across spread wings

Metallata:
  danger: harmless

Metallata absumens:
  regions: [eastern-north-america, central-america, south-america]
  look: reddish to grey-brown moth with a dark collar and a line across both wings

Metria amella:
  size: [30, 40]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: This bark-patterned moth lives among the evergreen oaks of the southern United States. Its caterpillars feed on their young leaves.
    fr: Ce papillon couleur d'écorce vit parmi les chênes verts du sud des États-Unis. Ses chenilles en mangent les jeunes feuilles.
    es: Esta polilla con dibujo de corteza vive entre los encinos del sur de Estados Unidos. Sus orugas comen sus hojas tiernas.
    de: Der rindenfarbene Falter lebt bei den immergrünen Eichen im Süden der USA. Seine Raupen fressen deren junge Blätter.
  mark:
    en: Wavy lines and pale outer patches on dark mottled wings
    fr: Ondes et taches pâles au bout d'ailes sombres marbrées
    es: Ondas y manchas claras al final de alas oscuras moteadas
    de: Wellenlinien und helle Außenflecken auf dunklen Flügeln
  look: mottled grey and dark brown moth with wavy lines and pale outer patches

Miltochrista miniata:
  name:
    de: Rosen-Flechtenbärchen
  colours: [orange, red]
  regions: [europe, northern-asia]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: A thin black scribble runs across its salmon-pink wings. The fluffy grey caterpillar eats lichens on trees in damp woods.
    fr: Un fin gribouillis noir court sur ses ailes rose saumon. La chenille grise et touffue mange les lichens des arbres dans les bois humides.
    es: Un fino garabato negro recorre sus alas rosa salmón. La oruga, gris y esponjosa, come líquenes de los árboles en bosques húmedos.
    de: Ein feines schwarzes Gekritzel läuft über die lachsrosa Flügel. Die flauschige graue Raupe frisst Baumflechten in feuchten Wäldern.
  mark:
    en: A thin looping black line on salmon-pink wings
    fr: Une fine ligne noire en boucles sur des ailes saumon
    es: Una fina línea negra con bucles en alas salmón
    de: Dünne schwarze Schlingenlinie auf lachsrosa Flügeln
  look: small salmon-pink rounded moth with a thin looping black line

Minucia:
  danger: harmless

Minucia lunaris:
  name:
    fr: Lunaire
    de: Braunes Ordensband
  regions: [europe, north-africa-middle-east]
  look: large grey-brown moth with two pale crosslines and a dark crescent spot

Mocis:
  phrase:
    en: a grass looper moth
    fr: une noctuelle des herbes
    es: una polilla de los pastos
    de: ein Grasland-Nachtfalter
  size: [32, 50]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Mocis alterna:
  regions: [australia]
  look: grey-brown triangular moth with a dark-shaded straight outer line

Mocis disseverans:
  regions: [eastern-north-america, central-america, south-america]
  look: brown triangular moth with a straight outer line and faint ring marks

Mocis frugalis:
  size: [34, 44]
  colours: [brown]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [fields, meadows, pastures]
  danger: harmless
  behaviour:
    en: It darts up from long grass, with one straight dark line across each wing. Its looping caterpillars eat grasses, including rice and sugar cane.
    fr: Il jaillit des hautes herbes, une ligne sombre et droite sur chaque aile. Ses chenilles arpenteuses mangent des graminées, dont le riz et la canne à sucre.
    es: Sale disparada de la hierba alta, con una línea oscura y recta en cada ala. Sus orugas medidoras comen gramíneas, como el arroz y la caña de azúcar.
    de: Er schießt aus hohem Gras auf und hat eine gerade dunkle Linie auf jedem Flügel. Die Raupen fressen Gräser, auch Reis und Zuckerrohr.
  mark:
    en: A straight dark line slanting to each wingtip
    fr: Une ligne sombre droite qui file vers chaque pointe
    es: Una línea oscura recta que sube hasta cada punta
    de: Gerade dunkle Schräglinie bis in jede Flügelspitze
  look: grey-tan moth with a straight dark diagonal line to the wingtip

Mocis latipes:
  name:
    es: Falso medidor de los pastos
  size: [33, 43]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [pastures, fields]
  danger: harmless
  behaviour:
    en: Armies of its striped, looping caterpillars can eat a pasture down to the stalks. Each then folds a grass blade round its cocoon.
    fr: Des armées de ses chenilles rayées peuvent raser un pâturage jusqu'aux tiges. Chacune plie ensuite un brin d'herbe autour de son cocon.
    es: Ejércitos de sus orugas rayadas pueden dejar un pastizal en los tallos. Luego cada una dobla una hoja de hierba alrededor de su capullo.
    de: Heere der gestreiften Raupen können eine Weide bis auf die Stängel abfressen. Danach faltet jede ein Grasblatt um ihren Kokon.
  mark:
    en: Ring-shaped marks and a straight line on grey-brown wings
    fr: Des anneaux et une ligne droite sur des ailes gris-brun
    es: Aros y una línea recta en alas pardo grisáceo
    de: Ringflecken und eine gerade Linie auf graubraunen Flügeln
  look: grey-brown triangular moth with a straight outer line and ring-shaped marks

Mocis marcida:
  size: [40, 48]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  habitats: [meadows, pastures, coasts]
  danger: harmless
  behaviour:
    en: The colour of a withered leaf, it hides in grassy places in the warm Southeast. In autumn some wander far to the north.
    fr: Couleur de feuille fanée, il se cache dans les herbes du Sud-Est des États-Unis. En automne, certains s'égarent loin vers le nord.
    es: Del color de una hoja marchita, se esconde en herbazales del sureste de Estados Unidos. En otoño algunas vagan muy al norte.
    de: Gefärbt wie ein welkes Blatt verbirgt er sich im Gras des warmen Südostens der USA. Im Herbst wandern manche weit nach Norden.
  mark:
    en: A small black dot near each wing's inner edge
    fr: Un petit point noir près du bord interne de chaque aile
    es: Un puntito negro junto al borde interior de cada ala
    de: Kleiner schwarzer Punkt nahe jedem Flügelinnenrand
  look: greyish tan triangular moth with a straight pale outer line and small black dot

Mocis texana:
  regions: [eastern-north-america]
  look: greyish-tan moth with two straight crosslines and a small black dot

Mocis trifasciata:
  regions: [australia, new-zealand-pacific]
  look: tan triangular moth with three darker brown crossbands

Mocis undata:
  regions: [northern-asia, southern-asia]
  rarity: 2
  look: purplish-tan moth with dark brown bands, looping lines and a small black dot

Morasa modesta:
  regions: [sub-saharan-africa]

Naroma varipes:
  regions: [sub-saharan-africa]

Neochera dominia:
  regions: [southern-asia, australia]
  look: grey moth with white-rayed veins and an orange black-spotted body

Nigetia formosalis:
  size: [15, 20]
  colours: [white, grey, black]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This tiny white moth wears a dark band across its narrow wings. It lives in the woods of the south-eastern United States and comes to lamps in summer.
    fr: Ce minuscule papillon blanc porte une bande sombre sur ses ailes étroites. Il vit dans les bois du sud-est des États-Unis et vient aux lampes en été.
    es: Esta diminuta polilla blanca lleva una banda oscura en sus alas estrechas. Vive en bosques del sureste de Estados Unidos y acude a las luces en verano.
    de: Der winzige weiße Falter trägt ein dunkles Band auf schmalen Flügeln. Er lebt in Wäldern im Südosten der USA und kommt im Sommer ans Licht.
  mark:
    en: A wide black and grey band across whitish wings
    fr: Une large bande noire et grise sur des ailes blanchâtres
    es: Una ancha banda negra y gris en alas blanquecinas
    de: Breite schwarz-graue Binde auf weißlichen Flügeln
  look: small whitish moth with a broad black and grey middle band

Nodaria:
  danger: harmless

Nodaria cornicalis:
  regions: [australia]

Nodaria nodosalis:
  regions: [europe, north-africa-middle-east, sub-saharan-africa]
  look: dull grey-brown triangular moth with a dark spot and pale dotted outer line

Nudaria mundana:
  regions: [europe]
  look: tiny round-winged translucent whitish moth with faint brown wavy lines

Nyctemera:
  size: [35, 52]
  colours: [black, white]
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]

Nyctemera adversata:
  name:
    en: Marbled White Moth
  size: [42, 52]
  colours: [white, brown]
  regions: [northern-asia, southern-asia]
  habitats: [meadows, woods, gardens]
  danger: mild
  behaviour:
    en: White with dark streaks, it flutters by day and is often taken for a butterfly. Its caterpillars eat groundsels and their relatives.
    fr: Blanc strié de sombre, il volette de jour et passe souvent pour un papillon diurne. Ses chenilles mangent les séneçons et leurs cousins.
    es: Blanca con vetas oscuras, revolotea de día y suele tomarse por una mariposa diurna. Sus orugas comen senecios y plantas parecidas.
    de: Weiß mit dunklen Streifen flattert er am Tag und wird oft für einen Tagfalter gehalten. Seine Raupen fressen Greiskräuter und deren Verwandte.
  mark:
    en: White wings streaked and blotched with dark brown
    fr: Ailes blanches striées et tachées de brun foncé
    es: Alas blancas con rayas y manchas pardo oscuro
    de: Weiße Flügel mit dunkelbraunen Streifen und Flecken
  look: white moth streaked and blotched dark brown, with yellow spotted body

Nyctemera amicus:
  size: [35, 45]
  colours: [black, white, yellow]
  regions: [australia, new-zealand-pacific]
  habitats: [gardens, pastures, meadows]
  danger: mild
  behaviour:
    en: It flies slowly by day, safe because it tastes bad. Its black and orange caterpillar, with two tufts like horns, takes its poisons from groundsel and fireweed.
    fr: Il vole lentement de jour, protégé par son mauvais goût. Sa chenille noir et orange, à deux pinceaux en forme de cornes, tire ses poisons des séneçons.
    es: Vuela despacio de día, a salvo por su mal sabor. Su oruga negra y naranja, con dos mechones como cuernos, saca sus venenos de los senecios.
    de: Er fliegt gemächlich am Tag, geschützt durch seinen schlechten Geschmack. Die schwarz-orange Raupe mit zwei Haarhörnern holt ihr Gift aus Greiskraut.
  mark:
    en: Cream patches on black wings with yellowish fringes
    fr: Taches crème sur des ailes noires à franges jaunâtres
    es: Manchas crema en alas negras con flecos amarillentos
    de: Cremefarbene Flecken auf schwarzen Flügeln, gelbliche Fransen
  look: black moth with cream wing patches and a yellow-ringed abdomen

Nyctemera annulata:
  size: [35, 45]
  colours: [black, white, yellow]
  regions: [new-zealand-pacific]
  habitats: [gardens, pastures, meadows]
  danger: mild
  behaviour:
    en: This black and white day-flier is found only in New Zealand. Its woolly caterpillars once ate native daisies, and now also thrive on introduced ragwort.
    fr: Ce papillon noir et blanc, actif de jour, ne vit qu'en Nouvelle-Zélande. Ses chenilles poilues mangeaient des plantes du pays et prospèrent aussi sur le séneçon introduit.
    es: Esta polilla diurna, blanca y negra, solo vive en Nueva Zelanda. Sus orugas peludas comían plantas nativas y ahora prosperan también en la hierba de Santiago introducida.
    de: Der schwarz-weiße Tagflieger lebt nur in Neuseeland. Seine pelzigen Raupen fraßen einst heimische Korbblütler und gedeihen nun auch am eingeschleppten Jakobskraut.
  mark:
    en: Small white patches on black wings, yellow-ringed body
    fr: Petites taches blanches sur ailes noires, corps annelé de jaune
    es: Manchitas blancas en alas negras, cuerpo con aros amarillos
    de: Kleine weiße Flecken auf Schwarz, gelb geringelter Körper
  look: black moth with small white patches and a yellow-ringed abdomen
  larvaLook: black bristly caterpillar with orange-red stripes on ragwort

Nyctemera baulus:
  name:
    en: null
  size: [38, 48]
  colours: [brown, white]
  regions: [southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, gardens]
  danger: mild
  behaviour:
    en: This brown and white moth flies by day on islands from South-East Asia far into the Pacific. Its caterpillars eat weeds of the daisy family.
    fr: Ce papillon brun et blanc vole de jour sur les îles, de l'Asie du Sud-Est jusque loin dans le Pacifique. Ses chenilles mangent des herbes de la famille des marguerites.
    es: Esta polilla parda y blanca vuela de día en islas desde el sureste de Asia hasta bien dentro del Pacífico. Sus orugas comen hierbas de la familia de las margaritas.
    de: Der braun-weiße Falter fliegt tags auf Inseln von Südostasien bis weit in den Pazifik. Seine Raupen fressen wilde Korbblütler.
  mark:
    en: A broken white band, and mostly white back wings
    fr: Une bande blanche brisée, ailes arrière surtout blanches
    es: Una banda blanca cortada y alas traseras casi blancas
    de: Unterbrochene weiße Binde, überwiegend weiße Hinterflügel
  look: dark brown moth with a broken white band and white dark-bordered hindwings

Nyctemera coleta:
  regions: [southern-asia]
  look: black-brown moth with white streaks, a band of white ovals and white hindwings

Nyctemera formosana:
  regions: [southern-asia]
  look: brown and white moth with a white forewing band and black-dotted yellowish body

Nyctemera lacticinia:
  regions: [southern-asia]
  look: dark brown moth with a white spotted band and dark-bordered white hindwings

Nygmia:
  phrase:
    en: a tussock moth with itchy hairs
    fr: un bombyx urticant
    es: una polilla urticante
    de: ein Trägspinner mit Brennhaaren
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: Hairs from the caterpillar or moth can cause a strong rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille ou du papillon peuvent fortement irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga o la polilla pueden irritar mucho. No las toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe oder Falter können stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  larvaLook: dark densely hairy caterpillar with velvety humps

Nygmia plana:
  regions: [southern-asia]

Ocneria:
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless

Ocneria rubea:
  regions: [europe, north-africa-middle-east]

Ocnogyna boeticum:
  name:
    es: Oruga peluda de los prados
  regions: [europe, north-africa-middle-east]
  rarity: 2

Ocnogyna loewii:
  regions: [europe, north-africa-middle-east]

Olene:
  phrase:
    en: a tussock moth
    fr: un bombyx à brosses
    es: una polilla de oruga con penachos
    de: ein Bürstenspinner
  size: [28, 50]
  colours: [brown]
  regions: [southern-asia, australia]
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause itchy welts. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent causer des plaques. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga pueden causar ronchas. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können Quaddeln auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: hairy red-headed caterpillar with four pale brushes and black hair pencils

Olene dudgeoni:
  regions: [southern-asia]
  look: furry dark brown moth with faint lines and fluffy outstretched front legs

Olene mendosa:
  regions: [southern-asia, australia]
  rarity: 2
  look: furry brown moth with a pale basal patch or dark streak and fluffy legs

Ommatochila:
  danger: harmless

Ommatochila mundula:
  regions: [eastern-north-america, central-america, south-america]
  look: small brown moth with a pale line dividing dark inner from lighter outer wings

Ophisma:
  danger: harmless

Ophisma gravata:
  regions: [southern-asia, australia]
  look: pale tan moth with a straight crossline and black-banded yellowish hindwings

Ophisma tropicalis:
  regions: [central-america, south-america]
  look: stout brown moth with pointed wings, wavy lines and variable pale patches

Ophiusa:
  phrase:
    en: a fruit-sucking moth
    fr: un papillon suceur de fruits
    es: una polilla chupadora de frutas
    de: ein fruchtsaugender Nachtfalter
  size: [50, 80]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Ophiusa disjungens:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: stout yellowish-tan moth with a greyer border and black-patched orange-yellow hindwings

Ophiusa parcemacula:
  regions: [australia]
  look: stout tan moth with a dark kidney spot and a darker outer band

Ophiusa tirhaca:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  look: large pale green moth with a ragged brown border and black-banded yellow hindwings

Oraesia:
  danger: harmless

Oraesia emarginata:
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  look: brown dead-leaf moth with a beaked snout, diagonal streak and scooped wing edge

Orgyia:
  phrase:
    en: a tussock moth
    fr: une orgyie
    es: una polilla de oruga con penachos
    de: ein Bürstenspinner
  size: [20, 38]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia]
  danger: caution
  dangerNote:
    en: Hairs on the caterpillar and cocoon can cause itchy welts. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille et du cocon peuvent causer des plaques qui démangent. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga y del capullo pueden causar ronchas. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare von Raupe und Kokon können juckende Quaddeln auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  adultDanger: harmless
  larvaLook: hairy caterpillar with four toothbrush tufts on its back and long black hair pencils

Orgyia anartoides:
  regions: [australia]
  rarity: 2

Orgyia antiqua:
  name:
    fr: Étoilée
  size: [25, 35]
  colours: [brown, orange, white]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, towns, gardens]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Males zigzag through parks by day, following a female's scent. She has almost no wings and never leaves her cocoon. The tufted caterpillars eat leaves of trees and shrubs.
    fr: Les mâles zigzaguent de jour dans les parcs, sur la piste d'une femelle. Elle n'a presque pas d'ailes et ne quitte jamais son cocon. Les chenilles à brosses mangent les feuilles des arbres et arbustes.
    es: Los machos zigzaguean de día por los parques tras el olor de una hembra. Ella casi no tiene alas y nunca deja su capullo. Las orugas comen hojas de árboles y arbustos.
    de: Die Männchen folgen tagsüber im Zickzack dem Duft eines Weibchens. Es hat fast keine Flügel und verlässt seinen Kokon nie. Die Bürstenraupen fressen an Bäumen und Sträuchern.
  mark:
    en: 'Male: one white spot on each rusty-orange wing'
    fr: 'Mâle : un point blanc sur chaque aile rousse'
    es: 'Macho: un punto blanco en cada ala color óxido'
    de: 'Männchen: ein weißer Fleck auf jedem rostbraunen Flügel'
  look: rusty brown moth with one white spot per wing and feathery antennae
  forms:
    male: rusty brown moth with one white spot on each wing and feathery antennae
    female: plump wingless grey-brown furry moth clinging to a cocoon covered in eggs
  larvaLook: grey caterpillar with red spots, four yellow brushes and black hair pencils

Orgyia australis:
  regions: [australia]

Orgyia definita:
  size: [25, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its caterpillar has a yellow head, four pale brushes and long black plumes. The female has no wings, and lays her eggs on her own cocoon.
    fr: Sa chenille a la tête jaune, quatre brosses claires et de longs plumets noirs. La femelle n'a pas d'ailes et pond sur son propre cocon.
    es: Su oruga tiene la cabeza amarilla, cuatro cepillos claros y largos penachos negros. La hembra no tiene alas y pone los huevos sobre su propio capullo.
    de: Die Raupe hat einen gelben Kopf, vier helle Bürsten und lange schwarze Pinsel. Das Weibchen ist flügellos und legt die Eier auf den eigenen Kokon.
  mark:
    en: 'Male: brown wings with black streaks and a white spot'
    fr: 'Mâle : ailes brunes à stries noires et point blanc'
    es: 'Macho: alas pardas con rayas negras y un punto blanco'
    de: 'Männchen: braune Flügel, schwarze Striche, weißer Fleck'
  look: brown moth with fine black streaks, a white spot and feathery antennae
  larvaLook: yellow-headed pale caterpillar with four yellowish brushes and black pencils

Orgyia detrita:
  size: [22, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  habitats: [oak-woods, towns]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: In spring its red-headed, orange-spotted caterpillars drop from live oaks in Florida and nearby states. They spin their itchy cocoons on walls and under eaves.
    fr: Au printemps, ses chenilles à tête rouge et points orange tombent des chênes verts de Floride et des environs. Elles filent leurs cocons urticants sur les murs et sous les toits.
    es: En primavera sus orugas, de cabeza roja y puntos naranjas, caen de los encinos de Florida y alrededores. Tejen sus capullos urticantes en muros y aleros.
    de: Im Frühling fallen die rotköpfigen, orange gepunkteten Raupen in Florida und Umgebung von den Eichen. Ihre juckenden Kokons spinnen sie an Wände und unter Dächer.
  mark:
    en: 'Male: dull grey-brown, with white spots faint or missing'
    fr: 'Mâle : gris-brun terne, points blancs faibles ou absents'
    es: 'Macho: pardo apagado, con puntos blancos tenues o sin ellos'
    de: 'Männchen: matt graubraun, weiße Flecken blass oder fehlend'
  look: small dull grey-brown moth with dark curved lines and feathery antennae
  larvaLook: grey-sided red-headed caterpillar with orange spots and four pale brushes

Orgyia dubia:
  regions: [europe, north-africa-middle-east, northern-asia]

Orgyia leucostigma:
  name:
    fr: Chenille à houppes blanches
  size: [25, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, towns]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: The red-headed caterpillar carries four tufts like a toothbrush and eats many kinds of tree leaves. The adult female cannot fly. She lays her eggs in white froth on her own cocoon.
    fr: La chenille à tête rouge porte quatre touffes en brosse à dents et mange les feuilles de nombreux arbres. La femelle ne vole pas. Elle pond dans une mousse blanche, sur son propre cocon.
    es: La oruga, de cabeza roja, lleva cuatro penachos como un cepillo y come hojas de muchos árboles. La hembra no vuela. Pone los huevos en una espuma blanca sobre su propio capullo.
    de: Die rotköpfige Raupe trägt vier Büschel wie eine Zahnbürste und frisst an vielen Bäumen. Das Weibchen kann nicht fliegen. Es legt seine Eier in weißem Schaum auf den eigenen Kokon.
  mark:
    en: 'Male: grey wings with a white spot near each corner'
    fr: 'Mâle : ailes grises, un point blanc près de chaque coin'
    es: 'Macho: alas grises con un punto blanco en cada esquina'
    de: 'Männchen: graue Flügel mit weißem Fleck nahe jeder Ecke'
  look: grey-brown moth with a white spot near each wing corner and furry outstretched legs
  forms:
    male: grey-brown moth with small white corner spots, feathery antennae and furry outstretched legs
    female: plump wingless whitish-grey moth on a hairy cocoon with a frothy white egg mass
  larvaLook: red-headed yellow and black caterpillar with four white brushes and long black pencils

Orgyia postica:
  size: [20, 30]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia]
  habitats: [orchards, gardens, tropical-forests]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: Its tufted caterpillars eat cocoa, tea, mango and many other tropical crops. Only the brown male can fly, so he seeks out the wingless female.
    fr: Ses chenilles à brosses mangent cacaoyer, théier, manguier et bien d'autres cultures tropicales. Seul le mâle brun vole, et il part à la recherche de la femelle sans ailes.
    es: Sus orugas con mechones comen cacao, té, mango y muchos otros cultivos tropicales. Solo vuela el macho, pardo, que busca a la hembra sin alas.
    de: Die Bürstenraupen fressen Kakao, Tee, Mango und viele andere Tropenpflanzen. Nur das braune Männchen fliegt und sucht das flügellose Weibchen.
  mark:
    en: 'Male: brown wings with dark waves and a blue-grey band'
    fr: 'Mâle : ailes brunes à ondes sombres et bande gris-bleu'
    es: 'Macho: alas pardas con ondas oscuras y banda gris azulada'
    de: 'Männchen: braun mit dunklen Wellen und blaugrauer Binde'
  look: small brown moth with wavy dark lines, bluish grey band and feathery antennae

Orgyia pseudotsugata:
  name:
    fr: Chenille à houppes du douglas
  regions: [western-north-america]
  rarity: 2
  danger: caution
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but loose hairs from the female's body can make skin itch. Leave it alone, and wash after contact.
    fr: Le papillon ne pique pas, mais les poils que perd la femelle peuvent démanger. Laisse-le tranquille et lave-toi après un contact.
    es: La polilla no pica, pero los pelos que suelta la hembra pueden dar picor. Déjala tranquila y lávate si hubo contacto.
    de: Der Falter sticht nicht, doch lose Haare des Weibchens können jucken. Lass ihn in Ruhe und wasch dich nach Kontakt.
  look: grey-brown moth with dark wavy lines, a white spot and large feathery antennae
  larvaLook: grey hairy caterpillar with four rusty-tipped brushes, red spots and black pencils, on fir

Orgyia recens:
  name:
    fr: Soucieuse
    de: Eckfleck-Bürstenspinner
  regions: [europe, northern-asia]
  look: dark brown moth with orange and white wingtip marks and feathery antennae

Orgyia vetusta:
  size: [20, 30]
  colours: [brown, grey]
  regions: [western-north-america]
  habitats: [oak-woods, coasts, scrub]
  danger: caution
  adultDanger: harmless
  behaviour:
    en: In California its red-spotted, tufted caterpillars can swarm over oaks and seaside lupins. The tiny young ones travel on the wind, since their mother cannot fly.
    fr: En Californie, ses chenilles à brosses et points rouges pullulent parfois sur les chênes et les lupins du littoral. Toutes petites, elles voyagent au vent, car leur mère ne vole pas.
    es: En California sus orugas, con mechones y puntos rojos, pueden cubrir encinos y lupinos costeros. De pequeñas viajan con el viento, pues su madre no vuela.
    de: In Kalifornien wimmeln die rot gepunkteten Bürstenraupen manchmal auf Eichen und Küstenlupinen. Winzig klein reisen sie mit dem Wind, denn ihre Mutter fliegt nicht.
  mark:
    en: 'Male: brown wings with grey shading and a white spot'
    fr: 'Mâle : ailes brunes ombrées de gris, un point blanc'
    es: 'Macho: alas pardas con sombras grises y un punto blanco'
    de: 'Männchen: braune Flügel mit Grau und einem weißen Fleck'
  look: brown moth with grey band, small white spot and feathery antennae

Oruza:
  danger: harmless

Oruza albocostaliata:
  regions: [eastern-north-america]
  look: small reddish-brown moth with a broad white leading edge and thin pale lines

Orvasca subnotata:
  phrase:
    en: a moth with itchy caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit hautreizenden Raupen
  size: [18, 30]
  colours: [brown, yellow]
  regions: [southern-asia]
  habitats: [fields, gardens]
  danger: caution
  dangerNote:
    en: Hairs from the caterpillar or moth can cause a strong rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille ou du papillon peuvent fortement irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga o la polilla pueden irritar mucho. No las toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe oder Falter können stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  behaviour:
    en: This small brown moth has yellow patches along the edge of its wings. Its hairy caterpillars feed on sorghum, pulses and many other plants in southern Asia.
    fr: Ce petit papillon brun a des taches jaunes au bord des ailes. Ses chenilles poilues mangent le sorgho, les légumes secs et bien d'autres plantes d'Asie du Sud.
    es: Esta pequeña polilla parda tiene manchas amarillas en el borde de las alas. Sus orugas peludas comen sorgo, legumbres y muchas otras plantas del sur de Asia.
    de: Der kleine braune Falter hat gelbe Flecken am Flügelrand. Seine haarigen Raupen fressen in Südasien Hirse, Hülsenfrüchte und viele andere Pflanzen.
  mark:
    en: Speckled brown wings edged with yellow patches
    fr: Ailes brunes mouchetées bordées de taches jaunes
    es: Alas pardas moteadas con manchas amarillas en el borde
    de: Braun gesprenkelte Flügel mit gelben Randflecken
  look: small furry moth with speckled brown wings edged by yellow patches
  larvaLook: dark hairy caterpillar with a yellow back stripe and red spots

Oxyodes:
  danger: harmless

Oxyodes scrobiculata:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: ochre-yellow moth with pointed wings, wavy brown lines and a black hindwing streak

Oxyodes tricolor:
  regions: [australia]
  look: brown moth with pointed forewings and yellow hindwings edged with black

Pagara simplex:
  regions: [western-north-america, eastern-north-america]
  look: small plain mouse-grey moth with semi-translucent wings and a yellowish collar

Paidia:
  phrase:
    en: a footman moth
    fr: une lithosie
    es: una polilla de los líquenes
    de: ein Flechtenbärchen
  danger: caution
  dangerNote:
    en: The caterpillars of some footmen, often seen on walls, have hairs that cause an itchy rash. Do not touch them; wash after contact.
    fr: Les chenilles de certaines lithosies, fréquentes sur les murs, ont des poils urticants. N'y touche pas ; lave-toi après un contact.
    es: Algunas de estas orugas, frecuentes en los muros, tienen pelos urticantes. No las toques; lávate si hay contacto.
    de: Die Raupen mancher Flechtenbärchen, oft an Mauern, haben Haare, die Ausschlag auslösen. Fass sie nicht an; wasch dich nach Kontakt.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  larvaLook: small grey caterpillar with tufts of fine long hair, on a mossy wall

Paidia rica:
  regions: [europe]
  look: round-winged pale grey-brown moth with dark dots and faint zigzag lines

Palaeosia bicosta:
  regions: [australia]
  look: narrow grey-brown footman moth with a white leading stripe and pale yellow hindwings

Palthis angulalis:
  size: [20, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Creased wings make this moth look like a chip of dead leaf. The male has long mouth feelers with hidden scent brushes. The caterpillar feeds on many trees and shrubs.
    fr: Ses ailes plissées lui donnent l'air d'un bout de feuille morte. Le mâle a de longs palpes qui cachent des pinceaux parfumés. La chenille vit sur de nombreux arbres et arbustes.
    es: Sus alas plegadas la hacen parecer un trozo de hoja seca. El macho lleva junto a la boca unos pinceles perfumados. La oruga come en muchos árboles y arbustos.
    de: Mit geknickten Flügeln wirkt dieser Falter wie ein Stück Laub. Das Männchen hat lange Taster mit versteckten Duftpinseln. Die Raupe frisst an vielen Bäumen und Sträuchern.
  mark:
    en: Shaped like a jet, with a slanting dark band
    fr: En forme d'avion, avec une bande sombre oblique
    es: Con forma de avión y una banda oscura oblicua
    de: Geformt wie ein Düsenjet, mit dunkler Schrägbinde
  look: tan jet-shaped moth with slanted dark band, rusty patches and upturned palps

Palthis asopialis:
  size: [19, 23]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: At rest, this moth looks like a tiny paper aeroplane. It comes to lights near woods and gardens. Its caterpillar eats leaves, both fresh and withered.
    fr: Au repos, ce papillon ressemble à un minuscule avion en papier. Il vient aux lampes près des bois et des jardins. Sa chenille mange des feuilles, fraîches ou fanées.
    es: Posada, parece un avioncito de papel. Acude a las luces cerca de bosques y jardines. Su oruga come hojas, tanto frescas como marchitas.
    de: In Ruhe sieht dieser Falter aus wie ein winziger Papierflieger. Er kommt an Wäldern und Gärten ans Licht. Seine Raupe frisst frische und welke Blätter.
  mark:
    en: Shaped like a jet, with dark patches near the wingtips
    fr: En forme d'avion, taches sombres vers le bout des ailes
    es: Con forma de avión y manchas oscuras cerca de las puntas
    de: Geformt wie ein Düsenjet, dunkle Flecken nahe den Spitzen
  look: small brown jet-shaped moth with creased wings, long palps and dark wingtip patches

Pandesma:
  danger: harmless

Pandesma robusta:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: dusty grey-brown moth with wavy lines and dark-bordered whitish hindwings

Pangrapta decoralis:
  size: [20, 28]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, heaths]
  danger: harmless
  behaviour:
    en: It rests with its scalloped, patterned wings spread like a little butterfly. The caterpillar feeds on blueberry bushes.
    fr: Il se pose les ailes ouvertes, festonnées et ornées, comme un petit papillon de jour. La chenille vit sur les bleuets et les myrtilles.
    es: Se posa con sus alas festoneadas y adornadas abiertas, como una mariposita. La oruga come en las matas de arándano.
    de: Er ruht mit ausgebreiteten, gezackten und gemusterten Flügeln wie ein kleiner Tagfalter. Die Raupe frisst an Heidelbeersträuchern.
  mark:
    en: Scalloped violet-brown wings held open and slightly raised
    fr: Ailes festonnées brun violacé, ouvertes et un peu levées
    es: Alas festoneadas pardo violáceo, abiertas y algo alzadas
    de: Gezackte violettbraune Flügel, offen und leicht angehoben
  look: mottled violet-brown moth holding scalloped wings spread and slightly raised

Panopoda:
  danger: harmless

Panopoda carneicosta:
  size: [38, 46]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, oak-woods]
  danger: harmless
  behaviour:
    en: Each grey-brown wing carries a small black dot and a mark like an L. Its green caterpillar eats hickory and oak leaves.
    fr: Chaque aile gris-brun porte un petit point noir et une marque en L. Sa chenille verte mange les feuilles de caryer et de chêne.
    es: Cada ala pardo grisácea lleva un puntito negro y una marca como una L. Su oruga verde come hojas de nogal americano y roble.
    de: Jeder graubraune Flügel trägt einen schwarzen Punkt und ein Zeichen wie ein L. Die grüne Raupe frisst Hickory- und Eichenlaub.
  mark:
    en: A black dot and an L on violet-brown wings
    fr: Un point et un L noirs sur des ailes brun violacé
    es: Un punto y una L negros en alas pardo violáceo
    de: Schwarzer Punkt und ein L auf violettbraunen Flügeln
  look: violet-brown moth with thin dark lines, black dot and L-shaped mark

Panopoda repanda:
  regions: [eastern-north-america]
  look: grey-brown moth with thin yellowish lines and a small dark kidney spot

Panopoda rufimargo:
  size: [40, 46]
  colours: [brown, red]
  regions: [eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: Thin red lines run across this leaf-brown moth. It flies in summer woods and comes to lights. Its green caterpillar feeds on oak and beech.
    fr: De fines lignes rouges traversent ce papillon couleur de feuille. Il vole l'été dans les bois et vient aux lampes. Sa chenille verte vit sur le chêne et le hêtre.
    es: Finas líneas rojas cruzan esta polilla color hoja. Vuela en verano por los bosques y acude a las luces. Su oruga verde come roble y haya.
    de: Dünne rote Linien ziehen über diesen laubbraunen Falter. Er fliegt im Sommerwald und kommt ans Licht. Seine grüne Raupe frisst an Eiche und Buche.
  mark:
    en: Two yellow-edged red lines across tan wings
    fr: Deux lignes rouges bordées de jaune sur des ailes beiges
    es: Dos líneas rojas con borde amarillo en alas canela
    de: Zwei gelb gesäumte rote Linien auf hellbraunen Flügeln
  look: tan moth with two yellow-edged red lines and a dark collar

Pantydia:
  danger: harmless

Pantydia capistrata:
  regions: [australia]
  look: grey-brown moth with a black collar and a thin pale outer line

Pantydia diemeni:
  regions: [australia]
  look: speckled grey-brown moth with a pale outer line edged by dark marks

Pantydia sparsa:
  size: [34, 42]
  colours: [grey, brown]
  regions: [australia, new-zealand-pacific]
  habitats: [woods, scrub, gardens]
  danger: harmless
  behaviour:
    en: This grey-brown Australian moth has a dark collar and a pale line near the wing edge. It has also settled in New Zealand.
    fr: Ce papillon australien gris-brun a un col sombre et une ligne pâle près du bord des ailes. Il s'est aussi installé en Nouvelle-Zélande.
    es: Esta polilla australiana pardo grisácea tiene el cuello oscuro y una línea clara junto al borde del ala. También se ha asentado en Nueva Zelanda.
    de: Der graubraune australische Falter hat einen dunklen Kragen und eine helle Linie am Flügelrand. Er hat sich auch in Neuseeland angesiedelt.
  mark:
    en: Dark collar, and a pale line near the wing end
    fr: Col sombre et ligne pâle près du bout de l'aile
    es: Collar oscuro y una línea clara cerca del final del ala
    de: Dunkler Kragen, helle Linie nahe dem Flügelende
  look: speckled grey-brown moth with dark collar and pale outer line with black marks

Panula:
  danger: harmless

Panula inconstans:
  regions: [eastern-north-america, central-america]

Paracles deserticola:
  regions: [south-america]

Paracolax:
  danger: harmless

Paracolax tristalis:
  regions: [europe, northern-asia]
  look: clay-yellow snouted moth with two thin curved brown lines

Paralacydes vocula:
  regions: [sub-saharan-africa]

Parallelia bistriaris:
  size: [33, 43]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Two neat lines cross this moth's wings, as if drawn with a ruler. It lives in damp woods, where its caterpillar eats maple leaves and hides along twigs.
    fr: Deux lignes nettes barrent ses ailes, comme tracées à la règle. Il vit dans les bois humides, où sa chenille mange l'érable et se cache le long des rameaux.
    es: Dos líneas cruzan sus alas como trazadas con regla. Vive en bosques húmedos, donde su oruga come arce y se esconde pegada a las ramitas.
    de: Zwei Linien queren seine Flügel wie mit dem Lineal gezogen. Er lebt in feuchten Wäldern, wo seine Raupe Ahorn frisst und sich an Zweige schmiegt.
  mark:
    en: Two thin parallel lines on brown wings with frosted ends
    fr: Deux fines lignes parallèles, ailes brunes au bout givré
    es: Dos líneas finas paralelas, alas pardas de final escarchado
    de: Zwei dünne parallele Linien, braune Flügel mit bereiftem Saum
  look: plain brown moth with two thin parallel pale lines and frosted outer edges

Parascotia:
  danger: harmless

Parascotia fuliginaria:
  name:
    fr: Inégale
    de: Pilzeule
  regions: [eastern-north-america, europe]
  look: sooty black moth with pale jagged lines across flat spread wings

Parascotia nisseni:
  regions: [europe, north-africa-middle-east]

Pareuchaetes insulata:
  size: [26, 38]
  colours: [yellow]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa]
  habitats: [scrub, fields]
  danger: mild
  behaviour:
    en: The caterpillars of this plain yellow moth eat Siam weed. It was taken to South Africa on purpose, to help control that invading shrub.
    fr: Les chenilles de ce papillon jaune uni mangent l'herbe du Laos. On l'a introduit exprès en Afrique du Sud pour freiner cet arbuste envahissant.
    es: Las orugas de esta polilla amarilla comen la hierba de Siam. Se llevó a propósito a Sudáfrica para frenar ese arbusto invasor.
    de: Die Raupen des schlicht gelben Falters fressen Siamkraut. Man brachte ihn gezielt nach Südafrika, um diesen wuchernden Strauch zu bremsen.
  mark:
    en: Plain pale yellow wings over a black-dotted body
    fr: Ailes jaune pâle uni sur un corps à points noirs
    es: Alas amarillo claro liso sobre un cuerpo con puntos negros
    de: Schlicht hellgelbe Flügel, schwarz gepunkteter Körper
  look: plain pale yellow moth with black dots along an orange abdomen

Pareuchaetes pseudoinsulata:
  regions: [central-america, south-america, sub-saharan-africa, southern-asia, new-zealand-pacific]

Pechipogo:
  danger: harmless

Pechipogo plumigeralis:
  regions: [europe, north-africa-middle-east]
  look: grey-brown triangular snouted moth with wavy lines and feathered antennae

Pechipogo strigilata:
  regions: [europe, northern-asia]
  look: dusty grey-buff triangular snouted moth with three faint brown lines

Pelosia muscerda:
  regions: [europe, northern-asia]
  look: grey-brown footman moth with a slanting row of small black dots

Penthophera:
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless

Penthophera morio:
  regions: [europe]
  look: small moth with translucent smoky black wings and feathery antennae

Pericyma:
  danger: harmless

Pericyma atrifusa:
  regions: [sub-saharan-africa]

Pericyma cruegeri:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: brown moth with many fine wavy dark lines across spread wings

Perina nuda:
  size: [30, 48]
  colours: [black, white]
  regions: [southern-asia]
  habitats: [towns, gardens, tropical-forests]
  danger: mild
  dangerNote:
    en: The caterpillar's hairs may make skin itch. Wash after contact.
    fr: Les poils de la chenille peuvent gratter. Lave-toi après un contact.
    es: Los pelos de la oruga pueden dar picor. Lávate si la tocas.
    de: Die Haare der Raupe können jucken. Wasch dich danach.
  adultDanger: harmless
  behaviour:
    en: The dark male has see-through wings, while the female is creamy white. Their caterpillars live on banyans and other fig trees, even in cities.
    fr: Le mâle, sombre, a les ailes transparentes, et la femelle est blanc crème. Leurs chenilles vivent sur les banians et autres figuiers, même en ville.
    es: El macho, oscuro, tiene alas transparentes, y la hembra es blanca crema. Sus orugas viven en banianos y otros ficus, incluso en ciudades.
    de: Das dunkle Männchen hat durchsichtige Flügel, das Weibchen ist cremeweiß. Die Raupen leben auf Banyan- und anderen Feigenbäumen, auch in Städten.
  mark:
    en: Male clear-winged with an orange tail; female plain cream
    fr: Mâle à ailes transparentes et queue orange ; femelle crème
    es: Macho de alas transparentes y cola naranja; hembra crema
    de: Männchen glasflügelig mit orangem Schwanz; Weibchen cremeweiß
  look: dark male with clear wings and orange tail, or plain cream female
  larvaLook: hairy grey caterpillar with red and blue warts and dark tufts on fig leaves

Phaeophlebosia furcifera:
  regions: [australia]

Phalaenophana pyramusalis:
  size: [21, 25]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: 'Damp woods are home to this little banded moth. Its caterpillar has an odd taste: it likes leaves best when they are dead, wet and turning black.'
    fr: 'Ce petit papillon à bandes habite les bois humides. Sa chenille a des goûts curieux : elle préfère les feuilles mortes, mouillées et noircies.'
    es: 'Esta polillita con bandas vive en bosques húmedos. Su oruga tiene gustos raros: prefiere las hojas muertas, mojadas y ennegrecidas.'
    de: 'Dieser kleine gebänderte Falter wohnt in feuchten Wäldern. Seine Raupe hat einen seltsamen Geschmack: Sie mag Blätter am liebsten tot, nass und schwarz.'
  mark:
    en: Pale-edged lines and dark shading on greyish-tan wings
    fr: Lignes bordées de clair et ombres sur des ailes gris-beige
    es: Líneas de borde claro y sombras en alas beige grisáceo
    de: Hell gesäumte Linien und dunkle Schatten auf Graubeige
  look: small greyish tan triangular moth with pale-edged lines and dark shaded bands

Phalaenostola:
  phrase:
    en: a litter moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [17, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless

Phalaenostola eumelusalis:
  regions: [eastern-north-america]
  look: tan snouted moth with thin brown lines and a straight pale outer line

Phalaenostola hanhami:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown triangular snouted moth with faint dark crosslines

Phalaenostola larentioides:
  size: [17, 24]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Dark wavy bands run across all four wings of this small moth. Its caterpillar eats dead grass and fallen leaves.
    fr: Des bandes sombres ondulent sur les quatre ailes de ce petit papillon. Sa chenille mange l'herbe morte et les feuilles tombées.
    es: Bandas oscuras y onduladas cruzan las cuatro alas de esta pequeña polilla. Su oruga come hierba seca y hojas caídas.
    de: Dunkle Wellenbänder ziehen über alle vier Flügel des kleinen Falters. Seine Raupe frisst totes Gras und Falllaub.
  mark:
    en: A blackish band and scalloped lines across open wings
    fr: Bande noirâtre et lignes festonnées sur les ailes ouvertes
    es: Banda negruzca y líneas festoneadas en las alas abiertas
    de: Schwärzliche Binde und Bogenlinien auf offenen Flügeln
  look: small grey-brown moth with a blackish band and scalloped lines across spread wings

Phalaenostola metonalis:
  regions: [western-north-america, eastern-north-america]
  look: small pale yellowish-brown snouted moth with thin curved brown lines

Phaloesia saucia:
  regions: [eastern-north-america, central-america, south-america]
  look: black moth with metallic blue sheen, white spots and red shoulder marks

Philenora aspectalella:
  size: [12, 17]
  colours: [white, brown]
  regions: [australia]
  habitats: [woods]
  danger: mild
  mark:
    en: Dark brown patches on whitish wings, pale head
    fr: Taches brun foncé sur des ailes blanchâtres, tête pâle
    es: Manchas pardas en alas blanquecinas, cabeza clara
    de: Dunkelbraune Flecken auf weißlichen Flügeln, heller Kopf
  look: tiny whitish moth with dark brown patches and a pale head

Philenora chionastis:
  regions: [australia]
  look: small white moth with dark brown blotches on its wings

Philenora elegans:
  regions: [australia]

Phoberia atomaris:
  size: [35, 42]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [oak-woods]
  danger: harmless
  behaviour:
    en: It flies in early spring, as the oak buds open. Its caterpillars eat the tender leaves at night and hide by day.
    fr: Il vole au début du printemps, quand s'ouvrent les bourgeons des chênes. Ses chenilles mangent la nuit les feuilles tendres et se cachent le jour.
    es: Vuela al empezar la primavera, cuando se abren las yemas de los robles. Sus orugas comen de noche las hojas tiernas y se ocultan de día.
    de: Er fliegt im Vorfrühling, wenn die Eichenknospen aufgehen. Die Raupen fressen nachts die zarten Blätter und verstecken sich am Tag.
  mark:
    en: A dark bean-shaped spot between pale-edged lines
    fr: Une tache sombre en haricot entre des lignes bordées de clair
    es: Una mancha oscura de riñón entre líneas de borde claro
    de: Dunkler Bohnenfleck zwischen hell gesäumten Linien
  look: grey-tan spring moth with pale-edged lines and a dark kidney spot

Phoenicoprocta hampsonii:
  regions: [western-north-america, central-america]
  look: dark wasp-like moth with metallic blue and red body marks and red tail tuft

Phragmatobia assimilans:
  regions: [western-north-america, eastern-north-america]
  look: furry reddish-brown moth with faint dark lines and pink hindwings

Phragmatobia fuliginosa:
  name:
    fr: Écaille cramoisie
  size: [28, 38]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, heaths, gardens]
  danger: mild
  behaviour:
    en: This moth hides a ruby-red body under cinnamon wings. Its furry caterpillar eats dock and dandelion. On sunny winter days it sometimes crawls across the snow.
    fr: Ce papillon cache un corps rouge rubis sous des ailes cannelle. Sa chenille poilue mange oseille et pissenlit. Par beau temps d'hiver, elle se promène parfois sur la neige.
    es: Esta polilla esconde un cuerpo rojo rubí bajo alas color canela. Su oruga peluda come acedera y diente de león. En días soleados de invierno a veces camina sobre la nieve.
    de: Dieser Falter verbirgt einen rubinroten Körper unter zimtfarbenen Flügeln. Seine pelzige Raupe frisst Ampfer und Löwenzahn. An sonnigen Wintertagen läuft sie manchmal über den Schnee.
  mark:
    en: Furry cinnamon-brown wings over a red body
    fr: Ailes cannelle velues sur un corps rouge
    es: Alas canela peludas sobre un cuerpo rojo
    de: Pelzige zimtbraune Flügel über rotem Körper
  look: furry cinnamon moth with small black dots and a red abdomen
  larvaLook: ginger or dark brown caterpillar with dense even tufts

Phyprosopus callitrichoides:
  size: [28, 35]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: Its strange caterpillar has long curly spikes and looks like a dried-up tendril. It lives on prickly greenbrier vines.
    fr: Son étrange chenille porte de longues pointes recourbées et ressemble à une vrille desséchée. Elle vit sur les salsepareilles épineuses.
    es: Su extraña oruga tiene largas puntas curvas y parece un zarcillo seco. Vive en las zarzaparrillas espinosas.
    de: Die seltsame Raupe hat lange gebogene Fortsätze und gleicht einer vertrockneten Ranke. Sie lebt an stacheligen Stechwinden.
  mark:
    en: Dead-leaf wings with a line curving to the tip
    fr: Comme une feuille morte, une ligne courbe jusqu'à la pointe
    es: Como una hoja seca, con una línea curva hasta la punta
    de: Wie ein welkes Blatt, mit Bogenlinie bis zur Spitze
  look: tan dead-leaf moth with tented pointed wings and a curved pale line
  larvaLook: contorted brown and white caterpillar with long curling tentacles, like a dead tendril

Phytometra:
  danger: harmless

Phytometra ernestinana:
  regions: [eastern-north-america, central-america]
  look: small pale yellowish moth with slanting pink bands

Phytometra orgiae:
  regions: [western-north-america, eastern-north-america]
  look: small pale yellow moth with a pinkish-brown diagonal line and edge

Phytometra rhodarialis:
  regions: [eastern-north-america]
  look: small pink moth with a yellowish base and slanting yellow line

Phytometra viridaria:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small olive-brown moth with two rosy purple outer bands

Pindara:
  danger: harmless

Pindara illibata:
  regions: [southern-asia]
  look: purplish-brown moth with a dark chestnut semicircle at each wingtip

Plusiodonta:
  danger: harmless

Plusiodonta arctipennis:
  regions: [australia]

Plusiodonta compressipalpis:
  size: [25, 33]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, streams]
  danger: harmless
  behaviour:
    en: Golden swirls gleam on this moth's wings. Its caterpillar eats moonseed vines and avoids being eaten by looking just like a bird dropping.
    fr: Des volutes dorées brillent sur ses ailes. Sa chenille mange une liane, le ménisperme, et échappe aux prédateurs en imitant une fiente d'oiseau.
    es: En sus alas relucen remolinos dorados. Su oruga come ciertas enredaderas y se salva de ser comida porque parece caca de pájaro.
    de: Goldene Wirbel glänzen auf seinen Flügeln. Die Raupe frisst an Mondsamen-Ranken und bleibt verschont, weil sie wie Vogelkot aussieht.
  mark:
    en: Golden patches, lilac waves and a tooth on the back
    fr: Taches dorées, ondes lilas et une dent sur le dos
    es: Manchas doradas, ondas lilas y un diente en el dorso
    de: Goldflecken, lila Wellen und ein Zahn auf dem Rücken
  look: tan moth with golden patches, lilac wavy lines and a tooth on its back

Polydesma:
  danger: harmless

Polydesma boarmoides:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: grey-brown moth with many wavy lines and dark marks on the leading edge

Polypogon:
  danger: harmless

Polypogon tentacularia:
  regions: [europe, northern-asia]

Praxis:
  danger: harmless

Praxis edwardsii:
  regions: [australia]
  look: dark grey-brown moth with fine scalloped lines across spread wings

Praxis porphyretica:
  regions: [australia]
  look: dark purplish-brown moth with wavy black lines and scalloped spread wings

Premolis semirufa:
  phrase:
    en: a pararama caterpillar
    fr: une chenille pararama
    es: una oruga pararama
    de: eine Pararama-Raupe
  size: [40, 55]
  colours: [yellow, red]
  regions: [south-america]
  habitats: [tropical-forests]
  danger: dangerous
  dangerNote:
    en: Bristles on the caterpillar and cocoon cause pain and swelling, and repeated contact can damage finger joints for good. Never touch them; after contact, wash, tell an adult and see a doctor.
    fr: Les soies de la chenille et du cocon causent douleur et gonflement, et des contacts répétés peuvent abîmer les articulations des doigts pour toujours. N'y touche jamais ; sinon, lave, préviens un adulte et consulte un médecin.
    es: Las cerdas de la oruga y del capullo causan dolor e hinchazón, y el contacto repetido puede dañar para siempre las articulaciones de los dedos. Nunca los toques; si pasa, lávate, avisa a un adulto y ve al médico.
    de: Borsten an Raupe und Kokon lösen Schmerzen und Schwellungen aus, wiederholter Kontakt kann die Fingergelenke dauerhaft schädigen. Nie anfassen; nach Kontakt waschen, Erwachsene rufen und zum Arzt gehen.
  adultDanger: mild
  adultDangerNote:
    en: The moth cannot sting, but it may be poisonous to eat. Never put it in your mouth, and wash your hands after contact.
    fr: Le papillon ne pique pas, mais il peut être toxique si on l'avale. Ne le mets jamais à la bouche et lave-toi les mains après un contact.
    es: La polilla no pica, pero puede ser tóxica si se come. Nunca te la lleves a la boca y lávate las manos si hubo contacto.
    de: Der Falter sticht nicht, kann aber beim Verschlucken giftig sein. Nimm ihn nie in den Mund und wasch dir nach Kontakt die Hände.
  behaviour:
    en: Its caterpillar, the pararama, lives on rubber trees in the Amazon. Rubber tappers who brushed against it year after year were left with stiff, swollen fingers.
    fr: Sa chenille, la pararama, vit sur les hévéas d'Amazonie. Des récolteurs de latex qui la frôlaient année après année en ont gardé les doigts raides et gonflés.
    es: Su oruga, la pararama, vive en los árboles del caucho de la Amazonia. A los caucheros que la rozaban año tras año les quedaban los dedos rígidos e hinchados.
    de: Die Raupe, Pararama genannt, lebt am Amazonas auf Kautschukbäumen. Gummizapfer, die sie Jahr für Jahr streiften, behielten steife, geschwollene Finger.
  mark:
    en: Yellowish wings with faint brown marks, reddish body
    fr: Ailes jaunâtres à vagues marques brunes, corps rougeâtre
    es: Alas amarillentas con marcas pardas tenues, cuerpo rojizo
    de: Gelbliche Flügel mit blassbrauner Zeichnung, rötlicher Körper
  look: yellow moth with faint brown marks on the forewings and a reddish abdomen
  larvaLook: mottled bristly caterpillar with short red-brown brushes and long pale tufts at both ends

Pseudohemihyalea edwardsii:
  regions: [western-north-america]
  look: tan moth with translucent faintly banded wings and a pinkish-red abdomen

Pseudohemihyalea labecula:
  regions: [western-north-america]
  look: translucent grey-brown moth with faint bands and a reddish-orange abdomen

Ptichodis:
  danger: harmless

Ptichodis herbarum:
  regions: [eastern-north-america]
  look: pale grey-tan moth with two straight yellow and brown lines

Ptichodis vinculum:
  regions: [eastern-north-america]
  look: grey moth with two straight ochre-edged lines and a dark wingtip spot

Pygarctia abdominalis:
  regions: [eastern-north-america]
  look: slate-grey moth with yellow-orange leading edges and an orange abdomen

Pygarctia roseicapitis:
  regions: [western-north-america, central-america]
  look: satin white moth with a pinkish-red head and abdomen

Pyrrharctia isabella:
  name:
    fr: Isia isabelle
  size: [45, 60]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [meadows, fields, gardens]
  danger: mild
  dangerNote:
    en: The caterpillar has no venom, but its stiff bristles can prickle sensitive skin. Wash your hands after contact.
    fr: La chenille n'a pas de venin, mais ses poils raides peuvent irriter les peaux sensibles. Lave-toi les mains après un contact.
    es: La oruga no tiene veneno, pero sus cerdas pueden irritar la piel sensible. Lávate las manos si la tocas.
    de: Die Raupe hat kein Gift, doch ihre Borsten können empfindliche Haut reizen. Wasch dir danach die Hände.
  adultDanger: harmless
  behaviour:
    en: Its caterpillar is the woolly bear, seen hurrying across paths in autumn. It eats dandelions and other weeds. It can freeze in winter, thaw in spring and walk away.
    fr: Sa chenille rousse et noire traverse les chemins à toute allure en automne. Elle mange pissenlits et autres herbes. Elle peut geler en hiver, dégeler au printemps et repartir.
    es: Su oruga, el osito lanudo, cruza los caminos a toda prisa en otoño. Come diente de león y otras hierbas. Puede congelarse en invierno, descongelarse en primavera y seguir andando.
    de: Seine Bärenraupe eilt im Herbst über die Wege. Sie frisst Löwenzahn und andere Kräuter. Im Winter kann sie einfrieren, im Frühling auftauen und weiterlaufen.
  mark:
    en: Tawny yellow wings with faint lines and scattered dark dots
    fr: Ailes jaune fauve à lignes discrètes et points épars
    es: Alas amarillo tostado con líneas tenues y puntos dispersos
    de: Ockergelbe Flügel mit blassen Linien und verstreuten Punkten
  look: plain tawny yellow moth with faint lines and black spots along an orange abdomen
  forms:
    wings folded: furry tawny yellow moth with faint brown lines and scattered dark dots
    wings spread: tawny moth showing pinkish-orange hindwings and an orange abdomen with black spots
  larvaLook: bristly caterpillar, black at both ends with a rusty band in the middle

Redectis:
  danger: harmless

Redectis pygmaea:
  regions: [eastern-north-america]
  look: tiny mottled brown snouted moth with jagged lines and a small pale spot

Redectis vitrea:
  regions: [eastern-north-america]
  look: small brown moth with notched wings and a glassy white spot

Rema:
  danger: harmless

Renia:
  phrase:
    en: a litter moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [24, 45]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless

Renia adspergillus:
  regions: [eastern-north-america]
  look: speckled grey-tan snouted moth with faint lines and a dark-dotted kidney spot

Renia discoloralis:
  regions: [western-north-america, eastern-north-america]
  look: large brown triangular snouted moth with variable dark bands and a kidney spot

Renia factiosalis:
  regions: [eastern-north-america]
  look: brown triangular snouted moth with a dark middle band and orange or black spots

Renia flavipunctalis:
  size: [26, 32]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This long-snouted moth often has two yellowish spots on each wing. It flies in summer, and its caterpillar eats fallen leaves.
    fr: Ce papillon à long museau a souvent deux taches jaunâtres sur chaque aile. Il vole en été, et sa chenille mange les feuilles tombées.
    es: Esta polilla de hocico largo suele tener dos manchas amarillentas en cada ala. Vuela en verano, y su oruga come hojas caídas.
    de: Der langschnauzige Falter hat oft zwei gelbliche Flecken auf jedem Flügel. Er fliegt im Sommer, seine Raupe frisst Falllaub.
  mark:
    en: Long snout, and often a yellowish spot on brown wings
    fr: Long museau, souvent une tache jaunâtre sur l'aile brune
    es: Hocico largo y a menudo una mancha amarillenta en el ala
    de: Lange Schnauze, oft ein gelblicher Fleck auf braunem Flügel
  look: brown triangular moth with long palps and a yellowish kidney spot

Renia salusalis:
  regions: [eastern-north-america]
  look: yellowish-tan snouted moth with fine crosslines and an orange kidney spot

Renia sobrialis:
  regions: [eastern-north-america]
  look: dark grey-brown snouted moth with small orange spots and a pale dotted line

Rhapsa:
  danger: harmless

Rhapsa eretmophora:
  regions: [australia]

Rhapsa scotosialis:
  size: [32, 40]
  colours: [brown]
  regions: [new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Found only in New Zealand, it flies all year round in native forest. Its caterpillars live among dead leaves and eat them.
    fr: Propre à la Nouvelle-Zélande, il vole toute l'année dans les forêts du pays. Ses chenilles vivent dans les feuilles mortes et les mangent.
    es: Solo vive en Nueva Zelanda, donde vuela todo el año en el bosque nativo. Sus orugas viven entre la hojarasca y se la comen.
    de: Er lebt nur in Neuseeland und fliegt dort das ganze Jahr im heimischen Wald. Die Raupen leben im Falllaub und fressen es.
  mark:
    en: Long snout, and pale spots on brown triangular wings
    fr: Long museau, taches pâles sur un triangle d'ailes brunes
    es: Hocico largo y manchas claras en alas pardas triangulares
    de: Lange Schnauze, helle Flecken auf braunen Dreiecksflügeln
  look: brown triangular moth with long palps, pale spots and dark front-edge marks

Rhapsa suscitatalis:
  regions: [australia]
  look: brown triangular long-snouted moth with small pale spots and a slanting dark line

Rhesala:
  danger: harmless

Rhesala imparata:
  look: small brown moth with fine wavy dark lines and a dark spot

Rhodogastria amasis:
  regions: [sub-saharan-africa]

Rhodogastria similis:
  regions: [sub-saharan-africa]

Rivula propinqualis:
  size: [15, 20]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, marshes]
  danger: harmless
  behaviour:
    en: The colour of dry straw, this small moth hides well in damp meadows and marsh edges. It rests head down on stems. Its caterpillar eats grasses.
    fr: Couleur de paille, ce petit papillon se cache bien dans les prés humides et au bord des marais. Il se pose tête en bas sur les tiges. Sa chenille mange des herbes.
    es: De color paja, esta polillita se esconde bien en prados húmedos y orillas de pantanos. Se posa cabeza abajo en los tallos. Su oruga come pastos.
    de: Strohfarben versteckt sich dieser kleine Falter auf feuchten Wiesen und an Sumpfrändern. Er ruht kopfunter an Halmen. Seine Raupe frisst Gräser.
  mark:
    en: Cream wings with slanting lines and a dark smudge
    fr: Ailes crème à lignes obliques et tache sombre floue
    es: Alas crema con líneas oblicuas y un borrón oscuro
    de: Cremefarbene Flügel mit Schräglinien und dunklem Wisch
  look: small cream triangular moth with slanted lines and a dark smudged spot

Rivula sericealis:
  name:
    fr: Soyeuse
    de: Seideneulchen
  size: [18, 23]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [meadows, marshes, woods]
  danger: harmless
  behaviour:
    en: This small straw-yellow moth has one dark spot on each wing and often rests head down. Its caterpillar eats grasses in damp places.
    fr: Ce petit papillon jaune paille a une tache sombre sur chaque aile et se pose souvent tête en bas. Sa chenille mange des graminées dans les lieux humides.
    es: Esta pequeña polilla color paja tiene un punto oscuro en cada ala y suele posarse cabeza abajo. Su oruga come gramíneas en sitios húmedos.
    de: Der kleine strohgelbe Falter hat einen dunklen Fleck auf jedem Flügel und sitzt oft kopfunter. Seine Raupe frisst Gräser an feuchten Stellen.
  mark:
    en: One dark spot on each straw-yellow, brown-fringed wing
    fr: Une tache sombre par aile paille frangée de brun
    es: Una mancha oscura en cada ala pajiza de fleco pardo
    de: Ein dunkler Fleck je strohgelbem, braun gefranstem Flügel
  look: small straw-yellow triangular moth with a dark spot and brown fringe

Saroba:
  danger: harmless

Saroba pustulifera:
  regions: [southern-asia]
  look: rusty orange moth with whitish blister-like spots on spread wings

Sarobides:
  danger: harmless

Scaptesyle dichotoma:
  regions: [australia]
  look: small moth with a bright yellow front half and dark coppery outer half

Schistophleps albida:
  regions: [australia]
  look: tiny translucent white moth with faint brownish bands on rounded wings

Schistophleps bipuncta:
  regions: [southern-asia]

Schrankia:
  danger: harmless

Schrankia costaestrigalis:
  regions: [europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  look: tiny narrow brown snouted moth with a dark streak and pale wingtip patch

Schrankia macula:
  regions: [eastern-north-america, central-america]

Scolecocampa liburna:
  size: [35, 43]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: Its caterpillar tunnels in rotting logs, like a beetle grub. The pale moth comes to lamps near woods in summer.
    fr: Sa chenille creuse les troncs pourris, comme une larve de coléoptère. Le papillon, pâle, vient aux lampes près des bois en été.
    es: Su oruga excava en troncos podridos, como una larva de escarabajo. El adulto, pálido, acude en verano a las luces cercanas al bosque.
    de: Die Raupe bohrt wie eine Käferlarve in morschen Stämmen. Der blasse Falter kommt im Sommer in Waldnähe ans Licht.
  mark:
    en: Pale wings with black dots and a dark end smudge
    fr: Ailes pâles à points noirs et tache sombre au bout
    es: Alas claras con puntos negros y un borrón al final
    de: Helle Flügel mit schwarzen Punkten und dunklem Saumfleck
  look: pale tan moth with black dots, a dark kidney spot and dark edge patch

Scoliacma bicolora:
  regions: [australia]
  look: small moth with red wing bases and broad black outer wings

Scoliacma nana:
  regions: [australia]
  look: tiny plain grey-brown footman moth with wings wrapped around its body

Scoliopteryx libatrix:
  name:
    fr: Découpure
    de: Zackeneule
  size: [40, 46]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [streams, woods, caves]
  danger: harmless
  behaviour:
    en: Looking like a torn autumn leaf, this moth feeds on blackberries and ivy flowers. It sleeps through winter in caves and cellars, often covered in dewdrops. Its caterpillar eats willow.
    fr: Pareil à une feuille d'automne déchirée, ce papillon se nourrit de mûres et de fleurs de lierre. Il hiverne dans les grottes et les caves, souvent couvert de gouttelettes. Sa chenille mange du saule.
    es: Parece una hoja de otoño rota y se alimenta de moras y flores de hiedra. Duerme todo el invierno en cuevas y sótanos, a menudo cubierta de gotitas. Su oruga come sauce.
    de: Dieser Falter gleicht einem zerrissenen Herbstblatt und saugt an Brombeeren und Efeublüten. Er überwintert in Höhlen und Kellern, oft voller Tautropfen. Seine Raupe frisst Weide.
  mark:
    en: Ragged wings with glowing orange patches and white dots
    fr: Ailes déchiquetées à taches orange vif et points blancs
    es: Alas recortadas con manchas naranja vivo y puntos blancos
    de: Zackige Flügel mit leuchtend orangen Flecken, weißen Punkten
  look: ragged-edged brown moth with glowing orange patches, white dots and pale lines

Seirarctia echo:
  regions: [eastern-north-america]

Selenisa sueroides:
  size: [30, 40]
  colours: [brown, white]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, scrub, marshes]
  danger: harmless
  behaviour:
    en: A broad cream stripe runs along the front of its dark wings. Its slender caterpillars feed on wild plants of the pea family.
    fr: Une large bande crème longe l'avant de ses ailes sombres. Ses fines chenilles mangent des plantes sauvages de la famille des pois.
    es: Una ancha franja crema recorre el frente de sus alas oscuras. Sus delgadas orugas comen leguminosas silvestres.
    de: Ein breiter Cremestreifen läuft vorn über die dunklen Flügel. Die schlanken Raupen fressen wilde Hülsenfrüchtler.
  mark:
    en: A wide cream front stripe from wingtip to wingtip
    fr: Une large bande crème à l'avant, d'une pointe à l'autre
    es: Una ancha franja crema delante, de punta a punta
    de: Breiter heller Vorderstreif von Spitze zu Spitze
  look: dark brown spread-winged moth with a broad cream stripe along the front edge

Serrodes:
  danger: harmless

Serrodes campana:
  regions: [northern-asia, southern-asia, australia, new-zealand-pacific]
  look: stout brown moth with a pale grey middle band and dark basal spots

Setina:
  size: [24, 34]
  colours: [yellow, black]
  regions: [europe, northern-asia]
  habitats: [mountains, dry-grassland]

Setina aurita:
  name:
    fr: Écaille alpine
  regions: [europe]
  look: orange-yellow moth with black lengthwise stripes and black dots at the edge

Setina irrorella:
  regions: [europe, northern-asia]
  look: thin-winged yellow-orange moth with three rows of small black dots

Siccia caffra:
  regions: [sub-saharan-africa]

Sigela:
  danger: harmless

Sigela brauneata:
  regions: [eastern-north-america]
  look: tiny pale grey moth with dark specks on narrow spread wings

Singara:
  danger: harmless

Singara diversalis:
  regions: [southern-asia]

Somena:
  phrase:
    en: a tussock moth with itchy hairs
    fr: un bombyx urticant
    es: una polilla urticante
    de: ein Trägspinner mit Brennhaaren
  size: [20, 35]
  colours: [brown, yellow]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: Hairs from the caterpillar or moth can cause a strong rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille ou du papillon peuvent fortement irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga o la polilla pueden irritar mucho. No las toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe oder Falter können stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  larvaLook: dark hairy caterpillar with a yellow back stripe and red line

Somena scintillans:
  regions: [southern-asia]
  rarity: 2
  look: furry reddish-brown moth with yellow patches along the outer edge and yellow legs

Spargaloma:
  danger: harmless

Spargaloma sexpunctata:
  regions: [western-north-america, eastern-north-america]

Speiredonia:
  danger: harmless

Speiredonia spectans:
  regions: [australia]
  look: large dark brown moth with a purple sheen and eyespots on all four wings

Sphingomorpha:
  danger: harmless

Sphingomorpha chlorea:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: large hawkmoth-like dark brown moth with a broad cream stripe down its body

Sphrageidus similis:
  name:
    en: Yellow-tail
    fr: Bombyx cul-doré
    de: Schwan
  phrase:
    en: a moth with itchy caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit hautreizenden Raupen
  size: [28, 42]
  colours: [white, yellow]
  regions: [europe, northern-asia]
  habitats: [hedges, woods, gardens]
  danger: caution
  dangerNote:
    en: Hairs from the caterpillar, cocoon or moth can cause a strong rash and sore eyes. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille, du cocon ou du papillon peuvent fortement irriter la peau et les yeux. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga, el capullo o la polilla pueden irritar mucho la piel y los ojos. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe, Kokon oder Falter können Haut und Augen stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  behaviour:
    en: When disturbed, this white moth pokes a golden tail tuft up between its wings. The female covers her eggs with those itchy hairs.
    fr: Dérangé, ce papillon blanc dresse entre ses ailes une touffe dorée. La femelle couvre ses œufs de ces poils urticants.
    es: Si algo la molesta, esta polilla blanca asoma entre las alas un mechón dorado. La hembra cubre sus huevos con esos pelos urticantes.
    de: Bei Störung streckt der weiße Falter einen goldenen Afterbusch zwischen den Flügeln hoch. Mit diesen Juckhaaren bedeckt das Weibchen seine Eier.
  mark:
    en: White wings and a golden-yellow tail tuft
    fr: Ailes blanches et touffe jaune d'or au bout du corps
    es: Alas blancas y un mechón dorado en la cola
    de: Weiße Flügel und goldgelbes Schwanzbüschel
  look: silky white furry moth with a golden yellow tail tuft and small dark wing spots
  larvaLook: black hairy caterpillar with a double red back stripe and white side spots

Spiloloma:
  danger: harmless

Spiloloma lunilinea:
  regions: [eastern-north-america]
  look: pale grey-brown moth with dark brown spots along the leading edge

Spilosoma:
  size: [28, 52]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, australia]
  danger: mild
  larvaLook: fast-moving densely furry brown, ginger or cream caterpillar

Spilosoma congrua:
  size: [27, 47]
  colours: [white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Its body is pure white, without the yellow marks of its look-alikes. The bristly caterpillar eats dandelions and plantain, and sometimes mushrooms.
    fr: Son corps est tout blanc, sans les marques jaunes de ses sosies. La chenille poilue mange pissenlit et plantain, et parfois des champignons.
    es: Su cuerpo es todo blanco, sin las marcas amarillas de sus dobles. La oruga cerdosa come diente de león y llantén, y a veces setas.
    de: Sein Leib ist reinweiß, ohne die gelben Zeichen seiner Doppelgänger. Die borstige Raupe frisst Löwenzahn und Wegerich, manchmal auch Pilze.
  mark:
    en: An all-white body and yellow-orange on the front legs
    fr: Corps tout blanc, du jaune orangé aux pattes avant
    es: Cuerpo todo blanco y naranja en las patas delanteras
    de: Ganz weißer Körper, Gelborange an den Vorderbeinen
  look: white furry moth with pure white abdomen and yellow-orange forelegs

Spilosoma curvata:
  size: [30, 42]
  colours: [white, black, red]
  regions: [australia]
  habitats: [gardens, meadows]
  danger: mild
  behaviour:
    en: This Australian tiger moth has a crimson body with black spots. Its hairy brown caterpillars eat dandelions, beans and other garden plants.
    fr: Cette écaille australienne a le ventre cramoisi à points noirs. Ses chenilles brunes et poilues mangent pissenlits, haricots et autres plantes du jardin.
    es: Esta polilla tigre australiana tiene el cuerpo carmesí con puntos negros. Sus orugas pardas y peludas comen diente de león y plantas de huerta.
    de: Der australische Bär hat einen karminroten Leib mit schwarzen Punkten. Seine braunen Pelzraupen fressen Löwenzahn, Bohnen und andere Gartenpflanzen.
  mark:
    en: Black-streaked cream wings over a red body
    fr: Ailes crème striées de noir sur un corps rouge
    es: Alas crema con rayas negras sobre un cuerpo rojo
    de: Cremefarbene, schwarz gestrichelte Flügel, roter Körper
  look: cream moth with variable black streaks and a crimson abdomen

Spilosoma latipennis:
  regions: [eastern-north-america]
  look: pure white furry moth with bright pink front legs

Spilosoma lubricipeda:
  name:
    fr: Écaille tigrée
    de: Breitflügeliger Fleckleibbär
  size: [34, 46]
  colours: [white, black]
  regions: [europe, northern-asia]
  habitats: [gardens, meadows, hedges]
  danger: mild
  behaviour:
    en: White with black dots, it looks like a king's ermine robe, and birds leave it alone. Its dark caterpillar has an orange back stripe and runs very fast.
    fr: Blanche à points noirs, elle rappelle le manteau d'hermine d'un roi, et les oiseaux la délaissent. Sa chenille sombre à raie orange court très vite.
    es: Blanca con puntos negros, recuerda el manto de armiño de un rey, y los pájaros la evitan. Su oruga oscura, con una raya naranja, corre muy deprisa.
    de: Weiß mit schwarzen Punkten gleicht er einem Hermelinmantel, und Vögel meiden ihn. Die dunkle Raupe mit orangem Rückenstreif läuft sehr schnell.
  mark:
    en: White wings sprinkled with many black dots
    fr: Ailes blanches semées de nombreux points noirs
    es: Alas blancas salpicadas de muchos puntos negros
    de: Weiße Flügel mit vielen schwarzen Pünktchen
  look: furry white moth dotted with black, with a yellow abdomen
  forms:
    wings folded: furry white moth with tented wings sprinkled with small black dots
    wings spread: black-dotted white moth showing a yellow abdomen with a row of black spots

Spilosoma lutea:
  name:
    fr: Écaille lièvre
    de: Gelber Fleckleibbär
  size: [30, 42]
  colours: [yellow, black]
  regions: [europe, northern-asia]
  habitats: [gardens, hedges, woods]
  danger: mild
  behaviour:
    en: A slanting row of dark dots crosses its creamy yellow wings. Its pale brown, hairy caterpillar eats nettles, docks and many garden plants.
    fr: Une rangée oblique de points sombres traverse ses ailes jaune crème. Sa chenille poilue, brun clair, mange orties, oseilles et bien des plantes du jardin.
    es: Una fila oblicua de puntos oscuros cruza sus alas amarillo crema. Su oruga peluda, parda clara, come ortigas, acederas y muchas plantas de jardín.
    de: Eine schräge Reihe dunkler Punkte quert die cremegelben Flügel. Die hellbraune Pelzraupe frisst Brennnesseln, Ampfer und viele Gartenpflanzen.
  mark:
    en: A slanting row of black dots on buff-yellow wings
    fr: Un rang oblique de points noirs sur des ailes jaune chamois
    es: Una fila oblicua de puntos negros en alas amarillentas
    de: Schräge schwarze Punktreihe auf ledergelben Flügeln
  look: buff-yellow furry moth with a diagonal row of black dots

Spilosoma urticae:
  name:
    fr: Écaille de l'ortie
    de: Schmalflügeliger Fleckleibbär
  regions: [europe, northern-asia]
  look: white furry moth with very few black dots and a yellow abdomen

Spilosoma vagans:
  regions: [western-north-america]
  look: furry tan to rusty moth with small dark specks and blackish hindwings

Spilosoma vestalis:
  regions: [western-north-america]
  look: white furry moth with sparse black dots and red front legs

Spilosoma virginica:
  name:
    fr: Diacrisie de Virginie
  size: [32, 52]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, meadows, fields]
  danger: mild
  behaviour:
    en: This snowy moth may play dead when disturbed, showing yellow marks on its body. Its caterpillar, the yellow bear, eats many garden plants and can be white, blond or ginger.
    fr: Dérangé, ce papillon de neige fait parfois le mort en montrant son ventre taché de jaune. Sa chenille mange bien des plantes du jardin et peut être blanche, blonde ou rousse.
    es: Si la molestan, esta polilla nívea puede hacerse la muerta y mostrar sus marcas amarillas. Su oruga come muchas plantas del jardín y puede ser blanca, rubia o pelirroja.
    de: Bei Störung stellt sich dieser schneeweiße Falter oft tot und zeigt gelbe Flecken. Seine Raupe frisst viele Gartenpflanzen und kann weiß, blond oder fuchsrot sein.
  mark:
    en: Snow-white wings with hardly any dots, yellow-marked body
    fr: Ailes blanc neige presque sans points, corps marqué de jaune
    es: Alas blancas casi sin puntos, cuerpo con marcas amarillas
    de: Schneeweiße Flügel fast ohne Punkte, Körper mit Gelb
  look: fluffy white moth with a few black dots and a yellow-marked abdomen
  forms:
    wings folded: fluffy snow-white moth with tented wings bearing just one or two tiny black dots
    wings spread: white moth showing an abdomen with yellow-orange stripes and rows of black spots

Spirama:
  danger: harmless

Spirama retorta:
  regions: [northern-asia, southern-asia]
  look: brown banded moth with a large spiral comma-shaped eyespot on each forewing

Spiris striata:
  name:
    en: Feathered Footman
    fr: Écaille striée
    de: Gestreifter Grasbär
  regions: [europe, north-africa-middle-east, northern-asia]
  look: narrow pale yellow moth with black lengthwise lines and black-bordered orange hindwings

Sympis:
  danger: harmless

Sympis rufibasis:
  regions: [southern-asia, australia]
  look: moth with orange-red wing bases divided from dark brown by a bluish-white line

Syntomeida epilais:
  size: [40, 50]
  colours: [blue, white, red]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [gardens, towns, coasts]
  danger: mild
  behaviour:
    en: Shiny blue with white dots and a red tail, it flies by day like a wasp. Its orange caterpillars eat poisonous oleander, and pairs call each other with clicks too high for us to hear.
    fr: Bleu brillant à pois blancs et bout rouge, il vole de jour comme une guêpe. Ses chenilles orange mangent le laurier-rose toxique, et les couples s'appellent par des clics trop aigus pour nous.
    es: Azul brillante, con lunares blancos y cola roja, vuela de día como una avispa. Sus orugas naranjas comen la venenosa adelfa, y las parejas se llaman con chasquidos que no oímos.
    de: Glänzend blau mit weißen Tupfen und rotem Ende fliegt er tags wie eine Wespe. Die orangen Raupen fressen giftigen Oleander, und Paare rufen sich mit Klicks, die wir nicht hören.
  mark:
    en: Shiny blue-black with white dots and a red tail
    fr: Bleu-noir brillant à points blancs et queue rouge
    es: Negro azulado brillante con puntos blancos y cola roja
    de: Blauschwarz glänzend, mit weißen Punkten und rotem Schwanz
  look: iridescent blue-black wasp-like moth with white dots and a red abdomen tip
  larvaLook: orange caterpillar with tufts of long black hairs on oleander

Syntomeida melanthus:
  regions: [central-america, south-america]
  look: blue-black wasp-like moth with yellowish wing spots and an orange-banded abdomen

Syntomoides imaon:
  size: [24, 34]
  colours: [black, yellow]
  regions: [southern-asia]
  habitats: [gardens, scrub]
  danger: mild
  behaviour:
    en: Two yellow belts and glassy windows in its wings disguise it as a wasp. It flies weakly by day, and pairs often sit tail to tail on leaves.
    fr: Deux ceintures jaunes et des fenêtres dans les ailes le déguisent en guêpe. Il vole mollement de jour, et les couples se posent souvent dos à dos sur les feuilles.
    es: Dos cinturones amarillos y unas ventanas en las alas la disfrazan de avispa. Vuela flojo de día, y las parejas suelen posarse cola con cola en las hojas.
    de: Zwei gelbe Gürtel und Glasfenster in den Flügeln verkleiden ihn als Wespe. Er fliegt tags schwach umher, Paare sitzen oft Ende an Ende auf Blättern.
  mark:
    en: Big clear wing windows and two yellow body bands
    fr: Grandes fenêtres aux ailes, deux anneaux jaunes sur le corps
    es: Grandes ventanas en las alas y dos aros amarillos en el cuerpo
    de: Große Flügelfenster, zwei gelbe Ringe am Körper
  look: black wasp-like moth with large clear windows and two yellow abdominal bands

Tathorhynchus:
  danger: harmless

Tathorhynchus exsiccata:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  look: narrow grey-brown moth with a dark collar and short black central streak

Tathorhynchus fallax:
  regions: [australia]

Tetanolita:
  danger: harmless

Tetanolita floridana:
  regions: [eastern-north-america]
  look: small grey-brown snouted moth with a yellowish spot and pale wavy outer line

Tetanolita mynesalis:
  size: [20, 25]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This smoky little moth is a regular at porch lights in the south-eastern United States. It belongs to the litter moths, whose caterpillars recycle dead leaves.
    fr: Ce petit papillon couleur fumée est un habitué des lampes du sud-est des États-Unis. Il fait partie des herminies, dont les chenilles recyclent les feuilles mortes.
    es: Esta polillita color humo es habitual en las luces del sureste de Estados Unidos. Pertenece a un grupo cuyas orugas reciclan las hojas secas.
    de: Dieser rauchgraue kleine Falter ist im Südosten der USA Stammgast an Lampen. Er gehört zu den Spannereulen, deren Raupen Falllaub verwerten.
  mark:
    en: A pale yellowish spot on each smoky grey wing
    fr: Une tache jaunâtre sur chaque aile gris fumée
    es: Una mancha amarillenta en cada ala gris humo
    de: Gelblicher Fleck auf jedem rauchgrauen Flügel
  look: small smoky grey triangular moth with a pale yellowish spot and pale outer line

Tetanolita palligera:
  regions: [western-north-america]
  look: small glossy brown snouted moth with a pale kidney spot and faint lines

Thallarcha:
  size: [13, 22]
  regions: [australia]

Thallarcha albicollis:
  regions: [australia]
  look: tiny dark brown and white moth with a white collar and yellow hindwings

Thallarcha chrysochares:
  regions: [australia]
  look: tiny orange-yellow moth with bold black crossbands on its wings

Thallarcha macilenta:
  regions: [australia]
  look: tiny narrow whitish moth with dark grey-brown markings

Thallarcha partita:
  regions: [australia]
  look: tiny whitish moth with blackish bands and yellowish hindwings

Thallarcha phalarota:
  regions: [australia]
  look: tiny dark brown moth with white markings and yellow hindwings

Thallarcha sparsana:
  regions: [australia]
  look: tiny whitish-grey moth with dark zigzag crosslines on its wings

Thallarcha staurocola:
  regions: [australia]

Throana:
  danger: harmless

Thumatha senex:
  regions: [europe, northern-asia]
  look: tiny thin round-winged buff moth with a dark spot and dotted lines

Thyas:
  danger: harmless

Thyas honesta:
  regions: [southern-asia]
  look: large chestnut-orange moth with red hindwings each bearing a black patch

Thyretes caffra:
  regions: [sub-saharan-africa]
  look: brown narrow-winged moth with translucent white patches and an ochre body

Thyretes hippotes:
  regions: [sub-saharan-africa]

Thysania:
  phrase:
    en: a witch moth
    fr: une noctuelle géante
    es: una polilla gigante
    de: eine Rieseneule
  size: [100, 290]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless

Thysania agrippina:
  name:
    en: White Witch
    es: Mariposa emperador
    de: Weiße Hexe
  size: [230, 290]
  colours: [white, grey]
  regions: [central-america, south-america]
  danger: harmless
  behaviour:
    en: This rainforest giant has one of the widest wingspans of any insect. It rests sideways on pale tree trunks. Its caterpillar is still a mystery to scientists.
    fr: Ce géant des forêts tropicales a l'une des plus grandes envergures de tous les insectes. Il se pose de côté sur les troncs clairs. Sa chenille reste un mystère pour les scientifiques.
    es: Esta gigante de la selva tiene una de las mayores envergaduras entre los insectos. Se posa de lado en troncos claros. Su oruga sigue siendo un misterio para la ciencia.
    de: Dieser Regenwaldriese hat eine der größten Spannweiten aller Insekten. Er ruht quer an hellen Stämmen. Seine Raupe gibt Forschern noch Rätsel auf.
  look: enormous whitish moth with dark zigzag lines, flat on a trunk

Thysania zenobia:
  regions: [eastern-north-america, central-america, south-america]
  look: huge pale grey moth with wavy brown lines and dark streaks across spread wings

Tigrioides alterna:
  regions: [australia]
  look: narrow straw-yellow footman moth with brown lengthwise lines

Toxonprucha:
  danger: harmless

Toxonprucha crudelis:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small grey-brown moth with fine dark wavy lines across spread wings

Toxonprucha volucris:
  regions: [western-north-america, eastern-north-america, central-america]
  look: small mottled grey-brown moth with blackish bands and finely lined hindwings

Trigonodes hyppasia:
  size: [30, 44]
  colours: [brown, black]
  regions: [sub-saharan-africa, southern-asia, australia]
  habitats: [meadows, fields, dry-grassland]
  danger: harmless
  behaviour:
    en: Each wing bears two dark triangles edged in white. It flies up from grass by day, and its caterpillars eat low plants of the pea family.
    fr: Chaque aile porte deux triangles sombres bordés de blanc. Il s'envole de l'herbe en plein jour, et ses chenilles mangent des plantes basses de la famille des pois.
    es: Cada ala lleva dos triángulos oscuros con borde blanco. Alza el vuelo de día entre la hierba, y sus orugas comen leguminosas bajas.
    de: Jeder Flügel trägt zwei dunkle, weiß gesäumte Dreiecke. Er fliegt tags aus dem Gras auf, seine Raupen fressen niedrige Hülsenfrüchtler.
  mark:
    en: Two white-edged dark triangles on each wing
    fr: Deux triangles sombres bordés de blanc par aile
    es: Dos triángulos oscuros de borde blanco en cada ala
    de: Zwei weiß gerandete dunkle Dreiecke je Flügel
  look: grey-tan moth with two white-edged dark triangles on each forewing

Trisateles:
  danger: harmless

Trisateles emortualis:
  regions: [europe, northern-asia]
  look: olive-ochre moth with two straight whitish lines and a small crescent

Tyria jacobaeae:
  name:
    fr: Goutte-de-sang
    es: Polilla cinabrio
    de: Jakobskrautbär
  size: [32, 42]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, pastures, sandy-ground]
  danger: mild
  behaviour:
    en: Its orange and black striped caterpillars munch ragwort and keep the plant's poison for themselves. Birds soon learn to avoid them. The red and black moth flutters over meadows by day.
    fr: Ses chenilles rayées d'orange et de noir dévorent le séneçon et en gardent le poison. Les oiseaux apprennent vite à les éviter. Le papillon rouge et noir volette de jour dans les prés.
    es: Sus orugas de rayas naranjas y negras devoran la hierba de Santiago y se quedan con su veneno. Las aves aprenden a evitarlas. La polilla revolotea de día por los prados.
    de: Die orange-schwarz geringelten Raupen fressen Jakobskreuzkraut und behalten dessen Gift. Vögel lernen schnell, sie zu meiden. Der rot-schwarze Falter flattert tagsüber über Wiesen.
  mark:
    en: A red stripe and two red spots per dark wing
    fr: Une raie et deux points rouges par aile sombre
    es: Una raya y dos puntos rojos en cada ala oscura
    de: Roter Streif und zwei rote Punkte je dunklem Flügel
  look: charcoal moth with a red stripe and two red spots per forewing, red hindwings
  forms:
    wings folded: triangular charcoal moth with a red edge stripe and two red spots on each wing
    wings spread: moth with red-marked charcoal forewings, plain scarlet hindwings and a black body
  larvaLook: orange-yellow and black ringed caterpillar with sparse hairs on ragwort

Tyrissa:
  danger: harmless

Tyrissa multilinea:
  regions: [eastern-north-america, central-america, south-america]
  look: small brown moth with many fine parallel lines across spread wings

Ugia:
  danger: harmless

Uranophora leucotelus:
  regions: [central-america]

Utetheisa:
  size: [29, 45]
  colours: [white, red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Utetheisa lotrix:
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  look: narrow white moth with alternating rows of red patches and black dots

Utetheisa ornatrix:
  size: [30, 45]
  colours: [orange, white, red]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [fields, sandy-ground, pastures]
  danger: mild
  behaviour:
    en: This pink moth flies by day near rattlepod plants, whose poison it collects as a caterpillar. It tastes so bad that spiders cut it free from their webs.
    fr: Ce papillon rose vole de jour près des crotalaires, dont sa chenille récolte le poison. Il a si mauvais goût que les araignées le libèrent de leur toile.
    es: Esta polilla rosada vuela de día junto a las crotalarias, cuyo veneno acumula de oruga. Sabe tan mal que las arañas la sueltan de su tela.
    de: Dieser rosa Falter fliegt tagsüber um Klapperhülsen, deren Gift er als Raupe sammelt. Er schmeckt so übel, dass Spinnen ihn aus ihrem Netz schneiden.
  mark:
    en: White-ringed black dots on orange, or whitish with red edges
    fr: Points noirs cerclés sur orange, ou blanchâtre bordé de rouge
    es: Puntos negros con aro sobre naranja, o blanca de borde rojo
    de: Weiß umringte Punkte auf Orange oder weißlich mit rotem Rand
  look: pink, orange or whitish moth with white-ringed black dots and pink hindwings
  forms:
    orange form: narrow orange or pink moth crossed by white bands dotted with black
    pale form: narrow whitish moth with red and black dashes along the wing edges

Utetheisa pulchella:
  name:
    en: Crimson Speckled
    fr: Écaille du myosotis
    de: Punktbär
  colours: [white, red, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  habitats: [dry-grassland, coasts, deserts]
  danger: mild
  behaviour:
    en: Speckled red and black on white, it flutters by day in hot, dry places. In some years it migrates from Africa and the Mediterranean as far as Britain.
    fr: Blanche, mouchetée de rouge et de noir, elle volette de jour dans les lieux chauds et secs. Certaines années, elle migre d'Afrique et de Méditerranée jusqu'en Angleterre.
    es: Blanca con motas rojas y negras, revolotea de día en sitios cálidos y secos. Algunos años migra desde África y el Mediterráneo hasta Gran Bretaña.
    de: Rot und schwarz auf Weiß getupft flattert er tags an heißen, trockenen Orten. In manchen Jahren wandert er aus Afrika und vom Mittelmeer bis nach England.
  mark:
    en: White wings speckled with both red and black
    fr: Ailes blanches mouchetées de rouge et de noir
    es: Alas blancas moteadas de rojo y negro
    de: Weiße Flügel, rot und schwarz gesprenkelt
  look: narrow white moth speckled with red and black spots

Utetheisa pulchelloides:
  regions: [southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: narrow creamy white moth speckled with small red and black spots

Virbia:
  size: [14, 32]
  regions: [western-north-america, eastern-north-america]

Virbia aurantiaca:
  size: [18, 27]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, fields]
  danger: mild
  behaviour:
    en: This small orange moth flits up from grassy fields by day. Its bristly caterpillar eats dandelion, plantain and other low plants.
    fr: Ce petit papillon orange s'envole de jour dans les champs d'herbe. Sa chenille poilue mange pissenlit, plantain et autres plantes basses.
    es: Esta pequeña polilla naranja alza el vuelo de día en los herbazales. Su oruga cerdosa come diente de león, llantén y otras plantas bajas.
    de: Der kleine orange Falter flattert tags aus Wiesen auf. Seine borstige Raupe frisst Löwenzahn, Wegerich und andere niedrige Pflanzen.
  mark:
    en: Plain orange-brown front wings, brighter orange back wings
    fr: Ailes avant brun orangé uni, ailes arrière plus vives
    es: Alas delanteras pardo naranja liso, traseras más vivas
    de: Schlicht orangebraune Vorderflügel, leuchtendere Hinterflügel
  look: small plain orange-brown moth with brighter dark-edged hindwings

Virbia ferruginosa:
  regions: [western-north-america, eastern-north-america]
  look: small rusty orange moth with orange hindwings marked by black spots

Virbia laeta:
  size: [14, 22]
  colours: [black, red]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Its dark grey wings are trimmed with red, and the hindwings are red with a black border. It often rests on low leaves in open woods.
    fr: Ses ailes gris foncé sont lisérées de rouge, et celles de derrière sont rouges à bord noir. Il se pose souvent sur les feuilles basses des bois clairs.
    es: Sus alas gris oscuro tienen un ribete rojo, y las traseras son rojas con borde negro. Suele posarse en hojas bajas de bosques abiertos.
    de: Die dunkelgrauen Flügel sind rot gesäumt, die Hinterflügel rot mit schwarzem Rand. Er sitzt oft auf niedrigen Blättern in lichten Wäldern.
  mark:
    en: Dark grey wings with a thin red front edge
    fr: Ailes gris foncé à fin bord avant rouge
    es: Alas gris oscuro con un fino borde delantero rojo
    de: Dunkelgraue Flügel mit dünnem rotem Vorderrand
  look: small dark grey moth with a red collar stripe and red hindwings

Virbia opella:
  regions: [eastern-north-america]
  look: small plain dark brown to reddish moth with black and red hindwings

Zale:
  phrase:
    en: a zale moth
    fr: un papillon couleur d'écorce
    es: una polilla color corteza
    de: ein rindenfarbener Nachtfalter
  size: [30, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  habitats: [woods]
  danger: harmless

Zale aeruginosa:
  regions: [eastern-north-america]
  look: blackish moth dusted with blue-green patches on spread wings

Zale calycanthata:
  regions: [eastern-north-america]
  look: brown moth with fine ripples and pale bands across spread wings

Zale duplicata:
  regions: [western-north-america, eastern-north-america]
  look: grey-brown moth with dark wavy bands and a pale grey inner band

Zale edusina:
  look: small brown moth with many fine wavy lines across spread wings

Zale galbanata:
  regions: [western-north-america, eastern-north-america]
  look: pale grey-brown moth with fine wood-grain lines and dark outer dashes

Zale helata:
  regions: [eastern-north-america]
  look: brown moth with a pale grey inner band and dark wavy lines

Zale horrida:
  size: [35, 40]
  colours: [black, brown]
  regions: [eastern-north-america]
  habitats: [woods, marshes]
  danger: harmless
  behaviour:
    en: Dark, with tufts on its back and a pale rippled border, it looks like a chip of bark. Its caterpillar eats viburnum leaves.
    fr: Sombre, le dos hérissé de touffes et le bord clair et ridé, il ressemble à un éclat d'écorce. Sa chenille mange les feuilles de viorne.
    es: Oscura, con mechones en el lomo y un borde claro y ondulado, parece una astilla de corteza. Su oruga come hojas de viburno.
    de: Dunkel, mit Rückenbüscheln und hellem, gewelltem Rand gleicht er einem Stück Rinde. Seine Raupe frisst Schneeballblätter.
  mark:
    en: Blackish wings with pale, wood-grained scalloped borders
    fr: Ailes noirâtres à bord festonné couleur bois clair
    es: Alas negruzcas con borde festoneado como madera clara
    de: Schwärzliche Flügel mit hellem, holzartig gemasertem Saum
  look: blackish brown moth with pale wood-grained scalloped borders and tufted thorax

Zale intenta:
  regions: [eastern-north-america]
  look: brown moth with dense fine striations, dark wing bases and a paler middle

Zale lunata:
  size: [40, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: With its wings spread flat, this moth looks like polished wood. It sips sap and rotting fruit after dark. The caterpillar eats willow, bramble and many other plants.
    fr: Les ailes à plat, ce papillon ressemble à du bois poli. La nuit, il boit de la sève et du jus de fruits gâtés. La chenille mange saule, ronce et bien d'autres plantes.
    es: Con las alas extendidas parece madera pulida. De noche bebe savia y fruta pasada. La oruga come sauce, zarza y muchas otras plantas.
    de: Mit flach ausgebreiteten Flügeln sieht er aus wie poliertes Holz. Nachts saugt er Baumsaft und Fallobst. Die Raupe frisst Weide, Brombeere und vieles mehr.
  mark:
    en: Fine wood-grain lines across all four brown wings
    fr: Fines veines de bois sur les quatre ailes brunes
    es: Finas vetas de madera en las cuatro alas pardas
    de: Feine Holzmaserung über alle vier braunen Flügel
  look: broad brown moth with fine wood-grain lines across all four spread wings
  forms:
    plain form: broad tawny brown moth with fine wavy wood-grain lines across spread wings
    silver-marked form: broad dark brown moth with silvery white patches along the edges of its spread wings

Zale minerea:
  size: [37, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: It rests with wings spread, patterned like grained wood. It flies from spring, and its long caterpillar eats birch, maple and many other trees.
    fr: Il se pose les ailes étalées, veinées comme du bois. Il vole dès le printemps, et sa longue chenille mange bouleaux, érables et bien d'autres arbres.
    es: Se posa con las alas abiertas, veteadas como la madera. Vuela desde la primavera, y su larga oruga come abedul, arce y muchos otros árboles.
    de: Er ruht mit ausgebreiteten Flügeln, gemasert wie Holz. Er fliegt ab dem Frühling, seine lange Raupe frisst Birke, Ahorn und viele andere Bäume.
  mark:
    en: Wings marbled with dark brown and pale tan bands
    fr: Ailes marbrées de bandes brun foncé et beige clair
    es: Alas jaspeadas con bandas pardo oscuro y canela
    de: Flügel mit dunkelbraunen und beigen Binden marmoriert
  look: broad moth marbled with dark brown and pale tan wood-grain bands

Zale undularis:
  regions: [eastern-north-america]
  look: sooty black moth with wavy black lines and small pale outer marks

Zale unilineata:
  regions: [eastern-north-america]
  look: tan-brown moth with one strong straight line across its spread wings

Zaleops:
  danger: harmless

Zanclognatha:
  phrase:
    en: a fan-foot moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [22, 36]
  colours: [brown]
  regions: [eastern-north-america, europe, northern-asia]
  danger: harmless

Zanclognatha atrilineella:
  regions: [eastern-north-america]
  look: small brown triangular snouted moth with dark crosslines

Zanclognatha cruralis:
  regions: [eastern-north-america]
  look: brown triangular snouted moth with a dark crescent and straight pale outer line

Zanclognatha dentata:
  regions: [eastern-north-america]
  look: brown triangular snouted moth with toothed dark lines and a dark spot

Zanclognatha jacchusalis:
  regions: [western-north-america, eastern-north-america]

Zanclognatha laevigata:
  size: [28, 34]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Some are plain, while others have a dark or orange band across the middle. The caterpillar feeds on dead leaves on the woodland floor.
    fr: Certains sont unis, d'autres ont une bande sombre ou orange au milieu des ailes. La chenille mange les feuilles mortes du sous-bois.
    es: Unas son lisas y otras tienen una banda oscura o naranja en medio de las alas. La oruga come hojas muertas del suelo del bosque.
    de: Manche sind einfarbig, andere haben ein dunkles oder oranges Mittelband. Die Raupe frisst totes Laub am Waldboden.
  mark:
    en: Often a wide middle band and black spots beyond it
    fr: Souvent une large bande au milieu, puis des points noirs
    es: A menudo una ancha banda central y luego puntos negros
    de: Oft breite Mittelbinde, dahinter schwarze Flecken
  look: tan triangular moth, often with a dark middle band and black outer spots

Zanclognatha lituralis:
  regions: [eastern-north-america]
  look: grey-tan triangular moth with three black marks along the leading edge

Zanclognatha lunalis:
  regions: [europe, northern-asia]
  look: brown triangular snouted moth with thin wavy lines and a dark crescent

Zanclognatha marcidilinea:
  regions: [eastern-north-america]

Zanclognatha pedipilalis:
  size: [24, 30]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: The grey male carries fans of scent hairs on his front legs. Its caterpillar grows up on fallen leaves.
    fr: Le mâle, gris, porte des éventails de poils parfumés sur ses pattes avant. Sa chenille grandit en mangeant des feuilles tombées.
    es: El macho, gris, lleva abanicos de pelos olorosos en las patas delanteras. Su oruga crece comiendo hojas caídas.
    de: Das graue Männchen trägt Fächer aus Dufthaaren an den Vorderbeinen. Die Raupe wächst mit Falllaub heran.
  mark:
    en: Three thin lines on greyish-tan, the last one straight
    fr: Trois fines lignes sur gris-beige, la dernière droite
    es: Tres líneas finas sobre beige grisáceo, la última recta
    de: Drei dünne Linien auf Graubeige, die letzte gerade
  look: greyish tan triangular moth with three thin lines, the outer one straight

Zanclognatha protumnusalis:
  regions: [eastern-north-america]
  look: tan triangular snouted moth with fine jagged lines and a dark spot

Zanclognatha theralis:
  regions: [eastern-north-america]

Zebeeba:
  danger: harmless

Zebeeba falsalis:
  regions: [europe, north-africa-middle-east]

Zurobata:
  danger: harmless

Zurobata vacillans:
  regions: [southern-asia, australia]
