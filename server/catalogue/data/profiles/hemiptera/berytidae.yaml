# Model-written. See docs/catalogue.md.
Berytidae:
  name:
    en: Stilt bugs
    fr: Bérytidés
    es: Chinches zancudas
    de: Stelzenwanzen
  phrase:
    en: a stilt bug
    fr: une punaise à échasses
    es: una chinche zancuda
    de: eine Stelzenwanze
  size: [5, 12]
  colours: [brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: Stilt bugs pick their way over low plants on legs as thin as hairs. They mostly suck sap. Some can stroll across sticky leaves that trap other insects.
    fr: Ces punaises avancent sur les plantes basses avec des pattes fines comme des cheveux. Elles sucent surtout la sève. Certaines traversent des feuilles collantes où d'autres insectes restent pris.
    es: Estas chinches andan por las plantas bajas con patas finas como cabellos. Chupan sobre todo savia. Algunas cruzan hojas pegajosas que atrapan a otros insectos.
    de: Stelzenwanzen staksen auf haarfeinen Beinen über niedrige Pflanzen. Meist saugen sie Pflanzensaft. Manche spazieren über klebrige Blätter, an denen andere Insekten hängen bleiben.
  look: very thin straw-coloured bug with thread-like legs and clubbed elbowed antennae

Berytinus minor:
  regions: [eastern-north-america, europe, northern-asia]
  look: tiny narrow straw-coloured stilt bug with clubbed thighs and black-tipped antennae

Metatropis rufescens:
  regions: [europe, northern-asia]
  look: slender reddish-brown stilt bug with dark-speckled thread-like legs and dark knees

Neides tipularius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: very thin straw-coloured stilt bug with thread-like legs and dark-tipped elbowed antennae

Neoneides muticus:
  regions: [western-north-america, eastern-north-america]
  look: slender pale tan stilt bug with hair-thin legs and long dark-knobbed antennae

Yemma exilis:
  regions: [northern-asia]
  look: extremely thin yellowish stilt bug with hair-like legs and very long antennae
