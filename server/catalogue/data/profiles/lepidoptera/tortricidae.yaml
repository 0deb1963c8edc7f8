# Model-written. See docs/catalogue.md.
Tortricidae:
  name:
    en: Leafroller moths
    fr: Tordeuses
    es: Tortrícidos
    de: Wickler
  phrase:
    en: a leafroller moth
    fr: une tordeuse
    es: una polilla enrolladora
    de: ein Wickler
  size: [8, 35]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Many of these small moths rest in the shape of a bell, and some pass for bird droppings. Their caterpillars roll leaves with silk or tunnel into fruit and stems. If disturbed, many wriggle backwards and drop on a thread.
    fr: Beaucoup de ces petits papillons ont une forme de cloche au repos, et certains imitent une fiente d'oiseau. Leurs chenilles roulent les feuilles avec de la soie ou creusent fruits et tiges. Dérangées, beaucoup reculent en se tortillant et descendent au bout d'un fil.
    es: Muchas de estas polillitas tienen forma de campana al posarse, y algunas parecen caca de pájaro. Sus orugas enrollan hojas con seda o excavan frutos y tallos. Si algo las molesta, muchas culebrean hacia atrás y se descuelgan por un hilo.
    de: Viele dieser kleinen Falter sind in Ruhe glockenförmig, manche sehen aus wie Vogelkot. Ihre Raupen wickeln Blätter mit Seide ein oder bohren in Früchten und Stängeln. Bei Störung zappeln viele rückwärts und seilen sich ab.
  look: small bell-shaped or oblong moth with square-ended banded or marbled wings
  larvaLook: small green or cream caterpillar with a dark head, in a rolled leaf or fruit
