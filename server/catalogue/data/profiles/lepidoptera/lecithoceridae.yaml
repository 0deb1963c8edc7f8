# Model-written. See docs/catalogue.md.
Lecithoceridae:
  name:
    en: Long-horned litter moths
    fr: Lécithocéridés
    es: Lecitocéridos
    de: Lecithoceriden
  phrase:
    en: a long-horned litter moth
    fr: une teigne à longues antennes
    es: una polillita de antenas largas
    de: eine Motte mit langen Fühlern
  size: [10, 22]
  colours: []
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Many of these small moths have antennae longer than their wings. Their caterpillars chew dead leaves on the forest floor, helping to turn them into soil.
    fr: Beaucoup de ces petits papillons ont des antennes plus longues que leurs ailes. Leurs chenilles grignotent les feuilles mortes en forêt et aident à les changer en terreau.
    es: Muchas de estas polillitas tienen las antenas más largas que las alas. Sus orugas mastican hojas secas en el suelo del bosque y ayudan a convertirlas en tierra.
    de: Viele dieser kleinen Motten haben Fühler, die länger sind als ihre Flügel. Ihre Raupen fressen Falllaub am Waldboden und helfen so, es in Erde zu verwandeln.
  look: small flat yellow or brown moth with very long antennae and upcurved palps

Crocanthes glycina:
  regions: [australia]
  look: small yellow moth with brown markings and very long antennae

Crocanthes micradelpha:
  regions: [australia]
  look: tiny yellow moth with a purplish-brown outer band and very long antennae

Crocanthes perigrapta:
  regions: [australia]

Crocanthes prasinopis:
  regions: [australia]
  look: small yellow moth patterned with reddish-pink markings, with very long antennae

Martyringa latipennis:
  regions: [eastern-north-america]

Sarisophora leucoscia:
  regions: [australia, new-zealand-pacific]
