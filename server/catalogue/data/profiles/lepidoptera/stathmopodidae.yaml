# Model-written. See docs/catalogue.md.
Stathmopodidae:
  name:
    en: Stathmopodid moths
    fr: Stathmopodidés
    es: Estatmopódidos
    de: Stathmopodiden
  phrase:
    en: a stathmopodid moth
    fr: une teigne aux pattes levées
    es: una polillita de patas alzadas
    de: eine Motte mit abgespreizten Beinen
  size: [9, 18]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: These slender moths rest with their bristly back legs stuck out like oars. Their caterpillars feed hidden in fruits, seeds or dry plant scraps, and a few hunt scale insects.
    fr: Ces fins papillons se posent en écartant leurs pattes arrière hérissées comme des rames. Leurs chenilles mangent cachées dans des fruits, des graines ou des débris secs, et quelques-unes chassent des cochenilles.
    es: Estas finas polillas se posan con sus erizadas patas traseras abiertas como remos. Sus orugas comen ocultas en frutos, semillas o restos secos, y unas pocas cazan cochinillas.
    de: Diese schlanken Motten spreizen im Sitzen ihre borstigen Hinterbeine wie Ruder ab. Ihre Raupen fressen versteckt in Früchten, Samen oder trockenen Pflanzenresten, einige jagen Schildläuse.
  look: tiny narrow yellow and brown moth holding its bristly hind legs out sideways

Stathmopoda aposema:
  regions: [new-zealand-pacific]

Stathmopoda auriferella:
  look: tiny narrow moth, yellow in front and brown behind, with raised bristly hind legs

Stathmopoda megathyma:
  regions: [australia]

Stathmopoda melanochra:
  regions: [australia]
  look: tiny narrow whitish and dark bronze moth holding bristly hind legs out sideways

Stathmopoda pedella:
  regions: [eastern-north-america, europe, northern-asia]
  look: tiny narrow yellow moth with brown bands and tufted hind legs held out sideways

Stathmopoda plumbiflua:
  regions: [new-zealand-pacific]
