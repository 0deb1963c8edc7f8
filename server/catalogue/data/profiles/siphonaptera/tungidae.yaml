# Model-written. See docs/catalogue.md.
Tungidae:
  name:
    en: Sand fleas
    fr: Puces-chiques
    es: Niguas
    de: Sandflöhe
  phrase:
    en: a sand flea
    fr: une puce-chique
    es: una nigua
    de: ein Sandfloh
  size: [0.5, 1.5]
  colours: [brown]
  regions: [central-america, south-america, sub-saharan-africa]
  habitats: [sandy-ground, on-animals]
  danger: dangerous
  dangerNote:
    en: The female digs into the skin, usually of the feet, and the sore can become infected. Wear shoes, do not dig it out yourself, and tell an adult, who should ask a doctor.
    fr: La femelle s'enfonce dans la peau, surtout aux pieds, et la plaie peut s'infecter. Porte des chaussures, ne la retire pas toi-même et préviens un adulte, qui consultera un médecin.
    es: La hembra se mete en la piel, sobre todo de los pies, y la herida puede infectarse. Usa zapatos, no la saques tú y avisa a un adulto para que consulte a un médico.
    de: Das Weibchen bohrt sich in die Haut, meist am Fuß, und die Stelle kann sich entzünden. Trag Schuhe, hol es nicht selbst heraus und sag es einem Erwachsenen, der einen Arzt fragen sollte.
  behaviour:
    en: These tiny fleas live in warm, dry soil and are poor jumpers. The females fix themselves in an animal's skin and swell up with eggs.
    fr: Ces puces minuscules vivent dans les sols chauds et secs et sautent mal. Les femelles se fixent dans la peau d'un animal et se gonflent d'œufs.
    es: Estas pulgas diminutas viven en suelos cálidos y secos y saltan poco. Las hembras se fijan en la piel de un animal y se hinchan de huevos.
    de: Diese winzigen Flöhe leben in warmem, trockenem Boden und springen schlecht. Die Weibchen setzen sich in der Haut eines Tieres fest und schwellen mit Eiern an.
  look: minute red-brown flea with an angular head and a very short thorax

Tunga penetrans:
  name:
    en: Chigoe Flea
    fr: Puce-chique
    es: Nigua
    de: Sandfloh
  size: [0.8, 1.2]
  colours: [brown]
  regions: [central-america, south-america, sub-saharan-africa]
  habitats: [sandy-ground, on-animals]
  rarity: 3
  behaviour:
    en: One of the smallest of all fleas, it travelled by ship from tropical America to Africa. Inside a toe, the female grows as big as a pea.
    fr: C'est l'une des plus petites puces, passée en bateau de l'Amérique tropicale à l'Afrique. Dans un orteil, la femelle devient grosse comme un pois.
    es: Es una de las pulgas más pequeñas y viajó en barco de la América tropical a África. Dentro de un dedo del pie, la hembra crece como un guisante.
    de: Er ist einer der kleinsten Flöhe und kam per Schiff aus dem tropischen Amerika nach Afrika. In einem Zeh wird das Weibchen erbsengroß.
  mark:
    en: 'In the skin: a white bump with a black dot'
    fr: 'Dans la peau : un bouton blanc à point noir'
    es: 'En la piel: un bulto blanco con un punto negro'
    de: 'In der Haut: eine weiße Beule mit schwarzem Punkt'
  look: minute red-brown flea with an angular head, or swollen into a white ball
