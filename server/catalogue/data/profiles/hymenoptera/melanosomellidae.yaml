# Model-written. See docs/catalogue.md.
Melanosomellidae:
  name:
    en: Wattle gall wasps and their relatives
    fr: Mélanosomellidés
    es: Melanosomélidos
    de: Melanosomelliden
  phrase:
    en: a wattle gall wasp
    fr: une guêpe à galles des acacias
    es: una avispa de las agallas de la acacia
    de: eine Akazien-Gallwespe
  size: [2, 5]
  colours: [brown, black]
  regions: [europe, sub-saharan-africa, australia, new-zealand-pacific]
  habitats: [woods, scrub]
  danger: harmless
  behaviour:
    en: These tiny wasps lay eggs in the buds of Australian wattles. Instead of flowers, the tree grows round galls with larvae inside. People use them to slow wattles down where the trees have become weeds.
    fr: Ces guêpes minuscules pondent dans les bourgeons des acacias australiens. Au lieu de fleurs, l'arbre fait des galles rondes habitées par les larves. On s'en sert pour freiner les acacias là où ils sont envahissants.
    es: Estas avispitas ponen huevos en las yemas de las acacias australianas. En vez de flores, el árbol forma agallas redondas con larvas dentro. Se usan para frenar a las acacias donde son invasoras.
    de: Diese winzigen Wespen legen Eier in die Knospen australischer Akazien. Statt Blüten wachsen runde Gallen mit Larven darin. Man setzt sie ein, um Akazien zu bremsen, wo diese zur Plage geworden sind.
  look: round green or reddish apple-like galls on wattle twigs; rarely the tiny wasp

Trichilogaster acaciaelongifoliae:
  regions: [europe, sub-saharan-africa, australia]
  look: tiny stubby brownish wasp with a humped thorax and clear wings

Trichilogaster signiventris:
  regions: [sub-saharan-africa, australia]
