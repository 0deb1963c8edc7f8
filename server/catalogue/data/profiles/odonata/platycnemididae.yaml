# Model-written. See docs/catalogue.md.
Platycnemididae:
  name:
    en: Featherlegs and Threadtails
    fr: Platycnémididés
    es: Platicnemídidos
    de: Federlibellen
  phrase:
    en: a featherleg damselfly
    fr: une demoiselle à larges pattes
    es: un caballito patiblanco
    de: eine Federlibelle
  size: [28, 52]
  colours: []
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  danger: harmless
  behaviour:
    en: Along streams and rivers, these damselflies hover among the plants and catch small insects. In some kinds the males have legs like little feathers, which they show off in flight.
    fr: Le long des ruisseaux et des rivières, ces demoiselles chassent de petits insectes parmi les plantes. Chez certaines, les mâles ont des pattes en forme de plumes, qu'ils exhibent en vol.
    es: Por arroyos y ríos, estos caballitos cazan insectos pequeños entre las plantas. En algunos, los machos tienen patas como plumitas y las lucen al volar.
    de: An Bächen und Flüssen fangen diese Kleinlibellen zwischen den Pflanzen kleine Insekten. Bei manchen Arten haben die Männchen Beine wie Federchen und zeigen sie im Flug.
  look: slender damselfly with a very wide head and long-bristled, sometimes flattened legs
