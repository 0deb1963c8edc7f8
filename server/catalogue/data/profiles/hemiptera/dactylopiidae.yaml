# Model-written. See docs/catalogue.md.
Dactylopiidae:
  name:
    en: Cochineal insects
    fr: Cochenilles des cactus
    es: Cochinillas del nopal
    de: Cochenilleschildläuse
  phrase:
    en: a cochineal insect
    fr: une cochenille du cactus
    es: una cochinilla del nopal
    de: eine Cochenilleschildlaus
  size: [2, 6]
  colours: [white, grey, red]
  regions: [western-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  habitats: [deserts, scrub]
  danger: harmless
  behaviour:
    en: Cochineal insects suck cactus sap under a coat of white wax. Inside they are deep red, and people have made dye from them for many centuries.
    fr: Ces cochenilles sucent la sève des cactus sous un manteau de cire blanche. Dedans, elles sont rouge vif, et on en tire une teinture depuis des siècles.
    es: Estas cochinillas chupan la savia de los cactus bajo un abrigo de cera blanca. Por dentro son de un rojo intenso, y con ellas se hace tinte desde hace siglos.
    de: Diese Schildläuse saugen unter einem weißen Wachsmantel an Kakteen. Innen sind sie tiefrot, und seit Jahrhunderten macht man Farbe aus ihnen.
  look: white cottony or powdery clumps on a prickly pear cactus pad

Dactylopius coccus:
  name:
    fr: Cochenille du carmin
    es: Grana cochinilla
    de: Cochenilleschildlaus
  size: [3, 6]
  colours: [white, grey, red]
  regions: [central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa]
  rarity: 2
  danger: harmless
  behaviour:
    en: The female spends her life in one spot on a prickly pear, drinking sap. The Aztecs farmed her for red dye. The same colour, carmine, still goes into some foods and lipsticks.
    fr: La femelle passe sa vie au même endroit d'un figuier de Barbarie, à boire la sève. Les Aztèques l'élevaient pour sa teinture rouge. Ce carmin colore encore des aliments et des rouges à lèvres.
    es: La hembra pasa la vida en un mismo punto del nopal, bebiendo savia. Los aztecas la criaban por su tinte rojo. Ese carmín todavía da color a alimentos y labiales.
    de: Das Weibchen sitzt sein Leben lang auf einem Feigenkaktus und saugt. Schon die Azteken züchteten es für roten Farbstoff. Dieses Karmin steckt noch heute in Lebensmitteln und Lippenstiften.
  look: plump grey scale insects dusted in white powder on prickly pear

Dactylopius opuntiae:
  regions: [western-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia, australia]
  rarity: 2
  look: crimson scale insect hidden under clumps of white cottony wax on cactus
