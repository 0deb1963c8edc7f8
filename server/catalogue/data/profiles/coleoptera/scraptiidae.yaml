# Model-written. See docs/catalogue.md.
Scraptiidae:
  name:
    en: False flower beetles
    fr: Scraptiidés
    es: Escráptidos
    de: Seidenkäfer
  phrase:
    en: a false flower beetle
    fr: un anaspe
    es: un escráptido
    de: ein Seidenkäfer
  size: [2, 4]
  colours: [brown, black]
  regions: [europe]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: These tiny, silky beetles crowd onto hawthorn and other white blossom to eat pollen. Their larvae live in dead wood.
    fr: Ces minuscules coléoptères soyeux se pressent sur l'aubépine et d'autres fleurs blanches pour manger le pollen. Leurs larves vivent dans le bois mort.
    es: Estos diminutos escarabajos sedosos se amontonan en el espino y otras flores blancas para comer polen. Sus larvas viven en la madera muerta.
    de: Diese winzigen, seidigen Käfer drängen sich auf Weißdorn und anderen weißen Blüten und fressen Pollen. Ihre Larven leben in Totholz.
  look: tiny narrow tapering silky beetle with a bowed head on blossom

Anaspis fasciata:
  regions: [europe]

Anaspis maculata:
  regions: [europe]
