# Model-written. See docs/catalogue.md.
Megachilidae:
  name:
    en: Leafcutter and mason bees
    fr: Mégachiles et osmies
    es: Abejas cortadoras de hojas y albañiles
    de: Blattschneider- und Mauerbienen
  phrase:
    en: a leafcutter or mason bee
    fr: une mégachile ou une osmie
    es: una abeja cortadora o albañil
    de: eine Blattschneider- oder Mauerbiene
  size: [5, 27]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It is not aggressive, but a female can sting or nip if squeezed. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle n'est pas agressive, mais une femelle peut piquer ou pincer si on la serre. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: No es agresiva, pero la hembra puede picar o morder si la aprietas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist nicht angriffslustig, doch ein Weibchen kann stechen oder zwicken, wenn man es drückt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Most of these bees build nurseries from cut leaves, mud, resin or plant fluff, often in bee hotels. They carry pollen on a brush under the belly. A few build nothing and lay their eggs in the others' nests.
    fr: La plupart de ces abeilles bâtissent des berceaux en feuilles découpées, en boue, en résine ou en duvet végétal, souvent dans les hôtels à insectes. Elles portent le pollen sur une brosse sous le ventre. Quelques-unes ne bâtissent rien et pondent chez les autres.
    es: Casi todas estas abejas hacen cunas con hojas cortadas, barro, resina o pelusa vegetal, a menudo en hoteles de insectos. Llevan el polen en un cepillo bajo el vientre. Unas pocas no construyen y ponen sus huevos en nidos ajenos.
    de: Die meisten dieser Bienen bauen Brutkammern aus Blattstücken, Lehm, Harz oder Pflanzenwolle, oft in Bienenhotels. Den Pollen tragen sie in einer Bürste am Bauch. Einige bauen nichts und legen ihre Eier in fremde Nester.
  look: stocky big-headed bee, often with a brush of pollen under the abdomen
