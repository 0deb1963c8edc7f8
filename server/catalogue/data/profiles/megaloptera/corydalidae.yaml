# Model-written. See docs/catalogue.md.
Corydalidae:
  name:
    en: Dobsonflies and Fishflies
    fr: Corydalidés
    es: Coridálidos
    de: Corydaliden
  phrase:
    en: a dobsonfly or fishfly
    fr: une corydale
    es: un coridálido
    de: ein Großflügler
  size: [20, 70]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: The larva, and sometimes the adult, can nip if held. Watch without touching.
    fr: La larve, et parfois l'adulte, peut mordre si tu la tiens. Observe sans toucher.
    es: La larva, y a veces el adulto, puede morder si la sujetas. Observa sin tocar.
    de: Die Larve und manchmal das erwachsene Tier zwicken, wenn du sie hältst. Schau nur zu.
  behaviour:
    en: The larvae live for years in streams and ponds, eating small creatures. The big, floppy-winged adults last about a week and often come to lights on summer nights.
    fr: Les larves vivent des années dans les ruisseaux et les étangs et mangent de petites bêtes. Les adultes, aux grandes ailes molles, vivent environ une semaine et viennent aux lumières en été.
    es: Las larvas viven años en arroyos y estanques comiendo animalitos. Los adultos, de grandes alas blandas, duran cerca de una semana y acuden a las luces en verano.
    de: Die Larven leben jahrelang in Bächen und Teichen und fressen kleine Tiere. Die Erwachsenen mit den großen, weichen Flügeln leben etwa eine Woche und kommen im Sommer ans Licht.
  look: large grey-brown insect with long net-veined wings, a neck and strong jaws
  larvaLook: long dark flattened aquatic larva with big jaws and pointed side filaments

Corydalus:
  phrase:
    en: a dobsonfly
    fr: une corydale
    es: un coridálido gigante
    de: eine Dobsonfliege
  size: [40, 70]
  regions: [western-north-america, eastern-north-america, central-america]
  danger: caution
  dangerNote:
    en: Females and larvae can bite painfully, though without venom. Do not pick one up, and wash any bite.
    fr: Les femelles et les larves mordent douloureusement, mais sans venin. Ne les prends pas et lave toute morsure.
    es: Las hembras y las larvas dan mordiscos dolorosos, aunque sin veneno. No las agarres y lava cualquier mordedura.
    de: Weibchen und Larven können schmerzhaft beißen, sind aber ungiftig. Heb sie nicht auf und wasch einen Biss aus.
  larvaLook: large dark flattened larva with strong pincer jaws and pointed side filaments
