# Model-written. See docs/catalogue.md.
Thysanoptera:
  name:
    en: Thrips
    fr: Thrips
    es: Trips
    de: Fransenflügler
  phrase:
    en: a thrips
    fr: un thrips
    es: un trips
    de: ein Thrips
  size: [1, 4]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [gardens, fields, meadows]
  danger: mild
  dangerNote:
    en: It may prick your skin and make it itch a little. Brush it off and wash the spot.
    fr: Il peut piquer la peau et démanger un peu. Écarte-le et lave l'endroit.
    es: Puede pinchar la piel y causar algo de comezón. Apártalo y lava la zona.
    de: Er kann die Haut anpiksen, was etwas juckt. Streif ihn ab und wasch die Stelle.
  behaviour:
    en: Like living commas, they hide in flowers and leaves, and most suck plant juices. Their wings are thin rods fringed with hairs. On sultry days, clouds of them drift on the air.
    fr: Pareils à des virgules vivantes, ils se cachent dans les fleurs et les feuilles, dont la plupart sucent le jus. Leurs ailes sont des baguettes frangées de poils. Par temps lourd, ils dérivent en nuages.
    es: Como comas vivientes, se esconden en flores y hojas, y la mayoría chupa sus jugos. Sus alas son varillas con flecos. En días de bochorno flotan en nubes por el aire.
    de: Wie lebende Kommas stecken sie in Blüten und Blättern, und die meisten saugen Pflanzensaft. Ihre Flügel sind Stäbchen mit Haarfransen. An schwülen Tagen treiben sie in Wolken durch die Luft.
  look: minute, very narrow insect with strap-like fringed wings
