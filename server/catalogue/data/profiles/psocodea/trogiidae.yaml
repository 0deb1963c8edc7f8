# Model-written. See docs/catalogue.md.
Trogiidae:
  name:
    en: Granary booklice
    fr: Trogiidés
    es: Trógiidos
    de: Trogiiden
  phrase:
    en: a booklouse
    fr: un pou des livres
    es: un piojo de los libros
    de: eine Staublaus
  size: [1, 2]
  colours: [grey, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [houses, kitchens]
  danger: harmless
  behaviour:
    en: These flightless specks run over bark and walls, and sometimes indoors, nibbling algae and mould. Some call to each other by tapping their bellies, like a faint clock.
    fr: Ces petits points qui ne volent pas courent sur l'écorce, les murs et parfois dans les maisons, et grignotent algues et moisissures. Certains s'appellent en tapotant du ventre, comme un faible tic-tac.
    es: Estos puntitos que no vuelan corren por cortezas, muros y a veces casas, comiendo algas y moho. Algunos se llaman dando golpecitos con el vientre, como un leve tictac.
    de: Diese flugunfähigen Pünktchen laufen über Rinde und Mauern, manchmal auch im Haus, und fressen Algen und Schimmel. Manche rufen einander mit Bauchklopfen, das wie leises Ticken klingt.
  look: minute speckled wingless booklouse with long antennae

Cerobasis guestfalica:
  rarity: 2
  look: minute wingless pale barklouse speckled grey-brown, with bulging eyes
