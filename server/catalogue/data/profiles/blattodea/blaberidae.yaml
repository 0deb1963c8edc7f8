# Model-written. See docs/catalogue.md.
Blaberidae:
  name:
    en: Giant Cockroaches
    fr: Blabéridés
    es: Blabéridos
    de: Riesenschaben
  phrase:
    en: a tropical cockroach
    fr: une blatte tropicale
    es: una cucaracha tropical
    de: eine Riesenschabe
  size: [12, 90]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It does not sting, but some kinds give off a smelly or irritating liquid. Wash your hands if you touch one.
    fr: Elle ne pique pas, mais certaines espèces libèrent un liquide malodorant ou irritant. Lave-toi les mains si tu en touches une.
    es: No pica, pero algunas especies sueltan un líquido maloliente o irritante. Lávate las manos si tocas una.
    de: Sie sticht nicht, aber manche Arten geben eine stinkende oder reizende Flüssigkeit ab. Wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: In warm lands they hide in soil, leaves or rotten wood and eat plant remains. Mothers keep their eggs inside their bodies, so the babies are born ready to run.
    fr: Dans les pays chauds, elles se cachent dans la terre, les feuilles ou le bois pourri et mangent des restes de plantes. La mère garde ses œufs dans son corps, et les petits naissent prêts à courir.
    es: En tierras cálidas se esconden en el suelo, las hojas o la madera podrida y comen restos de plantas. La madre guarda los huevos en su cuerpo, y las crías nacen listas para correr.
    de: In warmen Ländern verstecken sie sich in Erde, Laub oder morschem Holz und fressen Pflanzenreste. Die Mütter tragen die Eier im Körper, und die Jungen laufen gleich nach der Geburt los.
  look: broad flattened cockroach with a large shield covering its head
