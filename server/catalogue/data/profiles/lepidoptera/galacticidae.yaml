# Model-written. See docs/catalogue.md.
Galacticidae:
  name:
    en: Galacticid moths
    fr: Galacticidés
    es: Galactícidos
    de: Galacticiden
  phrase:
    en: a small webworm moth
    fr: une petite teigne tisseuse
    es: una polillita tejedora
    de: eine kleine gespinstbauende Motte
  size: [12, 16]
  colours: [grey, black]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [towns, woods]
  danger: harmless
  behaviour:
    en: The caterpillars of these little moths tie the leaves of silk trees and honey locusts together with silk. When disturbed, they wriggle and drop on a thread.
    fr: Les chenilles de ces petits papillons lient avec de la soie les feuilles des albizias et des féviers. Dérangées, elles se tortillent et se laissent tomber au bout d'un fil.
    es: Las orugas de estas polillitas unen con seda las hojas de albizias y acacias de tres espinas. Si algo las molesta, se retuercen y se descuelgan por un hilo.
    de: Die Raupen dieser kleinen Motten spinnen die Blätter von Seidenbäumen und Gleditschien zusammen. Bei Störung zappeln sie und seilen sich an einem Faden ab.
  look: small silvery grey moth sprinkled with black dots

Homadaula anisocentra:
  regions: [western-north-america, eastern-north-america, northern-asia]
  look: small silvery grey moth sprinkled with black dots
