# Model-written. See docs/catalogue.md.
Mecoptera:
  name:
    en: Scorpionflies and relatives
    fr: Mécoptères
    es: Mecópteros
    de: Schnabelfliegen
  phrase:
    en: a scorpionfly or relative
    fr: un mécoptère
    es: un mecóptero
    de: eine Schnabelfliege
  size: [2, 30]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: None can sting, even those with a scorpion's tail. A large one might nip if held.
    fr: Aucun ne pique, même ceux qui ont une queue de scorpion. Un gros peut mordiller si tu le tiens.
    es: Ninguno tiene aguijón, ni siquiera los de cola de escorpión. Uno grande podría morder si lo sujetas.
    de: Keine kann stechen, auch nicht die mit Skorpionschwanz. Eine große könnte zwicken, wenn du sie festhältst.
  behaviour:
    en: These insects have a long face like a beak, with tiny jaws at its tip. Most live in damp shade and eat other insects, dead or alive.
    fr: Ces insectes ont une longue face en forme de bec, avec de petites mâchoires au bout. La plupart vivent à l'ombre humide et mangent des insectes, morts ou vifs.
    es: Estos insectos tienen la cara alargada como un pico, con pequeñas mandíbulas en la punta. Casi todos viven en sombras húmedas y comen insectos vivos o muertos.
    de: Diese Insekten haben ein schnabellanges Gesicht mit winzigen Kiefern an der Spitze. Die meisten leben im feuchten Schatten und fressen tote oder lebende Insekten.
  look: slender insect with a long beak-like face and four narrow, often spotted wings
