# Model-written. See docs/catalogue.md.
Nitidulidae:
  name:
    en: Sap beetles
    fr: Nitidules
    es: Nitidúlidos
    de: Glanzkäfer
  phrase:
    en: a sap beetle
    fr: une nitidule
    es: un escarabajo de la savia
    de: ein Glanzkäfer
  size: [2, 12]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Sap beetles sniff out oozing trees, overripe fruit, fungi or flowers. Some turn up uninvited at picnics, and others land on yellow clothes, mistaking them for blossom.
    fr: Les nitidules flairent la sève qui coule, les fruits trop mûrs, les champignons ou les fleurs. Certaines s'invitent aux pique-niques, d'autres prennent les habits jaunes pour des fleurs.
    es: Estos escarabajos olfatean savia, fruta pasada, hongos o flores. Algunos se cuelan en las meriendas al aire libre, y otros confunden la ropa amarilla con flores.
    de: Glanzkäfer erschnuppern Baumsaft, überreifes Obst, Pilze oder Blüten. Manche kommen ungebeten zum Picknick, andere halten gelbe Kleidung für Blumen.
  look: small oval beetle with ball-tipped antennae, often with orange spots
