# Model-written. See docs/catalogue.md.
Psocodea:
  name:
    en: Barklice and lice
    fr: Psoques et poux
    es: Psocos y piojos
    de: Staubläuse und Tierläuse
  phrase:
    en: a barklouse or louse
    fr: un psoque ou un pou
    es: un psoco o un piojo
    de: eine Staub- oder Tierlaus
  size: [1, 8]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Barklice are harmless, but lice bite and itch, and body lice can carry disease. Tell an adult if you find one in hair or clothes.
    fr: Les psoques sont inoffensifs, mais les poux piquent et démangent, et ceux du corps peuvent transmettre des maladies. Préviens un adulte si tu en vois dans des cheveux ou des habits.
    es: Los psocos son inofensivos, pero los piojos pican, y los del cuerpo pueden transmitir enfermedades. Avisa a un adulto si ves uno en el pelo o la ropa.
    de: Staubläuse sind harmlos, doch Läusestiche jucken, und Kleiderläuse können Krankheiten übertragen. Sag einem Erwachsenen Bescheid, wenn du eine in Haar oder Kleidung findest.
  behaviour:
    en: Barklice graze on algae and mould on trees. Their wingless cousins, the true lice, spend their whole life in hair or feathers.
    fr: Les psoques broutent algues et moisissures sur les arbres. Leurs cousins sans ailes, les poux, passent toute leur vie dans les poils ou les plumes.
    es: Los psocos comen algas y moho en los árboles. Sus primos sin alas, los piojos, pasan toda la vida entre pelos o plumas.
    de: Staubläuse weiden Algen und Schimmel an Bäumen ab. Ihre flügellosen Verwandten, die Tierläuse, verbringen ihr ganzes Leben in Haaren oder Federn.
  look: tiny soft insect with a bulging face and long antennae, winged or wingless
