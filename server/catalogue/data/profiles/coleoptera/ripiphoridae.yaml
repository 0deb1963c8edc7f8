# Model-written. See docs/catalogue.md.
Ripiphoridae:
  name:
    en: Wedge-shaped beetles
    fr: Ripiphoridés
    es: Ripifóridos
    de: Fächerkäfer
  phrase:
    en: a wedge-shaped beetle
    fr: un ripiphore
    es: un ripifórido
    de: ein Fächerkäfer
  size: [5, 12]
  colours: [black, orange]
  regions: [eastern-north-america, central-america, south-america, europe, northern-asia]
  habitats: [dry-grassland, meadows]
  danger: harmless
  behaviour:
    en: The tiny larvae of these beetles hitch a ride on a wasp to reach its nest. There they eat one of its grubs. The adults live only a short time.
    fr: Les minuscules larves de ces coléoptères s'accrochent à une guêpe pour gagner son nid. Elles y mangent l'une de ses larves. Les adultes vivent peu de temps.
    es: Las diminutas larvas de estos escarabajos se suben a una avispa para llegar a su nido. Allí se comen una de sus crías. Los adultos viven poco tiempo.
    de: Die winzigen Larven dieser Käfer reisen per Anhalter auf einer Wespe in deren Nest. Dort fressen sie eine Wespenlarve. Die Käfer leben nur kurz.
  look: humped wedge-shaped black and orange beetle with pointed, gaping wing cases

Macrosiagon limbata:
  regions: [eastern-north-america, central-america, south-america]

Metoecus paradoxus:
  regions: [europe, northern-asia]
  look: humped black beetle with pointed gaping orange or black wing cases and fanned antennae
