# Model-written. See docs/catalogue.md.
Crambidae:
  name:
    en: Grass Moths and Pearls
    fr: Crambidés
    es: Crámbidos
    de: Rüsselzünsler
  phrase:
    en: a grass moth or pearl moth
    fr: une pyrale
    es: una polilla crámbida
    de: ein Zünsler
  size: [8, 65]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these moths seem to have a pointed nose, which is really a pair of feelers. They flutter up from grass and bushes as you walk by, and come to lamps at night. Their caterpillars hide in stems, rolled leaves or silk tubes, and a few even live under water.
    fr: Beaucoup de ces papillons semblent avoir un nez pointu, qui est en fait une paire de palpes. Ils s'envolent des herbes et des buissons à ton passage et viennent aux lampes la nuit. Leurs chenilles se cachent dans des tiges, des feuilles roulées ou des tubes de soie, et quelques-unes vivent même sous l'eau.
    es: Muchas de estas polillas parecen tener una nariz puntiaguda, que en realidad es un par de palpos. Salen volando de la hierba y los arbustos a tu paso, y de noche acuden a las luces. Sus orugas se ocultan en tallos, hojas enrolladas o tubos de seda, y algunas hasta viven bajo el agua.
    de: Viele dieser Falter scheinen eine spitze Nase zu haben, die in Wahrheit ein Paar Taster ist. Sie flattern aus Gras und Büschen auf, wenn du vorbeigehst, und kommen nachts ans Licht. Ihre Raupen verstecken sich in Stängeln, Blattrollen oder Seidenröhren, einige leben sogar unter Wasser.
  look: small long-legged moth with a snout, wings rolled narrow or spread in a triangle
  larvaLook: slender glossy green or cream caterpillar with dark dots, in webbed or rolled leaves
