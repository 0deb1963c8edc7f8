# Model-written. See docs/catalogue.md.
Heliocosmidae:
  name:
    en: Heliocosmid moths
    fr: Héliocosmidés
    es: Heliocósmidos
    de: Heliocosmiden
  phrase:
    en: a small Australian moth
    fr: un petit papillon australien
    es: una polillita australiana
    de: ein australischer Kleinschmetterling
  size: [14, 22]
  colours: [white, brown]
  regions: [australia]
  habitats: [heaths, woods]
  danger: harmless
  behaviour:
    en: These small moths live among low plants in Australia. Little is known about their lives, and scientists long puzzled over which family they belong to.
    fr: Ces petits papillons vivent parmi les plantes basses d'Australie. On connaît mal leur vie, et les scientifiques se sont longtemps demandé dans quelle famille les ranger.
    es: Estas polillitas viven entre plantas bajas de Australia. Se sabe poco de su vida, y los científicos dudaron mucho tiempo sobre a qué familia pertenecen.
    de: Diese kleinen Falter leben in Australien zwischen niedrigen Pflanzen. Über ihr Leben weiß man wenig, und Forscher rätselten lange, zu welcher Familie sie gehören.
  look: small pale moth with narrow whitish wings streaked with ochre

Heliocosma argyroleuca:
  regions: [australia]
