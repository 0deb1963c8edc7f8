# Model-written. See docs/catalogue.md.
Pyrgotidae:
  name:
    en: Scarab-pursuing flies
    fr: Pyrgotidés
    es: Pirgótidos
    de: Pyrgotiden
  phrase:
    en: a pyrgotid fly
    fr: un pyrgotidé
    es: un pirgótido
    de: eine Pyrgotide
  size: [8, 15]
  colours: [brown]
  regions: [eastern-north-america]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Unlike most flies, they come out at night and visit lamps. Females chase flying beetles and lay an egg on the soft back while the wing cases are open. The larva grows inside the beetle.
    fr: Contrairement à la plupart des mouches, elles sortent la nuit et viennent aux lampes. Les femelles poursuivent les hannetons en vol et pondent sur leur dos mou, quand les ailes sont ouvertes. La larve grandit dans le hanneton.
    es: A diferencia de casi todas las moscas, salen de noche y acuden a las luces. Las hembras persiguen escarabajos en vuelo y les ponen un huevo en el lomo blando mientras tienen las alas abiertas. La larva crece dentro del escarabajo.
    de: Anders als die meisten Fliegen sind sie nachts unterwegs und kommen ans Licht. Die Weibchen verfolgen fliegende Käfer und legen ein Ei in den weichen Rücken, solange die Flügeldecken offen sind. Die Larve wächst im Käfer heran.
  look: brown wasp-like fly with a jutting head and long dark wavy-patterned wings

Pyrgota undata:
  regions: [eastern-north-america]
  look: large rusty brown fly with projecting head and long brown wings with pale wavy edges
