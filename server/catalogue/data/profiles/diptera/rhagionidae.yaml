# Model-written. See docs/catalogue.md.
Rhagionidae:
  name:
    en: Snipe flies
    fr: Rhagionidés
    es: Ragiónidos
    de: Schnepfenfliegen
  phrase:
    en: a snipe fly
    fr: un rhagion
    es: un ragiónido
    de: eine Schnepfenfliege
  size: [5, 16]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [woods, meadows]
  danger: harmless
  behaviour:
    en: Snipe flies sit on leaves and trunks in damp woods and meadows. Many perch head down, as if keeping watch on the ground. Their larvae hunt small creatures in moist soil.
    fr: Ces mouches se posent sur les feuilles et les troncs des bois et des prés humides. Beaucoup se tiennent tête en bas, comme pour surveiller le sol. Leurs larves chassent de petites bêtes dans la terre fraîche.
    es: Estas moscas se posan en hojas y troncos de bosques y prados húmedos. Muchas se ponen cabeza abajo, como si vigilaran el suelo. Sus larvas cazan animalitos en la tierra húmeda.
    de: Schnepfenfliegen sitzen in feuchten Wäldern und Wiesen auf Blättern und Stämmen. Viele hocken kopfüber, als bewachten sie den Boden. Ihre Larven jagen kleine Tiere in feuchter Erde.
  look: slender long-legged fly with a round head and tapering abdomen, often resting head down

Chrysopilus:
  size: [5, 15]
  regions: [western-north-america, eastern-north-america, europe]

Chrysopilus asiliformis:
  regions: [europe]
  look: small delicate golden-grey snipe fly with bright green eyes and long yellow legs

Chrysopilus basilaris:
  regions: [eastern-north-america]

Chrysopilus cristatus:
  regions: [europe]
  look: dark snipe fly dusted with golden hairs, with long legs and a dark wing spot

Chrysopilus fasciatus:
  regions: [eastern-north-america]

Chrysopilus modestus:
  regions: [eastern-north-america]

Chrysopilus ornatus:
  regions: [eastern-north-america]

Chrysopilus quadratus:
  regions: [western-north-america, eastern-north-america]
  look: small golden-haired snipe fly with a squarish dark patch on each wing

Chrysopilus thoracicus:
  size: [10, 13]
  colours: [black, yellow]
  regions: [eastern-north-america]
  habitats: [woods]
  danger: harmless
  behaviour:
    en: In late spring it rests on low leaves in damp woods, easy to spot. The patch on its back looks like real gold, but is made of tiny hairs.
    fr: À la fin du printemps, cette mouche se repose bien en vue sur les feuilles basses des bois humides. La tache de son dos semble en or, mais elle est faite de poils minuscules.
    es: A finales de la primavera descansa bien visible en hojas bajas de bosques húmedos. La mancha de su lomo parece de oro, pero está hecha de pelitos.
    de: Im späten Frühling sitzt sie gut sichtbar auf niedrigen Blättern in feuchten Wäldern. Der Fleck auf ihrem Rücken sieht aus wie echtes Gold, besteht aber aus Härchen.
  mark:
    en: A bright golden patch on the back
    fr: Une tache dorée éclatante sur le dos
    es: Una mancha dorada brillante en el dorso
    de: Ein leuchtend goldener Fleck auf dem Rücken
  look: black fly with a bright golden thorax patch, smoky wings and silver abdominal spots

Chrysopilus velutinus:
  regions: [eastern-north-america]

Rhagio:
  size: [6, 16]
  regions: [western-north-america, eastern-north-america, europe]

Rhagio lineola:
  regions: [eastern-north-america, europe]
  look: small slim yellow-brown snipe fly with grey thorax and one dark wing mark

Rhagio mystaceus:
  regions: [eastern-north-america]
  look: snipe fly with striped grey thorax, dark-blotched wings and black and yellow tapering abdomen

Rhagio punctipennis:
  regions: [eastern-north-america]

Rhagio scolopaceus:
  regions: [europe]
  look: snipe fly with grey thorax, spotted wings and tapering orange abdomen with black spots

Rhagio tringarius:
  regions: [eastern-north-america, europe]
  look: yellow-orange snipe fly with unspotted wings, long legs and black-dotted tapering abdomen
