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
  habitats: [streams]
  danger: harmless
  behaviour:
    en: Flatwings perch beside streams and swamps and dart out after small flies. Most damselflies fold their wings to rest, but these hold them wide open.
    fr: Ces demoiselles se postent au bord des ruisseaux et des marais et s'élancent sur les moucherons. La plupart des demoiselles replient leurs ailes au repos, mais celles-ci les gardent grandes ouvertes.
    es: Estos caballitos se posan junto a arroyos y pantanos y se lanzan tras las mosquitas. Casi todos los caballitos pliegan las alas al descansar, pero estos las dejan bien abiertas.
    de: Diese Kleinlibellen lauern an Bächen und Sümpfen auf kleine Fliegen. Die meisten Kleinlibellen klappen ihre Flügel in Ruhe zusammen, doch diese halten sie weit offen.
  look: dark metallic damselfly with pale markings, perched with its stalked clear wings spread flat

Austroargiolestes:
  size: [38, 50]
  colours: [black]
  regions: [australia]

Austroargiolestes aureus:
  regions: [australia]
  look: black damselfly with a bright orange thorax, resting with wings spread flat

Austroargiolestes calcaris:
  regions: [australia]
  look: dark damselfly with a powdery whitish thorax, resting with wings spread flat

Austroargiolestes chrysoides:
  regions: [australia]
  look: black damselfly with golden-yellow thorax patches and wings spread flat

Austroargiolestes icteromelas:
  size: [40, 48]
  colours: [black, blue]
  regions: [australia]
  habitats: [streams]
  danger: harmless
  behaviour:
    en: This dark damselfly basks beside streams in eastern Australia with its wings held flat, like a little aeroplane. It darts after gnats and often visits gardens.
    fr: Cette demoiselle sombre se chauffe près des ruisseaux de l'est australien, les ailes à plat comme un petit avion. Elle fonce sur les moucherons et visite souvent les jardins.
    es: Este oscuro caballito toma el sol en arroyos del este de Australia con las alas planas, como un avioncito. Persigue mosquitas y suele visitar jardines.
    de: Diese dunkle Kleinlibelle sonnt sich an Bächen Ostaustraliens mit flachen Flügeln wie ein kleines Flugzeug. Sie jagt Mücken und besucht oft Gärten.
  mark:
    en: Thin dark body, resting with wings spread flat
    fr: Corps fin et sombre, ailes étalées à plat au repos
    es: Cuerpo fino y oscuro, alas abiertas y planas en reposo
    de: Dünner dunkler Körper, Flügel in Ruhe flach ausgebreitet
  look: metallic black damselfly with pale thorax markings, perched with wings spread flat

Griseargiolestes albescens:
  regions: [australia]
  look: small dark damselfly dusted powdery white, resting with wings spread flat

Griseargiolestes intermedius:
  regions: [australia]

Podolestes:
  habitats: [marshes, tropical-forests]

Podolestes orientalis:
  regions: [southern-asia]
