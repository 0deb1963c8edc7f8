# Model-written. See docs/catalogue.md.
Muscidae:
  name:
    en: House flies and their relatives
    fr: Mouches domestiques et apparentées
    es: Moscas domésticas y afines
    de: Echte Fliegen
  phrase:
    en: a house fly or a relative
    fr: une mouche
    es: una mosca
    de: eine Echte Fliege
  size: [3, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It does not bite, but may bring germs from dung or rotting things. Keep it off food and wash your hands after touching it.
    fr: Elle ne pique pas, mais peut apporter des microbes venus du fumier ou des déchets. Éloigne-la des aliments et lave-toi les mains si tu l'as touchée.
    es: No pica, pero puede traer microbios del estiércol o la basura. Apártala de la comida y lávate las manos si la tocas.
    de: Sie sticht nicht, kann aber Keime aus Mist oder Abfall mitbringen. Halte sie vom Essen fern und wasch dir nach dem Anfassen die Hände.
  behaviour:
    en: Most of these flies mop up liquid food with a mouth like a sponge. You meet them on flowers, fences and farm animals, and their larvae often grow in dung or compost. They taste things with their feet.
    fr: La plupart de ces mouches épongent leur nourriture liquide avec leur trompe. On les voit sur les fleurs, les clôtures et le bétail, et leurs larves grandissent souvent dans le fumier ou le compost. Elles goûtent avec leurs pattes.
    es: Casi todas estas moscas absorben líquidos con una boca como una esponja. Se ven en flores, cercas y ganado, y sus larvas suelen crecer en estiércol o compost. Prueban la comida con las patas.
    de: Die meisten dieser Fliegen tupfen flüssige Nahrung mit einem Schwammrüssel auf. Du triffst sie auf Blüten, Zäunen und Vieh, und ihre Larven wachsen oft in Mist oder Kompost. Sie schmecken mit den Füßen.
  look: medium-sized bristly grey or black fly with red-brown eyes and a striped thorax
