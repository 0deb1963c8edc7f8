# Model-written. See docs/catalogue.md.
Pyralidae:
  name:
    en: Snout moths
    fr: Pyrales
    es: Pirálidos
    de: Zünsler
  phrase:
    en: a snout moth
    fr: une pyrale
    es: una polilla pirálida
    de: ein Zünsler
  size: [9, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These small moths often seem to have a pointed nose. Their caterpillars hide in silk among leaves, seeds or fruit. A few eat surprising things, such as flour, hay or beeswax.
    fr: 'Ces petits papillons semblent souvent avoir un nez pointu. Leurs chenilles se cachent dans de la soie parmi les feuilles, les graines ou les fruits. Quelques-unes mangent des choses étonnantes : farine, foin ou cire d''abeille.'
    es: Estas polillitas a menudo parecen tener una nariz puntiaguda. Sus orugas se esconden entre seda en hojas, semillas o frutos. Algunas comen cosas sorprendentes, como harina, heno o cera de abeja.
    de: Diese kleinen Falter scheinen oft eine spitze Nase zu haben. Ihre Raupen leben in Gespinsten an Blättern, Samen oder Früchten. Einige fressen Erstaunliches wie Mehl, Heu oder Bienenwachs.
  look: small moth with a snout, wings held in a triangle or wrapped narrowly round the body
  larvaLook: small nearly hairless pale caterpillar with a brown head, in silk webbing
