# Model-written. See docs/catalogue.md.
Lampyridae:
  name:
    en: Fireflies and glow-worms
    fr: Lucioles et vers luisants
    es: Luciérnagas
    de: Leuchtkäfer
  phrase:
    en: a firefly
    fr: une luciole
    es: una luciérnaga
    de: ein Glühwürmchen
  size: [5, 25]
  colours: [black, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia, southern-asia]
  danger: mild
  dangerNote:
    en: It does not sting or burn, but it can be poisonous to eat, also for pets. Wash your hands after touching it.
    fr: Elle ne pique pas et ne brûle pas, mais peut être toxique si on l'avale, pour les animaux aussi. Lave-toi les mains après l'avoir touchée.
    es: No pica ni quema, pero puede ser tóxica si se come, también para las mascotas. Lávate las manos después de tocarla.
    de: Es sticht und brennt nicht, kann aber beim Verschlucken giftig sein, auch für Haustiere. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Many of these beetles find a partner at night with a cold light made in their tails, while others fly by day. Their larvae glow too, and hunt snails and worms in damp places.
    fr: Beaucoup trouvent un partenaire la nuit grâce à une lumière froide au bout du ventre, d'autres volent de jour. Leurs larves brillent aussi et chassent escargots et vers dans les lieux humides.
    es: Muchas encuentran pareja de noche con una luz fría que encienden en la cola, y otras vuelan de día. Sus larvas también brillan y cazan caracoles y lombrices en lugares húmedos.
    de: Viele finden ihren Partner nachts mit kaltem Licht am Hinterleib, andere fliegen am Tag. Auch die Larven leuchten und jagen an feuchten Orten Schnecken und Würmer.
  look: soft dark beetle with its head hidden under a rounded shield
  larvaLook: flat dark armour-plated larva with overlapping segments and a tiny head
