# Model-written. See docs/catalogue.md.
Psocodea:
  name:
    en: Barklice and lice
    fr: Psoques et poux
    es: Psocópteros y piojos
    de: Staubläuse und Tierläuse
  phrase:
    en: a barklouse or louse
    fr: un psoque ou un pou
    es: un piojo de la corteza o un piojo
    de: eine Staublaus oder Laus
  size: [1, 7]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, houses, on-animals]
  danger: caution
  dangerNote:
    en: Barklice are harmless, but human lice bite and itch. Tell an adult if you find one in hair or clothes.
    fr: Les psoques sont inoffensifs, mais les poux piquent et démangent. Préviens un adulte si tu en trouves dans les cheveux ou les vêtements.
    es: Los de la corteza son inofensivos, pero los piojos humanos pican. Avisa a un adulto si encuentras uno en el pelo o la ropa.
    de: Staubläuse sind harmlos, aber Menschenläuse stechen, und das juckt. Sag es einem Erwachsenen, wenn du eine in Haaren oder Kleidung findest.
  behaviour:
    en: Barklice graze algae and mould on trees and leaves. Their wingless relatives, the true lice, spend their whole lives among hairs or feathers. Most lice can live on only one kind of animal.
    fr: Les psoques broutent algues et moisissures sur les arbres et les feuilles. Leurs cousins sans ailes, les poux, passent leur vie dans les poils ou les plumes. La plupart des poux ne vivent que sur une sorte d'animal.
    es: Los piojos de la corteza comen algas y moho en árboles y hojas. Sus parientes sin alas, los piojos verdaderos, pasan la vida entre pelos o plumas. Casi todos estos viven en una sola clase de animal.
    de: Staubläuse weiden Algen und Schimmel von Bäumen und Blättern. Ihre flügellosen Verwandten, die Tierläuse, leben immer in Haaren oder Federn. Die meisten davon kommen nur auf einer Tierart vor.
  look: tiny soft insect with a bulging face and roof-like wings, or a flat wingless louse
