# Model-written. See docs/catalogue.md.
Coreidae:
  name:
    en: Leaf-footed bugs
    fr: Coréidés
    es: Chinches de patas de hoja
    de: Randwanzen
  phrase:
    en: a leaf-footed bug
    fr: une punaise coréide
    es: una chinche de patas de hoja
    de: eine Randwanze
  size: [7, 40]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: If handled, it gives off a smelly liquid that can stain skin or sting eyes. Wash your hands afterwards.
    fr: Si on la prend, elle libère un liquide odorant qui peut tacher la peau ou piquer les yeux. Lave-toi les mains ensuite.
    es: Si la tocas, suelta un líquido de olor fuerte que puede manchar la piel o irritar los ojos. Lávate las manos después.
    de: Beim Anfassen gibt sie eine stark riechende Flüssigkeit ab, die die Haut färben oder in den Augen brennen kann. Wasch dir danach die Hände.
  behaviour:
    en: These sturdy bugs suck juice from shoots, fruits and seeds. Many have thick or leaf-shaped back legs, and some males use them to wrestle.
    fr: Ces punaises robustes sucent le jus des pousses, des fruits et des graines. Beaucoup ont des pattes arrière épaisses ou en forme de feuille, dont certains mâles se servent pour lutter.
    es: Estas chinches robustas chupan el jugo de brotes, frutos y semillas. Muchas tienen las patas traseras gruesas o con forma de hoja, y algunos machos las usan para luchar.
    de: Diese kräftigen Wanzen saugen an Trieben, Früchten und Samen. Viele haben dicke oder blattförmige Hinterbeine, mit denen manche Männchen ringen.
  look: sturdy brown bug with a small head, often with thick or leaf-like hind legs
