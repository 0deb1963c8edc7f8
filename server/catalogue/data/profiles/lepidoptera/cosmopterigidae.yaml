# Model-written. See docs/catalogue.md.
Cosmopterigidae:
  name:
    en: Cosmet moths
    fr: Cosmoptérigidés
    es: Cosmopterígidos
    de: Prachtfalter
  phrase:
    en: a cosmet moth
    fr: un petit papillon cosmoptérigidé
    es: una pequeña polilla cosmopterígida
    de: ein Prachtfalter
  size: [7, 22]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [meadows, woods]
  danger: harmless
  behaviour:
    en: Seen up close, many of these narrow little moths are banded like jewellery. Their hind wings are hardly more than a strip with a long fringe. Most of the caterpillars feed hidden in leaves, stems or seed heads.
    fr: De près, beaucoup de ces petits papillons étroits sont ornés comme des bijoux. Leurs ailes arrière ne sont guère qu'un ruban à longue frange. La plupart des chenilles mangent cachées dans des feuilles, des tiges ou des graines.
    es: De cerca, muchas de estas polillas estrechas lucen bandas como de joya. Sus alas traseras son poco más que una tira con flecos largos. Casi todas las orugas comen ocultas en hojas, tallos o semillas.
    de: Aus der Nähe sind viele dieser schmalen Falter gebändert wie Schmuckstücke. Ihre Hinterflügel sind kaum mehr als ein Streifen mit langen Fransen. Die meisten Raupen fressen verborgen in Blättern, Stängeln oder Samenständen.
  look: tiny very narrow moth with long upcurved palps, often with metallic or coloured bands

Cosmopterix pulchrimella:
  look: tiny needle-thin black moth with a silver-edged orange band and fine white lines

Euclemensia bassettella:
  regions: [eastern-north-america]
  look: tiny narrow glossy black moth with bold red-orange stripes and crossband

Labdia:
  size: [9, 15]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Labdia deliciosella:
  regions: [australia]

Labdia oxychlora:
  regions: [australia]

Limnaecia camptosema:
  regions: [australia]

Limnaecia cirrhosema:
  regions: [australia]

Limnaecia phragmitella:
  name:
    de: Rohrkolbenfalter
  size: [15, 22]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: The caterpillars spend the winter inside the brown heads of cattails, eating the seeds. Their silk stops the fluff from blowing away, so those heads look shaggy until spring.
    fr: 'Les chenilles passent l''hiver dans les épis bruns des massettes, dont elles mangent les graines. Leur soie empêche le duvet de s''envoler : ces épis restent ébouriffés jusqu''au printemps.'
    es: Las orugas pasan el invierno en las espigas pardas de las espadañas, comiendo semillas. Su seda impide que la pelusa se vuele, y esas espigas siguen despeinadas hasta la primavera.
    de: Die Raupen überwintern in den braunen Kolben des Rohrkolbens und fressen die Samen. Ihre Seide hält die Wolle fest, darum sehen solche Kolben bis zum Frühling zerzaust aus.
  mark:
    en: Two white-ringed dark dots on each straw-coloured wing
    fr: Deux points sombres cerclés de blanc par aile paille
    es: Dos puntos oscuros con aro blanco en cada ala pajiza
    de: Zwei weiß umringte dunkle Punkte je strohgelbem Flügel
  look: slender glossy straw-coloured moth with two white-ringed dark dots

Macrobathra:
  size: [12, 20]
  regions: [sub-saharan-africa, northern-asia, southern-asia, australia]

Macrobathra bigerella:
  regions: [australia]

Macrobathra chrysotoxa:
  regions: [australia]
  look: small narrow dark brown moth with a broad yellow band and pale spots

Macrobathra desmotoma:
  regions: [australia]
  look: small narrow blackish moth with a slanting creamy white band and white patches

Pancalia leuwenhoekella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny black-edged orange moth with silver spots and white-banded antennae

Pyroderces apparitella:
  regions: [new-zealand-pacific]

Pyroderces argyrogrammos:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny slender ochre-orange moth with silvery white streaks and red eyes

Stagmatophora argyrostrepta:
  regions: [australia]

Triclonella:
  size: [9, 15]
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Triclonella determinatella:
  look: tiny moth, yellow-orange in front and blackish behind with white markings

Walshia miscecolorella:
  regions: [western-north-america, eastern-north-america]
  look: tiny narrow moth with a dark brown front, paler middle and raised scale tufts
