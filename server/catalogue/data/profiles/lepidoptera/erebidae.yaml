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

Achaea:
  phrase:
    en: a fruit-sucking moth
    fr: un papillon suceur de fruits
    es: una polilla chupadora de frutas
    de: ein fruchtsaugender Nachtfalter
  size: [45, 70]
  colours: [brown]
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Achaea janata:
  size: [50, 65]
  colours: [brown, black, white]
  regions: [southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: stout brown triangular moth with black hindwings banded and spotted white

Allotria elonympha:
  size: [33, 44]
  colours: [grey, yellow, black]
  regions: [eastern-north-america]
  danger: harmless
  look: mottled grey moth with yellow-orange hindwings broadly bordered black

Amata:
  size: [20, 45]
  colours: [black]
  regions: [europe, sub-saharan-africa, northern-asia, southern-asia, australia]

Amata huebneri:
  size: [24, 32]
  colours: [black, orange]
  regions: [southern-asia, australia]
  danger: mild
  look: wasp-like black moth with clear wing windows and orange abdominal bands

Amata phegea:
  name:
    fr: Sphinx du pissenlit
    de: Weißfleck-Widderchen
  size: [35, 40]
  colours: [black, white, yellow]
  regions: [europe]
  danger: mild
  behaviour:
    en: It drifts slowly between flowers on warm, sunny slopes. White spots and a yellow belt warn birds that it tastes bad. Its dark, furry caterpillar eats dandelions and other low plants.
    fr: Il flotte lentement de fleur en fleur sur les pentes chaudes. Ses taches blanches et sa ceinture jaune annoncent aux oiseaux son mauvais goût. Sa chenille sombre et velue mange pissenlits et plantes basses.
    es: Vuela despacio de flor en flor por laderas soleadas. Sus manchas blancas y su cinturón amarillo avisan de su mal sabor. Su oruga oscura y peluda come diente de león y otras hierbas.
    de: An warmen Hängen gleitet es langsam von Blüte zu Blüte. Weiße Flecken und ein gelber Gürtel warnen Vögel vor dem Geschmack. Die dunkle Pelzraupe frisst Löwenzahn und andere Kräuter.
  look: blue-black narrow-winged moth with white spots, yellow belt and white antenna tips

Amerila:
  size: [45, 72]
  regions: [sub-saharan-africa, southern-asia, australia]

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

Anticarsia gemmatalis:
  name:
    es: Oruga de las leguminosas
  size: [30, 40]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: A line across its wings copies the middle vein of a dead leaf. This tropical moth travels far north each summer. Its caterpillar eats soya and leaps about when disturbed.
    fr: Une ligne sur ses ailes imite la nervure d'une feuille morte. Ce papillon tropical remonte loin au nord chaque été. Sa chenille mange le soja et bondit si on la dérange.
    es: Una línea en sus alas imita el nervio de una hoja seca. Esta polilla tropical viaja muy al norte cada verano. Su oruga come soja y brinca si la molestan.
    de: Eine Linie über den Flügeln ahmt die Ader eines welken Blattes nach. Jeden Sommer wandert dieser Tropenfalter weit nach Norden. Seine Raupe frisst Soja und hüpft bei Störung.
  look: grey or brown moth with one straight line running from wingtip to wingtip

Apantesis:
  size: [28, 70]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  larvaLook: black densely bristly caterpillar, often with a pale back stripe and rusty sides

Apantesis arge:
  size: [38, 50]
  colours: [white, black]
  regions: [eastern-north-america]
  danger: mild
  look: pinkish cream moth with thin black wedges and pale spotted hindwings

Apantesis ornata:
  size: [30, 45]
  colours: [black, white, orange]
  regions: [western-north-america]
  danger: mild
  look: black moth with a cream lattice and orange or red spotted hindwings

Apantesis parthenice:
  size: [35, 55]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: black moth with fine cream veins and bands, pinkish orange spotted hindwings

Apantesis phalerata:
  size: [30, 42]
  colours: [black, white, red]
  regions: [eastern-north-america]
  danger: mild
  look: black moth with bold cream stripes and yellow to pinkish hindwings

Apantesis proxima:
  size: [32, 45]
  colours: [black, white, red]
  regions: [western-north-america, central-america]
  danger: mild
  look: black moth with a cream grid, white or pink hindwings and red abdomen

Apantesis virgo:
  size: [45, 70]
  colours: [black, white, red]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: black moth netted with cream lines, with pink-red black-spotted hindwings

Apantesis virguncula:
  size: [33, 45]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: black moth with fine cream veins and yellow black-spotted hindwings

Arachnis picta:
  size: [42, 58]
  colours: [grey, white, red]
  regions: [western-north-america, central-america]
  danger: mild
  look: white moth with wavy black-edged grey bands and pink-red hindwings

Arctia:
  size: [32, 85]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  larvaLook: very furry black and ginger woolly bear caterpillar

Arctia caja:
  name:
    fr: Écaille martre
    es: Gitana
  size: [50, 75]
  colours: [brown, white, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: No two of these moths have quite the same pattern. When threatened, one flashes its orange hindwings to say that it is poisonous. Its woolly caterpillar eats nettles and docks.
    fr: Il n'y a pas deux écailles martres au dessin identique. Menacée, elle montre ses ailes orange pour dire qu'elle est toxique. Sa chenille laineuse mange orties et oseilles.
    es: No hay dos gitanas con el mismo dibujo. Si la amenazan, enseña sus alas naranjas para avisar de que es tóxica. Su oruga lanuda come ortigas y acederas.
    de: Kein Brauner Bär ist gemustert wie der andere. Bei Gefahr zeigt er seine orangen Hinterflügel und warnt so vor seinem Gift. Seine zottige Raupe frisst Brennnesseln und Ampfer.
  look: chocolate and cream giraffe-patterned moth with orange hindwings spotted blue-black

Arctia parthenos:
  size: [50, 65]
  colours: [brown, yellow, white]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: chocolate moth with small cream spots and yellow-orange black-banded hindwings

Arctia plantaginis:
  name:
    fr: Écaille du plantain
  size: [32, 40]
  colours: [black, white, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  look: black moth with cream crossing stripes and yellow, white or red hindwings

Arctia villica:
  name:
    fr: Écaille fermière
    de: Schwarzer Bär
  size: [45, 60]
  colours: [black, white, yellow]
  regions: [europe, north-africa-middle-east]
  danger: mild
  look: black moth with large cream spots, yellow hindwings and red abdomen tip

Arctia virginalis:
  size: [52, 68]
  colours: [black, white, orange]
  regions: [western-north-america]
  danger: mild
  look: black moth with many large cream spots and orange banded hindwings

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

Ascalapha odorata:
  name:
    es: Bruja negra
  size: [110, 170]
  colours: [brown, purple]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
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
  look: huge dark brown bat-like moth with comma eyespots, females with a pale lilac band

Asota:
  size: [48, 72]
  regions: [sub-saharan-africa, southern-asia, australia]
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
  danger: caution
  dangerNote:
    en: Scales and fluids from this moth can cause a rash or even a fever, above all when many gather at lamps. Do not touch it; wash after contact and tell an adult if you feel ill.
    fr: Les écailles et les liquides de ce papillon peuvent donner des boutons ou même de la fièvre, surtout quand il pullule près des lampes. N'y touche pas ; lave-toi après un contact et préviens un adulte si tu te sens mal.
    es: Las escamas y los líquidos de esta polilla pueden causar sarpullido o incluso fiebre, sobre todo cuando se juntan muchas en las lámparas. No la toques; lávate tras el contacto y avisa a un adulto si te sientes mal.
    de: Schuppen und Flüssigkeiten dieses Falters können Ausschlag oder sogar Fieber auslösen, vor allem wenn viele an Lampen sitzen. Fass ihn nicht an; wasch dich nach Kontakt und sag einem Erwachsenen Bescheid, wenn du dich krank fühlst.
  look: grey-brown pale-veined moth with orange black-dotted base and orange spotted hindwings

Asota heliconia:
  size: [50, 65]
  colours: [grey, white, orange]
  regions: [southern-asia, australia]
  danger: mild
  look: grey-brown moth with a white lengthwise streak and orange black-dotted thorax

Atolmis rubricollis:
  name:
    de: Rotkragen-Flechtenbärchen
  colours: [black, red]
  regions: [europe, northern-asia]
  danger: mild
  look: narrow sooty black moth with a red collar and yellow abdomen tip

Bastilla:
  phrase:
    en: a banded owlet moth
    fr: une noctuelle à bandes
    es: una polilla de bandas
    de: ein gebänderter Nachtfalter
  size: [35, 60]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia]
  danger: harmless

Bleptina caradrinalis:
  size: [22, 32]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: grey-brown triangular moth with concave wing edges, upcurved palps and orange or black spot

Brunia antica:
  size: [20, 30]
  colours: [grey, yellow]
  regions: [southern-asia, australia]
  danger: mild
  look: narrow buff or grey moth with a pale yellow front edge

Bulia deducta:
  size: [32, 38]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: grey-brown moth with a pale slanted band and kidney patch

Caenurgia chloropha:
  size: [27, 36]
  colours: [brown]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: plain tan or yellowish triangular moth with faint lines and yellowish hindwings

Caenurgina crassiuscula:
  size: [30, 40]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: brown triangular moth with two dark bands meeting near the inner edge

Caenurgina erechtea:
  size: [30, 42]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Walk through a field and this moth may pop up ahead of your feet. It flies by day and night. Its caterpillar loops along grass and clover.
    fr: Traverse un champ et ce papillon surgira peut-être devant tes pieds. Il vole de jour comme de nuit. Sa chenille arpente l'herbe et le trèfle.
    es: Cruza un campo y quizá esta polilla salte delante de tus pies. Vuela de día y de noche. Su oruga avanza arqueándose por pastos y tréboles.
    de: Geh über eine Wiese, und dieser Falter fliegt vielleicht vor deinen Füßen auf. Er ist Tag und Nacht munter. Seine Raupe buckelt über Gras und Klee.
  look: grey-brown triangular moth with two dark bands that do not touch

Callimorpha dominula:
  name:
    fr: Écaille marbrée
  colours: [black, red, white]
  regions: [europe, north-africa-middle-east]
  danger: mild
  look: glossy green-black moth with white and yellow spots and scarlet hindwings

Callistege mi:
  name:
    fr: Mi
    de: Scheck-Tageule
  size: [25, 32]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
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
  larvaLook: very hairy yellow or white caterpillar with four brushes and black gaps between segments

Calliteara pudibunda:
  name:
    fr: Pudibonde
    de: Buchen-Streckfuß
  size: [40, 65]
  colours: [grey, white]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  behaviour:
    en: This moth rests with its furry front legs stretched out like a cat's. Its yellow caterpillar eats tree leaves and shows velvet black bands when alarmed. Hop pickers used to call it the hop dog.
    fr: Ce papillon se repose en étirant ses pattes velues comme un chat. Sa chenille jaune mange les feuilles des arbres et montre des bandes de velours noir en cas d'alerte. Les cueilleurs de houblon anglais la surnommaient « chien du houblon ».
    es: Descansa con las patas peludas estiradas como un gato. Su oruga amarilla come hojas de árboles y muestra bandas negras si se alarma. Los recolectores ingleses la llamaban «perro del lúpulo».
    de: Dieser Falter streckt seine pelzigen Vorderbeine aus wie eine Katze. Seine gelbe Raupe frisst Laub und zeigt bei Gefahr samtschwarze Ringe. Englische Hopfenpflücker nannten sie Hopfenhund.
  look: pale grey furry moth with darker band and very fluffy forelegs stretched forward
  larvaLook: yellow hairy caterpillar with four brushes, black bands and a red tail tuft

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

Catocala:
  phrase:
    en: an underwing moth
    fr: une lichénée
    es: una catocala
    de: ein Ordensband
  size: [35, 100]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: By day, underwings vanish against tree bark. When startled, most flash brightly banded hindwings and dash away. At night they sip sap and rotting fruit, and their caterpillars eat tree leaves.
    fr: Le jour, les lichénées sont invisibles sur l'écorce. Surprises, la plupart dévoilent des ailes arrière aux bandes vives et filent. La nuit, elles boivent sève et fruits gâtés ; leurs chenilles mangent les feuilles des arbres.
    es: De día, las catocalas desaparecen sobre la corteza. Si se asustan, casi todas enseñan unas alas traseras de vivas bandas y huyen. De noche beben savia y fruta pasada; sus orugas comen hojas de árboles.
    de: Tagsüber verschwinden Ordensbänder auf der Rinde. Aufgeschreckt zeigen die meisten bunt gebänderte Hinterflügel und sausen davon. Nachts saugen sie Baumsaft und Fallobst, ihre Raupen fressen Laub.
  larvaLook: long flattened bark-coloured caterpillar lying along a twig

Catocala amatrix:
  size: [75, 95]
  colours: [grey, red, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: large grey-brown moth with a dark lengthwise streak and pink-red banded hindwings

Catocala cara:
  size: [70, 85]
  colours: [brown, red, black]
  regions: [eastern-north-america]
  danger: harmless
  look: large dark violet-brown moth with bright pink black-banded hindwings

Catocala concumbens:
  size: [60, 75]
  colours: [grey, red, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: smooth pale grey moth with pink black-banded hindwings fringed white

Catocala fraxini:
  name:
    fr: Lichénée bleue
    de: Blaues Ordensband
  size: [80, 100]
  colours: [grey, blue, black]
  regions: [europe, northern-asia]

Catocala grynea:
  size: [40, 50]
  colours: [grey, orange, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: greenish grey underwing with rusty inner edge and orange banded hindwings

Catocala ilia:
  size: [65, 82]
  colours: [grey, red, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Hidden on an oak trunk, this moth startles birds with a sudden flash of red. It drinks sap at night. Its caterpillar eats oak leaves and can look like a twig covered in lichen.
    fr: Caché sur un tronc de chêne, ce papillon surprend les oiseaux d'un éclair rouge. La nuit, il boit de la sève. Sa chenille mange du chêne et peut imiter une brindille couverte de lichen.
    es: Oculta en un tronco de roble, asusta a las aves con un destello rojo. De noche bebe savia. Su oruga come roble y puede parecer una ramita con liquen.
    de: Am Eichenstamm getarnt, erschreckt er Vögel mit einem roten Blitz. Nachts trinkt er Baumsaft. Seine Raupe frisst Eichenlaub und kann wie ein Zweig voller Flechten aussehen.
  look: large bark-patterned moth with white-ringed spot and red-orange black-banded hindwings

Catocala lineella:
  size: [35, 43]
  colours: [grey, yellow, black]
  regions: [eastern-north-america]
  danger: harmless
  look: small peppery grey underwing with black lines and yellow hindwings

Catocala maestosa:
  size: [78, 98]
  colours: [grey, black]
  regions: [eastern-north-america]
  danger: harmless
  look: large grey moth with brown shading and black hindwings fringed white

Catocala micronympha:
  size: [35, 50]
  colours: [brown, yellow, black]
  regions: [eastern-north-america]
  danger: harmless
  look: small variable grey-brown underwing with curved dark band and yellow hindwings

Catocala neogama:
  size: [70, 85]
  colours: [grey, orange, black]
  regions: [eastern-north-america]
  danger: harmless
  look: large grey-brown moth with yellow-orange hindwings and wavy black bands

Catocala nupta:
  name:
    fr: Mariée
    de: Rotes Ordensband
  size: [65, 80]
  colours: [grey, red, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: large mottled grey moth with red hindwings banded black

Catocala piatrix:
  size: [68, 84]
  colours: [brown, orange, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: large grey-brown moth with a pale slanted band and orange banded hindwings

Catocala relicta:
  name:
    fr: Likenée blanche
  size: [67, 80]
  colours: [white, grey, black]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: large white and grey moth with black hindwings crossed by a white band

Catocala ultronia:
  size: [46, 63]
  colours: [brown, grey, red]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey moth with dark brown lower wing edge and red black-banded hindwings

Catocala vidua:
  size: [70, 80]
  colours: [grey, black]
  regions: [eastern-north-america]
  danger: harmless
  look: pale grey moth with heavy black arcs and black white-fringed hindwings

Chytolita morbidalis:
  size: [29, 35]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This ghostly pale moth flits up from the woodland floor in early summer. Its caterpillar lives among fallen leaves and eats them, even when they are brown and soggy.
    fr: Pâle comme un fantôme, ce papillon s'envole du sous-bois au début de l'été. Sa chenille vit dans les feuilles mortes et les mange, même brunes et détrempées.
    es: Pálida como un fantasma, alza el vuelo del suelo del bosque al empezar el verano. Su oruga vive en la hojarasca y se la come, aunque esté empapada.
    de: Geisterhaft blass flattert er im Frühsommer vom Waldboden auf. Seine Raupe lebt im Falllaub und frisst es, auch wenn es braun und matschig ist.
  look: pale greyish tan triangular moth with faint wavy lines and long curved palps

Cisseps fulvicollis:
  size: [29, 37]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  behaviour:
    en: Easily taken for a wasp, this moth sips from goldenrod and other meadow flowers by day. At night it flies again and visits lamps. Its caterpillar eats grasses.
    fr: Souvent pris pour une guêpe, ce papillon butine de jour la verge d'or et d'autres fleurs des prés. La nuit, il repart vers les lampes. Sa chenille mange des herbes.
    es: Fácil de confundir con una avispa, bebe de día en la vara de oro y otras flores. De noche vuelve a volar y visita las luces. Su oruga come pastos.
    de: Dieser Falter wird leicht für eine Wespe gehalten und saugt tagsüber an Goldrute und anderen Blumen. Nachts besucht er auch Lampen. Seine Raupe frisst Gräser.
  look: narrow smoky black moth with an orange collar and comb-like antennae, on flowers

Cisthene:
  size: [13, 22]
  regions: [western-north-america, eastern-north-america, central-america]

Cisthene plumbea:
  size: [17, 20]
  colours: [grey, yellow]
  regions: [eastern-north-america]
  danger: mild
  look: tiny lead-grey moth with a yellow back stripe and triangular edge spot

Cisthene tenuifascia:
  size: [15, 20]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: tiny dark moth with a thin orange cross band and pink-red abdomen

Clemensia albata:
  size: [16, 24]
  colours: [white, grey]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: small rounded whitish moth dusted grey-brown with a black spot

Cosmosoma:
  size: [26, 40]
  regions: [eastern-north-america, central-america, south-america]

Cosmosoma auge:
  name:
    en: null

Crambidia pallida:
  size: [19, 25]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: mild
  look: narrow plain brownish grey moth with slightly paler veins

Creatonotos gangis:
  size: [35, 45]
  colours: [white, black, red]
  regions: [southern-asia, australia]
  danger: mild
  look: pinkish buff moth with bold black streaks and a red abdomen

Creatonotos transiens:
  size: [40, 55]
  colours: [white, grey, yellow]
  regions: [northern-asia, southern-asia]
  danger: mild
  look: pale greyish white moth with a few black dots and a yellow abdomen

Ctenucha:
  size: [35, 52]
  colours: [black, blue]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Ctenucha virginica:
  name:
    fr: Cténuche de Virginie
  size: [40, 50]
  colours: [black, blue, orange]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  behaviour:
    en: With its shining blue body and orange head, this moth is easy to spot on summer flowers. It flies by day and night. Its tufted caterpillar eats grasses in damp meadows.
    fr: Avec son corps bleu brillant et sa tête orange, ce papillon se repère bien sur les fleurs d'été. Il vole jour et nuit. Sa chenille touffue mange l'herbe des prés humides.
    es: Con su cuerpo azul brillante y su cabeza naranja, destaca en las flores de verano. Vuela de día y de noche. Su oruga peluda come pasto en prados húmedos.
    de: Mit blau glänzendem Körper und orangem Kopf fällt dieser Falter auf Sommerblumen auf. Er fliegt Tag und Nacht. Seine büschelige Raupe frisst Gras auf feuchten Wiesen.
  look: dark brown moth with metallic blue body, orange head and feathery antennae
  larvaLook: tufted black, cream and yellow caterpillar with reddish feet

Cyana:
  size: [22, 42]
  colours: [white, red]
  regions: [northern-asia, southern-asia]

Cycnia collaris:
  size: [25, 35]
  colours: [white, grey, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: pale grey or white moth with orange-yellow head and short wing-edge stripe
  larvaLook: bright orange caterpillar with grey hair tufts on milkweed

Cycnia oregonensis:
  name:
    en: Oregon Cycnia

Cycnia tenera:
  size: [30, 40]
  colours: [white, yellow]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  behaviour:
    en: This delicate moth answers hunting bats with bursts of clicks, and they swerve away. It tastes awful, because its fluffy grey caterpillar eats poisonous dogbane.
    fr: Ce papillon délicat répond aux chauves-souris par des rafales de clics, et elles font demi-tour. Il a un goût affreux, car sa chenille grise et duveteuse mange l'apocyn, une plante toxique.
    es: Esta delicada polilla responde a los murciélagos con ráfagas de clics, y ellos se apartan. Sabe fatal, porque su oruga gris y esponjosa come plantas venenosas.
    de: Dieser zarte Falter antwortet jagenden Fledermäusen mit Klicksalven, und sie drehen ab. Er schmeckt scheußlich, denn seine flauschige Raupe frisst giftiges Hundsgift.
  look: white moth with butter-yellow head and front wing edges
  larvaLook: caterpillar covered in soft pale grey or white fur

Cyligramma latona:
  size: [70, 100]
  colours: [brown, white]
  regions: [north-africa-middle-east, sub-saharan-africa]
  danger: harmless
  look: large brown moth with big swirling eyespots and a cream stripe across the wings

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
  larvaLook: shaggy grey or brown caterpillar with dense back tufts and black plumes

Dasychira chekiangensis:
  size: [32, 45]
  colours: [brown, grey]
  regions: [northern-asia, southern-asia]
  danger: caution
  look: furry mottled brown-grey moth with wavy lines and outstretched hairy forelegs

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
  danger: harmless
  look: large brown moth with wavy lines and a blue-black eyespot on each forewing

Diacrisia sannio:
  name:
    fr: Bordure ensanglantée
    de: Rotrandbär
  size: [35, 48]
  colours: [yellow, red]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  look: yellow or orange moth with pink fringes and a reddish central spot

Drasteria:
  phrase:
    en: a graphic moth
    fr: un papillon de nuit marbré
    es: una polilla jaspeada
    de: ein marmorierter Nachtfalter
  size: [30, 45]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  danger: harmless

Dysauxes:
  size: [20, 28]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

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
  colours: [brown, grey]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  look: dark brown triangular moth with a pale hourglass band

Dysschema:
  size: [55, 95]
  regions: [western-north-america, central-america, south-america]

Dysschema howardi:
  size: [75, 95]
  colours: [brown, white, orange]
  regions: [western-north-america, central-america]
  danger: mild
  look: large moth with white-striped dark forewings and white or orange hindwings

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
  larvaLook: small dark grey bristly caterpillar with orange marks, on lichen or walls

Eilema complana:
  name:
    en: Scarce Footman

Eilema depressa:
  name:
    fr: Lithosie ocre
    de: Nadelwald-Flechtenbärchen
  size: [28, 36]
  colours: [grey, yellow]
  regions: [europe, northern-asia]
  danger: caution
  look: narrow flat buff or grey moth with yellowish edges

Eilema lurideola:
  name:
    fr: Lithosie complanule
    de: Grauleib-Flechtenbärchen
  size: [28, 35]
  colours: [grey, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: caution
  look: narrow lead-grey moth with a tapering yellow front edge

Eilema sororcula:
  name:
    fr: Manteau jaune
    de: Dottergelbes Flechtenbärchen
  size: [24, 30]
  colours: [yellow, orange]
  regions: [europe, northern-asia]
  danger: caution
  look: small plain orange-yellow moth with wings wrapped round the body

Erebus:
  phrase:
    en: an owl moth
    fr: un papillon hibou
    es: una polilla búho
    de: ein großer Augenfleck-Nachtfalter
  size: [80, 160]
  colours: [brown]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless

Erebus ephesperis:
  size: [85, 105]
  colours: [brown, white]
  regions: [northern-asia, southern-asia]
  danger: harmless
  look: very large brown moth with swirling eyespots and a curved white band

Estigmene acrea:
  name:
    es: Gusano peludo
  size: [45, 68]
  colours: [white, black, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  behaviour:
    en: Despite its name, this moth lives in fields and gardens as well as marshes. Its furry caterpillar races over the ground between meals. Males puff out long scent tubes to attract females.
    fr: Ce papillon vit dans les champs, les jardins et les marais. Sa chenille poilue court sur le sol entre deux repas. Les mâles gonflent de longs tubes parfumés pour attirer les femelles.
    es: Esta polilla vive en campos, huertos y marismas. Su oruga peluda corre por el suelo entre comida y comida. Los machos inflan largos tubos perfumados para atraer a las hembras.
    de: Dieser Falter lebt auf Feldern, in Gärten und Sümpfen. Seine pelzige Raupe rennt zwischen den Mahlzeiten über den Boden. Die Männchen locken Weibchen mit aufblasbaren Duftschläuchen.
  look: white moth peppered with black spots, with an orange black-spotted abdomen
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

Eubolina impartialis:
  size: [25, 33]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: grey-brown moth with fine wavy lines across its flat wings

Euchaetes egle:
  size: [32, 43]
  colours: [grey, yellow]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: The caterpillars look like scraps of orange, black and white wool, and crowd together on milkweed. They store its poison. The moth later clicks at bats to warn that it tastes bad.
    fr: Les chenilles, pareilles à des brins de laine orange, noire et blanche, se serrent sur l'asclépiade. Elles en gardent le poison. Plus tard, le papillon cliquette pour avertir les chauves-souris de son mauvais goût.
    es: Las orugas parecen trocitos de lana naranja, negra y blanca, y se apiñan en el algodoncillo. Guardan su veneno. Luego la polilla hace clics para avisar a los murciélagos de su mal sabor.
    de: Die Raupen sehen aus wie bunte Wollreste und drängen sich auf Seidenpflanzen. Sie speichern deren Gift. Der Falter warnt Fledermäuse später mit Klicklauten vor seinem Geschmack.
  look: plain grey moth with a yellow abdomen bearing rows of black dots
  larvaLook: caterpillar with dense black, orange and white tufts on milkweed

Euclidia cuspidea:
  size: [28, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: violet-brown moth with dark bands and a tooth-shaped black mark

Euclidia glyphica:
  colours: [brown, orange]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Often mistaken for a butterfly, this moth springs from the grass in sunny meadows and lands a few steps on. Its thin caterpillar eats clover.
    fr: Souvent pris pour un papillon de jour, il jaillit de l'herbe des prés ensoleillés et se repose quelques pas plus loin. Sa fine chenille mange du trèfle.
    es: 'Suele confundirse con una mariposa diurna: salta de la hierba en prados soleados y se posa unos pasos más allá. Su delgada oruga come trébol.'
    de: Oft für einen Tagfalter gehalten, fliegt er auf sonnigen Wiesen aus dem Gras auf und landet ein paar Schritte weiter. Seine dünne Raupe frisst Klee.
  look: brown banded day-flying moth showing orange-yellow on the hindwings

Eudocima:
  phrase:
    en: a fruit-piercing moth
    fr: un papillon piqueur de fruits
    es: una polilla perforadora de frutas
    de: ein Fruchtstecher-Falter
  size: [70, 110]
  colours: [brown, orange]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless

Eudocima apta:
  name:
    en: null

Eudocima phalonia:
  size: [80, 100]
  colours: [brown, orange, black]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: large leaf-like brown moth with orange hindwings bearing a black comma
  larvaLook: dark caterpillar with two large eyespots, resting with its front end curled

Euparthenos nubilis:
  size: [56, 70]
  colours: [grey, yellow, black]
  regions: [eastern-north-america]
  danger: harmless
  look: grey-brown moth with yellow hindwings crossed by four wavy black bands

Euplagia quadripunctaria:
  name:
    fr: Écaille chinée
    es: Calimorfa
  colours: [black, white, red]
  regions: [europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: This striped moth visits flowers in late summer sunshine and flashes red as it takes off. On the Greek island of Rhodes, huge crowds gather in one cool valley.
    fr: Ce papillon zébré butine au soleil en fin d'été et lance un éclair rouge en s'envolant. Sur l'île grecque de Rhodes, il se rassemble en foule dans une vallée fraîche.
    es: Esta polilla rayada visita flores al sol a finales del verano y destella en rojo al despegar. En la isla griega de Rodas se reúnen multitudes en un valle fresco.
    de: Dieser gestreifte Falter besucht im Spätsommer Blüten und blitzt beim Abflug rot auf. Auf der Insel Rhodos sammeln sich riesige Scharen in einem kühlen Tal.
  look: triangular black moth with cream stripes and red-orange black-spotted hindwings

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
  danger: dangerous
  dangerNote:
    en: Hairs from the caterpillar and its nest blow about and can cause a severe rash, sore eyes or wheezing. Keep well away; after contact, wash, tell an adult, and get help at once if breathing is hard.
    fr: Les poils de la chenille et du nid s'envolent et peuvent irriter gravement la peau, les yeux et les bronches. Reste loin ; après un contact, lave-toi, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Los pelos de la oruga y del nido vuelan y pueden irritar mucho la piel, los ojos y los bronquios. Aléjate; si te tocan, lávate, avisa a un adulto y pide ayuda enseguida si te cuesta respirar.
    de: Die Haare von Raupe und Nest verwehen und können Haut, Augen und Atemwege stark reizen. Bleib weit weg; nach Kontakt waschen, Erwachsene rufen und bei Atemnot sofort Hilfe holen.
  behaviour:
    en: The caterpillars spend the winter together in tough white silk nests at the tips of branches. In spring they strip hedges and fruit trees. The female covers her eggs with brown hairs from her tail.
    fr: Les chenilles passent l'hiver ensemble dans de solides nids de soie blanche, au bout des branches. Au printemps, elles dépouillent haies et arbres fruitiers. La femelle couvre ses œufs des poils bruns de son ventre.
    es: Las orugas pasan el invierno juntas en nidos de seda blanca en la punta de las ramas. En primavera pelan setos y frutales. La hembra cubre los huevos con los pelos pardos de su cola.
    de: Die Raupen überwintern gemeinsam in festen weißen Nestern an Zweigspitzen. Im Frühling fressen sie Hecken und Obstbäume kahl. Das Weibchen bedeckt die Eier mit braunen Haaren vom Hinterleib.
  look: pure white furry moth with a brown abdomen tipped by a thick brown tuft
  larvaLook: dark brown hairy caterpillar with white side dashes and two orange-red dots near the tail

Gnophaela vermiculata:
  name:
    en: Police Car Moth
  size: [42, 52]
  colours: [black, white]
  regions: [western-north-america]
  danger: mild
  look: black day-flying moth with large white black-veined patches and an orange throat

Grammodes:
  phrase:
    en: a banded owlet moth
    fr: une noctuelle à bandes
    es: una polilla de bandas
    de: ein gebänderter Nachtfalter
  size: [28, 45]
  colours: [brown, white]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  danger: harmless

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
  larvaLook: dark caterpillar with yellowish hair and five black and white brushes

Halone:
  size: [13, 22]
  regions: [australia]

Halone sejuncta:
  size: [15, 20]
  colours: [white, brown]
  regions: [australia]
  danger: mild
  look: tiny whitish moth with irregular dark brown bands and yellow hindwings

Halysidota:
  size: [38, 55]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  larvaLook: densely hairy pale caterpillar with long hair pencils at both ends

Halysidota harrisii:
  size: [40, 50]
  colours: [yellow, brown]
  regions: [eastern-north-america, central-america]
  danger: mild
  behaviour:
    en: Its white caterpillar with orange tufts eats only sycamore leaves. The moth looks so like the banded tussock moth that even experts cannot tell them apart from a photo.
    fr: Sa chenille blanche à pinceaux orange ne mange que des feuilles de platane. Le papillon ressemble tant à l'halysidote du pommier que même les experts hésitent sur une photo.
    es: Su oruga blanca con mechones naranjas solo come hojas de sicomoro. La polilla se parece tanto a una pariente que ni los expertos las distinguen en una foto.
    de: Die weiße Raupe mit orangen Pinseln frisst nur Platanenblätter. Der Falter gleicht einem Verwandten so sehr, dass selbst Fachleute sie auf Fotos nicht unterscheiden können.
  look: translucent straw moth with darker bands and blue-green lines on the thorax
  larvaLook: white or yellow furry caterpillar with orange hair pencils at the front

Halysidota tessellaris:
  name:
    fr: Halysidote du pommier
  size: [40, 45]
  colours: [yellow, brown]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Look for the turquoise stripes on this pale moth's furry shoulders. Its tufted caterpillar rests in full view on tree leaves in late summer, because birds do not like its taste.
    fr: Cherche les rayures turquoise sur le dos velu de ce papillon pâle. En fin d'été, sa chenille à pinceaux reste bien en vue sur les feuilles, car les oiseaux n'aiment pas son goût.
    es: Fíjate en las rayas turquesa del lomo de esta pálida polilla. A finales del verano su oruga descansa a la vista en las hojas, porque a las aves no les gusta su sabor.
    de: Achte auf die türkisen Streifen im Pelz dieses blassen Falters. Seine Raupe sitzt im Spätsommer offen auf Baumblättern, denn Vögel mögen ihren Geschmack nicht.
  look: translucent pale tan moth with wavy bands and turquoise stripes on the thorax
  larvaLook: grey or yellowish furry caterpillar with long black and white hair pencils

Haploa:
  size: [33, 55]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]

Haploa clymene:
  size: [40, 55]
  colours: [white, brown, yellow]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: When this moth closes its wings, the dark marks join into a cross. It rests on woodland leaves in midsummer and often flies by day. Its caterpillar sleeps through the winter.
    fr: Quand ce papillon ferme les ailes, ses marques sombres forment une croix. En plein été, il se pose sur les feuilles des bois et vole souvent de jour. Sa chenille dort tout l'hiver.
    es: Al cerrar las alas, sus marcas oscuras forman una cruz. En pleno verano se posa en hojas del bosque y suele volar de día. Su oruga duerme todo el invierno.
    de: Schließt dieser Falter die Flügel, bilden die dunklen Zeichen ein Kreuz. Im Hochsommer sitzt er auf Blättern im Wald und fliegt oft am Tag. Seine Raupe verschläft den Winter.
  look: cream triangular moth with a bold dark cross shape and orange-yellow hindwings

Haploa confusa:
  size: [35, 43]
  colours: [white, brown]
  regions: [eastern-north-america]
  danger: mild
  look: white triangular moth with a broken network of brown bands

Haploa lecontei:
  size: [36, 50]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: white triangular moth edged brown with a diagonal brown stripe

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
  regions: [eastern-north-america]
  danger: harmless
  look: snouted dark brown moth with wavy double white lines

Hypena baltimoralis:
  size: [26, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Its pointed nose is really a pair of furry feelers. This moth flies in woods from spring to autumn. Its slim green caterpillar hides beneath maple leaves.
    fr: Son nez pointu est en fait une paire de palpes velus. Ce papillon vole dans les bois du printemps à l'automne. Sa fine chenille verte se cache sous les feuilles d'érable.
    es: Su nariz puntiaguda es en realidad un par de palpos peludos. Vuela en los bosques de primavera a otoño. Su fina oruga verde se oculta bajo hojas de arce.
    de: Seine spitze Nase ist in Wahrheit ein Paar pelziger Taster. Er fliegt von Frühling bis Herbst im Wald. Die schlanke grüne Raupe sitzt unter Ahornblättern.
  look: snouted triangular moth with a large dark brown patch on each paler wing

Hypena bijugalis:
  size: [24, 31]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: snouted moth, sooty with a white spot or pale with a large dark patch

Hypena deceptalis:
  size: [28, 35]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: snouted moth with dark brown inner wing bounded by a nearly straight pale line

Hypena madefactalis:
  size: [25, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: snouted dull brown moth with a darker middle and grey outer edge

Hypena manalis:
  size: [23, 28]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  look: snouted pale moth with a dark brown patch outlined by a flowing white line

Hypena palparia:
  size: [27, 33]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: snouted moth with a dark brown inner patch and mottled pale outer wing

Hypena proboscidalis:
  name:
    fr: Noctuelle à museau
  size: [28, 38]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: This moth has a nose to rival Pinocchio's, made of two long feelers. It flutters around nettle patches at dusk. Its caterpillar eats the stinging leaves unharmed.
    fr: Ce papillon a un nez digne de Pinocchio, fait de deux longs palpes. Il volette au crépuscule autour des orties. Sa chenille en mange les feuilles sans se piquer.
    es: Tiene una nariz digna de Pinocho, formada por dos largos palpos. Revolotea al anochecer entre las ortigas. Su oruga se come las hojas sin pincharse.
    de: Dieser Falter hat eine Nase wie Pinocchio, gebildet aus zwei langen Tastern. In der Dämmerung flattert er um Brennnesseln. Seine Raupe frisst die Blätter unbeschadet.
  look: brown triangular moth with a very long snout, cross lines and hooked tips

Hypena scabra:
  size: [25, 35]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This long-snouted moth flies even on mild winter nights. Its green caterpillar eats clover and beans, and flips about like a fish when disturbed.
    fr: Ce papillon au long museau vole même par les douces nuits d'hiver. Sa chenille verte mange trèfle et haricots, et frétille comme un poisson si on la dérange.
    es: Esta polilla de largo hocico vuela hasta en las noches templadas de invierno. Su oruga verde come trébol y soja, y salta como un pez si la molestan.
    de: Dieser langnasige Falter fliegt sogar in milden Winternächten. Seine grüne Raupe frisst Klee und Bohnen und zappelt bei Störung wie ein Fisch.
  look: narrow dark grey-brown triangular moth with a long snout and small raised tufts

Hypercompe:
  size: [35, 91]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Hypercompe oslari:
  size: [38, 55]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: white moth with rows of dark-outlined rings

Hypercompe scribonia:
  size: [57, 91]
  colours: [white, black]
  regions: [eastern-north-america, central-america]
  danger: mild
  behaviour:
    en: Under its leopard-spotted wings, this moth hides a shiny blue and orange body. Its black caterpillar eats garden weeds and curls up to show red rings when scared.
    fr: Sous ses ailes de léopard, ce papillon cache un corps bleu et orange brillant. Sa chenille noire mange des herbes et s'enroule en montrant ses anneaux rouges quand elle a peur.
    es: Bajo sus alas de leopardo, esta polilla esconde un cuerpo azul y naranja. Su oruga negra come hierbas y, si se asusta, se enrosca y muestra anillos rojos.
    de: Unter den Leopardenflügeln verbirgt dieser Falter einen blau-orangen Körper. Seine schwarze Raupe frisst Kräuter, rollt sich bei Angst ein und zeigt rote Ringe.
  look: large white moth covered in black rings, with blue and orange abdomen
  larvaLook: large glossy black bristly caterpillar with red rings between segments

Hyphantria cunea:
  name:
    en: Fall Webworm Moth
    fr: Écaille fileuse
    de: Amerikanischer Webebär
  size: [25, 42]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: In late summer, the caterpillars wrap the ends of branches in big silk webs and eat the leaves inside. When danger comes, they all twitch together.
    fr: En fin d'été, les chenilles enveloppent le bout des branches de grandes toiles et mangent les feuilles à l'abri. En cas de danger, elles s'agitent toutes en même temps.
    es: A finales del verano, las orugas envuelven las puntas de las ramas en grandes telas y se comen las hojas de dentro. Ante un peligro, se sacuden todas a la vez.
    de: Im Spätsommer hüllen die Raupen Zweigenden in große Gespinste und fressen die Blätter darin. Bei Gefahr zucken alle im Takt.
  look: small furry white moth, plain or dotted with black, with orange on the front legs
  larvaLook: pale long-haired caterpillars with dark dots in a loose web over branch tips

Hypoprepia fucosa:
  size: [25, 35]
  colours: [red, yellow, grey]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Its bright stripes warn that this woodland moth tastes bad. The caterpillar grazes on lichens and algae on trees, and can flick its droppings far away.
    fr: Ses rayures vives préviennent que ce papillon des bois a mauvais goût. La chenille broute lichens et algues sur les arbres, et sait catapulter ses crottes au loin.
    es: Sus vivas rayas avisan de que esta polilla del bosque sabe mal. La oruga come líquenes y algas de los árboles, y puede lanzar lejos sus excrementos.
    de: Grelle Streifen warnen, dass dieser Waldfalter schlecht schmeckt. Die Raupe weidet Flechten und Algen an Bäumen ab und kann ihren Kot weit wegschleudern.
  look: narrow yellow and red moth with broad lead-grey lengthwise stripes

Hypoprepia miniata:
  size: [28, 40]
  colours: [red, grey]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: narrow scarlet moth with broad dark grey lengthwise stripes

Hypsoropha hormos:
  size: [25, 34]
  colours: [brown, white]
  regions: [eastern-north-america]
  danger: harmless
  look: grey-brown moth with a short necklace of white spots across the back

Idia:
  phrase:
    en: a litter moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [14, 38]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe]
  danger: harmless

Idia aemula:
  size: [20, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: This small woodland moth often rests on walls near porch lights. Its caterpillar skips fresh greens and eats dead leaves, helping to tidy the forest.
    fr: 'Ce petit papillon des bois se pose souvent sur les murs éclairés. Sa chenille boude la verdure et mange des feuilles mortes : elle fait le ménage en forêt.'
    es: Esta polillita del bosque suele posarse en paredes iluminadas. Su oruga prefiere las hojas secas a las verdes, y así ayuda a limpiar el bosque.
    de: Dieser kleine Waldfalter sitzt oft an beleuchteten Hauswänden. Seine Raupe frisst lieber welkes als frisches Laub und räumt so den Wald auf.
  look: flat grey-brown triangular moth with fine jagged lines and a cream kidney spot

Idia americalis:
  size: [20, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Zigzag lines hide this little moth on tree trunks. It flies from spring to autumn. Its caterpillar nibbles lichens and has even been found in ants' nests.
    fr: Ses zigzags cachent ce petit papillon sur les troncs. Il vole du printemps à l'automne. Sa chenille grignote des lichens et on l'a même trouvée dans des fourmilières.
    es: Sus zigzags ocultan a esta polillita en los troncos. Vuela de primavera a otoño. Su oruga mordisquea líquenes y hasta se ha encontrado en hormigueros.
    de: Zickzacklinien tarnen diesen kleinen Falter an Stämmen. Er fliegt von Frühling bis Herbst. Seine Raupe knabbert Flechten und wurde sogar in Ameisennestern gefunden.
  look: pale grey triangular moth with jagged black lines and an orange-brown kidney spot

Idia lubricalis:
  size: [25, 36]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: glossy blackish brown moth with jagged pale yellowish lines

Idia rotundalis:
  size: [18, 25]
  colours: [brown, black]
  regions: [eastern-north-america]
  danger: harmless
  look: small shiny sooty brown moth with rounded wings and faint lines

Isogona tenuis:
  size: [26, 32]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: grey-brown moth with pointed wings, thin pale veins and lines, dark collar

Lascoria ambigualis:
  size: [21, 25]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: The male has a notch in each wing, as if something had taken a bite. Look for it at lights near weedy fields. The caterpillar feeds on low plants.
    fr: Le mâle a une encoche dans chaque aile, comme si on l'avait croqué. Cherche-le aux lampes près des friches. La chenille mange des plantes basses.
    es: El macho tiene una muesca en cada ala, como si le hubieran dado un mordisco. Búscalo en las luces cerca de herbazales. La oruga come plantas bajas.
    de: Das Männchen hat in jedem Flügel eine Kerbe, als hätte jemand abgebissen. Suche es an Lampen nahe Brachen. Die Raupe frisst niedrige Pflanzen.
  look: small purplish brown triangular moth with a straight dark band and notched wing edge

Laspeyria flexula:
  name:
    de: Sicheleule
  colours: [grey, brown]
  regions: [europe, northern-asia]
  danger: harmless
  look: lilac-grey moth with hooked rusty wingtips and two pale lines

Leucoma salicis:
  name:
    fr: Bombyx du saule
    es: Mariposa blanca del chopo
    de: Pappelspinner
  size: [38, 55]
  colours: [white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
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
  danger: caution
  dangerNote:
    en: The caterpillar's hairs can cause an itchy rash. Do not touch it; wash after contact.
    fr: Les poils de la chenille peuvent donner des boutons. N'y touche pas ; lave-toi après un contact.
    es: Los pelos de la oruga pueden causar sarpullido. No la toques; lávate si hay contacto.
    de: Die Haare der Raupe können Ausschlag auslösen. Fass sie nicht an; wasch dich nach Kontakt.
  look: long narrow moth, yellow with four dark spots or grey with a yellow shoulder
  larvaLook: grey and yellow hairy caterpillar with red warts and black saddles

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
  larvaLook: densely tufted caterpillar with longer hair pencils at both ends

Lophocampa annulosa:
  size: [30, 40]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: caution
  look: pale tan moth with fine brown chain-like bands

Lophocampa argentata:
  size: [40, 52]
  colours: [brown, white]
  regions: [western-north-america, central-america]
  danger: caution
  behaviour:
    en: The young caterpillars share a web on Douglas fir and other conifers. They nibble needles even on mild winter days. The silver-spotted moths fly in summer.
    fr: Les jeunes chenilles partagent une toile sur le douglas et d'autres conifères. Elles grignotent des aiguilles même par les jours doux d'hiver. Les papillons tachés d'argent volent en été.
    es: Las orugas jóvenes comparten una tela en abetos y otras coníferas. Mordisquean agujas hasta en los días templados de invierno. Las polillas, de motas plateadas, vuelan en verano.
    de: Die jungen Raupen teilen sich ein Gespinst an Douglasien und anderen Nadelbäumen. Sie fressen sogar an milden Wintertagen. Die silbern gefleckten Falter fliegen im Sommer.
  look: reddish brown moth with rows of silvery white spots and a cream furry thorax
  larvaLook: rusty and black tufted caterpillar with yellow tufts along the back, on conifers

Lophocampa caryae:
  name:
    fr: Halysidote du caryer
  size: [37, 55]
  colours: [brown, yellow, white]
  regions: [eastern-north-america]
  danger: caution
  behaviour:
    en: In late summer, its black and white caterpillars feed on hickory, walnut and other trees. Each weaves its own hairs into its cocoon and waits for spring under fallen leaves.
    fr: En fin d'été, ses chenilles noir et blanc mangent caryers, noyers et autres arbres. Chacune tisse ses propres poils dans son cocon et attend le printemps sous les feuilles mortes.
    es: A finales del verano, sus orugas blancas y negras comen en nogales y otros árboles. Cada una teje sus propios pelos en el capullo y espera la primavera bajo la hojarasca.
    de: Im Spätsommer fressen die schwarz-weißen Raupen an Hickory, Walnuss und anderen Bäumen. Jede webt ihre Haare in den Kokon und wartet unter Laub auf den Frühling.
  look: golden tan moth with rows of translucent cream spots
  larvaLook: fluffy white caterpillar with black back tufts and four long black hair pencils

Lophocampa maculata:
  name:
    fr: Halysidote maculée
  size: [35, 45]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  danger: caution
  behaviour:
    en: Its caterpillar wears a yellow belt and long white whiskers. It feeds on willow, alder and maple, then wanders off in autumn to spin a hairy cocoon.
    fr: Sa chenille porte une ceinture jaune et de longues moustaches blanches. Elle mange saule, aulne et érable, puis part en automne filer un cocon poilu.
    es: Su oruga lleva un cinturón amarillo y largos bigotes blancos. Come sauce, aliso y arce, y en otoño se marcha a tejer un capullo peludo.
    de: Seine Raupe trägt einen gelben Gürtel und lange weiße Schnurrhaare. Sie frisst an Weide, Erle und Ahorn und zieht im Herbst los, um einen haarigen Kokon zu spinnen.
  look: deep yellow moth with blotchy brown bands across pointed forewings
  larvaLook: furry caterpillar black at both ends, yellow-orange in the middle, with white lashes

Lycomorpha pholus:
  size: [25, 32]
  colours: [black, orange]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: narrow beetle-like moth with orange front half and blue-black rear half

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
  larvaLook: grey bristly caterpillar with a large head and rows of hairy warts

Lymantria dispar:
  name:
    en: Spongy Moth
    fr: Bombyx disparate
    es: Lagarta peluda
  size: [32, 62]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: caution
  behaviour:
    en: The caterpillars can strip whole oak woods in early summer. Newly hatched, they sail away on the wind on silk threads. The female lays her eggs on bark, in a patch like a beige sponge.
    fr: Les chenilles peuvent dépouiller des chênaies entières au début de l'été. À peine nées, elles s'envolent au bout d'un fil de soie. La femelle pond sur l'écorce un amas qui ressemble à une éponge beige.
    es: Las orugas pueden pelar robledales enteros a comienzos del verano. Recién nacidas, viajan con el viento colgadas de un hilo. La hembra pone en la corteza una masa de huevos como una esponja.
    de: Die Raupen können im Frühsommer ganze Eichenwälder kahl fressen. Frisch geschlüpft segeln sie an Seidenfäden im Wind. Das Gelege an der Rinde sieht aus wie ein beiger Schwamm.
  look: brown male with feathery antennae, or heavy white female with dark zigzag lines
  larvaLook: hairy grey caterpillar with five pairs of blue warts then six pairs of red

Lymantria mathura:
  name:
    en: Rosy Spongy Moth

Lymantria monacha:
  name:
    fr: Nonne
    es: Monja
    de: Nonne
  size: [35, 55]
  colours: [white, black]
  regions: [europe, northern-asia]
  danger: caution
  look: white moth with black zigzag lines and a pink-banded abdomen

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

Melipotis:
  phrase:
    en: a graphic moth
    fr: un papillon de nuit marbré
    es: una polilla jaspeada
    de: ein marmorierter Nachtfalter
  size: [30, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, new-zealand-pacific]
  danger: harmless

Melipotis acontioides:
  size: [36, 48]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: streaky grey moth with white hindwings bearing a black patch

Melipotis cellaris:
  size: [35, 44]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless
  look: brown moth with a narrow straight pale band and a dark triangular patch

Melipotis indomita:
  size: [40, 55]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: This moth of hot, dry country can swarm around lights. Its caterpillars hide by day under bark or on the ground, then climb mesquite trees to feed at night.
    fr: Ce papillon des régions chaudes et sèches peut pulluler autour des lampes. Ses chenilles se cachent le jour sous l'écorce ou au sol, puis grimpent manger dans les mesquites la nuit.
    es: Esta polilla de tierras cálidas y secas puede llegar en masa a las luces. Sus orugas se ocultan de día bajo la corteza o en el suelo, y de noche suben a comer a los mezquites.
    de: Dieser Falter heißer, trockener Gegenden umschwärmt oft Lampen. Seine Raupen verstecken sich tagsüber unter Rinde oder am Boden und klettern nachts zum Fressen auf Mesquitebäume.
  look: grey-brown moth with a slanted cream band and a large pale patch

Melipotis jucunda:
  size: [35, 45]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  look: streaky grey moth with a jagged pale patch and black and white hindwings

Metalectra:
  phrase:
    en: a fungus moth
    fr: une noctuelle des champignons
    es: una polilla de los hongos
    de: eine Pilzeule
  size: [16, 32]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless

Metalectra discalis:
  size: [20, 29]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: mottled dark brown flat moth with a black squarish spot and wavy lines

Metria amella:
  size: [30, 40]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: mottled grey and dark brown moth with wavy lines and pale outer patches

Miltochrista miniata:
  name:
    de: Rosen-Flechtenbärchen
  colours: [orange, red]
  regions: [europe, northern-asia]
  danger: mild
  look: small salmon-pink rounded moth with a thin looping black line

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

Mocis frugalis:
  size: [34, 44]
  colours: [brown]
  regions: [southern-asia, australia, new-zealand-pacific]
  danger: harmless
  look: grey-tan moth with a straight dark diagonal line to the wingtip

Mocis latipes:
  name:
    es: Falso medidor de los pastos
  size: [33, 43]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: grey-brown triangular moth with a straight outer line and ring-shaped marks

Mocis marcida:
  size: [40, 48]
  colours: [brown, grey]
  regions: [eastern-north-america, central-america]
  danger: harmless
  look: greyish tan triangular moth with a straight pale outer line and small black dot

Nigetia formosalis:
  size: [15, 20]
  colours: [white, grey, black]
  regions: [eastern-north-america]
  danger: harmless
  look: small whitish moth with a broad black and grey middle band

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
  danger: mild
  look: white moth streaked and blotched dark brown, with yellow spotted body

Nyctemera amicus:
  size: [35, 45]
  colours: [black, white, yellow]
  regions: [australia, new-zealand-pacific]
  danger: mild
  look: black moth with cream wing patches and a yellow-ringed abdomen

Nyctemera annulata:
  size: [35, 45]
  colours: [black, white, yellow]
  regions: [new-zealand-pacific]
  danger: mild
  look: black moth with small white patches and a yellow-ringed abdomen
  larvaLook: black bristly caterpillar with orange-red stripes on ragwort

Nyctemera baulus:
  name:
    en: null
  size: [38, 48]
  colours: [brown, white]
  regions: [southern-asia, australia, new-zealand-pacific]
  danger: mild
  look: dark brown moth with a broken white band and white dark-bordered hindwings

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
  larvaLook: hairy red-headed caterpillar with four pale brushes and black hair pencils

Ophiusa:
  phrase:
    en: a fruit-sucking moth
    fr: un papillon suceur de fruits
    es: una polilla chupadora de frutas
    de: ein fruchtsaugender Nachtfalter
  size: [50, 80]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  danger: harmless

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
  larvaLook: hairy caterpillar with four toothbrush tufts on its back and long black hair pencils

Orgyia antiqua:
  name:
    fr: Étoilée
  size: [25, 35]
  colours: [brown, orange, white]
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia]
  danger: caution
  behaviour:
    en: Males zigzag through parks by day, following a female's scent. She has almost no wings and never leaves her cocoon. The tufted caterpillars eat leaves of trees and shrubs.
    fr: Les mâles zigzaguent de jour dans les parcs, sur la piste d'une femelle. Elle n'a presque pas d'ailes et ne quitte jamais son cocon. Les chenilles à brosses mangent les feuilles des arbres et arbustes.
    es: Los machos zigzaguean de día por los parques tras el olor de una hembra. Ella casi no tiene alas y nunca deja su capullo. Las orugas comen hojas de árboles y arbustos.
    de: Die Männchen folgen tagsüber im Zickzack dem Duft eines Weibchens. Es hat fast keine Flügel und verlässt seinen Kokon nie. Die Bürstenraupen fressen an Bäumen und Sträuchern.
  look: rusty brown moth with one white spot per wing and feathery antennae
  larvaLook: grey caterpillar with red spots, four yellow brushes and black hair pencils

Orgyia definita:
  size: [25, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: caution
  look: brown moth with fine black streaks, a white spot and feathery antennae
  larvaLook: yellow-headed pale caterpillar with four yellowish brushes and black pencils

Orgyia detrita:
  size: [22, 32]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: caution
  look: small dull grey-brown moth with dark curved lines and feathery antennae
  larvaLook: grey-sided red-headed caterpillar with orange spots and four pale brushes

Orgyia leucostigma:
  name:
    fr: Chenille à houppes blanches
  size: [25, 35]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: caution
  behaviour:
    en: The red-headed caterpillar carries four tufts like a toothbrush and eats many kinds of tree leaves. The adult female cannot fly. She lays her eggs in white froth on her own cocoon.
    fr: La chenille à tête rouge porte quatre touffes en brosse à dents et mange les feuilles de nombreux arbres. La femelle ne vole pas. Elle pond dans une mousse blanche, sur son propre cocon.
    es: La oruga, de cabeza roja, lleva cuatro penachos como un cepillo y come hojas de muchos árboles. La hembra no vuela. Pone los huevos en una espuma blanca sobre su propio capullo.
    de: Die rotköpfige Raupe trägt vier Büschel wie eine Zahnbürste und frisst an vielen Bäumen. Das Weibchen kann nicht fliegen. Es legt seine Eier in weißem Schaum auf den eigenen Kokon.
  look: grey-brown moth with a white spot near each wing corner and furry outstretched legs
  larvaLook: red-headed yellow and black caterpillar with four white brushes and long black pencils

Orgyia postica:
  size: [20, 30]
  colours: [brown]
  regions: [northern-asia, southern-asia, australia]
  danger: caution
  look: small brown moth with wavy dark lines, bluish grey band and feathery antennae

Orgyia vetusta:
  size: [20, 30]
  colours: [brown, grey]
  regions: [western-north-america]
  danger: caution
  look: brown moth with grey band, small white spot and feathery antennae

Orvasca subnotata:
  phrase:
    en: a moth with itchy caterpillars
    fr: un papillon de nuit aux chenilles urticantes
    es: una polilla de orugas urticantes
    de: ein Nachtfalter mit hautreizenden Raupen
  size: [18, 30]
  colours: [brown, yellow]
  regions: [southern-asia]
  danger: caution
  dangerNote:
    en: The caterpillar's fine hairs can cause a strong rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils fins de la chenille peuvent fortement irriter la peau. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los finos pelos de la oruga pueden causar un fuerte sarpullido. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die feinen Haare der Raupe können starken Ausschlag auslösen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  look: small furry moth with speckled brown wings edged by yellow patches
  larvaLook: dark hairy caterpillar with a yellow back stripe and red spots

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

Palthis angulalis:
  size: [20, 26]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Creased wings make this moth look like a chip of dead leaf. The male has long mouth feelers with hidden scent brushes. The caterpillar feeds on many trees and shrubs.
    fr: Ses ailes plissées lui donnent l'air d'un bout de feuille morte. Le mâle a de longs palpes qui cachent des pinceaux parfumés. La chenille vit sur de nombreux arbres et arbustes.
    es: Sus alas plegadas la hacen parecer un trozo de hoja seca. El macho lleva junto a la boca unos pinceles perfumados. La oruga come en muchos árboles y arbustos.
    de: Mit geknickten Flügeln wirkt dieser Falter wie ein Stück Laub. Das Männchen hat lange Taster mit versteckten Duftpinseln. Die Raupe frisst an vielen Bäumen und Sträuchern.
  look: tan jet-shaped moth with slanted dark band, rusty patches and upturned palps

Palthis asopialis:
  size: [19, 23]
  colours: [brown]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  behaviour:
    en: At rest, this moth looks like a tiny paper aeroplane. It comes to lights near woods and gardens. Its caterpillar eats leaves, both fresh and withered.
    fr: Au repos, ce papillon ressemble à un minuscule avion en papier. Il vient aux lampes près des bois et des jardins. Sa chenille mange des feuilles, fraîches ou fanées.
    es: Posada, parece un avioncito de papel. Acude a las luces cerca de bosques y jardines. Su oruga come hojas, tanto frescas como marchitas.
    de: In Ruhe sieht dieser Falter aus wie ein winziger Papierflieger. Er kommt an Wäldern und Gärten ans Licht. Seine Raupe frisst frische und welke Blätter.
  look: small brown jet-shaped moth with creased wings, long palps and dark wingtip patches

Pangrapta decoralis:
  size: [20, 28]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: mottled violet-brown moth holding scalloped wings spread and slightly raised

Panopoda carneicosta:
  size: [38, 46]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: violet-brown moth with thin dark lines, black dot and L-shaped mark

Panopoda rufimargo:
  size: [40, 46]
  colours: [brown, red]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Thin red lines run across this leaf-brown moth. It flies in summer woods and comes to lights. Its green caterpillar feeds on oak and beech.
    fr: De fines lignes rouges traversent ce papillon couleur de feuille. Il vole l'été dans les bois et vient aux lampes. Sa chenille verte vit sur le chêne et le hêtre.
    es: Finas líneas rojas cruzan esta polilla color hoja. Vuela en verano por los bosques y acude a las luces. Su oruga verde come roble y haya.
    de: Dünne rote Linien ziehen über diesen laubbraunen Falter. Er fliegt im Sommerwald und kommt ans Licht. Seine grüne Raupe frisst an Eiche und Buche.
  look: tan moth with two yellow-edged red lines and a dark collar

Pantydia sparsa:
  size: [34, 42]
  colours: [grey, brown]
  regions: [australia, new-zealand-pacific]
  danger: harmless
  look: speckled grey-brown moth with dark collar and pale outer line with black marks

Parallelia bistriaris:
  size: [33, 43]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Two neat lines cross this moth's wings, as if drawn with a ruler. It lives in damp woods, where its caterpillar eats maple leaves and hides along twigs.
    fr: Deux lignes nettes barrent ses ailes, comme tracées à la règle. Il vit dans les bois humides, où sa chenille mange l'érable et se cache le long des rameaux.
    es: Dos líneas cruzan sus alas como trazadas con regla. Vive en bosques húmedos, donde su oruga come arce y se esconde pegada a las ramitas.
    de: Zwei Linien queren seine Flügel wie mit dem Lineal gezogen. Er lebt in feuchten Wäldern, wo seine Raupe Ahorn frisst und sich an Zweige schmiegt.
  look: plain brown moth with two thin parallel pale lines and frosted outer edges

Pareuchaetes insulata:
  size: [26, 38]
  colours: [yellow]
  regions: [eastern-north-america, central-america, south-america, sub-saharan-africa]
  danger: mild
  look: plain pale yellow moth with black dots along an orange abdomen

Perina nuda:
  size: [30, 48]
  colours: [black, white]
  regions: [southern-asia]
  danger: mild
  look: dark male with clear wings and orange tail, or plain cream female
  larvaLook: hairy grey caterpillar with red and blue warts and dark tufts on fig leaves

Phalaenophana pyramusalis:
  size: [21, 25]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: 'Damp woods are home to this little banded moth. Its caterpillar has an odd taste: it likes leaves best when they are dead, wet and turning black.'
    fr: 'Ce petit papillon à bandes habite les bois humides. Sa chenille a des goûts curieux : elle préfère les feuilles mortes, mouillées et noircies.'
    es: 'Esta polillita con bandas vive en bosques húmedos. Su oruga tiene gustos raros: prefiere las hojas muertas, mojadas y ennegrecidas.'
    de: 'Dieser kleine gebänderte Falter wohnt in feuchten Wäldern. Seine Raupe hat einen seltsamen Geschmack: Sie mag Blätter am liebsten tot, nass und schwarz.'
  look: small greyish tan triangular moth with pale-edged lines and dark shaded bands

Phalaenostola:
  phrase:
    en: a litter moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [17, 26]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless

Phalaenostola larentioides:
  size: [17, 24]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: small grey-brown moth with a blackish band and scalloped lines across spread wings

Philenora aspectalella:
  size: [12, 17]
  colours: [white, brown]
  regions: [australia]
  danger: mild
  look: tiny whitish moth with dark brown patches and a pale head

Phoberia atomaris:
  size: [35, 42]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: grey-tan spring moth with pale-edged lines and a dark kidney spot

Phragmatobia fuliginosa:
  name:
    fr: Écaille cramoisie
  size: [28, 38]
  colours: [brown, red]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: This moth hides a ruby-red body under cinnamon wings. Its furry caterpillar eats dock and dandelion. On sunny winter days it sometimes crawls across the snow.
    fr: Ce papillon cache un corps rouge rubis sous des ailes cannelle. Sa chenille poilue mange oseille et pissenlit. Par beau temps d'hiver, elle se promène parfois sur la neige.
    es: Esta polilla esconde un cuerpo rojo rubí bajo alas color canela. Su oruga peluda come acedera y diente de león. En días soleados de invierno a veces camina sobre la nieve.
    de: Dieser Falter verbirgt einen rubinroten Körper unter zimtfarbenen Flügeln. Seine pelzige Raupe frisst Ampfer und Löwenzahn. An sonnigen Wintertagen läuft sie manchmal über den Schnee.
  look: furry cinnamon moth with small black dots and a red abdomen
  larvaLook: ginger or dark brown caterpillar with dense even tufts

Phyprosopus callitrichoides:
  size: [28, 35]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: tan dead-leaf moth with tented pointed wings and a curved pale line
  larvaLook: contorted brown and white caterpillar with long curling tentacles, like a dead tendril

Plusiodonta compressipalpis:
  size: [25, 33]
  colours: [brown, yellow]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: Golden swirls gleam on this moth's wings. Its caterpillar eats moonseed vines and avoids being eaten by looking just like a bird dropping.
    fr: Des volutes dorées brillent sur ses ailes. Sa chenille mange une liane, le ménisperme, et échappe aux prédateurs en imitant une fiente d'oiseau.
    es: En sus alas relucen remolinos dorados. Su oruga come ciertas enredaderas y se salva de ser comida porque parece caca de pájaro.
    de: Goldene Wirbel glänzen auf seinen Flügeln. Die Raupe frisst an Mondsamen-Ranken und bleibt verschont, weil sie wie Vogelkot aussieht.
  look: tan moth with golden patches, lilac wavy lines and a tooth on its back

Pyrrharctia isabella:
  name:
    fr: Isia isabelle
  size: [45, 60]
  colours: [yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: The caterpillar has no venom, but its stiff bristles can prickle sensitive skin. Wash your hands after contact.
    fr: La chenille n'a pas de venin, mais ses poils raides peuvent irriter les peaux sensibles. Lave-toi les mains après un contact.
    es: La oruga no tiene veneno, pero sus cerdas pueden irritar la piel sensible. Lávate las manos si la tocas.
    de: Die Raupe hat kein Gift, doch ihre Borsten können empfindliche Haut reizen. Wasch dir danach die Hände.
  behaviour:
    en: Its caterpillar is the woolly bear, seen hurrying across paths in autumn. It eats dandelions and other weeds. It can freeze in winter, thaw in spring and walk away.
    fr: Sa chenille rousse et noire traverse les chemins à toute allure en automne. Elle mange pissenlits et autres herbes. Elle peut geler en hiver, dégeler au printemps et repartir.
    es: Su oruga, el osito lanudo, cruza los caminos a toda prisa en otoño. Come diente de león y otras hierbas. Puede congelarse en invierno, descongelarse en primavera y seguir andando.
    de: Seine Bärenraupe eilt im Herbst über die Wege. Sie frisst Löwenzahn und andere Kräuter. Im Winter kann sie einfrieren, im Frühling auftauen und weiterlaufen.
  look: plain tawny yellow moth with faint lines and black spots along an orange abdomen
  larvaLook: bristly caterpillar, black at both ends with a rusty band in the middle

Renia:
  phrase:
    en: a litter moth
    fr: une herminie
    es: una polilla de la hojarasca
    de: eine Spannereule
  size: [24, 45]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless

Renia flavipunctalis:
  size: [26, 32]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: brown triangular moth with long palps and a yellowish kidney spot

Rhapsa scotosialis:
  size: [32, 40]
  colours: [brown]
  regions: [new-zealand-pacific]
  danger: harmless
  look: brown triangular moth with long palps, pale spots and dark front-edge marks

Rivula propinqualis:
  size: [15, 20]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: The colour of dry straw, this small moth hides well in damp meadows and marsh edges. It rests head down on stems. Its caterpillar eats grasses.
    fr: Couleur de paille, ce petit papillon se cache bien dans les prés humides et au bord des marais. Il se pose tête en bas sur les tiges. Sa chenille mange des herbes.
    es: De color paja, esta polillita se esconde bien en prados húmedos y orillas de pantanos. Se posa cabeza abajo en los tallos. Su oruga come pastos.
    de: Strohfarben versteckt sich dieser kleine Falter auf feuchten Wiesen und an Sumpfrändern. Er ruht kopfunter an Halmen. Seine Raupe frisst Gräser.
  look: small cream triangular moth with slanted lines and a dark smudged spot

Rivula sericealis:
  name:
    fr: Soyeuse
    de: Seideneulchen
  size: [18, 23]
  colours: [yellow, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: small straw-yellow triangular moth with a dark spot and brown fringe

Scolecocampa liburna:
  size: [35, 43]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: pale tan moth with black dots, a dark kidney spot and dark edge patch

Scoliopteryx libatrix:
  name:
    fr: Découpure
    de: Zackeneule
  size: [40, 46]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Looking like a torn autumn leaf, this moth feeds on blackberries and ivy flowers. It sleeps through winter in caves and cellars, often covered in dewdrops. Its caterpillar eats willow.
    fr: Pareil à une feuille d'automne déchirée, ce papillon se nourrit de mûres et de fleurs de lierre. Il hiverne dans les grottes et les caves, souvent couvert de gouttelettes. Sa chenille mange du saule.
    es: Parece una hoja de otoño rota y se alimenta de moras y flores de hiedra. Duerme todo el invierno en cuevas y sótanos, a menudo cubierta de gotitas. Su oruga come sauce.
    de: Dieser Falter gleicht einem zerrissenen Herbstblatt und saugt an Brombeeren und Efeublüten. Er überwintert in Höhlen und Kellern, oft voller Tautropfen. Seine Raupe frisst Weide.
  look: ragged-edged brown moth with glowing orange patches, white dots and pale lines

Selenisa sueroides:
  size: [30, 40]
  colours: [brown, white]
  regions: [eastern-north-america, central-america, south-america]
  danger: harmless
  look: dark brown spread-winged moth with a broad cream stripe along the front edge

Setina:
  size: [24, 34]
  colours: [yellow, black]
  regions: [europe, northern-asia]

Setina aurita:
  name:
    fr: Écaille alpine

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
    en: The caterpillar's hairs can cause a strong rash. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille peuvent fortement irriter. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga pueden irritar mucho. No la toques; si ocurre, lávate y avisa a un adulto.
    de: Die Haare der Raupe können stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  larvaLook: dark hairy caterpillar with a yellow back stripe and red line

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
  danger: caution
  dangerNote:
    en: Hairs from the caterpillar, cocoon or moth can cause a strong rash and sore eyes. Do not touch; if you did, wash and tell an adult.
    fr: Les poils de la chenille, du cocon ou du papillon peuvent fortement irriter la peau et les yeux. N'y touche pas ; sinon, lave-toi et préviens un adulte.
    es: Los pelos de la oruga, el capullo o la polilla pueden irritar mucho la piel y los ojos. No los toques; si ocurre, lávate y avisa a un adulto.
    de: Haare von Raupe, Kokon oder Falter können Haut und Augen stark reizen. Nicht anfassen; sonst waschen und einem Erwachsenen Bescheid sagen.
  look: silky white furry moth with a golden yellow tail tuft and small dark wing spots
  larvaLook: black hairy caterpillar with a double red back stripe and white side spots

Spilosoma:
  size: [28, 52]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia]
  danger: mild
  larvaLook: fast-moving densely furry brown, ginger or cream caterpillar

Spilosoma congrua:
  size: [27, 47]
  colours: [white]
  regions: [eastern-north-america]
  danger: mild
  look: white furry moth with pure white abdomen and yellow-orange forelegs

Spilosoma curvata:
  size: [30, 42]
  colours: [white, black, red]
  regions: [australia]
  danger: mild
  look: cream moth with variable black streaks and a crimson abdomen

Spilosoma lubricipeda:
  name:
    fr: Écaille tigrée
    de: Breitflügeliger Fleckleibbär
  size: [34, 46]
  colours: [white, black]
  regions: [europe, northern-asia]
  danger: mild
  behaviour:
    en: It looks dressed in a royal fur cloak, and birds leave it alone because it is poisonous. Its hairy caterpillar eats nettles and docks, and runs surprisingly fast.
    fr: Elle semble porter un manteau royal, et les oiseaux la laissent car elle est toxique. Sa chenille poilue mange orties et oseilles, et court étonnamment vite.
    es: Parece llevar un manto real, y las aves la dejan en paz porque es tóxica. Su oruga peluda come ortigas y acederas, y corre muchísimo.
    de: Er scheint einen Königsmantel zu tragen, und Vögel meiden ihn, weil er giftig ist. Seine haarige Raupe frisst Nesseln und Ampfer und rennt erstaunlich schnell.
  look: furry white moth dotted with black, with a yellow abdomen

Spilosoma lutea:
  name:
    fr: Écaille lièvre
    de: Gelber Fleckleibbär
  size: [30, 42]
  colours: [yellow, black]
  regions: [europe, northern-asia]
  danger: mild
  look: buff-yellow furry moth with a diagonal row of black dots

Spilosoma virginica:
  name:
    fr: Diacrisie de Virginie
  size: [32, 52]
  colours: [white]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  behaviour:
    en: This snowy moth may play dead when disturbed, showing yellow marks on its body. Its caterpillar, the yellow bear, eats many garden plants and can be white, blond or ginger.
    fr: Dérangé, ce papillon de neige fait parfois le mort en montrant son ventre taché de jaune. Sa chenille mange bien des plantes du jardin et peut être blanche, blonde ou rousse.
    es: Si la molestan, esta polilla nívea puede hacerse la muerta y mostrar sus marcas amarillas. Su oruga come muchas plantas del jardín y puede ser blanca, rubia o pelirroja.
    de: Bei Störung stellt sich dieser schneeweiße Falter oft tot und zeigt gelbe Flecken. Seine Raupe frisst viele Gartenpflanzen und kann weiß, blond oder fuchsrot sein.
  look: fluffy white moth with a few black dots and a yellow-marked abdomen

Syntomeida epilais:
  size: [40, 50]
  colours: [blue, white, red]
  regions: [eastern-north-america, central-america, south-america]
  danger: mild
  look: iridescent blue-black wasp-like moth with white dots and a red abdomen tip
  larvaLook: orange caterpillar with tufts of long black hairs on oleander

Syntomoides imaon:
  size: [24, 34]
  colours: [black, yellow]
  regions: [southern-asia]
  danger: mild
  look: black wasp-like moth with large clear windows and two yellow abdominal bands

Tetanolita mynesalis:
  size: [20, 25]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  behaviour:
    en: This smoky little moth is a regular at porch lights in the south-eastern United States. It belongs to the litter moths, whose caterpillars recycle dead leaves.
    fr: Ce petit papillon couleur fumée est un habitué des lampes du sud-est des États-Unis. Il fait partie des herminies, dont les chenilles recyclent les feuilles mortes.
    es: Esta polillita color humo es habitual en las luces del sureste de Estados Unidos. Pertenece a un grupo cuyas orugas reciclan las hojas secas.
    de: Dieser rauchgraue kleine Falter ist im Südosten der USA Stammgast an Lampen. Er gehört zu den Spannereulen, deren Raupen Falllaub verwerten.
  look: small smoky grey triangular moth with a pale yellowish spot and pale outer line

Thallarcha:
  size: [13, 22]
  regions: [australia]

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

Trigonodes hyppasia:
  size: [30, 44]
  colours: [brown, black]
  regions: [sub-saharan-africa, southern-asia, australia]
  danger: harmless
  look: grey-tan moth with two white-edged dark triangles on each forewing

Tyria jacobaeae:
  name:
    fr: Goutte-de-sang
    es: Polilla cinabrio
    de: Jakobskrautbär
  size: [32, 42]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, europe, northern-asia, australia, new-zealand-pacific]
  danger: mild
  behaviour:
    en: Its orange and black striped caterpillars munch ragwort and keep the plant's poison for themselves. Birds soon learn to avoid them. The red and black moth flutters over meadows by day.
    fr: Ses chenilles rayées d'orange et de noir dévorent le séneçon et en gardent le poison. Les oiseaux apprennent vite à les éviter. Le papillon rouge et noir volette de jour dans les prés.
    es: Sus orugas de rayas naranjas y negras devoran la hierba de Santiago y se quedan con su veneno. Las aves aprenden a evitarlas. La polilla revolotea de día por los prados.
    de: Die orange-schwarz geringelten Raupen fressen Jakobskreuzkraut und behalten dessen Gift. Vögel lernen schnell, sie zu meiden. Der rot-schwarze Falter flattert tagsüber über Wiesen.
  look: charcoal moth with a red stripe and two red spots per forewing, red hindwings
  larvaLook: orange-yellow and black ringed caterpillar with sparse hairs on ragwort

Utetheisa:
  size: [29, 45]
  colours: [white, red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Utetheisa ornatrix:
  size: [30, 45]
  colours: [orange, white, red]
  regions: [eastern-north-america, central-america, south-america]
  danger: mild
  behaviour:
    en: This pink moth flies by day near rattlepod plants, whose poison it collects as a caterpillar. It tastes so bad that spiders cut it free from their webs.
    fr: Ce papillon rose vole de jour près des crotalaires, dont sa chenille récolte le poison. Il a si mauvais goût que les araignées le libèrent de leur toile.
    es: Esta polilla rosada vuela de día junto a las crotalarias, cuyo veneno acumula de oruga. Sabe tan mal que las arañas la sueltan de su tela.
    de: Dieser rosa Falter fliegt tagsüber um Klapperhülsen, deren Gift er als Raupe sammelt. Er schmeckt so übel, dass Spinnen ihn aus ihrem Netz schneiden.
  look: pink, orange or whitish moth with white-ringed black dots and pink hindwings

Utetheisa pulchella:
  name:
    en: Crimson Speckled
    fr: Écaille du myosotis
    de: Punktbär
  colours: [white, red, black]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: mild
  look: narrow white moth speckled with red and black spots

Virbia:
  size: [14, 32]
  regions: [western-north-america, eastern-north-america]

Virbia aurantiaca:
  size: [18, 27]
  colours: [orange, brown]
  regions: [eastern-north-america]
  danger: mild
  look: small plain orange-brown moth with brighter dark-edged hindwings

Virbia laeta:
  size: [14, 22]
  colours: [black, red]
  regions: [eastern-north-america]
  danger: mild
  look: small dark grey moth with a red collar stripe and red hindwings

Zale:
  phrase:
    en: a zale moth
    fr: un papillon couleur d'écorce
    es: una polilla color corteza
    de: ein rindenfarbener Nachtfalter
  size: [30, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: harmless

Zale horrida:
  size: [35, 40]
  colours: [black, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: blackish brown moth with pale wood-grained scalloped borders and tufted thorax

Zale lunata:
  size: [40, 55]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: harmless
  behaviour:
    en: With its wings spread flat, this moth looks like polished wood. It sips sap and rotting fruit after dark. The caterpillar eats willow, bramble and many other plants.
    fr: Les ailes à plat, ce papillon ressemble à du bois poli. La nuit, il boit de la sève et du jus de fruits gâtés. La chenille mange saule, ronce et bien d'autres plantes.
    es: Con las alas extendidas parece madera pulida. De noche bebe savia y fruta pasada. La oruga come sauce, zarza y muchas otras plantas.
    de: Mit flach ausgebreiteten Flügeln sieht er aus wie poliertes Holz. Nachts saugt er Baumsaft und Fallobst. Die Raupe frisst Weide, Brombeere und vieles mehr.
  look: broad brown moth with fine wood-grain lines across all four spread wings

Zale minerea:
  size: [37, 50]
  colours: [brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: broad moth marbled with dark brown and pale tan wood-grain bands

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

Zanclognatha laevigata:
  size: [28, 34]
  colours: [brown]
  regions: [eastern-north-america]
  danger: harmless
  look: tan triangular moth, often with a dark middle band and black outer spots

Zanclognatha pedipilalis:
  size: [24, 30]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: greyish tan triangular moth with three thin lines, the outer one straight
