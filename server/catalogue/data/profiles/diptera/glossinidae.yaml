# Model-written. See docs/catalogue.md.
Glossinidae:
  name:
    en: Tsetse flies
    fr: Mouches tsé-tsé
    es: Moscas tsetsé
    de: Tsetsefliegen
  phrase:
    en: a tsetse fly
    fr: une mouche tsé-tsé
    es: una mosca tsetsé
    de: eine Tsetsefliege
  size: [7, 14]
  colours: [brown, grey]
  regions: [sub-saharan-africa]
  habitats: [scrub, tropical-forests]
  danger: dangerous
  dangerNote:
    en: Its painful bite can pass on sleeping sickness. Tell an adult if bitten, and see a doctor if a sore or fever follows, even weeks later.
    fr: Sa piqûre douloureuse peut transmettre la maladie du sommeil. Préviens un adulte, et vois un médecin si une plaie ou de la fièvre apparaît, même des semaines après.
    es: Su dolorosa picadura puede transmitir la enfermedad del sueño. Avisa a un adulto y ve al médico si aparece una llaga o fiebre, aunque sea semanas después.
    de: Ihr schmerzhafter Stich kann die Schlafkrankheit übertragen. Sag einem Erwachsenen Bescheid und geh zum Arzt, wenn eine Wunde oder Fieber folgt, auch Wochen später.
  behaviour:
    en: In Africa's bush and woodland, both males and females feed on blood by day. They are drawn to blue and black. A mother raises one larva at a time inside her body, on a kind of milk.
    fr: Dans la brousse et les bois d'Afrique, mâles et femelles se nourrissent de sang pendant la journée. Le bleu et le noir les attirent. La mère élève une seule larve à la fois dans son corps, avec une sorte de lait.
    es: En las sabanas y bosques de África, machos y hembras se alimentan de sangre de día. Les atraen el azul y el negro. La madre cría una sola larva cada vez dentro de su cuerpo, con una especie de leche.
    de: In Afrikas Busch und Wäldern saugen Männchen und Weibchen tagsüber Blut. Blau und Schwarz locken sie an. Die Mutter zieht in ihrem Körper immer nur eine Larve groß, mit einer Art Milch.
  look: brown fly with forward-pointing proboscis and wings folded flat one over the other like scissors

Glossina morsitans:
  name:
    en: Savannah Tsetse Fly
  regions: [sub-saharan-africa]
  habitats: [scrub, dry-grassland]
  rarity: 3
  behaviour:
    en: This tsetse of the wooded savanna follows moving animals, and even cars. It feeds on warthogs and buffalo, and passes a deadly illness to cattle.
    fr: Cette tsé-tsé des savanes boisées suit les animaux en marche, et même les voitures. Elle pique phacochères et buffles, et transmet au bétail une maladie mortelle.
    es: Esta tsetsé de la sabana arbolada sigue a los animales en movimiento, e incluso a los vehículos. Pica a facóqueros y búfalos, y transmite al ganado una enfermedad mortal.
    de: Diese Tsetsefliege der Baumsavanne folgt laufenden Tieren und sogar Autos. Sie saugt an Warzenschweinen und Büffeln und überträgt Rindern eine tödliche Krankheit.
  mark:
    en: Beak pointing forward, overlapping wings and a banded rear
    fr: Trompe en avant, ailes superposées, arrière rayé
    es: Trompa hacia delante, alas superpuestas, abdomen con bandas
    de: Rüssel nach vorn, Flügel übereinander, Leib gebändert
  look: grey-brown biting fly with forward-pointing proboscis, banded abdomen and wings closed like scissors

Glossina palpalis:
  size: [8, 11]
  colours: [brown, black]
  regions: [sub-saharan-africa]
  habitats: [streams, tropical-forests]
  rarity: 3
  behaviour:
    en: This tsetse keeps to shady riverbanks in West and Central Africa, and bites where people fetch water. It is drawn to blue, so traps are made of blue cloth.
    fr: 'Cette tsé-tsé reste sur les rives ombragées d''Afrique de l''Ouest et centrale, et pique là où l''on puise l''eau. Le bleu l''attire : les pièges sont donc en tissu bleu.'
    es: Esta tsetsé vive en riberas sombreadas de África occidental y central, y pica donde la gente va por agua. La atrae el azul, por eso las trampas son de tela azul.
    de: Diese Tsetsefliege lebt an schattigen Ufern West- und Zentralafrikas und sticht, wo Menschen Wasser holen. Blau lockt sie an, darum sind die Fallen aus blauem Stoff.
  mark:
    en: Beak pointing forward, overlapping wings and a dark rear
    fr: Trompe en avant, ailes superposées, arrière sombre
    es: Trompa hacia delante, alas superpuestas, abdomen oscuro
    de: Rüssel nach vorn, Flügel übereinander, Leib dunkel
  look: dark grey-brown fly with a forward-pointing proboscis and wings closed like scissors
