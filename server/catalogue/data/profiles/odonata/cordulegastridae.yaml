# Model-written. See docs/catalogue.md.
Cordulegastridae:
  name:
    en: Spiketails
    fr: Cordulégastres
    es: Cordulegástridos
    de: Quelljungfern
  phrase:
    en: a spiketail dragonfly
    fr: un cordulégastre
    es: una libélula de arroyo
    de: eine Quelljungfer
  size: [55, 110]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It cannot sting, but it may nip if you hold it. Just watch it.
    fr: Cette libellule ne pique pas, mais peut mordiller si tu la tiens. Contente-toi de la regarder.
    es: No pica, pero puede mordisquear si la sujetas. Solo obsérvala.
    de: Sie kann nicht stechen, aber zwicken, wenn du sie festhältst. Schau sie nur an.
  behaviour:
    en: Males patrol low over small, clean streams and catch other insects in flight. The female jabs her eggs into the stream bed, bobbing like a sewing machine. The young lie buried there for years.
    fr: Les mâles patrouillent au ras des ruisseaux propres et capturent des insectes en vol. La femelle plante ses œufs dans le fond, comme une machine à coudre. Les larves y restent enfouies des années.
    es: Los machos patrullan a ras de arroyos limpios y cazan insectos al vuelo. La hembra clava sus huevos en el fondo, como una máquina de coser. Las crías viven años enterradas allí.
    de: Die Männchen patrouillieren dicht über sauberen Bächen und fangen Insekten im Flug. Das Weibchen sticht seine Eier wie eine Nähmaschine in den Grund. Dort leben die Larven jahrelang eingegraben.
  look: very large black dragonfly with yellow markings and green or blue eyes barely touching
