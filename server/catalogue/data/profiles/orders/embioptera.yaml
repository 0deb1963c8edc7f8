# Model-written. See docs/catalogue.md.
Embioptera:
  name:
    en: Webspinners
    fr: Embioptères
    es: Embiópteros
    de: Tarsenspinner
  phrase:
    en: a webspinner
    fr: un embioptère
    es: un insecto tejedor
    de: ein Tarsenspinner
  size: [5, 20]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, woods]
  danger: harmless
  behaviour:
    en: They live in silk tunnels on bark or under stones and eat lichen and dead plants. The silk comes out of their front feet! They run backwards as easily as forwards.
    fr: Ils vivent dans des tunnels de soie, sur l'écorce ou sous les pierres, et mangent lichens et plantes mortes. La soie sort de leurs pattes avant ! Ils courent aussi bien en arrière qu'en avant.
    es: Viven en túneles de seda, en cortezas o bajo piedras, y comen líquenes y plantas secas. ¡La seda sale de sus patas delanteras! Corren igual de bien hacia atrás que hacia delante.
    de: Sie leben in Seidentunneln an Rinde oder unter Steinen und fressen Flechten und Pflanzenreste. Die Seide kommt aus ihren Vorderfüßen! Rückwärts laufen sie so gut wie vorwärts.
  look: slender soft brown insect with swollen front feet, in a silk tunnel
