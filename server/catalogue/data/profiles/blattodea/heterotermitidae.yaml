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
  size: [3, 9]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [dead-wood, houses]
  danger: harmless
  dangerNote:
    en: It cannot hurt you, but it can damage a house. Tell an adult if you find it indoors.
    fr: Il ne peut pas te faire de mal, mais peut abîmer une maison. Préviens un adulte si tu le trouves à l'intérieur.
    es: No puede hacerte daño, pero sí estropear una casa. Avisa a un adulto si la encuentras dentro.
    de: Dir tut sie nichts, aber sie kann ein Haus beschädigen. Sag es einem Erwachsenen, wenn du sie drinnen findest.
  behaviour:
    en: They nest in the ground and build mud tunnels to reach the wood that they eat, sometimes in houses. Tiny living helpers in their gut digest it for them.
    fr: Ils nichent dans le sol et bâtissent des tunnels de terre pour atteindre le bois qu'ils mangent, parfois dans les maisons. De minuscules êtres vivants le digèrent dans leur ventre.
    es: Anidan en el suelo y hacen túneles de barro para llegar a la madera que comen, a veces en las casas. Unos seres diminutos la digieren dentro de su intestino.
    de: Sie nisten im Boden und bauen Lehmtunnel zu dem Holz, das sie fressen, manchmal auch in Häusern. Winzige Helfer in ihrem Darm verdauen es für sie.
  look: small soft white termites in wood, or dark swarmers with four equal wings

Coptotermes formosanus:
  name:
    fr: Termite de Formose
  phrase:
    en: a termite
    fr: un termite
    es: una termita
    de: eine Termite
  size: [4, 15]
  colours: [white, orange]
  regions: [western-north-america, eastern-north-america, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [houses, dead-wood]
  rarity: 2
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

Reticulitermes:
  habitats: [dead-wood, houses]

Reticulitermes flavipes:
  name:
    fr: Termite à pattes jaunes
    de: Gelbfüßige Bodentermite
  size: [3, 6]
  colours: [white, black]
  regions: [western-north-america, eastern-north-america, south-america, europe]
  rarity: 2
  danger: harmless
  behaviour:
    en: Its blind workers tunnel through the soil to eat stumps, and sometimes the beams of houses. In spring, winged kings and queens pour out, fly a little and snap off their wings.
    fr: Ses ouvriers aveugles creusent le sol pour manger des souches, et parfois les poutres des maisons. Au printemps, rois et reines s'envolent en foule, puis se cassent les ailes.
    es: Sus obreras ciegas cavan túneles para comer tocones y, a veces, vigas de casas. En primavera salen reyes y reinas alados, vuelan un poco y se desprenden de las alas.
    de: Ihre blinden Arbeiter graben sich zu Baumstümpfen und manchmal zu Hausbalken vor. Im Frühling schwärmen Könige und Königinnen aus und werfen dann ihre Flügel ab.
  look: small creamy-white termites, or black swarmers with four long equal wings

Reticulitermes hesperus:
  name:
    en: Western Subterranean Termite
  size: [4, 6]
  colours: [white, black]
  regions: [western-north-america, central-america]
  rarity: 2
  look: small black termite with long smoky wings, or soft creamy white and wingless
