# Model-written. See docs/catalogue.md.
Melittidae:
  name:
    en: Melittid bees
    fr: Mélittidés
    es: Melítidos
    de: Sägehornbienen und Verwandte
  phrase:
    en: a melittid bee
    fr: une abeille mélittidée
    es: una abeja melítida
    de: eine Wildbiene
  size: [8, 15]
  colours: [black, brown]
  regions: [europe, north-africa-middle-east, northern-asia]
  habitats: [dry-grassland, sandy-ground, meadows]
  danger: caution
  dangerNote:
    en: It is shy, but a female can sting if held. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle est craintive, mais une femelle peut piquer si on la saisit. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Es tímida, pero la hembra puede picar si la sujetas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist scheu, doch ein Weibchen kann stechen, wenn man es festhält. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These ground-nesting bees are fussy, and each kind visits only a few sorts of flower. Some collect flower oil to waterproof their nests. Others have such long leg hairs that they seem to wear baggy trousers.
    fr: 'Ces abeilles qui nichent dans le sol sont difficiles : chaque espèce ne visite que quelques sortes de fleurs. Certaines récoltent de l''huile de fleur pour imperméabiliser leur nid. D''autres ont les pattes si poilues qu''elles semblent porter une culotte bouffante.'
    es: 'Estas abejas anidan en el suelo y son exigentes: cada especie visita solo unas pocas flores. Algunas recogen aceite floral para impermeabilizar el nido. Otras tienen las patas tan peludas que parecen llevar pantalones anchos.'
    de: Diese im Boden nistenden Bienen sind wählerisch, jede Art besucht nur wenige Blumen. Manche sammeln Blütenöl, um ihr Nest abzudichten. Andere haben so lange Beinhaare, als trügen sie Pluderhosen.
  look: medium dark or golden-haired bee, females often with very bushy hind legs

Dasypoda hirtipes:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tawny bee with a white-banded black abdomen and huge golden brushes on its hind legs

Macropis:
  size: [8, 10]
  regions: [europe, northern-asia]

Macropis europaea:
  regions: [europe]
  look: small glossy black bee with white-haired hind shins and narrow white tail bands

Macropis fulvipes:
  regions: [europe, northern-asia]

Melitta:
  size: [10, 13]
  regions: [europe]

Melitta haemorrhoidalis:
  regions: [europe]

Melitta nigricans:
  regions: [europe]
