# Model-written. See docs/catalogue.md.
Thyreocoridae:
  name:
    en: Ebony bugs
    fr: Thyréocoridés
    es: Tireocóridos
    de: Thyreocoriden
  phrase:
    en: an ebony bug
    fr: une punaise d'ébène
    es: una chinche de ébano
    de: eine Erdwanze
  size: [3, 4]
  colours: [black]
  regions: [europe, north-africa-middle-east]
  habitats: [meadows, fields]
  danger: harmless
  behaviour:
    en: Ebony bugs are so round and shiny that people take them for beetles. They live on dry ground and suck from violets and other low plants.
    fr: Ces punaises sont si rondes et brillantes qu'on les prend pour des coléoptères. Elles vivent sur les sols secs et sucent les violettes et d'autres plantes basses.
    es: Estas chinches son tan redondas y brillantes que parecen escarabajos. Viven en suelos secos y chupan violetas y otras plantas bajas.
    de: Diese Wanzen sind so rund und glänzend, dass man sie für Käfer hält. Sie leben auf trockenem Boden und saugen an Veilchen und anderen niedrigen Pflanzen.
  look: tiny round shiny bronze-black beetle-like bug

Thyreocoris scarabaeoides:
  regions: [europe, north-africa-middle-east]
  look: tiny round pitted bronze-black bug with a domed beetle-like shield
