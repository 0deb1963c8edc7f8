# Model-written. See docs/catalogue.md.
Micropezidae:
  name:
    en: Stilt-legged flies
    fr: Micropézidés
    es: Micropécidos
    de: Stelzenfliegen
  phrase:
    en: a stilt-legged fly
    fr: une mouche à échasses
    es: un micropécido
    de: eine Stelzenfliege
  size: [5, 14]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, europe, australia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: They stalk over leaves and logs on legs like stilts, dabbing up rotting scraps. Many pretend to be ants or wasps. Some wave their white front feet as though they were a wasp's antennae.
    fr: Perchées sur leurs échasses, ces mouches arpentent feuilles et troncs en léchant des débris. Beaucoup se font passer pour des fourmis ou des guêpes. Certaines agitent leurs pattes avant à bout blanc comme des antennes de guêpe.
    es: Caminan por hojas y troncos sobre patas como zancos, lamiendo restos podridos. Muchos se hacen pasar por hormigas o avispas. Algunos agitan sus patas delanteras de punta blanca como antenas de avispa.
    de: Wie auf Stelzen staksen sie über Blätter und Stämme und tupfen faulige Reste auf. Viele geben sich als Ameisen oder Wespen aus. Manche winken mit weißen Vorderfüßen, als wären es Wespenfühler.
  look: slim ant-like fly on very long stilt legs, often waving white-tipped front feet

Compsobata univitta:
  regions: [eastern-north-america]
  look: slender reddish-brown stilt-legged fly with very long pale yellow legs and clear wings

Grallipeza nebulosa:
  regions: [eastern-north-america]
  look: slender orange stilt-legged fly with clouded wings and white-tipped front legs

Micropeza corrigiolata:
  regions: [eastern-north-america, europe]
  look: very thin black stilt-legged fly with pointed head and yellowish legs

Mimegralla australica:
  regions: [australia]

Neria cibaria:
  regions: [europe]

Rainieria antennaepes:
  size: [8, 12]
  colours: [black, brown, white]
  regions: [eastern-north-america]
  habitats: [woods, gardens]
  danger: harmless
  behaviour:
    en: It struts over leaves waving its white-tipped front legs. They look like the antennae of a small wasp, which is what its name refers to.
    fr: Elle se promène sur les feuilles en agitant ses pattes avant à bout blanc. On dirait les antennes d'une petite guêpe, d'où son nom.
    es: Se pasea por las hojas agitando sus patas delanteras de punta blanca. Parecen las antenas de una avispita, y de ahí viene su nombre.
    de: Sie stolziert über Blätter und schwenkt ihre Vorderbeine mit den weißen Spitzen. Sie wirken wie die Fühler einer Schlupfwespe, daher ihr Name.
  mark:
    en: Stilt legs, with white front feet held out like feelers
    fr: Pattes en échasses, pieds avant blancs tendus en antennes
    es: Patas de zanco, pies delanteros blancos a modo de antenas
    de: Stelzenbeine, weiße Vorderfüße wie Fühler vorgestreckt
  look: slender dark stilt-legged fly with banded legs, waving white-tipped front feet

Rainieria calceata:
  regions: [europe]

Taeniaptera trivittata:
  regions: [eastern-north-america]
  look: dark ant-like stilt-legged fly with banded wings and white-tipped front legs held forward
