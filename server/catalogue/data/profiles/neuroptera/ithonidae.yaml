# Model-written. See docs/catalogue.md.
Ithonidae:
  name:
    en: Giant lacewings
    fr: Ithonidés
    es: Itónidos
    de: Ithoniden
  phrase:
    en: a giant lacewing
    fr: un grand névroptère
    es: un neuróptero gigante
    de: ein großer Netzflügler
  size: [15, 30]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These big, moth-like lacewings fly at night and come to lights and smoke. One kind was thought lost from eastern North America, until it turned up on a supermarket wall.
    fr: Ces grands névroptères aux airs de papillon volent la nuit, attirés par la lumière et la fumée. On croyait l'un d'eux disparu de l'est de l'Amérique du Nord, avant de le retrouver sur un mur de supermarché.
    es: Estos grandes neurópteros, parecidos a polillas, vuelan de noche hacia las luces y el humo. Uno se creía desaparecido del este de Norteamérica, hasta que apareció en la pared de un supermercado.
    de: Diese großen, mottenartigen Netzflügler fliegen nachts zu Licht und Rauch. Eine Art galt im Osten Nordamerikas als verschollen, bis sie an einer Supermarktwand saß.
  look: large stout lacewing with dark-speckled grey wings held like a roof

Polystoechotes punctata:
  regions: [western-north-america, central-america]
  look: large dark lacewing with grey speckled wings held roof-like and short antennae
