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
  regions: [australia, new-zealand-pacific]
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

Izatha:
  size: [14, 30]
  regions: [new-zealand-pacific]
