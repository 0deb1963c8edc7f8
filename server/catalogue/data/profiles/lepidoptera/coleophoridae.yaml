# Model-written. See docs/catalogue.md.
Coleophoridae:
  name:
    en: Case-bearer moths
    fr: Coléophores
    es: Coleofóridos
    de: Miniersackträger
  phrase:
    en: a case-bearer moth
    fr: un coléophore
    es: una polilla portaestuches
    de: ein Miniersackträger
  size: [10, 20]
  colours: [green, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: The caterpillars of these slim moths each carry a little house made of silk and bits of plant. They poke their heads out to eat seeds or leaves. Look for the shiny kinds in meadows with clover, pointing their antennae straight ahead.
    fr: Les chenilles de ces fins papillons transportent chacune une petite maison de soie et de bouts de plante. Elles sortent la tête pour manger des graines ou des feuilles. Cherche les espèces brillantes dans les prés à trèfle, antennes pointées droit devant.
    es: Las orugas de estas finas polillas cargan una casita de seda y trozos de planta. Asoman la cabeza para comer semillas u hojas. Busca las especies brillantes en prados con trébol, con las antenas apuntando hacia delante.
    de: Die Raupen dieser schlanken Falter tragen ein Häuschen aus Seide und Pflanzenteilen mit sich herum. Sie strecken den Kopf heraus, um Samen oder Blätter zu fressen. Such die glänzenden Arten auf Kleewiesen, wo sie ihre Fühler gerade nach vorn halten.
  look: tiny slim metallic bronze-green moth with its antennae held straight forward
  larvaLook: tiny caterpillar poking out of a portable cigar-shaped brown case on a plant

Coleophora deauratella:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  look: tiny narrow metallic bronze moth with thick-based white-tipped antennae held forward

Coleophora mayrella:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  look: tiny narrow metallic bronze-green moth with black and white ringed antennae

Coleophora trifolii:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, new-zealand-pacific]
  look: tiny narrow shiny green-bronze moth with white-tipped antennae held straight forward
