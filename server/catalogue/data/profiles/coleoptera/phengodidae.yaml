# Model-written. See docs/catalogue.md.
Phengodidae:
  name:
    en: Glowworm beetles
    fr: Phengodidés
    es: Gusanos ferrocarril
    de: Federleuchtkäfer
  phrase:
    en: a railroad worm
    fr: un phengodide
    es: un gusano ferrocarril
    de: ein Federleuchtkäfer
  size: [6, 50]
  colours: [brown, orange, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, dead-wood]
  danger: mild
  dangerNote:
    en: Larvae and females may ooze an irritating liquid if handled. Wash your hands afterwards.
    fr: Les larves et les femelles peuvent libérer un liquide irritant si on les prend. Lave-toi les mains ensuite.
    es: Las larvas y las hembras pueden soltar un líquido irritante si las tocas. Lávate las manos después.
    de: Larven und Weibchen können beim Anfassen eine reizende Flüssigkeit abgeben. Wasch dir danach die Hände.
  behaviour:
    en: The larvae hunt millipedes at night, and the females look like larvae all their lives. Both glow with rows of lights, like a tiny train. Males fly about with feathery feelers.
    fr: Les larves chassent les mille-pattes la nuit, et les femelles gardent toute leur vie un air de larve. Leurs rangées de lumières font penser à un petit train. Les mâles volent, avec des antennes en plumes.
    es: Las larvas cazan milpiés de noche, y las hembras parecen larvas toda su vida. Brillan con filas de luces, como un trenecito. Los machos vuelan y tienen antenas plumosas.
    de: Die Larven jagen nachts Tausendfüßer, und die Weibchen sehen ihr Leben lang wie Larven aus. Mit ihren Lichterreihen gleichen sie einem winzigen Zug. Die Männchen fliegen und haben Federfühler.
  look: soft beetle with huge feathery antennae and short wing cases
  larvaLook: long worm-like larva banded cream or orange and black, with glowing spots

Distremocephalus texanus:
  regions: [western-north-america, eastern-north-america, central-america]

Phengodes laticollis:
  regions: [eastern-north-america]

Zarhipis integripennis:
  regions: [western-north-america, central-america]
  look: orange beetle with black wing cases and large feathery antennae
