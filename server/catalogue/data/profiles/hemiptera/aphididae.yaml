# Model-written. See docs/catalogue.md.
Aphididae:
  name:
    en: Aphids
    fr: Pucerons
    es: Pulgones
    de: Röhrenblattläuse
  phrase:
    en: an aphid
    fr: un puceron
    es: un pulgón
    de: eine Blattlaus
  size: [1, 7]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Aphids suck sap in crowds, some hidden inside swellings on leaves. Mothers can give birth without mating. Ants often guard them in return for sweet honeydew.
    fr: Les pucerons boivent la sève en colonies, parfois cachés dans des galles. Les mères peuvent avoir des petits sans s'accoupler. Les fourmis les protègent souvent en échange de leur miellat sucré.
    es: Los pulgones chupan savia en grupo, algunos ocultos en agallas. Las madres pueden parir sin aparearse. Las hormigas suelen cuidarlos a cambio de su dulce melaza.
    de: Blattläuse saugen in Scharen Pflanzensaft, manche versteckt in Gallen. Die Mütter können ohne Paarung Junge bekommen. Ameisen bewachen sie oft und erhalten dafür süßen Honigtau.
  look: tiny soft pear-shaped insects clustered on a stem, or galls on leaves
