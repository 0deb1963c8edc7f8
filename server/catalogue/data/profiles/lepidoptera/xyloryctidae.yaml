# Model-written. See docs/catalogue.md.
Xyloryctidae:
  name:
    en: Timber moths
    fr: Xyloryctidés
    es: Xiloríctidos
    de: Xyloryctiden
  phrase:
    en: a timber moth
    fr: un papillon perce-bois
    es: una polilla de la madera
    de: eine Holzmotte
  size: [12, 70]
  colours: []
  regions: [sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: Many of these moths grow up in tunnels in branches or dead wood, or among lichens. Some caterpillars come out at night, cut off a leaf and drag it home to eat.
    fr: Beaucoup de ces papillons grandissent dans des galeries de branches ou de bois mort, ou parmi les lichens. Certaines chenilles sortent la nuit, coupent une feuille et la traînent chez elles pour la manger.
    es: Muchas de estas polillas crecen en túneles de ramas o madera muerta, o entre líquenes. Algunas orugas salen de noche, cortan una hoja y la arrastran a casa para comerla.
    de: Viele dieser Motten wachsen in Gängen in Ästen oder Totholz oder zwischen Flechten auf. Manche Raupen kommen nachts heraus, schneiden ein Blatt ab und ziehen es zum Fressen nach Hause.
  look: satiny white or lichen-patterned moth with long blunt wings and upcurved palps

Cryptophasa:
  size: [30, 70]
  regions: [australia]

Cryptophasa flavolineata:
  regions: [australia]

Cryptophasa irrorata:
  regions: [australia]
  look: stout grey moth peppered with black, with a dark spot on each wing

Cryptophasa pultenae:
  regions: [australia]
  look: satin-white moth with a few black dots and an orange-banded dark abdomen

Cryptophasa rubescens:
  regions: [australia]
  look: stout reddish-tan moth with pale head and orange-yellow hindwings

Echiomima mythica:
  regions: [australia]

Gymnobathra flavidella:
  regions: [new-zealand-pacific]
  look: small yellow moth with brown shading on pointed slightly hooked wingtips

Gymnobathra sarcoxantha:
  regions: [new-zealand-pacific]

Izatha:
  size: [14, 30]
  regions: [new-zealand-pacific]

Izatha convulsella:
  regions: [new-zealand-pacific]
  look: small flat grey moth finely speckled and marked with black

Izatha epiphanes:
  regions: [new-zealand-pacific]

Izatha huttonii:
  regions: [new-zealand-pacific]
  look: flat white lichen-like moth with brown smudges and small black marks

Izatha katadiktya:
  regions: [new-zealand-pacific]
  look: flat whitish lichen-like moth netted with grey-brown and black marks

Izatha mesoschista:
  regions: [new-zealand-pacific]
  look: flat grey-brown bark-like moth with a black lengthwise streak

Izatha peroneanella:
  regions: [new-zealand-pacific]
  look: pale mint-green lichen-like moth with bold angular black markings

Lichenaula arisema:
  regions: [australia]

Lichenaula calligrapha:
  regions: [australia]

Plectophila discalis:
  regions: [australia]
  look: small shiny white moth with bold dark brown bands and streaks

Telecrates laetiorella:
  regions: [australia]
  look: small glossy cream moth with broad dark brown cross bands
