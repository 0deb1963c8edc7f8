# Model-written. See docs/catalogue.md.
Nepticulidae:
  name:
    en: Pygmy moths
    fr: Nepticulidés
    es: Nepticúlidos
    de: Zwergminiermotten
  phrase:
    en: a pygmy moth
    fr: une teigne pygmée
    es: una polilla pigmea
    de: eine Zwergminiermotte
  size: [3, 9]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, hedges]
  danger: harmless
  behaviour:
    en: This family holds some of the smallest moths on Earth. Most of the caterpillars spend their whole youth inside one leaf. Their wiggly tunnel gets wider as they grow.
    fr: Cette famille compte certains des plus petits papillons du monde. La plupart des chenilles passent toute leur jeunesse dans une seule feuille. Leur galerie sinueuse s'élargit à mesure qu'elles grandissent.
    es: En esta familia están algunas de las polillas más pequeñas del mundo. Casi todas las orugas pasan su juventud dentro de una sola hoja. Su túnel se ensancha a medida que crecen.
    de: Zu dieser Familie gehören einige der kleinsten Falter der Welt. Die meisten Raupen verbringen ihre ganze Jugend in einem einzigen Blatt. Ihr Schlängelgang wird breiter, je mehr sie wachsen.
  look: minute dark moth with a fuzzy head, pale eye caps and often one silvery band
  larvaLook: thin winding pale tunnel in a leaf with a dark central line

Ectoedemia argyropeza:
  regions: [eastern-north-america, europe, northern-asia]
  look: minute dark grey moth with an orange head and two whitish spots per wing

Ectoedemia populella:
  regions: [western-north-america, eastern-north-america]
  look: minute plain coppery-brown moth with a tufted orange head and pale eye caps

Glaucolepis saccharella:
  regions: [eastern-north-america]

Stigmella:
  size: [3, 7]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Stigmella aceris:
  regions: [europe]
  look: minute bronze and dark purple moth with a single silvery band

Stigmella aurella:
  regions: [europe, north-africa-middle-east]
  rarity: 2
  look: minute coppery-purple moth with a pale golden band and orange head

Stigmella caryaefoliella:
  regions: [eastern-north-america]

Stigmella intermedia:
  regions: [eastern-north-america]

Stigmella microtheriella:
  look: minute purplish-brown moth with a whitish band and yellowish tufted head

Stigmella prunifoliella:
  regions: [eastern-north-america]

Stigmella quercipulchella:
  regions: [eastern-north-america]

Stigmella villosella:
  regions: [eastern-north-america]
