# Model-written. See docs/catalogue.md.
Sciomyzidae:
  name:
    en: Snail-killing flies
    fr: Sciomyzidés
    es: Esciomícidos
    de: Hornfliegen
  phrase:
    en: a snail-killing fly
    fr: un sciomyzidé
    es: un esciomícido
    de: eine Hornfliege
  size: [3, 11]
  colours: [brown, grey]
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  habitats: [marshes, ponds]
  danger: harmless
  behaviour:
    en: They sit on grasses in marshes and meadows with their antennae sticking out like horns. The adults sip dew and nectar. Their larvae are hunters of snails and slugs.
    fr: Ces mouches se posent sur les herbes des marais et des prés, antennes pointées comme des cornes. Les adultes boivent rosée et nectar. Leurs larves chassent escargots et limaces.
    es: Se posan en hierbas de pantanos y prados con las antenas tiesas como cuernos. Los adultos beben rocío y néctar. Sus larvas cazan caracoles y babosas.
    de: Sie sitzen in Sümpfen und Wiesen an Gräsern und strecken die Fühler wie Hörner vor. Die Fliegen nippen Tau und Nektar. Ihre Larven jagen Schnecken.
  look: slender fly with forward-pointing antennae and often finely spotted or netted wings

Coremacera marginata:
  regions: [europe, north-africa-middle-east]
  look: dark grey fly with finely white-spotted blackish wings and tufted forward-pointing antennae

Euthycera cribrata:
  regions: [europe]

Euthycera flavescens:
  regions: [eastern-north-america]

Pherbellia cinerella:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small grey-brown marsh fly with dark front legs and dark-edged wings

Sepedon sphegea:
  regions: [europe, north-africa-middle-east, northern-asia]
  look: slender blue-black marsh fly with long red-orange legs and long forward-pointing antennae

Trypetoptera canadensis:
  regions: [western-north-america, eastern-north-america]
  look: small tan marsh fly with broad wings netted brown and white

Trypetoptera punctulata:
  name:
    en: null
  regions: [europe, north-africa-middle-east, northern-asia]
  look: small yellow-brown speckled fly with striped eyes and densely dappled brown wings
