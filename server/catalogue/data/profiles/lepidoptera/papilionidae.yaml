# Model-written. See docs/catalogue.md.
Papilionidae:
  name:
    en: Swallowtails and Apollos
    fr: Papilionidés
    es: Papiliónidos
    de: Ritterfalter
  phrase:
    en: a swallowtail butterfly
    fr: un papillon porte-queue
    es: una mariposa cola de golondrina
    de: ein Ritterfalter
  size: [35, 180]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Swallowtails and their relatives are showy butterflies, and many have tails on their wings. They visit flowers, and the males often gather to drink from wet mud. A startled caterpillar pops out a soft, smelly fork from behind its head.
    fr: Les porte-queues et leurs cousins sont des papillons spectaculaires, souvent munis de queues aux ailes. Ils butinent les fleurs, et les mâles se rassemblent souvent pour boire sur la boue. Une chenille effrayée fait sortir derrière sa tête une fourche molle qui sent fort.
    es: Las colas de golondrina y sus parientes son mariposas llamativas, muchas con colas en las alas. Visitan flores, y los machos suelen juntarse a beber en el barro. Si una oruga se asusta, saca detrás de la cabeza dos cuernitos blandos y olorosos.
    de: Ritterfalter sind prächtige Schmetterlinge, viele mit Schwänzchen an den Flügeln. Sie besuchen Blüten, und die Männchen trinken oft gemeinsam an nassem Schlamm. Eine erschreckte Raupe stülpt hinter dem Kopf eine weiche, stark riechende Gabel aus.
  look: large showy butterfly, often black with yellow or green markings and tails on the hindwings
  larvaLook: plump smooth green caterpillar with eyespots or bands, or one resembling a bird dropping
