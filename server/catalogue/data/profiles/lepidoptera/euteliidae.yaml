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
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these night-flying moths rest with crumpled wings and their tail curled up, like a scrap of dead leaf. Their caterpillars eat the leaves of trees and shrubs such as sumac and mango.
    fr: Beaucoup de ces papillons de nuit se posent les ailes froissées et le ventre relevé, comme un bout de feuille morte. Leurs chenilles mangent les feuilles d'arbres et d'arbustes comme le sumac et le manguier.
    es: Muchas de estas polillas nocturnas descansan con las alas arrugadas y la cola levantada, como un trozo de hoja seca. Sus orugas comen hojas de árboles y arbustos como el zumaque y el mango.
    de: Viele dieser Nachtfalter ruhen mit zerknitterten Flügeln und hochgebogenem Hinterleib, wie ein Fetzen Laub. Ihre Raupen fressen an Bäumen und Sträuchern wie Sumach und Mango.
  look: marbled brown moth resting with narrow creased wings and abdomen curled upward

Chlumetia transversa:
  look: small dark grey-brown moth with wavy black crosslines and a raised abdomen

Marathyssa basalis:
  look: brown streaked moth with narrow rolled wings held sideways and an upcurled abdomen

Marathyssa inficita:
  size: [24, 28]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america]
  danger: harmless
  look: grey and rusty moth with rolled wings held out and abdomen curled up

Paectes abrostoloides:
  size: [27, 32]
  colours: [grey, brown]
  regions: [eastern-north-america]
  danger: harmless
  look: grey-brown moth with curved double lines and a pale basal crescent

Paectes oculatrix:
  size: [22, 27]
  colours: [brown, white]
  regions: [eastern-north-america]
  danger: harmless
  look: brown moth with pale loops and a large eyespot near each wingtip

Pataeta carbo:
  look: small sooty black moth with faint lines and white-based hindwings

Penicillaria jocosatrix:
  look: dark purplish-brown moth with fine lines and dark-bordered white hindwings

Targalla delatrix:
  name:
    en: null
  look: stout dark reddish to grey-brown moth with fine crosslines
