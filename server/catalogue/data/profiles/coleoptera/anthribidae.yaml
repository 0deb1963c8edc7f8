# Model-written. See docs/catalogue.md.
Anthribidae:
  name:
    en: Fungus weevils
    fr: Anthribes
    es: Antríbidos
    de: Breitrüssler
  phrase:
    en: a fungus weevil
    fr: un anthribe
    es: un gorgojo de los hongos
    de: ein Breitrüssler
  size: [2, 15]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: Most of these broad-nosed beetles live on dead wood and fungus, and a few eat seeds. Some hide in plain sight by looking like a bird dropping.
    fr: La plupart de ces coléoptères à large museau vivent de bois mort et de champignons, quelques-uns de graines. Certains passent inaperçus en imitant une crotte d'oiseau.
    es: Casi todos estos escarabajos de hocico ancho viven de madera muerta y hongos, y algunos comen semillas. Varios se ocultan imitando un excremento de ave.
    de: Die meisten dieser breitnasigen Käfer leben von Totholz und Pilzen, einige von Samen. Manche tarnen sich als Vogelkot.
  look: mottled brown and white beetle with a broad flat snout and straight antennae

Anthribus nebulosus:
  regions: [eastern-north-america, europe, northern-asia]
  look: tiny stubby black weevil chequered with grey flecks, with a short broad snout

Araecerus fasciculatus:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: small humped brown weevil mottled with pale flecks, snoutless with thin clubbed antennae

Eucorynus crassicornis:
  regions: [southern-asia, new-zealand-pacific]

Euparius marmoreus:
  regions: [eastern-north-america]
  look: stout broad-snouted weevil marbled in brown, grey and black with banded legs

Platyrhinus resinosus:
  regions: [europe, north-africa-middle-east, northern-asia]

Platystomos albinus:
  name:
    en: null
  regions: [europe, north-africa-middle-east, northern-asia]
  look: brown weevil with a broad white face, white tail patch and long antennae

Toxonotus cornutus:
  look: mottled brown broad-snouted weevil with a tufted thorax and white back patch
