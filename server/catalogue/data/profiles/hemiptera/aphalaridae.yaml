# Model-written. See docs/catalogue.md.
Aphalaridae:
  name:
    en: Gall and Lerp Psyllids
    fr: Aphalaridés
    es: Afaláridos
    de: Aphalariden
  phrase:
    en: a psyllid
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [1, 6]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Like miniature cicadas that jump, they suck the sap of one kind of tree. Their young often hide inside a leaf bump or under a little roof made of sugar.
    fr: Pareils à des mini-cigales sauteuses, ils sucent la sève d'une seule sorte d'arbre. Leurs larves se cachent souvent dans une bosse de la feuille ou sous un petit toit de sucre.
    es: Como cigarras saltarinas en miniatura, chupan la savia de un solo tipo de árbol. Sus crías suelen esconderse en un bulto de la hoja o bajo un tejadito de azúcar.
    de: Wie springende Minizikaden saugen sie an einer einzigen Sorte Baum. Ihre Larven stecken oft in einer Blattbeule oder unter einem kleinen Dach aus Zucker.
  look: tiny cicada-like insect, or the galls and white caps it makes on leaves
