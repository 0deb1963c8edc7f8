# Model-written. See docs/catalogue.md.
Argiolestidae:
  name:
    en: Flatwings
    fr: Argiolestidés
    es: Argioléstidos
    de: Argiolestiden
  phrase:
    en: a flatwing damselfly
    fr: une demoiselle aux ailes étalées
    es: un caballito del diablo de alas abiertas
    de: eine Kleinlibelle mit ausgebreiteten Flügeln
  size: [32, 50]
  colours: [black]
  regions: [southern-asia, australia]
  danger: harmless
  behaviour:
    en: Flatwings perch beside streams and swamps and dart out after small flies. Most damselflies fold their wings to rest, but these hold them wide open.
    fr: Ces demoiselles se postent au bord des ruisseaux et des marais et s'élancent sur les moucherons. La plupart des demoiselles replient leurs ailes au repos, mais celles-ci les gardent grandes ouvertes.
    es: Estos caballitos se posan junto a arroyos y pantanos y se lanzan tras las mosquitas. Casi todos los caballitos pliegan las alas al descansar, pero estos las dejan bien abiertas.
    de: Diese Kleinlibellen lauern an Bächen und Sümpfen auf kleine Fliegen. Die meisten Kleinlibellen klappen ihre Flügel in Ruhe zusammen, doch diese halten sie weit offen.
  look: dark metallic damselfly with pale markings, perched with its stalked clear wings spread flat
