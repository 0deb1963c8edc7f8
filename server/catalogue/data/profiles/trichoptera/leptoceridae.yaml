# Model-written. See docs/catalogue.md.
Leptoceridae:
  name:
    en: Long-horned caddisflies
    fr: Leptocéridés
    es: Leptocéridos
    de: Langhorn-Köcherfliegen
  phrase:
    en: a long-horned caddisfly
    fr: une phrygane à longues antennes
    es: una frigánea de antenas largas
    de: eine Langhorn-Köcherfliege
  size: [6, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  habitats: [streams, ponds]
  danger: harmless
  behaviour:
    en: With feelers far longer than their bodies, they dance in swarms over lakes and rivers. The larvae live in slim cases, and some can swim along with their house on.
    fr: Avec leurs antennes bien plus longues que le corps, elles dansent en essaims sur les lacs et les rivières. Les larves habitent de fins fourreaux, et certaines nagent avec leur maison.
    es: Con antenas mucho más largas que el cuerpo, danzan en enjambres sobre lagos y ríos. Las larvas viven en finos estuches, y algunas nadan con la casa puesta.
    de: Mit Fühlern, viel länger als ihr Körper, tanzen sie in Schwärmen über Seen und Flüssen. Die Larven wohnen in schlanken Köchern, und manche schwimmen mitsamt ihrem Haus.
  look: slender caddisfly with antennae two or three times as long as its wings

Athripsodes albifrons:
  regions: [europe]

Leptocerus tineiformis:
  regions: [europe]

Mystacides:
  size: [6, 10]
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Mystacides azureus:
  regions: [europe, northern-asia]

Mystacides longicornis:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]

Mystacides sepulchralis:
  regions: [western-north-america, eastern-north-america]
  look: small glossy blue-black caddisfly with red eyes, bent wingtips and thick hairy palps

Nectopsyche exquisita:
  regions: [eastern-north-america]
  look: slender white caddisfly with tan bands, black rear spots and extremely long antennae

Oecetis ochracea:
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
