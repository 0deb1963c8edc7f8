# Model-written. See docs/catalogue.md.
Acanaloniidae:
  name:
    en: Acanaloniid Planthoppers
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
  danger: harmless
  behaviour:
    en: Looking like tiny leaves, they sit on stems and sip sap until a sudden leap carries them off. Their young wear a tuft of white wax as a tail.
    fr: Pareils à de petites feuilles, ils sirotent la sève sur les tiges, puis disparaissent d'un bond. Leurs petits portent une touffe de cire blanche en guise de queue.
    es: Como hojitas diminutas, sorben savia en los tallos hasta que desaparecen de un salto. Sus crías llevan un penacho de cera blanca a modo de cola.
    de: Wie winzige Blätter sitzen sie an Stängeln und saugen Saft, bis ein Sprung sie fortträgt. Ihre Jungen tragen ein Büschel aus weißem Wachs als Schwanz.
  look: small green hopper with broad leaf-veined wings held upright against the body
  larvaLook: humpbacked mottled nymph with a brush of white wax filaments at the tail
