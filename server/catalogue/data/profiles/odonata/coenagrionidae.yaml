# Model-written. See docs/catalogue.md.
Coenagrionidae:
  name:
    en: Pond damselflies
    fr: Agrions
    es: Cenagriónidos
    de: Schlanklibellen
  phrase:
    en: a pond damselfly
    fr: un agrion
    es: un caballito del diablo
    de: eine Schlanklibelle
  size: [18, 47]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: It has no sting and cannot hurt you.
    fr: Cette demoiselle n'a pas de dard et ne peut pas te faire de mal.
    es: No tiene aguijón y no puede hacerte daño.
    de: Sie hat keinen Stachel und kann dir nichts tun.
  behaviour:
    en: These slender damselflies drift among waterside plants, picking off midges and greenfly. Most rest with their wings closed. Their young live underwater and breathe through three tails shaped like leaves.
    fr: Ces fines demoiselles volettent entre les plantes des berges et y cueillent moucherons et pucerons. La plupart se reposent les ailes fermées. Leurs larves vivent sous l'eau et respirent par trois queues en forme de feuille.
    es: Estos finos caballitos del diablo revolotean entre las plantas de la orilla cazando mosquitas y pulgones. Casi todos descansan con las alas cerradas. Sus crías viven bajo el agua y respiran por tres colas con forma de hoja.
    de: Diese zarten Libellen schweben zwischen Uferpflanzen umher und erbeuten Mücken und Blattläuse. Die meisten ruhen mit geschlossenen Flügeln. Ihre Larven leben im Wasser und atmen mit drei blattförmigen Schwanzanhängen.
  look: small needle-thin damselfly, often blue and black, with clear wings folded along its back
  larvaLook: slender green or brown underwater nymph with a wide head and three leaf-like tail gills

Mecistogaster:
  size: [70, 110]
  colours: [black, yellow]
  regions: [central-america, south-america]

Megaloprepus:
  size: [85, 120]
  colours: [blue, black, white]
  regions: [central-america, south-america]
