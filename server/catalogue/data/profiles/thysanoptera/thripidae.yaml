# Model-written. See docs/catalogue.md.
Thripidae:
  name:
    en: Common thrips
    fr: Thripidés
    es: Trípidos
    de: Thripiden
  phrase:
    en: a thrips
    fr: un thrips
    es: un trips
    de: ein Thrips
  size: [0.8, 2]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields]
  danger: mild
  dangerNote:
    en: Once in a while it pricks the skin, which may itch. Just brush it off.
    fr: Il lui arrive de piquer la peau, ce qui peut démanger. Écarte-le simplement.
    es: De vez en cuando pincha la piel y puede dar comezón. Basta con apartarlo.
    de: Ab und zu pikst er in die Haut, was jucken kann. Streif ihn einfach ab.
  behaviour:
    en: These slivers of insects live in flowers and on leaves, leaving silvery marks where they suck. Their wings are fringed like feathers, and some swarm in sultry weather.
    fr: Ces insectes en forme de tiret vivent dans les fleurs et sur les feuilles, où ils laissent des marques argentées. Leurs ailes sont frangées, et certains volent en masse par temps d'orage.
    es: Estos insectos finísimos viven en flores y hojas, donde dejan marcas plateadas. Sus alas tienen flecos, y algunos vuelan en masa los días de bochorno.
    de: Diese Strichlein leben in Blüten und auf Blättern und hinterlassen silbrige Saugspuren. Ihre Flügel sind gefranst, und manche schwärmen bei Gewitterschwüle.
  look: minute slender yellow or black insect with narrow fringed wings, on a petal

Frankliniella occidentalis:
  name:
    en: Western Flower Thrips
    fr: Thrips californien
    es: Trips de las flores
    de: Kalifornischer Blütenthrips
  size: [1, 1.5]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  rarity: 2
  behaviour:
    en: It came from western North America and travelled with plants to greenhouses all over the world. It hides deep in flowers and eats pollen and sap.
    fr: Venu de l'ouest de l'Amérique du Nord, il a gagné les serres du monde entier avec les plantes. Il se cache au fond des fleurs et se nourrit de pollen et de sève.
    es: Salió del oeste de Norteamérica y viajó con las plantas a invernaderos de todo el mundo. Se esconde dentro de las flores y come polen y savia.
    de: Er stammt aus dem Westen Nordamerikas und reiste mit Pflanzen in die Gewächshäuser der ganzen Welt. Er versteckt sich tief in Blüten und frisst Pollen und Pflanzensaft.
  look: minute slender amber-yellow insect with folded fringed wings inside a flower
