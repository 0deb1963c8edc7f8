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
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, australia]
  danger: harmless
  behaviour:
    en: These tiny earwigs feed in warm compost and other rotting things. They fly well, on wings that unfold like fans.
    fr: Ces minuscules perce-oreilles se nourrissent dans le compost tiède et ce qui pourrit. Ils volent bien, avec des ailes qui s'ouvrent en éventail.
    es: Estas tijeretas diminutas comen en el compost tibio y otros restos podridos. Vuelan bien, con alas que se abren como abanicos.
    de: Diese winzigen Ohrwürmer fressen in warmem Kompost und anderem Moder. Sie fliegen gut, mit Flügeln, die sich wie Fächer entfalten.
  look: tiny dull yellowish-brown earwig with a dark head and small pincers
