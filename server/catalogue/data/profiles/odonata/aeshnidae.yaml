# Model-written. See docs/catalogue.md.
Aeshnidae:
  name:
    en: Hawkers and darners
    fr: Aeschnes
    es: Ésnidos
    de: Edellibellen
  phrase:
    en: a hawker dragonfly
    fr: une aeschne
    es: una libélula patrullera
    de: eine Edellibelle
  size: [50, 115]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It cannot sting, but the adult or its underwater young may nip if held. Watch it without catching it.
    fr: Elle ne pique pas, mais l'adulte ou sa larve aquatique peut pincer si on les tient. Observe-la sans l'attraper.
    es: No tiene aguijón, pero el adulto o su cría acuática pueden morder si los sujetas. Obsérvala sin atraparla.
    de: Sie kann nicht stechen, aber die Libelle oder ihre Larve kann zwicken, wenn man sie festhält. Beobachte sie, ohne sie zu fangen.
  behaviour:
    en: These powerful dragonflies patrol ponds, streams and woodland edges, snatching insects in mid-air. To rest, they hang upright from a twig. Their underwater young escape danger by squirting a jet of water out of their rear end.
    fr: Ces puissantes libellules patrouillent le long des étangs, des ruisseaux et des lisières, et capturent les insectes en plein vol. Au repos, elles se suspendent à une branche. Sous l'eau, leurs larves fuient en projetant un jet d'eau par l'arrière.
    es: Estas potentes libélulas patrullan estanques, arroyos y bordes de bosque, y cazan insectos en pleno vuelo. Para descansar se cuelgan de una ramita. Bajo el agua, sus crías huyen lanzando un chorro por la cola.
    de: Diese kräftigen Libellen fliegen Teiche, Bäche und Waldränder ab und fangen Insekten in der Luft. Zum Ausruhen hängen sie sich an einen Zweig. Ihre Larven fliehen unter Wasser, indem sie hinten einen Wasserstrahl ausstoßen.
  look: large dragonfly with eyes meeting on top, striped thorax and long spotted abdomen, hanging vertically
  larvaLook: long torpedo-shaped brown or green aquatic nymph with large eyes and a pointed tail
