# Model-written. See docs/catalogue.md.
Adelidae:
  name:
    en: Fairy longhorn moths
    fr: Adèles
    es: Adélidos
    de: Langhornmotten
  phrase:
    en: a longhorn moth
    fr: une adèle
    es: una polilla de antenas largas
    de: eine Langhornmotte
  size: [8, 23]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: These little moths often glitter like metal and mostly fly by day. In spring the males of many kinds dance up and down in swarms beside bushes. Their antennae can be several times as long as their bodies.
    fr: Ces petits papillons brillent souvent comme du métal et volent surtout le jour. Au printemps, les mâles de nombreuses espèces dansent en groupe près des buissons. Leurs antennes peuvent être plusieurs fois plus longues que leur corps.
    es: Estas pequeñas polillas suelen brillar como el metal y vuelan sobre todo de día. En primavera, los machos de muchas especies bailan en grupo junto a los arbustos. Sus antenas pueden ser varias veces más largas que el cuerpo.
    de: Diese kleinen Falter glitzern oft wie Metall und fliegen meist am Tag. Im Frühling tanzen die Männchen vieler Arten in Schwärmen an Büschen auf und ab. Ihre Fühler können mehrmals so lang sein wie ihr Körper.
  look: tiny metallic bronze or gold moth with hair-thin antennae far longer than its wings

Adela:
  size: [9, 18]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Adela australis:
  regions: [europe]

Adela caeruleella:
  regions: [eastern-north-america]
  look: tiny dark metallic bronze and purple moth with very long white antennae

Adela croesella:
  regions: [europe, north-africa-middle-east]
  look: tiny purple-bronze moth with a golden-yellow crossband and very long antennae

Adela flammeusella:
  regions: [western-north-america]
  look: tiny shiny bronze moth with small pale spots and extremely long white antennae

Adela reaumurella:
  name:
    fr: Adèle verdoyante
  size: [14, 18]
  colours: [green, black]
  regions: [europe, north-africa-middle-east]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: On sunny spring days the males dance in swarms around oak and beech branches, trailing their very long white antennae. The caterpillar lives among dead leaves, in a case that it carries about.
    fr: Au printemps, les mâles dansent en essaims au soleil autour des chênes et des hêtres, avec leurs immenses antennes blanches. La chenille vit parmi les feuilles mortes, dans un fourreau qu'elle transporte.
    es: En los días soleados de primavera, los machos bailan en grupo junto a robles y hayas, luciendo sus larguísimas antenas blancas. La oruga vive entre la hojarasca, en un estuche que lleva a cuestas.
    de: An sonnigen Frühlingstagen tanzen die Männchen mit ihren überlangen weißen Fühlern in Schwärmen um Eichen und Buchen. Die Raupe lebt im Falllaub, in einem Köcher, den sie mit sich trägt.
  mark:
    en: Shiny bronze-green wings with no band
    fr: Ailes vert bronze brillant, sans bande
    es: Alas verde bronce brillante, sin banda
    de: Bronzegrün glänzende Flügel ohne Binde
  look: tiny metallic bronze-green moth with a furry black head and very long white antennae
  forms:
    male: tiny dark metallic bronze moth with white antennae three times its wing length
    female: tiny metallic bronze-green moth with an orange-tufted head and shorter dark-based antennae

Adela ridingsella:
  regions: [eastern-north-america]
  look: tiny orange-brown moth with silver bands, black-spotted patch and very long antennae

Adela septentrionella:
  regions: [western-north-america]
  look: tiny blackish moth with two thin white crossbands and very long antennae

Adela trigrapha:
  regions: [western-north-america]
  look: tiny black moth with three white crossbands and extremely long antennae

Adela violella:
  regions: [europe]
  look: tiny plain dark violet-bronze moth with very long white antennae

Cauchas:
  size: [8, 12]
  regions: [western-north-america, europe, north-africa-middle-east, northern-asia]

Cauchas fibulella:
  regions: [europe]
  look: tiny dark bronze moth with a creamy spot across the middle of its back

Cauchas rufimitrella:
  regions: [europe]
  look: tiny metallic golden-green moth with a rusty head and longish antennae

Nematopogon:
  size: [15, 22]
  colours: [brown, yellow]
  regions: [europe, north-africa-middle-east, northern-asia]

Nematopogon adansoniella:
  regions: [europe]
  look: pale straw faintly netted moth with extremely long dark-ringed antennae

Nematopogon swammerdamella:
  regions: [europe]

Nemophora:
  size: [15, 23]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]

Nemophora degeerella:
  name:
    fr: Coquille d'or
    de: De Geers Langhornmotte
  size: [16, 23]
  colours: [yellow, brown]
  regions: [europe]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A yellow band crosses its golden wings, and the male's antennae are several times as long as his body. Look for it in damp woods in May and June.
    fr: Une bande jaune traverse ses ailes dorées, et les antennes du mâle font plusieurs fois la longueur de son corps. Cherche-la dans les bois humides en mai et juin.
    es: Una banda amarilla cruza sus alas doradas, y las antenas del macho miden varias veces lo que su cuerpo. Búscala en bosques húmedos en mayo y junio.
    de: Eine gelbe Binde quert ihre goldenen Flügel, und die Fühler des Männchens sind mehrmals so lang wie sein Körper. Suche sie im Mai und Juni in feuchten Wäldern.
  mark:
    en: One yellow band across golden wings, very long feelers
    fr: Une bande jaune sur fond doré, très longues antennes
    es: Una banda amarilla sobre dorado, antenas muy largas
    de: Gelbe Binde auf goldenen Flügeln, sehr lange Fühler
  look: small golden streaked moth with a purple-edged yellow band and extremely long antennae

Nemophora metallica:
  regions: [europe, north-africa-middle-east]
  look: small shining brassy gold moth with a dark head and very long white antennae
