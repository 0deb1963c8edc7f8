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
    es: una tijereta de ribera
    de: ein Sandohrwurm
  size: [7, 30]
  colours: [brown, yellow]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [sandy-ground, coasts, streams]
  danger: mild
  dangerNote:
    en: It can pinch and give off a bad smell. Leave it alone.
    fr: Il peut pincer et dégager une mauvaise odeur. Laisse-le tranquille.
    es: Puede pellizcar y soltar mal olor. Déjala tranquila.
    de: Er kann kneifen und übel riechen. Lass ihn in Ruhe.
  behaviour:
    en: They dig burrows in damp sand and soil, on shores and in fields. At night they hunt insects, curling their pincers over their backs to hold the catch.
    fr: Ils creusent le sable et la terre humides, sur les rives et dans les champs. La nuit, ils chassent des insectes, qu'ils tiennent en recourbant leurs pinces.
    es: Cavan en arena y tierra húmedas, en orillas y campos. De noche cazan insectos y los sujetan curvando las pinzas sobre el cuerpo.
    de: Sie graben Gänge in feuchten Sand und Erde, an Ufern und auf Feldern. Nachts jagen sie Insekten und halten sie mit der vorgebogenen Zange fest.
  look: sandy or dark earwig with long, widely spaced, nearly straight pincers

Labidura riparia:
  name:
    en: Tawny Earwig
    fr: Perce-oreille des rivages
    de: Sandohrwurm
  size: [14, 30]
  colours: [yellow, brown]
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  look: large pale sandy earwig with dark stripes and long nearly straight pincers

Nala lividipes:
  regions: [europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia]
