# Model-written. See docs/catalogue.md.
Aphididae:
  name:
    en: Aphids
    fr: Pucerons
    es: Pulgones
    de: Blattläuse
  phrase:
    en: an aphid
    fr: un puceron
    es: un pulgón
    de: eine Blattlaus
  size: [1, 7]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: They crowd on plants to drink sap, and some make leaves swell into hollow homes. In summer, mothers give birth without needing a male. Ants often guard them for their sweet honeydew.
    fr: Ils se serrent sur les plantes pour boire la sève, et certains font gonfler les feuilles en abris creux. L'été, les mères ont des petits sans mâle. Les fourmis les protègent souvent pour leur miellat.
    es: Se apiñan en las plantas para beber savia, y algunos hinchan las hojas para vivir dentro. En verano, las madres tienen crías sin macho. Las hormigas suelen cuidarlos por su dulce melaza.
    de: Sie drängen sich auf Pflanzen und trinken Saft, manche lassen Blätter zu hohlen Wohnungen anschwellen. Im Sommer bekommen die Mütter Junge ohne Männchen. Ameisen bewachen sie oft wegen ihres Honigtaus.
  look: tiny soft pear-shaped insects clustered on a stem, or their leaf galls
