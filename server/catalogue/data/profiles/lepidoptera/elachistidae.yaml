# Model-written. See docs/catalogue.md.
Elachistidae:
  name:
    en: Grass-miner moths
    fr: Élachistidés
    es: Elaquístidos
    de: Grasminiermotten
  phrase:
    en: a grass-miner moth
    fr: un petit papillon élachistidé
    es: una pequeña polilla elaquístida
    de: eine Grasminiermotte
  size: [8, 14]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Many caterpillars of this family are so thin that they live inside a blade of grass, eating a pale tunnel along it. Others burrow in bark or seeds. The tiny moths stay close to the plants where they grew up.
    fr: Beaucoup de chenilles de cette famille sont si fines qu'elles vivent dans un brin d'herbe, où elles creusent un tunnel pâle. D'autres rongent l'écorce ou les graines. Les minuscules papillons restent près des plantes où ils ont grandi.
    es: Muchas orugas de esta familia son tan finas que viven dentro de una brizna de hierba, donde abren un túnel pálido. Otras excavan en cortezas o semillas. Las diminutas polillas se quedan cerca de las plantas donde crecieron.
    de: Viele Raupen dieser Familie sind so dünn, dass sie in einem Grasblatt leben und einen hellen Gang hineinfressen. Andere bohren in Rinde oder Samen. Die winzigen Falter bleiben nah bei den Pflanzen, an denen sie aufgewachsen sind.
  look: tiny narrow moth with long wing fringes, plain white or dark with bright spots

Chrysoclista linneella:
  regions: [eastern-north-america, europe, north-africa-middle-east]
  look: tiny black-bordered orange moth with three raised silver spots per wing

Elachista:
  size: [8, 13]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Elachista argentella:
  regions: [europe]
  look: tiny narrow pure white moth with long fringes

Elachista maculicerusella:
  look: tiny whitish moth mottled with brown bands and spots
