# Model-written. See docs/catalogue.md.
Anthocoridae:
  name:
    en: Minute pirate bugs
    fr: Anthocoridés
    es: Chinches pirata
    de: Blumenwanzen
  phrase:
    en: a minute pirate bug
    fr: une petite punaise des fleurs
    es: una chinche pirata
    de: eine Blumenwanze
  size: [2, 4]
  colours: [black, brown, white]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, northern-asia]
  habitats: [woods, orchards, gardens]
  danger: mild
  dangerNote:
    en: It may give a surprisingly sharp little prick that itches. Brush it off and wash the spot.
    fr: Sa petite piqûre surprend et peut démanger. Écarte-la et lave l'endroit.
    es: Puede dar un pinchacito que sorprende y causa comezón. Apártala y lava la zona.
    de: Sie kann überraschend spitz piksen, und das juckt. Streif sie ab und wasch die Stelle.
  behaviour:
    en: These tiny hunters search flowers and leaves for greenfly, mites and insect eggs. Growers release them in greenhouses as living pest control.
    fr: Ces minuscules chasseuses fouillent fleurs et feuilles à la recherche de pucerons, d'acariens et d'œufs. Les maraîchers en lâchent dans les serres pour protéger leurs plantes.
    es: Estas cazadoras diminutas buscan pulgones, ácaros y huevos de insectos en flores y hojas. Los agricultores las sueltan en los invernaderos para proteger sus plantas.
    de: Diese winzigen Jäger suchen Blüten und Blätter nach Blattläusen, Milben und Insekteneiern ab. Gärtner setzen sie in Gewächshäusern gegen Schädlinge aus.
  look: tiny flat shiny black bug with a pointed head and pale-patched wings

Anthocoris nemorum:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: tiny shiny bug with black head, glassy brown-marked wings and orange legs

Cardiastethus fasciiventris:
  regions: [europe]

Orius insidiosus:
  name:
    de: null
  regions: [western-north-america, eastern-north-america, central-america, south-america]
  rarity: 2
  look: minute oval black bug with pointed head and whitish patches on its wings
