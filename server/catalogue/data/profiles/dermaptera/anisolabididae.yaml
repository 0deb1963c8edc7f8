# Model-written. See docs/catalogue.md.
Anisolabididae:
  name:
    en: Wingless earwigs
    fr: Anisolabididés
    es: Anisolabídidos
    de: Anisolabididen
  phrase:
    en: a wingless earwig
    fr: un perce-oreille sans ailes
    es: una tijereta sin alas
    de: ein flügelloser Ohrwurm
  size: [9, 35]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It can pinch with its tail if you pick it up. There is no venom.
    fr: Il peut pincer avec sa queue si tu le prends. Il n'a pas de venin.
    es: Puede pellizcar con la cola si la levantas. No tiene veneno.
    de: Er kann mit der Zange kneifen, wenn du ihn aufhebst. Gift hat er nicht.
  behaviour:
    en: These dark earwigs shelter under stones, pots or seaweed. At night they hunt small creatures, sometimes seizing them with their pincers.
    fr: Ces perce-oreilles sombres s'abritent sous les pierres, les pots ou les algues. La nuit, ils chassent de petites bêtes, parfois avec leurs pinces.
    es: Estas tijeretas oscuras se refugian bajo piedras, macetas o algas. De noche cazan bichitos, a veces con las pinzas.
    de: Diese dunklen Ohrwürmer verbergen sich unter Steinen, Töpfen oder Tang. Nachts jagen sie kleine Tiere und packen sie manchmal mit der Zange.
  look: shiny dark usually wingless earwig with short thick pincers
