# Model-written. See docs/catalogue.md.
Archaeognatha:
  name:
    en: Jumping bristletails
    fr: Archéognathes
    es: Arqueognatos
    de: Felsenspringer
  phrase:
    en: a jumping bristletail
    fr: un machilis
    es: un pececillo de bronce
    de: ein Felsenspringer
  size: [8, 15]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: These wingless insects graze algae and lichen on rocks and bark. Their ancestors were around before the dinosaurs.
    fr: Ces insectes sans ailes broutent algues et lichens sur les rochers et les écorces. Leurs ancêtres existaient avant les dinosaures.
    es: Estos insectos sin alas comen algas y líquenes en rocas y cortezas. Sus antepasados ya existían antes que los dinosaurios.
    de: Diese flügellosen Insekten weiden Algen und Flechten von Felsen und Rinde ab. Ihre Vorfahren lebten schon vor den Dinosauriern.
  look: wingless humped scaly insect with large touching eyes and three long tails
