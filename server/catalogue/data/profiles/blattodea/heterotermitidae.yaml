# Model-written. See docs/catalogue.md.
Heterotermitidae:
  name:
    en: Subterranean termites
    fr: Termites souterrains
    es: Termitas subterráneas
    de: Bodentermiten
  phrase:
    en: a subterranean termite
    fr: un termite souterrain
    es: una termita subterránea
    de: eine Bodentermite
  size: [3, 10]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, northern-asia, southern-asia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It cannot hurt you, but it can damage a house. Tell an adult if you find it indoors.
    fr: Il ne peut pas te faire de mal, mais peut abîmer une maison. Préviens un adulte si tu le trouves à l'intérieur.
    es: No puede hacerte daño, pero sí estropear una casa. Avisa a un adulto si la encuentras dentro.
    de: Dir tut sie nichts, aber sie kann ein Haus beschädigen. Sag es einem Erwachsenen, wenn du sie drinnen findest.
  behaviour:
    en: They nest in the ground and build mud tunnels to reach wood, sometimes in houses. Microbes in their gut help them digest it.
    fr: Ils nichent dans le sol et bâtissent des tunnels de terre pour atteindre le bois, parfois celui des maisons. Des microbes de leur ventre les aident à le digérer.
    es: Anidan en el suelo y hacen túneles de barro para llegar a la madera, a veces en casas. Unos microbios de su intestino las ayudan a digerirla.
    de: Sie nisten im Boden und bauen Lehmtunnel zum Holz, manchmal auch in Häusern. Mikroben im Darm helfen ihnen, es zu verdauen.
  look: small soft creamy-white termite, or dark with four long equal wings

Coptotermes formosanus:
  name:
    fr: Termite de Formose
  size: [4, 15]
  colours: [white, orange]
  regions: [western-north-america, eastern-north-america, northern-asia, southern-asia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Soldiers may nip and ooze a white glue. Tell an adult if you find them indoors.
    fr: Les soldats peuvent pincer et suinter une colle blanche. Préviens un adulte si tu en trouves dans la maison.
    es: Los soldados pueden morder y soltar un pegamento blanco. Avisa a un adulto si los ves en casa.
    de: Soldaten können zwicken und weißen Leim absondern. Sag es einem Erwachsenen, wenn du sie im Haus findest.
  behaviour:
    en: Millions may share one underground nest and eat their way through trees and houses. Winged ones swarm round lamps on warm evenings.
    fr: Des millions peuvent partager un nid souterrain et ronger arbres et maisons. Les ailés tournent autour des lampes les soirs chauds.
    es: Millones pueden compartir un nido subterráneo y devorar árboles y casas. Las aladas rodean las luces en las noches cálidas.
    de: Millionen können ein Erdnest teilen und sich durch Bäume und Häuser fressen. An warmen Abenden umschwärmen die Geflügelten Lampen.
  look: white termites with orange teardrop-headed soldiers, or yellowish-brown winged swarmers
