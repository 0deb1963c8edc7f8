# Model-written. See docs/catalogue.md.
Lygaeidae:
  name:
    en: Seed bugs
    fr: Lygéidés
    es: Chinches de las semillas
    de: Bodenwanzen
  phrase:
    en: a seed bug
    fr: une punaise des graines
    es: una chinche de las semillas
    de: eine Bodenwanze
  size: [3, 18]
  colours: [red, black]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It has no sting, but it may smell or be poisonous to eat. Keep it away from your mouth and wash your hands.
    fr: Elle n'a pas de dard, mais peut sentir mauvais ou être toxique si on l'avale. Ne la porte pas à la bouche et lave-toi les mains.
    es: No tiene aguijón, pero puede oler mal o ser tóxica si se come. No te la lleves a la boca y lávate las manos.
    de: Sie hat keinen Stachel, kann aber stinken oder beim Verschlucken giftig sein. Nimm sie nicht in den Mund und wasch dir die Hände.
  behaviour:
    en: Seed bugs drill into seeds and drink the softened insides. They often gather in sunny groups. Many store poison from their food plants and warn birds with red and black.
    fr: Ces punaises percent les graines et en boivent l'intérieur ramolli. Elles se regroupent souvent au soleil. Beaucoup gardent en elles le poison de leurs plantes et avertissent les oiseaux en rouge et noir.
    es: Estas chinches perforan semillas y beben su interior ablandado. Suelen juntarse al sol. Muchas guardan el veneno de sus plantas y avisan a las aves con su rojo y negro.
    de: Diese Wanzen bohren Samen an und trinken das aufgeweichte Innere. Oft sonnen sie sich in Gruppen. Viele speichern Gift aus ihren Futterpflanzen und warnen Vögel mit Rot und Schwarz.
  look: oblong bug with a bold red and black pattern, on seed heads
