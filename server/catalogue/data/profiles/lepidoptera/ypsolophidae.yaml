# Model-written. See docs/catalogue.md.
Ypsolophidae:
  name:
    en: Sickle-winged moths
    fr: Ypsolophidés
    es: Ipsolófidos
    de: Ypsolophiden
  phrase:
    en: a sickle-winged moth
    fr: une teigne aux ailes en faucille
    es: una polillita de alas en hoz
    de: eine Motte mit Sichelflügeln
  size: [15, 33]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: These slim moths often have hooked wingtips and look like seeds or splinters. Their caterpillars eat leaves under a thin web on trees and shrubs, and thrash wildly if disturbed.
    fr: Ces fins papillons ont souvent le bout des ailes crochu et ressemblent à des graines ou à des échardes. Leurs chenilles mangent sous une toile légère, sur les arbres et les arbustes, et gigotent vivement si on les dérange.
    es: Estas finas polillas suelen tener la punta de las alas en gancho y parecen semillas o astillas. Sus orugas comen hojas bajo una tela ligera en árboles y arbustos, y se sacuden con fuerza si las molestan.
    de: Diese schlanken Motten haben oft hakige Flügelspitzen und sehen aus wie Samen oder Splitter. Ihre Raupen fressen unter dünnem Gespinst an Bäumen und Sträuchern und zappeln bei Störung wild.
  look: narrow moth with hooked or upturned wingtips and antennae held forward

Ypsolopha canariella:
  regions: [western-north-america, eastern-north-america]
  look: small yellow moth with brown shading and upturned hooked wingtips

Ypsolopha dentella:
  name:
    fr: Teigne du chèvrefeuille
  size: [18, 23]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: The tips of its chestnut and cream wings curl up into hooks. Its green caterpillar has a red stripe and lives on honeysuckle.
    fr: Le bout de ses ailes châtain et crème se relève en crochet. Sa chenille verte à raie rouge vit sur le chèvrefeuille.
    es: Las puntas de sus alas castañas y crema se curvan hacia arriba como ganchos. Su oruga, verde con una raya roja, vive en la madreselva.
    de: Die Spitzen ihrer kastanienbraun-cremefarbenen Flügel biegen sich zu Haken auf. Ihre grüne Raupe hat einen roten Streifen und lebt an Geißblatt.
  mark:
    en: Upturned hooked wingtips and a cream stripe down the back
    fr: Bouts d'ailes crochus et relevés, bande crème sur le dos
    es: Puntas ganchudas hacia arriba y franja crema en el dorso
    de: Hochgebogene Hakenspitzen, cremefarbener Rückenstreif
  look: chestnut moth with a cream back stripe and hooked upturned wingtips

Ypsolopha falciferella:
  regions: [western-north-america, eastern-north-america]
  look: slender grey moth with two oblique dark bands and hooked wingtips

Ypsolopha mucronella:
  regions: [europe, north-africa-middle-east]
  look: very slender streaky straw-brown moth with sharply pointed wings, like a grass seed

Ypsolopha parenthesella:
  regions: [europe, northern-asia]
  look: small coppery brown moth with white head and a white shoulder streak

Ypsolopha scabrella:
  regions: [europe]
  look: slender streaked grey-brown moth with raised tufts along its back and upturned tips

Ypsolopha sequella:
  regions: [europe, north-africa-middle-east]
  look: small white moth with a black rabbit-shaped pattern along its back

Ypsolopha ustella:
  regions: [europe]
  look: small narrow bronze-brown moth, often with a dark lengthwise streak
