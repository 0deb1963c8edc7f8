# Model-written. See docs/catalogue.md.
Argyresthiidae:
  name:
    en: Shiny head-standing moths
    fr: Argyresthiidés
    es: Argiréstidos
    de: Knospenmotten
  phrase:
    en: a head-standing moth
    fr: une petite teigne des bourgeons
    es: una polilla de los brotes
    de: eine Knospenmotte
  size: [8, 14]
  colours: [white, brown]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, hedges, gardens]
  danger: harmless
  behaviour:
    en: These tiny, shiny moths rest head down with their tails in the air, as if trying a headstand. Look on the leaves of trees and hedges in summer. Their caterpillars tunnel into buds, catkins and fruit.
    fr: Ces minuscules papillons brillants se posent la tête en bas et l'arrière en l'air, comme pour faire le poirier. Cherche-les en été sur les feuilles des arbres et des haies. Leurs chenilles creusent les bourgeons, les chatons et les fruits.
    es: Estas polillas diminutas y brillantes descansan con la cabeza abajo y la cola levantada, como acróbatas. Búscalas en verano en las hojas de árboles y setos. Sus orugas hacen túneles en brotes, flores y frutos.
    de: Diese winzigen, glänzenden Falter ruhen mit erhobenem Hinterende, als übten sie Kopfstand. Such sie im Sommer auf den Blättern von Bäumen und Hecken. Ihre Raupen bohren sich in Knospen, Kätzchen und Früchte.
  look: tiny narrow white and gold moth resting head down with its tail raised

Argyresthia alternatella:
  regions: [eastern-north-america]
  look: tiny narrow golden moth with a lattice of brown bands and a white head

Argyresthia brockeella:
  regions: [europe, northern-asia]
  look: tiny shiny coppery-gold moth with bold white blotches, resting head down

Argyresthia calliphanes:
  regions: [western-north-america, eastern-north-america]

Argyresthia conjugella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny purplish-brown moth with a white back stripe broken by a dark spot

Argyresthia goedartella:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  look: tiny white moth with shiny golden bands forming a Y, resting head down

Argyresthia oreasella:
  regions: [western-north-america, eastern-north-america]
  look: tiny silvery white moth with golden-brown slanting bands, resting head down

Argyresthia pruniella:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east]
  look: tiny rusty brown moth with a white back crossed by a dark bar, resting head down

Argyresthia spinosella:
  regions: [europe, north-africa-middle-east]
  look: tiny head-down moth with orange-brown shoulders and a white back crossed by a brown bar
