# Model-written. See docs/catalogue.md.
Blaberidae:
  name:
    en: Giant cockroaches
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
  habitats: [tropical-forests, woods]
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

Aptera fusca:
  size: [29, 40]
  colours: [brown, black]
  regions: [sub-saharan-africa]
  habitats: [scrub, under-stones, mountains]
  danger: mild
  behaviour:
    en: The big wingless female eats berries on the shrubby slopes of the Cape. She gives birth to live young and guards them, and squeaks when alarmed.
    fr: La grosse femelle sans ailes mange des baies sur les pentes broussailleuses du Cap. Elle met au monde des petits qu'elle protège, et grince quand elle a peur.
    es: La gran hembra, sin alas, come bayas en las laderas de matorral del Cabo. Pare crías vivas y las cuida, y chirría si se asusta.
    de: Das große, flügellose Weibchen frisst Beeren an den buschigen Hängen am Kap. Es bringt lebende Junge zur Welt, bewacht sie und quietscht bei Gefahr.
  mark:
    en: Yellow-edged dark bands and a reddish head
    fr: Bandes sombres bordées de jaune, tête rougeâtre
    es: Bandas oscuras con borde amarillo, cabeza rojiza
    de: Gelb gesäumte dunkle Ringe, rötlicher Kopf
  look: plump wingless dark cockroach with yellowish-edged bands and a reddish head

Blaberus:
  size: [45, 90]
  regions: [eastern-north-america, central-america, south-america]

Blaberus craniifer:
  regions: [eastern-north-america, central-america]
  look: large flat dark brown cockroach with a black skull mark on its tan shield

Blaberus giganteus:
  regions: [central-america, south-america]
  look: huge flat cockroach with translucent straw wings and a square black patch on its shield

Diploptera punctata:
  regions: [southern-asia, australia, new-zealand-pacific]
  look: stout oval dark brown cockroach with hard glossy beetle-like wing cases

Laxta granicollis:
  regions: [australia]

Opisthoplatia orientalis:
  regions: [northern-asia, southern-asia]

Panchlora nivea:
  name:
    fr: Blatte verte de Cuba
    es: Cucaracha verde
    de: Grüne Bananenschabe
  size: [12, 24]
  colours: [green]
  regions: [eastern-north-america, central-america, south-america]
  habitats: [tropical-forests, gardens]
  danger: harmless
  behaviour:
    en: This pale green cockroach lives outdoors and flies to lamps at night. Its brown young burrow in leaf litter, and adults sometimes travel with bananas.
    fr: Cette blatte vert pâle vit dehors et vole vers les lampes la nuit. Ses jeunes, bruns, s'enfouissent dans les feuilles mortes, et les adultes voyagent parfois avec les bananes.
    es: Esta cucaracha verde claro vive al aire libre y vuela a las luces de noche. Sus crías, pardas, se entierran en la hojarasca, y los adultos a veces viajan con los plátanos.
    de: Diese hellgrüne Schabe lebt im Freien und fliegt nachts ans Licht. Ihre braunen Jungen graben im Laub, und die Erwachsenen reisen manchmal mit Bananen.
  mark:
    en: Pale green all over, with see-through wings
    fr: Toute vert pâle, ailes translucides
    es: Toda verde pálido, con alas translúcidas
    de: Ganz blassgrün, mit durchscheinenden Flügeln
  look: flat pale lime-green cockroach with translucent wings and yellowish edges

Panesthia australis:
  regions: [australia]
  look: heavy glossy black armoured cockroach with short spiny legs and broken wing stubs

Pycnoscelus indicus:
  regions: [southern-asia, new-zealand-pacific]
  look: stocky cockroach with brown wings and a glossy black shield edged pale in front

Pycnoscelus surinamensis:
  name:
    fr: Blatte de Surinam
    es: Cucaracha de Surinam
    de: Gewächshausschabe
  size: [18, 25]
  colours: [brown, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, under-stones]
  danger: mild
  behaviour:
    en: It burrows in warm soil and compost, nibbling plants, and travels the world in flowerpots. Almost all are females, whose young are copies of their mother.
    fr: Elle creuse la terre tiède et le compost, grignote les plantes et voyage dans les pots de fleurs. Presque toutes sont des femelles, dont les petits sont des copies de leur mère.
    es: Excava en tierra templada y compost, mordisquea plantas y viaja por el mundo en macetas. Casi todas son hembras, y sus crías son copias de la madre.
    de: Sie wühlt in warmer Erde und Kompost, knabbert an Pflanzen und reist in Blumentöpfen um die Welt. Fast alle sind Weibchen, deren Junge Kopien der Mutter sind.
  mark:
    en: Shiny black collar and lighter brown wings
    fr: Col noir brillant, ailes brunes plus claires
    es: Cuello negro brillante, alas pardas más claras
    de: Glänzend schwarzer Halsschild, hellere braune Flügel
  look: stout cockroach with a shiny black head shield and olive-brown wings
  larvaLook: oval wingless dark brown nymph, glossy in front and dull at the rear
