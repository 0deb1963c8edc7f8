# Model-written. See docs/catalogue.md.
Pseudophasmatidae:
  name:
    en: Striped walkingsticks
    fr: Pseudophasmatidés
    es: Seudofasmátidos
    de: Pseudophasmatiden
  phrase:
    en: a spraying stick insect
    fr: un phasme cracheur
    es: un insecto palo rociador
    de: eine sprühende Stabschrecke
  size: [38, 85]
  colours: [brown, black]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, woods]
  danger: caution
  dangerNote:
    en: It can spray a liquid that burns the eyes and nose. Stay well back; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il peut projeter un liquide qui brûle les yeux et le nez. Reste à distance ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Puede rociar un líquido que quema los ojos y la nariz. Quédate lejos; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie kann eine Flüssigkeit versprühen, die in Augen und Nase brennt. Halte Abstand; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: These American stick insects eat leaves at night. The small male often rides on the female's back. They drive off ants and birds with a smelly spray from behind the head.
    fr: Ces phasmes d'Amérique mangent des feuilles la nuit. Le petit mâle voyage souvent sur le dos de la femelle. Ils repoussent fourmis et oiseaux d'un jet malodorant parti de derrière la tête.
    es: Estos insectos palo americanos comen hojas de noche. El pequeño macho suele viajar sobre la hembra. Ahuyentan a hormigas y aves con un chorro maloliente que sale de detrás de la cabeza.
    de: Diese amerikanischen Stabschrecken fressen nachts Blätter. Das kleine Männchen reitet oft auf dem Weibchen. Ameisen und Vögel vertreiben sie mit einem stinkenden Strahl aus dem Nacken.
  look: stout dark or striped stick insect with long antennae, often in pairs

Anisomorpha buprestoides:
  phrase:
    en: a stick insect that sprays
    fr: un phasme qui projette un liquide irritant
    es: un insecto palo que rocía un líquido irritante
    de: eine Reizstoff spritzende Stabschrecke
  size: [39, 78]
  colours: [brown, black]
  regions: [eastern-north-america]
  habitats: [woods, scrub]
  danger: dangerous
  dangerNote:
    en: It aims a spray at the face that can badly hurt the eyes. Stay well back; if it gets in an eye, rinse with plenty of water and have an adult call a doctor at once.
    fr: Il vise le visage avec un jet qui peut blesser gravement les yeux. Reste à distance ; si un œil est touché, rince à grande eau et demande à un adulte d'appeler aussitôt un médecin.
    es: Apunta a la cara con un chorro que puede dañar mucho los ojos. Quédate lejos; si te entra en un ojo, enjuaga con mucha agua y pide a un adulto que llame enseguida a un médico.
    de: Sie zielt mit einem Strahl aufs Gesicht, der die Augen schwer verletzen kann. Halte Abstand; ist ein Auge getroffen, spül mit viel Wasser und lass einen Erwachsenen sofort einen Arzt rufen.
  behaviour:
    en: It feeds on shrubs at night in the south-eastern United States. The small male rides on the female's back for days. Both can squirt a milky liquid at a bird's face with very good aim.
    fr: Il mange les arbustes la nuit, dans le sud-est des États-Unis. Le petit mâle reste des jours sur le dos de la femelle. Tous deux savent viser la tête d'un oiseau avec un jet laiteux.
    es: Come arbustos de noche en el sureste de Estados Unidos. El pequeño macho pasa días sobre la hembra. Ambos lanzan un líquido lechoso a la cara de un ave con muy buena puntería.
    de: Im Südosten der USA frisst sie nachts an Sträuchern. Das kleine Männchen reitet tagelang auf dem Weibchen. Beide können einem Vogel zielsicher milchigen Saft ins Gesicht spritzen.
  mark:
    en: Stout, with two pale stripes along the back
    fr: Trapu, deux bandes pâles le long du dos
    es: Robusto, con dos franjas claras a lo largo del dorso
    de: Gedrungen, mit zwei hellen Längsstreifen am Rücken
  look: stout brown or black stick insect with two pale stripes, small male riding female
  forms:
    brown form: stout brown stick insect with two tan stripes, small male riding the female
    black and white form: stout glossy black stick insect with two bold white stripes along its back
  larvaLook: small slim greyish-brown striped wingless stick insect

Pseudophasma:
  regions: [central-america, south-america]

Pseudophasma bispinosum:
  regions: [south-america]
  look: dark stick insect with long antennae, folded wings and two spines on its thorax

Tithonophasma tithonus:
  regions: [south-america]
