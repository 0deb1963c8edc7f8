# Model-written. See docs/catalogue.md.
Xylomyidae:
  name:
    en: Wood soldier flies
    fr: Xylomyidés
    es: Xilomíidos
    de: Holzwaffenfliegen
  phrase:
    en: a wood soldier fly
    fr: un xylomyidé
    es: un xilomíido
    de: eine Holzwaffenfliege
  size: [5, 14]
  colours: [black, yellow]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [dead-wood, woods]
  danger: harmless
  behaviour:
    en: These slim flies stay close to fallen trees and log piles. Their flat larvae feed under damp, loose bark. When fully grown, a larva turns into a fly inside its own old skin.
    fr: Ces mouches élancées restent près des arbres tombés et des tas de bois. Leurs larves plates mangent sous l'écorce humide et décollée. Une fois grande, la larve se change en mouche dans sa propre vieille peau.
    es: Estas moscas esbeltas viven cerca de árboles caídos y pilas de leña. Sus larvas planas comen bajo la corteza húmeda y suelta. Ya crecida, la larva se convierte en mosca dentro de su propia piel vieja.
    de: Diese schlanken Fliegen bleiben nahe bei umgestürzten Bäumen und Holzstapeln. Ihre flachen Larven fressen unter feuchter, loser Rinde. Ausgewachsen wird die Larve in ihrer eigenen alten Haut zur Fliege.
  look: slender dark wasp-like fly with yellow markings and pale legs, on bark or leaves

Solva marginata:
  regions: [europe]
  look: slim black fly with yellow scutellum, yellow legs and thin pale abdominal rings

Solva pallipes:
  regions: [western-north-america, eastern-north-america]
  look: small slender black fly with yellow scutellum, pale legs and thickened hind thighs

Xylomya terminalis:
  regions: [eastern-north-america]
