# Model-written. See docs/catalogue.md.
Trichoceridae:
  name:
    en: Winter gnats
    fr: Trichocéridés
    es: Tricocéridos
    de: Wintermücken
  phrase:
    en: a winter gnat
    fr: une tipule d'hiver
    es: una típula de invierno
    de: eine Wintermücke
  size: [5, 8]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: On mild winter afternoons, the males dance up and down in patches of sunshine. They do not bite, and their larvae eat rotting leaves. They cope with cold so well that you may see them on snow.
    fr: Par les doux après-midi d'hiver, les mâles dansent dans les rayons du soleil. Ils ne piquent pas, et leurs larves mangent des feuilles pourries. Ils supportent si bien le froid qu'on en voit sur la neige.
    es: En las tardes suaves de invierno, los machos bailan arriba y abajo al sol. No pican, y sus larvas comen hojas podridas. Aguantan tan bien el frío que puedes verlos sobre la nieve.
    de: An milden Winternachmittagen tanzen die Männchen in der Sonne auf und ab. Sie stechen nicht, und ihre Larven fressen faules Laub. Kälte vertragen sie so gut, dass du sie sogar auf Schnee sehen kannst.
  look: small delicate crane fly with a ringed abdomen and long thread-like antennae

Trichocera annulata:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, australia, new-zealand-pacific]
  rarity: 2
