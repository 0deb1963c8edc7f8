# Model-written. See docs/catalogue.md.
Braconidae:
  name:
    en: Braconid wasps
    fr: Braconidés
    es: Bracónidos
    de: Brackwespen
  phrase:
    en: a braconid wasp
    fr: une guêpe braconide
    es: una avispa bracónida
    de: eine Brackwespe
  size: [2, 10]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [woods, meadows, gardens]
  danger: mild
  dangerNote:
    en: It has no interest in people, but a larger female may prick if squeezed. Let it go on its way.
    fr: Elle ne s'intéresse pas aux gens, mais une grande femelle peut piquer un peu si on la serre. Laisse-la passer son chemin.
    es: No le interesan las personas, pero una hembra grande puede pinchar si la aprietas. Déjala seguir su camino.
    de: Menschen interessieren sie nicht, doch ein größeres Weibchen kann piksen, wenn man es drückt. Lass sie einfach ziehen.
  behaviour:
    en: These small wasps search plants for caterpillars or other insects and lay eggs inside them. The larvae feed there, then spin little silk cocoons. Farmers welcome them because they protect crops.
    fr: Ces petites guêpes cherchent sur les plantes des chenilles ou d'autres insectes pour pondre dedans. Les larves s'y nourrissent, puis filent de petits cocons de soie. Les agriculteurs les apprécient, car elles protègent les cultures.
    es: Estas avispitas buscan orugas u otros insectos en las plantas y ponen sus huevos dentro. Las larvas comen allí y luego tejen capullitos de seda. Los agricultores las aprecian porque protegen los cultivos.
    de: Diese kleinen Wespen suchen auf Pflanzen Raupen oder andere Insekten und legen Eier in sie. Die Larven fressen darin und spinnen dann kleine Seidenkokons. Bauern mögen sie, weil sie die Ernte schützen.
  look: tiny slender dark or orange wasp with long antennae, or clusters of small silk cocoons

Aleiodes politiceps:
  regions: [eastern-north-america, central-america]

Cotesia:
  phrase:
    en: a tiny caterpillar wasp
    fr: une petite guêpe parasite
    es: una avispita parásita
    de: eine winzige Brackwespe
  size: [2, 4]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  dangerNote:
    en: This tiny wasp cannot sting people. Leave the caterpillar that carries its cocoons alone, as some have stinging spines.
    fr: Cette guêpe minuscule ne pique pas les gens. Ne touche pas la chenille qui porte ses cocons, car certaines sont urticantes.
    es: Esta avispita no pica a las personas. No toques la oruga que lleva sus capullos, porque algunas tienen espinas urticantes.
    de: Diese winzige Wespe kann Menschen nicht stechen. Fass die Raupe mit den Kokons nicht an, denn manche haben Brennhaare.

Cotesia congregata:
  size: [2, 3]
  colours: [black]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [gardens, fields]
  danger: harmless
  behaviour:
    en: Dozens of its larvae grow inside one hornworm caterpillar. Then they chew their way out and spin white cocoons on its back, like grains of rice.
    fr: Des dizaines de ses larves grandissent dans une seule chenille de sphinx. Puis elles en sortent et tissent sur son dos des cocons blancs comme des grains de riz.
    es: Decenas de sus larvas crecen dentro de un solo gusano cornudo. Luego salen y tejen sobre su lomo capullos blancos como granos de arroz.
    de: Dutzende ihrer Larven wachsen in einer einzigen Schwärmerraupe. Dann bohren sie sich heraus und spinnen auf deren Rücken weiße Kokons wie Reiskörner.
  mark:
    en: White cocoons like rice grains on a caterpillar
    fr: Cocons blancs en grains de riz sur une chenille
    es: Capullos blancos como granos de arroz sobre una oruga
    de: Weiße Kokons wie Reiskörner auf einer Raupe
  look: tiny black wasp with yellowish legs, or white rice-like cocoons covering a green hornworm
  larvaLook: many small white oval cocoons standing on the back of a large green caterpillar

Cotesia glomerata:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  look: tiny black wasp with yellow-brown legs, long antennae and clear wings

Dinocampus coccinellae:
  regions: [western-north-america, eastern-north-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: tiny black wasp with orange-brown head and a dark spot on each wing

Meteorus pulchricornis:
  regions: [europe, north-africa-middle-east, northern-asia, australia, new-zealand-pacific]
