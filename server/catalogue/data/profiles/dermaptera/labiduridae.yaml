# Model-written. See docs/catalogue.md.
Labiduridae:
  name:
    en: Striped earwigs
    fr: Labiduridés
    es: Labidúridos
    de: Sandohrwürmer
  phrase:
    en: a striped earwig
    fr: un perce-oreille des rivages
    es: una tijereta rayada
    de: ein Sandohrwurm
  size: [7, 30]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: mild
  dangerNote:
    en: It can pinch and give off a bad smell. Leave it alone.
    fr: Il peut pincer et dégager une mauvaise odeur. Laisse-le tranquille.
    es: Puede pellizcar y soltar mal olor. Déjala tranquila.
    de: Er kann kneifen und übel riechen. Lass ihn in Ruhe.
  behaviour:
    en: They dig burrows in damp sand and soil and hunt insects after dark. When threatened, they raise their pincers like a scorpion's tail.
    fr: Ils creusent le sable et la terre humides et chassent les insectes la nuit. Menacés, ils dressent leurs pinces comme une queue de scorpion.
    es: Excavan en arena y tierra húmedas y cazan insectos de noche. Ante una amenaza, alzan las pinzas como la cola de un escorpión.
    de: Sie graben Gänge in feuchtem Sand und Boden und jagen nachts Insekten. Bei Gefahr heben sie die Zange wie einen Skorpionschwanz.
  look: sandy or dark earwig with striped wing cases and long nearly straight pincers
