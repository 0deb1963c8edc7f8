# Model-written. See docs/catalogue.md.
Corixidae:
  name:
    en: Lesser water boatmen
    fr: Corises
    es: Coríxidos
    de: Ruderwanzen
  phrase:
    en: a lesser water boatman
    fr: une corise
    es: un barquero
    de: eine Ruderwanze
  size: [2, 15]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [ponds]
  danger: harmless
  behaviour:
    en: They row the right way up, carrying a bubble of air, and most scoop algae and scraps from the pond floor. The males chirp under water.
    fr: Elles rament sur le ventre en emportant une bulle d'air, et la plupart ramassent algues et débris au fond des mares. Les mâles chantent sous l'eau.
    es: Reman boca abajo con una burbuja de aire, y casi todos recogen algas y restos del fondo. Los machos cantan bajo el agua.
    de: Sie rudern mit dem Rücken nach oben, tragen eine Luftblase mit sich und schaufeln meist Algen und Reste vom Teichgrund. Die Männchen zirpen unter Wasser.
  look: flat-backed boat-shaped brown water bug with fine dark cross lines and oar-like hind legs

Corixa punctata:
  name:
    en: Lesser Water Boatman
    fr: Corise ponctuée
    de: Punktierte Ruderwanze
  size: [12, 15]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 2
  behaviour:
    en: It is one of Europe's biggest lesser water boatmen and clings to the bottom of weedy ponds so as not to float up. It flies well and soon finds a new garden pond.
    fr: C'est l'une des plus grandes corises d'Europe ; elle s'agrippe au fond des mares pour ne pas remonter. Elle vole bien et trouve vite un nouveau bassin.
    es: Es uno de los mayores barqueros de Europa y se agarra al fondo de las charcas para no flotar. Vuela bien y pronto encuentra un estanque nuevo.
    de: Sie ist eine der größten Ruderwanzen Europas und klammert sich am Teichgrund fest, um nicht aufzutreiben. Sie fliegt gut und findet neue Gartenteiche schnell.
  look: glossy dark brown boat-shaped water bug finely speckled yellow, with fringed oar legs
