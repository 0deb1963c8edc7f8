# Model-written. See docs/catalogue.md.
Tessaratomidae:
  name:
    en: Giant shield bugs
    fr: Tessaratomidés
    es: Tesaratómidos
    de: Riesenschildwanzen
  phrase:
    en: a giant shield bug
    fr: une punaise géante
    es: una chinche escudo gigante
    de: eine Riesenschildwanze
  size: [20, 35]
  colours: []
  regions: [northern-asia, southern-asia, australia]
  habitats: [woods, orchards]
  danger: caution
  dangerNote:
    en: Adults and young can squirt a liquid that burns skin and eyes, so keep your face away. Wash it off your skin; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: 'Adultes et jeunes peuvent projeter un liquide qui brûle la peau et les yeux : n''approche pas ton visage. Lave ta peau ; si un œil est touché, rince à grande eau et demande à un adulte d''appeler aussitôt un médecin.'
    es: 'Adultos y crías pueden lanzar un líquido que quema la piel y los ojos: no acerques la cara. Lávate la piel; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.'
    de: Alte und junge Tiere können eine Flüssigkeit spritzen, die Haut und Augen verätzt, also halte Abstand. Wasch die Haut ab; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: These big bugs suck sap from the shoots of trees such as lychee and orange. Their young are flat and often very brightly coloured.
    fr: Ces grosses punaises sucent la sève des pousses d'arbres comme le litchi et l'oranger. Leurs larves sont plates et souvent de couleurs très vives.
    es: Estas grandes chinches chupan la savia de los brotes de árboles como el lichi y el naranjo. Sus crías son planas y a menudo de colores muy vivos.
    de: Diese großen Wanzen saugen an den Trieben von Bäumen wie Litschi und Orange. Ihre Larven sind flach und oft leuchtend bunt.
  look: very large broad shield bug with a small head and short antennae
  larvaLook: flat oval or rectangular wingless nymph, bright orange, red or green

Lyramorpha rosea:
  regions: [australia]

Musgraveia sulciventris:
  name:
    en: Bronze Orange Bug
  size: [20, 25]
  colours: [brown, black]
  regions: [australia]
  rarity: 2
  danger: caution
  look: large bronze-black shield bug on a citrus shoot
  larvaLook: flat oval green or orange nymph with a central black dot on citrus

Pycanum alternatum:
  regions: [southern-asia]

Tessaratoma papillosa:
  size: [24, 30]
  colours: [brown, white]
  regions: [southern-asia]
  habitats: [orchards, towns]
  danger: caution
  behaviour:
    en: It sucks the shoots and flowers of lychee and longan trees. The female nearly always lays exactly fourteen eggs, and the young are flat orange rectangles.
    fr: Elle pique les pousses et les fleurs des litchis et des longaniers. La femelle pond presque toujours quatorze œufs, et les jeunes sont des rectangles plats et orange.
    es: Chupa brotes y flores de lichis y longanes. La hembra pone casi siempre catorce huevos, y las crías son rectángulos planos y naranjas.
    de: Sie saugt an Trieben und Blüten von Litschi und Longan. Das Weibchen legt fast immer genau vierzehn Eier, und die Jungen sind flache orange Rechtecke.
  mark:
    en: Plain yellow-brown above, powdery white underneath
    fr: Brun-jaune uni dessus, poudrée de blanc dessous
    es: Ocre liso por arriba, con polvillo blanco por debajo
    de: Oben einfarbig gelbbraun, unten weiß bepudert
  look: large yellow-brown shield bug with a white powdery underside
  larvaLook: flat rectangular orange-red nymph with grey-white and dark lines
