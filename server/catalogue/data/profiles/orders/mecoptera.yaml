# Model-written. See docs/catalogue.md.
Mecoptera:
  name:
    en: Scorpionflies and relatives
    fr: Mécoptères
    es: Mecópteros
    de: Schnabelfliegen
  phrase:
    en: a scorpionfly
    fr: une mouche-scorpion
    es: una mosca escorpión
    de: eine Schnabelfliege
  size: [2, 28]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
  habitats: [woods, hedges]
  danger: mild
  dangerNote:
    en: None can sting, even those with a scorpion's tail. A large one might nip if held.
    fr: Aucun n'a de dard, même ceux qui ont une queue de scorpion. Un gros peut mordiller si tu le tiens.
    es: Ninguno tiene aguijón, ni siquiera los de cola de escorpión. Uno grande podría morder si lo sujetas.
    de: Keine kann stechen, auch nicht die mit Skorpionschwanz. Eine große könnte zwicken, wenn du sie festhältst.
  behaviour:
    en: Most have a long face like a beak and live in damp, shady places. They eat dead insects, live prey or moss. Many males court a female with a gift of food.
    fr: La plupart ont une longue tête en bec et vivent dans des lieux humides et ombragés. Ils mangent insectes morts, proies vivantes ou mousse. Bien des mâles séduisent en offrant un repas.
    es: La mayoría tiene la cara larga como un pico y vive en sitios húmedos y sombríos. Comen insectos muertos, presas vivas o musgo. Muchos machos cortejan regalando comida.
    de: Die meisten haben ein schnabelartig langes Gesicht und leben an feuchten, schattigen Orten. Sie fressen tote Insekten, lebende Beute oder Moos. Viele Männchen werben mit einem Futtergeschenk.
  look: slender insect with a long beak-like face and four narrow, often spotted wings
