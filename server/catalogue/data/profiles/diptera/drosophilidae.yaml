# Model-written. See docs/catalogue.md.
Drosophilidae:
  name:
    en: Vinegar flies
    fr: Drosophiles
    es: Moscas del vinagre
    de: Taufliegen
  phrase:
    en: a vinegar fly
    fr: une drosophile
    es: una mosca del vinagre
    de: eine Taufliege
  size: [2, 4]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [orchards, woods, kitchens]
  danger: harmless
  behaviour:
    en: The smell of overripe fruit draws most of these little flies. They and their larvae eat the yeasts that grow on it. Males sing to females by shaking one wing.
    fr: L'odeur des fruits trop mûrs attire la plupart de ces petites mouches. Elles et leurs larves mangent les levures qui y poussent. Les mâles chantent pour les femelles en faisant vibrer une aile.
    es: El olor de la fruta pasada atrae a casi todas estas mosquitas. Ellas y sus larvas comen las levaduras que crecen allí. Los machos cantan a las hembras haciendo vibrar un ala.
    de: Der Duft von überreifem Obst lockt die meisten dieser kleinen Fliegen an. Sie und ihre Larven fressen die Hefen, die darauf wachsen. Die Männchen singen für die Weibchen, indem sie mit einem Flügel zittern.
  look: tiny tan or grey fly with bright red eyes, often on ripe fruit

Cacoxenus indagator:
  regions: [europe]
  look: tiny grey fruit fly with brick red eyes and pale-ringed dark abdomen

Chymomyza amoena:
  regions: [eastern-north-america, europe]
  look: tiny amber fly with red eyes, black abdomen and two dark wing bands

Drosophila:
  size: [2, 4]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]

Drosophila busckii:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny yellow fruit fly with dark-striped thorax, spotted abdomen and red eyes

Drosophila immigrans:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: tan fruit fly with red eyes, broken abdominal bands and faintly clouded wing veins

Drosophila melanogaster:
  name:
    en: Common Fruit Fly
    fr: Mouche du vinaigre
    es: Mosca del vinagre
    de: Schwarzbäuchige Taufliege
  size: [2, 3]
  colours: [yellow, brown, red]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [kitchens, houses]
  rarity: 1
  danger: harmless
  behaviour:
    en: This is the tiny fly around the fruit bowl, which grows from egg to adult in ten days. Scientists have learned much about genes from it. It was even the first animal sent into space.
    fr: C'est le moucheron de la corbeille de fruits, qui passe de l'œuf à l'adulte en dix jours. Il a beaucoup appris aux scientifiques sur les gènes. Ce fut même le premier animal envoyé dans l'espace.
    es: Es la mosquita del frutero, que pasa de huevo a adulto en diez días. Los científicos han aprendido mucho de genes gracias a ella. Fue incluso el primer animal enviado al espacio.
    de: Das ist die winzige Fliege an der Obstschale, die in zehn Tagen vom Ei zum fertigen Tier wird. Forscher haben an ihr viel über Gene gelernt. Sie war sogar das erste Tier im Weltall.
  look: tiny yellow-brown fruit fly with bright red eyes and black-ringed abdomen

Drosophila repleta:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny grey-brown fruit fly with darkly speckled thorax and deep red eyes

Drosophila suzukii:
  name:
    fr: Drosophile à ailes tachetées
    es: Mosca de alas manchadas
  size: [2, 3.5]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, new-zealand-pacific]
  habitats: [orchards, gardens]
  rarity: 2
  danger: harmless
  behaviour:
    en: Unlike its cousins, it does not wait for fruit to rot. The female saws into fresh cherries and berries to lay her eggs. Males have a dark spot on each wing.
    fr: Contrairement à ses cousines, elle n'attend pas que les fruits pourrissent. La femelle scie la peau des cerises et des baies pour y pondre. Les mâles ont une tache sombre sur chaque aile.
    es: A diferencia de sus primas, no espera a que la fruta se pudra. La hembra sierra cerezas y bayas frescas para poner sus huevos. Los machos tienen una mancha en cada ala.
    de: Anders als ihre Verwandten wartet sie nicht, bis Obst fault. Das Weibchen sägt frische Kirschen und Beeren an und legt Eier hinein. Die Männchen haben auf jedem Flügel einen dunklen Fleck.
  look: tiny amber fruit fly with red eyes and a black spot near each wingtip

Scaptomyza pallida:
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny slender greyish-tan fly with red eyes and a brown stripe along its thorax

Zaprionus indianus:
  regions: [eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, southern-asia]
  rarity: 2
  look: tiny orange fruit fly with black-edged white stripes along head and thorax
