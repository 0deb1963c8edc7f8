# Model-written. See docs/catalogue.md.
Geotrupidae:
  name:
    en: Dor beetles
    fr: Géotrupes
    es: Geotrúpidos
    de: Mistkäfer
  phrase:
    en: a dor beetle
    fr: un géotrupe
    es: un escarabajo estercolero
    de: ein Mistkäfer
  size: [6, 26]
  colours: [black, blue]
  regions: [eastern-north-america, europe, north-africa-middle-east, northern-asia]
  danger: harmless
  behaviour:
    en: These strong diggers make deep tunnels, and most stock them with dung or dead leaves for their young. You may meet one plodding along a path. Their work keeps the soil rich.
    fr: Ces puissants terrassiers creusent des galeries profondes, que la plupart garnissent de crottin ou de feuilles pour leurs larves. Tu peux en croiser sur un sentier. Leur travail enrichit le sol.
    es: Estos fuertes excavadores abren túneles hondos, y casi todos los llenan de estiércol u hojas para sus crías. Puedes encontrarlos por los senderos. Su trabajo enriquece el suelo.
    de: Diese starken Gräber bauen tiefe Gänge, und die meisten füllen sie für ihre Jungen mit Mist oder Laub. Oft stapfen sie über Wege. Ihre Arbeit hält den Boden fruchtbar.
  look: stout domed shiny black beetle with spiny digging legs and a metallic sheen
