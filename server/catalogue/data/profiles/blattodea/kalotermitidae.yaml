# Model-written. See docs/catalogue.md.
Kalotermitidae:
  name:
    en: Drywood termites
    fr: Termites du bois sec
    es: Termitas de la madera seca
    de: Trockenholztermiten
  phrase:
    en: a drywood termite
    fr: un termite du bois sec
    es: una termita de la madera seca
    de: eine Trockenholztermite
  size: [5, 12]
  colours: [brown, white]
  regions: [western-north-america, central-america, europe, north-africa-middle-east]
  danger: harmless
  behaviour:
    en: A whole colony lives inside one dead branch or beam. Little heaps of six-sided droppings give it away.
    fr: Toute une colonie vit dans une seule branche morte ou une poutre. De petits tas de crottes à six faces la trahissent.
    es: Toda una colonia vive dentro de una rama muerta o una viga. La delatan unos montoncitos de excrementos de seis caras.
    de: Ein ganzes Volk lebt in einem einzigen toten Ast oder Balken. Häufchen aus sechskantigen Kotkrümeln verraten es.
  look: cylindrical pale termite, or dark and winged with an orange head or yellow neck
