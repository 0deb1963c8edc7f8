# Model-written. See docs/catalogue.md.
Gomphidae:
  name:
    en: Clubtails
    fr: Gomphes
    es: Gónfidos
    de: Flussjungfern
  phrase:
    en: a clubtail dragonfly
    fr: un gomphe
    es: una libélula de cola de maza
    de: eine Flussjungfer
  size: [30, 90]
  colours: [black, yellow, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless
  dangerNote:
    en: The club or pincers on its tail are not a sting. It does not attack people.
    fr: La massue ou la pince au bout de son corps n'est pas un dard. Il n'attaque pas les gens.
    es: La maza o las pinzas de su cola no son un aguijón. No ataca a las personas.
    de: Die Keule oder Zange am Körperende ist kein Stachel. Sie greift keine Menschen an.
  behaviour:
    en: Clubtails wait on stones, sand or leaves near rivers and lakes, then dash after flying insects. Their eyes are set wide apart, and many have a tail that ends in a club. The young burrow in sand or mud underwater.
    fr: Les gomphes guettent les insectes volants depuis une pierre, le sable ou une feuille, près des rivières et des lacs. Leurs yeux sont bien écartés et leur corps finit souvent en massue. Les larves creusent dans le sable ou la vase.
    es: Los gónfidos esperan en piedras, arena u hojas cerca de ríos y lagos y persiguen insectos voladores. Tienen los ojos muy separados y, muchos, la cola en forma de maza. Las crías se entierran en la arena o el lodo del fondo.
    de: Flussjungfern lauern an Flüssen und Seen auf Steinen, Sand oder Blättern auf fliegende Insekten. Ihre Augen stehen weit auseinander, und oft endet der Hinterleib in einer Keule. Die Larven graben sich in Sand oder Schlamm ein.
  look: yellow or green and black dragonfly with widely separated eyes and a clubbed tail
  larvaLook: flat muddy brown nymph or empty skin with short thick antennae and stubby digging legs
