# Model-written. See docs/catalogue.md.
Anthocoridae:
  name:
    en: Minute pirate bugs
    fr: Anthocorides
    es: Antocóridos
    de: Blumenwanzen
  phrase:
    en: a minute pirate bug
    fr: une punaise anthocoride
    es: una chinche pirata
    de: eine Blumenwanze
  size: [1.5, 4.5]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, northern-asia]
  danger: mild
  dangerNote:
    en: It can give a surprisingly sharp prick that may itch. Brush it off and wash the spot.
    fr: Elle peut faire une piqûre étonnamment vive, qui démange parfois. Chasse-la et lave l'endroit.
    es: Puede dar un pinchazo sorprendente que a veces deja picor. Quítatela y lava la zona.
    de: Sie kann überraschend spitz piksen, was manchmal juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: These tiny hunters search flowers and leaves for aphids, mites and thrips. Growers release them in greenhouses to guard their crops.
    fr: Ces minuscules chasseuses traquent pucerons, acariens et thrips sur les fleurs et les feuilles. Les maraîchers en lâchent dans les serres pour protéger leurs cultures.
    es: Estas diminutas cazadoras buscan pulgones, ácaros y trips en flores y hojas. Los agricultores las sueltan en invernaderos para proteger sus cultivos.
    de: Diese winzigen Jäger suchen auf Blüten und Blättern nach Blattläusen, Milben und Thripsen. Gärtner setzen sie im Gewächshaus als Pflanzenwächter aus.
  look: tiny flat shiny bug with a pointed head and black and pale chequered wings
