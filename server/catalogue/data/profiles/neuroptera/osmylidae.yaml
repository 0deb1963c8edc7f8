# Model-written. See docs/catalogue.md.
Osmylidae:
  name:
    en: Lance lacewings
    fr: Osmyles
    es: Osmílidos
    de: Bachhafte
  phrase:
    en: a lance lacewing
    fr: un osmyle
    es: un osmílido
    de: ein Bachhaft
  size: [12, 25]
  colours: [brown, black]
  regions: [europe, australia]
  danger: harmless
  behaviour:
    en: These spotted lacewings rest in the shade, often near streams. Their larvae spear small prey with long, straight jaws.
    fr: Ces névroptères tachetés se reposent à l'ombre, souvent près des ruisseaux. Leurs larves embrochent de petites proies avec de longues mâchoires droites.
    es: Estos neurópteros moteados descansan a la sombra, a menudo junto a arroyos. Sus larvas ensartan presas con mandíbulas largas y rectas.
    de: Diese gefleckten Netzflügler ruhen im Schatten, oft an Bächen. Ihre Larven spießen kleine Beute mit langen, geraden Kiefern auf.
  look: large lacewing with broad dark-spotted wings and an orange or red head
