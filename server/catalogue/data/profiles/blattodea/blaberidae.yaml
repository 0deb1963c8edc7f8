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
  danger: harmless
  behaviour:
    en: In warm lands they hide in soil, leaves or rotten wood and eat plant remains. Mothers keep their eggs inside their bodies, so the babies are born ready to run.
    fr: Dans les pays chauds, elles se cachent dans la terre, les feuilles ou le bois pourri et mangent des restes de plantes. La mère garde ses œufs dans son corps, et les petits naissent prêts à courir.
    es: En tierras cálidas se esconden en el suelo, las hojas o la madera podrida y comen restos de plantas. La madre guarda los huevos en su cuerpo, y las crías nacen listas para correr.
    de: In warmen Ländern verstecken sie sich in Erde, Laub oder morschem Holz und fressen Pflanzenreste. Die Mütter tragen die Eier im Körper, und die Jungen laufen gleich nach der Geburt los.
  look: broad flattened cockroach with a large shield covering its head
