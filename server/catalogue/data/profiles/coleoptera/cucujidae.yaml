# Model-written. See docs/catalogue.md.
Cucujidae:
  name:
    en: Flat bark beetles
    fr: Cucujidés
    es: Cucújidos
    de: Plattkäfer
  phrase:
    en: a flat bark beetle
    fr: un cucujide
    es: un escarabajo plano
    de: ein Plattkäfer
  size: [10, 15]
  colours: [red]
  regions: [western-north-america, eastern-north-america, europe]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These beetles are flat enough to hunt and scavenge under the bark of dead trees. Their larvae make their own antifreeze to survive the winter.
    fr: Ces coléoptères sont assez plats pour chercher leur nourriture sous l'écorce des arbres morts. Leurs larves fabriquent leur propre antigel pour survivre à l'hiver.
    es: Estos escarabajos son tan planos que buscan comida bajo la corteza de árboles muertos. Sus larvas fabrican su propio anticongelante para sobrevivir al invierno.
    de: Diese Käfer sind so flach, dass sie unter der Rinde toter Bäume auf Futtersuche gehen. Ihre Larven überstehen den Winter mit eigenem Frostschutzmittel.
  look: very flat bright red beetle with a triangular head

Cucujus cinnaberinus:
  regions: [europe]
  look: very flat matt scarlet beetle with triangular head, black legs and black thorax edges

Cucujus clavipes:
  regions: [western-north-america, eastern-north-america]
  look: very flat bright red beetle with a triangular head and black beaded antennae
