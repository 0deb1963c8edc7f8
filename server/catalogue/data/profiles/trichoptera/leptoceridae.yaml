# Model-written. See docs/catalogue.md.
Leptoceridae:
  name:
    en: Long-horned caddisflies
    fr: Leptocéridés
    es: Leptocéridos
    de: Langfühler-Köcherfliegen
  phrase:
    en: a long-horned caddisfly
    fr: une phrygane à longues antennes
    es: una frigánea de antenas largas
    de: eine Langfühler-Köcherfliege
  size: [6, 17]
  colours: []
  regions: [western-north-america, eastern-north-america, europe, northern-asia]
  danger: harmless
  behaviour:
    en: Waving antennae far longer than their body, they dance in swarms over lakes and rivers. The larvae live in slim cases, and some swim about in them.
    fr: Avec leurs antennes bien plus longues que le corps, elles dansent en essaims sur les lacs et les rivières. Les larves vivent dans de fins fourreaux, et certaines nagent avec.
    es: Con antenas mucho más largas que el cuerpo, bailan en enjambres sobre lagos y ríos. Las larvas viven en estuches finos, y algunas nadan con ellos.
    de: Mit Fühlern, die viel länger sind als ihr Körper, tanzen sie in Schwärmen über Seen und Flüssen. Die Larven wohnen in schlanken Köchern, manche schwimmen damit.
  look: slim narrow-winged caddisfly with antennae two or three times its length
