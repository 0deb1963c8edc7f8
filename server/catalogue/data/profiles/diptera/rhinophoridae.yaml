# Model-written. See docs/catalogue.md.
Rhinophoridae:
  name:
    en: Woodlouse flies
    fr: Rhinophoridés
    es: Rinofóridos
    de: Asselfliegen
  phrase:
    en: a woodlouse fly
    fr: un rhinophoridé
    es: un rinofórido
    de: eine Asselfliege
  size: [3, 8]
  colours: [black, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east]
  habitats: [under-stones, gardens, woods]
  danger: harmless
  behaviour:
    en: Small and dark, they run about on walls, stones and flowers. Their larvae wait for a woodlouse to pass, then climb aboard and grow inside it. Hardly any other insect does that.
    fr: Petites et sombres, ces mouches courent sur les murs, les pierres et les fleurs. Leurs larves attendent le passage d'un cloporte, grimpent dessus et grandissent à l'intérieur. Presque aucun autre insecte ne fait cela.
    es: Pequeñas y oscuras, estas moscas corren por muros, piedras y flores. Sus larvas esperan a que pase una cochinilla de humedad, se suben y crecen dentro de ella. Casi ningún otro insecto hace eso.
    de: Klein und dunkel laufen sie über Mauern, Steine und Blüten. Ihre Larven warten auf eine Assel, klettern auf sie und wachsen in ihr heran. Das tut kaum ein anderes Insekt.
  look: small slim bristly black fly, sometimes with smoky white-tipped wings

Melanophora roralis:
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east]
  look: small bristly black fly with sooty wings, often tipped white

Rhinophora lepida:
  regions: [europe]

Stevenia deceptoria:
  regions: [europe]
