# Model-written. See docs/catalogue.md.
Acanaloniidae:
  name:
    en: Acanaloniid planthoppers
    fr: Acanaloniidés
    es: Acanalónidos
    de: Acanaloniiden
  phrase:
    en: a planthopper
    fr: une cicadelle-feuille
    es: una chicharrita hoja
    de: eine Spitzkopfzikade
  size: [6, 15]
  colours: [green]
  regions: [western-north-america, eastern-north-america, central-america, europe]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: Looking like tiny leaves, they sit on stems and sip sap until a sudden leap carries them off. Their young wear a tuft of white wax as a tail.
    fr: Pareils à de petites feuilles, ils sirotent la sève sur les tiges, puis disparaissent d'un bond. Leurs petits portent une touffe de cire blanche en guise de queue.
    es: Como hojitas diminutas, sorben savia en los tallos hasta que desaparecen de un salto. Sus crías llevan un penacho de cera blanca a modo de cola.
    de: Wie winzige Blätter sitzen sie an Stängeln und saugen Saft, bis ein Sprung sie fortträgt. Ihre Jungen tragen ein Büschel aus weißem Wachs als Schwanz.
  look: small green hopper with broad leaf-veined wings held upright against the body
  larvaLook: humpbacked mottled nymph with a brush of white wax filaments at the tail

Acanalonia bivittata:
  size: [6, 9]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america]
  habitats: [meadows, hedges]
  danger: harmless
  behaviour:
    en: It looks like a tiny green leaf with two brown stripes along the top, though a few are pink. Its young wear a tuft of white wax.
    fr: On dirait une minuscule feuille verte à deux rayures brunes, mais quelques-unes sont roses. Ses jeunes portent une touffe de cire blanche.
    es: Parece una hojita verde con dos rayas pardas por arriba, aunque algunas son rosas. Sus crías llevan un penacho de cera blanca.
    de: Sie sieht aus wie ein grünes Blättchen mit zwei braunen Rückenstreifen, manche sind aber rosa. Ihre Jungen tragen ein Büschel aus weißem Wachs.
  mark:
    en: Leaf-like, with two brown stripes along the back
    fr: Comme une feuille, deux bandes brunes sur le dos
    es: Como una hoja, con dos franjas pardas en el dorso
    de: Blattartig, mit zwei braunen Rückenstreifen
  look: small green or pink leaf-like planthopper with two brown stripes along its back
  forms:
    green form: small green leaf-like planthopper with a brown stripe along the top of each side
    pink form: small bright pink leaf-shaped planthopper with net-veined wings and dark stripes along its back

Acanalonia conica:
  size: [8, 12]
  colours: [green]
  regions: [eastern-north-america, europe]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: It sits on a stem like a tiny pointed leaf, sipping sap from all sorts of shrubs. Come too close and it sidles round the back, then vanishes with one leap.
    fr: Posé sur une tige comme une petite feuille pointue, il boit la sève de toutes sortes d'arbustes. Si tu approches, il passe derrière, puis disparaît d'un bond.
    es: Se posa en un tallo como una hojita puntiaguda y chupa savia de muchos arbustos. Si te acercas, se desliza hacia atrás del tallo y desaparece de un salto.
    de: Wie ein spitzes Blättchen sitzt sie am Stängel und saugt an allerlei Sträuchern. Kommst du zu nah, rückt sie auf die Rückseite und verschwindet mit einem Satz.
  mark:
    en: Plain green like a leaf, with a pointed head
    fr: Vert uni comme une feuille, tête pointue
    es: Verde liso como una hoja, con cabeza puntiaguda
    de: Einfarbig grün wie ein Blatt, mit spitzem Kopf
  look: bright green leaf-like planthopper with a pointed head and net-veined upright wings
  larvaLook: humped mottled grey-brown nymph with a tuft of white wax at its tail

Acanalonia servillei:
  regions: [eastern-north-america, central-america]
