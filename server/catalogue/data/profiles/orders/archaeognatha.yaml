# Model-written. See docs/catalogue.md.
Archaeognatha:
  name:
    en: Jumping bristletails
    fr: Archéognathes
    es: Arqueognatos
    de: Felsenspringer
  phrase:
    en: a jumping bristletail
    fr: un machile
    es: un pececillo de cobre
    de: ein Felsenspringer
  size: [7, 20]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [under-stones, woods, coasts]
  danger: harmless
  behaviour:
    en: They graze algae and lichen on rocks and bark, mostly at night. A flick of the body sends them leaping away. Their kind was here before any insect had wings.
    fr: Ils broutent algues et lichens sur les rochers et l'écorce, surtout la nuit. D'un coup de reins, ils bondissent au loin. Leur lignée existait avant que les insectes aient des ailes.
    es: Comen algas y líquenes en rocas y cortezas, sobre todo de noche. Con un latigazo del cuerpo escapan de un salto. Su linaje existía antes de que los insectos tuvieran alas.
    de: Sie weiden meist nachts Algen und Flechten von Fels und Rinde. Mit einem Ruck des Körpers springen sie davon. Ihre Vorfahren gab es schon, bevor Insekten Flügel hatten.
  look: wingless humped scaly insect with large touching eyes and three tail bristles
