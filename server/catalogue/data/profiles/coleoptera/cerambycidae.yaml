# Model-written. See docs/catalogue.md.
Cerambycidae:
  name:
    en: Longhorn beetles
    fr: Longicornes
    es: Escarabajos longicornios
    de: Bockkäfer
  phrase:
    en: a longhorn beetle
    fr: un longicorne
    es: un escarabajo longicornio
    de: ein Bockkäfer
  size: [3, 110]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but it can nip if held, and big ones nip hard. Wash the spot if the skin is broken.
    fr: Il n'a pas de dard, mais peut pincer si on le tient, et les gros pincent fort. Lave l'endroit si la peau est entamée.
    es: No tiene aguijón, pero puede morder si lo sujetas, y los grandes muerden fuerte. Lava la zona si hay herida.
    de: Er hat keinen Stachel, kann aber zwicken, wenn man ihn festhält, große Arten sogar kräftig. Wasch die Stelle, wenn die Haut verletzt ist.
  behaviour:
    en: Longhorn grubs chew through wood or stems, sometimes for years. Look for the adults on logs and flowers. Their feelers can be longer than their bodies, and many squeak when alarmed.
    fr: Les larves des longicornes rongent le bois ou les tiges, parfois des années. Cherche les adultes sur les troncs et les fleurs. Leurs antennes peuvent être plus longues que leur corps, et beaucoup grincent quand ils ont peur.
    es: Las larvas de los longicornios roen madera o tallos, a veces durante años. Busca a los adultos en troncos y flores. Sus antenas pueden ser más largas que el cuerpo, y muchos chirrían si se asustan.
    de: Bockkäferlarven nagen sich durch Holz oder Stängel, manchmal jahrelang. Die Käfer findest du auf Stämmen und Blüten. Ihre Fühler können länger sein als der Körper, und viele zirpen bei Gefahr.
  look: elongate beetle with very long antennae, on wood or flowers
  larvaLook: plump cream legless-looking ringed grub with small dark jaws, in wood

Acanthocinus:
  size: [8, 28]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Acrocinus longimanus:
  name:
    en: Harlequin Beetle
    fr: Arlequin de Cayenne
    es: Escarabajo arlequín
    de: Harlekinbock
  size: [43, 78]
  colours: [black, red, grey]
  regions: [central-america, south-america]

Aegomorphus:
  size: [7, 18]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]

Aegosoma:
  size: [30, 55]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Agapanthia:
  size: [7, 23]
  regions: [europe, north-africa-middle-east, northern-asia]

Agapanthia villosoviridescens:
  name:
    fr: Agapanthie à pilosité verdâtre
  size: [10, 22]
  colours: [grey, yellow, green]
  regions: [europe, northern-asia]
  danger: mild
  behaviour:
    en: Its long feelers are ringed like stripy socks. It sits on thistles, nettles and hogweed in early summer. Unlike most longhorns, it grows up inside their stems instead of in wood.
    fr: Ses longues antennes sont annelées comme des chaussettes rayées. Au début de l'été, elle se pose sur les chardons, les orties et les berces. Elle grandit dans leurs tiges, et non dans le bois comme la plupart des longicornes.
    es: Sus largas antenas tienen anillos como calcetines de rayas. A principios del verano se posa en cardos y ortigas. Crece dentro de sus tallos, y no en la madera como casi todos los longicornios.
    de: Seine langen Fühler sind geringelt wie Ringelsocken. Im Frühsommer sitzt er auf Disteln, Brennnesseln und Bärenklau. Anders als die meisten Bockkäfer wächst er in deren Stängeln heran statt im Holz.
  look: longhorn mottled with golden down, with blue-grey and black ringed antennae

Analeptura lineola:
  size: [6, 12]
  colours: [yellow, brown, black]
  regions: [eastern-north-america]
  danger: harmless
  look: small slender flower longhorn with black lines on tan wings and yellow legs

Anastrangalia:
  size: [8, 15]
  regions: [western-north-america, europe, northern-asia]

Anelaphus:
  size: [7, 18]
  regions: [western-north-america, eastern-north-america, central-america]

Anoplophora:
  size: [21, 45]
  regions: [europe, northern-asia, southern-asia]

Anoplophora chinensis:
  name:
    en: Citrus Longhorn Beetle
    fr: Capricorne asiatique des agrumes
    de: Citrusbockkäfer
  size: [21, 37]
  colours: [black, white]
  regions: [europe, northern-asia, southern-asia]
  danger: mild
  behaviour:
    en: Its grubs tunnel in the base of living trees, and sometimes travel abroad inside potted ones. It comes from East Asia. If you see one elsewhere, tell an adult, as it should be reported.
    fr: Ses larves creusent le pied des arbres vivants et voyagent parfois dans des arbres en pot. Il vient d'Asie de l'Est. Si tu en vois un ailleurs, préviens un adulte, car il faut le signaler.
    es: Sus larvas excavan en la base de árboles vivos, y a veces viajan dentro de arbolitos en maceta. Viene de Asia oriental. Si lo ves en otro lugar, avisa a un adulto, porque hay que notificarlo.
    de: Seine Larven bohren im Fuß lebender Bäume und reisen manchmal in Topfbäumchen mit. Er stammt aus Ostasien. Siehst du ihn woanders, sag es einem Erwachsenen, denn er muss gemeldet werden.
  look: glossy black longhorn with white spots and blue-white banded antennae

Arhopalus:
  size: [10, 30]
  colours: [brown]

Aromia moschata:
  name:
    es: Macuba
  colours: [green, blue, purple]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: This gleaming beetle gives off a sweet, musky perfume. It grows up inside willows and visits flowers along rivers. People once put it in their tobacco boxes for the scent.
    fr: Ce coléoptère étincelant dégage un doux parfum de musc. Il grandit dans les saules et visite les fleurs au bord des rivières. Autrefois, on le glissait dans les boîtes à tabac pour les parfumer.
    es: Este escarabajo reluciente despide un dulce perfume de almizcle. Crece dentro de los sauces y visita flores junto a los ríos. Antes lo metían en las cajas de tabaco para perfumarlas.
    de: Dieser schillernde Käfer verströmt süßen Moschusduft. Er wächst in Weiden heran und besucht Blüten an Flüssen. Früher legte man ihn wegen seines Duftes in Tabakdosen.
  look: long metallic green or coppery longhorn, thorax red in the south

Astylopsis:
  size: [6, 10]
  regions: [eastern-north-america]

Batocera:
  size: [25, 60]
  regions: [central-america, north-africa-middle-east, sub-saharan-africa, southern-asia]

Callipogon:
  size: [50, 100]
  colours: [brown]
  regions: [central-america, south-america]

Cerambyx:
  size: [17, 58]
  regions: [europe, north-africa-middle-east]

Cerambyx cerdo:
  name:
    en: Great Capricorn Beetle
    fr: Grand Capricorne
    es: Gran capricornio
  size: [25, 55]
  colours: [black, brown]
  regions: [europe, north-africa-middle-east]

Cerambyx scopolii:
  name:
    en: Lesser Capricorn Beetle
    es: Capricornio menor
    de: Kleiner Eichenbock
  colours: [black]
  regions: [europe, north-africa-middle-east]
  danger: mild
  look: all-black wrinkled longhorn with long knobbly antennae, often on blossom

Ceroplesis:
  size: [20, 38]
  regions: [sub-saharan-africa]

Chlorophorus:
  size: [6, 16]
  regions: [europe, north-africa-middle-east, northern-asia, southern-asia]

Chlorophorus herbstii:
  name:
    fr: null

Clytus:
  size: [6, 15]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Clytus arietis:
  name:
    fr: Clyte bélier
    es: Escarabajo avispa
  size: [7, 15]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east]
  danger: harmless
  dangerNote:
    en: It looks like a wasp, but it cannot sting.
    fr: Il ressemble à une guêpe, mais ne peut pas piquer.
    es: Parece una avispa, pero no puede picar.
    de: Er sieht aus wie eine Wespe, kann aber nicht stechen.
  behaviour:
    en: It not only looks like a wasp, it also runs in jerks and twitches its feelers like one. Watch for it on logs and hedge flowers in early summer. Its grubs live in dry dead wood, even fence posts.
    fr: 'Il ne fait pas que ressembler à une guêpe : il court par saccades et agite ses antennes comme elle. Guette-le sur les bûches et les fleurs des haies au début de l''été. Ses larves vivent dans le bois sec, même celui des piquets.'
    es: 'No solo parece una avispa: también corre a tirones y agita las antenas como ella. Búscalo en troncos y flores de setos a principios del verano. Sus larvas viven en madera seca, incluso en postes.'
    de: Er sieht nicht nur aus wie eine Wespe, er läuft auch so ruckartig und zuckt mit den Fühlern. Im Frühsommer findest du ihn auf Holz und Heckenblüten. Seine Larven leben in trockenem Totholz, sogar in Zaunpfählen.
  look: black longhorn with narrow yellow bands, orange legs and shortish antennae

Clytus ruricola:
  size: [8, 14]
  colours: [black, yellow]
  regions: [eastern-north-america]
  danger: harmless
  dangerNote:
    en: It is dressed like a wasp, but it has no sting.
    fr: Il est déguisé en guêpe, mais n'a pas de dard.
    es: Va vestido de avispa, pero no tiene aguijón.
    de: Er ist wie eine Wespe gefärbt, hat aber keinen Stachel.
  look: black wasp-like longhorn with looping yellow marks and reddish legs

Dendrobias mandibularis:
  size: [17, 33]
  colours: [black, yellow, orange]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: glossy black and yellow longhorn with orange-banded antennae, males with large jaws

Derobrachus:
  size: [45, 85]
  colours: [brown]
  regions: [western-north-america, central-america]

Desmocerus palliatus:
  size: [17, 26]
  colours: [blue, yellow]
  regions: [eastern-north-america]
  danger: mild
  look: metallic dark blue longhorn with a golden-yellow cloak over its shoulders

Dinoptera collaris:
  name:
    fr: null

Dorcadion:
  size: [10, 22]
  regions: [europe]

Eburia:
  size: [12, 30]
  regions: [western-north-america, eastern-north-america, central-america]

Eburia quadrigeminata:
  size: [12, 25]
  colours: [brown, white]
  regions: [eastern-north-america]
  danger: mild
  look: tan longhorn with four pairs of raised ivory spots

Elaphidion mucronatum:
  size: [13, 20]
  colours: [brown, grey]
  regions: [eastern-north-america]
  danger: mild
  look: mottled brown longhorn with spines on its antennae and wing tips

Enaphalodes:
  size: [18, 35]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america]

Ergates:
  size: [27, 60]
  colours: [brown]
  regions: [europe, north-africa-middle-east]

Euderces:
  size: [4, 9]
  regions: [eastern-north-america]

Exocentrus:
  size: [4, 8]
  regions: [europe]

Grammoptera:
  size: [4, 7]
  regions: [western-north-america, eastern-north-america, europe]

Graphisurus fasciatus:
  size: [8, 15]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: mild
  look: speckled grey-brown longhorn with dark zigzag bands, females with a tail spike

Hylotrupes bajulus:
  name:
    en: House Longhorn Beetle
    fr: Capricorne des maisons
    es: Carcoma grande
  size: [8, 22]
  colours: [brown, black, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  behaviour:
    en: Its grubs tunnel in the pine beams of roofs, sometimes for ten years. In a quiet attic you can hear them scraping. Oval holes in the wood show where the beetles came out.
    fr: Ses larves creusent les charpentes en résineux, parfois pendant dix ans. Dans un grenier silencieux, on les entend gratter. Des trous ovales montrent par où les adultes sont sortis.
    es: Sus larvas excavan en las vigas de pino de los tejados, a veces durante diez años. En un desván silencioso se las oye raspar. Unos agujeros ovalados muestran por dónde salieron los adultos.
    de: Seine Larven bohren in Dachbalken aus Nadelholz, manchmal zehn Jahre lang. Auf einem stillen Dachboden hörst du sie schaben. Ovale Löcher zeigen, wo die Käfer geschlüpft sind.
  look: flat dark longhorn with grey wing patches and two shiny thorax bumps

Judolia:
  size: [7, 15]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Knulliana cincta:
  size: [15, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: grey-brown longhorn with two slanting orange shoulder marks and spined wing tips

Leptostylus:
  size: [6, 14]
  regions: [eastern-north-america]

Leptura:
  size: [11, 23]
  regions: [europe, northern-asia]

Leptura quadrifasciata:
  name:
    fr: Lepture à quatre bandes
  size: [11, 20]
  colours: [black, yellow, orange]
  regions: [europe, northern-asia]
  danger: mild
  behaviour:
    en: Count the four yellow bands as it eats pollen on flowers in damp woods. It is a quick flier in sunshine. Its grubs are especially fond of old, rotting birch.
    fr: Compte ses quatre bandes jaunes pendant qu'elle mange du pollen dans les bois humides. Au soleil, elle vole vite. Ses larves aiment surtout les vieux bouleaux pourris.
    es: Cuenta sus cuatro bandas amarillas mientras come polen en los bosques húmedos. Con sol vuela deprisa. A sus larvas les gustan sobre todo los abedules viejos y podridos.
    de: Zähl die vier gelben Binden, während er in feuchten Wäldern auf Blüten Pollen frisst. Bei Sonne fliegt er flink. Seine Larven mögen besonders alte, morsche Birken.
  look: tapering black longhorn with four jagged orange-yellow bands and black legs

Lepturges:
  size: [6, 9]
  regions: [eastern-north-america]

Lepturobosca chrysocoma:
  size: [10, 20]
  colours: [yellow]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: tapering flower longhorn covered in shining golden velvet hair

Mallodon:
  size: [25, 65]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa]

Mallodon dasystomus:
  size: [25, 50]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  look: large flat glossy dark brown longhorn with big jaws and saw-edged thorax

Megacyllene:
  size: [10, 25]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Megacyllene robiniae:
  name:
    fr: Cyllène du robinier
  size: [12, 25]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  behaviour:
    en: In autumn it eats goldenrod pollen, dressed up as a wasp. Look for a yellow W on its back. Its grubs grow only in black locust trees.
    fr: En automne, déguisé en guêpe, il mange le pollen des verges d'or. Repère le W jaune sur son dos. Ses larves ne grandissent que dans les robiniers.
    es: En otoño come polen de vara de oro, disfrazado de avispa. Busca la W amarilla de su espalda. Sus larvas solo crecen en la falsa acacia.
    de: Im Herbst frisst er als Wespe verkleidet Goldrutenpollen. Achte auf das gelbe W auf seinem Rücken. Seine Larven wachsen nur in Robinien heran.
  look: black longhorn with yellow bands, a yellow W and reddish legs, on goldenrod

Mesosa:
  size: [9, 17]
  regions: [europe, northern-asia]

Monochamus:
  size: [13, 35]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Monochamus clamator:
  size: [14, 29]
  colours: [grey, brown, black]
  regions: [western-north-america, central-america]
  danger: mild
  look: dark longhorn blotched with grey-white and brown, with very long antennae

Monochamus notatus:
  name:
    fr: Longicorne gris
  size: [23, 35]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: large mottled grey-brown longhorn with extremely long antennae

Monochamus scutellatus:
  name:
    fr: Longicorne noir
  size: [15, 27]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  behaviour:
    en: The smell of freshly cut or burnt pine and spruce brings it flying in. The male's feelers are twice as long as his body. Its grubs chew so loudly that you can hear them inside a log.
    fr: L'odeur des pins et des épinettes coupés ou brûlés l'attire de loin. Les antennes du mâle font deux fois son corps. Ses larves rongent si fort qu'on les entend dans les bûches.
    es: El olor a pino o abeto recién cortado o quemado lo atrae desde lejos. Las antenas del macho miden el doble que su cuerpo. Sus larvas roen tan fuerte que se oyen dentro del tronco.
    de: Der Duft frisch gefällter oder verbrannter Kiefern und Fichten lockt ihn an. Die Fühler des Männchens sind doppelt so lang wie sein Körper. Die Larven nagen so laut, dass du sie im Stamm hörst.
  look: bronze-black longhorn with one white spot behind the thorax and very long antennae

Morimus:
  size: [16, 38]
  regions: [europe, north-africa-middle-east]

Morimus asper:
  name:
    fr: Morime rugueux
    de: Trauerbock
  size: [16, 38]
  colours: [black, grey]
  regions: [europe, north-africa-middle-east]
  danger: mild
  look: stout grainy grey-black flightless longhorn with faint dark spots and long antennae

Neoclytus:
  size: [6, 20]
  regions: [western-north-america, eastern-north-america, europe]

Neoclytus acuminatus:
  size: [6, 18]
  colours: [red, brown, yellow]
  regions: [western-north-america, eastern-north-america, europe]
  danger: mild
  look: narrow reddish wasp-like longhorn with four yellow bands and very long hind legs

Oberea:
  size: [8, 21]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Obrium:
  size: [4, 10]
  regions: [eastern-north-america, europe]

Oncideres:
  size: [11, 28]
  regions: [western-north-america, eastern-north-america, central-america]

Orthosoma brunneum:
  name:
    fr: Prione brun
  size: [24, 48]
  colours: [brown]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: On hot summer nights this big brown beetle bumps against lit windows. It grew up in a wet, rotting log, eating the wood for years. It never harms dry timber.
    fr: Par les chaudes nuits d'été, ce grand coléoptère brun se cogne aux fenêtres éclairées. Il a grandi des années dans un tronc pourri et humide, dont il mangeait le bois. Il ne touche jamais au bois sec.
    es: En las noches calurosas, este gran escarabajo marrón choca con las ventanas iluminadas. Creció durante años comiendo un tronco húmedo y podrido. Nunca daña la madera seca.
    de: In heißen Sommernächten prallt dieser große braune Käfer gegen helle Fenster. Jahrelang hat er als Larve an einem nassen, morschen Stamm gefressen. Trockenem Holz schadet er nie.
  look: long flat parallel-sided chestnut longhorn with toothed thorax edges

Paracorymbia:
  size: [8, 14]
  regions: [europe]

Phoracantha:
  size: [14, 30]
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, australia, new-zealand-pacific]

Phytoecia:
  size: [5, 16]
  regions: [europe, north-africa-middle-east, northern-asia]

Plagionotus:
  size: [8, 20]
  colours: [black, yellow]
  regions: [europe, north-africa-middle-east]

Plectrodera scalator:
  size: [25, 40]
  colours: [black, white]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: large glossy longhorn boldly chequered in black and white

Pogonocherus:
  size: [4, 8]
  regions: [europe, northern-asia]

Prionoplus reticularis:
  name:
    en: Huhu Beetle
  size: [25, 50]
  colours: [brown]
  regions: [new-zealand-pacific]
  danger: mild
  look: large brown longhorn with a pale net pattern and a furry thorax

Prionus:
  size: [19, 57]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east]

Prionus californicus:
  size: [25, 57]
  colours: [brown]
  regions: [western-north-america, central-america]
  danger: mild
  look: huge shiny reddish-brown longhorn with saw-like antennae and three thorax spines

Prionus coriarius:
  name:
    en: Tanner Beetle
    fr: Prione tanneur
  size: [19, 45]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east]
  danger: mild
  look: broad leathery dark brown longhorn with saw-toothed antennae and spiny thorax

Prionus imbricornis:
  size: [24, 50]
  colours: [brown]
  regions: [eastern-north-america]
  danger: mild
  look: large dark chestnut longhorn with thick antennae of overlapping segments

Prionus laticollis:
  size: [22, 47]
  colours: [black, brown]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Its huge grubs spend about three years underground eating tree roots. Males fly at dusk, but females are too heavy. The spike at a female's tail is for laying eggs, not for stinging.
    fr: Ses énormes larves passent environ trois ans sous terre à manger des racines d'arbres. Les mâles volent le soir, mais les femelles sont trop lourdes. Leur pointe arrière sert à pondre, pas à piquer.
    es: Sus enormes larvas pasan unos tres años bajo tierra comiendo raíces. Los machos vuelan al anochecer, pero las hembras pesan demasiado. La punta de su cola sirve para poner huevos, no para picar.
    de: Seine riesigen Larven fressen etwa drei Jahre lang an Baumwurzeln. Die Männchen fliegen in der Dämmerung, die Weibchen sind zu schwer. Die Spitze an ihrem Hinterleib dient zum Eierlegen, nicht zum Stechen.
  look: broad heavy shiny black longhorn with saw-like antennae and a toothed thorax

Pseudovadonia livida:
  name:
    fr: Lepture havane
    de: Bleicher Halsbock
  size: [5, 9]
  colours: [brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  look: small stubby black flower longhorn with plain tawny wing cases

Purpuricenus:
  size: [10, 21]
  colours: [red, black]
  regions: [europe, north-africa-middle-east]

Rhagium:
  size: [10, 26]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Rhagium inquisitor:
  name:
    fr: Rhagie inquisitrice
    de: Schrotbock
  size: [10, 21]
  colours: [grey, brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: mild
  look: mottled grey ribbed longhorn with short antennae and a spined thorax

Rhagium mordax:
  name:
    fr: Rhagie mordante
    de: Schwarzfleckiger Zangenbock
  size: [13, 22]
  colours: [yellow, grey, black]
  regions: [europe, northern-asia]
  danger: mild
  look: mottled yellow-grey longhorn with short antennae and two black eye-like spots

Rosalia alpina:
  name:
    fr: Rosalie des Alpes
    es: Rosalía alpina
    de: Alpenbock
  size: [15, 38]
  colours: [blue, grey, black]
  regions: [europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: This rare blue beetle basks on dead beech trees in summer, where its grubs grow up. Its feelers carry little black pompoms. It is protected by law, so leave it where it is.
    fr: 'En été, ce rare coléoptère bleu se chauffe sur les hêtres morts où grandissent ses larves. Ses antennes portent de petits pompons noirs. Il est protégé par la loi : laisse-le où il est.'
    es: 'En verano, este raro escarabajo azul toma el sol en las hayas muertas donde crecen sus larvas. Sus antenas llevan pompones negros. Está protegido por la ley: déjalo donde está.'
    de: Dieser seltene blaue Käfer sonnt sich im Sommer auf toten Buchen, in denen seine Larven leben. Seine Fühler tragen schwarze Puschel. Er ist streng geschützt, also lass ihn, wo er ist.
  look: ash-blue longhorn with velvety black patches and black-tufted antennae

Rosalia funebris:
  size: [23, 40]
  colours: [black, white]
  regions: [western-north-america]
  danger: mild
  look: longhorn banded black and bluish-white, with banded antennae and a black thorax spot

Rutpela maculata:
  colours: [yellow, black]
  regions: [europe, north-africa-middle-east]
  danger: mild
  behaviour:
    en: Wasp colours protect this stingless beetle while it eats pollen on bramble and hogweed. No two have quite the same spots. It spends years as a grub in rotten wood, and only weeks as an adult.
    fr: Sans dard, elle compte sur ses couleurs de guêpe pendant qu'elle mange le pollen des ronces et des berces. Chacune a ses propres taches. Elle vit des années en larve dans le bois pourri, et quelques semaines en adulte.
    es: Sin aguijón, confía en sus colores de avispa mientras come polen en zarzas y otras flores. No hay dos con las mismas manchas. Pasa años como larva en madera podrida y solo semanas como adulto.
    de: Wespenfarben schützen diesen stachellosen Käfer, wenn er auf Brombeere und Bärenklau Pollen frisst. Keine zwei haben dieselben Flecken. Er lebt jahrelang als Larve in morschem Holz und nur Wochen als Käfer.
  look: tapering yellow longhorn with black spots and bands and yellow-ringed antennae

Saperda:
  size: [8, 31]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Sphaenothecus bilineatus:
  size: [10, 20]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: tapering glossy dark longhorn with pale lengthwise stripes and very long antennae

Stenocorus:
  size: [10, 27]
  regions: [eastern-north-america, europe, northern-asia]

Stenopterus:
  size: [8, 16]
  regions: [europe, north-africa-middle-east]

Stenurella:
  size: [6, 12]
  regions: [europe, north-africa-middle-east, northern-asia]

Stenurella melanura:
  colours: [red, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: Several often share one daisy or bramble flower at the edge of a wood, eating pollen. Females look as if a stripe of black ink had run down their backs. The grubs live in thin, rotting branches.
    fr: En lisière, elles sont souvent plusieurs à manger le pollen d'une même marguerite ou fleur de ronce. Chez la femelle, un trait d'encre noire semble avoir coulé sur le dos. Les larves vivent dans de fines branches pourries.
    es: Al borde del bosque, varios suelen compartir una margarita o una flor de zarza para comer polen. A la hembra parece haberle caído una raya de tinta negra por la espalda. Las larvas viven en ramitas podridas.
    de: Am Waldrand teilen sich oft mehrere eine Margerite oder Brombeerblüte und fressen Pollen. Dem Weibchen scheint schwarze Tinte über den Rücken gelaufen zu sein. Die Larven leben in dünnen, morschen Ästen.
  look: small slim black longhorn with red-brown wing cases, dark seam and tip

Stictoleptura:
  size: [10, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]

Stictoleptura canadensis:
  size: [10, 20]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america]
  danger: mild
  look: black flower longhorn with red shoulders and often pale-ringed antennae

Stictoleptura rubra:
  colours: [red, brown, black]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: mild
  behaviour:
    en: The female is brick-red and the male is tan and black, so they look like two different beetles. Both eat pollen in forest clearings. Their grubs turn old pine and spruce stumps back into soil.
    fr: 'La femelle est rouge brique, le mâle fauve et noir : on dirait deux espèces. Tous deux mangent du pollen dans les clairières. Leurs larves changent en terreau les vieilles souches de pin et d''épicéa.'
    es: 'La hembra es rojo ladrillo y el macho, ocre y negro: parecen dos especies. Ambos comen polen en los claros del bosque. Sus larvas convierten en tierra los viejos tocones de pino y abeto.'
    de: Das Weibchen ist ziegelrot, das Männchen ocker und schwarz, als wären es zwei Arten. Beide fressen auf Lichtungen Pollen. Ihre Larven machen aus alten Kiefern- und Fichtenstümpfen wieder Erde.
  look: tapering longhorn, brick-red in females, tan with a black thorax in males

Strangalepta abbreviata:
  name:
    en: null
  size: [10, 15]
  colours: [black, brown]
  regions: [eastern-north-america]
  danger: mild
  look: slim black flower longhorn with a tawny stripe along each wing case

Strangalia:
  size: [8, 19]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Strangalia luteicornis:
  size: [9, 14]
  colours: [yellow, orange, black]
  regions: [eastern-north-america]
  danger: mild
  look: very slender tapering amber longhorn with black bands and yellow antennae

Tetraopes:
  phrase:
    en: a milkweed longhorn
    fr: un longicorne de l'asclépiade
    es: un longicornio del algodoncillo
    de: ein Seidenpflanzenbock
  size: [8, 19]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  dangerNote:
    en: It may nip, and it is poisonous to eat. Wash your hands after touching it or its plant.
    fr: Il peut pincer et il est toxique si on l'avale. Lave-toi les mains après l'avoir touché, lui ou sa plante.
    es: Puede morder y es tóxico si se come. Lávate las manos después de tocarlo o de tocar su planta.
    de: Er kann zwicken und ist beim Verschlucken giftig. Wasch dir die Hände, wenn du ihn oder seine Pflanze angefasst hast.

Tetraopes femoratus:
  size: [8, 19]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: mild
  look: red longhorn with small black spots and grey-ringed antennae, on milkweed

Tetraopes tetrophthalmus:
  name:
    en: Red Milkweed Beetle
    fr: Longicorne de l'asclépiade
  size: [8, 15]
  colours: [red, black]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Each feeler grows right through an eye, so this beetle has four eyes instead of two. It lives on milkweed. Before eating a leaf, it snips the vein to drain the sticky sap.
    fr: 'Chaque antenne lui coupe un œil en deux : il a donc quatre yeux. Il vit sur l''asclépiade. Avant de manger une feuille, il en sectionne la nervure pour vider le lait collant.'
    es: Cada antena le parte un ojo en dos, así que tiene cuatro ojos. Vive en el algodoncillo. Antes de comer una hoja, corta la vena para vaciar la savia pegajosa.
    de: Jeder Fühler teilt ein Auge in zwei, darum hat dieser Käfer vier Augen. Er lebt auf Seidenpflanzen. Bevor er ein Blatt frisst, beißt er die Ader durch und lässt den klebrigen Saft ab.
  look: red cylindrical beetle with black spots and long black antennae, on milkweed

Trachyderes:
  size: [15, 32]
  regions: [central-america, south-america]

Trichocnemis spiculatus:
  size: [40, 65]
  colours: [brown]
  regions: [western-north-america, central-america]
  danger: mild
  look: huge long reddish-brown longhorn with many tiny spines along the thorax

Typocerus:
  size: [9, 16]
  regions: [western-north-america, eastern-north-america]

Typocerus velutinus:
  size: [9, 16]
  colours: [brown, yellow, red]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Broad at the shoulders and narrow at the tail, it feeds on summer flowers near woods. Pollen sticks to its fine velvet and rides to the next bloom. Its grubs eat decaying oak and hickory.
    fr: Large d'épaules et fin du bout, il butine les fleurs d'été près des bois. Le pollen s'accroche à son fin velours et voyage jusqu'à la fleur suivante. Ses larves mangent le chêne et le caryer pourris.
    es: Ancho de hombros y estrecho de cola, come en las flores de verano cerca del bosque. El polen se pega a su fino terciopelo y viaja a la siguiente flor. Sus larvas comen roble y nogal podridos.
    de: Vorn breit und hinten schmal, frisst er auf Sommerblumen in Waldnähe. Pollen bleibt an seinem feinen Samt hängen und reist zur nächsten Blüte. Die Larven fressen morsche Eichen und Hickorys.
  look: tapering red-brown longhorn with yellow bands and black antennae, on flowers

Typocerus zebra:
  size: [10, 16]
  colours: [yellow, black]
  regions: [eastern-north-america]
  danger: mild
  look: tapering black flower longhorn with bold yellow bands and orange legs

Xylotrechus:
  size: [7, 22]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, southern-asia]

Xylotrechus colonus:
  size: [8, 15]
  colours: [grey, brown, black]
  regions: [eastern-north-america]
  danger: mild
  look: dark longhorn with wavy grey and yellowish bands and short antennae

Xystrocera:
  size: [15, 35]
  regions: [north-africa-middle-east, sub-saharan-africa, southern-asia, australia]

Zorion:
  size: [4, 7]
  regions: [new-zealand-pacific]
