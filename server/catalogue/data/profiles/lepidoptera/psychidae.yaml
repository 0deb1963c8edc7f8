# Model-written. See docs/catalogue.md.
Psychidae:
  name:
    en: Bagworm moths
    fr: Psychés
    es: Bichos canasto
    de: Echte Sackträger
  phrase:
    en: a bagworm moth
    fr: une psyché
    es: un bicho canasto
    de: ein Sackträger
  size: [9, 55]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Each caterpillar builds a silk bag covered with twigs, leaves or grit, and drags it along as it feeds. Look for the bags on plants, walls and fences. In many kinds, the female never grows wings.
    fr: Chaque chenille bâtit un fourreau de soie couvert de brindilles, de feuilles ou de sable, et le traîne en mangeant. Cherche ces fourreaux sur les plantes, les murs et les clôtures. Chez beaucoup d'espèces, la femelle n'a jamais d'ailes.
    es: Cada oruga fabrica un saco de seda cubierto de palitos, hojas o arena, y lo arrastra mientras come. Busca los sacos en plantas, muros y cercas. En muchas especies la hembra nunca tiene alas.
    de: Jede Raupe baut einen Seidensack mit Zweigen, Blättern oder Sand darauf und schleppt ihn beim Fressen mit. Suche die Säcke an Pflanzen, Mauern und Zäunen. Bei vielen Arten bekommt das Weibchen nie Flügel.
  look: small dark furry moth with feathery antennae and smoky or clear wings
  larvaLook: hanging or crawling silk case covered in twigs, grass or leaf pieces
