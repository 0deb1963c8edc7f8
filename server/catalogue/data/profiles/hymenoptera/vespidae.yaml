# Model-written. See docs/catalogue.md.
Vespidae:
  name:
    en: Hornets, paper wasps and potter wasps
    fr: Guêpes et frelons
    es: Avispas y avispones
    de: Faltenwespen
  phrase:
    en: a wasp
    fr: une guêpe
    es: una avispa
    de: eine Wespe
  size: [6, 50]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: Females can sting painfully, more than once, so stay calm and keep away from nests. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Les femelles peuvent piquer plusieurs fois, et cela fait mal : reste calme et loin des nids. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'Las hembras pueden picar varias veces y duele: mantén la calma y aléjate de los nidos. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Weibchen können schmerzhaft und mehrmals stechen, also bleib ruhig und halte Abstand zu Nestern. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These wasps drink sweet juices, and nearly all hunt insects for their larvae. Some live in colonies in nests of paper, which they make by chewing wood. Others work alone and build with mud.
    fr: Ces guêpes boivent des jus sucrés, et presque toutes chassent des insectes pour leurs larves. Certaines vivent en colonie dans des nids de papier, qu'elles fabriquent en mâchant du bois. D'autres travaillent seules et bâtissent avec de la boue.
    es: Estas avispas beben jugos dulces y casi todas cazan insectos para sus larvas. Unas viven en colonias, en nidos de papel que fabrican masticando madera. Otras trabajan solas y construyen con barro.
    de: Diese Wespen trinken süße Säfte, und fast alle jagen Insekten für ihre Larven. Manche leben als Volk in Nestern aus Papier, das sie aus zerkautem Holz machen. Andere arbeiten allein und bauen mit Lehm.
  look: narrow-waisted wasp with wings folded lengthwise, often banded yellow and black or reddish brown
