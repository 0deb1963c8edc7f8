# Model-written. See docs/catalogue.md.
Scythrididae:
  name:
    en: Flower moths
    fr: Scythrididés
    es: Escitrídidos
    de: Ziermotten
  phrase:
    en: a flower moth
    fr: un petit papillon scythrididé
    es: una polillita de las flores
    de: eine Ziermotte
  size: [9, 18]
  colours: []
  regions: [western-north-america, eastern-north-america, central-america, south-america, europe, north-africa-middle-east, sub-saharan-africa, northern-asia, southern-asia, australia, new-zealand-pacific]
  habitats: [dry-grassland, scrub]
  danger: harmless
  behaviour:
    en: Many of these narrow little moths sit on flowers in the daytime, in dry, sunny places. Their caterpillars feed under thin silk webs on low plants, mosses or lichens.
    fr: Beaucoup de ces petits papillons étroits se posent de jour sur les fleurs, dans les lieux secs et ensoleillés. Leurs chenilles mangent sous de fines toiles, sur des plantes basses, des mousses ou des lichens.
    es: Muchas de estas estrechas polillitas se posan de día en las flores, en sitios secos y soleados. Sus orugas comen bajo finas telas de seda en plantas bajas, musgos o líquenes.
    de: Viele dieser schmalen Motten sitzen tagsüber an trockenen, sonnigen Orten auf Blüten. Ihre Raupen fressen unter dünnen Gespinsten an Kräutern, Moosen oder Flechten.
  look: tiny teardrop-shaped moth with narrow dark or pale-marked wings wrapped round its body

Enolmis acanthella:
  regions: [europe]
  look: small narrow white moth with grey-brown mottled crossbands

Eretmocera impactella:
  regions: [north-africa-middle-east, southern-asia]
  look: small narrow blackish moth with cream spots and a yellow-banded abdomen

Scythris limbella:
  regions: [western-north-america, eastern-north-america, europe, north-africa-middle-east, northern-asia]
  look: small narrow grey-brown moth with cream blotches along its back

Scythris scopolella:
  regions: [europe]
  look: small narrow dark bronze moth with whitish spots

Scythris sinensis:
  regions: [eastern-north-america, europe, northern-asia]
  look: small black moth with a yellow abdomen and often yellow wing spots

Scythris trivinctella:
  size: [10, 14]
  colours: [brown, white]
  regions: [western-north-america, eastern-north-america, central-america]
  habitats: [fields, meadows]
  danger: harmless
  behaviour:
    en: Three pale bands cross the narrow dark wings of this tiny moth. Its caterpillar feeds on amaranth, a common weed of fields.
    fr: Trois bandes claires barrent les étroites ailes sombres de ce minuscule papillon. Sa chenille mange l'amarante, une herbe commune des champs.
    es: Tres bandas claras cruzan las estrechas alas oscuras de esta polilla diminuta. Su oruga come amaranto, una hierba común en los campos.
    de: Drei helle Binden queren die schmalen dunklen Flügel dieser winzigen Motte. Ihre Raupe frisst Amarant, ein häufiges Ackerkraut.
  mark:
    en: Three cream bands across narrow dark wings
    fr: Trois bandes crème sur d'étroites ailes sombres
    es: Tres bandas crema en alas oscuras estrechas
    de: Drei cremefarbene Binden auf schmalen dunklen Flügeln
  look: tiny narrow dark brown moth with three cream bands
