# Model-written. See docs/catalogue.md.
Romaleidae:
  name:
    en: Lubber grasshoppers
    fr: Romaléidés
    es: Romaleidos
    de: Romaleiden
  phrase:
    en: a lubber grasshopper
    fr: un criquet romaléidé
    es: un saltamontes romaleido
    de: eine Romaleiden-Heuschrecke
  size: [20, 120]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  danger: mild
  dangerNote:
    en: It may kick with spiny legs or ooze an irritating foam, and some are poisonous to eat. Wash your hands after any contact.
    fr: Il peut ruer avec ses pattes épineuses ou libérer une mousse irritante, et certains sont toxiques à avaler. Lave-toi les mains après tout contact.
    es: Puede dar patadas con sus espinas o soltar espuma irritante, y algunos son tóxicos si se comen. Lávate las manos si lo tocas.
    de: Sie kann mit Dornenbeinen treten oder reizenden Schaum abgeben, und manche sind beim Verschlucken giftig. Wasch dir nach einer Berührung die Hände.
  behaviour:
    en: These heavy American grasshoppers munch many kinds of leaves. Their young often march in groups, wearing bold colours that warn of a nasty taste.
    fr: Ces lourds criquets d'Amérique mangent toutes sortes de feuilles. Les jeunes avancent souvent en bande, et leurs couleurs vives annoncent un goût infect.
    es: Estos pesados saltamontes americanos comen hojas de muchas clases. Las crías suelen ir en grupo, con colores que avisan de su mal sabor.
    de: Diese schweren amerikanischen Heuschrecken fressen vielerlei Blätter. Die Jungen ziehen oft in Gruppen umher und warnen mit grellen Farben vor ihrem üblen Geschmack.
  look: very large heavy grasshopper with bold colours and a crested shield behind the head
  larvaLook: wingless black grasshopper nymphs with red or yellow stripes, often clustered

Romalea microptera:
  name:
    en: Eastern Lubber Grasshopper
    de: null
  size: [43, 80]
  colours: [yellow, orange, black]
  regions: [eastern-north-america]
  danger: mild
  behaviour:
    en: Too heavy to fly, it plods through gardens and roadsides eating leaves. Its bright colours warn that it is poisonous. When bothered, it hisses and froths.
    fr: Trop lourd pour voler, il arpente jardins et talus en mangeant des feuilles. Ses couleurs annoncent qu'il est toxique. Dérangé, il siffle et mousse.
    es: Demasiado pesado para volar, recorre jardines y cunetas comiendo hojas. Sus colores avisan de que es tóxico. Si lo molestan, sisea y echa espuma.
    de: Zu schwer zum Fliegen stapft sie blätterfressend durch Gärten und an Wegen entlang. Ihre Farben warnen vor Gift. Bei Störung zischt und schäumt sie.
  look: huge flightless yellow-orange or black grasshopper with short pink-tinted wings
