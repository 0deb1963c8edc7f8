# Model-written. See docs/catalogue.md.
Dermestidae:
  name:
    en: Carpet and larder beetles
    fr: Dermestes et anthrènes
    es: Derméstidos
    de: Speckkäfer
  phrase:
    en: a carpet beetle
    fr: un dermeste
    es: un escarabajo de las alfombras
    de: ein Speckkäfer
  size: [1.5, 10]
  colours: [brown, black, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The adult is harmless, but the larva's hairs can cause an itchy rash or sneezing. Wash your skin after touching one.
    fr: L'adulte est inoffensif, mais les poils de la larve peuvent gratter ou faire éternuer. Lave-toi la peau après un contact.
    es: El adulto es inofensivo, pero los pelos de la larva pueden causar sarpullido o estornudos. Lávate la piel si la tocas.
    de: Der Käfer ist harmlos, doch die Haare der Larve können Juckreiz oder Niesen auslösen. Wasch dir nach dem Berühren die Haut.
  behaviour:
    en: The bristly larvae of these beetles eat dry leftovers such as fur, feathers, wool and dead insects. They often live in nests and houses. Museums use some kinds to clean skeletons.
    fr: 'Les larves poilues de ces coléoptères mangent des restes secs : poils, plumes, laine, insectes morts. Elles vivent souvent dans les nids et les maisons. Les musées en emploient certaines pour nettoyer les squelettes.'
    es: Las larvas peludas de estos escarabajos comen restos secos, como pelo, plumas, lana e insectos muertos. Suelen vivir en nidos y casas. Los museos usan algunas para limpiar esqueletos.
    de: Die borstigen Larven dieser Käfer fressen trockene Reste wie Haare, Federn, Wolle und tote Insekten. Oft leben sie in Nestern und Häusern. Museen lassen manche Arten Skelette säubern.
  look: small oval beetle patterned with tiny scales or hairs
  larvaLook: small brown banded bristly larva with tufts of hair at the tail
