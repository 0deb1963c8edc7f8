# Model-written. See docs/catalogue.md.
Euteliidae:
  name:
    en: Euteliid moths
    fr: Eutéliidés
    es: Eutélidos
    de: Euteliiden
  phrase:
    en: a euteliid moth
    fr: un papillon eutéliidé
    es: una polilla eutélida
    de: ein Euteliiden-Falter
  size: [20, 40]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: Many of these night-flying moths rest with crumpled wings and their tail curled up, like a scrap of dead leaf. Their caterpillars eat the leaves of trees and shrubs such as sumac and mango.
    fr: Beaucoup de ces papillons de nuit se posent les ailes froissées et le ventre relevé, comme un bout de feuille morte. Leurs chenilles mangent les feuilles d'arbres et d'arbustes comme le sumac et le manguier.
    es: Muchas de estas polillas nocturnas descansan con las alas arrugadas y la cola levantada, como un trozo de hoja seca. Sus orugas comen hojas de árboles y arbustos como el zumaque y el mango.
    de: Viele dieser Nachtfalter ruhen mit zerknitterten Flügeln und hochgebogenem Hinterleib, wie ein Fetzen Laub. Ihre Raupen fressen an Bäumen und Sträuchern wie Sumach und Mango.
  look: marbled brown moth resting with narrow creased wings and abdomen curled upward

Chlumetia transversa:
  regions: [southern-asia, australia]
  look: small dark grey-brown moth with wavy black crosslines and a raised abdomen

Eutelia adulatrix:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia]

Eutelia pulcherrimus:
  regions: [eastern-north-america]

Marathyssa basalis:
  regions: [eastern-north-america]
  look: brown streaked moth with narrow rolled wings held sideways and an upcurled abdomen

Marathyssa inficita:
  size: [24, 28]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: It rests with its wings rolled up and its tail raised, like a broken bit of twig. The caterpillar feeds on sumac.
    fr: Il se pose les ailes enroulées et le bout du corps relevé, comme un débris de brindille. Sa chenille se nourrit de sumac.
    es: Descansa con las alas enrolladas y la cola levantada, como un trocito de rama. La oruga se alimenta de zumaque.
    de: Er ruht mit eingerollten Flügeln und erhobenem Hinterleib, wie ein abgebrochenes Zweigstück. Die Raupe frisst an Sumach.
  mark:
    en: Rolled wings held out sideways, tail curled up
    fr: Ailes roulées tendues sur les côtés, queue relevée
    es: Alas enrolladas abiertas a los lados, cola levantada
    de: Gerollte Flügel seitlich abgespreizt, Hinterleib erhoben
  look: grey and rusty moth with rolled wings held out and abdomen curled up

Paectes abrostoloides:
  size: [27, 32]
  colours: [grey, brown]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: This grey-brown moth has a curved pale patch near the base of each wing. Its green caterpillar eats the leaves of sweetgum trees.
    fr: Ce papillon gris-brun a une tache pâle et courbe près de la base de chaque aile. Sa chenille verte mange les feuilles du copalme.
    es: Esta polilla gris parda tiene una mancha pálida y curva cerca de la base de cada ala. Su oruga verde come hojas de liquidámbar.
    de: Dieser graubraune Falter hat nahe jeder Flügelwurzel einen hellen, gebogenen Fleck. Seine grüne Raupe frisst Blätter des Amberbaums.
  mark:
    en: A pale half-moon near the base of each grey-brown wing
    fr: Un croissant pâle à la base de chaque aile gris-brun
    es: Una media luna clara en la base de cada ala grisácea
    de: Heller Halbmond am Ansatz jedes graubraunen Flügels
  look: grey-brown moth with curved double lines and a pale basal crescent

Paectes oculatrix:
  size: [22, 27]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: A large eye-like ring stares from each forewing. Its caterpillar happily eats poison ivy, a plant that people must not touch.
    fr: Un grand anneau semblable à un œil orne chaque aile avant. Sa chenille se régale d'herbe à puce, une plante à ne jamais toucher.
    es: Un gran anillo parecido a un ojo mira desde cada ala delantera. Su oruga come hiedra venenosa, una planta que no debes tocar.
    de: Von jedem Vorderflügel blickt ein großer Augenring. Seine Raupe frisst Giftsumach, eine Pflanze, die Menschen nicht berühren dürfen.
  mark:
    en: A big eye-like ring near each wingtip
    fr: Un grand anneau en forme d'œil vers chaque bout d'aile
    es: Un gran aro como un ojo cerca de cada punta
    de: Großer Augenring nahe jeder Flügelspitze
  look: brown moth with pale loops and a large eyespot near each wingtip

Pataeta carbo:
  regions: [australia]
  look: small sooty black moth with faint lines and white-based hindwings

Penicillaria jocosatrix:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: dark purplish-brown moth with fine lines and dark-bordered white hindwings

Targalla delatrix:
  name:
    en: null
  regions: [southern-asia, australia, new-zealand-pacific]
  look: stout dark reddish to grey-brown moth with fine crosslines
