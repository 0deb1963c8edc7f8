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
  size: [12, 20]
  colours: [brown, black]
  regions: [europe, australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: These spotted lacewings rest on trees and under leaves, often near streams. Their larvae hunt in wet moss or under bark, with long, straight jaws like spears.
    fr: Ces névroptères tachetés se reposent sur les arbres et sous les feuilles, souvent près des ruisseaux. Leurs larves chassent dans la mousse ou sous l'écorce, avec des mâchoires droites comme des lances.
    es: Estos neurópteros moteados descansan en árboles y bajo las hojas, a menudo junto a arroyos. Sus larvas cazan en el musgo o bajo la corteza, con mandíbulas rectas como lanzas.
    de: Diese gefleckten Netzflügler ruhen an Bäumen und unter Blättern, oft an Bächen. Ihre Larven jagen in nassem Moos oder unter Rinde, mit Kiefern gerade wie Lanzen.
  look: large lacewing with an orange head and broad, dark-spotted wings

Osmylus fulvicephalus:
  regions: [europe]

Porismus strigatus:
  regions: [australia]
