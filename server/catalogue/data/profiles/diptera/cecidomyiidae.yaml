# Model-written. See docs/catalogue.md.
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
  danger: harmless
  behaviour:
    en: You will spot their homes more easily than the midges themselves. Each larva makes a plant grow a lump, blister or tuft, called a gall, and feeds safely inside. The shape of the gall tells you which kind made it.
    fr: Tu verras plus facilement leurs maisons que les moucherons eux-mêmes. Chaque larve fait pousser sur une plante une bosse, une cloque ou une touffe, appelée galle, et s'y nourrit à l'abri. La forme de la galle révèle l'espèce.
    es: Verás antes sus casas que a los propios mosquitos. Cada larva hace que la planta forme un bulto, una ampolla o un penacho, llamado agalla, y come dentro a salvo. La forma de la agalla revela qué especie la hizo.
    de: Ihre Wohnungen entdeckst du leichter als die Mücken selbst. Jede Larve lässt an einer Pflanze eine Beule, Blase oder Rosette wachsen, eine Galle, und frisst geschützt darin. Die Form der Galle verrät die Art.
  look: swollen gall, leafy rosette or blister on a plant; rarely the tiny delicate midge

Asphondylia:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, central-america]

Asphondylia auripila:
  size: [3, 5]
  colours: [brown, grey]
  regions: [western-north-america, central-america]
  danger: harmless
  behaviour:
    en: This desert midge makes leafy pompoms grow on creosote bushes. Inside, each larva has a little room lined with fungus, which it eats.
    fr: Ce moucheron du désert fait pousser des pompons feuillus sur les buissons de créosote. Dedans, chaque larve a une chambrette tapissée d'un champignon qu'elle mange.
    es: Este mosquito del desierto hace crecer pompones de hojas en la gobernadora. Dentro, cada larva tiene un cuartito forrado de un hongo del que se alimenta.
    de: Diese Wüstenmücke lässt an Kreosotbüschen blättrige Bommeln wachsen. Darin hat jede Larve eine Kammer, ausgekleidet mit einem Pilz, den sie frisst.
  look: round leafy green or brown pompom gall on a creosote bush stem

Asphondylia solidaginis:
  look: tiny grey-brown midge with long legs, smoky wings and straight antennae

Asteromyia:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]

Asteromyia carbonifera:
  name:
    en: Carbonifera Goldenrod Gall Midge
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]

Caryomyia:
  size: [1, 4]
  regions: [eastern-north-america]

Celticecis:
  size: [1, 4]
  regions: [western-north-america, eastern-north-america]

Contarinia:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america, europe]

Dasineura:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america, europe, sub-saharan-africa, australia]

Iteomyia:
  size: [2, 3]
  regions: [europe]

Lasioptera rubi:
  look: tiny humped dark midge with silvery bands and a white wing-edge spot

Macrodiplosis:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america]

Mikiola fagi:
  look: tiny delicate midge with a dark thorax, reddish abdomen and greyish wings

Neolasioptera:
  size: [1, 3]
  regions: [eastern-north-america]

Obolodiplosis robiniae:
  look: tiny orange-red midge with long thin legs and smoky wings

Polystepha:
  size: [1, 3]
  regions: [western-north-america, eastern-north-america]

Rabdophaga:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Rabdophaga strobiloides:
  name:
    fr: Cécidomyie strobilaire du saule
  size: [3, 5]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: A pine cone on a willow? It is really a bud that this midge has made grow into tightly packed scales. One larva spends the winter in the middle, safe even in hard frost.
    fr: Une pomme de pin sur un saule ? C'est en fait un bourgeon que ce moucheron a transformé en écailles serrées. Une larve passe l'hiver au centre, même par grand gel.
    es: ¿Una piña en un sauce? En realidad es una yema que este mosquito ha convertido en escamas apretadas. Una larva pasa el invierno en el centro, aunque hiele mucho.
    de: Ein Zapfen an einer Weide? In Wahrheit hat diese Mücke eine Knospe zu dichten Schuppen wachsen lassen. In der Mitte überwintert eine Larve, selbst bei hartem Frost.
  look: grey-green scaly pinecone-shaped gall at the tip of a willow twig

Rhopalomyia:
  size: [2, 5]
  regions: [western-north-america, eastern-north-america, europe, australia]

Rhopalomyia californica:
  size: [2, 4]
  colours: [brown, orange]
  regions: [western-north-america, australia]
  danger: harmless
  behaviour:
    en: Lumpy swellings on the tips of coyote brush are this midge's nurseries. The larvae feed there for weeks, but the adults live for only about a day.
    fr: Les bosses au bout des rameaux de baccharis sont les berceaux de ce moucheron. Les larves y mangent des semaines, mais les adultes ne vivent guère qu'un jour.
    es: Los bultos en las puntas del arbusto coyote son las cunas de este mosquito. Las larvas comen allí durante semanas, pero los adultos viven apenas un día.
    de: Knubbelige Schwellungen an den Triebspitzen des Kojotenstrauchs sind die Kinderstuben dieser Mücke. Die Larven fressen dort wochenlang, die Mücken leben nur etwa einen Tag.
  look: lumpy fleshy green or reddish gall at a coyote brush shoot tip

Rhopalomyia solidaginis:
  size: [2, 5]
  colours: [brown, orange]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  behaviour:
    en: Its larva stops a goldenrod stem from growing taller, so the leaves crowd into a green bouquet. Spiders and other small creatures move into the bunch too.
    fr: Sa larve empêche la tige de verge d'or de s'allonger, et les feuilles se serrent en un bouquet vert. Des araignées et d'autres petites bêtes viennent aussi s'y loger.
    es: Su larva impide que el tallo de la vara de oro se alargue, y las hojas se apiñan en un ramo verde. Allí se instalan también arañas y otros animalitos.
    de: Ihre Larve bremst das Wachstum eines Goldrutenstängels, sodass sich die Blätter zu einem grünen Strauß drängen. Auch Spinnen und andere kleine Tiere ziehen dort ein.
  look: dense bunched rosette of leaves at the top of a goldenrod stem

Schizomyia:
  size: [2, 4]
  regions: [eastern-north-america]

Taxodiomyia:
  size: [1, 3]
  regions: [eastern-north-america]
