# Model-written. See docs/catalogue.md.
Attelabidae:
  name:
    en: Leaf-rolling weevils
    fr: Attélabes et rhynchites
    es: Gorgojos enrolladores
    de: Blattroller
  phrase:
    en: a leaf-rolling weevil
    fr: un charançon cigarier
    es: un gorgojo enrollador
    de: ein Blattroller
  size: [2, 25]
  colours: []
  regions: [eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia]
  danger: harmless
  behaviour:
    en: Many of these weevils cut a leaf and roll it into a neat parcel around their eggs. The grubs eat their own wrapping. Other kinds lay in young fruit instead.
    fr: Beaucoup de ces charançons découpent une feuille et la roulent en petit paquet autour de leurs œufs. Les larves mangent leur emballage. D'autres pondent plutôt dans de jeunes fruits.
    es: Muchos de estos gorgojos cortan una hoja y la enrollan como un paquetito alrededor de sus huevos. Las larvas se comen el envoltorio. Otros ponen en frutos tiernos.
    de: Viele dieser Käfer schneiden ein Blatt an und rollen es zu einem Päckchen um ihre Eier. Die Larven fressen ihre eigene Verpackung. Andere Arten legen die Eier in junge Früchte.
  look: shiny red, black or metallic weevil with square shoulders and straight antennae
