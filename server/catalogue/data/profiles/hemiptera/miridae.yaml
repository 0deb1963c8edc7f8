# Model-written. See docs/catalogue.md.
Miridae:
  name:
    en: Plant bugs
    fr: Miridés
    es: Míridos
    de: Weichwanzen
  phrase:
    en: a plant bug
    fr: une punaise des plantes
    es: una chinche de las plantas
    de: eine Weichwanze
  size: [2, 12]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: Now and then one pricks the skin, which may itch a little. Brush it off and wash the spot.
    fr: Il lui arrive de piquer la peau, ce qui peut gratter un peu. Chasse-la doucement et lave l'endroit.
    es: A veces da un pinchacito en la piel, que puede picar un poco. Apártala y lava la zona.
    de: Ab und zu pikst sie in die Haut, was etwas jucken kann. Streif sie ab und wasch die Stelle.
  behaviour:
    en: These soft, quick bugs live on flowers, grasses and trees. Most suck plant juices, and some hunt aphids too. No other family of bugs has so many kinds.
    fr: Ces punaises molles et vives habitent les fleurs, les herbes et les arbres. La plupart sucent le jus des plantes, et certaines chassent aussi les pucerons. Aucune famille de punaises n'a autant d'espèces.
    es: Estas chinches blandas y veloces viven en flores, hierbas y árboles. Casi todas chupan jugos de plantas, y algunas también cazan pulgones. Ninguna otra familia de chinches tiene tantas especies.
    de: Diese zarten, flinken Wanzen leben auf Blüten, Gräsern und Bäumen. Die meisten saugen Pflanzensaft, manche jagen auch Blattläuse. Keine andere Wanzenfamilie hat so viele Arten.
  look: small soft oblong bug with long thin antennae and down-bent wing tips
