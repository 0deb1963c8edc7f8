# Model-written. See docs/catalogue.md.
Cleridae:
  name:
    en: Chequered beetles
    fr: Clairons
    es: Cléridos
    de: Buntkäfer
  phrase:
    en: a chequered beetle
    fr: un clairon
    es: un clérido
    de: ein Buntkäfer
  size: [4, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, but it may nip if you hold it.
    fr: Il ne pique pas, mais peut pincer si tu le tiens.
    es: No tiene aguijón, pero puede morder un poco si lo sujetas.
    de: Er kann nicht stechen, aber zwicken, wenn du ihn festhältst.
  behaviour:
    en: These hairy, colourful beetles hunt on tree trunks and flowers. Many eat the beetles that bore into wood, and some grow up in the nests of wild bees.
    fr: Ces coléoptères velus et colorés chassent sur les troncs et les fleurs. Beaucoup mangent les insectes qui percent le bois, et certains grandissent dans les nids d'abeilles sauvages.
    es: Estos escarabajos peludos y coloridos cazan en troncos y flores. Muchos comen insectos que perforan la madera, y algunos crecen en nidos de abejas silvestres.
    de: Diese haarigen, bunten Käfer jagen auf Stämmen und Blüten. Viele fressen holzbohrende Käfer, und manche wachsen in Wildbienennestern heran.
  look: narrow hairy beetle with bold bands and a wide head
