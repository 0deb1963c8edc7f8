# Model-written. See docs/catalogue.md.
Lonchodidae:
  name:
    en: Asian stick insects
    fr: Lonchodidés
    es: Loncódidos
    de: Lonchodiden
  phrase:
    en: a stick insect
    fr: un phasme
    es: un insecto palo
    de: eine Stabschrecke
  size: [45, 120]
  colours: [brown, green]
  regions: [western-north-america, europe, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, tropical-forests, scrub]
  danger: harmless
  behaviour:
    en: They browse on leaves at night in warm forests and gardens, and some are kept in classrooms. When startled, many drop to the ground and lie stiff as a stick.
    fr: Ils broutent la nuit dans les forêts et les jardins chauds, et certains sont élevés en classe. Surpris, beaucoup se laissent tomber et restent raides comme un bâton.
    es: Comen hojas de noche en bosques y jardines cálidos, y algunos se crían en las escuelas. Si se asustan, muchos se dejan caer y quedan tiesos como un palo.
    de: Nachts fressen sie in warmen Wäldern und Gärten Blätter, manche leben auch im Klassenzimmer. Erschrecken sie, lassen sich viele fallen und liegen stocksteif da.
  look: slender brown or green stick insect with long antennae

Candovia peridromes:
  regions: [australia]

Carausius morosus:
  name:
    fr: Phasme morose
    es: Insecto palo indio
    de: Indische Stabschrecke
  size: [70, 85]
  colours: [green, brown]
  regions: [western-north-america, europe, sub-saharan-africa, southern-asia]
  rarity: 2
  danger: harmless
  behaviour:
    en: This classroom pet from India eats ivy and bramble at night. Nearly all are females, whose eggs hatch without a father.
    fr: Ce phasme d'Inde, souvent élevé à l'école, mange lierre et ronce la nuit. Presque tous sont des femelles, dont les œufs éclosent sans père.
    es: Este insecto de la India, criado en muchas escuelas, come hiedra y zarza de noche. Casi todos son hembras, cuyos huevos se abren sin tener padre.
    de: Dieser Klassenzimmergast aus Indien frisst nachts Efeu und Brombeerlaub. Fast alle sind Weibchen, aus deren Eiern ohne Vater Junge schlüpfen.
  look: plain green or brown wingless stick insect with red at the front leg bases

Neohirasea hongkongensis:
  regions: [southern-asia]

Neohirasea japonica:
  regions: [northern-asia, southern-asia]

Phraortes stomphax:
  regions: [southern-asia]

Sipyloidea sipylus:
  name:
    de: Rosa Geflügelte Stabschrecke
  regions: [sub-saharan-africa, southern-asia]
  look: slender straw-coloured stick insect with long antennae and pinkish folded wings
