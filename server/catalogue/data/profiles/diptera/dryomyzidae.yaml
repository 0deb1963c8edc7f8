# Model-written. See docs/catalogue.md.
Dryomyzidae:
  name:
    en: Dryomyzid flies
    fr: Dryomyzidés
    es: Driomícidos
    de: Baumfliegen
  phrase:
    en: a dryomyzid fly
    fr: un dryomyzidé
    es: un driomícido
    de: eine Baumfliege
  size: [7, 14]
  colours: [orange, brown]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: Damp, shady woods are their home. They gather on rotting mushrooms, dung and dead animals, where the larvae feed. A male will guard a good smelly spot against all rivals.
    fr: Elles habitent les bois humides et ombragés. Elles se réunissent sur les champignons pourris, les crottes et les animaux morts, où mangent les larves. Un mâle défend son coin malodorant contre tous ses rivaux.
    es: Habitan en bosques húmedos y sombríos. Se reúnen en hongos podridos, excrementos y animales muertos, donde comen las larvas. Cada macho defiende su rincón apestoso de todos los rivales.
    de: Feuchte, schattige Wälder sind ihr Zuhause. Sie sammeln sich auf faulen Pilzen, Kot und Aas, wo die Larven fressen. Ein Männchen verteidigt seinen stinkenden Platz gegen alle Rivalen.
  look: orange-brown fly with red eyes and long wings marked with small dark spots

Dryomyza anilis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: orange-brown fly with red eyes and long wings with small dark spots
