# Model-written. See docs/catalogue.md.
Anostostomatidae:
  name:
    en: Weta and King Crickets
    fr: Wétas
    es: Wetas
    de: Wetas
  phrase:
    en: a weta or king cricket
    fr: un wéta
    es: un weta
    de: eine Weta
  size: [40, 100]
  colours: [brown]
  regions: [australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It has no venom, but can bite painfully and scratch with its spiny legs. Do not pick it up, and wash any bite.
    fr: Il n'a pas de venin, mais sa morsure fait mal et ses pattes griffent. Ne le prends pas, et lave toute morsure.
    es: No tiene veneno, pero su mordedura duele y sus patas arañan. No lo agarres y lava cualquier mordedura.
    de: Das Tier ist ungiftig, kann aber schmerzhaft beißen und mit den Beinen kratzen. Heb es nicht auf und wasch einen Biss aus.
  behaviour:
    en: By day these heavy, wingless crickets hide in holes. At night they come out to eat leaves, fruit and insects. Some giant weta weigh more than a mouse.
    fr: Le jour, ces gros grillons sans ailes se cachent dans des trous. La nuit, ils sortent manger feuilles, fruits et insectes. Certains wétas géants pèsent plus qu'une souris.
    es: De día, estos pesados grillos sin alas se esconden en agujeros. De noche salen a comer hojas, frutos e insectos. Algunos wetas gigantes pesan más que un ratón.
    de: Tagsüber verstecken sich diese schweren, flügellosen Schrecken in Löchern. Nachts fressen sie Blätter, Früchte und Insekten. Manche Riesenwetas wiegen mehr als eine Maus.
  look: big wingless brown cricket with a large head, banded abdomen and spiny hind legs
