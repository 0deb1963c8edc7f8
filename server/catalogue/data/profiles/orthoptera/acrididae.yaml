# Model-written. See docs/catalogue.md.
Acrididae:
  name:
    en: Short-horned grasshoppers
    fr: Criquets
    es: Saltamontes y langostas
    de: Feldheuschrecken
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: eine Feldheuschrecke
  size: [10, 90]
  colours: [brown, green]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It cannot sting, but may spit brown juice if held, and big ones kick with spiny legs or nip. Wash your hands afterwards.
    fr: Il ne pique pas, mais peut cracher un jus brun si tu le tiens, et les gros griffent ou mordillent. Lave-toi les mains ensuite.
    es: No pica, pero puede escupir un jugo pardo si lo sujetas, y los grandes arañan o muerden. Lávate las manos después.
    de: Sie sticht nicht, kann in der Hand aber braunen Saft spucken, und große kratzen oder zwicken. Wasch dir danach die Hände.
  behaviour:
    en: Grasshoppers munch grass and leaves in sunny places and escape with a huge leap. Many sing by rubbing their back legs against their wings, or flash hidden colours as they fly. Their ears are on the sides of their body.
    fr: Les criquets grignotent herbes et feuilles au soleil et s'échappent d'un grand bond. Beaucoup chantent en frottant leurs pattes arrière contre leurs ailes, ou dévoilent en vol des couleurs cachées. Leurs oreilles sont sur leurs flancs.
    es: Los saltamontes mastican hierba y hojas en sitios soleados y escapan de un gran salto. Muchos cantan frotando las patas traseras contra las alas, o muestran colores ocultos al volar. Tienen los oídos en los costados.
    de: Feldheuschrecken knabbern an sonnigen Orten Gras und Blätter und fliehen mit einem Riesensprung. Viele singen, indem sie die Hinterbeine an den Flügeln reiben, oder zeigen im Flug versteckte Farben. Ihre Ohren sitzen an den Körperseiten.
  look: brown or green grasshopper with short antennae, a saddle-shaped back and thick hind thighs
  larvaLook: tiny big-headed green or brown grasshopper nymph with short wing buds instead of wings

Chorthippus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [12, 27]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Omocestus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [10, 24]
  regions: [europe, north-africa-middle-east, northern-asia]
  danger: harmless

Pseudochorthippus:
  phrase:
    en: a meadow grasshopper
    fr: un criquet des prés
    es: un saltamontes de prado
    de: ein Grashüpfer
  size: [12, 25]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless

Stenobothrus:
  phrase:
    en: a grasshopper
    fr: un criquet
    es: un saltamontes
    de: ein Grashüpfer
  size: [11, 27]
  regions: [europe, northern-asia]
  danger: harmless
