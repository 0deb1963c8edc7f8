# Model-written. See docs/catalogue.md.
Synthemistidae:
  name:
    en: Tigertails
    fr: Synthémistidés
    es: Sintemístidos
    de: Synthemistiden
  phrase:
    en: a tigertail dragonfly
    fr: une libellule tigrée d'Australie
    es: una libélula atigrada de Australia
    de: eine australische Tigerlibelle
  size: [40, 60]
  colours: [black, yellow]
  regions: [australia]
  habitats: [streams, marshes]
  danger: harmless
  behaviour:
    en: Tigertails are slim black and yellow dragonflies of Australian streams and swamps. They fly low over the plants after small insects. The young of some can survive a dry spell buried in the mud.
    fr: Ces fines libellules noir et jaune habitent les ruisseaux et les marais d'Australie. Elles chassent de petits insectes au ras des plantes. Les larves de certaines survivent à la sécheresse, enfouies dans la vase.
    es: Estas esbeltas libélulas negras y amarillas viven en arroyos y pantanos de Australia. Vuelan bajo sobre las plantas tras insectos pequeños. Las crías de algunas resisten la sequía enterradas en el lodo.
    de: Diese schlanken schwarz-gelben Libellen leben an Bächen und Sümpfen Australiens. Sie jagen dicht über den Pflanzen kleine Insekten. Die Larven mancher Arten überstehen Trockenzeiten im Schlamm vergraben.
  look: slim black dragonfly with paired yellow spots along the abdomen, hanging from a stem

Choristhemis flavoterminata:
  regions: [australia]
  look: very slender dark dragonfly with small yellow marks and a bright yellow tail tip

Eusynthemis brevistyla:
  regions: [australia]
  look: small black dragonfly with yellow thorax stripes and paired yellow abdominal spots

Eusynthemis guttata:
  regions: [australia]
  look: black dragonfly with blue-green eyes, pale thorax stripes and small yellow spots

Eusynthemis nigra:
  regions: [australia]
  look: dragonfly with green eyes, yellow-striped thorax and an almost wholly black abdomen

Synthemis eustalacta:
  regions: [australia]
  look: slim dark brown dragonfly with blue-grey eyes and paired yellow abdominal spots
