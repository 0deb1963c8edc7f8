# Model-written. See docs/catalogue.md.
Scoliidae:
  name:
    en: Scoliid wasps
    fr: Scolies
    es: Escólidos
    de: Dolchwespen
  phrase:
    en: a scoliid wasp
    fr: une scolie
    es: una avispa escólida
    de: eine Dolchwespe
  size: [10, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: caution
  dangerNote:
    en: It is calm, but females sting painfully if held or stepped on. If stung, tell an adult, and get help at once if breathing is hard.
    fr: Elle est calme, mais la femelle pique douloureusement si on la saisit ou si on marche dessus. En cas de piqûre, préviens un adulte et appelle vite les secours si tu respires mal.
    es: Es tranquila, pero la hembra da una picadura dolorosa si la sujetas o la pisas. Si te pica, avisa a un adulto y pide ayuda de inmediato si te cuesta respirar.
    de: Sie ist ruhig, doch Weibchen stechen schmerzhaft, wenn man sie festhält oder auf sie tritt. Sag nach einem Stich einem Erwachsenen Bescheid und hol bei Atemnot sofort Hilfe.
  behaviour:
    en: These burly wasps drink calmly from flowers or cruise low over lawns and compost heaps. Females tunnel into the ground to find beetle grubs. Each grub becomes the food of one wasp larva.
    fr: Ces guêpes costaudes butinent calmement ou volent au ras des pelouses et des tas de compost. Les femelles s'enfoncent dans le sol pour trouver des larves de scarabées. Chacune de ces larves nourrira un petit de la guêpe.
    es: Estas avispas robustas beben con calma en las flores o vuelan a ras del césped y del compost. Las hembras se meten bajo tierra para buscar larvas de escarabajo. Cada una alimentará a una cría de la avispa.
    de: Diese kräftigen Wespen trinken ruhig an Blüten oder kreisen tief über Rasen und Komposthaufen. Die Weibchen graben im Boden nach Engerlingen. Jeder Engerling ernährt eine Wespenlarve.
  look: large hairy black wasp with yellow or orange spots or bands, spiny legs and dark wings
