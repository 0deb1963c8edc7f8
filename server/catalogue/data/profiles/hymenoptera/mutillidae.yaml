# Model-written. See docs/catalogue.md.
Mutillidae:
  name:
    en: Velvet ants
    fr: Mutilles
    es: Hormigas de terciopelo
    de: Ameisenwespen
  phrase:
    en: a velvet ant
    fr: une mutille
    es: una hormiga de terciopelo
    de: eine Ameisenwespe
  size: [3, 25]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]
  danger: caution
  dangerNote:
    en: The wingless female looks soft but has a very painful sting, so never pick her up. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'La femelle sans ailes paraît toute douce, mais sa piqûre fait très mal : ne la ramasse jamais. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'La hembra sin alas parece suave, pero su picadura duele muchísimo: nunca la toques. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Das flügellose Weibchen sieht kuschelig aus, sticht aber sehr schmerzhaft, also heb es nie auf. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: They look like furry ants but are really wasps, and only the males have wings. Females hurry over sandy ground seeking the nests of bees and wasps to lay their eggs in. When alarmed, they squeak.
    fr: On dirait des fourmis poilues, mais ce sont des guêpes, et seuls les mâles ont des ailes. Les femelles courent sur le sable à la recherche de nids d'abeilles ou de guêpes où pondre. Inquiètes, elles couinent.
    es: Parecen hormigas peludas, pero son avispas, y solo los machos tienen alas. Las hembras corren por suelos arenosos buscando nidos de abejas y avispas donde poner sus huevos. Si se alarman, chirrían.
    de: Sie sehen aus wie pelzige Ameisen, sind aber Wespen, und nur die Männchen haben Flügel. Die Weibchen eilen über Sandboden und suchen Bienen- und Wespennester für ihre Eier. Bei Gefahr quietschen sie.
  look: furry wingless ant-like wasp with bright red, orange or white hair; males have dark wings
