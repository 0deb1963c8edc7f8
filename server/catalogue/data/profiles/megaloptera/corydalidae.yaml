# Model-written. See docs/catalogue.md.
Corydalidae:
  name:
    en: Dobsonflies and fishflies
    fr: Corydalidés
    es: Coridálidos
    de: Corydaliden
  phrase:
    en: a dobsonfly or fishfly
    fr: une corydale
    es: un coridálido
    de: ein Großflügler
  size: [18, 70]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, central-america, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: The larvae and some adults can bite hard, though without venom. Don't pick one up, and wash any bite.
    fr: Les larves et certains adultes peuvent mordre fort, mais sans venin. N'en ramasse pas et lave toute morsure.
    es: Las larvas y algunos adultos pueden morder fuerte, aunque sin veneno. No los agarres y lava cualquier mordedura.
    de: Die Larven und manche Erwachsene können kräftig beißen, allerdings ohne Gift. Heb sie nicht auf und wasch Bisse aus.
  behaviour:
    en: After years of feeding under water, the larvae crawl ashore to change into adults. These live only days and often blunder into lamps.
    fr: Après des années à se nourrir sous l'eau, les larves gagnent la rive pour devenir adultes. Ceux-ci ne vivent que quelques jours et se cognent souvent aux lampes.
    es: Tras años comiendo bajo el agua, las larvas salen a la orilla para hacerse adultas. Entonces viven pocos días y suelen chocar con las lámparas.
    de: Nach Jahren im Wasser kriechen die Larven ans Ufer und verwandeln sich. Die Erwachsenen leben nur Tage und taumeln oft gegen Lampen.
  look: very large grey-brown insect with long veined wings and strong jaws
  larvaLook: long flat dark aquatic larva with strong jaws and filaments along its sides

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
