# Model-written. See docs/catalogue.md.
Empusidae:
  name:
    en: Conehead Mantises
    fr: Empuses
    es: Empúsidos
    de: Haubenfangschrecken
  phrase:
    en: a conehead mantis
    fr: une empuse
    es: una empusa
    de: eine Haubenfangschrecke
  size: [45, 100]
  colours: [green, brown]
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia]
  danger: harmless
  behaviour:
    en: Swaying like dry plants in a breeze, they snatch flying insects in warm, scrubby places. They wear a pointed cap on their heads, and the males have feathery feelers.
    fr: En se balançant comme des herbes sèches, elles happent les insectes volants dans les broussailles chaudes. Elles portent un bonnet pointu, et les mâles ont des antennes plumeuses.
    es: Meciéndose como plantas secas, atrapan insectos voladores en matorrales cálidos. Llevan un gorro puntiagudo en la cabeza, y los machos tienen antenas plumosas.
    de: Sie schaukeln wie dürre Pflanzen im Wind und fangen in warmem Buschland Fluginsekten. Auf dem Kopf tragen sie eine spitze Haube, die Männchen auch gefiederte Fühler.
  look: spindly mantis with a cone on its head and leafy lobes on its legs
