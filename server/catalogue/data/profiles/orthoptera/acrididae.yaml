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
  behaviour:
    en: Grasshoppers munch grass and leaves in sunny places and escape with a huge leap. Many sing by rubbing their back legs against their wings, or flash hidden colours as they fly. Their ears are on the sides of their body.
    fr: Les criquets grignotent herbes et feuilles au soleil et s'échappent d'un grand bond. Beaucoup chantent en frottant leurs pattes arrière contre leurs ailes, ou dévoilent en vol des couleurs cachées. Leurs oreilles sont sur leurs flancs.
    es: Los saltamontes mastican hierba y hojas en sitios soleados y escapan de un gran salto. Muchos cantan frotando las patas traseras contra las alas, o muestran colores ocultos al volar. Tienen los oídos en los costados.
    de: Feldheuschrecken knabbern an sonnigen Orten Gras und Blätter und fliehen mit einem Riesensprung. Viele singen, indem sie die Hinterbeine an den Flügeln reiben, oder zeigen im Flug versteckte Farben. Ihre Ohren sitzen an den Körperseiten.
  look: brown or green grasshopper with short antennae, a saddle-shaped back and thick hind thighs
  larvaLook: tiny big-headed green or brown grasshopper nymph with short wing buds instead of wings
