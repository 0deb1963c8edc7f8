# Model-written. See docs/catalogue.md.
Cantharidae:
  name:
    en: Soldier beetles
    fr: Téléphores
    es: Escarabajos soldado
    de: Weichkäfer
  phrase:
    en: a soldier beetle
    fr: un téléphore
    es: un escarabajo soldado
    de: ein Weichkäfer
  size: [4, 20]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Soldier beetles patrol flowers and leaves for pollen, nectar and small insects. Their wing cases are soft, like leather. Their velvety larvae hunt on the ground.
    fr: Les téléphores parcourent fleurs et feuilles en quête de pollen, de nectar et de petits insectes. Leurs élytres sont souples comme du cuir. Leurs larves veloutées chassent au sol.
    es: Los escarabajos soldado recorren flores y hojas en busca de polen, néctar e insectos pequeños. Sus cubiertas son blandas como el cuero. Sus larvas aterciopeladas cazan en el suelo.
    de: Weichkäfer suchen auf Blüten und Blättern nach Pollen, Nektar und kleinen Insekten. Ihre Flügeldecken sind weich wie Leder. Die samtigen Larven jagen am Boden.
  look: narrow soft-winged beetle, often red, orange or yellow with black, on flowers
  larvaLook: velvety dark brown segmented larva with a flat head on the ground
