# Model-written. See docs/catalogue.md.
Pompilidae:
  name:
    en: Spider wasps
    fr: Pompiles
    es: Avispas cazadoras de arañas
    de: Wegwespen
  phrase:
    en: a spider wasp
    fr: un pompile
    es: una avispa cazadora de arañas
    de: eine Wegwespe
  size: [6, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, meadows, woods]
  danger: caution
  dangerNote:
    en: Females have a very painful sting, though they use it on people only in defence. If stung, tell an adult, and get help at once if breathing is hard.
    fr: La piqûre des femelles fait très mal, mais elles ne nous piquent que pour se défendre. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: La picadura de las hembras duele mucho, aunque solo pican a la gente para defenderse. Si te pican, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Weibchen stechen sehr schmerzhaft, Menschen aber nur zur Abwehr. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Flicking their wings, they dash over the ground in search of spiders. A female stings one so that it cannot move, and hides it as food for her larva. She may drag a spider much heavier than herself, walking backwards.
    fr: Ailes frémissantes, les pompiles courent au sol à la recherche d'araignées. La femelle en paralyse une d'un coup de dard et la cache pour nourrir sa larve. Elle peut traîner à reculons une araignée bien plus lourde qu'elle.
    es: Sacudiendo las alas, corren por el suelo en busca de arañas. La hembra paraliza una con el aguijón y la esconde como comida para su larva. Puede arrastrar marcha atrás una araña mucho más pesada que ella.
    de: Mit zuckenden Flügeln rennen sie auf der Suche nach Spinnen über den Boden. Das Weibchen lähmt eine mit einem Stich und versteckt sie als Futter für die Larve. Rückwärts schleppt es Spinnen, die viel schwerer sind als es selbst.
  look: long-legged black or orange wasp with curled antennae and dark or orange wings, running on the ground

Anoplius viaticus:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: black spider wasp with three orange-red abdominal bands and smoky wings

Auplopus carbonarius:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slim all-black spider wasp with long legs, curled antennae and clear wings

Caliadurgus fasciatellus:
  look: small black spider wasp with a red abdomen base and dark-banded wings

Ceropales maculata:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: black spider wasp with creamy white spots and very long reddish hind legs

Cryptocheilus:
  size: [15, 35]
  regions: [europe, north-africa-middle-east, australia]

Cryptocheilus alternatus:
  regions: [europe, north-africa-middle-east]

Cryptocheilus bicolor:
  regions: [australia]

Entypus unifasciatus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large black spider wasp with yellow-orange antennae and an orange patch on dark wings

Episyron rufipes:
  regions: [europe, northern-asia]
  look: black spider wasp with red legs and paired white spots on its abdomen

Ferreola handschini:
  regions: [australia]

Leptodialepis bipartitus:
  regions: [southern-asia]

Parabatozonus lacerticida:
  regions: [europe, north-africa-middle-east, northern-asia]

Pepsis:
  phrase:
    en: a tarantula hawk
    fr: une guêpe pepsis
    es: una avispa caza tarántulas
    de: ein Tarantulafalke
  size: [20, 50]
  colours: [black, blue, orange]
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: caution
  dangerNote:
    en: It rarely stings people, but for a few minutes the pain is among the worst of any insect, so never touch it. If stung, tell an adult, and get help at once if breathing is hard.
    fr: 'Elle pique rarement les gens, mais pendant quelques minutes la douleur est l''une des pires qui soient : n''y touche jamais. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.'
    es: 'Rara vez pica a la gente, pero durante unos minutos el dolor es de los peores que causa un insecto: nunca la toques. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.'
    de: Sie sticht Menschen selten, doch einige Minuten lang ist der Schmerz kaum auszuhalten, also fass sie nie an. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: Tarantula hawks drink nectar in deserts and dry scrub. The female wrestles a tarantula, stings it and drags it into a burrow. That single spider feeds her larva until it is grown.
    fr: Les pepsis butinent dans les déserts et les broussailles sèches. La femelle affronte une mygale, la pique et la traîne dans un terrier. Cette seule araignée nourrit sa larve jusqu'au bout.
    es: Estas avispas beben néctar en desiertos y matorrales secos. La hembra lucha con una tarántula, la pica y la arrastra a una madriguera. Esa única araña alimenta a su larva hasta que crece.
    de: Diese Wespen trinken in Wüsten und trockenem Buschland Nektar. Das Weibchen ringt mit einer Vogelspinne, sticht sie und zerrt sie in einen Bau. Diese eine Spinne ernährt die Larve, bis sie ausgewachsen ist.

Pepsis mildei:
  regions: [western-north-america, central-america]

Pepsis thisbe:
  regions: [western-north-america, central-america]

Poecilopompilus interruptus:
  regions: [western-north-america, eastern-north-america, central-america, south-america]

Priocnemis minorata:
  regions: [eastern-north-america]
  look: slender glossy black spider wasp with smoky wings and long spiny legs

Priocnemis monachus:
  regions: [new-zealand-pacific]

Sphictostethus nitidus:
  regions: [new-zealand-pacific]
  look: glossy red-brown spider wasp with golden-orange wings and long orange legs

Tachypompilus:
  size: [15, 28]
  regions: [western-north-america, eastern-north-america, central-america, southern-asia, new-zealand-pacific]

Tachypompilus analis:
  regions: [southern-asia, new-zealand-pacific]
  look: large black spider wasp with dark wings and an orange-red abdomen tip

Tachypompilus ferrugineus:
  regions: [western-north-america, eastern-north-america, central-america]
  look: large rusty red spider wasp with dark violet-blue wings and long legs
