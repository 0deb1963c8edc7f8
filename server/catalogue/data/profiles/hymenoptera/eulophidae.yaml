# Model-written. See docs/catalogue.md.
Eulophidae:
  name:
    en: Eulophid wasps
    fr: Eulophidés
    es: Eulófidos
    de: Eulophiden
  phrase:
    en: a eulophid wasp
    fr: un eulophidé
    es: una avispa eulófida
    de: eine Erzwespe
  size: [1, 2]
  colours: [black]
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: harmless
  behaviour:
    en: Most of these minute wasps grow up by feeding on other insects. A few live in plants instead. One covers eucalyptus leaves with hundreds of little blisters, each with a larva inside.
    fr: La plupart de ces guêpes minuscules grandissent aux dépens d'autres insectes. Quelques-unes vivent plutôt dans les plantes. L'une couvre les feuilles d'eucalyptus de centaines de petites cloques, abritant chacune une larve.
    es: Casi todas estas avispas minúsculas crecen alimentándose de otros insectos. Unas pocas viven en plantas. Una cubre las hojas de eucalipto con cientos de ampollitas, cada una con una larva dentro.
    de: Die meisten dieser winzigen Wespen ernähren sich als Larven von anderen Insekten. Einige leben stattdessen in Pflanzen. Eine überzieht Eukalyptusblätter mit Hunderten kleiner Blasen, in denen je eine Larve sitzt.
  look: many small round green or reddish blister galls on a eucalyptus leaf; minute black wasp

Ophelimus maskelli:
  regions: [western-north-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  look: minute black wasp with faint metallic sheen and short clubbed antennae
