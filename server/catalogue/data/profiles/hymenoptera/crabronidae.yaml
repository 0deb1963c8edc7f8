# Model-written. See docs/catalogue.md.
Crabronidae:
  name:
    en: Sand wasps and their relatives
    fr: Crabronidés
    es: Crabrónidos
    de: Echte Grabwespen
  phrase:
    en: a digger wasp
    fr: une guêpe fouisseuse
    es: una avispa excavadora
    de: eine Grabwespe
  size: [6, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It rarely bothers people, but females can sting if held or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle dérange rarement les gens, mais la femelle peut piquer si on la saisit ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Rara vez molesta a la gente, pero la hembra puede picar si la sujetas o la pisas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie stört Menschen kaum, doch Weibchen können stechen, wenn man sie festhält oder auf sie tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Each female nests on her own, in sand, wood or mud, and drinks nectar for energy. She hunts prey for her larvae and carries it home. Every kind has its favourite, such as flies, beetles, bees or spiders.
    fr: 'Chaque femelle niche seule, dans le sable, le bois ou la boue, et boit du nectar pour prendre des forces. Elle chasse pour ses larves et rapporte ses proies au nid. Chaque espèce a ses préférées : mouches, coléoptères, abeilles ou araignées.'
    es: Cada hembra anida sola, en arena, madera o barro, y bebe néctar para tener energía. Caza presas para sus larvas y las lleva al nido. Cada especie tiene sus favoritas, como moscas, escarabajos, abejas o arañas.
    de: Jedes Weibchen nistet für sich in Sand, Holz oder Lehm und stärkt sich mit Nektar. Es jagt Beute für seine Larven und trägt sie heim. Jede Art hat ihre Lieblingsbeute, etwa Fliegen, Käfer, Bienen oder Spinnen.
  look: sturdy big-headed wasp, often black with yellow bands, on flowers or sandy ground
