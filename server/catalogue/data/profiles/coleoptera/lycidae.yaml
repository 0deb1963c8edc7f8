# Model-written. See docs/catalogue.md.
Lycidae:
  name:
    en: Net-winged beetles
    fr: Lycidés
    es: Lícidos
    de: Rotdeckenkäfer
  phrase:
    en: a net-winged beetle
    fr: un lycide
    es: un escarabajo de alas de red
    de: ein Rotdeckenkäfer
  size: [5, 25]
  colours: [orange, red, black]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  habitats: [woods, dead-wood]
  danger: mild
  dangerNote:
    en: It does not bite, but it is poisonous to eat. Wash your hands after touching it.
    fr: Il ne mord pas, mais il est toxique si on l'avale. Lave-toi les mains après l'avoir touché.
    es: No muerde, pero es tóxico si se come. Lávate las manos después de tocarlo.
    de: Er beißt nicht, ist aber beim Verschlucken giftig. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: These slow fliers rest openly on leaves and flowers, and their larvae live in rotting wood. They taste so bad that moths and other beetles copy their colours.
    fr: Ces coléoptères au vol lent se posent bien en vue sur les feuilles et les fleurs, et leurs larves vivent dans le bois pourri. Ils ont si mauvais goût que d'autres insectes copient leurs couleurs.
    es: Estos lentos voladores se posan a la vista en hojas y flores, y sus larvas viven en madera podrida. Saben tan mal que otros insectos copian sus colores.
    de: Diese langsamen Flieger sitzen offen auf Blättern und Blüten, ihre Larven leben in morschem Holz. Sie schmecken so schlecht, dass andere Insekten ihre Farben nachahmen.
  look: flat soft orange or red beetle with ridged, netted wing cases

Caenia dimidiata:
  regions: [eastern-north-america]
  look: orange net-winged beetle with a blue-black rear half and comb-like antennae

Calopteron:
  size: [9, 18]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america]

Calopteron discrepans:
  regions: [eastern-north-america]

Calopteron reticulatum:
  size: [10, 18]
  colours: [orange, black]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: mild
  behaviour:
    en: Two black bands cross its soft orange wings, warning birds that it tastes bad. Some moths wear the same pattern.
    fr: Deux bandes noires barrent ses ailes molles et orange, pour prévenir les oiseaux de son mauvais goût. Certains papillons portent le même dessin.
    es: Dos bandas negras cruzan sus blandas alas naranjas y avisan a las aves de su mal sabor. Algunas polillas llevan el mismo dibujo.
    de: Zwei schwarze Binden auf den weichen orangen Flügeln warnen Vögel vor seinem schlechten Geschmack. Manche Falter tragen dasselbe Muster.
  mark:
    en: Two black bands across orange, fan-shaped wings
    fr: Deux bandes noires sur des ailes orange en éventail
    es: Dos bandas negras en alas naranjas de abanico
    de: Zwei schwarze Binden auf orangen Fächerflügeln
  look: flat fan-shaped orange beetle with netted wings and two black bands

Calopteron terminale:
  size: [9, 17]
  colours: [orange, black]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: mild
  behaviour:
    en: Its ribbed orange wings are dark only at the ends, with a blue sheen. It flies slowly through damp woods, and its larvae live in rotting logs.
    fr: Ses ailes orange et côtelées ne sont sombres qu'au bout, avec un reflet bleu. Il vole lentement dans les bois humides, et ses larves vivent dans les troncs pourris.
    es: Sus alas naranjas y acanaladas solo son oscuras en la punta, con brillo azul. Vuela despacio por bosques húmedos, y sus larvas viven en troncos podridos.
    de: Seine gerippten orangen Flügel sind nur am Ende dunkel und schimmern dort blau. Er fliegt langsam durch feuchte Wälder, seine Larven leben in morschen Stämmen.
  mark:
    en: Orange fan-shaped wings, black only at the end
    fr: Ailes orange en éventail, noires au bout seulement
    es: Alas naranjas de abanico, negras solo al final
    de: Orange Fächerflügel, nur am Ende schwarz
  look: flat fan-shaped orange beetle with ridged wings and blue-black tips

Dictyoptera aurora:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: flat scarlet net-winged beetle with a ridged dark-centred thorax and black antennae

Dictyoptera simplicipes:
  regions: [western-north-america]
  look: bright red net-winged beetle with latticed wing cases and black legs

Leptoceletes basalis:
  regions: [eastern-north-america]
  look: small black net-winged beetle with yellow-orange shoulders and saw-like antennae

Lopheros rubens:
  regions: [europe]

Lycus:
  size: [8, 25]
  colours: [orange, black]
  regions: [western-north-america, central-america, sub-saharan-africa]

Lycus ampliatus:
  regions: [sub-saharan-africa]

Lycus arizonensis:
  regions: [western-north-america, central-america]
  look: flat orange net-winged beetle with small black wing tips

Lycus fernandezi:
  regions: [western-north-america, central-america]
  look: broad flared orange net-winged beetle with a black rear end

Lycus melanurus:
  regions: [sub-saharan-africa]

Lycus palliatus:
  regions: [sub-saharan-africa]

Lycus rostratus:
  regions: [sub-saharan-africa]

Lycus sanguineus:
  regions: [western-north-america, central-america]
  look: flat blood-red net-winged beetle with black antennae and dark wing tips

Lycus trabeatus:
  regions: [sub-saharan-africa]

Lygistopterus sanguineus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: soft velvety red beetle with a black head and black stripe on its thorax

Platycis minutus:
  regions: [europe, northern-asia]

Pyropterus nigroruber:
  regions: [europe, northern-asia]
  look: net-winged beetle with scarlet latticed wing cases and black thorax
