# Model-written. See docs/catalogue.md.
Dasydemellidae:
  name:
    en: Shaggy barklice
    fr: Dasydémellidés
    es: Dasidemélidos
    de: Dasydemelliden
  phrase:
    en: a barklouse
    fr: un psoque
    es: un piojo de la corteza
    de: eine Staublaus
  size: [4, 6]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: These gentle woodland insects live on branches and foliage, often on conifers. They eat only the film of algae and fungus there, and do the tree no harm.
    fr: Ces paisibles insectes des bois vivent sur les branches et le feuillage, souvent de conifères. Ils n'y mangent que le film d'algues et de champignons, sans nuire à l'arbre.
    es: Estos pacíficos insectos de bosque viven en ramas y follaje, a menudo de coníferas. Solo comen la capa de algas y hongos, sin dañar el árbol.
    de: Diese friedlichen Waldinsekten leben auf Ästen und im Grün, oft von Nadelbäumen. Sie fressen nur den Belag aus Algen und Pilzen und schaden dem Baum nicht.
  look: small pale barklouse with long, clear, brown-marked wings

Teliapsocus conterminus:
  regions: [western-north-america, eastern-north-america]
  look: tiny pale brown barklouse with clear dark-veined wings held like a roof
