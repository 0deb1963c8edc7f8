# Model-written. See docs/catalogue.md.
Trichopsocidae:
  name:
    en: Lash-faced barklice
    fr: Trichopsocidés
    es: Tricopsócidos
    de: Trichopsociden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [2, 3]
  colours: [yellow]
  regions: [western-north-america, europe, australia, new-zealand-pacific]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: Pale and delicate, they feed on mould on evergreen leaves in mild, damp places. In colder countries they move into greenhouses.
    fr: Pâles et délicats, ils mangent les moisissures des feuilles toujours vertes, là où il fait doux et humide. Dans les pays plus froids, ils s'installent dans les serres.
    es: Pálidos y delicados, comen moho en hojas perennes de lugares templados y húmedos. En países más fríos se instalan en los invernaderos.
    de: Blass und zart fressen sie an milden, feuchten Orten Schimmel von immergrünen Blättern. In kälteren Ländern ziehen sie in Gewächshäuser.
  look: minute pale yellow barklouse with clear, hair-fringed, faintly dotted wings

Trichopsocus clarus:
  look: tiny pale yellow barklouse with clear wings dotted dark at the vein tips
