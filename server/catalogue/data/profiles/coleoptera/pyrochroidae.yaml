# Model-written. See docs/catalogue.md.
Pyrochroidae:
  name:
    en: Cardinal beetles
    fr: Cardinaux
    es: Escarabajos cardenal
    de: Feuerkäfer
  phrase:
    en: a cardinal beetle
    fr: un cardinal
    es: un escarabajo cardenal
    de: ein Feuerkäfer
  size: [7, 20]
  colours: [red, black, orange]
  regions: [eastern-north-america, europe, northern-asia]
  habitats: [dead-wood, woods]
  danger: mild
  dangerNote:
    en: It does not sting, but it can carry a little poison. Do not squash it or put it in your mouth.
    fr: Il ne pique pas, mais peut contenir un peu de poison. Ne l'écrase pas et ne le porte pas à la bouche.
    es: No pica, pero puede llevar un poco de veneno. No lo aplastes ni te lo lleves a la boca.
    de: Er sticht nicht, kann aber etwas Gift enthalten. Zerdrück ihn nicht und nimm ihn nicht in den Mund.
  behaviour:
    en: Cardinal beetles rest on leaves and logs at the edges of woods. Their very flat larvae live under dead bark. Some males collect a poison and give it to the female to protect her eggs.
    fr: Les cardinaux se posent sur les feuilles et les troncs en lisière. Leurs larves très plates vivent sous l'écorce morte. Certains mâles récoltent un poison et l'offrent à la femelle pour protéger ses œufs.
    es: Estos escarabajos se posan en hojas y troncos al borde del bosque. Sus larvas, muy planas, viven bajo la corteza muerta. Algunos machos recogen un veneno y se lo dan a la hembra para proteger los huevos.
    de: Feuerkäfer sitzen am Waldrand auf Blättern und Stämmen. Ihre sehr flachen Larven leben unter toter Rinde. Manche Männchen sammeln ein Gift und schenken es dem Weibchen zum Schutz der Eier.
  look: flattish red or orange and black beetle with toothed or comb-like antennae
  larvaLook: very flat shiny yellow-brown larva with two tail prongs under bark

Dendroides canadensis:
  regions: [eastern-north-america]
  look: slender beetle with black wing cases, orange thorax and legs, and branched antennae

Dendroides concolor:
  regions: [eastern-north-america]

Neopyrochroa femoralis:
  regions: [eastern-north-america]

Neopyrochroa flabellata:
  regions: [eastern-north-america]

Pyrochroa coccinea:
  colours: [red, black]
  regions: [europe]
  habitats: [woods, dead-wood]
  danger: mild
  behaviour:
    en: Its black head tells it from the other big cardinal beetle. Its flat larvae live for years under the bark of dead oaks and beeches.
    fr: Sa tête noire le distingue de l'autre grand cardinal. Ses larves plates vivent des années sous l'écorce des chênes et des hêtres morts.
    es: Su cabeza negra lo distingue del otro gran escarabajo cardenal. Sus larvas planas viven años bajo la corteza de robles y hayas muertos.
    de: Der schwarze Kopf unterscheidet ihn vom Rotköpfigen Feuerkäfer. Seine flachen Larven leben jahrelang unter der Rinde toter Eichen und Buchen.
  mark:
    en: Scarlet with a black head
    fr: Écarlate à tête noire
    es: Escarlata con la cabeza negra
    de: Scharlachrot mit schwarzem Kopf
  look: flat scarlet beetle with a black head, legs and comb-like antennae

Pyrochroa serraticornis:
  name:
    en: Red-headed Cardinal Beetle
  colours: [red, black]
  regions: [europe]
  habitats: [woods, hedges]
  danger: mild
  behaviour:
    en: Red from head to tail, it sunbathes on leaves along hedges in May and June. Gardeners mistake it for the lily beetle, but it leaves lilies alone. Its flat larvae live under dead bark.
    fr: Rouge de la tête au bout des ailes, il prend le soleil sur les haies en mai et juin. Les jardiniers le confondent avec le criocère, mais il ne touche pas aux lis. Ses larves plates vivent sous l'écorce morte.
    es: Rojo de la cabeza a la cola, toma el sol en los setos en mayo y junio. Lo confunden con el escarabajo del lirio, pero no toca los lirios. Sus larvas planas viven bajo la corteza muerta.
    de: Rot von Kopf bis Ende sonnt er sich im Mai und Juni auf Hecken. Gärtner halten ihn für das Lilienhähnchen, doch Lilien lässt er in Ruhe. Seine flachen Larven leben unter toter Rinde.
  mark:
    en: Scarlet with a red head
    fr: Écarlate à tête rouge
    es: Escarlata con la cabeza roja
    de: Scharlachrot mit rotem Kopf
  look: flat scarlet beetle with a red head and black toothed antennae

Schizotus pectinicornis:
  regions: [europe, northern-asia]
