# Model-written. See docs/catalogue.md.
Triozidae:
  name:
    en: Triozid psyllids
    fr: Triozidés
    es: Triózidos
    de: Spitzflügel-Blattflöhe
  phrase:
    en: a jumping plant louse
    fr: un psylle
    es: un psílido
    de: ein Blattfloh
  size: [2, 4]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [hedges, gardens]
  danger: harmless
  behaviour:
    en: These tiny jumpers suck sap, and their flat young wear a fringe of wax. Many make leaves curl or blister into a shelter, which is easier to find than the insect.
    fr: Ces minuscules sauteurs sucent la sève, et leurs larves plates portent une frange de cire. Beaucoup font s'enrouler ou cloquer les feuilles, un abri plus facile à trouver que l'insecte.
    es: Estos saltadores diminutos chupan savia, y sus crías planas llevan flecos de cera. Muchos hacen que las hojas se enrollen o se abulten, un refugio más fácil de ver que el insecto.
    de: Diese winzigen Springer saugen Pflanzensaft, ihre flachen Larven tragen Wachsfransen. Viele lassen Blätter sich rollen oder wölben, und dieses Versteck findet man leichter als das Tier.
  look: tiny clear-winged jumping plant louse, or rolled and pimpled leaves

Bactericera cockerelli:
  name:
    en: Potato Psyllid
  regions: [western-north-america, eastern-north-america, central-america, south-america, australia, new-zealand-pacific]
  look: tiny dark jumping plant louse with white abdominal band and clear roof-like wings

Lauritrioza alacris:
  regions: [western-north-america, south-america, europe, north-africa-middle-east]
  rarity: 2

Trioza adventicia:
  regions: [western-north-america, australia, new-zealand-pacific]

Trioza centranthi:
  regions: [europe, north-africa-middle-east]

Trioza flavipennis:
  regions: [europe]

Trioza magnoliae:
  regions: [eastern-north-america]
