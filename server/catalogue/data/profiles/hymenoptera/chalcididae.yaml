# Model-written. See docs/catalogue.md.
Chalcididae:
  name:
    en: Chalcidid wasps
    fr: Chalcididés
    es: Calcídidos
    de: Schenkelerzwespen
  phrase:
    en: a chalcidid wasp
    fr: un chalcidien
    es: una avispa calcídida
    de: eine Erzwespe
  size: [4, 7]
  colours: [black, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, gardens, woods]
  danger: harmless
  behaviour:
    en: Enormous hind thighs make these tiny wasps look like weightlifters. They sip nectar and search for young flies or moths. Their own larvae grow inside those insects.
    fr: D'énormes cuisses arrière donnent à ces guêpes minuscules un air d'haltérophile. Elles butinent et recherchent de jeunes mouches ou papillons. Leurs propres larves grandissent dans ces insectes.
    es: Unos muslos traseros enormes dan a estas avispitas aspecto de levantadoras de pesas. Beben néctar y buscan crías de moscas o polillas. Sus propias larvas crecen dentro de esos insectos.
    de: Mit ihren riesigen Hinterschenkeln sehen diese winzigen Wespen aus wie Gewichtheber. Sie trinken Nektar und suchen die Brut von Fliegen oder Faltern. Darin wachsen ihre eigenen Larven heran.
  look: small stocky black wasp with hugely swollen red hind thighs marked with white
