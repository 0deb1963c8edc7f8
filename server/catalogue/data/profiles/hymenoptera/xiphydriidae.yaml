# Model-written. See docs/catalogue.md.
Xiphydriidae:
  name:
    en: Long-necked wood wasps
    fr: Xiphydriidés
    es: Xifídridos
    de: Schwertwespen
  phrase:
    en: a wood wasp
    fr: une xiphydrie
    es: una avispa de la madera
    de: eine Schwertwespe
  size: [10, 21]
  colours: [black, white, red]
  regions: [europe, northern-asia]
  habitats: [dead-wood, woods]
  danger: harmless
  dangerNote:
    en: Its pointed tail is for laying eggs in wood and cannot sting.
    fr: Sa queue pointue sert à pondre dans le bois et ne pique pas.
    es: Su cola puntiaguda sirve para poner huevos en la madera y no pica.
    de: Die Spitze am Hinterleib dient zum Eierlegen ins Holz und kann nicht stechen.
  behaviour:
    en: Their round head sits on a long neck, a little like a camel's. Females lay eggs in dying alders, birches and other trees. The larvae tunnel through the wood with the help of a fungus.
    fr: Leur tête ronde est portée par un long cou, un peu comme celle d'un chameau. Les femelles pondent dans les aulnes, bouleaux et autres arbres mourants. Les larves creusent le bois avec l'aide d'un champignon.
    es: Su cabeza redonda va sobre un cuello largo, un poco como la de un camello. Las hembras ponen huevos en alisos, abedules y otros árboles moribundos. Las larvas perforan la madera con ayuda de un hongo.
    de: Ihr runder Kopf sitzt auf einem langen Hals, fast wie bei einem Kamel. Die Weibchen legen Eier in absterbende Erlen, Birken und andere Bäume. Die Larven bohren sich mithilfe eines Pilzes durchs Holz.
  look: slender black wood wasp with a round head on a long neck, white side spots and red legs

Xiphydria camelus:
  regions: [europe, northern-asia]
