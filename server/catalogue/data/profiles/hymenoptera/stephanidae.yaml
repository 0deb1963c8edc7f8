# Model-written. See docs/catalogue.md.
Stephanidae:
  name:
    en: Crown wasps
    fr: Stéphanidés
    es: Estefánidos
    de: Kronenwespen
  phrase:
    en: a crown wasp
    fr: un stéphanidé
    es: una avispa coronada
    de: eine Kronenwespe
  size: [8, 20]
  colours: [black, red]
  regions: [europe, north-africa-middle-east]
  habitats: [dead-wood, woods]
  danger: harmless
  dangerNote:
    en: Its long tail is for laying eggs and does not sting people.
    fr: Sa longue queue sert à pondre et ne pique pas les gens.
    es: Su larga cola sirve para poner huevos y no pica a las personas.
    de: Der lange Bohrer dient zum Eierlegen und sticht Menschen nicht.
  behaviour:
    en: A ring of tiny spikes sits on their head like a crown. They creep slowly over dead wood, feeling for beetle grubs inside. The female's long tail threads an egg down to them.
    fr: Un cercle de petites pointes orne leur tête comme une couronne. Ces guêpes avancent lentement sur le bois mort pour y repérer des larves de coléoptères. La longue queue de la femelle glisse un œuf jusqu'à elles.
    es: Llevan en la cabeza un aro de puntitas, como una corona. Avanzan despacio por la madera muerta para detectar larvas de escarabajo. La larga cola de la hembra hace llegar un huevo hasta ellas.
    de: Auf ihrem Kopf sitzt ein Kranz winziger Zacken wie eine Krone. Langsam schleichen sie über totes Holz und spüren Käferlarven darin auf. Mit dem langen Legebohrer schiebt das Weibchen ein Ei zu ihnen.
  look: very slender black and red wasp with round head, long neck, thick hind legs and long ovipositor

Stephanus serrator:
  regions: [europe, north-africa-middle-east]
  look: slender black wasp with round head, red abdomen base, swollen thighs and very long ovipositor
