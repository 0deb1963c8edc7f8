# Model-written. See docs/catalogue.md.
Ichneumonidae:
  name:
    en: Ichneumon wasps
    fr: Ichneumons
    es: Icneumónidos
    de: Schlupfwespen
  phrase:
    en: an ichneumon wasp
    fr: un ichneumon
    es: una avispa icneumónida
    de: eine Schlupfwespe
  size: [4, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It does not attack, but some females give a sharp sting if held. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Cet insecte n'attaque pas, mais certaines femelles piquent vivement si on les saisit. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: No ataca, pero algunas hembras dan un pinchazo doloroso si las sujetas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie greift nicht an, doch manche Weibchen stechen spürbar, wenn man sie festhält. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: With quivering antennae, they search leaves and bark for caterpillars, grubs or spiders. Their larvae grow up by feeding on these. The long tail of some females is a tool for laying eggs in hidden places.
    fr: Antennes frémissantes, ils fouillent feuilles et écorces à la recherche de chenilles, de larves ou d'araignées. Leurs petits grandissent en les mangeant. La longue queue de certaines femelles sert à pondre dans des cachettes.
    es: Con las antenas temblando, registran hojas y cortezas en busca de orugas, larvas o arañas. Sus crías crecen alimentándose de ellas. La larga cola de algunas hembras sirve para poner huevos en escondites.
    de: Mit zitternden Fühlern suchen sie Blätter und Rinde nach Raupen, Larven oder Spinnen ab. Davon ernährt sich ihr Nachwuchs. Der lange Schwanz mancher Weibchen dient dazu, Eier in Verstecke zu legen.
  look: slender wasp with very long antennae, narrow abdomen and sometimes a long thread-like ovipositor
