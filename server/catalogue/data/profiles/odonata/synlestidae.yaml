# Model-written. See docs/catalogue.md.
Synlestidae:
  name:
    en: Malachites and needles
    fr: Synlestidés
    es: Sinléstidos
    de: Synlestiden
  phrase:
    en: a malachite damselfly
    fr: une demoiselle malachite
    es: un caballito del diablo malaquita
    de: eine Malachitlibelle
  size: [38, 68]
  colours: [green, brown]
  regions: [sub-saharan-africa, australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: These long, gleaming damselflies hang from plants over cool streams, usually with open wings, and catch small flies. Some African males wear black and white bands across their wings.
    fr: Ces longues demoiselles brillantes se suspendent aux plantes au-dessus des ruisseaux frais, souvent ailes ouvertes, et attrapent des moucherons. Certains mâles africains ont les ailes barrées de noir et de blanc.
    es: Estos caballitos largos y brillantes se cuelgan de las plantas sobre arroyos frescos, casi siempre con las alas abiertas, y atrapan mosquitas. Algunos machos africanos llevan bandas negras y blancas en las alas.
    de: Diese langen, glänzenden Libellen hängen meist mit offenen Flügeln an Pflanzen über kühlen Bächen und fangen kleine Fliegen. Manche afrikanischen Männchen tragen schwarze und weiße Flügelbinden.
  look: long metallic green or bronze damselfly hanging over a stream with wings spread

Chlorolestes:
  size: [38, 66]
  regions: [sub-saharan-africa]

Chlorolestes conspicuus:
  regions: [sub-saharan-africa]
  look: large metallic bronze-green damselfly with yellow thorax stripes and clear spread wings

Chlorolestes fasciatus:
  regions: [sub-saharan-africa]
  look: metallic green damselfly with spread wings banded white and black

Chlorolestes tessellatus:
  regions: [sub-saharan-africa]
  look: dark metallic green damselfly with yellow thorax stripes and often smoky-banded spread wings

Chlorolestes umbratus:
  name:
    en: White Malachite
  regions: [sub-saharan-africa]
  look: small metallic damselfly with powdery white thorax and black and white banded wings

Episynlestes:
  regions: [australia]

Episynlestes albicaudus:
  name:
    en: Southern Whitetip
  regions: [australia]

Synlestes:
  regions: [australia]

Synlestes weyersii:
  regions: [australia]
  look: long metallic bronze-green damselfly with yellow thorax marks, hanging with wings spread
