# Model-written. See docs/catalogue.md.
Rabdophaga rigidae:
  regions: [western-north-america, eastern-north-america]

Cecidomyiidae:
  name:
    en: Gall midges
    fr: Cécidomyies
    es: Mosquitos de las agallas
    de: Gallmücken
  phrase:
    en: a gall midge
    fr: une cécidomyie
    es: un mosquito de las agallas
    de: eine Gallmücke
  size: [1, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: You will spot their homes more easily than the midges themselves. Each larva makes a plant grow a lump, blister or tuft, called a gall, and feeds safely inside. The shape of the gall tells you which kind made it.
    fr: Tu verras plus facilement leurs maisons que les moucherons eux-mêmes. Chaque larve fait pousser sur une plante une bosse, une cloque ou une touffe, appelée galle, et s'y nourrit à l'abri. La forme de la galle révèle l'espèce.
    es: Verás antes sus casas que a los propios mosquitos. Cada larva hace que la planta forme un bulto, una ampolla o un penacho, llamado agalla, y come dentro a salvo. La forma de la agalla revela qué especie la hizo.
    de: Ihre Wohnungen entdeckst du leichter als die Mücken selbst. Jede Larve lässt an einer Pflanze eine Beule, Blase oder Rosette wachsen, eine Galle, und frisst geschützt darin. Die Form der Galle verrät die Art.
  look: swollen gall, leafy rosette or blister on a plant; rarely the tiny delicate midge

Acericecis ocellaris:
  regions: [eastern-north-america]

Asphondylia:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, central-america]

Asphondylia auripila:
  size: [3, 5]
  colours: [brown, grey]
  regions: [western-north-america, central-america]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: This desert midge makes leafy pompoms grow on creosote bushes. Inside, each larva has a little room lined with fungus, which it eats.
    fr: Ce moucheron du désert fait pousser des pompons feuillus sur les buissons de créosote. Dedans, chaque larve a une chambrette tapissée d'un champignon qu'elle mange.
    es: Este mosquito del desierto hace crecer pompones de hojas en la gobernadora. Dentro, cada larva tiene un cuartito forrado de un hongo del que se alimenta.
    de: Diese Wüstenmücke lässt an Kreosotbüschen blättrige Bommeln wachsen. Darin hat jede Larve eine Kammer, ausgekleidet mit einem Pilz, den sie frisst.
  mark:
    en: A leafy pompom on a creosote bush twig
    fr: Un pompon feuillu sur un rameau de créosotier
    es: Un pompón de hojitas en una rama de gobernadora
    de: Ein Blätterbommel am Zweig des Kreosotbuschs
  look: round leafy green or brown pompom gall on a creosote bush stem

Asphondylia floccosa:
  regions: [western-north-america]

Asphondylia foliosa:
  regions: [western-north-america, central-america]

Asphondylia helianthiglobulus:
  regions: [eastern-north-america]

Asphondylia neomexicana:
  regions: [western-north-america]

Asphondylia pseudorosa:
  regions: [eastern-north-america]

Asphondylia resinosa:
  regions: [western-north-america, central-america]

Asphondylia rosetta:
  regions: [western-north-america, central-america]

Asphondylia rudbeckiaeconspicua:
  regions: [eastern-north-america]

Asphondylia solidaginis:
  regions: [eastern-north-america]
  look: tiny grey-brown midge with long legs, smoky wings and straight antennae

Asteromyia:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]

Asteromyia carbonifera:
  name:
    en: Carbonifera Goldenrod Gall Midge
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]
  rarity: 2

Asteromyia euthamiae:
  regions: [eastern-north-america]

Bruggmanniella bumeliae:
  regions: [eastern-north-america]

Caryomyia:
  size: [1, 4]
  regions: [eastern-north-america]
  habitats: [woods]

Caryomyia aggregata:
  regions: [eastern-north-america]

Caryomyia ansericollum:
  regions: [eastern-north-america]

Caryomyia caryae:
  regions: [eastern-north-america]

Caryomyia caryaecola:
  regions: [eastern-north-america]

Caryomyia inclinata:
  regions: [eastern-north-america]

Caryomyia sanguinolenta:
  regions: [eastern-north-america]

Caryomyia stellata:
  regions: [eastern-north-america]

Caryomyia subulata:
  regions: [eastern-north-america]

Caryomyia thompsoni:
  regions: [eastern-north-america]

Caryomyia tuberculata:
  regions: [eastern-north-america]

Caryomyia tubicola:
  regions: [eastern-north-america]

Caryomyia urnula:
  regions: [eastern-north-america]

Caryomyia viscidolium:
  regions: [eastern-north-america]

Celticecis:
  size: [1, 4]
  regions: [western-north-america, eastern-north-america]

Celticecis aciculata:
  regions: [eastern-north-america]

Celticecis capsularis:
  regions: [eastern-north-america]

Celticecis celtiphyllia:
  regions: [eastern-north-america]

Celticecis connata:
  regions: [eastern-north-america]

Celticecis cupiformis:
  regions: [eastern-north-america]

Celticecis globosa:
  regions: [eastern-north-america]

Celticecis pubescens:
  regions: [eastern-north-america]

Celticecis ramicola:
  regions: [eastern-north-america]

Celticecis spiniformis:
  regions: [eastern-north-america]

Celticecis subulata:
  regions: [eastern-north-america]

Celticecis supina:
  regions: [eastern-north-america]

Contarinia:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Contarinia cerasiserotinae:
  regions: [eastern-north-america]

Contarinia negundinis:
  regions: [western-north-america, eastern-north-america]

Contarinia petioli:
  regions: [europe, northern-asia]

Contarinia verrucicola:
  regions: [eastern-north-america]

Craneiobia tuba:
  regions: [eastern-north-america]

Cystiphora sonchi:
  regions: [western-north-america, eastern-north-america, europe]

Dasineura:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america, europe, sub-saharan-africa, australia]

Dasineura communis:
  regions: [eastern-north-america]

Dasineura dielsi:
  regions: [sub-saharan-africa, australia]

Dasineura folliculi:
  regions: [eastern-north-america]

Dasineura investita:
  regions: [eastern-north-america]

Dasineura lupinorum:
  regions: [western-north-america]

Dasineura pellex:
  regions: [eastern-north-america]

Dasineura pudibunda:
  regions: [eastern-north-america]

Dasineura rubiformis:
  regions: [sub-saharan-africa, australia]

Dasineura tumidosae:
  regions: [eastern-north-america]

Dasineura ulmaria:
  regions: [europe]

Dasineura urticae:
  regions: [europe]

Didymomyia tiliacea:
  regions: [europe]

Dryomyia lichtensteinii:
  regions: [europe, north-africa-middle-east]

Gliaspilota glutinosa:
  regions: [eastern-north-america]

Harmandiola tremulae:
  regions: [europe]

Hartigiola annulipes:
  regions: [europe]

Iteomyia:
  size: [2, 3]
  regions: [europe, northern-asia]

Iteomyia capreae:
  regions: [europe, northern-asia]

Iteomyia major:
  regions: [europe]

Jaapiella veronicae:
  regions: [europe]

Kiefferia pericarpiicola:
  regions: [europe]

Lasioptera rubi:
  regions: [europe, northern-asia]
  look: tiny humped dark midge with silvery bands and a white wing-edge spot

Macrodiplosis:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america]

Macrodiplosis erubescens:
  regions: [eastern-north-america]

Macrodiplosis majalis:
  regions: [eastern-north-america]

Macrodiplosis niveipila:
  regions: [eastern-north-america]

Macrodiplosis qoruca:
  regions: [eastern-north-america]

Mikiola fagi:
  regions: [europe, north-africa-middle-east]
  look: tiny delicate midge with a dark thorax, reddish abdomen and greyish wings

Monarthropalpus flavus:
  regions: [western-north-america, eastern-north-america, europe]

Neolasioptera:
  size: [1, 3]
  regions: [eastern-north-america]

Neolasioptera boehmeriae:
  regions: [eastern-north-america]

Neolasioptera farinosa:
  regions: [eastern-north-america]

Neolasioptera impatientifolia:
  regions: [eastern-north-america]

Neolasioptera perfoliata:
  regions: [eastern-north-america]

Neolasioptera verbesinae:
  regions: [eastern-north-america]

Neolasioptera vernoniae:
  regions: [eastern-north-america]

Neolasioptera vitinea:
  regions: [eastern-north-america]

Obolodiplosis robiniae:
  regions: [eastern-north-america, europe, northern-asia]
  look: tiny orange-red midge with long thin legs and smoky wings

Oligotrophus juniperinus:
  regions: [europe]

Parallelodiplosis subtruncata:
  regions: [eastern-north-america]

Pilodiplosis helianthibulla:
  regions: [eastern-north-america]

Polystepha:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]

Polystepha globosa:
  regions: [eastern-north-america]

Polystepha pilulae:
  regions: [eastern-north-america]

Rabdophaga:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Rabdophaga rosaria:
  regions: [europe, northern-asia]

Rabdophaga salicisbatatus:
  regions: [western-north-america, eastern-north-america]

Rabdophaga salicisbrassicoides:
  regions: [western-north-america, eastern-north-america]

Rabdophaga strobiloides:
  name:
    fr: Cécidomyie strobilaire du saule
  size: [3, 5]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  habitats: [marshes, streams]
  danger: harmless
  behaviour:
    en: A pine cone on a willow? It is really a bud that this midge has made grow into tightly packed scales. One larva spends the winter in the middle, safe even in hard frost.
    fr: Une pomme de pin sur un saule ? C'est en fait un bourgeon que ce moucheron a transformé en écailles serrées. Une larve passe l'hiver au centre, même par grand gel.
    es: ¿Una piña en un sauce? En realidad es una yema que este mosquito ha convertido en escamas apretadas. Una larva pasa el invierno en el centro, aunque hiele mucho.
    de: Ein Zapfen an einer Weide? In Wahrheit hat diese Mücke eine Knospe zu dichten Schuppen wachsen lassen. In der Mitte überwintert eine Larve, selbst bei hartem Frost.
  mark:
    en: A scaly pine-cone shape at a willow twig's tip
    fr: Une fausse pomme de pin au bout d'un rameau de saule
    es: Como una piña de pino en la punta de una rama de sauce
    de: Ein schuppiger Zapfen an der Spitze eines Weidenzweigs
  look: grey-green scaly pinecone-shaped gall at the tip of a willow twig

Resseliella liriodendri:
  regions: [eastern-north-america]

Rhopalomyia:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, australia]

Rhopalomyia anthophila:
  regions: [eastern-north-america]

Rhopalomyia baccharis:
  regions: [western-north-america]

Rhopalomyia californica:
  size: [2, 4]
  colours: [brown, orange]
  regions: [western-north-america, australia]
  habitats: [scrub, coasts]
  danger: harmless
  behaviour:
    en: Lumpy swellings on the tips of coyote brush are this midge's nurseries. The larvae feed there for weeks, but the adults live for only about a day.
    fr: Les bosses au bout des rameaux de baccharis sont les berceaux de ce moucheron. Les larves y mangent des semaines, mais les adultes ne vivent guère qu'un jour.
    es: Los bultos en las puntas del arbusto coyote son las cunas de este mosquito. Las larvas comen allí durante semanas, pero los adultos viven apenas un día.
    de: Knubbelige Schwellungen an den Triebspitzen des Kojotenstrauchs sind die Kinderstuben dieser Mücke. Die Larven fressen dort wochenlang, die Mücken leben nur etwa einen Tag.
  mark:
    en: A lumpy, fleshy ball at a shrub's shoot tip
    fr: Une boule charnue bosselée au bout d'une pousse d'arbuste
    es: Una bola carnosa con bultos en un brote de arbusto
    de: Knubbelige, fleischige Kugel an der Triebspitze eines Strauchs
  look: lumpy fleshy green or reddish gall at a coyote brush shoot tip

Rhopalomyia capitata:
  regions: [eastern-north-america]

Rhopalomyia floccosa:
  regions: [western-north-america]

Rhopalomyia fusiformae:
  regions: [eastern-north-america]

Rhopalomyia medusa:
  regions: [western-north-america]

Rhopalomyia pedicellata:
  regions: [eastern-north-america]

Rhopalomyia pomum:
  regions: [western-north-america]

Rhopalomyia solidaginis:
  size: [2, 5]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows]
  danger: harmless
  behaviour:
    en: Its larva stops a goldenrod stem from growing taller, so the leaves crowd into a green bouquet. Spiders and other small creatures move into the bunch too.
    fr: Sa larve empêche la tige de verge d'or de s'allonger, et les feuilles se serrent en un bouquet vert. Des araignées et d'autres petites bêtes viennent aussi s'y loger.
    es: Su larva impide que el tallo de la vara de oro se alargue, y las hojas se apiñan en un ramo verde. Allí se instalan también arañas y otros animalitos.
    de: Ihre Larve bremst das Wachstum eines Goldrutenstängels, sodass sich die Blätter zu einem grünen Strauß drängen. Auch Spinnen und andere kleine Tiere ziehen dort ein.
  mark:
    en: A tight bunch of leaves topping a goldenrod stem
    fr: Un bouquet serré de feuilles en haut d'une verge d'or
    es: Un ramillete apretado de hojas sobre una vara de oro
    de: Dichtes Blattbüschel oben auf einer Goldrute
  look: dense bunched rosette of leaves at the top of a goldenrod stem

Rhopalomyia tanaceticola:
  regions: [europe]

Schizomyia:
  size: [2, 4]
  regions: [eastern-north-america]

Schizomyia eupatoriflorae:
  regions: [eastern-north-america]

Schizomyia impatientis:
  regions: [eastern-north-america]

Schizomyia racemicola:
  regions: [eastern-north-america]

Taxodiomyia:
  size: [1, 3]
  regions: [eastern-north-america]

Taxodiomyia cupressi:
  regions: [eastern-north-america]

Taxodiomyia cupressiananassa:
  regions: [eastern-north-america]

Taxomyia taxi:
  regions: [europe]

Wachtliella persicariae:
  regions: [europe]

Walshomyia cupressi:
  regions: [western-north-america]

Walshomyia juniperina:
  regions: [western-north-america]
