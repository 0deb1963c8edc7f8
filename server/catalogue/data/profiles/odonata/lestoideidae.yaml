# Model-written. See docs/catalogue.md.
Lestoideidae:
  name:
    en: Rockmasters and bluestreaks
    fr: Lestoidéidés
    es: Lestoideidos
    de: Lestoideiden
  phrase:
    en: a rockmaster damselfly
    fr: une demoiselle des rochers
    es: un caballito del diablo de las rocas
    de: eine australische Felsenlibelle
  size: [42, 55]
  colours: [blue, black]
  regions: [australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Rockmasters sunbathe on boulders in the fast streams of eastern Australia and chase passing insects. The males are brilliant blue. They are so sturdy, and hold their wings so flat, that people take them for dragonflies.
    fr: Ces demoiselles prennent le soleil sur les rochers des torrents de l'est de l'Australie et poursuivent les insectes de passage. Les mâles sont d'un bleu éclatant. Robustes, les ailes à plat, elles passent pour de vraies libellules.
    es: Estos caballitos toman el sol en las rocas de los torrentes del este de Australia y persiguen a los insectos que pasan. Los machos son de un azul intenso. Tan robustos y con las alas tan planas, parecen libélulas.
    de: Diese Kleinlibellen sonnen sich auf Felsen in schnellen Bächen Ostaustraliens und jagen vorbeifliegende Insekten. Die Männchen sind leuchtend blau. Kräftig gebaut und mit flach gehaltenen Flügeln sehen sie aus wie Großlibellen.
  look: stout bright blue and black damselfly resting on a river rock with wings spread

Diphlebia coerulescens:
  name:
    en: Sapphire Rockmaster
  regions: [australia]
  look: stout spread-winged damselfly with sapphire thorax and abdomen base and smoky wings

Diphlebia euphoeoides:
  name:
    en: Tropical Rockmaster
  regions: [australia]
  look: stout blue and black damselfly with broad blackish-brown wings held spread

Diphlebia lestoides:
  regions: [australia]
  look: stout blue damselfly with a milky white band across its spread wings

Diphlebia nymphoides:
  regions: [australia]
  look: stout bright blue damselfly with black abdominal marks and amber-tinted spread wings
