# Model-written. See docs/catalogue.md.
Panorpidae:
  name:
    en: Scorpionflies
    fr: Panorpes
    es: Moscas escorpión
    de: Skorpionsfliegen
  phrase:
    en: a scorpionfly
    fr: une mouche scorpion
    es: una mosca escorpión
    de: eine Skorpionsfliege
  size: [10, 25]
  colours: [black, yellow, red]
  regions: [eastern-north-america, central-america, europe, northern-asia]
  danger: harmless
  dangerNote:
    en: The male's tail looks like a scorpion's, but it cannot sting.
    fr: La queue du mâle ressemble à celle d'un scorpion, mais elle ne pique pas.
    es: La cola del macho parece la de un escorpión, pero no pica.
    de: Der Hinterleib des Männchens sieht aus wie beim Skorpion, kann aber nicht stechen.
  behaviour:
    en: Look for them on leaves along hedges and field edges. They feed on dead insects and even steal them from spiders' webs.
    fr: Cherche-les sur les feuilles, le long des haies et des champs. Elles mangent des insectes morts et en volent même dans les toiles d'araignée.
    es: Búscalas sobre las hojas en setos y bordes de campos. Comen insectos muertos y hasta los roban de las telarañas.
    de: Du findest sie auf Blättern an Hecken und Feldrändern. Sie fressen tote Insekten und stehlen sie sogar aus Spinnennetzen.
  look: insect with a long beak, black-spotted wings and an upcurled red tail tip
