# Model-written. See docs/catalogue.md.
Gryllidae:
  name:
    en: Crickets
    fr: Grillons
    es: Grillos
    de: Echte Grillen
  phrase:
    en: a cricket
    fr: un grillon
    es: un grillo
    de: eine Grille
  size: [9, 45]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  danger: harmless
  behaviour:
    en: Most males sing by rubbing their wings together, on the ground or up in the bushes. They eat plants and small insects. The warmer the night, the faster they chirp.
    fr: La plupart des mâles chantent en frottant leurs ailes, au sol ou dans les buissons. Ils mangent des plantes et de petits insectes. Plus la nuit est chaude, plus ils chantent vite.
    es: Casi todos los machos cantan frotando las alas, en el suelo o en los arbustos. Comen plantas e insectos pequeños. Cuanto más cálida es la noche, más rápido cantan.
    de: Die meisten Männchen singen am Boden oder im Gebüsch, indem sie die Flügel aneinanderreiben. Sie fressen Pflanzen und kleine Insekten. Je wärmer die Nacht, desto schneller zirpen sie.
  look: black, brown or pale green cricket with long antennae, flat wings and two tails

Oecanthus pellucens:
  name:
    en: Italian Tree Cricket

Tarbinskiellus:
  phrase:
    en: a giant cricket
    fr: un grillon géant
    es: un grillo gigante
    de: eine Riesengrille
  size: [35, 45]
  regions: [southern-asia]
  danger: mild
  dangerNote:
    en: This big cricket can nip and kick if held. Leave it by its burrow.
    fr: Ce gros grillon peut mordre et ruer si tu le tiens. Laisse-le près de son terrier.
    es: Este gran grillo puede morder y patear si lo sujetas. Déjalo junto a su madriguera.
    de: Diese große Grille kann zwicken und treten, wenn du sie hältst. Lass sie an ihrem Bau.
