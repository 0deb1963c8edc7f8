# Model-written. See docs/catalogue.md.
Petaluridae:
  name:
    en: Petaltails
    fr: Pétaluridés
    es: Petalúridos
    de: Petaluriden
  phrase:
    en: a petaltail dragonfly
    fr: une libellule géante
    es: una libélula gigante
    de: eine urtümliche Großlibelle
  size: [54, 110]
  colours: [black, yellow, grey]
  regions: [western-north-america, eastern-north-america, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, but may nip if you grab it. If it lands on you, let it rest.
    fr: Elle ne pique pas, mais peut mordiller si tu la saisis. Si elle se pose sur toi, laisse-la tranquille.
    es: No pica, pero puede mordisquear si la agarras. Si se posa en ti, déjala tranquila.
    de: Sie sticht nicht, kann aber zwicken, wenn du sie packst. Landet sie auf dir, lass sie sitzen.
  behaviour:
    en: These ancient dragonflies bask near springs and bogs and catch large insects. Their young spend years in wet mud or soggy leaves, many in burrows. The family was already flying among the dinosaurs.
    fr: Ces libellules très anciennes se chauffent près des sources et des tourbières et capturent de gros insectes. Leurs larves vivent des années dans la boue ou les feuilles mouillées, souvent dans un terrier. La famille côtoyait déjà les dinosaures.
    es: Estas antiguas libélulas toman el sol junto a manantiales y turberas y cazan insectos grandes. Sus crías pasan años en barro u hojas empapadas, muchas en madrigueras. La familia ya volaba entre los dinosaurios.
    de: Diese urtümlichen Libellen sonnen sich an Quellen und Mooren und fangen große Insekten. Ihre Larven leben jahrelang in Schlamm oder nassem Laub, viele in Höhlen. Die Familie flog schon zwischen den Dinosauriern.
  look: large dark dragonfly with separated eyes and very long, narrow wing marks
