# Model-written. See docs/catalogue.md.
Plutellidae:
  name:
    en: Diamondback moths
    fr: Plutellidés
    es: Plutélidos
    de: Schleiermotten
  phrase:
    en: a diamondback moth
    fr: une teigne des crucifères
    es: una polilla de las coles
    de: eine Schleiermotte
  size: [11, 17]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: These slim little moths rest with their antennae pointing straight ahead. Their green caterpillars eat plants of the cabbage family. Each spins a see-through cocoon like a tiny net.
    fr: Ces petits papillons fins se posent les antennes pointées vers l'avant. Leurs chenilles vertes mangent les plantes de la famille du chou. Chacune file un cocon transparent, comme un filet miniature.
    es: Estas finas polillitas se posan con las antenas hacia delante. Sus orugas verdes comen plantas de la familia de la col. Cada una teje un capullo calado, como una red diminuta.
    de: Diese schlanken Motten strecken in Ruhe die Fühler gerade nach vorn. Ihre grünen Raupen fressen Kohl und verwandte Pflanzen. Jede spinnt einen durchsichtigen Kokon wie ein winziges Netz.
  look: tiny slender moth with upturned wingtips and antennae pointing straight forward

Plutella porrectella:
  look: small narrow cream moth with ochre streaks, dark fringe and forward-pointing antennae

Plutella xylostella:
  name:
    fr: Teigne des crucifères
    es: Polilla de la col
    de: Kohlmotte
  size: [12, 16]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [fields, gardens]
  danger: harmless
  behaviour:
    en: Its closed wings show a row of pale diamonds. Though a weak flier, it crosses whole seas on the wind. Its wriggly caterpillar nibbles windows in cabbage leaves.
    fr: Ses ailes fermées dessinent une rangée de losanges. Elle vole mal, mais traverse des mers avec le vent. Sa chenille frétillante ronge des fenêtres dans les feuilles de chou.
    es: Sus alas cerradas forman una fila de rombos. Vuela mal, pero cruza mares con el viento. Su inquieta oruga abre ventanitas en las hojas de col.
    de: Ihre geschlossenen Flügel zeigen eine Reihe heller Rauten. Obwohl sie schwach fliegt, überquert sie mit dem Wind Meere. Die zappelige Raupe nagt Fenster in Kohlblätter.
  mark:
    en: A chain of pale diamonds down the back
    fr: Une chaîne de losanges pâles le long du dos
    es: Una cadena de rombos claros por el dorso
    de: Kette heller Rauten längs des Rückens
  look: tiny slender grey-brown moth with a pale diamond chain along its back
