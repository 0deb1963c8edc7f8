# Model-written. See docs/catalogue.md.
Attevidae:
  name:
    en: Tropical ermine moths
    fr: Attévidés
    es: Atévidos
    de: Atteviden
  phrase:
    en: a tropical ermine moth
    fr: un papillon attévidé
    es: una polilla atévida
    de: ein Falter aus der Familie der Atteviden
  size: [18, 30]
  colours: [orange, white, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, sub-saharan-africa, southern-asia, australia]
  habitats: [tropical-forests, woods]
  danger: harmless
  behaviour:
    en: With their spotted wings rolled tightly round them, these moths look more like beetles. They visit flowers by day and lamps by night. Their caterpillars live together in loose silk webs on trees.
    fr: Avec leurs ailes tachetées enroulées autour du corps, ces papillons ressemblent à des coléoptères. Ils visitent les fleurs le jour et les lampes la nuit. Leurs chenilles vivent ensemble dans des toiles de soie, sur les arbres.
    es: Con las alas moteadas enrolladas al cuerpo, estas polillas parecen escarabajos. Visitan flores de día y lámparas de noche. Sus orugas viven juntas en telas de seda sobre los árboles.
    de: Mit ihren eng angelegten, getupften Flügeln sehen diese Falter eher wie Käfer aus. Tagsüber besuchen sie Blüten, nachts Lampen. Ihre Raupen leben gemeinsam in lockeren Gespinsten auf Bäumen.
  look: slim tube-shaped orange moth with black-edged clusters of white spots

Atteva aurea:
  size: [18, 30]
  colours: [orange, white, black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [woods, towns]
  danger: harmless
  behaviour:
    en: Its orange coat seems to be printed with tiny white flowers. This moth visits blossoms by day, and its caterpillars share a web. It once lived only in the warm south, but spread north when people planted the tree of heaven.
    fr: Son manteau orange semble imprimé de petites fleurs blanches. Ce papillon butine le jour, et ses chenilles partagent une toile. Il ne vivait que dans le Sud, puis a gagné le Nord quand on y a planté l'ailante.
    es: Su abrigo naranja parece estampado con florecitas blancas. Esta polilla visita flores de día, y sus orugas comparten una tela. Antes vivía solo en el cálido sur, pero avanzó al norte cuando se plantó el ailanto.
    de: Sein oranger Mantel scheint mit weißen Blümchen bedruckt. Der Falter besucht tagsüber Blüten, und seine Raupen teilen ein Gespinst. Früher lebte er nur im warmen Süden, zog aber nordwärts, als man dort Götterbäume pflanzte.
  mark:
    en: Orange, with black-ringed white spots like tiny flowers
    fr: Orange, à points blancs cerclés de noir comme des fleurs
    es: Naranja, con puntos blancos de borde negro, como florecitas
    de: Orange, mit schwarz umrandeten weißen Punkten wie Blümchen
  look: slim rolled orange moth with bands of black-ringed white spots like tiny flowers

Atteva pustulella:
  regions: [central-america, south-america]
  look: slender rolled-wing orange moth with black bands filled with pale yellow spots
