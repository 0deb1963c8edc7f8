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
  danger: harmless
  behaviour:
    en: These slim little moths rest with their antennae pointing straight ahead. Their green caterpillars eat plants of the cabbage family. Each spins a see-through cocoon like a tiny net.
    fr: Ces petits papillons fins se posent les antennes pointées vers l'avant. Leurs chenilles vertes mangent les plantes de la famille du chou. Chacune file un cocon transparent, comme un filet miniature.
    es: Estas finas polillitas se posan con las antenas hacia delante. Sus orugas verdes comen plantas de la familia de la col. Cada una teje un capullo calado, como una red diminuta.
    de: Diese schlanken Motten strecken in Ruhe die Fühler gerade nach vorn. Ihre grünen Raupen fressen Kohl und verwandte Pflanzen. Jede spinnt einen durchsichtigen Kokon wie ein winziges Netz.
  look: tiny slender moth with upturned wingtips and antennae pointing straight forward
