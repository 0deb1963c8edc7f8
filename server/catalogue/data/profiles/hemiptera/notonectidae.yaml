# Model-written. See docs/catalogue.md.
Notonectidae:
  name:
    en: Backswimmers
    fr: Notonectes
    es: Nadadores de espalda
    de: Rückenschwimmer
  phrase:
    en: a backswimmer
    fr: une notonecte
    es: un nadador de espalda
    de: ein Rückenschwimmer
  size: [12, 17]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [ponds]
  danger: caution
  dangerNote:
    en: It can stab painfully with its beak, so do not scoop it up by hand. Wash a bite and tell an adult.
    fr: 'Sa piqûre est douloureuse : ne l''attrape pas à la main. Lave la piqûre et préviens un adulte.'
    es: 'Su picadura es dolorosa: no lo saques del agua con la mano. Lava la picadura y avisa a un adulto.'
    de: Er kann schmerzhaft stechen, also fang ihn nicht mit der Hand. Wasch den Stich und sag es einem Erwachsenen.
  behaviour:
    en: Backswimmers row upside down just under the surface of ponds. They hunt tadpoles and fallen insects. They fly well, so they soon find a new pool.
    fr: Les notonectes rament sur le dos, juste sous la surface des mares. Elles chassent les têtards et les insectes tombés à l'eau. Comme elles volent bien, elles trouvent vite un nouveau bassin.
    es: Estos insectos reman panza arriba justo bajo la superficie de las charcas. Cazan renacuajos e insectos caídos. Vuelan bien, así que pronto encuentran un estanque nuevo.
    de: Rückenschwimmer rudern mit dem Bauch nach oben dicht unter der Wasseroberfläche. Sie jagen Kaulquappen und hineingefallene Insekten. Weil sie gut fliegen, finden sie neue Teiche schnell.
  look: boat-shaped bug swimming upside down with long oar-like hind legs

Notonecta glauca:
  name:
    en: Common Backswimmer
    fr: Notonecte glauque
  size: [13, 16]
  colours: [brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  rarity: 1
  look: boat-shaped backswimmer with pale tan wings, black triangle and oar-like hind legs

Notonecta irrorata:
  regions: [eastern-north-america]
  look: dark backswimmer with orange-mottled black wings and long oar-like hind legs

Notonecta kirbyi:
  regions: [western-north-america]
  rarity: 2
  look: large backswimmer with black triangle, dark-clouded tan wings and oar-like hind legs

Notonecta maculata:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: backswimmer with mottled orange-brown wings, red eyes and long oar-like hind legs
