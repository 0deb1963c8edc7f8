# Model-written. See docs/catalogue.md.
Tachinidae:
  name:
    en: Bristle flies
    fr: Tachinaires
    es: Taquínidos
    de: Raupenfliegen
  phrase:
    en: a bristle fly
    fr: une tachinaire
    es: una mosca taquínida
    de: eine Raupenfliege
  size: [3, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these flower visitors are as bristly as a hedgehog. Their larvae grow inside caterpillars, bugs or beetles. That makes them good helpers for gardeners and farmers.
    fr: Beaucoup de ces visiteuses de fleurs sont hérissées comme un hérisson. Leurs larves grandissent dans des chenilles, des punaises ou des coléoptères. Elles rendent ainsi service aux jardiniers et aux agriculteurs.
    es: Muchas de estas visitantes de las flores tienen tantas cerdas como púas un erizo. Sus larvas crecen dentro de orugas, chinches o escarabajos. Por eso son buenas aliadas de jardineros y agricultores.
    de: Viele dieser Blütengäste sind borstig wie ein Igel. Ihre Larven wachsen in Raupen, Wanzen oder Käfern heran. Damit sind sie gute Helfer für Gärtner und Bauern.
  look: stout fly with long stiff bristles on the abdomen, often on flowers
