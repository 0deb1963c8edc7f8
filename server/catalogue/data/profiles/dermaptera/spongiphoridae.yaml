# Model-written. See docs/catalogue.md.
Spongiphoridae:
  name:
    en: Little earwigs
    fr: Spongiphoridés
    es: Espongifóridos
    de: Zwergohrwürmer
  phrase:
    en: a little earwig
    fr: un petit perce-oreille
    es: una tijereta enana
    de: ein Zwergohrwurm
  size: [4, 7]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These tiny earwigs live in warm compost and dung heaps and eat rotting scraps. Unlike their big cousins they love to fly, and often turn up at lamps.
    fr: Ces minuscules perce-oreilles vivent dans le compost et le fumier tièdes et mangent des débris. Contrairement à leurs grands cousins, ils volent volontiers et viennent aux lampes.
    es: Estas tijeretas diminutas viven en el compost y el estiércol tibios y comen restos. A diferencia de sus primas grandes, vuelan a menudo y acuden a las luces.
    de: Diese winzigen Ohrwürmer leben in warmen Kompost- und Misthaufen und fressen Reste. Anders als ihre großen Verwandten fliegen sie gern und kommen ans Licht.
  look: tiny dull brown earwig with a dark head and short pincers

Labia minor:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny downy yellowish-brown earwig with a dark head and short pincers
